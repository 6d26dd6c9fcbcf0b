skills:
  - Work with degrees, minutes and seconds
  - Find coterminal angles
  - Convert between degrees and radians
  - Find arc lengths and sector areas
  - Turn a rate of rotation into radians per second
  - Link angular speed to linear speed
lessons:
  - id: measuring-a-turn
    title: Measuring a Turn
    cards:
      - title: Degrees split like hours
        text: |
          A degree has 60 **minutes** (′), and a minute has 60 **seconds** (″). So a degree has 3600 seconds. In decimal degrees, 12° 30′ 36″ is
          $$12 + \frac{30}{60} + \frac{36}{3600} = 12.51$$
          To go back, multiply the decimal part by 60 to get minutes, and multiply any fraction of a minute by 60 to get seconds. When you add or subtract, carry and borrow in sixties.
      - title: Many angles end in one place
        text: |
          An angle in **standard position** starts on the positive $x$-axis. A positive angle turns counterclockwise, and a negative one turns clockwise. The ray where it stops is its **terminal side**.

          Angles with the same terminal side are **coterminal**. They differ by a whole number of full turns, so 130°, 490° and −230° are all coterminal. To test two angles, see whether their difference is a multiple of 360°.
        figures:
          - alt: One ray is reached by turning 130 degrees counterclockwise or 230 degrees clockwise from the positive x-axis.
            diagram: |
              line -3,0 3.5,0 gray thin
              line 0,-2.2 0,3 gray thin
              line 0,0 3.5,0 thick
              arrow 0,0 3.5<130 blue
              arc 0,0 1.1 0..130 arrow green
              curve 1.6<0 1.6<-30 1.6<-60 1.6<-90 1.6<-120 1.6<-150 1.6<-180 1.6<-205 1.6<-230 arrow orange
              text 1.9<45 "130°" green
              text 2.6<-40 "−230°" orange
              height 160
    problems:
      - id: latitude-as-a-decimal
        title: A latitude for a map app
        skill: 1
        variants:
          - {d: 41, m: 24, s: 54}
          - {d: 33, m: 45, s: 18}
          - {d: 58, m: 12, s: 27}
        let:
          v: d + m / 60 + s / 3600
        prompt: |
          A chart gives a lighthouse's latitude as @{d}° @{m}′ @{s}″. What is this in decimal degrees?
        number:
          answer: v
          unit: °
          slips:
            - value: d + m / 100 + s / 10000
              why: That copies the minutes and seconds as decimal digits, but a minute is a sixtieth of a degree.
            - value: d + (m + s) / 60
              why: That treats the seconds as minutes. A degree holds 3600 seconds.
        verify: near(answer * 3600, (d * 60 + m) * 60 + s)
        steps:
          - title: Write the minutes as part of a degree
            text: |
              It takes 60 minutes to make a degree, and $@{m}/60 = @{m / 60}$.
          - title: Do the same for the seconds
            text: |
              A second is a sixtieth of a sixtieth, and $@{s}/3600 = @{s / 3600}$.
          - title: Add the three parts
            text: |
              All of them are now in degrees.
              $$@{d} + @{m / 60} + @{s / 3600} = @{v}$$
        takeaway: Minutes and seconds count in sixties, so they are not decimal places.
      - id: back-into-one-turn
        title: A long clockwise spin
        skill: 2
        variants:
          - {a: 835}
          - {a: 1220}
          - {a: 590}
        let:
          k: ceil(a / 360)
        prompt: |
          What is the smallest positive angle that is coterminal with −@{a}°?
        number:
          answer: 360 * k - a
          unit: °
          slips:
            - value: mod(a, 360)
              why: That is coterminal with positive @{a}°. Turning clockwise ends on the other side of the $x$-axis.
            - value: -mod(a, 360)
              why: That is coterminal, but it is still negative. Add one more turn.
        verify: answer > 0 and answer < 360 and near(polar(1, answer), polar(1, -a))
        steps:
          - title: Decide what may be added without moving the terminal side
            text: |
              A full turn of 360° brings a ray back to where it was, so we may add any number of them.
          - title: Count the turns needed to pass zero
            text: |
              Adding @{360 * (k - 1)}° still leaves a negative angle. It takes @{k} turns, or @{360 * k}°.
          - title: Add those turns
            text: |
              The result is less than one turn, so no smaller positive angle works.
              $$-@{a}^\circ + @{360 * k}^\circ = @{360 * k - a}^\circ$$
        takeaway: Make a negative angle positive by adding full turns, never by dropping its sign.
      - id: pair-the-terminal-sides
        title: Angles that end together
        skill: 2
        variants:
          - {a: 40}
          - {a: 25}
        prompt: |
          Match each angle to the one that is coterminal with it.
        match:
          - left: '@{720 + a}°'
            right: '@{a}°'
            why: It goes @{a}° past two full turns.
          - left: '−@{a}°'
            right: '@{360 - a}°'
            why: Both stop @{a}° below the positive $x$-axis.
          - left: '@{540 + a}°'
            right: '@{180 + a}°'
            why: Only one full turn can be removed, and the half turn stays.
          - left: '−@{540 + a}°'
            right: '@{180 - a}°'
            why: These differ by 720°, which is two full turns.
        verify: near(polar(1, -540 - a), polar(1, 180 - a)) and near(polar(1, 540 + a), polar(1, 180 + a))
        steps:
          - title: Remove whole turns from the positive angles
            text: |
              Only multiples of 360° keep the terminal side in place.
              $$\begin{aligned} @{720 + a} - 720 &= @{a} \\ @{540 + a} - 360 &= @{180 + a} \end{aligned}$$
          - title: Add whole turns to the negative angles
            text: |
              Stop as soon as the result is positive.
              $$\begin{aligned} -@{a} + 360 &= @{360 - a} \\ -@{540 + a} + 720 &= @{180 - a} \end{aligned}$$
          - title: Check with a reflection
            text: |
              Opposite angles mirror each other in the $x$-axis. So the partners of ±@{540 + a}° should total 360°, and they do.
        takeaway: A half turn reverses a ray, so only whole turns can be thrown away.
      - id: third-corner-of-a-plot
        title: The third corner of a surveyed plot
        skill: 1
        kind: chain
        variants:
          - {a: 47, m: 38, b: 68, n: 45}
          - {a: 52, m: 49, b: 71, n: 53}
          - {a: 35, m: 27, b: 84, n: 44}
        let:
          D: a + b + 1
          M: m + n - 60
        prompt: |
          Two corners of a flat triangular plot measure @{a}° @{m}′ and @{b}° @{n}′. What is the third angle?
        choice:
          show: '@{it[1]}° @{it[2]}′'
          right: {value: '[179 - D, 60 - M]'}
          wrong:
            - value: '[180 - D, 60 - M]'
              why: That borrows 60 minutes without taking a degree away from 180°.
            - value: '[180 - D, M]'
              why: That subtracts the degrees but only copies the minutes.
            - value: '[D, M]'
              why: That is the sum of the two known angles.
        verify: near(answer[1] + answer[2] / 60 + a + m / 60 + b + n / 60, 180)
        steps:
          - title: Add the known angles
            text: |
              They make @{a + b}° @{m + n}′. Carrying 60 minutes as one degree gives @{D}° @{M}′.
          - title: Prepare the triangle's total for subtraction
            text: |
              The three angles total 180°, which has no minutes to subtract from. Borrow a degree and write it as 179° 60′.
          - title: Subtract each unit separately
            text: |
              The degrees give $179 - @{D} = @{179 - D}$, and the minutes give $60 - @{M} = @{60 - M}$. The angle is @{179 - D}° @{60 - M}′.
        takeaway: One borrowed degree is worth 60 minutes.
      - id: coterminal-with-its-multiple
        title: An angle that meets its own multiple
        skill: 2
        kind: chain
        variants:
          - {k: 6, lo: 180}
          - {k: 4, lo: 90}
          - {k: 9, lo: 270}
        let:
          u: 360 / (k - 1)
          n: floor(lo / u) + 1
        prompt: |
          An angle $\theta$ lies strictly between @{lo}° and @{lo + 90}°, and $@{k}\theta$ is coterminal with $\theta$. Find $\theta$.
        number:
          answer: n * u
          unit: °
          slips:
            - value: 'n > 1 ? u : 2 * u'
              why: That angle is coterminal with its multiple, but it lies outside the given range.
            - value: n * 360 / k
              why: That makes $@{k}\theta$ a whole number of turns. It is the difference between the two angles that must be.
        verify: answer > lo and answer < lo + 90 and near(polar(1, answer), polar(1, k * answer))
        steps:
          - title: Turn the shared terminal side into an equation
            text: |
              The two angles differ by some whole number $n$ of turns.
              $$@{k}\theta - \theta = 360^\circ n$$
          - title: Solve for all such angles
            text: |
              The left side is $@{k - 1}\theta$, so $\theta$ is a multiple of $360/@{k - 1} = @{u}$ degrees.
          - title: Use the given range
            text: |
              The only multiple strictly between @{lo}° and @{lo + 90}° is @{n * u}°. As a check, @{k * n * u}° exceeds it by exactly @{plural(n, "turn")}.
        takeaway: Saying that two angles are coterminal says that their difference is a multiple of 360°.
  - id: radians-arcs-sectors
    title: Radians, Arcs and Sectors
    cards:
      - title: Measure the arc in radii
        text: |
          An angle of one **radian** cuts off an arc as long as the radius. Half a circle is $\pi$ radii long, so 180° is $\pi$ radians, and one radian is about 57.3°.

          Multiply degrees by $\pi/180$ to get radians, and radians by $180/\pi$ to get degrees. For example, 20° is a ninth of a half turn, or $\pi/9$. An angle written with no unit is in radians.
        figures:
          - alt: A sector whose arc has the same length r as its radius. Its angle is one radian.
            diagram: |
              sector 0,0 4 0..57.3 fill
              angle 4,0 0,0 4<57.3 "1 rad"
              text 2,-0.4 "r"
              text 4.4<29 "r"
              height 130
      - title: Radians make the formulas short
        text: |
          A sector with angle $\theta$ **in radians** is the fraction $\theta/(2\pi)$ of its circle. Taking that fraction of the circumference and of the area gives
          $$s = r\theta \qquad A = \tfrac12 r^2\theta$$
          With a radius of 5 cm and an angle of 2 radians, the arc is 10 cm long and the area is 25 cm². The sector's perimeter also includes two radii, so it is 20 cm.
    problems:
      - id: degrees-to-radians
        title: An angle in terms of pi
        skill: 3
        variants:
          - {a: 105}
          - {a: 200}
          - {a: 288}
        prompt: |
          What is @{a}° in radians?
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: a / 180}
          wrong:
            - value: a / 360
              why: That treats $\pi$ radians as a full turn. It is half a turn.
            - value: 180 / a
              why: The fraction is upside down. A larger angle must have more radians.
            - value: a / 90
              why: That treats $\pi$ radians as a right angle.
        verify: near(exp(1i * answer * pi), polar(1, a))
        steps:
          - title: Compare the angle with a half turn
            text: |
              A half turn is 180°. Both numbers are divisible by @{gcd(a, 180)}.
              $$\frac{@{a}}{180} = @{frac(a, 180)}$$
          - title: Take that many half turns in radians
            text: |
              Each half turn is $\pi$ radians, so the angle is $@{pifrac(a, 180)}$.
        takeaway: The coefficient of pi in a radian measure counts half turns.
      - id: sort-mixed-units
        title: Angles in mixed units
        skill: 3
        prompt: |
          Order these angles from smallest to largest.
        order:
          - text: $\frac{3\pi}{5}$ radians
            why: Three fifths of 180° is 108°.
          - text: 2 radians
            why: Twice 57.3° is about 114.6°.
          - text: A third of a turn
            why: A third of 360° is 120°.
          - text: 125°
            why: It is 5° more than a third of a turn.
        verify: 3 * pi / 5 < 2 and 2 < 2 * pi / 3 and 2 * pi / 3 < 125 * pi / 180
        steps:
          - title: Choose one unit for all four
            text: |
              Degrees are easy to compare. A third of a turn is $360/3 = 120$ degrees.
          - title: Convert both radian measures
            text: |
              The factor is the same whether or not $\pi$ appears in the angle.
              $$\frac{3\pi}{5} \times \frac{180}{\pi} = 108$$
              $$2 \times \frac{180}{\pi} \approx 114.6$$
          - title: Sort the results
            text: |
              In degrees, $108 < 114.6 < 120 < 125$.
        takeaway: A radian measure is just a number, and it need not contain pi.
      - id: distance-along-a-meridian
        title: Sailing due south
        skill: 4
        kind: chain
        variants:
          - {a: 18, b: 7}
          - {a: 31, b: 12}
          - {a: 9, b: 23}
        let:
          t: (a + b) * pi / 180
        prompt: |
          A ship sails due south from latitude @{a}° N to latitude @{b}° S. Latitude is the angle from the equator, measured at Earth's center. Taking Earth as a sphere of radius 6370 km, how far does the ship sail?
        figures:
          - alt: In a section of Earth, one radius is @{a} degrees above the equator and another is @{b} degrees below it. An arc joins their ends.
            diagram: |
              arc 0,0 6 -35..45 gray
              line 0,0 6,0 dashed gray
              line 6<@{a} 0,0 6<@{-b}
              arc 0,0 6 @{-b}..@{a} thick orange
              point 6<@{a} "@{a}° N" right
              point 6<@{-b} "@{b}° S" right
              point 0,0 "center" left
              height 190
        number:
          answer: 6370 * t
          significant: 3
          unit: km
          slips:
            - value: 6370 * abs(a - b) * pi / 180
              why: That subtracts the latitudes, but they are on opposite sides of the equator.
            - value: 6370 * (a + b)
              why: That puts degrees into $s = r\theta$, which needs radians.
        verify: near(answer / (2 * pi * 6370), a / 360 + b / 360)
        steps:
          - title: Find the angle that the voyage spans
            text: |
              The ship covers @{a}° to reach the equator and @{b}° beyond it, which makes @{a + b}°.
          - title: Express it in radians
            text: |
              This tells us how many Earth radii long the arc is.
              $$@{a + b} \times \frac{\pi}{180} \approx @{sig(t, 4)}$$
          - title: Scale by the radius
            text: |
              A route due south follows a circle centered on Earth's center.
              $$6370 \times @{sig(t, 4)} \approx @{sig(6370 * t, 3)}\ \text{km}$$
        takeaway: Arc length is radius times angle only when the angle is in radians.
      - id: wiper-blade
        title: The glass that a wiper clears
        skill: 4
        kind: chain
        variants:
          - {R: 60, L: 40, a: 110}
          - {R: 50, L: 35, a: 130}
          - {R: 70, L: 45, a: 100}
        let:
          t: a * pi / 180
          r: R - L
          A: t * (R^2 - r^2) / 2
        prompt: |
          A straight wiper reaches @{R} cm from its pivot, but only its outer @{L} cm touches the flat glass. It swings through @{a}°. What area does it wipe?
        figures:
          - alt: The wiped band lies between two arcs centered on the pivot. The blade covers the outer @{L} cm of the arm.
            diagram: |
              arc 0,0 @{R} 0..@{a} blue
              arc 0,0 @{r} 0..@{a} blue
              line @{r},0 0,0 @{r}<@{a} dashed gray
              line @{r}<@{a} @{R}<@{a} blue
              line @{r},0 @{R},0 "@{L} cm" thick orange below
              text @{(R + r) / 2}<@{a / 2} "wiped"
              point 0,0 "pivot" below-left
              height 150
        number:
          answer: A
          significant: 3
          unit: cm²
          slips:
            - value: t * L^2 / 2
              why: That pivots the blade at its own end. Subtract the two areas, not the two radii.
            - value: t * R^2 / 2
              why: That includes the glass near the pivot, which the blade misses.
            - value: t * (R^2 - L^2) / 2
              why: That uses the blade's length as the inner radius, which is really @{r} cm.
        verify: near(answer, integrate(f(z) = 2 * pi * z * a / 360, R - L, R))
        steps:
          - title: Describe the region with two sectors
            text: |
              It is a sector of radius @{R} cm with a smaller one removed. The small radius is $@{R} - @{L} = @{r}$ cm.
          - title: Convert their shared angle
            text: |
              The formula $\tfrac12 r^2\theta$ needs radians.
              $$@{a} \times \frac{\pi}{180} \approx @{sig(t, 4)}$$
          - title: Subtract the areas
            text: |
              Half the angle is a common factor.
              $$\begin{aligned} A &= \tfrac12(@{sig(t, 4)})(@{R}^2 - @{r}^2) \\ &\approx @{sig(A, 3)}\ \text{cm}^2 \end{aligned}$$
        takeaway: The area between two arcs depends on the difference of the squares of their radii.
      - id: sector-from-its-perimeter
        title: A flower bed with a fixed border
        skill: 4
        kind: chain
        variants:
          - {P: 21, t: 1.5}
          - {P: 18, t: 2.5}
          - {P: 16, t: 1.2}
        let:
          r: P / (2 + t)
        prompt: |
          A flower bed is a sector with a central angle of @{t} radians. Its whole boundary is @{P} m long. What is its area?
        figures:
          - alt: A sector with two straight sides of length r and an angle of @{t} radians.
            diagram: |
              sector 0,0 4 0..@{t * 180 / pi} fill
              angle 4,0 0,0 4<@{t * 180 / pi} "@{t} rad"
              text 2,-0.4 "r"
              height 140
        number:
          answer: r^2 * t / 2
          decimals: 1
          unit: m²
          slips:
            - value: P^2 / (2 * t)
              why: That uses the whole boundary as the arc, leaving out the two straight sides.
            - value: r^2 * t
              why: That leaves the half out of the sector's area.
        verify: r = sqrt(2 * answer / t); near(r + r + r * t, P)
        steps:
          - title: Write the boundary in terms of the radius
            text: |
              It has two straight sides and an arc of length $r\theta$.
              $$2r + @{t}r = @{P}$$
          - title: Solve for the radius
            text: |
              The left side is $@{2 + t}r$, so $r = @{P}/@{2 + t} = @{r}$ m.
          - title: Find the area inside
            text: |
              The angle is already in radians.
              $$A = \tfrac12(@{r})^2(@{t}) = @{r^2 * t / 2}\ \text{m}^2$$
        takeaway: A sector's perimeter is its arc plus two radii.
  - id: things-that-spin
    title: Things That Spin
    cards:
      - title: Angular speed
        text: |
          **Angular speed** $\omega$ is the angle turned divided by the time taken. Machines are often rated in revolutions per minute (rpm), but formulas want radians per second. Each revolution is $2\pi$ radians, and each minute is 60 seconds.

          For a fan at 90 rpm, the speed in rad/s is
          $$\omega = \frac{90 \times 2\pi}{60} = 3\pi$$
          In a time $t$, it turns through the angle $\omega t$.
      - title: Farther out means faster
        text: |
          Dividing $s = r\theta$ by time gives the **linear speed** of a point on a wheel.
          $$v = r\omega$$
          At 4 rad/s, a point 0.5 m from the axis moves at 2 m/s.

          Points on one wheel or one shaft share an **angular** speed. Wheels joined by a belt or chain share a **linear** speed at their rims. A wheel that rolls without slipping moves forward at $r\omega$.
        figures:
          - alt: Two points lie on one spoke of a wheel. The point twice as far from the center has a velocity arrow twice as long.
            diagram: |
              circle 0,0 3 gray
              line 0,0 3,0
              point 0,0
              point 1.5,0
              point 3,0
              arrow 1.5,0 1.5,1.3 orange
              arrow 3,0 3,2.6 "v" orange
              height 130
    problems:
      - id: drum-in-radians
        title: A washing machine's drum
        skill: 5
        variants:
          - {n: 800}
          - {n: 1400}
          - {n: 500}
        prompt: |
          A washing machine spins at @{n} revolutions per minute. What is its angular speed in radians per second?
        number:
          answer: n * pi / 30
          significant: 3
          unit: rad/s
          slips:
            - value: n / 60
              why: That is revolutions per second. Each revolution is $2\pi$ radians.
            - value: 2 * pi * n
              why: That is radians per minute.
            - value: n * pi / 60
              why: That counts $\pi$ radians in a revolution, which is only half a turn.
        verify: near(n * (2 * pi / answer), 60)
        steps:
          - title: Find the angle turned in one minute
            text: |
              Each of the @{n} revolutions is $2\pi$ radians, which makes $@{2 * n}\pi$ radians.
          - title: Share it among the seconds
            text: |
              The drum turns a sixtieth of that in each second.
              $$\omega = \frac{@{2 * n}\pi}{60} \approx @{sig(n * pi / 30, 3)}\ \text{rad/s}$$
        takeaway: Going from rpm to radians per second changes both the angle unit and the time unit.
      - id: two-riders
        title: Two riders on a carousel
        skill: 6
        prompt: |
          Ana sits 2 m from the axis of a turning carousel, and Ben sits 6 m from it. How does Ben's motion compare with Ana's?
        choice:
          right: Same angular speed, triple the linear speed
          wrong:
            - text: Triple the angular speed, same linear speed
              why: With triple the angular speed, Ben would lap Ana on the same rigid platform.
            - text: A third of the angular speed, same linear speed
              why: That describes two wheels joined by a belt, not two seats on one platform.
            - text: Same angular speed, nine times the linear speed
              why: The area of a circle grows with the radius squared, but the path around it grows only with the radius.
        steps:
          - title: Compare the times for one lap
            text: |
              The platform is rigid, so both riders complete $2\pi$ radians together. Their angular speeds are equal.
          - title: Compare the lengths of one lap
            text: |
              Ana travels $4\pi$ m, while Ben travels $12\pi$ m.
          - title: Compare distance per unit of time
            text: |
              Ben covers three times the distance in the same time, so his linear speed is three times hers.
        takeaway: On one rotating body, linear speed is proportional to distance from the axis.
      - id: turbine-tip
        title: The tip of a turbine blade
        skill: 6
        kind: chain
        variants:
          - {D: 110, n: 14}
          - {D: 80, n: 18}
          - {D: 150, n: 11}
        let:
          w: n * pi / 30
        prompt: |
          The blades of a wind turbine sweep a circle @{D} m in **diameter** at @{n} rpm. How fast does a blade's tip move?
        number:
          answer: w * D / 2
          significant: 3
          unit: m/s
          slips:
            - value: w * D
              why: That uses the diameter as the tip's distance from the axis.
            - value: n / 60 * D / 2
              why: That multiplies the radius by revolutions per second instead of radians per second.
        verify: near(answer * 60 / n, pi * D)
        steps:
          - title: Put the rotation rate in radians per second
            text: |
              Only then does multiplying by a radius give meters per second.
              $$\omega = \frac{@{n} \times 2\pi}{60} \approx @{sig(w, 4)}$$
          - title: Find the radius of the tip's path
            text: |
              The hub is at the center, so $r = @{D}/2 = @{D / 2}$ m.
          - title: Turn radians into meters
            text: |
              Each radian carries the tip one radius along its circle.
              $$@{D / 2} \times @{sig(w, 4)} \approx @{sig(w * D / 2, 3)}\ \text{m/s}$$
        takeaway: A slow rotation can give a high linear speed when the radius is large.
      - id: marks-line-up-again
        title: When two pointers line up again
        skill: 5
        kind: chain
        variants:
          - {n: 45, w: 4}
          - {n: 20, w: 1.5}
          - {n: 70, w: 6}
        let:
          u: n * pi / 30
          T: 2 * pi / (u - w)
        prompt: |
          Two pointers on one axis start together and turn in the same direction. One turns at @{n} rpm, and the other at @{w} rad/s. How long is it until they next point the same way?
        number:
          answer: T
          significant: 3
          unit: s
          slips:
            - value: 2 * pi / (u + w)
              why: Adding the speeds is right for pointers that turn in opposite directions.
            - value: T / 2
              why: A lead of $\pi$ radians leaves them pointing opposite ways.
            - value: 2 * pi / (n - w)
              why: That subtracts rad/s from rpm without converting.
        verify: near(answer, root(f(t) = sin(pi * n * t / 60 - w * t / 2), 0.01, 15))
        steps:
          - title: Give both speeds the same unit
            text: |
              In radians per second, @{n} rpm is
              $$\frac{@{n} \times 2\pi}{60} \approx @{fix(u, 4)}$$
          - title: Find how fast the gap opens
            text: |
              They turn the same way, so the faster one gains $@{fix(u, 4)} - @{w} = @{fix(u - w, 4)}$ radians each second.
          - title: Wait for a lead of one turn
            text: |
              Their angles are next coterminal when they differ by $2\pi$.
              $$t = \frac{2\pi}{@{fix(u - w, 4)}} \approx @{sig(T, 3)}\ \text{s}$$
        takeaway: Two rotating objects line up whenever one has gained a whole turn on the other.
      - id: pedals-to-road
        title: From the pedals to the road
        skill: 6
        kind: chain
        variants:
          - {n: 75, a: 10, b: 4, R: 34}
          - {n: 60, a: 9, b: 5, R: 33}
          - {n: 90, a: 9, b: 3, R: 35}
        let:
          w: n * pi / 30
          u: w * a / b
          v: u * R / 100
        prompt: |
          A cyclist turns a front sprocket of radius @{a} cm at @{n} rpm. The chain drives a rear sprocket of radius @{b} cm, which turns with a wheel of radius @{R} cm. If the wheel does not slip, how fast does the bicycle move?
        figures:
          - alt: A chain joins a large front sprocket to a small sprocket at the center of the rear wheel.
            diagram: |
              circle 0,0 @{R} gray
              circle 0,0 @{b} fill
              circle 50,0 @{a} fill
              line 0,@{b} 49,@{a} orange
              line 0,@{-b} 49,@{-a} orange
              text 52,@{a + 8} "front"
              text -14,0 "rear"
              ground -40,@{-R} 65,@{-R}
              height 150
        number:
          answer: v
          significant: 3
          unit: m/s
          slips:
            - value: w * R / 100
              why: That turns the wheel at the rate of the pedals, but the smaller sprocket turns faster.
            - value: w * b / a * R / 100
              why: That inverts the sprocket ratio. The same length of chain turns a small sprocket through a larger angle.
            - value: w * a / 100
              why: That is the speed of the chain around the sprockets.
        verify: turns = answer * 6000 / (2 * pi * R); near(turns * 2 * pi * b, n * 2 * pi * a)
        steps:
          - title: Find the speed of the chain
            text: |
              The front sprocket turns at @{sig(w, 4)} rad/s, and the chain moves with its rim.
              $$@{a} \times @{sig(w, 4)} \approx @{sig(a * w, 4)}\ \text{cm/s}$$
          - title: Pass that speed to the rear sprocket
            text: |
              Its rim has the same linear speed, so $\omega = v/r$.
              $$\frac{@{sig(a * w, 4)}}{@{b}} \approx @{sig(u, 4)}\ \text{rad/s}$$
          - title: Pass the rotation to the wheel
            text: |
              It shares the rear sprocket's angular speed, and rolls @{R / 100} m for each radian.
              $$@{R / 100} \times @{sig(u, 4)} \approx @{sig(v, 3)}\ \text{m/s}$$
        takeaway: A chain passes on linear speed, while an axle passes on angular speed.
