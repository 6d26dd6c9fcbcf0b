title: Earth and Climate Science
field: science
order: 31
areas:
  - id: minerals-rocks
    title: Minerals and Rocks
    figures: true
  - id: plates-quakes-volcanoes
    title: Plates, Quakes and Volcanoes
    figures: true
  - id: water-changing-landscapes
    title: Water and Changing Landscapes
    figures: true
  - id: geologic-time
    title: Geologic Time
    figures: true
  - id: atmosphere-weather
    title: Atmosphere and Weather
    figures: true
  - id: oceans-circulation
    title: Oceans and Circulation
    figures: true
  - id: energy-balance-climate
    title: Energy Balance and Climate
    figures: true
  - id: carbon-climate-change
    title: Carbon and Climate Change
    figures: true
