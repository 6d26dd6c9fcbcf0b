title: AP Computer Science A
field: computing
order: 60
examPrep: true
exam:
  minutes: 90
  types:
    - choice
areas:
  - id: variables-expressions
    title: Variables and Expressions
    examQuestions: 4
  - id: objects-methods-strings
    title: Objects, Methods, and Strings
    examQuestions: 4
  - id: selection
    title: Boolean Logic and Selection
    examQuestions: 6
  - id: iteration
    title: Iteration
    examQuestions: 7
  - id: class-creation
    title: Class Creation
    examQuestions: 6
  - id: arrays-files
    title: Arrays and Data Files
    examQuestions: 5
  - id: arraylists-2d-arrays
    title: ArrayLists and 2D Arrays
    examQuestions: 6
  - id: searching-sorting-recursion
    title: Searching, Sorting, and Recursion
    examQuestions: 4
