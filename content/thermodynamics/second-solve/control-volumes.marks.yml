agreed:
  - branching-pipe.3
  - heated-duct-speed.3
  - steam-nozzle.2
  - diffuser-exit-speed.3
  - nozzle-exit-area.3
  - name-the-device.1
  - turbine-with-losses.2
  - flash-steam.2
  - cooled-compressor.3
  - throttling-calorimeter.1
  - condenser-cooling-water.3
  - filling-empty-bottle.1
  - desuperheater-spray.3
  - heat-of-slow-fill.3
  - topping-up-tank.1
disagreed: []
flagged: []
