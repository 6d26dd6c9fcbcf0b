title: Astronomy
field: science
order: 30
areas:
  - id: sky-its-cycles
    title: The Sky and Its Cycles
    figures: true
  - id: orbits-gravity
    title: Orbits and Gravity
    figures: true
  - id: light-telescopes
    title: Light and Telescopes
    figures: true
  - id: planets-planetary-systems
    title: Planets and Planetary Systems
    figures: true
  - id: sun-other-stars
    title: The Sun and Other Stars
    figures: true
  - id: lives-deaths-of-stars
    title: Lives and Deaths of Stars
    figures: true
  - id: milky-way-galaxies
    title: The Milky Way and Galaxies
    figures: true
  - id: cosmology
    title: Cosmology
    figures: true
