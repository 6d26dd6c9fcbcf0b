agreed:
  - rising-level.1
  - four-vanes.2
  - hovering-plate.3
  - retreating-vane.3
  - draining-time.2
  - turbine-torque.3
  - nozzle-bolts.3
  - bend-thrust-block.3
  - sprinkler-speed.3
  - impeller-power.3
  - read-grade-lines.1
  - hydro-output.2
  - which-way-it-flows.3
  - pump-test.3
  - pressure-at-summit.2
disagreed: []
flagged: []
