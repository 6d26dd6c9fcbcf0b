agreed:
  - ratio-from-a-list.1
  - delta-v-of-a-tug.1
  - fractions-and-ratios.1
  - second-half-of-the-tank.3
  - delta-v-from-accelerometer.3
  - propellant-from-arrival-mass.2
  - double-the-delta-v.1
  - payload-of-a-full-stage.2
  - payload-under-a-launch-limit.3
  - tanks-that-grow.3
  - left-after-three-burns.3
  - rank-four-upgrades.1
  - engine-worth-a-diet.3
  - heavier-but-better-engine.3
  - deliver-and-return.3
disagreed: []
flagged: []
