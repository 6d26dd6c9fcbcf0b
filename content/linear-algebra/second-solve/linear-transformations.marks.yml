agreed:
  - the-linear-one.1
  - image-by-linearity.2
  - matrix-from-picture.3
  - name-the-motion.1
  - matrix-from-other-inputs.2
  - shear-then-turn.1
  - where-the-point-goes.1
  - two-mirrors.3
  - shape-and-rank.1
  - map-on-polynomials.1
  - old-in-terms-of-new.3
  - between-two-bases.1
  - three-stage-recipe.1
  - matrix-in-a-slanted-basis.3
  - missing-entry-after-change.1
disagreed: []
flagged: []
