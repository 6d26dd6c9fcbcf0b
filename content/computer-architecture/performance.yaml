skills:
  - Find CPU time from instruction count, CPI and clock rate
  - Average the CPI over an instruction mix
  - Compare machines by execution time and throughput
  - Summarize benchmark ratios with a geometric mean
  - Limit a speedup with Amdahl's law
  - Scale dynamic power and energy with voltage and frequency
lessons:
  - id: where-time-goes
    title: Where the Time Goes
    cards:
      - title: Three factors set the time
        text: |
          A program executes $N$ instructions. On average each takes some number of clock **cycles per instruction** (CPI), and the clock ticks $f$ times a second.
          $$\text{time} = \frac{N \times \text{CPI}}{f}$$
          One gigahertz (GHz) is a billion cycles a second. So 10 billion instructions with a CPI of 2 take $20/4 = 5$ s at 4 GHz. The compiler chooses the instructions, waiting for memory adds cycles, and the speed of the circuits limits the clock.
      - title: CPI is a weighted average
        text: |
          Different classes of instruction take different numbers of cycles. To find the average CPI, weight each class by its share of the **instructions executed**.

          Suppose that 75% take 1 cycle and 25% take 5.
          $$0.75 \times 1 + 0.25 \times 5 = 2$$
          The slow class is only a quarter of the instructions, but it uses 1.25 of every 2 cycles, or 62.5% of the time. When a change alters the instruction count, compare total cycles and not CPIs.
    problems:
      - id: cpu-time
        title: The running time of a program
        skill: 1
        variants:
          - {N: 6, c: 1.5, f: 2.5}
          - {N: 8, c: 1.8, f: 3.2}
          - {N: 15, c: 1.4, f: 3.5}
        prompt: |
          A program executes @{N} billion instructions with an average CPI of @{c} on a @{f} GHz processor. What is its CPU time?
        number:
          answer: round(N * c / f, 6)
          unit: s
          slips:
            - value: N / f
              why: That gives every instruction one cycle, but they average @{c}.
            - value: N / c / f
              why: That reads CPI as instructions per cycle. It is cycles per instruction, so it multiplies.
        verify: near(integrate(rate(t) = f / c, 0, answer), N)
        steps:
          - title: Count the clock cycles
            text: |
              The clock measures cycles, not instructions. In billions, the program needs
              $$@{N} \times @{c} = @{round(N * c, 6)}$$
          - title: Read the clock as a rate
            text: |
              At @{f} GHz, the processor gets through @{f} billion cycles each second.
          - title: Divide the work by the rate
            text: |
              The billions cancel.
              $$\frac{@{round(N * c, 6)}}{@{f}} = @{round(N * c / f, 6)}\ \text{s}$$
        takeaway: Turn instructions into cycles with the CPI, and cycles into seconds with the clock rate.
      - id: which-factor
        title: Three ways to speed up a program
        skill: 1
        prompt: |
          Each change makes a program finish sooner. Match it to the factor of CPU time that it reduces most directly.
        match:
          - left: A compiler moves a repeated calculation out of a loop
            right: Instruction count
            why: The calculation is now executed once instead of on every pass.
          - left: A larger cache makes loads wait less often
            right: Cycles per instruction
            why: The same loads execute, but they spend fewer cycles stalled.
          - left: Faster gates shorten the slowest circuit path
            right: Seconds per cycle
            why: A cycle needs to last only as long as the slowest path takes to settle.
        steps:
          - title: Find the change that alters the program itself
            text: |
              Only the compiler changes which instructions execute. The other two run exactly the same machine code.
          - title: Find the change that alters the clock
            text: |
              The clock must wait for the slowest path between registers, so faster gates allow a shorter cycle.
          - title: Account for the waiting
            text: |
              Cycles spent waiting for memory are charged to the instructions that wait, so the cache lowers the CPI.
        takeaway: Every speedup comes from fewer instructions, fewer cycles for each, or shorter cycles.
      - id: mix-cpi
        title: The CPI of an instruction mix
        skill: 2
        variants:
          - {a: 50, m: 30, b: 20, cm: 5, cb: 3}
          - {a: 60, m: 25, b: 15, cm: 4, cb: 2}
          - {a: 45, m: 35, b: 20, cm: 6, cb: 4}
        let:
          T: a + m * cm + b * cb
        prompt: |
          The table gives each class's share of the instructions that a program executes. What is the average CPI?

          | Class | Share | Cycles |
          |---|---|---|
          | Arithmetic | @{a}% | 1 |
          | Memory | @{m}% | @{cm} |
          | Branch | @{b}% | @{cb} |
        number:
          answer: T / 100
          slips:
            - value: (1 + cm + cb) / 3
              why: That treats the three classes as equally common.
            - value: T / 300
              why: That divides by 3 after weighting. The shares already add up to 1.
        verify: 'near(answer, mean(map(1:100, g(k) = k <= a ? 1 : k <= a + m ? cm : cb)))'
        steps:
          - title: Take a typical hundred instructions
            text: |
              The percents become counts: @{a} arithmetic, @{m} memory and @{b} branch instructions.
          - title: Add up their cycles
            text: |
              Each class contributes its count times its cost.
              $$@{a} + @{m} \times @{cm} + @{b} \times @{cb} = @{T}$$
          - title: Share the cycles among the instructions
            text: |
              There were 100 of them, so the CPI is $@{T}/100 = @{T / 100}$.
        takeaway: Weight each class's cycles by how often it executes.
      - id: clock-for-a-target
        title: The clock that a redesign needs
        skill: 1
        kind: chain
        variants:
          - {t: 12, f: 2, u: 8, p: 20}
          - {t: 15, f: 2.4, u: 10, p: 25}
          - {t: 20, f: 1.5, u: 12, p: 10}
        let:
          C: round(t * f * (1 + p / 100), 6)
        prompt: |
          A program takes @{t} s on a @{f} GHz processor. A redesign will run the same machine code with a faster clock, but its CPI will be @{p}% higher. What clock rate does it need to finish in @{u} s?
        number:
          answer: round(C / u, 6)
          unit: GHz
          slips:
            - value: t * f / u
              why: That keeps the number of cycles the same, but the higher CPI adds @{p}% more.
            - value: t * f / u / (1 + p / 100)
              why: That treats a higher CPI as a help. It means more cycles, so the clock must be faster still.
        verify: near(t * (1 + p / 100) * f / answer, u)
        steps:
          - title: Recover the original number of cycles
            text: |
              We need neither the instruction count nor the CPI, only their product. It is $@{t} \times @{f} = @{t * f}$ billion cycles.
          - title: Allow for the higher CPI
            text: |
              The instructions are the same, so the cycles grow by @{p}%. In billions,
              $$@{t * f} \times @{1 + p / 100} = @{C}$$
          - title: Fit those cycles into the target time
            text: |
              Billions of cycles per second are gigahertz.
              $$\frac{@{C}}{@{u}} = @{round(C / u, 6)}\ \text{GHz}$$
        takeaway: A faster clock must pay for any rise in CPI before it saves time.
      - id: replace-the-multiplies
        title: More instructions, each of them cheaper
        skill: 2
        kind: chain
        variants:
          - {p: 20, c: 8, k: 3}
          - {p: 10, c: 12, k: 4}
          - {p: 30, c: 6, k: 3}
        let:
          A: 100 - p + p * c
          B: 100 - p + p / 2 * c + p / 2 * k
          N: 100 + p / 2 * (k - 1)
        prompt: |
          Multiplies are @{p}% of the instructions that a program executes, and take @{c} cycles each. All others take 1 cycle. A compiler replaces **half** of the executed multiplies with @{k} one-cycle instructions each. With the same clock, what is the speedup (old time over new)?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: A / B}
          wrong:
            - value: (A / 100) / (B / N)
              why: That compares the two CPIs, and overlooks the extra instructions.
            - value: 100 / N
              why: That compares only the instruction counts, although the new instructions are cheaper.
            - value: A / (100 - p + p * k)
              why: That replaces every multiply, not half of them.
        verify: near(1 - 1 / answer, p / 2 * (c - k) / (100 + p * (c - 1)))
        steps:
          - title: Count the cycles in a fixed piece of work
            text: |
              Take 100 of the original instructions.
              $$@{100 - p} + @{p} \times @{c} = @{A}$$
          - title: Count the cycles for the same work afterward
            text: |
              Now @{p / 2} multiplies remain, and the other @{p / 2} have become @{p / 2 * k} one-cycle instructions.
              $$@{100 - p} + @{p / 2} \times @{c} + @{p / 2 * k} = @{B}$$
          - title: Compare the totals
            text: |
              The work now takes @{N} instructions, so CPIs alone would mislead. With one clock, time follows cycles.
              $$\frac{@{A}}{@{B}} \approx @{fix(A / B, 2)}$$
        takeaway: When the instruction count changes, compare the total cycles for the same work.
  - id: comparing-machines
    title: Comparing Machines
    cards:
      - title: Faster at what?
        text: |
          **Execution time** is how long one job takes. **Throughput** is how many jobs finish each second. Two cores that each take 0.5 s for a job finish 4 jobs a second, yet no job is any quicker.

          **Speedup** is old time divided by new time. A rate in **MIPS**, millions of instructions per second, is the clock in MHz divided by the CPI. It can mislead, because two machines may need different numbers of instructions for the same job.
      - title: Averaging ratios
        text: |
          A benchmark **ratio** is a reference machine's time divided by the tested machine's, so larger is better. To summarize $n$ ratios, take their **geometric mean**, the $n$th root of their product. For ratios of 3 and 12,
          $$\sqrt{3 \times 12} = 6$$
          When you divide one machine's geometric mean by another's, every reference time cancels. So the comparison does not depend on the reference. An ordinary average of ratios has no such property.
    problems:
      - id: rank-processors
        title: Four processors, one task
        skill: 3
        prompt: |
          Four processors run the same task. The table gives the instructions that each executes, in billions. Order them by execution time, shortest first.

          | CPU | Count | CPI | GHz |
          |---|---|---|---|
          | P | 10 | 2.0 | 4.0 |
          | Q | 12 | 0.5 | 2.0 |
          | R | 6 | 3.0 | 3.0 |
          | S | 10 | 1.0 | 2.5 |
        order:
          - text: Processor Q
            why: It has the slowest clock, but needs so few cycles that it takes 3 s.
          - text: Processor S
            why: Its 10 billion cycles take 4 s.
          - text: Processor P
            why: Even the fastest clock needs 5 s for 20 billion cycles.
          - text: Processor R
            why: It executes the fewest instructions, but its high CPI stretches them to 6 s.
        verify: 2 / 0.5 / 12 > 2.5 / 10 and 2.5 / 10 > 4 / 2 / 10 and 4 / 2 / 10 > 3 / 3 / 6
        steps:
          - title: Turn each row into cycles
            text: |
              No single column decides. Count times CPI gives 20, 6, 18 and 10 billion cycles for P, Q, R and S.
          - title: Divide by each clock
            text: |
              In seconds, P takes $20/4 = 5$, Q takes $6/2 = 3$, R takes $18/3 = 6$ and S takes $10/2.5 = 4$.
          - title: Sort the times
            text: |
              From 3 s up to 6 s, the order is Q, S, P, R.
        takeaway: Clock rate, CPI and instruction count can each point to the wrong winner when taken alone.
      - id: geometric-score
        title: One score from three benchmarks
        skill: 4
        variants:
          - {a: 60, b: 100, c: 10}
          - {a: 30, b: 150, c: 45}
          - {a: 24, b: 50, c: 30}
        let:
          G: (120 / a) * (300 / b) * (360 / c)
        prompt: |
          The table gives running times in seconds. What is the geometric mean of the new machine's speedups over the reference?

          | Program | Reference | New |
          |---|---|---|
          | Compile | 120 | @{a} |
          | Render | 300 | @{b} |
          | Encrypt | 360 | @{c} |
        number:
          answer: cbrt(G)
          decimals: 2
          slips:
            - value: (120 / a + 300 / b + 360 / c) / 3
              why: That is the ordinary average of the ratios, which the largest one pulls upward.
            - value: 780 / (a + b + c)
              why: That divides the total times, which gives the longer programs more weight.
            - value: sqrt(G)
              why: That takes a square root. Three ratios need a cube root.
        verify: near(log(answer), mean(map([120, 300, 360], "log(x)")) - mean(map([a, b, c], "log(x)")))
        steps:
          - title: Find each program's speedup
            text: |
              Dividing the reference times by the new ones gives @{120 / a}, @{300 / b} and @{360 / c}.
          - title: Multiply the ratios
            text: |
              In a product, doubling any one ratio counts equally.
              $$@{120 / a} \times @{300 / b} \times @{360 / c} = @{G}$$
          - title: Find the single ratio with the same product
            text: |
              There are three programs, so take the cube root.
              $$\sqrt[3]{@{G}} \approx @{fix(cbrt(G), 2)}$$
        takeaway: Summarize ratios by multiplying them and taking the root that matches their number.
      - id: many-slow-cores
        title: Trading fast cores for many slow ones
        skill: 3
        variants:
          - {n: 4, t: 20, m: 16, u: 50}
          - {n: 2, t: 10, m: 12, u: 40}
          - {n: 8, t: 25, m: 32, u: 40}
        prompt: |
          A server has @{n} cores, each of which handles one request at a time in @{t} ms. Its replacement has @{m} cores that each need @{u} ms. Requests are independent and keep every core busy. How does the replacement compare?
        choice:
          show: '@{fix(it[1], 2)} times the throughput; @{fix(it[2], 2)} times as long per request'
          right: {value: '[m / n * t / u, u / t]'}
          wrong:
            - value: '[m / n, u / t]'
              why: That counts the cores, but each new core finishes fewer requests in a second.
            - value: '[m / n * t / u, n / m * u / t]'
              why: That lets all the cores share one request. Each request runs on a single, slower core.
            - value: '[t / u, u / t]'
              why: That is the throughput of one new core against one old core.
        verify: near(answer[1] * n * floor(1000 / t), m * floor(1000 / u)) and near(answer[2] * t, u)
        steps:
          - title: Follow a single request
            text: |
              It uses one core, however many there are. So it takes $@{u}/@{t} = @{u / t}$ times as long.
          - title: Count the requests finished in one second
            text: |
              The old server finishes $@{n} \times @{1000 / t} = @{1000 * n / t}$, and the new one $@{m} \times @{1000 / u} = @{1000 * m / u}$.
          - title: Compare the two rates
            text: |
              Throughput grows by a factor of $@{1000 * m / u}/@{1000 * n / t} = @{round(m / n * t / u, 6)}$, even though each request is slower.
        takeaway: Adding cores can raise throughput while the time for one job gets worse.
      - id: mips-rating
        title: What a higher MIPS rating is worth
        skill: 3
        kind: chain
        variants:
          - {A: 2000, f: 3, c: 1.2, p: 60}
          - {A: 1500, f: 2.7, c: 1.5, p: 50}
          - {A: 2400, f: 3.6, c: 1.2, p: 40}
        let:
          B: round(1000 * f / c)
        prompt: |
          Machine P runs a task at @{A} MIPS. Machine Q has a @{f} GHz clock and a CPI of @{c}, and its instruction set needs @{p}% more instructions for the task. What is Q's speedup over P? A value below 1 means that Q is slower.
        number:
          answer: B / A / (1 + p / 100)
          decimals: 2
          slips:
            - value: B / A
              why: That compares instruction rates, but Q has more instructions to get through.
            - value: B / A * (1 + p / 100)
              why: That credits Q for its extra instructions. They do the same task, so they are a cost.
        verify: near(answer, (100 / (A * 1e6)) / ((100 + p) * c / (f * 1e9)))
        steps:
          - title: Put both machines in the same unit
            text: |
              Machine Q ticks @{1000 * f} million times a second, so it runs at $@{1000 * f}/@{c} = @{B}$ MIPS.
          - title: Compare the instruction rates
            text: |
              It executes instructions $@{B}/@{A} = @{B / A}$ times as fast as P.
          - title: Allow for the longer program
            text: |
              It has @{1 + p / 100} times as many to execute, so it loses despite its higher rating.
              $$\frac{@{B / A}}{@{1 + p / 100}} \approx @{fix(B / A / (1 + p / 100), 2)}$$
        takeaway: Instruction rates compare machines fairly only when the instruction counts are equal.
      - id: one-benchmark-carries
        title: Raising a score with one program
        skill: 4
        kind: chain
        variants:
          - {n: 4, g: 20, s: 25}
          - {n: 5, g: 10, s: 20}
          - {n: 6, g: 25, s: 10}
        let:
          G: (1 + g / 100)^n
        prompt: |
          A suite's score is the geometric mean of @{n} benchmark ratios. A redesign makes one benchmark take @{s}% **longer**, speeds up a second, and leaves the rest alone. What speedup must the second get for the score to rise by @{g}%?
        number:
          answer: G * (1 + s / 100)
          decimals: 2
          slips:
            - value: G
              why: That would be enough if nothing had slowed down. The gain must also cancel the loss.
            - value: (1 + g / 100) * (1 + s / 100)
              why: That raises the product of the ratios by @{g}%. The score is only a root of that product.
        verify: near(exp((log(answer) - log(1 + s / 100)) / n), 1 + g / 100)
        steps:
          - title: Find how much the product of the ratios must grow
            text: |
              The product is the score to the power @{n}.
              $$@{1 + g / 100}^@{n} \approx @{fix(G, 4)}$$
          - title: Find the effect of the slower benchmark
            text: |
              A ratio has the machine's time underneath, so this one is divided by @{1 + s / 100}. With a speedup $x$ on the second, the product changes by $x/@{1 + s / 100}$.
          - title: Solve for the speedup
            text: |
              Set that change equal to the growth needed.
              $$x = @{fix(G, 4)} \times @{1 + s / 100} \approx @{fix(G * (1 + s / 100), 2)}$$
        takeaway: One benchmark moves a geometric mean only by a root of its own speedup.
  - id: limits-and-power
    title: Speedup Limits and Power
    cards:
      - title: The untouched part sets the limit
        text: |
          Suppose that a fraction $p$ of the **original** time is made $s$ times as fast. The rest takes as long as before, which gives **Amdahl's law**.
          $$\text{speedup} = \frac{1}{(1 - p) + p/s}$$
          If half of a 100 s job is made 5 times as fast, it takes $50 + 10 = 60$ s, a speedup of about 1.67. Even if that half took no time at all, the speedup would be only 2.
      - title: Voltage counts twice
        text: |
          Each time a gate switches, it uses energy in proportion to its capacitance $C$ and the square of the supply voltage $V$. At a clock rate $f$, this **dynamic power** is
          $$P \propto CV^2f$$
          Halving both voltage and frequency leaves an eighth of the power. **Energy** is power times time. A job with a fixed number of cycles then takes twice as long, so it uses a quarter of the energy.
    problems:
      - id: faster-unit
        title: The gain from one faster unit
        skill: 5
        variants:
          - {p: 60, s: 4}
          - {p: 40, s: 8}
          - {p: 75, s: 3}
        let:
          T: 100 - p + p / s
        prompt: |
          A program spends @{p}% of its time on floating-point work. A new unit does that work @{s} times as fast. What is the overall speedup?
        number:
          answer: 100 / T
          decimals: 2
          slips:
            - value: (100 - p + p * s) / 100
              why: That averages the speedups. It is the times of the two parts that add.
            - value: 100 / (100 - p)
              why: That is the limit if the floating-point work took no time at all.
        verify: near(100 - 100 / answer, p * (s - 1) / s)
        steps:
          - title: Split a sample run into two parts
            text: |
              Out of 100 s, floating point takes @{p} s. The other @{100 - p} s cannot benefit.
          - title: Shrink only the improved part
            text: |
              The new run takes
              $$@{100 - p} + \frac{@{p}}{@{s}} = @{T}\ \text{s}$$
          - title: Compare the whole runs
            text: |
              Old time over new gives $100/@{T} \approx @{fix(100 / T, 2)}$, far short of the unit's own @{s}.
        takeaway: Apply a speedup only to the time that it affects, and then add the rest back.
      - id: low-power-mode
        title: Power in a slower mode
        skill: 6
        variants:
          - {P: 80, V: 1.2, W: 0.9, f: 4, g: 2.4}
          - {P: 50, V: 1.0, W: 0.8, f: 3, g: 1.5}
          - {P: 120, V: 1.25, W: 1.0, f: 4, g: 3}
        prompt: |
          A processor has a dynamic power of @{P} W at @{V} V and @{f} GHz. What is its dynamic power on the same workload at @{W} V and @{g} GHz?
        choice:
          show: '@{fix(it, 1)} W'
          right: {value: P * (W / V)^2 * g / f}
          wrong:
            - value: P * W / V * g / f
              why: That scales by the voltage once. The energy of each switch goes as its square.
            - value: P * (W / V)^2
              why: That allows for cheaper switching, but the gates also switch less often.
            - value: P * W / V * (g / f)^2
              why: That squares the frequency in place of the voltage.
        verify: near(answer / (W^2 * g), P / (V^2 * f))
        steps:
          - title: Scale the energy of one switch
            text: |
              It follows the square of the voltage.
              $$\left(\frac{@{W}}{@{V}}\right)^2 = @{round((W / V)^2, 6)}$$
          - title: Scale the rate of switching
            text: |
              That follows the clock, so it changes by $@{g}/@{f} = @{g / f}$.
          - title: Apply both factors
            text: |
              The capacitance is unchanged, so it cancels.
              $$@{P} \times @{round((W / V)^2, 6)} \times @{g / f} = @{fix(P * (W / V)^2 * g / f, 1)}\ \text{W}$$
        takeaway: Dynamic power follows the frequency once and the voltage twice.
      - id: energy-for-a-job
        title: The energy of one job in four modes
        skill: 6
        kind: chain
        prompt: |
          A job takes a fixed number of cycles. Counting only dynamic power, match each change to the **energy** that the job then uses, relative to before.
        match:
          - left: Half the clock, same voltage
            right: 100%
            why: Half the power is drawn for twice as long.
          - left: Half the clock, 80% of the voltage
            right: 64%
            why: The power falls to 32%, but the job takes twice as long.
          - left: Same clock, 90% of the voltage
            right: 81%
            why: The time is unchanged, and the power follows the voltage squared.
          - left: Double the clock, 120% of the voltage
            right: 144%
            why: The power rises to 288%, but for only half as long.
        verify: near(0.5 * 0.8^2 * 2, 0.64) and near(0.9^2, 0.81) and near(2 * 1.2^2 / 2, 1.44)
        steps:
          - title: Combine power with running time
            text: |
              Power is proportional to $V^2f$, and the job's time to $1/f$. Their product, the energy, is proportional to $V^2$ alone.
          - title: See why the clock drops out
            text: |
              The job needs the same switching events at any speed. So halving the clock alone saves no dynamic energy.
          - title: Square each voltage ratio
            text: |
              The others give $0.8^2 = 0.64$, $0.9^2 = 0.81$ and $1.2^2 = 1.44$.
        takeaway: A slower clock saves dynamic energy only if it lets the voltage fall.
      - id: speedup-needed
        title: How fast an accelerator must be
        skill: 5
        variants:
          - {p: 80, S: 4}
          - {p: 60, S: 2}
          - {p: 70, S: 2.5}
        let:
          R: 100 / S - (100 - p)
        prompt: |
          Encryption takes @{p}% of a server's time. How many times as fast must encryption become for the server to be @{S} times as fast overall?
        number:
          answer: p / R
          slips:
            - value: 100 * S / p
              why: That assumes that the overall gain is the local gain times its share.
            - value: p * S / 100
              why: That gives encryption the whole target time, leaving none for the other work.
        verify: near(1 / (1 - p / 100 + p / 100 / answer), S)
        steps:
          - title: Turn the goal into a time budget
            text: |
              Work that took 100 s must now take $100/@{S} = @{100 / S}$ s.
          - title: Pay for the part that cannot change
            text: |
              The other work still needs @{100 - p} s, which leaves $@{100 / S} - @{100 - p} = @{R}$ s for encryption.
          - title: Compare encryption's old and new times
            text: |
              It must shrink from @{p} s to @{R} s, a factor of $@{p}/@{R} = @{p / R}$.
        takeaway: Subtract the untouched time from the target before asking how fast the rest must be.
      - id: measured-afterward
        title: A profile taken after the upgrade
        skill: 5
        kind: chain
        variants:
          - {q: 20, s: 10}
          - {q: 30, s: 6}
          - {q: 25, s: 12}
        let:
          T: 100 - q + q * s
        prompt: |
          An accelerator runs matrix operations @{s} times as fast as before. **With it installed**, they take @{q}% of a program's running time. What overall speedup did it bring?
        number:
          answer: T / 100
          decimals: 2
          slips:
            - value: 1 / (1 - q / 100 + q / 100 / s)
              why: That uses @{q}% as a share of the original time. It was measured after that part had shrunk.
            - value: q * s / 100
              why: That counts only the matrix work in the old run, and leaves out everything else.
        verify: p = root(g(x) = (x / s) / (1 - x + x / s) - q / 100, 0, 1); near(answer, 1 / (1 - p + p / s))
        steps:
          - title: Start from the run that was measured
            text: |
              Let the accelerated run take 100 s. Matrix work is @{q} s of it, and other work is @{100 - q} s.
          - title: Undo the improvement
            text: |
              Without the accelerator, only the matrix work grows.
              $$@{100 - q} + @{q} \times @{s} = @{T}\ \text{s}$$
          - title: Compare the old run with the new
            text: |
              The speedup was $@{T}/100 = @{fix(T / 100, 2)}$. Matrix work used to be about @{round(100 * q * s / T)}% of the time.
        takeaway: The fraction in Amdahl's law is a share of the time before the improvement.
