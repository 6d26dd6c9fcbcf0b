skills:
  - Find the displacement current in a capacitor and the field that it makes
  - Pick the Maxwell equation behind an observation
  - Relate the electric and magnetic fields of a wave
  - Link a wave's direction of travel to its two fields
  - Relate a wave's intensity to its field amplitude
  - Find the push of light on absorbing and reflecting surfaces
lessons:
  - id: four-equations
    title: The Four Equations
    cards:
      - title: Two laws about closed surfaces
        text: |
          **Gauss's law** says that electric field lines start and end on charge:
          $$\oint \vec E \cdot d\vec A = \frac{q_\text{enc}}{\varepsilon_0}$$
          **Gauss's law for magnetism** says that magnetic field lines never start or end, because no isolated pole has ever been found:
          $$\oint \vec B \cdot d\vec A = 0$$
          To test a field against either law, imagine a box and compare the flux going in with the flux coming out.
      - title: Two laws about closed loops
        text: |
          **Faraday's law** says that an electric field circulates around a changing magnetic flux:
          $$\oint \vec E \cdot d\vec l = -\frac{d\Phi_B}{dt}$$
          The **Ampère-Maxwell law** says that a magnetic field circulates around a current, and also around a changing electric flux:
          $$\oint \vec B \cdot d\vec l = \mu_0(I + I_d)$$
          To test a field against either, walk around a loop and add up the field along your path. The lines need not be curved for that total to be nonzero.
      - title: The current that crosses a gap
        text: |
          No charge crosses a charging capacitor's gap, but the electric flux there grows. Maxwell counted this as a **displacement current**:
          $$I_d = \varepsilon_0\frac{d\Phi_E}{dt}$$
          With vacuum in the gap, $\varepsilon_0\Phi_E$ is the charge on a plate, so the total $I_d$ equals the current in the wires, $C\,dV/dt$. A 2 μF capacitor gaining 500 V each second has 1 mA.

          It is spread evenly over the plates' area, and makes a magnetic field just as a real current would.
        figures:
          - alt: A current flows into the left plate of a capacitor and out of the right plate. A growing electric field crosses the gap.
            diagram: |
              line -3,0 0,0 "I" midarrow orange above
              line 2.4,0 5.4,0 "I" midarrow orange above
              line 0,-1.5 0,1.5 thick
              line 2.4,-1.5 2.4,1.5 thick
              arrow 0.3,1 2.1,1 "E" blue mid above
              arrow 0.3,0 2.1,0 blue
              arrow 0.3,-1 2.1,-1 blue
              height 110
    problems:
      - id: observation-to-law
        title: Four observations and their laws
        skill: 2
        prompt: |
          Match each observation to the equation that explains it most directly.
        match:
          - left: A cordless pad drives current in a phone's coil
            right: Faraday's law
            why: The pad's changing magnetic flux makes an electric field that circulates around the coil.
          - left: Each half of a snapped magnet has two poles
            right: Gauss's law for magnetism
            why: A lone pole would send a net magnetic flux through a surface around it.
          - left: A magnetic field circles a charging capacitor's gap
            right: Ampère-Maxwell law
            why: The growing electric flux in the gap acts like a current.
          - left: A charged metal ball has no net charge in its interior
            right: Gauss's law for electricity
            why: With no field in the metal, no closed surface within it can enclose a net charge.
        steps:
          - title: Separate the steady cases from the changing ones
            text: |
              The magnet and the ball are static, and concern where field lines can begin. That is the business of the two laws about closed surfaces.
          - title: Assign the steady cases by their field
            text: |
              Electric lines begin on charge, so no field means no charge inside the ball. Magnetic lines begin nowhere, so every piece of a magnet takes in as many as it sends out.
          - title: Ask what changes and what it produces
            text: |
              In the phone, a changing magnetic field produces an electric one, as Faraday's law says. In the capacitor, a changing electric field produces a magnetic one, which is Maxwell's addition to Ampère's law.
        takeaway: The Gauss laws say where field lines begin, and the other two say what fields circulate around.
      - id: displacement-current-from-field
        title: Current from a growing field
        skill: 1
        variants:
          - {r: 6.0, A: 20, B: 100, t: 2.0}
          - {r: 4.0, A: 50, B: 200, t: 0.50}
          - {r: 10, A: 30, B: 90, t: 4.0}
        let:
          S: pi * (r / 100)^2
          D: (B - A) / t * 1e9
          I: 8.85e-9 * S * D
        prompt: |
          A vacuum capacitor has circular plates of radius @{r} cm. The uniform field between them rises steadily from @{A} kV/m to @{B} kV/m in @{t} μs. What is the displacement current in the gap? Use $\varepsilon_0 = 8.85\times10^{-12}$ F/m.
        number:
          answer: I
          decimals: 2
          unit: mA
          slips:
            - value: I * B / (B - A)
              why: That uses the final field in place of the change in field.
            - value: 2 * I
              why: That adds the areas of both plates. The flux crosses the gap only once.
            - value: '0'
              why: No charge crosses the gap, but displacement current comes from the changing field.
        verify: near(A * 1000 + answer / 1000 * t * 1e-6 / (pi * r^2 * 1e-4) / 8.85e-12, B * 1000)
        steps:
          - title: Find how fast the field changes
            text: |
              In volts per meter per second,
              $$\frac{@{commas((B - A) * 1000)}}{@{t}\times10^{-6}} = @{sci(D, 2)}$$
          - title: Turn that into a rate of change of flux
            text: |
              The field crosses an area of $\pi(@{r / 100})^2 \approx @{sig(S, 4)}$ m² squarely.
              $$\begin{aligned} \frac{d\Phi_E}{dt} &= @{sig(S, 4)}(@{sci(D, 2)}) \\ &\approx @{sci(S * D, 4)} \end{aligned}$$
          - title: Convert it to a current
            text: |
              $$\begin{aligned} I_d &= \varepsilon_0(@{sci(S * D, 4)}) \\ &\approx @{sci(I / 1000, 4)}\ \text{A} \end{aligned}$$
              That is @{fix(I, 2)} mA, the same as the current in the capacitor's wires.
        takeaway: Displacement current depends on how fast the electric flux changes, and it matches the current in the leads.
      - id: impossible-field
        title: A field that cannot exist
        skill: 2
        kind: chain
        variants:
          - {field: magnetic, ax: x, key: gb}
          - {field: electric, ax: y, key: far}
          - {field: magnetic, ax: y, key: amp}
          - {field: electric, ax: x, key: ge}
        prompt: |
          A region of vacuum holds no charge or current, and nothing in it changes with time. A student claims that the @{field} field there points along $+x$ everywhere, and that its strength depends only on $@{ax}$, growing as $@{ax}$ increases. Which equation rules this out?
        choice:
          pick: key
          options:
            - id: ge
              text: Gauss's law for electricity
              why: That is broken by a net electric flux out of an empty box, which needs an electric field that grows along its own direction.
            - id: gb
              text: Gauss's law for magnetism
              why: That is broken by a net magnetic flux out of a box, which needs a magnetic field that grows along its own direction.
            - id: far
              text: Faraday's law of induction
              why: That is broken by a static electric field that circulates, which needs an electric field that varies across its own direction.
            - id: amp
              text: The Ampère-Maxwell law
              why: That is broken by magnetic circulation with no current, which needs a magnetic field that varies across its own direction.
        steps:
          - title: Test the field with a small box
            text: |
              Flux enters by the face at smaller $x$ and leaves by the face at larger $x$. @{key == "ge" or key == "gb" ? "The field is stronger at the exit, so there is a net outward flux." : "The field is the same on those two faces, so the net flux is zero."}
          - title: Test it with a small loop
            text: |
              Walk around a rectangle in the $xy$ plane, along the field on one side and against it on the opposite side. @{key == "ge" or key == "gb" ? "Those sides have matching fields, so the circulation is zero." : "One of those sides has the stronger field, so there is a net circulation."}
          - title: Ask what the nonzero result would need
            text: |
              @{key == "ge" ? "By the electric Gauss law, a net flux needs charge inside the box, and there is none." : key == "gb" ? "The magnetic Gauss law allows no net flux out of any box, since there are no isolated poles." : key == "far" ? "By the law of induction, a circulating electric field needs a changing magnetic flux, and nothing is changing." : "By the Ampère-Maxwell law, a circulating magnetic field needs a current or a changing electric flux, and there is neither."}
        takeaway: Parallel field lines that strengthen along their length have a net flux, and those that strengthen sideways have a circulation.
      - id: displacement-current-in-rc
        title: Displacement current partway through charging
        skill: 1
        kind: chain
        variants:
          - {E: 100, V: 40, R: 20, C: 50, d: 2.0}
          - {E: 60, V: 45, R: 10, C: 30, d: 1.0}
          - {E: 250, V: 50, R: 25, C: 80, d: 0.50}
        let:
          I: (E - V) / R
        prompt: |
          An ideal @{E} V battery charges a vacuum capacitor of @{C} pF through @{R} kΩ. The plates are @{d} mm apart. What is the total displacement current between them at the instant when their voltage is @{V} V?
        choice:
          show: '@{fix(it, 1)} mA'
          right: {value: I}
          wrong:
            - value: E / R
              why: That is the value at the very start, before the capacitor's voltage opposes the battery.
            - value: V / R
              why: That divides the capacitor's voltage by the resistance. The resistor has the rest of the battery's voltage.
            - value: '0'
              why: That is the flow of charge across the gap. The field there is still growing, so the displacement current is not zero.
        verify: v(s) = E * (1 - exp(-s)); t = root(f(s) = v(s) - V, 0, 10); A = C * 1e-12 * d / 1000 / 8.85e-12; near(answer / 1000, 8.85e-12 * A * slope(g(s) = v(s) / (d / 1000), t) / (R * C * 1e-9), 1e-4)
        steps:
          - title: Relate the flux in the gap to the charge on a plate
            text: |
              By Gauss's law, $\varepsilon_0\Phi_E = Q$. Their rates of change match too, so the size of the plates and of the gap do not matter.
              $$I_d = \varepsilon_0\frac{d\Phi_E}{dt} = \frac{dQ}{dt}$$
          - title: Find the voltage that drives charge to the plate
            text: |
              By the loop rule, the resistor has what the capacitor does not.
              $$@{E} - @{V} = @{E - V}\ \text{V}$$
          - title: Find the current at that instant
            text: |
              The resistor's current is $dQ/dt$, and volts over kilohms gives milliamperes.
              $$I_d = \frac{@{E - V}}{@{R}} = @{fix(I, 1)}\ \text{mA}$$
        takeaway: At every instant, the displacement current in a vacuum capacitor equals the current in its wires.
      - id: magnetic-field-in-gap
        title: Magnetic field between the plates
        skill: 1
        kind: chain
        variants:
          - {I: 2.5, R: 5.0, r: 2.0}
          - {I: 4.8, R: 8.0, r: 6.0}
          - {I: 2.7, R: 6.0, r: 2.0}
        let:
          J: I * (r / R)^2
          B: 20 * J / r
        prompt: |
          Long, straight leads carry @{I} A to a capacitor with closely spaced circular plates of radius @{R} cm. What is the magnetic field at that instant at P, in the gap and @{r} cm from the axis? Use $\mu_0 = 4\pi\times10^{-7}$ T·m/A.
        figures:
          - alt: Seen along the axis, P lies on a circle of radius @{r} cm, inside the edge of a plate of radius @{R} cm.
            diagram: |
              circle 0,0 @{R} fill blue
              circle 0,0 @{r} dashed orange
              point 0,0
              point 0,@{r} "P" above
              arrow 0,0 @{R}<-20 "@{R} cm" tip
              height 150
        number:
          answer: B
          decimals: 1
          unit: μT
          slips:
            - value: 20 * I / r
              why: That is the field beside a lead. In the gap, only part of the displacement current passes inside P.
            - value: 20 * I / R
              why: That scales the enclosed displacement current with the radius. It goes with the area.
            - value: '0'
              why: No charge crosses the gap, but the changing electric field still makes a magnetic field.
        verify: rate = I / (8.85e-12 * pi * (R / 100)^2); near(answer * 2 * pi * r / 100, 0.4 * pi * 8.85e-12 * rate * pi * (r / 100)^2)
        steps:
          - title: Describe what takes the current's place in the gap
            text: |
              The electric field grows at the same rate all across the plates. So a displacement current of @{I} A is spread evenly over their area.
          - title: Find the part inside a circle through P
            text: |
              Its share of the total is its share of the area.
              $$@{I}\left(\frac{@{r}}{@{R}}\right)^2 = @{J}\ \text{A}$$
          - title: Apply the Ampère-Maxwell law to that circle
            text: |
              By symmetry, $B(2\pi r) = \mu_0I_d$.
              $$\begin{aligned} B &= \frac{(2\times10^{-7})(@{J})}{@{r / 100}} \\ &= @{sci(B * 1e-6, 2)}\ \text{T} \end{aligned}$$
              That is @{fix(B, 1)} μT.
        takeaway: The gap of a charging capacitor has the magnetic field of a thick wire as wide as its plates.
  - id: fields-of-a-wave
    title: The Fields of a Wave
    cards:
      - title: Two fields in step
        text: |
          Changing electric and magnetic fields can sustain each other and travel through vacuum at $c = 3.00\times10^8$ m/s. In a plane wave they rise and fall **together**, and at every point and instant
          $$E = cB$$
          An electric amplitude of 600 V/m goes with a magnetic amplitude of 2 μT.

          A charge in the wave feels $qE$ from one field. If it moves at speed $v$ across the other, it also feels $qvB$.
      - title: Three directions at right angles
        text: |
          Both fields are perpendicular to the direction of travel and to each other. The wave moves along $\vec E \times \vec B$: point your right fingers along $\vec E$, curl them toward $\vec B$, and follow your thumb.

          With right-handed axes,
          $$\begin{aligned} \hat x \times \hat y &= \hat z \\ \hat y \times \hat z &= \hat x \\ \hat z \times \hat x &= \hat y \end{aligned}$$
          Swapping the order, or reversing either vector, reverses the result.
        figures:
          - alt: The electric field points up, the magnetic field points out of the screen, and the wave travels to the right.
            diagram: |
              arrow 0,0.4 0,2.6 "E" blue tip
              arrow 0.4,0 3.6,0 "travel" green tip
              field 0,0 out
              text -0.4,0 "B" left
              height 110
      - title: Reading a wave's formula
        text: |
          The field $E_y = E_0\sin(kx - \omega t)$ points along $y$ but **travels** along $x$. To stay on a crest as $t$ grows, $x$ must grow too, so this wave moves toward $+x$. With $kx + \omega t$, it moves toward $-x$.

          The wavelength is $2\pi/k$, the frequency is $\omega/(2\pi)$, and $c = f\lambda$. A 100 MHz wave is therefore 3 m long. Points half a wavelength apart have opposite fields.
    problems:
      - id: magnetic-amplitude
        title: Magnetic amplitude of a radio wave
        skill: 3
        variants:
          - {E: 6, T: 10}
          - {E: 9, T: 20}
          - {E: 12, T: 8}
        prompt: |
          The graph shows the electric field at one point as a plane radio wave passes through vacuum. What is the amplitude of its magnetic field? Use $c = 3.00\times10^8$ m/s.
        figures:
          - alt: The electric field is a sine wave between plus and minus @{E} volts per meter, with a period of @{T} nanoseconds.
            plot: |
              x 0..@{2 * T} "t (ns)" step=@{T / 2}
              y -15..15 "E (V/m)" step=3
              axes height=200
              fn @{E}*cos(2*pi*x/@{T})
        number:
          answer: E / 0.3
          decimals: 0
          unit: nT
          slips:
            - value: 2 * E / 0.3
              why: That uses the swing from trough to crest, which is twice the amplitude.
            - value: E / 0.3 / sqrt(2)
              why: That is the rms magnetic field. The amplitude is the peak value.
        verify: near(answer * 1e-9, integrate(f(t) = E * 2 * pi / (0.3 * T) * sin(2 * pi * t / T), 0, T / 4) * 1e-9)
        steps:
          - title: Read the electric amplitude
            text: |
              Measure from zero to a crest, which gives @{E} V/m. The period is not needed, since the ratio of the fields is the same at every frequency.
          - title: Use the fixed ratio of the fields
            text: |
              In a plane wave in vacuum, $B = E/c$.
              $$\frac{@{E}}{3.00\times10^8} = @{sci(E / 3e8, 2)}\ \text{T}$$
          - title: Convert to the unit wanted
            text: |
              A nanotesla is $10^{-9}$ T, so the amplitude is @{fix(E / 0.3, 0)} nT. It peaks at the same moments as the electric field.
        takeaway: A wave's magnetic amplitude is its electric amplitude divided by the speed of light.
      - id: travel-directions
        title: Where four waves are heading
        skill: 4
        prompt: |
          Each line gives the directions of a plane wave's fields at one point and instant. With right-handed axes, match it to the wave's direction of travel.
        match:
          - left: $\vec E$ along $+y$, $\vec B$ along $+x$
            right: Toward $-z$
            why: This is $\hat x \times \hat y$ with the order swapped, which reverses it.
          - left: $\vec E$ along $-x$, $\vec B$ along $-y$
            right: Toward $+z$
            why: Reversing both fields leaves their cross product unchanged.
          - left: $\vec E$ along $-z$, $\vec B$ along $+x$
            right: Toward $-y$
            why: $\hat z \times \hat x$ is $\hat y$, and the one minus sign reverses it.
          - left: $\vec E$ along $+x$, $\vec B$ along $-z$
            right: Toward $+y$
            why: $\hat x \times \hat z$ is $-\hat y$, and the minus sign on the magnetic field reverses it again.
        verify: cross([0, 1, 0], [1, 0, 0])[3] == -1 and cross([-1, 0, 0], [0, -1, 0])[3] == 1 and cross([0, 0, -1], [1, 0, 0])[2] == -1 and cross([1, 0, 0], [0, 0, -1])[2] == 1
        steps:
          - title: Find the axis that neither field uses
            text: |
              A wave travels at right angles to both of its fields. Two of these waves therefore move along $z$, and two along $y$.
          - title: Get the sense along one axis from the cross product
            text: |
              The electric field comes first in $\vec E \times \vec B$.
              $$\begin{aligned} \hat y \times \hat x &= -\hat z \\ (-\hat x) \times (-\hat y) &= \hat z \end{aligned}$$
          - title: Repeat for the other axis
            text: |
              Start from $\hat z \times \hat x = \hat y$, and reverse it once for each swap or minus sign.
              $$\begin{aligned} (-\hat z) \times \hat x &= -\hat y \\ \hat x \times (-\hat z) &= \hat y \end{aligned}$$
        takeaway: A wave travels along the cross product of its electric field with its magnetic field, in that order.
      - id: magnetic-direction-on-map
        title: The missing field direction
        skill: 4
        variants:
          - {go: north, el: straight up, k: [0, 1, 0], E: [0, 0, 1], axis: east-west, key: east}
          - {go: straight down, el: east, k: [0, 0, -1], E: [1, 0, 0], axis: north-south, key: south}
          - {go: west, el: straight up, k: [-1, 0, 0], E: [0, 0, 1], axis: north-south, key: north}
        prompt: |
          A plane radio wave travels @{go}. At a point and instant where its electric field points @{el}, which way does its magnetic field point?
        choice:
          pick: key
          options:
            - id: north
              text: North
              why: '@{axis == "north-south" ? "With that field, the wave would travel the opposite way." : "That lies along the line of travel, and both fields must be across it."}'
            - id: south
              text: South
              why: '@{axis == "north-south" ? "That takes the cross product in the wrong order, which reverses the wave." : "That points back along the line of travel, and a wave has no field in that direction."}'
            - id: east
              text: East
              why: That is not at right angles to both the electric field and the direction of travel.
            - id: west
              text: West
              why: '@{axis == "east-west" ? "That is on the correct axis, but it would send the wave the opposite way." : "The east-west axis is already taken by the electric field or the travel."}'
        verify: 'B = answer == "east" ? [1, 0, 0] : answer == "west" ? [-1, 0, 0] : answer == "north" ? [0, 1, 0] : [0, -1, 0]; dot(cross(E, B), k) == 1'
        steps:
          - title: Narrow it down to one axis
            text: |
              The magnetic field is at right angles to both the travel (@{go}) and the electric field (@{el}). Only the @{axis} axis is left.
          - title: Set your right hand by what you know
            text: |
              The wave moves along $\vec E \times \vec B$. Point your thumb @{go} and your straight fingers @{el}.
          - title: Read off the remaining direction
            text: |
              Your fingers now curl toward the @{key}, so that is the magnetic field. Half a cycle later both fields have reversed, and the wave still travels @{go}.
        takeaway: Any two of a wave's three directions fix the third.
      - id: magnetic-force-in-wave
        title: Two forces on an electron in a wave
        skill: 3
        kind: chain
        variants:
          - {F: 4.8, v: 6.0}
          - {F: 8.0, v: 1.5}
          - {F: 2.4, v: 9.0}
        let:
          E: F * 1e-16 / 1.6e-19
          B: E / 3e8
          M: 1.6e-19 * v * 1e6 * B
        prompt: |
          An electron moves at $@{v}\times10^6$ m/s, parallel to the electric field of a plane wave in vacuum. At one instant, the electric force on it is $@{F}\times10^{-16}$ N. What is the size of the magnetic force on it then? Use $c = 3.00\times10^8$ m/s.
        figures:
          - alt: A wave travels to the right with its electric field pointing up. An electron in it moves upward.
            diagram: |
              arrow 0,0 0,2.4 "E" blue tip
              arrow 0,0 5,0 "travel" gray tip
              arrow 2.5,0.9 2.5,2.4 "v" green tip
              point 2.5,0.9 "electron" right
              height 110
        choice:
          show: '$@{sci(it * 1e-18, 2)}$ N'
          right: {value: M * 1e18}
          wrong:
            - value: F * 100
              why: The two fields carry equal energy, but their forces would be equal only at the speed of light.
            - value: F * 100 * 300 / v
              why: That has the ratio of speeds upside down. The magnetic field is $E/c$, so its force is the smaller.
            - value: '0'
              text: Exactly zero
              why: The force vanishes for motion along the magnetic field. This electron moves at right angles to it.
        verify: near(answer, norm(cross([0, v * 1e6, 0], cross([1, 0, 0], [0, F * 100, 0]) / 3e8)))
        steps:
          - title: Find the angle between the motion and the magnetic field
            text: |
              The wave's two fields are perpendicular. Moving along the electric field means moving squarely across the magnetic one, so $F_B = evB$.
          - title: Compare the two forces
            text: |
              At every instant $B = E/c$, so the charge and the field both cancel.
              $$\frac{F_B}{F_E} = \frac{evB}{eE} = \frac{v}{c}$$
          - title: Scale the electric force
            text: |
              The electron moves at @{v / 300} of the speed of light.
              $$\begin{aligned} F_B &= @{v / 300}(@{F}\times10^{-16}) \\ &= @{sci(M, 2)}\ \text{N} \end{aligned}$$
        takeaway: A wave pushes slow charges almost entirely through its electric field.
      - id: magnetic-wave-formula
        title: The magnetic half of a wave
        skill: 4
        kind: chain
        variants:
          - {E: 60, sg: 1, op: '+'}
          - {E: 150, sg: -1, op: '-'}
          - {E: 24, sg: 1, op: '+'}
        let:
          B: E / 0.3
        prompt: |
          A plane wave in vacuum has an electric field with one component, in V/m:
          $$E_x = @{E}\cos(kz @{op} \omega t)$$
          Here $k$ and $\omega$ are positive, and the axes are right-handed. What is the magnetic field at $t = 0$, half a wavelength along the $z$ axis from the origin? Use $c = 3.00\times10^8$ m/s.
        choice:
          show: '@{fix(abs(it[1] + it[2]), 0)} nT along @{it[1] + it[2] > 0 ? "positive" : "negative"} @{it[1] == 0 ? "y" : "x"}'
          right: {value: '[0, sg * B]'}
          wrong:
            - value: '[0, -sg * B]'
              why: That is the field at the origin. With the reversed electric field here, it would send the wave the wrong way.
            - value: '[-B, 0]'
              why: That is the direction of the electric field there. The magnetic field is at right angles to it.
            - value: '[0, 0]'
              text: Zero at that point and time
              why: That puts the fields a quarter cycle apart. In a traveling wave they peak together.
        verify: near(answer[2], -integrate(f(t) = slope(g(z) = E * cos(z + sg * t), pi), -pi / 2, 0) / 0.3, 1e-4) and answer[1] == 0
        steps:
          - title: Find which way the wave travels
            text: |
              A crest keeps $kz @{op} \omega t$ constant. As $t$ grows, $z$ must @{sg > 0 ? "fall" : "rise"}, so the wave moves toward @{sg > 0 ? "negative" : "positive"} $z$.
          - title: Find the electric field at that point
            text: |
              Half a wavelength makes $kz = \pi$, so the field points along negative $x$.
              $$E_x = @{E}\cos(\pi) = @{-E}\ \text{V/m}$$
          - title: Find the size of the magnetic field
            text: |
              The two fields are in step, so this one is at full strength too.
              $$\frac{@{E}}{3.00\times10^8} = @{sci(E / 3e8, 2)}\ \text{T}$$
          - title: Choose the direction that gives the right travel
            text: |
              Since $(-\hat x) \times \hat y = -\hat z$, a field along positive $y$ would send the wave toward negative $z$. This wave needs @{fix(B, 0)} nT along @{sg > 0 ? "positive" : "negative"} $y$.
        takeaway: Get the travel from the sign in the phase, and then choose the magnetic direction to fit the local electric field.
  - id: intensity-and-pressure
    title: Intensity and Radiation Pressure
    cards:
      - title: Intensity is power per area
        text: |
          A wave's **intensity** $I$ is the average power that crosses each square meter facing it. For a sinusoidal wave with electric amplitude $E_0$,
          $$I = \tfrac12c\varepsilon_0E_0^2$$
          The half comes from averaging a squared sine, and the magnetic field's energy is already included. In SI units $\tfrac12c\varepsilon_0 \approx 0.001328$, so an amplitude of 100 V/m carries about 13 W/m².

          A source that radiates power $P$ equally in all directions spreads it over a sphere, so $I = P/(4\pi r^2)$.
      - title: Light carries momentum
        text: |
          Light with energy $U$ has momentum $U/c$. A surface that squarely **absorbs** a power $P$ therefore feels a force $P/c$, which is a pressure of $I/c$. A **mirror** reverses the momentum, and feels twice as much.

          A black 2 m² panel facing 900 W/m² feels
          $$F = \frac{900 \times 2}{3.00\times10^8} = 6\times10^{-6}\ \text{N}$$
          For a surface that does some of each, treat the absorbed and reflected parts separately.
        figures:
          - alt: Light stops at a black surface and pushes it with force F. Light bounces back from a mirror and pushes it with force 2F.
            diagram: |
              arrow 0,2.6 2.8,2.6 orange
              line 3,1.8 3,3.4 thick gray
              arrow 3.2,2.6 4.4,2.6 "F" green tip
              text -0.2,2.6 "Absorbed" left
              arrow 0,0.7 2.8,0.7 orange
              arrow 2.8,0.1 0,0.1 orange
              line 3,-0.4 3,1.2 thick
              arrow 3.2,0.4 5.6,0.4 "2F" green tip
              text -0.2,0.4 "Reflected" left
              height 120
    problems:
      - id: power-through-window
        title: Power through an opening
        skill: 5
        variants:
          - {E: 800, a: 50, b: 80}
          - {E: 600, a: 40, b: 60}
          - {E: 450, a: 90, b: 120}
        let:
          I: 0.5 * 3e8 * 8.85e-12 * E^2
          A: a * b / 1e4
        prompt: |
          A sinusoidal light wave with an electric amplitude of @{E} V/m passes squarely through an opening @{a} cm by @{b} cm. What average power goes through? Use $c = 3.00\times10^8$ m/s and $\varepsilon_0 = 8.85\times10^{-12}$ F/m.
        number:
          answer: I * A
          decimals: 0
          unit: W
          slips:
            - value: 2 * I * A
              why: That is the power at the instant when the field peaks. The average is half of it.
            - value: I
              why: That is the intensity, the power through a whole square meter.
        verify: near(answer, 3e8 * a * b * 1e-4 * 8.85e-12 * integrate(f(u) = (E * sin(2 * pi * u))^2, 0, 1))
        steps:
          - title: Relate the energy flow to the field
            text: |
              Intensity follows the square of the amplitude, $I = \tfrac12c\varepsilon_0E_0^2$. In SI units, the constant is
              $$\begin{aligned} &\tfrac12(3.00\times10^8)(8.85\times10^{-12}) \\ &= 0.0013275 \end{aligned}$$
          - title: Find the power on each square meter
            text: |
              The one half has already averaged over the cycle, so use the peak field.
              $$0.0013275(@{E})^2 \approx @{fix(I, 1)}\ \text{W/m}^2$$
          - title: Multiply by the area of the opening
            text: |
              It is $@{a / 100} \times @{b / 100} = @{A}$ m², all of it facing the wave.
              $$P = @{fix(I, 1)} \times @{A} \approx @{fix(I * A, 0)}\ \text{W}$$
        takeaway: A wave's intensity follows the square of its amplitude, and power is intensity times area.
      - id: rank-light-forces
        title: Ranking the push on four panels
        skill: 6
        prompt: |
          Four flat panels squarely face the same broad beam of light. Order them by the force that the light exerts, smallest first.

          | Panel | Area | What it does |
          |---|---|---|
          | P | 2 m² | Reflects all |
          | Q | 3 m² | Absorbs all |
          | R | 3 m² | Reflects half, absorbs half |
          | S | 5 m² | Absorbs half, passes half |
        order:
          - text: Panel S
            why: Light that passes through gives no push, so it acts like 2.5 m² of absorber.
          - text: Panel Q
            why: It takes all the momentum that falls on 3 m².
          - text: Panel P
            why: Reflection doubles the push, so it acts like 4 m² of absorber.
          - text: Panel R
            why: Half of its light counts once and half counts twice, which makes 4.5 m² of absorber.
        steps:
          - title: Ask how much momentum each fate of the light delivers
            text: |
              Light that passes through keeps its momentum. Absorbed light gives it up once, and reflected light gives twice as much because it is reversed.
          - title: Weight each area by those factors
            text: |
              The force is $I/c$ times the weighted area.
              $$\begin{aligned} A_P &= 2 \times 2 = 4 \\ A_Q &= 3 \times 1 = 3 \\ A_R &= 3(0.5 \times 2 + 0.5) = 4.5 \\ A_S &= 5 \times 0.5 = 2.5 \end{aligned}$$
          - title: Rank the weighted areas
            text: |
              The intensity is the same for all, so the forces rise in the order S, Q, P, R. The largest panel feels the least.
        takeaway: Count transmitted light zero times, absorbed light once and reflected light twice.
      - id: field-from-beacon
        title: Field strength far from a beacon
        skill: 5
        kind: chain
        variants:
          - {P: 500, r: 2.0}
          - {P: 60, r: 1.5}
          - {P: 2000, r: 5.0}
        let:
          I: P / (4 * pi * (1000 * r)^2)
          E: sqrt(I / 0.0013275)
        prompt: |
          A beacon in space radiates an average of @{P} W as a sinusoidal wave, equally in all directions. What is the amplitude of its electric field @{r} km away? Use $c = 3.00\times10^8$ m/s and $\varepsilon_0 = 8.85\times10^{-12}$ F/m.
        number:
          answer: 1000 * E
          decimals: 0
          unit: mV/m
          slips:
            - value: 2000 * E
              why: That spreads the power over a disk of area $\pi r^2$. It spreads over a whole sphere.
            - value: 1000 * E / sqrt(2)
              why: That leaves out the one half in the intensity, and so gives the rms field.
        verify: near(P, 4 * pi * (1000 * r)^2 * integrate(f(u) = (answer / 1000 * sin(2 * pi * u))^2, 0, 1) / 3e8 / (4e-7 * pi), 0.002)
        steps:
          - title: Spread the power over the surface that it crosses
            text: |
              All of it passes through a sphere of radius @{1000 * r} m.
              $$\begin{aligned} I &= \frac{@{P}}{4\pi(@{1000 * r})^2} \\ &\approx @{sci(I, 3)}\ \text{W/m}^2 \end{aligned}$$
          - title: Work back to the square of the amplitude
            text: |
              In $I = \tfrac12c\varepsilon_0E_0^2$, the constant $\tfrac12c\varepsilon_0$ is 0.0013275 in SI units.
              $$E_0^2 = \frac{@{sci(I, 3)}}{0.0013275} \approx @{sig(E^2, 3)}$$
          - title: Take the root
            text: |
              $$E_0 = \sqrt{@{sig(E^2, 3)}} \approx @{fix(E, 3)}\ \text{V/m}$$
              That is @{fix(1000 * E, 0)} mV/m. Twice as far away, it would be half as large.
        takeaway: From a point source, intensity falls as the distance squared, so the field amplitude falls as the distance.
      - id: laser-lifts-foil
        title: Field needed to float a foil
        skill: 6
        kind: chain
        variants:
          - {t: 0.50, rho: 2700}
          - {t: 0.20, rho: 10500}
          - {t: 0.10, rho: 8900}
        let:
          p: rho * t * 1e-6 * 9.8
          I: p * 1.5e8
          E: sqrt(I / 0.0013275)
        prompt: |
          A horizontal, perfectly reflecting foil in a vacuum is @{t} μm thick and has a density of @{commas(rho)} kg/m³. A sinusoidal laser beam shines straight up on its whole underside. What electric amplitude must the incoming beam have to support it? Use $g = 9.8\ \text{m/s}^2$, $c = 3.00\times10^8$ m/s and $\varepsilon_0 = 8.85\times10^{-12}$ F/m.
        choice:
          show: '@{fix(it, 0)} kV/m'
          right: {value: E / 1000}
          wrong:
            - value: E * sqrt(2) / 1000
              why: That uses the pressure on an absorber. A mirror gets twice the push from the same beam.
            - value: E / sqrt(2) / 1000
              why: That is the rms field. The amplitude is $\sqrt2$ times as large.
            - value: 2 * E / 1000
              why: That doubles the intensity needed because of the reflection, when it should be halved.
        verify: near(2 * 8.85e-12 * integrate(f(u) = (1000 * answer * sin(2 * pi * u))^2, 0, 1) / (rho * t * 1e-6), 9.8)
        steps:
          - title: Find the pressure that balances the weight
            text: |
              Weight and push both grow with area, so consider one square meter. Its weight is density times thickness times $g$.
              $$\begin{aligned} p &= @{rho}(@{t}\times10^{-6})(9.8) \\ &\approx @{sig(p, 4)}\ \text{Pa} \end{aligned}$$
          - title: Find the intensity that gives this pressure
            text: |
              The light is reflected, so $p = 2I/c$.
              $$\begin{aligned} I &= \tfrac12(@{sig(p, 4)})(3.00\times10^8) \\ &\approx @{sci(I, 3)}\ \text{W/m}^2 \end{aligned}$$
          - title: Convert intensity to amplitude
            text: |
              Divide by $\tfrac12c\varepsilon_0$, which is 0.0013275 in SI units, and take the root.
              $$\begin{aligned} E_0 &= \sqrt{\frac{@{sci(I, 3)}}{0.0013275}} \\ &\approx @{sci(E, 2)}\ \text{V/m} \end{aligned}$$
              That is @{fix(E / 1000, 0)} kV/m.
        takeaway: Intensity is the link between a wave's field amplitude and the pressure that it exerts.
      - id: solar-sail
        title: Speed gained by a solar sail
        skill: 6
        kind: chain
        variants:
          - {A: 1200, m: 40, n: 1.5, f: 80}
          - {A: 800, m: 25, n: 2.0, f: 90}
          - {A: 2000, m: 100, n: 0.70, f: 85}
        let:
          I: 1360 / n^2
          F: (1 + f / 100) * I * A / 3e8
          v: F / m * 86400
        prompt: |
          Sunlight has an intensity of 1360 W/m² at the earth's distance from the sun. A probe of total mass @{m} kg is at @{n} times that distance, with a sail of @{A} m² squarely facing the sun. The sail reflects @{f}% of the light straight back and absorbs the rest. What change in velocity does the light alone give it in one day (86,400 s)? Use $c = 3.00\times10^8$ m/s, and ignore re-emitted heat.
        number:
          answer: v
          decimals: 1
          unit: m/s
          slips:
            - value: v * n
              why: That scales the intensity with the distance. It follows the inverse square.
            - value: v * 2 / (1 + f / 100)
              why: That treats the sail as a perfect mirror. The absorbed light pushes only half as hard.
            - value: v * 2 * f / (100 + f)
              why: That counts only the reflected light. The absorbed light delivers its momentum too.
        verify: U = 1360 * 4 * pi * A / (4 * pi * n^2) * 86400; near(m * answer - f / 100 * U / 3e8, U / 3e8)
        steps:
          - title: Find the intensity at the probe
            text: |
              The sun's power spreads over a sphere, whose area follows the distance squared.
              $$I = \frac{1360}{@{n}^2} \approx @{sig(I, 4)}\ \text{W/m}^2$$
          - title: Weight the two fates of the light
            text: |
              Reflected light delivers twice its momentum, and absorbed light delivers it once.
              $$2 \times @{f / 100} + @{1 - f / 100} = @{1 + f / 100}$$
          - title: Find the force on the sail
            text: |
              Momentum arrives at a rate $IA/c$.
              $$\begin{aligned} F &= \frac{@{1 + f / 100}(@{sig(I, 4)})(@{A})}{3.00\times10^8} \\ &\approx @{sig(F, 4)}\ \text{N} \end{aligned}$$
          - title: Apply it for a day
            text: |
              The distance from the sun barely changes in that time, so the force is steady and $\Delta v = Ft/m$.
              $$\frac{@{sig(F, 4)} \times 86400}{@{m}} \approx @{fix(v, 1)}\ \text{m/s}$$
        takeaway: Light's push is tiny, but on a large, light sail it adds up to a useful change in speed.
