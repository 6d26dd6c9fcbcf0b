agreed:
  - two-euler-steps.3
  - heun-step.3
  - spring-euler.3
  - same-budget.3
  - heun-against-euler.2
  - rk4-stage-order.1
  - rk4-step.2
  - next-step-size.1
  - euler-heun-control.2
  - rk4-as-quadrature.1
  - four-amplifications.1
  - backward-euler-forced.1
  - stiff-system-limit.3
  - backward-euler-nonlinear.1
  - oscillator-step-limit.2
disagreed: []
flagged: []
