agreed:
  - four-special-points.1
  - secant-from-a-point.2
  - walk-around-a-track.3
  - terminal-side-on-a-line.2
  - triangle-of-special-points.2
  - quadrants-from-signs.1
  - reference-of-a-negative-angle.3
  - reference-without-pi.3
  - angle-from-three-clues.1
  - signs-of-half-and-double.1
  - exact-tangent.1
  - large-negative-cosecant.2
  - rank-exact-values.1
  - three-related-sines.3
  - long-sum-of-cosines.2
disagreed: []
flagged: []
