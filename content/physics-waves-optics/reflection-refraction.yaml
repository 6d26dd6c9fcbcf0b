skills:
  - Trace a ray as it reflects from plane mirrors
  - Find the speed and wavelength of light inside a material
  - Follow a refracted ray with Snell's law
  - Find the apparent depth of a submerged object
  - Find and use the critical angle for total internal reflection
  - Predict how a prism separates colors
lessons:
  - id: reflection-and-speed
    title: Reflection and the Speed of Light
    cards:
      - title: Equal angles in and out
        text: |
          The **normal** is the line at right angles to a surface where a ray strikes it. In optics, angles are measured from the normal. At a mirror, the **angle of reflection** equals the **angle of incidence**.

          This ray arrives at 55° to the normal, so it leaves at 55° on the other side. Both rays also make $90 - 55 = 35$ degrees with the mirror itself. When a ray goes on to a second mirror, use the triangle that it forms, whose angles add to 180°.
        figures:
          - alt: A ray meets a horizontal mirror at 55° to the dashed normal, and leaves at 55° on the other side.
            diagram: |
              ground -4,0 4,0
              line 0,0 0,2.8 dashed gray
              line 4<145 0,0 orange midarrow
              line 0,0 4<35 orange arrow
              angle 0,2 0,0 4<145 "55°"
              angle 4<35 0,0 0,2 "55°"
              height 120
      - title: Light slows down in matter
        text: |
          In a vacuum, and very nearly in air, light travels at $c = 3.00 \times 10^8$ m/s. A material's **index of refraction** $n$ tells how many times slower it is there.
          $$v = \frac{c}{n} \qquad \lambda_n = \frac{\lambda}{n}$$
          Crests leave a boundary as often as they arrive, so the **frequency does not change**. The slower crests are packed closer together instead.

          In a crystal with $n = 2$, light with a vacuum wavelength of 500 nm travels at $1.50 \times 10^8$ m/s and has a wavelength of 250 nm.
    problems:
      - id: laser-enters-a-material
        title: A laser beam enters a material
        skill: 2
        variants:
          - {W: 600, n: 1.5, name: glass}
          - {W: 480, n: 2.4, name: diamond}
          - {W: 640, n: 1.6, name: a clear plastic}
        let:
          f: 3e5 / W
        prompt: |
          Light with a wavelength of @{W} nm in air enters @{name} of index @{n}. What are its wavelength and frequency inside? Use $c = 3.00 \times 10^8$ m/s. One terahertz (THz) is $10^{12}$ Hz.
        choice:
          show: '@{fix(it[1], 0)} nm and @{fix(it[2], 0)} THz'
          right: {value: '[W / n, f]'}
          wrong:
            - value: '[W / n, f * n]'
              why: That divides $c$ by the new wavelength, but the light no longer travels at $c$.
            - value: '[W, f / n]'
              why: That keeps the wavelength and lowers the frequency. Crests would then pile up at the surface.
            - value: '[W * n, f]'
              why: That stretches the waves, which at the same frequency would make them faster than light in a vacuum.
        verify: near(answer[1] * answer[2] * 1000 * n, 3e8) and near(W * answer[2] * 1000, 3e8)
        steps:
          - title: Find the frequency where the speed is known
            text: |
              In air, $f = c/\lambda$. In hertz, that is
              $$\frac{3.00 \times 10^8}{@{W} \times 10^{-9}} \approx @{sci(f * 1e12, 3)}$$
          - title: Carry it across the surface
            text: |
              Each crest that arrives starts one crest inside, so the frequency stays at @{fix(f, 0)} THz.
          - title: Shrink the wavelength with the speed
            text: |
              In each period, the light now covers less distance by a factor of @{n}.
              $$\lambda_n = \frac{@{W}}{@{n}} = @{W / n}\ \text{nm}$$
        takeaway: A material divides the speed and the wavelength of light by its index, and leaves the frequency alone.
      - id: ray-between-two-mirrors
        title: From one mirror to another
        skill: 1
        variants:
          - {A: 110, a: 60}
          - {A: 75, a: 50}
          - {A: 120, a: 55}
        let:
          g: 90 - a
          h: 180 - A - g
          s: 4 * sind(g) / sind(h)
        prompt: |
          Two plane mirrors meet at @{A}°. A ray strikes the horizontal one with an angle of incidence of @{a}°, as shown. What is its angle of incidence at the other mirror, in degrees?
        figures:
          - alt: Two mirrors meet at @{A}°. A ray heading toward their corner hits the horizontal mirror at @{a}° to its normal, and reflects onto the other mirror.
            diagram: |
              point P 4,0 hidden
              line 7.5,0 0,0 @{s + 1}<@{A} thick
              line P P+0,2.6 dashed gray
              line P+3.6<@{g} P orange midarrow
              line P @{s}<@{A} orange midarrow
              angle 4,0 0,0 2<@{A} "@{A}°"
              angle P+3<@{g} P P+0,2 "@{a}°"
              height 190
        number:
          answer: 90 - h
          unit: °
          slips:
            - value: h
              why: That is the ray's angle to the second mirror's surface. An angle of incidence is measured from the normal.
            - value: a
              why: The angles in and out are equal at one mirror, but the second mirror faces a different way.
        verify: near(cosd(answer), abs(dot([-sind(a), cosd(a)], [sind(A), -cosd(A)])))
        steps:
          - title: Find the reflected ray's angle to the first mirror
            text: |
              It leaves at @{a}° to the normal, which is $90 - @{a} = @{g}$ degrees from the surface.
          - title: Use the triangle in the corner
            text: |
              The ray and the two mirrors enclose a triangle. Its third angle, in degrees, is
              $$180 - @{A} - @{g} = @{h}$$
          - title: Measure from the second normal
            text: |
              That angle is to the second mirror's surface, so the angle of incidence is $90 - @{h} = @{90 - h}$ degrees.
        takeaway: Use angles to the surfaces inside a triangle of rays and mirrors, and then return to the normal.
      - id: index-from-a-delay
        title: A race between two light pulses
        skill: 2
        kind: chain
        variants:
          - {L: 30, t: 47}
          - {L: 12, t: 20}
          - {L: 45, t: 93}
        let:
          T: L / 0.3
        prompt: |
          Two light pulses start together. One travels @{L} m through air, and the other travels @{L} m straight along a glass fiber. The second arrives @{t} ns **later** than the first. What index of refraction does this give for the glass? Take the speed in air as 0.300 m/ns.
        number:
          answer: (T + t) / T
          decimals: 2
          slips:
            - value: t / T
              why: That takes @{t} ns as the whole time in the fiber. It is only the extra time.
            - value: T / (T + t)
              why: That is the speed in the glass as a fraction of $c$. The index is its reciprocal.
        verify: near(L / (0.3 / answer) - L / 0.3, t)
        steps:
          - title: Time the pulse whose speed is known
            text: |
              The pulse in air takes
              $$\frac{@{L}}{0.300} = @{T}\ \text{ns}$$
          - title: Find the other pulse's whole time
            text: |
              The delay comes on top of that, so the trip in the glass takes $@{T} + @{t} = @{T + t}$ ns.
          - title: Compare the two times
            text: |
              Over equal distances, light that is $n$ times slower takes $n$ times as long.
              $$n = \frac{@{T + t}}{@{T}} = @{fix((T + t) / T, 2)}$$
        takeaway: An index of refraction is the factor by which a material lengthens light's travel time.
      - id: wavelength-across-two-media
        title: From water into an unknown solid
        skill: 2
        kind: chain
        variants:
          - {a: 480, b: 400}
          - {a: 420, b: 280}
          - {a: 450, b: 340}
        let:
          W: 1.33 * a
          n: W / b
        prompt: |
          A beam has a wavelength of @{a} nm in water, of index 1.33. It passes into a clear solid, where its wavelength is @{b} nm. How fast does it travel in the solid? Use $c = 3.00 \times 10^8$ m/s.
        choice:
          show: '$@{fix(it, 2)} \times 10^8$ m/s'
          right: {value: 3 / n}
          wrong:
            - value: 3 * b / a
              why: That treats @{a} nm as the wavelength in a vacuum, but the water has already shortened it.
            - value: 3 / 1.33 * a / b
              why: That has the shorter waves moving faster. At one frequency, speed is proportional to wavelength.
            - value: 3 / 1.33
              why: That is the speed in the water. The frequency is fixed, so a new wavelength means a new speed.
        verify: near(answer * 1e8 / (b * 1e-9), 3e8 / 1.33 / (a * 1e-9))
        steps:
          - title: Work back to the wavelength in a vacuum
            text: |
              The water divided it by 1.33.
              $$\lambda = (1.33)(@{a}) = @{W}\ \text{nm}$$
          - title: Find the index of the solid
            text: |
              It is the factor by which the solid shortens that wavelength.
              $$n = \frac{@{W}}{@{b}} \approx @{fix(n, 3)}$$
          - title: Turn the index into a speed
            text: |
              The speed is $c/n$. In m/s,
              $$\frac{3.00 \times 10^8}{@{fix(n, 3)}} \approx @{fix(3 / n, 2)} \times 10^8$$
        takeaway: Index times wavelength is the same in every material that a beam passes through.
      - id: turning-mirror-spot
        title: A spot moved by a turning mirror
        skill: 1
        kind: chain
        variants:
          - {D: 2, a: 20}
          - {D: 3, a: 15}
          - {D: 1.5, a: 25}
        prompt: |
          A laser shines through a small hole in a wall, at right angles to it. A mirror @{D} m away sends the beam straight back to the hole. The mirror is then turned by @{a}° about the point where the beam strikes it. How far from the hole does the beam now hit the wall?
        figures:
          - alt: A beam runs @{D} m from a hole in a wall to a mirror, which is turned @{a}° from being parallel to the wall.
            diagram: |
              point M 6,0 hidden
              ground 0,-2 0,2.6 left
              line 0,0 M "@{D} m" below orange midarrow
              line M+0,-1.5 M+0,2.6 dashed gray
              line M+1.5<@{270 - a} M+2.6<@{90 - a} thick blue
              angle M+2<@{90 - a} M M+0,2 "@{a}°"
              height 160
        number:
          answer: D * tand(2 * a)
          decimals: 2
          unit: m
          slips:
            - value: D * tand(a)
              why: That is where the mirror's normal meets the wall. The beam leaves another @{a}° beyond the normal.
            - value: 2 * D * tand(a)
              why: That doubles the distance in place of the angle, which works only for very small turns.
        verify: N = [-cosd(a), sind(a)]; R = [1, 0] - 2 * dot([1, 0], N) * N; near(answer, -D * R[2] / R[1])
        steps:
          - title: Follow the normal as the mirror turns
            text: |
              The normal turns with the mirror, while the incoming beam stays put. The angle of incidence is now @{a}°.
          - title: Find the new direction of the reflected beam
            text: |
              It leaves at @{a}° on the other side of the normal, and so at @{2 * a}° to the incoming beam.
          - title: Carry the beam to the wall
            text: |
              The incoming beam and the wall are the legs of a right triangle.
              $$@{D}\tan @{2 * a}^\circ \approx @{fix(D * tand(2 * a), 2)}\ \text{m}$$
        takeaway: Turning a mirror turns the reflected ray through twice the angle.
  - id: bending-light
    title: Bending Light
    cards:
      - title: Snell's law
        text: |
          A ray that crosses a boundary at a slant bends, or **refracts**, because its speed changes. With both angles measured from the normal,
          $$n_1\sin\theta_1 = n_2\sin\theta_2$$
          The ray is closer to the normal on the side with the **higher** index. Air has an index of 1.00.

          A ray that enters glass of index 1.5 from air at 45° has $\sin\theta_2 = 0.707/1.5 \approx 0.471$, so it travels at about 28°. Leaving through a parallel face would turn it back to 45°.
        figures:
          - alt: A ray in air meets glass at 45° to the normal and continues at a smaller angle to it.
            diagram: |
              rect -4,-2.4 4,0 fill blue
              line 0,-2.4 0,2.4 dashed gray
              line 3.2<135 0,0 orange midarrow
              line 0,0 2.6<298 orange arrow
              angle 0,2 0,0 3<135 "45°"
              text -2.7,-1.2 "Glass"
              text 2.7,1.2 "Air"
              height 130
      - title: Why water looks shallow
        text: |
          Rays from a submerged object bend away from the normal as they leave the water. Your eye traces them straight back, to a point that is **nearer** the surface. Seen from almost directly above,
          $$d' = d\,\frac{n_\text{viewer}}{n_\text{object}}$$
          The real distance $d$ and the apparent distance $d'$ are both measured from the **surface**. From air, a pool that is 2.0 m deep looks $2.0/1.33 \approx 1.5$ m deep.

          For a stack of flat layers seen from air, divide each thickness by its own index and add the results.
        figures:
          - alt: A ray from an underwater object bends away from the vertical at the surface. Traced straight back, it leads to an image above the object.
            diagram: |
              rect -3,-4.4 4,0 fill blue
              line 0,-4 1.6,0 orange
              line 1.6,0 2.5,1.6 orange arrow
              line 0,-2.85 1.6,0 dashed white
              point 0,-4 "Object" left
              point 0,-2.85 "Image" left open
              height 150
    problems:
      - id: across-a-boundary
        title: A ray crosses a boundary
        skill: 3
        variants:
          - {A: water, n1: 1.33, B: glass, n2: 1.62, a: 60}
          - {A: glass, n1: 1.52, B: water, n2: 1.33, a: 50}
          - {A: oil, n1: 1.47, B: diamond, n2: 2.42, a: 70}
        let:
          s: n1 * sind(a) / n2
        prompt: |
          A ray in @{A}, of index @{n1}, meets a flat surface of @{B}, of index @{n2}. Its angle of incidence is @{a}°. What is the angle of refraction?
        number:
          answer: asind(s)
          decimals: 1
          unit: °
          slips:
            - value: a * n1 / n2
              why: That scales the angle itself by the ratio of the indices. Snell's law scales its sine.
            - value: asind(sind(a) / n2)
              why: That starts the ray in air, leaving out the index of the @{A}.
        verify: T(p) = n1 * sqrt(1 + (tand(a) + p)^2) + n2 * sqrt(1 + (tand(answer) - p)^2); abs(argmin(T, -2, 2)) < 1e-4
        steps:
          - title: Predict which way the ray bends
            text: |
              It enters a @{n2 > n1 ? "higher" : "lower"} index, so it bends @{n2 > n1 ? "toward" : "away from"} the normal. The answer must be @{n2 > n1 ? "less" : "more"} than @{a}°.
          - title: Solve Snell's law for the new sine
            text: |
              The product $n\sin\theta$ is the same on both sides, so $\sin\theta_2$ is
              $$\frac{@{n1}\sin @{a}^\circ}{@{n2}} \approx @{fix(s, 4)}$$
          - title: Recover the angle
            text: |
              The inverse sine of @{fix(s, 4)} is @{fix(asind(s), 1)}°, which lies on the predicted side of @{a}°.
        takeaway: Decide which way a ray should bend before calculating, to catch swapped indices.
      - id: depth-of-a-pebble
        title: The real depth of a pool
        skill: 4
        variants:
          - {h: 40, D: 100}
          - {h: 60, D: 150}
          - {h: 50, D: 95}
        prompt: |
          A camera @{h} cm above a still pool points straight down. To show a pebble on the bottom sharply, it must be focused for a distance of @{D} cm. How deep is the water? Its index of refraction is 1.33.
        number:
          answer: 1.33 * (D - h)
          decimals: 0
          unit: cm
          slips:
            - value: (D - h) / 1.33
              why: That divides by the index, but the camera gives the apparent depth. The real depth is greater.
            - value: 1.33 * D - h
              why: That scales the whole distance by the index, including the part that is in air.
        verify: side = answer * tan(asin(sin(0.001) / 1.33)); near(h + side / tan(0.001), D, 1e-4)
        steps:
          - title: Find how deep the pebble appears to be
            text: |
              The camera focuses on the pebble's image. That is $@{D} - @{h} = @{D - h}$ cm below the surface.
          - title: Relate the image to the pebble
            text: |
              Seen from air, the apparent depth is the real depth divided by the water's index.
              $$@{D - h} = \frac{d}{1.33}$$
          - title: Solve for the real depth
            text: |
              The water is deeper than it looks.
              $$d = (1.33)(@{D - h}) \approx @{fix(1.33 * (D - h), 0)}\ \text{cm}$$
        takeaway: Refraction shortens only the part of a line of sight that lies under the surface.
      - id: fish-sees-a-fly
        title: A fish looks up at a fly
        skill: 4
        variants:
          - {h: 60, d: 24}
          - {h: 36, d: 60}
          - {h: 24, d: 48}
        prompt: |
          A fly hovers @{h} cm above a still pond. A fish is directly beneath it, @{d} cm below the surface. How far away does the fly appear to the **fish**? Take the index of water as $\tfrac43$.
        choice:
          show: '@{fix(it, 0)} cm'
          right: {value: d + 4 * h / 3}
          wrong:
            - value: d + 3 * h / 4
              why: That brings the fly closer, as for a view into water. Rays that enter water bend toward the normal, so they seem to come from farther away.
            - value: h + 3 * d / 4
              why: That is how far away the fish appears to the fly.
            - value: 4 * (h + d) / 3
              why: That stretches the part under water too, but the rays do not bend again once they are in the water.
        verify: side = h * tan(0.001); near(answer - d, side / tan(asin(0.75 * sin(0.001))), 1e-4)
        steps:
          - title: Follow the light from the fly into the water
            text: |
              Its rays bend toward the normal, so they spread out less than before. Traced back, they meet **above** the real fly.
          - title: Find the height of that image
            text: |
              The viewer is in water and the object is in air, so the ratio of indices is $\tfrac43$.
              $$@{h} \times \frac43 = @{4 * h / 3}\ \text{cm}$$
          - title: Add the distance from the fish to the surface
            text: |
              That part is unchanged, so the fly seems to be $@{4 * h / 3} + @{d} = @{d + 4 * h / 3}$ cm away.
        takeaway: From air, things in water look closer, and from water, things in air look farther away.
      - id: liquid-over-a-glass-plate
        title: A liquid measured with a microscope
        skill: 4
        kind: chain
        variants:
          - {g: 6, d: 17, s: 6.5}
          - {g: 9, d: 22, s: 10}
          - {g: 3, d: 18, s: 8}
        let:
          seen: g + d - s
          part: seen - g / 1.5
        prompt: |
          A microscope looks straight down at a mark on a table. A dish with a glass base @{g} mm thick, of index 1.50, is set on the mark and filled with liquid to a depth of @{d} mm. The microscope must be **raised** by @{s} mm to bring the mark back into focus. What is the liquid's index?
        figures:
          - alt: A mark lies under @{g} mm of glass, which lies under @{d} mm of liquid.
            diagram: |
              rect 0,0 6,1.2 fill gray
              rect 0,1.2 6,3.8 "Liquid" fill blue
              text 1.2,0.6 "Glass"
              point 3,0 "Mark" below orange
              dim 6,0 6,1.2 "@{g} mm" right
              dim 6,1.2 6,3.8 "@{d} mm" right
              height 140
        number:
          answer: d / part
          decimals: 2
          slips:
            - value: d / (d - s)
              why: That credits the whole rise to the liquid. The glass lifts the image too.
            - value: d / (s - g / 3)
              why: That divides the liquid's depth by the rise that it causes, in place of its apparent depth.
        verify: side = g * tan(asin(0.001 / 1.5)) + d * tan(asin(0.001 / answer)); near(g + d - side / 0.001, s, 1e-4)
        steps:
          - title: Find the apparent depth of the mark
            text: |
              It is really @{g + d} mm below the liquid's surface, and its image has risen as far as the microscope. It appears $@{g + d} - @{s} = @{seen}$ mm deep.
          - title: Take away the part due to the glass
            text: |
              The base appears $@{g}/1.50 = @{g / 1.5}$ mm thick, so the liquid appears $@{seen} - @{g / 1.5} = @{part}$ mm deep.
          - title: Compare the liquid's real and apparent depths
            text: |
              Their ratio is its index.
              $$n = \frac{@{d}}{@{part}} \approx @{fix(d / part, 2)}$$
        takeaway: The apparent thicknesses of stacked layers add, each being its real thickness over its own index.
      - id: sideways-shift-in-a-slab
        title: A ray shifted by a thick window
        skill: 3
        kind: chain
        variants:
          - {t: 40, n: 1.5, a: 60}
          - {t: 30, n: 1.6, a: 50}
          - {t: 50, n: 1.45, a: 45}
        let:
          b: asind(sind(a) / n)
          L: t / cosd(b)
          s: L * sind(a - b)
        prompt: |
          A ray in air strikes a glass slab at @{a}° to the normal. The slab is @{t} mm thick and has an index of @{n}. The ray leaves parallel to its original line. What is the **perpendicular** distance between the two lines?
        figures:
          - alt: A ray meets the top of a slab at @{a}° to the normal, bends inside it, and leaves the bottom parallel to the dashed continuation of its first direction.
            diagram: |
              point Q @{3 * tand(b)},-3 hidden
              rect -3,-3 6.5,0 fill blue
              line 0,-1.5 0,2 dashed gray
              line 3<@{90 + a} 0,0 orange midarrow
              line 0,0 @{4 / cosd(a)}<@{270 + a} dashed white
              line 0,0 Q orange
              line Q Q+2.8<@{270 + a} orange arrow
              angle 0,2 0,0 3<@{90 + a} "@{a}°"
              dim -3,-3 -3,0 "@{t} mm" left
        number:
          answer: s
          decimals: 1
          unit: mm
          slips:
            - value: t * (tand(a) - tand(b))
              why: That is the gap measured along the face of the slab, not at right angles to the rays.
            - value: t * sind(a - b)
              why: That uses the slab's thickness as the length of the ray inside it. The slanting path is longer.
        verify: T(p) = n * sqrt(t^2 + p^2) - p * sind(a); q = argmin(T, 0, t); near(answer, abs(cross([q, -t, 0], [sind(a), -cosd(a), 0])[3]), 1e-4)
        steps:
          - title: Find the ray's direction inside the glass
            text: |
              Apply Snell's law at the top face.
              $$\sin\theta = \frac{\sin @{a}^\circ}{@{n}} \approx @{fix(sind(b), 4)}$$
              So it travels at @{fix(b, 2)}° to the normal.
          - title: Find the length of its path there
            text: |
              The path is the hypotenuse of a triangle whose adjacent side is the thickness.
              $$\frac{@{t}}{\cos @{fix(b, 2)}^\circ} \approx @{fix(L, 2)}\ \text{mm}$$
          - title: See how far that path strays from the original line
            text: |
              The two directions differ by $@{a} - @{fix(b, 2)} = @{fix(a - b, 2)}$ degrees, and the shift is the side opposite that angle.
              $$@{fix(L, 2)}\sin @{fix(a - b, 2)}^\circ \approx @{fix(s, 1)}\ \text{mm}$$
        takeaway: A slab with parallel faces shifts a ray sideways without changing its direction.
  - id: trapping-and-splitting
    title: Trapping and Splitting Light
    cards:
      - title: Total internal reflection
        text: |
          A ray that heads into a **lower** index bends away from the normal. At the **critical angle** of incidence, it would leave at 90°, so Snell's law gives
          $$\sin\theta_c = \frac{n_2}{n_1}$$
          Below that angle, some light gets out and some reflects. Beyond it, **all** of the light reflects. This never happens on the way into a higher index.

          For ice, of index 1.31, against air, the sine is $1/1.31 \approx 0.763$ and the critical angle is about 50°.
      - title: Each color has its own index
        text: |
          In glass, the index rises slightly as the wavelength shortens, from red (about 700 nm) through yellow, green and blue to violet (about 400 nm). This **dispersion** means that violet bends the most at every surface, so a prism fans white light into a spectrum.

          To trace a color, apply Snell's law at each face in turn. Inside a prism with the **apex angle** $A$, the ray's angles to the two normals add up to $A$. In a 50° prism, a ray that leaves the first face at 20° meets the second at 30°.
        figures:
          - alt: A white ray enters a prism with the apex angle A. Red and violet rays leave the far face, with the violet one bent farther toward the base.
            diagram: |
              polygon -2,0 2,0 0,3.46 fill blue
              angle -2,0 0,3.46 2,0 "A"
              line -4,0.4 -1.19,1.4 white midarrow
              line -1.19,1.4 1.13,1.5 red
              line -1.19,1.4 1.25,1.3 purple
              arrow 1.13,1.5 4.2,0.7 "Red" red
              arrow 1.25,1.3 4.2,-0.2 "Violet" purple
              height 130
    problems:
      - id: critical-angle-of-a-pair
        title: Where total reflection begins
        skill: 5
        variants:
          - {A: water, n1: 1.33, B: diamond, n2: 2.42}
          - {A: oil, n1: 1.47, B: sapphire, n2: 1.77}
          - {A: ethanol, n1: 1.36, B: glass, n2: 1.52}
        let:
          c: asind(n1 / n2)
        prompt: |
          A flat slab of @{B}, of index @{n2}, lies in @{A}, of index @{n1}. Light can be totally reflected at their boundary. In which material must it be traveling, and what is the critical angle?
        choice:
          show: 'In the @{it[1] == 2 ? B : A}, @{fix(it[2], 1)}°'
          right: {value: '[2, c]'}
          wrong:
            - value: '[1, c]'
              why: A ray that heads into the higher index bends toward the normal, so it can always get in.
            - value: '[2, asind(1 / n2)]'
              why: That is the critical angle of the @{B} against air, not against the liquid.
            - value: '[1, asind(1 / n1)]'
              why: That is for light that leaves the @{A} for air, which is a different boundary.
        verify: N = [n1, n2]; near(N[answer[1]] * sind(answer[2]) / N[3 - answer[1]], 1)
        steps:
          - title: Find the direction in which a ray can run out of angle
            text: |
              Only a ray that bends away from the normal can reach 90°. It must start in the higher index, which is the @{B}.
          - title: Send the refracted ray along the boundary
            text: |
              Put 90° on the liquid's side of Snell's law.
              $$@{n2}\sin\theta_c = @{n1}\sin 90^\circ$$
          - title: Solve for the angle
            text: |
              The sine is $@{n1}/@{n2} \approx @{fix(n1 / n2, 4)}$, so the critical angle is @{fix(c, 1)}°.
        takeaway: Total reflection happens only on the side with the higher index, at an angle set by both materials.
      - id: rank-colors-by-bending
        title: Four beams through one prism
        skill: 6
        kind: chain
        prompt: |
          Four beams of visible light enter an ordinary glass prism along the same line, and all leave through the far face. Each is described by its frequency or by its wavelength in air. Order them by how far the prism turns them, least first. Use $c = 3.0 \times 10^8$ m/s.
        order:
          - text: $4.5 \times 10^{14}$ Hz
            why: Its wavelength of about 670 nm is the longest, so it meets the lowest index.
          - text: 590 nm
            why: This yellow light meets a slightly higher index than red does.
          - text: $6.0 \times 10^{14}$ Hz
            why: Its wavelength is 500 nm, a blue-green that lies between yellow and violet.
          - text: 410 nm
            why: This violet light has the shortest wavelength, so it is slowed and bent the most.
        verify: 3e17 / 4.5e14 > 590 and 590 > 3e17 / 6e14 and 3e17 / 6e14 > 410
        steps:
          - title: Describe all of the beams in the same way
            text: |
              Turn each frequency into a wavelength with $\lambda = c/f$. In meters,
              $$\frac{3.0 \times 10^8}{4.5 \times 10^{14}} \approx 6.7 \times 10^{-7}$$
              $$\frac{3.0 \times 10^8}{6.0 \times 10^{14}} = 5.0 \times 10^{-7}$$
          - title: Link the wavelength to the index
            text: |
              Glass has a higher index for shorter visible wavelengths, and a higher index turns a ray more.
          - title: Rank from the longest wavelength down
            text: |
              The turn grows in the order 670 nm, 590 nm, 500 nm and 410 nm.
        takeaway: A glass prism bends the highest frequencies, which are the shortest wavelengths, the most.
      - id: which-colors-escape
        title: Which colors get out of the glass
        skill: 6
        kind: chain
        variants:
          - {a: 37.6, key: red}
          - {a: 37.0, key: two}
          - {a: 38.4, key: none}
        prompt: |
          Red, green and violet light travel along one line inside a glass prism. They meet a face at @{a}° to its normal, with air outside. Which colors can pass out through that face?

          | Color | Index |
          |---|---|
          | Red | 1.630 |
          | Green | 1.648 |
          | Violet | 1.675 |
        choice:
          pick: key
          options:
            - id: red
              text: Red only
              why: That needs an angle between green's critical angle of 37.4° and red's of 37.8°.
            - id: two
              text: Red and green
              why: Green gets out only below its critical angle of 37.4°.
            - id: violet
              text: Violet only
              why: Violet has the highest index and so the smallest critical angle. It is the first to be trapped.
            - id: all
              text: All three colors
              why: That needs an angle below violet's critical angle of 36.7°.
            - id: none
              text: None of them
              why: That needs an angle beyond even red's critical angle of 37.8°.
        verify: 'k = count(filter([1.63, 1.648, 1.675], g(n) = n * sind(a) < 1)); answer == (k == 0 ? "none" : (k == 1 ? "red" : (k == 2 ? "two" : "all")))'
        steps:
          - title: Decide whether one critical angle will do
            text: |
              Against air, $\sin\theta_c = 1/n$. Each color has its own index, so each has its own critical angle.
          - title: Find the limit for each color
            text: |
              The inverse sines of $1/1.630$, $1/1.648$ and $1/1.675$ are 37.8° for red, 37.4° for green and 36.7° for violet.
          - title: Compare each limit with the angle of incidence
            text: |
              A color escapes only if its critical angle is greater than @{a}°. That is true of @{key == "red" ? "red alone" : (key == "two" ? "red and green" : "none of the three")}.
        takeaway: As the angle of incidence grows, violet is the first color to be totally reflected and red is the last.
      - id: liquid-on-a-prism
        title: A drop of liquid on a prism
        skill: 5
        kind: chain
        variants:
          - {n: 1.6, A: 30}
          - {n: 1.7, A: 35}
          - {n: 1.62, A: 25}
        prompt: |
          A ray enters a glass prism of index @{n} at right angles to its upright face, as shown. A drop of liquid clings to the sloping face where the ray meets it. What is the greatest index that the liquid can have if the ray is to be totally reflected there?
        figures:
          - alt: A right-angled prism has an upright left face. Its sloping face makes @{A}° with its horizontal base. A horizontal ray enters from the left and meets the sloping face under a drop.
            diagram: |
              point B 7,0 hidden
              point T 0,@{7 * tand(A)} hidden
              point H 3,@{4 * tand(A)} hidden
              polygon 0,0 B T fill blue
              sector H 0.7 @{-A}..@{180 - A} fill green
              angle T B 0,0 "@{A}°"
              rightangle T 0,0 B
              line H+-5.5,0 H orange midarrow
              height 160
        number:
          answer: n * cosd(A)
          decimals: 2
          slips:
            - value: n * sind(A)
              why: That takes @{A}° as the angle of incidence, but it is the ray's angle to the sloping face.
            - value: n / cosd(A)
              why: That gives the liquid a higher index than the glass, and then no ray could be totally reflected.
        verify: answer < n and near(asind(answer / n), acosd(dot([1, 0], [sind(A), cosd(A)])))
        steps:
          - title: Find the angle of incidence at the sloping face
            text: |
              The ray enters without bending and runs parallel to the base. It meets the slope at @{A}° to the surface, which is @{90 - A}° to the normal.
          - title: Ask what a higher index in the drop does
            text: |
              It raises the critical angle. Total reflection lasts until that angle has risen to @{90 - A}°.
          - title: Solve for the index at that limit
            text: |
              The refracted ray would then be at 90°, whose sine is 1.
              $$n = @{n}\sin @{90 - A}^\circ \approx @{fix(n * cosd(A), 2)}$$
        takeaway: A ray is totally reflected by any material whose index is below the ray's own value of index times sine.
      - id: spread-of-a-spectrum
        title: The spread of a prism's spectrum
        skill: 6
        kind: chain
        variants:
          - {a: 50, r: 1.51, v: 1.53}
          - {a: 55, r: 1.61, v: 1.66}
          - {a: 60, r: 1.71, v: 1.77}
        let:
          br: asind(sind(a) / r)
          bv: asind(sind(a) / v)
          er: asind(r * sind(60 - br))
          ev: asind(v * sind(60 - bv))
        prompt: |
          White light in air strikes a prism at @{a}° to the normal, as shown. The prism's apex angle is 60°. Its index is @{r} for red light and @{v} for violet. What is the angle between the red and violet rays that leave the far face?
        figures:
          - alt: A prism has an angle of 60° at its top. A ray rises to meet its left face at @{a}° to the normal, on the side of the normal nearer the base.
            diagram: |
              point P 2.5<60 hidden
              polygon 0,0 5,0 5<60 fill blue
              angle 0,0 5<60 5,0 "60°"
              line P+2.6<150 P+1<330 dashed gray
              line P+3.6<@{150 + a} P white midarrow
              angle P+2<150 P P+2<@{150 + a} "@{a}°"
              height 160
        number:
          answer: ev - er
          decimals: 1
          unit: °
          slips:
            - value: br - bv
              why: That is the spread inside the glass. The second face widens it.
            - value: '0'
              why: The colors would leave parallel only if the two faces were parallel.
        verify: out(n) = asind(sind(60) * sqrt(n^2 - sind(a)^2) - cosd(60) * sind(a)); near(answer, out(v) - out(r))
        steps:
          - title: Refract each color into the glass
            text: |
              Dividing $\sin @{a}^\circ$ by each index gives sines of @{fix(sind(br), 4)} and @{fix(sind(bv), 4)}. So red travels at @{fix(br, 2)}° to the first normal, and violet at @{fix(bv, 2)}°.
          - title: Find each angle at the far face
            text: |
              A ray's two angles inside the prism add to the apex angle of 60°. That leaves @{fix(60 - br, 2)}° for red and @{fix(60 - bv, 2)}° for violet.
          - title: Refract each color out again
            text: |
              The sines in air are
              $$\begin{aligned} @{r}\sin @{fix(60 - br, 2)}^\circ &\approx @{fix(sind(er), 4)} \\ @{v}\sin @{fix(60 - bv, 2)}^\circ &\approx @{fix(sind(ev), 4)} \end{aligned}$$
          - title: Compare the outgoing directions
            text: |
              Both angles are measured from the same normal. In degrees, the spread is
              $$@{fix(ev, 2)} - @{fix(er, 2)} \approx @{fix(ev - er, 1)}$$
        takeaway: Trace each color through both faces of a prism separately, and compare them only at the end.
