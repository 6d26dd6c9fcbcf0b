skills:
  - Undo two operations to solve an equation
  - Expand parentheses and combine like terms before solving
  - Solve equations that have the unknown on both sides
  - Clear an equation of fractions or decimals
  - Solve a formula for one of its letters
  - Turn a word problem into an equation and solve it
lessons:
  - id: undoing-operations
    title: Undoing Operations
    cards:
      - title: Undo the last thing first
        text: |
          A **solution** is a number that makes both sides of an equation equal. To find it, undo what was done to $x$ in reverse order, always doing the same thing to both sides.

          In $6x - 5 = 19$, $x$ was multiplied by 6 and then 5 was subtracted. So add 5, then divide by 6.
          $$\begin{aligned} 6x - 5 &= 19 \\ 6x &= 24 \\ x &= 4 \end{aligned}$$
          Check by putting the number back in: $6(4) - 5 = 19$.
      - title: Watch signs and groups
        text: |
          A minus sign belongs to the term after it. In $10 - 2x = 16$, subtracting 10 leaves $-2x = 6$. Dividing by $-2$ then gives $x = -3$.

          Parentheses and fraction bars make a group that is worked out first, so the inside is undone last. In
          $$\frac{x - 1}{5} = 3$$
          the whole top was divided by 5. Multiply by 5 to get $x - 1 = 15$, then add 1 to get $x = 16$.
      - title: Tidy up before you undo
        text: |
          When $x$ appears more than once on a side, simplify that side first. **Distribute**: multiply every term inside the parentheses by the number outside, sign included. Then **combine like terms**: $x$-terms with $x$-terms, and plain numbers with plain numbers.
          $$\begin{aligned} 9x - 2(x - 4) &= 29 \\ 9x - 2x + 8 &= 29 \\ 7x + 8 &= 29 \\ 7x &= 21 \\ x &= 3 \end{aligned}$$
          The 8 is positive because $(-2)(-4) = 8$.
    problems:
      - id: two-step
        title: A two-step equation
        skill: 1
        variants:
          - {a: 4, b: 7, c: 31}
          - {a: 5, b: -8, c: 27}
          - {a: 2, b: 15, c: 7}
        let:
          s: (c - b) / a
        prompt: |
          Solve for $x$.
          $$@{a}x @{signed(b)} = @{c}$$
        number:
          answer: s
          slips:
            - value: (c + b) / a
              why: 'That @{b > 0 ? "adds" : "subtracts"} @{abs(b)} on the right, which repeats the operation on the left. Undoing it takes the opposite operation.'
            - value: c / a - b
              why: That divides by @{a} first but leaves the @{abs(b)} undivided. Dividing a side divides every term in it.
            - value: c - b
              why: That is the value of $@{a}x$. It still has to be divided by @{a}.
        verify: near(a * answer + b, c)
        steps:
          - title: List what was done to the unknown
            text: |
              The left side multiplies $x$ by @{a} and then @{b > 0 ? "adds" : "subtracts"} @{abs(b)}. To get back to $x$, undo these in reverse order.
          - title: Remove the constant term
            text: |
              @{b > 0 ? "Subtracting" : "Adding"} @{abs(b)} on both sides keeps them equal and leaves the $x$-term alone.
              $$@{a}x = @{c} @{signed(-b)} = @{c - b}$$
          - title: Undo the multiplication
            text: |
              That is the value of @{a} copies of $x$, so divide both sides by @{a}.
              $$x = \frac{@{c - b}}{@{a}} = @{s}$$
          - title: Put the number back in
            text: |
              With $@{s}$ in place of $x$, the left side does come to @{c}.
              $$@{a}(@{s}) @{signed(b)} = @{c}$$
        takeaway: Undo operations in the reverse of the order in which they were done.
      - id: subtracted-fraction
        title: When the unknown is subtracted
        skill: 1
        variants:
          - {a: 3, b: 5, c: 11}
          - {a: 4, b: 9, c: 1}
          - {a: 2, b: 3, c: 13}
        let:
          s: -a * (c - b)
        prompt: |
          Which value of $x$ makes this equation true?
          $$@{b} - \frac{x}{@{a}} = @{c}$$
        choice:
          show: '$x = @{it}$'
          right: {value: s}
          wrong:
            - value: -s
              why: That loses the minus sign in front of the fraction. It stays with the fraction when the @{b} is removed.
            - value: (b - c) / a
              why: That divides by @{a} a second time. Division is undone by multiplying.
            - value: -a * (c + b)
              why: That adds @{b} to the right side. The @{b} is positive, so it must be subtracted; the minus sign belongs to the fraction.
        verify: near(b - answer / a, c)
        steps:
          - title: Get the fraction alone, with its sign
            text: |
              The @{b} is positive, so subtract it from both sides. The minus sign is part of the fraction's term and stays put.
              $$-\frac{x}{@{a}} = @{c} - @{b} = @{c - b}$$
          - title: Undo the division and the sign together
            text: |
              The left side is $x$ divided by $-@{a}$, so multiply both sides by $-@{a}$.
              $$x = (-@{a})(@{c - b}) = @{s}$$
          - title: Check the sign by substituting
            text: |
              @{s < 0 ? "Subtracting a negative raises" : "Subtracting a positive lowers"} @{b} to @{c}, as the equation requires.
              $$@{b} - \frac{@{s}}{@{a}} = @{b} - @{par(s / a)} = @{c}$$
        takeaway: A minus sign travels with the term that follows it.
      - id: lines-of-a-solution
        title: Putting a solution in order
        skill: 2
        variants:
          - {a: 3, b: 4, c: 2, d: 47}
          - {a: 2, b: 5, c: 6, d: 42}
          - {a: 5, b: 3, c: 4, d: 69}
        let:
          s: (d - a * b) / (a + c)
        prompt: |
          These four lines solve the equation below. Order them so that each follows from the one before by a single move.
          $$@{a}(x + @{b}) + @{c}x = @{d}$$
        order:
          - text: $@{a}x + @{a * b} + @{c}x = @{d}$
            why: Distributing the @{a} frees the $x$ inside the parentheses.
          - text: $@{a + c}x + @{a * b} = @{d}$
            why: The two $x$-terms can be combined once the parentheses are gone.
          - text: $@{a + c}x = @{d - a * b}$
            why: Subtracting @{a * b} from both sides leaves the combined $x$-term alone.
          - text: $x = @{s}$
            why: With only $@{a + c}x$ on the left, dividing by @{a + c} gives $x$.
        steps:
          - title: Open the parentheses
            text: |
              One $x$ is inside a group, where it cannot be combined with the other. Multiply both terms of the group by @{a}.
              $$@{a}x + @{a * b} + @{c}x = @{d}$$
          - title: Combine the like terms
            text: |
              Both $@{a}x$ and $@{c}x$ count copies of $x$, so they add. The @{a * b} has no $x$ and stays separate.
              $$@{a + c}x + @{a * b} = @{d}$$
          - title: Solve the two-step equation that is left
            text: |
              Subtract @{a * b} from both sides, then divide by @{a + c}.
              $$\begin{aligned} @{a + c}x &= @{d} - @{a * b} = @{d - a * b} \\ x &= @{d - a * b} \div @{a + c} = @{s} \end{aligned}$$
        takeaway: Distributing and combining like terms turn a long equation into a two-step one.
      - id: same-numbers
        title: Same numbers, different equations
        skill: 1
        variants:
          - {a: 2, b: 4, c: 10}
          - {a: 3, b: 6, c: 24}
        prompt: |
          These equations use the same three numbers, grouped in different ways. Match each one to its solution.
        match:
          - left: $@{a}x + @{b} = @{c}$
            right: $x = @{(c - b) / a}$
            why: The @{b} was added last, so subtract it and then divide by @{a}.
          - left: $@{a}(x + @{b}) = @{c}$
            right: $x = @{c / a - b}$
            why: The whole sum was multiplied, so divide by @{a} and then subtract @{b}.
          - left: $\dfrac{x}{@{a}} + @{b} = @{c}$
            right: $x = @{(c - b) * a}$
            why: Only $x$ was divided, so subtract @{b} and then multiply by @{a}.
          - left: $\dfrac{x + @{b}}{@{a}} = @{c}$
            right: $x = @{c * a - b}$
            why: The whole sum was divided, so multiply by @{a} and then subtract @{b}.
        steps:
          - title: Ask which operation comes last in each
            text: |
              Parentheses and a long fraction bar make the addition happen first. Without them, the addition happens last. Whatever happens last is undone first.
          - title: Solve the two that add last
            text: |
              Subtracting @{b} from both sides leaves one operation to undo.
              $$@{a}x = @{c - b} \quad\text{so}\quad x = @{(c - b) / a}$$
              $$\frac{x}{@{a}} = @{c - b} \quad\text{so}\quad x = @{(c - b) * a}$$
          - title: Solve the two that add first
            text: |
              Dividing by @{a} frees the group in parentheses.
              $$x + @{b} = @{c / a} \quad\text{so}\quad x = @{c / a - b}$$
              Multiplying by @{a} frees the group above the bar.
              $$x + @{b} = @{c * a} \quad\text{so}\quad x = @{c * a - b}$$
        takeaway: Grouping changes the order of the operations, and so the order in which you undo them.
      - id: subtracting-a-group
        title: Two sets of parentheses
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 3, c: 3, d: 4, k: 41}
          - {a: 7, b: 1, c: 2, d: 5, k: 2}
          - {a: 8, b: 3, c: 4, d: 2, k: 52}
        let:
          n: a * b + c * d
          s: (k - n) / (a - c)
        prompt: |
          Find the value of $x$.
          $$@{a}(x + @{b}) - @{c}(x - @{d}) = @{k}$$
        number:
          answer: s
          slips:
            - value: (k - a * b + c * d) / (a - c)
              why: That expands the second group as $-@{c}x - @{c * d}$. A negative times a negative is positive, so it is $-@{c}x + @{c * d}$.
            - value: (k - b + d) / (a - c)
              why: That multiplies only the $x$ in each group. The number outside multiplies both terms inside.
        verify: near(a * (answer + b) - c * (answer - d), k)
        steps:
          - title: Distribute each multiplier with its sign
            text: |
              The second group is multiplied by $-@{c}$, and $(-@{c})(-@{d}) = @{c * d}$.
              $$@{a}x + @{a * b} - @{c}x + @{c * d} = @{k}$$
          - title: Combine the like terms
            text: |
              The $x$-terms give $@{a}x - @{c}x = @{a - c}x$, and the numbers give $@{a * b} + @{c * d} = @{n}$.
              $$@{a - c}x + @{n} = @{k}$$
          - title: Undo the two operations that remain
            text: |
              Subtract @{n} from both sides, then divide by @{a - c}.
              $$\begin{aligned} @{a - c}x &= @{k} - @{n} = @{k - n} \\ x &= @{k - n} \div @{a - c} = @{s} \end{aligned}$$
          - title: Check without expanding
            text: |
              At $x = @{s}$ the two groups are worth $@{s + b}$ and $@{s - d}$. Using them directly would expose a sign slip.
              $$@{a}(@{s + b}) - @{c}(@{s - d}) = @{k}$$
        takeaway: A negative multiplier changes the sign of every term inside the parentheses.
      - id: missing-constant
        title: Working back from a solution
        skill: 2
        kind: chain
        variants:
          - {s: 5, a: 2, b: 2, c: 40}
          - {s: 6, a: 4, b: 3, c: 53}
          - {s: 7, a: 1, b: 4, c: 8}
        let:
          n: s - a + b
          K: (c - b * s) / n
        prompt: |
          The equation below has the solution $x = @{s}$. What is the number $k$?
          $$k(x - @{a}) + @{b}(k + x) = @{c}$$
        number:
          answer: K
          slips:
            - value: (c - s) / n
              why: That expands $@{b}(k + @{s})$ as $@{b}k + @{s}$. The @{b} multiplies the @{s} as well.
            - value: (c + b * s) / n
              why: That adds @{b * s} to the right side. It is added on the left, so it has to be subtracted.
        verify: near(root(f(x) = answer * (x - a) + b * (answer + x) - c, -100, 100), s)
        steps:
          - title: Use what being a solution means
            text: |
              The equation is true when $x$ is @{s}, so put @{s} in both places. Only $k$ is then unknown.
              $$k(@{s} - @{a}) + @{b}(k + @{s}) = @{c}$$
          - title: Expand and combine
            text: |
              The first group is just @{s - a}. Distribute the @{b} over the second, and add the $k$-terms.
              $$\begin{aligned} @{s - a}k + @{b}k + @{b * s} &= @{c} \\ @{n}k + @{b * s} &= @{c} \end{aligned}$$
          - title: Solve for the remaining letter
            text: |
              This is a two-step equation in $k$. Subtract @{b * s}, then divide by @{n}.
              $$k = \frac{@{c} - @{b * s}}{@{n}} = @{K}$$
          - title: Test both numbers together
            text: |
              With $k = @{K}$ and $x = @{s}$, the original equation holds.
              $$@{K}(@{s} - @{a}) + @{b}(@{K} + @{s}) = @{c}$$
        takeaway: Substituting a known solution gives a new equation for whatever is still unknown.
  - id: both-sides-and-fractions
    title: Both Sides and Fractions
    cards:
      - title: Gather the unknown on one side
        text: |
          You can add or subtract an $x$-term on both sides, just as you would a number. Use that to remove $x$ from one side. Here, subtract $4x$, then add 3, then divide by 5.
          $$\begin{aligned} 9x - 3 &= 4x + 7 \\ 5x - 3 &= 7 \\ 5x &= 10 \\ x &= 2 \end{aligned}$$
          To check, work out each side separately. At $x = 2$, both come to 15.
      - title: When the unknown disappears
        text: |
          The number that multiplies $x$ is its **coefficient**. If both sides have the same coefficient, the $x$-terms cancel, and what remains decides the answer.

          $2x + 1 = 2x + 6$ says that 1 equals 6. That is never true, so there is **no solution**.

          $2(x + 3) = 2x + 6$ says that 6 equals 6. That is always true, so **every number** is a solution.

          If the coefficients differ, there is exactly one solution, which may be zero.
      - title: Clear fractions and decimals
        text: |
          Multiply **every term** by the least common denominator, the smallest number that all the denominators divide into. Keep a numerator of two terms in parentheses. Here, multiply by 10.
          $$\frac{x}{2} - \frac{x + 1}{5} = 4$$
          $$\begin{aligned} 5x - 2(x + 1) &= 40 \\ 3x - 2 &= 40 \\ x &= 14 \end{aligned}$$
          Decimals are tenths or hundredths, so multiply by 10 or 100. For example, $0.2x + 0.05 = 1$ becomes $20x + 5 = 100$.
    problems:
      - id: unknown-on-both-sides
        title: The unknown on both sides
        skill: 3
        variants:
          - {a: 7, b: -5, c: 3, d: 19}
          - {a: 3, b: 4, c: -2, d: 39}
          - {a: 6, b: 17, c: 4, d: 7}
        let:
          s: (d - b) / (a - c)
        prompt: |
          For what value of $x$ are the two sides equal?
          $$@{poly([a, b])} = @{poly([c, d])}$$
        number:
          answer: s
          slips:
            - value: (d - b) / (a + c)
              why: That carries $@{c}x$ to the left without changing its sign. Removing it from the right leaves $@{a - c}x$ on the left.
            - value: (d + b) / (a - c)
              why: That carries $@{b}$ to the right without changing its sign. The right side should become $@{d} @{signed(-b)}$.
        verify: near(a * answer + b, c * answer + d)
        steps:
          - title: Remove the unknown from one side
            text: |
              The right side has the smaller coefficient, so clearing it keeps the $x$-term positive. @{c > 0 ? "Subtract" : "Add"} $@{abs(c)}x$ on both sides.
              $$\begin{aligned} @{a}x @{term(-c, "x")} @{signed(b)} &= @{d} \\ @{poly([a - c, b])} &= @{d} \end{aligned}$$
          - title: Gather the numbers on the other side
            text: |
              @{b > 0 ? "Subtract" : "Add"} @{abs(b)} on both sides to leave the $x$-term by itself.
              $$@{a - c}x = @{d} @{signed(-b)} = @{d - b}$$
          - title: Divide by the coefficient
            text: |
              Dividing by @{a - c} turns $@{a - c}x$ into a single $x$.
              $$x = \frac{@{d - b}}{@{a - c}} = @{s}$$
          - title: Work out each side to check
            text: |
              At $x = @{s}$ the left and right sides agree.
              $$\begin{aligned} @{a}(@{s}) @{signed(b)} &= @{a * s + b} \\ @{c}(@{s}) + @{d} &= @{c * s + d} \end{aligned}$$
        takeaway: Remove an $x$-term from one side by adding its opposite to both sides.
      - id: clear-decimals
        title: An equation without its decimals
        skill: 4
        variants:
          - {a: 0.6, b: 3, c: 0.35, d: 4.5}
          - {a: 0.4, b: 2, c: 0.25, d: 3.2}
          - {a: 0.9, b: 5, c: 0.55, d: 7.8}
        let:
          A: round(100 * a)
          B: 100 * b
          C: round(100 * c)
          D: round(100 * d)
          s: (D - B) / (A - C)
        prompt: |
          Which equation has the same solution as this one?
          $$@{a}x + @{b} = @{c}x + @{d}$$
        choice:
          show: '$@{it[1]}x + @{it[2]} = @{it[3]}x + @{it[4]}$'
          right: {value: '[A, B, C, D]'}
          wrong:
            - value: '[A, b, C, D]'
              why: That multiplies only the decimals by 100. The whole number @{b} is a term too, and becomes @{B}.
            - value: '[A / 10, b, C, D / 10]'
              why: That just erases the decimal points, which multiplies different terms by different amounts.
            - value: '[A / 10, B, C, D]'
              why: That moves the point in @{a} only one place. Multiplying by 100 moves it two, giving @{A}.
        verify: r = root(f(x) = a * x + b - c * x - d, -100, 100); near(answer[1] * r + answer[2], answer[3] * r + answer[4])
        steps:
          - title: Find the term with the most decimal places
            text: |
              The coefficient @{c} is in hundredths. Multiplying by 10 would leave a decimal, so use 100.
          - title: Multiply all four terms by that amount
            text: |
              The sides stay equal only if every term grows by the same factor, including the whole number @{b}.
              $$@{A}x + @{B} = @{C}x + @{D}$$
          - title: Confirm that the solution is unchanged
            text: |
              Gathering terms gives $@{A - C}x = @{D - B}$, so $x = @{s}$. That balances the original equation too.
              $$\begin{aligned} @{a} \times @{s} + @{b} &= @{a * s + b} \\ @{c} \times @{s} + @{d} &= @{c * s + d} \end{aligned}$$
        takeaway: To clear decimals, multiply every term by the same power of ten, whole numbers included.
      - id: sum-of-two-fractions
        title: Two fractions of the same number
        skill: 4
        variants:
          - {a: 4, b: 6, c: 10}
          - {a: 6, b: 10, c: 16}
          - {a: 6, b: 9, c: 15}
        let:
          L: lcm(a, b)
          n: L / a + L / b
          s: c * L / n
        prompt: |
          What number $x$ satisfies this equation?
          $$\frac{x}{@{a}} + \frac{x}{@{b}} = @{c}$$
        number:
          answer: s
          slips:
            - value: c / n
              why: That multiplies the fractions by @{L} but leaves the right side as @{c}.
            - value: c * (a + b) / 2
              why: That adds the tops and the bottoms to get $\frac{2x}{@{a + b}}$. Fractions can be added only over a common denominator.
        verify: near(answer / a + answer / b, c)
        steps:
          - title: Find a multiplier that cancels both denominators
            text: |
              The smallest number that both @{a} and @{b} divide into is @{L}.
          - title: Multiply every term by it
            text: |
              Since $@{L} \div @{a} = @{L / a}$ and $@{L} \div @{b} = @{L / b}$, no fraction survives. The right side is multiplied too.
              $$@{L / a}x + @{L / b}x = @{L} \times @{c}$$
          - title: Combine and divide
            text: |
              The left side holds @{n} copies of $x$ in all.
              $$\begin{aligned} @{n}x &= @{c * L} \\ x &= @{c * L} \div @{n} = @{s} \end{aligned}$$
          - title: Check with the original fractions
            text: |
              The two parts of @{s} add up to @{c}.
              $$\frac{@{s}}{@{a}} + \frac{@{s}}{@{b}} = @{s / a} + @{s / b} = @{c}$$
        takeaway: Multiplying both sides by the least common denominator removes every fraction at once.
      - id: how-many-solutions
        title: How many solutions?
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 4, c: 2, p: 5, q: 4, key: none}
          - {a: 4, b: 2, c: 3, p: 7, q: 8, key: all}
          - {a: 2, b: 5, c: 6, p: 3, q: 10, key: zero}
          - {a: 5, b: 3, c: 2, p: 5, q: 21, key: other}
        let:
          n: a + c - p
          r: q - a * b
        prompt: |
          Which numbers are solutions of this equation?
          $$@{a}(x + @{b}) + @{c}x = @{p}x + @{q}$$
        choice:
          pick: key
          options:
            - id: none
              text: No number at all
              why: That needs equal $x$-terms and different constants. Here the sides are $@{a + c}x + @{a * b}$ and $@{p}x + @{q}$.
            - id: all
              text: Every number
              why: That needs two identical sides, but the left simplifies to $@{a + c}x + @{a * b}$ and the right is $@{p}x + @{q}$.
            - id: zero
              text: Only zero
              why: That needs equal constants and different $x$-terms. Here the sides are $@{a + c}x + @{a * b}$ and $@{p}x + @{q}$.
            - id: other
              text: One nonzero number
              why: That needs both the $x$-terms and the constants to differ. Here the sides are $@{a + c}x + @{a * b}$ and $@{p}x + @{q}$.
        verify: 'ok(x) = a * (x + b) + c * x == p * x + q; hits = countOf(ok, -20, 20); answer == (hits == 0 ? "none" : hits == 41 ? "all" : ok(0) ? "zero" : "other")'
        steps:
          - title: Simplify the left side
            text: |
              The sides are easy to compare once they have the same form. Distributing gives $@{a}x + @{a * b} + @{c}x$, so the equation is
              $$@{a + c}x + @{a * b} = @{p}x + @{q}$$
          - title: Gather the unknown on one side
            text: |
              Subtract $@{p}x$ and @{a * b} from both sides to see whether any $x$ is left.
              $$(@{a + c} - @{p})x = @{q} - @{a * b}$$
          - title: Read what the equation now asks
            text: |
              It asks for a number that gives $@{r}$ when multiplied by @{n}. @{n == 0 ? "Zero times any number is zero, so" : "The multiplier is not zero, so we can divide by it, and"} @{key == "none" ? "no number" : key == "all" ? "every number" : concat("only ", string(r / n))} works.
        takeaway: Different coefficients give exactly one solution, while equal ones give either none or every number.
      - id: subtracted-numerator
        title: Subtracting one fraction from another
        skill: 4
        kind: chain
        variants:
          - {p: 2, a: 3, q: 2, b: 5, c: 2}
          - {p: 5, a: 2, q: 3, b: 7, c: 9}
          - {p: 7, a: 4, q: 5, b: 10, c: 3}
        let:
          L: lcm(a, b)
          u: L / a
          v: L / b
          n: u * p + v * q
          s: (c * L - n) / (u - v)
        prompt: |
          Solve this equation for $x$.
          $$\frac{x + @{p}}{@{a}} - \frac{x - @{q}}{@{b}} = @{c}$$
        number:
          answer: s
          slips:
            - value: (c * L - u * p + v * q) / (u - v)
              why: That subtracts only the $x$ of the second numerator. The minus sign applies to all of it, giving $-@{v}x + @{v * q}$.
            - value: (c - n) / (u - v)
              why: That clears the fractions without multiplying the @{c} on the right by @{L}.
        verify: near((answer + p) / a - (answer - q) / b, c)
        steps:
          - title: Clear the fractions, keeping each numerator whole
            text: |
              Multiply all three terms by @{L}, the least common denominator. A fraction bar groups its numerator, so parentheses take its place.
              $$@{u}(x + @{p}) - @{v}(x - @{q}) = @{c * L}$$
          - title: Distribute and combine
            text: |
              The $-@{v}$ multiplies both terms of its group, so the last term turns positive.
              $$\begin{aligned} @{u}x + @{u * p} - @{v}x + @{v * q} &= @{c * L} \\ @{u - v}x + @{n} &= @{c * L} \end{aligned}$$
          - title: Isolate the unknown
            text: |
              Take @{n} from both sides, and divide what is left by @{u - v}.
              $$x = \frac{@{c * L} - @{n}}{@{u - v}} = @{s}$$
          - title: Check in the original equation
            text: |
              At $x = @{s}$ the numerators are @{s + p} and @{s - q}.
              $$\frac{@{s + p}}{@{a}} - \frac{@{s - q}}{@{b}} = @{(s + p) / a} - @{(s - q) / b} = @{c}$$
        takeaway: When a fraction bar goes, put its numerator in parentheses so that a minus sign reaches every term.
      - id: make-it-unsolvable
        title: Choosing a number so that nothing works
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 5, c: 3, p: 11, q: 4}
          - {a: 4, b: 3, c: 6, p: 14, q: 5}
          - {a: 5, b: 2, c: 7, p: 8, q: 9}
        let:
          K: (p + c) / a
        prompt: |
          For what value of $k$ does this equation have **no** solution for $x$?
          $$@{a}(kx + @{b}) - @{c}x = @{p}x + @{q}$$
        number:
          answer: K
          slips:
            - value: p / a
              why: That matches $@{a}kx$ with $@{p}x$ and overlooks the $-@{c}x$, which is also an $x$-term.
            - value: p + c
              why: That is the value of $@{a}k$. The @{a} outside the parentheses multiplies $kx$ too.
            - value: (p - c) / a
              why: That subtracts @{c} from @{p}. The $@{c}x$ is subtracted on the left, so removing it adds $@{c}x$ on the right.
        verify: gap(x) = a * (answer * x + b) - c * x - p * x - q; near(gap(0), gap(10)) and gap(0) != 0
        steps:
          - title: Get a single x-term on each side
            text: |
              Distribute the @{a}, then add $@{c}x$ to both sides so that the coefficients can be compared.
              $$\begin{aligned} @{a}kx + @{a * b} - @{c}x &= @{p}x + @{q} \\ @{a}kx + @{a * b} &= @{p + c}x + @{q} \end{aligned}$$
          - title: Make the x-terms cancel
            text: |
              If the coefficients differed, we could gather the $x$-terms and divide to get a solution. So they must be equal.
              $$\begin{aligned} @{a}k &= @{p + c} \\ k &= @{p + c} \div @{a} = @{K} \end{aligned}$$
          - title: Confirm that what remains is false
            text: |
              With $k = @{K}$ the equation reads
              $$@{p + c}x + @{a * b} = @{p + c}x + @{q}$$
              The left side is always @{a * b - q} more than the right, so no $x$ can make them equal.
        takeaway: A linear equation has no solution when its sides have equal coefficients but different constants.
  - id: formulas-and-stories
    title: Formulas and Word Problems
    cards:
      - title: Treat the other letters as numbers
        text: |
          To solve a formula for one letter, undo what was done to that letter, just as if the others were numbers.

          In $v = u + at$, the letter $t$ is multiplied by $a$ and then $u$ is added. So subtract $u$, then divide the **whole** of each side by $a$.
          $$\begin{aligned} v - u &= at \\ \frac{v - u}{a} &= t \end{aligned}$$
          Test the result with easy numbers: $u = 1$, $a = 2$ and $t = 3$ give $v = 7$, and $(7 - 1)/2 = 3$.
      - title: When the letter appears twice
        text: |
          A formula is not solved for a letter while that letter is still on both sides. Gather its terms on one side, then **factor** it out, which is distributing in reverse.

          A price $p$ with tax at rate $r$ comes to $T = p + pr$. Both terms are multiples of $p$, so
          $$\begin{aligned} T &= p(1 + r) \\ \frac{T}{1 + r} &= p \end{aligned}$$
      - title: From a story to an equation
        text: |
          Give one unknown a letter, write the other amounts with that letter, and find two things that are equal. Useful facts: a perimeter is the sum of all the sides, and distance is speed times time.

          A 50-inch board is cut in two. One piece is 8 inches longer than twice the other. Call the short piece $x$, so the long one is $2x + 8$.
          $$\begin{aligned} x + (2x + 8) &= 50 \\ 3x &= 42 \\ x &= 14 \end{aligned}$$
          Reread the question before answering. The long piece is $2(14) + 8 = 36$ inches.
    problems:
      - id: kayak-rental
        title: An equation for a rental bill
        skill: 6
        variants:
          - {f: 15, r: 8, T: 47}
          - {f: 10, r: 12, T: 70}
          - {f: 18, r: 9, T: 45}
        let:
          n: (T - f) / r
        prompt: |
          Renting a kayak costs a one-time fee of \$@{f} plus \$@{r} for each hour. Dana's bill is \$@{T}. Which equation gives the number of hours, $h$, that she rented it for?
        choice:
          right: $@{r}h + @{f} = @{T}$
          wrong:
            - text: $@{f}h + @{r} = @{T}$
              why: That swaps the two charges, so the \$@{f} is paid every hour and the \$@{r} only once.
            - text: $(@{f} + @{r})h = @{T}$
              why: That charges the \$@{f} fee again every hour, but it is paid just once.
            - text: $@{r}h - @{f} = @{T}$
              why: That takes \$@{f} off the bill like a coupon. The fee is subtracted only later, when you solve.
        steps:
          - title: Find the charge that grows with time
            text: |
              Each hour adds \$@{r}, so $h$ hours cost $@{r}h$ dollars.
          - title: Add the charge that is paid once
            text: |
              The \$@{f} fee is the same for any length of trip, so it is not multiplied by $h$. The two parts make up the bill.
              $$@{r}h + @{f} = @{T}$$
          - title: Solve it to see that it fits the story
            text: |
              Taking off the fee leaves \$@{T - f} of hourly charges.
              $$h = \frac{@{T} - @{f}}{@{r}} = @{n}$$
              Indeed, @{n} hours cost $@{n} \times \$@{r} + \$@{f} = \$@{T}$.
        takeaway: A rate multiplies the unknown, while a one-time amount is simply added.
      - id: solve-for-y
        title: Getting y by itself
        skill: 5
        variants:
          - {a: 6, b: 2, c: 10}
          - {a: 12, b: 3, c: 21}
          - {a: 8, b: 4, c: 36}
        prompt: |
          Solve this equation for $y$.
          $$@{a}x - @{b}y = @{c}$$
        choice:
          show: '$y = @{poly(it)}$'
          right: {value: '[a / b, -c / b]'}
          wrong:
            - value: '[-a / b, c / b]'
              why: That divides by @{b}, but the coefficient of $y$ is $-@{b}$. This expression equals $-y$.
            - value: '[a / b, c]'
              why: That divides only the $x$-term by $-@{b}$. The @{c} has to be divided as well.
            - value: '[-a / b, -c / b]'
              why: That carries $@{a}x$ to the right side without changing its sign before dividing.
        verify: sameFn(f(x) = a * x - b * (answer[1] * x + answer[2]), g(x) = c)
        steps:
          - title: Get the y-term alone
            text: |
              Treat $@{a}x$ like any number and subtract it from both sides. The minus sign stays with the $y$-term.
              $$-@{b}y = -@{a}x + @{c}$$
          - title: Divide every term by the coefficient
            text: |
              Dividing by $-@{b}$ changes the sign of both terms on the right.
              $$y = \frac{-@{a}x}{-@{b}} + \frac{@{c}}{-@{b}} = @{poly([a / b, -c / b])}$$
          - title: Test one pair of values
            text: |
              At $x = 1$ the new equation gives $y = @{(a - c) / b}$. The same pair fits the original.
              $$@{a}(1) - @{b}(@{(a - c) / b}) = @{c}$$
        takeaway: When you divide a side by a coefficient, divide each of its terms, sign included.
      - id: trapezoid-base
        title: Rearranging an area formula
        skill: 5
        prompt: |
          A trapezoid with bases $a$ and $b$ and height $h$ has area
          $$A = \frac{h(a + b)}{2}$$
          Order these lines to solve for $b$, so that each follows from the one before by a single operation on both sides.
        order:
          - text: $2A = h(a + b)$
            why: The formula divides by 2 last, so multiplying by 2 is the opening move.
          - text: $\dfrac{2A}{h} = a + b$
            why: With the 2 gone, dividing by $h$ frees the sum in parentheses.
          - text: $\dfrac{2A}{h} - a = b$
            why: The base $a$ can be subtracted only once the sum stands alone.
        steps:
          - title: Trace what the formula does to the wanted letter
            text: |
              Starting from $b$, it adds $a$, multiplies by $h$ and divides by 2. Undo these from last to first.
          - title: Free the parentheses
            text: |
              Multiplying both sides by 2 clears the fraction. Dividing by $h$, which as a height is not zero, leaves just the sum.
              $$2A = h(a + b)$$
              $$\frac{2A}{h} = a + b$$
          - title: Remove the other base
            text: |
              Only the addition is left to undo, so subtract $a$.
              $$\frac{2A}{h} - a = b$$
          - title: Try it on a known trapezoid
            text: |
              Bases of 3 and 5 with a height of 4 give an area of 16. The new formula recovers the second base.
              $$\frac{2(16)}{4} - 3 = 5$$
        takeaway: Rearranging a formula peels operations off the wanted letter from the outside in.
      - id: garden-fence
        title: The length of a fenced garden
        skill: 6
        kind: chain
        variants:
          - {m: 3, d: 4, P: 64}
          - {m: 4, d: 5, P: 70}
          - {m: 3, d: 7, P: 82}
        let:
          W: (P + 2 * d) / (2 * m + 2)
          L: m * W - d
        prompt: |
          The length of a rectangular garden is @{d} feet less than @{m} times its width. A fence around all four sides is @{P} feet long. What is the garden's **length**?
        number:
          answer: L
          unit: ft
          slips:
            - value: W
              why: That is the width. The length is @{d} feet less than @{m} times as much.
            - value: m * (P + d) / (m + 1) - d
              why: That sets one length plus one width equal to @{P} feet. The fence covers two of each.
        verify: near(answer, m * (P / 2 - answer) - d)
        steps:
          - title: Write both dimensions with one letter
            text: |
              The length is described from the width, so call the width $w$. "@{d} less than" takes @{d} away from $@{m}w$, making the length $@{m}w - @{d}$.
            figures:
              - alt: A rectangle has two short sides labeled w and two long sides labeled @{m}w minus @{d}.
                diagram: |
                  height 130
                  rect 0,0 @{L},@{W} "@{m}w − @{d}" "w" "@{m}w − @{d}" "w" fill green
          - title: Add up the fence
            text: |
              The fence runs along two widths and two lengths.
              $$2w + 2(@{m}w - @{d}) = @{P}$$
          - title: Solve for the width
            text: |
              Distribute the 2, combine the $w$-terms and add @{2 * d} to both sides before dividing.
              $$\begin{aligned} 2w + @{2 * m}w - @{2 * d} &= @{P} \\ @{2 * m + 2}w &= @{P + 2 * d} \\ w &= @{W} \end{aligned}$$
          - title: Find the side that was asked for
            text: |
              Put the width into the expression for the length.
              $$@{m}(@{W}) - @{d} = @{L}\ \text{ft}$$
              The fence is then $2(@{W}) + 2(@{L}) = @{P}$ feet, as stated.
        takeaway: The letter you solve for is not always the amount that the question asks for.
      - id: catching-up
        title: Catching up with a head start
        skill: 6
        kind: chain
        variants:
          - {u: 9, v: 12, lead: 30}
          - {u: 10, v: 16, lead: 45}
          - {u: 12, v: 14, lead: 15}
        let:
          h: lead / 60
          T: u * h / (v - u)
        prompt: |
          Omar cycles along a trail at a steady @{u} miles per hour. Bea sets off from the same spot @{lead} minutes later and follows him at a steady @{v} miles per hour. How many miles from the start does she catch him?
        number:
          answer: v * T
          unit: mi
          slips:
            - value: T
              why: That is how many hours Bea rides. Multiply it by her speed to get the distance.
            - value: u * h
              why: That is only Omar's lead when Bea sets off. He keeps riding while she chases him.
            - value: v * u * lead / (v - u)
              why: That treats the head start as @{lead} hours. The speeds are per hour, so the minutes must be converted.
        verify: near(60 * (answer / u - answer / v), lead)
        steps:
          - title: Write both riding times with one letter
            text: |
              Let Bea ride for $t$ hours. Omar's head start is $@{lead} \div 60 = @{h}$ of an hour, so he rides for $t + @{h}$ hours.
          - title: Find the two amounts that are equal
            text: |
              When she catches him, they have covered the same distance. Each distance is speed times time.
              $$@{v}t = @{u}(t + @{h})$$
          - title: Solve for the time
            text: |
              Distribute, then subtract $@{u}t$ from both sides and divide by @{v - u}.
              $$\begin{aligned} @{v}t &= @{u}t + @{u * h} \\ @{v - u}t &= @{u * h} \\ t &= @{T}\ \text{h} \end{aligned}$$
          - title: Turn the time into a distance
            text: |
              Bea rides for @{T} hours at @{v} miles per hour.
              $$@{v} \times @{T} = @{v * T}\ \text{mi}$$
              Omar's ride agrees, since $@{u} \times @{T + h} = @{v * T}$ miles.
        takeaway: In a catch-up problem the times differ, but the distances are equal.
      - id: break-even-formula
        title: A letter that appears twice
        skill: 5
        kind: chain
        prompt: |
          A stall sells $n$ mugs for $p$ dollars each. Each mug costs $c$ dollars to make, where $c < p$, and the stall's rent is $F$ dollars. Sales just cover costs when
          $$pn = F + cn$$
          Which formula gives $n$?
        choice:
          right: $n = \dfrac{F}{p - c}$
          wrong:
            - text: $n = \dfrac{F}{p + c}$
              why: That carries $cn$ to the left without changing its sign. It is added on the right, so it must be subtracted.
            - text: $n = \dfrac{F + c}{p}$
              why: That drops the $n$ from $cn$, as if only one mug had to be made.
            - text: $n = F - p + c$
              why: That subtracts $p - c$ from both sides. It multiplies $n$, so it is undone by dividing.
        steps:
          - title: Gather the terms that hold the wanted letter
            text: |
              Dividing by $p$ right away would leave an $n$ on each side. Subtract $cn$ from both sides instead.
              $$pn - cn = F$$
          - title: Factor so that it appears once
            text: |
              Both terms on the left are multiples of $n$, so distribute in reverse.
              $$n(p - c) = F$$
          - title: Divide by the whole group
            text: |
              The price is above the cost, so $p - c$ is not zero and we can divide by it.
              $$n = \frac{F}{p - c}$$
          - title: See whether it makes sense
            text: |
              A mug that sells for \$10 and costs \$4 earns \$6. Paying \$120 of rent should take 20 mugs, and the formula agrees.
              $$\frac{120}{10 - 4} = 20$$
        takeaway: When the wanted letter is in two terms, gather them and factor it out before dividing.
