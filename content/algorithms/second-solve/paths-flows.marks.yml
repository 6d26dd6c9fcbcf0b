agreed:
  - dijkstra-settling-order.1
  - estimate-before-settling.3
  - one-bellman-ford-pass.1
  - weight-before-a-negative-cycle.3
  - adding-a-constant-to-weights.1
  - one-floyd-warshall-row.1
  - bottleneck-with-a-backward-edge.3
  - entry-round-by-round.1
  - find-the-augmenting-path.1
  - flow-from-a-residual-network.1
  - capacity-of-one-cut.2
  - reassign-to-match-everyone.1
  - maximum-flow-value.3
  - shifts-that-can-be-covered.1
  - gain-from-one-upgrade.3
disagreed: []
flagged: []
