skills:
  - Use reservoirs and fluxes to find residence times
  - Find the radiative forcing from a change in carbon dioxide
  - Tell amplifying feedbacks from damping ones
  - Estimate eventual warming from forcing and sensitivity
  - Estimate sea level rise from melting ice and warming water
  - Work out how long a carbon budget lasts
lessons:
  - id: carbon-and-forcing
    title: Carbon and Its Forcing
    cards:
      - title: Reservoirs and fluxes
        text: |
          Carbon is held in **reservoirs**, such as the air, plants, soil and sea. It is measured in gigatonnes of carbon (GtC), or billions of metric tons. A **flux** is a flow between reservoirs.

          A reservoir changes by its inflows minus its outflows. If they balance, an atom's average stay is the **residence time**, the size divided by the **total** outflow. For this reservoir, it is $600/50 = 12$ years.

          Fast swapping is not the same as removal. An excess shrinks only by the amount that outflow exceeds inflow.
        figures:
          - alt: A reservoir of 600 GtC has 50 GtC a year flowing in and the same flowing out.
            diagram: |
              rect 3.3,0 6.7,1.8 "600 GtC" fill blue
              arrow 0,0.9 3.2,0.9 "50 GtC/yr" green mid above
              arrow 6.8,0.9 10,0.9 "50 GtC/yr" orange mid above
      - title: Each doubling adds the same push
        text: |
          **Radiative forcing** is the imbalance that a change makes in Earth's energy budget, before the surface warms in response. When carbon dioxide goes from $C_0$ to $C$, the forcing in W/m² is about
          $$F = 5.35\ln\left(\frac{C}{C_0}\right)$$
          Here ln is the natural logarithm, which $e^x$ undoes. Only the **ratio** matters, and every doubling adds 3.7 W/m². A rise of 10% gives $5.35\ln(1.1) \approx 0.51$ W/m².

          Concentrations are in parts per million (ppm). The level was about 280 ppm before industry, and passed 420 ppm in the 2020s.
    problems:
      - id: stay-in-the-plants
        title: How long plants keep their carbon
        skill: 1
        variants:
          - {M: 480, r: 62, l: 58}
          - {M: 550, r: 58, l: 52}
          - {M: 450, r: 65, l: 60}
        prompt: |
          In this model, land plants are in a steady state, and the fluxes are in gigatonnes of carbon (GtC) a year. What is the residence time of carbon in the plants?
        figures:
          - alt: Plants hold @{M} GtC. Photosynthesis brings in @{r + l} a year. Respiration removes @{r}, and dead matter removes @{l}.
            diagram: |
              rect 1.5,0 7.5,1.5 "Plants, @{M} GtC" fill green
              arrow 2.2,3.2 2.2,1.6 "@{r + l}" blue mid left
              text 2.2,3.6 "Photosynthesis"
              arrow 6.8,1.6 6.8,3.2 "@{r}" orange mid right
              text 6.8,3.6 "Respiration"
              arrow 4.5,-0.1 4.5,-1.5 "@{l}" orange mid right
              text 4.5,-1.9 "Dead matter"
              height 190
        number:
          answer: M / (r + l)
          decimals: 1
          unit: years
          slips:
            - value: M / r
              why: That counts only respiration, but carbon also leaves as dead leaves and wood.
            - value: M / (2 * (r + l))
              why: That adds the inflow to the outflows, which counts each atom twice.
        verify: near(answer, integrate(f(t) = exp(-r * t / M) * exp(-l * t / M), 0, Infinity), 1e-4)
        steps:
          - title: Add up the ways out
            text: |
              Each year, $@{r} + @{l} = @{r + l}$ GtC leaves the plants.
          - title: Check that the reservoir is steady
            text: |
              Photosynthesis brings in the same @{r + l} GtC, so this is the rate at which the carbon is replaced.
          - title: Find the time to replace the whole stock
            text: |
              This averages over leaves that last months and wood that lasts centuries. In years,
              $$\frac{@{M}}{@{r + l}} = @{M / (r + l)}$$
        takeaway: Divide a reservoir by its total outflow, or by its total inflow, but never by their sum.
      - id: short-stay-long-problem
        title: A short stay in the air
        skill: 1
        kind: chain
        prompt: |
          The air holds about 880 GtC. Each year, land and sea take up about 220 GtC and release about 215 GtC. A writer divides 880 by 220, and says that our extra 290 GtC would be gone within 4 years if emissions stopped. What is wrong with this?
        choice:
          right: Nearly all that leaves is replaced
          wrong:
            - text: The division should be 220 by 880
              why: That gives the share swapped in a year. Four years is the right residence time, but it answers another question.
            - text: Plants cannot take up fossil carbon
              why: Plants use carbon dioxide from any source almost equally.
            - text: The two fluxes should be added first
              why: They run in opposite directions, so their effect on the air is their difference.
        steps:
          - title: Say what the writer's number measures
            text: |
              The result $880/220 = 4$ years is how long a typical atom stays before it is swapped for another.
          - title: Find what changes the total
            text: |
              Only the net flux does, and that is $220 - 215 = 5$ GtC a year.
          - title: Compare that with the excess
            text: |
              Even at this rate, removal would take $290/5 = 58$ years. In fact the net uptake slows as the excess shrinks, and part of it stays for thousands of years.
        takeaway: Residence time tells how fast atoms are swapped, not how fast an excess disappears.
      - id: forcing-from-a-rise
        title: The forcing from a rise
        skill: 2
        variants:
          - {a: 280, b: 420}
          - {a: 315, b: 400}
          - {a: 280, b: 700}
        prompt: |
          Carbon dioxide rises from @{a} ppm to @{b} ppm. What radiative forcing does this cause? Use $F = 5.35\ln(C/C_0)$, in W/m².
        number:
          answer: 5.35 * log(b / a)
          decimals: 2
          unit: W/m²
          slips:
            - value: 5.35 * log10(b / a)
              why: That uses the base-10 logarithm. The formula needs the natural one, ln.
            - value: 5.35 * log(b - a)
              why: That takes the logarithm of the rise in ppm, but the forcing depends on the ratio.
        verify: near(answer, integrate(f(c) = 5.35 / c, a, b))
        steps:
          - title: Compare the new level with the old
            text: |
              It is the factor of growth that matters.
              $$\frac{@{b}}{@{a}} \approx @{fix(b / a, 3)}$$
          - title: Take the logarithm and scale it
            text: |
              The logarithm reflects that each added ppm does a little less than the last. In W/m²,
              $$5.35\ln(@{fix(b / a, 3)}) \approx @{fix(5.35 * log(b / a), 2)}$$
          - title: Check against a doubling
            text: |
              The gas has @{b > 2 * a ? "more" : "less"} than doubled, and the result is @{b > 2 * a ? "above" : "below"} the 3.7 W/m² of one doubling.
        takeaway: The forcing from carbon dioxide depends on the ratio of the new level to the old.
      - id: rank-four-rises
        title: Four rises compared
        skill: 2
        prompt: |
          Order these changes in carbon dioxide by the radiative forcing that each adds, least first.
        order:
          - text: From 800 to 1000 ppm
            why: It adds 200 ppm, but that is a factor of only 1.25.
          - text: From 180 to 270 ppm
            why: It adds the fewest ppm, but multiplies the level by 1.5.
          - text: From 500 to 900 ppm
            why: It adds the most ppm, but a factor of 1.8 is short of a doubling.
          - text: From 280 to 560 ppm
            why: It is a full doubling, the largest factor here.
        verify: F(a, b) = integrate("5.35 / x", a, b); F(800, 1000) < F(180, 270) and F(180, 270) < F(500, 900) and F(500, 900) < F(280, 560)
        steps:
          - title: Decide what to compare
            text: |
              Forcing follows the logarithm of the new level over the old, so a larger ratio always gives more.
          - title: Find each ratio
            text: |
              Divide the end by the start.
              $$\begin{aligned} 1000/800 &= 1.25 \\ 270/180 &= 1.5 \\ 900/500 &= 1.8 \\ 560/280 &= 2 \end{aligned}$$
          - title: Confirm with the forcings
            text: |
              In that order, they are about 1.2, 2.2, 3.1 and 3.7 W/m².
        takeaway: The same number of added ppm does more when the starting level is low.
      - id: emissions-to-forcing
        title: From smokestack to forcing
        skill: 2
        kind: chain
        variants:
          - {E: 10, t: 42, p: 45}
          - {E: 12, t: 35, p: 60}
          - {E: 7, t: 30, p: 50}
        let:
          M: E * t * p / 100
          C: 420 + M / 2.1
        prompt: |
          The air starts with 420 ppm of carbon dioxide. People emit @{E} GtC a year for @{t} years, and @{p}% of it stays in the air. Each 2.1 GtC there adds 1 ppm. How much forcing is added? Use $F = 5.35\ln(C/C_0)$, in W/m².
        number:
          answer: 5.35 * log(C / 420)
          decimals: 2
          unit: W/m²
          slips:
            - value: 5.35 * log(1 + E * t / 2.1 / 420)
              why: That keeps all of the emissions in the air, but land and sea take up @{100 - p}%.
            - value: 5.35 * log(1 + M / 420)
              why: That adds gigatonnes straight to ppm, without dividing by 2.1.
        verify: near(answer, integrate(f(s) = 5.35 * E * p / 100 / (882 + E * p / 100 * s), 0, t))
        steps:
          - title: Find the carbon that stays in the air
            text: |
              The rest is taken up by land and sea. In GtC,
              $$@{E} \times @{t} \times @{p / 100} = @{M}$$
          - title: Find the new concentration
            text: |
              Convert the gain to ppm, and add it to what was there.
              $$420 + \frac{@{M}}{2.1} = @{C}$$
          - title: Compare it with the starting level
            text: |
              In W/m², the added forcing is
              $$5.35\ln\left(\frac{@{C}}{420}\right) \approx @{fix(5.35 * log(C / 420), 2)}$$
        takeaway: Emissions cause forcing only through the share of them that stays in the air.
  - id: feedbacks-and-sensitivity
    title: Feedbacks and Sensitivity
    cards:
      - title: A change that acts on itself
        text: |
          A **feedback** is a loop in which a change of temperature causes something that changes the temperature again. An **amplifying** (positive) one enlarges the change, whether that was a warming or a cooling. A **damping** (negative) one shrinks it. A push from outside the loop is a **forcing**.

          In a diagram, + means that two things move together, and − that they move oppositely. An even number of minus signs amplifies. Here warming adds water vapor, a greenhouse gas, which adds warming. The strongest damping is simply that a warmer planet radiates more.
        figures:
          - alt: An arrow marked plus runs from temperature to water vapor, and another marked plus runs back.
            diagram: |
              rect 0,0 3.8,1.8 "Temperature" fill orange
              rect 6.2,0 10,1.8 "Water vapor" fill blue
              arrow 3.9,1.4 6.1,1.4 "+" mid above
              arrow 6.1,0.4 3.9,0.4 "+" mid below
      - title: Warming for each doubling
        text: |
          **Climate sensitivity** $S$ is the eventual warming from doubling carbon dioxide, with feedbacks included. It is probably between 2.5 and 4 °C. A doubling is 3.7 W/m², and other forcings scale in proportion.
          $$\Delta T = S \times \frac{F}{3.7}$$
          With a sensitivity of 3 °C, a forcing of 1.85 W/m² leads to 1.5 °C. Add all forcings first, counting reflective haze as negative.

          The oceans take centuries to catch up. Until then, part of the forcing remains as an **imbalance** that is still heating them, and only the rest has been answered by warming.
    problems:
      - id: feedback-or-forcing
        title: Loops and outside pushes
        skill: 3
        prompt: |
          Match each process to its role in the climate.
        match:
          - left: Cooling spreads bright sea ice
            right: Amplifying feedback
            why: The ice reflects sunlight and deepens the cooling that made it.
          - left: Warming speeds rock's uptake of CO₂
            right: Damping feedback
            why: Faster weathering slowly removes a greenhouse gas, which opposes the warming.
          - left: An eruption spreads reflective haze
            right: Cooling forcing
            why: It blocks sunlight, and was not caused by a change in temperature.
          - left: Burning coal adds CO₂
            right: Warming forcing
            why: It reduces the heat that escapes, and comes from outside the climate's own loops.
        steps:
          - title: Ask which processes are set off by temperature
            text: |
              The sea ice and the weathering are, so they are feedbacks. The eruption and the coal are outside pushes.
          - title: Compare each loop's result with its start
            text: |
              More ice turns cooling into more cooling, which amplifies. Weathering answers warming with cooling, which damps.
          - title: Give each push its direction
            text: |
              Haze cuts the sunlight that is absorbed, and carbon dioxide cuts the infrared that escapes.
        takeaway: A feedback amplifies if it pushes the same way as the first change, even when that change is a cooling.
      - id: trace-a-cloud-loop
        title: Tracing a loop through clouds
        skill: 3
        kind: chain
        variants:
          - {start: warms, cloud: shrinks, light: more, finish: warming, key: ampWarm}
          - {start: cools, cloud: grows, light: less, finish: cooling, key: ampCool}
        prompt: |
          A climate model has this loop. A plus means that two things change in the same direction, and a minus that they change oppositely. An outside push **@{start}** the sea. What does the loop do?
        figures:
          - alt: An arrow marked minus runs from sea temperature to low cloud. One marked minus runs from low cloud to sunlight absorbed. One marked plus runs from there back to sea temperature.
            diagram: |
              rect 2.5,3.4 7.5,4.6 "Sea temperature" fill orange
              rect 6.8,0 10.4,1.2 "Low cloud" fill gray
              rect -0.6,0 4.9,1.2 "Sunlight absorbed" fill blue
              arrow 6.6,3.3 8.4,1.3 "−" mid above-right
              arrow 6.7,0.6 5,0.6 "−" mid above
              arrow 1.8,1.3 3.4,3.3 "+" mid above-left
        choice:
          pick: key
          options:
            - id: ampWarm
              text: It amplifies, by adding warming
              why: A cooler sea has more low cloud in this model, so less sunlight is absorbed.
            - id: ampCool
              text: It amplifies, by adding cooling
              why: A warmer sea has less low cloud in this model, so more sunlight is absorbed.
            - id: dampWarm
              text: It damps, by adding some warming
              why: Damping needs an odd number of reversing links, and this loop has two.
            - id: dampCool
              text: It damps, by adding some cooling
              why: A minus sign does not mean cooling or damping. The two reversals here cancel each other.
        steps:
          - title: Follow the link that leaves the temperature
            text: |
              It is a reversing link, so as the sea @{start}, the cloud cover @{cloud}.
          - title: Carry the change on to the sunlight
            text: |
              Cloud reflects light, so this link reverses too, and @{light} sunlight is absorbed.
          - title: Compare the result with the first push
            text: |
              That causes further @{finish}, in the same direction as the push, so the loop amplifies.
        takeaway: Two reversing links in one loop make an amplifying feedback.
      - id: warming-from-net-forcing
        title: Warming from three forcings
        skill: 4
        variants:
          - {a: 2.2, b: 1.5, c: -1.1, S: 3}
          - {a: 3.4, b: 1.4, c: -0.6, S: 2.5}
          - {a: 2.8, b: 1.1, c: -0.8, S: 4}
        let:
          F: a + b + c
        prompt: |
          Suppose that these three forcings are held steady. Doubling carbon dioxide gives 3.7 W/m², and would eventually warm Earth by @{S} °C. How much eventual warming do the three cause together?
        figures:
          - alt: The forcings in W/m² are @{a} from carbon dioxide, @{b} from other gases and @{c} from haze.
            plot: |
              categories "CO_2" "Other gases" "Haze"
              y -2..4 "Forcing (W/m²)" step=1
              bars @{a} @{b} @{c} values
        number:
          answer: S * F / 3.7
          decimals: 1
          unit: °C
          slips:
            - value: S * F
              why: That takes @{S} °C for each W/m², but it is the warming for 3.7 W/m².
            - value: S * (a + b - c) / 3.7
              why: That counts the haze as warming. It reflects sunlight, so its forcing is negative.
        verify: near(ode(f(t, T) = a + b + c - 3.7 / S * T, 0, 0, 30), answer, 1e-4)
        steps:
          - title: Combine the pushes on the energy budget
            text: |
              The haze offsets part of the gases. In W/m²,
              $$@{a} + @{b} - @{-c} = @{F}$$
          - title: Measure the total in doublings
            text: |
              The sensitivity is quoted for one doubling.
              $$\frac{@{F}}{3.7} \approx @{fix(F / 3.7, 3)}$$
          - title: Scale the warming
            text: |
              Earth is back in balance after about $@{S} \times @{fix(F / 3.7, 3)} \approx @{fix(S * F / 3.7, 1)}$ °C.
        takeaway: Eventual warming is proportional to the net forcing, with cooling influences subtracted.
      - id: level-for-a-limit
        title: The concentration for a warming limit
        skill: 4
        kind: chain
        variants:
          - {T: 2, S: 3}
          - {T: 1.5, S: 3}
          - {T: 1.5, S: 4}
        prompt: |
          Each doubling of carbon dioxide eventually warms a model Earth by @{S} °C, and the warming follows the logarithm of the concentration. Starting from 280 ppm, with no other forcing, what steady level gives @{T} °C of eventual warming?
        number:
          answer: 280 * 2^(T / S)
          decimals: 0
          unit: ppm
          slips:
            - value: 280 * (1 + T / S)
              why: That makes warming proportional to the added ppm, but the earliest additions do the most.
            - value: 280 * 2^(T / S) - 280
              why: That is the rise in concentration, to which the original 280 ppm must be added.
        verify: near(S * integrate("1 / x", 280, answer) / integrate("1 / x", 280, 560), T)
        steps:
          - title: Express the limit in doublings
            text: |
              Each whole doubling uses up @{S} °C, so the limit allows
              $$\frac{@{T}}{@{S}} = @{frac(T / S)}$$
          - title: Turn doublings into a factor
            text: |
              Doubling $n$ times multiplies the level by $2^n$, even when $n$ is a fraction.
              $$2^{@{T}/@{S}} \approx @{fix(2^(T / S), 3)}$$
          - title: Apply it to the starting level
            text: |
              The level may reach $280 \times @{fix(2^(T / S), 3)} \approx @{fix(280 * 2^(T / S), 0)}$ ppm.
        takeaway: Half of a doubling's warming comes with a rise of only 41% in carbon dioxide.
      - id: warming-still-to-come
        title: The warming still to come
        skill: 4
        kind: chain
        variants:
          - {F: 2.8, N: 0.8, T: 1.2}
          - {F: 3.5, N: 1.1, T: 1.8}
          - {F: 2.1, N: 0.6, T: 0.9}
        let:
          k: T / (F - N)
        prompt: |
          A forcing of @{F} W/m² has so far warmed a planet by @{T} °C. It still absorbs @{N} W/m² more than it emits. Assume that each degree of warming removes the same amount of imbalance. If the forcing is held steady, how much **more** will it warm?
        number:
          answer: k * N
          decimals: 2
          unit: °C
          slips:
            - value: T * N / F
              why: That credits the warming so far with canceling the whole forcing, but @{N} W/m² is still left.
            - value: k * F
              why: That is the total warming, of which @{T} °C has already happened.
        verify: near(ode(f(t, u) = F - (F - N) * u / T, 0, T, 30), T + answer, 1e-4)
        steps:
          - title: Find how much forcing has been answered
            text: |
              The warming so far has cut the imbalance by $@{F} - @{N} = @{F - N}$ W/m².
          - title: Find the warming for each unit
            text: |
              In °C for each W/m²,
              $$\frac{@{T}}{@{F - N}} = @{k}$$
          - title: Remove the imbalance that is left
            text: |
              Warming goes on until it is zero, which takes another $@{k} \times @{N} = @{k * N}$ °C.
        takeaway: While a steady forcing leaves an energy imbalance, more warming is on the way.
  - id: seas-and-budgets
    title: Rising Seas and Carbon Budgets
    cards:
      - title: Two ways to raise the sea
        text: |
          Ice that melts **on land** adds water to the ocean. A gigatonne (Gt) of water fills 1 km³, and the ocean covers 360 million km², so 360 Gt raises it by 1 mm. Ice is only about 0.9 times as dense as water. **Floating** ice already displaces its own weight, so its melting adds almost nothing.

          Seawater also **expands** as it warms, by about 0.0002 of its thickness for each degree near the surface. A layer 100 m thick that warms by 2 °C grows by
          $$0.0002 \times 100 \times 2 = 0.04\ \text{m}$$
      - title: Warming tracks the total emitted
        text: |
          Warming is nearly proportional to **all** the carbon dioxide ever emitted, at about 0.45 °C for each 1000 Gt. So a temperature limit sets a **carbon budget**, and the warming stops growing only when net emissions reach zero.

          On a graph of yearly emissions, the total is the **area**. This steady fall from 20 Gt a year to zero uses $\tfrac12 \times 20 \times 10 = 100$ Gt.

          Check whether a mass is of carbon or of carbon dioxide. Every 12 tonnes of carbon make 44 tonnes of the gas.
        figures:
          - alt: Emissions fall in a straight line from 20 Gt a year to zero in 10 years. The triangle beneath is shaded.
            plot: |
              x 0..12 "Years" step=2
              y 0..25 "Gt per year" step=5
              axes height=110
              line 0,20 10,0 fill
    problems:
      - id: which-melt-raises-the-sea
        title: Four losses of ice
        skill: 5
        prompt: |
          Which of these events directly raises global sea level the most? A gigatonne (Gt) is a billion metric tons.
        choice:
          right: 200 Gt of land ice slides into the sea
          wrong:
            - text: 900 Gt of Arctic sea ice melts
              why: Sea ice floats, so it was already displacing nearly the volume of its meltwater.
            - text: 600 Gt of floating ice shelf breaks away
              why: The shelf was afloat before it broke. It matters only indirectly, by letting the glaciers behind it speed up.
            - text: 100 Gt of mountain glaciers melts
              why: This does raise the sea, but ice need not melt to do so, and twice as much slides in from land.
        steps:
          - title: Ask which ice the ocean is already carrying
            text: |
              Sea ice and ice shelves float, and so displace their own weight of water. Breaking or melting them changes the level very little.
          - title: Ask when land ice starts to count
            text: |
              It displaces its weight as soon as it floats, whether or not it has melted.
          - title: Compare the two additions
            text: |
              The sliding ice adds 200 Gt to the ocean, and the mountain glaciers only 100 Gt.
        takeaway: Sea level rises when ice or its meltwater moves from the land into the ocean.
      - id: expansion-of-two-layers
        title: An ocean that swells
        skill: 5
        variants:
          - {a: 1.5, b: 0.4}
          - {a: 1.0, b: 0.2}
          - {a: 2.0, b: 0.6}
        prompt: |
          Two layers of the ocean warm as shown. For each degree, the upper one expands by 0.0002 of its thickness, and the colder, lower one by 0.0001. By how many **centimeters** does the sea rise?
        figures:
          - alt: The top 500 m warms by @{a} °C. The 1500 m below it warms by @{b} °C.
            diagram: |
              rect 0,3 6,4 "+@{a} °C" fill orange
              rect 0,0 6,3 "+@{b} °C" fill blue
              dim 6,3 6,4 "500 m" right
              dim 6,0 6,3 "1500 m" right
              height 140
        number:
          answer: 10 * a + 15 * b
          unit: cm
          slips:
            - value: 10 * a
              why: That leaves out the lower layer. It warms little, but it is three times as thick.
            - value: 40 * a
              why: That treats all 2000 m like the upper layer.
        verify: near(500 * (1 + 0.0002 * a) + 1500 * (1 + 0.0001 * b) - 2000, answer / 100)
        steps:
          - title: Find the growth of the upper layer
            text: |
              It is proportional to both the thickness and the warming. In meters,
              $$0.0002 \times 500 \times @{a} = @{a / 10}$$
          - title: Do the same for the lower layer
            text: |
              It has its own rate of expansion.
              $$0.0001 \times 1500 \times @{b} = @{0.15 * b}$$
          - title: Stack the two changes
            text: |
              The lower layer lifts the upper one, so the surface rises by @{a / 10 + 0.15 * b} m, or @{10 * a + 15 * b} cm.
        takeaway: A tiny expansion matters when it acts through hundreds of meters of water.
      - id: rise-from-an-ice-sheet
        title: The rise from a thinning ice sheet
        skill: 5
        kind: chain
        variants:
          - {A: 1.7, h: 200}
          - {A: 1.2, h: 500}
          - {A: 1.6, h: 300}
        let:
          V: A * h
        prompt: |
          An ice sheet on high ground covers @{A} million km², and thins by an average of @{h} m. Ice is 0.9 times as dense as its meltwater. If the ocean's area stays at 360 million km², how far does the sea rise?
        number:
          answer: 0.9 * V / 360
          decimals: 2
          unit: m
          slips:
            - value: V / 360
              why: That keeps the volume of the ice, which shrinks by a tenth as it melts.
            - value: V / 0.9 / 360
              why: That makes the water take more room than the ice, but water is the denser of the two.
        verify: near(answer * 360e12 * 1000, A * 1e12 * h * 900)
        steps:
          - title: Turn the lost ice into a depth of water
            text: |
              The same mass takes less room as a liquid. Over the ice sheet, it would be $0.9 \times @{h} = @{0.9 * h}$ m deep.
          - title: Compare the two areas
            text: |
              The water spreads over a far larger surface.
              $$\frac{360}{@{A}} \approx @{fix(360 / A, 1)}$$
          - title: Thin the layer by that factor
            text: |
              Its volume stays the same.
              $$\frac{@{0.9 * h}}{@{fix(360 / A, 1)}} \approx @{fix(0.9 * V / 360, 2)}\ \text{m}$$
        takeaway: Convert lost ice to water, and then spread it over the area of the ocean.
      - id: years-at-a-steady-rate
        title: Years left under a limit
        skill: 6
        kind: chain
        variants:
          - {now: 1.3, cap: 1.75, E: 10.5}
          - {now: 1.1, cap: 2.0, E: 12}
          - {now: 1.32, cap: 1.5, E: 10.8}
        let:
          B: (cap - now) / 0.45 * 1000
          G: E * 44 / 12
        prompt: |
          Suppose that warming stands at @{now} °C, and each 1000 Gt of carbon dioxide adds 0.45 °C. Emissions hold steady at @{E} Gt of **carbon** a year, and 12 Gt of carbon make 44 Gt of the gas. In how many years is the budget for @{cap} °C used up?
        number:
          answer: B / G
          decimals: 0
          unit: years
          slips:
            - value: B / E
              why: That divides a mass of carbon dioxide by a mass of carbon alone.
            - value: cap / 0.45 * 1000 / G
              why: That allows the whole @{cap} °C, but @{now} °C of it has already been used.
        verify: near(ode(f(t, T) = E / 12 * 44 * 0.00045, 0, now, answer), cap)
        steps:
          - title: Turn the warming that is left into a budget
            text: |
              There is $@{cap} - @{now} = @{cap - now}$ °C to go. In Gt of carbon dioxide,
              $$\frac{@{cap - now}}{0.45} \times 1000 = @{B}$$
          - title: Put the emissions in the same terms
            text: |
              Each carbon atom picks up two oxygen atoms. In Gt of the gas a year,
              $$@{E} \times \frac{44}{12} = @{G}$$
          - title: See how long the budget lasts
            text: |
              At that pace, it is gone in $@{B}/@{G} \approx @{fix(B / G, 0)}$ years.
        takeaway: Put a budget and its emissions both in carbon, or both in carbon dioxide, before dividing.
      - id: cost-of-a-delay
        title: The deadline after a delay
        skill: 6
        kind: chain
        variants:
          - {B: 1000, d: 10}
          - {B: 700, d: 5}
          - {B: 600, d: 8}
        let:
          R: B - 40 * d
        prompt: |
          The world has a budget of @{B} Gt of carbon dioxide. It emits 40 Gt a year for @{d} more years, and then cuts emissions in a straight line to zero. To use exactly the budget, how many years **from now** must it reach zero? The time axis is not to scale.
        figures:
          - alt: Emissions stay at 40 Gt a year until year @{d}, and then fall in a straight line to zero at an unknown year.
            plot: |
              x 0..10 "Years from now" bare
              y 0..50 "Gt per year" step=10
              axes height=130 nogrid
              line 0,40 3.5,40 9,0 fill
              xtick 3.5 "@{d}"
              xtick 9 "?"
        number:
          answer: d + R / 20
          unit: years
          slips:
            - value: B / 40
              why: That keeps emissions at the full rate to the end. Falling emissions make the remainder last twice as long.
            - value: R / 20
              why: That is the length of the decline, which begins only after @{d} years.
            - value: B / 20
              why: That would be the deadline if the cuts began today.
        verify: near(40 * (d + answer) / 2, B)
        steps:
          - title: Find what the delay leaves
            text: |
              The level stretch is a rectangle on the graph. In Gt,
              $$@{B} - 40 \times @{d} = @{R}$$
          - title: Fit the decline to the remainder
            text: |
              A straight fall to zero averages 20 Gt a year, so it can last $@{R}/20 = @{R / 20}$ years.
          - title: Count from today
            text: |
              The deadline is $@{d} + @{R / 20} = @{d + R / 20}$ years away. Cutting at once would have allowed @{B / 20} years.
        takeaway: With a fixed budget and a straight-line cut, each year of delay brings the deadline a year closer.
