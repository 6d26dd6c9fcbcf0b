agreed:
  - compression-in-bits.2
  - nucleus.1
  - cooled-probability.2
  - reconstruction-error.3
  - temperature-for-one-token.2
  - sample-a-latent.2
  - discriminator-loss.3
  - log-variance-gradient.1
  - non-saturating-gain.3
  - collapsed-generator.1
  - denoising-order.1
  - noised-pixel.2
  - guidance-scales.1
  - steps-until-noise-wins.3
  - guided-clean-estimate.3
disagreed: []
flagged: []
