agreed:
  - two-real-roots.3
  - dependent-pair.1
  - slope-for-decay.3
  - wronskian-without-solving.3
  - peak-of-two-decays.3
  - solution-for-each-equation.2
  - repeated-root-crossing.1
  - complex-root-fit.3
  - equation-from-peaks.1
  - repeated-root-two-points.2
  - form-of-the-guess.2
  - ramp-from-rest.1
  - forcing-at-a-root.1
  - secant-forcing.3
  - variation-with-powers.1
disagreed: []
flagged:
  - question: two-real-roots.3
    finding: The options print as products such as (3e)^{3t}(-e)^{-5t}, so none is
      right as shown.
    resolution: The flag was right, since each coefficient was bracketed into the base of its power, and the options now print as sums of exponentials.
