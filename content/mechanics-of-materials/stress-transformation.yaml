skills:
  - Find the normal and shear stress on an inclined plane
  - Find principal stresses and directions with Mohr's circle
  - Tell the in-plane maximum shear stress from the absolute one
  - Predict yielding by the Tresca and von Mises criteria
  - Get shear and principal strains from a strain rosette
  - Link stresses and strains with the generalized Hooke's law
lessons:
  - id: planes-and-mohrs-circle
    title: Inclined Planes and Mohr's Circle
    cards:
      - title: Stress depends on the plane
        text: |
          Tension is positive, and $\tau_{xy}$ is positive when it points along $+y$ on the $+x$ face. Turn a plane's **normal** counterclockwise from $x$ by $\theta$. Write $C = (\sigma_x + \sigma_y)/2$ and $D = (\sigma_x - \sigma_y)/2$. Then
          $$\sigma = C + D\cos 2\theta + \tau_{xy}\sin 2\theta$$
          $$\tau = -D\sin 2\theta + \tau_{xy}\cos 2\theta$$
          A simple tension of 100 MPa has $C = D = 50$ MPa. So at 45°, a plane carries 50 MPa of tension and 50 MPa of shear.
      - title: All the planes lie on one circle
        text: |
          As $\theta$ changes, the point $(\sigma, \tau)$ goes around **Mohr's circle**, with center $C$ and radius
          $$R = \sqrt{D^2 + \tau_{xy}^2}$$
          The **principal stresses** are its ends, $\sigma_1 = C + R$ and $\sigma_2 = C - R$, where there is no shear.

          For $\sigma_x = 90$, $\sigma_y = 10$ and $\tau_{xy} = 30$ MPa, we get $C = 50$, $D = 40$ and $R = 50$. The principal stresses are 100 MPa and zero.
        figures:
          - alt: Mohr's circle has its center at 50 MPa and runs from 0 to 100 MPa. A diameter joins the x face at (90, 30) to the y face at (10, −30).
            plot: |
              x -30..140 "σ" step=50
              y -60..60 "τ" step=30
              axes equal
              circle 50,0 50 blue
              line 10,-30 90,30 dashed orange
              point 90,30 "x face" right
              point 10,-30
              text 33,-33 "y face"
      - title: Which direction has the larger stress?
        text: |
          The principal directions satisfy $\tan 2\theta = \tau_{xy}/D$. This has two solutions, 90° apart, and a calculator gives only one of them.

          If $D$ is positive, the calculator's angle belongs to $\sigma_1$. If $D$ is negative, it belongs to $\sigma_2$, so turn another 90°. With $D = 40$ and $\tau_{xy} = 30$ MPa, $2\theta$ is 36.9°, and $\sigma_1$ acts 18.4° counterclockwise from $x$.
    problems:
      - id: scarf-joint
        title: Tension across a slanted glue joint
        skill: 1
        variants:
          - {P: 12, A: 2400, q: 25}
          - {P: 18, A: 3000, q: 30}
          - {P: 16, A: 2000, q: 20}
        let:
          s: 1000 * P / A
        prompt: |
          A wooden bar with a cross section of @{A} mm² carries an axial pull of @{P} kN. It has a flat glued joint whose plane makes @{q}° with the bar's **axis**. What is the normal stress on the joint?
        figures:
          - alt: A horizontal bar is pulled at both ends. A joint crosses it at @{q} degrees to its length.
            diagram: |
              rect 0,0 8,1.8 fill
              line 1.8,0 @{1.8 + 1.8 / tand(q)},1.8 thick orange
              angle 8,0 1.8,0 @{1.8 + 1.8 / tand(q)},1.8 "@{q}°"
              arrow 0,0.9 -1.2,0.9 "P" red
              arrow 8,0.9 9.2,0.9 "P" red
              height 90
        number:
          answer: s * sind(q)^2
          significant: 3
          unit: MPa
          slips:
            - value: s * cosd(q)^2
              why: That uses the angle of the plane as the angle of its normal. The two are complementary.
            - value: s * sind(q)
              why: That resolves the force but keeps the square area. The slanted joint has a larger area.
            - value: s * sind(q) * cosd(q)
              why: That is the shear stress along the joint.
        verify: 'near(answer, 500 * P / A * (1 + cosd(2 * (90 + q))))'
        steps:
          - title: Find the part of the pull that opens the joint
            text: |
              The pull lies only @{q}° from the plane, so its perpendicular part uses the sine.
              $$N = @{1000 * P}\sin(@{q}^\circ) \approx @{sig(1000 * P * sind(q), 4)}\ \text{N}$$
          - title: Find the area of the glue
            text: |
              A slanted cut is longer than a square one.
              $$\frac{@{A}}{\sin(@{q}^\circ)} \approx @{sig(A / sind(q), 4)}\ \text{mm}^2$$
          - title: Divide that force by that area
            text: |
              The result is the axial stress of @{s} MPa multiplied by the sine twice.
              $$\sigma = \frac{@{sig(1000 * P * sind(q), 4)}}{@{sig(A / sind(q), 4)}} \approx @{sig(s * sind(q)^2, 3)}\ \text{MPa}$$
        takeaway: Tilting a plane changes both the force component and the area, so stress does not resolve like a vector.
      - id: smaller-principal-stress
        title: The most compressive stress at a point
        skill: 2
        variants:
          - {sx: 80, sy: -40, t: 25}
          - {sx: 50, sy: 10, t: 48}
          - {sx: 20, sy: -70, t: 60}
        let:
          C: (sx + sy) / 2
          D: (sx - sy) / 2
          R: hypot(D, t)
        prompt: |
          A point in plane stress has $\sigma_x = @{sx}$ MPa, $\sigma_y = @{sy}$ MPa and $\tau_{xy} = @{t}$ MPa. Tension is positive. What is the algebraically smallest principal stress?
        number:
          answer: C - R
          unit: MPa
          slips:
            - value: C + R
              why: That is the right-hand end of Mohr's circle, the largest principal stress.
            - value: -R
              why: That measures the radius from zero instead of from the circle's center.
            - value: C - t
              why: That uses $\tau_{xy}$ as the radius, which also depends on the difference of the normal stresses.
        verify: 'near(answer, root(f(s) = det([[sx - s, t], [t, sy - s]]), -500, 500))'
        steps:
          - title: Locate the center of Mohr's circle
            text: |
              It is the average normal stress.
              $$C = \frac{@{sx} @{signed(sy)}}{2} = @{C}\ \text{MPa}$$
          - title: Find the circle's radius
            text: |
              The $x$ face is @{D} MPa to the right of the center and @{t} MPa off the axis.
              $$R = \sqrt{@{D}^2 + @{t}^2} = @{R}\ \text{MPa}$$
          - title: Go to the left end of the circle
            text: |
              No plane has a lower normal stress than this.
              $$\sigma_2 = @{C} - @{R} = @{C - R}\ \text{MPa}$$
              The other end is @{C + R} MPa, and the two total $\sigma_x + \sigma_y$, as they must.
        takeaway: The principal stresses are the center of Mohr's circle plus and minus its radius.
      - id: stress-across-a-weld
        title: Normal stress on a weld line
        skill: 1
        kind: chain
        variants:
          - {sx: 70, c: 30, t: 40, q: 30}
          - {sx: 100, c: 20, t: 35, q: 20}
          - {sx: 40, c: 60, t: 25, q: 55}
        let:
          C: (sx - c) / 2
          D: (sx + c) / 2
          s: C + D * cosd(2 * q) - t * sind(2 * q)
        prompt: |
          The element shows the plane stress in a plate, in MPa. A weld crosses the plate, and its **normal** is @{q}° counterclockwise from the $x$-axis. What is the normal stress across the weld? Tension is positive.
        figures:
          - alt: With x to the right and y up, a square is pulled by @{sx} on its left and right faces and pushed by @{c} on its top and bottom. A shear of @{t} points down on the right face and left on the top face.
            diagram: |
              rect -1.3,-1.3 1.3,1.3 fill
              arrow 1.9,0 3.3,0 "@{sx}" blue
              arrow -1.9,0 -3.3,0 blue
              arrow 0,3.2 0,1.9 blue
              text 0.1,2.8 "@{c}" right blue
              arrow 0,-3.2 0,-1.9 blue
              arrow 1.6,1.1 1.6,-1.1 orange
              arrow -1.6,-1.1 -1.6,1.1 orange
              arrow 1.1,1.6 -1.1,1.6 orange
              arrow -1.1,-1.6 1.1,-1.6 orange
              text 2.1,-1.7 "@{t}" orange
              axes -5.2,-3
              height 180
        number:
          answer: s
          decimals: 1
          unit: MPa
          slips:
            - value: C + D * cosd(2 * q) + t * sind(2 * q)
              why: That takes the shear as positive, but it points along $-y$ on the $+x$ face.
            - value: D + C * cosd(2 * q) - t * sind(2 * q)
              why: That takes $\sigma_y$ as a tension. Its arrows push on the element.
            - value: C + D * cosd(q) - t * sind(q)
              why: That puts $\theta$ into the formula where $2\theta$ belongs.
        verify: 'n = [cosd(q), sind(q)]; near(answer, dot(n, [[sx, -t], [-t, -c]] * n))'
        steps:
          - title: Read the signs from the arrows
            text: |
              The side faces are pulled, so $\sigma_x = @{sx}$ MPa. The top is pushed, so $\sigma_y = -@{c}$ MPa. The shear points down on the right face, so $\tau_{xy} = -@{t}$ MPa.
          - title: Find the average and half the difference
            text: |
              Subtracting a compression makes the difference larger.
              $$C = \frac{@{sx} - @{c}}{2} = @{C}\ \text{MPa}$$
              $$D = \frac{@{sx} + @{c}}{2} = @{D}\ \text{MPa}$$
          - title: Turn to the weld's normal
            text: |
              The transformation uses twice the angle, @{2 * q}°.
              $$\begin{aligned} @{D}\cos(@{2 * q}^\circ) &\approx @{fix(D * cosd(2 * q), 2)} \\ -@{t}\sin(@{2 * q}^\circ) &\approx @{fix(-t * sind(2 * q), 2)} \end{aligned}$$
              Adding both to $C$ gives $@{fix(s, 1)}$ MPa.
        takeaway: Settle the sign of all three stresses from the element before transforming them.
      - id: direction-of-greatest-tension
        title: The direction of the greatest tension
        skill: 2
        kind: chain
        variants:
          - {sx: 20, sy: 100, t: 30}
          - {sx: -30, sy: 50, t: 45}
          - {sx: -60, sy: 60, t: 25}
        let:
          C: (sx + sy) / 2
          D: (sx - sy) / 2
          a: atand(t / D) / 2
        prompt: |
          A point in plane stress has $\sigma_x = @{sx}$ MPa, $\sigma_y = @{sy}$ MPa and $\tau_{xy} = @{t}$ MPa. Tension is positive, and positive shear points along $+y$ on the $+x$ face. At what angle from the $x$-axis does the greatest tensile stress act? Counterclockwise is positive.
        choice:
          show: '$@{fix(it, 1)}^\circ$'
          right: {value: a + 90}
          wrong:
            - value: a
              why: That is the calculator's solution, which here is the direction of the smaller principal stress.
            - value: -a
              why: That drops the minus sign of $\sigma_x - \sigma_y$. The greatest tension lies nearer to $y$, which has the larger normal stress.
            - value: 2 * a + 180
              why: That is the angle on Mohr's circle, which is twice the angle in the material.
        verify: 'near(answer, argmax(f(q) = sx * cosd(q)^2 + sy * sind(q)^2 + 2 * t * sind(q) * cosd(q), -90, 90), 0.0001)'
        steps:
          - title: Find a plane with no shear
            text: |
              Half of $\sigma_x - \sigma_y$ is $D = @{D}$ MPa.
              $$\tan 2\theta = \frac{@{t}}{@{D}}$$
              A calculator gives $2\theta \approx @{fix(2 * a, 1)}^\circ$, so $\theta \approx @{fix(a, 1)}^\circ$.
          - title: Test which principal stress that is
            text: |
              At this angle, $D\cos 2\theta$ and $\tau_{xy}\sin 2\theta$ are both negative. The normal stress is $@{fix(C - hypot(D, t), 1)}$ MPa, which is below the average, so it is the smaller one.
          - title: Turn to the other principal direction
            text: |
              The two are perpendicular.
              $$@{fix(a, 1)}^\circ + 90^\circ = @{fix(a + 90, 1)}^\circ$$
              The tension there is @{fix(C + hypot(D, t), 1)} MPa.
        takeaway: The larger principal stress lies within 45° of the axis that has the larger normal stress.
      - id: shear-to-crack-a-web
        title: The shear that cracks a prestressed web
        skill: 2
        kind: chain
        variants:
          - {a: 8, b: 1, f: 2.5}
          - {a: 10, b: 2, f: 3}
          - {a: 6, b: 1.5, f: 2}
        let:
          C: -(a + b) / 2
          D: (a - b) / 2
          R: f - C
          t: sqrt(R^2 - D^2)
        prompt: |
          A point in a concrete web is in plane stress. Prestressing compresses it by @{a} MPa horizontally and @{b} MPa vertically. The concrete cracks when its largest principal stress reaches a tension of @{f} MPa. What shear stress on the horizontal and vertical planes will crack it?
        number:
          answer: t
          significant: 3
          unit: MPa
          slips:
            - value: f
              why: That would be right in pure shear. The compression moves the circle left, so more shear is needed.
            - value: R
              why: That is the circle's radius. The given planes have unequal normal stresses, so their shear is less than the radius.
            - value: sqrt(f * (f + a))
              why: That leaves out the vertical compression.
        verify: 'g(q) = -a * cos(q)^2 - b * sin(q)^2 + answer * sin(2 * q); near(g(argmax(g, 0, pi)), f)'
        steps:
          - title: Find what the shear cannot change
            text: |
              Adding shear enlarges Mohr's circle but does not move its center.
              $$C = \frac{-@{a} - @{b}}{2} = @{C}\ \text{MPa}$$
          - title: Find the radius at cracking
            text: |
              The right end of the circle must reach the tensile strength.
              $$R = @{f} - (@{C}) = @{R}\ \text{MPa}$$
          - title: Find the shear that gives this radius
            text: |
              Each given plane lies @{D} MPa from the center along the $\sigma$-axis. The shear is the other leg of the right triangle.
              $$\begin{aligned} \tau &= \sqrt{@{R}^2 - @{D}^2} \\ &\approx @{sig(t, 3)}\ \text{MPa} \end{aligned}$$
        takeaway: Compression shifts Mohr's circle away from tension, so a brittle material can take more shear before it cracks.
  - id: shear-and-yielding
    title: Maximum Shear and Yielding
    cards:
      - title: There is always a third principal stress
        text: |
          The largest **in-plane** shear is the radius of Mohr's circle. But plane stress has a third principal stress, which is zero. The **absolute** maximum shear uses the highest and lowest of all three.
          $$\tau_\text{abs} = \frac{\sigma_\text{max} - \sigma_\text{min}}{2}$$
          With in-plane principal stresses of 80 and 30 MPa, the in-plane shear is 25 MPa, but the absolute value is 40 MPa. If the two have opposite signs, the in-plane circle is already the largest.
        figures:
          - alt: Three Mohr's circles join the principal stresses 0, 30 and 80 MPa. The one from 0 to 80 encloses the other two.
            plot: |
              x -30..110 "σ" ticks=30,80
              y -45..45 "τ" ticks=-40,40
              axes equal nogrid
              circle 55,0 25 blue
              circle 15,0 15 gray dashed
              circle 40,0 40 orange dashed
      - title: Two tests for yielding
        text: |
          Each criterion turns a stress state into one equivalent tension. A ductile metal yields when that reaches its yield strength $\sigma_Y$, and the factor of safety is $\sigma_Y$ divided by the equivalent tension.

          **Tresca** uses $\sigma_\text{max} - \sigma_\text{min}$, counting the zero. **Von Mises**, in plane stress, uses
          $$\sqrt{\sigma_1^2 - \sigma_1\sigma_2 + \sigma_2^2}$$
          For one normal stress with a shear stress, they become $\sqrt{\sigma^2 + 4\tau^2}$ and $\sqrt{\sigma^2 + 3\tau^2}$. A pure shear of 100 MPa therefore counts as 200 MPa by Tresca and 173 MPa by von Mises.
    problems:
      - id: largest-shear-on-any-plane
        title: The largest shear on any plane
        skill: 3
        variants:
          - {sx: 140, sy: 60, t: 30}
          - {sx: 110, sy: 80, t: 20}
          - {sx: 180, sy: 60, t: 25}
        let:
          C: (sx + sy) / 2
          D: (sx - sy) / 2
          R: hypot(D, t)
        prompt: |
          On the free surface of a part, $\sigma_x = @{sx}$ MPa, $\sigma_y = @{sy}$ MPa and $\tau_{xy} = @{t}$ MPa. What is the largest shear stress on **any** plane through the point, including planes inclined to the surface?
        choice:
          show: '@{it} MPa'
          right: {value: (C + R) / 2}
          wrong:
            - value: R
              why: That is the largest in-plane shear. It ignores the zero principal stress normal to the surface.
            - value: (C - R) / 2
              why: That pairs zero with the smaller in-plane principal stress instead of the larger.
            - value: sx / 2
              why: That pairs zero with $\sigma_x$, which is not a principal stress because its face carries shear.
        verify: 'g(q) = sx * cos(q)^2 + sy * sin(q)^2 + t * sin(2 * q); near(2 * answer, max(0, g(argmax(g, 0, pi))) - min(0, g(argmin(g, 0, pi))))'
        steps:
          - title: Find the in-plane circle
            text: |
              Its center is the average normal stress, @{C} MPa.
              $$R = \sqrt{@{D}^2 + @{t}^2} = @{R}\ \text{MPa}$$
          - title: List all three principal stresses
            text: |
              The circle's ends are @{C + R} and @{C - R} MPa. Nothing acts on the free surface, so the third is zero, and it is the lowest.
          - title: Take half of the widest gap
            text: |
              This shear acts on planes at 45° to the surface.
              $$\tau_\text{abs} = \frac{@{C + R} - 0}{2} = @{(C + R) / 2}\ \text{MPa}$$
        takeaway: When both in-plane principal stresses have the same sign, the worst shear is out of the plane.
      - id: rank-states-by-shear
        title: Ranking four states by their shear
        skill: 3
        prompt: |
          Each pair gives the two in-plane principal stresses at a point in plane stress. Order the points by **absolute** maximum shear stress, smallest first.
        order:
          - text: 60 MPa and −20 MPa
            why: The signs differ, so the widest gap is 80 MPa and the shear is 40 MPa.
          - text: 100 MPa and 90 MPa
            why: These are close together, but the gap from 100 MPa to zero gives a shear of 50 MPa.
          - text: 70 MPa and −50 MPa
            why: Neither stress is large, but they are 120 MPa apart, which gives 60 MPa.
          - text: −80 MPa and −140 MPa
            why: Zero is the highest principal stress here, so the gap is 140 MPa and the shear is 70 MPa.
        verify: 's(a, b) = max(abs(a - b), abs(a), abs(b)); s(60, -20) < s(100, 90) and s(100, 90) < s(70, -50) and s(70, -50) < s(-80, -140)'
        steps:
          - title: Complete each list of principal stresses
            text: |
              Each point also has zero stress normal to its plane. That zero matters only where it lies outside the given pair.
          - title: Handle the pairs with opposite signs
            text: |
              Zero lies between them, so halve their difference. That gives $80/2 = 40$ MPa and $120/2 = 60$ MPa.
          - title: Handle the pairs with the same sign
            text: |
              Halve the stress that is farther from zero. That gives $100/2 = 50$ MPa and $140/2 = 70$ MPa, so the four values are 40, 50, 60 and 70 MPa.
        takeaway: Maximum shear depends on the spread of all three principal stresses, not on how large any one is.
      - id: von-mises-safety-factor
        title: A factor of safety by von Mises
        skill: 4
        kind: chain
        variants:
          - {sx: 100, sy: -20, t: 45, Y: 300}
          - {sx: 70, sy: -90, t: 60, Y: 420}
          - {sx: 60, sy: 20, t: 48, Y: 270}
        let:
          C: (sx + sy) / 2
          D: (sx - sy) / 2
          R: hypot(D, t)
          a: C + R
          b: C - R
          v: sqrt(a^2 - a * b + b^2)
        prompt: |
          A ductile plate in plane stress has $\sigma_x = @{sx}$ MPa, $\sigma_y = @{sy}$ MPa and $\tau_{xy} = @{t}$ MPa. Its yield strength is @{Y} MPa. What is its factor of safety against yielding by the von Mises criterion?
        number:
          answer: Y / v
          decimals: 2
          slips:
            - value: Y / (2 * R)
              why: That is the factor by the Tresca criterion.
            - value: Y / a
              why: That compares yield with the largest principal stress alone, and ignores the compression across it.
            - value: Y / sqrt(a^2 + a * b + b^2)
              why: That loses a sign in $-\sigma_1\sigma_2$. With one principal stress negative, this term is positive.
        verify: 'near(answer^2 * ((sx - sy)^2 + sx^2 + sy^2 + 6 * t^2), 2 * Y^2)'
        steps:
          - title: Find the principal stresses
            text: |
              Mohr's circle has center @{C} MPa and radius $\sqrt{@{D}^2 + @{t}^2} = @{R}$ MPa. So $\sigma_1 = @{a}$ MPa and $\sigma_2 = @{b}$ MPa.
          - title: Combine them into one equivalent tension
            text: |
              Their signs differ, so the middle term $-\sigma_1\sigma_2$ adds.
              $$\begin{aligned} \sigma_v &= \sqrt{@{a}^2 + @{a}(@{-b}) + @{-b}^2} \\ &\approx @{sig(v, 4)}\ \text{MPa} \end{aligned}$$
          - title: Compare with the tension test
            text: |
              All the stresses could grow by this factor before yielding begins.
              $$n = \frac{@{Y}}{@{sig(v, 4)}} \approx @{fix(Y / v, 2)}$$
        takeaway: Tension one way with compression the other brings a metal closer to yield than either does alone.
      - id: which-criterion-says-yield
        title: Do the two criteria agree?
        skill: 4
        variants:
          - {s: 150, t: 105, key: tresca}
          - {s: 180, t: 110, key: both}
          - {s: 120, t: 100, key: neither}
        let:
          T: hypot(s, 2 * t)
          V: sqrt(s^2 + 3 * t^2)
        prompt: |
          The surface of a steel shaft has an axial stress of @{s} MPa and a torsional shear stress of @{t} MPa. The steel yields at 250 MPa in tension. Which of the Tresca and von Mises criteria predict yielding?
        choice:
          pick: key
          options:
            - id: tresca
              text: Only Tresca
              why: That needs 250 MPa to lie between the two equivalent stresses, and here both are on the same side of it.
            - id: mises
              text: Only von Mises
              why: The von Mises stress never exceeds the Tresca stress, so it cannot be the only one to reach yield.
            - id: both
              text: Both criteria
              why: The von Mises stress, with $3\tau^2$ under the root, is below 250 MPa here.
            - id: neither
              text: Neither criterion
              why: Each given stress is below 250 MPa, but together they make the principal stresses differ by more than that.
        verify: 'p(z) = z^2 - s * z - t^2; a = root(p, 0, 1000); b = root(p, -1000, 0); u = a - b >= 250; v = a^2 - a * b + b^2 >= 250^2; answer == (u ? (v ? "both" : "tresca") : (v ? "mises" : "neither"))'
        steps:
          - title: Find the Tresca equivalent stress
            text: |
              The principal stresses have opposite signs, so their difference is the diameter of Mohr's circle.
              $$\sqrt{@{s}^2 + 4(@{t})^2} \approx @{sig(T, 3)}\ \text{MPa}$$
          - title: Find the von Mises equivalent stress
            text: |
              It gives the shear a little less weight.
              $$\sqrt{@{s}^2 + 3(@{t})^2} \approx @{sig(V, 3)}\ \text{MPa}$$
          - title: Hold each against the yield strength
            text: |
              The Tresca value is @{T > 250 ? "above" : "below"} 250 MPa, and the von Mises value is @{V > 250 ? "above" : "below"} it. So @{key == "both" ? "both predict" : key == "tresca" ? "only Tresca predicts" : "neither predicts"} yielding.
        takeaway: Tresca is never less cautious than von Mises, and the two differ by at most about 15%.
      - id: torque-left-after-bending
        title: The torque that a bent shaft can still carry
        skill: 4
        kind: chain
        variants:
          - {d: 40, M: 600, Y: 320, n: 2}
          - {d: 50, M: 1200, Y: 350, n: 2.5}
          - {d: 30, M: 250, Y: 420, n: 3}
        let:
          S: pi * d^3 / 32
          s: 1000 * M / S
          a: Y / n
          t: sqrt(a^2 - s^2) / 2
          T: 2 * S * t / 1000
        prompt: |
          A solid round bar of diameter @{d} mm carries a steady bending moment of @{M} N·m. Its yield strength is @{Y} MPa. By the **Tresca** criterion, what steady torque can be added while keeping a factor of safety of @{n}?
        number:
          answer: T
          significant: 3
          unit: N·m
          slips:
            - value: a * S / 1000
              why: That is the allowable torque with no bending.
            - value: a * S / 1000 - M
              why: That subtracts the moment directly. Normal and shear stresses combine through their squares.
            - value: T * 2 / sqrt(3)
              why: That is the torque by the von Mises criterion.
        verify: 'I = pi * d^4 / 64; s = 500 * M * d / I; t = 250 * answer * d / I; p(z) = z^2 - s * z - t^2; near(root(p, 0, 1000) - root(p, -1000, 0), Y / n)'
        steps:
          - title: Find the stress that is already there
            text: |
              The critical point is the outer fiber in bending.
              $$\sigma = \frac{32(@{1000 * M})}{\pi (@{d})^3} \approx @{sig(s, 4)}\ \text{MPa}$$
          - title: Find the shear stress that can join it
            text: |
              Tresca limits $\sqrt{\sigma^2 + 4\tau^2}$ to $@{Y}/@{n} = @{a}$ MPa. Square both sides and solve for $\tau$.
              $$\begin{aligned} \tau &= \frac{\sqrt{@{a}^2 - @{sig(s, 4)}^2}}{2} \\ &\approx @{sig(t, 4)}\ \text{MPa} \end{aligned}$$
          - title: Turn that shear into a torque
            text: |
              At the surface, $T = \tau\pi d^3/16$. In N·mm,
              $$@{sig(t, 4)} \times \frac{\pi (@{d})^3}{16} \approx @{sig(1000 * T, 3)}$$
              That is @{sig(T, 3)} N·m.
        takeaway: By Tresca, a round shaft's moment and torque combine like the two legs of a right triangle.
  - id: strain-gauges
    title: From Strain Gauges to Stresses
    cards:
      - title: Each stress strains every direction
        text: |
          In an isotropic elastic material under plane stress, add the effects of the two stresses.
          $$\begin{aligned} E\varepsilon_x &= \sigma_x - \nu\sigma_y \\ E\varepsilon_y &= \sigma_y - \nu\sigma_x \\ E\varepsilon_z &= -\nu(\sigma_x + \sigma_y) \end{aligned}$$
          Solving the first two gives the stress from measured strains.
          $$\sigma_x = \frac{E}{1 - \nu^2}(\varepsilon_x + \nu\varepsilon_y)$$
          Swap $x$ and $y$ for the other. Steel with $E = 200$ GPa and $\nu = 0.3$, pulled by 100 MPa both ways, strains by only 350 microstrain (µε) each way instead of 500.
      - title: Three gauges fix the strain
        text: |
          A gauge reads only normal strain along its own direction $\theta$, counterclockwise from $x$.
          $$\begin{aligned} \varepsilon_\theta = {} & \varepsilon_x\cos^2\theta + \varepsilon_y\sin^2\theta \\ & + \gamma_{xy}\sin\theta\cos\theta \end{aligned}$$
          A **rosette** of three gauges gives three such equations. For gauges $a$, $b$ and $c$ at 0°, 45° and 90°,
          $$\gamma_{xy} = 2\varepsilon_b - \varepsilon_a - \varepsilon_c$$
          So readings of 100, 200 and 100 µε mean a shear strain of 200 microradians.
        figures:
          - alt: Three gauges leave one point. Gauge a is horizontal, b is at 45 degrees and c is vertical.
            diagram: |
              line 4,0 0,0 0,4 gray thin
              line 0,0 4<45 gray thin
              block 2.8,0 1.6 0.5
              block 2.8<45 1.6 0.5 angle=45
              block 0,2.8 1.6 0.5 angle=90
              text 4.5,0 "a"
              text 4.5<45 "b"
              text 0,4.5 "c"
              height 120
      - title: Mohr's circle uses half the shear strain
        text: |
          Strains transform like stresses, with $\gamma_{xy}/2$ in the place of $\tau_{xy}$. The circle's center is the average of $\varepsilon_x$ and $\varepsilon_y$, and its radius is
          $$R = \sqrt{\left(\tfrac{\varepsilon_x - \varepsilon_y}{2}\right)^2 + \left(\tfrac{\gamma_{xy}}{2}\right)^2}$$
          The **principal strains** are the center plus and minus $R$. With 100 µε along both axes and a shear strain of 200 microradians, they are 200 µε and zero.
    problems:
      - id: stress-from-two-gauges
        title: A stress from two gauges
        skill: 6
        variants:
          - {a: 600, b: 250, E: 200, nu: 0.3}
          - {a: 900, b: -600, E: 70, nu: 0.33}
          - {a: 300, b: 700, E: 110, nu: 0.34}
        let:
          u: a + nu * b
          s: E * u / (1 - nu^2) / 1000
        prompt: |
          Gauges on the free surface of an isotropic elastic plate read $\varepsilon_x = @{a}$ µε and $\varepsilon_y = @{b}$ µε. The plate has $E = @{E}$ GPa and $\nu = @{nu}$. What is $\sigma_x$?
        number:
          answer: s
          significant: 3
          unit: MPa
          slips:
            - value: E * a / 1000
              why: That uses $\sigma = E\varepsilon$, which holds only when the stress in the other direction is zero.
            - value: E * u / 1000
              why: That leaves out the division by $1 - \nu^2$.
            - value: E * (a - nu * b) / (1 - nu^2) / 1000
              why: That subtracts $\nu\varepsilon_y$. The minus sign belongs in the formula for strain, not in the one for stress.
        verify: 'sy = E * b / 1000 + nu * answer; near((answer - nu * sy) / E * 1000, a)'
        steps:
          - title: Write each strain in terms of both stresses
            text: |
              A free surface is in plane stress.
              $$\begin{aligned} E\varepsilon_x &= \sigma_x - \nu\sigma_y \\ E\varepsilon_y &= \sigma_y - \nu\sigma_x \end{aligned}$$
          - title: Eliminate the stress that is not wanted
            text: |
              Add $\nu$ times the lower equation to the upper one.
              $$E(\varepsilon_x + \nu\varepsilon_y) = (1 - \nu^2)\sigma_x$$
              The bracket on the left is $@{a} + @{nu} \times @{par(b)} = @{u}$ µε.
          - title: Solve for the stress
            text: |
              Put the modulus in MPa and the strain as a plain number.
              $$\frac{@{1000 * E}(@{u / 1e6})}{1 - @{nu}^2} \approx @{sig(s, 3)}\ \text{MPa}$$
        takeaway: Under biaxial stress, finding the stress in one direction takes the strains in both.
      - id: delta-rosette-shear
        title: Shear strain from a 60° rosette
        skill: 5
        variants:
          - {a: 300, b: 500, c: -100}
          - {a: -200, b: 150, c: 450}
          - {a: 400, b: 620, c: 180}
        let:
          g: 2 * (b - c) / sqrt(3)
        prompt: |
          Gauges $a$, $b$ and $c$ lie at 0°, 60° and 120° counterclockwise from the $x$-axis. They read $@{a}$, $@{b}$ and $@{c}$ µε. What is the engineering shear strain $\gamma_{xy}$, with its sign?
        figures:
          - alt: Gauge a lies along x, gauge b is at 60 degrees, and gauge c is at 120 degrees.
            diagram: |
              line 4,0 0,0 4<120 gray thin
              line 0,0 4<60 gray thin
              block 3,0 1.4 0.5
              block 3<60 1.4 0.5 angle=60
              block 3<120 1.4 0.5 angle=120
              text 4.5,0 "a"
              text 4.5<60 "b"
              text 4.5<120 "c"
              angle 4,0 0,0 4<60 "60°"
              axes -4.5,0
              height 140
        number:
          answer: g
          significant: 3
          unit: µrad
          slips:
            - value: 2 * b - a - c
              why: That is the formula for gauges at 0°, 45° and 90°.
            - value: g / 2
              why: That is half of the engineering shear strain, the value that is plotted on Mohr's circle.
        verify: 'r(q) = [cosd(q)^2, sind(q)^2, sind(q) * cosd(q)]; u = inv([r(0), r(60), r(120)]) * [a, b, c]; near(answer, u[3])'
        steps:
          - title: Write the readings of the two slanted gauges
            text: |
              They mirror each other, so only the sign of $\sin\theta\cos\theta$ differs.
              $$\begin{aligned} \varepsilon_b &= \tfrac14\varepsilon_x + \tfrac34\varepsilon_y + \tfrac{\sqrt3}{4}\gamma_{xy} \\ \varepsilon_c &= \tfrac14\varepsilon_x + \tfrac34\varepsilon_y - \tfrac{\sqrt3}{4}\gamma_{xy} \end{aligned}$$
          - title: Subtract to remove the normal strains
            text: |
              Gauge $a$ is not needed for this.
              $$\varepsilon_b - \varepsilon_c = \tfrac{\sqrt3}{2}\gamma_{xy}$$
          - title: Put in the readings
            text: |
              The result is in microradians.
              $$\gamma_{xy} = \frac{2(@{b} @{signed(-c)})}{\sqrt3} \approx @{sig(g, 3)}$$
        takeaway: Shear strain shows up as a difference between gauges that are mirror images about an axis.
      - id: pressure-from-a-hoop-gauge
        title: A tank's pressure from one gauge
        skill: 6
        kind: chain
        variants:
          - {u: 340, r: 500, t: 10}
          - {u: 510, r: 300, t: 8}
          - {u: 425, r: 800, t: 12}
        let:
          s: 0.2 * u / 0.85
          p: s * t / r
        prompt: |
          A closed thin steel cylinder has a radius of @{r} mm and a wall @{t} mm thick. When it is pressurized, a gauge on the outside reads a hoop strain of @{u} µε. With $E = 200$ GPa and $\nu = 0.3$, what is the gauge pressure?
        choice:
          show: '@{sig(it, 3)} MPa'
          right: {value: p}
          wrong:
            - value: p * 0.85
              why: That ignores the longitudinal stress, whose Poisson effect reduces the hoop strain.
            - value: p * 0.85 / 0.7
              why: That makes the longitudinal stress equal to the hoop stress. It is half as large.
            - value: p * 0.85 / 1.15
              why: That adds the Poisson term, but lengthwise tension makes the circumference shrink.
        verify: 'h = integrate(f(q) = answer * r * sin(q), 0, pi) / (2 * t); l = answer * pi * r^2 / (2 * pi * r * t); near((h - 0.3 * l) / 0.2, u)'
        steps:
          - title: Write the hoop strain with both wall stresses
            text: |
              The closed ends give a longitudinal stress of half the hoop stress.
              $$E\varepsilon_h = \sigma_h - 0.3\,\frac{\sigma_h}{2} = 0.85\sigma_h$$
          - title: Solve for the hoop stress
            text: |
              It is higher than $E\varepsilon_h$ alone would suggest.
              $$\frac{200000(@{u / 1e6})}{0.85} = @{s}\ \text{MPa}$$
          - title: Go from the wall to the pressure
            text: |
              Rearrange $\sigma_h = pr/t$.
              $$p = \frac{@{s}(@{t})}{@{r}} = @{sig(p, 3)}\ \text{MPa}$$
        takeaway: One gauge is enough when you already know the ratio of the two principal stresses.
      - id: principal-strain-from-a-rosette
        title: The largest strain under a rosette
        skill: 5
        kind: chain
        variants:
          - {a: 500, b: 600, c: -100}
          - {a: 700, b: 220, c: 220}
          - {a: 150, b: 450, c: -350}
        let:
          g: 2 * b - a - c
          C: (a + c) / 2
          D: (a - c) / 2
          R: hypot(D, g / 2)
        prompt: |
          A rosette has gauges at 0°, 45° and 90°, which read $@{a}$, $@{b}$ and $@{c}$ µε in that order. What is the larger in-plane principal strain?
        number:
          answer: C + R
          significant: 3
          unit: µε
          slips:
            - value: C + hypot(D, g)
              why: That puts the whole shear strain into the radius. Mohr's circle uses half of it.
            - value: C + hypot(D, b / 2)
              why: That treats the 45° reading as the shear strain, but a gauge reads only normal strain.
            - value: max(a, b, c)
              why: That is the largest reading, but no gauge lies along a principal direction.
        verify: 'o = a + c - answer; near((a - o) * (answer - a), (b - (answer + o) / 2)^2) and answer > o'
        steps:
          - title: Get the shear strain from the middle gauge
            text: |
              The outer gauges give $\varepsilon_x$ and $\varepsilon_y$. With no shear, the middle one would read their average, @{C} µε. Its departure from that is half the shear strain.
              $$\frac{\gamma_{xy}}{2} = @{b} @{signed(-C)} = @{g / 2}$$
          - title: Find the radius of the strain circle
            text: |
              Half of the difference between the outer readings is @{D} µε.
              $$R = \sqrt{@{D}^2 + @{abs(g / 2)}^2} \approx @{fix(R, 1)}$$
          - title: Add the radius to the center
            text: |
              In microstrain, the right end of the circle is
              $$\varepsilon_1 = @{C} + @{fix(R, 1)} \approx @{sig(C + R, 3)}$$
        takeaway: Unless a gauge happens to lie along it, the largest principal strain exceeds every reading.
      - id: thinning-of-a-stretched-plate
        title: How much a stretched plate thins
        skill: 6
        kind: chain
        variants:
          - {a: 620, b: 290, t: 20}
          - {a: 800, b: -100, t: 12}
          - {a: 450, b: 390, t: 25}
        let:
          S: 0.2 * (a + b) / 0.7
          z: -1.5 * S
        prompt: |
          A steel plate @{t} mm thick is loaded elastically in its own plane. Gauges read $\varepsilon_x = @{a}$ µε and $\varepsilon_y = @{b}$ µε. With $E = 200$ GPa and $\nu = 0.3$, by how many micrometers does its thickness **decrease**?
        number:
          answer: -z * t / 1000
          significant: 3
          unit: µm
          slips:
            - value: 0.3 * (a + b) * t / 1000
              why: That multiplies the measured strains by $\nu$. They already include each other's Poisson effect, so go through the stresses.
            - value: 0.3 * (a + b) * t / 910
              why: That finds each stress from its own strain alone, as $E\varepsilon/(1 - \nu^2)$, without the other strain's term.
        verify: 'z = -1000 * answer / t; lam = 0.3 / (1.3 * 0.4); near(lam * (a + b + z), -z / 1.3)'
        steps:
          - title: See what the through-thickness strain depends on
            text: |
              The faces are free, so $\sigma_z = 0$. The plate still thins, because of the other two stresses.
              $$\varepsilon_z = -\frac{\nu}{E}(\sigma_x + \sigma_y)$$
          - title: Find the sum of the stresses
            text: |
              Adding the two in-plane equations gives $E(\varepsilon_x + \varepsilon_y) = (1 - \nu)(\sigma_x + \sigma_y)$. The strains total @{a + b} µε.
              $$\frac{200000(@{(a + b) / 1e6})}{0.7} = @{S}\ \text{MPa}$$
          - title: Find the strain and apply it to the thickness
            text: |
              Put that sum into the equation for $\varepsilon_z$.
              $$\varepsilon_z = -\frac{0.3 \times @{S}}{200000} = @{z / 1e6}$$
              Over @{1000 * t} µm of thickness, the loss is @{sig(-z * t / 1000, 3)} µm.
        takeaway: Plane stress is not plane strain, since a direction with no stress can still change size.
