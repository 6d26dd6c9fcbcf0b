title: Biology
field: science
order: 27
areas:
  - id: chemistry-of-life
    title: The Chemistry of Life
  - id: cells-membranes
    title: Cells and Membranes
    figures: true
  - id: energy-metabolism
    title: Energy and Metabolism
    figures: true
  - id: cell-division-heredity
    title: Cell Division and Heredity
    figures: true
  - id: evolution
    title: Evolution
    figures: true
  - id: diversity-of-life
    title: The Diversity of Life
  - id: plant-animal-function
    title: Plant and Animal Function
    figures: true
  - id: ecology
    title: Ecology
    figures: true
