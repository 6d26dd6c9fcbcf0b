agreed:
  - stage-fright.1
  - test-between-accounts.1
  - label-the-variables.3
  - measurable-definition.1
  - practice-confound.1
  - estimate-r.1
  - estimate-r.2
  - estimate-r.3
  - rank-by-strength.1
  - curved-relationship.1
  - what-the-design-allows.1
  - what-the-design-allows.2
  - what-the-design-allows.3
  - what-the-design-allows.4
  - third-variable-table.1
  - effect-size.2
  - significant-but-tiny.1
  - failed-replications.1
  - name-the-lapse.1
  - acceptable-deception.1
disagreed: []
flagged:
  - question: effect-size.2
    finding: both curves are dashed alike, so only color tells them apart
    resolution: The control curve is now solid and the trained curve dashed, so they differ without color.
