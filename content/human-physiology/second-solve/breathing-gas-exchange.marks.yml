agreed:
  - one-breath-in.1
  - capacity-from-trace.3
  - air-in-pleural-space.1
  - lung-compliance.2
  - helium-dilution.1
  - fresh-air-per-minute.1
  - what-limits-uptake.1
  - diffusion-with-oxygen.2
  - transit-time.1
  - shallow-breathing-co2.1
  - co2-reflex.1
  - shifted-curve.1
  - anemia-blood-gases.1
  - extra-oxygen-unloaded.2
  - blackout-underwater.1
disagreed: []
flagged: []
