title: Control Systems
field: engineering
order: 41
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: modeling
    title: Modeling Dynamic Systems
    examQuestions: 5
    figures: true
  - id: block-diagrams
    title: Block Diagrams and Feedback
    examQuestions: 5
    figures: true
  - id: time-response
    title: Transient Response
    examQuestions: 5
    figures: true
  - id: stability-error
    title: Stability and Steady-State Error
    examQuestions: 5
  - id: root-locus
    title: Root Locus
    examQuestions: 5
    figures: true
  - id: frequency-response
    title: Bode and Nyquist Methods
    examQuestions: 5
    figures: true
  - id: controller-design
    title: PID and Compensator Design
    examQuestions: 5
    figures: true
  - id: state-space
    title: State-Space Control
    examQuestions: 5
