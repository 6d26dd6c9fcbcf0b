skills:
  - Reduce a block diagram with feedback and feedforward paths
  - Judge closed-loop stability from poles or a Routh array
  - Find transfer functions and stability margins from frequency response
  - Relate overshoot and settling time to a second-order model
  - Find the steady-state error due to a command or a disturbance
  - Predict and set the effects of proportional, integral and derivative gains
lessons:
  - id: loops-and-stability
    title: Block Diagrams and Stability
    cards:
      - title: Closing a loop
        text: |
          Blocks in series multiply, and parallel paths add. A negative feedback loop reduces to
          $$\frac{Y}{R} = \frac{G}{1 + GH}$$
          With $G = 6/(s + 1)$ and $H = 2$, that is $6/(s + 13)$.

          Reduce nested loops from the inside out. A signal that enters partway along a loop is multiplied only by the blocks between it and the output, but it is divided by the same $1 + GH$.
        figures:
          - alt: A loop has G in the forward path and H in negative feedback.
            graph: |
              digraph {
                layout=neato; splines=ortho; node [shape=box]
                R [shape=plain, pos="0,0!"]; Σ [shape=circle, pos="0.7,0!"]; G [pos="1.7,0!"]
                tap [shape=point, pos="2.5,0!"]; Y [shape=plain, pos="3.1,0!"]; H [pos="1.7,-0.7!"]
                R -> Σ -> G; G -> tap [dir=none]; tap -> {Y H}; H -> Σ [headlabel="−"]
              }
      - title: Poles decide stability
        text: |
          The closed-loop poles are the roots of the **characteristic equation**, $1 + GH = 0$. To form it, add the numerator of $GH$ to its denominator.

          A system is stable when every pole has a negative real part. Real poles give exponentials, and complex pairs give oscillations. A simple pair on the imaginary axis oscillates forever, and any pole in the right half-plane grows. A stable polynomial's coefficients all have the same sign, but above second order that is not enough.
      - title: The Routh array
        text: |
          Write alternate coefficients in two rows. Each later entry comes from the two rows above it. If those begin $p, q$ and $r, t$, the next row begins $(rq - pt)/r$. For $s^3 + 2s^2 + 3s + 10$:

          | Row | First | Second |
          |---|---|---|
          | $s^3$ | 1 | 3 |
          | $s^2$ | 2 | 10 |
          | $s^1$ | −2 | 0 |
          | $s^0$ | 10 | 0 |

          Each **sign change** down the first column is one right-half-plane pole, so here there are two. A cubic $s^3 + a_2s^2 + a_1s + a_0$ is stable when its coefficients are positive and $a_2a_1 > a_0$.
    problems:
      - id: responses-from-polynomials
        title: Four characteristic polynomials
        skill: 2
        prompt: |
          Match each closed-loop characteristic polynomial to the long-term behavior of the system's natural response.
        match:
          - left: $s^2 + 2s + 10$
            right: Decaying oscillation
            why: Its roots, $-1 \pm j3$, are complex with a negative real part.
          - left: $s^2 + 2s - 8$
            right: Growth without oscillation
            why: Its roots are −4 and +2, and the positive real root takes over.
          - left: $s^2 - 2s + 10$
            right: Growing oscillation
            why: Its roots, $1 \pm j3$, are complex with a positive real part.
          - left: $s^3 + s^2 + 9s + 9$
            right: Sustained oscillation
            why: Its real root decays, which leaves the pair $\pm j3$ on the imaginary axis.
        steps:
          - title: Find the roots of the quadratics
            text: |
              Completing the square turns $s^2 \pm 2s + 10$ into $(s \pm 1)^2 + 9$, so those roots are complex. The other quadratic factors as $(s + 4)(s - 2)$.
          - title: Factor the cubic by grouping
            text: |
              It is $s^2(s + 1) + 9(s + 1)$, or $(s + 1)(s^2 + 9)$. Its roots are −1 and $\pm j3$, even though all its coefficients are positive.
          - title: Read each system's rightmost root
            text: |
              A root $\sigma + j\omega$ contributes $e^{\sigma t}\cos\omega t$. The sign of $\sigma$ decides between growth and decay, and a nonzero $\omega$ makes it oscillate.
        takeaway: The rightmost pole decides the long-term response.
      - id: feedforward-final-value
        title: Final output with a feedforward path
        skill: 1
        variants:
          - {C: 4, F: 2, k: 6, p: 3, H: 0.5}
          - {C: 3, F: 1, k: 10, p: 2, H: 0.2}
          - {C: 6, F: 3, k: 12, p: 4, H: 0.5}
        let:
          g: k / p
          y: g * (C + F) / (1 + C * g * H)
        prompt: |
          In the system shown, $G(s) = @{k}/(s + @{p})$. Inputs to a summing junction add unless they are marked with a minus sign. What is the final value of the output when $R$ is a unit step?
        figures:
          - alt: R minus @{H} times Y passes through a gain of @{C} to a second summing junction. R also reaches that junction directly through a gain of @{F}. The sum drives G, whose output is Y.
            graph: |
              digraph {
                layout=neato; splines=ortho; node [shape=box, width=0.36, height=0.32, fixedsize=true]
                R [shape=plain, fixedsize=false, pos="0,0!"]; Y [shape=plain, fixedsize=false, pos="3.4,0!"]
                a [shape=point, width=0.05, pos="0.28,0!"]; b [shape=point, width=0.05, pos="3.02,0!"]
                s1 [shape=circle, width=0.3, label="Σ", pos="0.72,0!"]; s2 [shape=circle, width=0.3, label="Σ", pos="2,0!"]
                C [label="@{C}", pos="1.36,0!"]; G [pos="2.64,0!"]
                F [label="@{F}", pos="1.36,0.65!"]; H [label="@{H}", pos="2,-0.7!"]
                R -> a [dir=none]; a -> s1 -> C -> s2 -> G; G -> b [dir=none]; b -> Y
                a -> F; F -> s2; b -> H; H -> s1 [headlabel="−"]
              }
        number:
          answer: y
          decimals: 2
          slips:
            - value: g * C / (1 + C * g * H)
              why: That leaves out the feedforward path through the gain of @{F}.
            - value: g * (C + F) / (1 + (C + F) * g * H)
              why: That puts the feedforward gain inside the loop. The fed-back signal never passes through it.
        verify: near(answer, ode(f(t, v) = -p * v + k * (F + C * (1 - H * v)), 0, 0, 3), 1e-4)
        steps:
          - title: Write the output in terms of the signals that reach the plant
            text: |
              The plant receives the amplified error and the feedforward signal.
              $$Y = G\,[@{C}(R - @{H}Y) @{term(F, "R")}]$$
          - title: Collect the output terms
            text: |
              Both forward paths appear on top, but only the loop appears below.
              $$\frac{Y}{R} = \frac{@{C + F}G}{1 + @{C * H}G} = \frac{@{(C + F) * k}}{s + @{p + C * H * k}}$$
          - title: Take the DC gain
            text: |
              The pole is in the left half-plane, so a unit step settles to the value at $s = 0$.
              $$y(\infty) = \frac{@{(C + F) * k}}{@{p + C * H * k}} = @{fix(y, 2)}$$
        takeaway: Feedforward changes the numerator of a transfer function and leaves its poles alone.
      - id: loop-with-sensor-lag
        title: A loop with a lagging sensor
        skill: 1
        variants:
          - {K: 10, a: 2, h: 3, b: 5}
          - {K: 8, a: 1, h: 4, b: 6}
          - {K: 5, a: 3, h: 6, b: 4}
        prompt: |
          A negative feedback system has these forward and feedback transfer functions:
          $$G(s) = \frac{@{K}}{s + @{a}} \qquad H(s) = \frac{@{h}}{s + @{b}}$$
          Which is the closed-loop transfer function from the reference to the output of $G$?
        choice:
          show: '$\dfrac{@{poly([it[1], it[2]], "s")}}{@{poly([1, it[3], it[4]], "s")}}$'
          right: {value: '[K, K * b, a + b, a * b + K * h]'}
          wrong:
            - value: '[0, K * h, a + b, a * b + K * h]'
              why: That is $GH/(1 + GH)$, which gives the sensor's output instead of the plant's.
            - value: '[K, K * b, a + b, a * b - K * h]'
              why: That uses $1 - GH$, which belongs to positive feedback.
            - value: '[K, K * a, a + b, a * b + K * h]'
              why: That keeps the wrong factor when clearing fractions. The $s + @{a}$ cancels against the denominator of $G$.
        verify: s = 1.7; y = (answer[1] * s + answer[2]) / (s^2 + answer[3] * s + answer[4]); near(y, K / (s + a) * (1 - y * h / (s + b)))
        steps:
          - title: Put the forward path over one plus the loop gain
            text: |
              Only $G$ lies between the reference and the output, while the loop holds both blocks.
              $$T = \frac{\dfrac{@{K}}{s + @{a}}}{1 + \dfrac{@{K * h}}{(s + @{a})(s + @{b})}}$$
          - title: Clear the inner fractions
            text: |
              Multiply the top and bottom by $(s + @{a})(s + @{b})$.
              $$T = \frac{@{K}(s + @{b})}{(s + @{a})(s + @{b}) + @{K * h}}$$
          - title: Expand both polynomials
            text: |
              The constant below is $@{a * b} + @{K * h} = @{a * b + K * h}$.
              $$T = \frac{@{poly([K, K * b], "s")}}{@{poly([1, a + b, a * b + K * h], "s")}}$$
        takeaway: A pole of the feedback path becomes a zero of the closed loop.
      - id: count-unstable-poles
        title: Counting right-half-plane poles
        skill: 2
        variants:
          - {a: 2, b: 3, c: 8, d: 5, key: two}
          - {a: 2, b: 7, c: 6, d: 4, key: none}
          - {a: 3, b: 4, c: 6, d: -4, key: one}
          - {a: 2, b: 6, c: 4, d: 10, key: two}
        let:
          b1: b - c / a
          c1: c - a * d / b1
        prompt: |
          A closed-loop system has the characteristic equation
          $$@{poly([1, a, b, c, d], "s")} = 0$$
          How many of its poles lie in the right half of the $s$-plane?
        choice:
          pick: key
          shuffle: false
          options:
            - id: none
              text: None
              why: That needs the whole first column of the Routh array to be positive, and here one entry is negative.
            - id: one
              text: One
              why: It is the sign changes that count, not the negative entries. A column that starts and ends positive cannot change sign just once.
            - id: two
              text: Two
              why: That needs the first column to turn negative and back again. Reversing the subtraction in a cross product can produce such a false sign.
            - id: three
              text: Three
              why: That needs three sign changes in the first column. Count only neighboring entries whose signs differ.
        verify: turn(s) = re((4 * s^3 + 3 * a * s^2 + 2 * b * s + c) / (s^4 + a * s^3 + b * s^2 + c * s + d)); n = round(2 - integrate(f(w) = turn(w * 1i), 0, 30) / pi); answer == ["none", "one", "two", "three"][n + 1]
        steps:
          - title: Start a Routh array with alternate coefficients
            text: |
              The signs of the coefficients cannot settle this count, so build the array. The $s^4$ row is 1, @{b}, @{d}, and the $s^3$ row is @{a}, @{c}.
          - title: Work out the remaining rows
            text: |
              Cross-multiply the two rows above, and divide by the entry just above. The $s^2$ row begins with
              $$\frac{(@{a})(@{b}) - (1)(@{c})}{@{a}} = @{b1}$$
              and ends with @{d}. The $s^1$ row holds
              $$\frac{(@{b1})(@{c}) - (@{a})(@{d})}{@{b1}} = @{c1}$$
              The $s^0$ row is the constant, @{d}.
          - title: Count the sign changes in the first column
            text: |
              It reads $1,\ @{a},\ @{b1},\ @{c1},\ @{d}$. The sign @{key == "none" ? "never changes, so no pole is" : key == "one" ? "changes once, so one pole is" : "changes twice, so two poles are"} in the right half-plane.
        takeaway: The number of right-half-plane poles is the number of sign changes down the Routh array's first column.
      - id: nested-loops
        title: Reducing two nested loops
        skill: 1
        kind: chain
        variants:
          - {K: 5, a: 2, h: 3, g: 4}
          - {K: 4, a: 3, h: 2, g: 5}
          - {K: 6, a: 1, h: 0.5, g: 3}
        prompt: |
          In the system shown, $G(s) = @{K}/(s + @{a})$. Which is the transfer function $Y(s)/R(s)$?
        figures:
          - alt: R passes through two summing junctions, then G, then an integrator 1/s, to Y. The output of G returns through a gain of @{h} and is subtracted at the second junction. Y returns through a gain of @{g} and is subtracted at the first.
            graph: |
              digraph {
                layout=neato; splines=ortho; node [shape=box, width=0.36, height=0.32, fixedsize=true]
                R [shape=plain, fixedsize=false, pos="0,0!"]; Y [shape=plain, fixedsize=false, pos="3.4,0!"]
                s1 [shape=circle, width=0.3, label="Σ", pos="0.5,0!"]; s2 [shape=circle, width=0.3, label="Σ", pos="1.1,0!"]
                G [pos="1.72,0!"]; I [label="1/s", pos="2.64,0!"]
                a [shape=point, width=0.05, pos="2.16,0!"]; b [shape=point, width=0.05, pos="3.02,0!"]
                h [label="@{h}", pos="1.64,-0.65!"]; g [label="@{g}", pos="1.64,-1.15!"]
                R -> s1 -> s2 -> G; G -> a [dir=none]; a -> I; I -> b [dir=none]; b -> Y
                a -> h; h -> s2 [headlabel="−"]; b -> g; g -> s1 [headlabel="−"]
              }
        choice:
          show: '$\dfrac{@{it[1]}}{@{poly([1, it[2], it[3]], "s")}}$'
          right: {value: '[K, a + K * h, K * g]'}
          wrong:
            - value: '[K, a, K * (g + h)]'
              why: That feeds both loops from $Y$. The inner loop is tapped ahead of the integrator.
            - value: '[K, a + K * h, K]'
              why: That closes the outer loop with unity feedback and misses its gain of @{g}.
            - value: '[K, a + h, K * g]'
              why: That adds only @{h} to the inner pole. The inner loop gain also includes the @{K} in $G$.
        verify: s = 1.3; y = answer[1] / (s^2 + answer[2] * s + answer[3]); near(s * y, K / (s + a) * (1 - g * y - h * s * y))
        steps:
          - title: Close the inner loop
            text: |
              It contains only $G$ and the gain of @{h}.
              $$\frac{@{K}}{s + @{a} + (@{K})(@{h})} = \frac{@{K}}{s + @{a + K * h}}$$
          - title: Put the integrator in series
            text: |
              The outer loop's forward path is the product of the two.
              $$G_1 = \frac{@{K}}{s(s + @{a + K * h})}$$
          - title: Close the outer loop
            text: |
              In $G_1/(1 + @{g}G_1)$, clearing fractions adds @{g} times the numerator to the denominator.
              $$\frac{Y}{R} = \frac{@{K}}{@{poly([1, a + K * h, K * g], "s")}}$$
        takeaway: Reduce the innermost loop first, and note exactly where each feedback signal is tapped.
      - id: stabilizing-gain-range
        title: Gains that stabilize an unstable plant
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 3, c: 6}
          - {a: 1, b: 4, c: 5}
          - {a: 2, b: 5, c: 8}
        let:
          a2: b + c - a
          a1: b * c - a * (b + c)
          lo: a * b * c
          hi: lo + a2 * a1
        prompt: |
          A system with unity negative feedback has the open-loop transfer function
          $$G(s) = \frac{K}{(s - @{a})(s + @{b})(s + @{c})}$$
          Which is the complete range of $K$ for which the closed loop is stable?
        choice:
          show: '$@{it[1]} < K < @{it[2]}$'
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[0, hi]'
              why: That checks only the $s^1$ row. Below a gain of @{lo}, the constant term is negative and the unstable pole remains.
            - value: '[0, a2 * a1]'
              why: That takes the constant term as $K$ alone, but the plant contributes −@{lo} to it.
            - value: '[lo, a2 * a1]'
              why: The product @{a2 * a1} is the limit on $K - @{lo}$, not on $K$ itself.
        verify: rest(k, r) = a - b - c - r < 0 and (a * b * c - k) / r > 0; ok(k) = rest(k, root(f(s) = (s - a) * (s + b) * (s + c) + k, -50, -c + 0.001)); ok(answer[1] + 0.1) and ok(answer[2] - 0.1) and not ok(answer[1] - 0.1) and not ok(answer[2] + 0.1)
        steps:
          - title: Form the characteristic polynomial
            text: |
              Expand the denominator and add the numerator $K$.
              $$@{poly([1, a2, a1, 0], "s")} + (K - @{lo})$$
          - title: Keep the last Routh row positive
            text: |
              That row is the constant term, so $K > @{lo}$. It takes that much gain to pull the plant's unstable pole into the left half-plane.
          - title: Keep the row above it positive
            text: |
              For a cubic, the product of the two middle coefficients must exceed the constant.
              $$(@{a2})(@{a1}) > K - @{lo}$$
              So $K < @{hi}$. Beyond that, a complex pair crosses into the right half-plane.
        takeaway: Test every Routh row that contains the gain, since a loop can have a minimum stable gain as well as a maximum.
  - id: transient-and-error
    title: Transient Response and Error
    cards:
      - title: The second-order model
        text: |
          Divide the **closed-loop** denominator by its leading coefficient, and match it to
          $$s^2 + 2\zeta\omega_n s + \omega_n^2$$
          For $\zeta < 1$ and no zeros, the step response overshoots its final value by the fraction
          $$M = e^{-\pi\zeta/\sqrt{1 - \zeta^2}}$$
          It peaks at $t_p = \pi/\omega_d$, where $\omega_d = \omega_n\sqrt{1 - \zeta^2}$, and settles within 2% in about $4/(\zeta\omega_n)$.

          For $s^2 + 2s + 4$, we get $\omega_n = 2$ rad/s and $\zeta = 0.5$: a 16% overshoot that settles in about 4 s.
        figures:
          - alt: A step response rises to 1.16 at 1.8 seconds and settles to 1 by about 4 seconds.
            plot: |
              x 0..6 "t (s)" step=1
              y 0..1.5 "y" step=0.5
              axes height=120
              fn 1 - exp(-x)*(cos(sqrt(3)*x) + sin(sqrt(3)*x)/sqrt(3))
              hline 1
      - title: Designing backward
        text: |
          Overshoot depends on the damping ratio alone, so an overshoot limit fixes $\zeta$:
          $$\zeta = \frac{-\ln M}{\sqrt{\pi^2 + (\ln M)^2}}$$
          A settling time fixes the product $\zeta\omega_n$. For 30% overshoot and 8 s, $\zeta \approx 0.358$ and $\zeta\omega_n = 0.5$, so $\omega_n \approx 1.40$ rad/s. Write the closed-loop denominator with the unknown gains in it, and make its coefficients equal $2\zeta\omega_n$ and $\omega_n^2$.
      - title: Steady-state error
        text: |
          A stable unity-feedback loop has the error $E = R/(1 + G)$, which settles to the limit of $sE(s)$ as $s \to 0$. The **type** is the number of integrators in $G$.

          | Type | Unit step | Unit ramp |
          |---|---|---|
          | 0 | $1/(1 + G(0))$ | Infinite |
          | 1 | 0 | $1/K_v$ |
          | 2 | 0 | 0 |

          Here $K_v$ is the limit of $sG(s)$. For $G = 20/[s(s + 4)]$, it is 5, so a unit ramp leaves an error of 0.2. The table does not cover disturbances: find their own transfer function and let $s \to 0$.
    problems:
      - id: step-error
        title: Error after a step command
        skill: 5
        variants:
          - {K: 30, z: 2, a: 3, b: 5, A: 4}
          - {K: 24, z: 3, a: 2, b: 4, A: 5}
          - {K: 14, z: 5, a: 1, b: 10, A: 2}
        let:
          g: K * z / (a * b)
        prompt: |
          A stable system with unity negative feedback has the open-loop transfer function
          $$G(s) = \frac{@{K}(s + @{z})}{(s + @{a})(s + @{b})}$$
          What is the steady-state error when the reference is a step of height @{A}?
        number:
          answer: A / (1 + g)
          decimals: 2
          slips:
            - value: A / g
              why: That divides by the error constant alone, as for a ramp. A step's error has $1 + G(0)$ below it.
            - value: A / (1 + K)
              why: That takes @{K} as the DC gain. The pole and zero factors scale it too.
        verify: near(A - answer, answer * limit(f(s) = K * (s + z) / ((s + a) * (s + b)), 0), 1e-4)
        steps:
          - title: Find the system type
            text: |
              No pole is at the origin, so the system is type 0. It needs a lasting error to hold up a constant output.
          - title: Find the open-loop DC gain
            text: |
              Set $s = 0$ in every factor.
              $$G(0) = \frac{(@{K})(@{z})}{(@{a})(@{b})} = @{g}$$
          - title: Split the command between output and error
            text: |
              The output is @{g} times the error, and together they equal the command.
              $$e_{ss} = \frac{@{A}}{1 + @{g}} = @{fix(A / (1 + g), 2)}$$
        takeaway: A type 0 loop misses a step by its height divided by one plus the DC gain.
      - id: overshoot-of-loop
        title: Overshoot of a closed loop
        skill: 4
        kind: chain
        variants:
          - {K: 44, J: 2, a: 8, b: 6}
          - {K: 288, J: 3, a: 15, b: 12}
          - {K: 295, J: 5, a: 24, b: 25}
        let:
          wn: sqrt((b + K) / J)
          z: a / J / (2 * wn)
          M: exp(-pi * z / sqrt(1 - z^2))
          z2: a / (2 * sqrt(b + K))
        prompt: |
          Unity negative feedback is closed around the plant
          $$G(s) = \frac{@{K}}{@{poly([J, a, b], "s")}}$$
          The percent overshoot of the closed-loop step response is most nearly:
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * M}
          wrong:
            - value: 100 * exp(-pi * z2 / sqrt(1 - z2^2))
              why: That reads $\zeta$ and $\omega_n$ without first dividing by the leading coefficient, @{J}.
            - value: 100 * exp(-pi * 2 * z / sqrt(1 - 4 * z^2))
              why: That matches the middle coefficient to $\zeta\omega_n$ instead of $2\zeta\omega_n$, which doubles the damping.
            - value: 100 * exp(-z / sqrt(1 - z^2))
              why: That leaves $\pi$ out of the exponent. The peak comes half a cycle, or $\pi$ radians, after the step.
        verify: tp = pi / abs(im(polynomialRoot(b + K, a, J)[1])); y = ode(f(t, v) = [v[2], (K * (1 - v[1]) - a * v[2] - b * v[1]) / J], 0, [0, 0], tp); near(1 + answer / 100, y[1] * (b + K) / K, 1e-4)
        steps:
          - title: Form the closed-loop denominator
            text: |
              Add the numerator to the plant's denominator, then divide by @{J} to reach standard form.
              $$@{poly([1, a / J, (b + K) / J], "s")}$$
          - title: Read off the natural frequency and damping ratio
            text: |
              The constant is $\omega_n^2$, so $\omega_n = @{wn}$ rad/s. The middle coefficient is $2\zeta\omega_n$.
              $$\zeta = \frac{@{a / J}}{2(@{wn})} = @{z}$$
          - title: Convert damping to overshoot
            text: |
              The overshoot is how much of the oscillation survives half a cycle. Its exponent is
              $$\frac{\pi(@{z})}{\sqrt{1 - @{z}^2}} \approx @{fix(-log(M), 3)}$$
              $$M = e^{-@{fix(-log(M), 3)}} \approx @{pct(M, 0)}$$
        takeaway: Close the loop and make the leading coefficient 1 before reading the damping ratio.
      - id: frequency-from-step-test
        title: Natural frequency from a step test
        skill: 4
        kind: chain
        variants:
          - {yf: 2, yp: 2.4, tp: 0.5}
          - {yf: 2.5, yp: 2.75, tp: 0.8}
          - {yf: 1.5, yp: 1.74, tp: 0.6}
        let:
          M: yp / yf - 1
          L: -log(M)
          z: L / sqrt(pi^2 + L^2)
          wd: pi / tp
          wn: wd / sqrt(1 - z^2)
        prompt: |
          The graph shows the step response of a second-order system with no zeros. The response settles at @{yf}. The **undamped** natural frequency is most nearly:
        figures:
          - alt: The response rises from zero to a first peak of @{yp} at @{tp} seconds and settles at @{yf}.
            plot: |
              x 0..2.5 "t (s)" step=0.5
              y 0..3.5 "y" step=0.5
              fn @{yf}*(1 - exp(-@{L / tp}*x)*(cos(@{wd}*x) + @{L / pi}*sin(@{wd}*x)))
              hline @{yf}
              point @{tp},@{yp} "@{yp} at @{tp} s" above-right
        choice:
          show: '@{fix(it, 1)} rad/s'
          right: {value: wn}
          wrong:
            - value: wd
              why: That is the damped frequency at which the response rings, which is lower than the natural frequency.
            - value: wd * sqrt(1 - z^2)
              why: That multiplies the ringing frequency by $\sqrt{1 - \zeta^2}$ where it should divide.
            - value: 2 * wn
              why: That takes the peak time as a full period. The first peak comes after half a period.
        verify: s = log(yf / (yp - yf)) / tp; y = ode(f(t, v) = [v[2], answer^2 * (yf - v[1]) - 2 * s * v[2]], 0, [0, 0], tp); near(y[1], yp, 1e-4)
        steps:
          - title: Measure the overshoot against the final value
            text: |
              The response does not settle at 1, so divide by where it does settle.
              $$M = \frac{@{yp} - @{yf}}{@{yf}} = @{M}$$
          - title: Turn the overshoot into a damping ratio
            text: |
              Here $-\ln(@{M}) \approx @{fix(L, 3)}$.
              $$\zeta = \frac{@{fix(L, 3)}}{\sqrt{\pi^2 + @{fix(L, 3)}^2}} \approx @{fix(z, 3)}$$
          - title: Use the time of the peak
            text: |
              The peak is half a damped cycle after the step, so $\omega_n\sqrt{1 - \zeta^2}\,t_p = \pi$.
              $$\begin{aligned} \omega_n &= \frac{\pi}{@{tp}\sqrt{1 - @{fix(z, 3)}^2}} \\ &\approx @{fix(wn, 1)}\ \text{rad/s} \end{aligned}$$
        takeaway: Overshoot gives the damping ratio, and peak time gives the damped frequency.
      - id: disturbance-offset
        title: Offset caused by a load disturbance
        skill: 5
        variants:
          - {K: 4, k: 6, a: 2, D: 2}
          - {K: 5, k: 8, a: 4, D: 3}
          - {K: 2, k: 12, a: 3, D: 0.5}
        prompt: |
          In the system shown, the plant is
          $$G(s) = \frac{@{k}}{s(s + @{a})}$$
          The reference $R$ is zero, and the disturbance $D$ is a step of height @{D}. The steady-state output is most nearly:
        figures:
          - alt: R minus Y passes through a gain of @{K}. The disturbance D is added to the result, and the sum drives G, whose output is Y.
            graph: |
              digraph {
                layout=neato; node [shape=box, width=0.36, height=0.32, fixedsize=true]
                R [shape=plain, fixedsize=false, pos="0,0!"]; Y [shape=plain, fixedsize=false, pos="3.4,0!"]
                D [shape=plain, fixedsize=false, pos="1.9,0.6!"]
                s1 [shape=circle, width=0.3, label="Σ", pos="0.55,0!"]; s2 [shape=circle, width=0.3, label="Σ", pos="1.9,0!"]
                K [label="@{K}", pos="1.22,0!"]; G [pos="2.56,0!"]; b [shape=point, width=0.05, pos="3,0!"]
                c [shape=point, width=0, pos="3,-0.6!"]; d [shape=point, width=0, pos="0.55,-0.6!"]
                R -> s1 -> K -> s2 -> G; D -> s2; G -> b -> c -> d [dir=none]; b -> Y; d -> s1 [headlabel="−"]
              }
        choice:
          show: '@{fix(it, 2)}'
          right: {value: D / K}
          wrong:
            - value: '0'
              why: The plant's integrator removes the error from a step command. To reject this disturbance, the integrator would have to come before it.
            - value: D / (1 + K)
              why: That gives the plant a DC gain of 1, but its integrator makes that gain infinite.
            - value: D * a / (K * k)
              why: That divides by $K_v$, which gives the error for a ramp command, not for a step disturbance.
        verify: near(answer, ode(f(t, v) = [v[2], k * (D - K * v[1]) - a * v[2]], 0, [0, 0], 14)[1], 1e-3)
        steps:
          - title: Find the transfer function from the disturbance
            text: |
              Only the plant lies between $D$ and $Y$, but the loop includes the controller too.
              $$\begin{aligned} \frac{Y}{D} &= \frac{G}{1 + @{K}G} \\ &= \frac{@{k}}{@{poly([1, a, K * k], "s")}} \end{aligned}$$
          - title: Apply the final value theorem
            text: |
              The quadratic has positive coefficients, so the loop is stable, and the step is scaled by the gain at $s = 0$.
              $$y(\infty) = @{D} \times \frac{@{k}}{@{K * k}} = @{fix(D / K, 2)}$$
          - title: Check at the plant's input
            text: |
              An integrating plant rests only when its input is zero, and indeed $@{D} - @{K}(@{D / K}) = 0$.
        takeaway: An integrator removes a disturbance's offset only if it lies ahead of the point where the disturbance enters.
      - id: ramp-error-with-damping-limit
        title: Least ramp error for a damping limit
        skill: 5
        kind: chain
        variants:
          - {tau: 0.25, z: 0.6, r: 3}
          - {tau: 0.1, z: 0.7, r: 5}
          - {tau: 0.2, z: 0.8, r: 4}
        let:
          wn: 1 / (2 * z * tau)
          K: wn^2 * tau
        prompt: |
          A position servo with unity negative feedback has the open-loop transfer function
          $$G(s) = \frac{K}{s(@{tau}s + 1)}$$
          The closed-loop damping ratio must be at least @{z}. The smallest steady-state error that can be achieved for the input $r(t) = @{r}t$ is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: r / K}
          wrong:
            - value: r / wn^2
              why: That sets $K = \omega_n^2$. In standard form the constant term is $K/@{tau}$.
            - value: r / (1 + K)
              why: That uses the step-error form, with 1 added to the gain. A ramp's error is its slope over $K_v$.
            - value: r / (K * tau)
              why: That multiplies $K$ by the time constant to get $K_v$. The factor $@{tau}s + 1$ is simply 1 at $s = 0$.
        verify: g = r / answer; p = polynomialRoot(g, 1, tau)[1]; near(-re(p) / abs(p), z)
        steps:
          - title: See how the error depends on the gain
            text: |
              The loop is type 1, and $sG(s)$ tends to $K$. The ramp error is $@{r}/K$, so we want the largest gain allowed.
          - title: Put the characteristic polynomial in standard form
            text: |
              Divide $@{tau}s^2 + s + K$ by @{tau}.
              $$s^2 + @{1 / tau}s + @{1 / tau}K$$
              The product $2\zeta\omega_n$ is fixed, so more gain raises $\omega_n$ and lowers $\zeta$.
          - title: Find the gain at the damping limit
            text: |
              Set $\zeta = @{z}$ in the middle coefficient, then match the constant to $\omega_n^2$.
              $$\omega_n = \frac{@{1 / tau}}{2(@{z})} \approx @{fix(wn, 3)}\ \text{rad/s}$$
              $$K = \frac{@{fix(wn, 3)}^2}{@{1 / tau}} \approx @{fix(K, 3)}$$
          - title: Find the error at that gain
            text: |
              Divide the ramp's slope by $K_v$.
              $$e_{ss} = \frac{@{r}}{@{fix(K, 3)}} \approx @{fix(r / K, 2)}$$
        takeaway: With gain as the only adjustment, a damping requirement puts a floor under the ramp error.
      - id: rate-feedback-design
        title: Rate feedback for two specifications
        skill: 4
        kind: chain
        variants:
          - {a: 2, os: 10, ts: 1}
          - {a: 3, os: 20, ts: 0.8}
          - {a: 1, os: 5, ts: 2}
        let:
          L: -log(os / 100)
          z: L / sqrt(pi^2 + L^2)
          sg: 4 / ts
          wn: sg / z
          K: wn^2
        prompt: |
          A negative feedback servo has
          $$G(s) = \frac{K}{s(s + @{a})}$$
          in its forward path and $H(s) = 1 + bs$ in its feedback path. The constants $K$ and $b$ are chosen to give @{os}% overshoot and a settling time of @{ts} s, taken as $4/(\zeta\omega_n)$. The value of $b$ is most nearly:
        choice:
          show: '@{fix(it, 3)} s'
          right: {value: (2 * sg - a) / K}
          wrong:
            - value: 2 * sg / K
              why: That makes the rate feedback supply all the damping, but the plant already contributes @{a} to the $s$ coefficient.
            - value: (sg - a) / K
              why: That sets the $s$ coefficient to $\zeta\omega_n$. It must be twice that.
            - value: (2 * sg - a) / wn
              why: That takes $K = \omega_n$, but the constant term of the polynomial is $\omega_n^2$.
        verify: g = (8 / ts - a) / answer; p = polynomialRoot(g, a + g * answer, 1)[1]; abs(im(p)) > 0 and near(100 * exp(pi * re(p) / abs(im(p))), os)
        steps:
          - title: Write the closed-loop transfer function
            text: |
              Clearing fractions in $G/(1 + GH)$ shows that the rate term adds damping without adding a zero.
              $$T = \frac{K}{s^2 + (@{a} + Kb)s + K}$$
          - title: Get the damping ratio from the overshoot
            text: |
              The specification gives $-\ln(@{os / 100}) \approx @{fix(L, 3)}$.
              $$\zeta = \frac{@{fix(L, 3)}}{\sqrt{\pi^2 + @{fix(L, 3)}^2}} \approx @{fix(z, 4)}$$
          - title: Get the gain from the settling time
            text: |
              It requires $\zeta\omega_n = 4/@{ts} = @{sg}$, and $K = \omega_n^2$.
              $$K = \left(\frac{@{sg}}{@{fix(z, 4)}}\right)^2 \approx @{sig(K, 4)}$$
          - title: Match the middle coefficient
            text: |
              We need $@{a} + Kb = 2\zeta\omega_n$, which is @{2 * sg}.
              $$b = \frac{@{2 * sg} - @{a}}{@{sig(K, 4)}} \approx @{fix((2 * sg - a) / K, 3)}\ \text{s}$$
        takeaway: Turn the specifications into ζ and the natural frequency, then match coefficients to find the gains.
  - id: margins-and-controllers
    title: Bode Plots and Controllers
    cards:
      - title: Reading a Bode magnitude plot
        text: |
          Gain in decibels is $20\log_{10}|G|$. Write each factor in the form $1 + s/\omega_c$. At its corner frequency $\omega_c$, a pole bends the straight-line plot **down** by 20 dB per decade, and a zero bends it **up** by as much.

          A flat start gives the DC gain. A start that falls at 20 dB per decade shows an integrator, $K/s$, whose gain is $K/\omega$. The plot below is $10/(1 + s/10)$, which is the same as $100/(s + 10)$.
        figures:
          - alt: The gain is flat at 20 dB up to 10 rad/s, then falls 20 dB per decade.
            plot: |
              x 1..1000 "ω (rad/s)" log
              y -20..40 "Gain (dB)" step=20
              axes height=120
              line 1,20 10,20 1000,-20
      - title: Gain and phase margins
        text: |
          Both margins are read from the **open-loop** response.

          The **gain margin** is how far the gain lies below 0 dB at the frequency where the phase is −180°. The **phase margin** is 180° plus the phase at the frequency where the gain is 0 dB. A phase of −140° there leaves a margin of 40°.

          An integrator contributes −90°, and a pole at $-a$ contributes $-\arctan(\omega/a)$. A time delay $T$ adds a lag of $\omega T$ **radians** without changing the gain. Raising the gain leaves the phase curve where it is.
      - title: What each PID term does
        text: |
          $$C(s) = K_P + \frac{K_I}{s} + K_Ds$$
          **Proportional** gain speeds the response and shrinks the error, usually with more overshoot. **Integral** gain raises the system type, but too much destabilizes the loop. **Derivative** gain adds damping and leaves steady-state error alone.

          For numbers, put $C(s)$ into the characteristic equation. PD control of the plant $1/s^2$ gives $s^2 + K_Ds + K_P$. To get $\omega_n = 3$ rad/s and $\zeta = 1$, choose $K_P = 9$ and $K_D = 6$.
    problems:
      - id: doubling-proportional-gain
        title: Turning up a proportional gain
        skill: 6
        prompt: |
          A proportional controller drives the plant $1/[s(s + 4)]$ in a loop with unity negative feedback. Its gain is raised from 16 to 64. Taking the settling time as $4/(\zeta\omega_n)$, how does the step response change?
        choice:
          right: More overshoot, same settling time
          wrong:
            - text: More overshoot, half the settling time
              why: The natural frequency doubles, but the damping ratio halves, so the envelope decays no faster.
            - text: Same overshoot, half the settling time
              why: That holds $\zeta$ fixed. It is the product $\zeta\omega_n$ that the plant fixes.
            - text: Less overshoot, same settling time
              why: The damping ratio falls from 0.5 to 0.25, and less damping means more overshoot.
        steps:
          - title: Find which coefficient the gain controls
            text: |
              The characteristic polynomial is $s^2 + 4s + K_P$. So $\omega_n = \sqrt{K_P}$, while $\zeta\omega_n = 2$ at both gains.
          - title: Compare the damping ratios
            text: |
              The natural frequency goes from 4 to 8 rad/s, so $\zeta$ goes from 0.5 to 0.25. The overshoot grows from about 16% to about 44%.
          - title: Compare the decay rates
            text: |
              The poles move straight up and down, and their real part stays at −2. The settling time is $4/2 = 2$ s in both cases.
        takeaway: On an underdamped second-order loop, proportional gain adds ringing without making it die out faster.
      - id: gain-limit-from-bode
        title: Largest gain from a Bode plot
        skill: 3
        variants:
          - {K: 4, w: 10, gm: 20}
          - {K: 6, w: 1, gm: 10}
          - {K: 2, w: 100, gm: 30}
        let:
          g: 2 * 10^(-gm / 20)
        prompt: |
          The plots show the open-loop response of a unity-feedback system when its controller gain is $K = @{K}$. The open loop has no right-half-plane poles. Reading the gain to the nearest 10 dB, at what value of $K$ does the closed loop reach the edge of instability?
        figures:
          - alt: The gain falls steadily. It is about @{26 - gm} dB at @{w / 10} rad/s, −@{gm} dB at @{w} rad/s, and −@{gm + 14} dB at @{2 * w} rad/s.
            plot: |
              x @{w / 100}..@{w * 10} "ω (rad/s)" log
              y -50..20 "Gain (dB)" step=10
              fn 20*log10(@{g}/((x/@{w})*(1 + (x/@{w})^2)))
          - alt: The phase falls from −90 degrees toward −270 degrees, and passes −180 degrees at @{w} rad/s.
            plot: |
              x @{w / 100}..@{w * 10} "ω (rad/s)" log
              y -270..-90 "Phase (°)" step=45
              axes height=130
              fn -90 - 2*atan(x/@{w})*180/pi
        number:
          answer: K * 10^(gm / 20)
          decimals: 0
          slips:
            - value: 10^(gm / 20)
              why: That is the factor by which the gain may grow. The plots already include a gain of @{K}.
            - value: K * 10^(gm / 10)
              why: That converts decibels as a power ratio. A transfer function's gain uses 20 dB for each factor of ten.
        verify: s = w * 1i; near(answer / K * 2 * 10^(-gm / 20) / (s / w * (1 + s / w)^2), -1 + 0i)
        steps:
          - title: Find where the feedback turns positive
            text: |
              The phase plot crosses −180° at @{w} rad/s. Changing $K$ does not move that frequency.
          - title: Read the gain margin there
            text: |
              At @{w} rad/s the gain is −@{gm} dB, so it can rise by @{gm} dB before reaching 0 dB. As a ratio, that is
              $$10^{@{gm}/20} \approx @{sig(10^(gm / 20), 3)}$$
          - title: Scale the present gain
            text: |
              The margin multiplies the gain for which the plots were drawn.
              $$K_\text{max} = @{K}(@{sig(10^(gm / 20), 3)}) \approx @{fix(K * 10^(gm / 20), 0)}$$
        takeaway: The gain margin, read at a phase of −180°, is the factor by which the loop gain may be multiplied.
      - id: function-from-asymptotes
        title: A transfer function from its asymptotes
        skill: 3
        kind: chain
        variants:
          - {z: 2, p: 50, dB: 20}
          - {z: 5, p: 40, dB: 20}
          - {z: 4, p: 20, dB: 40}
        let:
          g: 10^(dB / 20)
        prompt: |
          The graph is the straight-line Bode magnitude plot of a minimum-phase system. Both sloping parts fall at 20 dB per decade. Which is the transfer function?
        figures:
          - alt: The gain falls until @{z} rad/s, is flat at @{dB} dB from there to @{p} rad/s, and then falls again.
            plot: |
              x 0.1..1000 "ω (rad/s)" log
              y -20..80 "Gain (dB)" step=20
              line 0.1,@{dB + 20 * log10(z / 0.1)} @{z},@{dB} @{p},@{dB} 1000,@{dB - 20 * log10(1000 / p)}
              point @{z},@{dB} "ω = @{z}" below
              point @{p},@{dB} "ω = @{p}" above
        choice:
          show: '$\dfrac{@{it[1]}(s + @{it[2]})}{s(s + @{it[3]})}$'
          right: {value: '[g * p, z, p]'}
          wrong:
            - value: '[g, z, p]'
              why: That uses the flat gain of @{g} as the multiplier. Between the corners, this function is @{p} times smaller than its multiplier.
            - value: '[g * z, z, p]'
              why: That multiplier belongs with factors written as $1 + s/\omega_c$. It changes when they are rewritten as $s + \omega_c$.
            - value: '[g * p, p, z]'
              why: That swaps the pole and the zero. The plot bends upward at @{z} rad/s, so that corner is the zero.
        verify: mag(w) = 20 * log10(answer[1] * max(w, answer[2]) / (w * max(w, answer[3]))); near(mag(z), dB) and near(mag(p), dB)
        steps:
          - title: Turn each slope into a factor
            text: |
              The initial fall is an integrator. The bend up at @{z} rad/s is a zero, and the bend down at @{p} rad/s is a pole.
              $$G(s) = \frac{K(s + @{z})}{s(s + @{p})}$$
          - title: Simplify the function on the flat part
            text: |
              Between the corners, the straight-line plot treats $s + @{z}$ as $s$, and $s + @{p}$ as @{p}. The two factors of $s$ cancel and leave $K/@{p}$.
          - title: Match the height of the flat part
            text: |
              A level of @{dB} dB is a gain of $10^{@{dB}/20} = @{g}$.
              $$K = (@{g})(@{p}) = @{g * p}$$
        takeaway: Slopes give the poles and zeros, and one known level gives the multiplier.
      - id: pd-gains-for-specs
        title: Choosing a derivative gain
        skill: 6
        kind: chain
        variants:
          - {k: 5, a: 2, err: 0.02, z: 0.7}
          - {k: 4, a: 4, err: 0.01, z: 0.6}
          - {k: 10, a: 1, err: 0.04, z: 0.8}
        let:
          KP: a / (k * err)
          wn: sqrt(k * KP)
          KD: (2 * z * wn - a) / k
        prompt: |
          A controller $K_P + K_Ds$ is in series with the plant
          $$G(s) = \frac{@{k}}{s(s + @{a})}$$
          in a loop with unity negative feedback. The steady-state error for a unit ramp must be @{err}, and the closed-loop poles must have a damping ratio of @{z}. The value of $K_D$ is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: KD}
          wrong:
            - value: 2 * z * wn / k
              why: That overlooks the plant's own damping, which already puts @{a} into the $s$ coefficient.
            - value: 2 * z * wn - a
              why: That is $@{k}K_D$. The controller's gains are multiplied by the plant's numerator.
            - value: (2 * z * sqrt(KP) - a) / k
              why: That takes $\omega_n^2$ as $K_P$ alone, but the constant term is $@{k}K_P$.
        verify: kp = root(f(x) = err * x * k / a - 1, 0, 1000); p = polynomialRoot(k * kp, a + k * answer, 1)[1]; near(-re(p) / abs(p), z, 1e-4)
        steps:
          - title: Let the ramp error fix the proportional gain
            text: |
              The derivative term vanishes as $s \to 0$, so $K_v = @{k / a}K_P$. That must equal $1/@{err} = @{1 / err}$.
              $$K_P = \frac{@{1 / err}}{@{k / a}} = @{KP}$$
          - title: Form the characteristic polynomial
            text: |
              Add $@{k}(K_P + K_Ds)$ to the plant's denominator.
              $$s^2 + (@{a} + @{k}K_D)s + @{k * KP}$$
              Its constant term gives $\omega_n = @{wn}$ rad/s.
          - title: Let the damping fix the derivative gain
            text: |
              The middle coefficient must be $2(@{z})(@{wn}) = @{2 * z * wn}$.
              $$K_D = \frac{@{2 * z * wn} - @{a}}{@{k}} = @{fix(KD, 2)}$$
        takeaway: In PD control, accuracy sets the proportional gain and damping then sets the derivative gain.
      - id: integral-gain-limit
        title: How much integral gain a loop can take
        skill: 6
        kind: chain
        variants:
          - {k: 2, t1: 2, t2: 5, KP: 3}
          - {k: 4, t1: 0.5, t2: 2, KP: 1.5}
          - {k: 0.5, t1: 4, t2: 10, KP: 6}
        let:
          a3: t1 * t2
          a2: t1 + t2
          a1: 1 + k * KP
          KI: a2 * a1 / (a3 * k)
        prompt: |
          The PI controller $@{KP} + K_I/s$ drives the process
          $$G(s) = \frac{@{k}}{(@{t1}s + 1)(@{t2}s + 1)}$$
          in a loop with unity negative feedback. As $K_I$ is raised from zero, the value at which the loop first oscillates without decaying is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: KI}
          wrong:
            - value: KI * k
              why: That is the limit on the constant term, $@{k}K_I$, which includes the process gain.
            - value: a2 * KP / a3
              why: That drops the process's own 1 from the $s$ coefficient and keeps only the proportional part.
            - value: a2 / (a3 * k)
              why: That is the limit for integral control alone. The proportional gain raises it.
        verify: loop(w) = (KP + answer / (w * 1i)) * k / ((t1 * w * 1i + 1) * (t2 * w * 1i + 1)); w0 = root(f(w) = abs(loop(w)) - 1, 0.01, 20); abs(1 + loop(w0)) < 1e-5
        steps:
          - title: Form the characteristic polynomial
            text: |
              Write the controller as $(@{KP}s + K_I)/s$. Its $s$ multiplies the process's denominator, $@{poly([a3, a2, 1], "s")}$. Then add the loop's numerator, $@{k}(@{KP}s + K_I)$.
              $$@{poly([a3, a2, a1, 0], "s")} + @{k}K_I$$
          - title: Find when a Routh row vanishes
            text: |
              A cubic has a pair of poles on the imaginary axis when its inner and outer coefficients have equal products.
              $$(@{a2})(@{a1}) = (@{a3})(@{k}K_I)$$
          - title: Solve for the integral gain
            text: |
              Smaller positive values leave the loop stable.
              $$K_I = \frac{@{a2 * a1}}{@{a3 * k}} \approx @{fix(KI, 2)}$$
        takeaway: Integral action raises a loop's order, so it can destabilize a process that no proportional gain could.
      - id: phase-margin-with-delay
        title: Phase margin of a loop with a delay
        skill: 3
        kind: chain
        variants:
          - {K: 20, a: 3, T: 50}
          - {K: 60, a: 8, T: 40}
          - {K: 80, a: 6, T: 35}
        let:
          w: sqrt((sqrt(a^4 + 4 * K^2) - a^2) / 2)
          lag: atand(w / a)
          dl: w * T / 1000 * 180 / pi
        prompt: |
          A unity-feedback loop includes a time delay of @{T} ms. Its open-loop transfer function is
          $$G(s) = \frac{@{K}\,e^{-@{T / 1000}s}}{s(s + @{a})}$$
          The phase margin is most nearly:
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: 90 - lag - dl}
          wrong:
            - value: 90 - lag
              why: That leaves out the delay. It does not change the gain, but it does add phase lag.
            - value: 90 - atand(K / a^2) - K / a * T / 1000 * 180 / pi
              why: That puts the crossover at $@{K}/@{a}$ rad/s, as if the pole at −@{a} did not reduce the gain.
            - value: 90 - lag + dl
              why: That adds the delay's angle as a lead. A delay always lags.
        verify: loop(x) = K * exp(-1i * x * T / 1000) / (x * 1i * (x * 1i + a)); near(answer, arg(-loop(root(f(x) = abs(loop(x)) - 1, 0.1, 50))) * 180 / pi, 1e-4)
        steps:
          - title: Find the gain crossover frequency
            text: |
              The delay has a magnitude of 1, so $|G| = 1$ requires
              $$\omega^2(\omega^2 + @{a^2}) = @{K^2}$$
              This quadratic in $\omega^2$ has the positive root @{w^2}, so $\omega = @{w}$ rad/s.
          - title: Find each phase lag there
            text: |
              The integrator lags by 90°. The pole adds
              $$\arctan\left(\frac{@{w}}{@{a}}\right) \approx @{fix(lag, 1)}^\circ$$
              The delay adds $(@{w})(@{T / 1000}) = @{w * T / 1000}$ rad, which is @{fix(dl, 1)}°.
          - title: See how much lag is left before 180°
            text: |
              The margin is the extra lag that would bring the loop to the edge of instability. The integrator has already used 90° of the 180°.
              $$90^\circ - @{fix(lag, 1)}^\circ - @{fix(dl, 1)}^\circ \approx @{fix(90 - lag - dl, 0)}^\circ$$
        takeaway: A delay leaves the crossover frequency unchanged and takes its lag straight out of the phase margin.
