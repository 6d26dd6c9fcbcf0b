title: Linear Algebra
field: maths
order: 10
areas:
  - id: linear-systems
    title: Linear Systems
  - id: matrix-algebra
    title: Matrix Algebra
  - id: determinants
    title: Determinants
  - id: vector-spaces
    title: Vector Spaces
  - id: linear-transformations
    title: Linear Transformations
    figures: true
  - id: eigenvalues-eigenvectors
    title: Eigenvalues and Eigenvectors
  - id: orthogonality-least-squares
    title: Orthogonality and Least Squares
  - id: symmetric-matrices-svd
    title: Symmetric Matrices and the SVD
