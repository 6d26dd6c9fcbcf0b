agreed:
  - pinned-push-rod.3
  - rank-four-columns.1
  - strut-reused-as-a-post.3
  - rod-buckled-by-heat.3
  - strut-of-a-wall-bracket.3
  - slenderness-of-a-flat-bar.2
  - best-fix-for-a-slender-strut.1
  - length-where-buckling-takes-over.2
  - failure-load-of-a-tube.3
  - column-braced-one-way.1
  - doubling-an-eccentric-load.1
  - square-timber-post.3
  - secant-stress-in-a-tube.3
  - wall-of-a-tubular-column.2
  - allowable-offset-on-a-post.3
disagreed: []
flagged: []
