skills:
  - Tell deadlock from livelock and starvation
  - Find a deadlock in a resource-allocation graph
  - Link a prevention rule to the condition that it removes
  - Find how many resources rule out a deadlock
  - Find a safe sequence with the banker's algorithm
  - Decide whether a request can be granted safely
lessons:
  - id: recognizing-deadlock
    title: Recognizing a Deadlock
    cards:
      - title: Three ways to get nowhere
        text: |
          In a **deadlock**, each thread of a group waits for something that only another in the group can provide. No schedule can get them moving.

          In a **livelock**, threads keep acting and reacting to one another, but none completes its work. A change of timing, such as a random delay before retrying, can end it.

          In **starvation**, the system does useful work, but one thread is passed over indefinitely. Serving requests in order of arrival prevents that.
      - title: Resource-allocation graphs
        text: |
          Circles are processes and boxes are resources. An arrow **from a resource** shows who holds a unit of it. An arrow **to a resource** is a request that is waiting. Below, P holds X and Q waits for it.

          If every resource has one unit, a cycle means deadlock. With several units, a cycle may not be enough.

          To decide, **reduce** the graph. Find a process whose requests can be met, let it finish, and free what it holds. Repeat. Any process that is left can never continue.
        figures:
          - alt: An arrow runs from process Q to resource X, and another from X to process P.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]
                X [shape=square]
                Q -> X [label="wants"]; X -> P [label="held by"]
              }
    problems:
      - id: name-the-hang
        title: Diagnosing a lack of progress
        skill: 1
        variants:
          - {case: 'Two threads each take one lock, fail to get the other, release the first and retry. They stay in step, and neither ever completes.', key: live, act: 'Both keep taking and releasing locks, so neither is stuck in a wait.', work: 'No work is completed by anyone.', name: 'Activity without progress is livelock.'}
          - {case: 'A lock admits a new reader whenever another reader is inside. Readers overlap all day, each finishing quickly, while a writer waits.', key: starve, act: 'The writer is waiting, but the readers that it waits for are running and need nothing from it.', work: 'Readers keep completing, and only the writer is passed over.', name: 'One gap between readers would let the writer in, but the lock never forces one. That is starvation.'}
          - {case: 'A thread holds a mutex while it waits for a worker to exit. The worker is asleep, waiting to lock that mutex.', key: dead, act: 'Both are asleep, and each can be woken only by the other.', work: 'Neither can finish under any schedule.', name: 'A circle of waits is a deadlock, although there is only one lock.'}
        prompt: |
          @{case}

          What is this an example of?
        choice:
          pick: key
          options:
            - id: dead
              text: Deadlock
              why: Deadlocked threads cannot continue under any schedule. Here a change of timing would let the work finish.
            - id: live
              text: Livelock
              why: In a livelock the stuck threads keep changing state. Here whoever is stuck is simply waiting.
            - id: starve
              text: Starvation without deadlock
              why: That has others completing their work at one thread's expense, but here nobody completes.
            - id: lost
              text: A lost wakeup
              why: That needs a signal sent before its receiver went to sleep, and no signal has been missed.
        steps:
          - title: Ask whether the threads are active or waiting
            text: |
              @{act}
          - title: Ask whether anyone gets work done
            text: |
              @{work}
          - title: Put the two observations together
            text: |
              @{name}
        takeaway: Ask who is still running and who is still finishing work.
      - id: cure-for-each-hang
        title: A cure for each symptom
        skill: 1
        kind: chain
        prompt: |
          Three services have stopped serving some requests. Match each observation to the change aimed at its cause.
        match:
          - left: Two threads sleep, each on the other's lock
            right: Take locks in one agreed order
            why: This is deadlock, and an agreed order keeps the circle from forming.
          - left: Two threads abort and retry in lockstep
            right: Pause for a random time
            why: This is livelock, and it lasts only while their timing matches.
          - left: Urgent jobs finish, but one old job never runs
            right: Raise priority with time waited
            why: This is starvation, and aging eventually puts the old job first.
        steps:
          - title: Classify each symptom
            text: |
              Sleeping in a circle is deadlock. Endless retries are livelock. One job left behind in a working system is starvation.
          - title: Find what keeps each one going
            text: |
              The deadlock rests on opposite lock orders, the livelock on symmetry, and the starvation on a rule that ignores waiting time.
          - title: Remove that support
            text: |
              One lock order removes the circle, random pauses break the symmetry, and aging makes waiting count.
        takeaway: Deadlock needs a change of structure, livelock a change of timing, and starvation a fairer rule.
      - id: who-is-stuck
        title: Which processes can never continue
        skill: 2
        prompt: |
          Each resource (box) has one unit. An arrow from a box shows its holder, and an arrow to a box is a blocked request. A process releases what it holds only when it finishes. Which processes can **never** finish?
        figures:
          - alt: P holds W and wants X. Q holds X and wants W. R holds Y and wants X. S holds Z and wants nothing. T wants Z.
            graph: |
              digraph {
                layout=neato; node [shape=square]
                W [pos="0,0.8!"]; X [pos="1,1.6!"]; Y [pos="3,1.6!"]; Z [pos="2,0!"]
                node [shape=circle]
                P [pos="0,1.6!"]; Q [pos="1,0.8!"]; R [pos="2,1.6!"]; S [pos="3,0!"]; T [pos="1,0!"]
                W -> P -> X -> Q -> W; Y -> R -> X; T -> Z -> S
              }
        choice:
          right: P, Q, R
          wrong:
            - text: P, Q
              why: Those form the cycle, but R waits for X, which Q will never release.
            - text: P, Q, R, T
              why: T is blocked only for now. S needs nothing more, so it will finish and release Z.
            - text: P, R
              why: Those are the two that want X. Its holder, Q, is stuck too, waiting for W.
        run:
          python: |
            waits = {"P": "Q", "Q": "P", "R": "Q", "S": None, "T": "S"}
            for _ in range(5):
                waits = {p: h for p, h in waits.items() if h in waits}
            print(", ".join(waits))
        steps:
          - title: Remove every process that can finish
            text: |
              S has no request, so it finishes and frees Z. Then T finishes too.
          - title: Look for a cycle in what remains
            text: |
              P waits for X, held by Q, which waits for W, held by P. With single units, neither can move.
          - title: Follow the requests that lead into it
            text: |
              R is not on the cycle, but it needs X, which is never released.
        takeaway: A deadlock traps the processes on its cycle and everyone who waits for them.
      - id: fatal-next-request
        title: The request that closes a cycle
        skill: 2
        kind: chain
        prompt: |
          Boxes are locks. An arrow from a lock shows its holder, and an arrow to a lock shows a blocked thread. Which single new request would cause a deadlock?
        figures:
          - alt: P holds W and waits for X. Q holds X and waits for Y. R holds Y. S holds Z.
            graph: |
              digraph {
                layout=neato; node [shape=square]
                W [pos="0,0!"]; X [pos="1,0!"]; Y [pos="2,0!"]; Z [pos="3,0!"]
                node [shape=circle]
                P [pos="0,1!"]; Q [pos="1,1!"]; R [pos="2,1!"]; S [pos="3,1!"]
                W -> P -> X -> Q -> Y -> R; Z -> S
              }
        choice:
          right: R requests W
          wrong:
            - text: R requests Z
              why: R would block, but S is still running and can release Z.
            - text: S requests W
              why: S would join the chain behind P, but the chain still ends at R, which can run.
            - text: S requests Y
              why: Two threads would then want Y, but its holder is not waiting for either of them.
        run:
          python: |
            holder = dict(zip("WXYZ", "PQRS"))
            for t, lock in ["RW", "RZ", "SW", "SY"]:
                wants, p = {"P": "X", "Q": "Y", t: lock}, t
                for _ in range(5):
                    p = holder.get(wants.get(p))
                if p: print(t, "requests", lock)
        steps:
          - title: Turn the graph into who waits for whom
            text: |
              P waits for Q, and Q waits for R. Only R and S are running.
          - title: Decide what a new wait must do to be fatal
            text: |
              It must point at a thread that already depends on the requester. Nobody depends on S, but P and Q both depend on R.
          - title: Test the requests of that thread
            text: |
              Z leads to S, which is free to finish. W leads to P, then Q, and back to R.
        takeaway: A request deadlocks when the chain of holders leads back to the thread that made it.
      - id: cycle-with-spare-unit
        title: A cycle through a resource with two units
        skill: 2
        kind: chain
        prompt: |
          Resource X has two units, and Y and Z have one each. Each arrow from a box is one unit held, and each arrow to a box is a request for one unit. A process whose request is met finishes and releases everything.

          Put the processes in the only order in which they can all finish.
        figures:
          - alt: Q and S each hold a unit of X. P holds Y and wants X. Q wants Y. S wants Z. R holds Z and wants nothing.
            graph: |
              digraph {
                layout=neato; node [shape=square]
                X [pos="1,1!", shape=box, label="X (2)"]; Y [pos="0,0!"]; Z [pos="2.1,0!"]
                node [shape=circle]
                P [pos="0,1!"]; Q [pos="1,0!"]; S [pos="2.1,1!"]; R [pos="3.1,0!"]
                Y -> P -> X -> Q -> Y; X -> S -> Z -> R
              }
        order:
          - text: Process R
            why: It is the only one that is not waiting.
          - text: Process S
            why: It needs Z, which R releases.
          - text: Process P
            why: Either unit of X will do, and S has just freed one.
          - text: Process Q
            why: It needs Y, which P holds until it finishes.
        run:
          python: |
            procs = {"P": ("Y", "X"), "Q": ("X", "Y"), "R": ("Z", ""), "S": ("X", "Z")}
            free = ""
            while procs:
                [p] = [p for p in procs if procs[p][1] in free]
                free += procs.pop(p)[0]
                print("Process", p)
        steps:
          - title: Look for a process with no request
            text: |
              Every unit is taken, so only R can run. It finishes and frees Z.
          - title: Pass each freed unit on
            text: |
              S takes Z and finishes, which frees one unit of X.
          - title: Return to the cycle
            text: |
              P and Q lie on a cycle, but P does not need Q's particular unit of X. It uses the free one, and then releases Y for Q.
        takeaway: A cycle is not a deadlock if a process outside it can free a unit that the cycle needs.
  - id: ruling-it-out
    title: Ruling Deadlock Out
    cards:
      - title: Four conditions, all needed
        text: |
          A deadlock over resources needs all four of these.

          - **Mutual exclusion** means that a resource cannot be shared.
          - **Hold and wait** means that a process keeps one resource while waiting for another.
          - **No preemption** means that nothing is taken back by force.
          - **Circular wait** means that the waits form a cycle.

          **Prevention** makes one of them impossible. The usual rule is to rank the locks and take them only in rising order. Every chain of waits then climbs, so it cannot return to its start.
      - title: The worst way to hand out units
        text: |
          Suppose that processes take identical units one at a time, and return them all once they have reached their maximum and finished.

          The most that they can hold with nobody able to finish is **one short of the maximum each**. One unit more than that total lets some process finish, and what it returns lets the next one finish.

          Two processes that each need 4 units can be stuck with 3 each. So 6 units can deadlock, but $2 \times 3 + 1 = 7$ cannot.
    problems:
      - id: rule-and-condition
        title: What each rule prevents
        skill: 3
        prompt: |
          Match each design rule to the deadlock condition that it attacks directly.
        match:
          - left: A job gets all its devices at once, or none
            right: Hold and wait
            why: A job that is waiting has nothing in its hands.
          - left: Accounts are locked by rising account number
            right: Circular wait
            why: Threads still hold one lock and wait for another, but only ever for a higher one.
          - left: An older transaction may seize a newer one's lock
            right: No preemption
            why: The lock is taken away without its holder's consent.
          - left: Data is made read-only and used without locks
            right: Mutual exclusion
            why: Any number of threads can use it together.
        steps:
          - title: Find the rule under which nobody waits
            text: |
              Data that never changes can be shared, so access to it is no longer exclusive.
          - title: Find the rule that takes something back
            text: |
              Seizing a lock, and undoing its holder's work, is preemption.
          - title: Separate the two rules about asking
            text: |
              All or nothing forbids waiting while holding. A rising order allows that, but keeps the waits from forming a circle.
        takeaway: Removing any one of the four conditions is enough to prevent deadlock.
      - id: fewest-buffers
        title: The smallest pool that cannot deadlock
        skill: 4
        variants:
          - {a: 3, b: 4, c: 6}
          - {a: 2, b: 5, c: 8}
          - {a: 4, b: 6, c: 7}
        let:
          w: a + b + c - 3
        prompt: |
          Three processes need at most @{a}, @{b} and @{c} identical buffers. They request them one at a time, get one whenever any is free, and release them on finishing. What is the smallest pool with which deadlock is impossible?
        number:
          answer: w + 1
          slips:
            - value: a + b + c
              why: That lets all three reach their maximum together. They only need to be able to finish in turn.
            - value: w
              why: With that many, each can be one short while the pool is empty.
            - value: c
              why: That is enough if they run one at a time, but their requests can interleave.
        run:
          python: |
            from itertools import product
            stuck = {sum(h) for h in product(range(@{a}), range(@{b}), range(@{c}))}
            print(next(n for n in range(99) if n not in stuck))
        steps:
          - title: Build the largest state in which all are stuck
            text: |
              Give each process one buffer fewer than it needs.
              $$@{a - 1} + @{b - 1} + @{c - 1} = @{w}$$
          - title: Add enough to break that state
            text: |
              With $@{w} + 1 = @{w + 1}$ buffers, an empty pool means that some process has all that it needs.
          - title: Check that the others follow
            text: |
              That process finishes and returns its buffers, and the same argument applies to those that remain.
        takeaway: Leave every process one unit short, and then add one.
      - id: most-workers
        title: How many workers a pool can support
        skill: 4
        variants:
          - {R: 24, k: 4}
          - {R: 20, k: 3}
          - {R: 60, k: 5}
        let:
          n: floor((R - 1) / (k - 1))
        prompt: |
          A pool has @{R} connections. Each worker takes @{k} of them, one at a time, blocking when none is free. It returns them all when its task is done. What is the largest number of workers for which deadlock is impossible?
        number:
          answer: n
          slips:
            - value: floor(R / k)
              why: That many never have to wait at all. More can be allowed, since waiting is not deadlock.
            - value: R / (k - 1)
              why: That many can take @{k - 1} each and empty the pool with nobody able to finish.
        verify: ceil(R / answer) >= k and ceil(R / (answer + 1)) < k
        steps:
          - title: Describe the worst case for any number of workers
            text: |
              Each of $n$ workers holds @{k - 1} connections and wants one more. They escape only if one is still free.
          - title: Write that as an inequality
            text: |
              The pool must cover those holdings and the spare.
              $$@{k - 1}n + 1 \le @{R}$$
          - title: Take the largest whole solution
            text: |
              Round down, since one more worker could use up the spare.
              $$n = \left\lfloor \frac{@{R - 1}}{@{k - 1}} \right\rfloor = @{n}$$
        takeaway: A pool is free of deadlock if a unit is left over when every user is one short.
      - id: consistent-lock-order
        title: Adding a function to locking code
        skill: 3
        kind: chain
        prompt: |
          Many threads run these functions. Each takes two mutexes in the order shown, holding the first while it waits for the second.

          | Function | First | Second |
          |---|---|---|
          | save | cache | disk |
          | sync | disk | log |
          | fetch | net | cache |

          A new function will also hold two of the mutexes. Which order keeps the program free of deadlock?
        choice:
          right: net, then log
          wrong:
            - text: log, then cache
              why: No function uses just that pair, but with save and sync it forms a cycle of three threads.
            - text: disk, then net
              why: A fetch can hold net and wait for cache, while a save holds cache and waits for disk.
            - text: log, then net
              why: With one thread in each of the four functions, the waits form a cycle through all four mutexes.
        run:
          python: |
            from itertools import permutations
            old = [("cache", "disk"), ("disk", "log"), ("net", "cache")]
            for new in [("net", "log"), ("log", "cache"), ("disk", "net"), ("log", "net")]:
                if any(all(p.index(a) < p.index(b) for a, b in old + [new]) for p in permutations(["cache", "disk", "log", "net"])):
                    print(new[0] + ", then " + new[1])
        steps:
          - title: Join the existing pairs into one ranking
            text: |
              Fetch puts net before cache, save puts cache before disk, and sync puts disk before log.
          - title: See what a backward pair would allow
            text: |
              A thread holding a later mutex could wait for an earlier one. Threads in the existing functions could fill in the rest of the circle.
          - title: Keep the pair that runs forward
            text: |
              In the ranking net, cache, disk, log, only taking net before log goes the right way.
        takeaway: Lock order must be consistent across the whole program, not just between pairs of functions.
      - id: fewest-to-deadlock
        title: The fewest jobs that can jam a pool
        skill: 4
        kind: chain
        variants:
          - {R: 20, nb: 2, kb: 6, ks: 3}
          - {R: 33, nb: 3, kb: 6, ks: 4}
          - {R: 26, nb: 2, kb: 7, ks: 3}
        let:
          rest: R - nb * (kb - 1)
        prompt: |
          A system has @{R} identical units. It is running @{nb} large jobs, which need @{kb} units each, and some small jobs, which need @{ks} each. All take units one at a time and keep them until they finish.

          What is the smallest number of **small** jobs with which a deadlock becomes possible?
        number:
          answer: ceil(rest / (ks - 1))
          slips:
            - value: floor((R - nb * kb) / ks) + 1
              why: That is when total demand first exceeds the supply. Some jobs must then wait, but one can still finish.
            - value: ceil(R / (ks - 1))
              why: That has the small jobs empty the pool alone. The large jobs can be stuck holding units too.
        run:
          python: |
            def can_jam(needs):
                totals = {0}
                for k in needs:
                    totals = {t + h for t in totals for h in range(k)}
                return @{R} in totals
            print(next(n for n in range(50) if can_jam([@{kb}] * @{nb} + [@{ks}] * n)))
        steps:
          - title: State what a deadlock looks like here
            text: |
              All @{R} units are taken, and every job is still at least one short.
          - title: Let the large jobs hold as much as they can
            text: |
              Each can be stuck with @{kb - 1} units, which leaves
              $$@{R} - @{nb} \times @{kb - 1} = @{rest}$$
          - title: Absorb the rest with unfinished small jobs
            text: |
              Each can hold @{ks - 1} without finishing. With any fewer jobs than this, a unit would be spare.
              $$\frac{@{rest}}{@{ks - 1}} = @{rest / (ks - 1)}$$
        takeaway: Deadlock becomes possible when unfinished jobs can absorb every unit, not as soon as demand exceeds supply.
  - id: bankers-algorithm
    title: The Banker's Algorithm
    cards:
      - title: Safe states
        text: |
          Each process declares a **maximum**. Its **need** is that maximum minus what it holds. A state is **safe** if the processes can finish in some order even when each asks for its whole need.

          To test this, find a process whose need fits within the free units, for every resource type. Let it finish, add what it **held** to the free units, and repeat.

          With 2 units free, a process holding 3 of a maximum of 5 can finish, leaving 5 free. An **unsafe** state is not yet a deadlock, but it could lead to one.
      - title: Judging a request
        text: |
          The **banker's algorithm** puts each request through three tests.

          1. If it exceeds the process's need, it is an error.
          2. If it exceeds the free units, the process waits.
          3. Otherwise, pretend to grant it. If the new state is unsafe, undo that and make the process wait.

          Suppose that 2 units are free, X needs 2 and Y needs 4. Giving Y one would leave 1 free against needs of 2 and 3. Nobody could be sure to finish, so Y waits.
    problems:
      - id: safe-sequence
        title: Finding the safe sequence
        skill: 5
        prompt: |
          Each pair gives units of two resource types, and (2, 1) are free. Put the processes in the order of the only safe sequence.

          | Process | Holds | Maximum |
          |---|---|---|
          | P | (1, 2) | (6, 4) |
          | Q | (2, 0) | (3, 3) |
          | R | (1, 2) | (3, 3) |
          | S | (1, 1) | (3, 6) |
        order:
          - text: Process R
            why: Its need of (2, 1) is the only one that fits at the start.
          - text: Process Q
            why: It needs 3 of the second type, which R's release provides.
          - text: Process P
            why: It needs 5 of the first type, which takes Q's units too.
          - text: Process S
            why: It needs 5 of the second type, and so must wait for P.
        run:
          python: |
            S = {"P": (1, 2, 6, 4), "Q": (2, 0, 3, 3), "R": (1, 2, 3, 3), "S": (1, 1, 3, 6)}
            x, y = 2, 1
            while S:
                [p] = [p for p, (a, b, m, n) in S.items() if a + x >= m and b + y >= n]
                a, b, _, _ = S.pop(p)
                x, y = x + a, y + b
                print("Process", p)
        steps:
          - title: Work out what each may still request
            text: |
              Maximum minus holdings gives (5, 2) for P, (1, 3) for Q, (2, 1) for R and (2, 5) for S.
          - title: Find a need that fits in both types
            text: |
              Against (2, 1), P is short of both types, and Q and S are short of the second. Only R fits.
          - title: Collect its holdings and repeat
            text: |
              At each stage, exactly one more need fits.

              | Free | Finishes | Returns |
              |---|---|---|
              | (2, 1) | R | (1, 2) |
              | (3, 3) | Q | (2, 0) |
              | (5, 3) | P | (1, 2) |
              | (6, 5) | S | (1, 1) |
        takeaway: A need fits only if it fits for every resource type at once.
      - id: safe-or-not
        title: What a state guarantees
        skill: 5
        variants:
          - {mq: 9, key: unsafe, res: 'Q needs 6 and R needs 7, so neither is sure to finish. The state is unsafe, but they may never ask for that much, and nobody is blocked yet.'}
          - {mq: 8, key: safe, res: 'Q needs 5, so it can finish and leave 8 free. That covers the 7 that R needs, so the state is safe.'}
        prompt: |
          A system has 10 units of one resource, and no request is pending. Which description fits this state?

          | Process | Holds | Maximum |
          |---|---|---|
          | P | 3 | 5 |
          | Q | 3 | @{mq} |
          | R | 2 | 9 |
        choice:
          pick: key
          options:
            - id: safe
              text: Safe, so deadlock can be avoided
              why: P can finish, but safety needs an order in which every process can.
            - id: unsafe
              text: Unsafe, but not deadlocked
              why: The needs do not have to fit at once. Each process that finishes frees enough for the next.
            - id: dead
              text: Unsafe, and already deadlocked
              why: A deadlock needs blocked processes, and no request is pending.
            - id: any
              text: Safe, whatever is granted next
              why: Giving the two free units to R would leave nobody sure to finish.
        run:
          python: |
            from itertools import permutations
            def works(order):
                return all(m <= 10 - sum(h for h, _ in order[k + 1:]) for k, (_, m) in enumerate(order))
            print("safe" if any(map(works, permutations([(3, 5), (3, @{mq}), (2, 9)]))) else "unsafe")
        steps:
          - title: Find the free units and the needs
            text: |
              There are $10 - 8 = 2$ units free. P may ask for 2 more, Q for @{mq - 3} and R for 7.
          - title: Finish the process that fits
            text: |
              Only P fits. Its 3 units bring the free total to 5.
          - title: Try to continue the sequence
            text: |
              @{res}
        takeaway: Safe means that completion can be guaranteed, and unsafe means only that it cannot.
      - id: fewest-free-for-safety
        title: The free units that make a state safe
        skill: 5
        kind: chain
        variants:
          - {h: [1, 3, 2], m: [3, 8, 9]}
          - {h: [2, 1, 4], m: [3, 5, 12]}
          - {h: [2, 4, 1], m: [5, 12, 11]}
        let:
          n: m - h
          f: max(n[1], n[2] - h[1], n[3] - h[1] - h[2])
        prompt: |
          Three processes share one type of resource. What is the smallest number of **free** units that makes this state safe?

          | Process | Holds | Maximum |
          |---|---|---|
          | P | @{h[2]} | @{m[2]} |
          | Q | @{h[3]} | @{m[3]} |
          | R | @{h[1]} | @{m[1]} |
        number:
          answer: f
          slips:
            - value: n[1]
              why: That lets R finish, but the sequence then stalls before the others are done.
            - value: n[3]
              why: That covers the largest need from the free units alone. Earlier processes return theirs first.
        run:
          python: |
            from itertools import permutations
            def works(order, free):
                for held, most in order:
                    if held + free < most: return False
                    free += held
                return True
            print(next(f for f in range(30) if any(works(o, f) for o in permutations(zip(@{h}, @{m})))))
        steps:
          - title: Sort the processes by their remaining need
            text: |
              R needs @{n[1]}, P needs @{n[2]} and Q needs @{n[3]}. The free pool only grows, so the smallest need should go first.
          - title: Write the condition at each stage
            text: |
              Start with $f$ free units, and add the holdings of each process that finishes.
              $$\begin{aligned} f &\ge @{n[1]} \\ f + @{h[1]} &\ge @{n[2]} \\ f + @{h[1] + h[2]} &\ge @{n[3]} \end{aligned}$$
          - title: Satisfy the tightest of them
            text: |
              They ask for at least @{n[1]}, @{n[2] - h[1]} and @{n[3] - h[1] - h[2]}. All must hold, so $f = @{f}$.
        takeaway: The bottleneck of a safe sequence can come at any stage, not just the first.
      - id: judge-a-request
        title: The banker's answer to a request
        skill: 6
        kind: chain
        variants:
          - {who: R, x: 1, y: 0, key: unsafe, s2: 'The request is within R''s need and within the free units, so try it.', s3: 'It would leave (1, 2) free. P needs 2 of the first type, and Q and R need 3, so nobody is sure to finish.'}
          - {who: Q, x: 0, y: 1, key: grant, s2: 'The request is within Q''s need and within the free units, so try it.', s3: 'It leaves (2, 1) free. P can finish, giving (4, 1). Q now needs (3, 1) and finishes, giving (5, 3), which covers R.'}
          - {who: P, x: 1, y: 2, key: error, s2: 'The units are free, but P asks for 2 of the second type when it may ask for only 1.', s3: 'Every guarantee rests on the declared maximums, so the request is rejected with no safety test.'}
        prompt: |
          Pairs give units of two resource types, and (2, 2) are free.

          | Process | Holds | Maximum |
          |---|---|---|
          | P | (2, 0) | (4, 1) |
          | Q | (1, 1) | (4, 3) |
          | R | (1, 2) | (5, 5) |

          @{who} requests (@{x}, @{y}) more. What does the banker's algorithm do?
        choice:
          pick: key
          options:
            - id: grant
              text: Grants it, as the result is safe
              why: Having the units free is not enough. The request must also be within the claim and leave a safe state.
            - id: unsafe
              text: Delays it, as the result is unsafe
              why: '@{key == "grant" ? "The requester need not be able to finish first. P can, and the others follow." : "The safety test is never reached, because the request breaks the declared maximum."}'
            - id: short
              text: Delays it, as too few units are free
              why: Two units of each type are free, which covers this request.
            - id: error
              text: Rejects it, as it exceeds the claim
              why: The holdings plus this request are still within the declared maximum.
        run:
          python: |
            H = {"P": [2, 0], "Q": [1, 1], "R": [1, 2]}
            M = {"P": [4, 1], "Q": [4, 3], "R": [5, 5]}
            w = "@{who}"
            H[w] = [H[w][0] + @{x}, H[w][1] + @{y}]
            if any(H[w][k] > M[w][k] for k in (0, 1)):
                print("error")
            else:
                for p in "PQR" * 3:
                    if p in H and all(M[p][k] + sum(H[o][k] for o in H if o != p) <= (6, 5)[k] for k in (0, 1)):
                        del H[p]
                print("unsafe" if H else "grant")
        steps:
          - title: Find the remaining needs
            text: |
              P may still ask for (2, 1), Q for (3, 2) and R for (4, 3).
          - title: Compare the request with the need and the supply
            text: |
              @{s2}
          - title: Decide what granting it would mean
            text: |
              @{s3}
        takeaway: A request must be within the claim, within the supply and safe in its result.
      - id: largest-safe-grant
        title: The most that can be lent safely
        skill: 6
        kind: chain
        variants:
          - {f: 5, h: [2, 4, 1], m: [4, 9, 11]}
          - {f: 7, h: [1, 5, 2], m: [3, 10, 15]}
          - {f: 8, h: [3, 4, 2], m: [5, 11, 15]}
        let:
          n: m - h
          g: f + h[1] - n[2]
        prompt: |
          There is one resource type, with @{f} units free. What is the largest request by **R** that the banker's algorithm would grant now?

          | Process | Holds | Maximum |
          |---|---|---|
          | P | @{h[1]} | @{m[1]} |
          | Q | @{h[2]} | @{m[2]} |
          | R | @{h[3]} | @{m[3]} |
        number:
          answer: g
          slips:
            - value: f - n[1]
              why: That keeps enough for P, but what P returns would then not cover Q or R.
            - value: f
              why: That many are free, but lending them all would leave nobody sure to finish.
        run:
          python: |
            def safe(x):
                held, most, free = @{h}, @{m}, @{f} - x
                held[2] += x
                for p in sorted(range(3), key=lambda p: most[p] - held[p]):
                    if most[p] - held[p] > free: return False
                    free += held[p]
                return True
            print(max(x for x in range(@{f} + 1) if safe(x)))
        steps:
          - title: Find where the requester can come in a safe sequence
            text: |
              R needs @{n[3]}, more than the free units plus the holdings of either other process. Lending to it lowers its need and the pool equally, so it must still come last.
          - title: Keep enough for each process ahead of it
            text: |
              After lending $x$, P needs @{n[1]}. Then Q needs @{n[2]}, with P's holdings returned.
              $$\begin{aligned} @{f} - x &\ge @{n[1]} \\ @{f} - x + @{h[1]} &\ge @{n[2]} \end{aligned}$$
          - title: Take the stricter limit
            text: |
              These give $x \le @{f - n[1]}$ and $x \le @{g}$. With @{g} lent, R finally needs @{n[3] - g} and finds @{f - g + h[1] + h[2]} free, so the state is safe.
        takeaway: A loan is safe only if every process that must finish before the borrower still can.
