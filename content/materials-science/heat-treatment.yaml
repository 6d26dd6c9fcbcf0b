skills:
  - Link undercooling to nucleation and grain size
  - Follow a transformation with the Avrami equation
  - Predict a steel's structure from an isothermal transformation diagram
  - Judge hardenability from end-quench curves
  - Choose a heat treatment for the properties wanted
  - Select an alloy by strength, density and cost
lessons:
  - id: nucleation-and-growth
    title: Nucleation and Growth
    cards:
      - title: A new phase needs a push
        text: |
          Freezing lowers the free energy of an undercooled melt, but making a new surface costs energy. So a crystal survives only above a **critical radius** $r^*$, which takes an energy $\Delta G^*$ to reach. Both shrink as the **undercooling** $\Delta T$ below the melting point grows.
          $$r^* \propto \frac{1}{\Delta T}, \quad \Delta G^* \propto \frac{1}{\Delta T^2}$$
          The nucleation rate contains the factor $e^{-\Delta G^*/(kT)}$, so it soars with undercooling until diffusion becomes too slow. Foreign particles that the crystal wets lower the barrier too. Each nucleus makes one grain, so more nuclei give finer grains.
      - title: The Avrami equation
        text: |
          At a fixed temperature, the fraction transformed follows an S-shaped curve.
          $$y = 1 - e^{-kt^n}$$
          To work backward, isolate the exponent by using the fraction that is **left**.
          $$-\ln(1 - y) = kt^n$$
          With $k = 0.01$, $n = 2$ and $t = 10$, the exponent is 1 and $y \approx 0.63$. Dividing this equation at two times cancels $k$.
        figures:
          - alt: The fraction transformed starts slowly, rises steeply through 0.63 at a time of 10, and levels off at 1.
            plot: |
              x 0..25 "Time" step=5
              y 0..1 "Fraction" step=0.25
              axes height=130
              fn 1 - exp(-0.01*x^2)
              point 10,0.632
    problems:
      - id: mold-for-fine-grains
        title: Grain size in two molds
        skill: 1
        prompt: |
          One aluminum melt is poured into a cold copper mold and into a warm sand mold of the same shape. How do the grains from the copper mold compare with those from the sand, and why?
        choice:
          right: Finer, because more nuclei form
          wrong:
            - text: Finer, because each crystal grows more slowly
              why: Faster heat removal makes the crystals grow faster. They stay small because they soon meet their neighbors.
            - text: Coarser, because each crystal grows faster
              why: Growth does speed up, but the final size depends on how many crystals share the metal.
            - text: Coarser, because nuclei have less time to form
              why: The time is shorter, but the nucleation rate rises so steeply with undercooling that more nuclei form.
        steps:
          - title: Compare the undercooling in the two molds
            text: |
              Cold copper draws heat away quickly, so the liquid falls further below its melting point before it freezes.
          - title: Follow the effect on nucleation
            text: |
              Greater undercooling makes the critical nucleus smaller and cheaper to form. Many more crystals get started.
          - title: Share the metal among the crystals
            text: |
              Each grows until it meets the others. More crystals in the same volume means smaller grains.
        takeaway: Grain size is set by how many nuclei form before growth uses up the liquid.
      - id: atoms-in-a-nucleus
        title: The size of a critical nucleus
        skill: 1
        kind: chain
        variants:
          - {M: 1085, A: 985, B: 885, N: 5600}
          - {M: 1455, A: 1355, B: 1205, N: 12500}
          - {M: 962, A: 842, B: 782, N: 2700}
        let:
          r: (M - B) / (M - A)
        prompt: |
          A metal melts at @{M} °C. In its liquid at @{A} °C, a spherical critical nucleus holds about @{commas(N)} atoms. How many does one hold at @{B} °C? Take the surface energy, latent heat and atomic volume as constant.
        number:
          answer: round(N / r^3, 6)
          slips:
            - value: N / r
              why: That scales the number of atoms like the radius. It scales like the volume.
            - value: N / r^2
              why: That uses the inverse square, which belongs to the energy barrier.
        verify: near(cbrt(answer) * (M - B), cbrt(N) * (M - A))
        steps:
          - title: Measure each temperature from the melting point
            text: |
              The undercooling grows from @{M - A} °C to @{M - B} °C, a factor of @{r}.
          - title: Scale the critical radius
            text: |
              The driving force per unit volume is proportional to the undercooling. So the radius at which it overcomes the surface energy is divided by @{r}.
          - title: Scale the volume
            text: |
              The number of atoms goes with the cube of the radius.
              $$\frac{@{commas(N)}}{@{r}^3} = @{round(N / r^3, 6)}$$
        takeaway: Deeper undercooling means that far fewer atoms have to gather by chance to start a crystal.
      - id: fraction-at-a-later-time
        title: Recrystallization at a later time
        skill: 2
        variants:
          - {p: 20, a: 10, b: 20, n: 3}
          - {p: 15, a: 20, b: 50, n: 2}
          - {p: 30, a: 40, b: 60, n: 2.5}
        let:
          u: -log(1 - p / 100)
          v: u * (b / a)^n
        prompt: |
          A sheet is @{p}% recrystallized after @{a} minutes in a furnace. It follows $y = 1 - e^{-kt^n}$ with $n = @{n}$. What percentage has recrystallized after @{b} minutes in all?
        number:
          answer: 100 * (1 - exp(-v))
          decimals: 1
          unit: '%'
          slips:
            - value: p * b / a
              why: That assumes a steady rate, but the rate changes as the new grains enlarge and meet.
            - value: 100 * exp(-v)
              why: That is the share that has not yet recrystallized.
        verify: 'k = root("1 - exp(-x * a^n) - p / 100", 0, 0.01); near(answer, 100 * ode(f(t, y) = n * k * t^(n - 1) * (1 - y), a, p / 100, b), 0.001)'
        steps:
          - title: Find the exponent at the known time
            text: |
              The untransformed fraction is $e^{-kt^n}$.
              $$kt^n = -\ln(@{1 - p / 100}) \approx @{fix(u, 4)}$$
          - title: Scale the exponent to the new time
            text: |
              The time is @{b / a} times as long, and $k$ is unchanged.
              $$@{fix(u, 4)} \times @{b / a}^@{n} \approx @{fix(v, 3)}$$
          - title: Convert back to a fraction
            text: |
              Subtract what is left from the whole.
              $$1 - e^{-@{fix(v, 3)}} \approx @{fix(100 * (1 - exp(-v)), 1)}\%$$
        takeaway: It is the logarithm of the untransformed fraction, and not the fraction itself, that scales as a power of time.
      - id: jump-in-nucleation-rate
        title: A little more undercooling
        skill: 1
        kind: chain
        variants:
          - {a: 200, b: 210, G: 60}
          - {a: 150, b: 155, G: 70}
          - {a: 250, b: 260, G: 64}
        let:
          H: G * (a / b)^2
        prompt: |
          In a clean melt, the nucleation rate is proportional to $e^{-\Delta G^*/(kT)}$, and the barrier $\Delta G^*$ varies as $1/\Delta T^2$. At an undercooling of @{a} K, the barrier is $@{G}kT$.

          By what factor does the rate rise at an undercooling of @{b} K? Neglect the changes in $kT$ and in diffusion.
        number:
          answer: exp(G - H)
          significant: 2
          slips:
            - value: (b / a)^2
              why: That is the factor by which the barrier shrinks. The rate depends on the barrier exponentially.
            - value: exp(G - G * a / b)
              why: That scales the barrier with $1/\Delta T$, as for the critical radius.
        verify: 'near(log(answer), integrate("2 * G * a^2 / x^3", a, b))'
        steps:
          - title: Scale the barrier to the new undercooling
            text: |
              In units of $kT$, it falls to
              $$@{G}\left(\frac{@{a}}{@{b}}\right)^2 \approx @{fix(H, 3)}$$
          - title: Find the change in the exponent
            text: |
              Dividing two exponentials subtracts their exponents, which leaves $@{G} - @{fix(H, 3)} = @{fix(G - H, 3)}$.
          - title: Turn that change into a factor
            text: |
              Just @{b - a} K of extra cooling multiplies the rate by
              $$e^{@{fix(G - H, 3)}} \approx @{sig(exp(G - H), 2)}$$
        takeaway: Nucleation seems to switch on suddenly because a large barrier sits inside an exponential.
      - id: time-to-finish-transforming
        title: Extending a transformation curve
        skill: 2
        kind: chain
        variants:
          - {a: 20, p: 10, q: 60}
          - {a: 30, p: 20, q: 60}
          - {a: 50, p: 10, q: 50}
        let:
          u: -log(1 - p / 100)
          v: -log(1 - q / 100)
          n: log(v / u) / log(2)
          t: 2 * a * (log(100) / v)^(1 / n)
        prompt: |
          The graph shows the start of an isothermal transformation that follows $y = 1 - e^{-kt^n}$. Use the two marked points to predict when it will be 99% complete.
        figures:
          - alt: The curve passes through @{p} percent at @{a} seconds and @{q} percent at @{2 * a} seconds.
            plot: |
              x 0..@{2.5 * a} "Time (s)" step=@{a / 2}
              y 0..70 "Transformed (%)" step=10
              fn 100*(1 - exp(-@{u}*(x/@{a})^@{n})) on=0..@{2 * a}
              point @{a},@{p}
              point @{2 * a},@{q}
        number:
          answer: t
          decimals: 0
          unit: s
          slips:
            - value: 2 * a + (99 - q) * a / (q - p)
              why: That extends a straight line through the points, but the transformation slows as the parent phase runs out.
            - value: 2 * a * log(100) / v
              why: That takes $n$ as 1. The two points show that it is larger.
        verify: 'g(y) = log(-log(1 - y / 100)); near((g(99) - g(p)) / log(answer / a), (g(q) - g(p)) / log(2))'
        steps:
          - title: Turn each fraction into its exponent
            text: |
              Use $kt^n = -\ln(1 - y)$. It is @{fix(u, 4)} at @{a} s and @{fix(v, 4)} at @{2 * a} s. For 99%, it must reach $-\ln(0.01) \approx 4.605$.
          - title: Find the power of time
            text: |
              Doubling the time multiplies the exponent by $2^n$.
              $$n = \frac{\ln(@{fix(v, 4)}/@{fix(u, 4)})}{\ln(2)} \approx @{fix(n, 3)}$$
          - title: Scale from the later point to the target
            text: |
              Time goes with the $n$th root of the exponent.
              $$@{2 * a}\left(\frac{4.605}{@{fix(v, 4)}}\right)^{1/@{fix(n, 3)}} \approx @{fix(t, 0)}\ \text{s}$$
        takeaway: Two points fix both Avrami constants, and with them the whole curve.
  - id: quenching-steel
    title: Quenching Steel
    cards:
      - title: Time, temperature and transformation
        text: |
          An **isothermal transformation diagram** shows when austenite starts and finishes changing at each holding temperature. Above the curves' nose it forms **pearlite**, and below the nose it forms the finer **bainite**.

          Austenite that is quenched well below the line $M_s$ becomes hard **martensite** at once, with no diffusion.

          Only austenite transforms in these ways. Pearlite or bainite that has formed stays as it is on further cooling.
        figures:
          - &ttt
            alt: Three C-shaped curves mark the start, half and end of the transformation. They are at 10, 100 and 1000 seconds at 650 °C, in the pearlite range. At the nose, 550 °C, they are at 1, 10 and 100 seconds. At 350 °C, in the bainite range, they are at 10, 100 and 1000 seconds. Martensite starts at 220 °C.
            plot: |
              x 0.1..1e5 "Time (s)" log
              y 150..750 "T (°C)" ticks=150,250,350,450,550,650,750
              axes height=220 legend
              param 10^(((max(t, 550) - 550)/100)^2 + ((550 - min(t, 550))/200)^2), t on=240..700 "Start" blue
              param 10^(1 + ((max(t, 550) - 550)/100)^2 + ((550 - min(t, 550))/200)^2), t on=240..700 "50%" dashed green
              param 10^(2 + ((max(t, 550) - 550)/100)^2 + ((550 - min(t, 550))/200)^2), t on=240..700 "End" orange
              hline 220 "M_s"
              text 8000,600 "Pearlite"
              text 8000,410 "Bainite"
      - title: Hardness and hardenability
        text: |
          Carbon content sets how **hard** martensite is. **Hardenability** is how slowly a steel can cool and still form martensite, and so how deeply it hardens. Elements such as chromium and molybdenum raise it by delaying pearlite and bainite.

          In the **end-quench test**, water sprays one end of a hot bar, and hardness is then measured along it. A flatter curve means higher hardenability.

          Each distance stands for one cooling rate. If a point in a real part cools like the 12 mm position, it gets the hardness measured at 12 mm.
    problems:
      - id: four-cooling-paths
        title: The products of four heat treatments
        skill: 3
        prompt: |
          Thin samples of this eutectoid steel start as austenite. Each is cooled instantly to one temperature, held, and then quenched far below $M_s$. Match each hold to the final structure. Ignore retained austenite.
        figures:
          - *ttt
        match:
          - left: 650 °C for 3 s
            right: Martensite only
            why: The hold ends before the start curve, so all the austenite is left for the quench.
          - left: 650 °C for 100 s
            right: Pearlite and martensite
            why: Half becomes pearlite above the nose, and the quench converts the rest.
          - left: 350 °C for 100 s
            right: Bainite and martensite
            why: Half becomes bainite below the nose, and the quench converts the rest.
          - left: 350 °C for 5000 s
            right: Bainite only
            why: The hold passes the end curve, so no austenite is left to form martensite.
        steps:
          - title: Use the temperature to name the product of each hold
            text: |
              The nose is at 550 °C. So a hold at 650 °C can make pearlite, and one at 350 °C can make bainite.
          - title: Use the time to find how much forms
            text: |
              At both temperatures, the change starts at 10 s, is half done at 100 s and ends at 1000 s.
          - title: Quench whatever austenite is left
            text: |
              It becomes martensite. That is the whole sample after 3 s, half of it after 100 s, and none after 5000 s.
        takeaway: A quench turns only the remaining austenite into martensite.
      - id: hardness-or-hardenability
        title: Comparing two end-quench curves
        skill: 4
        prompt: |
          Both steels are fully martensitic at the quenched end. What do their end-quench curves suggest?
        figures:
          - alt: Steel P starts at 64 HRC and falls to 35 HRC by 15 mm and 26 HRC by 50 mm. Steel Q starts at 54 HRC and is still at 47 HRC at 50 mm.
            plot: |
              x 0..50 "From quenched end (mm)" step=10
              y 20..70 "Hardness (HRC)" step=10
              curve 0,64 4,61 9,44 15,35 30,29 50,26 "P" at=35
              curve 0,54 15,53 30,50.5 50,47 "Q" dashed at=35
        choice:
          right: P has more carbon, and Q is more hardenable
          wrong:
            - text: P has more carbon and is more hardenable
              why: That takes the peak hardness as hardenability. P loses its hardness as soon as the cooling slows.
            - text: Q has more carbon and is more hardenable
              why: Q is harder along most of the bar, but carbon shows in the hardness of pure martensite, at the quenched end.
            - text: Q has more carbon, and P is more hardenable
              why: That swaps the clues. The starting height shows the carbon, and the flatness shows the hardenability.
        steps:
          - title: Compare the steels where their structures match
            text: |
              At the quenched end, both are martensite. P reaches 64 HRC against 54 HRC, so it has more carbon.
          - title: See how each responds to slower cooling
            text: |
              P has lost almost 30 points by 15 mm, so softer products have formed there. Q loses only 7 points in 50 mm.
          - title: Judge the depth of hardening
            text: |
              Q still forms mostly martensite at slow cooling rates, so it has the higher hardenability.
        takeaway: The start of an end-quench curve reflects carbon, and its flatness reflects hardenability.
      - id: two-holds-and-a-quench
        title: A treatment with two holds
        skill: 3
        kind: chain
        prompt: |
          A thin sample of this eutectoid steel starts as austenite. It is held at 650 °C for 100 s, then at 350 °C for 100 s, and is then quenched far below $M_s$. Each temperature change is instant.

          Restart the clock for the second hold, and ignore retained austenite. What are the percentages of pearlite, bainite and martensite, in that order?
        figures:
          - *ttt
        choice:
          right: 50%, 25% and 25%
          wrong:
            - text: 50%, 50% and 0%
              why: The second hold transforms half of the austenite that is left, not half of the whole sample.
            - text: 0%, 50% and 50%
              why: That erases the first hold. Pearlite returns to austenite only if it is reheated above the eutectoid temperature.
            - text: 50%, 0% and 50%
              why: That skips the second hold, which runs well past the start curve at 350 °C.
        steps:
          - title: Follow the hold above the nose
            text: |
              At 650 °C, 100 s reaches the halfway curve. The sample is 50% pearlite and 50% austenite.
          - title: Apply the second hold to the austenite alone
            text: |
              At 350 °C, 100 s again reaches halfway. So bainite makes up $0.5 \times 50\% = 25\%$ of the sample.
          - title: Account for the rest
            text: |
              The quench turns the last $100\% - 50\% - 25\% = 25\%$ into martensite, and leaves the other two products alone.
        takeaway: At each new hold, the diagram's percentages apply only to the austenite that remains.
      - id: thickest-bar-that-hardens
        title: The thickest bar that hardens through
        skill: 4
        kind: chain
        variants:
          - {H: 45, J: 15, D: 50}
          - {H: 50, J: 10, D: 30}
          - {H: 35, J: 25, D: 85}
        prompt: |
          A round bar of this steel needs at least @{H} HRC throughout after an oil quench. The table gives the end-quench distances that cool like each bar's surface and center. All its values are in mm. What is the largest listed diameter that will do?

          | Diameter | Surface | Center |
          |---|---|---|
          | 30 | 4 | 10 |
          | 50 | 8 | 15 |
          | 70 | 10 | 20 |
          | 85 | 13 | 25 |
          | 100 | 15 | 30 |
        figures:
          - alt: Hardness is 56 HRC at the quenched end, 50 at 10 mm, 45 at 15 mm, 40 at 20 mm, 35 at 25 mm, 32 at 30 mm and 30 at 40 mm.
            plot: |
              x 0..40 "From quenched end (mm)" step=5
              y 25..60 "Hardness (HRC)" step=5
              curve 0,56 5,54 10,50 15,45 20,40 25,35 30,32 40,30
              point 10,50
              point 15,45
              point 20,40
              point 25,35
        number:
          answer: D
          unit: mm
          slips:
            - value: J
              why: That is a distance along the test bar, not the diameter of a part.
            - value: 'J == 10 ? 70 : 100'
              why: That checks only the surface. The center cools more slowly and ends up softer.
        verify: 'S = [30, 50, 70, 85, 100]; C = [50, 45, 40, 35, 32]; answer == S[max(filter(1:5, f(k) = C[k] >= H))]'
        steps:
          - title: Decide which part of the bar is softest
            text: |
              The center cools most slowly, so it forms the least martensite. If it passes, the whole bar does.
          - title: Find the slowest cooling that is acceptable
            text: |
              The curve stays at or above @{H} HRC out to @{J} mm from the quenched end.
          - title: Find the bar whose center cools at that rate
            text: |
              In the center column, @{J} mm belongs to a diameter of @{D} mm. Any thicker bar would have too soft a core.
        takeaway: Equal cooling rates give equal hardness, which links a place in a part to a distance on the test bar.
      - id: steel-for-a-gentle-quench
        title: A steel for a milder quench
        skill: 4
        kind: chain
        prompt: |
          A gear's core cools like the 10 mm end-quench position in water, and like the 25 mm position in oil. Water cracks the gear, so oil must be used. The steels rise in price from P to S. Which is the cheapest that gives a core of at least 40 HRC?
        figures:
          - alt: All four steels start at 57 HRC. At 10 mm, P, Q, R and S give 29, 48, 54 and 56 HRC. At 25 mm, they give 22, 33, 45 and 54 HRC. At 50 mm, only S is above 40 HRC.
            plot: |
              x 0..50 "From quenched end (mm)" step=5
              y 10..60 "Hardness (HRC)" step=10
              axes height=200
              curve 0,57 4,48 10,29 25,22 50,18 "P" at=42
              curve 0,57 10,48 25,33 50,27 "Q" dashed at=42
              curve 0,57 10,54 25,45 50,36 "R" dotted at=42
              curve 0,57 10,56 25,54 50,51 "S" at=42
        choice:
          right: Steel R
          wrong:
            - text: Steel P
              why: It reaches 57 HRC only at the quenched end. The gear's core cools far more slowly.
            - text: Steel Q
              why: It passes at 10 mm, but that stands for the water quench, which cracks the gear.
            - text: Steel S
              why: It is hard enough, but so is a cheaper steel. The curve need not stay above 40 HRC beyond 25 mm.
        steps:
          - title: Choose the position that represents the core
            text: |
              The gear is quenched in oil, so its core behaves like the 25 mm position.
          - title: Read each steel at that position
            text: |
              P gives about 22 HRC, Q 33 HRC, R 45 HRC and S 54 HRC.
          - title: Take the cheapest that passes
            text: |
              R and S both exceed 40 HRC, and R costs less.
        takeaway: A gentler quench reduces cracking, but it needs a more hardenable steel.
  - id: choosing-treatments-and-alloys
    title: Choosing Treatments and Alloys
    cards:
      - title: Softening and toughening
        text: |
          A **recrystallization anneal** restores ductility to cold-worked metal. A long **spheroidizing anneal**, just below the eutectoid temperature, rounds a high-carbon steel's cementite into particles and makes it as soft and machinable as it can be.

          Freshly quenched martensite is hard but brittle. **Tempering** reheats it to a few hundred degrees so that fine carbides form. A hotter or longer temper gives up more hardness, generally in return for more toughness.
      - title: Age hardening
        text: |
          Many aluminum alloys dissolve more solute when hot than when cold. **Solution treatment** dissolves it, a **quench** traps it, and **aging** at a moderate temperature releases it as very fine particles that block dislocations.

          Strength rises to a peak and then falls, because the particles coarsen and leave wider gaps. This is **overaging**. Hotter aging reaches an earlier, lower peak. Coarse particles never split up again, and can be removed only by dissolving them.
      - title: Compare parts that do the same job
        text: |
          A tie of length $L$ that carries a force $F$ needs the area $F/\sigma_y$. Its mass is
          $$m = FL\frac{\rho}{\sigma_y}$$
          So the lightest tie has the highest **specific strength**, $\sigma_y/\rho$. An alloy that is twice as dense but three times as strong makes a tie with two thirds of the mass.

          For cost, multiply each part's mass by its price per kilogram. For other loadings, size each part for the job in the same way before comparing.
    problems:
      - id: treatment-for-each-job
        title: A treatment for each job
        skill: 5
        prompt: |
          Match each workshop problem to the treatment that solves it.
        match:
          - left: A freshly quenched chisel chips
            right: Tempering
            why: Letting carbides form in the martensite adds toughness and keeps most of the hardness.
          - left: Pure copper cracks on further drawing
            right: Recrystallization anneal
            why: New, strain-free grains restore the ductility that cold work used up.
          - left: A freshly quenched Al-Cu part is soft
            right: Aging
            why: The trapped copper strengthens far more once it forms fine particles.
          - left: Pearlitic tool steel is hard to machine
            right: Spheroidizing anneal
            why: Rounded cementite obstructs cutting and slip much less than plates do.
        steps:
          - title: Work out what each quench has left
            text: |
              In steel, it leaves brittle martensite, which needs tempering. In Al-Cu, it leaves a soft, supersaturated solution, which needs aging.
          - title: Find the obstacle in the pure metal
            text: |
              Copper has no second phase. It has hardened through tangled dislocations, which recrystallization removes.
          - title: Find the obstacle in the pearlite
            text: |
              Its hardness comes from closely spaced cementite plates. A long anneal turns them into widely spaced spheres.
        takeaway: Name the microstructure that causes the trouble, and choose the treatment that changes it.
      - id: rank-ties-by-mass
        title: Ranking four ties by mass
        skill: 6
        prompt: |
          Four ties have the same length, and each is sized to yield at the same load. Order them from lightest to heaviest.

          | Alloy | Yield (MPa) | Density (g/cm³) |
          |---|---|---|
          | Steel | 1100 | 7.8 |
          | Aluminum | 275 | 2.7 |
          | Titanium | 880 | 4.4 |
          | Magnesium | 215 | 1.8 |
        order:
          - text: The titanium tie
            why: Its strength over density is 200, the highest of the four.
          - text: The steel tie
            why: It is the densest metal, but it can be so thin that its ratio is 141.
          - text: The magnesium tie
            why: It is the least dense, but it needs the thickest section, for a ratio of 119.
          - text: The aluminum tie
            why: This grade has the lowest ratio, 102.
        verify: 4.4 / 880 < 7.8 / 1100 and 7.8 / 1100 < 1.8 / 215 and 1.8 / 215 < 2.7 / 275
        steps:
          - title: Find how the mass depends on the material
            text: |
              The area needed is $F/\sigma_y$, so the mass is $FL\rho/\sigma_y$. The load and length are the same for all.
          - title: Divide each strength by its density
            text: |
              This gives 141 for steel, 102 for aluminum, 200 for titanium and 119 for magnesium.
          - title: Rank from the highest ratio down
            text: |
              A higher ratio needs less mass, so the order is titanium, steel, magnesium and aluminum.
        takeaway: The least dense metal does not always make the lightest part.
      - id: rescue-an-aged-batch
        title: A batch left in the oven
        skill: 5
        kind: chain
        prompt: |
          The graph shows how an aluminum alloy ages after solution treatment and quenching. A batch was left at 200 °C for 100 h by mistake. Which treatment will bring it to a yield strength of at least 380 MPa?
        figures:
          - alt: At 200 °C, strength peaks at 340 MPa after 1 hour and falls to 210 MPa by 100 hours. At 150 °C, it peaks at 410 MPa after 100 hours.
            plot: |
              x 0.01..1e4 "Aging time (h)" log
              y 100..450 "Yield strength (MPa)" step=50
              axes height=190
              curve 0.01,150 1,215 10,330 100,410 1000,350 1e4,270 "150 °C" at=1000
              curve 0.01,165 0.1,260 1,340 10,285 100,210 1e4,140 "200 °C" dashed at=700
        choice:
          right: Solution treat, quench, and age 100 h at 150 °C
          wrong:
            - text: Cool it, and then age it for another 100 h at 150 °C
              why: That curve starts from a supersaturated solution. This batch's solute is already in coarse particles.
            - text: Solution treat, quench, and age 1 h at 200 °C
              why: That does reach a peak, but the peak at 200 °C is only about 340 MPa.
            - text: Solution treat, cool slowly, and age 100 h at 150 °C
              why: Slow cooling lets coarse particles form on the way down, which leaves little solute for aging.
        steps:
          - title: Diagnose the state of the batch
            text: |
              At 200 °C, 100 h is far past the peak. The batch is overaged, at about 210 MPa, and more aging cannot make its particles finer.
          - title: Return the alloy to the start of the curves
            text: |
              Solution treatment dissolves the particles. A quench then keeps the solute dissolved.
          - title: Choose an aging curve that goes high enough
            text: |
              Only the 150 °C curve passes 380 MPa. It gives about 410 MPa after 100 h.
        takeaway: An overaged alloy can be restored, but only by starting again from solution treatment.
      - id: break-even-price
        title: The price at which two ties cost the same
        skill: 6
        kind: chain
        variants:
          - {s: 400, c: 1.20, y: 300, r: 2.7, name: An aluminum}
          - {s: 550, c: 1.50, y: 900, r: 4.4, name: A titanium}
          - {s: 350, c: 0.90, y: 200, r: 1.8, name: A magnesium}
        let:
          f: s / y * r / 7.8
        prompt: |
          A tie is made of steel with a yield strength of @{s} MPa and a density of 7.8 g/cm³, which costs @{money(c)} per kilogram. @{name} alloy has a yield strength of @{y} MPa and a density of @{r} g/cm³.

          At what price per kilogram would a tie of that alloy, with the same length and yield load, have the same material cost?
        number:
          answer: c / f
          decimals: 2
          unit: $
          slips:
            - value: c * 7.8 / r
              why: That gives both ties the same volume, but their different strengths call for different sections.
            - value: c * y / s
              why: That allows for the change of section but not for the lower density.
        verify: 'cost(Y, rho, price) = 50000 / Y * 2 * rho / 1000 * price; near(cost(y, r, answer), cost(s, 7.8, c))'
        steps:
          - title: Resize the tie for the same load
            text: |
              The area varies inversely with the strength, so the volume is multiplied by
              $$\frac{@{s}}{@{y}} \approx @{fix(s / y, 4)}$$
          - title: Compare the masses
            text: |
              Metal is sold by mass, so include the ratio of the densities.
              $$@{fix(s / y, 4)} \times \frac{@{r}}{7.8} \approx @{fix(f, 4)}$$
          - title: Spread the same cost over the smaller mass
            text: |
              In dollars per kilogram, the break-even price is
              $$\frac{@{c}}{@{fix(f, 4)}} \approx @{fix(c / f, 2)}$$
        takeaway: Compare materials by the cost of doing the job, not by the cost of a kilogram.
      - id: mass-of-a-panel
        title: Replacing a panel loaded in bending
        skill: 6
        kind: chain
        variants:
          - {m: 12, s: 900, y: 225, r: 2.7, name: an aluminum}
          - {m: 20, s: 450, y: 200, r: 1.8, name: a magnesium}
          - {m: 30, s: 640, y: 250, r: 2.7, name: an aluminum}
        let:
          g: sqrt(s / y)
        prompt: |
          A steel floor panel has a mass of @{m} kg (yield strength @{s} MPa, density 7.8 g/cm³). Its greatest bending stress varies as $1/t^2$, where $t$ is its thickness.

          It is remade in @{name} alloy (@{y} MPa, @{r} g/cm³) with the same length and width, to yield at the same load. What is the new mass?
        number:
          answer: m * g * r / 7.8
          decimals: 1
          unit: kg
          slips:
            - value: m * g^2 * r / 7.8
              why: That sizes the panel like a tie. In bending, the thickness grows only with the square root of the strength ratio.
            - value: m * r / 7.8
              why: That keeps the thickness, so the weaker alloy would yield too soon.
        verify: near(y * (answer / r)^2, s * (m / 7.8)^2)
        steps:
          - title: Find what must match for equal yield loads
            text: |
              The stress is proportional to the load over $t^2$. So the load at yield is proportional to $\sigma_y t^2$, which must stay the same.
          - title: Find the change in thickness
            text: |
              The weaker alloy must be thicker by the factor
              $$\sqrt{\frac{@{s}}{@{y}}} = @{g}$$
          - title: Combine thickness with density
            text: |
              The panel's area is unchanged.
              $$@{m} \times @{g} \times \frac{@{r}}{7.8} \approx @{fix(m * g * r / 7.8, 1)}\ \text{kg}$$
        takeaway: Bending rewards low density more than tension does, because extra thickness counts twice.
