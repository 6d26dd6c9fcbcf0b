agreed:
  - rewrite-an-equation.1
  - bomb-calorimeter.1
  - enthalpy-of-precipitation.2
  - hydrogenation-from-combustion.3
  - enthalpy-of-hydration.2
  - formation-equation.1
  - which-loses-entropy.1
  - rank-molar-entropies.1
  - enthalpy-from-formation-table.2
  - fuel-for-camp-stove.1
  - when-each-is-spontaneous.1
  - free-energy-at-temperature.2
  - freezing-and-total-entropy.1
  - boiling-point-from-tables.2
  - decomposition-temperature.1
disagreed: []
flagged: []
