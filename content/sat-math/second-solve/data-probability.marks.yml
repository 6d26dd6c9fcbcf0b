agreed:
  - median-from-bars.3
  - four-edits-to-data.1
  - compare-two-classes.1
  - compare-two-classes.2
  - compare-two-classes.3
  - removed-outlier.3
  - missing-frequency.1
  - greatest-mean-from-histogram.2
  - actual-minus-predicted.3
  - given-not-one-group.2
  - curved-scatter-model.1
  - fit-with-offset-axis.3
  - missing-cell.1
  - table-from-percents.3
  - scale-up-a-lead.2
  - four-study-designs.1
  - meaning-of-a-margin.1
  - why-margins-differ.1
  - reach-of-a-survey.1
  - plausible-count-of-others.1
disagreed: []
flagged:
  - question: missing-frequency.1
    finding: 'the data give k = 21.25, so 36.25 customers: no whole number of
      customers has a mean of exactly 4.2'
    resolution: The problem was at fault, since its key was 36.25 customers, so the
      rows were replaced with ones that give 45, 28 and 44 customers and the
      second route now requires a whole number.
