agreed:
  - ends-of-a-tie-line.2
  - mass-of-solid.2
  - last-liquid-to-freeze.3
  - addition-that-freezes-a-melt.1
  - boundary-from-two-alloys.1
  - freedom-in-four-systems.1
  - name-three-reactions.1
  - fewest-components.2
  - read-a-cooling-curve.1
  - left-after-a-peritectic.1
  - four-cooled-alloys.1
  - pearlite-in-a-steel.1
  - alpha-inside-the-eutectic.1
  - carbon-from-a-micrograph.1
  - ferrite-from-total-cementite.3
disagreed: []
flagged: []
