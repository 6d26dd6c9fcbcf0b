agreed:
  - four-resistances.2
  - what-the-signal-sees.1
  - gm-after-resizing.3
  - bias-for-input-resistance.1
  - resistance-with-gate-divider.3
  - loaded-common-source.3
  - bypass-fails.1
  - gain-from-dc-readings.1
  - split-emitter-resistor.1
  - degeneration-with-weak-source.1
  - stage-for-the-job.1
  - source-follower-gain.3
  - follower-output-resistance.3
  - cable-receiver.1
  - follower-bias-for-load.3
disagreed: []
flagged: []
