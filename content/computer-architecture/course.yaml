title: Computer Architecture
field: computing
order: 53
areas:
  - id: performance
    title: Performance and Power
  - id: data-arithmetic
    title: Machine Data and Arithmetic
  - id: instruction-sets
    title: Instruction Sets and Assembly
  - id: datapath
    title: Datapath and Control
    figures: true
  - id: pipelining
    title: Pipelining and Hazards
    figures: true
  - id: caches
    title: Caches
    figures: true
  - id: memory-io
    title: Main Memory and I/O
  - id: parallelism
    title: Parallel Processors
