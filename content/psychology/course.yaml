title: Psychology
field: other
order: 64
areas:
  - id: research-methods
    title: Perspectives and Research
    figures: true
  - id: brain-behavior
    title: Brain and Behavior
    figures: true
  - id: perception-consciousness
    title: Perception and Consciousness
    figures: true
  - id: learning
    title: Learning and Conditioning
  - id: memory-thinking
    title: Memory, Thinking, Intelligence
  - id: development
    title: Life-Span Development
  - id: motivation-social
    title: Motivation, Self and Society
  - id: health-disorders
    title: Stress, Disorders and Therapy
