agreed:
  - heavier-bag.3
  - easiest-change.1
  - steps-of-sweetness.3
  - path-of-a-signal.2
  - faint-star.1
  - rows-of-shapes.1
  - cues-in-a-painting.1
  - one-eye-depth.1
  - who-misses-it.1
  - who-misses-it.2
  - extra-braking-distance.2
  - stage-from-recordings.1
  - stage-from-recordings.2
  - stage-from-recordings.3
  - rem-lost.3
  - sleepwalking-stage.1
  - drug-families.1
  - predict-withdrawal.1
  - predict-withdrawal.2
disagreed: []
flagged:
  - question: sleepwalking-stage.1
    finding: the trace runs through the numbers on the time axis
    resolution: The trace now lies above the time axis with a voltage scale bar, so it crosses no numbers.
