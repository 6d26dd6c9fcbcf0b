agreed:
  - four-from-a-table.1
  - given-at-least-one.1
  - one-of-each-color.3
  - first-good-battery.1
  - both-given-one.1
  - independent-of-first-die.1
  - make-independent.1
  - one-part-with-backup.3
  - rank-the-designs.1
  - two-of-three.3
  - three-suppliers.3
  - transfer-a-ball.2
  - positive-screen.3
  - reverse-the-tree.2
  - run-of-heads.3
disagreed: []
flagged: []
