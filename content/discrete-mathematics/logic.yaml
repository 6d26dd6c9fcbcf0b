skills:
  - Turn English sentences into symbols
  - Work out the truth table of a formula
  - Simplify with equivalences
  - Judge whether an argument is valid
  - Evaluate nested quantifiers
  - Negate quantified statements
lessons:
  - id: connectives
    title: And, Or, If
    cards:
      - title: Building statements
        text: |
          A **proposition** is a statement that is either true or false. Connectives join propositions into larger ones.

          The negation $\neg p$ flips the value. The conjunction $p \land q$ needs both parts to be true. The disjunction $p \lor q$ needs at least one, so it is also true when both are.

          A **truth table** has one row for each way to set the variables, so three variables need 8 rows.
      - title: A conditional is a promise
        text: |
          The conditional $p \to q$ is broken in just one case, when $p$ is true and $q$ is false. If $p$ is false, nothing was promised, and it counts as true.

          English has many ways to say it. "If $p$ then $q$", "$p$ only if $q$", "$p$ is sufficient for $q$" and "$q$ is necessary for $p$" all mean the same. So does the **contrapositive**, $\neg q \to \neg p$, which is broken in the same one case.
    problems:
      - id: four-phrasings
        title: Four sentences in symbols
        skill: 1
        prompt: |
          Let $a$ be "the alarm rings" and $d$ be "the door is open". Match each sentence to its formula.
        match:
          - left: It rings only if the door is open
            right: $a \to d$
            why: The words after "only if" are the conclusion.
          - left: It rings whenever the door is open
            right: $d \to a$
            why: An open door is enough to make it ring.
          - left: It rings, but the door is shut
            right: $a \land \neg d$
            why: In logic, "but" asserts both parts, as "and" does.
          - left: Neither does it ring, nor is the door open
            right: $\neg(a \lor d)$
            why: It denies that even one of the two holds.
        steps:
          - title: Separate the rules from the reports
            text: |
              Two sentences say what is so right now, and need no arrow. "But" gives $a \land \neg d$, and "neither … nor" gives $\neg(a \lor d)$.
          - title: Ask what would break each rule
            text: |
              "Only if" is broken by ringing with the door shut. "Whenever" is broken by an open door and silence.
          - title: Start each arrow at the part that is true in that case
            text: |
              So "only if" is $a \to d$, and "whenever" is $d \to a$.
        takeaway: To aim a conditional, find the one situation that would break it.
      - id: unless-rule
        title: A rule for merging
        skill: 1
        kind: chain
        prompt: |
          Let $m$ be "the change is merged", $t$ be "the tests pass" and $r$ be "it is reviewed".

          Which formula says that passing the tests and being reviewed are both **necessary** for a merge?
        choice:
          right: $(\neg t \lor \neg r) \to \neg m$
          wrong:
            - text: $(\neg t \land \neg r) \to \neg m$
              why: That blocks a merge only when both are missing, so one alone would do.
            - text: $(t \land r) \to m$
              why: That makes the two conditions sufficient, and allows a merge without them.
            - text: $\neg m \to (\neg t \land \neg r)$
              why: That describes unmerged changes, and puts no condition on merged ones.
        steps:
          - title: Put the necessary condition on the right side of an arrow
            text: |
              Any merged change must have both properties.
              $$m \to (t \land r)$$
          - title: Take the contrapositive
            text: |
              Swapping the sides and negating both keeps the meaning.
              $$\neg(t \land r) \to \neg m$$
          - title: Say how a conjunction can fail
            text: |
              It fails when either part does, which gives $(\neg t \lor \neg r) \to \neg m$.
        takeaway: A condition is necessary when its failure rules the outcome out.
      - id: the-false-row
        title: The row that fails
        skill: 2
        prompt: |
          For which values of $(p, q, r)$ is this formula false?
          $$(p \land \neg q) \to (r \to q)$$
        choice:
          right: (T, F, T)
          wrong:
            - text: (T, F, F)
              why: With $r$ false, the inner conditional is true, and so is the whole.
            - text: (F, F, T)
              why: The hypothesis is false here, which makes the whole conditional true.
            - text: (T, T, F)
              why: With $q$ true, the conclusion holds.
        steps:
          - title: Work backward from the main connective
            text: |
              The outer conditional is false only when its left side is true and its right side is false.
          - title: Make the left side true
            text: |
              The conjunction needs $p$ true and $q$ false.
          - title: Make the right side false
            text: |
              Since $q$ is false, $r \to q$ fails exactly when $r$ is true. The row is (T, F, T).
        takeaway: Reasoning backward from a false conditional is quicker than filling in every row.
      - id: count-true-rows
        title: True rows of a conditional
        skill: 2
        kind: chain
        variants:
          - {m: 2, n: 2}
          - {m: 3, n: 2}
          - {m: 2, n: 4}
        let:
          bad: (2^m - 1) * (2^n - 1)
        prompt: |
          $A$ is the disjunction (OR) of @{m} variables. $B$ is the conjunction (AND) of @{n} other variables.

          In how many rows of its truth table is $A \to B$ true?
        number:
          answer: 2^(m + n) - bad
          slips:
            - value: bad
              why: That counts the rows in which it is false.
            - value: 2^m - 1
              why: That counts only the rows with both sides true. A false hypothesis also makes it true.
        verify: answer == countOf(f(x) = mod(x, 2^m) == 0 or floor(x / 2^m) == 2^n - 1, 0, 2^(m + n) - 1)
        steps:
          - title: Size the whole table
            text: |
              Each of the @{m + n} variables doubles it, giving $2^@{m + n} = @{2^(m + n)}$ rows.
          - title: Count the rows that break the conditional
            text: |
              $A$ is true in all but one of its @{2^m} settings, and $B$ is false in all but one of its @{2^n}. They share no variable, so the counts multiply.
              $$@{2^m - 1} \times @{2^n - 1} = @{bad}$$
          - title: Keep the rest
            text: |
              Every other row is true: $@{2^(m + n)} - @{bad} = @{2^(m + n) - bad}$.
        takeaway: Count a conditional's false rows first, since they have only one pattern.
      - id: chain-of-implications
        title: Satisfying a chain
        skill: 2
        kind: chain
        variants:
          - {n: 5}
          - {n: 7}
          - {n: 9}
          - {n: 12}
        prompt: |
          How many assignments to $p_1, \dots, p_@{n}$ make all of these true at once?
          $$p_1 \to p_2,\ p_2 \to p_3,\ \dots,\ p_@{n - 1} \to p_@{n}$$
        number:
          answer: n + 1
          slips:
            - value: 2
              why: All true and all false both work, but so do false values followed by true ones.
            - value: n
              why: That leaves out the assignment in which every variable is false.
        run:
          python: |
            from itertools import product
            print(sum(all(b or not a for a, b in zip(v, v[1:])) for v in product([False, True], repeat=@{n})))
        steps:
          - title: Find the pattern that the chain forbids
            text: |
              A link fails only when a true variable is followed by a false one.
          - title: Describe what is left
            text: |
              Once one variable is true, all later ones are. So an assignment is a run of false values followed by a run of true ones.
          - title: Count the places where the switch can fall
            text: |
              The false run can have any length from 0 to @{n}, which gives @{n + 1} assignments.
        takeaway: Truth flows forward along a chain of conditionals.
  - id: equivalence-and-inference
    title: Rewriting and Reasoning
    cards:
      - title: Same table, same meaning
        text: |
          Two formulas are **equivalent** when they agree in every row. Three rewrites do most of the work.
          $$p \to q \equiv \neg p \lor q$$
          $$\neg(p \land q) \equiv \neg p \lor \neg q$$
          $$\neg(p \lor q) \equiv \neg p \land \neg q$$
          The last two are De Morgan's laws. AND and OR also distribute over each other, so a shared part can be factored out, just as in algebra.
      - title: Valid arguments
        text: |
          An argument is **valid** if no assignment makes its premises true and its conclusion false.

          From $p \to q$ and $p$ you may conclude $q$ (**modus ponens**). From $p \to q$ and $\neg q$ you may conclude $\neg p$ (**modus tollens**).

          Going from $q$ back to $p$ is the fallacy of affirming the consequent. Going from $\neg p$ to $\neg q$ is the fallacy of denying the antecedent.
    problems:
      - id: negated-conditional
        title: Denying a conditional
        skill: 3
        prompt: |
          Which formula is equivalent to $\neg(p \to \neg q)$?
        choice:
          right: $p \land q$
          wrong:
            - text: $\neg p \to q$
              why: Negating each side does not negate a conditional.
            - text: $p \to q$
              why: That is true when $p$ is false, but the given formula is false then.
            - text: $\neg p \lor \neg q$
              why: That is the conditional itself, before the outer negation.
        steps:
          - title: Replace the arrow
            text: |
              A conditional holds when its hypothesis fails or its conclusion holds.
              $$\neg(\neg p \lor \neg q)$$
          - title: Push the negation inside
            text: |
              De Morgan's law negates each part and turns OR into AND.
              $$\neg\neg p \land \neg\neg q$$
          - title: Tidy up
            text: |
              Double negations cancel, leaving $p \land q$.
        takeaway: The negation of a conditional is a conjunction, never another conditional.
      - id: collapse-four-formulas
        title: Formulas that collapse
        skill: 3
        prompt: |
          Match each formula to its simplest equivalent.
        match:
          - left: $(p \land q) \lor (p \land \neg q)$
            right: $p$
            why: Factoring out $p$ leaves $q \lor \neg q$, which is always true.
          - left: $(p \to q) \land (p \to \neg q)$
            right: $\neg p$
            why: If $p$ were true, it would force both $q$ and its negation.
          - left: $(p \to q) \land (\neg p \to q)$
            right: $q$
            why: Whichever value $p$ has, $q$ follows.
          - left: $(p \to q) \lor (q \to p)$
            right: Always true
            why: Without arrows, it contains both $\neg p$ and $p$ joined by OR.
        steps:
          - title: Remove every arrow
            text: |
              For example, $(p \to q) \land (p \to \neg q)$ becomes $(\neg p \lor q) \land (\neg p \lor \neg q)$.
          - title: Factor out the shared part
            text: |
              That gives $\neg p \lor (q \land \neg q)$. Two of the others become $p \land (q \lor \neg q)$ and $(\neg p \land p) \lor q$.
          - title: Drop the parts whose value is fixed
            text: |
              A statement AND its negation is false, and a statement OR its negation is true. That leaves $\neg p$, $p$ and $q$, while $\neg p \lor q \lor \neg q \lor p$ is always true.
        takeaway: Look for a variable beside its own negation, since that pair has a fixed value.
      - id: name-the-flaw
        title: An argument about a server
        skill: 4
        variants:
          - {fact: the log shows an error, end: the disk is full, key: consequent, form: 'from $f \to e$ and $e$ to $f$', test: 'An error with some other cause makes both premises true and the conclusion false.', verdict: 'It is invalid, because it affirms the consequent.'}
          - {fact: the log shows no error, end: the disk is not full, key: tollens, form: 'from $f \to e$ and $\neg e$ to $\neg f$', test: 'A false conclusion would mean a full disk and hence an error, against the second premise.', verdict: 'No such case exists, so it is valid by modus tollens.'}
          - {fact: the disk is not full, end: the log shows no error, key: antecedent, form: 'from $f \to e$ and $\neg f$ to $\neg e$', test: 'A half-empty disk and a network error make both premises true and the conclusion false.', verdict: 'It is invalid, because it denies the antecedent.'}
        prompt: |
          "If the disk is full, the log shows an error. Today @{fact}. Therefore @{end}."

          How should this argument be judged?
        choice:
          pick: key
          options:
            - id: ponens
              text: Valid, by modus ponens
              why: That rule needs the premise that the disk is full.
            - id: tollens
              text: Valid, by modus tollens
              why: That rule needs the premise that there is no error.
            - id: consequent
              text: Invalid, affirms the consequent
              why: That fallacy starts from the premise that there is an error.
            - id: antecedent
              text: Invalid, denies the antecedent
              why: That fallacy starts from the premise that the disk is not full.
        steps:
          - title: Strip the argument to its form
            text: |
              Write $f$ for a full disk and $e$ for an error. The argument goes @{form}.
          - title: Try to make the premises true and the conclusion false
            text: |
              @{test}
          - title: Give the verdict
            text: |
              @{verdict}
        takeaway: A conditional carries truth forward and falsehood backward, and nothing else.
      - id: what-must-follow
        title: Drawing a conclusion
        skill: 4
        kind: chain
        prompt: |
          All four of these are true.
          $$p \lor q, \quad p \to r$$
          $$(q \land s) \to r, \quad \neg r$$
          Which of the following must be true?
        choice:
          right: $q \land \neg s$
          wrong:
            - text: $\neg q \land \neg s$
              why: Denying $q \land s$ denies at least one part, not both. Here $q$ is true.
            - text: $p \land \neg s$
              why: A true $p$ would force $r$, which is false.
            - text: $q \land s$
              why: Together they would force $r$, which is false.
        steps:
          - title: Start from the premise that fixes a value
            text: |
              Since $r$ is false, modus tollens gives both $\neg p$ and $\neg(q \land s)$.
          - title: Use the disjunction
            text: |
              One of $p$ and $q$ holds, and it is not $p$. So $q$ is true.
          - title: Return to the denied conjunction
            text: |
              With $q$ true, $q \land s$ can be false only if $s$ is false. So $q \land \neg s$ holds.
        takeaway: Begin with a known value and let each deduction unlock the next premise.
      - id: three-islanders
        title: Truth-tellers and liars
        skill: 4
        kind: chain
        prompt: |
          Each of A, B and C either always tells the truth or always lies.

          A says, "B is a liar." B says, "C is a liar." C says, "A and B are both liars."

          Who tells the truth?
        choice:
          right: B only
          wrong:
            - text: A only
              why: Then C would be a liar, so B would have spoken truly.
            - text: C only
              why: Then B would be a liar, so A would have spoken truly.
            - text: A and C
              why: A truthful C says that A is a liar.
        steps:
          - title: Turn the first claim into a link between two people
            text: |
              A is truthful exactly when B lies. So one of A and B tells the truth, and the other does not.
          - title: Test the strongest claim against that link
            text: |
              C says that both lie, which cannot be so. C is a liar.
          - title: Follow the consequences back
            text: |
              B called C a liar, so B is truthful, and that makes A a liar.
        takeaway: A speaker is truthful exactly when the statement is true, so each claim is a biconditional.
  - id: quantifiers
    title: All and Some
    cards:
      - title: Order matters
        text: |
          The symbol $\forall$ means "for every" and $\exists$ means "there is at least one". Read them from left to right, as moves in a game.

          In $\forall x\,\exists y$, you see $x$ before choosing $y$, so $y$ may depend on it. In $\exists y\,\forall x$, a single $y$ must work for every $x$. Everyone has a birthday, but no one day is everyone's birthday.
      - title: Moving a negation inward
        text: |
          A claim about everything fails when there is one exception, and a claim that something exists fails when every candidate fails.
          $$\neg\forall x\,P(x) \equiv \exists x\,\neg P(x)$$
          $$\neg\exists x\,P(x) \equiv \forall x\,\neg P(x)$$
          So flip each quantifier in turn, keep their order, and negate whatever is left at the end.
    problems:
      - id: true-over-integers
        title: Four claims about integers
        skill: 5
        prompt: |
          The variables range over all integers. Which statement is true?
        choice:
          right: $\exists x\,\forall y\ (xy = x)$
          wrong:
            - text: $\exists x\,\forall y\ (x + y = 0)$
              why: Each $y$ has an opposite, but no single $x$ is the opposite of them all.
            - text: $\forall x\,\exists y\ (x = 2y)$
              why: An odd $x$ has no integer half.
            - text: $\exists x\,\forall y\ (x \le y)$
              why: There is no least integer, since $y = x - 1$ defeats any $x$.
        steps:
          - title: Decide what each form needs
            text: |
              A statement starting $\exists x\,\forall y$ needs one $x$ that survives every $y$. One starting $\forall x$ falls to a single bad $x$.
          - title: Look for a move that defeats each claim
            text: |
              Choosing $y = 1 - x$ defeats the sum, and $y = x - 1$ defeats the inequality. Choosing $x = 1$ defeats $x = 2y$.
          - title: Find a witness for the survivor
            text: |
              With $x = 0$, the equation $xy = x$ holds whatever $y$ is.
        takeaway: An existential claim is proved by one witness, and a universal claim is refuted by one exception.
      - id: negate-in-words
        title: Denying a claim about students
        skill: 6
        prompt: |
          Which sentence is the exact negation of "Every student solved at least one problem"?
        choice:
          right: Some student solved no problem
          wrong:
            - text: No student solved any problem
              why: That is too strong. One student with nothing solved already refutes the claim.
            - text: Some problem was solved by no student
              why: That can be true along with the original, if everyone solved another problem.
            - text: Some student missed at least one problem
              why: That student may still have solved a different one.
        steps:
          - title: Write the claim with quantifiers
            text: |
              Let $S(x, y)$ mean that student $x$ solved problem $y$. The claim is $\forall x\,\exists y\,S(x, y)$.
          - title: Carry a negation through both
            text: |
              Each quantifier flips and keeps its place, giving $\exists x\,\forall y\,\neg S(x, y)$.
          - title: Read it back
            text: |
              There is a student for whom every problem went unsolved, so that student solved none.
        takeaway: A negation is true in exactly the cases where the original is false.
      - id: count-the-witnesses
        title: Values that satisfy a predicate
        skill: 5
        variants:
          - {n: 20, k: 3, c: 2}
          - {n: 30, k: 4, c: 1}
          - {n: 50, k: 5, c: 7}
        let:
          top: floor((n - c - 1) / k)
        prompt: |
          Both variables range over the integers from 1 to @{n}. For how many values of $x$ is this true?
          $$\exists y\ (y > @{k}x + @{c})$$
        number:
          answer: top
          slips:
            - value: n
              why: That would be right if $y$ could be any integer, but it stops at @{n}.
        run:
          python: |
            D = range(1, @{n} + 1)
            print(sum(any(y > @{k} * x + @{c} for y in D) for x in D))
        steps:
          - title: Choose the most helpful witness
            text: |
              If any $y$ works, the largest one does. So put $y = @{n}$.
          - title: Solve the condition that remains
            text: |
              The statement is true exactly when $@{k}x < @{n - c}$.
          - title: Count the integers that fit
            text: |
              The inequality is strict, so $x$ runs from 1 to @{top}.
        takeaway: The domain is part of a quantified statement, and can change its truth.
      - id: negate-with-conditional
        title: Negating a formula with an arrow
        skill: 6
        kind: chain
        prompt: |
          Which formula is the negation of this one?
          $$\forall x\,(P(x) \to \exists y\,Q(x, y))$$
        choice:
          right: $\exists x\,(P(x) \land \forall y\,\neg Q(x, y))$
          wrong:
            - text: $\exists x\,(P(x) \to \forall y\,\neg Q(x, y))$
              why: The arrow has been kept, so any $x$ without property $P$ would satisfy it.
            - text: $\exists x\,(P(x) \land \exists y\,\neg Q(x, y))$
              why: One failing $y$ is not enough, as another $y$ might work.
            - text: $\exists x\,(\neg P(x) \land \forall y\,\neg Q(x, y))$
              why: A counterexample must satisfy the hypothesis.
        steps:
          - title: Flip the outer quantifier
            text: |
              Some $x$ must break the rule.
              $$\exists x\,\neg(P(x) \to \exists y\,Q(x, y))$$
          - title: Say how the conditional fails
            text: |
              Its hypothesis holds and its conclusion does not.
              $$\exists x\,(P(x) \land \neg\exists y\,Q(x, y))$$
          - title: Flip the inner quantifier
            text: |
              No $y$ works, so every $y$ fails: $\neg\exists y\,Q$ becomes $\forall y\,\neg Q$.
        takeaway: A counterexample to an if-then rule keeps the hypothesis and denies the conclusion.
      - id: not-eventually-zero
        title: A sequence that never settles
        skill: 6
        kind: chain
        prompt: |
          The indices are positive integers. For a certain infinite sequence, this statement is **false**.
          $$\exists N\ \forall n > N\ (a_n = 0)$$
          What must be true of the sequence?
        choice:
          right: Infinitely many terms are nonzero
          wrong:
            - text: Every term is nonzero
              why: The statement is also false for 0, 1, 0, 1, …
            - text: Only finitely many terms are zero
              why: Zeros may recur forever, provided that nonzero terms do too.
            - text: Infinitely many terms are zero
              why: The statement is false for 1, 1, 1, …, which has no zeros.
        steps:
          - title: Negate the statement
            text: |
              Both quantifiers flip, while the range $n > N$ stays as it is.
              $$\forall N\ \exists n > N\ (a_n \ne 0)$$
          - title: Put it into words
            text: |
              However far along you go, a nonzero term still lies ahead.
          - title: Draw the consequence
            text: |
              A finite set of nonzero terms would have a last one. So there are infinitely many.
        takeaway: The opposite of "always, from some point on" is "fails infinitely often".
