title: AP Chemistry
field: science
order: 35
examPrep: true
exam:
  minutes: 90
  types:
    - choice
areas:
  - id: atomic-structure
    title: Atomic Structure and Properties
    examQuestions: 5
    figures: true
  - id: compound-structure
    title: Compound Structure and Properties
    examQuestions: 5
    figures: true
  - id: substances-mixtures
    title: Properties of Substances and Mixtures
    examQuestions: 13
    figures: true
  - id: chemical-reactions
    title: Chemical Reactions
    examQuestions: 6
  - id: kinetics
    title: Kinetics
    examQuestions: 5
    figures: true
  - id: thermochemistry
    title: Thermochemistry
    examQuestions: 5
  - id: equilibrium
    title: Equilibrium
    examQuestions: 6
  - id: acids-bases
    title: Acids and Bases
    examQuestions: 9
    figures: true
  - id: thermodynamics-electrochemistry
    title: Thermodynamics and Electrochemistry
    examQuestions: 6
