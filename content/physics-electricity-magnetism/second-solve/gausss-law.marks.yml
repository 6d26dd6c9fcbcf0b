agreed:
  - tilted-panel.2
  - rank-closed-surfaces.1
  - flux-through-dome.1
  - charge-in-air-column.3
  - charge-at-cube-corner.1
  - doubling-the-distance.2
  - wire-charge-from-field.2
  - inside-uniform-ball.3
  - two-unequal-sheets.3
  - graded-ball.2
  - cavity-wall-argument.1
  - ground-under-cloud.1
  - off-center-charge.1
  - nested-shells.2
  - hidden-charge-in-shell.2
disagreed: []
flagged: []
