title: 'AP Physics C: Mechanics'
field: science
order: 34
examPrep: true
exam:
  minutes: 85
  types:
    - choice
areas:
  - id: kinematics
    title: Kinematics
    examQuestions: 5
    figures: true
  - id: forces
    title: Force and Translational Dynamics
    examQuestions: 9
    figures: true
  - id: work-energy-power
    title: Work, Energy, and Power
    examQuestions: 8
    figures: true
  - id: linear-momentum
    title: Linear Momentum
    examQuestions: 5
    figures: true
  - id: torque-rotation
    title: Torque and Rotational Dynamics
    examQuestions: 5
    figures: true
  - id: rotating-systems
    title: Energy and Momentum of Rotating Systems
    examQuestions: 5
    figures: true
  - id: oscillations
    title: Oscillations
    examQuestions: 5
    figures: true
