skills:
  - Write an inequality for a limit given in words
  - Solve a linear inequality, reversing its symbol when needed
  - Solve two inequalities joined by "and" or "or"
  - Find the most whole items that a budget allows
  - Split an absolute value equation into two cases
  - Write and solve a tolerance as an absolute value inequality
lessons:
  - id: writing-and-solving-inequalities
    title: Writing and Solving Inequalities
    cards:
      - title: Is the limit itself allowed?
        text: |
          An **inequality** compares two amounts. To choose its symbol, ask which side of the limit is allowed, and whether the limit itself counts.

          | Words | Symbol |
          |---|---|
          | less than, under | $<$ |
          | at most, a maximum of | $\le$ |
          | more than, over | $>$ |
          | at least, a minimum of | $\ge$ |

          A 9-pound suitcase holds $n$ books of 2 pounds each and may weigh at most 50 pounds. Exactly 50 is allowed, so $9 + 2n \le 50$.
      - title: Negatives reverse the order
        text: |
          Solve an inequality as you would an equation, with one extra rule: **multiplying or dividing both sides by a negative number reverses the symbol**. You can see why on a number line, where $2 < 5$ but $-2 > -5$.

          Here, subtract 1 and then divide by $-6$.
          $$\begin{aligned} 1 - 6x &< 13 \\ -6x &< 12 \\ x &> -2 \end{aligned}$$
          Adding or subtracting never reverses the symbol, and neither does dividing by a positive number.
      - title: Picture the solutions
        text: |
          The solutions fill one side of a **boundary** number. An open dot leaves the boundary out, for $<$ or $>$. A closed dot includes it, for $\le$ or $\ge$.

          This is $x > -2$. The **integers** are the whole numbers and their negatives, and the least integer that works here is $-1$. To check a direction, try a shaded number in the original inequality.
        figures:
          - alt: A number line is shaded to the right of an open dot at −2.
            diagram: |
              numberline -5..3
              interval -2..inf open
    problems:
      - id: limit-phrases
        title: Four ways to state a limit
        skill: 1
        variants:
          - {k: 12}
          - {k: 30}
        prompt: |
          A tour group has $n$ people. Match each rule about its size to an inequality.
        match:
          - left: No more than @{k}
            right: $n \le @{k}$
            why: Only going above @{k} is ruled out, so @{k} itself is allowed.
          - left: Fewer than @{k}
            right: $n < @{k}$
            why: A group of exactly @{k} is not fewer than @{k}, so the limit is left out.
          - left: No fewer than @{k}
            right: $n \ge @{k}$
            why: Only going below @{k} is ruled out, so @{k} or more will do.
          - left: More than @{k}
            right: $n > @{k}$
            why: The group has to go past @{k}, so the smallest that counts is @{k + 1}.
        steps:
          - title: Decide which side of the limit is allowed
            text: |
              Try a small group of @{k - 5}. It obeys "fewer than" and "no more than", so those two take $<$ or $\le$. The other two rules call for large groups.
          - title: Try the limit itself
            text: |
              A group of exactly @{k} is neither more nor fewer than @{k}. So it obeys both rules that begin with "no", and breaks the other two.
          - title: Put the two tests together
            text: |
              The rules that allow @{k} need the bar under the symbol: "no more than" is $\le$ and "no fewer than" is $\ge$. That leaves $<$ for "fewer than" and $>$ for "more than".
        takeaway: Putting "no" before a comparison switches its direction and lets the limit itself in.
      - id: negative-coefficient
        title: A two-step inequality
        skill: 2
        variants:
          - {a: 3, b: 5, c: 17}
          - {a: 4, b: 6, c: 26}
          - {a: 2, b: 9, c: 3}
        let:
          s: (b - c) / a
        prompt: |
          Solve the inequality.
          $$@{b} - @{a}x > @{c}$$
        choice:
          right: {value: '[-1, s]', text: '$x < @{s}$'}
          wrong:
            - value: '[1, s]'
              text: $x > @{s}$
              why: That divides by $-@{a}$ without reversing the symbol.
            - value: '[1, -s]'
              text: $x > @{-s}$
              why: That drops the minus sign of $-@{a}x$ and divides by @{a}. The sign stays with its term when the @{b} is removed.
            - value: '[-1, -s]'
              text: $x < @{-s}$
              why: That reverses the symbol but divides $@{c - b}$ by @{a}. The divisor is $-@{a}$, so the number changes sign too.
        verify: everywhere(f(x) = (b - a * x > c) == (answer[1] * (x - answer[2]) > 0), -20, 20)
        steps:
          - title: Get the x-term alone
            text: |
              Subtract @{b} from both sides. That slides both amounts the same distance, so the larger one is still larger.
              $$-@{a}x > @{c - b}$$
          - title: Divide, watching the sign of the divisor
            text: |
              Dividing by $-@{a}$ reverses the order of any two numbers, so $>$ becomes $<$.
              $$x < \frac{@{c - b}}{-@{a}} \quad\text{so}\quad x < @{s}$$
          - title: Test a number on that side
            text: |
              The number $@{s - 1}$ is less than $@{s}$, so it should work.
              $$@{b} - @{a}(@{s - 1}) = @{c + a}$$
              That is indeed greater than @{c}.
        takeaway: Reverse the symbol at the moment you multiply or divide by a negative number.
      - id: water-reserve
        title: Keeping a reserve of water
        skill: 1
        variants:
          - {W: 90, r: 7, k: 20}
          - {W: 60, r: 4, k: 12}
          - {W: 75, r: 9, k: 21}
        let:
          n: (W - k) / r
        prompt: |
          A camper's tank holds @{W} gallons of water, and the family uses @{r} gallons a day. They want at least @{k} gallons left when the trip ends. Which inequality describes the number of days, $d$, that the trip can last?
        choice:
          right: $@{W} - @{r}d \ge @{k}$
          wrong:
            - text: $@{W} - @{r}d \le @{k}$
              why: That reads "at least" as "less". At least @{k} gallons means @{k} or more.
            - text: $@{r}d - @{W} \ge @{k}$
              why: That subtracts in the wrong order. The water used comes out of the @{W} gallons in the tank.
            - text: $@{W} - @{r}d > @{k}$
              why: That rules out ending with exactly @{k} gallons, which "at least" allows.
        steps:
          - title: Write the amount that the limit is about
            text: |
              The limit is on the water left. In $d$ days the family uses $@{r}d$ gallons, which leaves $@{W} - @{r}d$.
          - title: Turn the limit into a symbol
            text: |
              "At least @{k}" allows @{k} and anything greater.
              $$@{W} - @{r}d \ge @{k}$$
          - title: See whether its solution makes sense
            text: |
              Subtracting @{W} gives $-@{r}d \ge @{k - W}$, and dividing by $-@{r}$ gives $d \le @{n}$. Short trips work and long ones do not, as you would expect.
        takeaway: Write an expression for the amount that is limited, and only then choose the symbol.
      - id: from-number-line
        title: The inequality behind a number line
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 7, c: 1, s: 2}
          - {a: 2, b: 5, c: 11, s: -3}
          - {a: 5, b: 4, c: 9, s: -1}
        prompt: |
          Which inequality has exactly the solutions shown on this number line?
        figures:
          - alt: A number line is shaded to the right of a closed dot at @{s}.
            diagram: |
              numberline -5..5
              interval @{s}..inf
        choice:
          right: {value: '"b - a*x <= c"', text: '$@{b} - @{a}x \le @{c}$'}
          wrong:
            - value: '"b - a*x >= c"'
              text: $@{b} - @{a}x \ge @{c}$
              why: Its symbol looks like the picture, but dividing by $-@{a}$ reverses it and gives $x \le @{s}$.
            - value: '"b - a*x < c"'
              text: $@{b} - @{a}x < @{c}$
              why: That gives $x > @{s}$, which leaves out the boundary. It would be drawn with an open dot.
            - value: '"b + a*x >= c"'
              text: $@{b} + @{a}x \ge @{c}$
              why: That gives $x \ge @{-s}$, with its boundary on the other side of zero.
        verify: everywhere(f(t) = at(answer, t) == (t >= s), -10, 10)
        steps:
          - title: Read the dot and the shading
            text: |
              The closed dot includes $@{s}$, and shading to the right means greater numbers. The picture shows $x \ge @{s}$.
          - title: Find which expression has that boundary
            text: |
              At the boundary the two sides are equal, so $x = @{s}$ must make the left side @{c}. Only the subtraction does.
              $$@{b} - @{a}(@{s}) = @{c}$$
              $$@{b} + @{a}(@{s}) = @{b + a * s}$$
          - title: Allow for the reversal
            text: |
              Solving will divide by $-@{a}$. To end with $\ge$, the inequality has to start with $\le$.
              $$\begin{aligned} @{b} - @{a}x &\le @{c} \\ -@{a}x &\le @{c - b} \\ x &\ge @{s} \end{aligned}$$
        takeaway: Get the unknown alone on the left before you read the direction of the shading from the symbol.
      - id: greatest-integer
        title: The greatest integer that works
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 4, c: 7, d: 2}
          - {a: 3, b: 5, c: 8, d: 7}
          - {a: 4, b: 3, c: 6, d: 1}
        let:
          s: (d + a * b) / (a - c)
          n: floor(s)
        prompt: |
          What is the greatest **integer** $x$ that makes this inequality true?
          $$@{a}(x - @{b}) > @{c}x + @{d}$$
        number:
          answer: n
          slips:
            - value: n + 1
              why: That is on the wrong side of the boundary. The solutions are less than $@{s}$, but $@{n + 1}$ is greater, since it lies to the right on a number line.
            - value: ceil((d + b) / (a - c)) - 1
              why: That expands the left side as $@{a}x - @{b}$. The @{a} multiplies the @{b} as well.
        verify: ok(x) = a * (x - b) > c * x + d; ok(answer) and countOf(ok, answer + 1, 50) == 0
        steps:
          - title: Expand and gather the terms
            text: |
              Distribute the @{a}. Then subtract $@{c}x$ and add @{a * b} on both sides, neither of which affects the symbol.
              $$\begin{aligned} @{a}x - @{a * b} &> @{c}x + @{d} \\ @{a - c}x &> @{d + a * b} \end{aligned}$$
          - title: Divide by the coefficient
            text: |
              The coefficient $@{a - c}$ is negative, so the symbol turns around.
              $$x < \frac{@{d + a * b}}{@{a - c}} \quad\text{so}\quad x < @{s}$$
          - title: Find the nearest integer on the allowed side
            text: |
              The boundary lies between $@{n}$ and $@{n + 1}$. Lesser numbers are to the left, so $@{n}$ is the greatest integer that works.
            figures:
              - alt: A number line is shaded to the left of an open dot at @{s}, between @{n} and @{n + 1}.
                diagram: |
                  numberline -9..0
                  interval -inf..@{s} open
          - title: Test it in the original
            text: |
              At $x = @{n}$ the sides give $@{a * (n - b)} > @{c * n + d}$, which is true. At $x = @{n + 1}$ the left side is $@{a * (n + 1 - b)}$, which is below the right side's $@{c * (n + 1) + d}$.
        takeaway: With a negative boundary, sketch a number line before deciding which integer is just below it.
      - id: score-needed
        title: The score needed on a final
        skill: 1
        kind: chain
        variants:
          - {p: 78, q: 85, r: 81, T: 85}
          - {p: 72, q: 81, r: 74, T: 80}
          - {p: 88, q: 93, r: 84, T: 90}
        let:
          S: p + q + r
          s: (5 * T - S) / 2
        prompt: |
          Mei scored @{p}, @{q} and @{r} on three tests. Her final exam will count as **two** more tests. What is the lowest whole-number score on the final that gives her an average of at least @{T}, with no rounding of the average?
        number:
          answer: ceil(s)
          slips:
            - value: floor(s)
              why: That rounds @{s} down, which leaves her average at @{(S + 2 * floor(s)) / 5}, just short of @{T}.
            - value: 4 * T - S
              why: That counts the final once and averages four scores. It counts twice, so there are five.
        verify: mean([p, q, r, answer, answer]) >= T and mean([p, q, r, answer - 1, answer - 1]) < T
        steps:
          - title: Write the average with the unknown score in it
            text: |
              An average is the total divided by the number of scores. The tests total $@{p} + @{q} + @{r} = @{S}$. A final score of $x$ is entered twice, making five scores.
              $$\frac{@{S} + 2x}{5} \ge @{T}$$
          - title: Solve the inequality
            text: |
              Multiply by 5, subtract @{S} and divide by 2. Both 5 and 2 are positive, so the symbol stays as it is.
              $$\begin{aligned} @{S} + 2x &\ge @{5 * T} \\ 2x &\ge @{5 * T - S} \\ x &\ge @{s} \end{aligned}$$
          - title: Choose the lowest whole score that qualifies
            text: |
              She has to reach or pass @{s}, so she needs @{ceil(s)}. Her average is then
              $$\frac{@{S} + 2(@{ceil(s)})}{5} = @{(S + 2 * ceil(s)) / 5}$$
        takeaway: When a whole number has to reach a minimum, round the boundary up.
  - id: budgets-and-two-conditions
    title: Budgets and Two Conditions
    cards:
      - title: A budget is an upper limit
        text: |
          Write the total cost of $n$ items, with every fee and tax, and make it at most the budget. A 10% tax, for instance, multiplies a cost by 1.10.

          You have \$40 for a fair that charges \$9 to enter and \$4 a ride.
          $$\begin{aligned} 9 + 4n &\le 40 \\ 4n &\le 31 \\ n &\le 7.75 \end{aligned}$$
          You cannot buy part of a ride, and 8 rides would bring the total to \$41. So **round down** to 7, even though 8 is nearer.
      - title: Both conditions, or either one
        text: |
          A **compound inequality** joins two conditions. Solve each one, then draw them on one number line.

          With **and**, a number must pass both tests, so keep only the overlap. With **or**, passing one test is enough, so keep everything that either one covers.

          The upper picture shows $x > -1$ and $x \le 3$, written for short as $-1 < x \le 3$. The lower one shows $x \le -1$ or $x > 3$.
        figures:
          - alt: A number line is shaded between an open dot at −1 and a closed dot at 3.
            diagram: |
              numberline -4..6
              interval -1..3 open-left
          - alt: A number line is shaded left of a closed dot at −1 and right of an open dot at 3.
            diagram: |
              numberline -4..6
              interval -inf..-1
              interval 3..inf open
      - title: Work on all three parts
        text: |
          When the unknown sits between two limits, do the same thing to **all three parts**. Dividing by a negative number reverses both symbols. Here, subtract 2 and then divide by $-5$.
          $$-13 \le 2 - 5x < 7$$
          $$-15 \le -5x < 5$$
          $$3 \ge x > -1$$
          Read from right to left, the last line says $-1 < x \le 3$. The 3 is included either way you write it.
    problems:
      - id: team-shirts
        title: Shirts on a budget
        skill: 4
        variants:
          - {B: 200, f: 35, p: 12}
          - {B: 150, f: 25, p: 8}
          - {B: 300, f: 48, p: 15}
        let:
          s: (B - f) / p
          n: floor(s)
        prompt: |
          A print shop charges a \$@{f} setup fee plus \$@{p} for each shirt. A team can spend at most \$@{B}. What is the greatest number of shirts that it can order?
        number:
          answer: n
          slips:
            - value: n + 1
              why: That rounds @{s} up. An order of @{n + 1} shirts costs \$@{f + p * (n + 1)}, which is over the budget.
            - value: floor(B / p)
              why: That spends the whole \$@{B} on shirts, without setting aside the \$@{f} fee.
        verify: answer == countOf(ok(k) = f + p * k <= B, 1, 100)
        steps:
          - title: Compare the total cost with the budget
            text: |
              The fee is paid once and $n$ shirts cost $@{p}n$ dollars. Spending exactly \$@{B} is allowed.
              $$@{f} + @{p}n \le @{B}$$
          - title: Solve for the number of shirts
            text: |
              Taking off the fee shows what is left for shirts. Divide that by the price of one.
              $$\begin{aligned} @{p}n &\le @{B - f} \\ n &\le @{s} \end{aligned}$$
          - title: Test the whole numbers on either side
            text: |
              Shirts come whole, so the candidates are @{n} and @{n + 1}.
              $$\begin{aligned} @{f} + @{p}(@{n}) &= @{f + p * n} \\ @{f} + @{p}(@{n + 1}) &= @{f + p * (n + 1)} \end{aligned}$$
              Only the order of @{n} stays within \$@{B}.
        takeaway: Under a budget, round down even when the next whole number is closer.
      - id: and-versus-or
        title: Joining two conditions
        skill: 3
        variants:
          - {a: 2, b: 7}
          - {a: 1, b: 5}
        prompt: |
          Match each compound inequality to its solutions on a number line.
        match:
          - left: $x > @{a}$ and $x < @{b}$
            right: One stretch with two ends
            why: The two conditions overlap only between @{a} and @{b}.
          - left: $x < @{a}$ and $x > @{b}$
            right: No points at all
            why: A number below @{a} cannot also be above @{b}.
          - left: $x > @{a}$ or $x < @{b}$
            right: The entire line
            why: Any number that fails $x > @{a}$ is small enough to pass $x < @{b}$.
          - left: $x < @{a}$ or $x > @{b}$
            right: Two pieces with a gap
            why: Each condition gives one piece, and the numbers from @{a} to @{b} pass neither.
        steps:
          - title: Draw each condition as an arrow
            text: |
              The arrows for $x > @{a}$ and $x < @{b}$ run past each other. Those for $x < @{a}$ and $x > @{b}$ would point apart and never touch.
            figures:
              - alt: Above a number line, one arrow runs right from @{a} and another runs left from @{b}. They overlap between the two numbers.
                diagram: |
                  numberline -1..9
                  arrow @{a},0.7 9,0.7 "x > @{a}" blue mid above
                  arrow @{b},1.9 -1,1.9 "x < @{b}" orange mid above
          - title: For "and", keep the overlap
            text: |
              The arrows that run past each other share the stretch from @{a} to @{b}. The arrows that point apart share nothing.
          - title: For "or", keep all that is covered
            text: |
              Together, the arrows that run past each other cover the entire line. The arrows that point apart cover two pieces and miss the middle.
        takeaway: The word "and" keeps only the overlap, while "or" keeps whatever either condition covers.
      - id: three-part
        title: An expression between two limits
        skill: 3
        variants:
          - {a: 2, b: 6, L: -4, U: 10}
          - {a: 3, b: 3, L: -9, U: 21}
          - {a: 4, b: 8, L: -20, U: 12}
        let:
          lo: (b - U) / a
          hi: (b - L) / a
        prompt: |
          Solve this compound inequality.
          $$@{L} < @{b} - @{a}x \le @{U}$$
        choice:
          right: {value: '[lo, hi, lo]', text: '$@{lo} \le x < @{hi}$'}
          wrong:
            - value: '[lo, hi, hi]'
              text: $@{lo} < x \le @{hi}$
              why: That swaps the two ends but leaves the symbols behind. The included limit, @{U}, is the one that becomes $@{lo}$.
            - value: '[-hi, -lo, -lo]'
              text: $@{-hi} < x \le @{-lo}$
              why: That divides by @{a} in place of $-@{a}$, so it describes $-x$.
            - value: '[lo, -L / a, lo]'
              text: $@{lo} \le x < @{-L / a}$
              why: That subtracts @{b} from the middle and the right, but not from the $@{L}$ on the left.
        verify: everywhere(f(x) = (L < b - a * x and b - a * x <= U) == ((x > answer[1] and x < answer[2]) or x == answer[3]), -15, 15)
        steps:
          - title: Remove the constant from the middle
            text: |
              This is two inequalities at once, so subtract @{b} from all three parts.
              $$@{L - b} < -@{a}x \le @{U - b}$$
          - title: Divide all three parts
            text: |
              The divisor $-@{a}$ is negative, so both symbols reverse.
              $$@{hi} > x \ge @{lo}$$
          - title: Rewrite it from least to greatest
            text: |
              That says $x$ is at least $@{lo}$ and below @{hi}. Each end keeps its own kind of symbol.
              $$@{lo} \le x < @{hi}$$
          - title: Check the included end
            text: |
              At $x = @{lo}$ the middle is $@{b} - @{a}(@{lo}) = @{U}$, which the original $\le$ allows.
        takeaway: Dividing a three-part inequality by a negative swaps its ends, and each end stays included or excluded.
      - id: left-out-integers
        title: The integers that get left out
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 8, c: 2, p: 9, q: 2, r: 1}
          - {a: 2, b: 11, c: 3, p: 20, q: 3, r: 5}
          - {a: 4, b: 9, c: 5, p: 17, q: 5, r: 2}
        let:
          lo: (c - b) / a
          hi: (p - r) / q
        prompt: |
          How many integers are **not** solutions of this compound inequality?

          $@{a}x + @{b} < @{c}$ or $@{p} - @{q}x \le @{r}$
        number:
          answer: hi - lo
          slips:
            - value: hi - lo + 1
              why: That counts both boundaries. But @{hi} is a solution, since $x \ge @{hi}$ includes it.
            - value: hi - lo - 1
              why: That misses one, most likely $@{lo}$ or 0. The boundary $@{lo}$ fails $x < @{lo}$, so it is in the gap.
            - value: '0'
              why: The two pieces do not cover the whole line. Try $x = 0$, which fails both conditions.
        verify: answer == countOf(out(x) = not (a * x + b < c or p - q * x <= r), -60, 60)
        steps:
          - title: Solve each condition by itself
            text: |
              For the left one, subtract @{b} and divide by @{a}.
              $$@{a}x < @{c - b} \quad\text{so}\quad x < @{lo}$$
              For the right one, subtract @{p} and divide by $-@{q}$, which reverses the symbol.
              $$-@{q}x \le @{r - p} \quad\text{so}\quad x \ge @{hi}$$
          - title: Find what neither piece covers
            text: |
              With "or", a number is left out only if it fails both tests. That is the gap $@{lo} \le x < @{hi}$.
            figures:
              - alt: A number line is shaded left of an open dot at @{lo} and right of a closed dot at @{hi}.
                diagram: |
                  numberline @{lo - 2}..@{hi + 2} step=1
                  interval -inf..@{lo} open
                  interval @{hi}..inf
          - title: Count the integers in the gap
            text: |
              The open dot at $@{lo}$ is not a solution, but the closed dot at @{hi} is. So count from $@{lo}$ to @{hi - 1}: the negatives, then zero, then the positives.
              $$@{-lo} + 1 + @{hi - 1} = @{hi - lo}$$
        takeaway: A number fails an "or" statement only when it fails both parts.
      - id: tiered-price
        title: A bulk price with tax
        skill: 4
        kind: chain
        variants:
          - {k: 12, p: 6, q: 5, t: 5, B: 147}
          - {k: 15, p: 7, q: 4, t: 8, B: 216}
          - {k: 8, p: 9, q: 5, t: 6, B: 159}
        let:
          m: 1 + t / 100
          pre: round(B / m, 6)
          s: (pre - k * p) / q
          n: floor(s)
        prompt: |
          A nursery charges \$@{p} each for the first @{k} plants in an order, and \$@{q} for each plant after that. It then adds @{t}% tax to the whole order. What is the greatest number of plants that \$@{B} will buy?
        number:
          answer: k + n
          slips:
            - value: n
              why: That counts only the plants at \$@{q}. The order also holds the first @{k}.
            - value: k + floor((B - k * p) / q)
              why: That leaves out the tax. Only \$@{pre} of the budget can go on the plants themselves.
            - value: k + n + 1
              why: That rounds up, and the bill with tax would be @{money(m * (k * p + q * (n + 1)))}.
        verify: 'bill(w) = p * min(w, k) + q * max(w - k, 0); answer == countOf(ok(w) = bill(w) + bill(w) * t / 100 <= B, 1, 200)'
        steps:
          - title: Write the cost in two parts
            text: |
              The first @{k} plants cost $@{k} \times @{p} = @{k * p}$ dollars, well within the budget. With $x$ extra plants, the cost before tax is $@{k * p} + @{q}x$.
          - title: Bring in the tax and the budget
            text: |
              Adding @{t}% multiplies the whole cost by @{m}.
              $$@{m}(@{k * p} + @{q}x) \le @{B}$$
          - title: Solve for the extra plants
            text: |
              Divide by @{m} to undo the tax. Then subtract @{k * p} and divide by @{q}.
              $$\begin{aligned} @{k * p} + @{q}x &\le @{pre} \\ @{q}x &\le @{pre - k * p} \\ x &\le @{s} \end{aligned}$$
          - title: Count the whole order
            text: |
              Only @{n} whole extra plants fit, so the order is $@{k} + @{n} = @{k + n}$ plants. The bill is @{money(m * (k * p + q * n))}, and the change will not buy another.
        takeaway: When a price changes partway through an order, let the letter count the extra items and add the rest back at the end.
  - id: absolute-value
    title: Absolute Value and Tolerance
    cards:
      - title: One distance, two directions
        text: |
          The **absolute value** of a number is its distance from zero, so $|6|$ and $|-6|$ are both 6. In the same way, $|x - a|$ is the distance between $x$ and $a$.

          To solve $2|x - 1| + 3 = 11$, get the bars alone first: $|x - 1| = 4$. Then split it into two cases, since the inside can be 4 or $-4$. They give $x = 5$ and $x = -3$.
        figures:
          - alt: On a number line, arrows of length 4 run from 1 to −3 and from 1 to 5.
            diagram: |
              numberline -4..6
              arrow 0.9,0.7 -3,0.7 "4" blue mid above
              arrow 1.1,0.7 5,0.7 "4" orange mid above
              point 1,0
      - title: A distance is never negative
        text: |
          The equation $|x| = -2$ has no solution, because no distance is negative. The same trouble can hide when $x$ is also outside the bars, so test each result.

          For $|x| = 2x + 3$, the cases are $x = 2x + 3$ and $x = -(2x + 3)$. They give $-3$ and $-1$. At $x = -1$ both sides are 1. At $x = -3$ the left is 3 but the right is $-3$, so that result is thrown out.
      - title: Within a tolerance, or outside it
        text: |
          A **tolerance** is how far a measurement may be from its target.
          $$|x - \text{target}| \le \text{tolerance}$$
          An oven within 5 degrees of 350 has $|x - 350| \le 5$. A small distance traps the inside between two limits.
          $$-5 \le x - 350 \le 5$$
          $$345 \le x \le 355$$
          An oven that is off by more has $|x - 350| > 5$. A large distance gives two separate pieces: $x < 345$ **or** $x > 355$.
    problems:
      - id: two-cases
        title: An absolute value equation
        skill: 5
        variants:
          - {a: 2, b: -3, c: 11}
          - {a: 3, b: 6, c: 15}
          - {a: 4, b: -2, c: 18}
        let:
          u: (c - b) / a
          v: (-c - b) / a
        prompt: |
          Find all the solutions.
          $$|@{poly([a, b])}| = @{c}$$
        choice:
          show: '$x = @{it[1]}$ or $x = @{it[2]}$'
          right: {value: '[u, v]'}
          wrong:
            - value: '[u, -u]'
              why: That solves one case and flips the sign of the result. It is the whole inside, $@{poly([a, b])}$, that can have either sign.
            - value: '[-v, -u]'
              why: That carries the $@{b}$ across without changing its sign, in both cases.
            - value: '[u, -v]'
              why: That makes a second case by changing only the sign of the @{abs(b)}. Keep the inside as it is, and set it equal to $-@{c}$.
        verify: abs(a * answer[1] + b) == c and abs(a * answer[2] + b) == c and answer[1] != answer[2]
        steps:
          - title: Ask what the inside could be
            text: |
              Two numbers lie @{c} from zero, so $@{poly([a, b])}$ is either @{c} or $-@{c}$.
          - title: Solve the positive case
            text: |
              @{b > 0 ? "Subtract" : "Add"} @{abs(b)} on both sides, then divide by @{a}.
              $$\begin{aligned} @{poly([a, b])} &= @{c} \\ @{a}x &= @{c - b} \\ x &= @{u} \end{aligned}$$
          - title: Solve the negative case
            text: |
              The same two moves now start from $-@{c}$.
              $$\begin{aligned} @{poly([a, b])} &= -@{c} \\ @{a}x &= @{-c - b} \\ x &= @{v} \end{aligned}$$
              This one works too, since $|@{a * v} @{signed(b)}| = @{c}$.
        takeaway: The two cases give opposite values to the inside of the bars, not to the unknown itself.
      - id: range-as-tolerance
        title: A safe range in one inequality
        skill: 6
        variants:
          - {lo: 74, hi: 80}
          - {lo: 64, hi: 72}
          - {lo: 78, hi: 82}
        let:
          m: (lo + hi) / 2
          r: (hi - lo) / 2
        prompt: |
          The water in a fish tank should stay from @{lo}°F to @{hi}°F, including both ends. Which inequality describes exactly these temperatures $T$?
        choice:
          show: '$|T - @{it[1]}| \le @{it[2]}$'
          right: {value: '[m, r, 1]'}
          wrong:
            - value: '[m, 2 * r, 1]'
              why: That allows the full width of @{2 * r} degrees on each side of the middle. Each side gets only half.
            - value: '[lo, 2 * r, 1]'
              why: That measures from the low end, so it also allows water as cold as @{lo - 2 * r}°F.
            - value: '[m, r, -1]'
              text: $|T - @{m}| \ge @{r}$
              why: That describes water at least @{r} degrees away from @{m}°F, so it rules out the middle of the safe range.
        verify: everywhere(f(x) = (x >= lo and x <= hi) == (answer[3] * (abs(x - answer[1]) - answer[2]) <= 0), 50, 100)
        steps:
          - title: Find the middle of the range
            text: |
              An absolute value reaches equally far in both directions, so the target is halfway between the ends.
              $$\frac{@{lo} + @{hi}}{2} = @{m}$$
          - title: Find how far the ends are from it
            text: |
              This is the tolerance. Both $@{hi} - @{m}$ and $@{m} - @{lo}$ come to @{r} degrees.
          - title: Put a limit on the distance
            text: |
              The distance from $T$ to @{m} is $|T - @{m}|$, and safe water keeps it to @{r} or less.
              $$|T - @{m}| \le @{r}$$
        takeaway: The target is the midpoint of a range, and the tolerance is half its width.
      - id: isolate-the-bars
        title: Operations outside the bars
        skill: 5
        kind: chain
        variants:
          - {k: 20, a: 3, h: 2, c: 5}
          - {k: 17, a: 2, h: -4, c: 3}
          - {k: 9, a: 4, h: 10, c: -15}
        let:
          d: (k - c) / a
        prompt: |
          This equation has two solutions. What is the **smaller** one?
          $$@{k} - @{a}|x @{signed(-h)}| = @{c}$$
        number:
          answer: h - d
          slips:
            - value: h + d
              why: That is the larger solution, from setting the inside equal to @{d}. The inside can also be $-@{d}$.
            - value: -h - d
              why: That moves the $@{-h}$ across without changing its sign in the last step.
            - value: h - (k - c)
              why: That splits into cases without dividing out the @{a} that multiplies the bars.
        verify: ok(x) = k - a * abs(x - h) == c; ok(answer) and countOf(ok, -100, answer) == 1
        steps:
          - title: Get the absolute value alone
            text: |
              Treat the bars and their contents as one unknown. Subtract @{k}, then divide by $-@{a}$.
              $$\begin{aligned} -@{a}|x @{signed(-h)}| &= @{c - k} \\ |x @{signed(-h)}| &= @{d} \end{aligned}$$
          - title: Split it into two cases
            text: |
              The distance @{d} is positive, so the inside can lie on either side of zero.
              $$x @{signed(-h)} = @{d} \quad\text{so}\quad x = @{h + d}$$
              $$x @{signed(-h)} = -@{d} \quad\text{so}\quad x = @{h - d}$$
          - title: Pick the smaller and test it
            text: |
              The smaller is $@{h - d}$. It makes the inside $-@{d}$, which the bars turn into @{d}.
              $$@{k} - @{a}(@{d}) = @{c}$$
        takeaway: Undo everything outside the bars before you split into cases.
      - id: rejected-boxes
        title: Which boxes get rejected
        skill: 6
        kind: chain
        variants:
          - {n: 6, b: 30, T: 270, d: 12}
          - {n: 4, b: 20, T: 240, d: 12}
          - {n: 8, b: 40, T: 320, d: 8}
        let:
          m: (T - b) / n
          r: d / n
        prompt: |
          A box weighs @{b} g empty and holds @{n} snack bars of $w$ grams each. A machine rejects the full box when its weight is more than @{d} g away from @{T} g. For which values of $w$ is the box **rejected**?
        choice:
          show: '$w < @{it[1]}$ or $w > @{it[2]}$'
          right: {value: '[m - r, m + r, 1]'}
          wrong:
            - value: '[m - r, m + r, 0]'
              text: $w \ge @{m - r}$ and $w \le @{m + r}$
              why: Those weights keep the box within @{d} g of its target, so they are the ones that pass.
            - value: '[m - d, m + d, 1]'
              why: That lets each bar be off by @{d} g. The tolerance is for the whole box, so the @{n} bars share it.
            - value: '[T / n - r, T / n + r, 1]'
              why: That leaves out the @{b} g of the empty box, which is weighed along with the bars.
        verify: everywhere(f(w) = (abs(b + n * w - T) > d) == ((w < answer[1] or w > answer[2]) == (answer[3] == 1)), 20, 75)
        steps:
          - title: Write the distance from the target weight
            text: |
              The full box weighs $@{n}w + @{b}$ grams. Subtracting the target of @{T} leaves $@{n}w - @{T - b}$, so it is rejected when
              $$|@{n}w - @{T - b}| > @{d}$$
          - title: Solve the case of a box that is too light
            text: |
              The difference is then below $-@{d}$. Add @{T - b} and divide by @{n}.
              $$\begin{aligned} @{n}w - @{T - b} &< -@{d} \\ @{n}w &< @{T - b - d} \\ w &< @{m - r} \end{aligned}$$
          - title: Solve the case of a box that is too heavy
            text: |
              Now the difference is above @{d}.
              $$\begin{aligned} @{n}w - @{T - b} &> @{d} \\ @{n}w &> @{T - b + d} \\ w &> @{m + r} \end{aligned}$$
          - title: Join the cases
            text: |
              Either fault is enough to reject a box, so $w < @{m - r}$ or $w > @{m + r}$.
        takeaway: Being outside a tolerance means too low or too high, so it gives two separate pieces.
      - id: unknown-outside-bars
        title: The unknown inside and outside the bars
        skill: 5
        kind: chain
        variants:
          - {p: 1, q: -14, m: 3, b: 2, key: minus}
          - {p: 3, q: -2, m: 1, b: 6, key: both}
          - {p: 1, q: 5, m: 3, b: -9, key: plus}
          - {p: 3, q: 1, m: 1, b: -5, key: neither}
        let:
          u: (b - q) / (p - m)
          v: (-b - q) / (p + m)
          Ru: m * u + b
          Rv: m * v + b
        prompt: |
          What are the solutions of this equation?
          $$|@{poly([p, q])}| = @{poly([m, b])}$$
        choice:
          pick: key
          options:
            - id: plus
              text: Only $x = @{u}$
              why: A result counts just when the right side is not negative there, whatever the sign of $x$. That side is $@{Ru}$ at $x = @{u}$ and $@{Rv}$ at $x = @{v}$.
            - id: minus
              text: Only $x = @{v}$
              why: Each case needs its own test, and only a negative right side fails. That side is $@{Rv}$ at $x = @{v}$ and $@{Ru}$ at $x = @{u}$.
            - id: both
              text: $x = @{u}$ or $x = @{v}$
              why: 'That keeps both results without testing them. At $x = @{Ru < 0 ? u : v}$ the right side is negative, which an absolute value cannot be.'
            - id: neither
              text: There is no solution
              why: 'That throws out a result that works. At $x = @{Ru > 0 ? u : v}$ both sides come to $@{Ru > 0 ? Ru : Rv}$.'
        verify: 'ok(x) = abs(p * x + q) == m * x + b; A = countOf(f(x) = ok(x) and p * x + q > 0, -40, 40); B = countOf(g(x) = ok(x) and p * x + q < 0, -40, 40); answer == (A + B == 2 ? "both" : A == 1 ? "plus" : B == 1 ? "minus" : "neither")'
        steps:
          - title: Set the inside equal to the right side
            text: |
              If the inside is not negative, the bars change nothing. Gather the $x$-terms on the left and the numbers on the right.
              $$\begin{aligned} @{poly([p, q])} &= @{poly([m, b])} \\ @{p - m}x &= @{b - q} \\ x &= @{u} \end{aligned}$$
          - title: Set it equal to the opposite of that side
            text: |
              If the inside is negative, it is the opposite of the right side, so both terms there change sign.
              $$\begin{aligned} @{poly([p, q])} &= @{poly([-m, -b])} \\ @{p + m}x &= @{-b - q} \\ x &= @{v} \end{aligned}$$
          - title: Test both results in the original
            text: |
              The cases ignore the fact that an absolute value cannot be negative, so they can give false results.

              | $x$ | Left side | Right side |
              |---|---|---|
              | $@{u}$ | $@{abs(p * u + q)}$ | $@{Ru}$ |
              | $@{v}$ | $@{abs(p * v + q)}$ | $@{Rv}$ |

              So $@{u}$ @{Ru > 0 ? "is" : "is not"} a solution, and $@{v}$ @{Rv > 0 ? "is" : "is not"} a solution.
        takeaway: When the unknown is also outside the bars, test each result and discard any that makes the other side negative.
