skills:
  - Add overlapping pulses to find a string's displacement
  - Find the amplitude of combined waves from their phase difference
  - Locate the nodes and antinodes of a standing wave
  - Find the harmonics of a string fixed at both ends
  - Find the resonances of open and closed pipes
  - Work out an unknown frequency from beats
lessons:
  - id: adding-waves
    title: Adding Waves
    cards:
      - title: Displacements add
        text: |
          Waves pass through each other unchanged. While they overlap, the displacement at each point is the **sum** of what each wave would cause alone, with signs. This is **superposition**, and it holds for the string's velocity too.

          To find the shape at some moment, move each pulse as if the other were absent, and then add point by point. When the peaks of these two pulses coincide, the string there is at $5 - 2 = 3$ cm.
        figures:
          - alt: An upward pulse 5 cm tall moves right toward a downward pulse 2 cm deep that moves left.
            plot: |
              x 0..10 "x" bare
              y -3..6 "y (cm)" ticks=-2,0,5
              axes height=110
              fn 5*exp(-2*(x - 2.5)^2) - 2*exp(-2*(x - 7.5)^2)
              arrow 3.4,4 4.6,4 orange
              arrow 8,1.5 6.8,1.5 orange
      - title: Phase decides the total
        text: |
          Two waves of one frequency, traveling the same way, add to a single wave. Its amplitude depends on their **phase difference** $\phi$. A lag of one period, or one wavelength, is 360°.

          Draw each amplitude as an arrow, with the angle $\phi$ between their directions, and add the arrows as vectors.
          $$A^2 = A_1^2 + A_2^2 + 2A_1A_2\cos\phi$$
          For two equal amplitudes $A_0$, this becomes
          $$A = 2A_0\left|\cos\frac{\phi}{2}\right|$$
          Amplitudes of 4 and 3 give 7 in phase, 5 at 90°, and 1 at 180°.
        figures:
          - alt: Arrow A₂ starts at the tip of arrow A₁, turned from its direction by the phase difference. The total A runs from the first tail to the last tip.
            diagram: |
              line 4,0 6,0 dashed gray
              arrow 0,0 4,0 "A_1" blue mid below
              arrow 4,0 5.5,2.6 "A_2" orange mid right
              arrow 0,0 5.5,2.6 "A" green mid above
              angle 6,0 4,0 5.5,2.6 "φ"
              height 120
    problems:
      - id: two-equal-waves
        title: Two equal waves out of step
        skill: 2
        variants:
          - {A: 5, ph: 70}
          - {A: 8, ph: 140}
          - {A: 3, ph: 50}
        prompt: |
          Two waves of the same frequency travel the same way along a string. Each has an amplitude of @{A} mm, and they differ in phase by @{ph}°. What is the amplitude of the combined wave?
        number:
          answer: 2 * A * cosd(ph / 2)
          decimals: 1
          unit: mm
          slips:
            - value: 2 * A
              why: Amplitudes add in full only when the crests arrive together.
            - value: abs(2 * A * cosd(ph))
              why: That takes the cosine of the whole phase difference. Each wave is only half of that away from the total.
        verify: y(t) = A * sind(t) + A * sind(t - ph); near(answer, y(argmax(y, 0, 360)))
        steps:
          - title: Picture the amplitudes as arrows
            text: |
              They are equally long and @{ph}° apart, so their sum points midway between them, @{ph / 2}° from each.
          - title: Find what each adds along that direction
            text: |
              The parts across it cancel. Along it, each arrow gives
              $$@{A}\cos @{ph / 2}^\circ \approx @{fix(A * cosd(ph / 2), 2)}\ \text{mm}$$
          - title: Add the two parts
            text: |
              The total is $2 \times @{fix(A * cosd(ph / 2), 2)} \approx @{fix(2 * A * cosd(ph / 2), 1)}$ mm. It is below the @{2 * A} mm of waves in step, as it must be.
        takeaway: Two equal waves combine to twice their amplitude times the cosine of half their phase difference.
      - id: two-ramps-overlap
        title: Two lopsided pulses overlap
        skill: 1
        variants:
          - {t: 3, p: 5}
          - {t: 4, p: 5}
          - {t: 3, p: 6}
        let:
          y1: 2 * (p - t)
          y2: -(11 - p - t)
        prompt: |
          The graph shows two idealized pulses on a string at $t = 0$. They move toward each other at 1 m/s each. What is the string's displacement at $x = @{p}$ m when $t = @{t}$ s? Take up as positive.
        figures:
          - alt: The left pulse rises steadily from zero at 0 m to 6 cm at 3 m, and returns to zero at 4 m. The right pulse falls from zero at 7 m to −3 cm at 8 m, and returns steadily to zero at 11 m.
            plot: |
              x 0..12 "x (m)" step=1
              y -4..7 "y (cm)" step=1
              axes height=210
              line 0,0 3,6 4,0 7,0 8,-3 11,0 12,0
              arrow 4,4.5 5.5,4.5 orange
              arrow 9.5,1.5 8,1.5 orange
        number:
          answer: y1 + y2
          unit: cm
          slips:
            - value: y1 - y2
              why: That adds the two sizes, but the pulse from the right pulls the string down.
            - value: y1
              why: That is the pulse from the left alone. The other one has reached this point too.
        verify: up(s) = max(0, min(2 * s, 6 * (4 - s))); down(s) = min(0, max(3 * (7 - s), s - 11)); near(answer + 10, up(p - t) + down(p + t) + 10)
        steps:
          - title: Trace the rightward pulse back to the graph
            text: |
              It has moved @{t} m, so the part now at @{p} m began at $@{p} - @{t} = @{p - t}$ m. The graph shows @{y1} cm there.
          - title: Trace the leftward pulse back too
            text: |
              The part of it now at @{p} m began at $@{p} + @{t} = @{p + t}$ m, where the graph shows $@{y2}$ cm.
          - title: Add the two with their signs
            text: |
              Each pulse displaces the string as if the other were absent.
              $$y = @{y1} @{signed(y2)} = @{y1 + y2}\ \text{cm}$$
        takeaway: To find what a pulse does at a point, look back along its path by the distance that it has traveled.
      - id: string-momentarily-flat
        title: The instant when two pulses cancel
        skill: 1
        kind: chain
        prompt: |
          Two smooth, symmetric pulses of the same shape approach each other on an ideal string. One is upward and the other downward. At the instant when they overlap exactly, the whole string is straight. Where is their energy at that instant?
        choice:
          right: In the sideways motion of the string
          wrong:
            - text: In extra stretching of the string
              why: A straight string is no longer than it is at rest, so it stores no extra elastic energy.
            - text: In heat made as the pulses collide
              why: The pulses come out of the overlap at full size, so none of their energy has become heat.
            - text: Nowhere, since the two energies cancel
              why: Displacements have signs, but a downward pulse carries positive energy just as an upward one does.
        steps:
          - title: Find how each pulse moves the string
            text: |
              Say that the upward pulse travels right. It lifts the string on its right half and lowers it on its left half.
          - title: Add the velocities as well as the displacements
            text: |
              The downward pulse travels left, so it too lowers the string on its left half and lifts it on its right half. The displacements cancel, but the velocities **double**.
          - title: Account for the energy
            text: |
              The string is straight but moving, so all of the energy is kinetic. That motion is what rebuilds the two pulses a moment later.
        takeaway: Waves can cancel each other's displacement, but never each other's energy.
      - id: delay-from-amplitudes
        title: A delay from three amplitudes
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 5, R: 7, f: 20}
          - {a: 8, b: 5, R: 7, f: 25}
          - {a: 6, b: 4, R: 8, f: 10}
        let:
          c: (R^2 - a^2 - b^2) / (2 * a * b)
          ph: acosd(c)
          T: 1000 / f
        prompt: |
          Two waves of frequency @{f} Hz travel the same way along a cord. Their amplitudes are @{a} mm and @{b} mm, and together they make a wave of amplitude @{R} mm. What is the shortest time, in milliseconds, by which one could be lagging the other?
        number:
          answer: ph / 360 * T
          decimals: 1
          unit: ms
          slips:
            - value: (180 - ph) / 360 * T
              why: That uses the angle inside the triangle of arrows. The phase difference is the angle between their directions, which is its supplement.
            - value: ph / 180 * T
              why: That counts 180° as a whole period. A full cycle is 360°.
        verify: near(abs(a + b * exp(2i * pi * f * answer / 1000)), R) and answer * f < 500
        steps:
          - title: Relate the three amplitudes to the phase difference
            text: |
              The amplitudes are unequal, so add them as vectors.
              $$@{R}^2 = @{a}^2 + @{b}^2 + 2(@{a})(@{b})\cos\phi$$
          - title: Solve for the angle
            text: |
              Move the squares to one side and divide.
              $$\cos\phi = \frac{@{R^2} - @{a^2 + b^2}}{@{2 * a * b}} = @{c}$$
              The smallest angle with this cosine is @{fix(ph, 1)}°.
          - title: Turn the angle into a time
            text: |
              A full 360° is one period, which is $1000/@{f} = @{T}$ ms.
              $$\frac{@{fix(ph, 1)}}{360} \times @{T} \approx @{fix(ph / 360 * T, 1)}\ \text{ms}$$
        takeaway: A phase difference is a delay, measured as a fraction of the period.
      - id: cancel-two-hums
        title: Canceling two hums with one speaker
        skill: 2
        kind: chain
        variants:
          - {A: 10, ph: 60}
          - {A: 20, ph: 100}
          - {A: 30, ph: 140}
        let:
          R: 2 * A * cosd(ph / 2)
        prompt: |
          Two machines hum at the same frequency. At a desk, each sound has a pressure amplitude of @{A} mPa, and their phases are 0° and @{ph}°. A speaker adds a third sound of that frequency. What amplitude and phase must it have at the desk to give silence there?
        choice:
          show: '@{fix(it[1], 1)} mPa at @{it[2]}°'
          right: {value: '[R, 180 + ph / 2]'}
          wrong:
            - value: '[R, ph / 2]'
              why: That is the sum of the two hums itself. Adding it again would double the amplitude.
            - value: '[2 * A, 180 + ph / 2]'
              why: That adds the two amplitudes as if the hums were in step, so it overshoots.
            - value: '[R, 180]'
              why: That is opposite to the first hum alone. The speaker must oppose the sum of both.
        verify: abs(polar(A, 0) + polar(A, ph) + polar(answer[1], answer[2])) < 1e-6
        steps:
          - title: Replace the two hums with a single wave
            text: |
              Their amplitudes are equal, so in millipascals the sum has
              $$A = 2(@{A})\cos @{ph / 2}^\circ \approx @{fix(R, 1)}$$
          - title: Find the phase of that wave
            text: |
              The sum of two equally long arrows points midway between them, at @{ph / 2}°.
          - title: Oppose it exactly
            text: |
              Silence needs the same amplitude, half a cycle away. In degrees, that phase is $@{ph / 2} + 180 = @{180 + ph / 2}$.
        takeaway: Any number of waves of one frequency add to a single wave, which one opposite wave can cancel.
  - id: standing-waves-on-strings
    title: Standing Waves on Strings
    cards:
      - title: A wave that goes nowhere
        text: |
          Two equal waves that travel in **opposite** directions add to a **standing wave**.
          $$y = A\sin(kx)\cos(\omega t)$$
          Here $k = 2\pi/\lambda$, and $x$ is measured from a node. Each point oscillates with its own amplitude, $A|\sin(kx)|$. That is zero at the **nodes**, and has its full value $A$ at the **antinodes** midway between them.

          Neighboring nodes are **half** a wavelength apart. If $\lambda$ is 40 cm, there are nodes at 0, 20 and 40 cm, and antinodes at 10 and 30 cm.
        figures:
          - alt: A standing wave has two loops. A node is marked where they join, and an antinode at the widest part of the first.
            plot: |
              x 0..40 hidden
              y -1.3..1.7 hidden
              axes height=100 nogrid
              fn sin(pi*x/20) blue
              fn -sin(pi*x/20) blue dashed
              point 20,0
              text 20,0.9 "Node"
              point 10,1 "Antinode" above
      - title: Only whole loops fit
        text: |
          A string that is fixed at both ends needs a node at each, so its length $L$ holds a whole number $n$ of half wavelengths.
          $$\lambda_n = \frac{2L}{n} \qquad f_n = \frac{nv}{2L}$$
          The lowest frequency, $f_1$, is the **fundamental**. The pattern with $n$ loops is the $n$th **harmonic**, at $nf_1$. A plucked string sounds many of them at once. The tension and the mass per length set the speed, $v = \sqrt{F/\mu}$.

          With $L = 0.5$ m and $v = 100$ m/s, the harmonics are 100, 200, 300 Hz and so on.
    problems:
      - id: next-harmonic-up
        title: The next pattern on a string
        skill: 4
        variants:
          - {n: 3, f: 180}
          - {n: 4, f: 100}
          - {n: 2, f: 90}
        prompt: |
          A string that is fixed at both ends forms the standing wave shown when it is driven at @{f} Hz. The frequency is slowly raised, with the tension unchanged. At what frequency does the next standing wave appear?
        figures:
          - alt: A standing wave has @{n + 1} evenly spaced nodes, counting the two at its ends.
            plot: |
              x 0..1 hidden
              y -1.3..1.3 hidden
              axes height=80 nogrid
              fn sin(@{n}*pi*x) blue
              fn -sin(@{n}*pi*x) blue dashed
              point 0,0
              point 1,0
        number:
          answer: f * (n + 1) / n
          unit: Hz
          slips:
            - value: 2 * f
              why: That treats @{f} Hz as the fundamental, which would have a single loop.
            - value: f * (n + 2) / (n + 1)
              why: That counts nodes for the harmonic number. It is the number of loops, which is one fewer.
        verify: v = f * 2 / n; near(1 / (v / answer / 2), n + 1)
        steps:
          - title: Identify the harmonic in the picture
            text: |
              There are @{n} loops between the ends, so this is the @{ordinal(n)} harmonic.
          - title: Work back to the fundamental
            text: |
              Every harmonic is a whole multiple of it.
              $$f_1 = \frac{@{f}}{@{n}} = @{f / n}\ \text{Hz}$$
          - title: Add one loop
            text: |
              The next pattern that fits has @{n + 1} loops, at $@{n + 1} \times @{f / n} = @{f * (n + 1) / n}$ Hz.
        takeaway: Neighboring harmonics of a string differ by its fundamental frequency.
      - id: antinode-from-function
        title: An antinode from a formula
        skill: 3
        variants:
          - {k: 5, w: 200, n: 2, nth: second}
          - {k: 4, w: 120, n: 3, nth: third}
          - {k: 10, w: 300, n: 4, nth: fourth}
        let:
          L: 200 / k
        prompt: |
          A long string is fixed at $x = 0$. In meters and seconds, its motion is
          $$y = 0.01\sin(@{k}\pi x)\cos(@{w}\pi t)$$
          How far from that end is the @{nth} **antinode**, in centimeters?
        number:
          answer: (2 * n - 1) * L / 4
          unit: cm
          slips:
            - value: n * L / 2
              why: The sine is zero there, so that point is a node.
            - value: L / 4 + (n - 1) * L
              why: That spaces the antinodes a whole wavelength apart. There is also one wherever the sine is $-1$.
        verify: near(abs(sin(k * pi * answer / 100)), 1) and countOf(g(j) = j / k < answer / 100, 0, 50) == n
        steps:
          - title: Pick out the factor that depends on position
            text: |
              The cosine only makes the whole shape swing in time. The sine has $k = @{k}\pi$ rad/m, so
              $$\lambda = \frac{2\pi}{@{k}\pi} = @{L / 100}\ \text{m}$$
          - title: Locate the nearest antinode
            text: |
              The fixed end is a node, and the sine first reaches 1 a quarter of a wavelength away, at @{L / 4} cm.
          - title: Step along by half wavelengths
            text: |
              Each loop is @{L / 2} cm long and holds one antinode.
              $$@{L / 4} + @{n - 1} \times @{L / 2} = @{(2 * n - 1) * L / 4}\ \text{cm}$$
        takeaway: Antinodes lie at odd numbers of quarter wavelengths from a fixed end.
      - id: tension-for-a-note
        title: The tension that tunes a string
        skill: 4
        kind: chain
        variants:
          - {L: 0.65, mu: 0.4, f: 330}
          - {L: 0.33, mu: 0.65, f: 440}
          - {L: 0.86, mu: 20, f: 55}
        let:
          v: 2 * L * f
          F: mu / 1000 * v^2
        prompt: |
          An instrument's string has a vibrating length of @{L} m and a mass per length of @{mu} g/m. What tension gives it a fundamental frequency of @{f} Hz?
        choice:
          show: '@{sig(it, 3)} N'
          right: {value: F}
          wrong:
            - value: F / 4
              why: That fits a whole wavelength on the string, which is the second harmonic.
            - value: 4 * F
              why: That fits a quarter of a wavelength on the string, which would need one end to be free.
            - value: F * L
              why: That uses the mass of the whole vibrating length in place of the mass per meter.
        verify: near(2 * L / sqrt(answer / (mu / 1000)), 1 / f)
        steps:
          - title: Fit the fundamental onto the string
            text: |
              It has one loop, which is half a wavelength. So $\lambda = 2(@{L}) = @{2 * L}$ m.
          - title: Find the wave speed that is needed
            text: |
              The length has fixed the wavelength, so only the speed can set the pitch.
              $$v = (@{f})(@{2 * L}) = @{v}\ \text{m/s}$$
          - title: Find the tension for that speed
            text: |
              Squaring $v = \sqrt{F/\mu}$ gives $F = \mu v^2$, with $\mu$ in kg/m.
              $$(@{mu / 1000})(@{v})^2 \approx @{sig(F, 3)}\ \text{N}$$
        takeaway: A string's length fixes its wavelengths, and its tension then sets their frequencies.
      - id: amplitude-between-nodes
        title: The swing of one point on a string
        skill: 3
        kind: chain
        variants:
          - {L: 90, n: 3, A: 8, d: 5}
          - {L: 120, n: 2, A: 6, d: 20}
          - {L: 80, n: 4, A: 10, d: 25}
        let:
          W: 2 * L / n
          ph: 360 * d / W
        prompt: |
          A string of length @{L} cm, fixed at both ends, vibrates in its @{ordinal(n)} harmonic. The amplitude at an antinode is @{A} mm. What is the amplitude at a point @{d} cm from one end?
        number:
          answer: A * abs(sind(ph))
          decimals: 1
          unit: mm
          slips:
            - value: A * mod(ph, 180) / 90
              why: That has the amplitude growing in a straight line from a node to an antinode. It follows a sine curve.
            - value: A
              why: Every point has the same amplitude in a traveling wave, but not in a standing one.
        verify: kk = n * pi / L; near(abs(ode(g(s, y) = [y[2], -kk^2 * y[1]], 0, [0, A * kk], d)[1]), answer, 1e-4)
        steps:
          - title: Find the wavelength of this harmonic
            text: |
              The string holds @{n} half wavelengths.
              $$\lambda = \frac{2(@{L})}{@{n}} = @{W}\ \text{cm}$$
          - title: Turn the distance into an angle
            text: |
              The end is a node, and each wavelength from it adds 360° to $kx$.
              $$\frac{@{d}}{@{W}} \times 360^\circ = @{ph}^\circ$$
          - title: Read the envelope at that angle
            text: |
              The point swings equally far up and down, so only the size of the sine matters.
              $$@{A}\,|\sin @{ph}^\circ| \approx @{fix(A * abs(sind(ph)), 1)}\ \text{mm}$$
        takeaway: The amplitude of a standing wave varies as the sine of the distance from a node.
      - id: lightly-touched-string
        title: A light touch on a ringing string
        skill: 4
        kind: chain
        variants:
          - {L: 65, d: 26, f: 120}
          - {L: 64, d: 24, f: 90}
          - {L: 70, d: 30, f: 96}
        let:
          n: L / gcd(L, d)
          j: d / gcd(L, d)
        prompt: |
          A string of length @{L} cm has a fundamental of @{f} Hz, and is ringing with many harmonics. A player touches it **lightly** at @{d} cm from one end. The whole string can still vibrate, but every harmonic that moves at that point dies out. What is the lowest frequency left?
        choice:
          show: '@{fix(it, 0)} Hz'
          right: {value: n * f}
          wrong:
            - value: f * L / (L - d)
              why: That is the note of the longer part if the string is clamped there. It is not a harmonic of the whole string.
            - value: f * L / d
              why: That fits one loop into @{d} cm, but loops of that size do not fit the rest of the string.
            - value: 2 * n * f
              why: That harmonic survives, but it is not the lowest. Nodes come every half wavelength, not every whole one.
        verify: still(h) = abs(sin(h * pi * d / L)) < 1e-9; N = answer / f; near(N, round(N)) and still(round(N)) and countOf(still, 1, round(N)) == 1
        steps:
          - title: Decide what a surviving harmonic must have
            text: |
              It needs a node under the finger. Harmonic $n$ divides the string into $n$ equal loops, with nodes at multiples of $L/n$.
          - title: Write the finger's position as a fraction of the length
            text: |
              In lowest terms,
              $$\frac{@{d}}{@{L}} = \frac{@{j}}{@{n}}$$
              So the fewest loops that work are @{n}, with @{j} on one side of the finger and @{n - j} on the other.
          - title: Find the frequency of that harmonic
            text: |
              The tension and the full length are unchanged, so it is $@{n} \times @{f} = @{n * f}$ Hz.
        takeaway: A light touch keeps only the harmonics that already have a node at that point.
  - id: pipes-and-beats
    title: Pipes and Beats
    cards:
      - title: Standing waves in a pipe
        text: |
          Air cannot move at a **closed** end, so that is a displacement node. An **open** end is an antinode. A pipe that is open at both ends holds whole half wavelengths.
          $$f = \frac{nv}{2L} \quad (n = 1, 2, 3, \ldots)$$
          With one end closed, it holds an **odd** number of quarter wavelengths.
          $$f = \frac{nv}{4L} \quad (n = 1, 3, 5, \ldots)$$
          So a closed pipe with a fundamental of 70 Hz resonates next at 210 Hz. In a real pipe, the antinode lies a small, fixed distance beyond the opening.
        figures:
          - alt: In a pipe closed at the left, the air's displacement is zero at the closed end and grows to its greatest at the open end.
            diagram: |
              line 8,1 0,1 0,-1 8,-1 thick
              curve 0,0 2,0.31 4,0.57 6,0.74 8,0.8 blue
              curve 0,0 2,-0.31 4,-0.57 6,-0.74 8,-0.8 blue dashed
              text 0.6,-1.6 "Node"
              text 7.4,-1.6 "Antinode"
              height 100
      - title: Beats measure a difference
        text: |
          Two tones of nearly equal frequency drift in and out of step, so their sum swells and fades. Each swell is a **beat**, and comes when one tone has gained a whole cycle on the other.
          $$f_\text{beat} = |f_1 - f_2|$$
          A note that beats twice a second with a 500 Hz tone is at either 498 Hz or 502 Hz. The beats alone cannot say which. You need a second clue, such as what happens when one frequency is changed.
    problems:
      - id: rank-pipe-notes
        title: Four notes from pipes
        skill: 5
        prompt: |
          Four narrow pipes sound in the same air. An open pipe is open at both ends, and a closed pipe at only one. Order these notes by frequency, lowest first.
        order:
          - text: Closed, 60 cm, lowest resonance
            why: It holds a quarter of a wave, so its wavelength is the longest, at 240 cm.
          - text: Open, 90 cm, lowest resonance
            why: It is a longer pipe, but it holds half a wave, so the wavelength is 180 cm.
          - text: Open, 140 cm, second resonance
            why: It holds two half waves, so the wavelength equals its 140 cm length.
          - text: Closed, 75 cm, second resonance
            why: A closed pipe skips the even harmonics, so it holds three quarters of a 100 cm wave.
        steps:
          - title: Count the part of a wave in each pipe
            text: |
              An open pipe holds a half wave and then a whole one. A closed pipe holds a quarter and then three quarters.
          - title: Find each wavelength
            text: |
              In centimeters, the two lowest resonances have $4 \times 60 = 240$ and $2 \times 90 = 180$. The two second resonances have 140 and $\tfrac43 \times 75 = 100$.
          - title: Turn wavelengths into an order of pitch
            text: |
              The speed of sound is the same for all, so the longest wavelength has the lowest frequency.
        takeaway: A pipe's note depends on its ends and on the resonance, as well as on its length.
      - id: waxed-tuning-fork
        title: A tuning fork and a dab of wax
        skill: 6
        variants:
          - {F: 440, a: 4, b: 6}
          - {F: 256, a: 5, b: 3}
          - {F: 384, a: 3, b: 4}
        let:
          s: sign(a - b)
        prompt: |
          An unmarked tuning fork makes @{a} beats per second with a @{F} Hz tone. A dab of wax on the fork lowers its frequency by less than 3 Hz, and there are now @{b} beats per second. What was the fork's frequency **before** the wax was added?
        choice:
          show: '@{it} Hz'
          right: {value: F + s * a}
          wrong:
            - value: F - s * a
              why: 'That fits the first count, but lowering this frequency would have made the beats @{s > 0 ? "faster" : "slower"}.'
            - value: F + s * b
              why: That is the fork's frequency with the wax on it.
            - value: F - s * b
              why: That uses the count made after waxing, and puts the fork on the wrong side of the tone.
        verify: abs(answer - F) == a and countOf(g(j) = abs(answer - j / 2 - F) == b, 1, 5) > 0
        steps:
          - title: List the frequencies that fit the first count
            text: |
              Beats give only the size of the difference, so the fork was at @{F - a} Hz or @{F + a} Hz.
          - title: Predict what the wax would do to each
            text: |
              Lowering @{F + a} Hz a little brings it closer to the tone and slows the beats. Lowering @{F - a} Hz takes it farther away and speeds them up.
          - title: Compare with what was heard
            text: |
              The beats became @{s > 0 ? "slower" : "faster"}, so the fork began at @{F + s * a} Hz and fell to @{F + s * b} Hz.
        takeaway: Nudge one frequency in a known direction to learn which side of the other it is on.
      - id: beats-on-a-screen
        title: A frequency from a microphone trace
        skill: 6
        variants:
          - {F: 60, T: 0.2}
          - {F: 50, T: 0.25}
          - {F: 40, T: 0.4}
        prompt: |
          A microphone picks up the hums of two fans. The faster fan hums at @{F} Hz, which is the higher of the two frequencies. The graph shows the combined signal. At what frequency does the other fan hum?
        figures:
          - alt: A rapid oscillation swells and fades. It is largest at 0 s, vanishes at @{T / 2} s, and is largest again at @{T} s and at @{2 * T} s.
            plot: |
              x 0..@{2 * T} "t (s)" step=@{T / 2}
              y 0..4.6 "Pressure" bare
              axes height=130
              fn 2.3 + cos(2*pi*@{F}*x) + cos(2*pi*@{F - 1 / T}*x) thin
        number:
          answer: F - 1 / T
          decimals: 1
          unit: Hz
          slips:
            - value: F - 2 / T
              why: That times from a loud moment to a quiet one, which is only half of a beat.
            - value: F + 1 / T
              why: That would give the same beats, but @{F} Hz is the higher of the two frequencies.
        verify: near(F * T - answer * T, 1)
        steps:
          - title: Time the slow swelling, not the rapid wiggles
            text: |
              The signal is largest when the two hums are in step, which happens every @{T} s.
          - title: Find the beat frequency
            text: |
              It is the number of swells in each second.
              $$f_\text{beat} = \frac{1}{@{T}} = @{1 / T}\ \text{Hz}$$
          - title: Step from the known frequency
            text: |
              The other hum is the lower one, so it is at $@{F} - @{1 / T} = @{F - 1 / T}$ Hz.
        takeaway: From one swell of a beat to the next, the higher tone gains exactly one cycle.
      - id: resonance-tube
        title: The speed of sound from a tube of water
        skill: 5
        kind: chain
        variants:
          - {f: 512, a: 15.5, b: 49.0}
          - {f: 440, a: 18.2, b: 57.7}
          - {f: 640, a: 12.0, b: 38.5}
        let:
          W: 2 * (b - a) / 100
        prompt: |
          A tuning fork of frequency @{f} Hz is held over a tube while the water in it is lowered. The air column resonates when it is @{a} cm long, and next when it is @{b} cm long. The antinode lies a small, unknown distance above the rim. What speed of sound do these results give?
        figures:
          - alt: Two upright tubes are open at the top and hold water. The air column is @{a} cm long in one and @{b} cm long in the other.
            diagram: |
              rect 0,0 1,4.5 fill blue
              line 0,6 0,0 1,0 1,6 thick
              dim 0,4.5 0,6 "@{a} cm" left
              rect 3,0 4,1.3 fill blue
              line 3,6 3,0 4,0 4,6 thick
              dim 4,1.3 4,6 "@{b} cm" right
              height 150
        number:
          answer: f * W
          decimals: 0
          unit: m/s
          slips:
            - value: 4 * a * f / 100
              why: That takes the first length as exactly a quarter of a wavelength, leaving out the part above the rim.
            - value: f * W / 2
              why: That takes the gap between resonances as a whole wavelength. Nodes are half a wavelength apart.
        verify: lam = 100 * answer / f; near(lam / 4 - a, 3 * lam / 4 - b)
        steps:
          - title: Decide what changes between the two resonances
            text: |
              The water's surface must be at a node. Lowering it to the next resonance adds one loop, which is half a wavelength.
          - title: Subtract to remove the unknown distance
            text: |
              The stretch above the rim is the same both times, so it cancels.
              $$\lambda = 2(@{b} - @{a}) = @{100 * W}\ \text{cm}$$
          - title: Multiply by the fork's frequency
            text: |
              The air vibrates at the frequency that drives it.
              $$v = (@{f})(@{W}) \approx @{fix(f * W, 0)}\ \text{m/s}$$
        takeaway: The distance between neighboring resonance lengths is half a wavelength, whatever happens at the open end.
      - id: trimming-an-organ-pipe
        title: Trimming a pipe to stop the beats
        skill: 5
        kind: chain
        variants:
          - {L: 85, b: 4}
          - {L: 68, b: 3}
          - {L: 100, b: 5}
        let:
          f: 17000 / L
          X: 85000 / (f - b)
        prompt: |
          Pipe P is @{L} cm long and open at both ends. Pipe Q is closed at one end, and is slightly too long to match P. Their fundamentals make @{b} beats per second. How many millimeters must be cut from Q to stop the beats? Take the speed of sound as 340 m/s, with antinodes exactly at open ends.
        number:
          answer: X - 5 * L
          decimals: 1
          unit: mm
          slips:
            - value: 2 * (X - 5 * L)
              why: That treats Q as open at both ends. With one end closed, it holds only a quarter of a wavelength.
            - value: X
              why: That is the whole present length of Q, not the amount to remove.
        verify: near(340 / (2 * L / 100) - 340 / (4 * (L / 200 + answer / 1000)), b)
        steps:
          - title: Find the note that is to be matched
            text: |
              The open pipe holds half a wavelength.
              $$f_P = \frac{340}{2(@{L / 100})} = @{f}\ \text{Hz}$$
          - title: Use the beats to find the other note
            text: |
              A pipe that is too long sounds too low, so Q is at $@{f} - @{b} = @{f - b}$ Hz.
          - title: Find the closed pipe's length for each note
            text: |
              It holds a quarter of a wavelength, so $L = v/(4f)$.
              $$\frac{340}{4(@{f - b})} \approx @{fix(X / 1000, 4)}\ \text{m}$$
              $$\frac{340}{4(@{f})} = @{fix(L / 200, 4)}\ \text{m}$$
          - title: Take the difference
            text: |
              In millimeters, the cut is $@{fix(X, 1)} - @{5 * L} = @{fix(X - 5 * L, 1)}$.
        takeaway: A closed pipe matches the fundamental of an open pipe that is twice as long.
