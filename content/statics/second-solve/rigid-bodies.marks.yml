agreed:
  - four-real-supports.1
  - welded-sleeve.1
  - rod-over-a-corner.1
  - what-belongs-on-the-diagram.1
  - roller-on-a-slope.1
  - overhanging-beam-reaction.2
  - cantilever-wall-moment.2
  - shelf-on-a-curved-strut.1
  - direction-of-a-hinge-force.2
  - least-counterweight.2
  - classify-four-beams.1
  - degree-of-a-continuous-beam.2
  - plate-on-three-wires.1
  - link-angle-that-fails.1
disagreed:
  - question: boom-with-two-stays.2
    finding: Answered 6.0; the key was 9.0.
    resolution: The solver's answer was wrong, being only the stay's vertical component, and the key of 9.0 kN stands.
flagged: []
