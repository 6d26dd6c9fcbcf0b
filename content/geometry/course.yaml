title: Geometry
field: maths
order: 3
areas:
  - id: segments-angles-lines
    title: Segments, Angles and Lines
    figures: true
  - id: reasoning-transformations
    title: Reasoning and Transformations
    figures: true
  - id: triangles-congruence
    title: Triangles and Congruence
    figures: true
  - id: polygons-quadrilaterals
    title: Polygons and Quadrilaterals
    figures: true
  - id: similarity
    title: Similarity
    figures: true
  - id: right-triangles
    title: Right Triangles
    figures: true
  - id: circles
    title: Circles
    figures: true
  - id: area-volume
    title: Area and Volume
    figures: true
