agreed:
  - possible-set.1
  - tilt-of-angular-momentum.2
  - states-with-one-component.2
  - subshell-from-magnitude.2
  - largest-sideways-part.1
  - count-the-beams.1
  - count-zeeman-lines.1
  - field-from-a-triplet.2
  - strong-field-spread.2
  - gap-between-spots.3
  - allowed-arrow.1
  - unpaired-electrons.1
  - exciting-a-filled-box.1
  - cascade-from-4f.1
  - closed-shells-in-a-trap.2
disagreed: []
flagged: []
