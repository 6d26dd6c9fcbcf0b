title: Mechanics of Materials
field: engineering
order: 43
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: stress-strain
    title: Stress, Strain and Properties
    examQuestions: 5
    figures: true
  - id: axial-loading
    title: Axial Loading
    examQuestions: 5
    figures: true
  - id: torsion
    title: Torsion
    examQuestions: 5
    figures: true
  - id: bending
    title: Bending of Beams
    examQuestions: 5
    figures: true
  - id: shear-combined
    title: Shear and Combined Loading
    examQuestions: 5
    figures: true
  - id: stress-transformation
    title: Stress Transformation and Yield
    examQuestions: 5
    figures: true
  - id: deflection
    title: Beam Deflection
    examQuestions: 5
    figures: true
  - id: buckling
    title: Column Buckling
    examQuestions: 5
    figures: true
