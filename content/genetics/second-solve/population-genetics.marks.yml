agreed:
  - three-allele-count.3
  - carriers-from-incidence.2
  - orange-cats.3
  - hidden-o-alleles.1
  - risk-after-screening.1
  - stocking-a-lake.2
  - four-fitness-patterns.1
  - one-round-of-selection.2
  - migration-rate-from-change.3
  - pollen-against-selection.3
  - heterozygosity-in-a-zoo.3
  - f-from-a-pedigree.1
  - rank-the-histories.1
  - few-breeding-males.1
  - double-cousins.3
disagreed: []
flagged: []
