skills:
  - Choose the conditions that fix a beam's elastic curve
  - Integrate the bending moment to get slope and deflection
  - Scale a deflection for a change of span, section or material
  - Add standard cases to find a deflection
  - Find the redundant reaction of an indeterminate beam
  - Find a deflection with Castigliano's theorem
lessons:
  - id: the-elastic-curve
    title: The Elastic Curve
    cards:
      - title: Moment sets the curvature
        text: |
          Let $v(x)$ be the upward deflection, and take sagging moments as positive. For small elastic deflections due to bending,
          $$EI\,v'' = M(x)$$
          The product $EI$ is the **flexural rigidity**. Integrating once gives the slope $v'$, and again gives $v$, with two constants. For a uniform beam, the shear is $EI\,v'''$.

          The result holds only where that expression for $M$ holds. Between two supports, the deflection peaks where the slope is zero.
      - title: Supports supply the constants
        text: |
          A pin or roller stops deflection, so $v = 0$ there, but it lets the beam turn. A clamp stops turning, so $v' = 0$. An end that is free to turn has no moment, and an end that is free to move has no shear, unless a load is applied there.

          Symmetry gives a condition too, since a symmetric beam with a symmetric load is level at its middle.
        figures:
          - alt: A cantilever's bent shape leaves its wall level and droops more and more steeply toward the loaded tip.
            diagram: |
              beam 0,0 8,0
              fixed 0,0
              curve 0,0 2,-0.14 4,-0.5 6,-1.01 8,-1.6 dashed orange
              arrow 8,1.5 8,0.1 "P" red
              height 120
      - title: A cantilever with a tip load
        text: |
          Measure $x$ from the wall. A downward load $P$ at the tip hogs the beam, so $M = -P(L - x)$. The slope and deflection are both zero at the wall, which makes both constants zero.
          $$\begin{aligned} EI\,v' &= -P\left(Lx - \tfrac12 x^2\right) \\ EI\,v &= -P\left(\tfrac12 Lx^2 - \tfrac16 x^3\right) \end{aligned}$$
          At the tip, the beam drops by $PL^3/(3EI)$. With kN, m and kN·m², the result is in meters.
    problems:
      - id: conditions-at-four-ends
        title: Conditions at four kinds of end
        skill: 1
        prompt: |
          A uniform beam has deflection $v(x)$. No force or couple is applied at the end in question, apart from its reactions. Match each kind of end to the conditions there.
        match:
          - left: Built into a wall
            right: $v = 0$ and $v' = 0$
            why: A wall prevents both movement and rotation.
          - left: Resting on a roller
            right: $v = 0$ and $v'' = 0$
            why: The end cannot drop, but it turns freely and so carries no moment.
          - left: Completely free
            right: $v'' = 0$ and $v''' = 0$
            why: Nothing is there to supply a moment or a shear force.
          - left: In a clamp that slides vertically
            right: $v' = 0$ and $v''' = 0$
            why: The clamp keeps the end level, but it cannot supply a vertical force.
        steps:
          - title: Give each derivative its meaning
            text: |
              The slope is $v'$. The bending moment is $EI\,v''$, and the shear force is $EI\,v'''$.
          - title: Ask whether each end can move vertically
            text: |
              The wall and the roller prevent it, so $v = 0$. The free end and the sliding clamp offer no resistance, so their shear is zero and $v''' = 0$.
          - title: Ask whether each end can turn
            text: |
              The wall and the sliding clamp prevent it, so $v' = 0$. The roller and the free end offer no resistance, so their moment is zero and $v'' = 0$.
        takeaway: At an ideal end, either a movement is zero or the force that would resist it is.
      - id: constants-for-half-a-span
        title: Conditions for half of a span
        skill: 1
        prompt: |
          A uniform simple span of length $L$ carries a load $P$ at its middle. With $x$ measured from the left support, a student integrates $EI\,v'' = Px/2$ twice. Which pair of conditions correctly fixes the two constants in that result?
        figures:
          - alt: A beam on a pin and a roller has a load P at midspan. The coordinate x starts at the pin.
            diagram: |
              beam 0,0 8,0
              pin 0,0
              roller 8,0
              arrow 4,1.6 4,0.1 "P" red
              arrow 0,0.8 1.5,0.8 "x" gray
              dim 0,0 8,0 "L" below offset=40
        choice:
          right: $v(0) = 0$ and $v'(L/2) = 0$
          wrong:
            - text: $v(0) = 0$ and $v(L) = 0$
              why: The real beam does have no deflection at $x = L$, but this moment expression stops being true at the load.
            - text: $v(0) = 0$ and $v'(0) = 0$
              why: That treats the pin as a clamp. The beam is free to turn there.
            - text: $v(L/2) = 0$ and $v'(L/2) = 0$
              why: The beam is level at midspan, but that is where its deflection is greatest.
        steps:
          - title: Find where the moment expression applies
            text: |
              The moment $Px/2$ comes from the left reaction alone. Past midspan the load adds another term, so the result holds only for $0 \le x \le L/2$.
          - title: Use the support inside that range
            text: |
              The pin cannot move, so $v(0) = 0$. It says nothing about the slope.
          - title: Find a second fact inside the range
            text: |
              The curve is smooth and symmetric about the load, so it must be level there. That gives $v'(L/2) = 0$.
        takeaway: Apply a boundary condition only to an expression that is valid at that place.
      - id: rotation-at-a-bearing
        title: How far a beam turns at its bearing
        skill: 2
        variants:
          - {w: 12, L: 6, EI: 18000}
          - {w: 9, L: 4, EI: 5000}
          - {w: 15, L: 8, EI: 40000}
        let:
          C: w * L^3 / 24
        prompt: |
          A simple span of @{L} m carries a uniform @{w} kN/m, and has $EI = @{EI}$ kN·m². With $x$ in meters from one support, its moment in kN·m is
          $$M = @{w * L / 2}x - @{w / 2}x^2$$
          What is the magnitude of its slope at that support, in milliradians?
        number:
          answer: 1000 * C / EI
          significant: 3
          unit: mrad
          slips:
            - value: 2000 * C / EI
              why: That is the change in slope over the whole span, from one support to the other.
            - value: 1500 * C / EI
              why: That treats the peak moment as if it acted all along the half span.
        verify: 'u = ode(f(z, y) = [y[2], 1000 * w * z * (L - z) / 2 / EI], 0, [100, -answer], L); near(u[1], 100)'
        steps:
          - title: Integrate the moment once
            text: |
              The constant is $EI$ times the slope at $x = 0$, which is what we want.
              $$EI\,v' = @{w * L / 4}x^2 - @{w / 6}x^3 + C_1$$
          - title: Use a place where the slope is known
            text: |
              By symmetry, the beam is level at $x = @{L / 2}$ m.
              $$\begin{aligned} C_1 &= @{w / 6} \times @{L / 2}^3 - @{w * L / 4} \times @{L / 2}^2 \\ &= @{-C} \end{aligned}$$
          - title: Divide by the rigidity
            text: |
              The minus sign shows that the beam slopes down from the support.
              $$v'(0) = \frac{@{-C}}{@{EI}} = @{-C / EI}$$
              Its magnitude is @{sig(1000 * C / EI, 3)} mrad.
        takeaway: The change in slope between two points is the area under the moment diagram divided by the rigidity.
      - id: cantilever-under-a-wedge-load
        title: A cantilever under a tapering load
        skill: 2
        kind: chain
        variants:
          - {w: 18, L: 3, EI: 6000}
          - {w: 24, L: 2, EI: 2500}
          - {w: 12, L: 4, EI: 8000}
        let:
          k: 1000 * w * L^4 / EI
        prompt: |
          A cantilever @{L} m long has $EI = @{EI}$ kN·m². Its load grows linearly from zero at the free end to @{w} kN/m at the wall. How far does bending make the free end drop?
        figures:
          - alt: A beam is free on the left and fixed on the right. A triangular load rises from zero at the free end to @{w} kN/m at the wall.
            diagram: |
              beam 0,0 8,0
              fixed 8,0 right
              load 0,0 8,0 "" "@{w} kN/m" ends=0,6
              dim 0,0 8,0 "@{L} m" below offset=32
        number:
          answer: k / 30
          significant: 3
          unit: mm
          slips:
            - value: k / 16
              why: That spreads the same total load evenly, but most of it is near the wall, where it bends the beam little.
            - value: 11 * k / 120
              why: That is the result with the heavy end of the load at the tip.
            - value: k / 120
              why: That leaves out the constant in the slope, as if the beam were level at its free end.
        verify: 'near(answer, 1000 * integrate(f(a) = w * (1 - a / L) * a^2 * (3 * L - a) / (6 * EI), 0, L))'
        steps:
          - title: Write the moment, measuring from the free end
            text: |
              With peak intensity $w$, the load up to $x$ is a triangle of area $wx^2/(2L)$. It acts $x/3$ from the cut, and hogs the beam.
              $$EI\,v'' = -\frac{wx^3}{6L}$$
          - title: Integrate, and make the beam level at the wall
            text: |
              The constant must cancel the first term at $x = L$.
              $$EI\,v' = -\frac{wx^4}{24L} + \frac{wL^3}{24}$$
          - title: Integrate again, and hold the wall end in place
            text: |
              The new constant is $EI$ times the deflection of the free end.
              $$EI\,v = -\frac{wx^5}{120L} + \frac{wL^3x}{24} + C_2$$
              Setting $v(L) = 0$ gives
              $$C_2 = \frac{wL^4}{120} - \frac{wL^4}{24} = -\frac{wL^4}{30}$$
          - title: Evaluate the drop
            text: |
              Its size is $wL^4/(30EI)$.
              $$\frac{@{w}(@{L})^4}{30(@{EI})} = @{k / 30000}\ \text{m}$$
              That is @{sig(k / 30, 3)} mm.
        takeaway: Measuring from a free end simplifies the moment, but then the constants of integration are not zero.
      - id: span-with-an-end-couple
        title: The deepest sag from an end couple
        skill: 2
        kind: chain
        variants:
          - {M: 72, L: 6, EI: 12000}
          - {M: 36, L: 3, EI: 4000}
          - {M: 120, L: 5, EI: 20000}
        let:
          a: M / (6 * L)
          C: M * L / 6
          X: L / sqrt(3)
          u: C * X - a * X^3
        prompt: |
          A light simple span of @{L} m has $EI = @{EI}$ kN·m². Its only load is a couple of @{M} kN·m at end $B$. What is the magnitude of its largest deflection?
        figures:
          - alt: A beam has a pin at A and a roller at B. A counterclockwise couple acts at the right end B.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0
              text 8,1.3 "B"
              moment 8,0 "@{M} kN·m"
              dim 0,0 8,0 "@{L} m" below offset=44
        number:
          answer: 1000 * u / EI
          significant: 3
          unit: mm
          slips:
            - value: 1000 * M * L^2 / (16 * EI)
              why: That is the deflection at midspan. The curve is not symmetric, and its lowest point is nearer to the couple.
            - value: 1000 * M * L^2 / (8 * EI)
              why: That keeps the moment constant along the span, but it falls to zero at $A$.
        verify: 'd(a) = integrate(f(z) = M * z / L * z * (L - a) / L, 0, a) + integrate(g(z) = M * z / L * a * (L - z) / L, a, L); near(answer, 1000 * max(map(50:65, h(j) = d(j * L / 100))) / EI, 0.0005)'
        steps:
          - title: Write the moment along the span
            text: |
              The supports balance the couple with forces of $@{M}/@{L} = @{M / L}$ kN. With $x$ from $A$, in kN and m,
              $$EI\,v'' = @{M / L}x$$
          - title: Integrate twice and use both supports
            text: |
              Since $v(0) = 0$, the curve is $EI\,v = @{a}x^3 + C_1x$. Then $v(@{L}) = 0$ gives $C_1 = -@{C}$.
              $$EI\,v = @{a}x^3 - @{C}x$$
          - title: Find where the beam is level
            text: |
              The slope is zero when $@{3 * a}x^2 = @{C}$, at $x \approx @{sig(X, 4)}$ m.
          - title: Evaluate the deflection there
            text: |
              That value of $x$ gives $EI\,v \approx -@{sig(u, 4)}$ kN·m³.
              $$\frac{@{sig(u, 4)}}{@{EI}} \approx @{sig(u / EI, 3)}\ \text{m}$$
              The beam sags by @{sig(1000 * u / EI, 3)} mm.
        takeaway: Without symmetry, locate the largest deflection in a span by setting the slope to zero.
  - id: scaling-and-superposition
    title: Scaling and Superposition
    cards:
      - title: Standard cases
        text: |
          For a **cantilever** of length $L$, the tip moves as follows.

          | Load | Deflection | Slope |
          |---|---|---|
          | Tip force | $\frac{PL^3}{3EI}$ | $\frac{PL^2}{2EI}$ |
          | Uniform | $\frac{wL^4}{8EI}$ | $\frac{wL^3}{6EI}$ |

          The middle of a **simple span** drops by $PL^3/(48EI)$ under a central force, and by $5wL^4/(384EI)$ under a uniform load. A couple $M$ at one end turns that end by $ML/(3EI)$.

          The powers give quick comparisons. Doubling the span under a central force multiplies the deflection by 8. A rectangle has $I = bh^3/12$, so doubling its depth divides the deflection by 8.
      - title: Add simple pieces
        text: |
          Small elastic deflections are proportional to load, so the deflections from separate loads add.

          You can also add the effects of separate **parts** of a beam. A part with no moment stays straight, but it is tilted by its neighbor. If a point drops 4 mm with a slope of 0.003, then 1000 mm farther along a straight part, the drop is $4 + 3 = 7$ mm. If that part is loaded too, add its own bending as a cantilever.
        figures:
          - alt: A cantilever is loaded at its middle. It curves as far as the load, and then continues downward in a straight line.
            diagram: |
              beam 0,0 8,0
              fixed 0,0
              arrow 4,1.4 4,0.1 "P" red
              curve 0,0 1,-0.06 2,-0.22 3,-0.44 4,-0.7 dashed orange
              line 4,-0.7 8,-1.75 "straight" dashed green below
              height 130
    problems:
      - id: plank-laid-flat
        title: A joist turned on its side
        skill: 3
        variants:
          - {b: 50, h: 150, d: 2}
          - {b: 40, h: 160, d: 1.5}
          - {b: 60, h: 150, d: 4}
        let:
          r: h / b
        prompt: |
          A joist with a @{b} mm by @{h} mm section deflects @{d} mm when its long side is vertical. It is laid flat on the same supports, under the same load, and stays elastic. How far does it deflect now?
        choice:
          show: '@{sig(it, 3)} mm'
          right: {value: d * r^2}
          wrong:
            - value: d * r
              why: That scales by the section modulus, which governs stress. Deflection depends on $I$.
            - value: d * r^3
              why: That allows for the smaller depth but not for the greater width.
            - value: d
              why: The area is unchanged, but bending stiffness depends on how far the area lies from the neutral axis.
        verify: 'near(answer * integrate(f(z) = h * z^2, -b / 2, b / 2), d * integrate(g(z) = b * z^2, -h / 2, h / 2))'
        steps:
          - title: Find the one factor that changes
            text: |
              The load, span and material are the same, so the deflection is inversely proportional to $I$.
          - title: Compare the two moments of inertia
            text: |
              The width and the depth trade places.
              $$\frac{I_\text{edge}}{I_\text{flat}} = \frac{@{b}(@{h})^3}{@{h}(@{b})^3} = @{r^2}$$
          - title: Scale the deflection
            text: |
              The flat joist is that many times as flexible.
              $$@{d} \times @{r^2} = @{d * r^2}\ \text{mm}$$
        takeaway: Laying a rectangle flat multiplies its deflection by the square of the ratio of its sides.
      - id: uniform-plus-central-load
        title: Two loads on one span
        skill: 4
        variants:
          - {w: 6, P: 20, L: 6, I: 80}
          - {w: 10, P: 45, L: 4, I: 50}
          - {w: 4, P: 30, L: 8, I: 150}
        let:
          EI: 200 * I
          a: 5000 * w * L^4 / (384 * EI)
          b: 1000 * P * L^3 / (48 * EI)
        prompt: |
          A steel beam on a simple span of @{L} m carries a uniform @{w} kN/m and a @{P} kN force at midspan. It has $E = 200$ GPa and $I = @{I} \times 10^6$ mm⁴. What is its elastic deflection at midspan?
        number:
          answer: a + b
          significant: 3
          unit: mm
          slips:
            - value: 1.6 * a + b
              why: That gathers the uniform load at midspan, where it would bend the beam more than it really does.
            - value: a / 5 + b
              why: That drops the 5 from $5wL^4/(384EI)$.
        verify: 'near(answer, 2000 * integrate(f(z) = (w * z * (L - z) / 2 + P * z / 2) * z / 2, 0, L / 2) / (200 * I))'
        steps:
          - title: Put the rigidity in kilonewtons and meters
            text: |
              One GPa times a million mm⁴ is one kN·m², so $EI = 200 \times @{I} = @{EI}$ kN·m².
          - title: Find the deflection from each load alone
            text: |
              Use $5wL^4/(384EI)$ for the uniform load and $PL^3/(48EI)$ for the force.
              $$\frac{5(@{w})(@{L})^4}{384(@{EI})} \approx @{sig(a / 1000, 4)}\ \text{m}$$
              $$\frac{@{P}(@{L})^3}{48(@{EI})} \approx @{sig(b / 1000, 4)}\ \text{m}$$
          - title: Superpose them
            text: |
              Both are downward, and both are at the same point.
              $$@{sig(a, 4)} + @{sig(b, 4)} \approx @{sig(a + b, 3)}\ \text{mm}$$
        takeaway: Deflections at one point add, but a distributed load cannot be replaced by its resultant.
      - id: longer-aluminum-beam
        title: Matching a sag with a longer, softer beam
        skill: 3
        kind: chain
        variants:
          - {h: 60, a: 2, b: 3}
          - {h: 80, a: 2.5, b: 3}
          - {h: 40, a: 1, b: 2}
        let:
          r: b / a
          H: h * cbrt(3 * r^4)
        prompt: |
          A rectangular steel bar, @{h} mm deep, carries a uniform load on a simple span of @{a} m. An aluminum bar of the same width is to span @{b} m with the same load **per meter** and the same midspan deflection. Aluminum has a third of the modulus of steel. Ignoring self-weight, how deep must it be?
        number:
          answer: H
          significant: 3
          unit: mm
          slips:
            - value: h * cbrt(3 * r^3)
              why: That cubes the span ratio, as for a fixed total load. A longer span also collects more load.
            - value: h * cbrt(r^4)
              why: That depth would do for steel, but aluminum is more flexible.
            - value: h * sqrt(3 * r^4)
              why: That makes stiffness follow the depth squared, as strength does. It follows the depth cubed.
        verify: 'd(L, E, H) = integrate(f(z) = z * (L - z) / 2 * z, 0, L / 2) / (E * H^3 / 12); near(d(b, 1, answer) / d(a, 3, h), 1)'
        steps:
          - title: Write how the deflection scales
            text: |
              The load per meter and the width stay the same, and $I$ follows the depth cubed.
              $$\delta \propto \frac{L^4}{Eh^3}$$
          - title: Find the effect of the span and the metal
            text: |
              The span is @{r} times as long. At the old depth, the deflection would grow by a factor of
              $$3 \times @{r}^4 = @{3 * r^4}$$
          - title: Cancel that with depth
            text: |
              The cube of the depth must grow by the same factor.
              $$h = @{h} \times \sqrt[3]{@{3 * r^4}} \approx @{sig(H, 3)}\ \text{mm}$$
        takeaway: Under a given load per meter, deflection grows with the fourth power of span and falls with the cube of depth.
      - id: partly-loaded-cantilever
        title: The tip beyond a loaded stretch
        skill: 4
        kind: chain
        variants:
          - {w: 15, a: 2, L: 3.5, EI: 5000}
          - {w: 8, a: 3, L: 4, EI: 9000}
          - {w: 24, a: 2, L: 5, EI: 8000}
        let:
          d: w * a^4 / (8 * EI)
          q: w * a^3 / (6 * EI)
          u: 1000 * (d + q * (L - a))
        prompt: |
          A light cantilever @{L} m long has $EI = @{EI}$ kN·m². It carries @{w} kN/m over only the @{a} m next to the wall. How far does its tip $C$ drop?
        figures:
          - alt: A cantilever is fixed on the left. A uniform load covers the first @{a} m, up to B, and the remaining @{L - a} m to the tip C is unloaded.
            diagram: |
              point B @{8 * a / L},0 hidden
              beam 0,0 8,0
              fixed 0,0
              load 0,0 B "@{w} kN/m"
              text B+0.4,0.5 "B"
              text 8,0.5 "C"
              dim 0,0 B "@{a} m" below offset=32
              dim B 8,0 "@{L - a} m" below offset=32
        number:
          answer: u
          significant: 3
          unit: mm
          slips:
            - value: 1000 * d
              why: That is the drop at $B$. The unloaded part is straight, but it slopes downward.
            - value: 1000 * d * L / a
              why: That extends a straight line from the wall through $B$. The beam leaves $B$ along its tangent, which is steeper.
            - value: 1000 * w * L^4 / (8 * EI)
              why: That loads the whole length of the beam.
        verify: 'near(answer, 1000 * integrate(f(z) = w * (a - z)^2 / 2 * (L - z) / EI, 0, a))'
        steps:
          - title: Treat the loaded part as its own cantilever
            text: |
              The part beyond $B$ puts no force or moment on it, so the standard case applies with a length of @{a} m.
              $$\delta_B = \frac{@{w}(@{a})^4}{8(@{EI})} = @{d}\ \text{m}$$
          - title: Find the slope where the load ends
            text: |
              The unloaded part has no curvature, so it keeps this slope all the way to the tip.
              $$\theta_B = \frac{@{w}(@{a})^3}{6(@{EI})} = @{q}$$
          - title: Follow the straight part to the tip
            text: |
              It is @{1000 * (L - a)} mm long.
              $$\begin{aligned} \delta_C &= @{1000 * d} + @{q} \times @{1000 * (L - a)} \\ &= @{sig(u, 3)}\ \text{mm} \end{aligned}$$
        takeaway: An unloaded end does not bend, but it still drops by its length times the slope that it inherits.
      - id: tip-of-an-overhang
        title: The drop at the end of an overhang
        skill: 4
        kind: chain
        variants:
          - {P: 12, L: 5, a: 2, EI: 8000}
          - {P: 20, L: 4, a: 1.5, EI: 10000}
          - {P: 9, L: 6, a: 1, EI: 3000}
        let:
          q: P * a * L / (3 * EI)
          d: P * a^3 / (3 * EI)
          u: 1000 * (q * a + d)
        prompt: |
          A light uniform beam with $EI = @{EI}$ kN·m² is pinned at $A$ and rests on a roller at $B$. A @{P} kN load acts at the end $C$ of its overhang. How far does $C$ drop?
        figures:
          - alt: The span AB is @{L} m, and the overhang BC is @{a} m. The load acts downward at C.
            diagram: |
              point B @{9 * L / (L + a)},0 hidden
              beam 0,0 9,0
              pin 0,0 "A"
              roller B "B"
              text 9.5,0 "C"
              arrow 9,1.8 9,0.1 "@{P} kN" red
              dim 0,0 B "@{L} m" below offset=40
              dim B 9,0 "@{a} m" below offset=40
        number:
          answer: u
          significant: 3
          unit: mm
          slips:
            - value: 1000 * d
              why: That treats the overhang as built in at $B$. The span bends too, and lets the beam turn over the roller.
            - value: 1000 * q * a
              why: That counts the rotation at $B$ but keeps the overhang straight.
            - value: 1000 * P * (L + a)^3 / (3 * EI)
              why: That makes the whole beam a cantilever from $A$, with no roller.
        verify: 'U = integrate(f(z) = (P * a * z / L)^2 / (2 * EI), 0, L) + integrate(g(z) = (P * z)^2 / (2 * EI), 0, a); near(P * answer / 2000, U)'
        steps:
          - title: Find what the overhang does to the span
            text: |
              It applies a couple of $@{P} \times @{a} = @{P * a}$ kN·m at $B$. That turns the end of the simple span by $ML/(3EI)$.
              $$\theta_B = \frac{@{P * a}(@{L})}{3(@{EI})} = @{q}$$
          - title: Swing the overhang through that angle
            text: |
              Even if it were rigid, its tip would drop $@{q} \times @{1000 * a} = @{1000 * q * a}$ mm.
          - title: Add the overhang's own bending
            text: |
              It bends away from that tilted line like a cantilever.
              $$\frac{@{P}(@{a})^3}{3(@{EI})} = @{d}\ \text{m}$$
              The total is $@{1000 * q * a} + @{1000 * d} = @{u}$ mm.
        takeaway: An overhang is a cantilever on a base that rotates, and the rotation often causes most of the drop.
  - id: redundants-and-energy
    title: Redundant Supports and Energy
    cards:
      - title: Remove a support, then put it back
        text: |
          If a beam has one more support than statics needs, remove it and find the deflection there. Its reaction is the force that pushes the beam back to where the support really is.

          A uniformly loaded cantilever would drop $wL^4/(8EI)$ at its tip. A prop force $R$ lifts the tip by $RL^3/(3EI)$. For a rigid prop these are equal, so $R = 3wL/8$. If a support settles, its reaction undoes only the deflection beyond the settlement.
        figures:
          - alt: A uniformly loaded cantilever has its prop replaced by an upward force R at the tip.
            diagram: |
              beam 0,0 8,0
              fixed 0,0
              load 0,0 8,0 "w"
              arrow 8,-1.5 8,-0.1 "R" green
              height 130
      - title: Castigliano's theorem
        text: |
          A linear elastic beam stores bending energy $U$, the integral of $M^2/(2EI)$. The deflection at a force $P$, in its direction, is $\partial U/\partial P$.
          $$\delta = \int \frac{M}{EI}\,\frac{\partial M}{\partial P}\,dx$$
          Integrate over **every** part that bends. On a cantilever with $x$ from the loaded tip, $M = -Px$, so the integrand is $Px^2/(EI)$ and $\delta = PL^3/(3EI)$.

          If no force acts where you want the deflection, add a dummy force $Q$ there, and set it to zero after differentiating.
    problems:
      - id: dummy-load-derivation
        title: A derivation with a dummy load
        skill: 6
        prompt: |
          A cantilever of length $L$ carries only a uniform load $w$. Order this use of Castigliano's theorem to find its tip deflection, with $x$ measured from the tip.
        order:
          - text: Add a downward force $Q$ at the tip
            why: The theorem needs a force at the point whose deflection is wanted.
          - text: Write $M = -Qx - wx^2/2$
            why: The moment can include $Q$ only once that force has been placed.
          - text: Differentiate to get $\partial M/\partial Q = -x$
            why: This needs the moment as a function of $Q$.
          - text: Put $Q = 0$ in the product $M\,\partial M/\partial Q$
            why: Removing $Q$ any earlier would leave nothing to differentiate.
          - text: Integrate $wx^3/(2EI)$ from 0 to $L$
            why: This integrand is what remains of the product when $Q$ is gone.
        steps:
          - title: Give the theorem a force to work with
            text: |
              No real force acts at the tip, so add a dummy one, $Q$. Both loads hog the beam.
              $$M = -Qx - \frac{wx^2}{2}$$
          - title: Differentiate before removing it
            text: |
              The derivative is $-x$. With $Q = 0$, the real moment times this derivative is $wx^3/2$.
          - title: Add up the contributions along the beam
            text: |
              The result is positive, so the tip moves in the direction of $Q$.
              $$\delta = \int_0^L \frac{wx^3}{2EI}\,dx = \frac{wL^4}{8EI}$$
        takeaway: A dummy load must stay in the moment until the derivative has been taken.
      - id: prop-under-a-cantilever
        title: The force in a cantilever's prop
        skill: 5
        kind: chain
        variants:
          - {P: 48, a: 3, L: 6}
          - {P: 30, a: 2, L: 3}
          - {P: 60, a: 2, L: 6}
        let:
          d1: P * a^3 / 3
          d2: P * a^2 / 2 * (L - a)
          R: 3 * (d1 + d2) / L^3
        prompt: |
          A light uniform elastic beam, @{L} m long, is fixed at $A$ and rests on a rigid roller at $B$. It carries @{P} kN at @{a} m from $A$. What is the reaction at $B$?
        figures:
          - alt: A beam is built in at A on the left and has a roller at B on the right. A downward load acts @{a} m from A and @{L - a} m from B.
            diagram: |
              beam 0,0 8,0
              fixed 0,0 "A"
              roller 8,0 "B"
              arrow @{8 * a / L},1.7 @{8 * a / L},0.1 "@{P} kN" red
              dim 0,0 @{8 * a / L},0 "@{a} m" below offset=40
              dim @{8 * a / L},0 8,0 "@{L - a} m" below offset=40
        choice:
          show: '@{sig(it, 3)} kN'
          right: {value: R}
          wrong:
            - value: P * a / L
              why: That is the reaction of a simple span. The wall's moment takes some load off the roller.
            - value: P * a^3 / L^3
              why: That cancels the deflection under the load. The roller is farther out, where the released beam drops more.
            - value: P - R
              why: That is the vertical reaction at the wall.
        verify: 'near(integrate(f(z) = answer * (L - z)^2, 0, L), integrate(g(z) = P * (a - z) * (L - z), 0, a))'
        steps:
          - title: Remove the roller and let the end drop
            text: |
              At the load, a distance $a$ from the wall, the cantilever drops $Pa^3/(3EI)$. It carries its slope $Pa^2/(2EI)$ over the last @{L - a} m.
              $$\begin{aligned} EI\,\delta &= \frac{@{P}(@{a})^3}{3} + \frac{@{P}(@{a})^2(@{L - a})}{2} \\ &= @{d1 + d2} \end{aligned}$$
          - title: Find how far the reaction alone lifts the end
            text: |
              It is a tip force on the full cantilever. In the same units of kN·m³,
              $$EI\,\delta = \frac{R(@{L})^3}{3} = @{L^3 / 3}R$$
          - title: Return the end to the roller
            text: |
              The two movements must cancel, and $EI$ drops out.
              $$R = \frac{@{d1 + d2}}{@{L^3 / 3}} \approx @{sig(R, 3)}\ \text{kN}$$
        takeaway: Write compatibility at the support that you removed, not at the load.
      - id: cantilever-stiffened-at-the-root
        title: A cantilever stiffened near its wall
        skill: 6
        variants:
          - {P: 9, a: 1, L: 3, EI: 2000, k: 3}
          - {P: 12, a: 2, L: 4, EI: 8000, k: 2}
          - {P: 15, a: 1, L: 2, EI: 1000, k: 4}
        let:
          u: 1000 * P * a^3 / (3 * EI)
          v: 1000 * P * (L^3 - a^3) / (3 * k * EI)
        prompt: |
          A light cantilever @{L} m long carries @{P} kN at its tip. The @{a} m nearest the tip has $EI = @{EI}$ kN·m², and the rest has $EI = @{k * EI}$ kN·m². What is the tip deflection due to bending?
        figures:
          - alt: A cantilever has a deep part @{L - a} m long at the wall and a shallower part @{a} m long at the loaded tip.
            diagram: |
              point B @{8 * (L - a) / L},0 hidden
              ground 0,-1 0,1 left
              rect 0,-0.4 B+0,0.4 fill
              rect B+0,-0.25 8,0.25 fill
              arrow 8,1.8 8,0.3 "@{P} kN" red
              dim 0,0 B "@{L - a} m" below offset=42
              dim B 8,0 "@{a} m" below offset=42
        number:
          answer: u + v
          significant: 3
          unit: mm
          slips:
            - value: u + 1000 * P * (L - a)^3 / (3 * k * EI)
              why: That adds two separate cantilevers. The moment in the stiff part does not restart from zero at the step.
            - value: 1000 * P * L^3 / (3 * k * EI)
              why: That gives the whole beam the larger rigidity.
        verify: 'y1 = ode(f(z, y) = [y[2], P * (L - z) / (k * EI)], 0, [0, 0], L - a); y2 = ode(g(z, y) = [y[2], P * (L - z) / EI], L - a, y1, L); near(answer, 1000 * y2[1])'
        steps:
          - title: Set up the energy integral from the tip
            text: |
              In both parts, $M = -Px$ and $\partial M/\partial P = -x$. Only the rigidity changes at the step.
              $$\delta = \int \frac{Px^2}{EI}\,dx$$
          - title: Integrate over the slender part
            text: |
              Here $x$ runs from 0 to @{a} m.
              $$\frac{@{P}(@{a})^3}{3(@{EI})} = @{u / 1000}\ \text{m}$$
          - title: Integrate over the stiff part, and add
            text: |
              Here $x$ continues from @{a} m to @{L} m.
              $$\frac{@{P}(@{L}^3 - @{a}^3)}{3(@{k * EI})} = @{v / 1000}\ \text{m}$$
              The tip drops $@{u} + @{v} = @{u + v}$ mm.
        takeaway: Split an energy integral wherever the rigidity changes, and keep measuring the lever arm from the load.
      - id: settling-middle-support
        title: A middle support that settles
        skill: 5
        kind: chain
        variants:
          - {w: 12, l: 4, EI: 16000, s: 10}
          - {w: 20, l: 6, EI: 60000, s: 15}
          - {w: 16, l: 3, EI: 9000, s: 12}
        let:
          L: 2 * l
          d: 5000 * w * L^4 / (384 * EI)
          R: (d - s) * 48 * EI / L^3 / 1000
        prompt: |
          A continuous elastic beam with $EI = @{EI}$ kN·m² carries @{w} kN/m over two spans of @{l} m each. Its three supports start level, and then the middle one, $B$, settles by @{s} mm. What is the reaction at $B$ afterward?
        figures:
          - alt: One beam runs over supports A, B and C, spaced @{l} m apart, with a uniform load along its whole length.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 4,0 "B"
              roller 8,0 "C"
              load 0,0 8,0 "@{w} kN/m"
              dim 0,0 4,0 "@{l} m" below offset=40
              dim 4,0 8,0 "@{l} m" below offset=40
        number:
          answer: R
          significant: 3
          unit: kN
          slips:
            - value: 1.25 * w * l
              why: That is the reaction before the support settles.
            - value: R * (d + s) / (d - s)
              why: That adds the settlement, as if the support were jacked up. A sinking support sheds load.
            - value: R * s / (d - s)
              why: That is the amount by which the reaction falls, not what is left of it.
        verify: 'A = w * l - answer / 2; near(1000 * integrate(f(z) = (A * z - w * z^2 / 2) * z / EI, 0, l), s)'
        steps:
          - title: Take the middle support away
            text: |
              What is left is one simple span of @{L} m.
              $$\delta = \frac{5(@{w})(@{L})^4}{384(@{EI})} = @{d / 1000}\ \text{m}$$
          - title: Find how far the support pushes the beam back up
            text: |
              The beam ends up @{s} mm low at $B$, so the reaction lifts it by $@{d} - @{s} = @{d - s}$ mm.
          - title: Find the central force that does this
            text: |
              Solve $\delta = RL^3/(48EI)$ for $R$, using the full @{L} m.
              $$\begin{aligned} R &= \frac{48(@{EI})(@{(d - s) / 1000})}{@{L}^3} \\ &= @{sig(R, 3)}\ \text{kN} \end{aligned}$$
              Before settling, it carried @{1.25 * w * l} kN.
        takeaway: In an indeterminate beam, a few millimeters of settlement can move a large load to the other supports.
      - id: arm-on-a-post
        title: The drop of an arm on a post
        skill: 6
        kind: chain
        variants:
          - {P: 3, a: 2, h: 4, EI: 4000}
          - {P: 8, a: 1.5, h: 3, EI: 6000}
          - {P: 2, a: 3, h: 5, EI: 9000}
        let:
          u: 1000 * P * a^3 / (3 * EI)
          v: 1000 * P * a^2 * h / EI
        prompt: |
          A post @{h} m tall is fixed at its base and rigidly joined to a horizontal arm @{a} m long. Both have $EI = @{EI}$ kN·m². Counting only bending, with small deflections, how far does a @{P} kN load at the end of the arm make that end drop?
        figures:
          - alt: An upside-down L is fixed to the ground. Its post is @{h} m tall, and a load hangs from the end of its @{a} m arm.
            diagram: |
              beam 0,0 0,@{h} @{a},@{h}
              fixed 0,0 below
              arrow @{a},@{h} @{a},@{0.65 * h} "@{P} kN" red
              dim 0,0 0,@{h} "@{h} m" left offset=28
              dim 0,@{h} @{a},@{h} "@{a} m" above
              height 190
        number:
          answer: u + v
          significant: 3
          unit: mm
          slips:
            - value: u
              why: That bends the arm only. The post carries a moment too, and its top rotates.
            - value: u + v / 3
              why: That lets the post's moment taper to zero. The vertical load has the same lever arm at every height.
            - value: 1000 * P * (a + h)^3 / (3 * EI)
              why: That straightens the frame into one long cantilever, but the lever arm stops growing at the corner.
        verify: 'q = integrate(m(z) = P * a / EI, 0, h); y1 = ode(f(z, y) = [y[2], P * (a - z) / EI], 0, [0, q], a); near(answer, 1000 * y1[1])'
        steps:
          - title: Write the size of the moment in each member
            text: |
              In the arm, $M = Px$, with $x$ from the load. In the post, the lever arm is always the arm's length $a$, so $M = Pa$. The derivatives with respect to $P$ are $x$ and $a$.
          - title: Integrate along the arm
            text: |
              The integrand $Px^2/(EI)$ gives $Pa^3/(3EI)$.
              $$\frac{@{P}(@{a})^3}{3(@{EI})} = @{u / 1000}\ \text{m}$$
          - title: Integrate along the post, and add
            text: |
              The integrand $Pa^2/(EI)$ is constant, so multiply by the height.
              $$\frac{@{P}(@{a})^2(@{h})}{@{EI}} = @{v / 1000}\ \text{m}$$
              The end drops $@{u} + @{v} = @{u + v}$ mm, mostly because of the post.
        takeaway: Every member that carries moment adds to a frame's deflection, even one that is parallel to the load.
