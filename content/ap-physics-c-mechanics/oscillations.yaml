skills:
  - Get the angular frequency from an equation of motion
  - Find the period of a body held by several springs
  - Build an oscillator's position function from its starting state
  - Relate amplitude to the greatest speed and acceleration
  - Follow kinetic and potential energy through a cycle
  - Find the periods of simple, physical and torsion pendulums
lessons:
  - id: equation-of-motion
    title: Recognizing Simple Harmonic Motion
    cards:
      - title: One equation covers every oscillator
        text: |
          Motion is simple harmonic whenever the second law can be arranged as
          $$\frac{d^2x}{dt^2} = -\omega^2x$$
          with $x$ measured from equilibrium. The period is $T = 2\pi/\omega$, and a block on a spring has $\omega^2 = k/m$. A constant force only moves the equilibrium point.

          If a system's energy is $\tfrac12 Av^2 + \tfrac12 Bx^2$, setting its time derivative to zero gives the same equation, with $\omega^2 = B/A$.
      - title: Finding the effective stiffness
        text: |
          Displace the body and ask what total force pulls it back. Springs that all change length by the body's full displacement **add** their constants, even on opposite sides of it. Springs joined end to end add their reciprocals.

          Two 60 N/m springs give 120 N/m in the arrangement shown, and 30 N/m end to end. For the same reason, a shorter piece cut from a spring is stiffer than the whole.
        figures:
          - alt: A block on a floor is joined by one spring to a wall on its left and by another to a wall on its right.
            diagram: |
              ground 0,0 8,0
              ground 0,0 0,1.5 left
              ground 8,0 8,1.5 right
              spring 0,0.5 3.3,0.5
              block 4,0 1.4 1 "m" resting
              spring 4.7,0.5 8,0.5
              height 90
      - title: A smooth valley acts like a spring
        text: |
          Close to a stable equilibrium $x_0$, a potential energy curve is nearly a parabola. The stiffness for small oscillations is its second derivative **at that point**.
          $$k_\text{eff} = U''(x_0)$$
          For $U = x^3 - 3x$ in SI units, the slope is zero at the valley $x = 1$. The second derivative there is 6, so a 1.5 kg particle has $\omega = \sqrt{6/1.5} = 2$ rad/s.
    problems:
      - id: period-from-an-equation
        title: A period from an equation of motion
        skill: 1
        variants:
          - {a: 2, b: 50, c: 10}
          - {a: 3, b: 48, c: 12}
          - {a: 5, b: 45, c: 9}
        let:
          w: sqrt(b / a)
        prompt: |
          In SI units, the position of a machine part obeys
          $$@{a}\frac{d^2x}{dt^2} + @{b}x = @{c}$$
          What is the period of its oscillation?
        number:
          answer: 2 * pi / w
          decimals: 2
          unit: s
          slips:
            - value: 2 * pi / sqrt(b)
              why: That reads $\omega^2$ as @{b} without first dividing by the coefficient of the second derivative.
            - value: 2 * pi * a / b
              why: That uses @{b / a} as $\omega$. It is $\omega^2$.
        verify: 's = ode(f(t, y) = [y[2], (c - b * y[1]) / a], 0, [0, 0], answer / 2); near(s[1], 2 * c / b, 0.0001)'
        steps:
          - title: Isolate the second derivative
            text: |
              Divide by @{a} and factor the right side.
              $$\frac{d^2x}{dt^2} = -@{b / a}(x - @{c / b})$$
          - title: Read the angular frequency
            text: |
              The constant only moves the center of the motion to @{c / b} m. The factor in front is $\omega^2$, so $\omega = @{w}$ rad/s.
          - title: Convert to a period
            text: |
              One cycle is $2\pi$ radians of phase.
              $$T = \frac{2\pi}{@{w}} \approx @{fix(2 * pi / w, 2)}\ \text{s}$$
        takeaway: Make the second derivative's coefficient 1, and the position's coefficient gives the angular frequency squared.
      - id: rank-spring-arrangements
        title: One block on four sets of springs
        skill: 2
        prompt: |
          The same block oscillates, without friction, along the line of each of these arrangements of identical ideal springs. Order the arrangements by period, shortest first.
        order:
          - text: Level, with three springs side by side
            why: All three stretch by the full displacement, so the stiffness is $3k$.
          - text: Level, between two walls with one spring on each side
            why: One spring pulls while the other pushes the same way, so the stiffness is $2k$.
          - text: Hanging from one spring
            why: Gravity only moves the equilibrium point, so the stiffness is $k$.
          - text: Level, with two springs joined end to end
            why: Each takes half of the displacement, so the stiffness is only $k/2$.
        steps:
          - title: Decide what sets the period
            text: |
              The mass is the same each time, so $T = 2\pi\sqrt{m/k_\text{eff}}$ is shortest for the stiffest arrangement. A constant force such as gravity has no effect on it.
          - title: Find the springs that share a displacement
            text: |
              Three side by side give $3k$. Springs on opposite sides both act to restore the block, so they give $2k$.
          - title: Find the springs that share a force
            text: |
              Two joined end to end give $k/2$, which is softer than the single hanging spring.
        takeaway: Springs add when each feels the whole displacement, wherever they are attached.
      - id: spring-cut-in-two
        title: A spring cut and reused
        skill: 2
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        let:
          K: n^2 / (n - 1)
        prompt: |
          A block on a uniform ideal spring oscillates with period $T$ on a frictionless floor. The spring is cut into two pieces, one of them $@{frac(1, n)}$ of the original length. The pieces are attached to opposite sides of the same block, as shown. What is the new period?
        figures:
          - alt: A block lies between two walls, joined to the left one by a short spring and to the right one by a longer spring.
            diagram: |
              ground 0,0 9,0
              ground 0,0 0,1.5 left
              ground 9,0 9,1.5 right
              spring 0,0.5 2.2,0.5
              block 2.9,0 1.4 1 resting
              spring 3.6,0.5 9,0.5
              height 90
        choice:
          show: '$@{fix(it, 2)}\,T$'
          right: {value: 1 / sqrt(K)}
          wrong:
            - value: 1 / sqrt(2)
              why: That gives each piece the constant of the whole spring. A shorter piece is stiffer.
            - value: '1'
              why: That combines the pieces end to end again. With the block between them, each feels its full displacement.
            - value: 1 / K
              why: That divides the period by the factor for stiffness instead of by its square root.
        verify: 'U(s) = (s * n)^2 / n / 2 + (s / (1 - 1 / n))^2 * (1 - 1 / n) / 2; near(answer^2 * slope(U, 0.1, 2), 1, 0.001)'
        steps:
          - title: Find the constant of each piece
            text: |
              Under a given force, a piece stretches in proportion to its length. So the pieces have constants of $@{n}k$ and $@{frac(n, n - 1)}k$.
          - title: Combine them
            text: |
              A displacement stretches one and compresses the other by the same amount, and both push the block back.
              $$k_\text{eff} = @{n}k + @{frac(n, n - 1)}k = @{frac(K)}k$$
          - title: Scale the period
            text: |
              The period goes as one over the square root of the stiffness, so it is multiplied by
              $$\sqrt{@{frac(1 / K)}} \approx @{fix(1 / sqrt(K), 2)}$$
        takeaway: The constant of a piece of spring is inversely proportional to its length.
      - id: tunnel-through-a-moon
        title: Falling through a moon
        skill: 1
        kind: chain
        prompt: |
          A uniform, airless, nonrotating moon has radius $R$, and the gravitational field at its surface is $g$. Inside, the field is proportional to the distance from the center. A capsule is released from rest at the surface, into a narrow tunnel through the center. How long does it take to reach the other side?
        choice:
          right: $\pi\sqrt{R/g}$
          wrong:
            - text: $2\pi\sqrt{R/g}$
              why: That is the full period, which brings the capsule back to where it started.
            - text: $2\sqrt{R/g}$
              why: That is a free fall through $2R$ at a constant $g$. The field weakens and then reverses.
            - text: $2\sqrt{2R/g}$
              why: That keeps the full $g$ on the way in and on the way out, but the field fades to zero at the center.
        verify: 's = ode(f(t, y) = [y[2], -2 * y[1] / 5], 0, [5, 0], pi * sqrt(5 / 2)); near(s[1], -5, 0.00001) and answer == "$\pi\sqrt{R/g}$"'
        steps:
          - title: Write the acceleration at a general point
            text: |
              Measure $x$ from the center. The field points inward and reaches $g$ at $x = R$.
              $$\frac{d^2x}{dt^2} = -\frac{g}{R}x$$
          - title: Recognize the kind of motion
            text: |
              This is simple harmonic, with $\omega^2 = g/R$. The period is $2\pi\sqrt{R/g}$.
          - title: Take the part of the cycle that is asked for
            text: |
              The capsule goes from one extreme to the other, which is half a period, or $\pi\sqrt{R/g}$.
        takeaway: Any restoring force proportional to displacement gives simple harmonic motion, whatever causes it.
      - id: small-oscillations-in-a-well
        title: Small oscillations in a double well
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 4, m: 1}
          - {a: 1, b: 18, m: 2}
          - {a: 2, b: 16, m: 1}
        let:
          d: sqrt(b / (2 * a))
        prompt: |
          A @{m} kg particle moves along the $x$-axis with the potential energy $U = @{poly([a, 0, -b, 0, 0])}$, where $U$ is in joules and $x$ is in meters. What is the angular frequency of its small oscillations about a point of stable equilibrium?
        choice:
          show: '@{fix(it, 1)} rad/s'
          right: {value: sqrt(4 * b / m)}
          wrong:
            - value: sqrt(2 * b / m)
              why: That takes the stiffness from the $x^2$ term alone, which describes the unstable point at the origin.
            - value: sqrt(6 * b / m)
              why: That keeps only the $x^4$ term in the second derivative.
            - value: sqrt(4 * b / m) / (2 * pi)
              why: That is the frequency in cycles per second. Each cycle is $2\pi$ radians.
        verify: 'x0 = argmin(U(s) = a * s^4 - b * s^2, 0, 6); y1 = ode(f(t, y) = [y[2], (2 * b * y[1] - 4 * a * y[1]^3) / m], 0, [x0 + 0.001, 0], 0.1); near((y1[1] - x0) / 0.001, cos(0.1 * answer), 0.01)'
        steps:
          - title: Find the equilibrium points
            text: |
              The slope is $@{4 * a}x^3 - @{2 * b}x$. It is zero at the origin and at $x = \pm @{d}$ m.
          - title: Find the curvature at a stable one
            text: |
              The second derivative is $@{12 * a}x^2 - @{2 * b}$. It is negative at the origin, which is a hilltop. At the other two points,
              $$k_\text{eff} = @{6 * b} - @{2 * b} = @{4 * b}\ \text{N/m}$$
          - title: Treat the valley as a spring
            text: |
              For small displacements, the force is $-k_\text{eff}\,\Delta x$.
              $$\omega = \sqrt{\frac{@{4 * b}}{@{m}}} = @{sqrt(4 * b / m)}\ \text{rad/s}$$
        takeaway: The spring constant of a potential well is the second derivative at its lowest point.
      - id: rolling-on-a-spring
        title: A roller tied to a spring
        skill: 1
        kind: chain
        variants:
          - {B: 1/2}
          - {B: 2/3}
          - {B: 3/4}
        prompt: |
          A wheel of mass $M$ and radius $R$ has $I = @{frac(B)}MR^2$. A horizontal ideal spring of constant $k$ joins its frictionless axle to a wall. The wheel rolls back and forth on a level floor without slipping. What is the period?
        figures:
          - alt: A horizontal spring runs from a wall to the axle of a wheel that stands on the floor.
            diagram: |
              ground 0,0 8,0
              ground 0,0 0,2.8 left
              circle 5.5,1.3 1.3 fill
              spring 0,1.3 4,1.3 "k"
              line 4,1.3 5.5,1.3
              point 5.5,1.3
              height 110
        choice:
          show: '$2\pi\sqrt{@{coef(frac(it), "M")}/k}$'
          right: {value: 1 + B}
          wrong:
            - value: '1'
              why: That is the period for a wheel that slides without turning. Rolling adds inertia.
            - value: B
              why: That counts only the rotation, but the wheel's center moves as well.
            - value: 1 / (1 + B)
              why: That puts the rolling factor with the stiffness instead of with the mass. More inertia lengthens the period.
        verify: 's = inv([[1, -1], [B, 1]]) * [-1, 0]; near(answer, -1 / s[1])'
        steps:
          - title: Write the total energy
            text: |
              Static friction does no work. Rolling adds $@{frac(B)}$ of the translational energy as spin.
              $$E = \tfrac12\left(@{frac(1 + B)}M\right)v^2 + \tfrac12 kx^2$$
          - title: Set its rate of change to zero
            text: |
              Differentiating gives $@{frac(1 + B)}Mva + kxv = 0$. Dividing by $v$ leaves
              $$@{frac(1 + B)}M\,\frac{d^2x}{dt^2} = -kx$$
          - title: Compare with a block on a spring
            text: |
              The equation is the same, with a larger effective mass.
              $$T = 2\pi\sqrt{@{frac(1 + B)}M/k}$$
        takeaway: Differentiating a constant energy gives the equation of motion without finding the friction force.
  - id: phase-speed-energy
    title: Phase, Speed and Energy
    cards:
      - title: Position and its derivatives
        text: |
          Measured from equilibrium,
          $$\begin{aligned} x &= A\cos(\omega t + \phi) \\ v &= -A\omega\sin(\omega t + \phi) \end{aligned}$$
          The greatest speed is $A\omega$, at the center. The greatest acceleration is $A\omega^2$, at the ends.

          The starting position fixes $\cos\phi$, which leaves two possible angles. The sign of the starting velocity chooses between them. A block that starts at $x = 0$ moving in the positive direction needs a negative sine, so $\phi = -\pi/2$.
      - title: Energy trades back and forth
        text: |
          $$\tfrac12 mv^2 + \tfrac12 kx^2 = \tfrac12 kA^2$$
          Dividing by $\tfrac12 m$ gives a link between speed and position with no time in it.
          $$v^2 = \omega^2(A^2 - x^2)$$
          At $x = 0.6A$, the potential energy is 36% of the total and the speed is 0.8 of its greatest value. Both energies go with a square, so each peaks **twice** in every period.
        figures:
          - alt: Over one period, potential energy starts at its peak and kinetic energy at zero. They swap back and forth twice.
            plot: |
              x 0..1.05 "t" bare
              y 0..1.2 "Energy" bare
              axes nogrid height=110 legend
              fn cos(2*pi*x)^2 "U" on=0..1
              fn sin(2*pi*x)^2 "K" on=0..1 dashed
              xtick 0.5 "T/2"
              xtick 1 "T"
    problems:
      - id: peak-acceleration-from-velocity
        title: Greatest acceleration from a velocity graph
        skill: 4
        variants:
          - {V: 0.6, T: 0.8}
          - {V: 0.4, T: 1.2}
          - {V: 0.8, T: 1.6}
        let:
          w: 2 * pi / T
        prompt: |
          The graph shows the **velocity** of a glider in simple harmonic motion. What is the greatest magnitude of its acceleration?
        figures:
          - alt: Velocity follows a sine curve that starts at zero, peaks at @{V} m/s and completes a cycle in @{T} s.
            plot: |
              x 0..1.6 "t (s)" step=0.2
              y -1..1 "v (m/s)" step=0.2
              axes height=200
              fn @{V}*sin(2*pi*x/@{T})
        choice:
          show: '@{sig(it, 2)} m/s²'
          right: {value: V * w}
          wrong:
            - value: V * w^2
              why: That treats the graph's peak as the amplitude of position. It is already $A\omega$.
            - value: 4 * V / T
              why: That is the average acceleration over a quarter cycle. The curve is steeper than that where it crosses the axis.
            - value: V / T
              why: That multiplies by the frequency instead of the angular frequency, leaving out $2\pi$.
        verify: near(answer, slope(f(t) = V * sind(360 * t / T), 0), 0.0001)
        steps:
          - title: Read the peak and the period
            text: |
              The greatest speed is @{V} m/s, and a full cycle takes @{T} s.
          - title: Find the angular frequency
            text: |
              A cycle is $2\pi$ radians.
              $$\omega = \frac{2\pi}{@{T}} \approx @{sig(w, 3)}\ \text{rad/s}$$
          - title: Differentiate the velocity
            text: |
              Differentiating a sinusoid multiplies its peak by $\omega$.
              $$a_\text{max} = @{V} \times @{sig(w, 3)} \approx @{sig(V * w, 2)}\ \text{m/s}^2$$
        takeaway: Each step from position to velocity to acceleration multiplies the peak value by the angular frequency.
      - id: rider-on-an-oscillating-slab
        title: The largest swing without sliding
        skill: 4
        kind: chain
        variants:
          - {m: 1, M: 4, k: 200, u: 0.4}
          - {m: 2, M: 6, k: 250, u: 0.5}
          - {m: 1, M: 2, k: 150, u: 0.3}
        let:
          S: m + M
        prompt: |
          A @{m} kg block rides on a @{M} kg slab. The slab is on a frictionless floor and is attached to a horizontal ideal spring with $k = @{k}$ N/m. The coefficient of static friction between the block and the slab is @{u}. What is the greatest amplitude at which the block does not slip? Use $g = 10$ m/s².
        figures:
          - alt: A spring joins a wall to a slab on the floor. A small block sits on top of the slab.
            diagram: |
              ground 0,0 8,0
              ground 0,0 0,2 left
              spring 0,0.5 3.5,0.5 "k"
              block 5,0 3 1 "@{M} kg" resting
              block 5,1 1.5 0.9 "@{m} kg" resting
              height 110
        choice:
          show: '@{fix(100 * it, 1)} cm'
          right: {value: 10 * u * S / k}
          wrong:
            - value: 10 * u * m / k
              why: That sets the spring's force equal to the friction on the block, but the spring accelerates the slab too.
            - value: 10 * u * M / k
              why: That finds the frequency from the slab alone. Both bodies oscillate together.
            - value: 10 * S / k
              why: That allows an acceleration of $g$, as for a vertical bounce. Friction can supply only $\mu_sg$.
        verify: 'acc = k * answer / (m + M); near(k * answer - M * acc, u * m * 10)'
        steps:
          - title: Find the most that friction can do
            text: |
              Friction is the only horizontal force on the block, so its acceleration cannot exceed $\mu_sg = @{10 * u}$ m/s².
          - title: Find where the motion demands the most
            text: |
              The acceleration peaks at the ends of the swing, where the spring's force $kA$ acts on the whole @{S} kg.
              $$a_\text{max} = A\omega^2 = \frac{kA}{m + M}$$
          - title: Set the demand equal to the limit
            text: |
              $$A = \frac{@{10 * u} \times @{S}}{@{k}} = @{10 * u * S / k}\ \text{m}$$
              Beyond @{1000 * u * S / k} cm, the block slips near each turning point.
        takeaway: A rider slips first at the turning points, where the acceleration is greatest.
      - id: phase-from-starting-state
        title: Amplitude and phase from a start
        skill: 3
        kind: chain
        variants:
          - {m: 2, k: 50, p: 0.3, v: 2}
          - {m: 0.5, k: 50, p: 0.08, v: -0.6}
          - {m: 3, k: 48, p: 0.05, v: 0.48}
        let:
          w: sqrt(k / m)
          q: v / w
          A: hypot(p, q)
          ph: atan2(-q, p)
        prompt: |
          A @{m} kg block oscillates on an ideal spring with $k = @{k}$ N/m. At $t = 0$, it is at $x = @{p}$ m from equilibrium, with $v_x = @{v}$ m/s. Its position is written as $x = A\cos(\omega t + \phi)$. What are $A$ and $\phi$?
        choice:
          show: '@{fix(it[1], 2)} m and $@{fix(it[2], 2)}$ rad'
          right: {value: '[A, ph]'}
          wrong:
            - value: '[A, -ph]'
              why: That phase gives the right position but the opposite velocity. The derivative of a cosine has a minus sign.
            - value: '[p + abs(q), ph]'
              why: That adds $x_0$ and $|v_0|/\omega$ directly. They combine as the legs of a right triangle.
            - value: '[p + abs(q), -ph]'
              why: That adds the two parts of the amplitude directly, and also drops the minus sign in the velocity.
        verify: 'X(t) = answer[1] * cos(sqrt(k / m) * t + answer[2]); near(X(0), p) and near(slope(X, 0), v, 0.0001)'
        steps:
          - title: Write both starting conditions
            text: |
              Here $\omega = \sqrt{@{k}/@{m}} = @{w}$ rad/s. At $t = 0$ the position is $A\cos\phi$ and the velocity is $-A\omega\sin\phi$, so
              $$\begin{aligned} A\cos\phi &= @{p}\ \text{m} \\ A\sin\phi &= @{-q}\ \text{m} \end{aligned}$$
          - title: Square and add to remove the phase
            text: |
              The squares of the sine and cosine add to 1.
              $$A = \sqrt{@{p}^2 + @{abs(q)}^2} = @{fix(A, 2)}\ \text{m}$$
          - title: Divide to remove the amplitude
            text: |
              This gives $\tan\phi = @{-q}/@{p}$. The cosine is positive, so the inverse tangent gives the phase directly, $\phi \approx @{fix(ph, 2)}$ rad.
        takeaway: In the cosine form, a positive starting velocity means that the sine of the phase is negative.
      - id: first-time-energies-split
        title: When the energy reaches a given split
        skill: 5
        kind: chain
        variants:
          - {word: three times, r: 3}
          - {word: one third of, r: 1/3}
          - {word: equal to, r: 1}
        let:
          s: 1 / (1 + r)
          q: round(acosd(sqrt(s)))
        prompt: |
          A block on a horizontal ideal spring is pulled aside and released from rest at $t = 0$. It oscillates with a period of 2.4 s. When is its kinetic energy first @{word} the spring's potential energy?
        choice:
          show: '$t = @{fix(it, 2)}$ s'
          right: {value: 2.4 * q / 360}
          wrong:
            - value: 0.6 * (1 - sqrt(s))
              why: That finds the right position but reaches it at constant speed. The block starts slowly.
            - value: 2.4 * acosd(s) / 360
              why: That makes the potential energy proportional to the displacement instead of to its square.
            - value: 2.4 * (180 - q) / 360
              why: That is the second such instant, after the block has passed through equilibrium.
        verify: 'w = 2 * pi / 2.4; near(answer, root(f(t) = sin(w * t)^2 - r * cos(w * t)^2, 0, 2))'
        steps:
          - title: Find the spring's share of the total
            text: |
              The two energies add to a constant $E$. With $K = @{coef(frac(r), "U")}$, the spring holds $@{frac(s)}$ of it.
          - title: Turn that share into a phase
            text: |
              Starting from rest, $x = A\cos\omega t$, so $U = E\cos^2\omega t$. The squared cosine first falls to $@{frac(s)}$ at a phase of @{q}°.
          - title: Turn the phase into a time
            text: |
              The phase advances steadily, by 360° in each period.
              $$t = \frac{@{q}}{360} \times 2.4 = @{fix(2.4 * q / 360, 2)}\ \text{s}$$
        takeaway: Phase grows steadily with time while position does not, so convert an energy condition to a phase.
      - id: amplitude-from-two-snapshots
        title: An amplitude from two measurements
        skill: 5
        kind: chain
        variants:
          - {p: 6, u: 40, q: 8, w: 30}
          - {p: 7, u: 48, q: 15, w: 40}
          - {p: 5, u: 36, q: 12, w: 15}
        let:
          W: (u^2 - w^2) / (q^2 - p^2)
          A: sqrt(p^2 + u^2 / W)
        prompt: |
          A particle in simple harmonic motion has a speed of @{u} cm/s when it is @{p} cm from equilibrium, and a speed of @{w} cm/s when it is @{q} cm from equilibrium. What is its amplitude?
        choice:
          show: '@{fix(it, 1)} cm'
          right: {value: A}
          wrong:
            - value: q + w * (q - p) / (u - w)
              why: That has the speed fall in a straight line with distance. It is the squares that are linearly related.
            - value: sqrt(p^2 + u^2 / sqrt(W))
              why: That divides $v^2$ by $\omega$ instead of by $\omega^2$, so the two terms do not have the same units.
            - value: u / sqrt(W)
              why: That treats @{u} cm/s as the greatest speed, although the particle is not at the center then.
        verify: near((answer^2 - p^2) * w^2, (answer^2 - q^2) * u^2)
        steps:
          - title: Equate the energy at the two instants
            text: |
              The total is constant, so after dividing by $\tfrac12 m$, the sum $v^2 + \omega^2x^2$ is the same at both. It also equals $\omega^2A^2$.
          - title: Solve for the angular frequency
            text: |
              The drop in $v^2$ matches the rise in $\omega^2x^2$.
              $$\omega^2 = \frac{@{u}^2 - @{w}^2}{@{q}^2 - @{p}^2} = @{W}\ \text{s}^{-2}$$
          - title: Use either instant to find the amplitude
            text: |
              Rearranging gives $A^2 = x^2 + v^2/\omega^2$.
              $$A = \sqrt{@{p}^2 + \frac{@{u}^2}{@{W}}} = @{A}\ \text{cm}$$
        takeaway: In simple harmonic motion, the square of the speed falls linearly with the square of the displacement.
      - id: part-of-the-load-drops
        title: Motion after part of a load drops off
        skill: 3
        kind: chain
        prompt: |
          A block of mass $m$ hangs from an ideal spring of constant $k$, and a second block of mass $m/2$ hangs from it by a thread. Both are at rest when the thread is cut at $t = 0$. With $\omega = \sqrt{k/m}$, what is the upper block's height above its **starting point** at time $t$?
        choice:
          right: $\dfrac{mg}{2k}(1 - \cos\omega t)$
          wrong:
            - text: $\dfrac{mg}{2k}\sin\omega t$
              why: That starts the block at equilibrium with its greatest speed. It starts at rest, at the bottom of its motion.
            - text: $\dfrac{3mg}{2k}(1 - \cos\omega t)$
              why: That centers the motion on the spring's relaxed length, but the remaining block's weight still stretches it.
            - text: $\dfrac{mg}{4k}(1 - \cos\omega t)$
              why: That makes the new equilibrium the top of the motion. It is the middle, and the block overshoots it.
        verify: 's = ode(f(t, y) = [y[2], (30 - 50 * y[1] - 20) / 2], 0, [0, 0], 0.4); near(s[1], 20 / 100 * (1 - cos(5 * 0.4)), 0.0001) and answer == "$\dfrac{mg}{2k}(1 - \cos\omega t)$"'
        steps:
          - title: Locate the new equilibrium
            text: |
              The spring was stretched by $3mg/(2k)$, and the remaining block needs only $mg/k$. So the new equilibrium is $mg/(2k)$ above the starting point.
          - title: Fit a sinusoid to the starting state
            text: |
              The block starts at rest that far below equilibrium, so $A = mg/(2k)$. Its displacement from equilibrium is $-A\cos\omega t$.
          - title: Measure from the starting point
            text: |
              Add the height of the equilibrium, which is also $A$.
              $$y = \frac{mg}{2k}(1 - \cos\omega t)$$
              Both $y$ and its derivative are zero at $t = 0$, as required.
        takeaway: A sudden change in a constant force moves the equilibrium, and the old resting place becomes a turning point.
  - id: pendulums
    title: Physical and Torsion Pendulums
    cards:
      - title: A swinging rigid body
        text: |
          If the center of mass is a distance $d$ from the pivot, gravity's torque is $-Mgd\sin\theta$. For small angles $\sin\theta \approx \theta$, so
          $$I\frac{d^2\theta}{dt^2} = -Mgd\,\theta$$
          $$T = 2\pi\sqrt{\frac{I}{Mgd}}$$
          Here $I$ is about the **pivot**, so it is $I_\text{cm} + Md^2$. A small bob on a string of length $L$ has $T = 2\pi\sqrt{L/g}$. A uniform rod hung from one end has $I = \tfrac13 ML^2$ and $d = L/2$, so it keeps time with a string of length $2L/3$.
        figures:
          - alt: A rod hangs from a pivot at the angle θ to the vertical. Its weight acts at its center, a distance d from the pivot.
            diagram: |
              ground -1.5,0 1.5,0 above
              line 0,0 0,-4 dashed gray
              beam 0,0 5<-60
              angle 0,-4 0,0 5<-60 "θ"
              arrow 2.5<-60 angle=-90 length=2 "Mg" orange
              point 2.5<-60
              text 1.3,-0.9 "d"
              height 150
      - title: Any restoring torque will do
        text: |
          A twisted wire exerts the torque $-\kappa\theta$ and stores the energy $\tfrac12\kappa\theta^2$. A body hung from it has
          $$T = 2\pi\sqrt{I/\kappa}$$
          With $I = 0.02$ kg·m² and $\kappa = 0.5$ N·m/rad, the angular frequency is 5 rad/s. Gravity plays no part.

          When several restoring torques act, write each as a constant times $\theta$ and add the constants. For small angles, a point a distance $r$ from the pivot moves by $r\theta$.
    problems:
      - id: four-changes-to-pendulums
        title: Four changes to two pendulums
        skill: 6
        prompt: |
          A simple pendulum makes small swings. A torsion pendulum is a uniform disk, with $I = \tfrac12 MR^2$, that twists on a wire. Match each change, with everything else fixed, to the factor by which it multiplies the period.
        match:
          - left: Simple, with the bob's mass doubled
            right: $1$
            why: The restoring torque and the inertia both double.
          - left: Simple, with gravity doubled
            right: $1/\sqrt2$
            why: The restoring torque doubles while the inertia stays the same.
          - left: Torsion, with the disk's mass doubled
            right: $\sqrt2$
            why: The inertia doubles, but the wire's torque does not depend on the mass.
          - left: Torsion, with the disk's radius doubled at the same mass
            right: $2$
            why: The inertia is four times as large.
        steps:
          - title: Identify what restores each pendulum
            text: |
              Gravity restores the simple pendulum, so the mass cancels and $T = 2\pi\sqrt{L/g}$. The wire restores the disk, so $T = 2\pi\sqrt{I/\kappa}$.
          - title: Change the simple pendulum
            text: |
              Its mass has no effect. Doubling $g$ halves the quantity under the root.
          - title: Change the torsion pendulum
            text: |
              Doubling the mass doubles $I$, and doubling the radius quadruples it. The square roots are $\sqrt2$ and 2.
        takeaway: Mass cancels from a period only when the restoring torque is also proportional to mass.
      - id: hoop-on-a-nail
        title: A hoop swinging on a nail
        skill: 6
        prompt: |
          A thin, uniform hoop of radius $R$ hangs on a thin nail. It makes small swings in its own plane without slipping on the nail. What is the period?
        figures:
          - alt: A hoop of radius R hangs from a nail at its highest point.
            diagram: |
              circle 0,0 2 thick
              point 0,1.88 "nail" above orange
              line 0,0 2<-30 "R" dashed gray
              height 130
        choice:
          right: $2\pi\sqrt{2R/g}$
          wrong:
            - text: $2\pi\sqrt{R/g}$
              why: That uses $MR^2$, the inertia about the center. The hoop turns about the nail.
            - text: $2\pi\sqrt{3R/(2g)}$
              why: That starts from a solid disk's $\tfrac12 MR^2$. All of a hoop's mass is at the radius $R$.
            - text: $2\pi\sqrt{5R/g}$
              why: That shifts the axis by a diameter, but the nail is only one radius from the center.
        verify: 'near(integrate(f(q) = sin(q)^2 + (1 - cos(q))^2, 0, 2 * pi) / (2 * pi), 2) and answer == "$2\pi\sqrt{2R/g}$"'
        steps:
          - title: Locate the center of mass relative to the pivot
            text: |
              It is at the middle of the hoop, so $d = R$. The restoring torque for a small angle is $MgR\,\theta$.
          - title: Find the inertia about the nail
            text: |
              The hoop has $MR^2$ about its center, and the shift of $R$ adds as much again. So $I = 2MR^2$.
          - title: Form the period
            text: |
              The mass and one factor of $R$ cancel.
              $$T = 2\pi\sqrt{\frac{2MR^2}{MgR}} = 2\pi\sqrt{\frac{2R}{g}}$$
        takeaway: A physical pendulum needs the inertia about its pivot and the distance to its center of mass.
      - id: inertia-by-timing
        title: Measuring an inertia with a torsion wire
        skill: 6
        kind: chain
        variants:
          - {J: 0.04, a: 2, b: 3}
          - {J: 0.09, a: 3, b: 5}
          - {J: 0.02, a: 2, b: 5}
        let:
          r: (b / a)^2
        prompt: |
          A platform with a rotational inertia of @{J} kg·m² hangs from a wire and twists back and forth with a period of @{a} s. With a gear fixed on it, centered on the wire, the period is @{b} s. What is the gear's rotational inertia about the wire?
        choice:
          show: '@{fix(it, 3)} kg·m²'
          right: {value: J * (r - 1)}
          wrong:
            - value: J * r
              why: That is the inertia of the gear and the platform together.
            - value: J * (b / a - 1)
              why: That makes inertia proportional to the period instead of to its square.
            - value: J * (b / a - 1)^2
              why: That treats the extra @{b - a} s as the gear's own period. Inertias add, so it is the squared periods that add.
        verify: 'kap = J * (2 * pi / a)^2; near(2 * pi * sqrt((J + answer) / kap), b)'
        steps:
          - title: See what stays the same
            text: |
              The wire, and so $\kappa$, is unchanged. From $T = 2\pi\sqrt{I/\kappa}$, the total inertia is proportional to $T^2$.
          - title: Scale up to the new total
            text: |
              In kg·m², the platform and gear together have
              $$@{J} \times \left(\frac{@{b}}{@{a}}\right)^2 = @{J * r}$$
          - title: Remove the platform
            text: |
              The gear accounts for $@{J * r} - @{J} = @{J * (r - 1)}$ kg·m².
        takeaway: On one torsion wire, squared periods add just as rotational inertias do.
      - id: twisting-disk-speed
        title: A twisting disk's angular speed
        skill: 5
        kind: chain
        variants:
          - {A: 0.5, q: 0.3, T: 2}
          - {A: 1.3, q: 0.5, T: 4}
          - {A: 1, q: 0.8, T: 0.5}
        let:
          w: 2 * pi / T
          s: sqrt(A^2 - q^2)
        prompt: |
          A disk on an ideal torsion wire is turned @{A} rad from equilibrium and released from rest. Its period is @{T} s. How fast is the disk turning when it is @{q} rad from equilibrium?
        choice:
          show: '@{sig(it, 2)} rad/s'
          right: {value: w * s}
          wrong:
            - value: w * q
              why: That multiplies the angular frequency by the present angle, which would make the disk fastest at its turning point.
            - value: w * A
              why: That is its angular speed at equilibrium. At @{q} rad, the wire still holds some of the energy.
            - value: w * (A - q)
              why: That subtracts the angles, but the stored energy goes with their squares.
        verify: 'X(t) = A * cosd(360 * t / T); near(answer, -slope(X, root(f(t) = X(t) - q, 0, T / 4)), 0.0001)'
        steps:
          - title: Use the period to link stiffness and inertia
            text: |
              The angular frequency is a constant of the motion, and it is not the disk's rate of turning.
              $$\sqrt{\frac{\kappa}{I}} = \frac{2\pi}{@{T}} \approx @{sig(w, 4)}\ \text{s}^{-1}$$
          - title: Conserve energy
            text: |
              Write $\Omega$ for the rate of turning. The wire's loss is the disk's gain.
              $$\tfrac12 I\Omega^2 = \tfrac12\kappa(\theta_0^2 - \theta^2)$$
          - title: Solve for the rate of turning
            text: |
              The angles give $\sqrt{@{A}^2 - @{q}^2} = @{s}$ rad.
              $$\Omega = @{sig(w, 4)} \times @{s} \approx @{sig(w * s, 2)}\ \text{rad/s}$$
        takeaway: Keep an oscillator's constant angular frequency apart from the changing angular velocity of the body.
      - id: rod-with-a-spring
        title: A hanging rod helped by a spring
        skill: 6
        kind: chain
        prompt: |
          A uniform rod of mass $M$ and length $L$ hangs from a frictionless pivot at its top, about which $I = \tfrac13 ML^2$. A horizontal ideal spring of constant $k$ is attached to its **midpoint**, and is relaxed when the rod is vertical. What is the angular frequency of small oscillations?
        figures:
          - alt: A vertical rod hangs from a pivot. A horizontal spring joins its midpoint to a wall on the right.
            diagram: |
              beam 0,0 0,-5
              pin 0,0 above
              spring 0.1,-2.5 4,-2.5 "k"
              ground 4,-1.3 4,-3.7 right
              dim 0,0 0,-5 "L" left offset=24
              height 170
        choice:
          right: $\sqrt{\dfrac{3g}{2L} + \dfrac{3k}{4M}}$
          wrong:
            - text: $\sqrt{\dfrac{3g}{2L} + \dfrac{3k}{2M}}$
              why: That uses the half length only once. It sets both the spring's stretch and its lever arm.
            - text: $\sqrt{\dfrac{g}{L} + \dfrac{k}{M}}$
              why: That treats the rod as a small bob at its lower end, with the spring attached there.
            - text: $\sqrt{\dfrac{3g}{2L}} + \sqrt{\dfrac{3k}{4M}}$
              why: That adds two separate frequencies. It is the torques, and so the squared frequencies, that add.
        verify: 'U(q) = -2 * 10 * 0.4 * cos(q) + 30 * (0.4 * sin(q))^2 / 2; near(slope(U, 0, 2) / (2 * 0.64 / 3), 30 / 1.6 + 90 / 8, 0.001) and answer == "$\sqrt{\dfrac{3g}{2L} + \dfrac{3k}{4M}}$"'
        steps:
          - title: Find each restoring torque at a small angle
            text: |
              The midpoint moves sideways by $(L/2)\theta$, so gravity's torque is $Mg(L/2)\theta$. The spring pulls with $k(L/2)\theta$ at a lever arm of $L/2$.
          - title: Write the equation of motion
            text: |
              Both torques act toward the vertical.
              $$I\alpha = -\left(\frac{MgL}{2} + \frac{kL^2}{4}\right)\theta$$
          - title: Divide by the rotational inertia
            text: |
              With $I = \tfrac13 ML^2$, the coefficient of $-\theta$ becomes
              $$\omega^2 = \frac{3g}{2L} + \frac{3k}{4M}$$
        takeaway: A spring at a distance from a pivot adds its constant times that distance squared to the rotational stiffness.
      - id: pivot-for-the-quickest-swing
        title: Where to hang a rod for the shortest period
        skill: 6
        kind: chain
        prompt: |
          A uniform rod of length $L$ has $I = \tfrac{1}{12}ML^2$ about its center. It makes small swings about a frictionless, horizontal axle that can be placed anywhere along it. How far from the center should the axle be to give the shortest period?
        choice:
          right: $L/\sqrt{12}$
          wrong:
            - text: $L/2$
              why: The end gives the greatest restoring torque, but the inertia there has grown by even more.
            - text: $L/6$
              why: That position gives the same period as the end. The minimum lies between the two.
            - text: As close to it as possible
              why: That makes the inertia least, but the restoring torque nearly vanishes, so the period becomes very long.
        verify: 'near(argmin(f(d) = (1 / 12 + d^2) / d, 0.01, 0.5), 1 / sqrt(12), 0.0001) and answer == "$L/\sqrt{12}$"'
        steps:
          - title: Write the period for a general position
            text: |
              With the axle a distance $d$ from the center, $I = M(L^2/12 + d^2)$. Dividing by $Mgd$,
              $$T^2 = \frac{4\pi^2}{g}\left(\frac{L^2}{12d} + d\right)$$
          - title: Differentiate the part that varies
            text: |
              The period is least where the bracket is least.
              $$-\frac{L^2}{12d^2} + 1 = 0$$
          - title: Solve and check that it is a minimum
            text: |
              This gives $d = L/\sqrt{12}$, about $0.29L$, which is on the rod. The derivative is negative for smaller $d$ and positive for larger $d$.
        takeaway: Moving a pivot outward raises both the torque and the inertia, so the shortest period lies in between.
