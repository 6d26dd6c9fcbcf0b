agreed:
  - which-is-an-eigenvector.2
  - force-an-eigenvector.2
  - two-real-eigenvalues.1
  - complex-pair.1
  - eigenvalue-from-clues.2
  - eigenvector-for-a-value.2
  - eigenspaces-of-a-mirror.3
  - dimension-of-an-eigenspace.2
  - the-defective-one.1
  - rescue-with-one-entry.3
  - power-on-a-mixture.2
  - entry-of-a-power.3
  - fate-from-eigenvalues.1
  - steady-population.3
  - limiting-ratio.1
disagreed: []
flagged: []
