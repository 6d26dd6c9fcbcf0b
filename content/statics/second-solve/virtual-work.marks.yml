agreed:
  - work-of-four-forces.1
  - work-on-a-turning-bar.1
  - sliding-ladder-ends.1
  - displacement-across-a-hinge.2
  - piston-for-a-small-turn.3
  - toggle-press.1
  - energy-of-a-sprung-bar.1
  - parallel-link-platform.2
  - energy-change-on-a-ramp.2
  - screw-driven-scissor-lift.3
  - four-energy-functions.1
  - stable-position-of-a-latch.3
  - leaning-bar-with-a-spring.2
  - springs-that-keep-a-post-up.2
  - tallest-self-righting-toy.2
disagreed: []
flagged: []
