skills:
  - Find an indefinite integral by substitution
  - Convert the limits when substituting in a definite integral
  - Get displacement and total distance from velocity
  - Find the average value of a function on an interval
  - Calculate the area between two curves
  - Find an area by integrating with respect to y
lessons:
  - id: substitution
    title: Undoing the Chain Rule
    cards:
      - title: Look for an inside and its derivative
        text: |
          The chain rule leaves a pattern: a function of some inside, times the inside's derivative. To undo it, call the inside $u$ and replace $u'\,dx$ with $du$. A missing **constant** factor can be adjusted for.

          In $\int x^3\cos(x^4)\,dx$, take $u = x^4$. Then $du = 4x^3\,dx$, so $x^3\,dx = \tfrac14\,du$.
          $$\tfrac14\int \cos u\,du = \tfrac14\sin(x^4) + C$$
          Finish by putting the inside back, and check by differentiating.
      - title: No x may be left behind
        text: |
          The new integral must be written entirely in $u$. A leftover $x$ is not a constant, so it cannot move outside. Instead, solve the substitution for $x$ and replace it.

          In $\int x(x + 1)^5\,dx$, take $u = x + 1$, so that $x = u - 1$ and $dx = du$.
          $$\int (u - 1)u^5\,du = \int (u^6 - u^5)\,du$$
          Now the power rule finishes the job.
      - title: The limits change too
        text: |
          The limits of a definite integral are values of $x$. When you switch to $u$, put each through the substitution, and you never need to return to $x$.

          With $u = 2x + 1$, the limits 0 and 1 become 1 and 3.
          $$\begin{aligned} \int_0^1 (2x + 1)^3\,dx &= \tfrac12\int_1^3 u^3\,du \\ &= \frac{81 - 1}{8} = 10 \end{aligned}$$
          Keep each new limit in its old place, even if the larger one lands at the bottom. Swapping them changes the sign.
    problems:
      - id: four-exponents
        title: Four exponents as substitutions
        skill: 1
        prompt: |
          In each integral, let $u$ be the exponent of $e$. Match the integral to what it becomes.
        match:
          - left: $\int xe^{x^2}\,dx$
            right: $\frac12\int e^u\,du$
            why: Here $du = 2x\,dx$, and the integral holds only half of that.
          - left: $\int e^{\sin x}\cos x\,dx$
            right: $\int e^u\,du$
            why: Here $du = \cos x\,dx$, which is exactly what is left.
          - left: $\int e^{\cos x}\sin x\,dx$
            right: $-\int e^u\,du$
            why: Here $du = -\sin x\,dx$, so the rest of the integral is $-du$.
          - left: $\int x^{-1/2}e^{\sqrt{x}}\,dx$
            right: $2\int e^u\,du$
            why: Here $du = \tfrac12 x^{-1/2}\,dx$, and the integral holds twice that.
        steps:
          - title: Differentiate each exponent
            text: |
              The exponents $x^2$, $\sin x$, $\cos x$ and $\sqrt{x}$ have derivatives $2x$, $\cos x$, $-\sin x$ and $\tfrac12 x^{-1/2}$. Each times $dx$ is that integral's $du$.
          - title: Solve for the factor that is actually there
            text: |
              Dividing by the derivative's constant moves its reciprocal next to $du$.
              $$\begin{aligned} x\,dx &= \tfrac12\,du \\ \cos x\,dx &= du \\ \sin x\,dx &= -du \\ x^{-1/2}\,dx &= 2\,du \end{aligned}$$
          - title: Move each constant outside
            text: |
              The exponential is $e^u$ every time, so the four integrals differ only in their multipliers: $\tfrac12$, $1$, $-1$ and $2$.
        takeaway: A constant in $du$ that the integrand lacks appears in front of the new integral as its reciprocal.
      - id: root-of-a-cubic
        title: A root with a cubic inside
        skill: 1
        variants:
          - {k: 9, c: 4}
          - {k: 18, c: 5}
          - {k: 6, c: 7}
        prompt: |
          Find $\int @{k}x^2\sqrt{x^3 + @{c}}\,dx$.
        choice:
          show: '$@{frac(it)}(x^3 + @{c})^{3/2} + C$'
          right: {value: 2 * k / 9}
          wrong:
            - value: 2 * k / 3
              why: That replaces $x^2\,dx$ with $du$. Since $du = 3x^2\,dx$, it is only a third of $du$.
            - value: 2 * k
              why: That multiplies by the 3 in $du = 3x^2\,dx$, as the chain rule would. Undoing the chain rule divides by it.
            - value: k / 2
              why: That multiplies by the new exponent $3/2$ where the power rule for integrals divides by it.
        verify: sameFn(d(x) = slope(F(t) = answer*(t^3 + c)^1.5, x), f(x) = k*x^2*sqrt(x^3 + c), 0.5, 3)
        steps:
          - title: Choose the inside function
            text: |
              The derivative of $x^3 + @{c}$ is a multiple of the $x^2$ outside the root, so take $u = x^3 + @{c}$. Then $du = 3x^2\,dx$.
          - title: Rewrite the whole integral
            text: |
              The factor $@{k}x^2\,dx$ is @{k / 3} times $du$, and no $x$ is left over.
              $$\int @{k / 3}u^{1/2}\,du$$
          - title: Integrate and restore the inside
            text: |
              The exponent rises to $3/2$, and dividing by it gives the coefficient $@{k / 3} \cdot \tfrac23 = @{frac(2 * k, 9)}$.
              $$@{frac(2 * k, 9)}(x^3 + @{c})^{3/2} + C$$
        takeaway: Choose as $u$ the inside whose derivative is already in the integrand, apart from a constant.
      - id: convert-the-limits
        title: Rewriting a definite integral
        skill: 2
        variants:
          - {a: 1, b: 3, c: 4}
          - {a: 0, b: 2, c: 5}
          - {a: 2, b: 4, c: 1}
        let:
          lo: a^2 + c
          hi: b^2 + c
        prompt: |
          With $u = x^2 + @{c}$, which expression equals this integral?
          $$\int_{@{a}}^{@{b}} x(x^2 + @{c})^3\,dx$$
        choice:
          show: '$@{frac(it[1])}\int_{@{it[2]}}^{@{it[3]}} u^3\,du$'
          right: {value: '[1/2, lo, hi]'}
          wrong:
            - value: '[1/2, a, b]'
              why: That keeps the old limits. They are values of $x$, and the new integral needs values of $u$.
            - value: '[2, lo, hi]'
              why: That puts the 2 on the wrong side. From $du = 2x\,dx$, we get $x\,dx = \tfrac12\,du$.
            - value: '[1/2, a^2, b^2]'
              why: That squares the limits but leaves out the @{c}. Each must go through the whole substitution.
        verify: near(answer[1] * integrate(g(t) = t^3, answer[2], answer[3]), integrate(f(t) = t*(t^2 + c)^3, a, b))
        steps:
          - title: Convert the differential
            text: |
              Since $du = 2x\,dx$, the $x\,dx$ in the integral is $\tfrac12\,du$. The cube becomes $u^3$.
          - title: Convert each limit
            text: |
              The new limits say where $u$ starts and ends as $x$ runs from @{a} to @{b}.
              $$\begin{aligned} u(@{a}) &= @{a}^2 + @{c} = @{lo} \\ u(@{b}) &= @{b}^2 + @{c} = @{hi} \end{aligned}$$
          - title: Assemble the new integral
            text: |
              The integrand, the differential and the limits now all refer to $u$.
              $$\frac12\int_{@{lo}}^{@{hi}} u^3\,du$$
        takeaway: A substitution changes three things, which are the integrand, the differential and the limits.
      - id: sine-over-cosine-sum
        title: A trigonometric fraction
        skill: 2
        kind: chain
        variants:
          - {k: 6, c: 2}
          - {k: 4, c: 1}
          - {k: 5, c: 3}
        let:
          I: k * log((c + 1) / c)
        prompt: |
          Calculate
          $$\int_0^{\pi/2} \frac{@{k}\sin x}{@{c} + \cos x}\,dx$$
        number:
          answer: I
          decimals: 3
          slips:
            - value: -I
              why: That loses one of two sign changes, the minus in $du$ or the reversed limits. The integrand is never negative here, so the integral cannot be.
            - value: -k * log((c + pi / 2) / c)
              why: That puts 0 and $\pi/2$ in place of $\cos x$. They are values of $x$, and their cosines are 1 and 0.
        verify: near(answer, integrate(f(t) = k*sin(t) / (c + cos(t)), 0, pi/2))
        steps:
          - title: Look for the derivative of the bottom
            text: |
              The top is a multiple of it, so take $u = @{c} + \cos x$. Then $du = -\sin x\,dx$, and $@{k}\sin x\,dx$ becomes $-@{k}\,du$.
          - title: Carry the limits across
            text: |
              The cosine falls from 1 to 0, so $u$ runs from @{c + 1} down to @{c}. Swapping the limits uses up the minus sign.
              $$\int_{@{c + 1}}^{@{c}} \frac{-@{k}}{u}\,du = \int_{@{c}}^{@{c + 1}} \frac{@{k}}{u}\,du$$
          - title: Integrate the reciprocal
            text: |
              An antiderivative is $@{k}\ln u$, and the limits are already values of $u$.
              $$@{k}\ln(@{c + 1}) - @{k}\ln(@{c}) \approx @{fix(I, 3)}$$
        takeaway: A decreasing substitution reverses the limits and puts a minus sign in $du$, and the two effects cancel.
      - id: leftover-factor
        title: A substitution with a factor to spare
        skill: 1
        kind: chain
        variants:
          - {c: 3}
          - {c: 6}
          - {c: 9}
        prompt: |
          Which is $\int x\sqrt{x - @{c}}\,dx$, written in terms of $u = x - @{c}$?
        choice:
          show: '$@{lincomb([frac(it[1]), frac(it[2])], ["u^{5/2}", "u^{3/2}"])} + C$'
          right: {value: '[2/5, 2 * c / 3]'}
          wrong:
            - value: '[2/5, -2 * c / 3]'
              why: That replaces $x$ with $u - @{c}$. Solving $u = x - @{c}$ gives $x = u + @{c}$.
            - value: '[0, 2/3]'
              why: That drops the factor $x$. It is not absorbed by $du$, which is just $dx$ here.
            - value: '[2/3, 2 * c / 3]'
              why: That is $x \cdot \tfrac23 u^{3/2}$, from carrying $x$ outside as a constant. It must be replaced before integrating.
        verify: near(answer[1]*4^2.5 + answer[2]*4^1.5, integrate(f(t) = t*sqrt(abs(t - c)), c, c + 4), 1e-4)
        steps:
          - title: Express every part in the new variable
            text: |
              The root is $u^{1/2}$ and $dx = du$, but that leaves the $x$ in front. Solving the substitution gives $x = u + @{c}$.
              $$\int (u + @{c})u^{1/2}\,du$$
          - title: Multiply out
            text: |
              The sum has moved from inside the root to outside it, where it can be expanded.
              $$\int (u^{3/2} + @{c}u^{1/2})\,du$$
          - title: Integrate the two powers
            text: |
              Divide by the new exponents, $5/2$ and $3/2$. The second coefficient is $@{c} \cdot \tfrac23 = @{2 * c / 3}$.
              $$\tfrac25 u^{5/2} + @{2 * c / 3}u^{3/2} + C$$
        takeaway: If an $x$ survives the substitution, solve the substitution for $x$ and replace it.
      - id: unknown-function-inside
        title: Substituting in an unknown function
        skill: 2
        kind: chain
        variants:
          - {b: 2, A: 5, B: 9}
          - {b: 3, A: 8, B: -2}
          - {b: 4, A: -3, B: 13}
        prompt: |
          A continuous function has $\int_0^{@{b}} f(x)\,dx = @{A}$ and $\int_{@{b}}^{@{b^2}} f(x)\,dx = @{B}$. Find
          $$\int_0^{@{b}} x\,f(x^2)\,dx$$
        number:
          answer: (A + B) / 2
          slips:
            - value: A / 2
              why: That keeps the upper limit at @{b}. The input of $f$ is $x^2$, which runs up to @{b^2}.
            - value: A + B
              why: That replaces $x\,dx$ with $du$, but it is only half of $du$.
            - value: B / 2
              why: That covers only @{b} to @{b^2}. The new variable starts at 0, so both known integrals are needed.
        verify: 'w = lusolve([[b, b^2/2], [b^2 - b, (b^4 - b^2)/2]], [A, B]); near(answer, integrate(g(t) = t*(w[1, 1] + w[2, 1]*t^2), 0, b))'
        steps:
          - title: Make the input of f a single variable
            text: |
              We know only integrals of $f$ itself, so take $u = x^2$. Then $x\,dx = \tfrac12\,du$, and $u$ runs from 0 to @{b^2}.
              $$\frac12\int_0^{@{b^2}} f(u)\,du$$
          - title: Build that interval from the known ones
            text: |
              The letter used in a definite integral does not affect its value, and the two given intervals join end to end.
              $$\int_0^{@{b^2}} f(u)\,du = @{A} @{signed(B)} = @{A + B}$$
          - title: Apply the factor from the substitution
            text: |
              The $\tfrac12$ from $x\,dx$ is still waiting in front.
              $$\tfrac12 \cdot @{A + B} = @{(A + B) / 2}$$
        takeaway: Substitution needs no formula for $f$, only the range of inputs that $f$ actually receives.
  - id: change-and-averages
    title: Net Change and Averages
    cards:
      - title: Displacement and distance
        text: |
          The integral of velocity is **displacement**, the net change in position. Add it to the starting position to find where an object ends up.

          **Total distance** counts backward motion as positive too. Split the interval wherever $v$ changes sign, and add the sizes of the separate integrals.

          For $v = 2t - 2$ m/s, the object goes back 1 m in the first second and forward 4 m in the next two. Its displacement is 3 m, but it travels 5 m.
        figures:
          - alt: The velocity rises from −2 to 4 m/s over 3 seconds. A small triangle lies below the axis before 1 second, and a large one above it afterward.
            plot: |
              x 0..3.5 "t (s)" step=1
              y -2..4 "v (m/s)" step=2
              axes height=140
              shade 2*x - 2 on=0..1 orange
              shade 2*x - 2 on=1..3 blue
              line 0,-2 3,4 blue
      - title: The average value of a function
        text: |
          To average a quantity that changes continuously, divide its integral by the length of the interval.
          $$f_\text{avg} = \frac{1}{b - a}\int_a^b f(x)\,dx$$
          This is the height of a rectangle with the same signed area as the graph.

          For $x^2$ on $[0, 3]$, the integral is 9, so the average is $9/3 = 3$. That is less than 4.5, the mean of the two end values, because the curve stays low for most of the way.
        figures:
          - alt: The area under the parabola from 0 to 3 is shaded. A dashed rectangle of height 3 on the same base has the same area.
            plot: |
              x 0..4 "x" step=1
              y 0..9 "y" step=3
              axes height=130
              fn x^2 on=0..3 fill blue
              line 0,3 3,3 3,0 "average" dashed orange at=0.8 above
    problems:
      - id: final-position
        title: Where a cart ends up
        skill: 3
        variants:
          - {q: 8, a: 1, b: 3, s0: 10}
          - {q: 4, a: 1, b: 4, s0: 5}
          - {q: 10, a: 2, b: 4, s0: 7}
        let:
          Fa: a^3 - q * a^2 / 2
          Fb: b^3 - q * b^2 / 2
        prompt: |
          A toy cart on a straight track has velocity $v(t) = 3t^2 - @{q}t$, in cm/s. At $t = @{a}$ s it is at position @{s0} cm. Where is it at $t = @{b}$ s?
        number:
          answer: s0 + Fb - Fa
          unit: cm
          slips:
            - value: Fb - Fa
              why: That is the displacement. It must be added to the known position of @{s0} cm.
            - value: s0 + Fb
              why: That integrates from $t = 0$, but the position is known at $t = @{a}$.
        verify: near(answer, ode(f(t, y) = 3*t^2 - q*t, a, s0, b))
        steps:
          - title: Start from the time when the position is known
            text: |
              The later position is the known one plus the net change in between.
              $$s(@{b}) = @{s0} + \int_{@{a}}^{@{b}} v(t)\,dt$$
          - title: Integrate the velocity
            text: |
              Backward motion should count against forward motion here, so there is no need to split the interval.
              $$\begin{aligned} \left[t^3 - @{q / 2}t^2\right]_{@{a}}^{@{b}} &= @{Fb} - (@{Fa}) \\ &= @{Fb - Fa}\ \text{cm} \end{aligned}$$
          - title: Apply the displacement
            text: |
              The cart finishes @{abs(Fb - Fa)} cm @{Fb > Fa ? "ahead of" : "behind"} where it was.
              $$s(@{b}) = @{s0} @{signed(Fb - Fa)} = @{s0 + Fb - Fa}\ \text{cm}$$
        takeaway: The integral of a rate gives only the change, so a final value also needs a starting value.
      - id: average-from-graph
        title: Average power from a graph
        skill: 4
        variants:
          - {lo: 1, hi: 5, T: 2}
          - {lo: 2, hi: 6, T: 7}
          - {lo: 1, hi: 3, T: 4}
        let:
          A: (lo + hi) * T / 2
          B: hi * (8 - T)
        prompt: |
          The graph shows the power used by a workshop during an 8-hour shift. What is the average power over the shift?
        figures:
          - alt: Power rises in a straight line from @{lo} kW at the start to @{hi} kW at @{T} hours, and stays there until 8 hours.
            plot: |
              x 0..8 "t (h)" step=1
              y 0..7 "P (kW)" step=1
              line 0,@{lo} @{T},@{hi} 8,@{hi}
        number:
          answer: (A + B) / 8
          unit: kW
          slips:
            - value: (lo + hi) / 2
              why: That is the average during the ramp only. The rest of the shift is spent at the top value.
            - value: A + B
              why: That is the integral, the energy in kilowatt-hours. It must be shared over the 8 hours.
            - value: (hi - lo) / 8
              why: That is the average rate at which the power changes, not the average of the power itself.
        verify: abs(integrate(f(t) = min(hi, lo + (hi - lo)*t/T) - answer, 0, 8)) < 1e-5
        steps:
          - title: Find the area under each part of the graph
            text: |
              An average value starts from the integral. Here that is a trapezoid under the ramp and a rectangle after it.
              $$\begin{aligned} \tfrac12(@{lo} + @{hi})(@{T}) &= @{A} \\ (@{hi})(@{8 - T}) &= @{B} \end{aligned}$$
          - title: Spread the total evenly over the shift
            text: |
              The areas are in kilowatt-hours, so dividing by hours returns kilowatts.
              $$\frac{@{A} + @{B}}{8} = @{(A + B) / 8}\ \text{kW}$$
          - title: Check that it is plausible
            text: |
              The ramp averages @{(lo + hi) / 2} kW and the level part @{hi} kW. The overall average lies between them, as it must.
        takeaway: The average height of a graph is its area divided by its width.
      - id: total-distance
        title: Distance with a change of direction
        skill: 3
        kind: chain
        variants:
          - {p: 1, q: 3, T: 2}
          - {p: 1, q: 5, T: 3}
          - {p: 2, q: 6, T: 4}
        let:
          A: p^3 - 1.5 * (p + q) * p^2 + 3 * p^2 * q
          E: T^3 - 1.5 * (p + q) * T^2 + 3 * p * q * T
        prompt: |
          A particle moves along a line with velocity $v(t) = @{poly([3, -3 * (p + q), 3 * p * q], "t")}$, in m/s. What total distance does it travel from $t = 0$ to $t = @{T}$ s?
        number:
          answer: 2 * A - E
          unit: m
          slips:
            - value: abs(E)
              why: That is the size of the displacement, in which the trip back cancels the trip out.
            - value: A
              why: That stops at the turnaround. The particle keeps moving from $t = @{p}$ to $t = @{T}$.
        verify: near(answer, integrate(f(t) = abs(3*t^2 - 3*(p + q)*t + 3*p*q), 0, T), 1e-5)
        steps:
          - title: Find where the particle turns around
            text: |
              The direction changes where the velocity changes sign.
              $$v(t) = 3@{factor(p, "t")}@{factor(q, "t")}$$
              Only $t = @{p}$ falls within the trip. The velocity is positive before it and negative after.
          - title: Find the displacement on each leg
            text: |
              Use the antiderivative $@{poly([1, -1.5 * (p + q), 3 * p * q, 0], "t")}$, which is zero at the start.
              $$\begin{aligned} \int_0^{@{p}} v\,dt &= @{A} - 0 = @{A} \\ \int_{@{p}}^{@{T}} v\,dt &= @{E} - @{A} = @{E - A} \end{aligned}$$
          - title: Add the lengths of the legs
            text: |
              Distance ignores direction, so the backward leg counts as positive.
              $$@{A} + @{A - E} = @{2 * A - E}\ \text{m}$$
        takeaway: For total distance, take the absolute value of each leg before adding, not of the total afterward.
      - id: average-temperature
        title: The average of a daily temperature curve
        skill: 4
        kind: chain
        variants:
          - {B: 15, A: 8}
          - {B: 20, A: 6}
          - {B: 9, A: 10}
        prompt: |
          The temperature in a greenhouse, in °C, $t$ hours after 8 a.m. is
          $$T(t) = @{B} + @{A}\sin\left(\frac{\pi t}{12}\right)$$
          What is the average temperature from 8 a.m. to 8 p.m.?
        number:
          answer: B + 2 * A / pi
          decimals: 1
          unit: °C
          slips:
            - value: B + A / 2
              why: That is halfway between the lowest and highest readings. A sine arch spends more of its time near the top.
            - value: B + A / 6
              why: That integrates the sine without the factor $12/\pi$ from the substitution.
            - value: B
              why: A sine averages zero over a full cycle, but these 12 hours cover only its positive half.
        verify: near(answer, sumOf(g(j) = B + A*sin(pi*(j - 0.5)/720), 1, 720) / 720, 1e-5)
        steps:
          - title: Separate the steady part from the wave
            text: |
              The period runs from $t = 0$ to $t = 12$. A constant is its own average, so only the sine needs integrating.
              $$@{B} + \frac{@{A}}{12}\int_0^{12} \sin\left(\frac{\pi t}{12}\right)dt$$
          - title: Substitute for the angle
            text: |
              With $u = \pi t/12$, we have $dt = (12/\pi)\,du$, and $u$ runs from 0 to $\pi$. The integral becomes
              $$\frac{12}{\pi}\left[-\cos u\right]_0^{\pi} = \frac{12}{\pi} \cdot 2 = \frac{24}{\pi}$$
          - title: Complete the average
            text: |
              The arch adds $2/\pi$ of its height, a little under two thirds.
              $$@{B} + \frac{@{A}}{12} \cdot \frac{24}{\pi} \approx @{fix(B + 2 * A / pi, 1)}$$
              So the average is about @{fix(B + 2 * A / pi, 1)} °C.
        takeaway: One arch of a sine averages $2/\pi$ of its peak, not half of it.
      - id: interval-for-an-average
        title: The interval that gives an average
        skill: 4
        kind: chain
        variants:
          - {p: 4, M: 15}
          - {p: 6, M: 4}
          - {p: 8, M: 12}
        let:
          hi: p / 4 + sqrt(p^2 / 16 + M)
          lo: p / 2 - hi
        prompt: |
          For which $b > 0$ does $f(x) = 3x^2 - @{p}x$ have an average value of @{M} on $[0, b]$?
        number:
          answer: hi
          decimals: 1
          slips:
            - value: (p + sqrt(p^2 + 12 * M)) / 6
              why: That solves $f(b) = @{M}$. The function was lower before that, so its average has not yet reached @{M}.
            - value: (M + p) / 3
              why: That makes the average rate of change equal @{M}. An average value uses the integral of $f$, not its rise.
            - value: root(g(t) = t^3 - p * t^2 / 2 - M, 0, 20)
              why: That makes the integral equal @{M}. It must be divided by the interval's length, $b$.
        verify: near(integrate(f(t) = 3*t^2 - p*t, 0, answer), M * answer)
        steps:
          - title: Integrate up to the unknown end
            text: |
              Treat $b$ like any other limit. The antiderivative is zero at the lower one.
              $$\int_0^b (3x^2 - @{p}x)\,dx = b^3 - @{p / 2}b^2$$
          - title: Turn the integral into an average
            text: |
              The interval's length is also $b$, so dividing lowers each power by one.
              $$b^2 - @{p / 2}b = @{M}$$
          - title: Solve and choose the valid root
            text: |
              Move the @{M} across and factor.
              $$@{factor(hi, "b")}@{factor(lo, "b")} = 0$$
              Since $b$ must be positive, $b = @{hi}$.
        takeaway: An unknown endpoint enters an average twice, once as a limit and once in the length.
  - id: area-between-curves
    title: Area Between Curves
    cards:
      - title: Top minus bottom
        text: |
          Slice a region into thin vertical strips. Each is as tall as the top curve minus the bottom curve, whichever side of the axis they are on.
          $$A = \int_a^b (\text{top} - \text{bottom})\,dx$$
          Set the curves equal to find the limits. The graphs of $y = 2x$ and $y = x^2$ meet at 0 and 2, with the line on top:
          $$\int_0^2 (2x - x^2)\,dx = 4 - \frac83 = \frac43$$
          If the curves trade places, split the integral where they cross.
        figures:
          - alt: The region between the line y = 2x and the parabola is shaded from x = 0 to 2, with one vertical strip marked.
            plot: |
              x 0..3 "x" step=1
              y 0..5 "y" step=1
              axes height=140
              shade 2*x, x^2 on=0..2
              fn 2*x "y = 2x" blue at=1.2 above-left
              fn x^2 "y = x^2" green at=1.5 below-right
              line 1,1 1,2 thick orange
      - title: Right minus left
        text: |
          Sometimes horizontal strips are simpler, because every one runs between the same two curves. Solve each boundary for $x$, and use **values of $y$** as the limits.
          $$A = \int_c^d (\text{right} - \text{left})\,dy$$
          Between $x = y^2$ and the line $x = 4$, the strips run from the parabola to the line, and $y$ runs from $-2$ to 2:
          $$\int_{-2}^2 (4 - y^2)\,dy = \frac{32}{3}$$
        figures:
          - alt: The region inside a sideways parabola and left of the line x = 4 is shaded, with one horizontal strip marked.
            plot: |
              x 0..5 "x" step=1
              y -3..3 "y" step=1
              axes height=150
              shade sqrt(x), -sqrt(x) on=0..4
              param t^2, t on=-2.2..2.2 blue
              line 4,-2.8 4,2.8 green
              line 1,1 4,1 thick orange
    problems:
      - id: line-and-parabola
        title: Between a line and a parabola
        skill: 5
        variants:
          - {p: -1, q: 2, c: -3}
          - {p: -1, q: 3, c: -4}
          - {p: -3, q: 2, c: -5}
        let:
          m: p + q
          k: c - p * q
          top: -2 * q^3 + 3 * m * q^2 - 6 * p * q^2
          low: -2 * p^3 + 3 * m * p^2 - 6 * p^2 * q
        prompt: |
          Find the area of the region enclosed by $y = @{poly([1, 0, c])}$ and $y = @{poly([m, k])}$.
        figures:
          - alt: A line cuts an upward parabola at two points. The shaded region lies below the line and above the parabola, partly under the x axis.
            plot: |
              x @{p - 1}..@{q + 1} "x" bare
              y @{c - 1}..@{max(p^2, q^2) + c + 2} "y" bare
              axes height=150 nogrid
              shade (@{m})*x + (@{k}), x^2 + (@{c}) on=@{p}..@{q}
              fn x^2 + (@{c}) blue
              fn (@{m})*x + (@{k}) orange
        number:
          answer: (top - low) / 6
          decimals: 2
          slips:
            - value: (low - top) / 6
              why: That takes the parabola minus the line. The line is on top, and an area cannot be negative.
            - value: top / 6
              why: That starts at $x = 0$, which leaves out the part of the region to the left of the $y$-axis.
        verify: near(answer, integrate(f(t) = max(0, (p + q)*t + c - p*q - (t^2 + c)), -4, 4), 1e-4)
        steps:
          - title: Find where the curves meet
            text: |
              The region begins and ends where the heights are equal.
              $$@{poly([1, 0, c])} = @{poly([m, k])}$$
              $$@{factor(p)}@{factor(q)} = 0$$
              So $x$ runs from $@{p}$ to $@{q}$.
          - title: Write the height of a strip
            text: |
              At $x = 0$ the line is at $@{k}$ and the parabola at $@{c}$, so the line is on top. Subtracting the parabola from it gives
              $$A = \int_{@{p}}^{@{q}} (@{poly([-1, m, -p * q])})\,dx$$
          - title: Add up the strips
            text: |
              Evaluate the antiderivative at $@{q}$, and subtract its value at $@{p}$.
              $$\begin{aligned} &\left[@{poly([frac(-1, 3), frac(m, 2), -p * q, 0])}\right]_{@{p}}^{@{q}} \\ &= @{frac(top, 6)} - \left(@{frac(low, 6)}\right) \approx @{fix((top - low) / 6, 2)} \end{aligned}$$
        takeaway: Top minus bottom gives a strip's height even where the region dips below the axis.
      - id: set-up-sideways
        title: Setting up horizontal strips
        skill: 6
        variants:
          - {r: 3, k: 2, c: 3}
          - {r: 4, k: 2, c: 8}
          - {r: 5, k: 3, c: 10}
        prompt: |
          The shaded region is bounded by $y = \sqrt{x}$, the line $x - @{k}y = @{c}$ and the $x$-axis. Which integral gives its area?
        figures:
          - alt: The root curve runs from the origin to (@{r^2}, @{r}), where it meets a line rising from (@{c}, 0). The region between them and above the x axis is shaded.
            plot: |
              x 0..@{1.2 * r^2} "x" bare
              y 0..@{1.3 * r} "y" bare
              axes height=150 nogrid
              shade sqrt(x), (x - @{c} + abs(x - @{c}))/@{2 * k} on=0..@{r^2}
              fn sqrt(x) blue
              fn (x - @{c})/@{k} orange
              point @{r^2},@{r} "(@{r^2}, @{r})" above-left
              xtick @{c} "@{c}"
        choice:
          right:
            value: k * r^2 / 2 + c * r - r^3 / 3
            text: $\int_0^{@{r}} (@{k}y + @{c} - y^2)\,dy$
          wrong:
            - value: k * r^4 / 2 + c * r^2 - r^6 / 3
              text: $\int_0^{@{r^2}} (@{k}y + @{c} - y^2)\,dy$
              why: That uses the corner's $x$-coordinate as the limit. Horizontal strips stack up only to $y = @{r}$.
            - value: r^3 / 3 - k * r^2 / 2 - c * r
              text: $\int_0^{@{r}} (y^2 - @{k}y - @{c})\,dy$
              why: That puts the curve first because it is on top. For horizontal strips, the boundary on the right comes first.
            - value: k * r^2 / 2 + c * r - 2 * r^1.5 / 3
              text: $\int_0^{@{r}} (@{k}y + @{c} - \sqrt{y})\,dy$
              why: That only renames the variable in $\sqrt{x}$. Solving $y = \sqrt{x}$ for $x$ gives $y^2$.
        verify: near(answer, integrate(f(t) = sqrt(t), 0, r^2) - integrate(g(t) = (t - c)/k, c, r^2), 1e-5)
        steps:
          - title: Solve each boundary for x
            text: |
              A horizontal strip is measured by the $x$-coordinates of its ends. The curve is $x = y^2$, and the line is $x = @{k}y + @{c}$.
          - title: Find the length of a strip
            text: |
              Every strip starts on the curve and ends on the line to its right, so its length is
              $$(@{k}y + @{c}) - y^2$$
          - title: Find the range of heights
            text: |
              The strips stack from the $x$-axis up to the corner at $y = @{r}$.
              $$A = \int_0^{@{r}} (@{k}y + @{c} - y^2)\,dy$$
              Vertical strips would need two integrals, since the bottom boundary changes at $x = @{c}$.
        takeaway: In an integral with $dy$, the boundaries and the limits must all be expressed in $y$.
      - id: beside-a-logarithm
        title: A region beside a logarithm
        skill: 6
        kind: chain
        variants:
          - {k: 2, H: 4}
          - {k: 3, H: 3}
          - {k: 2, H: 3}
        let:
          E: exp(H / k)
        prompt: |
          Find the area of the region bounded by $y = @{k}\ln x$, the line $y = @{H}$ and both coordinate axes.
        figures:
          - alt: The shaded region has the y axis on its left, the x axis below, the line y = @{H} above and the rising logarithm curve on its right.
            plot: |
              x 0..@{1.2 * E} "x" bare
              y -1..@{H + 1} "y" bare
              axes height=150 nogrid
              shade @{H}, @{k}*(log(x) + abs(log(x)))/2 on=0.001..@{E}
              fn @{k}*log(x) "y = @{k} ln x" blue at=@{0.62 * E} below-right
              hline @{H}
              ytick @{H} "@{H}"
        number:
          answer: k * (E - 1)
          decimals: 2
          slips:
            - value: E - 1
              why: That integrates $e^{y/@{k}}$ without the factor @{k} that undoes the chain rule.
            - value: k * E
              why: That leaves out the lower limit. At $y = 0$ the antiderivative is @{k}, not zero.
            - value: H * E - k * (E - 1)
              why: That is the area under the curve. The region lies between the curve and the $y$-axis.
        verify: near(answer, H + integrate(f(t) = H - k*log(t), 1, root(g(t) = k*log(t) - H, 1, 50)), 1e-5)
        steps:
          - title: Choose the direction of the strips
            text: |
              Vertical strips would change their bottom boundary at $x = 1$ and need the integral of a logarithm. Horizontal ones all run from the $y$-axis to the curve.
          - title: Find the length of a strip at height y
            text: |
              Solve the curve's equation for $x$. From $\ln x = y/@{k}$ we get $x = e^{y/@{k}}$, and the left end is at zero.
              $$A = \int_0^{@{H}} e^{y/@{k}}\,dy$$
          - title: Integrate up the y-axis
            text: |
              Differentiating $e^{y/@{k}}$ divides it by @{k}, so its antiderivative is $@{k}e^{y/@{k}}$.
              $$A = @{k}e^{@{H}/@{k}} - @{k} \approx @{fix(k * (E - 1), 2)}$$
        takeaway: Slicing the other way replaces a function with its inverse, which may be much easier to integrate.
      - id: curves-that-cross
        title: Curves that trade places
        skill: 5
        kind: chain
        variants:
          - {p: -1, q: 2, lo: -3, hi: 4}
          - {p: -2, q: 3, lo: -8, hi: 7}
          - {p: -1, q: 3, lo: -6, hi: 6}
        let:
          A: -(3 * p^4 - 4 * (p + q) * p^3 + 6 * p^3 * q)
          B: -(3 * q^4 - 4 * (p + q) * q^3 + 6 * p * q^3)
        prompt: |
          The curve $y = @{poly([1, -p - q, p * q + 1, 0])}$ and the line $y = x$ enclose two regions. What is their total area?
        figures:
          - alt: A cubic crosses a rising line three times. It is above the line in the left shaded region and below it in the right one.
            plot: |
              x @{p - 0.7}..@{q + 0.7} "x" bare
              y @{lo}..@{hi} "y" bare
              axes height=160 nogrid
              shade x*(x - (@{p}))*(x - @{q}) + x, x on=@{p}..@{q}
              fn x*(x - (@{p}))*(x - @{q}) + x blue
              fn x orange
        number:
          answer: (A + B) / 12
          decimals: 2
          slips:
            - value: (B - A) / 12
              why: That uses one integral across both regions, so one area cancels part of the other.
            - value: B / 12
              why: That is only the region on the right. Another lies between $x = @{p}$ and 0.
        verify: near(answer, integrate(f(t) = abs(t^3 - (p + q)*t^2 + (p*q + 1)*t - t), p, q), 1e-4)
        steps:
          - title: Find every crossing
            text: |
              Subtract the line from the cubic, and factor the difference $d$.
              $$\begin{aligned} d(x) &= @{poly([1, -p - q, p * q, 0])} \\ &= x@{factor(p)}@{factor(q)} \end{aligned}$$
              The graphs cross at $@{p}$, 0 and @{q}.
          - title: Integrate the difference over each region
            text: |
              An antiderivative of $d$, which is zero at the middle crossing, is
              $$D(x) = @{poly([frac(1, 4), frac(-p - q, 3), frac(p * q, 2), 0, 0])}$$
              Its changes across the two regions are
              $$D(0) - D(@{p}) = @{frac(A, 12)}$$
              $$D(@{q}) - D(0) = @{frac(-B, 12)}$$
          - title: Count both regions as positive
            text: |
              The second integral is negative only because the line is on top there.
              $$@{frac(A, 12)} + @{frac(B, 12)} = @{frac(A + B, 12)} \approx @{fix((A + B) / 12, 2)}$$
        takeaway: Where two curves cross, start a new integral, or the areas will cancel.
      - id: halve-a-parabolic-region
        title: Cutting a region in half
        skill: 6
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 4}
        let:
          K: r^2 / 2^(2 / 3)
        prompt: |
          A horizontal line $y = k$ cuts the region between $y = x^2$ and $y = @{r^2}$ into two parts of equal area. Find $k$.
        number:
          answer: K
          decimals: 2
          slips:
            - value: r^2 / 2
              why: That halves the height. The region is wider at the top, so the lower half holds less than half the area.
            - value: r^2 / 2^(1 / 3)
              why: That measures the strips with $y^2$. Solving $y = x^2$ for $x$ gives $\pm\sqrt{y}$.
            - value: sqrt(K)
              why: That is the $x$-coordinate where the line meets the parabola. Its square is the line's height.
        verify: near(2 * integrate(f(t) = answer - t^2, -sqrt(answer), sqrt(answer)), integrate(g(t) = r^2 - t^2, -r, r))
        steps:
          - title: Slice parallel to the cut
            text: |
              With horizontal strips, the unknown is simply a limit of integration. At height $y$, a strip runs from $-\sqrt{y}$ to $\sqrt{y}$, so its length is $2\sqrt{y}$.
            figures:
              - alt: The bowl-shaped region is divided at height k into a taller, narrower lower part and a shorter, wider upper part.
                plot: |
                  x @{-1.3 * r}..@{1.3 * r} "x" bare
                  y 0..@{1.2 * r^2} "y" bare
                  axes height=140 nogrid
                  shade @{r^2}, x^2 on=@{-r}..@{r} blue
                  fn x^2 blue
                  line @{-r},@{r^2} @{r},@{r^2} blue
                  hline @{K} "y = k"
          - title: Find the area below any height
            text: |
              Add the strips from the vertex up to $k$.
              $$\int_0^k 2\sqrt{y}\,dy = \tfrac43 k^{3/2}$$
              With @{r^2} in place of $k$, this gives the whole area, $\tfrac43 \cdot @{r^3}$.
          - title: Make the lower part half of the whole
            text: |
              The factor $\tfrac43$ cancels, leaving $k^{3/2} = @{r^3}/2$. Raising both sides to the power $2/3$ isolates $k$.
              $$k = @{r^3 / 2}^{2/3} \approx @{fix(K, 2)}$$
        takeaway: To divide a region with a line, slice parallel to that line so that the unknown becomes a limit.
