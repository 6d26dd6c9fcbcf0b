skills:
  - Find and use a parabola's focus and directrix
  - Build an ellipse's equation from its vertices and foci
  - Work with the vertices and asymptotes of a hyperbola
  - Complete squares to put a conic in standard form
  - Calculate the eccentricity of a conic
  - Identify and measure a conic from its polar equation
lessons:
  - id: parabolas-and-ellipses
    title: Parabolas and Ellipses
    cards:
      - title: Equally far from a point and a line
        text: |
          Every point of a **parabola** is as far from its **focus** as from a line, its **directrix**. With the vertex at $(h, k)$, a parabola that opens up or down has the equation
          $$(x - h)^2 = 4p(y - k)$$
          The focus is $(h, k + p)$ and the directrix is $y = k - p$. A negative $p$ opens it downward.

          For $x^2 = 4y$, we have $p = 1$. The point $(4, 4)$ is 5 units from the focus $(0, 1)$, and also 5 units from the line $y = -1$.
        figures:
          - alt: A parabola has its focus F at (0, 1) and its directrix at y = −1. Segments of length 5 join the point (4, 4) to each.
            plot: |
              x -5..6 "x" bare
              y -2..5 "y" bare
              axes equal nogrid
              fn x^2/4
              hline -1 "directrix"
              line 0,1 4,4 4,-1 orange
              point 0,1 "F" left
              point 4,4 "(4, 4)" left
      - title: A constant sum of two distances
        text: |
          On an **ellipse**, the distances to two **foci** always add up to $2a$. From the center, the **vertices** are $a$ away along the long axis, the foci are $c$ away along it, and the ends of the short axis are $b$ away.
          $$b^2 = a^2 - c^2$$
          With the center $(h, k)$ and a horizontal long axis,
          $$\frac{(x - h)^2}{a^2} + \frac{(y - k)^2}{b^2} = 1$$
          For a vertical one, swap the denominators. Vertices at $(\pm 3, 0)$ and foci at $(\pm 2, 0)$ give the denominators 9 and 5.
    problems:
      - id: directrix-from-vertex-form
        title: The directrix of a shifted parabola
        skill: 1
        variants:
          - {p: -2, h: 3, k: 1}
          - {p: 3, h: -1, k: 2}
          - {p: -1, h: 2, k: -5}
        prompt: |
          The directrix of this parabola is the line $y = d$. What is $d$?
          $$y = @{frac(1, 4 * p)}@{factor(h)}^2 @{signed(k)}$$
        number:
          answer: k - p
          slips:
            - value: k + p
              why: That is the height of the focus. The directrix lies on the other side of the vertex.
            - value: k - 4 * p
              why: That uses $@{4 * p}$ as $p$, but it is $4p$.
            - value: -p
              why: That measures from the origin. The vertex is at the height $@{k}$.
        verify: 'Y = 36 / (4 * p) + k; near(abs(Y - answer), norm([6, Y - (2 * k - answer)]))'
        steps:
          - title: Isolate the squared factor
            text: |
              Move the constant across, and multiply by $@{4 * p}$.
              $$@{factor(h)}^2 = @{4 * p}@{factor(k, "y")}$$
          - title: Read the vertex and the focal distance
            text: |
              The vertex is $(@{h}, @{k})$. Since $4p = @{4 * p}$, we have $p = @{p}$, and the parabola opens @{p > 0 ? "upward" : "downward"}.
          - title: Step away from the opening
            text: |
              The curve bends away from its directrix, so that line is @{plural(abs(p), "unit")} @{p > 0 ? "below" : "above"} the vertex.
              $$d = @{k} - @{par(p)} = @{k - p}$$
        takeaway: The vertex is halfway between the focus, which is inside the curve, and the directrix, which is outside it.
      - id: ellipse-from-four-points
        title: An ellipse from its vertices and foci
        skill: 2
        variants:
          - {h: 2, k: 1, a: 5, c: 3}
          - {h: -1, k: 3, a: 4, c: 2}
          - {h: 3, k: -2, a: 6, c: 5}
        let:
          B: a^2 - c^2
        prompt: |
          An ellipse has the vertices $(@{h}, @{k - a})$ and $(@{h}, @{k + a})$, and the foci $(@{h}, @{k - c})$ and $(@{h}, @{k + c})$. What is its equation?
        choice:
          show: $\frac{@{factor(it[1])}^2}{@{it[3]}} + \frac{@{factor(it[2], "y")}^2}{@{it[4]}} = 1$
          right: {value: '[h, k, B, a^2]'}
          wrong:
            - value: '[h, k, a^2, B]'
              why: That makes the long axis horizontal, but the vertices lie on a vertical line.
            - value: '[h, k, c^2, a^2]'
              why: That uses the distance to a focus as half of the short axis.
            - value: '[-h, -k, B, a^2]'
              why: That adds the center's coordinates. They must be subtracted, so that both squares are 0 at the center.
        verify: 'P = [answer[1] + 0.6 * sqrt(answer[3]), answer[2] + 0.8 * sqrt(answer[4])]; near(norm(P - [h, k - c]) + norm(P - [h, k + c]), 2 * a)'
        steps:
          - title: Find the center and measure from it
            text: |
              The midpoint of the vertices is $(@{h}, @{k})$. Each vertex is $a = @{a}$ from it, and each focus is $c = @{c}$ from it.
          - title: Find the other denominator
            text: |
              An end of the short axis is $a$ from each focus, which makes $a$ the hypotenuse.
              $$b^2 = @{a}^2 - @{c}^2 = @{B}$$
          - title: Put the larger denominator along the long axis
            text: |
              The vertices differ in $y$, so @{a^2} goes under the $y$ term.
              $$\frac{@{factor(h)}^2}{@{B}} + \frac{@{factor(k, "y")}^2}{@{a^2}} = 1$$
        takeaway: The vertices and foci of an ellipse lie along the variable with the larger denominator.
      - id: receiver-of-a-dish
        title: Placing the receiver of a dish
        skill: 1
        kind: chain
        variants:
          - {w: 120, d: 20}
          - {w: 80, d: 16}
          - {w: 180, d: 27}
        let:
          p: (w / 2)^2 / (4 * d)
        prompt: |
          The cross section of a satellite dish is a parabola, @{w} cm wide at the rim and @{d} cm deep. The receiver goes at the focus. How far is it from the vertex?
        figures:
          - alt: A parabolic dish opens upward. It is @{w} cm across and @{d} cm deep.
            diagram: |
              curve -4,@{8 * d / w} -3,@{4.5 * d / w} -2,@{2 * d / w} -1,@{0.5 * d / w} 0,0 1,@{0.5 * d / w} 2,@{2 * d / w} 3,@{4.5 * d / w} 4,@{8 * d / w} blue thick
              dim -4,@{8 * d / w} 4,@{8 * d / w} "@{w} cm" above
              line 0,0 4,0 dotted gray
              dim 4,0 4,@{8 * d / w} "@{d} cm" right
              point 0,0 "vertex" below
        number:
          answer: p
          unit: cm
          slips:
            - value: 4 * p
              why: That is four times too far. It comes from using the full width as $x$, or from stopping at $4p$.
            - value: d^2 / (2 * w)
              why: That squares the depth. The squared coordinate is the one across the dish.
        verify: 'near(norm([w / 2, d - answer]), d + answer)'
        steps:
          - title: Choose axes that make the equation simple
            text: |
              Put the vertex at the origin, with the dish opening upward. Then $x^2 = 4py$, where $p$ is the distance that we want.
          - title: Find the coordinates of a point on the rim
            text: |
              The rim is half the width from the axis, at $(@{w / 2}, @{d})$.
          - title: Substitute that point
            text: |
              It must satisfy $@{w / 2}^2 = 4p(@{d})$.
              $$p = \frac{@{(w / 2)^2}}{@{4 * d}} = @{p}\ \text{cm}$$
        takeaway: With the vertex at the origin, one more point of a parabola is enough to locate its focus.
      - id: point-far-from-the-focus
        title: A point at a given distance from the focus
        skill: 1
        kind: chain
        variants:
          - {p: 2, D: 10}
          - {p: 3, D: 15}
          - {p: 1, D: 10}
        let:
          Y: D - p
        prompt: |
          A point in the first quadrant lies on the parabola $x^2 = @{4 * p}y$ and is @{D} units from the focus. How far is it from the **vertex**?
        number:
          answer: sqrt(4 * p * Y + Y^2)
          decimals: 2
          slips:
            - value: Y
              why: That is the point's height above the vertex. It is also off to one side.
            - value: sqrt(4 * p * D + D^2)
              why: That takes the point's height as @{D}, but that distance is measured from the directrix, below the $x$-axis.
        verify: 'X = root("norm([x, x^2 / (4 * p) - p]) - D", 0, 40); near(answer, norm([X, X^2 / (4 * p)]))'
        steps:
          - title: Trade the distance to the focus for an easier one
            text: |
              Here $4p = @{4 * p}$, so the directrix is $y = -@{p}$. The point is also @{D} units from that line, measured straight down.
              $$y = @{D} - @{p} = @{Y}$$
          - title: Use the parabola for the other coordinate
            text: |
              We need only its square, which is $x^2 = @{4 * p} \times @{Y} = @{4 * p * Y}$.
          - title: Measure from the vertex
            text: |
              The vertex is the origin, so the distance is
              $$\sqrt{@{4 * p * Y} + @{Y}^2} \approx @{fix(sqrt(4 * p * Y + Y^2), 2)}$$
        takeaway: On a parabola, a slanted distance to the focus can be replaced by the perpendicular distance to the directrix.
      - id: ellipse-through-a-point
        title: An ellipse from its foci and one point
        skill: 2
        kind: chain
        variants:
          - {c: 2, v: 3}
          - {c: 4, v: 6}
          - {c: 6, v: 5}
        let:
          d: sqrt(4 * c^2 + v^2)
          a: (d + v) / 2
        prompt: |
          An ellipse has the foci $(-@{c}, 0)$ and $(@{c}, 0)$, and passes through $P(@{c}, @{v})$. What is $b^2$ in its equation?
          $$\frac{x^2}{a^2} + \frac{y^2}{b^2} = 1$$
        figures:
          - alt: An ellipse with two foci on its horizontal axis. The point P on the ellipse is directly above the right focus.
            diagram: |
              height 160
              ellipse 0,0 @{a} @{sqrt(a^2 - c^2)} blue
              point -@{c},0 "(−@{c}, 0)" below
              point @{c},0 "(@{c}, 0)" below
              point @{c},@{v} "P" above-right orange
        number:
          answer: a^2 - c^2
          slips:
            - value: v^2
              why: That treats $P$ as the top of the ellipse. The top is above the center, not above a focus.
            - value: 4 * a^2 - c^2
              why: That uses the sum of the two distances as $a$. The sum is $2a$.
            - value: a^2 + c^2
              why: That adds $c^2$, which would make the short axis longer than the long one.
        verify: near(c^2 / (answer + c^2) + v^2 / answer, 1)
        steps:
          - title: Measure from the point to each focus
            text: |
              It is @{v} units directly above one. The other is @{2 * c} units further left, at a distance of
              $$\sqrt{@{2 * c}^2 + @{v}^2} = @{d}$$
          - title: Use the constant sum to find the vertices
            text: |
              Every point of the ellipse has the same total, $2a = @{v} + @{d} = @{2 * a}$. So $a = @{a}$.
          - title: Combine that with the focal distance
            text: |
              The foci are $c = @{c}$ from the center.
              $$b^2 = @{a}^2 - @{c}^2 = @{a^2 - c^2}$$
        takeaway: The two focal distances of any point on an ellipse add up to the length of its long axis.
  - id: hyperbolas-and-standard-form
    title: Hyperbolas and Standard Form
    cards:
      - title: Two branches and a guiding box
        text: |
          A **hyperbola** opens along the variable whose square is **positive** when the right side is 1.
          $$\frac{x^2}{a^2} - \frac{y^2}{b^2} = 1$$
          This one has the vertices $(\pm a, 0)$. Far out, the 1 hardly matters, so replacing it with 0 gives the **asymptotes**, $y = \pm\frac{b}{a}x$. They cross at the center.

          The graph has $a = 3$ and $b = 2$. To move the center to $(h, k)$, replace $x$ with $x - h$ and $y$ with $y - k$.
        figures:
          - alt: A hyperbola opens left and right from (−3, 0) and (3, 0). Its dashed asymptotes are the diagonals of a box 6 wide and 4 tall.
            plot: |
              x -7..7 "x" ticks=-6,-3,3,6
              y -4..4 "y" step=2
              axes equal nogrid
              param 3*cosh(t), 2*sinh(t) on=-2..2 blue
              param -3*cosh(t), 2*sinh(t) on=-2..2 blue
              line -3,-2 3,2 extend dashed gray
              line -3,2 3,-2 extend dashed gray
              rect -3,-2 3,2 dotted orange
      - title: Complete both squares
        text: |
          To reach standard form, group the $x$ terms and the $y$ terms, and factor out each leading coefficient. Inside each bracket, add the square of half the linear coefficient. Add the same amount, **times the factor outside**, to the right side.

          For $x^2 + 4y^2 - 8y = 12$,
          $$\begin{aligned} x^2 + 4(y^2 - 2y + 1) &= 12 + 4 \\ x^2 + 4(y - 1)^2 &= 16 \end{aligned}$$
          Dividing by 16 gives an ellipse centered at $(0, 1)$, with the denominators 16 and 4.
    problems:
      - id: vertices-and-slopes
        title: Reading a hyperbola's equation
        skill: 3
        variants:
          - {a: 2, b: 3, h: 1}
          - {a: 3, b: 5, h: -2}
          - {a: 4, b: 7, h: 3}
        prompt: |
          Which option gives a vertex of this hyperbola and the slopes of its asymptotes?
          $$\frac{y^2}{@{a^2}} - \frac{@{factor(h)}^2}{@{b^2}} = 1$$
        choice:
          show: $(@{it[1]}, @{it[2]})$, slopes $\pm @{frac(it[3])}$
          right: {value: '[h, a, a / b]'}
          wrong:
            - value: '[h, a, b / a]'
              why: That uses the slope formula for a hyperbola that opens sideways. The rise always comes from the denominator under $y^2$.
            - value: '[h + b, 0, a / b]'
              why: That puts the vertices along the larger denominator, as for an ellipse. Here the positive term decides.
            - value: '[h, a^2, a^2 / b^2]'
              why: That uses the denominators themselves. They are the squares of the distances.
        verify: 'near(answer[2]^2 / a^2 - (answer[1] - h)^2 / b^2, 1) and near(answer[3], sqrt(a^2 * (1 + 1e12 / b^2)) / 1e6)'
        steps:
          - title: Find which way the branches open
            text: |
              The $y^2$ term is the positive one, so they open up and down from the center $(@{h}, 0)$.
          - title: Find where they meet their axis
            text: |
              Putting $x = @{h}$ leaves $y^2 = @{a^2}$. The vertices are $(@{h}, @{a})$ and $(@{h}, -@{a})$.
          - title: Replace the one with zero for the asymptotes
            text: |
              The two fractions are then equal. Take square roots and solve for $y$.
              $$y = \pm @{frac(a, b)}@{factor(h)}$$
        takeaway: A hyperbola's direction comes from the signs of its terms, not from the sizes of its denominators.
      - id: long-axis-by-completing
        title: The size of an expanded ellipse
        skill: 4
        variants:
          - {A: 4, C: 9, h: 3, k: -2, R: 144}
          - {A: 4, C: 25, h: 3, k: 1, R: 100}
          - {A: 3, C: 16, h: -2, k: 1, R: 48}
        let:
          F: R - A * h^2 - C * k^2
        prompt: |
          What is the full length of the long axis of this ellipse?
          $$@{lincomb([A, C, -2 * A * h, -2 * C * k], ["x^2", "y^2", "x", "y"])} = @{F}$$
        number:
          answer: 2 * sqrt(R / A)
          slips:
            - value: sqrt(R / A)
              why: That is the distance from the center to one vertex, which is half of the axis.
            - value: 2 * sqrt(R / C)
              why: That is the short axis. The larger coefficient becomes the smaller denominator.
            - value: 2 * sqrt((F + h^2 + k^2) / A)
              why: That adds @{h^2} and @{k^2} to the right side without multiplying them by the factors outside the brackets.
        verify: 's = "A * x^2 + C * k^2 - 2 * A * h * x - 2 * C * k * k - (R - A * h^2 - C * k^2)"; near(answer, root(s, h, 30) - root(s, -30, h))'
        steps:
          - title: Group by variable and factor out the leading coefficients
            text: |
              Each square must have a coefficient of 1 before it is completed.
              $$@{A}(@{poly([1, -2 * h, 0])}) + @{C}(@{poly([1, -2 * k, 0], "y")}) = @{F}$$
          - title: Complete the squares and keep the balance
            text: |
              The brackets need @{h^2} and @{k^2}. So the right side becomes $@{F} + @{A}(@{h^2}) + @{C}(@{k^2}) = @{R}$.
              $$@{A}@{factor(h)}^2 + @{C}@{factor(k, "y")}^2 = @{R}$$
          - title: Make the right side one and read the size
            text: |
              Divide by @{R}.
              $$\frac{@{factor(h)}^2}{@{R / A}} + \frac{@{factor(k, "y")}^2}{@{R / C}} = 1$$
              The larger denominator gives $a = @{sqrt(R / A)}$, so the axis has the length @{2 * sqrt(R / A)}.
        takeaway: Whatever you add inside a bracket is multiplied by the factor outside it.
      - id: constant-for-a-single-point
        title: When a conic shrinks to a point
        skill: 4
        kind: chain
        variants:
          - {A: 2, C: 3, h: 3, k: -2}
          - {A: 5, C: 2, h: -1, k: 4}
          - {A: 3, C: 4, h: 2, k: 1}
        let:
          S: A * h^2 + C * k^2
        prompt: |
          For what value of $F$ is the graph of this equation a single point?
          $$@{lincomb([A, C, -2 * A * h, -2 * C * k], ["x^2", "y^2", "x", "y"])} = F$$
        number:
          answer: -S
          slips:
            - value: '0'
              why: The right side must be 0 after the squares are completed, not before.
            - value: -(h^2 + k^2)
              why: That leaves out the factors @{A} and @{C} when balancing the completed squares.
            - value: S
              why: That is the amount added to both sides. The constant $F$ has to cancel it.
        verify: 'f(x) = A * x^2 - 2 * A * h * x; g(x) = C * x^2 - 2 * C * k * x; near(answer, f(argmin(f, -10, 10)) + g(argmin(g, -10, 10)))'
        steps:
          - title: Work out what completing the squares adds
            text: |
              The left side is $@{A}(@{poly([1, -2 * h, 0])}) + @{C}(@{poly([1, -2 * k, 0], "y")})$. Completing both brackets adds
              $$@{A}(@{h^2}) + @{C}(@{k^2}) = @{S}$$
          - title: See how the right side controls the graph
            text: |
              The equation now says that $F + @{S}$ equals
              $$@{A}@{factor(h)}^2 + @{C}@{factor(k, "y")}^2$$
              A positive total gives an ellipse, and a negative total is impossible.
          - title: Take the borderline case
            text: |
              A total of 0 forces both squares to be 0, which leaves only $(@{h}, @{k})$. So $F = -@{S}$.
        takeaway: A sum of squares gives an ellipse, a point or nothing, as its total is positive, zero or negative.
      - id: asymptote-from-general-form
        title: An asymptote of an expanded hyperbola
        skill: 4
        kind: chain
        variants:
          - {m: 2, h: 1, k: -3, R: 16}
          - {m: 3, h: 2, k: 1, R: 9}
          - {m: 2, h: -3, k: 2, R: 4}
        let:
          F: R - m^2 * h^2 + k^2
        prompt: |
          Which line is an asymptote of this hyperbola?
          $$@{lincomb([m^2, -1, -2 * m^2 * h, 2 * k], ["x^2", "y^2", "x", "y"])} = @{F}$$
        choice:
          show: $y = @{poly(it)}$
          right: {value: '[m, k - m * h]'}
          wrong:
            - value: '[m, -k - m * h]'
              why: That factors the minus sign out of $y^2$ but not out of the $y$ term, which puts the center at the height $@{-k}$.
            - value: '[m, 0]'
              why: The slope is right, but the asymptotes pass through the center, which is not the origin.
            - value: '[m^2, k - m^2 * h]'
              why: That uses the ratio of the coefficients as the slope, without taking its square root.
        verify: 'X = 1e5; Y = k + sqrt(k^2 + m^2 * X^2 - 2 * m^2 * h * X - (R - m^2 * h^2 + k^2)); abs(Y - answer[1] * X - answer[2]) < 0.01'
        steps:
          - title: Group the terms, taking care with the minus sign
            text: |
              Factoring out $-1$ changes the sign of both $y$ terms.
              $$@{m^2}(@{poly([1, -2 * h, 0])}) - (@{poly([1, -2 * k, 0], "y")}) = @{F}$$
          - title: Complete both squares
            text: |
              The first bracket adds @{m^2 * h^2} to each side, and the second subtracts @{k^2}.
              $$@{m^2}@{factor(h)}^2 - @{factor(k, "y")}^2 = @{R}$$
          - title: Drop the constant and take square roots
            text: |
              Far from the center, the @{R} is negligible beside the two squares.
              $$@{poly([1, -k], "y")} = \pm @{m}@{factor(h)}$$
              The plus sign gives $y = @{poly([m, k - m * h])}$.
        takeaway: The squared terms set the slopes of a hyperbola's asymptotes, and completing the squares finds where they cross.
      - id: vertices-from-asymptotes
        title: A hyperbola from its asymptotes
        skill: 3
        kind: chain
        variants:
          - {m: 0.8, X: 5, Y: 5}
          - {m: 0.5, X: 6, Y: 5}
          - {m: 3, X: 2, Y: 6.5}
        let:
          K: Y^2 - m^2 * X^2
        prompt: |
          A hyperbola has the asymptotes $y = \pm @{m}x$ and passes through $P(@{X}, @{Y})$. How far apart are its two vertices?
        figures:
          - alt: Two dashed lines with slopes @{m} and −@{m} cross at the origin. The point P is at (@{X}, @{Y}).
            plot: |
              x -8..8 "x" step=2
              y -8..8 "y" step=2
              line 0,0 1,@{m} extend dashed gray
              line 0,0 1,-@{m} extend dashed gray
              point @{X},@{Y} "P" orange above-left
        number:
          answer: 2 * sqrt(K)
          slips:
            - value: sqrt(K)
              why: That is the distance from the center to one vertex.
            - value: 2 * sqrt(K) / m
              why: That measures along the $x$-axis. The point is above both asymptotes, so the branches open up and down.
        verify: 'a = answer / 2; near(Y^2 / a^2 - X^2 / (a / m)^2, 1)'
        steps:
          - title: Use the point to decide which way the branches open
            text: |
              At $x = @{X}$, the rising asymptote has the height @{m * X}. The point is above it, so it lies on an upper branch.
          - title: Write an equation with those asymptotes
            text: |
              Together, the two lines satisfy $y^2 - @{m^2}x^2 = 0$. The hyperbola has the same left side with a different constant, which $P$ supplies.
              $$@{Y}^2 - @{m^2} \times @{X}^2 = @{K}$$
          - title: Find where the curve meets its axis
            text: |
              At $x = 0$, we get $y^2 = @{K}$. The vertices $(0, \pm @{sqrt(K)})$ are @{2 * sqrt(K)} units apart.
        takeaway: Asymptotes fix only a hyperbola's center and proportions, and one point settles its direction and size.
  - id: eccentricity-and-polar-form
    title: Eccentricity and Polar Form
    cards:
      - title: One number for the shape
        text: |
          The **eccentricity** of an ellipse or hyperbola is $e = c/a$, where $c$ is the distance from the center to a focus, and $a$ to a vertex.

          For an **ellipse**, $a^2$ is the larger denominator and $c^2 = a^2 - b^2$, so $e < 1$. A circle has $e = 0$.

          For a **hyperbola**, $a^2$ is under the positive term and $c^2 = a^2 + b^2$, so $e > 1$. A **parabola** has $e = 1$.

          An ellipse with the denominators 4 and 3 has $a = 2$ and $c = 1$, so $e = 0.5$.
      - title: A conic seen from its focus
        text: |
          In polar coordinates, $r$ is the distance from the origin in the direction $\theta$. A conic with a **focus** at the origin has an equation such as
          $$r = \frac{L}{1 + e\cos\theta}$$
          A minus sign or a sine only turns the curve. To read $e$, first make the denominator's constant **1**.

          So $r = 6/(2 + \cos\theta)$ has $e = \tfrac12$ and is an ellipse. Its vertices are where the cosine is 1 and $-1$, at the distances 2 and 6 on opposite sides.
        figures:
          - alt: An ellipse has one focus at the origin. Its vertices are at x = 2 and x = −6.
            plot: |
              x -8..4 "x" step=2
              y -4..4 "y" step=2
              axes equal
              polar 6/(2 + cos(t))
              point 0,0 "focus" above-left
    problems:
      - id: eccentricity-of-a-hyperbola
        title: The eccentricity from an equation
        skill: 5
        variants:
          - {a: 5, b: 12}
          - {a: 8, b: 15}
          - {a: 20, b: 21}
        let:
          c: sqrt(a^2 + b^2)
        prompt: |
          What is the eccentricity of this conic?
          $$\frac{y^2}{@{a^2}} - \frac{x^2}{@{b^2}} = 1$$
        number:
          answer: c / a
          slips:
            - value: c / b
              why: That takes $a^2$ as the larger denominator. In a hyperbola, it is the one under the positive term.
            - value: sqrt(b^2 - a^2) / b
              why: That treats the curve as an ellipse, but the minus sign makes it a hyperbola.
            - value: c
              why: That is the distance from the center to a focus. It must be divided by the distance to a vertex.
        verify: 'P = [b * sinh(1), a * cosh(1)]; near(norm(P + [0, a * answer]) - norm(P - [0, a * answer]), 2 * a)'
        steps:
          - title: Identify the conic and its vertices
            text: |
              The minus sign makes it a hyperbola. The positive term has the denominator @{a^2}, so $a = @{a}$.
          - title: Find the distance to a focus
            text: |
              A hyperbola's foci lie beyond its vertices, so the denominators add.
              $$c = \sqrt{@{a^2} + @{b^2}} = @{c}$$
          - title: Compare the two distances
            text: |
              The eccentricity is $@{c}/@{a} = @{c / a}$. It is above 1, as it must be for a hyperbola.
        takeaway: Add the denominators to locate a hyperbola's foci, and subtract them for an ellipse's.
      - id: three-polar-conics
        title: Three conics in polar form
        skill: 6
        prompt: |
          Match each polar equation to its graph.
        match:
          - left: $r = \frac{10}{5 - 3\cos\theta}$
            right: An ellipse
            why: Dividing through by 5 shows an eccentricity of 0.6.
          - left: $r = \frac{3}{4 + 4\sin\theta}$
            right: A parabola
            why: Dividing through by 4 shows an eccentricity of exactly 1.
          - left: $r = \frac{2}{0.5 - \sin\theta}$
            right: A hyperbola
            why: Dividing through by 0.5 shows an eccentricity of 2.
        verify: 'Z(s) = count(filter(map(0:359, s), "abs(x) < 1e-9")); Z("5 - 3*cosd(x)") == 0 and Z("4 + 4*sind(x)") == 1 and Z("0.5 - sind(x)") == 2'
        steps:
          - title: Make the constant in each denominator one
            text: |
              Divide the top and bottom by that constant. The denominators become $1 - 0.6\cos\theta$, $1 + \sin\theta$ and $1 - 2\sin\theta$.
          - title: Read each eccentricity
            text: |
              It is the size of the coefficient of the sine or cosine, so the values are 0.6, 1 and 2. The sign only says which way the curve faces.
          - title: Compare each with one
            text: |
              Below 1, the denominator never reaches 0, so the curve closes into an ellipse. Exactly 1 gives a parabola, and above 1 gives a hyperbola.
        takeaway: In a polar conic, the eccentricity is the size of the trigonometric coefficient divided by the constant beside it.
      - id: roundest-to-flattest
        title: Ranking four ellipses by shape
        skill: 5
        prompt: |
          Put these ellipses in order from the least eccentricity to the greatest.
        order:
          - text: $\frac{x^2}{100} + \frac{y^2}{84} = 1$
            why: Its foci are the farthest apart, but it is so large that the ratio is only 0.4.
          - text: $\frac{x^2}{16} + \frac{y^2}{25} = 1$
            why: Its long axis is vertical, with $a = 5$ and $c = 3$, which gives 0.6.
          - text: $\frac{x^2}{9} + \frac{y^2}{5} = 1$
            why: It has $a = 3$ and $c = 2$, which gives about 0.67.
          - text: $x^2 + \frac{y^2}{4} = 1$
            why: It is twice as tall as it is wide, and its ratio is about 0.87.
        verify: '84 / 100 > 16 / 25 and 16 / 25 > 5 / 9 and 5 / 9 > 1 / 4'
        steps:
          - title: Find the squared distances to a vertex and a focus
            text: |
              The larger denominator is $a^2$, and the difference of the denominators is $c^2$. A bare $x^2$ has the denominator 1.
          - title: Form the ratio for each ellipse
            text: |
              Take the square root of $c^2/a^2$.

              | $a^2$ | $c^2$ | $e$ |
              |---|---|---|
              | 100 | 16 | 0.40 |
              | 25 | 9 | 0.60 |
              | 9 | 4 | 0.67 |
              | 4 | 3 | 0.87 |
          - title: Rank by the ratio alone
            text: |
              The table runs from the roundest to the flattest. Ranking by the focal distance would have given exactly the opposite order.
        takeaway: Eccentricity measures shape and not size, so compare ratios instead of distances.
      - id: polar-long-axis
        title: The second focus of a polar ellipse
        skill: 6
        kind: chain
        variants:
          - {N: 16, p: 5, q: 3}
          - {N: 15, p: 3, q: 2}
          - {N: 21, p: 5, q: 2}
        let:
          lo: N / (p + q)
          hi: N / (p - q)
        prompt: |
          This conic has one focus at the origin and the other on the $y$-axis. What is the $y$-coordinate of the other focus?
          $$r = \frac{@{N}}{@{p} + @{q}\sin\theta}$$
        number:
          answer: lo - hi
          slips:
            - value: (lo - hi) / 2
              why: That is the center, which is only halfway to the other focus.
            - value: hi - lo
              why: That puts the far end above the origin. The distance is greatest where the sine is $-1$, which is straight down.
            - value: -hi
              why: That is the lower vertex. The focus lies inside the curve.
        verify: 'g(t) = N / (p + q * sin(t)) + abs(N / (p + q * sin(t)) * exp(1i * t) - answer * 1i); near(g(0), g(1)) and near(g(0), g(4))'
        steps:
          - title: Classify the conic
            text: |
              Dividing through by @{p} gives the eccentricity $@{frac(q, p)}$, so it is an ellipse. The sine puts its long axis along the $y$-axis.
          - title: Find the two vertices
            text: |
              Straight up, the sine is 1 and $r = @{N}/@{p + q} = @{lo}$. Straight down, it is $-1$ and $r = @{hi}$. So the vertices are at $y = @{lo}$ and $y = -@{hi}$.
          - title: Use the symmetry of the ellipse
            text: |
              The focus at the origin is @{lo} units inside the upper vertex. The other is equally far inside the lower one.
              $$y = -@{hi} + @{lo} = @{lo - hi}$$
        takeaway: In polar form, the origin is a focus and not the center, so locate the vertices first.
      - id: orbit-at-a-right-angle
        title: A comet a quarter turn from its closest point
        skill: 6
        kind: chain
        variants:
          - {lo: 1, hi: 9}
          - {lo: 2, hi: 6}
          - {lo: 1.5, hi: 6}
        let:
          a: (lo + hi) / 2
          c: (hi - lo) / 2
          E: c / a
        prompt: |
          A comet's orbit is an ellipse with the Sun at one focus. Its distance from the Sun ranges from @{lo} to @{hi} astronomical units (AU). How far is it from the Sun when its direction, as seen from the Sun, has turned 90° from the closest point?
        number:
          answer: round(lo * (1 + E), 6)
          unit: AU
          slips:
            - value: a
              why: That is the distance at an end of the short axis, which is a quarter turn as seen from the center.
            - value: sqrt(a^2 - c^2)
              why: That is half the width of the orbit at its center. The orbit is narrower where the Sun is.
        verify: 'near(answer + norm([hi - lo, answer]), lo + hi)'
        steps:
          - title: Find the eccentricity from the two extreme distances
            text: |
              They add up to the long axis, so $a = @{a}$. The Sun is $c = @{a} - @{lo} = @{c}$ from the center, so the eccentricity is $@{c}/@{a} = @{E}$.
          - title: Write a polar equation with the Sun at the origin
            text: |
              Put the closest point at $\theta = 0$.
              $$r = \frac{L}{1 + @{E}\cos\theta}$$
              There $r = @{lo}$, so $L = @{lo} \times @{1 + E} = @{round(lo * (1 + E), 6)}$.
          - title: Turn through a right angle
            text: |
              At $\theta = 90^\circ$, the cosine is 0 and the denominator is 1. So the distance is @{round(lo * (1 + E), 6)} AU.
        takeaway: The numerator of a polar conic in standard form is its distance from the focus at right angles to its axis.
