agreed:
  - four-spectra.1
  - stepped-pulse.2
  - scale-and-delay.3
  - bell-by-duality.3
  - peak-from-spectrum.3
  - sinc-through-sinc.3
  - energy-in-a-band.2
  - recover-the-input.3
  - band-for-most-energy.2
  - energy-after-a-lag.3
  - am-lines.1
  - delay-from-phase-plot.2
  - bandwidth-of-a-cascade.3
  - overlapping-sidebands.3
  - receiver-out-of-phase.3
disagreed: []
flagged: []
