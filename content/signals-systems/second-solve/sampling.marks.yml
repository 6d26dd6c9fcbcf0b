agreed:
  - rates-after-operations.1
  - lines-after-sampling.3
  - rate-of-a-product.1
  - height-with-overlap.3
  - bandpass-rate.2
  - alias-of-a-tone.3
  - rate-for-a-real-filter.2
  - alias-with-phase.1
  - two-rates-one-tone.2
  - butterworth-cutoff.3
  - three-reconstructions.2
  - keep-every-mth.2
  - zeros-between-samples.3
  - image-after-a-hold.2
  - rational-rate-change.3
disagreed: []
flagged: []
