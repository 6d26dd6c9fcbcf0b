title: Statics
field: engineering
order: 42
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: forces-particles
    title: Forces and Particle Equilibrium
    examQuestions: 5
    figures: true
  - id: moments
    title: Moments and Equivalent Systems
    examQuestions: 5
    figures: true
  - id: rigid-bodies
    title: Rigid-Body Equilibrium
    examQuestions: 5
    figures: true
  - id: trusses-frames
    title: Trusses, Frames and Machines
    examQuestions: 5
    figures: true
  - id: internal-forces
    title: Internal Forces and Cables
    examQuestions: 5
    figures: true
  - id: friction
    title: Friction
    examQuestions: 5
    figures: true
  - id: centroids-inertia
    title: Centroids and Moments of Inertia
    examQuestions: 5
    figures: true
  - id: virtual-work
    title: Virtual Work and Stability
    examQuestions: 5
    figures: true
