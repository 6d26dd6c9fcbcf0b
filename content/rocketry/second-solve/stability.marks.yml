agreed:
  - balance-three-parts.2
  - pressure-from-nose-and-fins.2
  - load-the-motor.3
  - add-canards.1
  - fins-for-a-target.1
  - margin-from-a-drawing.3
  - four-modifications.1
  - into-the-wind.1
  - margin-at-burnout.3
  - ballast-for-a-margin.1
  - drag-on-a-model.2
  - gimbal-torque.2
  - faster-in-thinner-air.1
  - accelerating-against-drag.2
  - hold-against-a-gust.3
disagreed: []
flagged: []
