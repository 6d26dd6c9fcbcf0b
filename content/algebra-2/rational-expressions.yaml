skills:
  - Use inverse and joint variation
  - Simplify rational expressions and keep their excluded values
  - Multiply and divide rational expressions
  - Add and subtract rational expressions
  - Solve rational equations and discard false solutions
  - Model shared work with rates
lessons:
  - id: variation-and-simplifying
    title: Variation and Simplifying
    cards:
      - title: Inverse and joint variation
        text: |
          If $y$ varies **inversely** with $x$, then $y = k/x$, and the product $xy$ stays constant. If $y$ varies **jointly** with $x$ and $z$, then $y = kxz$.

          One known case gives the constant $k$. When $y$ varies inversely and is 7 at $x = 2$, the constant is 14.
      - title: Cancel factors, not terms
        text: |
          Factor the top and bottom completely, and cancel only whole factors.
          $$\frac{x^2 + 9x}{x^2} = \frac{x(x + 9)}{x \cdot x} = \frac{x + 9}{x}$$
          Any value that makes the **original** denominator zero is excluded, even if its factor cancels. Factors such as $9 - x$ and $x - 9$ are opposites, so their quotient is $-1$.
    problems:
      - id: squeezing-a-gas
        title: Pressure in a smaller volume
        skill: 1
        variants:
          - {P: 120, V: 10, W: 4}
          - {P: 90, V: 8, W: 6}
          - {P: 150, V: 12, W: 9}
        prompt: |
          The pressure of a gas varies inversely with its volume. It is @{P} kPa at @{V} L. What is it at @{W} L?
        number:
          answer: P * V / W
          unit: kPa
          slips:
            - value: P * W / V
              why: That is direct variation. With inverse variation, less volume means more pressure.
        verify: near(answer / P, (1 / W) / (1 / V))
        steps:
          - title: Find the quantity that stays fixed
            text: |
              For inverse variation it is the product: $k = @{P} \times @{V} = @{P * V}$.
          - title: Use it with the new volume
            text: |
              The new product must be the same.
              $$P = \frac{@{P * V}}{@{W}} = @{P * V / W}\ \text{kPa}$$
          - title: Check the direction
            text: |
              The volume went down from @{V} L, so the pressure should be above @{P} kPa.
        takeaway: Quantities that vary inversely have a constant product.
      - id: opposites-cancel
        title: Four quotients to simplify
        skill: 2
        variants:
          - {a: 5}
          - {a: 7}
        prompt: |
          Match each expression to what it equals wherever it is defined.
        match:
          - left: $\frac{x - @{a}}{@{a} - x}$
            right: $-1$
            why: The top and bottom are opposites.
          - left: $\frac{x^2 - @{a^2}}{x - @{a}}$
            right: $x + @{a}$
            why: The factor $x - @{a}$ cancels, leaving its partner.
          - left: $\frac{x^2 - @{a^2}}{x + @{a}}$
            right: $x - @{a}$
            why: This time the factor $x + @{a}$ cancels.
          - left: $\frac{x^2 - @{a}x}{@{a} - x}$
            right: $-x$
            why: The top is $x$ times the opposite of the bottom.
        steps:
          - title: Factor every numerator
            text: |
              Nothing may cancel until it is a factor.
              $$x^2 - @{a^2} = (x - @{a})(x + @{a})$$
              $$x^2 - @{a}x = x(x - @{a})$$
          - title: Turn the reversed denominator around
            text: |
              Swapping the terms of a difference changes its sign, so $@{a} - x = -(x - @{a})$.
          - title: Cancel and see what remains
            text: |
              The differences of squares each keep their other factor. The two with a reversed denominator keep a minus sign, giving $-1$ and $-x$.
        takeaway: A difference divided by its reverse is negative one.
      - id: excluded-values
        title: Where an expression is undefined
        skill: 2
        variants:
          - {p: 3, q: -2, r: 5}
          - {p: 4, q: -1, r: -6}
          - {p: -3, q: 2, r: 7}
        prompt: |
          For which values of $x$ is this undefined?
          $$\frac{@{poly([1, -p - r, p * r])}}{@{poly([1, -p - q, p * q])}}$$
        choice:
          show: '@{it[1]} and @{it[2]}'
          right: {value: '[p, q]'}
          wrong:
            - value: '[q, q]'
              text: Only @{q}
              why: The factor for @{p} cancels, but the original is still $0/0$ there.
            - value: '[p, r]'
              why: Those make the top zero. A zero on top alone is allowed.
            - value: '[-p, -q]'
              why: Those are the numbers written in the factors, not the values that make them zero.
        verify: sort(answer + 0) == filter(-10:10, f(x) = x^2 - (p + q) * x + p * q == 0)
        steps:
          - title: Decide which part can cause trouble
            text: |
              Only division by zero is undefined, so look at the denominator before any canceling.
          - title: Factor it
            text: |
              It is $@{factor(p)}@{factor(q)}$, which is zero at @{p} and at @{q}.
          - title: See why canceling does not help
            text: |
              The top has the factor $@{factor(p)}$ too. Canceling it means dividing by it, which is not allowed at $x = @{p}$.
        takeaway: Find excluded values from the original denominator.
      - id: value-of-simplified
        title: Simplifying before substituting
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 5, X: 103}
          - {a: 4, b: 1, X: 204}
          - {a: 2, b: 7, X: 52}
        prompt: |
          Simplify, and then evaluate at $x = @{X}$.
          $$\frac{@{poly([2, 2 * a + b, a * b])}}{x^2 - @{a^2}}$$
        number:
          answer: (2 * X + b) / (X - a)
          slips:
            - value: '2'
              why: That cancels the $x^2$ terms and drops the rest. Only whole factors cancel.
        verify: near(answer * (X^2 - a^2), 2 * X^2 + (2 * a + b) * X + a * b)
        steps:
          - title: Factor the easier part
            text: |
              The bottom is $(x + @{a})(x - @{a})$. That suggests which factors to try on top.
          - title: Factor the top and cancel
            text: |
              It is $(x + @{a})(2x + @{b})$, so for our value of $x$ the quotient is
              $$\frac{2x + @{b}}{x - @{a}}$$
          - title: Substitute into the short form
            text: |
              No squaring is needed now.
              $$\frac{@{2 * X + b}}{@{X - a}} = @{(2 * X + b) / (X - a)}$$
        takeaway: The factors of a denominator are good guesses for factors of the numerator.
      - id: beam-strength
        title: The load on a different beam
        skill: 1
        kind: chain
        variants:
          - {F: 400, w: 1.5, d: 2, L: 3}
          - {F: 250, w: 2, d: 3, L: 4}
          - {F: 600, w: 3, d: 1.5, L: 2}
        let:
          m: w * d^2 / L
        prompt: |
          A beam's safe load varies jointly with its width and the square of its depth, and inversely with its length. One beam holds @{F} lb. What can a beam of the same wood hold if it is @{w} times as wide, @{d} times as deep and @{L} times as long?
        number:
          answer: F * m
          unit: lb
          slips:
            - value: F * w * d / L
              why: That leaves the depth's factor unsquared.
            - value: F * w * d^2 * L
              why: A longer beam holds less, so the length's factor divides.
        verify: k = F * 10 / (2 * 4^2); near(answer, k * (2 * w) * (4 * d)^2 / (10 * L))
        steps:
          - title: Write the variation as a formula
            text: |
              Joint factors go on top, and the inverse one below.
              $$F = \frac{kwd^2}{L}$$
          - title: Combine the scale factors in the same pattern
            text: |
              The constant $k$ is the same for both beams, so it drops out of the comparison.
              $$\frac{@{w} \times @{d}^2}{@{L}} = @{m}$$
          - title: Scale the known load
            text: |
              The new beam holds $@{m} \times @{F} = @{F * m}$ lb.
        takeaway: Scale factors pass through a variation formula just as the quantities do.
  - id: combining-fractions
    title: Combining Expressions
    cards:
      - title: Factor before you multiply
        text: |
          Rational expressions multiply like numerical fractions, and dividing means multiplying by the reciprocal. Factor everything first, so that you can cancel without expanding.
          $$\frac{x + 1}{x} \cdot \frac{7x}{(x + 1)^2} = \frac{7}{x + 1}$$
          In a division, also exclude any value that makes the whole divisor equal to zero, since its numerator becomes a denominator when you flip it.
      - title: Build a common denominator
        text: |
          To add or subtract, factor the denominators and take each factor as often as any one of them needs it. Multiply each numerator by the factors that its denominator lacks.
          $$\frac{1}{x} - \frac{1}{x + 1} = \frac{(x + 1) - x}{x(x + 1)}$$
          Keep a subtracted numerator in parentheses so that all its signs change.
    problems:
      - id: product-of-quotients
        title: Multiplying two expressions
        skill: 3
        variants:
          - {a: 3, k: 2}
          - {a: 5, k: 3}
          - {a: 4, k: 5}
        prompt: |
          Simplify this product.
          $$\frac{x^2 - @{a^2}}{@{k}x} \cdot \frac{x^2}{x + @{a}}$$
        choice:
          show: '$@{tex(it)}$'
          right: {value: '"x*(x - a)/k"'}
          wrong:
            - value: '"x*(x + a)/k"'
              why: That keeps the factor that cancels, and drops the one that stays.
            - value: '"(x - a)/k"'
              why: The single $x$ below cancels only one factor of $x^2$.
            - value: '"k*x*(x - a)"'
              why: The @{k} is in a denominator, and nothing moves it up.
        verify: sameFn(answer, "(x^2 - a^2)/(k*x) * x^2/(x + a)", 1, 9)
        steps:
          - title: Factor what can be factored
            text: |
              Write the product as one fraction.
              $$\frac{(x - @{a})(x + @{a}) \cdot x \cdot x}{@{k}x(x + @{a})}$$
          - title: Cancel matching factors one for one
            text: |
              One $x + @{a}$ and one $x$ appear both above and below.
          - title: Collect what is left
            text: |
              For $x \ne 0$ and $x \ne -@{a}$, the product is
              $$\frac{x(x - @{a})}{@{k}}$$
        takeaway: Any factor on top can cancel an equal factor in either denominator.
      - id: quotient-is-constant
        title: Dividing two expressions
        skill: 3
        kind: chain
        variants:
          - {m: 6, n: 2, a: 3, b: 1}
          - {m: 10, n: 4, a: 2, b: 5}
          - {m: 12, n: 3, a: 4, b: 2}
        prompt: |
          Wherever it is defined, this quotient has the same value. What is it?
          $$\frac{@{m}x - @{m * a}}{x^2 + @{coef(b, "x")}} \div \frac{@{n * a} - @{n}x}{x(x + @{b})}$$
        number:
          answer: -m / n
          slips:
            - value: m / n
              why: The factors $x - @{a}$ and $@{a} - x$ are opposites, so they leave a minus sign.
            - value: -n / m
              why: That flips the first fraction. It is the divisor that is turned over.
        verify: near(answer * (n * a - n * 9) / (9 * (9 + b)), (m * 9 - m * a) / (81 + 9 * b))
        steps:
          - title: Factor, and multiply by the reciprocal
            text: |
              Turn over the second fraction only.
              $$\frac{@{m}(x - @{a})}{x(x + @{b})} \cdot \frac{x(x + @{b})}{@{n}(@{a} - x)}$$
          - title: Cancel the identical factors
            text: |
              Both $x$ and $x + @{b}$ go, leaving
              $$\frac{@{m}(x - @{a})}{@{n}(@{a} - x)}$$
          - title: Cancel the opposite factors
            text: |
              Their quotient is $-1$, so the value is $-@{m}/@{n} = @{-m / n}$.
        takeaway: Flip the divisor before canceling anything across a division sign.
      - id: subtract-unlike
        title: Subtracting with unlike denominators
        skill: 4
        variants:
          - {m: 5, n: 2, a: 1, b: 3}
          - {m: 7, n: 3, a: 2, b: 4}
          - {m: 6, n: 4, a: 5, b: 2}
        prompt: |
          This difference is written over $(x - @{a})(x + @{b})$. What is its numerator?
          $$\frac{@{m}}{x - @{a}} - \frac{@{n}}{x + @{b}}$$
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[m - n, m * b + n * a]'}
          wrong:
            - value: '[m - n, m * b - n * a]'
              why: The subtraction changes the sign of both terms in the second numerator.
            - value: '[0, m - n]'
              why: The numerators must be scaled along with their denominators.
            - value: '[m - n, -m * a - n * b]'
              why: That multiplies each numerator by its own denominator, not by the missing factor.
        verify: sameFn(f(x) = (answer[1] * x + answer[2]) / ((x - a) * (x + b)), "m/(x - a) - n/(x + b)", 6, 12)
        steps:
          - title: Give each fraction its missing factor
            text: |
              The first lacks $x + @{b}$, and the second lacks $x - @{a}$. The numerator is
              $$@{m}(x + @{b}) - @{n}(x - @{a})$$
          - title: Expand, watching the minus sign
            text: |
              It turns the last term positive.
              $$@{m}x + @{m * b} - @{n}x + @{n * a}$$
          - title: Collect like terms
            text: |
              That leaves $@{poly([m - n, m * b + n * a])}$.
        takeaway: Subtract the whole of the second numerator.
      - id: hidden-common-factor
        title: The lines of a subtraction
        skill: 4
        kind: chain
        prompt: |
          Order the lines that simplify this difference.
          $$\frac{1}{x - 2} - \frac{4}{x^2 - 4}$$
        order:
          - text: $\frac{1}{x - 2} - \frac{4}{(x - 2)(x + 2)}$
            why: Factoring shows what the common denominator should be.
          - text: $\frac{(x + 2) - 4}{(x - 2)(x + 2)}$
            why: The factored form shows that the first fraction lacks $x + 2$.
          - text: $\frac{x - 2}{(x - 2)(x + 2)}$
            why: The combined numerator can now be tidied.
          - text: $\frac{1}{x + 2}$
            why: The tidied numerator is a factor of the denominator.
        steps:
          - title: Factor the denominators
            text: |
              The second is $(x - 2)(x + 2)$. It already contains the first, so it is the common denominator.
          - title: Combine the numerators
            text: |
              Only the first fraction needs scaling, and $(x + 2) - 4 = x - 2$.
          - title: Look for a last cancellation
            text: |
              The factor $x - 2$ divides out, and leaves 1 on top.
        takeaway: After adding or subtracting, check whether the new numerator cancels with anything.
      - id: split-a-fraction
        title: Finding a missing numerator
        skill: 4
        kind: chain
        variants:
          - {c: 2, A: 3, B: 4}
          - {c: 3, A: 5, B: -2}
          - {c: 4, A: 2, B: 7}
        prompt: |
          This holds for every allowed $x$. Find the constant $B$.
          $$\frac{A}{x} + \frac{B}{x + @{c}} = \frac{@{A + B}x + @{A * c}}{x(x + @{c})}$$
        number:
          answer: (A + B) - A * c / c
          slips:
            - value: A + B
              why: That gives all of the $x$ term to $B$, but the first fraction supplies some of it.
        verify: near(answer, limit("((A + B)*x + A*c)/x", -c))
        steps:
          - title: Add the fractions on the left
            text: |
              Over the common denominator, their numerator is
              $$A(x + @{c}) + Bx = (A + B)x + @{c}A$$
          - title: Match the constant terms
            text: |
              Only $A$ appears there, so $@{c}A = @{A * c}$ and $A = @{A}$.
          - title: Match the other coefficients
            text: |
              We need $A + B = @{A + B}$, so $B = @{A + B} - @{A} = @{B}$.
        takeaway: Equal expressions with the same denominator have numerators that match term by term.
  - id: rational-equations
    title: Equations and Shared Work
    cards:
      - title: Clear the denominators
        text: |
          Note the excluded values, and then multiply **every** term by the common denominator. What remains is a linear or quadratic equation.

          At an excluded value, that step multiplies by zero, which makes any equation true. So a candidate that is excluded must be thrown out, even if no other is left.
      - title: Rates add, and times do not
        text: |
          Someone who finishes a job in $t$ hours does $1/t$ of it each hour. People working together add their rates.

          Two painters who each need 8 hours do
          $$\frac18 + \frac18 = \frac14$$
          of the job in an hour, so they need 4 hours. Anything that undoes the work has a negative rate.
    problems:
      - id: two-equal-fractions
        title: Two equal fractions
        skill: 5
        variants:
          - {m: 5, n: 3, a: 4, b: 2}
          - {m: 7, n: 4, a: 3, b: 6}
          - {m: 6, n: 2, a: 5, b: 1}
        let:
          s: (n * a + m * b) / (m - n)
        prompt: |
          Solve for $x$.
          $$\frac{@{m}}{x + @{a}} = \frac{@{n}}{x - @{b}}$$
        number:
          answer: s
          slips:
            - value: (a + b) / (m - n)
              why: That multiplies only the $x$ in each denominator, and not its constant.
        verify: near(m / (answer + a), n / (answer - b))
        steps:
          - title: Multiply by both denominators
            text: |
              Each side keeps the other's denominator.
              $$@{m}(x - @{b}) = @{n}(x + @{a})$$
          - title: Solve the linear equation
            text: |
              Expanding and collecting gives $@{m - n}x = @{n * a + m * b}$, so $x = @{s}$.
          - title: Check in the original
            text: |
              Neither denominator is zero, and the sides agree.
              $$\frac{@{m}}{@{s + a}} = \frac{@{n}}{@{s - b}}$$
        takeaway: Clearing denominators turns a rational equation into a familiar one.
      - id: two-printers
        title: Two printers on one job
        skill: 6
        variants:
          - {a: 30, b: 20}
          - {a: 12, b: 24}
          - {a: 60, b: 20}
        let:
          m: lcm(a, b)
        prompt: |
          One printer can do a job in @{a} minutes, and another in @{b} minutes. How long do they take together?
        choice:
          show: '@{it} minutes'
          right: {value: a * b / (a + b)}
          wrong:
            - value: (a + b) / 2
              why: The average is slower than the faster printer working alone.
            - value: a + b
              why: That is the time for each to do the whole job in turn.
            - value: (a + b) / 4
              why: Halving the average works only when the two are equally fast.
        verify: near(answer / a + answer / b, 1)
        steps:
          - title: Turn each time into a rate
            text: |
              In one minute, they do $\tfrac{1}{@{a}}$ and $\tfrac{1}{@{b}}$ of the job.
          - title: Add the rates
            text: |
              Both are working during the same minute.
              $$\frac{@{m / a}}{@{m}} + \frac{@{m / b}}{@{m}} = @{frac(a + b, a * b)}$$
          - title: Turn the rate back into a time
            text: |
              At that share each minute, the whole job takes @{a * b / (a + b)} minutes.
        takeaway: Add the rates, and take the reciprocal for the time together.
      - id: excluded-candidate
        title: Candidates to check
        skill: 5
        kind: chain
        variants:
          - {a: 3, s: -5}
          - {a: 4, s: 2}
          - {a: 2, s: 7}
        prompt: |
          What is the solution set?
          $$\frac{x^2}{x - @{a}} = \frac{@{a^2}}{x - @{a}} @{signed(a + s)}$$
        choice:
          show: '$\{@{it}\}$'
          right: {value: '[s]'}
          wrong:
            - value: '[a, s]'
              why: At @{a}, the original equation divides by zero.
            - value: '[a]'
              why: That keeps only the value that has to be excluded.
            - value: '[-s]'
              why: That reads the wrong sign from the factor $@{factor(s)}$.
        verify: count(answer) == 1 and answer[1] != a and near((answer[1]^2 - a^2) / (answer[1] - a), a + s)
        steps:
          - title: Note the excluded value and clear the fractions
            text: |
              We need $x \ne @{a}$. Multiply all three terms by $x - @{a}$.
              $$x^2 = @{a^2} @{signed(a + s)}(x - @{a})$$
          - title: Solve the quadratic
            text: |
              It rearranges to $@{poly([1, -a - s, a * s])} = 0$, which is
              $$@{factor(a)}@{factor(s)} = 0$$
          - title: Remove what is not allowed
            text: |
              The candidate @{a} was excluded at the start. Only @{s} solves the original equation.
        takeaway: List the excluded values first, and compare every candidate with them.
      - id: leaking-tank
        title: How fast a leak drains
        skill: 6
        kind: chain
        variants:
          - {a: 6, b: 8}
          - {a: 10, b: 15}
          - {a: 4, b: 5}
        prompt: |
          A pump normally fills an empty tank in @{a} hours. With a steady leak, it takes @{b} hours. With the pump off, how long would that leak take to empty a full tank?
        number:
          answer: a * b / (b - a)
          unit: h
          slips:
            - value: b - a
              why: That subtracts the times. A leak that fast would beat the pump.
            - value: a * b / (a + b)
              why: That adds the two given rates, but the slower one already includes the pump.
        verify: near(b / a - b / answer, 1)
        steps:
          - title: Write the balance of rates
            text: |
              If the leak empties a tank in $t$ hours, it works against the pump at the rate $1/t$.
              $$\frac{1}{@{a}} - \frac{1}{t} = \frac{1}{@{b}}$$
          - title: Isolate the leak's rate
            text: |
              It is the amount by which the filling has slowed.
              $$\frac{1}{t} = \frac{1}{@{a}} - \frac{1}{@{b}} = @{frac(b - a, a * b)}$$
          - title: Take the reciprocal
            text: |
              Losing that share each hour empties the tank in @{a * b / (b - a)} hours.
        takeaway: Subtract the rate of anything that works against the job.
      - id: slower-partner
        title: Working alone, from the time together
        skill: 6
        kind: chain
        variants:
          - {d: 3, T: 2}
          - {d: 6, T: 4}
          - {d: 5, T: 6}
        let:
          s: (2 * T - d + sqrt(4 * T^2 + d^2)) / 2
          r: -T * d / s
        prompt: |
          Working together, Jo and Max tile a floor in @{T} hours. Alone, Max would take @{d} hours longer than Jo. How long would Jo take alone?
        number:
          answer: s
          unit: h
          slips:
            - value: s + d
              why: That is Max's time.
        verify: answer > 0 and near(T / answer + T / (answer + d), 1)
        steps:
          - title: Write both rates with one unknown
            text: |
              Let Jo take $x$ hours.
              $$\frac{1}{x} + \frac{1}{x + @{d}} = \frac{1}{@{T}}$$
          - title: Clear the denominators
            text: |
              Multiply every term by $@{T}x(x + @{d})$.
              $$@{T}(x + @{d}) + @{T}x = x(x + @{d})$$
          - title: Solve, and keep the root that makes sense
            text: |
              This is $@{poly([1, d - 2 * T, -T * d])} = 0$, or $@{factor(s)}@{factor(r)} = 0$. A time is positive, so Jo takes @{s} hours.
        takeaway: A work problem with related times leads to a quadratic, and only a positive time counts.
