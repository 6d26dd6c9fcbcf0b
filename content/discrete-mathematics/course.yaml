title: Discrete Mathematics
field: maths
order: 14
areas:
  - id: logic
    title: Logic
  - id: proofs-induction
    title: Proofs and Induction
  - id: sets-functions
    title: Sets and Functions
  - id: number-theory
    title: Number Theory
  - id: combinatorics
    title: Combinatorics
  - id: recurrences-growth
    title: Recurrences and Growth
  - id: relations-orders
    title: Relations and Orders
    figures: true
  - id: graphs-trees
    title: Graphs and Trees
    figures: true
