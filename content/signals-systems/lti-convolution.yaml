skills:
  - Decide whether a system is linear and time invariant
  - Check a system for memory, causality and invertibility
  - Convolve two short sequences
  - Flip and slide to evaluate a convolution integral
  - Combine impulse responses in cascade and in parallel
  - Read stability and causality from an impulse response
lessons:
  - id: system-properties
    title: What Kind of System Is It
    cards:
      - title: Two separate tests
        text: |
          A system is **linear** if scaling and adding inputs scales and adds their outputs. In particular, zero in must give zero out. It is **time invariant** if delaying the input only delays the output. A system with both properties is **LTI**.

          For $y(t) = \sin(t)\,x(t)$, sums and multiples pass straight through, so it is linear. But a delayed input gives $\sin(t)\,x(t - T)$, while the delayed output is $\sin(t - T)\,x(t - T)$. These differ, so it is time varying.
      - title: Memory, causality and inverses
        text: |
          A system is **memoryless** if each output depends only on the input at that same time. It is **causal** if no output, at any time, depends on a later input. It is **invertible** if different inputs always give different outputs.

          One counterexample disproves a property. The system $y(t) = x(t/2)$ looks backward at positive times, but $y(-2) = x(-1)$ needs the future, so it is not causal. It is invertible, since $x(t) = y(2t)$.
      - title: One response predicts many
        text: |
          If an LTI system's response to one input is known, so is its response to any sum of scaled and delayed copies of that input. Apply the same scales and delays to the output.

          Suppose that the unit step $u(t)$ gives $s(t)$. A pulse of height 5 and width 2 is $5u(t) - 5u(t - 2)$, so it gives $5s(t) - 5s(t - 2)$. With linearity alone, you may scale and add, but not delay.
    problems:
      - id: classify-four-systems
        title: Four input and output rules
        skill: 1
        prompt: |
          Each rule gives the output $y(t)$ for an input $x(t)$. Match it to its properties.
        match:
          - left: $x(t) - 3x(t - 2)$
            right: Linear and time invariant
            why: It is a sum of delayed copies with constant weights.
          - left: $x(3t)$
            right: Linear, but time varying
            why: Delaying the input by 3 delays the output by only 1.
          - left: $3x(t) + 2$
            right: Time invariant, but nonlinear
            why: The rule never changes, but a zero input gives an output of 2.
          - left: $t\,|x(t)|$
            right: Nonlinear and time varying
            why: Negating the input does not negate the output, and the gain follows the clock.
        steps:
          - title: Try scaling the input
            text: |
              Scaling by 0 exposes $3x(t) + 2$, which stays at 2. Scaling by $-1$ exposes $t\,|x(t)|$, which does not change. The other two pass sums and multiples through.
          - title: Look for a gain that depends on time
            text: |
              In $t\,|x(t)|$, the same pulse gives a larger output if it arrives later. Constant gains and offsets have no such effect.
          - title: Test the scaled argument with a delay
            text: |
              For $x(3t)$, a delayed input gives $x(3t - T)$. The delayed output is $x(3t - 3T)$, which is different.
        takeaway: An added constant breaks linearity, and a scaled time axis breaks time invariance.
      - id: causal-and-invertible
        title: Can it run live, and can it be undone
        skill: 2
        variants:
          - {rule: 'x[1 - n]', key: inv, c: 'At $n = 0$ it needs $x[1]$, a future sample, so it is not causal.', v: 'Every sample survives, and $x[n] = y[1 - n]$ recovers it, so it is invertible.'}
          - {rule: 'x[n] - x[n - 1]', key: cau, c: 'It uses only the present and previous samples, so it is causal.', v: 'Every constant input gives the same output of zero, so it is not invertible.'}
          - {rule: 'x[2n]', key: non, c: 'At $n = 1$ it needs $x[2]$, a future sample, so it is not causal.', v: 'The odd-numbered samples never reach the output, so it is not invertible.'}
          - {rule: '(x[n - 2])^3', key: both, c: 'It uses only a sample from two steps ago, so it is causal.', v: 'The cube root of $y[n + 2]$ gives back $x[n]$, so it is invertible.'}
        prompt: |
          A system accepts any real sequence defined for all integers $n$, and gives
          $$y[n] = @{rule}$$
          Which description fits? An inverse need not be causal.
        choice:
          pick: key
          options:
            - id: both
              text: Causal and invertible
              why: '@{key == "cau" ? v : c}'
            - id: cau
              text: Causal, but not invertible
              why: '@{key == "both" ? v : c}'
            - id: inv
              text: Invertible, but not causal
              why: '@{key == "both" ? c : v}'
            - id: non
              text: Neither causal nor invertible
              why: '@{key == "cau" ? c : v}'
        steps:
          - title: Search for an output that needs a later input
            text: |
              One such time is enough to rule out causality. @{c}
          - title: Search for information that is lost
            text: |
              An inverse exists only if no two inputs share an output. @{v}
        takeaway: Causality asks when the input is needed, and invertibility asks whether any of it is lost.
      - id: only-one-memoryless
        title: A rule that needs no storage
        skill: 2
        prompt: |
          In these systems, $u$ is the unit step and $\delta$ is the unit impulse. Which one is **memoryless**?
        choice:
          right: $y[n] = x[n]\,u[n - 2]$
          wrong:
            - text: $y[n] = x[n - 2]\,u[n]$
              why: The delay is applied to the input, so two samples have to be stored.
            - text: $y[n] = x[0]\,\delta[n - 2]$
              why: The output at time 2 is the input from time 0, which has to be remembered.
            - text: $y[n] = x[\,|n|\,]$
              why: This passes the present input only for $n \ge 0$. At $n = -2$ it needs $x[2]$.
        steps:
          - title: Look only at the argument of the input
            text: |
              Factors such as $u[n - 2]$ are known gains that change with time. They store nothing about $x$.
          - title: Find a time at which another sample is used
            text: |
              At $n = 2$, both $x[n - 2]\,u[n]$ and $x[0]\,\delta[n - 2]$ give $x[0]$. At $n = -2$, the rule with $|n|$ gives $x[2]$.
          - title: Confirm the rule that is left
            text: |
              The product $x[n]\,u[n - 2]$ is a switch that closes at time 2. Its output is always zero or the present input.
        takeaway: A shift creates memory only when it is inside the input's own argument.
      - id: staircase-input
        title: Reusing one measured response
        skill: 1
        kind: chain
        variants:
          - {A: 3, B: -2, T: 3}
          - {A: 2, B: 5, T: 3}
          - {A: 5, B: -1, T: 3}
        let:
          p: 4 - 2 * abs(T - 2)
          q: 4 - 2 * abs(T - 3)
        prompt: |
          The plot shows an LTI system's whole response, $g(t)$, to a pulse of height 1 on $0 < t < 1$.

          A new input equals @{A} on $0 < t < 1$, equals $@{B}$ on $1 < t < 2$, and is zero elsewhere. What is the new output at $t = @{T}$?
        figures:
          - alt: The response is a triangle that rises from 0 at time 0 to 4 at time 2, and falls to 0 at time 4.
            plot: |
              x 0..5 "t" step=1
              y 0..5 "g(t)" step=1
              axes height=130
              line 0,0 2,4 4,0 5,0
        number:
          answer: A * p + B * q
          slips:
            - value: (A + B) * p
              why: That scales both pieces but does not delay the response to the second one.
            - value: A * p + B * (4 - 2 * abs(T - 1))
              why: That advances the second response. A later input gives $g(t - 1)$.
            - value: A * p + (B - A) * q
              why: That weights the second copy by the jump in the input, as for a step response. This is a pulse response.
        verify: 'h(t) = t < 0 ? 0 : t < 1 ? 2 : t < 2 ? 4 : t < 3 ? 2 : 0; near(answer, sumOf(f(k) = (k < 10 ? A : B) * h(T - (k + 0.5) / 10), 0, 19) / 10)'
        steps:
          - title: Build the new input from the test pulse
            text: |
              Call the test pulse $p(t)$. The new input is two copies side by side.
              $$x(t) = @{A}p(t) @{term(B, "p(t - 1)")}$$
          - title: Treat the response in the same way
            text: |
              Time invariance carries over the delay, and linearity carries over the weights.
              $$y(t) = @{A}g(t) @{term(B, "g(t - 1)")}$$
          - title: Read the two values from the plot
            text: |
              They are $g(@{T}) = @{p}$ and $g(@{T - 1}) = @{q}$.
              $$y(@{T}) = @{A}(@{p}) @{signed(B)}(@{q}) = @{A * p + B * q}$$
        takeaway: Write a new input as shifted copies of a known one, and an LTI system's output follows the same recipe.
      - id: two-experiments
        title: What two experiments prove
        skill: 1
        kind: chain
        prompt: |
          A system is known to be **linear**. Each list starts at $n = 0$, and all other samples are zero.

          | Input | Output |
          |---|---|
          | 1, 1 | 2, 4, 1 |
          | 1, −1 | 2, −2, −1 |

          What do these results show about time invariance?
        choice:
          right: It fails, as a later impulse gets a larger response
          wrong:
            - text: It holds, as both outputs begin with the same value
              why: That reflects the equal first inputs. Time invariance compares an input with its own delayed copy.
            - text: It fails, as the outputs are longer than the inputs
              why: A longer output shows memory, which time-invariant systems can have too.
            - text: Nothing, as neither input is a shifted copy of the other
              why: Linearity lets us combine the two inputs into an impulse and a delayed impulse.
        steps:
          - title: Combine the inputs into simpler ones
            text: |
              Half of their sum is 1, 0, which is $\delta[n]$. Half of their difference is 0, 1, which is $\delta[n - 1]$.
          - title: Combine the outputs in the same way
            text: |
              By linearity, $\delta[n]$ gives 2, 1, 0, and $\delta[n - 1]$ gives 0, 3, 1.
          - title: Compare with a pure delay of the response
            text: |
              Time invariance would require 0, 2, 1 for the delayed impulse. The actual response has a 3 in place of the 2, so the system is time varying.
        takeaway: Linearity lets you derive the experiments that you need from the ones that you have.
  - id: convolution
    title: Convolution
    cards:
      - title: Every sample launches a response
        text: |
          An LTI system is fixed by its **impulse response** $h[n]$. Each input sample launches a scaled, delayed copy of $h$, and the output is their sum, the **convolution** $x * h$.
          $$y[n] = \sum_k x[k]\,h[n - k]$$
          The indices in each product add up to $n$. Convolving 1, 2 with 3, 4 gives 3, then $1 \times 4 + 2 \times 3 = 10$, then 8. The starting indices add, and so do the final ones.
      - title: Flip, slide and integrate
        text: |
          In continuous time, the sum becomes an integral.
          $$y(t) = \int x(\tau)\,h(t - \tau)\,d\tau$$
          Flip one signal, slide its origin to $t$, and integrate the product where both are nonzero. Either signal may be the one that is flipped.

          A pulse of height 1 on $0 < t < 2$ becomes a window from $t - 2$ to $t$. At $t = 4$, it overlaps one unit of this input of height 2, so $y(4) = 2$.
        figures:
          - alt: An input of height 2 runs from 0 to 3. A dashed window of height 1 runs from 2 to 4, overlapping it from 2 to 3.
            plot: |
              x -1..5 "τ" step=1
              y 0..3 "Value" step=1
              axes height=110 legend
              line 0,0 0,2 3,2 3,0 "x(τ)"
              line 2,0 2,1 4,1 4,0 "h(4 − τ)" dashed
    problems:
      - id: one-output-sample
        title: One sample of a convolution
        skill: 3
        variants:
          - {v: [2, -1, 3, 4], h: [1, 2, -3]}
          - {v: [1, 3, -2, 5], h: [4, 1, 2]}
          - {v: [3, 2, 1, -4], h: [2, -1, 5]}
        let:
          y: v[1] * h[3] + v[2] * h[2] + v[3] * h[1]
        prompt: |
          An input $x[n]$ has the values $@{v}$, starting at $n = -1$. An LTI system's impulse response has the values $@{h}$, starting at $n = 0$. Both are zero elsewhere. What is the output $y[1]$?
        number:
          answer: y
          slips:
            - value: v[1] * h[1] + v[2] * h[2] + v[3] * h[3]
              why: That lines the sequences up without flipping one of them.
            - value: v[1] * h[2] + v[2] * h[1]
              why: That starts the input at zero. It starts one step earlier, so this value is $y[0]$.
        run:
          python: |
            y = {}
            for n, a in enumerate(@{v}, -1):
                for k, b in enumerate(@{h}):
                    y[n + k] = y.get(n + k, 0) + a * b
            print(y[1])
        steps:
          - title: Attach an index to each input value
            text: |
              The list begins before the origin, so $x[-1] = @{v[1]}$, $x[0] = @{v[2]}$ and $x[1] = @{v[3]}$.
          - title: Pair indices that add up to the output time
            text: |
              The pairs are $x[-1]h[2]$, $x[0]h[1]$ and $x[1]h[0]$. The sample $x[2]$ would need $h[-1]$, which is zero.
          - title: Add the products
            text: |
              $$(@{v[1]})(@{h[3]}) + (@{v[2]})(@{h[2]}) + (@{v[3]})(@{h[1]}) = @{y}$$
              The oldest input meets the last value of $h$.
        takeaway: In a convolution sum, one index rises as the other falls, and the two always add up to the output time.
      - id: window-on-a-ramp
        title: A ramp through a rectangular response
        skill: 4
        variants:
          - {A: 2, W: 3, T: 5}
          - {A: 4, W: 3, T: 6}
          - {A: 3, W: 5, T: 6}
        let:
          lo: T - W
        prompt: |
          The pulse $x(t)$ shown enters an LTI system with $h(t) = @{A}$ for $0 < t < @{W}$, and $h(t) = 0$ elsewhere. What is the output at $t = @{T}$?
        figures:
          - alt: The input rises in a straight line from 0 at time 0 to 4 at time 4, and is zero afterward.
            plot: |
              x 0..7 "t" step=1
              y 0..5 "x(t)" step=1
              axes height=130
              line 0,0 4,4 4,0 7,0
        number:
          answer: A * (16 - lo^2) / 2
          slips:
            - value: A * (T^2 - lo^2) / 2
              why: That carries the ramp on to time @{T}, but the input ends at 4.
            - value: A * 8
              why: That includes the whole pulse. The part before time @{lo} has already left the window.
            - value: (16 - lo^2) / 2
              why: That is the area of the input in the window, before it is multiplied by the height of $h$.
        verify: 's(t) = t > 0 and t < 4 ? t : 0; near(answer, sumOf(f(k) = A * s(T - (k - 0.5) / 10), 1, 10 * W) / 10)'
        steps:
          - title: Flip the impulse response and slide it into place
            text: |
              The factor $h(@{T} - \tau)$ is nonzero when $0 < @{T} - \tau < @{W}$, which is the window $@{lo} < \tau < @{T}$.
          - title: Find where both signals are nonzero
            text: |
              The input is $x(\tau) = \tau$ only up to 4, so the overlap runs from @{lo} to 4.
          - title: Integrate the product there
            text: |
              $$y(@{T}) = \int_{@{lo}}^{4} @{A}\tau\,d\tau$$
              The antiderivative of $\tau$ is $\tau^2/2$, so this is
              $$@{A} \times \frac{4^2 - @{lo}^2}{2} = @{A * (16 - lo^2) / 2}$$
        takeaway: The limits of a convolution integral are the later start and the earlier end of the two factors.
      - id: undo-a-convolution
        title: An impulse response from one test
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 3, y: [2, -1, 2, 12]}
          - {a: 2, b: -1, y: [6, 5, -8, 2]}
          - {a: 3, b: 2, y: [6, 7, 17, 10]}
        let:
          h0: y[1] / a
          h1: (y[2] - b * h0) / a
          h2: (y[3] - b * h1) / a
        prompt: |
          A causal LTI system is given the input
          $$x[n] = @{a}\delta[n] @{term(b, "\delta[n - 1]")}$$
          Its output is $@{y}$ from $n = 0$, and zero elsewhere. What is $h[2]$?
        number:
          answer: h2
          slips:
            - value: y[3] / a
              why: That credits all of $y[2]$ to the first input sample. The second one contributes too.
            - value: (y[3] - b * y[2]) / a
              why: That removes a multiple of the previous output. The overlap comes from $h[1]$, not $y[1]$.
        verify: near(answer * b, y[4])
        steps:
          - title: Write the output as two copies of the response
            text: |
              Each of the two impulses launches its own copy.
              $$y[n] = @{a}h[n] @{term(b, "h[n - 1]")}$$
          - title: Start where only one copy is present
            text: |
              Causality makes $h[-1] = 0$, so $h[0] = @{y[1]}/@{a} = @{h0}$.
          - title: Peel off the known part at each later time
            text: |
              Subtract the delayed copy, and divide by @{a}.
              $$h[1] = \frac{@{y[2]} - (@{b})(@{h0})}{@{a}} = @{h1}$$
              $$h[2] = \frac{@{y[3]} - (@{b})(@{h1})}{@{a}} = @{h2}$$
          - title: Check with the last output
            text: |
              Only the delayed copy is left at $n = 3$, and $(@{b})(@{h2}) = @{y[4]}$.
        takeaway: A convolution can be undone one sample at a time, starting from its first value.
      - id: pulse-into-a-decay
        title: After the input has switched off
        skill: 4
        kind: chain
        variants:
          - {A: 10, a: 0.5, W: 2, T: 3}
          - {A: 12, a: 2, W: 0.5, T: 1}
          - {A: 5, a: 0.25, W: 2, T: 6}
        let:
          p: exp(-a * (T - W))
          q: exp(-a * T)
        prompt: |
          An LTI system has $h(t) = e^{-@{a}t}u(t)$. Its input equals @{A} for $0 < t < @{W}$ and is zero otherwise. What is the output at $t = @{T}$?
        number:
          answer: A / a * (p - q)
          decimals: 2
          slips:
            - value: A / a * (1 - q)
              why: That keeps the input on until time @{T}, which gives the step response.
            - value: A / a * (1 - exp(-a * W))
              why: That is the output when the pulse ends. It decays after that.
            - value: A * (p - q)
              why: Integrating the exponential brings a factor of $1/@{a}$, which is missing.
        verify: near(answer, ode(f(t, y) = -a * y, W, ode(g(t, y) = A - a * y, 0, 0, W), T), 0.0001)
        steps:
          - title: Flip the simpler signal
            text: |
              The flipped pulse $x(@{T} - \tau)$ is on for $@{T - W} < \tau < @{T}$. All of that lies where $h(\tau)$ is nonzero.
          - title: Integrate the exponential across that window
            text: |
              $$y(@{T}) = @{A}\int_{@{T - W}}^{@{T}} e^{-@{a}\tau}\,d\tau$$
              The antiderivative is $-e^{-@{a}\tau}/@{a}$, which gives
              $$\frac{@{A}}{@{a}}\left(e^{-@{a * (T - W)}} - e^{-@{a * T}}\right)$$
          - title: Evaluate the two ends
            text: |
              Only the tail of $h$ is inside the window, so the output is already fading.
              $$@{A / a}(@{fix(p, 4)} - @{fix(q, 4)}) \approx @{fix(A / a * (p - q), 2)}$$
        takeaway: After a pulse ends, the output is the area of the impulse response in a window that slides down its tail.
      - id: rectangle-from-trapezoid
        title: Working back from a trapezoid
        skill: 4
        kind: chain
        variants:
          - {A: 2, W: 4, s: 1, V: 2, H: 12}
          - {A: 2, W: 2, s: 2, V: 5, H: 8}
          - {A: 4, W: 5, s: 1, V: 3, H: 6}
        let:
          m: min(W, V)
        prompt: |
          An input equals @{A} for $0 < t < @{W}$ and is zero otherwise. It enters an LTI system whose impulse response is a single rectangular pulse. The plot shows the output. What is the **height** of the impulse response?
        figures:
          - alt: The output rises from 0 at time @{s} to @{H} at time @{s + m}, stays level until @{s + max(W, V)}, and falls to 0 at @{s + W + V}.
            plot: |
              x 0..10 "t" step=1
              y 0..14 "y(t)" step=2
              line 0,0 @{s},0 @{s + m},@{H} @{s + max(W, V)},@{H} @{s + W + V},0 10,0
        number:
          answer: H / (A * m)
          slips:
            - value: H / A
              why: That is the area of $h$ within the overlap. It must still be divided by the overlap's width.
            - value: H / (A * max(W, V))
              why: That uses the wider pulse, but the overlap can never be longer than the narrower one.
        verify: near((A * W) * (answer * V), H * (W + V + abs(W - V)) / 2)
        steps:
          - title: Use the output's duration to find the unknown width
            text: |
              Widths add in a convolution. The output lasts @{W + V}, so $h$ has a width of $@{W + V} - @{W} = @{V}$.
          - title: Find the overlap on the flat top
            text: |
              There the narrower pulse lies wholly inside the wider one, so they overlap for @{m}. That matches the length of each slope.
          - title: Match the height of the flat top
            text: |
              It is the product of both heights and the overlap. For a height $B$,
              $$B = \frac{@{H}}{@{A} \times @{m}} = @{H / (A * m)}$$
        takeaway: Two rectangles convolve to a trapezoid whose top is the product of their heights and the shorter width.
  - id: connected-systems
    title: Connections and Stability
    cards:
      - title: Add in parallel, convolve in cascade
        text: |
          When LTI systems share an input and their outputs are summed, their impulse responses **add**. When one feeds the next, their impulse responses are **convolved**, and the order does not matter.

          Convolving with $\delta[n - k]$ simply delays by $k$. So an accumulator, $u[n]$, followed by a differencer, $\delta[n] - \delta[n - 1]$, gives
          $$u[n] - u[n - 1] = \delta[n]$$
          The pair leaves its input unchanged. In discrete time, the step includes $u[0] = 1$.
      - title: Two tests on the impulse response
        text: |
          An LTI system is **causal** if $h$ is zero at all negative times. It is **stable**, meaning that every bounded input gives a bounded output, exactly when this sum, or the matching integral, is finite:
          $$S = \sum_n |h[n]|$$
          An input that never exceeds $M$ in size gives at most $MS$, reached when its signs match those of the flipped response. For the values $2, -1$, that is $3M$. Fading to zero is not enough, since $\sum 1/n$ diverges.
    problems:
      - id: four-impulse-responses
        title: Sorting four impulse responses
        skill: 6
        prompt: |
          Match each impulse response $h(t)$ to its LTI system. Stable means that bounded inputs give bounded outputs.
        match:
          - left: $t\,e^{-t}\,u(t)$
            right: Causal and stable
            why: It starts at zero, and the exponential overpowers the factor of $t$.
          - left: $u(t - 1)/t$
            right: Causal, but unstable
            why: It fades so slowly that its area grows like a logarithm, without limit.
          - left: $e^{2t}\,u(1 - t)$
            right: Stable, but not causal
            why: It is cut off at time 1, and decays toward the distant past.
          - left: $e^{-2t}\,u(1 - t)$
            right: Neither causal nor stable
            why: It extends over all negative times, and grows in that direction.
        steps:
          - title: See where each step is on
            text: |
              The steps $u(t)$ and $u(t - 1)$ are off at negative times, so those systems are causal. The step $u(1 - t)$ is on for all $t < 1$.
          - title: Find the areas of the right-sided responses
            text: |
              The area under $te^{-t}$ is 1. The area under $1/t$ from 1 to $T$ is $\ln T$, which has no bound.
          - title: Follow the other two into the past
            text: |
              As $t \to -\infty$, $e^{2t}$ dies away and has the finite area $e^2/2$. But $e^{-2t}$ grows without limit.
        takeaway: Stability depends on the area under the magnitude of the impulse response, in whichever direction it extends.
      - id: three-block-network
        title: Two branches and a final stage
        skill: 5
        variants:
          - {p: [3, 1, 2], q: [1, 4, -1], c: [2, 5]}
          - {p: [1, 5, 4], q: [2, 1, 3], c: [3, 2]}
          - {p: [2, 3, -1], q: [4, -2, 2], c: [4, 1]}
        let:
          d: p - q
        prompt: |
          Three LTI systems are connected as shown. Each impulse response is listed from $n = 0$, and is zero elsewhere.

          - $h_1$ is $@{p}$
          - $h_2$ is $@{q}$
          - $h_3$ is $@{c}$

          What is the overall impulse response at $n = 2$?
        figures:
          - alt: The input feeds both h1 and h2. The output of h2 is subtracted from that of h1, and the difference passes through h3.
            diagram: |
              height 130
              text -0.4,0 "x"
              line 0,0 1,0
              line 1,0 1,1.3 2.2,1.3 arrow white
              line 1,0 1,-1.3 2.2,-1.3 arrow white
              rect 2.2,0.7 3.8,1.9 "h_1" blue
              rect 2.2,-1.9 3.8,-0.7 "h_2" blue
              line 3.8,1.3 5,1.3 5,0.45 arrow white
              line 3.8,-1.3 5,-1.3 5,-0.45 arrow white
              circle 5,0 0.45
              text 5,0 "Σ"
              text 5.5,0.9 "+"
              text 5.5,-0.9 "−"
              line 5.45,0 6.6,0 arrow white
              rect 6.6,-0.6 8.2,0.6 "h_3" blue
              line 8.2,0 9.3,0 arrow white
              text 9.7,0 "y"
        number:
          answer: d[3] * c[1] + d[2] * c[2]
          slips:
            - value: (p[3] + q[3]) * c[1] + (p[2] + q[2]) * c[2]
              why: That adds the branches, but the lower one enters with a minus sign.
            - value: d[2] * c[1] + d[3] * c[2]
              why: That pairs the samples without flipping $h_3$.
            - value: '0'
              why: That multiplies by $h_3[2]$. Systems in cascade are convolved, not multiplied sample by sample.
        verify: near(answer, p * [0, c[2], c[1]] - q * [0, c[2], c[1]])
        steps:
          - title: Merge the parallel branches
            text: |
              They share an input, and the junction subtracts. So $g = h_1 - h_2$ has the values $@{d}$.
          - title: Pass that through the last block
            text: |
              A cascade convolves. At $n = 2$, the terms whose indices add up to 2 are
              $$h[2] = g[2]h_3[0] + g[1]h_3[1]$$
          - title: Put in the values
            text: |
              The term with $g[0]$ drops out because $h_3[2] = 0$.
              $$(@{d[3]})(@{c[1]}) + (@{d[2]})(@{c[2]}) = @{d[3] * c[1] + d[2] * c[2]}$$
        takeaway: Reduce parallel branches by adding with their signs, and then convolve along the cascade.
      - id: worst-case-output
        title: The largest possible output
        skill: 6
        kind: chain
        variants:
          - {A: 3, r: 0.5, M: 2}
          - {A: 2, r: 0.6, M: 4}
          - {A: 5, r: 0.25, M: 6}
        let:
          S: A / (1 - r)
        prompt: |
          An LTI system has $h[n] = @{A}(-@{r})^n u[n]$. Its input may be any sequence with $|x[n]| \le @{M}$ for all $n$. What is the largest value that an output sample can have?
        number:
          answer: round(M * S, 6)
          slips:
            - value: M * A / (1 + r)
              why: That is the output for a constant input. An alternating input stops the terms from canceling.
            - value: M * A
              why: That counts only the newest input sample. All the earlier ones can add to it.
        verify: near(answer, abs(iterate(f(y, k) = -r * y + A * M * (-1)^k, 0, 200)))
        steps:
          - title: Choose the input that makes every term positive
            text: |
              The output is the sum of $h[k]\,x[n - k]$. Since $h$ alternates in sign, the worst input alternates between @{M} and $-@{M}$.
          - title: Sum the magnitudes of the response
            text: |
              They form a geometric series with ratio @{r}.
              $$\sum |h[k]| = \frac{@{A}}{1 - @{r}}$$
          - title: Scale by the input's limit
            text: |
              $$\frac{@{M} \times @{A}}{1 - @{r}} = @{round(M * S, 6)}$$
              This is finite, which is what makes the system stable.
        takeaway: The worst-case gain of an LTI system is the sum of the magnitudes of its impulse response.
      - id: echo-canceler
        title: Undoing an echo
        skill: 5
        kind: chain
        variants:
          - {a: 0.5, D: 2, k: 3}
          - {a: 0.4, D: 3, k: 3}
          - {a: 0.6, D: 4, k: 2}
        prompt: |
          A channel adds an echo, so that its impulse response is
          $$h[n] = \delta[n] + @{a}\,\delta[n - @{D}]$$
          A causal LTI filter $g[n]$ follows it and restores the original signal exactly, with no delay. What is $g[@{k * D}]$?
        number:
          answer: round((-a)^k, 6)
          slips:
            - value: '0'
              why: One subtraction is not enough. It removes the echo but creates a weaker, later one, which needs its own correction.
            - value: -(-a)^k
              why: The size is right, but each correction has the opposite sign to the one before, starting from $g[0] = 1$.
        run:
          python: |
            g = []
            for n in range(20):
                g.append((n == 0) - (@{a} * g[n - @{D}] if n >= @{D} else 0))
            print(round(g[@{k} * @{D}], 9))
        steps:
          - title: State what the cascade must equal
            text: |
              Restoring the signal means $h * g = \delta$. Convolving with the two impulses gives
              $$g[n] + @{a}\,g[n - @{D}] = \delta[n]$$
          - title: Start the filter from rest
            text: |
              Causality makes $g$ zero at negative times, so $g[0] = 1$. After that the right side is zero, so
              $$g[n] = -@{a}\,g[n - @{D}]$$
          - title: Step forward one echo at a time
            text: |
              Reaching $n = @{k * D}$ takes @{k} steps of @{D}.
              $$g[@{k * D}] = (-@{a})^@{k} = @{round((-a)^k, 6)}$$
        takeaway: The inverse of a single echo is an endless train of ever weaker corrections.
      - id: cancel-a-tail
        title: Taming a response that never fades
        skill: 6
        kind: chain
        variants:
          - {r: 2, b: 3}
          - {r: 3, b: 2}
          - {r: 2, b: 5}
        prompt: |
          A system with $h_1[n] = @{r}^n u[n]$ is in cascade with a filter whose impulse response is
          $$\delta[n] + @{b}\delta[n - 1] + K\delta[n - 2]$$
          For what $K$ is the overall impulse response absolutely summable?
        number:
          answer: -r^2 - b * r
          slips:
            - value: -1 - b
              why: Taps that add up to zero cancel a constant tail. This tail grows by a factor of @{r} at each step.
            - value: -(1 + b * r) / r^2
              why: That makes the delayed copies larger. They started later, so at any time they are smaller.
        verify: near(r^12 + b * r^11, -answer * r^10)
        steps:
          - title: Write the cascade as delayed copies
            text: |
              Each impulse delays $h_1$. For $n \ge 2$ all three copies are on.
              $$h[n] = @{r}^n + @{b} \cdot @{r}^{n-1} + K \cdot @{r}^{n-2}$$
          - title: Factor out the growth
            text: |
              $$h[n] = @{r}^{n-2}(@{r^2} + @{b * r} + K)$$
              This grows without limit unless the bracket is exactly zero.
          - title: Make the tail vanish
            text: |
              $$K = -(@{r^2} + @{b * r}) = @{-r^2 - b * r}$$
              Only $h[0] = 1$ and $h[1] = @{r + b}$ remain. Any error in $K$ would bring the growth back, so this is no way to stabilize real hardware.
        takeaway: A growing impulse response can be canceled on paper, but only by an exact match.
