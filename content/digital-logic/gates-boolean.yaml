skills:
  - Trace values through a network of gates
  - Connect a gate diagram with its expression and truth table
  - Simplify with the identities of Boolean algebra
  - Take complements with De Morgan's laws
  - Describe a function by its minterms or maxterms
  - Build logic from only NAND or only NOR gates
lessons:
  - id: reading-gates
    title: Reading Gate Circuits
    cards:
      - title: Three basic operations
        text: |
          A logic signal is either 0 or 1.

          - **AND**, written $AB$, is 1 only when every input is 1.
          - **OR**, written $A + B$, is 1 when at least one input is 1.
          - **NOT**, written with a prime as $A'$, gives the opposite value, called the **complement**. Its gate is an **inverter**.

          NOT binds most tightly, then AND, then OR. So $A + BC'$ inverts $C$, ANDs that with $B$, and ORs the result with $A$.
        figures:
          - alt: The symbols for three gates. AND has a flat back and a round front, OR has a curved back and a pointed front, and NOT is a triangle with a small circle at its tip.
            circuit: |
              AND 0,0
              label 0,-0.25 A
              label 0,0.25 B
              label 1,0 AND
              OR 2.5,0
              label 2.5,-0.25 A
              label 2.5,0.25 B
              label 3.5,0 OR
              NOT 1.25,1
              label 1.25,1 A
              label 2.25,1 NOT
      - title: Bubbles and exclusive OR
        text: |
          A small circle, or **bubble**, inverts a gate's whole output. It turns AND into **NAND**, $(AB)'$, and OR into **NOR**, $(A + B)'$.

          **XOR**, written $A \oplus B$, is 1 when its two inputs differ. Unlike OR, it gives 0 when both are 1. Its symbol is an OR with a second curve at the back. With a bubble it becomes **XNOR**, which is 1 when the inputs agree.
        figures:
          - alt: NAND, NOR and XNOR are drawn as AND, OR and XOR with a bubble at the output. XOR has a double curve at its inputs.
            circuit: |
              NAND 0,0
              label 0,-0.25 A
              label 0,0.25 B
              label 1,0 NAND
              NOR 2.5,0
              label 2.5,-0.25 A
              label 2.5,0.25 B
              label 3.5,0 NOR
              XOR 0,1.25
              label 0,1 A
              label 0,1.5 B
              label 1,1.25 XOR
              XNOR 2.5,1.25
              label 2.5,1 A
              label 2.5,1.5 B
              label 3.5,1.25 XNOR
      - title: Work from the inputs to the output
        text: |
          Name each gate's output and take the gates in turn. Here $X = A + B$, so $F = (A + B)C$. With $A = 1$, $B = 0$ and $C = 1$, both $X$ and $F$ are 1. A **truth table** lists the output for all $2^n$ combinations of $n$ inputs.

          One input can settle a gate alone: a 0 forces an AND to 0, and a 1 forces an OR to 1. With $C = 0$, nothing that happens at $X$ can reach $F$.
        figures:
          - alt: A and B feed an OR gate with output X. X and C feed an AND gate with output F.
            circuit: |
              OR 0,0
              label 0,-0.25 A
              label 0,0.25 B
              wire 1,0 1.5,0
              label 1.25,0 X [above]
              AND 1.5,0.25
              wire 0,1 1.25,1 1.25,0.5 1.5,0.5
              label 0,1 C
              label 2.5,0.25 F
    problems:
      - id: identify-by-testing
        title: Four unmarked chips
        skill: 2
        prompt: |
          Four unmarked two-input gates are tested with the inputs `00`, `01`, `10` and `11`, in that order. Match each list of outputs to the gate.
        match:
          - left: 1, 1, 1, 0
            right: NAND
            why: It is 0 only when both inputs are 1, the opposite of AND.
          - left: 1, 0, 0, 0
            right: NOR
            why: Any 1 at an input drives it to 0, the opposite of OR.
          - left: 0, 1, 1, 0
            right: XOR
            why: It is 1 in the two tests where the inputs differ.
          - left: 1, 0, 0, 1
            right: XNOR
            why: It is 1 in the two tests where the inputs agree.
        steps:
          - title: Write the outputs of the gates without bubbles
            text: |
              For these four tests, AND gives 0, 0, 0, 1 and OR gives 0, 1, 1, 1. XOR differs from OR only in the last test, giving 0, 1, 1, 0.
          - title: Invert each list
            text: |
              A bubble flips every output. NAND gives 1, 1, 1, 0, NOR gives 1, 0, 0, 0, and XNOR gives 1, 0, 0, 1.
        takeaway: An inverting gate has the truth table of its plain partner with every output flipped.
      - id: probe-three-points
        title: Probing three points
        skill: 1
        variants:
          - {a: 0, b: 0, c: 1}
          - {a: 0, b: 1, c: 1}
          - {a: 1, b: 0, c: 1}
        let:
          X: (1 - a) * (1 - b)
          Y: mod(b + c, 2)
        prompt: |
          The inputs of this circuit are $A = @{a}$, $B = @{b}$ and $C = @{c}$. What are $X$, $Y$ and $F$?
        figures:
          - alt: A and B feed a NOR gate with output X. B and C feed an XOR gate with output Y. X and Y feed a NAND gate with output F.
            circuit: |
              label 0,-0.25 A
              wire 0,-0.25 0.75,-0.25
              NOR 0.75,0
              label 0,0.75 B
              wire 0,0.75 0.5,0.75
              wire 0.75,0.25 0.5,0.25 0.5,1.25 0.75,1.25
              XOR 0.75,1.5
              label 0,1.75 C
              wire 0,1.75 0.75,1.75
              wire 1.75,0 2,0 2,0.5
              wire 1.75,1.5 2,1.5 2,1
              label 2,0 X [above]
              label 2,1.5 Y [below]
              NAND 2,0.75
              label 3,0.75 F
        choice:
          show: '$X = @{it[1]}$, $Y = @{it[2]}$, $F = @{it[3]}$'
          right: {value: '[X, Y, 1 - X * Y]'}
          wrong:
            - value: '[1 - X, Y, 1 - (1 - X) * Y]'
              why: That reads the upper gate as an OR. Its bubble makes it a NOR.
            - value: '[X, 1 - Y, 1 - X * (1 - Y)]'
              why: '@{b == c ? "That reads the lower gate as an OR. An XOR gives 0 when both inputs are 1." : "That makes the lower gate test for equal inputs. An XOR gives 1 when they differ."}'
            - value: '[X, Y, X * Y]'
              why: That misses the bubble on the last gate, treating it as an AND.
        verify: (answer[1] == 1) == (not (a or b)) and (answer[2] == 1) == (b xor c) and (answer[3] == 1) == (a or b or not c)
        steps:
          - title: Start with a gate whose inputs are known
            text: |
              The upper gate is a NOR, which gives 1 only when both inputs are 0. It sees @{a} and @{b}, so $X = @{X}$.
          - title: Take the other input gate
            text: |
              The double curve marks an XOR. Its inputs, @{b} and @{c}, @{b == c ? "agree" : "differ"}, so $Y = @{Y}$.
          - title: Feed both results forward
            text: |
              The last gate is a NAND, which gives 0 only when both inputs are 1. It sees @{X} and @{Y}, so $F = @{1 - X * Y}$.
        takeaway: Evaluate a gate only once its inputs are known, and check each output for a bubble.
      - id: diagram-to-expression
        title: Writing down a circuit
        skill: 2
        variants:
          - {goal: 'int((A, B) != (0, 1) and C == 0)', key: (A'B + C)', w1: ((AB)' + C)', w2: A'B + C', w3: (A'(B + C))'}
        prompt: |
          Which expression gives the output $F$ of this circuit? A prime means NOT.
        figures:
          - alt: A passes through an inverter and then joins B at an AND gate. That gate's output and C feed a NOR gate with output F.
            circuit: |
              label 0,0 A
              NOT 0,0
              AND 1,0.25
              label 0,0.75 B
              wire 0,0.75 1,0.75 1,0.5
              NOR 2.25,0.5
              wire 2,0.25 2.25,0.25
              label 0,1.25 C
              wire 0,1.25 2.25,1.25 2.25,0.75
              label 3.25,0.5 F
        choice:
          right: $@{key}$
          wrong:
            - text: $@{w1}$
              why: That puts the inverter after the AND gate. It sits before the gate, on $A$ alone.
            - text: $@{w2}$
              why: That applies the last bubble only to $C$. A bubble at the output inverts the whole sum.
            - text: $@{w3}$
              why: That combines $B$ with $C$ first. In the circuit, $B$ meets $A'$ before $C$ comes in.
        # Prints each option whose truth table is the goal's.
        run: &same-truth-table
          python: |
            import re
            from itertools import product
            def table(s):
                s = re.sub(r"(?<=[A-E')])(?=[A-E(])", "&", s)
                s = s.replace("+", "|").replace("'", ".__invert__()")
                return [eval(s, dict(zip("ABCDE", v))) & 1 for v in product((0, 1), repeat=5)]
            for s in ["@{key}", "@{w1}", "@{w2}", "@{w3}"]:
                if table(s) == table("@{goal}"):
                    print("$" + s + "$")
        steps:
          - title: Label the wire nearest the inputs
            text: |
              Only $A$ passes through the inverter, so that wire carries $A'$.
          - title: Write the middle gate's output
            text: |
              The AND gate receives $A'$ and $B$, and gives $A'B$.
          - title: Wrap the last gate around its inputs
            text: |
              A NOR forms the OR of its inputs and then inverts all of it, so the sum needs brackets.
              $$F = (A'B + C)'$$
        takeaway: An inverter before a gate complements one input, while a bubble after it complements the whole result.
      - id: count-true-rows
        title: How often an output is high
        skill: 2
        kind: chain
        variants:
          - {g1: AND, g2: XOR, xs: '110, 111', ys: '001, 010, 101, 110', nx: 2, ny: 4, both: 1}
          - {g1: XOR, g2: XOR, xs: '010, 011, 100, 101', ys: '001, 010, 101, 110', nx: 4, ny: 4, both: 2}
          - {g1: NOR, g2: NOR, xs: '000, 001', ys: '000, 100', nx: 2, ny: 2, both: 1}
        prompt: |
          The truth table of this circuit has eight rows. In how many of them is $F = 1$?
        figures:
          - alt: A and B feed the upper @{g1} gate. B and C feed the lower @{g2} gate. Their outputs feed an OR gate with output F.
            circuit: |
              label 0,-0.25 A
              wire 0,-0.25 0.75,-0.25
              @{g1} 0.75,0
              label 0,0.75 B
              wire 0,0.75 0.5,0.75
              wire 0.75,0.25 0.5,0.25 0.5,1.25 0.75,1.25
              @{g2} 0.75,1.5
              label 0,1.75 C
              wire 0,1.75 0.75,1.75
              wire 1.75,0 2,0 2,0.5
              wire 1.75,1.5 2,1.5 2,1
              OR 2,0.75
              label 3,0.75 F
        number:
          answer: nx + ny - both
          slips:
            - value: nx + ny
              why: That adds the two gates' counts, so a row in which both give 1 is counted twice.
            - value: both
              why: That requires both gates to give 1. The last gate is an OR, so one is enough.
        run:
          python: |
            from itertools import product
            gate = dict(AND=lambda p, q: p and q, XOR=lambda p, q: p != q, NOR=lambda p, q: not (p or q))
            print(sum(bool(gate["@{g1}"](a, b) or gate["@{g2}"](b, c)) for a, b, c in product((0, 1), repeat=3)))
        steps:
          - title: List the rows that turn on the upper gate
            text: |
              The upper @{g1} ignores $C$, so each pair of $A$ and $B$ that suits it gives two rows. Written as $ABC$, they are `@{xs}`.
          - title: List the rows that turn on the lower gate
            text: |
              The lower @{g2} looks only at $B$ and $C$. It gives 1 in the rows `@{ys}`.
          - title: Merge the lists
            text: |
              The OR gives 1 for a row on either list. The lists share @{plural(both, "row")}, which must not be counted twice.
              $$@{nx} + @{ny} - @{both} = @{nx + ny - both}$$
        takeaway: An OR gate is 1 on the union of its inputs' rows, so count any shared row once.
      - id: expose-a-stuck-wire
        title: A test for a stuck wire
        skill: 1
        kind: chain
        variants:
          - {s: 1, test: '1101', quiet: '0101', byC: '1111', byD: '1100', need: both of its inputs at 1}
          - {s: 0, test: '1001', quiet: '1101', byC: '1011', byD: '1000', need: at least one of its inputs at 0}
          - {s: 0, test: '0101', quiet: '1101', byC: '0011', byD: '0100', need: at least one of its inputs at 0}
        prompt: |
          A defect may have left wire $X$ stuck at @{s}, whatever its gate tries to do. You can set the four inputs, but you can observe only $F$. Which setting of $ABCD$ tells a faulty circuit from a good one?
        figures:
          - alt: A and B feed a NAND gate with output X. X and C feed an OR gate. The OR gate's output and D feed an AND gate with output F.
            circuit: |
              NAND 0,0
              label 0,-0.25 A
              label 0,0.25 B
              wire 1,0 1.25,0
              label 1.25,0 X [above]
              OR 1.25,0.25
              label 0,0.75 C
              wire 0,0.75 1.25,0.75 1.25,0.5
              wire 2.25,0.25 2.5,0.25
              AND 2.5,0.5
              label 0,1.25 D
              wire 0,1.25 2.5,1.25 2.5,0.75
              label 3.5,0.5 F
        choice:
          right: '`@{test}`'
          wrong:
            - text: '`@{quiet}`'
              why: A good circuit also has $X = @{s}$ for these inputs, so the two behave alike.
            - text: '`@{byC}`'
              why: The two circuits differ at $X$, but $C = 1$ forces the OR gate to 1 and hides the difference.
            - text: '`@{byD}`'
              why: The difference gets through the OR gate, but $D = 0$ forces $F$ to 0 in both circuits.
        run:
          python: |
            for word in ["@{test}", "@{quiet}", "@{byC}", "@{byD}"]:
                a, b, c, d = map(int, word)
                if ((1 - a * b) | c) & d != (@{s} | c) & d:
                    print(word)
        steps:
          - title: Make the good and faulty circuits disagree
            text: |
              The fault shows only when $X$ ought to be @{1 - s}. For that, the NAND gate needs @{need}.
          - title: Let the difference through the middle gate
            text: |
              An OR gate copies one input only while the other is 0, so $C = 0$.
          - title: Let it through the last gate
            text: |
              An AND gate copies one input only while the other is 1, so $D = 1$. With `@{test}`, a good circuit gives $F = @{1 - s}$ and a faulty one gives $F = @{s}$.
        takeaway: A signal passes through an AND when the other inputs are 1, and through an OR when they are 0.
  - id: boolean-algebra
    title: Boolean Algebra
    cards:
      - title: Rules for one variable
        text: |
          Each of these rules can be checked by trying $X = 0$ and $X = 1$.

          | OR | AND |
          |---|---|
          | $X + 0 = X$ | $X \cdot 1 = X$ |
          | $X + 1 = 1$ | $X \cdot 0 = 0$ |
          | $X + X = X$ | $XX = X$ |
          | $X + X' = 1$ | $XX' = 0$ |

          You can also expand and factor as in ordinary algebra, and $X$ may stand for a whole expression. For example, two terms that differ in one complement merge into one.
          $$PQR + PQR' = PQ(R + R') = PQ$$
      - title: Rules that ordinary algebra lacks
        text: |
          In Boolean algebra, OR also distributes over AND.
          $$(X + Y)(X + Z) = X + YZ$$
          A term can be dropped from a sum if it is 1 only when some other term is 1 too. This often happens with three terms. If one term holds $X$ and another holds $X'$, the product of their remaining factors is their **consensus**, and it adds nothing. In $PQ' + QR + PR$, the first two terms clash in $Q$, so their consensus $PR$ can go.
      - title: De Morgan's laws
        text: |
          "Not both" means that at least one is false, and "not either" means that both are false.
          $$\begin{aligned} (XY)' &= X' + Y' \\ (X + Y)' &= X'Y' \end{aligned}$$
          So a complement moves inward by inverting each part **and** swapping the operation. Start with the outermost operation, keep each part together with brackets, and cancel double primes.
          $$\begin{aligned} (P(Q + R'))' &= P' + (Q + R')' \\ &= P' + Q'R \end{aligned}$$
    problems:
      - id: four-short-forms
        title: Four expressions that shrink
        skill: 3
        prompt: |
          Match each Boolean expression to its simplest form. A prime means NOT.
        match:
          - left: $A + AB$
            right: $A$
            why: The term $AB$ is 1 only when $A$ is already 1, so it adds nothing.
          - left: $A + A'B$
            right: $A + B$
            why: The second term matters only when $A = 0$, and then it equals $B$.
          - left: $A(A' + B)$
            right: $AB$
            why: Expanding gives $AA' + AB$, and $AA'$ is always 0.
          - left: $(A + B)(A' + B)$
            right: $B$
            why: One of $A$ and $A'$ is always 0, so $B$ has to satisfy that bracket.
        verify: ok(A, B) = (A or (A and B)) == (A == 1) and (A or (not A and B)) == (A or B) and (A and (not A or B)) == (A and B) and ((A or B) and (not A or B)) == (B == 1); ok(0, 0) and ok(0, 1) and ok(1, 0) and ok(1, 1)
        steps:
          - title: Try ordinary factoring and expanding
            text: |
              Anything ORed with 1 is 1, and a variable ANDed with its complement is 0.
              $$A + AB = A(1 + B) = A$$
              $$A(A' + B) = AA' + AB = AB$$
          - title: Distribute an OR over an AND
            text: |
              This brings $A$ and $A'$ together in a bracket that is always 1.
              $$\begin{aligned} A + A'B &= (A + A')(A + B) \\ &= A + B \end{aligned}$$
          - title: Use the same law backward
            text: |
              Both brackets contain $B$, so it can be taken out.
              $$(A + B)(A' + B) = B + AA' = B$$
        takeaway: Look for a way to bring a variable next to its complement, or next to a 1.
      - id: complement-a-sum
        title: The opposite of an alarm signal
        skill: 4
        variants:
          - {F: A'B + C, goal: (A'B + C)', P: A'B, notP: A + B', notQ: C', key: (A + B')C', w1: AB' + C', w2: (A' + B)C, w3: A + B'C'}
          - {F: AB' + C', goal: (AB' + C')', P: AB', notP: A' + B, notQ: C, key: (A' + B)C, w1: A'B + C, w2: (A + B')C', w3: A' + BC}
        prompt: |
          An alarm sounds when $F = @{F}$ is 1, where a prime means NOT. A green lamp must be on exactly when the alarm is silent. Which expression should drive the lamp?
        choice:
          right: $@{key}$
          wrong:
            - text: $@{w1}$
              why: That complements each variable but keeps the operations. AND and OR must trade places too.
            - text: $@{w2}$
              why: That swaps AND with OR but leaves every variable as it was.
            - text: $@{w3}$
              why: That loses the brackets, so $@{notQ}$ multiplies only part of $@{notP}$.
        run: *same-truth-table
        steps:
          - title: Complement the outermost operation
            text: |
              The lamp needs $F'$. An OR is 0 only when both of its parts are 0.
              $$F' = (@{P})' \cdot @{notQ}$$
          - title: Move the complement into the product
            text: |
              A product is 0 when either factor is 0, and a double prime cancels.
              $$(@{P})' = @{notP}$$
          - title: Substitute it as one unit
            text: |
              The whole sum is ANDed with $@{notQ}$, so it needs brackets.
              $$F' = @{key}$$
        takeaway: To complement an expression, invert the variables, swap AND with OR, and keep the original grouping.
      - id: prove-consensus
        title: Proving that a term is not needed
        skill: 3
        prompt: |
          A proof starts from $AB + A'C + BC$ and ends at $AB + A'C$, where a prime means NOT. Put the lines between them in order.
        order:
          - text: $AB + A'C + (A + A')BC$
            why: The starting term $BC$ is multiplied by $A + A'$, which equals 1.
          - text: $AB + A'C + ABC + A'BC$
            why: This expands the bracket that was just brought in.
          - text: $AB(1 + C) + A'C(1 + B)$
            why: Each three-variable term can now be factored with one of the original terms.
          - text: $AB \cdot 1 + A'C \cdot 1$
            why: The brackets made by factoring are both 1, since 1 ORed with anything is 1.
        steps:
          - title: Give the unwanted term its missing variable
            text: |
              The term $BC$ has no $A$, so neither other term can absorb it. Multiplying it by $A + A'$ changes nothing, and expanding splits it into $ABC + A'BC$.
          - title: Pair each piece with a shorter term
            text: |
              The piece $ABC$ contains $AB$, and $A'BC$ contains $A'C$. Factoring gives $AB(1 + C)$ and $A'C(1 + B)$.
          - title: Remove the brackets
            text: |
              An OR with a 1 at one input is always 1. That leaves $AB \cdot 1 + A'C \cdot 1$, which is the goal.
        takeaway: Sometimes a term must be split into longer ones before it can be absorbed.
      - id: nested-complements
        title: Untangling three complements
        skill: 4
        kind: chain
        variants:
          - {goal: ((A + B')' + (A + C)')', key: A + B'C, w1: A + B' + C, w2: A'B + A'C', w3: AB' + AC}
        prompt: |
          Which expression is equal to $F$? A prime means NOT.
          $$F = @{goal}$$
        choice:
          right: $@{key}$
          wrong:
            - text: $@{w1}$
              why: That cancels the outer prime against the inner ones without turning the OR between the brackets into an AND.
            - text: $@{w2}$
              why: That expands the two inner complements but drops the outer one, so it is $F'$.
            - text: $@{w3}$
              why: That takes $A$ out of two sums as if it were a factor. It is ORed in each bracket, so it comes out ORed.
        run: *same-truth-table
        steps:
          - title: Start with the outermost prime
            text: |
              It covers an OR of two parts, so it gives the AND of their complements. Each part already has a prime, which cancels.
              $$F = (A + B')(A + C)$$
          - title: Multiply out
            text: |
              Since $AA = A$, the four products are
              $$F = A + AC + AB' + B'C$$
          - title: Drop the terms that add nothing
            text: |
              Both $AC$ and $AB'$ can be 1 only when the lone $A$ is already 1.
              $$F = A + B'C$$
        takeaway: Working from the outside in lets nested complements cancel before anything is expanded.
      - id: spare-gate
        title: A gate that can be removed
        skill: 3
        kind: chain
        prompt: |
          A circuit has one AND gate for each term of this function, where a prime means NOT.
          $$\begin{aligned} F = {} & A'B + AC'D \\ & + BC'D + B'CD' \end{aligned}$$
          Which term can be removed without changing $F$ for any input?
        choice:
          right: $BC'D$
          wrong:
            - text: $AC'D$
              why: It shares $C'D$ with another term, but at $ABCD$ = `1001` it is the only term that is 1.
            - text: $A'B$
              why: It helps to make another term unnecessary, but at $ABCD$ = `0100` it is the only term that is 1.
            - text: $B'CD'$
              why: It looks like the opposite of $BC'D$, but the two do not cancel. It alone covers $ABCD$ = `0010`.
        run:
          python: |
            from itertools import product
            names = ["A'B", "AC'D", "BC'D", "B'CD'"]
            rows = [[~a & b, a & ~c & d, b & ~c & d, ~b & c & ~d] for a, b, c, d in product((0, 1), repeat=4)]
            for k, name in enumerate(names):
                if all(any(r) == any(r[:k] + r[k + 1:]) for r in rows):
                    print("$" + name + "$")
        steps:
          - title: Look for two terms that clash in just one variable
            text: |
              The term $A'B$ needs $A = 0$, and $AC'D$ needs $A = 1$. They disagree about nothing else.
          - title: Form their consensus
            text: |
              Leave out $A$ and multiply what remains, $B$ and $C'D$. The result, $BC'D$, is one of the terms of $F$.
          - title: Check that it is always covered
            text: |
              Suppose that $BC'D$ is 1. If $A = 0$, then $A'B$ is 1, and if $A = 1$, then $AC'D$ is 1. Either way, $F$ is 1 without it.
        takeaway: A term can be redundant because two others cover it between them, even when neither does so alone.
  - id: standard-forms
    title: Standard Forms and Universal Gates
    cards:
      - title: A term for each row
        text: |
          Number the rows of a truth table from 0 by reading the inputs as a binary number. Row 6 of three variables has $A = 1$, $B = 1$ and $C = 0$.

          Its **minterm** $m_6 = ABC'$ is the product that is 1 in that row alone. Its **maxterm** $M_6 = A' + B' + C$ is the sum that is 0 in that row alone. Both contain every variable. A product that leaves out $k$ variables covers $2^k$ minterms.
      - title: List the ones or list the zeros
        text: |
          Any function is the OR of the minterms for the rows where it is 1, written with $\Sigma m$. It is also the AND of the maxterms for the rows where it is 0, written with $\Pi M$.

          A two-input XOR is 1 in rows 1 and 2, and 0 in rows 0 and 3.
          $$A \oplus B = \Sigma m(1, 2) = \Pi M(0, 3)$$
          Every row appears in exactly one of the two lists.
      - title: One kind of gate is enough
        text: |
          By De Morgan's laws, a NAND is both an AND with an inverted output and an **OR with inverted inputs**. Likewise, a NOR is an AND with inverted inputs. Either gate becomes an inverter when its inputs are tied together.

          Two inversions on the same wire cancel, so three NANDs can replace two ANDs that feed an OR.
          $$((PQ)'(RS)')' = PQ + RS$$
          An inversion with no partner must be undone by complementing that signal.
    problems:
      - id: write-a-maxterm
        title: From a row number to a term
        skill: 5
        variants:
          - {k: 11, goal: (8*A + 4*B + 2*C + D) != 11, key: A' + B + C' + D', w1: A + B' + C + D, w2: AB'CD, w3: A'BC'D'}
          - {k: 4, goal: (8*A + 4*B + 2*C + D) != 4, key: A + B' + C + D, w1: A' + B + C' + D', w2: A'BC'D', w3: AB'CD}
        prompt: |
          A function has the inputs $A$, $B$, $C$ and $D$, with $A$ the most significant. Which is the maxterm $M_{@{k}}$? A prime means NOT.
        choice:
          right: $@{key}$
          wrong:
            - text: $@{w1}$
              why: That primes the variables that are 0, as a minterm would. This sum is 0 in row @{15 - k}.
            - text: $@{w2}$
              why: That is the minterm, which is 1 only in row @{k}. The maxterm is its complement.
            - text: $@{w3}$
              why: The primes are right, but a maxterm is a sum. This product is 0 in 15 rows.
        run: *same-truth-table
        steps:
          - title: Find the inputs of that row
            text: |
              In four bits, @{k} is `@{bin(k, 4)}`. These are the values of $A$, $B$, $C$ and $D$.
          - title: Choose the operation
            text: |
              A maxterm is 0 in just one row. An OR behaves that way, since it is 0 only when all its parts are 0.
          - title: Make every part 0 in that row
            text: |
              A variable that is 0 there can stay as it is, and one that is 1 needs a prime.
              $$M_{@{k}} = @{key}$$
        takeaway: A maxterm primes the variables that are 1 in its row, the reverse of a minterm.
      - id: table-to-list
        title: A truth table in one line
        skill: 5
        variants:
          - {col: [0, 1, 1, 0, 1, 0, 1, 0], hi: [1, 2, 4, 6], lo: [0, 3, 5, 7]}
          - {col: [1, 0, 1, 1, 0, 1, 0, 0], hi: [0, 2, 3, 5], lo: [1, 4, 6, 7]}
          - {col: [1, 1, 0, 0, 0, 1, 1, 0], hi: [0, 1, 5, 6], lo: [2, 3, 4, 7]}
        prompt: |
          Which expression describes this function? Take $A$ as the most significant input.

          | $ABC$ | $F$ | $ABC$ | $F$ |
          |---|---|---|---|
          | `000` | @{col[1]} | `100` | @{col[5]} |
          | `001` | @{col[2]} | `101` | @{col[6]} |
          | `010` | @{col[3]} | `110` | @{col[7]} |
          | `011` | @{col[4]} | `111` | @{col[8]} |
        choice:
          show: '$\Pi M(@{it[2:5]})$'
          right: {value: 'concat([0], lo)'}
          wrong:
            - value: concat([0], hi)
              why: That lists the rows where $F$ is 1. Each maxterm in a product forces a 0, so this is the complement.
            - value: concat([1], lo)
              text: $\Sigma m(@{lo})$
              why: That lists the rows where $F$ is 0, but each minterm in a sum forces a 1.
            - value: concat([1], hi + 1)
              text: $\Sigma m(@{hi + 1})$
              why: That counts the rows from 1. A row's number is its binary value, so `000` is row 0.
        verify: countOf(f(k) = (prod(answer[2:5] - k) == 0) == (col[k + 1] == answer[1]), 0, 7) == 8
        steps:
          - title: Number the rows
            text: |
              Read each input pattern with the weights 4, 2 and 1. The left half holds rows 0 to 3, and the right half holds rows 4 to 7.
          - title: Write the sum of minterms
            text: |
              The ones give $\Sigma m(@{hi})$. That is correct, but it is not offered.
          - title: Write the product of maxterms
            text: |
              The remaining rows are the zeros, and each needs a maxterm to force it low.
              $$F = \Pi M(@{lo})$$
        takeaway: A minterm list names the ones of a function, and a maxterm list names its zeros.
      - id: count-the-minterms
        title: Expanding two terms in full
        skill: 5
        variants:
          - {P: AB, Q: C', PQ: ABC', p: 2, q: 1, code: a and b or not c}
          - {P: A'B, Q: C'D, PQ: A'BC'D, p: 2, q: 2, code: not a and b or not c and d}
          - {P: AB'C, Q: D, PQ: AB'CD, p: 3, q: 1, code: a and not b and c or d}
        let:
          u: 2^(4 - p)
          v: 2^(4 - q)
          w: 2^(4 - p - q)
        prompt: |
          The function $F(A, B, C, D) = @{P} + @{Q}$ is rewritten as a sum of minterms, with none repeated. A prime means NOT. How many minterms are there?
        number:
          answer: u + v - w
          slips:
            - value: u + v
              why: That counts twice any row in which both terms are 1.
            - value: 16 - u - v + w
              why: That is the number of rows where $F$ is 0, which counts its maxterms.
            - value: '2'
              why: That counts the terms as written. A minterm must contain all four variables.
        run:
          python: |
            from itertools import product
            print(sum(bool(@{code}) for a, b, c, d in product((0, 1), repeat=4)))
        steps:
          - title: Count the rows that each term covers
            text: |
              Each missing variable can be 0 or 1, which doubles the count. So $@{P}$ covers $2^@{4 - p} = @{u}$ rows, and $@{Q}$ covers $2^@{4 - q} = @{v}$.
          - title: Find the overlap
            text: |
              Both terms are 1 when $@{PQ}$ is 1. That fixes @{p + q} of the four variables, so it happens in @{plural(w, "row")}.
          - title: Count each row once
            text: |
              A repeated minterm adds nothing to an OR.
              $$@{u} + @{v} - @{w} = @{u + v - w}$$
        takeaway: Each variable missing from a product doubles the number of minterms that it covers.
      - id: three-nor-gates
        title: A circuit of one gate type
        skill: 6
        kind: chain
        variants:
          - {goal: '~(~(~(A | B) | C) | ~(~(A | B) | C))', key: A'B' + C, w1: (A + B)C', w2: A + B + C, w3: A' + B' + C}
        prompt: |
          A designer had only NOR gates to work with. Which function did she build? A prime means NOT.
        figures:
          - alt: A and B feed a NOR gate. Its output and C feed a second NOR gate. The second gate's output goes to both inputs of a third NOR gate, whose output is F.
            circuit: |
              NOR 0,0
              label 0,-0.25 A
              label 0,0.25 B
              NOR 1,0.25
              label 0,0.75 C
              wire 0,0.75 1,0.75 1,0.5
              wire 2,0.25 2.25,0.25
              wire 2.5,0 2.25,0 2.25,0.5 2.5,0.5
              NOR 2.5,0.25
              label 3.5,0.25 F
        choice:
          right: $@{key}$
          wrong:
            - text: $@{w1}$
              why: That is the middle gate's output. A NOR with its inputs tied together still inverts.
            - text: $@{w2}$
              why: That cancels all the bubbles. The last two cancel each other, but the first has no partner.
            - text: $@{w3}$
              why: That expands $(A + B)'$ without turning its OR into an AND.
        run: *same-truth-table
        steps:
          - title: Work out what the tied inputs do
            text: |
              If both inputs carry $Y$, a NOR gives $(Y + Y)' = Y'$. The last gate is just an inverter.
          - title: Combine it with the middle gate
            text: |
              The inverter undoes the middle gate's bubble, so the pair acts as a plain OR.
              $$F = (A + B)' + C$$
          - title: Expand the first gate
            text: |
              A NOR is 1 only when both inputs are 0.
              $$F = A'B' + C$$
        takeaway: A NOR gate can serve as an inverter, as an AND of complements, or with an inverter as an OR.
      - id: swap-in-nands
        title: Rebuilding a chain with NAND gates
        skill: 6
        kind: chain
        prompt: |
          Each of the four gates in this circuit is replaced by a two-input NAND gate, with the same wiring. Which inputs must now be supplied in complemented form, so that $F$ stays the same?
        figures:
          - alt: A and B feed an AND gate. Its output and C feed an OR gate. That output and D feed a second AND gate. That output and E feed a second OR gate, whose output is F.
            circuit: |
              AND 0,0
              label 0,-0.25 A
              label 0,0.25 B
              OR 1,0.25
              label 0,0.75 C
              wire 0,0.75 1,0.75 1,0.5
              AND 2,0.5
              label 0,1.25 D
              wire 0,1.25 2,1.25 2,0.75
              OR 3,0.75
              label 0,1.75 E
              wire 0,1.75 3,1.75 3,1
              label 4,0.75 F
        choice:
          right: C and E
          wrong:
            - text: None of them
              why: That holds only when every input of an OR comes from an AND gate. Here each OR also has a direct input.
            - text: A, B and D
              why: Those feed the AND gates. A NAND in place of an AND adds an inversion at its output, not at its inputs.
            - text: C, D and E
              why: The gate that takes D stands in for an AND, and its other input arrives uninverted, so D must stay as it is.
        run:
          python: |
            from itertools import product
            nand = lambda p, q: 1 - p * q
            rows = list(product((0, 1), repeat=5))
            def built(a, b, c, d, e):
                return nand(nand(nand(nand(a, b), c), d), e)
            for flip in rows:
                if all(built(*[p ^ q for p, q in zip(v, flip)]) == (v[0] & v[1] | v[2]) & v[3] | v[4] for v in rows):
                    print(" and ".join(n for n, f in zip("ABCDE", flip) if f))
        steps:
          - title: See where each replacement adds inversions
            text: |
              In place of an AND, a NAND adds an inversion at the output. In place of an OR, it adds one at each input, since $(XY)' = X' + Y'$.
          - title: Cancel the pairs
            text: |
              Each AND here feeds an OR, so those two wires get an inversion at both ends, and nothing changes. The wire from the first OR to the second AND gets none.
          - title: Undo the inversions that are left
            text: |
              Inputs $C$ and $E$ enter the OR positions directly, so with unchanged inputs the NANDs would give
              $$(AB + C')D + E'$$
              Supplying $C'$ and $E'$ restores $F = (AB + C)D + E$.
        takeaway: In a NAND conversion, an input that goes straight into an OR gate must be complemented.
