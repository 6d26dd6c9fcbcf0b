agreed:
  - four-principal-rays.1
  - image-in-a-concave-mirror.2
  - truck-in-a-convex-mirror.2
  - find-the-hidden-lens.2
  - both-sides-of-a-bowl.1
  - describe-a-lens-image.3
  - lens-for-a-projector.2
  - two-lenses-in-a-row.2
  - diverging-lens-intercepts.2
  - beam-expander.2
  - contacts-for-distance.2
  - crater-through-a-telescope.3
  - reading-glasses.3
  - near-point-with-contacts.2
  - microscope-from-its-lenses.1
disagreed: []
flagged: []
