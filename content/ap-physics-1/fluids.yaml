skills:
  - Work with density and with pressure as force per area
  - Find gauge and absolute pressure at a depth
  - Find a buoyant force from the fluid displaced
  - Apply Newton's laws to floating, sinking and tethered objects
  - Compare flow speeds with the continuity equation
  - Apply Bernoulli's equation to pipes and draining tanks
lessons:
  - id: density-and-pressure
    title: Density and Pressure
    cards:
      - title: Per volume and per area
        text: |
          **Density** is mass per unit of volume. **Pressure** is the perpendicular force per unit of area, in pascals, or newtons per square meter.
          $$\rho = \frac{m}{V} \qquad P = \frac{F_\perp}{A}$$
          A 600 N person standing on 0.04 m² of floor exerts $600/0.04 = 15{,}000$ Pa, or 15 kPa.

          When every length of an object doubles, its areas grow 4 times and its volume 8 times. For the same reason, a square meter holds 10,000 cm² and a cubic meter holds a million cm³.
      - title: Pressure grows with depth
        text: |
          In a liquid at rest, going down by $h$ adds the weight of the liquid above each square meter.
          $$P = P_0 + \rho gh$$
          This is the **absolute** pressure. The **gauge** pressure is the amount by which it exceeds atmospheric pressure. Under 3 m of water, with $g = 10$ m/s², the gauge pressure is 30 kPa and the absolute pressure is about 130 kPa.

          The container's shape does not matter. Points at the same level in one connected liquid have the same pressure.
        figures:
          - alt: Absolute pressure rises in a straight line from 100 kPa at the surface to 150 kPa at 5 m. Gauge pressure rises in a parallel line from zero to 50 kPa.
            plot: |
              x 0..5 "Depth (m)" step=1
              y 0..175 "P (kPa)" step=50
              axes height=120 legend
              line 0,100 5,150 "Absolute"
              line 0,0 5,50 "Gauge" dashed
    problems:
      - id: block-on-end
        title: The most pressure from one block
        skill: 1
        variants:
          - {a: 5, b: 10, c: 20, rho: 2000}
          - {a: 4, b: 5, c: 10, rho: 2700}
          - {a: 10, b: 20, c: 50, rho: 600}
        let:
          V: a * b * c / 1e6
          W: 10 * rho * V
        prompt: |
          A solid block measures @{a} cm by @{b} cm by @{c} cm and has a density of @{rho} kg/m³. It can rest on any face on a level table. What is the greatest pressure that its weight can exert on the table? Use $g = 10$ m/s².
        number:
          answer: W / (a * b / 1e4)
          unit: Pa
          slips:
            - value: W / (b * c / 1e4)
              why: That uses the largest face, which spreads the weight out and gives the least pressure.
            - value: W / (a * b / 1e4) / 10
              why: That divides the mass by the area. Pressure needs the force, which is the weight.
        verify: near(answer, rho * 10 * max(a, b, c) / 100)
        steps:
          - title: Find the force, which is the same on every face
            text: |
              The volume is $(@{a / 100})(@{b / 100})(@{c / 100}) = @{V}$ m³, and the weight is $\rho Vg$.
              $$(@{rho})(@{V})(10) = @{W}\ \text{N}$$
          - title: Choose the face that concentrates it most
            text: |
              The smallest face has an area of $(@{a / 100})(@{b / 100}) = @{a * b / 1e4}$ m².
          - title: Divide the weight by that area
            text: |
              The result equals $\rho gh$ for the block's height, just as for a column of liquid.
              $$P = \frac{@{W}}{@{a * b / 1e4}} = @{W / (a * b / 1e4)}\ \text{Pa}$$
        takeaway: The same force makes the greatest pressure on the smallest area.
      - id: two-cubes
        title: Density from two cubes' pressures
        skill: 1
        kind: chain
        variants:
          - {s: 2, p: 3}
          - {s: 3, p: 2}
          - {s: 4, p: 3}
        prompt: |
          Two uniform solid cubes rest on a level table. Cube X has density $\rho$. Cube Y has edges @{s} times as long, and its weight exerts @{p} times as much pressure on the table. What is the density of cube Y?
        choice:
          show: '$@{frac(it)}\rho$'
          right: {value: p / s}
          wrong:
            - value: p / s^3
              why: That takes the pressure ratio to be the weight ratio. Cube Y also presses on @{s^2} times the area.
            - value: p / s^2
              why: That scales the area of the base like the edge. Area goes as the edge squared.
            - value: p * s^2
              why: That is the ratio of the masses, which still has to be divided by the ratio of the volumes.
        verify: near(answer * (0.1 * s)^3 / (0.1 * s)^2, p * 0.1^3 / 0.1^2)
        steps:
          - title: Compare the weights
            text: |
              Weight is pressure times area, and Y's base has $@{s}^2 = @{s^2}$ times the area. So Y has $@{p} \times @{s^2} = @{p * s^2}$ times the weight and mass.
          - title: Compare the volumes
            text: |
              All three dimensions are larger, so Y has $@{s}^3 = @{s^3}$ times the volume.
          - title: Divide mass by volume
            text: |
              The two ratios give the ratio of the densities.
              $$\rho_Y = \frac{@{p * s^2}}{@{s^3}}\,\rho = @{frac(p, s)}\rho$$
        takeaway: The pressure under a uniform block is proportional to its density times its height.
      - id: deeper-dive
        title: Absolute pressure on a deeper dive
        skill: 2
        variants:
          - {n: 3, k: 2}
          - {n: 2, k: 3}
          - {n: 4, k: 3}
        prompt: |
          The pressure at the surface of a lake is $P_0$. At a depth $h$, the absolute pressure is $@{n}P_0$. What is the absolute pressure at a depth $@{k}h$?
        choice:
          show: '$@{it}P_0$'
          right: {value: 1 + k * (n - 1)}
          wrong:
            - value: k * n
              why: That multiplies the atmosphere's share too. Only the water's share grows with depth.
            - value: k * (n - 1)
              why: That is the gauge pressure there. The atmosphere still presses on the surface.
            - value: k * n + 1
              why: That treats $@{n}P_0$ as a gauge pressure, but it already includes the atmosphere.
        verify: near((answer - n) / (k - 1), n - 1)
        steps:
          - title: Separate the water's share of the pressure
            text: |
              Subtract the pressure that is already there at the surface.
              $$\rho gh = @{n}P_0 - P_0 = @{coef(n - 1, "P_0")}$$
          - title: Scale that share with depth
            text: |
              Water's density is the same all the way down, so at $@{k}h$ the gauge pressure is $@{k * (n - 1)}P_0$.
          - title: Add the atmosphere back
            text: |
              Its share is the same at every depth.
              $$P = P_0 + @{k * (n - 1)}P_0 = @{1 + k * (n - 1)}P_0$$
        takeaway: Gauge pressure is proportional to depth, but absolute pressure is not.
      - id: two-layer-graph
        title: Density of a lower layer
        skill: 2
        kind: chain
        variants:
          - {h1: 0.5, P1: 104, h2: 1, P2: 110}
          - {h1: 0.25, P1: 102, h2: 1, P2: 114}
          - {h1: 0.25, P1: 102, h2: 1.25, P2: 116}
        prompt: |
          An open tank holds two liquids that do not mix. The graph shows the absolute pressure measured by a probe as it is lowered from the surface. What is the density of the lower liquid? Use $g = 10$ m/s².
        figures:
          - alt: Pressure rises in a straight line from 100 kPa at the surface to @{P1} kPa at @{h1} m, and then more steeply to @{P2} kPa at @{h2} m.
            plot: |
              x 0..1.25 "Depth (m)" step=0.25
              y 100..116 "P (kPa)" step=2
              line 0,100 @{h1},@{P1} @{h2},@{P2}
              point @{h1},@{P1}
              point @{h2},@{P2}
        choice:
          show: '@{fix(it, 0)} kg/m³'
          right: {value: 100 * (P2 - P1) / (h2 - h1)}
          wrong:
            - value: 100 * (P2 - 100) / h2
              why: That uses the whole depth, which gives the average density of both layers.
            - value: 100 * (P2 - 100) / (h2 - h1)
              why: That credits all of the gauge pressure to the lower layer. Part of it comes from the liquid above.
            - value: 100 * (P1 - 100) / h1
              why: That uses the first part of the graph, which belongs to the upper liquid.
        verify: near(ode(f(s, p) = answer * 10, h1, 1000 * P1, h2), 1000 * P2)
        steps:
          - title: Find where the probe enters the lower liquid
            text: |
              The slope of pressure against depth is $\rho g$, so the bend at @{h1} m marks the boundary.
          - title: Measure the slope beyond the bend
            text: |
              The pressure rises by @{P2 - P1} kPa over @{h2 - h1} m.
              $$\frac{@{commas(1000 * (P2 - P1))}}{@{h2 - h1}} = @{commas(1000 * (P2 - P1) / (h2 - h1))}\ \text{Pa/m}$$
          - title: Divide by the field strength
            text: |
              The upper liquid and the atmosphere raise this part of the line without tilting it.
              $$\rho = \frac{@{commas(1000 * (P2 - P1) / (h2 - h1))}}{10} = @{100 * (P2 - P1) / (h2 - h1)}\ \text{kg/m}^3$$
        takeaway: The slope of pressure against depth depends only on the liquid that the probe is in.
      - id: narrow-necked-flask
        title: Force on the base of a flask
        skill: 2
        kind: chain
        prompt: |
          The open flask shown has a flat base and narrows toward the top. It holds water of weight $W$. Let $F$ be the gauge pressure at the base times the area of the base. How does $F$ compare with $W$, and why?
        figures:
          - alt: A flask has a wide flat base and straight walls that slope inward to a narrow neck. It is filled with water up to the neck.
            diagram: |
              polygon 0,0 6,0 3.8,4 2.2,4 fill blue
              line 2.2,5 2.2,4 0,0 6,0 3.8,4 3.8,5 thick
              ground -1,0 7,0
              height 140
        choice:
          right: $F > W$, because the walls push down on the water
          wrong:
            - text: $F = W$, because only the base supports the water
              why: The sloping walls also exert forces with vertical parts, so the base does not balance the weight alone.
            - text: $F < W$, because the walls hold up some of the water
              why: That is true of a container that widens upward. These walls lean over the water.
            - text: $F > W$, because the air pushes down on the water
              why: Gauge pressure already leaves out the atmosphere, so the air cannot explain the excess.
        steps:
          - title: Express the force through the depth
            text: |
              The gauge pressure is $\rho gh$ all over the base, so $F = \rho g(hA)$. That is the weight of a full cylinder of water standing on the base.
          - title: Compare that cylinder with the real water
            text: |
              The flask narrows, so it holds less than $hA$. Its water weighs less than $F$.
          - title: Find the force that restores the balance
            text: |
              The water pushes out and up on the sloping walls, so they push in and **down** on it. The base must balance both that push and the weight.
        takeaway: The force on a container's base is set by depth and area, and need not equal the weight of the liquid.
      - id: pistons-at-two-heights
        title: Two pistons at different heights
        skill: 2
        kind: chain
        variants:
          - {M: 60, A2: 0.05, A1: 0.01, h: 0.5}
          - {M: 200, A2: 0.1, A1: 0.02, h: 1}
          - {M: 120, A2: 0.04, A1: 0.005, h: 1.5}
        let:
          P2: 10 * M / A2
          dP: 8000 * h
        prompt: |
          Two light, frictionless pistons seal a tube of oil with a density of 800 kg/m³. The wide piston, of area @{A2} m², carries a @{M} kg load. The narrow one, of area @{A1} m², is @{h} m higher. Both are open to the air above. What downward force $F$ on the narrow piston holds the load at rest? Use $g = 10$ m/s².
        figures:
          - alt: A U-shaped tube of oil has a narrow left arm and a wide right arm. A force F pushes down on the left piston, which is @{h} m above the loaded right piston.
            diagram: |
              polygon 0,0 8,0 8,2 5,2 5,0.8 1,0.8 1,4 0,4 fill blue
              line 0,4.6 0,0 8,0 8,3.4
              line 1,4.6 1,0.8 5,0.8 5,3.4
              line 0,4 1,4 thick
              line 5,2 8,2 thick
              block 6.5,2 2.4 1.1 "@{M} kg" resting
              arrow 0.5,5.8 0.5,4.1 "F" orange tail
              line 1,2 5,2 dashed gray thin
              dim 1,2 1,4 "@{h} m" right
        choice:
          show: '@{fix(it, 0)} N'
          right: {value: (P2 - dP) * A1}
          wrong:
            - value: P2 * A1
              why: That gives both pistons the same pressure, which is true only when they are level.
            - value: (P2 + dP) * A1
              why: That has the pressure rising with height. The extra column of oil helps to hold up the load.
            - value: dP * A1
              why: That is the weight of the oil above the level of the wide piston, not the push still needed.
        verify: near((answer + 800 * A1 * h * 10) * 0.001, M * 10 * 0.001 * A1 / A2)
        steps:
          - title: Find the pressure that the load needs
            text: |
              The atmosphere acts on both pistons, so work with gauge pressures.
              $$P = \frac{@{10 * M}}{@{A2}} = @{commas(P2)}\ \text{Pa}$$
          - title: Follow the oil up to the narrow piston
            text: |
              The narrow arm has that same pressure at the level of the wide piston. Rising from there lowers it by
              $$(800)(10)(@{h}) = @{commas(dP)}\ \text{Pa}$$
          - title: Turn the remaining pressure into a force
            text: |
              The oil pushes up on the narrow piston with @{commas(P2 - dP)} Pa, and $F$ must balance that.
              $$F = (@{commas(P2 - dP)})(@{A1}) = @{fix((P2 - dP) * A1, 0)}\ \text{N}$$
        takeaway: Equate pressures only at the same level in a connected liquid, and correct for any difference in height.
  - id: buoyancy
    title: Buoyancy
    cards:
      - title: The weight of the displaced fluid
        text: |
          A fluid pushes harder on the bottom of an object than on its top. The net upward **buoyant force** equals the weight of the fluid displaced.
          $$F_b = \rho_\text{fluid}V_\text{sub}\,g$$
          Only the fluid's density and the submerged volume appear. Once an object is fully under, going deeper changes nothing.

          With $g = 10$ m/s², any 0.002 m³ object under water is pushed up with $(1000)(0.002)(10) = 20$ N. By the third law, it pushes down on the water with 20 N.
      - title: Buoyancy is one more force
        text: |
          Draw the free-body diagram and apply the second law as usual. For this hanging stone, the tension and the buoyant force together balance the weight.

          A freely **floating** object displaces its own weight of fluid, so
          $$\frac{V_\text{sub}}{V} = \frac{\rho_\text{object}}{\rho_\text{fluid}}$$
          Wood with a density of 700 kg/m³ floats 70% under water. A **sunken** object displaces only its own volume, which weighs less than it does. In two layers of liquid, add the weights displaced from each.
        figures:
          - alt: A free-body diagram has a tension and a buoyant force pointing up, and a longer weight arrow pointing down.
            diagram: |
              block 0,0 1.6 1
              arrow -0.4,0.5 -0.4,2 "F_T" blue left
              arrow 0.4,0.5 0.4,1.5 "F_b" green right
              arrow 0,-0.5 0,-3 "mg" orange
              height 150
    problems:
      - id: rank-buoyant-forces
        title: Buoyant forces on four blocks
        skill: 3
        kind: chain
        prompt: |
          Four solid blocks are put into a deep tank of water and allowed to float or sink. A liter (L) of water has a mass of 1 kg, and water gets under any block that sinks. Order the blocks by the buoyant force on them, least first.
        order:
          - text: Mass 6 kg, volume 1 L
            why: It sinks and displaces only its own 1 L, which is 1 kg of water.
          - text: Mass 2 kg, volume 8 L
            why: It floats, so it displaces its own 2 kg and most of its volume stays dry.
          - text: Mass 5 kg, volume 3 L
            why: It sinks and displaces its whole 3 L, which is 3 kg of water.
          - text: Mass 4 kg, volume 5 L
            why: It floats, so it displaces its own 4 kg.
        steps:
          - title: Decide which blocks float
            text: |
              A block floats if it has less than 1 kg for each liter. The 2 kg and 4 kg blocks do, and the other two sink.
          - title: Find the water that each floating block displaces
            text: |
              The buoyant force balances the weight, so they displace 2 kg and 4 kg of water.
          - title: Find the water that each sunken block displaces
            text: |
              These are fully under, so their volumes decide: 1 kg and 3 kg of water. The buoyant forces rank as the displaced masses do.
        takeaway: A floating object's buoyant force is set by its weight, and a submerged object's by its volume.
      - id: lowering-a-cylinder
        title: Density from a spring scale
        skill: 3
        kind: chain
        variants:
          - {W: 10, R: 6}
          - {W: 8, R: 6}
          - {W: 12, R: 4}
        prompt: |
          A solid cylinder hangs from a spring scale and is lowered slowly into water, of density 1000 kg/m³. It never touches the container. The graph shows the scale's reading against the depth of the cylinder's base. What is the cylinder's density?
        figures:
          - alt: The reading falls in a straight line from @{W} N at zero depth to @{R} N at 10 cm, and then stays level.
            plot: |
              x 0..20 "Depth (cm)" step=5
              y 0..14 "Reading (N)" step=2
              line 0,@{W} 10,@{R} 20,@{R}
        number:
          answer: 1000 * W / (W - R)
          unit: kg/m³
          slips:
            - value: 1000 * W / R
              why: That takes the final reading as the buoyant force. The buoyant force is the drop in the reading.
            - value: 1000 * R / (W - R)
              why: That uses the underwater reading as the weight. The true weight is the reading in air.
        verify: V = W / (10 * answer); near((answer - 1000) * V * 10, R)
        steps:
          - title: Interpret the two ends of the graph
            text: |
              At zero depth the scale shows the full weight, @{W} N. The graph levels off at @{R} N once the cylinder is completely under.
          - title: Find the buoyant force when it is submerged
            text: |
              The water supplies what the scale no longer does: $@{W} - @{R} = @{W - R}$ N. That is the weight of an equal volume of water.
          - title: Compare the weights of equal volumes
            text: |
              Their ratio is the ratio of the densities.
              $$\rho = 1000 \times \frac{@{W}}{@{W - R}} = @{1000 * W / (W - R)}\ \text{kg/m}^3$$
        takeaway: An object's weight divided by its loss of apparent weight under water is its density relative to water.
      - id: beaker-on-a-scale
        title: A ball hung in a beaker
        skill: 4
        kind: chain
        variants:
          - {B: 20, W: 6, n: 3}
          - {B: 15, W: 8, n: 8}
          - {B: 30, W: 12, n: 4}
        prompt: |
          A beaker of water stands on a scale, which reads @{B} N. A solid ball that weighs @{W} N, with @{n} times the density of water, is lowered on a thread until it is fully submerged. It is held at rest without touching the beaker, and no water spills. What does the scale read now?
        choice:
          show: '@{it} N'
          right: {value: B + W / n}
          wrong:
            - value: B
              why: The ball does not touch the beaker, but it pushes down on the water as hard as the water pushes up on it.
            - value: B + W
              why: That is the reading with the ball resting on the bottom. The thread still holds up part of its weight.
            - value: B + W - W / n
              why: That adds the tension, which is the part of the ball's weight that the scale does not carry.
        verify: rise = W / (10 * 1000 * n) / 0.01; near(answer, B + 1000 * 10 * rise * 0.01)
        steps:
          - title: Find the force between the ball and the water
            text: |
              The displaced water has the ball's volume and $@{frac(1, n)}$ of its density.
              $$F_b = \frac{@{W}}{@{n}} = @{W / n}\ \text{N}$$
          - title: Apply the third law
            text: |
              The water pushes the ball up with @{W / n} N, so the ball pushes the water down with @{W / n} N. The scale must supply
              $$@{B} + @{W / n} = @{B + W / n}\ \text{N}$$
          - title: Check with the whole system
            text: |
              The thread holds the other @{W - W / n} N. Scale and thread together support @{B + W} N, the total weight.
        takeaway: A buoyant force has a third-law partner that pushes down on the fluid.
      - id: anchor-overboard
        title: An anchor thrown overboard
        skill: 3
        kind: chain
        prompt: |
          A boat carrying an iron anchor floats in a small pool. The anchor is thrown overboard, with no rope attached, and sinks to the bottom. What happens to the water level at the side of the pool, and why?
        choice:
          right: It falls, because the anchor now displaces less than its weight of water
          wrong:
            - text: It rises, because the anchor now displaces its own volume of water
              why: It does, but the boat rises and stops displacing a much larger volume.
            - text: It stays the same, because the total weight in the pool has not changed
              why: That would hold if everything still floated. The floor of the pool now supports part of the anchor directly.
            - text: It falls, because the buoyant force on the anchor grows with its depth
              why: The buoyant force on a submerged object does not depend on depth.
        steps:
          - title: Find the water displaced for the anchor while it is aboard
            text: |
              The boat floats, so it sinks far enough to displace extra water with the anchor's whole **weight**.
          - title: Find the water displaced once the anchor has sunk
            text: |
              Now the anchor displaces only its own **volume**. Iron is denser than water, so that water weighs less than the anchor.
          - title: Compare the totals
            text: |
              The water displaced for the boat itself is unchanged. Less is displaced in all, so the level falls.
        takeaway: A dense object displaces more water while it is carried afloat than after it sinks.
      - id: tether-is-cut
        title: Cutting a float's tether
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 2}
          - {a: 3, b: 1}
          - {a: 4, b: 1}
        let:
          n: a / b
        prompt: |
          A solid block of weight $W$ is held completely under water by a string tied to the bottom of a tank. The tension in the string is $@{frac(a, b)}W$. The string is cut. When the block is floating at rest, what fraction of its volume is **above** the surface?
        figures:
          - alt: A block is fully under water in a tank, held down by a vertical string to the tank's floor.
            diagram: |
              rect 0,0 6,4 fill blue
              line 0,4.7 0,0 6,0 6,4.7 thick
              line 3,0 3,1.8
              block 3,2.4 1.6 1.2
              height 130
        choice:
          show: '$@{frac(it)}$'
          right: {value: n / (n + 1)}
          wrong:
            - value: 1 / (n + 1)
              why: That is the fraction that stays below the surface.
            - value: 1 - 1 / n
              why: That takes the tension to be the whole buoyant force, which must also hold up the weight.
            - value: 1 / n
              why: That takes the tension to be the whole buoyant force, and then gives the part below the surface.
        verify: rho = 1000 * (1 - answer); near((1000 - rho) / rho, a / b)
        steps:
          - title: Balance the forces on the tethered block
            text: |
              Both the weight and the string pull down. With the whole volume under,
              $$F_b = W + @{frac(n)}W = @{frac(n + 1)}W$$
          - title: Find the volume needed for floating
            text: |
              Afloat, the buoyant force is only $W$. It is proportional to the submerged volume, so $@{frac(1 / (n + 1))}$ of the block stays under.
          - title: Take the rest of the block
            text: |
              The two parts make up the whole volume.
              $$1 - @{frac(1 / (n + 1))} = @{frac(n / (n + 1))}$$
        takeaway: The fraction of a floating object that is submerged is its weight over its fully submerged buoyant force.
      - id: between-oil-and-water
        title: A block floating between two liquids
        skill: 4
        kind: chain
        variants:
          - {f: 85, ro: 800}
          - {f: 90, ro: 750}
          - {f: 94, ro: 800}
        let:
          rb: 10 * f
          w: (rb - ro) / (1000 - ro)
        prompt: |
          A uniform block floats in water, of density 1000 kg/m³, with @{f}% of its volume submerged. Oil of density @{ro} kg/m³ is poured on top until the block is completely covered. The liquids do not mix. What percentage of the block's volume is now in the **water**?
        choice:
          show: '@{fix(100 * it, 0)}%'
          right: {value: w}
          wrong:
            - value: f / 100
              why: That gives the oil no effect. The block now displaces oil as well, so it needs less support from the water.
            - value: 1 - w
              why: That is the part of the block that is in the oil.
            - value: (rb - ro) / 1000
              why: That has the block displacing its whole volume of oil, but the part in the water displaces none.
        verify: top = 10 * ro * 0.3; base = top + 10 * ro * (1 - answer) + 10 * 1000 * answer; near(base - top, 10 * 1000 * f / 100)
        steps:
          - title: Get the block's density from the first situation
            text: |
              A floating block's submerged fraction is its density relative to the liquid, so its density is @{rb} kg/m³.
          - title: Balance the weight against both displaced liquids
            text: |
              Let a fraction $w$ be in the water and the rest in the oil. The block's volume and $g$ cancel.
              $$@{rb} = 1000w + @{ro}(1 - w)$$
          - title: Solve for the fraction in the water
            text: |
              The oil carries part of the weight, so the block rides higher than before.
              $$w = \frac{@{rb} - @{ro}}{1000 - @{ro}} = @{fix(w, 2)}$$
        takeaway: An object that spans two fluids is held up by the weight of both displaced parts.
  - id: flowing-fluids
    title: Flowing Fluids
    cards:
      - title: What flows in must flow out
        text: |
          An ideal fluid is incompressible and has no viscosity. In steady flow, the same volume passes every cross section of a full pipe each second. This **flow rate** is area times speed.
          $$A_1v_1 = A_2v_2$$
          Area goes as the square of the diameter. If water at 1 m/s enters a section with a third of the diameter, it moves at 9 m/s there. Where a pipe branches, the flow rates of the branches add up to the flow rate in.
        figures:
          - alt: A wide pipe narrows. The velocity arrow is short in the wide part and long in the narrow part.
            diagram: |
              polygon 0,-1.2 3.5,-1.2 5,-0.5 9,-0.5 9,0.5 5,0.5 3.5,1.2 0,1.2 fill blue
              arrow 1.2,0 2,0 "v_1" white mid above
              arrow 5.3,0 8.7,0 white
              text 7,1 "v_2"
      - title: Energy along the flow
        text: |
          **Bernoulli's equation** is energy conservation for each cubic meter of an ideal fluid. Between two points on its path,
          $$P + \rho gy + \tfrac12\rho v^2 = \text{constant}$$
          On the level, fluid speeds up only if the pressure behind it is higher, so faster flow has lower pressure.

          A surface or jet open to the air is at atmospheric pressure, and the surface of a wide tank barely moves. Water therefore leaves a hole at a depth $h$ in an open tank at $\sqrt{2gh}$. With $g = 10$ m/s², a depth of 0.2 m gives 2 m/s.
    problems:
      - id: pipe-that-branches
        title: Speed in the second branch
        skill: 5
        variants:
          - {D: 6, v: 2, d1: 4, v1: 3, d2: 2}
          - {D: 10, v: 1, d1: 6, v1: 2, d2: 4}
          - {D: 8, v: 3, d1: 4, v1: 2, d2: 8}
        let:
          Q: D^2 * v - d1^2 * v1
        prompt: |
          Water flows at @{v} m/s through a main pipe @{D} cm in diameter, which splits into two branches. In one branch, @{d1} cm in diameter, the speed is @{v1} m/s. All the pipes are full. What is the speed in the other branch, which is @{d2} cm in diameter?
        number:
          answer: Q / d2^2
          unit: m/s
          slips:
            - value: D^2 * v / d2^2
              why: That sends all of the water through this branch. The other one takes part of it.
            - value: D^2 * v / (2 * d2^2)
              why: That splits the flow equally, but the data for the other branch show that it does not take half.
        verify: area(d) = pi * (d / 200)^2; near(area(d1) * v1 + area(d2) * answer, area(D) * v)
        steps:
          - title: Balance the volume flowing in and out
            text: |
              Each flow rate is area times speed. Every area is $\pi d^2/4$, so that common factor cancels.
              $$D^2v = d_1^2v_1 + d_2^2v_2$$
          - title: Find what is left for the second branch
            text: |
              The diameters can stay in centimeters, since only their ratios matter.
              $$(@{D})^2(@{v}) - (@{d1})^2(@{v1}) = @{Q}$$
          - title: Divide by that branch's diameter squared
            text: |
              This is the speed needed to carry the remaining flow.
              $$v_2 = \frac{@{Q}}{@{d2}^2} = @{Q / d2^2}\ \text{m/s}$$
        takeaway: At a junction it is the flow rates that add, not the speeds.
      - id: four-pipe-sections
        title: Four stretches of pipe
        skill: 6
        prompt: |
          An ideal liquid flows steadily through a full pipe. Match each stretch of the pipe to what happens to the liquid as it passes along that stretch.
        match:
          - left: Level, and narrowing
            right: Speed rises, pressure falls
            why: A smaller area means faster flow, and speeding up needs a higher pressure behind than ahead.
          - left: Descending, and widening
            right: Speed falls, pressure rises
            why: The liquid loses both kinetic and potential energy, so its pressure must rise.
          - left: Climbing, at constant width
            right: Same speed, pressure falls
            why: The area fixes the speed, so the gain in height comes entirely out of the pressure.
          - left: Descending, at constant width
            right: Same speed, pressure rises
            why: Liquid in a full, uniform pipe cannot speed up as it descends, so the pressure grows instead.
        steps:
          - title: Settle the speed before thinking about pressure
            text: |
              The flow rate $Av$ is the same everywhere, so only the width changes the speed. Climbing or descending does not.
          - title: Treat the stretches of constant width
            text: |
              With $v$ fixed, $P + \rho gy$ is constant. Pressure falls on the way up and rises on the way down, as in a liquid at rest.
          - title: Treat the stretches that change width
            text: |
              The sum $P + \rho gy + \tfrac12\rho v^2$ is constant. Narrowing on the level raises the last term, so $P$ falls. Descending and widening lowers both of the other terms, so $P$ rises.
        takeaway: In a full pipe, continuity decides the speed, and Bernoulli's equation then decides the pressure.
      - id: falling-stream
        title: A stream that narrows as it falls
        skill: 5
        kind: chain
        variants:
          - {v: 0.4, n: 2}
          - {v: 0.2, n: 3}
          - {v: 0.6, n: 2}
        let:
          w: v * n^2
        prompt: |
          Water leaves a faucet straight down at @{v} m/s, in a smooth, round stream. How far below the faucet has the stream's **diameter** shrunk to $@{frac(1, n)}$ of its starting value? Treat the water as an ideal fluid, and use $g = 10$ m/s².
        choice:
          show: '@{fix(100 * it, 1)} cm'
          right: {value: (w^2 - v^2) / 20}
          wrong:
            - value: v^2 * (n^2 - 1) / 20
              why: That multiplies the speed by @{n}. The area shrinks with the square of the diameter.
            - value: w^2 / 20
              why: That has the water starting from rest, but it leaves the faucet at @{v} m/s.
            - value: (w - v)^2 / 20
              why: That squares the gain in speed. The drop depends on the difference of the squared speeds.
        verify: T = root(f(t) = v * t + 5 * t^2 - answer, 0, 2); near((v + 10 * T) * pi * (0.01 / n)^2, v * pi * 0.01^2)
        steps:
          - title: Find the speed that the narrower stream must have
            text: |
              The same volume passes each level every second, through $@{frac(1, n^2)}$ of the area.
              $$v_2 = @{n^2}(@{v}) = @{w}\ \text{m/s}$$
          - title: Relate the speed to the drop
            text: |
              The whole stream is at atmospheric pressure, so the water gains speed just as in free fall.
              $$v_2^2 = v_1^2 + 2gh$$
          - title: Solve for the drop
            text: |
              Square each speed before subtracting.
              $$h = \frac{@{w}^2 - @{v}^2}{2(10)} = @{(w^2 - v^2) / 20}\ \text{m}$$
              That is @{fix(5 * (w^2 - v^2), 1)} cm.
        takeaway: A falling stream narrows because it speeds up while carrying the same flow rate.
      - id: pressurized-tank
        title: A jet from a pressurized tank
        skill: 6
        kind: chain
        variants:
          - {P: 132, h: 1.8}
          - {P: 172, h: 1.25}
          - {P: 118, h: 1.4}
        let:
          G: 1000 * (P - 100)
          S: G + 10000 * h
        prompt: |
          The air above the water in a wide, sealed tank is at an absolute pressure of @{P} kPa. A small hole opens @{h} m below the water's surface, into air at 100 kPa. At what speed does the water leave? Treat it as an ideal fluid of density 1000 kg/m³, and use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(S / 500)}
          wrong:
            - value: sqrt(20 * h)
              why: That is the speed for an open tank. Here the trapped air pushes harder than the air outside.
            - value: sqrt(2 * P + 20 * h)
              why: That uses the absolute pressure inside, but the outside air pushes back on the jet with 100 kPa.
            - value: sqrt(G / 500) + sqrt(20 * h)
              why: That adds the speeds that the pressure and the depth would give separately. It is their energies that add.
        verify: near(integrate(f(t) = answer - 10 * t, 0, answer / 10), h + (P - 100) / 10)
        steps:
          - title: Choose two points where you know the pressure
            text: |
              Use the surface, where the water is nearly at rest, and the jet just outside the hole.
              $$P_\text{in} + \rho gh = P_\text{out} + \tfrac12\rho v^2$$
          - title: Add the two sources of kinetic energy
            text: |
              The air pressures differ by @{commas(G)} Pa, and the depth contributes $(1000)(10)(@{h}) = @{commas(10000 * h)}$ Pa.
              $$\tfrac12\rho v^2 = @{commas(S)}\ \text{Pa}$$
          - title: Solve for the speed
            text: |
              Double the total and divide by the density.
              $$v = \sqrt{\frac{2(@{commas(S)})}{1000}} = @{fix(sqrt(S / 500), 1)}\ \text{m/s}$$
        takeaway: Only a difference in pressure drives a flow, so subtract the pressure at the outlet.
      - id: jets-from-two-holes
        title: Where two jets land
        skill: 6
        kind: chain
        variants:
          - {H: 100, a: 20, b: 50}
          - {H: 100, a: 10, b: 80}
          - {H: 50, a: 25, b: 45}
        let:
          ra: sqrt(a * (H - a))
          rb: sqrt(b * (H - b))
        prompt: |
          A wide, open tank on a level floor holds water up to @{H} cm above the floor. Water spurts horizontally from small holes @{a} cm and @{b} cm above the floor. The jet from the lower hole lands a distance $D$ from the tank. How far from the tank does the other jet land? Treat the water as an ideal fluid.
        choice:
          show: '$@{fix(it, 2)}D$'
          right: {value: rb / ra}
          wrong:
            - value: sqrt((H - b) / (H - a))
              why: That compares the exit speeds alone. The upper jet also spends longer in the air.
            - value: sqrt(b / a)
              why: That compares the times of fall alone. The upper hole is less deep, so its jet is slower.
            - value: (rb / ra)^2
              why: That makes speed proportional to depth and time proportional to height. Each goes as a square root.
        verify: reach(y) = sqrt(20 * (H - y) / 100) * root(f(t) = y / 100 - 5 * t^2, 0, 2); near(answer * reach(a), reach(b))
        steps:
          - title: Find what sets a jet's speed and its time in the air
            text: |
              The speed depends on the depth $d$ of the hole. The jet is then a projectile that falls from the hole's height $y$.
              $$v = \sqrt{2gd} \qquad t = \sqrt{\frac{2y}{g}}$$
          - title: Multiply to get each range
            text: |
              The field strength cancels, leaving $x = 2\sqrt{dy}$. For the lower and upper holes,
              $$\begin{aligned} 2\sqrt{(@{H - a})(@{a})} &= @{2 * ra}\ \text{cm} \\ 2\sqrt{(@{H - b})(@{b})} &= @{2 * rb}\ \text{cm} \end{aligned}$$
          - title: Compare the ranges
            text: |
              The lower jet's range is $D$.
              $$x = \frac{@{2 * rb}}{@{2 * ra}}D \approx @{fix(rb / ra, 2)}D$$
        takeaway: A lower hole gives a faster jet but a shorter fall, so the range is greatest from halfway up.
      - id: standpipe-flow-meter
        title: Flow speed from two standpipes
        skill: 6
        kind: chain
        variants:
          - {n: 2, h: 15}
          - {n: 3, h: 10}
          - {n: 4, h: 27}
        let:
          v: sqrt(h / 5 / (n^2 - 1))
        prompt: |
          Water flows steadily through a level pipe whose wide part has @{n} times the cross-sectional **area** of its narrow part. The water in an open vertical tube stands @{h} cm higher over the wide part than over the narrow part. What is the speed in the wide part? Treat the water as an ideal fluid, and use $g = 10$ m/s².
        figures:
          - alt: A level pipe narrows from left to right. An open tube rises from each part, and the water level in the left tube is @{h} cm above that in the right one.
            diagram: |
              polygon 0,-1 4,-1 5.2,-0.5 9,-0.5 9,0.5 7.3,0.5 7.3,2 6.8,2 6.8,0.5 5.2,0.5 4,1 2.3,1 2.3,3.8 1.8,3.8 1.8,1 0,1 fill blue
              line 1.8,1 1.8,4.4
              line 2.3,1 2.3,4.4
              line 6.8,0.5 6.8,4.4
              line 7.3,0.5 7.3,4.4
              line 2.3,3.8 7.3,3.8 dashed gray thin
              dim 7.3,2 7.3,3.8 "@{h} cm" right
              arrow 0.6,0 2,0 white
        choice:
          show: '@{fix(it, 2)} m/s'
          right: {value: v}
          wrong:
            - value: n * v
              why: That is the speed in the narrow part.
            - value: sqrt(h / 5)
              why: That is $\sqrt{2gh}$, which would need the water to be at rest under one of the tubes.
            - value: sqrt(h / 5 / (n^4 - 1))
              why: That treats @{n} as the ratio of the diameters. It is already the ratio of the areas.
        verify: near(integrate(push(u) = 1000 * u, answer, n * answer), 1000 * 10 * h / 100)
        steps:
          - title: Read the pressure difference from the tubes
            text: |
              The water in the tubes is at rest, so their levels measure the pressures below them.
              $$P_1 - P_2 = \rho gh$$
          - title: Relate the two speeds
            text: |
              The flow rate is the same in both parts. If the speed is $v$ in the wide part, it is $@{n}v$ in the narrow part.
          - title: Let the pressure difference supply the kinetic energy
            text: |
              The pipe is level, and the density cancels.
              $$\rho gh = \tfrac12\rho\left[(@{n}v)^2 - v^2\right]$$
              $$2gh = @{n^2 - 1}v^2$$
          - title: Solve for the speed
            text: |
              The height must be in meters.
              $$v = \sqrt{\frac{2(10)(@{h / 100})}{@{n^2 - 1}}} = @{fix(v, 2)}\ \text{m/s}$$
        takeaway: Continuity and Bernoulli's equation together turn one pressure difference into both flow speeds.
