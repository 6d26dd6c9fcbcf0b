skills:
  - Solve exponential equations with a common base
  - Find balances with periodic and continuous compounding
  - Evaluate logarithms from their definition
  - Expand and condense with the laws of logarithms
  - Use logarithms to solve for an exponent
  - Solve logarithmic equations within their domain
lessons:
  - id: growing-by-factors
    title: Growing by Factors
    cards:
      - title: Match the bases
        text: |
          If two powers of the same positive base, other than 1, are equal, their exponents must be equal. So rewrite both sides with one base.

          In $25^x = 125$, both are powers of 5. A power of a power multiplies the exponents, giving $5^{2x} = 5^3$, so $x = 1.5$. Reciprocals have negative exponents.
      - title: Interest on interest
        text: |
          A deposit $P$ at a yearly rate $r$, compounded $n$ times a year for $t$ years, grows to
          $$P\left(1 + \frac{r}{n}\right)^{nt}$$
          Each period earns its share of the rate, and the exponent counts the periods. Compounding ever more often approaches a ceiling, **continuous** growth, given by $Pe^{rt}$ with $e \approx 2.71828$.
    problems:
      - id: common-base
        title: Powers of related bases
        skill: 1
        variants:
          - {b: 2, m: 3, n: 2, c: 4}
          - {b: 3, m: 3, n: 2, c: 1}
          - {b: 2, m: 5, n: 3, c: 3}
        prompt: |
          Solve $@{b^m}^x = @{b^n}^{x + @{c}}$.
        number:
          answer: n * c / (m - n)
          slips:
            - value: c / (m - n)
              why: That multiplies only the $x$ by @{n}. The whole exponent is multiplied.
        verify: near((b^m)^answer, (b^n)^(answer + c))
        steps:
          - title: Find a base that both sides share
            text: |
              Here $@{b^m} = @{b}^@{m}$ and $@{b^n} = @{b}^@{n}$.
          - title: Multiply out the exponents
            text: |
              Each side is now a single power of @{b}.
              $$@{b}^{@{m}x} = @{b}^{@{n}x + @{n * c}}$$
          - title: Set the exponents equal
            text: |
              From $@{m}x = @{n}x + @{n * c}$, we get $x = @{n * c / (m - n)}$.
        takeaway: Exponents can be compared only when their bases are the same.
      - id: reciprocal-base
        title: A power equal to a fraction
        skill: 1
        kind: chain
        variants:
          - {k: 96, b: 2, m: 2, n: 5}
          - {k: 54, b: 3, m: 2, n: 3}
          - {k: 40, b: 2, m: 4, n: 3}
        prompt: |
          Solve $@{k} \cdot @{b^m}^x = @{k / b^n}$.
        number:
          answer: -n / m
          slips:
            - value: n / m
              why: A positive exponent would make the left side larger than @{k}.
            - value: -m / n
              why: That divides the exponents the wrong way around.
        verify: near(k * (b^m)^answer, k / b^n)
        steps:
          - title: Isolate the power
            text: |
              The @{k} is not part of the base, so divide it out.
              $$@{b^m}^x = \frac{@{k / b^n}}{@{k}} = \frac{1}{@{b^n}}$$
          - title: Write both sides with one base
            text: |
              The reciprocal takes a negative exponent.
              $$@{b}^{@{m}x} = @{b}^{-@{n}}$$
          - title: Compare the exponents
            text: |
              They give $@{m}x = -@{n}$, so $x = @{-n / m}$.
        takeaway: Remove any coefficient before trying to match bases.
      - id: quarterly-balance
        title: A balance compounded quarterly
        skill: 2
        variants:
          - {P: 2000, r: 6, t: 5}
          - {P: 5000, r: 4, t: 8}
          - {P: 1500, r: 8, t: 10}
        let:
          g: 1 + r / 400
        prompt: |
          A deposit of @{money(P, 0)} earns @{r}% a year, compounded quarterly. What is the balance after @{t} years?
        number:
          answer: P * g^(4 * t)
          decimals: 0
          unit: $
          slips:
            - value: P * g^t
              why: That applies the quarterly rate only once a year.
            - value: P * (1 + r / 100)^(4 * t)
              why: That pays the full yearly rate every quarter.
        verify: near(answer, iterate(f(x) = x + x * r / 400, P, 4 * t))
        steps:
          - title: Find the growth in one period
            text: |
              Each quarter earns a fourth of @{r}%, which is @{r / 4}%. So it multiplies the balance by @{g}.
          - title: Count the periods
            text: |
              There are $4 \times @{t} = @{4 * t}$ quarters.
          - title: Apply the factor that many times
            text: |
              Round only at the end.
              $$@{P}(@{g})^@{4 * t} \approx @{fix(P * g^(4 * t), 0)}$$
        takeaway: Divide the yearly rate, and multiply the years, by the number of periods in a year.
      - id: rank-compounding
        title: Ranking ways to pay interest
        skill: 2
        prompt: |
          Equal deposits are left for 10 years. Order the accounts by final balance, least first.
        order:
          - text: 5%, compounded yearly
            why: Its interest waits longest before it earns more.
          - text: 5%, compounded monthly
            why: The same rate, added sooner, beats yearly compounding.
          - text: 5%, compounded continuously
            why: This is the most that a 5% rate can give.
          - text: 5.5%, compounded yearly
            why: Its 5.5% a year beats the 5.13% of continuous compounding.
        steps:
          - title: Choose a fair comparison
            text: |
              Every account repeats its own yearly factor ten times, so one year decides the order.
          - title: Find the yearly factors of the frequent payers
            text: |
              Both do a little better than 1.05.
              $$\left(1 + \frac{0.05}{12}\right)^{12} \approx 1.05116$$
              $$e^{0.05} \approx 1.05127$$
          - title: Place the higher rate
            text: |
              Its factor is 1.055, above even the continuous one.
        takeaway: More frequent compounding helps only a little, so compare accounts by their growth in one year.
      - id: deposit-for-a-goal
        title: A deposit that grows continuously
        skill: 2
        kind: chain
        variants:
          - {A: 10000, r: 5, t: 8}
          - {A: 6000, r: 3, t: 15}
          - {A: 25000, r: 6, t: 12}
        let:
          x: r * t / 100
        prompt: |
          An account pays @{r}% a year, compounded continuously. About how much must be deposited now to have @{money(A, 0)} in @{t} years?
        choice:
          show: '@{money(it, 0)}'
          right: {value: A / exp(x)}
          wrong:
            - value: A * exp(x)
              why: That grows the goal forward, as if it were the deposit.
            - value: A * (1 - x)
              why: That takes off @{r}% of the goal each year, but the early balances earn less than that.
            - value: A / (1 + x)
              why: That assumes simple interest, with none earned on earlier interest.
        verify: near(ode(f(s, y) = r / 100 * y, 0, answer, t), A)
        steps:
          - title: Decide which amount is unknown
            text: |
              The goal is the final balance, so $@{A} = Pe^{rt}$, with $rt = @{r / 100} \times @{t} = @{x}$.
          - title: Find the overall growth factor
            text: |
              Each dollar deposited becomes $e^{@{x}} \approx @{fix(exp(x), 5)}$ dollars.
          - title: Undo the growth
            text: |
              Divide the goal by that factor.
              $$P = \frac{@{A}}{@{fix(exp(x), 5)}} \approx @{fix(A / exp(x), 0)}$$
        takeaway: Divide a future amount by the growth factor to find the starting one.
  - id: logarithms
    title: Logarithms
    cards:
      - title: A logarithm is an exponent
        text: |
          The expression $\log_b y$ asks which power of $b$ gives $y$. So these two statements say the same thing.
          $$\log_7 49 = 2 \qquad 7^2 = 49$$
          With no base written, $\log$ means base 10, and $\ln$ means base $e$. Only positive numbers have real logarithms, because every power of a positive base is positive.
      - title: Three laws
        text: |
          Logarithms turn each operation on positive numbers into a simpler one, just as exponents do.
          $$\begin{aligned} \log(uv) &= \log u + \log v \\ \log(u/v) &= \log u - \log v \\ \log(u^k) &= k\log u \end{aligned}$$
          They work in any base, and in either direction. A root counts as a fractional power. There is no such law for the logarithm of a sum.
    problems:
      - id: logs-of-three
        title: Four logarithms in one base
        skill: 3
        variants:
          - {b: 3}
          - {b: 5}
        prompt: |
          Match each logarithm to its value.
        match:
          - left: $\log_@{b} @{b^2}$
            right: $2$
            why: The base must be squared.
          - left: $\log_@{b} \frac{1}{@{b^2}}$
            right: $-2$
            why: A reciprocal needs a negative exponent.
          - left: $\log_@{b} \sqrt{@{b}}$
            right: $\frac12$
            why: A square root is the power one half.
          - left: $\log_@{b} 1$
            right: $0$
            why: The power zero gives 1.
        steps:
          - title: Restate what is being asked
            text: |
              Each logarithm is the exponent that turns @{b} into the number shown.
          - title: Write each number as a power of the base
            text: |
              The exponents are then in plain sight.
              $$@{b^2} = @{b}^2, \quad \frac{1}{@{b^2}} = @{b}^{-2}$$
              $$\sqrt{@{b}} = @{b}^{1/2}, \quad 1 = @{b}^0$$
          - title: Check the signs
            text: |
              Only the number below 1 should have a negative logarithm, and it does.
        takeaway: To evaluate a logarithm, write its input as a power of the base.
      - id: fractional-logarithm
        title: A logarithm that is not an integer
        skill: 3
        kind: chain
        variants:
          - {b: 2, m: 2, n: 5}
          - {b: 3, m: 4, n: 3}
          - {b: 2, m: 5, n: 3}
        prompt: |
          Find the exact value of $\log_@{b^m} @{b^n}$.
        number:
          answer: n / m
          slips:
            - value: m / n
              why: That swaps the base and the input.
            - value: b^n / b^m
              why: That divides the two numbers. A logarithm asks for an exponent.
        verify: near((b^m)^answer, b^n)
        steps:
          - title: Rewrite it in exponential form
            text: |
              Call the value $x$. Then $@{b^m}^x = @{b^n}$.
          - title: Go down to a common base
            text: |
              Both numbers are powers of @{b}, so $@{b}^{@{m}x} = @{b}^@{n}$.
          - title: Equate the exponents
            text: |
              This gives $@{m}x = @{n}$, so $x = @{n / m}$.
        takeaway: When the base and input are powers of one number, the logarithm is a ratio of their exponents.
      - id: expand-a-logarithm
        title: Expanding a logarithm
        skill: 4
        variants:
          - {m: 3, n: 2}
          - {m: 5, n: 4}
        prompt: |
          For positive $x$, $y$ and $z$, which is equal to this?
          $$\log\frac{x^@{m}}{yz^@{n}}$$
        choice:
          right: $@{m}\log x - \log y - @{n}\log z$
          wrong:
            - text: $@{m}\log x - \log y + @{n}\log z$
              why: The $z$ is in the denominator too, so its logarithm is subtracted.
            - text: $@{m}\log x - @{n}\log y - @{n}\log z$
              why: The exponent @{n} belongs only to $z$.
            - text: $(\log x)^@{m} - \log y - (\log z)^@{n}$
              why: An exponent inside a logarithm becomes a multiplier, not a power of it.
        steps:
          - title: Split the outermost operation
            text: |
              The quotient becomes a difference.
              $$\log(x^@{m}) - \log(yz^@{n})$$
          - title: Split the product, keeping it in parentheses
            text: |
              The minus sign applies to both of its parts.
              $$\log(x^@{m}) - (\log y + \log(z^@{n}))$$
          - title: Bring the exponents down
            text: |
              That leaves $@{m}\log x - \log y - @{n}\log z$.
        takeaway: Every factor in a denominator gets a minus sign when a logarithm is expanded.
      - id: condense-to-a-number
        title: Condensing to one logarithm
        skill: 4
        variants:
          - {a: 6, b: 4, c: 5}
          - {a: 10, b: 25, c: 3}
          - {a: 12, b: 9, c: 2}
        prompt: |
          Find $N$.
          $$2\log @{a} - \log @{b} + \log @{c} = \log N$$
        number:
          answer: a^2 / b * c
          slips:
            - value: a^2 / (b * c)
              why: The minus sign belongs to one term. The last logarithm is added, so @{c} multiplies.
            - value: 2 * a - b + c
              why: That does the arithmetic on the inputs, as though the logarithms were not there.
        verify: near(log10(answer), 2 * log10(a) - log10(b) + log10(c))
        steps:
          - title: Move the coefficient inside
            text: |
              The product and quotient laws need bare logarithms: $2\log @{a} = \log @{a^2}$.
          - title: Turn the difference into a quotient
            text: |
              The input so far is $@{a^2} \div @{b} = @{a^2 / b}$.
          - title: Turn the sum into a product
            text: |
              That gives $N = @{a^2 / b} \times @{c} = @{a^2 / b * c}$.
        takeaway: To condense, change coefficients to exponents before combining.
      - id: build-from-known-logs
        title: A logarithm from two known ones
        skill: 4
        kind: chain
        variants:
          - {m: 2, n: 1}
          - {m: 3, n: 2}
          - {m: 1, n: 3}
        prompt: |
          In a certain base, take $\log_b 2 = 0.43$ and $\log_b 3 = 0.68$. Use these values to find $\log_b @{2^m * 3^n}$.
        number:
          answer: 0.43 * m + 0.68 * n
          decimals: 2
          slips:
            - value: 0.43^m * 0.68^n
              why: That multiplies the logarithms. Multiplying the inputs adds them.
        verify: near(5^answer, 2^m * 3^n, 0.02)
        steps:
          - title: Build the input from the numbers you know
            text: |
              Its prime factorization is $@{2^m * 3^n} = 2^@{m} \times 3^@{n}$.
          - title: Expand the logarithm
            text: |
              Each factor contributes its own logarithm once.
              $$@{m}\log_b 2 + @{n}\log_b 3$$
          - title: Substitute the given values
            text: |
              The base itself is never needed.
              $$@{m}(0.43) + @{n}(0.68) = @{0.43 * m + 0.68 * n}$$
        takeaway: The logarithm of a number is the sum of the logarithms of its factors.
  - id: solving-with-logs
    title: Solving with Logarithms
    cards:
      - title: Bring the exponent down
        text: |
          When the bases cannot be matched, isolate the power and take a logarithm of both sides. The unknown exponent then becomes an ordinary multiplier.

          From $7^x = 30$ we get $x\ln 7 = \ln 30$, so
          $$x = \frac{\ln 30}{\ln 7} \approx 1.75$$
          Any base of logarithm gives the same quotient, so use whichever one your calculator has.
      - title: Condense, convert, check
        text: |
          To solve an equation with logarithms, combine them into one and rewrite it in exponential form. For example, $\log_6(x + 1) = 2$ means $x + 1 = 36$.

          Combining can create false solutions, since two negative inputs have a positive product. Check that **each** original input is positive.
    problems:
      - id: unknown-exponent
        title: An exponent that is not a neat number
        skill: 5
        variants:
          - {k: 4, b: 3, R: 80}
          - {k: 6, b: 2, R: 300}
          - {k: 3, b: 5, R: 120}
        prompt: |
          A culture starts with @{k} mg of yeast, and its mass after $x$ days is $@{k} \cdot @{b}^x$ mg. For what $x$ does it reach @{R} mg?
        number:
          answer: log(R / k) / log(b)
          decimals: 2
          slips:
            - value: log(R) / log(k * b)
              why: That merges the @{k} into the base, but the exponent applies only to @{b}.
            - value: log(R / k / b)
              why: A quotient of logarithms is not the logarithm of a quotient.
        verify: near(k * b^answer, R)
        steps:
          - title: Get the power alone
            text: |
              Set the mass equal to @{R}. Dividing by @{k} leaves $@{b}^x = @{R / k}$.
          - title: Take a logarithm of each side
            text: |
              The exponent comes down in front.
              $$x\ln @{b} = \ln @{R / k}$$
          - title: Divide by the logarithm of the base
            text: |
              Evaluate the two logarithms separately.
              $$x = \frac{@{fix(log(R / k), 4)}}{@{fix(log(b), 4)}} \approx @{fix(log(R / k) / log(b), 2)}$$
        takeaway: Isolate the power, and then divide the logarithm of its value by that of its base.
      - id: one-logarithm
        title: An equation with one logarithm
        skill: 6
        variants:
          - {b: 2, a: 3, c: 2, n: 5}
          - {b: 3, a: 4, c: 5, n: 4}
          - {b: 5, a: 2, c: 7, n: 3}
        prompt: |
          Solve $\log_@{b}(@{a}x + @{c}) = @{n}$.
        number:
          answer: (b^n - c) / a
          slips:
            - value: (n^b - c) / a
              why: That swaps the base and the exponent. The value of a logarithm is the exponent.
            - value: (n * b - c) / a
              why: That multiplies the base by @{n}, in place of raising it to that power.
        verify: near(log(a * answer + c, b), n)
        steps:
          - title: Rewrite in exponential form
            text: |
              The input must be the base raised to the given value.
              $$@{a}x + @{c} = @{b}^@{n} = @{b^n}$$
          - title: Solve the linear equation
            text: |
              Subtract, and then divide.
              $$x = \frac{@{b^n} - @{c}}{@{a}} = @{(b^n - c) / a}$$
          - title: Check the input
            text: |
              It equals @{b^n}, which is positive, so the logarithm exists.
        takeaway: A single logarithm equal to a number can be rewritten at once as a power.
      - id: sum-of-two-logs
        title: A sum of logarithms equal to a number
        skill: 6
        kind: chain
        variants:
          - {b: 2, n: 4, s: 8}
          - {b: 3, n: 3, s: 9}
          - {b: 6, n: 2, s: 12}
        let:
          t: b^n / s
          d: s - t
        prompt: |
          What is the solution set?
          $$\log_@{b} x + \log_@{b}(x - @{d}) = @{n}$$
        choice:
          show: '$\{@{it}\}$'
          right: {value: '[s]'}
          wrong:
            - value: '[-t, s]'
              why: At @{-t}, both original inputs are negative.
            - value: '[(b^n + d) / 2]'
              why: That adds the inputs. Adding logarithms multiplies them.
            - value: '[t]'
              why: That reverses the signs in the factors, and this value makes the second input negative.
        verify: min(answer) > s - b^n / s and near(log(answer[1], b) + log(answer[1] - s + b^n / s, b), n)
        steps:
          - title: Combine the logarithms and convert
            text: |
              Their sum is the logarithm of a product.
              $$x(x - @{d}) = @{b}^@{n} = @{b^n}$$
          - title: Solve the quadratic
            text: |
              It rearranges to $(x - @{s})(x + @{t}) = 0$, with candidates @{s} and @{-t}.
          - title: Apply the original domain
            text: |
              Both $x$ and $x - @{d}$ must be positive, so $x > @{d}$. Only @{s} qualifies.
        takeaway: Test each candidate in the separate logarithms, not in their combined form.
      - id: medicine-fading
        title: Time for a dose to fade
        skill: 5
        kind: chain
        variants:
          - {A: 200, B: 50, p: 15}
          - {A: 500, B: 100, p: 20}
          - {A: 80, B: 24, p: 12}
        let:
          g: 1 - p / 100
          t: log(B / A) / log(g)
        prompt: |
          A patient has @{A} mg of a drug in her blood, and the amount decays exponentially, ending each hour @{p}% lower than it began. When does it reach @{B} mg?
        number:
          answer: t
          decimals: 1
          unit: h
          slips:
            - value: (A - B) / (A * p / 100)
              why: That removes the same number of milligrams each hour, but the loss shrinks with the amount.
            - value: log(B / A) / log(p / 100)
              why: That uses the share lost as the base. The base is the share that remains.
        verify: near(A * (1 - p / 100)^answer, B)
        steps:
          - title: Write a model for the amount
            text: |
              Each hour leaves @{100 - p}% of what was there.
              $$@{A}(@{g})^t = @{B}$$
          - title: Isolate the power
            text: |
              The fraction that must remain is $@{B}/@{A} = @{B / A}$.
          - title: Solve with logarithms
            text: |
              Both logarithms are negative, so the time is positive.
              $$t = \frac{\ln @{B / A}}{\ln @{g}} \approx @{fix(t, 1)}\ \text{h}$$
        takeaway: For percent decay, the base is 1 minus the rate.
      - id: town-catches-up
        title: When one town overtakes another
        skill: 5
        kind: chain
        variants:
          - {A: 20, a: 6, B: 30, b: 2}
          - {A: 15, a: 5, B: 27, b: 3}
          - {A: 40, a: 4, B: 50, b: 1}
        let:
          g: 1 + a / 100
          h: 1 + b / 100
          t: log(B / A) / log(g / h)
        prompt: |
          One town has @{A} thousand people and grows @{a}% a year. Another has @{B} thousand and grows @{b}% a year. After how many years do these exponential models give equal populations?
        number:
          answer: t
          decimals: 1
          unit: years
          slips:
            - value: log(B / A) / log(g)
              why: That is when the first town reaches @{B} thousand, but the second has grown by then.
        verify: near(A * (1 + a / 100)^answer, B * (1 + b / 100)^answer)
        steps:
          - title: Set the two models equal
            text: |
              The unknown is an exponent on both sides.
              $$@{A}(@{g})^t = @{B}(@{h})^t$$
          - title: Gather the powers on one side
            text: |
              They have the same exponent, so they make one power.
              $$\left(\frac{@{g}}{@{h}}\right)^t = \frac{@{B}}{@{A}} = @{B / A}$$
          - title: Take logarithms
            text: |
              Keep the quotient unrounded, since its logarithm is small.
              $$t = \frac{\ln @{B / A}}{\ln(@{g}/@{h})} \approx @{fix(t, 1)}$$
        takeaway: Divide one exponential by the other to leave a single power.
