agreed:
  - scattered-nodes.1
  - two-links-at-a-time.1
  - move-to-the-front.1
  - insertion-in-two-lines.1
  - deleting-neighbors.2
  - unlink-between-sentinels.1
  - reversal-paused.1
  - backward-after-insertion.1
  - reverse-from-the-middle.2
  - splice-a-run.1
  - which-middle.3
  - workload-for-a-list.1
  - meeting-in-a-cycle.3
  - reads-that-repay-a-shift.3
  - cycle-length-from-a-meeting.1
disagreed: []
flagged: []
