skills:
  - List and count the states of a shell or subshell
  - Find the size and direction of orbital angular momentum
  - Predict how a Stern-Gerlach magnet splits a beam
  - Work out how a magnetic field splits levels and lines
  - Fill levels by the exclusion principle
  - Apply selection rules to atomic transitions
lessons:
  - id: quantum-numbers
    title: Four Quantum Numbers
    cards:
      - title: Labels for an electron's state
        text: |
          Four numbers label a state in an atom. The **shell** has $n = 1, 2, 3$ and so on, and in hydrogen it fixes the energy as $-13.6/n^2$ eV.

          | Number | Values |
          |---|---|
          | $l$ | 0 to $n - 1$ |
          | $m_l$ | $-l$ to $l$, in whole steps |
          | $m_s$ | $+\tfrac12$ or $-\tfrac12$ |

          The **subshells** with $l = 0, 1, 2, 3$ are called s, p, d and f. Each has $2(2l + 1)$ states. So the shell $n = 2$ has two 2s states and six 2p states.
      - title: Angular momentum never lines up
        text: |
          The numbers $l$ and $m_l$ fix the size of the orbital angular momentum and its component along one chosen axis.
          $$L = \sqrt{l(l + 1)}\,\hbar \qquad L_z = m_l\hbar$$
          For $l = 1$, the length is $\sqrt2\,\hbar$ but $L_z$ is at most $\hbar$. So the vector is tilted by at least $45^\circ$.

          The other two components have no definite values, although the sum of their squares does. It is $L^2 - L_z^2$.
        figures:
          - alt: Three arrows of equal length point at 45, 90 and 135 degrees to the z axis, for components of plus one, zero and minus one h-bar.
            diagram: |
              height 150
              arrow 0,-2.8 0,3.2 "z" gray
              arrow 0,0 3<45 "m_l = 1" blue
              arrow 0,0 3<0 "m_l = 0" blue
              arrow 0,0 3<-45 "m_l = −1" blue
    problems:
      - id: possible-set
        title: A set of numbers that can exist
        skill: 1
        prompt: |
          Which set of quantum numbers $(n, l, m_l, m_s)$ can describe an electron in an atom?
        choice:
          right: $(4, 2, -2, -\tfrac12)$
          wrong:
            - text: $(3, 3, -1, +\tfrac12)$
              why: The largest $l$ in a shell is $n - 1$, so there is no 3f subshell.
            - text: $(4, 1, -2, +\tfrac12)$
              why: The size of $m_l$ is limited by $l$, not by $n$.
            - text: $(3, 2, +1, -\tfrac32)$
              why: An electron's spin has only two components, whichever subshell it is in.
        steps:
          - title: Compare each subshell with its shell
            text: |
              We need $l < n$, which rules out the set with $n = 3$ and $l = 3$.
          - title: Compare each component with its subshell
            text: |
              A component cannot exceed the whole, so $|m_l| \le l$. That rules out $m_l = -2$ with $l = 1$, but allows it with $l = 2$.
          - title: Check the spin
            text: |
              It must be $\pm\tfrac12$. The only set left describes a 4d electron with its spin down.
        takeaway: Check quantum numbers in order, since the shell limits the subshell and the subshell limits its component.
      - id: tilt-of-angular-momentum
        title: The closest approach to an axis
        skill: 2
        variants:
          - {n: 4, s: d, l: 2}
          - {n: 5, s: f, l: 3}
          - {n: 7, s: g, l: 4}
        let:
          C: l / sqrt(l * (l + 1))
        prompt: |
          An electron is in a @{n}@{s} state, where the subshell letters run s, p, d, f, g. What is the smallest possible angle $\theta$ between its orbital angular momentum and the $z$ axis? The sketch is not to scale.
        figures:
          - alt: The vector L lies on a cone around the z axis, at an angle theta from it.
            diagram: |
              height 150
              arrow 0,0 0,5 "z" gray
              ellipse 0,3.4 2.8 0.5 dashed gray
              arrow 0,0 2.8,3.4 "L" blue
              angle 2.8,3.4 0,0 0,4 "θ"
        number:
          answer: acosd(C)
          decimals: 1
          unit: degrees
          slips:
            - value: '0'
              why: That takes the length as $l\hbar$. It is longer than its largest component.
            - value: 90 - acosd(C)
              why: That is the angle to the $xy$ plane. The $z$ component goes with the cosine.
            - value: acosd(sqrt((n - 1) / n))
              why: That uses the shell's largest $l$, but the letter @{s} means $l = @{l}$.
        verify: near(l * tand(answer)^2, 1)
        steps:
          - title: Get the vector's length from the subshell
            text: |
              The letter @{s} means $l = @{l}$, and the shell number plays no part.
              $$L = \sqrt{@{l} \times @{l + 1}}\,\hbar = \sqrt{@{l * (l + 1)}}\,\hbar$$
          - title: Choose the component that gives the least tilt
            text: |
              The vector is nearest the axis when $m_l$ is largest, so $L_z = @{l}\hbar$.
          - title: Compare the component with the length
            text: |
              $$\cos\theta = \frac{@{l}}{\sqrt{@{l * (l + 1)}}} \approx @{fix(C, 4)}$$
              So $\theta \approx @{fix(acosd(C), 1)}^\circ$. It approaches zero only for very large $l$.
        takeaway: An orbital angular momentum is longer than its largest component, so it can never point straight along an axis.
      - id: states-with-one-component
        title: States that share a component
        skill: 1
        variants:
          - {n: 5, m: 2}
          - {n: 6, m: 1}
          - {n: 7, m: 3}
        prompt: |
          Counting spin, how many electron states in the shell $n = @{n}$ have $m_l = -@{m}$?
        number:
          answer: 2 * (n - m)
          slips:
            - value: n - m
              why: That counts the orbitals, and each has two spin states.
            - value: 2 * (n - m + 1)
              why: That includes $l = @{n}$, but the shell stops at $l = @{n - 1}$.
            - value: '2'
              why: That counts only $l = @{m}$. Every higher subshell has this component too.
        run:
          python: |
            print(sum(ml == -@{m} for l in range(@{n}) for ml in range(-l, l + 1) for s in (0, 1)))
        steps:
          - title: List the subshells in the shell
            text: |
              For $n = @{n}$, the value of $l$ runs from 0 to @{n - 1}.
          - title: Keep those that reach this component
            text: |
              A subshell includes $m_l = -@{m}$ only if $l \ge @{m}$. That leaves $l = @{m}$ to @{n - 1}, which is @{n - m} subshells.
          - title: Count the states in each
            text: |
              Each has just one orbital with this $m_l$, and two choices of spin.
              $$@{n - m} \times 2 = @{2 * (n - m)}$$
        takeaway: A given component appears once in every subshell that is large enough to hold it.
      - id: subshell-from-magnitude
        title: A subshell from its angular momentum
        skill: 1
        kind: chain
        variants:
          - {L: 3.65, l: 3}
          - {L: 2.58, l: 2}
          - {L: 4.72, l: 4}
        prompt: |
          An electron's orbital angular momentum has a magnitude of $@{L} \times 10^{-34}$ J s. How many electrons can its subshell hold? Use $\hbar = 1.055 \times 10^{-34}$ J s.
        choice:
          show: '@{it}'
          right: {value: 4 * l + 2}
          wrong:
            - value: 2 * l + 1
              why: That counts the values of $m_l$ but not the two spins.
            - value: 4 * l
              why: That leaves out the orbital with $m_l = 0$.
            - value: 2 * (l + 1)^2
              why: That is the capacity of the whole shell $n = @{l + 1}$.
        verify: 'top = (answer / 2 - 1) / 2; near(1.055 * sqrt(top^2 + top), L, 0.003)'
        steps:
          - title: Express the magnitude in natural units
            text: |
              Dividing by $\hbar$ and squaring gives $l(l + 1)$.
              $$\left(\frac{@{L}}{1.055}\right)^2 \approx @{l * (l + 1)}$$
          - title: Identify the subshell
            text: |
              The neighboring integers with that product are @{l} and @{l + 1}, so $l = @{l}$.
          - title: Count its states
            text: |
              The component $m_l$ runs from $-@{l}$ to @{l}, which is @{2 * l + 1} values. With two spins each, there is room for @{4 * l + 2} electrons.
        takeaway: The magnitude of the orbital angular momentum identifies the subshell type, and so its number of states.
      - id: largest-sideways-part
        title: Angular momentum across the axis
        skill: 2
        kind: chain
        variants:
          - {B: 0.85, n: 4, m: 2}
          - {B: 0.544, n: 5, m: 3}
          - {B: 0.378, n: 6, m: 2}
        let:
          S: n * (n - 1)
        prompt: |
          A hydrogen atom has an energy of $-@{B}$ eV and $L_z = @{m}\hbar$. What is the largest possible value of $\sqrt{L_x^2 + L_y^2}$, in units of $\hbar$? Its ground state is at $-13.6$ eV.
        number:
          answer: sqrt(S - m^2)
          decimals: 2
          slips:
            - value: sqrt((n - 1)^2 - m^2)
              why: That takes the squared length as $l^2$, instead of $l(l + 1)$.
            - value: sqrt(n * (n + 1) - m^2)
              why: That lets $l$ reach $n$, but it stops one short.
            - value: sqrt(S) - m
              why: Perpendicular components subtract as squares, not directly.
        verify: 'l = root(f(u) = u * (u + 1) - answer^2 - m^2, 0, 20); near(13.6 / (l + 1)^2, B, 0.002)'
        steps:
          - title: Find the shell from the energy
            text: |
              Hydrogen's levels are $-13.6/n^2$ eV.
              $$n = \sqrt{\frac{13.6}{@{B}}} \approx @{n}$$
          - title: Make the whole vector as long as possible
            text: |
              With $L_z$ fixed, any extra length goes sideways. The largest $l$ is @{n - 1}, for which $L^2 = @{S}\hbar^2$.
          - title: Remove the part along the axis
            text: |
              The squares of the three components add up to $L^2$. In units of $\hbar$, what remains is
              $$\sqrt{@{S} - @{m}^2} \approx @{fix(sqrt(S - m^2), 2)}$$
        takeaway: The energy of a hydrogen atom caps its angular momentum, but does not fix it.
  - id: atoms-in-magnetic-fields
    title: Atoms in Magnetic Fields
    cards:
      - title: An uneven field sorts atoms
        text: |
          An atom is a tiny magnet. A uniform field only twists it, but a field that changes along $z$ pushes on it.
          $$F_z = \mu_z\frac{dB}{dz}$$
          In the **Stern-Gerlach experiment**, atoms with a total angular momentum number $J$ split into $2J + 1$ beams. Full subshells contribute nothing to $J$.

          Silver has one outer s electron, so only its **spin** of $\tfrac12$ counts. It makes two beams, with $\mu_z = \pm\mu_B$. The **Bohr magneton** $\mu_B$ is $9.274 \times 10^{-24}$ J/T, or 57.88 μeV/T.
        figures:
          - alt: A beam passes between a pointed pole and a flat pole, and splits into two beams that hit a screen.
            diagram: |
              height 120
              polygon 2,1.8 5,1.8 3.5,0.5 "S" gray
              rect 2,-1.7 5,-0.7 "N" gray
              line 0,0 3.5,0 blue midarrow
              line 3.5,0 9,1 blue arrow
              line 3.5,0 9,-1 blue arrow
              line 9,-1.8 9,1.8 white thick
      - title: A field splits levels
        text: |
          In a strong field $B$, an electron's energy shifts by
          $$\Delta E = (m_l + 2m_s)\,\mu_B B$$
          Spin counts double. When an atom's spins cancel, only $m_l$ is left, and each level splits into $2l + 1$ rungs spaced by $\mu_B B$. This is the **normal Zeeman effect**. At 0.5 T, the spacing is 28.94 μeV.

          Emitting a photon changes $m_l$ by 0 or $\pm1$. A small change in the photon's energy changes its wavelength by the same fraction, in the opposite direction.
    problems:
      - id: count-the-beams
        title: Four atomic beams and one magnet
        skill: 3
        prompt: |
          Unpolarized beams pass through a Stern-Gerlach magnet. Ignore the magnetism of nuclei. Match each beam to its pattern on the screen.
        match:
          - left: Helium, $1s^2$
            right: One undeflected spot
            why: Its two spins cancel and it has no orbital angular momentum, so there is no force.
          - left: Lithium, $1s^2 2s^1$
            right: Two spots, with none in the center
            why: Its one unpaired spin has two components, and neither is zero.
          - left: Atoms with $J = 1$
            right: Three spots, with one in the center
            why: The components are $-1$, 0 and 1, and the middle one feels no force.
          - left: Classical magnets
            right: One continuous smear
            why: Without quantization, every tilt and so every deflection would occur.
        steps:
          - title: Link each spot to a component
            text: |
              The force is proportional to $\mu_z$, so each allowed value makes one spot. A classical magnet could have any value in a range.
          - title: Find each atom's angular momentum
            text: |
              Helium's full subshell gives $J = 0$. Lithium adds one s electron, with spin but no orbital part, so $J = \tfrac12$.
          - title: Count the components
            text: |
              There are $2J + 1$ of them, giving 1, 2 and 3 spots for $J = 0$, $\tfrac12$ and 1. Only a whole-number $J$ has a component of zero.
        takeaway: An even number of Stern-Gerlach beams means a half-integer angular momentum, which orbital motion cannot give.
      - id: count-zeeman-lines
        title: Many sublevels and their lines
        skill: 4
        variants:
          - {key: three}
        prompt: |
          An atom whose spins cancel drops from a level with $l = 2$ to one with $l = 1$. A magnetic field splits both levels as shown. Counting light sent in all directions, how many different wavelengths appear?
        figures:
          - alt: The upper level is split into five evenly spaced sublevels, and the lower into three with the same spacing.
            diagram: |
              height 150
              line 0,5 6,5 blue
              line 0,4.5 6,4.5 blue
              line 0,4 6,4 blue
              line 0,3.5 6,3.5 blue
              line 0,3 6,3 blue
              line 0,0.5 6,0.5 orange
              line 0,0 6,0 orange
              line 0,-0.5 6,-0.5 orange
              text 7.2,4 "l = 2"
              text 7.2,0 "l = 1"
        choice:
          pick: key
          options:
            - id: three
              text: Three
              why: Each allowed change in $m_l$ gives one photon energy.
            - id: fifteen
              text: Fifteen
              why: That pairs every upper sublevel with every lower one, but $m_l$ can change by at most 1.
            - id: nine
              text: Nine
              why: That counts the allowed jumps, but several of them release the same energy.
            - id: five
              text: Five
              why: That counts the upper sublevels. A line depends on a difference between two sublevels.
        verify: 'up = [-2, -1, 0, 1, 2]; (answer == "three" ? 3 : answer == "five" ? 5 : answer == "nine" ? 9 : 15) == count(setDistinct(filter(concat(up - 1, up, up + 1), f(d) = abs(d) <= 1)))'
        steps:
          - title: Find which jumps are allowed
            text: |
              The value of $m_l$ changes by $-1$, 0 or 1. So each of the three lower sublevels can be reached from three upper ones, making nine jumps.
          - title: Write the energy of one photon
            text: |
              Both ladders have the spacing $\mu_B B$. If the gap with no field is $E_0$,
              $$E = E_0 + (m_\text{upper} - m_\text{lower})\,\mu_B B$$
          - title: Count the different results
            text: |
              The bracket can only be $-1$, 0 or 1. The nine jumps therefore make just three lines.
        takeaway: In the normal Zeeman effect, equal spacings and the selection rule always leave three lines.
      - id: field-from-a-triplet
        title: A magnetic field from a split line
        skill: 4
        kind: chain
        variants:
          - {L: 644, d: 12}
          - {L: 423, d: 9}
          - {L: 668, d: 50}
        let:
          E: 1240 / L
          D: E * d / 2 / L * 1000
        prompt: |
          A magnetic field splits a @{L} nm line into a normal Zeeman triplet. Its two **outer** lines are @{d} pm apart. How strong is the field? Use $hc = 1240$ eV nm and $\mu_B = 57.88$ μeV/T.
        number:
          answer: D / 57.88
          significant: 3
          unit: T
          slips:
            - value: 2 * D / 57.88
              why: That takes the whole gap as one step. The outer lines are one step on each side of the center.
            - value: D / 57.88 / 2
              why: That includes the factor of 2 for spin, but a normal triplet comes from orbital motion alone.
        verify: near(1000 * (1240 / (1240 / L - 57.88e-6 * answer) - 1240 / (1240 / L + 57.88e-6 * answer)), d, 0.0001)
        steps:
          - title: Find one line's shift as a fraction
            text: |
              Each outer line is @{d / 2} pm from the center. With both lengths in picometers,
              $$\frac{\Delta\lambda}{\lambda} = \frac{@{d / 2}}{@{commas(1000 * L)}} \approx @{sci(d / 2000 / L, 4)}$$
          - title: Turn it into a shift in energy
            text: |
              The photon has $1240/@{L} \approx @{sig(E, 4)}$ eV. Since $E = hc/\lambda$, a small shift changes this by the same fraction, or @{sig(D, 4)} μeV.
          - title: Compare with the shift for one tesla
            text: |
              An outer line is moved by $\mu_B B$.
              $$B = \frac{@{sig(D, 4)}}{57.88} \approx @{sig(D / 57.88, 3)}\ \text{T}$$
        takeaway: For a tiny splitting, the fractional shifts in wavelength and in energy have the same size.
      - id: strong-field-spread
        title: The full width of a split subshell
        skill: 4
        kind: chain
        variants:
          - {s: 3d, l: 2, B: 4}
          - {s: 4f, l: 3, B: 2.5}
          - {s: 4d, l: 2, B: 6}
        prompt: |
          A hydrogen atom is in a field of @{B} T, strong enough that its electron's spin and orbit align independently. What is the energy difference between the highest and lowest @{s} states? Use $\mu_B = 57.88$ μeV/T, and keep only shifts proportional to $B$.
        number:
          answer: (2 * l + 2) * 0.05788 * B
          significant: 3
          unit: meV
          slips:
            - value: 2 * l * 0.05788 * B
              why: That leaves out the spin, which adds to the shift at both extremes.
            - value: (2 * l + 1) * 0.05788 * B
              why: That weights spin like orbital motion. It makes twice the magnetic moment for its angular momentum.
            - value: (l + 1) * 0.05788 * B
              why: That is the shift of the highest state. The lowest moves just as far the other way.
        run:
          python: |
            E = [(ml + 2 * ms) * 0.05788 * @{B} for ml in range(-@{l}, @{l} + 1) for ms in (-0.5, 0.5)]
            print(max(E) - min(E))
        steps:
          - title: Find the state that is raised most
            text: |
              The shift is $(m_l + 2m_s)\mu_B B$. A @{s} electron has $l = @{l}$, so the bracket is at most
              $$@{l} + 2 \times \tfrac12 = @{l + 1}$$
          - title: Find the state that is lowered most
            text: |
              Reversing both the orbit and the spin gives $-@{l + 1}$. The extremes are therefore @{2 * l + 2} steps apart.
          - title: Multiply by the size of a step
            text: |
              One step is $\mu_B B$, and $\mu_B$ is 0.05788 meV/T.
              $$@{2 * l + 2} \times 0.05788 \times @{B} \approx @{sig((2 * l + 2) * 0.05788 * B, 3)}\ \text{meV}$$
        takeaway: Half a unit of spin shifts a level as much as a whole unit of orbital angular momentum.
      - id: gap-between-spots
        title: How far apart two beams land
        skill: 3
        kind: chain
        variants:
          - {name: Silver, m: 1.79, v: 500, G: 1000, L: 4, D: 10}
          - {name: Gold, m: 3.27, v: 400, G: 800, L: 5, D: 15}
          - {name: Copper, m: 1.06, v: 800, G: 600, L: 8, D: 20}
        let:
          a: 92.74 * G / m
          t: L / 100 / v
          T: D / 100 / v
          z1: 500 * a * t^2
          z2: 1000 * a * t * T
        prompt: |
          @{name} atoms of mass $@{m} \times 10^{-25}$ kg, with $\mu_z = \pm\mu_B$, enter a magnet at @{v} m/s. Its field gradient across the beam is @{G} T/m. They then coast to a screen, as shown. How far apart are the two spots? Use $\mu_B = 9.274 \times 10^{-24}$ J/T.
        figures:
          - alt: The beam crosses a magnet @{L} centimeters long, and then @{D} centimeters of free space to a screen.
            diagram: |
              height 140
              rect 2,0.6 5,1.6 "Magnet" gray
              rect 2,-1.6 5,-0.6 gray
              arrow 0,0 2,0 blue
              curve 2,0 3.5,0.06 5,0.25 10,1.1 blue
              curve 2,0 3.5,-0.06 5,-0.25 10,-1.1 blue
              line 10,-1.6 10,1.6 white thick
              dim 2,-1.6 5,-1.6 "@{L} cm" below
              dim 5,-1.6 10,-1.6 "@{D} cm" below
        number:
          answer: 2 * (z1 + z2)
          significant: 3
          unit: mm
          slips:
            - value: z1 + z2
              why: That is one beam's deflection. The other moves equally far the opposite way.
            - value: 2 * z1
              why: That is the gap at the magnet's exit. The atoms keep their sideways velocity afterward.
            - value: 1000 * a * (t + T)^2
              why: That keeps the force on all the way to the screen.
        verify: 'y = ode(f(u, w) = [w[2], 9.274e-24 * G / (m * 1e-25) / v^2], 0, [0, 0], L / 100); near(answer / 2000, y[1] + y[2] * D / 100, 0.0001)'
        steps:
          - title: Find the sideways acceleration
            text: |
              The force is $\mu_B$ times the gradient, and we divide it by the mass.
              $$\begin{aligned} a &= \frac{9.274 \times 10^{-24} \times @{G}}{@{m} \times 10^{-25}} \\ &\approx @{sci(a, 4)}\ \text{m/s}^2 \end{aligned}$$
          - title: Follow one atom through the magnet
            text: |
              Crossing @{L} cm takes @{1000 * t} ms. In that time it moves $\tfrac12 at^2 \approx @{sig(z1, 4)}$ mm sideways, and gains a sideways speed of $at \approx @{sig(a * t, 4)}$ m/s.
          - title: Let it coast to the screen
            text: |
              There is no force for the last @{1000 * T} ms, so it drifts a further
              $$@{sig(a * t, 4)} \times @{1000 * T} \approx @{sig(z2, 4)}\ \text{mm}$$
          - title: Include the other beam
            text: |
              Atoms with the opposite spin make the mirror-image path.
              $$2(@{sig(z1, 4)} + @{sig(z2, 4)}) \approx @{sig(2 * (z1 + z2), 3)}\ \text{mm}$$
        takeaway: Quantum theory gives the two values of the force, and the rest of a Stern-Gerlach path is projectile motion.
  - id: filling-and-falling
    title: Filling Shells and Making Light
    cards:
      - title: One electron to a state
        text: |
          The **exclusion principle** says that no two electrons share the same state. Each orbital therefore holds two, with opposite spins. In an atom's ground state, the subshells usually fill in the order 1s, 2s, 2p, 3s, 3p, 4s, 3d, 4p.

          By **Hund's rule**, electrons in a subshell take separate orbitals, with parallel spins, before any pair up. Oxygen's eight electrons make $1s^2 2s^2 2p^4$. Its three 2p orbitals hold one pair and two unpaired electrons.
      - title: A photon carries angular momentum
        text: |
          Not every downward jump is quick. In the usual **electric dipole** transition, one electron emits one photon and must obey the **selection rules**
          $$\Delta l = \pm1 \qquad \Delta m_l = 0, \pm1$$
          Its spin does not flip, and $n$ may change by any amount. So 3s can drop to 2p but not to 1s. On a diagram with a column for each $l$, allowed jumps link neighboring columns.

          An excited state with no allowed way down lasts far longer, and is called **metastable**.
        figures:
          - alt: Arrows run from 3s across to 2p, and from 2p back across to 1s.
            diagram: |
              height 130
              line 0,0 2,0
              line 0,4.5 2,4.5
              line 4,3 6,3
              text -0.7,0 "1s"
              text -0.7,4.5 "3s"
              text 6.7,3 "2p"
              arrow 1.5,4.5 4.6,3 orange
              arrow 4.6,3 1.2,0 orange
    problems:
      - id: allowed-arrow
        title: The arrow that makes a strong line
        skill: 6
        prompt: |
          The diagram shows some states of hydrogen, not to scale. Which arrow is an allowed electric dipole transition?
        figures:
          - alt: Arrow P runs from 2s to 1s, Q from 3p to 2p, R from 3d to 1s, and T from 3d to 2p.
            diagram: |
              height 190
              line 0,0 2,0
              line 0,4 2,4
              line 3.5,4 5.5,4
              line 3.5,6.5 5.5,6.5
              line 8,6.5 10,6.5
              text -0.6,0 "1s"
              text -0.6,4 "2s"
              text 3,4 "2p"
              text 4.5,7.1 "3p"
              text 9,7.1 "3d"
              arrow 0.6,4 0.6,0 "P" blue mid left
              arrow 4,6.5 4,4 "Q" blue mid left
              arrow 9.7,6.5 1.8,0 "R" blue mid below-right
              arrow 8.3,6.5 5,4 "T" blue mid above-left
        choice:
          right: Arrow T
          wrong:
            - text: Arrow P
              why: Both states have $l = 0$. Joining neighboring shells does not make a jump allowed.
            - text: Arrow Q
              why: Both states have $l = 1$, but $l$ has to change by one.
            - text: Arrow R
              why: It releases the most energy, but it changes $l$ by 2.
        steps:
          - title: Translate the letters into numbers
            text: |
              The letters s, p and d stand for $l = 0$, 1 and 2. The shell numbers set the photon's energy but forbid nothing.
          - title: Find the change along each arrow
            text: |
              P and Q leave $l$ unchanged. R takes it from 2 to 0, and T takes it from 2 to 1.
          - title: Apply the dipole rule
            text: |
              We need $\Delta l = \pm1$, so only T is allowed. It contributes to hydrogen's red line at 656 nm.
        takeaway: An allowed jump moves exactly one step along the letters s, p, d and f.
      - id: unpaired-electrons
        title: Unpaired electrons in a ground state
        skill: 5
        variants:
          - {name: iron, Z: 26}
          - {name: cobalt, Z: 27}
          - {name: nickel, Z: 28}
        let:
          k: Z - 20
        prompt: |
          How many unpaired electrons does a free, neutral @{name} atom ($Z = @{Z}$) have in its ground state? It follows the usual filling order.
        number:
          answer: 10 - k
          slips:
            - value: k
              why: That leaves every 3d electron unpaired, but there are only five 3d orbitals.
            - value: 8 - k
              why: That puts all the electrons beyond 3p into 3d, but two of them go into 4s.
        run:
          python: |
            left, single = @{Z}, 0
            for n, l in sorted(((n, l) for n in range(1, 6) for l in range(n)), key=lambda s: (sum(s), s[0])):
                boxes = [0] * (2 * l + 1)
                for j in range(min(left, 2 * len(boxes))):
                    boxes[j % len(boxes)] += 1
                left -= sum(boxes)
                single += boxes.count(1)
            print(single)
        steps:
          - title: Fill the subshells that close completely
            text: |
              In order, 1s, 2s, 2p, 3s, 3p and 4s take
              $$2 + 2 + 6 + 2 + 6 + 2 = 20$$
              All of these electrons are paired.
          - title: Spread out the rest
            text: |
              The other @{k} go into 3d. By Hund's rule, the first five take one orbital each.
          - title: Count those that stay alone
            text: |
              That leaves @{k - 5} to pair up, and each new pair uses one of those five.
              $$5 - @{k - 5} = @{10 - k}$$
        takeaway: Once a subshell is half full, each added electron reduces the number that are unpaired.
      - id: exciting-a-filled-box
        title: The first excitation of many electrons
        skill: 5
        kind: chain
        variants:
          - {N: 6, E: 0.5}
          - {N: 8, E: 0.3}
          - {N: 10, E: 0.2}
        let:
          n: N / 2
          D: round((N + 1) * E, 6)
        prompt: |
          A dye molecule is modeled as @{N} electrons in a one-dimensional box, with levels $E_n = @{E}n^2$ eV. Ignore their repulsion. What is the longest wavelength that it can absorb from its ground state? Use $hc = 1240$ eV nm.
        number:
          answer: 1240 / D
          significant: 3
          unit: nm
          slips:
            - value: 1240 / (3 * E)
              why: That lifts an electron from level 1 to level 2, which is already full.
            - value: 1240 / ((2 * N + 1) * E)
              why: That puts one electron in each level, but two fit with opposite spins.
            - value: 1240 / ((n + 1)^2 * E)
              why: That uses the whole energy of the empty level, instead of the gap up to it.
        run:
          python: |
            states = sorted(@{E} * n * n for n in range(1, 20) for spin in (0, 1))
            print(1240 / min(b - a for a in states[:@{N}] for b in states[@{N}:]))
        steps:
          - title: Build the ground state
            text: |
              Each level holds two electrons, one for each spin. So @{N} electrons fill levels 1 to @{n}.
          - title: Find the smallest jump to an empty state
            text: |
              The exclusion principle blocks every jump into a full level. The cheapest one left is from @{n} to @{n + 1}.
              $$@{E}(@{n + 1}^2 - @{n}^2) = @{D}\ \text{eV}$$
          - title: Find the matching photon
            text: |
              The least energy goes with the longest wavelength.
              $$\lambda = \frac{1240}{@{D}} \approx @{sig(1240 / D, 3)}\ \text{nm}$$
        takeaway: With many electrons, the lowest excitation runs from the highest full level to the lowest empty one.
      - id: cascade-from-4f
        title: The light on the way down
        skill: 6
        kind: chain
        prompt: |
          A hydrogen atom starts in a 4f state and reaches 1s by electric dipole transitions, each to a lower shell. Its shells lie at $-0.85$, $-1.51$, $-3.40$ and $-13.60$ eV. Which photons does it emit?
        choice:
          right: 0.66, 1.89 and 10.20 eV
          wrong:
            - text: 2.55 and 10.20 eV
              why: That jumps straight to the second shell, which has no d state to receive an f electron.
            - text: 0.66 and 12.09 eV
              why: The first jump must end in 3d, and going from there to 1s would change $l$ by 2.
            - text: 1.51, 3.40 and 13.60 eV
              why: Those are the binding energies of the states on the way. Each photon carries a difference between two of them.
        steps:
          - title: Count how many photons are needed
            text: |
              The electron must go from $l = 3$ to $l = 0$, and each photon changes $l$ by one. That takes at least three jumps.
          - title: Find a route with that many jumps
            text: |
              Only three shells lie below, so none can be skipped. The one route is 4f, 3d, 2p, 1s.
          - title: Find the energy of each jump
            text: |
              Each photon takes the gap between neighboring shells.
              $$\begin{aligned} 1.51 - 0.85 &= 0.66\ \text{eV} \\ 3.40 - 1.51 &= 1.89\ \text{eV} \\ 13.60 - 3.40 &= 10.20\ \text{eV} \end{aligned}$$
        takeaway: An electron with the largest angular momentum in its shell has to come down one shell at a time.
      - id: closed-shells-in-a-trap
        title: Electrons in an artificial atom
        skill: 5
        kind: chain
        variants:
          - {N: 9, E: 10}
          - {N: 11, E: 20}
          - {N: 13, E: 5}
        let:
          S: 42 + 9 * (N - 8)
        prompt: |
          In a tiny cubic crystal, each orbital has three positive integers $a$, $b$ and $c$, and the energy
          $$E = @{E}(a^2 + b^2 + c^2)\ \text{meV}$$
          It holds @{N} electrons. Ignoring their repulsion, what is their least total energy?
        number:
          answer: S * E
          unit: meV
          slips:
            - value: 3 * N * E
              why: That puts every electron in the lowest orbital, which holds only two.
            - value: 9 * N * E
              why: That gives every electron the energy of the highest one.
            - value: (48 + 11 * min(N - 7, 3) + 12 * min(max(N - 10, 0), 1) + 14 * max(N - 11, 0)) * E
              why: That allows one electron in each orbital, leaving out the two spin states.
        run:
          python: |
            r = range(1, 6)
            print(@{E} * sum(sorted(a*a + b*b + c*c for a in r for b in r for c in r for s in (0, 1))[:@{N}]))
        steps:
          - title: List the lowest orbitals and their room
            text: |
              Rearranging the integers gives a different orbital with the same energy. Each orbital takes two electrons.

              | Integers | Sum of squares | Room |
              |---|---|---|
              | 1, 1, 1 | 3 | 2 |
              | 2, 1, 1 | 6 | 6 |
              | 2, 2, 1 | 9 | 6 |
          - title: Fill them from the bottom
            text: |
              The first two levels take 8 electrons, leaving @{N - 8} for the third. The next level, from 3, 1, 1, has a sum of 11 and is not needed.
          - title: Add up the energies
            text: |
              Weight each level by the number of electrons in it.
              $$2(3) + 6(6) + (@{N - 8})(9) = @{S}$$
              Multiplying by @{E} meV gives @{S * E} meV.
        takeaway: Shells arise in any trap where several orbitals share an energy and each holds two electrons.
