agreed:
  - gap-from-an-edge.1
  - warming-three-conductors.1
  - metal-against-semiconductor.2
  - window-and-detector.2
  - doping-for-a-resistor.3
  - jobs-for-two-loops.1
  - rank-for-thermal-shock.1
  - hottest-safe-quench.2
  - strength-to-match-a-rival.2
  - power-lost-in-a-core.1
  - protect-a-coupled-hull.1
  - rate-from-a-coupon.3
  - which-metal-to-paint.1
  - life-of-a-pipe-wall.1
  - rivets-in-a-noble-plate.1
disagreed: []
flagged: []
