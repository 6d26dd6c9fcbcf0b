agreed:
  - input-coupling-cutoff.1
  - miller-four-gains.1
  - common-source-high-cutoff.1
  - capacitor-for-bass.3
  - bypass-capacitor-size.3
  - bandwidth-with-feedback.2
  - topology-for-the-job.1
  - current-driver-resistances.1
  - gain-for-tolerance.1
  - loaded-feedback-gain.1
  - summer-bandwidth.1
  - lowest-stable-gain.2
  - which-speed-limit.3
  - added-dominant-pole.1
  - miller-capacitor-for-margin.2
disagreed: []
flagged: []
