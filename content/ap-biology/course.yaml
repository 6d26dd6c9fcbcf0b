title: AP Biology
field: science
order: 36
examPrep: true
exam:
  minutes: 90
  types:
    - choice
areas:
  - id: chemistry-of-life
    title: Chemistry of Life
    examQuestions: 6
    figures: true
  - id: cells
    title: Cell Structure and Function
    examQuestions: 7
    figures: true
  - id: cellular-energetics
    title: Cellular Energetics
    examQuestions: 8
    figures: true
  - id: communication-cell-cycle
    title: Cell Communication and Cell Cycle
    examQuestions: 7
    figures: true
  - id: heredity
    title: Heredity
    examQuestions: 6
    figures: true
  - id: gene-expression
    title: Gene Expression and Regulation
    examQuestions: 8
    figures: true
  - id: natural-selection
    title: Natural Selection
    examQuestions: 10
    figures: true
  - id: ecology
    title: Ecology
    examQuestions: 8
    figures: true
