agreed:
  - laser-enters-a-material.1
  - ray-between-two-mirrors.3
  - index-from-a-delay.1
  - wavelength-across-two-media.2
  - turning-mirror-spot.1
  - across-a-boundary.3
  - depth-of-a-pebble.1
  - fish-sees-a-fly.2
  - liquid-over-a-glass-plate.3
  - sideways-shift-in-a-slab.2
  - critical-angle-of-a-pair.3
  - rank-colors-by-bending.1
  - which-colors-escape.1
  - which-colors-escape.2
  - which-colors-escape.3
  - liquid-on-a-prism.3
  - spread-of-a-spectrum.2
disagreed: []
flagged:
  - question: liquid-over-a-glass-plate.3
    finding: the exact value is 1.625, a rounding tie at two decimals
    resolution: The key was right, but the row now uses a depth of 18 mm and a rise of 8 mm, which gives 1.64 with no tie.
