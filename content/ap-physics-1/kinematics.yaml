skills:
  - Find average velocity and average acceleration, with their signs
  - Move between motion graphs using slopes and areas
  - Solve constant-acceleration and free-fall problems
  - Describe one motion from two reference frames
  - Add and subtract vectors by their components
  - Find a projectile's flight time, range and height
lessons:
  - id: describing-motion
    title: Describing Motion
    cards:
      - title: Changes carry signs
        text: |
          Choose a positive direction, give every velocity its sign, and take **final minus initial**.
          $$v_\text{avg} = \frac{\Delta x}{\Delta t} \qquad a_\text{avg} = \frac{\Delta v}{\Delta t}$$
          A ball that goes from $+3$ m/s to $-5$ m/s in 2 s has an average acceleration of $(-5 - 3)/2 = -4$ m/s².

          An object speeds up when its velocity and acceleration have the same sign, and slows when they differ. If the acceleration is constant, the average velocity over an interval equals the actual velocity at the **middle time** of that interval.
      - title: Slopes go one way, areas the other
        text: |
          The slope of a position graph is velocity, and the slope of a velocity graph is acceleration.

          Areas run backward through that chain. The area under an acceleration graph is the **change** in velocity, and the area under a velocity graph is the **change** in position. Area below the axis is negative, and you must supply the starting value yourself.

          This cart moves 9 m forward, turns around at 3 s, and comes back 1 m. It ends $9 - 1 = 8$ m from its start.
        figures:
          - alt: Velocity falls in a straight line from 6 m/s at 0 s, through zero at 3 s, to −2 m/s at 4 s. The areas between the line and the time axis are shaded.
            plot: |
              x 0..5 "t (s)" step=1
              y -4..8 "v (m/s)" step=2
              axes height=130
              line 0,6 4,-2 fill
    problems:
      - id: bumper-acceleration
        title: A cart and a spring bumper
        skill: 1
        variants:
          - {u: 0.8, w: 0.6, t: 0.2}
          - {u: 1.2, w: 0.9, t: 0.25}
          - {u: 0.7, w: 0.5, t: 0.1}
        prompt: |
          A cart moving right at @{u} m/s hits a spring bumper. It leaves the bumper @{t} s later, moving left at @{w} m/s. Taking right as positive, what is its average acceleration during the contact?
        number:
          answer: -(u + w) / t
          unit: m/s²
          slips:
            - value: (w - u) / t
              why: That subtracts the speeds. The cart reverses, so its final velocity is negative.
            - value: (u + w) / t
              why: That takes initial minus final. The bumper pushes left, so the acceleration is negative.
        verify: near(ode(f(s, v) = answer, 0, u, t), -w)
        steps:
          - title: Give each velocity its sign
            text: |
              The cart arrives at $+@{u}$ m/s. It leaves in the opposite direction, at $-@{w}$ m/s.
          - title: Take final minus initial
            text: |
              The bumper has to stop the cart and then send it back, so the two speeds add in size.
              $$\Delta v = -@{w} - @{u} = @{-(u + w)}\ \text{m/s}$$
          - title: Divide by the contact time
            text: |
              The minus sign shows that the acceleration points left, away from the bumper.
              $$a = \frac{@{-(u + w)}}{@{t}} = @{-(u + w) / t}\ \text{m/s}^2$$
        takeaway: When an object reverses, the size of its change in velocity is the sum of its two speeds.
      - id: four-instants
        title: Four instants on a position graph
        skill: 2
        prompt: |
          The graph shows the position of a toy car on a straight track, with forward as positive. Match each instant to the car's motion.
        figures:
          - alt: Position rises to a peak at 2 s, falls to a trough at 6 s and rises again. P is at 1 s, before the peak, and Q at 3 s, just after it. R is at 5 s, just before the trough, and S at 7 s, after it.
            plot: |
              x 0..8 "t (s)" step=1
              y 0..8 "x (m)" step=2
              fn 4 + 3*sin(pi*x/4)
              point 1,6.12 "P" above-left
              point 3,6.12 "Q" above-right
              point 5,1.88 "R" below-left
              point 7,1.88 "S" below-right
        match:
          - left: Instant P
            right: Forward, slowing down
            why: The graph is rising, but it is flattening toward the peak.
          - left: Instant Q
            right: Backward, speeding up
            why: The graph is falling and getting steeper, so velocity and acceleration are both negative.
          - left: Instant R
            right: Backward, slowing down
            why: The graph is still falling, but it is flattening toward the trough.
          - left: Instant S
            right: Forward, speeding up
            why: The graph is rising and getting steeper as it leaves the trough.
        steps:
          - title: Read the direction from the sign of the slope
            text: |
              The graph rises at P and S, so the car moves forward there. It falls at Q and R, so the car moves backward, even though its position is positive.
          - title: Find where the car is at rest
            text: |
              The slope is zero at the peak, 2 s, and at the trough, 6 s. These are the turning points.
          - title: See whether each instant comes before or after a stop
            text: |
              P and R lead into a turning point, so the graph is flattening and the car is slowing. Q and S follow one, so the car is gaining speed.
        takeaway: On a position graph, getting steeper means speeding up, whichever way the curve slopes.
      - id: acceleration-area
        title: Velocity from an acceleration graph
        skill: 2
        variants:
          - {u: -5, a: 4, t1: 2, t2: 6}
          - {u: -8, a: 3, t1: 3, t2: 5}
          - {u: -10, a: 2, t1: 1, t2: 5}
        let:
          A: a * t1 + a * (t2 - t1) / 2
        prompt: |
          An object moves along the $x$-axis with the acceleration shown. Its velocity at $t = 0$ is $@{u}$ m/s. What is its velocity at $t = @{t2}$ s?
        figures:
          - alt: Acceleration holds at @{a} m/s² until @{t1} s, then falls in a straight line to zero at @{t2} s.
            plot: |
              x 0..6 "t (s)" step=1
              y 0..5 "a (m/s²)" step=1
              line 0,@{a} @{t1},@{a} @{t2},0
        choice:
          show: '$@{it}$ m/s'
          right: {value: u + A}
          wrong:
            - value: A
              why: That is the area, which is only the change in velocity. The object did not start from rest.
            - value: u + a * t2
              why: That keeps the acceleration at @{a} m/s² throughout, but it tapers off after @{t1} s.
            - value: u + a * t1 - a * (t2 - t1) / 2
              why: That subtracts the triangle because the graph slopes down. The acceleration is still positive there.
        verify: near(answer, u + integrate(f(t) = a * min(1, (t2 - t) / (t2 - t1)), 0, t2))
        steps:
          - title: Decide what the graph can tell you about velocity
            text: |
              The acceleration is not constant, so $v = v_0 + at$ does not cover the whole interval. The area under the graph still gives $\Delta v$.
          - title: Add the rectangle and the triangle
            text: |
              Both lie above the axis, so both are positive.
              $$(@{a})(@{t1}) + \tfrac12(@{a})(@{t2 - t1}) = @{A}\ \text{m/s}$$
          - title: Add the change to the starting velocity
            text: |
              The object began by moving in the negative direction.
              $$v = @{u} + @{A} = @{u + A}\ \text{m/s}$$
        takeaway: A shrinking positive acceleration still raises the velocity, only more slowly.
      - id: video-frames
        title: Acceleration from video frames
        skill: 1
        kind: chain
        variants:
          - {p: 0.3, q: 0.8, r: 1.5}
          - {p: 0.4, q: 1.1, r: 2.1}
          - {p: 0.5, q: 1.4, r: 2.7}
        let:
          va: p / 0.5
          vc: (r - q) / 0.5
        prompt: |
          A student reads these positions from a video of a cart moving down a straight ramp with constant acceleration.

          | $t$ (s) | $x$ (m) |
          |---|---|
          | 0 | 0 |
          | 0.5 | @{p} |
          | 1.0 | @{q} |
          | 1.5 | @{r} |

          What is the cart's acceleration?
        choice:
          show: '@{fix(it, 2)} m/s²'
          right: {value: vc - va}
          wrong:
            - value: 2 * r / 1.5^2
              why: That uses $x = \tfrac12 at^2$, but the cart was already moving when the clock started.
            - value: (vc - va) / 1.5
              why: That spreads the change in velocity over 1.5 s. The first and last average velocities belong to times only 1.0 s apart.
            - value: (q - 2 * p) / 0.5
              why: That is the velocity gained from one interval to the next. It is gained in half a second, not a whole one.
        verify: v0 = (p - answer / 8) / 0.5; near(integrate(f(t) = v0 + answer * t, 0, 1), q) and near(integrate(h(t) = v0 + answer * t, 0, 1.5), r)
        steps:
          - title: Find the average velocity in each interval
            text: |
              Nothing says that the cart starts from rest, so work from the differences.
              $$\begin{aligned} @{p}/0.5 &= @{va}\ \text{m/s} \\ @{q - p}/0.5 &= @{(q - p) / 0.5}\ \text{m/s} \\ @{r - q}/0.5 &= @{vc}\ \text{m/s} \end{aligned}$$
          - title: Attach a time to each velocity
            text: |
              With constant acceleration, each average is the true velocity at the middle of its interval: 0.25 s, 0.75 s and 1.25 s.
          - title: Find how fast the velocity grows
            text: |
              Use the two values that lie farthest apart.
              $$a = \frac{@{vc} - @{va}}{1.25 - 0.25} = @{fix(vc - va, 2)}\ \text{m/s}^2$$
        takeaway: A position of zero at time zero does not mean a velocity of zero, so get acceleration from changes in velocity.
      - id: crossing-lines
        title: Two cars on one velocity graph
        skill: 2
        kind: chain
        prompt: |
          Cars P and Q are side by side at $t = 0$ on a straight road, and the graph shows their velocities. Which statement is true for the interval from 0 to $2T$?
        figures:
          - alt: The velocity of P is constant. That of Q rises in a straight line from zero, equals P's at time T, and is twice P's at 2T.
            plot: |
              x 0..9 "t" bare
              y 0..9 "v" bare
              line 0,4 8,4 "P"
              line 0,0 8,8 "Q" dashed
              xtick 4 "T"
              xtick 8 "2T"
        choice:
          right: P's lead is greatest at $T$, and Q draws level at $2T$
          wrong:
            - text: Q draws level at $T$, and is ahead of P at $2T$
              why: The lines cross where the velocities are equal. By then P has covered twice as much road as Q.
            - text: P's lead is greatest at $T$, and P is still ahead at $2T$
              why: The triangle that Q gains after $T$ has the same area as the one that it lost before $T$.
            - text: P's lead shrinks throughout, and Q draws level at $2T$
              why: The cars start level, and P pulls away for as long as it is the faster car.
        steps:
          - title: Ask which car is faster in each half
            text: |
              Before $T$, P is faster, so its lead grows. After $T$, Q is faster, so the lead shrinks. The lead therefore peaks at $T$.
          - title: Compare the areas up to the crossing
            text: |
              Call P's speed $v$. By time $T$ it has gone $vT$, while Q has gone only $\tfrac12 vT$.
          - title: Compare the areas over the whole interval
            text: |
              P's rectangle is $v(2T)$ and Q's triangle is $\tfrac12(2v)(2T)$. Both equal $2vT$, so the cars are level again.
        takeaway: Where two velocity graphs cross, the gap between the objects has stopped changing, which does not mean that it is zero.
      - id: back-to-start
        title: When a robot returns to its start
        skill: 2
        kind: chain
        variants:
          - {V: 6, t1: 1, t2: 5, W: 2}
          - {V: 4, t1: 2, t2: 5, W: 2}
          - {V: 4, t1: 3, t2: 7, W: 4}
        let:
          t0: t1 + (t2 - t1) * V / (V + W)
          out: V * (t1 + t0) / 2
          back: W * (t2 - t0) / 2
          T: t2 + (out - back) / W
        prompt: |
          The graph shows the velocity of a robot on a straight track. After $t = @{t2}$ s its velocity stays constant. At what time is the robot back where it was at $t = 0$?
        figures:
          - alt: Velocity is @{V} m/s until @{t1} s, falls in a straight line through zero at @{t0} s to −@{W} m/s at @{t2} s, and then stays there.
            plot: |
              x 0..8 "t (s)" step=1
              y -6..8 "v (m/s)" step=2
              line 0,@{V} @{t1},@{V} @{t2},-@{W} 8,-@{W}
        choice:
          show: '@{fix(it, 1)} s'
          right: {value: T}
          wrong:
            - value: t0
              why: The velocity is zero then, so the robot is turning around at its farthest point.
            - value: t2 + out / W
              why: That leaves out the @{back} m that the robot has already come back by @{t2} s.
            - value: t0 + out / W
              why: That has the robot returning at the full @{W} m/s from the moment that it turns around.
        verify: near(100 + integrate(f(t) = max(-W, min(V, V - (V + W) * (t - t1) / (t2 - t1))), 0, answer), 100, 1e-4)
        steps:
          - title: Find how far the robot goes before it turns
            text: |
              It moves forward until the graph crosses the axis at @{t0} s. That area is a rectangle and a triangle.
              $$(@{V})(@{t1}) + \tfrac12(@{V})(@{t0 - t1}) = @{out}\ \text{m}$$
          - title: Subtract the part of the return that is on the slope
            text: |
              From @{t0} s to @{t2} s it comes back $\tfrac12(@{W})(@{t2 - t0}) = @{back}$ m, which leaves @{out - back} m.
          - title: Cover the rest at the final speed
            text: |
              The robot is home when the area below the axis equals the area above it.
              $$t = @{t2} + \frac{@{out - back}}{@{W}} = @{fix(T, 1)}\ \text{s}$$
        takeaway: An object is back at its start when the areas above and below the time axis of its velocity graph cancel.
  - id: acceleration-and-frames
    title: Constant Acceleration and Frames
    cards:
      - title: Read the equations as proportions
        text: |
          For constant acceleration,
          $$\begin{aligned} v &= v_0 + at \\ \Delta x &= v_0t + \tfrac12 at^2 \\ v^2 &= v_0^2 + 2a\,\Delta x \end{aligned}$$
          In free fall the acceleration is $g$, downward. From rest, speed grows in proportion to $t$ and distance in proportion to $t^2$.

          To read a lab graph, match its equation to $y = mx + b$. For a drop from rest, $\Delta x$ against $t^2$ is a straight line whose slope is $a/2$. A slope of 5 m/s² therefore means an acceleration of 10 m/s².
      - title: Changing the observer
        text: |
          The velocity of A as measured by B is the difference of their velocities over the ground, signs included.
          $$v_{AB} = v_A - v_B$$
          A cyclist riding east at 7 m/s sees a runner who is going west at 3 m/s move at $-3 - 7 = -10$ m/s.

          An observer with constant velocity subtracts the same amount at every moment, so all such observers agree on **acceleration**. Two objects in free fall share one acceleration, so each sees the other move at constant velocity.
    problems:
      - id: passing-train
        title: Timing an oncoming train
        skill: 4
        variants:
          - {u: 20, L: 180, t: 4}
          - {u: 32, L: 250, t: 5}
          - {u: 15, L: 270, t: 6}
        prompt: |
          A passenger sits in a train that moves east at a steady @{u} m/s. A westbound train, @{L} m long, takes @{t} s to pass her from nose to tail. What is the westbound train's speed relative to the ground?
        number:
          answer: L / t - u
          unit: m/s
          slips:
            - value: L / t
              why: That is its speed relative to the passenger, part of which is due to her own motion.
            - value: L / t + u
              why: That adds her speed to a relative speed that already includes it.
        verify: near(L - answer * t, u * t)
        steps:
          - title: Work in the passenger's frame
            text: |
              To her, the whole length of the other train goes by in @{t} s.
              $$v_\text{rel} = \frac{@{L}}{@{t}} = @{L / t}\ \text{m/s}$$
          - title: Relate that to the speeds over the ground
            text: |
              The trains move in opposite directions, so their speeds add to give the relative speed.
              $$v + @{u} = @{L / t}$$
          - title: Remove her own motion
            text: |
              What is left belongs to the westbound train.
              $$v = @{L / t} - @{u} = @{L / t - u}\ \text{m/s}$$
        takeaway: A length and a time measured from a moving vehicle give a speed relative to that vehicle.
      - id: what-observers-share
        title: A coin dropped on a train
        skill: 4
        prompt: |
          A passenger drops a coin in a train that moves at constant velocity along a level track. She and a person standing on the platform both measure the coin's fall. Air resistance is negligible. On which pair of quantities do they agree?
        choice:
          right: Its acceleration and its time of fall
          wrong:
            - text: Its acceleration and its landing speed
              why: From the platform, the landing velocity includes the train's horizontal velocity, so the speed is greater.
            - text: Its displacement and its time of fall
              why: The passenger sees a straight drop, but from the platform the coin also moves forward with the train.
            - text: Its displacement and its landing speed
              why: Both of these include horizontal motion for the person on the platform, and none for the passenger.
        steps:
          - title: Find how the two sets of velocities differ
            text: |
              At every moment, the platform's value is the passenger's value plus the train's velocity, which is horizontal and constant.
          - title: See what that extra velocity changes
            text: |
              It adds a horizontal part to the displacement and to the landing velocity, so the two people disagree on those.
          - title: See what it leaves alone
            text: |
              A constant cancels out of any change in velocity, so both measure $g$ downward. The vertical motion is identical, so the time of fall is too.
        takeaway: Observers who move at constant velocity relative to each other disagree on velocities but agree on accelerations.
      - id: later-interval
        title: Distance in a later interval
        skill: 3
        variants:
          - {p: 2, q: 4}
          - {p: 1, q: 3}
          - {p: 2, q: 5}
        prompt: |
          A sled starts from rest at $t = 0$ and slides with constant acceleration. By time $T$ it has gone a distance $D$. How far does it go between $t = @{coef(p, "T")}$ and $t = @{q}T$?
        choice:
          show: '$@{it}D$'
          right: {value: q^2 - p^2}
          wrong:
            - value: q - p
              why: That has the sled covering $D$ in every interval $T$, as if its speed were constant.
            - value: (q - p)^2
              why: That squares the length of the interval, as if the sled began it at rest.
            - value: q^2
              why: That is the distance from the very start, including the part before the interval begins.
        verify: near(answer, integrate(f(t) = t, p, q) / integrate(h(t) = t, 0, 1))
        steps:
          - title: Find how distance depends on time from the start
            text: |
              From rest, $x = \tfrac12 at^2$. Since $D = \tfrac12 aT^2$, the position at a time $nT$ is $n^2D$.
          - title: Locate the sled at each end of the interval
            text: |
              Both times are measured from the release, so the rule applies to each.
              $$x_1 = @{coef(p^2, "D")} \qquad x_2 = @{q^2}D$$
          - title: Subtract the positions
            text: |
              The sled never turns back, so the difference is the distance.
              $$@{q^2}D - @{coef(p^2, "D")} = @{q^2 - p^2}D$$
        takeaway: Distance goes as time squared only when both are measured from the moment of rest.
      - id: speed-squared-graph
        title: A graph from photogate data
        skill: 3
        kind: chain
        variants:
          - {b: 2, c: 8}
          - {b: 1, c: 9}
          - {b: 3, c: 8}
        let:
          s: (c - b) / 2
        prompt: |
          Students measure a cart's speed $v$ at several distances $d$ past a mark on a straight ramp. The graph shows their best-fit line for $v^2$ against $d$. What is the cart's acceleration?
        figures:
          - alt: A straight line rises from @{b} m²/s² at d = 0 to @{c} m²/s² at d = 2 m.
            plot: |
              x 0..2.5 "d (m)" step=0.5
              y 0..10 "v² (m²/s²)" step=1
              line 0,@{b} 2,@{c}
              point 0,@{b}
              point 2,@{c}
        choice:
          show: '@{fix(it, 2)} m/s²'
          right: {value: s / 2}
          wrong:
            - value: s
              why: That is the slope itself, which is $2a$ on this graph.
            - value: c / 4
              why: That uses $v^2 = 2ad$ at the last point, but the cart was already moving at the mark.
            - value: (sqrt(c) - sqrt(b)) / 2
              why: That divides the change in speed by the distance. Acceleration is the change in velocity per unit of time.
        verify: T = (sqrt(c) - sqrt(b)) / answer; near(integrate(f(t) = sqrt(b) + answer * t, 0, T), 2)
        steps:
          - title: Match the graph to a kinematic equation
            text: |
              The equation that links speed to distance has the form of a straight line, with intercept $v_0^2$ and slope $2a$.
              $$v^2 = v_0^2 + (2a)\,d$$
          - title: Measure the slope
            text: |
              The line misses the origin, so use two points on it.
              $$\frac{@{c} - @{b}}{2 - 0} = @{s}\ \text{m/s}^2$$
          - title: Turn the slope into the acceleration
            text: |
              The slope is twice the acceleration.
              $$a = \frac{@{s}}{2} = @{fix(s / 2, 2)}\ \text{m/s}^2$$
        takeaway: Before using a slope, write the equation in straight-line form to see what the slope stands for.
      - id: delayed-drop
        title: Two stones dropped in turn
        skill: 4
        kind: chain
        prompt: |
          A stone is dropped from a high bridge, and a second stone is dropped from the same point one second later. Air resistance is negligible. While both are falling, what happens to the distance between them, and why?
        choice:
          right: It grows at a steady rate, because their velocities differ by a fixed amount
          wrong:
            - text: It stays the same, because the two stones have the same acceleration
              why: Equal accelerations keep the difference in velocity constant. That difference is not zero, so the gap changes.
            - text: It grows faster and faster, because each distance depends on time squared
              why: The $t^2$ terms are the same for both stones and cancel when the distances are subtracted.
            - text: It shrinks at a steady rate, because the later stone is gaining speed
              why: The earlier stone gains speed just as quickly, so the later one is always the slower.
        steps:
          - title: Write both velocities on one clock
            text: |
              Take down as positive, start the clock at the first release, and call the delay $T$.
              $$v_1 = gt \qquad v_2 = g(t - T)$$
          - title: Find the velocity of one stone relative to the other
            text: |
              The time cancels in the difference.
              $$v_1 - v_2 = gT$$
          - title: Turn the relative velocity into a gap
            text: |
              Seen from the upper stone, the lower one moves away at a constant $gT$, about 10 m/s. The gap grows by the same amount each second.
        takeaway: Two objects in free fall have a constant relative velocity.
      - id: meeting-in-midair
        title: Two balls that meet in midair
        skill: 3
        kind: chain
        variants:
          - {n: 3, d: 4}
          - {n: 2, d: 3}
          - {n: 1, d: 3}
        let:
          f: n / d
        prompt: |
          A ball is dropped from a height $H$. At the same instant, a second ball is thrown straight up from the ground below it. They meet at a height of $@{frac(n, d)}H$. Air resistance is negligible. At what speed was the second ball thrown?
        choice:
          show: '$\sqrt{@{frac(it)}gH}$'
          right: {value: 1 / (2 * (1 - f))}
          wrong:
            - value: 2 * f
              why: That is the speed that would just reach the meeting height, but the ball is not at its peak when they meet.
            - value: 1 / (2 * f)
              why: That has the dropped ball falling $@{frac(n, d)}H$. That is its height above the ground, not the distance fallen.
            - value: 2 * (1 - f)
              why: That is the speed of the dropped ball when they meet.
        verify: T = root(gap(t) = (1 - t^2 / 2) - (sqrt(answer) * t - t^2 / 2), 0, 5); near(1 - T^2 / 2, n / d)
        steps:
          - title: Get the time from the ball whose start you know
            text: |
              The dropped ball falls $@{frac(d - n, d)}H$ from rest.
              $$\tfrac12 gt^2 = @{frac(d - n, d)}H$$
              $$t^2 = @{frac(2 * (d - n), d)}\,\frac{H}{g}$$
          - title: Set the two heights equal
            text: |
              Gravity takes the same $\tfrac12 gt^2$ from each ball, so it cancels.
              $$v_0t - \tfrac12 gt^2 = H - \tfrac12 gt^2$$
              The gap $H$ closes at the steady rate $v_0$, so $v_0 = H/t$.
          - title: Combine the two results
            text: |
              Square the speed so that $t^2$ can be substituted.
              $$v_0^2 = \frac{H^2}{t^2} = @{frac(d, 2 * (d - n))}gH$$
              So $v_0 = \sqrt{@{frac(d, 2 * (d - n))}gH}$.
        takeaway: When two objects meet, they share a time and a position, and each of those gives an equation.
  - id: vectors-and-projectiles
    title: Vectors and Projectiles
    cards:
      - title: One axis at a time
        text: |
          A vector of size $A$ at an angle $\theta$ from the $x$-axis has components $A\cos\theta$ and $A\sin\theta$. To add or subtract vectors, work on each axis separately, and combine only at the end.
          $$A = \sqrt{A_x^2 + A_y^2} \qquad \tan\theta = \frac{A_y}{A_x}$$
          A change in velocity is a vector too. Going from $(2, 0)$ m/s to $(2, 7)$ m/s is a change of $(0, 7)$ m/s, so the average acceleration points along $+y$, although the object never moves that way.
      - title: A projectile is two motions on one clock
        text: |
          Without air resistance, $v_x$ stays constant while $v_y$ falls by $g$ each second. The vertical motion alone sets the time in the air. Over level ground,
          $$t = \frac{2v_{y0}}{g} \qquad H = \frac{v_{y0}^2}{2g}$$
          Take $g = 10$ m/s², and launch a ball with $v_x = 6$ m/s and $v_{y0} = 10$ m/s. It rises for 1 s at an average of 5 m/s, so it peaks at 5 m. It lands after 2 s, 12 m away.
        figures:
          - alt: A parabolic path peaks at a height of 5 m, 6 m from the launch, and lands at 12 m. Dots half a second apart are evenly spaced horizontally.
            plot: |
              x 0..12 "x (m)" step=3
              y 0..6 "y (m)" step=2
              axes height=120
              fn 5 - 5*(x/6 - 1)^2
              scatter 0,0 3,3.75 6,5 9,3.75 12,0
    problems:
      - id: difference-on-grid
        title: Two drones from one pad
        skill: 5
        variants:
          - {ax: 5, ay: 1, bx: -3, by: 7}
          - {ax: 7, ay: 2, bx: -5, by: 7}
          - {ax: 3, ay: 6, bx: -1, by: 3}
        let:
          D: sqrt((ax - bx)^2 + (ay - by)^2)
        prompt: |
          The arrows show the horizontal velocities of drones A and B relative to the ground. What is the speed of A relative to B?
        figures:
          - alt: Both arrows start at the origin. In meters per second, A has components @{ax} and @{ay}, and B has components @{bx} and @{by}.
            plot: |
              x -6..8 "v_x (m/s)" step=1
              y 0..8 "v_y (m/s)" step=1
              axes equal
              arrow 0,0 @{ax},@{ay} "A" blue
              arrow 0,0 @{bx},@{by} "B" orange
        number:
          answer: D
          decimals: 1
          unit: m/s
          slips:
            - value: sqrt((ax + bx)^2 + (ay + by)^2)
              why: That adds the two velocities. A relative velocity is their difference.
            - value: abs(ax - bx) + abs(ay - by)
              why: That adds the sizes of two perpendicular components, which combine by the Pythagorean theorem.
        verify: A = ax + ay * 1i; B = bx + by * 1i; near(answer^2, abs(A)^2 + abs(B)^2 - 2 * abs(A) * abs(B) * cos(arg(A) - arg(B)))
        steps:
          - title: Read the components of each arrow
            text: |
              Counting grid squares, A is $(@{ax}, @{ay})$ m/s and B is $(@{bx}, @{by})$ m/s.
          - title: Subtract the observer's velocity on each axis
            text: |
              B is the observer, so take A minus B.
              $$\begin{aligned} v_x &= @{ax} - (@{bx}) = @{ax - bx}\ \text{m/s} \\ v_y &= @{ay} - @{by} = @{ay - by}\ \text{m/s} \end{aligned}$$
          - title: Find the size of the result
            text: |
              This is the length of the arrow from the tip of B to the tip of A.
              $$\sqrt{@{ax - bx}^2 + @{ay - by}^2} = @{D}\ \text{m/s}$$
        takeaway: The difference of two vectors drawn from one point runs from the tip of one to the tip of the other.
      - id: cornering-acceleration
        title: Average acceleration around a corner
        skill: 5
        kind: chain
        variants:
          - {u: 8, w: 6, t: 4}
          - {u: 12, w: 5, t: 5}
          - {u: 9, w: 12, t: 5}
        let:
          D: sqrt(u^2 + w^2)
        prompt: |
          A car enters a bend moving east at @{u} m/s. It leaves the bend @{t} s later, moving north at @{w} m/s. What are the size and direction of its average acceleration?
        choice:
          show: '@{fix(it[1], 1)} m/s², north of @{it[2] < 0 ? "west" : "east"}'
          right: {value: '[D / t, -1]'}
          wrong:
            - value: '[D / t, 1]'
              why: That direction comes from adding the velocities. The car loses its eastward velocity, so the change points partly west.
            - value: '[abs(u - w) / t, 1]'
              why: That subtracts the speeds and points along the car's path, which ignores the change in direction.
            - value: '[(u + w) / t, -1]'
              why: That adds the westward and northward changes as plain numbers, though they are perpendicular.
        verify: near(answer[1] * t, abs(w * 1i - u)) and answer[2] == sign(re(w * 1i - u))
        steps:
          - title: Find the change in each component of velocity
            text: |
              The eastward component goes from @{u} m/s to zero, a change of @{u} m/s **west**. The northward one goes from zero to @{w} m/s.
          - title: Combine the two changes
            text: |
              They are perpendicular, and together they point north of west.
              $$|\Delta \vec v| = \sqrt{@{u}^2 + @{w}^2} = @{D}\ \text{m/s}$$
          - title: Divide by the time
            text: |
              The average acceleration has the direction of $\Delta \vec v$, toward the inside of the bend.
              $$a = \frac{@{D}}{@{t}} = @{fix(D / t, 1)}\ \text{m/s}^2$$
        takeaway: Acceleration follows the change in the velocity vector, not the change in speed.
      - id: higher-and-slower
        title: Changing a horizontal launch
        skill: 6
        variants:
          - {n: 4, k: 3}
          - {n: 9, k: 2}
          - {n: 16, k: 3}
        prompt: |
          A ball launched horizontally at speed $v$ from a height $h$ lands a horizontal distance $D$ away. It is launched horizontally again, at speed $v/@{k}$ from a height $@{n}h$. Air resistance is negligible. How far does it now travel horizontally?
        choice:
          show: '$@{frac(it)}D$'
          right: {value: sqrt(n) / k}
          wrong:
            - value: n / k
              why: That makes the time of fall proportional to the height. The ball speeds up as it falls, so the time goes as the square root.
            - value: 1 / k
              why: That keeps the time in the air the same, but a longer fall takes longer.
            - value: sqrt(n) / k^2
              why: That squares the factor for the speed. Here the launch speed has no effect on the time, so it enters only once.
        verify: near(answer, root(f(t) = n - 5 * t^2, 0, 9) / k / root(h(t) = 1 - 5 * t^2, 0, 9))
        steps:
          - title: Find what sets the time in the air
            text: |
              The ball starts with no vertical velocity, so $h = \tfrac12 gt^2$ whatever its launch speed.
              $$t = \sqrt{\frac{2h}{g}}$$
          - title: Scale the time
            text: |
              Multiplying the height by @{n} multiplies the time by $\sqrt{@{n}} = @{sqrt(n)}$.
          - title: Scale the horizontal distance
            text: |
              The horizontal velocity is constant, so the distance is speed times time, and $D = vt$.
              $$\frac{v}{@{k}}\,(@{sqrt(n)}t) = @{frac(sqrt(n), k)}D$$
        takeaway: The range of a horizontal launch is proportional to the speed and to the square root of the height.
      - id: component-graphs
        title: A flight from its velocity components
        skill: 6
        kind: chain
        variants:
          - {vx: 15, u: 10, T: 4}
          - {vx: 10, u: 20, T: 5}
          - {vx: 15, u: 10, T: 3}
        let:
          t0: u / 10
          w: 10 * T - u
          up: u * t0 / 2
          down: w * (T - t0) / 2
        prompt: |
          A stone is thrown from a cliff at $t = 0$ and hits the sea at $t = @{T}$ s. The graph shows the horizontal and vertical components of its velocity, with up as positive. How high above the sea was it released?
        figures:
          - alt: The horizontal component stays at @{vx} m/s. The vertical component falls in a straight line from @{u} m/s, through zero at @{t0} s, to −@{w} m/s at @{T} s.
            plot: |
              x 0..5 "t (s)" step=1
              y -30..20 "v (m/s)" step=10
              axes legend
              line 0,@{vx} @{T},@{vx} "v_x"
              line 0,@{u} @{T},-@{w} "v_y"
        choice:
          show: '@{it} m'
          right: {value: down - up}
          wrong:
            - value: down
              why: That is the fall from the highest point, which is @{up} m above the release.
            - value: down + up
              why: That adds the rise and the fall, which gives the total vertical distance traveled.
            - value: 5 * T^2
              why: That treats the stone as dropped from rest, but it was moving upward at the start.
        verify: near(root(f(t) = answer + u * t - 5 * t^2, 0, 20), T)
        steps:
          - title: Choose the component that changes the height
            text: |
              Only $v_y$ matters. It is positive until @{t0} s, so the stone rises until then and falls afterward.
          - title: Find the rise and the fall as areas
            text: |
              Each is a triangle between the $v_y$ line and the time axis.
              $$\begin{aligned} \tfrac12(@{t0})(@{u}) &= @{up}\ \text{m} \\ \tfrac12(@{T - t0})(@{w}) &= @{down}\ \text{m} \end{aligned}$$
          - title: Compare the end with the start
            text: |
              The top @{up} m of the fall only brings the stone back to its release height.
              $$h = @{down} - @{up} = @{down - up}\ \text{m}$$
        takeaway: The signed area under the vertical velocity graph is a projectile's change in height.
      - id: accelerating-launcher
        title: A ball fired from a speeding cart
        skill: 6
        kind: chain
        variants:
          - {v: 3, u: 5, a: 2}
          - {v: 2, u: 4, a: 2.5}
          - {v: 4, u: 6, a: 1.5}
        let:
          T: u / 5
          D: a * T^2 / 2
        prompt: |
          A cart on a level track is speeding up at a constant @{a} m/s². At the instant when its speed is @{v} m/s, it fires a ball straight up at @{u} m/s relative to itself. How far behind the cart's launcher is the ball when it returns to its launch height? Use $g = 10$ m/s² and ignore air resistance.
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: D}
          wrong:
            - value: '0'
              why: That holds for a cart with constant velocity. Once in the air, the ball does not share the cart's acceleration.
            - value: D / 4
              why: That uses only the time to the top. The cart keeps gaining while the ball comes down.
            - value: v * T + D
              why: That is how far the cart moves. The ball also moves forward, at the @{v} m/s that it had at launch.
        verify: tf = root(f(t) = u * t - 5 * t^2, 0.1, 5); near(answer + v * tf, integrate(h(t) = v + a * t, 0, tf))
        steps:
          - title: Find the time in the air
            text: |
              Gravity must turn @{u} m/s upward into @{u} m/s downward.
              $$t = \frac{2(@{u})}{10} = @{T}\ \text{s}$$
          - title: Write both horizontal motions
            text: |
              The ball keeps the cart's velocity at launch, while the cart goes on accelerating.
              $$\begin{aligned} x_\text{ball} &= v_0t \\ x_\text{cart} &= v_0t + \tfrac12 at^2 \end{aligned}$$
          - title: Subtract to find the gap
            text: |
              The shared term $v_0t$ cancels, so the @{v} m/s does not matter.
              $$\tfrac12(@{a})(@{T})^2 = @{fix(D, 2)}\ \text{m}$$
        takeaway: A projectile inherits its launcher's velocity but not its acceleration.
      - id: angle-from-shape
        title: Launch angle from the shape of a path
        skill: 6
        kind: chain
        variants:
          - {n: 3}
          - {n: 5}
          - {n: 6}
        prompt: |
          A ball is kicked from level ground. Its horizontal range is @{n} times its greatest height $H$. Air resistance is negligible. At about what angle above the horizontal was it kicked?
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: atand(4 / n)}
          wrong:
            - value: atand(2 / n)
              why: That aims straight at the peak. The path curves below its launch direction, so the kick must be steeper.
            - value: atand(1 / n)
              why: That divides the height by the range. The launch angle is set by velocity components, not by those two distances.
            - value: atand(n / 4)
              why: That puts the horizontal component over the vertical one, which gives the angle from the vertical.
        verify: y(t) = 20 * sind(answer) * t - 5 * t^2; T = root(y, 0.05, 5); near(20 * cosd(answer) * T, n * y(T / 2))
        steps:
          - title: Link the height to the vertical launch velocity
            text: |
              Let the rise take a time $t$. The vertical velocity falls steadily from $v_{y0}$ to zero, so it averages half of $v_{y0}$.
              $$H = \tfrac12 v_{y0}t \quad\Rightarrow\quad v_{y0} = \frac{2H}{t}$$
          - title: Link the range to the horizontal velocity
            text: |
              The whole flight lasts $2t$, at a constant $v_x$.
              $$v_x = \frac{@{n}H}{2t}$$
          - title: Take the ratio of the components
            text: |
              Both $H$ and $t$ cancel.
              $$\tan\theta = \frac{2H}{t} \cdot \frac{2t}{@{n}H} = @{frac(4, n)}$$
              So the angle is about @{fix(atand(4 / n), 0)}°.
        takeaway: A launch angle comes from the ratio of the velocity components, and it is steeper than the line to the peak.
