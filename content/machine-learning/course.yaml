title: Machine Learning
field: computing
order: 58
areas:
  - id: data-tasks
    title: Learning Problems and Data
  - id: linear-regression
    title: Linear Regression
    figures: true
  - id: classification
    title: Classification
    figures: true
  - id: evaluation
    title: Evaluation and Generalization
    figures: true
  - id: trees-ensembles
    title: Trees and Ensembles
    figures: true
  - id: margins-kernels
    title: Support Vectors and Kernels
    figures: true
  - id: unsupervised
    title: Clustering and PCA
    figures: true
  - id: reinforcement-learning
    title: Reinforcement Learning
    figures: true
