agreed:
  - one-map-entry.1
  - output-width.1
  - four-layers.1
  - conv-relu-pool.2
  - flattened-features.3
  - conv-parameters.2
  - layers-to-see-it.2
  - separable-layer.1
  - field-with-strides.3
  - small-kernels-instead.3
  - residual-forward.1
  - transfer-plans.1
  - fine-tuning-order.1
  - trainable-after-freezing.1
  - residual-gradient.2
disagreed: []
flagged: []
