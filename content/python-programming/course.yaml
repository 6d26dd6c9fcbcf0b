title: Python Programming
field: computing
order: 50
free: true
areas:
  - id: values-expressions
    title: Variables and Expressions
  - id: conditionals
    title: Conditions and Branching
  - id: loops
    title: Loops
  - id: functions
    title: Functions
  - id: strings-lists
    title: Strings and Lists
  - id: collections
    title: Tuples, Dictionaries and Sets
  - id: errors-files
    title: Errors, Files and Modules
  - id: classes
    title: Classes and Iterators
