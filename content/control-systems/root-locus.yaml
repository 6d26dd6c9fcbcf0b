skills:
  - Find the branches and real-axis parts of a root locus
  - Place the asymptotes and use them to judge high gain
  - Locate breakaway and break-in points
  - Work out the angle at which a branch leaves a complex pole
  - Test and use the angle condition
  - Find the gain for a target damping ratio
lessons:
  - id: sketching-the-locus
    title: Branches and Asymptotes
    cards:
      - title: Where the poles go as gain rises
        text: |
          The **root locus** traces the roots of $1 + KG(s) = 0$ as $K$ rises from zero. One branch starts at each pole of $G$, marked ×. Each ends at a zero, marked with a ring, or goes to infinity.

          With positive leading coefficients in $G$, a point on the real axis is on the locus when an **odd** number of real poles and zeros lie to its right. Count repeated ones each time. This is the locus for $(s + 2)/[s(s + 4)]$.
        figures:
          - alt: One branch runs from a pole at 0 to a zero at −2. Another runs left from a pole at −4.
            diagram: |
              numberline -7..1
              line 0,0 -2,0 blue thick midarrow
              line -4,0 -7,0 blue thick midarrow
              line 0-0.15,0-0.15 0+0.15,0+0.15 0,0 0-0.15,0+0.15 0+0.15,0-0.15 orange
              line -4-0.15,0-0.15 -4+0.15,0+0.15 -4,0 -4-0.15,0+0.15 -4+0.15,0-0.15 orange
              point -2,0 open
      - title: Branches that go to infinity
        text: |
          With $n$ poles and $m$ zeros, $n - m$ branches approach straight **asymptotes**. Their angles are the odd multiples of $180^\circ/(n - m)$, and they meet the real axis at the **centroid**.
          $$\sigma_a = \frac{\sum\text{poles} - \sum\text{zeros}}{n - m}$$
          Poles at 0, $-1$ and $-5$ with no zeros give $\sigma_a = -2$, and angles of $\pm 60^\circ$ and $180^\circ$. Two of these head into the right half plane, so enough gain makes that loop unstable.
    problems:
      - id: point-on-real-axis
        title: A possible real closed-loop pole
        skill: 1
        variants:
          - {a: 2, z: 4, c: 8}
          - {a: 1, z: 3, c: 7}
          - {a: 4, z: 6, c: 8}
        prompt: |
          The figure shows all the poles (×) and the zero (ring) of $G(s)$, whose leading coefficients are positive. Which of these points is a root of $1 + KG(s) = 0$ for some $K > 0$?
        figures:
          - alt: On the real axis there are poles at 0, −@{a} and −@{c}, and a zero at −@{z}.
            diagram: |
              numberline -9..1
              line 0-0.18,0-0.18 0+0.18,0+0.18 0,0 0-0.18,0+0.18 0+0.18,0-0.18 orange
              line -@{a}-0.18,0-0.18 -@{a}+0.18,0+0.18 -@{a},0 -@{a}-0.18,0+0.18 -@{a}+0.18,0-0.18 orange
              line -@{c}-0.18,0-0.18 -@{c}+0.18,0+0.18 -@{c},0 -@{c}-0.18,0+0.18 -@{c}+0.18,0-0.18 orange
              point -@{z},0 open blue
        choice:
          show: '$s = @{it}$'
          right: {value: -(z + c) / 2}
          wrong:
            - value: -(a + z) / 2
              why: It lies between a pole and a zero, but it has two poles to its right, which is an even count.
            - value: -c - 1
              why: Three poles lie to its right, but the zero counts too and makes the total even.
            - value: '1'
              why: Nothing lies to its right, and a count of zero is even.
        verify: -answer * (answer + a) * (answer + c) / (answer + z) > 0
        steps:
          - title: Ask what sign G must have at a root
            text: |
              The equation needs $G = -1/K$, a negative number. At a real point, each pole or zero to the right supplies one negative factor.
          - title: Count from the right
            text: |
              The count is one between 0 and $-@{a}$, two from there to $-@{z}$, three from there to $-@{c}$, and four beyond that.
          - title: Keep the stretches with an odd count
            text: |
              The locus covers $-@{a} < s < 0$ and $-@{c} < s < -@{z}$. Of the points offered, only $@{-(z + c) / 2}$ lies in one of these.
        takeaway: A real point is on the locus when an odd number of real poles and zeros lie to its right.
      - id: match-real-segments
        title: The real-axis parts of four loci
        skill: 1
        prompt: |
          Match each $G(s)$ to the stretch of the real axis covered by the roots of $1 + KG(s) = 0$ for $K > 0$.
        match:
          - left: $\dfrac{1}{s(s + 3)}$
            right: From $-3$ to 0
            why: Only between the two poles is the count odd.
          - left: $\dfrac{1}{s^2(s + 3)}$
            right: Left of $-3$
            why: The double pole counts twice, so the count is odd only beyond the third pole.
          - left: $\dfrac{1}{s(s^2 + 6s + 13)}$
            right: Left of 0
            why: The poles at $-3 \pm j2$ are complex and do not affect the count.
          - left: $\dfrac{s + 1}{s^2(s + 3)}$
            right: From $-3$ to $-1$
            why: The count is two past the origin, three past the zero and four past the last pole.
        steps:
          - title: Discard the factors that never change sign
            text: |
              On the real axis, $s^2$ is never negative, and neither is $s^2 + 6s + 13 = (s + 3)^2 + 4$. They cannot help to make $G$ negative.
          - title: Handle the cases with one factor left
            text: |
              A lone factor $s$ is negative left of 0. A lone factor $s + 3$ is negative left of $-3$.
          - title: Handle the cases with two factors left
            text: |
              Exactly one must be negative, which happens between their roots. For $s$ and $s + 3$ that is from $-3$ to 0. For $s + 1$ and $s + 3$ it is from $-3$ to $-1$.
        takeaway: Double poles and complex pairs do not change which parts of the real axis are on the locus.
      - id: centroid-with-complex-poles
        title: Where the asymptotes meet
        skill: 2
        variants:
          - {z: 1, p: 6, a: 4, b: 13}
          - {z: 2, p: 11, a: 6, b: 25}
          - {z: 3, p: 7, a: 2, b: 10}
        prompt: |
          At what value of $s$ do the asymptotes of the root locus of this loop gain meet the real axis?
          $$\frac{K(s + @{z})}{s(s + @{p})(@{poly([1, a, b], "s")})}$$
        number:
          answer: (z - p - a) / 3
          decimals: 2
          slips:
            - value: (-z - p - a) / 3
              why: That adds the zero's position to those of the poles. It must be subtracted.
            - value: (z - p - a) / 4
              why: That divides by the number of poles. One branch ends at the zero, so only three have asymptotes.
            - value: (z - p - a / 2) / 3
              why: That counts the real part of the complex pair once, but there are two such poles.
        verify: 'u = -1e5; k = -u * (u + p) * (u^2 + a * u + b) / (u + z); near(answer, u + k^(1 / 3), 0.001)'
        steps:
          - title: List the poles and zeros
            text: |
              The poles are 0, $-@{p}$ and $@{-a / 2} \pm j@{sqrt(b - a^2 / 4)}$. The only zero is $-@{z}$, so $4 - 1 = 3$ branches go to infinity.
          - title: Add up the poles
            text: |
              The imaginary parts of the pair cancel.
              $$0 - @{p} - @{a / 2} - @{a / 2} = @{-p - a}$$
          - title: Subtract the zero and share among the asymptotes
            text: |
              From far away, the zero cancels one pole, and the rest look like three poles at one point.
              $$\sigma_a = \frac{@{-p - a} - (-@{z})}{3} = @{(z - p - a) / 3}$$
        takeaway: The centroid counts every pole and zero, including both members of a complex pair.
      - id: stable-at-high-gain
        title: A loop that tolerates very high gain
        skill: 2
        kind: chain
        variants:
          - {key: close, K: 10000}
        prompt: |
          Each $G(s)$ is used with a gain $K$ and unity negative feedback. Which loop is stable when $K$ is very large and positive?
        choice:
          pick: key
          options:
            - id: close
              text: $\dfrac{s + 3}{s(s + 1)(s + 4)}$
              value: '[1, 5, 4 + K, 3 * K]'
              why: Its zero and its vertical asymptotes are all in the left half plane.
            - id: far
              text: $\dfrac{s + 7}{s(s + 1)(s + 4)}$
              value: '[1, 5, 4 + K, 7 * K]'
              why: Its asymptotes are vertical, but they stand at $+1$, in the right half plane.
            - id: rhp
              text: $\dfrac{s - 1}{(s + 2)(s + 4)}$
              value: '[0, 1, 6 + K, 8 - K]'
              why: Its only asymptote points left, but the other branch ends at the zero at $+1$.
            - id: triple
              text: $\dfrac{1}{(s + 4)^3}$
              value: '[1, 12, 48, 64 + K]'
              why: Its centroid is well to the left, but asymptotes at $\pm 60^\circ$ always reach the right half plane.
        verify: answer[4] > 0 and answer[2] * answer[3] > answer[1] * answer[4]
        steps:
          - title: Check the branches that end at zeros
            text: |
              At high gain, a closed-loop pole sits close to every zero. A zero at $+1$ therefore makes its loop unstable.
          - title: Check the directions of the other branches
            text: |
              Three poles with no zero give asymptotes at $\pm 60^\circ$, which lead to the right. Three poles with one zero give $\pm 90^\circ$, so the centroid decides.
          - title: Locate the vertical asymptotes
            text: |
              The poles sum to $-5$. A zero at $-7$ gives $(-5 + 7)/2 = 1$, while a zero at $-3$ gives $(-5 + 3)/2 = -1$. Only the loop with the factor $s + 3$ keeps every branch on the left.
        takeaway: For stability at high gain, the zeros and the asymptotes must all stay in the left half plane.
      - id: pole-for-limiting-decay
        title: Choosing a pole to place the asymptotes
        skill: 2
        kind: chain
        variants:
          - {a: 2, z: 3, ts: 0.8}
          - {a: 1, z: 4, ts: 0.5}
          - {a: 3, z: 5, ts: 0.4}
        let:
          sg: 4 / ts
        prompt: |
          The controller $K(s + @{z})/(s + p)$ drives the plant $1/[s(s + @{a})]$ with unity negative feedback. At high gain, two closed-loop poles are complex, with a real part of $-\sigma$.

          What $p$ makes their settling time, $4/\sigma$, approach @{ts} s as $K$ grows without limit?
        number:
          answer: 2 * sg + z - a
          slips:
            - value: 3 * sg + z - a
              why: That shares the sum among three asymptotes, but one branch ends at the zero.
            - value: 2 * sg - z - a
              why: That counts the zero like a pole. A left-half-plane zero moves the centroid to the right.
        verify: 'r = root(f(u) = u * (u + a) * (u + answer) / 1e7 + u + z, -z - 1, -z + 0.9); near(8 / (a + answer + r), ts, 0.001)'
        steps:
          - title: Find where the branches go at high gain
            text: |
              There are three poles and one zero. One branch ends at $-@{z}$, and the other two approach vertical asymptotes. Their real part tends to the centroid.
          - title: Turn the settling time into a centroid
            text: |
              The pair needs $\sigma = 4/@{ts} = @{sg}$.
              $$\frac{(0 - @{a} - p) - (-@{z})}{2} = -@{sg}$$
          - title: Solve for the controller's pole
            text: |
              Doubling gives $@{z - a} - p = -@{2 * sg}$.
              $$p = @{2 * sg} + @{z - a} = @{2 * sg + z - a}$$
        takeaway: Putting a controller's pole to the left of its zero pulls the asymptotes to the left.
  - id: leaving-axis-and-poles
    title: Breakaway and Departure
    cards:
      - title: Where branches meet
        text: |
          At a real point on the locus, the gain is $K = -1/G(s)$. Two branches moving toward each other meet where this gain is greatest, and **break away** as a complex pair. A pair **breaks in** to the axis where it is least. Both satisfy
          $$\frac{dK}{ds} = 0$$
          Keep only solutions that lie on the locus.

          For $G = 1/[s(s + 6)]$, the gain is $-s^2 - 6s$. It peaks at $s = -3$ with $K = 9$, where the loop is critically damped.
        figures:
          - alt: Branches from poles at 0 and −6 meet at −3 and then run straight up and down.
            plot: |
              x -7..1 "Re" step=1
              y -2..2 "Im" step=1
              axes equal
              line -6,0 0,0 blue
              line -3,-2 -3,2 blue both
              line 0-0.15,0-0.15 0+0.15,0+0.15 0,0 0-0.15,0+0.15 0+0.15,0-0.15 orange
              line -6-0.15,0-0.15 -6+0.15,0+0.15 -6,0 -6-0.15,0+0.15 -6+0.15,0-0.15 orange
      - title: Leaving a complex pole
        text: |
          Draw an arrow **to** the complex pole from every zero and every other pole, including its conjugate. Measure each arrow's angle counterclockwise from the positive real direction. The branch leaves at the **departure angle**
          $$\theta_d = 180^\circ + \sum\theta_\text{zeros} - \sum\theta_\text{poles}$$
          With poles at 0 and $-1 \pm j1$, the arrows to the upper pole have angles of 135° and 90°. Its branch leaves at $-45^\circ$, heading down and toward the imaginary axis.
    problems:
      - id: stages-of-rising-gain
        title: A response as the gain is turned up
        skill: 3
        prompt: |
          A unity negative feedback loop has the forward path $K/[s(s + 2)(s + 7)]$. Order the kinds of behavior that appear as $K$ rises from just above zero.
        order:
          - text: Three different real poles
            why: At low gain, the closed-loop poles are close to 0, $-2$ and $-7$.
          - text: A repeated real pole
            why: The branches from 0 and $-2$ must meet before they can leave the axis.
          - text: An oscillation that dies away
            why: Just after the breakaway, the pair is complex but still on the left.
          - text: An oscillation of constant size
            why: The pair bends to the right and reaches the imaginary axis.
          - text: An oscillation that grows
            why: Past the crossing, the pair follows its asymptotes into the right half plane.
        steps:
          - title: Start the branches on the real axis
            text: |
              The locus covers the stretch from $-2$ to 0, and everything left of $-7$. The pole from $-7$ simply moves left.
          - title: Follow the two that approach each other
            text: |
              With no zero between them, they must collide and break away as a complex pair.
          - title: Follow them toward the asymptotes
            text: |
              Three poles and no zeros give asymptotes at $\pm 60^\circ$, so the pair crosses the imaginary axis. For $s^3 + 9s^2 + 14s + K$, that happens at $K = 9 \times 14 = 126$.
        takeaway: The breakaway gain marks the start of oscillation, and the axis crossing marks the end of stability.
      - id: breakaway-of-three-poles
        title: Where two real poles collide
        skill: 3
        variants:
          - {p: 3, q: 8}
          - {p: 5, q: 8}
          - {p: 4, q: 6}
        let:
          a: p + q
          b: p * q
          s1: (-a + sqrt(a^2 - 3 * b)) / 3
          s2: (-a - sqrt(a^2 - 3 * b)) / 3
        prompt: |
          At what value of $s$ does the root locus of this loop gain, for negative feedback and $K > 0$, break away from the real axis?
          $$\frac{K}{s(s + @{p})(s + @{q})}$$
        number:
          answer: s1
          decimals: 2
          slips:
            - value: s2
              why: That also solves $dK/ds = 0$, but it has two poles to its right and needs a negative gain.
            - value: -p / 2
              why: The midpoint is right only for two poles alone. The third pole pushes the meeting point to the right.
            - value: -a / 3
              why: That is the centroid of the asymptotes.
        verify: near(answer, argmax(f(u) = -u * (u + p) * (u + q), -p, 0), 0.0001)
        steps:
          - title: Write the gain as a function of position
            text: |
              The characteristic equation gives $K = -s(s + @{p})(s + @{q})$.
              $$K = -(@{poly([1, a, b, 0], "s")})$$
          - title: Find where that gain is stationary
            text: |
              Setting its derivative to zero gives $@{poly([3, 2 * a, b], "s")} = 0$.
              $$s = \frac{-@{2 * a} \pm \sqrt{@{4 * a^2 - 12 * b}}}{6}$$
              The roots are $@{fix(s1, 2)}$ and $@{fix(s2, 2)}$.
          - title: Keep the root that is on the locus
            text: |
              The stretch between $-@{p}$ and 0 is on the locus, and the one between $-@{q}$ and $-@{p}$ is not. The breakaway is at $s = @{fix(s1, 2)}$.
        takeaway: A stationary point of the gain is a breakaway only if it lies on the locus.
      - id: departure-angle
        title: The direction in which a branch sets out
        skill: 4
        variants:
          - {a: 1, b: 3, z: 2}
          - {a: 2, b: 4, z: 3}
          - {a: 1, b: 2, z: 3}
        let:
          tz: atan2d(b, z - a)
          t0: atan2d(b, -a)
          td: 90 + tz - t0
        prompt: |
          A negative feedback loop has the loop gain
          $$\frac{K(s + @{z})}{s(@{poly([1, 2 * a, a^2 + b^2], "s")})}$$
          with $K > 0$. At what angle does the root locus leave the upper complex pole? Measure counterclockwise from the positive real direction, between −180° and 180°.
        figures:
          - alt: There are poles at the origin and at −@{a} ± j@{b}, and a zero at −@{z}.
            plot: |
              x -7..3 "Re" step=1
              y -5..5 "Im" step=1
              axes equal
              line 0-0.2,0-0.2 0+0.2,0+0.2 0,0 0-0.2,0+0.2 0+0.2,0-0.2 orange
              line -@{a}-0.2,@{b}-0.2 -@{a}+0.2,@{b}+0.2 -@{a},@{b} -@{a}-0.2,@{b}+0.2 -@{a}+0.2,@{b}-0.2 orange
              line -@{a}-0.2,-@{b}-0.2 -@{a}+0.2,-@{b}+0.2 -@{a},-@{b} -@{a}-0.2,-@{b}+0.2 -@{a}+0.2,-@{b}-0.2 orange
              point -@{z},0 open blue
        number:
          answer: td
          decimals: 0
          unit: degrees
          slips:
            - value: td + 90
              why: That leaves out the conjugate pole, whose arrow points straight up.
            - value: 90 + tz - (180 - t0)
              why: The arrow from the origin points up and to the left, so its angle is more than 90°.
        verify: 'u = -a + b * i + polar(1e-6, answer); abs(arg(-u * (u^2 + 2 * a * u + a^2 + b^2) / (u + z))) < 0.001'
        steps:
          - title: Find the angle of the arrow from the zero
            text: |
              To reach $-@{a} + j@{b}$ from $-@{z}$, go @{z - a} to the right and @{b} up. That direction is @{fix(tz, 1)}°.
          - title: Find the angles from the other poles
            text: |
              From the origin, the arrow goes @{a} to the left and @{b} up, at @{fix(t0, 1)}°. From the conjugate pole it goes straight up, at 90°.
          - title: Make the total phase 180°
            text: |
              Just beside the pole, those three angles barely change, so the pole's own angle must make up the rest. In degrees,
              $$180 + @{fix(tz, 1)} - @{fix(t0, 1)} - 90 \approx @{fix(td, 0)}$$
        takeaway: Draw the arrows toward the complex pole, and remember the 90° from its conjugate.
      - id: gain-at-break-in
        title: The gain at which oscillation stops
        skill: 3
        kind: chain
        variants:
          - {p: 3, z: 4}
          - {p: 5, z: 9}
          - {p: 6, z: 8}
        let:
          R: sqrt(z * (z - p))
          s1: -z + R
          s2: -z - R
          K1: -s1 * (s1 + p) / (s1 + z)
          K2: -s2 * (s2 + p) / (s2 + z)
        prompt: |
          A unity negative feedback loop has the forward path
          $$\frac{K(s + @{z})}{s(s + @{p})}$$
          Its closed-loop poles are complex only for a middle range of positive gains. At what gain does that range **end**?
        number:
          answer: K2
          slips:
            - value: K1
              why: That is the breakaway gain, at which the complex range begins.
            - value: -s2
              why: That is the distance of the break-in point from the origin. The gain there is still to be found.
        verify: 'd(k) = (p + k)^2 - 4 * k * z; abs(d(answer)) < 1e-6 and d(answer - 0.1) < 0'
        steps:
          - title: Work out the shape of the locus
            text: |
              Two branches break away between 0 and $-@{p}$. They must end at the zero and at infinity, so they return to the axis somewhere left of $-@{z}$.
          - title: Find the two meeting points
            text: |
              Differentiate $K = -(s^2 + @{p}s)/(s + @{z})$ by the quotient rule, and set the numerator to zero.
              $$@{poly([1, 2 * z, p * z], "s")} = 0$$
              The breakaway is at $@{s1}$, and the break-in is at $@{s2}$.
            figures:
              - alt: The complex part of the locus is a circle around the zero, which meets the real axis at @{s1} and @{s2}.
                plot: |
                  x -18..2 "Re" step=2
                  y -8..8 "Im" step=4
                  axes equal
                  param -@{z}+@{R}*cos(t), @{R}*sin(t) blue
                  line -@{p},0 0,0 blue
                  line -@{z},0 -18,0 blue
                  line 0-0.3,0-0.3 0+0.3,0+0.3 0,0 0-0.3,0+0.3 0+0.3,0-0.3 orange
                  line -@{p}-0.3,0-0.3 -@{p}+0.3,0+0.3 -@{p},0 -@{p}-0.3,0+0.3 -@{p}+0.3,0-0.3 orange
                  point -@{z},0 open
          - title: Evaluate the gain at the break-in
            text: |
              Beyond this gain, both poles are real again.
              $$K = -\frac{(@{s2})(@{s2 + p})}{@{s2 + z}} = @{K2}$$
        takeaway: A zero can pull complex branches back to the real axis, so that more gain removes the oscillation.
      - id: zero-for-departure
        title: Steering a branch away from the axis
        skill: 4
        kind: chain
        variants:
          - {a: 1, b: 4, p: 9, td: 120}
          - {a: 1, b: 6, p: 13, td: 135}
          - {a: 2, b: 5, p: 20, td: 150}
        let:
          tp: atan2d(b, p - a)
          tz: td - 90 + tp
        prompt: |
          A resonant plant has poles at $-@{a} \pm j@{b}$, no zeros and a positive gain. It is controlled by $K(s + z)/(s + @{p})$ with negative feedback.

          What $z$ makes the locus for $K > 0$ leave the upper pole at @{td}°, measured counterclockwise from the positive real direction?
        number:
          answer: a + b / tand(tz)
          decimals: 1
          slips:
            - value: b / tand(tz)
              why: That is how far the zero lies to the left of the complex poles, which are themselves at a real part of $-@{a}$.
            - value: a + b / tand(td - 90)
              why: That leaves out the angle from the controller's own pole.
        verify: 'u = -a + b * i + polar(1e-6, td); abs(arg(-(u + p) * ((u + a)^2 + b^2) / (u + answer))) < 0.001'
        steps:
          - title: Find the angles that are already fixed
            text: |
              The conjugate pole contributes 90°. The arrow from $-@{p}$ goes @{p - a} right and @{b} up, at @{fix(tp, 1)}°.
          - title: Solve the departure rule for the zero's angle
            text: |
              In degrees, $@{td} = 180 + \theta_z - 90 - @{fix(tp, 1)}$.
              $$\theta_z = @{td} - 90 + @{fix(tp, 1)} = @{fix(tz, 1)}$$
          - title: Place the zero to give that angle
            text: |
              Its arrow rises @{b} over a run of $z - @{a}$.
              $$z = @{a} + \frac{@{b}}{\tan(@{fix(tz, 1)}^\circ)} \approx @{fix(a + b / tand(tz), 1)}$$
        takeaway: A controller turns a departure angle by its own phase at that pole.
  - id: angle-and-gain
    title: The Angle and Magnitude Conditions
    cards:
      - title: Angle decides where, magnitude decides when
        text: |
          The equation $KG(s) = -1$ holds two conditions. A point is on the locus if the **angle** of $G$ there is an odd multiple of 180°. That angle is the sum for the arrows from the zeros minus the sum for those from the poles.

          The **gain** at such a point is $1/|G|$. When $G$ has leading coefficients of 1, that is the product of the pole distances over the product of the zero distances.
      - title: Testing a point
        text: |
          Take $G = 1/[s(s + 4)]$ and the point $-2 + j2$. The arrows from the poles have angles of 135° and 45°, so $G$ has an angle of $-180^\circ$ and the point is on the locus. Each arrow has a length of $\sqrt8$, so $K = 8$.

          A pole with a damping ratio $\zeta$ and a distance $\omega_n$ from the origin has a real part of $-\zeta\omega_n$. Here $\zeta$ is about 0.71.
        figures:
          - alt: Arrows run to the point −2 + j2 from poles at −4 and 0, at 45° and 135°.
            plot: |
              x -5..2 "Re" step=1
              y -1..3 "Im" step=1
              axes equal
              arrow -4,0 -2,2 blue
              arrow 0,0 -2,2 blue
              angle -2,0 -4,0 -2,2 "45°"
              angle 1,0 0,0 -2,2 "135°"
              line 0-0.12,0-0.12 0+0.12,0+0.12 0,0 0-0.12,0+0.12 0+0.12,0-0.12 orange
              line -4-0.12,0-0.12 -4+0.12,0+0.12 -4,0 -4-0.12,0+0.12 -4+0.12,0-0.12 orange
      - title: Matching coefficients
        text: |
          When the point is not known, write the characteristic polynomial as the wanted pair times the remaining factor.
          $$(s^2 + 2\zeta\omega_ns + \omega_n^2)(s + r)$$
          The coefficients that do not contain $K$ fix $\omega_n$ and $r$, and the one that does then gives the gain.

          For example, $s^3 + 7s^2 + 12s + K$ equals $(s^2 + 2s + 2)(s + 5)$ when $K = 10$. The poles always sum to $-7$, whatever the gain.
    problems:
      - id: missing-angle
        title: How far a point is from the angle condition
        skill: 5
        variants:
          - {p: 4, a: 3, b: 3}
          - {p: 5, a: 4, b: 3}
          - {p: 7, a: 5, b: 6}
        let:
          t0: atan2d(b, -a)
          t1: atan2d(b, p - a)
        prompt: |
          A negative feedback loop around $G = 1/[s(s + @{p})]$ should have a closed-loop pole at $-@{a} + j@{b}$. What is the smallest positive angle that a controller can add at that point to put it on the root locus?
        figures:
          - alt: There are poles at 0 and −@{p}. The target point is at −@{a} + j@{b}.
            plot: |
              x -9..1 "Re" step=1
              y -1..7 "Im" step=1
              axes equal
              line 0-0.18,0-0.18 0+0.18,0+0.18 0,0 0-0.18,0+0.18 0+0.18,0-0.18 orange
              line -@{p}-0.18,0-0.18 -@{p}+0.18,0+0.18 -@{p},0 -@{p}-0.18,0+0.18 -@{p}+0.18,0-0.18 orange
              point -@{a},@{b} "target" above
        number:
          answer: t0 + t1 - 180
          decimals: 0
          unit: degrees
          slips:
            - value: t0 - t1
              why: That uses the acute angle at the origin. Angles are measured from the positive real direction.
            - value: t0 + t1
              why: That would bring the total angle to zero. The locus needs $-180^\circ$.
        verify: 'u = -a + b * i; abs(arg(-polar(1, answer) / (u * (u + p)))) < 1e-6'
        steps:
          - title: Find the angle from each pole to the target
            text: |
              From the origin, the arrow goes @{a} left and @{b} up, at @{fix(t0, 1)}°. From $-@{p}$, it goes @{p - a} right and @{b} up, at @{fix(t1, 1)}°.
          - title: Find the angle of the plant
            text: |
              Poles are in the denominator, so their angles subtract. In degrees,
              $$-@{fix(t0, 1)} - @{fix(t1, 1)} \approx -@{fix(t0 + t1, 0)}$$
          - title: Compare it with the angle condition
            text: |
              This is past $-180^\circ$, so no gain alone will do. The controller must give back $@{fix(t0 + t1, 0)} - 180 = @{fix(t0 + t1 - 180, 0)}$ degrees.
        takeaway: Gain cannot change an angle, so a point off the locus needs a controller with phase of its own.
      - id: which-point-on-locus
        title: Testing four complex points
        skill: 5
        variants:
          - {z: 5, P: [2, 4], Q: [2, 2], R: [5, 3], S: [1, 5]}
          - {z: 10, P: [2, 6], Q: [5, 5], R: [10, 6], S: [1, 8]}
          - {z: 13, P: [8, 12], Q: [4, 6], R: [13, 8], S: [2, 10]}
        let:
          tz: atan2d(P[2], z - P[1])
          t0: atan2d(P[2], -P[1])
          aQ: atan2d(Q[2], z - Q[1]) - 2 * atan2d(Q[2], -Q[1])
          aR: atan2d(R[2], z - R[1]) - 2 * atan2d(R[2], -R[1])
          aS: atan2d(S[2], z - S[1]) - 2 * atan2d(S[2], -S[1])
        prompt: |
          A satellite's attitude loop has negative feedback and the loop gain $K(s + @{z})/s^2$. Which point is a closed-loop pole for some $K > 0$?
        choice:
          show: '$-@{it[1]} + j@{it[2]}$'
          right: {value: P}
          wrong:
            - value: Q
              why: The angle there is $@{fix(aQ, 0)}^\circ$. A gain can make the magnitude 1, but it cannot repair the angle.
            - value: R
              why: Being straight above the zero is not enough. The angle there is $@{fix(aR, 0)}^\circ$.
            - value: S
              why: The branches leave the origin vertically, but they have curved farther left by this height. The angle is $@{fix(aS, 0)}^\circ$.
        verify: near(answer[1]^2 + answer[2]^2, 2 * answer[1] * z)
        steps:
          - title: Write the angle condition for this loop
            text: |
              Let $\theta_z$ be the angle from the zero and $\theta_0$ the angle from the origin. The double pole counts twice.
              $$\theta_z - 2\theta_0 = -180^\circ$$
          - title: Evaluate the angle at each point
            text: |
              At $-@{P[1]} + j@{P[2]}$, for example, $\theta_z$ is @{fix(tz, 1)}° and $\theta_0$ is @{fix(t0, 1)}°.

              | Point | Angle |
              |---|---|
              | $-@{S[1]} + j@{S[2]}$ | $@{fix(aS, 0)}^\circ$ |
              | $-@{P[1]} + j@{P[2]}$ | $@{fix(tz - 2 * t0, 0)}^\circ$ |
              | $-@{Q[1]} + j@{Q[2]}$ | $@{fix(aQ, 0)}^\circ$ |
              | $-@{R[1]} + j@{R[2]}$ | $@{fix(aR, 0)}^\circ$ |
          - title: Confirm with the characteristic polynomial
            text: |
              The pair $-@{P[1]} \pm j@{P[2]}$ are the roots of $@{poly([1, 2 * P[1], 2 * P[1] * z], "s")}$. That is $s^2 + K(s + @{z})$ with $K = @{2 * P[1]}$.
        takeaway: The angle condition alone decides whether a point is on the locus.
      - id: gain-on-vertical-branch
        title: A gain read from the locus
        skill: 6
        variants:
          - {p: 1, q: 5, z: 0.6, c: 2}
          - {p: 2, q: 6, z: 0.8, c: 4}
          - {p: 1, q: 3, z: 0.4, c: 5}
        let:
          sg: (p + q) / 2
          wn: sg / z
          h2: wn^2 - sg^2
          d2: h2 + (sg - p)^2
        prompt: |
          This is the root locus of a negative feedback loop with the loop gain
          $$\frac{@{c}K}{(s + @{p})(s + @{q})}$$
          What $K$ gives a damping ratio of @{z}?
        figures:
          - alt: Branches from poles at −@{p} and −@{q} meet at −@{sg} and then run straight up and down.
            plot: |
              x -7..1 "Re" step=1
              y -6..6 "Im" step=2
              line -@{q},0 -@{p},0 blue
              line -@{sg},-6 -@{sg},6 blue both
              line -@{p}-0.13,-0.3 -@{p}+0.13,0.3 -@{p},0 -@{p}-0.13,0.3 -@{p}+0.13,-0.3 orange
              line -@{q}-0.13,-0.3 -@{q}+0.13,0.3 -@{q},0 -@{q}-0.13,0.3 -@{q}+0.13,-0.3 orange
        number:
          answer: d2 / c
          decimals: 2
          slips:
            - value: d2
              why: That is the whole factor $@{c}K$.
            - value: wn^2 / c
              why: That measures both distances from the origin. They are measured from the open-loop poles.
        verify: 'r = polynomialRoot(p * q + c * answer, p + q, 1)[1]; near(-re(r) / abs(r), z)'
        steps:
          - title: Find the point on the locus with that damping
            text: |
              The vertical branches fix the real part at $-@{sg}$, so $\omega_n = @{sg}/@{z} = @{wn}$. The height $\omega_d$ follows from
              $$\omega_d^2 = @{wn}^2 - @{sg}^2 = @{h2}$$
          - title: Multiply its distances from the two poles
            text: |
              Each pole is @{sg - p} to one side of the branch, so the two distances are equal. Their product is
              $$@{sg - p}^2 + @{h2} = @{d2}$$
          - title: Use the magnitude condition
            text: |
              The loop gain has a magnitude of 1 when $@{c}K$ equals that product.
              $$K = \frac{@{d2}}{@{c}} = @{fix(d2 / c, 2)}$$
        takeaway: The product of the distances gives the whole gain factor, including any constant in the plant.
      - id: filter-pole-for-target
        title: Bending the locus through a target
        skill: 5
        kind: chain
        variants:
          - {q: 4, a: 1, b: 3}
          - {q: 6, a: 2, b: 4}
          - {q: 5, a: 2, b: 3}
        let:
          t0: atan2d(b, -a)
          t1: atan2d(b, q - a)
          t2: 180 - t0 - t1
          run: b / tand(t2)
        prompt: |
          A negative feedback loop has the loop gain
          $$\frac{K}{s(s + @{q})(s + p)}$$
          where $p$ comes from a noise filter. For what $p$ does the root locus pass through $-@{a} + j@{b}$?
        number:
          answer: a + run
          decimals: 1
          slips:
            - value: run
              why: That is the horizontal distance from the target to the pole. The target is already @{a} to the left of the origin.
            - value: a + b * tand(t2)
              why: The tangent is rise over run, so the height must be divided by it.
        verify: 'u = -a + b * i; abs(arg(-u * (u + q) * (u + answer))) < 1e-6'
        steps:
          - title: Find the angles from the known poles
            text: |
              The arrow from the origin goes @{a} left and @{b} up, at @{fix(t0, 2)}°. The one from $-@{q}$ goes @{q - a} right and @{b} up, at @{fix(t1, 2)}°.
          - title: Give the remainder to the filter's pole
            text: |
              With no zeros, the three pole angles must total 180°. In degrees,
              $$180 - @{fix(t0, 2)} - @{fix(t1, 2)} = @{fix(t2, 2)}$$
          - title: Turn that angle into a position
            text: |
              The arrow from $-p$ rises @{b} over a run of $p - @{a}$.
              $$p = @{a} + \frac{@{b}}{\tan(@{fix(t2, 2)}^\circ)} \approx @{fix(a + run, 1)}$$
        takeaway: The angle condition can place one unknown pole or zero without any need for the gain.
      - id: third-order-gain-for-damping
        title: A damping target with three poles
        skill: 6
        kind: chain
        variants:
          - {p: 3, q: 6}
          - {p: 4, q: 12}
          - {p: 5, q: 20}
        let:
          a: p + q
          b: p * q
          wn: b / a
          r: a - wn
        prompt: |
          A unity negative feedback loop has the forward path
          $$\frac{K}{s(s + @{p})(s + @{q})}$$
          What $K$ gives its complex closed-loop poles a damping ratio of exactly 0.5?
        number:
          answer: wn^2 * r
          slips:
            - value: p^2 * q
              why: That replaces $s + @{q}$ with a constant. This pole bends the branches to the right, so that gain gives too little damping.
            - value: wn^2 * q
              why: That leaves the third pole at $-@{q}$. It moves left as the gain rises.
            - value: a * b
              why: That gain puts the pair on the imaginary axis, with no damping.
        verify: 'd = polar(1, 120); w = root(f(v) = im(d * (v * d + p) * (v * d + q)), 0.1, p); near(answer, abs(w * (w * d + p) * (w * d + q)))'
        steps:
          - title: Write the polynomial that is wanted
            text: |
              With $\zeta = 0.5$, the pair is $s^2 + \omega_ns + \omega_n^2$. Multiply it by a third factor $s + r$ and compare with $s^3 + @{a}s^2 + @{b}s + K$.
              $$\begin{aligned} \omega_n + r &= @{a} \\ \omega_n(\omega_n + r) &= @{b} \\ \omega_n^2r &= K \end{aligned}$$
          - title: Solve the two equations that lack the gain
            text: |
              Dividing one by the other gives $\omega_n = @{b}/@{a} = @{wn}$. Then $r = @{a} - @{wn} = @{r}$.
          - title: Get the gain from the constant term
            text: |
              $$K = @{wn}^2 \times @{r} = @{wn^2 * r}$$
              The third pole, at $-@{r}$, is far to the left of the pair's real part of $@{-wn / 2}$, so the pair dominates.
        takeaway: The coefficients that the gain cannot change locate the poles, and the remaining one gives the gain.
