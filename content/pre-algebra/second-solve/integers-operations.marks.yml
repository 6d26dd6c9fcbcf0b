agreed:
  - coldest-first.2
  - gull-and-diver.1
  - bars-and-signs.1
  - least-in-disguise.1
  - meeting-floor.1
  - subtract-a-negative.1
  - signs-of-products.2
  - overdrawn-account.1
  - freezer-earlier.3
  - missing-golf-round.1
  - negative-base.2
  - left-to-right.2
  - stages-of-an-expression.1
  - two-kinds-of-minus.3
  - place-the-parentheses.2
disagreed: []
flagged: []
