agreed:
  - finished-factorization.1
  - identical-bouquets.2
  - buses-together.3
  - factor-from-primes.3
  - fewest-square-tiles.3
  - simplest-names.1
  - share-of-games-won.1
  - unlike-sum.1
  - plank-left.3
  - garden-remainder.1
  - share-of-a-share.1
  - ribbon-pieces.1
  - scale-a-recipe.1
  - grow-or-shrink.2
  - paint-still-needed.3
disagreed: []
flagged: []
