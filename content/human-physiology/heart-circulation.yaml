skills:
  - Link the waves of an ECG to electrical events in the heart
  - Work out the state of the valves from pressures in the cardiac cycle
  - Find cardiac output and ejection fraction from ventricular volumes
  - Relate vessel radius to resistance and blood flow
  - Trace the baroreceptor reflex
  - Find the net filtration pressure across a capillary wall
lessons:
  - id: one-heartbeat
    title: One Heartbeat
    cards:
      - title: Reading an ECG
        text: |
          Each beat starts in the **SA node**. The **P wave** is atrial depolarization. The impulse then crosses the slow **AV node**, the only normal route to the ventricles. The **QRS complex** is ventricular depolarization, and the **T wave** is ventricular repolarization. Cut off from the atria, the ventricles follow a slower pacemaker of their own.

          The time between two R peaks is one beat. If it is 0.5 s, the rate is $60/0.5 = 120$ beats per minute.
        figures:
          - alt: One beat of an ECG has a small P wave, a tall narrow QRS complex and a broad T wave.
            plot: |
              x 0..0.7 "Time" bare
              y -0.4..1.4 "mV" bare
              axes height=120 nogrid
              fn 0.15*exp(-((x-0.1)/0.028)^2)-0.12*exp(-((x-0.235)/0.008)^2)+exp(-((x-0.26)/0.011)^2)-0.22*exp(-((x-0.287)/0.009)^2)+0.3*exp(-((x-0.51)/0.048)^2)
              text 0.1,0.38 "P"
              text 0.26,1.2 "QRS"
              text 0.51,0.52 "T"
      - title: Pressure works the valves
        text: |
          A heart valve opens when the pressure behind it exceeds the pressure ahead. The **mitral** valve leads from the left atrium to the left ventricle, and the **aortic** valve from the ventricle to the aorta.

          The relaxed ventricle fills. As it contracts, the mitral valve shuts, making the first heart sound. Pressure rises at a fixed volume until the aortic valve opens and blood is ejected. As the ventricle relaxes, the aortic valve shuts, making the second sound. Pressure then falls at a fixed volume until filling resumes.
    problems:
      - id: ecg-changes
        title: Four changes on an ECG
        skill: 1
        prompt: |
          Match each disturbance to the change that it makes in the ECG.
        match:
          - left: The atria quiver without a common beat
            right: No distinct P waves
            why: A P wave needs the atrial cells to depolarize together.
          - left: The AV node conducts slowly
            right: A long gap from P to QRS
            why: That gap is mostly the wait between atria and ventricles.
          - left: Excitation spreads slowly in one ventricle
            right: A wide QRS complex
            why: Its width is the time taken to depolarize both ventricles.
          - left: Ventricular K⁺ channels are partly blocked
            right: A normal QRS with a late T wave
            why: Less potassium current delays repolarization.
        steps:
          - title: Assign an event to each part of the trace
            text: |
              P is atrial depolarization, the pause after it is AV conduction, QRS is ventricular depolarization and T is ventricular repolarization.
          - title: Place the three faults of excitation
            text: |
              Disorder in the atria erases P. A slow node stretches the pause, and slow spread through a ventricle stretches the QRS.
          - title: Decide which event needs potassium channels
            text: |
              Potassium leaving the cells ends their action potentials. Blocking it postpones the T wave and leaves depolarization alone.
        takeaway: Width on an ECG is time, so a slowed event stretches its own part of the trace.
      - id: valves-from-pressures
        title: Valves from three pressures
        skill: 2
        variants:
          - {la: 8, lv: 45, ao: 82, key: cc, phase: 'With both valves shut, the volume of the ventricle cannot change.'}
          - {la: 9, lv: 6, ao: 90, key: oc, phase: 'Blood is flowing in from the atrium, so the ventricle is filling.'}
          - {la: 7, lv: 116, ao: 113, key: co, phase: 'Blood is flowing out to the aorta, so the ventricle is ejecting.'}
        prompt: |
          At one instant in a healthy heart, the pressure is @{la} mmHg in the left atrium, @{lv} mmHg in the left ventricle and @{ao} mmHg in the aorta. What is the state of the valves?
        choice:
          pick: key
          options:
            - id: cc
              text: Mitral closed, aortic closed
              why: Both are shut only while the ventricle's pressure lies between those of the atrium and the aorta.
            - id: oc
              text: Mitral open, aortic closed
              why: The ventricle's pressure is above the atrium's, which pushes the mitral valve shut.
            - id: co
              text: Mitral closed, aortic open
              why: The ventricle cannot open the aortic valve while its pressure is below the aorta's.
            - id: oo
              text: Mitral open, aortic open
              why: That would need the atrium's pressure to exceed the aorta's, which never happens in a healthy heart.
        verify: 'answer == concat(la > lv ? "o" : "c", lv > ao ? "o" : "c")'
        steps:
          - title: Compare the pressures across the inlet
            text: |
              The atrium is at @{la} mmHg and the ventricle at @{lv} mmHg. The mitral valve is pushed @{la > lv ? "open" : "shut"}.
          - title: Compare the pressures across the outlet
            text: |
              The ventricle is at @{lv} mmHg and the aorta at @{ao} mmHg. The aortic valve is pushed @{lv > ao ? "open" : "shut"}.
          - title: Say what the blood is doing
            text: |
              @{phase}
        takeaway: Judge each valve only by the two pressures on either side of it.
      - id: events-of-a-beat
        title: Electrical and mechanical events together
        skill: 2
        kind: chain
        prompt: |
          A P wave has just ended in a healthy heart. Put the next events in order.
        order:
          - text: The QRS complex begins
            why: The ventricles must depolarize before they can contract.
          - text: The mitral valve closes
            why: Contraction soon lifts ventricular pressure above the low atrial pressure.
          - text: The aortic valve opens
            why: Reaching the much higher aortic pressure takes longer.
          - text: The second heart sound is heard
            why: It marks the aortic valve closing, once ejection is over.
          - text: The mitral valve opens
            why: Ventricular pressure has to fall all the way below atrial pressure.
        steps:
          - title: Put cause before effect
            text: |
              Depolarization triggers contraction, so the QRS comes before any rise in ventricular pressure.
          - title: Follow the pressure upward
            text: |
              It passes the atrium's, near 10 mmHg, and shuts the mitral valve. Later it passes the aorta's, near 80 mmHg, and opens the aortic valve.
          - title: Follow the pressure back down
            text: |
              It falls below the aorta's, and that valve shuts with the second sound. Only when it drops below the atrium's does the mitral valve reopen.
        takeaway: One valve of a ventricle always closes before the other opens.
      - id: corners-of-the-loop
        title: The corners of a pressure-volume loop
        skill: 2
        kind: chain
        prompt: |
          This loop shows the pressure and volume of the left ventricle through one beat. Match each corner to its event.
        figures:
          - alt: Corner W is at 50 mL and 100 mmHg, X at 120 mL and 80 mmHg, Y at 120 mL and 10 mmHg, and Z at 50 mL and 6 mmHg.
            plot: |
              x 0..160 "Volume (mL)" step=40
              y 0..140 "Pressure (mmHg)" step=20
              curve 50,6 75,4 120,10 blue
              line 120,10 120,80 blue
              curve 120,80 105,108 80,120 60,113 50,100 blue
              line 50,100 50,6 blue
              point 50,100 "W" left
              point 120,80 "X" right
              point 120,10 "Y" right
              point 50,6 "Z" above-left
        match:
          - left: Corner W
            right: Aortic valve closes
            why: Ejection has ended, with the volume at its least and the pressure still high.
          - left: Corner X
            right: Aortic valve opens
            why: The full ventricle has just reached aortic pressure.
          - left: Corner Y
            right: Mitral valve closes
            why: Filling has ended and the pressure is about to climb.
          - left: Corner Z
            right: Mitral valve opens
            why: The emptied ventricle has relaxed to below atrial pressure.
        steps:
          - title: Find the direction of travel
            text: |
              The ventricle fills at low pressure and empties at high pressure. So the loop runs from Z to Y along the bottom, and from X to W along the top.
          - title: Mark the start and end of filling
            text: |
              Filling needs an open mitral valve. It opens at Z and closes at Y.
          - title: Mark the start and end of ejection
            text: |
              The aortic valve opens at X and closes at W. On the two vertical sides, both valves are shut.
        takeaway: A ventricle's volume changes only while one of its valves is open.
      - id: two-rhythms
        title: An ECG with a slow pulse
        skill: 1
        kind: chain
        prompt: |
          A patient feels faint. In this simplified ECG, T waves are left out. Every P wave is marked, and the tall spikes are QRS complexes. Which fault explains the trace?
        figures:
          - alt: P waves come every 0.7 s, starting at 0.2 s. QRS complexes come at 0.5, 2.15 and 3.8 s. The gap from a P wave to the next QRS differs each time.
            plot: |
              x 0..4.6 "Time (s)" step=1
              y -0.4..1.3 "mV" bare
              axes height=130
              line 0,0 0.14,0 0.17,0.12 0.2,0.16 0.23,0.12 0.26,0 0.46,0 0.5,1.1 0.54,-0.25 0.57,0 0.84,0 0.87,0.12 0.9,0.16 0.93,0.12 0.96,0 1.54,0 1.57,0.12 1.6,0.16 1.63,0.12 1.66,0 2.11,0 2.15,1.1 2.19,-0.25 2.22,0 2.24,0 2.27,0.12 2.3,0.16 2.33,0.12 2.36,0 2.94,0 2.97,0.12 3,0.16 3.03,0.12 3.06,0 3.64,0 3.67,0.12 3.7,0.16 3.73,0.12 3.76,0 3.8,1.1 3.84,-0.25 3.87,0 4.34,0 4.37,0.12 4.4,0.16 4.43,0.12 4.46,0 4.6,0
              text 0.2,0.33 "P"
              text 0.9,0.33 "P"
              text 1.6,0.33 "P"
              text 2.33,0.33 "P"
              text 3,0.33 "P"
              text 3.63,0.33 "P"
              text 4.4,0.33 "P"
        choice:
          right: No impulses pass from atria to ventricles
          wrong:
            - text: The SA node is firing much too slowly
              why: The P waves come about 86 times a minute, so the SA node is not slow.
            - text: Every impulse passes, but after a long delay
              why: That would give one QRS for each P wave, and so equal rates.
            - text: Every second impulse reaches the ventricles
              why: Each QRS would then follow a P wave by the same interval, at exactly half the atrial rate.
        steps:
          - title: Find the rates of the atria and ventricles separately
            text: |
              P waves are 0.7 s apart, or about 86 a minute. QRS complexes are about 1.65 s apart, or 36 a minute.
          - title: Look for a fixed link between them
            text: |
              A conducted beat follows its P wave by a steady interval. Here the gaps are about 0.3, 0.55 and 0.1 s, yet the QRS rhythm is regular.
          - title: Explain two independent rhythms
            text: |
              The ventricles are following a slow pacemaker of their own, so conduction from the atria is completely blocked.
        takeaway: Regular P waves and regular QRS complexes with no fixed link mean two separate pacemakers.
  - id: output-and-resistance
    title: Output and Resistance
    cards:
      - title: How much the heart pumps
        text: |
          A ventricle fills to its **end-diastolic volume** (EDV) and empties to its **end-systolic volume** (ESV). The difference is the **stroke volume** (SV).

          The **ejection fraction** is SV divided by EDV. The **cardiac output** is SV times the heart rate.

          With an EDV of 100 mL and an ESV of 40 mL, the stroke volume is 60 mL and the ejection fraction is 60%. At 80 beats per minute, the output is 4800 mL/min, or 4.8 L/min.
      - title: Radius rules resistance
        text: |
          Flow is the pressure difference divided by the resistance. For smooth flow in a tube, resistance is proportional to $1/r^4$, so
          $$\text{flow} \propto \Delta P \times r^4$$
          Halving a radius cuts the flow to a sixteenth at the same pressure. This is how small changes in **arterioles** steer the blood.

          Organs are supplied in **parallel**. Each sees the same arterial pressure and takes a flow set by its own resistance, and those flows add up to the cardiac output.
    problems:
      - id: output-from-volume-curve
        title: Cardiac output from a volume record
        skill: 3
        variants:
          - {edv: 120, esv: 40, T: 0.8}
          - {edv: 140, esv: 60, T: 1}
          - {edv: 140, esv: 40, T: 0.6}
        prompt: |
          The graph shows the volume of a left ventricle over two beats. What is the cardiac output?
        figures:
          - alt: The volume falls from @{edv} mL to @{esv} mL and refills. It is full at 0, @{T} and @{2 * T} seconds.
            plot: |
              x 0..2 "Time (s)" step=0.2
              y 0..160 "Volume (mL)" step=20
              curve 0,@{edv} @{0.07 * T},@{edv - 2} @{0.35 * T},@{esv} @{0.44 * T},@{esv + 2} @{0.65 * T},@{edv - 20} @{T},@{edv} @{1.07 * T},@{edv - 2} @{1.35 * T},@{esv} @{1.44 * T},@{esv + 2} @{1.65 * T},@{edv - 20} @{2 * T},@{edv}
              point @{T},@{edv} "@{T} s" above
        number:
          answer: (edv - esv) * 60 / T / 1000
          decimals: 1
          unit: L/min
          slips:
            - value: edv * 60 / T / 1000
              why: That has the ventricle empty completely, but @{esv} mL stays behind.
            - value: esv * 60 / T / 1000
              why: That uses the volume left after each beat instead of the volume ejected.
        verify: near(edv - answer * 1000 / 60 * T, esv)
        steps:
          - title: Read how much leaves in one beat
            text: |
              The stroke volume is the drop from the top of the curve to the bottom.
              $$@{edv} - @{esv} = @{edv - esv}\ \text{mL}$$
          - title: Get the heart rate from the timing
            text: |
              The pattern repeats every @{T} s, so the number of beats in a minute is
              $$\frac{60}{@{T}} = @{60 / T}$$
          - title: Add up a minute of beats
            text: |
              Each one ejects @{(edv - esv) / 1000} L.
              $$@{(edv - esv) / 1000} \times @{60 / T} = @{fix((edv - esv) * 0.06 / T, 1)}\ \text{L/min}$$
        takeaway: Cardiac output counts only the blood that leaves, not all that the ventricle holds.
      - id: narrowed-arteriole
        title: Flow through a narrowed arteriole
        skill: 4
        variants:
          - {p: 20}
          - {p: 10}
          - {p: 30}
        let:
          r: 1 - p / 100
        prompt: |
          Sympathetic activity reduces the radius of an arteriole by @{p}%. The pressure difference along it is unchanged, and the flow is smooth. By what percent does the flow **fall**?
        number:
          answer: 100 * (1 - r^4)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * (1 - r^2)
              why: That follows the cross-sectional area. Blood also moves more slowly in a narrower tube, which gives a fourth power.
            - value: 100 * r^4
              why: That is the percent of the flow that remains.
        verify: 'R = 1 - p / 100; near(1 - answer / 100, integrate(f(u) = (R^2 - u^2) * u, 0, R) / 0.25)'
        steps:
          - title: Write the new radius as a fraction of the old
            text: |
              A power applies to the ratio of the radii, not to the percent change.
              $$1 - @{p / 100} = @{r}$$
          - title: Scale the flow
            text: |
              At a fixed pressure difference, flow follows the fourth power of the radius.
              $$@{r}^4 = @{r^4}$$
          - title: Express the loss as a percent
            text: |
              About @{fix(100 * r^4, 0)}% of the flow remains, so it has fallen by @{fix(100 * (1 - r^4), 0)}%.
        takeaway: A small change in radius makes a large change in flow.
      - id: compare-two-ventricles
        title: An enlarged heart and a normal one
        skill: 3
        prompt: |
          Two resting patients have these left ventricular volumes.

          | Measure | Ana | Ben |
          |---|---|---|
          | End-diastolic | 120 mL | 210 mL |
          | End-systolic | 50 mL | 140 mL |
          | Beats/min | 70 | 70 |

          How do Ben's cardiac output and ejection fraction (EF) compare with Ana's?
        choice:
          right: The same output and a lower EF
          wrong:
            - text: A lower output and a lower EF
              why: A smaller fraction of a larger volume can be the same amount. Both eject 70 mL.
            - text: A higher output and the same EF
              why: Ben's ventricle holds more, but all the extra blood stays behind after each beat.
            - text: The same output and the same EF
              why: The stroke volumes are equal, but EF compares each with its own end-diastolic volume.
        steps:
          - title: Find each stroke volume
            text: |
              Ana ejects $120 - 50 = 70$ mL, and Ben ejects $210 - 140 = 70$ mL.
          - title: Compare the outputs
            text: |
              Equal stroke volumes at equal rates give equal outputs, 4.9 L/min each.
          - title: Compare each stroke with the filled volume
            text: |
              Ana ejects 70 of 120 mL, or 58%. Ben ejects 70 of 210 mL, or 33%. His weak ventricle keeps up only by being enlarged.
        takeaway: A normal resting output can hide a low ejection fraction.
      - id: ejection-fraction-from-output
        title: Ejection fraction from indirect data
        skill: 3
        kind: chain
        variants:
          - {co: 4.5, hr: 90, esv: 110}
          - {co: 5.6, hr: 70, esv: 45}
          - {co: 4.8, hr: 80, esv: 90}
        let:
          sv: 1000 * co / hr
        prompt: |
          A patient with healthy valves has a cardiac output of @{co} L/min at @{hr} beats/min. A scan shows that @{esv} mL remains in the left ventricle at the end of each contraction. What is the ejection fraction?
        number:
          answer: 100 * sv / (sv + esv)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * sv / esv
              why: That divides by the volume left behind. The fraction is of the volume before ejection.
            - value: 100 * esv / (sv + esv)
              why: That is the fraction that stays in the ventricle.
        verify: near((esv / (1 - answer / 100) - esv) * hr, 1000 * co)
        steps:
          - title: Share the output among the beats
            text: |
              The heart pumps @{1000 * co} mL in @{hr} beats.
              $$\text{SV} = \frac{@{1000 * co}}{@{hr}} = @{sv}\ \text{mL}$$
          - title: Rebuild the volume before contraction
            text: |
              The full ventricle held what left plus what stayed.
              $$\text{EDV} = @{sv} + @{esv} = @{sv + esv}\ \text{mL}$$
          - title: Find the share that was ejected
            text: |
              A healthy value is roughly 50% to 70%.
              $$\frac{@{sv}}{@{sv + esv}} \approx @{fix(100 * sv / (sv + esv), 0)}\%$$
        takeaway: End-diastolic volume is the stroke volume plus what is left behind.
      - id: redistribute-the-flow
        title: Output needed when vessels change
        skill: 4
        kind: chain
        variants:
          - {m: 1, g: 1.5, o: 2.5, up: 50, dn: 10}
          - {m: 1.2, g: 1.4, o: 2.4, up: 60, dn: 20}
          - {m: 1, g: 1.5, o: 3, up: 40, dn: 20}
        let:
          a: 1 + up / 100
          b: 1 - dn / 100
        prompt: |
          At rest, muscle receives @{m} L/min, the gut @{g} L/min and all other organs @{o} L/min. In exercise, arteriolar radius rises by @{up}% in muscle and falls by @{dn}% in the gut, with no change elsewhere.

          Assume smooth flow, with all resistance in the arterioles. What cardiac output keeps the arterial and venous pressures unchanged?
        number:
          answer: m * a^4 + g * b^4 + o
          decimals: 1
          unit: L/min
          slips:
            - value: m * a^2 + g * b^2 + o
              why: That scales each flow with the radius squared. Resistance depends on the fourth power.
            - value: m * a^4 + g * b^4
              why: That leaves out the other organs, which still take their resting flow.
        verify: 'near(90 / answer, parallel(90 / m / (1 + up / 100)^4, 90 / g / (1 - dn / 100)^4, 90 / o))'
        steps:
          - title: Decide whether the organs affect each other
            text: |
              They lie in parallel across an unchanged pressure difference. Each flow therefore depends only on that organ's own arterioles.
          - title: Scale the two flows that change
            text: |
              Each follows the fourth power of its radius. In L/min, muscle and gut now take
              $$@{m} \times @{a}^4 \approx @{fix(m * a^4, 2)}$$
              $$@{g} \times @{b}^4 \approx @{fix(g * b^4, 2)}$$
          - title: Add the parallel flows
            text: |
              The heart must supply all three, or the pressure will fall. In L/min,
              $$@{fix(m * a^4, 2)} + @{fix(g * b^4, 2)} + @{o} \approx @{fix(m * a^4 + g * b^4 + o, 1)}$$
        takeaway: When one large vascular bed dilates, cardiac output must rise to hold the pressure.
  - id: pressure-and-exchange
    title: Pressure Control and Capillary Exchange
    cards:
      - title: The baroreceptor reflex
        text: |
          Arterial pressure depends on cardiac output times the resistance of the vessels. **Baroreceptors** in the carotid sinuses and aorta fire faster when pressure stretches them.

          The medulla answers faster firing with more vagal and less sympathetic activity, which slows the heart and relaxes the vessels. Slower firing brings the opposite.

          After blood loss, less blood returns to the heart, so stroke volume and pressure fall. Within seconds, the reflex speeds the heart and narrows the arterioles and veins.
      - title: Four pressures at a capillary
        text: |
          **Hydrostatic** pressure $P$ pushes fluid away from its own side of the wall. **Oncotic** pressure $\pi$, due to proteins, pulls fluid toward its own side. With $c$ for capillary and $i$ for interstitial fluid, the net outward pressure is
          $$(P_c - P_i) - (\pi_c - \pi_i)$$
          Values of 30, 0, 25 and 3 mmHg, in that order, give $30 - 22 = 8$ mmHg outward.

          Lymph vessels return the filtered fluid to the blood. When filtration outruns them, the tissue swells, which is **edema**.
    problems:
      - id: standing-up
        title: The seconds after standing up
        skill: 5
        prompt: |
          A student jumps up from bed and is briefly dizzy. Order these events so that each causes the next.
        order:
          - text: Blood pools in the leg veins
            why: Gravity distends the veins as soon as she is upright.
          - text: Stroke volume falls
            why: Less blood returns, so the ventricles fill less.
          - text: The carotid sinuses are stretched less
            why: A smaller output lowers the arterial pressure.
          - text: Fewer impulses reach the medulla
            why: Baroreceptors fire in proportion to their stretch.
          - text: Sympathetic output rises
            why: Baroreceptor input normally holds it back.
          - text: The arterioles constrict
            why: They respond to the extra norepinephrine, and the pressure recovers.
        steps:
          - title: Begin with the physical disturbance
            text: |
              Veins stretch easily, so standing shifts blood into the legs. The heart receives less and ejects less.
          - title: Find how the change is sensed
            text: |
              Arterial pressure drops, the carotid walls are stretched less, and their receptors slow down.
          - title: Follow the correction
            text: |
              The medulla releases its brake on the sympathetic nerves, which tighten the vessels and speed the heart.
        takeaway: It is a fall in baroreceptor firing that turns sympathetic activity up.
      - id: net-filtration
        title: The balance across a capillary wall
        skill: 6
        variants:
          - {Pc: 32, Pi: -2, oc: 26, oi: 5}
          - {Pc: 15, Pi: 3, oc: 28, oi: 6}
          - {Pc: 28, Pi: 2, oc: 16, oi: 4}
        prompt: |
          These pressures, in mmHg, are measured at one point along a capillary whose wall holds back protein.

          | Fluid | Hydrostatic | Oncotic |
          |---|---|---|
          | Plasma | $@{Pc}$ | $@{oc}$ |
          | Interstitial | $@{Pi}$ | $@{oi}$ |

          What is the net filtration pressure? Count outward as positive.
        number:
          answer: (Pc - Pi) - (oc - oi)
          unit: mmHg
          slips:
            - value: Pc - Pi - oc - oi
              why: Protein in the interstitial fluid draws water out of the capillary, so it adds to filtration.
            - value: Pc + Pi - oc + oi
              why: Interstitial hydrostatic pressure must be subtracted, with its sign, from the pressure inside.
        verify: near(answer + Pi + oc, Pc + oi)
        steps:
          - title: Find the net push outward
            text: |
              Take the hydrostatic pressure inside minus that outside.
              $$@{Pc} - @{par(Pi)} = @{Pc - Pi}\ \text{mmHg}$$
          - title: Find the net pull inward
            text: |
              Plasma has more protein than the fluid around it.
              $$@{oc} - @{oi} = @{oc - oi}\ \text{mmHg}$$
          - title: Set the push against the pull
            text: |
              The @{Pc - Pi > oc - oi ? "push is larger, so fluid leaves" : "pull is larger, so fluid enters"} the capillary.
              $$@{Pc - Pi} - @{oc - oi} = @{Pc - Pi - oc + oi}\ \text{mmHg}$$
        takeaway: Hydrostatic pressure pushes water away, and protein draws water toward itself.
      - id: four-causes-of-edema
        title: Four routes to swelling
        skill: 6
        prompt: |
          Each patient has edema. Match the case to the change that starts it.
        match:
          - left: A clot blocks a deep leg vein
            right: Higher capillary hydrostatic pressure
            why: Blood backs up into the capillaries behind the blockage.
          - left: Damaged kidneys leak albumin
            right: Lower plasma oncotic pressure
            why: Less protein is left to hold water in the vessels.
          - left: A bee sting releases histamine
            right: Vessel walls that leak protein
            why: Gaps open between the lining cells, and the oncotic pull is weakened.
          - left: Nodes are removed from an armpit
            right: Slower removal of filtered fluid
            why: Filtration is normal, but the lymph has lost its route back.
        steps:
          - title: List the ways in which fluid can build up
            text: |
              The outward push can rise, the inward pull can fall, the wall can leak, or the drainage can fail.
          - title: Find the cases that alter the blood side
            text: |
              A blocked vein raises the pressure upstream. Losing albumin lowers the oncotic pressure of the plasma.
          - title: Find the cases that alter the wall or the drain
            text: |
              Histamine makes small vessels leaky. Removing lymph nodes interrupts the vessels that drain the arm.
        takeaway: Edema means that filtration has risen or that lymph drainage has fallen.
      - id: fooling-the-sensor
        title: When the pressure sensor is misled
        skill: 5
        kind: chain
        variants:
          - {case: 'In an anesthetized animal, both carotid arteries are clamped between the heart and the carotid sinuses.', key: uu, sense: 'The sinuses lie beyond the clamps, so they are stretched less and fire less.', read: 'too low', out: 'Sympathetic activity rises and vagal activity falls. The heart speeds up and the arterioles narrow, which drives aortic pressure above normal.'}
          - {case: 'An implanted device begins to stimulate the sensory nerves from a patient''s carotid sinuses at a high rate.', key: dd, sense: 'The nerves carry extra impulses, just as if the sinuses had been stretched.', read: 'too high', out: 'Vagal activity rises and sympathetic activity falls. The heart slows and the arterioles relax, which lowers aortic pressure.'}
        prompt: |
          @{case} What happens to the heart rate and to the pressure in the aorta?
        choice:
          pick: key
          options:
            - id: uu
              text: Rate rises and pressure rises
              why: These are sensory nerves, and more impulses in them inhibit sympathetic output.
            - id: dd
              text: Rate falls and pressure falls
              why: That would follow extra stretch of the sinuses, but they are on the low-pressure side of the clamps.
            - id: ud
              text: Rate rises and pressure falls
              why: That is seen when a real fall in pressure drives the reflex. Here the reflex itself causes the change in pressure.
            - id: du
              text: Rate falls and pressure rises
              why: That is seen when a real rise in pressure reaches the sinuses. A false signal moves rate and pressure the same way.
        steps:
          - title: Work out what the carotid nerves report
            text: |
              @{sense}
          - title: Read the signal as the medulla would
            text: |
              The medulla takes this to mean that the pressure in the whole body is @{read}.
          - title: Apply the correction that it orders
            text: |
              @{out}
        takeaway: A reflex responds to what its sensor reports, whether or not that reflects the rest of the body.
      - id: arteriole-and-filtration
        title: Capillary exchange after blood loss
        skill: 6
        kind: chain
        variants:
          - {Pa: 74, Pv: 4, k: 9, oc: 25, oi: 5}
          - {Pa: 82, Pv: 2, k: 7, oc: 24, oi: 6}
          - {Pa: 75, Pv: 3, k: 8, oc: 26, oi: 4}
        let:
          drop: (Pa - Pv) / (k + 1)
          Pc: Pv + drop
        prompt: |
          Just after a hemorrhage, a muscle's arterial pressure is @{Pa} mmHg and its venous pressure is @{Pv} mmHg. Reflex constriction has made the resistance before its capillaries @{k} times the resistance after them.

          Oncotic pressure is @{oc} mmHg in plasma and @{oi} mmHg in the tissue, whose hydrostatic pressure is zero. What is the net filtration pressure, counting outward as positive?
        number:
          answer: Pc - (oc - oi)
          decimals: 1
          unit: mmHg
          slips:
            - value: (Pa + Pv) / 2 - (oc - oi)
              why: That puts the capillary midway between artery and vein, but most of the pressure is lost before it.
            - value: drop - (oc - oi)
              why: That uses the drop from capillary to vein as the capillary's pressure. The venous pressure must be added to it.
        verify: 'P = answer + oc - oi; near((Pa - P) / k, P - Pv)'
        steps:
          - title: Share the pressure drop between the two resistances
            text: |
              The same flow passes through both, so the drop splits @{k} to 1. The part after the capillaries is
              $$\frac{@{Pa} - @{Pv}}{@{k} + 1} = @{drop}\ \text{mmHg}$$
          - title: Find the pressure in the capillaries
            text: |
              They are that far above the veins.
              $$P_c = @{Pv} + @{drop} = @{Pc}\ \text{mmHg}$$
          - title: Subtract the pull of the proteins
            text: |
              The result is negative, so for a while tissue fluid enters the blood and helps to restore its volume.
              $$@{Pc} - (@{oc} - @{oi}) = @{Pc - oc + oi}\ \text{mmHg}$$
        takeaway: Constricting arterioles supports the pressure upstream and lowers it in the capillaries downstream.
