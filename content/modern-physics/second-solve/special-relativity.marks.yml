agreed:
  - whose-measurement-is-proper.1
  - ship-passes-a-sensor.1
  - muons-reaching-ground.2
  - tilted-antenna.3
  - speed-for-a-short-trip.2
  - time-of-a-flash.1
  - approaching-ships.1
  - order-of-flashes.1
  - distance-when-simultaneous.2
  - sideways-launch.1
  - four-energies.2
  - speed-from-voltage.3
  - identify-a-track.3
  - parent-of-two-photons.3
  - mass-after-merging.2
disagreed: []
flagged: []
