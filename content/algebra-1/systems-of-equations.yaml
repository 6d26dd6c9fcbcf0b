skills:
  - Find the solution of a system on a graph
  - Tell whether a system has no solution, one, or infinitely many
  - Solve a system by substitution
  - Solve a system by elimination
  - Write and solve two equations for a ticket or mixture problem
  - Find the region where two linear inequalities both hold
lessons:
  - id: where-lines-meet
    title: Where Lines Meet
    cards:
      - title: A solution lies on both lines
        text: |
          A **system** is a set of equations that must be true together. Each line shows all the pairs $(x, y)$ that fit one equation, so a solution of the system is a point where the lines **cross**.

          These lines cross at $(4, 3)$. Check that pair in both equations: $y = x - 1$ gives $4 - 1 = 3$, and $y = 7 - x$ gives $7 - 4 = 3$. On either side of the crossing, a different line is higher.
        figures:
          - alt: The rising line y = x − 1 and the falling line y = 7 − x cross at (4, 3).
            plot: |
              x 0..8 "x" step=1
              y 0..7 "y" step=1
              axes height=140
              fn x - 1 "y = x − 1" at=6.5 above-left
              fn 7 - x "y = 7 − x" at=1.3 above-right
              point 4,3
      - title: One, none or infinitely many
        text: |
          Write both equations as $y = mx + b$ and compare them.

          If the **slopes differ**, the lines cross once, even if that happens beyond your graph. There is one solution.

          If the slopes match but the **intercepts differ**, the lines are parallel. There is no solution.

          If **both match**, the equations describe the same line. Every point on it is a solution, so there are infinitely many.
      - title: The same line in disguise
        text: |
          Multiplying a whole equation by a nonzero number does not move its line. So $x + 2y = 3$ and $5x + 10y = 15$ are one line, with infinitely many solutions.

          Now change the 15 to 20. The first equation still makes $5x + 10y$ equal 15, while the second wants it to be 20. It cannot be both, so that system has no solution.
    problems:
      - id: read-the-crossing
        title: A system on a graph
        skill: 1
        variants:
          - {a: 2, b: -1, p: 3, q: -3}
          - {a: -3, b: 2, p: 4, q: -1}
          - {a: -2, b: -3, p: 1, q: -4}
        prompt: |
          The two equations of a system are graphed here. What is the system's solution?
        figures:
          - alt: One line passes through (0, @{p}) and (@{a}, @{b}). The other passes through (0, @{q}) and (@{a}, @{b}).
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              line 0,@{p} @{a},@{b} extend blue
              line 0,@{q} @{a},@{b} extend orange
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[a, b]'}
          wrong:
            - value: '[b, a]'
              why: That lists the height first. An ordered pair gives $x$ and then $y$.
            - value: '[0, p]'
              why: That is where one line crosses the $y$-axis. It is not on the other line.
            - value: '[p, q]'
              why: That pairs up the two $y$-intercepts. The solution is where the lines meet each other.
        verify: a * (answer[2] - p) == (b - p) * answer[1] and a * (answer[2] - q) == (b - q) * answer[1]
        steps:
          - title: Decide which point fits both equations
            text: |
              A point fits an equation when it is on that equation's line. Only the crossing is on both lines.
          - title: Read its coordinates in order
            text: |
              From the origin, the crossing is @{plural(abs(a), "unit")} to the @{a > 0 ? "right" : "left"} and @{plural(abs(b), "unit")} @{b > 0 ? "up" : "down"}. So $x = @{a}$ and $y = @{b}$, which is written $(@{a}, @{b})$.
        takeaway: The solution of a system is where its lines cross each other, not where they cross an axis.
      - id: two-gym-plans
        title: When one plan becomes cheaper
        skill: 1
        kind: chain
        variants:
          - {p: 10, f: 30, r: 5}
          - {p: 15, f: 40, r: 5}
          - {p: 12, f: 40, r: 4}
        let:
          n: f / (p - r)
        prompt: |
          The graph shows the monthly cost of a climbing gym for a guest and for a member. What is the smallest whole number of visits for which a member pays **less** than a guest?
        figures:
          - alt: The Guest line starts at 0 dollars and the flatter Member line starts at @{f} dollars. They cross at (@{n}, @{p * n}).
            plot: |
              x 0..10 "Visits" step=1
              y 0..100 "Cost (dollars)" step=10
              axes height=200
              fn @{p}*x "Guest" at=2 below-right
              fn @{f} + @{r}*x "Member" at=8.3 below-right
        number:
          answer: n + 1
          slips:
            - value: n
              why: At @{n} visits the lines cross, so both pay \$@{p * n}. The member is not yet paying less.
            - value: p * n
              why: That is the cost at the crossing. The number of visits is on the horizontal axis.
        verify: f + r * answer < p * answer and f + r * (answer - 1) >= p * (answer - 1)
        steps:
          - title: Find where the costs are equal
            text: |
              The lines cross at $(@{n}, @{p * n})$, so @{n} visits cost \$@{p * n} either way.
          - title: See which line is lower on each side
            text: |
              A lower line means a lower cost. The Guest line is lower to the left of the crossing, and the Member line is lower to the right.
          - title: Step just past the tie
            text: |
              A tie is not a saving, so the member needs more than @{n} visits. The first whole number that works is @{n + 1}.
        takeaway: Where two cost lines cross the plans tie, and the better deal switches from one to the other.
      - id: count-the-solutions
        title: Three partners for one equation
        skill: 2
        variants:
          - {m: 2, b: 3, k: 3}
          - {m: 4, b: 5, k: 2}
        prompt: |
          Each equation below forms a system with $y = @{m}x + @{b}$. Match it to the number of solutions that the system has.
        match:
          - left: $y - @{m}x = @{k * b}$
            right: None
            why: This is $y = @{m}x + @{k * b}$, which has the same slope but a different intercept.
          - left: $y + @{m}x = @{b}$
            right: Exactly one
            why: This is $y = -@{m}x + @{b}$, which has a different slope.
          - left: $@{k}y - @{k * m}x = @{k * b}$
            right: Infinitely many
            why: Solving for $y$ gives $y = @{m}x + @{b}$ again, the very same line.
        steps:
          - title: Get y alone in each equation
            text: |
              Slopes and intercepts can be compared only in the same form. Move the $x$-term across, and divide if you need to.

              | Equation | Solved for $y$ |
              |---|---|
              | $y - @{m}x = @{k * b}$ | $y = @{m}x + @{k * b}$ |
              | $y + @{m}x = @{b}$ | $y = -@{m}x + @{b}$ |
              | $@{k}y - @{k * m}x = @{k * b}$ | $y = @{m}x + @{b}$ |
          - title: Compare the slopes
            text: |
              A slope of $-@{m}$ is not the same as @{m}, so that line crosses the given one exactly once. The crossing is their shared intercept, $(0, @{b})$.
          - title: Where the slopes match, compare the intercepts
            text: |
              The line with intercept @{k * b} runs @{k * b - b} units above the given one and never meets it. The one with intercept @{b} lies right on top of it.
        takeaway: Different slopes give one solution, and with equal slopes the intercepts decide between none and infinitely many.
      - id: beyond-the-grid
        title: Lines that do not meet on the grid
        skill: 1
        kind: chain
        variants:
          - {p: 6, P: 8, q: 1, Q: 4}
          - {p: 7, P: 8, q: 1, Q: 4}
          - {p: 9, P: 8, q: 2, Q: 3}
        let:
          g: p - q
          G: P - Q
          s: 4 * g / (g - G)
        prompt: |
          Lines A and B continue beyond the grid. What is the value of $x$ in the solution of their system?
        figures:
          - alt: Line A passes through (0, @{p}) and (4, @{P}). Line B passes through (0, @{q}) and (4, @{Q}).
            plot: |
              x 0..6 "x" step=1
              y 0..10 "y" step=1
              axes height=200
              line 0,@{p} 4,@{P} extend "A" at=2 above
              line 0,@{q} 4,@{Q} extend "B" at=2 above
              point 0,@{p}
              point 4,@{P}
              point 0,@{q}
              point 4,@{Q}
        number:
          answer: s
          slips:
            - value: s - 4
              why: That is how much farther the lines go after $x = 4$. The crossing is measured from the $y$-axis.
            - value: s / 4
              why: That has the gap closing by @{g - G} for each unit of $x$. It takes 4 units to close that much.
        verify: near(p + (P - p) / 4 * answer, q + (Q - q) / 4 * answer)
        steps:
          - title: Measure the gap between the lines in two places
            text: |
              At $x = 0$ it is $@{p} - @{q} = @{g}$. At $x = 4$ it is $@{P} - @{Q} = @{G}$. The gap is shrinking, so the lines cross somewhere to the right.
          - title: Find how fast the gap closes
            text: |
              Both lines are straight, so it closes by the same amount for each unit of $x$.
              $$\frac{@{g} - @{G}}{4} = @{(g - G) / 4}$$
          - title: Find where the gap reaches zero
            text: |
              At the solution, both lines have the same height.
              $$\begin{aligned} @{g} - @{(g - G) / 4}x &= 0 \\ x &= @{g} \div @{(g - G) / 4} = @{s} \end{aligned}$$
          - title: Check the two heights there
            text: |
              Line A has slope $@{(P - p) / 4}$ and line B has slope $@{(Q - q) / 4}$.
              $$\begin{aligned} @{p} @{signed((P - p) / 4)} \times @{s} &= @{p + (P - p) / 4 * s} \\ @{q} + @{(Q - q) / 4} \times @{s} &= @{q + (Q - q) / 4 * s} \end{aligned}$$
        takeaway: Lines with different slopes always cross, even when the graph is too small to show it.
      - id: make-lines-parallel
        title: A coefficient that leaves no solution
        skill: 2
        kind: chain
        variants:
          - {A: 2, B: 5, C: 4, D: 6, F: 7}
          - {A: 3, B: 2, C: 5, D: 12, F: 10}
          - {A: 4, B: 6, C: 8, D: 6, F: 5}
        let:
          t: D / A
          K: -B * t
        prompt: |
          For what value of $k$ does this system have **no** solution?
          $$\begin{aligned} @{A}x - @{B}y &= @{C} \\ @{D}x + ky &= @{F} \end{aligned}$$
        number:
          answer: K
          slips:
            - value: -K
              why: That loses the minus sign of $-@{B}y$. One line would rise and the other fall, so they would cross.
            - value: -B
              why: That matches the $y$-terms while the $x$-terms still differ, so the slopes are not equal.
        verify: near(A / B, -D / answer) and not near(-C / B, F / answer)
        steps:
          - title: Scale one equation so that the x-terms match
            text: |
              Multiplying the top equation by $@{D} \div @{A} = @{t}$ keeps its line the same and makes the two easy to compare.
              $$@{D}x - @{B * t}y = @{C * t}$$
          - title: Make the lines equally steep
            text: |
              Lines with different slopes always cross. The $x$-terms now agree, so the slopes are equal only if the $y$-terms agree too.
              $$k = @{K}$$
          - title: Make sure that they are not the same line
            text: |
              One equation now says that $@{D}x - @{B * t}y$ is @{C * t}, and the other says that it is @{F}. No pair can do both.
        takeaway: A system has no solution when its left sides can be made identical while its right sides differ.
  - id: substitution-and-elimination
    title: Substitution and Elimination
    cards:
      - title: Substitution swaps a letter out
        text: |
          If one equation tells you what a letter equals, put that expression into the **other** equation, in parentheses. If no letter is alone yet, isolate one whose coefficient is 1.

          Take $y = x - 1$ and $x + 4y = 26$.
          $$\begin{aligned} x + 4(x - 1) &= 26 \\ 5x - 4 &= 26 \\ x &= 6 \end{aligned}$$
          That is half of the solution. Go back for the other letter: $y = 6 - 1 = 5$.
      - title: Elimination cancels a letter
        text: |
          You can add two equations, left side to left side and right to right. If a letter has **opposite** coefficients, it cancels.
          $$\begin{aligned} 4x + y &= 9 \\ 3x - y &= 5 \end{aligned}$$
          Adding gives $7x = 14$, so $x = 2$. The top equation then reads $8 + y = 9$, so $y = 1$.

          If the coefficients are **equal**, subtract instead, and remember to subtract every term.
      - title: Multiply first if nothing cancels
        text: |
          An equation stays true when all its terms are multiplied by the same number. So multiply one or both equations, right sides included, until a letter has opposite coefficients.
          $$\begin{aligned} 2x + 5y &= 9 \\ 3x + 2y &= 8 \end{aligned}$$
          To cancel $x$, multiply the top by 3 and the bottom by $-2$.
          $$\begin{aligned} 6x + 15y &= 27 \\ -6x - 4y &= -16 \end{aligned}$$
          Adding gives $11y = 11$, so $y = 1$. Then $2x + 5 = 9$ gives $x = 2$.
    problems:
      - id: substitute-for-y
        title: One letter is already alone
        skill: 3
        variants:
          - {m: 2, b: -3, A: 3, B: 2, C: 22}
          - {m: 3, b: 2, A: 2, B: 4, C: 36}
          - {m: 2, b: 5, A: 4, B: 3, C: 45}
        let:
          n: A + B * m
          s: (C - B * b) / n
          t: m * s + b
        prompt: |
          Solve the system. What is the value of $x$?
          $$\begin{gathered} y = @{poly([m, b])} \\ @{A}x + @{B}y = @{C} \end{gathered}$$
        number:
          answer: s
          slips:
            - value: (C - b) / n
              why: That multiplies only the $@{m}x$ by @{B}. All of $@{poly([m, b])}$ stands in for $y$, so both terms are multiplied.
            - value: t
              why: That is the value of $y$ in the solution.
        verify: near((C - A * answer) / B, m * answer + b)
        steps:
          - title: Replace the letter that is already alone
            text: |
              The top equation says that $y$ and $@{poly([m, b])}$ are the same number, so one can stand in for the other below.
              $$@{A}x + @{B}(@{poly([m, b])}) = @{C}$$
          - title: Solve for the only letter left
            text: |
              Distribute the @{B} and combine the $x$-terms. Then @{b > 0 ? "subtract" : "add"} @{abs(B * b)} and divide by @{n}.
              $$\begin{aligned} @{A}x + @{B * m}x @{signed(B * b)} &= @{C} \\ @{n}x &= @{C - B * b} \\ x &= @{s} \end{aligned}$$
          - title: Find y and check the pair
            text: |
              The top equation gives $y = @{m}(@{s}) @{signed(b)} = @{t}$, and the bottom one agrees.
              $$@{A}(@{s}) + @{B}(@{t}) = @{C}$$
        takeaway: Substitute a whole expression in parentheses, so that the coefficient reaches each of its terms.
      - id: subtract-the-equations
        title: Two equations with a matching term
        skill: 4
        variants:
          - {A: 3, B: 5, C: 26, D: 2, F: -2}
          - {A: 4, B: 3, C: 19, D: 2, F: -6}
          - {A: 2, B: 7, C: 23, D: 3, F: -7}
        let:
          t: (C - F) / (B + D)
          s: (C - B * t) / A
        prompt: |
          What is the value of $y$ in the solution of this system?
          $$\begin{aligned} @{A}x + @{B}y &= @{C} \\ @{A}x - @{D}y &= @{F} \end{aligned}$$
        number:
          answer: t
          slips:
            - value: (C - F) / (B - D)
              why: That takes $@{D}y$ away from $@{B}y$. The term being subtracted is $-@{D}y$, so the result is $@{B + D}y$.
            - value: (C + F) / (B + D)
              why: That subtracts the left sides but adds the right sides. On the right, $@{C} - (@{F})$ is @{C - F}.
        verify: near((C - B * answer) / A, (F + D * answer) / A)
        steps:
          - title: Choose between adding and subtracting
            text: |
              Both equations contain $@{A}x$. Adding would give $@{2 * A}x$, but subtracting removes $x$ altogether.
          - title: Take the bottom equation from the top one
            text: |
              Subtract on both sides. Each subtracted negative turns into an addition.
              $$\begin{aligned} @{B}y - (-@{D}y) &= @{C} - (@{F}) \\ @{B + D}y &= @{C - F} \\ y &= @{t} \end{aligned}$$
          - title: Find x to check the result
            text: |
              The top equation becomes $@{A}x + @{B * t} = @{C}$, so $x = @{s}$. That pair fits the bottom equation too.
              $$@{A}(@{s}) - @{D}(@{t}) = @{F}$$
        takeaway: Subtracting an equation changes the sign of every one of its terms, on both sides.
      - id: substitution-in-order
        title: A substitution from start to finish
        skill: 3
        variants:
          - {b: 2, c: 7, A: 3, B: 4, C: 17}
          - {b: 3, c: 14, A: 2, B: 4, C: 22}
        let:
          n: B - A * b
          t: (C - A * c) / n
          s: c - b * t
        prompt: |
          These lines solve the system by substitution. Order them so that each uses the one before.
          $$\begin{aligned} x + @{b}y &= @{c} \\ @{A}x + @{B}y &= @{C} \end{aligned}$$
        order:
          - text: $x = @{c} - @{b}y$
            why: A letter must be alone before it can be substituted, and $x$ in the top equation needs no dividing.
          - text: $@{A}(@{c} - @{b}y) + @{B}y = @{C}$
            why: The expression for $x$ goes into the bottom equation.
          - text: $@{A * c} @{term(n, "y")} = @{C}$
            why: Distributing and combining the $y$-terms simplifies the substituted equation.
          - text: $y = @{t}$
            why: The simplified equation is solved by subtracting @{A * c} and dividing by $@{n}$.
          - text: $x = @{c} - @{b}(@{t}) = @{s}$
            why: The expression for $x$ gives a number only once $y$ is known.
        steps:
          - title: Isolate the easiest letter
            text: |
              The $x$ in the top equation has a coefficient of 1, so subtracting $@{b}y$ frees it without fractions.
              $$x = @{c} - @{b}y$$
          - title: Substitute into the other equation and solve
            text: |
              That leaves only $y$. Its terms combine as $-@{A * b}y + @{B}y = @{n}y$.
              $$\begin{aligned} @{A}(@{c} - @{b}y) + @{B}y &= @{C} \\ @{A * c} @{term(n, "y")} &= @{C} \\ @{n}y &= @{C - A * c} \\ y &= @{t} \end{aligned}$$
          - title: Go back for the letter that you replaced
            text: |
              A solution needs both numbers, and the isolated equation is ready to give $x$.
              $$x = @{c} - @{b}(@{t}) = @{s}$$
        takeaway: Isolate one letter, solve for the other, and then come back for the one that you isolated.
      - id: multiply-both
        title: When nothing cancels yet
        skill: 4
        kind: chain
        variants:
          - {A: 3, B: 2, C: 4, D: 4, E: 3, F: 28}
          - {A: 2, B: 3, C: 9, D: 5, E: 4, F: -35}
          - {A: 4, B: 5, C: 5, D: 3, E: 2, F: 21}
        let:
          n: A * E + D * B
          s: (C * E + F * B) / n
          t: (C - A * s) / B
        prompt: |
          Find $y$, given that both equations are true.
          $$\begin{aligned} @{A}x + @{B}y &= @{C} \\ @{D}x - @{E}y &= @{F} \end{aligned}$$
        number:
          answer: t
          slips:
            - value: s
              why: That is $x$. Put it back into either equation to get $y$.
            - value: (C - F) / n
              why: That multiplies the left sides by @{D} and @{A} and subtracts the equations, but leaves the right sides as $@{C}$ and $@{F}$.
            - value: (C * D - F * A) / (D * B - A * E)
              why: That combines the $y$-terms as $@{D * B}y - @{A * E}y$. Multiplying $-@{E}y$ by $-@{A}$ makes it positive.
        verify: near(D * (C - B * answer) / A - E * answer, F)
        steps:
          - title: Choose multipliers that make opposite terms
            text: |
              We want $y$, so cancel $x$. Its coefficients both divide into @{A * D}: multiply the top equation by @{D} and the bottom by $-@{A}$, right sides included.
              $$\begin{aligned} @{A * D}x + @{B * D}y &= @{C * D} \\ -@{A * D}x + @{A * E}y &= @{-A * F} \end{aligned}$$
          - title: Add the new equations
            text: |
              The $x$-terms total zero, which leaves an equation in $y$ alone.
              $$\begin{aligned} @{n}y &= @{C * D - A * F} \\ y &= @{t} \end{aligned}$$
          - title: Recover x and test the pair
            text: |
              The top equation now reads $@{A}x @{signed(B * t)} = @{C}$, so $x = @{s}$. The bottom equation confirms both values.
              $$@{D}(@{s}) - @{E}(@{t}) = @{F}$$
        takeaway: Scale whole equations until the letter that you do not want has opposite coefficients.
      - id: unknown-coefficients
        title: Two unknown coefficients
        skill: 4
        kind: chain
        variants:
          - {u: 1, v: 3, p: 4, q: -1, C: 13}
          - {u: 2, v: 2, p: 7, q: -1, C: 16}
          - {u: 2, v: 4, p: 5, q: -1, C: 22}
        let:
          n: u + v * p
          A: (C + v * C) / n
          B: p * A - C
        prompt: |
          The line $ax + by = @{C}$ passes through $(@{u}, @{v})$ and $(@{p}, @{q})$. What is $a$?
        number:
          answer: A
          slips:
            - value: B
              why: That is $b$, the coefficient of $y$.
            - value: 2 * C / n
              why: That multiplies the left side of an equation by @{v} but leaves its right side as @{C}.
        verify: near((C - answer * u) / v, (C - answer * p) / q)
        steps:
          - title: Turn each point into an equation
            text: |
              Each point makes the line's equation true. With numbers in place of $x$ and $y$, the unknowns are $a$ and $b$.
              $$\begin{aligned} @{lincomb([u, v], ["a", "b"])} &= @{C} \\ @{lincomb([p, q], ["a", "b"])} &= @{C} \end{aligned}$$
          - title: Make the b-terms opposites
            text: |
              The top equation has $@{v}b$, so multiply the whole bottom equation by @{v}.
              $$@{v * p}a - @{v}b = @{v * C}$$
          - title: Add that to the top equation
            text: |
              The $b$-terms cancel, and the right sides total $@{C} + @{v * C} = @{C + v * C}$.
              $$\begin{aligned} @{n}a &= @{C + v * C} \\ a &= @{A} \end{aligned}$$
          - title: Build the line and test it
            text: |
              The bottom equation gives $b = @{p}(@{A}) - @{C} = @{B}$, so the line is $@{A}x + @{B}y = @{C}$. The point $(@{u}, @{v})$ is on it.
              $$@{A}(@{u}) + @{B}(@{v}) = @{C}$$
        takeaway: Any two linear facts about two unknown numbers make a system, whatever the letters are called.
  - id: mixtures-and-regions
    title: Mixtures and Regions
    cards:
      - title: One equation counts, the other values
        text: |
          When two kinds of thing make up a total, write one equation for **how many** and another for **how much they are worth**.

          A stand sells 20 drinks for \$52: $s$ small ones at \$2 and $g$ large ones at \$5.
          $$\begin{aligned} s + g &= 20 \\ 2s + 5g &= 52 \end{aligned}$$
          Subtracting twice the top equation from the bottom one leaves $3g = 12$. So it sold 4 large drinks and 16 small ones.
      - title: Mixtures work the same way
        text: |
          For a mixture, one equation adds the volumes and the other adds the **pure ingredient**, which is each strength times its volume. Percents themselves do not add.

          Mix $x$ liters of 10% syrup with $y$ liters of 50% syrup to make 8 liters at 20%. The result holds $0.2 \times 8 = 1.6$ liters of pure syrup.
          $$\begin{aligned} x + y &= 8 \\ 0.1x + 0.5y &= 1.6 \end{aligned}$$
          Solving gives $x = 6$ and $y = 2$.
      - title: Two inequalities share a region
        text: |
          An inequality in $x$ and $y$ is true on one side of a boundary line. With $y$ alone on the left, $>$ means **above** the line and $<$ means **below**. You can also test a point that is off the line.

          A solid boundary is included, for $\le$ or $\ge$. A dashed one is not. The solutions of a system lie where its regions overlap. This graph shows $y \ge 1$ and $y < 5 - x$.
        figures:
          - alt: The region above the solid line y = 1 and below the dashed line y = 5 − x is shaded.
            plot: |
              x -1..6 "x" step=1
              y -1..6 "y" step=1
              shade 5 - x, 1 on=-1..4 green
              fn 1 blue
              fn 5 - x dashed orange
    problems:
      - id: ticket-equations
        title: Two equations for ticket sales
        skill: 5
        variants:
          - {p: 9, q: 5, N: 80, T: 520}
          - {p: 12, q: 7, N: 60, T: 545}
        prompt: |
          A school play sells $a$ adult tickets at \$@{p} each and $s$ student tickets at \$@{q} each. It sells @{N} tickets and takes in \$@{T}. Which pair of equations says this?
        choice:
          right: $a + s = @{N}$ and $@{p}a + @{q}s = @{T}$
          wrong:
            - text: $a + s = @{T}$ and $@{p}a + @{q}s = @{N}$
              why: That swaps the totals. The sum $a + s$ counts tickets, so it cannot equal a number of dollars.
            - text: $a + s = @{N}$ and $@{q}a + @{p}s = @{T}$
              why: That charges adults the student price and students the adult price.
            - text: $a + s = @{N}$ and $@{p + q}(a + s) = @{T}$
              why: That charges every person both prices, \$@{p + q} in all.
        steps:
          - title: Write an equation that counts tickets
            text: |
              Each ticket counts once, whatever it costs.
              $$a + s = @{N}$$
          - title: Find the money from each kind
            text: |
              Money is price times number. Adults pay $@{p}a$ dollars in all, and students pay $@{q}s$.
          - title: Write an equation that counts dollars
            text: |
              The two amounts make up the takings, so every term here is in dollars.
              $$@{p}a + @{q}s = @{T}$$
        takeaway: Keep one unit to each equation, such as tickets in one and dollars in the other.
      - id: test-the-points
        title: A point that passes two tests
        skill: 6
        variants:
          - {m: 2, b: -1, c: 5, u: 1}
          - {m: 3, b: -4, c: 8, u: 2}
          - {m: 2, b: -5, c: 10, u: 3}
        prompt: |
          Which point is a solution of this system?
          $$\begin{gathered} y > @{poly([m, b])} \\ x + y \le @{c} \end{gathered}$$
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[u, c - u]'}
          wrong:
            - value: '[u, m * u + b]'
              why: That point is exactly on the line $y = @{poly([m, b])}$, and $>$ leaves the line out.
            - value: '[u, c]'
              why: That passes the top inequality, but its coordinates add to @{u + c}, which is more than @{c}.
            - value: '[c - 1, 0]'
              why: That passes the bottom inequality, but 0 is not greater than @{m * (c - 1) + b}.
        verify: answer[2] > m * answer[1] + b and answer[1] + answer[2] <= c
        steps:
          - title: Try the simpler inequality on each point
            text: |
              Add each point's coordinates. Only $(@{u}, @{c})$ goes over @{c}, so it is out. The point $(@{u}, @{c - u})$ totals exactly @{c}, which $\le$ allows.
          - title: Try the other inequality on those that remain
            text: |
              Work out $@{poly([m, b])}$ from each point's $x$.

              | Point | $y$ | $@{poly([m, b])}$ |
              |---|---|---|
              | $(@{c - 1}, 0)$ | 0 | @{m * (c - 1) + b} |
              | $(@{u}, @{m * u + b})$ | @{m * u + b} | @{m * u + b} |
              | $(@{u}, @{c - u})$ | @{c - u} | @{m * u + b} |
          - title: Keep the point that passes both
            text: |
              The symbol $>$ needs $y$ to be larger, and a tie will not do. That leaves $(@{u}, @{c - u})$.
        takeaway: A point on a boundary passes that inequality only if its symbol includes equality.
      - id: ferry-tickets
        title: How many of each ticket
        skill: 5
        kind: chain
        variants:
          - {p: 14, q: 8, N: 50, T: 592}
          - {p: 11, q: 6, N: 70, T: 645}
          - {p: 15, q: 9, N: 40, T: 522}
        let:
          n: (T - q * N) / (p - q)
        prompt: |
          A ferry charges \$@{p} for an adult and \$@{q} for a child. On one crossing, @{N} passengers pay \$@{T} in all. How many of them are **children**?
        number:
          answer: N - n
          slips:
            - value: n
              why: That is the number of adults. The children are the rest of the @{N} passengers.
            - value: (p * N - T) / q
              why: That divides the \$@{p * N - T} saved on child fares by the fare itself. Each child saves only the difference, \$@{p - q}.
        verify: q * answer + p * (N - answer) == T
        steps:
          - title: Write one equation for people and one for money
            text: |
              Let $a$ be the number of adults and $c$ the number of children.
              $$\begin{aligned} a + c &= @{N} \\ @{p}a + @{q}c &= @{T} \end{aligned}$$
          - title: Replace the letter that you do not need
            text: |
              Everyone who is not a child is an adult, so $a = @{N} - c$.
              $$@{p}(@{N} - c) + @{q}c = @{T}$$
          - title: Solve for the children
            text: |
              Distribute, and combine $-@{p}c$ with $@{q}c$.
              $$\begin{aligned} @{p * N} - @{p - q}c &= @{T} \\ -@{p - q}c &= @{T - p * N} \\ c &= @{N - n} \end{aligned}$$
          - title: Add up the fares to check
            text: |
              That leaves @{n} adults, and the money comes out right.
              $$@{p}(@{n}) + @{q}(@{N - n}) = @{T}$$
        takeaway: The counting equation lets you write one group as the total minus the other.
      - id: which-region
        title: Four regions and two inequalities
        skill: 6
        kind: chain
        variants:
          - {up: 1, ge: 1, key: q}
          - {up: 0, ge: 1, key: r}
          - {up: 0, ge: 0, key: s}
          - {up: 1, ge: 0, key: p}
        let:
          one: 'up == 1 ? "≥" : "≤"'
          two: 'ge == 1 ? "≥" : "≤"'
          back: 'ge == 1 ? "≤" : "≥"'
          fall: 'up == 1 ? "above" : "below"'
          rise: 'ge == 1 ? "below" : "above"'
        prompt: |
          The boundary lines of this system cut the plane into four regions. Which one holds the solutions?
          $$\begin{aligned} x + y &@{one} 1 \\ x - y &@{two} 2 \end{aligned}$$
        figures:
          - alt: A falling line through (0, 1) and (1, 0) crosses a rising line through (0, −2) and (2, 0). Region P is above both, Q is to the right, R is below both and S is to the left.
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              fn 1 - x blue
              fn x - 2 orange
              text 1.5,3.5 "P"
              text 4.4,-1.5 "Q"
              text 1.5,-3.5 "R"
              text -3.5,-1.5 "S"
        choice:
          pick: key
          shuffle: false
          options:
            - id: p
              text: Region P
              why: P is above both lines. Solving for $y$, with the reversal that $-y$ needs, puts the solutions @{fall} the falling line and @{rise} the rising one.
            - id: q
              text: Region Q
              why: Q is above the falling line and below the rising one. It holds $(4, 0)$, where $x + y$ and $x - y$ are both 4, and that point fails the system.
            - id: r
              text: Region R
              why: R is below both lines. Once $y$ is alone in each inequality, the symbols put the solutions @{fall} the falling line and @{rise} the rising one.
            - id: s
              text: Region S
              why: S is below the falling line and above the rising one. It holds the origin, where both left sides are 0, and that point fails the system.
        verify: 'T = answer == "p" ? [1.5, 3.5] : answer == "q" ? [4.4, -1.5] : answer == "r" ? [1.5, -3.5] : [-3.5, -1.5]; ((T[1] + T[2] >= 1) == (up == 1)) and ((T[1] - T[2] >= 2) == (ge == 1))'
        steps:
          - title: Get y alone in the top inequality
            text: |
              Subtract $x$ from both sides.
              $$y @{one} -x + 1$$
              Its boundary is the falling line, and its solutions lie on or @{fall} it.
          - title: Get y alone in the bottom inequality
            text: |
              Subtracting $x$ leaves $-y$, so divide by $-1$ and reverse the symbol.
              $$\begin{aligned} -y &@{two} -x + 2 \\ y &@{back} x - 2 \end{aligned}$$
              These solutions lie on or @{rise} the rising line.
          - title: Find the overlap
            text: |
              Only region @{key == "p" ? "P" : key == "q" ? "Q" : key == "r" ? "R" : "S"} is both @{fall} the falling line and @{rise} the rising one.
        takeaway: Get $y$ alone on the left before you read a symbol as "above" or "below".
      - id: blending-juice
        title: Blending two strengths
        skill: 5
        kind: chain
        variants:
          - {p: 10, q: 40, r: 30, V: 12}
          - {p: 20, q: 70, r: 35, V: 20}
          - {p: 15, q: 55, r: 40, V: 16}
        let:
          n: V * (r - p) / (q - p)
        prompt: |
          A café blends a drink that is @{p}% juice with one that is @{q}% juice, to make @{V} liters that are @{r}% juice. How many liters of the **@{q}%** drink does it use?
        number:
          answer: n
          unit: L
          slips:
            - value: V - n
              why: That is the amount of the @{p}% drink.
            - value: V / 2
              why: Equal amounts would give @{(p + q) / 2}% juice, halfway between the two strengths.
            - value: V * r / 100
              why: That is the pure juice in the blend, which comes from both drinks.
        verify: near((q * answer + p * (V - answer)) / V, r)
        steps:
          - title: Account for the liters of drink
            text: |
              Use $x$ liters of the weak drink and $y$ liters of the strong one.
              $$x + y = @{V}$$
          - title: Account for the pure juice
            text: |
              Each drink brings its strength times its volume. The blend needs $@{r / 100} \times @{V} = @{V * r / 100}$ liters.
              $$@{p / 100}x + @{q / 100}y = @{V * r / 100}$$
          - title: Eliminate the weak drink
            text: |
              Multiply the juice equation by 100 and the volume equation by @{p}, so that the $x$-terms match.
              $$\begin{aligned} @{p}x + @{q}y &= @{V * r} \\ @{p}x + @{p}y &= @{V * p} \end{aligned}$$
              Subtracting leaves $@{q - p}y = @{V * (r - p)}$, so $y = @{n}$ liters.
          - title: Check which drink there is more of
            text: |
              The target of @{r}% is nearer to @{n > V / 2 ? q : p}%, so the @{n > V / 2 ? "strong" : "weak"} drink should make up more than half. It does, at @{max(n, V - n)} liters out of @{V}.
        takeaway: In a mixture the volumes add and the pure amounts add, but the percents do not.
