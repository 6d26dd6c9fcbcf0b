title: Human Physiology
field: science
order: 29
areas:
  - id: homeostasis-cell-function
    title: Homeostasis and Cell Function
  - id: nerves-senses
    title: Nerves and Senses
    figures: true
  - id: muscle-movement
    title: Muscle and Movement
    figures: true
  - id: heart-circulation
    title: Heart and Circulation
    figures: true
  - id: blood-immunity
    title: Blood and Immunity
  - id: breathing-gas-exchange
    title: Breathing and Gas Exchange
    figures: true
  - id: kidneys-digestion
    title: Kidneys and Digestion
    figures: true
  - id: hormones-reproduction
    title: Hormones and Reproduction
    figures: true
