skills:
  - Set up the initial value problem for a mass on a spring
  - Find the amplitude and phase of a free oscillation
  - Tell underdamped, critically damped and overdamped motion apart
  - Find the charge in a series RLC circuit
  - Find the steady amplitude of a driven oscillator
  - Predict beats and resonance
lessons:
  - id: free-oscillations
    title: Springs and Free Oscillations
    cards:
      - title: Newton's law for a spring
        text: |
          Let $x$ be a mass's displacement from equilibrium. A spring pulls back with the force $-kx$, and a damper resists with $-cx'$, so
          $$mx'' + cx' + kx = 0$$
          For a hanging mass, gravity only moves the equilibrium. The stretch $s$ at rest satisfies $ks = mg$, and the weight then drops out of the equation.

          A 3 kg mass on a spring that needs 6 N to stretch 0.5 m has $k = 12$ N/m. Undamped, it obeys $x'' + 4x = 0$.
        figures:
          - alt: A block on a floor is joined to a wall by a spring. An arrow marks the positive x-direction, away from the wall.
            diagram: |
              height 100
              ground 0,0 8,0
              ground 0,0 0,2.2
              spring 0,0.7 4,0.7 "k"
              block 5,0 2 1.4 "m" resting
              arrow 5,2 7,2 "x" orange
      - title: Two waves make one
        text: |
          Without damping, $x = A\cos\omega t + B\sin\omega t$, where $\omega = \sqrt{k/m}$. The period is $2\pi/\omega$. The start gives $A = x(0)$ and $B = x'(0)/\omega$.

          This is a single wave $R\cos(\omega t - \delta)$, with $R\cos\delta = A$ and $R\sin\delta = B$. So the **amplitude** $R$ and **phase** $\delta$ are the polar coordinates of the point $(A, B)$.

          For $-\cos 2t + \sin 2t$, the point $(-1, 1)$ gives $R = \sqrt{2}$ and $\delta = 3\pi/4$.
    problems:
      - id: hanging-mass-problem
        title: Setting up a hanging mass
        skill: 1
        variants:
          - {m: 2, s: 20, F: 12, u: 2}
          - {m: 4, s: 35, F: 24, u: 3}
          - {m: 5, s: 70, F: 40, u: 2}
        let:
          K: 980 / s
          c: F / u
        prompt: |
          A @{m} kg mass stretches a spring @{s} cm when it hangs at rest. A damper resists its motion with a force proportional to speed, @{F} N at @{u} m/s. With $g = 9.8$ m/s² and time in seconds, which equation governs its displacement $x$ from equilibrium?
        choice:
          show: '$x'''' + @{it[1]}x'' + @{it[2]}x = @{it[3]}$'
          right: {value: '[c/m, K, 0]'}
          wrong:
            - value: '[c/m, K, 9.8]'
              why: That counts gravity again. Measured from equilibrium, the resting stretch already cancels the weight.
            - value: '[F/m, K, 0]'
              why: That uses the damping force as the coefficient, without dividing by the speed.
            - value: '[c, K*m, 0]'
              why: That leaves out the mass in front of the acceleration.
        verify: 'near(m*answer[1]*u, F) and near(answer[2]*s/100 + answer[3], 9.8)'
        steps:
          - title: Get the stiffness from the resting stretch
            text: |
              At rest the spring holds the weight, with the stretch in meters.
              $$k = \frac{@{m} \times 9.8}{@{s / 100}} = @{K * m}\ \text{N/m}$$
          - title: Get the damping coefficient
            text: |
              It is the force per unit of speed, $c = @{F}/@{u} = @{c}$, in newton-seconds per meter.
          - title: Write Newton's law about the equilibrium
            text: |
              The weight and the resting stretch cancel, leaving $@{m}x'' + @{c}x' + @{K * m}x = 0$. Divide by the mass.
              $$x'' + @{c / m}x' + @{K}x = 0$$
        takeaway: Measuring from the hanging equilibrium removes gravity from the equation of motion.
      - id: amplitude-from-start
        title: The amplitude after a push
        skill: 2
        variants:
          - {m: 2, k: 50, s: 3, v: 20}
          - {m: 0.5, k: 8, s: 5, v: 48}
          - {m: 3, k: 108, s: 8, v: 36}
        let:
          w: sqrt(k / m)
        prompt: |
          A block of mass @{m} kg slides without friction on a spring of stiffness @{k} N/m. It starts @{s} cm from equilibrium, moving toward equilibrium at @{v} cm/s. Find the amplitude of its motion.
        figures:
          - alt: A block is joined to a wall by a stretched spring, and moves toward the wall at @{v} cm/s.
            diagram: |
              height 110
              ground 0,0 8,0
              ground 0,0 0,2.4
              spring 0,0.7 4.5,0.7 "@{k} N/m"
              block 5.7,0 2.4 1.4 "@{m} kg" resting
              arrow 6.9,1.9 4.7,1.9 "@{v} cm/s" orange mid above
        number:
          answer: hypot(s, v / w)
          unit: cm
          slips:
            - value: s
              why: That would be the amplitude if the block were released from rest.
            - value: s + v / w
              why: That adds the sizes of the cosine and sine terms, which never peak together.
        verify: 'near(k*answer^2, k*s^2 + m*v^2)'
        steps:
          - title: Find the natural frequency
            text: |
              It depends only on the spring and the mass.
              $$\omega = \sqrt{@{k}/@{m}} = @{w}\ \text{rad/s}$$
          - title: Fit the starting position and velocity
            text: |
              The cosine carries the position. The sine carries the velocity, divided by $\omega$. In centimeters,
              $$x = @{s}\cos @{w}t - @{v / w}\sin @{w}t$$
          - title: Combine the two terms
            text: |
              They are a quarter of a cycle apart, so their squares add.
              $$R = \sqrt{@{s}^2 + @{v / w}^2} = @{hypot(s, v / w)}\ \text{cm}$$
        takeaway: A starting velocity in either direction makes the amplitude larger than the starting displacement.
      - id: phase-in-right-quadrant
        title: The phase of an oscillation
        skill: 2
        variants:
          - {w: 2, A: -3, B: 4}
          - {w: 3, A: -2, B: -5}
          - {w: 4, A: -5, B: 2}
        let:
          d: pi + atan(B / A)
        prompt: |
          The solution of $x'' + @{w^2}x = 0$ with $x(0) = @{A}$ and $x'(0) = @{w * B}$ is written as $R\cos(@{w}t - \delta)$, with $R > 0$ and $0 \le \delta < 2\pi$. Find $\delta$, in radians.
        number:
          answer: d
          decimals: 2
          slips:
            - value: mod(atan(B / A), 2 * pi)
              why: That angle has the right tangent but a positive cosine, so it would start the motion on the wrong side.
            - value: pi + atan(w * B / A)
              why: That uses the starting velocity as the sine's coefficient, without dividing by @{w}.
        verify: 'near(answer, w*argmax(f(t) = A*cos(w*t) + B*sin(w*t), 0, 2*pi/w), 1e-4)'
        steps:
          - title: Turn the initial conditions into two components
            text: |
              The starting value is $R\cos\delta$, and the starting velocity is $@{w}R\sin\delta$.
              $$R\cos\delta = @{A}, \quad R\sin\delta = @{B}$$
          - title: Locate the quadrant
            text: |
              The cosine is negative and the sine is @{B > 0 ? "positive" : "negative"}, so $\delta$ is in the @{B > 0 ? "second" : "third"} quadrant.
          - title: Correct the inverse tangent
            text: |
              The inverse tangent of $@{frac(B, A)}$ is about $@{fix(atan(B / A), 3)}$, which points the opposite way. Add half a turn.
              $$\delta \approx @{fix(atan(B / A), 3)} + \pi \approx @{fix(d, 2)}$$
        takeaway: A tangent fixes a phase only up to half a turn, so check the signs of both components.
      - id: mass-from-two-periods
        title: Weighing with a stopwatch
        skill: 1
        kind: chain
        variants:
          - {P: 2, Q: 3, d: 10}
          - {P: 1.5, Q: 2.5, d: 8}
          - {P: 2, Q: 2.5, d: 9}
        let:
          r: Q^2 / P^2
        prompt: |
          A cart on a spring oscillates without damping, with a period of @{P} s. When @{d} kg of cargo is fixed to it, the period becomes @{Q} s. Find the mass of the empty cart.
        number:
          answer: d * P^2 / (Q^2 - P^2)
          unit: kg
          slips:
            - value: d * P / (Q - P)
              why: That makes the period proportional to the mass. It is proportional to the square root.
            - value: d * Q^2 / (Q^2 - P^2)
              why: That is the mass of the cart and the cargo together.
        verify: 'k = answer*(2*pi/P)^2; abs(ode(f(t, y) = [y[2], -k*y[1]/(answer + d)], 0, [1, 0], Q/4)[1]) < 1e-5'
        steps:
          - title: Relate the period to the mass
            text: |
              The equation $mx'' + kx = 0$ has $\omega^2 = k/m$, so
              $$T^2 = \frac{4\pi^2m}{k}$$
          - title: Remove the unknown stiffness
            text: |
              The spring is the same both times, so the masses are in the ratio of the squared periods.
              $$\frac{m + @{d}}{m} = \frac{@{Q^2}}{@{P^2}}$$
          - title: Solve for the cart's mass
            text: |
              Cross-multiply and collect the terms in $m$.
              $$m = \frac{@{d} \times @{P^2}}{@{Q^2} - @{P^2}} = @{d * P^2 / (Q^2 - P^2)}\ \text{kg}$$
        takeaway: On a given spring, the mass is proportional to the square of the period.
      - id: dropped-on-spring
        title: Landing on a spring
        skill: 1
        kind: chain
        variants:
          - {m: 2, k: 98, v: 1.4}
          - {m: 1, k: 196, v: 2.1}
          - {m: 4, k: 196, v: 2.8}
        let:
          s: round(m * 9.8 / k, 6)
          w: sqrt(k / m)
          B: round(v / w, 6)
          R: hypot(s, B)
        prompt: |
          A @{m} kg block lands at @{v} m/s on top of a light, relaxed, upright spring of stiffness @{k} N/m. There is no damping, and $g = 9.8$ m/s². Find the greatest compression of the spring.
        figures:
          - alt: A block moving downward at @{v} m/s has just touched the top of a spring that stands on the floor.
            diagram: |
              height 140
              ground -2.5,0 2.5,0
              spring 0,0 0,3 "@{k} N/m"
              block 0,3 2.2 1.3 "@{m} kg" resting
              arrow 1.8,4.4 1.8,2.9 "@{v} m/s" orange mid right
        number:
          answer: s + R
          decimals: 3
          unit: m
          slips:
            - value: B
              why: That ignores gravity, which keeps pushing the block down as the spring compresses.
            - value: s + B
              why: That starts the oscillation at equilibrium. The block lands @{s} m above it.
            - value: R
              why: That is the amplitude, measured from an equilibrium at which the spring is already compressed.
        verify: 'near(k*answer^2/2, m*v^2/2 + m*9.8*answer)'
        steps:
          - title: Locate the equilibrium
            text: |
              The block could rest where the spring holds its weight, at a compression of
              $$\frac{@{m} \times 9.8}{@{k}} = @{s}\ \text{m}$$
          - title: Write the initial value problem from there
            text: |
              Take down as positive. The block lands above the equilibrium, so $x(0) = -@{s}$ and $x'(0) = @{v}$.
              $$x'' + @{k / m}x = 0$$
          - title: Find the amplitude
            text: |
              With $\omega = @{w}$ rad/s, the sine's coefficient is $@{v}/@{w} = @{B}$.
              $$\sqrt{@{s}^2 + @{B}^2} \approx @{fix(R, 4)}\ \text{m}$$
          - title: Measure from the relaxed length again
            text: |
              The lowest point is one amplitude below the equilibrium.
              $$@{s} + @{fix(R, 4)} \approx @{fix(s + R, 3)}\ \text{m}$$
        takeaway: If you measure from equilibrium, measure the starting position from there too.
  - id: damping-and-circuits
    title: Damping and Circuits
    cards:
      - title: Three ways to settle
        text: |
          For $mx'' + cx' + kx = 0$ with positive coefficients, the sign of $c^2 - 4mk$ decides the motion.

          If it is negative, the roots are complex and the motion is **underdamped**. It oscillates inside the envelope $e^{-ct/(2m)}$. If it is zero, the root is repeated and the damping is **critical**. If it is positive, there are two negative roots and the motion is **overdamped**. The root nearer zero then sets the pace of the return.

          So $x'' + cx' + x = 0$ is critically damped at $c = 2$.
        figures:
          - alt: Three motions start from rest at the same height. The underdamped one swings past zero, the critical one settles quickly, and the overdamped one creeps down.
            plot: |
              x 0..10 "t" bare
              y -0.6..1.1 "x" bare
              axes height=140 nogrid legend
              fn exp(-0.28*x)*(cos(0.96*x) + 0.2917*sin(0.96*x)) "under"
              fn (1 + x)*exp(-x) "critical"
              fn (25*exp(-0.2*x) - exp(-5*x))/24 "over"
      - title: A circuit obeys the same equation
        text: |
          In a series circuit, the voltages across the inductor, resistor and capacitor add up to the source voltage $E$. With the charge $q$ and current $q'$,
          $$Lq'' + Rq' + \frac{q}{C} = E$$
          Inductance acts as mass, resistance as damping, and $1/C$ as stiffness. For a constant $E$, the charge settles at $CE$.

          With $L = 1$ H, $R = 3$ Ω, $C = 0.5$ F and $E = 8$ V, the roots are $-1$ and $-2$, so $q = 4 + Ae^{-t} + Be^{-2t}$.
    problems:
      - id: four-kinds-of-damping
        title: Sorting four oscillators
        skill: 3
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each equation to its kind of motion.
        match:
          - left: $2x'' + @{4 * a}x' + @{2 * a^2}x = 0$
            right: Critically damped
            why: Both $c^2$ and $4mk$ equal @{16 * a^2}.
          - left: $x'' + @{4 * a}x' + @{2 * a^2}x = 0$
            right: Overdamped
            why: With this small mass, $4mk$ is only @{8 * a^2}, which is less than $c^2$.
          - left: $3x'' + @{4 * a}x' + @{2 * a^2}x = 0$
            right: Underdamped, decaying
            why: With this large mass, $4mk$ is @{24 * a^2}, which is more than $c^2$.
          - left: $2x'' + @{2 * a^2}x = 0$
            right: Undamped
            why: No term depends on velocity, so nothing removes energy.
        steps:
          - title: Look for a term in the velocity
            text: |
              One equation has none, so it oscillates forever. The other three share $c = @{4 * a}$ and $k = @{2 * a^2}$.
          - title: Find the mass at the borderline
            text: |
              Critical damping needs $c^2 = 4mk$.
              $$m = \frac{@{4 * a}^2}{4 \times @{2 * a^2}} = 2$$
          - title: Compare the other masses with it
            text: |
              A mass of 3 makes $c^2 - 4mk$ negative, so it swings past equilibrium. A mass of 1 makes it positive, so the roots are real.
        takeaway: Whether a damper is strong or weak depends on the mass and spring that it has to control.
      - id: resistance-to-stop-ringing
        title: The resistor that stops the ringing
        skill: 4
        variants:
          - {L: 40, C: 4, r: 30}
          - {L: 90, C: 4, r: 50}
          - {L: 20, C: 8, r: 15}
        let:
          Z: sqrt(1000 * L / C)
        prompt: |
          A charged @{C} µF capacitor discharges through an inductance of @{L} mH, a fixed @{r} Ω resistor and an added resistor $R$, all in series. What is the least $R$ for which the charge does not oscillate?
        figures:
          - alt: One loop holds a capacitor, an inductor, a fixed resistor and the resistor R.
            circuit: |
              C 0,1 0,0 @{C} µF
              L 0,0 1,0 @{L} mH
              R 1,0 2,0 @{r} Ω
              R 2,0 2,1 R
              wire 0,1 2,1
        number:
          answer: 2 * Z - r
          unit: Ω
          slips:
            - value: 2 * Z
              why: That is the total resistance needed, of which @{r} Ω is already there.
            - value: Z - r
              why: That leaves the factor 4 out of the discriminant.
        verify: 'g(s) = L*1e-3*C*1e-6*s^2 + (answer + r)*C*1e-6*s + 1; abs(g(argmin(g, -20000, 0))) < 1e-6'
        steps:
          - title: Find the condition for real roots
            text: |
              With the total resistance $R_T$, the characteristic equation is $Lr^2 + R_Tr + 1/C = 0$. Its roots stop being complex when
              $$R_T^2 = \frac{4L}{C}$$
          - title: Evaluate it in base units
            text: |
              Use henries and farads, to get ohms.
              $$R_T = 2\sqrt{\frac{@{L / 1000}}{@{C} \times 10^{-6}}} = @{2 * Z}$$
          - title: Allow for the resistance already present
            text: |
              Resistances in series add, so $R = @{2 * Z} - @{r} = @{2 * Z - r}$ Ω.
        takeaway: A series circuit is critically damped when its total resistance is $2\sqrt{L/C}$.
      - id: rank-by-settling
        title: Which damper settles fastest
        skill: 3
        kind: chain
        prompt: |
          A mass obeying $x'' + cx' + 36x = 0$ is released from rest at $x = 1$. Order these values of $c$ by how fast the motion dies away in the long run, from slowest to fastest.
        order:
          - text: $c = 37$
            why: The roots are $-1$ and $-36$, and the slow term $e^{-t}$ lingers.
          - text: $c = 4$
            why: The motion oscillates inside the envelope $e^{-2t}$.
          - text: $c = 15$
            why: The roots are $-3$ and $-12$, so the motion fades like $e^{-3t}$.
          - text: $c = 12$
            why: This is critical damping, with the repeated root $-6$.
        verify: 'g(c) = re(-c + sqrt(c^2 - 144)); g(37) > g(4) and g(4) > g(15) and g(15) > g(12)'
        steps:
          - title: Find the critical value
            text: |
              The roots are repeated when $c^2 = 144$. So $c = 12$ is critical, with the decay rate 6.
          - title: Find the decay rate below it
            text: |
              For $c = 4$ the roots are complex. Their real part is $-c/2$, so the rate is 2.
          - title: Find the slower root above it
            text: |
              For $c = 15$ the factors are $(r + 3)(r + 12)$, and for $c = 37$ they are $(r + 1)(r + 36)$. The terms that last have the rates 3 and 1.
        takeaway: Beyond critical damping, a stronger damper makes the return slower.
      - id: push-that-overshoots
        title: Overshooting without oscillating
        skill: 3
        kind: chain
        variants:
          - {p: 2, q: 5, s: 3}
          - {p: 3, q: 7, s: 2}
          - {p: 2, q: 6, s: 4}
        prompt: |
          An overdamped mass obeys this equation, in centimeters and seconds. It starts at $x = @{s}$, moving toward equilibrium with speed $v$. What is the greatest $v$ for which it never passes through $x = 0$?
          $$x'' + @{p + q}x' + @{p * q}x = 0$$
        number:
          answer: q * s
          unit: cm/s
          slips:
            - value: p * s
              why: That speed removes the fast exponential. It is the sign of the slow one that decides where the mass ends up.
            - value: (p + q) * s / 2
              why: That uses the rule for a repeated root, but these roots are different.
        verify: 'f(t, y) = [y[2], -(p + q)*y[2] - p*q*y[1]]; ode(f, 0, [s, -0.99*answer], 2.5)[1] > 0 and ode(f, 0, [s, -1.01*answer], 2.5)[1] < 0'
        steps:
          - title: Write the motion with the speed unknown
            text: |
              The roots give $x = Ae^{-@{p}t} + Be^{-@{q}t}$. The starting velocity is $-v$, so
              $$A + B = @{s}, \quad @{p}A + @{q}B = v$$
          - title: Find the term that lasts longer
            text: |
              Eventually $e^{-@{p}t}$ dominates. Eliminating $B$ gives its coefficient.
              $$A = \frac{@{q * s} - v}{@{q - p}}$$
          - title: Keep the mass on its own side
            text: |
              Two exponentials can cancel at most once, so the mass crosses exactly when $A < 0$. At $v = @{q * s}$ cm/s, only $@{s}e^{-@{q}t}$ is left, which is still positive.
        takeaway: An overdamped mass can cross equilibrium once, if it is thrown hard enough to reverse the slow term.
      - id: peak-charge-after-switch
        title: The peak charge after a switch closes
        skill: 4
        kind: chain
        variants:
          - {L: 0.5, R: 20, C: 1, E: 12}
          - {L: 1, R: 60, C: 0.4, E: 20}
          - {L: 2, R: 40, C: 0.5, E: 10}
        let:
          a: R / (2 * L)
          N: round(1000 / (L * C), 6)
          b: sqrt(N - a^2)
          Q: C * E
        prompt: |
          A battery of @{E} V is connected at $t = 0$ to a series circuit with $L = @{L}$ H, $R = @{R}$ Ω and $C = @{C}$ mF. The charge and current start at zero. Find the greatest charge that the capacitor reaches.
        figures:
          - alt: A battery, a switch, a resistor, an inductor and a capacitor form one loop.
            circuit: |
              battery 0,1 0,0 @{E} V
              R 0,0 1,0 @{R} Ω
              L 1,0 2,0 @{L} H
              C 2,0 2,1 @{C} mF
              switch 0,1 1,1
              wire 1,1 2,1
        number:
          answer: Q * (1 + exp(-a * pi / b))
          decimals: 2
          unit: mC
          slips:
            - value: Q
              why: That is the final charge. This circuit is underdamped, so it overshoots on the way.
            - value: 2 * Q
              why: That is the peak with no resistance. The swing decays during the first half cycle.
        verify: 'F(t, y) = [y[2], (1000*E - R*y[2] - 1000*y[1]/C)/L]; g(u) = ode(F, 0, [0, 0], u/500)[1]; near(answer, max(map(36:56, g)), 1e-3)'
        steps:
          - title: Find the final charge and the roots
            text: |
              The charge settles at $CE = @{Q}$ mC. Dividing the circuit's equation by $L$ gives the characteristic equation
              $$r^2 + @{2 * a}r + @{N} = 0$$
              Its roots are $-@{a} \pm @{b}i$.
          - title: Fit the start
            text: |
              Zero charge fixes the cosine's coefficient, and zero current fixes the sine's. In millicoulombs, $q = @{Q}(1 - h)$, where
              $$h = e^{-@{a}t}\left(\cos @{b}t + @{frac(a, b)}\sin @{b}t\right)$$
          - title: Find when the current first stops
            text: |
              In $q'$ the cosines cancel, leaving a multiple of $e^{-@{a}t}\sin @{b}t$. So the first peak, which is the highest, is at $t = \pi/@{b}$.
          - title: Evaluate the charge then
            text: |
              The cosine is $-1$ and the sine is 0. In millicoulombs,
              $$@{Q}(1 + e^{-@{a}\pi/@{b}}) \approx @{fix(Q * (1 + exp(-a * pi / b)), 2)}$$
        takeaway: An underdamped system that starts from rest overshoots its final value half a cycle later.
  - id: driven-oscillations
    title: Driving, Beats and Resonance
    cards:
      - title: The steady state follows the driver
        text: |
          In $mx'' + cx' + kx = F\cos\omega t$, damping makes the free motion die away. What remains is a **steady state** at the driving frequency.

          For a wave of amplitude $R$, the spring and mass terms together have the size $(k - m\omega^2)R$. The damping term has the size $c\omega R$, a quarter of a cycle apart, so their squares add.
          $$R = \frac{F}{\sqrt{(k - m\omega^2)^2 + (c\omega)^2}}$$
          For $x'' + x' + 2x = \cos t$, this gives $R = 1/\sqrt{2}$.
      - title: Without damping, the free motion stays
        text: |
          Starting from rest at zero, $x'' + \omega_0^2x = F\cos\omega t$ has the solution
          $$x = \frac{F(\cos\omega t - \cos\omega_0t)}{\omega_0^2 - \omega^2}$$
          The difference of cosines is twice a product of sines, at half the sum and half the difference of the frequencies. If the frequencies are close, the slow sine is an envelope that makes **beats**.

          At $\omega = \omega_0$ there is **resonance**. The guess needs a factor of $t$, and the swings grow without limit. For example, $x'' + x = 2\cos t$ gives $x = t\sin t$.
        figures:
          - alt: An oscillation grows steadily between two dashed straight lines that spread from the origin.
            plot: |
              x 0..30 "t" bare
              y -30..30 "x" bare
              axes height=120 nogrid
              fn x*sin(x) blue
              fn x dashed gray
              fn -x dashed gray
    problems:
      - id: steady-amplitude
        title: The swing that remains
        skill: 5
        variants:
          - {m: 2, c: 2, k: 11, w: 2, F: 20}
          - {m: 2, c: 4, k: 13, w: 3, F: 39}
          - {m: 3, c: 4, k: 18, w: 2, F: 25}
        let:
          a: k - m * w^2
          b: c * w
        prompt: |
          Find the amplitude of the motion that remains after a long time.
          $$@{m}x'' + @{c}x' + @{k}x = @{F}\cos @{w}t$$
        number:
          answer: F / hypot(a, b)
          slips:
            - value: F / abs(a)
              why: That ignores the damper, which limits the steady motion as well as removing the free motion.
            - value: F / (abs(a) + b)
              why: That adds the two parts directly, although they are a quarter of a cycle apart.
        verify: 'E = ode(f(t, y) = [y[2], (F*cos(w*t) - c*y[2] - k*y[1])/m], 0, [0, 0], 20); near(answer, hypot(E[1], E[2]/w), 1e-3)'
        steps:
          - title: Try a wave at the driving frequency
            text: |
              The free motion decays, so put $x = R\cos\theta$, where $\theta = @{w}t - \delta$. Then $x'' = -@{w^2}x$ and $x' = -@{w}R\sin\theta$.
          - title: Collect the left side
            text: |
              The mass works against the spring, since $@{k} - @{m * w^2} = @{a}$.
              $$R(@{a}\cos\theta - @{b}\sin\theta)$$
          - title: Match its amplitude to the force's
            text: |
              The wave in parentheses has the amplitude $\sqrt{@{a^2} + @{b^2}} = @{hypot(a, b)}$.
              $$R = \frac{@{F}}{@{hypot(a, b)}} = @{F / hypot(a, b)}$$
        takeaway: The steady amplitude of a damped oscillator does not depend on how the motion started.
      - id: time-between-beats
        title: The time between quiet moments
        skill: 6
        variants:
          - {m: 2, n: 10, w: 9}
          - {m: 3, n: 8, w: 7.5}
          - {m: 2, n: 12, w: 10.5}
        let:
          d: n - w
        prompt: |
          A mass starts from rest at $x = 0$ and obeys this equation, with $t$ in seconds. Its swings grow and shrink. Find the time $T$ from one zero of their envelope to the next.
          $$@{m}x'' + @{m * n^2}x = 5\cos(@{w}t)$$
        figures:
          - alt: A fast oscillation swells and fades twice inside a dashed envelope. T marks the length of one swell.
            plot: |
              x 0..13 "t" bare
              y -1.2..1.8 "x" bare
              axes height=140 nogrid
              fn sin(x/2)*sin(@{(n + w) / (2 * d)}*x) on=0..4*pi blue thin
              fn sin(x/2) on=0..4*pi dashed gray
              fn -sin(x/2) on=0..4*pi dashed gray
              arrow 0,1.25 2*pi,1.25 both orange
              text pi,1.55 "T"
        number:
          answer: 2 * pi / d
          decimals: 2
          unit: s
          slips:
            - value: 4 * pi / d
              why: That is the full period of the slow sine, which passes through zero twice in that time.
            - value: 4 * pi / (n + w)
              why: That is the period of the fast oscillation inside the envelope.
        verify: 'near(answer, 2*root(f(t) = im(exp(1i*n*t)/exp(1i*w*t)), 0.1, 7), 1e-5)'
        steps:
          - title: Find the two frequencies in the motion
            text: |
              The natural frequency is $\sqrt{@{m * n^2}/@{m}} = @{n}$ rad/s. Starting from rest at zero, $x$ is a multiple of
              $$\cos(@{w}t) - \cos(@{n}t)$$
          - title: Write the difference as a product
            text: |
              The factors have half the difference and half the sum of the frequencies.
              $$2\sin(@{d / 2}t)\sin(@{(n + w) / 2}t)$$
          - title: Find the zeros of the slow factor
            text: |
              A sine vanishes each time its angle grows by $\pi$.
              $$T = \frac{\pi}{@{d / 2}} \approx @{fix(2 * pi / d, 2)}\ \text{s}$$
        takeaway: One beat lasts as long as it takes the faster wave to gain a whole cycle on the slower.
      - id: growth-at-resonance
        title: How fast resonance builds
        skill: 6
        kind: chain
        variants:
          - {m: 3, w: 5, F: 0.6, X: 0.5}
          - {m: 4, w: 3, F: 0.6, X: 0.8}
          - {m: 5, w: 4, F: 2, X: 0.6}
        let:
          B: round(F / (2 * m * w), 6)
        prompt: |
          An undamped @{m} kg mass rests at equilibrium on a spring of stiffness @{m * w^2} N/m. From $t = 0$, a force of $@{F}\cos(@{w}t)$ newtons drives it, with $t$ in seconds. At what time does the envelope of its oscillation reach @{X} m?
        number:
          answer: round(X / B, 6)
          unit: s
          slips:
            - value: X / (2 * B)
              why: That misses the factor 2 in the second derivative of a product.
            - value: X / (m * B)
              why: That treats the force as an acceleration, without dividing by the mass.
        verify: 'near(X/answer, ode(f(t, y) = [y[2], F*cos(w*t)/m - w^2*y[1]], 0, [0, 0], 2.5*pi/w)[1]/(2.5*pi/w), 1e-4)'
        steps:
          - title: Compare the driving and natural frequencies
            text: |
              The natural frequency is $\sqrt{@{m * w^2}/@{m}} = @{w}$ rad/s, the same as the driver's. So try $x = Bt\sin @{w}t$, which also starts from rest at zero.
          - title: Substitute to find the rate of growth
            text: |
              The terms with a factor of $t$ cancel. The cross term of the product rule is left, times the mass.
              $$@{m}(@{2 * w}B\cos @{w}t) = @{F}\cos @{w}t$$
              So $B = @{B}$ m/s.
          - title: Follow the envelope
            text: |
              The swings are bounded by the lines $\pm Bt$.
              $$t = \frac{@{X}}{@{B}} = @{round(X / B, 6)}\ \text{s}$$
        takeaway: At undamped resonance, the amplitude grows in proportion to time.
      - id: frequency-of-largest-response
        title: The frequency with the largest response
        skill: 6
        kind: chain
        variants:
          - {c: 4, k: 17}
          - {c: 6, k: 34}
          - {c: 4, k: 33}
        let:
          U: k - c^2 / 2
        prompt: |
          For which $\omega > 0$ is the steady-state amplitude of $x$ greatest?
          $$x'' + @{c}x' + @{k}x = 10\cos\omega t$$
        number:
          answer: sqrt(U)
          decimals: 2
          slips:
            - value: sqrt(k)
              why: That is the undamped natural frequency. Damping moves the peak lower.
            - value: sqrt(k - c^2 / 4)
              why: That is the frequency of the free damped motion, which is not where the driven response peaks.
        verify: 'near(answer, argmax(f(w) = abs(10/((1i*w)^2 + c*1i*w + k)), 0.01, 12), 1e-4)'
        steps:
          - title: Write what the amplitude depends on
            text: |
              The amplitude is $10/\sqrt{D}$. With $u = \omega^2$,
              $$D = (@{k} - u)^2 + @{c^2}u$$
          - title: Make that denominator least
            text: |
              It is a parabola in $u$ that opens upward, so set its derivative to zero.
              $$-2(@{k} - u) + @{c^2} = 0$$
          - title: Return to the frequency
            text: |
              We get $u = @{k} - @{c^2 / 2} = @{U}$, so $\omega = @{sqrt(U)}$. Driving a little slowly pays, because the damper then resists less.
        takeaway: A damped oscillator's largest displacement comes at a frequency below its natural one.
      - id: soft-mount
        title: A mount that limits shaking
        skill: 5
        kind: chain
        variants:
          - {m: 10, w: 20, c: 30, F: 10, X: 1}
          - {m: 20, w: 10, c: 40, F: 10, X: 2}
          - {m: 5, w: 30, c: 40, F: 26, X: 2}
        let:
          Z: 100 * F / X
          G: sqrt(Z^2 - (c * w)^2)
        prompt: |
          A machine on a spring mount obeys this equation, in SI units.
          $$@{m}x'' + @{c}x' + kx = @{F}\cos @{w}t$$
          Its steady amplitude must not exceed @{X / 100} m, and its natural frequency $\sqrt{k/@{m}}$ must be **below** the driving frequency. Find the greatest stiffness $k$ allowed.
        number:
          answer: m * w^2 - G
          unit: N/m
          slips:
            - value: m * w^2 + G
              why: That gives the same amplitude, but puts the natural frequency above the driving frequency.
            - value: m * w^2 - Z
              why: That ignores the damper, which supplies part of the resistance to shaking.
        verify: 'near(answer, root(f(k) = abs(F/(m*(1i*w)^2 + c*1i*w + k)) - X/100, 0, m*w^2), 1e-5)'
        steps:
          - title: Turn the limit into a condition on the denominator
            text: |
              The amplitude is the force over a square root, which must be at least $@{F}/@{X / 100} = @{Z}$. Here $m\omega^2 = @{m * w^2}$ and $c\omega = @{c * w}$.
              $$(k - @{m * w^2})^2 + @{c * w}^2 \ge @{Z}^2$$
          - title: Find how far the stiffness must be from resonance
            text: |
              The distance $|k - @{m * w^2}|$ must be at least
              $$\sqrt{@{Z}^2 - @{c * w}^2} = @{G}$$
          - title: Choose the side
            text: |
              A natural frequency below the driver's means $k < @{m * w^2}$.
              $$k = @{m * w^2} - @{G} = @{m * w^2 - G}\ \text{N/m}$$
        takeaway: When a machine is driven above its natural frequency, a stiffer mount makes it shake more.
