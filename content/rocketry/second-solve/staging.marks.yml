agreed:
  - four-moments.2
  - coefficient-from-flight-data.1
  - middle-stage-ratio.1
  - ratio-from-two-coefficients.2
  - stack-from-payload-ratios.1
  - why-dropping-helps.1
  - two-stage-total.3
  - ceiling-of-one-stage.3
  - two-stages-against-one.3
  - add-a-kick-stage.1
  - blend-by-flow.1
  - rank-the-splits.1
  - best-upper-stage-mass.3
  - delta-v-with-boosters.3
  - lightest-two-stage-rocket.1
disagreed: []
flagged: []
