agreed:
  - nucleus-with-larger-radius.2
  - binding-per-nucleon.3
  - barrier-at-contact.1
  - remove-one-neutron.3
  - radius-from-mirror-nuclei.1
  - four-ways-to-decay.2
  - activity-of-a-speck.2
  - betas-in-a-series.2
  - nuclei-from-two-readings.1
  - when-activities-cross.1
  - q-from-masses.3
  - uranium-per-day.1
  - alpha-share-of-energy.3
  - positron-endpoint.3
  - tritium-per-year.2
disagreed: []
flagged: []
