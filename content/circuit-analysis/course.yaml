title: Circuit Analysis
field: engineering
order: 37
free: true
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: basic-laws
    title: Basic Laws and Resistor Networks
    examQuestions: 5
    figures: true
  - id: nodal-mesh
    title: Nodal and Mesh Analysis
    examQuestions: 5
    figures: true
  - id: circuit-theorems
    title: Circuit Theorems
    examQuestions: 5
    figures: true
  - id: op-amps
    title: Operational Amplifiers
    examQuestions: 5
    figures: true
  - id: first-order
    title: Storage and First-Order Circuits
    examQuestions: 5
    figures: true
  - id: second-order
    title: Second-Order Circuits
    examQuestions: 5
    figures: true
  - id: ac-steady-state
    title: Phasors and Frequency Response
    examQuestions: 5
    figures: true
  - id: ac-power
    title: AC Power and Three-Phase
    examQuestions: 5
    figures: true
