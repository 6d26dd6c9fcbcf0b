agreed:
  - measures-after-a-dilation.1
  - side-of-a-turned-copy.3
  - longest-side-from-perimeter.2
  - dilation-off-the-origin.3
  - strip-similar-to-the-whole.2
  - flagpole-shadow.2
  - evidence-for-similarity.1
  - mirror-on-the-ground.3
  - flipped-inner-triangle.1
  - shadow-from-a-streetlight.3
  - piece-beyond-a-parallel.2
  - share-a-side-by-a-bisector.3
  - prove-a-midsegment-parallel.1
  - apex-from-two-parallels.3
  - bisector-then-parallel.1
disagreed: []
flagged: []
