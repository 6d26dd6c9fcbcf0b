agreed:
  - fill-and-flow.2
  - name-the-hazard.1
  - uneven-stages.1
  - one-memory-port.1
  - split-a-stage.3
  - stalls-for-a-pair.1
  - cycles-with-forwarding.3
  - fill-the-load-slot.1
  - stalls-without-forwarding.2
  - move-past-a-store.3
  - mispredict-cpi.3
  - trace-a-predictor.3
  - inner-loop-accuracy.2
  - accuracy-needed.2
  - deeper-pipeline.1
disagreed: []
flagged: []
