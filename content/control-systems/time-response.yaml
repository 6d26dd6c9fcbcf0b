skills:
  - Get a gain and a time constant from a first-order response
  - Find the natural frequency and damping ratio of a system
  - Work with overshoot, peak time and settling time
  - Link pole locations to step responses
  - Reduce a model to its dominant poles
  - Predict what a zero does to a step response
lessons:
  - id: first-and-second-order
    title: First- and Second-Order Systems
    cards:
      - title: One pole, two numbers
        text: |
          The system $K/(\tau s + 1)$ has a **DC gain** $K$ and a **time constant** $\tau$. Its pole is at $-1/\tau$. A step of size $A$ changes its output by
          $$KA\left(1 - e^{-t/\tau}\right)$$
          The gap to the final value shrinks by the same factor in equal times, and 63% of the change is done at $t = \tau$.

          Here a unit step gives a final value of 5, and 63% of that is reached at 3 s. The model is $5/(3s + 1)$.
        figures:
          - alt: A response rises from 0 toward 5, passing 3.16 at 3 seconds.
            plot: |
              x 0..15 "t (s)" step=3
              y 0..6 "y" step=1
              axes height=130
              fn 5*(1-exp(-x/3))
              hline 5
              point 3,3.16 "63%" right
      - title: The standard second-order form
        text: |
          Divide a quadratic denominator by its leading coefficient, and compare it with
          $$s^2 + 2\zeta\omega_ns + \omega_n^2$$
          The **natural frequency** $\omega_n$ sets the speed, and the **damping ratio** $\zeta$ sets the shape.

          | $\zeta$ | Name |
          |---|---|
          | 0 | undamped |
          | between 0 and 1 | underdamped |
          | 1 | critically damped |
          | above 1 | overdamped |

          So $s^2 + 7s + 49$ has $\omega_n = 7$ rad/s and $\zeta = 0.5$. For a feedback system, use the **closed-loop** denominator.
    problems:
      - id: four-kinds-of-damping
        title: Classifying four denominators
        skill: 2
        prompt: |
          Match each transfer function's denominator to its kind of damping.
        match:
          - left: $s^2 + 36$
            right: Undamped
            why: With no term in $s$, the damping ratio is zero.
          - left: $s^2 + 12s + 100$
            right: Underdamped
            why: Critical damping would need a middle coefficient of 20.
          - left: $2s^2 + 12s + 18$
            right: Critically damped
            why: It is $2(s + 3)^2$, with a repeated real root.
          - left: $s^2 + 5s + 4$
            right: Overdamped
            why: It is $(s + 1)(s + 4)$, with two different real roots.
        verify: 0 - 4 * 36 < 0 and 12^2 < 4 * 100 and 12^2 == 4 * 2 * 18 and 5^2 > 4 * 4
        steps:
          - title: Make each leading coefficient one
            text: |
              Only $2s^2 + 12s + 18$ needs it, and it becomes $s^2 + 6s + 9$.
          - title: Find each damping ratio
            text: |
              The constant term is $\omega_n^2$, and the middle coefficient divided by $2\omega_n$ is $\zeta$.

              | Denominator | $\omega_n$ | $\zeta$ |
              |---|---|---|
              | $s^2 + 36$ | 6 | 0 |
              | $s^2 + 12s + 100$ | 10 | 0.6 |
              | $s^2 + 6s + 9$ | 3 | 1 |
              | $s^2 + 5s + 4$ | 2 | 1.25 |
          - title: Compare the ratios with one
            text: |
              Down the table they are undamped, underdamped, critically damped and overdamped. The largest middle coefficient belongs to a system that still oscillates.
        takeaway: Damping is judged against the natural frequency, not by the middle coefficient alone.
      - id: model-from-step-plot
        title: A model from a step test
        skill: 1
        variants:
          - {A: 2, F: 8, tau: 2}
          - {A: 4, F: 10, tau: 4}
          - {A: 3, F: 6, tau: 4}
        prompt: |
          A step of size @{A} is applied to a first-order system at $t = 0$. The dashed line marks the final output. Which transfer function fits?
        figures:
          - alt: The output rises from 0 toward @{F}, passing about @{fix(0.632 * F, 1)} at @{tau} seconds and @{fix(0.982 * F, 1)} at @{4 * tau} seconds.
            plot: |
              x 0..18 "t (s)" step=2
              y 0..12 "y" step=2
              fn @{F}*(1-exp(-x/@{tau}))
              hline @{F}
        choice:
          show: '$\dfrac{@{it[1]}}{@{poly(it[2:3], "s")}}$'
          right: {value: '[F / A, tau, 1]'}
          wrong:
            - value: '[F, tau, 1]'
              why: The final value equals the gain only for a unit step, and this step has size @{A}.
            - value: '[F / A, 4 * tau, 1]'
              why: That uses the time taken to settle, which is about four time constants.
            - value: '[F / A * tau, 1, tau]'
              why: That puts the pole at $-\tau$. It belongs at $-1/\tau$.
        verify: near(ode(f(t, y) = (answer[1] * A - answer[3] * y) / answer[2], 0, 0, tau), 0.632 * F, 0.002)
        steps:
          - title: Compare the final output with the input
            text: |
              The DC gain is the output's change for each unit of input.
              $$K = \frac{@{F}}{@{A}} = @{F / A}$$
          - title: Find when 63% of the change is done
            text: |
              That level is $0.632 \times @{F} \approx @{fix(0.632 * F, 1)}$. The curve crosses it at @{tau} s, which is the time constant.
          - title: Put both into the first-order form
            text: |
              The time constant multiplies $s$, and the constant term is 1.
              $$G = \frac{@{F / A}}{@{tau}s + 1}$$
        takeaway: Divide the final change by the step size for the gain, and read the time constant at 63%.
      - id: damping-ratio-from-coefficients
        title: The damping ratio of a positioner
        skill: 2
        variants:
          - {n: 9, m: 2, b: 8, k: 50}
          - {n: 25, m: 3, b: 9, k: 108}
          - {n: 16, m: 5, b: 28, k: 80}
        let:
          wn: sqrt(k / m)
          z: b / m / (2 * wn)
        prompt: |
          What is the damping ratio of this system?
          $$G(s) = \frac{@{n}}{@{poly([m, b, k], "s")}}$$
        number:
          answer: z
          decimals: 2
          slips:
            - value: b / (2 * sqrt(k))
              why: That reads the coefficients before dividing by the @{m} in front of $s^2$.
            - value: 2 * z
              why: The middle coefficient is $2\zeta\omega_n$, so there is still a 2 to divide by.
        verify: 'p = polynomialRoot(k, b, m)[1]; near(answer, -re(p) / abs(p))'
        steps:
          - title: Put the denominator in standard form
            text: |
              Dividing by @{m} gives $@{poly([1, b / m, k / m], "s")}$. The numerator only scales the response.
          - title: Get the natural frequency
            text: |
              The constant term is now $\omega_n^2$.
              $$\omega_n = \sqrt{@{k / m}} = @{wn}\ \text{rad/s}$$
          - title: Use the middle coefficient
            text: |
              It equals $2\zeta\omega_n$.
              $$\zeta = \frac{@{b / m}}{2 \times @{wn}} = @{fix(z, 2)}$$
        takeaway: Scale the leading coefficient to 1 before reading the natural frequency or the damping ratio.
      - id: damping-after-feedback
        title: Damping once the loop is closed
        skill: 2
        kind: chain
        variants:
          - {K: 20, a: 1, b: 5}
          - {K: 88, a: 2, b: 6}
          - {K: 61, a: 1, b: 3}
        let:
          wn: sqrt(a * b + K)
        prompt: |
          This plant is placed in a unity negative feedback loop.
          $$G(s) = \frac{@{K}}{(s + @{a})(s + @{b})}$$
          What is the damping ratio of the closed loop?
        number:
          answer: (a + b) / (2 * wn)
          decimals: 3
          slips:
            - value: (a + b) / (2 * sqrt(a * b))
              why: That is the damping ratio of the plant alone. Feedback moves its poles.
            - value: (a + b) / (2 * sqrt(K))
              why: The closed loop's constant term includes the plant's own @{a * b} as well as the gain.
        verify: 'p = eigs([[-a, -K], [1, -b]], {eigenvectors: false}).values[1]; near(answer, -re(p) / abs(p))'
        steps:
          - title: Form the closed-loop denominator
            text: |
              In $G/(1 + G)$, the plant's numerator is added to its denominator.
              $$\begin{aligned} &(s + @{a})(s + @{b}) + @{K} \\ &= @{poly([1, a + b, a * b + K], "s")} \end{aligned}$$
          - title: Find the new natural frequency
            text: |
              Feedback has raised the constant term.
              $$\omega_n = \sqrt{@{a * b + K}} = @{wn}\ \text{rad/s}$$
          - title: Compare the unchanged middle term with it
            text: |
              The product $2\zeta\omega_n$ is still @{a + b}, so a higher frequency means less damping.
              $$\zeta = \frac{@{a + b}}{2 \times @{wn}} = @{fix((a + b) / (2 * wn), 3)}$$
        takeaway: Enough proportional gain makes an overdamped plant oscillate in closed loop.
      - id: predict-final-reading
        title: A final reading from an unfinished test
        skill: 1
        kind: chain
        variants:
          - {y0: 20, y1: 44, y2: 62, T: 5}
          - {y0: 22, y1: 42, y2: 54, T: 4}
          - {y0: 18, y1: 48, y2: 60, T: 10}
        let:
          d1: y1 - y0
          d2: y2 - y1
          r: d2 / d1
        prompt: |
          A first-order temperature probe reads @{y0} °C when it is plunged into a bath at a constant temperature. It reads @{y1} °C after @{T} s and @{y2} °C after @{2 * T} s. What will it finally read?
        number:
          answer: y0 + d1 / (1 - r)
          decimals: 0
          unit: °C
          slips:
            - value: d1 / (1 - r)
              why: That is the total rise. The probe started at @{y0} °C.
            - value: y0 + d1 / 0.632
              why: That assumes that @{T} s is one time constant, which the later reading rules out.
        verify: near((answer - y1)^2, (answer - y0) * (answer - y2))
        steps:
          - title: Compare the rises in two equal intervals
            text: |
              Every @{T} s, the gap to the final value is multiplied by the same factor $r = e^{-@{T}/\tau}$. The rises shrink by that factor too.
              $$r = \frac{@{y2} - @{y1}}{@{y1} - @{y0}} = @{r}$$
          - title: Scale the opening rise up to the whole change
            text: |
              The first interval closes the fraction $1 - r$ of the original gap.
              $$\frac{@{d1}}{1 - @{r}} = @{d1 / (1 - r)}$$
          - title: Add the starting value
            text: |
              The reading ends at $@{y0} + @{d1 / (1 - r)} = @{y0 + d1 / (1 - r)}$ °C. The same data give $\tau = -@{T}/\ln r$, or about @{fix(-T / log(r), 1)} s.
        takeaway: A first-order response closes the same fraction of its remaining gap in every equal interval.
  - id: poles-and-specifications
    title: Poles and Specifications
    cards:
      - title: What a pole's position means
        text: |
          Poles at $-\sigma \pm j\omega_d$ give a ringing at $\omega_d$ inside the envelope $e^{-\sigma t}$. A real pole gives no ringing.
          $$\sigma = \zeta\omega_n \qquad \omega_d = \omega_n\sqrt{1 - \zeta^2}$$
          The distance from the origin is $\omega_n$, and the angle $\theta$ from the negative real axis has $\cos\theta = \zeta$. Poles at $-4 \pm j3$ have $\omega_n = 5$ rad/s and $\zeta = 0.8$.
        figures:
          - alt: A pole at −4 + j3 lies a distance of 5 from the origin, at an angle θ from the negative real axis.
            plot: |
              x -6..1 "Re" step=1
              y -1..4 "Im" step=1
              axes equal
              line 0,0 -4,3 dashed
              angle -4,3 0,0 -4,0 "θ"
              point -4,3 "pole" above
      - title: Three measures of a step response
        text: |
          For two underdamped poles and no zeros, the **peak time** is half a cycle. The **2% settling time** is about four time constants of the envelope.
          $$t_p = \frac{\pi}{\omega_d} \qquad t_s \approx \frac{4}{\sigma}$$
          The **overshoot**, as a fraction of the final value, is $e^{-\sigma t}$ at the peak time.
          $$M = e^{-\pi\sigma/\omega_d}$$
          It depends only on $\zeta$. Poles at $-4 \pm j3$ peak at 1.05 s with 1.5% overshoot.
    problems:
      - id: poles-to-curves
        title: Three responses and their poles
        skill: 4
        prompt: |
          Each curve is the unit step response of a system with two poles, no zeros and a DC gain of 1. Match it to its poles.
        figures:
          - alt: Curve P peaks at about 1.2 near 1.6 s and has nearly settled by 4 s.
            plot: |
              x 0..5 "t (s)" step=1
              y 0..2 "Curve P" step=1
              axes height=70
              fn 1-exp(-x)*(cos(2x)+sin(2x)/2)
          - alt: Curve Q peaks at about 1.6 near 0.5 s and rings several times before settling near 4 s.
            plot: |
              x 0..5 "t (s)" step=1
              y 0..2 "Curve Q" step=1
              axes height=70
              fn 1-exp(-x)*(cos(6x)+sin(6x)/6)
          - alt: Curve R peaks at about 1.2 near 0.5 s and has settled by 1.5 s.
            plot: |
              x 0..5 "t (s)" step=1
              y 0..2 "Curve R" step=1
              axes height=70
              fn 1-exp(-3x)*(cos(6x)+sin(6x)/2)
        match:
          - left: Curve P
            right: $-1 \pm j2$
            why: Its late peak needs the small imaginary part.
          - left: Curve Q
            right: $-1 \pm j6$
            why: It rings quickly but dies away slowly.
          - left: Curve R
            right: $-3 \pm j6$
            why: It peaks early and also settles soonest.
        steps:
          - title: Use the peak times to find the imaginary parts
            text: |
              The peak comes at $\pi/\omega_d$. P peaks near 1.6 s, so $\omega_d$ is 2 rad/s. Q and R peak near 0.5 s, so theirs is 6 rad/s.
          - title: Use the decay to find the real parts
            text: |
              Q rings for about 4 s, which fits $\sigma = 1$. R is quiet in a third of that time, which fits $\sigma = 3$.
          - title: Check with the overshoots
            text: |
              P and R have the same ratio $\sigma/\omega_d$, and both overshoot by about 21%.
        takeaway: The imaginary part of a pole sets the ringing, and its real part sets how long the ringing lasts.
      - id: peak-of-step-response
        title: The highest value of a step response
        skill: 3
        variants:
          - {n: 50, sg: 3, wd: 4}
          - {n: 120, sg: 2, wd: 6}
          - {n: 100, sg: 2, wd: 4}
        let:
          k: sg^2 + wd^2
          M: exp(-pi * sg / wd)
        prompt: |
          A unit step is applied to this system, which starts at rest.
          $$G(s) = \frac{@{n}}{@{poly([1, 2 * sg, k], "s")}}$$
          What is the largest value that its output reaches?
        number:
          answer: n / k * (1 + M)
          decimals: 2
          slips:
            - value: 1 + M
              why: That assumes a final value of 1, but the DC gain is @{n / k}.
            - value: n / k + M
              why: The overshoot is a fraction of the final value, so it must be scaled by @{n / k} too.
        verify: 'y = ode(f(t, u) = [u[2], n - 2 * sg * u[2] - (sg^2 + wd^2) * u[1]], 0, [0, 0], pi / wd); abs(y[2]) < 0.001 and near(answer, y[1], 0.0001)'
        steps:
          - title: Locate the poles
            text: |
              Completing the square gives $(s + @{sg})^2 + @{wd}^2$. So $\sigma = @{sg}$ and $\omega_d = @{wd}$.
          - title: Find the fractional overshoot
            text: |
              The peak comes after half a cycle, by which time the transient has decayed to
              $$M = e^{-@{sg}\pi/@{wd}} \approx @{fix(M, 3)}$$
          - title: Apply it to the final value
            text: |
              The output settles at $G(0) = @{n}/@{k} = @{n / k}$.
              $$y_\text{max} = @{n / k} \times @{fix(1 + M, 3)} \approx @{fix(n / k * (1 + M), 2)}$$
        takeaway: Overshoot is measured relative to the final value, which need not be 1.
      - id: moving-the-poles
        title: What survives a move of the poles
        skill: 4
        variants:
          - {a: 2, b: 3, c: 4, d: 6, key: os, how: along a ray from the origin, keep: 'the ratio of the two parts, and so the overshoot'}
          - {a: 2, b: 3, c: 2, d: 7, key: ts, how: straight up, keep: 'the real part, and so the decay rate of the envelope'}
          - {a: 1, b: 5, c: 4, d: 5, key: tp, how: straight to the left, keep: 'the imaginary part, and so the peak time'}
        prompt: |
          Retuning moves the two poles of a system from $-@{a} \pm j@{b}$ to $-@{c} \pm j@{d}$. It has no zeros. Which feature of its step response is unchanged?
        choice:
          pick: key
          options:
            - id: os
              text: The percent overshoot
              value: '1'
              why: Overshoot depends on the angle of the poles, which has changed.
            - id: ts
              text: The envelope's decay rate
              value: '2'
              why: The envelope follows the real part, which has gone from $-@{a}$ to $-@{c}$.
            - id: tp
              text: The time of the first peak
              value: '3'
              why: The peak time follows the imaginary part, which has gone from @{b} to @{d}.
            - id: wn
              text: The undamped natural frequency
              value: '4'
              why: That is the distance of the poles from the origin, which has grown.
        verify: 'm(p, q) = [exp(-pi * p / q), p, pi / q, hypot(p, q)]; u = m(a, b); v = m(c, d); near(u[answer], v[answer])'
        steps:
          - title: Link each feature to the geometry of the poles
            text: |
              Decay depends on the real part, peak time on the imaginary part, overshoot on their ratio and natural frequency on the distance from the origin.
          - title: Plot the move
            text: |
              The upper pole moves @{how}.
            figures:
              - alt: An arrow runs from −@{a} + j@{b} to −@{c} + j@{d}.
                plot: |
                  x -6..1 "Re" step=1
                  y 0..8 "Im" step=2
                  axes height=130
                  arrow -@{a},@{b} -@{c},@{d}
                  point -@{a},@{b}
          - title: See what that direction preserves
            text: |
              Such a move keeps @{keep}.
        takeaway: Vertical lines fix the decay rate, horizontal lines fix the peak time and rays fix the overshoot.
      - id: poles-that-meet-specs
        title: Poles that meet three limits
        skill: 4
        kind: chain
        variants:
          - {os: 10, ts: 1, tp: 0.6, good: [5, 6], ring: [5, 9], late: [6, 4], slow: [3, 4]}
          - {os: 20, ts: 2, tp: 0.8, good: [3, 5], ring: [3, 8], late: [4, 3], slow: [1.5, 2]}
          - {os: 5, ts: 0.5, tp: 0.4, good: [10, 9], ring: [9, 14], late: [12, 6], slow: [6, 6]}
        let:
          r: -log(os / 100) / pi
        prompt: |
          A second-order system with no zeros must overshoot by less than @{os}%, peak within @{tp} s and settle within @{ts} s. Estimate the settling time as four time constants of the envelope. Which poles meet all three limits?
        choice:
          show: '$-@{it[1]} \pm j@{it[2]}$'
          right: {value: good}
          wrong:
            - value: ring
              why: These are fast enough, but they overshoot by @{fix(100 * exp(-pi * ring[1] / ring[2]), 0)}%.
            - value: late
              why: These are well damped, but the peak does not come until @{fix(pi / late[2], 2)} s.
            - value: slow
              why: The overshoot is acceptable, but these both settle and peak too late.
        verify: 100 * exp(-pi * answer[1] / answer[2]) < os and pi / answer[2] < tp and 4 / answer[1] < ts
        steps:
          - title: Turn the two time limits into bounds on the poles
            text: |
              For poles at $-\sigma \pm j\omega_d$, settling limits the real part and peak time limits the imaginary part.
              $$\sigma > \frac{4}{@{ts}} = @{4 / ts}$$
              $$\omega_d > \frac{\pi}{@{tp}} \approx @{fix(pi / tp, 2)}$$
          - title: Turn the overshoot into a bound on their ratio
            text: |
              Take logarithms of $e^{-\pi\sigma/\omega_d} < @{os / 100}$.
              $$\frac{\sigma}{\omega_d} > \frac{-\ln(@{os / 100})}{\pi} \approx @{fix(r, 2)}$$
          - title: Test the candidates
            text: |
              Only $-@{good[1]} \pm j@{good[2]}$ and $-@{ring[1]} \pm j@{ring[2]}$ pass both time limits. Their ratios are @{fix(good[1] / good[2], 2)} and @{fix(ring[1] / ring[2], 2)}, so only $-@{good[1]} \pm j@{good[2]}$ is damped enough.
        takeaway: Each specification rules out part of the s-plane, and the poles must lie in what is left.
      - id: settling-from-first-peak
        title: Settling time from the first peak
        skill: 3
        kind: chain
        variants:
          - {F: 2, P: 2.8, tp: 0.5}
          - {F: 4, P: 5, tp: 0.6}
          - {F: 3, P: 4.5, tp: 0.8}
        let:
          M: (P - F) / F
          sg: -log(M) / tp
          wd: pi / tp
        prompt: |
          The record of a step test stops just after the first peak. The system is second order with no zeros, and its output is known to end at @{F}. Estimate its 2% settling time, as four time constants of the envelope.
        figures:
          - alt: The output rises from 0 to a peak of @{P} at @{tp} s. A dashed line marks the final value of @{F}.
            plot: |
              x 0..1.2 "t (s)" step=0.2
              y 0..6 "y" step=1
              fn @{F}*(1-exp(-@{sg}*x)*(cos(@{wd}*x)+@{sg / wd}*sin(@{wd}*x))) on=0..@{1.3 * tp}
              hline @{F}
              point @{tp},@{P} "@{P} at @{tp} s" above
        number:
          answer: 4 / sg
          decimals: 2
          unit: s
          slips:
            - value: 4 / sqrt(sg^2 + wd^2)
              why: That divides by $\omega_n$. The envelope decays at the slower rate $\zeta\omega_n$.
            - value: -4 * tp / log((P - F) / P)
              why: That measures the overshoot against the peak. It is a fraction of the final value.
        verify: 'g = 4 / answer; k = g^2 + (pi / tp)^2; near(ode(f(t, u) = [u[2], k * (F - u[1]) - 2 * g * u[2]], 0, [0, 0], tp)[1], P, 0.0001)'
        steps:
          - title: Measure the overshoot
            text: |
              Compare the excess with the final value.
              $$M = \frac{@{P} - @{F}}{@{F}} = @{M}$$
          - title: Get the decay rate from it
            text: |
              Since $t_p = \pi/\omega_d$, the overshoot $e^{-\pi\sigma/\omega_d}$ is simply $e^{-\sigma t_p}$.
              $$\sigma = \frac{-\ln(@{M})}{@{tp}} \approx @{fix(sg, 3)}\ \text{s}^{-1}$$
          - title: Allow four time constants
            text: |
              The envelope's time constant is $1/\sigma$.
              $$t_s \approx \frac{4}{@{fix(sg, 3)}} \approx @{fix(4 / sg, 2)}\ \text{s}$$
        takeaway: The height and time of the first peak fix both poles of a second-order system.
  - id: extra-poles-and-zeros
    title: Extra Poles and Zeros
    cards:
      - title: Slow poles dominate
        text: |
          The poles nearest the imaginary axis decay last, so they are **dominant**. A pole about five or more times farther left can usually be dropped.

          Keep the DC gain when you drop it, by setting $s = 0$ in its factor alone.
          $$\frac{90}{(s + 1)(s + 30)} \approx \frac{3}{s + 1}$$
          A zero close to a pole shrinks that pole's term without speeding it up. Partial fractions show how much is left.
      - title: A zero adds the derivative
        text: |
          Multiplying a transfer function by $1 + s/z$ adds a zero at $-z$ and keeps the DC gain. The step response $y_0$ becomes
          $$y = y_0 + \frac{1}{z}\,\dot y_0$$
          A left-half-plane zero speeds the rise and adds overshoot, more so as it nears the origin. It can cause overshoot even with real poles.

          A **right-half-plane** zero subtracts the derivative instead, so the output starts in the wrong direction. Neither kind moves the poles.
    problems:
      - id: drop-the-fast-pole
        title: A simpler model with the same behavior
        skill: 5
        variants:
          - {n: 200, p: 20, a: 2, b: 5}
          - {n: 780, p: 30, a: 4, b: 13}
          - {n: 600, p: 15, a: 2, b: 10}
        prompt: |
          Which simpler model best approximates the step response of this system?
          $$\frac{@{n}}{(s + @{p})(@{poly([1, a, b], "s")})}$$
        choice:
          show: '$\dfrac{@{it[1]}}{@{poly(it[2:4], "s")}}$'
          right: {value: '[n / p, 1, a, b]'}
          wrong:
            - value: '[n, 1, a, b]'
              why: Deleting the factor outright makes the final value @{p} times too large.
            - value: '[n / b, 0, 1, p]'
              why: That keeps the fast pole, whose term is the first to disappear.
            - value: '[b, 1, a, b]'
              why: That forces the DC gain to 1, but the original's is @{n / p / b}.
        verify: near(answer[1] / (-answer[2] * 0.64 + answer[3] * 0.8i + answer[4]), n / ((0.8i + p) * (b - 0.64 + a * 0.8i)), 0.07)
        steps:
          - title: Compare the decay rates
            text: |
              The complex pair has a real part of $@{-a / 2}$. The pole at $-@{p}$ is @{2 * p / a} times farther left, so the pair dominates.
          - title: Replace the fast factor with its DC value
            text: |
              On the slow time scale, $s + @{p}$ is close to @{p}. The numerator becomes $@{n}/@{p} = @{n / p}$.
              $$G \approx \frac{@{n / p}}{@{poly([1, a, b], "s")}}$$
          - title: Check the final value
            text: |
              The full model has a DC gain of $@{n}/@{p * b} = @{n / p / b}$, and the reduced one has $@{n / p}/@{b} = @{n / p / b}$.
        takeaway: When you drop a fast pole, keep its contribution to the DC gain.
      - id: rank-by-settling
        title: Four systems in a race to settle
        skill: 5
        prompt: |
          Each system has the poles listed and no zeros. Order them by how soon their step responses settle, **soonest** first.
        order:
          - text: $-8 \pm j8$ and $-50$
            why: Even its slowest poles decay at 8 s⁻¹.
          - text: $-4$ and $-25 \pm j10$
            why: The real pole is the slow one here, and it decays at 4 s⁻¹.
          - text: $-2 \pm j30$ and $-60$
            why: It rings quickly, but its envelope decays at only 2 s⁻¹.
          - text: $-1$, $-40$ and $-90$
            why: Two very fast poles cannot hurry the term that decays at 1 s⁻¹.
        steps:
          - title: Decide which part of a pole sets its decay
            text: |
              Each term dies away as $e^{-\sigma t}$, where $-\sigma$ is the pole's real part. The imaginary part only sets the ringing.
          - title: Pick out each system's slowest term
            text: |
              The real parts nearest zero are $-8$, $-4$, $-2$ and $-1$. In each system, the other poles are more than five times farther left.
          - title: Estimate the settling times
            text: |
              Using $4/\sigma$ gives about 0.5 s, 1 s, 2 s and 4 s.
        takeaway: Dominance depends on distance from the imaginary axis, not distance from the origin.
      - id: zeros-to-curves
        title: The same poles with three different zeros
        skill: 6
        prompt: |
          Three systems have the denominator $s^2 + 2s + 4$ and a DC gain of 1. Each has one zero. Match each unit step response to its zero.
        figures:
          - alt: Curve P rises steeply to about 1.7. Curve Q dips below zero before rising to about 1.2. Curve R rises to about 1.17. All three settle at 1.
            plot: |
              x 0..6 "t (s)" step=1
              y -0.5..2 "y" step=0.5
              fn 1-exp(-x)*(cos(sqrt(3)*x)+(1-4)/sqrt(3)*sin(sqrt(3)*x)) blue
              fn 1-exp(-x)*(cos(sqrt(3)*x)+(1+2)/sqrt(3)*sin(sqrt(3)*x)) orange dashed
              fn 1-exp(-x)*(cos(sqrt(3)*x)+(1-0.5)/sqrt(3)*sin(sqrt(3)*x)) green
              text 1.45,1.75 "P" blue
              text 1.25,0.2 "Q" orange
              text 1.0,1.16 "R" green
        match:
          - left: Curve P
            right: $s = -1$
            why: A zero close to the origin adds a large share of the derivative.
          - left: Curve Q
            right: $s = +2$
            why: Only a right-half-plane zero sends the output the wrong way at the start.
          - left: Curve R
            right: $s = -8$
            why: A distant zero barely changes the 16% overshoot of the poles alone.
        steps:
          - title: Write each response in terms of the one with no zero
            text: |
              If that response is $y_0$, the zeros at $-1$, $-8$ and $+2$ give $y_0 + \dot y_0$, $y_0 + \dot y_0/8$ and $y_0 - \dot y_0/2$.
          - title: Look at the direction in which each curve starts
            text: |
              Early on, $\dot y_0$ is much larger than $y_0$. Subtracting it makes the output negative, so Q has the zero at $+2$.
          - title: Compare the other two overshoots
            text: |
              Adding the whole derivative lifts the rise far more than adding an eighth of it. P has the zero at $-1$, and R has the one at $-8$.
        takeaway: A zero matters more the closer it is to the origin, and its side decides the starting direction.
      - id: slow-tail
        title: A pole that is almost canceled
        skill: 5
        kind: chain
        variants:
          - {K: 9, z: 1, p: 0.9, q: 10}
          - {K: 16, z: 0.5, p: 0.4, q: 20}
          - {K: 17, z: 2, p: 1.7, q: 20}
        let:
          r: K * (z - p) / (p * (q - p))
        prompt: |
          A closed loop with a DC gain of 1 has
          $$T(s) = \frac{@{K}(s + @{z})}{(s + @{p})(s + @{q})}$$
          How long does its unit step response take to come within 2% of its final value?
        number:
          answer: log(r / 0.02) / p
          decimals: 1
          unit: s
          slips:
            - value: 4 / q
              why: That cancels the slow pole against the zero, but its term starts well above 2%.
            - value: 4 / p
              why: That gives the slow term its full size. The nearby zero makes it start much smaller.
        verify: 'y = ode(f(t, u) = [u[2], 1 - (p + q) * u[2] - p * q * u[1]], 0, [0, 0], answer); near(K * (y[2] + z * y[1]), 0.98, 0.0001)'
        steps:
          - title: Find the size of the slow term
            text: |
              In $Y = T/s$, cover the factor $s + @{p}$ and set $s = -@{p}$.
              $$\frac{@{K} \times @{z - p}}{-@{p} \times @{q - p}} \approx -@{fix(r, 3)}$$
          - title: See what remains after the fast term has gone
            text: |
              The term in $e^{-@{q}t}$ fades within a fraction of a second. That leaves a tail larger than the 2% band.
              $$y \approx 1 - @{fix(r, 3)}e^{-@{p}t}$$
          - title: Let the tail decay to the band
            text: |
              Set its size equal to 0.02 and take logarithms.
              $$t = \frac{\ln(@{fix(r, 3)}/0.02)}{@{p}} \approx @{fix(log(r / 0.02) / p, 1)}\ \text{s}$$
        takeaway: A nearly canceled slow pole leaves a small tail that can still decide the settling time.
      - id: depth-of-undershoot
        title: How far the wrong way
        skill: 6
        kind: chain
        variants:
          - {c: 1}
          - {c: 2}
          - {c: 3}
        let:
          A: 2 + 2 * c
          B: 1 + 2 * c
          v: A / (2 * B)
          low: 1 - A^2 / (4 * B)
        prompt: |
          A unit step is applied to this process, which starts at rest.
          $$G(s) = \frac{2(1 @{term(-c, "s")})}{(s + 1)(s + 2)}$$
          What is the lowest value that its output reaches?
        number:
          answer: low
          decimals: 2
          slips:
            - value: '0'
              why: Real poles alone would give a steady rise, but the right-half-plane zero sends the output negative.
            - value: 0.25 - c / 2
              why: That is the output when the derivative term is largest. The minimum of the whole response comes earlier.
        verify: 'y(t) = (1 - exp(-t))^2 - c * 2 * (1 - exp(-t)) * exp(-t); near(answer, y(argmin(y, 0, 3)), 0.0001)'
        steps:
          - title: Expand the step response in partial fractions
            text: |
              Covering each factor of $G/s$ in turn gives 1 at $s = 0$, $-@{A}$ at $s = -1$ and @{B} at $s = -2$.
              $$y = 1 - @{A}e^{-t} + @{B}e^{-2t}$$
          - title: Find the turning point
            text: |
              With $v = e^{-t}$, the output is the parabola $1 - @{A}v + @{B}v^2$. Its slope $-@{A} + @{2 * B}v$ is zero at $v = @{frac(A, 2 * B)}$, which is about @{fix(-log(v), 2)} s after the step.
          - title: Evaluate the output there
            text: |
              A parabola $1 - av + bv^2$ has the least value $1 - a^2/(4b)$.
              $$y_\text{min} = 1 - \frac{@{A}^2}{4 \times @{B}} \approx @{fix(low, 2)}$$
        takeaway: The closer a right-half-plane zero is to the origin, the deeper the initial undershoot.
