skills:
  - Turn words into an algebraic expression
  - Substitute values into an expression
  - Combine like terms
  - Expand parentheses with the distributive property
  - Undo one operation to solve an equation
  - Solve and check a two-step equation
lessons:
  - id: letters-for-numbers
    title: Letters for Numbers
    cards:
      - title: An expression is a recipe
        text: |
          A **variable** is a letter that stands for a number. Writing $4n$ means 4 times $n$.

          To translate words, ask what you would do with a real number. "Two less than 10" is $10 - 2$, so "two less than $n$" is $n - 2$. Use parentheses when a whole sum is multiplied, and a long bar when one is divided.
      - title: Put the value in parentheses
        text: |
          To **evaluate** an expression, replace each letter by its value and follow the order of operations. Parentheses around the value keep its sign with it and show the hidden multiplication.

          Use the same value wherever the letter appears. When $y = -1$, the expression $y^2 + 6y$ becomes
          $$(-1)^2 + 6(-1) = 1 - 6 = -5$$
    problems:
      - id: less-than-a-multiple
        title: A phrase about two collections
        skill: 1
        variants:
          - {a: 3, b: 7}
          - {a: 5, b: 4}
        prompt: |
          Kai has $n$ stamps. Mira has @{b} fewer than @{a} times as many. Which expression gives Mira's number?
        choice:
          right: $@{a}n - @{b}$
          wrong:
            - text: $@{b} - @{a}n$
              why: That follows the order of the words, but it is the @{b} that gets taken away.
            - text: $@{a}(n - @{b})$
              why: That removes @{b} stamps before multiplying, so it ends up @{a * b} short.
            - text: $@{b}n - @{a}$
              why: That swaps the jobs of the two numbers.
        steps:
          - title: Find the amount that Mira's is compared with
            text: |
              She has fewer than "@{a} times as many", which is $@{a}n$.
          - title: Take the shortfall from that amount
            text: |
              Being @{b} short of it gives $@{a}n - @{b}$.
          - title: Test with an easy number
            text: |
              If Kai had 10, then @{a} times as many is @{10 * a}, and Mira would have $@{10 * a} - @{b} = @{10 * a - b}$.
        takeaway: In "fewer than" and "less than", the number named first is the one subtracted.
      - id: taxi-formula
        title: Using a fare formula
        skill: 2
        variants:
          - {f: 5, r: 3, m: 8}
          - {f: 4, r: 2, m: 7}
          - {f: 6, r: 4, m: 5}
        prompt: |
          A taxi ride of $m$ miles costs $@{f} + @{r}m$ dollars. What does a ride of @{m} miles cost?
        number:
          answer: f + r * m
          unit: $
          slips:
            - value: (f + r) * m
              why: That adds before multiplying, which charges the starting fee on every mile.
            - value: f + 10 * r + m
              why: That writes the digits side by side as @{10 * r + m}. A number next to a letter means multiply.
        verify: answer == iterate(g(x) = x + r, f, m)
        steps:
          - title: Replace the letter by its value
            text: |
              Show the multiplication that was hidden: $@{f} + @{r}(@{m})$.
          - title: Find the charge for the distance
            text: |
              Multiplication comes before addition, and $@{r} \times @{m} = @{r * m}$.
          - title: Add the fixed charge
            text: |
              It is paid once, so the fare is $@{f} + @{r * m} = @{f + r * m}$ dollars.
        takeaway: A number written against a letter multiplies it.
      - id: four-phrases
        title: Phrases that sound alike
        skill: 1
        prompt: |
          Match each instruction to its expression.
        match:
          - left: Add 6 to $x$, then halve
            right: $\frac{x + 6}{2}$
            why: The long bar divides the whole sum.
          - left: Halve $x$, then add 6
            right: $\frac{x}{2} + 6$
            why: Only $x$ is above the bar, so the 6 is not halved.
          - left: Add 6 to $x$, then double
            right: $2(x + 6)$
            why: The parentheses make the addition happen before the doubling.
          - left: Double $x$, then add 6
            right: $2x + 6$
            why: Multiplication already goes first, so no parentheses are needed.
        steps:
          - title: Separate the instructions that add before anything else
            text: |
              Addition normally comes last. To do it earlier, the sum $x + 6$ must be grouped, by parentheses or by a fraction bar.
          - title: Apply the second action to the group
            text: |
              Doubling it gives $2(x + 6)$, and halving it gives $\frac{x + 6}{2}$.
          - title: Write the other two without grouping
            text: |
              They change $x$ alone and then add, giving $2x + 6$ and $\frac{x}{2} + 6$.
        takeaway: Group a sum whenever the next action applies to all of it.
      - id: negative-values
        title: Substituting negative numbers
        skill: 2
        kind: chain
        variants:
          - {p: -3, q: -2, k: 4}
          - {p: -5, q: -3, k: 2}
          - {p: -4, q: -6, k: 3}
        prompt: |
          Evaluate $a^2 - @{k}b$ when $a = @{p}$ and $b = @{q}$.
        number:
          answer: p^2 - k * q
          slips:
            - value: -(p^2) - k * q
              why: That squares only @{-p}. All of $a$ is squared, minus sign included.
            - value: p^2 + k * q
              why: That loses a minus sign. The product is @{k * q}, and it is being subtracted.
        verify: answer == abs(p) * abs(p) + k * abs(q)
        steps:
          - title: Substitute inside parentheses
            text: |
              They keep each minus sign attached to its number.
              $$(@{p})^2 - @{k}(@{q})$$
          - title: Work out each term
            text: |
              The square of a negative is positive, so $(@{p})^2 = @{p^2}$. The product is $@{k}(@{q}) = @{k * q}$.
          - title: Subtract the second from the first
            text: |
              Taking away a negative adds its size.
              $$@{p^2} - (@{k * q}) = @{p^2 - k * q}$$
        takeaway: Wrap a negative value in parentheses as you substitute it.
      - id: tables-in-a-row
        title: Seats around a row of tables
        skill: 1
        kind: chain
        variants:
          - {s: 2, N: 9}
          - {s: 3, N: 7}
          - {s: 4, N: 6}
        prompt: |
          Each table seats @{s} people along each of its two long sides, and one at each end. How many people can sit when @{N} tables are pushed end to end in one row?
        number:
          answer: 2 * s * N + 2
          slips:
            - value: (2 * s + 2) * N
              why: That keeps every end seat, but nobody can sit where two tables touch.
            - value: 2 * s * N
              why: That leaves out the two far ends of the row.
        verify: answer == (2 * s + 2) * N - 2 * (N - 1)
        steps:
          - title: Find the part that grows with each table
            text: |
              Every table keeps both long sides, which seat $2 \times @{s} = @{2 * s}$ people. So $n$ tables give $@{2 * s}n$ side seats.
          - title: Add the part that stays the same
            text: |
              A row has just two ends, however long it is. The rule is $@{2 * s}n + 2$.
          - title: Evaluate the rule
            text: |
              With @{N} tables,
              $$@{2 * s}(@{N}) + 2 = @{2 * s * N + 2}$$
        takeaway: Multiply the variable by what repeats, and add what happens only once.
  - id: tidying-expressions
    title: Tidying Expressions
    cards:
      - title: Only like terms combine
        text: |
          **Terms** are the pieces that are added or subtracted, and each keeps the sign in front of it. **Like terms** have the same letter part, so you can combine their numbers, called **coefficients**. A bare $x$ counts as one $x$.
          $$6x + 2 - x + 9 = 5x + 11$$
          The $5x$ and the 11 are unlike, so they stay apart.
      - title: Multiply everything inside
        text: |
          Two bags that each hold $x$ marbles and 7 more contain $2x$ marbles and 14 more. That is the **distributive property**.
          $$2(x + 7) = 2x + 14$$
          A minus sign in front goes to every term as well, so it flips each sign inside.
          $$-2(x - 7) = -2x + 14$$
    problems:
      - id: collect-terms
        title: Collecting terms
        skill: 3
        variants:
          - {a: 7, b: 4, c: 2, d: 9}
          - {a: 9, b: 8, c: 5, d: 3}
          - {a: 3, b: 2, c: 8, d: 6}
        prompt: |
          Simplify $@{a}x - @{b} - @{c}x + @{d}$.
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[a - c, d - b]'}
          wrong:
            - value: '[a + c, d - b]'
              why: That drops the minus sign that belongs to $@{c}x$.
            - value: '[a - c, -b - d]'
              why: That subtracts the @{d} too. The minus sign belongs only to the @{b}.
            - value: '[a - c + d - b, 0]'
              why: That merges the plain numbers into the $x$ term, but they are unlike.
        verify: sameFn(f(x) = answer[1] * x + answer[2], "a*x - b - c*x + d")
        steps:
          - title: Group the like terms with their signs
            text: |
              Each sign travels with the term after it.
              $$(@{a}x - @{c}x) + (-@{b} + @{d})$$
          - title: Combine each group
            text: |
              The $x$ terms have coefficient $@{a} - @{c} = @{a - c}$, and the plain numbers give $-@{b} + @{d} = @{d - b}$.
          - title: Stop when the terms are unlike
            text: |
              One term depends on $x$ and the other does not, so $@{poly([a - c, d - b])}$ is as short as it gets.
        takeaway: When you move a term, take its sign with it.
      - id: four-expansions
        title: Expanding with different signs
        skill: 4
        variants:
          - {k: 3, b: 5}
          - {k: 4, b: 6}
        prompt: |
          Match each expression to its expansion.
        match:
          - left: $@{k}(x - @{b})$
            right: $@{k}x - @{k * b}$
            why: A positive multiplier keeps both signs.
          - left: $-@{k}(x + @{b})$
            right: $-@{k}x - @{k * b}$
            why: The negative multiplier turns both positive terms negative.
          - left: $-@{k}(x - @{b})$
            right: $-@{k}x + @{k * b}$
            why: The second product is a negative times a negative.
          - left: $@{k}(x + @{b})$
            right: $@{k}x + @{k * b}$
            why: Everything is positive, and both terms are multiplied by @{k}.
        steps:
          - title: Find the sizes of the two products
            text: |
              The multiplier reaches both terms, giving $@{k}x$ and $@{k} \times @{b} = @{k * b}$ each time.
          - title: Keep the signs under a positive multiplier
            text: |
              So $x + @{b}$ becomes $@{k}x + @{k * b}$, and $x - @{b}$ becomes $@{k}x - @{k * b}$.
          - title: Flip both signs under a negative one
            text: |
              Now $x + @{b}$ becomes $-@{k}x - @{k * b}$, and $x - @{b}$ becomes $-@{k}x + @{k * b}$.
        takeaway: A negative multiplier changes the sign of every term in the parentheses.
      - id: missing-coefficient
        title: A smudged coefficient
        skill: 3
        variants:
          - {a: 8, t: 3}
          - {a: 11, t: 4}
          - {a: 5, t: -3}
        prompt: |
          What number goes in the box to make this true for every $y$?
          $$@{a}y - y + \square\,y = @{t}y$$
        number:
          answer: t - (a - 1)
          slips:
            - value: t - a
              why: That treats the lone $-y$ as nothing. It takes away one $y$.
        verify: a * 10 - 10 + answer * 10 == t * 10
        steps:
          - title: Combine the terms you can read
            text: |
              A bare $y$ has a coefficient of 1, so $@{a}y - y = @{a - 1}y$.
          - title: Compare the coefficients on the two sides
            text: |
              The box has to take the count from @{a - 1} down to @{t}, so it is negative.
              $$@{t} - @{a - 1} = @{t - a + 1}$$
          - title: Check the total count
            text: |
              Adding all three coefficients gives $@{a} - 1 + (@{t - a + 1}) = @{t}$.
        takeaway: A letter with no number in front has a coefficient of 1.
      - id: subtract-a-group
        title: Subtracting a bracketed amount
        skill: 4
        kind: chain
        variants:
          - {a: 9, k: 2, b: 3, c: 4}
          - {a: 10, k: 3, b: 2, c: 5}
          - {a: 7, k: 4, b: 3, c: 2}
        prompt: |
          Simplify $@{a}x - @{k}(@{b}x - @{c})$.
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[a - k * b, k * c]'}
          wrong:
            - value: '[a - k * b, -k * c]'
              why: The last product is $-@{k}$ times $-@{c}$, which is positive.
            - value: '[a - k * b, -c]'
              why: That multiplies only the first term in the parentheses.
            - value: '[a + k * b, -k * c]'
              why: That distributes @{k} and loses the minus sign in front of it.
        verify: sameFn(f(x) = answer[1] * x + answer[2], "a*x - k*(b*x - c)")
        steps:
          - title: Take the sign as part of the multiplier
            text: |
              Subtracting @{k} groups is the same as adding $-@{k}$ of them.
          - title: Multiply both terms inside
            text: |
              The second product has two negative factors.
              $$-@{k}(@{b}x - @{c}) = -@{k * b}x + @{k * c}$$
          - title: Bring in the term from outside
            text: |
              Only the $x$ terms combine.
              $$@{a}x - @{k * b}x + @{k * c} = @{poly([a - k * b, k * c])}$$
        takeaway: Expand the parentheses, sign and all, before collecting like terms.
      - id: rectangle-perimeter-rule
        title: A perimeter in terms of the width
        skill: 3
        kind: chain
        variants:
          - {k: 3, b: 5}
          - {k: 2, b: 7}
          - {k: 4, b: 3}
        prompt: |
          A rectangle has width $w$. Its length is @{b} more than @{k} times its width. Which expression gives the distance all the way around it?
        choice:
          show: '$@{poly(it, "w")}$'
          right: {value: '[2 * k + 2, 2 * b]'}
          wrong:
            - value: '[k + 1, b]'
              why: That is one length and one width, only half of the way around.
            - value: '[2 * k + 2, b]'
              why: Both lengths include the extra @{b}, so it must be doubled too.
            - value: '[2 * k, 2 * b]'
              why: That is the two lengths without the two widths.
        verify: sameFn(f(x) = answer[1] * x + answer[2], "x + (k*x + b) + x + (k*x + b)")
        steps:
          - title: Write the length using the width
            text: |
              Multiply, then add the extra: $@{k}w + @{b}$.
          - title: Count each side twice
            text: |
              Opposite sides are equal. The two widths make $2w$, and the two lengths make
              $$2(@{k}w + @{b}) = @{2 * k}w + @{2 * b}$$
          - title: Add all four sides
            text: |
              The $w$ terms are alike.
              $$2w + @{2 * k}w + @{2 * b} = @{2 * k + 2}w + @{2 * b}$$
        takeaway: Express every part with the same letter so that the parts can be combined.
  - id: undoing
    title: Solving by Undoing
    cards:
      - title: Keep the balance
        text: |
          An **equation** says that two amounts are equal. They stay equal if you do the same thing to both.

          To get the letter alone, use the **inverse** operation. Addition and subtraction undo each other, and so do multiplication and division. If $7x = 42$, dividing both sides by 7 gives $x = 6$.
      - title: Undo the last step first
        text: |
          In $2x + 9 = 17$, the number was doubled and then 9 was added. Unwrap it in reverse, as you take off shoes before socks: subtract 9 from both sides, and then divide both by 2.
          $$\begin{aligned} 2x &= 17 - 9 = 8 \\ x &= 8 \div 2 = 4 \end{aligned}$$
          Check in the original equation: $2(4) + 9 = 17$, so the solution is right.
    problems:
      - id: inverse-moves
        title: Choosing the inverse operation
        skill: 5
        variants:
          - {k: 4, r: 20}
          - {k: 6, r: 18}
        prompt: |
          Match each equation to the move, made on both sides, that solves it.
        match:
          - left: $x + @{k} = @{r}$
            right: Subtract @{k}
            why: That removes what was added, leaving $x = @{r - k}$.
          - left: $x - @{k} = @{r}$
            right: Add @{k}
            why: That puts back what was taken, leaving $x = @{r + k}$.
          - left: $@{k}x = @{r}$
            right: Divide by @{k}
            why: That goes from @{k} copies of $x$ to one, leaving $x = @{r / k}$.
          - left: $\frac{x}{@{k}} = @{r}$
            right: Multiply by @{k}
            why: That rebuilds $x$ from one of its @{k} parts, leaving $x = @{r * k}$.
        steps:
          - title: Name what has been done to the letter
            text: |
              The plus and minus signs are plain to see. In $@{k}x$ the letter is multiplied, and in $\frac{x}{@{k}}$ it is divided.
          - title: Pick the opposite action
            text: |
              Subtracting undoes adding, and adding undoes subtracting. Dividing undoes multiplying, and multiplying undoes dividing. Each leaves $x$ alone on the left.
          - title: Test a move by putting its result back
            text: |
              Multiplying in the fraction equation gives $x = @{r * k}$, and indeed $@{r * k} \div @{k} = @{r}$.
        takeaway: Solve an equation with the opposite of the operation that you see in it.
      - id: divided-by-a-negative
        title: An unknown divided by a negative
        skill: 5
        variants:
          - {k: -4, r: 12}
          - {k: -3, r: -15}
          - {k: -5, r: 20}
        prompt: |
          Solve for $n$.
          $$\frac{n}{@{k}} = @{r}$$
        number:
          answer: k * r
          slips:
            - value: r / k
              why: That divides again. Undoing a division takes a multiplication.
            - value: r - k
              why: That adds @{-k}, as if the minus sign meant a subtraction. It is part of the divisor.
        verify: answer / k == r
        steps:
          - title: Identify the operation to undo
            text: |
              The bar says that $n$ was divided by @{k}, minus sign included.
          - title: Multiply both sides by the divisor
            text: |
              On the left, that cancels the division.
              $$n = (@{r})(@{k}) = @{k * r}$$
          - title: Put the value back
            text: |
              It gives $@{k * r} \div (@{k}) = @{r}$, as required.
        takeaway: Undo a division by multiplying by the same number, with the same sign.
      - id: two-steps
        title: An equation with two operations
        skill: 6
        variants:
          - {a: 4, b: 12, s: -2}
          - {a: 5, b: 15, s: 9}
          - {a: 3, b: 21, s: 4}
        let:
          c: a * s - b
        prompt: |
          Solve $@{a}x - @{b} = @{c}$.
        number:
          answer: (c + b) / a
          slips:
            - value: (c - b) / a
              why: That subtracts @{b} again, when it should be added back.
            - value: c / a + b
              why: That divides first but leaves the @{b} undivided.
        verify: a * answer - b == a * s - b
        steps:
          - title: Undo the operation that was done last
            text: |
              The subtraction came after the multiplication, so add @{b} to both sides.
              $$@{a}x = @{c} + @{b} = @{a * s}$$
          - title: Undo the multiplication
            text: |
              Divide both sides by @{a}.
              $$x = \frac{@{a * s}}{@{a}} = @{s}$$
          - title: Check in the original equation
            text: |
              The left side becomes $@{a}(@{s}) - @{b} = @{c}$, which matches.
        takeaway: Reverse the order of operations to get the unknown alone.
      - id: weeks-of-saving
        title: Saving up for a bike
        skill: 6
        kind: chain
        variants:
          - {have: 45, w: 15, cost: 240}
          - {have: 60, w: 12, cost: 192}
          - {have: 75, w: 25, cost: 300}
        let:
          n: (cost - have) / w
        prompt: |
          Rosa has \$@{have} and saves another \$@{w} each week. After how many weeks will she have the \$@{cost} that a bike costs?
        number:
          answer: n
          unit: weeks
          slips:
            - value: cost / w
              why: That ignores the \$@{have} that she starts with.
            - value: (cost + have) / w
              why: That adds her savings to the price, when they reduce what she needs.
        verify: iterate(f(x) = x + w, have, answer) == cost
        steps:
          - title: Write her total as an equation
            text: |
              After $n$ weeks she has her starting money plus $n$ deposits.
              $$@{w}n + @{have} = @{cost}$$
          - title: Remove what she already has
            text: |
              Subtracting it from both sides leaves what the deposits must cover: $@{w}n = @{cost - have}$.
          - title: Count the deposits
            text: |
              Divide by the size of each one.
              $$n = \frac{@{cost - have}}{@{w}} = @{n}$$
        takeaway: Take off the starting amount before dividing by the rate.
      - id: shared-berries
        title: Working back to the starting amount
        skill: 6
        kind: chain
        variants:
          - {k: 4, ate: 5, left: 7}
          - {k: 3, ate: 8, left: 10}
          - {k: 5, ate: 6, left: 9}
        prompt: |
          A basket of plums is shared equally among @{k} friends. One friend eats @{ate} from her share and has @{left} left. How many plums were in the basket?
        number:
          answer: k * (left + ate)
          slips:
            - value: k * left + ate
              why: That multiplies before putting back the eaten plums. They came out of one share, and every share was that much larger.
            - value: left + ate
              why: That is one friend's share, not the whole basket.
        verify: answer / k - ate == left
        steps:
          - title: Tell the story as an equation
            text: |
              The total $p$ is divided, and then @{ate} are taken away.
              $$\frac{p}{@{k}} - @{ate} = @{left}$$
          - title: Put back the eaten plums
            text: |
              Eating happened last, so undo it first. One share is $@{left} + @{ate} = @{left + ate}$.
          - title: Put the shares together
            text: |
              Multiplying undoes the sharing.
              $$p = @{k} \times @{left + ate} = @{k * (left + ate)}$$
        takeaway: To work backward through a story, undo its events from last to first.
