agreed:
  - components-from-a-slope.2
  - rank-four-pairs.1
  - components-along-a-ramp.3
  - direction-of-a-resultant.2
  - barge-along-a-canal.3
  - guy-wire-vector.1
  - third-direction-angle.2
  - angle-between-two-stays.1
  - force-across-a-strut.1
  - lamp-on-two-cables.3
  - ring-on-three-slings.1
  - spring-holds-a-load-aside.3
  - pulley-on-a-slack-cable.1
  - three-cables-in-space.1
disagreed:
  - question: cord-drags-a-collar.2
    finding: Answered 210; the key was 315.
    resolution: The solver's answer was wrong, from taking the dot product as 12 in place of 8, and the key of 315 N stands.
flagged: []
