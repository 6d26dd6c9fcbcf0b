agreed:
  - doubling-the-distance.1
  - coil-torque.1
  - field-in-coax-shield.1
  - coax-peak-stress.1
  - loop-beside-wire.3
  - field-of-two-charges.3
  - phase-across-slab.3
  - pickup-coil-voltage.2
  - depth-in-conductor.3
  - lossy-dielectric-current.2
  - bar-in-fading-field.2
  - magnetic-field-of-wave.2
  - impedance-from-delay.1
  - load-from-pattern.1
  - quarter-wave-match.1
  - swr-complex-load.1
  - two-sections-in-cascade.3
  - power-through-line.2
disagreed: []
flagged:
  - question: field-of-two-charges.3
    finding: the +9 nC charge alone also gives 225 V/m, so ignoring the second
      charge earns the mark
    resolution: The key was right, but one charge alone gave the same 225 V/m, so the
      negative charge is now 15 nC and the answer of 180 V/m needs both fields.
