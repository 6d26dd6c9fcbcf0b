title: Algorithms
field: computing
order: 52
areas:
  - id: analysis
    title: Analysis and Correctness
  - id: divide-conquer
    title: Divide and Conquer
    figures: true
  - id: sorting
    title: Sorting and Selection
  - id: graph-search
    title: Graph Search
    figures: true
  - id: greedy
    title: Greedy Methods, Spanning Trees
    figures: true
  - id: dynamic-programming
    title: Dynamic Programming
  - id: paths-flows
    title: Shortest Paths and Network Flow
    figures: true
  - id: intractability
    title: NP-Completeness and Hard Cases
