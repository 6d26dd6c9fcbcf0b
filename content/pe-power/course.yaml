title: 'PE Electrical: Power'
field: engineering
order: 49
examPrep: true
exam:
  minutes: 480
  types:
    - choice
    - number
  choicePercent: 85
  areaForms: true
areas:
  - id: measurement-instrumentation
    title: Measurement and Instrumentation
    examQuestions: 7
    figures: true
  - id: general-applications
    title: General Applications
    examQuestions: 9
  - id: electrical-safety
    title: Electrical Safety
    examQuestions: 12
  - id: circuit-analysis
    title: Circuit Analysis
    examQuestions: 11
    figures: true
  - id: power-electronics-controls
    title: Power Electronic Circuits and Control Devices
    examQuestions: 6
    figures: true
  - id: rotating-machines
    title: Rotating Machines
    examQuestions: 6
  - id: electric-power-devices
    title: Electric Power Devices
    examQuestions: 9
  - id: transmission-distribution
    title: Transmission and Distribution Analysis
    examQuestions: 9
    figures: true
  - id: protection
    title: Protection
    examQuestions: 11
    figures: true
