agreed:
  - film-of-a-division.1
  - failed-checks.1
  - dna-through-time.1
  - dna-through-time.2
  - early-anaphase.1
  - brakes-and-accelerators.1
  - rabbit-coats.1
  - find-the-meiosis.1
  - find-the-meiosis.2
  - find-the-meiosis.3
  - fern-sperm.3
  - count-the-offspring.2
  - next-childs-blood.1
  - next-childs-blood.2
  - next-childs-blood.3
  - gene-to-petal.1
  - other-bases.2
  - read-a-template.3
  - one-strand-to-both.3
  - pigment-pathway.1
  - pigment-pathway.2
  - pigment-pathway.3
disagreed: []
flagged:
  - question: rabbit-coats.1
    finding: the prompt states every pairing outright, so this is a reading task far
      below the level
    resolution: The flag was right, so the problem now asks which coats four crosses can give, which needs both segregation and the dominance series.
