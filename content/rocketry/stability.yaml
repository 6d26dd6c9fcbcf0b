skills:
  - Find the dynamic pressure and drag in a climb
  - Find the center of gravity from a rocket's parts
  - Find the center of pressure from the nose and fins
  - Measure the static margin in calibers and judge it
  - Predict how fins, ballast and burning change stability
  - Find the torque from a swiveled engine
lessons:
  - id: two-centers
    title: A Rocket's Two Centers
    cards:
      - title: Where the mass balances
        text: |
          In flight, a rocket turns about its **center of gravity** (CG), the point where it would balance on a finger. Measure each part's own center from the nose tip, and take the average weighted by mass.
          $$x_{CG} = \frac{m_1x_1 + m_2x_2 + \cdots}{m_1 + m_2 + \cdots}$$
          Each product is called a **moment**. A uniform tube's own center is halfway along it.

          With 30 g at 20 cm and 10 g at 40 cm, the CG is at $1000/40 = 25$ cm, nearer the heavier part.
      - title: Where the air's push balances
        text: |
          When a rocket tilts slightly to the airflow, its nose and fins are pushed sideways. Each part's **normal force coefficient** $C_N$ measures its push for a given tilt. The total acts at the **center of pressure** (CP).
          $$x_{CP} = \frac{C_{N1}x_1 + C_{N2}x_2 + \cdots}{C_{N1} + C_{N2} + \cdots}$$
          The straight tube adds almost nothing at small tilts, and mass plays no part. A nose with $C_N = 2$ at 5 cm and fins with $C_N = 8$ at 45 cm put the CP at 37 cm.
        figures:
          - alt: A rocket lies with its nose to the left. A short arrow pushes sideways at the nose and a long one at the fins. The center of pressure lies between them, near the fins.
            diagram: |
              height 130
              polygon 0,0 1.5,0.4 10,0.4 10,-0.4 1.5,-0.4
              polygon 8.2,0.4 9.4,1.2 10,1.2 10,0.4 gray fill
              polygon 8.2,-0.4 9.4,-1.2 10,-1.2 10,-0.4 gray fill
              arrow 1,0 1,0.8 "2" blue
              arrow 9,0 9,3.2 "8" blue
              point 7.4,0 "CP" left
    problems:
      - id: balance-three-parts
        title: The balance point of a model
        skill: 2
        variants:
          - {a: 15, A: 8, b: 40, B: 35, c: 25, C: 56}
          - {a: 30, A: 10, b: 110, B: 50, c: 60, C: 85}
          - {a: 10, A: 6, b: 22, B: 25, c: 18, C: 41}
        let:
          S: a * A + b * B + c * C
          M: a + b + c
        prompt: |
          The table locates the center of each part of a model rocket, measured from the nose tip. How far from the tip is its center of gravity?

          | Part | Mass (g) | Center (cm) |
          |---|---|---|
          | Nose | @{a} | @{A} |
          | Body, fins | @{b} | @{B} |
          | Motor | @{c} | @{C} |
        number:
          answer: S / M
          decimals: 1
          unit: cm
          slips:
            - value: (A + B + C) / 3
              why: That averages the positions as if the three parts had equal masses.
            - value: (a * A + b * B) / (a + b)
              why: That balances the rocket without its motor.
        verify: near(a * (answer - A) + b * (answer - B), c * (C - answer))
        steps:
          - title: Weight each position by its mass
            text: |
              A heavier part pulls the balance point more strongly. In g cm, the moments are
              $$\begin{aligned} @{a} \times @{A} &= @{a * A} \\ @{b} \times @{B} &= @{b * B} \\ @{c} \times @{C} &= @{c * C} \end{aligned}$$
          - title: Total the moments and the masses
            text: |
              The moments add up to @{S} g cm, and the whole rocket has a mass of @{M} g.
          - title: Find where one lump would give that moment
            text: |
              The rocket balances as if all its mass were at
              $$x_{CG} = \frac{@{S}}{@{M}} \approx @{fix(S / M, 1)}\ \text{cm}$$
        takeaway: The center of gravity is the average of the parts' positions, weighted by their masses.
      - id: pressure-from-nose-and-fins
        title: Where the side force acts
        skill: 3
        variants:
          - {a: 6, b: 54, C: 10}
          - {a: 8, b: 72, C: 14}
          - {a: 5, b: 41, C: 7}
        let:
          P: (2 * a + C * b) / (2 + C)
        prompt: |
          A rocket's nose has a normal force coefficient of 2, acting at N. Its whole set of fins has @{C}, acting at F. Ignoring the tube, how far from the nose tip is the center of pressure? The sketch is not to scale.
        figures:
          - alt: Point N is @{a} centimeters behind the nose tip, and point F is @{b} centimeters behind the tip.
            diagram: |
              height 150
              polygon 0,0 2.2,0.45 10,0.45 10,-0.45 2.2,-0.45
              polygon 8.2,0.45 9.4,1.1 10,1.1 10,0.45 gray fill
              polygon 8.2,-0.45 9.4,-1.1 10,-1.1 10,-0.45 gray fill
              point 1.5,0 "N" right
              point 9,0 "F" left
              dim 0,0.5 1.5,0.5 "@{a} cm" above
              dim 0,-1.1 9,-1.1 "@{b} cm" below
        number:
          answer: P
          unit: cm
          slips:
            - value: (a + b) / 2
              why: That is the midpoint, but the fins push much harder than the nose.
            - value: (C * a + 2 * b) / (2 + C)
              why: That pairs each coefficient with the other part's position.
        verify: near(2 * (answer - a), C * (b - answer))
        steps:
          - title: Weight each position by its side force
            text: |
              Both parts have the same tilt, so their forces are in the ratio of their coefficients.
              $$2(@{a}) + @{C}(@{b}) = @{2 * a + C * b}\ \text{cm}$$
          - title: Divide by the total coefficient
            text: |
              A single force at this point would have the same turning effect.
              $$x_{CP} = \frac{@{2 * a + C * b}}{2 + @{C}} = @{P}\ \text{cm}$$
          - title: Check that the turning effects balance
            text: |
              The nose is @{P - a} cm ahead and the fins are @{b - P} cm behind, and $2 \times @{P - a} = @{C} \times @{b - P}$.
        takeaway: The center of pressure lies nearest the part that the air pushes hardest.
      - id: load-the-motor
        title: The balance after loading a motor
        skill: 2
        kind: chain
        variants:
          - {L: 60, M: 90, G: 32, m: 45, l: 7}
          - {L: 100, M: 380, G: 54, m: 120, l: 12}
          - {L: 80, M: 140, G: 43, m: 60, l: 10}
        let:
          c: L - l / 2
          X: (M * G + m * c) / (M + m)
        prompt: |
          An empty model is @{L} cm long, has a mass of @{M} g, and balances @{G} cm from its nose tip. A uniform motor, @{l} cm long and @{m} g in mass, is pushed in until it is flush with the tail. How far does the center of gravity **move**?
        number:
          answer: X - G
          decimals: 1
          unit: cm
          slips:
            - value: m * (L - G) / (M + m)
              why: That puts the motor's mass at the very tail, instead of at its own center.
            - value: m * (c - G) / M
              why: That divides by the empty mass, but the motor is now part of the rocket.
            - value: X
              why: That is the new position, measured from the tip. The question asks for the shift.
        verify: near(M * answer, integrate(f(z) = m / l * (z - G - answer), L - l, L))
        steps:
          - title: Locate the motor's own center
            text: |
              It fills the last @{l} cm, so its middle is at $@{L} - @{l / 2} = @{c}$ cm.
          - title: Combine it with the empty rocket
            text: |
              The whole empty rocket counts as one part, at its own balance point.
              $$\frac{@{M}(@{G}) + @{m}(@{c})}{@{M + m}} \approx @{fix(X, 1)}\ \text{cm}$$
          - title: Compare with the old balance point
            text: |
              It has moved $@{fix(X, 1)} - @{G} = @{fix(X - G, 1)}$ cm toward the tail.
        takeaway: A motor pulls the center of gravity well back, so always balance a rocket loaded for flight.
      - id: add-canards
        title: Small fins near the nose
        skill: 3
        kind: chain
        variants:
          - {C: 12, P: 62, k: 3, a: 17}
          - {C: 14, P: 80, k: 2, a: 24}
          - {C: 10, P: 49, k: 4, a: 14}
        let:
          X: (C * P + k * a) / (C + k)
        prompt: |
          A rocket's nose and tail fins have a combined normal force coefficient of @{C}, acting @{P} cm from the tip. A builder adds small forward fins, with a coefficient of @{k} at @{a} cm. Assume that the parts do not disturb one another. Where is the new center of pressure?
        choice:
          show: '@{fix(it, 1)} cm from the tip'
          right: {value: X}
          wrong:
            - value: 2 * P - X
              why: That moves it backward, as if any fin helped. A surface draws the center of pressure toward itself.
            - value: (P + a) / 2
              why: That gives the small fins as much say as the rest of the rocket.
            - value: (C * P + k * a) / C
              why: That adds their moment, but leaves their coefficient out of the total.
        verify: near(k * (answer - a), C * (P - answer))
        steps:
          - title: Treat the old rocket as a single part
            text: |
              Its whole side force acts at @{P} cm, so we do not need the nose and tail fins separately.
          - title: Average in the new fins
            text: |
              They add to both the moment and the total force.
              $$\frac{@{C}(@{P}) + @{k}(@{a})}{@{C} + @{k}} = @{fix(X, 1)}\ \text{cm}$$
          - title: Interpret the shift
            text: |
              The center of pressure has moved @{P - X} cm toward the nose, which makes the rocket less stable.
        takeaway: Any added surface pulls the center of pressure toward itself, so forward fins reduce stability.
      - id: fins-for-a-target
        title: How strong the fins must be
        skill: 3
        kind: chain
        variants:
          - {a: 7, b: 66, P: 57}
          - {a: 10, b: 92, P: 76}
          - {a: 5, b: 47, P: 42}
        prompt: |
          A nose with a normal force coefficient of 2 acts @{a} cm from the tip. The fins will act at @{b} cm, whatever their size. Ignoring the tube, what coefficient must the set of fins have to put the center of pressure at @{P} cm?
        number:
          answer: 2 * (P - a) / (b - P)
          decimals: 1
          slips:
            - value: 2 * (b - P) / (P - a)
              why: That swaps the lever arms. The part with the shorter arm needs the larger force.
            - value: 2 * (b - a) / (b - P)
              why: That is the total for the rocket, including the nose's 2.
        verify: near((2 * a + answer * b) / (2 + answer), P)
        steps:
          - title: Measure each part from the target point
            text: |
              The nose acts $@{P} - @{a} = @{P - a}$ cm ahead of it, and the fins act $@{b} - @{P} = @{b - P}$ cm behind it.
          - title: Balance the turning effects there
            text: |
              The center of pressure is the point about which the side forces cancel in torque.
              $$2 \times @{P - a} = C_N \times @{b - P}$$
          - title: Solve for the fins
            text: |
              $$C_N = \frac{@{2 * (P - a)}}{@{b - P}} \approx @{fix(2 * (P - a) / (b - P), 1)}$$
              Moving the target all the way to the fins would take infinitely large ones.
        takeaway: Larger fins move the center of pressure toward the tail, with less gain the closer it gets.
  - id: flying-straight
    title: Flying Straight
    cards:
      - title: The center of gravity must lead
        text: |
          If the center of pressure (CP) is **behind** the center of gravity (CG), the air swings a tilted rocket back into line, like a weather vane. If it is ahead, the tilt grows.

          The **static margin** is their gap in body diameters $d$, or **calibers**. With positions measured from the nose, it is
          $$\frac{x_{CP} - x_{CG}}{d}$$
          Model builders aim for 1 to 2 calibers. A 6 cm gap on a 4 cm body is 1.5. A very large margin makes a rocket turn readily into a crosswind.
      - title: Mass moves one point, and shape the other
        text: |
          Adding mass pulls the CG toward that mass, and removing mass pushes the CG away. So **ballast** in the nose raises the margin, and a heavier motor lowers it. Treat burned propellant as a negative mass in the weighted average.

          Only the outside shape moves the CP, and larger tail fins draw it backward.

          A 90 g rocket balances at 30 cm. With 10 g at its very tip, it balances at $2700/100 = 27$ cm. On a 3 cm body, that adds one caliber.
    problems:
      - id: margin-from-a-drawing
        title: A margin and a verdict
        skill: 4
        variants:
          - {G: 40, P: 46, d: 4}
          - {G: 47, P: 41, d: 5}
          - {G: 37, P: 46, d: 5}
        let:
          S: (P - G) / d
        prompt: |
          This rocket's body is @{d} cm in diameter. Its center of gravity (CG) and center of pressure (CP) are measured from the nose tip. Is it stable, and by how many calibers?
        figures:
          - alt: The center of gravity is @{G} centimeters from the nose tip, and the center of pressure is @{P} centimeters from it.
            diagram: |
              height 160
              polygon 0,0 10,@{d / 2} 64,@{d / 2} 64,-@{d / 2} 10,-@{d / 2}
              polygon 55,@{d / 2} 61,6 64,6 64,@{d / 2} gray fill
              polygon 55,-@{d / 2} 61,-6 64,-6 64,-@{d / 2} gray fill
              point @{G},0
              point @{P},0 open
              dim 0,3 @{G},3 "CG at @{G} cm" above
              dim 0,-3 @{P},-3 "CP at @{P} cm" below
        choice:
          show: '@{it > 0 ? "Stable" : "Unstable"}, by @{fix(abs(it), 1)} calibers'
          right: {value: S}
          wrong:
            - value: -S
              why: That reverses the rule. A stable rocket has its center of pressure behind its center of gravity.
            - value: 2 * S
              why: That divides by the radius, but a caliber is one diameter.
            - value: -2 * S
              why: That measures in radii, and also has the wrong center in front for stability.
        verify: near(G + answer * d, P)
        steps:
          - title: See which center is nearer the nose
            text: |
              The center of pressure is @{abs(P - G)} cm @{S > 0 ? "behind" : "ahead of"} the center of gravity.
          - title: Picture a small tilt
            text: |
              The air then pushes @{S > 0 ? "behind the pivot, and swings the nose back into the flow. The rocket is stable." : "ahead of the pivot, and swings the nose farther out. The rocket is unstable."}
          - title: Express the gap in diameters
            text: |
              A positive margin means stable, and a negative one unstable.
              $$\frac{@{P} - @{G}}{@{d}} = @{S}$$
        takeaway: The static margin counts the diameters by which the center of pressure trails the center of gravity.
      - id: four-modifications
        title: Four changes in the workshop
        skill: 5
        prompt: |
          Match each change to its effect on a model rocket's center of gravity (CG) or center of pressure (CP). Ignore the mass of the fins.
        match:
          - left: Clay inside the nose
            right: CG moves forward
            why: The balance point follows the added mass, which raises the margin.
          - left: A heavier motor
            right: CG moves backward
            why: Mass at the tail draws the balance point toward the CP, which lowers the margin.
          - left: Wider tail fins
            right: CP moves backward
            why: More of the side force now acts at the tail, which raises the margin.
          - left: Trimmed tail fins
            right: CP moves forward
            why: The nose supplies a larger share of the side force, which lowers the margin.
        steps:
          - title: Sort the changes by what the air can feel
            text: |
              Clay and a motor are inside the rocket, so they cannot move the CP. Fins change the outside shape.
          - title: Follow the mass
            text: |
              The CG shifts toward whatever is added, so forward for the clay and backward for the motor.
          - title: Follow the side force
            text: |
              The CP lies between the nose and the fins. Stronger fins pull it back, and weaker ones let the nose pull it forward.
        takeaway: Gain stability by moving mass forward or by adding fin area at the back.
      - id: into-the-wind
        title: Leaving the pad in a crosswind
        skill: 4
        kind: chain
        prompt: |
          A model with a static margin of +3 calibers leaves its launch rod heading straight up. A steady wind blows from west to east. Which way does it turn while the motor burns?
        figures:
          - alt: An upright rocket has its center of gravity above its center of pressure. Wind blows from the west, on the left, toward the east.
            diagram: |
              height 160
              polygon -0.25,0 0.25,0 0.25,4.2 0,5 -0.25,4.2
              polygon 0.25,0 0.9,0 0.25,1 gray fill
              polygon -0.25,0 -0.9,0 -0.25,1 gray fill
              point 0,2.8
              point 0,1.3 open
              text 0.4,2.8 "CG" right
              text 0.4,1.3 "CP" right
              arrow -4,2.5 -1.5,2.5 "Wind" blue mid above
              text -3.5,0.2 "West"
              text 3.5,0.2 "East"
        choice:
          right: Nose to the west, as the tail is pushed east
          wrong:
            - text: Nose to the east, as the wind tips it over
              why: A pole tips that way because its foot is fixed. A flying rocket pivots about its center of gravity.
            - text: It stays upright, since it is so stable
              why: Stability lines a rocket up with the airflow, which in a crosswind is not vertical.
            - text: It tumbles, since the margin is over 2 calibers
              why: Tumbling comes from a negative margin. A large positive one lines it up strongly.
        steps:
          - title: Find where the wind's push acts
            text: |
              The wind adds an eastward force at the center of pressure. With a positive margin, that is below the center of gravity.
          - title: Turn the rocket about its pivot
            text: |
              Pushing east below the pivot swings the tail east, and so the nose west.
          - title: Follow the thrust
            text: |
              The motor now drives the rocket partly upwind. This turn is called **weathercocking**.
        takeaway: A stable rocket points into the air that it meets, so a crosswind turns it upwind.
      - id: margin-at-burnout
        title: The margin when the motor is spent
        skill: 5
        kind: chain
        variants:
          - {M: 500, G: 62, p: 60, c: 95, P: 70, d: 6}
          - {M: 200, G: 48, p: 25, c: 76, P: 53, d: 4}
          - {M: 900, G: 80, p: 100, c: 124, P: 89, d: 7.5}
        let:
          X: (M * G - p * c) / (M - p)
        prompt: |
          At launch, a @{M} g rocket with a diameter of @{d} cm has the positions below. What is its static margin once all @{p} g of propellant has burned? The center of pressure stays put.

          | Center of | From tip (cm) |
          |---|---|
          | Gravity | @{G} |
          | Pressure | @{P} |
          | Propellant | @{c} |
        number:
          answer: (P - X) / d
          decimals: 2
          unit: calibers
          slips:
            - value: (P - G) / d
              why: That is the margin at launch, before any mass has left the tail.
            - value: (P - G + p * (c - G) / M) / d
              why: That finds the shift with the launch mass, but it is the lighter rocket that must balance.
            - value: (P - (M * G + p * c) / (M + p)) / d
              why: That adds the propellant to the rocket instead of removing it.
        verify: near(((M - p) * (P - answer * d) + p * c) / M, G)
        steps:
          - title: Take the propellant out of the total moment
            text: |
              The launch balance point already includes it. In g cm, what remains is
              $$@{M}(@{G}) - @{p}(@{c}) = @{commas(M * G - p * c)}$$
          - title: Find the new balance point
            text: |
              The rocket is now only @{M - p} g.
              $$x_{CG} = \frac{@{commas(M * G - p * c)}}{@{M - p}} = @{X}\ \text{cm}$$
          - title: Measure the new gap in calibers
            text: |
              $$\frac{@{P} - @{X}}{@{d}} \approx @{fix((P - X) / d, 2)}$$
              That is up from @{fix((P - G) / d, 2)} at launch.
        takeaway: Burning propellant that lies behind the center of gravity makes a rocket more stable.
      - id: ballast-for-a-margin
        title: How much clay to add
        skill: 5
        kind: chain
        variants:
          - {M: 120, G: 42, P: 44, d: 4, c: 6, S: 1.5}
          - {M: 400, G: 67, P: 70, d: 5, c: 10, S: 2}
          - {M: 75, G: 33, P: 32, d: 3, c: 4, S: 1}
        let:
          X: P - S * d
        prompt: |
          A loaded @{M} g rocket is @{d} cm in diameter. From the tip, its center of gravity is at @{G} cm and its center of pressure is at @{P} cm. What mass of clay, centered @{c} cm from the tip, brings its static margin in calibers to @{S}?
        number:
          answer: M * (G - X) / (X - c)
          decimals: 1
          unit: g
          slips:
            - value: M * (G - X) / (G - c)
              why: That measures the clay's lever arm from the old balance point, instead of the new one.
            - value: M * S * d / (G - S * d - c)
              why: That measures the wanted gap from the old center of gravity, instead of from the center of pressure.
        verify: near((P - (M * G + answer * c) / (M + answer)) / d, S)
        steps:
          - title: Find where the rocket must balance
            text: |
              Clay inside the nose leaves the center of pressure alone, so
              $$x_{CG} = @{P} - @{S} \times @{d} = @{X}\ \text{cm}$$
          - title: Measure both lever arms from there
            text: |
              The original @{M} g acts @{G - X} cm behind that point, and the clay acts @{X - c} cm ahead of it.
          - title: Balance the two like a seesaw
            text: |
              Mass times lever arm must be equal on the two sides.
              $$m = \frac{@{M} \times @{G - X}}{@{X - c}} = @{fix(M * (G - X) / (X - c), 1)}\ \text{g}$$
        takeaway: To size ballast, take moments about the balance point that you want.
  - id: air-loads-and-steering
    title: Air Loads and Steering
    cards:
      - title: Dynamic pressure sets the air's force
        text: |
          Moving at a speed $v$ through air of density $\rho$ gives a **dynamic pressure** $q$. In SI units, it comes out in pascals.
          $$q = \tfrac12\rho v^2 \qquad D = qC_DA$$
          The **drag** $D$ opposes the motion. Here $A$ is the area seen from the front, $\pi r^2$, and the **drag coefficient** $C_D$ describes the shape.

          At 100 m/s in air of 1.2 kg/m³, $q$ is 6000 Pa. With $C_D = 0.5$ and $A = 0.002$ m², the drag is 6 N.
      - title: Steering by swiveling the engine
        text: |
          Most launchers steer by tilting an engine on a pivot, or **gimbal**. At an angle $\delta$ to the axis, the thrust has a sideways part $F\sin\delta$. This acts a distance $L$ from the center of gravity, giving a **torque**
          $$\tau = FL\sin\delta$$
          A 100 kN engine tilted by $3^\circ$, 10 m behind that point, gives 52 kN m.

          A launcher without fins is usually unstable. Its computer keeps it straight by using this torque to cancel the torque from the air.
    problems:
      - id: drag-on-a-model
        title: The drag on a fast model
        skill: 1
        variants:
          - {d: 8, v: 150, C: 0.55, r: 1.15}
          - {d: 4, v: 90, C: 0.7, r: 1.2}
          - {d: 10, v: 200, C: 0.45, r: 1.05}
        let:
          q: r * v^2 / 2
          A: pi * (d / 200)^2
        prompt: |
          A rocket with a diameter of @{d} cm climbs at @{v} m/s through air of density @{r} kg/m³. Its drag coefficient, based on the body's cross section, is @{C}. What is the drag?
        number:
          answer: q * C * A
          significant: 3
          unit: N
          slips:
            - value: 4 * q * C * A
              why: That uses the diameter as the radius of the cross section.
            - value: 2 * q * C * A
              why: That leaves the one half out of the dynamic pressure.
        verify: 'swept = r * v * pi * d^2 / 40000; near(answer * v, C * integrate(f(u) = swept * u, 0, v))'
        steps:
          - title: Find how hard the air presses
            text: |
              Density and speed combine into the dynamic pressure.
              $$q = \tfrac12(@{r})(@{v})^2 = @{q}\ \text{Pa}$$
          - title: Find the area that meets it
            text: |
              The radius is @{d / 200} m.
              $$A = \pi(@{d / 200})^2 \approx @{sig(A, 4)}\ \text{m}^2$$
          - title: Allow for the shape
            text: |
              The coefficient says what share of $qA$ is felt as drag.
              $$@{C}(@{q})(@{sig(A, 4)}) \approx @{sig(q * C * A, 3)}\ \text{N}$$
        takeaway: Drag is dynamic pressure times frontal area times a coefficient for the shape.
      - id: gimbal-torque
        title: The torque from a tilted engine
        skill: 6
        variants:
          - {F: 900, a: 4, L: 40, G: 24}
          - {F: 220, a: 5, L: 18, G: 11}
          - {F: 3800, a: 2, L: 58, G: 36}
        let:
          S: F * sind(a)
        prompt: |
          An engine at this rocket's tail gives @{F} kN, tilted $@{a}^\circ$ from the axis. How large is its torque about the center of gravity (CG)? The sketch exaggerates the tilt.
        figures:
          - alt: The engine's pivot is @{L} meters from the nose tip, and the center of gravity is @{G} meters from the tip. The thrust meets the tail at a small angle to the axis.
            diagram: |
              height 150
              polygon 0,0 1.3,0.45 10,0.45 10,-0.45 1.3,-0.45
              line 10,0 13,0 dashed gray
              arrow 12.8,1 10,0 "Thrust" green tail above
              point 6,0 "CG" right
              dim 0,0.5 6,0.5 "@{G} m" above
              dim 0,-0.5 10,-0.5 "@{L} m" below
        number:
          answer: S * (L - G)
          significant: 3
          unit: kN m
          slips:
            - value: S * G
              why: That uses the distance from the nose to the center of gravity, but the force acts at the tail.
            - value: F * cosd(a) * (L - G)
              why: That uses the part of the thrust along the axis, which passes through the center of gravity.
        verify: near(answer, norm(cross([L - G, 0, 0], [-F * cosd(a), -F * sind(a), 0])))
        steps:
          - title: Find the part of the thrust that can turn the rocket
            text: |
              The part along the axis has no lever arm. The sideways part is
              $$@{F}\sin(@{a}^\circ) \approx @{sig(S, 4)}\ \text{kN}$$
          - title: Find its lever arm
            text: |
              It acts at the tail, which is $@{L} - @{G} = @{L - G}$ m from the center of gravity.
          - title: Multiply force by arm
            text: |
              $$\tau = @{sig(S, 4)} \times @{L - G} \approx @{sig(S * (L - G), 3)}\ \text{kN m}$$
              Meanwhile, @{fix(100 * cosd(a), 1)}% of the thrust still pushes forward.
        takeaway: A small gimbal angle gives a large torque while costing almost no forward thrust.
      - id: faster-in-thinner-air
        title: Faster flight in thinner air
        skill: 1
        variants:
          - {u: 400, w: 1000, r: 0.40, s: 0.02}
          - {u: 150, w: 450, r: 1.00, s: 0.32}
          - {u: 300, w: 600, r: 0.60, s: 0.12}
        prompt: |
          A launcher moves at @{u} m/s in air of density @{r} kg/m³. Later, it moves at @{w} m/s in air of @{s} kg/m³. By what factor has its dynamic pressure been multiplied?
        choice:
          show: '@{sig(it, 3)}'
          right: {value: s / r * (w / u)^2}
          wrong:
            - value: s / r * w / u
              why: That counts the speed once. A faster rocket meets more air and also hits it harder.
            - value: (w / u)^2
              why: That allows for the speed but not for the thinner air.
            - value: (s / r * w / u)^2
              why: That squares the density as well, but only the speed is squared.
        verify: near(answer * integrate(f(z) = r * z, 0, u), integrate(h(z) = s * z, 0, w))
        steps:
          - title: Find the effect of the speed alone
            text: |
              In $q = \tfrac12\rho v^2$, the speed is squared.
              $$\left(\frac{@{w}}{@{u}}\right)^2 = @{(w / u)^2}$$
          - title: Find the effect of the air alone
            text: |
              The density enters once, as a factor of $@{s}/@{r} = @{s / r}$.
          - title: See which effect wins
            text: |
              $$@{(w / u)^2} \times @{s / r} \approx @{sig(s / r * (w / u)^2, 3)}$$
              @{s / r * (w / u)^2 > 1 ? "The speed wins, so the air loads have grown." : "The thinning air wins, so the loads have eased despite the speed."}
        takeaway: Dynamic pressure is a contest between falling density and the square of a rising speed.
      - id: accelerating-against-drag
        title: Three forces in a vertical climb
        skill: 1
        kind: chain
        variants:
          - {m: 9, F: 200, v: 400, r: 0.45, C: 0.5, A: 1.1}
          - {m: 35, F: 780, v: 450, r: 0.36, C: 0.6, A: 2.5}
          - {m: 1.2, F: 60, v: 600, r: 0.7, C: 0.4, A: 0.15}
        let:
          q: r * v^2 / 2000
          D: q * C * A
          W: 9.81 * m
        prompt: |
          A @{m} t research rocket climbs vertically at @{v} m/s with @{F} kN of thrust. The air's density is @{r} kg/m³, the frontal area is @{A} m², and $C_D = @{C}$. What is its acceleration? Use $g = 9.81$ m/s².
        number:
          answer: (F - W - D) / m
          decimals: 1
          unit: m/s²
          slips:
            - value: (F - W) / m
              why: That leaves out the drag, which is large at this speed.
            - value: (F - D) / m
              why: That leaves out the weight, and gives what an accelerometer on board would read.
        verify: near(1000 * m * (answer + 9.81) * v + C * A * r * v^3 / 2, 1000 * F * v)
        steps:
          - title: Find the force from the air
            text: |
              The dynamic pressure is $\tfrac12(@{r})(@{v})^2$ Pa, or @{q} kPa.
              $$D = @{q} \times @{C} \times @{A} = @{D}\ \text{kN}$$
          - title: Combine the three forces
            text: |
              The rocket is rising, so both the drag and its @{W} kN weight point down.
              $$@{F} - @{W} - @{D} \approx @{fix(F - W - D, 2)}\ \text{kN}$$
          - title: Divide by the mass
            text: |
              Kilonewtons over tonnes gives m/s².
              $$a = \frac{@{fix(F - W - D, 2)}}{@{m}} \approx @{fix((F - W - D) / m, 1)}\ \text{m/s}^2$$
        takeaway: In a vertical climb, both drag and weight come off the thrust.
      - id: hold-against-a-gust
        title: Holding a launcher against a gust
        skill: 6
        kind: chain
        variants:
          - {S: 90, P: 12, G: 34, L: 50, F: 2400}
          - {S: 12, P: 4, G: 11, L: 17, F: 200}
          - {S: 200, P: 15, G: 43, L: 68, F: 7500}
        let:
          Q: S * (G - P)
          s: Q / (L - G) / F
        prompt: |
          A gust puts a side force of @{S} kN on a finless launcher, at its center of pressure. Its engine gives @{F} kN. Through what angle must the engine swivel to keep the launcher from turning?

          | Point | From tip (m) |
          |---|---|
          | Center of pressure | @{P} |
          | Center of gravity | @{G} |
          | Engine pivot | @{L} |
        number:
          answer: asind(s)
          decimals: 2
          unit: degrees
          slips:
            - value: asind(S / F)
              why: That matches the two side forces, but they have different lever arms.
            - value: asind(S * P / L / F)
              why: That takes torques about the nose tip. A flying rocket turns about its center of gravity.
        verify: near(answer, root(f(z) = F * sind(z) * (L - G) + S * (P - G), 0, 20))
        steps:
          - title: Find the gust's torque
            text: |
              It acts $@{G} - @{P} = @{G - P}$ m ahead of the center of gravity.
              $$@{S} \times @{G - P} = @{Q}\ \text{kN m}$$
          - title: Find the side force needed at the tail
            text: |
              The engine's lever arm is $@{L} - @{G} = @{L - G}$ m.
              $$\frac{@{Q}}{@{L - G}} = @{Q / (L - G)}\ \text{kN}$$
          - title: Find the tilt that supplies it
            text: |
              The sideways part of the thrust is $F\sin\delta$.
              $$\sin\delta = \frac{@{Q / (L - G)}}{@{F}} \approx @{sig(s, 3)}$$
              So $\delta \approx @{fix(asind(s), 2)}^\circ$.
        takeaway: To keep a rocket from turning, match the torques about its center of gravity, not the forces.
