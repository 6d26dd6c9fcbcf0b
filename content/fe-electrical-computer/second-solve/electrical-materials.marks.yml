agreed:
  - rank-four-wires.1
  - redrawn-wire.3
  - coax-capacitance.1
  - stacked-dielectrics.1
  - wire-for-voltage-drop.1
  - gapped-core.3
  - longest-wavelength.1
  - heavy-doping-effects.1
  - compensated-minority.1
  - diffusion-across-base.2
  - junction-from-resistivity.1
  - silicon-bar-current.2
  - busbar-expansion.1
  - noise-after-changes.2
  - two-layer-heat-flow.1
  - winding-temperature.2
  - divider-noise.3
  - heat-sink-needed.2
disagreed: []
flagged:
  - question: busbar-expansion.1
    finding: the exact value is 24.15, a tie at one decimal
    resolution: The key was right and both roundings were accepted, but the problem now asks for two decimals, so the tie is gone.
