agreed:
  - bottom-row.3
  - eliminate-a-variable.3
  - combine-two-modes.2
  - start-that-reaches-origin.1
  - ratio-in-two-tanks.2
  - four-portraits.2
  - system-from-spiral.1
  - system-from-spiral.2
  - system-from-spiral.3
  - component-of-spiral.1
  - half-turn-later.2
  - window-for-stable-node.3
  - crowded-prey.1
  - spraying-both-species.3
  - classify-by-jacobian.1
  - classify-by-jacobian.2
  - classify-by-jacobian.3
  - period-of-small-cycles.3
  - center-that-is-not.1
  - center-that-is-not.2
  - center-that-is-not.3
disagreed: []
flagged:
  - question: combine-two-modes.2
    finding: The options print as products such as (3e)^{5t}(+e)^{2t}, so none is
      right as shown.
    resolution: The flag was right, since each coefficient was bracketed into the base of its power, and the options now print as sums of exponentials.
