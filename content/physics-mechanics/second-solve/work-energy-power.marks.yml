agreed:
  - suitcase-work.1
  - signs-of-work.1
  - pushed-sled-speed.1
  - same-push-two-carts.1
  - fading-force.1
  - ramp-potential.2
  - stretch-further.2
  - three-throws.1
  - coaster-second-hill.2
  - spring-launcher.3
  - rope-swing.1
  - playground-slide.1
  - rank-hoists.1
  - winch-efficiency.1
  - ramp-then-rough.1
  - ski-run-resistance.3
  - well-pump.2
disagreed: []
flagged:
  - question: winch-efficiency.1
    finding: exactly 61.25, a rounding tie at one decimal
    resolution: No change is needed, because the tolerance of 0.1 accepts 61.2, 61.25 and 61.3.
