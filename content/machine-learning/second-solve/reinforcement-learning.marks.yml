agreed:
  - name-parts.1
  - three-rewards.3
  - markov-state.1
  - delayed-stream.3
  - reward-loop.1
  - greedy-table.1
  - corridor-update.3
  - rank-actions.1
  - slippery-update.2
  - value-spread.1
  - greedy-chance.3
  - q-update.2
  - exploration-reward.2
  - terminal-twice.1
  - two-episodes.3
disagreed: []
flagged: []
