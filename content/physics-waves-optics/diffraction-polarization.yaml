skills:
  - Locate the dark fringes of a single slit
  - Find an aperture's limit of resolution with the Rayleigh criterion
  - Find the angles and orders of a diffraction grating
  - Relate crystal plane spacing to X-ray angles with Bragg's law
  - Find the intensity that passes through a series of polarizers
  - Find the angle at which reflected light is fully polarized
lessons:
  - id: slits-and-resolution
    title: Single Slits and Resolution
    cards:
      - title: An opening spreads a wave
        text: |
          A wave spreads out after passing through an opening, which is called **diffraction**. Behind a slit of width $a$, waves from different parts of the slit cancel in pairs at the angles where
          $$a\sin\theta = m\lambda \quad (m = 1, 2, \ldots)$$
          These are the **dark** fringes, on both sides of a bright center. At small angles, they lie $m\lambda L/a$ from the center of a screen a distance $L$ away.

          A slit 10 wavelengths wide has its first dark fringe where the sine is 0.1, at 5.7°.
        figures:
          - alt: A tall central peak lies between the dark fringes of order 1 on each side. Much fainter peaks lie between orders 1, 2 and 3.
            plot: |
              x -3..3 "a sin θ / λ" step=1
              y 0..1.1 hidden
              axes height=110
              fn (sin(pi*x + 0.0001)/(pi*x + 0.0001))^2
      - title: Diffraction limits detail
        text: |
          A lens, mirror or pupil of **diameter** $D$ blurs every point of light into a small disk. By the **Rayleigh criterion**, two points can just be told apart when their angular separation, in radians, is
          $$\theta = 1.22\,\frac{\lambda}{D}$$
          A smaller angle means finer detail. Two points a distance $s$ apart, seen from a distance $L$, are separated by the angle $s/L$.

          A 61 mm lens in 500 nm light has $\theta = 10^{-5}$ rad. From 1 km, it can just separate points that are 1 cm apart.
    problems:
      - id: rank-four-apertures
        title: Four instruments and their detail
        skill: 2
        prompt: |
          Each instrument is listed with the diameter of its aperture and the wavelength that it uses. Diffraction alone limits all four. Order them from the finest angular detail to the coarsest.
        order:
          - text: Telescope, 0.2 m, 500 nm
            why: Its aperture is 400,000 wavelengths across, the most of the four.
          - text: Infrared mirror, 1 m, 10 μm
            why: It is five times as wide as the telescope, but its waves are twenty times as long.
          - text: Eye, 5 mm, 500 nm
            why: Even this small pupil is 10,000 wavelengths across.
          - text: Radio dish, 100 m, 20 cm
            why: It is by far the largest, but it is only 500 wavelengths across.
        verify: 5e-7 / 0.2 < 1e-5 / 1 and 1e-5 / 1 < 5e-7 / 0.005 and 5e-7 / 0.005 < 0.2 / 100
        steps:
          - title: Decide what sets the finest detail
            text: |
              The smallest angle is $1.22\lambda/D$, so what counts is how many wavelengths fit across the aperture.
          - title: Find that number for each instrument
            text: |
              With both lengths in meters, the telescope, mirror, eye and dish give
              $$\begin{aligned} 0.2/(5 \times 10^{-7}) &= 400{,}000 \\ 1/10^{-5} &= 100{,}000 \\ 0.005/(5 \times 10^{-7}) &= 10{,}000 \\ 100/0.2 &= 500 \end{aligned}$$
          - title: Rank from the most wavelengths to the fewest
            text: |
              The detail gets coarser down that list. The huge dish sees less sharply than an eye does.
        takeaway: Resolution depends on the size of an aperture measured in wavelengths.
      - id: slit-width-from-pattern
        title: A slit's width from its pattern
        skill: 1
        variants:
          - {W: 600, L: 2, y: 8}
          - {W: 520, L: 1.5, y: 6}
          - {W: 650, L: 1.6, y: 4}
        let:
          a: W * L / y / 1000
        prompt: |
          Light of wavelength @{W} nm passes through a single slit. The graph shows the intensity on a screen @{L} m away. How wide is the slit, in millimeters?
        figures:
          - alt: A tall central peak falls to zero at @{y} mm on each side of the center. Faint peaks lie beyond those points.
            plot: |
              x -12..12 "Position (mm)" step=2
              y 0..1.1 hidden
              axes height=140
              fn (sin(pi*x/@{y} + 0.0001)/(pi*x/@{y} + 0.0001))^2
        number:
          answer: a
          decimals: 2
          unit: mm
          slips:
            - value: a / 2
              why: That uses the full width of the central peak. The first dark fringe is measured from the center.
            - value: 1.22 * a
              why: The factor of 1.22 belongs to a round opening, not to a slit.
        verify: near((norm([1000 * L, y + answer / 2]) - norm([1000 * L, y])) * 1e6, W / 2, 0.03)
        steps:
          - title: Locate the first dark fringe
            text: |
              The intensity first reaches zero @{y} mm from the center. The angle is small, so
              $$\sin\theta \approx \frac{@{y}}{@{1000 * L}} = @{y / L / 1000}$$
          - title: Say what happens in that direction
            text: |
              The paths from the slit's two edges differ by one wavelength, so each half of the slit cancels the other. That is, $a\sin\theta = \lambda$.
          - title: Solve for the width
            text: |
              Write the wavelength in millimeters.
              $$a = \frac{@{W / 1e6}}{@{y / L / 1000}} = @{a}\ \text{mm}$$
        takeaway: The narrower a slit is, the farther out its first dark fringe lies.
      - id: two-lamps-at-a-distance
        title: When two lamps blur into one
        skill: 2
        kind: chain
        variants:
          - {s: 1.4, D: 5, W: 550}
          - {s: 0.6, D: 4, W: 630}
          - {s: 1.2, D: 3, W: 470}
        let:
          th: 1.22 * W / D * 1e-6
        prompt: |
          Two small lamps are @{s} m apart, side by side, and emit @{W} nm light. A camera with a round aperture @{D} mm in diameter faces them. By the Rayleigh criterion, what is the greatest distance, in kilometers, at which it can show them as two?
        number:
          answer: s / th / 1000
          decimals: 1
          unit: km
          slips:
            - value: 1.22 * s / th / 1000
              why: That uses $\lambda/D$, which is for a slit. A round aperture needs the factor 1.22.
            - value: s / th / 2000
              why: That uses the aperture's radius, but the criterion is written with its diameter.
        verify: near(D * 1e6 * sin(2 * atan(s / (2000 * answer))) / W, 1.22, 1e-4)
        steps:
          - title: Find the smallest angle that the aperture resolves
            text: |
              Put the wavelength and the diameter in the same unit, here millimeters. In radians,
              $$\frac{1.22 \times @{W / 1e6}}{@{D}} \approx @{sci(th, 4)}$$
          - title: Relate the lamps' angle to their distance
            text: |
              From a distance $L$, they are separated by the angle $s/L$. That shrinks with distance until it reaches the limit.
          - title: Solve for the distance at the limit
            text: |
              In meters, $s/\theta$ is
              $$\frac{@{s}}{@{sci(th, 4)}} \approx @{commas(round(s / th / 100) * 100)}$$
              That is @{fix(s / th / 1000, 1)} km.
        takeaway: An aperture fixes a smallest angle, so the smallest detail that it shows grows with distance.
      - id: quiet-spot-beyond-a-gap
        title: A quiet spot beyond a gap in a wall
        skill: 1
        kind: chain
        variants:
          - {f: 680, a: 0.8, L: 12}
          - {f: 850, a: 0.5, L: 9}
          - {f: 425, a: 1.6, L: 25}
        let:
          W: 340 / f
          th: asind(W / a)
        prompt: |
          A tone of @{f} Hz strikes a wall squarely and passes through a tall gap @{a} m wide. A path runs parallel to the wall, @{L} m beyond it. Starting opposite the gap, how far along the path is the first quiet spot? Treat the gap as a single slit, ignore reflections, and use 340 m/s for the speed of sound.
        figures:
          - alt: Seen from above, straight wavefronts approach a gap in a wall. A dashed path runs parallel to the wall, @{L} m beyond it.
            diagram: |
              line -2,-1.4 -2,1.4 blue
              line -1.4,-1.4 -1.4,1.4 blue
              line -0.8,-1.4 -0.8,1.4 blue
              line 0,-2 0,-0.3 thick
              line 0,0.3 0,2 thick
              line 6,-2 6,2 dashed gray
              line 0,0 6,0 "@{L} m" below dotted gray
              arrow 6,0 6,1.4 orange
              point 6,0 "Start" right
              height 130
        number:
          answer: L * tand(th)
          decimals: 1
          unit: m
          slips:
            - value: L * W / a
              why: That uses the small-angle formula, but this angle is far too large for its sine to stand in for its tangent.
            - value: L * tand(asind(W / (2 * a)))
              why: That makes the paths from the two edges differ by half a wavelength. A single slit needs a whole one.
        verify: u = answer / norm([L, answer]); abs(integrate(g(s) = cos(2 * pi * f / 340 * s * u) + 1, -a / 2, a / 2) - a) < 1e-6 and a * u * f / 340 < 1.5
        steps:
          - title: Find the wavelength of the sound
            text: |
              Sound diffracts just as light does, but its waves are much longer.
              $$\lambda = \frac{340}{@{f}} = @{W}\ \text{m}$$
          - title: Find the direction of the first minimum
            text: |
              There $a\sin\theta = \lambda$.
              $$\sin\theta = \frac{@{W}}{@{a}} = @{W / a}$$
              So the angle is @{fix(th, 1)}°, which is not small.
          - title: Follow that direction to the path
            text: |
              The distance along the path is opposite the angle, and the @{L} m is adjacent to it.
              $$@{L}\tan @{fix(th, 1)}^\circ \approx @{fix(L * tand(th), 1)}\ \text{m}$$
        takeaway: When an opening is only a few wavelengths wide, find the angle from its sine and the position from its tangent.
      - id: fringes-in-the-central-band
        title: Two slits that have a width
        skill: 1
        kind: chain
        variants:
          - {a: 0.04, d: 0.2}
          - {a: 0.05, d: 0.15}
          - {a: 0.03, d: 0.12}
        let:
          n: round(d / a)
        prompt: |
          A laser lights two slits, each @{a} mm wide, whose centers are @{d} mm apart. The bright double-slit fringes, where $d\sin\theta = m\lambda$, can appear only where each slit sends some light. How many of them lie within the central band of the single-slit pattern?
        choice:
          show: '@{it}'
          right: {value: 2 * n - 1}
          wrong:
            - value: 2 * n + 1
              why: That includes order @{n} on each side, but it falls just where neither slit sends any light.
            - value: 2 * n - 2
              why: That counts the fringes on both sides and leaves out the one at the center.
            - value: n
              why: That is the number of fringe spacings from the center to one edge. The band extends both ways.
        verify: answer == countOf(g(m) = abs(m * 0.0005 / d) < 0.0005 / a - 1e-9, -30, 30)
        steps:
          - title: Find the edge of the central band
            text: |
              Each slit on its own is first dark where $\sin\theta = \lambda/a$.
          - title: Find the double-slit order in that direction
            text: |
              Put that sine into $d\sin\theta = m\lambda$. The wavelength cancels.
              $$m = \frac{d}{a} = \frac{@{d}}{@{a}} = @{n}$$
              This fringe is **missing**, since there is no light there to interfere.
          - title: Count the orders inside the edges
            text: |
              There are @{n - 1} on each side of the central fringe, which makes $2(@{n - 1}) + 1 = @{2 * n - 1}$.
            figures:
              - alt: Under a dashed single-slit envelope there are @{2 * n - 1} narrow fringes, fading toward its edges.
                plot: |
                  x -@{n + 1}..@{n + 1} "Order" step=1
                  y 0..1.1 hidden
                  axes height=120
                  fn cos(pi*x)^2*(sin(pi*x/@{n} + 0.0001)/(pi*x/@{n} + 0.0001))^2
                  fn (sin(pi*x/@{n} + 0.0001)/(pi*x/@{n} + 0.0001))^2 dashed gray
        takeaway: The separation of two slits places the fringes, and the width of each decides how bright they are.
  - id: gratings-and-crystals
    title: Gratings and Crystals
    cards:
      - title: Many slits make sharp beams
        text: |
          A **diffraction grating** has thousands of lines, a distance $d$ apart. Lit along its normal, it sends out narrow beams where light from neighboring lines is in step.
          $$d\sin\theta = m\lambda \quad (m = 0, 1, 2, \ldots)$$
          Each **order** $m$ above zero spreads white light into a spectrum, with red farthest out. The angles are often large, and an order exists only if its sine is below 1.

          With 200 lines per millimeter, $d$ is 5000 nm. Light of 500 nm then has sines of 0.1, 0.2, 0.3 and so on.
      - title: A crystal is a grating for X-rays
        text: |
          Each plane of atoms in a crystal reflects a little of an X-ray beam. With planes a distance $d$ apart, the reflections reinforce only when **Bragg's law** holds.
          $$2d\sin\theta = m\lambda$$
          Here $\theta$ is the **glancing angle**, measured from the planes and not from the normal. The beam is turned through $2\theta$ in all.

          If 100 pm X-rays first reflect strongly at 30°, the planes are 100 pm apart. A picometer (pm) is $10^{-12}$ m.
        figures:
          - alt: Two parallel rays reflect from two planes a distance d apart. Each makes the angle θ with the planes.
            diagram: |
              line -4.5,0 4.5,0 dotted thick blue
              line -4.5,-1.5 4.5,-1.5 dotted thick blue
              line 4.4<150 0,0 4.4<30 orange arrow
              line -4.2,0.92 0,-1.5 4.2,0.92 orange arrow
              angle 4<150 0,0 -4,0 "θ"
              dim 4.5,-1.5 4.5,0 "d" right
              height 130
    problems:
      - id: angle-of-an-order
        title: The direction of one beam
        skill: 3
        variants:
          - {N: 500, W: 633, m: 2, nth: second}
          - {N: 500, W: 532, m: 3, nth: third}
          - {N: 800, W: 450, m: 2, nth: second}
        let:
          d: 1e6 / N
          s: m * W / d
        prompt: |
          Light of wavelength @{W} nm strikes a grating along its normal. The grating has @{N} lines per millimeter. At what angle to the normal does the @{nth}-order beam leave?
        number:
          answer: asind(s)
          decimals: 1
          unit: °
          slips:
            - value: m * asind(W / d)
              why: That multiplies the first-order angle by @{m}. It is the sine that is proportional to the order.
            - value: asind(W / d)
              why: That is the first order, where neighboring paths differ by a single wavelength.
        verify: near(dot([0, 1 / N], [cosd(answer), sind(answer)]) / (W * 1e-6), m)
        steps:
          - title: Find the distance between neighboring lines
            text: |
              One millimeter, or a million nanometers, holds @{N} of them.
              $$d = \frac{10^6}{@{N}} = @{d}\ \text{nm}$$
          - title: Set the path difference for this order
            text: |
              Light from each line travels @{m} wavelengths farther than light from its neighbor.
              $$\sin\theta = \frac{(@{m})(@{W})}{@{d}} = @{s}$$
          - title: Take the inverse sine
            text: |
              This is too large for a small-angle shortcut. The beam leaves at @{fix(asind(s), 1)}°.
        takeaway: A grating's orders are evenly spaced in the sine of the angle, not in the angle.
      - id: spacing-from-a-detector-angle
        title: The spacing of a crystal's planes
        skill: 4
        variants:
          - {W: 154, A: 31.7}
          - {W: 154, A: 43.3}
          - {W: 179, A: 45.0}
        let:
          d: W / (2 * sind(A / 2))
        prompt: |
          X-rays of wavelength @{W} pm strike a crystal. The first-order reflection from one set of planes leaves at @{A}° to the **original direction** of the beam. How far apart are those planes?
        figures:
          - alt: A beam reflects from the horizontal planes of a crystal. The angle between the reflected beam and the dashed continuation of the incoming beam is @{A}°.
            diagram: |
              rect -2.5,-1.2 0.8,0 fill blue
              line -2.5,-0.4 0.8,-0.4 blue thin
              line -2.5,-0.8 0.8,-0.8 blue thin
              line 5<@{180 - A / 2} 0,0 orange midarrow
              line 0,0 5<@{A / 2} orange arrow
              line 0,0 5<@{-A / 2} dashed gray
              arc 0,0 3 @{-A / 2}..@{A / 2} gray
              text 3.1,0 "@{A}°" right
        number:
          answer: d
          decimals: 0
          unit: pm
          slips:
            - value: W / (2 * sind(A))
              why: That uses the whole turn of the beam. The glancing angle is half of it.
            - value: 2 * d
              why: That leaves out the 2 in Bragg's law. The deeper ray travels farther both going in and coming out.
        verify: into = [cosd(A / 2), -sind(A / 2)]; out = [cosd(A / 2), sind(A / 2)]; near(dot(into - out, [0, -answer]), W)
        steps:
          - title: Find the angle between the beam and the planes
            text: |
              The beam arrives and leaves at the same glancing angle, and the two add up to its whole turn. In degrees, $\theta = @{A}/2 = @{A / 2}$.
          - title: Write the extra path for the next plane down
            text: |
              It is $d\sin\theta$ on the way in and as much on the way out. In first order, that total is one wavelength.
              $$2d\sin\theta = \lambda$$
          - title: Solve for the spacing
            text: |
              It comes out in the unit of the wavelength.
              $$d = \frac{@{W}}{2\sin @{A / 2}^\circ} \approx @{fix(d, 0)}\ \text{pm}$$
        takeaway: The angle in Bragg's law is half of the angle through which the beam is turned.
      - id: lines-from-spots-on-a-wall
        title: Measuring a grating with a laser
        skill: 3
        kind: chain
        variants:
          - {W: 650, L: 50, s: 44}
          - {W: 532, L: 40, s: 50}
          - {W: 633, L: 30, s: 70}
        let:
          y: s / 2
          R: sqrt(L^2 + y^2)
          d: W * R / y
        prompt: |
          A laser of wavelength @{W} nm shines squarely through a grating onto a parallel wall @{L} cm away. The two first-order spots, one on each side of the center, are @{s} cm from **each other**. About how many lines per millimeter does the grating have?
        choice:
          show: '@{sig(it, 3)}'
          right: {value: 1e6 / d}
          wrong:
            - value: 1e6 * y / L / W
              why: That uses the tangent of the angle in place of its sine, which fails at an angle this large.
            - value: 1e6 * s / sqrt(L^2 + s^2) / W
              why: That puts a spot @{s} cm from the center, but that is the distance between the two spots.
            - value: 5e5 / d
              why: That treats the spots as second order. The two of them are the first order on each side.
        verify: near(2 * L * tan(asin(W * 1e-6 * answer)), s)
        steps:
          - title: Find the direction of one spot
            text: |
              It is @{y} cm from the center, so the beam to it has the length
              $$\sqrt{@{L}^2 + @{y}^2} \approx @{fix(R, 2)}\ \text{cm}$$
              The sine of its angle is $@{y}/@{fix(R, 2)} \approx @{fix(y / R, 4)}$.
          - title: Find the spacing of the lines
            text: |
              In first order, $d\sin\theta = \lambda$.
              $$d = \frac{@{W}}{@{fix(y / R, 4)}} \approx @{fix(d, 0)}\ \text{nm}$$
          - title: Count the lines in a millimeter
            text: |
              That length is a million nanometers.
              $$\frac{10^6}{@{fix(d, 0)}} \approx @{sig(1e6 / d, 3)}$$
        takeaway: Distances on a screen give a tangent, but the grating equation needs a sine.
      - id: last-bragg-reflection
        title: The steepest Bragg reflection
        skill: 4
        kind: chain
        variants:
          - {a: 16}
          - {a: 13}
          - {a: 22}
        let:
          s: sind(a)
          m: floor(1 / s)
        prompt: |
          X-rays of one wavelength give a first-order reflection from a set of crystal planes at a glancing angle of @{a}°. What is the **largest** glancing angle at which Bragg's law allows a reflection from those planes?
        number:
          answer: asind(m * s)
          decimals: 1
          unit: °
          slips:
            - value: floor(90 / a) * a
              why: That spaces the reflections @{a}° apart. It is their sines that are evenly spaced.
            - value: m * a
              why: That has the right order, but multiplies the angle by it in place of the sine.
        verify: d = 100 / (2 * sind(a)); k = 2 * d * sind(answer) / 100; near(k, round(k)) and (k + 1) * 100 > 2 * d
        steps:
          - title: Use the first order to link the wavelength and spacing
            text: |
              Neither is known, but only their ratio matters.
              $$\frac{\lambda}{2d} = \sin @{a}^\circ \approx @{fix(s, 4)}$$
          - title: Find the highest order that exists
            text: |
              Order $m$ has $m$ times that sine, and a sine cannot exceed 1. Since $1/@{fix(s, 4)} \approx @{fix(1 / s, 2)}$, the highest order is @{m}.
          - title: Find the angle of that order
            text: |
              Its sine is $@{m} \times @{fix(s, 4)} \approx @{fix(m * s, 3)}$, so the glancing angle is @{fix(asind(m * s), 1)}°.
        takeaway: The sine of the first-order angle fixes every other order, and how many there are.
      - id: overlapping-spectra
        title: Where two spectra overlap
        skill: 3
        kind: chain
        variants:
          - {N: 400, A: 400, B: 700}
          - {N: 250, A: 420, B: 750}
          - {N: 500, A: 380, B: 680}
        let:
          d: 1e6 / N
          p: asind(3 * A / d)
          q: asind(2 * B / d)
        prompt: |
          Light with every wavelength from @{A} nm to @{B} nm strikes a grating along its normal. The grating has @{N} lines per millimeter. On one side of the center, how many degrees wide is the region where the second-order and third-order spectra overlap?
        number:
          answer: q - p
          decimals: 1
          unit: °
          slips:
            - value: asind((2 * B - 3 * A) / d)
              why: That subtracts the sines before taking the inverse sine. Each angle must be found separately.
            - value: q - asind(2 * A / d)
              why: That is the width of the whole second-order spectrum. Only its outer part overlaps the third.
        verify: lit(t, m) = 1e6 / N * sind(t) / m >= A and 1e6 / N * sind(t) / m <= B; abs(countOf(g(j) = lit(j / 50, 2) and lit(j / 50, 3), 0, 3000) / 50 - answer) < 0.03
        steps:
          - title: Decide which ends of the spectra bound the overlap
            text: |
              The angle grows with $m\lambda$. The third order begins at $3 \times @{A} = @{3 * A}$ nm, before the second order ends at $2 \times @{B} = @{2 * B}$ nm.
          - title: Find the direction of each of those ends
            text: |
              The lines are $10^6/@{N} = @{d}$ nm apart, so the two sines are
              $$\frac{@{3 * A}}{@{d}} = @{3 * A / d} \qquad \frac{@{2 * B}}{@{d}} = @{2 * B / d}$$
          - title: Subtract the angles
            text: |
              Between these two directions, the violet end of one spectrum lies on the red end of the other. In degrees,
              $$@{fix(q, 2)} - @{fix(p, 2)} \approx @{fix(q - p, 1)}$$
        takeaway: Two colors leave a grating together whenever their products of order and wavelength are equal.
  - id: polarization
    title: Polarization
    cards:
      - title: A polarizer passes one component
        text: |
          Light is **polarized** if its electric field oscillates along one direction. **Unpolarized** light is an even mix of all directions across the ray, and an ideal polarizer passes **half** of its intensity.

          For light that is already polarized at an angle $\theta$ to the polarizer's axis, **Malus's law** gives
          $$I = I_0\cos^2\theta$$
          Whatever gets through is polarized along that axis, so measure each new angle from the **previous** polarizer. Unpolarized light of 80 W/m² becomes 40 W/m² after one polarizer, and 20 W/m² after a second at 45°.
        figures:
          - alt: A field arrow E makes the angle θ with a polarizer's vertical axis. Only its component along the axis, E cos θ, passes.
            diagram: |
              line 0,-0.4 0,3.6 dashed gray
              text 0,4 "Axis"
              arrow 0,0 2.2,2.6 "E" orange
              arrow 0,0 0,2.6 "E cos θ" blue mid left
              line 0,2.6 2.2,2.6 dotted gray
              angle 2.2,2.6 0,0 0,3 "θ"
              height 130
      - title: Reflection polarizes light
        text: |
          At **Brewster's angle** of incidence, the reflected and refracted rays are at right angles to each other. The reflected light is then completely polarized, **parallel to the surface**. For light in a material of index $n_1$ that meets one of index $n_2$,
          $$\tan\theta_B = \frac{n_2}{n_1}$$
          From air onto glass of index 1.5, it is 56.3° from the normal, and the refracted ray is at 33.7°.

          Do not confuse it with the critical angle for total reflection, whose **sine** is $n_2/n_1$.
        figures:
          - alt: A ray meets glass at Brewster's angle. The reflected and refracted rays make a right angle.
            diagram: |
              rect -4,-2.4 4,0 fill blue
              line 0,-2.4 0,2.3 dashed gray
              line 3.8<146.3 0,0 orange midarrow
              line 0,0 3.8<33.7 orange arrow
              line 0,0 2.7<303.7 orange arrow
              angle 0,2 0,0 3<146.3 "θ_B"
              rightangle 3<33.7 0,0 3<303.7
              height 130
    problems:
      - id: two-polarizing-sheets
        title: Lamplight through two sheets
        skill: 5
        variants:
          - {I: 200, a: 20, b: 50}
          - {I: 120, a: 15, b: 70}
          - {I: 500, a: 40, b: 60}
        let:
          t: b - a
        prompt: |
          Unpolarized light of intensity @{I} W/m² passes through two ideal polarizers. The first one's axis is @{a}° clockwise from the vertical, and the second's is @{b}° clockwise from the vertical. What intensity comes out?
        number:
          answer: I / 2 * cosd(t)^2
          decimals: 1
          unit: W/m²
          slips:
            - value: I * cosd(a)^2 * cosd(t)^2
              why: That applies Malus's law at the first sheet, as if the light were vertically polarized. Unpolarized light is simply halved.
            - value: I / 2 * cosd(b)^2
              why: That measures the second axis from the vertical, but the light now lies along the first axis.
            - value: I / 2 * cosd(t)
              why: The cosine scales the field. Intensity needs its square.
        verify: u = [sind(a), cosd(a)]; w = [sind(b), cosd(b)]; near(answer, I * sumOf(g(j) = (dot([sind(10 * j), cosd(10 * j)], u) * dot(u, w))^2, 1, 18) / 18)
        steps:
          - title: Pass the unpolarized light through the first sheet
            text: |
              It has no preferred direction, so the sheet's angle makes no difference. It passes $@{I}/2 = @{I / 2}$ W/m².
          - title: Find the angle that the second sheet sees
            text: |
              The light is now polarized along the first axis, which is $@{b} - @{a} = @{t}$ degrees from the second.
          - title: Apply Malus's law
            text: |
              The field is scaled by the cosine, and the intensity by its square. In W/m²,
              $$@{I / 2}(\cos @{t}^\circ)^2 \approx @{fix(I / 2 * cosd(t)^2, 1)}$$
        takeaway: The first polarizer halves unpolarized light, and only later ones follow Malus's law.
      - id: blocking-glare
        title: Blocking the Sun's reflection
        skill: 6
        kind: chain
        variants:
          - {thing: a calm lake, n: 1.33}
          - {thing: a level glass roof, n: 1.52}
          - {thing: a polished stone floor, n: 1.65}
        let:
          b: atand(n)
        prompt: |
          A photographer wants a polarizing filter to remove the Sun's reflection from the surface of @{thing}, of index @{n}. How high above the **horizon** must the Sun be for this to work completely, and how must the filter's transmission axis lie in the picture?
        choice:
          show: '@{fix(it[1], 1)}°, with the axis @{it[2] > 0 ? "vertical" : "horizontal"}'
          right: {value: '[90 - b, 1]'}
          wrong:
            - value: '[b, 1]'
              why: That is Brewster's angle, which is measured from the vertical normal and not from the horizon.
            - value: '[90 - b, 0]'
              why: The glare is polarized horizontally, so a horizontal axis would pass all of it.
            - value: '[b, 0]'
              why: That gives the angle from the vertical, and lines the axis up with the glare's polarization.
        verify: ci = sind(answer[1]); ct = sqrt(1 - (1 - ci^2) / n^2); rp = (n * ci - ct) / (n * ci + ct); rs = (ci - n * ct) / (ci + n * ct); answer[2] * rp^2 + (1 - answer[2]) * rs^2 < 1e-12
        steps:
          - title: Find when the reflection has only one polarization
            text: |
              A filter can block it all only at Brewster's angle. Coming from air, $\tan\theta_B = @{n}$, so that angle is @{fix(b, 1)}°.
          - title: Measure from the horizon
            text: |
              The surface is level, so its normal is vertical. The Sun's height is $90 - @{fix(b, 1)} = @{fix(90 - b, 1)}$ degrees.
          - title: Cross the filter with the glare
            text: |
              The reflected light is polarized parallel to the surface, which is horizontal. A vertical axis blocks it.
        takeaway: Glare from a level surface is polarized horizontally, which is why sunglasses have a vertical axis.
      - id: rank-polarizer-stacks
        title: Four stacks of polarizers
        skill: 5
        kind: chain
        prompt: |
          Equal beams of unpolarized light enter four stacks of ideal polarizers. Each stack is listed by the angles of its axes from the vertical, in the order that the light meets them. Order the stacks by the intensity that comes out, least first.
        order:
          - text: 0°, 90°, 45°
            why: Its first two sheets are crossed, and a later sheet cannot bring back light that is gone.
          - text: 0°, 30°, 90°
            why: Its turns of 30° and 60° pass three quarters and then a quarter, leaving about 9% of the beam.
          - text: 0°, 45°, 90°
            why: Its two equal turns each pass half, leaving 12.5% of the beam.
          - text: 60°, 90°, 60°
            why: The first angle costs nothing extra, and two turns of 30° leave about 28% of the beam.
        verify: T(a, b) = (cosd(a) * cosd(b))^2; T(90, 45) < T(30, 60) and T(30, 60) < T(45, 45) and T(45, 45) < T(30, 30)
        steps:
          - title: Decide which angles matter
            text: |
              Every first sheet passes half. After that, only the turn from each sheet to the next counts.
          - title: Find the fraction passed at each size of turn
            text: |
              By Malus's law, turns of 30°, 45°, 60° and 90° pass $\tfrac34$, $\tfrac12$, $\tfrac14$ and nothing.
          - title: Multiply along each stack
            text: |
              The stack with a 90° turn is dark. The others pass
              $$\begin{aligned} \tfrac12 \cdot \tfrac34 \cdot \tfrac14 &= \tfrac{3}{32} \\ \tfrac12 \cdot \tfrac12 \cdot \tfrac12 &= \tfrac{4}{32} \\ \tfrac12 \cdot \tfrac34 \cdot \tfrac34 &= \tfrac{9}{32} \end{aligned}$$
        takeaway: Each polarizer resets the direction of polarization, so the order of the sheets matters.
      - id: brewster-from-critical
        title: From one special angle to another
        skill: 6
        kind: chain
        variants:
          - {c: 50}
          - {c: 61}
          - {c: 34}
        let:
          r: 1 / sind(c)
        prompt: |
          A clear block lies in a liquid. Light inside the **block** has a critical angle of @{c}° at their boundary. At what angle of incidence is light that arrives from the **liquid** completely polarized when it reflects off the block?
        number:
          answer: atand(r)
          decimals: 1
          unit: °
          slips:
            - value: atand(1 / r)
              why: That is Brewster's angle for light that arrives from inside the block.
            - value: 90 - c
              why: Brewster's angle adds to 90° with its own angle of refraction, not with the critical angle.
        verify: near(answer + asind(sind(c) * sind(answer)), 90)
        steps:
          - title: See what the critical angle says about the indices
            text: |
              Its sine is the liquid's index over the block's.
              $$\frac{n_L}{n_B} = \sin @{c}^\circ \approx @{fix(sind(c), 4)}$$
          - title: Write Brewster's condition for the other direction
            text: |
              The light now starts in the liquid, so the block's index goes on top. Only the ratio is needed.
              $$\tan\theta = \frac{1}{@{fix(sind(c), 4)}} \approx @{fix(r, 3)}$$
          - title: Find the angle
            text: |
              The inverse tangent is @{fix(atand(r), 1)}°. It is above 45°, as it always is for light that meets a higher index.
        takeaway: The critical angle and Brewster's angle both depend only on the ratio of the two indices.
      - id: turning-the-polarization
        title: Turning light's polarization in steps
        skill: 5
        kind: chain
        variants:
          - {p: 50, N: 4}
          - {p: 60, N: 5}
          - {p: 65, N: 6}
        let:
          lo: cosd(90 / (N - 1))^(2 * N - 2)
          hi: cosd(90 / N)^(2 * N)
          loose: 1 + countOf(g(j) = cosd(90 / j)^j < p / 100 - 1e-9, 1, 20)
        prompt: |
          A laser beam is polarized vertically. A row of ideal polarizers is to make it horizontal, with each turning the polarization by the same angle. What is the least number of polarizers that passes at least @{p}% of the beam's intensity?
        number:
          answer: 1 + countOf(g(j) = cosd(90 / j)^(2 * j) < p / 100, 1, 20)
          slips:
            - value: loose
              why: That multiplies by the cosine at each sheet, which follows the field. The intensity is multiplied by its square.
            - value: N - 1
              why: That many pass only @{fix(100 * lo, 0)}%. The last, horizontal polarizer must be counted too.
        verify: out(n) = norm(iterate(g(E, k) = dot(E, [sind(90 * k / n), cosd(90 * k / n)]) * [sind(90 * k / n), cosd(90 * k / n)], [0, 1], n))^2; out(answer) >= p / 100 and out(answer - 1) < p / 100
        steps:
          - title: Write the fraction that a row of sheets passes
            text: |
              With $N$ sheets, each turn is $90^\circ/N$. The beam is already polarized, so Malus's law applies at every one.
              $$\frac{I}{I_0} = \left(\cos\frac{90^\circ}{N}\right)^{2N}$$
          - title: See how that changes as sheets are added
            text: |
              One sheet passes nothing, and two pass 25%. Smaller turns lose so little that more sheets pass **more** light.
          - title: Try numbers until the target is passed
            text: |
              With @{N - 1} sheets and then @{N}, the fractions are
              $$\begin{aligned} (\cos @{90 / (N - 1)}^\circ)^{@{2 * N - 2}} &\approx @{fix(lo, 3)} \\ (\cos @{90 / N}^\circ)^{@{2 * N}} &\approx @{fix(hi, 3)} \end{aligned}$$
              So it takes @{N} polarizers.
        takeaway: Many small turns can rotate light's polarization with very little loss.
