agreed:
  - weighed-can.1
  - stress-in-film.3
  - sand-in-slurry.3
  - block-on-oil.1
  - spinning-disk.3
  - four-curved-surfaces.2
  - layered-tank.2
  - rise-between-plates.1
  - differential-manometer.3
  - inclined-manometer.3
  - barge-into-river.1
  - round-window.2
  - block-at-interface.2
  - sloping-gate.2
  - self-opening-gate.1
disagreed: []
flagged: []
