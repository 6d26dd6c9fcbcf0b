title: 'Physics: Electricity and Magnetism'
field: science
order: 22
areas:
  - id: charge-electric-fields
    title: Charge and Electric Fields
    figures: true
  - id: gausss-law
    title: Gauss's Law
    figures: true
  - id: potential-capacitance
    title: Potential and Capacitance
    figures: true
  - id: current-dc-circuits
    title: Current and DC Circuits
    figures: true
  - id: magnetic-forces-fields
    title: Magnetic Forces and Fields
    figures: true
  - id: induction-inductance
    title: Induction and Inductance
    figures: true
  - id: alternating-current
    title: Alternating Current
    figures: true
  - id: maxwells-equations-waves
    title: Maxwell's Equations and Waves
    figures: true
