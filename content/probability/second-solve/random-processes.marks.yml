agreed:
  - first-arrival-window.3
  - third-passenger.3
  - urgent-stream.2
  - given-the-trucks.3
  - race-to-two.1
  - rows-from-a-diagram.1
  - two-machines.1
  - two-steps-back-home.2
  - three-day-forecast.2
  - unseen-middle-state.1
  - share-of-downtime.3
  - mean-queue-length.1
  - fair-game-ruin.2
  - small-bankroll.3
  - biased-ruin.3
disagreed: []
flagged:
  - question: share-of-downtime.3
    finding: the return label is squeezed between both arrows, so it could be read
      as belonging to either (also in the three-state diagrams)
    resolution: The flag was right, and every state diagram is redrawn with each label outside its own arrow.
