skills:
  - Find a sinusoid's amplitude and period
  - Find a sinusoid's phase shift and midline
  - Write an equation from a graph
  - Model a repeating motion with a sinusoid
  - Locate the asymptotes of tangent and cotangent
  - Read secant and cosecant graphs
lessons:
  - id: shape-of-a-wave
    title: The Shape of a Wave
    cards:
      - title: Height and length
        text: |
          The graph of $\sin x$ starts on its **midline**, going up, and peaks a quarter of a cycle later. The graph of $\cos x$ starts at a peak. Both repeat every $2\pi$.

          In $y = A\sin(Bx) + D$, the midline is $y = D$. The **amplitude** $|A|$ is the distance from there to a peak. For positive $B$, the **period** is $2\pi/B$, since a larger $B$ runs through the cycle faster. A negative $A$ turns the wave upside down.
        figures:
          - alt: The graph of 2 sin x + 1 swings between −1 and 3 around the midline y = 1, repeating after 2π.
            plot: |
              x 0..2*pi "x" radians
              y -2..4 "y" step=1
              axes height=140
              fn 2*sin(x) + 1 "2 sin x + 1"
              hline 1
      - title: Factor before you read the shift
        text: |
          Replacing $x$ by $x - C$ moves a graph $C$ units to the right. This is the **phase shift**.
          $$y = A\sin(B(x - C)) + D$$
          The shift can be read only when $B$ has been factored out. For example, $\sin(2x - 6)$ is $\sin(2(x - 3))$, so it moves 3 units right, not 6. You can also find it by asking which $x$ makes the whole angle zero.
    problems:
      - id: four-periods
        title: Four waves and their periods
        skill: 1
        prompt: |
          Match each function to its period. Angles are in radians.
        match:
          - left: $2\sin(4x)$
            right: $\pi/2$
            why: Four cycles fit into $2\pi$.
          - left: $4\cos(x/2)$
            right: $4\pi$
            why: The angle grows at half the usual rate, so a cycle takes twice as long.
          - left: $-4\sin(2x)$
            right: $\pi$
            why: The factor outside flips and stretches the wave but does not change its length.
          - left: $2\cos(\pi x/2)$
            right: $4$
            why: The angle reaches $2\pi$ when $x$ is 4.
        steps:
          - title: Pick out the number that sets the pace
            text: |
              Only the coefficient of $x$ matters. Those are 4, $1/2$, 2 and $\pi/2$.
          - title: Ask when each angle completes a turn
            text: |
              Solving $Bx = 2\pi$ gives $2\pi/B$. For $B = 4$ that is $\pi/2$, and for $B = 2$ it is $\pi$.
          - title: Take care with the fractions
            text: |
              Dividing by a fraction multiplies by its reciprocal.
              $$2\pi \times 2 = 4\pi \qquad 2\pi \times \frac{2}{\pi} = 4$$
        takeaway: The number inside sets the period, and the number outside sets the height.
      - id: range-of-a-wave
        title: The range of a shifted wave
        skill: 2
        variants:
          - {D: 2, A: 5, B: 3}
          - {D: 7, A: 3, B: 2}
          - {D: -1, A: 4, B: 5}
        prompt: |
          What is the range of $y = @{D} - @{A}\cos(@{B}x)$?
        choice:
          show: '$[@{it[1]}, @{it[2]}]$'
          right: {value: '[D - A, D + A]'}
          wrong:
            - value: '[-A, A]'
              why: That leaves out the vertical shift.
            - value: '[D - A, D]'
              why: That lets the cosine run only from 0 to 1. It also takes negative values.
            - value: '[D - A * B, D + A * B]'
              why: The @{B} inside the cosine changes how often it repeats, not how high it goes.
        verify: f(t) = D - A * cos(B * t); near(answer[1], f(argmin(f, 0, 3))) and near(answer[2], f(argmax(f, 0, 3)))
        steps:
          - title: Find the level that the wave swings around
            text: |
              The constant term gives the midline $y = @{D}$, even though it is written first.
          - title: Find how far it swings
            text: |
              The cosine covers −1 to 1 whatever multiplies $x$, so the other term covers −@{A} to @{A}.
          - title: Go that far each way
            text: |
              The lowest value is $@{D} - @{A} = @{D - A}$, and the highest is $@{D} + @{A} = @{D + A}$.
        takeaway: A sinusoid's range is its midline plus and minus its amplitude.
      - id: hidden-phase-shift
        title: How far a wave has moved
        skill: 2
        variants:
          - {B: 3, d: 5}
          - {B: 2, d: 5}
          - {B: 4, d: 7}
        prompt: |
          Which shift turns the graph of $y = \sin(@{B}x)$ into this one?
          $$y = \sin\left(@{B}x + \frac{\pi}{@{d}}\right)$$
        choice:
          show: '$@{pifrac(abs(it))}$ to the @{it > 0 ? "right" : "left"}'
          right: {value: -1 / (B * d)}
          wrong:
            - value: -1 / d
              why: That reads the constant without factoring out @{B}. A shift is added to $x$ itself.
            - value: 1 / (B * d)
              why: Adding to $x$ makes each value arrive earlier, which moves the graph left.
            - value: -B / d
              why: That multiplies the constant by @{B}. Factoring divides it.
        verify: sameFn(f(t) = sin(B * (t - answer * pi)), g(t) = sin(B * t + pi / d))
        steps:
          - title: Show what has been added to the variable itself
            text: |
              Factor @{B} out of the whole angle.
              $$@{B}x + \frac{\pi}{@{d}} = @{B}\left(x + @{pifrac(1, B * d)}\right)$$
          - title: Follow the start of a cycle
            text: |
              The old angle was zero at $x = 0$. The new one is zero at $x = @{pifrac(-1, B * d)}$.
          - title: Describe the move
            text: |
              Every point moves with that one, $@{pifrac(1, B * d)}$ to the left.
        takeaway: A phase shift is the value of the variable that makes the whole angle zero.
      - id: coefficient-from-peak-and-trough
        title: From a peak to the next trough
        skill: 1
        kind: chain
        variants:
          - {p: 1, q: 5, hi: 7, lo: 1}
          - {p: 2, q: 7, hi: 6, lo: 2}
          - {p: 3, q: 6, hi: 5, lo: 1}
        prompt: |
          The graph of $y = A\cos(B(x - C)) + D$ has a peak at $(@{p}, @{hi})$, and its next trough is at $(@{q}, @{lo})$. Angles are in radians. Find the positive number $B$.
        figures:
          - alt: A wave falls from a peak at (@{p}, @{hi}) to a trough at (@{q}, @{lo}).
            plot: |
              x 0..8 "x" step=1
              y 0..8 "y" step=2
              axes height=140
              fn @{(hi - lo) / 2}*cos(pi*(x - @{p})/@{q - p}) + @{(hi + lo) / 2}
              point @{p},@{hi}
              point @{q},@{lo}
        number:
          answer: pi / (q - p)
          decimals: 3
          slips:
            - value: 2 * pi / (q - p)
              why: That treats peak to trough as a full cycle. It is half of one.
            - value: 2 * (q - p)
              why: That is the period, and $B$ is $2\pi$ divided by it.
        verify: near(root(f(t) = sin(answer * (t - p)), p + 0.01, p + 7), q)
        steps:
          - title: Decide how much of a cycle separates the points
            text: |
              The wave has gone down but not yet come back, so $@{q} - @{p} = @{q - p}$ is half a period.
          - title: Find the whole period
            text: |
              The climb takes as long as the fall, which makes @{2 * (q - p)}. The heights affect only $A$ and $D$.
          - title: Fit one turn into that period
            text: |
              The angle must grow by $2\pi$ while $x$ grows by @{2 * (q - p)}.
              $$B = \frac{2\pi}{@{2 * (q - p)}} \approx @{fix(pi / (q - p), 3)}$$
        takeaway: A peak and the next trough are half a period apart.
      - id: first-peak
        title: The first peak of a flipped wave
        skill: 2
        kind: chain
        variants:
          - {A: 3, n: 6, c: 4}
          - {A: 2, n: 8, c: 6}
          - {A: 5, n: 12, c: 10}
        let:
          v: c - n / 2
        prompt: |
          What is the smallest positive $x$ at which this function has a maximum?
          $$y = -@{A}\sin\left(\frac{\pi x}{@{n}} - @{pifrac(c, n)}\right)$$
        number:
          answer: v
          slips:
            - value: c + n / 2
              why: The sine is 1 there, so the minus sign in front makes that a minimum.
            - value: c + 3 * n / 2
              why: That is a maximum, but the one a period earlier is also at a positive $x$.
            - value: c
              why: That is the phase shift, where the graph crosses its midline.
        verify: near(answer, argmax(f(t) = -A * sin(pi * t / n - pi * c / n), 0, 2 * n), 0.0001)
        steps:
          - title: Find the shift and the period
            text: |
              The angle factors as $\frac{\pi}{@{n}}(x - @{c})$. So a cycle starts at $x = @{c}$ and lasts @{2 * n} units.
          - title: Find a peak in that cycle
            text: |
              The minus sign makes the wave go down first. It peaks three quarters of the way through, where the sine is −1.
              $$@{c} + \tfrac34 \times @{2 * n} = @{c + 1.5 * n}$$
          - title: Step back by whole periods
            text: |
              There is also a peak at $@{c + 1.5 * n} - @{2 * n} = @{v}$. The one before that is at a negative $x$.
        takeaway: The cycle that begins at the phase shift need not hold the first peak.
  - id: building-a-model
    title: Building a Model
    cards:
      - title: Four readings from a graph
        text: |
          The midline $D$ is the average of the highest and lowest values, and the amplitude is half their difference. The distance between neighboring peaks is the period $P$, which gives $B = 2\pi/P$.

          Then choose a starting point $x = C$, and the function that starts that way.

          | At the start | Use |
          |---|---|
          | Peak | $\cos$ |
          | Trough | $-\cos$ |
          | Midline, rising | $\sin$ |
          | Midline, falling | $-\sin$ |
      - title: A bobbing float
        text: |
          A float moves between heights of 1 m and 5 m, repeating every 8 seconds. It is lowest at $t = 0$. The midline is 3, the amplitude is 2, and starting at a trough calls for a negative cosine.
          $$h = 3 - 2\cos\left(\frac{\pi t}{4}\right)$$
          The angle is in **radians**. For a wheel, the midline is the axle's height and the amplitude is the radius. Each wave is symmetric about its peaks.
        figures:
          - alt: The height starts at 1 m, peaks at 5 m after 4 seconds and returns to 1 m after 8 seconds.
            plot: |
              x 0..12 "t (s)" step=2
              y 0..6 "h (m)" step=1
              axes height=130
              fn 3 - 2*cos(pi*x/4)
              hline 3
    problems:
      - id: equation-of-a-graph
        title: An equation for a wave
        skill: 3
        variants:
          - {A: -3, B: 2, D: 1}
          - {A: 2, B: 4, D: -1}
          - {A: -2, B: 4, D: 3}
        prompt: |
          Which function has this graph?
        figures:
          - alt: A wave starts at (0, @{D}), reaches @{D + A} and then @{D - A}, and completes @{plural(B / 2, "cycle")} by x = π.
            plot: |
              x 0..pi "x" radians
              y -4..6 "y" step=1
              axes height=200
              fn @{A}*sin(@{B}*x) + @{D}
        choice:
          show: '$@{coef(it[1])}\sin(@{coef(it[2], "x")}) @{term(it[3])}$'
          right: {value: '[A, B, D]'}
          wrong:
            - value: '[-A, B, D]'
              why: That wave leaves its midline in the opposite direction.
            - value: '[2 * A, B, D]'
              why: That uses the full distance from trough to peak as the amplitude.
            - value: '[A, B / 2, D]'
              why: That counts the cycles up to $\pi$. The coefficient of $x$ counts the cycles in $2\pi$.
        verify: f(t) = answer[1] * sin(answer[2] * t) + answer[3]; near(f(pi / (2 * B)), D + A) and near(f(3 * pi / (2 * B)), D - A)
        steps:
          - title: Read the highest and lowest values
            text: |
              They are $@{D + abs(A)}$ and $@{D - abs(A)}$. The midline is halfway between, at $@{D}$, and the amplitude is @{abs(A)}.
          - title: Measure one cycle
            text: |
              It ends at $x = @{pifrac(2, B)}$. Dividing $2\pi$ by that period gives $B = @{B}$.
          - title: See how the wave starts
            text: |
              It leaves the midline going @{A > 0 ? "up, as a sine does" : "down, so the sine is flipped"}.
              $$y = @{A}\sin(@{B}x) @{term(D)}$$
        takeaway: Read the midline first, because the amplitude and the starting direction are measured from it.
      - id: ferris-wheel-equation
        title: A model for a Ferris wheel
        skill: 4
        variants:
          - {d: 40, g: 2, T: 10}
          - {d: 60, g: 3, T: 12}
          - {d: 24, g: 1, T: 6}
        let:
          r: d / 2
        prompt: |
          A Ferris wheel is @{d} m across, and its lowest point is @{g} m above the ground. It turns steadily, once every @{T} minutes. Which expression gives a rider's height in meters, $t$ minutes after passing the lowest point?
        choice:
          show: '$@{it[1]} @{signed(it[2])}\cos\frac{\pi t}{@{it[3]}}$'
          right: {value: '[r + g, -r, T / 2]'}
          wrong:
            - value: '[r + g, r, T / 2]'
              why: A positive cosine starts the rider at the top.
            - value: '[r + g, -r, T]'
              why: That angle reaches only $\pi$ in @{T} minutes, which is half a turn.
            - value: '[d + g, -d, T / 2]'
              why: That uses the diameter as the amplitude, but the rider is one radius from the axle.
        verify: f(t) = answer[1] + answer[2] * cos(pi * t / answer[3]); near(f(0), g) and near(f(T / 2), g + d)
        steps:
          - title: Find the center and size of the motion
            text: |
              The radius, @{r} m, is the amplitude. The axle is $@{g} + @{r} = @{g + r}$ m up, and that is the midline.
          - title: Find the angle turned by a given time
            text: |
              The wheel covers $2\pi$ in @{T} minutes, so the angle is $\pi t/@{T / 2}$.
          - title: Match the starting position
            text: |
              The rider starts a full radius below the axle, so subtract the cosine.
              $$h = @{r + g} - @{r}\cos\frac{\pi t}{@{T / 2}}$$
        takeaway: Motion that starts at its lowest point is a midline minus a cosine.
      - id: shift-for-a-sine-model
        title: Writing a graph as a sine
        skill: 3
        kind: chain
        variants:
          - {p: 1, P: 8}
          - {p: 5, P: 8}
          - {p: 1, P: 12}
        let:
          C: mod(p - P / 4, P)
        prompt: |
          This graph is to be written as $y = 2\sin(B(x - C)) + 3$, with $B > 0$. What is the smallest positive $C$ that works?
        figures:
          - alt: A wave between 1 and 5 has neighboring peaks at x = @{p} and x = @{p + P}.
            plot: |
              x 0..15 "x" step=1
              y 0..7 "y" step=1
              fn 2*cos(2*pi*(x - @{p})/@{P}) + 3
              point @{p},5 "(@{p}, 5)" above-right
              point @{p + P},5 "(@{p + P}, 5)" above
        number:
          answer: C
          slips:
            - value: p
              why: A peak is where a cosine starts. A sine starts on the midline.
            - value: p + P / 4
              why: The graph crosses its midline there going down, which would need a negative coefficient in front.
        verify: answer > 0 and answer <= P and near(sin(2 * pi * (p - answer) / P), 1)
        steps:
          - title: Decide which kind of point the shift marks
            text: |
              At $x = C$ the angle is zero, so the graph is on its midline, $y = 3$, and rising.
          - title: Find how long before a peak that happens
            text: |
              The peaks are @{P} apart. A sine takes a quarter of that period, or @{P / 4} units, to climb to its peak.
          - title: Take the first such point to the right of zero
            text: |
              It comes before the peak at @{C + P / 4}.
              $$C = @{C + P / 4} - @{P / 4} = @{C}$$
        takeaway: A sine's cycle begins a quarter of a period before a peak.
      - id: depth-after-high-tide
        title: The depth on a falling tide
        skill: 4
        kind: chain
        variants:
          - {hi: 9, lo: 3, t: 2}
          - {hi: 12, lo: 4, t: 5}
          - {hi: 7, lo: 2, t: 1.5}
        let:
          A: (hi - lo) / 2
          D: (hi + lo) / 2
          q: pi * t / 6.2
        prompt: |
          A harbor is @{hi} m deep at high tide, and @{lo} m deep at the next low tide, 6.2 hours later. Model the depth as a sinusoid. How deep is it @{t} hours after high tide?
        number:
          answer: D + A * cos(q)
          decimals: 2
          unit: m
          slips:
            - value: D + A * cos(2 * q)
              why: That takes 6.2 hours as the period, but high tide to low tide is half a cycle.
            - value: hi - 2 * A * t / 6.2
              why: That lowers the water at a constant rate. A sinusoid changes slowly near its ends and quickly in the middle.
            - value: D + A * cosd(q)
              why: That evaluates an angle in radians with the calculator set to degrees.
        verify: near(answer, lo + (hi - lo) * cosd(90 * t / 6.2)^2)
        steps:
          - title: Find the midline and amplitude
            text: |
              The average of the two depths is @{D} m, and each is @{A} m from it.
          - title: Start the clock at high tide
            text: |
              That calls for a cosine, whose angle must reach $\pi$ at low tide.
              $$d = @{D} + @{A}\cos\left(\frac{\pi t}{6.2}\right)$$
          - title: Put in the time
            text: |
              The angle is @{fix(q, 4)} radians, and its cosine is $@{fix(cos(q), 4)}$.
              $$@{D} + @{A}(@{fix(cos(q), 4)}) \approx @{fix(D + A * cos(q), 2)}\ \text{m}$$
        takeaway: Measuring time from a peak gives a cosine model with no phase shift.
      - id: time-above-the-trees
        title: Time above the treetops
        skill: 4
        kind: chain
        variants:
          - {r: 20, c: 23, H: 33, T: 12}
          - {r: 30, c: 32, H: 17, T: 15}
          - {r: 16, c: 18, H: 26, T: 9}
        let:
          k: (H - c) / r
          a: round(acosd(k))
        prompt: |
          A Ferris wheel of radius @{r} m has its axle @{c} m above the ground. It turns steadily, once every @{T} minutes. For how long in each turn is a rider more than @{H} m above the ground?
        number:
          answer: T * a / 180
          unit: min
          slips:
            - value: T * (1 - k) / 2
              why: That shares the time in proportion to height, but the height changes more slowly near the top and bottom.
            - value: T * a / 360
              why: That counts only the way up to the top. The rider stays above that height just as long on the way down.
        verify: near(answer, T * countOf(f(j) = c - r * cosd(j - 0.5) > H, 1, 360) / 360)
        steps:
          - title: Write the height using the angle from the top
            text: |
              Height is greatest there, so it follows a cosine. We need
              $$@{c} + @{r}\cos\theta > @{H}$$
          - title: Find the angles that are high enough
            text: |
              Subtracting @{c} and dividing by @{r} gives $\cos\theta > @{frac(k)}$. That holds within @{a}° on either side of the top.
            figures:
              - alt: Over one turn, the height is above @{H} m for a stretch centered on the peak.
                plot: |
                  x -180..180 "θ (degrees)" step=60
                  y 0..70 "h (m)" step=20
                  axes height=140
                  shade @{c} + @{r}*cos(x*pi/180), @{H} on=@{-a}..@{a}
                  fn @{c} + @{r}*cos(x*pi/180)
                  hline @{H}
          - title: Turn the share of the circle into time
            text: |
              The wheel covers equal angles in equal times.
              $$\frac{@{2 * a}}{360} \times @{T} = @{T * a / 180}\ \text{min}$$
        takeaway: On a steady wheel, time is proportional to angle and not to height.
  - id: graphs-with-asymptotes
    title: Graphs with Asymptotes
    cards:
      - title: Where a denominator is zero
        text: |
          Since $\tan u = \sin u/\cos u$, its graph has a vertical **asymptote** wherever the cosine is zero, at $u = \pi/2 + k\pi$ for each integer $k$. It rises between them and crosses zero halfway.

          Cotangent divides by the sine, so its asymptotes are at $u = k\pi$, and it falls between them. Both have period $\pi$. For a changed angle, solve for $x$. The first positive asymptote of $\tan(5x)$ is at $\pi/10$.
        figures:
          - alt: The tangent graph rises through the origin between asymptotes at −π/2 and π/2, and then repeats.
            plot: |
              x -pi..pi "x" radians
              y -4..4 "y" step=2
              axes height=140
              fn tan(x)
              vline pi/2
              vline -pi/2
      - title: Sketch the wave, then take reciprocals
        text: |
          Secant is $1/\cos x$ and cosecant is $1/\sin x$. Where the wave is 1 or −1, its reciprocal touches it. As the wave shrinks toward zero, its reciprocal runs off along an asymptote.

          The result is a row of U-shaped branches that open alternately up and down, with period $2\pi$. No value lies strictly between −1 and 1. Stretches and shifts act on this gap just as they act on the wave.
        figures:
          - alt: The branches of the secant graph touch a dashed cosine wave at its peaks and troughs.
            plot: |
              x 0..2*pi "x" radians
              y -4..4 "y" step=2
              axes height=140
              fn 1/cos(x) blue
              fn cos(x) dashed orange
              vline pi/2
              vline 3*pi/2
    problems:
      - id: first-asymptotes
        title: The first break in four graphs
        skill: 5
        prompt: |
          Match each function to its first vertical asymptote to the right of $x = 0$.
        match:
          - left: $\tan(2x)$
            right: $x = \pi/4$
            why: The angle $2x$ reaches $\pi/2$ there.
          - left: $\cot(2x)$
            right: $x = \pi/2$
            why: The angle $2x$ reaches $\pi$ there.
          - left: $\tan(x/2)$
            right: $x = \pi$
            why: The angle $x/2$ reaches $\pi/2$ there.
          - left: $\cot(x/2)$
            right: $x = 2\pi$
            why: The angle $x/2$ reaches $\pi$ there.
        steps:
          - title: Find the first positive angle at which each ratio fails
            text: |
              Tangent divides by the cosine, which is zero at $\pi/2$. Cotangent divides by the sine, whose first positive zero is $\pi$.
          - title: Solve when the angle is doubled
            text: |
              The angle $2x$ gets there in half the distance, at $\pi/4$ for tangent and $\pi/2$ for cotangent.
          - title: Solve when the angle is halved
            text: |
              The angle $x/2$ needs twice the distance, giving $\pi$ for tangent and $2\pi$ for cotangent.
        takeaway: Find an asymptote by setting the whole angle equal to a zero of the denominator.
      - id: name-the-branches
        title: A graph made of branches
        skill: 6
        variants:
          - {A: 2, s: 0, key: csc, wave: sine}
          - {A: -2, s: 1, key: negsec, wave: cosine}
          - {A: -2, s: 0, key: negcsc, wave: sine}
        prompt: |
          Which function has this graph?
        figures:
          - alt: 'U-shaped branches have asymptotes at @{s == 0 ? "0, π and 2π" : "π/2 and 3π/2"}. One branch turns at (@{s == 0 ? "π/2" : "0"}, @{A}).'
            plot: |
              x 0..2*pi "x" radians
              y -6..6 "y" step=2
              fn @{A}/sin(x + @{s}*pi/2)
              vline @{pi - s * pi / 2}
              vline @{6.283 - s * pi / 2}
        choice:
          pick: key
          options:
            - id: csc
              text: $y = 2\csc x$
              why: That graph has a branch that turns at $(\pi/2, 2)$.
            - id: negcsc
              text: $y = -2\csc x$
              why: That graph has a branch that turns at $(\pi/2, -2)$.
            - id: sec
              text: $y = 2\sec x$
              why: That graph meets the $y$-axis at 2.
            - id: negsec
              text: $y = -2\sec x$
              why: That graph meets the $y$-axis at −2, where this one has an asymptote.
        verify: 'near(A / sin(1 + s * pi / 2), answer == "csc" ? 2 * csc(1) : answer == "negcsc" ? -2 * csc(1) : answer == "sec" ? 2 * sec(1) : -2 * sec(1))'
        steps:
          - title: Use the asymptotes to identify the denominator
            text: |
              They lie at @{s == 0 ? "0, π and 2π" : "π/2 and 3π/2"}, which are the zeros of the @{wave}.
          - title: Read the graph where that denominator is 1
            text: |
              The @{wave} is 1 at $x = @{pifrac(1 - s, 2)}$. The graph's height there, $@{A}$, is the coefficient.
          - title: Name the reciprocal
            text: |
              The function is $@{A}$ divided by the @{wave}, which is $@{A}$ times the @{s == 0 ? "cosecant" : "secant"}.
        takeaway: Asymptotes tell secant from cosecant, and one turning point gives the coefficient.
      - id: gap-in-a-secant
        title: The values that a secant takes
        skill: 6
        variants:
          - {A: 3, D: 1}
          - {A: 2, D: -5}
          - {A: 4, D: 3}
        prompt: |
          What is the range of $y = @{A}\sec(2x) @{term(D)}$?
        choice:
          show: '$y \le @{it[1]}$ or $y \ge @{it[2]}$'
          right: {value: '[D - A, D + A]'}
          wrong:
            - value: '[D + A, D - A]'
              text: $@{D - A} \le y \le @{D + A}$
              why: That is the range of the matching cosine wave. The secant's branches open away from that band.
            - value: '[-A, A]'
              why: That stretches the gap but does not shift it.
            - value: '[D - 1, D + 1]'
              why: That shifts the gap but does not stretch it.
        verify: f(t) = A / cos(2 * t) + D; near(answer[2], f(argmin(f, -0.7, 0.7))) and near(answer[1], f(argmax(f, 0.9, 2.2)))
        steps:
          - title: Start with the secant alone
            text: |
              A cosine has size at most 1, so its reciprocal is at most −1 or at least 1. Doubling the angle does not change which heights are reached.
          - title: Apply the stretch
            text: |
              Multiplying by @{A} moves the turning points to heights of −@{A} and @{A}.
          - title: Apply the shift
            text: |
              Adding $@{D}$ moves them to $@{D - A}$ and $@{D + A}$. The branches run outward from there, so $y \le @{D - A}$ or $y \ge @{D + A}$.
        takeaway: A secant graph avoids the inside of the band that its cosine wave fills.
      - id: count-the-asymptotes
        title: Counting the breaks in a graph
        skill: 5
        kind: chain
        variants:
          - {B: 3, c: 2, L: 10}
          - {B: 2, c: 3, L: 12}
          - {B: 4, c: 5, L: 9}
        let:
          lo: ceil(c / pi - 0.5)
          hi: floor((B * L + c) / pi - 0.5)
        prompt: |
          How many vertical asymptotes does $y = \tan(@{B}x + @{c})$ have for $0 < x < @{L}$? Angles are in radians.
        number:
          answer: hi - lo + 1
          slips:
            - value: hi + 1
              why: That counts from an angle of zero, but the angle is already @{c} when $x$ is 0.
            - value: floor(L / pi + 0.5)
              why: That counts the asymptotes of the plain $\tan x$.
        verify: answer == countOf(f(j) = cos(B * (j - 1) / 50 + c) * cos(B * j / 50 + c) < 0, 1, 50 * L)
        steps:
          - title: Find the range of the whole angle
            text: |
              As $x$ goes from 0 to @{L}, the angle $@{B}x + @{c}$ goes from @{c} to @{B * L + c}.
          - title: Ask which zeros of the cosine lie in that range
            text: |
              They have the form $\pi/2 + k\pi$.
              $$@{c} < \frac{\pi}{2} + k\pi < @{B * L + c}$$
              Divide by $\pi$ and subtract one half.
              $$@{fix(c / pi - 0.5, 2)} < k < @{fix((B * L + c) / pi - 0.5, 2)}$$
          - title: Count the integers
            text: |
              Each $k$ from @{lo} to @{hi} gives one asymptote, so there are @{hi - lo + 1}.
        takeaway: To count repeating features, convert the interval for the variable into an interval for the angle.
      - id: tangent-from-its-asymptotes
        title: Rebuilding a tangent curve
        skill: 5
        kind: chain
        variants:
          - {p: 1, q: 9, h: 3, t: 8}
          - {p: 2, q: 14, h: 2, t: 4}
          - {p: 3, q: 15, h: 4, t: 10}
        let:
          C: (p + q) / 2
          P: q - p
          m: C + P / 4
          v: h * tan(pi * (t - C) / P)
        prompt: |
          The graph of $f(x) = A\tan(B(x - C))$ has neighboring asymptotes at $x = @{p}$ and $x = @{q}$, and passes through $(@{m}, @{h})$. Find $f(@{t})$.
        number:
          answer: v
          decimals: 2
          slips:
            - value: h * (t - C) / (P / 4)
              why: That treats the branch as a straight line through its center.
            - value: -h * tan(pi * (t - p) / P)
              why: That takes $C$ at an asymptote. A tangent's angle is zero midway between two asymptotes.
        verify: g(z) = cot(pi * (z - p) / (q - p)); near(answer / h, g(t) / g((p + 3 * q) / 4))
        steps:
          - title: Use the asymptotes to fix the angle
            text: |
              They are one period apart, and a tangent repeats after an angle of $\pi$, so $B = \pi/@{P}$. The branch crosses zero midway, at $C = @{C}$.
          - title: Use the point to fix the stretch
            text: |
              At $x = @{m}$, the angle is $\pi/4$, whose tangent is 1. So $A = @{h}$.
          - title: Evaluate the finished function
            text: |
              At $x = @{t}$, we have $x - C = @{t - C}$.
              $$@{h}\tan\left(@{pifrac(t - C, P)}\right) \approx @{fix(v, 2)}$$
        takeaway: Neighboring asymptotes give both a tangent's period and its center.
