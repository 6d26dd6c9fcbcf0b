skills:
  - Relate speed, frequency and wavelength for strings, sound and light
  - Predict what happens to a wave at a boundary or a polarizer
  - Predict the Doppler shift for a moving source or observer
  - Use superposition to find beats and the harmonics of strings and pipes
  - Locate the fringes of single slits, double slits and gratings
  - Find the film thickness that strengthens or cancels reflected light
lessons:
  - id: traveling-waves
    title: Traveling Waves
    cards:
      - title: The source sets frequency, the medium sets speed
        text: |
          A wave moves one wavelength in each period, so
          $$v = f\lambda = \frac{\lambda}{T}$$
          Read $\lambda$ from a graph against position, and $T$ from a graph against time. On a string with tension $F_T$ and mass per length $\mu$,
          $$v = \sqrt{\frac{F_T}{\mu}}$$
          Light travels at $c/n$ in a material of index $n$. Sound is faster in water than in air.

          This wave has $\lambda = 4$ m. If its source shakes at 5 Hz, it travels at 20 m/s.
        figures:
          - alt: A snapshot of a wave has crests at 1 m and 5 m.
            plot: |
              x 0..8 "x (m)" step=1
              y -1.5..1.5 "y" bare
              axes height=100
              fn sin(pi*x/2)
      - title: At a boundary
        text: |
          Where two media meet, part of a wave is transmitted and part is reflected. Both parts keep the original **frequency**, so the transmitted wavelength changes in proportion to the speed.

          On a string, the reflection is **inverted** if the wave would travel more slowly beyond the boundary, and upright if it would travel faster. The transmitted wave is never inverted.

          A wave of length 6 cm that passes into a medium where it is half as fast has a length of 3 cm there.
      - title: Polarization
        text: |
          Light is a **transverse** wave, so its electric field can oscillate along any direction across the ray. Sound in air is longitudinal, and cannot be polarized.

          An ideal polarizing filter passes all of the light that is polarized along its axis, and none that is polarized at right angles to it. **Unpolarized** light is an even mix of all directions, so half of its intensity passes however the filter is turned. Whatever gets through is polarized along the filter's axis.
    problems:
      - id: speed-from-two-snapshots
        title: Frequency from two snapshots
        skill: 1
        kind: chain
        variants:
          - {L: 8, c: 2, t: 0.05}
          - {L: 6, c: 2, t: 0.04}
          - {L: 4, c: 1, t: 0.1}
        let:
          v: (L - c) / t
        prompt: |
          A wave travels to the **left** along a rope. The solid curve shows the rope at $t = 0$, and the dashed curve shows it @{t} s later, which is less than one period. What is the wave's frequency?
        figures:
          - alt: The solid curve has crests at 0 m and @{L} m. The dashed curve has crests at @{c} m and @{L + c} m.
            plot: |
              x 0..10 "x (m)" step=1
              y -1.5..1.5 "y" bare
              axes legend height=140
              fn cos(2*pi*x/@{L}) "t = 0"
              fn cos(2*pi*(x - @{c})/@{L}) "Later" dashed
        number:
          answer: v / L
          decimals: 1
          unit: Hz
          slips:
            - value: c / t / L
              why: That moves each crest @{c} m to the right, but the wave travels to the left.
            - value: 1 / t
              why: That takes the time between the snapshots as a whole period, after which the curves would match.
        verify: near(cos(2 * pi * (c / L + answer * t)), 1) and answer * t < 1
        steps:
          - title: Read the wavelength from one curve
            text: |
              Neighboring crests of the solid curve are @{L} m apart.
          - title: Follow one crest in the direction of travel
            text: |
              The crest at @{L} m moves left to the dashed crest at @{c} m.
              $$v = \frac{@{L} - @{c}}{@{t}} = @{v}\ \text{m/s}$$
          - title: Divide the speed by the wavelength
            text: |
              This counts the crests that pass a point each second.
              $$f = \frac{@{v}}{@{L}} \approx @{fix(v / L, 1)}\ \text{Hz}$$
        takeaway: Two snapshots give a wave's speed only when you know which way it moves and which crest is which.
      - id: sound-and-light-into-water
        title: Sound and light entering a pool
        skill: 2
        prompt: |
          A steady tone and a laser beam both pass from air into the water of a swimming pool. What happens to the wavelength of each?
        choice:
          right: The sound's increases, and the light's decreases
          wrong:
            - text: The sound's decreases, and the light's decreases
              why: That has water slowing every wave. Water is so hard to compress that sound is faster in it than in air.
            - text: The sound's decreases, and the light's increases
              why: That makes wavelength inversely proportional to speed. At a fixed frequency, a faster wave is longer.
            - text: Neither changes, since only the frequencies change
              why: Crests leave the boundary as often as they arrive, so it is the frequencies that cannot change.
        steps:
          - title: Find what a boundary cannot change
            text: |
              Each wave drives the water at its own frequency, so $f$ is the same on both sides and $\lambda = v/f$ follows the speed.
          - title: Compare the speeds of sound
            text: |
              Sound is about four times as fast in water as in air, so its wavelength increases.
          - title: Compare the speeds of light
            text: |
              Water has the higher index of refraction, so light slows down and its wavelength decreases.
        takeaway: Across a boundary the frequency is fixed, so the wavelength changes in step with the speed.
      - id: thicker-tighter-wire
        title: Waves on a different wire
        skill: 1
        kind: chain
        variants:
          - {n: 9, d: 2}
          - {n: 4, d: 3}
          - {n: 16, d: 3}
        prompt: |
          An oscillator sends waves of wavelength $\lambda$ along a long steel wire. The wire is replaced by one of the same steel with @{d} times the diameter, under @{n} times the tension. The frequency is unchanged. What is the new wavelength?
        choice:
          show: '$@{fix(it, 2)}\lambda$'
          right: {value: sqrt(n) / d}
          wrong:
            - value: sqrt(n / d)
              why: That makes the mass per length proportional to the diameter. It follows the cross-sectional area.
            - value: n / d^2
              why: That is the factor for the square of the wave speed.
            - value: d / sqrt(n)
              why: That makes the wavelength inversely proportional to the speed. At one frequency, they are proportional.
        verify: mu(D) = 7800 * pi * D^2 / 4; near(mu(0.001 * d) * (50 * answer)^2, n * mu(0.001) * 50^2)
        steps:
          - title: Scale the mass per length
            text: |
              Each meter of the new wire has $@{d}^2 = @{d^2}$ times the volume, and so @{d^2} times the mass.
          - title: Scale the wave speed
            text: |
              The speed is $\sqrt{F_T/\mu}$, so it is multiplied by
              $$\sqrt{\frac{@{n}}{@{d^2}}} \approx @{fix(sqrt(n) / d, 2)}$$
          - title: Carry the factor to the wavelength
            text: |
              The oscillator fixes $f$, so $\lambda = v/f$ changes by that same factor.
        takeaway: For wires of one material, wave speed grows as the square root of the tension and is inversely proportional to the diameter.
      - id: pulse-at-a-knot
        title: A pulse reaching a different string
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 1}
          - {a: 1, b: 9}
          - {a: 9, b: 4}
        let:
          r: sqrt(b / a)
          s: sign(r - 1)
        prompt: |
          Strings X and Y are tied together and are under the same tension. The mass per length of Y is $@{frac(a, b)}$ times that of X. An upward pulse of length $w$ travels along X toward the light knot. How long is the transmitted pulse, and which way up is the reflected one?
        figures:
          - alt: An upward pulse of length w moves to the right along string X, toward a knot that joins it to string Y.
            diagram: |
              line 0,0 1,0 blue
              curve 1,0 1.4,0.3 2,1 2.6,0.3 3,0 blue
              line 3,0 5.5,0 "X" below blue
              line 5.5,0 9,0 "Y" below orange
              point 5.5,0
              arrow 2.9,1 4.2,1
              dim 1,0 3,0 "w" below
        choice:
          show: 'Length $@{coef(frac(it[1]), "w")}$, reflection @{it[2] > 0 ? "upright" : "inverted"}'
          right: {value: '[r, s]'}
          wrong:
            - value: '[r, -s]'
              why: That reverses the rule. A reflection is inverted only when the string beyond the knot is heavier and slower.
            - value: '[r^2, s]'
              why: That leaves out the square root in the wave speed.
            - value: '[1 / r, -s]'
              why: That has the pulse traveling faster on the heavier string. More mass per length makes it slower.
        verify: near(a / b * answer[1]^2, 1) and answer[2] == sign((1 - sqrt(a / b)) / (1 + sqrt(a / b)))
        steps:
          - title: Compare the speeds on the two strings
            text: |
              At equal tension, the speed goes as $1/\sqrt{\mu}$.
              $$\frac{v_Y}{v_X} = \sqrt{@{frac(b, a)}} = @{frac(r)}$$
          - title: Find how far the front gets while the pulse crosses
            text: |
              The knot moves for the same length of time as seen from either string. The pulse's length therefore scales with its speed, to $@{frac(r)}w$.
          - title: Decide how the knot reflects
            text: |
              String Y is @{r < 1 ? "heavier and slower, so the knot acts partly as a fixed end and the reflection is inverted" : "lighter and faster, so the knot acts partly as a free end and the reflection is upright"}.
        takeaway: A pulse keeps its duration across a boundary, so its length scales with its speed.
      - id: partly-polarized-glare
        title: Turning a filter in glare
        skill: 2
        kind: chain
        variants:
          - {H: 8, L: 2}
          - {H: 7, L: 3}
          - {H: 7, L: 1}
        let:
          p: (H - L) / (H + L)
        prompt: |
          Glare from a lake is a mixture of unpolarized light and light polarized along one direction. The graph shows the intensity that passes through an ideal polarizing filter as the filter is turned. What percentage of the **incoming** intensity is polarized?
        figures:
          - alt: The intensity falls smoothly from @{H} W/m² at 0° to @{L} W/m² at 90°, and returns to @{H} W/m² at 180°.
            plot: |
              x 0..180 "Filter angle (°)" step=45
              y 0..9 "Intensity (W/m²)" step=1
              fn @{L} + @{H - L}*cos(x*pi/180)^2
        choice:
          show: '@{fix(100 * it, 0)}%'
          right: {value: p}
          wrong:
            - value: (H - L) / H
              why: That takes the greatest reading as the incoming intensity, but half of the unpolarized light is blocked even there.
            - value: H / (H + L)
              why: That counts all of the greatest reading as polarized light. It includes half of the unpolarized light too.
            - value: L / H
              why: That is the ratio of the two extreme readings, which would be 100% for light with no polarization at all.
        verify: out(t) = (1 - answer) / 2 + answer * cosd(t)^2; near(out(90) / out(0), L / H)
        steps:
          - title: Interpret the least reading
            text: |
              There the polarized light is completely blocked. The @{L} W/m² that remains is half of the unpolarized light, which therefore totals @{2 * L} W/m².
          - title: Interpret the greatest reading
            text: |
              There all of the polarized light passes, along with the same @{L} W/m². The polarized part is $@{H} - @{L} = @{H - L}$ W/m².
          - title: Compare the polarized part with the whole beam
            text: |
              The incoming intensity is the sum of the two parts.
              $$\frac{@{H - L}}{@{H - L} + @{2 * L}} = @{pct(p, 0)}$$
        takeaway: Only the polarized part of a beam varies as a filter turns, while the unpolarized part is always halved.
      - id: up-a-heavy-rope
        title: Waves climbing a heavy rope
        skill: 1
        kind: chain
        variants:
          - {M: 2, m: 6, L: 10}
          - {M: 4, m: 5, L: 8}
          - {M: 1, m: 8, L: 6}
        let:
          r: sqrt((M + m) / M)
        prompt: |
          A long, uniform rope of mass @{m} kg hangs from a ceiling, with a @{M} kg block at rest on its lower end. A small vibrator just above the block sends transverse waves up the rope. Their wavelength there is @{L} cm. What is their wavelength as they near the top?
        choice:
          show: '@{fix(it, 1)} cm'
          right: {value: L * r}
          wrong:
            - value: L
              why: It is the frequency that stays the same. The tension, and so the speed, grows with height.
            - value: L * r^2
              why: That makes the speed proportional to the tension. It goes as the square root.
            - value: L * sqrt(m / M)
              why: That has the top of the rope supporting only the rope. It holds up the block as well.
        verify: near(sqrt(10 * (M + m) / 0.5) / answer, sqrt(10 * M / 0.5) / L)
        steps:
          - title: Compare the tensions at the two ends
            text: |
              Each point supports everything below it. That is @{M} kg at the bottom and $@{M} + @{m} = @{M + m}$ kg at the top.
          - title: Compare the wave speeds
            text: |
              The mass per length is the same throughout, so only the tension matters.
              $$\frac{v_\text{top}}{v_\text{bottom}} = \sqrt{\frac{@{M + m}}{@{M}}} = @{r}$$
          - title: Keep the frequency fixed
            text: |
              Crests reach the top as often as they are made, so the wavelength grows with the speed.
              $$\lambda = (@{r})(@{L}) = @{L * r}\ \text{cm}$$
        takeaway: Where a wave's speed changes gradually, its wavelength stretches while its frequency holds.
  - id: doppler-and-superposition
    title: Doppler Shifts and Superposition
    cards:
      - title: Approach raises the pitch
        text: |
          When a source and a listener are getting **closer**, crests arrive more often than they are sent, and the pitch is higher. When they are moving **apart**, it is lower. This is the **Doppler effect**.

          The shift grows with the speed of approach or separation. It does not depend on the distance, which affects only the loudness. A horn that comes straight toward you at a steady speed has a steady, raised pitch. A source and listener with the same velocity have no shift.
      - title: Overlapping waves add
        text: |
          Where waves overlap, their displacements add, with signs. Each wave then carries on unchanged.

          Two tones of slightly different frequency drift in and out of step, so the loudness rises and falls. These **beats** have the frequency
          $$f_\text{beat} = |f_1 - f_2|$$
          Tones of 200 Hz and 203 Hz give 3 beats each second, and so do 200 Hz and 197 Hz. To tell which is which, change one frequency a little and listen again.
      - title: Standing waves must fit
        text: |
          A fixed end of a string, or a closed end of a pipe, is a displacement **node**. An open end is an **antinode**. Neighboring nodes are half a wavelength apart.

          With both ends alike, a length $L$ holds a whole number of half wavelengths. With one end closed and one open, it holds an **odd** number of quarter wavelengths.
          $$f = \frac{nv}{2L} \quad (n = 1, 2, 3, \ldots)$$
          $$f = \frac{nv}{4L} \quad (n = 1, 3, 5, \ldots)$$
          This 3 m string has three loops, so its wavelength is 2 m.
        figures:
          - alt: A standing wave on a string has nodes at 0, 1, 2 and 3 m.
            plot: |
              x 0..3 "x (m)" step=1
              y -1.3..1.3 "y" bare
              axes height=90
              fn sin(pi*x) blue
              fn -sin(pi*x) dashed blue
    problems:
      - id: rank-siren-pitches
        title: Four listeners and one siren
        skill: 3
        prompt: |
          An ambulance drives east at 20 m/s through still air, sounding a steady tone. Four listeners are on the same straight road. Order them by the frequency that they hear, lowest first.
        order:
          - text: 50 m behind it, standing still
            why: The gap is growing at 20 m/s, so the pitch is below the siren's own.
          - text: 30 m ahead of it, driving east at 20 m/s
            why: The gap is constant, so crests arrive just as often as they are sent.
          - text: 100 m ahead of it, standing still
            why: The gap is closing at 20 m/s, which raises the pitch.
          - text: 300 m ahead of it, driving west at 20 m/s
            why: The gap is closing at 40 m/s. The distance makes the sound faint, but does not lower its pitch.
        verify: 340 / 360 < (340 - 20) / 320 and (340 - 20) / 320 < 340 / 320 and 340 / 320 < 360 / 320
        steps:
          - title: Decide which of the given facts affect the pitch
            text: |
              The distances affect only the loudness. The pitch depends on how fast each gap is changing.
          - title: Find the rate at which each gap changes
            text: |
              It grows at 20 m/s for the listener behind, and is steady for the eastbound driver. It closes at 20 m/s for the listener standing ahead, and at 40 m/s for the westbound driver.
          - title: Rank from separating to approaching
            text: |
              A growing gap lowers the pitch, a steady gap leaves it alone, and faster closing raises it more.
        takeaway: A Doppler shift depends on how fast the distance is changing, not on the distance itself.
      - id: overlapping-pulses
        title: Two pulses passing through each other
        skill: 4
        variants:
          - {A: 6, B: 2, t: 1.5, p: 6}
          - {A: 4, B: 4, t: 1.5, p: 6}
          - {A: 6, B: 2, t: 2, p: 6}
        let:
          y1: A * (1 - abs(p - 2 * t - 2) / 2)
        prompt: |
          The graph shows two idealized pulses on a string at $t = 0$. The triangular pulse moves right and the rectangular one moves left, each at 2 m/s. What is the displacement of the string at $x = @{p}$ m when $t = @{t}$ s, with up as positive?
        figures:
          - alt: A triangular pulse runs from 0 m to 4 m, with a peak of @{A} cm at 2 m. A rectangular pulse of −@{B} cm runs from 8 m to 11 m.
            plot: |
              x 0..12 "x (m)" step=1
              y -6..8 "y (cm)" step=2
              line 0,0 2,@{A} 4,0 8,0 8,-@{B} 11,-@{B} 11,0 12,0
              arrow 3.5,5 5.5,5 orange
              arrow 10.5,2 8.5,2 orange
        number:
          answer: y1 - B
          unit: cm
          slips:
            - value: y1 + B
              why: That adds the sizes of the two displacements, but the rectangular pulse is downward.
            - value: y1
              why: That is the triangular pulse alone. The rectangular one covers this point at that time too.
        verify: 'tri(x) = max(0, min(A * x / 2, A * (4 - x) / 2)); box(x) = (x > 8 and x < 11) ? -B : 0; near(answer, tri(p - 2 * t) + box(p + 2 * t))'
        steps:
          - title: Move each pulse as if it were alone
            text: |
              Each travels $2 \times @{t} = @{2 * t}$ m. The triangle now runs from @{2 * t} m to @{4 + 2 * t} m, and the rectangle from @{8 - 2 * t} m to @{11 - 2 * t} m.
          - title: Read each pulse at the chosen point
            text: |
              The point is @{y1 == A ? "at the peak of the triangle" : "halfway down the front of the triangle"}, which gives @{y1} cm. It is also inside the rectangle, which gives $-@{B}$ cm.
          - title: Add the displacements with their signs
            text: |
              The string takes the sum of what each pulse would do alone.
              $$y = @{y1} - @{B} = @{y1 - B}\ \text{cm}$$
        takeaway: To superpose pulses, move each one separately and then add their displacements point by point.
      - id: falling-buzzer
        title: A buzzer dropped from a bridge
        skill: 3
        kind: chain
        prompt: |
          A buzzer that emits a steady frequency $f_0$ is dropped from rest off a high bridge. It falls freely toward a listener in a boat directly below. What frequency does that listener hear from the falling buzzer?
        choice:
          right: Above $f_0$ and rising, because the buzzer is gaining speed
          wrong:
            - text: Above $f_0$ and rising, because the buzzer is less far away
              why: A shorter distance makes the sound louder. At a steady speed of approach, the pitch would be steady.
            - text: Above $f_0$ and steady, because the acceleration is constant
              why: The shift depends on the buzzer's speed, which keeps growing under a constant acceleration.
            - text: Equal to $f_0$, because the speed of sound is not changed
              why: The sound's speed is unchanged, but the crests are closer together, so more of them arrive each second.
        steps:
          - title: Find the spacing of the crests below the buzzer
            text: |
              The buzzer moves down between one crest and the next, so the crests that head toward the boat are closer together than usual.
          - title: Turn the spacing into a frequency
            text: |
              The air still carries them at the usual speed, so a shorter wavelength means a frequency above $f_0$.
          - title: Follow the change during the fall
            text: |
              As the buzzer speeds up, it moves farther in each period. The wavelength keeps shrinking, and the frequency keeps rising.
        takeaway: For motion straight toward you, a changing pitch is a sign of changing speed.
      - id: tuning-by-beats
        title: Tuning a string by its beats
        skill: 4
        kind: chain
        variants:
          - {F: 200, b: 5}
          - {F: 110, b: 4}
          - {F: 330, b: 3}
        let:
          f: F + b
          c: 100 * ((F / f)^2 - 1)
        prompt: |
          A string's fundamental and a @{F} Hz tone together make @{b} beats each second. Tightening the string very slightly makes the beats faster. By about what percentage must the **original** tension be changed to bring the string into tune with the tone?
        choice:
          show: '@{it < 0 ? "Lowered" : "Raised"} by @{fix(abs(it), 1)}%'
          right: {value: c}
          wrong:
            - value: 100 * (F / f - 1)
              why: That makes the frequency proportional to the tension. It goes as the square root.
            - value: 100 * ((F / (F - b))^2 - 1)
              why: That starts the string at @{F - b} Hz, but then tightening it would have slowed the beats.
            - value: 100 * (F / (F - b) - 1)
              why: That starts the string below the tone, and makes its frequency proportional to the tension.
        verify: f0 = F / sqrt(1 + answer / 100); near(abs(f0 - F), b) and abs(1.001 * f0 - F) > b
        steps:
          - title: Decide which side of the tone the string is on
            text: |
              The beats allow @{F - b} Hz or @{f} Hz. Tightening raises the frequency, and that widened the gap, so the string was at @{f} Hz.
          - title: Relate the frequency to the tension
            text: |
              The string's length fixes the wavelength, so $f$ follows the wave speed, which goes as $\sqrt{F_T}$. The tension therefore goes as $f^2$.
          - title: Find the factor for the tension
            text: |
              Square the ratio of the wanted frequency to the original one.
              $$\left(\frac{@{F}}{@{f}}\right)^2 \approx @{fix((F / f)^2, 3)}$$
              The tension must be lowered by @{fix(-c, 1)}%.
        takeaway: Beats give the size of a frequency difference, and a small deliberate change reveals its sign.
      - id: loops-and-hanging-mass
        title: Changing the number of loops
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 3, M: 900}
          - {a: 4, b: 3, M: 360}
          - {a: 5, b: 2, M: 200}
        prompt: |
          An oscillator of fixed frequency drives a light string that passes over a pulley to a hanging mass. With @{M} g hanging, the string between the oscillator and the pulley forms the standing wave shown. What hanging mass would give @{b} loops in the same length?
        figures:
          - alt: A standing wave has @{a} loops, with a node at each end.
            plot: |
              x 0..1 hidden
              y -1.3..1.3 hidden
              axes height=80 nogrid
              fn sin(@{a}*pi*x) blue
              fn -sin(@{a}*pi*x) dashed blue
              point 0,0
              point 1,0
        choice:
          show: '@{fix(it, 0)} g'
          right: {value: M * a^2 / b^2}
          wrong:
            - value: M * a / b
              why: That makes the wave speed proportional to the tension. It goes as the square root.
            - value: M * b^2 / a^2
              why: That has more tension making more loops. At a fixed frequency, faster waves are longer, so fewer fit.
            - value: M * b / a
              why: That makes the mass proportional to the number of loops, as the frequency would be at a fixed tension.
        verify: loops(m) = 2 * 1.5 * 60 / sqrt(m / 100 / 0.002); near(loops(answer) / loops(M), b / a)
        steps:
          - title: Compare the two wavelengths
            text: |
              Each loop is half a wavelength. Going from @{a} loops to @{b} in the same length multiplies the wavelength by $@{frac(a, b)}$.
          - title: Find the change in wave speed
            text: |
              The frequency is fixed, so $v = f\lambda$ is also multiplied by $@{frac(a, b)}$.
          - title: Find the mass that gives this speed
            text: |
              The tension is the hanging weight, and it is proportional to $v^2$.
              $$m = @{M}\left(@{frac(a, b)}\right)^2 = @{M * a^2 / b^2}\ \text{g}$$
        takeaway: At a fixed frequency, the tension needed is inversely proportional to the square of the number of loops.
      - id: pipe-from-resonances
        title: Identifying a pipe by its resonances
        skill: 4
        kind: chain
        variants:
          - {f1: 255, f2: 425}
          - {f1: 500, f2: 700}
          - {f1: 350, f2: 450}
        let:
          D: f2 - f1
          L: 170 / D
        prompt: |
          A narrow pipe is open at one end, and its other end is hidden. It resonates at @{f1} Hz and at @{f2} Hz, but at no frequency between them. The speed of sound is 340 m/s. Is the hidden end open or closed, and how long is the pipe?
        choice:
          show: '@{it[1] == 1 ? "Closed" : "Open"}, and @{fix(it[2], 2)} m long'
          right: {value: '[1, L]'}
          wrong:
            - value: '[0, L]'
              why: With both ends open, every resonance would be a whole multiple of the @{D} Hz gap, and @{f1} Hz is not.
            - value: '[1, L / 2]'
              why: That takes the @{D} Hz gap as the fundamental. With only odd harmonics, the gap is twice the fundamental.
            - value: '[0, 170 / f1]'
              why: That takes @{f1} Hz as the fundamental of an open pipe, whose next resonance would be @{2 * f1} Hz.
        verify: k(f) = 2 * answer[2] * f / 340 + answer[1] / 2; near(k(f1), round(k(f1))) and near(k(f2), k(f1) + 1)
        steps:
          - title: Test whether both ends could be open
            text: |
              Neighboring resonances would then differ by the fundamental, @{D} Hz. But $@{f1}/@{D} = @{f1 / D}$ is not a whole number.
          - title: Test a pipe with one closed end
            text: |
              It has only odd harmonics, so the fundamental is half of the gap, or @{D / 2} Hz. The two resonances are @{2 * f1 / D} and @{2 * f2 / D} times that, which fits.
          - title: Find the length from the fundamental
            text: |
              The pipe holds a quarter of that wavelength.
              $$L = \frac{340}{4(@{D / 2})} = @{fix(L, 2)}\ \text{m}$$
        takeaway: Neighboring resonances in the ratio of two odd numbers reveal a pipe with one closed end.
  - id: interference-of-light
    title: Interference of Light
    cards:
      - title: Path difference makes fringes
        text: |
          Light from two slits a distance $d$ apart is **bright** where the paths differ by a whole number of wavelengths, and dark halfway between.
          $$d\sin\theta = m\lambda$$
          At small angles, bright fringes on a screen a distance $L$ away are $\lambda L/d$ apart. With 500 nm light, $L = 1$ m and $d = 0.1$ mm, that is 5 mm.

          A **grating** has sharp maxima at the same angles, with $d$ the distance between its lines. These angles are often large, so keep the sine.
      - title: One slit spreads light too
        text: |
          A single slit of width $a$ gives a broad central band, with **dark** fringes where
          $$a\sin\theta = m\lambda \quad (m = 1, 2, \ldots)$$
          At small angles, the first dark fringes are $\lambda L/a$ to each side of the center, so the central band is $2\lambda L/a$ wide. A narrower slit spreads the light more.

          In a material of index $n$, use the shorter wavelength $\lambda/n$ in every formula.
        figures:
          - alt: The intensity from one slit has a tall central peak, twice as wide as the faint peaks on each side.
            plot: |
              x -3..3 "Position" bare
              y 0..1.1 hidden
              axes height=100
              fn (sin(pi*x + 0.0001)/(pi*x + 0.0001))^2
      - title: Thin films
        text: |
          Light reflects from both faces of a film. At normal incidence, one reflection travels an extra $2t$, in a material where the wavelength is $\lambda/n$.

          A reflection off a material of **higher** index is also inverted, which is a shift of half a cycle. If both reflections are inverted, or neither is, they reinforce when
          $$2t = m\,\frac{\lambda}{n}$$
          They cancel halfway between those thicknesses. If just **one** is inverted, the two conditions trade places. That is why a soap film far thinner than a wavelength looks black.
    problems:
      - id: wavelength-from-fringes
        title: A wavelength from a fringe pattern
        skill: 5
        variants:
          - {s: 4, d: 0.3, L: 2}
          - {s: 6, d: 0.2, L: 2.5}
          - {s: 8, d: 0.1, L: 1.5}
        let:
          W: 1000 * s * d / L
        prompt: |
          Laser light passes through two very narrow slits @{d} mm apart. The graph shows the intensity near the center of a screen @{L} m away. What is the wavelength of the light?
        figures:
          - alt: The intensity has equal peaks at 0 mm and at @{s} mm to each side, and falls to zero halfway between them.
            plot: |
              x -10..10 "Position (mm)" step=2
              y 0..1.2 hidden
              axes height=120
              fn cos(pi*x/@{s})^2
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: W}
          wrong:
            - value: W / 2
              why: That uses the distance from a bright fringe to a dark one, where the paths differ by only half a wavelength.
            - value: 2 * W
              why: That uses the distance between the peaks on either side of the center, which is two fringe spacings.
            - value: W / 1.5
              why: That gives the first side peak a path difference of one and a half wavelengths, which would be a dark fringe.
        verify: near((sqrt((1000 * L)^2 + (s + d / 2)^2) - sqrt((1000 * L)^2 + (s - d / 2)^2)) * 1e6, answer, 1e-3)
        steps:
          - title: Find where the paths differ by one wavelength
            text: |
              The paths are equal at the central peak. They differ by $\lambda$ at the next peak, @{s} mm away.
          - title: Find the angle to that peak
            text: |
              The angle is tiny, so its sine is almost the sideways distance over the distance to the screen.
              $$\sin\theta \approx \frac{@{s / 1000}}{@{L}} \approx @{sig(s / 1000 / L, 3)}$$
          - title: Multiply by the slit separation
            text: |
              The path difference is $d\sin\theta$, and $d$ is @{commas(d * 1e6)} nm.
              $$\lambda = (@{commas(d * 1e6)})(@{sig(s / 1000 / L, 3)}) \approx @{fix(W, 0)}\ \text{nm}$$
        takeaway: Each step from one bright fringe to the next adds one wavelength to the path difference.
      - id: slit-under-liquid
        title: A single slit in a tank
        skill: 5
        kind: chain
        variants:
          - {k: 2, n: 1.5}
          - {k: 3, n: 1.4}
          - {k: 4, n: 1.6}
        prompt: |
          In air, a laser beam passing through a single slit makes a central bright band of width $w$ on a distant screen. The slit is narrowed to $@{frac(1, k)}$ of its width, and the space from the slit to the screen is filled with a liquid of index @{n}. All angles are small. How wide is the central band now?
        choice:
          show: '$@{fix(it, 2)}w$'
          right: {value: k / n}
          wrong:
            - value: k * n
              why: That lengthens the wavelength in the liquid. Light slows there at the same frequency, so its wavelength shrinks.
            - value: 1 / (k * n)
              why: That narrows the band along with the slit, as for a shadow. A narrower slit spreads light more.
            - value: k
              why: That allows for the slit alone. The liquid also changes the wavelength.
        verify: edge(a, lam) = root(f(y) = sin(pi * a * y / lam), 0.01, 1.5 * lam / a); near(answer, edge(1 / k, 1 / n) / edge(1, 1), 1e-4)
        steps:
          - title: Write what sets the width of the band
            text: |
              It runs between the first dark fringes on each side.
              $$w = \frac{2\lambda L}{a}$$
          - title: Find the effect of each change
            text: |
              Dividing $a$ by @{k} multiplies the width by @{k}. The liquid divides the wavelength, and so the width, by @{n}.
          - title: Combine the factors
            text: |
              The narrowing has the larger effect, so the band widens.
              $$w' = \frac{@{k}}{@{n}}\,w \approx @{fix(k / n, 2)}w$$
        takeaway: Diffraction depends on the ratio of the wavelength in the medium to the width of the opening.
      - id: thinnest-coating
        title: The thinnest coating that cuts a reflection
        skill: 6
        kind: chain
        variants:
          - {W: 560, n: 1.4, g: 1.7}
          - {W: 600, n: 2, g: 1.5}
          - {W: 650, n: 1.3, g: 1.6}
        let:
          w: W / n
          k: 'n < g ? 4 : 2'
        prompt: |
          Glass of index @{g} is given a transparent coating of index @{fix(n, 1)}. Light of wavelength @{W} nm in air strikes it at normal incidence. What is the least nonzero thickness of coating for which the reflections from its two faces interfere **destructively**?
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: w / k}
          wrong:
            - value: w / (6 - k)
              why: That miscounts the inverted reflections. At this thickness the two reinforce each other.
            - value: W / k
              why: That uses the wavelength in air, but the extra path lies inside the coating.
            - value: W * n / k
              why: That multiplies the wavelength by the index. Light is slower in the coating, so its wavelength is shorter.
        verify: amp(t) = abs(sign(1 - n) + sign(n - g) * exp(4i * pi * n * t / W)); amp(answer) < 1e-6 and amp(answer / 2) > 0.1 and amp(answer / 3) > 0.1
        steps:
          - title: Count the inverted reflections
            text: |
              The reflection at the top is off a higher index, so it is inverted. The glass has a @{n < g ? "higher index than the coating, so the lower reflection is inverted too" : "lower index than the coating, so the lower reflection is not"}.
          - title: Decide what the round trip must add
            text: |
              @{n < g ? "The inversions leave the two waves in step, so the extra path must be half a wavelength" : "The one inversion already puts the waves out of step, so the extra path must be a whole wavelength"}. In the coating, the wavelength is $@{W}/@{n} = @{w}$ nm.
          - title: Halve the round trip
            text: |
              The light crosses the coating twice.
              $$t = \frac{@{2 * w / k}}{2} = @{w / k}\ \text{nm}$$
        takeaway: Count the inversions at both faces of a film before choosing a condition for its thickness.
      - id: counting-grating-spots
        title: Counting the beams from a grating
        skill: 5
        kind: chain
        variants:
          - {N: 500, W: 530}
          - {N: 625, W: 600}
          - {N: 400, W: 520}
        let:
          d: 1e6 / N
          m: floor(d / W)
        prompt: |
          A laser beam of wavelength @{W} nm strikes a grating with @{N} lines per millimeter at normal incidence. The slits are very narrow. How many bright beams leave the far side of the grating in all?
        choice:
          show: '@{it}'
          right: {value: 2 * m + 1}
          wrong:
            - value: m
              why: That is the highest order, which counts the beams on only one side of the center.
            - value: 2 * m
              why: That counts both sides but leaves out the central beam.
            - value: 2 * m + 3
              why: That rounds the highest order up, which would need a sine greater than 1.
        verify: answer == countOf(f(k) = abs(k * W * 1e-6 * N) < 1, -20, 20)
        steps:
          - title: Find the distance between the lines
            text: |
              A millimeter is a million nanometers.
              $$d = \frac{10^6}{@{N}} = @{d}\ \text{nm}$$
          - title: Find the highest order that can leave
            text: |
              In $d\sin\theta = m\lambda$, the sine cannot exceed 1.
              $$\frac{d}{\lambda} = \frac{@{d}}{@{W}} \approx @{fix(d / W, 2)}$$
              The order must be a whole number, so it is at most @{m}.
          - title: Count both sides and the center
            text: |
              There are @{m} beams on each side of the undeflected one, which makes $2(@{m}) + 1 = @{2 * m + 1}$.
        takeaway: The path difference between neighboring slits can never exceed their spacing, which limits the number of orders.
      - id: bright-on-dark
        title: Fringes of two colors
        skill: 5
        kind: chain
        variants:
          - {W: 450, a: 3, b: 3, an: third, bn: third}
          - {W: 665, a: 3, b: 4, an: third, bn: fourth}
          - {W: 600, a: 2, b: 3, an: second, bn: third}
        let:
          X: a * W / (b - 0.5)
        prompt: |
          With @{W} nm light, a point P on the screen behind a double slit is at the @{an} **bright** fringe from the center, not counting the central one. With a different laser, P is at the @{bn} **dark** fringe from the center. What is the wavelength of that laser?
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: X}
          wrong:
            - value: a * W / (b + 0.5)
              why: That skips a dark fringe. The first one has a path difference of only half a wavelength.
            - value: W * (b - 0.5) / a
              why: That inverts the ratio. When more waves fit into the same path difference, each must be shorter.
            - value: a * W / b
              why: That fits a whole number of the new wavelengths into the path difference, which would make P bright.
        verify: ph = pi * a * W / answer; abs(cos(ph)) < 1e-6 and countOf(f(k) = (k - 0.5) * pi < ph + 1e-6, 1, 20) == b
        steps:
          - title: Find what is the same for both lasers
            text: |
              The slits and P have not moved, so the path difference is fixed. The bright fringe shows that it is
              $$(@{a})(@{W}) = @{a * W}\ \text{nm}$$
          - title: Count the new wavelengths in it
            text: |
              Dark fringes come at 0.5, 1.5, 2.5 wavelengths and so on. The @{bn} is at @{b - 0.5} wavelengths.
          - title: Divide to find one wavelength
            text: |
              Neither the slit spacing nor the distance to the screen is needed.
              $$\lambda = \frac{@{a * W}}{@{b - 0.5}} = @{X}\ \text{nm}$$
        takeaway: The path difference to a point is set by geometry, and the wavelength decides whether that point is bright or dark.
      - id: soap-film-two-colors
        title: A soap film's thickness from its colors
        skill: 6
        kind: chain
        variants:
          - {A: 700, B: 500}
          - {A: 700, B: 420}
          - {A: 630, B: 490}
        let:
          k: B / (A - B)
          t: k * A / 2.66
        prompt: |
          White light strikes a soap film of index 1.33 at normal incidence, with air on both sides. The reflection is strongest at wavelengths of @{A} nm and @{B} nm, measured in air, and at none between them. How thick is the film?
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: t}
          wrong:
            - value: A / 5.32
              why: That is the thinnest film that strongly reflects @{A} nm, but it has no maximum at @{B} nm.
            - value: k * A / 2
              why: That uses the wavelengths in air. Inside the film they are shorter by a factor of 1.33.
            - value: 2 * t
              why: That is the length of the round trip, which crosses the film twice.
        verify: ph(W) = 2 * pi * 1.33 * answer / W; near(sin(ph(A))^2, 1) and near(ph(B) - ph(A), pi)
        steps:
          - title: Write the condition for a strong reflection
            text: |
              Only the front reflection is inverted. So $2nt = k\lambda$, where $k$ is one of 0.5, 1.5, 2.5 and so on.
          - title: Use the fact that the two maxima are neighbors
            text: |
              The shorter wavelength fits exactly one more time into the same round trip.
              $$@{A}k = @{B}(k + 1)$$
              $$k = \frac{@{B}}{@{A - B}} = @{k}$$
          - title: Solve for the thickness
            text: |
              Use that value with the longer wavelength.
              $$t = \frac{(@{k})(@{A})}{2(1.33)} \approx @{fix(t, 0)}\ \text{nm}$$
        takeaway: One reflected color allows many thicknesses, but two neighboring maxima fix the order and so the thickness.
