skills:
  - Add the potentials of point charges
  - Get a particle's speed from a potential difference
  - Find the field from the way that potential changes
  - Find the capacitance of parallel plates with a dielectric
  - Combine capacitors in series and in parallel
  - Find the energy that a capacitor stores
lessons:
  - id: potential-and-energy
    title: Potential and Energy
    cards:
      - title: Potential is energy per unit charge
        text: |
          A charge $q$ at a place where the potential is $V$ has potential energy $U = qV$. One volt is one joule per coulomb. Taking zero far away, a point charge $Q$ makes
          $$V = \frac{kQ}{r}$$
          Potential has a sign but **no direction**, so potentials add as plain numbers. With charge in nC, $k$ becomes 8.99. At 0.5 m from +4 nC and 1 m from −3 nC,
          $$V = 8.99\left(\frac{4}{0.5} - \frac{3}{1}\right) \approx 45\ \text{V}$$
      - title: Trade potential energy for speed
        text: |
          When only the electric force does work, $K + qV$ stays constant along any path:
          $$K_f = K_i + q(V_i - V_f)$$
          A positive charge speeds up toward lower potential, and a negative charge toward higher potential.

          A 2 g bead with +50 μC starts from rest and falls through 80 V. It gains 0.004 J, so
          $$v = \sqrt{\frac{2(0.004)}{0.002}} = 2\ \text{m/s}$$
          If it had been moving already, you would add the **energies**, never the speeds.
    problems:
      - id: midpoint-field-and-potential
        title: Midway between two charges
        skill: 1
        variants:
          - {pair: 'Two equal positive charges', same: 1, key: field}
          - {pair: 'A positive charge and a negative charge of the same size', same: 0, key: potential}
        prompt: |
          @{pair} are fixed a short distance apart. With the potential taken as zero far away, which quantities are zero at the point midway between them?
        choice:
          pick: key
          options:
            - id: field
              text: The field but not the potential
              why: That is so for like charges. Between opposite charges, both fields point toward the negative one.
            - id: potential
              text: The potential but not the field
              why: That is so for opposite charges. Two positive potentials cannot cancel, since potential has no direction.
            - id: both
              text: Both the field and the potential
              why: One being zero does not make the other zero. The field is the slope of the potential, not its value.
            - id: neither
              text: Neither the field nor the potential
              why: The two contributions have equal sizes at the midpoint, so one of the two sums does cancel.
        steps:
          - title: Add the fields as arrows
            text: |
              The two have equal sizes at the midpoint. @{same == 1 ? "Each points away from its own charge, so they are opposite and cancel." : "One points away from the positive charge and the other toward the negative one, so they add."}
          - title: Add the potentials as signed numbers
            text: |
              Each is $kQ/r$ with the same $r$. @{same == 1 ? "Both are positive, so the total is twice either one." : "The signs are opposite, so the total is zero."}
          - title: Check that the two results fit together
            text: |
              @{same == 1 ? "Along the line between the charges, the potential has a valley at the midpoint. It is level there, but above zero." : "Along the line between the charges, the potential falls all the way. It passes through zero at the midpoint while still sloping."}
        takeaway: A zero field does not imply a zero potential, nor the other way around.
      - id: potential-at-corner
        title: Potential at the empty corner
        skill: 1
        variants:
          - {A: 6, B: 5, C: 2, w: 0.4, h: 0.3}
          - {A: 3, B: 12, C: 4, w: 0.8, h: 0.6}
          - {A: 5, B: 13, C: 9, w: 1.2, h: 0.5}
        let:
          d: hypot(w, h)
          S: A / h - B / d + C / w
        prompt: |
          Three charges sit at corners of the rectangle shown. What is the potential at the fourth corner, P? Take zero far away, and use $k = 8.99\times10^9$ N·m²/C².
        figures:
          - alt: P is the top right corner of a rectangle @{w} m wide and @{h} m tall. Plus @{A} nanocoulombs is below P, plus @{C} is to its left, and minus @{B} is diagonally opposite.
            diagram: |
              rect 0,0 @{w},@{h} "@{w} m" "@{h} m" "" "" gray thin
              point @{w},0 "+@{A} nC" red below-right
              point 0,0 "−@{B} nC" blue below-left
              point 0,@{h} "+@{C} nC" red above-left
              point @{w},@{h} "P" above-right
              height 160
        number:
          answer: 8.99 * S
          decimals: 0
          unit: V
          slips:
            - value: 8.99 * (S + 2 * B / d)
              why: That drops the sign of the negative charge, which lowers the potential.
            - value: 8.99 * (A / h^2 - B / d^2 + C / w^2)
              why: That divides by the squares of the distances, as for a field. Potential goes with $1/r$.
        verify: near(answer, 8.99 * integrate(f(s) = A * s / hypot(s, h)^3 - B * (w + s) / hypot(w + s, h)^3 + C / (w + s)^2, 0, Infinity), 1e-4)
        steps:
          - title: Find each charge's distance from P
            text: |
              Two are a side's length away. The negative charge is across the diagonal.
              $$\sqrt{@{w}^2 + @{h}^2} = @{d}\ \text{m}$$
          - title: Add charge over distance, keeping the signs
            text: |
              Potential has no direction, so there are no components to take. In nC per meter,
              $$\frac{@{A}}{@{h}} - \frac{@{B}}{@{d}} + \frac{@{C}}{@{w}} = @{S}$$
          - title: Multiply by the Coulomb constant
            text: |
              The $10^{-9}$ of nC cancels the $10^9$ in $k$.
              $$V = 8.99(@{S}) \approx @{fix(8.99 * S, 0)}\ \text{V}$$
        takeaway: To add potentials you need each charge's sign and distance, but no angles.
      - id: electron-gun
        title: Speed out of an electron gun
        skill: 2
        variants:
          - {V: 250, d: 2.0}
          - {V: 120, d: 1.5}
          - {V: 60, d: 3.0}
        let:
          K: 1.6e-19 * V
          v: sqrt(2 * K / 9.11e-31)
        prompt: |
          An electron starts from rest and crosses a @{d} cm vacuum gap to a plate whose potential is @{V} V higher. How fast is it moving when it arrives? Use $e = 1.60\times10^{-19}$ C and $m = 9.11\times10^{-31}$ kg.
        choice:
          show: '$@{sci(it, 2)}$ m/s'
          right: {value: v}
          wrong:
            - value: v / sqrt(2)
              why: That sets the energy equal to $mv^2$, without the one half.
            - value: v / sqrt(d / 100)
              why: That uses the field $V/d$ in place of the potential difference, which gives a force and not an energy.
            - value: v * sqrt(d / 100)
              why: That multiplies $eV$ by the gap, but $eV$ is already the work done.
        verify: near(answer^2 / (2 * d / 100) * 9.11e-31 / 1.6e-19, V / (d / 100))
        steps:
          - title: Find the energy that the electron gains
            text: |
              A negative charge loses potential energy as it moves to higher potential. The width of the gap does not enter.
              $$\begin{aligned} K &= (1.60\times10^{-19})(@{V}) \\ &= @{sci(K, 3)}\ \text{J} \end{aligned}$$
          - title: Turn kinetic energy into speed
            text: |
              It started from rest, so $\tfrac12mv^2 = K$.
              $$\begin{aligned} v &= \sqrt{\frac{2(@{sci(K, 3)})}{9.11\times10^{-31}}} \\ &\approx @{sci(v, 2)}\ \text{m/s} \end{aligned}$$
          - title: Check that Newton's mechanics applies
            text: |
              This is about @{fix(v / 3e6, 0)}% of the speed of light, so $\tfrac12mv^2$ is accurate enough.
        takeaway: The speed gained depends on the potential difference crossed, not on the distance.
      - id: proton-uphill
        title: A proton moving to higher potential
        skill: 2
        kind: chain
        variants:
          - {u: 400, A: 100, B: 600}
          - {u: 300, A: 150, B: 400}
          - {u: 500, A: 200, B: 900}
        let:
          c: 2 * 1.6e-19 / 1.67e-27 / 1e6
          D: c * (B - A)
        prompt: |
          A proton passes a point at @{A} V with a speed of @{u} km/s. Only electric forces act on it. How fast is it moving when it passes a point at @{B} V? Use $e = 1.60\times10^{-19}$ C and $m = 1.67\times10^{-27}$ kg.
        number:
          answer: sqrt(u^2 - D)
          decimals: 0
          unit: km/s
          slips:
            - value: sqrt(u^2 + D)
              why: That speeds the proton up. A positive charge slows as it climbs to higher potential.
            - value: u - sqrt(D)
              why: That subtracts speeds. It is the energies, and so the squares of the speeds, that subtract.
            - value: sqrt(u^2 - c * B)
              why: That uses the final potential in place of the change in potential.
        verify: H(s, p) = 1.67e-27 * (1000 * s)^2 / 2 / 1.6e-19 + p; near(H(answer, B), H(u, A))
        steps:
          - title: Write conservation of energy
            text: |
              The potential rises by @{B - A} V, so the proton's kinetic energy falls by $e\,\Delta V$. Dividing by $m/2$ gives
              $$v^2 = v_0^2 - \frac{2e\,\Delta V}{m}$$
          - title: Find the loss in speed squared
            text: |
              In SI units, the last term is
              $$\begin{aligned} &\frac{2(1.60\times10^{-19})(@{B - A})}{1.67\times10^{-27}} \\ &\approx @{sci(D * 1e6, 4)}\ \text{m}^2/\text{s}^2 \end{aligned}$$
          - title: Subtract and take the root
            text: |
              Dividing that by $10^6$ puts it in (km/s)², to match the starting speed.
              $$v = \sqrt{@{u}^2 - @{sig(D, 4)}} \approx @{fix(sqrt(u^2 - D), 0)}\ \text{km/s}$$
        takeaway: A potential difference changes the square of a particle's speed by a fixed amount.
      - id: bead-between-two-charges
        title: A bead pulled through a gap
        skill: 2
        kind: chain
        variants:
          - {Q: 2.0, q: 1.5, m: 4.0, a: 0.3, h: 0.4}
          - {Q: 3.0, q: 2.0, m: 5.0, a: 0.5, h: 1.2}
          - {Q: 1.0, q: 2.5, m: 2.0, a: 0.6, h: 0.8}
        let:
          r: hypot(a, h)
          V1: 2 * 8.99 * Q / r
          V2: 2 * 8.99 * Q / a
          K: q * (V2 - V1)
        prompt: |
          A @{m} g bead carrying −@{q} μC is released from rest at P. It slides along a frictionless, horizontal insulating rod toward M, midway between two fixed charges. How fast is it moving at M? Use $k = 8.99\times10^9$ N·m²/C².
        figures:
          - alt: Two charges of plus @{Q} microcoulombs are each @{a} m from their midpoint M. P is @{h} m from M, at right angles to the line between them.
            diagram: |
              line 0,0 0,@{a} "@{a} m" dashed thin left
              line 0,0 0,@{-a} "@{a} m" dashed thin left
              line 0,0 @{h},0 "@{h} m" above
              point 0,@{a} "+@{Q} μC" red right
              point 0,@{-a} "+@{Q} μC" red right
              point 0,0 "M" left
              point @{h},0 "P" blue right
              height 160
        number:
          answer: sqrt(2 * K / m)
          decimals: 1
          unit: m/s
          slips:
            - value: sqrt(2 * q * V2 / m)
              why: That takes the potential at P as zero, as if the bead had come from far away.
            - value: sqrt(K / m)
              why: That counts only one of the two fixed charges.
            - value: '0'
              why: The net force is zero at M, but the bead has been pulled forward all the way there.
        verify: near(m / 2000 * answer^2, integrate(f(s) = 2 * 0.00899 * Q * q * s / hypot(a, s)^3, 0, h))
        steps:
          - title: Choose a method that copes with a changing force
            text: |
              The pull varies along the rod, so use energy, which needs only the two ends. At P, each fixed charge is $\sqrt{@{a}^2 + @{h}^2} = @{r}$ m away.
          - title: Find the potential at each end
            text: |
              The two charges contribute equally. With charge in μC, using 8.99 for $k$ gives kilovolts.
              $$V_P = \frac{2(8.99)(@{Q})}{@{r}} \approx @{fix(V1, 2)}\ \text{kV}$$
              $$V_M = \frac{2(8.99)(@{Q})}{@{a}} \approx @{fix(V2, 2)}\ \text{kV}$$
          - title: Find the kinetic energy gained
            text: |
              The negative bead moves to higher potential, so it speeds up. Microcoulombs times kilovolts gives millijoules.
              $$@{q}(@{fix(V2, 2)} - @{fix(V1, 2)}) \approx @{fix(K, 1)}\ \text{mJ}$$
          - title: Solve for the speed
            text: |
              In $v = \sqrt{2K/m}$, millijoules over grams equals joules over kilograms.
              $$v = \sqrt{\frac{2(@{fix(K, 1)})}{@{m}}} \approx @{fix(sqrt(2 * K / m), 1)}\ \text{m/s}$$
        takeaway: When the force varies along the path, the potentials at the two ends still give the speed.
  - id: equipotentials-and-plates
    title: Equipotentials and Parallel Plates
    cards:
      - title: The field points downhill
        text: |
          An **equipotential** joins points of equal potential, like a contour on a map. The field crosses it at right angles, toward **lower** potential, and is strongest where the contours crowd together. Each component is minus a slope:
          $$E_x = -\frac{dV}{dx} \qquad E_y = -\frac{dV}{dy}$$
          Here the potential falls 10 V in each 0.02 m, so the field is $10/0.02 = 500$ V/m to the right. One V/m is the same as one N/C.
        figures:
          - alt: Vertical equipotentials of 30, 20 and 10 volts are 2 cm apart. The field points right, toward the lowest.
            diagram: |
              line 0,0 0,3 dashed orange
              line 3,0 3,3 dashed orange
              line 6,0 6,3 dashed orange
              text 0,3 "30 V" above
              text 3,3 "20 V" above
              text 6,3 "10 V" above
              arrow -0.8,1.5 7.2,1.5 "E" blue tip
              dim 0,0 3,0 "2 cm" below
              height 140
      - title: Capacitance is charge per volt
        text: |
          Two conductors with charges $+Q$ and $-Q$ and a voltage $V$ between them have capacitance $C = Q/V$, in farads (F). For close parallel plates of area $A$ and gap $d$, the field $V/d$ is uniform, and
          $$C = \frac{\kappa\varepsilon_0A}{d}$$
          Here $\varepsilon_0 = 8.85$ pF/m, where a picofarad (pF) is $10^{-12}$ F. The dielectric constant $\kappa$ is 1 for vacuum and nearly 1 for air.
      - title: A dielectric weakens the field
        text: |
          An insulator between the plates polarizes, and its surface charges partly cancel the field. For the same charge on the plates, the field **inside the dielectric** is $\kappa$ times weaker. Less field means less voltage, and so more capacitance.

          Plates of 0.02 m² separated by 1 mm of plastic with $\kappa = 3$ have
          $$C = \frac{3(8.85)(0.02)}{0.001} = 531\ \text{pF}$$
          If the gap has several layers, add field times thickness for each to get the voltage.
    problems:
      - id: foil-capacitor
        title: A capacitor made of foil and film
        skill: 4
        variants:
          - {a: 20, b: 30, t: 0.10, K: 2.3}
          - {a: 15, b: 20, t: 0.05, K: 3.2}
          - {a: 25, b: 40, t: 0.20, K: 3.5}
        let:
          A: a * b / 1e4
          C0: 8.85 * A / t
        prompt: |
          Two sheets of foil, each @{a} cm by @{b} cm, are pressed onto opposite sides of a plastic film @{t} mm thick. The film's dielectric constant is @{K}. What is the capacitance? Use $\varepsilon_0 = 8.85\times10^{-12}$ F/m.
        number:
          answer: K * C0
          decimals: 1
          unit: nF
          slips:
            - value: C0
              why: That is the value for an empty gap. The film multiplies it by its dielectric constant.
            - value: C0 / K
              why: The dielectric constant divides the field and the voltage, so it multiplies the capacitance.
            - value: 2 * K * C0
              why: That adds the areas of both sheets. The formula takes the area over which they face each other.
        verify: near(answer * 1e-9 / (a * b * 1e-4) / 8.85e-12 / K * t / 1000, 1)
        steps:
          - title: Put the geometry in meters
            text: |
              The gap is @{sci(t / 1000, 2)} m, and the sheets face each other over
              $$A = @{a / 100} \times @{b / 100} = @{A}\ \text{m}^2$$
          - title: Find the capacitance with an empty gap
            text: |
              The gap is tiny beside the sheets, so $C_0 = \varepsilon_0A/d$ applies.
              $$\begin{aligned} C_0 &= \frac{(8.85\times10^{-12})(@{A})}{@{sci(t / 1000, 2)}} \\ &\approx @{sci(C0 * 1e-9, 3)}\ \text{F} \end{aligned}$$
          - title: Allow for the film
            text: |
              It lets the foil hold @{K} times the charge at the same voltage.
              $$C = @{K} \times @{sig(C0, 3)} \approx @{fix(K * C0, 1)}\ \text{nF}$$
        takeaway: A large area, a thin gap and a high dielectric constant all raise capacitance.
      - id: rank-field-from-graph
        title: Ranking fields from a potential graph
        skill: 3
        prompt: |
          The graph shows the potential along the $x$ axis. Order the four regions by the field component $E_x$, from most negative to most positive.
        figures:
          - alt: In P the potential rises from 0 to 20 V over 4 cm. In Q it rises to 60 V over 2 cm. In R it stays at 60 V for 2 cm. In S it falls to 30 V over 2 cm.
            plot: |
              x 0..10 "x (cm)" step=2
              y 0..70 "V (V)" step=10
              line 0,0 4,20 6,60 8,60 10,30
              text 1.8,17 "P"
              text 4.4,43 "Q"
              text 7,66 "R"
              text 9.5,50 "S"
        order:
          - text: Region Q
            why: The potential climbs most steeply here, so the field points most strongly toward negative $x$.
          - text: Region P
            why: The potential climbs here too, but only a quarter as steeply as in Q.
          - text: Region R
            why: The potential is at its highest, but it is level, so the component is zero.
          - text: Region S
            why: This is the only region where the potential falls, so the only one with a positive component.
        steps:
          - title: Relate the field to the shape of the graph
            text: |
              The field points downhill, so $E_x = -\Delta V/\Delta x$. The height of the graph is irrelevant, and level region R has $E_x = 0$.
          - title: Work out the sloping regions
            text: |
              Take each change in potential over its width, and reverse the sign.
              $$\begin{aligned} E_P &= -20/4 = -5\ \text{V/cm} \\ E_Q &= -40/2 = -20\ \text{V/cm} \\ E_S &= 30/2 = 15\ \text{V/cm} \end{aligned}$$
          - title: Rank the signed values
            text: |
              They run −20, −5, 0 and +15 V/cm, for Q, P, R and S.
        takeaway: The field is minus the slope of the potential, so a rising graph means a negative component.
      - id: slanted-equipotentials
        title: Field from slanted equipotentials
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 4, D: 12}
          - {a: 4, b: 3, D: 18}
          - {a: 4, b: 4, D: 10}
        let:
          Ex: 100 * D / a
          Ey: 100 * D / b
        prompt: |
          The map shows three equipotentials of a uniform field that lies in the $xy$ plane. What is the size of the field?
        figures:
          - alt: Three parallel lines are marked @{3 * D}, @{2 * D} and @{D} volts, going away from the origin. They cross the x axis every @{a} cm and the y axis every @{b} cm.
            plot: |
              x 0..12 "x (cm)" step=@{a}
              y 0..12 "y (cm)" step=@{b}
              axes equal
              line 0,@{b} @{a},0 orange
              line 0,@{2 * b} @{2 * a},0 orange
              line 0,@{3 * b} @{3 * a},0 orange
              text @{a / 2},@{b / 2} "@{3 * D} V" above-right
              text @{a},@{b} "@{2 * D} V" above-right
              text @{1.5 * a},@{1.5 * b} "@{D} V" above-right
        choice:
          show: '@{commas(it)} V/m'
          right: {value: 'hypot(Ex, Ey)'}
          wrong:
            - value: Ex
              why: That is only the $x$ component. The lines are closer together when measured at right angles to them.
            - value: Ex + Ey
              why: That adds the two components as plain numbers, although they are at right angles.
            - value: 100 * D / hypot(a, b)
              why: That divides by a length measured along an equipotential, not by the gap between two of them.
        verify: near(answer * a / 100 * sin(atan(b / a)), D)
        steps:
          - title: Follow the potential along one axis
            text: |
              Along $x$ it falls by @{D} V in each @{a} cm, and the field points the way that it falls.
              $$E_x = \frac{@{D}}{@{a / 100}} = @{Ex}\ \text{V/m}$$
          - title: Do the same along the other axis
            text: |
              Along $y$ the same fall takes @{b} cm.
              $$E_y = \frac{@{D}}{@{b / 100}} = @{Ey}\ \text{V/m}$$
          - title: Combine the components
            text: |
              The whole field crosses the equipotentials at right angles, where the fall is steepest.
              $$\sqrt{@{Ex}^2 + @{Ey}^2} \approx @{fix(hypot(Ex, Ey), 0)}\ \text{V/m}$$
        takeaway: The slope of the potential along an axis gives just one component of the field.
      - id: level-gauge
        title: Reading a capacitive level gauge
        skill: 4
        kind: chain
        variants:
          - {C0: 80, C: 116, K: 2.2}
          - {C0: 50, C: 95, K: 2.5}
          - {C0: 120, C: 153, K: 2.1}
        let:
          f: (C / C0 - 1) / (K - 1)
        prompt: |
          Two vertical, rectangular parallel plates run the full height of a tank. With only air between them, their capacitance is @{C0} pF. Oil with a dielectric constant of @{K} is poured in, and the capacitance rises to @{C} pF. What percentage of the height is filled?
        number:
          answer: 100 * f
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * C / (K * C0)
              why: That compares the reading with a full tank's, as if an empty tank read zero.
            - value: 100 * (C / C0 - 1) / K
              why: That adds the oil's capacitance without removing that of the air which it replaces.
        verify: 'near(integrate(g(z) = K * C0 / 100, 0, answer) + integrate(h(z) = C0 / 100, answer, 100), C)'
        steps:
          - title: Split the plates at the oil's surface
            text: |
              The wet and dry parts have the same voltage across them, so their charges add, and so do their capacitances.
          - title: Write each part in terms of the filled fraction
            text: |
              Capacitance is proportional to area. A fraction $f$ has oil, and the rest has air.
              $$\begin{aligned} C &= \kappa fC_0 + (1 - f)C_0 \\ &= C_0 + (\kappa - 1)fC_0 \end{aligned}$$
          - title: Solve for the fraction
            text: |
              Subtract $C_0$, and divide by $(\kappa - 1)C_0$.
              $$f = \frac{@{C} - @{C0}}{@{K - 1} \times @{C0}} = @{fix(100 * f, 1)}\%$$
        takeaway: Dielectrics side by side share one voltage, so their capacitances add.
      - id: slab-in-gap
        title: A slab that fills part of the gap
        skill: 4
        kind: chain
        variants:
          - {C0: 60, d: 5.0, t: 3.0, K: 6.0}
          - {C0: 45, d: 4.0, t: 2.0, K: 4.0}
          - {C0: 80, d: 6.0, t: 4.5, K: 3.0}
        let:
          g: d - t + t / K
        prompt: |
          Parallel plates @{d} mm apart have a capacitance of @{C0} pF in air. A slab @{t} mm thick, with a dielectric constant of @{K}, is laid over the whole of the lower plate. What is the new capacitance?
        figures:
          - alt: A slab @{t} mm thick covers the lower of two plates that are @{d} mm apart. Air fills the rest of the gap.
            diagram: |
              rect 0,0 14,@{t} "κ = @{K}" fill blue
              line 0,0 14,0 thick
              line 0,@{d} 14,@{d} thick
              dim 0,0 0,@{d} "@{d} mm" left
              dim 14,0 14,@{t} "@{t} mm" right
        number:
          answer: C0 * d / g
          decimals: 0
          unit: pF
          slips:
            - value: C0 * (K * t + d - t) / d
              why: That averages the dielectric constants, which suits materials side by side. These layers are crossed one after the other.
            - value: K * C0
              why: That fills the whole gap with the slab, but a layer of air remains.
            - value: C0 * d / (d - t)
              why: That gives the slab no field at all, as if it were metal.
        verify: near(1 / answer, 1 / (C0 * d / (d - t)) + 1 / (K * C0 * d / t))
        steps:
          - title: Hold the charge fixed and find each layer's field
            text: |
              The air keeps its original field $E_0$, which depends only on the charge per area. In the slab the field is $E_0/@{K}$.
          - title: Add the voltages across the layers
            text: |
              Each is field times thickness, so the total is $E_0$ times
              $$@{d - t} + \frac{@{t}}{@{K}} = @{g}\ \text{mm}$$
              Without the slab, it was $E_0$ times @{d} mm.
          - title: Compare charge per volt
            text: |
              The same charge now needs less voltage, so $C = Q/V$ rises in the inverse ratio.
              $$C = @{C0} \times \frac{@{d}}{@{g}} = @{fix(C0 * d / g, 0)}\ \text{pF}$$
        takeaway: A dielectric layer acts like a layer of air that is thinner by its dielectric constant.
  - id: capacitor-networks-and-energy
    title: Capacitor Networks and Energy
    cards:
      - title: Same voltage or same charge
        text: |
          Capacitors in **parallel** have the same voltage, and their charges add:
          $$C = C_1 + C_2$$
          Capacitors in **series**, if they start uncharged, take the same charge, and their voltages add:
          $$\frac1C = \frac1{C_1} + \frac1{C_2}$$
          So 3 μF and 6 μF in series make 2 μF. On 9 V, each holds 18 μC. The **smaller** capacitor gets the larger voltage, 6 V against 3 V.
        figures:
          - alt: A 9 volt battery is connected to 3 and 6 microfarads in series.
            circuit: |
              battery 0,1 0,0 9 V
              C 0,0 1,0 3 μF
              C 1,0 2,0 6 μF
              wire 2,0 2,1 0,1
      - title: Stored energy
        text: |
          While a capacitor charges, its voltage climbs from 0 to $V$, so the average charge is lifted through only $V/2$:
          $$U = \tfrac12QV = \tfrac12CV^2 = \frac{Q^2}{2C}$$
          A 100 μF capacitor at 20 V stores
          $$\tfrac12(100\times10^{-6})(20)^2 = 0.02\ \text{J}$$
          Doubling the voltage doubles the charge too, and so stores four times the energy.
      - title: Ask what stays fixed
        text: |
          Before changing a capacitor, look at what it is connected to. On a battery, its **voltage** is fixed and charge can come or go. Disconnected, its **charge** is fixed and the voltage adjusts.

          When a charged capacitor is joined across another, charge flows until their voltages match. The total charge is conserved, but the stored energy is not: the current warms the wires on the way.
    problems:
      - id: flash-energy
        title: Energy released in a camera flash
        skill: 6
        variants:
          - {C: 200, A: 300, B: 100}
          - {C: 150, A: 320, B: 80}
          - {C: 470, A: 250, B: 60}
        let:
          U1: C * A^2 / 2e6
          U2: C * B^2 / 2e6
        prompt: |
          A camera's @{C} μF capacitor is charged to @{A} V. The flash tube goes out when the voltage has fallen to @{B} V. How much energy does the capacitor release?
        number:
          answer: U1 - U2
          decimals: 1
          unit: J
          slips:
            - value: C * (A - B)^2 / 2e6
              why: That squares the change in voltage. Square each voltage, and then subtract.
            - value: U1
              why: That is all the stored energy, but some remains at @{B} V.
            - value: 2 * (U1 - U2)
              why: That leaves the one half out of $\tfrac12CV^2$.
        verify: near(answer * 1e6, integrate(f(q) = q / C, C * B, C * A))
        steps:
          - title: Find the energy stored before the flash
            text: |
              Use $\tfrac12CV^2$, with the capacitance in farads.
              $$\tfrac12(@{C}\times10^{-6})(@{A})^2 \approx @{fix(U1, 2)}\ \text{J}$$
          - title: Find the energy left afterward
            text: |
              The capacitance is the same, and only the voltage has changed.
              $$\tfrac12(@{C}\times10^{-6})(@{B})^2 \approx @{fix(U2, 2)}\ \text{J}$$
          - title: Take the difference
            text: |
              What is no longer stored has gone to the tube.
              $$@{fix(U1, 2)} - @{fix(U2, 2)} \approx @{fix(U1 - U2, 1)}\ \text{J}$$
        takeaway: The energy released follows the difference of the squared voltages, not the square of their difference.
      - id: three-capacitor-network
        title: One capacitor to replace three
        skill: 5
        variants:
          - {A: 6, B: 4, C: 8}
          - {A: 10, B: 3, C: 12}
          - {A: 12, B: 1, C: 3}
        let:
          P: B + C
        prompt: |
          What is the equivalent capacitance between terminals a and b?
        figures:
          - alt: From terminal a, @{A} microfarads leads to a parallel pair of @{B} and @{C} microfarads, which returns to terminal b.
            circuit: |
              terminal 0,0 a
              terminal 0,1 b
              C 0,0 1,0 @{A} μF
              C 1,0 1,1 @{B} μF
              wire 1,0 2,0
              C 2,0 2,1 @{C} μF
              wire 0,1 2,1
        choice:
          show: '@{fix(it, 1)} μF'
          right: {value: A * P / (A + P)}
          wrong:
            - value: A + B * C / P
              why: That uses the rules for resistors. For capacitors, it is parallel values that add directly.
            - value: A + P
              why: That puts all three in parallel, but the @{A} μF capacitor is in series with the other two.
            - value: 1 / (1 / A + 1 / B + 1 / C)
              why: That puts all three in series, but two of them join the same pair of points.
        verify: near(answer, abs(circuit([["V",1,0,1], ["Z",1,2,-1i/A], ["Z",2,0,-1i/B], ["Z",2,0,-1i/C]]).i[1]))
        steps:
          - title: Look for capacitors that share both ends
            text: |
              The @{B} μF and @{C} μF capacitors have the same voltage, so they act like one with more plate area.
              $$@{B} + @{C} = @{P}\ \mu\text{F}$$
          - title: Combine that pair with the remaining one
            text: |
              Whatever charge the pair takes, the @{A} μF capacitor takes too, so they are in series.
              $$\frac1C = \frac1{@{A}} + \frac1{@{P}} = @{frac(A + P, A * P)}$$
          - title: Invert and check the size
            text: |
              So $C = @{A * P / (A + P)}$ μF. That is less than either @{A} μF or @{P} μF, as a series result must be.
        takeaway: Capacitances add in parallel, and their reciprocals add in series.
      - id: dielectric-isolated-or-connected
        title: Sliding in a dielectric
        skill: 6
        kind: chain
        variants:
          - {K: 3, state: 'The battery is then removed', held: 0, key: less}
          - {K: 4, state: 'The battery stays connected', held: 1, key: more}
        prompt: |
          An air-filled capacitor is charged by a battery. @{state}, and a slab with a dielectric constant of @{K} is slid in to fill the gap. What happens to the stored energy?
        choice:
          pick: key
          options:
            - id: less
              text: It is divided by @{K}
              why: That needs a fixed charge. Here the battery holds the voltage and supplies more charge.
            - id: more
              text: It is multiplied by @{K}
              why: That needs a fixed voltage. With no battery, the charge is fixed and the voltage falls.
            - id: same
              text: It stays exactly the same
              why: Energy is conserved overall, but the capacitor exchanges some with the slab, and with any battery attached.
            - id: square
              text: It is divided by @{K^2}
              why: That divides the voltage by @{K} in $\tfrac12CV^2$ while leaving the capacitance unchanged.
        verify: 'v = held == 1 ? 1 : 1 / K; u = integrate(f(q) = q / K, 0, K * v) / 0.5; answer == (near(u, K) ? "more" : near(u, 1 / K) ? "less" : "none")'
        steps:
          - title: Decide which quantity cannot change
            text: |
              @{held == 1 ? "The battery is still attached, so it holds the voltage fixed." : "The plates are isolated, so their charge has nowhere to go."}
          - title: Follow the other quantity
            text: |
              The slab multiplies the capacitance by @{K}. Since $Q = CV$, @{held == 1 ? "the charge is multiplied" : "the voltage is divided"} by @{K}.
          - title: Put both into the energy
            text: |
              In $U = \tfrac12QV$ only one factor has changed, so the energy is @{held == 1 ? "multiplied" : "divided"} by @{K}. @{held == 1 ? "The battery supplies the extra." : "The rest went into the work of pulling the slab in."}
        takeaway: More capacitance means more energy at fixed voltage, but less energy at fixed charge.
      - id: series-voltage-limit
        title: Voltage limit of a series pair
        skill: 5
        kind: chain
        variants:
          - {A: 2, Va: 100, B: 8, Vb: 50}
          - {A: 3, Va: 200, B: 6, Vb: 50}
          - {A: 4, Va: 150, B: 10, Vb: 100}
        let:
          Q: min(A * Va, B * Vb)
        prompt: |
          A @{A} μF capacitor rated for at most @{Va} V is in series with one of @{B} μF rated for at most @{Vb} V. Both start uncharged and have no leakage. What is the highest voltage that may be put across the pair?
        number:
          answer: Q / A + Q / B
          unit: V
          slips:
            - value: Va + Vb
              why: That has both reach their ratings together, but their equal charges fix how the voltage divides.
            - value: max(A * Va, B * Vb) * (1 / A + 1 / B)
              why: That fills the capacitor that can hold more charge, by which time the other is over its rating.
            - value: 2 * min(Va, Vb)
              why: That splits the voltage equally, which happens only with equal capacitances.
        verify: mid = abs(circuit([["V",1,0,answer], ["Z",1,2,-1i/A], ["Z",2,0,-1i/B]]).v[2]); near(max(mid / Vb, (answer - mid) / Va), 1)
        steps:
          - title: Turn each rating into a limit on what they share
            text: |
              Series capacitors carry the same charge, so find the most that each can hold from $Q = CV$.
              $$@{A} \times @{Va} = @{A * Va}\ \mu\text{C}$$
              $$@{B} \times @{Vb} = @{B * Vb}\ \mu\text{C}$$
          - title: See which limit is reached sooner
            text: |
              Charging must stop at @{Q} μC, when the @{A * Va < B * Vb ? A : B} μF capacitor is at its rating.
          - title: Add the two voltages at that charge
            text: |
              Each has $V = Q/C$.
              $$\frac{@{Q}}{@{A}} + \frac{@{Q}}{@{B}} = @{Q / A + Q / B}\ \text{V}$$
        takeaway: In series, the capacitor that can hold the least charge sets the limit for all of them.
      - id: charge-sharing-loss
        title: Energy after two capacitors are joined
        skill: 6
        kind: chain
        variants:
          - {A: 20, B: 30, V: 100}
          - {A: 10, B: 40, V: 150}
          - {A: 60, B: 20, V: 80}
        let:
          W: A * V / (A + B)
          U1: A * V^2 / 2000
          U2: (A + B) * W^2 / 2000
        prompt: |
          A @{A} μF capacitor is charged to @{V} V and taken off its supply. It is then connected through a resistor across an uncharged @{B} μF capacitor. How much heat has the resistor produced by the time the current stops?
        number:
          answer: U1 - U2
          decimals: 0
          unit: mJ
          slips:
            - value: U2
              why: That is the energy still stored in the two capacitors.
            - value: U1 - A * W^2 / 2000
              why: That is all the energy that left the charged capacitor. Some of it is now stored in the other one.
            - value: U1 / 2
              why: Exactly half is lost only when the two capacitances are equal.
        verify: gap(q) = V - q / A - q / B; near(answer * 1000, integrate(f(q) = gap(q), 0, root(g(q) = gap(q), 0, A * V)))
        steps:
          - title: Identify what is conserved
            text: |
              Charge can only move from one capacitor to the other, so the total stays at
              $$Q = @{A} \times @{V} = @{A * V}\ \mu\text{C}$$
          - title: Find the voltage at which the flow stops
            text: |
              The current ends when the voltages match, so the two then act in parallel.
              $$V = \frac{@{A * V}}{@{A} + @{B}} = @{W}\ \text{V}$$
          - title: Compare the stored energies
            text: |
              Use $\tfrac12QV$, with the charge in mC to get mJ.
              $$U_i = \tfrac12(@{A * V / 1000})(@{V}) = @{U1}\ \text{mJ}$$
              $$U_f = \tfrac12(@{A * V / 1000})(@{W}) = @{U2}\ \text{mJ}$$
          - title: Account for the difference
            text: |
              The missing $@{U1} - @{U2} = @{U1 - U2}$ mJ is the heat. The resistance sets how long this takes, but not how much is lost.
        takeaway: When capacitors share charge, conserve the charge and let the energy fall.
