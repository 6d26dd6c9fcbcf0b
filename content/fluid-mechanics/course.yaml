title: Fluid Mechanics
field: engineering
order: 45
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: properties-statics
    title: Fluid Properties and Statics
    examQuestions: 5
    figures: true
  - id: kinematics-bernoulli
    title: Kinematics and Bernoulli
    examQuestions: 5
    figures: true
  - id: control-volumes
    title: Momentum and Energy Balances
    examQuestions: 5
    figures: true
  - id: differential-similitude
    title: Flow Equations and Similitude
    examQuestions: 5
  - id: pipes-pumps
    title: Pipe Flow and Pumps
    examQuestions: 5
    figures: true
  - id: external-flow
    title: Boundary Layers, Drag and Lift
    examQuestions: 5
    figures: true
  - id: open-channels
    title: Open-Channel Flow
    examQuestions: 5
    figures: true
  - id: compressible-flow
    title: Compressible Flow
    examQuestions: 5
    figures: true
