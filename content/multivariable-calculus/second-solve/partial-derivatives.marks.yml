agreed:
  - shapes-of-level-curves.1
  - spacing-of-rings.1
  - spacing-of-rings.2
  - spacing-of-rings.3
  - limit-with-a-root.1
  - which-limit-exists.2
  - path-that-breaks-limit.1
  - mixed-partial-with-log.1
  - estimate-a-root.2
  - signs-from-contours.1
  - signs-from-contours.2
  - signs-from-contours.3
  - decay-of-heat-pattern.2
  - plane-from-two-curves.2
  - slope-of-implicit-surface.3
  - chain-from-table.3
  - changing-triangle.3
  - heating-sealed-liquid.2
  - second-derivative-on-path.3
disagreed: []
flagged:
  - question: plane-from-two-curves.2
    finding: the two changes cancel, so copying the height 8 from the prompt scores
    resolution: The key was right, but the row's slopes were changed so that the estimate differs from the height in the prompt.
