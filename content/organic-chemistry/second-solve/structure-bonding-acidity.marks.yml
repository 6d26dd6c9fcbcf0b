agreed:
  - groups-in-four-isomers.1
  - count-hidden-hydrogens.2
  - groups-in-aspartame.1
  - rings-from-formula.2
  - groups-that-fit-formula.1
  - charges-in-azide.1
  - count-trigonal-carbons.3
  - true-resonance-partner.1
  - rank-amide-contributors.1
  - three-kinds-of-nitrogen.1
  - log-k-of-transfer.2
  - rank-chloro-acids.1
  - rank-five-acid-types.1
  - selective-extraction.1
  - most-acidic-carbon.1
disagreed: []
flagged: []
