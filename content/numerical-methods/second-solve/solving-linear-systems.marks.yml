agreed:
  - first-pivot-step.2
  - forward-then-back.1
  - second-pivot.3
  - many-load-cases.2
  - tiny-pivot.3
  - condition-two-by-two.2
  - residual-for-accuracy.3
  - rank-conditioning.1
  - bound-from-residual.3
  - worst-hidden-error.3
  - jacobi-sweep.2
  - order-for-dominance.1
  - gauss-seidel-sweep.2
  - dominance-window.3
  - converges-without-dominance.1
disagreed: []
flagged: []
