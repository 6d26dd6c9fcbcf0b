skills:
  - Recognize simple harmonic motion from its restoring force
  - Find the period and frequency of an object on a spring
  - Predict how length and gravity change a pendulum's period
  - Read amplitude, period and frequency from a graph
  - Locate where and when speed and acceleration are greatest
  - Use energy to find an oscillator's speed or amplitude
lessons:
  - id: restoring-forces-and-periods
    title: Restoring Forces and Periods
    cards:
      - title: What makes motion simple harmonic
        text: |
          Motion is **simple harmonic** when the net force points toward an equilibrium position and is proportional to the displacement from it.
          $$F_\text{net} = -k\,\Delta x$$
          Its graph against position is a straight line with a negative slope. The line crosses zero at equilibrium, and its steepness is $k$. Here $k = 6/0.2 = 30$ N/m.

          A constant extra force, such as gravity on a hanging block, moves the equilibrium position but leaves the slope alone.
        figures:
          - alt: Net force falls in a straight line from 6 N at −0.2 m, through the origin, to −6 N at 0.2 m.
            plot: |
              x -0.3..0.3 "x (m)" step=0.1
              y -9..9 "F (N)" step=3
              axes height=130
              line -0.2,6 0.2,-6
      - title: Two periods to know
        text: |
          For an object on an ideal spring, and for a simple pendulum making small swings,
          $$T_s = 2\pi\sqrt{\frac{m}{k}} \qquad T_p = 2\pi\sqrt{\frac{\ell}{g}}$$
          The frequency is $f = 1/T$. Neither period depends on the amplitude. The spring's does not depend on gravity, and the pendulum's does not depend on mass.

          Both have square roots, so compare the **squares** of periods. Making a pendulum 9 times as long makes $T^2$ nine times as large, which triples the period.
    problems:
      - id: which-force-graph
        title: Four force graphs
        skill: 1
        prompt: |
          Each graph shows the net force on a different cart against its position. Each cart is released from rest at $x = 1$ m. Which one moves in simple harmonic motion?
        figures:
          - alt: P is a straight line falling from 6 N at 0 m, through zero at 2 m, to −6 N at 4 m. Q is a straight line rising from the origin to 4 N at 4 m. R is 2 N up to 2 m and −2 N beyond it. S is level at −4 N.
            plot: |
              x 0..4 "x (m)" step=1
              y -6..6 "F (N)" step=2
              axes height=200
              line 0,6 4,-6 "P" at=0.5
              line 0,0 4,4 "Q" dashed at=3.5
              line 0,2 2,2 2,-2 4,-2 "R" dotted at=3.6
              line 0,-4 4,-4 "S" thin at=1
        choice:
          right: Cart P
          wrong:
            - text: Cart Q
              why: Its force is proportional to position but points away from equilibrium, so the cart never returns.
            - text: Cart R
              why: It does oscillate, but its restoring force has a fixed size instead of growing with the displacement.
            - text: Cart S
              why: A constant force gives constant acceleration, with no equilibrium position to return to.
        steps:
          - title: Look for a force that points back toward an equilibrium
            text: |
              For P and R, the force is positive to the left of 2 m and negative to the right, so it always points toward 2 m. Carts Q and S are never turned back.
          - title: Test whether that force is proportional to displacement
            text: |
              The force on R is 2 N however far away the cart is. The force on P grows by 3 N for each meter from equilibrium.
          - title: Write the force in the standard form
            text: |
              For P, in SI units, $F = -3(x - 2)$. It oscillates about 2 m with an amplitude of 1 m.
        takeaway: Simple harmonic motion needs a straight force graph with a negative slope, which need not pass through the origin.
      - id: period-from-acceleration-data
        title: A period from acceleration data
        skill: 2
        kind: chain
        variants:
          - {c: 25}
          - {c: 16}
          - {c: 40}
        prompt: |
          A sensor records these accelerations for a glider that oscillates on a spring.

          | $x$ (m) | $a$ (m/s²) |
          |---|---|
          | 0.30 | $@{fix(c * 0.1, 1)}$ |
          | 0.40 | $0$ |
          | 0.60 | $@{fix(-c * 0.2, 1)}$ |

          What is the period of the motion?
        number:
          answer: 2 * pi / sqrt(c)
          decimals: 2
          unit: s
          slips:
            - value: 2 * pi / sqrt(c / 3)
              why: That divides an acceleration by the position. The displacement is measured from equilibrium, at 0.40 m.
            - value: sqrt(c) / (2 * pi)
              why: That is the frequency, in hertz. The period is its reciprocal.
        verify: near(ode(f(t, y) = [y[2], -c * (y[1] - 0.4)], 0, [0.6, 0], answer / 4)[1], 0.4, 1e-4)
        steps:
          - title: Locate the equilibrium position
            text: |
              The acceleration is zero at 0.40 m. The other two readings are at displacements of $-0.10$ m and $+0.20$ m.
          - title: Find the ratio of stiffness to mass
            text: |
              The second law gives $a = -(k/m)\,\Delta x$, so neither value is needed separately.
              $$\frac{k}{m} = \frac{@{fix(c * 0.2, 1)}}{0.20} = @{c}\ \text{s}^{-2}$$
          - title: Put the ratio into the period
            text: |
              The formula contains $m/k$, the reciprocal of this ratio.
              $$T = 2\pi\sqrt{\frac{1}{@{c}}} \approx @{fix(2 * pi / sqrt(c), 2)}\ \text{s}$$
        takeaway: The acceleration per unit of displacement is enough to fix an oscillator's period.
      - id: vertical-spring-top
        title: Spring force at the top of a bounce
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 1, b: 4}
          - {a: 3, b: 5}
        let:
          f: a / b
        prompt: |
          A block of mass $m$ hangs at rest from an ideal spring, stretching it by $d$. The block is pulled down a further $@{frac(a, b)}d$ and released from rest. What force does the **spring** exert on the block at the highest point of its motion?
        choice:
          show: '$@{frac(abs(it))}mg$, @{it > 0 ? "upward" : "downward"}'
          right: {value: 1 - f}
          wrong:
            - value: -f
              why: That is the net force at the top, which includes the weight.
            - value: 1 + f
              why: That is the spring's force at the lowest point, where it is stretched the most.
            - value: f - 1
              why: That has the spring compressed. The block is above equilibrium, but the spring is still longer than its relaxed length.
        verify: near(answer, ode(h(t, y) = [y[2], 1 - y[1]], 0, [1 + a / b, 0], pi)[1], 1e-4)
        steps:
          - title: Find the center of the oscillation
            text: |
              The block oscillates about its hanging position, where $kd = mg$. The amplitude is $@{frac(f)}d$.
          - title: Find the stretch at the highest point
            text: |
              The block rises as far above the center as it started below it.
              $$d - @{frac(f)}d = @{frac(1 - f)}d$$
          - title: Turn the stretch into a force
            text: |
              The spring is still stretched, so it pulls up with $@{frac(1 - f)}kd = @{frac(1 - f)}mg$. That is less than the weight, so the net force is downward, as it must be at the top.
        takeaway: For a vertical spring, measure the net force from equilibrium and the spring's own force from its relaxed length.
      - id: pendulum-graph-gravity
        title: Gravity from pendulum data
        skill: 3
        kind: chain
        variants:
          - {l: 0.8, y: 8}
          - {l: 1, y: 6}
          - {l: 0.8, y: 4}
        let:
          s: y / l
        prompt: |
          A lander on another planet times the small swings of simple pendulums. The graph shows the square of the period against the length. What is the gravitational field strength there?
        figures:
          - alt: A straight line runs from the origin to a marked point at @{l} m and @{y} s².
            plot: |
              x 0..1.2 "Length (m)" step=0.2
              y 0..10 "T² (s²)" step=2
              line 0,0 @{l},@{y}
              point @{l},@{y}
        choice:
          show: '@{sig(it, 2)} N/kg'
          right: {value: 4 * pi^2 / s}
          wrong:
            - value: s
              why: That is the slope itself, which is $4\pi^2/g$. Stronger gravity would make the line flatter.
            - value: 2 * pi / s
              why: That squares the period but not the $2\pi$ in its formula.
            - value: 4 * pi^2 * l / y^2
              why: That squares the reading on the vertical axis, which is already the period squared.
        verify: near(1 + ode(f(t, u) = [u[2], -answer / l * u[1]], 0, [1, 0], sqrt(y) / 4)[1], 1, 1e-4)
        steps:
          - title: Put the period formula in straight-line form
            text: |
              Square both sides of $T = 2\pi\sqrt{\ell/g}$.
              $$T^2 = \frac{4\pi^2}{g}\,\ell$$
          - title: Measure the slope
            text: |
              The line runs from the origin to the marked point.
              $$\frac{@{y}}{@{l}} = @{s}\ \text{s}^2/\text{m}$$
          - title: Solve for the field strength
            text: |
              The slope is $4\pi^2/g$, so it goes in the denominator.
              $$g = \frac{4\pi^2}{@{s}} \approx @{sig(4 * pi^2 / s, 2)}\ \text{N/kg}$$
        takeaway: A graph of period squared against length is straight, with a slope inversely proportional to g.
      - id: two-clocks-abroad
        title: Two oscillators on another planet
        skill: 3
        kind: chain
        variants:
          - {a: 9, b: 2}
          - {a: 16, b: 3}
          - {a: 4, b: 3}
        let:
          k: b / sqrt(a)
        prompt: |
          On Earth, a simple pendulum and a block hanging from an ideal spring both make small oscillations with period $T$. They are taken to the surface of a planet with @{a} times Earth's mass and @{b} times its radius. What are their periods there?
        choice:
          show: 'Pendulum $@{coef(frac(it[1]), "T")}$, spring $@{coef(frac(it[2]), "T")}$'
          right: {value: '[k, 1]'}
          wrong:
            - value: '[k, k]'
              why: Gravity changes where the block hangs, but not the mass or spring constant that set its period.
            - value: '[1 / k, 1]'
              why: That has the pendulum's period growing with $g$. Stronger gravity makes it swing faster.
            - value: '[k^2, 1]'
              why: That leaves out the square root in the pendulum's period.
        verify: near(1 + ode(f(t, y) = [y[2], -a / b^2 * y[1]], 0, [1, 0], answer[1] * pi / 2)[1], 1, 1e-4) and near(ode(h(t, y) = [y[2], a / b^2 - y[1]], 0, [0, 0], answer[2] * pi / 2)[1], a / b^2, 1e-4)
        steps:
          - title: Compare the surface fields
            text: |
              The field is $GM/R^2$.
              $$g' = \frac{@{a}}{@{b}^2}\,g = @{frac(a, b^2)}g$$
          - title: Scale the pendulum's period
            text: |
              It is inversely proportional to the square root of the field.
              $$T' = \sqrt{@{frac(b^2, a)}}\,T = @{frac(k)}T$$
          - title: Check what the spring's period depends on
            text: |
              Neither $m$ nor $k$ has changed. The block oscillates about a new equilibrium position with the same period $T$.
        takeaway: Gravity is a pendulum's restoring force, but for a hanging spring it only shifts the equilibrium.
      - id: mass-from-two-periods
        title: An unknown mass from two periods
        skill: 2
        kind: chain
        variants:
          - {T1: 0.8, T2: 1.2, dm: 0.5}
          - {T1: 0.6, T2: 1, dm: 0.8}
          - {T1: 1.2, T2: 1.6, dm: 0.7}
        let:
          m: dm * T1^2 / (T2^2 - T1^2)
        prompt: |
          A cart on an ideal spring oscillates with a period of @{T1} s. When a @{dm} kg bar is fastened to the cart, the period becomes @{fix(T2, 1)} s. What is the mass of the cart alone?
        choice:
          show: '@{fix(it, 2)} kg'
          right: {value: m}
          wrong:
            - value: dm * T1 / (T2 - T1)
              why: That makes the period proportional to the mass. It is the square of the period that is.
            - value: m + dm
              why: That is the mass of the cart and bar together.
            - value: dm * T1^2 / T2^2
              why: That pairs the longer period with the bar alone, but the cart is still oscillating with it.
        verify: k = 4 * pi^2 * answer / T1^2; near(2 * pi * sqrt((answer + dm) / k), T2)
        steps:
          - title: Form a ratio that removes the spring constant
            text: |
              The spring is the same in both trials, so $T^2$ is proportional to the total mass.
              $$\frac{m + @{dm}}{m} = \frac{@{T2^2}}{@{T1^2}}$$
          - title: Clear the fractions
            text: |
              Cross-multiply, and collect the terms in $m$.
              $$@{T1^2}m + @{dm * T1^2} = @{coef(T2^2, "m")}$$
              $$@{dm * T1^2} = @{round(T2^2 - T1^2, 4)}m$$
          - title: Solve for the cart's mass
            text: |
              Only the difference of the squared periods is due to the bar.
              $$m = \frac{@{dm * T1^2}}{@{round(T2^2 - T1^2, 4)}} = @{fix(m, 2)}\ \text{kg}$$
        takeaway: On one spring, equal additions of mass add equal amounts to the square of the period.
  - id: graphs-of-oscillation
    title: Graphs of an Oscillation
    cards:
      - title: Reading the curve
        text: |
          The **equilibrium** position is midway between the extremes, and the **amplitude** $A$ is the distance from it to either one. The **period** runs from one peak to the next. An object released from rest at $+A$ has the displacement
          $$x = A\cos(2\pi ft)$$
          If it starts at equilibrium, use a sine instead, with a minus sign if it sets off in the negative direction. The angle is in radians.

          Here $A = 3$ cm and $T = 4$ s, so $f = 0.25$ Hz.
        figures:
          - alt: A cosine curve starts at 3 cm, reaches −3 cm at 2 s, and is back at 3 cm at 4 s.
            plot: |
              x 0..6 "t (s)" step=1
              y -4..4 "x (cm)" ticks=-3,0,3
              axes height=120
              fn 3*cos(pi*x/2)
      - title: Fast in the middle, turning at the ends
        text: |
          Acceleration follows the force, so it is always opposite to the displacement.
          $$a = -\frac{k}{m}\,x = -\left(\frac{2\pi}{T}\right)^2 x$$
          At the **ends**, the object is at rest and its acceleration is greatest. At **equilibrium**, its acceleration is zero and its speed is greatest.
          $$v_\text{max} = A\sqrt{\frac{k}{m}}$$
          A trip from an end to the middle takes a quarter of a period. The speed changes along the way, so equal distances do not take equal times.
    problems:
      - id: detector-trace-distance
        title: Distance traveled from a detector trace
        skill: 4
        kind: chain
        variants:
          - {c: 50, A: 20, T: 2, t: 15}
          - {c: 40, A: 10, T: 4, t: 30}
          - {c: 40, A: 30, T: 3, t: 12}
        prompt: |
          A motion detector records the height of a block that bounces on a spring. If the motion continues unchanged, what total distance, in meters, does the block travel from $t = 0$ to $t = @{t}$ s?
        figures:
          - alt: The height starts at a peak of @{c + A} cm, falls to @{c - A} cm at @{T / 2} s, and peaks again at @{T} s.
            plot: |
              x 0..6 "t (s)" step=1
              y 0..80 "Height (cm)" step=10
              fn @{c} + @{A}*cos(2*pi*x/@{T})
        number:
          answer: 4 * A * t / T / 100
          unit: m
          slips:
            - value: 2 * A * t / T / 100
              why: That counts one trip between the extremes for each period. A full cycle goes down and back up.
            - value: 4 * (c + A) * t / T / 100
              why: That takes the greatest height as the amplitude, which is measured from the middle of the motion.
        verify: y(s) = c + A * cos(2 * pi * s / T); near(100 * answer, sum(map(1:(2 * t), f(k) = abs(y(k / 2) - y((k - 1) / 2)))))
        steps:
          - title: Read the amplitude from the extremes
            text: |
              The detector's zero is not the equilibrium position, so halve the range.
              $$A = \frac{@{c + A} - @{c - A}}{2} = @{A}\ \text{cm}$$
          - title: Count the cycles
            text: |
              The peaks are @{T} s apart, so the block makes $@{t}/@{T} = @{t / T}$ cycles.
          - title: Add up the path
            text: |
              Each half cycle covers $2A$, so each cycle covers $4A$, or @{4 * A / 100} m.
              $$(@{t / T})(@{4 * A / 100}) = @{4 * A * t / T / 100}\ \text{m}$$
        takeaway: An oscillator travels four amplitudes in every period.
      - id: place-from-velocity
        title: Position from a velocity graph
        skill: 5
        prompt: |
          The graph shows the **velocity** of a block that oscillates on a horizontal spring, with right as positive. Match each instant to the block's situation.
        figures:
          - alt: A velocity curve has a positive peak at P, crosses zero going down at Q, has a negative peak at R, and crosses zero going up at S.
            plot: |
              x 0..5 "t" bare
              y -1.5..1.5 "v" bare
              fn sin(pi*x/2)
              point 1,1 "P" above
              point 2,0 "Q" above-right
              point 3,-1 "R" below
              point 4,0 "S" above-left
        match:
          - left: Instant P
            right: At equilibrium, moving right
            why: The speed is greatest only at equilibrium, and the velocity is positive.
          - left: Instant Q
            right: Greatest acceleration to the left
            why: The block has just finished moving right, so it is at the right end and is pulled left.
          - left: Instant R
            right: At equilibrium, moving left
            why: The speed is greatest again, and the velocity is negative.
          - left: Instant S
            right: Greatest acceleration to the right
            why: The block has just finished moving left, so it is at the left end and is pushed right.
        steps:
          - title: Interpret the peaks of a velocity graph
            text: |
              At P and R the slope is zero, so the acceleration and net force are zero. The block is passing through equilibrium.
          - title: Interpret the crossings
            text: |
              At Q and S the block is momentarily at rest, so it is at an end of its path.
          - title: Tell the two ends apart by the slope
            text: |
              The graph falls most steeply at Q, where the acceleration is greatest to the left. It rises most steeply at S.
        takeaway: The peaks of an oscillator's velocity graph mark equilibrium, and its zeros mark the ends of the motion.
      - id: equation-from-trace
        title: An equation for a trace
        skill: 4
        variants:
          - {A: 4, T: 0.4}
          - {A: 6, T: 0.5}
          - {A: 2, T: 0.2}
        prompt: |
          The graph shows the position of an oscillating cart. Which expression gives $x$ in centimeters, with $t$ in seconds?
        figures:
          - alt: The curve starts at zero and falls to −@{A} cm. It crosses zero at @{T / 2} s, rises to @{A} cm, and returns to zero at @{T} s.
            plot: |
              x 0..@{1.5 * T} "t (s)" step=@{T / 2}
              y -8..8 "x (cm)" step=2
              fn -@{A}*sin(2*pi*x/@{T})
        choice:
          show: '$@{it[1]}\sin(@{coef(it[2], "\pi")} t)$'
          right: {value: '[-A, 2 / T]'}
          wrong:
            - value: '[A, 2 / T]'
              why: That sets off in the positive direction, but the graph begins by falling.
            - value: '[-A, 4 / T]'
              why: That takes the time between neighboring zeros as the period. It is only half of a cycle.
            - value: '[-A, 2 * T]'
              why: That multiplies $2\pi$ by the period. It must be multiplied by the frequency.
        verify: f(t) = answer[1] * sin(answer[2] * pi * t); near(f(T / 4), -A) and near(f(3 * T / 4), A)
        steps:
          - title: Choose the function from how the motion starts
            text: |
              The cart starts at equilibrium and moves in the negative direction, as far as $-@{A}$ cm. That is a negative sine with an amplitude of @{A} cm.
          - title: Find the frequency
            text: |
              One trough and one crest together take @{T} s.
              $$f = \frac{1}{@{T}} = @{1 / T}\ \text{Hz}$$
          - title: Build the angle
            text: |
              The angle $2\pi ft$ must reach $2\pi$ after one period.
              $$x = -@{A}\sin(@{2 / T}\pi t)$$
        takeaway: The number that multiplies t inside the sine is 2π divided by the period.
      - id: heavier-and-farther
        title: Changing the mass and the amplitude
        skill: 5
        kind: chain
        variants:
          - {n: 4, k: 3}
          - {n: 9, k: 2}
          - {n: 4, k: 5}
        prompt: |
          A block on a horizontal ideal spring oscillates without friction. Its greatest speed is $v$ and its greatest acceleration is $a$. It is replaced by a block with @{n} times the mass, which oscillates with @{k} times the amplitude. What are the new greatest speed and acceleration?
        choice:
          show: '$@{frac(it[1])}v$ and $@{frac(it[2])}a$'
          right: {value: '[k / sqrt(n), k / n]'}
          wrong:
            - value: '[k / n, k / n]'
              why: That scales the speed like the acceleration. The heavier block also has longer to gain speed, since its period is longer.
            - value: '[k / sqrt(n), k / sqrt(n)]'
              why: That takes the square root of the mass for both. Acceleration is force over mass, with no root.
            - value: '[k^2 / n, k / n]'
              why: That is the factor for the square of the speed.
        verify: near(-ode(f(t, y) = [y[2], -y[1] / n], 0, [k, 0], pi * sqrt(n) / 2)[2], answer[1], 1e-4) and near(n * answer[2], k)
        steps:
          - title: Use the force at an end for the acceleration
            text: |
              There the spring pulls hardest, and $a = kA/m$. The force is @{k} times as large and the mass is @{n} times as large, which gives $@{frac(k, n)}a$.
          - title: Use the energy at the middle for the speed
            text: |
              All of the spring's energy has become kinetic there.
              $$\tfrac12 mv^2 = \tfrac12 kA^2 \quad\Rightarrow\quad v = A\sqrt{\frac{k}{m}}$$
          - title: Scale the speed
            text: |
              The amplitude enters directly, and the mass through a square root.
              $$v' = \frac{@{k}}{\sqrt{@{n}}}\,v = @{frac(k, sqrt(n))}v$$
        takeaway: Find an oscillator's greatest acceleration from force, and its greatest speed from energy.
      - id: amplitude-from-acceleration
        title: Amplitude from an accelerometer
        skill: 4
        kind: chain
        variants:
          - {a: 4, T: 0.8}
          - {a: 6, T: 1.2}
          - {a: 2, T: 1.6}
        let:
          w2: (2 * pi / T)^2
        prompt: |
          A phone is strapped to a cart that oscillates on a spring. The graph shows the cart's acceleration. What is the amplitude of the cart's motion?
        figures:
          - alt: The acceleration starts at a peak of @{a} m/s², falls to −@{a} m/s² at @{T / 2} s, and peaks again at @{T} s.
            plot: |
              x 0..2.4 "t (s)" step=0.4
              y -8..8 "a (m/s²)" step=2
              fn @{a}*cos(2*pi*x/@{T})
        choice:
          show: '@{fix(100 * it, 1)} cm'
          right: {value: a / w2}
          wrong:
            - value: a * (T / 4)^2 / 2
              why: That uses $\tfrac12 at^2$ for a quarter period, but the acceleration fades as the cart nears equilibrium.
            - value: a / w2 / 4
              why: That takes the time from a peak to a trough as the period.
            - value: 2 * a / w2
              why: That is the distance from one end of the motion to the other, which is twice the amplitude.
        verify: near(slope(f(t) = -answer * cos(2 * pi * t / T), 0, 2), a, 1e-3)
        steps:
          - title: Read what the graph shares with the position
            text: |
              Acceleration repeats with the same period as position, here @{T} s. Its peak of @{a} m/s² comes when the cart is one amplitude from equilibrium.
          - title: Get the ratio of stiffness to mass from the period
            text: |
              Rearrange $T = 2\pi\sqrt{m/k}$.
              $$\frac{k}{m} = \left(\frac{2\pi}{@{T}}\right)^2 \approx @{sig(w2, 4)}\ \text{s}^{-2}$$
          - title: Apply the second law at an end
            text: |
              There $kA = ma_\text{max}$.
              $$A = \frac{@{a}}{@{sig(w2, 4)}} \approx @{fix(a / w2, 3)}\ \text{m}$$
              That is @{fix(100 * a / w2, 1)} cm.
        takeaway: An oscillator's period links its amplitude to its greatest acceleration.
      - id: time-near-an-end
        title: Time spent near one end
        skill: 5
        kind: chain
        variants:
          - {T: 2.4, A: 10}
          - {T: 1.2, A: 8}
          - {T: 3.6, A: 12}
        prompt: |
          A block moves in simple harmonic motion about $x = 0$, with an amplitude of @{A} cm and a period of @{T} s. During each cycle, for how long is its position greater than $+@{A / 2}$ cm?
        choice:
          show: '@{fix(it, 2)} s'
          right: {value: T / 3}
          wrong:
            - value: T / 4
              why: That stretch is a quarter of the path, but the block moves slowly there, so it takes more than a quarter of the time.
            - value: T / 6
              why: That is one way only. The block passes through this stretch on the way out and again on the way back.
            - value: 2 * T / 3
              why: That counts the matching stretch at the negative end too.
        verify: near(answer, T * countOf(f(k) = sin(2 * pi * (k - 0.5) / 360) > 0.5, 1, 360) / 360)
        steps:
          - title: Write the position with the clock started at the end
            text: |
              The speed varies, so distance is not proportional to time. In centimeters,
              $$x = @{A}\cos\left(\frac{2\pi t}{T}\right)$$
          - title: Find when the block is halfway in
            text: |
              The cosine is $\tfrac12$ at an angle of $\pi/3$, which is a sixth of a cycle.
              $$t = \frac{@{T}}{6} = @{T / 6}\ \text{s}$$
          - title: Include the trip out to the end
            text: |
              The motion is symmetric about the turning point, so the outward trip takes just as long.
              $$2(@{T / 6}) = @{fix(T / 3, 2)}\ \text{s}$$
        takeaway: An oscillator spends most of its time near the ends of its path, where it moves slowly.
  - id: energy-of-oscillators
    title: Energy of Oscillators
    cards:
      - title: One total, shared two ways
        text: |
          Without friction, a block on a spring trades kinetic and potential energy while their sum stays fixed. At an end, all of it is potential, so the amplitude sets the total.
          $$\tfrac12 mv^2 + \tfrac12 kx^2 = \tfrac12 kA^2$$
          The potential share is $(x/A)^2$. At 30% of the amplitude, 9% of the energy is potential and 91% is kinetic.

          Each kind of energy peaks **twice** in a period, once for each direction or end.
        figures:
          - alt: Between −A and A, the potential energy is an upward parabola and the kinetic energy is a downward one. Their sum is a level line.
            plot: |
              x -1.2..1.2 "x" bare
              y 0..1.25 "Energy" bare
              axes height=120 legend
              fn x^2 on=-1..1 "U"
              fn 1 - x^2 on=-1..1 "K" dashed
              line -1,1 1,1 "Total" dotted
              xtick -1 "−A"
              xtick 1 "A"
      - title: When the oscillator is changed
        text: |
          If something happens partway through the motion, ask what survives that instant.

          In a **sticking collision**, momentum survives but kinetic energy does not. If a string is **caught** by a fixed peg, no work is done, so the energy survives. Then treat what follows as a new oscillation, with its own period and amplitude.

          Suppose that a 2 kg block is left moving at 3 m/s through equilibrium, on a 200 N/m spring. It has 9 J, so its new amplitude is $\sqrt{2(9)/200} = 0.3$ m.
    problems:
      - id: launched-off-center
        title: Amplitude after a running start
        skill: 6
        variants:
          - {m: 2, k: 200, d: 0.3, v: 4}
          - {m: 0.5, k: 200, d: 0.05, v: 2.4}
          - {m: 2, k: 50, d: 0.08, v: 0.3}
        let:
          U: k * d^2 / 2
          K: m * v^2 / 2
          A: sqrt(2 * (U + K) / k)
        prompt: |
          A @{m} kg block on a frictionless table is attached to an ideal spring with $k = @{k}$ N/m. It is pulled @{d} m from equilibrium and launched back toward equilibrium at @{v} m/s. What is the amplitude of its motion?
        number:
          answer: A
          decimals: 3
          unit: m
          slips:
            - value: d
              why: That is the amplitude for a release from rest. The launch adds energy.
            - value: d + v * sqrt(m / k)
              why: That adds the amplitudes that the pull and the launch would give separately. It is their energies that add.
        verify: pos(t) = d * cos(t) - v * sqrt(m / k) * sin(t); near(answer, -pos(argmin(pos, 0, 4)))
        steps:
          - title: Find both kinds of energy at the launch
            text: |
              The spring is already stretched, and the block is already moving.
              $$\begin{aligned} U &= \tfrac12(@{k})(@{d})^2 = @{U}\ \text{J} \\ K &= \tfrac12(@{m})(@{v})^2 = @{K}\ \text{J} \end{aligned}$$
          - title: Carry the total to a turning point
            text: |
              There the spring holds all @{U + K} J. The direction of the launch makes no difference to this total.
          - title: Solve for the stretch that stores it
            text: |
              Rearrange $E = \tfrac12 kA^2$.
              $$A = \sqrt{\frac{2(@{U + K})}{@{k}}} = @{fix(A, 3)}\ \text{m}$$
        takeaway: The starting displacement is the amplitude only when the object starts from rest.
      - id: speed-from-energy-parabola
        title: Speed from a spring's energy graph
        skill: 6
        variants:
          - {U: 8, m: 2, A: 0.3, p: 0.1}
          - {U: 16, m: 4, A: 0.3, p: 0.2}
          - {U: 4, m: 0.5, A: 0.2, p: 0.1}
        let:
          k: U / 0.08
          E: k * A^2 / 2
          Up: k * p^2 / 2
        prompt: |
          The graph shows the potential energy stored in a horizontal ideal spring. A @{m} kg block on this spring is released from rest at $x = @{A}$ m and moves without friction. What is its speed at $x = -@{p}$ m?
        figures:
          - alt: A parabola has its minimum of zero at x = 0, and passes through @{U} J at −0.4 m and at 0.4 m.
            plot: |
              x -0.4..0.4 "x (m)" step=0.2
              y 0..@{1.25 * U} "U (J)" step=@{U / 4}
              fn @{U}*(x/0.4)^2
              point 0.4,@{U}
              point -0.4,@{U}
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: sqrt(2 * (E - Up) / m)}
          wrong:
            - value: sqrt(2 * (U - Up) / m)
              why: That takes the top of the drawn curve as the total energy. The total is set by the release point.
            - value: sqrt(2 * Up / m)
              why: That uses the height of the curve at this position, which is the energy still in the spring.
            - value: sqrt(2 * (E + Up) / m)
              why: That treats the spring's energy as negative for negative $x$. A spring stores positive energy on both sides.
        verify: near(m * answer^2 / 2, integrate(force(s) = U / 0.08 * s, -p, A))
        steps:
          - title: Get the spring constant from a marked point
            text: |
              The curve is $U = \tfrac12 kx^2$.
              $$k = \frac{2(@{U})}{0.4^2} = @{k}\ \text{N/m}$$
          - title: Find the energy at the two positions
            text: |
              The release from rest fixes the total.
              $$\begin{aligned} E &= \tfrac12(@{k})(@{A})^2 = @{E}\ \text{J} \\ U &= \tfrac12(@{k})(-@{p})^2 = @{Up}\ \text{J} \end{aligned}$$
          - title: Turn the difference into a speed
            text: |
              The kinetic energy is the remaining @{E - Up} J.
              $$v = \sqrt{\frac{2(@{E - Up})}{@{m}}} \approx @{fix(sqrt(2 * (E - Up) / m), 2)}\ \text{m/s}$$
        takeaway: Kinetic energy is the gap between the total energy and the potential energy curve.
      - id: where-speed-is-a-fraction
        title: Where the speed has partly fallen
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 5}
          - {a: 4, b: 5}
          - {a: 5, b: 13}
        let:
          f: a / b
        prompt: |
          A block on a horizontal spring moves in simple harmonic motion with amplitude $A$. How far is it from equilibrium when its speed is $@{frac(a, b)}$ of its greatest speed?
        choice:
          show: '$@{frac(it)}A$'
          right: {value: sqrt(b^2 - a^2) / b}
          wrong:
            - value: 1 - f
              why: That has the speed falling evenly with distance. It is the squares of the two fractions that add to 1.
            - value: 1 - f^2
              why: That is the potential share of the energy, which goes as the square of the displacement.
            - value: f
              why: That makes the displacement proportional to the speed, but the block is fastest where its displacement is zero.
        verify: near(answer, cos(root(h(t) = sin(t) - a / b, 0, pi / 2)))
        steps:
          - title: Find the kinetic share of the energy
            text: |
              At the greatest speed, the kinetic energy is the whole total $E$. It goes as the square of the speed.
              $$K = \left(@{frac(f)}\right)^2E = @{frac(f^2)}E$$
          - title: Give the rest to the spring
            text: |
              The total is constant, so $U = @{frac(1 - f^2)}E$.
          - title: Convert that share to a displacement
            text: |
              Since $U/E = x^2/A^2$, take the square root.
              $$x = \sqrt{@{frac(1 - f^2)}}\,A = @{frac(sqrt(b^2 - a^2), b)}A$$
        takeaway: In simple harmonic motion, the squared fractions of top speed and of amplitude always add to one.
      - id: pendulum-and-peg
        title: A pendulum that catches on a peg
        skill: 3
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A simple pendulum of length $L$ has period $T$. A thin peg is fixed directly below the pivot, a distance $L/@{n^2}$ above the bob's lowest point, so that the string catches on it. The bob is released from a very small height $h$ on the other side. How high does it rise beyond the peg, and how long does it take to return to its release point?
        figures:
          - alt: A pendulum is held to the left of the vertical. A peg lies on the vertical below the pivot, near the bottom of the swing. The drawing is not to scale.
            diagram: |
              ground -1.5,6 1.5,6 above
              line 0,6 0,0 dashed gray
              line 0,6 -1.55,0.2 "L" left
              circle -1.55,0.2 0.25 fill blue
              circle 0,0 0.25 dashed gray
              point 0,1.5 "Peg" right orange
              text 3.2,4 "Not to scale" gray
              height 170
        choice:
          show: 'Height $@{coef(frac(it[1]), "h")}$, time $@{coef(frac(it[2]), "T")}$'
          right: {value: '[1, (1 + 1 / n) / 2]'}
          wrong:
            - value: '[1 / n^2, (1 + 1 / n) / 2]'
              why: That keeps the angle of the swing the same on both sides. It is the energy, and so the height, that is the same.
            - value: '[1, 1 / n]'
              why: That uses the short length for the whole cycle, but the string is on the peg for only one side of it.
            - value: '[1, (1 + 1 / n^2) / 2]'
              why: That makes the period proportional to the length, leaving out the square root.
        verify: u = ode(f(t, y) = [y[2], -y[1]], 0, [-1, 0], pi / 2)[2]; t2 = (answer[2] * 2 * pi - pi) / 2; s = ode(h(t, y) = [y[2], -n^2 * y[1]], 0, [0, u], abs(t2) + 1e-9); near(1 + s[2], 1, 1e-3) and near(n^2 * s[1]^2, answer[1], 1e-3) and t2 > 0
        steps:
          - title: Ask whether the peg changes the energy
            text: |
              The peg does not move, so it does no work. The bob stops when it has regained its original height $h$.
          - title: Find the period of the shortened pendulum
            text: |
              Beyond the peg the bob swings on a length $L/@{n^2}$. Period goes as the square root of length, so a full cycle at that length would take $T/@{n}$.
          - title: Add half a cycle of each kind
            text: |
              The bob goes out and back once on each side.
              $$\frac{T}{2} + \frac{T}{@{2 * n}} = @{frac(n + 1, 2 * n)}T$$
        takeaway: When an oscillator changes at its midpoint, add half of the period for each side.
      - id: kinetic-energy-trace
        title: A spring constant from an energy trace
        skill: 2
        kind: chain
        variants:
          - {m: 0.5, P: 0.4, K: 2}
          - {m: 2, P: 0.6, K: 3}
          - {m: 1.5, P: 0.8, K: 4}
        let:
          k: 4 * pi^2 * m / (2 * P)^2
        prompt: |
          The graph shows the kinetic energy of a @{m} kg block that oscillates on a horizontal ideal spring. What is the spring constant?
        figures:
          - alt: The kinetic energy starts at zero, peaks at @{K} J at @{P / 2} s, and returns to zero at @{P} s. This hump then repeats.
            plot: |
              x 0..1.6 "t (s)" step=0.2
              y 0..5 "K (J)" step=1
              fn @{K}*sin(pi*x/@{P})^2
        choice:
          show: '@{sig(it, 2)} N/m'
          right: {value: k}
          wrong:
            - value: 4 * k
              why: That takes one hump as a full period. Each hump is a single trip from one end to the other.
            - value: k / 4
              why: That takes each hump as a quarter of a period, but a hump runs from rest all the way to the next rest.
            - value: k / (2 * pi)
              why: That squares the period but not the $2\pi$ when rearranging its formula.
        verify: near(1 + ode(f(t, y) = [y[2], -answer / m * y[1]], 0, [1, 0], P / 2)[1], 1, 1e-4)
        steps:
          - title: Work out what one hump of the graph represents
            text: |
              The kinetic energy is zero at each end of the path. One hump, lasting @{P} s, is the trip from one end to the other.
          - title: Find the period of the motion
            text: |
              The block must also come back, so $T = 2(@{P}) = @{2 * P}$ s.
          - title: Solve the period formula for the spring constant
            text: |
              Squaring $T = 2\pi\sqrt{m/k}$ gives $k = 4\pi^2m/T^2$. The height of the humps is not needed.
              $$k = \frac{4\pi^2(@{m})}{@{2 * P}^2} \approx @{sig(k, 2)}\ \text{N/m}$$
        takeaway: An oscillator's kinetic and potential energies repeat twice in each period of its motion.
      - id: clay-at-equilibrium
        title: Clay dropped on an oscillating block
        skill: 6
        kind: chain
        variants:
          - {n: 3}
          - {n: 8}
          - {n: 1.25}
        let:
          N: n + 1
          r: sqrt(n + 1)
        prompt: |
          A block of mass $m$ on a frictionless table oscillates on an ideal spring with amplitude $A$ and period $T$. Just as it passes through equilibrium, a lump of clay of mass $@{n}m$ drops vertically onto it and sticks. What are the new amplitude and period?
        choice:
          show: '$@{coef(frac(it[1]), "A")}$ and $@{coef(frac(it[2]), "T")}$'
          right: {value: '[1 / r, r]'}
          wrong:
            - value: '[1, r]'
              why: That keeps the energy the same, which would be right if the clay landed while the block was at rest at an end.
            - value: '[1 / N, r]'
              why: That scales the amplitude like the speed. At that lower speed, the greater mass carries the block farther.
            - value: '[1 / r, 1]'
              why: The period does not depend on amplitude, but it does depend on the oscillating mass.
        verify: s = ode(f(t, y) = [y[2], -y[1] / (n + 1)], 0, [0, 1 / (n + 1)], answer[2] * pi / 2); near(s[1], answer[1], 1e-4) and abs(s[2]) < 1e-4
        steps:
          - title: Treat the landing as a collision
            text: |
              Horizontal momentum is conserved as the mass grows to $@{N}m$, so the speed falls from $v$ to $v/@{N}$.
          - title: Find the energy that is left
            text: |
              The spring is relaxed, so all of the energy is kinetic.
              $$E' = \tfrac12(@{N}m)\left(\frac{v}{@{N}}\right)^2 = \frac{E}{@{N}}$$
          - title: Convert the energy to an amplitude
            text: |
              The spring is unchanged, and $E = \tfrac12 kA^2$.
              $$A' = \frac{A}{\sqrt{@{N}}} = @{frac(1 / r)}A$$
          - title: Scale the period with the new mass
            text: |
              The period goes as the square root of the total mass.
              $$T' = \sqrt{@{N}}\,T = @{frac(r)}T$$
        takeaway: Mass dropped straight onto a moving horizontal oscillator removes energy, so the amplitude shrinks as the period grows.
