agreed:
  - squeezing-a-gas.1
  - opposites-cancel.1
  - excluded-values.3
  - value-of-simplified.1
  - beam-strength.3
  - product-of-quotients.3
  - quotient-is-constant.2
  - subtract-unlike.3
  - hidden-common-factor.1
  - split-a-fraction.2
  - two-equal-fractions.1
  - two-printers.3
  - excluded-candidate.3
  - leaking-tank.2
  - slower-partner.3
disagreed: []
flagged: []
