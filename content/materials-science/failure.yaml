skills:
  - Tell ductile from brittle behavior in fractures and impact tests
  - Link crack size, stress and fracture toughness
  - Describe a stress cycle by its mean, amplitude and ratio
  - Estimate fatigue life from an S-N curve
  - Find and use a steady creep rate
  - Trade temperature against rupture life with the Larson-Miller parameter
lessons:
  - id: fracture
    title: Fracture
    cards:
      - title: Ductile or brittle
        text: |
          A **ductile** fracture absorbs energy by plastic flow. It leaves a neck and a dull surface of tiny dimples. A **brittle** one leaves the shape unchanged. It runs through grains on flat **cleavage** facets, or between them along weakened boundaries.

          An impact test measures the energy that a swinging hammer loses in breaking a notched bar. BCC steels show a **ductile-to-brittle transition** on cooling, while FCC metals generally stay tough. Low temperature, fast loading and sharp notches all favor brittle fracture.
        figures:
          - alt: The impact energy of a BCC steel climbs in an S shape from a low shelf when cold to a high shelf when warm. That of an FCC metal stays high throughout.
            plot: |
              x 0..250 "Temperature" bare
              y 0..160 "Impact energy" bare
              axes height=120 nogrid
              fn 10 + 90/(1 + exp(-(x - 130)/14)) "BCC steel" at=130
              line 0,120 250,132 "FCC metal" dashed at=60
      - title: When a crack runs
        text: |
          A stress $\sigma$ loads the tip of a crack with the **stress intensity**
          $$K = Y\sigma\sqrt{\pi a}$$
          The factor $Y$ depends on the geometry. The length $a$, in meters, is the **whole** depth of an edge crack but **half** the length of an internal one.

          The crack runs when $K$ reaches the **fracture toughness** $K_{Ic}$. With $Y = 1$, a stress of 100 MPa and $a = 0.01$ m give 17.7 MPa·√m. A part fails by fracture or by yielding, whichever needs less stress.
    problems:
      - id: read-three-fractures
        title: Reading three broken bolts
        skill: 1
        prompt: |
          Three steel bolts broke in tension. Match the evidence from each to the way in which it failed.
        match:
          - left: A narrowed shank and a dimpled surface
            right: Ductile tearing
            why: Necking shows plastic flow, and each dimple is half of a void that grew and joined its neighbors.
          - left: No neck, and flat facets across the grains
            right: Brittle cleavage
            why: The crack split each grain along a crystal plane with almost no flow.
          - left: No neck, and whole grains standing out
            right: Brittle boundary fracture
            why: Grain shapes are exposed only when the crack travels around them.
        steps:
          - title: Look for a change of shape
            text: |
              A narrowed shank means that the metal flowed before it parted, so that bolt was ductile. The two without a neck were brittle.
          - title: Trace the crack that left flat facets
            text: |
              Each facet is a crystal plane along which one grain split open, which is cleavage.
          - title: Trace the crack that left whole grains
            text: |
              Intact grains mean that the boundaries were the weaker path, as happens when impurities gather there.
        takeaway: The overall shape says whether a fracture was ductile, and the surface shows the path that the crack took.
      - id: steel-for-a-cold-site
        title: A steel for a cold site
        skill: 1
        prompt: |
          A crane will work between −40 °C and 40 °C. Its steel must absorb at least 40 J in an impact test at every service temperature. Which of the steels in the graph qualify?
        figures:
          - alt: At −40 °C, steel P absorbs about 15 J, Q about 75 J and R about 27 J. At 40 °C, P absorbs about 155 J, Q 100 J and R 32 J. The curve of R is almost flat.
            plot: |
              x -100..60 "Temperature (°C)" step=20
              y 0..180 "Energy (J)" step=40
              axes height=190
              fn 8 + 152/(1 + exp(-(x + 2)/12.5)) "P" at=45
              fn 8 + 92/(1 + exp(-(x + 52)/12)) "Q" dashed at=45
              line -100,23 60,33 "R" dotted at=45
        choice:
          right: Only Q
          wrong:
            - text: Only P
              why: P is the toughest when warm, but it has passed through its transition by −40 °C.
            - text: P and Q
              why: Both pass at mild temperatures, but P absorbs only about 15 J at the cold end.
            - text: Q and R
              why: R has no sharp transition, but that does not make it tough. It never reaches 40 J.
        steps:
          - title: Find the most demanding service temperature
            text: |
              All three curves fall on cooling, so a steel that passes at −40 °C passes throughout.
          - title: Read each curve there
            text: |
              P gives about 15 J, Q about 75 J and R about 27 J.
          - title: Compare with the requirement
            text: |
              Only Q exceeds 40 J. Its transition is colder than that of P, which matters more here than the height of the upper shelf.
        takeaway: Judge a steel's toughness at its coldest service temperature, not at its best.
      - id: critical-center-crack
        title: The longest crack that a plate can bear
        skill: 2
        variants:
          - {K: 29, s: 200}
          - {K: 55, s: 450}
          - {K: 80, s: 400}
        let:
          a: (K / s)^2 / pi
        prompt: |
          A wide, thick plate with a fracture toughness of @{K} MPa·√m carries a tensile stress of @{s} MPa across a central crack. With $Y = 1$, at what **total** length, tip to tip, does the crack run?
        figures:
          - alt: A plate is pulled up and down. A horizontal crack lies in its middle, away from both edges.
            diagram: |
              height 190
              rect -5,-2.8 5,2.8 gray
              ellipse 0,0 1.1 0.1 orange fill
              dim -1.1,0 1.1,0 "length" below
              arrow 0,2.8 0,4 "@{s} MPa" blue
              arrow 0,-2.8 0,-4 blue
        number:
          answer: 2000 * a
          decimals: 1
          unit: mm
          slips:
            - value: 1000 * a
              why: That is $a$, which is only half the length of a crack with two tips.
            - value: 2000 * a * pi
              why: That leaves out the $\pi$ under the square root.
        verify: near(s * sqrt(pi * answer / 2000), K)
        steps:
          - title: Set the stress intensity equal to the toughness
            text: |
              The crack runs when $\sigma\sqrt{\pi a} = K_{Ic}$. Dividing by the stress and squaring gives $\pi a = (K_{Ic}/\sigma)^2$.
          - title: Solve for the crack parameter
            text: |
              The toughness contains √m, so the result is in meters.
              $$a = \frac{1}{\pi}\left(\frac{@{K}}{@{s}}\right)^2 \approx @{sig(a, 4)}\ \text{m}$$
          - title: Allow for both tips
            text: |
              A central crack extends a distance $a$ each way.
              $$2 \times @{sig(1000 * a, 4)} \approx @{fix(2000 * a, 1)}\ \text{mm}$$
        takeaway: For an internal crack, the length in the stress intensity formula is half of the whole.
      - id: proof-test-margin
        title: What a proof test guarantees
        skill: 2
        kind: chain
        variants:
          - {K: 60, p: 600, s: 400}
          - {K: 45, p: 500, s: 280}
          - {K: 35, p: 300, s: 220}
        let:
          A: 1000 * (K / (1.12 * p))^2 / pi
          B: 1000 * (K / (1.12 * s))^2 / pi
        prompt: |
          A thick tie bar with $K_{Ic} = @{K}$ MPa·√m survives a proof test at @{p} MPa. It then works at @{s} MPa. Assume that it holds the deepest edge crack that could have survived the test, with $Y = 1.12$ throughout.

          How much deeper can that crack grow in service before it runs?
        number:
          answer: B - A
          decimals: 1
          unit: mm
          slips:
            - value: B
              why: That is the whole critical depth in service. The crack is assumed to start partway there.
            - value: A * (p / s - 1)
              why: That makes the critical depth inversely proportional to the stress. It varies with the inverse square.
            - value: 1000 * (K / (1.12 * (p - s)))^2 / pi
              why: That puts the difference of the stresses into the formula. Find a depth for each stress and subtract those.
        verify: 'a = root("1.12 * p * sqrt(pi * x) - K", 0, 1); near(1.12 * s * sqrt(pi * (a + answer / 1000)), K, 0.0001)'
        steps:
          - title: Find the deepest crack that the test could miss
            text: |
              Anything deeper than the critical depth at @{p} MPa would have broken the bar.
              $$\frac{1}{\pi}\left(\frac{@{K}}{1.12 \times @{p}}\right)^2 \approx @{fix(A / 1000, 5)}\ \text{m}$$
          - title: Find the critical depth in service
            text: |
              The lower stress tolerates a deeper crack.
              $$\frac{1}{\pi}\left(\frac{@{K}}{1.12 \times @{s}}\right)^2 \approx @{fix(B / 1000, 5)}\ \text{m}$$
          - title: Take the room left for growth
            text: |
              For an edge crack, these are the full depths.
              $$@{fix(B, 2)} - @{fix(A, 2)} \approx @{fix(B - A, 1)}\ \text{mm}$$
        takeaway: Surviving a high stress puts an upper limit on the size of any crack that is present.
      - id: strongest-cracked-part
        title: The best temper for a cracked part
        skill: 2
        kind: chain
        variants:
          - {a: 2.0, key: R}
          - {a: 0.6, key: Q}
          - {a: 6.0, key: S}
        let:
          g: sqrt(pi * a / 1000)
        prompt: |
          A thick steel part may hide an edge crack @{a} mm deep. Take $Y = 1$, and treat yielding and fast fracture as separate limits. Which temper lets it carry the highest stress?

          | Temper | Yield (MPa) | $K_{Ic}$ (MPa·√m) |
          |---|---|---|
          | P | 1700 | 40 |
          | Q | 1450 | 65 |
          | R | 1150 | 95 |
          | S | 850 | 125 |
        choice:
          pick: key
          options:
            - id: P
              text: Temper P
              why: It has the highest yield strength, but the crack runs long before that stress is reached.
            - id: Q
              text: Temper Q
              why: With a crack this deep, it fractures at a stress that a tougher temper can still carry.
            - id: R
              text: Temper R
              why: '@{a < 1 ? "It yields at 1150 MPa, and this crack is small enough for a harder temper to go higher." : "With a very deep crack, even this temper fractures below the 850 MPa that the toughest one can carry."}'
            - id: S
              text: Temper S
              why: It is the toughest, but it yields at 850 MPa, before its toughness is of any use.
        run:
          python: |
            from math import pi
            T = {"P": (1700, 40), "Q": (1450, 65), "R": (1150, 95), "S": (850, 125)}
            for s in range(2000, 0, -1):
                ok = [n for n, (y, k) in T.items() if s < y and s * (pi * @{a} / 1000) ** 0.5 < k]
                if ok:
                    print(ok[0])
                    break
        steps:
          - title: Work out the crack term that all four share
            text: |
              The fracture stress is $K_{Ic}/\sqrt{\pi a}$, with the depth in meters.
              $$\sqrt{\pi \times @{a / 1000}} \approx @{sig(g, 4)}$$
          - title: Set each fracture stress beside the yield strength
            text: |
              Both are in MPa.

              | Temper | Yield | Fracture |
              |---|---|---|
              | P | 1700 | @{round(40 / g)} |
              | Q | 1450 | @{round(65 / g)} |
              | R | 1150 | @{round(95 / g)} |
              | S | 850 | @{round(125 / g)} |
          - title: Compare the lower limit of each temper
            text: |
              A part fails at the first limit that it meets. The best of those lower values is @{round(max(min(1450, 65 / g), min(1150, 95 / g), min(850, 125 / g)))} MPa, for temper @{key}.
        takeaway: The larger the crack that may be present, the more strength is worth trading for toughness.
  - id: fatigue
    title: Fatigue
    cards:
      - title: Describing a stress cycle
        text: |
          **Fatigue** is the growth of a crack under repeated loads, often well below the yield strength. With tension positive, a cycle has a **mean** stress, an **amplitude** and a **stress ratio**.
          $$\sigma_m = \frac{\sigma_{\max} + \sigma_{\min}}{2}$$
          $$\sigma_a = \frac{\sigma_{\max} - \sigma_{\min}}{2}$$
          $$R = \frac{\sigma_{\min}}{\sigma_{\max}}$$
          The **range** is twice the amplitude. A cycle from 20 to 100 MPa has a mean of 60 MPa, an amplitude of 40 MPa and $R = 0.2$. A **fully reversed** cycle has a mean of zero.
      - title: Life from an S-N curve
        text: |
          An **S-N curve** gives the cycles to failure $N$ at each stress amplitude, on a logarithmic scale of life. Many steels level off at a **fatigue limit**, below which they last indefinitely. Aluminum alloys do not.

          For mixed loading, **Miner's rule** says that $n$ cycles use up the fraction $n/N$ of the life, and failure comes when the fractions total 1. So 2,000 cycles at a level with a life of 8,000 leave three quarters of the life at any other level.
    problems:
      - id: measures-of-a-cycle
        title: Four measures of one stress cycle
        skill: 3
        variants:
          - {hi: 250, lo: -50}
          - {hi: 300, lo: -100}
        prompt: |
          The graph shows the stress in a connecting rod, with tension positive. Match each quantity to its value.
        figures:
          - alt: The stress swings as a sine wave between a low of @{lo} MPa and a high of @{hi} MPa.
            plot: |
              x 0..3 "Time" bare
              y -150..350 "Stress (MPa)" step=50
              axes height=200
              fn @{(hi + lo) / 2} + @{(hi - lo) / 2}*sin(2*pi*x - 1)
        match:
          - left: Mean stress
            right: '@{(hi + lo) / 2} MPa'
            why: It lies midway between the peak and the trough.
          - left: Stress amplitude
            right: '@{(hi - lo) / 2} MPa'
            why: It is the swing to either side of the mean.
          - left: Stress range
            right: '@{hi - lo} MPa'
            why: It spans from the compressive trough to the tensile peak.
          - left: Maximum stress
            right: '@{hi} MPa'
            why: It is the height of a peak above zero.
        steps:
          - title: Read both extremes with their signs
            text: |
              The peaks are at @{hi} MPa. The troughs are compressive, at $@{lo}$ MPa.
          - title: Measure the swing
            text: |
              The range is $@{hi} - (@{lo}) = @{hi - lo}$ MPa, and the amplitude is half of it, @{(hi - lo) / 2} MPa.
          - title: Find the middle of the swing
            text: |
              The mean is one amplitude below the peak, at $@{hi} - @{(hi - lo) / 2} = @{(hi + lo) / 2}$ MPa.
        takeaway: A compressive minimum lowers the mean stress but widens the range.
      - id: peak-from-ratio-and-amplitude
        title: Setting up a fatigue test
        skill: 3
        kind: chain
        variants:
          - {R: 0.1, s: 180, A: 50}
          - {R: 0.2, s: 140, A: 80}
          - {R: -0.5, s: 210, A: 60}
        let:
          M: round(2 * s / (1 - R), 6)
        prompt: |
          A specimen with a cross section of @{A} mm² is to be tested at a stress amplitude of @{s} MPa and a stress ratio $\sigma_{\min}/\sigma_{\max}$ of $@{R}$. What peak tensile force must the machine apply?
        number:
          answer: M * A / 1000
          unit: kN
          slips:
            - value: s * A / 1000
              why: That takes the amplitude as the peak, which is true only when the mean stress is zero.
            - value: M * A / 2000
              why: That treats the amplitude as the whole range. It is half of the range.
            - value: 2 * s / (1 + R) * A / 1000
              why: That adds the two extremes, which gives twice the mean and not twice the amplitude.
        verify: 'top = 1000 * answer / A; near((top - 2 * s) / top, R)'
        steps:
          - title: Write the range in terms of the peak
            text: |
              The minimum is $R$ times the maximum, so the range is $(1 - R)\sigma_{\max}$. Here $1 - @{par(R)} = @{1 - R}$.
          - title: Match it to twice the amplitude
            text: |
              The range must be @{2 * s} MPa.
              $$\sigma_{\max} = \frac{@{2 * s}}{@{1 - R}} = @{M}\ \text{MPa}$$
          - title: Turn the peak stress into a force
            text: |
              Megapascals times square millimeters give newtons.
              $$@{M} \times @{A} = @{commas(M * A)}\ \text{N}$$
              That is @{M * A / 1000} kN.
        takeaway: An amplitude and a stress ratio together fix both extremes of a cycle.
      - id: hours-from-an-sn-curve
        title: The running life of a shaft
        skill: 4
        kind: chain
        variants:
          - {s: 300, n: 6, w: 250}
          - {s: 400, n: 5, w: 60}
          - {s: 200, n: 7, w: 1200}
        prompt: |
          A shaft turns at @{w} revolutions per minute. In each revolution, bending takes the stress at its surface from $-@{s}$ MPa to $+@{s}$ MPa and back. Use this S-N curve for fully reversed loading to estimate its life in hours.
        figures:
          - alt: On a logarithmic life axis, the stress amplitude falls in a straight line from 500 MPa at ten thousand cycles, by 100 MPa for each factor of ten, to 100 MPa at a hundred million cycles.
            plot: |
              x 1e4..1e8 "Cycles to failure" log
              y 0..600 "Amplitude (MPa)" step=100
              line 1e4,500 1e8,100
              point 1e5,400
              point 1e6,300
              point 1e7,200
        number:
          answer: 10^n / w / 60
          significant: 3
          unit: h
          slips:
            - value: 10^n / w
              why: That is the life in minutes.
            - value: 10^n / w / 120
              why: That counts tension and compression as two cycles. Together they make one.
        verify: near(500 - 100 * (log10(answer * 60 * w) - 4), s)
        steps:
          - title: Find the stress that the curve asks for
            text: |
              The range is @{2 * s} MPa, but the curve uses the amplitude, which is @{s} MPa.
          - title: Read the life in cycles
            text: |
              Going across at @{s} MPa meets the line at $10^@{n}$ cycles.
          - title: Convert cycles to running time
            text: |
              One revolution is one cycle, so there are $@{w} \times 60 = @{commas(60 * w)}$ in an hour.
              $$\frac{10^@{n}}{@{commas(60 * w)}} \approx @{sig(10^n / w / 60, 3)}\ \text{h}$$
        takeaway: A rotating shaft in bending goes through one fully reversed cycle on every turn.
      - id: diameter-for-endless-life
        title: A rod that should never fatigue
        skill: 4
        kind: chain
        variants:
          - {F: 40, S: 300, n: 2}
          - {F: 25, S: 200, n: 1.5}
          - {F: 90, S: 400, n: 2.5}
        let:
          A: 1000 * F * n / S
          d: sqrt(4 * A / pi)
        prompt: |
          A solid round rod carries an axial force that alternates between @{F} kN of tension and @{F} kN of compression. The graph shows its S-N curve for this loading. What is the least diameter for an unlimited life, with a safety factor of @{n} on stress?
        figures:
          - alt: The stress amplitude falls from @{S + 300} MPa at a thousand cycles to @{S} MPa at a million cycles, and is level after that.
            plot: |
              x 1e3..1e8 "Cycles to failure" log
              y 0..800 "Amplitude (MPa)" step=100
              line 1e3,@{S + 300} 1e6,@{S} 1e8,@{S}
        number:
          answer: d
          decimals: 1
          unit: mm
          slips:
            - value: d / sqrt(n)
              why: That works right at the fatigue limit, with no safety factor.
            - value: d / 2
              why: That is the rod's radius.
            - value: d * sqrt(2)
              why: That uses the whole range of the force. The curve is drawn for the amplitude.
        verify: near(S / (1000 * F / (pi * (answer / 2)^2)), n)
        steps:
          - title: Find the amplitude that the rod may carry
            text: |
              The curve levels off at a fatigue limit of @{S} MPa. The safety factor reduces that to
              $$\frac{@{S}}{@{n}} \approx @{fix(S / n, 1)}\ \text{MPa}$$
          - title: Find the area that keeps the stress that low
            text: |
              The cycle is fully reversed, so the force amplitude is @{F} kN.
              $$A = \frac{@{commas(1000 * F)}}{@{fix(S / n, 1)}} \approx @{fix(A, 1)}\ \text{mm}^2$$
          - title: Convert the area to a diameter
            text: |
              A circle has $A = \pi d^2/4$.
              $$d = \sqrt{\frac{4 \times @{fix(A, 1)}}{\pi}} \approx @{fix(d, 1)}\ \text{mm}$$
        takeaway: For an unlimited life, keep the stress amplitude below the fatigue limit divided by the safety factor.
      - id: flights-to-failure
        title: Life under a mix of loads
        skill: 4
        kind: chain
        variants:
          - {p: 2, q: 30, r: 500}
          - {p: 1, q: 20, r: 200}
          - {p: 4, q: 60, r: 250}
        let:
          D: p / 2e4 + q / 2e5 + r / 2e6
        prompt: |
          The table gives the fully reversed stress cycles that a bracket meets in each flight, and its S-N life at each amplitude. By Miner's linear damage rule, how many flights will it last?

          | Amplitude (MPa) | Per flight | Life (cycles) |
          |---|---|---|
          | 280 | @{p} | $2 \times 10^4$ |
          | 210 | @{q} | $2 \times 10^5$ |
          | 150 | @{r} | $2 \times 10^6$ |
        number:
          answer: round(1 / D, 6)
          slips:
            - value: 2e4 / p
              why: That counts only the largest cycles. The smaller ones are so frequent that they do most of the damage.
            - value: 2e4 / p + 2e5 / q + 2e6 / r
              why: That adds three separate lives, but all three loads use up the same one.
        verify: near(answer * (100 * p + 10 * q + r), 2e6)
        steps:
          - title: Find the share of life that each level uses in a flight
            text: |
              Divide each count by the life at that amplitude. From the top row down, the shares are @{p * 50}, @{q * 5} and @{r / 2} millionths.
          - title: Add the damage
            text: |
              All three drive the same crack, so one flight uses $@{p * 50} + @{q * 5} + @{r / 2} = @{round(D * 1e6)}$ millionths of the life.
          - title: Count the flights that use it all
            text: |
              Failure is predicted when the damage reaches 1.
              $$\frac{10^6}{@{round(D * 1e6)}} = @{round(1 / D)}$$
        takeaway: Under mixed loading, add fractions of life and not numbers of cycles.
  - id: creep
    title: Creep
    cards:
      - title: Slow strain under a steady load
        text: |
          Above about 0.4 of its melting temperature in kelvins, a loaded metal keeps stretching. This **creep** slows in the primary stage, holds a **steady rate** in the secondary stage, and speeds toward rupture in the tertiary stage.

          The steady rate is the slope of the straight part. At one temperature, it often follows a power of the stress.
          $$\dot\varepsilon = B\sigma^n$$
          With $n = 3$, doubling the stress makes creep 8 times as fast.
        figures:
          - alt: Creep strain rises quickly at first, follows a long straight stretch, and then curves upward to rupture.
            plot: |
              x 0..10 "Time" bare
              y 0..8 "Strain" bare
              axes height=130 nogrid
              curve 0,0.6 0.7,1.8 2,2.5 blue
              line 2,2.5 7,4 "steady" orange at=4.5
              curve 7,4 8.4,4.9 9.3,7 blue
              point 9.3,7 "rupture" left
      - title: Trading temperature for time
        text: |
          At a given stress, hot, short tests and cooler, long service share one value of the **Larson-Miller parameter**.
          $$P = T(C + \log t_r)$$
          Here $T$ is in kelvins, the rupture life $t_r$ is in hours, the logarithm has base 10, and $C$ is usually about 20. A lower stress gives a larger $P$.

          A life of 10,000 h at 900 K gives $900 \times 24 = 21{,}600$. At 1000 K, the same value needs $\log t_r = 1.6$, which is only 40 h.
    problems:
      - id: rate-from-a-creep-curve
        title: The steady rate on a creep curve
        skill: 5
        variants:
          - {u: 100, p: 2, q: 3}
          - {u: 100, p: 3, q: 5}
          - {u: 500, p: 3, q: 5}
        let:
          r: (q - p) / (4 * u) * 1000
        prompt: |
          The graph shows a creep test that ended in rupture. What is the steady-state creep rate, in percent per 1000 hours?
        figures:
          - alt: Strain starts at 0.2 percent, bends over to @{p} percent at @{2 * u} hours, runs straight to @{q} percent at @{6 * u} hours, and curves up to rupture at 8 percent at @{8 * u} hours.
            plot: |
              x 0..@{8 * u} "Time (h)" step=@{2 * u}
              y 0..9 "Strain (%)" step=1
              axes height=200
              fn @{p} + @{(q - p) / 4}*(x/@{u} - 2) - @{p - (q - p) / 2 - 0.2}*(max(0, 2 - x/@{u})/2)^3 + @{8 - q - (q - p) / 2}*(max(0, x/@{u} - 6)/2)^3
              point @{2 * u},@{p}
              point @{6 * u},@{q}
              point @{8 * u},8 "rupture" left
        number:
          answer: r
          unit: '% per 1000 h'
          slips:
            - value: 1000 / u
              why: That divides the rupture strain by the whole life, which includes the faster first and last stages.
            - value: q / (6 * u) * 1000
              why: That divides one strain by its time, as if the straight part passed through the origin.
        verify: 'near(ode(f(t, y) = answer / 1000, 2 * u, p, 6 * u), q)'
        steps:
          - title: Pick out the secondary stage
            text: |
              The rate is steady where the curve is straight, from about @{2 * u} h to @{6 * u} h.
          - title: Read the strain gained on that stretch
            text: |
              It goes from @{p}% to @{q}%, a gain of @{q - p}% in @{4 * u} h.
          - title: Scale the slope to a thousand hours
            text: |
              In percent per 1000 h, the rate is
              $$\frac{@{q - p}}{@{4 * u}} \times 1000 = @{r}$$
        takeaway: The steady creep rate is the slope of the straight middle stage, which is the least slope on the curve.
      - id: time-to-close-a-gap
        title: When a blade reaches its casing
        skill: 5
        kind: chain
        variants:
          - {L: 120, g: 0.90, p: 0.15, r: 4}
          - {L: 80, g: 0.56, p: 0.10, r: 3}
          - {L: 200, g: 1.60, p: 0.20, r: 5}
        let:
          s: round(g / L, 8)
          w: round(s - p / 100, 8)
        prompt: |
          A turbine blade @{L} mm long clears its casing by @{g} mm when it first reaches full speed and temperature. Primary creep soon adds a strain of @{p}%, in a negligible time. The blade then creeps evenly at a strain rate of $@{r} \times 10^{-7}$ per hour. How long does it run before it touches?
        number:
          answer: round(w / (r * 1e-7), 4)
          unit: h
          slips:
            - value: s / (r * 1e-7)
              why: That leaves the whole gap for steady creep, but primary creep has already used part of it.
            - value: (g - L * p / 100) / (r * 1e-7)
              why: That divides a length by a strain rate. The gap must first be divided by the blade's length.
        verify: near(L * (1 + p / 100 + r * 1e-7 * answer), L + g)
        steps:
          - title: Express the clearance as a strain
            text: |
              The creep rate is a fraction of the length per hour, so the gap must be a fraction too.
              $$\frac{@{g}}{@{L}} = @{s}$$
          - title: Deduct the primary creep
            text: |
              What is left for the steady stage is $@{s} - @{p / 100} = @{w}$.
          - title: Divide by the steady rate
            text: |
              Strain now grows in proportion to time.
              $$t = \frac{@{w}}{@{r} \times 10^{-7}} = @{commas(w / (r * 1e-7))}\ \text{h}$$
        takeaway: A part can reach the end of its creep life by changing size, long before it ruptures.
      - id: life-from-a-hot-test
        title: Service life from a short test
        skill: 6
        variants:
          - {A: 750, t: 100, B: 650}
          - {A: 700, t: 200, B: 620}
          - {A: 900, t: 50, B: 800}
        let:
          P: (A + 273) * (20 + log10(t))
          z: P / (B + 273) - 20
        prompt: |
          An alloy ruptures after @{t} h at @{A} °C. Estimate its life at @{B} °C under the same stress. Use the Larson-Miller parameter $T(20 + \log_{10} t)$, with $t$ in hours, and take 0 °C as 273 K.
        number:
          answer: 10^z
          significant: 2
          tolerance: 5%
          unit: h
          slips:
            - value: 10^(A * (20 + log10(t)) / B - 20)
              why: That uses Celsius temperatures, which exaggerates the ratio between them.
            - value: t * (A + 273) / (B + 273)
              why: That makes life inversely proportional to temperature. It depends on it exponentially.
        verify: near((B + 273) * (20 + log10(answer)), (A + 273) * (20 + log10(t)))
        steps:
          - title: Get the parameter from the test
            text: |
              The test ran at @{A + 273} K.
              $$@{A + 273}(20 + \log(@{t})) \approx @{commas(P)}$$
          - title: Apply the same value in service
            text: |
              The stress is unchanged, so the parameter is too. Divide by @{B + 273} K and subtract the constant.
              $$\log t = \frac{@{commas(P)}}{@{B + 273}} - 20 \approx @{fix(round(P) / (B + 273) - 20, 3)}$$
          - title: Undo the logarithm
            text: |
              Raising 10 to that power gives about @{commas(sig(10^z, 2))} h. A drop of @{A - B} °C has multiplied the life roughly @{sig(10^z / t, 1)} times.
        takeaway: At one stress, the Larson-Miller parameter turns a short, hot test into an estimate of long service.
      - id: stress-for-a-creep-limit
        title: The stress for an allowed creep rate
        skill: 5
        kind: chain
        variants:
          - {a: 80, b: 120, m: 7.6, f: 20}
          - {a: 60, b: 100, m: 7.7, f: 10}
          - {a: 100, b: 140, m: 7.5, f: 50}
        let:
          n: log(m) / log(b / a)
        prompt: |
          At one temperature, an alloy's steady creep rate follows $\dot\varepsilon = B\sigma^n$. The rate is $1.0 \times 10^{-5}$ per hour at @{a} MPa and $@{m} \times 10^{-5}$ per hour at @{b} MPa.

          What stress gives 1% of steady creep strain in @{commas(1000 * f)} h at that temperature?
        number:
          answer: a / f^(1 / n)
          decimals: 1
          unit: MPa
          slips:
            - value: a / f
              why: That makes the creep rate proportional to the stress, but the two tests show a much higher power.
            - value: a * (100 / f)^(1 / n)
              why: That takes 1% as a strain of 1. It is 0.01.
        verify: 'near(log(0.01 / (1000 * f) / (m * 1e-5)) / log(answer / b), log(1 / m) / log(a / b))'
        steps:
          - title: Get the exponent from the two tests
            text: |
              Dividing the rates cancels $B$ and leaves $(@{b}/@{a})^n = @{m}$.
              $$n = \frac{\ln(@{m})}{\ln(@{b}/@{a})} \approx @{fix(n, 2)}$$
          - title: Find the rate that is allowed
            text: |
              A strain of 0.01 in @{commas(1000 * f)} h is $@{sci(1e-5 / f, 2)}$ per hour. That is 1/@{f} of the rate at @{a} MPa.
          - title: Scale the stress by the matching root
            text: |
              The rate goes with $\sigma^n$, so the stress goes with the $n$th root of the rate.
              $$\sigma = \frac{@{a}}{@{f}^{1/@{fix(n, 2)}}} \approx @{fix(a / f^(1 / n), 1)}\ \text{MPa}$$
        takeaway: Because creep follows a high power of stress, a modest cut in stress slows it enormously.
      - id: hottest-service-temperature
        title: The hottest that a hanger may run
        skill: 6
        kind: chain
        variants:
          - {F: 30, A: 200, P: 23, n: 4}
          - {F: 40, A: 400, P: 24, n: 5}
          - {F: 75, A: 250, P: 21, n: 5}
        let:
          T: 1000 * P / (20 + n)
        prompt: |
          A furnace hanger with a cross section of @{A} mm² carries @{F} kN. The graph gives its rupture stress against $P = T(20 + \log_{10} t)$, with $T$ in kelvins and $t$ in hours.

          What is the highest temperature, in °C, for a rupture life of @{commas(10^n)} h? Take 0 °C as 273 K.
        figures:
          - alt: The rupture stress is 400 MPa at a parameter of 20 thousand, 300 MPa at 21 thousand, 215 MPa at 22 thousand, 150 MPa at 23 thousand, 100 MPa at 24 thousand and 65 MPa at 25 thousand.
            plot: |
              x 20..25 "P (thousands)" step=1
              y 0..400 "Stress (MPa)" step=50
              axes height=190
              curve 20,400 21,300 22,215 23,150 24,100 25,65
              point 21,300
              point 22,215
              point 23,150
              point 24,100
        number:
          answer: T - 273
          decimals: 0
          unit: °C
          slips:
            - value: T
              why: That is the temperature in kelvins.
            - value: 1000 * P / (20 + log(10^n)) - 273
              why: That uses the natural logarithm of the life. The parameter is defined with base 10.
        verify: 'k = (answer + 273) * (20 + n) / 1000 - 19; S = [400, 300, 215, 150, 100, 65]; (abs(k - round(k)) < 1e-6 and k > 0.5 and k < 6.5) ? near(S[round(k)] * A, 1000 * F) : false'
        steps:
          - title: Find the stress in the hanger
            text: |
              The curve is entered by stress and not by load.
              $$\sigma = \frac{@{commas(1000 * F)}}{@{A}} = @{1000 * F / A}\ \text{MPa}$$
          - title: Read the parameter at that stress
            text: |
              The curve gives @{P} on an axis marked in thousands, so $P = @{commas(1000 * P)}$.
          - title: Solve for the temperature at the required life
            text: |
              The logarithm of the life is @{n}.
              $$T = \frac{@{commas(1000 * P)}}{20 + @{n}} \approx @{fix(T, 0)}\ \text{K}$$
              Subtracting 273 gives @{fix(T - 273, 0)} °C.
        takeaway: Stress fixes the Larson-Miller parameter, and the required life then fixes the temperature.
