agreed:
  - crests-past-a-post.1
  - four-points-on-a-rope.1
  - find-the-compression.1
  - path-of-a-ribbon.1
  - two-sensors-one-wave.3
  - pulse-along-a-clothesline.3
  - read-a-wave-function.2
  - rank-wave-functions.1
  - function-from-snapshot.3
  - where-two-pulses-meet.3
  - four-string-endings.1
  - power-after-two-changes.3
  - amplitude-from-power.3
  - second-string-from-snapshot.3
  - energy-through-a-knot.1
disagreed: []
flagged: []
