agreed:
  - paid-more-than-the-boss.1
  - pairs-of-teammates.3
  - sizes-of-four-joins.1
  - filter-in-on.3
  - never-borrowed-this-year.1
  - where-then-having.1
  - four-ways-to-ask.1
  - above-own-average.1
  - sum-after-fan-out.2
  - double-not-exists.1
  - ranks-after-ties.1
  - view-and-copy.1
  - average-of-totals.3
  - running-total-with-ties.3
  - recursive-doubling.1
disagreed: []
flagged: []
