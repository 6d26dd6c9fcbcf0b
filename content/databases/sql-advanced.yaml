skills:
  - Predict inner joins and self-joins
  - Predict left and full outer joins
  - Evaluate GROUP BY and HAVING
  - Evaluate nested and correlated subqueries
  - Trace views and common table expressions
  - Calculate ranks and running totals with windows
lessons:
  - id: inner-and-outer-joins
    title: Inner and Outer Joins
    cards:
      - title: A join tests pairs of rows
        text: |
          `a JOIN b ON ...` returns one row for each pair that makes the condition true. A row with three partners appears three times, and a row with none disappears. NULL is not equal to anything, including NULL.

          In a **self-join**, two aliases range over one table independently. This finds trips with one change:

          ```sql
          SELECT x.src, y.dst
          FROM leg x JOIN leg y
            ON x.dst = y.src;
          ```
      - title: Keeping the unmatched rows
        text: |
          A `LEFT JOIN` makes the matching pairs, and then adds each left row that found no partner, with NULL in all the right columns. A `FULL JOIN` does this for both sides.

          Left-joining the keys 7 and 8 to the keys 8 and 9 gives (7, NULL) and (8, 8). `ON` decides what matches, and `WHERE` filters afterward. Remember that `COUNT(*)` counts a padded row, while counting a column skips its NULLs.
    problems:
      - id: paid-more-than-the-boss
        title: A table joined to itself
        skill: 1
        prompt: |
          Which names does this return from the table `emp`?

          | id | name | boss | pay |
          |---|---|---|---|
          | 1 | Ann | NULL | 80 |
          | 2 | Bo | 1 | 50 |
          | 3 | Cy | 2 | 60 |
          | 4 | Di | 1 | 90 |

          ```sql
          SELECT e.name
          FROM emp e JOIN emp m
            ON e.boss = m.id
          WHERE e.pay > m.pay
          ORDER BY e.name;
          ```
        choice:
          right: '`Cy`, `Di`'
          wrong:
            - text: '`Di`'
              why: That compares everyone with Ann, but Cy's own boss is Bo.
            - text: '`Ann`, `Bo`'
              why: Those are the bosses in the surviving pairs. The query selects from `e`.
            - text: '`Ann`, `Cy`, `Di`'
              why: Ann's NULL boss matches no id, so she never appears as `e`.
        run:
          sql: |
            CREATE TABLE emp(id, name, boss, pay);
            INSERT INTO emp VALUES (1,'Ann',NULL,80),(2,'Bo',1,50),(3,'Cy',2,60),(4,'Di',1,90);
            prompt
        steps:
          - title: Work out the role of each alias
            text: |
              The condition `e.boss = m.id` makes `m` the boss of `e`.
          - title: List the pairs
            text: |
              Ann has no boss, so there are three.

              | e | Pay | m | Pay |
              |---|---|---|---|
              | Bo | 50 | Ann | 80 |
              | Cy | 60 | Bo | 50 |
              | Di | 90 | Ann | 80 |
          - title: Compare the pay within each pair
            text: |
              Cy and Di earn more than their own bosses.
        takeaway: Read a self-join as two copies of a table that play different roles.
      - id: pairs-of-teammates
        title: Pairs within teams
        skill: 1
        variants:
          - {a: 4, b: 3, z: 2}
          - {a: 5, b: 2, z: 3}
          - {a: 6, b: 4, z: 2}
        let:
          p: a * (a - 1) / 2
          q: b * (b - 1) / 2
        prompt: |
          In `player(id, team)`, the key is `id`. There are @{a} players on the red team, @{b} on the blue team and @{z} whose team is NULL. What does this return?

          ```sql
          SELECT COUNT(*)
          FROM player x JOIN player y
            ON x.team = y.team
           AND x.id < y.id;
          ```
        number:
          answer: p + q
          slips:
            - value: p + q + z * (z - 1) / 2
              why: That treats the NULLs as a team, but comparing two NULLs is not true.
            - value: 2 * (p + q)
              why: That counts each pair in both orders, as `<>` would.
        run:
          sql: |
            CREATE TABLE player AS WITH RECURSIVE k(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM k WHERE id < @{a + b + z})
            SELECT id, CASE WHEN id <= @{a} THEN 'red' WHEN id <= @{a + b} THEN 'blue' END AS team FROM k;
            prompt
        steps:
          - title: Find who can satisfy the equality
            text: |
              Red matches red, and blue matches blue. The @{z} players with NULL match nobody.
          - title: See what the inequality removes
            text: |
              It stops a player from pairing with themselves, and keeps just one of the two orders of each pair.
          - title: Count the pairs in each team
            text: |
              A team of $n$ has $n(n - 1)/2$ of them.
              $$\frac{@{a} \times @{a - 1}}{2} + \frac{@{b} \times @{b - 1}}{2} = @{p + q}$$
        takeaway: Comparing ids with a less-than sign lists each unordered pair once.
      - id: sizes-of-four-joins
        title: Four joins of two small tables
        skill: 2
        prompt: |
          The column `a.k` holds 1, 1, 2 and NULL. The column `b.k` holds 1, 1, 3, 4 and NULL. Each join is on `a.k = b.k`. Match it to its number of rows.
        match:
          - left: '`a JOIN b`'
            right: '4'
            why: Each of two 1s meets each of two 1s.
          - left: '`a LEFT JOIN b`'
            right: '6'
            why: The unmatched 2 and NULL of `a` are added.
          - left: '`b LEFT JOIN a`'
            right: '7'
            why: The unmatched 3, 4 and NULL of `b` are added.
          - left: '`a FULL JOIN b`'
            right: '9'
            why: All five unmatched rows are added, and the two NULLs stay apart.
        run:
          sql: |
            CREATE TABLE a(k); CREATE TABLE b(k);
            INSERT INTO a VALUES (1),(1),(2),(NULL); INSERT INTO b VALUES (1),(1),(3),(4),(NULL);
            SELECT COUNT(*) FROM a JOIN b ON a.k = b.k UNION ALL SELECT COUNT(*) FROM a LEFT JOIN b ON a.k = b.k
            UNION ALL SELECT COUNT(*) FROM b LEFT JOIN a ON a.k = b.k UNION ALL SELECT COUNT(*) FROM a FULL JOIN b ON a.k = b.k;
        steps:
          - title: Count the matching pairs
            text: |
              Only the value 1 matches, giving $2 \times 2 = 4$ rows. Every one of the joins contains them.
          - title: Count the rows left over on each side
            text: |
              NULL does not match NULL. So `a` has 2 rows without a partner, and `b` has 3.
          - title: Add the leftovers that each join preserves
            text: |
              Keeping those of `a` gives 6, keeping those of `b` gives 7, and keeping both gives $4 + 2 + 3 = 9$.
        takeaway: An outer join is the inner join plus one padded row for each preserved row without a partner.
      - id: filter-in-on
        title: A filter inside a left join
        skill: 2
        kind: chain
        variants:
          - {t: 15, pairs: 4, pad: 2, who: Cy and Di}
          - {t: 25, pairs: 3, pad: 2, who: Cy and Di}
          - {t: 45, pairs: 1, pad: 3, who: 'Bo, Cy and Di'}
        prompt: |
          The table `client` has four rows, named Ann, Bo, Cy and Di. This is `sale`. What does the query return?

          | who | amt |
          |---|---|
          | Ann | 20 |
          | Ann | 30 |
          | Ann | 50 |
          | Bo | 40 |
          | Cy | 10 |

          ```sql
          SELECT COUNT(*)
          FROM client c LEFT JOIN sale s
            ON s.who = c.name
           AND s.amt > @{t};
          ```
        number:
          answer: pairs + pad
          slips:
            - value: pairs
              why: That is the result with the amount test in `WHERE`. In `ON`, it cannot remove a client.
            - value: pairs + 1
              why: Di is not the only one padded. So is any client whose sales all fail the test.
        run:
          sql: |
            CREATE TABLE client(name); INSERT INTO client VALUES ('Ann'),('Bo'),('Cy'),('Di');
            CREATE TABLE sale(who, amt); INSERT INTO sale VALUES ('Ann',20),('Ann',30),('Ann',50),('Bo',40),('Cy',10);
            prompt
        steps:
          - title: Match with the whole ON condition
            text: |
              A sale pairs with its client only if it is over @{t}. That gives @{plural(pairs, "pair")}.
          - title: Pad the clients who are left without a partner
            text: |
              @{who} have no such sale, so each gets one row with NULLs.
          - title: Count both kinds of row
            text: |
              No `WHERE` follows, and `COUNT(*)` includes padded rows: $@{pairs} + @{pad} = @{pairs + pad}$.
        takeaway: In a left join, a test in ON limits the partners but never removes a left row.
      - id: never-borrowed-this-year
        title: Members with no recent loan
        skill: 2
        kind: chain
        prompt: |
          The table `member` has the ids 1, 2, 3 and 4. This is `loan`. Which ids does the query return?

          | who | yr |
          |---|---|
          | 1 | 2024 |
          | 1 | 2025 |
          | 2 | 2024 |
          | 3 | 2025 |

          ```sql
          SELECT m.id
          FROM member m LEFT JOIN loan x
            ON x.who = m.id AND x.yr = 2025
          WHERE x.who IS NULL
          ORDER BY m.id;
          ```
        choice:
          right: '`2`, `4`'
          wrong:
            - text: '`4`'
              why: Member 2 has a loan, but not one that satisfies the whole `ON` condition.
            - text: '`1`, `2`, `4`'
              why: Padding happens per member, not per failed loan. Member 1 has a match, so gets no padded row.
            - text: No rows
              why: No stored `who` is NULL, but `WHERE` sees the NULLs that the join adds.
        run:
          sql: |
            CREATE TABLE member(id); INSERT INTO member VALUES (1),(2),(3),(4);
            CREATE TABLE loan(who, yr); INSERT INTO loan VALUES (1,2024),(1,2025),(2,2024),(3,2025);
            prompt
        steps:
          - title: Build the join before reading the filter
            text: |
              Members 1 and 3 each match a loan from 2025. Members 2 and 4 match nothing, so their loan columns are NULL.
          - title: Ask which rows can pass the filter
            text: |
              In a real match, `x.who` equals an id. It is NULL only in the padded rows.
          - title: Read off the survivors
            text: |
              They are 2 and 4, the members with no loan in 2025.
        takeaway: A left join followed by IS NULL on the join column finds the rows that have no match.
  - id: groups-and-subqueries
    title: Groups and Subqueries
    cards:
      - title: One row for each group
        text: |
          `GROUP BY` collects rows with equal values, and aggregates then summarize each group. Joins and `WHERE` act **before** grouping, on rows. `HAVING` acts **after** it, on whole groups.

          ```sql
          SELECT author FROM book
          WHERE pages > 300
          GROUP BY author
          HAVING COUNT(*) >= 3;
          ```

          This finds authors with at least three long books. Short books are gone before anything is counted.
      - title: A query inside a query
        text: |
          `x IN (subquery)` tests whether a value is among the results. `EXISTS (subquery)` tests whether there is any result row, and is never unknown. Neither one repeats an outer row. Beware that `NOT IN` cannot be true if the results include NULL.

          A **correlated** subquery mentions a column of the outer row. Read it as being run afresh for each outer row, with that row's value filled in. A book can be compared with the longest by **its own** author in this way.
    problems:
      - id: where-then-having
        title: Two filters around a grouping
        skill: 3
        prompt: |
          Which shops does this return from the table `sale`?

          | shop | amt |
          |---|---|
          | A | 5 |
          | A | 40 |
          | B | 20 |
          | B | 30 |
          | C | 35 |
          | C | 45 |

          ```sql
          SELECT shop FROM sale
          WHERE amt >= 10
          GROUP BY shop
          HAVING AVG(amt) > 28
          ORDER BY shop;
          ```
        choice:
          right: '`A`, `C`'
          wrong:
            - text: '`C`'
              why: That lets the sale of 5 count against shop A, but it is removed before the averaging.
            - text: '`A`, `B`, `C`'
              why: Shop B has a sale over 28, but `HAVING` tests its average of 25.
            - text: '`A`, `C`, `C`'
              why: A group yields one row, however many sales it holds.
        run:
          sql: |
            CREATE TABLE sale(shop, amt);
            INSERT INTO sale VALUES ('A',5),('A',40),('B',20),('B',30),('C',35),('C',45);
            prompt
        steps:
          - title: Apply the filter on single rows
            text: |
              `WHERE` removes shop A's sale of 5, and keeps its sale of 40.
          - title: Summarize each group
            text: |
              The averages of what remains are 40 for A, 25 for B and 40 for C.
          - title: Apply the filter on groups
            text: |
              A and C are above 28, and each gives one row.
        takeaway: WHERE changes what an aggregate sees, while HAVING only judges its result.
      - id: four-ways-to-ask
        title: Departments with and without staff
        skill: 4
        prompt: |
          The table `d` has the ids 1 to 5. The column `e.dept` holds 1, 1, 2 and NULL. Match each condition to the number of rows of `d` that pass it.

          Here `Q` stands for `SELECT dept FROM e`, and `C` for the same query with `WHERE e.dept = d.id`.
        match:
          - left: '`d.id IN (Q)`'
            right: '2'
            why: The ids 1 and 2 are in the list, and a repeat does not count again.
          - left: '`d.id NOT IN (Q)`'
            right: '0'
            why: The NULL makes the test unknown for 3, 4 and 5.
          - left: '`NOT EXISTS (C)`'
            right: '3'
            why: The subquery is empty for 3, 4 and 5.
          - left: '`EXISTS (Q)`'
            right: '5'
            why: With no link to `d`, the subquery has rows every time.
        run:
          sql: |
            CREATE TABLE d(id); INSERT INTO d VALUES (1),(2),(3),(4),(5);
            CREATE TABLE e(dept); INSERT INTO e VALUES (1),(1),(2),(NULL);
            SELECT COUNT(*) FROM d WHERE id IN (SELECT dept FROM e)
            UNION ALL SELECT COUNT(*) FROM d WHERE id NOT IN (SELECT dept FROM e)
            UNION ALL SELECT COUNT(*) FROM d WHERE NOT EXISTS (SELECT dept FROM e WHERE e.dept = d.id)
            UNION ALL SELECT COUNT(*) FROM d WHERE EXISTS (SELECT dept FROM e);
        steps:
          - title: Compare each id with the fixed list
            text: |
              `IN` is true for 1 and 2. For the others it is unknown, because of the NULL, so `NOT IN` is true for none.
          - title: Run the correlated query for each id
            text: |
              It finds rows for 1 and 2 only. The NULL never passes its `WHERE`, so `NOT EXISTS` is true for three ids.
          - title: Test existence without a correlation
            text: |
              `Q` returns four rows whichever department is being tested, so all five pass.
        takeaway: NOT EXISTS finds unmatched rows even when a NULL would defeat NOT IN.
      - id: above-own-average
        title: Comparing with a moving target
        skill: 4
        kind: chain
        prompt: |
          Which names does this return from the table `emp`?

          | name | dept | pay |
          |---|---|---|
          | Ann | 1 | 20 |
          | Bo | 1 | 40 |
          | Cy | 2 | 70 |
          | Di | 2 | 90 |
          | Eve | 3 | 80 |

          ```sql
          SELECT name FROM emp e
          WHERE pay > (
            SELECT AVG(pay) FROM emp
            WHERE dept = e.dept)
          ORDER BY name;
          ```
        choice:
          right: '`Bo`, `Di`'
          wrong:
            - text: '`Cy`, `Di`, `Eve`'
              why: That uses the overall average of 60, but the subquery is limited to the outer row's department.
            - text: '`Bo`, `Di`, `Eve`'
              why: Eve is alone, so she equals her department's average and does not exceed it.
            - text: '`Di`'
              why: That demands beating every department's average, instead of just one's own.
        run:
          sql: |
            CREATE TABLE emp(name, dept, pay);
            INSERT INTO emp VALUES ('Ann',1,20),('Bo',1,40),('Cy',2,70),('Di',2,90),('Eve',3,80);
            prompt
        steps:
          - title: Find what the subquery takes from outside
            text: |
              `e.dept` belongs to the outer row, so each person is compared with their own department.
          - title: Evaluate it for each department
            text: |
              The averages are 30, 80 and 80. Each includes the person being tested.
          - title: Make the comparisons
            text: |
              Bo's 40 beats 30, and Di's 90 beats 80. Ann and Cy are below their averages, and Eve only equals hers.
        takeaway: A correlated subquery can give a different value for every outer row.
      - id: sum-after-fan-out
        title: A total across two joins
        skill: 3
        kind: chain
        variants:
          - {a: 10, b: 25}
          - {a: 15, b: 40}
          - {a: 30, b: 20}
        prompt: |
          The table `job` has one row, with id 1. It has three rows in `fee`, with amounts @{a}, @{a} and @{b}, and two rows in `note`. What does this return?

          ```sql
          SELECT SUM(f.amt)
          FROM job j
          JOIN fee f ON f.job = j.id
          JOIN note n ON n.job = j.id
          GROUP BY j.id;
          ```
        number:
          answer: 2 * (2 * a + b)
          slips:
            - value: 2 * a + b
              why: That is the true total of the fees, but the second join repeats each fee before the sum.
            - value: 2 * (a + b)
              why: The two fees of @{a} are separate rows, and nothing merges them.
        run:
          sql: |
            CREATE TABLE job(id); CREATE TABLE fee(job, amt); CREATE TABLE note(job);
            INSERT INTO job VALUES (1); INSERT INTO note VALUES (1),(1); INSERT INTO fee VALUES (1,@{a}),(1,@{a}),(1,@{b});
            prompt
        steps:
          - title: Count the rows that reach the grouping
            text: |
              Nothing links a fee to a particular note, so every fee pairs with both notes. That makes $3 \times 2 = 6$ rows.
          - title: Add the amounts in those rows
            text: |
              All six are in one group, with each fee appearing twice.
              $$2(@{a} + @{a} + @{b}) = @{4 * a + 2 * b}$$
          - title: See how to get the true total
            text: |
              Sum the fees in a subquery before joining. `SUM(DISTINCT f.amt)` is no cure, since it would merge the two real fees of @{a}.
        takeaway: Joining two child tables multiplies their rows and inflates any sum taken afterward.
      - id: double-not-exists
        title: Two nested negations
        skill: 4
        kind: chain
        prompt: |
          The table `need` lists the tools saw and drill. The table `crew` lists Ann, Bo, Cy and Di, and `has(who, tool)` has a row for each tool below. Who is returned?

          | Person | Tools |
          |---|---|
          | Ann | saw, drill |
          | Bo | saw, file |
          | Cy | saw, drill, file |
          | Di | (none) |

          ```sql
          SELECT name FROM crew c
          WHERE NOT EXISTS (
            SELECT * FROM need n
            WHERE NOT EXISTS (
              SELECT * FROM has h
              WHERE h.who = c.name
                AND h.tool = n.tool))
          ORDER BY name;
          ```
        choice:
          right: '`Ann`, `Cy`'
          wrong:
            - text: '`Ann`'
              why: Only needed tools are examined, so Cy's extra file does no harm.
            - text: '`Bo`, `Di`'
              why: Those people lack a needed tool, so the outer `NOT EXISTS` rejects them.
            - text: '`Ann`, `Di`'
              why: Those people own nothing unneeded, which swaps the roles of `need` and `has`.
        run:
          sql: |
            CREATE TABLE need(tool); INSERT INTO need VALUES ('saw'),('drill');
            CREATE TABLE crew(name); INSERT INTO crew VALUES ('Ann'),('Bo'),('Cy'),('Di');
            CREATE TABLE has(who, tool);
            INSERT INTO has VALUES ('Ann','saw'),('Ann','drill'),('Bo','saw'),('Bo','file'),('Cy','saw'),('Cy','drill'),('Cy','file');
            prompt
        steps:
          - title: Put the middle query into words
            text: |
              The innermost query asks whether this person has this tool. So the middle one lists the needed tools that the person **lacks**.
          - title: Evaluate it for each person
            text: |
              Bo lacks the drill, and Di lacks both tools. For Ann and Cy the list is empty.
          - title: Apply the outer test
            text: |
              It keeps those with an empty list, who are Ann and Cy.
        takeaway: SQL says "has every one" as "there is none that is missing".
  - id: views-and-windows
    title: Named Queries and Windows
    cards:
      - title: Giving a query a name
        text: |
          A **view** stores a query, not its rows, so each use reads the current data. `CREATE TABLE ... AS` copies the rows once instead.

          `WITH` names a **common table expression** for one statement. A **recursive** one has a starting query, then `UNION ALL`, then a step that is applied to the rows made in the previous round. It stops when a round makes none. Starting from 1, the step `SELECT n + 1 ... WHERE n < 3` gives 1, 2 and 3.
      - title: Windows keep every row
        text: |
          A function with `OVER` looks at related rows without merging them. `PARTITION BY` splits the rows into sets, and `ORDER BY` orders each set.

          | Function | For 5, 5, 8 |
          |---|---|
          | `ROW_NUMBER()` | 1, 2, 3 |
          | `RANK()` | 1, 1, 3 |
          | `DENSE_RANK()` | 1, 1, 2 |
          | `SUM(x)` | 10, 10, 18 |

          With an ordering, an aggregate by default covers everything up to the current row **and its ties**. Without one, it covers the whole partition.
    problems:
      - id: ranks-after-ties
        title: A score below two ties
        skill: 6
        prompt: |
          The column `pts` holds 90, 90, 80, 80, 70, 70 and 60. Let `w` be the window `(ORDER BY pts DESC)`, with the default frame. Match each expression to its value in a row with 70 points.
        match:
          - left: '`RANK() OVER w`'
            right: '5'
            why: Four rows are strictly ahead.
          - left: '`DENSE_RANK() OVER w`'
            right: '3'
            why: Two different scores are ahead.
          - left: '`COUNT(*) OVER w`'
            right: '6'
            why: The frame runs through both rows with 70.
          - left: '`COUNT(*) OVER ()`'
            right: '7'
            why: With no ordering, the window is the whole table.
        run:
          sql: |
            CREATE TABLE t(pts); INSERT INTO t VALUES (90),(90),(80),(80),(70),(70),(60);
            CREATE TABLE r AS SELECT DISTINCT * FROM (SELECT pts, RANK() OVER w a, DENSE_RANK() OVER w b, COUNT(*) OVER w c, COUNT(*) OVER () d FROM t WINDOW w AS (ORDER BY pts DESC)) WHERE pts = 70;
            SELECT a FROM r UNION ALL SELECT b FROM r UNION ALL SELECT c FROM r UNION ALL SELECT d FROM r;
        steps:
          - title: Look at what is strictly ahead of the row
            text: |
              There are four rows, holding two different scores. Adding 1 to each gives a rank of 5 and a dense rank of 3.
          - title: Find where the ordered frame ends
            text: |
              It takes in the current row's ties, so it holds those four rows and both 70s.
          - title: Remove the ordering
            text: |
              An empty `OVER ()` has no notion of "so far", and counts all 7 rows.
        takeaway: RANK counts the rows ahead, while DENSE_RANK counts the different values ahead.
      - id: view-and-copy
        title: A view beside a copy
        skill: 5
        variants:
          - {a: 8, b: 12, c: 20}
          - {a: 7, b: 15, c: 30}
          - {a: 9, b: 11, c: 14}
        prompt: |
          The column `n` of table `t` holds @{a}, @{b} and @{c}. What does the last statement return?

          ```sql
          CREATE VIEW v AS
            SELECT n FROM t WHERE n > 10;
          CREATE TABLE c AS
            SELECT n FROM v;
          UPDATE t SET n = n + 5;
          SELECT (SELECT SUM(n) FROM v)
               - (SELECT SUM(n) FROM c);
          ```
        number:
          answer: a + 15
          slips:
            - value: 0
              why: That treats the view and the copy alike. Only the view follows the update.
            - value: 10
              why: The view's filter is run again too, and it now admits the row that became @{a + 5}.
        run:
          sql: |
            CREATE TABLE t(n); INSERT INTO t VALUES (@{a}),(@{b}),(@{c});
            prompt
        steps:
          - title: Find what is stored before the update
            text: |
              The view stores only its query. The table `c` receives the rows that pass at that moment, @{b} and @{c}, totaling @{b + c}.
          - title: Run the view on the changed table
            text: |
              `t` now holds @{a + 5}, @{b + 5} and @{c + 5}. All three are over 10, and they total @{a + b + c + 15}.
          - title: Subtract the unchanged copy
            text: |
              The result is $@{a + b + c + 15} - @{b + c} = @{a + 15}$.
        takeaway: Rows enter and leave a view as the table beneath it changes.
      - id: average-of-totals
        title: An aggregate of aggregates
        skill: 5
        kind: chain
        variants:
          - {a: 10, b: 20, c: 30, d: 40, f: 50}
          - {a: 5, b: 15, c: 10, d: 25, f: 35}
          - {a: 20, b: 30, c: 40, d: 70, f: 50}
        prompt: |
          What does this return from the table `gift`?

          | who | amt |
          |---|---|
          | Ann | @{a} |
          | Bo | @{d} |
          | Ann | @{b} |
          | Cy | 90 |
          | Bo | @{f} |
          | Ann | @{c} |

          ```sql
          WITH s AS (
            SELECT SUM(amt) AS total
            FROM gift GROUP BY who
            HAVING COUNT(*) > 1)
          SELECT AVG(total) FROM s;
          ```
        number:
          answer: (a + b + c + d + f) / 2
          slips:
            - value: (a + b + c + d + f) / 5
              why: That averages single gifts, but the outer query sees only one row per donor.
            - value: (a + b + c + d + f + 90) / 3
              why: Cy gave only once, so `HAVING` keeps that group out of `s`.
        run:
          sql: |
            CREATE TABLE gift(who, amt);
            INSERT INTO gift VALUES ('Ann',@{a}),('Bo',@{d}),('Ann',@{b}),('Cy',90),('Bo',@{f}),('Ann',@{c});
            prompt
        steps:
          - title: Evaluate the named query by itself
            text: |
              Ann's three gifts total @{a + b + c}, Bo's two total @{d + f}, and Cy's one is 90.
          - title: Write down the table that it passes on
            text: |
              Cy's group fails the count test, so `s` has just two rows, @{a + b + c} and @{d + f}.
          - title: Run the outer query on that table
            text: |
              It knows nothing of the separate gifts.
              $$\frac{@{a + b + c} + @{d + f}}{2} = @{(a + b + c + d + f) / 2}$$
        takeaway: Write out a common table expression's rows before you read the query that uses it.
      - id: running-total-with-ties
        title: A running total by account
        skill: 6
        kind: chain
        variants:
          - {a: 10, b: 40, c: 20, d: 5, f: 30}
          - {a: 25, b: 60, c: 15, d: 8, f: 12}
          - {a: 50, b: 35, c: 10, d: 20, f: 45}
        prompt: |
          For this table `pay`, what is `s` in the result row with id 3?

          | id | acct | wk | amt |
          |---|---|---|---|
          | 1 | A | 1 | @{a} |
          | 2 | B | 1 | @{b} |
          | 3 | A | 2 | @{c} |
          | 4 | A | 2 | @{d} |
          | 5 | A | 3 | @{f} |

          ```sql
          SELECT id, SUM(amt) OVER (
            PARTITION BY acct
            ORDER BY wk) AS s
          FROM pay
          ```
        number:
          answer: a + c + d
          slips:
            - value: a + c
              why: Row 4 ties with row 3 on the week, and the default frame includes ties.
            - value: a + b + c + d
              why: Row 2 belongs to another account, and so to another partition.
            - value: a + c + d + f
              why: That is the whole partition. The ordering ends the frame at week 2.
        run:
          sql: |
            CREATE TABLE pay(id, acct, wk, amt);
            INSERT INTO pay VALUES (1,'A',1,@{a}),(2,'B',1,@{b}),(3,'A',2,@{c}),(4,'A',2,@{d}),(5,'A',3,@{f});
            SELECT s FROM (
            prompt
            ) WHERE id = 3;
        steps:
          - title: Find the row's partition
            text: |
              Row 3 belongs to account A, along with rows 1, 4 and 5.
          - title: Find its frame within the partition
            text: |
              The window is ordered by week, not by id. It covers every row up to and including week 2, which means rows 1, 3 and 4.
          - title: Add over the frame
            text: |
              Rows 3 and 4 both get $@{a} + @{c} + @{d} = @{a + c + d}$.
        takeaway: Tied rows share one running total unless the window's ordering breaks the tie.
      - id: recursive-doubling
        title: A query that feeds itself
        skill: 5
        kind: chain
        variants:
          - {a: 3, t: 20}
          - {a: 5, t: 30}
          - {a: 7, t: 50}
        prompt: |
          What does this return?

          ```sql
          WITH RECURSIVE r(n) AS (
            SELECT @{a}
            UNION ALL
            SELECT n * 2 FROM r
            WHERE n < @{t})
          SELECT SUM(n) FROM r;
          ```
        number:
          answer: 15 * a
          slips:
            - value: 7 * a
              why: The filter tests the old value. Since @{4 * a} passes, @{8 * a} is produced.
            - value: 14 * a
              why: The starting row is part of the result too.
        run:
          sql: prompt
        steps:
          - title: Apply the step to each new row in turn
            text: |
              The start is @{a}. It is under @{t}, so it makes @{2 * a}, which in turn makes @{4 * a}.
          - title: Find the round that makes nothing
            text: |
              The test is on the input, so @{4 * a} still makes @{8 * a}. That value fails the test and has no successor, but it is already in the result.
          - title: Add the rows from all the rounds
            text: |
              `UNION ALL` keeps every one.
              $$@{a} + @{2 * a} + @{4 * a} + @{8 * a} = @{15 * a}$$
        takeaway: A recursive step's filter decides which rows have successors, not which rows are kept.
