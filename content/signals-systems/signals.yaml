skills:
  - Shift, compress and mirror a signal along the time axis
  - Separate a signal into even and odd parts
  - Find the fundamental period in continuous and discrete time
  - Work out a signal's energy or average power
  - Build a piecewise signal from steps and ramps
  - Use impulses to sift values out of an integral
lessons:
  - id: moving-and-mirroring
    title: Moving and Mirroring
    cards:
      - title: Follow a landmark
        text: |
          Replacing $t$ with $t - 2$ **delays** a signal by 2. Replacing it with $2t$ **compresses** the signal toward the origin, and replacing it with $-t$ **reverses** it.

          When these are combined, do not guess their order. A feature of $x$ at time $t_0$ appears in $x(at + b)$ when the argument equals $t_0$:
          $$at + b = t_0 \quad\Rightarrow\quad t = \frac{t_0 - b}{a}$$
          A peak at 4 therefore moves to $(4 - 2)/2 = 1$ in $x(2t + 2)$. Heights never change.
        figures:
          - alt: A triangle from 2 to 6 peaks at 4. A dashed copy, half as wide and equally tall, runs from 0 to 2.
            plot: |
              x -1..7 "t" step=1
              y 0..1.5 "Value" step=0.5
              axes height=110 legend
              line 2,0 4,1 6,0 "x(t)"
              line 0,0 1,1 2,0 "x(2t + 2)" dashed
      - title: Even and odd parts
        text: |
          An **even** signal equals its mirror image, and an **odd** signal equals minus its mirror image. Every signal is the sum of one of each.
          $$\begin{aligned} x_e(t) &= \tfrac12[x(t) + x(-t)] \\ x_o(t) &= \tfrac12[x(t) - x(-t)] \end{aligned}$$
          If $x(2) = 7$ and $x(-2) = 1$, then $x_e(2) = 4$ and $x_o(2) = 3$. Their sum gives back $x(2)$, and their difference gives $x(-2)$. The same rules hold for a sequence $x[n]$, where $n$ is an integer.
    problems:
      - id: where-the-peak-goes
        title: One peak under four transformations
        skill: 1
        variants:
          - {p: 8, b: 6}
          - {p: 2, b: 4}
        prompt: |
          A signal $x(t)$ has a single peak, at $t = @{p}$. Match each new signal to the time of its peak.
        match:
          - left: $x(2t - @{b})$
            right: $t = @{(p + b) / 2}$
            why: The argument equals @{p} when $2t = @{p + b}$.
          - left: $x(2(t - @{b}))$
            right: $t = @{p / 2 + b}$
            why: The peak is compressed to @{p / 2}, and that result is delayed by the full @{b}.
          - left: $x(@{b} - t)$
            right: $t = @{b - p}$
            why: Reversal sends the peak to $-@{p}$, and it is then moved right by @{b}.
          - left: $x(t/2 - @{b})$
            right: $t = @{2 * (p + b)}$
            why: The delayed peak at @{p + b} is stretched to twice that time.
        steps:
          - title: Turn each question into an equation
            text: |
              The function $x$ peaks when whatever is inside its brackets equals @{p}. So set each argument equal to @{p}.
          - title: Solve for the two compressed signals
            text: |
              From $2t - @{b} = @{p}$ we get $t = @{(p + b) / 2}$. From $2(t - @{b}) = @{p}$ we get $t = @{p / 2 + b}$. The brackets decide whether the shift is halved too.
          - title: Solve for the reversed and stretched signals
            text: |
              From $@{b} - t = @{p}$ we get $t = @{b - p}$. From $t/2 - @{b} = @{p}$ we get $t = @{2 * (p + b)}$.
        takeaway: To locate a feature, set the new argument equal to the feature's old time.
      - id: odd-sample
        title: One sample of an odd part
        skill: 2
        variants:
          - {v: [1, -2, 3, 4, 2], k: -1}
          - {v: [3, 1, 2, -1, -2], k: -2}
          - {v: [-1, 4, 2, 1, 3], k: 1}
        let:
          a: v[3 + k]
          b: v[3 - k]
        prompt: |
          The plot shows all the nonzero samples of $x[n]$. What is the value of its **odd** part at $n = @{k}$?
        figures:
          - alt: For n from −2 to 2, the samples are @{v}.
            plot: |
              x -3..3 "n" step=1
              y -3..5 "x[n]" step=1
              stem -2,@{v[1]} -1,@{v[2]} 0,@{v[3]} 1,@{v[4]} 2,@{v[5]}
        number:
          answer: (a - b) / 2
          slips:
            - value: (a + b) / 2
              why: Averaging a sample with its mirror image gives the even part.
            - value: a - b
              why: That difference contains the odd part twice, so it must be halved.
            - value: (b - a) / 2
              why: That is the odd part at $n = @{-k}$, which has the opposite sign.
        verify: v[3 + k] - answer == v[3 - k] + answer
        steps:
          - title: Read the sample and its mirror image
            text: |
              Symmetry compares equal distances on the two sides of the origin. Here $x[@{k}] = @{a}$ and $x[@{-k}] = @{b}$.
          - title: Cancel what they have in common
            text: |
              The even part is the same in both, so subtracting leaves twice the odd part.
              $$x_o[@{k}] = \frac{@{a} - @{par(b)}}{2} = @{(a - b) / 2}$$
          - title: Check that the parts rebuild the sample
            text: |
              The even part is their average, @{(a + b) / 2}, and $@{(a + b) / 2} @{signed((a - b) / 2)} = @{a}$.
        takeaway: The odd part is half the difference between a sample and its mirror image.
      - id: new-support
        title: Where a transformed pulse lies
        skill: 1
        variants:
          - {p: -2, q: 6, a: 2, b: 4}
          - {p: 3, q: 12, a: 3, b: 6}
          - {p: -4, q: 2, a: 2, b: 8}
        prompt: |
          A pulse $x(t)$ is nonzero exactly when $@{p} < t < @{q}$. When is $x(@{b} - @{a}t)$ nonzero?
        choice:
          show: '$@{it[1]} < t < @{it[2]}$'
          right: {value: '[(b - q) / a, (b - p) / a]'}
          wrong:
            - value: '[b - q / a, b - p / a]'
              why: That shifts by the full @{b} after compressing. The shift is divided by @{a} too.
            - value: '[(p - b) / a, (q - b) / a]'
              why: That leaves out the reversal, and fits $x(@{b} + @{a}t)$.
            - value: '[(b - q) * a, (b - p) * a]'
              why: That stretches the pulse. Multiplying time by @{a} plays it faster, so it gets shorter.
        verify: everywhere(f(t) = (t > answer[1] and t < answer[2]) == (b - a * t > p and b - a * t < q), -30, 30)
        steps:
          - title: Put the new argument into the old condition
            text: |
              The pulse is on whenever its argument lies in the original range.
              $$@{p} < @{b} - @{a}t < @{q}$$
          - title: Remove the constant
            text: |
              Subtract @{b} from all three parts.
              $$@{p - b} < -@{a}t < @{q - b}$$
          - title: Isolate the time
            text: |
              Dividing by $-@{a}$ swaps the two ends, which is the reversal.
              $$@{(b - q) / a} < t < @{(b - p) / a}$$
              The width has shrunk from @{q - p} to @{(q - p) / a}, as it should.
        takeaway: A negative time scale swaps the ends of a pulse, and its size divides the width.
      - id: formula-from-graphs
        title: The transformation between two ramps
        skill: 1
        kind: chain
        variants:
          - {z: -1, k: -3}
          - {z: -2, k: -3}
          - {z: -3, k: -5}
        let:
          a: 4 / (k - z)
          b: -a * z
        prompt: |
          The dashed pulse $y(t)$ is made from the solid pulse $x(t)$ by changing only the time axis. Which expression gives $y(t)$?
        figures:
          - alt: The pulse x rises from 0 at time 0 to 2 at time 4, and drops. The pulse y jumps to 2 at time @{k} and falls steadily to 0 at time @{z}.
            plot: |
              x -6..5 "t" step=1
              y 0..3 "Value" step=1
              axes height=120 legend
              line 0,0 4,2 4,0 "x(t)"
              line @{k},0 @{k},2 @{z},0 "y(t)" dashed
        choice:
          show: '$x(@{poly([frac(it[1]), frac(it[2])], "t")})$'
          right: {value: '[a, b]'}
          wrong:
            - value: '[a, z]'
              why: That uses the visible shift as the constant. The constant is that shift times the compression factor.
            - value: '[a, -b]'
              why: With time reversed, a positive constant moves the pulse right. Its foot would be at $t = @{-z}$.
            - value: '[1 / a, -z / a]'
              why: A factor smaller than one in size would make the pulse wider, and this one is narrower.
        verify: near(answer[1] * z + answer[2], 0) and near(answer[1] * k + answer[2], 4)
        steps:
          - title: Pair up two landmarks
            text: |
              The foot of the slope has moved from 0 to $@{z}$, and the peak from 4 to $@{k}$.
          - title: Write an equation for each
            text: |
              If $y(t) = x(at + b)$, the argument must turn each new time into the old one.
              $$\begin{aligned} @{coef(z, "a")} + b &= 0 \\ @{coef(k, "a")} + b &= 4 \end{aligned}$$
          - title: Solve for the scale and the constant
            text: |
              Subtracting gives $@{coef(k - z, "a")} = 4$, so $a = @{a}$ and $b = @{b}$. The negative scale matches the mirrored shape.
        takeaway: Two landmarks give two equations, which fix both the time scale and the shift.
      - id: rebuild-from-even
        title: A signal from partial information
        skill: 2
        kind: chain
        variants:
          - {A: 7, c: 2, T: 2}
          - {A: 9, c: 3, T: 1}
          - {A: 5, c: 4, T: 3}
        let:
          ev: A - T
          past: -c * T
        prompt: |
          The even part of a signal is $x_e(t) = @{A} - |t|$ for all $t$. For **negative** times, the signal itself is $x(t) = @{c}t$. What is $x(@{T})$?
        number:
          answer: 2 * ev - past
          slips:
            - value: 2 * ev
              why: Doubling the even part works only for a signal that is zero at negative times.
            - value: ev - past
              why: That is the odd part at this time. The even part must be added to it.
            - value: c * T
              why: The formula $@{c}t$ is given only for negative times.
        verify: near(mean([answer, c * (-T)]), A - abs(-T))
        steps:
          - title: Go to the mirror time, where more is known
            text: |
              At $t = -@{T}$ both formulas apply, so $x(-@{T}) = @{past}$ and $x_e(-@{T}) = @{ev}$.
          - title: Find the odd part there
            text: |
              It is whatever the even part does not account for.
              $$x_o(-@{T}) = @{past} - @{ev} = @{past - ev}$$
          - title: Reflect each part and add
            text: |
              Crossing the origin keeps the even part and flips the sign of the odd part.
              $$x(@{T}) = @{ev} + @{ev - past} = @{2 * ev - past}$$
        takeaway: The even part and one side of a signal are enough to rebuild the other side.
  - id: period-energy-power
    title: Period, Energy and Power
    cards:
      - title: When a sum repeats
        text: |
          The signal $\cos(\omega t)$ has period $2\pi/\omega$. A sum of sinusoids repeats when each has completed a whole number of cycles, so its **fundamental period** is the least common multiple of theirs. If their ratio is irrational, it never repeats.

          A sequence must repeat after a whole number of **samples**. Write $\Omega/(2\pi)$ as a fraction $m/N$ in lowest terms, and $N$ is the period of $\cos(\Omega n)$. For $\Omega = 4\pi/7$ the fraction is $2/7$, so it repeats after 7 samples and 2 cycles.
      - title: Square before you add
        text: |
          The **energy** of a signal is the area under its squared magnitude, or the sum of squares for a sequence.
          $$E = \int_{-\infty}^{\infty} |x(t)|^2\,dt$$
          A pulse of height 3 and width 2 has $E = 3^2 \times 2 = 18$. Shifting or reversing it changes nothing, but compressing it by 2 halves the energy. Decaying sequences lead to a geometric series, which for $|r| < 1$ is
          $$1 + r + r^2 + \cdots = \frac{1}{1 - r}$$
      - title: Signals that last have power
        text: |
          A periodic signal has infinite energy, so we use its **average power**, the mean of its square. A constant $C$ has power $C^2$, and a sinusoid of amplitude $A$ has $A^2/2$.

          Powers add only for **different** frequencies. So $1 + 4\cos t$ has power $1 + 16/2 = 9$. Sinusoids of the same frequency must first be added as phasors, since they can reinforce or cancel.
    problems:
      - id: two-tone-period
        title: When two tones realign
        skill: 3
        variants:
          - {f1: 60, f2: 100}
          - {f1: 150, f2: 200}
          - {f1: 120, f2: 280}
        let:
          g: gcd(f1, f2)
        prompt: |
          With $t$ in seconds, what is the fundamental period of this signal, in milliseconds?
          $$3\cos(@{2 * f1}\pi t) + \sin(@{2 * f2}\pi t)$$
        number:
          answer: 1000 / g
          unit: ms
          slips:
            - value: 500 / g
              why: That reads the numbers in front of $\pi t$ as frequencies in hertz. Each is twice the frequency.
            - value: 1000 / f1
              why: That is the period of the slower tone, after which the faster one is partway through a cycle.
        verify: 'ok(T) = near(cos(2 * pi * f1 * T / 1000) + cos(2 * pi * f2 * T / 1000), 2); ok(answer) and countOf(h(k) = ok(answer / k), 2, 20) == 0'
        steps:
          - title: Find each frequency in hertz
            text: |
              Each argument has the form $2\pi ft$, so the tones are at @{f1} Hz and @{f2} Hz.
          - title: Find the highest frequency that divides both
            text: |
              Both tones must be whole multiples of the fundamental. Their greatest common divisor is @{g} Hz.
          - title: Convert to a period
            text: |
              $$T = \frac{1000}{@{g}} = @{1000 / g}\ \text{ms}$$
              In that time the tones complete exactly @{f1 / g} and @{f2 / g} cycles.
        takeaway: The fundamental frequency of a sum of tones is their greatest common divisor, even if no tone lies there.
      - id: sequence-period
        title: The period of a sampled pair
        skill: 3
        variants:
          - {a: 3, b: 4, c: 2, d: 3, na: 8, nb: 3}
          - {a: 3, b: 5, c: 3, d: 4, na: 10, nb: 8}
          - {a: 5, b: 6, c: 5, d: 9, na: 12, nb: 18}
        prompt: |
          What is the fundamental period of this sequence?
          $$\cos\left(\frac{@{a}\pi n}{@{b}}\right) + \sin\left(\frac{@{c}\pi n}{@{d}}\right)$$
        number:
          answer: lcm(na, nb)
          unit: samples
          slips:
            - value: lcm(b, d)
              why: After that many samples each phase has advanced by a multiple of $\pi$, but both must be multiples of $2\pi$.
            - value: na + nb
              why: That adds the two periods. The sum repeats only at a multiple of both.
        run:
          python: |
            from math import cos, sin, pi
            x = lambda n: cos(@{a} * pi * n / @{b}) + sin(@{c} * pi * n / @{d})
            print(next(N for N in range(1, 200) if all(abs(x(n + N) - x(n)) < 1e-9 for n in range(50))))
        steps:
          - title: Express each frequency in cycles per sample
            text: |
              Dividing by $2\pi$ and reducing gives $@{frac(a, 2 * b)}$ for the cosine and $@{frac(c, 2 * d)}$ for the sine.
          - title: Find when each term repeats
            text: |
              A whole number of cycles must fit in a whole number of samples. That first happens at the denominators, @{na} and @{nb}.
          - title: Make both repeat together
            text: |
              The least common multiple of @{na} and @{nb} is @{lcm(na, nb)} samples.
        takeaway: A discrete sinusoid's period is the denominator of its frequency in cycles per sample.
      - id: power-with-shared-frequency
        title: Power when two terms share a frequency
        skill: 4
        kind: chain
        variants:
          - {C: 2, A: 3, B: 5, ph: 60}
          - {C: 3, A: 8, B: 3, ph: 120}
          - {C: 4, A: 2, B: 6, ph: 60}
        let:
          S: round(A^2 + B^2 + 2 * A * B * cosd(ph))
        prompt: |
          What is the average power of this signal?
          $$\begin{aligned} x(t) = @{C} &+ @{A}\cos(10t) \\ &+ @{B}\cos(10t + @{ph}^\circ) \end{aligned}$$
        number:
          answer: C^2 + S / 2
          slips:
            - value: C^2 + (A^2 + B^2) / 2
              why: That adds the powers of two sinusoids with the same frequency, and misses their interference.
            - value: (C^2 + S) / 2
              why: That halves the power of the constant too. Only a sinusoid's square averages to half of its peak.
            - value: C^2 + (A + B)^2 / 2
              why: Amplitudes add directly only when the sinusoids are in phase.
        verify: near(answer, integrate(f(t) = (C + A * cos(t) + B * cos(t + ph * pi / 180))^2, 0, 2 * pi) / (2 * pi))
        steps:
          - title: Look for terms that can interfere
            text: |
              Both cosines are at 10 rad/s, so together they are one sinusoid. Call its amplitude $R$.
          - title: Add them as phasors
            text: |
              The squared length of a sum of two phasors includes a cross term.
              $$\begin{aligned} R^2 &= @{A}^2 + @{B}^2 + @{2 * A * B}\cos(@{ph}^\circ) \\ &= @{S} \end{aligned}$$
          - title: Add the powers at different frequencies
            text: |
              The product of a constant and a sinusoid averages to zero, so these two powers do add.
              $$P = @{C}^2 + \frac{@{S}}{2} = @{C^2 + S / 2}$$
        takeaway: Combine sinusoids of one frequency as phasors before adding any powers.
      - id: energy-after-scaling
        title: Energy of a reshaped ramp
        skill: 4
        kind: chain
        variants:
          - {H: 3, W: 4, g: 3, a: 2}
          - {H: 2, W: 3, g: 5, a: 4}
          - {H: 3, W: 5, g: 2, a: 3}
        let:
          E0: H^2 * W / 3
        prompt: |
          The pulse $x(t)$ is zero outside the part shown. What is the energy of $y(t) = @{g}x(1 - @{a}t)$?
        figures:
          - alt: The pulse rises in a straight line from 0 at time 0 to @{H} at time @{W}, and then drops to 0.
            plot: |
              x 0..6 "t" step=1
              y 0..4 "x(t)" step=1
              axes height=120
              line 0,0 @{W},@{H} @{W},0
        number:
          answer: g^2 * E0 / a
          slips:
            - value: g * E0 / a
              why: The gain of @{g} is squared along with the signal.
            - value: g^2 * E0 * a
              why: The factor of @{a} compresses the pulse, so it divides the energy.
            - value: g^2 * H^2 * W / 2 / a
              why: That treats the squared pulse as a triangle. It is a parabola, which fills a third of its box.
        verify: near(answer, integrate(f(t) = (g * H / W * (1 - a * t))^2, (1 - W) / a, 1 / a))
        steps:
          - title: Find the energy of the pulse as drawn
            text: |
              On its slope the pulse is $@{frac(H, W)}t$. Square this and integrate.
              $$E_x = @{frac(H^2, W^2)} \times \frac{@{W}^3}{3} = @{E0}$$
          - title: See which changes of time matter
            text: |
              Shifting and reversing only move the area under the square. Compressing by @{a} divides it by @{a}.
          - title: Include the gain
            text: |
              Every squared value grows by $@{g}^2$.
              $$E_y = \frac{@{g}^2 \times @{E0}}{@{a}} = @{g^2 * E0 / a}$$
        takeaway: Energy scales with the square of the gain and inversely with the time compression.
      - id: energy-of-even-part
        title: Energy in the even part of a decay
        skill: 4
        kind: chain
        variants:
          - {A: 6, r: 0.5}
          - {A: 4, r: 0.6}
          - {A: 6, r: 0.8}
        let:
          tail: round(A^2 / 4 * r^2 / (1 - r^2), 6)
        prompt: |
          A sequence is $x[n] = @{A}(@{r})^n$ for $n \ge 0$, and zero for $n < 0$. What is the energy of its **even** part?
        number:
          answer: A^2 + 2 * tail
          slips:
            - value: A^2 / (1 - r^2) / 2
              why: That gives the even part half of the total. The sample at zero belongs wholly to the even part.
            - value: A^2 / 4 + 2 * tail
              why: That halves the sample at zero, but it is its own mirror image and keeps its full height.
            - value: A^2 / (1 - r^2)
              why: That is the energy of the whole sequence, including its odd part.
        verify: 's(n) = n >= 0 ? A * r^n : 0; near(answer, sumOf(f(n) = ((s(n) + s(-n)) / 2)^2, -100, 100))'
        steps:
          - title: Average the sequence with its mirror image
            text: |
              The two overlap only at the origin, so $x_e[0] = @{A}$. Everywhere else the height is halved, giving $@{A / 2}(@{r})^{|n|}$.
          - title: Sum the squares on one side
            text: |
              For $n \ge 1$ they form a geometric series with ratio $@{r}^2 = @{r^2}$.
              $$\frac{@{A^2 / 4} \times @{r^2}}{1 - @{r^2}} = @{tail}$$
          - title: Add both sides and the center
            text: |
              The left side holds the same energy as the right.
              $$E = @{A}^2 + 2 \times @{tail} = @{A^2 + 2 * tail}$$
        takeaway: In discrete time, the sample at the origin is shared with no other and goes entirely to the even part.
  - id: steps-and-impulses
    title: Steps, Ramps and Impulses
    cards:
      - title: Record each change
        text: |
          The **unit step** $u(t)$ is 0 before time zero and 1 after it. The **unit ramp** is $r(t) = t\,u(t)$.

          To describe a signal made of straight pieces, scan from left to right. A jump of $J$ at time $a$ adds $J\,u(t - a)$. A **change** in slope of $m$ adds $m\,r(t - a)$. Earlier terms keep going, so this signal is
          $$r(t) - r(t - 2) - 2u(t - 3)$$
        figures:
          - alt: A signal rises from 0 to 2 by time 2, stays level until time 3 and drops to 0.
            plot: |
              x 0..4 "t" step=1
              y 0..3 "x(t)" step=1
              axes height=100
              line 0,0 2,2 3,2 3,0 4,0
      - title: An impulse picks out one value
        text: |
          The **unit impulse** $\delta(t)$ has an area of 1, all at one instant. If that instant lies inside the limits, it **sifts** out one value. Otherwise the integral is zero.
          $$\int g(t)\,\delta(t - t_0)\,dt = g(t_0)$$
          So integrating $t^3\,\delta(t - 2)$ over all time gives 8. Compressing an impulse shrinks its area, whichever way time runs:
          $$\delta(at) = \frac{\delta(t)}{|a|}$$
      - title: Jumps differentiate into impulses
        text: |
          The derivative of a ramp is a step, and the derivative of a step is an impulse. So the derivative of a piecewise signal has two parts: its ordinary slope, and an impulse at each jump whose area is the signed size of that jump.

          The signal on the first card has a slope of 1 until time 2, and later falls by 2, so its derivative is
          $$u(t) - u(t - 2) - 2\delta(t - 3)$$
    problems:
      - id: three-impulses
        title: Three impulses in one integral
        skill: 6
        variants:
          - {a: 1, b: 2, c: 5, k: 3}
          - {a: 2, b: 3, c: 6, k: 5}
          - {a: 3, b: 1, c: 7, k: 4}
        let:
          ga: a^2 - k * a
          gb: b^2 + k * b
        prompt: |
          A signal $p(t)$ is this sum of impulses.
          $$\delta(t + @{a}) + 2\delta(t - @{b}) + \delta(t - @{c})$$
          Evaluate the integral.
          $$\int_{-4}^{4} (t^2 + @{k}t)\,p(t)\,dt$$
        number:
          answer: ga + 2 * gb
          slips:
            - value: ga + 2 * gb + c^2 + k * c
              why: That includes the impulse at @{c}, which lies beyond the upper limit.
            - value: a^2 + k * a + 2 * (b^2 - k * b)
              why: That puts the impulses on the wrong sides of the origin. Each sits where its argument is zero.
            - value: ga + gb
              why: That gives the impulse at @{b} an area of 1, but its area is 2.
        verify: 'd(t) = max(0, 1 - abs(t) / 0.02) / 0.02; s(t) = (t^2 + k * t) * (d(t + a) + 2 * d(t - b) + d(t - c)); near(answer, sumOf(f(n) = s(n / 100), -400, 400) / 100, 0.001)'
        steps:
          - title: Locate the impulses
            text: |
              Their arguments vanish at $-@{a}$, @{b} and @{c}. The one at @{c} is outside the limits and contributes nothing.
          - title: Sample the smooth factor at the other two
            text: |
              $$\begin{aligned} (-@{a})^2 + @{k}(-@{a}) &= @{ga} \\ @{b}^2 + @{k}(@{b}) &= @{gb} \end{aligned}$$
              No other values of $t^2 + @{k}t$ matter.
          - title: Weight each sample by its impulse's area
            text: |
              The areas are 1 and 2.
              $$@{ga} + 2 \times @{gb} = @{ga + 2 * gb}$$
        takeaway: An impulse contributes its area times the local value, but only if it lies inside the limits.
      - id: ramps-from-graph
        title: Coefficients for a drawn pulse
        skill: 5
        variants:
          - {H: 4, L: 2}
          - {H: 6, L: 2}
          - {H: 6, L: 4}
        let:
          m1: H / 2
          m2: (L - H) / 2
        prompt: |
          The pulse shown can be written with unit ramps $r$ and a unit step $u$.
          $$\begin{aligned} x(t) = {}& @{m1}r(t) + A\,r(t - 2) \\ &+ B\,r(t - 4) + C\,u(t - 4) \end{aligned}$$
          What are the coefficients?
        figures:
          - alt: The pulse rises from 0 at time 0 to @{H} at time 2, falls steadily to @{L} at time 4, and then drops to 0 and stays there.
            plot: |
              x 0..6 "t" step=1
              y 0..7 "x(t)" step=1
              line 0,0 2,@{H} 4,@{L} 4,0 6,0
        choice:
          show: '$A = @{it[1]},\ B = @{it[2]},\ C = @{it[3]}$'
          right: {value: '[m2 - m1, -m2, -L]'}
          wrong:
            - value: '[m2, -m2, -L]'
              why: That uses the new slope for $A$. The first ramp is still rising, so $A$ must cancel it as well.
            - value: '[m2 - m1, 0, -L]'
              why: The step brings the value to zero, but with no last ramp the signal would keep sloping down.
            - value: '[m2 - m1, -m2, -H]'
              why: That drops by the peak height, but the pulse has already fallen to @{L}.
        verify: 's(t) = H / 2 * t + answer[1] * (t - 2) + (t > 4 ? answer[2] * (t - 4) + answer[3] : 0); near(s(3), (H + L) / 2) and near(s(5), 0) and near(s(6), 0)'
        steps:
          - title: Read the slope of each piece
            text: |
              The slope is @{m1} until time 2, then $@{m2}$ until time 4, and 0 afterward.
          - title: Give each ramp the change in slope
            text: |
              Ramps that have started never stop, so each new one supplies only the difference.
              $$\begin{aligned} A &= @{m2} - @{m1} = @{m2 - m1} \\ B &= 0 - @{par(m2)} = @{-m2} \end{aligned}$$
          - title: Give the step the jump
            text: |
              The ramps alone would leave the signal level at @{L}. It drops to zero, so $C = -@{L}$.
        takeaway: A ramp's coefficient is the change in slope, and a step's coefficient is the change in value.
      - id: scaled-impulse
        title: An impulse with a scaled argument
        skill: 6
        kind: chain
        variants:
          - {a: 2, T: 3, c: 5}
          - {a: 4, T: 2, c: 6}
          - {a: 5, T: 4, c: 4}
        prompt: |
          Evaluate the integral, where $\delta$ is the unit impulse.
          $$\int_{-\infty}^{\infty} (t^2 + @{c})\,\delta(@{a * T} - @{a}t)\,dt$$
        number:
          answer: (T^2 + c) / a
          slips:
            - value: T^2 + c
              why: That finds the right instant, but a compressed impulse has an area of less than 1.
            - value: -(T^2 + c) / a
              why: Reversing time does not make an area negative. Divide by the absolute value of the scale.
            - value: (T^2 + c) * a
              why: Compression makes a pulse narrower, so it divides the area.
        verify: near(answer, integrate(f(t) = (t^2 + c) * 500, (a * T - 0.001) / a, (a * T + 0.001) / a), 0.0001)
        steps:
          - title: Find when the impulse occurs
            text: |
              Its argument factors as $-@{a}(t - @{T})$, which is zero at $t = @{T}$.
          - title: Find its area
            text: |
              Think of a narrow pulse of unit area. Reversal leaves that area alone, and compression by @{a} divides it.
              $$\delta(@{a * T} - @{a}t) = \tfrac{1}{@{a}}\delta(t - @{T})$$
          - title: Sift the other factor
            text: |
              Only its value at that instant survives.
              $$\frac{@{T}^2 + @{c}}{@{a}} = @{(T^2 + c) / a}$$
        takeaway: Factor an impulse's argument to read off both its time and its area.
      - id: closing-a-pulse
        title: Making a signal end
        skill: 5
        kind: chain
        variants:
          - {A: 3, B: 5, a: 2, b: 4}
          - {A: 2, B: 6, a: 3, b: 5}
          - {A: 4, B: 5, a: 2, b: 7}
        let:
          v: A * b - B * (b - a)
        prompt: |
          Here $r$ is the unit ramp and $u$ the unit step.
          $$\begin{aligned} x(t) = {}& @{A}r(t) - @{B}r(t - @{a}) \\ &+ (Ct + K)\,u(t - @{b}) \end{aligned}$$
          The constants $C$ and $K$ are chosen so that $x(t) = 0$ for all $t > @{b}$. The derivative of $x$ then contains one impulse. What is its area, with its sign?
        number:
          answer: -v
          slips:
            - value: -B * a
              why: That is $K$. The term $Ct$ is not zero when it switches on, so it adds to the jump too.
            - value: -A * a
              why: That drops from the peak at time @{a}, but the signal has been sloping down since then.
            - value: v
              why: That is the value just before the jump. The jump is the value after minus the value before.
        verify: near(ode(f(t, y) = A - B, a, ode(g(t, y) = A, 0, 0, a), b), -answer)
        steps:
          - title: Decide where an impulse can arise
            text: |
              Ramps bend a signal without breaking it. The only jump is at $t = @{b}$, and the impulse's area is the size of that jump.
          - title: Find the value just before it
            text: |
              The last term is still off, so only the two ramps count.
              $$@{A}(@{b}) - @{B}(@{b} - @{a}) = @{v}$$
          - title: Measure the jump
            text: |
              The signal is zero just afterward, so there is no need to find $C$ or $K$.
              $$0 - @{par(v)} = @{-v}$$
        takeaway: The impulse in a derivative has an area equal to the value after the jump minus the value before.
      - id: derivative-in-an-integral
        title: Integrating against a derivative
        skill: 6
        kind: chain
        variants:
          - {m: 1, T: 3}
          - {m: 1.5, T: 2}
          - {m: 0.75, T: 4}
        let:
          H: m * T
        prompt: |
          The pulse $x(t)$ is zero outside the part shown, and its derivative $x'(t)$ includes any impulses. Evaluate
          $$\int_{-\infty}^{\infty} t^2\,x'(t)\,dt$$
        figures:
          - alt: The pulse rises in a straight line from the origin to @{H} at time @{T}, where it drops to 0.
            plot: |
              x 0..5 "t" step=1
              y 0..4 "x(t)" step=1
              axes height=120
              line 0,0 @{T},@{H} @{T},0 5,0
        number:
          answer: m * T^3 / 3 - H * T^2
          slips:
            - value: m * T^3 / 3
              why: That uses only the slope, and misses the impulse at the drop.
            - value: m * T^3 / 3 + H * T^2
              why: The pulse jumps down, so that impulse has a negative area.
            - value: -H * T^2
              why: That is the impulse alone. The sloping part contributes too.
        verify: near(answer, -integrate(f(t) = 2 * t * m * t, 0, T))
        steps:
          - title: Differentiate the pulse, including its edge
            text: |
              The slope is @{m} from 0 to @{T}. The drop adds the impulse $-@{H}\delta(t - @{T})$.
          - title: Integrate over the slope
            text: |
              There the integrand is $t^2$ times a constant.
              $$@{m} \times \frac{@{T}^3}{3} = @{m * T^3 / 3}$$
          - title: Add what the impulse sifts out
            text: |
              It samples $t^2$ at @{T}, with a weight of $-@{H}$.
              $$@{m * T^3 / 3} - @{H} \times @{T}^2 = @{m * T^3 / 3 - H * T^2}$$
        takeaway: A jump puts an impulse in the derivative, and that impulse counts in every later integral.
