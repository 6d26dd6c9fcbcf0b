skills:
  - Decide whether a body slips, and find the friction on it
  - Find the force at the limit of slipping on an incline
  - Predict whether a body tips or slides first
  - Find the force that drives a wedge, and whether it stays put
  - Relate the torque on a screw to its load
  - Find the tensions in a belt or rope that is about to slip
lessons:
  - id: will-it-slip
    title: Will It Slip?
    cards:
      - title: Friction does only what is needed
        text: |
          While a body stays put, friction takes whatever value **equilibrium** requires, up to a limit that is set by the normal force $N$.
          $$F \le \mu_sN$$
          The equality holds only when slipping is **impending**. Once the body slides, $F = \mu_kN$, against the sliding.

          So assume rest, find $F$ and $N$, and test the limit. A 200 N box with $\mu_s = 0.4$ can resist a level push of up to 80 N. Push it with 30 N, and the friction is 30 N. A slanted push changes $N$, and the limit with it.
      - title: On an incline
        text: |
          Use axes along and across the slope. The weight pulls $W\sin\theta$ down the slope and presses $W\cos\theta$ into it. Resolve every other force the same way before finding $N$.

          Friction opposes the slip that is **about to happen**. It points downhill if the block is about to move up, as here, and uphill if it is about to slide down.

          With no other force, a block starts to slide when $\tan\theta = \mu_s$. For $\mu_s = 0.5$, that is 26.6°.
        figures:
          - alt: A block on a slope is pulled uphill by P. Its weight acts down, N acts away from the slope, and friction F acts downhill.
            diagram: |
              polygon 0,0 7*cos(25deg),0 7<25
              angle 6,0 0,0 7<25 "θ"
              block 4.6<25 1.6 1 angle=25 resting name=G
              arrow G angle=115 length=1.6 "N" green
              arrow G angle=-90 length=1.7 "W" orange
              arrow G angle=25 length=2.2 "P" orange
              arrow G angle=205 length=1.9 "F" red
              height 150
    problems:
      - id: rank-friction-forces
        title: Four pushes on one box
        skill: 1
        prompt: |
          A 100 N box starts at rest on a level floor, with $\mu_s = 0.5$ and $\mu_k = 0.4$. It is given a steady horizontal push. Order these cases by the size of the friction force that results, smallest first.
        order:
          - text: A 30 N push
            why: It is below the 50 N limit, so friction just matches it.
          - text: A 70 N push
            why: It breaks the box loose, and sliding friction is only 40 N.
          - text: A 45 N push
            why: The box still holds, so friction is 45 N, which is more than it gives while sliding.
          - text: A 55 N push, with a 20 N weight on the box
            why: The extra weight raises the limit to 60 N, so the box holds and friction is 55 N.
        verify: 'F(P, N) = P <= 0.5 * N ? P : 0.4 * N; F(30, 100) < F(70, 100) and F(70, 100) < F(45, 100) and F(45, 100) < F(55, 120)'
        steps:
          - title: Find the most that static friction can give
            text: |
              For the box alone, it is $0.5(100) = 50$ N. With the extra weight, it is $0.5(120) = 60$ N.
          - title: Treat the pushes that are within their limit
            text: |
              The pushes of 30, 45 and 55 N all leave the box at rest, so friction equals each push.
          - title: Treat the push that is over its limit
            text: |
              At 70 N the box slides, and friction drops to $0.4(100) = 40$ N. That falls between 30 N and 45 N.
        takeaway: Friction grows with the push until the body slips, and then drops to its kinetic value.
      - id: crate-on-a-slanted-rope
        title: A crate pulled by a slanted rope
        skill: 1
        kind: chain
        variants:
          - {W: 500, P: 200, t: 30, s: 0.5, k: 0.35}
          - {W: 400, P: 190, t: 35, s: 0.45, k: 0.3}
          - {W: 800, P: 250, t: 20, s: 0.6, k: 0.45}
        let:
          N: W - P * sind(t)
          X: P * cosd(t)
          holds: X < s * N
        prompt: |
          A crate that weighs @{W} N is at rest on a level floor, with $\mu_s = @{s}$ and $\mu_k = @{k}$. A rope then pulls it with @{P} N at @{t}° above the horizontal. The crate does not tip. How large is the friction force?
        figures:
          - alt: A crate on a floor is pulled up and to the right by @{P} N, at @{t}° to the horizontal.
            diagram: |
              ground -2.5,0 5,0
              block 0,0 2.8 1.5 "@{W} N" resting
              line 1.4,0.75 4.2,0.75 dashed gray
              arrow 1.4,0.75 angle=@{t} length=3.2 "@{P} N" orange
              point K 1.4,0.75 hidden
              angle K+2,0 K K+2<@{t} "@{t}°"
        choice:
          show: '@{fix(it, 0)} N'
          right: {value: 'holds ? X : k * N'}
          wrong:
            - value: 'holds ? k * N : X'
              why: '@{holds ? "That is sliding friction, but the pull is too weak to start the crate moving" : "That is the friction needed to hold the crate still, which is more than the floor can give"}.'
            - value: s * N
              why: That is the static limit, which friction equals only at the very point of slipping.
            - value: s * W
              why: That takes friction to be at its limit, and takes the normal force as the whole weight although the rope lifts part of it.
        verify: 'R = W * 1i - polar(P, t); lean = abs(arg(R) - pi / 2); near(atan(answer / im(R)), lean < atan(s) ? lean : atan(k))'
        steps:
          - title: Find how hard the crate presses on the floor
            text: |
              The rope lifts part of the weight. In newtons,
              $$N = @{W} - @{P}\sin @{t}^\circ \approx @{fix(N, 1)}$$
          - title: Compare the friction needed with the friction available
            text: |
              Rest needs friction to match the horizontal pull, and the limit is $\mu_sN$.
              $$\begin{aligned} @{P}\cos @{t}^\circ &\approx @{fix(X, 1)}\ \text{N} \\ @{s}(@{fix(N, 1)}) &\approx @{fix(s * N, 1)}\ \text{N} \end{aligned}$$
          - title: Choose the friction law that applies
            text: |
              @{holds ? "The need is below the limit, so the crate stays put and friction matches the pull" : "The need is above the limit, so the crate slides, and friction is the kinetic coefficient times the normal force"}. That is about @{fix(holds ? X : k * N, 0)} N.
        takeaway: Test whether a body slips before choosing a formula for its friction.
      - id: hold-a-crate-on-a-chute
        title: Holding a crate on a steep chute
        skill: 2
        variants:
          - {W: 600, t: 35, s: 0.3}
          - {W: 900, t: 30, s: 0.25}
          - {W: 450, t: 40, s: 0.45}
        let:
          D: W * sind(t)
          F: s * W * cosd(t)
        prompt: |
          A @{W} N crate is on a chute that slopes at @{t}°, with $\mu_s = @{s}$. A rope pulls it uphill, parallel to the chute. What is the **least** tension that keeps the crate from sliding down?
        number:
          answer: D - F
          decimals: 0
          unit: N
          slips:
            - value: D + F
              why: That has friction acting downhill, which gives the tension that starts the crate moving up.
            - value: D
              why: That holds the crate with no help from friction. A smaller pull will do.
            - value: D - s * W
              why: That takes the normal force as the whole weight, but only part of the weight presses into the slope.
        verify: R = (W * 1i - polar(answer, t)) / polar(1, t); near(atan2(re(R), im(R)), atan(s))
        steps:
          - title: Resolve the weight along and across the chute
            text: |
              The first part drags the crate down, and the second equals the normal force.
              $$\begin{aligned} @{W}\sin @{t}^\circ &\approx @{fix(D, 1)}\ \text{N} \\ @{W}\cos @{t}^\circ &\approx @{fix(F / s, 1)}\ \text{N} \end{aligned}$$
          - title: Decide which way friction acts, and how strongly
            text: |
              With the least tension, the crate is about to slide **down**. Friction is at its limit and points uphill.
              $$@{s}(@{fix(F / s, 1)}) \approx @{fix(F, 1)}\ \text{N}$$
          - title: Let the rope supply the rest
            text: |
              The rope and friction together balance the downhill pull.
              $$T = @{fix(D, 1)} - @{fix(F, 1)} \approx @{fix(D - F, 0)}\ \text{N}$$
        takeaway: Friction helps you hold a load on a slope, and hinders you in raising it.
      - id: level-push-up-a-ramp
        title: A level push up a ramp
        skill: 2
        kind: chain
        variants:
          - {W: 400, t: 20, s: 0.3}
          - {W: 250, t: 30, s: 0.4}
          - {W: 600, t: 25, s: 0.35}
        let:
          A: cosd(t) - s * sind(t)
          B: W * (sind(t) + s * cosd(t))
        prompt: |
          A @{W} N block is on a @{t}° ramp, with $\mu_s = @{s}$. What **horizontal** force $P$ is just enough to start it sliding up the ramp? It does not tip.
        figures:
          - alt: A ramp rises to the right at @{t}°. A horizontal force P pushes a block on it toward the right.
            diagram: |
              polygon 0,0 @{8 * cosd(t)},0 8<@{t}
              angle 6,0 0,0 8<@{t} "@{t}°"
              block 5.5<@{t} 1.8 1.2 angle=@{t} resting name=G
              arrow G+-3.2,0 G+-1,0 "P" orange tail
              height 150
        number:
          answer: B / A
          decimals: 0
          unit: N
          slips:
            - value: B / cosd(t)
              why: That leaves the push out of the normal force. It presses the block into the ramp and adds to the friction.
            - value: B
              why: That is the force needed if it is parallel to the ramp.
        verify: near(atand(answer / W), t + atand(s))
        steps:
          - title: Write the normal force with the push included
            text: |
              Both the weight and the push press into the ramp.
              $$\begin{aligned} N &= @{W}\cos @{t}^\circ + P\sin @{t}^\circ \\ &\approx @{fix(W * cosd(t), 1)} + @{fix(sind(t), 4)}P \end{aligned}$$
          - title: Balance the forces along the ramp
            text: |
              The block is about to move up, so limiting friction joins the weight in pulling downhill.
              $$P\cos @{t}^\circ = @{W}\sin @{t}^\circ + @{s}N$$
          - title: Substitute and collect the terms in the push
            text: |
              Friction is $@{fix(s * W * cosd(t), 1)} + @{fix(s * sind(t), 4)}P$, and the weight adds @{fix(W * sind(t), 1)} N.
              $$(@{fix(cosd(t), 4)} - @{fix(s * sind(t), 4)})P \approx @{fix(B, 1)}$$
              $$P = \frac{@{fix(B, 1)}}{@{fix(A, 4)}} \approx @{fix(B / A, 0)}\ \text{N}$$
        takeaway: A push that is not parallel to a surface changes the normal force, so it appears on both sides of the balance.
      - id: slab-under-a-tied-block
        title: Pulling a slab from under a block
        skill: 1
        kind: chain
        variants:
          - {A: 300, B: 500, s: 0.4, f: 0.3, t: 30}
          - {A: 400, B: 250, s: 0.5, f: 0.2, t: 40}
          - {A: 600, B: 800, s: 0.3, f: 0.4, t: 35}
        let:
          N: A / (1 + s * tand(t))
          P: s * N + f * (N + B)
        prompt: |
          Block A weighs @{A} N and is tied to a wall by a cord at @{t}° above the horizontal. It rests on slab B, which weighs @{B} N. The static coefficient is @{s} between them, and @{f} at the floor. What horizontal pull $P$ starts the slab moving? Nothing tips.
        figures:
          - alt: Block A sits on slab B on a floor. A cord runs up and to the left from A to a wall, at @{t}°. A force P pulls B to the right.
            diagram: |
              point K 3,1.5 hidden
              ground 0,0 8.5,0
              ground 0,0 0,4.3 left
              rect 2,0 6,1 "B" fill blue
              rect 3,1 5,2 "A" fill green
              line K 0,@{1.5 + 3 * tand(t)}
              line K 0.6,1.5 dashed gray
              angle K+2<@{180 - t} K 1,1.5 "@{t}°"
              arrow 6,0.5 8,0.5 "P" orange
        number:
          answer: P
          decimals: 0
          unit: N
          slips:
            - value: s * A + f * (A + B)
              why: That has A pressing with its whole weight. The slanted cord lifts it as friction drags it along.
            - value: f * (N + B)
              why: That counts only the floor. The slab must slip under A at the same time.
            - value: s * N + f * B
              why: That loads the floor with the slab's weight alone, but A presses on the slab too.
        verify: u = inv([[-cosd(t), s, 0, 0], [sind(t), 1, 0, 0], [0, -1, 1, 0], [-cosd(t), 0, -f, 1]]) * [0, A, B, 0]; near(answer, u[4])
        steps:
          - title: Find what friction does to the upper block
            text: |
              The slab drags A to the right with $@{s}N$, where $N$ is the normal force between them. The cord's horizontal pull matches that, so its upward pull is $@{s}N\tan @{t}^\circ$.
          - title: Balance the upper block vertically
            text: |
              The normal force and the cord share its weight. In newtons,
              $$N = \frac{@{A}}{1 + @{s}\tan @{t}^\circ} \approx @{fix(N, 1)}$$
          - title: Find the limiting friction on both faces of the slab
            text: |
              The floor carries that force and the slab's weight, @{fix(N + B, 1)} N in all.
              $$\begin{aligned} @{s}(@{fix(N, 1)}) &\approx @{fix(s * N, 1)}\ \text{N} \\ @{f}(@{fix(N + B, 1)}) &\approx @{fix(f * (N + B), 1)}\ \text{N} \end{aligned}$$
          - title: Overcome both at once
            text: |
              Each opposes the slab's motion.
              $$P = @{fix(s * N, 1)} + @{fix(f * (N + B), 1)} \approx @{fix(P, 0)}\ \text{N}$$
        takeaway: Each rubbing surface has its own normal force, which must come from a free-body diagram.
  - id: tipping-and-wedges
    title: Tipping and Wedges
    cards:
      - title: Two ways to lose equilibrium
        text: |
          As you push a tall body, the floor's normal force shifts toward the far edge to balance the moment. **Tipping** begins when it reaches that edge. Find the push for tipping by taking moments there, and the push for **sliding** from $\mu_sN$. The smaller one decides.

          A uniform 300 N box is 0.4 m wide, and is pushed 1 m above the floor. It tips at $300(0.2)/1 = 60$ N. With $\mu_s = 0.5$, sliding would need 150 N.

          Under its weight alone, a body tips once its center of gravity passes over the edge.
        figures:
          - alt: A box is pushed to the right by P. Its weight acts at the center, and the normal force and friction act at the bottom right corner.
            diagram: |
              rect 0,0 2,3.4 fill blue
              arrow -1.6,2.8 0,2.8 "P" orange tail
              arrow 1,1.9 1,0.7 "W" orange tail
              arrow 2,-1.3 2,0 "N" green mid right
              arrow 3.6,0 2,0 "F" red tail
              height 140
      - title: The friction angle
        text: |
          When slipping impends, friction and the normal force combine into one reaction. It leans away from the normal, against the slip, by the **friction angle** $\phi$.
          $$\tan\phi = \mu_s$$
          A reaction can lean by less than $\phi$, but never by more. For $\mu_s = 0.7$, the limit is 35°.

          This is handy on sloping faces. If a face is tilted by 5°, its limiting reaction is at either 40° or 30° to the vertical, depending on which way the slip would go.
      - title: Wedges
        text: |
          A **wedge** turns a small push into a large lift. Draw the load and the wedge separately, with friction at **every** rubbing face opposing the relative motion. Begin with the body whose load is known.

          Take a wedge of angle $\alpha$ on a level floor. As it is driven in, the reaction on its sloping face is at $\alpha + \phi$ to the vertical. As it is squeezed out, friction reverses and the angle is $\alpha - \phi$. A wedge that stays in with no push is **self-locking**.
    problems:
      - id: highest-safe-push
        title: How high to push a cabinet
        skill: 3
        variants:
          - {b: 0.6, H: 1.8, W: 500, s: 0.4}
          - {b: 0.7, H: 2.0, W: 800, s: 0.25}
          - {b: 0.9, H: 1.6, W: 650, s: 0.5}
        prompt: |
          A uniform cabinet weighs @{W} N, is @{H} m tall, and is @{b} m wide in the direction in which you push it. At the floor, $\mu_s = @{s}$. What is the greatest height at which a horizontal push can start it sliding **without** tipping it?
        number:
          answer: b / (2 * s)
          decimals: 2
          unit: m
          slips:
            - value: b / s
              why: That gives the weight the full width as its lever arm. It acts at the center, half as far from the edge.
            - value: s * b / 2
              why: That multiplies by the coefficient. A rougher floor needs a harder push, which must be applied lower.
        verify: shift = (s * W * (answer - H / 2) + s * W * H / 2) / W; near(shift, b / 2)
        steps:
          - title: Find the push that sliding needs
            text: |
              It is the same at any height, since the normal force equals the weight.
              $$P = @{s}(@{W}) = @{s * W}\ \text{N}$$
          - title: Put the cabinet on the verge of tipping too
            text: |
              Both floor forces then act at the far edge, so take moments there.
              $$@{s * W}h = @{W}(@{b / 2})$$
          - title: Solve for the height
            text: |
              Any higher, and this push would outweigh the cabinet's moment.
              $$h = \frac{@{W * b / 2}}{@{s * W}} = @{b / (2 * s)}\ \text{m}$$
        takeaway: The highest safe push depends on the width and the friction, and not on the weight.
      - id: tilting-truck-bed
        title: A machine on a tilting bed
        skill: 3
        kind: chain
        variants:
          - {d: 0.3, h: 0.8, s: 0.55}
          - {d: 0.5, h: 0.7, s: 0.45}
          - {d: 0.25, h: 0.9, s: 0.35}
        let:
          tip: atand(d / h)
          slip: atand(s)
          n: 'tip < slip ? 1 : 0'
        prompt: |
          A machine stands on a truck bed that is slowly tilted. Its center of gravity G is @{h} m from the bed, and @{d} m along the bed from its **downhill** edge. If $\mu_s = @{s}$, what happens first, and at what angle of tilt?
        figures:
          - alt: A block stands on a bed that is tilted by θ. Its center of gravity G is marked nearer to the downhill side.
            diagram: |
              line 7,0 0,0 dashed gray
              beam 0,0 7<12
              angle 6,0 0,0 7<12 "θ"
              block 4.9<12 2.4 3.2 angle=12 resting name=K
              point K+0.35<192 "G" right
              height 150
        choice:
          show: 'It @{it[1] == 1 ? "tips" : "slides"}, at @{fix(it[2], 1)}°'
          right: {value: '[n, min(tip, slip)]'}
          wrong:
            - value: '[1 - n, max(tip, slip)]'
              why: 'That is the limit for @{n == 1 ? "sliding, but the machine has already tipped" : "tipping, but the machine has already slid"} at a smaller angle.'
            - value: '[1, 90 - tip]'
              why: That divides the height by the distance to the edge. A higher center of gravity should make tipping come sooner.
            - value: '[0, asind(s)]'
              why: That takes the normal force as the whole weight. It shrinks as the bed tilts.
        verify: 't = answer[2]; over = h * sind(t) - d * cosd(t); loose = sind(t) - s * cosd(t); answer[1] == 1 ? (abs(over) < 1e-9 and loose < 0) : (abs(loose) < 1e-9 and over < 0)'
        steps:
          - title: Find the tilt at which it would slide
            text: |
              The downhill pull $W\sin\theta$ then equals $\mu_sW\cos\theta$. So $\tan\theta = @{s}$, which gives @{fix(slip, 1)}°.
          - title: Find the tilt at which it would tip
            text: |
              G is then directly above the downhill edge.
              $$\tan\theta = \frac{@{d}}{@{h}} \approx @{fix(d / h, 3)}$$
              That gives @{fix(tip, 1)}°.
          - title: See which limit the bed reaches first
            text: |
              The tilt grows from zero, so the smaller angle decides. The machine @{n == 1 ? "tips" : "slides"} at @{fix(min(tip, slip), 1)}°.
        takeaway: Work out sliding and tipping as separate cases, and take the one that comes first.
      - id: pulling-on-a-top-corner
        title: A rope on a crate's top corner
        skill: 3
        kind: chain
        variants:
          - {W: 600, b: 0.8, h: 1.5, t: 30, s: 0.5}
          - {W: 900, b: 1.2, h: 1.0, t: 25, s: 0.4}
          - {W: 500, b: 0.9, h: 1.2, t: 20, s: 0.6}
        let:
          S: s * W / (cosd(t) + s * sind(t))
          T: W * b / 2 / (h * cosd(t))
        prompt: |
          A uniform @{W} N crate stands on a floor with $\mu_s = @{s}$. A rope pulls on its top front corner at @{t}° above the horizontal. As the tension $P$ is slowly raised, at what value does the crate **first** move in any way?
        figures:
          - alt: A crate is @{b} m wide and @{h} m tall. A force P pulls its top right corner up and to the right, at @{t}°.
            diagram: |
              point K @{b},@{h} hidden
              ground -0.3,0 @{b + 1},0
              rect 0,0 K fill blue
              line K K+0.9,0 dashed gray
              arrow K angle=@{t} length=1 "P" orange
              angle K+1,0 K K+1<@{t} "@{t}°"
              dim 0,0 0,@{h} "@{h} m" left
              dim 0,@{h} K "@{b} m" above
              height 180
        number:
          answer: min(S, T)
          decimals: 0
          unit: N
          slips:
            - value: max(S, T)
              why: 'That is the tension for @{S > T ? "sliding, but the crate tips" : "tipping, but the crate slides"} before it is reached.'
            - value: s * W / cosd(t)
              why: That tests only sliding, and leaves out the way that the rope's lift reduces the normal force.
        verify: N = W - answer * sind(t); shift = answer * (h * cosd(t) - b / 2 * sind(t)) / N; near(max(answer * cosd(t) / (s * N), shift / (b / 2)), 1)
        steps:
          - title: Find the tension that would make it slide
            text: |
              The rope lightens the crate, so $P\cos\theta = \mu_s(W - P\sin\theta)$. Collecting the terms in $P$ gives, in newtons,
              $$\frac{@{s}(@{W})}{\cos @{t}^\circ + @{s}\sin @{t}^\circ} \approx @{fix(S, 0)}$$
          - title: Find the tension that would make it tip
            text: |
              Take moments about the bottom front edge. The rope's vertical part passes through it, which leaves the horizontal part against the weight.
              $$\frac{@{W}(@{b / 2})}{@{h}\cos @{t}^\circ} \approx @{fix(T, 0)}\ \text{N}$$
          - title: Take the limit that is reached first
            text: |
              The crate starts to @{S < T ? "slide" : "tip"} at @{fix(min(S, T), 0)} N.
        takeaway: A slanted pull changes the sliding limit through the normal force, and the tipping limit through its moment.
      - id: steepest-wedge-that-stays
        title: The steepest wedge that stays in
        skill: 4
        variants:
          - {p: 0.2, q: 0.35}
          - {p: 0.15, q: 0.25}
          - {p: 0.3, q: 0.18}
        let:
          A: atand(p)
          B: atand(q)
        prompt: |
          A light wedge lies on a level floor, under a heavy post that can move only vertically. The static coefficient is @{p} on its sloping face and @{q} at the floor. What is the largest wedge angle $\alpha$ at which it stays in place with nothing holding it?
        figures:
          - alt: A wedge of angle α lies on a floor. A post with a sloping foot presses down on it.
            diagram: |
              ground -0.5,0 8,0
              polygon 0,0 7,0 7,2.1 fill orange
              polygon 4,1.2 6,1.8 6,4 4,4 "Post" fill blue
              angle 5,0 0,0 7,2.1 "α"
              height 140
        number:
          answer: A + B
          decimals: 1
          unit: °
          slips:
            - value: A
              why: That counts friction only on the sloping face. To escape, the wedge must slip on the floor too.
            - value: 2 * A
              why: That doubles the sloping face's friction angle, which works only when both faces have the same coefficient.
        verify: near(sind(answer) - p * cosd(answer), q * (cosd(answer) + p * sind(answer)))
        steps:
          - title: Count the forces on the wedge
            text: |
              With no push and no weight, only the two face reactions act. They must be equal, opposite and in one line.
          - title: Lean each reaction as far as friction allows
            text: |
              The friction angles are @{fix(A, 2)}° on the slope and @{fix(B, 2)}° at the floor. When the wedge is about to be squeezed out, the upper reaction is at $\alpha - @{fix(A, 2)}^\circ$ to the vertical, and the lower one is at @{fix(B, 2)}°.
          - title: Line the two reactions up
            text: |
              Setting those angles equal gives, in degrees,
              $$\alpha = @{fix(A, 2)} + @{fix(B, 2)} \approx @{fix(A + B, 1)}$$
        takeaway: A wedge is self-locking if its angle is no more than the sum of the friction angles of its two faces.
      - id: driving-a-leveling-wedge
        title: Driving a wedge under a column
        skill: 4
        kind: chain
        variants:
          - {W: 8, a: 10, s: 0.3}
          - {W: 12, a: 8, s: 0.25}
          - {W: 5, a: 12, s: 0.2}
        let:
          f: atand(s)
          X: W * tand(a + f)
        prompt: |
          A column presses down with @{W} kN, and frictionless guides let it move only vertically. A light @{a}° wedge is driven under it. On **both** faces of the wedge, $\mu_s = @{s}$. What horizontal force $P$ starts to raise the column?
        figures:
          - alt: A wedge of @{a}° on a level floor is pushed by P toward its thin end, under a column that stands between rollers.
            diagram: |
              ground -0.5,0 9.5,0
              polygon 0,0 7.5,0 7.5,@{7.5 * tand(a)} fill orange
              polygon 4,@{4 * tand(a)} 6,@{6 * tand(a)} 6,4 4,4 fill blue
              circle 3.75,3 0.25
              circle 6.25,3 0.25
              ground 3.5,2.2 3.5,3.8 left
              ground 6.5,2.2 6.5,3.8 right
              arrow 5,5.4 5,4 "@{W} kN" orange mid right
              arrow 9.3,0.6 7.5,0.6 "P" orange mid above
              text 1.3,0.8 "@{a}°"
              height 180
        number:
          answer: X + s * W
          decimals: 2
          unit: kN
          slips:
            - value: X
              why: That overcomes only the sloping face. The wedge also rubs on the floor.
            - value: W * tand(a) + s * W
              why: That treats the sloping face as smooth, so its reaction leans by only the wedge angle.
            - value: W * tand(f - a) + s * W
              why: That subtracts the wedge angle from the friction angle, which gives the force to pull the wedge out.
        verify: N = W / (cosd(a) - s * sind(a)); near(answer, W * tand(a) + s * N / cosd(a) + s * W)
        steps:
          - title: Find the direction of the force on the sloping face
            text: |
              The friction angle, whose tangent is @{s}, is @{fix(f, 2)}°. Driving the wedge in adds it to the face's tilt, so the reaction is @{fix(a + f, 2)}° from the vertical.
          - title: Balance the column
            text: |
              The guides give no vertical force, so the reaction's vertical part is @{W} kN. Its horizontal part is
              $$@{W}\tan @{fix(a + f, 2)}^\circ \approx @{fix(X, 3)}\ \text{kN}$$
          - title: Balance the wedge
            text: |
              The column pushes it back with that force, and presses it onto the floor with @{W} kN. Friction there resists too. In kilonewtons,
              $$P = @{fix(X, 3)} + @{s}(@{W}) \approx @{fix(X + s * W, 2)}$$
        takeaway: Solve the lifted body first, and then carry its reaction onto the wedge along with the floor's friction.
  - id: screws-and-belts
    title: Screws and Belts
    cards:
      - title: A screw is a wrapped ramp
        text: |
          Unroll one turn of a square thread of mean radius $r$. It is a ramp that rises by the **lead** $l$, which is the pitch times the number of separate threads.
          $$\tan\theta = \frac{l}{2\pi r} \qquad \tan\phi = \mu_s$$
          Turning the screw against an axial load $W$ pushes that load up the ramp, which takes the torque
          $$M = Wr\tan(\theta + \phi)$$
          With 1000 N, a radius of 0.01 m and angles of 4° and 10°, that is about 2.5 N·m. If $\phi > \theta$, the screw holds its load unaided.
        figures:
          - alt: One turn of thread, unrolled, is a triangle with the base 2πr, the height l and the angle θ.
            diagram: |
              polygon 0,0 8,0 8,2 "2πr" "l" "" fill blue
              angle 8,0 0,0 8,2 "θ"
              height 100
      - title: Friction builds up around a drum
        text: |
          When a rope or flat belt is about to slip on a drum, its tension grows exponentially with the **angle of contact** $\beta$, in **radians**.
          $$T_2 = T_1e^{\mu_s\beta}$$
          The larger tension, $T_2$, is on the side toward which the rope would slip. The drum's radius does not affect the ratio. With $\mu_s = 0.5$ and half a turn, it is $e^{0.5\pi} \approx 4.81$.

          The two tensions turn a pulley of radius $r$ opposite ways, so a belt transmits the torque $(T_2 - T_1)r$.
    problems:
      - id: rope-over-a-fixed-pipe
        title: Holding a load over a fixed pipe
        skill: 6
        variants:
          - {W: 800, s: 0.3, t: 30}
          - {W: 1200, s: 0.25, t: 60}
          - {W: 500, s: 0.4, t: 45}
        let:
          b: (90 + t) * pi / 180
          n: exp(s * b)
        prompt: |
          A load of @{W} N hangs from a light rope that passes over a fixed pipe, with $\mu_s = @{s}$. You pull the other end at @{t}° **below** the horizontal. What is the least pull that keeps the load from falling?
        figures:
          - alt: A rope rises vertically from a load on the left, passes over a round pipe, and leaves down and to the right at @{t}° below the horizontal.
            diagram: |
              point K 1<@{90 - t} hidden
              point J K+1.2<@{-t} hidden
              circle 0,0 0.95 fill gray
              arc 0,0 1 @{90 - t}..180 blue thick
              arrow -1,0 -1,-2.4 "@{W} N" blue
              arrow K K+3.6<@{-t} "P" blue
              line J J+2.2,0 dashed gray
              angle J+2<@{-t} J J+2,0 "@{t}°"
              height 160
        number:
          answer: W / n
          decimals: 0
          unit: N
          slips:
            - value: W * n
              why: That makes your pull the larger tension, which is what it takes to raise the load.
            - value: W / exp(s * t * pi / 180)
              why: That takes @{t}° as the angle of contact. The rope has already turned 90° by the top of the pipe.
            - value: W / exp(s * pi)
              why: That assumes half a turn of contact, which would need you to pull straight down.
        verify: turn = acos(dot([0, 1], [cosd(t), -sind(t)])); near(ode(f(u, T) = s * T, 0, answer, turn), W, 1e-4)
        steps:
          - title: Find how far the rope turns on the pipe
            text: |
              It turns 90° from vertical to horizontal, and then @{t}° more.
              $$\beta = @{90 + t} \times \frac{\pi}{180} \approx @{fix(b, 3)}\ \text{rad}$$
          - title: Find the greatest ratio that friction can hold
            text: |
              It depends only on the coefficient and that angle.
              $$e^{@{s}(@{fix(b, 3)})} \approx @{fix(n, 3)}$$
          - title: Decide which side has the larger tension
            text: |
              The rope is about to slip toward the load, so the load is the larger and friction helps you.
              $$P = \frac{@{W}}{@{fix(n, 3)}} \approx @{fix(W / n, 0)}\ \text{N}$$
        takeaway: The larger tension is on the side toward which the rope is about to slip.
      - id: screw-jack-torque
        title: The torque on a screw jack
        skill: 5
        variants:
          - {W: 12, d: 40, l: 8, s: 0.15}
          - {W: 20, d: 50, l: 10, s: 0.12}
          - {W: 6, d: 30, l: 5, s: 0.2}
        let:
          t: atand(l / (pi * d))
          f: atand(s)
          M: W * d / 2 * tand(t + f)
        prompt: |
          A jack's square-threaded screw has a mean **diameter** of @{d} mm and a lead of @{l} mm. In the threads, $\mu_s = @{s}$, and there is no other friction. What torque starts to raise a load of @{W} kN?
        choice:
          show: '@{fix(it, 1)} N·m'
          right: {value: M}
          wrong:
            - value: W * d / 2 * tand(f - t)
              why: That subtracts the lead angle, which gives the torque to lower the load.
            - value: W * d / 2 * tand(t)
              why: That leaves out the friction angle, as if the threads were smooth.
            - value: 2 * M
              why: That uses the diameter as the lever arm. The thread's force acts at the mean radius.
        verify: c = norm([pi * d, l]); N = W * c / (pi * d - s * l); near(2 * pi * answer, W * l + s * N * c)
        steps:
          - title: Find the slope of the thread
            text: |
              It rises by one lead in one circumference.
              $$\tan\theta = \frac{@{l}}{@{d}\pi} \approx @{fix(l / (pi * d), 4)}$$
              So the lead angle is @{fix(t, 2)}°.
          - title: Add the effect of friction
            text: |
              A coefficient of @{s} means a friction angle of @{fix(f, 2)}°. In raising, both the slope and friction resist, so the angles add to about @{fix(t + f, 2)}°.
          - title: Apply the thread's force at the mean radius
            text: |
              Kilonewtons times millimeters are newton-meters, so the torque in N·m is
              $$(@{W})(@{d / 2})\tan @{fix(t + f, 2)}^\circ \approx @{fix(M, 1)}$$
        takeaway: To raise a load with a screw, add the friction angle to the lead angle.
      - id: turns-around-a-bollard
        title: Turns of rope around a bollard
        skill: 6
        variants:
          - {T: 30, P: 200, s: 0.25}
          - {T: 12, P: 150, s: 0.3}
          - {T: 50, P: 250, s: 0.2}
        let:
          q: 1000 * T / P
          b: log(q) / s
          n: b / (2 * pi)
        prompt: |
          A ship pulls on a mooring rope with @{T} kN. A dockworker can hold the other end with @{P} N. Between the rope and a fixed bollard, $\mu_s = @{s}$. What is the least number of **whole** turns around the bollard that lets her hold the ship?
        number:
          answer: ceil(n)
          slips:
            - value: floor(n)
              why: That rounds down, which leaves too little contact, so the rope slips.
            - value: ceil(b)
              why: That counts radians. One turn is $2\pi$ of them.
            - value: ceil(2 * n)
              why: That allows $\pi$ radians for each turn, which is only half a turn.
        verify: hold(k) = iterate(f(F) = F * exp(2 * pi * s), P, k); hold(answer) >= 1000 * T and hold(answer - 1) < 1000 * T
        steps:
          - title: Find the ratio of tensions that is needed
            text: |
              With both forces in newtons, it is $@{commas(1000 * T)}/@{P} = @{q}$.
          - title: Solve for the angle of contact
            text: |
              Taking the natural logarithm of $e^{\mu_s\beta} = @{q}$ brings the angle down.
              $$\beta = \frac{\ln(@{q})}{@{s}} \approx @{fix(b, 2)}\ \text{rad}$$
          - title: Turn the angle into whole turns
            text: |
              Dividing by $2\pi$ gives @{fix(n, 2)} turns. So @{floor(n)} would slip, and she needs @{ceil(n)}.
        takeaway: Every extra turn of rope multiplies the force that can be held by the same factor.
      - id: double-threaded-clamp
        title: The grip of a double-threaded clamp
        skill: 5
        kind: chain
        variants:
          - {F: 60, a: 150, d: 12, p: 2, s: 0.2}
          - {F: 80, a: 200, d: 20, p: 4, s: 0.25}
          - {F: 50, a: 120, d: 16, p: 3, s: 0.15}
        let:
          M: F * a / 1000
          t: atand(2 * p / (pi * d))
          f: atand(s)
          W: M / (d / 2 * tand(t + f))
        prompt: |
          A clamp has a **double** square thread, with a pitch of @{p} mm, a mean diameter of @{d} mm and $\mu_s = @{s}$. It is tightened by @{F} N at right angles to its handle, @{a} mm from the screw's axis. Counting only thread friction, what clamping force results, in kilonewtons?
        number:
          answer: W
          decimals: 2
          unit: kN
          slips:
            - value: M / (d / 2 * tand(atand(p / (pi * d)) + f))
              why: That takes the pitch as the lead. A double thread advances two pitches in each turn.
            - value: pi * M / p
              why: That turns all of your work into clamping, but friction in the threads takes more than half of it.
        verify: c = norm([pi * d, 2 * p]); N = 1000 * answer * c / (pi * d - 2 * s * p); near(2 * pi * a * F, 2000 * answer * p + s * N * c)
        steps:
          - title: Find how far the screw advances in one turn
            text: |
              Two threads run side by side, so the lead is @{2 * p} mm.
              $$\tan\theta = \frac{@{2 * p}}{@{d}\pi} \approx @{fix(2 * p / (pi * d), 4)}$$
          - title: Combine the lead and friction angles
            text: |
              They are @{fix(t, 2)}° and @{fix(f, 2)}°. Tightening drives the screw against its load, just as raising a jack does, so they add to about @{fix(t + f, 2)}°.
          - title: Solve the torque equation for the load
            text: |
              The handle gives $(@{F})(@{a / 1000}) = @{M}$ N·m. With the radius in millimeters, the force is in kilonewtons.
              $$W = \frac{@{M}}{@{d / 2}\tan @{fix(t + f, 2)}^\circ} \approx @{fix(W, 2)}$$
        takeaway: A screw with more threads advances faster, but gives less force for the same torque and pitch.
      - id: torque-of-a-belt-drive
        title: The most torque from a belt drive
        skill: 6
        kind: chain
        variants:
          - {r: 100, R: 300, a: 20, T: 900, s: 0.3}
          - {r: 80, R: 200, a: 15, T: 1200, s: 0.35}
          - {r: 60, R: 240, a: 25, T: 700, s: 0.4}
        let:
          b: (180 - 2 * a) * pi / 180
          S: T / exp(s * b)
          D: (R - r) / sind(a) / 100
        prompt: |
          A flat belt joins a motor pulley of radius @{r} mm to a driven pulley of radius @{R} mm. Each straight run makes @{a}° with the line of centers. On both pulleys, $\mu_s = @{s}$. With @{T} N in the tight run, what is the greatest torque that can be delivered to the **large** pulley without slipping? Ignore the belt's mass.
        figures:
          - alt: An open belt wraps a small pulley on the left and a large one on the right. Its two straight runs spread apart toward the large pulley.
            diagram: |
              point K @{D},0 hidden
              circle 0,0 @{r / 100} fill gray
              circle K @{R / 100} fill gray
              line @{r / 100}<@{90 + a} K+@{R / 100}<@{90 + a} blue thick
              line @{r / 100}<@{270 - a} K+@{R / 100}<@{270 - a} blue thick
              arc 0,0 @{r / 100} @{90 + a}..@{270 - a} blue thick
              arc K @{R / 100} @{-90 - a}..@{90 + a} blue thick
              line 0,0 K dashed gray
              point 0,0
              point @{D},0
              height 140
        number:
          answer: (T - S) * R / 1000
          decimals: 0
          unit: N·m
          slips:
            - value: T * (1 - exp(-s * (2 * pi - b))) * R / 1000
              why: That uses the contact angle of the large pulley. The belt would already be slipping on the small one.
            - value: (T - S) * r / 1000
              why: That is the torque on the motor pulley. The same tensions have a longer lever arm on the large one.
            - value: T * R / 1000
              why: That ignores the slack run, which turns the pulley the other way.
        verify: slack = T - 1000 * answer / R; slack > 0 and near(ode(f(u, F) = s * F, 0, slack, 2 * acos(sind(a))), T, 1e-4)
        steps:
          - title: Decide where the belt would slip first
            text: |
              Both pulleys see the same two tensions, so the one with less contact sets the limit. The small pulley has $180 - 2(@{a}) = @{180 - 2 * a}$ degrees, or @{fix(b, 3)} radians.
          - title: Find the least tension in the slack run
            text: |
              At that limit, the ratio is $e^{@{s}(@{fix(b, 3)})} \approx @{fix(exp(s * b), 3)}$.
              $$T_1 = \frac{@{T}}{@{fix(exp(s * b), 3)}} \approx @{fix(S, 0)}\ \text{N}$$
          - title: Take moments about the large pulley's axle
            text: |
              Only the difference in tension turns it. In N·m,
              $$(@{T} - @{fix(S, 0)})(@{R / 1000}) \approx @{fix((T - S) * R / 1000, 0)}$$
        takeaway: With equal friction coefficients, an open belt slips first on the smaller pulley.
