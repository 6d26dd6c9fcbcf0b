skills:
  - Find the strength of gravity at an altitude
  - Find the speed and period of a circular orbit
  - Describe an ellipse by its semimajor axis and eccentricity
  - Find the speed anywhere on an orbit
  - Use energy to tell a bound path from an escape
  - Choose an orbit for a mission
lessons:
  - id: circular-orbits
    title: Gravity and Circular Orbits
    cards:
      - title: Measure from the center
        text: |
          Gravity weakens with the square of the distance $r$ from a planet's **center**. At an altitude $h$ above a planet of radius $R$, that distance is $R + h$.
          $$g = \frac{\mu}{r^2}$$
          The **gravitational parameter** $\mu$ is Newton's constant times the planet's mass. Earth has $\mu = 398{,}600$ km³/s² and a radius of 6371 km.

          At an altitude of one Earth radius, you are twice as far from the center, so gravity is a quarter of its surface value.
      - title: An orbit is an endless fall
        text: |
          A satellite moves sideways so fast that it keeps missing the ground. On a circle, gravity supplies exactly the inward acceleration $v^2/r$. That fixes the speed and the **period** $T$, the time for one lap.
          $$v = \sqrt{\frac{\mu}{r}}$$
          $$T = \frac{2\pi r}{v} = 2\pi\sqrt{\frac{r^3}{\mu}}$$
          The satellite's own mass does not matter. At $r = 10{,}000$ km from Earth's center, it moves at 6.31 km/s and laps in 166 minutes. Higher circles are both longer and slower.
    problems:
      - id: gravity-at-a-station
        title: Gravity where astronauts float
        skill: 1
        variants:
          - {h: 420}
          - {h: 600}
          - {h: 1400}
        let:
          k: 6371 / (6371 + h)
        prompt: |
          A crew floats inside a capsule orbiting @{h} km above Earth. What is the acceleration of gravity there? Earth's radius is 6371 km, and its surface gravity is 9.81 m/s².
        number:
          answer: 9.81 * k^2
          decimals: 2
          unit: m/s²
          slips:
            - value: '0'
              why: The crew floats because it falls together with the capsule. Without gravity there would be no orbit.
            - value: 9.81 * k
              why: That weakens gravity with the distance, instead of with its square.
        verify: near(answer, ode(f(z, y) = -2 * y / (6371 + z), 0, 9.81, h))
        steps:
          - title: Find the distance from Earth's center
            text: |
              The surface is already 6371 km out, so $r = 6371 + @{h} = @{6371 + h}$ km.
          - title: Scale by the inverse square
            text: |
              Compare this distance with that of the surface.
              $$g = 9.81\left(\frac{6371}{@{6371 + h}}\right)^2 \approx @{fix(9.81 * k^2, 2)}\ \text{m/s}^2$$
          - title: Explain the floating
            text: |
              Gravity is still @{fix(100 * k^2, 0)}% as strong as on the ground. The capsule and crew share this acceleration, so neither presses on the other.
        takeaway: Weightlessness in orbit is free fall, not an absence of gravity.
      - id: speed-around-a-world
        title: The speed of a mapping orbit
        skill: 2
        variants:
          - {name: Mars, mu: 42830, R: 3390, h: 400}
          - {name: Earth, mu: 398600, R: 6371, h: 700}
          - {name: Venus, mu: 324860, R: 6052, h: 500}
        let:
          v: sqrt(mu / (R + h))
        prompt: |
          A satellite circles @{name}, whose gravitational parameter is @{commas(mu)} km³/s². The sketch, which is not to scale, gives the planet's radius and the altitude. What is the satellite's speed?
        figures:
          - alt: A planet of radius @{R} kilometers has a circular orbit @{h} kilometers above its surface.
            diagram: |
              height 190
              circle 0,0 2.6 blue fill
              circle 0,0 4.2 dashed gray
              arrow 0,0 0,-2.6 white
              text 0,0.5 "@{R} km"
              arrow 2.6,0 4.2,0 both orange
              text 4.3,0 "@{h} km" right
              point 4.2<55
        number:
          answer: v
          decimals: 2
          unit: km/s
          slips:
            - value: sqrt(mu / h)
              why: That uses the altitude as the orbit's radius, leaving out the planet.
            - value: sqrt(mu / R)
              why: That is the speed for skimming the surface.
        verify: near(answer^2 / (R + h), mu / (R + h)^2)
        steps:
          - title: Find the radius of the circle
            text: |
              The orbit is centered on the planet's center, so $r = @{R} + @{h} = @{R + h}$ km.
          - title: Let gravity supply the turning
            text: |
              Circular motion needs an inward acceleration of $v^2/r$, and gravity gives $\mu/r^2$. Equating them leaves $v^2 = \mu/r$.
          - title: Take the square root
            text: |
              With lengths in kilometers, the speed comes out in km/s.
              $$v = \sqrt{\frac{@{commas(mu)}}{@{R + h}}} \approx @{fix(v, 2)}\ \text{km/s}$$
        takeaway: Add the planet's radius to an altitude before using any orbit formula.
      - id: height-for-weaker-gravity
        title: How high for weaker gravity
        skill: 1
        variants:
          - {p: 50}
          - {p: 64}
          - {p: 20}
        let:
          k: sqrt(100 / p)
        prompt: |
          At what **altitude** is Earth's gravity @{p}% of its surface value? Earth's radius is 6371 km.
        number:
          answer: 6371 * (k - 1)
          significant: 3
          unit: km
          slips:
            - value: 6371 * k
              why: That is the distance from Earth's center.
            - value: 6371 * (k^2 - 1)
              why: That multiplies the distance by the whole factor that gravity falls, without a square root.
        verify: near(100 * 6371^2 / (6371 + answer)^2, p)
        steps:
          - title: Turn the weakening into a ratio of distances
            text: |
              Gravity is divided by $100/@{p}$, so the distance is multiplied by the square root of that.
              $$\frac{r}{R} = \sqrt{\frac{100}{@{p}}} \approx @{fix(k, 4)}$$
          - title: Find the distance from the center
            text: |
              The ratio is measured in Earth radii.
              $$r = @{fix(k, 4)} \times 6371 \approx @{commas(6371 * k)}\ \text{km}$$
          - title: Measure from the surface instead
            text: |
              Taking away 6371 km leaves an altitude of about @{sig(6371 * (k - 1), 3)} km.
        takeaway: The inverse-square law compares distances from the center, so convert to altitude only at the end.
      - id: laps-in-a-day
        title: Orbits in one day
        skill: 2
        kind: chain
        variants:
          - {h: 420}
          - {h: 1200}
          - {h: 8000}
        let:
          r: 6371 + h
          v: sqrt(398600 / r)
          T: 2 * pi * r / v
        prompt: |
          How many orbits does a satellite make in 24 hours, on a circle @{h} km above Earth? Use $\mu = 398{,}600$ km³/s², and 6371 km for Earth's radius.
        number:
          answer: 86400 / T
          decimals: 1
          slips:
            - value: 86400 * v / (2 * pi * 6371)
              why: That uses Earth's circumference, but the orbit is a larger circle.
            - value: T / 60
              why: That is the time for one orbit, in minutes.
        verify: near((2 * pi * answer / 86400)^2 * (6371 + h), 398600 / (6371 + h)^2)
        steps:
          - title: Find the orbital speed
            text: |
              The circle's radius is $6371 + @{h} = @{commas(r)}$ km.
              $$v = \sqrt{\frac{398{,}600}{@{commas(r)}}} \approx @{fix(v, 3)}\ \text{km/s}$$
          - title: Time one lap
            text: |
              The satellite must cover that circle's whole circumference.
              $$T = \frac{2\pi \times @{commas(r)}}{@{fix(v, 3)}} \approx @{sig(T, 4)}\ \text{s}$$
          - title: Fit the laps into a day
            text: |
              There are 86,400 s in 24 hours.
              $$\frac{86{,}400}{@{sig(T, 4)}} \approx @{fix(86400 / T, 1)}$$
        takeaway: The radius of a circular orbit fixes both its speed and its period.
      - id: hover-over-one-spot
        title: Staying above one spot
        skill: 2
        kind: chain
        variants:
          - {name: Mars, mu: 42830, R: 3396, t: 24.62}
          - {name: Earth, mu: 398600, R: 6378, t: 23.93}
          - {name: Ceres, mu: 62.6, R: 482, t: 9.07}
        let:
          T: 3600 * t
          Q: mu * (T / (2 * pi))^2
          r: cbrt(Q)
        prompt: |
          A relay must stay above one spot on the equator of @{name}, which spins once in @{t} hours. This world has $\mu = @{mu}$ km³/s² and an equatorial radius of @{R} km. At what **altitude** must the relay orbit?
        number:
          answer: r - R
          significant: 3
          unit: km
          slips:
            - value: r
              why: That is the orbit's radius, measured from the center.
            - value: cbrt(mu * T^2) - R
              why: That leaves the $2\pi$ out of the period.
        verify: near(sqrt(mu / (R + answer)) * t * 3600, 2 * pi * (R + answer))
        steps:
          - title: Decide what the period must be
            text: |
              To keep pace with the ground, the relay must circle once for each spin.
              $$T = @{t} \times 3600 = @{commas(T)}\ \text{s}$$
          - title: Solve the period formula for the radius
            text: |
              Squaring $T = 2\pi\sqrt{r^3/\mu}$ gives $r^3 = \mu T^2/(4\pi^2)$. In km³, that is
              $$\frac{@{mu} \times @{round(T)}^2}{4\pi^2} \approx @{sci(Q, 4)}$$
              Its cube root is $r \approx @{commas(r)}$ km.
          - title: Convert to a height above the ground
            text: |
              The equator is @{R} km from the center.
              $$@{commas(r)} - @{R} \approx @{sig(r - R, 3)}\ \text{km}$$
        takeaway: Only one orbital radius has a period that matches a world's spin.
  - id: ellipses
    title: Elliptical Orbits
    cards:
      - title: The size and shape of an ellipse
        text: |
          Most orbits are ellipses, with the planet's center at one **focus**. The nearest point is the **periapsis** and the farthest is the **apoapsis**, called perigee and apogee for Earth. Their distances from the planet's center give the **semimajor axis** $a$ and the **eccentricity** $e$.
          $$a = \frac{r_a + r_p}{2} \qquad e = \frac{r_a - r_p}{r_a + r_p}$$
          A circle has an eccentricity of zero. Distances of 10,000 km and 30,000 km give a semimajor axis of 20,000 km and an eccentricity of 0.5.
        figures:
          - alt: An ellipse has a planet at its left focus. The short distance to the left end is r p, and the long distance to the right end is r a.
            diagram: |
              height 150
              ellipse 0,0 5 4.33 gray
              circle -2.5,0 0.5 blue fill
              arrow -2.5,0 -5,0 "r_p" orange mid above
              arrow -2.5,0 5,0 "r_a" green mid above
      - title: Fast when low, slow when high
        text: |
          A coasting craft trades height for speed. The **vis-viva equation** gives its speed at any distance $r$ from the planet's center.
          $$v^2 = \mu\left(\frac{2}{r} - \frac{1}{a}\right)$$
          Around Earth, an orbit with $a = 20{,}000$ km passes $r = 10{,}000$ km at 7.73 km/s.

          At the two ends, the motion is at right angles to the radius, and conservation of angular momentum gives a shortcut.
          $$r_pv_p = r_av_a$$
          If apoapsis is three times as far out, the speed there is a third as large.
    problems:
      - id: eccentricity-from-altitudes
        title: The shape of an orbit from two altitudes
        skill: 3
        variants:
          - {p: 600, q: 39700}
          - {p: 300, q: 3000}
          - {p: 1000, q: 20000}
        prompt: |
          A satellite's **altitude** ranges from @{p} km to @{commas(q)} km. Earth's radius is 6371 km. What is the orbit's eccentricity?
        number:
          answer: (q - p) / (q + p + 12742)
          decimals: 3
          slips:
            - value: (q - p) / (q + p)
              why: That uses altitudes, but the focus of the ellipse is at Earth's center.
            - value: (q - p) / (q + p + 6371)
              why: That adds Earth's radius only once. The long axis crosses the whole planet.
        verify: near((1 + answer) / (1 - answer), (q + 6371) / (p + 6371))
        steps:
          - title: Measure both ends from the focus
            text: |
              Adding Earth's radius gives $r_p = @{p + 6371}$ km and $r_a = @{commas(q + 6371)}$ km.
          - title: Find their difference and their sum
            text: |
              They differ by @{commas(q - p)} km. Together they span the long axis, @{commas(q + p + 12742)} km.
          - title: Compare the lopsidedness with the size
            text: |
              The eccentricity is their ratio, which must lie between 0 and 1 for an ellipse.
              $$\frac{@{commas(q - p)}}{@{commas(q + p + 12742)}} \approx @{fix((q - p) / (q + p + 12742), 3)}$$
        takeaway: Eccentricity is the difference of the two extreme radii over their sum.
      - id: rank-points-by-speed
        title: Four places on one ellipse
        skill: 4
        prompt: |
          A probe coasts counterclockwise around the planet on this orbit. Order the four points by its speed, **fastest** first.
        figures:
          - alt: The planet is at the left focus of an ellipse. P is at the top, midway along the ellipse's length. Q is at the far right end. R is at the lower left, a little way past the nearest end. S is at the lower right.
            diagram: |
              height 190
              ellipse 0,0 5 4 gray
              circle -3,0 0.6 blue fill
              point 0,4 "P" above
              point 5,0 "Q" right
              point -4,-2.4 "R" below-left
              point 3,-3.2 "S" below-right
        order:
          - text: Point R
            why: It is the nearest to the planet, although the probe has already begun to climb.
          - text: Point P
            why: The probe is falling inward here, but is still about twice as far out as at R.
          - text: Point S
            why: It is well into the far half of the orbit, so much of its speed has been traded for height.
          - text: Point Q
            why: This is the apoapsis, the slowest point of the whole orbit.
        verify: 'V(u, w) = 2 / hypot(u + 3, w) - 1 / 5; V(-4, -2.4) > V(0, 4) and V(0, 4) > V(3, -3.2) and V(3, -3.2) > V(5, 0)'
        steps:
          - title: Find what changes around one orbit
            text: |
              In the vis-viva equation, $\mu$ and $a$ are fixed. Only the distance $r$ varies, and a smaller $r$ gives a higher speed.
          - title: Compare the distances to the planet
            text: |
              Measure from the planet, not from the middle of the ellipse. R is nearest, followed by P, S and Q.
          - title: Check whether the direction matters
            text: |
              Climbing or falling tells us how the speed is changing, not how large it is. So the order is R, P, S, Q.
        takeaway: On a given orbit, speed depends only on the distance from the planet.
      - id: speed-at-apogee
        title: The speed at the far end
        skill: 4
        kind: chain
        variants:
          - {p: 7000, q: 21000}
          - {p: 6800, q: 42200}
          - {p: 8000, q: 16000}
        let:
          a: (p + q) / 2
          S: 398600 * (2 / q - 1 / a)
        prompt: |
          The sketch gives an orbit's least and greatest distances from Earth's **center**, and is not to scale. What is the speed at A? Use $\mu = 398{,}600$ km³/s².
        figures:
          - alt: The near end of an ellipse is @{p} kilometers from Earth's center. Point A, at the far end, is @{q} kilometers from it.
            diagram: |
              height 190
              ellipse 0,0 5 4 gray
              circle -3,0 0.9 blue fill
              line -3,0 -3,-4 dotted gray
              line -5,0 -5,-4 dotted gray
              line 5,0 5,-4 dotted gray
              point 5,0 "A" right
              dim -5,-4 -3,-4 "@{p} km" below
              dim -3,-4 5,-4 "@{commas(q)} km" below
        number:
          answer: sqrt(S)
          decimals: 2
          unit: km/s
          slips:
            - value: sqrt(398600 / q)
              why: That is the speed for a circle through A. The satellite falls inward because it is slower than that.
            - value: sqrt(398600 * (2 / p - 1 / a))
              why: That is the speed at the near end.
        verify: near(answer^2 / 2 - 398600 / q, (answer * q / p)^2 / 2 - 398600 / p)
        steps:
          - title: Find the size of the ellipse
            text: |
              The semimajor axis is half of its full length.
              $$a = \frac{@{p} + @{commas(q)}}{2} = @{commas(a)}\ \text{km}$$
          - title: Use vis-viva at the far end
            text: |
              There $r = @{commas(q)}$ km, so $v^2 = 2\mu/r - \mu/a$ is, in km²/s²,
              $$\frac{797{,}200}{@{commas(q)}} - \frac{398{,}600}{@{commas(a)}} \approx @{sig(S, 4)}$$
          - title: Take the root, and compare with a circle
            text: |
              $$v = \sqrt{@{sig(S, 4)}} \approx @{fix(sqrt(S), 2)}\ \text{km/s}$$
              Staying at this distance would take @{fix(sqrt(398600 / q), 2)} km/s, so the satellite drops back.
        takeaway: In vis-viva, one length says where the craft is and the other says how big its orbit is.
      - id: shape-from-two-speeds
        title: An orbit from its fastest and slowest speeds
        skill: 3
        kind: chain
        variants:
          - {u: 9, w: 6}
          - {u: 10, w: 2.5}
          - {u: 8.4, w: 3.6}
        prompt: |
          Tracking shows that a coasting satellite's speed varies between @{w} km/s and @{u} km/s. What is the eccentricity of its orbit?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (u - w) / (u + w)}
          wrong:
            - value: w / u
              why: That is the ratio of the nearest distance to the farthest, which would be 1 for a circle.
            - value: (u - w) / u
              why: That compares the difference of the radii with the larger one, instead of with their sum.
            - value: (u^2 - w^2) / (u^2 + w^2)
              why: That uses the circular-orbit speed at each end, but neither end is on a circle.
        verify: near((2 / (1 - answer) - 1) / (2 / (1 + answer) - 1), (u / w)^2)
        steps:
          - title: Place the two speeds on the orbit
            text: |
              The fastest is at periapsis, and the slowest at apoapsis. At those two points, $r_pv_p = r_av_a$.
          - title: Turn them into a ratio of distances
            text: |
              The distances are in the inverse ratio of the speeds. So we may take $r_a$ as @{u} units and $r_p$ as @{w} units.
          - title: Find the shape
            text: |
              The unknown unit cancels from the eccentricity.
              $$\frac{@{u} - @{w}}{@{u} + @{w}} = @{fix((u - w) / (u + w), 2)}$$
        takeaway: The speeds at the two ends of an orbit are in the inverse ratio of their distances.
      - id: apogee-from-cutoff
        title: How high a fast cutoff reaches
        skill: 4
        kind: chain
        variants:
          - {r: 6700, v: 8.5}
          - {r: 6600, v: 9.4}
          - {r: 7000, v: 8.0}
        let:
          k: 2 / r - v^2 / 398600
          a: 1 / k
        prompt: |
          A stage shuts down @{r} km from Earth's center, moving horizontally at @{v} km/s. What is the greatest **altitude** that it reaches? Use $\mu = 398{,}600$ km³/s², and 6371 km for Earth's radius.
        number:
          answer: 2 * a - r - 6371
          significant: 3
          unit: km
          slips:
            - value: 2 * a - r
              why: That is the apogee's distance from Earth's center.
            - value: a - 6371
              why: That takes the semimajor axis as the farthest distance, but it is the average of the two ends.
        verify: 'far = answer + 6371; near((r * v / far)^2 / 2 - 398600 / far, v^2 / 2 - 398600 / r)'
        steps:
          - title: Decide which point of the orbit this is
            text: |
              Horizontal motion means one end of the ellipse. The stage is faster than the circular @{fix(sqrt(398600 / r), 2)} km/s, so it will climb, and this is the perigee.
          - title: Solve vis-viva for the orbit's size
            text: |
              Rearranged, it says that $1/a = 2/r - v^2/\mu$. Per kilometer,
              $$\frac{2}{@{r}} - \frac{@{v}^2}{398{,}600} \approx @{sci(k, 5)}$$
              So $a \approx @{commas(a)}$ km.
          - title: Find the other end
            text: |
              The two radii add up to $2a$.
              $$2(@{commas(a)}) - @{r} = @{commas(2 * round(a) - r)}\ \text{km}$$
              Removing Earth's radius leaves an altitude of about @{sig(2 * a - r - 6371, 3)} km.
        takeaway: One distance and one speed are enough to fix an orbit's semimajor axis.
  - id: escape-and-useful-orbits
    title: Escape and Useful Orbits
    cards:
      - title: Energy decides who comes back
        text: |
          A coasting craft keeps the same **orbital energy** for each kilogram, counting the potential energy as zero far away.
          $$E = \frac{v^2}{2} - \frac{\mu}{r}$$
          If it is negative, the craft is **bound**, on a circle or an ellipse. Zero gives a parabola, and needs the **escape speed** $\sqrt{2\mu/r}$, which is $\sqrt2$ times the circular speed.

          Positive energy gives a **hyperbola**, with a speed of $\sqrt{2E}$ left far away. An energy of 2 km²/s² leaves 2 km/s.
      - title: Orbits with special uses
        text: |
          **Inclination** is an orbit's tilt from the equator. It sets the highest latitude that the satellite flies over, and beyond $90^\circ$ the motion is westward.

          A **low** orbit, a few hundred kilometers up, is cheapest to reach. A **polar** one passes over every latitude as Earth turns beneath it. Near $98^\circ$, Earth's bulge swings a low orbit's plane around once a year. This **sun-synchronous** orbit crosses each latitude at the same local times all year.

          A **geostationary** satellite circles eastward above the equator once a day, so it hangs still in the sky.
    problems:
      - id: orbit-for-each-mission
        title: An orbit for each mission
        skill: 6
        prompt: |
          Match each mission to the orbit that suits it, using each orbit once.
        match:
          - left: Broadcast to dishes that never move
            right: Geostationary
            why: It keeps pace with Earth's spin, so it stays at one point in the sky.
          - left: Photograph crops at 10:30 a.m. all year
            right: Sun-synchronous
            why: Its plane turns to follow the Sun, so the local time of each pass is fixed.
          - left: Measure the ice right at the South Pole
            right: Polar, at $90^\circ$
            why: Only this inclination carries a satellite directly over the pole.
          - left: Deliver heavy station parts cheaply
            right: Low, at $28^\circ$
            why: A low, eastward orbit takes the least delta-v.
        steps:
          - title: Look for needs that involve timing
            text: |
              A fixed dish needs an orbit that follows Earth's daily spin. Fixed lighting needs one that follows the Sun through the year.
          - title: Look for a need that involves latitude
            text: |
              A sun-synchronous orbit at $98^\circ$ reaches only latitude $82^\circ$. Flying over the pole itself takes $90^\circ$.
          - title: Give the remaining job the cheapest orbit
            text: |
              Station parts need no special view, so they go low and eastward, where a rocket can carry the most.
        takeaway: Choose an orbit by asking where and when the satellite must be overhead.
      - id: classify-a-path
        title: Will it come back
        skill: 5
        variants:
          - {r: 20000, v: 7.0, key: hyper}
          - {r: 12000, v: 7.0, key: low}
          - {r: 30000, v: 3.0, key: high}
        let:
          c: sqrt(398600 / r)
          E: v^2 / 2 - 398600 / r
        prompt: |
          A probe @{commas(r)} km from Earth's center coasts at @{v} km/s, at right angles to the line from Earth. What is its path? Use $\mu = 398{,}600$ km³/s².
        choice:
          pick: key
          options:
            - id: hyper
              text: A hyperbola, never to return
              why: Escaping from here takes @{fix(c * sqrt(2), 2)} km/s, and the probe is slower.
            - id: low
              text: An ellipse, with its perigee here
              why: That needs a speed between @{fix(c, 2)} and @{fix(c * sqrt(2), 2)} km/s at this distance.
            - id: high
              text: An ellipse, with its apogee here
              why: It would fall inward only if it were slower than the circular @{fix(c, 2)} km/s.
            - id: circle
              text: A circle, at a constant speed
              why: Moving at right angles is not enough. The speed would have to be @{fix(c, 2)} km/s.
        verify: 'a = 1 / (2 / r - v^2 / 398600); answer == (a < 0 ? "hyper" : a > r ? "low" : "high")'
        steps:
          - title: Find the sign of the orbital energy
            text: |
              For each kilogram, in km²/s²,
              $$\frac{@{v}^2}{2} - \frac{398{,}600}{@{commas(r)}} \approx @{fix(E, 2)}$$
              So the probe is @{E > 0 ? "not bound" : "bound"} to Earth.
          - title: Find the two landmark speeds here
            text: |
              A circle needs $\sqrt{\mu/r} \approx @{fix(c, 2)}$ km/s. Escape needs $\sqrt2$ times that, or @{fix(c * sqrt(2), 2)} km/s.
          - title: Place the probe among them
            text: |
              At @{v} km/s, it is @{key == "hyper" ? "above both, so it leaves on a hyperbola." : key == "low" ? "between them, so it climbs from a perigee and later returns." : "below both, so it falls inward from an apogee."}
        takeaway: Compare a craft's speed with the circular and escape speeds at its own distance.
      - id: escape-from-orbital-speed
        title: The burn from a circle to escape
        skill: 5
        variants:
          - {name: the Moon, v: 1.63}
          - {name: Mars, v: 3.40}
          - {name: Earth, v: 7.73}
        prompt: |
          A craft circles @{name} at @{v} km/s. What is the smallest single, brief burn that lets it escape? Ignore all other bodies.
        number:
          answer: v * (sqrt(2) - 1)
          decimals: 2
          unit: km/s
          slips:
            - value: v * sqrt(2)
              why: That is the whole escape speed, but the craft already has most of it.
            - value: v
              why: That doubles the speed. It is the kinetic energy that must double.
        verify: near((v + answer)^2 / 2, integrate(f(z) = v^2 / z^2, 1, Infinity), 0.0001)
        steps:
          - title: Relate the escape speed to the circular speed
            text: |
              At one radius, their squares are $2\mu/r$ and $\mu/r$. So we need neither $\mu$ nor $r$, only a factor of $\sqrt2$.
          - title: Find the speed to reach
            text: |
              At this speed, the orbital energy is just zero.
              $$\sqrt2 \times @{v} \approx @{fix(v * sqrt(2), 2)}\ \text{km/s}$$
          - title: Build on the speed that is already there
            text: |
              A burn straight ahead adds to it directly.
              $$@{fix(v * sqrt(2), 2)} - @{v} = @{fix(v * (sqrt(2) - 1), 2)}\ \text{km/s}$$
        takeaway: Escaping from any circular orbit takes about 41% more speed.
      - id: gap-between-passes
        title: The gap between a mapper's passes
        skill: 6
        kind: chain
        variants:
          - {r: 7080}
          - {r: 6780}
          - {r: 7800}
        let:
          T: 2 * pi * sqrt(r^3 / 398600)
        prompt: |
          A mapper follows a circular polar orbit of **radius** @{r} km, whose plane stays fixed in space. Earth turns once in 86,164 s, and its equator is 40,075 km long. How far apart on the equator are two successive **northbound** crossings? Use $\mu = 398{,}600$ km³/s².
        number:
          answer: 40075 * T / 86164
          significant: 3
          unit: km
          slips:
            - value: '0'
              why: The satellite returns to the same point in space, but the ground has moved beneath it.
            - value: 40075 * T / 86164 / 2
              why: That allows half an orbit, which brings the satellite to its southbound crossing.
        verify: near(answer / 40075 * 86164 * sqrt(398600 / r), 2 * pi * r)
        steps:
          - title: Find the time between the crossings
            text: |
              The mapper heads north over the equator once in each orbit.
              $$T = 2\pi\sqrt{\frac{@{r}^3}{398{,}600}} \approx @{fix(T, 0)}\ \text{s}$$
          - title: Find how fast the ground slides past
            text: |
              The equator carries its whole length under the orbit's plane in one spin.
              $$\frac{40{,}075}{86{,}164} \approx 0.4651\ \text{km/s}$$
          - title: Find how far it moves in one orbit
            text: |
              $$0.4651 \times @{fix(T, 0)} \approx @{sig(40075 * T / 86164, 3)}\ \text{km}$$
              The ground moves east, so each pass lies this far west of the last.
        takeaway: A polar satellite maps the whole globe because Earth turns beneath its orbit.
      - id: speed-left-over
        title: The speed left after escaping
        skill: 5
        kind: chain
        variants:
          - {v: 11.4, w: 11.0}
          - {v: 12.5, w: 10.9}
          - {v: 11.6, w: 10.8}
        prompt: |
          A probe's engine stops at @{v} km/s, at a height where the escape speed is @{w} km/s. Considering only Earth's gravity, how fast is the probe moving once it is very far away?
        number:
          answer: sqrt(v^2 - w^2)
          decimals: 2
          unit: km/s
          slips:
            - value: v - w
              why: That subtracts the speeds, but the climb costs a fixed amount of energy.
            - value: sqrt((v^2 - w^2) / 2)
              why: That takes the root of the leftover energy without doubling it.
        verify: near(v^2 / 2 - integrate(f(z) = w^2 / 2 / z^2, 1, Infinity), answer^2 / 2, 0.0001)
        steps:
          - title: Find what the climb costs
            text: |
              A probe at the escape speed would end with nothing. So the climb takes $\tfrac12(@{w})^2$ km²/s² from each kilogram, however fast it starts.
          - title: Subtract that from the kinetic energy
            text: |
              Every term has a factor of one half, which cancels. In km²/s², the final speed squared is
              $$@{v}^2 - @{w}^2 = @{round(v^2 - w^2, 4)}$$
          - title: Return to a speed
            text: |
              $$\sqrt{@{round(v^2 - w^2, 4)}} \approx @{fix(sqrt(v^2 - w^2), 2)}\ \text{km/s}$$
              That is far more than the @{round(v - w, 4)} km/s surplus that it had near Earth.
        takeaway: Subtract escape speed in squares, so a small surplus near a planet leaves a large speed far away.
