skills:
  - Split a vector into perpendicular components
  - Add vectors and find the size and direction of the resultant
  - Follow an object that is launched horizontally
  - Find the range and heights of an angled launch
  - Find the velocity of one moving object as seen from another
  - Pick the heading that cancels a current or crosswind
lessons:
  - id: components-and-resultants
    title: Components and Resultants
    cards:
      - title: A vector splits into components
        text: |
          A **vector** has a size and a direction. Draw it as the hypotenuse of a right triangle, and the legs are its **components**. The leg next to the angle uses cosine, and the leg opposite uses sine. With $\theta$ measured from the $x$ axis,
          $$A_x = A\cos\theta \qquad A_y = A\sin\theta$$
          If the angle is measured from the $y$ axis, the two swap. A component that points against its axis is negative. A direction such as "20° east of south" means: face south, then turn 20° toward the east.
        figures:
          - alt: Vector A makes an angle θ with the x axis. Its horizontal and vertical components are the legs of a right triangle.
            diagram: |
              height 130
              arrow 0,0 5,0 "A cos θ" orange mid below
              arrow 5,0 5,3 "A sin θ" green mid right
              arrow 0,0 5,3 "A" blue mid above-left
              angle 5,0 0,0 5,3 "θ"
      - title: Add one direction at a time
        text: |
          To add vectors, lay them tip to tail. The **resultant** runs from the first tail to the last tip. Sizes simply add only when the vectors point the same way, and subtract when they are opposite.

          In every case, you can add the $x$ components to get $R_x$ and the $y$ components to get $R_y$. Then rebuild the vector, with $\theta$ measured from the $x$ axis:
          $$R = \sqrt{R_x^2 + R_y^2}$$
          $$\tan\theta = \frac{R_y}{R_x}$$
      - title: A walk in two legs
        text: |
          Walk 4 m east, then 8 m at 60° north of east. The first leg has no northward part, so the totals, in meters, are
          $$\begin{aligned} R_x &= 4 + 8\cos 60^\circ = 8 \\ R_y &= 8\sin 60^\circ \approx 6.93 \end{aligned}$$
          You end $\sqrt{8^2 + 6.93^2} \approx 10.6$ m from the start, less than the 12 m that you walked. Since $\tan\theta = 6.93/8$, your direction from the start is about 41° north of east.
    problems:
      - id: climbing-plane
        title: How fast a plane gains height
        skill: 1
        variants:
          - {v: 80, q: 15}
          - {v: 65, q: 12}
          - {v: 90, q: 18}
        let:
          vy: v * sind(q)
        prompt: |
          Just after takeoff, a plane flies at @{v} m/s along a straight path @{q}° above the horizontal. How fast is it gaining height?
        figures:
          - alt: A velocity of @{v} m/s points @{q}° above a horizontal line.
            diagram: |
              height 120
              line 0,0 8,0 dashed gray
              arrow 0,0 8<@{q} "@{v} m/s" blue mid above-left
              angle 8,0 0,0 8<@{q} "@{q}°"
        number:
          answer: vy
          decimals: 1
          unit: m/s
          slips:
            - value: v * cosd(q)
              why: Cosine gives the leg next to the angle, which is how fast the plane covers ground.
            - value: v * tand(q)
              why: Tangent treats @{v} m/s as the horizontal leg. It is the speed along the path, so it is the hypotenuse.
        verify: near(atan2d(answer, sqrt(v^2 - answer^2)), q)
        steps:
          - title: Make the velocity the hypotenuse of a right triangle
            text: |
              In one second the plane moves @{v} m along its path. The horizontal leg is the ground that it covers, and the vertical leg is the height that it gains.
          - title: Find the vertical leg
            text: |
              That leg is opposite the @{q}° angle, so it takes the sine.
              $$v_y = @{v}\sin @{q}^\circ \approx @{fix(vy, 1)}\ \text{m/s}$$
          - title: Check by rebuilding the speed
            text: |
              The other leg is $@{v}\cos @{q}^\circ \approx @{fix(v * cosd(q), 1)}$ m/s, and Pythagoras returns the hypotenuse.
              $$\sqrt{@{fix(v * cosd(q), 1)}^2 + @{fix(vy, 1)}^2} \approx @{v}\ \text{m/s}$$
        takeaway: The component opposite the angle uses sine, and the one next to it uses cosine.
      - id: possible-resultant
        title: What two forces can add up to
        skill: 2
        variants:
          - {a: 9, b: 4, k: 7}
          - {a: 12, b: 5, k: 15}
          - {a: 15, b: 6, k: 11}
        prompt: |
          Two strings pull on a ring, one with @{a} N and the other with @{b} N. They can point in any directions. Which of these could be the size of the resultant force?
        choice:
          show: '@{it} N'
          right: {value: k}
          wrong:
            - value: '0'
              why: Two forces cancel only if they are equal in size. Even when these are opposite, @{a - b} N is left.
            - value: b
              why: The resultant need not lie between the two sizes. The @{b} N pull can bring @{a} N down only to @{a - b} N.
            - value: a + b + 2
              why: No angle gives more than pulling the same way, and that gives only @{a + b} N.
        verify: abs((answer^2 - a^2 - b^2) / (2 * a * b)) <= 1
        steps:
          - title: Find the arrangement that gives the most
            text: |
              When the strings point the same way, all of one force adds to the other.
              $$@{a} + @{b} = @{a + b}\ \text{N}$$
          - title: Find the arrangement that gives the least
            text: |
              When they point opposite ways, all of the smaller force works against the larger.
              $$@{a} - @{b} = @{a - b}\ \text{N}$$
          - title: Swing one string between those extremes
            text: |
              As the angle opens from 0° to 180°, the resultant passes through every size from @{a + b} N down to @{a - b} N. Of the values offered, only @{k} N is in that range.
        takeaway: The resultant of two vectors lies between the difference and the sum of their sizes.
      - id: angle-from-north
        title: Components from a compass direction
        skill: 1
        variants:
          - {d: 20, q: 25}
          - {d: 12, q: 35}
          - {d: 30, q: 55}
        let:
          W: d * sind(q)
          N: d * cosd(q)
        prompt: |
          A ship sails @{d} km in a direction @{q}° west of north. With $x$ pointing east and $y$ north, what are the components $(x, y)$ of its displacement?
        figures:
          - alt: An arrow of @{d} km leans @{q}° from north toward the west.
            diagram: |
              height 160
              line -5,0 0,0 gray thin
              arrow 0,0 3,0 "East" gray thin tip
              arrow 0,0 0,5 "North" gray thin tip
              arrow 0,0 5<@{90 + q} "@{d} km" blue tip
              angle 0,5 0,0 5<@{90 + q} "@{q}°"
        choice:
          show: '$(@{fix(it[1], 1)},\ @{fix(it[2], 1)})$ km'
          right: {value: '[-W, N]'}
          wrong:
            - value: '[-N, W]'
              why: That pairs $x$ with cosine out of habit. This angle is measured from north, so cosine gives $y$.
            - value: '[W, N]'
              why: The sizes are right, but a positive $x$ would put the ship east of its start.
            - value: '[N, W]'
              why: That measures the angle from the $x$ axis, which describes a course @{q}° north of east.
        verify: near(norm(answer), d) and near(atan2d(answer[2], answer[1]), 90 + q)
        steps:
          - title: See which axis the angle touches
            text: |
              The @{q}° is measured from north. So the northward leg is next to the angle, and the westward leg is opposite it.
          - title: Find the length of each leg
            text: |
              The northward leg takes the cosine.
              $$@{d}\cos @{q}^\circ \approx @{fix(N, 1)}\ \text{km}$$
              The westward leg takes the sine.
              $$@{d}\sin @{q}^\circ \approx @{fix(W, 1)}\ \text{km}$$
          - title: Attach the signs
            text: |
              West is against the $x$ axis and north is along the $y$ axis, so $x \approx -@{fix(W, 1)}$ km and $y \approx @{fix(N, 1)}$ km.
        takeaway: Cosine goes with the axis that the angle is measured from, which is not always the horizontal one.
      - id: three-leg-bearing
        title: Direction after three legs
        skill: 2
        kind: chain
        variants:
          - {a: 700, b: 300, c: 200}
          - {a: 500, b: 600, c: 250}
          - {a: 900, b: 400, c: 600}
        let:
          q: atand(b / (a - c))
        prompt: |
          A courier rides @{a} m east, @{b} m north and then @{c} m west. Her displacement points how many degrees north of east?
        number:
          answer: q
          decimals: 1
          unit: °
          slips:
            - value: 90 - q
              why: That puts the eastward part on top of the ratio, which gives the angle from north.
            - value: atand(b / (a + c))
              why: That adds the westward leg to the eastward one. They point opposite ways, so they subtract.
        verify: near(answer * pi / 180, arg(polar(a, 0) + polar(b, 90) + polar(c, 180)))
        steps:
          - title: Combine the legs that lie along one line
            text: |
              The ride west undoes part of the ride east.
              $$R_x = @{a} - @{c} = @{a - c}\ \text{m}$$
              Only one leg goes north, so $R_y = @{b}$ m.
            figures:
              - alt: The three legs are laid tip to tail. The resultant R runs from the start to the end, at an angle θ above east.
                diagram: |
                  height 150
                  arrow 0,0 @{a / 100},0 "@{a} m" gray mid below
                  arrow @{a / 100},0 @{a / 100},@{b / 100} "@{b} m" gray mid right
                  arrow @{a / 100},@{b / 100} @{(a - c) / 100},@{b / 100} "@{c} m" gray mid above
                  arrow 0,0 @{(a - c) / 100},@{b / 100} "R" blue mid above-left
                  angle @{a / 100},0 0,0 @{(a - c) / 100},@{b / 100} "θ"
          - title: Write the tangent of the angle from east
            text: |
              The northward total is opposite that angle, and the eastward total is next to it.
              $$\tan\theta = \frac{@{b}}{@{a - c}} \approx @{fix(b / (a - c), 3)}$$
          - title: Undo the tangent
            text: |
              The inverse tangent gives $\theta \approx @{fix(q, 1)}^\circ$. It is @{q > 45 ? "more" : "less"} than 45°, as it should be for a point that is farther @{q > 45 ? "north than east" : "east than north"}.
        takeaway: Total each direction with signs first, and take the angle from the two totals.
      - id: kayak-two-legs
        title: Two legs that are not at right angles
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 4, q: 50}
          - {a: 3, b: 6, q: 40}
          - {a: 6, b: 3, q: 70}
        let:
          bx: b * cosd(q)
          by: b * sind(q)
          R: sqrt((a + bx)^2 + by^2)
        prompt: |
          A kayaker paddles @{a} km due east, then @{b} km in a direction @{q}° north of east. How far is he from his starting point?
        figures:
          - alt: An arrow of @{a} km points east. From its tip, an arrow of @{b} km points @{q}° north of east.
            diagram: |
              height 140
              line @{a},0 @{a + 3},0 dashed gray
              arrow 0,0 @{a},0 "@{a} km" blue mid below
              arrow @{a},0 @{a + bx},@{by} "@{b} km" orange mid above-left
              angle @{a + 3},0 @{a},0 @{a + bx},@{by} "@{q}°"
        number:
          answer: R
          decimals: 2
          unit: km
          slips:
            - value: a + b
              why: That is the distance paddled. The straight line back to the start cuts the corner.
            - value: sqrt(a^2 + b^2)
              why: That uses Pythagoras on the two legs, but they do not meet at a right angle.
            - value: a + bx
              why: That is only how far east he is. He has also moved north.
        verify: near(answer^2, a^2 + b^2 - 2 * a * b * cosd(180 - q))
        steps:
          - title: Split the slanted leg into east and north
            text: |
              Its angle is measured from east, so east takes the cosine.
              $$\begin{aligned} @{b}\cos @{q}^\circ &\approx @{fix(bx, 3)}\ \text{km} \\ @{b}\sin @{q}^\circ &\approx @{fix(by, 3)}\ \text{km} \end{aligned}$$
          - title: Total each direction
            text: |
              The first leg adds only to the eastward total.
              $$\begin{aligned} R_x &= @{a} + @{fix(bx, 3)} = @{fix(a + bx, 3)}\ \text{km} \\ R_y &= @{fix(by, 3)}\ \text{km} \end{aligned}$$
          - title: Combine the two totals
            text: |
              Unlike the original legs, these are perpendicular, so Pythagoras applies.
              $$\begin{aligned} R &= \sqrt{@{fix(a + bx, 3)}^2 + @{fix(by, 3)}^2} \\ &\approx @{fix(R, 2)}\ \text{km} \end{aligned}$$
        takeaway: Components turn any vector sum into one right triangle.
      - id: missing-leg
        title: Getting back on course
        skill: 2
        kind: chain
        variants:
          - {D: 10, a: 6, q: 30}
          - {D: 12, a: 5, q: 40}
          - {D: 8, a: 7, q: 25}
        let:
          ax: a * sind(q)
          ay: a * cosd(q)
          B: sqrt(ax^2 + (D - ay)^2)
        prompt: |
          A hut lies @{D} km due north of a hiker. In fog, she walks @{a} km in a direction @{q}° east of north. How far is she from the hut now?
        number:
          answer: B
          decimals: 2
          unit: km
          slips:
            - value: D - a
              why: That subtracts the sizes, as if she had walked straight toward the hut.
            - value: D - ay
              why: That is only the northward gap. She has also strayed east and must come back.
            - value: sqrt(ay^2 + (D - ax)^2)
              why: That swaps sine and cosine. The angle is measured from north, so north takes the cosine.
        verify: near(acosd((D^2 + a^2 - answer^2) / (2 * D * a)), q)
        steps:
          - title: Find how far east and north she has gone
            text: |
              The angle is measured from north, so her eastward part $x$ takes the sine.
              $$\begin{aligned} x &= @{a}\sin @{q}^\circ \approx @{fix(ax, 3)}\ \text{km} \\ y &= @{a}\cos @{q}^\circ \approx @{fix(ay, 3)}\ \text{km} \end{aligned}$$
          - title: Subtract her position from the hut's
            text: |
              The leg still to walk, $B$, must take her to 0 km east and @{D} km north.
              $$\begin{aligned} B_x &= 0 - @{fix(ax, 3)} = -@{fix(ax, 3)}\ \text{km} \\ B_y &= @{D} - @{fix(ay, 3)} = @{fix(D - ay, 3)}\ \text{km} \end{aligned}$$
            figures:
              - alt: The walk of @{a} km leans east of the line to the hut. The remaining leg B runs from its tip northwest to the hut.
                diagram: |
                  height 170
                  line 0,0 0,@{D} "@{D} km" dashed gray left
                  arrow 0,0 @{ax},@{ay} "@{a} km" blue mid below-right
                  arrow @{ax},@{ay} 0,@{D} "B" orange mid above-right
                  point 0,@{D} "Hut" left
          - title: Find the length of that leg
            text: |
              Its westward and northward parts are perpendicular, and squaring removes the sign.
              $$\begin{aligned} B &= \sqrt{@{fix(ax, 3)}^2 + @{fix(D - ay, 3)}^2} \\ &\approx @{fix(B, 2)}\ \text{km} \end{aligned}$$
        takeaway: To find a missing vector, subtract components, never sizes.
  - id: projectile-motion
    title: Projectile Motion
    cards:
      - title: Two motions, one clock
        text: |
          Without air resistance, only gravity acts on a projectile. Gravity is vertical, so the **horizontal velocity never changes**, and the vertical motion is ordinary free fall, whatever the mass. With up as positive,
          $$\begin{aligned} x &= v_x t \\ y &= v_{0y}t - \tfrac12 gt^2 \\ v_y &= v_{0y} - gt \end{aligned}$$
          The two motions share only the time. Find $t$ from one direction, then use it in the other.
      - title: A horizontal launch
        text: |
          Something launched horizontally starts with $v_{0y} = 0$, so it falls just as if it were dropped: $h = \tfrac12 gt^2$.

          Water leaves a level pipe at 3 m/s, 4.9 m above a pond. The fall takes
          $$t = \sqrt{\frac{2(4.9)}{9.8}} = 1\ \text{s}$$
          In that second the water moves 3 m sideways.
        figures:
          - alt: Dots a quarter of a second apart move equal distances sideways while dropping farther each time.
            plot: |
              x 0..4 "x (m)" step=1
              y 0..6 "height (m)" step=2
              axes height=120
              fn 4.9 - 4.9*(x/3)^2 on=0..3
              point 0,4.9
              point 0.75,4.594
              point 1.5,3.675
              point 2.25,2.144
              point 3,0
      - title: An angled launch
        text: |
          Split the launch velocity first: $v_x = v_0\cos\theta$ and $v_{0y} = v_0\sin\theta$. At the peak, $v_y = 0$, which gives
          $$t_\text{up} = \frac{v_{0y}}{g} \qquad H = \frac{v_{0y}^2}{2g}$$
          On level ground the fall takes as long as the rise.

          A ball launched with $v_x = 6$ m/s and $v_{0y} = 9.8$ m/s climbs for 1 s to a height of 4.9 m. It lands after 2 s, so its **range** is $6 \times 2 = 12$ m.
    problems:
      - id: two-marbles
        title: A fast marble and a slow one
        skill: 3
        prompt: |
          Two marbles roll off the same level table at the same instant. One moves twice as fast as the other. Ignoring air resistance, when and where does the faster marble land, compared with the slower one?
        choice:
          right: At the same time, twice as far out
          wrong:
            - text: Later, and twice as far out
              why: Its path is longer, but the extra length is all sideways. Both marbles have the same height to fall.
            - text: At the same time, four times as far out
              why: Horizontal distance is speed times time, with no square, because nothing accelerates it sideways.
            - text: Sooner, and the same distance out
              why: Its extra speed is horizontal, so it does nothing to bring the floor closer.
        steps:
          - title: Compare the vertical motions alone
            text: |
              Both marbles leave with no vertical velocity, from the same height, with the same downward acceleration.
          - title: See what sets the time
            text: |
              Solving $h = \tfrac12 gt^2$ gives $t = \sqrt{2h/g}$. The rolling speed does not appear, so they land together.
          - title: Compare the horizontal distances
            text: |
              Each covers $x = v_x t$. With equal times, twice the speed means twice the distance.
        takeaway: For a horizontal launch, height sets the time, and speed then sets the distance.
      - id: off-the-cliff
        title: Where a stone meets the sea
        skill: 3
        kind: chain
        variants:
          - {v: 12, h: 30}
          - {v: 8, h: 18}
          - {v: 15, h: 42}
        let:
          t: sqrt(2 * h / 9.8)
        prompt: |
          A stone is thrown horizontally at @{v} m/s from the edge of a vertical cliff, @{h} m above the sea. How far from the foot of the cliff does it hit the water? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        figures:
          - alt: A stone leaves the top of a cliff @{h} m high at @{v} m/s horizontally and curves down to the sea, a distance x away.
            diagram: |
              height 170
              rect -1.5,0 0,5 gray fill
              line 0,0 6.5,0 blue
              curve 0,5 1,4.8 2,4.2 3,3.2 4,1.8 5,0 dashed gray
              arrow 0,5 2.5,5 "@{v} m/s" orange tip right
              dim -1.5,0 -1.5,5 "@{h} m" left
              dim 0,0 5,0 "x" below
        number:
          answer: v * t
          decimals: 1
          unit: m
          slips:
            - value: v * t^2
              why: That multiplies the speed by $t^2$. Take the square root to get the time first.
            - value: v * sqrt(h / 9.8)
              why: That leaves the $\tfrac12$ out of $h = \tfrac12 gt^2$, so the fall comes out too quick.
        verify: near(integrate(fall(s) = 9.8 * s, 0, answer / v), h)
        steps:
          - title: Decide which direction ends the flight
            text: |
              The flight is over when the stone has dropped @{h} m. The throw is horizontal, so the drop starts from zero vertical velocity.
              $$h = \tfrac12 gt^2$$
          - title: Solve for the time of the fall
            text: |
              Double the height, divide by $g$ and take the root.
              $$t = \sqrt{\frac{2(@{h})}{9.8}} \approx @{fix(t, 3)}\ \text{s}$$
          - title: Carry that time to the horizontal motion
            text: |
              Nothing pushes the stone sideways, so it keeps its @{v} m/s all the way.
              $$x = (@{v})(@{fix(t, 3)}) \approx @{fix(v * t, 1)}\ \text{m}$$
        takeaway: Get the time from the drop, then multiply by the unchanging horizontal speed.
      - id: fountain-peak
        title: The top of a water jet
        skill: 4
        kind: chain
        variants:
          - {v: 12, q: 60}
          - {v: 9, q: 55}
          - {v: 14, q: 65}
        let:
          vy: v * sind(q)
          H: vy^2 / 19.6
        prompt: |
          A fountain shoots water at @{v} m/s, at @{q}° above the horizontal. How high above the nozzle does the water rise? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: H}
          wrong:
            - value: v^2 / 19.6
              why: That uses the whole speed, as if the jet pointed straight up. The water is still moving sideways at the top.
            - value: (v * cosd(q))^2 / 19.6
              why: That uses cosine, which gives the horizontal velocity. Only the vertical part lifts the water.
            - value: 2 * H
              why: That divides by $g$ in place of $2g$, as if the water rose at its starting rate all the way.
        verify: 'height(t) = v * sind(q) * t - 4.9 * t^2; near(answer, height(argmax(height, 0, 5)), 0.0001)'
        steps:
          - title: Take the part of the velocity that points up
            text: |
              The vertical component is opposite the launch angle.
              $$v_{0y} = @{v}\sin @{q}^\circ \approx @{fix(vy, 2)}\ \text{m/s}$$
          - title: Say what is special about the peak
            text: |
              The water stops rising there, so $v_y = 0$. The equation without time becomes
              $$0 = v_{0y}^2 - 2gH$$
          - title: Solve for the height
            text: |
              Move $2gH$ across and divide by $2g$.
              $$H = \frac{@{fix(vy, 2)}^2}{2(9.8)} \approx @{fix(H, 1)}\ \text{m}$$
        takeaway: Peak height depends only on the vertical part of the launch velocity.
      - id: kick-range
        title: The length of a kick
        skill: 4
        kind: chain
        variants:
          - {v: 20, q: 35}
          - {v: 16, q: 50}
          - {v: 24, q: 25}
        let:
          vx: v * cosd(q)
          vy: v * sind(q)
          T: 2 * vy / 9.8
        prompt: |
          A ball is kicked from level ground at @{v} m/s, at @{q}° above the horizontal. How far away does it land? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        number:
          answer: vx * T
          decimals: 1
          unit: m
          slips:
            - value: vx * T / 2
              why: That uses only the time to the peak. The ball travels as far again on the way down.
            - value: v * T
              why: That multiplies the flight time by the whole launch speed. Only the horizontal part covers ground.
        verify: near(answer, root(path(x) = tand(q) - 4.9 * x / (v * cosd(q))^2, 1, 200), 0.0001)
        steps:
          - title: Split the launch velocity
            text: |
              The vertical part keeps the ball in the air, while the horizontal part carries it along.
              $$\begin{aligned} v_x &= @{v}\cos @{q}^\circ \approx @{fix(vx, 2)}\ \text{m/s} \\ v_{0y} &= @{v}\sin @{q}^\circ \approx @{fix(vy, 2)}\ \text{m/s} \end{aligned}$$
          - title: Find the time in the air
            text: |
              The climb lasts $v_{0y}/g$, and on level ground the fall lasts just as long.
              $$t = \frac{2(@{fix(vy, 2)})}{9.8} \approx @{fix(T, 3)}\ \text{s}$$
          - title: Find the ground covered in that time
            text: |
              The horizontal velocity holds steady from kick to landing.
              $$x = (@{fix(vx, 2)})(@{fix(T, 3)}) \approx @{fix(vx * T, 1)}\ \text{m}$$
        takeaway: Range is the horizontal velocity times the whole flight time, up and down.
      - id: rank-flight-times
        title: Flight times from three paths
        skill: 4
        prompt: |
          The graph shows the paths of three balls launched from level ground, with no air resistance. Order them by time in the air, shortest first.
        figures:
          - alt: Ball P peaks at 8 m and lands 12 m away. Ball Q peaks at 12 m and lands 26 m away. Ball R peaks at 4 m and lands 40 m away.
            plot: |
              x 0..40 "x (m)" step=10
              y 0..16 "height (m)" step=4
              fn 32*(x/12)*(1 - x/12) on=0..12 blue
              fn 48*(x/26)*(1 - x/26) on=0..26 orange dashed
              fn 16*(x/40)*(1 - x/40) on=0..40 green
              text 11.3,6 "P" blue
              text 13,13.3 "Q" orange
              text 32,4 "R" green
        order:
          - text: Ball R
            why: It has the lowest peak. It goes far because it moves fast sideways, not because it stays up long.
          - text: Ball P
            why: It rises twice as high as R, so it stays up longer despite its short range.
          - text: Ball Q
            why: It has the highest peak, and so the longest rise and fall.
        steps:
          - title: Ask which feature of a path reveals the time
            text: |
              Range mixes time with horizontal speed, which is unknown. The fall from the peak is a plain drop from zero vertical velocity, so the peak height alone fixes the time.
          - title: Write the flight time in terms of the peak
            text: |
              A drop from height $H$ takes $\sqrt{2H/g}$, and the rise takes the same.
              $$t = 2\sqrt{\frac{2H}{g}}$$
          - title: Compare the three peaks
            text: |
              R, P and Q reach 4 m, 8 m and 12 m. With $g = 9.8\ \text{m/s}^2$, their flights last about 1.8 s, 2.6 s and 3.1 s.
        takeaway: The projectile that goes highest stays up longest, wherever it lands.
      - id: dart-drop
        title: Launch speed from a small drop
        skill: 3
        kind: chain
        variants:
          - {d: 2.4, c: 20}
          - {d: 2.8, c: 18}
          - {d: 2.5, c: 35}
        let:
          h: c / 100
          t: sqrt(2 * h / 9.8)
        prompt: |
          A dart is thrown horizontally, straight at the center of a board @{d} m away. It strikes @{c} cm below the center. How fast was it thrown? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        number:
          answer: d / t
          decimals: 1
          unit: m/s
          slips:
            - value: d / sqrt(2 * c / 9.8)
              why: That treats the drop as @{c} meters. It must be converted from centimeters to match $g$.
            - value: 9.8 * t
              why: That is the downward velocity that the dart gains. The throw gave it only horizontal velocity.
        verify: near(100 * integrate(fall(s) = 9.8 * s, 0, d / answer), c)
        steps:
          - title: Use the drop as a clock
            text: |
              The dart starts with no vertical velocity, so it falls @{c} cm, or @{h} m, in the time that a dropped object would.
              $$@{h} = \tfrac12(9.8)t^2$$
          - title: Solve for the flight time
            text: |
              Divide by 4.9 and take the positive root.
              $$t = \sqrt{\frac{@{h}}{4.9}} \approx @{fix(t, 4)}\ \text{s}$$
          - title: Find the speed that reaches the board in that time
            text: |
              The horizontal velocity stays equal to the throwing speed.
              $$v = \frac{@{d}\ \text{m}}{@{fix(t, 4)}\ \text{s}} \approx @{fix(d / t, 1)}\ \text{m/s}$$
        takeaway: How far a level shot has dropped tells you how long it has been flying.
      - id: hose-on-wall
        title: Where a jet strikes a wall
        skill: 4
        kind: chain
        variants:
          - {v: 20, q: 50, d: 15}
          - {v: 18, q: 40, d: 12}
          - {v: 25, q: 55, d: 20}
        let:
          vx: v * cosd(q)
          vy: v * sind(q)
          t: d / vx
          Y: vy * t - 4.9 * t^2
        prompt: |
          A fire hose sends water at @{v} m/s, at @{q}° above the horizontal, toward a tall wall @{d} m away. How high above the nozzle does the water strike the wall? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        number:
          answer: Y
          decimals: 1
          unit: m
          slips:
            - value: d * tand(q)
              why: That is where the nozzle points. Gravity pulls the water below that straight line.
            - value: vy^2 / 19.6
              why: That is the peak of the full arc, but the water meets the wall before it gets there.
            - value: vy * d / v - 4.9 * (d / v)^2
              why: That finds the time from the whole @{v} m/s. Only the horizontal part carries the water to the wall.
        verify: near(answer, integrate(rise(x) = tand(q) - 9.8 * x / (v * cosd(q))^2, 0, d))
        steps:
          - title: Resolve the velocity at the nozzle
            text: |
              The wall's distance is horizontal and the wanted height is vertical, so we need both parts.
              $$\begin{aligned} v_x &= @{v}\cos @{q}^\circ \approx @{fix(vx, 2)}\ \text{m/s} \\ v_{0y} &= @{v}\sin @{q}^\circ \approx @{fix(vy, 2)}\ \text{m/s} \end{aligned}$$
          - title: Find when the water reaches the wall
            text: |
              Here it is the horizontal motion that ends the flight.
              $$t = \frac{@{d}}{@{fix(vx, 2)}} \approx @{fix(t, 3)}\ \text{s}$$
          - title: Find the height at that moment
            text: |
              In $y = v_{0y}t - \tfrac12 gt^2$, the first term is the climb without gravity.
              $$(@{fix(vy, 2)})(@{fix(t, 3)}) \approx @{fix(vy * t, 2)}\ \text{m}$$
              The second is how far the water falls below that line.
              $$\tfrac12(9.8)(@{fix(t, 3)})^2 \approx @{fix(4.9 * t^2, 2)}\ \text{m}$$
              That leaves $@{fix(vy * t, 2)} - @{fix(4.9 * t^2, 2)} \approx @{fix(Y, 1)}$ m.
        takeaway: When the horizontal distance is known, it gives the time, and the time gives the height.
  - id: relative-velocity
    title: Relative Velocity
    cards:
      - title: Subtract the observer's velocity
        text: |
          Every velocity is measured relative to something. To see A as an observer on B does, subtract B's velocity:
          $$\vec v_{AB} = \vec v_A - \vec v_B$$
          You cycle east at 5 m/s, and a jogger comes west at 3 m/s. With east as positive, her velocity relative to you is $-3 - 5 = -8$ m/s, or 8 m/s west.

          In two dimensions, subtract each component. That is the same as adding the observer's velocity **reversed**.
      - title: Moving water and moving air
        text: |
          A boat moves through the water, and the water carries it along too. Its velocity over the ground is the vector sum of its velocity through the water and the current. A plane in a wind works the same way.

          A boat that **points** straight across a river is swept downstream, but the current has no component across, so it does not change the crossing time. At 2 m/s, a 30 m river takes $30/2 = 15$ s, however fast it flows.
      - title: Aim upstream to go straight
        text: |
          To **travel** straight across, point upstream until part of your velocity cancels the current $u$. Your speed through the water, $v$, is now the hypotenuse. With $\theta$ measured from straight across,
          $$\sin\theta = \frac{u}{v}$$
          A boat that does 2 m/s in a 1 m/s current aims 30° upstream. That leaves it $\sqrt{2^2 - 1^2} \approx 1.73$ m/s for crossing.
        figures:
          - alt: The boat's velocity v leans upstream by θ. The current u, added at its tip, gives a resultant straight across.
            diagram: |
              height 150
              arrow 0,0 -2.5,4.33 "v" blue mid below-left
              arrow -2.5,4.33 0,4.33 "u" orange mid above
              arrow 0,0 0,4.33 "over ground" green mid right
              angle 0,4.33 0,0 -2.5,4.33 "θ"
    problems:
      - id: highway-observers
        title: Three vehicles on one road
        skill: 5
        variants:
          - {c: 30, t: 22, b: 25}
          - {c: 27, t: 21, b: 18}
        prompt: |
          On a straight road, a car goes east at @{c} m/s, a truck goes east at @{t} m/s, and a bus goes west at @{b} m/s. Match each relative velocity to its value.
        match:
          - left: Car, seen from truck
            right: '@{c - t} m/s east'
            why: The car gains @{c - t} m eastward on the truck each second.
          - left: Truck, seen from car
            right: '@{c - t} m/s west'
            why: The truck is slower, so from the car it seems to slide backward.
          - left: Bus, seen from car
            right: '@{c + b} m/s west'
            why: The car's own eastward motion adds to the bus's westward rush.
          - left: Car, seen from bus
            right: '@{c + b} m/s east'
            why: Subtracting the bus's negative velocity adds its speed to the car's.
        steps:
          - title: Give each velocity a sign
            text: |
              With east as positive, the car has $+@{c}$ m/s, the truck $+@{t}$ m/s and the bus $-@{b}$ m/s.
          - title: Subtract the car's velocity to get its view
            text: |
              From the car, the truck moves at
              $$@{t} - @{c} = @{t - c}\ \text{m/s}$$
              and the bus moves at
              $$-@{b} - @{c} = @{-b - c}\ \text{m/s}$$
              Both are negative, so both point west.
          - title: Swap the observer
            text: |
              Swapping the two objects reverses the subtraction. So the car moves east at @{c - t} m/s as seen from the truck, and east at @{c + b} m/s as seen from the bus.
        takeaway: Two observers see each other moving at the same speed in opposite directions.
      - id: river-drift
        title: Swept downstream
        skill: 5
        kind: chain
        variants:
          - {w: 60, v: 1.5, u: 0.8}
          - {w: 90, v: 2.0, u: 1.2}
          - {w: 75, v: 2.5, u: 1.5}
        let:
          t: w / v
        prompt: |
          A canoe points straight across a river @{w} m wide and moves at @{v} m/s relative to the water. The river flows at @{u} m/s. How far downstream does the canoe land?
        figures:
          - alt: Between banks @{w} m apart, a canoe heads straight across at @{v} m/s, while the current runs along the river at @{u} m/s.
            diagram: |
              height 150
              ground 0,0 9,0 below
              ground 0,4 9,4 above
              arrow 2,0 2,2.2 "@{v} m/s" blue tip above
              arrow 5.5,2 7.5,2 "@{u} m/s" orange mid above
              dim 0,0 0,4 "@{w} m" left
        number:
          answer: u * t
          unit: m
          slips:
            - value: u * w / sqrt(u^2 + v^2)
              why: That divides the width by the speed along the slanted path. The width is crossed at only @{v} m/s.
            - value: v * w / u
              why: That swaps the speeds. The paddling crosses the river, and the current causes the drift.
        verify: near(atan2(answer, w), atan2(u, v))
        steps:
          - title: Separate the motion across from the motion along
            text: |
              Seen from the bank, the canoe moves at @{v} m/s across and @{u} m/s downstream. These are perpendicular, so neither changes the other.
          - title: Find the crossing time
            text: |
              Only the velocity across the river brings the far bank closer.
              $$t = \frac{@{w}\ \text{m}}{@{v}\ \text{m/s}} = @{t}\ \text{s}$$
          - title: Find how far the water moves meanwhile
            text: |
              The current carries the canoe for the whole crossing.
              $$x = (@{u})(@{t}) = @{u * t}\ \text{m}$$
        takeaway: Pair each distance with the component of velocity that lies along it.
      - id: ferry-heading
        title: Steering for the opposite dock
        skill: 6
        variants:
          - {v: 5, u: 2}
          - {v: 4, u: 2.5}
          - {v: 3.2, u: 1.5}
        let:
          q: asind(u / v)
        prompt: |
          A ferry moves at @{v} m/s relative to the water, on a river that flows at @{u} m/s. It must travel in a straight line to a dock directly opposite. At what angle upstream should it point, measured from the line straight across?
        number:
          answer: q
          decimals: 1
          unit: °
          slips:
            - value: atand(u / v)
              why: Tangent treats @{v} m/s as the speed straight across. It lies along the slanted heading, so it is the hypotenuse.
            - value: acosd(u / v)
              why: That is the angle from the bank, not from the line straight across.
        verify: near(arg(polar(v, 90 + answer) + u), pi / 2)
        steps:
          - title: Decide what must cancel
            text: |
              To go straight across, the ferry can have no velocity along the river. The upstream part of its own velocity must equal the current.
            figures:
              - alt: The ferry's @{v} m/s leans upstream by θ, and the current of @{u} m/s brings the resultant back to straight across.
                diagram: |
                  height 150
                  arrow 0,0 @{-u},@{v * cosd(q)} "@{v} m/s" blue mid below-left
                  arrow @{-u},@{v * cosd(q)} 0,@{v * cosd(q)} "@{u} m/s" orange mid above
                  arrow 0,0 0,@{v * cosd(q)} "path" green mid right
                  angle 0,@{v * cosd(q)} 0,0 @{-u},@{v * cosd(q)} "θ"
          - title: Write the upstream component
            text: |
              The ferry's speed is the hypotenuse, and the upstream leg is opposite $\theta$.
              $$@{v}\sin\theta = @{u}$$
          - title: Solve for the angle
            text: |
              Divide by the ferry's speed.
              $$\sin\theta = \frac{@{u}}{@{v}} = @{u / v}$$
              The inverse sine gives $\theta \approx @{fix(q, 1)}^\circ$.
        takeaway: When you steer to cancel a current, your own speed is the hypotenuse.
      - id: crossing-ships
        title: One ship seen from another
        skill: 5
        variants:
          - {A: north, B: east, back: west, key: northwest, ax: 0, ay: 1, bx: 1, by: 0}
          - {A: east, B: north, back: south, key: southeast, ax: 1, ay: 0, bx: 0, by: 1}
          - {A: south, B: east, back: west, key: southwest, ax: 0, ay: -1, bx: 1, by: 0}
        prompt: |
          A tanker sails due @{A} at 6 m/s, while a yacht sails due @{B} at 6 m/s. In which direction does the tanker move relative to the yacht?
        choice:
          pick: key
          options:
            - id: northeast
              text: Northeast
              why: Adding the velocities, or reversing the tanker's, gives a wrong diagonal like this one. Only the yacht's is reversed, to point @{back}.
            - id: northwest
              text: Northwest
              why: That reverses the tanker's velocity. The tanker is the one being watched, so it keeps its motion toward the @{A}.
            - id: southeast
              text: Southeast
              why: That keeps the yacht's motion toward the @{B}. To someone on the yacht, everything else slides the opposite way.
            - id: southwest
              text: Southwest
              why: That reverses both velocities. Only the observer's is subtracted, so the tanker still gains ground toward the @{A}.
        verify: 'q = answer == "northeast" ? 45 : answer == "northwest" ? 135 : answer == "southeast" ? -45 : -135; near(atan2d(ay - by, ax - bx), q)'
        steps:
          - title: Decide whose velocity is subtracted
            text: |
              The observer is on the yacht, so the yacht's velocity is the one to take away.
              $$\vec v = \vec v_\text{tanker} - \vec v_\text{yacht}$$
          - title: Turn the subtraction into an addition
            text: |
              Subtracting 6 m/s @{B} is the same as adding 6 m/s @{back}. From the yacht, even an anchored buoy would seem to drift @{back}.
          - title: Combine the two parts
            text: |
              The tanker has its own 6 m/s @{A}, plus that 6 m/s @{back}. The parts are equal, so the result points halfway between them: @{key}.
        takeaway: To take an observer's view, add the reverse of the observer's velocity to everything else.
      - id: quickest-crossing
        title: A race across a river
        skill: 6
        kind: chain
        prompt: |
          Ana and Ben swim equally fast through the water, and faster than the uniform current. They leave a straight riverbank together. Ana points straight across and is carried downstream. Ben angles upstream so that he travels straight across. Who reaches the far bank first, and why?
        choice:
          right: Ana, as all her swimming is directed across
          wrong:
            - text: Ben, as his path over the ground is shorter
              why: His path is shorter, but he spends part of his velocity canceling the current, so he crosses more slowly.
            - text: Ana, as the current helps to push her across
              why: The current runs along the river. It adds to her speed over the ground, but adds nothing toward the far bank.
            - text: Neither, as they swim at the same speed
              why: Equal speeds in different directions have different components across the river.
        steps:
          - title: Find what decides the crossing time
            text: |
              Both must cover the same width. The time is that width divided by the component of velocity across the river, and the current has no such component.
          - title: Compare the components across
            text: |
              Call their swimming speed $v$. Ana crosses at the full $v$. Ben points upstream by an angle $\theta$, so he crosses at only $v\cos\theta$.
          - title: Try it with numbers
            text: |
              Take swimmers who do 1 m/s, a current of 0.6 m/s and a width of 40 m. Ana needs 40 s. Ben crosses at $\sqrt{1^2 - 0.6^2} = 0.8$ m/s and needs $40/0.8 = 50$ s.
        takeaway: Pointing straight across gives the quickest crossing, while aiming upstream gives the shortest path.
      - id: crosswind-flight
        title: Flight time in a crosswind
        skill: 6
        kind: chain
        variants:
          - {v: 170, u: 80, d: 200}
          - {v: 250, u: 70, d: 360}
          - {v: 130, u: 50, d: 150}
        let:
          s: sqrt(v^2 - u^2)
        prompt: |
          A small plane flies at @{v} km/h relative to the air. A steady @{u} km/h wind blows toward the east. The pilot steers so that the plane travels due north. How many minutes does it take to cover @{d} km over the ground?
        number:
          answer: 60 * d / s
          decimals: 0
          unit: min
          slips:
            - value: 60 * d / v
              why: That is the time in still air. Part of the plane's velocity must point west to cancel the wind.
            - value: 60 * d / sqrt(v^2 + u^2)
              why: That adds the squares, which fits a plane that points north and is blown off course. Here the airspeed is the hypotenuse.
            - value: 60 * d / (v - u)
              why: That subtracts the wind directly, as for a headwind. This wind is at right angles to the route.
        verify: near(norm([0, d / (answer / 60)] - [u, 0]), v)
        steps:
          - title: Work out which way the nose must point
            text: |
              The plane must not drift east, so it points west of north, with a westward component of @{u} km/h. Its airspeed is the hypotenuse of the triangle.
            figures:
              - alt: The airspeed of @{v} km/h points west of north. Adding the wind of @{u} km/h gives a ground velocity v due north.
                diagram: |
                  height 150
                  arrow 0,0 @{-u / 30},@{s / 30} "@{v} km/h" blue mid below-left
                  arrow @{-u / 30},@{s / 30} 0,@{s / 30} "@{u} km/h" orange mid above
                  arrow 0,0 0,@{s / 30} "v" green mid right
          - title: Find the speed that is left for going north
            text: |
              The ground speed is the remaining leg.
              $$v = \sqrt{@{v}^2 - @{u}^2} = @{s}\ \text{km/h}$$
          - title: Turn the distance into a time
            text: |
              Kilometers over km/h gives hours, and each hour is 60 minutes.
              $$t = \frac{@{d}}{@{s}} \times 60 = @{60 * d / s}\ \text{min}$$
        takeaway: Even a pure crosswind slows a trip, because some of the airspeed goes to canceling it.
