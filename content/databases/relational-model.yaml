skills:
  - Tell superkeys, candidate keys and foreign keys apart
  - Decide which changes break an integrity constraint
  - Evaluate selection and projection
  - Evaluate union, intersection and difference
  - Count the rows of a product or a natural join
  - Turn a question into relational algebra
lessons:
  - id: keys-and-constraints
    title: Keys and Constraints
    cards:
      - title: What identifies a row
        text: |
          A **relation** is a set of rows with named columns, called **attributes**. A **superkey** is a set of attributes on which no two rows may ever agree. Adding attributes to a superkey gives another one.

          A **candidate key** is a superkey from which nothing can be removed. One of them is chosen as the **primary key**. If each car has its own serial number, then {serial} is a candidate key, while {serial, color} is only a superkey. Candidate keys need not all be the same size.
      - title: Four rules for every change
        text: |
          - **Domain:** each value has its column's type.
          - **Key:** no two rows share a key value.
          - **Entity integrity:** no part of a primary key is NULL, the marker for a missing value.
          - **Referential integrity:** a **foreign key** either matches a key in the table that it references, or is NULL.

          If a loan references a book, the book must be inserted before the loan. By default, the book cannot be deleted, or have its key changed, while that loan still points to it.
    problems:
      - id: keys-of-a-room
        title: Sets of attributes in a room table
        skill: 1
        prompt: |
          In `Room(building, number, phone, seats)`, room numbers are unique only within a building. Each room has its own phone number, and `building` must match the key of a `Building` table.

          Match each set to its best description.
        match:
          - left: '{building, number}'
            right: A candidate key
            why: The pair identifies a room, and neither part does so alone.
          - left: '{phone, seats}'
            right: A superkey that is not minimal
            why: The phone number already identifies the room.
          - left: '{building}'
            right: A foreign key
            why: It repeats among rooms, but identifies a row of another table.
          - left: '{number, seats}'
            right: No kind of key
            why: Two buildings may each have a room 101 with 30 seats.
        steps:
          - title: Ask which sets two rooms could share
            text: |
              Two rooms can share a building, or a number and a seat count. They cannot share a phone, or both a building and a number.
          - title: Try to shrink the sets that are unique
            text: |
              Dropping `seats` leaves {phone}, which is still unique, so that set was not minimal. Dropping either part of {building, number} loses uniqueness.
          - title: Look for a reference to another table
            text: |
              Only `building` must match a key elsewhere, which makes it a foreign key.
        takeaway: A candidate key is minimal because nothing can be dropped from it, not because it is the shortest key.
      - id: four-new-employees
        title: Four rows offered to a table
        skill: 2
        prompt: |
          `Emp(id, age, dept)` has integer columns and one row, `(1, 30, 10)`. Its primary key is `id`. The nullable foreign key `dept` references departments 10 and 20.

          Each row is offered on its own. Match it to the outcome.
        match:
          - left: '`(1, 45, 20)`'
            right: Breaks the key constraint
            why: The id 1 is taken, whatever the other values are.
          - left: '`(NULL, 45, 20)`'
            right: Breaks entity integrity
            why: A row with no primary key value could not be identified.
          - left: '`(2, 45, 30)`'
            right: Breaks referential integrity
            why: There is no department 30 to point to.
          - left: '`(2, 30, NULL)`'
            right: Is accepted
            why: Ages may repeat, and a NULL foreign key points to nothing.
        steps:
          - title: Test the primary key of each row
            text: |
              It must be both present and new. One row has no id, and another repeats the id 1.
          - title: Test the foreign key of the rows that remain
            text: |
              A value in `dept` must be 10 or 20, so the row with department 30 would dangle.
          - title: Decide what a missing reference means
            text: |
              A NULL in `dept` says that no department is recorded. Nothing has to match it, so `(2, 30, NULL)` goes in.
        takeaway: NULL is forbidden in a primary key, but allowed in a foreign key unless the column says otherwise.
      - id: change-that-dangles
        title: A change to books and loans
        skill: 2
        variants:
          - {a: 1, b: 2, c: 3}
          - {a: 3, b: 1, c: 2}
        prompt: |
          `Book` has the ids 1, 2 and 3. In this `Loan` table, `book` is a foreign key to it, and nothing cascades. Which change is **rejected**?

          | id | book |
          |---|---|
          | 71 | @{a} |
          | 72 | @{b} |
          | 73 | @{a} |
        choice:
          right: Change the id of book @{b} to 4
          wrong:
            - text: Delete book @{c} from its table
              why: No loan refers to that book, so nothing is left dangling.
            - text: Delete loan 72 from its table
              why: A loan needs a book, but a book does not need a loan.
            - text: Point loan 72 at book @{a}
              why: That book exists, and a foreign key's values may repeat.
        steps:
          - title: State what must stay true
            text: |
              Every value in `Loan.book` must be the id of some book. At present those values are @{a} and @{b}.
          - title: Test the changes to the loans
            text: |
              Deleting a loan removes a reference, and repointing it at book @{a} makes a valid one. Both are safe.
          - title: Test the changes to the books
            text: |
              Book @{c} is not referenced. But renumbering book @{b} makes that id vanish while loan 72 still holds it, so that change is rejected.
        takeaway: Changing a referenced key strands its references just as deleting the row would.
      - id: replace-a-department
        title: Closing one site and opening another
        skill: 2
        kind: chain
        prompt: |
          Each employee must reference a department, and each department a site. These foreign keys are checked after every statement, and nothing cascades.

          Kim is the only employee of Sales, the only department in Reno. Order the statements so that all succeed.
        order:
          - text: Insert the site Tulsa
            why: A site references nothing, so it can go in at once.
          - text: Insert the department Export, in Tulsa
            why: Its site has to exist already.
          - text: Move Kim to Export
            why: The new department has to exist already.
          - text: Delete the department Sales
            why: It can go only when no employee points to it.
          - text: Delete the site Reno
            why: It can go only when no department points to it.
        steps:
          - title: Build the new rows in the direction of need
            text: |
              A row can point only at something that exists. So Tulsa comes before Export, and Export before Kim's move.
          - title: Find what holds the old rows in place
            text: |
              Kim's row holds Sales, and Sales holds Reno. Neither can be deleted until Kim has moved.
          - title: Remove the old rows as they come free
            text: |
              The move frees Sales, and deleting Sales frees Reno.
        takeaway: Insert referenced rows first, and delete them last.
      - id: count-the-superkeys
        title: Counting superkeys
        skill: 1
        kind: chain
        variants:
          - {n: 5}
          - {n: 6}
          - {n: 4}
        prompt: |
          A relation has @{n} attributes, including A, B and C. Its only candidate keys are {A, B} and {B, C}. How many superkeys does it have?
        number:
          answer: 2 * 2^(n - 2) - 2^(n - 3)
          slips:
            - value: 2 * 2^(n - 2)
              why: That counts twice every set that contains A, B and C.
            - value: 2^(n - 3)
              why: That demands both keys. Containing either one is enough.
        run:
          python: |
            print(sum(s & 3 == 3 or s & 6 == 6 for s in range(2 ** @{n})))
        steps:
          - title: Relate superkeys to candidate keys
            text: |
              A set identifies rows exactly when it contains at least one whole candidate key.
          - title: Count the sets that contain each key
            text: |
              With A and B fixed, each of the other @{n - 2} attributes is in or out, giving $2^@{n - 2} = @{2^(n - 2)}$ sets. The key {B, C} gives as many.
          - title: Remove the sets counted twice
            text: |
              Those contain A, B and C, and there are @{2^(n - 3)} of them.
              $$@{2^(n - 2)} + @{2^(n - 2)} - @{2^(n - 3)} = @{3 * 2^(n - 3)}$$
        takeaway: The superkeys are all the sets that contain a candidate key, including the keys themselves.
  - id: rows-columns-sets
    title: Rows, Columns and Sets
    cards:
      - title: Select rows, project columns
        text: |
          In **relational algebra**, each operator takes relations and returns a relation, so expressions nest. Work from the inside out.

          **Selection**, $\sigma_{A > 3}(R)$, keeps the rows that pass a test. **Projection**, $\pi_{B}(R)$, keeps only the listed columns. A relation is a set, so rows that become identical merge into one. Projecting the rows (4, x), (5, x) and (6, y) onto their second column leaves just x and y.
      - title: Combining two relations
        text: |
          When two relations have the same columns, set operators compare their **whole rows**.

          | Operator | Keeps the rows in |
          |---|---|
          | $R \cup S$ | Either, listed once |
          | $R \cap S$ | Both |
          | $R - S$ | R but not S |

          If R holds 7 and 8, and S holds 8 and 9, then $R - S$ holds 7, while $S - R$ holds 9. Two rows that differ in any one column are different rows.
    problems:
      - id: select-then-project
        title: Cities with large stores
        skill: 3
        variants:
          - {t: 20, kept: 5, cities: [Oslo, Lima, Pune]}
          - {t: 40, kept: 3, cities: [Oslo, Lima]}
          - {t: 10, kept: 6, cities: [Oslo, Lima, Pune, Cork]}
        prompt: |
          How many rows are in $\pi_{\text{city}}(\sigma_{\text{staff} \ge @{t}}(R))$ for this relation R?

          | id | city | staff |
          |---|---|---|
          | 1 | Oslo | 50 |
          | 2 | Lima | 40 |
          | 3 | Oslo | 45 |
          | 4 | Pune | 20 |
          | 5 | Lima | 30 |
          | 6 | Cork | 10 |
          | 7 | Nara | 5 |
        number:
          answer: count(cities)
          slips:
            - value: kept
              why: That many rows pass the selection, but projection merges those with the same city.
            - value: count(cities) - 1
              why: The store with exactly @{t} staff passes the test too, and brings in its city.
        run:
          python: |
            R = zip("OLOPLCN", [50, 40, 45, 20, 30, 10, 5])
            print(len({c for c, s in R if s >= @{t}}))
        steps:
          - title: Start with the inner operator
            text: |
              The selection keeps the @{kept} rows with @{t} or more staff.
          - title: Cut those rows down to one column
            text: |
              Without `id` and `staff`, nothing tells two stores in the same city apart.
          - title: Make the result a set
            text: |
              The different values are @{cities}, so there are @{count(cities)} rows.
        takeaway: Projection in relational algebra removes duplicates, so it can shrink the row count.
      - id: four-set-results
        title: Two lists of members
        skill: 4
        prompt: |
          R and S each have one column. R holds 1, 2, 3 and 5, while S holds 2, 4, 5 and 6. Match each expression to the values in its result.
        match:
          - left: $R - S$
            right: 1, 3
            why: These are in R and missing from S.
          - left: $(R \cup S) - R$
            right: 4, 6
            why: Taking all of R out of the union leaves what only S supplied.
          - left: $R - (R - S)$
            right: 2, 5
            why: Removing R's unshared rows leaves its shared ones.
          - left: $(R \cup S) - (R \cap S)$
            right: 1, 3, 4, 6
            why: These are in exactly one of the relations.
        run:
          python: |
            R, S = {1, 2, 3, 5}, {2, 4, 5, 6}
            for x in [R - S, (R | S) - R, R - (R - S), (R | S) - (R & S)]:
                print(*sorted(x), sep=", ")
        steps:
          - title: Sort the values into three groups
            text: |
              Only R has 1 and 3, only S has 4 and 6, and both have 2 and 5.
          - title: Subtract from the first relation
            text: |
              Taking S from R leaves 1 and 3. Taking those from R in turn leaves 2 and 5, which is the intersection.
          - title: Subtract from the union
            text: |
              The union holds 1 to 6. Without R it is 4 and 6, and without the shared values it is 1, 3, 4 and 6.
        takeaway: Intersection can be built from two differences.
      - id: project-too-soon
        title: Trimming columns early
        skill: 3
        prompt: |
          For a relation $R(A, B, C)$, which expression always equals $\pi_A(\sigma_{B > 5}(R))$?
        choice:
          right: $\pi_A(\sigma_{B > 5}(\pi_{A,B}(R)))$
          wrong:
            - text: $\sigma_{B > 5}(\pi_A(\pi_{A,B}(R)))$
              why: By the time that the selection runs, B is gone, so the expression is not valid.
            - text: $\sigma_{B > 5}(\pi_{A,B}(R))$
              why: The right rows pass, but the result still has a B column.
            - text: $\pi_A(R) - \pi_A(\sigma_{B \le 5}(R))$
              why: That drops an A value that occurs with both a small B and a large one.
        steps:
          - title: List the columns that the original uses
            text: |
              It tests B and returns A. Only C plays no part, so only C may be dropped at the start.
          - title: Decide when the tested column can go
            text: |
              B must survive until the selection, and be projected away after it. That gives $\pi_A(\sigma_{B > 5}(\pi_{A,B}(R)))$.
          - title: Try the subtraction on a small case
            text: |
              Let one A value appear with B values of 2 and 9. The original keeps it because of the 9, but subtracting removes it because of the 2.
        takeaway: A column can be projected away only after the last operator that needs it.
      - id: difference-from-sizes
        title: A difference from three row counts
        skill: 4
        kind: chain
        variants:
          - {r: 80, s: 50, u: 110}
          - {r: 65, s: 40, u: 72}
          - {r: 120, s: 90, u: 175}
        let:
          b: r + s - u
        prompt: |
          R has @{r} rows, S has @{s}, and $R \cup S$ has @{u}. How many rows are in $(R - S) \cup (S - R)$?
        number:
          answer: r + s - 2 * b
          slips:
            - value: r - b
              why: That is $R - S$ alone, without the rows found only in S.
            - value: r - s
              why: That subtracts the sizes, which works only if all of S lies inside R.
        run:
          python: |
            R, S = set(range(@{r})), set(range(@{u} - @{s}, @{u}))
            print(len((R - S) | (S - R)))
        steps:
          - title: Find how many rows the relations share
            text: |
              The union lists each shared row once instead of twice, so there are $@{r} + @{s} - @{u} = @{b}$.
          - title: Find each difference
            text: |
              Only shared rows are removed. That leaves @{r - b} of R and @{s - b} of S.
          - title: Unite the two leftovers
            text: |
              No row can be in both, so their sizes add: $@{r - b} + @{s - b} = @{r + s - 2 * b}$.
        takeaway: A difference removes only the rows that the two relations share.
      - id: project-a-difference
        title: Subtracting before projecting
        skill: 4
        kind: chain
        prompt: |
          R and S have the columns (who, what), and hold the rows listed. What is $\pi_{\text{who}}(R - S)$?

          | Rows of R | Rows of S |
          |---|---|
          | Ann, art | Ann, art |
          | Ann, law | Bo, art |
          | Bo, art | Cy, art |
          | Cy, law | Eve, law |
          | Di, art | |
        choice:
          right: Ann, Cy, Di
          wrong:
            - text: Di
              why: That subtracts the names alone, as if the projection came first.
            - text: Cy, Di
              why: Only Ann's art row is removed. Her law row survives.
            - text: Ann, Cy, Di, Eve
              why: Eve appears only in S, and a difference never adds rows from its right side.
        run:
          python: |
            R = {"Ann art", "Ann law", "Bo art", "Cy law", "Di art"}
            S = {"Ann art", "Bo art", "Cy art", "Eve law"}
            print(*sorted({r.split()[0] for r in R - S}), sep=", ")
        steps:
          - title: Find the rows that agree in both columns
            text: |
              Only (Ann, art) and (Bo, art) are in both relations. Cy's two rows have different subjects.
          - title: Remove them from the left relation
            text: |
              That leaves (Ann, law), (Cy, law) and (Di, art).
          - title: Keep the names
            text: |
              The result is Ann, Cy and Di. Projecting before subtracting would have left only Di.
        takeaway: The projection of a difference can differ from the difference of the projections.
  - id: joining-relations
    title: Joining Relations
    cards:
      - title: Every pair, or matching pairs
        text: |
          The **product** $R \times S$ pairs every row of R with every row of S, and keeps all the columns of both.

          The **natural join** $R \bowtie S$ keeps the pairs that agree on **all** the columns with shared names, and lists those columns once. If a value occurs twice in R and five times in S, it makes ten rows. A NULL matches nothing. With no shared names, there is nothing to disagree on, so every pair survives.
      - title: Some, none and every
        text: |
          Selection looks at one row at a time, so it can answer only "is there **some** row like this?" Other questions need a difference.

          For "members with **no** late loan", take all the members and subtract those with some late loan. For "only" or "every", describe the counterexample, find everyone who has one, and subtract them. A product is useful here, since it lists every pair that could exist.
    problems:
      - id: natural-join-count
        title: The size of a natural join
        skill: 5
        variants:
          - {r: [3, 2, 4], s: [2, 5, 1]}
          - {r: [4, 1, 2], s: [3, 6, 5]}
          - {r: [2, 5, 3], s: [4, 3, 2]}
        prompt: |
          The table counts the rows of $R(A, B)$ and $S(B, C)$ that have each value of B. How many rows are in $R \bowtie S$?

          | B | In R | In S |
          |---|---|---|
          | red | @{r[1]} | @{s[1]} |
          | blue | @{r[2]} | @{s[2]} |
          | gray | @{r[3]} | 0 |
          | pink | 0 | @{s[3]} |
        number:
          answer: r[1] * s[1] + r[2] * s[2]
          slips:
            - value: sum(r) * sum(s)
              why: That is the product, which also pairs rows whose colors differ.
            - value: r[1] + s[1] + r[2] + s[2]
              why: That counts the rows that find a partner. The join has one row for each pair.
        run:
          python: |
            R = [c for c, n in zip("rbg", @{r}) for _ in range(n)]
            S = [c for c, n in zip("rbp", @{s}) for _ in range(n)]
            print(sum(a == b for a in R for b in S))
        steps:
          - title: Find the values that occur on both sides
            text: |
              The join matches on B. Gray and pink rows have no partner, so they contribute nothing.
          - title: Pair the rows within each value
            text: |
              Every red row of R meets every red row of S, giving $@{r[1]} \times @{s[1]} = @{r[1] * s[1]}$. Blue gives $@{r[2]} \times @{s[2]} = @{r[2] * s[2]}$.
          - title: Add over the values
            text: |
              The join has $@{r[1] * s[1]} + @{r[2] * s[2]} = @{r[1] * s[1] + r[2] * s[2]}$ rows.
        takeaway: A join is a small product for each shared value.
      - id: join-along-a-foreign-key
        title: Joining sales to coupons
        skill: 5
        kind: chain
        variants:
          - {n: 500, z: 320, c: 40, u: 15}
          - {n: 900, z: 650, c: 60, u: 22}
          - {n: 240, z: 100, c: 30, u: 8}
        prompt: |
          `Coupon(code, rate)` has @{c} rows and the key `code`. `Sale(id, code)` has @{n} rows, and its `code` is a foreign key that is NULL in @{z} of them. Exactly @{u} coupons were never used.

          How many rows are in the natural join of the two?
        number:
          answer: n - z
          slips:
            - value: c - u
              why: That counts each used coupon once, but it appears once for every sale that used it.
            - value: n - z - u
              why: Unused coupons add no rows, but they do not take any sale's row away.
            - value: n
              why: A sale with a NULL code matches no coupon, so it drops out.
        run:
          python: |
            sales = [None] * @{z} + [k % (@{c} - @{u}) for k in range(@{z}, @{n})]
            print(sum(s == c for s in sales for c in range(@{c})))
        steps:
          - title: Ask how many partners one sale can have
            text: |
              A code that is present must match a coupon, since it is a foreign key. It cannot match two, since `code` is the key there.
          - title: Set aside the rows with no partner
            text: |
              The @{z} sales with NULL and the @{u} unused coupons produce nothing.
          - title: Count from the referencing side
            text: |
              Each other sale gives exactly one row: $@{n} - @{z} = @{n - z}$.
        takeaway: A join along a foreign key has one row for each non-NULL reference.
      - id: accidental-shared-column
        title: A join with two shared names
        skill: 5
        variants:
          - {n: 40, m: 25, k: 5, j: 2}
          - {n: 60, m: 30, k: 7, j: 3}
          - {n: 90, m: 50, k: 9, j: 4}
        prompt: |
          `Pet(pid, name, oid)` has @{n} rows, each referencing one of the @{m} rows of `Owner(oid, name)`. Exactly @{k} pets have the same name as some owner, and just @{j} of those share it with their own owner.

          How many rows are in the natural join of `Pet` and `Owner`?
        number:
          answer: j
          slips:
            - value: n
              why: That joins on `oid` alone, but `name` is a shared column too.
            - value: k
              why: That matches the names alone. The owner ids must agree as well.
            - value: n * m
              why: That is the product, with no matching at all.
        run:
          sql: |
            CREATE TABLE k AS WITH RECURSIVE r(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM r WHERE i + 1 < @{n}) SELECT i FROM r;
            CREATE TABLE Owner AS SELECT i AS oid, i AS name FROM k WHERE i < @{m};
            CREATE TABLE Pet AS SELECT i AS pid, i % @{m} AS oid, CASE WHEN i < @{j} THEN i WHEN i < @{k} THEN i + 1 ELSE -1 END AS name FROM k;
            SELECT COUNT(*) FROM Pet NATURAL JOIN Owner;
        steps:
          - title: List the column names that the tables share
            text: |
              They are `oid` and `name`. The join does not know that one name is a pet's and the other a person's.
          - title: Write the condition that results
            text: |
              A pet must belong to the owner **and** have that owner's name.
          - title: Count the pets that meet it
            text: |
              Only @{j} do. Renaming one `name` column first would give the @{n} rows that were probably intended.
        takeaway: A natural join matches every shared column name, whether or not you meant it to.
      - id: bought-only-tea
        title: Customers loyal to one product
        skill: 6
        kind: chain
        prompt: |
          `Buys(who, item)` records purchases. Let T be its rows whose item is tea, and N all its other rows. With $\pi$ projecting onto `who`, which expression gives the people who bought tea and **nothing else**?
        choice:
          right: $\pi(T) - \pi(N)$
          wrong:
            - text: $\pi(T - N)$
              why: T and N share no whole row, so nothing is removed and every tea buyer remains.
            - text: $\pi(T) \cap \pi(N)$
              why: Those people bought tea and also something else.
            - text: $\pi(T \cup N) - \pi(T)$
              why: Those are the buyers who never bought tea.
        steps:
          - title: Describe what would disqualify a person
            text: |
              One purchase of anything else is enough. The people with such a row are $\pi(N)$.
          - title: Choose the level at which to subtract
            text: |
              The rows (Ann, tea) and (Ann, jam) differ, so one cannot cancel the other. They must be cut down to names first.
          - title: Remove the disqualified people
            text: |
              Starting from the tea buyers leaves $\pi(T) - \pi(N)$.
        takeaway: To express "only", subtract everyone who has a counterexample.
      - id: passed-every-course
        title: Students who passed everything
        skill: 6
        kind: chain
        prompt: |
          You have `Passed(who, course)` and `Required(course)`, which is not empty. Order these operations to find who passed **every** required course. Each after the first uses the previous result.
        order:
          - text: Project `Passed` onto `who`
            why: This lists the candidates, and needs no earlier result.
          - text: Take the result's product with `Required`
            why: This makes every pair that a complete record would contain.
          - text: Subtract `Passed` from the result
            why: With matching columns, this leaves the passes that are missing.
          - text: Project the result onto `who`
            why: Anyone with a missing pass is disqualified.
          - text: Subtract the result from the names in `Passed`
            why: Those who remain have no missing pass.
        steps:
          - title: Restate the question with a negative
            text: |
              Someone passed every required course if there is no required course that they have not passed.
          - title: Construct the missing passes
            text: |
              They are not stored anywhere. Pair each student with each required course, and subtract the pairs that are in `Passed`.
          - title: Remove the students who have one
            text: |
              Project the missing pairs onto `who`, and subtract those names from all the names. The whole construction is called **division**.
        takeaway: A question about "every" takes two differences, one to find the gaps and one to remove their owners.
