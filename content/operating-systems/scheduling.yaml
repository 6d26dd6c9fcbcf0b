skills:
  - Find waiting and turnaround times under first come, first served
  - Build shortest-job schedules with and without preemption
  - Trace round robin and choose its quantum
  - Follow jobs through a multilevel feedback queue
  - Find CPU shares under lottery and weighted fair scheduling
  - Test whether periodic tasks meet their deadlines
lessons:
  - id: first-or-shortest
    title: First Come or Shortest First
    cards:
      - title: Measuring a schedule
        text: |
          A job's **burst** is the CPU time that it needs. Its **turnaround time** runs from arrival to completion. Its **waiting time** is the part of that spent ready but not running, so with no I/O it is turnaround minus burst.

          **First come, first served** (FCFS) runs jobs to completion in order of arrival. Below, X arrives at 0 and needs 6 ms, and Y arrives at 2 and needs 3 ms. Y's turnaround is $9 - 2 = 7$ ms, of which it waits 4 ms.
        figures:
          - alt: X runs from 0 to 6 ms, and Y from 6 to 9 ms.
            diagram: |
              height 80
              rect 0,0 6,1 "X" blue fill
              rect 6,0 9,1 "Y" orange fill
              text 0,-0.5 "0"
              text 6,-0.5 "6"
              text 9,-0.5 "9"
      - title: Short jobs first
        text: |
          A long job at the front delays everyone behind it. **Shortest job first** (SJF) picks the shortest burst among the jobs that **have arrived**, each time the core becomes free.

          Its preemptive form, **shortest remaining time first** (SRTF), also decides at every arrival. It compares the newcomer with what the running job has **left**.

          When Y arrives at 2 needing 3 ms, X has 4 of its 6 ms left. SRTF runs Y from 2 to 5, so the total waiting falls from 4 ms to 3 ms.
    problems:
      - id: fcfs-average-wait
        title: Average wait in arrival order
        skill: 1
        variants:
          - {a: 8, b: 4, c: 2, p: 1, q: 4}
          - {a: 10, b: 3, c: 5, p: 2, q: 3}
          - {a: 6, b: 5, c: 3, p: 2, q: 3}
        let:
          W: 2 * a + b - p - q
        prompt: |
          One core runs these jobs first come, first served, with no switching cost. Times are in ms. What is the average waiting time?

          | Job | Arrival | Burst |
          |---|---|---|
          | A | 0 | @{a} |
          | B | @{p} | @{b} |
          | C | @{q} | @{c} |
        number:
          answer: W / 3
          decimals: 1
          unit: ms
          slips:
            - value: (2 * a + b) / 3
              why: That averages the start times. A job does not wait before it has arrived.
            - value: (W + a + b + c) / 3
              why: That is the average turnaround, which includes the time spent running.
        verify: near(3 * answer, sumOf(f(t) = (t >= p and t < a) + (t >= q and t < a + b), 0, 40))
        steps:
          - title: Find when each job starts
            text: |
              Each starts as the one before it ends, so A starts at 0, B at @{a} and C at @{a + b}.
          - title: Measure each wait from its arrival
            text: |
              A does not wait. B waits $@{a} - @{p} = @{a - p}$ ms, and C waits $@{a + b} - @{q} = @{a + b - q}$ ms.
          - title: Average over all the jobs
            text: |
              A counts too, although its wait is zero.
              $$\frac{0 + @{a - p} + @{a + b - q}}{3} = @{fix(W / 3, 1)}\ \text{ms}$$
        takeaway: Without preemption, a job's waiting time is its start minus its arrival.
      - id: fcfs-with-gap
        title: Turnaround after a quiet spell
        skill: 1
        variants:
          - {a: 3, p: 5, b: 6, q: 7, c: 3}
          - {a: 2, p: 6, b: 7, q: 8, c: 4}
          - {a: 4, p: 7, b: 5, q: 9, c: 2}
        let:
          F: p + b + c
        prompt: |
          A single core serves jobs in order of arrival, each to completion. With these times in ms, what is the **turnaround** time of job C?

          | Job | Arrival | Burst |
          |---|---|---|
          | A | 0 | @{a} |
          | B | @{p} | @{b} |
          | C | @{q} | @{c} |
        number:
          answer: F - q
          unit: ms
          slips:
            - value: a + b + c - q
              why: That starts B as soon as A ends, but B has not arrived by then.
            - value: F
              why: That is the clock time at which C finishes. Turnaround is measured from its arrival.
        run:
          python: |
            t = 0
            for arrive, burst in [(0, @{a}), (@{p}, @{b}), (@{q}, @{c})]:
                t = max(t, arrive) + burst
            print(t - arrive)
        steps:
          - title: Check who is there when the first job ends
            text: |
              A ends at @{a}, and nobody is waiting. The core is idle until B arrives at @{p}.
          - title: Lay out the other two
            text: |
              B runs until @{p + b}. C arrives during that burst and follows it.
            figures:
              - alt: A runs from 0 to @{a}, B from @{p} to @{p + b}, and C until @{F}.
                diagram: |
                  height 80
                  rect 0,0 @{a},1.6 "A" blue fill
                  rect @{p},0 @{p + b},1.6 "B" orange fill
                  rect @{p + b},0 @{F},1.6 "C" green fill
                  text 0,-0.7 "0"
                  text @{a},-0.7 "@{a}"
                  text @{p},-0.7 "@{p}"
                  text @{p + b},-0.7 "@{p + b}"
                  text @{F},-0.7 "@{F}"
          - title: Measure from arrival to completion
            text: |
              C has been in the system since @{q}.
              $$@{F} - @{q} = @{F - q}\ \text{ms}$$
        takeaway: A job starts at the later of its own arrival and the previous job's end.
      - id: sjf-run-order
        title: The order under shortest job first
        skill: 2
        prompt: |
          One core uses **nonpreemptive** shortest job first, and never idles while a job is ready. Put the jobs in the order in which they run.

          | Job | Arrival | Burst |
          |---|---|---|
          | P | 0 | 6 |
          | Q | 1 | 7 |
          | R | 3 | 4 |
          | S | 8 | 2 |
          | T | 13 | 1 |
        order:
          - text: Job P
            why: It is the only job present at time 0.
          - text: Job R
            why: At time 6 it is shorter than Q, and S has not arrived.
          - text: Job S
            why: It has arrived by time 10 and is shorter than Q.
          - text: Job Q
            why: At time 12 it is the only job waiting.
          - text: Job T
            why: It arrives just after Q has started, and cannot preempt it.
        run:
          python: |
            jobs = {"P": (0, 6), "Q": (1, 7), "R": (3, 4), "S": (8, 2), "T": (13, 1)}
            t = 0
            while jobs:
                j = min((k for k in jobs if jobs[k][0] <= t), key=lambda k: jobs[k][1])
                t += jobs.pop(j)[1]
                print("Job", j)
        steps:
          - title: Find the moments at which a choice is made
            text: |
              Without preemption, the scheduler chooses only when the core is free, and only among jobs that have arrived.
          - title: List the candidates at each of them
            text: |
              The shortest candidate runs, and its end is the next moment of choice.

              | Time | Waiting | Chosen |
              |---|---|---|
              | 0 | P | P |
              | 6 | Q, R | R |
              | 10 | Q, S | S |
              | 12 | Q | Q |
          - title: Place the late arrival
            text: |
              T misses the choice at 12 by one unit. The shortest job of all therefore waits until 19.
        takeaway: Shortest job first sorts only the jobs that are present when the core becomes free.
      - id: which-policy-ran
        title: Naming a policy from its schedule
        skill: 2
        kind: chain
        variants:
          - {nm: [A, C, D, B], t: [4, 7, 11, 16], key: sjf, res: 'It picks C, the shortest, then D, and leaves the longest until last.'}
          - {nm: [A, B, C, D], t: [4, 9, 12, 16], key: fcfs, res: 'It picks B, then C, then D, which is the order of arrival and not an order of length.'}
          - {nm: [A, B, D, C], t: [4, 9, 13, 16], key: ljf, res: 'It picks B and then D, although C arrived before D and is shorter. The bursts run 5, 4, 3.'}
        prompt: |
          These jobs produced the schedule shown. Which nonpreemptive policy was used?

          | Job | Arrival | Burst |
          |---|---|---|
          | A | 0 | 4 |
          | B | 1 | 5 |
          | C | 2 | 3 |
          | D | 3 | 4 |
        figures:
          - alt: The jobs run in the order @{nm[1]}, @{nm[2]}, @{nm[3]}, @{nm[4]}, ending at @{t[1]}, @{t[2]}, @{t[3]} and @{t[4]}.
            diagram: |
              height 80
              rect 0,0 4,1.8 "A" blue fill
              rect 4,0 @{t[2]},1.8 "@{nm[2]}" orange fill
              rect @{t[2]},0 @{t[3]},1.8 "@{nm[3]}" green fill
              rect @{t[3]},0 16,1.8 "@{nm[4]}" purple fill
              text 0,-0.7 "0"
              text 4,-0.7 "4"
              text @{t[2]},-0.7 "@{t[2]}"
              text @{t[3]},-0.7 "@{t[3]}"
              text 16,-0.7 "16"
        choice:
          pick: key
          options:
            - id: sjf
              text: Shortest job first
              why: That would choose C at time 4, since it has the shortest burst of those waiting.
            - id: fcfs
              text: First come, first served
              why: Running A first proves nothing, as it was alone. Arrival order would continue B, C, D.
            - id: ljf
              text: Longest job first
              why: After A, that would run the bursts in falling order, which is B, D, C.
            - id: lifo
              text: Newest arrival first
              why: That would choose D at time 4, since it arrived last.
        run:
          python: |
            J = {"B": (1, 5), "C": (2, 3), "D": (3, 4)}
            for name, col, sign in [("fcfs", 0, 1), ("lifo", 0, -1), ("sjf", 1, 1), ("ljf", 1, -1)]:
                if ["A"] + sorted(J, key=lambda k: sign * J[k][col]) == @{nm}:
                    print(name)
        steps:
          - title: Discard any decision that was forced
            text: |
              Only A is present at time 0, so every one of these policies starts with it.
          - title: List the candidates at the next decision
            text: |
              By time 4, B, C and D have all arrived, in that order, with bursts of 5, 3 and 4.
          - title: Find the rule that fits the remaining choices
            text: |
              @{res}
        takeaway: A schedule reveals its policy only at moments when more than one job was waiting.
      - id: srtf-total-wait
        title: Waiting when arrivals can preempt
        skill: 2
        kind: chain
        variants:
          - {a: 10, p: 1, b: 5, q: 4, c: 3}
          - {a: 12, p: 2, b: 6, q: 7, c: 4}
          - {a: 14, p: 3, b: 7, q: 8, c: 5}
        let:
          r: p + b - q
        prompt: |
          One core uses **shortest remaining time first**, with free switches. Times are in ms. What is the **sum** of the three waiting times?

          | Job | Arrival | Burst |
          |---|---|---|
          | A | 0 | @{a} |
          | B | @{p} | @{b} |
          | C | @{q} | @{c} |
        number:
          answer: b + c + r
          unit: ms
          slips:
            - value: b + 2 * c
              why: That lets C preempt B by comparing whole bursts. B has only @{r} ms left by then.
            - value: a - q + a + c - p
              why: That lets A run to completion, as nonpreemptive SJF would.
            - value: r
              why: That counts only the waits before a first run. A also waits while it is preempted.
        run:
          python: |
            arrive, left = [0, @{p}, @{q}], [@{a}, @{b}, @{c}]
            t = wait = 0
            while any(left):
                ready = [j for j in range(3) if arrive[j] <= t and left[j]]
                left[min(ready, key=lambda j: left[j])] -= 1
                wait += len(ready) - 1
                t += 1
            print(wait)
        steps:
          - title: Compare remaining times at each arrival
            text: |
              At time @{p}, A has @{a - p} ms left against B's @{b}, so B takes over. At time @{q}, B has @{r} ms left against C's @{c}, so B stays.
          - title: Finish the schedule
            text: |
              When B ends, C is shorter than what is left of A.

              | Job | From | To |
              |---|---|---|
              | A | 0 | @{p} |
              | B | @{p} | @{p + b} |
              | C | @{p + b} | @{p + b + c} |
              | A | @{p + b + c} | @{a + b + c} |
          - title: Add the time that each spends ready
            text: |
              A waits through both other bursts, B never waits, and C waits for the end of B.
              $$@{b + c} + 0 + @{r} = @{b + c + r}\ \text{ms}$$
        takeaway: A newcomer preempts only if it is shorter than what the running job has left.
  - id: taking-turns
    title: Round Robin and Feedback Queues
    cards:
      - title: Round robin
        text: |
          **Round robin** runs the job at the front of a queue for at most one **quantum**, or time slice. An unfinished job then goes to the back, as new arrivals do. A job that ends early gives up the core at once.

          With a quantum of 2, jobs X and Y that need 3 each run as X, Y, X, Y, and end at 5 and 6.

          A short quantum brings each turn sooner, but spends more time on switching. A 1 ms switch after every 9 ms slice wastes 10% of the core.
      - title: A multilevel feedback queue
        text: |
          A **multilevel feedback queue** (MLFQ) favors short jobs without knowing their lengths. It runs a job from the highest queue that has one, with round robin inside a queue.

          New jobs start at the top. A job that uses up its **allotment** of CPU time at a level moves down one. With allotments of 5 and 10 ms, a job reaches the third level after 15 ms of running.

          Jobs at the bottom can starve, so many systems periodically **boost** every job to the top.
    problems:
      - id: round-robin-finish
        title: When the middle job finishes
        skill: 3
        variants:
          - {q: 2, a: 3, b: 5, c: 8}
          - {q: 3, a: 10, b: 7, c: 4}
          - {q: 4, a: 5, b: 10, c: 12}
        let:
          ua: min(a, 3 * q)
          uc: min(c, 2 * q)
        prompt: |
          At time 0, the ready queue holds A, B and C in that order, needing @{a}, @{b} and @{c} ms. One core runs them round robin with a quantum of @{q} ms and free switches. When does B finish?
        number:
          answer: ua + b + uc
          unit: ms
          slips:
            - value: (5 + ceil(ua / q)) * q
              why: That charges a full quantum for every turn. A job gives up the core as soon as it is done.
            - value: a + b
              why: That runs A and B to completion, but C also gets turns before B is done.
        run:
          python: |
            queue, t = [("A", @{a}), ("B", @{b}), ("C", @{c})], 0
            while queue:
                j, left = queue.pop(0)
                t += min(left, @{q})
                if left > @{q}:
                    queue.append((j, left - @{q}))
                elif j == "B":
                    print(t)
        steps:
          - title: Count the turns that B needs
            text: |
              Two turns give it @{2 * q} of its @{b} ms, so it ends during the third round.
          - title: Record the time used in each round
            text: |
              Each job takes a quantum or whatever it has left, if that is less.

              | Round | A | B | C |
              |---|---|---|---|
              | 1 | @{q} | @{q} | @{q} |
              | 2 | @{min(q, a - q)} | @{q} | @{uc - q} |
              | 3 | @{max(0, ua - 2 * q)} | @{b - 2 * q} | |
          - title: Add everything up to B's last turn
            text: |
              The three columns total
              $$@{ua} + @{b} + @{uc} = @{ua + b + uc}\ \text{ms}$$
        takeaway: Under round robin, a job's finish time is its own burst plus what the others have used by then.
      - id: gaming-the-queue
        title: A job that always yields just in time
        skill: 4
        prompt: |
          An MLFQ demotes a job only if it runs for a whole 10 ms slice without blocking. A long computation, G, behaves as shown, so it stays at the top while an equally long job, H, sinks and gets little time.

          Which change stops any job from staying at the top by this trick?
        figures:
          - alt: G runs for 9 ms and blocks for 1 ms, during which H runs. The pattern repeats.
            diagram: |
              height 80
              rect 0,0 9,2.2 "G" blue fill
              rect 9,0 10,2.2 "H" orange fill
              rect 10,0 19,2.2 "G" blue fill
              rect 19,0 20,2.2 "H" orange fill
              text 0,-0.9 "0"
              text 10,-0.9 "10"
              text 20,-0.9 "20 ms"
        choice:
          right: Demote on total CPU time used at a level
          wrong:
            - text: Shorten the slice of the highest queue
              why: G could simply block a little sooner and keep its place.
            - text: Add more queues below the lowest one
              why: G is never demoted, so it would not reach them. Only H would sink further.
            - text: Promote a job each time that it blocks
              why: That rewards the very behavior that G is faking.
        steps:
          - title: Find what the scheduler forgets
            text: |
              Each block resets G's count, so it looks like a series of short jobs while taking 90% of the core.
          - title: Look for a measure that blocking cannot reset
            text: |
              If the bursts are added together, G uses up a 10 ms allotment 1 ms into its second burst.
          - title: Check the effect on both jobs
            text: |
              G now sinks as H did, however it splits its work, and the two take turns in the same queue.
        takeaway: Charge a job for all the time that it uses at a level, however that time is divided.
      - id: largest-quantum
        title: The longest quantum that stays responsive
        skill: 3
        kind: chain
        variants:
          - {n: 6, s: 0.5, W: 63}
          - {n: 5, s: 0.4, W: 82}
          - {n: 11, s: 0.2, W: 100}
        prompt: |
          One core runs @{n} CPU-bound jobs round robin. Each context switch takes @{s} ms, during which no job runs.

          No job may wait more than @{W} ms from the end of one of its slices to the start of its next. What is the longest quantum allowed?
        number:
          answer: (W - n * s) / (n - 1)
          unit: ms
          slips:
            - value: W / (n - 1) - s
              why: That counts a switch into each other job, but misses the switch back to the waiting one.
            - value: W / (n - 1)
              why: That leaves no time for the context switches.
        verify: near(s + sumOf(f(k) = answer + s, 2, n), W)
        steps:
          - title: List what happens between two turns of one job
            text: |
              The other @{n - 1} jobs each run for a quantum $q$. There is a switch into each of them and one more to come back, which makes @{n}.
          - title: Set that gap equal to the limit
            text: |
              The switches take $@{n} \times @{s} = @{n * s}$ ms.
              $$@{n - 1}q + @{n * s} = @{W}$$
          - title: Solve for the quantum
            text: |
              The time left is shared among the other jobs.
              $$q = \frac{@{W - n * s}}{@{n - 1}} = @{(W - n * s) / (n - 1)}\ \text{ms}$$
        takeaway: The gap between a job's turns holds everyone else's quantum and a full round of switches.
      - id: round-robin-arrivals
        title: Round robin with late arrivals
        skill: 3
        kind: chain
        prompt: |
          One core uses round robin with a quantum of 3 and free switches. New and preempted jobs join the back of one queue. Put the jobs in the order in which they **finish**.

          | Job | Arrival | Burst |
          |---|---|---|
          | P | 0 | 5 |
          | Q | 1 | 7 |
          | R | 4 | 2 |
          | S | 7 | 3 |
        order:
          - text: Job P
            why: It rejoins the queue at 3, before R arrives, and ends at 8.
          - text: Job R
            why: It queues behind P but ahead of the preempted Q, and ends at 10.
          - text: Job S
            why: It follows Q's second slice and needs just one turn, ending at 16.
          - text: Job Q
            why: Two slices leave it one unit short, so it ends at 17.
        run:
          python: |
            new = [(1, "Q", 7), (4, "R", 2), (7, "S", 3)]
            queue, t = [("P", 5)], 0
            while queue:
                j, left = queue.pop(0)
                t += min(left, 3)
                while new and new[0][0] <= t:
                    queue.append(new.pop(0)[1:])
                if left > 3:
                    queue.append((j, left - 3))
                else:
                    print("Job", j)
        steps:
          - title: Keep a real queue instead of cycling by name
            text: |
              P is preempted at 3 and R arrives at 4, so P's second turn comes before R's first.
          - title: Record the queue after every slice
            text: |
              A job that arrives during a slice gets in ahead of the job that is running.

              | Time | Runs | Queue after |
              |---|---|---|
              | 0–3 | P | Q, P |
              | 3–6 | Q | P, R, Q |
              | 6–8 | P | R, Q, S |
              | 8–10 | R | Q, S |
              | 10–13 | Q | S, Q |
              | 13–16 | S | Q |
              | 16–17 | Q | empty |
          - title: Read off each job's last slice
            text: |
              P ends at 8, R at 10, S at 16 and Q at 17.
        takeaway: Round robin follows the order of joining the queue, so a job can run twice before a newcomer runs once.
      - id: mlfq-newcomer
        title: A new job among three queues
        skill: 4
        kind: chain
        variants:
          - {q: 2, b: 9}
          - {q: 5, b: 22}
          - {q: 4, b: 18}
        prompt: |
          One core uses the MLFQ shown, with no boosts or switching cost. A job that uses a whole slice joins the back of the next queue down, or of Low if it is already there.

          A very long job, A, is running in Low when B enters High, needing @{b} ms. A is preempted, stays at the front of Low, and will get a fresh slice. What is B's turnaround time?
        figures:
          - alt: The High queue has a slice of @{q} ms, Middle has @{2 * q} ms and Low has @{4 * q} ms.
            graph: |
              digraph {
                ranksep=0.25; node [shape=box]
                h [label="High: @{q} ms slice"]; m [label="Middle: @{2 * q} ms slice"]; l [label="Low: @{4 * q} ms slice"]
                h -> m -> l
              }
        number:
          answer: b + 4 * q
          unit: ms
          slips:
            - value: b
              why: That keeps B ahead of A throughout. After two slices it is in the same queue, behind A.
            - value: b + 8 * q
              why: That gives A a turn after each of B's slices. While B is in Middle, it still outranks A.
        run:
          python: |
            Q, left, t = [["B"], [], ["A"]], {"A": 10**6, "B": @{b}}, 0
            while left["B"]:
                lv = next(k for k in range(3) if Q[k])
                j = Q[lv].pop(0)
                used = min(left[j], @{q} * 2**lv)
                left[j] -= used
                t += used
                Q[min(lv + 1, 2)].append(j)
            print(t)
        steps:
          - title: Run the newcomer while it has the higher priority
            text: |
              B uses its High and Middle slices back to back, for $@{q} + @{2 * q} = @{3 * q}$ ms. It has @{b - 3 * q} ms left.
          - title: See who leads the lowest queue
            text: |
              B joins Low behind A, so it waits for A's slice of @{4 * q} ms.
          - title: Finish the job
            text: |
              The rest of B fits in one Low slice.
              $$@{3 * q} + @{4 * q} + @{b - 3 * q} = @{b + 4 * q}\ \text{ms}$$
        takeaway: An MLFQ treats a new job as short until it has run long enough to prove otherwise.
  - id: shares-and-deadlines
    title: Shares and Deadlines
    cards:
      - title: Sharing in proportion
        text: |
          A **lottery** scheduler draws one ticket for each slice, from those held by runnable jobs. A job with 30 of 120 such tickets can expect 25% of the core.

          A **weighted fair** scheduler gets the same shares without chance. It keeps a **virtual runtime** for each job and always runs the job with the lowest. Running adds the time used divided by the job's weight. So 12 ms costs a job of weight 3 only 4 units, and it runs three times as much as a job of weight 1.
      - title: Utilization tests
        text: |
          A periodic task needs $C$ ms of CPU in every period of $T$ ms, by the end of that period. The **utilization** $U$ is the sum of $C/T$. Take independent, preemptible tasks on one core.

          **Earliest deadline first** (EDF) succeeds exactly when $U \le 1$.

          **Rate-monotonic** (RM) scheduling gives shorter periods higher fixed priority. It is sure to succeed for $n$ tasks if
          $$U \le n(2^{1/n} - 1)$$
          That is about 0.83 for two tasks and 0.78 for three. Between this bound and 1, the test decides nothing.
      - title: An exact test for fixed priorities
        text: |
          A task's worst case comes when it is released together with all the tasks above it. Add its own time to one run of each of those. If more of them are released before that total is reached, add their time too, and repeat until the total stops growing.

          Take a 4 ms task below one that needs 1 ms every 3 ms. The first total is 5 ms, which spans a second release, so it grows to 6 ms. No further release comes before 6, so that is its **response time**.
    problems:
      - id: lottery-with-sleeper
        title: A lottery with one job asleep
        skill: 5
        variants:
          - {a: 30, b: 50, c: 120}
          - {a: 60, b: 40, c: 50}
          - {a: 25, b: 100, c: 75}
        prompt: |
          Under lottery scheduling, A holds @{a} tickets, B holds @{b} and C holds @{c}. A and B are CPU-bound, while C is blocked and lends its tickets to nobody. What share of the core can A expect?
        number:
          answer: 100 * a / (a + b)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * a / (a + b + c)
              why: That leaves C's tickets in the draw, but a blocked job cannot be chosen.
            - value: '50'
              why: That shares equally between the runnable jobs, as round robin would.
        verify: near(answer / (100 - answer), a / b)
        steps:
          - title: Decide which tickets take part
            text: |
              Only runnable jobs compete, so each draw is among $@{a} + @{b} = @{a + b}$ tickets.
          - title: Find the chance of winning one draw
            text: |
              Every ticket is equally likely.
              $$\frac{@{a}}{@{a + b}} = @{a / (a + b)}$$
          - title: Turn the chance into a share
            text: |
              Both jobs use whole slices, so over many draws A gets about @{fix(100 * a / (a + b), 1)}% of the time.
        takeaway: Tickets give a share relative to the jobs that are runnable, not a fixed share of the machine.
      - id: room-under-edf
        title: Room for one more periodic task
        skill: 6
        variants:
          - {c1: 2, t1: 8, c2: 4, t2: 10, t3: 40}
          - {c1: 1, t1: 5, c2: 6, t2: 20, t3: 30}
          - {c1: 3, t1: 10, c2: 9, t2: 20, t3: 50}
        let:
          u: c1 / t1 + c2 / t2
        prompt: |
          One core uses preemptive earliest deadline first, with no overhead. One task needs @{c1} ms every @{t1} ms, and another needs @{c2} ms every @{t2} ms. Deadlines equal periods.

          A third independent task will have a period of @{t3} ms. What is the most CPU time that it can take in each period, with no deadline missed?
        number:
          answer: round((1 - u) * t3, 6)
          unit: ms
          slips:
            - value: t3 - c1 - c2
              why: That subtracts one run of each task, but they run more than once in @{t3} ms.
        verify: 'H = lcm(t1, t2, t3); near(H / t1 * c1 + H / t2 * c2 + H / t3 * answer, H)'
        steps:
          - title: Find the share of the core already promised
            text: |
              Each task takes its time divided by its period.
              $$\frac{@{c1}}{@{t1}} + \frac{@{c2}}{@{t2}} = @{u}$$
          - title: Find the share that this policy can still use
            text: |
              EDF meets every deadline up to a utilization of 1, which leaves $1 - @{u} = @{1 - u}$.
          - title: Apply that share to the new period
            text: |
              The task may use that fraction of every @{t3} ms.
              $$@{1 - u} \times @{t3} = @{(1 - u) * t3}\ \text{ms}$$
        takeaway: With deadlines equal to periods, EDF can fill one core completely.
      - id: what-the-bound-proves
        title: What a utilization test proves
        skill: 6
        variants:
          - {c: 8, key: edf, res: 'This is at most 1, so EDF succeeds. It is above 0.78, so the RM bound gives no verdict and an exact test is needed.'}
          - {c: 4, key: both, res: 'This is below both 0.78 and 1, so both policies are guaranteed.'}
          - {c: 12, key: none, res: 'This is above 1. Work arrives faster than the core can do it, so no policy can succeed.'}
        prompt: |
          Three independent, preemptible tasks share one core, with deadlines equal to their periods. The rate-monotonic (RM) bound for three tasks is 0.78.

          | Task | CPU (ms) | Period (ms) |
          |---|---|---|
          | A | 1 | 4 |
          | B | 2 | 10 |
          | C | @{c} | 20 |

          What does utilization **alone** show about RM and earliest deadline first (EDF)?
        choice:
          pick: key
          options:
            - id: both
              text: Both meet every deadline
              why: Utilization guarantees RM only up to 0.78, and this set is above that.
            - id: edf
              text: EDF works, and RM is undecided
              why: That is the verdict only for a utilization between 0.78 and 1.
            - id: rmfail
              text: EDF works, and RM must fail
              why: Utilization never shows that. The RM bound is sufficient, but some sets above it still succeed.
            - id: none
              text: Both must miss some deadline
              why: Failure is certain only when the utilization exceeds 1.
        verify: 'w = 5 * 1 + 2 * 2 + c; answer == (w > 20 ? "none" : (w > 15.6 ? "edf" : "both"))'
        steps:
          - title: Add up the demand on the core
            text: |
              Each task contributes its time over its period.
              $$\frac{1}{4} + \frac{2}{10} + \frac{@{c}}{20} = @{0.45 + c / 20}$$
          - title: Recall what kind of test each limit is
            text: |
              EDF's limit of 1 is exact. The RM bound can promise success, but it cannot prove failure.
          - title: Place the total against the limits
            text: |
              @{res}
        takeaway: Exceeding the rate-monotonic bound means that you must look closer, not that a deadline is missed.
      - id: virtual-runtime-catch-up
        title: How long a lagging job keeps the core
        skill: 5
        kind: chain
        variants:
          - {va: 100, vb: 107, w: 2, s: 4}
          - {va: 50, vb: 59, w: 3, s: 6}
          - {va: 80, vb: 90, w: 4, s: 12}
        let:
          d: s / w
          k: ceil((vb - va) / d)
        prompt: |
          Every @{s} ms, a fair scheduler gives the core to the job with the lowest virtual runtime. Running for $t$ ms adds $t/w$ to the virtual runtime of a job of weight $w$.

          A has weight @{w} and virtual runtime @{va}. B has weight 1 and virtual runtime @{vb}. Both are CPU-bound, and a choice is due now. How long does A run before B gets the core?
        number:
          answer: k * s
          unit: ms
          slips:
            - value: (vb - va) * w
              why: That is when A draws level, but the scheduler does not look again until the slice ends.
            - value: ceil((vb - va) / s) * s
              why: That ignores A's weight, which makes its virtual runtime grow more slowly than real time.
        run:
          python: |
            v, t = @{va}, 0
            while v < @{vb}:
                v += @{s} / @{w}
                t += @{s}
            print(t)
        steps:
          - title: Find what one slice costs the running job
            text: |
              A's weight discounts its time, so a slice adds $@{s}/@{w} = @{d}$ units. B's value stays at @{vb} while it waits.
          - title: Count the slices needed to close the gap
            text: |
              After @{k - 1} slices A is at @{va + (k - 1) * d}, still the lower. One more takes it to @{va + k * d}, past B.
          - title: Convert slices to real time
            text: |
              B is chosen at the next decision.
              $$@{k} \times @{s} = @{k * s}\ \text{ms}$$
        takeaway: A heavier job's virtual clock runs more slowly, so it is chosen more often.
      - id: rm-response-time
        title: The worst case for the lowest priority
        skill: 6
        kind: chain
        variants:
          - {c1: 1, t1: 4, c2: 2, t2: 6, c3: 3, t3: 15, n1: 3, n2: 2, tr: 'A''s release at 4 raises the total to 7. That takes in B''s release at 6, giving 9, and then A''s at 8, giving 10.'}
          - {c1: 2, t1: 5, c2: 2, t2: 8, c3: 3, t3: 20, n1: 3, n2: 2, tr: 'A''s release at 5 raises the total to 9. That takes in B''s release at 8, giving 11, and then A''s at 10, giving 13.'}
          - {c1: 2, t1: 6, c2: 3, t2: 10, c3: 4, t3: 25, n1: 3, n2: 2, tr: 'A''s release at 6 raises the total to 11. That takes in B''s release at 10, giving 14, and then A''s at 12, giving 16.'}
        let:
          R: c3 + n1 * c1 + n2 * c2
        prompt: |
          These tasks are all released at time 0 on one core, under preemptive rate-monotonic scheduling with no overhead. When does the first job of C finish?

          | Task | CPU (ms) | Period (ms) |
          |---|---|---|
          | A | @{c1} | @{t1} |
          | B | @{c2} | @{t2} |
          | C | @{c3} | @{t3} |
        number:
          answer: R
          unit: ms
          slips:
            - value: c1 + c2 + c3
              why: That runs A and B once each, but they are released again and preempt C.
            - value: 2 * c1 + c2 + c3
              why: That allows for A's second job, but the delay pushes C past B's next release too.
        run:
          python: |
            C, T = [@{c1}, @{c2}], [@{t1}, @{t2}]
            left, t = [0, 0, @{c3}], 0
            while left[2]:
                for j in range(2):
                    if t % T[j] == 0:
                        left[j] += C[j]
                left[next(j for j in range(3) if left[j])] -= 1
                t += 1
            print(t)
        steps:
          - title: Rank the tasks and make a first estimate
            text: |
              C has the longest period, so it runs only when A and B have nothing to do. It cannot end before
              $$@{c1} + @{c2} + @{c3} = @{c1 + c2 + c3}\ \text{ms}$$
          - title: Add each release that comes before the total
            text: |
              @{tr}
          - title: Check that the total has settled
            text: |
              Before time @{R}, A is released @{n1} times and B @{n2} times, all now counted. C meets its deadline of @{t3} ms.
              $$@{c3} + @{n1} \times @{c1} + @{n2} \times @{c2} = @{R}\ \text{ms}$$
        takeaway: Each preemption can expose a task to further releases, so repeat until its response time stops growing.
