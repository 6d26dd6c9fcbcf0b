skills:
  - Add, subtract and scale matrices
  - Solve for entries that make matrices equal
  - Work out whether a product exists, and its size
  - Multiply matrices row by column
  - Evaluate and use two-by-two determinants
  - Solve a system with an inverse matrix
lessons:
  - id: entry-by-entry
    title: Entry by Entry
    cards:
      - title: A table of numbers
        text: |
          A **matrix** is a grid of numbers, and its size is given as rows by columns.

          Matrices of the same size are added or subtracted position by position. Multiplying by a number, called a **scalar**, multiplies every entry.
          $$10\begin{bmatrix} 1 & 2 \\ 0 & 7 \end{bmatrix} = \begin{bmatrix} 10 & 20 \\ 0 & 70 \end{bmatrix}$$
          The result keeps the same size.
      - title: Equal in every position
        text: |
          Two matrices are **equal** only if they have the same size and agree in every position. So one matrix equation is a bundle of ordinary equations, all of which must hold together.
          $$\begin{bmatrix} p & 2q \end{bmatrix} = \begin{bmatrix} 9 & 8 \end{bmatrix}$$
          This one says that $p = 9$ and $q = 4$.
    problems:
      - id: scaled-difference
        title: A scaled matrix minus another
        skill: 1
        variants:
          - {A: [[3, -1], [0, 4]], B: [[2, 5], [-3, 1]]}
          - {A: [[1, 4], [-2, 3]], B: [[6, -1], [2, 5]]}
          - {A: [[5, 0], [2, -3]], B: [[-4, 3], [1, 2]]}
        prompt: |
          Find $2A - B$.
          $$A = @{mat(A)}$$
          $$B = @{mat(B)}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: 2 * A - B}
          wrong:
            - value: 2 * (A - B)
              why: That doubles $B$ as well.
            - value: 2 * A - abs(B)
              why: Subtracting the negative entry of $B$ should raise that position.
            - value: B - 2 * A
              why: That subtracts in the wrong order, which flips every sign.
        verify: answer + B == A + A
        steps:
          - title: Do the scalar multiplication first
            text: |
              It reaches all four entries of $A$.
              $$2A = @{mat(2 * A)}$$
          - title: Turn the subtraction into an addition
            text: |
              Changing the signs now avoids a slip later.
              $$-B = @{mat(0 - B)}$$
          - title: Add matching positions
            text: |
              The top left, for instance, is $@{2 * A[1, 1]} + @{par(-B[1, 1])} = @{2 * A[1, 1] - B[1, 1]}$.
              $$2A - B = @{mat(2 * A - B)}$$
        takeaway: Scale a matrix before adding or subtracting, as with ordinary numbers.
      - id: four-unknown-entries
        title: Four unknowns in equal matrices
        skill: 2
        prompt: |
          Match each unknown to its value.
          $$\begin{bmatrix} a + 2 & 3b \\ -c & d/2 \end{bmatrix} = \begin{bmatrix} 9 & 12 \\ 5 & 3 \end{bmatrix}$$
        match:
          - left: $a$
            right: '7'
            why: The top left entries give $a + 2 = 9$.
          - left: $b$
            right: '4'
            why: The top right entries give $3b = 12$.
          - left: $c$
            right: '−5'
            why: Its opposite sits in the bottom left and equals 5.
          - left: $d$
            right: '6'
            why: Half of it sits in the bottom right and equals 3.
        steps:
          - title: Pair up entries in the same position
            text: |
              Each of the four positions gives its own equation, with one unknown.
          - title: Solve the top row
            text: |
              From $a + 2 = 9$ and $3b = 12$, we get $a = 7$ and $b = 4$.
          - title: Solve the bottom row
            text: |
              From $-c = 5$ and $d/2 = 3$, we get $c = -5$ and $d = 6$.
        takeaway: Equal matrices give one equation for each position.
      - id: linked-entries
        title: Entries that share unknowns
        skill: 2
        kind: chain
        variants:
          - {s: 10, t: 11}
          - {s: 3, t: 15}
          - {s: 9, t: -3}
        let:
          X: (s + t) / 3
        prompt: |
          Find $y$.
          $$\begin{bmatrix} x & 1 \\ 0 & 2x \end{bmatrix} + \begin{bmatrix} y & 3 \\ 5 & -y \end{bmatrix} = \begin{bmatrix} @{s} & 4 \\ 5 & @{t} \end{bmatrix}$$
        number:
          answer: s - X
          slips:
            - value: X
              why: That is $x$, which is only the first half of the solution.
        verify: 2 * (s - answer) - answer == t
        steps:
          - title: Pick out the positions that hold unknowns
            text: |
              The top left gives $x + y = @{s}$, and the bottom right gives $2x - y = @{t}$.
          - title: Solve them as a system
            text: |
              Adding the equations cancels $y$. Then $3x = @{s + t}$, so $x = @{X}$.
          - title: Go back for the other unknown
            text: |
              From the first equation, $y = @{s} - @{X} = @{s - X}$.
        takeaway: When several entries share unknowns, their equations form a system.
      - id: both-entries-must-agree
        title: One unknown in two entries
        skill: 2
        kind: chain
        variants:
          - {r: 3, k: 2}
          - {r: 5, k: 3}
          - {r: 4, k: 6}
        prompt: |
          For what value of $x$ are these matrices equal?
          $$\begin{bmatrix} x^2 \\ x^2 + @{k}x \end{bmatrix} \ \text{ and } \ \begin{bmatrix} @{r^2} \\ @{r^2 - k * r} \end{bmatrix}$$
        number:
          answer: -r
          slips:
            - value: r
              why: That matches the top entries, but makes the lower one @{r^2 + k * r}.
        verify: answer^2 == r^2 and answer^2 + k * answer == r^2 - k * r
        steps:
          - title: Find the values that the top entries allow
            text: |
              They need $x^2 = @{r^2}$, so $x$ is @{r} or @{-r}.
          - title: Try each in the lower entry
            text: |
              The same value has to work in both positions.
              $$\begin{aligned} @{r^2} + @{k}(@{r}) &= @{r^2 + k * r} \\ @{r^2} + @{k}(-@{r}) &= @{r^2 - k * r} \end{aligned}$$
          - title: Keep the one that fits everywhere
            text: |
              Only $x = -@{r}$ gives the required @{r^2 - k * r}.
        takeaway: A value must satisfy every entry's equation to make two matrices equal.
      - id: stock-after-sales
        title: Stock after several days
        skill: 1
        kind: chain
        variants:
          - {S: [[80, 60], [45, 90]], D: [[7, 4], [5, 9]], n: 6}
          - {S: [[70, 95], [64, 50]], D: [[6, 8], [3, 5]], n: 8}
          - {S: [[55, 40], [100, 75]], D: [[4, 2], [9, 6]], n: 5}
        let:
          R: S - n * D
        prompt: |
          The rows are the North and South stores, and the columns are hats and scarves, in that order. $S$ is the starting stock, and $D$ is the number sold each day.
          $$S = @{mat(S)} \quad D = @{mat(D)}$$
          How many **hats** do the two stores have in total after @{n} days?
        number:
          answer: R[1, 1] + R[2, 1]
          slips:
            - value: R[1, 1] + R[1, 2]
              why: That adds the first row, which is everything in the North store.
        verify: answer == iterate(f(x) = x - D[1, 1] - D[2, 1], S[1, 1] + S[2, 1], n)
        steps:
          - title: Find the sales for the whole period
            text: |
              Scale the daily matrix by the number of days.
              $$@{n}D = @{mat(n * D)}$$
          - title: Take them from the stock
            text: |
              Each entry keeps its store and its product.
              $$S - @{n}D = @{mat(R)}$$
          - title: Read the entries for the product asked about
            text: |
              Hats are the first column: $@{R[1, 1]} + @{R[2, 1]} = @{R[1, 1] + R[2, 1]}$.
        takeaway: Keep track of what the rows and columns stand for as you calculate.
  - id: row-by-column
    title: Row by Column
    cards:
      - title: One row meets one column
        text: |
          To find an entry of the product $AB$, take that row of $A$ and that column of $B$. Multiply them term by term, and add.
          $$\begin{bmatrix} 1 & 2 \end{bmatrix}\begin{bmatrix} 30 \\ 4 \end{bmatrix} = \begin{bmatrix} 38 \end{bmatrix}$$
          The order matters. In general, $BA$ is different from $AB$, and it may not even exist.
      - title: Check the sizes first
        text: |
          A row of the first matrix must be as long as a column of the second. So an $m \times n$ matrix can multiply an $n \times p$ one, because the **inner** numbers match.

          The **outer** numbers give the size of the product, which is $m \times p$.
    problems:
      - id: sizes-of-products
        title: Sizes of four products
        skill: 3
        variants:
          - {m: 2, n: 3, p: 4}
          - {m: 5, n: 2, p: 3}
        prompt: |
          $A$ is $@{m} \times @{n}$, $B$ is $@{n} \times @{p}$ and $C$ is $@{p} \times @{m}$. Match each product to its size.
        match:
          - left: $AB$
            right: $@{m} \times @{p}$
            why: It has the rows of $A$ and the columns of $B$.
          - left: $BC$
            right: $@{n} \times @{m}$
            why: The inner numbers are both @{p}.
          - left: $CA$
            right: $@{p} \times @{n}$
            why: The @{m} columns of $C$ match the rows of $A$.
          - left: $BA$
            right: Undefined
            why: Rows of length @{p} cannot pair with columns of length @{m}.
        steps:
          - title: Write the two sizes side by side
            text: |
              Keep them in the order of the product. For $AB$, they are $@{m} \times @{n}$ and $@{n} \times @{p}$.
          - title: Compare the inner numbers
            text: |
              They match for $AB$, $BC$ and $CA$. For $BA$ they are @{p} and @{m}, so it does not exist.
          - title: Keep the outer numbers
            text: |
              That gives $@{m} \times @{p}$ for $AB$, $@{n} \times @{m}$ for $BC$ and $@{p} \times @{n}$ for $CA$.
        takeaway: The inner sizes must match, and the outer sizes are the product's.
      - id: one-entry
        title: One entry of a product
        skill: 4
        variants:
          - {A: [[2, 1, 3], [4, -1, 5]], B: [[3, 2], [6, 0], [1, -4]]}
          - {A: [[1, 0, 4], [3, 2, -2]], B: [[5, 1], [-1, 3], [2, 6]]}
          - {A: [[6, 2, 1], [-3, 5, 2]], B: [[2, 4], [3, 1], [7, 0]]}
        prompt: |
          What is the entry in row 2, column 1 of this product?
          $$@{mat(A)}@{mat(B)}$$
        number:
          answer: sumOf(f(k) = A[2, k] * B[k, 1], 1, 3)
          slips:
            - value: (A * B)[1, 2]
              why: That is row 1, column 2.
            - value: A[2, 1] * B[2, 1]
              why: That multiplies the two entries in that position, but a whole row and column are needed.
        verify: answer == (transpose(B) * transpose(A))[1, 2]
        steps:
          - title: Take the row from the left matrix
            text: |
              Its second row is @{[A[2, 1], A[2, 2], A[2, 3]]}.
          - title: Take the column from the right matrix
            text: |
              Its first column is @{[B[1, 1], B[2, 1], B[3, 1]]}.
          - title: Multiply in pairs and add
            text: |
              Move along the row and down the column together.
              $$@{A[2, 1]}(@{B[1, 1]}) + @{par(A[2, 2])}(@{B[2, 1]}) + @{par(A[2, 3])}(@{B[3, 1]}) = @{(A * B)[2, 1]}$$
        takeaway: An entry of a product takes its row from the left factor and its column from the right.
      - id: full-product
        title: A two-by-two product
        skill: 4
        variants:
          - {A: [[1, 2], [3, 0]], B: [[4, -1], [2, 5]]}
          - {A: [[2, -1], [0, 3]], B: [[1, 4], [5, 2]]}
          - {A: [[3, 1], [2, 4]], B: [[0, 2], [-3, 1]]}
        let:
          C: A * B
        prompt: |
          Find the product.
          $$@{mat(A)}@{mat(B)}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: C}
          wrong:
            - value: A .* B
              why: That multiplies matching entries, the way that matrices are added.
            - value: B * A
              why: That is the product in the opposite order.
            - value: A * transpose(B)
              why: That pairs rows with rows, in place of rows with columns.
        verify: answer * [7, 11] == A * (B * [7, 11])
        steps:
          - title: Run the top row down each column
            text: |
              That fills the top row of the product.
              $$\begin{aligned} @{A[1, 1]}(@{B[1, 1]}) + @{par(A[1, 2])}(@{B[2, 1]}) &= @{C[1, 1]} \\ @{A[1, 1]}(@{B[1, 2]}) + @{par(A[1, 2])}(@{B[2, 2]}) &= @{C[1, 2]} \end{aligned}$$
          - title: Repeat with the bottom row
            text: |
              Use the same two columns.
              $$\begin{aligned} @{A[2, 1]}(@{B[1, 1]}) + @{A[2, 2]}(@{B[2, 1]}) &= @{C[2, 1]} \\ @{A[2, 1]}(@{B[1, 2]}) + @{A[2, 2]}(@{B[2, 2]}) &= @{C[2, 2]} \end{aligned}$$
          - title: Put each result in its place
            text: |
              It goes where its row and column cross.
              $$@{mat(C)}$$
        takeaway: Every row of the left matrix meets every column of the right one.
      - id: size-of-the-middle
        title: The size of a middle factor
        skill: 3
        variants:
          - {a: 2, b: 5, c: 3, d: 4}
          - {a: 4, b: 3, c: 6, d: 2}
        prompt: |
          $A$ is $@{a} \times @{b}$ and $C$ is $@{c} \times @{d}$. If the product $ABC$ exists, what size is $B$?
        choice:
          right: $@{b} \times @{c}$
          wrong:
            - text: $@{a} \times @{d}$
              why: That is the size of the whole product.
            - text: $@{c} \times @{b}$
              why: That gives the columns first. Rows come first in a size.
            - text: $@{b} \times @{d}$
              why: That is the size of $BC$. The columns of $B$ must match the rows of $C$.
        steps:
          - title: Fit the unknown matrix to its left neighbor
            text: |
              $A$ has @{b} columns, so $B$ needs @{b} rows.
          - title: Fit it to its right neighbor
            text: |
              $C$ has @{c} rows, so $B$ needs @{c} columns.
          - title: Check the whole chain
            text: |
              With $B$ of size $@{b} \times @{c}$, the product $AB$ is $@{a} \times @{c}$, and that can multiply $C$.
        takeaway: In a chain of products, each pair of neighbors must match in size.
      - id: cost-of-an-order
        title: Costing an order with matrices
        skill: 4
        kind: chain
        variants:
          - {n: [10, 4], M: [[3, 2], [5, 1]], p: [2, 6]}
          - {n: [6, 8], M: [[4, 1], [2, 3]], p: [3, 5]}
          - {n: [5, 12], M: [[2, 4], [3, 1]], p: [4, 7]}
        let:
          c: M * p
        prompt: |
          The rows of this matrix are red and blue gift boxes. The columns give the soaps and candles in each.
          $$@{mat(M)}$$
          A soap costs \$@{p[1]}, and a candle costs \$@{p[2]}. What do the contents of @{n[1]} red and @{n[2]} blue boxes cost?
        number:
          answer: n * c
          unit: $
          slips:
            - value: n * (transpose(M) * p)
              why: That runs the prices down the columns. Each box's contents are in a row.
        verify: answer == (n * M) * p
        steps:
          - title: Line the prices up with the matrix
            text: |
              Each row lists soaps and then candles. So put the prices in a column, in that order, on the right.
          - title: Multiply to price each kind of box
            text: |
              Each row meets the price column.
              $$@{mat(M)}@{mat(p)} = @{mat(c)}$$
          - title: Multiply by the row of quantities
            text: |
              That totals the order in dollars.
              $$@{n[1]}(@{c[1]}) + @{n[2]}(@{c[2]}) = @{n * c}$$
        takeaway: A product makes sense when the left factor's columns and the right factor's rows describe the same things.
  - id: inverses
    title: Determinants and Inverses
    cards:
      - title: The determinant
        text: |
          The **determinant** of a two-by-two matrix is the product down the main diagonal minus the product along the other one.
          $$\begin{vmatrix} a & b \\ c & d \end{vmatrix} = ad - bc$$
          It is zero exactly when one row is a multiple of the other. Such a matrix cannot be undone, so it has no inverse.
      - title: Undoing a matrix
        text: |
          For the **inverse**, swap the main diagonal, change the signs of the other two entries, and divide by the determinant.
          $$A^{-1} = \frac{1}{ad - bc}\begin{bmatrix} d & -b \\ -c & a \end{bmatrix}$$
          A system can be written as $AX = B$, where $A$ holds the coefficients. Multiplying on the **left** by the inverse gives $X = A^{-1}B$.
    problems:
      - id: signed-determinant
        title: A determinant with a negative entry
        skill: 5
        variants:
          - {a: 4, b: -3, c: 2, d: 5}
          - {a: -2, b: 6, c: -4, d: 3}
          - {a: 7, b: 2, c: -5, d: -4}
        prompt: |
          Evaluate the determinant.
          $$@{mat([[a, b], [c, d]], "vmatrix")}$$
        number:
          answer: a * d - b * c
          slips:
            - value: a * d + b * c
              why: The second product is negative, so subtracting it raises the result.
            - value: b * c - a * d
              why: That starts from the wrong diagonal.
        verify: near(answer, a * (d - c / a * b))
        steps:
          - title: Multiply down the main diagonal
            text: |
              From top left to bottom right, $(@{a})(@{d}) = @{a * d}$.
          - title: Multiply along the other diagonal
            text: |
              Keep the sign: $(@{b})(@{c}) = @{b * c}$.
          - title: Subtract the second product from the first
            text: |
              Two minus signs meet here.
              $$@{a * d} - (@{b * c}) = @{a * d - b * c}$$
        takeaway: Work out both diagonal products with their signs before subtracting.
      - id: no-inverse
        title: A matrix with no inverse
        skill: 5
        kind: chain
        variants:
          - {b: 3, c: 4, d: 1}
          - {b: 5, c: 7, d: 2}
          - {b: 2, c: 8, d: 6}
        let:
          s: (sqrt(d^2 + 4 * b * c) - d) / 2
        prompt: |
          For what positive $k$ does this matrix have no inverse?
          $$\begin{bmatrix} k & @{b} \\ @{c} & k + @{d} \end{bmatrix}$$
        number:
          answer: s
          slips:
            - value: s + d
              why: That is the bottom right entry, $k + @{d}$.
        verify: answer > 0 and near(answer / b, c / (answer + d))
        steps:
          - title: State when an inverse fails to exist
            text: |
              Its formula divides by the determinant, so that must be zero.
              $$k(k + @{d}) - @{b * c} = 0$$
          - title: Solve the quadratic
            text: |
              It factors as $(k - @{s})(k + @{s + d}) = 0$, and the positive root is @{s}.
          - title: Check the diagonals
            text: |
              Their products are now equal: $@{s} \times @{s + d} = @{b} \times @{c}$.
        takeaway: Set the determinant to zero to find where a matrix cannot be inverted.
      - id: pick-the-inverse
        title: The inverse for a system
        skill: 6
        variants:
          - {a: 3, b: 2, c: 7, d: 5}
          - {a: 4, b: 3, c: 9, d: 7}
          - {a: 2, b: 5, c: 3, d: 8}
        prompt: |
          Which matrix multiplies the column of $p$ and $q$ to give the column of $x$ and $y$?
          $$\begin{aligned} @{a}x + @{b}y &= p \\ @{c}x + @{d}y &= q \end{aligned}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: '[[d, -b], [-c, a]]'}
          wrong:
            - value: '[[a, -b], [-c, d]]'
              why: That changes the signs but does not swap the main diagonal.
            - value: '[[d, -c], [-b, a]]'
              why: That swaps both diagonals. The entries that change sign stay where they are.
            - value: '[[a, b], [c, d]]'
              why: That matrix goes the other way, from the unknowns to $p$ and $q$.
        verify: answer * [[a, b], [c, d]] == [[1, 0], [0, 1]]
        steps:
          - title: Write down the matrix to be undone
            text: |
              The coefficients turn the unknowns into $p$ and $q$, so we need their inverse.
              $$A = @{mat([[a, b], [c, d]])}$$
          - title: Find its determinant
            text: |
              It is $@{a}(@{d}) - @{b}(@{c}) = 1$, so dividing by it changes nothing.
          - title: Rearrange the entries
            text: |
              Swap @{a} with @{d}, and negate the other two.
              $$A^{-1} = @{mat([[d, -b], [-c, a]])}$$
        takeaway: Swap the main diagonal and negate the other, and then divide by the determinant.
      - id: solve-by-inverse
        title: Solving a matrix equation
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 3, c: 2, d: 5, X: 3, Y: -1}
          - {a: 5, b: 2, c: 3, d: 2, X: -2, Y: 7}
          - {a: 2, b: 4, c: 3, d: 1, X: 5, Y: 2}
        let:
          D: a * d - b * c
          p: a * X + b * Y
          q: c * X + d * Y
        prompt: |
          Find $y$.
          $$@{mat([[a, b], [c, d]])}\begin{bmatrix} x \\ y \end{bmatrix} = @{mat([p, q])}$$
        number:
          answer: (a * q - c * p) / D
          slips:
            - value: a * q - c * p
              why: That leaves out the division by the determinant.
            - value: X
              why: That uses the top row of the inverse, which gives $x$.
        verify: near(c * (a * X + b * Y - b * answer) / a + d * answer, c * X + d * Y)
        steps:
          - title: Check that the matrix can be undone
            text: |
              Its determinant is $@{a}(@{d}) - @{b}(@{c}) = @{D}$, which is not zero.
          - title: Multiply the right side by the inverse
            text: |
              Leave the division until last to avoid fractions.
              $$\frac{1}{@{D}}@{mat([[d, -b], [-c, a]])}@{mat([p, q])}$$
          - title: Work out the row that you need
            text: |
              The bottom row gives the second unknown.
              $$y = \frac{-@{c}(@{p}) + @{a}(@{q})}{@{D}} = @{Y}$$
        takeaway: Each row of the inverse gives one unknown of the system.
      - id: decode-a-pair
        title: Decoding with an inverse
        skill: 6
        kind: chain
        variants:
          - {u: 8, v: 9}
          - {u: 7, v: 15}
          - {u: 13, v: 5}
        let:
          p: 2 * u + 3 * v
          q: u + 2 * v
        prompt: |
          A pair of numbers is written as a **row** $R$, and sent as the product $RA$.
          $$A = \begin{bmatrix} 2 & 1 \\ 3 & 2 \end{bmatrix}$$
          The row $@{mat([[p, q]])}$ arrives. What was the first number of the original pair?
        number:
          answer: 2 * p - 3 * q
          slips:
            - value: 2 * p - q
              why: That treats the message as a column, with the inverse on its left.
        verify: near(2 * answer + 3 * ((u + 2 * v - answer) / 2), 2 * u + 3 * v)
        steps:
          - title: Decide which side the inverse goes on
            text: |
              It must stand next to $A$ to cancel it. Here $A$ is on the right, so $R = (RA)A^{-1}$.
          - title: Find the inverse
            text: |
              The determinant is $4 - 3 = 1$.
              $$A^{-1} = \begin{bmatrix} 2 & -1 \\ -3 & 2 \end{bmatrix}$$
          - title: Multiply the row by the first column
            text: |
              That recovers the first number.
              $$@{p}(2) + @{q}(-3) = @{u}$$
        takeaway: Apply an inverse on the same side as the matrix that it undoes.
