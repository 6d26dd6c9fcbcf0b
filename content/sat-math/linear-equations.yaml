skills:
  - Solve a linear equation that has parentheses or fractions
  - Choose a constant so that an equation has no solution or infinitely many
  - Build a linear function from a story or a table, and use it
  - Say what each number in a linear model means
  - Get a line's equation from its graph or from points on it
  - Use the slopes of parallel and perpendicular lines
lessons:
  - id: one-variable
    title: Equations in One Variable
    cards:
      - title: Clear the fractions first
        text: |
          Multiply **every** term by a common denominator, and keep each numerator in parentheses. A minus sign in front of parentheses reaches everything inside them.
          $$\frac{x}{2} - \frac{x - 4}{3} = 5$$
          Multiplying by 6 turns the 5 into 30 as well.
          $$\begin{aligned} 3x - 2(x - 4) &= 30 \\ 3x - 2x + 8 &= 30 \\ x &= 22 \end{aligned}$$
          If the equation holds a constant such as $k$, treat it like any other number and move it away from $x$.
      - title: Look for a repeated group
        text: |
          The SAT often asks for the value of an expression, not of $x$. Before expanding, see whether one group appears twice, or whether the expression you want is a multiple of one you know.

          If $9(x - 2) = 4(x - 2) + 30$, then five copies of the group make 30, so $x - 2 = 6$. Asked for $10x - 20$, you need not find $x$ at all. It is ten copies of the group, or 60.
      - title: One solution, none, or infinitely many
        text: |
          Simplify each side to the form $ax + b$, then compare the sides.

          | $x$-terms | Constants | Solutions |
          |---|---|---|
          | Different | Any | One |
          | Same | Different | None |
          | Same | Same | Infinitely many |

          In $2(4x + 1) = kx + 9$ the left side is $8x + 2$. With $k = 8$ the $x$-terms cancel and leave 2 against 9, so no $x$ works. Any other $k$ gives exactly one solution.
    problems:
      - id: subtracted-group
        title: An equation with a subtracted group
        skill: 1
        variants:
          - {a: 7, b: 2, c: 3, d: 4, r: 22}
          - {a: 5, b: 4, c: 3, d: 2, r: 4}
          - {a: 6, b: 3, c: 4, d: 1, r: 8}
        let:
          k: a * b - c * d
          s: (r + k) / (a - c)
        prompt: |
          $$@{a}(x - @{b}) - @{c}(x - @{d}) = @{r}$$
          If $x$ is the solution to the given equation, what is the value of $x - @{b}$?
        choice:
          show: '$@{it}$'
          right: {value: s - b}
          wrong:
            - value: s
              why: That is $x$ itself. The question asks for $x - @{b}$.
            - value: (r + a * b + c * d) / (a - c) - b
              why: That expands the second group as $-@{c}x - @{c * d}$. Two negatives multiply to a positive.
            - value: (r - k) / (a - c) - b
              why: That subtracts @{k} from @{r}. The left side already subtracts @{k}, so it is undone by adding.
        verify: u = answer + b; near(a * (u - b) - c * (u - d), r)
        steps:
          - title: Expand both groups, minding the signs
            text: |
              The second group is multiplied by $-@{c}$, so its $-@{d}$ becomes $+@{c * d}$.
              $$@{a}x - @{a * b} - @{c}x + @{c * d} = @{r}$$
          - title: Collect like terms and solve
            text: |
              The constants combine to $-@{k}$, which is undone by adding @{k}.
              $$\begin{aligned} @{a - c}x - @{k} &= @{r} \\ @{a - c}x &= @{r + k} \\ x &= @{s} \end{aligned}$$
          - title: Give the quantity that was asked for
            text: |
              The question wants $x - @{b}$, which is $@{s} - @{b} = @{s - b}$.
        takeaway: After solving for the variable, reread the question, since it may ask for an expression.
      - id: multiple-of-a-group
        title: From one expression to another
        skill: 1
        variants:
          - {p: 2, q: 3, g: 3, h: 5, c: 21}
          - {p: 3, q: 2, g: 4, h: 3, c: 40}
          - {p: 5, q: 1, g: 2, h: 7, c: 18}
        prompt: |
          If $@{g * p}x - @{g * q} = @{c}$, what is the value of $@{h * q} - @{h * p}x$?
        choice:
          show: '$@{it}$'
          right: {value: -h * c / g}
          wrong:
            - value: h * c / g
              why: That is the value of $@{h * p}x - @{h * q}$. Reversing a subtraction changes its sign.
            - value: (c / g + q) / p
              why: That is the value of $x$, which still has to go into $@{h * q} - @{h * p}x$.
            - value: -c / g
              why: That is the value of $@{q} - @{p}x$. The expression asked for is @{h} times as much.
        verify: u = root(f(t) = g * p * t - g * q - c, -50, 50); near(answer, h * q - h * p * u)
        steps:
          - title: Factor both expressions
            text: |
              Taking out common factors shows that both are built from one group.
              $$\begin{aligned} @{g * p}x - @{g * q} &= @{g}(@{p}x - @{q}) \\ @{h * q} - @{h * p}x &= -@{h}(@{p}x - @{q}) \end{aligned}$$
          - title: Find the value of the shared group
            text: |
              The equation says that @{g} copies of the group make @{c}.
              $$@{p}x - @{q} = \frac{@{c}}{@{g}} = @{c / g}$$
          - title: Scale the group
            text: |
              The wanted expression is $-@{h}$ times the group.
              $$-@{h}(@{c / g}) = @{-h * c / g}$$
        takeaway: When the expression you want is a multiple of one you know, you can skip solving for the variable.
      - id: constants-and-outcomes
        title: Four choices of two constants
        skill: 2
        variants:
          - {p: 4, q: 3}
          - {p: 7, q: 2}
        let:
          m: p - 1
          c: p * q
        prompt: |
          $$ax + b = @{p}(x + @{q}) - x$$
          In the given equation, $a$ and $b$ are constants. Match each pair of values to the solutions that the equation then has.
        match:
          - left: $a = @{m},\ b = @{c}$
            right: Every real number
            why: Both sides are then $@{m}x + @{c}$, so they agree for any $x$.
          - left: $a = @{m},\ b = @{q}$
            right: No solution
            why: The $x$-terms cancel, and @{q} can never equal @{c}.
          - left: $a = @{p},\ b = @{c}$
            right: Only $x = 0$
            why: The constants cancel and leave $@{p}x = @{m}x$, which only 0 satisfies.
          - left: $a = @{p},\ b = @{q}$
            right: Only $x = @{c - q}$
            why: Subtracting $@{m}x$ from both sides leaves $x + @{q} = @{c}$.
        steps:
          - title: Simplify the right side fully
            text: |
              The lone $-x$ lowers the coefficient, so it is not the @{p} in front of the parentheses.
              $$@{p}x + @{c} - x = @{m}x + @{c}$$
          - title: Take the cases where the x-terms match
            text: |
              With $a = @{m}$ the variable cancels, leaving $b = @{c}$. That is always true if $b$ is @{c}, and never true if $b$ is @{q}.
          - title: Take the cases where they differ
            text: |
              With $a = @{p}$, one $x$ survives when $@{m}x$ is subtracted, so $x = @{c} - b$. This gives 0 when $b$ is @{c}, and @{c - q} when $b$ is @{q}.
        takeaway: A solution of zero is still one solution, and only a variable that cancels gives none or infinitely many.
      - id: two-fractions-one-group
        title: The same numerator twice
        skill: 1
        variants:
          - {s: 5, a: 3, b: 7, c: 8}
          - {s: 9, a: 4, b: 10, c: 6}
          - {s: 11, a: 2, b: 5, c: 21}
        let:
          u: a * b * c / (b - a)
        prompt: |
          $$\frac{2x + @{s}}{@{a}} = \frac{2x + @{s}}{@{b}} + @{c}$$
          What is the solution to the given equation?
        number:
          answer: (u - s) / 2
          slips:
            - value: u
              why: That is the value of the whole numerator, $2x + @{s}$, not of $x$.
            - value: (c / (b - a) - s) / 2
              why: That multiplies the two fractions by @{a * b} but leaves the @{c} as it was.
        verify: near((2 * answer + s) / a, (2 * answer + s) / b + c)
        steps:
          - title: Give the repeated numerator a name
            text: |
              Writing $u$ for $2x + @{s}$ saves expanding it twice.
              $$\frac{u}{@{a}} = \frac{u}{@{b}} + @{c}$$
          - title: Clear the denominators
            text: |
              Multiply all three terms by @{a * b}, the @{c} included.
              $$\begin{aligned} @{b}u &= @{a}u + @{a * b * c} \\ @{b - a}u &= @{a * b * c} \\ u &= @{u} \end{aligned}$$
          - title: Go back from the group to x
            text: |
              The @{u} is the value of the numerator, so two moves remain.
              $$\begin{aligned} 2x + @{s} &= @{u} \\ 2x &= @{u - s} \\ x &= @{(u - s) / 2} \end{aligned}$$
        takeaway: Solve for a repeated group as if it were one letter, then unpack it.
      - id: solution-in-terms-of-k
        title: A solution that depends on a constant
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 5, c: 1}
          - {a: 3, b: 8, c: 2}
          - {a: 4, b: 7, c: 3}
        prompt: |
          $$\frac{x - k}{@{a}} = \frac{x + k}{@{b}} + @{c}$$
          In the given equation, $k$ is a constant. Which expression gives the solution $x$?
        choice:
          show: '$\dfrac{@{it[1]}k + @{it[2]}}{@{it[3]}}$'
          right: {value: '[a + b, a * b * c, b - a]'}
          wrong:
            - value: '[a + b, c, b - a]'
              why: That clears the fractions without multiplying the @{c} by @{a * b} too.
            - value: '[2, a * b * c, b - a]'
              why: That multiplies only the $x$ in each numerator. The factors @{b} and @{a} also reach $k$.
            - value: '[a + b, a * b * c, a + b]'
              why: That adds $@{a}x$ to $@{b}x$. To leave the right side, $@{a}x$ must be subtracted.
        verify: s(k) = (answer[1] * k + answer[2]) / answer[3]; sameFn(f(k) = (s(k) - k) / a, g(k) = (s(k) + k) / b + c)
        steps:
          - title: Multiply every term by a common denominator
            text: |
              Both denominators divide @{a * b}. Keep each numerator in parentheses.
              $$@{b}(x - k) = @{a}(x + k) + @{a * b * c}$$
          - title: Expand, treating k as a number
            text: |
              Each factor multiplies both letters.
              $$@{b}x - @{b}k = @{a}x + @{a}k + @{a * b * c}$$
          - title: Separate x from everything else
            text: |
              Subtract $@{a}x$ and add $@{b}k$ on both sides, then divide by the coefficient that remains.
              $$@{b - a}x = @{a + b}k + @{a * b * c}$$
              $$x = \frac{@{a + b}k + @{a * b * c}}{@{b - a}}$$
        takeaway: An unknown constant moves through an equation exactly as a number would.
      - id: true-for-every-x
        title: Two constants and endless solutions
        skill: 2
        kind: chain
        variants:
          - {p: 2, q: 5, r: 3, m: 33, n: 3}
          - {p: 3, q: 2, r: 4, m: 38, n: 2}
          - {p: 4, q: 3, r: 2, m: 50, n: 5}
        let:
          A: (m / n - r) / p
        prompt: |
          $$a(@{p}x - @{q}) + @{r}x = \frac{@{m}x + b}{@{n}}$$
          In the given equation, $a$ and $b$ are constants. The equation has infinitely many solutions. What is the value of $b$?
        choice:
          show: '$@{it}$'
          right: {value: -n * A * q}
          wrong:
            - value: -A * q
              why: That is the value of $\frac{b}{@{n}}$. The denominator divides $b$ as well as $@{m}x$.
            - value: -n * q
              why: That takes the constant on the left to be $-@{q}$, but $a$ multiplies it too.
            - value: n * A * q
              why: That drops a minus sign. The constant on the left is $-@{q}a$, and $a$ is positive.
        verify: k = -answer / (n * q); sameFn(f(x) = k * (p * x - q) + r * x, g(x) = (m * x + answer) / n)
        steps:
          - title: Write each side as an x-term plus a constant
            text: |
              Infinitely many solutions means that the sides are the same expression, so put them in a form that can be compared.
              $$(@{p}a + @{r})x - @{q}a = @{m / n}x + \frac{b}{@{n}}$$
          - title: Match the coefficients of x
            text: |
              This condition holds only $a$, so start with it.
              $$\begin{aligned} @{p}a + @{r} &= @{m / n} \\ @{p}a &= @{p * A} \\ a &= @{A} \end{aligned}$$
          - title: Match the constants
            text: |
              Now that $a$ is known, so is the constant on the left.
              $$\frac{b}{@{n}} = -@{q}(@{A}) = @{-q * A}$$
              $$b = @{n}(@{-q * A}) = @{-n * q * A}$$
        takeaway: For infinitely many solutions, match the coefficients and the constants, starting with the match that has one unknown.
      - id: constant-in-two-places
        title: A constant that appears twice
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2, c: 4, d: 2}
          - {a: 2, b: 5, c: 7, d: 3}
          - {a: 5, b: 4, c: 3, d: 2}
        let:
          K: a * d + a / b
        prompt: |
          $$\frac{kx - @{c}}{@{a}} - \frac{x - k}{@{b}} = @{d}x$$
          In the given equation, $k$ is a constant. The equation has no solution. What is the value of $k$?
        number:
          answer: K
          slips:
            - value: a * d - a / b
              why: That adds the second fraction's $x$-term. The fraction is subtracted, so it contributes $-@{a}x$ after clearing.
            - value: (d + a) / b
              why: That clears the fractions but does not multiply $@{d}x$ by @{a * b}.
            - value: b * c / a
              why: That makes the constants cancel, which gives the solution $x = 0$. It is the $x$-terms that must cancel.
        verify: D(x) = (answer * x - c) / a - (x - answer) / b - d * x; near(D(0), D(10)) and abs(D(0)) > 0.001
        steps:
          - title: Remove the fractions
            text: |
              Multiply both sides by @{a * b} so that the $x$-terms are easy to compare.
              $$@{b}(kx - @{c}) - @{a}(x - k) = @{a * b * d}x$$
          - title: Sort the terms by whether they hold x
            text: |
              Expanding gives $@{b}kx$ and $-@{a}x$, which hold $x$, and $@{a}k$ and $-@{b * c}$, which do not.
              $$(@{b}k - @{a})x + @{a}k - @{b * c} = @{a * b * d}x$$
          - title: Make the variable cancel
            text: |
              If any $x$ survived, we could divide and find a solution. So the coefficients must be equal.
              $$\begin{aligned} @{b}k - @{a} &= @{a * b * d} \\ @{b}k &= @{a * b * d + a} \\ k &= @{K} \end{aligned}$$
          - title: Confirm that the constants disagree
            text: |
              The left side keeps $@{a}(@{K}) - @{b * c} = @{a * K - b * c}$, while the right side keeps 0. No value of $x$ can fix that.
        takeaway: A linear equation has no solution when the variable terms cancel and the constants do not.
  - id: linear-models
    title: Linear Functions and Models
    cards:
      - title: A rate and a starting value
        text: |
          In $f(x) = mx + b$, the slope $m$ is the change in output for each 1 added to the input, and $b$ is the output at 0. Two input-output pairs fix both.

          A candle is 21 cm tall after burning for 2 hours, and 15 cm tall after 6 hours.
          $$m = \frac{15 - 21}{6 - 2} = -1.5$$
          Going back 2 hours restores 3 cm, so $b = 24$ and $f(x) = 24 - 1.5x$. The graph's $x$-intercept, where $f(x) = 0$, says that the candle is gone after 16 hours.
      - title: Let the units tell you the meaning
        text: |
          A model need not start at zero. In $C = 50 + 8(n - 4)$, the parentheses vanish at $n = 4$, so 50 is the cost of 4 items, and 8 is the cost of each item after those. Any 3 extra items add $8 \times 3 = 24$, whatever the constants are.

          In a total such as $6x + 9y = 180$ dollars, each coefficient is dollars per item and each term is the dollars spent on one kind of item. Solve for $y$ to see how the two kinds trade off.
      - title: Turn function notation into facts
        text: |
          Each statement about a linear function is an equation in $m$ and $b$.

          $f(3) = 11$ says that $3m + b = 11$.

          $f(x + 5) = f(x) + 10$ says that a run of 5 gives a rise of 10, so $m = 2$.

          Together they give $b = 11 - 6 = 5$, so $f(x) = 2x + 5$. Find the slope first whenever you can, because one more fact then gives the intercept.
    problems:
      - id: shifted-model-meaning
        title: A number in a growth model
        skill: 4
        variants:
          - {h: 140, r: 35, s: 3}
          - {h: 210, r: 40, s: 4}
        prompt: |
          $$h(t) = @{h} + @{r}(t - @{s})$$
          The function $h$ estimates the height, in centimeters, of a spruce $t$ years after it was planted, for $0 \le t \le 12$. What is the best interpretation of @{h} in this context?
        choice:
          right: Its estimated height @{s} years after planting
          wrong:
            - text: Its estimated height on the day of planting
              why: That would be $h(0)$, which is @{h - r * s} cm, because the parentheses are not zero at $t = 0$.
            - text: Its estimated growth in the first @{s} years
              why: At @{r} cm a year it grows @{r * s} cm in that time. The @{h} also includes its height at planting.
            - text: Its estimated growth in each year
              why: The yearly growth is the number that multiplies the time, which is @{r}.
        steps:
          - title: Find the input that leaves this number alone
            text: |
              The output is exactly @{h} when the other term is zero, and $@{r}(t - @{s})$ is zero at $t = @{s}$.
          - title: Evaluate there and attach the units
            text: |
              $$h(@{s}) = @{h} + @{r}(0) = @{h}$$
              The input is years since planting and the output is height, so the tree is about @{h} cm tall after @{s} years.
          - title: Compare with the starting height
            text: |
              At planting the model gives $@{h} + @{r}(-@{s}) = @{h - r * s}$ cm, so @{h} is not the starting value.
        takeaway: In a model of the form k + m(t − s), the number k is the output at t = s.
      - id: intercept-from-table
        title: An intercept that the table leaves out
        skill: 3
        variants:
          - {p: 2, h: 3, m: -4, z: 14}
          - {p: 4, h: 2, m: -3, z: 15}
          - {p: 3, h: 4, m: -5, z: 23}
        let:
          A: m * (p - z)
          B: m * (p + h - z)
          b: -m * z
        prompt: |
          The table gives three values of the linear function $f$.

          | $x$ | $f(x)$ |
          |---|---|
          | @{p} | @{A} |
          | @{p + h} | @{B} |
          | @{p + 2 * h} | @{B + m * h} |

          What is the $x$-intercept of the graph of $y = f(x)$ in the $xy$-plane?
        choice:
          show: '$(@{it}, 0)$'
          right: {value: z}
          wrong:
            - value: b
              why: That uses $f(0)$, which belongs to the $y$-intercept. At the $x$-intercept it is the output that is 0.
            - value: z - p
              why: That treats @{A} as the value at $x = 0$, but the table starts at $x = @{p}$.
            - value: -z
              why: That loses a sign in solving $@{m}x + @{b} = 0$. The outputs fall toward 0 as $x$ increases.
        verify: near((0 - m * (p - z)) * h, m * h * (answer - p))
        steps:
          - title: Find the slope from two rows
            text: |
              The inputs go up by @{h}, not by 1, so divide the change in output by @{h}.
              $$m = \frac{@{B} - @{A}}{@{p + h} - @{p}} = @{m}$$
          - title: Use one row to complete the rule
            text: |
              The first row must fit $f(x) = @{m}x + b$.
              $$\begin{aligned} @{A} &= @{m}(@{p}) + b \\ b &= @{b} \end{aligned}$$
          - title: Set the output equal to zero
            text: |
              The graph meets the $x$-axis where $f(x) = 0$.
              $$\begin{aligned} @{m}x + @{b} &= 0 \\ x &= @{z} \end{aligned}$$
        takeaway: The first row of a table is the starting value only if its input is zero.
      - id: sensor-change
        title: A change in a sensor's reading
        skill: 4
        variants:
          - {p: 5, q: 8, s: 12, c: 40, d: 9}
          - {p: 4, q: 5, s: 20, c: 65, d: 14}
          - {p: 5, q: 2, s: 15, c: 90, d: 17}
        prompt: |
          $$V = \frac{@{p}}{@{q}}(T - @{s}) + @{c}$$
          The equation gives a sensor's output $V$, in millivolts, at a temperature of $T$ degrees Celsius. During a test, the output increased by @{d} millivolts. By how many degrees Celsius did the temperature increase?
        number:
          answer: d * q / p
          unit: °C
          slips:
            - value: d * p / q
              why: That is the rise in output for a rise of @{d} degrees. Here the @{d} is the change in output, so divide by the slope.
            - value: (d - c) * q / p + s
              why: That sets the output equal to @{d} millivolts, but @{d} is how much the output changed.
        verify: V(t) = p / q * (t - s) + c; near(V(30 + answer) - V(30), d)
        steps:
          - title: Decide which number controls a change
            text: |
              The @{s} and the @{c} are in both the earlier and the later reading, so they cancel when the readings are subtracted. Only the slope is left: $\frac{@{p}}{@{q}}$ millivolts per degree.
          - title: Relate the two changes
            text: |
              If the temperature rose by $d$ degrees, the output rose by the slope times $d$.
              $$\frac{@{p}}{@{q}}d = @{d}$$
          - title: Undo the slope
            text: |
              Multiplying by the reciprocal turns millivolts back into degrees.
              $$d = @{d} \cdot \frac{@{q}}{@{p}} = @{d * q / p}$$
        takeaway: In a linear model, the change in output is the slope times the change in input, and the constants play no part.
      - id: trade-off-slope
        title: Two products from one supply
        skill: 4
        kind: chain
        variants:
          - {a: 6, b: 15, c: 420, u: 5, w: 2}
          - {a: 9, b: 12, c: 540, u: 4, w: 3}
          - {a: 8, b: 28, c: 560, u: 7, w: 2}
        prompt: |
          $$@{a}x + @{b}y = @{c}$$
          A candle maker uses all @{c} ounces of a batch of wax to make $x$ small candles and $y$ large candles, as the equation shows. She changes her plan so that the same batch makes @{2 * u * w} more small candles. How many fewer large candles does it make?
        choice:
          show: '@{it}'
          right: {value: 2 * w^2}
          wrong:
            - value: 2 * u^2
              why: That uses the ratio upside down. A small candle takes less wax, so each one costs only part of a large candle.
            - value: 2 * u * w * a
              why: That is the number of ounces that the extra small candles use, not a number of large candles.
            - value: 2 * u * w
              why: That trades the candles one for one. It is the total wax that is fixed, not the number of candles.
        verify: Y(x) = (c - a * x) / b; near(answer, Y(0) - Y(2 * u * w))
        steps:
          - title: Read what each coefficient measures
            text: |
              The total is in ounces and the variables count candles. So a small candle takes @{a} ounces and a large one takes @{b}.
          - title: Find how much wax must be moved
            text: |
              The extra small candles need $@{a} \times @{2 * u * w} = @{2 * u * w * a}$ ounces. The batch is fixed, so the term $@{b}y$ must fall by that much.
          - title: Turn that wax into large candles
            text: |
              Each large candle given up frees @{b} ounces.
              $$\frac{@{2 * u * w * a}}{@{b}} = @{2 * w^2}$$
              This agrees with the line's slope of $@{frac(-a, b)}$ large candles per small candle.
        takeaway: In ax + by = c, each extra unit of x costs a/b units of y.
      - id: flat-then-per-pound
        title: A charge that covers the first few pounds
        skill: 3
        kind: chain
        variants:
          - {F: 38, n: 5, w: 14, T: 74}
          - {F: 45, n: 4, w: 13, T: 99}
          - {F: 56, n: 10, w: 18, T: 80}
        let:
          r: (T - F) / (w - n)
        prompt: |
          A courier charges \$@{F} for the first @{n} pounds of a shipment and a fixed amount for each additional pound. A shipment of @{w} pounds costs \$@{T}. Which function gives the cost, in dollars, of a shipment of $x$ pounds, where $x$ is an integer and $x \ge @{n}$?
        choice:
          show: '$f(x) = @{poly(it)}$'
          right: {value: '[r, F - r * n]'}
          wrong:
            - value: '[r, F]'
              why: That charges the rate on all $x$ pounds, although the first @{n} are already covered by the \$@{F}.
            - value: '[r, F - n]'
              why: That expands $@{r}(x - @{n})$ as $@{r}x - @{n}$. The rate multiplies the @{n} too.
            - value: '[r, F + r * n]'
              why: That counts $x + @{n}$ additional pounds. The first @{n} pounds must be taken away from $x$.
        verify: near(answer[1] * n + answer[2], F) and near(answer[1] * w + answer[2], T)
        steps:
          - title: Find the price of an additional pound
            text: |
              The known shipment has @{w - n} pounds beyond the first @{n}, and they account for all of its cost above \$@{F}.
              $$\frac{@{T} - @{F}}{@{w} - @{n}} = @{r}$$
          - title: Charge that rate on the extra pounds only
            text: |
              Of $x$ pounds, $x - @{n}$ are additional.
              $$f(x) = @{F} + @{r}(x - @{n})$$
          - title: Expand and test the rule
            text: |
              $$\begin{aligned} f(x) &= @{F} + @{r}x - @{r * n} \\ &= @{poly([r, F - r * n])} \end{aligned}$$
              For @{w} pounds it gives $@{r}(@{w}) + @{F - r * n} = @{T}$ dollars, as it should.
        takeaway: When a flat fee covers the first n units, the rate applies to x − n, so the fee is not the intercept.
      - id: function-from-two-facts
        title: A linear function known only by its behavior
        skill: 3
        kind: chain
        variants:
          - {h: 3, d: 12, p: 2, q: 10, n: 3}
          - {h: 2, d: 6, p: 3, q: 9, n: 4}
          - {h: 4, d: 8, p: 5, q: 11, n: 5}
        let:
          m: -d / h
          b: m * (p - n * q) / (n - 1)
        prompt: |
          For the linear function $f$, the equation $f(x + @{h}) = f(x) - @{d}$ is true for all values of $x$. If $f(@{p})$ is @{n} times $f(@{q})$, what is the value of $f(0)$?
        number:
          answer: b
          slips:
            - value: b * h
              why: That takes the slope to be $-@{d}$, but the drop of @{d} is spread over a run of @{h}.
            - value: -b
              why: That takes the slope to be positive. The output falls by @{d} when the input rises.
        verify: f(x) = answer - d * x / h; near(f(p), n * f(q))
        steps:
          - title: Read the first statement as a rise and a run
            text: |
              Adding @{h} to any input lowers the output by @{d}.
              $$m = \frac{-@{d}}{@{h}} = @{m}$$
          - title: Write the two outputs with one unknown
            text: |
              So $f(x) = b - @{-m}x$, where $b$ is the wanted $f(0)$.
              $$\begin{aligned} f(@{p}) &= b - @{-m * p} \\ f(@{q}) &= b - @{-m * q} \end{aligned}$$
          - title: Use the comparison between them
            text: |
              The factor @{n} multiplies the whole second output.
              $$\begin{aligned} b - @{-m * p} &= @{n}(b - @{-m * q}) \\ b - @{-m * p} &= @{n}b - @{-m * q * n} \\ @{(n - 1) * b} &= @{n - 1}b \\ b &= @{b} \end{aligned}$$
              The two outputs are then @{b + m * p} and @{b + m * q}, which have the right ratio.
        takeaway: A statement comparing f(x + h) with f(x) gives the slope of a linear function.
      - id: silo-fraction-left
        title: When a silo runs low
        skill: 3
        kind: chain
        variants:
          - {t1: 4, A: 204, t2: 10, B: 150, p: 25}
          - {t1: 5, A: 280, t2: 12, B: 224, p: 20}
          - {t1: 10, A: 240, t2: 16, B: 204, p: 30}
        let:
          r: (A - B) / (t2 - t1)
          S: A + r * t1
          L: S * p / 100
        prompt: |
          A farm fills a silo and then uses its grain at a constant rate. The silo holds @{A} tons @{t1} days after being filled, and @{B} tons @{t2} days after being filled. How many days after being filled does it hold @{p}% of the original amount?
        choice:
          show: '@{it}'
          right: {value: (S - L) / r}
          wrong:
            - value: A * (1 - p / 100) / r
              why: That treats @{A} tons as the original amount, but @{t1} days of grain had already been used.
            - value: (S - L) / r - t2
              why: That counts the days from the second measurement, not from the filling.
            - value: round(L / r)
              why: That is about when @{p}% has been used. The question asks when @{p}% is left.
        verify: G(t) = (A * (t2 - t) + B * (t - t1)) / (t2 - t1); near(G(answer) / G(0), p / 100)
        steps:
          - title: Find how fast the grain is used
            text: |
              The two measurements give the tons used per day.
              $$\frac{@{A} - @{B}}{@{t2} - @{t1}} = @{r}$$
          - title: Work back to the full silo
            text: |
              The percent refers to day 0, so put back what was used in the first @{t1} days.
              $$@{A} + @{r}(@{t1}) = @{S}\ \text{tons}$$
          - title: Set the model equal to the target
            text: |
              The target is $@{p / 100} \times @{S} = @{L}$ tons remaining.
              $$\begin{aligned} @{S} - @{r}t &= @{L} \\ @{r}t &= @{S - L} \\ t &= @{(S - L) / r} \end{aligned}$$
        takeaway: If neither data point is at time zero, find the rate and work back to the starting value.
  - id: lines-in-the-plane
    title: Lines in the xy-Plane
    cards:
      - title: From two points to an equation
        text: |
          Slope is rise over run, with the points taken in the same order on top and bottom. Through $(-2, -1)$ and $(2, 5)$,
          $$m = \frac{5 - (-1)}{2 - (-2)} = \frac{3}{2}$$
          Putting either point into $y = \frac{3}{2}x + b$ gives $b = 2$. Doubling and rearranging gives the standard form $3x - 2y = -4$.

          A point lies on a line exactly when it satisfies the equation. Sliding a line moves all of its points alike and leaves its slope unchanged.
        figures:
          - alt: A line rises through the marked points (−2, −1) and (2, 5), crossing the y-axis at 2.
            plot: |
              x -4..4 "x" step=1
              y -2..6 "y" step=1
              line -2,-1 2,5 extend
              point -2,-1
              point 2,5
      - title: Reading standard form
        text: |
          Solving $Ax + By = C$ for $y$ shows that its slope is $-\frac{A}{B}$. The coefficient of $x$ alone is not the slope.

          For the $x$-intercept, put $y = 0$. For the $y$-intercept, put $x = 0$.

          So $4x + 7y = 56$ has slope $-\frac{4}{7}$, and it crosses the axes at $(14, 0)$ and $(0, 8)$. Testing intercepts is often the quickest way to match an equation to a graph.
      - title: Parallel and perpendicular
        text: |
          Parallel lines have **equal** slopes. Perpendicular lines have slopes that are **negative reciprocals**: flip the fraction and change its sign, so that the two multiply to $-1$.

          A line perpendicular to $y = \frac{2}{7}x + 1$ has slope $-\frac{7}{2}$. If it passes through $(2, 3)$, then $3 = -7 + b$, so its equation is
          $$y = -\frac{7}{2}x + 10$$
          The first line gives only the slope. The point fixes the intercept.
    problems:
      - id: standard-form-from-graph
        title: Matching a graph to standard form
        skill: 5
        variants:
          - {p: 3, q: -2}
          - {p: -4, q: 3}
          - {p: 2, q: 5}
        let:
          A: abs(q)
          B: p * sign(q)
          C: p * abs(q)
        prompt: |
          Which equation represents the line shown in the $xy$-plane?
        figures:
          - alt: A line passes through the marked points (@{p}, 0) and (0, @{q}).
            plot: |
              x -6..6 "x" step=1
              y -6..6 "y" step=1
              line @{p},0 0,@{q} extend
              point @{p},0
              point 0,@{q}
        choice:
          show: '$@{lincomb([it[1], it[2]], ["x", "y"])} = @{it[3]}$'
          right: {value: '[A, B, C]'}
          wrong:
            - value: '[abs(p), q * sign(p), q * abs(p)]'
              why: That uses each intercept as the coefficient of its own variable, which swaps the places where the line crosses the axes.
            - value: '[A, -B, -C]'
              why: That moves the $x$-term across without changing its sign, so the line tilts the other way.
            - value: '[A, B, -C]'
              why: That has the right slope but the wrong sign on the constant, so it crosses the $y$-axis at $@{-q}$.
        verify: answer[1] * p == answer[3] and answer[2] * q == answer[3]
        steps:
          - title: Read two points and find the slope
            text: |
              The line crosses the axes at the grid points $(@{p}, 0)$ and $(0, @{q})$.
              $$m = \frac{@{q} - 0}{0 - @{par(p)}} = @{frac(-q, p)}$$
          - title: Write slope-intercept form
            text: |
              The crossing of the $y$-axis supplies the constant.
              $$y = @{frac(-q, p)}x @{signed(q)}$$
          - title: Rearrange into the form of the options
            text: |
              Multiply by $@{B}$ to clear the fraction, then add $@{A}x$ to both sides.
              $$@{B}y = -@{A}x @{signed(C)}$$
              $$@{A}x @{term(B, "y")} = @{C}$$
        takeaway: An equation matches a line if both of the line's intercepts satisfy it.
      - id: parallel-x-intercept
        title: Where a parallel line crosses an axis
        skill: 6
        variants:
          - {A: 2, B: 5, C: 20, p: 3, q: 10}
          - {A: 3, B: 4, C: 24, p: -5, q: 12}
          - {A: 3, B: 2, C: 18, p: 5, q: 6}
        let:
          D: A * p + B * q
        prompt: |
          In the $xy$-plane, line $n$ passes through $(@{p}, @{q})$ and is parallel to the graph of $@{A}x + @{B}y = @{C}$. What is the $x$-coordinate of the $x$-intercept of line $n$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: D / A}
          wrong:
            - value: D / B
              why: That is where line $n$ crosses the $y$-axis. For the $x$-intercept, set $y$ to 0.
            - value: C / A
              why: That is the intercept of the given line. Line $n$ shares its slope but not its intercepts.
            - value: p - q * A / B
              why: That uses the slope $@{frac(B, A)}$, which belongs to a perpendicular line.
        verify: near((0 - q) / (answer - p), slope(f(x) = (C - A * x) / B, 0))
        steps:
          - title: Keep the part of the equation that sets the slope
            text: |
              The slope depends only on the coefficients @{A} and @{B}, so a parallel line differs only in its constant.
              $$@{A}x + @{B}y = c$$
          - title: Use the point to find the constant
            text: |
              The point $(@{p}, @{q})$ must satisfy this equation.
              $$c = @{A}(@{p}) + @{B}(@{q}) = @{D}$$
          - title: Move to the x-axis
            text: |
              There $y = 0$, so the $y$-term drops out.
              $$\begin{aligned} @{A}x &= @{D} \\ x &= @{frac(D, A)} \end{aligned}$$
        takeaway: Every line parallel to Ax + By = C can be written with the same left side and a different constant.
      - id: slide-onto-a-point
        title: Sliding a line onto a point
        skill: 5
        kind: chain
        variants:
          - {x1: 1, y1: 2, x2: 5, y2: 8, p: 16, q: 11}
          - {x1: 2, y1: 3, x2: 6, y2: 13, p: 15, q: 18}
          - {x1: 1, y1: 4, x2: 4, y2: 10, p: 11, q: 14}
        let:
          m: (y2 - y1) / (x2 - x1)
          u: x1 + (q - y1) / m
        prompt: |
          In the $xy$-plane, line $\ell$ passes through $(@{x1}, @{y1})$ and $(@{x2}, @{y2})$. When line $\ell$ is translated $h$ units to the right, the resulting line passes through $(@{p}, @{q})$. What is the value of $h$?
        choice:
          show: '$@{it}$'
          right: {value: p - u}
          wrong:
            - value: u
              why: That is where line $\ell$ reaches the height @{q}. The shift is the distance from there to $x = @{p}$.
            - value: m * (p - u)
              why: That is the vertical gap between the line and the point, which would be a shift down.
            - value: p - x2
              why: That slides $(@{x2}, @{y2})$ across, but a horizontal shift cannot raise it to the height @{q}.
        verify: near((q - y1) * (x2 - x1), (y2 - y1) * (p - x1 - answer))
        steps:
          - title: Find the slope of the original line
            text: |
              The two given points fix how steep line $\ell$ is.
              $$m = \frac{@{y2} - @{y1}}{@{x2} - @{x1}} = @{m}$$
          - title: Find the point that will land on the target
            text: |
              A horizontal shift keeps heights, so look for the point of $\ell$ with $y = @{q}$.
              $$\begin{aligned} @{q} - @{y1} &= @{m}(x - @{x1}) \\ @{u - x1} &= x - @{x1} \\ x &= @{u} \end{aligned}$$
          - title: Measure how far it moves
            text: |
              The point $(@{u}, @{q})$ must move to $(@{p}, @{q})$.
              $$h = @{p} - @{u} = @{p - u}$$
        takeaway: Measure a horizontal shift between two points that have the same height.
      - id: perpendicular-coefficient
        title: A coefficient that makes a right angle
        skill: 6
        kind: chain
        variants:
          - {A: 4, B: 7, C: 9, D: 6, E: 5}
          - {A: 6, B: 5, C: 11, D: 4, E: 7}
          - {A: 9, B: 2, C: 8, D: 12, E: 5}
        prompt: |
          $$\begin{aligned} @{A}x - @{B}y &= @{C} \\ @{D}y &= @{E} - kx \end{aligned}$$
          In the given equations, $k$ is a constant. Their graphs in the $xy$-plane are perpendicular lines. What is the value of $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: B * D / A}
          wrong:
            - value: -A * D / B
              why: That makes the two slopes equal, so the lines would be parallel.
            - value: -B * D / A
              why: That gives the second line the slope $@{frac(B, A)}$, the reciprocal without the change of sign.
            - value: A * D / B
              why: That gives the second line the slope $@{frac(-A, B)}$, which changes the sign but does not flip the fraction.
        verify: abs(dot([A, -B], [answer, D])) < 1e-9
        steps:
          - title: Solve each equation for y
            text: |
              A slope can be read only when $y$ stands alone.
              $$y = @{frac(A, B)}x - @{frac(C, B)}$$
              $$y = -\frac{k}{@{D}}x + @{frac(E, D)}$$
          - title: Say what slope the second line needs
            text: |
              It must be the negative reciprocal of $@{frac(A, B)}$, which is $@{frac(-B, A)}$.
          - title: Solve for the constant
            text: |
              Set the second slope equal to that, then multiply by $-@{D}$.
              $$-\frac{k}{@{D}} = @{frac(-B, A)}$$
              $$k = @{D} \cdot @{frac(B, A)} = @{frac(B * D, A)}$$
        takeaway: Isolate y in both equations before comparing slopes, then both flip and negate.
      - id: intercepts-in-a-ratio
        title: Intercepts given by one constant
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 3, p: 8, q: 9}
          - {a: 4, b: 3, p: 12, q: 15}
          - {a: 2, b: 5, p: 6, q: 12}
        let:
          Y: q + b * p / a
        prompt: |
          In the $xy$-plane, a line passes through the points $(@{a}k, 0)$, $(0, @{b}k)$, and $(@{p}, @{q})$, where $k$ is a positive constant. What is the value of $k$?
        number:
          answer: Y / b
          slips:
            - value: Y
              why: That is the $y$-intercept, which equals $@{b}k$. It must still be divided by @{b}.
            - value: (q - b * p / a) / b
              why: That uses a positive slope. A line with two positive intercepts falls from left to right.
        verify: near(p / (a * answer) + q / (b * answer), 1)
        steps:
          - title: Find the slope from the two intercepts
            text: |
              Both the rise and the run are multiples of $k$, so $k$ cancels.
              $$m = \frac{@{b}k - 0}{0 - @{a}k} = @{frac(-b, a)}$$
          - title: Write the equation with k in it
            text: |
              The line crosses the $y$-axis at $@{b}k$.
              $$y = @{frac(-b, a)}x + @{b}k$$
          - title: Make the third point fit
            text: |
              Substituting $(@{p}, @{q})$ leaves $k$ as the only unknown.
              $$\begin{aligned} @{q} &= -@{b * p / a} + @{b}k \\ @{Y} &= @{b}k \\ k &= @{Y / b} \end{aligned}$$
        takeaway: Use the slope formula even when the coordinates hold a constant, because the constant often cancels.
      - id: perpendicular-on-axis
        title: Two lines that meet on an axis
        skill: 6
        kind: chain
        variants:
          - {A: 3, B: 4, C: 24}
          - {A: 2, B: 5, C: 30}
          - {A: 5, B: 3, C: 30}
        let:
          u: C / A
        prompt: |
          In the $xy$-plane, line $j$ has the equation $@{A}x + @{B}y = @{C}$. Line $k$ is perpendicular to line $j$, and the two lines intersect on the $x$-axis. Line $k$ passes through $(0, b)$. What is the value of $b$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -B * u / A}
          wrong:
            - value: B * u / A
              why: That gives line $k$ the slope $@{frac(-B, A)}$, flipping the slope of $j$ without changing its sign.
            - value: -C / B
              why: That gives line $k$ the slope $@{frac(A, B)}$, changing the sign without flipping the fraction.
            - value: C / B
              why: That is the $y$-intercept of line $j$. The lines share their $x$-intercept.
        verify: X = C / A; Y = C / B; near((X^2 + Y^2) + (X^2 + answer^2), (Y - answer)^2)
        steps:
          - title: Locate the point that the lines share
            text: |
              It is on line $j$ and has $y = 0$, so $@{A}x = @{C}$. The point is $(@{u}, 0)$.
          - title: Find the slope of line k
            text: |
              Line $j$ is $y = @{frac(-A, B)}x + @{C / B}$. The negative reciprocal of its slope is $@{frac(B, A)}$.
          - title: Put the shared point into line k
            text: |
              Line $k$ is $y = @{frac(B, A)}x + b$, and it contains $(@{u}, 0)$.
              $$0 = @{frac(B, A)} \cdot @{u} + b$$
              $$b = @{frac(-B * u, A)}$$
        takeaway: Lines that intersect on an axis share that intercept, which hands you a point on the second line.
