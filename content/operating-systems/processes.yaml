skills:
  - Decide which operations need kernel mode
  - Follow a system call or a context switch
  - Trace a process through the ready, running and blocked states
  - Predict what code using fork, exec and wait prints
  - Work out what threads share and what each keeps private
  - Choose and use pipes, signals and shared memory
lessons:
  - id: entering-the-kernel
    title: Entering the Kernel
    cards:
      - title: Two processor modes
        text: |
          Programs run in **user mode**, where they can compute, call functions and use their own memory. The kernel runs in **kernel mode**, which also allows **privileged instructions**.

          An instruction is privileged if it could let one program take over the machine. Examples are masking interrupts, setting the timer, switching page tables and commanding devices. Trying one in user mode raises an exception instead.

          The mode belongs to the processor, not to an account. Even an administrator's programs run in user mode.
      - title: Three ways in
        text: |
          A **system call** is a deliberate request. An **exception** is raised by an instruction that cannot complete. An **interrupt** comes from a device, whatever instruction is running.

          For a system call, a library wrapper puts a call number in a register and executes a **trap** instruction. The processor saves the program counter, enters kernel mode and jumps to an address that the kernel chose at boot. The kernel finds the handler by its number, checks the arguments, does the work and returns.

          Each call has a fixed cost. At 1 µs each, 5000 calls waste 5 ms.
      - title: Switching between processes
        text: |
          Entering the kernel does not by itself change which process is running. A **context switch** does. The kernel saves one process's registers, and loads the address space, kernel stack and saved registers of another that the **scheduler** has chosen. Returning to user mode then resumes that other process.

          A program might never make a system call, so the kernel sets a **timer** before running it. The timer's interrupt guarantees that the kernel gets the processor back.
    problems:
      - id: which-is-privileged
        title: An operation for the kernel alone
        skill: 1
        variants:
          - {op: Masking the timer interrupt, harm: 'keep the processor for ever, since nothing would force it back into the kernel'}
          - {op: Loading the page table register, harm: 'install a table of its own and reach the memory of every other process'}
          - {op: Setting the trap handler address, harm: 'have its own code run in kernel mode at the next trap'}
        prompt: |
          You are designing a processor that must keep untrusted programs apart. Which of these must be allowed only in kernel mode?
        choice:
          right: '@{op}'
          wrong:
            - text: Executing the system call instruction
              why: That is how user code asks for service, so it must work in user mode. It can jump only to the kernel's chosen entry point.
            - text: Changing the user stack pointer
              why: Ordinary function calls do that. A bad value harms only the program itself, since the kernel has its own stack.
            - text: Jumping to a computed address
              why: A jump does not change the mode, and memory protection still checks the address that it reaches.
        steps:
          - title: Ask what a hostile program could do with each
            text: |
              An operation needs protection only if it can affect other processes or the kernel's control of the machine.
          - title: Set aside those that stay inside the process
            text: |
              A wild jump or stack pointer can crash only the program that uses it. A system call hands control to trusted code.
          - title: Test the one that is left
            text: |
              @{op} would let a program @{harm}.
        takeaway: An operation is privileged when it could defeat isolation, not merely when it could cause a crash.
      - id: steps-of-a-call
        title: The path of a system call
        skill: 2
        kind: recall
        prompt: |
          A program calls `read`, and the data is already in the kernel's cache. Put the events in order.
        order:
          - text: The wrapper puts a call number in a register
            why: The request must be written down while user code still has control.
          - text: A trap instruction changes the mode
            why: It hands the prepared request to the kernel's entry point.
          - text: The call number selects a handler
            why: The table of handlers can be used only once the kernel is running.
          - text: Bytes are copied to the caller's buffer
            why: This is the work of the handler that was selected.
          - text: The processor drops to user mode
            why: Privilege is given up only when the kernel's work is done.
        steps:
          - title: Start on the unprivileged side
            text: |
              User code cannot call a kernel function by its address. It names the service by a number and traps.
          - title: Follow the request inside the kernel
            text: |
              All calls arrive at a common entry point, which uses the number to find the code for `read`. That code checks the buffer and fills it.
          - title: Come back out
            text: |
              A return instruction restores user mode. Nothing had to wait for a device, so no other process needed to run.
        takeaway: A program chooses which service it wants, but the kernel chooses which code runs.
      - id: ways-into-kernel
        title: Four events in a running program
        skill: 1
        prompt: |
          A user program is running, and all its pages are in memory. Match each event to the way in which it brings in the kernel.
        match:
          - left: It opens a file
            right: A system call
            why: The program deliberately asks for something that only the kernel can do.
          - left: It tries a privileged instruction
            right: An exception
            why: The processor refuses the instruction and reports it to the kernel.
          - left: Its time slice runs out in a loop
            right: A hardware interrupt
            why: The timer acts from outside, whatever the program is executing.
          - left: It calls `strlen` on its own string
            right: No kernel entry
            why: A library function that only reads the program's memory is ordinary user code.
        steps:
          - title: Ask whether privilege is involved at all
            text: |
              Counting characters uses only loads and comparisons. Being in the C library does not make a function a system call.
          - title: Find the event that no instruction causes
            text: |
              The timer fires because time has passed, so it is an interrupt.
          - title: Separate a request from a failure
            text: |
              Opening a file traps on purpose. The privileged instruction traps because it cannot be carried out.
        takeaway: System calls are asked for, exceptions are provoked, and interrupts arrive from outside.
      - id: cost-of-small-writes
        title: Time saved by a buffer
        skill: 2
        kind: chain
        variants:
          - {n: 64000, r: 64, buf: 4096, c: 2}
          - {n: 128000, r: 32, buf: 4096, c: 1.5}
          - {n: 96000, r: 256, buf: 8192, c: 3}
        let:
          k: n * r / buf
        prompt: |
          A logger writes @{commas(n)} records of @{r} bytes, with one system call for each. Every call costs a fixed @{c} µs plus a cost for each byte.

          It is changed to collect records in a @{buf}-byte buffer in user memory, and to write only full buffers. Ignoring the time to fill the buffer, how much time does this save?
        number:
          answer: (n - k) * c / 1000
          unit: ms
          slips:
            - value: n * c / 1000
              why: That removes every call, but each full buffer still needs one.
            - value: k * c / 1000
              why: That is the fixed cost that remains, not the amount saved.
        run:
          python: |
            used = calls = 0
            for _ in range(@{n}):
                used += @{r}
                if used == @{buf}:
                    used, calls = 0, calls + 1
            print((@{n} * @{c} - calls * @{c}) / 1000)
        steps:
          - title: Decide which cost the change affects
            text: |
              The same bytes reach the kernel either way, so their cost cancels. Adding a record to the buffer needs no kernel entry.
          - title: Count the calls that remain
            text: |
              A buffer holds $@{buf}/@{r} = @{buf / r}$ records.
              $$\frac{@{commas(n)}}{@{buf / r}} = @{k}$$
          - title: Price the calls that were avoided
            text: |
              There are @{commas(n - k)} fewer calls, at @{c / 1000} ms each.
              $$@{commas(n - k)} \times @{c / 1000} = @{(n - k) * c / 1000}\ \text{ms}$$
        takeaway: Buffering spreads the fixed cost of entering the kernel over many small operations.
      - id: preempting-a-loop
        title: Taking the processor from a loop
        skill: 2
        kind: chain
        prompt: |
          On a single core, process A is about to run an endless loop with no system calls. Process B is ready. Order the events by which B gets to run.
        order:
          - text: The kernel arms the timer
            why: This is privileged, so it must be done before the kernel gives up the core.
          - text: A loops in user mode
            why: With the timer set, it is safe to hand the core to untrusted code.
          - text: Hardware saves A's place in the loop
            why: The timer interrupts the loop, and the program counter is saved before any kernel code runs.
          - text: The scheduler picks B
            why: The scheduler is kernel code, so it cannot run until the interrupt has been taken.
          - text: B's saved registers are loaded
            why: The kernel knows whose state to restore only after choosing.
        steps:
          - title: Ask what the kernel can do while A has the core
            text: |
              Nothing, because it is not running. It has to arrange its own return in advance, with the timer.
          - title: Find what must be saved before software can act
            text: |
              Jumping to the handler overwrites the program counter, so the hardware itself saves A's value.
          - title: Complete the switch
            text: |
              The handler calls the scheduler, which chooses B. Restoring B's registers makes it continue where it last stopped.
        takeaway: Preemption works because the kernel sets a timer before it lets a program run.
  - id: life-of-a-process
    title: The Life of a Process
    cards:
      - title: Three states
        text: |
          A **running** process has a core. A **ready** one could run but is waiting its turn. A **blocked** one is waiting for an event, such as a disk read, and could not use a core if it had one.

          When that event happens, the process becomes ready, and it runs only when the scheduler picks it. Meanwhile, others use the core. If A computes for 2 ms and then waits 5 ms for a disk, B can do 5 ms of work without delaying A at all.
        figures:
          - alt: A runs from 0 to 2 ms, is blocked until 7 ms and runs again. B runs from 2 to 7 ms.
            diagram: |
              height 110
              text -0.6,1.9 "A"
              text -0.6,0.5 "B"
              rect 0,1.4 2,2.4 "runs" blue fill
              rect 2,1.4 7,2.4 "blocked" gray dashed
              rect 7,1.4 9,2.4 "runs" blue fill
              rect 2,0 7,1 "runs" orange fill
              text 0,-0.5 "0"
              text 2,-0.5 "2"
              text 7,-0.5 "7 ms"
      - title: Fork, exec and wait
        text: |
          `fork()` creates a child with its own **copy** of the parent's memory. Both continue from that call, which returns 0 in the child and the child's ID in the parent. Two forks in a row therefore leave four processes.

          `exec` replaces the calling process's program with another. It creates no process, and if it succeeds it **never returns**.

          `wait` blocks a parent until a child has exited. A shell runs a command by forking, calling `exec` in the child, and waiting in the parent.
    problems:
      - id: label-the-transitions
        title: Arrows in the state diagram
        skill: 3
        prompt: |
          The diagram shows the states of a text editor. Match each arrow to an event that causes it.
        figures:
          - alt: Arrow W goes from Ready to Running, X from Running to Ready, Y from Running to Blocked, and Z from Blocked to Ready.
            diagram: |
              height 160
              rect 0,3 3,4.4 "Ready"
              rect 6,3 9,4.4 "Running"
              rect 3,0 6,1.4 "Blocked"
              arrow 3,4 6,4 "W" mid above
              arrow 6,3.4 3,3.4 "X" mid below
              arrow 7.5,3 6,0.8 "Y" mid right
              arrow 3,0.8 1.5,3 "Z" mid left
        match:
          - left: Arrow W
            right: Another process gives up the core
            why: The scheduler can now hand the free core to the editor.
          - left: Arrow X
            right: The editor's time slice ends
            why: It loses the core but still has work that it could do.
          - left: Arrow Y
            right: It asks for a key not yet typed
            why: It cannot continue until the input exists.
          - left: Arrow Z
            right: The awaited key is pressed
            why: The wait is over, but the editor must still be scheduled.
        steps:
          - title: Ask what the editor lacks in each state
            text: |
              When ready, it lacks only a core. When blocked, it lacks its input.
          - title: Place the events that concern input
            text: |
              Asking for a missing key blocks it, along Y. The key's arrival ends that wait, along Z.
          - title: Place the events that concern the core
            text: |
              It gains a freed core along W, and is made to give it back along X.
        takeaway: The end of a wait makes a process ready, and only the scheduler makes it run.
      - id: fork-copies-memory
        title: One variable after a fork
        skill: 4
        variants:
          - {v: 5, a: 3, b: 2}
          - {v: 10, a: 4, b: 3}
          - {v: 7, a: 1, b: 5}
        prompt: |
          All calls succeed, and `print` writes a number at once. What is printed?

          ```c
          int x = @{v};  // global
          if (fork() == 0) {
            x = x + @{a};
            print(x);
            exit(0);
          }
          wait(NULL);
          x = x * @{b};
          print(x);
          ```
        choice:
          show: '@{it[1]}, then @{it[2]}'
          right: {value: '[v + a, v * b]'}
          wrong:
            - value: '[v + a, (v + a) * b]'
              why: That lets the parent see the child's change. Even a global variable is copied by a fork.
            - value: '[v * b, v + a]'
              why: The parent cannot print first, because it waits until the child has exited.
            - value: '[a, v * b]'
              why: That starts the child's variable at zero. It starts as a copy of the parent's.
        verify: answer[1] - a == v and answer[2] / b == v
        steps:
          - title: Decide which process takes the branch
            text: |
              The fork returns 0 in the child, so the child enters the `if`. Each process now has its own `x`, equal to @{v}.
          - title: Run the process that is not waiting
            text: |
              The child prints $@{v} + @{a} = @{v + a}$ and exits, and its memory is discarded.
          - title: Resume the other one
            text: |
              The parent's copy was never touched, so it prints $@{v} \times @{b} = @{v * b}$.
        takeaway: Waiting orders a parent and its child, but it does not make them share memory.
      - id: trace-three-processes
        title: Three processes after four events
        skill: 3
        prompt: |
          On one core, A is running, and the first-in, first-out ready queue holds B and then C. A process that becomes ready joins the back and does not preempt. These events happen in turn.

          1. The running process starts a disk read.
          2. The running process's slice ends.
          3. The disk read completes.
          4. The running process waits for a key.

          Match each process to its final state.
        match:
          - left: Process A
            right: Ready
            why: Its read is over, but it joined the queue behind B.
          - left: Process B
            right: Running
            why: It was at the front of the queue when C gave up the core.
          - left: Process C
            right: Blocked
            why: It was the one running at the last event, and its key has not come.
        run:
          python: |
            run, ready = "A", ["B", "C"]
            disk, run = run, ready.pop(0)
            ready.append(run); run = ready.pop(0)
            ready.append(disk)
            run = ready.pop(0)
            for p in "ABC":
                print("Running" if p == run else "Ready" if p in ready else "Blocked")
        steps:
          - title: Track the queue as well as the core
            text: |
              A blocks, so B runs. When B's slice ends, B goes behind C, and C runs.
          - title: Place the process that wakes up
            text: |
              The finished read does not give A the core. A joins the queue behind B.
          - title: Apply the last event
            text: |
              C blocks, and the front of the queue takes over.

              | Event | Running | Ready | Blocked |
              |---|---|---|---|
              | 1 | B | C | A |
              | 2 | C | B | A |
              | 3 | C | B, A | none |
              | 4 | B | A | C |
        takeaway: A preempted process stays ready, while one that asks for missing input leaves the queue.
      - id: overlap-cpu-and-disk
        title: Two processes sharing a core and a disk
        skill: 3
        kind: chain
        variants:
          - {a: 3, d: 5, b: 2}
          - {a: 4, d: 7, b: 3}
          - {a: 3, d: 6, b: 4}
        prompt: |
          Two processes are ready at time 0, and each needs the three stages shown, in ms. There is one core and one disk, which serves one request at a time.

          A process keeps the core until it blocks or ends, and switching takes no time. When have both finished?
        figures:
          - alt: Each process computes for @{a} ms, reads the disk for @{d} ms and computes for @{b} ms.
            diagram: |
              height 80
              rect 0,0 @{a},1.5 "CPU @{a}" blue fill
              rect @{a},0 @{a + d},1.5 "Disk @{d}" orange fill
              rect @{a + d},0 @{a + d + b},1.5 "CPU @{b}" blue fill
        number:
          answer: a + 2 * d + b
          unit: ms
          slips:
            - value: 2 * (a + d + b)
              why: That runs them one after the other. A blocked process frees the core for the other one.
            - value: 2 * a + d + b
              why: That overlaps the two reads, but the disk serves only one at a time.
        run:
          python: |
            core = disk = 0
            wake = []
            for p in range(2):
                core += @{a}
                disk = max(disk, core) + @{d}
                wake.append(disk)
            for w in wake:
                core = max(core, w) + @{b}
            print(core)
        steps:
          - title: Follow the core when the first process blocks
            text: |
              The first process starts its read at @{a} ms. The second then computes until @{2 * a} ms and blocks too.
          - title: Queue the two reads
            text: |
              The disk is busy until @{a + d} ms, so the second read runs from then until @{a + 2 * d} ms. During it, the first process finishes, at @{a + d + b} ms.
          - title: Add the last stage
            text: |
              The core is free when the second process wakes.
              $$@{a + 2 * d} + @{b} = @{a + 2 * d + b}\ \text{ms}$$
        takeaway: Blocking lets one process compute during another's I/O, but each device still has its own queue.
      - id: fork-loop-with-exec
        title: Counting lines from forks and an exec
        skill: 4
        kind: chain
        variants:
          - {n: 2, terms: 2 + 4}
          - {n: 3, terms: 2 + 4 + 8}
          - {n: 4, terms: 2 + 4 + 8 + 16}
        let:
          p: 2^n
          s: 2 * p - 2
        prompt: |
          All calls succeed, and `say` writes one line at once, with no buffering. The program `hi` writes one line and exits. How many lines are written in all?

          ```c
          for (int i = 0; i < @{n}; i++) {
            fork();
            say("loop");
          }
          if (fork() == 0)
            execl("./hi", "hi", NULL);
          say("done");
          ```
        number:
          answer: s + 2 * p
          slips:
            - value: s + 3 * p
              why: That lets the last children write "done" too. A successful exec never returns to the old program.
            - value: n * p + 2 * p
              why: That has every process write in every pass. A child joins the loop only at the pass that created it.
        run:
          python: |
            def go(i):
                if i == @{n}:
                    return ["hi"] + ["done"]
                return [x for side in range(2) for x in ["loop"] + go(i + 1)]
            print(len(go(0)))
        steps:
          - title: Count the processes after each pass
            text: |
              A child inherits `i` and carries on with the loop, so each pass doubles the processes. Each writes a line after the fork.
              $$@{terms} = @{s}$$
          - title: Follow both sides of the last fork
            text: |
              Each of the @{p} processes makes one more child. That child becomes `hi` and writes one line, and only its parent reaches "done".
          - title: Add the three kinds of line
            text: |
              The loop, `hi` and "done" give
              $$@{s} + @{p} + @{p} = @{s + 2 * p}$$
        takeaway: Fork returns twice, and a successful exec does not return at all.
  - id: threads-and-messages
    title: Threads and Communication
    cards:
      - title: Threads share an address space
        text: |
          Threads of one process share its code, global and `static` variables, heap and open files. Each has its own registers and **stack**, so each call has its own ordinary local variables. If three threads each add 1 to a global and to a local, under a lock, the global gains 3 and each local gains 1.

          The kernel schedules **kernel threads** separately, so one can block while others run. Purely **user-level threads** look like a single thread to the kernel. A blocking system call by one of them stops them all.
      - title: Three ways for processes to talk
        text: |
          A **signal** announces an event and carries almost no data. **Shared memory** maps the same frames into two processes. It avoids copying, but they must synchronize for themselves.

          A **pipe** is a one-way byte stream with a limited buffer in the kernel. A writer blocks while it is full, and a reader blocks while it is empty. The reader sees **end of file** only when the pipe is empty and every descriptor for its write end, in every process, has been closed. A fork copies descriptors, and an exit closes them.
    problems:
      - id: pick-a-channel
        title: A mechanism for each job
        skill: 6
        prompt: |
          Match each need to the mechanism that suits it best.
        match:
          - left: Stream text from one tool into another
            right: A pipe
            why: It keeps the bytes in order and makes the faster side wait.
          - left: Tell a busy server to reload its settings
            right: A signal
            why: There is no data to send, and the server need not be reading anything.
          - left: Let two programs edit one huge image
            right: Shared memory
            why: Both can reach any pixel without copying the image.
          - left: Learn whether a finished child succeeded
            right: An exit status
            why: The kernel keeps this small value until the parent waits for it.
        steps:
          - title: Ask how much data has to move
            text: |
              The text and the image are bulk data. The other two needs carry just one fact each.
          - title: Separate a stream from random access
            text: |
              Text that is read once, in order, suits a pipe. An image that both sides revisit is best mapped into both.
          - title: Separate the two notices by their timing
            text: |
              A signal can reach a process in the middle of its work. An exit status exists only once a process has ended.
        takeaway: Use signals for events, pipes for streams and shared memory for large data used in place.
      - id: shared-or-private
        title: Three variables in a thread function
        skill: 5
        variants:
          - {n: 3, k: 2}
          - {n: 4, k: 5}
          - {n: 5, k: 3}
        prompt: |
          A process runs `work` in @{n} threads, joining each before it starts the next. What number does the **last** thread print?

          ```c
          int g = 0;
          void work(void) {
            static int s = 0;
            int v = 0;
            g += @{k}; s += @{k}; v += @{k};
            print(g + s + v);
          }
          ```
        number:
          answer: 2 * n * k + k
          slips:
            - value: n * k + 2 * k
              why: That gives each thread its own `s`. A static variable has one copy, even when declared inside a function.
            - value: 3 * k
              why: That gives each thread fresh copies of everything, as if they were separate processes.
            - value: 3 * n * k
              why: That shares `v` too, but each call makes a new one on its own stack.
        run:
          python: |
            shared = {"g": 0, "s": 0}
            def work():
                v = @{k}
                for name in shared:
                    shared[name] += @{k}
                return sum(shared.values()) + v
            print([work() for _ in range(@{n})][-1])
        steps:
          - title: Find where each variable is stored
            text: |
              Both `g` and `s` are in the process's data area, and are set to zero once. Only `v` is on a thread's stack.
          - title: Accumulate the shared variables
            text: |
              The threads run one at a time, so no update is lost. Each shared variable reaches $@{n} \times @{k} = @{n * k}$.
          - title: Add the private one
            text: |
              The last thread's `v` has been increased just once.
              $$@{n * k} + @{n * k} + @{k} = @{2 * n * k + k}$$
        takeaway: Whether threads share a variable depends on where it is stored, not on where its name is visible.
      - id: user-level-blocking
        title: Threads that the kernel cannot see
        skill: 5
        kind: chain
        variants:
          - {n: 4, c: 5, w: 30}
          - {n: 5, c: 2, w: 40}
          - {n: 3, c: 8, w: 50}
        prompt: |
          On one core, each of @{n} threads computes for @{c} ms without being preempted, makes a system call that blocks for @{w} ms, and ends. Any number of such calls can be pending at once, and switching is free.

          How much longer does the job take with user-level threads on **one** kernel thread than with a kernel thread for each?
        number:
          answer: (n - 1) * w
          unit: ms
          slips:
            - value: (n - 1) * (c + w)
              why: That lets the kernel threads compute at the same time. With one core, only their waits overlap.
            - value: n * w
              why: That hides all the waiting, but the last kernel thread's wait still has to be sat out.
        verify: answer == sumOf(f(k) = c + w, 1, n) - max(map(1:n, g(k) = k * c + w))
        steps:
          - title: Ask who is blocked by each call
            text: |
              The user-level threads share one kernel thread, so each call stops them all. Nothing overlaps.
              $$@{n} \times (@{c} + @{w}) = @{n * (c + w)}\ \text{ms}$$
          - title: Time the separately scheduled threads
            text: |
              As each blocks, the next computes. The job ends when the last one's wait is over.
              $$@{n} \times @{c} + @{w} = @{n * c + w}\ \text{ms}$$
          - title: Compare the two
            text: |
              The difference is all the waits but one.
              $$@{n * (c + w)} - @{n * c + w} = @{(n - 1) * w}\ \text{ms}$$
        takeaway: Kernel threads help even on one core, because they can wait at the same time.
      - id: pipe-never-ends
        title: A reader that never finishes
        skill: 6
        kind: chain
        prompt: |
          A process creates a pipe and forks, which leaves the four descriptors shown. The child writes a line and exits. The parent reads until end of file, but hangs after receiving the line.

          Which descriptor should have been closed just after the fork to prevent this?
        figures:
          - alt: The parent and the child each have one descriptor that writes into the pipe and one that reads from it.
            diagram: |
              height 170
              rect 3,4 7,5 "Parent"
              rect 3,2 7,3 "Pipe" blue fill
              rect 3,0 7,1 "Child"
              line 3,4.5 1.5,4.5 1.5,2.75 3,2.75 arrow
              line 3,0.5 1.5,0.5 1.5,2.25 3,2.25 arrow
              line 7,2.75 8.5,2.75 8.5,4.5 7,4.5 arrow
              line 7,2.25 8.5,2.25 8.5,0.5 7,0.5 arrow
              text 0.6,3.6 "write"
              text 0.6,1.4 "write"
              text 9.4,3.6 "read"
              text 9.4,1.4 "read"
        choice:
          right: The parent's write end
          wrong:
            - text: The child's write end
              why: The child needs that to send its line, and its exit closes it anyway.
            - text: The child's read end
              why: That is tidy, but end of file depends on the writers that remain, not the readers.
            - text: The parent's read end
              why: The parent would then be unable to receive the line at all.
        steps:
          - title: Recall when a pipe reports end of file
            text: |
              An empty pipe blocks its reader as long as anyone could still write to it.
          - title: Count the possible writers
            text: |
              The fork left two write descriptors. The child's exit closed one, so one remains.
          - title: Find who holds the last one
            text: |
              The parent does. It is waiting for data that only it could send, so it must close that descriptor before reading.
        takeaway: Close unused pipe ends, because one forgotten write end prevents end of file.
      - id: wait-before-read
        title: Waiting before reading a pipe
        skill: 6
        kind: chain
        variants:
          - {n: 200, key: hang, child: 'The pipe fills after 64 KiB, and the child blocks with 136 KiB still to write.', res: 'The parent reads only after the child exits, and the child can exit only after the parent reads. Neither moves again.'}
          - {n: 20, key: all, child: 'All 20 KiB fits in the buffer, so the child finishes writing and exits.', res: 'The wait returns. The data is in the kernel, not in the child, so the parent reads all of it.'}
        prompt: |
          A child writes @{n} KiB to a pipe with blocking writes, and then exits. The pipe holds 64 KiB. Its parent, the only reader, calls `wait` and **then** reads until end of file. Unused pipe ends are closed. What happens?
        choice:
          pick: key
          options:
            - id: all
              text: The parent receives all the data
              why: That needs the child to exit first, but it cannot finish writing until someone drains the pipe.
            - id: hang
              text: Both processes block for ever
              why: A write blocks only when the pipe is full, and this data fits.
            - id: part
              text: The oldest data is overwritten
              why: A pipe never overwrites unread bytes. When it is full, the writer waits.
            - id: none
              text: The data is lost when the child exits
              why: The buffer belongs to the kernel and lasts while the parent has the pipe open.
        verify: 'answer == (n > 64 ? "hang" : "all")'
        steps:
          - title: Find the parent's state while the child writes
            text: |
              The parent is blocked in `wait`, so nothing is taken out of the pipe.
          - title: Compare the output with the buffer
            text: |
              @{child}
          - title: See whether the parent can continue
            text: |
              @{res}
        takeaway: Read a child's output before waiting for it, or the program will work only while the output is small.
