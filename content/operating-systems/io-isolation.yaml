skills:
  - Follow an I/O request through the driver, device and interrupt handler
  - Track file descriptors and offsets through open, dup and read
  - Work out a process's rights from its user IDs
  - Predict which accesses page protection allows
  - Follow a guest's instruction through a hypervisor
  - Compare the isolation and cost of containers and virtual machines
lessons:
  - id: devices-and-descriptors
    title: Devices and Descriptors
    cards:
      - title: From a request to an interrupt
        text: |
          When a read misses the kernel's cache, a **driver** gives the device a command, and the process blocks. With **direct memory access** (DMA), the device puts the data in memory by itself. It then raises an **interrupt**, whose handler marks the request as done and makes the process ready.

          Each interrupt costs CPU time. At 5 µs each, 20,000 a second take 10% of a core. Fast devices therefore report several completions with one interrupt, or the driver **polls** them, checking in a loop instead of sleeping.
      - title: Descriptors point to open files
        text: |
          A **file descriptor** is an index into a process's table. It points to an **open file description**, which holds the current offset. Each `open` makes a new description, starting at offset 0, and each read or write advances it.

          `dup` and `fork` copy only the pointer, so the copies **share one offset**. Read 4 bytes through one, and the other continues at byte 4.

          `dup2(a, b)` points `b` at whatever `a` points to now. Descriptor 1 is standard output, and 2 is standard error.
    problems:
      - id: read-from-device
        title: A read that has to wait for the disk
        skill: 1
        kind: recall
        prompt: |
          A process calls `read` on a file. The disk uses DMA and interrupts. Put the events in order.
        order:
          - text: The kernel finds that the block is not cached
            why: A cached block would need no device at all.
          - text: The driver sends the disk a command
            why: The miss is what makes a request necessary.
          - text: The device copies the block into memory
            why: The command told it which block to fetch and where to put it.
          - text: The interrupt handler wakes the process
            why: The device interrupts only when its transfer is complete.
          - text: The call returns to user code
            why: The process must be ready, and then scheduled, before it can return.
        steps:
          - title: Follow the request down to the hardware
            text: |
              The kernel tries its cache, and on a miss has the driver start the disk. The process then sleeps.
          - title: Ask who moves the data
            text: |
              With DMA the device does, so the CPU can run other processes meanwhile.
          - title: Follow the news back up
            text: |
              The interrupt tells the kernel that the data is there. The woken process finishes its call when it next runs.
        takeaway: A driver starts an operation, and an interrupt later reports that it has finished.
      - id: dup-shares-offset
        title: Three descriptors for one file
        skill: 2
        variants:
          - {x: 10, y: 25, z: 4}
          - {x: 16, y: 7, z: 32}
          - {x: 5, y: 40, z: 12}
        prompt: |
          The file has 500 bytes, and every call succeeds in full. At what offset will the next read from `a` start?

          ```c
          a = open("f", O_RDONLY);
          b = open("f", O_RDONLY);
          read(a, buf, @{x});
          c = dup(a);
          read(b, buf, @{y});
          read(c, buf, @{z});
          close(c);
          ```
        number:
          answer: x + z
          slips:
            - value: x
              why: That gives `c` an offset of its own, but a duplicate shares the offset of `a`.
            - value: x + y + z
              why: That shares one offset among all three. The second `open` made a separate one.
        run:
          python: |
            import io
            a, b = io.BytesIO(bytes(500)), io.BytesIO(bytes(500))
            a.read(@{x})
            c = a
            b.read(@{y}); c.read(@{z})
            print(a.tell())
        steps:
          - title: Count the separate offsets
            text: |
              Each `open` makes one, and `dup` makes none.
            figures:
              - alt: Descriptors a and c point to one offset, and b to another. Both offsets belong to the same file.
                graph: |
                  digraph {
                    rankdir=LR; nodesep=0.12
                    p [shape=box, label="offset"]; q [shape=box, label="offset"]; file [shape=box]
                    a -> p; c -> p; b -> q; p -> file; q -> file
                  }
          - title: Apply the reads that move the shared one
            text: |
              The reads through `a` and `c` advance it to $@{x} + @{z} = @{x + z}$.
          - title: Check the effect of the close
            text: |
              Closing `c` removes one pointer. The description stays open for `a`, still at @{x + z}.
        takeaway: An offset belongs to one call of open, not to a descriptor or to the file.
      - id: redirect-order
        title: Where two streams end up
        skill: 2
        kind: chain
        variants:
          - {l1: 'dup2(1, 2)', l2: 'dup2(f, 1)', key: out, s1: 'Descriptor 2 is pointed at what 1 refers to now, which is still the terminal.', s2: 'Descriptor 1 moves to the file. Descriptor 2 does not follow it.'}
          - {l1: 'dup2(f, 1)', l2: 'dup2(1, 2)', key: both, s1: 'Descriptor 1 is pointed at the file.', s2: 'Descriptor 2 is pointed at what 1 refers to now, which is the file.'}
          - {l1: 'dup2(f, 2)', l2: 'dup2(1, 2)', key: none, s1: 'Descriptor 2 is pointed at the file.', s2: 'Descriptor 2 is overwritten again, with the terminal that 1 still refers to.'}
        prompt: |
          Standard output (1) and standard error (2) both go to a terminal, and `f` is a descriptor for a log file. After these calls succeed, which streams go to the file?

          ```c
          @{l1};
          @{l2};
          close(f);
          ```
        choice:
          pick: key
          options:
            - id: out
              text: Standard output only
              why: '@{key == "both" ? "Descriptor 2 copies descriptor 1 after it has moved, so it reaches the file too." : "Only the second argument of a call is changed, and that is never descriptor 1."}'
            - id: err
              text: Standard error only
              why: '@{key == "none" ? "That holds after the first call, but the second one replaces descriptor 2 again." : "Descriptor 1 is pointed at the file, and nothing moves it away."}'
            - id: both
              text: Both of the streams
              why: Descriptor 2 last copied descriptor 1 at a moment when that led to the terminal.
            - id: none
              text: Neither of the streams
              why: Closing `f` removes only that descriptor. Its duplicates keep the file open.
        run:
          python: |
            T, f = {1: "tty", 2: "tty", 3: "log"}, 3
            def dup2(a, b): T[b] = T[a]
            @{l1}
            @{l2}
            print(["none", "out", "err", "both"][(T[1] == "log") + 2 * (T[2] == "log")])
        steps:
          - title: Apply the first call to the descriptor table
            text: |
              The second argument is the one that changes. @{s1}
          - title: Apply the second call to the new table
            text: |
              @{s2}
          - title: Check what the close removes
            text: |
              It empties the slot `f` and leaves descriptors 1 and 2 as they are.
        takeaway: Duplicating a descriptor copies where it points at that moment, so the order of redirections matters.
      - id: interrupt-batching
        title: Packets for each interrupt
        skill: 1
        kind: chain
        variants:
          - {r: 200000, c: 6, w: 1, u: 30}
          - {r: 100000, c: 10, w: 2, u: 25}
          - {r: 250000, c: 5, w: 1.5, u: 50}
        let:
          B: u * 10000 / r
        prompt: |
          A network card receives @{commas(r)} packets a second. Each interrupt costs @{c} µs of CPU time, and each packet needs a further @{w} µs however it is announced.

          The card can raise one interrupt for every $k$ packets. What is the smallest $k$ that keeps all this work to at most @{u}% of one core?
        number:
          answer: c / (B - w)
          slips:
            - value: ceil(c / B)
              why: That spends the whole budget on interrupts and leaves nothing for handling the packets.
            - value: ceil((c + w) / B)
              why: That divides the work for each packet by $k$ too. Only the interrupt is shared.
        run:
          python: |
            print(next(k for k in range(1, 99) if @{r} * (@{c} + k * @{w}) <= @{u} * 10000 * k))
        steps:
          - title: Find the CPU time allowed for one packet
            text: |
              The budget is @{commas(u * 10000)} µs in each second.
              $$\frac{@{commas(u * 10000)}}{@{commas(r)}} = @{B}\ \mu\text{s}$$
          - title: Take off the part that batching cannot shrink
            text: |
              That leaves $@{B} - @{w} = @{B - w}$ µs for each packet's share of an interrupt.
          - title: Spread one interrupt thinly enough
            text: |
              Each packet's share is $@{c}/k$, so
              $$k \ge \frac{@{c}}{@{B - w}} = @{c / (B - w)}$$
        takeaway: Batching divides the cost of an interrupt, but not the work done for each item.
      - id: writes-after-fork
        title: A file written through two offsets
        skill: 2
        kind: chain
        variants:
          - {x: 20, y: 30, z: 40, w: 15}
          - {x: 8, y: 12, z: 25, w: 10}
          - {x: 50, y: 25, z: 60, w: 20}
        prompt: |
          File `f` exists and is empty, and every call succeeds in full. Neither `open` truncates or appends. How long is the file at the end?

          ```c
          a = open("f", O_WRONLY);
          write(a, buf, @{x});
          if (fork() == 0) {
            write(a, buf, @{y});
            b = open("f", O_WRONLY);
            write(b, buf, @{z});
            exit(0);
          }
          wait(NULL);
          write(a, buf, @{w});
          ```
        number:
          answer: x + y + w
          unit: bytes
          slips:
            - value: x + y + z + w
              why: That appends every write, but `b` starts at offset 0 and overwrites.
            - value: max(x + y, z, x + w)
              why: That gives the child its own copy of the offset. A fork copies the descriptor, and the offset stays shared.
        run:
          python: |
            offset, written = {"a": 0, "b": 0}, set()
            for d, n in [("a", @{x}), ("a", @{y}), ("b", @{z}), ("a", @{w})]:
                written |= set(range(offset[d], offset[d] + n))
                offset[d] += n
            print(max(written) + 1)
        steps:
          - title: Follow the offset that the child inherits
            text: |
              Parent and child share the description behind `a`. Their first writes move its offset to $@{x} + @{y} = @{x + y}$.
          - title: Place the write through the new descriptor
            text: |
              The second `open` starts at 0, so it writes bytes 0 to @{z - 1}. It does not move the offset of `a`.
          - title: Resume the parent
            text: |
              It continues at @{x + y} and ends beyond every other write.
              $$@{x + y} + @{w} = @{x + y + w}$$
        takeaway: A fork gives the child its own memory, but the offsets of open files remain shared.
  - id: users-and-permissions
    title: Users and Page Permissions
    cards:
      - title: Real and effective users
        text: |
          A Unix process's **real user ID** says who started it. Its **effective user ID** is the one checked when it opens a file. Later reads and writes through that descriptor are not checked again.

          Executing a **setuid** program sets the effective ID to the program's owner, and keeps a copy as the **saved ID**. An ordinary program leaves the effective ID as it was.

          `seteuid` can switch the effective ID to the real or the saved one. When the effective user is root (ID 0), `setuid` sets all three, which gives up root for good.
      - title: Permission bits on pages
        text: |
          Each page table entry says whether its page may be **read** (R), **written** (W) or **executed** (X), and whether **user mode** may touch it at all. A load needs R, a store needs W and an instruction fetch needs X.

          Code is normally R and X, constants are R, and the stack and heap are R and W. So bytes placed on the stack cannot be run as code.

          The hardware checks whole pages. It cannot notice a write that runs from one variable into another on a writable page.
    problems:
      - id: which-bit-refuses
        title: Why each access faults
        skill: 4
        prompt: |
          A program runs in user mode with these pages present.

          | Page | Allows | User mode |
          |---|---|---|
          | Code | R, X | yes |
          | Constants | R | yes |
          | Stack | R, W | yes |
          | Kernel data | R, W | no |

          Match each action to its result.
        match:
          - left: Copy a function's bytes to the stack
            right: No fault
            why: This reads a readable page and writes a writable one.
          - left: Jump to code stored on the stack
            right: Faults for lack of X
            why: Fetching an instruction needs execute permission, whatever the bytes are.
          - left: Change a letter of a string constant
            right: Faults for lack of W
            why: The page of constants allows only loads.
          - left: Load a variable of the kernel
            right: Faults because of the mode
            why: The page is readable, but only in kernel mode.
        steps:
          - title: Break each action into loads, stores and fetches
            text: |
              A copy is a load and a store, even when the bytes are code. A jump leads to a fetch, and changing a letter is a store.
          - title: Check each against its own page
            text: |
              Code may be read and the stack written. The stack may not be executed, and constants may not be written.
          - title: Check the mode as well
            text: |
              The kernel's page allows reads, but not from user mode.
        takeaway: An access needs both the right kind of permission and the right processor mode.
      - id: setuid-opens
        title: The files that a program can open
        skill: 3
        variants:
          - {bit: has, key: bo, eff: 'The setuid bit makes the effective user Bo, the owner of the program. The real user stays Ana.', res: 'The process counts as the owner of `scores`, and as a stranger to `diary`.'}
          - {bit: does not have, key: ana, eff: 'Without the setuid bit, the owner of the program is irrelevant. The effective user stays Ana.', res: 'The process counts as the owner of `diary`, and as a stranger to `scores`.'}
        prompt: |
          Ana runs a program that is owned by Bo and @{bit} the setuid bit. Neither user is root, and the program makes no calls to change its IDs.

          | File | Owner | Readable by |
          |---|---|---|
          | `diary` | Ana | owner only |
          | `scores` | Bo | owner only |

          Which files can it open for reading?
        choice:
          pick: key
          options:
            - id: bo
              text: Only `scores`
              why: A program takes on its owner's identity only if it has the setuid bit.
            - id: ana
              text: Only `diary`
              why: Ana is the real user, but an open is checked against the effective user.
            - id: both
              text: Both of the files
              why: Rights are not added together. A process has one effective user at a time.
            - id: none
              text: Neither of the files
              why: The effective user owns one of these files, and that is all that the check needs.
        steps:
          - title: Decide which identity an open is checked against
            text: |
              The kernel compares the file's owner with the process's effective user ID.
          - title: Find that identity after the program starts
            text: |
              @{eff}
          - title: Apply it to each file
            text: |
              @{res}
        takeaway: Setuid replaces the effective user, rather than adding the owner's rights to the caller's.
      - id: dropping-root
        title: Three ways to hold or drop root
        skill: 3
        kind: chain
        prompt: |
          User 500 runs a setuid program owned by root (ID 0). It makes these calls, and each succeeds.

          ```c
          seteuid(500);  // line 1
          seteuid(0);    // line 2
          setuid(500);   // line 3
          ```

          Match each line to the real, effective and saved user IDs just after it.
        match:
          - left: Line 1
            right: Real 500, effective 500, saved 0
            why: Only the effective ID changes, so root can still be regained.
          - left: Line 2
            right: Real 500, effective 0, saved 0
            why: A process may always switch back to its saved ID.
          - left: Line 3
            right: Real 500, effective 500, saved 500
            why: Called as root, this sets all three IDs.
        steps:
          - title: Write down the IDs at the start
            text: |
              The real ID is the caller's, 500. The setuid bit makes the effective and saved IDs 0.
          - title: Apply the calls that change one ID
            text: |
              Line 1 lowers the effective ID. The saved 0 remains, which is why line 2 is allowed to raise it again.
          - title: Apply the last call with the rights then held
            text: |
              The effective user is root, so `setuid` overwrites the saved ID too. No 0 is left to return to.
        takeaway: A privilege is given up for good only when the saved ID has lost it too.
      - id: descriptor-outlives-root
        title: An open file after root is given up
        skill: 3
        kind: chain
        prompt: |
          A server running as root opens a key file that only root may read. It then permanently changes all its user and group IDs to those of an ordinary account, without closing the file.

          It now tries to read from the old descriptor, and to open the same file again. What happens?
        choice:
          right: The read works, and the open fails
          wrong:
            - text: The read and the open both fail
              why: That checks the file's permissions on every read. They were checked once, when it was opened.
            - text: The read and the open both work
              why: A new open is judged by the present effective user, whatever the process has open already.
            - text: The read fails, and the open works
              why: Changing IDs does not cancel descriptors, and it is the new open that faces a permission check.
        steps:
          - title: Find when a file's permissions are checked
            text: |
              They are checked by `open`, and the access granted is recorded with the open file.
          - title: Judge the old descriptor
            text: |
              It was opened for reading while the process was root, so it still allows reads.
          - title: Judge the new request
            text: |
              The effective user is now an ordinary account, which the file's permissions refuse.
        takeaway: An open descriptor carries its access with it, so close sensitive files when dropping privileges.
      - id: overrun-until-fault
        title: How far an overrun gets
        skill: 4
        kind: chain
        variants:
          - {a: 20000, n: 100}
          - {a: 18000, n: 256}
          - {a: 16500, n: 64}
        prompt: |
          Pages are 4096 bytes, numbered from 0. Pages 4 and 5 are readable and writable, page 6 is read-only, and page 7 is unmapped.

          A buffer of @{n} bytes starts at decimal address @{a}. A faulty loop writes one byte at a time upward from there, and never stops. How many bytes **beyond the buffer** does it overwrite before it faults?
        number:
          answer: 24576 - a - n
          unit: bytes
          slips:
            - value: '0'
              why: The hardware knows nothing of the buffer's size. It checks only the permissions of each page.
            - value: 20480 - a - n
              why: That stops at the end of page 4, but page 5 is writable too.
            - value: 28672 - a - n
              why: That runs on to the unmapped page, but a store to read-only page 6 already faults.
        run:
          python: |
            p, bad = @{a}, 0
            while p >> 12 in (4, 5):
                bad += p not in range(@{a}, @{a} + @{n})
                p += 1
            print(bad)
        steps:
          - title: Find the first address that refuses a store
            text: |
              The buffer is in page 4, and page 5 is writable too. The first refusal is at the start of page 6.
              $$6 \times 4096 = 24576$$
          - title: Find the first address past the buffer
            text: |
              The damage begins at $@{a} + @{n} = @{a + n}$.
          - title: Count the bytes between them
            text: |
              All of these are overwritten with no warning.
              $$24576 - @{a + n} = @{24576 - a - n}$$
        takeaway: Page protection stops an overrun only at a page boundary, often long after the damage began.
  - id: machines-and-containers
    title: Virtual Machines and Containers
    cards:
      - title: Trap and emulate
        text: |
          A **hypervisor** runs whole operating systems as **guests**. In the classic design, a guest's kernel really runs in user mode, and its ordinary instructions run directly at full speed.

          A privileged instruction traps to the hypervisor. This applies the effect to the guest's **virtual** state and resumes it at the next instruction. A guest that masks interrupts thus masks only its own. Every other trap also reaches the hypervisor first, and is passed on if it is the guest's business.

          The method needs every instruction that reveals or changes privileged state to trap.
      - title: Containers share a kernel
        text: |
          A **container** is a group of ordinary processes on the host's kernel. **Namespaces** limit what they can see, such as process IDs, files and network ports. **Control groups** limit what they can use, such as memory and CPU time.

          A **virtual machine** (VM) has a kernel of its own. That costs memory and startup time, but it can be a different kernel, and its crash stays inside the VM.

          Ten VMs with 300 MiB of system overhead each spend 3000 MiB before running any application.
    problems:
      - id: isolation-tool
        title: The lightest tool that does the job
        skill: 6
        prompt: |
          Several services share a Linux host. Match each need to the lightest mechanism that meets it.
        match:
          - left: One must not see the others' processes
            right: A namespace
            why: It gives the service its own view of process IDs.
          - left: One must not use over 2 GiB of memory
            right: A control group
            why: It measures and caps the resources of a set of processes.
          - left: One needs a different kernel version
            right: A virtual machine
            why: Every container uses the host's kernel, whatever files its image holds.
        steps:
          - title: Ask which needs the host's kernel can meet
            text: |
              It can hide things from a process and ration what it uses, but it cannot be a different kernel.
          - title: Separate seeing from using
            text: |
              Hiding processes changes a view, which is a namespace's job. A memory cap is a quota, which is a control group's.
          - title: Handle the need that is left
            text: |
              Booting another kernel takes virtual hardware for it to run on.
        takeaway: Namespaces limit what is seen, control groups limit what is used, and only a VM changes the kernel.
      - id: guest-system-call
        title: A system call inside a guest
        skill: 5
        kind: chain
        prompt: |
          A classic trap-and-emulate hypervisor runs a guest's kernel and applications in user mode, with no hardware support for virtualization. Order the events of one system call in the guest.
        order:
          - text: The application executes a trap instruction
            why: It makes its call just as it would on a real machine.
          - text: The hypervisor jumps to the guest's handler
            why: The real trap goes to the hypervisor, which passes it on.
          - text: The guest kernel carries out the call
            why: Only the guest knows what its own system calls mean.
          - text: A privileged return instruction traps
            why: The guest kernel tries to return, but it is really in user mode.
          - text: The hypervisor resumes the application
            why: It emulates the return that the guest was not allowed to execute.
        steps:
          - title: Ask who owns the real trap handler
            text: |
              Only the hypervisor runs in kernel mode, so the application's trap lands there.
          - title: Get the request to the code that understands it
            text: |
              The hypervisor knows where the guest tried to install its handler. It continues there, in user mode, and the guest does the work.
          - title: Follow the way back
            text: |
              Returning from a trap is privileged, so it causes a second trap. The hypervisor completes it on the guest's behalf.
        takeaway: Under classic trap and emulate, a guest's system call passes through the hypervisor in both directions.
      - id: instances-per-host
        title: Containers or VMs on one host
        skill: 6
        variants:
          - {M: 15000, a: 200, v: 400, c: 10}
          - {M: 30000, a: 1000, v: 500, c: 20}
          - {M: 7000, a: 100, v: 300, c: 5}
        let:
          nc: floor(M / (a + c))
          nv: floor(M / (a + v))
        prompt: |
          After its own needs, a host has @{commas(M)} MiB for copies of a service that uses @{a} MiB. Putting a copy in a container adds @{c} MiB. Putting it in its own VM instead adds @{v} MiB for the guest system.

          With no sharing or swapping of these pages, how many **more** copies fit as containers than as VMs?
        number:
          answer: nc - nv
          slips:
            - value: nc
              why: That is the number of containers, not the gain over VMs.
            - value: floor(M / a) - nv
              why: That treats containers as free, but each adds @{c} MiB.
        verify: answer == countOf(f(k) = k * (a + c) <= M and k * (a + v) > M, 1, 200)
        steps:
          - title: Fit the copies that share the host's kernel
            text: |
              Each container takes @{a + c} MiB, and only whole copies count.
              $$\left\lfloor \frac{@{commas(M)}}{@{a + c}} \right\rfloor = @{nc}$$
          - title: Fit the copies that bring their own
            text: |
              Each VM takes @{a + v} MiB.
              $$\left\lfloor \frac{@{commas(M)}}{@{a + v}} \right\rfloor = @{nv}$$
          - title: Compare the two counts
            text: |
              The price of a separate kernel for each is $@{nc} - @{nv} = @{nc - nv}$ copies.
        takeaway: A guest system is a fixed cost for each copy, so it matters most for small services.
      - id: reach-of-a-crash
        title: How far a kernel crash spreads
        skill: 6
        kind: chain
        variants:
          - {who: P, key: vm, kern: 'P is a container inside VM 1, so its calls go to the guest kernel of VM 1.', dep: 'Q uses that same kernel. VM 2 and the host have kernels of their own.', res: 'P and Q stop, while R and S carry on.'}
          - {who: S, key: all, kern: 'S is a container directly on the host, so its calls go to the host kernel.', dep: 'That kernel also schedules both VMs and supplies their memory and devices.', res: 'The VMs stop with it, so all four services go down.'}
        prompt: |
          Services P, Q, R and S each run in a container. In the figure, each line joins something to the kernel below it on which it runs.

          A system call by @{who} hits a bug that halts the kernel handling the call. Which services stop?
        figures:
          - alt: P and Q run on the kernel of VM 1, and R on the kernel of VM 2. Both VMs and S run on the host kernel.
            graph: |
              graph {
                ranksep=0.3
                a [shape=box, label="VM 1 kernel"]; b [shape=box, label="VM 2 kernel"]; h [shape=box, label="Host kernel"]
                P -- a; Q -- a; R -- b; a -- h; b -- h; S -- h
              }
        choice:
          pick: key
          options:
            - id: one
              text: Only @{who}
              why: A container has no kernel of its own, so the kernel that halts is one that others rely on.
            - id: vm
              text: Only P and Q
              why: That would follow a crash of VM 1's kernel, but S does not use that kernel.
            - id: guests
              text: Only P, Q and R
              why: The two VMs have separate kernels. Both stop only if the host does, and that stops S too.
            - id: all
              text: All four of them
              why: P's calls are handled by its guest kernel. To the host, that crash is just one VM stopping.
        steps:
          - title: Find the kernel that handles the call
            text: |
              @{kern}
          - title: Find what else rests on that kernel
            text: |
              @{dep}
          - title: Mark the edge of the failure
            text: |
              @{res}
        takeaway: Containers share the fate of their kernel, and a guest kernel shares the fate of its host.
      - id: cost-of-exits
        title: Time lost to a hypervisor
        skill: 5
        kind: chain
        variants:
          - {n: 20000, k: 3, c: 2}
          - {n: 50000, k: 4, c: 1.5}
          - {n: 10000, k: 6, c: 4}
        let:
          x: n * (k + 2) * c / 1e6
        prompt: |
          On real hardware, a job takes 1 s and makes @{commas(n)} system calls. Each call's handler executes @{k} privileged instructions, and then a privileged return.

          The job is moved into a classic trap-and-emulate guest, whose kernel runs in user mode. Every entry into the hypervisor adds @{c} µs, and nothing else changes. How long does the job take now?
        number:
          answer: 1 + x
          unit: s
          slips:
            - value: 1 + n * (k + 1) * c / 1e6
              why: That misses one entry for each call. The application's own trap and the return both go to the hypervisor.
            - value: 1 + n * c / 1e6
              why: That charges one entry for each call, but every privileged instruction in the handler traps too.
            - value: x
              why: That is only the added time. The job still does its original second of work.
        run:
          python: |
            call = ["trap"] + ["privileged"] * @{k} + ["return"]
            print((10**6 + @{n} * sum(@{c} for _ in call)) / 10**6)
        steps:
          - title: Count the hypervisor entries in one call
            text: |
              The application's trap is one. Each privileged instruction is another, and so is the return.
              $$1 + @{k} + 1 = @{k + 2}$$
          - title: Find the time added by all the calls
            text: |
              Each call gains $@{k + 2} \times @{c} = @{(k + 2) * c}$ µs. In microseconds, the job gains
              $$@{commas(n)} \times @{(k + 2) * c} = @{commas(n * (k + 2) * c)}$$
          - title: Add the work that runs directly
            text: |
              Ordinary instructions are no slower in the guest.
              $$1 + @{x} = @{1 + x}\ \text{s}$$
        takeaway: The cost of trap and emulate depends on how often a guest does privileged things, not on how much it computes.
