title: General Chemistry
field: science
order: 25
areas:
  - id: matter-atoms-formulas
    title: Matter, Atoms and Formulas
  - id: reactions-stoichiometry
    title: Reactions and Stoichiometry
  - id: electrons-bonding
    title: Electrons and Bonding
    figures: true
  - id: gases-liquids-solutions
    title: Gases, Liquids and Solutions
    figures: true
  - id: heat-entropy-free-energy
    title: Heat, Entropy and Free Energy
  - id: kinetics-equilibrium
    title: Kinetics and Equilibrium
  - id: acids-bases-solubility
    title: Acids, Bases and Solubility
  - id: redox-nuclear-chemistry
    title: Redox and Nuclear Chemistry
