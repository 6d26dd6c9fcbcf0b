skills:
  - Find electric field and potential with Coulomb's and Gauss's laws
  - Find the magnetic field, force and torque due to steady currents
  - Find induced voltage and displacement current from Maxwell's equations
  - Find a plane wave's speed, wavelength, impedance and attenuation
  - Find a line's characteristic impedance, reflection coefficient and standing wave ratio
  - Find what a source sees through quarter-wave and half-wave lines
lessons:
  - id: static-fields
    title: Static Electric and Magnetic Fields
    cards:
      - title: Fields of charges
        text: |
          A point charge makes a field $E = kQ/r^2$, with $k \approx 8.99 \times 10^9$ N·m²/C². It points away from a positive charge and toward a negative one. Several fields add **as vectors**.

          **Gauss's law** says that the flux of $\varepsilon\mathbf{E}$ out of a closed surface equals the charge inside. Around a long line of charge $\rho_L$, a cylinder gives
          $$E = \frac{\rho_L}{2\pi\varepsilon r}$$
          Voltage is the integral of the field, so between the radii $a$ and $b$,
          $$V = \frac{\rho_L}{2\pi\varepsilon}\ln\frac{b}{a}$$
      - title: Fields of currents
        text: |
          **Ampère's law** says that the integral of $\mathbf{H}$ around a closed path equals the net current through it. On a circle centered on a long conductor,
          $$H = \frac{I_\text{enc}}{2\pi r} \qquad B = \mu H$$
          Count only the current **inside** the circle, with its sign. At 2 cm from a 10 A wire in air, $H \approx 79.6$ A/m and $B = 100$ μT. Point your right thumb along the current, and your fingers curl with the field.
        figures:
          - alt: A current comes out of the page, and its magnetic field circles it counterclockwise.
            diagram: |
              height 130
              field 0,0 out "I"
              arc 0,0 2 20..360 arrow blue
              text 2.6,0.6 "H"
      - title: Force and torque
        text: |
          A straight wire in a magnetic field feels $\mathbf{F} = I\mathbf{L} \times \mathbf{B}$. So 0.5 m of wire carrying 4 A across a 0.3 T field feels 0.6 N. It follows that parallel currents **attract** and opposite currents **repel**.

          In a uniform field, the forces on a closed coil cancel but leave a torque:
          $$T = NIAB\sin\theta$$
          The angle $\theta$ is between the field and the **normal** to the coil, so the torque is greatest when the field lies in the coil's plane.
    problems:
      - id: doubling-the-distance
        title: How four fields change with distance
        skill: 1
        prompt: |
          A probe in free space is moved to twice its distance from the center, axis or plane of each uniform charge distribution. Match each case to the change in electric field strength.
        match:
          - left: Outside a charged sphere
            right: Falls to a quarter
            why: The same flux spreads over a sphere with four times the area.
          - left: Beside an infinite line
            right: Falls to a half
            why: The same flux spreads over a cylinder with twice the area.
          - left: Above an infinite sheet
            right: Stays the same
            why: The field lines are parallel, so the flux does not spread at all.
          - left: Staying inside a solid ball of charge
            right: Doubles
            why: The surface encloses eight times the charge with only four times the area.
        steps:
          - title: Write the field in terms of a Gaussian surface
            text: |
              When the field is uniform over the area $A$ that it crosses, Gauss's law gives
              $$E = \frac{Q_\text{enc}}{\varepsilon_0 A}$$
          - title: Take the cases where the enclosed charge is fixed
            text: |
              A sphere's area grows as $r^2$ and a cylinder's as $r$. The ends of a box through a sheet do not grow. The fields therefore go as $1/r^2$, $1/r$ and a constant.
          - title: Let the enclosed charge grow too
            text: |
              Inside the ball, the enclosed charge grows as $r^3$ and the area as $r^2$, so the field is proportional to $r$.
        takeaway: A symmetric field follows the enclosed charge divided by the area through which its flux passes.
      - id: coil-torque
        title: Torque on a tilted coil
        skill: 2
        variants:
          - {N: 50, a: 8, b: 5, I: 3, B: 0.6, th: 30}
          - {N: 120, a: 6, b: 4, I: 2, B: 0.8, th: 65}
          - {N: 80, a: 10, b: 12, I: 1.5, B: 0.5, th: 20}
        let:
          A: a * b / 10000
          mom: N * I * A
        prompt: |
          A flat rectangular coil of @{N} turns measures @{a} cm by @{b} cm and carries @{I} A. A uniform field of @{B} T makes an angle of @{th}° with the **plane** of the coil. What is the magnitude of the torque on the coil?
        number:
          answer: mom * B * cosd(th)
          significant: 3
          unit: N·m
          slips:
            - value: mom * B * sind(th)
              why: That takes the sine of the angle to the plane. The sine belongs with the angle to the coil's normal.
            - value: mom * B
              why: That is the greatest possible torque, reached only when the field lies in the coil's plane.
        verify: fld = [B * cosd(th), 0, B * sind(th)]; near(answer, 2 * norm(cross([a / 200, 0, 0], cross([0, N * I * b / 100, 0], fld))))
        steps:
          - title: Find the coil's magnetic moment
            text: |
              Each turn encloses @{A} m², and the moment is $NIA$.
              $$(@{N})(@{I})(@{A}) = @{mom}\ \text{A}\cdot\text{m}^2$$
          - title: Measure the angle from the normal
            text: |
              The moment is perpendicular to the coil, so it makes $90^\circ - @{th}^\circ = @{90 - th}^\circ$ with the field.
          - title: Take the cross product of moment and field
            text: |
              Its magnitude uses the sine of the angle between them.
              $$\begin{aligned} T &= (@{mom})(@{B})\sin @{90 - th}^\circ \\ &\approx @{sig(mom * B * cosd(th), 3)}\ \text{N}\cdot\text{m} \end{aligned}$$
        takeaway: Check whether an angle is measured from a coil's plane or from its normal.
      - id: field-in-coax-shield
        title: Magnetic field within a cable's outer conductor
        skill: 2
        kind: chain
        variants:
          - {I: 60, b: 6, c: 10, r: 8}
          - {I: 40, b: 4, c: 8, r: 7}
          - {I: 90, b: 5, c: 10, r: 7}
        let:
          f: (r^2 - b^2) / (c^2 - b^2)
          H0: 1000 * I / (2 * pi * r)
        prompt: |
          A long coaxial cable carries @{I} A DC along its center conductor. The current returns, uniformly distributed, through a tube of inner radius @{b} mm and outer radius @{c} mm. The magnetic field intensity @{r} mm from the axis is most nearly:
        choice:
          show: '@{commas(it)} A/m'
          right: {value: H0 * (1 - f)}
          wrong:
            - value: H0
              why: That encloses only the center conductor. A circle of radius @{r} mm also encloses part of the return current.
            - value: H0 * f
              why: That counts only the enclosed part of the return current and leaves out the center conductor.
            - value: H0 * (1 + f)
              why: That adds the enclosed return current, but it flows the opposite way and subtracts.
        verify: J = I / integrate(g(x) = 2 * pi * x, b, c); near(answer * 2 * pi * r / 1000, integrate(h(x) = J * 2 * pi * x, r, c))
        steps:
          - title: Find how much of the tube lies inside the path
            text: |
              Take a circle of radius @{r} mm. Uniform current divides in proportion to area, so the enclosed fraction is
              $$\frac{@{r}^2 - @{b}^2}{@{c}^2 - @{b}^2} = @{f}$$
          - title: Find the net enclosed current
            text: |
              That part of the return current opposes the center conductor's.
              $$@{I}(1 - @{f}) = @{I * (1 - f)}\ \text{A}$$
          - title: Apply Ampère's law around the circle
            text: |
              By symmetry, $H$ is the same all the way around.
              $$H = \frac{@{I * (1 - f)}}{2\pi(@{r / 1000})} \approx @{commas(H0 * (1 - f))}\ \text{A/m}$$
        takeaway: Inside a conductor, Ampère's law counts only the share of the current that the path encloses.
      - id: coax-peak-stress
        title: Greatest field in a cable's insulation
        skill: 1
        kind: chain
        variants:
          - {V: 15, a: 4, b: 12}
          - {V: 35, a: 6, b: 24}
          - {V: 8, a: 2, b: 7}
        let:
          L: log(b / a)
        prompt: |
          A long coaxial cable has an inner conductor of radius @{a} mm and a shield of inner radius @{b} mm. The uniform insulation between them has a relative permittivity of 2.3. With @{V} kV between the conductors, the greatest electric field in the insulation is most nearly:
        choice:
          show: '@{fix(it, 2)} kV/mm'
          right: {value: V / (a * L)}
          wrong:
            - value: V / (b - a)
              why: That is the average field, as between flat plates. A coaxial field crowds toward the inner conductor.
            - value: V / (b * L)
              why: That is the field at the shield, where it is weakest.
            - value: V / (a * L * 2.3)
              why: That divides by the permittivity. A dielectric lowers the field for a fixed charge, but here the voltage is fixed.
        verify: near(integrate(g(r) = answer * a / r, a, b), V)
        steps:
          - title: Get the shape of the field from Gauss's law
            text: |
              The same flux crosses every cylinder around the inner conductor, so $E = K/r$ for some constant $K$. It is greatest at the smallest radius.
          - title: Fix the constant with the voltage
            text: |
              Integrating $K/r$ across the insulation gives $V = K\ln(b/a)$. The permittivity does not appear.
              $$K = \frac{@{V}}{\ln(@{b / a})} \approx @{fix(V / L, 3)}\ \text{kV}$$
          - title: Evaluate the field at the inner conductor
            text: |
              There the radius is @{a} mm.
              $$E = \frac{@{fix(V / L, 3)}}{@{a}} \approx @{fix(V / (a * L), 2)}\ \text{kV/mm}$$
        takeaway: Coaxial insulation is stressed most at the inner conductor, by an amount that voltage and geometry alone decide.
      - id: loop-beside-wire
        title: Force on a loop beside a busbar
        skill: 2
        kind: chain
        variants:
          - {I1: 400, I2: 20, d: 2, w: 6, L: 30}
          - {I1: 600, I2: 15, d: 3, w: 6, L: 50}
          - {I1: 250, I2: 30, d: 2, w: 3, L: 25}
        let:
          k: 0.0002 * I1 * I2 * L
          F1: k / d
          F2: k / (d + w)
        prompt: |
          A long straight wire and a rigid rectangular loop lie in one plane in air, with the currents shown (not to scale). Take $\mu_0 = 4\pi \times 10^{-7}$ H/m. The net force on the loop is most nearly:
        figures:
          - alt: A vertical wire carries @{I1} A upward. A loop @{L} cm tall and @{w} cm wide has its near side @{d} cm to the right of the wire. It carries @{I2} A clockwise, so upward in the near side.
            diagram: |
              line 0,-0.5 0,5.5 thick
              arrow 0,2 0,3.5 "@{I1} A" blue mid left
              rect 2.5,0.5 6.5,4.5
              arrow 2.5,1.8 2.5,3.2 "@{I2} A" orange mid right
              arrow 3.8,4.5 5.2,4.5 orange
              dim 0,0.5 2.5,0.5 "@{d} cm" below
              dim 2.5,0.5 6.5,0.5 "@{w} cm" below
              dim 6.5,0.5 6.5,4.5 "@{L} cm" right
        choice:
          show: '@{fix(abs(it), 1)} mN @{it > 0 ? "toward" : "away from"} the wire'
          right: {value: F1 - F2}
          wrong:
            - value: F2 - F1
              why: That has parallel currents repelling, as like charges do. They attract.
            - value: F1 + F2
              why: That adds the forces on the two long sides, but their currents are opposite, so the forces oppose.
            - value: -F1
              why: That counts only the near side, and has it repelled although its current is parallel to the wire's.
        verify: flux(x) = integrate(g(r) = 2e-7 * I1 / r * L / 100, x, x + w / 100); near(answer / 1000, I2 * (flux(d / 100 - 1e-5) - flux(d / 100 + 1e-5)) / 2e-5, 1e-4)
        steps:
          - title: Decide which sides contribute
            text: |
              The top and bottom sides carry opposite currents through the same field, so their forces cancel. Each long side, at a distance $r$, feels
              $$F = \frac{\mu_0 I_1 I_2}{2\pi} \cdot \frac{L}{r}$$
          - title: Find the force on each long side
            text: |
              The first factor is $(2 \times 10^{-7})(@{I1})(@{I2})$ newtons, or @{k / L} mN. The sides are @{d} cm and @{d + w} cm from the wire.
              $$@{k / L} \times \frac{@{L}}{@{d}} = @{F1}\ \text{mN}$$
              $$@{k / L} \times \frac{@{L}}{@{d + w}} = @{F2}\ \text{mN}$$
          - title: Combine them with their directions
            text: |
              The near side's current is parallel to the wire's, so it is attracted. The far side is repelled, but more weakly.
              $$@{F1} - @{F2} = @{F1 - F2}\ \text{mN}$$
              The loop is pulled toward the wire.
        takeaway: A closed loop feels a net force only in a nonuniform field, where its nearer side wins.
      - id: field-of-two-charges
        title: Field of two unlike charges
        skill: 1
        kind: chain
        variants:
          - {q1: 4, q2: 10, h: 0.3, d: 0.4}
          - {q1: 8, q2: 5, h: 0.4, d: 0.3}
          - {q1: 9, q2: 15, h: 0.6, d: 0.8}
        let:
          r: sqrt(h^2 + d^2)
          E1: 8.99 * q1 / h^2
          E2: 8.99 * q2 / r^2
          Ex: E2 * d / r
          Ey: E1 - E2 * h / r
        prompt: |
          In free space, a charge of +@{q1} nC is at the origin, and a charge of −@{q2} nC is on the $x$ axis at $x = @{d}$ m. Take $1/(4\pi\varepsilon_0) = 8.99 \times 10^9$ N·m²/C². At the point P, on the $y$ axis at $y = @{h}$ m, the magnitude of the electric field is most nearly:
        figures:
          - alt: The positive charge is at the right angle of a triangle. The negative charge is @{d} m to its right, and P is @{h} m above it.
            diagram: |
              height 160
              line 0,0 @{d * 10},0 "@{d} m" dashed gray above
              line 0,0 0,@{h * 10} "@{h} m" dashed gray left
              point 0,0 "+@{q1} nC" red below
              point @{d * 10},0 "−@{q2} nC" blue below
              point 0,@{h * 10} "P" right
        choice:
          show: '@{fix(it, 0)} V/m'
          right: {value: sqrt(Ex^2 + Ey^2)}
          wrong:
            - value: abs(E1 - E2)
              why: That subtracts the two magnitudes, which works only if the fields lie along one line.
            - value: sqrt(Ex^2 + (E1 + E2 * h / r)^2)
              why: That points the second field away from its charge. The field of a negative charge points toward it.
            - value: sqrt(E1^2 + E2^2)
              why: That treats the two fields as perpendicular, but the second has a component along $y$.
        verify: pot(x, y) = 8.99 * (q1 / sqrt(x^2 + y^2) - q2 / sqrt((x - d)^2 + y^2)); near(answer, norm([slope(f(x) = pot(x, h), 0), slope(g(y) = pot(0, y), h)]), 1e-4)
        steps:
          - title: Find the strength of each field at P
            text: |
              The negative charge is $\sqrt{@{d}^2 + @{h}^2} = @{r}$ m away. With charge in nanocoulombs, the powers of ten cancel.
              $$E_1 = \frac{8.99 \times @{q1}}{@{h}^2} \approx @{fix(E1, 1)}\ \text{V/m}$$
              $$E_2 = \frac{8.99 \times @{q2}}{@{r}^2} \approx @{fix(E2, 1)}\ \text{V/m}$$
          - title: Add the components
            text: |
              The first field points straight up. The second points toward the negative charge: @{d / r} of it to the right and @{h / r} of it down. In V/m,
              $$E_x = (@{d / r})(@{fix(E2, 1)}) \approx @{fix(Ex, 1)}$$
              $$\begin{aligned} E_y &= @{fix(E1, 1)} - (@{h / r})(@{fix(E2, 1)}) \\ &\approx @{fix(Ey, 1)} \end{aligned}$$
          - title: Take the magnitude
            text: |
              These two components are perpendicular.
              $$\sqrt{@{fix(Ex, 1)}^2 + @{fix(Ey, 1)}^2} \approx @{fix(sqrt(Ex^2 + Ey^2), 0)}\ \text{V/m}$$
        takeaway: Use a charge's sign to aim its field, then add the fields by components.
  - id: changing-fields-and-waves
    title: Changing Fields and Waves
    cards:
      - title: Faraday's law
        text: |
          A changing magnetic flux induces a voltage in a coil of $N$ turns:
          $$v = -N\frac{d\Phi}{dt} \qquad \Phi = BA\cos\theta$$
          Here $\theta$ is measured from the coil's normal. The flux can change because $B$ changes, because $A$ changes, or both, and then the product rule applies.

          **Lenz's law** gives the direction: the induced current opposes the change. If the flux into the page grows by 0.2 Wb each second, 0.2 V drives current counterclockwise around a single loop.
      - title: Displacement current
        text: |
          A changing electric field acts as a current, even where no charge moves. It is how current gets across a capacitor. Maxwell's equations add it to the conduction current density:
          $$\mathbf{J} = \sigma\mathbf{E} + \varepsilon\frac{\partial\mathbf{E}}{\partial t}$$
          Here $\varepsilon = \varepsilon_r\varepsilon_0$. For a sinusoidal field of amplitude $E$, the two terms have the amplitudes $\sigma E$ and $\omega\varepsilon E$, and they are **90° apart**. So 3 A/m² of conduction and 4 A/m² of displacement make a total of 5 A/m².
      - title: Plane waves
        text: |
          The wave $\cos(\omega t - \beta z)$ travels toward $+z$ at the speed $u = \omega/\beta$, with $\lambda = 2\pi/\beta = u/f$. In a lossless, nonmagnetic medium,
          $$u = \frac{c}{\sqrt{\varepsilon_r}} \qquad \eta = \frac{377\ \Omega}{\sqrt{\varepsilon_r}}$$
          The intrinsic impedance $\eta$ is $E/H$, and $\mathbf{E} \times \mathbf{H}$ points along the direction of travel. For $\varepsilon_r = 25$, the wave moves at $c/5$ and $\eta \approx 75$ Ω.

          In a good conductor, the amplitude decays as $e^{-z/\delta}$, where the **skin depth** is
          $$\delta = \frac{1}{\sqrt{\pi f\mu\sigma}}$$
    problems:
      - id: phase-across-slab
        title: Phase change in a dielectric
        skill: 4
        variants:
          - {f: 2, er: 4, d: 2.5}
          - {f: 1.5, er: 2.25, d: 5}
          - {f: 2.5, er: 9, d: 1}
        let:
          lam: 30 / (f * sqrt(er))
        prompt: |
          A @{f} GHz plane wave travels through a lossless, nonmagnetic dielectric with $\varepsilon_r = @{er}$. Take $c = 3.00 \times 10^8$ m/s. By how many degrees does the field at one point lag the field @{d} cm closer to the source?
        number:
          answer: 360 * d / lam
          decimals: 0
          unit: °
          slips:
            - value: 360 * d * f / 30
              why: That uses the free-space wavelength. The wave is slower and shorter in the dielectric.
            - value: 360 * d * f * er / 30
              why: That divides the speed by $\varepsilon_r$ instead of by its square root.
        verify: near(answer * pi / 180, 2 * pi * f * 1e9 * sqrt(4e-7 * pi * er * 1e-9 / (36 * pi)) * d / 100)
        steps:
          - title: Find the wave's speed in the material
            text: |
              Light covers 30 cm each nanosecond in free space, and the dielectric slows it by $\sqrt{\varepsilon_r}$.
              $$u = \frac{30}{\sqrt{@{er}}} = @{30 / sqrt(er)}\ \text{cm/ns}$$
          - title: Find the wavelength there
            text: |
              The frequency is still @{f} cycles per nanosecond.
              $$\lambda = \frac{@{30 / sqrt(er)}}{@{f}} \approx @{fix(lam, 2)}\ \text{cm}$$
          - title: Turn the distance into an angle
            text: |
              One wavelength is one full cycle.
              $$360^\circ \times \frac{@{d}}{@{fix(lam, 2)}} \approx @{fix(360 * d / lam, 0)}^\circ$$
        takeaway: A dielectric leaves the frequency alone and shortens the wavelength by the square root of its relative permittivity.
      - id: pickup-coil-voltage
        title: Voltage induced in a pickup coil
        skill: 3
        variants:
          - {N: 200, r: 5, B: 12, f: 60, th: 30}
          - {N: 150, r: 4, B: 5, f: 400, th: 25}
          - {N: 500, r: 3, B: 20, f: 50, th: 60}
        let:
          A: pi * (r / 100)^2
          flux: B / 1000 * A * cosd(th)
          Vp: N * 2 * pi * f * flux
        prompt: |
          A flat circular coil has @{N} turns of radius @{r} cm. It lies in a uniform @{f} Hz sinusoidal magnetic field with a peak value of @{B} mT. The field makes an angle of @{th}° with the coil's axis. The **rms** open-circuit voltage is most nearly:
        choice:
          show: '@{fix(it, 2)} V'
          right: {value: Vp / sqrt(2)}
          wrong:
            - value: Vp
              why: That is the peak voltage, since @{B} mT is the peak field.
            - value: Vp / sqrt(2) * tand(th)
              why: That uses the sine of the angle. The field component along the axis is the one that links the coil.
            - value: Vp / sqrt(2) / (2 * pi)
              why: That multiplies by $f$. Differentiating the sinusoid brings out $2\pi f$.
        verify: v(x) = f * slope(g(u) = N * B / 1000 * pi * (r / 100)^2 * cosd(th) * sin(2 * pi * u), x); near(answer^2, sumOf(h(k) = v(k / 16)^2, 1, 16) / 16, 1e-4)
        steps:
          - title: Find the peak flux through one turn
            text: |
              The area is $\pi(@{r / 100})^2 \approx @{sig(A, 4)}$ m², and the field along the axis is $@{B}\cos @{th}^\circ \approx @{sig(B * cosd(th), 4)}$ mT. Their product is
              $$\Phi_m \approx @{sci(flux, 4)}\ \text{Wb}$$
          - title: Differentiate the flux linkage
            text: |
              A sinusoid's peak rate of change is $\omega$ times its peak, and $\omega = 2\pi(@{f}) \approx @{sig(2 * pi * f, 4)}$ rad/s.
              $$\begin{aligned} V_m &= (@{N})(@{sig(2 * pi * f, 4)})\,\Phi_m \\ &\approx @{fix(Vp, 3)}\ \text{V} \end{aligned}$$
          - title: Convert the peak to rms
            text: |
              The induced voltage is a sinusoid too.
              $$V = \frac{@{fix(Vp, 3)}}{\sqrt2} \approx @{fix(Vp / sqrt(2), 2)}\ \text{V}$$
        takeaway: A sinusoidal flux induces a peak voltage of turns times angular frequency times peak flux.
      - id: depth-in-conductor
        title: How far a wave gets into a metal
        skill: 4
        kind: chain
        variants:
          - {metal: copper, sg: 5.8, f: 100, p: 1}
          - {metal: aluminum, sg: 3.5, f: 20, p: 5}
          - {metal: brass, sg: 1.5, f: 500, p: 2}
        let:
          al: sqrt(pi * f * 1000 * 4 * pi * sg)
          dl: 1000 / al
          n: log(100 / p)
        prompt: |
          A @{f} kHz plane wave enters a thick block of @{metal}, which has $\sigma = @{sg} \times 10^7$ S/m and $\mu = 4\pi \times 10^{-7}$ H/m. The depth at which the electric field's amplitude is @{p}% of its value just inside the surface is most nearly:
        choice:
          show: '@{fix(it, 2)} mm'
          right: {value: n * dl}
          wrong:
            - value: dl
              why: That is one skin depth, where the field is still 37% of its surface value.
            - value: n * dl / 2
              why: That is where the power density falls to @{p}%. The field decays only half as fast.
            - value: n * dl / sqrt(2 * pi)
              why: That puts $\omega$ in place of $f$ in the skin depth. The form that uses $\omega$ is $\sqrt{2/(\omega\mu\sigma)}$.
        verify: g = sqrt(1i * 2 * pi * f * 1000 * 4e-7 * pi * sg * 1e7); near(abs(exp(-g * answer / 1000)), p / 100)
        steps:
          - title: Find the skin depth
            text: |
              The metal is a good conductor, with $\mu\sigma = 4\pi(@{sg}) \approx @{fix(4 * pi * sg, 2)}$ in SI units.
              $$\begin{aligned} \delta &= \frac{1}{\sqrt{\pi(@{commas(f * 1000)})(@{fix(4 * pi * sg, 2)})}} \\ &\approx @{fix(dl, 4)}\ \text{mm} \end{aligned}$$
          - title: Count the skin depths needed
            text: |
              Set $e^{-z/\delta} = @{p / 100}$ and take logarithms.
              $$\frac{z}{\delta} = \ln(@{100 / p}) \approx @{fix(n, 3)}$$
          - title: Convert that count to a depth
            text: |
              Each skin depth is the same distance.
              $$z = (@{fix(n, 3)})(@{fix(dl, 4)}) \approx @{fix(n * dl, 2)}\ \text{mm}$$
        takeaway: A field falls by a factor of e in each skin depth, so it takes several to make it negligible.
      - id: lossy-dielectric-current
        title: Total current through a lossy dielectric
        skill: 3
        kind: chain
        variants:
          - {A: 20, d: 2, er: 9, sg: 0.004, V: 10, f: 10}
          - {A: 50, d: 5, er: 15, sg: 0.01, V: 20, f: 20}
          - {A: 10, d: 4, er: 80, sg: 0.03, V: 12, f: 5}
        let:
          E: 1000 * V / d
          Jc: sg * E
          we: 2 * pi * f * 1e6 * er * 8.85e-12
          Jd: we * E
          J: sqrt(Jc^2 + Jd^2)
        prompt: |
          Two parallel plates, each of area @{A} cm², are @{d} mm apart. The material between them has $\varepsilon_r = @{er}$ and $\sigma = @{sg}$ S/m. A @{f} MHz sinusoid of @{V} V peak is applied. Take $\varepsilon_0 = 8.85 \times 10^{-12}$ F/m and neglect fringing. The peak of the total current, conduction plus displacement, is most nearly:
        choice:
          show: '@{fix(it, 0)} mA'
          right: {value: J * A / 10}
          wrong:
            - value: (Jc + Jd) * A / 10
              why: That adds the two peaks, but they occur a quarter of a cycle apart.
            - value: Jd * A / 10
              why: That is the displacement current alone. The material conducts as well.
            - value: sqrt(Jc^2 + (Jd / er)^2) * A / 10
              why: That uses the permittivity of free space for the displacement current, which makes it @{er} times too small.
        verify: R = d / 1000 / (sg * A * 1e-4); C = er * 8.85e-12 * A * 1e-4 / (d / 1000); near(answer / 1000 * abs(parallel(R, 1 / (2i * pi * f * 1e6 * C))), V)
        steps:
          - title: Find the peak field between the plates
            text: |
              Without fringing, the field is uniform.
              $$E = \frac{@{V}}{@{d / 1000}} = @{E}\ \text{V/m}$$
          - title: Find each current density
            text: |
              Conduction gives $\sigma E$. Displacement gives $\omega\varepsilon E$, where $2\pi f\varepsilon_r\varepsilon_0 \approx @{sig(we, 4)}$ S/m. In A/m²,
              $$J_c = (@{sg})(@{E}) = @{Jc}$$
              $$J_d = (@{sig(we, 4)})(@{E}) \approx @{fix(Jd, 1)}$$
          - title: Combine them in quadrature
            text: |
              One follows the field and the other its derivative, so they are 90° apart.
              $$J = \sqrt{@{Jc}^2 + @{fix(Jd, 1)}^2} \approx @{fix(J, 1)}$$
              Over @{A / 10000} m², that is a current of about @{fix(J * A / 10, 0)} mA.
        takeaway: Conduction and displacement currents add like the currents of a resistor and a capacitor in parallel.
      - id: bar-in-fading-field
        title: A sliding bar in a changing field
        skill: 3
        kind: chain
        variants:
          - {L: 0.5, x0: 0.8, u: 6, B: 0.4, k: 1.0, R: 2}
          - {L: 0.4, x0: 1.5, u: 2, B: 0.6, k: 2.0, R: 3}
          - {L: 0.25, x0: 1.2, u: 8, B: 0.5, k: 1.5, R: 5}
        let:
          e1: B * L * u
          e2: k * L * x0
        prompt: |
          A bar slides to the right at @{u} m/s on rails @{L} m apart. At the instant shown, the uniform field into the page is @{B} T and is **decreasing** at @{k} T/s. Neglect self-inductance and all resistance but the resistor's. The current in the loop at that instant is most nearly:
        figures:
          - alt: Two horizontal rails are joined at the left by a @{R} ohm resistor. A bar across them, @{x0} m from the resistor, moves to the right. The field points into the page.
            diagram: |
              line 9.5,0 0,0 0,1.2
              line 9.5,4 0,4 0,2.8
              rect -0.3,1.2 0.3,2.8
              text -0.4,2 "@{R} Ω" left
              field 1,0.8 9,3.2 into
              line 5.5,-0.2 5.5,4.6 thick orange
              arrow 5.5,4.6 7.5,4.6 "@{u} m/s" green mid above
              dim 0,0 5.5,0 "@{x0} m" below
        choice:
          show: '@{fix(abs(it), 2)} A @{it > 0 ? "counterclockwise" : "clockwise"}'
          right: {value: (e1 - e2) / R}
          wrong:
            - value: (e2 - e1) / R
              why: That current would reinforce the change in flux. By Lenz's law, it must oppose it.
            - value: e1 / R
              why: That is the effect of the motion alone. The fading field also changes the flux.
            - value: -(e1 + e2) / R
              why: That adds the motion's effect to the fading field's, but the growing area raises the flux while the field lowers it.
        verify: near(answer * R, slope(flux(t) = (B - k * t) * L * (x0 + u * t), 0))
        steps:
          - title: Differentiate the flux as a product
            text: |
              The flux into the page is $\Phi = BLx$, and both $B$ and $x$ are changing.
              $$\frac{d\Phi}{dt} = BL\frac{dx}{dt} + Lx\frac{dB}{dt}$$
          - title: Evaluate the two terms with their signs
            text: |
              The motion adds flux and the fading field removes it.
              $$(@{B})(@{L})(@{u}) = @{e1}\ \text{V}$$
              $$(@{L})(@{x0})(-@{k}) = @{-e2}\ \text{V}$$
          - title: Find the size and direction of the current
            text: |
              The terms total @{e1 - e2} V, so the flux into the page is @{e1 > e2 ? "growing" : "shrinking"}. To oppose that, the current makes a field @{e1 > e2 ? "out of" : "into"} the page, so it runs @{e1 > e2 ? "counterclockwise" : "clockwise"}.
              $$I = \frac{@{abs(e1 - e2)}}{@{R}} = @{abs(e1 - e2) / R}\ \text{A}$$
        takeaway: Faraday's law responds to the total rate of change of flux, from motion and field together.
      - id: magnetic-field-of-wave
        title: The magnetic field of a plane wave
        skill: 4
        kind: chain
        variants:
          - {E: 30, w: 6, b: 4}
          - {E: 12, w: 9, b: 9}
          - {E: 50, w: 4, b: 2}
        let:
          n: 3 * b / w
          eta: 377 / n
          H: 1000 * E / eta
        prompt: |
          A plane wave in a lossless, nonmagnetic medium has this electric field, in SI units:
          $$\mathbf{E} = @{E}\cos(@{w} \times 10^8\,t - @{b}z)\,\mathbf{a}_y$$
          Take $c = 3.00 \times 10^8$ m/s and $\eta_0 = 377$ Ω. At $z = 0$ and $t = 0$, the field $\mathbf{H}$ is most nearly:
        choice:
          show: '$@{fix(it, 0)}\,\mathbf{a}_x$ mA/m'
          right: {value: -H}
          wrong:
            - value: H
              why: With that direction, $\mathbf{E} \times \mathbf{H}$ points toward $-z$, against the wave's travel.
            - value: -1000 * E / 377
              why: That uses the impedance of free space, but this wave is slower than light, so it is in a dielectric.
            - value: 1000 * E / 377
              why: That divides by the free-space impedance, and also sends the power toward $-z$.
        verify: near(answer / 1000 * 4e-7 * pi * w * 1e8, -b * E, 1e-3)
        steps:
          - title: Read the speed and direction from the phase
            text: |
              The terms in $t$ and $z$ have opposite signs, so the wave moves toward $+z$ at $\omega/\beta$.
              $$u = \frac{@{w} \times 10^8}{@{b}} = @{sci(w / b * 1e8, 2)}\ \text{m/s}$$
          - title: Find the medium's intrinsic impedance
            text: |
              The wave is slower than light by $\sqrt{\varepsilon_r} = @{n}$, and the impedance is lower by the same factor.
              $$\eta = \frac{377}{@{n}} \approx @{fix(eta, 1)}\ \Omega$$
          - title: Find the size of the magnetic field
            text: |
              In a lossless medium the two fields peak together, and the cosine is 1 here.
              $$H = \frac{@{E}}{@{fix(eta, 1)}} \approx @{fix(H / 1000, 3)}\ \text{A/m}$$
          - title: Choose the direction that carries power forward
            text: |
              We need $\mathbf{E} \times \mathbf{H}$ along $\mathbf{a}_z$. Since $\mathbf{a}_y \times \mathbf{a}_x = -\mathbf{a}_z$, the field must point along $-\mathbf{a}_x$.
        takeaway: A wave's phase gives its speed, the speed gives the impedance, and the direction of travel fixes the sign of H.
  - id: transmission-lines
    title: Transmission Lines
    cards:
      - title: Impedance and speed
        text: |
          A lossless line with inductance $L$ and capacitance $C$ **per meter** has
          $$Z_0 = \sqrt{\frac{L}{C}} \qquad u = \frac{1}{\sqrt{LC}}$$
          With 250 nH/m and 100 pF/m, these are 50 Ω and $2 \times 10^8$ m/s. The **velocity factor** is $u/c$.

          Electrical length is measured in wavelengths **on the line**, $\lambda = u/f$. At 100 MHz this line's wavelength is 2 m, although the same signal has a 3 m wavelength in free space.
      - title: Reflections and standing waves
        text: |
          A mismatched load reflects part of the voltage wave:
          $$\Gamma = \frac{Z_L - Z_0}{Z_L + Z_0}$$
          The standing wave ratio is $V_\text{max}/V_\text{min}$:
          $$\text{SWR} = \frac{1 + |\Gamma|}{1 - |\Gamma|}$$
          For a complex load, keep the reactance until you take the magnitude. The pattern repeats every half wavelength. A resistive load above $Z_0$ sits at a voltage maximum, and one below $Z_0$ at a minimum. Here 150 Ω on a 50 Ω line gives $\Gamma = 0.5$ and an SWR of 3.
        figures:
          - alt: The voltage is 1.5 V at the load, falls to 0.5 V a quarter wavelength away, and repeats every half wavelength.
            plot: |
              x 0..1 "Distance from load (λ)" step=0.25
              y 0..2 "|V| (V)" step=0.5
              axes height=120
              fn sqrt(1.25 + cos(4*pi*x))
      - title: Two special lengths
        text: |
          A lossless **half-wave** line shows its load unchanged, whatever its own $Z_0$. So whole half wavelengths can be removed from any line. A **quarter-wave** line inverts its load:
          $$Z_\text{in} = \frac{Z_0^2}{Z_L}$$
          A short then looks open, and an inductive load looks capacitive. To match a resistance $R_L$ to a line, insert a quarter-wave section of impedance $\sqrt{Z_0R_L}$. A 40 Ω section makes 32 Ω look like $1600/32 = 50$ Ω. With several sections, start at the load and work toward the source.
    problems:
      - id: impedance-from-delay
        title: Cable impedance from two measurements
        skill: 5
        variants:
          - {len: 20, C: 1360, t: 204}
          - {len: 30, C: 3000, t: 300}
          - {len: 10, C: 440, t: 82}
        let:
          Z: 1000 * t / 2 / C
        prompt: |
          A lossless cable is @{len} m long and open at its far end. At low frequency it measures @{commas(C)} pF. A short pulse sent into it returns as an echo @{t} ns later. What is its characteristic impedance?
        number:
          answer: Z
          decimals: 0
          unit: Ω
          slips:
            - value: 2 * Z
              why: That takes @{t} ns as the one-way delay. The echo has traveled the cable twice.
        verify: c = C * 1e-12 / len; l = answer^2 * c; near(2 * len * sqrt(l * c) * 1e9, t)
        steps:
          - title: Find the speed from the echo
            text: |
              The pulse covers @{2 * len} m in going out and back.
              $$\begin{aligned} u &= \frac{@{2 * len}}{@{t} \times 10^{-9}} \\ &\approx @{sci(2e9 * len / t, 4)}\ \text{m/s} \end{aligned}$$
          - title: Eliminate the unknown inductance
            text: |
              Multiplying $Z_0 = \sqrt{L/C}$ by $u = 1/\sqrt{LC}$ gives $Z_0u = 1/C$. Here $C$ is per meter: $@{C}/@{len} = @{C / len}$ pF/m.
          - title: Solve for the impedance
            text: |
              In $Z_0 = 1/(uC)$, the powers of ten combine to $10^4$.
              $$Z_0 = \frac{10^4}{(@{sig(20 * len / t, 4)})(@{C / len})} \approx @{fix(Z, 0)}\ \Omega$$
        takeaway: A lossless line's impedance equals its one-way delay divided by its total capacitance.
      - id: load-from-pattern
        title: A load from its standing wave
        skill: 5
        variants:
          - {Z0: 50, hi: 10, lo: 4}
          - {Z0: 75, hi: 8, lo: 2}
          - {Z0: 300, hi: 10, lo: 6}
        let:
          S: hi / lo
          g: (hi - lo) / (hi + lo)
        prompt: |
          The graph shows the voltage amplitude along a lossless @{Z0} Ω line. The load impedance is most nearly:
        figures:
          - alt: The amplitude has a minimum of @{lo} V at the load and a maximum of @{hi} V a quarter wavelength from it, repeating every half wavelength.
            plot: |
              x 0..1 "Distance from load (λ)" step=0.25
              y 0..12 "|V| (V)" step=2
              fn sqrt((@{lo}*cos(2*pi*x))^2 + (@{hi}*sin(2*pi*x))^2)
        choice:
          show: '@{fix(it, 0)} Ω'
          right: {value: Z0 / S}
          wrong:
            - value: Z0 * S
              why: That load gives the same standing wave ratio, but with a voltage maximum at the load.
            - value: Z0 / S^2
              why: That squares the voltage ratio as if it were a power ratio. The SWR is the plain ratio of voltages.
            - value: Z0 * (1 + g)
              why: That scales $Z_0$ by $1 + |\Gamma|$, which is how far the peak voltage rises above the incident wave, not an impedance ratio.
        verify: r = (answer - Z0) / (answer + Z0); near(abs(1 + r) / abs(1 + r * exp(-1i * pi)), lo / hi)
        steps:
          - title: Read the standing wave ratio
            text: |
              Divide the greatest amplitude by the least.
              $$\text{SWR} = \frac{@{hi}}{@{lo}} \approx @{fix(S, 3)}$$
          - title: Use the position of the minimum
            text: |
              The minimum is at the load, so the reflection is exactly out of phase there. Then $\Gamma$ is real and negative, and the load is a resistance below $Z_0$.
          - title: Solve for that resistance
            text: |
              With $\Gamma$ negative, $Z_0(1 + \Gamma)/(1 - \Gamma)$ is $Z_0$ divided by the SWR.
              $$Z_L = \frac{@{Z0}}{@{fix(S, 3)}} \approx @{fix(Z0 / S, 0)}\ \Omega$$
        takeaway: Two resistances give any one SWR, and the voltage at the load tells which you have.
      - id: quarter-wave-match
        title: Designing a matching section
        skill: 6
        variants:
          - {Z0: 50, RL: 200, f: 150, vf: 0.66}
          - {Z0: 75, RL: 300, f: 100, vf: 0.8}
          - {Z0: 50, RL: 12.5, f: 250, vf: 0.7}
        let:
          Z: sqrt(Z0 * RL)
          lam: 300 * vf / f
        prompt: |
          A @{RL} Ω resistive antenna is to be matched to a @{Z0} Ω line at @{f} MHz by inserting one section of lossless cable with a velocity factor of @{vf}. Take $c = 3.00 \times 10^8$ m/s. The section's characteristic impedance and shortest length are most nearly:
        choice:
          show: '@{fix(it[1], 0)} Ω and @{fix(it[2], 0)} cm'
          right: {value: '[Z, 25 * lam]'}
          wrong:
            - value: '[Z, 25 * lam / vf]'
              why: That length is a quarter of the free-space wavelength. Waves are shorter in the cable.
            - value: '[(Z0 + RL) / 2, 25 * lam]'
              why: That impedance is the arithmetic mean. A quarter-wave section needs the geometric mean.
            - value: '[(Z0 + RL) / 2, 25 * lam / vf]'
              why: That averages the two impedances and also ignores the velocity factor.
        verify: th = 2 * pi * f * answer[2] / (30000 * vf); z = answer[1]; near(z * (RL * cos(th) + 1i * z * sin(th)) / (z * cos(th) + 1i * RL * sin(th)), Z0 + 0i)
        steps:
          - title: Make the inverted load equal the main line
            text: |
              A quarter-wave section of impedance $Z_1$ presents $Z_1^2/R_L$, which must be @{Z0} Ω.
              $$Z_1 = \sqrt{(@{Z0})(@{RL})} = @{Z}\ \Omega$$
          - title: Find the wavelength in the section
            text: |
              Waves in it travel at @{vf} times the speed of light.
              $$\lambda = \frac{(@{vf})(3 \times 10^8)}{@{f} \times 10^6} = @{lam}\ \text{m}$$
          - title: Cut a quarter of it
            text: |
              Longer odd multiples also work, but this is the shortest.
              $$\frac{@{100 * lam}\ \text{cm}}{4} = @{25 * lam}\ \text{cm}$$
        takeaway: A matching section has the geometric mean of the two impedances and is a quarter of its own wavelength long.
      - id: swr-complex-load
        title: Standing wave ratio of a reactive load
        skill: 5
        kind: chain
        variants:
          - {Z0: 50, R: 75, X: 50}
          - {Z0: 75, R: 100, X: -100}
          - {Z0: 50, R: 80, X: -30}
        let:
          z: R + X * 1i
          g: abs((z - Z0) / (z + Z0))
        prompt: |
          A lossless @{Z0} Ω line ends in a load of $@{rect(z, "j")}$ Ω. The voltage standing wave ratio on the line is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (1 + g) / (1 - g)}
          wrong:
            - value: abs(z) / Z0
              why: That divides $|Z_L|$ by $Z_0$, a shortcut that works only for a purely resistive load.
            - value: R / Z0
              why: That ignores the reactance, which adds to the reflection.
            - value: ((1 + g) / (1 - g))^2
              why: That is the ratio of the squared voltages. The standing wave ratio compares the amplitudes themselves.
        verify: v(x) = abs((R + X * 1i) * cos(x) + 1i * Z0 * sin(x)); near(answer, v(argmax(v, 0, pi)) / v(argmin(v, 0, pi)), 1e-4)
        steps:
          - title: Form the complex reflection coefficient
            text: |
              Subtracting or adding $Z_0$ changes only the real part of the load.
              $$\Gamma = \frac{@{rect(z - Z0, "j")}}{@{rect(z + Z0, "j")}}$$
          - title: Take its magnitude
            text: |
              The angle only shifts the pattern along the line, so divide the two magnitudes.
              $$|\Gamma| = \frac{\sqrt{@{R - Z0}^2 + @{abs(X)}^2}}{\sqrt{@{R + Z0}^2 + @{abs(X)}^2}} \approx @{fix(g, 4)}$$
          - title: Compare the peaks with the dips
            text: |
              The reflected wave adds to the incident wave at some points and subtracts at others.
              $$\text{SWR} = \frac{1 + @{fix(g, 4)}}{1 - @{fix(g, 4)}} \approx @{fix((1 + g) / (1 - g), 2)}$$
        takeaway: For a complex load, go through the magnitude of the reflection coefficient to reach the SWR.
      - id: two-sections-in-cascade
        title: Input impedance of two line sections
        skill: 6
        kind: chain
        variants:
          - {Za: 75, Zb: 50, R: 20, X: 10}
          - {Za: 50, Zb: 100, R: 40, X: -20}
          - {Za: 50, Zb: 75, R: 30, X: 15}
        let:
          z: R + X * 1i
          zi: Zb^2 / z
        prompt: |
          Two lossless line sections lead to a load of $Z_L = @{rect(z, "j")}$ Ω, as shown. The input impedance is most nearly:
        figures:
          - alt: From the input, a half-wave section of @{Za} ohm line is followed by a quarter-wave section of @{Zb} ohm line, and then the load.
            diagram: |
              line 0,0 5,0 thick blue
              line 0,2 5,2 thick blue
              line 5,0 8,0 thick orange
              line 5,2 8,2 thick orange
              line 8,2 8.6,2 8.6,1.6
              line 8,0 8.6,0 8.6,0.4
              rect 8.3,0.4 8.9,1.6
              text 9,1 "Z_L" right
              point 0,0 open
              point 0,2 open
              point 5,0
              point 5,2
              text 0,1 "Z_{in}"
              text 2.5,1 "@{Za} Ω"
              text 6.5,1 "@{Zb} Ω"
              dim 0,0 5,0 "λ/2" below
              dim 5,0 8,0 "λ/4" below
        choice:
          show: '$@{rect(it, "j", 3)}$ Ω'
          right: {value: zi}
          wrong:
            - value: conj(zi)
              why: That keeps the sign of the load's reactance. Dividing by a complex number reverses its angle.
            - value: Za^2 / z
              why: That lets the half-wave section do the inverting. It is the quarter-wave section that inverts.
            - value: Za^2 / zi
              why: That inverts in both sections, but a half-wave section repeats whatever is at its end.
        verify: t(z, z0, th) = z0 * (z * cos(th) + 1i * z0 * sin(th)) / (z0 * cos(th) + 1i * z * sin(th)); near(answer, t(t(R + X * 1i, Zb, pi / 2), Za, pi))
        steps:
          - title: Start with the section next to the load
            text: |
              It is a quarter wavelength long, so it inverts the load about its own impedance.
              $$Z = \frac{@{Zb}^2}{@{rect(z, "j")}}$$
          - title: Clear the complex denominator
            text: |
              Multiply the top and bottom by the conjugate of the load.
              $$\begin{aligned} Z &= \frac{@{Zb^2}(@{rect(conj(z), "j")})}{@{R^2 + X^2}} \\ &= @{rect(zi, "j")}\ \Omega \end{aligned}$$
          - title: Pass through the half-wave section
            text: |
              Half a wavelength reverses both the voltage and the current, so their ratio is unchanged. The input sees $@{rect(zi, "j")}$ Ω, and the @{Za} Ω plays no part.
        takeaway: Work from the load toward the source, inverting at quarter waves and repeating at half waves.
      - id: power-through-line
        title: Power delivered through a mismatched line
        skill: 6
        kind: chain
        variants:
          - {V: 20, Rg: 50, Z0: 75, RL: 25, len: 1.5, f: 100}
          - {V: 30, Rg: 75, Z0: 50, RL: 200, len: 1.25, f: 200}
          - {V: 40, Rg: 50, Z0: 100, RL: 40, len: 7, f: 50}
        let:
          lam: 200 / f
          Zi: Z0^2 / RL
          I: V / (Rg + Zi)
        prompt: |
          A @{f} MHz generator has an open-circuit voltage of @{V} V rms and an internal resistance of @{Rg} Ω. It feeds a @{RL} Ω resistor through @{len} m of lossless @{Z0} Ω line, on which waves travel at $2.0 \times 10^8$ m/s. The average power in the resistor is most nearly:
        choice:
          show: '@{fix(it, 2)} W'
          right: {value: I^2 * Zi}
          wrong:
            - value: V^2 * RL / (Rg + RL)^2
              why: That connects the load straight to the generator, which is valid only for a whole number of half wavelengths.
            - value: V^2 * Z0 / (Rg + Z0)^2
              why: That takes the input impedance as @{Z0} Ω, which is true only when the load is matched to the line.
            - value: I^2 * RL
              why: That sends the generator's current through the load. The current varies along a mismatched line; it is the power that stays the same.
        verify: vl = sqrt(answer * RL); th = 2 * pi * len * f / 200; vi = vl * cos(th) + 1i * Z0 * vl / RL * sin(th); ci = vl / RL * cos(th) + 1i * vl / Z0 * sin(th); near(abs(vi + ci * Rg), V)
        steps:
          - title: Measure the line in wavelengths
            text: |
              The wavelength on the line is $u/f$, or @{lam} m.
              $$\frac{@{len}}{@{lam}} = @{len / lam}$$
              Removing whole half wavelengths leaves one quarter.
          - title: Find the impedance that the generator sees
            text: |
              The line therefore inverts its load.
              $$Z_\text{in} = \frac{@{Z0}^2}{@{RL}} = @{Zi}\ \Omega$$
          - title: Find the power entering the line
            text: |
              The generator drives its own resistance in series with $Z_\text{in}$.
              $$\begin{aligned} P &= \left(\frac{@{V}}{@{Rg} + @{Zi}}\right)^2 \times @{Zi} \\ &\approx @{fix(I^2 * Zi, 2)}\ \text{W} \end{aligned}$$
              The line is lossless, so all of it reaches the resistor.
        takeaway: The power in the load of a lossless line equals the power in the line's input impedance.
