skills:
  - Predict how particles move in transverse and longitudinal waves
  - Relate a wave's speed, frequency and wavelength
  - Read wavelength, speed and direction from a wave function
  - Find the speed of a wave on a stretched string
  - Predict how amplitude and frequency change a wave's power
  - Predict the reflected and transmitted pulses at a boundary
lessons:
  - id: what-a-wave-does
    title: What a Wave Does
    cards:
      - title: The pattern travels, the medium does not
        text: |
          In a wave, each particle oscillates about its own place, copying a little later what its neighbor nearer the source did. In a **transverse** wave, such as one on a rope, the particles move at right angles to the wave's travel.

          To see which way a particle is moving, sketch the wave a moment later. Here the pulse moves right, so the rope on its front slope is rising and the rope on its back slope is falling.
        figures:
          - alt: A pulse and, dashed, the same pulse a little farther right. An arrow points up on its right slope, and another points down on its left slope.
            plot: |
              x 0..10 hidden
              y -0.1..1.2 hidden
              axes height=100 nogrid legend
              fn exp(-(x - 4.5)^2/2.5) "Now"
              fn exp(-(x - 5.3)^2/2.5) "Later" dashed
              arrow 6.1,0.36 6.1,0.76 green
              arrow 3.7,0.77 3.7,0.37 green
      - title: Longitudinal waves
        text: |
          In a **longitudinal** wave, such as sound, the particles move back and forth **along** the direction of travel. A graph of their displacement still looks like a ripple, but positive now means "shifted to the right", and negative means "shifted to the left".

          Where particles have moved toward each other, the medium is crowded into a **compression**. Where they have moved apart, it is thinned into a **rarefaction**. If neighbors shift by the same amount, their spacing does not change.
      - title: One wavelength in each period
        text: |
          The **wavelength** $\lambda$ is the distance from one crest to the next. While a particle completes one cycle, the pattern advances by exactly that distance.
          $$v = \frac{\lambda}{T} = f\lambda$$
          A snapshot, plotted against position, shows $\lambda$. The history of one particle, plotted against time, shows $T$.

          Ripples that are 3 cm apart and pass at 8 Hz travel at $8 \times 3 = 24$ cm/s. That is the speed of the pattern, not of the water.
    problems:
      - id: crests-past-a-post
        title: Counting crests at a pier
        skill: 2
        variants:
          - {n: 6, t: 20, L: 25}
          - {n: 5, t: 12, L: 14}
          - {n: 7, t: 30, L: 39}
        let:
          T: t / (n - 1)
        prompt: |
          Ocean waves with crests @{L} m apart roll past a post. A student starts a stopwatch as one crest passes, counting it as number 1. Crest number @{n} passes at @{t} s. How fast are the waves traveling?
        number:
          answer: L / T
          decimals: 2
          unit: m/s
          slips:
            - value: L * n / t
              why: That counts @{n} periods, but there are only @{n - 1} gaps between @{n} crests.
            - value: L * T
              why: That multiplies the wavelength by the period. Speed is a distance divided by a time.
        verify: near(1 + answer * t / L, n)
        steps:
          - title: Count the cycles that were timed
            text: |
              Crest number 1 passed at time zero, so only $@{n} - 1 = @{n - 1}$ full cycles fit into the @{t} s.
          - title: Find the period
            text: |
              Share the time among those cycles.
              $$T = \frac{@{t}}{@{n - 1}} = @{T}\ \text{s}$$
          - title: Divide the wavelength by the period
            text: |
              In one period, each crest moves up to where the one ahead of it was.
              $$v = \frac{@{L}}{@{T}} \approx @{fix(L / T, 2)}\ \text{m/s}$$
        takeaway: A wave advances one wavelength in each period, and periods are the gaps between crests.
      - id: four-points-on-a-rope
        title: Four points on a moving rope
        skill: 1
        prompt: |
          The graph is a snapshot of a transverse wave that travels to the **left** along a rope. Match each marked piece of rope to its motion at this instant.
        figures:
          - alt: From left to right, P is on a crest, Q is at the middle level, R is in a trough, and S is at the middle level before the next crest. The wave moves left.
            plot: |
              x 0..11 hidden
              y -1.7..1.9 hidden
              axes height=140 nogrid
              hline 0 gray
              fn sin(pi*x/4)
              point 2,1 "P" above
              point 4,0 "Q" above-right
              point 6,-1 "R" below
              point 8,0 "S" below-right
              arrow 7.5,1.3 5,1.3 orange
        match:
          - left: Point P
            right: At rest, about to move down
            why: It is at the top of its swing, where it turns around.
          - left: Point Q
            right: Moving down at top speed
            why: The trough on its right is the next thing to reach it.
          - left: Point R
            right: At rest, about to move up
            why: It is at the bottom of its swing, where it turns around.
          - left: Point S
            right: Moving up at top speed
            why: The crest on its right is the next thing to reach it.
        verify: slope(q(t) = sin(pi * (4 + t) / 4), 0) < 0 and slope(s(t) = sin(pi * (8 + t) / 4), 0) > 0
        steps:
          - title: Treat each piece of rope as an oscillator
            text: |
              It only moves up and down. It stops for an instant at a crest or trough, as P and R do, and is fastest at the middle level.
          - title: Look toward the side that the wave comes from
            text: |
              The shape slides left, so each point is about to take the height of the rope just to its **right**.
          - title: Apply that to the two middle points
            text: |
              The rope just right of Q is lower, so Q is moving down. The rope just right of S is higher, so S is moving up.
        takeaway: A particle is about to do what its neighbor on the source's side is doing now.
      - id: find-the-compression
        title: Where the air is most crowded
        skill: 1
        prompt: |
          The graph is a snapshot of a sound wave in a tube. It shows the displacement $s$ of the air against position, with positive $s$ meaning a shift to the **right**. At which marked point is the air most compressed?
        figures:
          - alt: The displacement is greatest and positive at P, falls through zero at Q, is most negative at R, and rises through zero at S.
            plot: |
              x 0..11 "x" bare
              y -1.6..1.6 "s" bare
              axes height=130
              fn sin(pi*x/4)
              point 2,1 "P" above
              point 4,0 "Q" above-right
              point 6,-1 "R" below
              point 8,0 "S" below-right
        choice:
          right: Point Q
          wrong:
            - text: Point P
              why: The air there has shifted farthest right, but its neighbors have shifted almost equally, so the spacing is normal.
            - text: Point R
              why: A dip in this graph is a shift to the left. The air there has moved as a block, without being squeezed.
            - text: Point S
              why: The air on its left has moved left and the air on its right has moved right, so this is a rarefaction.
        steps:
          - title: Turn the graph into arrows along the tube
            text: |
              The air around P has moved right, and the air around R has moved left.
          - title: Find where the arrows point toward each other
            text: |
              Q lies between those two regions, so air has moved toward it from both sides. That makes a compression.
          - title: Check the other zero crossing
            text: |
              The air at S is also undisplaced, but its neighbors have moved away from it, so it is thinned out.
        takeaway: Compressions and rarefactions lie where the displacement is zero, not where it is greatest.
      - id: path-of-a-ribbon
        title: How far a mark on a cord moves
        skill: 1
        kind: chain
        variants:
          - {A: 3, f: 5, v: 4, D: 12}
          - {A: 2, f: 8, v: 6, D: 15}
          - {A: 5, f: 4, v: 10, D: 30}
        let:
          n: D * f / v
        prompt: |
          A transverse wave of amplitude @{A} cm and frequency @{f} Hz travels steadily along a cord at @{v} m/s. What total distance does an ink mark on the cord cover while one crest advances @{D} m? Answer in meters.
        number:
          answer: 4 * A * n / 100
          unit: m
          slips:
            - value: 2 * A * n / 100
              why: That counts the trip from top to bottom in each cycle, but not the trip back.
            - value: D
              why: That is how far the crest goes. The mark stays at its own place along the cord and moves only sideways.
        verify: near(answer, sumOf(g(j) = abs(cos(pi * j) - cos(pi * (j - 1))) * A / 100, 1, round(2 * D / (v / f))))
        steps:
          - title: Find how long the crest takes
            text: |
              The crest moves at the wave speed.
              $$t = \frac{@{D}}{@{v}} = @{D / v}\ \text{s}$$
          - title: Count the mark's cycles in that time
            text: |
              The mark oscillates at the wave's frequency, so it makes $(@{f})(@{D / v}) = @{n}$ full cycles.
          - title: Add up the path of those cycles
            text: |
              Each cycle goes up, back, down and back, which is four amplitudes or @{4 * A / 100} m.
              $$(@{n})(@{4 * A / 100}) = @{4 * A * n / 100}\ \text{m}$$
        takeaway: While a wave advances one wavelength, each particle covers four amplitudes and ends where it began.
      - id: two-sensors-one-wave
        title: A wavelength from two sensors
        skill: 2
        kind: chain
        variants:
          - {T: 0.8, lag: 0.2, d: 1.5}
          - {T: 0.5, lag: 0.3, d: 1.2}
          - {T: 0.6, lag: 0.1, d: 0.5}
        let:
          v: d / lag
        prompt: |
          A wave on a rope passes sensor P and then sensor Q, which is @{d} m farther along. The sensors are less than one wavelength apart. The graph shows what each records. What is the wavelength?
        figures:
          - alt: Sensor P records crests at 0 s and @{T} s. Sensor Q records crests at @{lag} s and @{T + lag} s.
            plot: |
              x 0..1 "t (s)" step=0.1
              y 0..2.4 "Height" bare
              axes legend height=130
              fn 1.2 + cos(2*pi*x/@{T}) "P"
              fn 1.2 + cos(2*pi*(x - @{lag})/@{T}) "Q" dashed
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: v * T}
          wrong:
            - value: d * T / (T - lag)
              why: That times a crest from Q to P, but the wave reaches P first.
            - value: v
              why: That is the wave's speed in m/s. It still has to be multiplied by the period.
            - value: d * lag / T
              why: That inverts the ratio of times. The sensors span only part of a wave, so the wavelength exceeds their spacing.
        verify: answer > d and near(cos(2 * pi * (d / answer - lag / T)), 1)
        steps:
          - title: Follow one crest from sensor to sensor
            text: |
              The crest that passes P at 0 s reaches Q at @{lag} s. It cannot be a later crest of Q's, since the trip takes less than a period.
              $$v = \frac{@{d}}{@{lag}} = @{v}\ \text{m/s}$$
          - title: Read the period from one sensor
            text: |
              The crests at P alone come @{T} s apart.
          - title: Find how far the wave goes in one period
            text: |
              That distance is the wavelength.
              $$\lambda = (@{v})(@{T}) = @{v * T}\ \text{m}$$
        takeaway: The delay between two points is the same fraction of a period as their spacing is of a wavelength.
  - id: wave-functions-and-strings
    title: Wave Functions and Strings
    cards:
      - title: One formula for every place and time
        text: |
          A sinusoidal wave that moves toward $+x$ is
          $$y = A\sin(kx - \omega t)$$
          The **wave number** $k$ counts radians per meter, just as $\omega$ counts radians per second.
          $$k = \frac{2\pi}{\lambda} \qquad \omega = 2\pi f \qquad v = \frac{\omega}{k}$$
          A crest keeps a fixed phase. If the two terms have **opposite** signs, $x$ must grow as $t$ does. If they have the **same** sign, the wave moves toward $-x$.

          So in SI units, $\sin(7x + 21t)$ moves toward $-x$ at 3 m/s.
      - title: The string sets the speed
        text: |
          A wave's speed on a string depends on the tension $F$ and the mass per length $\mu$, in kg/m.
          $$v = \sqrt{\frac{F}{\mu}}$$
          With 90 N and 0.1 kg/m, it is $\sqrt{90/0.1} = 30$ m/s. Shaking the end faster makes shorter waves, not faster ones.

          The string's own motion is a different matter. Each piece is a simple harmonic oscillator, with a greatest sideways speed of $A\omega$.
    problems:
      - id: pulse-along-a-clothesline
        title: A pulse along a clothesline
        skill: 4
        variants:
          - {L: 12, m: 300, F: 40}
          - {L: 20, m: 800, F: 100}
          - {L: 15, m: 300, F: 18}
        let:
          mu: m / 1000 / L
          v: sqrt(F / mu)
        prompt: |
          A clothesline is @{L} m long, has a mass of @{m} g, and is under a tension of @{F} N. How long does a transverse pulse take to travel from one end to the other?
        number:
          answer: L / v
          decimals: 2
          unit: s
          slips:
            - value: L / sqrt(1000 * F / m)
              why: That uses the whole mass of the line where the mass of one meter belongs.
            - value: L / sqrt(F * L / m)
              why: That leaves the mass in grams. Newtons go with kilograms.
        verify: near(F * answer^2, m / 1000 * L)
        steps:
          - title: Find the mass of one meter
            text: |
              The pulse moves only a short stretch at a time, so it is the mass per length that matters.
              $$\mu = \frac{@{m / 1000}}{@{L}} = @{mu}\ \text{kg/m}$$
          - title: Find the speed of the pulse
            text: |
              Tension pulls the line straight, and its inertia resists.
              $$v = \sqrt{\frac{@{F}}{@{mu}}} = @{v}\ \text{m/s}$$
          - title: Time the trip
            text: |
              The line is uniform, so the speed is steady.
              $$t = \frac{@{L}}{@{v}} = @{fix(L / v, 2)}\ \text{s}$$
        takeaway: Wave speed on a string needs the mass per length, in kilograms per meter.
      - id: read-a-wave-function
        title: Reading a wave function
        skill: 3
        variants:
          - {k: 4, w: 48}
          - {k: 2.5, w: -50}
          - {k: 8, w: 120}
        let:
          L: 2 * pi / k
          v: -w / k
        prompt: |
          A wave on a string is described, in meters and seconds, by
          $$y = 0.02\sin(@{k}x @{term(w, "t")})$$
          What are its wavelength and its velocity along the $x$-axis?
        choice:
          show: '@{fix(it[1], 2)} m, and @{sig(abs(it[2]), 2)} m/s toward $@{it[2] > 0 ? "+" : "-"}x$'
          right: {value: '[L, v]'}
          wrong:
            - value: '[L, -v]'
              why: That reads the sign in the bracket as the direction. A minus there means travel toward $+x$, and a plus toward $-x$.
            - value: '[1 / k, v]'
              why: That is the distance in which the phase changes by one radian. A wavelength takes $2\pi$ radians.
            - value: '[L, -w * L]'
              why: That multiplies the wavelength by $\omega$, as if it were the frequency in hertz.
        verify: near(sin(k * (0.1 + answer[1])), sin(k * 0.1)) and near(sin(k * (0.1 + 0.003 * answer[2]) + w * 0.003), sin(k * 0.1))
        steps:
          - title: Identify the two coefficients in the phase
            text: |
              The one with $x$ is the wave number, $k = @{k}$ rad/m. The one with $t$ has the size $\omega = @{abs(w)}$ rad/s.
          - title: Find the length of one cycle
            text: |
              The shape repeats when $kx$ grows by $2\pi$.
              $$\lambda = \frac{2\pi}{@{k}} \approx @{fix(L, 2)}\ \text{m}$$
          - title: Follow a point of fixed phase
            text: |
              Setting $@{k}x @{term(w, "t")} = 0$ gives $x = @{v}t$. The pattern moves at @{abs(v)} m/s in the @{v > 0 ? "positive" : "negative"} direction.
        takeaway: Hold the phase constant to see how fast, and which way, a wave moves.
      - id: rank-wave-functions
        title: Four wave functions
        skill: 3
        prompt: |
          Each function describes a wave, with $x$ in meters, $t$ in seconds and $y$ in millimeters. Order the waves by their speed of travel, slowest first.
        order:
          - text: $y = 5\sin(12x - 24t)$
            why: It oscillates fastest, but its waves are so short that it moves at only 2 m/s.
          - text: $y = 2\cos(9t - 3x)$
            why: The time term is written first, but the speed is still its coefficient over that of $x$, or 3 m/s.
          - text: $y = 7\sin[4(x - 5t)]$
            why: The 4 multiplies both terms and cancels in their ratio, which leaves 5 m/s.
          - text: $y = 3\sin(2x + 16t)$
            why: The plus sign changes only the direction. Its speed is 8 m/s.
        steps:
          - title: Decide which parts of a function affect the speed
            text: |
              The amplitude, the signs and the choice of sine or cosine do not. The speed is $\omega/k$, the size of the coefficient of $t$ over that of $x$.
          - title: Put each phase in the same form
            text: |
              Expanding $4(x - 5t)$ gives $4x - 20t$. In $9t - 3x$, the angular frequency is 9 and the wave number is 3.
          - title: Compare the ratios
            text: |
              In meters per second,
              $$\frac{24}{12} = 2 \qquad \frac{9}{3} = 3$$
              $$\frac{20}{4} = 5 \qquad \frac{16}{2} = 8$$
        takeaway: A wave's speed is the ratio of its two phase coefficients, however the function is written.
      - id: function-from-snapshot
        title: A wave function from a snapshot
        skill: 3
        kind: chain
        variants:
          - {L: 0.4, F: 8, mu: 0.02}
          - {L: 0.5, F: 45, mu: 0.05}
          - {L: 0.2, F: 9, mu: 0.04}
        let:
          v: sqrt(F / mu)
          k: 2 / L
        prompt: |
          The graph shows a string at $t = 0$. Its tension is @{F} N, its mass per length is @{mu} kg/m, and the wave moves toward $+x$. With $x$ in meters and $t$ in seconds, which function gives $y$ in millimeters?
        figures:
          - alt: A sine curve of amplitude 4 mm rises from the origin and completes its first full cycle at @{L} m.
            plot: |
              x 0..0.8 "x (m)" step=0.1
              y -6..6 "y (mm)" step=2
              axes height=140
              fn 4*sin(2*pi*x/@{L})
        choice:
          show: '$4\sin(@{it[1]}\pi x @{signed(it[2])}\pi t)$'
          right: {value: '[k, -k * v]'}
          wrong:
            - value: '[k, k * v]'
              why: With the same sign on both terms, the wave moves toward $-x$.
            - value: '[2 * k, -2 * k * v]'
              why: That takes the gap between neighboring zeros as the wavelength, but it is only half of one.
            - value: '[k, -k * v / 2]'
              why: That multiplies the frequency by $\pi$. Each cycle is $2\pi$ radians.
        verify: 'wave(p, t) = sin(pi * (answer[1] * p + answer[2] * t)); near(root(z(p) = wave(p, 0), 0.01, 1), L / 2) and near(mu * answer[2]^2, F * answer[1]^2) and wave(0, 0.0001) < 0'
        steps:
          - title: Get the wave number from the snapshot
            text: |
              One full cycle, up and down, takes @{L} m. In radians per meter,
              $$k = \frac{2\pi}{@{L}} = @{k}\pi$$
          - title: Get the speed from the string
            text: |
              A snapshot says nothing about time, so the tension must supply it.
              $$v = \sqrt{\frac{@{F}}{@{mu}}} = @{v}\ \text{m/s}$$
          - title: Build the time term
            text: |
              Since $v = \omega/k$, the angular frequency in rad/s is
              $$\omega = (@{v})(@{k}\pi) = @{k * v}\pi$$
              Travel toward $+x$ means that $\omega t$ is subtracted from $kx$.
        takeaway: A snapshot gives the wave number, and the medium's speed turns that into the angular frequency.
      - id: where-two-pulses-meet
        title: Where two pulses meet
        skill: 4
        kind: chain
        variants:
          - {L: 6, F: 36, a: 10, b: 40}
          - {L: 9, F: 81, a: 10, b: 90}
          - {L: 12, F: 72, a: 20, b: 45}
        let:
          u: sqrt(1000 * F / a)
          w: sqrt(1000 * F / b)
          t: L / u
          gap: L - w * t
        prompt: |
          Two cords, each @{L} m long, are tied end to end and stretched with a tension of @{F} N. Their masses per length are @{a} g/m and @{b} g/m. Pulses leave the two outer ends at the same moment. How far from the **knot** do they meet?
        figures:
          - alt: A cord of @{a} g/m on the left is knotted to an equally long cord of @{b} g/m on the right. Arrows point inward from both outer ends.
            diagram: |
              line 0,0 5,0 "@{a} g/m" below blue
              line 5,0 10,0 "@{b} g/m" below orange thick
              point 5,0 "Knot" above
              arrow 0,0.6 1.5,0.6
              arrow 10,0.6 8.5,0.6
        number:
          answer: gap / 2
          decimals: 1
          unit: m
          slips:
            - value: L * (u - w) / (u + w)
              why: That lets the faster pulse keep its speed beyond the knot. On the heavy cord, both pulses have the same speed.
            - value: gap
              why: That is where the slower pulse is when the faster one reaches the knot. They still have that gap to close.
        verify: near(L * sqrt(a) + answer * sqrt(b), (L - answer) * sqrt(b))
        steps:
          - title: Find the speed on each cord
            text: |
              The tension is the same in both, so the lighter cord is faster.
              $$\begin{aligned} \sqrt{@{F}/@{a / 1000}} &= @{u}\ \text{m/s} \\ \sqrt{@{F}/@{b / 1000}} &= @{w}\ \text{m/s} \end{aligned}$$
          - title: Stop the clock when one pulse reaches the knot
            text: |
              The faster pulse gets there after $@{L}/@{u} = @{t}$ s. The other has covered $(@{w})(@{t}) = @{w * t}$ m, so it is still @{gap} m away.
          - title: Close the remaining gap
            text: |
              Both pulses are now on the heavy cord and move at @{w} m/s. They meet halfway, $@{gap}/2 = @{gap / 2}$ m from the knot.
        takeaway: A pulse has no speed of its own, and takes the speed of whichever string it is on.
  - id: power-and-boundaries
    title: Power and Boundaries
    cards:
      - title: A wave carries energy
        text: |
          Each piece of a string is an oscillator whose energy goes as the square of its top speed, $A\omega$. The wave passes that energy along at its own speed $v = \sqrt{F/\mu}$, so the average power is
          $$P = \tfrac12\mu v\,\omega^2A^2$$
          On a given string, doubling either the amplitude or the frequency takes four times the power.

          With $\mu = 0.1$ kg/m, $v = 20$ m/s, $\omega = 100$ rad/s and $A = 0.01$ m, the power is 1 W.
      - title: Which way up is the echo?
        text: |
          A pulse comes back **inverted** from a fixed end, and **upright** from an end that is free to slide.

          At a knot between two strings, part of the pulse reflects and part goes on. A heavier string beyond the knot acts partly as a fixed end, and a lighter one partly as a free end. The transmitted pulse is never inverted. Both pulses leave the knot together, each at the speed of its own string.
        figures:
          - alt: An upward pulse travels toward a wall. Below it, the same pulse travels away from the wall upside down.
            diagram: |
              ground 8,-1.2 8,3.2 right
              line 0,2 3,2 4,3 5,2 8,2 blue
              arrow 5.3,2.7 6.8,2.7
              line 0,0.3 3,0.3 4,-0.7 5,0.3 8,0.3 orange
              arrow 2.7,-0.4 1.2,-0.4
              height 120
      - title: How large the two pulses are
        text: |
          A pulse of height $A$ passes from a string with wave speed $v_1$ to one with speed $v_2$, at the same tension. The reflected and transmitted heights are
          $$A_r = \frac{v_2 - v_1}{v_2 + v_1}A$$
          $$A_t = \frac{2v_2}{v_2 + v_1}A$$
          A negative height means an inverted pulse. Going from 11 m/s to 9 m/s gives $-0.1A$ and $0.9A$.

          The reflected pulse stays on the original string, so its share of the energy is $(A_r/A)^2$, here 1%.
    problems:
      - id: four-string-endings
        title: Four endings for a string
        skill: 6
        prompt: |
          An upward pulse travels along a taut string toward its far end. Ignoring friction, match what is at that end to the pulse that comes back.
        match:
          - left: A rigid clamp
            right: Downward, at full height
            why: The clamp pulls down to keep the end still, and it takes no energy because it does not move.
          - left: A massless ring on a smooth pole
            right: Upward, at full height
            why: The free end overshoots and pulls the string up again, with nothing beyond it to take any energy.
          - left: A knot to a heavier string
            right: Downward, and smaller
            why: The heavy string holds the knot back like a partly fixed end, but carries some energy away.
          - left: A knot to a lighter string
            right: Upward, and smaller
            why: The light string lets the knot overshoot like a partly free end, but carries some energy away.
        steps:
          - title: Ask whether any energy can go on
            text: |
              A second string carries off a transmitted pulse, so the reflection is smaller. A clamp or a free ring sends everything back.
          - title: Ask whether the end resists moving
            text: |
              A clamp or a heavier string holds the end down, which launches an inverted pulse.
          - title: Treat the ends that give way
            text: |
              A free ring or a lighter string lets the end rise higher than the pulse itself, which launches an upright one.
        takeaway: An end that is harder to move inverts the reflection, and any string beyond it takes a share of the energy.
      - id: power-after-two-changes
        title: Power after two adjustments
        skill: 5
        variants:
          - {P: 8, A1: 4, A2: 2, f1: 10, f2: 30}
          - {P: 9, A1: 3, A2: 1, f1: 10, f2: 20}
          - {P: 3, A1: 1, A2: 4, f1: 20, f2: 10}
        let:
          a: A2 / A1
          r: f2 / f1
        prompt: |
          A shaker supplies @{P} W to send a wave of amplitude @{A1} cm and frequency @{f1} Hz along a very long rope. What power must it supply for a wave of amplitude @{A2} cm and frequency @{f2} Hz, at the same tension?
        choice:
          show: '@{fix(it, 0)} W'
          right: {value: P * a^2 * r^2}
          wrong:
            - value: P * a * r
              why: That scales the power with the rope's top speed. Energy goes as the square of that speed.
            - value: P * a^2 * r
              why: That squares the amplitude but not the frequency. Both enter through the rope's speed, $A\omega$.
            - value: P * a^2
              why: That ignores the frequency, which changes how fast each piece of rope moves.
        verify: work(A, fr) = fr * integrate(g(t) = (A * fr * cos(2 * pi * fr * t))^2, 0, 1 / fr); near(answer / P, work(A2, f2) / work(A1, f1))
        steps:
          - title: Separate what changes from what does not
            text: |
              The rope and its tension fix $\mu$ and $v$, so the power is proportional to $(Af)^2$.
          - title: Scale the top speed of the rope
            text: |
              It is proportional to both the amplitude and the frequency.
              $$\frac{@{A2}}{@{A1}} \times \frac{@{f2}}{@{f1}} = @{frac(a * r)}$$
          - title: Square that factor
            text: |
              Kinetic energy goes as speed squared, and so does the power.
              $$P = @{P}\left(@{frac(a * r)}\right)^2 = @{P * a^2 * r^2}\ \text{W}$$
        takeaway: On a given string, a wave's power goes as the square of amplitude times frequency.
      - id: amplitude-from-power
        title: The largest wave from a small motor
        skill: 5
        kind: chain
        variants:
          - {P: 12, f: 25, mu: 0.05, F: 80}
          - {P: 5, f: 40, mu: 0.02, F: 50}
          - {P: 30, f: 15, mu: 0.1, F: 90}
        let:
          v: sqrt(F / mu)
          w: 2 * pi * f
          u: sqrt(2 * P / (mu * v))
        prompt: |
          A motor delivers an average of @{P} W to a very long cord, making a sinusoidal wave of frequency @{f} Hz. The cord has a mass per length of @{mu} kg/m and a tension of @{F} N. What is the wave's amplitude, in centimeters?
        number:
          answer: 100 * u / w
          decimals: 1
          unit: cm
          slips:
            - value: 100 * u / f
              why: That puts the frequency in hertz where the angular frequency belongs.
            - value: 100 * u / w / sqrt(2)
              why: That drops the half from the average power, treating @{P} W as the peak power.
        verify: om = 2 * pi * f; kk = om * sqrt(mu / F); near(f * integrate(g(t) = F * kk * om * (answer / 100 * cos(om * t))^2, 0, 1 / f), P)
        steps:
          - title: Find how fast the energy is carried away
            text: |
              It travels at the wave speed.
              $$v = \sqrt{\frac{@{F}}{@{mu}}} = @{v}\ \text{m/s}$$
          - title: Solve the power formula for the cord's top speed
            text: |
              From $P = \tfrac12\mu v(A\omega)^2$, in m/s,
              $$A\omega = \sqrt{\frac{2(@{P})}{(@{mu})(@{v})}} \approx @{fix(u, 2)}$$
          - title: Divide by the angular frequency
            text: |
              That is $\omega = 2\pi(@{f}) \approx @{fix(w, 1)}$ rad/s.
              $$A = \frac{@{fix(u, 2)}}{@{fix(w, 1)}} \approx @{fix(u / w, 3)}\ \text{m}$$
              The amplitude is @{fix(100 * u / w, 1)} cm.
        takeaway: A given power fixes the string's top speed, so a higher frequency means a smaller amplitude.
      - id: second-string-from-snapshot
        title: An unknown string from two pulses
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 2, mu: 12}
          - {a: 2, b: 3, mu: 36}
          - {a: 3, b: 1, mu: 9}
        let:
          r: (b - a) / (a + b)
        prompt: |
          A string of @{mu} g/m on the left is tied at $x = 6$ m to a second string, under the same tension. One upward pulse was sent in from the left. The graph shows the strings shortly after it reached the knot. What is the second string's mass per length?
        figures:
          - alt: 'The knot is at 6 m. A small @{r < 0 ? "downward" : "upward"} pulse is centered at @{6 - a} m, and an upward pulse is centered at @{6 + b} m.'
            plot: |
              x 0..11 "x (m)" step=1
              y 0..2.4 hidden
              axes height=130
              fn 1 + (@{r})*exp(-((x - @{6 - a})/@{0.16 * a})^2) on=0..6 blue
              fn 1 + @{1 + r}*exp(-((x - @{6 + b})/@{0.16 * b})^2) on=6..11 orange
              point 6,1 "Knot" below
        choice:
          show: '@{fix(it, 0)} g/m'
          right: {value: mu * a^2 / b^2}
          wrong:
            - value: mu * a / b
              why: That leaves the ratio of speeds unsquared. Speed depends on the square root of the mass per length.
            - value: mu * b^2 / a^2
              why: That makes the faster string the heavier one. More mass slows a pulse.
            - value: mu * b / a
              why: That makes the mass per length proportional to the speed, when it goes as the inverse square.
        verify: near(a / sqrt(50 / mu), b / sqrt(50 / answer))
        steps:
          - title: Find what the two pulses have in common
            text: |
              They left the knot at the same moment. Since then, the reflected one has gone @{a} m and the transmitted one @{b} m, so
              $$\frac{v_1}{v_2} = @{frac(a, b)}$$
          - title: Turn the speeds into masses per length
            text: |
              Both strings have the same tension, $F = \mu v^2$.
              $$\mu_2 = @{mu}\left(@{frac(a, b)}\right)^2 = @{mu * a^2 / b^2}\ \text{g/m}$$
          - title: Check against the reflected pulse
            text: |
              It is @{r < 0 ? "inverted, as it should be when the second string is heavier" : "upright, as it should be when the second string is lighter"}.
        takeaway: The distances of the reflected and transmitted pulses from a knot are in the ratio of the two wave speeds.
      - id: energy-through-a-knot
        title: The energy that crosses a knot
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 45}
          - {a: 4, b: 64}
          - {a: 20, b: 45}
        let:
          n: sqrt(b / a)
          r: (1 - n) / (1 + n)
        prompt: |
          A pulse travels along a string of @{a} g/m toward a knot that joins it to a string of @{b} g/m. The tension is the same in both. What percentage of the pulse's **energy** passes into the heavier string?
        number:
          answer: 100 * (1 - r^2)
          unit: '%'
          slips:
            - value: 100 * (1 + r)^2
              why: That squares the transmitted height, but a heavier string holds more energy in a pulse of a given height and duration.
            - value: 100 * (1 + r)
              why: That is the transmitted height as a percentage of the original height.
        verify: Z1 = sqrt(a); Z2 = sqrt(b); near(answer / 100, Z2 * (2 * Z1 / (Z1 + Z2))^2 / Z1)
        steps:
          - title: Compare the wave speeds
            text: |
              At one tension, speed goes as $1/\sqrt{\mu}$.
              $$\frac{v_1}{v_2} = \sqrt{\frac{@{b}}{@{a}}} = @{n}$$
          - title: Find the height of the reflection
            text: |
              Put $v_1 = @{n}v_2$ into $(v_2 - v_1)/(v_2 + v_1)$, and cancel $v_2$.
              $$\frac{A_r}{A} = \frac{1 - @{n}}{1 + @{n}} = @{r}$$
          - title: Conserve the energy
            text: |
              The reflection is on the original string, so its share of the energy is its relative height squared. The rest goes on.
              $$1 - @{-r}^2 = @{1 - r^2}$$
              That is @{100 * (1 - r^2)}%.
        takeaway: Squared heights compare energies only on the same string, so find the reflected share and subtract.
