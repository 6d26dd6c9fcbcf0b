agreed:
  - monic-vertex-form.3
  - least-value.3
  - higher-crossing.3
  - line-through-a-circle.2
  - just-touching.1
  - powers-of-i.1
  - complex-product.1
  - divide-by-imaginary.3
  - solve-a-complex-equation.1
  - make-it-real.2
  - four-discriminants.1
  - square-equals-negative.3
  - imaginary-part-by-formula.2
  - least-constant.1
  - equation-from-one-root.1
disagreed: []
flagged: []
