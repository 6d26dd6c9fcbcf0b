title: 'Physics: Mechanics'
field: science
order: 21
free: true
areas:
  - id: motion-in-a-straight-line
    title: Motion in a Straight Line
    figures: true
  - id: vectors-projectiles
    title: Vectors and Projectiles
    figures: true
  - id: forces-newtons-laws
    title: Forces and Newton's Laws
    figures: true
  - id: work-energy-power
    title: Work, Energy and Power
  - id: momentum-collisions
    title: Momentum and Collisions
  - id: circular-motion-gravity
    title: Circular Motion and Gravity
    figures: true
  - id: rotation-equilibrium
    title: Rotation and Equilibrium
    figures: true
  - id: oscillations-fluids
    title: Oscillations and Fluids
    figures: true
