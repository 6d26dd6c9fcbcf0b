skills:
  - Use the integral test and p-series
  - Compare a series with a known one, directly or by a limit
  - Tell absolute convergence, conditional convergence and divergence apart
  - Bound the error of an alternating partial sum
  - Use the ratio and root tests
  - Choose a test that will settle a given series
lessons:
  - id: integrals-and-comparisons
    title: Integral and Comparison Tests
    cards:
      - title: A series behaves like its integral
        text: |
          Let $a_n = f(n)$, where $f$ is continuous, positive and eventually decreasing. The **integral test** says that $\sum a_n$ converges exactly when the integral of $f$ out to infinity does. Their values differ. In particular, the **$p$-series** $\sum 1/n^p$ converges exactly when $p > 1$.

          If $f$ decreases from $x = N$ onward, the terms after $a_N$ fit under the curve as rectangles, so they total at most $\int_N^{\infty} f(x)\,dx$. For $\sum 1/n^2$, stopping after 10 terms leaves out at most $1/10$.
        figures:
          - alt: Starting at x = N, rectangles of width 1 fit under a decreasing curve, each touching it at the top right corner.
            plot: |
              x 1..7 "x" bare
              y 0..0.7 "y" bare
              axes height=110 nogrid
              histogram 2..7 0.3333 0.25 0.2 0.1667 0.1429
              fn 1/x on=1.5..7 orange
              xtick 2 "N"
      - title: Compare with a series you know
        text: |
          For positive terms, a series below a convergent one converges, and a series above a divergent one diverges. The limit of $a_n/b_n$ can stand in for the inequality.

          - **Finite and positive:** the two series behave alike.
          - **Zero:** $a_n$ is eventually smaller, which helps only if $\sum b_n$ converges.
          - **Infinite:** $a_n$ is eventually larger, which helps only if $\sum b_n$ diverges.

          For $a_n = \ln(1 + 1/n^2)$, use the fact that $\ln(1 + u)/u \to 1$ as $u \to 0$. The ratio to $1/n^2$ approaches 1, so $\sum a_n$ converges.
    problems:
      - id: what-integral-test-gives
        title: The verdict of an integral
        skill: 1
        variants:
          - {c: 2}
          - {c: 4}
        let:
          D: 2 * (1 + c)
        prompt: |
          The integral test is applied to this series, with the matching integral from 1 to infinity. What does it show?
          $$\sum_{n=1}^{\infty} \frac{n}{(n^2 + @{c})^2}$$
        choice:
          right: Convergence, as the integral is $\frac{1}{@{D}}$
          wrong:
            - text: Convergence, with a sum of exactly $\frac{1}{@{D}}$
              why: That is the area under the curve. The terms are rectangles that only approximate it.
            - text: Convergence, as the integral is $\frac{1}{@{D / 2}}$
              why: That misses the factor $\tfrac12$ in $x\,dx = \tfrac12\,du$.
            - text: Divergence, as the integral is infinite
              why: That integrates to a logarithm, but the denominator is squared, so the power rule applies.
        steps:
          - title: Check that the test applies
            text: |
              The matching function is continuous and positive for $x \ge 1$. Its derivative is
              $$\frac{@{c} - 3x^2}{(x^2 + @{c})^3}$$
              This is negative for $x \ge 2$, so the function eventually decreases.
          - title: Evaluate the improper integral
            text: |
              With $u = x^2 + @{c}$, we have $x\,dx = \tfrac12\,du$, and the antiderivative $-1/u$ approaches 0.
              $$\frac12\int_{@{1 + c}}^{\infty} \frac{du}{u^2} = \frac{1}{@{D}}$$
          - title: Say only what follows
            text: |
              The integral is finite, so the series converges. The test does not give its sum, which is about @{fix(sumOf(f(j) = j/(j^2 + c)^2, 1, 500), 3)} and not @{fix(1 / D, 3)}.
        takeaway: The integral test transfers convergence from an integral to a series, but not the value.
      - id: pick-the-benchmark
        title: Benchmarks for limit comparison
        skill: 2
        variants:
          - {c: 2}
          - {c: 5}
        prompt: |
          Match each $a_n$ to the $b_n$ for which $a_n/b_n$ has a finite, positive limit.
        match:
          - left: $\dfrac{n + @{c}}{n^3 + 1}$
            right: $1/n^2$
            why: The dominant terms give $n/n^3$.
          - left: $\dfrac{\sqrt{n}}{n + @{c}}$
            right: $1/\sqrt{n}$
            why: The dominant terms give $\sqrt{n}/n$.
          - left: $n\sin(@{c}/n^2)$
            right: $1/n$
            why: The sine of a small angle is close to the angle, so this is about $@{c}/n$.
          - left: $\dfrac{\arctan n}{\sqrt{n^3 + @{c}}}$
            right: $1/n^{3/2}$
            why: The arctangent levels off at $\pi/2$, so it acts as a constant factor.
        steps:
          - title: Keep the highest powers in the algebraic terms
            text: |
              Added constants stop mattering for large $n$.
              $$\frac{n}{n^3} = \frac{1}{n^2}, \quad \frac{\sqrt{n}}{n} = \frac{1}{\sqrt{n}}$$
          - title: Replace the other functions by their behavior
            text: |
              Since $(\sin u)/u \to 1$ as $u \to 0$, the sine acts like $@{c}/n^2$, and $n$ times it acts like $@{c}/n$. The arctangent approaches $\pi/2$, which leaves a constant over $n^{3/2}$.
          - title: Read off what each comparison proves
            text: |
              The exponents 2 and $3/2$ exceed 1, so those two series converge. The ones that behave like $1/n$ and $1/\sqrt{n}$ diverge.
        takeaway: To choose a benchmark, replace each factor by the power of $n$ or the constant that it behaves like.
      - id: terms-from-tail-integral
        title: Bounding the tail of a series
        skill: 1
        kind: chain
        variants:
          - {p: 3, E: 0.001}
          - {p: 4, E: 0.0002}
          - {p: 3, E: 0.0004}
        let:
          Q: 1 / ((p - 1) * E)
          R: Q^(1 / (p - 1))
        prompt: |
          The sum of $\sum_{n=1}^{\infty} 1/n^@{p}$ is estimated by its first $N$ terms. The error is at most $\int_N^{\infty} x^{-@{p}}\,dx$. What is the least $N$ that makes this bound smaller than @{E}?
        number:
          answer: ceil(R)
          slips:
            - value: ceil((1 / E)^(1 / (p - 1)))
              why: That integrates without dividing by @{p - 1}.
            - value: floor((1 / E)^(1 / p) + 1e-9)
              why: That makes only the next term smaller than @{E}. All the omitted terms are positive, and they add up.
        verify: 'f(t) = t^(-p); integrate(f, answer, Infinity) < E and integrate(f, answer - 1, Infinity) > E'
        steps:
          - title: Work out the bound in terms of N
            text: |
              The antiderivative $-1/(@{p - 1}x^@{p - 1})$ approaches 0 at infinity, so only the lower limit contributes.
              $$\int_N^{\infty} \frac{dx}{x^@{p}} = \frac{1}{@{p - 1}N^@{p - 1}}$$
          - title: Make it smaller than the target
            text: |
              Taking reciprocals reverses the inequality.
              $$N^@{p - 1} > \frac{1}{@{p - 1} \times @{E}} = @{frac(Q)}$$
          - title: Find the first whole number that works
            text: |
              Since $@{ceil(R) - 1}^@{p - 1} = @{(ceil(R) - 1)^(p - 1)}$ is too small and $@{ceil(R)}^@{p - 1} = @{ceil(R)^(p - 1)}$ is enough, $N = @{ceil(R)}$.
        takeaway: The error in a positive series is its whole tail, which can be far larger than the next term.
      - id: log-over-power-comparison
        title: A comparison that absorbs a logarithm
        skill: 2
        kind: chain
        variants:
          - {p: 2}
          - {p: 1.5}
          - {p: 1.2}
        let:
          q: (1 + p) / 2
          d: round(p - q, 6)
        prompt: |
          Let $a_n = (\ln n)/n^{@{p}}$ for $n \ge 2$. For which $b_n$ does the limit of $a_n/b_n$, together with the behavior of $\sum b_n$, settle whether $\sum a_n$ converges?
        choice:
          show: '$b_n = 1/n^{@{it}}$'
          right: {value: q}
          wrong:
            - value: p
              why: The ratio is $\ln n$, which is unbounded. Being larger than a convergent series settles nothing.
            - value: '1'
              text: $b_n = 1/n$
              why: The ratio approaches 0, but being smaller than a divergent series settles nothing.
            - value: p + 1
              why: That series converges, but its terms are far smaller than $a_n$, so it cannot hold $\sum a_n$ down.
        verify: 'g(t) = log(t)*t^(answer - p); (g(1e80) < 0.001 and answer > 1) or (g(1e80) > 1 and answer <= 1)'
        steps:
          - title: Predict the outcome
            text: |
              A logarithm grows more slowly than any positive power. Since $@{p} > 1$, we expect convergence, so we need a **convergent** series with **larger** terms.
          - title: Find the exponents that meet both needs
            text: |
              With $b_n = 1/n^q$, convergence needs $q > 1$. The ratio is
              $$\frac{a_n}{b_n} = \frac{\ln n}{n^{@{p} - q}}$$
              It approaches 0 only if $q < @{p}$.
          - title: Use an exponent in between
            text: |
              For $q = @{q}$, the ratio $(\ln n)/n^{@{d}}$ approaches 0. So $a_n < b_n$ eventually, and $\sum a_n$ converges.
        takeaway: Spend a little of the exponent to absorb a logarithm, and keep enough of it to stay above 1.
      - id: exponent-on-logarithms
        title: A series made of logarithms
        skill: 1
        kind: chain
        variants:
          - {a: 2}
          - {a: 3}
          - {a: 4}
        prompt: |
          Write $u = \ln n$. For exactly which positive values of $p$ does this series converge?
          $$\sum_{n=2}^{\infty} \frac{u^@{a}}{n(1 + u^2)^p}$$
        choice:
          show: '$p > @{frac(it)}$'
          right: {value: (a + 1) / 2}
          wrong:
            - value: a / 2
              why: That only makes the terms small compared with $1/n$, which is not enough, as $\sum 1/(n\ln n)$ shows.
            - value: a + 1
              why: That takes $(1 + u^2)^p$ to grow like $u^p$. It grows like $u^{2p}$.
            - value: '0'
              why: The terms approach 0 for every such $p$, but that does not make the sum finite.
        verify: 'g(u) = u^a/(1 + u^2)^answer; near(integrate(g, 1000, 2000), integrate(g, 2000, 4000), 1e-3)'
        steps:
          - title: Choose a test that can see logarithms
            text: |
              The terms are too close to $1/n$ for a convergent $p$-series to help. But they are positive and eventually decreasing, and $dx/x$ is the differential of $u = \ln x$. So test the integral
              $$\int_{\ln 2}^{\infty} \frac{u^@{a}}{(1 + u^2)^p}\,du$$
          - title: Compare the new integrand with a power
            text: |
              For large $u$, the 1 is negligible, and the integrand behaves like
              $$\frac{u^@{a}}{u^{2p}} = \frac{1}{u^{2p - @{a}}}$$
          - title: Require a finite tail
            text: |
              The integral, and so the series, converges exactly when that exponent exceeds 1.
              $$2p - @{a} > 1 \quad\Rightarrow\quad p > @{frac(a + 1, 2)}$$
        takeaway: A term that is $1/n$ times a function of $\ln n$ is made for the integral test.
  - id: signs-that-alternate
    title: Alternating Series
    cards:
      - title: Partial sums close in from both sides
        text: |
          Suppose the signs alternate, and the sizes of the terms **decrease to 0**. The partial sums then step back and forth by shorter and shorter amounts, so the series converges. This is the **alternating series test**.

          Once the sizes are decreasing, the sum lies between any two consecutive partial sums, and the error is less than the first omitted term's size. For $1 - \tfrac13 + \tfrac15 - \cdots$, the sum is between $\tfrac23$ and $\tfrac{13}{15}$.
        figures:
          - alt: The partial sums 1, 0.67, 0.87, 0.72, 0.83 and 0.74 zigzag across a dashed line at the sum, about 0.79.
            plot: |
              x 0..7 "n" step=1
              y 0.6..1.1 "S_n" step=0.1
              axes height=120 nogrid
              hline pi/4
              line 1,1 2,0.667 3,0.867 4,0.724 5,0.835 6,0.744 thin blue
              scatter 1,1 2,0.667 3,0.867 4,0.724 5,0.835 6,0.744 blue
      - title: Does it need its signs?
        text: |
          A series converges **absolutely** if $\sum |a_n|$ converges, and this guarantees that $\sum a_n$ converges too. It converges **conditionally** if $\sum a_n$ converges while $\sum |a_n|$ does not, so that it depends on cancellation.

          Ask three things in turn. Do the terms approach 0? Do their sizes have a finite sum? If not, does the alternating series test apply?

          In $\sum_{n=2}^{\infty} (-1)^n/\ln n$, the sizes exceed $1/n$, so their sum diverges. But they decrease to 0, so the series converges conditionally.
    problems:
      - id: classify-by-degrees
        title: Classifying an alternating series
        skill: 3
        variants:
          - {a: 2, b: 5, key: cond}
          - {a: 2, b: 7, key: absol}
          - {a: 3, b: 6, key: div}
        let:
          q: b / 2 - a
        prompt: |
          Which describes this series?
          $$\sum_{n=1}^{\infty} \frac{(-1)^n n^@{a}}{\sqrt{n^@{b} + 2}}$$
        choice:
          pick: key
          options:
            - id: absol
              text: It converges absolutely
              why: That would need the sizes to have a finite sum, but the root halves the degree @{b}, leaving them above $1/n$ for large $n$.
            - id: cond
              text: It converges conditionally
              why: |
                @{q > 1 ? "The alternating series test does apply, but the sizes also have a finite sum, so the signs are not needed." : "Alternating signs give convergence only when the sizes approach 0, and these approach 1."}
            - id: div
              text: It diverges, as its terms do not approach 0
              why: The denominator grows like $n^{@{b / 2}}$, which outruns the numerator, so the terms do approach 0.
            - id: slow
              text: It diverges, though its terms approach 0
              why: |
                @{q > 0 ? "The sizes eventually decrease to 0 and the signs alternate, so the series cannot diverge." : "The top and bottom grow at the same rate, so the sizes approach 1."}
        verify: 'g(t) = t^a/sqrt(t^b + 2); r = g(2000)/g(1000); answer == (r > 0.99 ? "div" : (r < 0.49 ? "absol" : "cond"))'
        steps:
          - title: Find how the sizes behave
            text: |
              For large $n$ the added 2 is negligible, so the sizes are close to
              $$\frac{n^@{a}}{n^{@{b / 2}}} = @{q == 0 ? "1" : (q > 1 ? "n^{-1.5}" : "n^{-0.5}")}$$
          - title: Test the series without its signs
            text: |
              @{q == 0 ? "The sizes approach 1, so their sum certainly diverges." : (q > 1 ? "The sizes behave like a p-series with exponent 1.5. That is above 1, so their sum converges by limit comparison." : "The sizes behave like a p-series with exponent 0.5. That is below 1, so their sum diverges by limit comparison.")}
          - title: Decide what the signs change
            text: |
              @{q == 0 ? "The signed terms swing between values near 1 and −1. They do not approach 0, so the series diverges." : (q > 1 ? "A series whose sizes have a finite sum converges with any signs at all. The convergence is absolute." : "The sizes eventually decrease, and they approach 0. So the alternating series converges, but only conditionally.")}
        takeaway: Study the sizes of the terms first, since they decide whether the signs matter.
      - id: rank-partial-sums
        title: Ranking partial sums
        skill: 4
        variants:
          - {m: 3}
          - {m: 7}
        prompt: |
          Let $S$ be the sum of this series, and $S_N$ the sum of its first $N$ terms. Order the five numbers from least to greatest.
          $$\sum_{n=1}^{\infty} \frac{(-1)^n}{\sqrt{n}}$$
        order:
          - text: $S_{@{m}}$
            why: It ends on a negative term, and it is the earlier of the two underestimates.
          - text: $S_{@{m + 2}}$
            why: It adds a positive term and a smaller negative one to $S_{@{m}}$.
          - text: $S$
            why: The sum lies above every odd partial sum and below every even one.
          - text: $S_{@{m + 3}}$
            why: It ends on a positive term, which overshoots the sum.
          - text: $S_{@{m + 1}}$
            why: It is the earlier overestimate, so it overshoots by more.
        verify: 'P(N) = sumOf(f(j) = (-1)^j/sqrt(j), 1, N); T = (P(500) + P(501))/2; P(m) < P(m + 2) and P(m + 2) < T and T < P(m + 3) and P(m + 3) < P(m + 1)'
        steps:
          - title: Find the sign of each last term
            text: |
              The factor $(-1)^n$ is negative for odd $n$. So $S_{@{m}}$ and $S_{@{m + 2}}$ have just stepped down, while $S_{@{m + 1}}$ and $S_{@{m + 3}}$ have just stepped up.
          - title: Place them on either side of the sum
            text: |
              The sizes decrease to 0, so every step crosses $S$. The odd partial sums are below it, and the even ones are above it.
          - title: Compare the two on each side
            text: |
              Two more terms always move a partial sum toward $S$. For example,
              $$S_{@{m + 2}} - S_{@{m}} = \frac{1}{\sqrt{@{m + 1}}} - \frac{1}{\sqrt{@{m + 2}}} > 0$$
              In the same way, $S_{@{m + 3}} < S_{@{m + 1}}$.
        takeaway: When alternating terms shrink to zero, a partial sum errs in the direction of its last term.
      - id: alternating-terms-by-trial
        title: Enough terms of a fast series
        skill: 4
        variants:
          - {k: 2, D: 100, N: 4}
          - {k: 3, D: 2000, N: 5}
          - {k: 2, D: 1000, N: 7}
        prompt: |
          What is the least number of terms of this series for which the alternating series error bound is below @{1 / D}?
          $$\sum_{n=1}^{\infty} \frac{(-1)^{n+1}}{n \cdot @{k}^n}$$
        number:
          answer: N
          slips:
            - value: N + 1
              why: That includes the first term smaller than @{1 / D}. That term bounds the error, so it can be left out.
            - value: N - 1
              why: That leaves out a term of size $1/@{N * k^N}$, which is still too large.
        verify: 'answer == countOf(big(j) = 1/(j*k^j) >= 1/D, 1, 40)'
        steps:
          - title: Turn the accuracy into a condition on one term
            text: |
              The sizes decrease to 0, so the error is less than the first term left out. That term's denominator must exceed @{D}.
          - title: Try values of the index
            text: |
              With $n$ both in a factor and in an exponent, trial is quicker than algebra.

              | $n$ | $n \cdot @{k}^n$ |
              |---|---|
              | @{N - 1} | @{(N - 1) * k^(N - 1)} |
              | @{N} | @{N * k^N} |
              | @{N + 1} | @{(N + 1) * k^(N + 1)} |
          - title: Count the terms that are kept
            text: |
              The first term that is small enough has $n = @{N + 1}$. We may stop just before it, after @{N} terms.
        takeaway: Find the first alternating term that is below the tolerance, and add everything before it.
      - id: alternating-root-gaps
        title: Three look-alike alternating series
        skill: 3
        kind: chain
        variants:
          - {c: 4}
          - {c: 6}
        prompt: |
          Match each $b_n$ to the behavior of $\sum_{n=1}^{\infty} (-1)^n b_n$.
        match:
          - left: $\sqrt{n^2 + @{c}n} - n$
            right: Diverges
            why: These sizes approach @{c / 2}, not 0.
          - left: $\sqrt{n^2 + @{c}} - n$
            right: Converges conditionally
            why: These sizes decrease to 0, but only like $@{c / 2}/n$.
          - left: $\sqrt{n^4 + @{c}} - n^2$
            right: Converges absolutely
            why: These sizes are below $@{c / 2}/n^2$, so they have a finite sum.
        steps:
          - title: Rewrite each difference so that its size shows
            text: |
              Multiplying and dividing by the matching sum cancels the large terms on top. The three become
              $$\frac{@{c}n}{\sqrt{n^2 + @{c}n} + n}$$
              $$\frac{@{c}}{\sqrt{n^2 + @{c}} + n}, \quad \frac{@{c}}{\sqrt{n^4 + @{c}} + n^2}$$
          - title: Compare each with a power
            text: |
              For large $n$ these are close to @{c / 2}, to $@{c / 2}/n$ and to $@{c / 2}/n^2$. Sizes near @{c / 2} fail the divergence test, and sizes like $@{c / 2}/n^2$ give absolute convergence.
          - title: Settle the case in between
            text: |
              Sizes like $@{c / 2}/n$ have an infinite sum. But a constant over a growing denominator decreases to 0, so that alternating series converges conditionally.
        takeaway: A difference of nearly equal quantities hides its size until you rewrite it as a quotient.
      - id: what-conditional-implies
        title: A consequence of conditional convergence
        skill: 3
        kind: chain
        prompt: |
          The series $\sum a_n$ converges conditionally. Which statement **must** be true?
        choice:
          right: Its positive terms have an infinite sum
          wrong:
            - text: The series of squares $\sum a_n^2$ converges
              why: For $a_n = (-1)^n/\sqrt{n}$, the squares form the harmonic series.
            - text: The series of squares $\sum a_n^2$ diverges
              why: For $a_n = (-1)^n/n$, the squares form a convergent $p$-series.
            - text: Its negative terms have a finite sum
              why: The positive terms would then have a finite sum too, and the convergence would be absolute.
        steps:
          - title: Write the positive terms with a formula
            text: |
              This expression equals $a_n$ when $a_n$ is positive, and 0 otherwise.
              $$p_n = \frac{a_n + |a_n|}{2}$$
          - title: Suppose that they had a finite sum
            text: |
              Rearranging gives $|a_n| = 2p_n - a_n$. If $\sum p_n$ converged along with $\sum a_n$, then $\sum |a_n|$ would converge.
          - title: Compare with what is given
            text: |
              Conditional convergence means that $\sum |a_n|$ diverges. So the positive terms have an infinite sum, and by the same argument so do the negative ones. The squares can go either way, as $(-1)^n/n$ and $(-1)^n/\sqrt{n}$ show.
        takeaway: A conditionally convergent series is a balance between an infinite positive part and an infinite negative part.
  - id: ratios-roots-and-strategy
    title: Ratios, Roots and Choosing a Test
    cards:
      - title: Two ways to find a hidden ratio
        text: |
          The **ratio test** takes the limit $L$ of $|a_{n+1}/a_n|$, and the **root test** takes the limit $L$ of $|a_n|^{1/n}$. Both ask which geometric series the terms resemble. If $L < 1$, the series converges absolutely. If $L > 1$, it diverges. If $L = 1$, the test says nothing.

          For $a_n = n/3^n$, the ratio is
          $$\frac{n + 1}{n} \cdot \frac13 \to \frac13$$
          The root test agrees, since $n^{1/n} \to 1$. Another limit that often appears is $(1 + c/n)^n \to e^c$.
      - title: Let the form choose the test
        text: |
          Begin by checking that the terms approach 0. Then look at how they are built.

          | The terms have | Try |
          |---|---|
          | Only powers of $n$ | Comparison |
          | Factorials, long products | Ratio test |
          | An overall $n$th power | Root test |
          | $1/n$ with $\ln n$ | Integral test |

          The ratio test cannot tell powers of $n$ apart. It gives $L = 1$ for both $\sum 1/n$ and $\sum 1/n^2$, although one diverges and the other converges.
    problems:
      - id: root-of-whole-power
        title: A term that is one large power
        skill: 5
        variants:
          - {a: 3, b: 5}
          - {a: 3, b: 2}
          - {a: 4, b: 5}
        prompt: |
          What limit does the root test give for this series? Answer as a decimal.
          $$\sum_{n=1}^{\infty} n\left(\frac{@{a}n + 7}{@{b}n + 1}\right)^{2n}$$
        number:
          answer: a^2 / b^2
          slips:
            - value: a / b
              why: The $n$th root divides the exponent $2n$ by $n$, which still leaves a square.
            - value: 2 * a / b
              why: That turns the remaining exponent 2 into a factor.
        verify: 'near(answer, exp((log(1e7) + 2e7*log((a*1e7 + 7)/(b*1e7 + 1)))/1e7), 1e-4)'
        steps:
          - title: Take the nth root of each factor
            text: |
              A root divides every exponent by $n$.
              $$a_n^{1/n} = n^{1/n}\left(\frac{@{a}n + 7}{@{b}n + 1}\right)^2$$
          - title: Find the limit of each factor
            text: |
              The logarithm of $n^{1/n}$ is $(\ln n)/n$, so that factor approaches 1. The fraction approaches the ratio of its leading coefficients.
              $$L = 1 \cdot \left(\frac{@{a}}{@{b}}\right)^2 = @{a^2 / b^2}$$
          - title: Interpret the limit
            text: |
              It is @{a < b ? "below" : "above"} 1, so the terms eventually @{a < b ? "shrink" : "grow"} geometrically, and the series @{a < b ? "converges" : "diverges"}.
        takeaway: In the root test, a factor that is a power of $n$ contributes only a 1.
      - id: ratio-of-long-product
        title: A product that keeps growing
        skill: 5
        variants:
          - {k: 2, d: 3}
          - {k: 5, d: 4}
          - {k: 3, d: 5}
        prompt: |
          What does the ratio test give for $\sum a_n$?
          $$a_n = \frac{@{k}^n\,n!}{1 \cdot @{1 + d} \cdot @{1 + 2 * d} \cdots (@{d}n - @{d - 1})}$$
        choice:
          show: '$L = @{frac(it)}$, so it @{it < 1 ? "converges" : "diverges"}'
          right: {value: k / d}
          wrong:
            - value: d / k
              why: That is the limit of $a_n/a_{n+1}$. The later term belongs on top.
            - value: '0'
              why: That forgets the factor $n + 1$ that the factorial gains.
            - value: 1 / d
              why: That cancels $@{k}^{n+1}$ completely against $@{k}^n$. One factor of @{k} is left.
        verify: 'G(N) = sumOf(f(j) = log(k*j/(d*j - d + 1)), 1, N); abs(answer - exp((G(2000) - G(1000))/1000)) < 0.005'
        steps:
          - title: Find the factor that the product gains
            text: |
              The denominator of $a_{n+1}$ has all the factors of $a_n$ and one more, which is
              $$@{d}(n + 1) - @{d - 1} = @{d}n + 1$$
          - title: Cancel everything that the two terms share
            text: |
              On top, the power gains a factor of @{k} and the factorial gains $n + 1$.
              $$\frac{a_{n+1}}{a_n} = \frac{@{k}(n + 1)}{@{d}n + 1}$$
          - title: Take the limit of the ratio
            text: |
              The leading coefficients give $L = @{frac(k, d)}$. That is @{k < d ? "less" : "more"} than 1, so the series @{k < d ? "converges" : "diverges"}.
        takeaway: In the ratio test, a long product cancels down to its one new factor.
      - id: series-and-their-tests
        title: A test for each series
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          Each series starts at $n = 2$. Match it to the argument that settles whether it converges.
        match:
          - left: $\sum \dfrac{n^@{k}}{\sqrt{n!}}$
            right: Ratio test, with limit 0
            why: The factorial leaves $\sqrt{n + 1}$ in the denominator of the ratio.
          - left: $\sum \left(\dfrac{n}{n + @{k}}\right)^n$
            right: Divergence test
            why: The terms approach $e^{-@{k}}$, while the root test gives only 1.
          - left: $\sum \left(\dfrac{n}{@{k}n + 1}\right)^n$
            right: Root test, with limit $1/@{k}$
            why: The $n$th root is the fraction itself, which approaches a number below 1.
          - left: $\sum \dfrac{1}{n(\ln n)^@{k}}$
            right: Integral test, with $u = \ln x$
            why: The substitution gives the convergent integral of $1/u^@{k}$.
        steps:
          - title: Look for a factorial
            text: |
              Factorials cancel in a ratio of neighboring terms.
              $$\left(\frac{n + 1}{n}\right)^@{k}\frac{1}{\sqrt{n + 1}} \to 0$$
              So that series converges.
          - title: Try roots on the nth powers
            text: |
              The base $n/(@{k}n + 1)$ approaches $1/@{k}$, which proves convergence. The base $n/(n + @{k})$ approaches 1, which proves nothing, so look at those terms directly.
              $$\frac{1}{(1 + @{k}/n)^n} \to e^{-@{k}}$$
              They do not approach 0, so that series diverges.
          - title: Look for a function beside its derivative
            text: |
              In the remaining series, $1/n$ is the derivative of $\ln n$. The matching integral becomes $\int u^{-@{k}}\,du$, which has a finite tail.
        takeaway: When the root test gives 1, check whether the terms approach zero at all.
      - id: ratio-test-is-silent
        title: When the ratio test is no help
        skill: 6
        kind: chain
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Which series converges, although the ratio test is inconclusive for it?
        choice:
          right: $\sum \dfrac{\sqrt{n}}{n^2 + @{k}}$
          wrong:
            - text: $\sum \dfrac{n + 1}{n^2 + @{k}}$
              why: The ratio test is inconclusive here too, but the terms are like $1/n$, so the series diverges.
            - text: $\sum \dfrac{n^2 + 1}{@{k}^n}$
              why: It converges, but the ratio test shows that, with the limit $1/@{k}$.
            - text: $\sum \dfrac{1}{n \cdot @{k}^{1/n}}$
              why: The factor $@{k}^{1/n}$ only approaches 1, so this diverges like the harmonic series.
        steps:
          - title: Find where the ratio test gives a verdict
            text: |
              It needs a factor that changes geometrically. Only $@{k}^n$ does, giving the limit $1/@{k}$. Powers of $n$ and the factor $@{k}^{1/n}$ all give ratios that approach 1.
          - title: Find benchmarks for the other three
            text: |
              Keeping the dominant terms, and using $@{k}^{1/n} \to 1$, two of them behave like $1/n$. The one with the square root behaves like
              $$\frac{\sqrt{n}}{n^2} = \frac{1}{n^{3/2}}$$
          - title: Finish by limit comparison
            text: |
              The harmonic series diverges, and the $p$-series with $p = 3/2$ converges. So the series with $\sqrt{n}$ on top is the one.
        takeaway: A ratio limit of 1 is a signal to switch tests, usually to a comparison.
      - id: largest-convergent-base
        title: The largest base that still converges
        skill: 5
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          What is the largest integer $c$ for which this series converges?
          $$\sum_{n=1}^{\infty} c^n\left(\frac{n}{n + @{k}}\right)^{n^2}$$
        number:
          answer: floor(exp(k))
          slips:
            - value: ceil(exp(k))
              why: That rounds $e^@{k}$ up, which puts the root test's limit just above 1.
            - value: floor(k * e)
              why: That takes $(1 + @{k}/n)^n$ to approach $@{k}e$. The @{k} goes in the exponent.
        verify: 'G(u) = 1e5*log(u) + 1e10*log(1e5/(1e5 + k)); G(answer) < -50 and G(answer + 1) > 50'
        steps:
          - title: Choose a test that suits the exponents
            text: |
              Both exponents are multiples of $n$, so take the $n$th root. For $c > 0$,
              $$a_n^{1/n} = c\left(\frac{n}{n + @{k}}\right)^n$$
          - title: Find the limit of the power that remains
            text: |
              Its base approaches 1 while its exponent grows. Dividing the top and bottom by $n$ shows a known limit.
              $$\frac{c}{(1 + @{k}/n)^n} \to \frac{c}{e^@{k}}$$
          - title: Keep the limit below 1
            text: |
              The series converges for $c < e^@{k}$ and diverges for $c > e^@{k}$. Since $e^@{k} \approx @{fix(exp(k), 2)}$, the largest integer that works is @{floor(exp(k))}.
        takeaway: The $n$th root of a power with exponent $n^2$ is still an $n$th power, and its limit often involves $e$.
