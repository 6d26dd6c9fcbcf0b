skills:
  - Build a direct proof
  - Refute a claim with a counterexample
  - Set up a contrapositive
  - Build a proof by contradiction
  - Carry out an inductive step
  - Choose base cases for strong induction
lessons:
  - id: prove-or-refute
    title: Prove It or Break It
    cards:
      - title: Unpack, work, repack
        text: |
          A **direct proof** starts from the hypothesis, unpacks it with a definition, does some algebra, and ends by recognizing the definition of the conclusion.

          To show that a sum of two even numbers is even, write them as $2j$ and $2k$, with different letters because they may differ. Their sum is $2(j + k)$, which is twice an integer.
      - title: One case can sink a claim
        text: |
          No number of examples proves a claim about all integers, but one **counterexample** disproves it. It has to satisfy the hypothesis and fail the conclusion.

          The claim "every odd number above 1 is prime" survives 3, 5 and 7, and falls at 9. The number 8 tells us nothing, because it is not odd.
    problems:
      - id: square-of-an-odd
        title: The square of an odd number
        skill: 1
        prompt: |
          Order this direct proof that the square of an odd integer $n$ leaves remainder 1 on division by 8.
        order:
          - text: Write $n = 2k + 1$ for an integer $k$
            why: The definition of odd introduces the letter that the rest uses.
          - text: Squaring gives $n^2 = 4k(k + 1) + 1$
            why: This squares the expression just written.
          - text: In that formula $k(k + 1)$ is even, say $2m$
            why: The product appears only after squaring.
          - text: Substituting gives $n^2 = 8m + 1$
            why: This needs $m$, and is the claim.
        steps:
          - title: Unpack the hypothesis
            text: |
              An odd integer has the form $2k + 1$.
          - title: Calculate the quantity in the claim
            text: |
              Factoring shows a 4, which is only half of what we need.
              $$4k^2 + 4k + 1 = 4k(k + 1) + 1$$
          - title: Find the missing factor
            text: |
              One of two consecutive integers is even, so $k(k + 1) = 2m$ and $n^2 = 8m + 1$.
        takeaway: Each letter in a proof must be introduced before it is used.
      - id: divides-a-product
        title: Dividing a product
        skill: 2
        variants:
          - {p: 2, q: 3}
          - {p: 2, q: 5}
          - {p: 3, q: 5}
        let:
          d: p * q
        prompt: |
          Which pair $(a, b)$ disproves this claim?

          "If @{d} divides $ab$, then @{d} divides $a$ or @{d} divides $b$."
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[p^2, q^2]'}
          wrong:
            - value: '[2 * d, 7]'
              why: The conclusion holds, since @{d} divides the first number.
            - value: '[p^2, 7]'
              why: The product is not a multiple of @{d}, so the claim says nothing about this pair.
            - value: '[q^2, 3 * d]'
              why: The conclusion needs only one of the two, and @{d} divides the second.
        verify: mod(answer[1] * answer[2], p * q) == 0 and mod(answer[1], p * q) != 0 and mod(answer[2], p * q) != 0
        steps:
          - title: State what a counterexample must do
            text: |
              The product must be a multiple of @{d}, while neither number is.
          - title: Split the divisor between the two numbers
            text: |
              Since $@{d} = @{p} \times @{q}$, one number can supply the @{p} and the other the @{q}.
          - title: Check the candidate
            text: |
              We have $@{p^2} \times @{q^2} = @{d} \times @{d}$, and @{d} divides neither @{p^2} nor @{q^2}.
        takeaway: A counterexample makes the hypothesis true and the conclusion false.
      - id: same-letter-twice
        title: A proof with a flaw
        skill: 1
        prompt: |
          A student argues that the sum of any two odd integers is a multiple of 4.

          "Let $a = 2k + 1$ and $b = 2k - 1$ for an integer $k$. Then $a + b = 4k$."

          What is wrong?
        choice:
          right: One $k$ forces the numbers to differ by 2
          wrong:
            - text: A number of the form $2k - 1$ need not be odd
              why: It equals $2(k - 1) + 1$, so it is always odd.
            - text: The sum should have been $4k + 2$
              why: The addition is right, because the two constants cancel.
            - text: The case of a negative $k$ has been left out
              why: The argument lets $k$ be any integer.
        steps:
          - title: Test the claim on small numbers
            text: |
              Since $1 + 5 = 6$, it is false, and the argument must have a gap.
          - title: See whether the argument covers that pair
            text: |
              For $a = 5$ we need $k = 2$, but then $b$ is 3. No single $k$ gives both 5 and 1.
          - title: Name what was really proved
            text: |
              It covers only odd numbers that differ by 2. A general pair needs two letters, $2j + 1$ and $2k + 1$.
        takeaway: Independent objects need independent letters.
      - id: first-composite-value
        title: A formula for primes
        skill: 2
        kind: chain
        variants:
          - {c: 5, vals: [7, 11, 17], n0: 4, f: 5, g: 5}
          - {c: 27, vals: [29], n0: 2, f: 3, g: 11}
          - {c: 11, vals: [13, 17, 23, 31, 41, 53, 67, 83, 101], n0: 10, f: 11, g: 11}
        prompt: |
          Someone claims that $n^2 + n + @{c}$ is prime for every positive integer $n$. What is the **smallest** counterexample $n$?
        number:
          answer: n0
          slips:
            - value: c
              why: That value does fail, but a smaller one fails too.
        verify: not isPrime(answer^2 + answer + c) and countOf(h(x) = isPrime(x^2 + x + c), 1, answer) == answer - 1
        steps:
          - title: See why a counterexample must exist
            text: |
              At $n = @{c}$, every term is a multiple of @{c}. So a search upward from 1 will stop.
          - title: Test the values in order
            text: |
              Below $n = @{n0}$, the formula gives only primes: @{vals}.
          - title: Factor the next value
            text: |
              It is the first composite one.
              $$@{n0}^2 + @{n0} + @{c} = @{f} \times @{g}$$
        takeaway: A run of successes is evidence, but it is never a proof.
      - id: best-guaranteed-divisor
        title: The strongest conclusion
        skill: 1
        kind: chain
        variants:
          - {p: 6, q: 9, u: 4, v: 2}
          - {p: 10, q: 4, u: 6, v: 9}
          - {p: 15, q: 6, u: 2, v: 25}
        let:
          g: gcd(u * p, v * q)
        prompt: |
          The integer $a$ is a multiple of @{p}, and $b$ is a multiple of @{q}. What is the largest integer that is certain to divide $@{u}a + @{v}b$?
        number:
          answer: g
          slips:
            - value: gcd(p, q)
              why: That always divides it, but the coefficients supply further factors.
            - value: u * p + v * q
              why: That uses the same multiplier for both $a$ and $b$.
        run:
          python: |
            print(max(d for d in range(1, 300) if all((@{u} * @{p} * j + @{v} * @{q} * k) % d == 0 for j in range(4) for k in range(4))))
        steps:
          - title: Unpack both hypotheses
            text: |
              Write $a = @{p}j$ and $b = @{q}k$. The expression becomes $@{u * p}j + @{v * q}k$.
          - title: Take out the greatest common factor
            text: |
              It equals $@{g}(@{coef(u * p / g, "j")} + @{coef(v * q / g, "k")})$, so @{g} always divides it.
          - title: Show that nothing larger is certain
            text: |
              The expression can be @{u * p}, and it can be @{v * q}. No integer above @{g} divides both.
        takeaway: To show that a result is the best possible, prove it and then give cases that rule out anything stronger.
  - id: indirect-proofs
    title: The Indirect Route
    cards:
      - title: Contraposition
        text: |
          The statement $p \to q$ is equivalent to its **contrapositive** $\neg q \to \neg p$. Use it when the negated conclusion is easier to calculate with.

          To prove "if $n^2$ is even, then $n$ is even", assume that $n$ is odd and show that its square is odd. Remember that negating an OR gives an AND.

          The **converse** $q \to p$ and the **inverse** $\neg p \to \neg q$ are different claims, and may be false when the original is true.
      - title: Contradiction
        text: |
          In a proof by **contradiction**, you suppose that the claim is false and reason until you reach something impossible.

          Suppose that there were a largest integer $N$. Then $N + 1$ would be a larger one. The only doubtful step was the supposition, so there is no largest integer.
    problems:
      - id: relatives-of-a-conditional
        title: Relatives of a statement
        skill: 3
        kind: recall
        prompt: |
          For real $x$, start from "if $x$ is rational, then $x^2$ is rational". Match each related statement to its name.
        match:
          - left: If $x^2$ is irrational, so is $x$
            right: Contrapositive
            why: The two parts are swapped and negated.
          - left: If $x^2$ is rational, so is $x$
            right: Converse
            why: The two parts are only swapped.
          - left: If $x$ is irrational, so is $x^2$
            right: Inverse
            why: The two parts are only negated.
          - left: Some rational $x$ has $x^2$ irrational
            right: Negation
            why: It asserts that a counterexample exists.
        steps:
          - title: Check what was swapped and what was negated
            text: |
              Swapping gives the converse, negating both parts gives the inverse, and doing both gives the contrapositive.
          - title: Spot the one that is not a conditional
            text: |
              The claim that a counterexample exists is the negation.
          - title: See which could stand in for the original
            text: |
              Only the contrapositive can. The converse and inverse both fail at $x = \sqrt{2}$.
        takeaway: Only the contrapositive is equivalent to the original conditional.
      - id: opening-assumption
        title: The opening line
        skill: 3
        kind: chain
        variants:
          - {r: 10}
          - {r: 7}
        prompt: |
          For positive $x$ and $y$, you want to prove by contraposition that if $xy > @{r^2}$, then $x > @{r}$ or $y > @{r}$.

          What do you assume?
        choice:
          right: $x \le @{r}$ and $y \le @{r}$
          wrong:
            - text: $x \le @{r}$ or $y \le @{r}$
              why: To deny an OR, you must deny both of its parts.
            - text: $x < @{r}$ and $y < @{r}$
              why: That misses the cases in which a number equals @{r}.
            - text: $xy \le @{r^2}$
              why: That is what the contrapositive has to reach, not where it starts.
        steps:
          - title: Identify the part to negate and assume
            text: |
              Contraposition starts by denying the conclusion, "$x > @{r}$ or $y > @{r}$".
          - title: Apply De Morgan's law
            text: |
              Neither inequality holds, so $x \le @{r}$ and $y \le @{r}$.
          - title: Confirm that the proof goes through
            text: |
              Both numbers are positive, so multiplying gives $xy \le @{r^2}$, which denies the hypothesis.
        takeaway: Contraposition turns an awkward OR in the conclusion into two usable facts.
      - id: irrational-logarithm
        title: An irrational logarithm
        skill: 4
        variants:
          - {m: 3}
          - {m: 7}
        prompt: |
          Order this proof that $\log_2 @{m}$ is irrational.
        order:
          - text: Suppose $\log_2 @{m} = a/b$, with $a, b$ positive integers
            why: The proof begins by denying the claim.
          - text: $2^{a/b} = @{m}$
            why: This is the definition of the logarithm.
          - text: $2^a = @{m}^b$
            why: Both sides have been raised to the power $b$.
          - text: An even number equals an odd one
            why: Only the equation between integers shows this.
        steps:
          - title: Deny the claim in a usable form
            text: |
              The logarithm is positive, so if it were rational it would be a ratio of positive integers.
          - title: Turn it into a statement about integers
            text: |
              Undo the logarithm to get $2^{a/b} = @{m}$, and clear the fraction to get $2^a = @{m}^b$.
          - title: Find what is impossible
            text: |
              The left side is even, but a product of odd numbers is odd.
        takeaway: Irrationality is a negative claim, so assume a fraction and work with it.
      - id: what-euclid-shows
        title: One more than a product of primes
        skill: 4
        prompt: |
          A proof that there are infinitely many primes takes a finite, nonempty list of primes, multiplies them and adds 1 to get $N$.

          Which statement holds for **every** such list?
        choice:
          right: $N$ has a prime factor outside the list
          wrong:
            - text: $N$ is itself a prime outside the list
              why: The list 3, 5 gives 16, which is not prime.
            - text: $N$ has a prime factor above all those listed
              why: The list 3, 5 gives 16, whose only prime factor is 2.
            - text: $N$ is a product of two or more new primes
              why: The list 2, 3 gives 7, which is a single prime.
        steps:
          - title: Divide the new number by each listed prime
            text: |
              Each one divides the product exactly, so it leaves remainder 1 in $N$.
          - title: Use a fact about all integers above 1
            text: |
              $N$ has at least one prime factor, and we have just seen that it is not on the list.
          - title: Claim no more than that
            text: |
              The factor may be $N$ itself or something small. Either way, it contradicts the supposition that the list held every prime.
        takeaway: A contradiction needs only one impossible consequence, so do not claim more than you have shown.
      - id: always-irrational
        title: Combining with an irrational number
        skill: 4
        kind: chain
        prompt: |
          Let $r$ be any rational number, and let $x$ and $y$ be any irrational numbers. Which of these can be proved to be irrational?
        choice:
          right: $r - x$
          wrong:
            - text: $rx$
              why: The rational number may be 0, and then so is the product.
            - text: $x + y$
              why: An irrational number and its opposite add up to 0.
            - text: $r + x^2$
              why: The square of $\sqrt{2}$ is rational.
        steps:
          - title: Suppose that a result is rational, and try to solve for the irrational number
            text: |
              If $r - x = s$ with $s$ rational, then $x = r - s$.
          - title: Look for the contradiction
            text: |
              A difference of two fractions is a fraction, so $x$ would be rational. Hence $r - x$ is irrational.
          - title: See where the same plan fails for the others
            text: |
              Solving $rx = s$ may divide by zero. Solving for $x$ from $x^2$ takes a root, and $s - y$ is not known to be rational.
        takeaway: The step at which a proof breaks often points to a counterexample.
  - id: induction
    title: Induction
    cards:
      - title: A start and a step
        text: |
          **Induction** proves $P(n)$ for all $n$ from some point on. Check a base case, and then show that $P(k)$ implies $P(k + 1)$.

          The craft is to find the old case inside the new one. If the first $k$ odd numbers add up to $k^2$, then adding the next gives $k^2 + 2k + 1$, which is $(k + 1)^2$.
      - title: Reaching further back
        text: |
          In **strong induction**, the step may use any earlier case. Every case that it reaches back to must already be covered.

          If $P(n)$ is proved from $P(n - 2)$, the even and odd numbers form two separate ladders. Each ladder needs its own base case, so two consecutive values have to be checked directly.
    problems:
      - id: divisibility-step
        title: The leftover term in a step
        skill: 5
        variants:
          - {a: 7, b: 2}
          - {a: 9, b: 2}
          - {a: 11, b: 3}
        prompt: |
          A proof that $@{a}^n - @{b}^n$ always has a certain divisor uses this identity in its step. What is $c$?
          $$\begin{aligned} &@{a}^{k+1} - @{b}^{k+1} \\ &\quad = @{a}(@{a}^k - @{b}^k) + c \cdot @{b}^k \end{aligned}$$
        number:
          answer: a - b
          slips:
            - value: b - a
              why: The bracket takes away too many copies of $@{b}^k$, so some must be added back.
            - value: a
              why: That cancels the bracket's second term, but leaves out $-@{b}^{k+1}$.
        verify: a^4 - b^4 == a * (a^3 - b^3) + answer * b^3
        steps:
          - title: Expand the part that holds the hypothesis
            text: |
              It gives the right first term.
              $$@{a}^{k+1} - @{a} \cdot @{b}^k$$
          - title: Compare the multiples of the smaller power
            text: |
              The left side has $-@{b}$ copies of $@{b}^k$. So $-@{a} + c = -@{b}$, and $c = @{a - b}$.
          - title: See how the step finishes
            text: |
              If @{a - b} divides the bracket, it divides both terms on the right, and so it divides the next case.
        takeaway: Write the new case as a multiple of the old one, plus a correction.
      - id: inequality-chain
        title: A factorial outgrows a power
        skill: 5
        prompt: |
          Assume that $k! > 2^k$ for some $k \ge 4$. Order these pieces into one chain that completes the inductive step.
        order:
          - text: $(k + 1)!$
            why: The chain starts from the left side of the new claim.
          - text: $= (k + 1) \cdot k!$
            why: Splitting off one factor exposes the old case.
          - text: $> (k + 1) \cdot 2^k$
            why: The hypothesis replaces $k!$ with something smaller.
          - text: $> 2^{k+1}$
            why: The factor $k + 1$ is more than 2.
        steps:
          - title: Find the old case inside the new one
            text: |
              A factorial is its top factor times the factorial before it, so $(k + 1)! = (k + 1) \cdot k!$.
          - title: Use the hypothesis
            text: |
              Multiplying $k! > 2^k$ by the positive number $k + 1$ keeps its direction.
          - title: Close the remaining gap
            text: |
              Since $k + 1 > 2$, the product $(k + 1) \cdot 2^k$ exceeds $2^{k+1}$.
        takeaway: An inequality step usually needs the hypothesis and then one more estimate.
      - id: sum-formula-step
        title: Adding one more term
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 1}
          - {a: 2, b: 3}
          - {a: 4, b: -1}
        prompt: |
          Induction shows that the first $n$ terms of a sequence add up to $@{poly([a, b, 0], "n")}$.

          In the step from $k$ to $k + 1$, which term is added to the assumed sum?
        choice:
          show: '$@{poly(it, "k")}$'
          right: {value: '[2 * a, a + b]'}
          wrong:
            - value: '[2 * a, b - a]'
              why: That is term $k$, which the assumed sum already includes.
            - value: '[a, a + b]'
              why: The middle term of $(k + 1)^2$ is $2k$, not $k$.
            - value: '[2 * a, a]'
              why: The linear part of the formula changes too.
        verify: answer[1] * 5 + answer[2] + 25 * a + 5 * b == 36 * a + 6 * b and answer[2] == a + b
        steps:
          - title: Write down where the step has to end
            text: |
              Put $k + 1$ into the formula and expand.
              $$@{poly([a, 2 * a + b, a + b], "k")}$$
          - title: Write down where it starts
            text: |
              The hypothesis gives $@{poly([a, b, 0], "k")}$ for the first $k$ terms.
          - title: Find the gap
            text: |
              The squares cancel, so the new term is $@{poly([2 * a, a + b], "k")}$.
        takeaway: A sum formula passes the inductive step when its increase equals the next term.
      - id: stamp-base-cases
        title: Base cases for postage
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 7}
          - {a: 5, b: 7}
          - {a: 3, b: 8}
        let:
          s: (a - 1) * (b - 1)
        prompt: |
          You are proving that every amount of @{s} cents or more can be made from @{a}-cent and @{b}-cent stamps. The step makes $n$ cents by adding one @{a}-cent stamp to an amount already proved.

          The base cases start at @{s}. What is the largest amount that must be a base case?
        number:
          answer: s + a - 1
          slips:
            - value: s + a
              why: The step already reaches that amount from @{s}.
            - value: s + b - 1
              why: The step goes back by @{a}, not by @{b}.
        verify: answer - a < (a - 1) * (b - 1) and answer + 1 - a >= (a - 1) * (b - 1)
        steps:
          - title: Find the case that the step relies on
            text: |
              To make $n$ cents, it needs $n - @{a}$ cents to be proved.
          - title: Find where the step starts to work
            text: |
              That needs $n - @{a} \ge @{s}$, so $n \ge @{s + a}$.
          - title: Cover what lies below
            text: |
              The @{a} amounts from @{s} to @{s + a - 1} must each be made directly.
        takeaway: A step that reaches back by a fixed distance needs that many consecutive base cases.
      - id: gap-in-the-ladder
        title: What a partial proof covers
        skill: 6
        kind: chain
        variants:
          - {d: 4, s: 1, t: 2, N: 40}
          - {d: 5, s: 2, t: 9, N: 50}
          - {d: 3, s: 4, t: 8, N: 30}
        let:
          u: floor((N - s) / d) + 1
          v: floor((N - t) / d) + 1
        prompt: |
          A student checks $P(@{s})$ and $P(@{t})$, and proves that $P(k) \to P(k + @{d})$ for every positive $k$.

          For how many $n$ from 1 to @{N} has $P(n)$ been established?
        number:
          answer: u + v
          slips:
            - value: u + v - 2
              why: The two base cases are established as well.
            - value: N - s + 1
              why: The step moves @{d} at a time, so it skips values.
        verify: answer == countOf(f(x) = (x >= s and mod(x - s, d) == 0) or (x >= t and mod(x - t, d) == 0), 1, N)
        steps:
          - title: Climb from the first base case
            text: |
              The step reaches @{s}, @{s + d}, and so on up to @{s + (u - 1) * d}. That is @{u} values.
          - title: Climb from the second
            text: |
              It reaches @{t}, @{t + d}, and so on up to @{t + (v - 1) * d}, which is @{v} values.
          - title: Check for overlap and add
            text: |
              The two ladders have different remainders on division by @{d}, so they never meet: $@{u} + @{v} = @{u + v}$.
        takeaway: Induction proves only the cases that can be reached from a base case.
