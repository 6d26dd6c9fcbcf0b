title: GRE Quantitative
field: maths
order: 17
examPrep: true
exam:
  minutes: 47
  types:
    - choice
    - number
  choicePercent: 85
areas:
  - id: number-properties
    title: Number Properties
    examQuestions: 4
  - id: fractions-ratios-percents
    title: Fractions, Ratios, and Percents
    examQuestions: 3
  - id: equations-inequalities
    title: Equations and Inequalities
    examQuestions: 4
  - id: word-problems-functions
    title: Word Problems, Functions, and Graphs
    examQuestions: 4
  - id: geometry
    title: Geometry
    examQuestions: 4
    figures: true
  - id: statistics
    title: Statistics and Distributions
    examQuestions: 3
  - id: counting-probability
    title: Counting and Probability
    examQuestions: 2
  - id: data-interpretation
    title: Data Interpretation
    examQuestions: 3
    figures: true
