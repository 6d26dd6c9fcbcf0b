skills:
  - Find the normal force, shear and bending moment at a section
  - Write shear and moment as functions of position
  - Connect a beam's loads to the shapes of its diagrams
  - Find the peak moment from areas under the shear diagram
  - Find sags and tensions in a cable with point loads
  - Find the greatest tension in a parabolic cable
lessons:
  - id: cutting-a-beam
    title: Cutting a Beam
    cards:
      - title: What acts across a cut
        text: |
          Imagine cutting a beam. Each piece stays in equilibrium because the other exerts a **normal force** $N$, a **shear force** $V$ and a **bending moment** $M$ on it.

          In the usual convention, positive $N$ is tension. Positive $V$ acts **down** on the left piece, and up on the right piece. Positive $M$ makes the beam **sag**, so it is counterclockwise on the left piece and clockwise on the right.

          Draw all three as positive, and let the equations supply the signs.
        figures:
          - alt: At the cut end of a left piece, N points away to the right, V points down, and M is counterclockwise.
            diagram: |
              rect 0,-0.5 4,0.5 "Left piece" fill blue
              arrow 4.35,0.9 4.35,-1.1 "V" orange
              moment 5.5,0 "M"
              arrow 6.5,0 8,0 "N" green
              height 110
      - title: Read them from one side
        text: |
          Find the reactions first. Then $V$ is the net **upward** force to the left of the cut, and $M$ is the net **clockwise** moment of the loads on that side, taken about the cut. Cut **before** replacing a distributed load, and keep only the part that is on your piece.

          Take a left reaction of 10 kN and a load of 2 kN/m. At 3 m from the support, the piece carries 6 kN of that load, 1.5 m from the cut.
          $$\begin{aligned} V &= 10 - 6 = 4\ \text{kN} \\ M &= 30 - 9 = 21\ \text{kN}\cdot\text{m} \end{aligned}$$
      - title: Cut at a general position
        text: |
          Put the cut a distance $x$ from the left end, and the same steps give **functions**. For a left reaction of 10 kN and a load of 2 kN/m, the piece carries $2x$ with a lever arm of $x/2$.
          $$V = 10 - 2x \qquad M = 10x - x^2$$
          Each function holds only until the cut passes a new force, a couple or a change in the load. Beyond a downward force $P$ at $x = a$, the moment gains the term $-P(x - a)$.
    problems:
      - id: shear-inside-a-load
        title: The shear under a partial load
        skill: 1
        variants:
          - {w: 6, a: 4, L: 8, c: 1}
          - {w: 5, a: 6, L: 10, c: 5}
          - {w: 8, a: 3, L: 6, c: 2}
        let:
          R: w * a * (L - a / 2) / L
        prompt: |
          A light beam spans @{L} m, and carries @{w} kN/m over its first @{a} m. What is the shear force @{c} m from A? Positive shear acts downward on the piece to the left of the cut.
        figures:
          - alt: A beam has a pin at A and a roller at B. A load of @{w} kN/m covers @{a} m from A, and the other @{L - a} m is unloaded.
            diagram: |
              beam 0,0 @{L},0
              pin 0,0 "A"
              roller @{L},0 "B"
              load 0,0 @{a},0 "@{w} kN/m"
              dim 0,0 @{a},0 "@{a} m" below offset=40
              dim @{a},0 @{L},0 "@{L - a} m" below offset=40
        number:
          answer: R - w * c
          unit: kN
          slips:
            - value: R - w * a
              why: That puts the whole distributed load on the left piece, but only @{c} m of it lies there.
            - value: R
              why: That is the shear right at A. The load between A and the cut reduces it.
            - value: w * a / 2 - w * c
              why: That gives A half of the load, but the load is closer to A than to B.
        verify: B = integrate(f(s) = w * s, 0, a) / L; near(answer + B, w * (a - c))
        steps:
          - title: Find the left reaction from the whole beam
            text: |
              The load totals @{w * a} kN, and acts @{L - a / 2} m from B.
              $$A_y = \frac{(@{w * a})(@{L - a / 2})}{@{L}} = @{R}\ \text{kN}$$
          - title: Cut the beam and see what load is on the left piece
            text: |
              Go back to the spread load. The piece is @{c} m long, so it carries $(@{w})(@{c}) = @{w * c}$ kN.
          - title: Balance that piece vertically
            text: |
              The shear, drawn downward, takes whatever is left of the reaction.
              $$V = @{R} - @{w * c} = @{R - w * c}\ \text{kN}$$
        takeaway: A load's overall resultant serves for the reactions, but a cut piece carries only its own part of the load.
      - id: moment-beyond-a-load
        title: A moment function past a load
        skill: 2
        variants:
          - {P: 12, a: 2, L: 6}
          - {P: 20, a: 6, L: 8}
          - {P: 15, a: 2, L: 5}
        let:
          R: P * (L - a) / L
        prompt: |
          A light beam carries one load of @{P} kN. With $x$ in meters from A, which function gives the bending moment in kN·m **between the load and B**? A sagging moment is positive.
        figures:
          - alt: A beam has a pin at A and a roller at B. A load of @{P} kN is @{a} m from A and @{L - a} m from B.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0 "B"
              arrow @{8 * a / L},1.7 @{8 * a / L},0.1 "@{P} kN" orange tail
              dim 0,0 @{8 * a / L},0 "@{a} m" below offset=40
              dim @{8 * a / L},0 8,0 "@{L - a} m" below offset=40
        choice:
          show: '$M = @{poly(it)}$'
          right: {value: '[R - P, P * a]'}
          wrong:
            - value: '[R, 0]'
              why: That holds only between A and the load, where the reaction is alone on the left piece.
            - value: '[R - P, 0]'
              why: That gives the load the lever arm $x$, as if it acted at A.
            - value: '[R, -P * a]'
              why: That uses the load's distance from A as its lever arm. Moments are taken about the cut.
        verify: B = P * a / L; near(answer[1] * a + answer[2], B * (L - a)) and abs(answer[1] * L + answer[2]) < 1e-9
        steps:
          - title: Find the reaction that starts the left piece
            text: |
              The load is @{L - a} m from B, so moments about B give
              $$A_y = \frac{(@{P})(@{L - a})}{@{L}} = @{R}\ \text{kN}$$
          - title: Take moments about a cut beyond the load
            text: |
              The reaction is $x$ from the cut, and the load is only $x - @{a}$ from it.
              $$\begin{aligned} M &= @{R}x - @{P}(x - @{a}) \\ &= @{poly([R - P, P * a])} \end{aligned}$$
          - title: Test the function at the roller
            text: |
              An end that is free to turn has no bending moment.
              $$@{R - P}(@{L}) + @{P * a} = 0$$
        takeaway: In a moment function, each force's lever arm is its distance from the cut.
      - id: beam-with-an-upright-arm
        title: A beam with an upright arm
        skill: 1
        kind: chain
        variants:
          - {H: 12, h: 1.5, c: 2, a: 4, L: 6}
          - {H: 10, h: 2, c: 3, a: 5, L: 8}
          - {H: 20, h: 1, c: 2, a: 3, L: 5}
        let:
          R: H * h / L
        prompt: |
          A horizontal force of @{H} kN pulls on an arm that is welded to a light beam. What are the normal force $N$ and the bending moment $M$ at the section marked C? Tension and sagging are positive.
        figures:
          - alt: A beam runs @{L} m from a pin A on the left to a roller B. C is @{c} m from A. Between C and B, an arm rises @{h} m, and @{H} kN pulls its top to the right.
            diagram: |
              beam 0,0 @{L},0
              beam @{a},0 @{a},@{h}
              pin 0,0 "A"
              roller @{L},0 "B"
              point @{c},0 "C" below
              arrow @{a},@{h} @{a + L / 4},@{h} "@{H} kN" orange mid above
              dim @{a},0 @{a},@{h} "@{h} m" left
              dim 0,0 @{c},0 "@{c} m" below offset=40
              dim @{c},0 @{L},0 "@{L - c} m" below offset=40
        choice:
          show: '$@{it[1]}$ kN and $@{it[2]}$ kN·m'
          right: {value: '[H, -R * c]'}
          wrong:
            - value: '[H, 0]'
              why: That assumes that a horizontal load causes no vertical reactions. Acting above the beam, it has a moment that they must resist.
            - value: '[H, R * c]'
              why: That has the pin pushing up. The load tips the beam toward B, so the pin holds it down.
            - value: '[0, -R * c]'
              why: The normal force is zero between the arm and the roller. C is on the stretch that carries the pull to the pin.
        verify: B = H * h / L; answer[1] == H and near(answer[2] + H * h, B * (L - c))
        steps:
          - title: Find both reactions at the pin
            text: |
              The roller cannot resist the pull, so A pulls left with @{H} kN. The load also turns clockwise about B, so A must pull **down**.
              $$A_y = -\frac{(@{H})(@{h})}{@{L}} = @{-R}\ \text{kN}$$
          - title: Balance the piece AC along its length
            text: |
              The pin pulls it left, so the rest of the beam pulls it right. That is a tension, $N = @{H}$ kN.
          - title: Take moments about the cut
            text: |
              The horizontal reaction passes through C. The downward one bends the beam into a hump.
              $$M = (@{-R})(@{c}) = @{-R * c}\ \text{kN}\cdot\text{m}$$
        takeaway: A force that is parallel to a beam but off its axis bends the beam as well as stretching it.
      - id: shear-under-a-ramp-load
        title: A shear function for a growing load
        skill: 2
        kind: chain
        variants:
          - {w: 12, L: 3}
          - {w: 6, L: 6}
          - {w: 24, L: 4}
        let:
          R: w * L / 6
          k: w / L
        prompt: |
          The load on a light, simply supported beam grows steadily from zero at A to @{w} kN/m at B. With $x$ in meters from A, which function gives the shear in kilonewtons? Positive shear acts downward on the piece to the left of the cut.
        figures:
          - alt: A triangular load rises from zero at pin A to @{w} kN/m at roller B, over @{L} m.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0 "B"
              load 0,0 8,0 ends=0,@{w} "" "@{w} kN/m"
              dim 0,0 8,0 "@{L} m" below offset=40
        choice:
          show: '$V = @{lincomb(it, ["", "x", "x^2"])}$'
          right: {value: '[R, 0, -k / 2]'}
          wrong:
            - value: '[R, 0, -k]'
              why: That multiplies the load's height at the cut by $x$. The load on the piece is a triangle, with half of that area.
            - value: '[R, -w / 2, 0]'
              why: That gives the triangle on the piece the full height of @{w} kN/m, which the load reaches only at B.
            - value: '[w * L / 4, 0, -k / 2]'
              why: That gives A half of the total load, but the resultant is two thirds of the way to B.
        verify: V(s) = answer[1] + answer[2] * s + answer[3] * s^2; near(-slope(V, 1), w / L, 1e-4) and near(integrate(f(s) = V(s) + 100, 0, L), 100 * L)
        steps:
          - title: Find the reaction at the lightly loaded end
            text: |
              The whole load is $\tfrac12(@{w})(@{L}) = @{w * L / 2}$ kN. It acts a third of the span from B, so A carries a third of it, @{R} kN.
          - title: Find the load on a piece of general length
            text: |
              By similar triangles, the load's height at the cut is $@{coef(k, "x")}$. The area up to there is
              $$\tfrac12(@{coef(k, "x")})(x) = @{coef(k / 2, "x^2")}$$
          - title: Subtract that load from the reaction
            text: |
              The shear is the net upward force on the left.
              $$V = @{R} @{term(-k / 2, "x^2")}$$
              At B this gives $@{-2 * R}$ kN, which the roller's @{2 * R} kN brings back to zero.
        takeaway: Under a triangular load, both the base and the height of the cut-off load grow with position.
      - id: where-the-moment-vanishes
        title: The best place for a splice
        skill: 2
        kind: chain
        variants:
          - {w: 4, L: 8, c: 2, P: 12}
          - {w: 5, L: 6, c: 2, P: 18}
          - {w: 3, L: 10, c: 3, P: 10}
        let:
          R: w * L / 2 - P * c / L
        prompt: |
          A splice is to be made in this light beam, at the point **between** the supports where the bending moment is zero. How far from A is that point?
        figures:
          - alt: Pin A and roller B are @{L} m apart, with @{w} kN/m between them. A load of @{P} kN acts down at the tip, @{c} m beyond B.
            diagram: |
              beam 0,0 @{L + c},0
              pin 0,0 "A"
              roller @{L},0 "B"
              load 0,0 @{L},0 "@{w} kN/m"
              arrow @{L + c},@{L / 4} @{L + c},0.1 "@{P} kN" red tail
              dim 0,0 @{L},0 "@{L} m" below offset=40
              dim @{L},0 @{L + c},0 "@{c} m" below offset=40
        number:
          answer: 2 * R / w
          decimals: 2
          unit: m
          slips:
            - value: R / w
              why: That is where the shear is zero. The sagging moment is at its peak there.
            - value: L
              why: That ignores the tip load, which bends the beam into a hump over B.
        verify: B = (w * L^2 / 2 + P * (L + c)) / L; u = L - answer; near(B * u, w * u^2 / 2 + P * (u + c))
        steps:
          - title: Find the reaction at the end support
            text: |
              About B, the tip load works against the @{w * L} kN on the span. In kilonewtons,
              $$A_y = \frac{@{w * L}(@{L / 2}) - @{P}(@{c})}{@{L}} = @{R}$$
          - title: Write the moment between the supports
            text: |
              A piece of length $x$ carries the reaction, and a load $@{w}x$ with the lever arm $x/2$.
              $$M = @{R}x - @{w / 2}x^2$$
          - title: Find where that function is zero
            text: |
              It factors as $x(@{R} - @{w / 2}x)$. One root is A itself, and the other is
              $$x = \frac{@{R}}{@{w / 2}} = @{2 * R / w}\ \text{m}$$
        takeaway: A loaded overhang makes the moment negative at its support, so a sagging span passes through zero on the way.
  - id: shear-and-moment-diagrams
    title: Shear and Moment Diagrams
    cards:
      - title: Each diagram is the slope of the next
        text: |
          With a downward load $w$ per length, the equilibrium of a short slice of beam gives
          $$\frac{dV}{dx} = -w \qquad \frac{dM}{dx} = V$$
          So with no load, the shear is level and the moment is a straight line. Under a uniform load, the shear slopes down and the moment is a parabola.

          Going from left to right, a point force makes the **shear** jump the way that it points. An applied couple makes the **moment** jump, upward if the couple is clockwise.
      - title: Areas give changes in moment
        text: |
          Between couples, the change in moment equals the **area** under the shear diagram, with area below the axis counted as negative. Start from zero at a free or pinned end with no couple on it.

          The moment has a peak wherever the shear **passes through zero**, whether smoothly or in a jump. Check each such place.

          This shear falls from 6 kN to zero in 3 m, so the peak moment is $\tfrac12(3)(6) = 9$ kN·m.
        figures:
          - alt: The shear falls in a straight line from 6 kN to −6 kN over 6 m. The triangle above the axis is shaded.
            plot: |
              x 0..6 "x (m)" step=3
              y -7..7 "V (kN)" ticks=-6,0,6
              axes height=110
              shade 6 - 2*x on=0..3
              line 0,6 6,-6
    problems:
      - id: features-of-a-moment-diagram
        title: What loads do to a moment diagram
        skill: 3
        prompt: |
          Match each feature of the loading on a level beam to what the **bending moment** diagram does there.
        match:
          - left: A stretch with no load
            right: It follows one straight line
            why: The shear is constant there, so the moment has a constant slope.
          - left: A stretch with a uniform load
            right: It follows a parabola
            why: The shear changes steadily, so the moment's slope does too.
          - left: A vertical point force
            right: It turns a corner, with no break
            why: The shear jumps, which changes the moment's slope but not its value.
          - left: An applied couple
            right: It jumps, keeping its slope
            why: A couple adds a moment but no force, so the shear is the same on both sides.
        steps:
          - title: Work out what each load does to the shear
            text: |
              No load leaves it constant, a uniform load changes it steadily, and a point force changes it suddenly. A couple leaves it alone.
          - title: Read the shear as the moment's slope
            text: |
              A constant slope is a straight line, a steadily changing one is a parabola, and a sudden change is a corner.
          - title: Account for the couple directly
            text: |
              As the cut passes it, its whole moment joins the left piece at once, so the diagram jumps.
        takeaway: Forces change the slope of a moment diagram, and only couples make it jump.
      - id: peak-from-a-shear-diagram
        title: A peak moment from a shear diagram
        skill: 4
        variants:
          - {p: 10, q: 4, r: -8, a: 2, b: 5, L: 9}
          - {p: 8, q: 2, r: -10, a: 3, b: 6, L: 9}
          - {p: 12, q: 6, r: -12, a: 2, b: 4, L: 7}
        let:
          M: p * a + q * (b - a)
        prompt: |
          The graph shows the shear in a beam that is simply supported at its ends, with no applied couples. What is the greatest bending moment in the beam?
        figures:
          - alt: The shear is @{p} kN from 0 to @{a} m, then @{q} kN up to @{b} m, and then @{r} kN up to @{L} m.
            plot: |
              x 0..10 "x (m)" step=1
              y -14..14 "V (kN)" ticks=@{r},0,@{q},@{p}
              axes height=180
              line 0,0 0,@{p} @{a},@{p} @{a},@{q} @{b},@{q} @{b},@{r} @{L},@{r} @{L},0 fill
        number:
          answer: M
          unit: kN·m
          slips:
            - value: p * a
              why: That stops at the first load. The shear is still positive there, so the moment keeps growing.
            - value: 2 * M
              why: That adds the area below the axis too, but it brings the moment back down.
            - value: p * a + q * b
              why: That makes the second rectangle @{b} m wide, but it starts at @{a} m.
        verify: near(answer, (p - q) * a * (L - b) / L + (q - r) * b * (L - b) / L)
        steps:
          - title: Find where the moment stops growing
            text: |
              It starts at zero and climbs while the shear is positive. The shear changes sign at @{b} m.
          - title: Add the areas up to that point
            text: |
              There are two rectangles above the axis. In kN·m,
              $$@{p}(@{a}) + @{q}(@{b - a}) = @{M}$$
          - title: Check that the diagram closes
            text: |
              The remaining area is $(@{r})(@{L - b}) = @{-M}$ kN·m, which returns the moment to zero at the far support.
        takeaway: The moment peaks where the shear changes sign, not where the shear is largest.
      - id: diagram-for-a-couple
        title: The diagram for a lone couple
        skill: 3
        kind: chain
        prompt: |
          A light, simply supported beam carries only a **clockwise** couple at midspan. Which sketch shows its bending moment? Sagging moments are drawn above the line.
        figures:
          - alt: A beam has a pin at A on the left, a roller at B on the right, and a clockwise couple in the middle.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0 "B"
              moment 4,0 "C" cw
          - alt: P rises from zero, drops at midspan to a negative value, and rises to zero. Q is one triangle above the line. R is a constant negative value. S falls from zero, jumps at midspan to a positive value, and falls to zero.
            diagram: |
              polygon 0,3.2 2,4.3 2,3.2 fill blue
              polygon 2,3.2 2,2.1 4,3.2 fill blue
              polygon 6,3.2 8,4.3 10,3.2 fill blue
              rect 0,-0.9 4,0 fill blue
              polygon 6,0 8,-1.1 8,0 fill blue
              polygon 8,0 8,1.1 10,0 fill blue
              line -0.3,3.2 4.3,3.2 white
              line 5.7,3.2 10.3,3.2 white
              line -0.3,0 4.3,0 white
              line 5.7,0 10.3,0 white
              text 0,4.1 "P"
              text 6,4.1 "Q"
              text 0,0.9 "R"
              text 6,0.9 "S"
        choice:
          right: Sketch S
          wrong:
            - text: Sketch P
              why: That has A pushing up, which would be right for a counterclockwise couple.
            - text: Sketch Q
              why: That is the diagram for a downward force at midspan. A couple makes the moment jump.
            - text: Sketch R
              why: That is the shape of the shear diagram. The moment must be zero at the pin and the roller.
        steps:
          - title: Find the directions of the reactions
            text: |
              They must form a counterclockwise couple. So A pulls down and B pushes up, each with $C/L$ for a span $L$.
          - title: Get the moment's slope from the shear
            text: |
              No other force acts, so the shear is $-C/L$ throughout. The moment falls from zero at A to $-C/2$ at midspan.
          - title: Cross the couple
            text: |
              A clockwise couple raises the moment by $C$, to $+C/2$. It then falls at the same slope to zero at B, as in sketch S.
        takeaway: A couple leaves the moment diagram's slope unchanged and shifts its value by the couple's size.
      - id: peak-under-a-partial-load
        title: The peak moment under a partial load
        skill: 4
        kind: chain
        variants:
          - {w: 4, a: 6, L: 9}
          - {w: 10, a: 6, L: 10}
          - {w: 4, a: 9, L: 15}
        let:
          R: w * a * (L - a / 2) / L
          z: R / w
        prompt: |
          A light, simply supported beam spans @{L} m. Stored goods load it with @{w} kN/m from the left support to a point @{a} m along it, and the rest is empty. What is the **greatest** bending moment?
        number:
          answer: R * z / 2
          decimals: 1
          unit: kN·m
          slips:
            - value: R * L / 2 - w * L^2 / 8
              why: That is the moment at midspan. The load is lopsided, so the shear passes through zero before that.
            - value: R * a / 2
              why: That concentrates the load at its centroid, which gives the right reactions but too high a peak.
            - value: R * a - w * a^2 / 2
              why: That is the moment where the load ends. The shear is already negative there.
        verify: B = w * a^2 / (2 * L); M(s) = B * (L - s) - w * max(0, a - s)^2 / 2; near(answer, M(argmax(M, 0, L)))
        steps:
          - title: Find the shear at the left end
            text: |
              It equals the reaction there. The @{w * a} kN of goods act @{L - a / 2} m from the right support.
              $$V = \frac{(@{w * a})(@{L - a / 2})}{@{L}} = @{R}\ \text{kN}$$
          - title: Find where the shear runs out
            text: |
              It falls by @{w} kN in each meter, so it reaches zero at $@{R}/@{w} = @{z}$ m. That is still under the load.
            figures:
              - alt: The shear falls from @{R} kN through zero at @{z} m, and is level beyond @{a} m.
                plot: |
                  x 0..@{L} "x (m)" ticks=@{z}
                  y @{R - w * a - 3}..@{R + 3} "V (kN)" ticks=@{R - w * a},0,@{R}
                  axes height=120
                  shade @{R} - @{w}*x on=0..@{z}
                  line 0,@{R} @{a},@{R - w * a} @{L},@{R - w * a}
          - title: Take the area up to that point
            text: |
              The moment has grown from zero by the area of the triangle.
              $$\tfrac12(@{R})(@{z}) = @{R * z / 2}\ \text{kN}\cdot\text{m}$$
        takeaway: Under a uniform load, divide the starting shear by the load to locate the peak moment.
      - id: span-or-support
        title: The worst moment in an overhanging beam
        skill: 4
        kind: chain
        variants:
          - {w: 4, L: 5, c: 3}
          - {w: 5, L: 10, c: 2}
          - {w: 3, L: 10, c: 6}
        let:
          R: w * (L^2 - c^2) / (2 * L)
          z: R / w
          S: R * z / 2
          G: w * c^2 / 2
        prompt: |
          A beam carries @{w} kN/m, including its weight, along its whole length. What is the greatest **magnitude** of the bending moment anywhere in it?
        figures:
          - alt: Pin A and roller B are @{L} m apart, and the beam overhangs B by @{c} m. A load of @{w} kN/m covers all of it.
            diagram: |
              beam 0,0 @{L + c},0
              pin 0,0 "A"
              roller @{L},0 "B"
              load 0,0 @{L + c},0 "@{w} kN/m"
              dim 0,0 @{L},0 "@{L} m" below offset=40
              dim @{L},0 @{L + c},0 "@{c} m" below offset=40
        number:
          answer: max(S, G)
          decimals: 1
          unit: kN·m
          slips:
            - value: min(S, G)
              why: 'That is the peak @{S < G ? "within the span, but the moment over B" : "over B, but the moment within the span"} is larger in size.'
            - value: w * L^2 / 8
              why: That is the peak for a simple span with no overhang. The overhang reduces the sagging, and adds a second peak at B.
        verify: B = w * (L + c)^2 / (2 * L); M(s) = abs(B * max(0, L - s) - w * (L + c - s)^2 / 2); near(answer, iterate(f(best, j) = max(best, M(j / 10)), 0, 10 * (L + c)))
        steps:
          - title: Find the shear at A
            text: |
              The whole load is @{w * (L + c)} kN, and its center is @{(L - c) / 2} m to the left of B.
              $$A_y = \frac{(@{w * (L + c)})(@{(L - c) / 2})}{@{L}} = @{R}\ \text{kN}$$
          - title: Find the peak within the span
            text: |
              The shear reaches zero at $@{R}/@{w} = @{z}$ m. The area up to there is a sagging moment.
              $$\tfrac12(@{R})(@{z}) = @{S}\ \text{kN}\cdot\text{m}$$
          - title: Find the peak over the support
            text: |
              The shear crosses zero again at B, jumping up to the overhang's load of @{w * c} kN. The triangle from there to the tip brings the moment back to zero, so at B it is
              $$-\tfrac12(@{w * c})(@{c}) = @{-G}\ \text{kN}\cdot\text{m}$$
          - title: Compare the two sizes
            text: |
              The moment @{S > G ? "within the span" : "over B"} governs, with a magnitude of @{max(S, G)} kN·m.
        takeaway: A beam with an overhang can peak in the span and over the support, and either may be the larger.
  - id: cables
    title: Cables
    cards:
      - title: A cable has no bending moment
        text: |
          A light cable with point loads hangs in straight segments. If every load is vertical, the **horizontal component** $H$ of the tension is the same all along it. The tension is therefore greatest in the **steepest** segment.

          Cut the cable where its sag $y$ is known, and take moments there. With level supports, $Hy$ equals the bending moment that a simple beam would have under the same loads.

          Here each support lifts 5 kN, so $H(2) = 5(4)$ and $H$ is 10 kN. The tension is $\sqrt{10^2 + 5^2} \approx 11.2$ kN.
        figures:
          - alt: A cable spans 8 m between level supports, and sags 2 m under a central load of 10 kN.
            diagram: |
              line 0,0 8,0 "8 m" above dashed gray
              line 4,0 4,-2 "2 m" right dashed gray
              line 0,0 4,-2 8,0 blue
              arrow 4,-2 4,-3.3 "10 kN" orange mid right
              point 0,0
              point 8,0
              height 130
      - title: A uniform load makes a parabola
        text: |
          A load $w$ per **horizontal** meter pulls a cable into a parabola. At the lowest point, the tension is horizontal and equals $H$. Isolate the piece from there to a support that is $\ell$ across and $h$ higher, and take moments about that support.
          $$H = \frac{w\ell^2}{2h}$$
          The support also lifts $w\ell$, so the tension there is
          $$T = \sqrt{H^2 + (w\ell)^2}$$
          With level supports, $\ell$ is **half** of the span. For 2 kN/m, a 12 m span and a 4 m sag, $H$ is 9 kN and $T$ is 15 kN.
    problems:
      - id: footbridge-cable
        title: The cable of a footbridge
        skill: 6
        variants:
          - {w: 3, L: 40, h: 5}
          - {w: 5, L: 60, h: 9}
          - {w: 2, L: 30, h: 4.5}
        let:
          V: w * L / 2
          H: w * L^2 / (8 * h)
        prompt: |
          A light cable spans @{L} m between towers of equal height, and sags @{h} m. It carries a deck load of @{w} kN per horizontal meter. What is the **greatest** tension in it?
        choice:
          show: '@{fix(it, 0)} kN'
          right: {value: 'norm([H, V])'}
          wrong:
            - value: H
              why: That is the tension at the lowest point, where it is least.
            - value: H + V
              why: That adds the horizontal and vertical components as numbers, but they are at right angles.
            - value: norm([H, 2 * V])
              why: That has one tower lifting the whole deck. Each lifts half.
        verify: y(s) = 4 * h * s^2 / L^2; near(2 * answer * sin(atan(slope(y, L / 2))), w * L, 1e-4)
        steps:
          - title: Isolate half of the cable
            text: |
              From the lowest point to a tower, it carries $(@{w})(@{L / 2}) = @{V}$ kN. That load acts @{L / 4} m from the tower.
          - title: Take moments about the tower's top
            text: |
              The horizontal pull at the lowest point has the sag as its lever arm.
              $$H = \frac{(@{V})(@{L / 4})}{@{h}} = @{H}\ \text{kN}$$
          - title: Combine the components at the tower
            text: |
              The cable is steepest there, balancing both $H$ and the load.
              $$T = \sqrt{@{H}^2 + @{V}^2} \approx @{fix(norm([H, V]), 0)}\ \text{kN}$$
        takeaway: A hanging cable's tension is least at its lowest point and greatest at its highest support.
      - id: sag-under-the-second-load
        title: The sag under a second load
        skill: 5
        kind: chain
        variants:
          - {a: 4, P: 6, Q: 3, y: 2}
          - {a: 3, P: 2, Q: 8, y: 1.5}
          - {a: 5, P: 9, Q: 3, y: 2.8}
        let:
          A: (2 * P + Q) / 3
          D: (P + 2 * Q) / 3
          H: A * a / y
        prompt: |
          A light cable hangs between level supports A and D. Loads at B and C divide its span into three horizontal lengths of @{a} m each. B is @{y} m below the supports. How far below them is **C**? The sags are not drawn to scale.
        figures:
          - alt: A cable runs from A down to B, across to C and up to D. It carries @{P} kN at B and @{Q} kN at C. The sag at B is @{y} m.
            diagram: |
              point A 0,0 above
              point B 3,-2 below-left
              point C 6,@{P > Q ? -1.7 : -2.4} below-right
              point D 9,0 above
              line A D dashed gray
              line 3,0 B "@{y} m" right dashed gray
              line A B C D blue
              arrow B B+0,-1.5 "@{P} kN" orange
              arrow C C+0,-1.5 "@{Q} kN" orange
        number:
          answer: D * a / H
          decimals: 2
          unit: m
          slips:
            - value: y * Q / P
              why: That makes each sag proportional to its own load, but each load pulls the whole cable down.
            - value: y * A / D
              why: That swaps the two vertical reactions. The support nearer the heavier load lifts more.
        verify: near((y / a + (y - answer) / a) * Q, (answer / a + (answer - y) / a) * P)
        steps:
          - title: Find the vertical reactions
            text: |
              The supports are level, so their horizontal pulls have no moment about D. In kilonewtons,
              $$A_y = \frac{@{P}(@{2 * a}) + @{Q}(@{a})}{@{3 * a}} = @{A}$$
              That leaves @{D} kN for D.
          - title: Use the known sag to find the horizontal pull
            text: |
              For the piece AB, the moments about B must cancel.
              $$H = \frac{(@{A})(@{a})}{@{y}} = @{H}\ \text{kN}$$
          - title: Use the same pull at the other end
            text: |
              For the piece CD, the moments about C must cancel too.
              $$y_C = \frac{(@{D})(@{a})}{@{H}} = @{D * a / H}\ \text{m}$$
        takeaway: One known sag fixes a cable's horizontal tension, and that fixes every other sag.
      - id: load-on-a-sloping-line
        title: A load clamped to a sloping line
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 6, p: 1, q: 4.5, W: 8}
          - {a: 5, b: 12, p: 1, q: 6, W: 14}
          - {a: 6, b: 5, p: 1.2, q: 5, W: 18}
        let:
          H: W / (p / a + q / b)
          T: H * norm([1, q / b])
        prompt: |
          A load of @{W} kN is **clamped** to a light cable at B. Support A is @{a} m to the left of B and @{p} m higher. Support C is @{b} m to the right of B and @{q} m higher. What is the greatest tension in the cable?
        figures:
          - alt: A cable dips gently from A to the load at B, and then climbs more steeply to C.
            diagram: |
              point A @{-a},@{p} above
              point B 0,0 above
              point C @{b},@{q} above
              line A B C blue
              arrow B B+0,-2 "@{W} kN" orange mid right
              height 150
        number:
          answer: T
          decimals: 1
          unit: kN
          slips:
            - value: H * norm([1, p / a])
              why: That is the tension in AB. With the same horizontal pull, the steeper segment has more.
            - value: W * norm([b, q]) / q
              why: That has BC lifting the whole load, but AB also slopes up from B.
        verify: U(v) = v / norm(v); t = inv(transpose([U([-a, p]), U([b, q])])) * [0, W]; near(answer, max(t))
        steps:
          - title: Write each segment's lift in terms of the horizontal pull
            text: |
              Both have the same horizontal component $H$. Each lifts $H$ times its slope, and the slopes are $@{p}/@{a} = @{p / a}$ and $@{q}/@{b} = @{q / b}$.
          - title: Balance the load at the clamp
            text: |
              The two lifts add up to @{W} kN.
              $$H = \frac{@{W}}{@{p / a} + @{q / b}} = @{H}\ \text{kN}$$
          - title: Find the tension in the steeper segment
            text: |
              That is BC, whose vertical component is @{H * q / b} kN.
              $$T = \sqrt{@{H}^2 + @{H * q / b}^2} \approx @{fix(T, 1)}\ \text{kN}$$
        takeaway: At each load, a cable's slope changes by the load divided by the horizontal tension.
      - id: least-sag-for-a-pipeline
        title: The least sag for a pipeline cable
        skill: 6
        kind: chain
        variants:
          - {w: 2, L: 50, T: 130}
          - {w: 4, L: 40, T: 170}
          - {w: 1, L: 70, T: 125}
        let:
          V: w * L / 2
          H: sqrt(T^2 - V^2)
          h: V * L / 4 / H
        prompt: |
          A light cable carries a pipeline across a @{L} m gap between level supports. The load is @{w} kN per horizontal meter. The tension may not exceed @{T} kN anywhere. What is the **least** sag that the cable may have?
        number:
          answer: h
          decimals: 2
          unit: m
          slips:
            - value: V * L / 4 / T
              why: That applies the limit at the lowest point. The tension at the supports would then exceed it.
            - value: V * L / 4 / (T - V)
              why: That subtracts the vertical component from the tension directly. Perpendicular components combine through their squares.
        verify: near(2 * T * sin(atan(4 * answer / L)), w * L)
        steps:
          - title: Find the part of the tension that sag cannot change
            text: |
              The limit is reached first at the supports. Each one lifts half of the pipeline, $(@{w})(@{L / 2}) = @{V}$ kN.
          - title: Find how much horizontal pull that leaves
            text: |
              The allowed tension is the hypotenuse.
              $$H = \sqrt{@{T}^2 - @{V}^2} = @{H}\ \text{kN}$$
          - title: Find the sag that goes with that pull
            text: |
              Take moments about a support for half of the cable, whose load acts @{L / 4} m away.
              $$h = \frac{(@{V})(@{L / 4})}{@{H}} \approx @{fix(h, 2)}\ \text{m}$$
        takeaway: Pulling a cable flatter raises its horizontal tension, so a strength limit sets a least sag.
      - id: cable-between-unequal-towers
        title: A cable between unequal towers
        skill: 6
        kind: chain
        variants:
          - {w: 2, L: 60, p: 4, q: 16}
          - {w: 3, L: 50, p: 4, q: 9}
          - {w: 4, L: 40, p: 1, q: 9}
        let:
          n: sqrt(q / p)
          b: L * n / (n + 1)
          H: w * b^2 / (2 * q)
          T: norm([H, w * b])
        prompt: |
          A light cable carries @{w} kN per horizontal meter over a span of @{L} m. Its lowest point is @{p} m below support A and @{q} m below support B. What is the greatest tension in the cable?
        figures:
          - alt: A cable falls @{p} m from A to its lowest point, and rises @{q} m to B. The supports are @{L} m apart horizontally.
            diagram: |
              curve @{b - L},@{p} @{(b - L) / 2},@{p / 4} 0,0 @{b / 4},@{q / 16} @{b / 2},@{q / 4} @{0.75 * b},@{9 * q / 16} @{b},@{q} blue
              line @{b - L},0 @{b},0 dashed gray
              point @{b - L},@{p} "A" above
              point @{b},@{q} "B" above
              dim @{b},0 @{b},@{q} "@{q} m" right
              dim @{b - L},0 @{b},0 "@{L} m" below
        number:
          answer: T
          decimals: 0
          unit: kN
          slips:
            - value: norm([H, w * (L - b)])
              why: That is the tension at A. The cable is steeper at the higher support.
            - value: norm([w * L^2 / (8 * q), w * L / 2])
              why: That puts the lowest point at midspan. It is nearer the lower support.
        verify: pull = root(f(s) = sqrt(2 * s * p / w) + sqrt(2 * s * q / w) - L, 1, 1000); near(answer^2, pull^2 + 2 * pull * w * q)
        steps:
          - title: Link the two sides through their common pull
            text: |
              Let the lowest point be $a$ from A and $b$ from B, horizontally. Both pieces have the same $H$.
              $$\frac{wa^2}{2(@{p})} = \frac{wb^2}{2(@{q})}$$
          - title: Locate the lowest point
            text: |
              Taking square roots gives $b = @{n}a$. The two add up to @{L} m, so $a = @{L - b}$ m and $b = @{b}$ m.
          - title: Find the horizontal tension
            text: |
              Either side will do. For the side toward B,
              $$H = \frac{@{w}(@{b})^2}{2(@{q})} = @{H}\ \text{kN}$$
          - title: Add the lift at the higher support
            text: |
              B holds up everything beyond the lowest point, which is @{w * b} kN.
              $$T = \sqrt{@{H}^2 + @{w * b}^2} \approx @{fix(T, 0)}\ \text{kN}$$
        takeaway: The lowest point of a parabolic cable divides the span in the ratio of the square roots of the two drops.
