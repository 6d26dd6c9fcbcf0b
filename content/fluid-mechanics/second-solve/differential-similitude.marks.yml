agreed:
  - four-fields.2
  - flow-between-points.3
  - missing-component.1
  - irrotational-stream-function.3
  - pressure-from-potential.1
  - torque-group.3
  - leak-through-slot.1
  - wobbling-drop.3
  - stress-free-wall.1
  - belt-in-closed-gap.2
  - governing-number.1
  - both-numbers.2
  - spillway-model.1
  - water-tunnel-drag.1
  - ship-resistance.3
disagreed: []
flagged: []
