title: Digital Logic
field: engineering
order: 39
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: number-systems
    title: Number Systems and Codes
    examQuestions: 5
  - id: gates-boolean
    title: Gates and Boolean Algebra
    examQuestions: 5
    figures: true
  - id: minimization
    title: Logic Minimization
    examQuestions: 5
    figures: true
  - id: combinational-blocks
    title: Combinational Building Blocks
    examQuestions: 5
    figures: true
  - id: flip-flops
    title: Latches and Flip-Flops
    examQuestions: 5
    figures: true
  - id: counters-state-machines
    title: Counters and State Machines
    examQuestions: 5
    figures: true
  - id: timing
    title: Timing and Signal Levels
    examQuestions: 5
    figures: true
  - id: memory-programmable
    title: Memory and Programmable Logic
    examQuestions: 5
    figures: true
