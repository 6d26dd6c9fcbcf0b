agreed:
  - message-order.1
  - label-the-spike.1
  - inputs-to-fire.2
  - drug-mechanisms.1
  - blocking-a-brake.1
  - blocking-a-brake.2
  - autonomic-pattern.1
  - autonomic-pattern.2
  - cortisol-feedback.1
  - symptom-to-region.1
  - locate-the-stroke.1
  - locate-the-stroke.2
  - locate-the-stroke.3
  - two-opposite-patients.1
  - two-words-flashed.1
  - two-words-flashed.2
  - two-words-flashed.3
  - one-eye-covered.1
  - shared-environment.3
  - meaning-of-heritability.1
  - patterns-of-twins.1
disagreed: []
flagged:
  - question: label-the-spike.1
    finding: point Q sits on the time axis's label 2, so it reads as "Q 2"
    resolution: The unneeded time numbers were removed and Q was moved clear of the axis.
