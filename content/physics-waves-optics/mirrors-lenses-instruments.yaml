skills:
  - Locate the image formed by a curved mirror
  - Trace principal rays through converging and diverging lenses
  - Find image position and magnification with the thin lens equation
  - Locate the final image of a two-lens system
  - Choose the lens power that corrects a defect of vision
  - Find the magnification of a microscope or telescope
lessons:
  - id: mirrors-and-rays
    title: Curved Mirrors and Ray Tracing
    cards:
      - title: The mirror equation
        text: |
          For rays near its axis, a spherical mirror has a focal length $f$ of half its radius. That is positive for a **concave** mirror and negative for a **convex** one. The object and image distances give the magnification $m$.
          $$\frac{1}{d_o} + \frac{1}{d_i} = \frac{1}{f} \qquad m = -\frac{d_i}{d_o}$$
          A positive $d_i$ means a **real** image in front of the mirror. A negative one means a **virtual** image behind it. A negative $m$ means inverted.

          With $f = 8$ cm and $d_o = 40$ cm, the image is 10 cm in front and $m = -0.25$.
      - title: Three rays through a converging lens
        text: |
          All rays from one object point leave a lens lined up with one image point. Three **principal rays** are easy to draw.

          - A ray through the **center** goes straight on.
          - A ray **parallel** to the axis leaves through the far focal point.
          - A ray through the **near focal point** leaves parallel to the axis.

          Any two of them locate the image. Rays that arrive parallel to each other, even at a slant, meet one focal length beyond the lens.
        figures:
          - alt: Three rays leave the tip of an upright arrow, pass through a converging lens, and meet at the tip of an inverted image.
            diagram: |
              line -5.5,0 4.5,0 gray thin
              lens 0,0 4
              arrow -5,0 -5,1.5 green
              arrow 3.333,0 3.333,-1 green
              line -5,1.5 0,1.5 3.333,-1 orange
              line -5,1.5 3.333,-1 orange
              line -5,1.5 0,-1 3.333,-1 orange
              point -2,0 "F" below-left
              point 2,0 "F" above-right
      - title: A diverging lens swaps the focal points
        text: |
          A **diverging** lens bends rays away from the axis. A ray that arrives parallel to the axis leaves as if it had come from the **near** focal point. A ray that is heading for the **far** focal point leaves parallel to the axis. The central ray is still undeflected.

          The rays from a real object never meet beyond this lens. Extend them backward to find a virtual image.
        figures:
          - alt: A ray parallel to the axis is bent upward by a diverging lens. Its dashed backward extension reaches the focal point on the incoming side.
            diagram: |
              line -5,0 4,0 gray thin
              lens 0,0 3.4 concave
              line -5,1 0,1 orange midarrow
              line 0,1 3,2 orange arrow
              line -3,0 0,1 dashed gray
              point -3,0 "F" below
              point 3,0 "F" below
              height 120
    problems:
      - id: four-principal-rays
        title: Four rays meet a lens
        skill: 2
        kind: recall
        prompt: |
          Each ray travels from left to right and meets a thin lens, which has a focal point on each side. Match each ray to the way that it leaves.
        match:
          - left: Converging lens, parallel to the axis
            right: Through the right focal point
            why: A converging lens gathers rays that are parallel to its axis at the focal point beyond it.
          - left: Diverging lens, parallel to the axis
            right: As if from the left focal point
            why: The ray is bent away from the axis, so only its backward extension meets a focal point.
          - left: Diverging lens, aimed at the right focal point
            right: Parallel to the axis
            why: The outward bend just cancels this ray's slope toward the axis.
          - left: Either lens, slanting through the center
            right: With no change of direction
            why: The two faces are parallel at the center, like a thin window.
        steps:
          - title: Recall which way each lens bends light
            text: |
              A converging lens turns rays toward the axis, and a diverging lens turns them away. Neither bends a ray at its center.
          - title: Apply that to the parallel rays
            text: |
              One is turned inward, to cross the axis at the right focal point. The other is turned outward, along a line from the left focal point.
          - title: Run a known ray backward
            text: |
              Light can retrace any path. A parallel ray from the right would leave the diverging lens as if from the right focal point, so a ray aimed at that point leaves parallel.
        takeaway: A ray that is parallel to the axis on one side of a lens lines up with a focal point on the other.
      - id: image-in-a-concave-mirror
        title: A candle and a concave mirror
        skill: 1
        variants:
          - {R: 30, d: 20}
          - {R: 60, d: 12}
          - {R: 48, d: 40}
        let:
          f: R / 2
          q: f * d / (d - f)
        prompt: |
          A candle stands on the axis of a concave mirror, @{d} cm from it. The mirror's **radius** of curvature is @{R} cm. Where is the image?
        choice:
          show: '@{fix(abs(it), 1)} cm @{it > 0 ? "in front of" : "behind"} the mirror'
          right: {value: q}
          wrong:
            - value: R * d / (d - R)
              why: That uses the radius as the focal length, which is only half as great.
            - value: f * d / (d + f)
              why: That adds $1/d_o$ to $1/f$. It must be subtracted to leave $1/d_i$.
            - value: -d
              why: Only a flat mirror puts the image as far behind as the object is in front.
        verify: tilt = 0.001 / d - 2 * asin(0.001 / R); near(answer, -0.001 / tan(tilt), 1e-4)
        steps:
          - title: Get the focal length from the curvature
            text: |
              It is half of the radius, and positive for a concave mirror. So $f = @{f}$ cm.
          - title: Solve the mirror equation for the image
            text: |
              Subtract the reciprocal of the object distance.
              $$\frac{1}{d_i} = \frac{1}{@{f}} - \frac{1}{@{d}} = @{frac(d - f, f * d)}$$
          - title: Interpret the sign
            text: |
              So $d_i = @{q}$ cm. The candle is @{q > 0 ? "outside the focal point, so the reflected rays really meet, in front of the mirror" : "inside the focal point, so the reflected rays still spread and seem to come from behind the mirror"}.
        takeaway: A concave mirror forms a real image only of an object that is outside its focal point.
      - id: truck-in-a-convex-mirror
        title: A vehicle in a convex mirror
        skill: 1
        kind: chain
        variants:
          - {R: 2, d: 9, h: 150}
          - {R: 3, d: 4.5, h: 180}
          - {R: 4, d: 6, h: 200}
        let:
          f: R / 2
          q: f * d / (d + f)
        prompt: |
          A vehicle @{h} cm tall is @{d} m from a convex traffic mirror, whose radius of curvature is @{R} m. According to the mirror equation, how tall is its image, in centimeters?
        number:
          answer: h * q / d
          decimals: 0
          unit: cm
          slips:
            - value: h * f / (d - f)
              why: That takes the focal length as positive, as for a concave mirror.
            - value: h * R / (d + R)
              why: That uses the whole radius for the size of the focal length.
        verify: s = root(gap(p) = h * (1 - 2 * p / R) - h * p / d, 0, R); near(answer, h * s / d)
        steps:
          - title: Give the focal length its size and sign
            text: |
              A convex mirror's focal point is behind it, at half of the radius. So $f = -@{f}$ m.
          - title: Locate the image
            text: |
              Both terms are negative, so the image is virtual.
              $$\frac{1}{d_i} = -\frac{1}{@{f}} - \frac{1}{@{d}} = -\frac{1}{@{q}}$$
          - title: Scale the height by the magnification
            text: |
              Here $m = @{q}/@{d} = @{q / d}$, which is positive, so the image is upright.
              $$(@{q / d})(@{h}) = @{h * q / d}\ \text{cm}$$
        takeaway: A convex mirror makes an upright, reduced image of any real object.
      - id: find-the-hidden-lens
        title: Finding a hidden lens
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 4, X: 90}
          - {a: 3, b: 1, X: 80}
          - {a: 2, b: 3, X: 100}
        let:
          P: X * a / (a + b)
          f: (X - P) * a / (a + b)
        prompt: |
          The graph shows an upright object at $x = 0$ and its real image. The image is formed by a thin lens, not drawn, whose axis is the $x$-axis. What is the lens's focal length?
        figures:
          - alt: The object's tip is @{a} cm above the axis at x = 0. The image's tip is @{b} cm below the axis at x = @{X} cm.
            plot: |
              x 0..110 "x (cm)" step=10
              y -5..4 "y (cm)" step=1
              axes height=190
              arrow 0,0 0,@{a} green thick
              arrow @{X},0 @{X},-@{b} orange thick
              text 3,@{a + 0.4} "Object" right green
              text @{X},@{-b - 0.6} "Image" orange
        number:
          answer: f
          unit: cm
          slips:
            - value: P
              why: That is where the lens stands. The focal length is measured onward from there.
            - value: P + f
              why: That is the position of the focal point, measured from the object and not from the lens.
        verify: s = answer * (1 + a / b); near(s + 1 / (1 / answer - 1 / s), X)
        steps:
          - title: Use the one ray that does not bend
            text: |
              The straight line from tip to tip must cross the axis at the center of the lens. It falls @{a + b} cm in all, and the first @{a} cm of that takes
              $$@{X} \times \frac{@{a}}{@{a + b}} = @{P}\ \text{cm}$$
          - title: Draw the ray that starts parallel to the axis
            text: |
              It meets the lens @{a} cm above the axis. From there it must fall @{a + b} cm to the image's tip, over the remaining @{X - P} cm.
            figures:
              - alt: The lens is at @{P} cm. The ray that starts parallel to the axis bends there, and crosses the axis at F on its way to the image's tip.
                plot: |
                  x 0..110 "x" bare
                  y -5..4 "y" bare
                  axes height=130
                  vline @{P} "Lens"
                  line 0,@{a} @{X},-@{b} orange
                  line 0,@{a} @{P},@{a} @{X},-@{b} blue
                  point @{P + f},0 "F" above-right
          - title: Find where that ray crosses the axis
            text: |
              The crossing is the focal point, so its distance from the lens is
              $$f = @{X - P} \times \frac{@{a}}{@{a + b}} = @{f}\ \text{cm}$$
        takeaway: The line from an object point to its image passes through the center of the lens.
      - id: both-sides-of-a-bowl
        title: Both sides of a polished shell
        skill: 1
        kind: chain
        variants:
          - {d: 10, m: 3}
          - {d: 12, m: 2}
          - {d: 12, m: 5}
        let:
          f: m * d / (m - 1)
        prompt: |
          A thin piece of a sphere is polished on both sides. A pin held @{d} cm from its concave side has an **upright** image @{m} times as tall. The pin is then held @{d} cm from the convex side. What is the magnification now?
        choice:
          show: '$@{frac(it)}$'
          right: {value: f / (f + d)}
          wrong:
            - value: 1 / m
              why: Turning the mirror around reverses the sign of its focal length. That does not turn the magnification into its reciprocal.
            - value: m / (2 * m + 1)
              why: That gives the first image a positive distance, but an upright image in a mirror is virtual.
            - value: -m
              why: It is the focal length that changes sign. A convex mirror never inverts or enlarges a real object.
        verify: near(1 / answer + 1 / m, 2)
        steps:
          - title: Locate the first image from its size
            text: |
              It is upright, so $m = +@{m}$ and $d_i = -md_o = -@{m * d}$ cm.
          - title: Find the focal length of the concave side
            text: |
              Both distances are now known.
              $$\frac{1}{f} = \frac{1}{@{d}} - \frac{1}{@{m * d}} = \frac{1}{@{f}}$$
          - title: Locate the image in the convex side
            text: |
              The radius is the same, so the focal length is $-@{f}$ cm.
              $$\frac{1}{d_i} = -\frac{1}{@{f}} - \frac{1}{@{d}} = @{frac(-(f + d), f * d)}$$
          - title: Compare the two distances
            text: |
              The image is $@{frac(f * d, f + d)}$ cm behind the mirror, so it is upright and smaller.
              $$m = @{frac(f * d, f + d)} \div @{d} = @{frac(f, f + d)}$$
        takeaway: The two sides of a spherical shell have focal lengths of equal size and opposite sign.
  - id: one-lens-and-two
    title: One Lens and Two
    cards:
      - title: The thin lens equation
        text: |
          A thin lens obeys the same equations as a mirror. Its focal length is positive if it converges light, and negative if it diverges it.
          $$\frac{1}{d_o} + \frac{1}{d_i} = \frac{1}{f} \qquad m = -\frac{d_i}{d_o}$$
          Light passes through a lens, so a positive $d_i$ now means a real image on the **far** side. A negative one means a virtual image on the object's side.

          An object 12 cm from a lens with $f = 4$ cm has a real image 6 cm beyond it. There $m = -0.5$, so it is inverted and half as tall.
      - title: One image is the next object
        text: |
          With two lenses, find the first lens's image as if the second were absent. That image is the **object** for the second lens, so measure its distance afresh from there. The magnifications multiply.
          $$m = m_1m_2$$
          Sometimes the second lens catches the rays **before** they meet. Their target is then a **virtual object**, with a negative $d_o$. Rays heading for a point 6 cm beyond a lens have $d_o = -6$ cm. If $f = 3$ cm, they meet 2 cm beyond it.
        figures:
          - alt: Converging rays meet a second lens and come to a focus sooner. Dashed lines continue to the virtual object where they would have met.
            diagram: |
              line -3,0 7,0 gray thin
              lens 0,0 3.4
              line -3,1.8 0,1.2 2,0 orange
              line -3,-1.8 0,-1.2 2,0 orange
              line 0,1.2 6,0 0,-1.2 dashed gray
              point 2,0
              point 6,0 open
              text 5.6,0.9 "Virtual object"
              height 120
    problems:
      - id: describe-a-lens-image
        title: Describing the image in a lens
        skill: 3
        variants:
          - {f: 20, d: 15}
          - {f: -12, d: 36}
          - {f: 10, d: 15}
        let:
          q: f * d / (d - f)
          m: -q / d
        prompt: |
          A chess piece 6 cm tall stands @{d} cm from a thin @{f > 0 ? "converging" : "diverging"} lens, whose focal points are @{abs(f)} cm from it. What is its image like?
        choice:
          show: '@{it > 0 ? "Virtual, upright" : "Real, inverted"}, @{fix(abs(it), 1)} cm tall'
          right: {value: 6 * m}
          wrong:
            - value: -6 * m
              why: That misreads the sign of the image distance. Positive means real and inverted, and negative means virtual and upright.
            - value: 6 / m
              why: That divides the object distance by the image distance, which is the magnification upside down.
            - value: 6 * f / (f + d)
              why: That gives the focal length the wrong sign. It is positive for a converging lens and negative for a diverging one.
        verify: s = root(gap(p) = 6 * (1 - p / f) + 6 * p / d, -200, 200); near(answer, -6 * s / d)
        steps:
          - title: Sign the focal length and find the image distance
            text: |
              The lens is @{f > 0 ? "converging" : "diverging"}, so $f = @{f}$ cm.
              $$\frac{1}{d_i} = @{frac(1, f)} - \frac{1}{@{d}} = @{frac(1, q)}$$
          - title: Read the kind of image from the sign
            text: |
              With $d_i = @{q}$ cm, the image is @{q > 0 ? "real, and lies beyond the lens" : "virtual, and lies on the same side as the piece"}.
          - title: Find its height and orientation
            text: |
              Keep the sign of the image distance in the magnification.
              $$m = -\frac{@{q}}{@{d}} = @{m}$$
              The image is @{m > 0 ? "upright" : "inverted"}, and $6 \times @{abs(m)} = @{6 * abs(m)}$ cm tall.
        takeaway: The sign of the image distance tells what kind of image a single lens makes.
      - id: lens-for-a-projector
        title: Choosing a lens for a projector
        skill: 3
        kind: chain
        variants:
          - {h: 4, H: 36, D: 200}
          - {h: 3, H: 57, D: 400}
          - {h: 5, H: 20, D: 150}
        let:
          n: H / h
          s: D / (n + 1)
          f: s * n / (n + 1)
        prompt: |
          A lit display @{h} cm tall is fixed @{D} cm from a screen. One thin lens between them must cast a sharp image that is @{H} cm tall. What focal length is needed?
        number:
          answer: f
          decimals: 1
          unit: cm
          slips:
            - value: s
              why: That is the distance from the display to the lens. The display must be a little outside the focal point.
            - value: s * n / (n - 1)
              why: That makes the image distance negative. The image is inverted, but it is real, so its distance is positive.
        verify: u = root(g(p) = p * (D - p) - answer * D, 0, D / 2); near(h * (D - u) / u, H, 1e-4)
        steps:
          - title: Get the ratio of the distances from the heights
            text: |
              The image is $@{H}/@{h} = @{n}$ times as tall, so it is @{n} times as far from the lens as the display is.
          - title: Place the lens
            text: |
              The two distances add up to the whole gap.
              $$d_o + @{n}d_o = @{D}$$
              So $d_o = @{s}$ cm and $d_i = @{n * s}$ cm.
          - title: Find the focal length that links them
            text: |
              An image on a screen is real, so both distances are positive.
              $$\frac{1}{f} = \frac{1}{@{s}} + \frac{1}{@{n * s}} = \frac{1}{@{f}}$$
              The lens needs a focal length of @{f} cm.
        takeaway: The wanted magnification fixes where a lens goes, and its position then fixes the focal length.
      - id: two-lenses-in-a-row
        title: The image after two converging lenses
        skill: 4
        kind: chain
        variants:
          - {d: 15, f1: 10, L: 50, f2: 15}
          - {d: 30, f1: 10, L: 23, f2: 12}
          - {d: 16, f1: 12, L: 78, f2: 10}
        let:
          q1: f1 * d / (d - f1)
          p: L - q1
          q2: f2 * p / (p - f2)
          m1: -q1 / d
          m2: -q2 / p
        prompt: |
          An upright object is @{d} cm in front of a converging lens of focal length @{f1} cm. A second converging lens, of focal length @{f2} cm, is @{L} cm beyond the first. What is the overall magnification? Give a negative value if the final image is inverted.
        figures:
          - alt: Along one axis are an object, a lens @{d} cm from it, and a second lens @{L} cm farther on.
            diagram: |
              line -0.5,0 10,0 gray thin
              arrow 0,0 0,0.9 green
              lens @{9 * d / (d + L)},0 2.4
              lens 9,0 2.4
              dim 0,-1.2 @{9 * d / (d + L)},-1.2 "@{d} cm" below
              dim @{9 * d / (d + L)},-1.2 9,-1.2 "@{L} cm" below
        number:
          answer: m1 * m2
          decimals: 1
          slips:
            - value: m1 + m2
              why: That adds the magnifications. The second lens scales an image that is already scaled, so they multiply.
            - value: m2
              why: That compares the final image with the first image, not with the object.
        verify: M = [[1, 0], [-1 / f2, 1]] * [[1, L], [0, 1]] * [[1, 0], [-1 / f1, 1]] * [[1, d], [0, 1]]; near(answer * M[2, 2], 1)
        steps:
          - title: Treat the first lens as if it were alone
            text: |
              Its image distance is positive, so that image lies beyond it.
              $$\frac{1}{d_i} = \frac{1}{@{f1}} - \frac{1}{@{d}} = \frac{1}{@{q1}}$$
              Its magnification is $-@{q1}/@{d} = @{m1}$.
          - title: Hand that image to the second lens
            text: |
              It lies $@{L} - @{q1} = @{p}$ cm in front of that lens.
              $$\frac{1}{d_i} = \frac{1}{@{f2}} - \frac{1}{@{p}} = @{frac(1, q2)}$$
              This magnification is $@{-q2}/@{p} = @{m2}$.
          - title: Combine the two stages
            text: |
              @{m2 < 0 ? "Each lens inverts, so the final image is upright" : "Only the first lens inverts, so the final image is inverted"}.
              $$m = (@{m1})(@{m2}) = @{m1 * m2}$$
        takeaway: Take lenses one at a time, and multiply their magnifications with their signs.
      - id: diverging-lens-intercepts
        title: A second lens in a converging beam
        skill: 4
        kind: chain
        variants:
          - {d: 30, f1: 20, L: 50, g: 15}
          - {d: 24, f1: 16, L: 36, g: 16}
          - {d: 60, f1: 20, L: 24, g: 10}
        let:
          q1: f1 * d / (d - f1)
          p: q1 - L
          q2: p * g / (g - p)
        prompt: |
          A lamp is @{d} cm to the left of a lens with $f = +@{f1}$ cm. A lens with $f = -@{g}$ cm is @{L} cm to the right of the first. Where is the final image, measured from the **diverging** lens?
        choice:
          show: '@{fix(abs(it), 1)} cm to its @{it > 0 ? "right" : "left"}'
          right: {value: q2}
          wrong:
            - value: -p * g / (g + p)
              why: That gives the second lens a positive object distance, but the rays reach it while they are still converging.
            - value: p * g / (g + p)
              why: That treats the second lens as converging, which would pull the focus closer.
            - value: -q1 * g / (g + q1)
              why: That reuses the first image distance as the second object distance, without measuring from the second lens.
        verify: ray = [[1, 0], [1 / g, 1]] * [[1, L], [0, 1]] * [[1, 0], [-1 / f1, 1]] * [d, 1]; near(answer, -ray[1] / ray[2])
        steps:
          - title: Find where the first lens aims the light
            text: |
              Leave out the second lens for now.
              $$\frac{1}{d_i} = \frac{1}{@{f1}} - \frac{1}{@{d}} = \frac{1}{@{q1}}$$
          - title: Measure that point from the second lens
            text: |
              It is $@{q1} - @{L} = @{p}$ cm **past** that lens. The rays are caught before they meet, so this is a virtual object with $d_o = -@{p}$ cm.
          - title: Apply the lens equation with both signs
            text: |
              Subtracting a negative reciprocal adds it.
              $$\frac{1}{d_i} = -\frac{1}{@{g}} + \frac{1}{@{p}} = \frac{1}{@{q2}}$$
              The image is real, @{q2} cm to the right. The diverging lens has only delayed the focus.
        takeaway: Light that is still converging when it reaches a lens has a negative object distance.
      - id: beam-expander
        title: Widening a laser beam
        skill: 4
        kind: chain
        variants:
          - {g: 5, a: 2, b: 12}
          - {g: 4, a: 1.5, b: 6}
          - {g: 2.5, a: 3, b: 24}
        let:
          f: g * b / a
        prompt: |
          A parallel laser beam @{a} mm wide passes through a diverging lens with $f = -@{g}$ cm. A converging lens is to make it parallel again, with a width of @{b} mm. How far apart must the two lenses be, in centimeters?
        figures:
          - alt: A narrow parallel beam spreads out from a diverging lens, and a converging lens turns it into a wide parallel beam.
            diagram: |
              lens 0,0 2 concave
              lens 5,0 3.8
              line -2.5,0.35 0,0.35 5,1.4 7.5,1.4 orange arrow
              line -2.5,-0.35 0,-0.35 5,-1.4 7.5,-1.4 orange arrow
              height 130
        number:
          answer: f - g
          unit: cm
          slips:
            - value: f
              why: That is the converging lens's focal length, but the rays spread from a point before the first lens.
            - value: f + g
              why: That adds the sizes of the focal lengths, as for two converging lenses with a real focus between them.
        verify: ray = [[1, answer], [0, 1]] * [[1, 0], [1 / g, 1]] * [a / 2, 0]; near(2 * ray[1], b)
        steps:
          - title: Find the point that the spreading rays come from
            text: |
              The diverging lens makes a virtual image at its focal point, @{g} cm **before** it. The beam's width grows in proportion to the distance from there.
          - title: Find where the beam is wide enough
            text: |
              It is @{a} mm wide at @{g} cm from that point, so it is @{b} mm wide at
              $$@{g} \times \frac{@{b}}{@{a}} = @{f}\ \text{cm}$$
              A lens there with $f = @{f}$ cm makes the rays parallel.
          - title: Measure from the first lens
            text: |
              The gap between the lenses is $@{f} - @{g} = @{f - g}$ cm.
        takeaway: Two lenses turn one parallel beam into another when they share a focal point.
  - id: eyes-and-instruments
    title: Eyes and Instruments
    cards:
      - title: Glasses move the object for you
        text: |
          An eye can focus between its **near point** and its **far point**. A corrective lens makes a **virtual image** inside that range, so $d_i$ is negative. Its **power**, in diopters (D), uses distances in meters from the lens.
          $$P = \frac{1}{f} = \frac{1}{d_o} + \frac{1}{d_i}$$
          A **nearsighted** eye needs very distant objects, with $1/d_o = 0$, imaged at its far point. If that is 2 m away, $P = -0.5$ D.

          A **farsighted** eye needs a page at reading distance imaged at its near point.
      - title: A telescope enlarges angles
        text: |
          How big something looks depends on the **angle** that it fills, which in radians is about its size over its distance.

          A telescope's **objective** lens forms a real image of a distant object at its focal point. The **eyepiece** sits its own focal length beyond that image, so that a relaxed eye receives parallel rays. The lenses are $f_o + f_e$ apart, and angles are multiplied by
          $$M = \frac{f_o}{f_e}$$
          With 50 cm and 2 cm lenses, the Moon looks 25 times as wide.
        figures:
          - alt: Parallel rays pass through a large objective, cross at its focal point, and leave a small eyepiece parallel again.
            diagram: |
              lens 0,0 3
              lens 8,0 1.6
              line -1.5,1.1 0,1.1 8,-0.37 9.5,-0.37 orange
              line -1.5,-1.1 0,-1.1 8,0.37 9.5,0.37 orange
              dim 0,-1.5 6,-1.5 "f_o" below
              dim 6,-1.5 8,-1.5 "f_e" below
      - title: A microscope enlarges twice
        text: |
          A microscope's objective has the specimen just outside its focal point, and forms a real image that is $d_i/d_o$ times as large.

          For a relaxed eye, that image lies at the focal point of the eyepiece. The eyepiece acts as a magnifying glass. Compared with unaided viewing at 25 cm, the size of the overall magnification is
          $$M = \frac{d_i}{d_o} \times \frac{25\ \text{cm}}{f_e}$$
          An objective that enlarges 8 times, used with a 5 cm eyepiece, gives $8 \times 5 = 40$.
    problems:
      - id: contacts-for-distance
        title: Contact lenses for a nearsighted eye
        skill: 5
        variants:
          - {N: 10, F: 40}
          - {N: 16, F: 80}
          - {N: 12.5, F: 50}
        prompt: |
          Unaided, a student sees clearly only between @{N} cm and @{F} cm from her eye. What power of contact lens lets her see very distant objects sharply with her eye **relaxed**?
        choice:
          show: '$@{it > 0 ? "+" : "-"}@{fix(abs(it), 2)}$ D'
          right: {value: -100 / F}
          wrong:
            - value: 100 / F
              why: Her eye already converges light too strongly, so a converging lens would blur distant things even more.
            - value: -100 / N
              why: That puts the image at her near point, where her eye has to strain its hardest.
            - value: 4 - 100 / N
              why: That images a page at 25 cm onto her near point, which is the method for reading glasses.
        verify: relaxed = 100 / F + 1 / 0.017; near(1 / (relaxed + answer), 0.017)
        steps:
          - title: Decide where the lens must put the image
            text: |
              A relaxed eye is focused on its far point. The image must be there, in front of the lens, so it is virtual and $d_i = -@{F / 100}$ m.
          - title: Use a very distant object
            text: |
              Its $1/d_o$ is zero, which leaves only the image term. In diopters,
              $$P = -\frac{1}{@{F / 100}} = @{-100 / F}$$
          - title: Check the sign
            text: |
              A negative power means a diverging lens, which offsets an eye that bends light too much.
        takeaway: The lens for a nearsighted eye has a focal length of minus the distance to the far point.
      - id: crater-through-a-telescope
        title: A crater through a telescope
        skill: 6
        kind: chain
        variants:
          - {L: 84, fe: 4, w: 96}
          - {L: 65, fe: 5, w: 230}
          - {L: 102.5, fe: 2.5, w: 85}
        let:
          M: (L - fe) / fe
          a: w / 384
        prompt: |
          The two converging lenses of a telescope are @{L} cm apart when it is set for a relaxed eye. The eyepiece has a focal length of @{fe} cm. A crater @{w} km wide is on the Moon, 384,000 km away. What angle does it fill through the telescope, in milliradians?
        number:
          answer: M * a
          decimals: 2
          unit: mrad
          slips:
            - value: L / fe * a
              why: That takes the distance between the lenses as the objective's focal length. It includes the eyepiece's too.
            - value: a
              why: That is the angle without the telescope.
        verify: ray = [[1, 0], [-1 / fe, 1]] * [[1, L], [0, 1]] * [0, w / 384000]; near(answer, -1000 * ray[2])
        steps:
          - title: Find the focal length of the objective
            text: |
              The two lenses share a focal point, so $f_o = @{L} - @{fe} = @{L - fe}$ cm.
          - title: Find the angle seen by the unaided eye
            text: |
              It is the width over the distance. Multiplying by 1000 gives milliradians.
              $$\frac{@{w}}{384{,}000} \times 1000 \approx @{fix(a, 4)}$$
          - title: Enlarge that angle
            text: |
              The magnification is $@{L - fe}/@{fe} = @{M}$, so the crater fills $@{M} \times @{fix(a, 4)} \approx @{fix(M * a, 2)}$ mrad.
        takeaway: A telescope's length is the sum of its focal lengths, and its magnification is their ratio.
      - id: reading-glasses
        title: The power of reading glasses
        skill: 5
        variants:
          - {N: 82, d: 27}
          - {N: 52, d: 22}
          - {N: 127, d: 42}
        let:
          P: 100 / (d - 2) - 100 / (N - 2)
        prompt: |
          A man's near point is @{N} cm from his eyes. He wants to read a page held @{d} cm from his eyes, using glasses that sit 2 cm in front of them. What is the least power that will do, in diopters?
        number:
          answer: P
          decimals: 2
          unit: D
          slips:
            - value: 100 / d - 100 / N
              why: That measures both distances from the eye, as for a contact lens.
            - value: 100 / (d - 2) + 100 / (N - 2)
              why: That makes the image real. It is on the same side as the page, so its distance is negative.
        verify: ray = [[1, 0], [-answer / 100, 1]] * [d - 2, 1]; near(ray[1] + 2 * ray[2], N * ray[2])
        steps:
          - title: Decide what the glasses must do
            text: |
              They must make the page seem to be at least as far away as his near point. The weakest lens puts a virtual image exactly there.
          - title: Measure both distances from the lens
            text: |
              Each is 2 cm less than the distance from the eye. So $d_o = @{(d - 2) / 100}$ m and $d_i = -@{(N - 2) / 100}$ m.
          - title: Add the reciprocals
            text: |
              With distances in meters, the result is in diopters.
              $$P = \frac{1}{@{(d - 2) / 100}} - \frac{1}{@{(N - 2) / 100}} \approx @{fix(P, 2)}$$
        takeaway: Reading glasses form a virtual image of the page at or beyond the eye's near point.
      - id: near-point-with-contacts
        title: What a correction costs up close
        skill: 5
        kind: chain
        variants:
          - {N: 10, F: 25}
          - {N: 12.5, F: 40}
          - {N: 8, F: 20}
        let:
          k: 100 / N - 100 / F
        prompt: |
          Unaided, a jeweler can focus from @{N} cm out to @{F} cm. She puts in contact lenses that just let her see very distant objects with a relaxed eye. What is the closest distance at which she can now see an object sharply?
        number:
          answer: 100 / k
          decimals: 1
          unit: cm
          slips:
            - value: N * F / (N + F)
              why: That uses a converging lens. Her lenses diverge, so they push her near point outward.
            - value: N
              why: That is where the image must be. The lens makes an object seem closer than it really is.
        verify: relaxed = 100 / F + 60; strained = 100 / N + 60; near(strained + (60 - relaxed), 100 / answer + 60)
        steps:
          - title: Find the power of her lenses
            text: |
              They put the image of a very distant object at her far point. In diopters,
              $$P = -\frac{1}{@{F / 100}} = @{-100 / F}$$
          - title: Decide where the closest usable image is
            text: |
              Her eye looks at the lens's virtual image, which can be no nearer than her own near point. So $d_i = -@{N / 100}$ m.
          - title: Find the object that has this image
            text: |
              Subtract $1/d_i$ from the power.
              $$\frac{1}{d_o} = @{-100 / F} + \frac{1}{@{N / 100}} = @{k}$$
              That is per meter, so the distance is $100/@{k} \approx @{fix(100 / k, 1)}$ cm.
        takeaway: A corrective lens shifts the whole range of clear vision, so the near point moves as well as the far point.
      - id: microscope-from-its-lenses
        title: A microscope from two lenses
        skill: 6
        kind: chain
        variants:
          - {fo: 1, fe: 2.5, L: 18.5}
          - {fo: 0.8, fe: 5, L: 21}
          - {fo: 0.5, fe: 2, L: 20.5}
        let:
          q: L - fe
          k: 1 / fo - 1 / q
          m: q / fo - 1
        prompt: |
          A microscope has an objective of focal length @{fo} cm and an eyepiece of focal length @{fe} cm. The two thin lenses are @{L} cm apart, and it is focused for a relaxed eye. What is the size of its magnification, compared with unaided viewing at 25 cm? Use the exact position of the specimen.
        number:
          answer: m * 25 / fe
          decimals: 0
          slips:
            - value: L / fo * 25 / fe
              why: That is a rough estimate, which puts the first image at the eyepiece and the specimen at the objective's focal point.
            - value: m + 25 / fe
              why: That adds the two stages. The eyepiece enlarges an image that is already enlarged, so they multiply.
        verify: S = [[1, 0], [-1 / fe, 1]] * [[1, L], [0, 1]] * [[1, 0], [-1 / fo, 1]]; near(answer, 25 * abs(S[2, 1]))
        steps:
          - title: Work backward from the relaxed eye
            text: |
              Parallel rays leave the eyepiece, so the first image is at its focal point. That is $@{L} - @{fe} = @{q}$ cm from the objective.
          - title: Find where the specimen must be
            text: |
              Apply the lens equation to the objective, in centimeters.
              $$\frac{1}{d_o} = \frac{1}{@{fo}} - \frac{1}{@{q}} \approx @{fix(k, 4)}$$
          - title: Find the objective's enlargement
            text: |
              Its size is $d_i$ times $1/d_o$.
              $$(@{q})(@{fix(k, 4)}) \approx @{m}$$
          - title: Multiply by the eyepiece's share
            text: |
              The eyepiece gives $25/@{fe} = @{25 / fe}$, so the total is $@{m} \times @{25 / fe} = @{m * 25 / fe}$.
        takeaway: A microscope multiplies the objective's enlargement by the eyepiece's angular magnification.
