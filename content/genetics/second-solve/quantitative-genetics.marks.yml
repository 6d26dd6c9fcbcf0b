agreed:
  - add-the-alleles.2
  - genes-from-extremes.1
  - one-class-of-the-f2.2
  - beyond-both-parents.2
  - true-breeders-in-a-class.2
  - four-variance-ratios.1
  - variance-from-two-generations.3
  - gap-between-fields.1
  - hidden-dominance-variance.3
  - heritability-indoors.2
  - rank-by-twins.1
  - next-generation-mean.2
  - slope-on-fathers.1
  - few-rams-many-ewes.3
  - generations-to-target.1
disagreed: []
flagged: []
