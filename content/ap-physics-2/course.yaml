title: AP Physics 2
field: science
order: 33
examPrep: true
exam:
  minutes: 85
  types:
    - choice
areas:
  - id: thermodynamics
    title: Thermodynamics
    examQuestions: 7
    figures: true
  - id: electrostatics
    title: Electric Force, Field, and Potential
    examQuestions: 7
    figures: true
  - id: circuits
    title: Electric Circuits
    examQuestions: 7
    figures: true
  - id: magnetism
    title: Magnetism and Electromagnetism
    examQuestions: 5
    figures: true
  - id: geometric-optics
    title: Geometric Optics
    examQuestions: 5
    figures: true
  - id: waves-physical-optics
    title: Waves, Sound, and Physical Optics
    examQuestions: 6
    figures: true
  - id: modern-physics
    title: Modern Physics
    examQuestions: 5
    figures: true
