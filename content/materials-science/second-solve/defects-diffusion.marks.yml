agreed:
  - name-four-defects.1
  - vacancies-per-million.3
  - character-of-a-loop.1
  - vacancies-in-a-volume.1
  - formation-energy-from-a-ratio.3
  - weight-to-atom-percent.2
  - charge-for-a-compound.1
  - flux-from-a-profile.1
  - membrane-area.1
  - gain-from-a-barrier.2
  - coefficient-at-a-temperature.1
  - time-for-a-deeper-case.1
  - energy-from-an-arrhenius-plot.2
  - carburizing-time.1
  - hotter-furnace.3
disagreed: []
flagged: []
