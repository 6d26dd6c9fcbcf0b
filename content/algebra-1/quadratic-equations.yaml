skills:
  - Find the vertex and axis of symmetry of a parabola
  - Solve a quadratic equation from a graph
  - Solve a quadratic equation with square roots
  - Solve a quadratic equation by factoring
  - Use the quadratic formula to find real solutions
  - Find when a thrown object lands
lessons:
  - id: parabolas
    title: Parabolas
    cards:
      - title: A curve with a mirror line
        text: |
          The graph of $y = ax^2 + bx + c$ is a **parabola**. It opens upward if $a$ is positive and downward if $a$ is negative. Its turning point is the **vertex**.

          The vertical line through the vertex is the **axis of symmetry**. The two halves are mirror images, so any two points at the same height are equally far from that line.
        figures:
          - alt: An upward parabola has its vertex at (3, −4) and crosses the x-axis at 1 and 5. A dashed vertical line passes through the vertex.
            plot: |
              x -1..7 "x" step=1
              y -6..6 "y" step=2
              axes height=150
              fn x^2 - 6*x + 5
              vline 3
              point 3,-4 "vertex" below-right
      - title: Two ways to find the vertex
        text: |
          In **vertex form**, $y = a(x - h)^2 + k$, the vertex is $(h, k)$, because the square is zero at $x = h$.

          For $y = ax^2 + bx + c$, the axis of symmetry is
          $$x = -\frac{b}{2a}$$
          Put that $x$ into the equation to get the height. For $y = x^2 - 6x + 5$, the axis is $x = 3$ and the height is $9 - 18 + 5 = -4$. So $-4$ is the least value of $y$.
      - title: Solutions are crossings
        text: |
          The solutions of $f(x) = 0$ are the $x$-values where the graph of $f$ meets the $x$-axis. For any other right side, use the horizontal line at that height. A parabola can meet such a line twice, once at its vertex, or never.

          Here $f(x) = 0$ at $x = 1$ and $x = 5$, while $f(x) = 5$ at $x = 0$ and $x = 6$.
        figures:
          - alt: A parabola crosses the x-axis at 1 and 5, and crosses the dashed line y = 5 at x = 0 and x = 6.
            plot: |
              x -1..7 "x" step=1
              y -5..10 "y" step=5
              axes height=140
              fn x^2 - 6*x + 5
              hline 5
              point 1,0
              point 5,0
              point 0,5
              point 6,5
    problems:
      - id: zeros-from-graph
        title: Solutions on a graph
        skill: 2
        variants:
          - {a: 1, p: -1, q: 3}
          - {a: -1, p: -3, q: 1}
          - {a: 1, p: -5, q: -1}
        let:
          h: (p + q) / 2
          k: a * (h - p) * (h - q)
          c: a * p * q
        prompt: |
          This is the graph of $y = f(x)$. What are the solutions of $f(x) = 0$?
        figures:
          - alt: A parabola with its vertex at (@{h}, @{k}) passes through (@{p}, 0), (0, @{c}) and (@{q}, 0).
            plot: |
              x -6..6 "x" step=1
              y -6..6 "y" step=1
              fn (@{a})*(x - (@{p}))*(x - (@{q}))
        choice:
          show: '$x = @{it[1]}$ or $x = @{it[2]}$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[h, k]'
              why: Those are the two coordinates of the vertex, where the height is $@{k}$ and not 0.
            - value: '[-q, -p]'
              why: That changes the signs, as you would for numbers inside factors. A graph shows the solutions directly.
            - value: '[0, c]'
              why: Those come from the crossing on the $y$-axis, where the input is 0. Here it is the output that must be 0.
        verify: f(x) = a * x^2 - a * (p + q) * x + a * p * q; f(answer[1]) == 0 and f(answer[2]) == 0
        steps:
          - title: Say what the equation asks about the graph
            text: |
              The value $f(x)$ is the height of the curve. A height of zero means a point on the $x$-axis.
          - title: Read where the curve has that height
            text: |
              It crosses the $x$-axis at $(@{p}, 0)$ and $(@{q}, 0)$. The solutions are the inputs there, $@{p}$ and $@{q}$.
          - title: Check with the symmetry
            text: |
              The two crossings should balance around the vertex at $x = @{h}$, and each is @{q - h} units from it.
        takeaway: The solutions of $f(x) = 0$ are the $x$-intercepts of the graph of $f$.
      - id: vertex-form
        title: A turning point from vertex form
        skill: 1
        variants:
          - {a: -2, h: -3, k: 5}
          - {a: 3, h: 4, k: -7}
          - {a: -4, h: 1, k: -6}
        let:
          s: sign(a)
        prompt: |
          Which describes the vertex of this parabola?
          $$y = @{a}@{factor(h)}^2 @{signed(k)}$$
        choice:
          show: '@{it[3] > 0 ? "Lowest" : "Highest"} point, at $(@{it[1]}, @{it[2]})$'
          right: {value: '[h, k, s]'}
          wrong:
            - value: '[-h, k, s]'
              why: That copies the sign from inside the parentheses. The vertex is where the inside is zero, at $x = @{h}$.
            - value: '[h, k, -s]'
              why: 'The place is right, but multiplying the square by $@{a}$ makes the parabola open @{a > 0 ? "upward" : "downward"}.'
            - value: '[-h, k, -s]'
              why: 'That copies the sign inside the parentheses, and also misreads the direction. This parabola opens @{a > 0 ? "upward" : "downward"} from $x = @{h}$.'
        verify: f(x) = a * (x - h)^2 + k; f(answer[1]) == answer[2] and everywhere(g(x) = answer[3] * (f(x) - answer[2]) >= 0, -10, 10)
        steps:
          - title: Find the input that makes the square zero
            text: |
              A square is never negative, so the curve turns where the square is as small as it can be.
              $$x @{signed(-h)} = 0 \quad\text{so}\quad x = @{h}$$
          - title: Find the height there
            text: |
              With the square gone, only the constant is left.
              $$y = @{a}(0) @{signed(k)} = @{k}$$
          - title: See which way the curve goes from there
            text: |
              At any other $x$ the square is positive, and $@{a}$ times it @{a > 0 ? "raises" : "lowers"} $y$. So $(@{h}, @{k})$ is the @{a > 0 ? "lowest" : "highest"} point.
        takeaway: The vertex is where the squared part is zero, and the sign in front says whether it is a top or a bottom.
      - id: count-crossings
        title: Three equations and one graph
        skill: 2
        variants:
          - {h: 2, k: 3}
          - {h: -1, k: 2}
        prompt: |
          Use the graph of $y = f(x)$ to match each equation to its number of real solutions.
        figures:
          - alt: A parabola opens downward from its vertex at (@{h}, @{k}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              fn @{k} - (x - (@{h}))^2
              point @{h},@{k}
        match:
          - left: $f(x) = @{k}$
            right: Exactly one
            why: Only the vertex is at a height of @{k}.
          - left: $f(x) + @{k + 1} = 0$
            right: Two
            why: This asks for a height of $-@{k + 1}$, which both arms pass through.
          - left: $f(x) - @{k + 1} = 0$
            right: None
            why: This asks for a height of @{k + 1}, which is above the top of the curve.
        steps:
          - title: Find the height that each equation asks for
            text: |
              Get $f(x)$ alone. The equation with $+@{k + 1}$ becomes $f(x) = -@{k + 1}$, and the one with $-@{k + 1}$ becomes $f(x) = @{k + 1}$.
          - title: Draw a level line at each height
            text: |
              Each point where a line meets the curve gives one solution.
            figures:
              - alt: The line at height @{k + 1} misses the parabola, the line at @{k} touches its vertex, and the line at @{-k - 1} crosses it twice.
                plot: |
                  x -5..5 "x" step=1
                  y -5..5 "y" step=1
                  fn @{k} - (x - (@{h}))^2
                  hline @{k + 1}
                  hline @{k}
                  hline @{-k - 1}
          - title: Compare each height with the vertex
            text: |
              The curve peaks at @{k}. It never reaches @{k + 1}, touches @{k} once, and passes $-@{k + 1}$ on the way up and again on the way down.
        takeaway: A parabola reaches the height of its vertex once, and any other height either twice or never.
      - id: least-value
        title: The least value of a quadratic
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: -12, c: 7}
          - {a: 3, b: 12, c: 5}
          - {a: 2, b: -16, c: 37}
        let:
          h: -b / (2 * a)
          k: a * h^2 + b * h + c
        prompt: |
          What is the least value that $y$ can take?
          $$y = @{poly([a, b, c])}$$
        number:
          answer: k
          slips:
            - value: h
              why: That is the $x$ at which the least value occurs. Put it into the equation to get $y$.
            - value: a * h^2 - b * h + c
              why: That uses $x = @{-h}$, which drops the minus sign from $-\frac{b}{2a}$.
            - value: c
              why: That is the height at $x = 0$. The curve goes lower, since its vertex is not on the $y$-axis.
        verify: f(x) = a * x^2 + b * x + c; near(answer, f(argmin(f, -20, 20)))
        steps:
          - title: Decide where the least value must be
            text: |
              The coefficient of $x^2$ is positive, so the parabola opens upward and its vertex is its lowest point.
          - title: Find the axis of symmetry
            text: |
              The vertex lies on this line. Here $a = @{a}$ and $b = @{b}$.
              $$x = -\frac{b}{2a} = -\frac{@{b}}{2(@{a})} = @{h}$$
          - title: Find the height of the vertex
            text: |
              The question asks for a value of $y$, so substitute that $x$.
              $$\begin{aligned} y &= @{a}(@{h})^2 @{signed(b)}(@{h}) + @{c} \\ &= @{a * h^2} @{signed(b * h)} + @{c} \\ &= @{k} \end{aligned}$$
        takeaway: The axis of symmetry says where the least value occurs, and substituting says what it is.
      - id: hidden-solution
        title: A solution off the edge of the graph
        skill: 2
        kind: chain
        variants:
          - {r: -2, u: 2, v: 4, H: 6}
          - {r: -3, u: 2, v: 5, H: 7}
          - {r: -1, u: 1, v: 4, H: 5}
        let:
          h: (u + v) / 2
          s: 2 * h - r
        prompt: |
          Part of the parabola $y = f(x)$ is shown, with three of its points marked. One solution of $f(x) = 0$ is on the grid. What is the **other** solution?
        figures:
          - alt: A downward parabola rises through (@{r}, 0) and (@{u}, @{H}), turns, and falls through (@{v}, @{H}). It leaves the grid before it returns to the x-axis.
            plot: |
              x -4..5.5 "x" step=1
              y -2..8 "y" step=1
              axes height=200
              fn @{H}*(x - (@{r}))*(x - @{s})/(@{(u - r) * (u - s)})
              point @{r},0
              point @{u},@{H}
              point @{v},@{H}
        number:
          answer: s
          slips:
            - value: -r
              why: That reflects the solution in the $y$-axis. The mirror line of this parabola is $x = @{h}$.
            - value: h
              why: That is the axis of symmetry, which lies halfway between the two solutions.
            - value: h - r
              why: That is the distance from each solution to the axis. It has to be counted on from $x = @{h}$.
        verify: abs(det([[r^2, r, 1, 0], [u^2, u, 1, H], [v^2, v, 1, H], [answer^2, answer, 1, 0]])) < 1e-6 and answer != r
        steps:
          - title: Use two points at the same height
            text: |
              The points $(@{u}, @{H})$ and $(@{v}, @{H})$ are mirror images, so the axis of symmetry is halfway between them.
              $$x = \frac{@{u} + @{v}}{2} = @{h}$$
          - title: Measure from the solution that you can see
            text: |
              The curve crosses the $x$-axis at $@{r}$. That is $@{h} - (@{r}) = @{h - r}$ units to the left of the mirror line.
          - title: Go the same distance on the other side
            text: |
              Both crossings have height zero, so they are mirror images too.
              $$x = @{h} + @{h - r} = @{s}$$
        takeaway: Any two points at the same height locate the axis, and the axis pairs each solution with the other.
  - id: roots-and-factors
    title: Square Roots and Factoring
    cards:
      - title: A square has two roots
        text: |
          Both 8 and $-8$ square to 64, so $x^2 = 64$ has two solutions, written $x = \pm 8$. No real number has a negative square.

          When the unknown appears only inside a square, get that square alone and then take **both** roots.
          $$\begin{aligned} 5(x - 1)^2 &= 20 \\ (x - 1)^2 &= 4 \\ x - 1 &= \pm 2 \end{aligned}$$
          Adding 1 to each root gives $x = 3$ or $x = -1$.
      - title: A product of zero
        text: |
          If two numbers multiply to **zero**, at least one of them is zero. So $(x - 7)(2x + 1) = 0$ splits into $x - 7 = 0$ or $2x + 1 = 0$, giving $x = 7$ or $x = -\tfrac12$.

          This works only for zero. A product of 12 could be $3 \times 4$, $2 \times 6$ or endlessly many other pairs, so it does not fix either factor.
      - title: Get zero, then factor
        text: |
          Move every term to one side before you factor. Here, subtract $8x$ and 9.
          $$\begin{aligned} x^2 &= 8x + 9 \\ x^2 - 8x - 9 &= 0 \\ (x - 9)(x + 1) &= 0 \end{aligned}$$
          So $x = 9$ or $x = -1$. If $x$ were a length, only 9 would make sense.

          Do not divide both sides by $x$. It might be zero, and you would lose that solution.
    problems:
      - id: isolate-the-square
        title: An equation with only a square
        skill: 3
        variants:
          - {a: 3, b: 8, c: 100}
          - {a: 2, b: 5, c: 27}
          - {a: 5, b: 20, c: 480}
        let:
          n: (c + b) / a
          s: sqrt(n)
        prompt: |
          Find every real solution.
          $$@{a}x^2 - @{b} = @{c}$$
        choice:
          show: '$x = @{it[1]}$ or $x = @{it[2]}$'
          right: {value: '[s, -s]'}
          wrong:
            - value: '[s, s]'
              text: Only $x = @{s}$
              why: That misses the negative root. The square of $-@{s}$ is also @{n}.
            - value: '[n / 2, -n / 2]'
              why: That halves @{n}. Squaring is undone by a square root, not by dividing by 2.
            - value: '[n, -n]'
              why: The number @{n} is the value of $x^2$. Its square roots are the solutions.
        verify: a * answer[1]^2 - b == c and a * answer[2]^2 - b == c and answer[1] != answer[2]
        steps:
          - title: Get the square alone
            text: |
              Treat $x^2$ as the unknown for now. Add @{b} to both sides, then divide by @{a}.
              $$\begin{aligned} @{a}x^2 &= @{c + b} \\ x^2 &= @{n} \end{aligned}$$
          - title: Take both square roots
            text: |
              Squaring hides a sign, so a positive and a negative number both fit.
              $$x = \pm\sqrt{@{n}} = \pm @{s}$$
          - title: Check the negative one
            text: |
              It is the one that is easy to miss, and it works.
              $$@{a}(-@{s})^2 - @{b} = @{c}$$
        takeaway: When a square equals a positive number, there are two solutions, one of each sign.
      - id: zero-products
        title: Solutions from factors
        skill: 4
        variants:
          - {p: 3, q: 6}
          - {p: 5, q: 10}
        prompt: |
          Match each equation to its solutions.
        match:
          - left: $(x - @{p})(x + @{q}) = 0$
            right: $@{p}$ and $-@{q}$
            why: Each solution is the opposite of the number added in its factor.
          - left: $(x + @{p})(x - @{q}) = 0$
            right: $-@{p}$ and $@{q}$
            why: The number $-@{p}$ makes one factor zero, and @{q} makes the other zero.
          - left: $@{p}x(x - @{q}) = 0$
            right: $0$ and $@{q}$
            why: The factor $@{p}x$ is zero only when $x$ is zero.
          - left: $@{p}x^2 = @{q}x$
            right: $0$ and $@{q / p}$
            why: With zero on one side, it factors as $@{p}x(x - @{q / p}) = 0$.
        steps:
          - title: Ask what makes each factor zero
            text: |
              A product is zero only when a factor is. So $x - @{p}$ gives @{p} and $x + @{q}$ gives $-@{q}$. With the signs in the factors swapped, the solutions are $-@{p}$ and @{q}.
          - title: Treat a lone x-term as a factor too
            text: |
              In $@{p}x(x - @{q}) = 0$, the factor $@{p}x$ gives $x = 0$. The @{p} is not a solution, since it only multiplies.
          - title: Rearrange the equation that has no zero
            text: |
              Dividing by $x$ would lose a solution, so subtract $@{q}x$ and factor.
              $$\begin{aligned} @{p}x^2 - @{q}x &= 0 \\ @{p}x(x - @{q / p}) &= 0 \end{aligned}$$
              The solutions are 0 and @{q / p}.
        takeaway: Every factor that contains the unknown gives a solution, and a factor of $x$ gives zero.
      - id: squared-group
        title: A squared group
        skill: 3
        kind: chain
        variants:
          - {a: 2, h: 3, k: 7, c: 57}
          - {a: 3, h: -2, k: 5, c: 53}
          - {a: 4, h: 8, k: 9, c: 45}
        let:
          n: (c - k) / a
          d: sqrt(n)
        prompt: |
          Find the **smaller** of the two solutions.
          $$@{a}@{factor(h)}^2 + @{k} = @{c}$$
        number:
          answer: h - d
          slips:
            - value: h + d
              why: That comes from the positive root, @{d}. The group can also equal $-@{d}$, which gives a smaller $x$.
            - value: -h - d
              why: That is the opposite of the larger solution. It is the group $@{poly([1, -h])}$ that takes both signs, not $x$.
            - value: h - n
              why: That uses $-@{n}$ for the group, without taking the square root of @{n}.
        verify: near(answer, root(f(x) = a * (x - h)^2 + k - c, -50, 50))
        steps:
          - title: Undo everything outside the square
            text: |
              The unknown appears only once, so there is no need to expand. Subtract @{k}, then divide by @{a}.
              $$\begin{aligned} @{a}@{factor(h)}^2 &= @{c - k} \\ @{factor(h)}^2 &= @{n} \end{aligned}$$
          - title: Find both values of the group
            text: |
              Two numbers have a square of @{n}.
              $$@{poly([1, -h])} = \pm @{d}$$
          - title: Finish each case and compare
            text: |
              @{h > 0 ? "Add" : "Subtract"} @{abs(h)} in both cases.
              $$x = @{d} @{signed(h)} = @{h + d}$$
              $$x = -@{d} @{signed(h)} = @{h - d}$$
              The smaller solution is $@{h - d}$.
        takeaway: Put the plus-or-minus in when you take the root, before you undo anything inside the group.
      - id: product-not-zero
        title: A product that is not zero
        skill: 4
        kind: chain
        variants:
          - {p: 1, q: 4, c: 14}
          - {p: 5, q: 2, c: 18}
          - {p: 2, q: 3, c: 24}
        let:
          b: q - p
          C: -p * q - c
          u: (-b + sqrt(b^2 - 4 * C)) / 2
          v: -b - u
        prompt: |
          Solve the equation.
          $$(x - @{p})(x + @{q}) = @{c}$$
        choice:
          show: '$x = @{it[1]}$ or $x = @{it[2]}$'
          right: {value: '[u, v]'}
          wrong:
            - value: '[p, -q]'
              why: Those make the product 0, but it has to be @{c}.
            - value: '[c + p, c - q]'
              why: That sets each factor equal to @{c}. Splitting into factors works only when the product is zero.
            - value: '[-v, -u]'
              why: Those are the numbers inside the new factors. The solutions are their opposites.
        verify: (answer[1] - p) * (answer[1] + q) == c and (answer[2] - p) * (answer[2] + q) == c
        steps:
          - title: Get zero on one side
            text: |
              These factors are no help while their product is @{c}. Multiply them out, then subtract @{c}.
              $$\begin{aligned} @{poly([1, b, -p * q])} &= @{c} \\ @{poly([1, b, C])} &= 0 \end{aligned}$$
          - title: Factor the new trinomial
            text: |
              The numbers with product $@{C}$ and sum $@{b}$ are $@{-u}$ and $@{-v}$.
              $$@{factor(u)}@{factor(v)} = 0$$
          - title: Set each factor to zero and check
            text: |
              That gives $x = @{u}$ or $x = @{v}$. Both make the original product @{c}.
              $$(@{u - p})(@{u + q}) = @{c}$$
              $$(@{v - p})(@{v + q}) = @{c}$$
        takeaway: Factors reveal solutions only when their product equals zero.
      - id: rug-length
        title: A rug of known area
        skill: 4
        kind: chain
        variants:
          - {d: 3, A: 44}
          - {d: 5, A: 102}
          - {d: 3, A: 65}
        let:
          W: (-d + sqrt(d^2 + 8 * A)) / 4
          L: 2 * W + d
        prompt: |
          A rectangular rug has an area of @{A} square feet. Its length is @{d} feet more than twice its width. What is its **length**?
        number:
          answer: L
          unit: ft
          slips:
            - value: W
              why: That is the width. The length is @{d} feet more than twice as much.
            - value: L + d
              why: That takes the width as @{L / 2}, but that solution of the equation is $-@{L / 2}$, and a width cannot be negative.
        verify: answer > 0 and near(answer * (answer - d) / 2, A)
        steps:
          - title: Write the area with one letter
            text: |
              Call the width $w$, so the length is $2w + @{d}$. Multiply them, and move the @{A} across to get zero.
              $$\begin{aligned} w(2w + @{d}) &= @{A} \\ 2w^2 + @{d}w - @{A} &= 0 \end{aligned}$$
          - title: Factor by splitting the middle term
            text: |
              We need a product of $2(-@{A}) = @{-2 * A}$ and a sum of @{d}, so use $-@{2 * W}$ and @{L}.
              $$\begin{aligned} 2w^2 - @{2 * W}w + @{L}w - @{A} &= 0 \\ 2w(w - @{W}) + @{L}(w - @{W}) &= 0 \\ (2w + @{L})(w - @{W}) &= 0 \end{aligned}$$
          - title: Keep the solution that can be a width
            text: |
              The factors give $w = -@{L / 2}$ or $w = @{W}$. A rug cannot have a negative width, so it is @{W} feet wide.
          - title: Work out the length
            text: |
              Double the width and add @{d}.
              $$2(@{W}) + @{d} = @{L}\ \text{ft}$$
              The area is then $@{W} \times @{L} = @{A}$ square feet, as stated.
        takeaway: An equation can have a solution that its story rules out, so test each one against the situation.
  - id: formula-and-flight
    title: The Quadratic Formula and Flight
    cards:
      - title: A formula for every quadratic
        text: |
          Write the equation as $ax^2 + bx + c = 0$, and read off $a$, $b$ and $c$ with their signs. Then
          $$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$
          For $x^2 - 3x - 1 = 0$, the part under the root is $(-3)^2 - 4(1)(-1) = 13$, so
          $$x = \frac{3 \pm \sqrt{13}}{2}$$
          The plus sign gives about 3.30, and the minus sign about $-0.30$. The **whole** top is divided by $2a$.
      - title: The part under the root counts the solutions
        text: |
          The number $b^2 - 4ac$ is called the **discriminant**.

          If it is **positive**, adding and subtracting its root gives two real solutions. They are **rational** (integers or fractions) when $a$, $b$ and $c$ are integers and the discriminant is a perfect square.

          If it is **zero**, both signs give the same number, so there is one solution. If it is **negative**, it has no real square root, so there are no real solutions.
      - title: Landing means a height of zero
        text: |
          Ignoring the air, an object thrown upward at $v$ feet per second from a height of $s$ feet has, after $t$ seconds, the height
          $$h = -16t^2 + vt + s$$
          It hits the ground when $h = 0$. With $v = 16$ and $s = 32$, dividing by $-16$ gives
          $$\begin{aligned} t^2 - t - 2 &= 0 \\ (t - 2)(t + 1) &= 0 \end{aligned}$$
          The solution $-1$ is before the throw, so it lands after 2 seconds. For a landing above the ground, set $h$ to that height instead.
    problems:
      - id: kicked-from-ground
        title: A ball kicked from the ground
        skill: 6
        variants:
          - {v: 48}
          - {v: 56}
          - {v: 40}
        prompt: |
          A ball is kicked upward from the ground. Its height in feet after $t$ seconds is
          $$h = -16t^2 + @{v}t$$
          How many seconds after the kick does it land?
        number:
          answer: v / 16
          unit: s
          slips:
            - value: v / 32
              why: That is the time of the vertex, when the ball is highest. It takes as long again to come down.
            - value: '0'
              why: The height is zero then too, but that is the moment of the kick.
        verify: near(answer, root(h(t) = -16 * t^2 + v * t, 0.1, 20))
        steps:
          - title: Turn landing into an equation
            text: |
              The ball is on the ground when its height is zero.
              $$-16t^2 + @{v}t = 0$$
          - title: Take out the common factor
            text: |
              There is no constant term, so both terms contain $t$.
              $$t(-16t + @{v}) = 0$$
          - title: Choose the solution that is the landing
            text: |
              The factor $t$ gives $t = 0$, which is the kick. The other factor is zero when $16t = @{v}$.
              $$t = \frac{@{v}}{16} = @{v / 16}\ \text{s}$$
        takeaway: An object launched from the ground has height zero twice, and the later time is its landing.
      - id: exact-solutions
        title: Exact solutions from the formula
        skill: 5
        variants:
          - {a: 2, b: -5, c: -1}
          - {a: 3, b: 7, c: -1}
          - {a: 2, b: -7, c: -2}
        let:
          D: b^2 - 4 * a * c
        prompt: |
          What are the exact solutions?
          $$@{poly([a, b, c])} = 0$$
        choice:
          show: '$x = \dfrac{@{it[1]} \pm \sqrt{@{it[2]}}}{@{it[3]}}$'
          right: {value: '[-b, D, 2 * a]'}
          wrong:
            - value: '[b, D, 2 * a]'
              why: That starts with $b$ itself. The formula starts with its opposite, $@{-b}$.
            - value: '[-b, b^2 + 4 * a * c, 2 * a]'
              why: That subtracts @{-4 * a * c} under the root. Since $c$ is negative, $-4ac$ is positive.
            - value: '[-b, D, 2]'
              why: That divides by 2 alone. The denominator is $2a$, and here $a = @{a}$.
        verify: f(x) = a * x^2 + b * x; near(f((answer[1] + sqrt(answer[2])) / answer[3]), -c) and near(f((answer[1] - sqrt(answer[2])) / answer[3]), -c)
        steps:
          - title: Read the coefficients with their signs
            text: |
              One side is already zero, so $a = @{a}$, $b = @{b}$ and $c = @{c}$.
          - title: Work out the part under the root
            text: |
              In $b^2 - 4ac$, the negative $c$ turns the subtraction into an addition.
              $$\begin{aligned} @{b}^2 - 4(@{a})(@{c}) &= @{b^2} + @{-4 * a * c} \\ &= @{D} \end{aligned}$$
          - title: Assemble the formula
            text: |
              The opposite of $b$ is $@{-b}$, and $2a$ is @{2 * a}. The root of @{D} does not simplify, so it stays as it is.
              $$x = \frac{@{-b} \pm \sqrt{@{D}}}{@{2 * a}}$$
        takeaway: Work out $-b$, the discriminant and $2a$ separately, and only then put them together.
      - id: kinds-of-solutions
        title: Sorting equations without solving them
        skill: 5
        variants:
          - {k: 3}
          - {k: 4}
        let:
          b: 2 * k
          s: k^2
        prompt: |
          Match each equation to a description of its real solutions.
        match:
          - left: $x^2 - @{b}x + @{s - 4} = 0$
            right: Two integers
            why: The discriminant is 16, whose root is 4, and the solutions are @{k - 2} and @{k + 2}.
          - left: $x^2 - @{b}x + @{s - 2} = 0$
            right: Two, not rational
            why: The discriminant is 8, which is positive but not a perfect square.
          - left: $x^2 - @{b}x + @{s} = 0$
            right: Exactly one
            why: The discriminant is 0, so both signs in the formula give @{k}.
          - left: $x^2 - @{b}x + @{s + 1} = 0$
            right: None
            why: The discriminant is $-4$, which has no real square root.
        steps:
          - title: Write the discriminant that they share
            text: |
              All four have $a = 1$ and $b = -@{b}$, so only the constant $c$ changes it.
              $$b^2 - 4ac = @{b^2} - 4c$$
          - title: Work it out for each constant
            text: |
              A larger constant leaves less under the root.
              $$\begin{aligned} @{b^2} - 4(@{s - 4}) &= 16 \\ @{b^2} - 4(@{s - 2}) &= 8 \\ @{b^2} - 4(@{s}) &= 0 \\ @{b^2} - 4(@{s + 1}) &= -4 \end{aligned}$$
          - title: Ask what each square root would be
            text: |
              The root of 16 is 4, so $(@{b} \pm 4) \div 2$ gives two integers. The root of 8 is not rational, so neither are those two solutions. Adding or subtracting 0 gives a single solution, and $-4$ has no real root.
        takeaway: The sign of the discriminant counts the real solutions, and a perfect square means that they can be written without a square root sign.
      - id: thrown-from-cliff
        title: A stone thrown from a cliff
        skill: 6
        kind: chain
        variants:
          - {v: 32, s: 240}
          - {v: 48, s: 64}
          - {v: 16, s: 96}
        let:
          B: v / 16
          C: s / 16
          T: (B + sqrt(B^2 + 4 * C)) / 2
          n: T - B
        prompt: |
          A stone is thrown upward from the edge of a cliff. After $t$ seconds, its height above the sea in feet is
          $$h = -16t^2 + @{v}t + @{s}$$
          After how many seconds does it hit the water?
        figures:
          - alt: The height starts at @{s} feet, rises to a peak, and then falls to zero at an unknown time.
            plot: |
              x 0..@{T + 0.6} "Time" bare
              y 0..@{s + 55} "Height" bare
              axes height=120 nogrid
              fn -16*x^2 + @{v}*x + @{s} on=0..@{T}
              ytick @{s} "@{s}"
              xtick @{T} "?"
        number:
          answer: T
          unit: s
          slips:
            - value: n
              why: The factor $t + @{n}$ gives $t = -@{n}$, not @{n}. That is before the throw, so it is rejected.
            - value: B
              why: That is when the stone falls back past the cliff top. It still has @{s} feet to go.
        verify: near(answer, root(h(t) = -16 * t^2 + v * t + s, 0, 20))
        steps:
          - title: Set the height to that of the water and simplify
            text: |
              Heights are measured from the sea, so $h = 0$. Every coefficient is a multiple of 16, so divide both sides by $-16$.
              $$@{poly([1, -B, -C], "t")} = 0$$
          - title: Factor the trinomial
            text: |
              The numbers $-@{T}$ and @{n} multiply to $-@{C}$ and add to $-@{B}$.
              $$(t - @{T})(t + @{n}) = 0$$
          - title: Keep the time that is after the throw
            text: |
              The solutions are @{T} and $-@{n}$, and the flight begins at $t = 0$. So the splash is at @{T} seconds, where the height is indeed zero.
              $$-16(@{T})^2 + @{v}(@{T}) + @{s} = 0$$
        takeaway: Divide out a common factor before solving a height equation, and reject a negative time.
      - id: rearrange-then-formula
        title: Terms on both sides
        skill: 5
        kind: chain
        variants:
          - {a: 2, p: 3, q: 8}
          - {a: 3, p: 2, q: 9}
          - {a: 5, p: 1, q: 7}
        let:
          D: q^2 - 4 * a * p
          R: sqrt(D)
        prompt: |
          What is the **larger** solution of this equation, to two decimal places?
          $$@{a}x^2 + @{p} = @{q}x$$
        number:
          answer: (q + R) / (2 * a)
          decimals: 2
          slips:
            - value: (-q + R) / (2 * a)
              why: That uses $b = @{q}$. Moving $@{q}x$ to the left makes $b = -@{q}$.
            - value: q + R / (2 * a)
              why: That divides only the root by @{2 * a}. The whole top of the fraction is divided.
            - value: (q - R) / (2 * a)
              why: That subtracts the root, which gives the smaller solution.
        verify: f(x) = a * x^2 + p - q * x; near(answer, root(f, argmin(f, -20, 20), 20))
        steps:
          - title: Put the equation in the form that the formula needs
            text: |
              Subtract $@{q}x$ from both sides, and write the terms in order of their powers.
              $$@{poly([a, -q, p])} = 0$$
              Now $a = @{a}$, $b = -@{q}$ and $c = @{p}$.
          - title: Find the discriminant
            text: |
              It is positive but not a perfect square, so there are two solutions that whole-number factoring would not find.
              $$(-@{q})^2 - 4(@{a})(@{p}) = @{D}$$
          - title: Use the sign that gives the larger result
            text: |
              The denominator is positive, so add the root. Finish the top before dividing.
              $$x = \frac{@{q} + \sqrt{@{D}}}{@{2 * a}} \approx \frac{@{fix(q + R, 3)}}{@{2 * a}} \approx @{fix((q + R) / (2 * a), 2)}$$
        takeaway: Read $a$, $b$ and $c$ only after one side of the equation is zero.
      - id: lands-on-roof
        title: A ball that lands on a roof
        skill: 6
        kind: chain
        variants:
          - {v: 40, s: 5, H: 20}
          - {v: 50, s: 6, H: 30}
          - {v: 36, s: 4, H: 15}
        let:
          c: H - s
          D: v^2 - 64 * c
          T: (v + sqrt(D)) / 32
          U: (v - sqrt(D)) / 32
        prompt: |
          A ball's height above the ground in feet, $t$ seconds after it is thrown, is
          $$h = -16t^2 + @{v}t + @{s}$$
          It comes down on a flat roof @{H} feet above the ground. How many seconds after the throw does it land there?
        number:
          answer: T
          decimals: 2
          unit: s
          slips:
            - value: U
              why: That is when the ball passes @{H} feet on its way up. It lands on its way down.
            - value: (v + sqrt(v^2 + 64 * s)) / 32
              why: That sets the height to zero, as if the ball fell all the way to the ground.
        verify: h(t) = -16 * t^2 + v * t + s; near(h(answer), H) and slope(h, answer) < 0
        steps:
          - title: Set the height to that of the landing place
            text: |
              The ball stops at the roof, so $h = @{H}$. Moving every term to the right side makes the squared term positive.
              $$-16t^2 + @{v}t + @{s} = @{H}$$
              $$0 = 16t^2 - @{v}t + @{c}$$
          - title: Use the quadratic formula
            text: |
              With $a = 16$, $b = -@{v}$ and $c = @{c}$, the discriminant is
              $$(-@{v})^2 - 4(16)(@{c}) = @{D}$$
              Its square root is about @{fix(sqrt(D), 2)}, which gives two times.
              $$\frac{@{v} - @{fix(sqrt(D), 2)}}{32} \approx @{fix(U, 2)}$$
              $$\frac{@{v} + @{fix(sqrt(D), 2)}}{32} \approx @{fix(T, 2)}$$
          - title: Decide which time is the landing
            text: |
              Both are positive, because the ball is at roof height once going up and once coming down. It lands at the later time, @{fix(T, 2)} seconds.
            figures:
              - alt: The height rises through @{H} feet at about @{fix(U, 2)} seconds, peaks, and comes back to @{H} feet at about @{fix(T, 2)} seconds.
                plot: |
                  x 0..3 "t (s)" step=0.5
                  y 0..50 "h (ft)" step=10
                  axes height=140
                  fn -16*x^2 + @{v}*x + @{s} on=0..@{T}
                  hline @{H}
                  point @{U},@{H} open
                  point @{T},@{H} "lands" below
        takeaway: When both times are positive, the earlier one is on the way up and the later one is on the way down.
