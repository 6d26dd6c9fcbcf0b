title: Pre-Algebra
field: maths
order: 1
areas:
  - id: integers-operations
    title: Integers and Operations
  - id: factors-fractions
    title: Factors and Fractions
  - id: decimals-square-roots
    title: Decimals and Square Roots
  - id: expressions-equations
    title: Expressions and Equations
  - id: ratios-proportions
    title: Ratios and Proportions
  - id: percents
    title: Percents
  - id: measurement-shapes
    title: Measurement and Shapes
    figures: true
  - id: graphs-data-chance
    title: Graphs, Data and Chance
    figures: true
