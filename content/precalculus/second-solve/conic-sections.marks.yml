agreed:
  - directrix-from-vertex-form.1
  - ellipse-from-four-points.1
  - receiver-of-a-dish.2
  - point-far-from-the-focus.3
  - ellipse-through-a-point.2
  - vertices-and-slopes.2
  - long-axis-by-completing.2
  - constant-for-a-single-point.1
  - asymptote-from-general-form.1
  - vertices-from-asymptotes.1
  - eccentricity-of-a-hyperbola.3
  - three-polar-conics.1
  - roundest-to-flattest.1
  - polar-long-axis.1
  - orbit-at-a-right-angle.3
disagreed: []
flagged: []
