skills:
  - Link a gas's temperature and pressure to the motion of its atoms
  - Apply the ideal gas law to a change of state
  - Use specific heat and energy conservation to find temperatures
  - Predict the rate of heat conduction through a material
  - Find work, heat and internal energy change for a gas process
  - Predict entropy changes in isolated and closed systems
lessons:
  - id: ideal-gases
    title: Ideal Gases
    cards:
      - title: One law links the state of a gas
        text: |
          For $n$ moles, or $N$ atoms, of an ideal gas,
          $$PV = nRT = Nk_BT$$
          The pressure must be **absolute**, which is gauge pressure plus atmospheric pressure. The temperature must be in **kelvins**, which is the Celsius value plus 273.

          In a sealed sample, $PV/T$ stays constant. If the volume halves while the gas warms from 300 K to 450 K, the pressure is multiplied by $2 \times 1.5 = 3$.

          The product $PV$ is an energy. One kilopascal times one liter is one joule.
      - title: Temperature measures atomic motion
        text: |
          Temperature sets the **average kinetic energy** of the atoms, whatever their mass $m$.
          $$\tfrac12 mv_\text{rms}^2 = \tfrac32 k_BT$$
          The atoms have a spread of speeds. The root-mean-square (rms) speed and the speed at the peak of the distribution are both proportional to $\sqrt{T/m}$.

          Pressure comes from atoms bouncing off the walls. The average force on a wall is the number of hits each second times the average impulse of a hit.
        figures:
          - alt: Two speed distributions for one sample. The curve for the hot gas is lower and wider than the one for the cold gas, and peaks at a higher speed.
            plot: |
              x 0..5 "Speed" bare
              y 0..0.45 "Share of atoms" bare
              axes height=110 legend
              fn x^2*exp(-x^2) "Cold"
              fn x^2*exp(-x^2/3)/3^1.5 "Hot" dashed
    problems:
      - id: warm-tire
        title: A tire after a long drive
        skill: 2
        variants:
          - {G: 200, t1: 7, t2: 35}
          - {G: 220, t1: 27, t2: 57}
          - {G: 180, t1: 7, t2: 47}
        let:
          T1: t1 + 273
          T2: t2 + 273
          P: (G + 100) * T2 / T1
        prompt: |
          The air in a tire has a **gauge** pressure of @{G} kPa at @{t1} °C. Driving warms it to @{t2} °C, with no leak and no change in volume. What is the new gauge pressure? Treat the air as an ideal gas. Atmospheric pressure is 100 kPa, and 0 °C is 273 K.
        number:
          answer: P - 100
          decimals: 0
          unit: kPa
          slips:
            - value: G * T2 / T1
              why: That scales the gauge pressure. Only absolute pressure is proportional to absolute temperature.
            - value: P
              why: That is the new absolute pressure. A gauge reads 100 kPa less.
        verify: near((answer + 100) * 30 / (8.31 * (t2 + 273)), (G + 100) * 30 / (8.31 * (t1 + 273)))
        steps:
          - title: Put both quantities on absolute scales
            text: |
              The air starts at $@{G} + 100 = @{G + 100}$ kPa, and it warms from @{T1} K to @{T2} K.
          - title: Scale the pressure with the temperature
            text: |
              The amount of air and its volume are fixed, so $P/T$ is constant.
              $$P_2 = @{G + 100} \times \frac{@{T2}}{@{T1}} = @{P}\ \text{kPa}$$
          - title: Return to what the gauge shows
            text: |
              The gauge shows the excess over the atmosphere, $@{P} - 100 = @{P - 100}$ kPa.
        takeaway: Ratios in the gas law work only with absolute pressures and absolute temperatures.
      - id: rank-states
        title: Atomic speeds in four states
        skill: 1
        kind: chain
        prompt: |
          The graph shows four states of one sealed sample of an ideal gas. Order the states by the rms speed of the atoms, slowest first.
        figures:
          - alt: State W is at 1 L and 500 kPa, X at 3 L and 400 kPa, Y at 5 L and 200 kPa, and Z at 6 L and 100 kPa.
            plot: |
              x 0..7 "V (L)" step=1
              y 0..600 "P (kPa)" step=100
              point 1,500 "W" above-right
              point 3,400 "X" above-right
              point 5,200 "Y" above-right
              point 6,100 "Z" above-right
        order:
          - text: State W
            why: Its high pressure comes from crowding, not from speed. Its $PV$ is only 500 J.
          - text: State Z
            why: It has the lowest pressure, but its large volume brings $PV$ to 600 J.
          - text: State Y
            why: Its $PV$ of 1000 J makes it twice as hot as W, in kelvins.
          - text: State X
            why: It has the greatest $PV$, 1200 J, and so the highest temperature.
        steps:
          - title: Find what sets the speed of the atoms
            text: |
              The atoms are the same in every state, so their rms speed depends only on the temperature.
          - title: Read the temperature from the graph
            text: |
              With $n$ fixed, $T$ is proportional to $PV$. In joules, for W, X, Y and Z,
              $$\begin{aligned} (500)(1) &= 500 \\ (400)(3) &= 1200 \\ (200)(5) &= 1000 \\ (100)(6) &= 600 \end{aligned}$$
          - title: Rank the products
            text: |
              From coldest to hottest, and so from slowest to fastest, the states are W, Z, Y and X.
        takeaway: On a PV diagram, temperature follows the product of the two coordinates, not either one alone.
      - id: hits-on-the-wall
        title: Collisions in a heated container
        skill: 1
        kind: chain
        variants:
          - {T1: 200, T2: 800}
          - {T1: 100, T2: 900}
          - {T1: 200, T2: 450}
        let:
          n: T2 / T1
          r: sqrt(n)
        prompt: |
          Helium in a sealed, rigid container is heated from @{T1} K to @{T2} K. At first, atoms hit one wall at a rate $R$, each delivering an average impulse $J$. What are the rate and the average impulse afterward?
        choice:
          show: '$@{coef(frac(it[1]), "R")}$ and $@{coef(frac(it[2]), "J")}$'
          right: {value: '[r, r]'}
          wrong:
            - value: '[n, n]'
              why: That makes speed proportional to temperature. It is the kinetic energy that is.
            - value: '[1, n]'
              why: That puts the whole rise in pressure into harder hits. Faster atoms also return to the wall sooner.
            - value: '[r, n]'
              why: That scales the impulse with kinetic energy. Impulse is a change in momentum, which scales with speed.
        verify: near(answer[1] * answer[2] * T1, T2) and near(answer[2]^2 * T1, T2)
        steps:
          - title: Find how the speeds change
            text: |
              The average of $\tfrac12 mv^2$ is proportional to $T$, so the speeds are multiplied by
              $$\sqrt{\frac{@{T2}}{@{T1}}} = @{frac(r)}$$
          - title: Apply that factor to the trips and to the bounces
            text: |
              An atom crosses the same container in less time, so the rate becomes $@{frac(r)}R$. Each bounce reverses more momentum, so the impulse becomes $@{frac(r)}J$.
          - title: Check against the gas law
            text: |
              Force is rate times impulse, so the pressure is multiplied by $@{frac(n)}$. That matches the factor for the temperature.
        takeaway: Heating a gas at fixed volume makes its atoms hit the walls both harder and more often.
      - id: two-distributions
        title: Atomic masses from speed distributions
        skill: 1
        kind: chain
        variants:
          - {s: 3, k: 2}
          - {s: 2, k: 3}
          - {s: 2, k: 2}
        prompt: |
          The graph shows the distributions of atomic speeds in two ideal gases. The absolute temperature of Y is @{k} times that of X. An atom of X has mass $m$. What is the mass of an atom of Y?
        figures:
          - alt: The curve for X peaks at 200 m/s. The curve for Y is lower and wider, and peaks at @{200 * s} m/s.
            plot: |
              x 0..1200 "Speed (m/s)" step=200
              y 0..0.45 "Share of atoms" bare
              axes legend
              fn (x/200)^2*exp(-(x/200)^2) "X"
              fn (x/@{200 * s})^2*exp(-(x/@{200 * s})^2)/@{s} "Y" dashed
              line 200,0 200,0.368 gray dotted
              line @{200 * s},0 @{200 * s},@{0.368 / s} gray dotted
        choice:
          show: '$@{coef(frac(it), "m")}$'
          right: {value: k / s^2}
          wrong:
            - value: k / s
              why: That makes temperature proportional to $mv$. Kinetic energy depends on the square of the speed.
            - value: 1 / s^2
              why: That would be right at equal temperatures, but part of Y's extra speed is due to its being hotter.
            - value: s^2 / k
              why: That inverts the ratio. At a given temperature, faster atoms are lighter.
        verify: near(argmax(f(v) = v^2 * exp(-answer * v^2 / k), 0, 8), s, 1e-4)
        steps:
          - title: Compare the typical speeds
            text: |
              The peaks are at 200 m/s and @{200 * s} m/s. The rms speeds are in the same ratio, so Y's is @{s} times X's.
          - title: Compare the average kinetic energies
            text: |
              They are in the ratio of the absolute temperatures.
              $$\tfrac12 m_Y(@{s}v)^2 = @{k}\left(\tfrac12 mv^2\right)$$
          - title: Solve for the mass
            text: |
              Cancel $\tfrac12 v^2$ from both sides.
              $$@{s^2}m_Y = @{k}m \quad\Rightarrow\quad m_Y = @{frac(k, s^2)}m$$
        takeaway: The position of a speed distribution reveals only the ratio of temperature to atomic mass.
      - id: speed-from-boyle-graph
        title: Atomic speed from pressure data
        skill: 2
        kind: chain
        variants:
          - {u: 0.5, P: 150, M: 0.5}
          - {u: 0.4, P: 100, M: 3}
          - {u: 0.2, P: 100, M: 4}
        let:
          E: P / u
          v: sqrt(3000 * E / M)
        prompt: |
          Students slowly compress @{M} g of a monatomic ideal gas at constant temperature. The graph shows its absolute pressure against the reciprocal of its volume. What is the rms speed of the atoms? One kPa·L is one joule.
        figures:
          - alt: A straight line runs from the origin to a marked point at @{u} per liter and @{P} kPa.
            plot: |
              x 0..0.6 "1/V (1/L)" step=0.1
              y 0..200 "P (kPa)" step=50
              line 0,0 @{u},@{P}
              point @{u},@{P}
        choice:
          show: '@{sig(it, 2)} m/s'
          right: {value: v}
          wrong:
            - value: sqrt(2000 * E / M)
              why: That takes $PV$ as the total kinetic energy, which is $\tfrac32 PV$.
            - value: sqrt(1500 * E / M)
              why: That sets the total kinetic energy equal to $Mv^2$, dropping the half.
            - value: sqrt(3 * E / M)
              why: That leaves the mass in grams. Joules go with kilograms.
        verify: density = (M / 1000) / (0.001 / u); near(density * answer^2 / 3, 1000 * P)
        steps:
          - title: Decide what the slope stands for
            text: |
              The gas law reads $P = Nk_BT(1/V)$, so the slope is
              $$Nk_BT = \frac{@{P}}{@{u}} = @{E}\ \text{J}$$
          - title: Find the kinetic energy of all the atoms
            text: |
              Each has $\tfrac32 k_BT$ on average, so neither $N$ nor $T$ is needed separately.
              $$K = \tfrac32(@{E}) = @{1.5 * E}\ \text{J}$$
          - title: Share that energy over the total mass
            text: |
              The atoms' masses add up to $M$, so $K = \tfrac12 Mv_\text{rms}^2$.
              $$v_\text{rms} = \sqrt{\frac{2(@{1.5 * E})}{@{M / 1000}}} \approx @{sig(v, 2)}\ \text{m/s}$$
        takeaway: The product PV of a monatomic ideal gas is two thirds of the total kinetic energy of its atoms.
      - id: divided-cylinder
        title: Heating one side of a piston
        skill: 2
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A sealed horizontal cylinder is divided by a frictionless, insulating piston. At first, the ideal gas on each side has pressure $P$, volume $V$ and absolute temperature $T$. The left side is then heated to $@{n}T$ while the right side is kept at $T$. What is the pressure on the left once the piston is at rest?
        figures:
          - alt: A closed horizontal cylinder has a piston at its middle. Each half is labeled P, V, T.
            diagram: |
              rect 0,0 8,2.4 thick
              rect 3.8,0 4.2,2.4 fill gray
              text 1.9,1.2 "P, V, T"
              text 6.1,1.2 "P, V, T"
        choice:
          show: '$@{coef(frac(it), "P")}$'
          right: {value: (n + 1) / 2}
          wrong:
            - value: n
              why: That holds the piston still. It slides, so the heated gas expands.
            - value: '1'
              why: That would need a constant pressure beyond the piston. The gas on the right is compressed, so its pressure rises.
            - value: 2 * n / (n + 1)
              why: That is the factor by which the left side's volume grows, not its pressure.
        verify: s = root(f(x) = n / (1 + x) - 1 / (1 - x), 0, 0.99); near(answer, 1 / (1 - s))
        steps:
          - title: Find what the two sides share at the end
            text: |
              A free piston rests only when the pressures on its faces are equal. Call that pressure $P'$.
          - title: Write each new volume from the gas law
            text: |
              Each side keeps its own value of $PV/T$.
              $$V_L = \frac{@{n}PV}{P'} \qquad V_R = \frac{PV}{P'}$$
          - title: Make the volumes fill the cylinder
            text: |
              Together they still occupy $2V$.
              $$\frac{@{n + 1}PV}{P'} = 2V \quad\Rightarrow\quad P' = @{frac(n + 1, 2)}P$$
        takeaway: Two gases divided by a free piston share one pressure and a fixed total volume.
  - id: heating-and-conduction
    title: Specific Heat and Conduction
    cards:
      - title: Energy lost is energy gained
        text: |
          The energy needed to change an object's temperature depends on its mass and its **specific heat** $c$.
          $$Q = mc\,\Delta T$$
          Objects in contact exchange energy until their temperatures are equal. If they are insulated from everything else, one gains what the other loses, so the one with the larger $mc$ changes temperature less.

          A block with $mc = 300$ J/K at 50 °C touches one with $mc = 100$ J/K at 10 °C. They settle at 40 °C, since $300 \times 10 = 100 \times 30$.
      - title: Conduction is a rate
        text: |
          Energy flows through a slab of area $A$ and thickness $L$ at a rate set by the temperature **difference** across it and by its thermal conductivity $k$.
          $$\frac{Q}{\Delta t} = \frac{kA\,\Delta T}{L}$$
          Take 2 m² of foam, 0.1 m thick, with $k = 0.04$ W/(m·K) and a difference of 25 K. It passes $(0.04)(2)(25)/0.1 = 20$ W.

          In a **steady state** no part is warming or cooling, so energy crosses every layer of a wall at the same rate.
        figures:
          - alt: A slab of thickness L has a hot side on the left and a cold side on the right. An arrow shows energy flowing from left to right.
            diagram: |
              rect 3,0 5,3 fill gray
              arrow 1.8,1.5 6.2,1.5 orange
              text 0.8,1.5 "Hot"
              text 7.3,1.5 "Cold"
              dim 3,0 5,0 "L" below
              height 120
    problems:
      - id: metal-into-water
        title: A hot block in cool water
        skill: 3
        variants:
          - {metal: aluminum, m: 0.4, c: 900, Th: 100, w: 0.2, Tc: 20}
          - {metal: iron, m: 0.7, c: 450, Th: 95, w: 0.3, Tc: 15}
          - {metal: copper, m: 0.5, c: 390, Th: 90, w: 0.25, Tc: 18}
        let:
          A: m * c
          B: w * 4200
          T: (A * Th + B * Tc) / (A + B)
        prompt: |
          A @{m} kg block of @{metal} at @{Th} °C is lowered into @{w} kg of water at @{Tc} °C. Their specific heats are @{c} J/(kg·K) and 4200 J/(kg·K). No energy goes to the container or the room. What is the final temperature?
        number:
          answer: T
          decimals: 1
          unit: °C
          slips:
            - value: (Th + Tc) / 2
              why: The temperatures meet halfway only when both objects have the same value of $mc$.
            - value: (m * Th + w * Tc) / (m + w)
              why: That weights the temperatures by mass alone. Each kilogram of water needs far more energy per degree.
        verify: Q = root(gap(q) = (Th - q / (m * c)) - (Tc + q / (4200 * w)), 0, 100000); near(answer, Th - Q / (m * c))
        steps:
          - title: Find the energy per degree for each object
            text: |
              The block has $mc = (@{m})(@{c}) = @{A}$ J/K, and the water has $(@{w})(4200) = @{B}$ J/K.
          - title: Equate the energy lost and gained
            text: |
              Both end at one temperature $T$. Only differences appear, so Celsius values will do.
              $$@{A}(@{Th} - T) = @{B}(T - @{Tc})$$
          - title: Collect the terms and solve
            text: |
              Expanding the brackets gives $@{commas(A * Th + B * Tc)} = @{A + B}T$.
              $$T = \frac{@{commas(A * Th + B * Tc)}}{@{A + B}} \approx @{fix(T, 1)}$$
              That is in °C, and it lies nearer to the water's starting value.
        takeaway: A final temperature is the average of the starting ones, weighted by mass times specific heat.
      - id: two-heating-lines
        title: Specific heats from two heating lines
        skill: 3
        variants:
          - {Tx: 80, Ty: 40, n: 2}
          - {Tx: 60, Ty: 40, n: 3}
          - {Tx: 80, Ty: 60, n: 2}
        let:
          a: Tx - 20
          b: Ty - 20
        prompt: |
          The graph shows the temperatures of two insulated blocks against the energy added to each. Block X has mass $m$ and specific heat $c$. Block Y has mass $@{n}m$. What is the specific heat of Y?
        figures:
          - alt: Both lines start at 20 °C. After 6 kJ, X is at @{Tx} °C and Y is at @{Ty} °C.
            plot: |
              x 0..7 "Energy added (kJ)" step=1
              y 0..100 "T (°C)" step=20
              line 0,20 6,@{Tx} "X"
              line 0,20 6,@{Ty} "Y" dashed
        choice:
          show: '$@{coef(frac(it), "c")}$'
          right: {value: a / (n * b)}
          wrong:
            - value: a / b
              why: That compares the energy per degree for the whole blocks, without allowing for Y's greater mass.
            - value: Tx / (n * Ty)
              why: That uses the final temperatures. Both blocks started at 20 °C, and it is the changes that count.
            - value: b / (n * a)
              why: That takes the slope to be $mc$. On these axes it is $1/(mc)$.
        verify: cx = 6000 / (Tx - 20); near(ode(f(q, T) = 1 / (n * answer * cx), 0, 20, 6000), Ty)
        steps:
          - title: Compare the blocks at the same added energy
            text: |
              With 6 kJ, X warms by $@{Tx} - 20 = @{a}$ degrees and Y by $@{Ty} - 20 = @{b}$ degrees.
          - title: Write that energy for each block
            text: |
              Each is $mc\,\Delta T$, and the two are equal.
              $$mc(@{a}) = (@{n}m)\,c_Y(@{b})$$
          - title: Solve for the unknown specific heat
            text: |
              The mass $m$ cancels.
              $$c_Y = \frac{@{a}}{@{n * b}}\,c = @{frac(a, n * b)}c$$
        takeaway: A flatter heating line means a larger product of mass and specific heat, and either factor may be the cause.
      - id: replacing-a-rod
        title: A different rod between two baths
        skill: 4
        variants:
          - {d: 2, L: 3, T1: 40, T2: 80}
          - {d: 3, L: 2, T1: 50, T2: 100}
          - {d: 2, L: 4, T1: 30, T2: 90}
        let:
          r: (T2 - 20) / (T1 - 20)
        prompt: |
          A solid rod with insulated sides joins baths at 20 °C and @{T1} °C, and conducts energy at a steady rate $H$. It is replaced by a rod of the same metal with @{d} times the diameter and @{L} times the length. The hot bath is also raised to @{T2} °C. What is the new steady rate?
        choice:
          show: '$@{coef(frac(it), "H")}$'
          right: {value: d^2 * r / L}
          wrong:
            - value: d * r / L
              why: That scales the cross section with the diameter. Area goes as the diameter squared.
            - value: d^2 * T2 / T1 / L
              why: That uses the ratio of the hot bath's temperatures. The flow depends on the difference between the baths.
            - value: d^2 * r * L
              why: That multiplies by the length, but a longer path slows conduction.
        verify: near(ode(f(s, T) = -answer * (T1 - 20) / d^2, 0, T2, L), 20)
        steps:
          - title: Compare the temperature differences
            text: |
              The cold end stays at 20 °C, so the difference that drives the flow is multiplied by
              $$\frac{@{T2} - 20}{@{T1} - 20} = @{frac(r)}$$
          - title: Compare the shapes
            text: |
              The new rod has $@{d}^2 = @{d^2}$ times the area, which helps, and @{L} times the length, which hinders.
          - title: Combine the factors
            text: |
              The conductivity in $kA\,\Delta T/L$ is unchanged.
              $$H' = \frac{@{d^2}}{@{L}} \cdot @{frac(r)}H = @{frac(d^2 * r / L)}H$$
        takeaway: Conduction scales with the temperature difference, not with the temperature of either end.
      - id: larger-hot-block
        title: Repeating a trial with more mass
        skill: 3
        kind: chain
        variants:
          - {Tf: 40, n: 4}
          - {Tf: 30, n: 2}
          - {Tf: 60, n: 3}
        let:
          r: (Tf - 20) / (80 - Tf)
          T: (80 * n * r + 20) / (n * r + 1)
        prompt: |
          Blocks X and Y are put in contact inside an insulated box, and the graph shows their temperatures. The trial is repeated from the same starting temperatures, with X replaced by a block of the same material and @{n} times the mass. What is the new final temperature?
        figures:
          - alt: X cools from 80 °C and Y warms from 20 °C. Both level off at @{Tf} °C.
            plot: |
              x 0..10 "t (min)" step=2
              y 0..90 "T (°C)" step=10
              axes legend
              fn @{Tf} + @{80 - Tf}*exp(-0.7*x) "X"
              fn @{Tf} - @{Tf - 20}*exp(-0.7*x) "Y" dashed
        choice:
          show: '@{fix(it, 0)} °C'
          right: {value: T}
          wrong:
            - value: (80 * n + 20) / (n + 1)
              why: That gives the original blocks equal values of $mc$, but then they would have met at 50 °C.
            - value: (80 * n / r + 20) / (n / r + 1)
              why: That gives the larger $mc$ to the block whose temperature changed more. It belongs to the one that changed less.
            - value: (80 * r / n + 20) / (r / n + 1)
              why: That has the heavier X cooling further than before. More hot material must raise the final temperature.
        verify: near(n * (80 - answer) / (80 - Tf), (answer - 20) / (Tf - 20))
        steps:
          - title: Use the graph to compare the two blocks
            text: |
              The same energy cooled X by @{80 - Tf} degrees and warmed Y by @{Tf - 20} degrees.
              $$\frac{m_Xc_X}{m_Yc_Y} = \frac{@{Tf - 20}}{@{80 - Tf}} = @{r}$$
          - title: Balance the energy in the new trial
            text: |
              The extra mass raises that ratio to @{n * r}.
              $$@{n * r}(80 - T) = T - 20$$
          - title: Solve for the shared temperature
            text: |
              Collect the terms in $T$. In °C,
              $$T = \frac{@{80 * n * r} + 20}{@{n * r + 1}} \approx @{fix(T, 0)}$$
        takeaway: The temperature changes of two objects in contact are in inverse proportion to their values of mc.
      - id: two-layer-wall
        title: Temperatures inside a layered wall
        skill: 4
        kind: chain
        variants:
          - {a: 2, Tm: 10}
          - {a: 4, Tm: 25}
          - {a: 6, Tm: 10}
        let:
          b: 10 - a
          D: 30 - Tm
          r: D * b / (a * Tm)
        prompt: |
          A flat wall is made of layers X and Y. The graph shows the steady temperature against the distance through the wall. Layer X has thermal conductivity $k$. What is the conductivity of layer Y?
        figures:
          - alt: In layer X the temperature falls in a straight line from 30 °C at 0 cm to @{Tm} °C at @{a} cm. In layer Y it falls from there to 0 °C at 10 cm.
            plot: |
              x 0..10 "Distance (cm)" step=2
              y 0..35 "T (°C)" step=5
              line 0,30 @{a},@{Tm} 10,0
              vline @{a}
              point @{a},@{Tm}
              text @{a / 2},32.5 "X"
              text @{5 + a / 2},32.5 "Y"
        choice:
          show: '$@{coef(frac(it), "k")}$'
          right: {value: r}
          wrong:
            - value: 1 / r
              why: That makes the steeper layer the better conductor. A good conductor needs only a gentle slope to pass the same energy.
            - value: D / Tm
              why: That compares the temperature drops alone, though the layers have different thicknesses.
            - value: D * a / (Tm * b)
              why: That multiplies each temperature drop by its thickness. The rate depends on the drop divided by the thickness.
        verify: H = 30 / (a + (10 - a) / answer); near(30 - H * a, Tm)
        steps:
          - title: Find what is the same for both layers
            text: |
              The boundary is neither warming nor cooling, so energy enters and leaves it at the same rate. The areas are equal too, so both layers have the same $k\,\Delta T/L$.
          - title: Read each drop and thickness
            text: |
              Layer X drops @{D} degrees in @{a} cm, and layer Y drops @{Tm} degrees in @{b} cm.
              $$k \cdot \frac{@{D}}{@{a}} = k_Y \cdot \frac{@{Tm}}{@{b}}$$
          - title: Solve for the unknown conductivity
            text: |
              Layer Y has the @{r > 1 ? "gentler slope, so it is the better" : "steeper slope, so it is the poorer"} conductor.
              $$k_Y = \frac{(@{D})(@{b})}{(@{a})(@{Tm})}\,k = @{frac(r)}k$$
        takeaway: In steady conduction through layers, the temperature falls most steeply in the poorest conductor.
      - id: scaled-tank-cooling
        title: How fast a larger tank cools
        skill: 4
        kind: chain
        variants:
          - {s: 2, w: 3}
          - {s: 3, w: 4}
          - {s: 4, w: 2}
        prompt: |
          A cubical tank full of hot water loses energy only by conduction through a thin layer of foam on all six faces. The water's temperature falls at a rate $R$. A second full tank has edges @{s} times as long, and a thin layer of the same foam that is @{w} times as thick. At the same inside and outside temperatures, at what rate does its temperature fall?
        choice:
          show: '$@{coef(frac(it), "R")}$'
          right: {value: 1 / (s * w)}
          wrong:
            - value: s^2 / w
              why: That is the factor for the energy lost each second. The larger tank has much more water to share that loss.
            - value: 1 / (s^3 * w)
              why: That allows for the extra water and foam, but not for the larger area that conducts.
            - value: 1 / w
              why: That lets the larger area cancel the larger mass, but mass grows as the cube of the edge and area only as the square.
        verify: rate(a, L) = 0.03 * 6 * a^2 * 40 / L / (1000 * a^3 * 4200); near(answer, rate(0.5 * s, 0.01 * w) / rate(0.5, 0.01))
        steps:
          - title: Scale the rate of energy loss
            text: |
              Conduction goes as area over thickness, so it is multiplied by $@{s}^2/@{w}$.
          - title: Scale the energy needed for each degree
            text: |
              The mass of water, and so $mc$, is multiplied by $@{s}^3 = @{s^3}$.
          - title: Divide one by the other
            text: |
              Degrees per second are joules per second divided by joules per degree.
              $$R' = \frac{@{s^2}}{(@{w})(@{s^3})}\,R = @{frac(1, s * w)}R$$
        takeaway: A larger object of the same shape cools more slowly, because its mass grows faster than its surface.
  - id: first-and-second-laws
    title: The First and Second Laws
    cards:
      - title: Two ways to change internal energy
        text: |
          With $Q$ the heat added **to** a gas and $W$ the work done **on** it,
          $$\Delta U = Q + W$$
          For a monatomic ideal gas, the internal energy depends only on the state.
          $$U = \tfrac32 nRT = \tfrac32 PV$$
          So $\Delta U = 0$ in an **isothermal** process and around any full cycle. An **adiabatic** process has $Q = 0$, and one at constant volume has $W = 0$. A gas that absorbs 50 J of heat while doing 20 J of work gains $50 - 20 = 30$ J.
      - title: Work is an area
        text: |
          At constant pressure, the work done on a gas is
          $$W = -P\,\Delta V$$
          It is negative when the gas expands and positive when the gas is compressed. If the pressure varies, the size of the work is the **area under the path**, all the way down to zero pressure. It therefore depends on the path taken.

          This gas expands by 3 L at 200 kPa, so $W = -(200)(3) = -600$ J.
        figures:
          - alt: A level path at 200 kPa runs from 1 L to 4 L. The rectangle under it is shaded.
            plot: |
              x 0..5 "V (L)" step=1
              y 0..300 "P (kPa)" step=100
              axes height=100
              line 1,200 4,200 fill midarrow
      - title: Energy tends to spread
        text: |
          **Entropy** measures how spread out a system's energy is. It rises when the system absorbs heat or when a gas spreads into more space at the same temperature, and giving off heat lowers it. Like internal energy, it depends only on the state.

          The entropy of an **isolated** system never decreases. It rises in any irreversible process, such as heat flowing from hot to cold. A **closed** system can exchange energy with its surroundings, so its entropy can fall, provided that theirs rises at least as much.
    problems:
      - id: signs-of-four-processes
        title: Heat and work in four processes
        skill: 5
        prompt: |
          A sealed sample of an ideal gas goes through each process slowly. Let $Q$ be the heat added to the gas and $W$ the work done **on** it. Match each process to its signs.
        match:
          - left: Isothermal compression
            right: $Q < 0$ and $W > 0$
            why: The temperature stays fixed only if the energy brought in by work leaves as heat.
          - left: Adiabatic cooling
            right: $Q = 0$ and $W < 0$
            why: With no heat flow, the gas can cool only by doing work as it expands.
          - left: Expansion at constant pressure
            right: $Q > 0$ and $W < 0$
            why: The gas does work and also gets hotter, so heat must supply both.
          - left: Pressure drop at constant volume
            right: $Q < 0$ and $W = 0$
            why: Nothing moves, so the fall in temperature comes entirely from heat leaving.
        steps:
          - title: Get the sign of the work from the volume
            text: |
              Compression makes $W$ positive, expansion makes it negative, and a fixed volume makes it zero.
          - title: Get the change in internal energy from the temperature
            text: |
              It is zero in the isothermal process. It is positive when $PV$ grows at constant pressure, and negative in the other two.
          - title: Let the first law supply the missing sign
            text: |
              Use $Q = \Delta U - W$. For the adiabatic process $Q$ is zero, so $W = \Delta U$, which is negative.
        takeaway: Read work from the volume and internal energy from the temperature, and let the first law give the heat.
      - id: cooling-in-a-room
        title: Entropy as a sealed flask cools
        skill: 6
        prompt: |
          A sealed flask of hot water cools to the temperature of a large room. The flask and room together are isolated. How does the entropy of the flask change, and how does the total entropy of flask and room change?
        choice:
          right: The flask's falls, and the total rises
          wrong:
            - text: The flask's falls, and the total is constant
              why: That treats entropy as conserved, like energy. Heat flowing from hot to cold is irreversible and creates entropy.
            - text: The flask's rises, and the total rises
              why: Only an isolated system is forbidden to lose entropy. The flask gives off heat, so its entropy falls.
            - text: The flask's is constant, and the total rises
              why: Sealing the flask keeps matter in, but energy still leaves and takes entropy with it.
        steps:
          - title: Decide which system is isolated
            text: |
              The flask alone is closed but not isolated, because energy crosses its wall. The flask and room together are isolated.
          - title: Follow the flask
            text: |
              It ends colder, with less thermal energy to spread among its molecules, so its entropy falls.
          - title: Ask whether the process could run backward
            text: |
              The flask would never reheat itself from the room. The process is irreversible, so the room gains more entropy than the flask loses.
        takeaway: One part of a system can lose entropy, as long as the isolated whole does not.
      - id: partition-removed
        title: A gas let into an empty chamber
        skill: 6
        kind: chain
        prompt: |
          A rigid, insulated box has an ideal gas in one half and a vacuum in the other. The thin partition between them breaks, and the gas fills the box and settles. How do its temperature and entropy compare with their starting values?
        choice:
          right: Same temperature, greater entropy
          wrong:
            - text: Lower temperature, greater entropy
              why: An expanding gas cools when it pushes a moving piston. Here it pushes on nothing that moves, so it does no work.
            - text: Same temperature, same entropy
              why: No heat enters, but entropy also rises when a gas spreads irreversibly through more space.
            - text: Lower temperature, same entropy
              why: That describes a slow adiabatic expansion against a piston, which does work and can be reversed.
        steps:
          - title: Look for any transfer of energy
            text: |
              The box is insulated, so $Q = 0$. Its walls do not move, and a vacuum offers nothing to push on, so $W = 0$.
          - title: Turn the energy into a temperature
            text: |
              The first law gives $\Delta U = 0$. An ideal gas's internal energy depends only on its temperature, so that is unchanged.
          - title: Compare how spread out the energy is
            text: |
              The same energy now fills twice the volume, and the gas will not gather in one half again by itself. Its entropy has risen.
        takeaway: Entropy can rise with no heat flow at all, if the process is irreversible.
      - id: triangular-cycle
        title: Net heat for one cycle
        skill: 5
        kind: chain
        variants:
          - {V1: 1, V2: 4, P1: 100, P2: 400}
          - {V1: 2, V2: 5, P1: 200, P2: 400}
          - {V1: 1, V2: 5, P1: 100, P2: 300}
        let:
          D: V2 - V1
          A: D * (P2 - P1) / 2
        prompt: |
          An ideal gas is taken once around the cycle shown, from X to Y to Z and back to X. What is the net heat exchanged by the gas?
        figures:
          - alt: A triangular cycle runs from X, at @{V1} L and @{P1} kPa, to Y, at @{V2} L and @{P1} kPa, then straight to Z, at @{V1} L and @{P2} kPa, and back to X.
            plot: |
              x 0..6 "V (L)" step=1
              y 0..500 "P (kPa)" step=100
              line @{V1},@{P1} @{V2},@{P1} midarrow blue
              line @{V2},@{P1} @{V1},@{P2} midarrow blue
              line @{V1},@{P2} @{V1},@{P1} midarrow blue
              point @{V1},@{P1} "X" below-left
              point @{V2},@{P1} "Y" below-right
              point @{V1},@{P2} "Z" above-left
        choice:
          show: '@{abs(it)} J@{it == 0 ? "" : (it > 0 ? " absorbed" : " given off")}'
          right: {value: -A}
          wrong:
            - value: A
              why: That is for the opposite direction around the cycle. Here the gas is compressed at higher pressure than it expands.
            - value: '0'
              why: It is the internal energy that returns to its starting value. Heat and work cancel each other, but neither is zero.
            - value: -A - P1 * D
              why: That counts the work of the compression alone. The gas gives part of it back as it expands from X to Y.
        verify: QXY = 2.5 * P1 * (V2 - V1); QYZ = 1.5 * (P2 * V1 - P1 * V2) - integrate(p(v) = P2 + (P1 - P2) * (v - V1) / (V2 - V1), V1, V2); QZX = 1.5 * V1 * (P1 - P2); near(answer, QXY + QYZ + QZX)
        steps:
          - title: Use the fact that the gas ends where it began
            text: |
              Its internal energy is unchanged, so the net heat added is minus the net work done on it.
          - title: Find the work done on the gas along each leg
            text: |
              It expands by @{D} L at @{P1} kPa, and is compressed at an average of @{(P1 + P2) / 2} kPa. The vertical leg involves no work.
              $$\begin{aligned} W_{XY} &= -(@{P1})(@{D}) = @{-P1 * D}\ \text{J} \\ W_{YZ} &= (@{(P1 + P2) / 2})(@{D}) = @{A + P1 * D}\ \text{J} \end{aligned}$$
          - title: Balance the net work with heat
            text: |
              The net work on the gas is $@{A + P1 * D} - @{P1 * D} = @{A}$ J, the area of the triangle. The gas must give off @{A} J as heat.
        takeaway: Around a counterclockwise cycle, a gas takes in net work and gives off net heat, each equal to the enclosed area.
      - id: sloping-path-heat
        title: Heat along a sloping path
        skill: 5
        kind: chain
        variants:
          - {V1: 1, P1: 300, V2: 4, P2: 100}
          - {V1: 2, P1: 400, V2: 5, P2: 200}
          - {V1: 1, P1: 400, V2: 3, P2: 200}
        let:
          U: 1.5 * (P2 * V2 - P1 * V1)
          A: (P1 + P2) / 2 * (V2 - V1)
        prompt: |
          A monatomic ideal gas goes from state X to state Y along the straight path shown. What is the net heat $Q$ added to the gas?
        figures:
          - alt: A straight path runs from X, at @{V1} L and @{P1} kPa, to Y, at @{V2} L and @{P2} kPa.
            plot: |
              x 0..6 "V (L)" step=1
              y 0..500 "P (kPa)" step=100
              line @{V1},@{P1} @{V2},@{P2} midarrow
              point @{V1},@{P1} "X" above-right
              point @{V2},@{P2} "Y" above-right
        choice:
          show: '$@{it}$ J'
          right: {value: U + A}
          wrong:
            - value: A
              why: That covers only the work done by the gas. The product $PV$ rises, so its internal energy rises too.
            - value: U - A
              why: That counts the work on the gas as positive. An expanding gas loses energy through work.
            - value: U + (P1 - P2) * (V2 - V1) / 2
              why: That uses only the triangle under the path. The area extends all the way down to zero pressure.
        verify: s = (P2 - P1) / (V2 - V1); near(answer, integrate(q(v) = 2.5 * (P1 + s * (v - V1)) + 1.5 * v * s, V1, V2))
        steps:
          - title: Get the change in internal energy from the end points
            text: |
              For a monatomic gas, $U = \tfrac32 PV$. The product goes from @{P1 * V1} J to @{P2 * V2} J.
              $$\Delta U = \tfrac32(@{P2 * V2} - @{P1 * V1}) = @{U}\ \text{J}$$
          - title: Get the work from the area
            text: |
              The average pressure is @{(P1 + P2) / 2} kPa. The gas expands, so the work done on it is negative.
              $$W = -(@{(P1 + P2) / 2})(@{V2 - V1}) = @{-A}\ \text{J}$$
          - title: Solve the first law for the heat
            text: |
              Since $Q = \Delta U - W$, the heat pays for both the warming and the expansion.
              $$Q = @{U} + @{A} = @{U + A}\ \text{J}$$
        takeaway: The end points of a path give the change in internal energy, and the area under it gives the work.
      - id: rising-piston
        title: How far a heated piston rises
        skill: 5
        kind: chain
        prompt: |
          An upright cylinder holds a monatomic ideal gas under a frictionless piston of mass $M$ and area $A$. The air above the piston is at pressure $P_0$. Heat $Q$ is slowly added to the gas. How far does the piston rise?
        figures:
          - alt: An upright cylinder, open at the top, holds gas below a piston of mass M. The air above is at pressure P₀.
            diagram: |
              rect 0,0 3,2.4 "Gas" fill blue
              rect 0,2.4 3,3.3 "M" fill gray
              line 0,4.6 0,0 3,0 3,4.6 thick
              text 1.5,4.1 "P_0"
              height 140
        choice:
          right: $\frac{2Q}{5(P_0A + Mg)}$
          wrong:
            - text: $\frac{Q}{P_0A + Mg}$
              why: That turns all of the heat into work. A gas that expands at constant pressure also gets hotter.
            - text: $\frac{2Q}{3(P_0A + Mg)}$
              why: That puts all of the heat into internal energy, leaving none for the work of raising the piston.
            - text: $\frac{2Q}{5(P_0A - Mg)}$
              why: That has the piston's weight opposing the air's push. Both act downward, and the gas supports their sum.
        steps:
          - title: Find the pressure from the forces on the piston
            text: |
              The piston moves slowly, so its forces balance and the gas pressure stays constant.
              $$PA = P_0A + Mg$$
          - title: Express both uses of the heat through the rise
            text: |
              A rise $h$ adds a volume $Ah$. The gas does work $PAh$, and its internal energy, $\tfrac32 PV$, grows by $\tfrac32 PAh$.
              $$Q = \tfrac32 PAh + PAh = \tfrac52 PAh$$
          - title: Solve for the rise
            text: |
              Replace $PA$ with the force that it balances.
              $$h = \frac{2Q}{5(P_0A + Mg)}$$
        takeaway: At constant pressure, two fifths of the heat given to a monatomic ideal gas comes out as work.
