agreed:
  - cycles-on-pv.1
  - cycle-on-ts.1
  - otto-from-clearance.3
  - otto-exhaust-temperature.1
  - otto-pressure-limit.1
  - diesel-from-volumes.2
  - power-from-mep.3
  - rank-piston-cycles.1
  - mep-from-heat.3
  - diesel-from-heat.3
  - back-work-ratio.3
  - effects-of-refinements.1
  - regenerator-efficiency.3
  - intercooler-saving.3
  - real-brayton.3
disagreed: []
flagged: []
