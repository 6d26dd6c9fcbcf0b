title: Signals and Systems
field: engineering
order: 40
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: signals
    title: Signals and Their Operations
    examQuestions: 5
    figures: true
  - id: lti-convolution
    title: LTI Systems and Convolution
    examQuestions: 5
    figures: true
  - id: fourier-series
    title: Fourier Series
    examQuestions: 5
    figures: true
  - id: fourier-transform
    title: Fourier Transform and Filtering
    examQuestions: 5
    figures: true
  - id: sampling
    title: Sampling and Reconstruction
    examQuestions: 5
    figures: true
  - id: discrete-fourier
    title: Discrete-Time Fourier Analysis
    examQuestions: 5
    figures: true
  - id: laplace
    title: The Laplace Transform
    examQuestions: 5
    figures: true
  - id: z-transform
    title: The z-Transform
    examQuestions: 5
    figures: true
