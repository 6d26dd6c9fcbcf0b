title: Thermodynamics
field: engineering
order: 44
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: properties
    title: Properties of Pure Substances
    examQuestions: 5
    figures: true
  - id: closed-systems
    title: First Law for Closed Systems
    examQuestions: 5
    figures: true
  - id: control-volumes
    title: First Law for Open Systems
    examQuestions: 5
    figures: true
  - id: second-law
    title: The Second Law
    examQuestions: 5
    figures: true
  - id: entropy-exergy
    title: Entropy and Exergy
    examQuestions: 5
    figures: true
  - id: gas-cycles
    title: Gas Power Cycles
    examQuestions: 5
    figures: true
  - id: vapor-cycles
    title: Vapor Power and Refrigeration
    examQuestions: 5
    figures: true
  - id: mixtures-combustion
    title: Mixtures, Moist Air, Combustion
    examQuestions: 5
    figures: true
