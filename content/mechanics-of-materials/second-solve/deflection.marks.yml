agreed:
  - conditions-at-four-ends.1
  - constants-for-half-a-span.1
  - rotation-at-a-bearing.3
  - cantilever-under-a-wedge-load.3
  - span-with-an-end-couple.2
  - plank-laid-flat.2
  - uniform-plus-central-load.3
  - longer-aluminum-beam.1
  - partly-loaded-cantilever.1
  - tip-of-an-overhang.1
  - dummy-load-derivation.1
  - prop-under-a-cantilever.1
  - cantilever-stiffened-at-the-root.3
  - settling-middle-support.1
  - arm-on-a-post.1
disagreed: []
flagged: []
