agreed:
  - combine-remainders.1
  - check-digit.2
  - decimal-to-base.2
  - order-numerals.1
  - unknown-base.3
  - three-divisions.1
  - count-the-squares.1
  - find-an-inverse.1
  - how-many-solutions.1
  - two-remainders.2
  - always-short.2
  - large-power.2
  - sum-of-powers.3
  - power-composite-modulus.3
disagreed:
  - question: solve-a-congruence.1
    finding: Answered 11; the key was 6.
    resolution: The row's target was changed from 11 to 12 between the quiz and the grading, so 11 was right for the question as asked and 6 is right for it now.
flagged: []
