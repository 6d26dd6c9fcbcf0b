agreed:
  - kcl-equation.3
  - node-between-sources.3
  - nodal-coefficients.1
  - two-nodes.1
  - floating-source.1
  - kvl-equation.2
  - shared-branch-current.3
  - middle-mesh-source.2
  - current-source-power.3
  - shared-current-source.3
  - count-from-schematic.1
  - voltage-controlled-current.2
  - count-from-parts-list.3
  - current-controlled-voltage.3
  - transistor-model.2
disagreed: []
flagged: []
