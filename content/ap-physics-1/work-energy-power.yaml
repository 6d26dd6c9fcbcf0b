skills:
  - Predict how kinetic energy depends on mass, speed and observer
  - Find work from an angled force or a force-position graph
  - Link net work to a change in kinetic energy
  - Find the gravitational and spring potential energy of a chosen system
  - Track energy with and without friction, in equations and bar charts
  - Find average and instantaneous power
lessons:
  - id: work-and-kinetic-energy
    title: Work and Kinetic Energy
    cards:
      - title: Kinetic energy is a scalar
        text: |
          An object's translational kinetic energy depends on its speed, and not on its direction.
          $$K = \tfrac12 mv^2$$
          Tripling the mass triples $K$, but tripling the speed multiplies it by 9. To find a change in $K$, square each speed first and then subtract.

          Speed depends on who measures it, so kinetic energy does too. A 10 kg suitcase on a bus moving at 6 m/s has none for a passenger, and $\tfrac12(10)(6)^2 = 180$ J for someone on the curb.
      - title: Work transfers energy
        text: |
          Only the part of a force along the displacement does work.
          $$W = Fd\cos\theta$$
          Work is positive when that part points with the motion, negative when it points against it, and zero for a perpendicular force.

          For a force that varies, the work is the signed **area** under a graph of force against position. This force does $\tfrac12(4)(6) = 12$ J of work over the first 4 m.
        figures:
          - alt: Force falls in a straight line from 6 N at 0 m to zero at 4 m. The triangle under the line is shaded.
            plot: |
              x 0..5 "x (m)" step=1
              y 0..8 "F (N)" step=2
              axes height=110
              line 0,6 4,0 fill
      - title: Net work changes kinetic energy
        text: |
          Add the work done by every force on an object, and the total is its change in kinetic energy.
          $$W_\text{net} = \Delta K$$
          If a rope does 50 J on a sled while friction does $-20$ J, the sled gains 30 J. At constant speed the works must add to zero, although each one may be large.

          Along a line, $\Delta K = F_\text{net}\,\Delta x$. So the **slope** of a graph of kinetic energy against position is the net force.
    problems:
      - id: rank-kinetic
        title: Ranking four pucks
        skill: 1
        prompt: |
          Four pucks slide along the $x$-axis with the masses and velocities given. Order them by kinetic energy, least first.
        order:
          - text: Mass $8m$, velocity $+v/2$
            why: Halving the speed divides the energy by 4, which leaves $mv^2$.
          - text: Mass $3m$, velocity $+v$
            why: It has $1.5mv^2$, more than the heaviest puck although it has less momentum.
          - text: Mass $m$, velocity $-2v$
            why: Squaring removes the minus sign, which gives $2mv^2$.
          - text: Mass $m/2$, velocity $+3v$
            why: Nine times the squared speed more than makes up for half the mass, giving $2.25mv^2$.
        steps:
          - title: Choose a unit to compare with
            text: |
              Let $K_0 = \tfrac12 mv^2$. Each puck has $K_0$ times its mass factor times the **square** of its velocity factor.
          - title: Work out each multiple
            text: |
              The direction of motion drops out in the squaring.
              $$\begin{aligned} 8 \times 0.5^2 &= 2 \\ 3 \times 1^2 &= 3 \\ 1 \times (-2)^2 &= 4 \\ 0.5 \times 3^2 &= 4.5 \end{aligned}$$
          - title: Put the multiples in order
            text: |
              From $2K_0$ up to $4.5K_0$, the order runs from the heaviest puck to the lightest, because speed counts twice and mass only once.
        takeaway: Kinetic energy is never negative, and it is more sensitive to speed than to mass.
      - id: second-push
        title: Work for a further gain in speed
        skill: 3
        variants:
          - {p: 2, q: 5}
          - {p: 2, q: 4}
          - {p: 3, q: 7}
        let:
          A: p^2 - 1
          B: q^2 - p^2
        prompt: |
          It takes a net work $W$ to raise a glider's speed from $v$ to $@{p}v$. How much more net work is needed to take it from $@{p}v$ to $@{q}v$?
        choice:
          show: '$@{coef(frac(it), "W")}$'
          right: {value: B / A}
          wrong:
            - value: (q - p) / (p - 1)
              why: That scales the work with the gain in speed. It is impulse that scales that way.
            - value: (q^2 - 1) / A
              why: That is the work all the way from $v$, including the $W$ already done.
            - value: B / p^2
              why: That takes $W$ to be the whole kinetic energy at $@{p}v$, but the glider did not start from rest.
        verify: near(answer, integrate(f(u) = u, p, q) / integrate(h(u) = u, 1, p))
        steps:
          - title: Write each work as a change in kinetic energy
            text: |
              Let $K_0 = \tfrac12 mv^2$. At speeds $v$, $@{p}v$ and $@{q}v$, the glider has $K_0$, $@{p^2}K_0$ and $@{q^2}K_0$.
          - title: Subtract for each stage
            text: |
              Net work is final kinetic energy minus initial.
              $$\begin{aligned} W &= @{p^2}K_0 - K_0 = @{A}K_0 \\ W' &= @{q^2}K_0 - @{p^2}K_0 = @{B}K_0 \end{aligned}$$
          - title: Express one work through the other
            text: |
              The upper line gives $K_0 = W/@{A}$.
              $$W' = \frac{@{B}}{@{A}}W = @{B / A}W$$
        takeaway: The same gain in speed costs more work when the object is already moving fast.
      - id: angled-push-friction
        title: Friction's work under an angled push
        skill: 2
        kind: chain
        prompt: |
          A box of mass $m$ slides a distance $d$ along a level floor, pushed by a force $F$ directed at an angle $\theta$ **below** the horizontal. The coefficient of kinetic friction is $\mu$, and the box is speeding up. How much work does friction do on it?
        figures:
          - alt: A force F points down and to the right onto a box on a floor, at the angle θ to the horizontal.
            diagram: |
              ground 0,0 8,0
              block 5,0 2 1.4 "m" resting
              line 1.2,1.1 4,1.1 dashed gray
              arrow 1.4,2.8 4,1.1 "F" orange tail
              angle 1.4,2.8 4,1.1 1.2,1.1 "θ"
        choice:
          right: $-\mu(mg + F\sin\theta)d$
          wrong:
            - text: $-\mu(mg - F\sin\theta)d$
              why: That is for a force angled upward. This one presses the box harder into the floor.
            - text: $-\mu mgd\cos\theta$
              why: The angle $\theta$ belongs to the push. Friction points straight against the motion, and the normal force is more than $mg$.
            - text: $-Fd\cos\theta$
              why: That would exactly cancel the work of the push, which happens only at constant speed.
        steps:
          - title: Find how hard the floor and box press together
            text: |
              There is no vertical acceleration, so the floor balances both the weight and the downward part of the push.
              $$F_N = mg + F\sin\theta$$
          - title: Get the friction force
            text: |
              The box is sliding, so $f = \mu F_N$. It is less than $F\cos\theta$, because the box is speeding up.
          - title: Use the angle between friction and the motion
            text: |
              They are opposite, and $\cos 180^\circ = -1$.
              $$W_f = -\mu(mg + F\sin\theta)d$$
        takeaway: The vertical part of a push does no work on a level floor, but it changes how much work friction does.
      - id: throw-on-a-train
        title: A throw seen from the ground
        skill: 1
        kind: chain
        variants:
          - {m: 0.2, V: 10, u: 5}
          - {m: 0.5, V: 8, u: 4}
          - {m: 0.4, V: 12, u: 6}
        let:
          K1: m * V^2 / 2
          K2: m * (V + u)^2 / 2
        prompt: |
          A passenger holds a @{m} kg ball in a train that moves at a constant @{V} m/s. She throws it straight forward at @{u} m/s relative to the train. According to an observer on the ground, how much kinetic energy does the ball gain during the throw?
        choice:
          show: '@{fix(it, 1)} J'
          right: {value: K2 - K1}
          wrong:
            - value: m * u^2 / 2
              why: That is the gain in the train's frame. Observers agree on the change in velocity, but not on the change in its square.
            - value: K2
              why: That is the final kinetic energy. The ball was already moving with the train before the throw.
            - value: K2 - m * u^2 / 2
              why: That starts the ball at @{u} m/s. Seen from the ground, it starts at the train's @{V} m/s.
        verify: near(answer, integrate(P(t) = (m * u / 0.2) * (V + u * t / 0.2), 0, 0.2))
        steps:
          - title: Put both velocities in the ground's frame
            text: |
              In her hand the ball moves with the train, at @{V} m/s. After the throw it moves at $@{V} + @{u} = @{V + u}$ m/s.
          - title: Find the kinetic energy at each moment
            text: |
              Both must use the same observer's speeds.
              $$\begin{aligned} K_i &= \tfrac12(@{m})(@{V})^2 = @{K1}\ \text{J} \\ K_f &= \tfrac12(@{m})(@{V + u})^2 = @{K2}\ \text{J} \end{aligned}$$
          - title: Subtract and interpret
            text: |
              The gain is $@{K2} - @{K1} = @{K2 - K1}$ J. It exceeds the passenger's @{m * u^2 / 2} J because, seen from the ground, her hand's force acts over a longer distance.
        takeaway: Work and changes in kinetic energy depend on the reference frame, though they equal each other in every inertial one.
      - id: where-it-turns-back
        title: Where a cart turns around
        skill: 2
        kind: chain
        variants:
          - {m: 2, v: 2, F: 4, x0: 2, B: 4}
          - {m: 4, v: 2, F: 6, x0: 3, B: 2}
          - {m: 2, v: 3, F: 6, x0: 3, B: 4}
        let:
          x1: x0 * (1 + B / F)
          K0: m * v^2 / 2
          up: F * x0 / 2
          down: B * (x1 - x0) / 2
          K1: K0 + up - down
        prompt: |
          A @{m} kg cart passes $x = 0$ at @{v} m/s in the positive direction. The graph shows the net force on it, which stays constant beyond $x = @{x1}$ m. At what position does the cart turn around?
        figures:
          - alt: The force falls in a straight line from @{F} N at 0 m, through zero at @{x0} m, to −@{B} N at @{x1} m, and then stays there.
            plot: |
              x 0..7 "x (m)" step=1
              y -6..8 "F (N)" step=2
              line 0,@{F} @{x1},-@{B} 7,-@{B}
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: x1 + K1 / B}
          wrong:
            - value: x0
              why: The force is zero there, which is where the cart is fastest, not where it stops.
            - value: x1 + (up - down) / B
              why: There the net work is zero, so the cart is back to its original @{v} m/s.
            - value: x1 + (K0 + up) / B
              why: That leaves out the @{down} J removed between @{x0} m and @{x1} m.
        verify: near(-integrate(f(s) = max(-B, F * (1 - s / x0)), 0, answer), m * v^2 / 2, 1e-4)
        steps:
          - title: Find the energy that the force must remove
            text: |
              The cart turns around where its kinetic energy reaches zero. It begins with
              $$K_0 = \tfrac12(@{m})(@{v})^2 = @{K0}\ \text{J}$$
          - title: Add the work along the sloping part
            text: |
              The triangle above the axis adds $\tfrac12(@{x0})(@{F}) = @{up}$ J, and the one below removes $\tfrac12(@{x1 - x0})(@{B}) = @{down}$ J. At @{x1} m,
              $$K = @{K0} + @{up} - @{down} = @{K1}\ \text{J}$$
          - title: Let the constant force take the rest
            text: |
              From there on, each meter removes @{B} J.
              $$x = @{x1} + \frac{@{K1}}{@{B}} = @{fix(x1 + K1 / B, 1)}\ \text{m}$$
        takeaway: An object stops where the net area under its force graph equals minus its starting kinetic energy.
      - id: kinetic-energy-graph
        title: Friction from an energy graph
        skill: 3
        kind: chain
        variants:
          - {F: 30, K0: 10, K1: 50, d: 4}
          - {F: 48, K0: 20, K1: 60, d: 5}
          - {F: 36, K0: 30, K1: 50, d: 4}
        let:
          N: (K1 - K0) / d
        prompt: |
          A crate is dragged across a level floor by a rope that pulls with a constant @{F} N at 60° above the horizontal. The graph shows the crate's kinetic energy against its position. What is the size of the friction force?
        figures:
          - alt: Kinetic energy rises in a straight line from @{K0} J at 0 m to @{K1} J at @{d} m.
            plot: |
              x 0..6 "x (m)" step=1
              y 0..70 "K (J)" step=10
              line 0,@{K0} @{d},@{K1}
              point 0,@{K0}
              point @{d},@{K1}
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: F / 2 - N}
          wrong:
            - value: N
              why: That is the slope, which is the net force on the crate.
            - value: F - N
              why: That counts the whole pull as forward. Only its horizontal part does work.
            - value: F / 2 - K1 / d
              why: That treats the final kinetic energy as the net work, but the crate already had @{K0} J.
        verify: near(K0 + dot([F * cosd(60), F * sind(60)], [d, 0]) - answer * d, K1)
        steps:
          - title: Decide what the slope of the graph means
            text: |
              Since $\Delta K = F_\text{net}\,\Delta x$, the slope is the net force along the floor.
              $$F_\text{net} = \frac{@{K1} - @{K0}}{@{d}} = @{N}\ \text{N}$$
          - title: Find the forward part of the pull
            text: |
              The vertical part, the weight and the normal force do no work here.
              $$@{F}\cos 60^\circ = @{F / 2}\ \text{N}$$
          - title: Assign the shortfall to friction
            text: |
              The rope supplies @{F / 2} J each meter, and only @{N} J of it shows up as kinetic energy.
              $$f = @{F / 2} - @{N} = @{F / 2 - N}\ \text{N}$$
        takeaway: The slope of kinetic energy against position is the net force, not any single force.
  - id: potential-energy
    title: Potential Energy and Conservation
    cards:
      - title: Potential energy belongs to a system
        text: |
          Potential energy is stored between objects that interact, so both must be **inside** your system.
          $$\Delta U_g = mg\,\Delta y \qquad U_s = \tfrac12 k(\Delta x)^2$$
          If Earth is outside the system, count the work done by gravity instead. Never count both.

          The first formula needs a constant $g$. Over distances comparable to a planet's radius, measure $r$ from the center and use
          $$U_g = -\frac{GMm}{r}$$
          This rises toward zero as the objects move apart. At the surface, $GM/R^2 = g$.
      - title: Keep an energy account
        text: |
          Work done from outside changes a system's total energy. With no outside work and no friction, the **mechanical energy** $K + U$ stays constant. Sliding friction turns an amount $f_kd$ of it into thermal energy.

          A bar chart shows the account at two moments. Here a spring launches a ball upward. Its 8 J becomes 3 J of kinetic energy and 5 J of gravitational energy, and since $3 + 5 = 8$, none was dissipated.
        figures:
          - alt: At the start there is only 8 J of spring energy. At the end there is 3 J of kinetic energy and 5 J of gravitational energy.
            plot: |
              categories "Kinetic" "Gravity" "Spring"
              y 0..10 "Energy (J)" step=2
              axes height=110
              bars 0 0 8 "Start"
              bars 3 5 0 "End"
    problems:
      - id: hanging-spring-energy
        title: Energy in a loaded spring
        skill: 4
        variants:
          - {m: 2, s: 0.15}
          - {m: 0.8, s: 0.2}
          - {m: 5, s: 0.12}
        prompt: |
          A @{m} kg block is hooked onto a relaxed, ideal vertical spring. It is lowered slowly by hand until it hangs at rest, @{s} m lower. What is the change in the **total** potential energy of the block-spring-Earth system, with its sign? Use $g = 10$ m/s².
        number:
          answer: -5 * m * s
          unit: J
          slips:
            - value: '0'
              why: That assumes that mechanical energy is constant, but the hand does negative work as it lowers the block.
            - value: -10 * m * s
              why: That is the gravitational part alone. The spring gains energy.
            - value: 5 * m * s
              why: That is the spring's part alone. The block also loses height.
        verify: near(answer, -integrate(hand(y) = 10 * m * (1 - y / s), 0, s))
        steps:
          - title: Use the resting position to learn about the spring
            text: |
              There the spring's pull $kx$ equals the weight, @{10 * m} N. The stored energy is $\tfrac12(kx)x$.
              $$\Delta U_s = \tfrac12(@{10 * m})(@{s}) = @{5 * m * s}\ \text{J}$$
          - title: Find the gravitational change
            text: |
              The full weight acts over the whole descent.
              $$\Delta U_g = -(@{10 * m})(@{s}) = @{-10 * m * s}\ \text{J}$$
          - title: Add the two changes
            text: |
              The total is $@{5 * m * s} - @{10 * m * s} = @{-5 * m * s}$ J. That energy left the system through the hand, which pushed up while the block moved down.
        takeaway: When a block is eased down onto a spring, only half of the lost gravitational energy ends up stored in it.
      - id: lowering-a-bucket
        title: Choosing the system for a lowered bucket
        skill: 4
        prompt: |
          A bucket is lowered on a rope at constant speed. Air resistance is negligible. System 1 is the bucket alone, and system 2 is the bucket and Earth. What happens to the mechanical energy of each system?
        choice:
          right: It is constant for 1 and decreases for 2
          wrong:
            - text: It decreases for 1 and is constant for 2
              why: The bucket alone has no potential energy to lose, and the rope does outside work on system 2.
            - text: It is constant for both 1 and 2
              why: Including Earth does not isolate the system. The rope is still outside it, doing negative work.
            - text: It decreases for both 1 and 2
              why: That gives potential energy to the bucket alone. It belongs only to a system that also contains Earth.
        steps:
          - title: List the kinds of energy that each system can have
            text: |
              A single object has only kinetic energy. The bucket and Earth together also have gravitational potential energy.
          - title: Follow the bucket alone
            text: |
              Gravity and the rope are both external. Over a drop $h$ they do $+mgh$ and $-mgh$ of work, so the energy is constant, as the steady speed shows.
          - title: Follow the bucket and Earth
            text: |
              Now only the rope is external. Its work of $-mgh$ matches the fall in potential energy, so the mechanical energy decreases.
        takeaway: Gravity appears either as external work or as potential energy, depending on whether Earth is in the system.
      - id: bar-chart-friction
        title: Friction from a bar chart
        skill: 5
        kind: chain
        variants:
          - {m: 2, Us: 14, K: 2, Ug: 8}
          - {m: 1, Us: 16, K: 4, Ug: 10}
          - {m: 3, Us: 13, K: 4, Ug: 6}
        let:
          h: Ug / (10 * m)
          Q: Us - K - Ug
        prompt: |
          A spring launches a @{m} kg block from rest up a rough 30° incline. The chart shows the energies of the block-spring-Earth system at release, and later while the block is still moving up. What is the size of the constant friction force? Use $g = 10$ m/s².
        figures:
          - alt: At release there is only @{Us} J of spring energy. Later there is @{K} J of kinetic energy, @{Ug} J of gravitational energy and no spring energy.
            plot: |
              categories "Kinetic" "Gravity" "Spring"
              y 0..18 "Energy (J)" step=2
              bars 0 0 @{Us} "Release" values
              bars @{K} @{Ug} 0 "Later" values
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: Q / (2 * h)}
          wrong:
            - value: Q / h
              why: That divides by the height gained. Friction acts over the longer distance along the incline.
            - value: (Us - Ug) / (2 * h)
              why: That counts the @{K} J of kinetic energy as lost, as if the block had stopped.
            - value: (Us - K) / (2 * h)
              why: That is friction plus the part of the weight along the incline, since it counts the gravitational energy as lost.
        verify: d = root(f(s) = 10 * m * s * sind(30) - Ug, 0, 50); near(Us - (answer + 10 * m * sind(30)) * d, K)
        steps:
          - title: Compare the totals of the two sets of bars
            text: |
              The mechanical energy that is missing has been dissipated by friction.
              $$@{Us} - (@{K} + @{Ug}) = @{Q}\ \text{J}$$
          - title: Get the distance from the gravitational bar
            text: |
              The block has risen $h = @{Ug}/@{10 * m} = @{h}$ m. Along the incline, that is
              $$d = \frac{@{h}}{\sin 30^\circ} = @{2 * h}\ \text{m}$$
          - title: Divide the loss by the sliding distance
            text: |
              The dissipated energy is $fd$.
              $$f = \frac{@{Q}}{@{2 * h}} = @{fix(Q / (2 * h), 1)}\ \text{N}$$
        takeaway: Gravity's share depends on the height gained, while friction's depends on the length of the path.
      - id: lifting-a-probe
        title: Raising a probe far above a planet
        skill: 4
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A spherical planet has radius $R$, and the gravitational field at its surface is $g$. A probe of mass $m$ is raised from the surface to a height $@{n}R$ above the surface. By how much does the potential energy of the probe-planet system increase?
        choice:
          show: '$@{frac(it)}mgR$'
          right: {value: n / (n + 1)}
          wrong:
            - value: n
              why: That uses $mgh$, which assumes that the field keeps its surface value all the way up.
            - value: (n - 1) / n
              why: That puts the probe $@{n}R$ from the center. The planet's own radius must be added to the height.
            - value: n / (n + 1)^2
              why: That uses $mgh$ with the field at the top, which is the weakest field on the whole trip.
        verify: near(answer, integrate(weight(y) = 1 / (1 + y)^2, 0, n))
        steps:
          - title: Measure both positions from the planet's center
            text: |
              The field weakens greatly over this distance, so use $U = -GMm/r$. The probe goes from $r = R$ to $r = @{n + 1}R$.
          - title: Take final minus initial
            text: |
              The energy becomes less negative.
              $$\begin{aligned} \Delta U &= -\frac{GMm}{@{n + 1}R} + \frac{GMm}{R} \\ &= @{frac(n, n + 1)} \cdot \frac{GMm}{R} \end{aligned}$$
          - title: Replace the planet's mass by its surface field
            text: |
              Since $g = GM/R^2$, we have $GM/R = gR$.
              $$\Delta U = @{frac(n, n + 1)}mgR$$
        takeaway: Because gravity fades with distance, lifting an object to any height at all takes less than mgR.
      - id: atwood-extra-rise
        title: How high the lighter block goes
        skill: 5
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        let:
          f: (n - 1) / (n + 1)
        prompt: |
          Blocks of mass $m$ and $@{n}m$ are joined by a light string over an ideal pulley, high above the floor. They are released from rest with the lighter one on the floor and the heavier one at a height $h$. The heavier block hits the floor and stops. What is the greatest height that the lighter block reaches?
        figures:
          - alt: A string passes over a pulley. The block of mass m rests on the floor, and the block of mass @{n}m hangs a height h above the floor.
            diagram: |
              ground -3,0 3.6,0
              pulley 0,5.6 0.9
              line -0.9,5.6 -0.9,1
              line 0.9,5.6 0.9,2.9
              block -0.9,0 1.1 1 "m" resting
              block 0.9,2.3 1.4 1.2 "@{n}m"
              dim 1.6,0 1.6,1.7 "h" right
        choice:
          show: '$@{coef(frac(it), "h")}$'
          right: {value: 1 + f}
          wrong:
            - value: '1'
              why: The lighter block is still moving up when the heavier one lands, so it coasts higher.
            - value: n
              why: That gives all of the heavier block's energy to the lighter one. Its kinetic energy is lost when it hits the floor.
            - value: f
              why: That is only the coasting after the string goes slack. The block had already risen by $h$.
        verify: acc = (inv([[n, 1], [1, -1]]) * [10 * n, -10])[1]; u = acc * sqrt(2 / acc); y(t) = 1 + u * t - 5 * t^2; near(answer, y(argmax(y, 0, 2)))
        steps:
          - title: Conserve energy until just before the landing
            text: |
              One block falls $h$ while the other rises $h$, and both reach the same speed.
              $$@{n}mgh - mgh = \tfrac12(@{n + 1}m)v^2$$
              $$\tfrac12 v^2 = @{frac(f)}gh$$
          - title: Let the lighter block coast
            text: |
              The string goes slack, so only this block's own kinetic energy lifts it further.
              $$mg\,\Delta y = \tfrac12 mv^2$$
              $$\Delta y = @{frac(f)}h$$
          - title: Add the two parts of the rise
            text: |
              The coasting starts from a height $h$.
              $$h + @{frac(f)}h = @{frac(1 + f)}h$$
        takeaway: Split an energy problem at any inelastic collision, since mechanical energy does not carry across it.
      - id: dropped-on-spring
        title: A block dropped onto a spring
        skill: 5
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A block is released from rest a distance $@{n}d$ above the top of a relaxed, ideal vertical spring. It compresses the spring by $d$ before stopping for an instant. No energy is dissipated. What is the size of the block's acceleration at that instant?
        choice:
          show: '$@{it == 0 ? 0 : coef(it, "g")}$'
          right: {value: 2 * n + 1}
          wrong:
            - value: '0'
              why: The velocity is zero there, but the forces balance higher up, where the block is moving fastest.
            - value: 2 * n + 2
              why: That uses the spring's force alone. The weight still pulls down.
            - value: 2 * n - 1
              why: That counts a fall of only $@{n}d$. The block also descends $d$ while it compresses the spring.
        verify: near(integrate(up(s) = (answer + 1) * s - 1, 0, 1), n)
        steps:
          - title: Compare the two moments of rest using energy
            text: |
              The kinetic energy is zero at both, and the block descends $@{n}d + d$ in all.
              $$mg(@{n + 1}d) = \tfrac12 kd^2$$
          - title: Extract the spring's force at the bottom
            text: |
              Multiply by 2 and divide by $d$.
              $$kd = @{2 * n + 2}mg$$
          - title: Apply the second law there
            text: |
              The spring pushes up and gravity pulls down.
              $$a = \frac{@{2 * n + 2}mg - mg}{m} = @{2 * n + 1}g$$
        takeaway: Use energy to find where an object stops and forces to find its acceleration there, since stopping is not equilibrium.
  - id: energy-curves-and-power
    title: Energy Curves, Losses and Power
    cards:
      - title: Reading a potential energy curve
        text: |
          If mechanical energy is constant, draw it as a level line on the graph of $U$. The **gap** between that line and the curve is the kinetic energy. The object is fastest where the curve is lowest, and it turns around where the gap closes.

          Here $E = 5$ J. At $x = 3$ m the kinetic energy is $5 - 1 = 4$ J, and the turning points are at 1 m and 5 m. Friction would lower the line by $f_kd$ over every distance $d$, whichever way the object moved.
        figures:
          - alt: A bowl-shaped potential energy curve has a minimum of 1 J at 3 m. A level line at 5 J crosses it at 1 m and 5 m.
            plot: |
              x 0..6 "x (m)" step=1
              y 0..8 "U (J)" step=1
              axes height=130
              fn 1 + (x - 3)^2
              hline 5 "E"
      - title: Power is a rate
        text: |
          Power tells how quickly energy is transferred, in watts, or joules per second. On a graph of energy against time, it is the slope.
          $$P_\text{avg} = \frac{\Delta E}{\Delta t} \qquad P = F_\parallel v$$
          The second form gives the power of one force at one instant. A tractor that pulls with 2000 N at 3 m/s delivers $2000 \times 3 = 6000$ W.

          A constant force delivers more power as the speed rises. A constant power delivers equal energy each second, so its force weakens as the speed rises.
    problems:
      - id: conveyor-power
        title: Power for a gravel conveyor
        skill: 6
        variants:
          - {M: 600, h: 3, v: 4}
          - {M: 1200, h: 2, v: 3}
          - {M: 900, h: 4, v: 2}
        let:
          r: M / 60
        prompt: |
          Each minute, a conveyor takes @{M} kg of gravel from rest, raises it @{h} m, and throws it off the end at @{v} m/s. At what average rate does it add mechanical energy to the gravel-Earth system? Use $g = 10$ m/s².
        choice:
          show: '@{commas(it)} W'
          right: {value: r * (10 * h + v^2 / 2)}
          wrong:
            - value: r * 10 * h
              why: That covers the lifting only. The gravel also leaves with kinetic energy.
            - value: M * (10 * h + v^2 / 2)
              why: That is the energy added in a minute. A watt is a joule per second.
            - value: r * (10 * h - v^2 / 2)
              why: That trades kinetic energy against potential energy, as in a free flight. The conveyor supplies both.
        verify: near(answer * 60, 10 * M * (h + integrate(f(t) = v - 10 * t, 0, v / 10)))
        steps:
          - title: Find how much gravel passes in one second
            text: |
              Power is energy per second, and each second the conveyor handles $@{M}/60 = @{r}$ kg.
          - title: Find both kinds of energy that this gravel gains
            text: |
              It ends up both higher and faster.
              $$\begin{aligned} \Delta U &= (@{r})(10)(@{h}) = @{r * 10 * h}\ \text{J} \\ \Delta K &= \tfrac12(@{r})(@{v})^2 = @{r * v^2 / 2}\ \text{J} \end{aligned}$$
          - title: Add them to get the rate
            text: |
              This much energy is added every second.
              $$P = @{r * 10 * h} + @{r * v^2 / 2} = @{r * (10 * h + v^2 / 2)}\ \text{W}$$
        takeaway: For a steady stream of material, power is the energy given to one second's worth of it.
      - id: trapped-in-a-well
        title: Top speed on an energy curve
        skill: 5
        kind: chain
        variants:
          - {m: 0.5, K: 2.5}
          - {m: 2, K: 3}
          - {m: 3, K: 2}
        let:
          E: 8 + K
        prompt: |
          The graph shows the potential energy of a system in which only a @{m} kg cart moves. At $x = 1$ m, the cart is moving in the positive direction with @{K} J of kinetic energy. Mechanical energy is constant. What is the greatest speed that the cart reaches?
        figures:
          - alt: Straight pieces join these points. The energy is 14 J at 0 m, 8 J at 1 m, 4 J at 2 m, 12 J at 4 m, 0 J at 6 m and 14 J at 8 m.
            plot: |
              x 0..8 "x (m)" step=1
              y 0..14 "U (J)" step=2
              line 0,14 1,8 2,4 4,12 6,0 8,14
              point 1,8
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(2 * (E - 4) / m)}
          wrong:
            - value: sqrt(2 * E / m)
              why: That would be its speed at 6 m, but with @{E} J it cannot get over the 12 J peak on the way.
            - value: sqrt(8 / m)
              why: That uses only the 4 J drop in potential energy, as if the cart started from rest.
            - value: sqrt(2 * K / m) + sqrt(8 / m)
              why: That adds the starting speed to the speed that a 4 J drop would give from rest. Energies add, but speeds do not.
        verify: 'U(s) = s < 2 ? 12 - 4 * s : (s < 4 ? 4 * s - 4 : 36 - 6 * s); edge = root(f(s) = K + U(1) - U(s), 1, 6); near(m * answer^2 / 2 + U(argmin(U, 1, edge)), K + U(1), 1e-4)'
        steps:
          - title: Find the total mechanical energy
            text: |
              The graph gives $U = 8$ J at the starting point.
              $$E = 8 + @{K} = @{E}\ \text{J}$$
          - title: Find which positions the cart can reach
            text: |
              Kinetic energy cannot be negative, so the cart turns back before the 12 J peak at 4 m. The lowest point that it can reach is 4 J, at 2 m.
          - title: Turn the largest gap into a speed
            text: |
              There the kinetic energy is $@{E} - 4 = @{E - 4}$ J.
              $$v = \sqrt{\frac{2(@{E - 4})}{@{m}}} \approx @{fix(sqrt(2 * (E - 4) / m), 1)}\ \text{m/s}$$
        takeaway: Before using a point on a potential energy curve, check that the object has enough energy to get there.
      - id: power-of-steady-push
        title: Power at the end of a steady push
        skill: 6
        kind: chain
        prompt: |
          A block of mass $m$ starts from rest on a level, frictionless surface. A constant horizontal force $F$ pushes it. What power does the force deliver at the instant when the block has moved a distance $d$?
        choice:
          right: $\sqrt{2F^3d/m}$
          wrong:
            - text: $\sqrt{F^3d/(2m)}$
              why: That is the work divided by the whole time, which is the average power. The block is fastest at the end.
            - text: $\sqrt{F^3d/m}$
              why: That sets the work equal to $mv^2$, dropping the half in the kinetic energy.
            - text: $2F^2d/m$
              why: That multiplies the force by $v^2$. The square root is needed to get the speed.
        steps:
          - title: Choose the form of power for a single instant
            text: |
              The force is along the motion, so $P = Fv$, with the speed at that moment.
          - title: Get the speed from the work done so far
            text: |
              All of the work has become kinetic energy.
              $$Fd = \tfrac12 mv^2 \quad\Rightarrow\quad v = \sqrt{\frac{2Fd}{m}}$$
          - title: Multiply by the force
            text: |
              Bringing $F$ under the root turns it into $F^2$.
              $$P = F\sqrt{\frac{2Fd}{m}} = \sqrt{\frac{2F^3d}{m}}$$
        takeaway: Under a constant net force from rest, the power at the end is twice the average power.
      - id: tow-rope-power
        title: Power to tow a sled uphill
        skill: 6
        kind: chain
        variants:
          - {m: 50, mu: 0.25, v: 2}
          - {m: 80, mu: 0.1, v: 1.5}
          - {m: 40, mu: 0.2, v: 3}
        let:
          G: 6 * m
          f: 8 * mu * m
        prompt: |
          A winch pulls a loaded sled of mass @{m} kg up a 37° slope at a constant @{v} m/s, using a cable parallel to the slope. The coefficient of kinetic friction is @{mu}. What power does the cable deliver? Use $g = 10$ m/s², $\sin 37^\circ \approx 0.6$ and $\cos 37^\circ \approx 0.8$.
        choice:
          show: '@{fix(it, 0)} W'
          right: {value: (G + f) * v}
          wrong:
            - value: G * v
              why: That is the rate at which potential energy is gained. The cable also replaces what friction dissipates.
            - value: (G + 10 * mu * m) * v
              why: That takes the normal force to be the full weight. On the slope it is $mg\cos\theta$.
            - value: (G - f) * v
              why: That has friction helping the cable. The sled slides uphill, so friction points downhill.
        verify: near(answer * 5 - mu * 10 * m * (0.8 * v * 5), 10 * m * (0.6 * v * 5))
        steps:
          - title: Find the forces that point down the slope
            text: |
              The sled weighs @{10 * m} N. Part of that acts along the slope, and part sets the normal force.
              $$mg\sin\theta = (@{10 * m})(0.6) = @{G}\ \text{N}$$
              $$f = (@{mu})(@{10 * m})(0.8) = @{f}\ \text{N}$$
          - title: Use the constant speed to find the tension
            text: |
              The net force is zero, so the cable pulls with $@{G} + @{f} = @{G + f}$ N.
          - title: Multiply the tension by the speed
            text: |
              The cable's force is along the velocity.
              $$P = (@{G + f})(@{v}) = @{(G + f) * v}\ \text{W}$$
        takeaway: At constant speed the net power is zero, but the driving force still supplies power for height and for friction.
      - id: up-and-back-down
        title: A round trip on a rough ramp
        skill: 5
        kind: chain
        variants:
          - {u: 6, w: 2}
          - {u: 8, w: 4}
          - {u: 10, w: 8}
        let:
          Ki: u^2 / 2
          Kf: w^2 / 2
          Q: (Ki - Kf) / 2
        prompt: |
          A block starts up a straight, uniformly rough ramp at @{u} m/s. It stops, slides back down, and passes its starting point at @{w} m/s. What vertical height above its starting point did it reach? Use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} m'
          right: {value: (Ki - Q) / 10}
          wrong:
            - value: Ki / 10
              why: That turns all of the starting kinetic energy into height, but friction takes some on the way up.
            - value: Kf / 10
              why: That puts the whole loss on the way up. Friction takes just as much on the way down.
            - value: (Ki - Kf) / 10
              why: That converts the energy dissipated on the round trip into a height. None of that energy was stored at the top.
        verify: aUp = u^2 / (4 * answer); aDown = w^2 / (4 * answer); near(aUp - 10 * sind(30), 10 * sind(30) - aDown)
        steps:
          - title: Find the energy lost over the whole round trip
            text: |
              The block ends at its starting height, so only its kinetic energy differs. With $m$ in kilograms, the loss in joules is
              $$\tfrac12 m(@{u}^2 - @{w}^2) = @{Ki - Kf}m$$
          - title: Share the loss between the two legs
            text: |
              Friction has the same size and acts over the same distance each way, so it takes $@{Q}m$ on the climb. The different speeds do not matter.
          - title: Account for the energy at the top
            text: |
              What is left of the starting $@{Ki}m$ is all potential energy, $mgh$. The mass cancels.
              $$h = \frac{@{Ki} - @{Q}}{10} = @{fix((Ki - Q) / 10, 1)}\ \text{m}$$
        takeaway: On a round trip gravity gives back all that it took, while friction takes the same amount each way.
      - id: constant-power-cart
        title: A cart driven at constant power
        skill: 6
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A motorized cart starts from rest at $t = 0$ on a level track. Its motor adds kinetic energy at a constant rate, and nothing is dissipated. At time $T$, the cart has speed $v$ and acceleration $a$. When does it reach a speed of $@{n}v$, and what is its acceleration then?
        choice:
          show: 'At $@{it[1]}T$, with acceleration $@{coef(frac(it[2]), "a")}$'
          right: {value: '[n^2, 1 / n]'}
          wrong:
            - value: '[n, 1]'
              why: That describes a constant force, which would need more and more power as the cart sped up.
            - value: '[n, 1 / n]'
              why: That makes speed proportional to time. At constant power, it is the kinetic energy that is.
            - value: '[n^2, 1 / n^2]'
              why: That divides the force by the factor for the time. The force is $P/v$, so it falls by the factor for the speed.
        verify: speed(t) = sqrt(2 * 30 * t / 5); near(speed(answer[1]), n * speed(1)) and near(slope(speed, answer[1]), answer[2] * slope(speed, 1), 1e-4)
        steps:
          - title: Find which quantity grows steadily
            text: |
              Constant power from rest means that $\tfrac12 mv^2 = Pt$.
          - title: Scale the time
            text: |
              A speed of $@{n}v$ means $@{n}^2 = @{n^2}$ times the kinetic energy, which takes until $t = @{n^2}T$.
          - title: Get the force from the power
            text: |
              The product $Fv$ is fixed, so @{n} times the speed leaves $@{frac(1, n)}$ of the force.
              $$a' = \frac{P}{m(@{n}v)} = @{frac(1, n)}a$$
        takeaway: At constant power, kinetic energy grows in proportion to time and acceleration falls in inverse proportion to speed.
