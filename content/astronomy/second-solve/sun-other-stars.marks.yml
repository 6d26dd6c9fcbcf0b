agreed:
  - layers-of-the-sun.1
  - mass-lost-each-second.2
  - evidence-of-fusion-today.1
  - motion-in-a-granule.1
  - how-long-the-fuel-lasts.1
  - distance-from-swing.2
  - rank-by-modulus.1
  - reach-of-a-wider-orbit.1
  - absolute-from-parallax.2
  - naked-eye-range.3
  - place-on-the-diagram.1
  - luminosity-from-size.3
  - rank-by-radius.1
  - radius-of-a-giant.3
  - radius-of-a-companion.1
disagreed: []
flagged: []
