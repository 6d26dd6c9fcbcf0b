agreed:
  - classify-transfers.1
  - work-along-path.3
  - stirred-and-cooled.3
  - triangular-cycle.3
  - heat-on-other-path.2
  - isothermal-compression.1
  - rank-expansions.1
  - varying-specific-heat.1
  - share-of-heat-stored.3
  - polytropic-heat.2
  - quenched-forging.3
  - heater-under-piston.3
  - two-gases-one-wall.2
  - ice-in-water.1
  - spring-loaded-piston.1
disagreed: []
flagged: []
