agreed:
  - pattern-in-tosses.2
  - distinct-stickers.2
  - color-changes.3
  - families-of-sums.1
  - mgf-of-a-combination.3
  - markov-with-a-floor.3
  - guaranteed-middle.2
  - after-a-lucky-start.1
  - average-of-squares.3
  - long-run-growth.2
  - overloaded-lift.2
  - ahead-after-many-bets.2
  - where-to-cut.2
  - enough-replies.1
  - exactly-the-mean.3
disagreed: []
flagged:
  - question: after-a-lucky-start.1
    finding: '"lead" is not defined'
    resolution: The prompt now defines the lead as heads minus tails, and the key is unchanged.
