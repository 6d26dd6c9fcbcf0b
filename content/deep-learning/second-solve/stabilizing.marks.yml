agreed:
  - he-scale.1
  - clip-a-vector.3
  - xavier-uniform.1
  - global-clip.1
  - wrong-init-depth.1
  - dropout-pass.1
  - batch-norm-output.2
  - which-axis.1
  - fold-batch-norm.3
  - dropout-noise.3
  - harmful-augmentation.1
  - when-it-stops.3
  - leaky-augmentation.1
  - move-the-box.2
  - minimum-improvement.3
disagreed: []
flagged: []
