skills:
  - Predict what proportional, integral and derivative gains do
  - Tune a PID controller by the Ziegler-Nichols rules
  - Choose PI or PD gains to meet a specification
  - Recognize integrator windup and work out its effect
  - Design a lead compensator for a phase margin
  - Design a lag compensator for steady-state accuracy
lessons:
  - id: pid-and-tuning
    title: PID Action and Tuning
    cards:
      - title: Three responses to an error
        text: |
          A **PID controller** adds three terms.
          $$C(s) = K_P + \frac{K_I}{s} + K_Ds$$
          The **proportional** term pushes in proportion to the present error. The **integral** term keeps changing until the error is zero, which removes offset but adds lag. The **derivative** term resists rapid change, which adds damping but amplifies noise.

          To see their effects, form the characteristic polynomial. With the plant $1/s^2$, it is $s^3 + K_Ds^2 + K_Ps + K_I$. For positive gains, the Routh test then requires $K_I < K_DK_P$.
      - title: The Ziegler–Nichols test
        text: |
          With proportional action alone, raise the gain until the loop oscillates steadily. Call that gain $K_u$ and the period $T_u$. The Ziegler–Nichols PID settings are
          $$K_P = 0.6K_u \quad T_I = \frac{T_u}{2} \quad T_D = \frac{T_u}{8}$$
          The two times give the gains $K_I = K_P/T_I$ and $K_D = K_PT_D$.

          If this trace appears at $K_u = 5$, then $T_u = 2$ s, so $K_P = 3$, $K_I = 3$ and $K_D = 0.75$. With a model, the Routh test gives $K_u$ and the frequency without an experiment.
        figures:
          - alt: A steady oscillation has peaks 2 seconds apart.
            plot: |
              x 0..6 "t (s)" step=1
              y 0..3 "Output" bare
              axes height=100
              fn 1.2-0.8*cos(pi*x)
              arrow 1,2.25 3,2.25 both
              text 2,2.7 "T_u"
    problems:
      - id: symptom-to-adjustment
        title: Four complaints about a position loop
        skill: 1
        prompt: |
          A PID controller positions a mass that has little friction. Match each observation to the adjustment that addresses it most directly.
        match:
          - left: A steady load leaves a permanent offset
            right: Add integral action
            why: Only the integral term can hold a force when the error is zero.
          - left: With $K_I = 0$, it rings for many cycles
            right: Raise the derivative gain
            why: A force that opposes velocity acts as a damper.
          - left: Sensor noise makes the motor chatter
            right: Filter the derivative term
            why: Differentiation amplifies a signal in proportion to its frequency.
          - left: With $K_I = 0$, it creeps in without overshoot
            right: Raise the proportional gain
            why: A stiffer spring speeds up an overdamped loop.
        steps:
          - title: Give each term a mechanical meaning
            text: |
              On a mass, the proportional term acts as a spring and the derivative term as a damper. Ringing calls for more damper, while creeping calls for more spring.
          - title: Ask which term works at zero error
            text: |
              A spring must stretch to carry a load, and a damper carries none at rest. The integral stores past error, so it can carry the load with no offset.
          - title: Ask which term responds most to fast signals
            text: |
              The derivative's gain, $K_D\omega$, grows without limit. A low-pass filter caps it and quiets the motor.
        takeaway: Proportional action stiffens, derivative action damps and integral action removes offset.
      - id: order-the-tuning-test
        title: Tuning a loop without a model
        skill: 2
        kind: recall
        prompt: |
          Order the steps for finding a PID controller's integral gain by the Ziegler–Nichols closed-loop test.
        order:
          - text: Switch off integral and derivative action
            why: The test must measure the plant under proportional control alone.
          - text: Raise the gain until the swing holds steady
            why: With the other terms off, this gain is the ultimate gain.
          - text: Time one cycle of the output
            why: The ultimate period exists only once the oscillation is steady.
          - text: Work out the integral time
            why: It is half of the period just measured.
          - text: Divide the tuned $K_P$ by $T_I$
            why: The integral gain needs both the new proportional gain and the integral time.
        steps:
          - title: Ask what the test is meant to find
            text: |
              It finds the frequency at which the plant lags by 180°. Integral or derivative action would add phase of its own, so both must be off.
          - title: Take the two measurements
            text: |
              At the edge of stability, the gain is $K_u$. Only then can the period $T_u$ be timed.
          - title: Convert them to settings
            text: |
              The rules give $K_P = 0.6K_u$ and $T_I = T_u/2$. The integral gain is their ratio.
        takeaway: The ultimate gain and period describe the plant, so they are measured with proportional action only.
      - id: integral-gain-from-trace
        title: An integral gain from a test record
        skill: 2
        variants:
          - {Ku: 10, Tu: 8}
          - {Ku: 6, Tu: 12}
          - {Ku: 8, Tu: 4}
        let:
          Kp: 0.6 * Ku
        prompt: |
          Under proportional control with a gain of @{Ku}, a pressure loop oscillates as shown. The Ziegler–Nichols rules are $K_P = 0.6K_u$, $T_I = T_u/2$ and $T_D = T_u/8$.

          What is $K_I$ in the controller $K_P + K_I/s + K_Ds$?
        figures:
          - alt: The pressure oscillates with constant amplitude, with peaks at @{Tu / 2} s and @{1.5 * Tu} s and one trough between them.
            plot: |
              x 0..20 "t (s)" step=2
              y 180..220 "Pressure (kPa)" step=10
              axes height=120
              fn 200-10*cos(2*pi*x/@{Tu})
        number:
          answer: Kp / (Tu / 2)
          decimals: 2
          unit: s⁻¹
          slips:
            - value: 2 / Tu
              why: That is $1/T_I$. The integral gain includes the factor $K_P$ as well.
            - value: Ku / (Tu / 2)
              why: That divides the ultimate gain by $T_I$. Use the tuned gain, which is 0.6 of it.
            - value: Kp / (Tu / 4)
              why: That takes the time from a peak to a trough as the period, but it is only half a cycle.
        verify: 'Kd = 0.075 * Ku * Tu; near((0.6 * Ku)^2, 4 * Kd * answer)'
        steps:
          - title: Read the ultimate gain and period
            text: |
              The swing neither grows nor decays, so $K_u = @{Ku}$. Neighboring peaks are at @{Tu / 2} s and @{1.5 * Tu} s, so $T_u = @{Tu}$ s.
          - title: Find the proportional gain and the integral time
            text: |
              The rules back the gain away from the edge of stability.
              $$K_P = 0.6 \times @{Ku} = @{Kp}$$
              $$T_I = \frac{@{Tu}}{2} = @{Tu / 2}\ \text{s}$$
          - title: Convert the time to a gain
            text: |
              The integral term is $K_P/(T_Is)$.
              $$K_I = \frac{@{Kp}}{@{Tu / 2}} = @{fix(2 * Kp / Tu, 2)}\ \text{s}^{-1}$$
        takeaway: A shorter integral time means a larger integral gain, in the ratio of the proportional gain to that time.
      - id: too-much-integral
        title: The limit on integral action
        skill: 1
        kind: chain
        variants:
          - {m: 2, b: 3, Kp: 20, Kd: 5}
          - {m: 4, b: 2, Kp: 30, Kd: 10}
          - {m: 5, b: 4, Kp: 50, Kd: 8}
        prompt: |
          A carriage with the transfer function $1/(@{m}s^2 + @{b}s)$ is in a unity negative feedback loop with the controller
          $$C(s) = @{Kp} + \frac{K_I}{s} + @{Kd}s$$
          As $K_I$ is raised, a slow oscillation takes longer and longer to die away. At what $K_I$ does it stop decaying?
        number:
          answer: (b + Kd) * Kp / m
          slips:
            - value: b * Kp / m
              why: That leaves out the derivative gain, which adds to the carriage's own damping.
            - value: (b + Kd) * Kp
              why: That treats the leading coefficient as 1. It is @{m}, and it multiplies $K_I$ in the test.
        verify: 'u = sqrt(Kp / m) * i; near((Kp + answer / u + Kd * u) / (m * u^2 + b * u), -1)'
        steps:
          - title: Form the characteristic polynomial
            text: |
              Multiply $1 + CG = 0$ by $s(@{m}s^2 + @{b}s)$. The derivative gain joins the friction, as $@{b} + @{Kd} = @{b + Kd}$.
              $$@{m}s^3 + @{b + Kd}s^2 + @{Kp}s + K_I$$
          - title: Write the condition for a stable cubic
            text: |
              The product of the inner coefficients must exceed that of the outer ones.
              $$@{b + Kd} \times @{Kp} > @{m}K_I$$
          - title: Find where it just fails
            text: |
              At equality, a pair of poles sits on the imaginary axis.
              $$K_I = \frac{@{(b + Kd) * Kp}}{@{m}} = @{(b + Kd) * Kp / m}$$
        takeaway: Integral action uses up stability, and more proportional or derivative gain makes room for it.
      - id: tuning-from-a-model
        title: Ziegler-Nichols settings from a model
        skill: 2
        kind: chain
        variants:
          - {n: 2, p: 1, q: 4}
          - {n: 4, p: 2, q: 8}
          - {n: 2, p: 1, q: 9}
        let:
          Ku: p * q * (p + q) / n
          w: sqrt(p * q)
          Tu: 2 * pi / w
          Kp: 0.6 * Ku
        prompt: |
          A PID controller $K_P + K_I/s + K_Ds$ is to run this plant with unity negative feedback.
          $$G(s) = \frac{@{n}}{s(s + @{p})(s + @{q})}$$
          The Ziegler–Nichols rules set $K_P$ to 0.6 of the ultimate gain, and the derivative time to one eighth of the ultimate period. What $K_D$ do they give?
        number:
          answer: Kp * Tu / 8
          significant: 3
          slips:
            - value: Tu / 8
              why: That is the derivative time. The gain is $K_P$ times it.
            - value: Kp / w / 8
              why: The period is $2\pi/\omega$, not $1/\omega$.
            - value: n * Kp * Tu / 8
              why: The Routh limit applies to @{n} times the controller's gain, since the plant has a gain of its own.
        verify: 'u = root(f(v) = atan(v / p) + atan(v / q) - pi / 2, 0.1, 50); near(answer * abs(n / (u * i * (u * i + p) * (u * i + q))) * u, 0.15 * pi)'
        steps:
          - title: Find the ultimate gain with the Routh test
            text: |
              Under a gain $K$ alone, the polynomial is $s^3 + @{p + q}s^2 + @{p * q}s + @{n}K$. It reaches the edge of stability at
              $$K_u = \frac{@{p + q} \times @{p * q}}{@{n}} = @{Ku}$$
          - title: Find the period of that oscillation
            text: |
              At this gain the cubic has the factor $s^2 + @{p * q}$, so $\omega = @{w}$ rad/s.
              $$T_u = \frac{2\pi}{@{w}} \approx @{fix(Tu, 3)}\ \text{s}$$
          - title: Build the derivative gain
            text: |
              The proportional gain is $0.6 \times @{Ku} = @{Kp}$, and $K_D = K_PT_D$.
              $$K_D = @{Kp} \times \frac{@{fix(Tu, 3)}}{8} \approx @{sig(Kp * Tu / 8, 3)}$$
        takeaway: The Routh limit and its auxiliary equation give the same two numbers as the oscillation test.
  - id: gains-and-windup
    title: Choosing Gains and Avoiding Windup
    cards:
      - title: Two gains place two poles
        text: |
          Turn the specification into a polynomial $s^2 + 2\zeta\omega_ns + \omega_n^2$. Then write the loop's characteristic polynomial with the gains as symbols, and match coefficients.

          The plant $1/(s + 1)$ with the PI controller $K_P + K_I/s$ gives
          $$s^2 + (1 + K_P)s + K_I$$
          Poles at $-2 \pm j2$ need $s^2 + 4s + 8$, so $K_P = 3$ and $K_I = 8$.

          The controller also has a zero, at $-K_I/K_P$. Another approach is to put that zero on a slow, stable pole of the plant and cancel it.
      - title: An integrator that keeps counting
        text: |
          Real actuators **saturate**. While one is at its limit, the error lingers and the integral term keeps growing, although it has no more effect. This is **windup**.

          The integral term falls only when the error **changes sign**, at the rate $K_Ie$. An excess of 30 units, with $K_I = 2$ and an error of $-3$, takes 5 s to clear. Until then the actuator stays at its limit.

          The usual cure is to stop integrating while the error would drive the actuator further into saturation.
    problems:
      - id: pi-pole-placement
        title: PI gains for a pair of poles
        skill: 3
        variants:
          - {b: 2, a: 3, sg: 4, wd: 4}
          - {b: 4, a: 2, sg: 5, wd: 3}
          - {b: 5, a: 1, sg: 3, wd: 4}
        let:
          c: sg^2 + wd^2
        prompt: |
          The controller $K_P + K_I/s$ drives the plant $@{b}/(s + @{a})$ with unity negative feedback. Which gains put the closed-loop poles at $-@{sg} \pm j@{wd}$?
        choice:
          show: '$K_P = @{it[1]}$, $K_I = @{it[2]}$'
          right: {value: '[(2 * sg - a) / b, c / b]'}
          wrong:
            - value: '[2 * sg / b, c / b]'
              why: The plant's own pole already supplies @{a} of the coefficient of $s$.
            - value: '[2 * sg - a, c]'
              why: That overlooks the plant's gain of @{b}, which multiplies both controller gains.
            - value: '[(2 * sg - a) / b, wd^2 / b]'
              why: The constant term is the sum of the squares of both parts of the pole, not just the imaginary part.
        verify: 'u = -sg + wd * i; near((answer[1] + answer[2] / u) * b / (u + a), -1)'
        steps:
          - title: Write the loop's characteristic polynomial
            text: |
              Clearing fractions in $1 + CG = 0$ gives $s(s + @{a}) + @{b}(K_Ps + K_I)$.
              $$s^2 + (@{a} + @{b}K_P)s + @{b}K_I$$
          - title: Write the polynomial with the wanted roots
            text: |
              The pair gives $(s + @{sg})^2 + @{wd}^2$.
              $$@{poly([1, 2 * sg, c], "s")}$$
          - title: Match the coefficients
            text: |
              Each gain controls one of them.
              $$K_P = \frac{@{2 * sg} - @{a}}{@{b}} = @{(2 * sg - a) / b}$$
              $$K_I = \frac{@{c}}{@{b}} = @{c / b}$$
        takeaway: On a first-order plant, the proportional gain sets the decay rate and the integral gain sets the natural frequency.
      - id: large-step-overshoot
        title: An overshoot that only large steps cause
        skill: 4
        kind: chain
        prompt: |
          A PI-controlled heater follows small setpoint changes with almost no overshoot. These plots show a large change, to 80 °C. Which modification cures this overshoot while leaving the response to small changes as it is?
        figures:
          - alt: The temperature rises from 20 °C, passes the 80 °C setpoint at about 7 minutes, peaks near 92 °C at about 12 minutes and then returns to 80 °C.
            plot: |
              x 0..24 "t (min)" step=4
              y 20..100 "Temperature (°C)" step=20
              axes height=120
              fn 100-80*exp(-x/5) on=0..11 blue
              fn 80+(11.14+8.45*(x-11))*exp(-0.6*(x-11)) on=11..24 blue
              hline 80
          - alt: The heater stays at 100% until 11 minutes, then dips and settles at 75%.
            plot: |
              x 0..24 "t (min)" step=4
              y 0..125 "Heater power (%)" step=25
              axes height=100
              line 0,100 11,100 orange
              fn 75+(25-21.1*(x-11))*exp(-0.6*(x-11)) on=11..24 orange
        choice:
          right: Pause the integrator while the heater is at 100%
          wrong:
            - text: Raise the integral gain so that it recovers sooner
              why: The integral would also build up faster, and the response to small changes would be altered.
            - text: Clip the controller's output at 100% after the sum
              why: The heater already clips it. The integrator behind the limit would go on growing.
            - text: Add a low-pass filter to the temperature reading
              why: Noise is not the cause. A filter adds lag, which tends to increase overshoot for steps of every size.
        steps:
          - title: Ask why the size of the step matters
            text: |
              A linear loop overshoots by the same percent for every step. This one does not, so the cause is a nonlinearity, here the heater's limit.
          - title: Compare the timing of the two plots
            text: |
              The temperature passes 80 °C near 7 min, yet the heater stays at 100% until 11 min. The proportional term is negative by then, so only a wound-up integral can be holding it there.
          - title: Choose a change that acts only in saturation
            text: |
              Pausing the integrator at the limit prevents the excess from building. Small steps never reach the limit, so they are unaffected.
        takeaway: An actuator that stays saturated after the error has changed sign points to windup.
      - id: pd-for-error-and-damping
        title: PD gains for accuracy and damping
        skill: 3
        kind: chain
        variants:
          - {b: 5, a: 2, err: 0.02, z: 0.7}
          - {b: 4, a: 4, err: 0.01, z: 0.6}
          - {b: 10, a: 1, err: 0.04, z: 0.8}
        let:
          w2: a / err
          wn: sqrt(w2)
        prompt: |
          The controller $K_P + K_Ds$ acts on the error of a unity negative feedback loop around $@{b}/[s(s + @{a})]$. The steady error to a unit ramp must be @{err}, and the closed-loop poles must have a damping ratio of @{z}. What $K_D$ is needed?
        figures:
          - alt: The error R minus Y enters a PD controller, which drives the plant @{b}/[s(s + @{a})] to give Y.
            diagram: |
              text 0.1,0.5 "R"
              line 0,0 0.9,0 arrow
              circle 1.2,0 0.3
              line 1.5,0 2.2,0 arrow
              rect 2.2,-0.6 5.4,0.6 "K_P + K_{D}s"
              line 5.4,0 6.1,0 arrow
              rect 6.1,-0.6 10.3,0.6 "@{b}/[s(s + @{a})]"
              line 10.3,0 11.6,0 arrow
              text 11.5,0.5 "Y"
              line 10.8,0 10.8,-1.5 1.2,-1.5 1.2,-0.3 arrow
              text 0.7,-0.7 "−"
        number:
          answer: (2 * z * wn - a) / b
          decimals: 2
          slips:
            - value: 2 * z * wn / b
              why: That has the controller supply all the damping, but the plant already contributes @{a} to the coefficient of $s$.
            - value: 2 * z * wn - a
              why: That is $@{b}K_D$. The plant's gain still has to be divided out.
        verify: 'k = root(f(g) = 1 / (1e-8 + (g + answer * 1e-8) * b / (1e-8 + a)) - err, 0.1, 500); r = polynomialRoot(b * k, a + b * answer, 1)[1]; near(-re(r) / abs(r), z, 0.0001)'
        steps:
          - title: Let the ramp error fix one gain
            text: |
              The velocity constant must be $1/@{err} = @{1 / err}$. The derivative term vanishes as $s \to 0$, so only $K_P$ affects it.
              $$K_P = \frac{@{1 / err} \times @{a}}{@{b}} = @{w2 / b}$$
          - title: Find the natural frequency that results
            text: |
              The characteristic polynomial is now
              $$s^2 + (@{a} + @{b}K_D)s + @{w2}$$
              So $\omega_n = \sqrt{@{w2}} = @{wn}$ rad/s.
          - title: Use the other gain to set the damping
            text: |
              The middle coefficient must be $2 \times @{z} \times @{wn} = @{2 * z * wn}$.
              $$K_D = \frac{@{2 * z * wn} - @{a}}{@{b}} = @{fix((2 * z * wn - a) / b, 2)}$$
        takeaway: Choose the proportional gain for accuracy, and then the derivative gain to restore the damping.
      - id: pi-cancels-slow-pole
        title: A PI zero on the slow pole
        skill: 3
        kind: chain
        variants:
          - {k: 2, T1: 20, T2: 2, z: 0.5}
          - {k: 4, T1: 32, T2: 2, z: 0.8}
          - {k: 0.5, T1: 30, T2: 5, z: 1}
        let:
          wn: 1 / (2 * z * T2)
          Ki: wn^2 * T2 / k
        prompt: |
          The controller $K_P + K_I/s$ runs this process with unity negative feedback.
          $$G(s) = \frac{@{k}}{(@{T1}s + 1)(@{T2}s + 1)}$$
          Its zero is to cancel the process's slower pole, and the two remaining closed-loop poles are to have a damping ratio of @{z}. What is $K_P$?
        number:
          answer: Ki * T1
          significant: 3
          slips:
            - value: Ki
              why: That is $K_I$. The proportional gain is @{T1} times as large.
            - value: T2 / (4 * z^2 * T1 * k)
              why: That cancels the faster pole. The slower one has the larger time constant.
        verify: 'w = 1 / (2 * z * T2); u = w * (-z + sqrt(1 - z^2) * i); near(answer * (1 + 1 / (T1 * u)) * k / ((T1 * u + 1) * (T2 * u + 1)), -1)'
        steps:
          - title: Place the controller's zero
            text: |
              The slower pole has the time constant @{T1}. Choosing $K_P = @{T1}K_I$ makes the controller $K_I(@{T1}s + 1)/s$, which leaves the loop gain
              $$L = \frac{@{k}K_I}{s(@{T2}s + 1)}$$
          - title: Find the natural frequency that the damping allows
            text: |
              The characteristic polynomial is $s^2 + @{1 / T2}s @{term(k / T2, "K_I")}$. Its middle coefficient is fixed.
              $$\omega_n = \frac{@{1 / T2}}{2 \times @{z}} = @{wn}$$
          - title: Solve for the two gains
            text: |
              The constant term must equal $\omega_n^2$.
              $$K_I = \frac{@{wn}^2}{@{k / T2}} \approx @{sig(Ki, 4)}$$
              $$K_P = @{T1} \times @{sig(Ki, 4)} \approx @{sig(Ki * T1, 3)}$$
        takeaway: Once the slow pole is canceled, the next pole limits how fast a well-damped loop can be.
      - id: time-to-unwind
        title: How long a valve stays wide open
        skill: 4
        kind: chain
        variants:
          - {Kp: 2, Ki: 0.5, I0: 60, e1: 20, T: 30, e2: 10}
          - {Kp: 3, Ki: 0.4, I0: 50, e1: 25, T: 20, e2: 15}
          - {Kp: 2.5, Ki: 0.25, I0: 40, e1: 24, T: 40, e2: 8}
        let:
          I1: I0 + Ki * e1 * T
          I2: 100 + Kp * e2
        prompt: |
          A flow controller commands $u = @{Kp}e + I$ percent, where $\dot I = @{Ki}e$ and time is in seconds. It has no anti-windup, and the valve saturates at 100%.

          Starting from $I = @{I0}$, a supply failure holds the error at $e = @{e1}$ for @{T} s. The supply then returns, and the wide-open valve holds $e = -@{e2}$. How long after that does the valve begin to close?
        number:
          answer: (I1 - I2) / (Ki * e2)
          decimals: 1
          unit: s
          slips:
            - value: (I1 - 100) / (Ki * e2)
              why: That waits for the integral term alone to reach 100. The negative proportional term brings the command down sooner.
            - value: (I1 - I0) / (Ki * e2)
              why: That unwinds the integral all the way to its starting value. The valve moves as soon as the command is below 100.
        verify: near(-Kp * e2 + ode(g(t, y) = -Ki * e2, 0, ode(f(t, y) = Ki * e1, 0, I0, T), answer), 100)
        steps:
          - title: Find how far the integral winds up
            text: |
              It keeps growing throughout the failure, whatever the valve does.
              $$I = @{I0} + @{Ki} \times @{e1} \times @{T} = @{I1}$$
          - title: Find the value at which the valve leaves its limit
            text: |
              After the supply returns, the proportional term is $-@{Kp * e2}$. The command is back to 100 when
              $$I = 100 + @{Kp * e2} = @{I2}$$
          - title: Time the unwinding
            text: |
              The integral falls by $@{Ki} \times @{e2} = @{Ki * e2}$ each second.
              $$t = \frac{@{I1} - @{I2}}{@{Ki * e2}} = @{fix((I1 - I2) / (Ki * e2), 1)}\ \text{s}$$
        takeaway: Error integrated during saturation has to be paid back with error of the opposite sign.
  - id: lead-and-lag
    title: Lead and Lag Compensators
    cards:
      - title: A lead adds phase near crossover
        text: |
          A **lead** compensator $(1 + s/z)/(1 + s/p)$ has its zero below its pole. With the ratio $r = p/z$, its greatest phase lead $\phi$ satisfies
          $$r = \frac{1 + \sin\phi}{1 - \sin\phi}$$
          The peak is at $\sqrt{zp}$, where the gain is $\sqrt r$. Put that peak at the new gain crossover.

          A lead of 30° needs $r = 3$. To center it on 10 rad/s, divide and multiply by $\sqrt3$ to get $z = 5.8$ and $p = 17.3$.
        figures:
          - alt: The phase of the lead rises from near zero to a peak of 30° at 10 rad/s and falls again.
            plot: |
              x 0.1..1000 "ω (rad/s)" log
              y 0..40 "Phase (°)" step=10
              axes height=110
              fn (atan(x/5.774)-atan(x/17.32))*180/pi
      - title: A lag adds gain at low frequency
        text: |
          A **lag** compensator $(s + z)/(s + p)$ has its pole below its zero. Its gain is 1 at high frequency and $z/p$ at DC, so it multiplies the loop's error constant by $z/p$ and barely moves the crossover.

          Its phase is $\arctan(\omega/z) - \arctan(\omega/p)$, which is negative. Keeping the zero a decade below the crossover holds the loss of margin under 6°.

          For a crossover of 3 rad/s, $(s + 0.3)/(s + 0.1)$ triples the velocity constant and so cuts a ramp's error to a third.
    problems:
      - id: lead-ratio
        title: The spread of a lead compensator
        skill: 5
        variants:
          - {now: 20, want: 50, extra: 5}
          - {now: 15, want: 55, extra: 8}
          - {now: 25, want: 60, extra: 7}
        let:
          ph: want - now + extra
          sn: sind(ph)
        prompt: |
          A loop has a phase margin of @{now}° and needs @{want}°. A lead compensator will raise the crossover to a frequency at which the plant lags by @{extra}° more, and its peak phase will be placed there. What ratio of pole to zero, $p/z$, does it need?
        number:
          answer: (1 + sn) / (1 - sn)
          significant: 3
          slips:
            - value: (1 + sind(want - now)) / (1 - sind(want - now))
              why: That ignores the @{extra}° lost when the crossover moves up.
            - value: (1 + sind(want)) / (1 - sind(want))
              why: That has the lead supply the whole margin, though the plant still provides some of it.
            - value: (1 - sn) / (1 + sn)
              why: That is $z/p$. A lead's pole is above its zero.
        verify: 'f(w) = atand(w) - atand(w / answer); near(now - extra + f(argmax(f, 0.1, 20)), want, 0.0001)'
        steps:
          - title: Find the phase that the lead must supply
            text: |
              At the new crossover, the plant alone has a margin of only $@{now} - @{extra} = @{now - extra}$ degrees.
              $$\phi = @{want}^\circ - @{now - extra}^\circ = @{ph}^\circ$$
          - title: Relate the peak phase to the ratio
            text: |
              With $r = p/z$, the peak has $\sin\phi = (r - 1)/(r + 1)$. Here that sine is @{fix(sn, 4)}.
          - title: Solve for the ratio
            text: |
              Collecting the terms in $r$ gives
              $$r = \frac{1 + @{fix(sn, 4)}}{1 - @{fix(sn, 4)}} \approx @{sig((1 + sn) / (1 - sn), 3)}$$
        takeaway: Size a lead for the plant's phase at the new crossover, not at the old one.
      - id: choose-the-lag
        title: A compensator for a smaller ramp error
        skill: 6
        variants:
          - {wc: 5, F: 10}
          - {wc: 8, F: 4}
          - {wc: 20, F: 5}
        let:
          z: wc / 10
        prompt: |
          A type 1 servo has a satisfactory phase margin at its gain crossover of @{wc} rad/s. Its ramp error must be cut by a factor of @{F}, with little change to the crossover or the margin. Which compensator, added in series, does this?
        choice:
          show: '$\dfrac{@{poly(it[1:2], "s")}}{s + @{it[3]}}$'
          right: {value: '[1, z, z / F]'}
          wrong:
            - value: '[1, z / F, z]'
              why: The pole and zero are swapped, so the DC gain falls and the error grows.
            - value: '[1, wc, wc / F]'
              why: The DC gain is right, but a zero at the crossover costs about @{fix(atand(F) - 45, 0)}° of phase there.
            - value: '[F, F * z, z / F]'
              why: That also multiplies the gain at the crossover by @{F}, which moves the crossover well up.
        verify: 'C(u) = (answer[1] * u + answer[2]) / (u + answer[3]); near(C(0), F) and abs(C(wc * i) - 1) < 0.11'
        steps:
          - title: Decide what is needed at low frequency
            text: |
              Ramp error is inversely proportional to $K_v$, so the compensator's DC gain must be @{F}.
          - title: Decide what is needed at the crossover
            text: |
              There it must have a gain near 1 and almost no phase. That calls for $(s + z)/(s + p)$ with both corners far below @{wc} rad/s.
          - title: Place the zero and the pole
            text: |
              A decade below the crossover is $z = @{z}$, and then $p = @{z}/@{F} = @{z / F}$. This costs only about @{fix(atand(10 * F) - atand(10), 0)}° of margin.
        takeaway: The ratio of a lag's corners sets its benefit, and their distance below crossover sets its cost.
      - id: lag-for-step-error
        title: A lag for a type 0 loop
        skill: 6
        kind: chain
        variants:
          - {n: 40, a: 2, b: 5, pc: 2, z: 0.49}
          - {n: 54, a: 3, b: 6, pc: 4, z: 0.4}
          - {n: 72, a: 1, b: 8, pc: 1, z: 0.66}
        let:
          K0: n / (a * b)
          K1: 100 / pc - 1
        prompt: |
          The lag compensator $(s + @{z})/(s + p)$ is put in series with this plant, with unity negative feedback.
          $$G(s) = \frac{@{n}}{(s + @{a})(s + @{b})}$$
          What $p$ makes the steady error exactly @{pc}% of a reference step?
        number:
          answer: z * K0 / K1
          decimals: 4
          slips:
            - value: z * (1 + K0) * pc / 100
              why: That makes $z/p$ the ratio of the two errors. A step error depends on $1 + K_p$, so the constant must grow by more.
            - value: z * K0 * pc / 100
              why: That takes the error as $1/K_p$. For a step it is $1/(1 + K_p)$.
        verify: 'u = 1e-9; near(100 / (1 + (u + z) / (u + answer) * n / ((u + a) * (u + b))), pc, 0.0001)'
        steps:
          - title: Find the plant's position constant
            text: |
              There is no integrator, so it is the DC gain.
              $$G(0) = \frac{@{n}}{@{a} \times @{b}} = @{K0}$$
          - title: Find the constant that the error requires
            text: |
              The fractional error after a step is $1/(1 + K_p)$.
              $$K_p = \frac{1}{@{pc / 100}} - 1 = @{K1}$$
          - title: Let the lag make up the difference
            text: |
              Its DC gain $z/p$ must be $@{K1}/@{K0} = @{K1 / K0}$.
              $$p = \frac{@{z}}{@{K1 / K0}} = @{fix(z * K0 / K1, 4)}$$
        takeaway: A lag multiplies the error constant, so convert the error to a constant before taking the ratio.
      - id: margin-lost-to-lag
        title: The price of a lag near crossover
        skill: 6
        kind: chain
        variants:
          - {Kv: 5, err: 0.02, z: 0.8, wc: 4, pm: 58}
          - {Kv: 8, err: 0.025, z: 1.5, wc: 6, pm: 52}
          - {Kv: 12.5, err: 0.02, z: 2, wc: 10, pm: 54}
        let:
          F: 1 / (err * Kv)
          p: z / F
          loss: atand(wc / p) - atand(wc / z)
        prompt: |
          A servo has $K_v = @{Kv}\ \text{s}^{-1}$ and a phase margin of @{pm}° at @{wc} rad/s. The lag $(s + @{z})/(s + p)$ is added, with $p$ chosen to make the steady error to a unit ramp @{err}.

          Taking the crossover as unchanged, what is the new phase margin?
        number:
          answer: pm - loss
          decimals: 1
          unit: degrees
          slips:
            - value: pm + loss
              why: The pole is at the lower frequency, so its lag exceeds the zero's lead and the margin falls.
            - value: pm - 90 + atand(wc / z)
              why: That puts the pole at the origin, as in a PI controller. This pole lags by a little less than 90°.
        verify: 'q = root(f(v) = v / (z * Kv) - err, 0.0001, z); near(answer, pm + arg((wc * i + z) / (wc * i + q)) * 180 / pi)'
        steps:
          - title: Locate the compensator's pole
            text: |
              The error calls for $K_v = @{1 / err}$, which is @{F} times the present value.
              $$p = \frac{@{z}}{@{F}} = @{p}$$
          - title: Find its phase at the crossover
            text: |
              The zero leads by $\arctan(@{wc}/@{z})$, or @{fix(atand(wc / z), 2)}°. The pole lags by $\arctan(@{wc}/@{p})$, or @{fix(atand(wc / p), 2)}°. The net lag is @{fix(loss, 1)}°.
          - title: Update the margin
            text: |
              The plant's phase at this frequency is the same as before.
              $$@{pm}^\circ - @{fix(loss, 1)}^\circ = @{fix(pm - loss, 1)}^\circ$$
        takeaway: A lag whose zero is less than a decade below crossover takes a noticeable part of the phase margin.
      - id: complete-lead-design
        title: A lead for a crossover and a margin
        skill: 5
        kind: chain
        variants:
          - {n: 4, a: 2, wc: 10, pm: 50}
          - {n: 2, a: 1, wc: 6, pm: 55}
          - {n: 5, a: 4, wc: 15, pm: 60}
        let:
          m0: atand(a / wc)
          ph: pm - m0
          r: (1 + sind(ph)) / (1 - sind(ph))
          g: n / (wc * hypot(wc, a))
        prompt: |
          The plant $@{n}/[s(s + @{a})]$ needs a phase margin of @{pm}° at a gain crossover of @{wc} rad/s. The compensator
          $$C(s) = K\,\frac{1 + s/z}{1 + s/p}$$
          is to have its peak phase lead at that crossover. What is $K$?
        number:
          answer: 1 / (g * sqrt(r))
          significant: 3
          slips:
            - value: 1 / g
              why: That ignores the gain of the lead's own zero and pole at the crossover.
            - value: 1 / (g * r)
              why: The lead's gain reaches $p/z$ only at high frequency. At the peak phase it is the square root of that.
        verify: 'c = root(f(v) = 90 - atand(wc / a) + atand(v) - atand(1 / v) - pm, 1, 20); u = wc * i; near(answer * (1 + c * i) / (1 + i / c) * n / (u * (u + a)), polar(1, pm - 180))'
        steps:
          - title: Find the phase that is missing at the crossover
            text: |
              The plant lags by 90° plus $\arctan(@{wc / a})$, or @{fix(180 - m0, 2)}° in all. That leaves a margin of @{fix(m0, 2)}°, so the lead must add @{fix(ph, 2)}°.
          - title: Find the ratio that gives this peak
            text: |
              The sine of that angle is @{fix(sind(ph), 4)}.
              $$\frac{p}{z} = \frac{1 + @{fix(sind(ph), 4)}}{1 - @{fix(sind(ph), 4)}} \approx @{fix(r, 2)}$$
          - title: Find each gain at the crossover
            text: |
              At its peak, the lead's fraction has a gain of $\sqrt{p/z}$, or @{fix(sqrt(r), 3)}. The plant's gain is
              $$\frac{@{n}}{@{wc}\sqrt{@{wc^2 + a^2}}} \approx @{sig(g, 4)}$$
          - title: Make the loop gain one
            text: |
              That is what makes @{wc} rad/s the crossover.
              $$K = \frac{1}{@{fix(sqrt(r), 3)} \times @{sig(g, 4)}} \approx @{sig(1 / (g * sqrt(r)), 3)}$$
        takeaway: In a lead design, phase fixes the pole and zero, and magnitude then fixes the gain.
