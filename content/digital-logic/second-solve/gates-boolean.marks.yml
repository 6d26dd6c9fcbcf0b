agreed:
  - identify-by-testing.1
  - probe-three-points.1
  - diagram-to-expression.1
  - count-true-rows.1
  - expose-a-stuck-wire.1
  - four-short-forms.1
  - complement-a-sum.1
  - prove-consensus.1
  - nested-complements.1
  - spare-gate.1
  - write-a-maxterm.1
  - table-to-list.1
  - count-the-minterms.1
  - three-nor-gates.1
  - swap-in-nands.1
disagreed: []
flagged: []
