skills:
  - Get stiffness, yield strength and ductility from a tensile test
  - Convert engineering stress and strain to true values
  - Resolve a tensile stress onto a slip system
  - Relate yield strength to grain size
  - Predict the effects of alloying and cold work
  - Follow a metal through recovery, recrystallization and grain growth
lessons:
  - id: the-tensile-test
    title: The Tensile Test
    cards:
      - title: Reading a stress-strain curve
        text: |
          **Engineering stress** is $\sigma = F/A_0$, and **engineering strain** is $\varepsilon = \Delta L/L_0$. One N/mm² is one MPa.

          The slope of the first, straight part is the **elastic modulus** $E$. A parallel line from a strain of 0.002 meets the curve at the **0.2% offset yield strength**.

          Unloading also follows a parallel line, so the elastic strain $\sigma/E$ is always recovered. The permanent strain after fracture measures **ductility**.
        figures:
          - alt: A stress-strain curve rises straight and then bends over. A dashed line parallel to the straight part starts at a strain of 0.2 percent and meets the curve at the yield point.
            plot: |
              x 0..1 "Strain (%)" step=0.2
              y 0..300 "Stress (MPa)" step=100
              axes height=140
              line 0,0 0.15,150 blue
              curve 0.15,150 0.24,185 0.41,210 1,245 blue
              line 0.2,0 0.47,270 dashed orange
              point 0.41,210 "yield" below-right
      - title: True values follow the specimen
        text: |
          **True stress** divides the force by the current area, and **true strain** is $\ln(L/L_0)$. Plastic flow keeps the volume constant, so while the specimen thins evenly,
          $$\sigma_T = \sigma(1 + \varepsilon)$$
          $$\varepsilon_T = \ln(1 + \varepsilon)$$
          An engineering stress of 200 MPa at a strain of 0.10 is a true stress of 220 MPa.

          After the peak load, a **neck** forms and these two formulas fail. Use the measured area of the neck instead, with $\sigma_T = F/A$ and $\varepsilon_T = \ln(A_0/A)$.
    problems:
      - id: modulus-from-a-rod
        title: A modulus from one elastic reading
        skill: 1
        variants:
          - {d: 10, F: 12, L: 50, u: 0.110}
          - {d: 8, F: 15, L: 80, u: 0.116}
          - {d: 12, F: 30, L: 60, u: 0.145}
        let:
          A: pi * d^2 / 4
          s: 1000 * F / A
          E: s / (u / L) / 1000
        prompt: |
          A rod @{d} mm in diameter carries a tensile load of @{F} kN. Its gauge length of @{L} mm stretches elastically by @{u} mm. What is its elastic modulus?
        number:
          answer: E
          significant: 3
          unit: GPa
          slips:
            - value: E / 4
              why: That uses the diameter as the radius, which makes the area four times too large.
            - value: E / L
              why: That divides the stress by the extension. Strain is the extension per unit of gauge length.
        verify: near(F * L / (answer * pi * (d / 2)^2), u)
        steps:
          - title: Spread the load over the cross section
            text: |
              The area is $\pi \times @{d / 2}^2 \approx @{fix(A, 2)}$ mm².
              $$\sigma = \frac{@{1000 * F}}{@{fix(A, 2)}} \approx @{fix(s, 1)}\ \text{MPa}$$
          - title: Compare the stretch with the gauge length
            text: |
              Both are in millimeters, so the strain has no unit.
              $$\varepsilon = \frac{@{u}}{@{L}} \approx @{sig(u / L, 4)}$$
          - title: Divide stress by strain
            text: |
              Writing the stress in gigapascals gives the modulus in that unit.
              $$E = \frac{@{fix(s / 1000, 4)}}{@{sig(u / L, 4)}} \approx @{sig(E, 3)}\ \text{GPa}$$
        takeaway: Stress and strain remove the specimen's size, so their ratio is a property of the material.
      - id: offset-yield-from-a-curve
        title: A yield strength from a curve
        skill: 1
        variants:
          - {s: 100}
          - {s: 150}
          - {s: 200}
        prompt: |
          The graph shows the first part of an alloy's tensile test. Which value is closest to its 0.2% offset yield strength?
        figures:
          - alt: The curve is straight from the origin through @{2 * s} MPa at 0.2 percent strain to @{3 * s} MPa at 0.3 percent. It then bends through @{4 * s} MPa at 0.6 percent and reaches @{4.8 * s} MPa at 1.4 percent.
            plot: |
              x 0..1.4 "Strain (%)" step=0.2
              y 0..@{5 * s} "Stress (MPa)" step=@{s}
              axes height=190
              line 0,0 0.3,@{3 * s} blue
              curve 0.3,@{3 * s} 0.4,@{3.52 * s} 0.6,@{4 * s} 1,@{4.5 * s} 1.4,@{4.8 * s} blue
        choice:
          show: '@{it} MPa'
          right: {value: 4 * s}
          wrong:
            - value: 2 * s
              why: That goes straight up from 0.2%. The offset line must slope like the elastic line.
            - value: 3 * s
              why: That is where the curve stops being straight. The permanent strain there is still almost zero.
            - value: 4.8 * s
              why: That is the highest stress plotted, where the permanent strain is already about 0.9%.
        verify: 'u = answer / s; total = u <= 3 ? u / 10 : u <= 4 ? 0.3 + 0.3 * (u - 3) : 0.6 + (u - 4); near(total, u / 10 + 0.2)'
        steps:
          - title: Measure the slope of the elastic line
            text: |
              It rises @{2 * s} MPa for each 0.2% of strain.
          - title: Draw a parallel line from the offset
            text: |
              Starting from zero stress at 0.2%, it reaches @{2 * s} MPa at 0.4% and @{4 * s} MPa at 0.6%.
          - title: Find where it meets the curve
            text: |
              The curve also passes through @{4 * s} MPa at 0.6%. Unloading from there would recover 0.4% and leave exactly the 0.2% offset.
        takeaway: The offset yield strength is the stress that leaves 0.2% of permanent strain, not 0.2% of total strain.
      - id: true-stress-at-peak-load
        title: True stress as necking begins
        skill: 2
        variants:
          - {F: 36, A: 80, L: 50, M: 61}
          - {F: 15, A: 50, L: 40, M: 54}
          - {F: 62, A: 100, L: 50, M: 70}
        let:
          s: 1000 * F / A
        prompt: |
          A specimen starts with a cross section of @{A} mm² and a gauge length of @{L} mm. Just before it necks, it carries @{F} kN and the gauge length is @{M} mm. Taking its volume as constant, what is the true stress?
        number:
          answer: round(s * M / L, 6)
          significant: 3
          unit: MPa
          slips:
            - value: s
              why: That is the engineering stress, which uses the original area.
            - value: s * L / M
              why: That makes the area grow with the length. The specimen gets thinner as it stretches.
            - value: s * (1 + log(M / L))
              why: That puts the true strain into $1 + \varepsilon$, which takes the engineering strain.
        verify: near(1000 * F / answer * M, A * L)
        steps:
          - title: Find the stress on the original area
            text: |
              Newtons over square millimeters give megapascals.
              $$\sigma = \frac{@{1000 * F}}{@{A}} = @{s}\ \text{MPa}$$
          - title: Find how much the section has shrunk
            text: |
              The thinning is still even, so $AL = A_0L_0$.
              $$\frac{A_0}{A} = \frac{@{M}}{@{L}} = @{M / L}$$
          - title: Put the same force on the smaller area
            text: |
              The stress rises by the factor by which the area fell.
              $$\sigma_T = @{s} \times @{M / L} = @{round(s * M / L, 6)}\ \text{MPa}$$
        takeaway: In tension, true stress exceeds engineering stress by the factor by which the area has shrunk.
      - id: true-strain-in-a-neck
        title: True strain at a fracture
        skill: 2
        kind: chain
        variants:
          - {D: 12.5, d: 8.0, L: 64}
          - {D: 10.0, d: 7.2, L: 60}
          - {D: 12.0, d: 6.5, L: 68}
        prompt: |
          A round tensile specimen necks and breaks. Its gauge length has grown from 50 mm to @{L} mm, and its diameter at the break has fallen from @{D} mm to @{d} mm. What true plastic strain did the metal reach at the break?
        number:
          answer: 2 * log(D / d)
          decimals: 2
          slips:
            - value: log(L / 50)
              why: That averages over the gauge length, but after necking the strain is concentrated in the neck.
            - value: log(D / d)
              why: That uses the ratio of diameters. Length varies inversely with the area, so the ratio must be squared.
            - value: 1 - (d / D)^2
              why: That is the reduction in area, a measure of ductility that is not logarithmic.
        verify: 'near(ode(f(t, y) = -y / 2, 0, D, answer), d, 0.0001)'
        steps:
          - title: Choose the measurement that describes the neck
            text: |
              Once a neck forms, the rest of the gauge stops stretching. The final @{L} mm mixes the two regions, so only the diameter tells us about the break.
          - title: Find how much a thin slice there has lengthened
            text: |
              Its volume is constant, so its length grows as its area shrinks.
              $$\frac{A_0}{A} = \left(\frac{@{D}}{@{d}}\right)^2 \approx @{fix((D / d)^2, 3)}$$
          - title: Take the natural logarithm of that stretch
            text: |
              This is far above the gauge's overall value of @{fix(log(L / 50), 2)}.
              $$\varepsilon_T = \ln(@{fix((D / d)^2, 3)}) \approx @{fix(2 * log(D / d), 2)}$$
        takeaway: After necking, true strain must come from the local area and not from the gauge length.
      - id: stretch-for-a-final-length
        title: Allowing for springback
        skill: 1
        kind: chain
        variants:
          - {L: 800, u: 12, s: 350, E: 70, y: 280}
          - {L: 500, u: 10, s: 880, E: 110, y: 770}
          - {L: 1200, u: 18, s: 500, E: 200, y: 400}
        let:
          r: s / E / 1000
        prompt: |
          A bar @{L} mm long must end up @{u} mm longer **after** it is unloaded. Its modulus is @{E} GPa and it first yields at @{y} MPa. By the required permanent strain, it has hardened to @{s} MPa. How far must it be stretched under load? Use engineering stress and strain throughout.
        number:
          answer: u + r * L
          decimals: 1
          unit: mm
          slips:
            - value: u + y / E / 1000 * L
              why: That uses the first yield stress for the springback. The bar unloads from the higher stress that it has reached.
            - value: u - r * L
              why: That subtracts the springback, but the bar shortens on unloading, so it must be overstretched.
            - value: r * L
              why: That is only the elastic part, all of which disappears on unloading.
        verify: 'near(root("s - 1000 * E * (answer - x) / L", -100, 100), u)'
        steps:
          - title: Find the strain that unloading gives back
            text: |
              Unloading follows the elastic slope all the way down from @{s} MPa.
              $$\frac{\sigma}{E} = \frac{@{s}}{@{commas(1000 * E)}} = @{r}$$
          - title: Turn it into a length
            text: |
              The whole bar springs back by $@{r} \times @{L} = @{r * L}$ mm.
          - title: Add the part that must remain
            text: |
              Under load, the bar carries both the permanent and the elastic stretch.
              $$@{u} + @{r * L} = @{u + r * L}\ \text{mm}$$
        takeaway: A yielded metal still recovers an elastic strain equal to its current stress over its modulus.
  - id: slip-and-grain-size
    title: Slip and Grain Size
    cards:
      - title: Shear makes crystals slip
        text: |
          A crystal yields by shearing on a **slip system**, which is a plane and a direction in it. A tensile stress $\sigma$ gives the **resolved shear stress**
          $$\tau = \sigma\cos\phi\cos\lambda$$
          Here $\phi$ runs from the load axis to the plane's **normal**, and $\lambda$ from the load axis to the slip direction. The product of the cosines is the **Schmid factor**. Slip starts when $\tau$ reaches a critical value.

          In cubic crystals, get each cosine from a dot product of indices. Between $[1\,0\,0]$ and $[1\,1\,0]$, it is $1/(1 \times \sqrt2)$. The normal of $(hkl)$ is $[hkl]$.
      - title: Small grains are stronger
        text: |
          Grain boundaries block dislocations, so a metal with a smaller grain diameter $d$ yields at a higher stress. The **Hall-Petch relation** is
          $$\sigma_y = \sigma_0 + \frac{k}{\sqrt{d}}$$
          The constant $\sigma_0$ is the resistance within a grain. A plot of $\sigma_y$ against $d^{-1/2}$ is a straight line of slope $k$.

          With $\sigma_0 = 50$ MPa and $k = 10$ MPa·√mm, grains of 0.04 mm give $50 + 10/0.2 = 100$ MPa. The length unit of $d$ must match the one in $k$.
    problems:
      - id: shear-on-a-slip-plane
        title: Shear stress on a tilted plane
        skill: 3
        variants:
          - {s: 12, a: 35, l: 60}
          - {s: 20, a: 30, l: 65}
          - {s: 8, a: 55, l: 40}
        prompt: |
          A single crystal carries a tensile stress of @{s} MPa. Its slip **plane** makes an angle of @{90 - a}° with the load axis, as shown. The slip direction, which is not in the plane of the drawing, is at @{l}° to the load axis. What is the resolved shear stress?
        figures:
          - alt: A vertical bar is pulled at both ends. Its slip plane, seen edge on, is at @{90 - a} degrees to the vertical load axis.
            diagram: |
              height 190
              rect -1.8,-3 1.8,3 gray
              line 0,-3 0,3 dashed gray
              line -1.8,@{-1.8 * tand(a)} 1.8,@{1.8 * tand(a)} blue thick
              text 2,@{1.8 * tand(a)} "slip plane" right
              angle 2<@{a} 0,0 0,2 "@{90 - a}°"
              arrow 0,3 0,4.2 "σ" orange
              arrow 0,-3 0,-4.2 orange
        number:
          answer: s * cosd(a) * cosd(l)
          decimals: 2
          unit: MPa
          slips:
            - value: s * sind(a) * cosd(l)
              why: That uses the angle to the plane itself. The formula needs the angle to its normal.
            - value: s * cosd(l)
              why: That resolves the force but forgets that the tilted plane has a larger area than the cross section.
        verify: 'force = s * 10; area = 10 / sind(90 - a); near(answer * area, force * cosd(l))'
        steps:
          - title: Find the angle to the plane's normal
            text: |
              The normal is perpendicular to the plane, so $\phi = 90^\circ - @{90 - a}^\circ = @{a}^\circ$.
          - title: Form the Schmid factor
            text: |
              One cosine allows for the larger, tilted area. The other takes the part of the force along the slip direction.
              $$\cos(@{a}^\circ)\cos(@{l}^\circ) \approx @{fix(cosd(a) * cosd(l), 4)}$$
          - title: Apply it to the tensile stress
            text: |
              The shear can never be more than half of the tension.
              $$\tau = @{s} \times @{fix(cosd(a) * cosd(l), 4)} \approx @{fix(s * cosd(a) * cosd(l), 2)}\ \text{MPa}$$
        takeaway: Schmid's law measures one angle to the slip plane's normal and the other to the slip direction.
      - id: strength-of-finer-grains
        title: The gain from refining grains
        skill: 4
        variants:
          - {s0: 70, y: 160, D: 64, d: 16}
          - {s0: 25, y: 45, D: 45, d: 5}
          - {s0: 100, y: 180, D: 50, d: 8}
        let:
          r: sqrt(D / d)
        prompt: |
          A metal with a grain diameter of @{D} µm yields at @{y} MPa. It follows the Hall-Petch relation with $\sigma_0 = @{s0}$ MPa. What is its yield strength when the grains are refined to @{d} µm?
        number:
          answer: s0 + (y - s0) * r
          unit: MPa
          slips:
            - value: y * r
              why: That scales the whole strength, but $\sigma_0$ does not depend on grain size.
            - value: s0 + (y - s0) * r^2
              why: That scales the boundary term with $1/d$. It goes with the square root of that.
            - value: (y - s0) * r
              why: That is the new boundary term alone. The resistance within the grains must be added back.
        verify: near((answer - s0)^2 * d, (y - s0)^2 * D)
        steps:
          - title: Isolate the part due to grain boundaries
            text: |
              Only the excess over $\sigma_0$ depends on grain size. It is $@{y} - @{s0} = @{y - s0}$ MPa.
          - title: Scale that part to the new grains
            text: |
              It varies as $1/\sqrt{d}$, so it grows by
              $$\sqrt{\frac{@{D}}{@{d}}} = @{r}$$
          - title: Restore the constant part
            text: |
              The grain interiors resist slip as before.
              $$@{s0} + @{r} \times @{y - s0} = @{s0 + (y - s0) * r}\ \text{MPa}$$
        takeaway: Grain refinement multiplies only the boundary term of the yield strength.
      - id: rank-crystals-by-yield
        title: Which crystal yields soonest
        skill: 3
        prompt: |
          Four crystals of one metal each have a single active slip system. The table gives the angles from the load axis to the plane's normal, $\phi$, and to the slip direction, $\lambda$. Order them from the lowest tensile yield stress to the highest.

          | Crystal | $\phi$ | $\lambda$ |
          |---|---|---|
          | P | 15° | 75° |
          | Q | 45° | 45° |
          | R | 80° | 20° |
          | S | 60° | 35° |
        order:
          - text: Crystal Q
            why: Its Schmid factor of 0.50 is the largest possible, so it needs the least tension.
          - text: Crystal S
            why: Its factor of 0.41 turns slightly less of the tension into shear.
          - text: Crystal P
            why: Its slip direction is nearly across the load, which cuts the factor to 0.25.
          - text: Crystal R
            why: Its plane lies nearly along the load, which gives a factor of only 0.16.
        verify: cosd(45)^2 > cosd(60) * cosd(35) and cosd(60) * cosd(35) > cosd(15) * cosd(75) and cosd(15) * cosd(75) > cosd(80) * cosd(20)
        steps:
          - title: Identify what the four crystals share
            text: |
              They slip at the same critical shear stress $\tau_c$. So each yields at
              $$\sigma_y = \frac{\tau_c}{\cos\phi\cos\lambda}$$
          - title: Work out each Schmid factor
            text: |
              Multiplying the two cosines gives 0.25 for P, 0.50 for Q, 0.16 for R and 0.41 for S.
          - title: Rank from the largest factor down
            text: |
              A larger factor reaches the critical shear at a lower tension, so the order is Q, S, P, R.
        takeaway: The orientation with the largest Schmid factor is the weakest in tension.
      - id: grain-size-for-a-target
        title: The grain size for a target strength
        skill: 4
        kind: chain
        variants:
          - {a: 4, p: 150, b: 10, q: 250, y: 350}
          - {a: 2, p: 100, b: 12, q: 300, y: 340}
          - {a: 4, p: 200, b: 8, q: 300, y: 400}
        let:
          k: (q - p) / (b - a)
          u: b + (y - q) / k
        prompt: |
          The graph shows the yield strengths of two batches of a steel that differ only in grain diameter $d$. If the Hall-Petch relation holds, what grain diameter gives @{y} MPa? Answer in micrometers.
        figures:
          - alt: Yield strength is @{p} MPa where one over root d is @{a} per root millimeter, and @{q} MPa where it is @{b}.
            plot: |
              x 0..14 "1/√d (d in mm)" step=2
              y 0..350 "Yield strength (MPa)" step=50
              line @{a},@{p} @{b},@{q}
              point @{a},@{p}
              point @{b},@{q}
        number:
          answer: 1000 / u^2
          decimals: 1
          unit: µm
          slips:
            - value: 1000 / u
              why: That takes the reciprocal without squaring. The axis shows one over the square root of the diameter.
            - value: 1000 / (b * y / q)^2
              why: That scales from the stronger batch as if the line passed through the origin, which leaves out $\sigma_0$.
        verify: near((y - p) * (b - a), (q - p) * (sqrt(1000 / answer) - a))
        steps:
          - title: Find the slope of the line
            text: |
              It is the Hall-Petch coefficient, in MPa·√mm.
              $$k = \frac{@{q} - @{p}}{@{b} - @{a}} \approx @{fix(k, 2)}$$
          - title: Extend the line to the target
            text: |
              We need @{y - q} MPa more than the stronger batch has.
              $$\frac{1}{\sqrt{d}} = @{b} + \frac{@{y - q}}{@{fix(k, 2)}} \approx @{fix(u, 1)}$$
          - title: Undo the root and the reciprocal
            text: |
              The axis uses millimeters.
              $$d = \frac{1}{@{round(u, 6)}^2} \approx @{sig(1 / u^2, 3)}\ \text{mm}$$
              That is @{fix(1000 / u^2, 1)} µm.
        takeaway: Work along the straight Hall-Petch line, and convert to a diameter only at the end.
      - id: yield-from-indices
        title: A slip stress from crystal indices
        skill: 3
        kind: chain
        variants:
          - {U: [1, 2, 3], c: 1.5}
          - {U: [0, 1, 3], c: 2.4}
          - {U: [1, 1, 2], c: 0.9}
        let:
          N: dot(U, U)
          p: sum(U) / sqrt(3 * N)
          r: (U[3] - U[1]) / sqrt(2 * N)
        prompt: |
          An FCC crystal is pulled along $[@{U[1]}\,@{U[2]}\,@{U[3]}]$. At what tensile stress would the shear stress on the $(1\,1\,1)$ plane in the $[\bar{1}\,0\,1]$ direction reach @{c} MPa?
        number:
          answer: c / (p * r)
          decimals: 2
          unit: MPa
          slips:
            - value: c * p * r
              why: That multiplies by the Schmid factor. The tension must be larger than the shear that it causes.
            - value: 2 * c
              why: That assumes the best possible orientation, with both angles at 45°.
            - value: c / r
              why: That uses only the angle to the slip direction and leaves out the tilt of the plane.
        verify: 'S = answer * transpose([U]) * [U] / dot(U, U); near(dot([-1, 0, 1], S * [1, 1, 1]) / sqrt(6), c)'
        steps:
          - title: Find the cosine to the plane's normal
            text: |
              The normal is $[1\,1\,1]$, and its dot product with the load direction is @{sum(U)}. Divide by both lengths.
              $$\cos\phi = \frac{@{sum(U)}}{\sqrt{@{N}}\sqrt3} \approx @{fix(p, 4)}$$
          - title: Find the cosine to the slip direction
            text: |
              The bar makes the first index negative, so the dot product is $@{U[3]} - @{U[1]} = @{U[3] - U[1]}$.
              $$\cos\lambda = \frac{@{U[3] - U[1]}}{\sqrt{@{N}}\sqrt2} \approx @{fix(r, 4)}$$
          - title: Solve Schmid's law for the tension
            text: |
              Divide the shear stress by both cosines.
              $$\frac{@{c}}{@{fix(p, 4)} \times @{fix(r, 4)}} \approx @{fix(c / (p * r), 2)}\ \text{MPa}$$
        takeaway: In a cubic crystal, dot products of indices give both cosines of Schmid's law.
  - id: working-and-annealing
    title: Working and Annealing
    cards:
      - title: Obstacles make metals strong
        text: |
          Anything that hinders dislocations raises strength and hardness, usually at a cost in ductility. The elastic modulus barely changes.

          In **solid-solution strengthening**, dissolved atoms strain the lattice. The effect grows with their concentration and with their size misfit, whether they are too large or too small.

          In **cold work**, plastic strain multiplies the dislocations until they tangle. It is measured from the last fully annealed cross section $A_0$.
          $$\text{CW} = \frac{A_0 - A}{A_0} \times 100\%$$
          Halving a wire's diameter leaves a quarter of its area, which is 75% cold work.
      - title: Heat undoes cold work
        text: |
          In **recovery**, dislocations rearrange inside the old, stretched grains. Residual stress falls and conductivity returns, but most of the strength stays.

          In **recrystallization**, new strain-free grains replace the old ones. Strength drops and ductility returns. Stored strain drives this, so more cold work gives a lower recrystallization temperature and more, finer grains. Below a few percent of cold work, it does not happen.

          In **grain growth**, large grains absorb small ones to reduce boundary area, and the metal softens a little more.
    problems:
      - id: stages-of-an-anneal
        title: What happens during an anneal
        skill: 6
        prompt: |
          A heavily rolled sheet is heated slowly from room temperature. Put these events in the order in which they begin.
        order:
          - text: Dislocations rearrange within the flattened grains
            why: This recovery needs only short movements of defects, so it starts at the lowest temperature.
          - text: Tiny strain-free grains appear
            why: They develop from the low-strain cells that recovery leaves in heavily deformed places.
          - text: The last flattened grains are consumed
            why: The new grains must exist and grow before they can replace all the deformed metal.
          - text: The fully strain-free structure coarsens
            why: With the stored strain gone, only the energy of the boundaries is left to drive a change.
        steps:
          - title: Start with the change that needs the least atomic movement
            text: |
              Dislocations can cancel or line up without any grain boundary moving. That is recovery.
          - title: Follow the remaining stored energy
            text: |
              Many dislocations survive recovery. New grains appear and sweep them up, until none of the rolled structure is left.
          - title: Find what can still lower the energy
            text: |
              A recrystallized metal has a large area of boundaries, which it reduces by grain growth.
        takeaway: Stored strain drives recovery and recrystallization, and boundary energy drives grain growth.
      - id: strongest-solute
        title: Choosing a solute to harden a metal
        skill: 5
        prompt: |
          A host metal has an atomic radius of 140 pm. You dissolve 1 at% of one of these elements in it, on host sites. Judging by size alone, which raises the yield strength most?

          | Solute | Radius (pm) |
          |---|---|
          | P | 124 |
          | Q | 134 |
          | R | 141 |
          | S | 150 |
        choice:
          right: Solute P
          wrong:
            - text: Solute Q
              why: It is undersized by only 4%, so it strains the lattice much less than the smallest solute does.
            - text: Solute R
              why: A close fit helps an element to dissolve, but it gives dislocations almost no strain field to catch on.
            - text: Solute S
              why: The largest atom is not the largest misfit. Undersized atoms strain the lattice too.
        steps:
          - title: Identify what holds a dislocation back
            text: |
              A dislocation has a squeezed side and a stretched side. A solute of the wrong size relieves one of them, so extra stress is needed to pull the dislocation away.
          - title: Find each misfit with the host
            text: |
              The radii differ from 140 pm by $-16$, $-6$, $+1$ and $+10$ pm.
          - title: Compare the sizes of the misfits
            text: |
              The sign only decides which side of the dislocation the atom prefers. P has the largest misfit, about 11% against 7% for S.
        takeaway: A solute strengthens through the size of its misfit, whether it is larger or smaller than the host.
      - id: anneal-from-a-curve
        title: Choosing an annealing temperature
        skill: 6
        kind: chain
        variants:
          - {goal: 'keep nearly all of its strength but lose most of its residual stress', key: low}
          - {goal: 'be fully recrystallized, with grains as fine as possible', key: mid}
        prompt: |
          The graph shows a cold-drawn brass after one hour at each temperature. Both properties are percentages of their as-drawn values. A part must @{goal}. Which one-hour treatment suits it?
        figures:
          - alt: Residual stress is 95 percent at 100 °C, 20 percent at 250 °C and near zero by 400 °C. Strength stays above 95 percent up to 250 °C, falls steeply through 77 percent at 350 °C to 57 percent at 450 °C, and drifts down to 50 percent at 700 °C.
            plot: |
              x 0..700 "Temperature (°C)" step=100
              y 0..120 "% of as-drawn" step=20
              curve 20,100 150,99 250,97 300,93 350,77 400,62 450,57 550,54 700,50 "Strength" at=560
              curve 20,100 100,95 180,58 250,20 320,6 400,2 700,1 "Residual stress" dashed at=260
        choice:
          pick: key
          options:
            - id: cool
              text: Anneal at 100 °C
              why: Almost nothing has changed there. The residual stress and the deformed grains both remain.
            - id: low
              text: Anneal at 250 °C
              why: That gives recovery only. The strength has hardly fallen, so the deformed grains are still there.
            - id: part
              text: Anneal at 350 °C
              why: That is halfway down the drop, where much strength is lost but recrystallization is unfinished.
            - id: mid
              text: Anneal at 450 °C
              why: That recrystallizes the brass, which removes the strength gained by drawing.
            - id: hot
              text: Anneal at 700 °C
              why: That goes far into grain growth, leaving the brass coarse and at its weakest.
        steps:
          - title: Locate recrystallization on the strength curve
            text: |
              New grains remove the tangled dislocations, so they cause the steep drop from about 300 °C to a little over 400 °C.
          - title: Identify the stages on either side
            text: |
              Before the drop, recovery relaxes residual stress while the strength stays. After it, the slow softening is grain growth.
          - title: Pick the stage that the part needs
            text: |
              @{key == "low" ? "It needs recovery alone. At 250 °C, about 80% of the residual stress has gone and over 95% of the strength remains." : "It needs the drop to be complete, with little grain growth afterward. That points to 450 °C."}
        takeaway: A stress relief stops before the steep fall in strength, and a fine-grained anneal stops just after it.
      - id: grains-along-a-taper
        title: Annealing an unevenly strained strip
        skill: 6
        kind: chain
        prompt: |
          Four regions of a fine-grained aluminum strip have 0%, 1%, 6% and 40% cold work. The strip is given an anneal that fully recrystallizes any region with more than 3% cold work, but causes little ordinary grain growth. Where are the grains likely to be **largest** afterward?
        choice:
          right: In the region with 6% cold work
          wrong:
            - text: In the region with 40% cold work
              why: More stored energy starts more new grains, so each has less room and they end up fine.
            - text: In the region with 1% cold work
              why: That is below the strain needed to start new grains, so the original fine ones remain.
            - text: In the region with no cold work
              why: Nothing drives recrystallization there, and this anneal causes little ordinary growth.
        steps:
          - title: Decide which regions get new grains
            text: |
              Only those above 3% recrystallize. The regions with 0% and 1% keep their original fine grains.
          - title: Compare the numbers of nuclei in the others
            text: |
              New grains start at heavily distorted spots. These are plentiful after 40% cold work and scarce after 6%.
          - title: Let the new grains fill the metal
            text: |
              Each grows until it meets its neighbors. The few nuclei in the 6% region therefore become very large grains.
        takeaway: The coarsest recrystallized grains come from a strain just above the critical amount.
      - id: diameter-before-the-last-draw
        title: Planning the last draw of a wire
        skill: 5
        kind: chain
        variants:
          - {y: 300, w: 20, d: 4.0}
          - {y: 350, w: 30, d: 3.0}
          - {y: 400, w: 50, d: 2.5}
        let:
          f: 1 - w / 100
        prompt: |
          A 10 mm rod of this alloy must become wire @{d} mm in diameter with a yield strength of @{y} MPa. It is drawn partway, fully annealed, and then cold drawn to size. At what diameter should it be annealed?
        figures:
          - alt: Yield strength is 100 MPa with no cold work, 225 MPa at 10 percent, 300 MPa at 20 percent, 350 MPa at 30 percent, 380 MPa at 40 percent and 400 MPa at 50 percent.
            plot: |
              x 0..60 "Cold work (% of area)" step=10
              y 50..450 "Yield strength (MPa)" step=50
              axes height=190
              curve 0,100 10,225 20,300 30,350 40,380 50,400 60,413
              point 10,225
              point 20,300
              point 30,350
              point 40,380
              point 50,400
        number:
          answer: d / sqrt(f)
          decimals: 2
          unit: mm
          slips:
            - value: d / f
              why: That applies the percentage to the diameter. Cold work is a reduction in area.
            - value: d * sqrt(1 + w / 100)
              why: That takes the percentage of the final area. It is measured from the annealed area.
            - value: 10 * sqrt(f)
              why: That puts the required cold work before the anneal, which erases it.
        verify: near(100 * (pi * answer^2 - pi * d^2) / (pi * answer^2), w)
        steps:
          - title: Read the cold work that gives the strength
            text: |
              The curve reaches @{y} MPa at @{w}%. The anneal erases all earlier work, so the last draw must supply exactly this.
          - title: Relate the final area to the annealed one
            text: |
              The last draw leaves @{100 - w}% of the area, and area goes with the diameter squared.
              $$\left(\frac{@{d}}{d_0}\right)^2 = @{f}$$
          - title: Solve for the annealed diameter
            text: |
              The original 10 mm plays no part.
              $$d_0 = \frac{@{d}}{\sqrt{@{f}}} \approx @{fix(d / sqrt(f), 2)}\ \text{mm}$$
        takeaway: Only the deformation after the last full anneal counts toward a metal's cold work.
