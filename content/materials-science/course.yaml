title: Materials Science
field: engineering
order: 46
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: bonding-crystals
    title: Bonding and Crystal Structures
    examQuestions: 5
    figures: true
  - id: defects-diffusion
    title: Defects and Diffusion
    examQuestions: 5
    figures: true
  - id: mechanical-properties
    title: Strength and Strengthening
    examQuestions: 5
    figures: true
  - id: failure
    title: Fracture, Fatigue and Creep
    examQuestions: 5
    figures: true
  - id: phase-diagrams
    title: Phase Diagrams
    examQuestions: 5
    figures: true
  - id: heat-treatment
    title: Alloys and Heat Treatment
    examQuestions: 5
    figures: true
  - id: nonmetals
    title: Ceramics, Polymers, Composites
    examQuestions: 5
    figures: true
  - id: functional-corrosion
    title: Physical Properties, Corrosion
    examQuestions: 5
    figures: true
