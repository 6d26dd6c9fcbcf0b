title: Modern Physics
field: science
order: 24
areas:
  - id: special-relativity
    title: Special Relativity
  - id: photons-quantum-light
    title: Photons and Quantum Light
    figures: true
  - id: early-atoms-matter-waves
    title: Early Atoms and Matter Waves
    figures: true
  - id: quantum-mechanics
    title: Quantum Mechanics
    figures: true
  - id: atomic-structure
    title: Atomic Structure
    figures: true
  - id: molecules-solids
    title: Molecules and Solids
    figures: true
  - id: nuclear-physics
    title: Nuclear Physics
  - id: particles-cosmology
    title: Particles and Cosmology
