agreed:
  - phosphate-conjugates.1
  - hydride-in-water.1
  - ph-from-weighed-base.1
  - mix-two-acids.2
  - base-to-reach-ph.1
  - ph-of-weak-acid.3
  - buffer-from-weighed-salt.3
  - when-shortcut-fails.3
  - ammonia-buffer-after-base.3
  - acid-a-buffer-can-take.3
  - strong-and-weak-titrated.1
  - mass-that-dissolves.3
  - ph-during-titration.1
  - ph-at-equivalence.2
  - silver-left-in-solution.3
disagreed: []
flagged: []
