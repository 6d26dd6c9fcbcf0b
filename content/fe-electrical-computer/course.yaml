title: FE Electrical and Computer
field: engineering
order: 48
examPrep: true
exam:
  minutes: 320
  types:
    - choice
    - number
  choicePercent: 85
  areaForms: true
areas:
  - id: mathematics
    title: Mathematics
    examQuestions: 12
  - id: probability-statistics
    title: Probability and Statistics
    examQuestions: 4
  - id: ethics-professional-practice
    title: Ethics and Professional Practice
    examQuestions: 4
  - id: engineering-economics
    title: Engineering Economics
    examQuestions: 5
  - id: electrical-materials
    title: Properties of Electrical Materials
    examQuestions: 4
  - id: circuit-analysis
    title: Circuit Analysis (DC and AC Steady State)
    examQuestions: 13
    figures: true
  - id: linear-systems
    title: Linear Systems
    examQuestions: 6
    figures: true
  - id: signal-processing
    title: Signal Processing
    examQuestions: 6
  - id: electronics
    title: Electronics
    examQuestions: 8
    figures: true
  - id: power-systems
    title: Power Systems
    examQuestions: 9
    figures: true
  - id: electromagnetics
    title: Electromagnetics
    examQuestions: 5
    figures: true
  - id: control-systems
    title: Control Systems
    examQuestions: 7
    figures: true
  - id: communications
    title: Communications
    examQuestions: 5
  - id: computer-networks
    title: Computer Networks
    examQuestions: 4
  - id: digital-systems
    title: Digital Systems
    examQuestions: 9
    figures: true
  - id: computer-systems
    title: Computer Systems
    examQuestions: 5
  - id: software-engineering
    title: Software Engineering
    examQuestions: 4
