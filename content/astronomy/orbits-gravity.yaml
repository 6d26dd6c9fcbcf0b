skills:
  - Explain when and why a planet seems to move backward
  - Find the nearest and farthest points of an orbit
  - Compare speeds and times with the law of equal areas
  - Link an orbit's period to its size
  - Weigh a body from the orbit of its satellite
  - Compare gravity on different worlds
lessons:
  - id: paths-of-planets
    title: The Paths of the Planets
    cards:
      - title: Overtaking on the inside
        text: |
          Planets usually drift eastward against the stars. They all orbit the same way, but inner ones move faster. While one planet overtakes another, each sees the other slip westward, in **retrograde motion**.

          We pass an outer planet at **opposition**, when it is opposite the Sun in our sky. An inner planet passes us when it comes between Earth and the Sun. Passes repeat each time the faster planet gains a lap. If it gains a quarter of a lap a year, that takes 4 years.
      - title: Orbits are ellipses
        text: |
          An orbit is an **ellipse** with the Sun at one focus. Half of its longest width is the **semimajor axis** $a$, which for Earth is 1 **astronomical unit** (AU). The Sun sits a distance $ae$ from the center, where $e$ is the **eccentricity**.

          So the nearest point, **perihelion**, is at $a(1 - e)$, and the farthest, **aphelion**, is at $a(1 + e)$. With $a = 5$ AU and $e = 0.6$, they are 2 AU and 8 AU from the Sun.
        figures:
          - alt: An ellipse with the Sun to the left of its center. The distance from the Sun to the center is ae, and from the center to the far end is a.
            diagram: |
              height 150
              ellipse 0,0 5 4 blue
              line -3,0 0,0 "ae" orange above
              line 0,0 5,0 "a" above
              point -3,0 "Sun" below orange
              point 0,0
              point -5,0 "Perihelion" left
              point 5,0 "Aphelion" right
    problems:
      - id: closest-approach
        title: An asteroid's nearest point to the Sun
        skill: 2
        variants:
          - {a: 2.5, ec: 0.24}
          - {a: 1.8, ec: 0.35}
          - {a: 3.2, ec: 0.15}
        prompt: |
          An asteroid's orbit has a semimajor axis of @{a} AU and an eccentricity of @{ec}. How far is it from the Sun at perihelion?
        number:
          answer: a * (1 - ec)
          decimals: 2
          unit: AU
          slips:
            - value: a * ec
              why: That is how far the Sun is from the center of the ellipse.
            - value: a * (1 + ec)
              why: That is aphelion, the end of the orbit farthest from the Sun.
        verify: near(answer, min(map(0:180, f(k) = a * (1 - ec^2) / (1 + ec * cosd(k)))))
        steps:
          - title: Find how far the Sun is off center
            text: |
              The eccentricity gives that offset as a fraction of the semimajor axis.
              $$@{a} \times @{ec} = @{fix(a * ec, 2)}\ \text{AU}$$
          - title: Go to the nearer end of the orbit
            text: |
              Each end is @{a} AU from the center, and the Sun is shifted toward this one.
              $$@{a} - @{fix(a * ec, 2)} = @{fix(a * (1 - ec), 2)}\ \text{AU}$$
          - title: Check with the other end
            text: |
              Aphelion is at @{fix(a * (1 + ec), 2)} AU. The two distances add to @{2 * a} AU, the full length of the orbit's long axis.
        takeaway: Perihelion and aphelion lie equally far below and above the semimajor axis.
      - id: where-mars-backs-up
        title: Four places for an outer planet
        skill: 1
        prompt: |
          Earth and Mars both orbit counterclockwise. With Earth where it is shown, at which position would Mars be drifting westward against the stars?
        figures:
          - alt: Earth is to the right of the Sun. On the larger orbit of Mars, P is at the top, Q is on the left beyond the Sun, R is at the lower left, and S is on the right beyond Earth.
            diagram: |
              circle 0,0 3 gray dashed
              circle 0,0 4.6 gray
              point 0,0 "Sun" below orange
              point 3,0 "Earth" left blue
              point 4.6<90 "P" above
              point 4.6<180 "Q" left
              point 4.6<240 "R" below-left
              point 4.6,0 "S" right
              arc 0,0 3.8 25..60 arrow
        choice:
          right: Position S
          wrong:
            - text: Position Q
              why: The planets do move in opposite directions there, but both motions swing our line of sight eastward.
            - text: Position P
              why: Mars is far ahead, and Earth is heading largely toward it. Earth is not yet passing it.
            - text: Position R
              why: Being behind Earth is not enough. The backward drift ends within weeks of the pass.
        steps:
          - title: Recall what reverses the line of sight
            text: |
              Mars never really turns around. It seems to when Earth moves across the line of sight in the same direction as Mars, but faster.
          - title: Find where the two move side by side
            text: |
              Earth is moving up the page. Mars is also moving up the page at S, where the two are closest.
          - title: Compare their speeds there
            text: |
              Earth, on the inner orbit, is faster. So Mars at S slips backward, like a car that you overtake.
        takeaway: An outer planet moves retrograde around opposition, while Earth overtakes it.
      - id: eccentricity-from-ends
        title: The shape of a comet's orbit
        skill: 2
        variants:
          - {q: 1.5, Q: 8.5}
          - {q: 2, Q: 6}
          - {q: 1.4, Q: 6.6}
        let:
          a: (q + Q) / 2
          c: round((Q - q) / 2, 4)
        prompt: |
          The diagram gives a comet's least and greatest distances from the Sun. What is the eccentricity of its orbit?
        figures:
          - alt: The Sun is @{q} AU from one end of an elliptical orbit and @{Q} AU from the other.
            diagram: |
              ellipse @{c},0 @{a} @{sqrt(q * Q)} blue
              point 0,0 "Sun" right orange
              line @{-q},0 @{-q},@{-sqrt(q * Q)} dotted gray
              line 0,0 0,@{-sqrt(q * Q)} dotted gray
              line @{Q},0 @{Q},@{-sqrt(q * Q)} dotted gray
              dim @{-q},@{-sqrt(q * Q)} 0,@{-sqrt(q * Q)} "@{q} AU" below
              dim 0,@{-sqrt(q * Q)} @{Q},@{-sqrt(q * Q)} "@{Q} AU" below
        number:
          answer: c / a
          decimals: 2
          slips:
            - value: q / Q
              why: That is the ratio of the two distances, which would be 1 for a circle. A circle has an eccentricity of 0.
            - value: 1 - q / Q
              why: That uses the aphelion distance as the semimajor axis.
        verify: near(q * (1 + answer), Q * (1 - answer))
        steps:
          - title: Find the semimajor axis
            text: |
              The two distances together span the orbit, so halve their sum.
              $$a = \frac{@{q} + @{Q}}{2} = @{a}\ \text{AU}$$
          - title: Find the Sun's offset from the center
            text: |
              The center is @{a} AU from the near end, and the Sun is only @{q} AU from it. They are $@{a} - @{q} = @{c}$ AU apart.
          - title: Express the offset as a fraction
            text: |
              The offset is $ae$, so divide by $a$.
              $$\frac{@{c}}{@{a}} = @{fix(c / a, 2)}$$
        takeaway: Eccentricity is the Sun's offset from the center, divided by the semimajor axis.
      - id: retrograde-viewing
        title: Observing a planet as it backs up
        skill: 1
        kind: chain
        variants:
          - {name: Jupiter}
          - {name: Saturn}
        prompt: |
          @{name} is halfway through a spell of retrograde motion. When is it highest in the sky, and how does its brightness compare with that in the months before and after?
        choice:
          right: Near midnight, and brighter
          wrong:
            - text: Near midnight, and fainter
              why: Moving backward on the sky does not mean moving away. Earth is passing the planet, so it is at its closest.
            - text: Near noon, and fainter
              why: That describes the planet on the far side of the Sun, where it drifts eastward.
            - text: Near noon, and brighter
              why: Only an inner planet is in the Sun's direction when it is closest to us.
        steps:
          - title: Work out the alignment
            text: |
              @{name} orbits outside Earth, so it moves retrograde while we overtake it. Halfway through, Earth is directly between it and the Sun.
          - title: Turn the alignment into a time
            text: |
              The planet is opposite the Sun in our sky. It rises at sunset and is highest when the Sun is lowest, near midnight.
          - title: Turn it into a distance
            text: |
              Both planets are on the same side of the Sun, as close as they get in that year. So @{name} is at its brightest.
        takeaway: Retrograde motion, opposition and the best view of an outer planet all come together.
      - id: time-between-loops
        title: The wait for the next backward loop
        skill: 1
        kind: chain
        variants:
          - {name: Mars, P: 1.88}
          - {name: Ceres, P: 4.6}
          - {name: Vesta, P: 3.63}
        let:
          g: 1 - 1 / P
        prompt: |
          @{name} orbits the Sun once in @{P} years. Treating the orbits as circles, how long is it from the middle of one of its retrograde loops to the middle of the next?
        number:
          answer: 1 / g
          decimals: 2
          unit: years
          slips:
            - value: P
              why: That brings @{name} back to the same place, but Earth is then somewhere else.
            - value: P - 1
              why: That subtracts the periods. It is the rates, in laps per year, that subtract.
            - value: 1 / (1 + 1 / P)
              why: That adds the rates, as if the two orbited in opposite directions.
        verify: near(360 * answer - 360 * answer / P, 360)
        steps:
          - title: Say what must happen between two loops
            text: |
              Each loop marks Earth passing @{name}. To pass again, Earth must gain one whole lap.
          - title: Find how fast Earth gains
            text: |
              In a year, Earth does one lap and @{name} does $1/@{P}$ of a lap. The gain is
              $$1 - \frac{1}{@{P}} \approx @{fix(g, 4)}$$
          - title: Find the time to gain a full lap
            text: |
              Divide one lap by the yearly gain.
              $$\frac{1}{@{fix(g, 4)}} \approx @{fix(1 / g, 2)}\ \text{years}$$
        takeaway: To find how often two planets line up, subtract their rates and take the reciprocal.
  - id: speeds-and-periods
    title: Speeds and Periods
    cards:
      - title: Equal areas in equal times
        text: |
          **Kepler's second law** says that the line from the Sun to a planet sweeps out area at a steady rate. A tenth of the orbit's area always takes a tenth of the period. Near the Sun the line is short, so the planet must move fast.

          At perihelion and aphelion, the motion is at right angles to that line. At those two points, distance times speed is the same, so twice as far means half as fast.
      - title: Bigger orbits take longer
        text: |
          **Kepler's third law** links the period $P$ of anything orbiting the Sun to its semimajor axis $a$. In years and AU,
          $$P^2 = a^3$$
          For $a = 4$ AU, $P^2 = 64$, so the period is 8 years. The eccentricity makes no difference, and neither does the mass of a small orbiting body. Remember that $a$ is the average of the perihelion and aphelion distances.
    problems:
      - id: rank-comet-speeds
        title: A comet at four points
        skill: 3
        prompt: |
          A comet follows this orbit. Order the four points by the comet's speed there, slowest first.
        figures:
          - alt: The Sun is near the left end of an ellipse. R is at the left end and Q is at the right end. P is at the top, above the center. S is on the orbit directly below the Sun.
            diagram: |
              height 160
              ellipse 0,0 5 3.57 blue
              point -3.5,0 "Sun" right orange
              point 0,3.57 "P" above
              point 5,0 "Q" right
              point -5,0 "R" left
              point -3.5,-2.55 "S" below-left
        order:
          - text: Point Q
            why: It is aphelion, where the comet has climbed farthest from the Sun.
          - text: Point P
            why: It is nearer the Sun than Q, but about twice as far as S.
          - text: Point S
            why: Of the four points, only perihelion is closer to the Sun.
          - text: Point R
            why: It is perihelion, where the line to the Sun is shortest.
        steps:
          - title: Link speed to something that you can see
            text: |
              The comet speeds up as it falls toward the Sun and slows as it climbs away, so its distance ranks its speed.
          - title: Find the two extremes
            text: |
              Point Q is the far end of the orbit, so it is the slowest. Point R is the near end and the fastest.
          - title: Measure the other two from the Sun
            text: |
              Point P is closer to the ellipse's center, but S is closer to the Sun. So the comet is faster at S.
        takeaway: Along one orbit, a body is faster wherever it is closer to the Sun.
      - id: period-from-size
        title: The year of a distant body
        skill: 4
        variants:
          - {a: 9}
          - {a: 25}
          - {a: 36}
        prompt: |
          An icy body orbits the Sun with a semimajor axis of @{a} AU. What is its orbital period?
        number:
          answer: a^1.5
          unit: years
          slips:
            - value: a^3
              why: That is the square of the period. Its root is still to be taken.
            - value: a^(2/3)
              why: That swaps the powers. It is the distance that is cubed and the period that is squared.
            - value: a
              why: That allows for the longer path, but a more distant body also moves more slowly.
        verify: near((2 * pi * a / answer)^2 / a, 4 * pi^2 / a^2)
        steps:
          - title: Find the square of the period
            text: |
              The body orbits the Sun, so $P^2 = a^3$ in years and AU.
              $$P^2 = @{a}^3 = @{commas(a^3)}$$
          - title: Take the root
            text: |
              That leaves the period itself.
              $$P = \sqrt{@{commas(a^3)}} = @{a^1.5}\ \text{years}$$
          - title: See why it is so long
            text: |
              A circle of this size is @{a} times as long as Earth's orbit, and it is covered at only $1/@{sqrt(a)}$ of Earth's speed.
        takeaway: Period grows faster than distance, because outer orbits are both longer and slower.
      - id: time-from-area
        title: Time along an arc
        skill: 3
        variants:
          - {A: 1.2, t: 5, B: 4.2}
          - {A: 0.8, t: 3, B: 3.6}
          - {A: 1.5, t: 4, B: 6.0}
        prompt: |
          Near perihelion, the line from the Sun to an asteroid sweeps out @{A} AU² in @{t} months. Later, along a more distant arc, it sweeps out @{B} AU². How long does the asteroid spend on that arc?
        number:
          answer: round(t * B / A, 6)
          unit: months
          slips:
            - value: t
              why: The times would be equal only if the areas were.
            - value: t * A / B
              why: That inverts the ratio. A larger area takes longer to sweep.
        verify: near(integrate(f(s) = A / t, 0, answer), B)
        steps:
          - title: Find what stays the same around the orbit
            text: |
              The asteroid's speed changes, but the area swept in each month does not. So time is proportional to area.
          - title: Compare the areas
            text: |
              The second is $@{B}/@{A} = @{round(B / A, 6)}$ times the first.
          - title: Scale the time
            text: |
              The greater distance needs no further correction, since it is already in the area.
              $$@{round(B / A, 6)} \times @{t} = @{round(t * B / A, 6)}\ \text{months}$$
        takeaway: Swept area is a clock that runs steadily all around an orbit.
      - id: aphelion-speed
        title: A comet's slowest speed
        skill: 3
        kind: chain
        variants:
          - {ec: 0.6, v: 32}
          - {ec: 0.8, v: 45}
          - {ec: 0.5, v: 27}
        let:
          k: round((1 + ec) / (1 - ec), 6)
        prompt: |
          A comet's orbit has an eccentricity of @{ec}. It passes perihelion at @{v} km/s. How fast is it moving at aphelion?
        choice:
          show: '@{fix(it, 1)} km/s'
          right: {value: v / k}
          wrong:
            - value: v * (1 - ec)
              why: That compares perihelion with the semimajor axis. Aphelion is farther out still.
            - value: v / k^2
              why: That uses the inverse square, which suits the force of gravity. Equal areas need only distance times speed to match.
            - value: v / sqrt(k)
              why: That compares two separate circular orbits, not the two ends of one ellipse.
        verify: near((v^2 - answer^2) / 2, v^2 * (1 - ec) / (1 + ec) * (1 / (1 - ec) - 1 / (1 + ec)))
        steps:
          - title: Compare the two distances
            text: |
              They are $a(1 + e)$ and $a(1 - e)$, so the unknown $a$ cancels.
              $$\frac{1 + @{ec}}{1 - @{ec}} = @{k}$$
          - title: Keep the swept areas equal
            text: |
              In one second at either end, the comet sweeps a thin triangle. At aphelion it is @{k} times as long, so it must be $1/@{k}$ as wide.
          - title: Scale the speed
            text: |
              That width is the distance moved in the second.
              $$\frac{@{v}}{@{k}} = @{fix(v / k, 1)}\ \text{km/s}$$
        takeaway: The speeds at the two ends of an orbit are in inverse proportion to the distances.
      - id: transfer-time
        title: Coasting to an outer planet
        skill: 4
        kind: chain
        variants:
          - {name: Mars, R: 1.52}
          - {name: Jupiter, R: 5.2}
          - {name: Ceres, R: 2.8}
        let:
          a: (1 + R) / 2
        prompt: |
          A probe coasts from Earth to @{name} along an orbit around the Sun. Its perihelion is at Earth's orbit, 1 AU from the Sun, and its aphelion is at the orbit of @{name}, @{R} AU from the Sun. How long does the one-way trip take?
        figures:
          - alt: Half of an ellipse leads from Earth's orbit on one side of the Sun to the larger orbit on the opposite side.
            diagram: |
              circle 0,0 1 gray dashed
              circle 0,0 @{R} gray dashed
              arc @{1 - a},0 @{a} 0..180 ry=@{sqrt(R)} blue midarrow
              point 0,0 orange
              point 1,0 blue
              point @{-R},0 "Arrival" left
        number:
          answer: a^1.5 / 2
          decimals: 2
          unit: years
          slips:
            - value: a^1.5
              why: That is a whole orbit, which would bring the probe back to where it started.
            - value: R^1.5 / 2
              why: That uses the aphelion distance as the probe's semimajor axis.
        verify: near(answer, integrate(f(u) = (2 * R / (1 + R + (R - 1) * cos(u)))^2, 0, pi) / (2 * pi * sqrt(2 * R / (1 + R))), 0.0001)
        steps:
          - title: Find the size of the probe's own orbit
            text: |
              Its long axis runs through the Sun, from one planet's orbit to the other's.
              $$a = \frac{1 + @{R}}{2} = @{a}\ \text{AU}$$
          - title: Find the period of that orbit
            text: |
              A coasting probe obeys $P^2 = a^3$, just as a planet does.
              $$P = \sqrt{@{a}^3} \approx @{fix(a^1.5, 3)}\ \text{years}$$
          - title: Keep the part that is flown
            text: |
              Perihelion to aphelion is half of the orbit.
              $$\frac{@{fix(a^1.5, 3)}}{2} \approx @{fix(a^1.5 / 2, 2)}\ \text{years}$$
        takeaway: A coasting spacecraft is one more body in orbit, with a period set by its own semimajor axis.
  - id: weighing-worlds
    title: Weighing Worlds
    cards:
      - title: Gravity at a surface
        text: |
          A round world pulls as if all its mass $M$ were at its center. At a distance $r$ from that center, it gives an acceleration
          $$g = \frac{GM}{r^2}$$
          where $G$ is the gravitational constant. Ratios spare you from using $G$. A planet with 12 times Earth's mass and twice its radius has $12/2^2 = 3$ times its surface gravity. If you know only density, remember that mass is density times volume, and volume grows as the radius cubed.
      - title: An orbit is a weighing scale
        text: |
          A more massive planet makes a moon at a given distance go around faster. For a moon of small mass, with the semimajor axis $a$ in meters and the period $P$ in seconds, the **planet's** mass in kilograms is
          $$M = \frac{4\pi^2a^3}{GP^2}$$
          Measure $a$ from the planet's center. In comparisons, only $a^3/P^2$ matters. An orbit 3 times as large with the same period needs 27 times the mass.
    problems:
      - id: surface-gravity
        title: Gravity on another world
        skill: 6
        variants:
          - {name: Mars, M: 0.107, R: 0.532}
          - {name: The Moon, M: 0.0123, R: 0.273}
          - {name: A rocky exoplanet, M: 5.0, R: 1.55}
        prompt: |
          @{name} has @{M} times Earth's mass and @{R} times its radius. Earth's surface gravity is 9.8 m/s². What is the surface gravity there?
        number:
          answer: 9.8 * M / R^2
          decimals: 1
          unit: m/s²
          slips:
            - value: 9.8 * M
              why: That allows for the mass alone. The surface is also at a different distance from the center.
            - value: 9.8 * M / R
              why: That divides by the radius once. Gravity weakens with the square of distance.
        verify: near(answer, 6.674e-11 * M * 5.972e24 / (R * 6.371e6)^2, 0.005)
        steps:
          - title: Find the effect of the radius
            text: |
              The surface is one radius from the center, and gravity is divided by the square of that distance.
              $$@{R}^2 \approx @{sig(R^2, 4)}$$
          - title: Combine it with the mass
            text: |
              Gravity is proportional to mass, so relative to Earth it is
              $$\frac{@{M}}{@{sig(R^2, 4)}} \approx @{sig(M / R^2, 3)}$$
          - title: Scale Earth's value
            text: |
              That turns the ratio into an acceleration.
              $$@{sig(M / R^2, 3)} \times 9.8 \approx @{fix(9.8 * M / R^2, 1)}\ \text{m/s}^2$$
        takeaway: Surface gravity scales as mass divided by the square of the radius.
      - id: rank-planet-masses
        title: Four planets and their moons
        skill: 5
        prompt: |
          Each of four planets has a small moon. The table gives the size and period of each moon's orbit, relative to those at planet W. Order the planets by mass, least first.

          | Planet | Orbit size | Period |
          |---|---|---|
          | W | 1 | 1 |
          | X | 2 | 2 |
          | Y | 1 | 0.5 |
          | Z | 2 | 4 |
        order:
          - text: Planet Z
            why: Its moon is so slow that the planet has only half of W's mass.
          - text: Planet W
            why: It is the standard, with a mass of 1.
          - text: Planet X
            why: Doubling the size multiplies the mass by 8, and doubling the period divides it by only 4.
          - text: Planet Y
            why: Halving the period at the same distance takes 4 times the mass.
        verify: 8 / 16 < 1 and 1 < 8 / 4 and 8 / 4 < 1 / 0.25
        steps:
          - title: Find the combination that measures mass
            text: |
              Neither size nor period is enough alone. The planet's mass is proportional to $a^3/P^2$, which is 1 for W.
          - title: Work it out for the other moons
            text: |
              Cube each size, and square each period.
              $$\begin{aligned} M_X &= 2^3/2^2 = 2 \\ M_Y &= 1^3/0.5^2 = 4 \\ M_Z &= 2^3/4^2 = 0.5 \end{aligned}$$
          - title: Sort the results
            text: |
              The masses 0.5, 1, 2 and 4 belong to Z, W, X and Y.
        takeaway: To compare central masses, compare the cube of orbit size over the square of period.
      - id: mass-from-a-moon
        title: A planet's mass from one of its moons
        skill: 5
        variants:
          - {moon: Europa, planet: Jupiter, a: 671000, P: 3.55}
          - {moon: Titan, planet: Saturn, a: 1222000, P: 15.95}
          - {moon: Triton, planet: Neptune, a: 355000, P: 5.88}
        let:
          s: P * 86400
          K: (1000 * a)^3 / s^2
          M: 4 * pi^2 * K / 6.67e-11
        prompt: |
          @{moon} circles @{planet} every @{P} days, at @{commas(a)} km from its center. What is the mass of @{planet}, in Earth masses? Use $G = 6.67 \times 10^{-11}$ in SI units, and $5.97 \times 10^{24}$ kg for Earth's mass.
        number:
          answer: M / 5.97e24
          significant: 3
          unit: Earth masses
          slips:
            - value: M / 5.97e24 / 1e9
              why: That leaves the distance in kilometers. The constant $G$ needs meters.
            - value: M / 5.97e24 * 576
              why: That gives a day only 3600 seconds, which is one hour.
        verify: v = 2 * pi * a * 1000 / (P * 86400); near(v^2 / (a * 1000), 6.67e-11 * answer * 5.97e24 / (a * 1000)^2)
        steps:
          - title: Put the orbit into SI units
            text: |
              The distance is $@{sci(1000 * a, 4)}$ m. At 86,400 seconds a day, the period is $@{sci(s, 4)}$ s.
          - title: Combine the size and the period
            text: |
              The mass depends on the orbit only through $a^3/P^2$.
              $$\frac{(@{sci(1000 * a, 4)})^3}{(@{sci(s, 4)})^2} \approx @{sci(K, 4)}$$
          - title: Turn that into kilograms
            text: |
              Multiplying by $4\pi^2/G$, which is $5.919 \times 10^{11}$, gives $@{sci(M, 4)}$ kg.
          - title: Compare with Earth
            text: |
              Divide by Earth's mass.
              $$\frac{@{sci(M, 4)}}{5.97 \times 10^{24}} \approx @{sig(M / 5.97e24, 3)}$$
        takeaway: A moon's distance and period give its planet's mass, provided that they are in meters and seconds.
      - id: gravity-from-density
        title: Gravity from size and density
        skill: 6
        kind: chain
        variants:
          - {R: 1.5, rho: 1.2}
          - {R: 4, rho: 0.3}
          - {R: 0.4, rho: 0.5}
        let:
          M: round(rho * R^3, 6)
        prompt: |
          A world has @{R} times Earth's radius and @{rho} times its average density. How does its surface gravity compare with Earth's?
        choice:
          show: '@{sig(it, 2)} times as strong'
          right: {value: rho * R}
          wrong:
            - value: M
              why: That is the ratio of the masses. It ignores the different distance from surface to center.
            - value: rho / R^2
              why: That uses the density as if it were the mass. The volume is different too.
            - value: rho * R^2
              why: That divides the mass by the radius, and not by its square.
        verify: near(answer * R^2, integrate(f(r) = 3 * rho * r^2, 0, R))
        steps:
          - title: Compare the volumes
            text: |
              A sphere's volume goes as its radius cubed, so the ratio is $@{R}^3 = @{round(R^3, 6)}$.
          - title: Compare the masses
            text: |
              Mass is density times volume.
              $$@{rho} \times @{round(R^3, 6)} = @{M}$$
          - title: Allow for the distance to the center
            text: |
              Gravity goes as mass over radius squared.
              $$\frac{@{M}}{@{R}^2} = @{round(rho * R, 6)}$$
        takeaway: Surface gravity is proportional to density times radius.
      - id: mass-from-low-orbit
        title: Weighing a world with an orbiter
        skill: 5
        kind: chain
        variants:
          - {R: 3400, h: 1600, P: 3.0}
          - {R: 6000, h: 2000, P: 2.2}
          - {R: 2400, h: 3600, P: 5.5}
        let:
          k: (R + h) / 10000
          M: k^3 / (P / 2.76)^2
        prompt: |
          A probe circles a planet of radius @{R} km once every @{P} hours, at @{h} km **above the surface**. A satellite 10,000 km from Earth's center takes 2.76 hours. What is the planet's mass, in Earth masses?
        number:
          answer: M
          significant: 2
          unit: Earth masses
          slips:
            - value: (h / 10000)^3 / (P / 2.76)^2
              why: That uses the height as the size of the orbit. Orbits are measured from the center.
            - value: k^3 * (P / 2.76)^2
              why: That multiplies by the square of the period. A slower orbit means less mass, so it divides.
        verify: near(2 * pi * sqrt((R + h)^3 / (398600 * answer)) / 3600, P, 0.005)
        steps:
          - title: Find the true size of the probe's orbit
            text: |
              Measured from the planet's center, it is $@{R} + @{h} = @{R + h}$ km.
          - title: Compare it with the satellite's orbit
            text: |
              The size ratio is $@{R + h}/10{,}000 = @{k}$, and the period ratio is $@{P}/2.76 \approx @{sig(P / 2.76, 4)}$.
          - title: Combine the ratios
            text: |
              Mass goes as $a^3/P^2$, and the constants cancel between the two planets.
              $$\frac{@{k}^3}{@{sig(P / 2.76, 4)}^2} \approx @{sig(M, 2)}$$
        takeaway: Add a planet's radius to an orbiter's height before using any law of orbits.
