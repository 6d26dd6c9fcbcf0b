agreed:
  - common-base.3
  - reciprocal-base.3
  - quarterly-balance.3
  - rank-compounding.1
  - deposit-for-a-goal.3
  - logs-of-three.2
  - fractional-logarithm.1
  - expand-a-logarithm.2
  - condense-to-a-number.2
  - build-from-known-logs.3
  - unknown-exponent.2
  - one-logarithm.2
  - sum-of-two-logs.3
  - medicine-fading.1
  - town-catches-up.2
disagreed: []
flagged: []
