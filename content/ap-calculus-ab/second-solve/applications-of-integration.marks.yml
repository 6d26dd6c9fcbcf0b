agreed:
  - four-motion-integrals.2
  - average-of-a-root.3
  - average-on-the-rest.1
  - position-at-the-start.2
  - average-with-substitution.1
  - distance-with-a-cosine.3
  - gravel-pile.1
  - sideways-parabola.3
  - line-and-hyperbola.1
  - when-the-line-clears.3
  - under-a-curve-above-its-tangent.3
  - lowest-water-level.3
  - areas-of-slices.1
  - rectangles-on-a-base.1
  - disks-under-an-exponential.2
  - triangles-on-a-disk.3
  - about-a-vertical-line.2
  - semicircles-across-a-parabola.3
  - washers-about-a-high-line.2
disagreed: []
flagged:
  - question: gravel-pile.1
    finding: the 40 tons at the start cancel the 40 tons removed, so integrating
      only the inflow also gives the key
    resolution: The row's values were changed so that the starting amount no longer cancels the amount removed.
