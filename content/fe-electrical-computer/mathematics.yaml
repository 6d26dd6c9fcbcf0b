skills:
  - Work problems in algebra, trigonometry, and analytic geometry, conics included
  - Move complex numbers between rectangular and polar form, and calculate with them
  - Reason with logic, sets, counting, graphs, and progressions
  - Use derivatives, partial derivatives, and integrals
  - Solve linear differential equations of first and second order
  - Work with determinants, inverses, vector products, gradient, divergence, and curl
lessons:
  - id: algebra-geometry-progressions
    title: Algebra, Geometry, and Progressions
    cards:
      - title: Logarithms and triangles
        text: |
          A logarithm is an exponent: $\log_b x = n$ means $x = b^n$. Adding logs multiplies their arguments, and each argument must be positive, so test every root that you find.

          In any triangle, with side $a$ opposite angle $A$,
          $$\frac{a}{\sin A} = \frac{b}{\sin B}$$
          $$c^2 = a^2 + b^2 - 2ab\cos C$$
          Use the law of sines when you know a side and its opposite angle. Use the law of cosines for two sides and the angle between them: sides of 5 and 8 at 60° give $c = \sqrt{25 + 64 - 40} = 7$.
      - title: Name a conic from its squared terms
        text: |
          With no $xy$ term, look at the coefficients of $x^2$ and $y^2$. Equal ones give a **circle**, unequal ones of the same sign an **ellipse**, and opposite signs a **hyperbola**. If only one variable is squared, it is a **parabola**.

          An ellipse centered at $(h, k)$, with $a > b$, is
          $$\frac{(x - h)^2}{a^2} + \frac{(y - k)^2}{b^2} = 1$$
          Each focus lies $c = \sqrt{a^2 - b^2}$ from the center. For a hyperbola, $c = \sqrt{a^2 + b^2}$.
      - title: Centers and distances
        text: |
          To find a center, complete the square by adding the square of half the linear coefficient. The circle $x^2 + y^2 - 10x + 16 = 0$ becomes $(x - 5)^2 + y^2 = 9$, with center $(5, 0)$ and radius 3.

          The distance from a point $(x_0, y_0)$ to the line $Ax + By = C$ is
          $$d = \frac{|Ax_0 + By_0 - C|}{\sqrt{A^2 + B^2}}$$
          So that center is $|30 - 100|/10 = 7$ from the line $6x + 8y = 100$.
      - title: Two kinds of progression
        text: |
          An **arithmetic** progression adds $d$ at each step. Its sum is the number of terms times the average of the first and last.
          $$S_n = \tfrac{n}{2}\left[2a_1 + (n - 1)d\right]$$
          A **geometric** progression multiplies by $r$ at each step, so $a_n = a_1 r^{n-1}$. When $|r| < 1$, all its terms add to
          $$S = \frac{a_1}{1 - r}$$
          For example, 12, 3, 0.75 and so on add to $12/0.75 = 16$.
    problems:
      - id: name-the-conic
        title: Four second-degree curves
        skill: 1
        prompt: |
          Match each equation to the curve that it describes in the $xy$-plane.
        match:
          - left: $3x^2 = 12y - 3y^2$
            right: Circle
            why: On one side, $x^2$ and $y^2$ both have the coefficient 3.
          - left: $4x^2 = 8y - y^2$
            right: Ellipse
            why: On one side, the squares have coefficients 4 and 1, unequal but of one sign.
          - left: $4x^2 = 8y + y^2$
            right: Hyperbola
            why: On one side, the squares have coefficients 4 and −1, of opposite signs.
          - left: $3x^2 = 12y - 6x$
            right: Parabola
            why: Only $x$ is squared, so $y$ is a quadratic function of $x$.
        steps:
          - title: Gather each equation on one side
            text: |
              Signs can be compared only when both squares are on the same side.
              $$\begin{aligned} 3x^2 + 3y^2 - 12y &= 0 \\ 4x^2 + y^2 - 8y &= 0 \\ 4x^2 - y^2 - 8y &= 0 \\ 3x^2 + 6x - 12y &= 0 \end{aligned}$$
          - title: Pick out the open curves
            text: |
              The equation without $y^2$ is the parabola. In $4x^2 - y^2$ the squares can grow together and still cancel, which makes a hyperbola.
          - title: Separate the closed curves
            text: |
              In $3x^2 + 3y^2$ both directions are scaled alike, giving a circle. In $4x^2 + y^2$ they are not, giving an ellipse.
        takeaway: The squared terms decide the type of a conic, once they are on the same side.
      - id: sum-of-logs
        title: An equation with two logarithms
        skill: 1
        kind: chain
        variants:
          - {a: 3, n: 5}
          - {a: 5, n: 4}
          - {a: 2, n: 6}
        let:
          N: 2^n
          D: a^2 + 4 * N
          r: (a + sqrt(D)) / 2
        prompt: |
          The real value of $x$ that satisfies this equation is most nearly:
          $$\log_2 x + \log_2(x - @{a}) = @{n}$$
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: r}
          wrong:
            - value: (N + a) / 2
              why: That adds the two arguments. A sum of logs is the log of their product.
            - value: a - r
              why: That root solves the quadratic, but it makes both arguments negative, so neither log is real.
            - value: r - a
              why: That starts the quadratic formula with $-@{a}$. The coefficient of $x$ is already negative, so $-b = @{a}$.
        verify: 'answer > a ? near(log2(answer) + log2(answer - a), n) : false'
        steps:
          - title: Merge the logs and undo them
            text: |
              Adding logs multiplies their arguments, and a base-2 log is undone by a power of 2.
              $$x(x - @{a}) = 2^@{n} = @{N}$$
          - title: Solve the quadratic
            text: |
              In standard form it is $x^2 - @{a}x - @{N} = 0$, with discriminant $@{a}^2 + 4(@{N}) = @{D}$.
              $$x = \frac{@{a} \pm \sqrt{@{D}}}{2}$$
          - title: Keep the root that the logs allow
            text: |
              Both arguments are positive only for $x > @{a}$, which rules out $@{fix(a - r, 2)}$.
              $$x = \frac{@{a} + \sqrt{@{D}}}{2} \approx @{fix(r, 2)}$$
        takeaway: Merging logarithms can add a false root, so test each one in the original equation.
      - id: cable-drum-layers
        title: Layers on a cable drum
        skill: 3
        kind: chain
        variants:
          - {a: 18, d: 3, L: 650}
          - {a: 24, d: 2, L: 900}
          - {a: 30, d: 4, L: 750}
        let:
          B: a - d / 2
          n: (-B + sqrt(B^2 + 2 * d * L)) / d
          N: ceil(n)
        prompt: |
          The first layer wound on a drum holds @{a} m of cable, and each later layer holds @{d} m more than the one beneath it. How many layers, counting a partly filled one, are needed for @{L} m of cable?
        number:
          answer: N
          slips:
            - value: N - 1
              why: That rounds down, which leaves some cable off the drum.
            - value: ceil(L / a)
              why: That gives every layer only @{a} m, but the outer layers hold more.
        verify: 'f(k) = a + (k - 1) * d; sumOf(f, 1, answer) >= L and sumOf(f, 1, answer - 1) < L'
        steps:
          - title: Write the total held by n layers
            text: |
              The layers grow by a fixed amount, so they form an arithmetic progression.
              $$\begin{aligned} S_n &= \tfrac{n}{2}\left[2(@{a}) + @{d}(n - 1)\right] \\ &= @{poly([d / 2, B, 0], "n")} \end{aligned}$$
          - title: Set the total equal to the cable length
            text: |
              The quadratic $@{poly([d / 2, B, -L], "n")} = 0$ has one positive root.
              $$n = \frac{-@{B} + \sqrt{@{B^2 + 2 * d * L}}}{@{d}} \approx @{fix(n, 2)}$$
          - title: Turn the root into whole layers
            text: |
              A drum with @{N - 1} full layers holds only @{d / 2 * (N - 1)^2 + B * (N - 1)} m, so the rest goes on layer @{N}.
        takeaway: The sum of an arithmetic progression is quadratic in the number of terms.
      - id: mast-from-two-angles
        title: Height of a mast from two sightings
        skill: 1
        kind: chain
        variants:
          - {d: 40, p: 28, q: 43}
          - {d: 60, p: 22, q: 35}
          - {d: 25, p: 36, q: 52}
        let:
          s: d * sind(p) / sind(q - p)
          h: s * sind(q)
        prompt: |
          From a point on level ground, the angle of elevation to the top of a vertical mast is @{p}°. From a point @{d} m closer to the mast, it is @{q}°. The height of the mast is most nearly:
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: h}
          wrong:
            - value: s
              why: That is the sloping line of sight from the nearer point. Its vertical part is the height.
            - value: d * tand(q)
              why: That takes @{d} m as the distance to the mast. It is the distance between the two sightings.
            - value: d * sind(p) * sind(q) / sind(p + q)
              why: That puts the two points on opposite sides of the mast. They are on the same side.
        verify: near(answer / tand(p) - answer / tand(q), d)
        steps:
          - title: Sketch the triangle made by the two sight lines
            text: |
              Its angle at the far point is @{p}°, and at the near point it is the supplement of @{q}°, or @{180 - q}°. That leaves @{q - p}° at the top, opposite the known side.
            figures:
              - alt: Sight lines from a far point A and a near point B meet at the top T of the mast. AB is @{d} m, BT is s and the mast is h.
                diagram: |
                  point A 0,0 nodot
                  point B @{d},0 nodot below
                  point T @{round(h / tand(p), 2)},@{round(h, 2)} nodot
                  point F @{round(h / tand(p), 2)},0 hidden
                  line A B "@{d} m" below
                  line B F
                  line F T "h" right thick
                  line A T blue
                  line B T "s" orange right
                  angle B A T "@{p}°"
                  angle F B T "@{q}°"
          - title: Find the nearer sight line
            text: |
              A side and its opposite angle are known, so the law of sines applies.
              $$s = \frac{@{d}\sin(@{p}^\circ)}{\sin(@{q - p}^\circ)} \approx @{fix(s, 2)}\ \text{m}$$
          - title: Take its vertical part
            text: |
              That line is the hypotenuse of a right triangle with the mast.
              $$h = @{fix(s, 2)}\sin(@{q}^\circ) \approx @{fix(h, 1)}\ \text{m}$$
        takeaway: When the base of an object is out of reach, solve the oblique triangle first and the right triangle second.
      - id: geometric-from-two-terms
        title: A series known by two of its terms
        skill: 3
        kind: chain
        variants:
          - {p: 50, q: 3.2}
          - {p: 48, q: 20.25}
          - {p: 30, q: 6.48}
        let:
          r: round(cbrt(q / p), 6)
          a: p / r
        prompt: |
          The second term of a geometric progression is @{p}, and the fifth term is @{q}. The sum of the entire infinite progression is most nearly:
        choice:
          show: '@{fix(it, 0)}'
          right: {value: a / (1 - r)}
          wrong:
            - value: p / (1 - r)
              why: That starts the sum at the second term and leaves out the first.
            - value: p / (q / p) / (1 - q / p)
              why: That takes @{q}/@{p} as the common ratio. Those terms are three steps apart, so it is the ratio cubed.
            - value: a / (1 + r)
              why: That divides by $1 + r$, which sums a series of alternating signs.
        verify: 'g = root(f(x) = p * x^3 - q, 0, 1); near(answer, sumOf(t(k) = p * g^(k - 2), 1, 200))'
        steps:
          - title: Count the steps between the known terms
            text: |
              From the second term to the fifth, the ratio is applied three times.
              $$r^3 = \frac{@{q}}{@{p}} = @{q / p}$$
              The cube root is $r = @{r}$.
          - title: Step back to the first term
            text: |
              The sum starts one term before the @{p}.
              $$a_1 = \frac{@{p}}{@{r}} = @{a}$$
          - title: Add all the terms
            text: |
              The series converges because $|r| < 1$.
              $$S = \frac{@{a}}{1 - @{r}} \approx @{fix(a / (1 - r), 0)}$$
        takeaway: Two terms that are k steps apart in a geometric progression differ by the kth power of the ratio.
      - id: ellipse-foci
        title: Spacing of the foci of a conic
        skill: 1
        kind: chain
        variants:
          - {A: 4, B: 9, h: 2, k: -1, K: 36}
          - {A: 9, B: 25, h: -1, k: 2, K: 225}
          - {A: 3, B: 12, h: 3, k: -2, K: 48}
        let:
          F: A * h^2 + B * k^2 - K
          c: sqrt(K / A - K / B)
        prompt: |
          The distance between the two foci of this conic section is most nearly:
          $$@{lincomb([A, B, -2 * A * h, -2 * B * k], ["x^2", "y^2", "x", "y"])} = @{-F}$$
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 2 * c}
          wrong:
            - value: c
              why: That is the distance from the center to one focus. The other lies as far away on the opposite side.
            - value: 2 * sqrt(K / A + K / B)
              why: That uses $c^2 = a^2 + b^2$, the rule for a hyperbola. The foci of an ellipse lie inside it.
            - value: 2 * sqrt(K / A)
              why: That is the major axis, which joins the vertices and not the foci.
        verify: 'w = root(f(x) = A + B * x^2 - K, 0, 20); v = root(g(x) = A * x^2 - K, 0, 20); near(hypot(1 - answer / 2, w) + hypot(1 + answer / 2, w), 2 * v)'
        steps:
          - title: Complete the square in each variable
            text: |
              Factor @{A} from the $x$ terms and @{B} from the $y$ terms. Completing the squares then adds $@{A}(@{h^2})$ and $@{B}(@{k^2})$ to both sides.
              $$@{A}@{factor(h)}^2 + @{B}@{factor(k, "y")}^2 = @{K}$$
          - title: Divide to reach standard form
            text: |
              With 1 on the right, the denominators are $a^2$ and $b^2$ of an ellipse.
              $$\frac{@{factor(h)}^2}{@{K / A}} + \frac{@{factor(k, "y")}^2}{@{K / B}} = 1$$
          - title: Locate the foci
            text: |
              Each is $c = \sqrt{a^2 - b^2}$ from the center, on opposite sides.
              $$2c = 2\sqrt{@{K / A} - @{K / B}} \approx @{fix(2 * c, 2)}$$
        takeaway: Read the axes of an ellipse only after completing the squares and making the right side 1.
      - id: circle-line-clearance
        title: Clearance between a tank and a duct
        skill: 1
        kind: chain
        variants:
          - {h: 2, k: -3, r: 4, A: 3, B: 4, C: 39}
          - {h: 1, k: -4, r: 3, A: 5, B: 12, C: 100}
          - {h: 3, k: 2, r: 2, A: 4, B: 3, C: 58}
        let:
          N: hypot(A, B)
          d: abs(A * h + B * k - C) / N
        prompt: |
          On a site plan in meters, the wall of a tank is the curve
          $$@{lincomb([1, 1, -2 * h, -2 * k, h^2 + k^2 - r^2], ["x^2", "y^2", "x", "y", ""])} = 0$$
          A cable duct follows the line $@{A}x + @{B}y = @{C}$. The shortest distance from the duct to the tank wall is most nearly:
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: d - r}
          wrong:
            - value: d
              why: That reaches the center of the tank. The wall is one radius closer.
            - value: d + r
              why: That adds the radius, which reaches the far side of the tank.
            - value: abs(-A * h - B * k - C) / N - r
              why: That puts the center at $(@{-h}, @{-k})$. The center is where each squared bracket is zero, so both signs are reversed.
        verify: 'g(t) = abs(A * (h + r * cos(t)) + B * (k + r * sin(t)) - C) / hypot(A, B); near(answer, g(argmin(g, 0, 2 * pi)))'
        steps:
          - title: Find the center and radius of the wall
            text: |
              Equal coefficients on the squares mean a circle. Add @{h^2} and @{k^2} to both sides to complete them.
              $$@{factor(h)}^2 + @{factor(k, "y")}^2 = @{r^2}$$
              The center is $(@{h}, @{k})$ and the radius is @{r} m.
          - title: Measure from the center to the duct
            text: |
              The shortest path is perpendicular to the line.
              $$d = \frac{|@{A}(@{h}) + @{B}(@{k}) - @{C}|}{\sqrt{@{A}^2 + @{B}^2}} = @{d}$$
          - title: Remove the part inside the tank
            text: |
              That perpendicular runs along a radius until it crosses the wall.
              $$@{d} - @{r} = @{d - r}\ \text{m}$$
        takeaway: The gap between a line and a circle is the distance to the center less the radius.
  - id: complex-and-discrete
    title: Complex Numbers and Discrete Math
    cards:
      - title: Add in rectangular, multiply in polar
        text: |
          Euler's formula links the two forms, with $j^2 = -1$.
          $$re^{j\theta} = r\cos\theta + jr\sin\theta$$
          Add real and imaginary parts separately. To multiply, multiply the magnitudes and add the angles; to divide, divide and subtract.

          An arctangent cannot tell opposite quadrants apart, so add 180° when the real part is negative. For $-1 + j$ it gives −45°, but the true angle is 135°.
      - title: Powers and roots
        text: |
          A power raises the magnitude and multiplies the angle.
          $$(r\angle\theta)^n = r^n\angle n\theta$$
          Going backward, a nonzero number has $n$ different $n$th roots. All have magnitude $r^{1/n}$. One lies at $\theta/n$, and the rest follow at steps of $360^\circ/n$.

          The fourth roots of $16\angle 80^\circ$ have magnitude 2 and angles of 20°, 110°, 200° and 290°.
      - title: Logic and sets
        text: |
          "If $p$, then $q$" is equivalent to its **contrapositive**, "if not $q$, then not $p$", but not to its converse. By De Morgan's laws, negating an "or" gives an "and" of the negations, and the reverse.

          To count a union, add the sets, subtract each overlap of two, and add back the overlap of three. With just two sets of 12 and 9 that share 4 members, the union has $12 + 9 - 4 = 17$.
      - title: Counting and graphs
        text: |
          When order does not matter, the number of ways to choose $r$ of $n$ items is
          $$\binom{n}{r} = \frac{n!}{r!\,(n - r)!}$$
          Multiply the counts of choices made together, and add the counts of cases that cannot overlap.

          In a graph, a vertex's **degree** is the number of edges that meet it, so the degrees add to twice the number of edges. Six vertices of degree 3 have 9 edges. A **tree** connects $V$ vertices with the fewest edges possible, $V - 1$.
    problems:
      - id: breaker-implication
        title: Restating a protection rule
        skill: 3
        prompt: |
          A specification says: "If the current is high or the case is hot, then the relay trips." Which statement is logically equivalent to it?
        choice:
          right: If it does not trip, the current is not high and the case is not hot
          wrong:
            - text: If it does not trip, either the current is not high or the case is not hot
              why: That negates each condition but keeps the "or". It would allow a high current with no trip, provided the case was cool.
            - text: If it trips, either the current is high or the case is hot
              why: That is the converse. The specification does not forbid a trip for some other cause.
            - text: If the current is not high and the case is not hot, it does not trip
              why: That is the inverse. The specification says nothing about what happens when neither condition holds.
        steps:
          - title: Put the rule in symbols
            text: |
              Let $p$ be high current, $q$ a hot case and $t$ a trip.
              $$(p \lor q) \to t$$
          - title: Reverse it and negate both sides
            text: |
              An implication is equivalent to its contrapositive.
              $$\lnot t \to \lnot(p \lor q)$$
          - title: Carry the negation inside
            text: |
              By De Morgan's law, "not either" means "neither".
              $$\lnot t \to (\lnot p \land \lnot q)$$
              No trip means that the current is not high and the case is not hot.
        takeaway: A contrapositive swaps and negates both sides, and negating an "or" turns it into an "and".
      - id: boards-with-no-fault
        title: Boards that pass three tests
        skill: 3
        variants:
          - {N: 200, A: 34, B: 27, C: 19, AB: 11, AC: 8, BC: 6, T: 4}
          - {N: 150, A: 28, B: 22, C: 25, AB: 9, AC: 12, BC: 7, T: 5}
          - {N: 300, A: 45, B: 38, C: 30, AB: 16, AC: 10, BC: 13, T: 7}
        let:
          S: A + B + C
          P: AB + AC + BC
        prompt: |
          Each of @{N} boards takes tests X, Y and Z. Every count below includes boards that also fail other tests.

          | Tests failed | Boards |
          |---|---|
          | X | @{A} |
          | Y | @{B} |
          | Z | @{C} |
          | X and Y | @{AB} |
          | X and Z | @{AC} |
          | Y and Z | @{BC} |
          | All three | @{T} |

          How many boards pass all three tests?
        number:
          answer: N - (S - P + T)
          slips:
            - value: N - S
              why: That counts a board again for every test that it fails.
            - value: N - (S - P)
              why: That leaves out the boards that fail all three. They were added three times and then removed three times.
            - value: S - P + T
              why: That is the number that fail at least one test.
        verify: near(answer + (A - AB - AC + T) + (B - AB - BC + T) + (C - AC - BC + T) + (AB - T) + (AC - T) + (BC - T) + T, N)
        steps:
          - title: Add the failures of the single tests
            text: |
              The sum $@{A} + @{B} + @{C} = @{S}$ counts a board once for each test that it fails.
          - title: Correct for the overlaps
            text: |
              Subtract the pairs, $@{AB} + @{AC} + @{BC} = @{P}$. That removes the triple failures altogether, so add them back.
              $$@{S} - @{P} + @{T} = @{S - P + T}$$
          - title: Take the complement
            text: |
              Every board outside that union passes all three.
              $$@{N} - @{S - P + T} = @{N - S + P - T}$$
        takeaway: For a union of three sets, add the singles, subtract the pairs and add back the triple.
      - id: complex-quotient
        title: A quotient in polar form
        skill: 2
        variants:
          - {a: -9, b: 12, c: 4, d: 2}
          - {a: -14, b: 6, c: 2, d: 3}
          - {a: -5, b: 12, c: 6, d: 4}
        let:
          u: complex(a, b)
          w: complex(c, d)
        prompt: |
          In polar form, this quotient is most nearly:
          $$\frac{@{rect(u, "j")}}{@{rect(w, "j")}}$$
        choice:
          show: '$@{phasor(it, 3)}$'
          right: {value: u / w}
          wrong:
            - value: -u / w
              why: That takes the numerator's angle straight from the arctangent. Its real part is negative, so 180° must be added.
            - value: u / conj(w)
              why: That adds the two angles, as in a product. Division subtracts them.
            - value: u / w * abs(w)^2
              why: That multiplies the top by the conjugate and never divides by $@{c}^2 + @{d}^2$.
        verify: near(answer * complex(c, d), complex(a, b))
        steps:
          - title: Convert the numerator, watching its quadrant
            text: |
              A negative real part and a positive imaginary part put it in the second quadrant, so add 180° to the arctangent of $@{fix(atand(b / a), 1)}^\circ$.
              $$@{rect(u, "j")} \approx @{phasor(u, 4, 2)}$$
          - title: Convert the denominator
            text: |
              It lies in the first quadrant, where the arctangent needs no correction.
              $$@{rect(w, "j")} \approx @{phasor(w, 4, 2)}$$
          - title: Divide the magnitudes and subtract the angles
            text: |
              Dividing undoes both the stretch and the rotation of the denominator.
              $$\frac{@{phasor(u, 4, 2)}}{@{phasor(w, 4, 2)}} \approx @{phasor(u / w, 3)}$$
        takeaway: Check the quadrant of a complex number before trusting an arctangent.
      - id: spare-links
        title: Spare links in a network
        skill: 3
        kind: chain
        variants:
          - {a: 5, b: 6, c: 4}
          - {a: 3, b: 8, c: 6}
          - {a: 7, b: 4, c: 3}
        let:
          V: a + b + c
          S: 2 * a + 3 * b + 4 * c
          E: S / 2
        prompt: |
          A connected, undirected network has @{a} nodes of degree 2, @{b} nodes of degree 3, @{c} nodes of degree 4, and no others. What is the greatest number of links that can be removed with all the nodes still connected?
        choice:
          show: '@{it}'
          right: {value: E - V + 1}
          wrong:
            - value: S - V + 1
              why: That takes the sum of the degrees as the number of links. Each link is counted at both of its ends.
            - value: E - V
              why: That keeps one link for each node, which still leaves a loop. A tree has one link fewer.
            - value: V - 1
              why: That is how many links must stay, not how many can go.
        verify: near(answer, 1 + (a * (2 - 2) + b * (3 - 2) + c * (4 - 2)) / 2)
        steps:
          - title: Count the links from the degrees
            text: |
              Each link adds 1 to the degree of two nodes, so halve the total.
              $$E = \frac{2(@{a}) + 3(@{b}) + 4(@{c})}{2} = @{E}$$
          - title: Find how many links must stay
            text: |
              A link in a loop can always go. With no loops left, the network is a spanning tree, which joins its @{V} nodes with $@{V} - 1 = @{V - 1}$ links.
          - title: Remove the rest
            text: |
              Every link outside that tree is spare.
              $$@{E} - @{V - 1} = @{E - V + 1}$$
        takeaway: A connected graph has E − V + 1 spare edges, which is also its number of independent loops.
      - id: cube-root
        title: A root of a complex number
        skill: 2
        kind: chain
        variants:
          - {a: -16, b: 16}
          - {a: -44, b: 117}
          - {a: -60, b: 25}
        let:
          w: complex(a, b)
          M: abs(w)
          th: atan2d(b, a)
        prompt: |
          Which of the following is most nearly a solution of $z^3 = @{rect(w, "j")}$?
        choice:
          show: '$@{phasor(it, 3)}$'
          right: {value: 'polar(cbrt(M), th / 3 - 120)'}
          wrong:
            - value: polar(cbrt(M), (th - 180) / 3)
              why: That divides the bare arctangent by 3. The number lies in the second quadrant, so its angle is 180° greater.
            - value: polar(M / 3, th / 3)
              why: That divides the magnitude by 3 along with the angle. The magnitude needs a cube root.
            - value: polar(cbrt(M), th / 3 - 180)
              why: That is the negative of a root. Opposite roots belong to even powers, while cube roots are 120° apart.
        verify: near(answer * answer * answer, complex(a, b))
        steps:
          - title: Write the right side in polar form
            text: |
              Roots are easiest to take from a magnitude and an angle. This number is in the second quadrant.
              $$@{rect(w, "j")} \approx @{phasor(w, 4)}$$
          - title: Find one root
            text: |
              Cubing cubes the magnitude and triples the angle, so undo each.
              $$\sqrt[3]{@{sig(M, 4)}} \approx @{sig(cbrt(M), 3)}$$
              $$\frac{@{fix(th, 1)}^\circ}{3} \approx @{fix(th / 3, 1)}^\circ$$
          - title: Step around to the other two
            text: |
              A turn of 120° becomes a full turn when tripled, so roots also lie at $@{fix(th / 3 + 120, 1)}^\circ$ and $@{fix(th / 3 - 120, 1)}^\circ$. Of the three, the one offered is $@{phasor(polar(cbrt(M), th / 3 - 120), 3)}$.
        takeaway: A complex number has three cube roots of equal magnitude, spaced 120° apart.
      - id: review-team
        title: Ways to staff a design review
        skill: 3
        kind: chain
        variants:
          - {p: 7, q: 5}
          - {p: 6, q: 4}
          - {p: 8, q: 6}
        let:
          X: combinations(p, 3) * combinations(q, 2)
          Y: combinations(p, 2) * combinations(q, 3)
        prompt: |
          A review team of five is chosen from @{p} hardware engineers and @{q} software engineers. It must include at least two of each kind. How many different teams are possible?
        choice:
          show: '@{commas(it)}'
          right: {value: X + Y}
          wrong:
            - value: combinations(p, 2) * combinations(q, 2) * (p + q - 4)
              why: That picks two of each and then any fifth person. It counts each team three times, once for each member who could be the extra one.
            - value: X
              why: That counts only teams with three hardware engineers. Teams with three software engineers qualify too.
            - value: combinations(p + q, 5)
              why: That counts every team of five, including those with fewer than two of one kind.
        verify: 'bad(k) = (k < 2 or k > 3) and 5 - k <= q ? combinations(p, k) * combinations(q, 5 - k) : 0; answer + sumOf(bad, 0, 5) == combinations(p + q, 5)'
        steps:
          - title: Split the condition into separate cases
            text: |
              With five seats and at least two of each kind, a team has either three hardware and two software engineers, or two and three.
          - title: Count each case
            text: |
              Seats are not ranked, so use combinations. Any hardware group can join any software group, so multiply.
              $$\binom{@{p}}{3}\binom{@{q}}{2} = @{combinations(p, 3)} \times @{combinations(q, 2)} = @{X}$$
              $$\binom{@{p}}{2}\binom{@{q}}{3} = @{combinations(p, 2)} \times @{combinations(q, 3)} = @{Y}$$
          - title: Add the cases
            text: |
              No team belongs to both, so nothing is counted twice.
              $$@{X} + @{Y} = @{commas(X + Y)}$$
        takeaway: Count an "at least" condition by exact cases, since filling the minimum first counts teams more than once.
      - id: cube-of-exponentials
        title: A power of a sum of exponentials
        skill: 2
        kind: chain
        variants:
          - {A: 4, k: 6, B: 5}
          - {A: 3, k: 4, B: 5}
          - {A: 6, k: 3, B: 4}
        let:
          u: polar(A, 180 / k)
          S: u - B * i
          th: atan2d(im(S), re(S))
        prompt: |
          In rectangular form, this expression is most nearly:
          $$\left(@{A}e^{j\pi/@{k}} + @{B}e^{-j\pi/2}\right)^3$$
        choice:
          show: '$@{rect(it, "j", 3)}$'
          right: {value: S^3}
          wrong:
            - value: complex(re(S)^3, im(S)^3)
              why: That cubes the real and imaginary parts separately, which loses the cross terms.
            - value: polar(abs(S)^3, th)
              why: That cubes the magnitude but leaves the angle as it was. The angle must be tripled.
            - value: (u + B * i)^3
              why: That takes $e^{-j\pi/2}$ as $j$. A quarter turn clockwise is $-j$.
        verify: 'p = A * exp(i * pi / k); q = B * exp(-i * pi / 2); near(answer, p^3 + 3 * p^2 * q + 3 * p * q^2 + q^3)'
        steps:
          - title: Add the terms in rectangular form
            text: |
              By Euler's formula, the term at @{180 / k}° is $@{rect(u, "j", 4)}$, and the term at −90° is $-j@{B}$. Their sum is
              $$z \approx @{rect(S, "j", 4)}$$
          - title: Change to polar form for the power
            text: |
              The real part is positive, so the arctangent gives the angle directly.
              $$@{rect(S, "j", 4)} \approx @{phasor(S, 4, 2)}$$
          - title: Raise it to the third power
            text: |
              Three equal factors cube the magnitude and triple the angle.
              $$z^3 \approx @{phasor(S^3, 4, 2)}$$
          - title: Return to rectangular form
            text: |
              Multiply the magnitude by the cosine and the sine of that angle.
              $$@{phasor(S^3, 4, 2)} \approx @{rect(S^3, "j", 3)}$$
        takeaway: Switch forms as you go, using rectangular for sums and polar for powers.
  - id: calculus-differential-equations
    title: Calculus and Differential Equations
    cards:
      - title: Three uses of a derivative
        text: |
          **Limits.** If a quotient tends to $0/0$, L'Hôpital's rule lets you differentiate the top and bottom separately. Repeat while the form stays $0/0$.

          **Extremes.** Write the quantity in one variable, set its derivative to zero, and compare with the ends of the range. For $x + 9/x$ with $x > 0$, solving $1 - 9/x^2 = 0$ gives a minimum at $x = 3$.

          **Partial derivatives.** Hold the other variables constant. For $f = x^3y^2$, $f_x = 3x^2y^2$, and differentiating that in $y$ gives the mixed partial $6x^2y$.
      - title: Areas and integration by parts
        text: |
          The area between two curves is the integral of the upper minus the lower, from one crossing to the next.

          For a product, integrate by parts, and let $u$ be the factor that gets simpler when differentiated.
          $$\int u\,dv = uv - \int v\,du$$
          With $u = t$ and $dv = \cos t\,dt$,
          $$\int t\cos t\,dt = t\sin t + \cos t + C$$
          Always evaluate at both limits, since cosines and exponentials are not zero at zero.
      - title: The characteristic equation
        text: |
          Trying $y = e^{rt}$ in $y'' + py' + qy = 0$ gives $r^2 + pr + q = 0$. The roots of this characteristic equation set the form of the solution, in which $A$ and $B$ are constants.

          | Roots | Solution |
          |---|---|
          | $r_1 \ne r_2$, real | $Ae^{r_1t} + Be^{r_2t}$ |
          | $r$, repeated | $(A + Bt)e^{rt}$ |
          | $\sigma \pm j\omega$ | $e^{\sigma t}(A\cos\omega t + B\sin\omega t)$ |

          The first-order equation $y' + ay = 0$ has the single root $-a$, so its solution is $Ce^{-at}$.
      - title: Add the forced part, then fit the constants
        text: |
          With a forcing term, add a **particular** solution of the same form: a constant for a constant, or $Pt + Q$ for a ramp. Apply the initial conditions only to the whole sum.

          For $y' + 4y = 12$ with $y(0) = 1$, the particular solution is $12/4 = 3$. Then $y = 3 + Ce^{-4t}$, and the starting value gives $C = -2$.
    problems:
      - id: double-lhopital
        title: An indeterminate limit
        skill: 4
        variants:
          - {a: 3, b: 2}
          - {a: 2, b: 5}
          - {a: 4, b: 3}
        prompt: |
          What is the value of this limit?
          $$\lim_{x \to 0} \frac{e^{@{a}x} - 1 - @{a}x}{1 - \cos(@{b}x)}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: a^2 / b^2}
          wrong:
            - value: a / b
              why: That applies the chain rule only once. Each of the two differentiations brings out another factor.
            - value: -a^2 / b^2
              why: That loses a sign. The derivative of $-\cos$ is $+\sin$.
            - value: '0'
              why: That looks only at the numerator. The denominator tends to zero just as fast.
        verify: 'f(x) = (exp(a * x) - 1 - a * x) / (1 - cos(b * x)); near(answer, f(0.0001), 0.001)'
        steps:
          - title: Test the form at zero
            text: |
              The top is $1 - 1 - 0 = 0$ and the bottom is $1 - 1 = 0$, so L'Hôpital's rule applies.
          - title: Differentiate the top and the bottom
            text: |
              The chain rule brings out the inner coefficients.
              $$\frac{@{a}e^{@{a}x} - @{a}}{@{b}\sin(@{b}x)}$$
              Both parts are still zero at $x = 0$.
          - title: Use the rule a second time
            text: |
              Now the exponential and the cosine both tend to 1.
              $$\frac{@{a^2}e^{@{a}x}}{@{b^2}\cos(@{b}x)} \to @{frac(a^2, b^2)}$$
        takeaway: Keep applying L'Hôpital's rule until the quotient is no longer indeterminate.
      - id: area-line-parabola
        title: Area enclosed by a line and a parabola
        skill: 4
        kind: chain
        variants:
          - {m: 2, c: 3}
          - {m: 3, c: 4}
          - {m: 3, c: 10}
        let:
          p: (m - sqrt(m^2 + 4 * c)) / 2
          q: (m + sqrt(m^2 + 4 * c)) / 2
          Fq: m * q^2 / 2 + c * q - q^3 / 3
          Fp: m * p^2 / 2 + c * p - p^3 / 3
        prompt: |
          What is the area of the region enclosed by $y = x^2$ and $y = @{m}x + @{c}$?
        number:
          answer: Fq - Fp
          decimals: 1
          slips:
            - value: Fq
              why: That starts at $x = 0$ and misses the part of the region left of the $y$-axis.
            - value: m * (q^2 - p^2) / 2 + c * (q - p)
              why: That is all the area under the line. The part under the parabola must be removed.
        verify: near(answer, integrate(f(x) = max(0, m * x + c - x^2), -3, 6), 0.001)
        steps:
          - title: Find where the curves cross
            text: |
              The crossings are the limits of integration. Setting $x^2 = @{m}x + @{c}$ gives
              $$@{factor(p)}@{factor(q)} = 0$$
          - title: Integrate upper minus lower
            text: |
              Between $x = @{p}$ and $x = @{q}$ the line is on top. An antiderivative of $@{m}x + @{c} - x^2$ is
              $$F(x) = @{poly([m / 2, c, 0])} - \frac{x^3}{3}$$
          - title: Evaluate at both crossings
            text: |
              The area is $F(@{q})$ less $F(@{p})$.
              $$@{fix(Fq, 3)} - (@{fix(Fp, 3)}) \approx @{fix(Fq - Fp, 1)}$$
        takeaway: The limits of an enclosed area come from the crossings of the curves, not from the axes.
      - id: mixed-partial
        title: A mixed partial derivative
        skill: 4
        variants:
          - {a: 2, b: 6, p: 3, q: 2}
          - {a: 3, b: 8, p: 1, q: 2}
          - {a: 2, b: 12, p: 1, q: 4}
        prompt: |
          For $f(x, y) = @{a}x^2y^3 + @{b}x\ln y$, the value of $\dfrac{\partial^2 f}{\partial y\,\partial x}$ at $(x, y) = (@{p}, @{q})$ is most nearly:
        choice:
          show: '@{fix(it, 0)}'
          right: {value: 6 * a * p * q^2 + b / q}
          wrong:
            - value: 2 * a * p * q^3 + b * log(q)
              why: That is $\partial f/\partial x$. It still has to be differentiated in $y$.
            - value: 3 * a * p^2 * q^2 + b * p / q
              why: That is $\partial f/\partial y$ alone, with no differentiation in $x$.
            - value: 6 * a * p^2 * q - b * p / q^2
              why: That differentiates twice in $y$, not once in each variable.
        verify: 'f(x, y) = a * x^2 * y^3 + b * x * log(y); h = 0.001; near(answer, (f(p + h, q + h) - f(p + h, q - h) - f(p - h, q + h) + f(p - h, q - h)) / (4 * h^2), 0.0001)'
        steps:
          - title: Differentiate in x with y held fixed
            text: |
              Both $y^3$ and $\ln y$ act as constant factors.
              $$f_x = @{2 * a}xy^3 + @{b}\ln y$$
          - title: Differentiate that result in y
            text: |
              Now $x$ is the constant, and $\ln y$ becomes $1/y$.
              $$f_{xy} = @{6 * a}xy^2 + \frac{@{b}}{y}$$
          - title: Put in the point
            text: |
              Use $x = @{p}$ and $y = @{q}$ only after both differentiations.
              $$@{6 * a}(@{p})(@{q})^2 + \frac{@{b}}{@{q}} = @{6 * a * p * q^2 + b / q}$$
        takeaway: A mixed partial is two ordinary derivatives in turn, each with the other variable frozen.
      - id: oscillating-solution
        title: General solution of a second-order equation
        skill: 5
        variants:
          - {m: 2, p: 12, q: 50}
          - {m: 3, p: 12, q: 87}
          - {m: 2, p: 20, q: 58}
        let:
          s: p / (2 * m)
          w: sqrt(q / m - s^2)
        prompt: |
          With $A$ and $B$ as arbitrary constants, what is the general solution $y(t)$ of this equation?
          $$@{m}y'' + @{p}y' + @{q}y = 0$$
        choice:
          show: '$e^{@{it[1]}t}(A\cos @{it[2]}t + B\sin @{it[2]}t)$'
          right: {value: '[-s, w]'}
          wrong:
            - value: '[s, w]'
              why: That drops the minus sign of the real part. Positive damping makes the solution decay.
            - value: '[-w, s]'
              why: That swaps the parts of the root. The real part goes in the exponent, and the imaginary part is the frequency.
            - value: '[-2 * s, 2 * w]'
              why: That leaves out the division by 2 in the quadratic formula.
        verify: 'f(t) = exp(answer[1] * t) * cos(answer[2] * t); near(m * slope(f, 0.1, 2) + p * slope(f, 0.1), -q * f(0.1), 0.0001)'
        steps:
          - title: Write the characteristic equation
            text: |
              Try $y = e^{rt}$, and divide through by the leading @{m}.
              $$r^2 + @{p / m}r + @{q / m} = 0$$
          - title: Find its roots
            text: |
              The discriminant is $@{p / m}^2 - 4(@{q / m}) = @{-4 * w^2}$, so they are complex.
              $$r = \frac{-@{p / m} \pm j@{2 * w}}{2} = -@{s} \pm j@{w}$$
          - title: Turn the roots into real functions
            text: |
              The real part sets the decay, and the imaginary part sets the oscillation.
              $$y = e^{-@{s}t}(A\cos @{w}t + B\sin @{w}t)$$
        takeaway: Complex characteristic roots give a sinusoid inside an exponential envelope.
      - id: pulse-charge
        title: Charge carried by a pulse
        skill: 4
        kind: chain
        variants:
          - {K: 40, a: 2, T: 0.6}
          - {K: 90, a: 3, T: 0.5}
          - {K: 200, a: 4, T: 0.6}
        let:
          E: exp(-a * T)
          G: K * (T / a + 1 / a^2)
          Q: K / a^2 - G * E
        prompt: |
          A current $i(t) = @{K}te^{-@{a}t}$ A flows into a battery, with $t$ in seconds. The charge delivered from $t = 0$ to $t = @{T}$ s is most nearly:
        choice:
          show: '@{sig(it, 3)} C'
          right: {value: Q}
          wrong:
            - value: K / a^2
              why: That is the charge of the whole pulse, out to infinite time.
            - value: K / a^2 * (1 - E)
              why: That keeps only the remaining integral and drops the $uv$ term of integration by parts.
            - value: K * T^2 / 2 * (1 - E) / a
              why: That integrates $t$ and the exponential separately and multiplies the results. A product needs integration by parts.
        verify: near(answer, integrate(f(t) = K * t * exp(-a * t), 0, T))
        steps:
          - title: Set up the integral by parts
            text: |
              Charge is the integral of current. Take $u = @{K}t$, which differentiates to a constant, and $v = -e^{-@{a}t}/@{a}$.
              $$-@{K / a}te^{-@{a}t} + \int @{K / a}e^{-@{a}t}\,dt$$
          - title: Finish the antiderivative
            text: |
              Integrating the exponential divides by $-@{a}$ once more.
              $$F(t) = -(@{K / a}t + @{K / a^2})e^{-@{a}t}$$
          - title: Evaluate at both limits
            text: |
              The lower limit matters, since $F(0) = -@{K / a^2}$ is subtracted.
              $$q = @{K / a^2} - @{G}e^{-@{a * T}} \approx @{sig(Q, 3)}\ \text{C}$$
        takeaway: For a power of t times an exponential, differentiate the power and integrate the exponential.
      - id: ramp-driven-first-order
        title: A first-order equation driven by a ramp
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 12, y0: 5, T: 0.8}
          - {a: 4, b: 32, y0: 3, T: 0.3}
          - {a: 3, b: 45, y0: 4, T: 0.6}
        let:
          P: b / a
          Q: b / a^2
          E: exp(-a * T)
          Y: P * T - Q + (y0 + Q) * E
        prompt: |
          A function satisfies $\dfrac{dy}{dt} + @{a}y = @{b}t$, with $y(0) = @{y0}$. The value of $y(@{T})$ is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: Y}
          wrong:
            - value: P * T - Q + y0 * E
              why: That sets the exponential's constant to @{y0}. The initial value applies to the whole solution, whose forced part starts at $-@{Q}$.
            - value: P * T + y0 * E
              why: That uses $@{P}t$ alone as the particular solution. A constant is needed too, to cancel its derivative.
            - value: y0 * E
              why: That solves the equation with zero on the right and ignores the ramp.
        verify: near(answer, ode(f(t, y) = b * t - a * y, 0, y0, T), 0.0001)
        steps:
          - title: Find a particular solution
            text: |
              The forcing is a ramp, so try $y_p = Pt + Q$.
              $$P + @{a}(Pt + Q) = @{b}t$$
              The $t$ terms give $P = @{P}$, and the constants give $Q = -@{P}/@{a} = -@{Q}$.
          - title: Add the natural response
            text: |
              The characteristic root is $-@{a}$.
              $$y = @{P}t - @{Q} + Ce^{-@{a}t}$$
          - title: Fit the initial value
            text: |
              At $t = 0$ the whole sum must be @{y0}, so $C = @{y0} + @{Q} = @{y0 + Q}$.
          - title: Evaluate at the given time
            text: |
              At $t = @{T}$ the ramp term is @{P * T} and the exponent is $-@{a * T}$.
              $$y = @{P * T} - @{Q} + @{y0 + Q}e^{-@{a * T}} \approx @{fix(Y, 2)}$$
        takeaway: Fit the initial condition after adding the particular solution, never before.
      - id: river-crossing
        title: Cheapest route across a river
        skill: 4
        kind: chain
        variants:
          - {w: 400, L: 1200, p: 100, q: 60}
          - {w: 300, L: 900, p: 150, q: 120}
          - {w: 600, L: 2000, p: 125, q: 75}
        let:
          X: w * q / sqrt(p^2 - q^2)
          S: hypot(w, X)
          C: p * S + q * (L - X)
        prompt: |
          A cable must join two points on opposite banks of a straight river @{w} m wide. One point is @{commas(L)} m downstream of the other. Cable costs @{money(p, 0)} per meter under water and @{money(q, 0)} per meter along the bank. The lowest possible cost is most nearly:
        choice:
          show: '@{money(round(it / 1000) * 1000, 0)}'
          right: {value: C}
          wrong:
            - value: p * w + q * L
              why: That crosses at a right angle. Slanting a little adds almost no underwater length and saves cable on the bank.
            - value: p * hypot(w, L)
              why: That is the straight line. It is the shortest route, but all of it is at the underwater price.
            - value: p * w + q * (L - X)
              why: That finds the best landing point but prices only @{w} m under water. The slanted crossing is longer.
        verify: 'f(x) = p * hypot(w, x) + q * (L - x); near(answer, f(argmin(f, 0, L)))'
        steps:
          - title: Write the cost in one variable
            text: |
              Let the cable land $x$ meters downstream. The underwater part is then a hypotenuse.
              $$\begin{aligned} C = {}&@{p}\sqrt{@{w}^2 + x^2} \\ &+ @{q}(@{L} - x) \end{aligned}$$
          - title: Set the derivative to zero
            text: |
              At the best point, moving the landing adds as much cost in the water as it saves on the bank.
              $$\frac{@{p}x}{\sqrt{@{w}^2 + x^2}} = @{q}$$
          - title: Solve for the landing point
            text: |
              Square both sides and collect the $x^2$ terms.
              $$x = \frac{@{q}(@{w})}{\sqrt{@{p}^2 - @{q}^2}} = @{X}\ \text{m}$$
          - title: Price that route
            text: |
              It has $\sqrt{@{w}^2 + @{X}^2} = @{S}$ m under water and @{L - X} m on the bank.
              $$@{p}(@{S}) + @{q}(@{L - X}) = @{money(C, 0)}$$
              Both extreme routes, $x = 0$ and $x = @{L}$, cost more.
        takeaway: To optimize, write the cost in one variable, zero its derivative, and put the result back into the cost.
      - id: forced-second-order
        title: A second-order system started from rest
        skill: 5
        kind: chain
        variants:
          - {p: 6, q: 8, F: 40, T: 0.5}
          - {p: 5, q: 6, F: 24, T: 1}
          - {p: 8, q: 15, F: 90, T: 0.6}
        let:
          a: (p - sqrt(p^2 - 4 * q)) / 2
          b: p - a
          K: F / q
          A: -K * b / (b - a)
          B: K * a / (b - a)
          Y: K + A * exp(-a * T) + B * exp(-b * T)
        prompt: |
          A system obeys the equation below, with $y(0) = 0$ and $y'(0) = 0$.
          $$y'' + @{p}y' + @{q}y = @{F}$$
          The value of $y$ at $t = @{T}$ is most nearly:
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: Y}
          wrong:
            - value: K
              why: That is the final value. The transient has not died out by $t = @{T}$.
            - value: K * (1 - exp(-a * T))
              why: That fits only the slower exponential to $y(0) = 0$. Both are needed to make the starting slope zero.
            - value: K + A * exp(-a * T) - B * exp(-b * T)
              why: That makes both constants negative. They need opposite signs for their slopes to cancel at the start.
        verify: near(answer, ode(f(t, y) = [y[2], F - p * y[2] - q * y[1]], 0, [0, 0], T)[1], 0.0001)
        steps:
          - title: Find the natural and forced parts
            text: |
              The characteristic equation factors as $(r + @{a})(r + @{b}) = 0$. A constant input gives the constant response $@{F}/@{q} = @{K}$.
              $$y = @{K} + Ae^{-@{a}t} + Be^{-@{b}t}$$
          - title: Apply both initial conditions
            text: |
              The value and the slope are each zero at the start.
              $$\begin{aligned} @{K} + A + B &= 0 \\ -@{a}A - @{b}B &= 0 \end{aligned}$$
          - title: Solve for the constants
            text: |
              Putting $A = -@{K} - B$ into the slope equation gives $@{a * K} @{term(a - b, "B")} = 0$. So $B = @{B}$ and $A = @{A}$.
          - title: Evaluate the solution
            text: |
              At $t = @{T}$ the exponents are $-@{a * T}$ and $-@{b * T}$.
              $$@{K} - @{-A}e^{-@{a * T}} + @{B}e^{-@{b * T}} \approx @{fix(Y, 2)}$$
        takeaway: A second-order equation has two constants, so both the starting value and the starting slope must be used.
  - id: matrices-and-vectors
    title: Matrices and Vector Calculus
    cards:
      - title: Determinants and inverses
        text: |
          The **minor** $M_{ij}$ is the determinant left when row $i$ and column $j$ are deleted. The **cofactor** is $C_{ij} = (-1)^{i+j}M_{ij}$. A determinant is the sum of one row's entries times their cofactors, so the signs along the top row run plus, minus, plus.

          An inverse uses the cofactors **transposed**.
          $$(A^{-1})_{ij} = \frac{C_{ji}}{\det A}$$
          If the determinant is zero, the matrix is singular and has no inverse. Rows $(2, 3)$ and $(4, 6)$ give $2(6) - 3(4) = 0$.
      - title: Dot and cross products
        text: |
          The dot product multiplies matching components and adds them. Dotting a vector with a **unit** vector gives its component in that direction.

          The cross product $\mathbf a \times \mathbf b$ is perpendicular to both vectors, with components
          $$\begin{aligned} x&: \ a_yb_z - a_zb_y \\ y&: \ a_zb_x - a_xb_z \\ z&: \ a_xb_y - a_yb_x \end{aligned}$$
          Its length is the area of the parallelogram that they span. For $\langle 2, 0, 0\rangle$ and $\langle 1, 3, 0\rangle$ it is $\langle 0, 0, 6\rangle$, so that area is 6.
      - title: Gradient, divergence, and curl
        text: |
          Treat $\nabla$ as the vector $\langle \partial_x, \partial_y, \partial_z\rangle$ of partial derivatives.

          - The **gradient** $\nabla f$ points where $f$ rises fastest. The rate along a unit vector $\mathbf u$ is $\nabla f \cdot \mathbf u$.
          - The **divergence** $\nabla \cdot \mathbf F$ is a scalar, the net outflow per volume.
          - The **curl** $\nabla \times \mathbf F$ is a vector that follows the pattern of a cross product.

          For $\mathbf F = \langle xy, 0, 0\rangle$, the divergence is $y$ and the curl is $\langle 0, 0, -x\rangle$.
    problems:
      - id: singular-entry
        title: An entry that prevents an inverse
        skill: 6
        variants:
          - {a: 2, b: 3, c: 3, d: 4, f: 1, g: 1, h: 2, m: 2}
          - {a: 3, b: 2, c: 2, d: 1, f: 4, g: 2, h: 1, m: 2}
          - {a: 2, b: 2, c: 4, d: 3, f: 1, g: 2, h: 1, m: 5}
        let:
          S: a * m - c * g
          M: d * m - f * g
          D: -a * f * h - b * M + c * d * h
        prompt: |
          For what value of $k$ does this matrix have no inverse?
          $$\begin{bmatrix} @{a} & @{b} & @{c} \\ @{d} & k & @{f} \\ @{g} & @{h} & @{m} \end{bmatrix}$$
        number:
          answer: -D / S
          slips:
            - value: -(D + 2 * b * M) / S
              why: That adds all three terms of the expansion. The middle cofactor carries a minus sign.
        verify: abs(det([[a, b, c], [d, answer, f], [g, h, m]])) < 1e-9
        steps:
          - title: Find the minors of the top row
            text: |
              A matrix has no inverse when its determinant is zero, so expand it. Delete the top row and each column in turn.
              $$\begin{aligned} M_{11} &= @{poly([m, -f * h], "k")} \\ M_{12} &= @{d * m} - @{f * g} = @{M} \\ M_{13} &= @{d * h} @{term(-g, "k")} \end{aligned}$$
          - title: Combine them with alternating signs
            text: |
              Each minor is weighted by its entry in the top row.
              $$\begin{aligned} \det &= @{a}M_{11} - @{b}M_{12} + @{c}M_{13} \\ &= @{poly([S, D], "k")} \end{aligned}$$
          - title: Make the determinant vanish
            text: |
              The equation $@{poly([S, D], "k")} = 0$ is linear, so its one solution is $k = @{-D / S}$.
        takeaway: A square matrix is singular exactly when its determinant is zero.
      - id: divergence-free-field
        title: A field with no sources
        skill: 6
        variants:
          - {a: 3, c: 4}
          - {a: 5, c: 6}
          - {a: 2, c: 10}
        prompt: |
          A magnetic flux density must have zero divergence everywhere. For what constant $c$ could this field be one?
          $$\mathbf B = @{a}x^2y\,\mathbf i + cxy^2\,\mathbf j + @{c}xyz\,\mathbf k$$
        choice:
          show: '$@{it}$'
          right: {value: -(2 * a + c) / 2}
          wrong:
            - value: -(a + c)
              why: That adds the coefficients as they stand. Differentiating $x^2$ and $y^2$ brings down factors of 2.
            - value: -(2 * a + c)
              why: That misses the factor of 2 that comes from differentiating $y^2$.
            - value: a
              why: That makes $\partial B_y/\partial x$ and $\partial B_x/\partial y$ share a coefficient. Those cross derivatives belong to the curl.
        verify: near(slope(f(x) = a * x^2 * 2, 1.5) + slope(h(z) = c * 1.5 * 2 * z, 1), -slope(g(y) = answer * 1.5 * y^2, 2))
        steps:
          - title: Differentiate each component along its own axis
            text: |
              Divergence measures how each component grows in the direction that it points.
              $$\begin{aligned} \partial B_x/\partial x &= @{2 * a}xy \\ \partial B_y/\partial y &= 2cxy \\ \partial B_z/\partial z &= @{c}xy \end{aligned}$$
          - title: Add the three rates
            text: |
              All share the factor $xy$.
              $$\nabla \cdot \mathbf B = (@{2 * a + c} + 2c)xy$$
          - title: Make the sum zero at every point
            text: |
              Since $xy$ is not zero everywhere, the bracket must be.
              $$c = -\frac{@{2 * a + c}}{2} = @{-(2 * a + c) / 2}$$
        takeaway: Divergence pairs each component with its own coordinate and adds the results to a scalar.
      - id: triangle-in-space
        title: Area of a tilted panel
        skill: 6
        kind: chain
        variants:
          - {P: [1, 0, 2], Q: [4, 2, 3], R: [2, 5, 6]}
          - {P: [2, 1, 1], Q: [6, 2, 3], R: [3, 4, 2]}
          - {P: [0, 2, 1], Q: [5, 3, 4], R: [2, 8, 3]}
        let:
          u: Q - P
          v: R - P
          n: cross(u, v)
        prompt: |
          A flat triangular panel has corners at $P(@{P})$, $Q(@{Q})$ and $R(@{R})$, in meters. Its area is most nearly:
        choice:
          show: '@{fix(it, 1)} m²'
          right: {value: norm(n) / 2}
          wrong:
            - value: norm(n)
              why: That is the parallelogram on the two edges. The triangle is half of it.
            - value: norm(u) * norm(v) / 2
              why: That takes two edges as base and height, but they are not perpendicular.
            - value: abs(n[3]) / 2
              why: That ignores the $z$-coordinates, and so gives the panel's shadow on the $xy$-plane.
        verify: 'a = norm(Q - P); b = norm(R - Q); c = norm(P - R); s = (a + b + c) / 2; near(answer^2, s * (s - a) * (s - b) * (s - c))'
        steps:
          - title: Form two edges from one corner
            text: |
              Subtract the coordinates of $P$ from those of the other corners.
              $$\mathbf u = @{vec(u)}, \quad \mathbf v = @{vec(v)}$$
          - title: Take their cross product
            text: |
              Its length is $|\mathbf u||\mathbf v|\sin\theta$, which is base times perpendicular height.
              $$\begin{aligned} n_x &= @{u[2]}(@{v[3]}) - @{u[3]}(@{v[2]}) = @{n[1]} \\ n_y &= @{u[3]}(@{v[1]}) - @{u[1]}(@{v[3]}) = @{n[2]} \\ n_z &= @{u[1]}(@{v[2]}) - @{u[2]}(@{v[1]}) = @{n[3]} \end{aligned}$$
          - title: Halve its length
            text: |
              The triangle is half of the parallelogram that the edges span.
              $$\frac{\sqrt{@{n[1]^2} + @{n[2]^2} + @{n[3]^2}}}{2} \approx @{fix(norm(n) / 2, 1)}\ \text{m}^2$$
        takeaway: A triangle's area is half the length of the cross product of two of its edges.
      - id: one-entry-of-inverse
        title: One entry of an inverse matrix
        skill: 6
        kind: chain
        variants:
          - {A: [[2, 1, 3], [1, 4, 5], [3, 2, 1]]}
          - {A: [[3, 2, 1], [2, 5, 4], [1, 3, 6]]}
          - {A: [[1, 3, 4], [2, 1, 2], [3, 4, 1]]}
        let:
          D: round(det(A))
          m1: A[2, 2] * A[3, 3] - A[2, 3] * A[3, 2]
          m2: A[2, 1] * A[3, 3] - A[2, 3] * A[3, 1]
          m3: A[2, 1] * A[3, 2] - A[2, 2] * A[3, 1]
          M: A[1, 1] * A[2, 3] - A[1, 3] * A[2, 1]
          W: A[1, 1] * A[3, 2] - A[1, 2] * A[3, 1]
        prompt: |
          The entry in row 2, column 3 of $A^{-1}$ is most nearly:
          $$A = @{mat(A)}$$
        choice:
          show: '$@{fix(it, 3)}$'
          right: {value: -M / D}
          wrong:
            - value: -W / D
              why: That uses the cofactor of row 2, column 3. The cofactors are transposed, so row 3, column 2 is needed.
            - value: M / D
              why: That uses the minor without its sign. Row and column add to an odd number, so it is negated.
            - value: 1 / A[2, 3]
              why: That takes the reciprocal of one entry. A matrix is not inverted entry by entry.
        verify: near(answer, inv(A)[2, 3])
        steps:
          - title: Find the determinant
            text: |
              The minors along the top row are $@{m1}$, $@{m2}$ and $@{m3}$, and their signs alternate.
              $$@{A[1, 1]}(@{m1}) - @{A[1, 2]}(@{m2}) + @{A[1, 3]}(@{m3}) = @{D}$$
          - title: Find the cofactor in the transposed place
            text: |
              Entry $(2, 3)$ of the inverse uses $C_{32}$. Delete row 3 and column 2, and negate because $3 + 2$ is odd.
              $$C_{32} = -(@{A[1, 1]} \times @{A[2, 3]} - @{A[1, 3]} \times @{A[2, 1]}) = @{-M}$$
          - title: Divide by the determinant
            text: |
              The other cofactors are not needed for this one entry.
              $$\frac{@{-M}}{@{D}} \approx @{fix(-M / D, 3)}$$
        takeaway: One entry of an inverse needs only the determinant and the cofactor from the mirrored position.
      - id: curl-at-point
        title: Curl of a field at a point
        skill: 6
        variants:
          - {a: 2, b: 5, c: 3, p: 1, q: 3, r: 2}
          - {a: 3, b: 2, c: 4, p: 2, q: 1, r: 3}
          - {a: 4, b: 3, c: 2, p: 3, q: 2, r: -1}
        let:
          X: c * r^2
          Y: a * p * q
          Z: 2 * b * p - a * p * r
        prompt: |
          What is the curl of this field at the point $(@{p}, @{q}, @{r})$?
          $$\mathbf F = @{a}xyz\,\mathbf i + @{b}x^2\,\mathbf j + @{c}yz^2\,\mathbf k$$
        choice:
          show: '$@{lincomb(it, ["\mathbf{i}", "\mathbf{j}", "\mathbf{k}"])}$'
          right: {value: '[X, Y, Z]'}
          wrong:
            - value: '[X, -Y, Z]'
              why: That misses the minus sign on the middle term when the determinant is expanded.
            - value: '[-X, -Y, -Z]'
              why: That subtracts every pair of derivatives in the wrong order, which reverses the curl.
            - value: '[X, Y, 2 * b * p + a * p * r]'
              why: That adds the two cross derivatives in the $\mathbf k$ component. Curl takes their difference.
        verify: 'F(x, y, z) = [a * x * y * z, b * x^2, c * y * z^2]; dx = (F(p + 1, q, r) - F(p - 1, q, r)) / 2; dy = (F(p, q + 1, r) - F(p, q - 1, r)) / 2; dz = (F(p, q, r + 1) - F(p, q, r - 1)) / 2; near(answer, cross([1, 0, 0], dx) + cross([0, 1, 0], dy) + cross([0, 0, 1], dz))'
        steps:
          - title: Write out the three components
            text: |
              Each component of a curl uses only the other two directions, in cyclic order.
              $$\begin{aligned} \mathbf i&: \ \partial_y F_z - \partial_z F_y \\ \mathbf j&: \ \partial_z F_x - \partial_x F_z \\ \mathbf k&: \ \partial_x F_y - \partial_y F_x \end{aligned}$$
          - title: Take the partial derivatives
            text: |
              Two vanish, since $F_y$ has no $z$ and $F_z$ has no $x$.
              $$\langle @{c}z^2,\ @{a}xy,\ @{2 * b}x - @{a}xz \rangle$$
          - title: Evaluate at the point
            text: |
              With $x = @{p}$, $y = @{q}$ and $z = @{r}$, the components are
              $$\begin{aligned} @{c}(@{r})^2 &= @{X} \\ @{a}(@{p})(@{q}) &= @{Y} \\ @{2 * b}(@{p}) - @{a}(@{p})(@{r}) &= @{Z} \end{aligned}$$
        takeaway: Keep the cyclic order x, y, z in a curl and the signs take care of themselves.
      - id: potential-toward-point
        title: Rate of change of a potential along a path
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 2, P: [1, 2, 1], Q: [3, 1, 3]}
          - {a: 2, b: 4, P: [2, 1, 1], Q: [4, 4, -5]}
          - {a: 5, b: 3, P: [1, 1, 2], Q: [5, -3, 4]}
        let:
          G: '[2 * a * P[1] * P[2], a * P[1]^2 + b * P[3]^2, 2 * b * P[2] * P[3]]'
          d: Q - P
          L: norm(d)
          S: dot(G, d)
        prompt: |
          An electric potential is $V = @{a}x^2y + @{b}yz^2$ volts, with coordinates in meters. At $P(@{P})$, its rate of change in the direction of the point $Q(@{Q})$, as seen from $P$, is most nearly:
        choice:
          show: '$@{fix(it, 1)}$ V/m'
          right: {value: S / L}
          wrong:
            - value: S
              why: That dots the gradient with the whole vector from $P$ to $Q$. It must first be divided by its length of @{L} m.
            - value: norm(G)
              why: That is the greatest rate in any direction, which occurs only along the gradient.
            - value: dot(G, Q) / norm(Q)
              why: That uses the direction from the origin to $Q$. The path starts at $P$.
        verify: 'V(r) = a * r[1]^2 * r[2] + b * r[2] * r[3]^2; near(answer, slope(f(s) = V(P + s * (Q - P) / norm(Q - P)), 0), 0.00001)'
        steps:
          - title: Find the gradient at the starting point
            text: |
              It collects the rates of change along the three axes.
              $$\nabla V = \langle @{2 * a}xy,\ @{a}x^2 + @{b}z^2,\ @{2 * b}yz \rangle$$
              At $P$ this is $@{vec(G)}$ V/m.
          - title: Find the direction and its length
            text: |
              Subtracting $P$ from $Q$ gives $@{vec(d)}$. A rate per meter needs a unit vector, so find its length.
              $$\sqrt{@{d[1]^2} + @{d[2]^2} + @{d[3]^2}} = @{L}$$
          - title: Project the gradient on that direction
            text: |
              Multiply matching components, add, and divide by the length.
              $$\frac{@{G[1] * d[1]} @{signed(G[2] * d[2])} @{signed(G[3] * d[3])}}{@{L}} \approx @{fix(S / L, 1)}\ \text{V/m}$$
        takeaway: A directional derivative is the gradient dotted with a unit vector.
