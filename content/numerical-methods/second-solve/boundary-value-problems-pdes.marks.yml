agreed:
  - third-shot.1
  - difference-equation-row.2
  - nonlinear-shooting-loop.1
  - two-interior-nodes.3
  - shooting-mixed-condition.1
  - heated-plate-node.3
  - four-ghosts.2
  - insulated-edge-node.2
  - four-node-plate.1
  - cooled-tip-node.1
  - acoustic-time-step.1
  - two-heat-steps.1
  - rank-cfl-limits.1
  - refined-heat-cost.1
  - plate-step-limit.1
disagreed: []
flagged: []
