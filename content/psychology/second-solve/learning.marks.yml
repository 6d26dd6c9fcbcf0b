agreed:
  - label-the-parts.3
  - best-predictor.1
  - name-the-change.1
  - next-morning.1
  - generalization-gradient.1
  - four-consequences.2
  - checkout-tantrum.1
  - checkout-tantrum.2
  - scolding-backfires.1
  - schedule-patterns.1
  - pressing-faster.3
  - shaping-steps.1
  - stalled-shaping.1
  - kinds-of-learning.1
  - sudden-drop-in-errors.1
  - learned-but-not-shown.1
disagreed: []
flagged:
  - question: pressing-faster.3
    finding: the question does not say over what time the extra pellets are counted
    resolution: The question now says that the pellets are counted over the same number of minutes.
