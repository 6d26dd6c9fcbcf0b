skills:
  - Compare the time on a moving clock with the time in the lab
  - Find the length of an object in a frame where it moves
  - Carry an event from one inertial frame to another
  - Add velocities that are close to the speed of light
  - Relate a particle's speed to its rest, kinetic and total energy
  - Get a mass from energy and momentum
lessons:
  - id: clocks-and-rulers
    title: Moving Clocks and Rulers
    cards:
      - title: A moving clock runs slow
        text: |
          Light has the same speed $c$ in every inertial frame, so observers must disagree about times. For a relative speed $v = \beta c$, the **Lorentz factor** is
          $$\gamma = \frac{1}{\sqrt{1 - \beta^2}}$$
          An inertial clock that is present at two events reads the **proper time** $\Delta\tau$ between them. A frame in which that clock moves finds the longer time $\Delta t = \gamma\,\Delta\tau$.

          Unstable particles are clocks too. If their mean life at rest is $\tau_0$, the fraction that survives a proper time $\Delta\tau$ is $e^{-\Delta\tau/\tau_0}$.
      - title: A moving ruler is short
        text: |
          An object's **proper length** $L_0$ is measured where it is at rest. In a frame where it moves, it is shorter along the motion, and unchanged across it.
          $$L = \frac{L_0}{\gamma}$$
          A ship flies at $0.6c$, so $\gamma = 1.25$, to a beacon 3 light-years from Earth. Earth says that the trip takes 5 years while the crew ages 4. The crew sees a gap of only 2.4 light-years sweep past at $0.6c$, and also gets 4 years.
    problems:
      - id: whose-measurement-is-proper
        title: Who has the proper time and length
        skill: 1
        prompt: |
          A pilot flies at a constant $0.9c$ past two buoys that are at rest relative to a space station. Who measures the proper time between the two passings, and who measures the proper length of the gap between the buoys?
        choice:
          right: The pilot has the time, and the station has the length
          wrong:
            - text: The station has the time, and the pilot has the length
              why: The station needs two separate clocks to time the passings, and the buoys are moving for the pilot.
            - text: The pilot has both, since she is the one who travels
              why: Her clock is at both events, but the buoys move in her frame, so she finds a contracted gap.
            - text: The station has both, since the buoys are at rest in its frame
              why: That gives it the proper length, but the two passings happen at different places in its frame.
        steps:
          - title: Look for one clock that is at both events
            text: |
              Each buoy passes right by the cockpit. The pilot's clock is at both passings, so it reads the proper time.
          - title: Find the frame where the ends stay still
            text: |
              The gap is marked by the buoys, which are at rest for the station. The station measures its proper length.
          - title: Check that they agree on the speed
            text: |
              The pilot's time and her length are both smaller than the station's by the same factor $\gamma$. So both observers get $0.9c$.
        takeaway: The proper time of a trip and the proper length of its route belong to different frames.
      - id: ship-passes-a-sensor
        title: How long a ship takes to go by
        skill: 2
        variants:
          - {L: 150, b: 0.8}
          - {L: 90, b: 0.6}
          - {L: 240, b: 0.96}
        let:
          s: round(sqrt(1 - b^2), 6)
          t: L * s / (0.3 * b)
        prompt: |
          A ship is @{L} m long in its own frame. It flies past a fixed sensor at $@{b}c$. By the sensor's clock, how long after the nose does the tail pass? Use $c = 0.300$ m/ns.
        number:
          answer: t
          significant: 3
          unit: ns
          slips:
            - value: L / (0.3 * b)
              why: That uses the proper length, and gives the time in the ship's frame.
            - value: L / s / (0.3 * b)
              why: That stretches the ship. A moving object is shorter than its proper length.
        verify: near((0.3 * answer)^2, (L / b)^2 - L^2)
        steps:
          - title: Find how much the ship is contracted
            text: |
              The ship moves in the sensor's frame, so its length is multiplied by
              $$\frac{1}{\gamma} = \sqrt{1 - @{b}^2} = @{s}$$
          - title: Find the length that has to go by
            text: |
              The given @{L} m is the proper length, so the sensor's frame finds
              $$L = @{L} \times @{s} = @{L * s}\ \text{m}$$
          - title: Divide by the ship's speed
            text: |
              Length and time now belong to one frame, so ordinary kinematics applies.
              $$t = \frac{@{L * s}}{@{b} \times 0.300} \approx @{sig(t, 3)}\ \text{ns}$$
        takeaway: Time equals distance over speed only when the distance and the time come from the same frame.
      - id: muons-reaching-ground
        title: Muons that survive the descent
        skill: 1
        kind: chain
        variants:
          - {H: 4500, b: 0.98}
          - {H: 9000, b: 0.99}
          - {H: 3000, b: 0.995}
        let:
          G: 1 / sqrt(1 - b^2)
          t: H / (300 * b)
          P: 100 * exp(-t / G / 2.2)
        prompt: |
          Muons travel straight down at a constant $@{b}c$ from a height of @{H} m. Their **mean** life at rest is 2.20 μs. What percentage reaches the ground? Use $c = 300$ m/μs.
        number:
          answer: P
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * exp(-t / 2.2)
              why: That uses the time on the ground's clocks. A muon decays by its own clock.
            - value: 100 * 2^(-t / G / 2.2)
              why: That treats 2.20 μs as a half-life. In one mean life, the number falls by a factor of $e$.
        verify: near(answer, ode(f(z, N) = -N / (300 * b * 2.2), 0, 100, H * sqrt(1 - b^2)), 0.0001)
        steps:
          - title: Time the descent from the ground
            text: |
              The height is given in the ground's frame, so start there.
              $$\Delta t = \frac{@{H}}{@{b} \times 300} \approx @{sig(t, 4)}\ \mu\text{s}$$
          - title: Convert to the muons' own time
            text: |
              A muon is present at both ends of its trip, so it ages by the shorter, proper time.
              $$\gamma = \frac{1}{\sqrt{1 - @{b}^2}} \approx @{sig(G, 4)}$$
              $$\Delta\tau = \frac{@{sig(t, 4)}}{@{sig(G, 4)}} \approx @{sig(t / G, 4)}\ \mu\text{s}$$
          - title: Apply the decay law
            text: |
              The surviving fraction is $e^{-\Delta\tau/\tau_0}$.
              $$e^{-@{sig(t / G, 4)}/2.20} \approx @{fix(P / 100, 3)}$$
              That is @{fix(P, 1)}%. Without time dilation it would be only @{sig(100 * exp(-t / 2.2), 2)}%.
        takeaway: A particle decays by its proper time, so a fast one gets much farther than its lifetime suggests.
      - id: tilted-antenna
        title: The slant of a moving rod
        skill: 2
        kind: chain
        variants:
          - {th: 30, b: 0.8}
          - {th: 40, b: 0.6}
          - {th: 25, b: 0.96}
        let:
          s: round(sqrt(1 - b^2), 6)
          T: tand(th) / s
        prompt: |
          In a probe's own frame, its straight antenna makes an angle of $@{th}^\circ$ with the probe's axis. The probe moves along that axis at $@{b}c$ relative to a planet. What angle does the antenna make with the axis in the planet's frame?
        figures:
          - alt: In the probe's frame, the antenna rises at @{th} degrees from a horizontal axis.
            diagram: |
              height 120
              line 0,0 7,0 "Axis" dashed gray below
              line 0,0 5<@{th} "Antenna" blue thick above-left
              angle 5,0 0,0 5<@{th} "@{th}°"
        number:
          answer: atand(T)
          decimals: 1
          unit: degrees
          slips:
            - value: th
              why: That shrinks the whole antenna evenly. Only its extent along the motion contracts.
            - value: atand(tand(th) * s)
              why: That contracts the extent across the motion instead of the one along it.
        verify: near(sind(th) / tand(answer) * cosh(atanh(b)), cosd(th))
        steps:
          - title: Split the antenna into two extents
            text: |
              For a proper length $L_0$, it reaches $L_0\cos @{th}^\circ$ along the axis and $L_0\sin @{th}^\circ$ across it.
          - title: Contract the extent that lies along the motion
            text: |
              The crosswise extent is the same in both frames. The other is multiplied by
              $$\sqrt{1 - @{b}^2} = @{s}$$
          - title: Rebuild the angle
            text: |
              The tangent is across over along, and $L_0$ cancels.
              $$\tan\theta = \frac{\tan(@{th}^\circ)}{@{s}} \approx @{sig(T, 4)}$$
              So $\theta \approx @{fix(atand(T), 1)}^\circ$, which is steeper than at rest.
        takeaway: Contraction acts only along the motion, so it changes angles as well as lengths.
      - id: speed-for-a-short-trip
        title: Reaching a star in a set time
        skill: 1
        kind: chain
        variants:
          - {D: 12, T: 5}
          - {D: 8, T: 10}
          - {D: 20, T: 12}
        let:
          r: D / T
          b: D / hypot(D, T)
        prompt: |
          A star is at rest @{D} light-years from Earth. A crew wants to age exactly @{T} years on the way there, at constant speed. What must $v/c$ be?
        number:
          answer: b
          decimals: 3
          slips:
            - value: r
              why: That divides Earth's distance by the crew's time, which mixes two frames.
            - value: b^2
              why: That is $\beta^2$. The square root is still to be taken.
        verify: near((D / answer)^2 - D^2, T^2)
        steps:
          - title: Write the crew's time in terms of the speed
            text: |
              In years, Earth's time is $@{D}/\beta$. The crew's clock reads the proper time, which is $\gamma$ times smaller.
              $$@{T} = \frac{@{D}}{\beta}\sqrt{1 - \beta^2}$$
          - title: Clear the square root
            text: |
              The speed appears twice, so multiply by $\beta$, square, and gather its terms.
              $$\begin{aligned} @{T^2}\beta^2 &= @{D^2}(1 - \beta^2) \\ @{T^2 + D^2}\beta^2 &= @{D^2} \end{aligned}$$
          - title: Solve, and compare with light
            text: |
              $$\beta = \sqrt{\frac{@{D^2}}{@{T^2 + D^2}}} \approx @{fix(b, 3)}$$
              On Earth the trip takes @{fix(D / b, 1)} years, longer than the @{D} years that light needs.
        takeaway: A crew can cross any distance in a short proper time without ever outrunning light.
  - id: changing-frames
    title: Changing Frames
    cards:
      - title: The Lorentz transformation
        text: |
          Let frame $S'$ move at $\beta c$ along the $x$ axis of $S$, with their origins meeting at time zero. An event's coordinates, or the differences between two events, change as
          $$\begin{aligned} x' &= \gamma(x - \beta\,ct) \\ ct' &= \gamma(ct - \beta x) \end{aligned}$$
          The term $\beta x$ means that events which are simultaneous in $S$ need not be in $S'$. With $\beta = 0.6$, an event at $x = 4$ m and $t = 0$ has $x' = 5$ m and $ct' = -3$ m.
      - title: What every frame agrees on
        text: |
          Frames disagree about the distance and the time between two events, but they all find the same **interval**.
          $$(c\,\Delta t)^2 - (\Delta x)^2$$
          If it is positive, some frame sees both events at one place, and all frames agree on their order. If it is negative, not even light can link them, and some frame sees them at the same time. For the event on the previous card, the interval from the origin is $-16$ m² in both frames.
      - title: Velocities do not simply add
        text: |
          If an object has the velocity components $u'_x$ and $u'_y$ in a frame that moves at $v$ along $x$, then in the lab
          $$u_x = \frac{u'_x + v}{1 + u'_x v/c^2}$$
          $$u_y = \frac{u'_y}{\gamma(1 + u'_x v/c^2)}$$
          Here $\gamma$ belongs to $v$, and every velocity keeps its sign. A probe fired forward at $0.5c$ from a ship doing $0.5c$ moves at $c/1.25$, which is $0.8c$.
    problems:
      - id: time-of-a-flash
        title: When a flash happens for a ship
        skill: 3
        variants:
          - {X: 900, T: 5, b: 0.6}
          - {X: 1800, T: 3, b: 0.8}
          - {X: 1500, T: 2, b: 0.6}
        let:
          s: round(sqrt(1 - b^2), 6)
          tp: round((T - b * X / 300) / s, 6)
        prompt: |
          A ship passes a station at $@{b}c$ in the $+x$ direction, and both set their clocks and origins to zero. In the station's frame, a flash occurs at $x = @{X}$ m and $t = @{T}$ μs. What is its time coordinate in the ship's frame? Use $c = 300$ m/μs.
        number:
          answer: tp
          decimals: 2
          unit: μs
          slips:
            - value: T / s
              why: Time dilation alone works only for an event at the station's origin. This one also needs the position term.
            - value: (T + b * X / 300) / s
              why: That adds the position term, which fits a ship moving in the $-x$ direction.
            - value: T - b * X / 300
              why: That includes the position term but leaves out the factor $\gamma$.
        verify: 'xp = (X - b * 300 * T) * cosh(atanh(b)); near(300 * T, 300 * answer * cosh(atanh(b)) + xp * sinh(atanh(b)))'
        steps:
          - title: Put the position in units of time
            text: |
              The transformation is $t' = \gamma(t - \beta x/c)$, so we need
              $$\frac{x}{c} = \frac{@{X}}{300} = @{X / 300}\ \mu\text{s}$$
          - title: Find the Lorentz factor
            text: |
              Multiplying by $\gamma$ means dividing by
              $$\sqrt{1 - @{b}^2} = @{s}$$
          - title: Transform the time
            text: |
              $$t' = \frac{@{T} - @{b} \times @{X / 300}}{@{s}} = @{fix(tp, 2)}\ \mu\text{s}$$
              For the ship, the flash happens @{tp > 0 ? "after" : "before"} it passes the station.
        takeaway: An event's time in a new frame depends on where it happened as well as when.
      - id: approaching-ships
        title: Two ships flying toward each other
        skill: 4
        variants:
          - {a: 0.6, b: 0.8}
          - {a: 0.5, b: 0.7}
          - {a: 0.75, b: 0.9}
        prompt: |
          In a planet's frame, two ships fly straight toward each other at $@{a}c$ and $@{b}c$. How fast does one move in the frame of the other?
        choice:
          show: '$@{fix(it, 3)}c$'
          right: {value: (a + b) / (1 + a * b)}
          wrong:
            - value: a + b
              why: That is how fast the gap closes in the planet's frame. It is not the speed of either ship in any frame.
            - value: (b - a) / (1 - a * b)
              why: That has both ships flying in the same direction.
            - value: '1'
              why: The sum is not simply capped at $c$. Two speeds below $c$ always combine to less than $c$.
        verify: answer < 1 and near(atanh(answer), atanh(a) + atanh(b))
        steps:
          - title: Ride along with the slower ship
            text: |
              In its frame, the planet's whole frame streams backward at $@{a}c$. The other ship moves through that frame at $@{b}c$, also backward.
          - title: Combine the two velocities
            text: |
              They point the same way, so both enter with the same sign.
              $$\frac{u}{c} = \frac{@{a} + @{b}}{1 + @{a} \times @{b}} \approx @{fix((a + b) / (1 + a * b), 3)}$$
          - title: Check the bounds
            text: |
              The result is above $@{b}c$, as a head-on approach must be, but still below the speed of light.
        takeaway: A gap can close faster than light in a third frame, but neither object measures the other at more than c.
      - id: order-of-flashes
        title: Four flashes in a moving frame
        skill: 3
        prompt: |
          Four flashes occur along a line. The table gives their coordinates in the lab.

          | Flash | $x$ (m) | $ct$ (m) |
          |---|---|---|
          | P | 0 | 10 |
          | Q | 50 | 20 |
          | R | −30 | 0 |
          | W | 40 | 30 |

          Put them in the order in which they **occur** in a frame moving at $0.6c$ in the $+x$ direction, earliest first.
        order:
          - text: Flash Q
            why: It lies farthest in the direction of motion, and has $ct' = -12.5$ m.
          - text: Flash W
            why: It is the latest in the lab, but its position brings it forward to $ct' = 7.5$ m.
          - text: Flash P
            why: At the origin only the factor $\gamma$ acts, giving $ct' = 12.5$ m.
          - text: Flash R
            why: It is the earliest in the lab, but its negative position moves it to $ct' = 22.5$ m.
        verify: 'w = [-sinh(atanh(0.6)), cosh(atanh(0.6))]; near([[50, 20], [40, 30], [0, 10], [-30, 0]] * w, [-12.5, 7.5, 12.5, 22.5])'
        steps:
          - title: Find the quantity that sets the new order
            text: |
              The new time is $ct' = \gamma(ct - 0.6x)$. Every flash has the same $\gamma = 1.25$, so the bracket alone decides.
          - title: Evaluate it for each flash
            text: |
              | Flash | $ct - 0.6x$ (m) |
              |---|---|
              | P | $10 - 0 = 10$ |
              | Q | $20 - 30 = -10$ |
              | R | $0 + 18 = 18$ |
              | W | $30 - 24 = 6$ |
          - title: Sort, and check against causality
            text: |
              The order is Q, W, P, R. Every pair that has swapped is farther apart in $x$ than in $ct$, so neither flash could have caused the other.
        takeaway: Events that light cannot link may occur in a different order in another frame.
      - id: distance-when-simultaneous
        title: A frame where two sparks coincide in time
        skill: 3
        kind: chain
        variants:
          - {X: 1500, T: 3}
          - {X: 1300, T: 4}
          - {X: 1700, T: 5}
        let:
          b: 300 * T / X
          d: sqrt(X^2 - (300 * T)^2)
        prompt: |
          In the lab, two sparks occur @{X} m apart, one @{T} μs after the other. An observer moving along the line between them finds that they are simultaneous. How far apart are they in her frame? Use $c = 300$ m/μs.
        number:
          answer: d
          unit: m
          slips:
            - value: X / sqrt(1 - b^2)
              why: That multiplies the lab distance by $\gamma$, leaving out how far she moves between the sparks.
            - value: hypot(X, 300 * T)
              why: That adds the squares. In the interval, space and time have opposite signs.
            - value: X - b * 300 * T
              why: That subtracts the distance that she moves, but leaves out the factor $\gamma$.
        verify: 'v = root(f(u) = 300 * T - u * X, 0, 1); near(answer, (X - v * 300 * T) / sqrt(1 - v^2))'
        steps:
          - title: Compare the distance with light's reach
            text: |
              Between the sparks, light covers $300 \times @{T} = @{300 * T}$ m. That is less than @{X} m, so a frame where they are simultaneous does exist.
          - title: Use a quantity that both frames share
            text: |
              The interval saves us from finding her speed. Her time difference is zero, so
              $$0 - (\Delta x')^2 = @{300 * T}^2 - @{X}^2$$
          - title: Solve for her distance
            text: |
              $$\Delta x' = \sqrt{@{X}^2 - @{300 * T}^2} = @{d}\ \text{m}$$
              Any frame with a time difference must find a larger distance to keep the same interval.
        takeaway: Two events are closest together in the frame where they are simultaneous.
      - id: sideways-launch
        title: A probe fired out to the side
        skill: 4
        kind: chain
        variants:
          - {b: 0.8, u: 0.7}
          - {b: 0.6, u: 0.5}
          - {b: 0.6, u: 0.9}
        let:
          s: round(sqrt(1 - b^2), 6)
          uy: round(u * s, 6)
        prompt: |
          A ship passes a planet at $@{b}c$. It fires a probe that, **in the ship's frame**, moves at $@{u}c$ at right angles to the line of flight. What is the probe's speed in the planet's frame, as a fraction of $c$?
        number:
          answer: hypot(b, uy)
          decimals: 3
          slips:
            - value: hypot(b, u)
              why: That keeps the sideways velocity unchanged. Sideways distances are unchanged, but the time taken is dilated.
            - value: (b + u) / (1 + b * u)
              why: That is the rule for two velocities along the same line.
            - value: uy
              why: That is only the sideways component. The probe also shares the ship's forward motion.
        verify: answer < 1 and near(cosh(atanh(answer)), cosh(atanh(b)) * cosh(atanh(u)))
        steps:
          - title: Find the component along the line of flight
            text: |
              The probe has $u'_x = 0$, so it stays level with the ship. For the planet, $u_x = @{b}c$.
          - title: Transform the sideways component
            text: |
              Both frames agree on the sideways distance, but the planet's time for it is $\gamma$ times longer.
              $$\frac{u_y}{c} = @{u}\sqrt{1 - @{b}^2} = @{uy}$$
          - title: Combine the components
            text: |
              They now belong to a single frame, so they add as an ordinary vector.
              $$\frac{u}{c} = \sqrt{@{b}^2 + @{uy}^2} \approx @{fix(hypot(b, uy), 3)}$$
        takeaway: A sideways velocity changes between frames because time does, even though sideways lengths do not.
  - id: energy-and-momentum
    title: Energy, Momentum and Mass
    cards:
      - title: Energy at rest and in motion
        text: |
          A particle of mass $m$ has the **rest energy** $mc^2$. In motion, its total energy, kinetic energy and momentum are
          $$\begin{aligned} E &= \gamma mc^2 \\ K &= (\gamma - 1)mc^2 \\ pc &= \gamma\beta\,mc^2 \end{aligned}$$
          So its speed is $\beta = pc/E$. A charge $e$ that falls through one volt gains one **electron volt** (eV) of kinetic energy. If a particle's kinetic energy equals its rest energy, then $\gamma = 2$ and it moves at $0.866c$.
      - title: Mass is the same in every frame
        text: |
          Energy and momentum depend on the frame, but this combination does not.
          $$(mc^2)^2 = E^2 - (pc)^2$$
          A particle with $E = 13$ GeV and $pc = 12$ GeV has $mc^2 = 5$ GeV. A photon has $E = pc$ and no mass.

          For a system, add the energies, add the momenta **as vectors**, and use the same formula. Both totals are conserved in a collision or decay, so this **invariant mass** is too. The sum of the separate masses is not.
    problems:
      - id: four-energies
        title: Four energies of one particle
        skill: 5
        variants:
          - {m: 938, b: 0.8, name: proton}
          - {m: 140, b: 0.6, name: pion}
        let:
          G: 1 / sqrt(1 - b^2)
        prompt: |
          A @{name} with a rest energy of @{m} MeV moves at $@{b}c$. Match each quantity to its value.
        match:
          - left: Total energy
            right: '@{fix(G * m, 0)} MeV'
            why: It is $\gamma$ times the rest energy, and the largest of the four.
          - left: Kinetic energy
            right: '@{fix((G - 1) * m, 0)} MeV'
            why: It is what is left of the total after the rest energy is removed.
          - left: Momentum times $c$
            right: '@{fix(G * b * m, 0)} MeV'
            why: It is the fraction $\beta$ of the total energy.
          - left: Classical $\tfrac12 mv^2$
            right: '@{fix(m * b^2 / 2, 0)} MeV'
            why: The low-speed formula always falls short of the true kinetic energy.
        verify: near(integrate(f(v) = m * v / (1 - v^2)^1.5, 0, b), m / sqrt(1 - b^2) - m)
        steps:
          - title: Turn the speed into a Lorentz factor
            text: |
              Each relativistic quantity is built from it.
              $$\gamma = \frac{1}{\sqrt{1 - @{b}^2}} \approx @{fix(G, 4)}$$
          - title: Find the total energy and its parts
            text: |
              The total is $\gamma mc^2 \approx @{fix(G * m, 0)}$ MeV. Removing @{m} MeV leaves $K \approx @{fix((G - 1) * m, 0)}$ MeV, and multiplying the total by @{b} gives $pc \approx @{fix(G * b * m, 0)}$ MeV.
          - title: Compare with the classical formula
            text: |
              Write it as $\tfrac12 mc^2\beta^2$, so that the rest energy can be used.
              $$\tfrac12(@{m})(@{b})^2 \approx @{fix(m * b^2 / 2, 0)}\ \text{MeV}$$
        takeaway: Kinetic energy is the total minus the rest energy, and it outgrows the classical value at high speed.
      - id: speed-from-voltage
        title: An electron leaving an accelerator
        skill: 5
        variants:
          - {V: 200}
          - {V: 120}
          - {V: 750}
        let:
          G: 1 + V / 511
          b: sqrt(1 - 1 / G^2)
        prompt: |
          An electron is accelerated from rest through @{V} kV. Its rest energy is 511 keV. What is its final $v/c$?
        number:
          answer: b
          decimals: 3
          slips:
            - value: sqrt(2 * V / 511)
              why: That uses $\tfrac12 mv^2$, which holds only when the kinetic energy is far below the rest energy.
            - value: sqrt(1 - 1 / G)
              why: That does not square $\gamma$ when solving for the speed.
        verify: answer < 1 and near(integrate(f(v) = 511 * v / (1 - v^2)^1.5, 0, answer), V)
        steps:
          - title: Find the total energy
            text: |
              The field does @{V} keV of work, which adds to the rest energy.
              $$E = 511 + @{V} = @{511 + V}\ \text{keV}$$
          - title: Compare it with the rest energy
            text: |
              Since $E = \gamma mc^2$, the ratio is the Lorentz factor.
              $$\gamma = \frac{@{511 + V}}{511} \approx @{fix(G, 4)}$$
          - title: Solve for the speed
            text: |
              Squaring the definition of $\gamma$ gives $1 - \beta^2 = 1/\gamma^2$.
              $$\beta = \sqrt{1 - \frac{1}{@{fix(G, 4)}^2}} \approx @{fix(b, 3)}$$
        takeaway: To get a speed from a kinetic energy, go by way of the Lorentz factor.
      - id: identify-a-track
        title: The mass behind a track
        skill: 6
        kind: chain
        variants:
          - {p: 300, K: 191}
          - {p: 600, K: 283}
          - {p: 800, K: 295}
        let:
          m: (p^2 - K^2) / (2 * K)
        prompt: |
          A detector finds that a particle has a momentum of @{p} MeV/$c$ and a **kinetic** energy of @{K} MeV. What is its rest energy?
        number:
          answer: m
          significant: 3
          unit: MeV
          slips:
            - value: p^2 / (2 * K)
              why: That uses the classical $K = p^2/(2m)$, which leaves out the term in $K^2$.
            - value: m + K
              why: That is the total energy, which includes the kinetic energy.
        verify: near(hypot(answer, p) - answer, K)
        steps:
          - title: Write the total energy in two ways
            text: |
              Call the rest energy $E_0$. The total is $K + E_0$, and its square is also fixed by the momentum.
              $$(K + E_0)^2 = (pc)^2 + E_0^2$$
          - title: Expand and cancel
            text: |
              The unknown's square drops out, leaving a linear equation.
              $$K^2 + 2KE_0 = (pc)^2$$
          - title: Solve for the rest energy
            text: |
              Subtract $K^2$ and divide by $2K$.
              $$E_0 = \frac{@{p}^2 - @{K}^2}{2 \times @{K}} \approx @{sig(m, 3)}\ \text{MeV}$$
        takeaway: Measuring both momentum and kinetic energy gives a particle's mass, and so tells you what it is.
      - id: parent-of-two-photons
        title: A parent particle from two photons
        skill: 6
        kind: chain
        variants:
          - {A: 200, B: 91, th: 60}
          - {A: 500, B: 200, th: 120}
          - {A: 1500, B: 612, th: 60}
        let:
          P2: round(A^2 + B^2 + 2 * A * B * cosd(th))
          m: sqrt((A + B)^2 - P2)
        prompt: |
          A moving neutral particle decays into two photons of @{A} MeV and @{B} MeV. The angle between their paths is $@{th}^\circ$. What was the particle's rest energy?
        number:
          answer: m
          significant: 3
          unit: MeV
          slips:
            - value: A + B
              why: That is the parent's total energy. It was moving, so part of that was kinetic.
            - value: 2 * sqrt(A * B)
              why: That treats the photons as flying in opposite directions.
            - value: sqrt(P2)
              why: That is the parent's momentum times $c$.
        verify: 'v = norm([A + B * cosd(th), B * sind(th)]) / (A + B); near(answer * cosh(atanh(v)), A + B)'
        steps:
          - title: Recover the parent's energy
            text: |
              Energy is conserved in the decay, so $E = @{A} + @{B} = @{A + B}$ MeV.
          - title: Recover its momentum
            text: |
              Each photon has $pc$ equal to its energy. Adding the two as vectors gives, in MeV²,
              $$\begin{aligned} (pc)^2 &= @{A}^2 + @{B}^2 \\ &\quad + 2(@{A})(@{B})\cos(@{th}^\circ) \\ &= @{commas(P2)} \end{aligned}$$
          - title: Form the invariant
            text: |
              The rest energy is $\sqrt{E^2 - (pc)^2}$.
              $$\sqrt{@{A + B}^2 - @{commas(P2)}} \approx @{sig(m, 3)}\ \text{MeV}$$
        takeaway: Two massless photons make a system with mass, unless they travel in exactly the same direction.
      - id: mass-after-merging
        title: Two particles that merge
        skill: 6
        kind: chain
        variants:
          - {m: 3, M: 2, b: 0.8}
          - {m: 4, M: 3, b: 0.6}
          - {m: 7, M: 5, b: 0.96}
        let:
          E: round(m / sqrt(1 - b^2), 6)
          p: round(E * b, 6)
          W: sqrt((E + M)^2 - p^2)
        prompt: |
          A particle with a rest energy of @{m} GeV moves at $@{b}c$ and hits a stationary one with a rest energy of @{M} GeV. They merge into a single particle, and nothing is emitted. What is its rest energy?
        number:
          answer: W
          decimals: 2
          unit: GeV
          slips:
            - value: m + M
              why: That adds the rest energies. The kinetic energy lost in the collision becomes mass too.
            - value: E + M
              why: That is the total energy. The new particle must move to conserve momentum, so some of it stays kinetic.
        verify: 'r = atanh(b); w = root(f(y) = m * sinh(r - y) - M * sinh(y), 0, r); near(answer, m * cosh(r - w) + M * cosh(w))'
        steps:
          - title: Find what the moving particle brings
            text: |
              Its energy is $\gamma mc^2$.
              $$E_1 = \frac{@{m}}{\sqrt{1 - @{b}^2}} = @{E}\ \text{GeV}$$
              Its momentum is given by $pc = @{b} \times @{E} = @{p}$ GeV.
          - title: Conserve both totals
            text: |
              The target adds its rest energy but no momentum. So the new particle has $E = @{E} + @{M} = @{E + M}$ GeV and $pc = @{p}$ GeV.
          - title: Extract the new rest energy
            text: |
              $$\sqrt{@{E + M}^2 - @{p}^2} \approx @{fix(W, 2)}\ \text{GeV}$$
              This exceeds the original @{m + M} GeV by the kinetic energy that was lost.
        takeaway: When particles stick together, the kinetic energy that disappears shows up as extra mass.
