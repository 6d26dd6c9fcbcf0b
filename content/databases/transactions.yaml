skills:
  - Tell which ACID property a failure breaks
  - Test a schedule with a precedence graph
  - Trace grants and waits under two-phase locking
  - Predict reads at each isolation level
  - Decide what to redo and undo from a log
  - Predict two-phase commit after a failure
lessons:
  - id: acid-and-schedules
    title: ACID and Schedules
    cards:
      - title: Four promises
        text: |
          A **transaction** is a group of reads and writes that ends by committing or aborting.

          - **Atomicity:** all of its changes happen, or none do.
          - **Consistency:** run alone and in full, it keeps the data's rules true.
          - **Isolation:** concurrent transactions act as if they ran one at a time.
          - **Durability:** once committed, its changes survive a crash.

          So a booking that is cut off between taking payment and issuing a ticket must be undone entirely.
      - title: The precedence graph
        text: |
          In a **schedule**, `r1(X)` means that T1 reads X, and `w2(X)` that T2 writes it. Two operations **conflict** if they come from different transactions, touch the same item, and include a write.

          For each conflict, draw an arrow from the earlier transaction to the later. The schedule is **conflict serializable** exactly when there is no cycle, and it then matches any serial order that follows the arrows. The schedule `r1(X) w2(X) r1(X)` gives this cycle.
        figures:
          - alt: One arrow runs from T1 to T2, and another runs back from T2 to T1.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.8; node [shape=circle]
                T1 -> T2; T2 -> T1
              }
    problems:
      - id: broken-promises
        title: Four failures at a bank
        skill: 1
        prompt: |
          Match each failure to the property that it most directly breaks.
        match:
          - left: A crash in mid-transfer leaves the debit without the credit
            right: Atomicity
            why: Part of an unfinished transaction stayed in effect.
          - left: A committed deposit is gone after a power cut
            right: Durability
            why: A completed change did not survive.
          - left: A lone transaction commits a balance that the rules forbid
            right: Consistency
            why: With no crash or overlap, it still left an invalid state.
          - left: A report run during a transfer counts the money twice
            right: Isolation
            why: Running wholly before or after the transfer would give the right total.
        steps:
          - title: For each crash, ask whether the transaction had committed
            text: |
              The transfer had not, so atomicity says that none of it should remain. The deposit had, so durability says that all of it should.
          - title: Look for a failure that needs two transactions
            text: |
              The report is wrong only because it overlapped the transfer, which is a matter of isolation.
          - title: Explain the failure that needs neither
            text: |
              The lone transaction ran to its end but broke a rule about the data, so consistency failed.
        takeaway: Ask whether a failure involved a crash, a commit or an overlap to see which promise it broke.
      - id: lost-update
        title: The cost of missing isolation
        skill: 1
        variants:
          - {b: 100, d: 50, w: 30}
          - {b: 400, d: 120, w: 70}
          - {b: 250, d: 40, w: 90}
        prompt: |
          A balance X starts at @{b}. T1 writes the value that it read plus @{d}, and T2 writes the value that it read minus @{w}. With no isolation, they run in this order and both commit. What is X at the end?

          | T1 | T2 |
          |---|---|
          | read X | |
          | | read X |
          | write X | |
          | | write X |
        number:
          answer: b - w
          slips:
            - value: b + d - w
              why: That is what either serial order gives, but T2 read X before the deposit was written.
            - value: b + d
              why: T1's value is stored only until T2 writes over it.
        run:
          python: |
            X, seen, change = @{b}, {}, {"1": @{d}, "2": -@{w}}
            for op, t in ["r1", "r2", "w1", "w2"]:
                if op == "r":
                    seen[t] = X
                else:
                    X = seen[t] + change[t]
            print(X)
        steps:
          - title: Note what each transaction reads
            text: |
              Both reads come before any write, so each holds its own copy of @{b}.
          - title: Apply the writes in order
            text: |
              T1 stores @{b + d}. T2 works from its old copy and stores $@{b} - @{w} = @{b - w}$ over it.
          - title: Compare with running them one at a time
            text: |
              Either order would end at @{b + d - w}. Ending at @{b - w} means that T1's update was lost.
        takeaway: A write based on a stale read erases whatever was written in between.
      - id: serial-order-from-graph
        title: A serial order from a graph
        skill: 2
        prompt: |
          This is a schedule's precedence graph. Put the transactions in the conflict-equivalent serial order.
        figures:
          - alt: Arrows run from T3 to T1, from T3 to T4, from T1 to T4, from T1 to T2, and from T4 to T2.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                T1 [pos="0,1.1!"]; T2 [pos="1.6,1.1!"]; T3 [pos="0,0!"]; T4 [pos="1.6,0!"]
                T3 -> T1; T3 -> T4; T1 -> T4; T1 -> T2; T4 -> T2
              }
        order:
          - text: T3
            why: No arrow points to it.
          - text: T1
            why: It has to follow only T3.
          - text: T4
            why: It has to follow both T3 and T1.
          - text: T2
            why: It has to follow both T1 and T4.
        steps:
          - title: Find a transaction that need not follow any other
            text: |
              An arrow means "must come before". Only T3 has none coming in.
          - title: Remove it and look again
            text: |
              Without T3's arrows, T1 is free, while T4 still waits for T1.
          - title: Order the last two
            text: |
              The arrow from T4 to T2 settles it, giving T3, T1, T4, T2.
        takeaway: Repeatedly taking a transaction with no incoming arrow gives an equivalent serial order.
      - id: arrows-of-a-schedule
        title: Drawing the arrows
        skill: 2
        kind: chain
        prompt: |
          Here `r1(X)` means that T1 reads X, and `w` marks a write. Which list gives **all** the arrows in this schedule's precedence graph?

          `r1(X) r2(X) w2(Y) w3(X) r1(Y)`
        choice:
          right: T1 → T3, T2 → T1, T2 → T3
          wrong:
            - text: T1 → T2, T1 → T3, T2 → T1, T2 → T3
              why: T1 and T2 both only read X, and two reads do not conflict.
            - text: T2 → T1, T2 → T3
              why: T1's read of X conflicts with T3's write, even with other operations between them.
            - text: T1 → T3, T2 → T3, T3 → T1
              why: The last two operations touch different items. T1's read of Y follows a write by T2.
        run:
          python: |
            from itertools import combinations
            S = ["r1X", "r2X", "w2Y", "w3X", "r1Y"]
            E = {"T" + a[1] + " → T" + b[1] for a, b in combinations(S, 2) if a[1] != b[1] and a[2] == b[2] and "w" in a + b}
            print(", ".join(sorted(E)))
        steps:
          - title: Separate the operations by item
            text: |
              On X they are `r1 r2 w3`, and on Y they are `w2 r1`. Operations on different items never conflict.
          - title: Pair the write of X with everything else on X
            text: |
              Both reads come before it, giving T1 → T3 and T2 → T3. The reads do not conflict with each other.
          - title: Do the same for Y
            text: |
              T2 writes it before T1 reads it, giving T2 → T1.
        takeaway: Check every pair of operations on an item, not only the neighboring ones.
      - id: test-a-schedule
        title: Whether a schedule is serializable
        skill: 2
        kind: chain
        variants:
          - {s: 'r1(X) r2(Y) w3(X) w1(Y) r3(Y)', key: s213, first: 'T1 reads X before T3 writes it, giving T1 → T3', second: 'T1 writes Y after T2 reads it and before T3 does, giving T2 → T1 and T1 → T3', last: 'There is no cycle, and the arrows force T2, T1, T3'}
          - {s: 'r1(X) w2(X) r3(X) w3(Y) r1(Y)', key: none, first: 'T2 writes X after T1 reads it and before T3 does, giving T1 → T2 and T2 → T3', second: 'T3 writes Y before T1 reads it, giving T3 → T1', last: 'The three arrows form a cycle, so no serial order obeys them all'}
          - {s: 'r1(X) r3(X) w3(Y) w2(X) r1(Y)', key: s312, first: 'T1 and T3 both read X before T2 writes it, giving T1 → T2 and T3 → T2', second: 'T3 writes Y before T1 reads it, giving T3 → T1', last: 'There is no cycle, and the arrows force T3, T1, T2'}
        prompt: |
          To which serial order is this schedule conflict equivalent? The letters `r` and `w` are reads and writes, and each digit names a transaction.

          `@{s}`
        choice:
          pick: key
          options:
            - id: s123
              text: T1, T2, T3
              why: T1 starts first, but a conflict on Y puts another transaction ahead of it.
            - id: s213
              text: T2, T1, T3
              why: T1 reads X before T2 writes it, so T1 must come before T2.
            - id: s312
              text: T3, T1, T2
              why: A conflict on X puts another transaction ahead of T3.
            - id: none
              text: None at all
              why: The transactions are interleaved, but their conflicts form no cycle.
        run:
          python: |
            from itertools import combinations, permutations
            E = [(a[1], b[1]) for a, b in combinations("@{s}".split(), 2) if a[1] != b[1] and a[3] == b[3] and "w" in a + b]
            ok = ["s" + "".join(p) for p in permutations("123") if all(p.index(a) < p.index(b) for a, b in E)]
            print(*ok or ["none"])
        steps:
          - title: Find the conflicts on one item
            text: |
              @{first}.
          - title: Find the conflicts on the other
            text: |
              @{second}.
          - title: Try to line the transactions up along the arrows
            text: |
              @{last}.
        takeaway: The equivalent serial order comes from the conflicts, not from which transaction started first.
  - id: locks-and-isolation
    title: Locks and Isolation
    cards:
      - title: Two-phase locking
        text: |
          Reading needs a **shared** lock, which many transactions can hold together. Writing needs an **exclusive** lock, which allows no other holder. A request that clashes must wait.

          Under **two-phase locking**, a transaction acquires no lock after it has released one. This guarantees conflict serializability. Systems often go further and hold locks until commit.

          A **waits-for graph** has an arrow from each waiting transaction to each one blocking it. A cycle is a **deadlock**, and is broken by aborting a member.
      - title: What a reader may see
        text: |
          - **Read uncommitted** may see changes that are never committed.
          - **Read committed** sees only committed data, afresh for each statement.
          - **Repeatable read** keeps the rows already read unchanged, but the standard allows new **phantom** rows.
          - **Serializable** matches some serial order.

          Many systems also offer **snapshot isolation**. A transaction sees what was committed when it began, plus its own changes. If two overlapping transactions write the same row, only one may commit.
    problems:
      - id: obeys-two-phases
        title: A legal order for locks
        skill: 3
        prompt: |
          A transaction locks and unlocks the items A, B and C. Here +A takes a lock and −A releases it. Which sequence obeys basic two-phase locking?
        choice:
          right: +A, +B, +C, −A, −C, −B
          wrong:
            - text: +A, +B, −A, +C, −B, −C
              why: Always holding some lock is not enough. C is locked after A is released.
            - text: +A, −A, +B, −B, +C, −C
              why: The two phases belong to the whole transaction, not to each item.
            - text: +A, +B, −B, +C, −C, −A
              why: Keeping A throughout does not help, since C is locked after B is released.
        steps:
          - title: Find the first release in each sequence
            text: |
              That moment ends the growing phase for the whole transaction.
          - title: Look for a lock taken after it
            text: |
              Three sequences lock C after releasing A or B. Another transaction could change both items in that gap, and so come both before and after this one.
          - title: Check the sequence that remains
            text: |
              It takes all three locks before releasing any. The order of the releases does not matter.
        takeaway: After its first unlock, a two-phase transaction may never lock again.
      - id: who-waits-for-whom
        title: A run of lock requests
        skill: 3
        prompt: |
          These requests arrive from the top down. Locks are held until commit, and nobody has committed. Match each transaction to its state at the end.

          | From | Lock | Item |
          |---|---|---|
          | T1 | shared | A |
          | T2 | shared | A |
          | T3 | exclusive | B |
          | T1 | exclusive | C |
          | T4 | shared | B |
          | T3 | shared | C |
          | T1 | exclusive | A |
        match:
          - left: T1
            right: Blocked directly by T2
            why: It cannot upgrade its lock on A while another reader holds one.
          - left: T2
            right: Not blocked
            why: Its shared lock on A was compatible with T1's.
          - left: T3
            right: Blocked directly by T1
            why: It wants to read C, which T1 holds exclusively.
          - left: T4
            right: Blocked directly by T3
            why: T3 keeps its lock on B even while it waits.
        run:
          python: |
            held, state = [], {}
            for t, mode, item in "1sA 2sA 3xB 1xC 4sB 3sC 1xA".split():
                clash = [u for u, m, i in held if i == item and u != t and "x" in m + mode]
                if clash:
                    state[t] = "Blocked directly by T" + clash[0]
                else:
                    held.append((t, mode, item))
            for t in "1234":
                print(state.get(t, "Not blocked"))
        steps:
          - title: Grant the requests that clash with nothing
            text: |
              The first four succeed. T1 and T2 share A, T3 holds B, and T1 holds C.
          - title: Test the two later reads
            text: |
              A shared lock cannot join an exclusive one. So T4 waits for T3 on B, and T3 waits for T1 on C.
          - title: Test the upgrade
            text: |
              T1 needs A to itself, so it waits for T2. There is no deadlock, because T2 is free to finish.
        takeaway: A waiting transaction keeps its locks, so waits can form a chain.
      - id: one-victim
        title: Ending a deadlock with one abort
        skill: 3
        kind: chain
        prompt: |
          Each arrow runs from a transaction to one that holds a lock it needs. Aborting which single transaction removes **every** deadlock?
        figures:
          - alt: T1 waits for T2. T2 waits for T3 and T4. T3 waits for T1. T4 waits for T5. T5 waits for T2.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                T1 [pos="0,1.2!"]; T2 [pos="1.2,1.2!"]; T3 [pos="0.3,0!"]; T4 [pos="1.5,0!"]; T5 [pos="2.6,0.7!"]
                T1 -> T2; T2 -> T3; T3 -> T1; T2 -> T4; T4 -> T5; T5 -> T2
              }
        choice:
          right: T2
          wrong:
            - text: T1
              why: That frees T3, but T2, T4 and T5 still wait in a circle.
            - text: T3
              why: T2 would still be waiting for T4, which waits for it through T5.
            - text: T5
              why: That frees T4, but T1, T2 and T3 still wait in a circle.
        steps:
          - title: Follow the arrows until they return
            text: |
              One cycle runs through T1, T2 and T3. A second runs through T2, T4 and T5.
          - title: Find a member of every cycle
            text: |
              An abort breaks only the cycles that pass through its victim, and only T2 is on both.
          - title: Check that the others can finish
            text: |
              With T2's locks released, T1 and T5 can run. When they finish, so can T3 and T4.
        takeaway: Deadlock is over only when the waits-for graph has no cycle left.
      - id: three-reads
        title: Three reads of a changing row
        skill: 4
        variants:
          - {a: 10, b: 25}
          - {a: 80, b: 60}
        prompt: |
          X starts at @{a}. In this system, reads never wait, and each returns the newest value that its isolation level allows. Match T1's level to the three values that it reads.

          | T1 | T2 |
          |---|---|
          | begin, read X | |
          | | set X to @{b} |
          | read X | |
          | | commit |
          | read X | |
        match:
          - left: Read uncommitted
            right: '@{a}, @{b}, @{b}'
            why: It sees the write as soon as it is made.
          - left: Read committed
            right: '@{a}, @{a}, @{b}'
            why: It sees the write once T2 has committed.
          - left: Snapshot isolation
            right: '@{a}, @{a}, @{a}'
            why: T2 had not committed when T1 began.
        steps:
          - title: Note the status of the new value at each read
            text: |
              At the first read, @{b} does not exist. At the second it is uncommitted, and at the third it is committed.
          - title: Decide who may see it before the commit
            text: |
              Only read uncommitted allows that **dirty read**. The other levels still get @{a}.
          - title: Decide who sees it afterward
            text: |
              Read committed looks afresh and gets @{b}. A snapshot stays as it was when T1 began.
        takeaway: Read committed prevents dirty reads, but two reads in one transaction can still differ.
      - id: write-skew
        title: Two withdrawals under snapshots
        skill: 4
        kind: chain
        variants:
          - {a: 70, b: 50, p: 100, q: 90}
          - {a: 40, b: 60, p: 80, q: 70}
          - {a: 90, b: 60, p: 120, q: 140}
        prompt: |
          Rows A and B hold @{a} and @{b}. T1 takes @{p} from A, and T2 takes @{q} from B. Each first reads both rows, and goes ahead only if its withdrawal would leave their **total** at zero or more.

          Both begin together under snapshot isolation, and T1 tries to commit first. What is the total after both have ended?
        number:
          answer: a + b - p - q
          slips:
            - value: a + b - p
              why: That stops T2, but its snapshot hides T1's change, and the two never write the same row.
            - value: a + b - q
              why: T2 writes only B, so it does not overwrite T1's change to A.
        run:
          python: |
            db = dict(A=@{a}, B=@{b})
            snap, written = dict(db), set()
            for row, amount in [("A", @{p}), ("B", @{q})]:
                if sum(snap.values()) >= amount and row not in written:
                    db[row] = snap[row] - amount
                    written.add(row)
            print(sum(db.values()))
        steps:
          - title: Run each check on its own snapshot
            text: |
              Both see a total of @{a + b}. That covers @{p} and it covers @{q}, so both go ahead.
          - title: Look for a conflict at commit
            text: |
              Snapshot isolation compares only the rows written. T1 wrote A and T2 wrote B, so both commit.
          - title: Total the committed rows
            text: |
              The result is $@{a + b} - @{p} - @{q} = @{a + b - p - q}$. No serial order allows this, and it is called **write skew**.
        takeaway: Snapshot isolation can break a rule that spans rows when transactions write different rows.
  - id: surviving-failures
    title: Surviving Failures
    cards:
      - title: Write the log first
        text: |
          A **write-ahead log** records each change with its old and new values. That record must reach disk before the changed page does. A transaction is committed once its commit record is on disk, and its pages may be written earlier or later.

          After a crash, **redo** committed changes going forward, and **undo** unfinished ones going backward. Our **checkpoints** write every changed page to disk, committed or not. Changes before one need no redo, but may still need undoing.
      - title: Two-phase commit
        text: |
          To commit across several nodes, a **coordinator** asks each to prepare. A node that votes yes first logs that promise. It can no longer decide alone, and keeps its locks until it learns the outcome. A node that has not voted yes may abort.

          If every vote is yes, the coordinator may log "commit" and then announce it. A no vote or a timeout makes it abort, as does restarting with no decision logged. A logged decision is final, so a prepared node that restarts asks what it was.
    problems:
      - id: commit-across-nodes
        title: The steps of a distributed commit
        skill: 6
        kind: recall
        prompt: |
          Order these events in a successful two-phase commit, as they involve the coordinator and one node.
        order:
          - text: The coordinator asks the node to prepare
            why: Voting starts with this request.
          - text: The node forces a prepared record to disk
            why: Its promise must be able to survive a crash before it is given.
          - text: The node votes yes
            why: With that record on disk, it can obey either decision even after a crash.
          - text: The coordinator forces a commit record to disk
            why: It needs every yes vote before deciding.
          - text: The node is told to commit
            why: A decision is announced only when it cannot be forgotten.
        steps:
          - title: Separate the vote from the decision
            text: |
              The request and the vote make up phase one. The coordinator cannot decide to commit until they are over.
          - title: Place the node's log record
            text: |
              If it voted yes and then crashed with nothing logged, it could not keep its promise. So it logs before voting.
          - title: Place the coordinator's log record
            text: |
              If it announced a commit and then crashed with nothing logged, it would abort on restart. So it logs before announcing.
        takeaway: In two-phase commit, each side logs a promise before sending it.
      - id: recovery-timeline
        title: Transactions around a checkpoint
        skill: 5
        prompt: |
          Each transaction writes throughout its bar, and a dot marks a commit. The checkpoint wrote every changed page to disk, and pages may also be written at any other time.

          Recovery redoes only committed work that might be missing. What must it do?
        figures:
          - alt: T1 commits before the checkpoint. T2 starts before the checkpoint and commits after it. T3 starts before the checkpoint and is still running at the crash. T4 starts after the checkpoint and commits before the crash.
            diagram: |
              line 4,0.3 4,4.6 dashed gray
              line 9,0.3 9,4.6 dashed red
              text 4,5.1 "checkpoint"
              text 9,5.1 "crash"
              line 0.5,4 3,4 thick blue
              line 1.5,3 6,3 thick blue
              line 2.5,2 9,2 thick blue
              line 5.5,1 8,1 thick blue
              point 3,4
              point 6,3
              point 8,1
              text 0.4,4 "T1" left
              text 1.4,3 "T2" left
              text 2.4,2 "T3" left
              text 5.4,1 "T4" left
              height 170
        choice:
          right: Redo T2 and T4, and undo T3
          wrong:
            - text: Redo T4, and undo T2 and T3
              why: T2 was running at the checkpoint, but it committed before the crash.
            - text: Redo T1, T2 and T4, and undo T3
              why: The checkpoint already put all of T1's changes on disk.
            - text: Redo T2 and T4, and ignore T3
              why: The checkpoint wrote some of T3's uncommitted changes to disk.
        steps:
          - title: Sort the transactions by their state at the crash
            text: |
              T1, T2 and T4 had committed, so their changes must survive. T3 had not, so its changes must go.
          - title: See which committed work might not be on disk
            text: |
              T1 finished before the checkpoint and is safe. T2 and T4 wrote after it, so they are redone.
          - title: See whether unfinished work might be on disk
            text: |
              T3's early changes were written at the checkpoint, so it is undone, all the way back to its start.
        takeaway: A checkpoint limits how far back redo goes, but undo may have to go further.
      - id: values-after-recovery
        title: Values after a crash
        skill: 5
        kind: chain
        variants:
          - {a: [10, 20, 35, 50], b: [5, 8]}
          - {a: [40, 55, 70, 90], b: [12, 30]}
          - {a: [100, 80, 65, 30], b: [20, 45]}
        prompt: |
          This is the whole log on disk after a crash. What is A + B once recovery has finished?

          | Who | Action | Old | New |
          |---|---|---|---|
          | T1 | write A | @{a[1]} | @{a[2]} |
          | T1 | commit | | |
          | T2 | write A | @{a[2]} | @{a[3]} |
          | T3 | write B | @{b[1]} | @{b[2]} |
          | T2 | write A | @{a[3]} | @{a[4]} |
          | T3 | commit | | |
        number:
          answer: a[2] + b[2]
          slips:
            - value: a[4] + b[2]
              why: That keeps T2's writes, but T2 has no commit record.
            - value: a[3] + b[2]
              why: That undoes only T2's last write, or undoes its two writes in forward order.
            - value: a[1] + b[2]
              why: That also undoes T1, which committed.
        run:
          python: |
            a, b, db = @{a}, @{b}, {}
            log = [(1, "A", a[0], a[1]), (2, "A", a[1], a[2]), (3, "B", b[0], b[1]), (2, "A", a[2], a[3])]
            for t, item, old, new in log:
                db[item] = new
            for t, item, old, new in reversed(log):
                if t not in (1, 3):
                    db[item] = old
            print(sum(db.values()))
        steps:
          - title: Look for the commit records
            text: |
              T1 and T3 have them, so their writes stand. In particular, B is @{b[2]}.
          - title: Undo the other transaction from the end
            text: |
              Restoring T2's old values takes A back to @{a[3]} and then to @{a[2]}, the value that T1 committed.
          - title: Add the recovered values
            text: |
              They total $@{a[2]} + @{b[2]} = @{a[2] + b[2]}$, whichever pages had reached the disk.
        takeaway: Undo runs backward, so that an item ends at the value from before the first unfinished write.
      - id: impossible-disk-state
        title: A state that logging rules out
        skill: 5
        kind: chain
        prompt: |
          A transaction changes X from 4 to 9, and the system crashes at some point. Pages may be written before or after a commit. Which state of the disk shows that the write-ahead rule was **broken**?
        choice:
          right: X is 9, and the log has no record of the write
          wrong:
            - text: X is 9, and the log has the write but no commit
              why: The record arrived first, so recovery can use its old value to restore 4.
            - text: X is 4, and the log has the write and the commit
              why: A commit forces only the log to disk. Recovery will redo the write.
            - text: X is 4, and the log has no record of the write
              why: Nothing reached the disk, so it is as if the uncommitted transaction never ran.
        steps:
          - title: Decide what X should be in each state
            text: |
              It should end as 9 if the commit record is on disk, and as 4 otherwise.
          - title: See which mismatches the log can repair
            text: |
              A logged write holds both 4 and 9, so recovery can move X in either direction.
          - title: Find the mismatch that it cannot
            text: |
              With 9 on disk and no record, the old value is gone. The page was written ahead of its log record.
        takeaway: The log on disk may run ahead of the data, but never behind it.
      - id: coordinator-goes-silent
        title: A coordinator that goes silent
        skill: 6
        kind: chain
        variants:
          - {news: 'Q and R also voted yes, and have heard nothing since', key: wait, infer: 'With three yes votes it may have logged a commit. It may also have timed out on a delayed vote and logged an abort', act: 'Either guess could contradict its log, so P must wait, with its locks held'}
          - {news: 'Q voted yes, while R never got the request to prepare and has aborted', key: abort, infer: 'A commit needs a yes from every node, and R will never give one. So it cannot have logged a commit', act: 'Abort is the only possible outcome, so P can undo its work and release its locks'}
          - {news: 'Q voted yes and has heard nothing, while R was told to commit', key: commit, infer: 'It announces a commit only after logging it, and a logged decision is final', act: 'Commit is the only possible outcome, so P can commit without hearing it directly'}
        prompt: |
          Nodes P, Q and R are in a two-phase commit. P votes yes, and then the coordinator crashes. P asks the others and learns that @{news}.

          What should P do, to finish as early as is safe?
        choice:
          pick: key
          options:
            - id: commit
              text: Commit now, and release its locks
              why: P has no evidence that a commit was decided, and its own yes vote is not enough.
            - id: abort
              text: Abort now, and release its locks
              why: P promised to commit if told to, and it cannot rule out that decision.
            - id: wait
              text: Wait for the coordinator, holding its locks
              why: That is safe but needless, since R's state already settles the outcome.
            - id: release
              text: Wait for the coordinator, releasing its locks
              why: Others could then use P's changes before P has committed or undone them.
        steps:
          - title: Recall what a yes vote gives up
            text: |
              P may no longer choose for itself. It can act only on an outcome that is certain.
          - title: Work out what the coordinator could have decided
            text: |
              @{infer}.
          - title: Act on what is certain
            text: |
              @{act}.
        takeaway: Two-phase commit blocks when every reachable node has voted yes and none knows the decision.
