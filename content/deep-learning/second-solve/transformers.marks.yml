agreed:
  - attention-weight.1
  - loss-too-good.1
  - causal-output.3
  - scores-left-unmasked.1
  - diluted-attention.1
  - no-positions.1
  - block-weights.2
  - design-changes.1
  - added-positions.1
  - rotary-score.3
  - lora-one-matrix.3
  - cache-size.1
  - longer-context-cost.1
  - rank-within-budget.3
  - scores-with-a-cache.2
disagreed: []
flagged: []
