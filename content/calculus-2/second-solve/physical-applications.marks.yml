agreed:
  - fading-push.1
  - spring-second-stretch.2
  - hoist-part-way.1
  - pump-part-full-cylinder.1
  - pump-cone-to-spout.1
  - submerged-gate.1
  - rank-four-plates.2
  - centroid-between-curves.3
  - half-ring-centroid.2
  - trapezoidal-dam.3
  - culture-with-fading-growth.1
  - cooling-to-target.1
  - barrel-from-two-depths.2
  - brine-reaches-amount.2
  - draining-funnel.2
disagreed: []
flagged: []
