agreed:
  - colpitts-frequency.1
  - trigger-with-memory.2
  - wien-design.2
  - noninverting-trigger.3
  - unequal-wien.1
  - timer-cycle.1
  - heat-saved-by-switcher.1
  - timer-for-duty.3
  - battery-life-with-switcher.1
  - timer-with-control-voltage.2
  - sink-for-regulator.2
  - class-b-efficiency.2
  - class-a-at-low-volume.2
  - shared-heat-sink.1
  - class-b-worst-case-sink.3
disagreed: []
flagged:
  - question: class-a-at-low-volume.2
    finding: the exact value is 11.25, a rounding tie at one decimal
    resolution: The key is right, and its tolerance of 0.1 accepts both 11.2 and 11.3, so the row stands.
