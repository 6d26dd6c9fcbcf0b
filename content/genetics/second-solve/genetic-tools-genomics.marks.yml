agreed:
  - pick-the-primers.1
  - three-possible-fathers.2
  - tailed-product.1
  - detect-a-rearrangement.1
  - detect-a-rearrangement.2
  - detect-a-rearrangement.3
  - chance-of-no-exclusion.1
  - paired-end-coverage.3
  - plasmid-double-digest.3
  - genomes-per-run.1
  - map-from-a-gel.1
  - reads-to-close-gaps.3
  - end-of-a-guide.3
  - rescue-with-intermediates.2
  - where-cas9-cuts.3
  - kinase-rescue.1
  - kinase-rescue.2
  - kinase-rescue.3
  - double-knockout.1
disagreed:
  - question: double-knockout.2
    finding: Answered C; the key was D.
    resolution: The solver's answer was wrong and the key is right, since losing Y abolishes the pigment, so Y must inhibit X rather than activate it.
flagged: []
