agreed:
  - loop-order.1
  - updates-in-a-run.2
  - misplaced-clear.1
  - never-cleared.1
  - epochs-from-updates.3
  - two-momentum-steps.1
  - adam-first-step.2
  - adam-late-step.3
  - momentum-in-a-ravine.2
  - adam-second-step.3
  - three-loss-curves.1
  - drop-after-a-cut.1
  - linear-schedule.3
  - cosine-schedule.2
  - rate-from-divergence.3
disagreed: []
flagged: []
