agreed:
  - length-on-a-grid.2
  - overlapping-segments.2
  - parts-as-expressions.1
  - missing-endpoint.1
  - path-to-a-midpoint.1
  - angles-around-a-crossing.2
  - vertical-then-neighbor.2
  - half-and-whole.2
  - supplement-against-complement.2
  - bisected-twice.2
  - name-the-pairs.1
  - same-side-interior-algebra.3
  - value-that-makes-parallel.1
  - which-lines-are-parallel.1
  - which-lines-are-parallel.2
  - which-lines-are-parallel.3
  - which-lines-are-parallel.4
  - bend-between-parallels.1
disagreed: []
flagged:
  - question: length-on-a-grid.2
    finding: the dot for A is half hidden under an axis number
    resolution: The segment in that row was moved down two units so that the dot clears the axis numbers, and its length is still 13.
