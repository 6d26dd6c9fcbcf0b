agreed:
  - four-burns-on-an-ellipse.1
  - catch-the-station.1
  - time-for-a-transfer.2
  - deorbit-burn.2
  - both-hohmann-burns.2
  - pure-plane-change.1
  - wait-for-the-next-window.2
  - rank-four-turns.1
  - turn-and-circularize.1
  - lead-angle-at-launch.2
  - orbiter-budget.3
  - passing-behind.1
  - speed-after-a-flyby.3
  - leave-a-parking-orbit.3
  - capture-with-a-margin.2
disagreed: []
flagged: []
