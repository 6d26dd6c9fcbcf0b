agreed:
  - compensated-minority.1
  - diffused-resistor.3
  - rank-conductivity.1
  - minority-from-test-bar.2
  - hot-silicon.1
  - junction-forms.1
  - built-in-voltage.3
  - linear-profile.2
  - injected-holes.3
  - graded-doping-field.2
  - capacitance-at-four-biases.1
  - voltage-at-new-current.3
  - depletion-into-n-side.1
  - varactor-tuning.3
  - hidden-series-resistance.3
disagreed: []
flagged: []
