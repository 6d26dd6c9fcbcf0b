skills:
  - Find the possible results of racing threads
  - Test a lock for mutual exclusion and progress
  - Trace locks and updates built on atomic instructions
  - Track a semaphore's value and its waiting threads
  - Arrange the semaphores of a bounded buffer
  - Find and fix wakeup bugs with condition variables
lessons:
  - id: races
    title: Races and Critical Sections
    cards:
      - title: One statement, three steps
        text: |
          A statement such as `x += 1` **loads** `x` into a private register, changes the register, and **stores** it back. Another thread can run between those steps.

          If two threads both load 7 and each adds 1, both store 8, and one update is lost. A result that depends on such timing is a **race condition**.

          In this lesson, each load and store is atomic, and each thread's steps happen in program order. Real compilers and processors promise that only if you use atomic operations or locks.
      - title: What a lock must guarantee
        text: |
          Code that uses shared data is a **critical section**. A lock for it needs **mutual exclusion**, so that at most one thread is inside. It also needs **progress**, so that if the section is free and threads want it, one gets in. To test a lock, pause a thread after each step and let the other run.

          In **Peterson's algorithm**, a thread raises its own flag and then gives the turn to the other. It waits while the other's flag is up and it is the other's turn. When both compete, the last to write the turn waits.
    problems:
      - id: one-interleaving
        title: A deposit racing a withdrawal
        skill: 1
        variants:
          - {v: 100, d: 50, w: 30}
          - {v: 80, d: 15, w: 40}
          - {v: 200, d: 70, w: 25}
        prompt: |
          A shared balance is @{v}. Thread A adds @{d} to it, and thread B subtracts @{w}. Each works in its own register, in this order.

          1. B loads the balance.
          2. A loads the balance.
          3. A adds and stores.
          4. B subtracts and stores.

          What is the final balance?
        number:
          answer: v - w
          slips:
            - value: v + d - w
              why: That has B work on A's result, but B loaded the balance before A stored.
            - value: v + d
              why: That is what A stores. B's later store replaces it.
        run:
          python: |
            x = @{v}
            rb = x
            ra = x
            x = ra + @{d}
            x = rb - @{w}
            print(x)
        steps:
          - title: Note what each register holds
            text: |
              Both loads come before either store, so both registers hold @{v}.
          - title: Apply the earlier store
            text: |
              A writes $@{v} + @{d} = @{v + d}$ to memory. B's register does not change.
          - title: Apply the later store
            text: |
              B writes $@{v} - @{w} = @{v - w}$ over it, and the deposit vanishes.
        takeaway: A store based on an old load wipes out every update made in between.
      - id: all-outcomes
        title: Every result of two racing updates
        skill: 1
        variants:
          - {v: 3, a: 2, m: 4}
          - {v: 5, a: 1, m: 2}
          - {v: 4, a: 3, m: 3}
        prompt: |
          A shared `x` starts at @{v}. One thread runs `x = x + @{a}` while another runs `x = x * @{m}`. Each does one atomic load and, later, one atomic store. Which list gives **all** the possible final values?
        choice:
          right: {value: '[v + a, v * m, v * m + a, (v + a) * m]', text: '@{v + a}, @{v * m}, @{v * m + a}, @{(v + a) * m}'}
          wrong:
            - value: '[v * m + a, (v + a) * m]'
              text: '@{v * m + a}, @{(v + a) * m}'
              why: That treats each statement as atomic. Both threads can also load before either stores.
            - value: '[v + a, v * m]'
              text: '@{v + a}, @{v * m}'
              why: Those are the lost updates. One thread may also finish before the other starts.
            - value: '[v, v + a, v * m, v * m + a, (v + a) * m]'
              text: '@{v}, @{v + a}, @{v * m}, @{v * m + a}, @{(v + a) * m}'
              why: The updates cannot both be lost, because the last store always takes effect.
        run:
          python: |
            from itertools import permutations
            out = set()
            for order in permutations("AABB"):
                x, reg = @{v}, {}
                for t in order:
                    if t not in reg:
                        reg[t] = x
                    else:
                        x = reg[t] + @{a} if t == "A" else reg[t] * @{m}
                out.add(x)
            print(", ".join(map(str, sorted(out))))
        steps:
          - title: Run the threads one after the other
            text: |
              Adding first gives $(@{v} + @{a}) \times @{m} = @{(v + a) * m}$. Multiplying first gives $@{v} \times @{m} + @{a} = @{v * m + a}$.
          - title: Let them overlap
            text: |
              If both load @{v}, one will store @{v + a} and the other @{v * m}. Either store can come last.
          - title: Check that no case is missing
            text: |
              The second load comes either after the other thread's store or before it, so these four cases are all.
        takeaway: A race can give any serial result as well as the results in which an update is lost.
      - id: broken-locks
        title: What goes wrong with a homemade lock
        skill: 2
        kind: chain
        variants:
          - {l1: 'while (want[other]) {}', l2: 'want[me] = 1;', l3: 'want[me] = 0;', prog: 'test up cs down', key: mutex, s1: 'A lone thread finds the other flag down and enters as often as it likes.', s2: 'Both can pass the loop before either raises its flag, and then both enter.', s3: 'The test and the claim are separate steps, so mutual exclusion fails.'}
          - {l1: 'want[me] = 1;', l2: 'while (want[other]) {}', l3: 'want[me] = 0;', prog: 'up test cs down', key: dead, s1: 'A lone thread raises its flag, finds the other one down and enters.', s2: 'Both can raise their flags before either tests. Each then waits for the other to lower its flag.', s3: 'The section is free, but neither can enter, so progress fails.'}
          - {l1: '// take turns', l2: 'while (turn != me) {}', l3: 'turn = other;', prog: 'turn cs give', key: idle, s1: 'Thread 0 enters once and gives the turn away. If thread 1 never wants to enter, the turn never comes back.', s2: 'The turn has one value at a time, so exactly one of two competing threads gets in.', s3: 'Exclusion holds, but a thread with no interest in the section can block the other, so progress fails.'}
        prompt: |
          Threads 0 and 1 each use this code whenever they need the critical section. All shared variables start at 0, and steps happen in program order. What can go wrong?

          ```c
          @{l1}
          @{l2}
          critical_section();
          @{l3}
          ```
        choice:
          pick: key
          options:
            - id: mutex
              text: Both can be inside at once
              why: While one thread is inside, the shared state keeps the other in its loop.
            - id: dead
              text: Both can spin for ever together
              why: When both are at the loop, its test lets at least one of them through.
            - id: idle
              text: An idle thread can block the other
              why: A thread that is not competing has its flag down, so it holds nobody up.
            - id: ok
              text: Nothing, as the lock is correct
              why: It works for some timings, but a lock must give both exclusion and progress for all of them.
        run:
          python: |
            P = ["idle"] + "@{prog}".split()
            def step(s, t):
                pc, w, turn = list(s[0]), list(s[1]), s[2]
                op = P[pc[t]]
                if op == "test" and w[1 - t] or op == "turn" and turn != t:
                    return None
                if op in ("up", "down"): w[t] = op == "up"
                if op == "give": turn = 1 - t
                pc[t] = (pc[t] + 1) % len(P)
                return tuple(pc), tuple(w), turn
            seen, bad = [((0, 0), (False, False), 0)], set()
            for s in seen:
                nxt = [step(s, 0), step(s, 1)]
                if all(P[k] == "cs" for k in s[0]): bad.add("mutex")
                if nxt == [None, None]: bad.add("dead")
                if None in nxt and 0 in s[0]: bad.add("idle")
                seen += [n for n in nxt if n and n not in seen]
            print(*bad)
        steps:
          - title: Try one thread on its own
            text: |
              @{s1}
          - title: Run both threads in lockstep
            text: |
              @{s2}
          - title: Name the guarantee that is lost
            text: |
              @{s3}
        takeaway: Test a lock both with two threads in lockstep and with one thread that never competes.
      - id: peterson-swapped
        title: Peterson's algorithm with two lines swapped
        skill: 2
        kind: chain
        prompt: |
          This entry code writes `turn` before the flag, unlike Peterson's algorithm. Both flags start at 0.

          ```c
          turn = other;
          flag[me] = 1;
          while (flag[other] &&
                 turn == other) {}
          ```

          Order the steps so that T1 enters the critical section, and T0 follows while T1 is still inside.
        order:
          - text: T0 sets `turn = 1`
            why: T0 will face a raised flag, so its write to the turn must be the one that is overwritten.
          - text: T1 sets `turn = 0`
            why: This leaves the turn with T0, which will later let T0 through.
          - text: T1 raises its flag
            why: This is T1's next line, and it comes before T1's test.
          - text: T1 passes the loop
            why: The turn is against it, so it must test while T0's flag is still down.
          - text: T0 raises its flag
            why: Any earlier, this would have stopped T1.
          - text: T0 passes the loop
            why: T1's flag is up, but the turn is 0, so T0 does not wait.
        steps:
          - title: Work backward from the second entry
            text: |
              With T1 inside, its flag is up. T0 can pass only if `turn` is 0, so T1 must write `turn` after T0 does.
          - title: Find how the other thread got in
            text: |
              With `turn` at 0, T1 can pass only while T0's flag is down. All of T1's steps must fit between T0's first two lines.
          - title: Resume the paused thread
            text: |
              T0 raises its flag too late to matter, sees that the turn is its own, and enters as well.
        takeaway: Peterson's algorithm depends on the order of its two writes, so reordering them breaks it.
      - id: lowest-possible-count
        title: The worst case for a shared counter
        skill: 1
        kind: chain
        variants:
          - {v: 0, n: 5, d: 1}
          - {v: 10, n: 4, d: 3}
          - {v: 20, n: 3, d: 5}
        prompt: |
          A shared `x` starts at @{v}. Two threads each run `x += @{d}` exactly @{n} times, with no lock. Each update is an atomic load followed by an atomic store, and a thread can be paused anywhere for any length of time.

          What is the **smallest** possible final value?
        number:
          answer: v + 2 * d
          slips:
            - value: v + n * d
              why: That loses one thread's worth of updates. Each thread can also wipe out most of the other's work.
            - value: v + d
              why: The last store follows its thread's earlier stores, so the value that it loaded had already been raised.
        run:
          python: |
            from functools import cache
            @cache
            def low(x, a, b):
                out = []
                for (k, r), o in ((a, b), (b, a)):
                    if r is not None:
                        out.append(low(r + @{d}, (k - 1, None), o))
                    elif k:
                        out.append(low(x, (k, x), o))
                return min(out, default=x)
            print(low(@{v}, (@{n}, None), (@{n}, None)))
        steps:
          - title: Use one stale load to erase many updates
            text: |
              A loads @{v} and pauses. B does all but its last update. A then stores @{v + d}, which erases them.
          - title: Play the same trick the other way
            text: |
              B loads that @{v + d} for its last update and pauses. A finishes all its work, and then B stores
              $$@{v + d} + @{d} = @{v + 2 * d}$$
          - title: Show that nothing lower is possible
            text: |
              Every store writes at least @{v + d}. The final update loads after its own thread's earlier stores, so it writes at least @{v + 2 * d}.
        takeaway: A single delayed store can erase any number of updates, so races are worse than they look.
  - id: atomics-and-semaphores
    title: Atomic Instructions and Semaphores
    cards:
      - title: Reading and writing in one step
        text: |
          Hardware offers instructions that no other thread can split.

          **Test-and-set** writes 1 and returns the old value. A **spinlock** repeats it until it returns 0, and unlocks by storing 0.

          **Fetch-and-add** increases a variable and returns the old value. A **ticket lock** uses it to number the arrivals, and serves them in order.

          **Compare-and-swap**, `CAS(&x, old, new)`, writes `new` only if `x` still equals `old`, and reports whether it did. With `x` at 4, `CAS(&x, 3, 9)` fails and changes nothing.
      - title: A semaphore counts permits
        text: |
          A **semaphore** holds a number of permits. `wait` takes one, or blocks if there is none. `post` hands a permit to one blocked thread, or adds it to the count if nobody is waiting. Here the value never goes below zero.

          Start at 2 and let three threads wait. Two pass and one blocks. A post releases that one, and the value stays 0.

          A semaphore that starts at 1 acts as a lock. One that starts at 0 makes a thread wait for an event in another.
    problems:
      - id: test-and-set-trace
        title: What test-and-set returns
        skill: 3
        prompt: |
          A spinlock starts at 0, meaning free. `TAS` atomically sets it to 1 and returns its old value.

          1. A calls `TAS`.
          2. B calls `TAS`.
          3. A unlocks by storing 0.
          4. C calls `TAS`.
          5. B calls `TAS` again.

          What do the four calls return, and who now holds the lock?
        choice:
          right: 0, 1, 0, 1 and C holds it
          wrong:
            - text: 0, 1, 1, 0 and B holds it
              why: That reserves the lock for the longest waiter, but this lock keeps no queue.
            - text: 1, 0, 1, 0 and C holds it
              why: That reads 1 as success. The call returns the old value, so the winner sees 0.
            - text: 0, 1, 0, 0 and B holds it
              why: C's call wrote 1 in the same step that read 0, so B cannot see 0 as well.
        run:
          python: |
            lock, got = 0, []
            for t in "AB-CB":
                if t == "-":
                    lock = 0
                    continue
                got.append(str(lock))
                if not lock: owner = t
                lock = 1
            print(", ".join(got), "and", owner, "holds it")
        steps:
          - title: Follow the lock's value up to the release
            text: |
              A reads 0 and leaves 1, so it has the lock. B reads 1 and writes 1, which changes nothing.
          - title: See who reaches the free lock
            text: |
              After A stores 0, the next call is C's. It reads 0 and leaves 1.
          - title: Return to the thread that was spinning
            text: |
              B reads 1 again. Nothing recorded that it had been waiting longer.
        takeaway: A test-and-set lock goes to whoever tries next, so a waiting thread can be overtaken again and again.
      - id: semaphore-bookkeeping
        title: Threads left waiting at a semaphore
        skill: 4
        variants:
          - {s: 3, a: 5, p: 4, b: 6}
          - {s: 2, a: 5, p: 4, b: 3}
          - {s: 4, a: 6, p: 5, b: 8}
        let:
          left: s - a + p
        prompt: |
          A semaphore guarding a connection pool starts at @{s}. First, @{a} threads each call `wait`. Then there are @{p} calls to `post`, and every thread that they wake proceeds. Last, @{b} new threads each call `wait`.

          How many threads are now blocked?
        number:
          answer: b - left
          slips:
            - value: b
              why: That throws away the posts that found nobody waiting. A semaphore saves them as permits.
            - value: a + b - p
              why: That forgets the @{s} permits with which the semaphore started.
        run:
          python: |
            value, blocked = @{s}, 0
            for op in "w" * @{a} + "p" * @{p} + "w" * @{b}:
                if op == "w":
                    if value: value -= 1
                    else: blocked += 1
                elif blocked: blocked -= 1
                else: value += 1
            print(blocked)
        steps:
          - title: Hand out the starting permits
            text: |
              Of the first @{a} threads, @{s} pass. The value is 0, and @{a - s} are blocked.
          - title: Give each post to a waiter or to the count
            text: |
              The first @{a - s} posts wake those threads. The rest raise the value to $@{p} - @{a - s} = @{left}$.
          - title: Let the new threads use what was saved
            text: |
              Each saved permit lets one through, and the others block.
              $$@{b} - @{left} = @{b - left}$$
        takeaway: A semaphore remembers every post, either by waking a thread or by keeping a permit.
      - id: cas-retry
        title: An update that has to try again
        skill: 3
        kind: chain
        variants:
          - {v: 5, m: 2, d: 3}
          - {v: 4, m: 3, d: 2}
          - {v: 6, m: 4, d: 1}
        prompt: |
          A shared `x` is @{v}. Thread A runs this loop, in which `CAS` is an atomic compare-and-swap that returns true if it writes.

          ```c
          do {
            old = x;
          } while (!CAS(&x, old, old*@{m}));
          ```

          Between A's first load and its first `CAS`, thread B atomically adds @{d} to `x`. Nothing else interferes. What is the final `x`?
        number:
          answer: (v + d) * m
          slips:
            - value: v * m
              why: That is what a plain store would leave. The swap is refused, since `x` no longer equals `old`.
            - value: v + d
              why: That stops at the failed swap, but the loop loads again and retries.
            - value: v * m + d
              why: That puts A's update first because it started first. It takes effect only when its swap succeeds.
        run:
          python: |
            x, others = @{v}, [@{d}]
            while True:
                old = x
                if others: x += others.pop()
                if x == old:
                    x = old * @{m}
                    break
            print(x)
        steps:
          - title: Compare memory with the value that A expects
            text: |
              A loaded @{v}, but B has made `x` equal to @{v + d}. The swap fails and writes nothing.
          - title: Go around the loop again
            text: |
              A loads @{v + d} and computes $@{v + d} \times @{m} = @{(v + d) * m}$.
          - title: Try the second swap
            text: |
              Memory still matches, so @{(v + d) * m} is stored. Both updates have taken effect.
        takeaway: A compare-and-swap loop turns what would be a lost update into a retry.
      - id: semaphores-force-order
        title: The output of three signaling threads
        skill: 4
        kind: chain
        prompt: |
          Semaphores `a` and `c` start at 0, and `b` starts at 1. Three threads start together. Put the letters in the order printed.

          ```text
          T1: wait(a); print W; post(c)

          T2: wait(b); print X; post(a)
              wait(b); print Y

          T3: wait(c); print Z; post(b)
          ```
        order:
          - text: X
            why: Only T2 finds a permit at the start.
          - text: W
            why: T2's post releases T1, while T2 blocks at its second wait.
          - text: Z
            why: T3 needs the permit that T1 posts after printing.
          - text: Y
            why: T2 used the only permit of `b`, so it needs T3 to post another.
        run:
          python: |
            sem = {"a": 0, "b": 1, "c": 0}
            T = [s.split() for s in ("-a W +c", "-b X +a -b Y", "-c Z +b")]
            while any(T):
                t = next(t for t in T if t and (t[0][0] != "-" or sem[t[0][1]]))
                op = t.pop(0)
                if len(op) == 1: print(op)
                else: sem[op[1]] += int(op[0] + "1")
        steps:
          - title: Find the thread that can pass its opening wait
            text: |
              T1 and T3 block on empty semaphores. T2 takes the permit of `b`, prints X and posts `a`.
          - title: Check whether that thread can go on
            text: |
              Now `b` is 0, so T2 blocks. Having taken a permit before gives it no right to another.
          - title: Follow the permit from thread to thread
            text: |
              T1 prints W and posts `c`. T3 prints Z and posts `b`, which lets T2 print Y.
        takeaway: A wait on an empty semaphore forces what follows it to come after another thread's post.
      - id: ticket-lock-spin
        title: Time burned at a ticket lock
        skill: 3
        kind: chain
        variants:
          - {nx: 17, sv: 12, c: 3}
          - {nx: 44, sv: 40, c: 6}
          - {nx: 31, sv: 25, c: 4}
        let:
          w: nx - sv - 1
        prompt: |
          Each thread has its own core and takes this lock. Unlocking adds 1 to `serving`.

          ```c
          // returns the old value
          my = fetch_and_add(&next, 1);
          while (serving != my) {}
          ```

          A thread has just entered, with `next` at @{nx} and `serving` at @{sv}. Each holds the lock for @{c} µs, and handover is instant. From now on, how much CPU time do the threads already waiting spend spinning, in total?
        number:
          answer: c * w * (w + 1) / 2
          unit: µs
          slips:
            - value: c * w
              why: That is the wait of the last thread alone. The others are spinning on their own cores too.
            - value: c * (w + 1) * (w + 2) / 2
              why: That counts one waiter too many. Ticket @{sv} is inside, and ticket @{nx} has not been issued.
        run:
          python: |
            tickets, spin = list(range(@{sv}, @{nx})), 0
            while tickets:
                tickets.pop(0)
                spin += @{c} * len(tickets)
            print(spin)
        steps:
          - title: Work out which tickets are waiting
            text: |
              Ticket @{sv} holds the lock, and @{nx} is the next to be issued. So tickets @{sv + 1} to @{nx - 1} are spinning, which is @{w} threads.
          - title: Find how long each of them spins
            text: |
              They enter in order. The first waits for one critical section, the second for two, and the last for @{w}.
          - title: Add the waits
            text: |
              The numbers from 1 to @{w} add up to @{w * (w + 1) / 2}.
              $$@{w * (w + 1) / 2} \times @{c} = @{c * w * (w + 1) / 2}\ \mu\text{s}$$
        takeaway: A ticket lock is fair, but the time wasted in spinning grows with the square of the queue.
  - id: buffers-and-conditions
    title: Bounded Buffers and Condition Variables
    cards:
      - title: Three semaphores for a buffer
        text: |
          A buffer of $N$ slots uses `empty`, starting at $N$, to count free slots, and `full`, starting at 0, to count items. A third semaphore, `mutex`, starts at 1 and guards the buffer itself.

          A producer waits on `empty`, inserts while holding `mutex`, and posts `full`. A consumer waits on `full`, removes while holding `mutex`, and posts `empty`.

          With 5 slots, 2 items and nobody at work, `empty` is 3 and `full` is 2. A thread that blocks on one semaphore keeps any other permits that it holds.
      - title: Waiting for a condition
        text: |
          A **condition variable** is a queue of sleeping threads. `wait(cv, m)` releases mutex `m` and sleeps in one atomic step, and takes `m` again before returning. `signal` wakes one sleeper and `broadcast` wakes all. With no sleeper, both do nothing.

          So keep the real condition in a shared variable, and test and change it only under the mutex.

          ```c
          lock(m);
          while (!done) wait(cv, m);
          unlock(m);
          ```

          A woken thread merely becomes ready. Another may get the mutex first and change the state, so the test is a loop.
    problems:
      - id: producer-steps
        title: Building a producer
        skill: 5
        prompt: |
          In a bounded buffer, `empty` counts free slots, `full` counts items and `mutex` guards the buffer. Order the producer's steps so that it works correctly, cannot deadlock and does nothing but the insertion while holding `mutex`.
        order:
          - text: '`wait(empty)`'
            why: This may block until a consumer acts, so the producer must not yet hold the mutex.
          - text: '`wait(mutex)`'
            why: With a slot reserved, it is safe to lock the buffer.
          - text: '`insert(item)`'
            why: The buffer may be changed only under the mutex.
          - text: '`post(mutex)`'
            why: The lock is released as soon as the insertion is done.
          - text: '`post(full)`'
            why: The item is announced once it exists, and this needs no lock.
        steps:
          - title: Protect the shared structure
            text: |
              Two producers could pick the same slot, so the insertion goes between `wait(mutex)` and `post(mutex)`.
          - title: Place the wait for space
            text: |
              Only a consumer can free a slot, and it needs the mutex to do so. The wait on `empty` must come before the lock.
          - title: Place the announcement
            text: |
              Posting `full` promises a consumer an item, so it belongs after the insertion and outside the lock.
        takeaway: Reserve, lock, change, unlock, announce.
      - id: mutex-taken-too-soon
        title: A buffer with two waits swapped
        skill: 5
        kind: chain
        variants:
          - {who: consumer, sem: full, other: producer, key: empty, zero: 'there are no items', act: insert an item}
          - {who: producer, sem: empty, other: consumer, key: full, zero: 'there are no free slots', act: remove an item}
        prompt: |
          One producer and one consumer share an 8-slot buffer. Semaphore `empty` counts free slots and `full` counts items. The @{other} is correct, but the @{who} calls `wait(mutex)` **before** `wait(@{sem})`.

          The @{who} begins an operation while the @{other} is between operations. When does this lead to deadlock?
        choice:
          pick: key
          options:
            - id: empty
              text: Only if the buffer has no items
              why: With no items there are 8 free slots, so the producer passes its wait and releases the mutex.
            - id: full
              text: Only if the buffer has 8 items
              why: With 8 items the consumer passes its wait at once and releases the mutex.
            - id: always
              text: Whatever the buffer contains
              why: If the second wait finds a permit, the thread finishes normally. That is why such a bug survives testing.
            - id: never
              text: Never, as waiting frees the mutex
              why: That is true of a condition variable. A semaphore wait releases nothing.
        steps:
          - title: Find when the inner wait blocks
            text: |
              The @{who} sleeps on `@{sem}` only when @{zero}. It is then still holding the mutex.
          - title: Ask who could wake it
            text: |
              The @{other} posts `@{sem}`, but only after it has taken the mutex to @{act}.
          - title: Close the circle
            text: |
              Each now waits for the other. In any other state of the buffer, the inner wait returns at once.
        takeaway: Never sleep on a semaphore while holding a lock that the waker needs.
      - id: lost-wakeup
        title: How a signal gets lost
        skill: 6
        prompt: |
          `ready` starts at 0, and the sender does not take the mutex.

          ```c
          // waiter
          lock(m);
          while (!ready) wait(cv, m);
          unlock(m);

          // sender
          ready = 1;
          signal(cv);
          ```

          Order the events so that the waiter is left asleep with nobody to wake it.
        order:
          - text: The waiter locks `m`
            why: It takes the mutex before testing, though this sender ignores it.
          - text: The waiter tests `ready`
            why: It decides to sleep only if it reads the flag while that is still 0.
          - text: The sender sets `ready`
            why: The change comes just too late for the test.
          - text: The sender signals `cv`
            why: This is the sender's next line, and the queue is still empty.
          - text: The waiter sleeps on `cv`
            why: It acts on its old test, after the only signal has gone.
        steps:
          - title: Find what makes the waiter decide to sleep
            text: |
              It must see 0, so its lock and its test both come before the sender's write.
          - title: Find what makes the signal useless
            text: |
              A condition variable keeps no count. The signal is lost if it comes before the waiter joins the queue.
          - title: See how the gap could be closed
            text: |
              Both of the sender's steps fall between the test and the sleep. If it set `ready` under `m`, it could not act in that gap.
        takeaway: Change the condition under the same mutex that the waiter holds while testing it.
      - id: permits-in-flight
        title: Reading a buffer from its semaphores
        skill: 5
        kind: chain
        variants:
          - {N: 10, em: 3, fu: 4, p: 2}
          - {N: 16, em: 5, fu: 6, p: 3}
          - {N: 12, em: 2, fu: 6, p: 1}
        let:
          c: N - em - fu - p
        prompt: |
          A correct bounded buffer has @{N} slots. A debugger shows `empty` at @{em} and `full` at @{fu}.

          Every thread that is partway through an operation has passed its wait on `empty` or `full`, but has not yet locked the buffer. These threads include exactly @{plural(p, "producer")}. How many items are in the buffer?
        number:
          answer: fu + c
          slips:
            - value: fu
              why: That counts only unclaimed items. A consumer lowers `full` before it removes its item.
            - value: N - em
              why: That counts slots that producers have reserved but not yet filled.
        verify: N - answer - p == em
        steps:
          - title: Find how many permits are held by threads
            text: |
              With nobody at work, the two semaphores add up to @{N}. Each thread in progress has taken one permit and posted none.
              $$@{N} - @{em} - @{fu} = @{p + c}$$
          - title: Split those threads by their role
            text: |
              Taking away @{plural(p, "producer")} leaves @{plural(c, "consumer")}.
          - title: Count the claimed and unclaimed items
            text: |
              A claimed item stays in the buffer until its consumer gets the lock.
              $$@{fu} + @{c} = @{fu + c}$$
        takeaway: The semaphores count unclaimed slots and items, which can be fewer than those that exist.
      - id: repair-the-wakeup
        title: Repairing a memory pool
        skill: 6
        kind: chain
        variants:
          - {test: while, wake: signal, bug: 'A waits for 80 units and B for 10. Another thread gives back 20, yet both end up asleep.', key: bc, s1: 'The signal wakes just one thread, and here it was A.', s2: 'A finds that 20 is less than 80 and sleeps again. B could proceed, but was never woken.', s3: 'The waiters need different amounts, so all must be woken to test for themselves.'}
          - {test: if, wake: broadcast, bug: 'A and B each wait for 15 units. Another thread gives back 20, and the pool ends up negative.', key: loop, s1: 'The broadcast wakes both threads, and they take the mutex one after the other.', s2: 'The first leaves 5 units. The second carries on after its wait without looking, and subtracts 15 more.', s3: 'Being woken does not prove that there is enough, so each must test again.'}
        prompt: |
          Both functions run with mutex `m` held, and `pool` starts at 0.

          ```c
          void take(int n) {
            @{test} (pool < n) wait(cv, m);
            pool -= n;
          }
          void give(int n) {
            pool += n;
            @{wake}(cv);
          }
          ```

          @{bug} Which change fixes this?
        choice:
          pick: key
          options:
            - id: bc
              text: Wake every waiter in `give`
              why: The code already wakes them all. The trouble is what they do on waking.
            - id: loop
              text: Test again after each wakeup
              why: The loop already does that. It cannot help a thread that is never woken.
            - id: early
              text: Wake before adding to `pool`
              why: A woken thread needs the mutex, so it sees the same pool whichever line comes first.
            - id: atomic
              text: Make `pool` an atomic integer
              why: Every access is already under the mutex, so no update is being lost.
        run:
          python: |
            def good(loop, everyone):
                for needs in ([80, 10], [15, 15]):
                    pool, asleep = 20, [] if everyone else needs[1:]
                    for n in needs if everyone else needs[:1]:
                        if loop and pool < n: asleep.append(n)
                        else: pool -= n
                    if pool < 0 or any(n <= pool for n in asleep): return False
                return True
            if good("@{test}" == "while", True): print("bc")
            if good(True, "@{wake}" == "broadcast"): print("loop")
        steps:
          - title: Work out who is woken
            text: |
              @{s1}
          - title: Follow each thread from its wait
            text: |
              @{s2}
          - title: Choose the change that removes the cause
            text: |
              @{s3}
        takeaway: Always wait in a loop, and broadcast when the sleepers are waiting for different things.
