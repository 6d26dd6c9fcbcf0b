skills:
  - Solve quadratic and higher-degree equations by factoring
  - Solve a quadratic by completing the square or by the formula
  - Read the number, sum or product of solutions from the coefficients
  - Solve an absolute value equation
  - Solve radical and rational equations, rejecting extraneous solutions
  - Find where a line crosses or touches a parabola
lessons:
  - id: solving-quadratics
    title: Solving Polynomial Equations
    cards:
      - title: Make one side zero, then factor
        text: |
          A product is zero only when a factor is zero. No other number has this property, so move everything to one side first.

          With four terms, try factoring in pairs.
          $$\begin{aligned} x^3 - 7x^2 - x + 7 &= 0 \\ x^2(x - 7) - (x - 7) &= 0 \\ (x^2 - 1)(x - 7) &= 0 \end{aligned}$$
          The solutions are $1$, $-1$ and $7$. If a whole group repeats, call it $u$, solve for $u$, and then return to $x$. A result such as $x^2 = -5$ gives no real solution.
      - title: Completing the square
        text: |
          Divide so that $x^2$ has coefficient 1, and move the constant to the right. Then add the square of **half** the $x$-coefficient to both sides.
          $$\begin{aligned} x^2 + 14x &= 2 \\ x^2 + 14x + 49 &= 51 \\ (x + 7)^2 &= 51 \\ x &= -7 \pm \sqrt{51} \end{aligned}$$
          Both signs give solutions. If $x$ is a length, keep only the positive one.
      - title: The quadratic formula
        text: |
          Any equation $ax^2 + bx + c = 0$ with $a \ne 0$ is solved by
          $$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$
          For $2x^2 - 6x + 1 = 0$ this is $\frac{6 \pm \sqrt{28}}{4}$. To reduce it, take a square factor out of the root first. Since $\sqrt{28} = 2\sqrt{7}$, every term has a factor of 2, and the solutions are $\frac{3 \pm \sqrt{7}}{2}$.
    problems:
      - id: positive-solution
        title: A product equal to a constant
        skill: 1
        variants:
          - {p: 3, q: 5, s: 4}
          - {p: 2, q: 7, s: 6}
          - {p: 5, q: 2, s: 3}
        let:
          B: p * s - q
        prompt: |
          $$x(@{p}x + @{B}) = @{q * s}$$
          What is the positive solution to the given equation?
        choice:
          show: '$@{frac(it)}$'
          right: {value: q / p}
          wrong:
            - value: s
              why: The factor $x + @{s}$ is zero at $-@{s}$, not at @{s}.
            - value: q
              why: That solves $@{p}x - @{q} = 0$ without dividing by @{p}.
            - value: (q * s - B) / p
              why: That sets one factor equal to @{q * s}. Factors can be handled separately only when their product is zero.
        verify: answer > 0 and near(answer * (p * answer + p * s - q), q * s)
        steps:
          - title: Rearrange so that one side is zero
            text: |
              Many pairs of numbers multiply to @{q * s}, so the given factors tell us nothing yet. Expand and subtract.
              $$@{poly([p, B, -q * s])} = 0$$
          - title: Factor the trinomial
            text: |
              The numbers @{p * s} and $-@{q}$ multiply to $@{p}(-@{q * s})$ and add to @{B}, so they split the middle term.
              $$\begin{aligned} @{p}x(x + @{s}) - @{q}(x + @{s}) &= 0 \\ (@{p}x - @{q})(x + @{s}) &= 0 \end{aligned}$$
          - title: Set each factor equal to zero
            text: |
              The solutions are $@{frac(q, p)}$ and $-@{s}$, and the positive one is $@{frac(q, p)}$.
        takeaway: Factors reveal solutions only when their product equals zero.
      - id: square-completed-in-order
        title: The lines of a completed square
        skill: 2
        variants:
          - {a: 2, h: 3, c: 5}
          - {a: 3, h: 4, c: 7}
        prompt: |
          Put the lines in order to solve the equation by completing the square. Each line must follow from the one before it in a single move.
          $$@{a}x^2 - @{2 * a * h}x = @{a * c}$$
        order:
          - text: $x^2 - @{2 * h}x = @{c}$
            why: Dividing by @{a} gives $x^2$ the coefficient 1, which the method needs.
          - text: $x^2 - @{2 * h}x + @{h^2} = @{c + h^2}$
            why: Half of the new $x$-coefficient is $-@{h}$, and its square is added to both sides.
          - text: $(x - @{h})^2 = @{c + h^2}$
            why: The left side is a perfect square only after the @{h^2} has been added.
          - text: $x - @{h} = \pm\sqrt{@{c + h^2}}$
            why: Once a square stands alone, its two roots can be taken.
          - text: $x = @{h} \pm \sqrt{@{c + h^2}}$
            why: The @{h} can move only after it is out of the square.
        verify: u = h + sqrt(c + h^2); near(a * u^2 - 2 * a * h * u, a * c)
        steps:
          - title: Deal with the leading coefficient
            text: |
              The pattern $(x - h)^2$ starts with a plain $x^2$, so divide every term by @{a}.
              $$x^2 - @{2 * h}x = @{c}$$
          - title: Supply the missing constant
            text: |
              Half of $-@{2 * h}$ is $-@{h}$, whose square is @{h^2}. Adding it to both sides makes the left a square.
              $$(x - @{h})^2 = @{c + h^2}$$
          - title: Undo the square, then the subtraction
            text: |
              Two numbers have the square @{c + h^2}, so $x - @{h}$ is either root. Adding @{h} gives
              $$x = @{h} \pm \sqrt{@{c + h^2}}$$
        takeaway: Divide out the leading coefficient before halving and squaring the coefficient of x.
      - id: cubic-by-grouping
        title: The positive solutions of a cubic
        skill: 1
        kind: chain
        variants:
          - {p: 2, q: 5, b: 3}
          - {p: 4, q: 3, b: 2}
          - {p: 5, q: 2, b: 4}
        prompt: |
          $$@{poly([p, -q, -p * b^2, q * b^2])} = 0$$
          What is the sum of the **positive** solutions to the given equation, as a decimal?
        number:
          answer: q / p + b
          slips:
            - value: q / p
              why: That is the sum of all three solutions. The negative one, $-@{b}$, must be left out.
            - value: q / p + b^2
              why: That uses @{b^2} as a solution, but it is the value of $x^2$.
        verify: f(x) = p * x^3 - q * x^2 - p * b^2 * x + q * b^2; u = root(f, 0, 10); near(answer, u + root(f, u + 0.05, 10))
        steps:
          - title: Factor the terms in pairs
            text: |
              The first two share $x^2$ and the last two share $-@{b^2}$. Both pairs leave the same binomial.
              $$x^2(@{p}x - @{q}) - @{b^2}(@{p}x - @{q}) = 0$$
          - title: Finish the factoring
            text: |
              Taking out the binomial leaves $x^2 - @{b^2}$, which is a difference of squares.
              $$(@{p}x - @{q})(x - @{b})(x + @{b}) = 0$$
          - title: Add the solutions that qualify
            text: |
              The factors are zero at @{q / p}, @{b} and $-@{b}$. Two of these are positive.
              $$@{q / p} + @{b} = @{q / p + b}$$
        takeaway: A cubic with four terms often factors in pairs.
      - id: number-under-the-root
        title: A solution in a required form
        skill: 2
        variants:
          - {a: 3, h: 4, c: 2}
          - {a: 5, h: 3, c: 1}
          - {a: 2, h: 5, c: 3}
        let:
          K: h^2 + a * c
        prompt: |
          $$@{a}x^2 = @{2 * h}x + @{c}$$
          One solution to the given equation can be written as $\dfrac{@{h} + \sqrt{k}}{@{a}}$, where $k$ is a constant. What is the value of $k$?
        choice:
          show: '$@{it}$'
          right: {value: K}
          wrong:
            - value: 4 * K
              why: That is the discriminant, which is under the root while the denominator is still @{2 * a}.
            - value: 2 * K
              why: That halves the number under the root. Halving a square root divides that number by 4.
            - value: h^2 - a * c
              why: That uses $c = @{c}$. Moving the constant to the left side makes it negative.
        verify: u = (h + sqrt(answer)) / a; near(a * u^2, 2 * h * u + c)
        steps:
          - title: Put the equation in standard form
            text: |
              The formula reads its coefficients with everything on one side.
              $$@{poly([a, -2 * h, -c])} = 0$$
          - title: Use the quadratic formula
            text: |
              Work out the discriminant first.
              $$(-@{2 * h})^2 - 4(@{a})(-@{c}) = @{4 * K}$$
              $$x = \frac{@{2 * h} \pm \sqrt{@{4 * K}}}{@{2 * a}}$$
          - title: Reduce to the required denominator
            text: |
              Since $\sqrt{@{4 * K}} = 2\sqrt{@{K}}$, every term can be halved.
              $$x = \frac{@{h} \pm \sqrt{@{K}}}{@{a}}$$
              Comparing with the given form shows that $k = @{K}$.
        takeaway: Dividing a square root by 2 divides the number under it by 4.
      - id: perimeter-from-area
        title: A perimeter from an area
        skill: 2
        kind: chain
        variants:
          - {h: 3, A: 20}
          - {h: 2, A: 37}
          - {h: 4, A: 45}
        let:
          N: A + h^2
        prompt: |
          The length of a rectangle is @{2 * h} inches more than its width, and its area is @{A} square inches. What is the perimeter of the rectangle, in inches?
        choice:
          right:
            value: 4 * sqrt(N)
            text: $4\sqrt{@{N}}$
          wrong:
            - value: 2 * sqrt(N)
              text: $2\sqrt{@{N}}$
              why: That is one length plus one width, which is half of the perimeter.
            - value: 4 * sqrt(N) - 4 * h
              text: $4\sqrt{@{N}} - @{4 * h}$
              why: That is four times the width, but two of the sides are @{2 * h} inches longer.
            - value: 4 * sqrt(A - h^2)
              text: $4\sqrt{@{A - h^2}}$
              why: That adds @{h^2} on the left but subtracts it on the right when completing the square.
        verify: w = (answer / 2 - 2 * h) / 2; near(w * (w + 2 * h), A)
        steps:
          - title: Write the area in terms of the width
            text: |
              A width of $w$ makes the length $w + @{2 * h}$, and their product is the area.
              $$w^2 + @{2 * h}w = @{A}$$
          - title: Complete the square
            text: |
              No two integers that differ by @{2 * h} multiply to @{A}, so factoring will not work. Add @{h^2} to both sides.
              $$(w + @{h})^2 = @{N}$$
              A width is positive, so $w = \sqrt{@{N}} - @{h}$.
          - title: Add the four sides
            text: |
              The length is $\sqrt{@{N}} + @{h}$, so a length and a width add to $2\sqrt{@{N}}$. The perimeter has two of each, making $4\sqrt{@{N}}$ inches.
        takeaway: When a quadratic will not factor and its middle coefficient is even, complete the square.
      - id: quadratic-in-disguise
        title: A fourth-degree equation with a pattern
        skill: 1
        kind: chain
        variants:
          - {a: 2, u: 7, w: 5}
          - {a: 3, u: 13, w: 5}
          - {a: 4, u: 8, w: 6}
        prompt: |
          $$(x^2 - @{a})^2 - @{u - w}(x^2 - @{a}) = @{u * w}$$
          What is the product of all the real solutions to the given equation?
        number:
          answer: -(a + u)
          slips:
            - value: -u * w
              why: That multiplies the two values of the group $x^2 - @{a}$, not the values of $x$.
            - value: (a + u) * (a - w)
              why: That multiplies the two values of $x^2$. The negative one gives no real solution, and the positive one gives two.
        verify: f(x) = (x^2 - a)^2 - (u - w) * (x^2 - a) - u * w; r = root(f, -10, 10); near(answer, r * root(f, r + 0.1, 10))
        steps:
          - title: Replace the repeated group with one letter
            text: |
              With $u = x^2 - @{a}$, the equation is an ordinary quadratic.
              $$\begin{aligned} u^2 - @{u - w}u - @{u * w} &= 0 \\ (u - @{u})(u + @{w}) &= 0 \end{aligned}$$
          - title: Return to x in each case
            text: |
              Adding @{a} to each value of $u$ gives
              $$x^2 = @{a + u} \quad\text{or}\quad x^2 = @{a - w}$$
              No real number has a negative square, so only the first case counts.
          - title: Multiply the real solutions
            text: |
              They are the positive and negative square roots of @{a + u}.
              $$(@{surd(a + u)})(-@{surd(a + u)}) = @{-(a + u)}$$
        takeaway: After a substitution, return to the original variable, where each value may give two real solutions or none.
  - id: coefficients-and-intersections
    title: Counting Solutions and Intersections
    cards:
      - title: The discriminant counts the solutions
        text: |
          For $ax^2 + bx + c = 0$, the number $b^2 - 4ac$ sits under the root in the quadratic formula.

          | $b^2 - 4ac$ | Real solutions |
          |---|---|
          | Positive | Two |
          | Zero | Exactly one |
          | Negative | None |

          So $x^2 + kx + 4 = 0$ has exactly one solution when $k^2 = 16$, which means $k = 4$ or $k = -4$. It has none when $k$ lies strictly between those two values.
      - title: Sum and product without solving
        text: |
          If $r$ and $s$ solve $ax^2 + bx + c = 0$, the left side is $a(x - r)(x - s)$. Expanding and matching terms shows that
          $$r + s = -\frac{b}{a} \qquad rs = \frac{c}{a}$$
          For $2x^2 - 9x + 3 = 0$, the solutions add to $\frac92$ and multiply to $\frac32$. Both rules need the equation in standard form, with zero on one side.
      - title: A line and a parabola
        text: |
          At a point that both graphs share, the two expressions for $y$ are equal. Setting them equal gives one quadratic, and each of its solutions is the $x$-coordinate of an intersection.

          For $y = x^2$ and $y = 2x - 1$, we get $x^2 - 2x + 1 = 0$. Its discriminant is zero, so the line touches the parabola at exactly one point, $(1, 1)$.
        figures:
          - alt: The line y = 2x − 1 touches the parabola y = x² at the single point (1, 1).
            plot: |
              x -3..3 "x" step=1
              y -2..6 "y" step=2
              fn x^2 blue
              fn 2*x - 1 orange
              point 1,1
    problems:
      - id: sum-of-solutions
        title: Adding solutions you never find
        skill: 3
        variants:
          - {a: 3, b: 4, c: 5, d: 7}
          - {a: 2, b: 7, c: 9, d: 5}
          - {a: 5, b: 3, c: 4, d: 6}
        let:
          B: a * b + c
        prompt: |
          $$@{a}x(x - @{b}) = @{c}x + @{d}$$
          What is the sum of the solutions to the given equation?
        choice:
          show: '$@{frac(it)}$'
          right: {value: B / a}
          wrong:
            - value: -B / a
              why: That is $\frac{b}{a}$. The sum has the opposite sign.
            - value: -d / a
              why: That is $\frac{c}{a}$, the product of the solutions.
            - value: (a * b - c) / a
              why: That brings $@{c}x$ to the left side without changing its sign.
        verify: f(x) = a * x * (x - b) - c * x - d; near(answer, root(f, -30, 0) + root(f, 0, 30))
        steps:
          - title: Bring everything to one side
            text: |
              The left side expands to $@{a}x^2 - @{a * b}x$. Subtracting $@{c}x + @{d}$ gives
              $$@{poly([a, -B, -d])} = 0$$
          - title: See what happens when the solutions are added
            text: |
              In the quadratic formula they differ only in the sign before the square root. Those square roots cancel in the sum, leaving $-\frac{b}{a}$.
          - title: Put in the coefficients
            text: |
              Here $a = @{a}$ and $b = -@{B}$.
              $$-\frac{-@{B}}{@{a}} = @{frac(B, a)}$$
        takeaway: The solutions of a quadratic in standard form add to −b/a.
      - id: line-crosses-parabola
        title: One of two crossing points
        skill: 6
        variants:
          - {r: 5, s: 2, m: 2, n: 19}
          - {r: 4, s: 3, m: 3, n: 20}
          - {r: 6, s: 1, m: 4, n: 11}
        let:
          b: s - r - m
          c: n - r * s
        prompt: |
          $$\begin{aligned} &y = @{poly([1, b, c])} \\ &@{m}x + y = @{n} \end{aligned}$$
          If $(x, y)$ is a solution to the given system and $x < 0$, what is the value of $y$?
        choice:
          show: '$@{it}$'
          right: {value: n + m * s}
          wrong:
            - value: n - m * r
              why: That is $y$ at the other intersection, where $x = @{r}$ is positive.
            - value: -s
              why: That is the value of $x$, which must still be substituted to get $y$.
            - value: n + m * r
              why: That uses $x = -@{r}$, but the factor $x - @{r}$ is zero at positive @{r}.
        verify: u = (n - answer) / m; u < 0 and near(answer, u^2 + (s - r - m) * u + n - r * s)
        steps:
          - title: Substitute the parabola into the line
            text: |
              Replacing $y$ leaves an equation in $x$ alone.
              $$\begin{aligned} @{m}x + @{poly([1, b, c])} &= @{n} \\ @{poly([1, s - r, -r * s])} &= 0 \end{aligned}$$
          - title: Factor and choose a solution
            text: |
              $$(x - @{r})(x + @{s}) = 0$$
              The graphs cross twice, and the condition $x < 0$ selects $x = -@{s}$.
          - title: Find y from the simpler equation
            text: |
              The line says that $y = @{n} - @{m}x$.
              $$y = @{n} - @{m}(-@{s}) = @{n + m * s}$$
        takeaway: Substitution turns a line and a parabola into one quadratic, and the line then gives y most easily.
      - id: one-root-a-multiple
        title: Solutions in a given ratio
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 24, n: 3}
          - {a: 3, b: 30, n: 4}
          - {a: 4, b: 60, n: 2}
        let:
          r: b / (a * (n + 1))
        prompt: |
          $$@{a}x^2 - @{b}x + c = 0$$
          In the given equation, $c$ is a constant. One solution is @{n} times the other. What is the value of $c$?
        number:
          answer: a * n * r^2
          slips:
            - value: n * r^2
              why: That is the product of the solutions, which equals $\frac{c}{@{a}}$.
            - value: n * (a * r)^2
              why: That takes the sum to be @{b} and the product to be $c$, ignoring the leading coefficient.
        verify: f(x) = a * x^2 - b * x + answer; f(b / (2 * a)) < 0 and near(root(f, b / (2 * a), 50), n * root(f, 0, b / (2 * a)))
        steps:
          - title: Use the coefficients that are known
            text: |
              The sum of the solutions does not depend on $c$. It is $\frac{@{b}}{@{a}} = @{b / a}$.
          - title: Split the sum in the given ratio
            text: |
              Call the solutions $r$ and $@{n}r$. Then $@{n + 1}r = @{b / a}$, so they are @{r} and @{n * r}.
          - title: Get the constant from the product
            text: |
              The product of the solutions is $\frac{c}{@{a}}$, so multiply it by @{a}.
              $$c = @{a} \cdot @{r} \cdot @{n * r} = @{a * n * r^2}$$
        takeaway: A relation between two solutions, together with their sum, gives both of them.
      - id: integers-with-no-solution
        title: Counting the constants that fail
        skill: 3
        kind: chain
        variants:
          - {a: 2, c: 18}
          - {a: 3, c: 27}
          - {a: 5, c: 20}
        let:
          L: 2 * sqrt(a * c)
        prompt: |
          $$@{a}x^2 + @{c} = kx$$
          For how many integer values of $k$ does the given equation have no real solution?
        number:
          answer: 2 * L - 1
          slips:
            - value: 2 * L + 1
              why: That includes $k = \pm@{L}$, where the discriminant is zero and there is one solution.
            - value: L - 1
              why: That counts only the positive values. Zero and negative values of $k$ work too.
            - value: 2 * L - 2
              why: That leaves out $k = 0$, which also gives no real solution.
        verify: answer == countOf(ok(k) = a * (k / (2 * a))^2 + c - k * k / (2 * a) > 1e-9, -100, 100)
        steps:
          - title: Write the discriminant
            text: |
              In standard form the equation is $@{a}x^2 - kx + @{c} = 0$.
              $$(-k)^2 - 4(@{a})(@{c}) = k^2 - @{L^2}$$
          - title: Require it to be negative
            text: |
              That needs $k^2 < @{L^2}$, which limits $k$ in both directions.
              $$-@{L} < k < @{L}$$
          - title: Count the integers strictly between
            text: |
              There are @{L - 1} positive values, @{L - 1} negative values, and zero.
              $$2(@{L - 1}) + 1 = @{2 * L - 1}$$
        takeaway: A bound on k² confines k between a negative and a positive value, with zero among them.
      - id: shift-until-tangent
        title: A line that meets a parabola once
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 9, c: 25, m: 3}
          - {a: 3, b: 7, c: 4, m: 5}
          - {a: 2, b: 10, c: 43, m: 6}
        let:
          B: b + m
          T: B^2 / (4 * a)
        prompt: |
          $$\begin{aligned} y &= @{poly([a, -b, c])} \\ y &= @{m}x + k \end{aligned}$$
          In the given system, $k$ is a constant. The system has exactly one real solution. What is the value of $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: c - T}
          wrong:
            - value: T - c
              why: That writes the constant term as $@{c} + k$. Moving $k$ to the other side subtracts it.
            - value: c - (b - m)^2 / (4 * a)
              why: That adds $@{m}x$ to $-@{b}x$ when it should be subtracted.
            - value: B / (2 * a)
              why: That is the $x$-coordinate of the point where the graphs touch.
        verify: gap(x) = a * x^2 - b * x + c - m * x; near(answer, gap(argmin(gap, -20, 20)))
        steps:
          - title: Combine the equations into one quadratic
            text: |
              Set the two expressions for $y$ equal and subtract the line's terms. The unknown $k$ joins the constant.
              $$@{a}x^2 - @{B}x + (@{c} - k) = 0$$
          - title: Turn one solution into a condition
            text: |
              A single solution means that the discriminant is zero.
              $$(-@{B})^2 - 4(@{a})(@{c} - k) = 0$$
          - title: Solve that condition for k
            text: |
              Keeping $@{c} - k$ together avoids sign errors.
              $$\begin{aligned} @{4 * a}(@{c} - k) &= @{B^2} \\ @{c} - k &= @{T} \\ k &= @{c - T} \end{aligned}$$
        takeaway: Take the discriminant of the combined equation, never of the parabola alone.
      - id: point-of-tangency
        title: The point where a line just touches
        skill: 6
        kind: chain
        variants:
          - {b: 2, c: 5, d: 4}
          - {b: 3, c: 7, d: 9}
          - {b: 4, c: 14, d: 11}
        let:
          r: sqrt(c + d)
          K: b + 2 * r
        prompt: |
          In the $xy$-plane, the line $y = mx - @{d}$, where $m$ is a positive constant, intersects the parabola $y = @{poly([1, b, c])}$ at exactly one point. What is the $y$-coordinate of that point?
        choice:
          show: '$@{it}$'
          right: {value: K * r - d}
          wrong:
            - value: (2 * r - b) * r - d
              why: That is the touching point for $m = @{b - 2 * r}$, but $m$ must be positive.
            - value: r
              why: That is the $x$-coordinate of the point.
            - value: 2 * r^2 - d
              why: That takes $m$ to be @{2 * r}, which is the value of $m - @{b}$.
        verify: f(x) = x^2 + b * x + c; u = root(g(x) = slope(f, x) * x - d - f(x), 0, 20); near(answer, f(u), 0.0001)
        steps:
          - title: Set the two expressions for y equal
            text: |
              Collecting terms puts the unknown slope in the middle coefficient.
              $$x^2 - (m - @{b})x + @{c + d} = 0$$
          - title: Make the discriminant zero
            text: |
              One intersection means one solution.
              $$\begin{aligned} (m - @{b})^2 &= @{4 * (c + d)} \\ m - @{b} &= \pm@{2 * r} \end{aligned}$$
              So $m$ is @{K} or $@{b - 2 * r}$, and only @{K} is positive.
          - title: Solve the quadratic with that slope
            text: |
              It becomes $x^2 - @{2 * r}x + @{c + d} = 0$, or $(x - @{r})^2 = 0$, so $x = @{r}$.
          - title: Find the height on both graphs
            text: |
              The line gives $@{K}(@{r}) - @{d} = @{K * r - d}$, and the parabola agrees.
              $$@{r}^2 + @{b}(@{r}) + @{c} = @{K * r - d}$$
        takeaway: A zero discriminant gives the unknown constant, and the repeated solution then gives the touching point.
  - id: absolute-radical-rational
    title: Absolute Values, Radicals, and Fractions
    cards:
      - title: Absolute value makes two cases
        text: |
          Isolate the absolute value first. If it equals a positive number, what is inside the bars is that number or its opposite.

          From $|2x - 1| = 9$ we get $2x - 1 = 9$ or $2x - 1 = -9$, so $x$ is 5 or $-4$.

          A positive factor can come outside the bars, so $|3x - 6| = 3|x - 2|$. Opposites have the same absolute value, so $|2 - x| = |x - 2|$.
      - title: Squaring can add a false solution
        text: |
          Isolate the root, square both sides, and solve. Then test every result in the **original** equation, because squaring hides a difference in sign.

          Squaring $\sqrt{x + 12} = x$ gives $x^2 - x - 12 = 0$, so $x$ is 4 or $-3$. But the symbol $\sqrt{9}$ means 3, never $-3$, so $-3$ is **extraneous**.

          If the squared equation has a negative discriminant, the original has no real solution either.
      - title: A denominator may not be zero
        text: |
          Before solving a rational equation, note the values that make a denominator zero. Multiply every term by the common denominator, solve, and reject those values if they appear.
          $$\frac{x^2}{x - 6} = \frac{36}{x - 6}$$
          Clearing the denominator gives $x^2 = 36$, so $x$ is 6 or $-6$. At 6 neither side is defined, which leaves $-6$ as the only solution.
    problems:
      - id: negative-absolute-solution
        title: A subtracted absolute value
        skill: 4
        variants:
          - {d: 40, c: 3, a: 2, b: 5, r: 7}
          - {d: 31, c: 2, a: 4, b: 5, r: 5}
          - {d: 75, c: 4, a: 2, b: 7, r: 7}
        let:
          V: (d - r) / c
        prompt: |
          $$@{d} - @{c}|@{a}x - @{b}| = @{r}$$
          What is the least solution to the given equation?
        choice:
          show: '$@{frac(it)}$'
          right: {value: (b - V) / a}
          wrong:
            - value: (b + V) / a
              why: That is the greater solution. The inside of the bars can also equal $-@{V}$.
            - value: -(b + V) / a
              why: That negates the other solution. It is $@{a}x - @{b}$, not $x$, that takes opposite values.
            - value: b - V
              why: That is the value of $@{a}x$, which must still be divided by @{a}.
        verify: near(answer, root(f(x) = d - c * abs(a * x - b) - r, -30, 30))
        steps:
          - title: Isolate the absolute value
            text: |
              Subtract @{d}, then divide by $-@{c}$.
              $$\begin{aligned} -@{c}|@{a}x - @{b}| &= @{r - d} \\ |@{a}x - @{b}| &= @{V} \end{aligned}$$
          - title: Write the two cases
            text: |
              The inside is @{V} units from zero, on one side or the other.
              $$\begin{aligned} @{a}x - @{b} &= @{V} \\ \text{or}\quad @{a}x - @{b} &= -@{V} \end{aligned}$$
          - title: Solve both and compare
            text: |
              Adding @{b} shows that $@{a}x$ is $@{b + V}$ or $@{b - V}$. So $x$ is $@{frac(b + V, a)}$ or $@{frac(b - V, a)}$, and the negative one is the least.
        takeaway: The two cases are opposite values of the whole inside, so the two solutions are usually not opposites.
      - id: radical-solution-set
        title: Which candidates survive
        skill: 5
        variants:
          - {b: 3, u: 7, w: 1}
          - {b: 4, u: 9, w: 2}
          - {b: 5, u: 11, w: 4}
        let:
          a: u + w - 2 * b
          c: b^2 - u * w
        prompt: |
          $$\sqrt{@{poly([a, c])}} + @{b} = x$$
          What are all the solutions to the given equation?
        choice:
          right:
            value: '[1, 0]'
            text: '@{u} only'
          wrong:
            - value: '[1, 1]'
              text: '@{w} and @{u}'
              why: Both solve the squared equation, but @{w} would need the square root to equal $@{w - b}$.
            - value: '[0, 1]'
              text: '@{w} only'
              why: That keeps the wrong candidate. At $x = @{w}$ the left side is @{2 * b - w}.
            - value: '[0, 0]'
              text: There is no solution
              why: One candidate is extraneous, but @{u} does make the two sides equal.
        verify: ok(x) = near(sqrt((u + w - 2 * b) * x + b^2 - u * w) + b, x); ok(u) == (answer[1] == 1) and ok(w) == (answer[2] == 1)
        steps:
          - title: Isolate the root and square
            text: |
              Subtract @{b} first, so that squaring removes the root.
              $$\begin{aligned} @{poly([a, c])} &= (x - @{b})^2 \\ &= @{poly([1, -2 * b, b^2])} \end{aligned}$$
          - title: Solve the quadratic
            text: |
              Move everything to one side and factor.
              $$\begin{aligned} @{poly([1, -u - w, u * w])} &= 0 \\ (x - @{w})(x - @{u}) &= 0 \end{aligned}$$
          - title: Test both candidates in the original
            text: |
              For @{u}, the left side is $\sqrt{@{(u - b)^2}} + @{b} = @{u}$, which matches.

              For @{w}, it is $\sqrt{@{(w - b)^2}} + @{b} = @{2 * b - w}$, which does not. So @{w} is extraneous.
        takeaway: After squaring, test each candidate, because a square root is never negative.
      - id: two-absolute-values-alike
        title: Two absolute values in one equation
        skill: 4
        kind: chain
        variants:
          - {n: 4, a: 3, c: 21}
          - {n: 5, a: 7, c: 16}
          - {n: 3, a: 5, c: 18}
        let:
          V: c / (n - 1)
        prompt: |
          $$|@{n}x - @{n * a}| - |@{a} - x| = @{c}$$
          What is the product of the solutions to the given equation?
        number:
          answer: a^2 - V^2
          slips:
            - value: -V^2
              why: That multiplies the two values of $x - @{a}$, not the two values of $x$.
            - value: a^2 - (c / (n + 1))^2
              why: That treats $|@{a} - x|$ as $-|x - @{a}|$. Opposites have the same absolute value.
        verify: f(x) = abs(n * x - n * a) - abs(a - x) - c; near(answer, root(f, -40, a) * root(f, a, 40))
        steps:
          - title: Write both terms with the same absolute value
            text: |
              The positive factor @{n} can leave the first pair of bars. In the second, $@{a} - x$ is the opposite of $x - @{a}$, so it has the same size.
              $$@{n}|x - @{a}| - |x - @{a}| = @{c}$$
          - title: Combine them as like terms
            text: |
              Taking one copy from @{n} leaves @{n - 1}.
              $$\begin{aligned} @{n - 1}|x - @{a}| &= @{c} \\ |x - @{a}| &= @{V} \end{aligned}$$
          - title: Find both solutions and multiply
            text: |
              They lie @{V} units on either side of @{a}, at $@{a - V}$ and $@{a + V}$.
              $$(@{a - V})(@{a + V}) = @{a^2 - V^2}$$
        takeaway: Absolute values of multiples of one expression are like terms.
      - id: rational-with-a-trap
        title: An equation with three denominators
        skill: 5
        kind: chain
        variants:
          - {r: 3, a: 2}
          - {r: 2, a: 5}
          - {r: 4, a: 3}
        let:
          s: 2 * r + a
        prompt: |
          $$\frac{x}{x - @{r}} + \frac{@{a}}{x + @{r}} = \frac{@{2 * r^2}}{x^2 - @{r^2}}$$
          What is the sum of all the values of $x$ that satisfy the given equation?
        choice:
          show: '$@{it}$'
          right: {value: -s}
          wrong:
            - value: r - s
              why: That includes @{r}, which makes two of the denominators zero.
            - value: s
              why: That reads the factor $x + @{s}$ as giving a positive solution.
            - value: r
              why: That keeps the candidate for which the equation is undefined and drops the one that works.
        verify: abs(answer) != r and near(answer / (answer - r) + a / (answer + r), 2 * r^2 / (answer^2 - r^2))
        steps:
          - title: Note the values that are not allowed
            text: |
              The last denominator is $(x - @{r})(x + @{r})$, the product of the other two. So $x$ can be neither @{r} nor $-@{r}$.
          - title: Multiply through by that product
            text: |
              Each numerator is multiplied by the factor that its denominator lacks.
              $$x(x + @{r}) + @{a}(x - @{r}) = @{2 * r^2}$$
          - title: Collect and factor
            text: |
              Expanding and subtracting @{2 * r^2} leaves a quadratic equal to zero.
              $$\begin{aligned} @{poly([1, r + a, -r * s])} &= 0 \\ (x - @{r})(x + @{s}) &= 0 \end{aligned}$$
          - title: Discard what was ruled out
            text: |
              The candidate @{r} would divide by zero. Only $-@{s}$ satisfies the equation, so the sum is $-@{s}$.
        takeaway: The shortcut −b/a counts extraneous solutions too, so find and test the candidates of a rational equation.
      - id: gap-between-solutions
        title: Solutions a known distance apart
        skill: 4
        kind: chain
        variants:
          - {a: 4, c: 6, D: 11}
          - {a: 2, c: 5, D: 12}
          - {a: 4, c: 2, D: 8}
        let:
          K: a * D / 2 - c
        prompt: |
          $$|@{a}x - k| = k + @{c}$$
          In the given equation, $k$ is a positive constant. The two solutions to the equation differ by @{D}. What is the value of $k$?
        number:
          answer: K
          slips:
            - value: a * D - c
              why: That puts the solutions $\frac{k + @{c}}{@{a}}$ apart. That is each one's distance from their midpoint.
            - value: D / 2 - c
              why: That finds the gap between the values of $@{a}x$ and does not divide it by @{a}.
        verify: f(x) = abs(a * x - answer) - answer - c; near(root(f, answer / a, 60) - root(f, -60, answer / a), D)
        steps:
          - title: Solve the positive case in terms of k
            text: |
              The right side is positive, so the inside may equal it.
              $$\begin{aligned} @{a}x - k &= k + @{c} \\ x &= \frac{2k + @{c}}{@{a}} \end{aligned}$$
          - title: Solve the negative case
            text: |
              The opposite of the right side is $-k - @{c}$, and this time $k$ cancels.
              $$\begin{aligned} @{a}x - k &= -k - @{c} \\ x &= -\frac{@{c}}{@{a}} \end{aligned}$$
          - title: Set the difference equal to the given gap
            text: |
              Subtracting the negative solution adds another @{c} to the numerator.
              $$\begin{aligned} \frac{2k + @{2 * c}}{@{a}} &= @{D} \\ 2k + @{2 * c} &= @{a * D} \\ k &= @{K} \end{aligned}$$
        takeaway: Write each solution in terms of the constant, then use the given fact about the solutions.
      - id: least-constant-under-root
        title: The least constant that allows a solution
        skill: 5
        kind: chain
        variants:
          - {a: 6, b: 5}
          - {a: 4, b: 7}
          - {a: 10, b: 8}
        let:
          B: 2 * b - a
          K: a * b - a^2 / 4
        prompt: |
          $$\sqrt{@{a}x + k} = x + @{b}$$
          In the given equation, $k$ is a constant. What is the least value of $k$ for which the equation has a real solution?
        choice:
          show: '$@{it}$'
          right: {value: K}
          wrong:
            - value: b^2
              why: That makes $x = 0$ a solution, but smaller values of $k$ give solutions too.
            - value: a * b
              why: That makes both sides zero at $x = -@{b}$, but smaller values of $k$ give solutions too.
            - value: b^2 - a^2 / 4
              why: That squares $x + @{b}$ as $x^2 + @{b^2}$, losing the middle term.
        verify: need(x) = (x + b)^2 - a * x; near(answer, need(argmin(need, -b, 30)))
        steps:
          - title: Square and collect the terms
            text: |
              Any solution must also solve the squared equation.
              $$@{a}x + k = @{poly([1, 2 * b, b^2])}$$
              $$x^2 + @{B}x + (@{b^2} - k) = 0$$
          - title: Ask when that quadratic has a real solution
            text: |
              Its discriminant must not be negative.
              $$\begin{aligned} @{B^2} - 4(@{b^2} - k) &\ge 0 \\ 4k &\ge @{4 * K} \\ k &\ge @{K} \end{aligned}$$
          - title: Make sure that the boundary case is not extraneous
            text: |
              With $k = @{K}$ the quadratic is $(x + @{B / 2})^2 = 0$, so $x = -@{B / 2}$. The right side of the original is then @{a / 2}, and so is the left.
              $$\sqrt{@{a}(-@{B / 2}) + @{K}} = @{a / 2}$$
        takeaway: The discriminant of the squared equation gives a candidate constant, which must then pass the original equation.
