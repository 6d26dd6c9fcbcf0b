agreed:
  - components-from-a-bearing.1
  - component-from-the-other.3
  - pull-of-two-ropes.3
  - direction-that-balances.2
  - flying-due-north.2
  - angle-between-two-vectors.2
  - wind-along-a-runway.1
  - angle-of-a-triangle.1
  - make-it-perpendicular.1
  - closest-pass-of-a-boat.3
  - eliminate-a-linear-parameter.3
  - straight-flight-equations.3
  - four-trigonometric-paths.1
  - paths-that-cross.3
  - seat-on-a-wheel.2
disagreed: []
flagged:
  - question: angle-of-a-triangle.1
    finding: the figure's description prints the coordinates with stray brackets
    resolution: The description now prints each coordinate on its own, without the brackets, and the key was right.
