agreed:
  - the-other-eigenvector.3
  - choose-q.2
  - repeated-eigenvalue-plan.1
  - rebuild-from-spectrum.1
  - matrix-square-root.1
  - matrix-of-a-form.3
  - entry-from-a-product.1
  - classify-four-forms.1
  - least-definite-coefficient.3
  - largest-on-a-circle.2
  - singular-values-by-sight.1
  - greatest-stretch.1
  - entry-of-first-layer.1
  - share-captured.2
  - approximate-with-negative.1
disagreed: []
flagged: []
