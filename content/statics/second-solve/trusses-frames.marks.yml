agreed:
  - count-four-trusses.1
  - redundants-in-a-braced-bridge.3
  - which-member-is-idle.1
  - right-count-wrong-place.1
  - chain-of-idle-members.3
  - two-bar-bracket.3
  - triangle-in-the-wind.2
  - top-chord-by-section.2
  - diagonal-by-section.3
  - diagonal-under-a-sloping-chord.1
  - two-stage-pulley.1
  - compound-lever-press.1
  - hinged-beam-wall-moment.3
  - stepladder-tie.1
  - three-hinged-portal.1
disagreed: []
flagged: []
