agreed:
  - wire-resistance.3
  - kettle-abroad.2
  - rank-wires-by-power.1
  - drawn-wire.1
  - cable-heating.2
  - battery-on-charge.3
  - ladder-resistance.1
  - battery-from-graph.1
  - lamp-burns-out.1
  - second-load-dims-first.3
  - rc-discharge.1
  - loop-equation.2
  - timer-resistor.3
  - two-battery-current.1
  - divider-then-discharge.2
disagreed: []
flagged: []
