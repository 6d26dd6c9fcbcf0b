skills:
  - Find a z-transform with its region of convergence
  - Invert a z-transform by division or partial fractions
  - Move between a difference equation and a system function
  - Get a system function from a block diagram
  - Test stability against the unit circle
  - Read a filter's behavior from its poles and zeros
lessons:
  - id: sequences-and-transforms
    title: From Sequences to Transforms and Back
    cards:
      - title: Powers of z mark time
        text: |
          The two-sided **z-transform** tags each sample with a power of $z$, so a delay of one sample multiplies it by $z^{-1}$.
          $$X(z) = \sum_n x[n]\,z^{-n}$$
          A geometric series sums to its first term over one minus its ratio, if that ratio is below 1 in size. So $a^n u[n]$ gives
          $$\frac{1}{1 - az^{-1}}$$
          Its **region of convergence** (ROC) is $|z| > |a|$. The left-sided sequence $-a^n u[-n - 1]$ gives the same formula, for $|z| < |a|$.
      - title: Two ways to invert
        text: |
          For a causal sequence, **long division** in powers of $z^{-1}$ gives the samples one at a time. Equivalently, multiply the unknown series by the denominator and match the numerator.

          For a formula, use **partial fractions** of the form $A/(1 - pz^{-1})$. To find $A$, cover its factor and set $z = p$. Poles at 1 and 0.5, with 1 on top, give
          $$\frac{2}{1 - z^{-1}} - \frac{1}{1 - 0.5z^{-1}}$$
          The causal inverse is $2 - 0.5^n$. A pole beyond the ROC's outer edge gives a left-sided term instead.
    problems:
      - id: four-z-regions
        title: Where four sums converge
        skill: 1
        variants:
          - {a: 2, r: 0.5}
          - {a: 4, r: 0.25}
        prompt: |
          Match each sequence to the region of convergence of its two-sided z-transform.
        match:
          - left: $(-@{a})^n u[n]$
            right: $|z| > @{a}$
            why: Only the size of the ratio matters, and a right-sided sum converges outside its pole.
          - left: $@{a}^n u[-n - 1]$
            right: $|z| < @{a}$
            why: A left-sided sum converges inside its pole.
          - left: $@{r}^{|n|}$
            right: $@{r} < |z| < @{a}$
            why: Its future has a pole at @{r}, and its past has one at @{a}.
          - left: $@{r}^n$ for all $n$
            right: No value of $z$
            why: Its future needs $|z| > @{r}$ and its past needs $|z| < @{r}$.
        steps:
          - title: Test the ratio of each one-sided series
            text: |
              Going forward, the terms of the right-sided sum change in size by $@{a}/|z|$. Going backward, those of the left-sided sum change by $|z|/@{a}$. Each ratio must be below 1.
          - title: Split the symmetric sequence
            text: |
              It is $@{r}^n$ in the future and $@{a}^n$ in the past. Both sums converge in the ring between @{r} and @{a}.
          - title: Split the endless exponential
            text: |
              Both halves have their pole at @{r}. One converges outside it and the other inside, so they never converge together.
        takeaway: A two-sided sequence has a z-transform only where the regions of its two halves overlap.
      - id: late-geometric
        title: A decay with its start cut off
        skill: 1
        variants:
          - {A: 8, a: 0.5, D: 2}
          - {A: 25, a: 0.4, D: 2}
          - {A: 40, a: 0.5, D: 3}
        let:
          c: round(A * a^D, 6)
        prompt: |
          What is the z-transform of this sequence, for $|z| > @{a}$?
          $$x[n] = @{A}(@{a})^n\,u[n - @{D}]$$
        choice:
          show: '$@{it[1]}z^{@{it[2]}}/(1 @{signed(it[3])}z^{-1})$'
          right: {value: '[c, -D, -a]'}
          wrong:
            - value: '[A, -D, -a]'
              why: That delays the exponential along with the step. Here it has already decayed to @{c} when the step turns on.
            - value: '[c, D, -a]'
              why: A positive power of $z$ belongs to a sample before time zero.
            - value: '[c, -D, a]'
              why: That puts the pole at $-@{a}$, which would make the samples alternate in sign.
        verify: near(answer[1] * 2^answer[2] / (1 + answer[3] / 2), sumOf(f(n) = A * a^n / 2^n, D, 60))
        steps:
          - title: Find the first nonzero term of the sum
            text: |
              The step turns on at $n = @{D}$, where the sample is $@{A} \times @{a}^@{D} = @{c}$. Its term is $@{c}z^{-@{D}}$.
          - title: Find the ratio between terms
            text: |
              Each is $@{a}z^{-1}$ times the one before. That is below 1 in size when $|z| > @{a}$.
          - title: Sum the geometric series
            text: |
              Divide the first term by one minus the ratio.
              $$X(z) = \frac{@{c}z^{-@{D}}}{1 - @{a}z^{-1}}$$
        takeaway: Delaying only the step removes samples, which is not the same as delaying the sequence.
      - id: sample-by-division
        title: An early sample without finding poles
        skill: 2
        variants:
          - {b0: 2, b1: 3, a1: 1, a2: 0.5}
          - {b0: 4, b1: 6, a1: 0.5, a2: 0.25}
          - {b0: 5, b1: 4, a1: 1.2, a2: 0.6}
        let:
          x1: b1 + a1 * b0
          x2: round(a1 * x1 - a2 * b0, 6)
        prompt: |
          A causal sequence has this z-transform. What is $x[2]$?
          $$X(z) = \frac{@{b0} + @{b1}z^{-1}}{1 - @{coef(a1)}z^{-1} + @{a2}z^{-2}}$$
        number:
          answer: x2
          slips:
            - value: -a1 * (b1 - a1 * b0) + a2 * b0
              why: That keeps the denominator's signs when its terms move to the other side.
            - value: a1 * x1
              why: That leaves out the term that reaches two samples back, to $x[0]$.
        verify: 'X(z) = (b0 + b1 / z) / (1 - a1 / z + a2 / z^2) * z^2; near(answer, sumOf(f(k) = re(X(2 * exp(2i * pi * k / 64))), 1, 64) / 64)'
        steps:
          - title: Treat the transform as a series to be found
            text: |
              It is $x[0] + x[1]z^{-1} + \cdots$, and multiplying by the denominator must give the numerator. The constant terms give $x[0] = @{b0}$.
          - title: Match the next power
            text: |
              The terms in $z^{-1}$ give $x[1] - @{coef(a1)}x[0] = @{b1}$.
              $$x[1] = @{b1} + @{a1} \times @{b0} = @{x1}$$
          - title: Match the power after that
            text: |
              The numerator has no term in $z^{-2}$, so $x[2] - @{coef(a1)}x[1] + @{a2}x[0] = 0$.
              $$x[2] = @{a1} \times @{x1} - @{a2} \times @{b0} = @{x2}$$
        takeaway: For the first few samples, dividing out the series is quicker than finding the poles.
      - id: closed-form-inverse
        title: A formula for every sample
        skill: 2
        kind: chain
        variants:
          - {p: 0.5, q: 0.25, K: 3}
          - {p: 0.6, q: 0.2, K: 4}
          - {p: 0.8, q: 0.6, K: 2}
        let:
          A: round(K * p / (p - q), 6)
          B: round(K * q / (q - p), 6)
          R: round(K / (p - q), 6)
        prompt: |
          A causal sequence has this z-transform. What is $x[n]$ for $n \ge 0$?
          $$X(z) = \frac{@{K}}{1 - @{p + q}z^{-1} + @{p * q}z^{-2}}$$
        choice:
          show: '$@{it[1]}(@{it[3] * p})^n @{signed(it[2])}(@{it[3] * q})^n$'
          right: {value: '[A, B, 1]'}
          wrong:
            - value: '[B, A, 1]'
              why: That gives each pole the other's weight, so only the first sample is right.
            - value: '[R, -R, 1]'
              why: That divides by the gap between the poles as in a Laplace inverse. It gives $x[0] = 0$ instead of @{K}.
            - value: '[A, B, -1]'
              why: The factor $1 - @{p}z^{-1}$ vanishes at $z = +@{p}$, so the samples do not alternate.
        verify: 's = iterate(f(v) = [(p + q) * v[1] - p * q * v[2], v[1]], [K, 0], 3); near(s[1], answer[1] * (answer[3] * p)^3 + answer[2] * (answer[3] * q)^3)'
        steps:
          - title: Find the poles
            text: |
              They add up to @{p + q} and multiply to @{p * q}, so they are @{p} and @{q}.
              $$\frac{A}{1 - @{p}z^{-1}} + \frac{B}{1 - @{q}z^{-1}}$$
          - title: Cover each factor in turn
            text: |
              Set $z = @{p}$ in what remains to get $A$, and $z = @{q}$ to get $B$.
              $$A = \frac{@{K}}{1 - @{q}/@{p}} = @{A}$$
              $$B = \frac{@{K}}{1 - @{p}/@{q}} = @{B}$$
          - title: Invert and check the first sample
            text: |
              $$x[n] = @{A}(@{p})^n @{signed(B)}(@{q})^n$$
              At $n = 0$ this is @{K}, the value that $X(z)$ approaches for large $z$.
        takeaway: Each simple pole of a causal transform contributes its own powers, and the weights must fit the first sample.
      - id: ring-inverse
        title: A sample from before time zero
        skill: 2
        kind: chain
        variants:
          - {p: 0.5, q: 2, K: 6, m: 2}
          - {p: 0.5, q: 4, K: 14, m: 2}
          - {p: 0.4, q: 2, K: 8, m: 3}
        let:
          B: round(K * q / (q - p), 6)
          A: round(K - B, 6)
        prompt: |
          This transform converges for $@{p} < |z| < @{q}$. What is $x[-@{m}]$?
          $$\frac{@{K}}{(1 - @{p}z^{-1})(1 - @{q}z^{-1})}$$
        number:
          answer: -B / q^m
          slips:
            - value: B / q^m
              why: That forgets the minus sign in the left-sided pair.
            - value: '0'
              why: That is the causal inverse, whose region would lie outside both poles.
            - value: -B / q^m - A / p^m
              why: That makes both terms left-sided. The inner pole's term is zero before time zero.
        verify: 'X(z) = K / ((1 - p / z) * (1 - q / z)) / z^m; near(answer, sumOf(f(k) = re(X(exp(2i * pi * k / 128))), 1, 128) / 128)'
        steps:
          - title: Give each pole its side
            text: |
              The ring lies outside the pole at @{p}, so that term is right-sided. It lies inside the pole at @{q}, so only that term exists for negative $n$.
          - title: Find the outer pole's weight
            text: |
              Cover its factor and set $z = @{q}$.
              $$B = \frac{@{K}}{1 - @{p}/@{q}} = @{B}$$
          - title: Use the left-sided pair
            text: |
              The term is $-B \cdot @{q}^n$ for $n \le -1$.
              $$x[-@{m}] = -@{B} \times @{q}^{-@{m}} = @{-B / q^m}$$
        takeaway: With a ring-shaped region, inner poles shape the future and outer poles shape the past.
  - id: equations-and-diagrams
    title: Difference Equations and Diagrams
    cards:
      - title: The system function
        text: |
          For a system that starts at rest, replace each delay of $k$ samples with $z^{-k}$ and solve for $H(z) = Y(z)/X(z)$. The equation $y[n] = 0.5y[n - 1] + x[n]$ gives
          $$H(z) = \frac{1}{1 - 0.5z^{-1}}$$
          Feedback terms change sign on their way into the denominator.

          A stable system multiplies a lasting input $z^n$ with $|z| = 1$ by $H(z)$. So a constant is multiplied by $H(1)$, here 2, and the alternating sequence $(-1)^n$ by $H(-1)$, here $2/3$.
      - title: Write an equation at each adder
        text: |
          In a block diagram, a box marked $z^{-1}$ delays by one sample, a box with a number multiplies by it, and a circle adds its inputs.

          Give a name to the output of each adder, and follow each incoming arrow back to a named signal. Then transform the equations and eliminate the internal names. This diagram is the system from the last card, since its adder receives $x[n]$ and $0.5y[n - 1]$.
        figures:
          - alt: The input x enters an adder whose output is y. The output also passes through a delay and a gain of 0.5 back to the adder.
            diagram: |
              height 110
              text -0.4,0 "x"
              line 0,0 1.6,0 arrow white
              circle 2,0 0.4
              text 2,0 "+"
              line 2.4,0 9.4,0 arrow white
              text 9.8,0 "y"
              point 8.4,0
              line 8.4,0 8.4,-2 7.4,-2 arrow white
              rect 6,-2.5 7.4,-1.5 "z^{−1}" blue
              line 6,-2 4.6,-2 arrow white
              rect 3.2,-2.5 4.6,-1.5 "0.5" orange
              line 3.2,-2 2,-2 2,-0.4 arrow white
    problems:
      - id: equations-to-functions
        title: Four short difference equations
        skill: 3
        variants:
          - {a: 0.6}
          - {a: 0.9}
        prompt: |
          Each expression gives $y[n]$ for a system that starts at rest. Match it to its system function $H(z)$.
        match:
          - left: $x[n] + @{a}y[n - 1]$
            right: $z/(z - @{a})$
            why: The feedback term changes sign when it joins $Y$, giving a pole at @{a}.
          - left: $x[n] - @{a}y[n - 1]$
            right: $z/(z + @{a})$
            why: Subtracting the last output gives a pole at $-@{a}$.
          - left: $x[n] - @{a}x[n - 1]$
            right: $(z - @{a})/z$
            why: With no feedback, the coefficient sets a zero.
          - left: $x[n - 1] + @{a}y[n - 1]$
            right: $1/(z - @{a})$
            why: Delaying the input removes one factor of $z$ from the top.
        steps:
          - title: Transform the equation without feedback
            text: |
              It gives $Y = (1 - @{a}z^{-1})X$. Multiplying top and bottom by $z$ turns this into $(z - @{a})/z$.
          - title: Collect the output terms in the others
            text: |
              Adding $@{a}y[n - 1]$ leads to $(1 - @{a}z^{-1})Y$ on the left. Subtracting it leads to $(1 + @{a}z^{-1})Y$.
          - title: Put each input term on top
            text: |
              After multiplying through by $z$, an input of $x[n]$ leaves $z$ on top, and an input of $x[n - 1]$ leaves 1.
        takeaway: Input terms make the numerator, and feedback terms make the denominator with their signs reversed.
      - id: read-a-shared-delay
        title: One delay shared by two paths
        skill: 4
        variants:
          - {a: 0.5, b: 2}
          - {a: 0.8, b: 3}
          - {a: 0.4, b: 0.7}
        prompt: |
          The system shown starts at rest. Each circle adds its inputs, and each numbered box is a gain. What is $Y(z)/X(z)$?
        figures:
          - alt: The input x enters an adder with output w. A delay acts on w. The delayed signal returns to that adder through a gain of @{a}, and also passes through a gain of @{b} to a second adder, which adds it to w to give y.
            diagram: |
              height 140
              text -0.4,0 "x"
              line 0,0 1.1,0 arrow white
              circle 1.5,0 0.4
              text 1.5,0 "+"
              line 1.9,0 8.1,0 arrow white
              circle 8.5,0 0.4
              text 8.5,0 "+"
              line 8.9,0 10,0 arrow white
              text 10.4,0 "y"
              point 5,0 "w" above
              line 5,0 5,-1 arrow white
              rect 4.3,-2 5.7,-1 "z^{−1}" blue
              line 5,-2 5,-3 3.9,-3 arrow white
              line 5,-3 6.1,-3 arrow white
              point 5,-3
              rect 2.5,-3.5 3.9,-2.5 "@{a}" orange
              rect 6.1,-3.5 7.5,-2.5 "@{b}" orange
              line 2.5,-3 1.5,-3 1.5,-0.4 arrow white
              line 7.5,-3 8.5,-3 8.5,-0.4 arrow white
        choice:
          show: '$(1 @{signed(it[1])}z^{-1})/(1 @{signed(it[2])}z^{-1})$'
          right: {value: '[b, -a]'}
          wrong:
            - value: '[b, a]'
              why: The feedback is added in the diagram, so it is subtracted in the denominator.
            - value: '[a, -b]'
              why: That swaps the paths. The gain of @{a} is the one that returns to the input adder.
            - value: '[-b, -a]'
              why: Only the feedback gain changes sign. The forward gain goes on top as it is.
        verify: 's = iterate(f(v, k) = [a * v[1], v[2] + (a * v[1] + b * v[1]) / 5^k], [1, 1], 40); near((1 + answer[1] / 5) / (1 + answer[2] / 5), s[2])'
        steps:
          - title: Write the equation of the left adder
            text: |
              It gives $w[n] = x[n] + @{a}w[n - 1]$. Collecting the terms in $W$,
              $$X = (1 - @{a}z^{-1})W$$
          - title: Write the equation of the right adder
            text: |
              It uses the same delayed signal, so $y[n] = w[n] + @{b}w[n - 1]$.
              $$Y = (1 + @{b}z^{-1})W$$
          - title: Eliminate the internal signal
            text: |
              Dividing the two equations cancels $W$.
              $$\frac{Y}{X} = \frac{1 + @{b}z^{-1}}{1 - @{a}z^{-1}}$$
        takeaway: Name the signal that enters the delay, and write both the input and the output in terms of it.
      - id: settled-output
        title: A filter fed with an on-off pattern
        skill: 3
        kind: chain
        variants:
          - {a: 0.5, b: 2, A: 6}
          - {a: 0.6, b: 3, A: 8}
          - {a: 0.2, b: 4, A: 4}
        let:
          H1: round((1 + b) / (1 - a), 6)
          H2: (1 - b) / (1 + a)
        prompt: |
          A causal filter obeys
          $$\begin{aligned} y[n] = {}& @{a}y[n - 1] + x[n] \\ &+ @{b}x[n - 1] \end{aligned}$$
          Its input is @{A} at even $n$ and 0 at odd $n$. Once the transient has died away, what is the output at **even** $n$?
        number:
          answer: round(A / 2 * (H1 + H2), 6)
          slips:
            - value: A / 2 * H1
              why: That is the mean output. Part of the alternation gets through as well.
            - value: A / 2 * (H1 - H2)
              why: That is the output at odd times. The gain for the alternating part is negative.
            - value: A * H1
              why: That holds the input at @{A} for every sample.
        verify: 'near(answer, iterate(f(y, k) = a * y + (mod(k, 2) == 0 ? A : b * A), 0, 200))'
        steps:
          - title: Write the input as two exponentials
            text: |
              It is $@{A / 2} + @{A / 2}(-1)^n$, a sum of powers of $z = 1$ and $z = -1$.
          - title: Evaluate the system function at each
            text: |
              The equation gives $H = (1 + @{b}z^{-1})/(1 - @{a}z^{-1})$.
              $$H(1) = \frac{1 + @{b}}{1 - @{a}} = @{H1}$$
              $$H(-1) = \frac{1 - @{b}}{1 + @{a}} = @{frac(H2)}$$
          - title: Add the two responses at an even time
            text: |
              There $(-1)^n$ is 1, so the gains simply add.
              $$@{A / 2}\left(@{H1} - @{frac(-H2)}\right) = @{round(A / 2 * (H1 + H2), 6)}$$
        takeaway: An input that repeats every two samples needs the system function only at plus and minus one.
      - id: nested-loop-gain
        title: A loop inside a loop
        skill: 4
        kind: chain
        variants:
          - {a: 0.5, k: 0.3, A: 4}
          - {a: 0.8, k: 0.3, A: 3}
          - {a: 0.4, k: 0.2, A: 6}
        prompt: |
          The system shown starts at rest, and its input is a step of height @{A}. Each circle adds its inputs, and each numbered box is a gain. What value does the output approach?
        figures:
          - alt: The input passes through a first adder, a second adder and a delay to become y. The output returns to the second adder through a gain of @{a}. It also returns to the first adder through another delay and a gain of −@{k}.
            diagram: |
              height 150
              text -0.4,0 "x"
              line 0,0 1,0 arrow white
              circle 1.4,0 0.4
              text 1.4,0 "+"
              line 1.8,0 3.2,0 arrow white
              circle 3.6,0 0.4
              text 3.6,0 "+"
              line 4,0 5.6,0 arrow white
              rect 5.6,-0.5 7,0.5 "z^{−1}" blue
              line 7,0 9.8,0 arrow white
              text 10.2,0 "y"
              point 8.6,0
              point 8.6,-1.6
              line 8.6,-1.6 7,-1.6 arrow white
              rect 5.6,-2.1 7,-1.1 "@{a}" orange
              line 5.6,-1.6 3.6,-1.6 3.6,-0.4 arrow white
              line 8.6,0 8.6,-3.2 7,-3.2 arrow white
              rect 5.6,-3.7 7,-2.7 "z^{−1}" blue
              line 5.6,-3.2 4.4,-3.2 arrow white
              rect 2.6,-3.7 4.4,-2.7 "−@{k}" orange
              line 2.6,-3.2 1.4,-3.2 1.4,-0.4 arrow white
        number:
          answer: round(A / (1 - a + k), 6)
          slips:
            - value: A / (1 - a)
              why: That includes the inner loop only.
            - value: A / (1 + a - k)
              why: That copies both feedback gains into the denominator without changing their signs.
            - value: A / ((1 - a) * (1 + k))
              why: That treats the loops as separate stages in cascade, but both feed back the same output.
        verify: 's = iterate(f(v) = [(A - k * v[2]) + a * v[1], v[1]], [0, 0], 200); near(answer, s[1])'
        steps:
          - title: Find the signal that enters the upper delay
            text: |
              It is the input plus both returns, and the output is that sum delayed by one sample.
              $$Y = z^{-1}(X + @{a}Y - @{k}z^{-1}Y)$$
          - title: Solve for the system function
            text: |
              Gathering the terms in $Y$ gives
              $$H = \frac{z^{-1}}{1 - @{a}z^{-1} + @{k}z^{-2}}$$
          - title: Check that the output settles
            text: |
              The poles are a complex pair with a product of @{k}. Their radius is $\sqrt{@{k}}$, which is below 1, so the transient dies away.
          - title: Apply the gain for a constant
            text: |
              That gain is $H(1)$, so the output approaches
              $$\frac{@{A}}{1 - @{a} + @{k}} = @{round(A / (1 - a + k), 6)}$$
        takeaway: Loops that share one output each subtract their own gain and delay from 1 in the denominator.
      - id: equation-from-step-response
        title: A filter from its step response
        skill: 3
        kind: chain
        variants:
          - {F: 6, B: 2, p: 0.5}
          - {F: 10, B: 5, p: 0.8}
          - {F: 7, B: 4, p: 0.4}
        let:
          b1: round(B - F * p, 6)
        prompt: |
          A filter starts at rest and obeys
          $$\begin{aligned} y[n] = {}& a\,y[n - 1] + b_0\,x[n] \\ &+ b_1\,x[n - 1] \end{aligned}$$
          Its response to a unit step is $@{F} - @{B}(@{p})^n$ for $n \ge 0$. What is $b_1$?
        number:
          answer: b1
          slips:
            - value: B * (1 - p)
              why: That is the impulse response at time 1, which also includes the fed-back first output.
            - value: F - B
              why: That is the first output sample, which gives $b_0$.
        verify: 's(n) = F - B * p^n; near(s(4), iterate(f(y) = p * y + s(0) + answer, s(0), 4))'
        steps:
          - title: Transform the measured output
            text: |
              It is a step minus a decay.
              $$Y = \frac{@{F}}{1 - z^{-1}} - \frac{@{B}}{1 - @{p}z^{-1}}$$
          - title: Divide by the transform of the input
            text: |
              Dividing by a step means multiplying by $1 - z^{-1}$.
              $$H = @{F} - \frac{@{B}(1 - z^{-1})}{1 - @{p}z^{-1}}$$
          - title: Form one fraction and read the coefficients
            text: |
              Over $1 - @{p}z^{-1}$, the constant on top is $b_0 = @{F - B}$. The coefficient of $z^{-1}$ is
              $$b_1 = @{B} - @{F} \times @{p} = @{b1}$$
        takeaway: Dividing an output's transform by its input's gives the system function, and so the difference equation.
  - id: poles-and-the-unit-circle
    title: Poles, Zeros and the Unit Circle
    cards:
      - title: Inside the circle means decay
        text: |
          A pole at $p$ contributes $p^n$ to a causal impulse response. So a causal system is **stable** exactly when every pole has $|p| < 1$, once common factors have been canceled. A pole on the **unit circle** is not stable, and zeros may lie anywhere.

          For the denominator $1 + a_1z^{-1} + a_2z^{-2}$, the poles multiply to $a_2$. Both are inside if $|a_2| < 1$ and the denominator is positive at $z = 1$ and at $z = -1$.
      - title: Walk around the unit circle
        text: |
          The frequency response is $H(z)$ at $z = e^{j\Omega}$, with $\Omega = 2\pi f/f_s$. Zero frequency is at $z = 1$, and half of the sample rate is at $z = -1$.

          The gain is proportional to the product of the distances to the zeros (rings), divided by the product of the distances to the poles (crosses). A nearby pole raises it, and a zero on the circle removes that frequency. This filter is lowpass, with a ratio of $2/0.5 = 4$ at $z = 1$.
        figures:
          - alt: The unit circle has a zero at −1 and a pole at 0.5.
            diagram: |
              height 140
              line -1.3,0 1.3,0 gray thin
              line 0,-1.2 0,1.2 gray thin
              circle 0,0 1 gray dashed
              text 1.55,0 "Re"
              text 0,1.38 "Im"
              point -1,0 open blue
              point P 0.5,0 hidden
              line P+0.1<225 P+0.1<45 orange thick
              line P+0.1<135 P+0.1<315 orange thick
    problems:
      - id: pick-the-stable-filter
        title: The only stable filter of four
        skill: 5
        variants:
          - {key: inside}
        prompt: |
          Each of these system functions describes a causal filter. Which one gives a bounded output for every bounded input?
        choice:
          pick: key
          options:
            - id: inside
              text: $(z - 3)/(z^2 - 1.2z + 0.72)$
              why: Its poles have a radius of 0.85, and its zero does not affect stability.
            - id: wide
              text: $z/(z^2 - 1.6z + 1.28)$
              why: Its poles, $0.8 \pm 0.8j$, have real parts below 1, but their distance from the origin is 1.13.
            - id: negative
              text: $(z - 0.3)/(z^2 + 1.7z + 0.6)$
              why: Both poles are negative, but that is the test for continuous time. The one at $-1.2$ is outside the circle.
            - id: edge
              text: $(z + 0.5)/(z^2 - z + 1)$
              why: Its poles lie exactly on the unit circle, so a sinusoid at their frequency builds up without limit.
        verify: 'c = answer == "inside" ? [1.2, -0.72] : answer == "wide" ? [1.6, -1.28] : answer == "negative" ? [-1.7, -0.6] : [1, -1]; norm(iterate(f(v) = [c * v, v[1]], [1, 0], 200)) < 1e-6'
        steps:
          - title: Decide which part of each fraction matters
            text: |
              No factors cancel, so only the roots of the denominators count. A zero at 3 does no harm.
          - title: Find the radius of each complex pair
            text: |
              Three denominators have complex roots, whose squared radius is the constant term. That is 0.72, 1.28 or 1, and only 0.72 is below 1.
          - title: Factor the one with real roots
            text: |
              The denominator $z^2 + 1.7z + 0.6$ is $(z + 0.5)(z + 1.2)$. Its constant is small, but one pole is still outside the circle.
        takeaway: In discrete time, stability depends on each pole's distance from the origin, not on its real part.
      - id: type-from-the-plot
        title: A filter from its poles and zeros
        skill: 6
        variants:
          - {z1: 0, z2: 180, r: 0.8, th: 90, key: bp, say: 'Zeros lie on the unit circle at 1 and −1. Poles lie at a radius of 0.8, at angles of plus and minus 90 degrees.', ends: 'There are zeros at both 1 and −1, so the gain vanishes at the lowest and highest frequencies.', mid: 'At a quarter turn the circle passes close to a pole, so the gain peaks there. This is a bandpass filter.'}
          - {z1: 90, z2: -90, r: 0.75, th: 90, key: bs, say: 'Zeros lie on the unit circle at angles of plus and minus 90 degrees. Poles lie at the same angles, at a radius of 0.75.', ends: 'From both 1 and −1, each zero is about as far away as the pole beside it, so both ends pass equally.', mid: 'At a quarter turn the circle runs through a zero, so the gain dips to nothing. This is a bandstop filter.'}
          - {z1: 15, z2: -15, r: 0.6, th: 150, key: hp, say: 'Zeros lie on the unit circle at angles of plus and minus 15 degrees. Poles lie at a radius of 0.6, at angles of plus and minus 150 degrees.', ends: 'The point 1 is close to both zeros, so its gain is tiny. The point −1 is far from them and close to the poles.', mid: 'Beyond the zero, the gain climbs as the circle nears the poles, and stays high to the end. This is a highpass filter.'}
        prompt: |
          The plot shows a causal filter's poles (crosses) and zeros (small rings), with the unit circle. What type of filter is it?
        figures:
          - alt: '@{say}'
            diagram: |
              height 190
              line -1.3,0 1.3,0 gray thin
              line 0,-1.2 0,1.2 gray thin
              circle 0,0 1 gray dashed
              text 1.55,0 "Re"
              text 0,1.38 "Im"
              point 1<@{z1} open blue
              point 1<@{z2} open blue
              point P @{r}<@{th} hidden
              point Q @{r}<@{-th} hidden
              line P+0.1<225 P+0.1<45 orange thick
              line P+0.1<135 P+0.1<315 orange thick
              line Q+0.1<225 Q+0.1<45 orange thick
              line Q+0.1<135 Q+0.1<315 orange thick
        choice:
          pick: key
          options:
            - id: lp
              text: Lowpass
              why: That needs much more gain at $z = 1$ than at $z = -1$, which this pattern does not give.
            - id: hp
              text: Highpass
              why: The pattern is the same on the left and the right, so the highest frequency has the same gain as the lowest.
            - id: bp
              text: Bandpass
              why: That needs a low gain at both ends, but no zero lies near $z = -1$.
            - id: bs
              text: Bandstop
              why: That would pass the lowest frequencies, but there is a zero at or close to $z = 1$.
        verify: 'G(d) = abs((polar(1, d) - polar(1, z1)) * (polar(1, d) - polar(1, z2)) / ((polar(1, d) - polar(r, th)) * (polar(1, d) - polar(r, -th)))); answer == (G(0) > 0.5 ? (G(180) > 0.5 ? "bs" : "lp") : (G(180) > 0.5 ? "hp" : "bp"))'
        steps:
          - title: Map the frequencies onto the circle
            text: |
              They run along its upper half, from zero frequency at $z = 1$ to the highest at $z = -1$.
          - title: Judge the gain at the two ends
            text: |
              @{ends}
          - title: Follow the gain between them
            text: |
              @{mid}
        takeaway: Going around the unit circle, the gain rises near poles and falls near zeros.
      - id: rank-the-decays
        title: Which transient lasts longest
        skill: 5
        prompt: |
          Four causal filters each have one real pole or one complex pair. Order them by how quickly their impulse responses die away, **fastest** first.
        order:
          - text: Poles at $0.3 \pm 0.4j$
            why: Their radius is 0.5, so the envelope halves at every sample.
          - text: A pole at $0.7$
            why: Each sample keeps 70% of the one before.
          - text: Poles at $0.6 \pm 0.6j$
            why: Both parts are below 0.7, but together they give a radius of 0.85.
          - text: A pole at $-0.9$
            why: The minus sign only makes it alternate, and it keeps 90% of its size at each step.
        verify: abs((0.3 + 0.4i)^20) < 0.7^20 and 0.7^20 < abs((0.6 + 0.6i)^20) and abs((0.6 + 0.6i)^20) < (-0.9)^20
        steps:
          - title: Separate a pole's size from its angle
            text: |
              A pole $re^{j\theta}$ contributes $r^n e^{j\theta n}$. The angle sets the oscillation, and only the radius sets the decay.
          - title: Find the radius of each complex pair
            text: |
              $$\begin{aligned} \sqrt{0.3^2 + 0.4^2} &= 0.5 \\ \sqrt{0.6^2 + 0.6^2} &\approx 0.85 \end{aligned}$$
              The real poles have radii of 0.7 and 0.9.
          - title: Sort by distance from the origin
            text: |
              The order is 0.5, 0.7, 0.85 and 0.9. All four filters are stable, but the last has the least margin.
        takeaway: The closer a pole is to the unit circle, at any angle, the longer its transient lasts.
      - id: notch-from-coefficients
        title: The tone that a filter removes
        skill: 6
        kind: chain
        variants:
          - {b0: 2, b1: -2, fs: 360}
          - {b0: 2, b1: 3, fs: 1200}
          - {b0: 5, b1: -8, fs: 2000}
        let:
          c: -b1 / (2 * b0)
          th: acosd(c)
        prompt: |
          This filter runs at a sample rate of @{fs} Hz.
          $$\begin{aligned} y[n] = {}& @{b0}x[n] @{signed(b1)}x[n - 1] \\ &+ @{b0}x[n - 2] \\ &- 0.64y[n - 2] \end{aligned}$$
          Which frequency below @{fs / 2} Hz does it remove completely?
        number:
          answer: th / 360 * fs
          decimals: 0
          unit: Hz
          slips:
            - value: fs / 4
              why: That is the frequency of the poles, which boost a tone instead of removing it.
            - value: (180 - th) / 360 * fs
              why: That loses a sign. The middle coefficient is minus twice the cosine of the zeros' angle.
            - value: th / 720 * fs
              why: That lets a whole turn stand for half of the sample rate. A whole turn is the full rate.
        verify: 's(n) = cos(2 * pi * answer * n / fs + 0.3); abs(b0 * s(2) + b1 * s(1) + b0 * s(0)) < 1e-9'
        steps:
          - title: Pick out the terms that can cancel a tone
            text: |
              A null needs a zero on the unit circle, and zeros come from the input terms. Dividing those by @{b0} gives
              $$@{poly([1, b1 / b0, 1], "z")} = 0$$
          - title: Find the angle of the zeros
            text: |
              A pair at $e^{\pm j\theta}$ has the polynomial $z^2 - 2z\cos\theta + 1$. So $\cos\theta = @{c}$, and $\theta$ is $@{round(th, 2)}^\circ$.
          - title: Convert the angle to hertz
            text: |
              A full turn corresponds to the sample rate.
              $$\frac{@{round(th, 2)}}{360} \times @{fs} \approx @{fix(th / 360 * fs, 0)}\ \text{Hz}$$
        takeaway: A zero on the unit circle removes the frequency whose share of the sample rate is its share of a full turn.
      - id: largest-loop-gain
        title: How much feedback is too much
        skill: 5
        kind: chain
        variants:
          - {a: 1.5, b: 0.25}
          - {a: 1.2, b: 0.1}
          - {a: 1.6, b: 0.2}
        let:
          lo: round((a - 1) / b, 6)
          hi: 1 / b
        prompt: |
          A causal process obeys
          $$y[n] = @{a}y[n - 1] + @{b}w[n - 1]$$
          A controller with a slow sensor sets $w[n] = x[n] - K\,y[n - 1]$. For which $K$ is the system from $x$ to $y$ stable?
        choice:
          show: '$@{it[1]} < K < @{it[2]}$'
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[-hi, hi]'
              why: That limits only the product of the poles. One of two real poles can still lie beyond 1.
            - value: '[lo, round((a + 1) / b, 6)]'
              why: That overlooks one of the two delays in the loop, and treats the system as first order.
            - value: '[0, hi]'
              why: That assumes that weak feedback is safe, but the process alone has a pole at @{a}.
        verify: 'big(K) = abs((a + sqrt(a^2 - 4 * b * K)) / 2); everywhere(f(K) = (big(K) < 1 - 1e-9) == (K > answer[1] and K < answer[2]), -25, 25)'
        steps:
          - title: Substitute the controller into the process
            text: |
              Since $w[n - 1] = x[n - 1] - Ky[n - 2]$, the feedback arrives two samples late. The poles satisfy
              $$z^2 - @{a}z + @{b}K = 0$$
          - title: Stop a real pole from crossing the circle
            text: |
              The polynomial must be positive at $z = 1$, so $1 - @{a} + @{b}K > 0$ and $K > @{lo}$. It is then positive at $z = -1$ too.
          - title: Stop a complex pair from crossing it
            text: |
              At larger gains the poles are complex, with a squared radius of $@{b}K$. That must be below 1, so $K < @{hi}$.
        takeaway: With a delay in the loop, an unstable process needs enough feedback to pull its pole in, but not so much that it oscillates.
