agreed:
  - relay-lineup.1
  - two-dice-events.1
  - highest-roll.3
  - random-palindrome.1
  - friends-side-by-side.3
  - playlist-events.1
  - last-faulty-found.1
  - hearts-in-a-hand.2
  - count-two-pair.1
  - every-suit-present.2
  - assign-to-projects.2
  - unnamed-teams.2
  - one-expert-each.1
  - different-floors.3
  - first-likely-collision.2
disagreed: []
flagged: []
