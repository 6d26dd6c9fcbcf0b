skills:
  - Read phases and their compositions from a binary diagram
  - Find the amounts of phases with the lever rule
  - Count degrees of freedom with the phase rule
  - Recognize eutectic, eutectoid and peritectic reactions
  - Predict the microstructure of a slowly cooled alloy
  - Find the pearlite and proeutectoid shares of a carbon steel
lessons:
  - id: tie-lines
    title: Tie Lines and Levers
    cards:
      - title: A map of stable phases
        text: |
          A **phase diagram** shows what is stable at each temperature and overall composition. An alloy is all liquid (L) above the **liquidus** and all solid (α) below the **solidus**. A lone phase has the alloy's own composition.

          Between the curves, the alloy splits in two. Draw a horizontal **tie line** through its point. The end on the liquidus gives the liquid's composition, and the end on the solidus gives the solid's. Here they are 25 and 65 wt% B.
        figures:
          - alt: A lens-shaped two-phase region lies between liquid above and solid alpha below. A tie line crosses it from 25 to 65 percent B, through an alloy at 35 percent.
            plot: |
              x 0..100 "wt% B" ticks=0,25,35,65,100
              y 0..10 "Temperature" bare
              axes height=150 nogrid
              curve 0,1 25,5 60,7.6 100,9 blue
              curve 0,1 35,2.7 65,5 100,9 blue
              line 25,5 65,5 orange
              point 35,5
              text 18,8 "L"
              text 80,3 "α"
      - title: The lever rule
        text: |
          The two phases must together hold all of the alloy's B. If the overall composition is $C_0$ and the solid's mass fraction is $W_\alpha$,
          $$C_0 = W_\alpha C_\alpha + (1 - W_\alpha)C_L$$
          Solving gives the **lever rule**, which works in any two-phase region.
          $$W_\alpha = \frac{C_0 - C_L}{C_\alpha - C_L}$$
          Each phase's share is the **opposite** arm of the tie line over its whole length. On a tie line from 25 to 65, an alloy of 35 wt% B is $10/40 = 0.25$ solid.
    problems:
      - id: ends-of-a-tie-line
        title: The phases in a partly frozen alloy
        skill: 1
        variants:
          - {c: 40, T: 1200, l: 30, s: 70}
          - {c: 20, T: 1100, l: 10, s: 40}
          - {c: 80, T: 1300, l: 60, s: 90}
        prompt: |
          An alloy with @{c} wt% B is at equilibrium at @{T} °C. How much B does each phase contain, by weight?
        figures:
          - &lens
            alt: Pure A melts at 1000 °C and pure B at 1400 °C. At 1100, 1200 and 1300 °C, the liquidus is at 10, 30 and 60 percent B, and the solidus is at 40, 70 and 90 percent B.
            plot: |
              x 0..100 "wt% B" step=10
              y 950..1450 "T (°C)" ticks=1000,1100,1200,1300,1400
              axes height=200
              curve 0,1000 10,1100 30,1200 60,1300 100,1400 blue
              curve 0,1000 40,1100 70,1200 90,1300 100,1400 blue
              point 10,1100
              point 40,1100
              point 30,1200
              point 70,1200
              point 60,1300
              point 90,1300
              text 25,1340 "L"
              text 60,1240 "L + α"
              text 75,1060 "α"
        choice:
          show: '@{it[1]}% in the liquid, @{it[2]}% in α'
          right: {value: '[l, s]'}
          wrong:
            - value: '[s, l]'
              why: That swaps the ends. The liquid's composition is on the boundary of the all-liquid region.
            - value: '[c, c]'
              why: That is the average over the whole alloy. The two phases share the B unequally.
            - value: '[round(100 * (s - c) / (s - l)), round(100 * (c - l) / (s - l))]'
              why: Those are the amounts of the two phases, from the lever rule, and not what each is made of.
        verify: 'k = (T - 1000) / 100; A = [10, 30, 60]; B = [40, 70, 90]; answer == [A[k], B[k]]'
        steps:
          - title: Locate the alloy on the diagram
            text: |
              The point at @{c} wt% B and @{T} °C is between the curves, so liquid and α coexist.
          - title: Follow the tie line to the liquid region
            text: |
              Going left at @{T} °C meets the liquidus at @{l} wt% B.
          - title: Follow it to the solid region
            text: |
              Going right meets the solidus at @{s} wt% B. The solid is richer in B, the component that melts higher.
        takeaway: In a binary alloy's two-phase region, the temperature alone fixes the composition of each phase.
      - id: mass-of-solid
        title: How much of a melt has frozen
        skill: 2
        variants:
          - {c: 60, T: 1200, l: 30, s: 70, m: 12}
          - {c: 30, T: 1100, l: 10, s: 40, m: 15}
          - {c: 70, T: 1300, l: 60, s: 90, m: 18}
        let:
          M: m * (c - l) / (s - l)
        prompt: |
          A crucible holds @{m} kg of an alloy with @{c} wt% B, at equilibrium at @{T} °C. What mass of it is solid?
        figures:
          - *lens
        number:
          answer: M
          unit: kg
          slips:
            - value: m - M
              why: That uses the arm next to the solidus, which measures the liquid.
            - value: m * s / 100
              why: That treats the solid's composition, @{s} wt% B, as the amount of solid.
        verify: near(answer * s + (m - answer) * l, m * c)
        steps:
          - title: Read the ends of the tie line
            text: |
              At @{T} °C, the liquid has @{l} wt% B and the solid has @{s} wt% B.
          - title: Take the arm that lies opposite the solid
            text: |
              The farther the alloy is from the liquidus, the more of it has frozen.
              $$W_\alpha = \frac{@{c} - @{l}}{@{s} - @{l}} = @{frac(c - l, s - l)}$$
          - title: Apply that fraction to the charge
            text: |
              The solid's mass is $@{frac(c - l, s - l)} \times @{m} = @{M}$ kg, which leaves @{m - M} kg of liquid.
        takeaway: The nearer an alloy is to one end of a tie line, the more it holds of the phase at that end.
      - id: last-liquid-to-freeze
        title: The last drop to freeze
        skill: 1
        kind: chain
        variants:
          - {c: 70, T: 1200, l: 30}
          - {c: 40, T: 1100, l: 10}
          - {c: 90, T: 1300, l: 60}
        prompt: |
          A melt with @{c} wt% B cools slowly enough to stay at equilibrium. What is the composition of the very last liquid to freeze?
        figures:
          - *lens
        number:
          answer: l
          unit: wt% B
          tolerance: 2
          slips:
            - value: c
              why: That is the liquid at the start of freezing. It then loses B to the growing solid.
            - value: '0'
              why: That follows the liquidus all the way to pure A. At equilibrium, the liquid runs out sooner.
        verify: 'A = [10, 30, 60]; B = [40, 70, 90]; count(filter([1, 2, 3], f(k) = A[k] == answer and near((c - A[k]) / (B[k] - A[k]), 1))) == 1'
        steps:
          - title: Decide what the solid must be as freezing ends
            text: |
              Almost the whole alloy is then solid, so the solid has the overall composition, @{c} wt% B.
          - title: Find the temperature at which that happens
            text: |
              The solidus reaches @{c} wt% B at @{T} °C.
          - title: Cross the tie line to the liquid
            text: |
              The last drop is in equilibrium with that solid. At @{T} °C, the liquidus is at @{l} wt% B.
        takeaway: The last liquid lies at the far end of the tie line drawn where the alloy meets the solidus.
      - id: addition-that-freezes-a-melt
        title: Freezing a melt without cooling it
        skill: 1
        kind: chain
        variants:
          - {c: 10, T: 1200, l: 30, s: 70, m: 7}
          - {c: 4, T: 1100, l: 10, s: 40, m: 15}
          - {c: 50, T: 1300, l: 60, s: 90, m: 2}
        let:
          b: m * c / 100
          X: m * (s - c) / (100 - s)
        prompt: |
          A furnace holds @{m} kg of liquid with @{c} wt% B at @{T} °C. Pure B is added, and the alloy comes to equilibrium at the same temperature. What is the least mass of B that makes it **completely** solid?
        figures:
          - *lens
        number:
          answer: X
          unit: kg
          slips:
            - value: m * (l - c) / (100 - l)
              why: That reaches only the liquidus, where the first solid appears.
            - value: m * (s - c) / 100
              why: That keeps the total mass fixed, but the added B increases it.
        verify: 'C = (m * c + 100 * answer) / (m + answer); near((C - l) / (s - l), 1)'
        steps:
          - title: Find the composition at which the liquid disappears
            text: |
              Adding B moves the alloy to the right at @{T} °C. It is all solid on reaching the solidus, at @{s} wt% B.
          - title: Track the component that does not change
            text: |
              The melt holds $@{m} \times @{1 - c / 100} = @{m - b}$ kg of A, which must end up as @{100 - s}% of the total.
              $$\frac{@{m - b}}{@{(100 - s) / 100}} = @{m + X}\ \text{kg}$$
          - title: Subtract what was there already
            text: |
              All of the gain is added B, so we need $@{m + X} - @{m} = @{X}$ kg.
        takeaway: Adding one component moves an alloy sideways on the diagram, while the mass of the other stays fixed.
      - id: boundary-from-two-alloys
        title: A phase boundary from two samples
        skill: 2
        kind: chain
        variants:
          - {a: 30, f: 25, b: 54, g: 65}
          - {a: 24, f: 20, b: 64, g: 70}
          - {a: 40, f: 40, b: 61, g: 70}
        let:
          L: 100 * (b - a) / (g - f)
        prompt: |
          Two A-B alloys are at equilibrium at one temperature, both in the α + β region. What is the composition of the α phase?

          | Alloy (wt% B) | Mass that is β |
          |---|---|
          | @{a} | @{f}% |
          | @{b} | @{g}% |
        number:
          answer: a - f * L / 100
          unit: wt% B
          slips:
            - value: a + (100 - f) * L / 100
              why: That is where the alloy would be all β. The α end is where the share of β is zero.
            - value: a * (100 - f) / 100
              why: That multiplies the overall composition by the share of α, but the B is not spread evenly between the phases.
        verify: near((a - (1 - f / 100) * answer) / f, (b - (1 - g / 100) * answer) / g)
        steps:
          - title: Put both alloys on one tie line
            text: |
              At one temperature, they share the same $C_\alpha$ and $C_\beta$. With $L = C_\beta - C_\alpha$, the lever rule gives
              $$\begin{aligned} @{a} &= C_\alpha + @{f / 100}L \\ @{b} &= C_\alpha + @{g / 100}L \end{aligned}$$
          - title: Subtract to find the tie line's length
            text: |
              The unknown end cancels.
              $$L = \frac{@{b} - @{a}}{@{g / 100} - @{f / 100}} = @{L}$$
          - title: Go back to where there is no β
            text: |
              The leaner alloy is @{f}% of the way along the line. In wt% B,
              $$C_\alpha = @{a} - @{f / 100} \times @{L} = @{a - f * L / 100}$$
        takeaway: A phase's share changes linearly along a tie line, so two samples locate both ends.
  - id: freedom-and-reactions
    title: Freedom and Reactions
    cards:
      - title: The phase rule
        text: |
          The **degrees of freedom** $F$ count the variables, among temperature and phase compositions, that can be chosen independently while the same phases stay in equilibrium. For $C$ components and $P$ phases at a **fixed pressure**, Gibbs's rule is
          $$F = C - P + 1$$
          If the pressure may vary too, the 1 becomes 2. The count can never be negative.

          A freezing pure metal has $C = 1$ and $P = 2$, so $F = 0$. Its temperature cannot fall until the liquid has gone, which puts a flat step in its cooling curve.
      - title: Three phases at one temperature
        text: |
          A horizontal line on a binary diagram marks a reaction among three phases. To name it, look just above and just below its middle point. On **cooling**,

          | Reaction | Change |
          |---|---|
          | Eutectic | L → α + β |
          | Eutectoid | γ → α + β |
          | Peritectic | L + α → β |

          Here L is a liquid and Greek letters are solids. A peritectic reaction uses up both starting phases only if the alloy has exactly the product's composition. Otherwise one of them is left over.
    problems:
      - id: freedom-in-four-systems
        title: Degrees of freedom in four systems
        skill: 3
        prompt: |
          Each system is at equilibrium at a fixed pressure. Match it to its number of degrees of freedom.
        match:
          - left: Pb-Sn, with a liquid and two solids
            right: '0'
            why: Three phases of two components can coexist at only one temperature.
          - left: Cu-Ni, with a liquid and one solid
            right: '1'
            why: Choosing the temperature fixes both ends of the tie line.
          - left: Cu-Zn, as a single solid solution
            right: '2'
            why: Its temperature and its zinc content can be changed separately.
          - left: Fe-Cr-Ni, as a single liquid
            right: '3'
            why: The temperature and two of the three percentages are free.
        steps:
          - title: Choose the form of the phase rule
            text: |
              The pressure is not a variable here, so $F = C - P + 1$.
          - title: Apply it to the binary alloys
            text: |
              With two elements, $F = 3 - P$. Three, two and one phases leave 0, 1 and 2 degrees of freedom.
          - title: Allow for a third element
            text: |
              It adds one more composition that can be chosen, so the single liquid has $3 - 1 + 1 = 3$.
        takeaway: Each extra component adds a degree of freedom, and each extra phase takes one away.
      - id: name-three-reactions
        title: Three reactions on one diagram
        skill: 4
        prompt: |
          In this diagram, L is the only liquid phase. Match each marked point to the reaction that occurs there.
        figures:
          - alt: Three horizontal lines each carry a point. Q has delta plus liquid above it and gamma alone below. R has liquid alone above it and gamma plus beta below. P has gamma alone above it and alpha plus beta below.
            plot: |
              x 0..100 "wt% B" bare
              y 250..1120 "Temperature" bare
              axes height=240 nogrid
              line 0,1100 55,900 75,680 100,900 blue
              line 0,1100 12,900 0,770 28,900 50,680 28,400 0,600 10,400 6,250 blue
              line 12,900 55,900 blue
              line 50,680 100,680 blue
              line 10,400 100,400 blue
              text 75,1000 "L"
              text 4.5,910 "δ"
              text 21,955 "δ + L"
              text 23,660 "γ"
              text 52,790 "γ + L"
              text 92,725 "L + β"
              text 72,530 "γ + β"
              text 4,400 "α"
              text 60,315 "α + β"
              point 28,900 "Q" below
              point 75,680 "R" below
              point 28,400 "P" below
        match:
          - left: Point P
            right: Eutectoid
            why: One solid, γ, splits into two others on cooling.
          - left: Point Q
            right: Peritectic
            why: A solid and the liquid combine into one new solid on cooling.
          - left: Point R
            right: Eutectic
            why: The liquid freezes into two solids at once.
        steps:
          - title: Find the points with a single phase just above them
            text: |
              P and R each lie at the bottom of a V. On cooling through either, one phase splits into two.
          - title: Ask whether that parent phase is liquid
            text: |
              At R, the reaction is L → γ + β, a eutectic. At P, it is γ → α + β, which is all solid and so is a eutectoid.
          - title: Read the point with a single phase below it
            text: |
              Q lies at the top of the γ region. There δ + L → γ, which is a peritectic.
        takeaway: Name a reaction from the phases directly above and below its point, not from its height on the diagram.
      - id: fewest-components
        title: What a count of phases reveals
        skill: 3
        kind: chain
        variants:
          - {s: 3}
          - {s: 2}
          - {s: 4}
        prompt: |
          At a fixed pressure, an alloy holds one liquid and @{s} different solid phases in equilibrium. All of them persist as it is slowly cooled through a range of 30 °C. What is the least number of components that it can have?
        number:
          answer: s + 1
          slips:
            - value: s
              why: That leaves no degree of freedom once the liquid is counted, so the phases could coexist at only one temperature.
            - value: s - 1
              why: That would allow these phases only at one special temperature and one special pressure.
        verify: 'P = s + 1; answer == min(filter(1:9, f(c) = P * (c - 1) + 1 > c * (P - 1)))'
        steps:
          - title: Count every phase
            text: |
              The liquid is a phase too, so $P = @{s} + 1 = @{s + 1}$.
          - title: Turn the observation into a limit on the freedom
            text: |
              The temperature can change without any phase being lost. That needs $F \ge 1$.
          - title: Solve the phase rule for the components
            text: |
              At a fixed pressure, $C - @{s + 1} + 1 \ge 1$. So there are at least @{s + 1} components.
        takeaway: At a fixed pressure, phases can coexist over a range of temperature only if they do not outnumber the components.
      - id: read-a-cooling-curve
        title: The phases during a thermal arrest
        skill: 3
        kind: chain
        prompt: |
          A binary alloy from a simple eutectic system starts fully molten and loses heat slowly and steadily at a fixed pressure. Which phases are present halfway along the flat part of its cooling curve?
        figures:
          - alt: The temperature falls steeply to 500 °C, then more gently to 400 °C. It stays at 400 °C for a while, and then falls steeply again.
            plot: |
              x 0..10 "Time" bare
              y 200..700 "T (°C)" step=100
              axes height=150
              line 0,660 1.6,500 4.6,400 7.6,400 9.6,240
        choice:
          right: A liquid and two solids
          wrong:
            - text: A liquid and one solid
              why: That gives a flat step in a pure metal. In this alloy it leaves one degree of freedom, and is the gently sloping part.
            - text: Two solids and no liquid
              why: Freezing is what supplies the heat that holds the temperature up, so liquid remains until the step ends.
            - text: A liquid and no solid
              why: The change of slope at 500 °C shows that solid has already begun to form.
        steps:
          - title: Interpret the change of slope
            text: |
              At 500 °C, one solid starts to form and its latent heat slows the cooling. With two phases, $F = 2 - 2 + 1 = 1$, so the temperature can still fall.
          - title: Find what can pin the temperature
            text: |
              At 400 °C, heat leaves while the temperature stays fixed, so $F = 0$. For two components, that takes three phases.
          - title: Name the phases
            text: |
              In this system, three phases meet only in the eutectic reaction. The remaining liquid is turning into two solids.
        takeaway: On a eutectic system's cooling curve, a kink marks the first solid and a later flat step marks three phases.
      - id: left-after-a-peritectic
        title: What a peritectic reaction uses up
        skill: 4
        kind: chain
        variants:
          - {a: 10, b: 40, l: 60, c: 22}
          - {a: 10, b: 30, l: 60, c: 24}
          - {a: 20, b: 45, l: 70, c: 40}
        let:
          U: 100 * (l - c) / (l - a)
          V: 100 * (b - c) / (b - a)
        prompt: |
          At a peritectic temperature, solid α with @{a} wt% B reacts with liquid of @{l} wt% B to form solid β with @{b} wt% B. A 100 g sample with @{c} wt% B cools through this temperature at equilibrium. What mass of α does the reaction **consume**?
        number:
          answer: U - V
          unit: g
          slips:
            - value: U
              why: That consumes all of the α. This alloy is leaner in B than β is, so the liquid runs out first.
            - value: V
              why: That is the α left over afterward.
            - value: 100 - V
              why: That is the β that forms, which includes the mass of the liquid.
        verify: 'L = 100 * (c - a) / (l - a); near(answer * a + L * l, (answer + L) * b)'
        steps:
          - title: Find the α present just above the reaction
            text: |
              The tie line runs from α to the liquid.
              $$100 \times \frac{@{l} - @{c}}{@{l} - @{a}} = @{U}\ \text{g}$$
          - title: Decide which phases remain just below it
            text: |
              The alloy's @{c} wt% lies between α and β, so the liquid is used up. On the new tie line, the mass of α is
              $$100 \times \frac{@{b} - @{c}}{@{b} - @{a}} = @{V}\ \text{g}$$
          - title: Take the difference
            text: |
              The reaction consumes $@{U} - @{V} = @{U - V}$ g of α. With the @{100 - U} g of liquid, that makes @{100 - V} g of β.
        takeaway: To follow a three-phase reaction, apply the lever rule just above it and again just below it.
  - id: microstructures-and-steel
    title: Microstructures and Steel
    cards:
      - title: Primary grains and eutectic layers
        text: |
          An alloy left of the eutectic point first grows **primary** α grains, and one to its right grows primary β. The liquid that reaches the eutectic temperature freezes into fine **layers** of α and β.

          So the share of layered eutectic equals the share of liquid just **above** that temperature. A tie line just **below** it gives the total of each phase.

          An alloy beyond the end of the eutectic line freezes as one phase. Particles of the other may precipitate later, as the solubility falls.
        figures:
          - &eutectic
            alt: A eutectic diagram. The eutectic line at 400 °C runs from alpha at 20 percent B to beta at 90 percent, with the eutectic point at 60 percent. By 100 °C, alpha dissolves only 5 percent B and beta only 3 percent A.
            plot: |
              x 0..100 "wt% B" step=10
              y 100..750 "T (°C)" step=100
              axes height=200
              line 0,700 60,400 100,620 90,400 20,400 0,700 blue
              curve 5,100 10,250 20,400 blue
              curve 90,400 95,250 97,100 blue
              text 60,650 "L"
              text 7,420 "α"
              text 29,455 "L + α"
              text 81,440 "L + β"
              text 96.5,380 "β"
              text 55,250 "α + β"
      - title: Pearlite in steel
        text: |
          Steel has a eutectoid reaction at 727 °C. **Austenite** with 0.76 wt% carbon turns into **pearlite**, which is layers of **ferrite** (0.022 wt%) and **cementite** (6.70 wt%).

          A steel with less carbon than 0.76 wt% first forms **proeutectoid** ferrite. One with more first forms proeutectoid cementite. The austenite that is left becomes pearlite, so use a tie line that ends at 0.76.

          For a steel with 0.20 wt% carbon, the pearlite fraction is
          $$\frac{0.20 - 0.022}{0.76 - 0.022} \approx 0.24$$
    problems:
      - id: four-cooled-alloys
        title: The structures of four cooled alloys
        skill: 5
        prompt: |
          Four alloys cool from the melt to 100 °C, slowly enough to stay at equilibrium. Match each to its microstructure.
        figures:
          - *eutectic
        match:
          - left: 2 wt% B
            right: Grains of α alone
            why: The α can still dissolve this much B at 100 °C.
          - left: 14 wt% B
            right: α with β particles, no eutectic
            why: It freezes wholly as α, and only later exceeds the solubility limit.
          - left: 45 wt% B
            right: Primary α and eutectic layers
            why: It passes through L + α, and still holds liquid at 400 °C.
          - left: 75 wt% B
            right: Primary β and eutectic layers
            why: It lies to the right of the eutectic point, so its first solid is β.
        steps:
          - title: See which alloys cross the eutectic line
            text: |
              The line spans 20 to 90 wt% B. Only the 45% and 75% alloys have liquid left at 400 °C to freeze into layers.
          - title: Find the first solid in each of those
            text: |
              The eutectic point is at 60 wt% B. The 45% alloy meets the liquidus on the α side, and the 75% alloy on the β side.
          - title: Compare the others with the solubility limit
            text: |
              At 100 °C, α holds about 5 wt% B. The 14% alloy must precipitate β, while the 2% alloy stays as one phase.
        takeaway: Follow an alloy's vertical line downward, since the regions that it crosses build its microstructure.
      - id: pearlite-in-a-steel
        title: The pearlite in a plain steel
        skill: 6
        variants:
          - {c: 0.35}
          - {c: 0.50}
          - {c: 0.62}
        let:
          W: (c - 0.022) / 0.738
        prompt: |
          A steel with @{c} wt% carbon cools slowly from austenite to just below the eutectoid temperature. What percentage of its mass is pearlite?

          Ferrite holds 0.022 wt% carbon, the eutectoid 0.76 wt% and cementite 6.70 wt%.
        number:
          answer: 100 * W
          decimals: 1
          unit: '%'
          slips:
            - value: 100 - 100 * W
              why: That is the proeutectoid ferrite. Pearlite increases as the carbon approaches 0.76 wt%.
            - value: 100 * (c - 0.022) / 6.678
              why: That runs the tie line out to 6.70 wt%, which gives the cementite alone.
        verify: near(answer * 0.76 + (100 - answer) * 0.022, 100 * c)
        steps:
          - title: Identify the phases just above the eutectoid
            text: |
              With less than 0.76 wt% carbon, the steel has already formed some ferrite. That has enriched the remaining austenite to 0.76 wt%.
          - title: Find the share that is still austenite
            text: |
              Use the arm on the ferrite side.
              $$\frac{@{c} - 0.022}{0.76 - 0.022} \approx @{fix(W, 3)}$$
          - title: Let that austenite transform
            text: |
              All of it becomes pearlite, and the earlier ferrite is unchanged. So the steel is @{fix(100 * W, 1)}% pearlite.
        takeaway: The amount of pearlite is the amount of austenite that reaches the eutectoid temperature.
      - id: alpha-inside-the-eutectic
        title: One phase in two places
        skill: 5
        kind: chain
        variants:
          - {c: 34, m: 200}
          - {c: 55, m: 800}
          - {c: 41, m: 400}
        let:
          P: m * (60 - c) / 40
          W: m * (90 - c) / 70
        prompt: |
          At a eutectic temperature, α holds 20 wt% B, the liquid 60 wt% and β 90 wt%. A @{m} g casting with @{c} wt% B cools slowly to just below that temperature. What mass of α lies **within the eutectic layers**?
        number:
          answer: W - P
          unit: g
          slips:
            - value: W
              why: That is all of the α, including the primary grains.
            - value: P
              why: That is the primary α, which formed before the layers did.
            - value: m - P
              why: That is the whole eutectic, including its layers of β.
        verify: near(answer, m * (c - 20) / 40 * 30 / 70)
        steps:
          - title: Find the α that forms before the eutectic
            text: |
              Just above the reaction, the tie line runs from 20 to 60 wt% B.
              $$@{m} \times \frac{60 - @{c}}{60 - 20} = @{P}\ \text{g}$$
          - title: Find all the α just afterward
            text: |
              The tie line now runs from α to β, and it counts α wherever it lies.
              $$@{m} \times \frac{90 - @{c}}{90 - 20} = @{W}\ \text{g}$$
          - title: Attribute the gain to the layers
            text: |
              The primary grains do not change in the reaction, so the layers hold $@{W} - @{P} = @{W - P}$ g of α.
        takeaway: The total of a phase is its primary part plus its part of the eutectic.
      - id: carbon-from-a-micrograph
        title: Carbon content from a microstructure
        skill: 6
        kind: chain
        variants:
          - {p: 94}
          - {p: 90}
          - {p: 97}
        let:
          f: p / 100
          g: (100 - p) / 100
        prompt: |
          A slowly cooled plain carbon steel is @{p}% pearlite by mass. The rest is a very hard, brittle phase that outlines the former austenite grains. What is the steel's carbon content?

          Take ferrite as 0.022 wt% carbon, pearlite as 0.76 wt% and cementite as 6.70 wt%.
        number:
          answer: 0.76 * f + 6.7 * g
          decimals: 2
          unit: wt%
          slips:
            - value: 0.76 * f + 0.022 * g
              why: That takes the network as ferrite, which is soft and ductile.
            - value: 0.022 * f + 6.7 * g
              why: That counts the network as the only cementite, but the pearlite contains cementite too.
        verify: near(100 * (6.7 - answer) / (6.7 - 0.76), p)
        steps:
          - title: Identify the phase in the network
            text: |
              The proeutectoid phase is either soft ferrite or hard cementite. This one is cementite, so the steel has more than 0.76 wt% carbon.
          - title: Find the carbon in each constituent
            text: |
              In 100 g of steel, the pearlite holds $@{p} \times 0.0076 = @{round(p * 0.0076, 6)}$ g. The network holds $@{100 - p} \times 0.067 = @{round(g * 6.7, 6)}$ g.
          - title: Add the two amounts
            text: |
              They total about @{fix(0.76 * f + 6.7 * g, 2)} g in 100 g, which is @{fix(0.76 * f + 6.7 * g, 2)} wt%.
        takeaway: One pearlite fraction can belong to two steels, so identify the proeutectoid phase before calculating.
      - id: ferrite-from-total-cementite
        title: Free ferrite from a phase analysis
        skill: 6
        kind: chain
        variants:
          - {w: 4.0}
          - {w: 7.5}
          - {w: 9.0}
        let:
          c: 0.022 + 6.678 * w / 100
          W: (0.76 - c) / 0.738
        prompt: |
          Just below the eutectoid temperature, a slowly cooled steel contains @{w}% cementite by mass. What percentage of its mass is **proeutectoid** ferrite?

          Ferrite holds 0.022 wt% carbon, the eutectoid 0.76 wt% and cementite 6.70 wt%.
        number:
          answer: 100 * W
          decimals: 0
          unit: '%'
          slips:
            - value: 100 - w
              why: That is all of the ferrite, including the layers within the pearlite.
            - value: 100 - 100 * W
              why: That is the pearlite. The proeutectoid ferrite is the rest.
        verify: near((100 - answer) * 0.738 / 6.678, w)
        steps:
          - title: Recover the steel's carbon content
            text: |
              Everything that is not cementite is ferrite. In wt%, the lever rule gives
              $$0.022 + @{w / 100} \times 6.678 \approx @{fix(c, 3)}$$
              Here 6.678 is the length of the tie line between those two phases.
          - title: Move to just above the eutectoid
            text: |
              The steel has less than 0.76 wt% carbon. So it was then a mix of austenite and ferrite, and only that ferrite is proeutectoid.
          - title: Apply the lever rule on the shorter tie line
            text: |
              The ferrite's arm is the one on the austenite side.
              $$\frac{0.76 - @{fix(c, 3)}}{0.76 - 0.022} \approx @{fix(100 * W, 0)}\%$$
        takeaway: Total phases use the tie line out to cementite, while proeutectoid ferrite uses the one that ends at the eutectoid.
