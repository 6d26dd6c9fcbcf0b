skills:
  - Find the centripetal acceleration of an object on a circle
  - Find the safe speed for a flat or banked curve
  - Find the normal force at the top or bottom of a vertical circle
  - Work out the gravitational pull between two masses
  - Find the speed and period of a circular orbit
  - Use gravitational potential energy to find an escape speed
lessons:
  - id: going-around
    title: Going Around a Curve
    cards:
      - title: Turning is accelerating
        text: |
          An object on a circle has a velocity along the tangent. Even at a steady speed, that velocity keeps turning, so there is a **centripetal acceleration** toward the center:
          $$a = \frac{v^2}{r}$$
          If one lap takes a **period** $T$, the speed is $v = 2\pi r/T$.

          A runner doing 6 m/s on a bend of radius 18 m accelerates inward at $6^2/18 = 2\ \text{m/s}^2$.
        figures:
          - alt: At a point on a circle, the velocity v is along the tangent and the acceleration a points to the center.
            diagram: |
              height 140
              circle 0,0 3 gray dashed
              point 0,0
              arrow 3,0 3,2.8 "v" blue
              arrow 3,0 1,0 "a" orange mid above
              point 3,0
      - title: A real force must do the turning
        text: |
          By the second law, the net force toward the center must be
          $$F_\text{net} = \frac{mv^2}{r}$$
          This is not an extra force. It is a job done by tension, gravity, friction or a normal force. If that force fails, the object goes straight on.

          On a flat road, sideways static friction turns a car, and it can supply at most $\mu_s mg$. With $\mu_s = 0.5$, the tires allow an acceleration of up to 4.9 m/s².
      - title: Banking tilts the normal force
        text: |
          A road banked at an angle $\theta$ leans its normal force $N$ toward the center of the curve. The car still moves in a **horizontal** circle, so keep the axes horizontal and vertical.

          At one special speed no friction is needed. The vertical part, $N\cos\theta$, holds up the weight, and the horizontal part, $N\sin\theta$, supplies exactly $mv^2/r$.
        figures:
          - alt: On a banked road seen end-on, the normal force leans toward the center of the curve, and the weight points straight down.
            diagram: |
              height 150
              polygon 0,0 8*cos(20deg),0 8<20 gray
              angle 6,0 0,0 8<20 "θ"
              block 5.5<20 1.6 0.9 angle=20 resting name=G
              arrow G angle=110 length=2.13 "N" green
              arrow G angle=-90 length=2 "mg" orange tip right
              arrow 2.2,2.6 0.2,2.6 "to center" gray thin mid above
    problems:
      - id: string-breaks
        title: When the string snaps
        skill: 1
        prompt: |
          A puck on a string circles counterclockwise at a steady speed on level, frictionless ice. At the instant shown, it is due east of the center. Which way does it accelerate, and which way would it slide if the string snapped now?
        figures:
          - alt: Seen from above, with north up, a puck on a string is due east of the center of its counterclockwise circle.
            diagram: |
              height 140
              circle 0,0 3 gray dashed
              arc 0,0 3 130..175 arrow blue
              line 0,0 3,0
              point 0,0
              circle 3,0 0.3 orange fill
              axes 5.5,-2 "E" "N"
        choice:
          right: Accelerates west; would slide north
          wrong:
            - text: Accelerates west; would slide northeast
              why: Nothing flings the puck outward. With no force, it keeps exactly the velocity that it had, along the tangent.
            - text: Accelerates east; would slide east
              why: That assumes an outward force. The only horizontal force is the string, and a string can only pull inward.
            - text: Accelerates north; would slide north
              why: An acceleration along the velocity would speed the puck up. At a steady speed it is at right angles to the motion.
        steps:
          - title: Find the direction of the velocity
            text: |
              Velocity is along the tangent. On the east side of a counterclockwise circle, the tangent points north.
          - title: Find the direction of the net force
            text: |
              The string pulls toward the center, which is west of the puck. The acceleration points the same way, bending the path without changing the speed.
          - title: Take the string away
            text: |
              With no horizontal force, the first law applies. The puck keeps its northward velocity and leaves along the tangent.
        takeaway: In steady circular motion, velocity is along the tangent and acceleration is toward the center.
      - id: training-centrifuge
        title: Acceleration in a centrifuge
        skill: 1
        kind: chain
        variants:
          - {r: 8, n: 20}
          - {r: 6, n: 24}
          - {r: 9, n: 15}
        let:
          T: 60 / n
          v: 2 * pi * r / T
        prompt: |
          A pilot sits @{r} m from the axis of a training centrifuge, which makes a steady @{n} turns a minute. What is her centripetal acceleration?
        number:
          answer: v^2 / r
          decimals: 1
          unit: m/s²
          slips:
            - value: v / r
              why: That divides the speed by the radius without squaring it first.
            - value: r / T^2
              why: That uses the radius as the distance of one turn. A turn covers the circumference, $2\pi r$.
        verify: near(answer, -slope(pos(t) = r * cosd(6 * n * t), 0, 2), 0.0001)
        steps:
          - title: Find the time for one turn
            text: |
              There are @{n} turns in 60 seconds.
              $$T = \frac{60}{@{n}} = @{T}\ \text{s}$$
          - title: Find her speed
            text: |
              She covers one circumference in that time.
              $$v = \frac{2\pi(@{r})}{@{T}} \approx @{fix(v, 2)}\ \text{m/s}$$
          - title: Find the inward acceleration
            text: |
              Her speed is steady, so all of the acceleration comes from turning.
              $$a = \frac{v^2}{r} = \frac{@{fix(v, 2)}^2}{@{r}} \approx @{fix(v^2 / r, 1)}\ \text{m/s}^2$$
        takeaway: Turn a rotation rate into a speed with one circumference per period.
      - id: carousel-riders
        title: Two riders on one carousel
        skill: 1
        kind: chain
        prompt: |
          Mia and Leo ride the same steadily turning carousel. Mia sits twice as far from the axis as Leo. How does her centripetal acceleration compare with his?
        choice:
          right: It is twice as large
          wrong:
            - text: It is half as large
              why: That would be so at equal speeds. Mia covers twice the distance in each turn, so she is faster.
            - text: It is exactly the same
              why: They share a period, but Mia has twice as much velocity to swing around in that time.
            - text: It is four times as large
              why: That squares her doubled speed, but forgets to divide by her doubled radius.
        steps:
          - title: Find what the two riders share
            text: |
              They are on one rigid platform, so they finish each lap together. Their periods are equal, not their speeds.
          - title: Compare their speeds
            text: |
              Mia's lap is twice as long and takes the same time. If Leo moves at $v$, she moves at $2v$.
          - title: Put both changes into the acceleration
            text: |
              The speed brings a factor of 4 and the radius takes back a factor of 2.
              $$\frac{(2v)^2}{2r} = 2\,\frac{v^2}{r}$$
        takeaway: At a fixed period, centripetal acceleration grows with radius, and at a fixed speed it shrinks.
      - id: flat-curve
        title: Top speed on a flat curve
        skill: 2
        kind: chain
        variants:
          - {r: 50, u: 0.8}
          - {r: 120, u: 0.6}
          - {r: 35, u: 0.45}
        let:
          v: sqrt(u * 9.8 * r)
        prompt: |
          A car rounds a flat curve of radius @{r} m. The coefficient of static friction between its tires and the road is @{u}. What is the greatest steady speed at which it will not skid? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: v
          decimals: 1
          unit: m/s
          slips:
            - value: v^2
              why: That is the square of the speed, since the force needed goes with $v^2$.
            - value: sqrt(u * r)
              why: That takes the normal force as $m$. It is the weight, $mg$.
        verify: near(-slope(pos(t) = r * cos(answer * t / r), 0, 2) / 9.8, u, 0.0001)
        steps:
          - title: Find the force that turns the car
            text: |
              The weight and the normal force are vertical, and they balance. Only static friction points toward the center, and its limit is $\mu_s mg$.
          - title: Set the force needed equal to that limit
            text: |
              At the top speed, the turn uses all the grip that there is.
              $$\frac{mv^2}{r} = \mu_s mg$$
          - title: Cancel the mass and solve
            text: |
              This leaves $v^2 = \mu_s gr$, for a light car or a heavy one.
              $$\begin{aligned} v &= \sqrt{(@{u})(9.8)(@{r})} \\ &\approx @{fix(v, 1)}\ \text{m/s} \end{aligned}$$
        takeaway: On a flat curve, the top speed is set by grip and radius, not by mass.
      - id: changed-conditions
        title: How the limit changes
        skill: 2
        variants:
          - {v: 16}
          - {v: 12}
        prompt: |
          A van can take a certain flat curve at up to @{v} m/s without skidding. Match each change, made on its own, to the new limit.
        match:
          - left: Mass doubled
            right: '@{fix(v, 1)} m/s'
            why: The force needed and the grip available both double, so nothing changes.
          - left: Radius doubled
            right: '@{fix(v * sqrt(2), 1)} m/s'
            why: Doubling $r$ doubles $v^2$, so the speed grows by $\sqrt{2}$.
          - left: Friction coefficient halved
            right: '@{fix(v / sqrt(2), 1)} m/s'
            why: Halving the grip halves $v^2$, so the speed is divided by $\sqrt{2}$.
          - left: Radius cut to a quarter
            right: '@{fix(v / 2, 1)} m/s'
            why: A quarter of $v^2$ means half of the speed.
        steps:
          - title: Write the limit in symbols
            text: |
              Setting $mv^2/r = \mu_s mg$ gives $v = \sqrt{\mu_s gr}$. The mass has canceled, so doubling it leaves @{v} m/s.
          - title: Pass the changes in radius through the root
            text: |
              A factor on $r$ acts on the speed as its square root.
              $$@{v}\sqrt{2} \approx @{fix(v * sqrt(2), 1)}\ \text{m/s}$$
              $$@{v}\sqrt{0.25} = @{v / 2}\ \text{m/s}$$
          - title: Do the same for the grip
            text: |
              The coefficient is under the same root.
              $$@{v}\sqrt{0.5} \approx @{fix(v / sqrt(2), 1)}\ \text{m/s}$$
        takeaway: Cornering twice as fast takes four times the grip or four times the radius.
      - id: banked-curve
        title: A banked curve covered in ice
        skill: 2
        kind: chain
        variants:
          - {r: 90, q: 20}
          - {r: 150, q: 18}
          - {r: 60, q: 25}
        let:
          v: sqrt(9.8 * r * tand(q))
        prompt: |
          A test track has a curve banked at @{q}°, and ice has made it frictionless. At what speed can a car follow a horizontal circle of radius @{r} m on it, sliding neither up nor down the bank? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: Seen end-on, a car is on a road tilted at @{q}°, with the center of the curve on the low side.
            diagram: |
              height 120
              polygon 0,0 @{8 * cosd(q)},0 8<@{q} gray
              angle 6,0 0,0 8<@{q} "@{q}°"
              block 5.8<@{q} 1.6 0.9 angle=@{q} resting
              arrow 2.4,2.3 0.2,2.3 "to center" gray thin mid above
        number:
          answer: v
          decimals: 1
          unit: m/s
          slips:
            - value: sqrt(9.8 * r * sind(q))
              why: That uses $mg\sin\theta$, as for a block sliding down a slope. This car accelerates horizontally.
            - value: sqrt(9.8 * r * sind(q) * cosd(q))
              why: That takes $N = mg\cos\theta$. Here the normal force must hold the car up and turn it, so it is more than $mg$.
            - value: sqrt(9.8 * r / tand(q))
              why: That swaps sine and cosine. The normal force leans @{q}° from the vertical, so its inward part takes the sine.
        verify: near(answer^2 / r * cosd(q), 9.8 * sind(q))
        steps:
          - title: Split the normal force into vertical and inward parts
            text: |
              It leans @{q}° from the vertical. Its vertical part balances the weight, and its horizontal part is all that turns the car.
              $$\begin{aligned} N\sin\theta &= mv^2/r \\ N\cos\theta &= mg \end{aligned}$$
          - title: Divide one equation by the other
            text: |
              That removes both unknowns, $N$ and $m$.
              $$\tan\theta = \frac{v^2}{rg}$$
          - title: Solve for the speed
            text: |
              Multiply by $rg$ and take the root, with $\tan @{q}^\circ \approx @{fix(tand(q), 4)}$.
              $$\begin{aligned} v &= \sqrt{(@{r})(9.8)(@{fix(tand(q), 4)})} \\ &\approx @{fix(v, 1)}\ \text{m/s} \end{aligned}$$
        takeaway: On a banked curve, choose axes that follow the horizontal acceleration, not the slope.
  - id: loops-and-gravitation
    title: Loops and the Pull of Gravity
    cards:
      - title: Vertical circles
        text: |
          In a vertical circle, count forces **toward the center** as positive, and set their sum equal to $mv^2/r$.

          - At the bottom, the center is above: $N - mg = mv^2/r$.
          - Upside down at the top of a loop, both forces point down: $N + mg = mv^2/r$.
          - On top of a hill, the road pushes away from the center: $mg - N = mv^2/r$.

          A surface cannot pull, so contact is about to be lost when $N = 0$.
        figures:
          - alt: At the top of a loop, the normal force and the weight both point down. At the bottom, a larger normal force points up and the weight points down.
            diagram: |
              height 190
              circle 0,0 3 gray
              block 0,2.68 1.1 0.5
              arrow -0.3,2.43 -0.3,1.7 "N" green mid left
              arrow 0.3,2.43 0.3,1.5 "mg" orange mid right
              block 0,-2.68 1.1 0.5
              arrow 0,-2.43 0,0.9 "N" green mid left
              arrow 0,-2.93 0,-3.86 "mg" orange tip right
      - title: Water in a whirling bucket
        text: |
          A bucket holding 2 kg of water passes upside down through the top of a circle of radius 1 m, at 4 m/s. The water needs a downward net force of
          $$\frac{(2)(4)^2}{1} = 32\ \text{N}$$
          Its weight supplies 19.6 N, so the base of the bucket pushes down with the other 12.4 N.

          An object that coasts around a loop slows as it climbs. Conservation of energy gives its speed at each height.
      - title: Every mass attracts every other
        text: |
          Two masses pull on each other with equal and opposite forces of size
          $$F = \frac{Gm_1m_2}{r^2}$$
          Here $G = 6.67\times10^{-11}$ N·m²/kg². For spheres, $r$ is the distance between their **centers**. This is an **inverse-square** law: at 10 times the distance, the force is a hundredth as large.

          Your weight is this force, with the Earth as the other mass and $r$ equal to the Earth's radius.
    problems:
      - id: lead-spheres
        title: The pull between two spheres
        skill: 4
        variants:
          - {A: 160, B: 6, a: 15, b: 5, gap: 5}
          - {A: 48, B: 24, a: 10, b: 8, gap: 2}
          - {A: 380, B: 48, a: 20, b: 10, gap: 10}
        let:
          r: (a + b + gap) / 100
          F: 6.67e-11 * A * B / r^2
        prompt: |
          Two uniform lead spheres have masses of @{A} kg and @{B} kg, and radii of @{a} cm and @{b} cm. The gap between their surfaces is @{gap} cm. How strongly does each attract the other? Use $G = 6.67\times10^{-11}$ N·m²/kg².
        choice:
          show: '$@{sci(it, 2)}$ N'
          right: {value: F}
          wrong:
            - value: 6.67e-11 * A * B / (gap / 100)^2
              why: That uses the gap between the surfaces. The distance in the law runs from center to center.
            - value: F * r
              why: That divides by the distance once. Gravity weakens with the square of the distance.
            - value: F / 10000
              why: That leaves the distance in centimeters, but $G$ expects meters.
        verify: near(answer, slope(U(x) = -6.67 * A * B / x, (a + gap + b) / 100) * 1e-11, 0.0001)
        steps:
          - title: Find the distance that the law uses
            text: |
              A uniform sphere pulls as if all its mass were at its center, so add both radii to the gap.
              $$@{a} + @{gap} + @{b} = @{a + b + gap}\ \text{cm}$$
          - title: Combine the masses and the distance
            text: |
              In meters the distance is @{r}, and it is squared.
              $$\frac{(@{A})(@{B})}{@{r}^2} = @{commas(A * B / r^2)}\ \text{kg}^2/\text{m}^2$$
          - title: Multiply by the gravitational constant
            text: |
              The result is tiny, which is why we never notice everyday objects attracting each other.
              $$\begin{aligned} F &= (6.67\times10^{-11})(@{commas(A * B / r^2)}) \\ &\approx @{sci(F, 2)}\ \text{N} \end{aligned}$$
        takeaway: Measure the distance for gravity from center to center, in meters.
      - id: weight-at-altitude
        title: Weight far above a planet
        skill: 4
        variants:
          - {W: 900, n: 2}
          - {W: 2400, n: 3}
          - {W: 2000, n: 4}
        prompt: |
          A probe weighs @{W} N on the surface of a spherical planet. What is the planet's pull on it when its height **above the surface** is @{n} times the planet's radius?
        number:
          answer: W / (n + 1)^2
          unit: N
          slips:
            - value: W / n^2
              why: That uses the height as the distance. The center is one more radius away.
            - value: W / (n + 1)
              why: That has the right distance, but divides by its factor only once. The law uses the square.
        verify: 'R = 5e6; near(answer * 4 * pi * (R + n * R)^2, W * 4 * pi * R^2)'
        steps:
          - title: Measure both positions from the planet's center
            text: |
              On the surface the probe is already one radius $R$ from the center. At the new height its distance is $R + @{n}R = @{n + 1}R$.
          - title: Find the factor by which the force changes
            text: |
              Neither mass changes, so only $1/r^2$ matters. With @{n + 1} times the distance, the force is divided by $@{n + 1}^2 = @{(n + 1)^2}$.
          - title: Scale the surface weight
            text: |
              Working with a ratio means that we need neither $G$ nor the planet's mass.
              $$F = \frac{@{W}}{@{(n + 1)^2}} = @{W / (n + 1)^2}\ \text{N}$$
        takeaway: Add the planet's radius to an altitude before using the inverse-square law.
      - id: loop-seat-force
        title: Upside down in a loop
        skill: 3
        variants:
          - {m: 60, v: 12, r: 8}
          - {m: 50, v: 14, r: 7}
          - {m: 70, v: 12, r: 9}
        let:
          F: m * v^2 / r
        prompt: |
          A @{m} kg rider is upside down at the top of a roller coaster loop, moving at @{v} m/s on a circle of radius @{r} m. How hard does the seat push on her? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A car is on the inside of a loop of radius @{r} m, at the very top, moving horizontally at @{v} m/s.
            diagram: |
              height 160
              ground -5,-3 5,-3
              circle 0,0 3 gray
              block 0,2.65 1.1 0.55
              arrow 0.8,3.5 -1.4,3.5 "@{v} m/s" orange tip left
              line 0,0 3,0 "@{r} m" dashed gray below
              point 0,0
        number:
          answer: F - m * 9.8
          decimals: 0
          unit: N
          slips:
            - value: F
              why: That is the whole inward force. Her weight supplies part of it, and the seat only the rest.
            - value: F + m * 9.8
              why: That is the equation for the bottom of a loop, where the weight points away from the center.
        verify: near((answer / m + 9.8), -slope(height(t) = r * cos(v * t / r), 0, 2), 0.0001)
        steps:
          - title: Find the net force that the circle requires
            text: |
              At the top, the center is below her, so this force points down.
              $$\frac{mv^2}{r} = \frac{(@{m})(@{v})^2}{@{r}} = @{F}\ \text{N}$$
          - title: See which forces supply it
            text: |
              Her weight pulls down. The seat is above her, so it pushes down too.
              $$N + mg = \frac{mv^2}{r}$$
          - title: Subtract gravity's share
            text: |
              The seat provides only what her weight leaves undone.
              $$N = @{F} - (@{m})(9.8) = @{F - m * 9.8}\ \text{N}$$
        takeaway: At the top of a loop, weight and the normal force share the job of turning you.
      - id: hills-and-dips
        title: Feeling light and heavy on a road
        skill: 3
        kind: chain
        prompt: |
          A car keeps one steady speed along a hilly road and never leaves the ground. Order these places by the normal force on the car, smallest first.
        order:
          - text: Top of a hill of radius 40 m
            why: The sharper hill needs the largest downward net force, so the road supports the least of the weight.
          - text: Top of a hill of radius 80 m
            why: A gentler hill takes only half as much off the normal force.
          - text: Bottom of a dip of radius 80 m
            why: In a dip the net force must point up, so the normal force is now more than the weight.
          - text: Bottom of a dip of radius 40 m
            why: The sharper dip needs twice as much extra upward force as the gentler one.
        steps:
          - title: Find where the center is on a hilltop
            text: |
              It is below the car, so the weight must win: $mg - N = mv^2/r$.
              $$N = mg - \frac{mv^2}{r}$$
          - title: Do the same for a dip
            text: |
              Now the center is above, so the road must win. Both dips therefore beat both hills.
              $$N = mg + \frac{mv^2}{r}$$
          - title: See what the radius does
            text: |
              A smaller radius makes $mv^2/r$ larger. The 40 m curves move $N$ farthest from $mg$, so they take the two ends of the list.
        takeaway: You feel light over a crest and heavy in a dip, and more so when the curve is tight.
      - id: balance-point
        title: Where two pulls cancel
        skill: 4
        kind: chain
        variants:
          - {k: 9, D: 20000}
          - {k: 16, D: 45000}
          - {k: 25, D: 72000}
        let:
          s: sqrt(k)
          X: D * s / (s + 1)
        prompt: |
          A dwarf planet has @{k} times the mass of its moon, and their centers are @{commas(D)} km apart. A probe is on the line between them. How far from the planet's center are the two gravitational pulls on it equal?
        number:
          answer: X
          unit: km
          slips:
            - value: D * k / (k + 1)
              why: That puts the distances in the ratio of the masses. It is the squares of the distances that have that ratio.
            - value: D - X
              why: That is the distance from the moon. The point must be farther from the heavier body.
        verify: near(k / answer^2, 1 / (D - answer)^2) and near(k * (D - answer)^2, answer^2)
        steps:
          - title: Set the two pulls equal
            text: |
              Let the probe be $x$ from the planet and $y$ from the moon. Then $G$, the probe's mass and the moon's mass all cancel.
              $$\frac{@{k}}{x^2} = \frac{1}{y^2}$$
          - title: Find the ratio of the distances
            text: |
              Cross-multiplying gives $x^2 = @{k}y^2$, so $x = @{s}y$. Being @{s} times as far away makes up for @{k} times the mass.
          - title: Divide up the separation
            text: |
              The two distances add to the whole, so $x$ is @{s} parts out of @{s + 1}.
              $$x = \frac{@{s}}{@{s + 1}} \times @{commas(D)} = @{commas(X)}\ \text{km}$$
        takeaway: Two gravitational pulls match where the distances are in the ratio of the square roots of the masses.
      - id: lowest-release
        title: The lowest start that clears a loop
        skill: 3
        kind: chain
        variants:
          - {r: 20}
          - {r: 14}
          - {r: 32}
        prompt: |
          A small block slides from rest down a frictionless track and around the inside of a vertical loop of radius @{r} cm. What is the least height $h$ above the bottom of the loop from which it stays on the track all the way around?
        figures:
          - alt: A block starts at height h on a ramp that leads into a loop of radius @{r} cm. The drawing is not to scale.
            diagram: |
              height 160
              ground -0.5,0 11,0
              curve 0,6 1.5,2.7 3.5,0.6 6,0.03 8,0 blue
              circle 8,2.1 2.1 blue
              block 0.32,6.05 0.55 0.55 angle=-68
              line 8,2.1 8,0 dashed gray
              point 8,2.1 "r = @{r} cm" above
              dim 0,0 0,6 "h" left
              text 8,5.7 "not to scale" gray
        choice:
          show: '@{fix(it, 0)} cm'
          right: {value: 2.5 * r}
          wrong:
            - value: 2 * r
              why: That is just enough energy to reach the top at rest. The block would fall off the track before it got there.
            - value: 3 * r
              why: That drops the $\tfrac12$ from the kinetic energy needed at the top.
            - value: 1.5 * r
              why: That puts the top of the loop one radius up. It is a whole diameter above the bottom.
        verify: 'N(q) = 2 * (answer - r * (1 - cos(q))) / r + cos(q); abs(N(argmin(N, 0, 2 * pi))) < 0.0001'
        steps:
          - title: Find the slowest possible speed at the top
            text: |
              The top is where contact is hardest to keep. At the limit, the track pushes with $N = 0$ and gravity alone turns the block.
              $$mg = \frac{mv^2}{r} \quad\Rightarrow\quad v^2 = gr$$
          - title: Conserve energy from the start to the top
            text: |
              The block must climb to a height of $2r$ and still have that speed.
              $$mgh = mg(2r) + \tfrac12 m(gr)$$
          - title: Cancel the weight
            text: |
              Dividing by $mg$ leaves $h = 2r + \tfrac12 r$.
              $$h = 2.5 \times @{r} = @{2.5 * r}\ \text{cm}$$
        takeaway: Clearing a loop takes enough energy to reach the top and still be moving at $\sqrt{gr}$.
  - id: orbits-and-escape
    title: Orbits and Escape
    cards:
      - title: An orbit is an endless fall
        text: |
          A satellite is in free fall, but moves sideways so fast that it keeps missing the planet. In a circular orbit around a mass $M$, gravity supplies the whole centripetal force:
          $$\frac{GMm}{r^2} = \frac{mv^2}{r}$$
          The satellite's mass cancels, so
          $$v = \sqrt{\frac{GM}{r}} \qquad T = \frac{2\pi r}{v}$$
          The radius $r$ is measured from the planet's center. A higher orbit is both slower and longer.
      - title: Potential energy far from the ground
        text: |
          The formula $mgh$ assumes that gravity is constant, so it fails over distances like a planet's radius. Instead, set the potential energy to zero infinitely far away. Closer in, it is negative:
          $$U = -\frac{GMm}{r}$$
          A coasting object keeps the same total, $K + U$. If the total is negative, the object is bound to the planet. If it is zero or more, the object can leave for good.
      - title: Escape speed
        text: |
          The **escape speed** from a surface of radius $R$ makes the total energy exactly zero:
          $$\tfrac12 mv^2 - \frac{GMm}{R} = 0$$
          $$v_\text{esc} = \sqrt{\frac{2GM}{R}}$$
          At the Earth's surface, $GM/R$ is $6.25\times10^{7}$ joules per kilogram. Doubling that and taking the root gives about 11,200 m/s, or 11.2 km/s. Without air resistance, it is the same for a pebble as for a spacecraft.
    problems:
      - id: released-wrench
        title: A wrench let go in orbit
        skill: 5
        prompt: |
          An astronaut outside a space station, in a circular orbit 400 km above the Earth, gently lets go of a wrench. It floats beside the station. Why?
        choice:
          right: Gravity gives both the same acceleration
          wrong:
            - text: Gravity is almost zero at that height
              why: The station is only about 6% farther from the Earth's center than we are, so gravity is still nearly 90% as strong.
            - text: An outward force cancels the wrench's weight
              why: With balanced forces it would move in a straight line. It circles the Earth because its weight is unbalanced.
            - text: Gravity pulls on both with the same force
              why: The station is far more massive, so it is pulled far harder. Only the force per kilogram is the same.
        steps:
          - title: Check whether gravity still acts there
            text: |
              The Earth's radius is about 6400 km, so the orbit's is 6800 km. Gravity has $(6400/6800)^2 \approx 0.89$ of its surface strength.
          - title: Find the acceleration of each object
            text: |
              Divide the force $GMm/r^2$ by the object's own mass, and that mass cancels.
              $$a = \frac{GM}{r^2}$$
          - title: Compare their paths
            text: |
              The wrench starts with the station's velocity and has the same acceleration. They fall around the Earth side by side.
        takeaway: Things float in orbit because they are all falling together, not because gravity is absent.
      - id: satellite-period
        title: The time for one orbit
        skill: 5
        kind: chain
        variants:
          - {h: 630}
          - {h: 1430}
          - {h: 2030}
        let:
          r: (6370 + h) * 1000
          v: sqrt(3.99e14 / r)
          T: 2 * pi * r / v
        prompt: |
          A satellite is in a circular orbit @{h} km above the Earth's surface. How many minutes does one orbit take? The Earth's radius is 6370 km, and for the Earth $GM = 3.99\times10^{14}$ m³/s².
        number:
          answer: T / 60
          decimals: 0
          unit: min
          slips:
            - value: 2 * pi * sqrt((h * 1000)^3 / 3.99e14) / 60
              why: That uses the altitude as the radius. The orbit is centered on the middle of the Earth.
            - value: 2 * pi * sqrt(6370000^3 / 3.99e14) / 60
              why: That uses the Earth's radius alone, for an orbit that would skim the ground.
            - value: T
              why: That is the period in seconds, and the question asks for minutes.
        verify: 'R = 1000 * (h + 6370); near((2 * pi / (60 * answer))^2 * R, 3.99e14 / R^2)'
        steps:
          - title: Find the radius of the orbit
            text: |
              From the Earth's center it is $6370 + @{h} = @{6370 + h}$ km, which is $@{sci(r, 3)}$ m.
          - title: Find the speed that gravity can hold on that circle
            text: |
              Setting $GMm/r^2 = mv^2/r$ gives $v^2 = GM/r$.
              $$v = \sqrt{\frac{3.99\times10^{14}}{@{sci(r, 3)}}} \approx @{fix(v, 0)}\ \text{m/s}$$
          - title: Divide the circumference by the speed
            text: |
              One orbit is one full circle at that steady speed.
              $$T = \frac{2\pi(@{sci(r, 3)})}{@{fix(v, 0)}} \approx @{sig(T, 3)}\ \text{s}$$
              Dividing by 60 gives about @{fix(T / 60, 0)} minutes.
        takeaway: Around a given planet, the radius of a circular orbit fixes both its speed and its period.
      - id: escape-from-world
        title: Leaving an airless world
        skill: 6
        variants:
          - {name: The Moon, M: 7.35e22, R: 1740}
          - {name: Mercury, M: 3.30e23, R: 2440}
          - {name: Europa, M: 4.80e22, R: 1560}
        let:
          GM: 6.67e-11 * M
          v: sqrt(2 * GM / (R * 1000))
        prompt: |
          @{name} has a mass of $@{sci(M, 3)}$ kg and a radius of @{R} km. What is the escape speed from its surface, in km/s? Ignore its rotation and all other bodies, and use $G = 6.67\times10^{-11}$ N·m²/kg².
        number:
          answer: v / 1000
          decimals: 2
          unit: km/s
          slips:
            - value: v / 1000 / sqrt(2)
              why: That leaves out the 2, which gives the speed of a circular orbit just above the surface.
            - value: v / sqrt(1000)
              why: That leaves the radius in kilometers, though $G$ is given in meters.
        verify: near((1000 * answer)^2 / 2, integrate(pull(s) = 6.67e-11 * M / (1000 * R * s)^2, 1, Infinity) * 1000 * R, 0.0001)
        steps:
          - title: Write the energy of an object that only just escapes
            text: |
              Far away it has neither speed nor potential energy, so its total is zero at launch too.
              $$\tfrac12 mv^2 - \frac{GMm}{R} = 0$$
          - title: Cancel the object's mass and gather the values
            text: |
              This leaves $v^2 = 2GM/R$. In SI units, $R = @{sci(R * 1000, 3)}$ m, and
              $$\begin{aligned} GM &= (6.67\times10^{-11}) \\ &\quad \times (@{sci(M, 3)}) \\ &\approx @{sci(GM, 4)}\ \text{m}^3/\text{s}^2 \end{aligned}$$
          - title: Work out the speed
            text: |
              The root comes out in meters per second.
              $$\begin{aligned} v &= \sqrt{\frac{2(@{sci(GM, 4)})}{@{sci(R * 1000, 3)}}} \\ &\approx @{sig(v, 3)}\ \text{m/s} \end{aligned}$$
              That is @{fix(v / 1000, 2)} km/s.
        takeaway: Escape speed is the launch speed that brings the total energy up to zero.
      - id: wider-orbit
        title: Moving to a wider orbit
        skill: 5
        kind: chain
        variants:
          - {k: 4}
          - {k: 9}
        let:
          s: sqrt(k)
        prompt: |
          A satellite is moved to a new circular orbit with @{k} times the radius, around the same planet. Match each quantity to the way that it changes.
        match:
          - left: Length of one lap
            right: Multiplied by @{k}
            why: A circumference is proportional to its radius.
          - left: Gravitational force
            right: Divided by @{k^2}
            why: Gravity falls with the square of the distance.
          - left: Speed
            right: Divided by @{s}
            why: Orbital speed falls with the square root of the radius.
          - left: Period
            right: Multiplied by @{k * s}
            why: The lap is @{k} times as long, and the speed is divided by @{s}.
        steps:
          - title: Start with what depends directly on the radius
            text: |
              The lap, $2\pi r$, is multiplied by @{k}. The force, $GMm/r^2$, is divided by $@{k}^2 = @{k^2}$.
          - title: Find the new speed
            text: |
              In $v = \sqrt{GM/r}$, the radius is under a root, so the speed is divided by $\sqrt{@{k}} = @{s}$.
          - title: Combine distance and speed for the period
            text: |
              A longer lap and a lower speed both add time, so their factors multiply.
              $$@{k} \times @{s} = @{k * s}$$
        takeaway: The period of an orbit grows as $r^{3/2}$, which is Kepler's third law.
      - id: speed-far-away
        title: The speed left after escaping
        skill: 6
        kind: chain
        variants:
          - {w: 5, v: 7}
          - {w: 4, v: 5.5}
          - {w: 10, v: 12}
        let:
          f: sqrt(v^2 - w^2)
        prompt: |
          The escape speed from the surface of an airless planet is @{w} km/s. A probe is launched straight up at @{v} km/s and coasts. What speed does it approach when it is very far away? Ignore all other bodies.
        choice:
          show: '@{fix(it, 1)} km/s'
          right: {value: f}
          wrong:
            - value: v - w
              why: That subtracts the speeds. Escaping costs a fixed amount of energy, so it is the squares that subtract.
            - value: '0'
              why: That is true only for a launch at exactly the escape speed. This probe has energy to spare.
            - value: sqrt(v^2 + w^2)
              why: That makes the potential energy at the surface positive, so that the probe would speed up as it climbed.
        verify: near(v^2 / 2 - integrate(pull(r) = w^2 / (2 * r^2), 1, Infinity), answer^2 / 2, 0.0001)
        steps:
          - title: Express the cost of escaping as an energy
            text: |
              A launch at the escape speed has just enough kinetic energy. So the climb out always takes $\tfrac12 mv_\text{esc}^2$, however fast the probe starts.
          - title: Subtract that cost from the launch energy
            text: |
              What remains is the kinetic energy far away.
              $$\tfrac12 mv^2 = \tfrac12 mv_0^2 - \tfrac12 mv_\text{esc}^2$$
          - title: Solve for the final speed
            text: |
              Cancel $\tfrac12 m$. Every term is then a squared speed, so km/s can stay.
              $$v = \sqrt{@{v}^2 - @{w}^2} \approx @{fix(f, 1)}\ \text{km/s}$$
        takeaway: Escaping takes a fixed amount of energy, not a fixed amount of speed.
      - id: short-of-escape
        title: How far a slower launch gets
        skill: 6
        kind: chain
        variants:
          - {R: 1600, p: 60}
          - {R: 1800, p: 80}
          - {R: 2400, p: 50}
        let:
          f: p / 100
          r: R / (1 - f^2)
        prompt: |
          A rock is blasted straight up from an airless, nonrotating world of radius @{R} km, at @{p}% of the escape speed. What is its greatest height **above the surface**? Ignore all other bodies.
        number:
          answer: r - R
          decimals: 0
          unit: km
          slips:
            - value: f^2 * R
              why: That uses $mgh$ with the surface value of $g$. Gravity weakens on the way up, so the rock gets higher.
            - value: r
              why: That is its distance from the center. The surface is @{R} km from there.
            - value: R / (1 - f) - R
              why: That gives it @{p}% of the escape energy. Kinetic energy goes with the square of the speed.
        verify: near(integrate(pull(s) = 1 / s^2, 1, 1 + answer / R) / integrate(all(s) = 1 / s^2, 1, Infinity), (p / 100)^2, 0.0001)
        steps:
          - title: Write the launch energy as a share of the escape energy
            text: |
              Escaping takes a kinetic energy of $GMm/R$. Energy goes with speed squared, so this rock has $@{f}^2 = @{f^2}$ of that.
          - title: Conserve energy up to the highest point
            text: |
              There the rock is at rest, a distance $r$ from the center. Every term holds $GMm$, so divide it out.
              $$\frac{@{f^2}}{R} - \frac{1}{R} = -\frac{1}{r}$$
          - title: Solve for the distance from the center
            text: |
              The left side is $-@{1 - f^2}/R$. Drop both minus signs and turn the fractions over.
              $$r = \frac{@{R}}{@{1 - f^2}} = @{r}\ \text{km}$$
          - title: Measure from the surface
            text: |
              The rock started one radius out.
              $$h = @{r} - @{R} = @{r - R}\ \text{km}$$
        takeaway: For heights comparable to a planet's radius, use $-GMm/r$ in place of $mgh$.
