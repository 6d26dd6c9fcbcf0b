agreed:
  - two-equal-waves.1
  - two-ramps-overlap.1
  - string-momentarily-flat.1
  - delay-from-amplitudes.2
  - cancel-two-hums.2
  - next-harmonic-up.3
  - antinode-from-function.2
  - tension-for-a-note.3
  - amplitude-between-nodes.1
  - lightly-touched-string.3
  - rank-pipe-notes.1
  - waxed-tuning-fork.1
  - beats-on-a-screen.1
  - resonance-tube.3
  - trimming-an-organ-pipe.2
disagreed: []
flagged: []
