agreed:
  - oxidation-number-in-ion.1
  - find-the-reducing-agent.1
  - order-half-reaction.1
  - acid-in-balanced-equation.1
  - balance-in-base.1
  - standard-cell-voltage.2
  - selective-oxidizer.1
  - aluminum-from-smelter.2
  - voltage-from-concentrations.2
  - time-to-plate-a-layer.1
  - name-the-emission.1
  - activity-remaining.3
  - other-fission-fragment.3
  - count-decays-in-series.1
  - age-of-a-zircon.1
disagreed: []
flagged:
  - question: order-half-reaction.1
    finding: the oxidation-number method (I, electrons, H+ for charge, water) gives
      ACBD, which also fits the prompt
    resolution: The oxidation-number method did allow a second order, so the prompt now rules that method out.
