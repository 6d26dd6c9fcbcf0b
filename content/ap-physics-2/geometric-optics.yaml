skills:
  - Trace reflected rays and locate images in a plane mirror
  - Find the position and size of an image in a curved mirror
  - Apply Snell's law, and link refractive index to the speed of light
  - Find a critical angle and predict total internal reflection
  - Reason about a lens's image from its rays
  - Find image distance and magnification with the thin lens equation
lessons:
  - id: mirrors
    title: Plane and Curved Mirrors
    cards:
      - title: A plane mirror is like a window
        text: |
          A ray reflects at the same angle to the **normal** as it arrives. All the reflected rays from one point then seem to come from a **virtual image**, as far behind the mirror's plane as the point is in front.

          To find what someone can see, draw the image and treat the mirror as a window onto it. The straight line from the eye to the image crosses the mirror where the real ray reflects, and it has the same length as the real path.
        figures:
          - alt: A ray from an object reflects off a vertical mirror to an eye. A dashed line continues the reflected ray back to an image behind the mirror.
            diagram: |
              ground 0,-0.6 0,3.4 right
              line -3,0 0,1.5 orange midarrow
              line 0,1.5 -3,3 orange midarrow
              line 0,1.5 3,0 dashed gray
              point -3,0 "Object" left
              point 3,0 "Image" right open
              point -3,3 "Eye" left
              height 120
      - title: One equation for curved mirrors
        text: |
          For rays near the axis, a spherical mirror's focal length is half of its radius. It is positive for a **concave** mirror and negative for a **convex** one.
          $$\frac{1}{s_o} + \frac{1}{s_i} = \frac{1}{f} \qquad |M| = \left|\frac{s_i}{s_o}\right|$$
          A positive image distance $s_i$ means a real, inverted image in front of the mirror. A negative one means a virtual, upright image behind it.

          With $f = 10$ cm and an object at $s_o = 60$ cm, the image is at 12 cm. It is real, inverted and a fifth as tall.
    problems:
      - id: path-by-way-of-mirror
        title: The length of a reflected path
        skill: 1
        variants:
          - {a: 1, b: 2, s: 4}
          - {a: 2, b: 4, s: 8}
          - {a: 1.5, b: 4.5, s: 2.5}
        let:
          D: sqrt((a + b)^2 + s^2)
        prompt: |
          A small lamp and a camera are in front of a large plane mirror, as shown from above. How far does light travel from the lamp to the camera by way of the mirror?
        figures:
          - alt: The lamp is @{a} m from the mirror and the camera is @{b} m from it. They are @{s} m apart, measured along the mirror.
            diagram: |
              ground -1,0 @{s + 1},0
              line 0,0 0,@{a} "@{a} m" left dashed gray
              line @{s},0 @{s},@{b} "@{b} m" right dashed gray
              point 0,@{a} "Lamp" above orange
              point @{s},@{b} "Camera" above
              dim 0,0 @{s},0 "@{s} m" below offset=22
              height 180
        number:
          answer: D
          decimals: 1
          unit: m
          slips:
            - value: a + sqrt(b^2 + s^2)
              why: That reflects the light at the point nearest the lamp, but a ray that arrives along the normal goes straight back.
            - value: sqrt((b - a)^2 + s^2)
              why: That is the direct distance, with no reflection.
        verify: len(x) = sqrt(a^2 + x^2) + sqrt(b^2 + (s - x)^2); near(answer, len(argmin(len, 0, s)))
        steps:
          - title: Replace the lamp with its image
            text: |
              The image is @{a} m behind the mirror. The bent path is as long as the straight line from that image to the camera.
          - title: Find the two legs of that line
            text: |
              It runs @{s} m along the mirror, and $@{a} + @{b} = @{a + b}$ m perpendicular to it.
          - title: Combine the legs
            text: |
              They form a right triangle.
              $$\sqrt{@{s}^2 + @{a + b}^2} = @{fix(D, 1)}\ \text{m}$$
        takeaway: Unfold a reflected ray into a straight line from the image.
      - id: four-mirror-setups
        title: Four objects in front of mirrors
        skill: 2
        prompt: |
          Each mirror is spherical, with a **radius** of curvature of 40 cm. A small object stands on its axis at the distance given. Match each setup to its image.
        match:
          - left: Concave, object at 50 cm
            right: Inverted and smaller
            why: The object is beyond the center of curvature, so the real image is nearer, at about 33 cm.
          - left: Concave, object at 30 cm
            right: Inverted and larger
            why: The object is between the focal point and the center, so the real image is farther, at 60 cm.
          - left: Concave, object at 10 cm
            right: Upright and larger
            why: The object is inside the focal point, so the image is virtual, 20 cm behind the mirror.
          - left: Convex, object at 30 cm
            right: Upright and smaller
            why: The reflected rays spread out from a virtual image only 12 cm behind the mirror.
        steps:
          - title: Turn the radius into a focal length
            text: |
              It is $+20$ cm for the concave mirror and $-20$ cm for the convex one.
          - title: Find each image distance
            text: |
              Use $1/s_i = 1/f - 1/s_o$. For the concave mirror, objects at 50, 30 and 10 cm give about $+33$, $+60$ and $-20$ cm. The convex mirror gives $-12$ cm.
          - title: Read the sign and the size of each result
            text: |
              A positive distance means an inverted image. The image is larger whenever it is farther from the mirror than the object is.
        takeaway: The sign of the image distance gives the orientation, and its size against the object distance gives the magnification.
      - id: security-mirror
        title: The curvature of a shop mirror
        skill: 2
        kind: chain
        variants:
          - {s: 3, n: 4}
          - {s: 6, n: 5}
          - {s: 4, n: 6}
        let:
          f: s / (n - 1)
        prompt: |
          A shopper stands @{s} m from a spherical mirror. Her image is upright and $@{frac(1, n)}$ of her height. What kind of mirror is it, and what is its radius of curvature?
        choice:
          show: '@{it < 0 ? "Convex" : "Concave"}, @{fix(abs(it), 1)} m'
          right: {value: -2 * f}
          wrong:
            - value: -f
              why: That is the size of the focal length, which is half of the radius.
            - value: 2 * s / (n + 1)
              why: That takes the image distance as positive, which would make the image real and inverted.
            - value: 2 * f
              why: A concave mirror can give an upright image, but only an enlarged one.
        verify: x = root(gap(u) = (1 + u / (answer / 2)) - u / s, 0, 50); near(x / s, 1 / n)
        steps:
          - title: Get the image distance from the magnification
            text: |
              An upright image is virtual, so its distance is negative. In meters, $s_i = -@{s}/@{n}$.
          - title: Find the focal length
            text: |
              Put both distances into the mirror equation.
              $$\frac{1}{f} = \frac{1}{@{s}} - \frac{@{n}}{@{s}} = -\frac{@{n - 1}}{@{s}}$$
              So $f = -@{f}$ m.
          - title: Interpret its sign and size
            text: |
              A negative focal length means a convex mirror. The radius is $2 \times @{f} = @{2 * f}$ m.
        takeaway: An upright image in a single mirror is virtual, so give its distance a minus sign.
      - id: wall-in-a-mirror
        title: Seeing a whole wall in a mirror
        skill: 1
        kind: chain
        variants:
          - {W: 6, a: 1, b: 3}
          - {W: 5.6, a: 2, b: 3}
          - {W: 4.8, a: 1, b: 4}
        let:
          D: 2 * a + b
        prompt: |
          A student faces a plane mirror that is @{a} m in front of her. A mural @{W} m wide is on a parallel wall @{b} m **behind her**. What is the least width of mirror in which she can see both ends of the mural with one eye, without moving?
        choice:
          show: '@{fix(it, 2)} m'
          right: {value: W * a / D}
          wrong:
            - value: W / 2
              why: Half the size is enough only for something as far from the mirror as the eye is. The mural is farther.
            - value: W * a / (a + b)
              why: That puts the image @{a + b} m from her eye. That is its distance behind the mirror.
            - value: W * (a + b) / D
              why: That puts the tip of the triangle of rays at the image. The rays converge on her eye.
        verify: near(answer / 2 + (answer / 2 / a) * (a + b), W / 2)
        steps:
          - title: Locate the image of the mural
            text: |
              The mural is $@{a} + @{b} = @{a + b}$ m in front of the mirror, so its full-size image is @{a + b} m behind it. That is @{D} m from her eye.
          - title: Draw sight lines to the ends of the image
            text: |
              They form a triangle with its tip at her eye and a base of @{W} m. The mirror must span that triangle at @{a} m from the tip.
          - title: Use similar triangles
            text: |
              The triangle's width is proportional to the distance from her eye.
              $$w = @{W} \times \frac{@{a}}{@{D}} = @{fix(W * a / D, 2)}\ \text{m}$$
        takeaway: The part of a mirror that you use is where your sight lines to the image cross it.
      - id: lamp-and-wall
        title: Projecting a filament onto a wall
        skill: 2
        kind: chain
        variants:
          - {D: 120, n: 4}
          - {D: 160, n: 3}
          - {D: 240, n: 5}
        let:
          s: D / (n - 1)
          f: s * n / (n + 1)
        prompt: |
          A lamp's filament is @{D} cm from a wall. A concave mirror, placed on the far side of the lamp, casts a sharp image of the filament on the wall at @{n} times its real size. What is the mirror's focal length?
        figures:
          - alt: From left to right along an axis are a concave mirror, a lamp and a wall. The lamp is @{D} cm from the wall.
            diagram: |
              arc 4,0 4 160..200 thick blue
              line 0,0 9,0 dashed gray
              ground 9,-1.4 9,1.4 right
              point 2.5,0 "Lamp" above orange
              dim 2.5,0 9,0 "@{D} cm" below
        choice:
          show: '@{fix(it, 0)} cm'
          right: {value: f}
          wrong:
            - value: D * n / (n + 1)^2
              why: That adds the two distances to make @{D} cm, as for a lens. A mirror's real image is on the same side as the object.
            - value: D / (n + 1)
              why: That takes @{D} cm as the image distance, which must be measured from the mirror.
            - value: s
              why: That is the distance from the mirror to the lamp. An object at the focal point would give parallel rays.
        verify: u = root(g(x) = 1 / (1 / answer - 1 / x) - x - D, answer * 1.0001, 2 * answer); near((u + D) / u, n, 1e-4)
        steps:
          - title: Express both distances from the mirror
            text: |
              If the lamp is at $s_o$, the wall is at $s_i = s_o + @{D}$, in centimeters.
          - title: Use the magnification to find them
            text: |
              The image is @{n} times as far from the mirror as the lamp is.
              $$@{n}s_o = s_o + @{D}$$
              So $s_o = @{s}$ cm and $s_i = @{n * s}$ cm.
          - title: Apply the mirror equation
            text: |
              The image is real, so both distances are positive.
              $$\frac{1}{f} = \frac{1}{@{s}} + \frac{1}{@{n * s}} = \frac{1}{@{f}}$$
              The focal length is @{f} cm.
        takeaway: Measure object and image distances from the mirror, never from each other.
      - id: same-size-twice
        title: Two positions with one magnification
        skill: 2
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          A small object on the axis of a concave mirror of focal length $f$ has an **upright** image @{n} times its height. The object is moved along the axis until its image is **inverted** and @{n} times its height. How far was it moved, and which way?
        choice:
          show: '$@{coef(frac(abs(it)), "f")}$, @{it > 0 ? "away from" : "toward"} the mirror'
          right: {value: 2 / n}
          wrong:
            - value: -2 / n
              why: An upright image needs the object inside the focal point, so it starts at the nearer position.
            - value: 1 / n
              why: That only brings the object to the focal point. It must go just as far again beyond it.
            - value: 2 * n
              why: That is the distance between the two positions of the image, not of the object.
        verify: mag(s) = -(1 / (1 - 1 / s)) / s; s1 = root(g(x) = mag(x) - n, 0.01, 0.99); near(mag(s1 + answer + 1e-9), -n, 1e-4)
        steps:
          - title: Locate the object for the upright image
            text: |
              That image is virtual, so $s_i = -@{n}s_o$.
              $$\frac{1}{s_o} - \frac{1}{@{n}s_o} = \frac{1}{f} \quad\Rightarrow\quad s_o = @{frac(n - 1, n)}f$$
          - title: Locate the object for the inverted image
            text: |
              That image is real, so $s_i = @{n}s_o$.
              $$\frac{1}{s_o} + \frac{1}{@{n}s_o} = \frac{1}{f} \quad\Rightarrow\quad s_o = @{frac(n + 1, n)}f$$
          - title: Subtract the two positions
            text: |
              The object moves away from the mirror, through the focal point.
              $$@{frac(n + 1, n)}f - @{frac(n - 1, n)}f = @{frac(2, n)}f$$
        takeaway: A concave mirror gives each enlargement twice, at equal distances on either side of its focal point.
  - id: refraction
    title: Refraction and Total Reflection
    cards:
      - title: Slower light bends toward the normal
        text: |
          A material's **index of refraction** is $n = c/v$, where $v$ is the speed of light in it. At a boundary, with both angles measured from the **normal**,
          $$n_1\sin\theta_1 = n_2\sin\theta_2$$
          The ray is closer to the normal in the slower material. A ray that arrives along the normal does not bend. Through a stack of parallel layers, $n\sin\theta$ is the same in every one.

          Light that enters glass with $n = 1.6$ from air at 53° has $\sin\theta_2 = 0.8/1.6 = 0.5$, so it travels at 30°.
        figures:
          - alt: A ray in air meets glass at 53° to the normal and continues at 30° to the normal.
            diagram: |
              rect -4,-2.6 4,0 fill blue
              line 0,-2.6 0,2.4 dashed gray
              line 3.4<143 0,0 orange midarrow
              line 0,0 2.9<300 orange arrow
              angle 0,2 0,0 3<143 "53°"
              text -2.8,-1.3 "Glass"
              text 2.8,1.2 "Air"
              height 140
      - title: When light cannot get out
        text: |
          Light that heads into a material of **lower** index bends away from the normal. At the **critical angle**, the refracted ray would run along the boundary, at 90° to the normal.
          $$\sin\theta_c = \frac{n_2}{n_1}$$
          At any larger angle of incidence, all of the light reflects. This is **total internal reflection**.

          For a crystal with $n = 2$ in air, the critical angle is 30°. Under water the two indices are closer, so the critical angle is larger and fewer rays are trapped.
    problems:
      - id: rank-layer-speeds
        title: A ray through three layers
        skill: 3
        prompt: |
          A ray of light crosses three transparent layers with parallel boundaries, as shown to scale. Order the layers by the speed of light in them, slowest first.
        figures:
          - alt: The ray is at 40° to the normal in the top layer X, 20° in the middle layer Y, and 60° in the bottom layer Z.
            diagram: |
              line 0,2 8.5,2
              line 0,4 8.5,4
              line 1.5,6 3.18,4 orange midarrow
              line 3.18,4 3.91,2 orange midarrow
              line 3.91,2 7.37,0 orange midarrow
              line 3.18,3.1 3.18,4.9 dashed gray thin
              line 3.91,1.1 3.91,2.9 dashed gray thin
              text 0.5,5 "X"
              text 0.5,3 "Y"
              text 0.5,1 "Z"
              height 180
        order:
          - text: Layer Y
            why: The ray is closest to the normal here, so the index is highest.
          - text: Layer X
            why: The ray's angle lies between the other two, and so does the speed.
          - text: Layer Z
            why: The ray is farthest from the normal here, so the index is lowest.
        steps:
          - title: Find what is the same in every layer
            text: |
              The boundaries are parallel, so $n\sin\theta$ has one value throughout. That lets you compare X and Z, although they do not touch.
          - title: Link the angle to the speed
            text: |
              Since $n = c/v$, the ratio $\sin\theta/v$ is constant. A smaller angle to the normal means slower light.
          - title: Compare the angles in the figure
            text: |
              The ray is nearest to the normal in Y and farthest from it in Z.
        takeaway: In parallel layers, the sine of a ray's angle to the normal is proportional to the speed of light there.
      - id: speed-from-surface-angles
        title: The speed of light in a liquid
        skill: 3
        kind: chain
        variants:
          - {a: 30, b: 50}
          - {a: 40, b: 59}
          - {a: 25, b: 56}
        let:
          n: cosd(a) / cosd(b)
        prompt: |
          A laser beam in air makes an angle of @{a}° with the **surface** of a liquid. Inside the liquid, it makes an angle of @{b}° with the surface. What is the speed of light in the liquid? Its speed in air is $3.0 \times 10^8$ m/s.
        choice:
          show: '$@{fix(it, 1)} \times 10^8$ m/s'
          right: {value: 3 / n}
          wrong:
            - value: 3 * sind(a) / sind(b)
              why: That takes the ratio of the sines of the angles to the surface. Snell's law needs angles to the normal.
            - value: 3 * n
              why: That multiplies by the index, which would make light faster in the liquid than in a vacuum.
            - value: '3'
              why: It is the frequency that stays the same. The beam bends because its speed changes.
        verify: T(x) = sqrt(1 + (x + 1 / tand(a))^2) / 3 + sqrt(1 + (1 / tand(b) - x)^2) / answer; abs(argmin(T, -2, 2)) < 1e-4
        steps:
          - title: Measure both angles from the normal
            text: |
              The normal is at 90° to the surface, so the angles are @{90 - a}° in the air and @{90 - b}° in the liquid.
          - title: Find the liquid's index of refraction
            text: |
              The index of air is 1.00.
              $$n = \frac{\sin @{90 - a}^\circ}{\sin @{90 - b}^\circ} \approx @{fix(n, 2)}$$
          - title: Turn the index into a speed
            text: |
              Light is slower by the factor $n$. In m/s,
              $$v = \frac{3.0 \times 10^8}{@{fix(n, 2)}} \approx @{fix(3 / n, 1)} \times 10^8$$
        takeaway: Check whether an angle is given from the surface or from the normal before taking its sine.
      - id: critical-angle-from-graph
        title: A critical angle from refraction data
        skill: 4
        kind: chain
        variants:
          - {a: 0.8, b: 0.5}
          - {a: 0.9, b: 0.6}
          - {a: 0.7, b: 0.4}
        let:
          n: a / b
        prompt: |
          Students shine light from air into a glass block and graph the sines of the two angles to the normal. The block is then put under water, of index 1.33. What is the critical angle for light inside the block at its boundary with the **water**?
        figures:
          - alt: A straight line runs from the origin to a marked point where the sine in air is @{a} and the sine in glass is @{b}.
            plot: |
              x 0..1 "sin θ in air" step=0.1
              y 0..0.7 "sin θ in glass" step=0.1
              line 0,0 @{a},@{b}
              point @{a},@{b}
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: asind(1.33 / n)}
          wrong:
            - value: asind(1 / n)
              why: That is the critical angle with air outside the block.
            - value: asind(1 / (1.33 * n))
              why: That multiplies the two indices. Water makes the boundary less of a contrast, so the critical angle grows.
            - value: acosd(1.33 / n)
              why: That is the ray's angle to the boundary. A critical angle is measured from the normal.
        verify: near(a / b * sind(answer), 1.33 * sind(90))
        steps:
          - title: Get the index of the glass from the graph
            text: |
              Snell's law makes the slope $1/n$, so divide the sine in air by the sine in glass.
              $$n = \frac{@{a}}{@{b}} = @{n}$$
          - title: Send the refracted ray along the boundary
            text: |
              At the critical angle, the ray in the water is at 90° to the normal.
              $$@{n}\sin\theta_c = 1.33$$
          - title: Solve for the angle
            text: |
              The sine is $1.33/@{n} \approx @{fix(1.33 / n, 3)}$, so the critical angle is about @{fix(asind(1.33 / n), 0)}°.
        takeaway: A critical angle belongs to a pair of materials, and it grows as their indices get closer.
      - id: circle-of-light
        title: A circle of light on a liquid
        skill: 4
        kind: chain
        variants:
          - {h: 12, D: 32}
          - {h: 21, D: 40}
          - {h: 20, D: 30}
        let:
          r: D / 2
          L: sqrt(h^2 + r^2)
        prompt: |
          A tiny lamp is @{h} cm below the flat surface of a clear liquid, with air above. Its light passes directly into the air only through a circle @{D} cm in **diameter**. What is the liquid's index of refraction?
        number:
          answer: L / r
          decimals: 2
          slips:
            - value: L / h
              why: That uses the angle between the ray and the surface. The critical angle is measured from the vertical normal.
            - value: sqrt(h^2 + D^2) / D
              why: That uses the diameter as the ray's sideways distance, which is only the radius.
        verify: near(2 * h * tan(asin(1 / answer)), D)
        steps:
          - title: Explain what happens at the edge of the circle
            text: |
              Rays that land farther out are totally reflected. The ray to the edge therefore meets the surface at the critical angle.
          - title: Find the sine of that ray's angle
            text: |
              It goes @{r} cm sideways while rising @{h} cm, so its length is $\sqrt{@{r}^2 + @{h}^2} = @{L}$ cm.
              $$\sin\theta_c = \frac{@{r}}{@{L}}$$
          - title: Relate the critical angle to the index
            text: |
              With air outside, $\sin\theta_c = 1/n$.
              $$n = \frac{@{L}}{@{r}} \approx @{fix(L / r, 2)}$$
        takeaway: Light from a submerged point escapes only within a cone whose half-angle is the critical angle.
      - id: water-on-glass
        title: Wetting a totally reflecting surface
        skill: 4
        kind: chain
        prompt: |
          A ray inside a glass block, of index 1.50, meets the flat top face at 50° to the normal and is totally reflected by the air above. A deep, level layer of water, of index 1.33, is now poured onto that face. Where does the light go?
        choice:
          right: Some enters the water, but none passes up into the air
          wrong:
            - text: Some enters the water, and some of that passes up into the air
              why: The ray bends to about 60° in the water, which is beyond the 49° critical angle between water and air.
            - text: None enters the water, since it is still totally reflected
              why: That keeps the 42° critical angle for air. Against water, the critical angle is about 62°.
            - text: All of it enters the water, and it bends toward the normal
              why: Water has the lower index, so the ray bends away from the normal, and part of it still reflects.
        steps:
          - title: Find the quantity that every layer must match
            text: |
              The boundaries are parallel, so $n\sin\theta$ is the same wherever the ray goes.
              $$1.50\sin 50^\circ \approx 1.15$$
          - title: Test the water
            text: |
              There the sine is $1.15/1.33 \approx 0.86$. That is possible, so light enters the water, at about 60°.
          - title: Test the air
            text: |
              There the sine would have to be 1.15, which no angle has. The light is totally reflected at the top of the water.
        takeaway: Adding parallel layers can move the place where a ray is totally reflected, but cannot let it escape.
      - id: prism-deviation
        title: How far a prism turns a ray
        skill: 3
        kind: chain
        variants:
          - {A: 30, n: 1.6}
          - {A: 35, n: 1.5}
          - {A: 25, n: 1.7}
        let:
          t: asind(n * sind(A))
        prompt: |
          A ray in air enters a glass prism at right angles to one face, as shown. The glass has an index of refraction of @{n}. Through what angle has the ray been turned from its original direction when it leaves the sloping face?
        figures:
          - alt: A right-angled prism has a vertical left face and an angle of @{A}° at its top. A horizontal ray meets the left face.
            diagram: |
              polygon 0,0 5*tan(@{A}deg),0 0,5 fill blue
              angle 0,0 0,5 5*tan(@{A}deg),0 "@{A}°"
              rightangle 0,5 0,0 2,0
              arrow -3,1.5 0,1.5 orange
              height 180
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: t - A}
          wrong:
            - value: t
              why: That is the outgoing ray's angle to the normal. The ray was already at @{A}° to that normal.
            - value: A - asind(sind(A) / n)
              why: That bends the ray toward the normal, as if it were entering the glass at the sloping face.
            - value: 90 - t
              why: That is the angle between the outgoing ray and the sloping face.
        verify: along = [sind(A), -cosd(A)]; near(dot([cosd(answer), -sind(answer)], along), n * dot([1, 0], along))
        steps:
          - title: Follow the ray to the sloping face
            text: |
              It enters along the normal, so it goes straight on. The sloping face is tilted @{A}° from the entry face, so the angle of incidence there is @{A}°.
          - title: Refract it into the air
            text: |
              The ray bends away from the normal.
              $$\sin\theta = @{n}\sin @{A}^\circ \approx @{fix(n * sind(A), 3)}$$
              It leaves at about @{fix(t, 0)}° to the normal.
          - title: Compare the two directions
            text: |
              Both angles are measured from the same normal, so the turn in degrees is $@{fix(t, 0)} - @{A} = @{fix(t - A, 0)}$, toward the base.
        takeaway: The turn at a boundary is the difference between the angles of incidence and refraction.
      - id: light-pipe-entry
        title: Trapping light in a rod
        skill: 4
        kind: chain
        variants:
          - {a: 1.5, b: 1.4}
          - {a: 1.6, b: 1.45}
          - {a: 1.7, b: 1.5}
        let:
          c: asind(b / a)
          t: asind(a * cosd(c))
        prompt: |
          A straight glass rod of index @{a} has a coating of index @{b} on its sides. A ray in air enters the center of its flat end at an angle $\theta$ to the axis. What is the greatest $\theta$ for which the ray is totally reflected at the coating?
        figures:
          - alt: A ray enters the left end of a horizontal, coated rod at the angle θ to its axis, and continues to the upper side.
            diagram: |
              rect 0,-1.2 6,1.2 fill blue
              rect 0,1.2 6,1.6 fill gray
              rect 0,-1.6 6,-1.2 fill gray
              line -2.8,0 6,0 dashed gray
              line -2.4,-1.9 0,0 orange midarrow
              line 0,0 2.8,1.2 orange midarrow
              angle -2.8,0 0,0 -2.4,-1.9 "θ"
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: t}
          wrong:
            - value: c
              why: That is the critical angle at the side of the rod, not the angle of entry at its end.
            - value: 90 - c
              why: That is the ray's angle to the axis inside the glass. It was refracted as it entered.
            - value: asind(cosd(c) / a)
              why: That has the ray closer to the axis in the air than in the glass. It bends toward the normal as it enters.
        verify: near(sind(answer)^2, a^2 - b^2)
        steps:
          - title: Start at the side of the rod
            text: |
              There the sine of the critical angle is $@{b}/@{a} \approx @{fix(b / a, 3)}$. The ray must arrive at @{fix(c, 1)}° or more to the side's normal.
          - title: Turn that into an angle at the end face
            text: |
              The two normals are perpendicular, so inside the glass the ray can be at most @{fix(90 - c, 1)}° from the axis.
          - title: Trace the ray back into the air
            text: |
              Apply Snell's law at the flat end.
              $$\sin\theta = @{a}\sin @{fix(90 - c, 1)}^\circ \approx @{fix(sind(t), 2)}$$
              So $\theta$ is about @{fix(t, 0)}°.
        takeaway: When a ray meets two perpendicular faces, its angles to their normals add to 90°.
  - id: lenses
    title: Thin Lenses
    cards:
      - title: Rays that are easy to trace
        text: |
          A ray through the **center** of a thin lens goes straight on. A ray **parallel** to the axis leaves a converging lens through the far focal point. It leaves a diverging lens as if it came from the near focal point.

          Where the outgoing rays from one point meet, there is a **real** image. If only their backward extensions meet, the image is **virtual**. Every other ray from that point, through any part of the lens, lines up with the same image point.
        figures:
          - alt: Two rays leave the tip of an upright arrow, one parallel to the axis and one through the center of a converging lens. They meet beyond the focal point at the tip of an inverted image.
            diagram: |
              line -5,0 5,0 gray thin
              lens 0,0 3.6
              arrow -4,0 -4,1.2 green
              arrow 4,0 4,-1.2 green
              line -4,1.2 0,1.2 4,-1.2 orange
              line -4,1.2 4,-1.2 orange
              point 2,0 "F" above-right
      - title: The thin lens equation
        text: |
          The focal length is positive for a **converging** lens and negative for a **diverging** one.
          $$\frac{1}{s_o} + \frac{1}{s_i} = \frac{1}{f} \qquad |M| = \left|\frac{s_i}{s_o}\right|$$
          A positive $s_i$ means a real, inverted image on the far side, which a screen can catch. A negative $s_i$ means a virtual, upright image on the object's side.

          An object 6 cm from a lens with $f = 9$ cm has $s_i = -18$ cm. The image is upright and three times as tall, as in a magnifying glass.
    problems:
      - id: half-covered-lens
        title: Covering half of a lens
        skill: 5
        prompt: |
          A converging lens forms a sharp image of a candle on a screen. A card is then placed against the lens so that it covers the upper half. What happens to the image?
        choice:
          right: All of it remains, but it is dimmer
          wrong:
            - text: The image of the flame disappears
              why: The flame sends light to every part of the lens, including the uncovered half.
            - text: The image of the base disappears
              why: The image is inverted, but no part of it depends on one part of the lens alone.
            - text: All of it remains, but it is half as tall
              why: The height depends on the object and image distances, which have not changed.
        steps:
          - title: Consider all the rays from one point of the candle
            text: |
              They spread over the whole lens, and the lens brings them together at one point on the screen.
          - title: Remove the rays that hit the card
            text: |
              Those through the lower half still meet at the same point. This holds for every point of the candle, so the whole image is still there.
          - title: Compare the amounts of light
            text: |
              Each image point now receives about half as much light, so the image is dimmer.
        takeaway: Every part of a lens contributes light to every part of a real image.
      - id: image-from-one-ray
        title: An image from a single traced ray
        skill: 5
        kind: chain
        variants:
          - {s: 30, f: 20}
          - {s: 10, f: 30}
          - {s: 40, f: 10}
        let:
          d: s * f / (s + f)
        prompt: |
          A thin lens is at $x = 0$, with its axis along the $x$-axis. The graph shows an object and one ray from its tip, before and after the lens. Where is the image, and which way up is it?
        figures:
          - alt: An upright object 2 cm tall is at x = −@{s} cm. A ray from its tip runs parallel to the axis as far as the lens, and then rises to a height of 4 cm at x = @{f} cm.
            plot: |
              x -50..40 "x (cm)" step=10
              y 0..5 "y (cm)" step=1
              arrow -@{s},0 -@{s},2 green
              line -@{s},2 0,2 @{f},4 orange
              point @{f},4
        choice:
          show: 'At $x = @{fix(it[1], 1)}$ cm, @{it[2] > 0 ? "upright" : "inverted"}'
          right: {value: '[-d, 1]'}
          wrong:
            - value: '[s * f / (s - f), sign(f - s)]'
              why: That uses a positive focal length, but this lens bends a parallel ray away from the axis.
            - value: '[-f, 1]'
              why: That is the focal point, which is where the image of a very distant object would be.
            - value: '[d, -1]'
              why: That drops the minus sign of the image distance. The outgoing rays spread apart and never meet beyond the lens.
        verify: near(2 + 2 * answer[1] / f, -2 * answer[1] / s) and answer[2] == sign(-answer[1])
        steps:
          - title: Extend the outgoing ray backward
            text: |
              It climbs 2 cm in @{f} cm, so it seems to come from the axis at $x = -@{f}$ cm. The lens is diverging, with $f = -@{f}$ cm.
          - title: Find the image distance
            text: |
              The object is @{s} cm from the lens.
              $$\frac{1}{s_i} = -\frac{1}{@{f}} - \frac{1}{@{s}} = -\frac{1}{@{d}}$$
          - title: Interpret the sign
            text: |
              The image is virtual and upright, @{d} cm from the lens on the object's side. There the extended ray crosses the ray through the center of the lens.
        takeaway: A ray that arrives parallel to the axis reveals both the kind of lens and its focal length.
      - id: magnifier-distance
        title: Where to hold a magnifying glass
        skill: 6
        variants:
          - {f: 12, n: 4}
          - {f: 15, n: 3}
          - {f: 10, n: 5}
        prompt: |
          A collector wants an **upright** image of a stamp that is @{n} times as tall as the stamp. How far from the stamp must she hold a thin converging lens of focal length @{f} cm?
        number:
          answer: f * (n - 1) / n
          decimals: 1
          unit: cm
          slips:
            - value: f * (n + 1) / n
              why: That takes the image distance as positive, which gives the wanted enlargement but an inverted image.
            - value: f * (n - 1)
              why: That is the distance from the lens to the virtual image.
        verify: x = root(gap(u) = (1 + u / f) - u / answer, 0, 500); near(x / answer, n)
        steps:
          - title: Write the image distance with its sign
            text: |
              An upright image is virtual, and it is @{n} times as far from the lens as the stamp. So $s_i = -@{n}s_o$.
          - title: Substitute into the lens equation
            text: |
              Put the two fractions over one denominator.
              $$\frac{1}{s_o} - \frac{1}{@{n}s_o} = \frac{@{n - 1}}{@{n}s_o} = \frac{1}{@{f}}$$
          - title: Solve for the object distance
            text: |
              The result is inside the focal length, as a virtual image requires.
              $$s_o = \frac{(@{n - 1})(@{f})}{@{n}} = @{f * (n - 1) / n}\ \text{cm}$$
        takeaway: A magnifier's upright image grows as the object approaches the focal point from inside.
      - id: reciprocal-graph
        title: Image height from an optical bench graph
        skill: 6
        kind: chain
        variants:
          - {P: 5, s: 25, h: 2}
          - {P: 8, s: 15, h: 3}
          - {P: 10, s: 35, h: 5}
        let:
          f: 100 / P
          d: s * f / (s - f)
        prompt: |
          Students measure object distances $s_o$ and image distances $s_i$ for a thin lens, and graph their reciprocals. They then place an object @{h} cm tall at @{s} cm from the lens. How tall is its image?
        figures:
          - alt: A straight line joins two points. At one, the reciprocal object distance is 1 per meter and the reciprocal image distance is @{P - 1} per meter. At the other, they are 4 and @{P - 4} per meter.
            plot: |
              x 0..5 "1/s_o (1/m)" step=1
              y 0..10 "1/s_i (1/m)" step=1
              axes height=190
              line 1,@{P - 1} 4,@{P - 4}
              point 1,@{P - 1}
              point 4,@{P - 4}
        choice:
          show: '@{fix(it, 1)} cm'
          right: {value: h * d / s}
          wrong:
            - value: h * s / d
              why: That inverts the magnification, which is the image distance over the object distance.
            - value: h * f / (s + f)
              why: That adds $1/s_o$ to $1/f$. It must be subtracted to leave $1/s_i$.
            - value: h * f / s
              why: That puts the image at the focal point, which is right only for a very distant object.
        verify: near(100 / s + 100 / (s * answer / h), 1 + (P - 1))
        steps:
          - title: Get the focal length from a point on the line
            text: |
              The two reciprocals add to $1/f$ at every point. Here $1 + @{P - 1} = @{P}$ per meter, so $f$ is @{f / 100} m, or @{f} cm.
          - title: Find the new image distance
            text: |
              Work in centimeters.
              $$\frac{1}{s_i} = \frac{1}{@{f}} - \frac{1}{@{s}} = \frac{1}{@{d}}$$
          - title: Scale the height by the ratio of distances
            text: |
              The ray through the center of the lens makes similar triangles with the object and the image.
              $$h_i = @{h} \times \frac{@{d}}{@{s}} = @{fix(h * d / s, 1)}\ \text{cm}$$
        takeaway: On a graph of the two reciprocal distances, the focal length comes from the intercept and not from the slope.
      - id: refocusing-the-screen
        title: Refocusing after the object moves
        skill: 6
        kind: chain
        variants:
          - {D: 60, m: 10}
          - {D: 80, m: 15}
          - {D: 120, m: 12}
        let:
          f: D / 4
          s: D / 2 - m
          d: s * f / (s - f)
        prompt: |
          A thin lens forms a sharp image, the **same size** as the object, on a screen @{D} cm from the object. The object is then moved @{m} cm toward the lens, which stays fixed. How must the screen be moved to make the image sharp again?
        choice:
          show: '@{fix(abs(it), 0)} cm @{it > 0 ? "away from" : "toward"} the lens'
          right: {value: d - D / 2}
          wrong:
            - value: m
              why: That keeps the object and screen @{D} cm apart. It is the sum of the reciprocal distances that stays fixed.
            - value: -m
              why: That keeps the two distances equal. Rays from a nearer object spread more, and take longer to converge.
            - value: d
              why: That is the new distance from the lens to the screen, which was already @{D / 2} cm away.
        verify: near(1 / (D / 2 - m) + 1 / (D / 2 + answer), 2 / (D / 2))
        steps:
          - title: Use the equal sizes to find the focal length
            text: |
              Equal sizes mean equal distances, so the lens is midway.
              $$\frac{1}{f} = \frac{1}{@{D / 2}} + \frac{1}{@{D / 2}} = \frac{1}{@{f}}$$
          - title: Locate the new image
            text: |
              The object is now $@{D / 2} - @{m} = @{s}$ cm from the lens.
              $$\frac{1}{s_i} = \frac{1}{@{f}} - \frac{1}{@{s}} = \frac{1}{@{d}}$$
          - title: Compare it with the screen's position
            text: |
              The screen must move $@{d} - @{D / 2} = @{d - D / 2}$ cm farther from the lens.
        takeaway: As an object approaches the focal point from outside, its real image moves away faster and faster.
      - id: two-sharp-positions
        title: Two lens positions that both focus
        skill: 6
        kind: chain
        variants:
          - {D: 90, h1: 8, h2: 2}
          - {D: 100, h1: 16, h2: 1}
          - {D: 100, h1: 9, h2: 4}
        let:
          M: sqrt(h1 / h2)
          s: D / (1 + M)
          f: s * (D - s) / D
        prompt: |
          An object and a screen are fixed @{D} cm apart. A thin lens slid between them gives a sharp image at two positions. The image is @{h1} cm tall at one position and @{h2} cm tall at the other. What is the focal length of the lens?
        choice:
          show: '@{fix(it, 1)} cm'
          right: {value: f}
          wrong:
            - value: D * M^2 / (1 + M^2)^2
              why: That takes the ratio of the two heights as the magnification. One image is enlarged and the other reduced, so the ratio is its square.
            - value: D / 4
              why: That would give only one sharp position, in the middle, with an image the same size as the object.
            - value: s
              why: That is the distance from the object to the lens at the nearer position.
        verify: u = root(g(x) = x * (D - x) - answer * D, 0.01, D / 2); near(((D - u) / u) / (u / (D - u)), h1 / h2, 1e-4)
        steps:
          - title: Relate the two positions to each other
            text: |
              The lens equation is unchanged if $s_o$ and $s_i$ trade places. So if one position magnifies by $M$, the other magnifies by $1/M$.
          - title: Find the magnification from the heights
            text: |
              The two heights are in the ratio $M^2$.
              $$M = \sqrt{\frac{@{h1}}{@{h2}}} = @{M}$$
          - title: Divide the separation in that ratio
            text: |
              With $s_o + @{M}s_o = @{D}$, the distances are @{s} cm and @{D - s} cm.
          - title: Apply the lens equation
            text: |
              Either position gives the same result.
              $$\frac{1}{f} = \frac{1}{@{s}} + \frac{1}{@{D - s}} = \frac{1}{@{f}}$$
              The focal length is @{f} cm.
        takeaway: The distances of an object and its real image can be swapped, which turns the magnification into its reciprocal.
