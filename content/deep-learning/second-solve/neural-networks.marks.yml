agreed:
  - relu-neuron.2
  - tanh-neuron.1
  - two-layer-pass.1
  - slope-of-a-piece.1
  - weight-from-graph.2
  - four-shapes.2
  - mlp-parameters.2
  - dense-on-a-sequence.2
  - bottleneck-saving.3
  - widest-in-budget.2
  - what-solves-xor.1
  - softmax-probability.2
  - loss-of-large-logits.1
  - finish-xor.1
  - margin-for-a-loss.1
disagreed: []
flagged: []
