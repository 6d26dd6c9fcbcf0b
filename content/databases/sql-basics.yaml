skills:
  - Predict the rows that a WHERE clause keeps
  - Apply DISTINCT, ORDER BY and LIMIT
  - Evaluate conditions that involve NULL
  - Calculate aggregates over missing values
  - Choose column types and constraints
  - Trace INSERT, UPDATE and DELETE
lessons:
  - id: asking-for-rows
    title: Asking for Rows
    cards:
      - title: Test one row at a time
        text: |
          `SELECT` names the columns, `FROM` names the table, and `WHERE` keeps each row whose test is true.

          ```sql
          SELECT title FROM film
          WHERE year BETWEEN 1990 AND 1999
            AND title LIKE 'T%';
          ```

          `BETWEEN` includes both ends. In a `LIKE` pattern, `%` stands for any run of characters, even an empty one, and `_` for exactly one. Without parentheses, `NOT` is applied first, then `AND`, and then `OR`.
      - title: Shape the result
        text: |
          After `WHERE`, the `SELECT` list is worked out, and `AS` can name a column of it. Then:

          1. `DISTINCT` merges result rows that agree in **every** column.
          2. `ORDER BY` sorts, upward unless a column says `DESC`. Later columns only break ties.
          3. `OFFSET` skips rows, and `LIMIT` caps how many follow.

          So `LIMIT 10 OFFSET 20` returns rows 21 to 30. Without `ORDER BY`, no order is promised.
    problems:
      - id: like-patterns
        title: Words that fit a pattern
        skill: 1
        prompt: |
          A column holds `at`, `cat`, `atom` and `coats`. Match each `LIKE` pattern to **all** the values that it accepts.
        match:
          - left: '`_at`'
            right: cat
            why: Exactly one character must come before the ending.
          - left: '`%at`'
            right: at, cat
            why: Any start is allowed, including none, but nothing may follow.
          - left: '`at%`'
            right: at, atom
            why: The value must begin with those two letters.
          - left: '`%at_%`'
            right: atom, coats
            why: At least one character must follow the two letters.
        run:
          sql: |
            CREATE TABLE w(s); INSERT INTO w VALUES ('at'),('cat'),('atom'),('coats');
            CREATE TABLE p(q); INSERT INTO p VALUES ('_at'),('%at'),('at%'),('%at_%');
            SELECT (SELECT group_concat(s, ', ') FROM w WHERE s LIKE q) FROM p;
        steps:
          - title: See which ends of the value are fixed
            text: |
              A pattern must cover the whole value. So `at%` fixes the start, accepting `at` and `atom`, and `%at` fixes the end, accepting `at` and `cat`.
          - title: Give each underscore one character
            text: |
              `_at` needs exactly three characters, which rules out `at` and leaves `cat`.
          - title: Combine the two wildcards
            text: |
              `_%` means one character or more. Only `atom` and `coats` have anything after their `at`.
        takeaway: A percent sign may match nothing, but an underscore always uses up a character.
      - id: and-before-or
        title: A filter without parentheses
        skill: 1
        prompt: |
          Which ids does this return from the table `item`?

          | id | kind | price |
          |---|---|---|
          | 1 | pen | 9 |
          | 2 | ink | 3 |
          | 3 | ink | 8 |
          | 4 | pen | 2 |
          | 5 | pad | 4 |

          ```sql
          SELECT id FROM item
          WHERE kind = 'pen' OR kind = 'ink'
            AND price < 5
          ORDER BY id;
          ```
        choice:
          right: '`1`, `2`, `4`'
          wrong:
            - text: '`2`, `4`'
              why: That applies the price test to pens too, which would need parentheses around the `OR`.
            - text: '`1`, `2`, `3`, `4`'
              why: Item 3 is not a pen, and it is too expensive to pass as an ink.
            - text: '`1`, `2`, `4`, `5`'
              why: A low price is not enough for item 5, since that test is tied to being an ink.
        run:
          sql: |
            CREATE TABLE item(id, kind, price);
            INSERT INTO item VALUES (1,'pen',9),(2,'ink',3),(3,'ink',8),(4,'pen',2),(5,'pad',4);
            prompt
        steps:
          - title: Put in the parentheses that SQL assumes
            text: |
              `AND` binds more tightly than `OR`, whatever the line breaks suggest. The test is "a pen, or else an ink under 5".
          - title: Collect the rows for the first alternative
            text: |
              Items 1 and 4 are pens, so their prices do not matter.
          - title: Add the rows for the second
            text: |
              Of the two inks, only item 2 is under 5. Sorted, the ids are 1, 2 and 4.
        takeaway: When a condition mixes AND with OR, the AND is grouped first.
      - id: logical-order
        title: The life of a query
        skill: 2
        kind: recall
        prompt: |
          A query uses all of these clauses. Order them as they logically take effect.
        order:
          - text: '`FROM sale`'
            why: The other clauses need rows to work on.
          - text: '`WHERE qty > 1`'
            why: It tests the table's rows while `qty` is still there.
          - text: '`SELECT DISTINCT qty * price AS total`'
            why: It computes values for the surviving rows and merges repeats.
          - text: '`ORDER BY total`'
            why: The name `total` exists only after the select list.
          - text: '`LIMIT 3`'
            why: The first three rows are known only after sorting.
        steps:
          - title: Follow the columns that each clause needs
            text: |
              The filter reads `qty` from the table, so it comes after `FROM` and before the select list replaces the columns.
          - title: Find where the new name is born
            text: |
              The select list creates `total`, so the sort that uses it comes later.
          - title: Place the cutoff
            text: |
              Cutting before sorting would keep three arbitrary rows, so `LIMIT` acts last.
        takeaway: SELECT is written first, but takes effect after FROM and WHERE.
      - id: second-page
        title: A slice of a leaderboard
        skill: 2
        kind: chain
        prompt: |
          What does this return from the table `player`, in order?

          | name | score |
          |---|---|
          | Eve | 70 |
          | Cy | 90 |
          | Bo | 70 |
          | Ann | 90 |
          | Di | 60 |

          ```sql
          SELECT name FROM player
          ORDER BY score DESC, name
          LIMIT 2 OFFSET 1;
          ```
        choice:
          right: '`Cy`, `Bo`'
          wrong:
            - text: '`Ann`, `Eve`'
              why: That sorts the names downward too. `DESC` applies only to the column that it follows.
            - text: '`Ann`, `Cy`'
              why: That reads the offset as "start at row 1". It is the number of rows to skip.
            - text: '`Bo`, `Eve`'
              why: That sorts the scores upward, or skips two rows instead of one.
        run:
          sql: |
            CREATE TABLE player(name, score);
            INSERT INTO player VALUES ('Eve',70),('Cy',90),('Bo',70),('Ann',90),('Di',60);
            prompt
        steps:
          - title: Sort by the leading column
            text: |
              Scores run downward, so the two 90s come before the two 70s, and Di is last.
          - title: Break the ties
            text: |
              `name` has no `DESC`, so it runs upward. The full order is Ann, Cy, Bo, Eve, Di.
          - title: Cut out the slice
            text: |
              The offset skips Ann, and the limit takes the next two, Cy and Bo.
        takeaway: Each sort column has its own direction, and the offset counts rows to skip.
      - id: distinct-pairs
        title: Distinct routes
        skill: 2
        kind: chain
        variants:
          - {t: 60, kept: 4, pairs: [A to B, A to C, B to A]}
          - {t: 80, kept: 6, pairs: [A to B, A to C, B to A, B to C]}
          - {t: 90, kept: 7, pairs: [A to B, A to C, B to A, B to C, A to D]}
        prompt: |
          How many rows does this return from the table `trip`?

          | src | dst | fare |
          |---|---|---|
          | A | B | 30 |
          | A | C | 40 |
          | A | B | 50 |
          | B | A | 60 |
          | A | C | 70 |
          | B | C | 80 |
          | A | D | 90 |

          ```sql
          SELECT DISTINCT src, dst FROM trip
          WHERE fare BETWEEN 30 AND @{t}
          ```
        number:
          answer: count(pairs)
          slips:
            - value: kept
              why: That keeps trips apart by their fares, but `fare` is not in the select list.
            - value: 2
              why: '`DISTINCT` does not apply to `src` alone. It compares the whole pair.'
        run:
          sql: |
            CREATE TABLE trip(src, dst, fare);
            INSERT INTO trip VALUES ('A','B',30),('A','C',40),('A','B',50),('B','A',60),('A','C',70),('B','C',80),('A','D',90);
            SELECT COUNT(*) FROM (
            prompt
            );
        steps:
          - title: Filter before looking for repeats
            text: |
              `BETWEEN` includes the fares 30 and @{t}, so the first @{kept} trips pass.
          - title: Reduce each trip to the selected columns
            text: |
              With the fare gone, both trips from A to B look the same. B to A is different, since its columns hold other values.
          - title: Keep one of each
            text: |
              The @{count(pairs)} rows are @{pairs}.
        takeaway: DISTINCT compares all the selected columns, and no others.
  - id: missing-values
    title: Missing Values
    cards:
      - title: True, false and unknown
        text: |
          NULL marks a missing value. Arithmetic on it gives NULL, and comparing it with `=`, `<>` or `<` gives **unknown**, even against another NULL. Test for it with `IS NULL`.

          Read unknown as "could be either". So false `AND` unknown is false, and true `OR` unknown is true. Other combinations with it stay unknown, as does its `NOT`.

          `WHERE` keeps only rows that are **true**. `x IN (1, 2)` is short for `x = 1 OR x = 2`, and `NOT IN` negates that.
      - title: Aggregates skip NULL
        text: |
          `COUNT(*)` counts rows. `COUNT(x)`, `SUM(x)`, `AVG(x)`, `MIN(x)` and `MAX(x)` first discard the NULLs, and `COUNT(DISTINCT x)` discards repeats too. With nothing left, a count is 0 and the others are NULL.

          For the values 2, NULL and 10, the average is $12/2 = 6$. `COALESCE(x, 0)` replaces a NULL by 0, and averaging that gives $12/3 = 4$.
    problems:
      - id: three-truth-values
        title: Conditions on a missing age
        skill: 3
        prompt: |
          In one row, `age` is NULL and `pets` is 2. Match each condition to its value.
        match:
          - left: '`age > 18 OR pets = 2`'
            right: 'True'
            why: One true side settles an `OR`.
          - left: '`age > 18 AND pets = 3`'
            right: 'False'
            why: One false side settles an `AND`.
          - left: '`age > 18 OR age <= 18`'
            right: Unknown
            why: SQL evaluates each side separately, and both are unknown.
        run:
          sql: |
            CREATE TABLE t(age, pets); INSERT INTO t VALUES (NULL, 2);
            SELECT CASE v WHEN 1 THEN 'True' WHEN 0 THEN 'False' ELSE 'Unknown' END FROM (
            SELECT age > 18 OR pets = 2 AS v FROM t UNION ALL SELECT age > 18 AND pets = 3 FROM t UNION ALL SELECT age > 18 OR age <= 18 FROM t);
        steps:
          - title: Evaluate each comparison alone
            text: |
              Every comparison of `age` is unknown. `pets = 2` is true, and `pets = 3` is false.
          - title: See where the known side decides
            text: |
              Unknown `OR` true is true either way, and unknown `AND` false is false either way.
          - title: Combine the two unknowns
            text: |
              Any real age would pass one of those tests, but SQL does not reason across them. Unknown `OR` unknown stays unknown.
        takeaway: A condition and its opposite can both fail to be true when a value is NULL.
      - id: four-aggregates
        title: Four summaries of one column
        skill: 4
        variants:
          - {a: 6, b: 15}
          - {a: 10, b: 4}
        prompt: |
          A table's column `x` holds @{a}, NULL, @{b}, @{a} and NULL. Match each aggregate to its value.
        match:
          - left: '`COUNT(*)`'
            right: '5'
            why: It counts rows, whatever they hold.
          - left: '`COUNT(x)`'
            right: '3'
            why: It skips the two NULLs.
          - left: '`COUNT(DISTINCT x)`'
            right: '2'
            why: Only @{a} and @{b} occur, since NULL is not counted as a value.
          - left: '`AVG(x)`'
            right: '@{(2 * a + b) / 3}'
            why: The sum is shared among the three known values.
        run:
          sql: |
            CREATE TABLE t(x); INSERT INTO t VALUES (@{a}),(NULL),(@{b}),(@{a}),(NULL);
            SELECT COUNT(*) FROM t UNION ALL SELECT COUNT(x) FROM t UNION ALL SELECT COUNT(DISTINCT x) FROM t UNION ALL SELECT AVG(x) FROM t;
        steps:
          - title: Separate counting rows from reading values
            text: |
              `COUNT(*)` never looks at `x`, so it sees all 5 rows. The others see only @{a}, @{b} and @{a}.
          - title: Count what is left
            text: |
              There are 3 values, of which 2 are different.
          - title: Average what is left
            text: |
              The NULLs are missing from the divisor too.
              $$\frac{@{a} + @{b} + @{a}}{3} = @{(2 * a + b) / 3}$$
        takeaway: An average divides by the number of known values, not the number of rows.
      - id: negated-filter
        title: Negating a filter with gaps
        skill: 3
        kind: chain
        prompt: |
          Which ids does this return from the table `box`?

          | id | w | h |
          |---|---|---|
          | 1 | 9 | NULL |
          | 2 | 2 | NULL |
          | 3 | NULL | NULL |
          | 4 | 9 | 1 |
          | 5 | 9 | 9 |

          ```sql
          SELECT id FROM box
          WHERE NOT (w > 5 AND h > 5)
          ORDER BY id;
          ```
        choice:
          right: '`2`, `4`'
          wrong:
            - text: '`4`'
              why: A NULL does not always spoil a condition. Box 2's width makes the `AND` false on its own.
            - text: '`1`, `2`, `3`, `4`'
              why: That treats unknown as false, so that `NOT` makes it true. It stays unknown.
            - text: '`1`, `2`, `4`'
              why: For box 1, true `AND` unknown is unknown, and so is its negation.
        run:
          sql: |
            CREATE TABLE box(id, w, h);
            INSERT INTO box VALUES (1,9,NULL),(2,2,NULL),(3,NULL,NULL),(4,9,1),(5,9,9);
            prompt
        steps:
          - title: Decide what the inner condition must be
            text: |
              The row is kept only if the `NOT` is true, so the `AND` must be definitely false.
          - title: Evaluate it for each box
            text: |
              | id | `w > 5` | `h > 5` | `AND` |
              |---|---|---|---|
              | 1 | true | unknown | unknown |
              | 2 | false | unknown | false |
              | 3 | unknown | unknown | unknown |
              | 4 | true | false | false |
              | 5 | true | true | true |
          - title: Negate and filter
            text: |
              Boxes 2 and 4 become true. Boxes 1 and 3 stay unknown, and are dropped along with box 5.
        takeaway: Negating a filter returns the rows where it was false, not all the rows that it dropped.
      - id: not-in-with-null
        title: An exclusion list with a gap
        skill: 3
        kind: chain
        prompt: |
          The column `n` of table `t` holds 1, 2, 3 and NULL. What single row does this return?

          ```sql
          SELECT COUNT(*), SUM(n) FROM t
          WHERE n NOT IN (1, NULL);
          ```
        choice:
          right: '`0 | NULL`'
          wrong:
            - text: '`2 | 5`'
              why: That takes 2 and 3 to be different from NULL, but those comparisons are unknown.
            - text: '`0 | 0`'
              why: No row passes, but the sum of no values is NULL in SQL.
            - text: '`3 | NULL`'
              why: That keeps the rows whose test is unknown, and lets their NULL spoil the sum. `WHERE` keeps only true rows, and `SUM` skips NULL.
        run:
          sql: |
            CREATE TABLE t(n); INSERT INTO t VALUES (1),(2),(3),(NULL);
            prompt
        steps:
          - title: Spell out the list as comparisons
            text: |
              The condition means `n <> 1 AND n <> NULL`.
          - title: Ask whether it can ever be true
            text: |
              Its second half is unknown for every row. So the whole is false for 1 and unknown for the rest, and no row passes.
          - title: Aggregate an empty input
            text: |
              The query still returns one row. The count is 0, and the sum is NULL.
        takeaway: One NULL in a NOT IN list stops every row from passing.
      - id: sum-of-a-sum
        title: A payroll total with gaps
        skill: 4
        kind: chain
        variants:
          - {a: 40, b: 5, c: 30, d: 8, f: 50, g: 10}
          - {a: 25, b: 4, c: 60, d: 7, f: 35, g: 6}
          - {a: 70, b: 9, c: 45, d: 3, f: 20, g: 2}
        prompt: |
          What does this return from the table `wage`?

          | pay | tip |
          |---|---|
          | @{a} | @{b} |
          | @{c} | NULL |
          | NULL | @{d} |
          | @{f} | @{g} |

          ```sql
          SELECT SUM(pay + COALESCE(tip, 0))
          FROM wage;
          ```
        number:
          answer: a + b + c + f + g
          slips:
            - value: a + b + c + d + f + g
              why: The tip of @{d} is added to a NULL pay, which makes that row's total NULL.
            - value: a + b + f + g
              why: '`COALESCE` turns the missing tip into 0, so the pay of @{c} does count.'
        run:
          sql: |
            CREATE TABLE wage(pay, tip);
            INSERT INTO wage VALUES (@{a},@{b}),(@{c},NULL),(NULL,@{d}),(@{f},@{g});
            prompt
        steps:
          - title: See which missing value is repaired
            text: |
              `COALESCE` wraps only `tip`. The missing tip becomes 0, while the missing pay stays NULL.
          - title: Work out the expression in each row
            text: |
              Adding to NULL gives NULL, so the rows give @{a + b}, @{c}, NULL and @{f + g}.
          - title: Aggregate those results
            text: |
              `SUM` skips the NULL, and the tip of @{d} is lost with it.
              $$@{a + b} + @{c} + @{f + g} = @{a + b + c + f + g}$$
        takeaway: A plus sign spreads NULL across a row, while SUM skips NULL down a column.
  - id: defining-and-changing
    title: Defining and Changing Tables
    cards:
      - title: Types and constraints
        text: |
          Use `INTEGER` for counts, `VARCHAR` for text and codes, and floating point for approximate measurements. `DECIMAL(p, s)` is exact, with `p` digits in all and `s` after the point, so `DECIMAL(3, 1)` reaches 99.9.

          `NOT NULL` demands a value. `UNIQUE (a, b)` forbids repeating the **pair**, and `PRIMARY KEY` means both unique and not NULL. A `CHECK` rejects a row only when its condition is **false**, so unknown gets through.
      - title: Three ways to change rows
        text: |
          `INSERT` adds rows, either from `VALUES` or from a query that is evaluated first. `DELETE` removes the rows that pass its `WHERE`, and `UPDATE` changes them.

          ```sql
          UPDATE pair SET x = y, y = x;
          ```

          In standard SQL, every right side reads the row as it was **before** the statement, so this swaps the two columns. (MySQL is an exception.) The next statement then sees the new values.
    problems:
      - id: types-for-a-shop
        title: Column types for a shop
        skill: 5
        prompt: |
          Match each column to the type that suits it best.
        match:
          - left: A ZIP code such as 02134
            right: '`VARCHAR(10)`'
            why: It is a label, and a numeric type would lose its leading zero.
          - left: A price that must add up to the cent
            right: '`DECIMAL(8, 2)`'
            why: Decimal fractions are stored exactly.
          - left: The number of boxes in stock
            right: '`INTEGER`'
            why: It is a whole number that is used in arithmetic.
          - left: A sensor value from $10^{-20}$ to $10^{20}$
            right: '`DOUBLE PRECISION`'
            why: Floating point trades exactness for a very wide range.
        steps:
          - title: Ask whether the value is really a quantity
            text: |
              Nobody adds ZIP codes, and 02134 must not turn into 2134. It is text that happens to use digits.
          - title: Ask whether it can have a fraction
            text: |
              A count of boxes cannot, so it is an integer.
          - title: Choose between exactness and range
            text: |
              Binary floating point cannot hold 0.10 exactly, so money needs a decimal. The sensor's range needs floating point.
        takeaway: Choose a type by what you will do with a value, not by how it looks.
      - id: update-reads-old-values
        title: Two assignments in one update
        skill: 6
        variants:
          - {a: 10, b: 3}
          - {a: 8, b: 5}
          - {a: 12, b: 7}
        prompt: |
          Table `t` has one row, in which `a` is @{a} and `b` is @{b}. In standard SQL, what does the query return?

          ```sql
          UPDATE t SET a = a + b, b = a - b;
          SELECT a * b FROM t;
          ```
        number:
          answer: (a + b) * (a - b)
          slips:
            - value: (a + b) * a
              why: That uses the new `a` to work out `b`. Both assignments read the old row.
        run:
          sql: |
            CREATE TABLE t(a, b); INSERT INTO t VALUES (@{a}, @{b});
            prompt
        steps:
          - title: Decide which values the assignments read
            text: |
              They belong to one statement, so both see `a` as @{a} and `b` as @{b}.
          - title: Build the new row
            text: |
              `a` becomes $@{a} + @{b} = @{a + b}$, and `b` becomes $@{a} - @{b} = @{a - b}$.
          - title: Run the query on it
            text: |
              A later statement sees the changes, so it returns $@{a + b} \times @{a - b} = @{a^2 - b^2}$.
        takeaway: The assignments of a standard UPDATE happen together, not from left to right.
      - id: constraint-for-seats
        title: Preventing a double booking
        skill: 5
        prompt: |
          In `ticket(flight, seat, person)`, no column may be NULL. On any one flight, no seat may be sold twice and nobody may hold two seats. Which constraints enforce exactly that?
        choice:
          right: Unique (flight, seat) and unique (flight, person)
          wrong:
            - text: Unique (flight, seat, person), as one constraint
              why: Two people could hold the same seat, since their rows differ in `person`.
            - text: Unique (seat) and unique (person), separately
              why: Nobody could ever take a second flight, and seat 1A could be sold on only one.
            - text: Unique (flight, seat) and unique (seat, person)
              why: One person could hold two seats on a flight, yet never have the same seat on two flights.
        steps:
          - title: Describe the pairs of rows to forbid
            text: |
              A seat sold twice is two rows with the same flight and seat. A person with two seats is two rows with the same flight and person.
          - title: Turn each into a constraint
            text: |
              A unique constraint forbids two rows that agree on all its columns. So we need one on (flight, seat) and one on (flight, person).
          - title: Check that legal rows still fit
            text: |
              Both include `flight`, so tickets on different flights never clash.
        takeaway: Adding columns to a unique constraint weakens it, so separate rules need separate constraints.
      - id: rows-that-get-in
        title: Five attempts to insert
        skill: 5
        kind: chain
        prompt: |
          ```sql
          CREATE TABLE part (
            id  INTEGER PRIMARY KEY,
            bin INTEGER NOT NULL UNIQUE,
            qty INTEGER CHECK (qty > 0)
          );
          ```

          These rows are inserted from the top down, each in its own transaction. Which ids end up in the table?

          | id | bin | qty |
          |---|---|---|
          | 1 | 7 | 0 |
          | 2 | 7 | 4 |
          | 3 | 8 | NULL |
          | 4 | 8 | 6 |
          | 5 | NULL | 2 |
        choice:
          right: '`2`, `3`'
          wrong:
            - text: '`2`, `4`'
              why: A NULL quantity makes the check unknown, which is not a failure. So part 3 takes bin 8.
            - text: '`3`'
              why: Part 1 was rejected, so it never occupied bin 7.
            - text: '`2`, `3`, `5`'
              why: Part 5 has no bin, and that column is `NOT NULL`.
        run:
          sql: |
            prompt
            INSERT OR IGNORE INTO part VALUES (1,7,0),(2,7,4),(3,8,NULL),(4,8,6),(5,NULL,2);
            SELECT id FROM part ORDER BY id;
        steps:
          - title: Follow the rows that want the first bin
            text: |
              Part 1 makes `qty > 0` false and is rejected. Bin 7 is therefore still free for part 2.
          - title: Apply the check to a missing quantity
            text: |
              For part 3 the condition is unknown. A check rejects only false, so that row goes in.
          - title: Test the rest against the table as it now stands
            text: |
              Part 4 repeats bin 8, and part 5 has a NULL bin. Only parts 2 and 3 are stored.
        takeaway: WHERE needs a condition to be true, but CHECK only needs it not to be false.
      - id: three-changes
        title: A table after three changes
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 8, c: 12, d: 20}
          - {a: 3, b: 9, c: 11, d: 17}
          - {a: 6, b: 8, c: 14, d: 25}
        prompt: |
          The only column `n` of table `t` holds @{a}, @{b}, @{c} and @{d}. What does the last statement return?

          ```sql
          UPDATE t SET n = n * 2
            WHERE n < 10;
          DELETE FROM t WHERE n > 15;
          INSERT INTO t
            SELECT n + 1 FROM t;
          SELECT SUM(n) FROM t;
          ```
        number:
          answer: 2 * (2 * a + c) + 2
          slips:
            - value: 2 * (2 * a + 2 * b + c) + 3
              why: The delete sees the updated table, where @{b} has become @{2 * b} and so is removed.
            - value: 2 * a + c + 2
              why: That treats the insert as an update. The old rows stay beside the new ones.
        run:
          sql: |
            CREATE TABLE t(n); INSERT INTO t VALUES (@{a}),(@{b}),(@{c}),(@{d});
            prompt
        steps:
          - title: Apply the update to the rows that qualify
            text: |
              Only @{a} and @{b} are under 10, and each is doubled once. The table holds @{2 * a}, @{2 * b}, @{c} and @{d}.
          - title: Test the delete on the new values
            text: |
              Both @{2 * b} and @{d} exceed 15, which leaves @{2 * a} and @{c}.
          - title: Add the rows that the inner query produces
            text: |
              It reads those two rows and yields @{2 * a + 1} and @{c + 1}. It does not go on to read its own output.
          - title: Total the table
            text: |
              There are now four rows.
              $$@{2 * a} + @{c} + @{2 * a + 1} + @{c + 1} = @{4 * a + 2 * c + 2}$$
        takeaway: Write out the table after each statement, because the next one starts from there.
