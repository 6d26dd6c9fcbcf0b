title: Deep Learning
field: computing
order: 59
areas:
  - id: neural-networks
    title: Neurons and Layers
    figures: true
  - id: backpropagation
    title: Backpropagation
    figures: true
  - id: optimization
    title: Training and Optimizers
    figures: true
  - id: stabilizing
    title: Stabilizing Deep Networks
  - id: convolutional-networks
    title: Convolutional Networks
    figures: true
  - id: sequence-models
    title: Embeddings and Sequence Models
    figures: true
  - id: transformers
    title: Attention and Transformers
    figures: true
  - id: generative-models
    title: Generative Models
    figures: true
