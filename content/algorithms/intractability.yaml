skills:
  - Check certificates and say what they prove
  - Tell polynomial from pseudo-polynomial time by the input's length
  - Draw the right conclusion from a reduction
  - Build an NP-completeness proof step by step
  - Trace a backtracking search and its pruning
  - Bound an optimum with an approximation ratio
lessons:
  - id: certificates-and-input-size
    title: Certificates and Input Size
    cards:
      - title: Easy to solve, or just easy to check
        text: |
          A **decision problem** has a yes or no answer. It is in **P** if it can be solved in time polynomial in the input's length.

          It is in **NP** if every yes has a short **certificate** that can be checked in polynomial time, while no certificate passes when the answer is no. Every problem in P is in NP.

          Does some subset of 3, 8 and 9 total 12? The certificate 3, 9 proves that one does. A failed certificate, such as 3, 8, proves nothing either way.
      - title: A short number can have a huge value
        text: |
          An input's **length** is the number of bits needed to write it. A number $W$ takes only about $\log_2 W$ bits, so each extra bit can double its value.

          An algorithm is **pseudo-polynomial** if its time is polynomial in the **values** of its numbers. That can be exponential in their length. Counting up to a 10-bit number takes about a thousand steps, but counting up to a 20-bit number takes about a million.

          A count of listed items is different. A list of $n$ items really does take at least $n$ bits.
    problems:
      - id: satisfying-assignment
        title: Checking four truth assignments
        skill: 1
        prompt: |
          A formula requires all four of these clauses to be true.

          ```
          a or b or not c
          not a or c or d
          not b or not c or not d
          a or c or not d
          ```

          Each option lists the variables that are true, and all the others are false. Which is a valid certificate that the formula can be satisfied?
        choice:
          right: '`a, c, d`'
          wrong:
            - text: '`a, b`'
              why: That satisfies three clauses, but `not a or c or d` has no true part.
            - text: '`b, c, d`'
              why: Making more variables true can hurt. It leaves `not b or not c or not d` with no true part.
            - text: '`b, d`'
              why: That passes until the last clause, where `a`, `c` and `not d` are all false.
        run:
          python: |
            for text in ["a, c, d", "a, b", "b, c, d", "b, d"]:
                a, b, c, d = (v in text for v in "abcd")
                if (a or b or not c) and (not a or c or d) and (not b or not c or not d) and (a or c or not d): print(text)
        steps:
          - title: Find the one way in which each clause can fail
            text: |
              A clause fails only when all three of its parts are false. The second, for example, fails when `a` is true while `c` and `d` are false.
          - title: Reject any assignment that fails a clause
            text: |
              `a, b` fails the second clause, `b, c, d` fails the third, and `b, d` fails the fourth.
          - title: Confirm every clause for the one that remains
            text: |
              With `a, c, d`, the four clauses are made true by `a`, `c`, `not b` and `a`. That check took one scan of the formula.
        takeaway: Verifying an assignment needs just one true part in every clause, however hard the assignment was to find.
      - id: longer-numbers-in-a-table
        title: A subset-sum table with longer numbers
        skill: 2
        variants:
          - {b: 20, c: 30, m: 2, t: 0.5}
          - {b: 16, c: 24, m: 3, t: 0.25}
          - {b: 24, c: 30, m: 4, t: 2}
        prompt: |
          A subset-sum program takes time proportional to $nW$ for $n$ numbers and a target $W$. It needs @{t} s when $W = 2^@{b}$.

          How long will it need with @{m} times as many numbers and $W = 2^@{c}$, a target that is only @{c - b} bits longer?
        number:
          answer: t * m * 2^(c - b)
          unit: s
          slips:
            - value: t * m * c / b
              why: That scales the time with the exponent of the target. The table has a column for every value up to the target.
            - value: t * 2^(c - b)
              why: That allows for the larger target, but not for the extra numbers.
        verify: near(answer / (m * 50 * 2^c), t / (50 * 2^b))
        steps:
          - title: Find how much the target's value grows
            text: |
              Each extra bit doubles it, so it is multiplied by $2^@{c - b} = @{2^(c - b)}$.
          - title: Scale both factors of the running time
            text: |
              The table also has @{m} times as many rows.
              $$@{t} \times @{m} \times @{2^(c - b)} = @{t * m * 2^(c - b)}\ \text{s}$$
          - title: Compare the two kinds of growth
            text: |
              Multiplying the whole list by @{m} cost a factor of @{m}. Adding just @{c - b} bits to one number cost a factor of @{2^(c - b)}.
        takeaway: A running time that is linear in a number's value is exponential in that number's length.
      - id: what-two-checks-prove
        title: What two checked tours prove
        skill: 1
        kind: chain
        prompt: |
          A verifier is asked about two proposed tours of the same cities.

          For "Is there a tour of length at most 90?", it **accepts** the first. For "Is there a tour of length at most 80?", it **rejects** the second.

          Which statement says exactly what is now known about the length $L$ of the shortest tour?
        choice:
          right: $L \le 90$, and it may be 80 or less
          wrong:
            - text: $L \le 90$, and it must be above 80
              why: That treats one rejected tour as proof that none exists. Some other tour may be short enough.
            - text: $L = 90$, since that tour was accepted
              why: The verifier checks that the tour is within the limit, not that it is the shortest.
            - text: Nothing, until all tours are checked
              why: One valid certificate settles a yes answer, without looking at any other tour.
        steps:
          - title: Interpret the acceptance
            text: |
              The first tour is real and has a length of at most 90. The shortest tour can be no longer, so $L \le 90$.
          - title: Interpret the rejection
            text: |
              The second proposal is either too long or not a tour. The verifier has examined nothing else.
          - title: Ask what a lower bound would take
            text: |
              To show that $L > 80$, every tour would have to be ruled out. The same two verdicts could occur whether $L$ is 70 or 85.
        takeaway: An accepted certificate proves a yes, but a rejected one does not prove a no.
      - id: which-bound-is-polynomial
        title: Polynomial in the length of the input
        skill: 2
        kind: chain
        prompt: |
          An input lists $n$ positive integers in binary, the largest of which is $W$. Which running time is bounded by a polynomial in the length of the input?
        choice:
          right: $n^4 (\log_2 W)^3$
          wrong:
            - text: $n \sqrt{W}$
              why: A root only halves the exponent. For a number of $b$ bits, this is about $n \cdot 2^{b/2}$.
            - text: $n + W \log_2 W$
              why: That looks almost linear, but in the value of $W$, which is exponential in its length.
            - text: $n^{\log_2 n} \log_2 W$
              why: The logarithm of $W$ is harmless, but the exponent of $n$ grows past every constant.
        steps:
          - title: Name the quantities that the input's length limits
            text: |
              An input of $L$ bits has $n \le L$ numbers, and its largest has $b \le L$ bits. But the value $W$ can be nearly $2^b$.
          - title: Rewrite each time with bits in place of values
            text: |
              Then $\log_2 W$ is at most $b$, while $\sqrt{W}$ is about $2^{b/2}$ and $W$ is about $2^b$. The last two are exponential.
          - title: Require a fixed exponent
            text: |
              The power $n^{\log_2 n}$ has none. Only $n^4 b^3$, which is at most $L^7$, is bounded by a polynomial.
        takeaway: A polynomial-time bound may contain fixed powers of a number's logarithm, but not of the number itself.
      - id: completing-a-cover
        title: Completing a partial certificate
        skill: 1
        kind: chain
        prompt: |
          A **vertex cover** is a set of vertices that includes at least one end of every edge. A certificate that this graph has a cover of size 4 begins with B and F. Which of these pairs completes it?
        figures:
          - alt: An undirected graph with edges AB, AE, BC, BE, BF, CD, CF, CG, EF and FG.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0.9!"]; B [pos="1,0.9!"]; C [pos="2,0.9!"]; D [pos="3,0.9!"]
                E [pos="0.5,0!"]; F [pos="1.5,0!"]; G [pos="2.5,0!"]
                A -- B -- C -- D; A -- E -- F -- G; B -- E; B -- F; C -- F; C -- G
              }
        choice:
          right: A and C
          wrong:
            - text: D and E
              why: Every vertex is then in the set or next to it, but a cover must touch every edge, and CG is missed.
            - text: C and G
              why: Both A and E are neighbors of B, but the edge between them has neither end in the set.
            - text: E and G
              why: That covers both outer triangles but misses the edge CD.
        run:
          python: |
            for p in ["AC", "DE", "CG", "EG"]:
                if all(set(edge) & set("BF" + p) for edge in "AB AE BC BE BF CD CF CG EF FG".split()): print(*p, sep=" and ")
        steps:
          - title: Cross out the edges that are already covered
            text: |
              B and F touch seven of the ten edges. That leaves AE, CD and CG.
          - title: Share the remaining edges between two vertices
            text: |
              AE has no end in common with the other two, so it uses up one vertex, A or E. The last vertex must touch both CD and CG, so it is C.
          - title: Run the verifier's two checks
            text: |
              The set A, B, C, F has 4 vertices and touches all ten edges. Of the pairs offered, only A and C gives such a set.
        takeaway: To verify a vertex cover, check its size and then go through the edges, not the vertices.
  - id: reductions
    title: Reductions
    cards:
      - title: Solve one problem with another
        text: |
          A **reduction** from A to B, written $A \le_p B$, turns any instance of A into an instance of B with the same yes or no answer, in polynomial time. A fast algorithm for B would then solve A too.

          So **ease passes from B back to A**, and **hardness passes from A on to B**. Nothing follows in the other directions. Reductions can be chained.

          A problem is **NP-hard** if everything in NP reduces to it, and **NP-complete** if it is also in NP. 3-SAT, Vertex Cover, Independent Set, Subset Sum and Hamiltonian Cycle are NP-complete.
      - title: The parts of a proof
        text: |
          To prove a new problem NP-complete, show that it is in NP. Then take an **arbitrary** instance of a **known** NP-complete problem, and build an instance of the new one in polynomial time. Prove that a yes for either instance gives a yes for the other.

          For example, an **independent set** has no edge between its vertices, and a **clique** has all of them. Given a graph, swap its edges and non-edges. Every independent set of size $k$ becomes a clique of size $k$, and conversely. So Independent Set reduces to Clique.
    problems:
      - id: cost-through-a-reduction
        title: The cost of solving by reduction
        skill: 3
        variants:
          - {t: 4, s: 2, k: 3}
          - {t: 5, s: 3, k: 4}
          - {t: 3, s: 2, k: 5}
        prompt: |
          A reduction turns an instance of A of size $n$ into an instance of B of size $\Theta(n^@{s})$, in $\Theta(n^@{t})$ time. An algorithm for B takes $\Theta(m^@{k})$ time on any instance of size $m$.

          Running one after the other solves A in $\Theta(n^c)$ time. What is $c$?
        number:
          answer: s * k
          slips:
            - value: max(t, k)
              why: That gives the algorithm for B an input of size $n$. The reduction has made it larger.
            - value: t * k
              why: That takes the reduction's running time as the size of its output.
            - value: t + s * k
              why: That multiplies the times of the two stages. They run one after the other, so the times add.
        verify: near(answer, log(1e6^t + (1e6^s)^k) / log(1e6), 0.001)
        steps:
          - title: Find the size of the input that the second stage gets
            text: |
              It receives the reduction's output, so $m$ grows like $n^@{s}$.
          - title: Express its time in the original size
            text: |
              A power of a power multiplies the exponents.
              $$\left(n^@{s}\right)^@{k} = n^@{s * k}$$
          - title: Add the time for the reduction
            text: |
              In $n^@{t} + n^@{s * k}$, the second term dominates, so $c = @{s * k}$. The exponent is larger, but it is still a constant.
        takeaway: A polynomial of a polynomial is a polynomial, which is why a reduction passes efficiency backward.
      - id: direction-of-hardness
        title: Two reductions and a hard problem
        skill: 3
        prompt: |
          X and Y are decision problems. X reduces to 3-SAT, and 3-SAT reduces to Y, both in polynomial time. Which conclusion is justified by these facts?
        choice:
          right: If Y is in P, then X is in P
          wrong:
            - text: If X is in P, then P = NP
              why: That makes X hard because it reduces to a hard problem. Easy problems reduce to 3-SAT too.
            - text: Y must be NP-complete
              why: Y is NP-hard, but nothing here shows that it is in NP.
            - text: If P = NP, then Y is in P
              why: That would follow if Y were in NP. It is at least as hard as 3-SAT, and it may be far harder.
        steps:
          - title: Read each reduction as a way to solve something
            text: |
              A solver for 3-SAT would solve X, and a solver for Y would solve 3-SAT.
          - title: Note what is left open
            text: |
              X has only an upper limit on its difficulty, so it may be trivial. Y has only a lower limit, so it may lie outside NP.
          - title: Chain the two reductions
            text: |
              An instance of X becomes a formula and then an instance of Y, all in polynomial time. So a polynomial algorithm for Y would give one for X.
        takeaway: A reduction limits the difficulty of its source from above and that of its target from below.
      - id: four-coloring-proof
        title: Proving that four colors are hard
        skill: 4
        kind: chain
        prompt: |
          A $k$-coloring gives each vertex one of $k$ colors, with different colors at the ends of each edge. You know that 3-Coloring is NP-complete and that 4-Coloring is in NP. Arrange this proof.
        order:
          - text: Let $G$ be any instance of 3-Coloring.
            why: A reduction starts from an arbitrary instance of the problem that is known to be hard.
          - text: In linear time, form $H$ by joining one new vertex to all of $G$.
            why: The construction needs the given graph to work on.
          - text: The new vertex needs its own color, so $H$ has a 4-coloring exactly when $G$ has a 3-coloring.
            why: This proves that the graph just built has the same answer.
          - text: This reduces 3-Coloring to 4-Coloring, which is therefore NP-hard.
            why: The construction is a reduction only once the answers are known to agree.
          - text: Being also in NP, 4-Coloring is NP-complete.
            why: Completeness combines the hardness just shown with membership in NP.
        steps:
          - title: Choose the direction of the reduction
            text: |
              Hardness passes from the known problem to the new one. So start with any graph $G$ to be 3-colored, and build a graph $H$ to be 4-colored.
          - title: Show that the answers agree both ways
            text: |
              A 3-coloring of $G$ extends to $H$ by giving the new vertex a fourth color. In a 4-coloring of $H$, no other vertex can share the new vertex's color, which leaves three for $G$.
          - title: Draw the two conclusions in turn
            text: |
              The reduction makes 4-Coloring NP-hard. Its membership in NP then makes it NP-complete.
        takeaway: Start from the known hard problem, construct, prove that the answers agree, and only then claim hardness.
      - id: subset-sum-to-partition
        title: The number that completes a reduction
        skill: 4
        kind: chain
        variants:
          - {S: 50, t: 18}
          - {S: 84, t: 31}
          - {S: 65, t: 20}
        prompt: |
          Subset Sum asks whether some of the given numbers total $t$. Partition asks whether a list can be split into two parts with equal totals.

          You are reducing Subset Sum to Partition. The given positive integers total @{S}, and $t = @{t}$. Which single positive number, added to the list, makes the two answers agree for **every** such list?
        number:
          answer: S - 2 * t
          slips:
            - value: S - t
              why: That is the total of the numbers outside the subset. The new number should make up only the difference between the two parts.
            - value: S / 2 - t
              why: That raises the subset to half of the old total, but the new number raises the total too.
            - value: t
              why: A copy of the target could balance the subset, but the other numbers must be placed as well.
        run:
          python: |
            def sums(a): return {0} if not a else {s + k * a[0] for s in sums(a[1:]) for k in (0, 1)}
            lists = [[p, @{S} - p] for p in range(1, @{S})]
            print(*[x for x in range(1, 2 * @{S}) if all((@{t} in sums(a)) == ((@{S} + x) / 2 in sums(a + [x])) for a in lists)])
        steps:
          - title: Turn a yes for Subset Sum into an even split
            text: |
              A subset that totals @{t} leaves $@{S} - @{t} = @{S - t}$. The new number $x$ must join the lighter part and make up the difference.
              $$x = @{S - t} - @{t} = @{S - 2 * t}$$
          - title: Find what each half of the new list must total
            text: |
              The list now totals $@{S} + @{S - 2 * t} = @{2 * S - 2 * t}$, so each half of any even split totals @{S - t}.
          - title: Prove the opposite direction
            text: |
              One half contains $x$. Its other numbers all come from the original list and total $@{S - t} - @{S - 2 * t} = @{t}$. So an even split always gives a yes for Subset Sum.
        takeaway: Design a reduction so that a yes carries forward, and then check that every yes of the new instance carries back.
      - id: flaw-in-a-reduction
        title: A hardness proof with a gap
        skill: 4
        kind: chain
        prompt: |
          A Hamiltonian cycle visits every vertex once and returns to its start. A student reduces that problem to the traveling salesperson problem as follows.

          Given a graph with $n \ge 3$ vertices, make a city for each vertex. Two cities are at distance 1 if the graph joins them, and 2 otherwise. Ask whether some tour has length at most $n + 1$.

          What is wrong with this reduction?
        choice:
          right: A no instance can become a yes
          wrong:
            - text: A yes instance can become a no
              why: A Hamiltonian cycle gives a tour of length $n$, which is within the limit.
            - text: It goes in the wrong direction
              why: It starts from the known hard problem and builds an instance of the new one, as a hardness proof should.
            - text: It takes exponential time to run
              why: There are exponentially many tours, but the reduction only writes down about $n^2$ distances.
        steps:
          - title: Express a tour's length in terms of the graph
            text: |
              A tour has $n$ legs. If $k$ of them are not edges of the graph, its length is $n + k$.
          - title: Test both directions against the limit
            text: |
              A Hamiltonian cycle has $k = 0$ and passes. But the limit also admits $k = 1$, which needs only a path through all the vertices.
          - title: Give a counterexample and a repair
            text: |
              Three vertices in a line have no cycle, yet their tour has length $1 + 1 + 2 = 4$, which passes. A limit of $n$ would make the reduction correct.
        takeaway: A reduction must keep no instances as no, and that is the direction that proofs most often miss.
  - id: coping-with-hardness
    title: Coping with Hardness
    cards:
      - title: Abandon a branch as soon as it is hopeless
        text: |
          **Backtracking** builds a solution one choice at a time. When a partial solution cannot be completed, it **prunes** that branch, undoes the latest choice and tries the next.

          To reach a total of 7 from 5, 4 and 3, it takes 5. Adding 4 or 3 overshoots, so it drops the 5 and finds 4 and 3.

          **Branch and bound** does the same for optimization. It computes an optimistic **bound** for each branch, and prunes the branch if even that cannot beat the best solution found so far.
      - title: Settle for a guarantee
        text: |
          For a minimization problem, an algorithm with **approximation ratio** $r$ always returns a valid solution whose cost $C$ satisfies
          $$\text{OPT} \le C \le r \cdot \text{OPT}$$
          where OPT is the least possible cost. Read backward, one result traps the optimum between $C/r$ and $C$.

          If a 3-approximation returns a set of 20 items, the optimum is at most 20 and at least $20/3$. It is a whole number, so it is at least 7. The ratio is a worst case, and the result may well be optimal.
    problems:
      - id: range-for-the-optimum
        title: What one approximate answer rules out
        skill: 6
        variants:
          - {C: 50, r: 1.5}
          - {C: 35, r: 2}
          - {C: 41, r: 1.25}
        prompt: |
          A packing algorithm is guaranteed to use at most @{r} times the least possible number of trucks. For one day's orders, it uses @{C}. What is the smallest that the optimal number of trucks could be, given only this guarantee?
        number:
          answer: ceil(C / r)
          slips:
            - value: floor(C / r)
              why: That rounds down. With that optimum, the guarantee would allow at most @{r * floor(C / r)} trucks.
            - value: C
              why: That is the largest that the optimum could be, since the algorithm's own packing is valid.
        verify: r * answer >= C and r * (answer - 1) < C
        steps:
          - title: Write the guarantee for this run
            text: |
              With OPT as the optimal number of trucks,
              $$@{C} \le @{r} \cdot \text{OPT}$$
          - title: Turn it into a bound on the optimum
            text: |
              Divide both sides by the ratio.
              $$\text{OPT} \ge \frac{@{C}}{@{r}} \approx @{fix(C / r, 1)}$$
          - title: Use the fact that trucks are whole
            text: |
              The least whole number that meets this bound is @{ceil(C / r)}.
        takeaway: Dividing an approximate cost by its ratio gives a lower bound on the optimum.
      - id: subsets-in-search-order
        title: The path of a subset search
        skill: 5
        prompt: |
          This search looks for a subset that totals 11. Put the lists in the order in which they are printed.

          ```python
          def go(chosen, rest):
              if sum(chosen) > 11:
                  return False
              if chosen:
                  print(chosen)
              if sum(chosen) == 11:
                  return True
              for j, v in enumerate(rest):
                  more = rest[j + 1:]
                  if go(chosen + [v], more):
                      return True
              return False

          go([], [8, 6, 2, 5])
          ```
        order:
          - text: '`[8]`'
            why: The search begins with the leading number.
          - text: '`[8, 2]`'
            why: Adding 6 overshoots and is pruned before printing, but adding 2 does not.
          - text: '`[6]`'
            why: Every branch that contains 8 has failed, so that choice is undone.
          - text: '`[6, 2]`'
            why: The 2 precedes the 5 in the list, so it is tried sooner.
          - text: '`[6, 5]`'
            why: Adding 5 to 6 and 2 overshoots, so the 2 is undone, and this reaches 11.
        run:
          python: prompt
        steps:
          - title: Explore everything under the opening choice
            text: |
              From `[8]`, adding 6 gives 14 and is pruned. `[8, 2]` is printed, but adding 5 overshoots, with or without the 2.
          - title: Undo that choice and take the next number
            text: |
              `[6]` is printed and then `[6, 2]`. Adding 5 gives 13, so that branch is pruned.
          - title: Back up just one level
            text: |
              Dropping the 2 and taking the 5 gives `[6, 5]`, which totals 11. The success passes up through every call, so nothing more is tried.
        takeaway: Backtracking exhausts the branches under its latest choice before it changes an earlier one.
      - id: two-guarantees-together
        title: Combining two approximate answers
        skill: 6
        kind: chain
        variants:
          - {a: 120, b: 138}
          - {a: 150, b: 171}
          - {a: 200, b: 216}
        prompt: |
          On the same delivery problem, a 2-approximation finds a tour of @{a} km, and a 1.5-approximation finds a tour of @{b} km. What is the narrowest range that these results guarantee for the length of the shortest tour?
        choice:
          show: '@{it[1]} to @{it[2]} km'
          right: {value: '[b / 1.5, a]'}
          wrong:
            - value: '[b / 1.5, b]'
              why: That uses only the algorithm with the better ratio. The other one found a real tour that is shorter.
            - value: '[a / 2, a]'
              why: That uses only the shorter tour. The longer one, with its tighter ratio, gives a higher lower bound.
            - value: '[a / 2, b / 1.5]'
              why: Both of those numbers are lower bounds. The shortest tour is at least the larger of them.
        verify: 'ok = filter(1:400, f(x) = x <= a and a <= 2 * x and x <= b and b <= 1.5 * x); answer[1] == min(ok) and answer[2] == max(ok)'
        steps:
          - title: Get an upper bound from the tours themselves
            text: |
              Both are real tours, so the shortest is no longer than either. The better limit is @{a} km.
          - title: Get a lower bound from each guarantee
            text: |
              The shortest tour is at least $@{a} / 2 = @{a / 2}$ km, and also at least $@{b} / 1.5 = @{b / 1.5}$ km.
          - title: Keep the tightest bound at each end
            text: |
              All the bounds hold together, so the range is @{b / 1.5} to @{a} km. Each algorithm supplies one end.
        takeaway: A better ratio does not promise a better answer on every input, and a poor answer can still give a strong bound.
      - id: branches-that-survive
        title: The branches that a bound cannot prune
        skill: 5
        kind: chain
        prompt: |
          A branch-and-bound search **maximizes** a value, and its best solution so far is worth 40. It considers these branches from top to bottom, and explores one only if its upper bound is above the best value then known. Exploring a branch finds the best solution inside it.

          | Branch | Bound | Best inside |
          |---|---|---|
          | P | 52 | 38 |
          | Q | 49 | 46 |
          | R | 45 | 44 |
          | S | 48 | 43 |

          Which branches are explored?
        choice:
          right: P, Q and S
          wrong:
            - text: P, Q, R and S
              why: That compares every bound with the original 40. Exploring Q raises the best value to 46.
            - text: Q only
              why: That judges each branch by its best solution, which is unknown until the branch is explored.
            - text: P and Q
              why: That stops at the first pruned branch. The bounds are not sorted, and 48 still beats 46.
            - text: P only
              why: That treats the bound of 52 as a value achieved. Only a real solution can raise the best value.
        run:
          python: |
            best, seen = 40, []
            for name, bound, inside in [("P", 52, 38), ("Q", 49, 46), ("R", 45, 44), ("S", 48, 43)]:
                if bound > best: best, seen = max(best, inside), seen + [name]
            print(", ".join(seen[:-1]), "and", seen[-1])
        steps:
          - title: Compare the opening bound with the best value known
            text: |
              P might hold up to 52, so it is explored. It yields only 38, and the best value stays 40.
          - title: Raise the best value when a solution beats it
            text: |
              The bound of Q, 49, is above 40. Exploring it finds 46, which is the new value to beat.
          - title: Test the remaining bounds against the new value
            text: |
              R can hold at most 45, so it is pruned. S might hold 48, so it must be explored, although it turns out not to help.
        takeaway: Pruning compares a branch's optimistic bound with a real solution, so finding a good solution early saves work.
      - id: cover-from-disjoint-edges
        title: Bounds from two runs of one heuristic
        skill: 6
        kind: chain
        variants:
          - {p: 14, q: 20}
          - {p: 22, q: 26}
          - {p: 18, q: 32}
        prompt: |
          To find a vertex cover, an algorithm repeatedly picks an edge with neither end chosen and chooses **both** ends, until every edge has a chosen end.

          On one graph, two runs that pick edges in different orders return covers of @{p} and @{q} vertices. What is the greatest lower bound that these runs prove for the size of the smallest cover?
        number:
          answer: q / 2
          slips:
            - value: p / 2
              why: That uses only the better run. The worse run found more edges with no end in common, which proves more.
            - value: p
              why: A cover of that size exists, so it is an upper bound on the smallest one.
            - value: (p + q) / 2
              why: That adds the edges picked in both runs, but edges from different runs may share an end.
        verify: 'answer == min(filter(1:99, f(x) = p <= 2 * x and q <= 2 * x))'
        steps:
          - title: Describe the edges that one run picks
            text: |
              Each has two ends that were not yet chosen, so no two of them share a vertex. The runs picked @{p / 2} and @{q / 2} such edges.
          - title: Say what those edges force on any cover
            text: |
              A cover needs an end of each, and no vertex can serve two of them. So it has at least as many vertices as a run has edges, which is why this is a 2-approximation.
          - title: Use the run that proves more
            text: |
              The larger cover gives the lower bound $@{q} / 2 = @{q / 2}$. With the smaller cover, the optimum lies between @{q / 2} and @{p}.
        takeaway: An approximation ratio is proved by comparing the answer with a lower bound that the algorithm itself uncovers.
