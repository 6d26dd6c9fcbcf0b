title: Data Structures
field: computing
order: 51
areas:
  - id: arrays
    title: Arrays and Operation Costs
  - id: linked-lists
    title: Linked Lists
    figures: true
  - id: stacks-queues
    title: Stacks, Queues and Deques
  - id: hash-tables
    title: Hash Tables
  - id: binary-trees
    title: Binary Trees and Search Trees
    figures: true
  - id: balanced-trees
    title: Balanced Search Trees
    figures: true
  - id: heaps
    title: Heaps and Priority Queues
    figures: true
  - id: graphs-tries-sets
    title: Graphs, Tries and Disjoint Sets
    figures: true
