agreed:
  - rank-four-apertures.1
  - slit-width-from-pattern.2
  - two-lamps-at-a-distance.3
  - quiet-spot-beyond-a-gap.1
  - fringes-in-the-central-band.2
  - angle-of-an-order.2
  - spacing-from-a-detector-angle.2
  - lines-from-spots-on-a-wall.3
  - last-bragg-reflection.2
  - overlapping-spectra.3
  - two-polarizing-sheets.1
  - blocking-glare.1
  - rank-polarizer-stacks.1
  - brewster-from-critical.2
  - turning-the-polarization.3
disagreed: []
flagged: []
