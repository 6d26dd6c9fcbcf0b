skills:
  - Fence in eigenvalues with Gershgorin disks
  - Estimate the dominant eigenvalue by power iteration
  - Narrow a bracket by golden-section search
  - Estimate a minimum from a parabola through three points
  - Take a gradient descent step in two variables
  - Choose a step size that makes gradient descent converge
lessons:
  - id: locating-eigenvalues
    title: Locating Eigenvalues
    cards:
      - title: Each row draws a disk
        text: |
          A row's **Gershgorin disk** lies in the complex plane, centered on its diagonal entry. Its radius is the sum of the sizes of the row's other entries. Every eigenvalue is in at least one disk.

          A group of $k$ disks that touches no others holds exactly $k$ eigenvalues. A real symmetric matrix has real eigenvalues, so its disks reduce to intervals. Any other real matrix may have complex ones, in conjugate pairs.

          A row with 5 on the diagonal, beside 1 and −2, gives the disk shown.
        figures:
          - alt: A disk of radius 3 is centered at 5 on the real axis.
            plot: |
              x 0..10 "Re" step=2
              y -4..4 "Im" step=2
              axes equal
              circle 5,0 3 fill blue
              point 5,0
      - title: Multiply until one direction wins
        text: |
          **Power iteration** repeatedly multiplies a vector by $A$ and rescales it. Each eigenvector's share is multiplied by its own eigenvalue, so the one of largest **size**, $\lambda_1$, takes over. The error in the direction shrinks at each step by
          $$\left|\frac{\lambda_2}{\lambda_1}\right|$$
          where $\lambda_2$ is next in size. Estimate the eigenvalue with the **Rayleigh quotient**:
          $$\lambda \approx \frac{v \cdot Av}{v \cdot v}$$
          If $v = (1, 1)$ and $Av = (5, 3)$, this is 4. Iterating with $A - sI$ subtracts $s$ from every eigenvalue, and keeps the eigenvectors.
    problems:
      - id: gershgorin-interval
        title: An interval for every eigenvalue
        skill: 1
        variants:
          - {a: 6, b: 9, c: 5, p: -2, q: 1, r: -3}
          - {a: 4, b: 7, c: 10, p: -1, q: -2, r: 3}
          - {a: 8, b: 3, c: 6, p: 1, q: -4, r: 3}
        let:
          D: '[a, b, c]'
          R: '[abs(p) + abs(q), abs(p) + abs(r), abs(q) + abs(r)]'
          S: abs([p + q, p + r, q + r])
          M: '[max(abs(p), abs(q)), max(abs(p), abs(r)), max(abs(q), abs(r))]'
        prompt: |
          Which interval do the Gershgorin disks give for the eigenvalues of this symmetric matrix?
          $$@{mat([[a, p, q], [p, b, r], [q, r, c]])}$$
        choice:
          show: '$[@{it[1]}, @{it[2]}]$'
          right: {value: '[min(D - R), max(D + R)]'}
          wrong:
            - value: '[min(D - S), max(D + S)]'
              why: That lets positive and negative entries cancel in a radius. Their sizes must be added.
            - value: '[min(D), max(D)]'
              why: That spans only the disks' centers.
            - value: '[min(D - M), max(D + M)]'
              why: That uses only the largest off-diagonal entry of each row as its radius.
        verify: 'T = abs([[a, p, q], [p, b, r], [q, r, c]]) * [1, 1, 1]; answer[2] == max(T) and answer[1] == min(2 * [a, b, c] - T)'
        steps:
          - title: Find each row's radius
            text: |
              Adding the sizes of the off-diagonal entries gives @{R[1]}, @{R[2]} and @{R[3]}.
          - title: Lay each radius around its diagonal entry
            text: |
              The matrix is symmetric, so only the real axis matters. The rows give $[@{a - R[1]}, @{a + R[1]}]$, $[@{b - R[2]}, @{b + R[2]}]$ and $[@{c - R[3]}, @{c + R[3]}]$.
          - title: Take everything that they cover
            text: |
              An eigenvalue need lie in only one of them, so the bounds are $@{min(D - R)}$ and $@{max(D + R)}$.
        takeaway: The eigenvalues lie in the union of the disks, each a diagonal entry plus or minus the rest of its row.
      - id: rayleigh-after-one-step
        title: An eigenvalue after one multiplication
        skill: 2
        variants:
          - {a: 3, b: 1, d: 2}
          - {a: 4, b: 2, d: 3}
          - {a: 2, b: 3, d: 5}
        let:
          u: a^2 + b^2
          w: a * b + b * d
          N: a * u + b * w
        prompt: |
          Power iteration starts from $v_0 = (1, 0)$ and forms $v_1 = Av_0$. What is the Rayleigh quotient of $v_1$?
          $$A = @{mat([[a, b], [b, d]])}$$
        number:
          answer: N / u
          decimals: 2
          slips:
            - value: a
              why: That is the Rayleigh quotient of the starting vector.
            - value: u / a
              why: That compares only the first entries of $Av_1$ and $v_1$. The quotient uses dot products.
            - value: N / sqrt(u)
              why: That divides by the length of $v_1$ in place of its square.
        verify: 'v = [[a, b], [b, d]] * [1, 0]; z = [[a, b], [b, d]] * v; near(answer, argmin(f(s) = norm(z - s * v)^2, 0, 20), 1e-4)'
        steps:
          - title: Take the power step
            text: |
              Multiplying by $(1, 0)$ picks out the first column, so $v_1 = (@{a}, @{b})$. Rescaling would not change the quotient.
          - title: See what the matrix does to the new vector
            text: |
              An exact eigenvector would come back as a multiple of itself.
              $$@{mat([[a, b], [b, d]])}@{mat([a, b])} = @{mat([u, w])}$$
          - title: Find the multiple that fits best
            text: |
              Divide $v_1 \cdot Av_1$ by $v_1 \cdot v_1$.
              $$\frac{@{a} \times @{u} + @{b} \times @{w}}{@{a}^2 + @{b}^2} \approx @{fix(N / u, 2)}$$
        takeaway: The Rayleigh quotient is the number that comes closest to acting as a given vector's eigenvalue.
      - id: what-disks-prove
        title: What three disks prove
        skill: 1
        kind: chain
        prompt: |
          A **real** 3 by 3 matrix, not necessarily symmetric, has the Gershgorin disks shown. Which statement must be true?
        figures:
          - alt: A disk of radius 1 is centered at minus 3. Two overlapping disks of radius 2 are centered at 3 and 5.
            plot: |
              x -5..8 "Re" step=1
              y -3..3 "Im" step=1
              axes equal
              circle -3,0 1 fill blue
              circle 3,0 2 fill blue
              circle 5,0 2 fill blue
        choice:
          right: Exactly one eigenvalue is real and negative
          wrong:
            - text: Exactly two eigenvalues are real and positive
              why: The overlapping disks hold two eigenvalues, but those could be a complex conjugate pair.
            - text: An eigenvalue lies where two disks overlap
              why: The pair holds two eigenvalues somewhere in its union, and both can miss the overlap.
            - text: The eigenvalue of smallest size is negative
              why: The right-hand disks reach as close to zero as 1, while the lone disk comes no closer than 2.
        steps:
          - title: Sort the disks into separate groups
            text: |
              The left disk touches no other, so it holds exactly one eigenvalue. The overlapping pair holds the other two, both with positive real parts.
          - title: Use the fact that the matrix is real
            text: |
              A nonreal eigenvalue comes with its conjugate, its mirror image in the real axis. A disk centered on that axis would hold both.
          - title: Apply that to each group
            text: |
              The lone disk has room for only one, so its eigenvalue is real, from −4 to −2. The other two may be real or a conjugate pair.
        takeaway: An isolated Gershgorin disk of a real matrix holds exactly one eigenvalue, which is real.
      - id: power-steps-needed
        title: How long power iteration takes
        skill: 2
        kind: chain
        variants:
          - {a: 10, b: 5, c: -8}
          - {a: 20, b: 6, c: -18}
          - {a: 5, b: 2, c: -3}
        let:
          q: -c / a
          n: ceil(log(0.001) / log(q))
        prompt: |
          A symmetric matrix has eigenvalues @{a}, @{b} and $@{c}$. Power iteration starts from equal amounts of its three unit eigenvectors. What is the fewest steps after which each unwanted component is at most 0.001 times the size of the dominant one?
        number:
          answer: n
          slips:
            - value: ceil(log(0.001) / log(b / a))
              why: That follows the eigenvalue @{b}. The negative one is larger in size, so its component lasts longer.
            - value: n - 1
              why: That rounds down, and leaves the slowest component just above the limit.
        verify: 'left(k) = max(abs((diag([a, b, c]) / a)^k * [0, 1, 1])); left(answer) <= 0.001 and left(answer - 1) > 0.001'
        steps:
          - title: See how each component grows
            text: |
              Every step multiplies a component by its eigenvalue. Relative to the dominant one, the others are multiplied by @{b / a} and $@{-q}$.
          - title: Pick the one that fades more slowly
            text: |
              A negative factor only flips the sign. It is the size @{q} that sets the pace.
          - title: Count the steps
            text: |
              We need $@{q}^n \le 0.001$.
              $$\frac{\ln(0.001)}{\ln(@{q})} \approx @{fix(log(0.001) / log(q), 2)}$$
              The next whole number is @{n}.
        takeaway: Power iteration converges at the ratio of the two largest eigenvalue sizes, whatever their signs.
      - id: best-shift
        title: The shift that converges fastest
        skill: 2
        kind: chain
        variants:
          - {a: 10, b: 9, c: 3}
          - {a: 15, b: 13, c: 1}
          - {a: 8, b: 7, c: 2}
        let:
          s: (b + c) / 2
        prompt: |
          A symmetric matrix $A$ has eigenvalues @{a}, @{b} and @{c}. Ordinary power iteration is applied to $A - sI$. Which shift $s$ gives the fastest convergence to the eigenvector that belongs to @{a}?
        number:
          answer: s
          slips:
            - value: b
              why: That removes one rival, but makes the shifted lowest eigenvalue the largest in size.
            - value: c
              why: That removes the lowest eigenvalue's component, which was not the slow one. A larger shift still helps.
            - value: a
              why: That makes the wanted eigenvalue zero. A shift near the target suits inverse iteration.
        verify: near(answer, argmin(f(t) = max(abs(b - t), abs(c - t)) / (a - t), 0, a - 0.5), 1e-3)
        steps:
          - title: Write the rate after shifting
            text: |
              Every eigenvalue drops by $s$. The error factor is the larger of $|@{b} - s|$ and $|@{c} - s|$, divided by $@{a} - s$.
          - title: Find where a larger shift stops helping
            text: |
              Raising $s$ improves the middle eigenvalue's ratio, but pushes the lowest further below zero. The best shift makes their sizes equal.
              $$@{b} - s = s - @{c}$$
          - title: Solve and see what was gained
            text: |
              This gives $s = @{s}$, with an error factor of
              $$\frac{@{b - s}}{@{a - s}} \approx @{fix((b - s) / (a - s), 2)}$$
              Without a shift, it was about @{fix(b / a, 2)}.
        takeaway: The best shift for power iteration centers the unwanted eigenvalues on zero.
  - id: line-searches
    title: A Minimum in One Variable
    cards:
      - title: Golden-section search
        text: |
          Suppose that $f$ falls to a single minimum in $[a, b]$ and then rises. Compare two interior points, and discard everything beyond the one with the **higher** value.

          **Golden-section search** puts them 0.382 and 0.618 of the way across. The survivor then sits at one of those fractions of the new bracket. So after the first two evaluations, each reduction needs just one more, and multiplies the width by 0.618.

          On $[0, 1]$, if $f(0.382)$ is the higher value, keep $[0.382, 1]$.
      - title: Jump to the bottom of a parabola
        text: |
          A smooth function is nearly a parabola near its minimum. For samples at $m - h$, $m$ and $m + h$, the parabola's vertex is at
          $$m + \frac{h\,(f_- - f_+)}{2(f_- - 2f_0 + f_+)}$$
          It is a minimum only if the denominator is positive. Values of 5, 2 and 3 at 0, 1 and 2 give 1.25.

          For uneven samples, use the fact that a parabola's chord has the same slope as its tangent at the chord's midpoint. Two chords then show where the slope reaches zero.
    problems:
      - id: golden-next-point
        title: The next point to test
        skill: 3
        variants:
          - {a: 0, b: 10, P: 4.1, Q: 5.3}
          - {a: 2, b: 12, P: 7.9, Q: 6.2}
          - {a: 5, b: 10, P: 1.4, Q: 2.6}
        let:
          u: a + 0.382 * (b - a)
          w: a + 0.618 * (b - a)
          lo: 'P < Q ? a : u'
          hi: 'P < Q ? w : b'
          t: 'P < Q ? 0.382 : 0.618'
          N: lo + t * (hi - lo)
        prompt: |
          Golden-section search seeks the single minimum of $f$ on $[@{a}, @{b}]$. It finds $f(@{u}) = @{P}$ and $f(@{w}) = @{Q}$. At what $x$ does it evaluate $f$ next?
        number:
          answer: N
          decimals: 2
          slips:
            - value: a + b - N
              why: That keeps the side with the higher value, as a search for a maximum would.
            - value: (lo + hi) / 2
              why: That is the midpoint of the new bracket. The new point mirrors the surviving one.
        verify: 'g = (sqrt(5) - 1) / 2; abs(answer - (P < Q ? a + g^3 * (b - a) : b - g^3 * (b - a))) < 0.005'
        steps:
          - title: Decide which end can be dropped
            text: |
              The value at @{P < Q ? w : u} is the higher, so the function only rises beyond it. That leaves $[@{lo}, @{hi}]$, of width @{hi - lo}.
          - title: See where the surviving point sits
            text: |
              The point @{P < Q ? u : w} is @{1 - t} of the way across the new bracket, so it is reused.
          - title: Add the missing partner
            text: |
              It goes at the other golden fraction.
              $$@{lo} + @{t} \times @{hi - lo} \approx @{fix(N, 2)}$$
        takeaway: Golden-section search cuts at the worse point, and mirrors the better one in the new bracket.
      - id: even-parabola-vertex
        title: A best setting from three trials
        skill: 4
        variants:
          - {m: 60, h: 10, A: 9, B: 5, C: 6}
          - {m: 40, h: 5, A: 8, B: 7, C: 11}
          - {m: 80, h: 20, A: 13, B: 7, C: 9}
        let:
          D: A - 2 * B + C
          t: (A - C) / (2 * D)
        prompt: |
          A pump wastes @{A}, @{B} and @{C} kW at flows of @{m - h}, @{m} and @{m + h} L/s. At what flow does the parabola through these points have its minimum?
        number:
          answer: m + h * t
          unit: L/s
          slips:
            - value: m - h * t
              why: That moves toward the higher neighbor. The minimum leans toward the lower one.
            - value: m + t
              why: That leaves the offset in units of the spacing, which is @{h} L/s.
            - value: m + 2 * h * t
              why: That drops the 2 from the vertex's denominator.
        verify: 'k = inv([[1, m - h, (m - h)^2], [1, m, m^2], [1, m + h, (m + h)^2]]) * [A, B, C]; near(-k[2], 2 * k[3] * answer)'
        steps:
          - title: Find the slope at the middle point
            text: |
              Measure flow in steps of @{h} L/s. A central difference is exact for a parabola.
              $$\frac{@{C} - @{A}}{2} = @{(C - A) / 2}$$
          - title: Find how fast that slope changes
            text: |
              The second difference is positive, so the vertex is a minimum.
              $$@{A} - 2(@{B}) + @{C} = @{D}$$
          - title: Move until the slope is zero
            text: |
              That takes minus the slope over the second difference, or $@{t}$ steps.
              $$@{m} + @{h}(@{t}) = @{m + h * t}\ \text{L/s}$$
        takeaway: A parabola's vertex is one Newton step on the slope, using central differences for both derivatives.
      - id: trust-the-parabola
        title: Four triples of samples
        skill: 4
        kind: chain
        prompt: |
          A minimizer fits a polynomial of degree at most 2 to values at $x = 0$, 1 and 2. Match each triple of values to what it finds.
        match:
          - left: Values 7, 3, 5
            right: A minimum between the samples
            why: The middle value is the lowest, so the slope changes from negative to positive inside the range.
          - left: Values 9, 5, 2
            right: A minimum beyond the samples
            why: The slope rises only from −4 to −3, and does not reach zero until 4.5.
          - left: Values 2, 6, 5
            right: A maximum
            why: The second difference is −5, so the parabola opens downward.
          - left: Values 8, 5, 2
            right: No vertex at all
            why: The points lie on a line, so the vertex formula divides by zero.
        steps:
          - title: Find how each triple bends
            text: |
              The second difference is the sum of the outer values minus twice the middle one.
              $$\begin{aligned} 7 - 6 + 5 &= 6 \\ 9 - 10 + 2 &= 1 \\ 2 - 12 + 5 &= -5 \\ 8 - 10 + 2 &= 0 \end{aligned}$$
          - title: Rule out the fits with no minimum
            text: |
              A negative result means a maximum, and zero means a straight line.
          - title: Locate the two minima
            text: |
              The vertex formula puts one inside the range and one far outside it, where the fit deserves little trust.
              $$1 + \frac{7 - 5}{2 \times 6} \approx 1.17$$
              $$1 + \frac{9 - 2}{2 \times 1} = 4.5$$
        takeaway: A parabolic step is safe when the middle sample is lower than both of its neighbors.
      - id: golden-evaluation-count
        title: The budget for a golden search
        skill: 3
        kind: chain
        variants:
          - {W: 20, T: 0.5}
          - {W: 5, T: 0.02}
          - {W: 8, T: 0.1}
        let:
          r: log(T / W) / log(0.618)
          n: ceil(r)
        prompt: |
          Each evaluation of a function takes one wind-tunnel run. Golden-section search must narrow a bracket from a width of @{W} to at most @{T}. The bracket's ends never need evaluating. What is the fewest runs that will do?
        number:
          answer: n + 1
          slips:
            - value: n
              why: That is the number of reductions. The first of them needs two runs.
            - value: 2 * n
              why: That evaluates both interior points every time, but one is always reused.
        verify: 'w(k) = iterate(f(v) = [v[2], v[1] - v[2]], [W, W * (sqrt(5) - 1) / 2], k - 1)[1]; w(answer) <= T and w(answer - 1) > T'
        steps:
          - title: Write the width after several reductions
            text: |
              Each keeps 0.618 of the bracket, so we need
              $$0.618^n \le \frac{@{T}}{@{W}}$$
          - title: Solve for the number of reductions
            text: |
              Take logarithms and round up.
              $$\frac{\ln(@{T / W})}{\ln(0.618)} \approx @{fix(r, 2)}$$
              That calls for @{n} reductions.
          - title: Count the runs behind them
            text: |
              The first comparison needs two values, and each later one needs only one new value.
              $$2 + @{n - 1} = @{n + 1}$$
        takeaway: Golden-section search needs one more evaluation than it makes reductions.
      - id: uneven-parabola-vertex
        title: A minimum from uneven samples
        skill: 4
        kind: chain
        variants:
          - {a: 0, b: 2, c: 6, A: 10, B: 4, C: 12}
          - {a: 1, b: 5, c: 7, A: 9, B: 5, C: 13}
          - {a: 2, b: 4, c: 10, A: 11, B: 5, C: 17}
        let:
          s: (B - A) / (b - a)
          t: (C - B) / (c - b)
          u: (a + b) / 2
          w: (b + c) / 2
          X: u - s * (w - u) / (t - s)
        prompt: |
          A line search has found $f(@{a}) = @{A}$, $f(@{b}) = @{B}$ and $f(@{c}) = @{C}$. Its next trial is the minimum of the parabola through these three points. Where is that?
        number:
          answer: X
          decimals: 2
          slips:
            - value: b + (c - a) / 2 * (A - C) / (2 * (A - 2 * B + C))
              why: That uses the formula for equal spacing with the average gap, but these gaps differ.
            - value: a - s * (c - a) / (t - s)
              why: That assigns the two chord slopes to the outer samples. Each belongs at its chord's midpoint.
        verify: 'k = inv([[1, a, a^2], [1, b, b^2], [1, c, c^2]]) * [A, B, C]; near(answer, argmin(f(z) = k * [1, z, z^2], a, c), 1e-4)'
        steps:
          - title: Find the slopes of the two chords
            text: |
              They differ in sign, so the minimum is bracketed.
              $$\frac{@{B} - @{A}}{@{b} - @{a}} = @{s}, \quad \frac{@{C} - @{B}}{@{c} - @{b}} = @{t}$$
          - title: Decide where the parabola has those slopes
            text: |
              A parabola's chord is parallel to its tangent at the chord's midpoint. So the slope is $@{s}$ at @{u}, and @{t} at @{w}.
          - title: Find where the slope passes through zero
            text: |
              It is linear in $x$. It gains @{t - s} over a distance of @{w - u}, and needs to gain @{-s}.
              $$@{u} + @{w - u} \times \frac{@{-s}}{@{t - s}} = @{fix(X, 2)}$$
        takeaway: Put each chord's slope at its midpoint, and interpolate those slopes to zero.
  - id: gradient-descent
    title: Gradient Descent
    cards:
      - title: Step against the gradient
        text: |
          The gradient $\nabla f$ lists the partial derivatives, and points uphill. **Gradient descent** moves the other way, scaled by a step size $\alpha$:
          $$p_\text{new} = p - \alpha\nabla f(p)$$
          Evaluate every partial derivative at the old point. For $x^2 + y^2$ at $(1, 2)$, the gradient is $(2, 4)$, so $\alpha = 0.1$ leads to $(0.8, 1.6)$.

          An **exact line search** treats $f$ at the new point as a function of $\alpha$, and minimizes it.
      - title: Curvature limits the step
        text: |
          For a quadratic bowl, the **Hessian** matrix of second derivatives has positive eigenvalues $\lambda$, the curvatures along its axes. Each step multiplies the error along an axis by
          $$1 - \alpha\lambda$$
          Convergence from every start needs all of these to be less than 1 in size:
          $$0 < \alpha < \frac{2}{\lambda_\text{max}}$$
          For $f = 4x^2$ the curvature is 8, so $\alpha$ must be below 0.25. A negative factor means overshooting. The factor of largest size sets the speed, and it often belongs to the flattest direction.
    problems:
      - id: one-descent-step
        title: One step downhill
        skill: 5
        variants:
          - {c: 2, u: 3, v: 1, s: 0.1}
          - {c: 3, u: 1, v: 2, s: 0.1}
          - {c: 2, u: 4, v: -2, s: 0.2}
        let:
          P: 2 * u + v
          Q: u + 2 * c * v
        prompt: |
          Gradient descent with step size $\alpha = @{s}$ is applied to $f = x^2 + xy + @{c}y^2$. Where does one step from $(@{u}, @{v})$ land?
        choice:
          show: '$(@{round(it[1], 4)}, @{round(it[2], 4)})$'
          right: {value: '[u - s * P, v - s * Q]'}
          wrong:
            - value: '[u + s * P, v + s * Q]'
              why: That moves along the gradient, which is uphill.
            - value: '[u - s * 2 * u, v - s * 2 * c * v]'
              why: That ignores the term $xy$, which contributes to both partial derivatives.
            - value: '[u - s * P, v - s * (Q - s * P)]'
              why: That uses the new $x$ in the second partial derivative. The whole gradient is taken at the old point.
        verify: 'near(([u, v] - answer) / s, [slope(f(t) = t^2 + t * v + c * v^2, u), slope(g(t) = u^2 + u * t + c * t^2, v)], 1e-5)'
        steps:
          - title: Differentiate in each variable
            text: |
              The mixed term gives $y$ to one partial derivative and $x$ to the other.
              $$\nabla f = (2x + y,\ x + @{2 * c}y)$$
          - title: Evaluate both at the current point
            text: |
              At $(@{u}, @{v})$, the uphill direction is $(@{P}, @{Q})$.
          - title: Move the opposite way
            text: |
              Subtract @{s} times each component.
              $$x = @{u} - @{s}(@{P}) = @{u - s * P}$$
              $$y = @{v} - @{s}(@{Q}) = @{v - s * Q}$$
        takeaway: Work out the whole gradient at the old point before changing any coordinate.
      - id: four-step-sizes
        title: Four step sizes on one bowl
        skill: 6
        variants:
          - {c: 5}
          - {c: 2.5}
        let:
          L: 2 * c
        prompt: |
          Gradient descent is applied to $f(x) = @{c}x^2$ from $x = 1$. Match each step size to what the iterates do.
        match:
          - left: $\alpha = @{0.5 / L}$
            right: Approach 0 without changing sign
            why: Each step multiplies $x$ by 0.5.
          - left: $\alpha = @{1.5 / L}$
            right: Approach 0 with alternating signs
            why: Each step multiplies $x$ by −0.5, overshooting but getting closer.
          - left: $\alpha = @{2 / L}$
            right: Bounce between two points
            why: Each step multiplies $x$ by exactly −1.
          - left: $\alpha = @{3 / L}$
            right: Grow without limit
            why: Each step multiplies $x$ by −2.
        steps:
          - title: Write one step as a multiplication
            text: |
              The derivative is $@{L}x$, so
              $$x_\text{new} = (1 - @{L}\alpha)x$$
          - title: Find the factor for each step size
            text: |
              From the smallest step size to the largest, the factors are 0.5, −0.5, −1 and −2.
          - title: Read each factor's size and sign
            text: |
              A size below 1 converges, exactly 1 repeats, and above 1 diverges. A negative sign puts each iterate on the other side of the minimum.
        takeaway: Overshooting begins at one over the curvature, and divergence beyond two over the curvature.
      - id: largest-stable-step
        title: The step limit for a tilted bowl
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 4, c: 2}
          - {a: 3, b: 4, c: 3}
          - {a: 7, b: 3, c: 3}
        let:
          T: 2 * a + 2 * c
          D: 4 * a * c - b^2
          L: a + c + sqrt((a - c)^2 + b^2)
        prompt: |
          Gradient descent with a fixed step size $\alpha > 0$ is applied to
          $$f = @{lincomb([a, b, c], ["x^2", "xy", "y^2"])}$$
          It converges from every start exactly when $\alpha$ is below what value?
        number:
          answer: 2 / L
          decimals: 3
          slips:
            - value: 1 / a
              why: That takes the largest curvature from the Hessian's diagonal. The mixed term makes a slanted direction steeper.
            - value: 2 / (T - L)
              why: That uses the smaller eigenvalue. The steepest direction is the first to become unstable.
            - value: 1 / L
              why: That is where overshooting begins. The iterates still converge up to twice that step.
        verify: 'H = [[2 * a, b], [b, 2 * c]]; B = 2 * [[1, 0], [0, 1]] - answer * H; abs(det(B)) < 1e-8 and trace(B) > 0'
        steps:
          - title: Collect the second derivatives
            text: |
              Each squared term's coefficient is doubled, and the mixed term's appears off the diagonal.
              $$H = @{mat([[2 * a, b], [b, 2 * c]])}$$
          - title: Find the curvatures along the bowl's axes
            text: |
              They are the eigenvalues of $H$, found from its trace and determinant.
              $$\lambda^2 - @{T}\lambda + @{D} = 0$$
              The roots are @{T - L} and @{L}.
          - title: Keep the steepest direction stable
            text: |
              Its error is multiplied by $1 - @{L}\alpha$, which reaches −1 at
              $$\alpha = \frac{2}{@{L}} \approx @{fix(2 / L, 3)}$$
        takeaway: The step limit is two over the Hessian's largest eigenvalue, not its largest entry.
      - id: exact-line-search
        title: The best step along the gradient
        skill: 5
        kind: chain
        variants:
          - {c: 2, u: 2, v: 1}
          - {c: 3, u: 2, v: 1}
          - {c: 4, u: 2, v: 1}
        let:
          P: 2 * u
          Q: 2 * c * v
          N: P^2 + Q^2
          D: 2 * P^2 + 2 * c * Q^2
        prompt: |
          For $f = x^2 + @{c}y^2$, a step goes from $p = (@{u}, @{v})$ to $p - \alpha\nabla f(p)$. Which $\alpha$ makes $f$ at the new point as small as possible?
        number:
          answer: N / D
          decimals: 3
          slips:
            - value: '0.5'
              why: That brings $x$ to zero, but sends $y$ far past its best value.
            - value: 1 / (2 * c)
              why: That brings $y$ to zero, while $f$ is still falling because of $x$.
            - value: 2 * N / D
              why: That is where $f$ climbs back to its starting value. The minimum is halfway there.
        verify: near(answer, argmin(f(s) = (u - s * 2 * u)^2 + c * (v - s * 2 * c * v)^2, 0, 1), 1e-4)
        steps:
          - title: Write the function along the search line
            text: |
              The gradient at $p$ is $(@{P}, @{Q})$, so the new value of $f$ is
              $$(@{u} - @{P}\alpha)^2 + @{c}(@{v} - @{Q}\alpha)^2$$
          - title: Differentiate with respect to the step size
            text: |
              The chain rule gives
              $$-@{2 * P}(@{u} - @{P}\alpha) - @{2 * c * Q}(@{v} - @{Q}\alpha)$$
              This simplifies to $@{D}\alpha - @{N}$.
          - title: Find where the descent ends
            text: |
              The derivative is zero at a compromise between the best steps for $x$ and for $y$.
              $$\alpha = \frac{@{N}}{@{D}} \approx @{fix(N / D, 3)}$$
        takeaway: An exact line search turns a step into a one-variable minimization over the step size.
      - id: fastest-fixed-step
        title: Steps needed at the best fixed rate
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 18}
          - {a: 1, b: 19}
          - {a: 5, b: 35}
        let:
          q: (b - a) / (b + a)
          n: ceil(log(0.01) / log(q))
        prompt: |
          A quadratic's Hessian has eigenvalues @{a} and @{b}. Gradient descent uses the fixed step size with the best worst-case rate. What is the fewest steps that guarantee a 100-fold cut in the distance to the minimum?
        number:
          answer: n
          slips:
            - value: ceil(log(0.01) / log(1 - a / b))
              why: That uses $\alpha = 1/@{b}$, which is ideal for the steep direction but too timid for the flat one.
            - value: ceil(log(0.01) / log(q^2))
              why: That cuts the excess in the function's value 100-fold. It follows the square of the distance.
        verify: 'f(s) = max(abs(1 - s * a), abs(1 - s * b)); w = f(argmin(f, 0, 2 / b)); w^answer <= 0.01 and w^(answer - 1) > 0.01'
        steps:
          - title: Balance the flat direction against the steep one
            text: |
              A longer step helps the flat direction, but makes the steep one overshoot. The best has their factors equal in size.
              $$1 - @{coef(a, "\alpha")} = @{b}\alpha - 1$$
              So $\alpha = @{2 / (a + b)}$.
          - title: Find the factor for one step
            text: |
              Both error components now shrink alike, and so does the distance.
              $$1 - @{a} \times @{2 / (a + b)} = @{q}$$
          - title: Count the steps
            text: |
              We need $@{q}^n \le 0.01$.
              $$\frac{\ln(0.01)}{\ln(@{q})} \approx @{fix(log(0.01) / log(q), 2)}$$
              So it takes @{n} steps.
        takeaway: Even at its best fixed step, gradient descent slows down as the ratio of the curvatures grows.
