agreed:
  - deuterium-exchange.1
  - alkylate-an-enolate.1
  - alkylate-an-enolate.2
  - aldol-of-one-aldehyde.1
  - order-claisen.1
  - ring-closing-aldol.1
  - four-nitrogen-rings.1
  - amination-partners.2
  - rank-anilines.1
  - amine-out-of-reach.1
  - where-dmap-protonates.1
  - which-methyl-sugar.1
  - main-form-at-ph.1
  - main-form-at-ph.2
  - main-form-at-ph.3
  - main-form-at-ph.4
  - disaccharide-linkage.1
  - dipeptide-isoelectric-point.3
  - average-charge-of-histidine.3
disagreed: []
flagged:
  - question: which-methyl-sugar.1
    finding: J is a 2-O-methyl sugar, which cannot form the enediol that alkaline
      oxidants attack and reduces them only weakly in practice
    resolution: The methyl in J was moved from the C2 oxygen to the C3 oxygen, so J is
      plainly a reducing sugar, and the key is unchanged.
