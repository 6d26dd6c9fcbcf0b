skills:
  - Predict how a forward or backward burn changes an orbit
  - Work out the burns and duration of a Hohmann transfer
  - Find the cost of turning an orbit's plane
  - Time a launch to another planet
  - Find the speed that a flyby adds or removes
  - Add up a mission's delta-v, with a margin
lessons:
  - id: changing-orbits
    title: From One Orbit to Another
    cards:
      - title: A burn moves the far side
        text: |
          A brief burn changes a craft's velocity but not its position, so the new orbit still passes through the place of the burn.

          From a circle, or from either end of an ellipse, a forward or **prograde** burn raises the **opposite** side of the orbit. A backward or **retrograde** burn lowers it.

          The period depends only on the semimajor axis $a$.
          $$T = 2\pi\sqrt{\frac{a^3}{\mu}}$$
          So speeding up makes the orbit larger, and each lap then takes longer.
      - title: The Hohmann transfer
        text: |
          A **Hohmann transfer** joins two circular orbits in one plane by half of an ellipse that touches both. Its semimajor axis $a$ is the average of their radii.

          Each burn is the difference between the circular speed, $\sqrt{\mu/r}$, and the ellipse's speed at the same place.
          $$v = \sqrt{\frac{2\mu}{r} - \frac{\mu}{a}}$$
          Going from $r = 10{,}000$ km to 30,000 km around Earth, the first burn takes the craft from 6.31 to 7.73 km/s. It arrives at 2.58 km/s, and a second forward burn raises that to 3.65 km/s.
        figures:
          - alt: Half of an ellipse leaves a small circular orbit at burn 1, and touches a large circular orbit on the opposite side at burn 2.
            diagram: |
              height 170
              circle 0,0 0.6 blue fill
              circle 0,0 1.5 gray
              circle 0,0 4.5 gray
              arc -1.5,0 3 0..180 ry=2.6 orange midarrow
              point 1.5,0 "Burn 1" right
              point -4.5,0 "Burn 2" left
    problems:
      - id: four-burns-on-an-ellipse
        title: Four burns on one ellipse
        skill: 1
        prompt: |
          A satellite on this orbit around Earth makes one small, brief burn. Match each burn to its effect.
        figures:
          - alt: P is the point of an ellipse that is farthest from Earth, and Q is the nearest.
            diagram: |
              height 130
              ellipse 0,0 5 4 gray
              circle 3,0 0.9 blue fill
              point -5,0 "P" left
              point 5,0 "Q" right
        match:
          - left: Prograde at P
            right: Raises the perigee
            why: With more speed at the top, the satellite does not fall as far.
          - left: Retrograde at P
            right: Lowers the perigee
            why: With less speed at the top, it falls closer to Earth.
          - left: Prograde at Q
            right: Raises the apogee
            why: With more speed at the bottom, it climbs higher.
          - left: Retrograde at Q
            right: Lowers the apogee
            why: With less speed at the bottom, its climb ends sooner.
        steps:
          - title: Name the two points
            text: |
              P is farthest from Earth, so it is the apogee. Q is the perigee.
          - title: Decide which end can move
            text: |
              The satellite always returns to the place of its burn. So a burn at P changes the perigee, and one at Q changes the apogee.
          - title: Decide which way it moves
            text: |
              A prograde burn adds energy and enlarges the orbit, raising the other end. A retrograde burn lowers it.
        takeaway: To move one end of an orbit, burn at the other end.
      - id: catch-the-station
        title: Catching up with a station
        skill: 1
        kind: chain
        prompt: |
          A cargo ship trails a station by 50 km on the same circular orbit. It will make one small, brief burn, and should meet the station after one full lap. Which burn does it need, and why?
        choice:
          right: Retrograde, to make its lap shorter
          wrong:
            - text: Prograde, to make its lap shorter
              why: The extra speed lifts the ship into a larger orbit, whose lap takes longer.
            - text: Prograde, to make its lap longer
              why: The lap does get longer, but that lets the station pull farther ahead.
            - text: Retrograde, to make its lap longer
              why: Braking shrinks the orbit, and a smaller orbit has a shorter period.
        steps:
          - title: Work out the timing that is needed
            text: |
              After one lap, the ship is back at the place of its burn. The station has a head start, so it gets there in a little less than one of its own periods.
          - title: Choose an orbit with that period
            text: |
              The ship needs a shorter period than the station's, and so a smaller semimajor axis.
          - title: Choose the burn that gives it
            text: |
              A retrograde burn lowers the far side. The ship speeds up as it drops, and gains on the station from below.
        takeaway: In orbit, you catch something ahead of you by braking into a lower, quicker path.
      - id: time-for-a-transfer
        title: How long a transfer takes
        skill: 2
        variants:
          - {p: 6700, q: 42200}
          - {p: 7000, q: 26600}
          - {p: 6800, q: 14400}
        let:
          a: (p + q) / 2
          t: pi * sqrt(a^3 / 398600)
        prompt: |
          A satellite makes a Hohmann transfer between circular Earth orbits with **radii** of @{p} km and @{commas(q)} km. How many hours pass between its two burns? Use $\mu = 398{,}600$ km³/s².
        number:
          answer: t / 3600
          decimals: 2
          unit: h
          slips:
            - value: t / 1800
              why: That is a whole lap of the ellipse, which would bring the satellite back down.
            - value: pi * sqrt(q^3 / 398600) / 3600
              why: That is half a lap of the outer circle, which is larger than the transfer ellipse.
        verify: near(answer * 3600 * p * sqrt(2 * 398600 * q / (p * (p + q))) / 2, pi * (p + q) / 2 * sqrt(p * q) / 2)
        steps:
          - title: Find the size of the transfer ellipse
            text: |
              Its two ends lie on the two circles.
              $$a = \frac{@{p} + @{commas(q)}}{2} = @{commas(a)}\ \text{km}$$
          - title: Take the part of the lap that is flown
            text: |
              Perigee to apogee is half of the period.
              $$\pi\sqrt{\frac{@{a}^3}{398{,}600}} \approx @{commas(t)}\ \text{s}$$
          - title: Convert to hours
            text: |
              The engine is off for all of this time.
              $$\frac{@{commas(t)}}{3600} \approx @{fix(t / 3600, 2)}\ \text{h}$$
        takeaway: A Hohmann transfer lasts half the period of an ellipse that spans both orbits.
      - id: deorbit-burn
        title: The burn that starts a return
        skill: 2
        kind: chain
        variants:
          - {q: 6790, p: 6420}
          - {q: 6950, p: 6430}
          - {q: 6680, p: 6440}
        let:
          a: (p + q) / 2
          c: sqrt(398600 / q)
          v: sqrt(797200 / q - 398600 / a)
        prompt: |
          A capsule circles Earth at a radius of @{q} km. One brief retrograde burn must lower its perigee to a radius of @{p} km, inside the atmosphere. How large is the burn, in m/s? Use $\mu = 398{,}600$ km³/s².
        number:
          answer: 1000 * (c - v)
          decimals: 0
          unit: m/s
          slips:
            - value: 1000 * (sqrt(398600 / p) - c)
              why: That compares two circular speeds, but the capsule enters an ellipse.
            - value: 1000 * v
              why: That is the speed after the burn, not the change.
        verify: 'w = sqrt(398600 / q) - answer / 1000; near(w^2 / 2 - 398600 / q, (w * q / p)^2 / 2 - 398600 / p)'
        steps:
          - title: Find the speed before the burn
            text: |
              We will subtract two close speeds, so keep extra digits.
              $$\sqrt{\frac{398{,}600}{@{q}}} \approx @{fix(c, 4)}\ \text{km/s}$$
          - title: Find the speed on the new ellipse
            text: |
              The burn point becomes its apogee, and $a$ is the average of the radii, @{a} km. In km/s, vis-viva gives
              $$\sqrt{\frac{797{,}200}{@{q}} - \frac{398{,}600}{@{a}}} \approx @{fix(v, 4)}$$
          - title: Take the difference
            text: |
              $$@{fix(1000 * c, 1)} - @{fix(1000 * v, 1)} \approx @{fix(1000 * (c - v), 0)}\ \text{m/s}$$
              The air will remove all the rest of the speed.
        takeaway: Coming home from low orbit takes only enough delta-v to dip the perigee into the air.
      - id: both-hohmann-burns
        title: The full cost of a higher orbit
        skill: 2
        kind: chain
        variants:
          - {p: 7000, q: 21000}
          - {p: 6600, q: 42200}
          - {p: 7200, q: 12800}
        let:
          a: (p + q) / 2
          c1: sqrt(398600 / p)
          c2: sqrt(398600 / q)
          v1: sqrt(797200 / p - 398600 / a)
          v2: v1 * p / q
        prompt: |
          A tug follows this Hohmann transfer from P to Q, and then stays on the outer circle. The two circles have radii of @{p} km and @{commas(q)} km. What total delta-v does it need? Use $\mu = 398{,}600$ km³/s². The sketch is not to scale.
        figures:
          - alt: Half of an ellipse runs from P on an inner circle to Q on the opposite side of an outer circle.
            diagram: |
              height 160
              circle 0,0 1.2 blue fill
              circle 0,0 1.8 gray
              circle 0,0 4.6 gray
              arc -1.4,0 3.2 0..180 ry=2.877 orange midarrow
              point 1.8,0 "P" right
              point -4.6,0 "Q" left
        number:
          answer: v1 - c1 + c2 - v2
          decimals: 2
          unit: km/s
          slips:
            - value: v1 - c1
              why: That is the first burn only. Without a second, the tug falls back to P.
            - value: c1 - c2
              why: That subtracts the circular speeds, but each burn is between a circle and the ellipse.
        verify: 'w = root(f(z) = z^2 * (1 - (p / q)^2) / 2 - 398600 * (1 / p - 1 / q), 1, 12); near(answer, w - sqrt(398600 / p) + sqrt(398600 / q) - w * p / q)'
        steps:
          - title: Find the speeds on the two circles
            text: |
              From $\sqrt{\mu/r}$, the tug starts at @{fix(c1, 3)} km/s and must end at @{fix(c2, 3)} km/s.
          - title: Find the burn at P
            text: |
              The ellipse has $a = @{commas(a)}$ km. Its speed at P, in km/s, is
              $$\sqrt{\frac{797{,}200}{@{p}} - \frac{398{,}600}{@{commas(a)}}} \approx @{fix(v1, 3)}$$
              So the tug must add about @{fix(v1 - c1, 3)} km/s.
          - title: Find the burn at Q
            text: |
              The product $rv$ is the same at both ends, so it arrives at
              $$@{fix(v1, 3)} \times \frac{@{p}}{@{commas(q)}} \approx @{fix(v2, 3)}\ \text{km/s}$$
              That is about @{fix(c2 - v2, 3)} km/s too slow for the outer circle.
          - title: Add the two burns
            text: |
              $$@{fix(v1 - c1, 3)} + @{fix(c2 - v2, 3)} \approx @{fix(v1 - c1 + c2 - v2, 2)}\ \text{km/s}$$
              Both are prograde, yet the tug ends up slower because of the climb between them.
        takeaway: Each Hohmann burn is the gap between a circle's speed and the ellipse's speed at the same point.
  - id: planes-and-windows
    title: Turning and Timing
    cards:
      - title: Turning is expensive
        text: |
          To tilt its orbit, a craft turns its velocity where the old and new planes cross. The burn is the third side of a triangle between the two velocities. For a turn through $\theta$ at constant speed,
          $$\Delta v = 2v\sin\frac{\theta}{2}$$
          A $60^\circ$ turn costs the whole speed, so it pays to turn where the craft is slow. If the speed changes too, use the law of cosines.
          $$\Delta v^2 = v_1^2 + v_2^2 - 2v_1v_2\cos\theta$$
        figures:
          - alt: The old and new velocities start from one point with an angle theta between them. The burn joins their tips.
            diagram: |
              height 110
              arrow 0,0 7,0 "v_1" blue mid below
              arrow 0,0 7<25 "v_2" green mid above
              arrow 7,0 7<25 "Δv" orange mid right
              angle 7,0 0,0 7<25 "θ"
      - title: Aim where the planet will be
        text: |
          A Hohmann transfer carries a probe $180^\circ$ around the Sun in a time $t$. A target with a period $T$ must start ahead of Earth by the **phase angle**
          $$\phi = 180^\circ - 360^\circ \times \frac{t}{T}$$
          A negative value means that it starts behind.

          The same lineup returns whenever the faster planet gains one lap. That wait is the **synodic period** $S$.
          $$\frac{1}{S} = \frac{1}{T_\text{fast}} - \frac{1}{T_\text{slow}}$$
          With periods of 1 and 3 years, a **launch window** opens every 1.5 years.
    problems:
      - id: pure-plane-change
        title: Tilting a circular orbit
        skill: 3
        variants:
          - {v: 7.67, a: 51.6, b: 28.6}
          - {v: 3.07, a: 46, b: 6}
          - {v: 7.50, a: 98, b: 52}
        let:
          th: round(a - b, 6)
        prompt: |
          A satellite circles Earth at @{v} km/s. With one burn over the equator, it changes its inclination from $@{a}^\circ$ to $@{b}^\circ$, keeping the same speed. What is the least delta-v for this burn?
        number:
          answer: 2 * v * sind(th / 2)
          decimals: 2
          unit: km/s
          slips:
            - value: '0'
              why: The speed is unchanged, but the velocity has a new direction.
            - value: 2 * v * sind(th)
              why: That puts the whole turn into the sine, instead of half of it.
            - value: v * sind(th / 2)
              why: That is only half of the triangle's base.
        verify: near(answer, abs(polar(v, a) - polar(v, b)))
        steps:
          - title: Find the angle between the two velocities
            text: |
              Over the equator, it is the change in inclination, $@{a}^\circ - @{b}^\circ = @{th}^\circ$.
          - title: Split the velocity triangle in two
            text: |
              Two of its sides are @{v} km/s. Cutting it down the middle makes two right triangles, each with an angle of $@{th / 2}^\circ$ opposite half of the burn.
          - title: Add the two halves
            text: |
              Each half is the speed times the sine of that angle.
              $$2(@{v})\sin(@{th / 2}^\circ) \approx @{fix(2 * v * sind(th / 2), 2)}\ \text{km/s}$$
        takeaway: Changing direction costs delta-v even when the speed stays the same.
      - id: wait-for-the-next-window
        title: After a missed launch window
        skill: 4
        variants:
          - {name: Mars, T: 687}
          - {name: Venus, T: 224.7}
          - {name: Jupiter, T: 4333}
        let:
          w: 360 / T
          k: abs(w - 360 / 365.25)
        prompt: |
          A mission to @{name} just misses its launch window. Earth circles the Sun in 365.25 days, and @{name} in @{T} days. Treating the orbits as circles in one plane, how long is it until the same lineup returns?
        number:
          answer: 360 / k
          significant: 3
          unit: days
          slips:
            - value: abs(T - 365.25)
              why: That subtracts the periods. It is the rates of turning that subtract.
            - value: 360 / (w + 360 / 365.25)
              why: That adds the rates, as if the planets circled in opposite directions.
        verify: near(abs(answer / 365.25 - answer / T), 1)
        steps:
          - title: Find how fast each planet goes around
            text: |
              In degrees per day, Earth covers $360/365.25 \approx 0.9856$, and @{name} covers $360/@{T} \approx @{fix(w, 4)}$.
          - title: Find how fast the lineup changes
            text: |
              They travel the same way, so @{T > 366 ? "Earth" : name} gains only the difference, @{fix(k, 4)} degrees a day.
          - title: Wait for one whole lap to be gained
            text: |
              The angle between the planets is then back where it was.
              $$\frac{360}{@{fix(k, 4)}} \approx @{sig(360 / k, 3)}\ \text{days}$$
        takeaway: Launch windows repeat each time the inner planet gains a full lap on the outer one.
      - id: rank-four-turns
        title: Where a turn is cheapest
        skill: 3
        prompt: |
          Each burn turns a craft's velocity through the given angle without changing its speed. Order them by delta-v, **cheapest** first.
        order:
          - text: $90^\circ$ at a far apogee, at 0.3 km/s
            why: It is the largest turn, but so slow that it costs only 0.42 km/s.
          - text: $5^\circ$ in low orbit, at 7.7 km/s
            why: Even this slight turn costs 0.67 km/s at such a speed.
          - text: $30^\circ$ at apogee, at 1.6 km/s
            why: Six times the turn at about a fifth of the speed costs 0.83 km/s.
          - text: $10^\circ$ at perigee, at 10 km/s
            why: The highest speed makes a modest turn cost 1.74 km/s.
        verify: 'D(v, a) = abs(polar(v, a) - v); round([D(0.3, 90), D(7.7, 5), D(1.6, 30), D(10, 10)], 2) == [0.42, 0.67, 0.83, 1.74]'
        steps:
          - title: See how speed and angle share the cost
            text: |
              The burn is $2v\sin(\theta/2)$, so a low speed can make up for a large angle.
          - title: Price each turn
            text: |
              Halve each angle first. In km/s,
              $$\begin{aligned} 2(0.3)\sin(45^\circ) &\approx 0.42 \\ 2(7.7)\sin(2.5^\circ) &\approx 0.67 \\ 2(1.6)\sin(15^\circ) &\approx 0.83 \\ 2(10)\sin(5^\circ) &\approx 1.74 \end{aligned}$$
          - title: Compare the extremes
            text: |
              A right-angle turn far from Earth costs about a quarter as much as a $10^\circ$ turn at a fast perigee.
        takeaway: Save a plane change for the slowest point of the orbit.
      - id: turn-and-circularize
        title: Two jobs in one burn
        skill: 3
        kind: chain
        variants:
          - {u: 1.60, th: 28.5}
          - {u: 1.62, th: 46}
          - {u: 1.58, th: 35}
        let:
          S: u^2 + 3.07^2 - 2 * u * 3.07 * cosd(th)
          A: 2 * u * sind(th / 2)
          B: round(3.07 - u, 6)
        prompt: |
          At apogee, a satellite must change its velocity as shown to become geostationary. One plan turns first, at constant speed, and then speeds up. Another does both in a single burn. How much delta-v does the single burn **save**?
        figures:
          - alt: The velocity before is @{u} kilometers per second, and the velocity after is 3.07 kilometers per second. The angle between them is @{th} degrees.
            diagram: |
              height 140
              arrow 0,0 9.2,0 "After, 3.07 km/s" green mid below
              arrow 0,0 @{3 * u}<@{th} "Before, @{u} km/s" blue
              angle 4,0 0,0 4<@{th} "@{th}°"
        number:
          answer: A + B - sqrt(S)
          decimals: 2
          unit: km/s
          slips:
            - value: sqrt(S)
              why: That is the cost of the single burn, which is still to be compared with the other plan.
            - value: A
              why: That treats the turn as free in the single burn, but it still adds something.
        verify: near(answer, abs(polar(u, th) - u) + abs(3.07 - u) - abs(polar(u, th) - 3.07))
        steps:
          - title: Price the two separate burns
            text: |
              The turn costs
              $$2(@{u})\sin(@{th / 2}^\circ) \approx @{fix(A, 3)}\ \text{km/s}$$
              Speeding up adds $3.07 - @{u} = @{B}$ km/s, for a total of @{fix(A + B, 3)} km/s.
          - title: Go straight from one velocity to the other
            text: |
              The single burn joins the tips of the arrows. By the law of cosines,
              $$\begin{aligned} \Delta v^2 &= @{u}^2 + 3.07^2 \\ &\quad - 2(@{u})(3.07)\cos(@{th}^\circ) \\ &\approx @{fix(S, 3)} \end{aligned}$$
              So it costs @{fix(sqrt(S), 3)} km/s.
          - title: Compare the plans
            text: |
              One side of a triangle is shorter than the other two together.
              $$@{fix(A + B, 3)} - @{fix(sqrt(S), 3)} \approx @{fix(A + B - sqrt(S), 2)}\ \text{km/s}$$
        takeaway: A turn and a change of speed at the same point cost less when they are made in one burn.
      - id: lead-angle-at-launch
        title: Where the target must be at launch
        skill: 4
        kind: chain
        variants:
          - {name: Mars, r: 1.52}
          - {name: Jupiter, r: 5.20}
          - {name: Saturn, r: 9.58}
        let:
          a: (1 + r) / 2
          t: a^1.5 / 2
          T: r^1.5
          s: 360 * t / T
        prompt: |
          A probe takes a Hohmann transfer from Earth, 1 AU from the Sun, to @{name} at @{r} AU. Treat both orbits as circles in one plane. An orbit with a semimajor axis of $a$ AU has a period of $a^{3/2}$ years. By what angle $\phi$ must @{name} lead Earth at departure? The sketch is not to scale.
        figures:
          - alt: Seen from the Sun, the target on the outer circle is ahead of Earth on the inner circle by an angle phi.
            diagram: |
              height 190
              circle 0,0 2.2 gray
              circle 0,0 5 gray
              line 0,0 2.2,0 dashed
              line 0,0 5<65 dashed
              angle 2.2,0 0,0 5<65 "φ"
              point 0,0 "Sun" below
              point 2.2,0 "Earth" right
              point 5<65 "@{name}" above-right
              arc 0,0 5.6 125..155 arrow blue
        number:
          answer: 180 - s
          decimals: 1
          unit: degrees
          slips:
            - value: s
              why: That is how far the target moves during the flight.
            - value: '180'
              why: That aims at where the target is at departure, but it moves on during the flight.
        verify: 'trip = pi * (1 + r) / 2 * sqrt(r) / sqrt(2 * r / (1 + r)); near(answer * pi / 180 + trip * sqrt(1 / r) / r, pi)'
        steps:
          - title: Find the flight time
            text: |
              The ellipse has $a = (1 + @{r})/2 = @{a}$ AU, and the probe flies half of it.
              $$t = \frac{@{a}^{3/2}}{2} \approx @{sig(t, 4)}\ \text{years}$$
          - title: Find how far the target moves meanwhile
            text: |
              Its own period is $@{r}^{3/2} \approx @{sig(T, 4)}$ years. In degrees, it covers
              $$360 \times \frac{@{sig(t, 4)}}{@{sig(T, 4)}} \approx @{fix(s, 1)}$$
          - title: Work back from the meeting point
            text: |
              The probe arrives on the opposite side of the Sun from where it left.
              $$\phi = 180^\circ - @{fix(s, 1)}^\circ = @{fix(180 - s, 1)}^\circ$$
        takeaway: The phase angle is half a turn minus the angle that the target covers during the flight.
  - id: flybys-and-budgets
    title: Flybys and Budgets
    cards:
      - title: Borrowing a planet's motion
        text: |
          Seen from a planet, a passing probe leaves as fast as it came, at a speed called $v_\infty$. Gravity only turns its path.

          Seen from the Sun, the probe's velocity is the **vector** sum of the planet's velocity and that relative one. Turning the relative velocity toward the planet's direction of travel therefore speeds the probe up. This **gravity assist** takes its energy from the planet's orbit.

          If the planet moves at 12 km/s and $v_\infty$ is 5 km/s, a turn from sideways to forward takes the probe from 13 to 17 km/s.
      - title: Pricing a whole mission
        text: |
          To leave a planet with $v_\infty$ to spare, a probe needs this speed where the escape speed is $v_\text{esc}$.
          $$v = \sqrt{v_\infty^2 + v_\text{esc}^2}$$
          The **departure** burn is that minus the circular speed that it already has, $v_\text{esc}/\sqrt2$. **Capture** into a circular orbit is the same in reverse. With $v_\infty = 3$ km/s and $v_\text{esc} = 4$ km/s, either takes $5 - 2.83 = 2.17$ km/s.

          A **delta-v budget** adds the sizes of all the burns that one vehicle makes, plus a percentage **margin** for errors.
    problems:
      - id: orbiter-budget
        title: What the orbiter must carry
        skill: 6
        variants:
          - {a: 3600, b: 60, c: 1100, d: 20, n: 7, k: 10}
          - {a: 3500, b: 80, c: 1600, d: 30, n: 4, k: 5}
          - {a: 6300, b: 150, c: 900, d: 50, n: 3, k: 15}
        let:
          S: b + c + n * d
        prompt: |
          A launcher's upper stage makes the departure burn, and the orbiter makes all the others. The orbiter will work at its planet for @{n} years. What delta-v must it carry, including a @{k}% margin?

          | Burn | $\Delta v$ (m/s) |
          |---|---|
          | Departure | @{a} |
          | Course corrections | @{b} |
          | Braking into orbit | @{c} |
          | Upkeep, each year | @{d} |
        number:
          answer: round(S * (1 + k / 100), 6)
          unit: m/s
          slips:
            - value: (S + a) * (1 + k / 100)
              why: That includes the departure, which comes from the upper stage's tanks.
            - value: (b + c + d) * (1 + k / 100)
              why: That pays for only one year of upkeep.
            - value: S
              why: That leaves nothing in reserve.
        verify: near(iterate(f(z) = z - d, answer * 100 / (100 + k) - b, n), c)
        steps:
          - title: Pick out the orbiter's own burns
            text: |
              The departure is not one of them. Upkeep is, and it recurs, for $@{n} \times @{d} = @{n * d}$ m/s.
          - title: Add their sizes
            text: |
              Braking uses propellant just as speeding up does.
              $$@{b} + @{c} + @{n * d} = @{S}\ \text{m/s}$$
          - title: Add the reserve
            text: |
              The margin is @{k}% of that planned total.
              $$@{S} \times @{1 + k / 100} = @{round(S * (1 + k / 100), 6)}\ \text{m/s}$$
        takeaway: A vehicle's budget holds every burn that it makes itself, over its whole life, plus a margin.
      - id: passing-behind
        title: Passing behind a planet
        skill: 5
        prompt: |
          The sketch shows an unpowered flyby as seen from the planet, which is moving to the right around the Sun. Compare the probe well before and well after, at equal distances from the planet. How has its speed changed?
        figures:
          - alt: A planet moves to the right. A probe comes from below, heading up and to the left. It curves around the planet's left side and leaves heading up and to the right.
            diagram: |
              height 170
              circle 0,0 0.6 blue fill
              arrow 0.8,0 4,0 "Planet's motion" blue
              curve 0.95,-4 -0.52,-2 -1.3,0 -0.52,2 0.95,4 orange arrow
              text 1.1,-3.8 "Probe" right
        choice:
          right: Faster relative to the Sun only
          wrong:
            - text: Faster relative to both Sun and planet
              why: Relative to the planet, the climb out takes back all the speed gained in falling in.
            - text: Slower relative to the Sun only
              why: That happens on a pass in front of the planet, which turns the probe against the planet's motion.
            - text: Unchanged relative to Sun and planet
              why: That would hold if the planet stood still, but a moving planet can do work on the probe.
        steps:
          - title: Look from the planet first
            text: |
              There the probe just falls in and climbs out. At equal distances it has equal speeds, and only its direction differs.
          - title: See which way it has been turned
            text: |
              It arrived heading partly left, against the planet's motion. It leaves heading partly right, along that motion.
          - title: Add the planet's velocity
            text: |
              Before, the two velocities partly canceled. Now they partly add, so the probe is faster relative to the Sun.
        takeaway: A probe that passes behind a planet is tugged along with it, and gains speed around the Sun.
      - id: speed-after-a-flyby
        title: The speed gained at Jupiter
        skill: 5
        kind: chain
        variants:
          - {u: 7.4, th: 120}
          - {u: 7.1, th: 100}
          - {u: 7.6, th: 140}
        let:
          w: round(13.1 - u, 6)
          X: 13.1 - w * cosd(th)
          Y: w * sind(th)
        prompt: |
          Relative to the Sun, a probe moves at @{u} km/s, and Jupiter overtakes it at 13.1 km/s in the same direction. In **Jupiter's** frame, the flyby turns the probe's velocity through $@{th}^\circ$. What is the probe's speed relative to the Sun afterward?
        number:
          answer: hypot(X, Y)
          decimals: 1
          unit: km/s
          slips:
            - value: 13.1 + w
              why: That sends the probe straight along Jupiter's path, which would take a turn of $180^\circ$.
            - value: hypot(13.1 + w * cosd(th), Y)
              why: That starts the relative velocity pointing forward. The slower probe moves backward as Jupiter sees it.
            - value: X
              why: That is only the part along Jupiter's path.
        verify: near(answer, abs(13.1 + (u - 13.1) * polar(1, th)))
        steps:
          - title: Move into Jupiter's frame
            text: |
              There the probe drifts **backward** at $13.1 - @{u} = @{w}$ km/s. It will leave at that same speed.
          - title: Turn that velocity
            text: |
              Turning $@{th}^\circ$ from backward leaves it $@{180 - th}^\circ$ from forward. Its forward and sideways parts are
              $$\begin{aligned} @{w}\cos(@{180 - th}^\circ) &\approx @{fix(X - 13.1, 2)}\ \text{km/s} \\ @{w}\sin(@{180 - th}^\circ) &\approx @{fix(Y, 2)}\ \text{km/s} \end{aligned}$$
          - title: Return to the Sun's frame
            text: |
              Jupiter's 13.1 km/s raises the forward part to @{fix(X, 2)} km/s.
              $$\sqrt{@{fix(X, 2)}^2 + @{fix(Y, 2)}^2} \approx @{fix(hypot(X, Y), 1)}\ \text{km/s}$$
        takeaway: For a flyby, subtract the planet's velocity, rotate what is left, and add the planet's velocity back.
      - id: leave-a-parking-orbit
        title: The burn that leaves Earth
        skill: 6
        kind: chain
        variants:
          - {name: Mars, H: 32.7, c: 7.78}
          - {name: Jupiter, H: 38.6, c: 7.73}
          - {name: Venus, H: 27.3, c: 7.67}
        let:
          w: round(abs(H - 29.8), 6)
          v: sqrt(w^2 + 2 * c^2)
        prompt: |
          Earth orbits the Sun at 29.8 km/s. Once clear of Earth's gravity, a probe to @{name} must move in that same direction at @{H} km/s. It starts in a circular parking orbit at @{c} km/s relative to Earth. What single, brief prograde burn does it need?
        number:
          answer: v - c
          decimals: 2
          unit: km/s
          slips:
            - value: w
              why: That is the speed needed far from Earth, with nothing paid for the climb.
            - value: (sqrt(2) - 1) * c + w
              why: That adds the leftover speed to the escape speed, but it is their squares that add.
            - value: v
              why: That is the speed after the burn, and the parking orbit already supplies much of it.
        verify: near((c + answer)^2 / 2 - integrate(f(z) = c^2 / z^2, 1, Infinity), (H - 29.8)^2 / 2, 0.0001)
        steps:
          - title: Find the speed needed relative to Earth
            text: |
              The probe shares Earth's 29.8 km/s. So it must leave with $v_\infty = @{w}$ km/s, aimed @{H > 29.8 ? "along" : "against"} Earth's motion.
          - title: Add the energy for the climb
            text: |
              The escape speed squared is twice the circular speed squared. Just after the burn, the probe needs
              $$\sqrt{@{w}^2 + 2(@{c})^2} \approx @{fix(v, 2)}\ \text{km/s}$$
          - title: Subtract what the parking orbit provides
            text: |
              A prograde burn builds directly on that speed.
              $$@{fix(v, 2)} - @{c} = @{fix(v - c, 2)}\ \text{km/s}$$
        takeaway: One burn deep in a planet's gravity costs less than escaping first and speeding up later.
      - id: capture-with-a-margin
        title: Budgeting for an arrival at Mars
        skill: 6
        kind: chain
        variants:
          - {w: 2.65, r: 3800, a: 20000, b: 50, k: 10}
          - {w: 3.2, r: 3700, a: 10000, b: 80, k: 8}
          - {w: 2.9, r: 3900, a: 26000, b: 60, k: 15}
        let:
          u: sqrt(w^2 + 85660 / r)
          v: sqrt(85660 / r - 42830 / a)
          D: u - v + b / 1000
        prompt: |
          A probe approaches Mars with $v_\infty = @{w}$ km/s. At its closest point, @{r} km from the center, it brakes briefly into an ellipse with a semimajor axis of @{commas(a)} km. Earlier course corrections take @{b} m/s. What is the budget for both, with a margin of @{k}%? Use $\mu = 42{,}830$ km³/s².
        number:
          answer: D * (1 + k / 100)
          decimals: 2
          unit: km/s
          slips:
            - value: (u - sqrt(42830 / r) + b / 1000) * (1 + k / 100)
              why: That brakes all the way to a circular orbit, which costs far more than this ellipse.
            - value: (w + b / 1000) * (1 + k / 100)
              why: That cancels the approach speed itself. Close to Mars, a smaller burn removes the same energy.
            - value: D
              why: That is the planned total before the margin is added.
        verify: 'after = sqrt(w^2 + 2 * 42830 / r) - (answer * 100 / (100 + k) - b / 1000); near(-42830 / (after^2 - 2 * 42830 / r), a)'
        steps:
          - title: Find the speed just before braking
            text: |
              Falling in adds the escape speed squared, $2\mu/r$.
              $$\sqrt{@{w}^2 + \frac{85{,}660}{@{r}}} \approx @{fix(u, 3)}\ \text{km/s}$$
          - title: Find the speed wanted just after
            text: |
              The same point becomes the periapsis of the ellipse. In km/s, vis-viva gives
              $$\sqrt{\frac{85{,}660}{@{r}} - \frac{42{,}830}{@{commas(a)}}} \approx @{fix(v, 3)}$$
          - title: Add the capture and the corrections
            text: |
              The capture burn is the difference of those speeds. In km/s,
              $$@{fix(u, 3)} - @{fix(v, 3)} + @{b / 1000} \approx @{fix(D, 3)}$$
          - title: Include the margin
            text: |
              It covers errors in both kinds of burn.
              $$@{fix(D, 3)} \times @{1 + k / 100} \approx @{fix(D * (1 + k / 100), 2)}\ \text{km/s}$$
        takeaway: Braking close to a planet into a long ellipse is a cheap way to be captured.
