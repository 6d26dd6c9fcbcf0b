title: Rocketry
field: engineering
order: 47
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: thrust-impulse
    title: Thrust and Impulse
    examQuestions: 5
    figures: true
  - id: rocket-equation
    title: The Rocket Equation
    examQuestions: 5
  - id: staging
    title: Staging
    examQuestions: 5
  - id: nozzles
    title: Engines and Nozzles
    examQuestions: 5
    figures: true
  - id: stability
    title: Aerodynamics and Stability
    examQuestions: 5
    figures: true
  - id: orbits
    title: Orbits
    examQuestions: 5
    figures: true
  - id: launch-recovery
    title: Launch, Reentry and Recovery
    examQuestions: 5
    figures: true
  - id: transfers
    title: Transfers and Mission Planning
    examQuestions: 5
    figures: true
