agreed:
  - beta-from-emitter.3
  - modes-from-voltages.1
  - darlington-base-current.1
  - pnp-beta-from-voltage.3
  - highest-base-voltage.2
  - read-load-line.3
  - relay-base-resistor.1
  - is-it-saturated.1
  - moving-the-q-point.1
  - high-side-switch.2
  - emitter-feedback-chain.1
  - stiff-divider.1
  - pnp-divider.3
  - beta-spread.3
  - stiffness-needed.2
disagreed: []
flagged: []
