skills:
  - Measure an error in absolute and in relative terms
  - Follow the rounding in a small floating-point system
  - Spot catastrophic cancellation and rewrite a formula to avoid it
  - Use a condition number to predict how input errors grow
  - Bound a truncation error with the Taylor remainder
  - Find a method's order from runs at different step sizes
lessons:
  - id: errors-and-rounding
    title: Errors and Rounding
    cards:
      - title: Two sizes of one error
        text: |
          If $\hat x$ approximates a true value $x$, its **absolute error** is $|\hat x - x|$, in the units of $x$. Its **relative error** compares that with the true value:
          $$\frac{|\hat x - x|}{|x|}$$
          Using 49 for 50 gives an absolute error of 1 and a relative error of 0.02, or 2%. A relative error near $10^{-k}$ means about $k$ correct significant digits, wherever the decimal point is.
      - title: Floating point keeps a fixed number of digits
        text: |
          A binary floating-point number is $m \times 2^k$, with $1 \le m < 2$. If $m$ has $p$ significant bits, counting its leading 1, the numbers between $2^k$ and $2^{k+1}$ are spaced by
          $$\text{gap} = 2^{k - p + 1}$$
          The gap doubles at each power of 2. With 3 bits it is 0.5 between 2 and 4, so 2.9 is stored as 3.
        figures:
          - alt: Three-bit numbers are 0.25 apart from 1 to 2, then 0.5 apart up to 4, and 1 apart up to 8.
            diagram: |
              numberline 1..8
              point 1,0 blue
              point 1.25,0 blue
              point 1.5,0 blue
              point 1.75,0 blue
              point 2,0 blue
              point 2.5,0 blue
              point 3,0 blue
              point 3.5,0 blue
              point 4,0 blue
              point 5,0 blue
              point 6,0 blue
              point 7,0 blue
              point 8,0 blue
      - title: Every operation rounds
        text: |
          A machine finds each result as if exactly, and then rounds it to the nearest number that it can store. That moves it by at most half a gap.

          With two significant decimal digits, the sum of 47 and 0.3 is stored as 47. A term smaller than half a gap is lost completely, however often it is added.
    problems:
      - id: benchmark-error
        title: Error against a benchmark
        skill: 1
        variants:
          - {a: 4.6, t: 5.0}
          - {a: 0.92, t: 0.80}
          - {a: 11.0, t: 12.5}
        prompt: |
          A coarse simulation predicts that a beam sags by @{a} mm. The exact solution of the same model is @{t} mm. What is the size of the simulation's relative error, as a percentage?
        number:
          answer: 100 * abs(a - t) / t
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * abs(a - t) / a
              why: That divides by the simulated sag. Relative error is measured against the exact one.
            - value: abs(a - t)
              why: That is the absolute error, in millimeters.
        verify: near(t * (1 + answer / 100), a) or near(t * (1 - answer / 100), a)
        steps:
          - title: Find how far off the simulation is
            text: |
              The absolute error ignores whether it is high or low.
              $$|@{a} - @{t}| = @{abs(a - t)}\ \text{mm}$$
          - title: Compare that with the exact sag
            text: |
              The millimeters cancel, so the result would be the same in any unit.
              $$\frac{@{abs(a - t)}}{@{t}} = @{abs(a - t) / t}$$
          - title: Express it in hundredths
            text: |
              The simulation is @{fix(100 * abs(a - t) / t, 1)}% too @{a > t ? "high" : "low"}.
        takeaway: Relative error divides the absolute error by the true value, not by the estimate.
      - id: rank-relative-errors
        title: Ranking four approximations
        skill: 1
        prompt: |
          Order these approximations by their **relative** error, smallest first.
        order:
          - text: 50,010 for a true 50,000
            why: Its absolute error is the largest, but that is only 0.02% of the true value.
          - text: 199 for a true 200
            why: One part in 200 is 0.5%.
          - text: 2.55 for a true 2.50
            why: An error of 0.05 is one part in 50, or 2%.
          - text: 0.003 for a true 0.004
            why: Its absolute error is the smallest, but it misses a quarter of the true value.
        verify: abs(50010 / 50000 - 1) < abs(199 / 200 - 1) and abs(199 / 200 - 1) < abs(2.55 / 2.5 - 1) and abs(2.55 / 2.5 - 1) < abs(0.003 / 0.004 - 1)
        steps:
          - title: Find each absolute error
            text: |
              From the largest true value down, they are 10, 1, 0.05 and 0.001.
          - title: Scale each by its own true value
            text: |
              This puts numbers of very different sizes on one footing.
              $$\begin{aligned} 10/50000 &= 0.0002 \\ 1/200 &= 0.005 \\ 0.05/2.5 &= 0.02 \\ 0.001/0.004 &= 0.25 \end{aligned}$$
          - title: Compare the two rankings
            text: |
              Here they are opposite. The value 0.003 is right to two decimal places, yet has no correct significant digit.
        takeaway: A tiny absolute error can be a large relative one when the true value is small.
      - id: toy-binary-rounding
        title: Storing a number in a few bits
        skill: 2
        variants:
          - {v: 5.4, p: 4}
          - {v: 21.3, p: 4}
          - {v: 2.85, p: 5}
        let:
          k: floor(log2(v))
          g: 2^(k - p + 1)
          lo: g * floor(v / g)
          s: g * round(v / g)
        prompt: |
          A binary floating-point system keeps @{p} significant bits, counting the leading 1, and rounds to the nearest number. What is the absolute error when it stores @{v}?
        number:
          answer: round(abs(s - v), 6)
          slips:
            - value: v - lo
              why: That chops the extra bits and stores @{lo}. The neighbor above is nearer.
            - value: g / 2
              why: That is half a gap, the worst error in this range. This number is closer than that to a stored one.
        verify: 'best(k) = min(abs((2^(p - 1):(2^p - 1)) * 2^k - v)); near(answer, min(map(-6:4, best)))'
        steps:
          - title: Find the powers of 2 on either side
            text: |
              The number lies between @{2^k} and @{2^(k + 1)}, so its leading bit is worth @{2^k}.
          - title: Find the spacing in that range
            text: |
              Each of the other @{p - 1} bits is worth half as much as the one before, and the last sets the gap.
              $$\frac{@{2^k}}{2^@{p - 1}} = @{g}$$
          - title: Choose the nearer neighbor
            text: |
              The multiples of @{g} on either side are @{lo} and @{lo + g}, so the system stores @{s}.
              $$|@{s} - @{v}| = @{round(abs(s - v), 6)}$$
        takeaway: Find the gap from the leading bit, and round to the nearest multiple of it.
      - id: repeated-addition
        title: A running total on a short machine
        skill: 2
        kind: chain
        variants:
          - {S: 200, d: 0.7, n: 20}
          - {S: 500, d: 1.6, n: 30}
          - {S: 300, d: 2.8, n: 40}
        prompt: |
          A decimal machine rounds every result to the nearest number with 3 significant digits. A total starts at @{S}, and @{d} is added to it @{n} times, one addition at a time. What is the final total?
        choice:
          show: '@{it}'
          right: {value: S + n * round(d)}
          wrong:
            - value: S + n * d
              why: That is the exact sum. The machine rounds after every addition, not just at the end.
            - value: S + n * floor(d)
              why: That drops the tenths each time, as chopping would. This machine rounds to the nearest.
            - value: S + round(d)
              why: That lets the total stall after one addition. It stalls only if the term is below half a gap.
        verify: answer == iterate(f(s) = round(s + d, 2 - floor(log10(s + d))), S, n)
        steps:
          - title: Find which totals the machine can hold
            text: |
              Between 100 and 999, all three digits are left of the decimal point, so only whole numbers can be stored.
          - title: Follow one addition
            text: |
              The exact result @{S + d} rounds to @{S + round(d)}. The total is whole again, so every later addition also acts as adding @{round(d)}.
          - title: Repeat it
            text: |
              The errors all have one sign, so they pile up.
              $$@{S} + @{n} \times @{round(d)} = @{S + n * round(d)}$$
              The exact sum is only @{S + n * d}.
        takeaway: Rounding errors that always lean the same way grow in proportion to the number of operations.
      - id: stalled-clock
        title: A clock that stops by itself
        skill: 2
        kind: chain
        variants:
          - {p: 11, d: 0.1}
          - {p: 8, d: 0.3}
          - {p: 8, d: 0.05}
        let:
          H: 2^ceil(log2(d))
          T: H * 2^p
        prompt: |
          A simulation keeps its time in binary floating point with @{p} significant bits, counting the leading 1. Starting from 0, it repeatedly adds @{d} and rounds to the nearest number. At what value does the time stop increasing? Nothing overflows.
        number:
          answer: T
          slips:
            - value: T / 2
              why: That is where the whole gap first exceeds @{d}. The sum is still past halfway there, so it rounds up.
            - value: 2^p
              why: That is where adding 1 would stall. A smaller increment is lost sooner.
            - value: d * 2^p
              why: That lets the gap grow smoothly with the time. It changes only at powers of 2.
        verify: 'gap(s) = 2^(floor(log2(s)) - p + 1); tick(s) = round((s + d) / gap(s + d)) * gap(s + d); answer == iterate(tick, 0, 3000)'
        steps:
          - title: Decide when an addition changes nothing
            text: |
              The sum rounds back to the old time when @{d} is less than half a gap. The gap must therefore exceed @{2 * d}.
          - title: Find the first gap that is so wide
            text: |
              Gaps are powers of 2. A gap of @{H} is still too narrow, so the first is @{2 * H}.
          - title: Find where that gap begins
            text: |
              The leading bit is worth $2^@{p - 1}$ gaps, and the range begins at the value of its leading bit.
              $$@{2 * H} \times 2^@{p - 1} = @{T}$$
              The time climbs to this value and never leaves it.
        takeaway: A running sum stalls at the first power of 2 where half a gap exceeds the term being added.
  - id: cancellation-and-conditioning
    title: Cancellation and Conditioning
    cards:
      - title: Subtraction exposes old errors
        text: |
          Subtracting nearly equal numbers wipes out their shared leading digits, and leaves mostly their earlier rounding errors. This is **catastrophic cancellation**.

          With four digits, $\sqrt{402}$ is 20.05, so $\sqrt{402} - 20$ comes out as 0.05. Multiplying above and below by the conjugate removes the subtraction:
          $$\frac{2}{\sqrt{402} + 20} \approx 0.04994$$
          A trigonometric identity, a common denominator or a Taylor series can do the same job. For a quadratic, find the root of larger size first, and get the other from the product of the roots.
      - title: Some problems are sensitive in themselves
        text: |
          The relative **condition number** of $f$ says how many times a small relative error in $x$ is magnified in $f(x)$:
          $$\kappa = \left|\frac{x f'(x)}{f(x)}\right|$$
          For $f(x) = x^3$ it is 3, so a 1% error in $x$ becomes about 3%.

          A large $\kappa$ makes the problem **ill-conditioned**, and no rewriting helps. If $\kappa$ is small and a formula still loses digits, the formula is **unstable**, and a better one can fix it.
    problems:
      - id: safe-rewrites
        title: Four formulas made safe
        skill: 3
        prompt: |
          Each expression loses digits when $x$ is tiny and positive. Match it to an equal expression that does not.
        match:
          - left: $\sqrt{1 + x} - 1$
            right: $x/(\sqrt{1 + x} + 1)$
            why: Multiplying by the conjugate leaves $(1 + x) - 1$ on top, which is exactly $x$.
          - left: $1 - 1/(1 + x)$
            right: $x/(1 + x)$
            why: Over a common denominator, the two 1s cancel on paper.
          - left: $1 - \cos x$
            right: $2\sin^2(x/2)$
            why: The half-angle identity gives the small difference directly.
          - left: $1 - \cos^2 x$
            right: $\sin^2 x$
            why: The squares of the sine and cosine add to 1.
        verify: sameFn("sqrt(1 + x) - 1", "x / (sqrt(1 + x) + 1)", 0.1, 1) and sameFn("1 - 1 / (1 + x)", "x / (1 + x)", 0.1, 1) and sameFn("1 - cos(x)", "2 * sin(x / 2)^2") and sameFn("1 - cos(x)^2", "sin(x)^2")
        steps:
          - title: Find what the four expressions have in common
            text: |
              Each is the difference between 1 and a rounded number close to 1. The cure is to cancel the 1s by algebra, before any rounding.
          - title: Clear the root and the fraction
            text: |
              Use the conjugate for one and a common denominator for the other.
              $$\sqrt{1 + x} - 1 = \frac{(1 + x) - 1}{\sqrt{1 + x} + 1}$$
              $$1 - \frac{1}{1 + x} = \frac{(1 + x) - 1}{1 + x}$$
          - title: Trade the cosines for sines
            text: |
              A small sine is computed to full relative precision. Rearrange $\cos x = 1 - 2\sin^2(x/2)$ and $\cos^2 x = 1 - \sin^2 x$.
        takeaway: Cancel the large equal parts on paper, so that the machine never has to.
      - id: condition-of-decay
        title: Sensitivity of a decaying tail
        skill: 4
        variants:
          - {n: 2, a: 20, p: 0.1}
          - {n: 3, a: 15, p: 0.2}
          - {n: 4, a: 30, p: 0.05}
        prompt: |
          The function $f(x) = x^@{n}e^{-x}$ is evaluated at $x = @{a}$, but $x$ is uncertain by @{p}%. Use the condition number to estimate the percentage uncertainty in $f$.
        number:
          answer: (a - n) * p
          decimals: 2
          unit: '%'
          slips:
            - value: (a + n) * p
              why: That adds the effects of the two factors. The same error in $x$ raises one and lowers the other.
            - value: (a - n) * p / a
              why: That uses $f'/f$ without the factor $x$, and so treats the relative error in $x$ as an absolute one.
            - value: a * p
              why: That counts only the exponential. The power of $x$ offsets part of its change.
        verify: 'f(s) = s^n * exp(-s); near(answer, 50 * abs(f(a * (1 + p / 100)) - f(a * (1 - p / 100))) / f(a), 0.001)'
        steps:
          - title: Find the fractional rate of change
            text: |
              Since $\ln f = @{n}\ln x - x$, differentiating gives
              $$\frac{f'(x)}{f(x)} = \frac{@{n}}{x} - 1$$
          - title: Form the condition number
            text: |
              Multiplying by $x$ makes the input's change relative too.
              $$\kappa = |@{n} - @{a}| = @{a - n}$$
          - title: Magnify the input's uncertainty
            text: |
              Each percent in $x$ costs about @{a - n} percent in $f$.
              $$@{a - n} \times @{p}\% = @{fix((a - n) * p, 2)}\%$$
        takeaway: The relative error of a result is about the condition number times the relative error of its input.
      - id: small-quadratic-root
        title: The small root in four digits
        skill: 3
        kind: chain
        variants:
          - {b: 30, c: 1}
          - {b: 45, c: 1}
          - {b: 70, c: 2}
        let:
          D: b^2 - c
          s: round(sqrt(D), 2)
          u: round(b - s, 2)
          r: c / (b + sqrt(D))
        prompt: |
          The smaller root of $x^2 - @{2 * b}x + @{c} = 0$ is computed as $@{b} - \sqrt{@{D}}$, with the square root rounded to 4 significant digits. What is the size of the relative error in that root, as a percentage?
        number:
          answer: 100 * abs(u - r) / r
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * abs(s - sqrt(D)) / sqrt(D)
              why: That is the relative error of the square root. The subtraction keeps its absolute error but leaves a far smaller result.
            - value: 100 * abs(u - r) / u
              why: That measures the error against the computed root, in place of the true one.
        verify: t = root(f(z) = z^2 - 2 * b * z + c, 0, 1); near(answer, 100 * abs((b - round(sqrt(b^2 - c), 2)) / t - 1), 1e-4)
        steps:
          - title: Do what the machine does
            text: |
              The square root is about @{fix(sqrt(D), 4)}, and is stored as @{s}. Only one significant digit survives the subtraction.
              $$@{b} - @{s} = @{u}$$
          - title: Get an accurate root without subtracting
            text: |
              The roots multiply to @{c}, and the larger one is a safe sum.
              $$\frac{@{c}}{@{b} + @{s}} \approx @{sig(c / (b + s), 4)}$$
          - title: Compare the two
            text: |
              The square root's tiny rounding error is a large share of so small a result.
              $$\frac{|@{u} - @{sig(c / (b + s), 4)}|}{@{sig(c / (b + s), 4)}} \approx @{fix(100 * abs(u - r) / r, 0)}\%$$
        takeaway: Get a quadratic's small root by dividing the product of the roots by the large one.
      - id: angle-accuracy-needed
        title: How well an angle must be known
        skill: 4
        kind: chain
        variants:
          - {a: 1.5, p: 1}
          - {a: 1.4, p: 2}
          - {a: 1.55, p: 0.5}
        let:
          K: 2 * a / sin(2 * a)
        prompt: |
          A program needs $\tan x$ to within @{p}% near $x = @{a}$ radians. By a first-order estimate, what is the largest percentage error that $x$ may have?
        number:
          answer: p / K
          significant: 2
          unit: '%'
          slips:
            - value: p * K
              why: That multiplies by the condition number. The input's error is what gets magnified, so it must be smaller than the target.
            - value: p / K * a
              why: That is 100 times the allowed error in radians. It must still be divided by $x$.
        verify: near(50 * (tan(a * (1 + answer / 100)) - tan(a * (1 - answer / 100))) / tan(a), p, 0.002)
        steps:
          - title: Write the tangent's condition number
            text: |
              Its derivative is $1/\cos^2 x$, and dividing by $\tan x$ leaves a sine times a cosine below.
              $$\kappa = \frac{x}{\sin x\cos x} = \frac{2x}{\sin 2x}$$
          - title: Evaluate it at this angle
            text: |
              The angle is close to the pole at $\pi/2$, so expect a large value.
              $$\kappa = \frac{@{2 * a}}{@{sig(sin(2 * a), 4)}} \approx @{sig(K, 3)}$$
          - title: Work back from the target
            text: |
              The input's error times $\kappa$ may reach @{p}%.
              $$\frac{@{p}\%}{@{sig(K, 3)}} \approx @{sig(p / K, 2)}\%$$
        takeaway: Divide the wanted output accuracy by the condition number to get the accuracy that the input needs.
      - id: problem-or-formula
        title: Where the lost digits went
        skill: 3
        kind: chain
        prompt: |
          In 16-digit arithmetic, a program finds $f(x) = e^x - 1$ at $x = 10^{-12}$ by computing $e^x$ and subtracting 1. Only about 4 digits of the result are right. Which diagnosis and remedy are correct?
        choice:
          right: The formula is unstable, so use $x + x^2/2$
          wrong:
            - text: The problem is ill-conditioned, so no formula can help
              why: The condition number is about 1 here, so the input does determine the result to full precision.
            - text: The formula is unstable, so use $(e^{2x} - 1)/(e^x + 1)$
              why: That is equal to $f$, but its numerator still subtracts 1 from a number very near 1.
            - text: The formula is unstable, so use $(1 + x + x^2/2) - 1$
              why: Adding the 1 first rounds away the same digits of $x$, and subtracting it cannot bring them back.
        steps:
          - title: Test the problem before blaming the formula
            text: |
              For tiny $x$, $f(x)$ is nearly $x$ and $f'(x)$ is nearly 1.
              $$\kappa = \frac{xe^x}{e^x - 1} \approx 1$$
              The problem is well-conditioned, so the method is at fault.
          - title: Find the step that loses the digits
            text: |
              Storing $e^x$, which is near 1, makes an absolute error near $10^{-16}$. Beside a result of $10^{-12}$, that is a relative error near $10^{-4}$.
          - title: Avoid forming a number near 1
            text: |
              Cancel the 1 from the Taylor series on paper. That leaves $x + x^2/2$, and the next term is over 24 orders of magnitude below the result.
        takeaway: Lost digits with a small condition number point to the formula, and a rewrite must remove the subtraction itself.
  - id: truncation-and-order
    title: Truncation and Order
    cards:
      - title: What a Taylor polynomial leaves out
        text: |
          **Truncation error** comes from cutting an infinite process short, and would remain in exact arithmetic. The Taylor polynomial of degree $n$ about $a$ misses $f(x)$ by at most
          $$\frac{M\,|x - a|^{n+1}}{(n + 1)!}$$
          Here $M$ is the largest size of the derivative of order $n + 1$ anywhere between $a$ and $x$.

          For $\cos x \approx 1$ at 0.1, take $n = 1$ and $M = 1$. The bound is $0.1^2/2 = 0.005$.
      - title: Order says how fast the error falls
        text: |
          A method has **order** $p$ if its error is about $Ch^p$ for a small step $h$. Dividing the step by $r$ divides the error by $r^p$, so
          $$p = \frac{\ln(E_1/E_2)}{\ln(h_1/h_2)}$$
          If halving the step takes the error from 0.04 to 0.005, the ratio is 8 and the order is 3.

          Without an exact answer, use three runs refined by the same ratio. The differences between successive results shrink by $r^p$ too.
    problems:
      - id: observed-order
        title: Order from two errors
        skill: 6
        variants:
          - {h: 0.3, k: 0.1, E: 0.045, F: 0.005}
          - {h: 0.4, k: 0.1, E: 0.024, F: 0.003}
          - {h: 0.6, k: 0.2, E: 0.0162, F: 0.0002}
        let:
          p: log(E / F) / log(h / k)
        prompt: |
          On a test problem, a method's error is @{E} with a step of @{h}, and @{F} with a step of @{k}. What order of accuracy do these runs show?
        number:
          answer: p
          decimals: 1
          slips:
            - value: log2(E / F)
              why: That assumes that the step was halved. It was divided by @{h / k}.
            - value: E / F / (h / k)
              why: That divides the two ratios. The order is an exponent, so divide their logarithms.
        verify: near(E / h^answer, F / k^answer)
        steps:
          - title: Remove the unknown constant
            text: |
              Both errors follow $Ch^p$, so $C$ cancels from their ratio.
              $$\frac{@{E}}{@{F}} = \left(\frac{@{h}}{@{k}}\right)^p$$
          - title: Simplify both ratios
            text: |
              A step @{h / k} times smaller gave an error @{E / F} times smaller, so $@{h / k}^p = @{E / F}$.
          - title: Solve for the exponent
            text: |
              Taking logarithms brings it down.
              $$p = \frac{\ln(@{E / F})}{\ln(@{h / k})} = @{fix(p, 1)}$$
        takeaway: The order is the logarithm of the error ratio over the logarithm of the step ratio.
      - id: exponential-remainder
        title: A guarantee for a short series
        skill: 5
        variants:
          - {a: 0.5, n: 2}
          - {a: 0.8, n: 3}
          - {a: 1.2, n: 4}
        let:
          B: exp(a) * a^(n + 1) / factorial(n + 1)
        prompt: |
          The function $e^x$ is replaced by its Taylor polynomial of degree @{n} about 0. What error bound does the Lagrange remainder give at $x = @{a}$, using the exact maximum of the derivative on $[0, @{a}]$?
        choice:
          show: '@{sig(it, 3)}'
          right: {value: B}
          wrong:
            - value: B / exp(a)
              why: That takes the derivative at 0, where it is smallest. The true error is larger than this.
            - value: exp(a) * a^n / factorial(n)
              why: That uses the power and factorial of the last term kept. The remainder is one degree higher.
            - value: B * factorial(n)
              why: That divides by @{n + 1} in place of its factorial.
        verify: near(answer, integrate(f(t) = exp(a) * (a - t)^n / factorial(n), 0, a))
        steps:
          - title: Identify the derivative that controls the error
            text: |
              The polynomial matches derivatives up to order @{n}, so the remainder uses order @{n + 1}. Every derivative of $e^x$ is $e^x$.
          - title: Take its worst value on the interval
            text: |
              It increases, so the maximum is at the right end.
              $$M = e^{@{a}} \approx @{fix(exp(a), 4)}$$
          - title: Assemble the bound
            text: |
              The power and the factorial both match that derivative's order.
              $$\frac{@{fix(exp(a), 4)} \times @{a}^@{n + 1}}{@{factorial(n + 1)}} \approx @{sig(B, 3)}$$
        takeaway: A Taylor bound looks like the first omitted term, but with the derivative at its worst on the interval.
      - id: small-angle-range
        title: How far a cubic can stand in for a sine
        skill: 5
        kind: chain
        variants:
          - {k: 4}
          - {k: 6}
          - {k: 3}
        let:
          T: 10^(-k)
          X: (120 * T)^0.2
        prompt: |
          A controller replaces $\sin x$ with $x - x^3/6$. Bounding every derivative of the sine by 1, and using the sharpest Taylor remainder that applies, up to what positive $x$ is the error guaranteed to be at most $10^{-@{k}}$?
        number:
          answer: X
          decimals: 3
          slips:
            - value: (24 * T)^0.25
              why: That uses the fourth-power remainder, which is safe but not the sharpest. The sine's $x^4$ term is zero.
            - value: T^0.2
              why: That leaves out the factorial in the remainder.
        verify: near(integrate(f(t) = (answer - t)^4 / 24, 0, answer) * 10^k, 1, 1e-4)
        steps:
          - title: Find the highest degree that the polynomial matches
            text: |
              The sine has no even powers. So this cubic is also its Taylor polynomial of degree 4, and the remainder uses the fifth derivative.
          - title: Set the bound equal to the tolerance
            text: |
              With $M = 1$ and $5! = 120$,
              $$\frac{x^5}{120} = 10^{-@{k}}$$
          - title: Solve for the edge of the range
            text: |
              Multiply by 120 and take the fifth root. The bound is smaller at every point nearer 0.
              $$x = @{120 * T}^{1/5} \approx @{fix(X, 3)}$$
        takeaway: When the next Taylor coefficient is zero, the remainder gains an order for free.
      - id: order-without-exact
        title: Order when the answer is unknown
        skill: 6
        kind: chain
        variants:
          - {A: 7.480, B: 7.160, C: 7.076}
          - {A: 2.150, B: 2.510, C: 2.558}
          - {A: 5.900, B: 5.620, C: 5.490}
        let:
          R: (A - B) / (B - C)
        prompt: |
          A flow solver gives these drag values. The exact drag is unknown, and the error has the form $Ch^p$. What is the observed order $p$?

          | Cell size $h$ | Drag (N) |
          |---|---|
          | 0.4 | @{A} |
          | 0.2 | @{B} |
          | 0.1 | @{C} |
        number:
          answer: log2(R)
          decimals: 2
          slips:
            - value: log2((A - C) / (B - C))
              why: That treats the finest run as exact, but it has an error of its own.
            - value: R
              why: That is the factor by which the error falls at each halving, which is $2^p$.
        verify: c = (A - B) / (0.4^answer - 0.2^answer); near(A - c * 0.4^answer, C - c * 0.1^answer)
        steps:
          - title: Subtract runs to remove the exact value
            text: |
              Each run is the same true drag plus its own error, so the differences contain only errors.
              $$@{A} - @{B} = @{fix(A - B, 3)}$$
              $$@{B} - @{C} = @{fix(B - C, 3)}$$
          - title: See how the two differences are related
            text: |
              They are $C(0.4^p - 0.2^p)$ and $C(0.2^p - 0.1^p)$. The first is $2^p$ times the second.
              $$2^p = \frac{@{fix(A - B, 3)}}{@{fix(B - C, 3)}} \approx @{fix(R, 3)}$$
          - title: Extract the exponent
            text: |
              The cells were halved, so the logarithm is to base 2.
              $$p = \frac{\ln(@{fix(R, 3)})}{\ln(2)} \approx @{fix(log2(R), 2)}$$
        takeaway: Differences between successive refinements shrink at the same rate as the errors themselves.
      - id: cost-of-accuracy
        title: The running time for a target error
        skill: 6
        kind: chain
        variants:
          - {E: 0.036, F: 0.009, G: 0.001, t: 5}
          - {E: 0.1, F: 0.025, G: 0.001, t: 2}
          - {E: 0.0512, F: 0.0032, G: 0.0000125, t: 3}
        let:
          p: round(log2(E / F))
          r: round((F / G)^(1 / p))
        prompt: |
          A simulation's error is @{E} at grid spacing $h$. At $h/2$ the error is @{F}, and the run takes @{t} minutes. The error follows a power of the spacing, and the running time is inversely proportional to the **cube** of the spacing. How long will a run with an error of @{G} take?
        number:
          answer: t * r^3
          decimals: 0
          unit: min
          slips:
            - value: t * r
              why: That makes the time grow only as fast as the spacing shrinks. It grows as the cube of that factor.
            - value: t * F / G
              why: That makes the time inversely proportional to the error, which would need a third-order method.
        verify: s = (t / answer)^(1 / 3); near(F * (F / E)^(-log2(s)) / G, 1)
        steps:
          - title: Find the order from the two runs
            text: |
              Halving the spacing divided the error by @{E / F}, which is $2^@{p}$. The order is @{p}.
          - title: Find how much finer the grid must be
            text: |
              From the second run, the error must fall by a further factor of @{F / G}. The spacing must shrink by
              $$@{F / G}^{1/@{p}} = @{r}$$
          - title: Price that refinement
            text: |
              The time grows with the cube of this factor.
              $$@{t} \times @{r}^3 = @{t * r^3}\ \text{min}$$
        takeaway: Convert an error target into a step size through the order, and only then into a cost.
