agreed:
  - alternating-sum.3
  - delayed-repeating-decimal.3
  - bouncing-ball-distance.3
  - quotient-of-repeating-decimals.2
  - series-with-a-false-root.1
  - cubes-from-the-middle.3
  - goal-of-the-inductive-step.1
  - induction-in-order.1
  - stack-of-oranges.3
  - step-without-a-base.1
  - expand-a-cube.1
  - one-coefficient.3
  - conjugate-powers.1
  - constant-term.2
  - coefficient-in-a-product.3
disagreed: []
flagged: []
