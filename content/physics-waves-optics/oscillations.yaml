skills:
  - Read amplitude, period and phase from a graph
  - Find position and velocity in simple harmonic motion
  - Predict how mass and stiffness set the natural frequency
  - Split an oscillator's energy into kinetic and potential parts
  - Find the amplitude left in a damped oscillation
  - Get natural frequency and damping from a resonance curve
lessons:
  - id: simple-harmonic-motion
    title: Simple Harmonic Motion
    cards:
      - title: Amplitude and period
        text: |
          An oscillator swings about an **equilibrium** position. The **amplitude** $A$ is its greatest distance from there, and the **period** $T$ is the time for one full cycle. The frequency $f$ counts cycles per second, in hertz, and the **angular frequency** $\omega$ counts radians per second.
          $$f = \frac{1}{T} \qquad \omega = \frac{2\pi}{T}$$
          This motion has an amplitude of 3 cm. Its peaks are 4 s apart, so $f = 1/4 = 0.25$ Hz.
        figures:
          - alt: A cosine curve swings between 3 cm and −3 cm, with peaks at 0, 4 and 8 seconds.
            plot: |
              x 0..8 "t (s)" step=2
              y -4..4 "x (cm)" ticks=-3,0,3
              axes height=110
              fn 3*cos(pi*x/2)
      - title: Position and velocity at any time
        text: |
          When the restoring force is proportional to the displacement, the motion is **simple harmonic**.
          $$\begin{aligned} x &= A\cos(\omega t + \phi) \\ v &= -A\omega\sin(\omega t + \phi) \end{aligned}$$
          The angle in brackets is the **phase**, and it is in **radians**. The speed is zero at each end, and has its greatest value, $A\omega$, at equilibrium.

          With $A = 5$ cm, $\omega = 2$ rad/s and $\phi = 0$, the position at 0.5 s is $5\cos(1) \approx 2.7$ cm.
      - title: The phase constant tells how it starts
        text: |
          The **phase constant** $\phi$ is the phase at $t = 0$. It is zero for an object released from rest at $x = +A$. For any other starting position $x_0$,
          $$\cos\phi = \frac{x_0}{A}$$
          Two angles between $-\pi$ and $\pi$ share that cosine, so look at the direction of travel as well. The starting velocity is $-A\omega\sin\phi$. An object that starts at $x = 0$ and moves in the negative direction therefore has $\phi = +\pi/2$.
    problems:
      - id: read-a-sensor-trace
        title: A bouncing mass above a sensor
        skill: 1
        variants:
          - {lo: 20, hi: 50, T: 0.8}
          - {lo: 10, hi: 50, T: 0.4}
          - {lo: 40, hi: 60, T: 1.6}
        let:
          A: (hi - lo) / 2
        prompt: |
          A sensor on the floor records the height of a mass that bounces on a spring. What are the amplitude and the frequency of the motion?
        figures:
          - alt: The height starts at a peak of @{hi} cm, falls to its lowest value of @{lo} cm at @{T / 2} s, and keeps oscillating between the two.
            plot: |
              x 0..1.6 "t (s)" step=0.2
              y 0..70 "Height (cm)" step=10
              fn @{lo + A} + @{A}*cos(2*pi*x/@{T})
        choice:
          show: '@{it[1]} cm and @{it[2]} Hz'
          right: {value: '[A, 1 / T]'}
          wrong:
            - value: '[2 * A, 1 / T]'
              why: That measures from the lowest point to the highest, which is two amplitudes.
            - value: '[A, 2 / T]'
              why: That takes the time from a peak to the next low point as the period, but it is only half a cycle.
            - value: '[hi, T]'
              why: That gives the greatest height above the floor, and the period in place of its reciprocal.
        verify: near(lo + answer[1], hi - answer[1]) and near(argmin(h(t) = cos(2 * pi * answer[2] * t), 0, 0.6 * T), T / 2, 1e-4)
        steps:
          - title: Find the middle of the motion
            text: |
              The mass moves between @{lo} cm and @{hi} cm, so its equilibrium is halfway, at @{lo + A} cm.
          - title: Measure from the middle to a peak
            text: |
              Amplitude is measured from equilibrium, wherever the sensor happens to be.
              $$A = @{hi} - @{lo + A} = @{A}\ \text{cm}$$
          - title: Time one whole cycle
            text: |
              The mass takes @{T / 2} s to go down and as long to come back, so the period is @{T} s.
              $$f = \frac{1}{@{T}} = @{1 / T}\ \text{Hz}$$
        takeaway: Amplitude is half of the full range, and a period runs from one peak to the next.
      - id: position-after-release
        title: Where a glider is after release
        skill: 2
        variants:
          - {A: 12, T: 2, t: 0.7}
          - {A: 15, T: 1.5, t: 0.25}
          - {A: 20, T: 2.5, t: 1.1}
        let:
          ph: 2 * pi * t / T
        prompt: |
          A glider on a spring is pulled to $x = +@{A}$ cm from equilibrium and released from rest. It moves in simple harmonic motion with a period of @{T} s. What is its position $x$, with its sign, @{t} s after release?
        number:
          answer: A * cos(ph)
          decimals: 1
          unit: cm
          slips:
            - value: A * cosd(ph)
              why: That comes from a calculator set to degrees. The phase $\omega t$ is in radians.
            - value: A * sin(ph)
              why: A sine starts at equilibrium. This glider starts at its greatest displacement, as a cosine does.
        verify: near(ode(g(s, y) = [y[2], -(2 * pi / T)^2 * y[1]], 0, [A, 0], t)[1], answer, 1e-4)
        steps:
          - title: Choose the function that fits the start
            text: |
              Released from rest, the glider begins at one end of its swing. So the amplitude is @{A} cm, and $x = A\cos(\omega t)$ with no phase constant.
          - title: Find the phase at that moment
            text: |
              Each period adds $2\pi$ radians.
              $$\omega t = \frac{2\pi(@{t})}{@{T}} \approx @{fix(ph, 3)}$$
          - title: Take the cosine in radians
            text: |
              The glider has @{t < T / 4 ? "not yet reached" : "already passed"} equilibrium, which it crosses at a quarter of a period.
              $$x = @{A}\cos(@{fix(ph, 3)}) \approx @{fix(A * cos(ph), 1)}\ \text{cm}$$
        takeaway: Turn the time into a phase in radians before taking its cosine.
      - id: velocity-from-position-graph
        title: Velocity from a position trace
        skill: 2
        kind: chain
        variants:
          - {A: 6, T: 4, t: 0.6}
          - {A: 4, T: 2, t: 1.3}
          - {A: 8, T: 3, t: 1.2}
        let:
          w: 2 * pi / T
          v: -A * w * sin(w * t)
        prompt: |
          The graph shows the position of a cart in simple harmonic motion. What is its velocity, with its sign, at $t = @{t}$ s?
        figures:
          - alt: A cosine curve starts at a peak of @{A} cm, falls to −@{A} cm, and reaches its next peak at @{T} s.
            plot: |
              x 0..5 "t (s)" step=1
              y -8..8 "x (cm)" step=2
              fn @{A}*cos(2*pi*x/@{T})
        number:
          answer: v
          decimals: 1
          unit: cm/s
          slips:
            - value: -v
              why: 'That drops the minus sign in the velocity formula. The graph is @{v < 0 ? "falling" : "rising"} at this moment.'
            - value: v / (2 * pi)
              why: That multiplies the amplitude by the frequency. The greatest speed is $A\omega$, which is $2\pi$ times as much.
            - value: A * cos(w * t)
              why: That is the height of the graph, which is the position in centimeters.
        verify: near(answer, slope(p(s) = A * cos(2 * pi * s / T), t), 1e-4)
        steps:
          - title: Read what the graph says about the motion
            text: |
              It starts at a peak, so $\phi = 0$. The amplitude is @{A} cm and the period is @{T} s.
              $$\omega = \frac{2\pi}{@{T}} \approx @{fix(w, 3)}\ \text{rad/s}$$
          - title: Find the top speed and the phase
            text: |
              The velocity is $-A\omega\sin(\omega t)$, so both are needed. In cm/s and radians,
              $$\begin{aligned} A\omega &= (@{A})(@{fix(w, 3)}) \approx @{fix(A * w, 2)} \\ \omega t &= (@{fix(w, 3)})(@{t}) \approx @{fix(w * t, 3)} \end{aligned}$$
          - title: Combine them and check the sign
            text: |
              The graph is @{v < 0 ? "falling" : "rising"} at @{t} s, which agrees with the sign. In cm/s,
              $$v = -@{fix(A * w, 2)}\sin(@{fix(w * t, 3)}) \approx @{fix(v, 1)}$$
        takeaway: The amplitude and period of a position graph are enough to give the velocity at every moment.
      - id: phase-constant-from-graph
        title: The phase constant of a trace
        skill: 1
        kind: chain
        variants:
          - {A: 4, x0: 2, dir: 1}
          - {A: 6, x0: -3, dir: -1}
          - {A: 6, x0: 3, dir: -1}
        let:
          c: round(3 * acos(x0 / A) / pi) / 3
          p: -dir * c
        prompt: |
          The motion in the graph is written as $x = A\cos(\omega t + \phi)$, with $A$ and $\omega$ positive. What is the phase constant $\phi$, in radians?
        figures:
          - alt: 'A sinusoid swings between @{A} cm and −@{A} cm. At time zero it is at @{x0} cm and @{dir > 0 ? "rising" : "falling"}.'
            plot: |
              x 0..7 "t (s)" step=1
              y -@{A}..@{A} "x (cm)" step=@{A / 2}
              fn @{A}*cos(pi*x/3 + (@{p})*pi)
              point 0,@{x0}
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: p}
          wrong:
            - value: -p
              why: That gives the right starting position, but has the object setting off in the opposite direction.
            - value: sign(x0) / 6
              why: That solves $\sin\phi = x_0/A$, but the motion is written with a cosine.
            - value: p + dir
              why: That is half a cycle out. It describes this graph turned upside down.
        verify: near(A * cos(answer * pi), x0) and dir * slope(g(t) = cos(t + answer * pi), 0) > 0
        steps:
          - title: Compare the starting position with the amplitude
            text: |
              At $t = 0$ the phase is just $\phi$, so $x_0 = A\cos\phi$.
              $$\cos\phi = \frac{@{x0}}{@{A}} = @{x0 / A}$$
          - title: List the angles with that cosine
            text: |
              Cosine is the same for an angle and its negative, so $\phi$ is either $@{pifrac(c)}$ or $@{pifrac(-c)}$.
          - title: Let the direction of travel decide
            text: |
              The graph starts by @{dir > 0 ? "rising" : "falling"}, so the velocity $-A\omega\sin\phi$ is @{dir > 0 ? "positive" : "negative"}. That needs a @{dir > 0 ? "negative" : "positive"} sine, and so $\phi = @{pifrac(p)}$.
        takeaway: The starting position narrows the phase constant to two angles, and the starting direction picks one.
      - id: time-above-a-depth
        title: How long a harbor is deep enough
        skill: 2
        kind: chain
        variants:
          - {lo: 2, hi: 8, d: 7}
          - {lo: 1, hi: 5, d: 4}
          - {lo: 3, hi: 8, d: 4}
        let:
          A: (hi - lo) / 2
          mid: (hi + lo) / 2
          ph: acos((d - mid) / A)
        prompt: |
          The water level in a harbor moves in simple harmonic motion with a period of 12.4 h. The depth is @{lo} m at low tide and @{hi} m at high tide. A ship needs at least @{d} m. For how long in each cycle is the water deep enough?
        number:
          answer: 12.4 * ph / pi
          decimals: 1
          unit: h
          slips:
            - value: 6.2 * ph / pi
              why: That counts only the time after high tide. The water is deep enough for just as long before it.
            - value: 12.4 * (hi - d) / (hi - lo)
              why: That has the level changing at a steady rate. It lingers near high and low tide.
        verify: depth(t) = lo + (hi - lo) * sin(pi * t / 12.4)^2; near(depth(6.2 - answer / 2), d)
        steps:
          - title: Measure depths from the middle level
            text: |
              The level swings about @{mid} m with an amplitude of @{A} m. The ship needs a displacement of at least $@{d} - @{mid} = @{d - mid}$ m.
          - title: Find the phase at which the water gets too shallow
            text: |
              Start the clock at high tide, so that the displacement is $A\cos(\omega t)$.
              $$\cos(\omega t) = \frac{@{d - mid}}{@{A}}$$
              The inverse cosine gives a phase of @{fix(ph, 3)} radians.
          - title: Turn the phase into a time
            text: |
              A full cycle of $2\pi$ radians takes 12.4 h.
              $$t = \frac{@{fix(ph, 3)}}{2\pi} \times 12.4 \approx @{fix(6.2 * ph / pi, 2)}\ \text{h}$$
          - title: Include the rising tide
            text: |
              The curve is symmetric about high tide, so the whole window is twice as long, about @{fix(12.4 * ph / pi, 1)} h.
        takeaway: In simple harmonic motion it is the phase that advances steadily, so find times through angles.
  - id: frequency-and-energy
    title: Frequency and Energy
    cards:
      - title: Stiffness against inertia
        text: |
          A spring pulls back with a force $kx$, where the **spring constant** $k$ measures its stiffness. A mass $m$ on that spring has the **natural frequency**
          $$f_0 = \frac{1}{2\pi}\sqrt{\frac{k}{m}}$$
          A stiffer spring makes the motion quicker, and more mass makes it slower. The amplitude makes no difference. Neither does gravity, which only moves the equilibrium position.

          With 2 kg on a 50 N/m spring, $\omega = \sqrt{50/2} = 5$ rad/s, so the frequency is about 0.80 Hz.
      - title: Energy passes back and forth
        text: |
          Without friction, an oscillator's total energy is constant. It is all potential at the ends of the swing, and all kinetic at equilibrium.
          $$\tfrac12 mv^2 + \tfrac12 kx^2 = \tfrac12 kA^2$$
          Take $k = 200$ N/m and $A = 0.1$ m, so that the total is 1 J. At $x = 0.05$ m the spring holds $\tfrac12(200)(0.05)^2 = 0.25$ J, and the other 0.75 J is kinetic.
        figures:
          - alt: Against position, potential energy is a bowl that reaches 1 J at each end. Kinetic energy is a dome that peaks at 1 J in the middle.
            plot: |
              x -0.1..0.1 "x (m)" step=0.05
              y 0..1.2 "Energy" bare
              axes height=110 legend
              fn 100*x^2 "Potential"
              fn 1 - 100*x^2 "Kinetic" dashed
    problems:
      - id: rank-four-oscillators
        title: Four blocks on four springs
        skill: 3
        prompt: |
          Four blocks oscillate on ideal springs. Each is listed with its mass, spring constant and amplitude. Order them by frequency, lowest first.
        order:
          - text: 4 kg, 200 N/m, 2 cm
            why: Its spring is fairly stiff, but there is only 50 N/m for each kilogram.
          - text: 1 kg, 100 N/m, 8 cm
            why: It has 100 N/m for each kilogram. Its large amplitude does not slow the cycle.
          - text: 2 kg, 300 N/m, 1 cm
            why: It has the stiffest spring, but its mass brings the ratio down to 150 N/m per kilogram.
          - text: 0.4 kg, 80 N/m, 5 cm
            why: It has the softest spring, yet the most stiffness for its mass, at 200 N/m per kilogram.
        steps:
          - title: Decide which of the three values matter
            text: |
              A wider swing brings a proportionally stronger force, so it takes no longer. The frequency depends only on $k/m$.
          - title: Find the ratio for each block
            text: |
              Divide each spring constant by its mass.
              $$\begin{aligned} 200/4 &= 50 \\ 100/1 &= 100 \\ 300/2 &= 150 \\ 80/0.4 &= 200 \end{aligned}$$
          - title: Rank the ratios
            text: |
              Taking square roots keeps the order, so the frequency rises down this list.
        takeaway: Natural frequency depends on stiffness per unit mass, and not on amplitude.
      - id: kinetic-share
        title: The kinetic share of the energy
        skill: 4
        variants:
          - {A: 10, d: 6}
          - {A: 20, d: 8}
          - {A: 15, d: 12}
        let:
          r: d / A
        prompt: |
          A block on a horizontal spring oscillates without friction, with an amplitude of @{A} cm. What percentage of the total energy is **kinetic** when the block is @{d} cm from equilibrium?
        number:
          answer: 100 * (1 - r^2)
          unit: '%'
          slips:
            - value: 100 * (1 - r)
              why: That makes the spring's energy proportional to its stretch. It goes as the square.
            - value: 100 * r^2
              why: That is the share stored in the spring. The kinetic energy is the rest.
        verify: near(answer, 100 * integrate(F(s) = 7 * s, d, A) / integrate(G(s) = 7 * s, 0, A))
        steps:
          - title: Find a point where the energy is all of one kind
            text: |
              At the end of the swing the block is at rest, so the total energy is $\tfrac12 kA^2$.
          - title: Find the spring's share at the given point
            text: |
              Dividing $\tfrac12 kx^2$ by the total cancels the spring constant.
              $$\frac{U}{E} = \left(\frac{@{d}}{@{A}}\right)^2 = @{r^2}$$
          - title: Give the rest to the motion
            text: |
              The two shares add to one, so the kinetic share is $1 - @{r^2} = @{1 - r^2}$, or @{100 * (1 - r^2)}%.
        takeaway: The potential share of an oscillator's energy is the square of its displacement over its amplitude.
      - id: speed-from-force-graph
        title: A block's speed from a force graph
        skill: 4
        kind: chain
        variants:
          - {F: 20, m: 0.5, A: 10, d: 6}
          - {F: 40, m: 0.25, A: 5, d: 4}
          - {F: 30, m: 1.2, A: 8, d: 3}
        let:
          k: 10 * F
          K: k * (A^2 - d^2) / 2e4
          w: sqrt(k / m)
        prompt: |
          The graph shows the force needed to stretch a light spring. A block of mass @{m} kg is attached to it on a level, frictionless table, pulled @{A} cm from equilibrium and released from rest. How fast is it moving when it is @{d} cm from equilibrium?
        figures:
          - alt: A straight line runs from the origin to a force of @{F} N at a stretch of 10 cm.
            plot: |
              x 0..12 "Stretch (cm)" step=2
              y 0..50 "Force (N)" step=10
              axes height=140
              line 0,0 10,@{F}
              point 10,@{F}
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: sqrt(2 * K / m)}
          wrong:
            - value: w * A / 100
              why: That turns all of the energy into motion, which happens only at equilibrium.
            - value: w * d / 100
              why: That uses the energy still in the spring, in place of the energy that has left it.
            - value: w * (A - d) / 100
              why: That squares the distance moved. The energy released depends on $A^2 - x^2$, not on $(A - x)^2$.
        verify: near(m * answer^2 / 2, integrate(pull(s) = F * s / 0.1, d / 100, A / 100))
        steps:
          - title: Get the stiffness from the graph
            text: |
              The spring constant is the slope, with the stretch in meters.
              $$k = \frac{@{F}}{0.10} = @{k}\ \text{N/m}$$
          - title: Find the energy that the spring has given up
            text: |
              It held $\tfrac12 kA^2$ at release and still holds $\tfrac12 kx^2$. In joules,
              $$@{k / 2}(@{A / 100}^2 - @{d / 100}^2) = @{K}$$
          - title: Turn that energy into a speed
            text: |
              With no friction, all of it is now $\tfrac12 mv^2$.
              $$v = \sqrt{\frac{2(@{K})}{@{m}}} \approx @{fix(sqrt(2 * K / m), 2)}\ \text{m/s}$$
        takeaway: Energy links an oscillator's speed to its position without any need for the time.
      - id: loaded-car-bounce
        title: The bounce of a loaded car
        skill: 3
        kind: chain
        variants:
          - {M: 1100, m: 300, s: 3.5}
          - {M: 900, m: 240, s: 4}
          - {M: 1300, m: 320, s: 2.8}
        let:
          k: m * 980 / s
        prompt: |
          A car's springs support a body of mass @{M} kg. When passengers with a total mass of @{m} kg get in, it settles @{s} cm lower. At what frequency does the loaded car bounce? Treat the springs as one ideal spring, ignore damping, and use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: sqrt(k / (M + m)) / (2 * pi)
          decimals: 2
          unit: Hz
          slips:
            - value: sqrt(k / m) / (2 * pi)
              why: That uses one mass for both the sag and the bounce. Only the passengers cause the extra sag, but the body bounces too.
            - value: sqrt(k / M) / (2 * pi)
              why: That is the frequency of the empty car. The passengers add to the moving mass.
            - value: sqrt(k / (M + m))
              why: That is the angular frequency in rad/s. One cycle is $2\pi$ radians.
        verify: stiff = (M + m) * (2 * pi * answer)^2; near((M + m) * 9.8 / stiff - M * 9.8 / stiff, s / 100)
        steps:
          - title: Use the sag to find the stiffness
            text: |
              The springs already held up the body, so the extra compression balances the passengers' weight alone.
              $$k = \frac{(@{m})(9.8)}{@{s / 100}} = @{commas(k)}\ \text{N/m}$$
          - title: Decide what mass oscillates
            text: |
              The body and passengers move together, so it is $@{M} + @{m} = @{M + m}$ kg.
          - title: Find the natural frequency
            text: |
              Dividing by $2\pi$ turns radians per second into hertz.
              $$\frac{1}{2\pi}\sqrt{\frac{@{commas(k)}}{@{M + m}}} \approx @{fix(sqrt(k / (M + m)) / (2 * pi), 2)}\ \text{Hz}$$
        takeaway: An added load reveals a spring's stiffness, but the whole moving mass sets the frequency.
      - id: dart-starts-oscillation
        title: A dart sets a block oscillating
        skill: 4
        kind: chain
        variants:
          - {m: 0.05, M: 0.45, u: 12, k: 200}
          - {m: 0.04, M: 0.36, u: 15, k: 90}
          - {m: 0.05, M: 0.2, u: 8, k: 100}
        let:
          V: m * u / (m + M)
          K: (m + M) * V^2 / 2
          A: sqrt(2 * K / k)
        prompt: |
          A block of mass @{M} kg rests on a frictionless floor, attached to a relaxed spring with $k = @{k}$ N/m. A dart of mass @{m} kg flies along the spring's line at @{u} m/s and sticks in the block. What is the amplitude of the oscillation, in centimeters?
        figures:
          - alt: A spring joins a wall to a block on a floor. A dart approaches the block from the other side at @{u} m/s.
            diagram: |
              ground 0,0 9,0
              ground 0,0 0,2 left
              spring 0,0.6 3,0.6 "k"
              block 3.8,0 1.6 1.2 resting
              arrow 8,0.6 5.4,0.6 "@{u} m/s" orange mid above
        number:
          answer: 100 * A
          decimals: 1
          unit: cm
          slips:
            - value: 100 * u * sqrt(m / k)
              why: That gives the spring all of the dart's kinetic energy. Most of it becomes heat as the dart sticks.
            - value: 100 * V * sqrt(m / k)
              why: That uses only the dart's mass in the kinetic energy after the impact. The block is moving too.
        verify: w = sqrt(k / (m + M)); near(integrate(push(t) = k * answer / 100 * sin(w * t), 0, pi / (2 * w)), m * u)
        steps:
          - title: Decide what is conserved in the impact
            text: |
              Sticking wastes kinetic energy, but the impact is too brief for the spring to change the momentum.
              $$V = \frac{(@{m})(@{u})}{@{m + M}} = @{V}\ \text{m/s}$$
          - title: Find the energy of the oscillation
            text: |
              The spring is still relaxed, so the energy is all kinetic.
              $$E = \tfrac12(@{m + M})(@{V})^2 = @{K}\ \text{J}$$
          - title: Store that energy in the spring
            text: |
              At the end of the swing, $E = \tfrac12 kA^2$.
              $$A = \sqrt{\frac{2(@{K})}{@{k}}} = @{fix(A, 3)}\ \text{m}$$
              That is @{fix(100 * A, 1)} cm.
        takeaway: Use momentum to get through a collision, and energy for the oscillation that follows.
  - id: damping-and-resonance
    title: Damping and Resonance
    cards:
      - title: Damping takes the same fraction each cycle
        text: |
          A drag force $-bv$ drains an oscillator's energy. If the **damping constant** $b$ is small, the frequency barely changes, but the amplitude decays exponentially.
          $$A = A_0e^{-\gamma t} \qquad \gamma = \frac{b}{2m}$$
          Equal times multiply the amplitude by equal factors. Here each cycle multiplies it by 0.7, from 10 cm to 7 cm and then to 4.9 cm.

          Energy goes as the **square** of the amplitude, so each of these cycles leaves only 49% of the energy.
        figures:
          - alt: An oscillation dies away under a dashed envelope. Its peaks are 10 cm, 7 cm and 4.9 cm, and keep shrinking.
            plot: |
              x 0..5 "t" bare
              y -10..10 "x (cm)" step=5
              axes height=120
              fn 10*0.7^x*cos(2*pi*x)
              fn 10*0.7^x dashed gray
      - title: Reading a resonance curve
        text: |
          A periodic force makes an oscillator move at the **driving** frequency. The power absorbed is greatest when that matches the natural frequency $f_0$. This is **resonance**.

          Less damping makes the peak taller and narrower. Its **full** width $\Delta f$, measured at **half** of the peak power, gives the rate $\gamma$ at which the amplitude would decay if the driving stopped.
          $$\gamma = \pi\,\Delta f$$
          If the power is half of its peak at 99 Hz and at 101 Hz, the width is 2 Hz and $\gamma$ is about 6.3 per second.
    problems:
      - id: amplitude-after-a-time
        title: A damped spring some time later
        skill: 5
        variants:
          - {m: 0.5, b: 0.08, A: 12, t: 10}
          - {m: 0.2, b: 0.02, A: 9, t: 25}
          - {m: 1.5, b: 0.12, A: 20, t: 15}
        let:
          g: b / (2 * m)
        prompt: |
          A mass of @{m} kg oscillates on a spring, lightly damped by a drag force $-bv$ with $b = @{b}$ kg/s. Its amplitude is now @{A} cm. What will the amplitude be in @{t} s?
        number:
          answer: A * exp(-g * t)
          decimals: 1
          unit: cm
          slips:
            - value: A * exp(-2 * g * t)
              why: That uses $b/m$, which is the decay rate of the energy. The amplitude decays at half of that rate.
            - value: A * (1 - exp(-g * t))
              why: That is the amplitude lost, not the amplitude that remains.
        verify: near(answer^2, ode(loss(s, E) = -b * E / m, 0, A^2, t), 1e-4)
        steps:
          - title: Find the decay rate of the amplitude
            text: |
              More drag speeds the decay, and more mass slows it. Per second,
              $$\gamma = \frac{b}{2m} = \frac{@{b}}{2(@{m})} = @{g}$$
          - title: Find the fraction that survives
            text: |
              The exponent is $\gamma t = (@{g})(@{t}) = @{g * t}$, which has no unit.
              $$e^{-@{g * t}} \approx @{fix(exp(-g * t), 3)}$$
          - title: Scale the starting amplitude
            text: |
              The same fraction survives whatever the size of the swing.
              $$A = (@{A})(@{fix(exp(-g * t), 3)}) \approx @{fix(A * exp(-g * t), 1)}\ \text{cm}$$
        takeaway: A lightly damped amplitude decays exponentially, at half the rate at which the energy does.
      - id: compare-resonance-curves
        title: Two resonance curves
        skill: 6
        kind: chain
        prompt: |
          Oscillators P and Q have **equal masses**. Each is driven by a force of the same amplitude, and the graph shows the power that each absorbs. Compared with P, what does Q have?
        figures:
          - alt: Curve P has a tall, narrow peak at 4 Hz. Curve Q has a lower, wider peak at 7 Hz.
            plot: |
              x 0..12 "Driving frequency (Hz)" step=2
              y 0..1.15 "Power" bare
              axes legend height=140
              fn x^2/((x^2 - 16)^2 + x^2) "P"
              fn 2.5*x^2/((x^2 - 49)^2 + 6.25*x^2) "Q" dashed
        choice:
          right: A stiffer spring and more damping
          wrong:
            - text: A stiffer spring and weaker damping
              why: A wide response may look like freer motion, but weak damping makes a peak tall and narrow.
            - text: A softer spring and more damping
              why: With equal masses, a softer spring would put the peak at a lower frequency.
            - text: The same spring and stronger damping
              why: Damping lowers and widens the power peak, but leaves it at the natural frequency.
        steps:
          - title: Compare where the peaks lie
            text: |
              Each oscillator absorbs most power at its natural frequency, which is 4 Hz for P and 7 Hz for Q.
          - title: Link that to the springs
            text: |
              The natural frequency grows with $k/m$. The masses are equal, so Q has the larger $k$.
          - title: Compare the shapes of the peaks
            text: |
              The width of a peak grows with $b/m$. Q's is wider and lower, so it has the larger damping constant.
        takeaway: The position of a resonance peak shows the natural frequency, and its width shows the damping.
      - id: later-peak-of-a-trace
        title: Predicting a later peak
        skill: 5
        variants:
          - {A: 10, B: 8, T: 2, t: 8}
          - {A: 8, B: 6, T: 3, t: 9}
          - {A: 12, B: 10, T: 2, t: 10}
        let:
          n: t / T
          r: B / A
        prompt: |
          The graph shows the start of an oscillation that is damped by a drag proportional to speed. How high is the peak at $t = @{t}$ s?
        figures:
          - alt: The displacement starts at a peak of @{A} cm. Its next peak, at @{T} s, is @{B} cm.
            plot: |
              x 0..3.5 "t (s)" step=1
              y -12..12 "x (cm)" step=2
              axes height=220
              fn @{A}*@{r}^(x/@{T})*cos(2*pi*x/@{T})
              point 0,@{A}
              point @{T},@{B}
        choice:
          show: '@{fix(it, 1)} cm'
          right: {value: A * r^n}
          wrong:
            - value: A - n * (A - B)
              why: That takes away @{A - B} cm in every cycle. Each cycle takes the same fraction, so the losses shrink.
            - value: A * r^t
              why: That applies the factor once each second, but it belongs to a whole cycle of @{T} s.
            - value: A * r^(n - 1)
              why: That is one cycle short. It is the peak at @{t - T} s.
        verify: rate = log(A / B) / T; near(ode(g(s, y) = -rate * y, 0, A, t), answer, 1e-4)
        steps:
          - title: Compare two neighboring peaks
            text: |
              One cycle takes the amplitude from @{A} cm to @{B} cm, a factor of $@{frac(B, A)}$. Exponential decay repeats that factor in every cycle.
          - title: Count the cycles
            text: |
              The peaks are @{T} s apart, so there are $@{t}/@{T} = @{n}$ cycles from the start.
          - title: Apply the factor once for each cycle
            text: |
              Repeated multiplication is a power.
              $$A = @{A}\left(@{frac(B, A)}\right)^@{n} \approx @{fix(A * r^n, 1)}\ \text{cm}$$
        takeaway: Successive peaks of a damped oscillation have a constant ratio, not a constant difference.
      - id: cycles-until-faded
        title: Counting cycles as a swing fades
        skill: 5
        kind: chain
        variants:
          - {p: 6, n: 2, part: half}
          - {p: 4, n: 3, part: a third}
          - {p: 10, n: 4, part: a quarter}
        let:
          r: 1 - p / 100
          N: log(1 / n^2) / log(r)
        prompt: |
          A pendulum making small swings loses @{p}% of its remaining **energy** in each cycle. What is the least number of complete cycles after which its **amplitude** is below @{part} of the starting value?
        number:
          answer: ceil(N)
          slips:
            - value: ceil(N / 2)
              why: By then the energy is below @{part}, but the amplitude falls more slowly than the energy does.
            - value: floor(N)
              why: That rounds down, to a moment when the amplitude is still just above the target.
        verify: amp(c) = sqrt(iterate(g(E) = E - E * p / 100, 1, c)); amp(answer) < 1 / n and amp(answer - 1) > 1 / n
        steps:
          - title: Restate the target in terms of energy
            text: |
              Energy goes as amplitude squared, so @{part} of the amplitude means $@{frac(1, n^2)}$ of the energy.
          - title: Write the energy left after many cycles
            text: |
              Each cycle keeps @{100 - p}% of what it began with. The target is reached when
              $$@{r}^N = @{frac(1, n^2)}$$
          - title: Solve with logarithms
            text: |
              Taking the logarithm of both sides brings $N$ down from the exponent.
              $$N = \frac{\ln(1/@{n^2})}{\ln(@{r})} \approx @{fix(N, 1)}$$
              So @{floor(N)} cycles are not quite enough, and it takes @{ceil(N)}.
        takeaway: The amplitude takes twice as long as the energy to fall by a given factor.
      - id: ring-down-from-width
        title: How long a resonator rings
        skill: 6
        kind: chain
        variants:
          - {f0: 20, h: 0.2}
          - {f0: 12, h: 0.1}
          - {f0: 15, h: 0.3}
        let:
          g: 2 * pi * h
          t: log(2) / g
        prompt: |
          The graph shows the power absorbed by a driven steel strip. The strip is driven at resonance, and then the driver is switched off. About how many cycles does it make while its amplitude falls to half?
        figures:
          - alt: The power peaks at 8 mW at @{f0} Hz. It is 4 mW at @{f0 - h} Hz and at @{f0 + h} Hz.
            plot: |
              x @{f0 - 3 * h}..@{f0 + 3 * h} "Driving frequency (Hz)" ticks=@{f0 - 2 * h},@{f0 - h},@{f0},@{f0 + h},@{f0 + 2 * h}
              y 0..10 "Power (mW)" step=2
              fn 8/(1 + ((x - @{f0})/@{h})^2)
        choice:
          show: '@{sig(it, 2)} cycles'
          right: {value: f0 * t}
          wrong:
            - value: 2 * f0 * t
              why: That measures the width from the center to one side. The full width spans both half-power points.
            - value: f0 * t / 2
              why: That is the number of cycles in which the energy halves. The amplitude takes twice as long.
            - value: f0 / g
              why: That uses the time $1/\gamma$, by which the amplitude is down to 37%.
        verify: 'drag = 2 * log(2) * f0 / answer; P(u) = (drag * u)^2 / ((u^2 - (2 * pi * f0)^2)^2 + (drag * u)^2); near(P(2 * pi * (f0 + h)), 0.5, 0.02)'
        steps:
          - title: Read the center and the width of the peak
            text: |
              The peak of 8 mW is at the natural frequency, @{f0} Hz. The power is half of that at two frequencies.
              $$\Delta f = @{f0 + h} - @{f0 - h} = @{2 * h}\ \text{Hz}$$
          - title: Turn the width into a decay rate
            text: |
              The damping that widens the peak also drains the free oscillation. Per second,
              $$\gamma = \pi(@{2 * h}) \approx @{fix(g, 3)}$$
          - title: Find the time for the amplitude to halve
            text: |
              Setting $e^{-\gamma t}$ equal to a half gives $\gamma t = \ln 2$.
              $$t = \frac{0.693}{@{fix(g, 3)}} \approx @{sig(t, 3)}\ \text{s}$$
          - title: Count the cycles in that time
            text: |
              The strip rings at its natural frequency, so it makes $(@{f0})(@{sig(t, 3)}) \approx @{sig(f0 * t, 2)}$ cycles.
        takeaway: The narrower a resonance is, the longer the oscillator rings when left alone.
