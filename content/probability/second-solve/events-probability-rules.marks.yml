agreed:
  - two-pumps.1
  - network-failure.1
  - possible-assignment.1
  - weighted-spinner.3
  - least-overlap.2
  - some-sensor-fires.3
  - tries-for-confidence.1
  - neither-event.3
  - overlap-from-exactly-one.2
  - ticket-multiples.1
  - fill-the-regions.1
  - all-three-from-counts.2
  - far-from-corners.2
  - two-waits.3
  - will-they-meet.3
disagreed: []
flagged: []
