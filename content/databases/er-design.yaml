skills:
  - Find entities, attributes and relationships in requirements
  - Read cardinality and participation from a diagram
  - Choose the key of a weak entity
  - Map relationships to tables
  - Map multivalued attributes and subtypes to tables
  - Predict the effect of cascading deletes
lessons:
  - id: modeling-a-world
    title: Modeling a World
    cards:
      - title: Things, facts and links
        text: |
          An **entity** is a thing with its own identity and facts, such as a film. An **attribute** is one of those facts. It is **multivalued** if there can be several at once, like a film's genres, and **derived** if it can be calculated from other data.

          A **relationship** links entities, and can have attributes of its own. An actor's fee depends on both the actor and the film, so it belongs to their link. A relationship holds each combination at most once.
      - title: How many, at least and at most
        text: |
          Boxes are entity types, and diamonds are relationships. Notations vary, and we use **(min, max)**: the pair beside a box says how many times **each entity of that type** takes part. N means no limit.

          Here a mother has one or more children, and each child has exactly one mother. A minimum of 1 is **total participation**, and 0 is partial. Every link has one end on each side, so counting links from either side gives the same total.
        figures:
          - alt: Mother, marked (1, N), is linked through the relationship Has to Child, marked (1, 1).
            graph: |
              graph {
                ranksep=0.25; node [shape=box]; Has [shape=diamond]
                Mother -- Has [label=" (1, N)"]; Has -- Child [label=" (1, 1)"]
              }
    problems:
      - id: parts-of-a-gym
        title: The parts of a gym's model
        skill: 1
        prompt: |
          A gym records each member's birth date and phone numbers, and shows their age. Members hire trainers, each of whom has a staff number and a rate.

          Match each item to its place in an ER model.
        match:
          - left: Trainer
            right: Entity type
            why: A trainer has an identifier and facts of their own.
          - left: Hires
            right: Relationship
            why: It links a member to a trainer.
          - left: Phone numbers
            right: Multivalued attribute
            why: One member can have several, with no further facts about each.
          - left: Age
            right: Derived attribute
            why: It follows from the birth date and today's date.
        steps:
          - title: Look for things that have facts of their own
            text: |
              Members have birth dates and trainers have rates, so both are entity types.
          - title: Look for statements that involve two of them
            text: |
              Hiring needs both a member and a trainer, so it is a relationship.
          - title: Classify the remaining facts
            text: |
              A member may have many phone numbers at once. An age would go stale if stored, so it is calculated.
        takeaway: Something is an entity when you need to record facts about it, and not just its value.
      - id: where-the-price-goes
        title: A home for a price
        skill: 1
        prompt: |
          A supplier offers many parts, each at one current price. Different suppliers charge different prices for the same part. Where does the price belong?
        figures:
          - alt: Supplier and Part are linked by the relationship Offers, and both are marked (0, N).
            graph: |
              graph {
                ranksep=0.25; node [shape=box]; Offers [shape=diamond]
                Supplier -- Offers [label=" (0, N)"]; Offers -- Part [label=" (0, N)"]
              }
        choice:
          right: On Offers, as a single value
          wrong:
            - text: On Part, as a single value
              why: Every supplier would then have to charge the same for that part.
            - text: On Supplier, as a single value
              why: A supplier would then have one price for everything that it sells.
            - text: On Part, as a set of values
              why: That keeps all the prices, but loses which supplier charges which.
        steps:
          - title: Ask what you must know to look up one price
            text: |
              The part is not enough, since suppliers differ. The supplier is not enough, since it sells many parts.
          - title: Find what stands for that combination
            text: |
              Each instance of Offers is one supplier together with one part.
          - title: Check how many values it needs
            text: |
              That pair has one current price, so a single-valued attribute on Offers holds it.
        takeaway: A fact that depends on two entities together belongs to their relationship.
      - id: read-min-max
        title: What a diagram forbids
        skill: 2
        variants:
          - {p: '(0, 1)', q: '(1, N)', key: empty, rule: 'Lab has a minimum of 1, so a lab with nobody in it is forbidden'}
          - {p: '(1, N)', q: '(0, N)', key: idle, rule: 'Chemist has a minimum of 1, so a chemist with no lab is forbidden'}
          - {p: '(0, N)', q: '(0, 1)', key: shared, rule: 'Lab has a maximum of 1, so a lab with two chemists is forbidden'}
        prompt: |
          Each (min, max) pair says how many times one entity of the type beside it takes part. Which situation does this diagram **forbid**?
        figures:
          - alt: Chemist, marked @{p}, is linked through Uses to Lab, marked @{q}.
            graph: |
              graph {
                ranksep=0.25; node [shape=box]; Uses [shape=diamond]
                Chemist -- Uses [label=" @{p}"]; Uses -- Lab [label=" @{q}"]
              }
        choice:
          pick: key
          options:
            - id: empty
              text: A lab that no chemist uses
              why: The minimum beside Lab is 0, which allows that.
            - id: idle
              text: A chemist who uses no lab
              why: The minimum beside Chemist is 0, which allows that.
            - id: shared
              text: A lab that two chemists use
              why: The maximum beside Lab is N, which allows that.
            - id: single
              text: A chemist who uses just one lab
              why: Taking part once is within the range beside Chemist.
        steps:
          - title: Attach each pair to its own entity type
            text: |
              The number of labs for one chemist lies in @{p}. The number of chemists for one lab lies in @{q}.
          - title: Turn each situation into a count
            text: |
              An unused lab takes part 0 times, and a shared lab twice. The two chemists described take part 0 times and once.
          - title: Find the count that is out of range
            text: |
              @{rule}.
        takeaway: The minimum says whether taking part is optional, and the maximum says whether it can repeat.
      - id: fewest-reviewers
        title: Enough reviewers for the papers
        skill: 2
        kind: chain
        variants:
          - {n: 25, lo: 3, hi: 5, m: 4}
          - {n: 40, lo: 2, hi: 4, m: 6}
          - {n: 34, lo: 3, hi: 4, m: 5}
        prompt: |
          Each (min, max) pair says how many times one entity of the type beside it takes part. With @{n} papers, what is the **fewest** referees that the diagram allows?
        figures:
          - alt: Paper, marked (@{lo}, @{hi}), is linked through Review to Referee, marked (1, @{m}).
            graph: |
              graph {
                ranksep=0.25; node [shape=box]; Review [shape=diamond]
                Paper -- Review [label=" (@{lo}, @{hi})"]; Review -- Referee [label=" (1, @{m})"]
              }
        number:
          answer: ceil(n * lo / m)
          slips:
            - value: floor(n * lo / m)
              why: Rounding down leaves some reviews with nobody to do them.
            - value: ceil(n / m)
              why: That gives each paper one review, but it needs at least @{lo}.
            - value: ceil(n * hi / m)
              why: That gives each paper its maximum. Fewer reviews need fewer referees.
        verify: answer * m >= n * lo and (answer - 1) * m < n * lo
        steps:
          - title: Count the links from the side that you know
            text: |
              Each paper takes part at least @{lo} times, so there are at least $@{n} \times @{lo} = @{n * lo}$ reviews.
          - title: Spread them over the other side
            text: |
              Each of those reviews has a referee, and one referee can take at most @{m}.
          - title: Find the smallest number that covers them
            text: |
              With @{floor(n * lo / m)} referees there is room for only @{floor(n * lo / m) * m} reviews, so it takes @{ceil(n * lo / m)}.
        takeaway: Both sides of a relationship must account for the same number of links.
      - id: repeat-rentals
        title: Renting the same bike again
        skill: 1
        kind: chain
        prompt: |
          Rents is a many-to-many relationship between Rider and Bike, with a start time and a fee. The firm must now keep every rental, even when a rider takes the same bike again. Which change does that?
        choice:
          right: Make Rental an entity, linked to one rider and one bike
          wrong:
            - text: Add an end time as another plain attribute of Rents
              why: A plain attribute describes a link. There is still only one link for each rider and bike.
            - text: Make the start time and the fee separate multivalued attributes
              why: Two separate sets of values lose which fee goes with which start time.
            - text: Make the participation of both Rider and Bike total
              why: That forces everyone to have a rental, but does not let a pair repeat.
        steps:
          - title: Recall what identifies an instance of a relationship
            text: |
              It is identified by the entities that it links, so one rider and one bike can be linked only once.
          - title: Compare that with the new requirement
            text: |
              Two rentals may now have the same rider and bike, each with its own time and fee. They need an identity beyond the pair.
          - title: Choose the construct that has its own identity
            text: |
              A Rental entity can have its own key, hold the time and fee, and be linked to exactly one rider and one bike.
        takeaway: When the same pair can be linked repeatedly, model each occurrence as an entity.
  - id: from-diagram-to-tables
    title: From Diagram to Tables
    cards:
      - title: Entities that borrow a key
        text: |
          A **weak entity** cannot be identified by its own attributes. It has a **partial key**, which is unique only within its **owner**. Diagrams give it a double border.

          Its table's primary key is the owner's **whole** primary key plus the partial key. Many books have a chapter 3, so a chapter's key is (isbn, number). The borrowed part is also a foreign key to the owner.
      - title: Where a relationship is stored
        text: |
          Each entity type gets a table, and a column holds one value per row.

          - **One-to-many:** put a foreign key in the table whose rows have at most one partner. Make it `NOT NULL` if they must have one.
          - **One-to-one:** do the same, and make it `UNIQUE`.
          - **Many-to-many:** add a **junction table** with both foreign keys, which together form its key.

          So a city's row holds its country, but the countries that a river crosses need a junction table.
    problems:
      - id: map-four-rules
        title: Storing four kinds of link
        skill: 4
        prompt: |
          Match each rule about drivers and vans to the design that enforces exactly that rule. Assume that a unique column may hold many NULLs.
        match:
          - left: Each driver has exactly one van, and vans may be shared
            right: A required van column in Driver
            why: One column gives at most one van, and requiring it gives at least one.
          - left: Each driver has at most one van, and vans may be shared
            right: An optional van column in Driver
            why: A NULL stands for a driver with no van.
          - left: Each driver has at most one van, and no van is shared
            right: An optional, unique van column in Driver
            why: Uniqueness stops two drivers from naming the same van.
          - left: Drivers may have many vans, and vans may be shared
            right: A table of (driver, van) pairs
            why: Neither side's partners fit into one column.
        steps:
          - title: Ask whether one column can hold a driver's vans
            text: |
              It can when the maximum is one. With many on both sides, each link needs a row in a table of pairs.
          - title: Use the driver's minimum
            text: |
              "Exactly one" forbids NULL in the column, while "at most one" allows it.
          - title: Use the van's maximum
            text: |
              A shared van appears in several drivers' rows. To forbid that, make the column unique.
        takeaway: Maximums decide where a foreign key goes and whether it is unique, and a minimum decides whether it may be NULL.
      - id: key-of-an-invoice-line
        title: Identifying a line of an invoice
        skill: 3
        prompt: |
          Each invoice has a unique number and belongs to one client. Its lines are numbered from 1, and two lines may name the same product. What is the primary key of the weak entity Line?
        choice:
          right: (invoice, line number)
          wrong:
            - text: (invoice, product)
              why: Two lines of one invoice may name the same product.
            - text: (client, line number)
              why: A client with two invoices has two lines numbered 1.
            - text: (client, invoice, line number)
              why: That is unique but not minimal, since the invoice already fixes the client.
        steps:
          - title: Find the scope in which the partial key is unique
            text: |
              Line numbers restart on each invoice, so Invoice is the owner.
          - title: Find the owner's own key
            text: |
              Invoice numbers are unique everywhere. An invoice must have a client, but it does not need one to be identified.
          - title: Put the two together
            text: |
              The invoice number picks the invoice, and the line number picks the line within it.
        takeaway: A weak entity borrows the key of the owner within which its numbering restarts.
      - id: chain-of-weak-entities
        title: Pointing at one seat
        skill: 3
        kind: chain
        prompt: |
          Cinemas have unique ids. Screens are numbered within a cinema, and seats within a screen. A repair has its own unique id and concerns one seat.

          Which columns form the foreign key from Repair to Seat?
        figures:
          - alt: Cinema owns the weak entity Screen, which owns the weak entity Seat.
            graph: |
              graph {
                ranksep=0.25; node [shape=box]; Screen [peripheries=2]; Seat [peripheries=2]
                Cinema -- Screen [label=" owns"]; Screen -- Seat [label=" owns"]
              }
        choice:
          right: (cinema, screen, seat)
          wrong:
            - text: (screen, seat)
              why: A screen number is only a partial key. Many cinemas have a seat 12 in screen 1.
            - text: (cinema, seat)
              why: One cinema can have a seat 12 in each of its screens.
            - text: (repair, cinema, screen, seat)
              why: The repair's id is its own key, and has nothing to match in the Seat table.
        steps:
          - title: Start from the entity that identifies itself
            text: |
              A cinema has its own id, so a screen's key is (cinema, screen).
          - title: Pass the whole key down
            text: |
              A seat takes all of its owner's key and adds its number, giving (cinema, screen, seat).
          - title: Reference that key
            text: |
              A foreign key must pick out one seat, so Repair needs the same three columns.
        takeaway: Keys grow along a chain of weak entities, and a reference must carry every part.
      - id: count-the-foreign-keys
        title: Foreign keys in a mapped design
        skill: 4
        variants:
          - {n: 6, a: 4, b: 2}
          - {n: 7, a: 3, b: 4}
          - {n: 5, a: 6, b: 3}
        prompt: |
          A model has @{n} strong entity types, @{a} one-to-many relationships and @{b} many-to-many relationships, all binary. One of the many-to-many relationships links Person to itself.

          It is mapped with a junction table only where one is needed. How many foreign keys are there?
        number:
          answer: a + 2 * b
          slips:
            - value: a + b
              why: A junction table has to point at both ends of its relationship.
            - value: a + 2 * b - 1
              why: A link between two people still needs two foreign keys, though both reference Person.
            - value: 2 * (a + b)
              why: A one-to-many relationship needs a reference in one direction only.
        run:
          python: |
            refs = {t: [] for t in range(@{n})}
            for k in range(@{a}):
                refs[k % @{n}].append((k + 1) % @{n})
            for k in range(@{b}):
                refs["junction", k] = [0, k]
            print(sum(map(len, refs.values())))
        steps:
          - title: Map the relationships that fit in an existing table
            text: |
              Each one-to-many relationship adds one foreign key, on the side that has a single partner. That makes @{a}.
          - title: Map those that need a table of their own
            text: |
              Each junction table has two foreign keys, making @{2 * b}. The one for Person has a column for each of the two people.
          - title: Total the references
            text: |
              The entity types add none by themselves, so there are $@{a} + @{2 * b} = @{a + 2 * b}$.
        takeaway: A junction table has one foreign key for each role, even when both roles are played by one entity type.
      - id: key-of-a-ternary
        title: A key for a three-way link
        skill: 4
        kind: chain
        prompt: |
          `Advises(student, project, mentor)` stores a three-way relationship. A student has just one mentor on any one project, but may have other mentors on other projects. There are no other limits.

          Which primary key enforces exactly this?
        choice:
          right: (student, project)
          wrong:
            - text: (student, project, mentor)
              why: That accepts two rows that differ only in the mentor.
            - text: (student, mentor)
              why: That allows two mentors on one project, and stops a student from keeping a mentor for a second project.
            - text: (project, mentor)
              why: That stops a mentor from advising two students on the same project.
        steps:
          - title: Write two rows that would break the rule
            text: |
              (Ann, robot, Lee) and (Ann, robot, Roy) give Ann two mentors on one project.
          - title: Choose a key on which they collide
            text: |
              They agree on student and project. The key must leave the mentor out, or it would tell them apart.
          - title: Check that it forbids nothing more
            text: |
              With both student and project in the key, Ann can join other projects and others can join hers.
        takeaway: A participant that is fixed by the others stays out of a relationship table's key.
  - id: sets-subtypes-deletes
    title: Sets, Subtypes and Deletes
    cards:
      - title: Sets and subtypes
        text: |
          Each **multivalued attribute** gets its own table, with one row per owner and value. A film with three genres has three rows of (film, genre).

          **Subtypes**, such as Car and Truck under Vehicle, can be stored in three ways:

          - One wide table, with NULL in the columns that do not apply.
          - A parent table for everything shared, plus a table per subtype with the same key.
          - Subtype tables alone, each repeating the shared columns. This suits subtypes that cover every entity and never overlap.
      - title: When a referenced row is deleted
        text: |
          Each foreign key chooses what happens to its rows `ON DELETE` of the row that they point to.

          | Action | Referencing rows |
          |---|---|
          | `CASCADE` | Are deleted too |
          | `SET NULL` | Stay, and lose the link |
          | `RESTRICT` | Block the delete |

          Cascades continue, so deleting an album can delete its tracks and then their lyrics. They never run from a track back to its album. If any part is blocked, the **whole statement** is undone.
    problems:
      - id: rows-for-two-sets
        title: Storing languages and phones
        skill: 5
        variants:
          - {n: 20, a: 3, b: 2}
          - {n: 15, a: 4, b: 3}
          - {n: 30, a: 5, b: 2}
        prompt: |
          Guide has two unrelated multivalued attributes. Each of @{n} guides speaks @{a} languages and has @{b} phone numbers. With the standard mapping and no lookup tables, how many rows are stored in all, including those of Guide itself?
        number:
          answer: n * (1 + a + b)
          slips:
            - value: n * (1 + a * b)
              why: That pairs every language with every phone in one table. Unrelated sets get separate tables.
            - value: 3 * n
              why: That packs each guide's whole set into one row, but a row holds one value.
        run:
          python: |
            rows = set()
            for g in range(@{n}):
                for x in range(@{a}):
                    for p in range(@{b}):
                        rows |= {("guide", g), ("speaks", g, x), ("phone", g, p)}
            print(len(rows))
        steps:
          - title: List the tables
            text: |
              Besides Guide, there is one of (guide, language) and one of (guide, phone), since no phone belongs to a particular language.
          - title: Fill the two extra tables
            text: |
              Each value takes a row, giving $@{n} \times @{a} = @{n * a}$ and $@{n} \times @{b} = @{n * b}$.
          - title: Include the owners
            text: |
              Each guide appears once in Guide, so the total is $@{n} + @{n * a} + @{n * b} = @{n * (1 + a + b)}$.
        takeaway: Separate tables make unrelated sets add their rows instead of multiplying them.
      - id: costs-of-subtype-designs
        title: The price of each subtype design
        skill: 5
        prompt: |
          Person has a name. Its subtypes are Student, with a major, and Tutor, with a wage. A person may be both or neither. Match each design to its drawback.
        match:
          - left: One table with every column
            right: The wage column must allow NULL
            why: People who do not tutor have a row in the same table.
          - left: Person, Student and Tutor tables
            right: Listing tutors' names and wages needs a join
            why: The name is in the parent table, and the wage is in the subtype's.
          - left: Student and Tutor tables only
            right: Some people cannot be stored
            why: Someone in neither subtype has no table to go in.
        steps:
          - title: Try to store a person who is in neither subtype
            text: |
              A wide table or a parent table can take them. With only Student and Tutor, there is no place.
          - title: Try to store a student who does not tutor
            text: |
              In the wide table, their row has a wage cell with nothing to put in it. The other designs give them no Tutor row.
          - title: Try to read back one tutor
            text: |
              Only the three-table design keeps the name and the wage in different tables.
        takeaway: Test a subtype design with an entity that is in no subtype, in one, and in several.
      - id: cascade-down-a-chain
        title: Deleting a forum
        skill: 6
        kind: chain
        variants:
          - {t: 4, p: 5, b: 3}
          - {t: 6, p: 3, b: 2}
          - {t: 3, p: 9, b: 4}
        prompt: |
          Each arrow is a foreign key, pointing to the table that it references and labeled with its delete action.

          A forum has @{t + 1} topics. Each topic has @{p} posts and @{b} alerts. How many rows are deleted in all when that forum is deleted?
        figures:
          - alt: Topic references Forum with cascade. Post references Topic with cascade, and Alert references Topic with set null.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.3; nodesep=0.7; node [shape=box]
                Topic -> Forum [label=" cascade"]; Post -> Topic [label=" cascade "]; Alert -> Topic [label=" set null"]
              }
        number:
          answer: 1 + (t + 1) * (1 + p)
          slips:
            - value: 1 + (t + 1) * (1 + p + b)
              why: The alerts lose their link to a topic, but their rows stay.
            - value: t + 2
              why: Deleting a topic triggers the next cascade, into its posts.
        run:
          sql: |
            PRAGMA foreign_keys = ON;
            CREATE TABLE forum(id INTEGER PRIMARY KEY);
            CREATE TABLE topic(id INTEGER PRIMARY KEY, f REFERENCES forum ON DELETE CASCADE);
            CREATE TABLE post(t REFERENCES topic ON DELETE CASCADE);
            CREATE TABLE alert(t REFERENCES topic ON DELETE SET NULL);
            CREATE TABLE k(n); INSERT INTO k VALUES (1),(2),(3),(4),(5),(6),(7),(8),(9);
            INSERT INTO forum VALUES (1); INSERT INTO topic SELECT n, 1 FROM k WHERE n <= @{t + 1};
            INSERT INTO post SELECT id FROM topic, k WHERE n <= @{p}; INSERT INTO alert SELECT id FROM topic, k WHERE n <= @{b};
            CREATE VIEW live AS SELECT COUNT(*) c FROM (SELECT 1 FROM forum UNION ALL SELECT 1 FROM topic UNION ALL SELECT 1 FROM post UNION ALL SELECT 1 FROM alert);
            CREATE TABLE was AS SELECT c FROM live;
            DELETE FROM forum;
            SELECT was.c - live.c FROM was, live;
        steps:
          - title: Find the rows that point at the deleted row
            text: |
              The @{t + 1} topics reference the forum with a cascade, so they are deleted.
          - title: Repeat for the rows that point at those
            text: |
              Posts cascade too, which removes $@{t + 1} \times @{p} = @{(t + 1) * p}$. The alerts are only updated.
          - title: Add up the levels
            text: |
              Counting the forum itself gives $1 + @{t + 1} + @{(t + 1) * p} = @{1 + (t + 1) * (1 + p)}$.
        takeaway: A delete spreads through each cascading key, and stops at one that sets NULL.
      - id: cascade-within-a-table
        title: Deleting a folder
        skill: 6
        prompt: |
          In the table `folder`, `parent` references `id` with `ON DELETE CASCADE`. Which ids remain after folder 2 is deleted?

          | id | parent |
          |---|---|
          | 1 | NULL |
          | 2 | 1 |
          | 3 | 5 |
          | 4 | 1 |
          | 5 | 2 |
          | 6 | 4 |
        choice:
          right: '`1`, `4`, `6`'
          wrong:
            - text: '`1`, `3`, `4`, `6`'
              why: Folder 3 references folder 5, whose deletion cascades in turn.
            - text: '`1`, `3`, `4`, `5`, `6`'
              why: That is the result of `SET NULL`, which would only detach folder 5.
            - text: None of them
              why: A cascade does not climb to folder 1, because nothing in that row points at folder 2.
        run:
          sql: |
            PRAGMA foreign_keys = ON;
            CREATE TABLE folder(id INTEGER PRIMARY KEY, parent REFERENCES folder ON DELETE CASCADE);
            INSERT INTO folder VALUES (1,NULL),(2,1),(5,2),(3,5),(4,1),(6,4);
            DELETE FROM folder WHERE id = 2;
            SELECT id FROM folder ORDER BY id;
        steps:
          - title: Search the parent column for the deleted id
            text: |
              Only folder 5 has parent 2, so it goes too.
          - title: Search again for each newly deleted id
            text: |
              Folder 3 has parent 5 and is deleted. Nothing has parent 3, so the cascade ends.
          - title: Check the rows that are left
            text: |
              Folder 6 points to 4, which points to 1. All three remain, and no reference dangles.
        takeaway: A cascading key from a table to itself deletes a whole subtree.
      - id: cascade-meets-restrict
        title: A delete that meets an obstacle
        skill: 6
        kind: chain
        prompt: |
          Each arrow is a foreign key, labeled with its delete action. Ann has two orders and Bo has one. The only refund references one of Ann's orders.

          A **single statement** tries to delete both clients. What is deleted?
        figures:
          - alt: Order references Client with cascade, and Refund references Order with restrict.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.3; node [shape=box]
                Order -> Client [label=" cascade"]; Refund -> Order [label=" restrict"]
              }
        choice:
          right: Nothing, in any of the tables
          wrong:
            - text: Bo and his order, and no more
              why: A separate statement for Bo would succeed, but this one fails as a whole.
            - text: Both clients and two orders
              why: The refunded order would be left pointing at a client who no longer exists.
            - text: Both clients, all orders and the refund
              why: Each foreign key has its own action, and the refund's does not cascade.
        steps:
          - title: List everything that the statement would have to remove
            text: |
              Deleting both clients cascades to all three orders.
          - title: Check the keys that reference those rows
            text: |
              The refund restricts the deletion of one of Ann's orders, which raises an error.
          - title: Decide how much the error undoes
            text: |
              A statement takes effect completely or not at all. So even Bo and his order stay.
        takeaway: One restricted row anywhere in a cascade cancels the entire delete.
