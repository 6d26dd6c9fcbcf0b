skills:
  - Predict brightness from the path difference between coherent sources
  - Find the spacing and positions of double-slit fringes
  - Work out the phase shifts of the reflections from a thin film
  - Find the thickness of an antireflection coating
  - Measure a small thickness from the fringes in an air wedge
  - Relate a Michelson interferometer's fringe count to a change in one arm
lessons:
  - id: two-sources
    title: Light from Two Sources
    cards:
      - title: Path difference sets brightness
        text: |
          Two sources are **coherent** if they keep a fixed phase relation, as two slits lit by one laser do. If they start in step, a **path difference** $\Delta$ gives a phase difference
          $$\phi = \frac{\Delta}{\lambda} \times 360^\circ$$
          Whole numbers of wavelengths give brightness, and an extra half gives darkness. For two equally strong sources, the intensity in between is
          $$I = I_\text{max}\cos^2\frac{\phi}{2}$$
          A path difference of 1.125 wavelengths acts like 0.125, or 45°. It gives 85% of the greatest intensity.
      - title: Fringes from two slits
        text: |
          For slits a distance $d$ apart, the paths in a direction $\theta$ differ by $d\sin\theta$. The bright fringe of **order** $m$ lies where that equals $m\lambda$. At small angles, on a screen a distance $L$ away, its distance from the center is
          $$y = m\,\frac{\lambda L}{d}$$
          The fringes are therefore evenly spaced, $\lambda L/d$ apart. With 500 nm light, a screen at 2 m and slits 0.5 mm apart, the spacing is 2 mm. Closer slits give **wider** fringes.
        figures:
          - alt: Rays from two slits a distance d apart meet on a screen a distance L away, at a height y above its center.
            diagram: |
              line 0,-1.8 0,-0.75 thick
              line 0,-0.45 0,0.45 thick
              line 0,0.75 0,2.2 thick
              line 7,-1.8 7,2.2 thick
              line 0,0 7,0 "L" below dashed gray
              line 0,0.6 7,1.7 orange
              line 0,-0.6 7,1.7 orange
              dim 0,-0.6 0,0.6 "d" left
              dim 7,0 7,1.7 "y" right
              height 130
      - title: Glass adds to a path
        text: |
          Light has a shorter wavelength in a material of index $n$, so a thickness $t$ holds as many waves as a length $nt$ of air. That length is the **optical path**.

          Putting a clear sheet into a beam replaces a length $t$ of air, so the optical path grows by
          $$nt - t = (n - 1)t$$
          A sheet 1000 nm thick with $n = 1.4$ adds 400 nm. For 400 nm light, that is one whole extra wave.
    problems:
      - id: rank-four-path-differences
        title: Brightness at four points
        skill: 1
        prompt: |
          Two equally strong, coherent sources emit 600 nm light in step. The path difference is given for four points on a distant screen. Order the points by brightness, dimmest first.
        order:
          - text: 1500 nm
            why: That is 2.5 wavelengths, so crests meet troughs and the point is dark.
          - text: 200 nm
            why: It is the smallest difference, but a third of a cycle leaves only 25% of the greatest intensity.
          - text: 1100 nm
            why: It is only a sixth of a cycle short of two whole wavelengths, which gives 75%.
          - text: 1800 nm
            why: That is exactly three wavelengths, so the waves are back in step.
        verify: B(D) = abs(1 + exp(2i * pi * D / 600)); B(1500) < B(200) and B(200) < B(1100) and B(1100) < B(1800)
        steps:
          - title: List the path differences that give full brightness
            text: |
              They are the whole numbers of wavelengths, which are 0, 600, 1200 and 1800 nm.
          - title: Find how far each point is from one of those
            text: |
              The difference of 1800 nm is exact, 1100 nm misses by 100 nm, 200 nm misses by 200 nm, and 1500 nm misses by 300 nm.
          - title: Rank by the size of the miss
            text: |
              Brightness falls as the miss grows, and reaches zero at half a wavelength, or 300 nm.
        takeaway: Brightness depends on how close a path difference is to a whole number of wavelengths, not on its size.
      - id: slit-spacing-from-a-ruler
        title: Slit separation from a row of fringes
        skill: 2
        variants:
          - {W: 650, L: 2, n: 6, s: 26}
          - {W: 532, L: 1.5, n: 5, s: 21}
          - {W: 450, L: 2.4, n: 7, s: 18}
        let:
          y: s / (n - 1)
          d: W * L / y / 1000
        prompt: |
          Light of wavelength @{W} nm passes through a double slit onto a screen @{L} m away. The figure shows @{n} neighboring bright fringes. The centers of the outer two are @{s} mm apart. How far apart are the slits, in millimeters?
        figures:
          - alt: A row of @{n} evenly spaced bright fringes measures @{s} mm from the center of the first to the center of the last.
            plot: |
              x -0.5..@{n - 0.5} hidden
              y 0..1.7 hidden
              axes height=100 nogrid
              fn cos(pi*x)^2 fill orange
              arrow 0,1.15 @{n - 1},1.15 both gray
              text @{(n - 1) / 2},1.45 "@{s} mm"
        number:
          answer: d
          decimals: 3
          unit: mm
          slips:
            - value: d * n / (n - 1)
              why: That counts @{n} spacings, but @{n} fringes have only @{n - 1} gaps between them.
            - value: d / (n - 1)
              why: That takes the whole @{s} mm as one fringe spacing.
        verify: gap(p) = norm([1000 * L, p + answer / 2]) - norm([1000 * L, p - answer / 2]); near(gap(s) * 1e6 / W, n - 1, 1e-3)
        steps:
          - title: Find the spacing of the fringes
            text: |
              There are @{n - 1} gaps between the outer two.
              $$\Delta y = \frac{@{s}}{@{n - 1}} = @{y}\ \text{mm}$$
          - title: Relate that spacing to the slits
            text: |
              Each gap adds one wavelength to the path difference, which gives $\Delta y = \lambda L/d$. So $d = \lambda L/\Delta y$.
          - title: Substitute in one unit
            text: |
              With every length in millimeters,
              $$d = \frac{(@{W / 1e6})(@{1000 * L})}{@{y}} = @{fix(d, 3)}$$
        takeaway: Measure across several fringes for accuracy, and divide by the number of gaps.
      - id: intensity-between-fringes
        title: The brightness between two fringes
        skill: 1
        kind: chain
        variants:
          - {W: 600, d: 0.2, L: 2, y: 1}
          - {W: 500, d: 0.25, L: 1, y: 2.6}
          - {W: 450, d: 0.3, L: 2, y: 2.4}
        let:
          D: 1000 * d * y / L
          ph: 360 * D / W
        prompt: |
          Light of wavelength @{W} nm falls squarely on two identical, very narrow slits that are @{d} mm apart. A screen is @{L} m away. What is the intensity @{y} mm from the center of the pattern, as a percentage of the intensity at the center?
        number:
          answer: 100 * cosd(ph / 2)^2
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * abs(cosd(ph / 2))
              why: That compares the amplitudes. Intensity goes as the square of the amplitude.
            - value: 100 * cosd(ph)^2
              why: That uses the whole phase difference in the cosine, in place of half of it.
        verify: path(s) = norm([1000 * L, y - s]) * 1e6 / W; near(answer, 25 * abs(1 + exp(2i * pi * (path(-d / 2) - path(d / 2))))^2, 1e-3)
        steps:
          - title: Find the path difference at that point
            text: |
              The angle is small, so $d\sin\theta$ is $dy/L$. In millimeters,
              $$\frac{(@{d})(@{y})}{@{1000 * L}} = @{fix(D / 1e6, 5)}$$
              That is @{D} nm.
          - title: Turn it into a phase difference
            text: |
              Each wavelength of path is a full cycle.
              $$\phi = \frac{@{D}}{@{W}} \times 360^\circ = @{ph}^\circ$$
          - title: Compare the intensity with its peak value
            text: |
              At the center the waves are in step. Here their sum is scaled by the cosine of half of $\phi$, and intensity goes as its square.
              $$(\cos @{ph / 2}^\circ)^2 \approx @{fix(cosd(ph / 2)^2, 2)}$$
              That is @{fix(100 * cosd(ph / 2)^2, 0)}%.
        takeaway: Go from position to path difference, then to phase, and only then to intensity.
      - id: two-colors-coincide
        title: Where two colors line up again
        skill: 2
        kind: chain
        variants:
          - {A: 600, B: 450, d: 0.3, L: 1.5}
          - {A: 650, B: 520, d: 0.4, L: 2}
          - {A: 630, B: 450, d: 0.6, L: 2}
        let:
          m: B / gcd(A, B)
          k: A / gcd(A, B)
          a: A * L / d / 1000
          b: B * L / d / 1000
        prompt: |
          Light of wavelengths @{A} nm and @{B} nm passes through slits @{d} mm apart onto a screen @{L} m away. Both colors have a bright fringe at the center. How far from the center is the next place where the centers of their bright fringes coincide exactly?
        choice:
          show: '@{fix(it, 2)} mm'
          right: {value: m * a}
          wrong:
            - value: k * a
              why: That gives the higher order to the longer wavelength. Its fringes are wider, so it needs fewer of them.
            - value: m * b
              why: That multiplies the longer wavelength's order by the shorter wavelength's spacing.
            - value: a - b
              why: That is the gap between the two first-order fringes, not a place where they coincide.
        verify: D = answer * d / L * 1000; near(D / A, round(D / A)) and near(D / B, round(D / B)) and countOf(g(j) = mod(j * A, B) == 0, 1, max(1, round(D / A))) == 1
        steps:
          - title: Write what must be true at such a place
            text: |
              Both colors have the same path difference there, and it must hold a whole number of each wavelength.
              $$@{A}m_1 = @{B}m_2$$
          - title: Find the lowest orders that work
            text: |
              Reduce the ratio to its lowest terms.
              $$\frac{m_1}{m_2} = \frac{@{B}}{@{A}} = \frac{@{m}}{@{k}}$$
          - title: Locate that fringe for either color
            text: |
              In millimeters, the spacing $\lambda L/d$ for @{A} nm is
              $$\frac{(@{A / 1e6})(@{1000 * L})}{@{d}} = @{a}$$
              So the place is $@{m} \times @{a} = @{m * a}$ mm from the center.
        takeaway: Two patterns line up where the path difference is a common multiple of both wavelengths.
      - id: sheet-over-one-slit
        title: A clear sheet over one slit
        skill: 1
        kind: chain
        variants:
          - {t: 6, n: 1.5, W: 600}
          - {t: 5, n: 1.6, W: 500}
          - {t: 4.5, n: 1.4, W: 450}
        let:
          D: 1000 * t * (n - 1)
        prompt: |
          Two slits, one above the other, make fringes with @{W} nm light. A clear sheet @{t} μm thick, of index @{n}, is placed over the **upper** slit only. How does the bright fringe with equal optical paths move?
        choice:
          show: '@{it > 0 ? "Up" : "Down"} by @{fix(abs(it), 0)} fringe spacings'
          right: {value: D / W}
          wrong:
            - value: -D / W
              why: Moving down lengthens the upper path still more. That path must be shortened to make up for the sheet.
            - value: 1000 * t * n / W
              why: That counts every wave in the sheet as extra, but the air that it replaced held some waves too.
            - value: -1000 * t * n / W
              why: That counts every wave in the sheet as extra, and moves the fringe in the direction that adds to the mismatch.
        verify: waves(s, p) = norm([1e9, p - s]) / W; p = answer * W * 1e9 / 1e6; near(waves(-5e5, p) - waves(5e5, p), 1000 * t / (W / n) - 1000 * t / W, 1e-3)
        steps:
          - title: Find what the sheet adds to the upper path
            text: |
              It replaces @{1000 * t} nm of air with an optical path that is @{n} times as long.
              $$(@{n} - 1)(@{1000 * t}) = @{D}\ \text{nm}$$
          - title: Count that in wavelengths
            text: |
              Each wavelength of extra path moves the pattern by one fringe spacing.
              $$\frac{@{D}}{@{W}} = @{D / W}$$
          - title: Find the direction that restores the balance
            text: |
              The upper light is delayed, so it needs a shorter route to the screen. The fringe moves **up**, toward the covered slit.
        takeaway: Delaying the light from one slit shifts the whole pattern toward that slit.
  - id: thin-films
    title: Thin Films
    cards:
      - title: Some reflections flip the wave
        text: |
          Light that reflects off a material of **higher** index is inverted, which is a phase shift of half a cycle. Light that reflects off a **lower** index is not shifted, and neither is light that passes through.

          A thin film gives two reflections, one from each face. Test each by comparing the index that the light is in with the index beyond the boundary. For a plastic sheet in air, the top reflection is flipped and the bottom one is not.
        figures:
          - alt: A ray meets a film of thickness t. One reflection leaves the top face, and a second leaves after a trip to the bottom face and back.
            diagram: |
              rect -3,-1.5 5,0 fill blue
              line -1.4,2.2 0,0 orange midarrow
              line 0,0 1.4,2.2 orange arrow
              line 0,0 0.6,-1.5 1.2,0 2.6,2.2 orange arrow
              dim 5,-1.5 5,0 "t" right
              text -1.8,-0.75 "Film"
              height 120
      - title: Add the round trip to the flips
        text: |
          At normal incidence, the lower reflection crosses a film of thickness $t$ and index $n$ twice, which adds an optical path $2nt$. Let $\lambda$ be the wavelength in air and $m$ a whole number.

          If **both or neither** of the reflections flip,
          $$\begin{aligned} \text{bright: } 2nt &= m\lambda \\ \text{dark: } 2nt &= (m + \tfrac12)\lambda \end{aligned}$$
          If exactly **one** flips, bright and dark trade places.

          A film in air with $n = 1.5$ and $t = 200$ nm has one flip and $2nt = 600$ nm, so it hardly reflects 600 nm light.
      - title: Coatings that cancel a reflection
        text: |
          An **antireflection coating** usually has an index between those of air and the material beneath it. Both reflections then flip, so they cancel when the round trip adds half a wavelength. The thinnest such layer is a **quarter** of the wavelength inside it.
          $$t = \frac{\lambda}{4n}$$
          For 500 nm light and $n = 1.25$, that is 100 nm. Three or five times that thickness also works. The canceling is complete only if the two reflections are equally strong. The light that is not reflected is transmitted, so no energy is lost.
    problems:
      - id: which-reflections-flip
        title: Which reflections are inverted
        skill: 3
        variants:
          - {A: air, a: 1.00, B: oil, b: 1.47, C: water, c: 1.33, key: top}
          - {A: air, a: 1.00, B: water, b: 1.33, C: glass, c: 1.52, key: both}
          - {A: glass, a: 1.52, B: water, b: 1.33, C: plastic, c: 1.49, key: bottom}
          - {A: glass, a: 1.62, B: oil, b: 1.47, C: water, c: 1.33, key: neither}
        prompt: |
          Light travels down through @{A} (index @{a}) to a thin film of @{B} (@{b}). Below the film is @{C} (@{c}). Which of the reflections from the film's two faces are shifted by half a cycle **on reflection**?
        choice:
          pick: key
          options:
            - id: top
              text: Only the upper one
              why: That needs a film whose index is higher than those on both sides of it.
            - id: bottom
              text: Only the lower one
              why: That needs a film whose index is lower than those on both sides of it.
            - id: both
              text: Both reflections
              why: That needs the index to rise at each of the two boundaries.
            - id: neither
              text: Neither reflection
              why: That needs the index to fall at each of the two boundaries.
        verify: 'r1 = (a - b) / (a + b); r2 = (b - c) / (b + c); answer == (r1 < 0 ? (r2 < 0 ? "both" : "top") : (r2 < 0 ? "bottom" : "neither"))'
        steps:
          - title: Compare the indices at the upper face
            text: |
              The light is in @{a} and meets @{b}. That is @{b > a ? "higher, so this reflection is inverted" : "lower, so this reflection is not shifted"}.
          - title: Compare them at the lower face
            text: |
              The light is now inside the film, in @{b}, and meets @{c}. That is @{c > b ? "higher, so this reflection is inverted" : "lower, so this reflection is not shifted"}.
          - title: See what that means for the pair
            text: |
              Before the trip through the film is counted, the two reflections are @{(b > a) == (c > b) ? "in step with each other" : "half a cycle apart"}.
        takeaway: A reflection is inverted only when the index beyond the boundary is the higher one.
      - id: coating-for-a-surface
        title: Designing a coating
        skill: 4
        variants:
          - {thing: A silicon solar cell, g: 3.9, n: 1.9, W: 600}
          - {thing: A camera lens, g: 1.7, n: 1.38, W: 550}
          - {thing: A diamond window, g: 2.4, n: 1.46, W: 1060}
        prompt: |
          @{thing}, of index @{g}, is to have a clear coating of index @{n}. What is the least thickness that minimizes the reflection of light arriving along the normal, with a wavelength of @{W} nm in air?
        number:
          answer: W / (4 * n)
          decimals: 0
          unit: nm
          slips:
            - value: W / 4
              why: That is a quarter of the wavelength in air. The extra path is inside the coating, where the waves are shorter.
            - value: W / (2 * n)
              why: That makes the round trip a whole wavelength, so the two reflections reinforce.
            - value: W / (4 * g)
              why: That uses the index of the material underneath, which neither reflection travels through.
        verify: R(t) = abs((1 - n) / (1 + n) + (n - g) / (n + g) * exp(4i * pi * n * t / W))^2; near(answer, argmin(R, 0, W / (2 * n)), 1e-4)
        steps:
          - title: Check both reflections for a flip
            text: |
              The index rises from 1.00 to @{n}, and again to @{g}. Both reflections flip, so only the round trip can put them out of step.
          - title: Find the wavelength inside the coating
            text: |
              That is where the extra path lies.
              $$\frac{@{W}}{@{n}} \approx @{fix(W / n, 1)}\ \text{nm}$$
          - title: Make the round trip half of that wavelength
            text: |
              The light crosses twice, so each crossing is a quarter.
              $$t = \frac{@{fix(W / n, 1)}}{4} \approx @{fix(W / (4 * n), 0)}\ \text{nm}$$
        takeaway: When both reflections flip, a quarter-wave layer cancels them against each other.
      - id: vanishing-films
        title: Two films that become very thin
        skill: 3
        kind: chain
        prompt: |
          A soap film in air drains until it is far thinner than a wavelength of light. A film of water on glass evaporates until it is just as thin. Both films have an index of 1.33, and the glass has 1.52. How do the two reflections from each film now interfere?
        choice:
          right: They cancel for the soap, and reinforce for the water
          wrong:
            - text: They reinforce for the soap, and cancel for the water
              why: That has two flips putting waves out of step. Two flips match each other, and it is a single flip that cancels.
            - text: They reinforce for both, as the paths are almost equal
              why: That counts only the path difference. The soap film also has one flipped reflection and one unflipped.
            - text: They cancel for both, as the top reflection is inverted
              why: That overlooks the lower face of the water, where the glass inverts the second reflection too.
        steps:
          - title: Decide what the round trip contributes
            text: |
              With $2nt$ far below a wavelength, it adds almost no phase. Only the flips on reflection are left.
          - title: Count the flips for the soap film
            text: |
              The index goes from 1.00 up to 1.33 and back down to 1.00. Only the top reflection flips, so the two cancel and the film looks black.
          - title: Count the flips for the water film
            text: |
              The index goes from 1.00 up to 1.33 and up again to 1.52. Both reflections flip, so they stay in step.
        takeaway: In a vanishingly thin film, the flips alone decide whether the two reflections reinforce or oppose each other.
      - id: color-of-an-oil-slick
        title: The color of an oil slick
        skill: 3
        kind: chain
        variants:
          - {t: 280, n: 1.45}
          - {t: 220, n: 1.5}
          - {t: 450, n: 1.48}
        let:
          D: 2 * n * t
          k: ceil(D / 700 - 0.5) + 0.5
        prompt: |
          White light falls along the normal on a film of oil @{t} nm thick, of index @{n}. The oil floats on water, of index 1.33. Which wavelength between 400 nm and 700 nm, measured in air, is most strongly reflected?
        number:
          answer: D / k
          decimals: 0
          unit: nm
          slips:
            - value: D / ceil(D / 700)
              why: That fits whole wavelengths into the round trip. With one reflection flipped, this color is the most weakly reflected.
            - value: 2 * D
              why: That wavelength is strongly reflected, but it is infrared. A higher order falls in the visible range.
        verify: R(w) = abs((1 - n) / (1 + n) + (n - 1.33) / (n + 1.33) * exp(4i * pi * n * t / w)); near(answer, argmax(R, 400, 700), 1e-4)
        steps:
          - title: Count the flips to choose the condition
            text: |
              The top reflection is off a higher index and flips. The bottom one is off water, a lower index, and does not. So brightness needs $2nt = (m + \tfrac12)\lambda$.
          - title: Find the optical path of the round trip
            text: |
              It is the same for every color.
              $$2(@{n})(@{t}) = @{D}\ \text{nm}$$
          - title: Try the orders in turn
            text: |
              Dividing by 0.5, 1.5, 2.5 and 3.5 gives @{fix(D / 0.5, 0)}, @{fix(D / 1.5, 0)}, @{fix(D / 2.5, 0)} and @{fix(D / 3.5, 0)} nm. Only @{fix(D / k, 0)} nm is in the range.
        takeaway: A film reinforces a whole series of wavelengths, and its color comes from those that are visible.
      - id: coating-for-two-lasers
        title: One coating for two wavelengths
        skill: 4
        kind: chain
        variants:
          - {A: 700, B: 420, n: 1.4}
          - {A: 630, B: 450, n: 1.38}
          - {A: 810, B: 630, n: 1.35}
        let:
          p: B / gcd(A, B)
          q: A / gcd(A, B)
          t: p * A / (4 * n)
        prompt: |
          A window of index 1.8 needs a single coating that minimizes its reflection at both @{A} nm and @{B} nm, measured in air. The coating has an index of @{n} at both wavelengths, and the light arrives along the normal. What is the least thickness that works?
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: t}
          wrong:
            - value: (A + B) / (8 * n)
              why: That is a quarter-wave layer for the average wavelength, which gives a minimum at neither of the two.
            - value: 2 * t
              why: That fits whole numbers of both wavelengths into the round trip, so both reflections are at their strongest.
            - value: t * n
              why: That uses the wavelengths in air, leaving out the coating's index.
        verify: dark(s, w) = abs(1 + exp(4i * pi * n * s / w)) < 1e-6; dark(answer, A) and dark(answer, B) and countOf(g(j) = dark(answer / j, A) and dark(answer / j, B), 2, 20) == 0
        steps:
          - title: List the thicknesses that suit one wavelength
            text: |
              Both reflections flip, so the coating must be an **odd** number $k$ of quarter waves thick.
              $$t = \frac{k\lambda}{4n}$$
          - title: Find a thickness on both lists
            text: |
              That needs $@{A}k_1 = @{B}k_2$. In lowest terms,
              $$\frac{k_1}{k_2} = \frac{@{B}}{@{A}} = \frac{@{p}}{@{q}}$$
              Both numbers are odd, as required.
          - title: Work out the thickness from either wavelength
            text: |
              It is @{p} quarter waves of the longer one.
              $$t = \frac{(@{p})(@{A})}{4(@{n})} \approx @{fix(t, 0)}\ \text{nm}$$
        takeaway: Any odd number of quarter waves cancels a reflection, so a thicker coating can serve two wavelengths.
  - id: measuring-with-fringes
    title: Measuring with Fringes
    cards:
      - title: An air wedge maps its own thickness
        text: |
          Two glass plates that touch along one edge enclose a thin **wedge** of air. Seen from above, the reflections from its top and bottom interfere. Only the lower one flips, so the line of contact is **dark**, and so is every place where the gap $t$ obeys
          $$2t = m\lambda$$
          Each fringe follows a line of equal thickness, like a contour on a map. From one dark fringe to the next, the gap grows by **half** a wavelength. With 500 nm light, the tenth dark fringe beyond the contact marks a gap of 2500 nm.
        figures:
          - alt: A glass plate rests on another at its left end and on a thin wire at its right end, leaving a wedge of air.
            diagram: |
              rect 0,-0.6 9,0 fill blue
              polygon 0,0 9,1.4 8.91,2 -0.09,0.6 fill blue
              circle 8,0.62 0.61 fill gray
              text 6,0.45 "Air"
              height 100
      - title: The Michelson interferometer
        text: |
          A beam splitter sends light along two arms. Mirrors return both beams, and they interfere at a detector. Moving one mirror a distance $d$ changes its beam's round trip by $2d$. The number of **fringes**, or full bright-dark-bright cycles, that pass is
          $$N = \frac{2d}{\lambda}$$
          With 500 nm light, a move of 1 μm gives 4 fringes.

          Anything else that changes an arm's optical path, which is index times length, also counts twice.
        figures:
          - alt: Light from a laser meets a diagonal beam splitter. It travels to one mirror above and another to the right, and returns to a detector below.
            diagram: |
              line -3.5,0 0,0 orange midarrow
              line 0,0 3.5,0 orange
              line 0,0 0,2.5 orange
              line 0,0 0,-2 orange arrow
              line -0.7,-0.7 0.7,0.7 blue thick
              line -0.9,2.5 0.9,2.5 thick
              line 3.5,-0.9 3.5,0.9 thick
              text -3.6,0 "Laser" left
              text 1,2.5 "Mirror" right
              text 3.6,0 "Mirror" right
              text 0,-2.5 "Detector"
              height 150
    problems:
      - id: mirror-travel-from-fringes
        title: How far a mirror moved
        skill: 6
        variants:
          - {N: 400, W: 633}
          - {N: 250, W: 532}
          - {N: 1200, W: 589}
        prompt: |
          One mirror of a Michelson interferometer is moved slowly along its arm. The detector records @{N} complete bright-dark-bright cycles of @{W} nm light. How far did the mirror move, in micrometers?
        number:
          answer: N * W / 2000
          decimals: 1
          unit: μm
          slips:
            - value: N * W / 1000
              why: That is the change in the round trip. The light covers the mirror's movement twice.
            - value: N * W / 4000
              why: A quarter of a wavelength of movement only turns bright into dark, which is half of a cycle.
        verify: near(4 * pi * answer * 1000 / W, N * 2 * pi)
        steps:
          - title: Find the change in the light's path
            text: |
              Each cycle means that one beam's path has changed by one wavelength, or @{W / 1000} μm. In micrometers,
              $$(@{N})(@{W / 1000}) = @{N * W / 1000}$$
          - title: Allow for the trip out and back
            text: |
              Moving the mirror lengthens or shortens both legs, so it moved half as far.
              $$d = \frac{@{N * W / 1000}}{2} = @{fix(N * W / 2000, 1)}$$
        takeaway: Each fringe in a Michelson interferometer marks half a wavelength of mirror movement.
      - id: foil-from-fringe-count
        title: The thickness of a foil
        skill: 5
        variants:
          - {N: 21, W: 590}
          - {N: 16, W: 640}
          - {N: 31, W: 546}
        let:
          t: (N - 1) * W / 2
        prompt: |
          Two flat glass plates touch along one edge, and a foil holds them apart at the other. They are lit and viewed from directly above with @{W} nm light. There are @{N} dark fringes, **counting** one at the line of contact and one exactly at the foil's edge. How thick is the foil, in micrometers?
        number:
          answer: t / 1000
          decimals: 2
          unit: μm
          slips:
            - value: N * W / 2000
              why: That gives the last fringe the order @{N}, but the one at the contact has order zero.
            - value: t / 500
              why: That adds a whole wavelength of thickness for each fringe. The light crosses the gap twice, so half is enough.
        verify: abs(sin(2000 * pi * answer / W)) < 1e-6 and countOf(g(m) = m * W <= 2000 * answer + 1e-6, 0, 200) == N
        steps:
          - title: Find the order of the fringe at the foil
            text: |
              One reflection flips, so a gap of zero is already dark. The foil is $@{N} - 1 = @{N - 1}$ fringes beyond that one.
          - title: Find the thickness gained with each fringe
            text: |
              The round trip must grow by a wavelength, so the gap grows by $@{W}/2 = @{W / 2}$ nm.
          - title: Add up those steps
            text: |
              At its edge, the foil just fills the gap.
              $$(@{N - 1})(@{W / 2}) = @{t}\ \text{nm}$$
              That is @{fix(t / 1000, 2)} μm.
        takeaway: Count a wedge's dark fringes from zero at the contact, and allow half a wavelength for each.
      - id: fiber-in-a-wet-wedge
        title: A fiber in a wedge of liquid
        skill: 5
        kind: chain
        variants:
          - {L: 60, s: 0.5, W: 600, n: 1.33}
          - {L: 75, s: 0.3, W: 544, n: 1.36}
          - {L: 50, s: 0.8, W: 630, n: 1.4}
        let:
          h: W / (2 * n)
          N: L / s
        prompt: |
          A fiber lies between two flat glass plates, parallel to the edge where they touch and @{L} mm from it. A liquid of index @{n} fills the wedge. Lit from directly above with light of wavelength @{W} nm in air, it shows dark fringes @{s} mm apart. What is the fiber's diameter, in micrometers?
        figures:
          - alt: Two plates touch at the left. A fiber @{L} mm from that edge holds them apart.
            diagram: |
              rect 0,-0.6 9,0 fill blue
              polygon 0,0 9,1.4 8.91,2 -0.09,0.6 fill blue
              circle 8,0.62 0.61 fill gray
              dim 0,-0.6 8,-0.6 "@{L} mm" below
              height 130
        number:
          answer: N * h / 1000
          decimals: 1
          unit: μm
          slips:
            - value: N * W / 2000
              why: That treats the wedge as air. The liquid shortens the wavelength, so each fringe marks a smaller step.
            - value: N * h / 500
              why: That forgets that the light crosses the wedge twice.
        verify: phase(p) = 4 * pi * n * (1000 * answer * p / L) / W; near(phase(3 + s) - phase(3), 2 * pi)
        steps:
          - title: Find the step in thickness between fringes
            text: |
              It is half of the wavelength **in the liquid**.
              $$\frac{@{W}}{2(@{n})} \approx @{fix(h, 1)}\ \text{nm}$$
          - title: Count the steps out to the fiber
            text: |
              The plates are flat, so the fringes are evenly spaced all the way.
              $$\frac{@{L}}{@{s}} = @{N}$$
          - title: Find the gap at the fiber
            text: |
              In micrometers, the steps add up to
              $$(@{N})(@{fix(h / 1000, 4)}) \approx @{fix(N * h / 1000, 1)}$$
        takeaway: Fringe spacing gives a wedge's slope, using the wavelength in whatever fills it.
      - id: gas-cell-fringes
        title: Letting gas into one arm
        skill: 6
        kind: chain
        variants:
          - {L: 5, N: 45, W: 600}
          - {L: 8, N: 144, W: 500}
          - {L: 10, N: 44, W: 640}
        let:
          k: N * W / (2e7 * L)
        prompt: |
          An evacuated cell with an inside length of @{L} cm sits in one arm of a Michelson interferometer. As a gas slowly fills it, @{N} fringes pass. The light's wavelength in a vacuum is @{W} nm. What is the index of refraction of the gas?
        choice:
          show: '@{fix(it, 6)}'
          right: {value: 1 + k}
          wrong:
            - value: 1 + 2 * k
              why: That has the light crossing the cell once. It crosses again on its way back from the mirror.
            - value: 1 + k / 2
              why: That allows for the round trip twice, by doubling the length and also halving the wavelength.
            - value: 1 - k
              why: That is the factor by which the wavelength shrinks. The index is its reciprocal, and is above 1.
        verify: near(2e7 * L / (W / answer) - 2e7 * L / W, N, 1e-4)
        steps:
          - title: Find the optical path that the fringes reveal
            text: |
              No mirror moves, but each fringe still means one more wavelength in the round trip. In meters,
              $$@{N}(@{W} \times 10^{-9}) = @{sci(N * W * 1e-9, 4)}$$
          - title: Write that gain in terms of the index
            text: |
              The light crosses the cell twice, a total of @{L / 50} m. The gas multiplies that optical path by $n$, so the gain is $@{L / 50}(n - 1)$ meters.
          - title: Solve for the index
            text: |
              Dividing the gain by the length gives $n - 1$.
              $$\frac{@{sci(N * W * 1e-9, 4)}}{@{L / 50}} \approx @{fix(k, 6)}$$
              So the index is @{fix(1 + k, 6)}.
        takeaway: A fringe count measures how far an index is above 1, which is why it works for something as thin as a gas.
      - id: flaw-from-bent-fringes
        title: A flaw shown by bent fringes
        skill: 5
        kind: chain
        variants:
          - {W: 600, s: 2, b: -0.5}
          - {W: 550, s: 1.5, b: 0.6}
          - {W: 630, s: 1.8, b: -0.6}
        let:
          r: b / s
          h: r * W / 2
        prompt: |
          A flat glass plate rests on a polished glass block, making an air wedge that touches at the **left**. The figure shows the dark fringes seen from above in @{W} nm light. They are @{s} mm apart, and each bends sideways by up to @{abs(b)} mm where it crosses a long flaw in the block. What is the flaw?
        figures:
          - alt: 'Four straight fringes run parallel to the line of contact on the left. In the middle, each has a kink that points @{b < 0 ? "toward" : "away from"} the contact.'
            diagram: |
              line 0,0 0,3.4 thick gray
              text 0,3.9 "Contact"
              line 2,0 2,1.1 @{2 + 2 * r},1.7 2,2.3 2,3.4 thick blue
              line 4,0 4,1.1 @{4 + 2 * r},1.7 4,2.3 4,3.4 thick blue
              line 6,0 6,1.1 @{6 + 2 * r},1.7 6,2.3 6,3.4 thick blue
              line 8,0 8,1.1 @{8 + 2 * r},1.7 8,2.3 8,3.4 thick blue
              dim 4,0 6,0 "@{s} mm" below
              height 170
        choice:
          show: 'A @{it > 0 ? "ridge" : "groove"}, @{fix(abs(it), 0)} nm @{it > 0 ? "high" : "deep"}'
          right: {value: h}
          wrong:
            - value: -h
              why: That reverses the reading. A fringe keeps one thickness of air, so it moves toward the thin end over a groove and toward the thick end over a ridge.
            - value: 2 * h
              why: That counts a whole wavelength of thickness for each fringe spacing, in place of half.
            - value: -2 * h
              why: That counts a whole wavelength for each spacing, and also reverses the meaning of the bend.
        verify: gap(p) = p * tan(W / (2e6 * s)) * 1e6; near(gap(3 * s + b) - answer, gap(3 * s), 1e-5)
        steps:
          - title: Recall what stays the same along one fringe
            text: |
              The air gap has one thickness all along it, including at the tip of the bend.
          - title: Read the direction of the bend
            text: |
              The tip lies where the wedge would normally be @{b < 0 ? "thinner. The flaw must add air to make up the difference, so it is a groove" : "thicker. The flaw must take up the extra room, so it is a ridge"}.
          - title: Turn the size of the bend into a height
            text: |
              A whole spacing stands for half a wavelength, or @{W / 2} nm.
              $$\frac{@{abs(b)}}{@{s}} \times @{W / 2} = @{abs(h)}\ \text{nm}$$
        takeaway: Wedge fringes are contour lines of the gap, half a wavelength apart in height.
