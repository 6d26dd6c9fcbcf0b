skills:
  - Spot redundancy and the anomalies that it causes
  - Test rows against a functional dependency
  - Use attribute closures to find candidate keys
  - Find the highest normal form of a relation
  - Decompose into third or Boyce-Codd normal form
  - Test for a lossless join and preserved dependencies
lessons:
  - id: one-fact-one-place
    title: One Fact, One Place
    cards:
      - title: Three kinds of trouble
        text: |
          Suppose that a table of loans also holds each borrower's address. The address is repeated for every loan, and it exists only while a loan does.

          - **Update anomaly:** changing one copy makes the table contradict itself.
          - **Insertion anomaly:** an address cannot be stored until there is a loan.
          - **Deletion anomaly:** removing the last loan loses the address too.

          The cure is a separate table of borrowers, where each address is stored once.
      - title: Functional dependencies
        text: |
          The **functional dependency** X → Y says that any two rows that agree on X must agree on Y. For example, isbn → title holds, though two books may share a title. With AB → C, the rows must agree on both A and B before anything is required.

          To disprove one, find two rows with the same left side and different right sides. Sample rows can never prove one, since it is a rule about all possible data.
    problems:
      - id: name-the-anomaly
        title: Trouble in an enrollment table
        skill: 1
        prompt: |
          A college's only table is `Takes(student, course, room)`, with the key (student, course). Each course meets in one room. Match each event to what it shows.
        match:
          - left: A new course has a room but no students yet
            right: An insertion anomaly
            why: Its row would need a NULL in the key.
          - left: The only student in a course drops it
            right: A deletion anomaly
            why: The course's room vanishes with that row.
          - left: A room change reaches 29 of a course's 30 rows
            right: An update anomaly
            why: The table now gives the course two rooms.
          - left: Two different courses list the same room
            right: No anomaly
            why: Those are two separate facts, and no rule forbids them.
        steps:
          - title: Find the fact that is in the wrong table
            text: |
              A room is a fact about a course, but it is stored once for each student in that course.
          - title: Vary the number of students
            text: |
              With none, the room cannot be inserted. With one, a deletion loses it. With many, an update can miss a copy.
          - title: Check whether every repeated value is a problem
            text: |
              Knowing one course's room tells you nothing about another's. Two courses in one room repeat a value, but not a fact.
        takeaway: Anomalies arise when a fact about one thing is stored in rows about something else.
      - id: surplus-copies
        title: Copies that need not exist
        skill: 1
        variants:
          - {n: 900, p: 60, m: 8}
          - {n: 500, p: 45, m: 12}
          - {n: 1200, p: 150, m: 20}
        prompt: |
          `Sale(id, product, maker, phone)` has @{n} rows, covering @{p} products from @{m} makers. Each product has one maker, and each maker has one phone number.

          How many fewer cells hold a phone number once every fact is kept in just one place?
        number:
          answer: n - m
          slips:
            - value: n - p
              why: A table of products would still repeat a maker's phone for each of its products.
            - value: m
              why: That is the number of copies that remain.
        run:
          python: |
            phones = [k % @{p} % @{m} for k in range(@{n})]
            print(sum(x in phones[:k] for k, x in enumerate(phones)))
        steps:
          - title: Ask what a phone number is a fact about
            text: |
              A sale fixes a product, which fixes a maker, which fixes a phone. The number belongs to the maker.
          - title: Give each kind of fact its own table
            text: |
              Use (id, product), (product, maker) and (maker, phone). The last has @{m} rows.
          - title: Compare with the original
            text: |
              It held a phone number in every row, so the saving is $@{n} - @{m} = @{n - m}$.
        takeaway: Follow a chain of dependencies to its end to find where a fact belongs.
      - id: dependency-that-survives
        title: A rule that fits the rows
        skill: 2
        prompt: |
          Which dependency is **not** violated by these rows?

          | A | B | C |
          |---|---|---|
          | 1 | x | p |
          | 1 | y | p |
          | 2 | x | q |
          | 3 | x | p |
        choice:
          right: A → C
          wrong:
            - text: C → A
              why: The value p appears with both 1 and 3.
            - text: B → C
              why: The value x appears with both p and q.
            - text: BC → A
              why: The pair (x, p) appears with both 1 and 3.
        run:
          python: |
            rows = [dict(zip("ABC", r)) for r in ["1xp", "1yp", "2xq", "3xp"]]
            for X, Y in [("A", "C"), ("C", "A"), ("B", "C"), ("BC", "A")]:
                if all(r[Y] == s[Y] for r in rows for s in rows if all(r[c] == s[c] for c in X)):
                    print(X, "→", Y)
        steps:
          - title: Look only at rows that repeat a left side
            text: |
              A value that occurs once cannot break a dependency. In A, only 1 repeats, and both its rows have p. So A → C survives.
          - title: Do the same for the other single columns
            text: |
              The rows with x disagree on C, and the rows with p disagree on A.
          - title: Treat a pair of columns as one value
            text: |
              The top and bottom rows both have (x, p), but their A values are 1 and 3.
        takeaway: A dependency fails only when equal left sides have different right sides.
      - id: row-that-fits
        title: A row that keeps two rules
        skill: 2
        kind: chain
        prompt: |
          This table must obey AB → C and C → B. Which row, written as (A, B, C), can be added?

          | A | B | C |
          |---|---|---|
          | 1 | x | p |
          | 1 | y | q |
          | 2 | x | r |
        choice:
          right: (2, y, q)
          wrong:
            - text: (1, x, r)
              why: The pair (1, x) already has p, so this breaks AB → C.
            - text: (3, y, p)
              why: The value p already has x, so this breaks C → B.
            - text: (2, x, s)
              why: A new C value is safe for C → B, but the pair (2, x) already has r.
        run:
          python: |
            for n in ["2yq", "1xr", "3yp", "2xs"]:
                T = ["1xp", "1yq", "2xr", n]
                if len({r[:2] for r in T}) == 4 and len({r[2] for r in T}) == len({r[1:] for r in T}):
                    print("(" + ", ".join(n) + ")")
        steps:
          - title: List what the existing rows have fixed
            text: |
              The pairs (1, x), (1, y) and (2, x) must keep p, q and r. In the other direction, p and r must keep x, and q must keep y.
          - title: Test the candidates against the first rule
            text: |
              Both (1, x, r) and (2, x, s) give a known pair a new C value.
          - title: Test the survivors against the second
            text: |
              (3, y, p) gives p a second B value. (2, y, q) keeps q with y, so it is allowed.
        takeaway: A new row must agree with every old row that shares the left side of any dependency.
      - id: deduce-the-cell
        title: A value that the rules force
        skill: 2
        kind: chain
        variants:
          - {p: 30, q: 45, r: 60}
          - {p: 12, q: 25, r: 18}
          - {p: 70, q: 55, r: 90}
        prompt: |
          This table obeys A → B and BC → D. Two of its cells have been hidden as u and v. What is v?

          | A | B | C | D |
          |---|---|---|---|
          | 1 | x | m | @{p} |
          | 2 | y | n | @{q} |
          | 3 | x | n | @{r} |
          | 1 | u | n | v |
        number:
          answer: r
          slips:
            - value: p
              why: Sharing A with the top row fixes B, but the two rows differ on C, so D need not match.
            - value: q
              why: That row agrees on C only. The rule needs both B and C to agree.
        run:
          python: |
            for v in range(100):
                T = [("x", "m", @{p}), ("y", "n", @{q}), ("x", "n", @{r}), ({1: "x", 2: "y", 3: "x"}[1], "n", v)]
                if len({t[:2] for t in T}) == len(set(T)):
                    print(v)
        steps:
          - title: Find a rule whose left side you know in the last row
            text: |
              Its A value is 1, as in the top row. By A → B, the hidden u must be x.
          - title: Use the new value to find a matching row
            text: |
              The last row now has (x, n) for B and C, just like the row whose A is 3.
          - title: Apply the second rule
            text: |
              Those two rows must agree on D, so v is @{r}.
        takeaway: If dependencies let you deduce a cell from the other rows, the table is storing that fact twice.
  - id: closures-and-normal-forms
    title: Closures and Normal Forms
    cards:
      - title: Everything that a set determines
        text: |
          To find the **closure** of some attributes, start with them. Whenever you hold the whole left side of a dependency, add its right side, and repeat until nothing changes. With P → Q and Q → S, the closure of P is PQS.

          A set is a **superkey** if its closure is everything, and a **candidate key** if it is also minimal. An attribute on no right side must be in every key. An attribute in at least one candidate key is called **prime**.
      - title: A ladder of normal forms
        text: |
          Each form includes those before it. Consider every dependency X → A in which A is not part of X.

          - **1NF:** each cell holds one value.
          - **2NF:** no nonprime attribute depends on just part of a candidate key.
          - **3NF:** X is a superkey, or A is prime.
          - **Boyce-Codd (BCNF):** X is a superkey.

          In (car, owner, address) with the key car, owner → address has neither a superkey on the left nor a prime attribute on the right. It stops at 2NF.
    problems:
      - id: closure-of-a-pair
        title: What two attributes determine
        skill: 3
        prompt: |
          A relation has the attributes A to G, and these dependencies.

          - CD → E
          - A → C
          - EF → G
          - BC → D

          What is the closure of AB?
        choice:
          right: ABCDE
          wrong:
            - text: ABCD
              why: That goes through the list only once. CD → E becomes usable on a second pass.
            - text: ABCDEG
              why: EF → G needs both E and F, and nothing supplies F.
            - text: CDE
              why: A closure includes the attributes that you started with.
        run:
          python: |
            s = set("AB")
            for X, Y in [("CD", "E"), ("A", "C"), ("EF", "G"), ("BC", "D")] * 4:
                if set(X) <= s:
                    s.add(Y)
            print("".join(sorted(s)))
        steps:
          - title: Use whatever applies to the starting set
            text: |
              Holding A and B, only A → C applies. That gives ABC.
          - title: Go back through the list after each gain
            text: |
              Now BC → D adds D, and then CD → E adds E.
          - title: Confirm that nothing else applies
            text: |
              EF → G is still missing F, so the closure is ABCDE.
        takeaway: Keep passing through the dependencies until a whole pass adds nothing.
      - id: prove-a-key
        title: Showing that one attribute is a key
        skill: 3
        prompt: |
          You are finding the closure of D in a relation with the attributes A to F. Order these dependencies as they become usable.
        order:
          - text: D → B
            why: Its left side is the only one held at the start.
          - text: BD → F
            why: It needs the B that was just added.
          - text: BF → A
            why: It has to wait for F.
          - text: AD → E
            why: It has to wait for A.
          - text: EF → C
            why: It has to wait for E.
        steps:
          - title: Find a left side that you already hold
            text: |
              With only D, that is D → B. The set becomes BD.
          - title: Let each new attribute unlock the next rule
            text: |
              BD gives F. Then BF gives A, AD gives E, and EF gives C.
          - title: Say what the closure shows
            text: |
              It holds all six attributes, so D is a superkey. Nothing can be dropped from it, so it is a candidate key.
        takeaway: Attributes stay in a closure once added, and can be used again and again.
      - id: count-candidate-keys
        title: Finding all the candidate keys
        skill: 3
        kind: chain
        variants:
          - {fds: 'A → B, B → C, C → A, CD → E', must: D, keys: [AD, BD, CD], work: 'Each of A, B and C determines the other two, and then CD gives E. So AD, BD and CD work, while DE gains nothing', rest: 'Every larger set with D includes A, B or C, and so contains one of these'}
          - {fds: 'AB → C, C → B, C → D, D → E', must: A, keys: [AB, AC], work: 'AB gives C, and C gives B, D and E. So AB and AC work, while AD and AE never reach B or C', rest: 'The only larger set with A that avoids both is ADE, which gains nothing'}
          - {fds: 'A → B, BE → C, C → D, D → A', must: E, keys: [AE, BE, CE, DE], work: 'With E in hand, the rules form a cycle from A to B, C, D and back. So adding any one of those four reaches everything', rest: 'Every larger set with E contains one of these pairs'}
        prompt: |
          A relation has the attributes A to E. Its dependencies are @{fds}. How many candidate keys does it have?
        number:
          answer: count(keys)
          slips:
            - value: 1
              why: That stops at the first key found. Part of that key is on a right side, so something else may replace it.
        run:
          python: |
            from itertools import combinations
            F = [f.split(" → ") for f in "@{fds}".split(", ")]
            keys = []
            for n in range(1, 6):
                for c in map(set, combinations("ABCDE", n)):
                    s = set(c)
                    for X, Y in F * 5:
                        if set(X) <= s:
                            s.add(Y)
                    if len(s) == 5 and not any(k <= c for k in keys):
                        keys.append(c)
            print(len(keys))
        steps:
          - title: Find what every key must contain
            text: |
              Attribute @{must} is on no right side, so nothing else can supply it. Alone it determines nothing more, so it needs a partner.
          - title: Add one attribute at a time and take closures
            text: |
              @{work}.
          - title: Rule out larger keys
            text: |
              @{rest}. So the @{count(keys)} candidate keys are @{keys}.
        takeaway: Start from the attributes that nothing determines, and grow that set in every minimal way.
      - id: highest-normal-form
        title: Placing a relation on the ladder
        skill: 4
        kind: chain
        variants:
          - {fds: 'AB → C, C → D', key: second, keys: 'The only candidate key is AB, so C and D are nonprime', test: 'The left side of C → D is not a superkey, so BCNF fails', last: 'D is nonprime, so 3NF fails too. Neither A nor B determines anything alone, so 2NF holds'}
          - {fds: 'AB → C, B → D', key: first, keys: 'The only candidate key is AB, so C and D are nonprime', test: 'The left side of B → D is not a superkey, so BCNF fails', last: 'The nonprime D depends on just part of the key, so even 2NF fails, leaving 1NF'}
          - {fds: 'AB → C, AB → D, D → A', key: third, keys: 'The candidate keys are AB and BD, so only C is nonprime', test: 'The left side of D → A is not a superkey, so BCNF fails', last: 'That is the only offender, and its right side A is prime. So 3NF holds'}
          - {fds: 'AB → C, C → D, C → A, D → C, D → B', key: bcnf, keys: 'C and D determine each other, and together give A and B. The candidate keys are AB, C and D', test: 'The left sides are AB, C and D, each of which is a key', last: 'No dependency needs an exception, so BCNF holds'}
        prompt: |
          A relation with the single-valued attributes A, B, C and D has the dependencies @{fds}. What is the highest of these normal forms that it satisfies?
        choice:
          pick: key
          shuffle: false
          options:
            - id: first
              text: 1NF
              why: It does better than that, since no nonprime attribute depends on part of a key.
            - id: second
              text: 2NF
              why: '@{key == "first" ? "D depends on B, which is only part of the key" : "It does better than that, since every dependency passes the test for 3NF"}.'
            - id: third
              text: 3NF
              why: '@{key == "bcnf" ? "It does better than that, since every left side is a superkey" : "The nonprime D depends on something that is not a superkey"}.'
            - id: bcnf
              text: BCNF
              why: One dependency has a left side whose closure is not the whole relation.
        run:
          python: |
            from itertools import combinations
            F = [f.split(" → ") for f in "@{fds}".split(", ")]
            def cl(c):
                s = set(c)
                for X, Y in F * 4:
                    if set(X) <= s:
                        s.add(Y)
                return s
            sets = [set(c) for n in range(1, 5) for c in combinations("ABCD", n)]
            sup = [c for c in sets if len(cl(c)) == 4]
            keys = [c for c in sup if not any(k < c for k in sup)]
            prime = set().union(*keys)
            bad = [(c, a) for c in sets if c not in sup for a in cl(c) - c]
            worse = [c for c, a in bad if a not in prime]
            print("first" if any(c < k for c in worse for k in keys) else "second" if worse else "third" if bad else "bcnf")
        steps:
          - title: Find all the candidate keys
            text: |
              @{keys}.
          - title: Check whether each left side is a superkey
            text: |
              @{test}.
          - title: Settle the level
            text: |
              @{last}.
        takeaway: Find every candidate key before testing a normal form, since the keys decide which attributes are prime.
      - id: coach-and-sport
        title: A table of athletes and coaches
        skill: 4
        kind: chain
        prompt: |
          In `Trains(athlete, sport, coach)`, each coach teaches one sport, and an athlete has one coach in each of their sports. A sport may have many coaches, and a coach many athletes. Which statement is true?
        choice:
          right: It is in 3NF but not BCNF, as sport is prime
          wrong:
            - text: It is in BCNF, as every attribute is prime
              why: That guarantees only 3NF. BCNF would need coach to be a superkey.
            - text: It is not in 2NF, as sport depends on part of a key
              why: Sport does depend on part of (athlete, coach), but 2NF restricts only nonprime attributes.
            - text: It is in 2NF but not 3NF, as coach is not a key
              why: 3NF allows a left side that is not a superkey when the right side is prime.
        steps:
          - title: Write the rules as dependencies
            text: |
              They are coach → sport, and (athlete, sport) → coach.
          - title: Find the keys
            text: |
              Nothing determines athlete. Adding either other column gives the third, so the keys are (athlete, sport) and (athlete, coach).
          - title: Examine the dependency whose left side is not a key
            text: |
              A coach has many athletes, so coach → sport breaks BCNF. But sport belongs to a key, so 3NF allows it.
        takeaway: The gap between 3NF and BCNF appears only when candidate keys overlap.
  - id: splitting-tables
    title: Splitting Tables
    cards:
      - title: Two ways to decompose
        text: |
          **For BCNF,** take a dependency whose left side X is not a superkey. Put the closure of X in one table, and X with the remaining attributes in another. Repeat as needed. So PQS with only Q → S splits into QS and PQ.

          **For 3NF,** first find a **minimal cover** by dropping unneeded attributes from left sides, and dependencies that the others imply. Make one table for each left side with what it directly determines. If no table contains a candidate key, add one that does.
      - title: Judging a split
        text: |
          A split is **lossless** if joining the parts always gives back exactly the original rows. For two parts, their shared attributes must determine all of at least one part. Otherwise the join can invent **spurious** rows.

          It **preserves dependencies** if the rules that can be checked inside single tables imply all the original ones. The two properties are separate. The 3NF method guarantees both, while the BCNF method guarantees only a lossless join.
    problems:
      - id: one-bcnf-split
        title: Splitting a table of flights
        skill: 5
        prompt: |
          In (flight, day, plane, seats), the dependencies are (flight, day) → plane and plane → seats. Which split is lossless and in BCNF?
        choice:
          right: (flight, day, plane) and (plane, seats)
          wrong:
            - text: (flight, day, seats) and (plane, seats)
              why: These share only seats, and two planes may have the same number of them.
            - text: (flight, day) and (plane, seats)
              why: With no shared column, nothing records which plane flew.
            - text: (flight, day, plane) and (day, plane, seats)
              why: In the table with seats, plane is still not a superkey, so its seat count repeats every day.
        steps:
          - title: Find the dependency that breaks BCNF
            text: |
              The key is (flight, day). The closure of plane is just plane and seats, so plane → seats is the offender.
          - title: Move that closure into its own table
            text: |
              That gives (plane, seats), in which plane is the key.
          - title: Decide what stays behind
            text: |
              Remove seats, but keep plane as the link. In (flight, day, plane), the only dependency has the key on its left.
        takeaway: When you split on a dependency, its left side goes into both tables.
      - id: spurious-rows
        title: Rejoining a bad split
        skill: 6
        variants:
          - {a: 3, b: 2}
          - {a: 4, b: 3}
          - {a: 5, b: 2}
        prompt: |
          `Visit(patient, clinic, doctor)` has @{a} rows for the north clinic and @{b} for the south. No patient or doctor appears twice. It is split into (patient, clinic) and (clinic, doctor).

          How many rows of their natural join were **not** in the original?
        number:
          answer: a^2 + b^2 - a - b
          slips:
            - value: a^2 + b^2
              why: That is the whole join, including the real visits.
            - value: (a + b)^2 - a - b
              why: The join does not pair a patient with a doctor from the other clinic.
        run:
          python: |
            V = {(k, k < @{a}, k) for k in range(@{a + b})}
            print(len({(p, c, d) for p, c, _ in V for _, e, d in V if c == e} - V))
        steps:
          - title: See what the split forgets
            text: |
              The parts share only the clinic, which determines neither a patient nor a doctor. Who saw whom is lost.
          - title: Count the rows of the join
            text: |
              Each patient is paired with every doctor at the same clinic, giving $@{a}^2 + @{b}^2 = @{a^2 + b^2}$.
          - title: Take away the real visits
            text: |
              All @{a + b} original rows are among them, so @{a^2 + b^2 - a - b} are spurious.
        takeaway: A lossy split loses information by gaining rows when it is joined again.
      - id: dependency-lost
        title: A rule that no table can check
        skill: 6
        kind: chain
        prompt: |
          A relation ABCDE is split into AB, BC and ADE. Its dependencies are A → B, B → C, A → C, AD → E and CD → E.

          Which could be broken in the join even though each table obeys all the dependencies among its own columns?
        choice:
          right: CD → E
          wrong:
            - text: A → C
              why: No table has both columns, but it follows from A → B and B → C, which are enforced.
            - text: AD → E
              why: All three columns are in one table, which can check it.
            - text: B → C
              why: The table BC checks this directly.
        steps:
          - title: Collect the rules that fit inside a table
            text: |
              AB enforces A → B, BC enforces B → C, and ADE enforces AD → E. The other two span several tables.
          - title: Take closures using only the enforced rules
            text: |
              The closure of A is ABC, so A → C comes free. The closure of CD is just CD, so CD → E does not.
          - title: Confirm it with a case
            text: |
              Let two A values lead to the same C. In ADE they may share a D and have different E values, and no single table sees anything wrong.
        takeaway: A dependency that spans tables is lost only if the enforced ones do not imply it.
      - id: judge-four-splits
        title: Four splits of one relation
        skill: 6
        kind: chain
        prompt: |
          A relation ABCD has the dependencies A → B and B → C. Match each split to its properties.
        match:
          - left: ABC and AD
            right: Lossless, and preserves dependencies
            why: The shared A determines ABC, which holds both rules.
          - left: AB and ACD
            right: Lossless, but loses a dependency
            why: The shared A determines AB, but nothing enforces B → C.
          - left: ABC and CD
            right: Lossy, but preserves dependencies
            why: Both rules fit in ABC, but the shared C determines nothing else.
          - left: ABD and CD
            right: Lossy, and loses a dependency
            why: The shared D determines nothing else, and B is parted from C.
        run:
          python: |
            def cl(c):
                s = set(c)
                for X, Y in ["AB", "BC"]:
                    if X in s:
                        s.add(Y)
                return s
            for pair in ["ABC AD", "AB ACD", "ABC CD", "ABD CD"]:
                P, Q = map(set, pair.split())
                join = P <= cl(P & Q) or Q <= cl(P & Q)
                keep = True
                for X, Y in ["AB", "BC"]:
                    s = {X}
                    for T in [P, Q] * 3:
                        s |= cl(s & T) & T
                    keep = keep and Y in s
                print("Lossless," if join else "Lossy,", "and" if join == keep else "but", "preserves dependencies" if keep else "loses a dependency")
        steps:
          - title: Take the closure of what each pair shares
            text: |
              The closure of A is ABC, which covers a whole part in both splits that share A. Sharing only C or only D covers neither part, so those splits are lossy.
          - title: Look for a home for each dependency
            text: |
              A and B stay together in all four. B and C stay together only where ABC is one of the parts.
          - title: Check whether the separated rule is implied
            text: |
              In the other two splits, B determines nothing else within its own table, so B → C cannot be recovered.
        takeaway: Test the join with the shared attributes, and test preservation with the dependencies.
      - id: synthesize-third-normal-form
        title: Building tables from dependencies
        skill: 5
        kind: chain
        prompt: |
          A relation ABCDE has the dependencies A → B, AB → C, C → D and A → D. Which tables does 3NF synthesis produce, when dependencies with the same left side share a table?
        choice:
          right: ABC, CD and AE
          wrong:
            - text: ABC and CD
              why: E is in no dependency, but it must be kept, in a table that holds a key.
            - text: ABCD and AE
              why: A → D is redundant. With D beside A and C, the rule C → D breaks 3NF.
            - text: ABC, CD and DE
              why: DE is not a key, so the join would pair an E value with every A that leads to its D.
        steps:
          - title: Reduce the dependencies to a minimal cover
            text: |
              A gives B, so AB → C shrinks to A → C. Then A → D follows through C, and is dropped. That leaves A → B, A → C and C → D.
          - title: Make a table for each left side
            text: |
              A gives the table ABC, and C gives CD.
          - title: Make sure that some table holds a key
            text: |
              Nothing determines A or E, and together they determine everything. Neither table contains AE, so it is added.
        takeaway: Trim the dependencies before making tables, and check for a key afterward.
