title: Trigonometry
field: maths
order: 5
areas:
  - id: angles-radians
    title: Angles and Radians
    figures: true
  - id: right-triangle-trigonometry
    title: Right Triangle Trigonometry
    figures: true
  - id: unit-circle
    title: The Unit Circle
    figures: true
  - id: trigonometric-graphs
    title: Trigonometric Graphs
    figures: true
  - id: trigonometric-identities
    title: Trigonometric Identities
  - id: inverse-functions-equations
    title: Inverse Functions and Equations
  - id: laws-of-sines-cosines
    title: Laws of Sines and Cosines
    figures: true
  - id: polar-complex-forms
    title: Polar and Complex Forms
    figures: true
