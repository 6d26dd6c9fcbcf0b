agreed:
  - stack-four-waters.1
  - salt-to-offset-warmth.2
  - journey-of-deep-water.1
  - oldest-deep-water.1
  - share-of-antarctic-water.2
  - sense-of-a-gyre.1
  - sense-of-a-gyre.2
  - sense-of-a-gyre.3
  - four-sides-of-a-gyre.1
  - wind-along-a-coast.1
  - wind-along-a-coast.2
  - wind-along-a-coast.3
  - cool-stripe-on-the-equator.1
  - speed-of-upwelling.3
  - tide-from-the-moon.1
  - tide-from-the-moon.2
  - days-to-the-next-neap.2
  - suns-share-of-the-tide.1
  - el-nino-chain.1
  - tilt-of-the-thermocline.1
  - tilt-of-the-thermocline.2
disagreed: []
flagged:
  - question: tilt-of-the-thermocline.2
    finding: the "Now" line runs straight through the label "Normal"
    resolution: The flag was right, and the label now sits on the side of the dashed line that is clear in each row.
