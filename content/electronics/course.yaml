title: Electronics
field: engineering
order: 38
exam:
  minutes: 120
  types:
    - choice
    - number
areas:
  - id: semiconductors
    title: Semiconductors and Junctions
    examQuestions: 5
    figures: true
  - id: diode-circuits
    title: Diode Circuits
    examQuestions: 5
    figures: true
  - id: bjts
    title: Bipolar Transistors and Biasing
    examQuestions: 5
    figures: true
  - id: mosfets
    title: MOSFETs and Biasing
    examQuestions: 5
    figures: true
  - id: single-stage
    title: Single-Stage Amplifiers
    examQuestions: 5
    figures: true
  - id: differential-multistage
    title: Differential and IC Amplifiers
    examQuestions: 5
    figures: true
  - id: frequency-feedback
    title: Frequency Response and Feedback
    examQuestions: 5
    figures: true
  - id: oscillators-power
    title: Oscillators and Power Circuits
    examQuestions: 5
    figures: true
