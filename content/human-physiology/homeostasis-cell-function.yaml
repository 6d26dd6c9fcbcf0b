skills:
  - Pick out the sensor, controller and effector of a reflex
  - Tell negative feedback from positive feedback and feedforward
  - Measure a body fluid volume by indicator dilution
  - Predict how water moves between compartments
  - Find an equilibrium potential with the Nernst equation
  - Predict the membrane potential from the channels that are open
lessons:
  - id: reflexes-and-feedback
    title: Reflexes and Feedback
    cards:
      - title: The parts of a reflex
        text: |
          **Homeostasis** holds a **regulated variable** near a **set point**. A **sensor** measures the variable, a **controller** compares it with the set point, and an **effector** acts on the difference.

          In the cold, thermoreceptors report to the hypothalamus, which narrows skin vessels and makes muscles shiver. In the heat, it widens those vessels and starts sweating. A set point can itself be moved, as it is in fever.

          To find a break in a reflex, enter the pathway partway along. If the response appears, everything beyond that point works.
      - title: Oppose, reinforce or anticipate
        text: |
          In **negative feedback**, the response opposes the change that caused it. Low blood glucose releases glucagon, which raises glucose. In **positive feedback**, the response adds to the change, as when active platelets activate more platelets. **Feedforward** acts on a warning, before the variable has changed.

          Negative feedback usually leaves some error. Its strength is its **gain**, given here as a size.
          $$\text{gain} = \frac{\text{change prevented}}{\text{error that remains}}$$
          If a reflex holds a rise of 12 units to just 3, it has prevented 9, and its gain is 3.
    problems:
      - id: parts-of-pressure-reflex
        title: The parts of a blood pressure reflex
        skill: 1
        prompt: |
          After a woman donates blood, stretch-sensitive endings in her carotid arteries fire less often. Neurons in her medulla respond, her heart beats faster, and her arterial pressure stays almost normal. Match each item to its role.
        match:
          - left: Arterial pressure
            right: Regulated variable
            why: It is the quantity that is sensed and held steady.
          - left: Carotid nerve endings
            right: Sensor
            why: They turn the stretch of the artery wall into nerve impulses.
          - left: The medulla
            right: Controller
            why: It receives the report and sets the outgoing commands.
          - left: The heart
            right: Effector
            why: Its activity changes so that the pressure does not have to.
        steps:
          - title: Ask which quantity ends up nearly unchanged
            text: |
              Heart rate moves well away from its resting value, while pressure hardly moves. Pressure is therefore what the reflex regulates.
          - title: Follow the information inward
            text: |
              A lower pressure stretches the carotid wall less. The endings there detect this and report to the medulla, which decides on the correction.
          - title: Follow the command outward
            text: |
              The heart does the physical work of supporting the pressure, which makes it an effector.
        takeaway: A reflex keeps its regulated variable steady by letting the activity of its effectors vary.
      - id: name-the-control
        title: What kind of control is at work
        skill: 2
        variants:
          - {case: 'In labor, stretch of the cervix releases oxytocin. Oxytocin strengthens the contractions that push the baby against the cervix.', key: pos, trigger: 'The trigger is a real increase in the stretch of the cervix.', effect: 'Stronger contractions stretch the cervix further, which releases still more oxytocin.', end: 'The loop reinforces itself until the birth ends it, so it is positive feedback.'}
          - {case: 'A fall in plasma calcium releases parathyroid hormone, which increases the movement of calcium from bone into plasma.', key: neg, trigger: 'The trigger is a real fall in plasma calcium.', effect: 'Calcium from bone raises the plasma level, which removes the stimulus for the hormone.', end: 'The loop switches itself off. It is negative feedback, even though it makes something rise.'}
          - {case: 'The sight and smell of a meal release a little insulin while blood glucose is still at its fasting level.', key: ff, trigger: 'The trigger is a sign that food is coming. Glucose itself has not changed.', effect: 'The early insulin limits a rise in glucose that has yet to begin.', end: 'Acting on a prediction rather than on an error is feedforward control.'}
        prompt: |
          @{case}

          Which kind of control is this?
        choice:
          pick: key
          options:
            - id: neg
              text: Negative feedback
              why: '@{key == "pos" ? "A useful outcome does not make feedback negative. This response increases its own stimulus." : "Feedback needs a change in the variable to act on, and glucose has not yet risen."}'
            - id: pos
              text: Positive feedback
              why: Positive does not mean that a hormone or a level goes up. The response would have to strengthen its own trigger.
            - id: ff
              text: Feedforward control
              why: Feedforward acts ahead of a change, but this response is set off by the change itself.
            - id: acc
              text: Acclimatization
              why: That is a slow adjustment to days or weeks in a new environment, not a prompt response like this one.
        steps:
          - title: Identify what sets off the response
            text: |
              @{trigger}
          - title: Follow the response back to the variable
            text: |
              @{effect}
          - title: Classify the relationship
            text: |
              @{end}
        takeaway: Classify a response by what it does to its own trigger, not by whether something rises or falls.
      - id: gain-of-a-reflex
        title: How strong a reflex is
        skill: 2
        variants:
          - {base: 100, off: 160, on: 115}
          - {base: 95, off: 145, on: 105}
          - {base: 90, off: 132, on: 102}
        prompt: |
          A rapid infusion raises an animal's mean arterial pressure from @{base} to @{on} mmHg. With its pressure reflex blocked, the same infusion raises it from @{base} to @{off} mmHg.

          The gain of a reflex is the change that it prevents divided by the error that remains. What is the size of this gain?
        number:
          answer: (off - on) / (on - base)
          decimals: 1
          slips:
            - value: (off - base) / (on - base)
              why: That puts the whole disturbance on top. The reflex prevented only part of it.
            - value: (off - on) / (off - base)
              why: That is the fraction of the disturbance that was corrected. Gain divides by the error left over.
        verify: near(base + (off - base) / (1 + answer), on)
        steps:
          - title: Find the error left with the reflex working
            text: |
              The pressure does not return all the way to its starting value.
              $$@{on} - @{base} = @{on - base}\ \text{mmHg}$$
          - title: Find how much the reflex prevented
            text: |
              The blocked trial shows where the pressure would otherwise have gone.
              $$@{off} - @{on} = @{off - on}\ \text{mmHg}$$
          - title: Compare the correction with the error
            text: |
              The ratio tells how many mmHg of correction each mmHg of error produces.
              $$\frac{@{off - on}}{@{on - base}} = @{fix((off - on) / (on - base), 1)}$$
        takeaway: A reflex needs some error to drive it, and the higher its gain, the smaller that error is.
      - id: find-the-break
        title: Why a patient does not sweat
        skill: 1
        kind: chain
        prompt: |
          A man overheats in a warm room without sweating, although he feels hot and seeks a cooler place. Recordings show that the sympathetic fibers to his sweat glands increase their firing normally.

          Acetylcholine, the transmitter of those fibers, is injected into his skin. Still no sweat appears. Which part of the reflex must be faulty?
        choice:
          right: The sweat glands or their receptors
          wrong:
            - text: The temperature sensors in his body
              why: The outgoing nerves respond to heat, so the heat must have been detected.
            - text: The controller in his hypothalamus
              why: A failed controller would not raise the firing of the fibers to the glands.
            - text: The release of transmitter by the nerves
              why: If release were the only fault, injected acetylcholine would bypass it and produce sweat.
        steps:
          - title: Lay out the pathway in order
            text: |
              Heat acts on sensors, which report to the hypothalamus. It drives sympathetic fibers, and these release acetylcholine onto the glands.
          - title: Use the nerve recording
            text: |
              A normal command is traveling toward the glands. The sensors and the controller that produced it are therefore working.
          - title: Use the injection
            text: |
              The injection stands in for the nerve endings. Healthy glands would respond to it, so the fault is in the effector itself.
        takeaway: If a direct stimulus to the effector fails, the effector itself is not working.
      - id: chills-of-fever
        title: Temperature control during a fever
        skill: 1
        kind: chain
        variants:
          - {case: 'An infection has just moved the set point in a patient''s hypothalamus from 37.0 °C to 39.5 °C.', sp: '39.5', key: warm, side: below, act: 'It makes heat by shivering and keeps that heat in by narrowing the skin vessels. She has chills although she is warmer than usual.'}
          - {case: 'A drug has just returned the set point in a feverish patient''s hypothalamus to 37.0 °C.', sp: '37.0', key: cool, side: above, act: 'It sends warm blood to the skin and cools the skin with sweat. This is the flush of a fever breaking.'}
        prompt: |
          @{case} Her core temperature is 38.3 °C. What are her effectors doing?
        choice:
          pick: key
          options:
            - id: warm
              text: Shivering, with skin vessels narrowed
              why: That happens while a fever is rising. Her core is now warmer than the set point.
            - id: cool
              text: Sweating, with skin vessels widened
              why: That compares her temperature with the usual 37 °C. The controller compares it with the present set point.
            - id: mixa
              text: Shivering, with skin vessels widened
              why: Wide skin vessels would throw away the heat made by shivering. The controller drives both the same way.
            - id: mixb
              text: Sweating, with skin vessels narrowed
              why: Narrow skin vessels keep heat in, which would work against the sweating.
        steps:
          - title: Decide what the controller compares
            text: |
              The hypothalamus acts on the gap between the core temperature and its present set point, which is @{sp} °C.
          - title: Find the direction of the error
            text: |
              At 38.3 °C, her core is @{side} that set point.
          - title: Choose the effectors that close the gap
            text: |
              The body moves toward the set point. @{act}
        takeaway: In a fever, negative feedback still works, but it defends a different set point.
  - id: body-fluids
    title: Body Fluid Compartments
    cards:
      - title: Measuring a volume by dilution
        text: |
          About two thirds of body water is **intracellular fluid** (ICF). The rest is **extracellular fluid** (ECF), made of plasma and the **interstitial fluid** between cells.

          An injected marker measures the space through which it spreads.
          $$V = \frac{\text{amount still in the body}}{\text{concentration}}$$
          If 60 mg remains and settles at 4 mg/L, that space is 15 L. Heavy water measures all body water, inulin measures ECF, and dye bound to albumin measures plasma. Whole blood also contains red cells, whose share of its volume is the **hematocrit**.
      - title: Water follows solute
        text: |
          Water crosses cell membranes until ICF and ECF have the same **osmolarity**, or solute per liter. Sodium chloride effectively stays outside cells.

          So ask what a gain or loss does to the osmolarity of the ECF. If it rises, cells lose water. If it falls, they swell. If it is unchanged, the fluid was **isotonic**, and only the ECF changes in volume.

          Adding 2 L of pure water to 38 L at 300 mOsm/L spreads 11,400 mOsm through 40 L. Both compartments expand and end at 285 mOsm/L.
    problems:
      - id: inulin-space
        title: The volume outside the cells
        skill: 3
        variants:
          - {dose: 3000, lost: 600, c: 160}
          - {dose: 2500, lost: 700, c: 150}
          - {dose: 4000, lost: 1200, c: 200}
        prompt: |
          A volunteer receives @{dose} mg of inulin, which crosses capillary walls but does not enter cells. By the time it has mixed, @{lost} mg has left in the urine, and the plasma concentration is @{c} mg/L. What is the extracellular fluid volume?
        number:
          answer: (dose - lost) / c
          decimals: 1
          unit: L
          slips:
            - value: dose / c
              why: That counts the inulin in the urine as if it were still dissolved in the body.
            - value: lost / c
              why: That uses the amount excreted. The plasma concentration reflects the amount that remains.
        verify: near(answer * c + lost, dose)
        steps:
          - title: Decide which space the marker fills
            text: |
              Inulin spreads evenly through plasma and interstitial fluid, so a plasma sample gives its concentration in the whole ECF.
          - title: Find how much is still in the body
            text: |
              The kidneys removed some while it was mixing.
              $$@{dose} - @{lost} = @{dose - lost}\ \text{mg}$$
          - title: Find the volume that holds that amount
            text: |
              Each liter contains @{c} mg.
              $$V = \frac{@{dose - lost}}{@{c}} = @{fix((dose - lost) / c, 1)}\ \text{L}$$
        takeaway: Subtract any marker that has been lost before dividing by its concentration.
      - id: four-fluid-changes
        title: Four gains and losses of fluid
        skill: 4
        prompt: |
          Match each event to its effect on the extracellular (ECF) and intracellular (ICF) volumes, once water has equilibrated but before the kidneys respond.
        match:
          - left: Infusing isotonic saline
            right: ECF up, ICF unchanged
            why: Osmolarity does not change, so no water crosses cell membranes.
          - left: Drinking pure water
            right: ECF up, ICF up
            why: The diluted ECF passes about two thirds of the water to the cells.
          - left: Infusing hypertonic saline
            right: ECF up, ICF down
            why: The extra salt stays outside the cells and draws water from them.
          - left: Losing dilute sweat
            right: ECF down, ICF down
            why: Losing more water than salt concentrates the ECF, so cells share the loss.
        steps:
          - title: Start in the compartment that is affected directly
            text: |
              All fluid enters and leaves through the ECF. The drink and both infusions expand it, and sweating shrinks it.
          - title: Work out the change in its osmolarity
            text: |
              Pure water lowers it and isotonic saline leaves it alone. Hypertonic saline raises it, and so does losing a fluid more dilute than plasma.
          - title: Move water toward the higher osmolarity
            text: |
              Cells swell after the drink, keep their volume after isotonic saline, and shrink in the other two cases.
        takeaway: Cell volume follows the osmolarity of the extracellular fluid, not its volume.
      - id: blood-volume-from-dye
        title: Blood volume from a plasma dye
        skill: 3
        kind: chain
        variants:
          - {dose: 12, c: 4, h: 40}
          - {dose: 16.5, c: 5, h: 45}
          - {dose: 14.4, c: 5, h: 36}
        let:
          pv: dose / c
          f: 1 - h / 100
        prompt: |
          A patient is given @{dose} mg of a dye that binds to albumin and stays in the plasma. After mixing, its plasma concentration is @{c} mg/L. Red cells make up @{h}% of the blood throughout the circulation. What is the total **blood** volume?
        number:
          answer: pv / f
          decimals: 1
          unit: L
          slips:
            - value: pv
              why: That is the plasma volume. The dye does not enter red cells, so it misses their share.
            - value: pv / (h / 100)
              why: That treats the plasma as @{h}% of the blood, but that is the share of the red cells.
            - value: pv * (1 + h / 100)
              why: The hematocrit is a percent of whole blood, not a percent of the plasma.
        verify: near((answer - answer * h / 100) * c, dose)
        steps:
          - title: Find the space that the dye fills
            text: |
              Albumin holds the dye in the plasma, so dilution gives the plasma volume.
              $$\frac{@{dose}}{@{c}} = @{pv}\ \text{L}$$
          - title: Find what fraction of blood that is
            text: |
              Plasma is what remains after the red cells.
              $$1 - @{h / 100} = @{f}$$
          - title: Scale up to whole blood
            text: |
              Divide the part by its fraction of the whole.
              $$V = \frac{@{pv}}{@{f}} = @{fix(pv / f, 1)}\ \text{L}$$
        takeaway: A marker measures only the space that it can enter.
      - id: glucose-drip
        title: How much of a drip stays in the plasma
        skill: 4
        kind: chain
        variants:
          - {v: 1200}
          - {v: 1800}
          - {v: 600}
        prompt: |
          A patient receives @{v} mL of 5% glucose in water by vein. Cells take up the glucose and metabolize it. Two thirds of her body water is inside cells, and plasma is a quarter of the rest.

          Ignoring urine, by how much does her plasma volume end up rising?
        choice:
          show: '@{round(it)} mL'
          right: {value: v / 12}
          wrong:
            - value: v / 4
              why: That keeps all the fluid outside the cells, as isotonic saline would. Here no solute remains to hold it there.
            - value: v / 3
              why: That is the gain of the whole ECF, most of which is interstitial fluid.
            - value: v
              why: The fluid enters a vein, but water crosses both capillary walls and cell membranes.
        verify: near(answer + 3 * answer + 2 * (answer + 3 * answer), v)
        steps:
          - title: Ask what is left once the solute is used
            text: |
              With the glucose gone, the infusion amounts to @{v} mL of pure water. It spreads through the compartments in proportion to their sizes.
          - title: Find the share outside the cells
            text: |
              The cells take two thirds, which leaves
              $$\frac{@{v}}{3} = @{v / 3}\ \text{mL}$$
          - title: Find the share inside the vessels
            text: |
              Three quarters of that becomes interstitial fluid.
              $$\frac{@{v / 3}}{4} = @{v / 12}\ \text{mL}$$
        takeaway: A glucose drip supplies water to the whole body and does little to restore plasma volume.
      - id: hypertonic-infusion
        title: Water drawn out by strong saline
        skill: 4
        kind: chain
        variants:
          - {icf: 28, ecf: 14, osm: 280, v: 1, s: 1000}
          - {icf: 24, ecf: 12, osm: 260, v: 0.5, s: 1000}
          - {icf: 20, ecf: 10, osm: 250, v: 0.75, s: 1000}
        let:
          tot: (icf + ecf) * osm + v * s
          W: icf + ecf + v
          c: tot / W
          new: icf * osm / c
        prompt: |
          A patient has @{icf} L of intracellular and @{ecf} L of extracellular fluid, both at @{osm} mOsm/L. He receives @{v} L of saline at @{s} mOsm/L. The salt stays outside his cells, and nothing is excreted.

          How much water leaves his cells?
        number:
          answer: icf - new
          decimals: 2
          tolerance: 0.02
          unit: L
          slips:
            - value: icf - icf * osm * (icf + ecf) / tot
              why: That adds the salt but forgets the water in which it was dissolved.
            - value: icf - new + v
              why: That is the whole gain of the ECF, which includes the infused volume as well as water from the cells.
        verify: near(icf * osm / (icf - answer), (ecf * osm + v * s) / (ecf + v + answer))
        steps:
          - title: Total the solute and the water
            text: |
              The body held @{commas((icf + ecf) * osm)} mOsm in @{icf + ecf} L. The infusion adds @{v * s} mOsm and @{v} L.
          - title: Find the osmolarity that both compartments reach
            text: |
              Water moves until the concentration is the same everywhere. In mOsm/L,
              $$\frac{@{commas(tot)}}{@{W}} \approx @{fix(c, 1)}$$
          - title: Find the new volume of the cells
            text: |
              They keep their original solute, so they must shrink to reach that concentration.
              $$\frac{@{icf} \times @{osm}}{@{fix(c, 1)}} \approx @{fix(new, 2)}\ \text{L}$$
          - title: Compare with their starting volume
            text: |
              The difference has moved into the ECF.
              $$@{icf} - @{fix(new, 2)} = @{fix(icf - new, 2)}\ \text{L}$$
        takeaway: Find the final osmolarity from the whole body, and then each volume from the solute that it holds.
  - id: membrane-potentials
    title: Membrane Potentials
    cards:
      - title: The voltage that balances a gradient
        text: |
          An ion's **equilibrium potential** is the voltage, inside relative to outside, at which the electrical force on it cancels its tendency to diffuse. At 37 °C, the **Nernst equation** gives it in millivolts.
          $$E = \frac{61}{z}\log_{10}\frac{C_\text{out}}{C_\text{in}}$$
          Here $z$ is the ion's charge, with its sign. Sodium at 140 mM outside and 14 mM inside has $E = +61$ mV. The inside would have to be that positive to stop sodium from entering.
      - title: Open channels pull the voltage
        text: |
          Opening channels for an ion pulls the membrane potential **toward that ion's equilibrium potential**. Becoming less negative is **depolarization**, and becoming more negative is **hyperpolarization**.

          With two ions, the voltage settles where their currents cancel. That is an average weighted by their **conductances** $g$.
          $$V = \frac{g_\text{K}E_\text{K} + g_\text{Na}E_\text{Na}}{g_\text{K} + g_\text{Na}}$$
          Equal conductances, with potentials of −90 and +60 mV, give −15 mV. A resting cell has mostly potassium channels open, so it sits near $E_\text{K}$.
    problems:
      - id: nernst-three-ions
        title: An equilibrium potential
        skill: 5
        variants:
          - {ion: K⁺, z: 1, co: 5, ci: 140, sense: 'Potassium tends to diffuse out, and a negative interior holds it back.'}
          - {ion: Cl⁻, z: -1, co: 110, ci: 8, sense: 'Chloride tends to diffuse in, and a negative interior repels it.'}
          - {ion: Ca²⁺, z: 2, co: 1.2, ci: 0.0001, sense: 'Calcium tends to diffuse in, and only a very positive interior would repel it.'}
        let:
          lg: log10(co / ci)
        prompt: |
          The concentration of @{ion} is @{co} mM outside a cell and @{ci} mM inside. What is its equilibrium potential, inside relative to outside? Use 61 mV for each tenfold gradient of a singly charged ion.
        number:
          answer: 61 / z * lg
          decimals: 0
          unit: mV
          slips:
            - value: -61 / z * lg
              why: A voltage of that sign would push the ion the same way as its gradient. Check the ratio and the sign of the charge.
            - value: 61 / z * log(co / ci)
              why: That uses the natural logarithm. The factor of 61 mV goes with base 10.
        verify: near(ci * exp(z * answer / 26.492), co, 0.001)
        steps:
          - title: Express the gradient in powers of ten
            text: |
              The voltage depends on the ratio of outside to inside.
              $$\log_{10}\left(\frac{@{co}}{@{ci}}\right) \approx @{fix(lg, 3)}$$
          - title: Allow for the charge of the ion
            text: |
              For @{ion}, $z = @{z}$.
              $$E = \frac{61}{@{z}} \times @{par(fix(lg, 3))} \approx @{fix(61 / z * lg, 0)}\ \text{mV}$$
          - title: Check the sign physically
            text: |
              @{sense}
        takeaway: An equilibrium potential has the sign that opposes the ion's diffusion.
      - id: open-and-close-channels
        title: Four changes to a cell's channels
        skill: 6
        prompt: |
          A neuron rests at −70 mV. Its equilibrium potentials are −90 mV for K⁺, +60 mV for Na⁺ and −70 mV for Cl⁻. Match each kind of channel to what the cell does when so many of them open that all other channels can be ignored.
        match:
          - left: K⁺ channels
            right: Hyperpolarizes by 20 mV
            why: Potassium leaves until the cell nears −90 mV.
          - left: Na⁺ channels
            right: Depolarizes by 130 mV
            why: Sodium enters until the cell nears +60 mV.
          - left: Cl⁻ channels
            right: Stays at rest
            why: Chloride is already at equilibrium, so it has no net flow.
          - left: Channels conducting Na⁺ and K⁺ equally
            right: Depolarizes by 55 mV
            why: The two currents cancel at −15 mV, midway between their equilibrium potentials.
        steps:
          - title: Find the target voltage of each channel
            text: |
              A channel for one ion pulls toward that ion's equilibrium potential. With equal conductances for two ions, the target is their midpoint.
              $$\frac{-90 + 60}{2} = -15\ \text{mV}$$
          - title: Measure each target from rest
            text: |
              From −70 mV, potassium's target is 20 mV lower and sodium's is 130 mV higher. The mixed channel's is 55 mV higher.
          - title: Consider the ion whose target is the resting value
            text: |
              The negative interior exactly balances chloride's inward gradient, so opening its channels moves no net charge.
        takeaway: An open channel changes the voltage only if the cell is away from that channel's target potential.
      - id: high-plasma-potassium
        title: A rise in plasma potassium
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 8, ci: 140}
          - {a: 4, b: 6.5, ci: 150}
          - {a: 4.5, b: 7, ci: 145}
        let:
          E1: 61 * log10(a / ci)
          E2: 61 * log10(b / ci)
        prompt: |
          Kidney failure raises a patient's extracellular K⁺ from @{a} to @{b} mM. Her muscle cells still contain @{ci} mM. Treat them as permeable only to K⁺, with 61 mV for each tenfold gradient.

          By how much does their resting potential change? Count depolarization as positive.
        number:
          answer: E2 - E1
          decimals: 1
          unit: mV
          slips:
            - value: E1 - E2
              why: More potassium outside weakens its outward gradient, so the inside becomes less negative, not more.
            - value: E2
              why: That is the new resting potential, not the change from the old one.
        verify: near(a * 10^(answer / 61), b)
        steps:
          - title: Find the original resting potential
            text: |
              With only potassium able to cross, the cell rests at $E_\text{K}$. In mV,
              $$61\log_{10}\left(\frac{@{a}}{@{ci}}\right) \approx @{fix(E1, 2)}$$
          - title: Repeat with the new gradient
            text: |
              A weaker outward gradient needs less voltage to balance it.
              $$61\log_{10}\left(\frac{@{b}}{@{ci}}\right) \approx @{fix(E2, 2)}$$
          - title: Take new minus old
            text: |
              The result is positive, so the cells depolarize.
              $$@{fix(E2, 2)} + @{fix(-E1, 2)} \approx @{fix(E2 - E1, 1)}\ \text{mV}$$
        takeaway: Extracellular potassium is so low that a rise of a few millimolar depolarizes cells markedly.
      - id: conductance-ratio
        title: What a resting potential reveals
        skill: 6
        kind: chain
        variants:
          - {V: -75, EK: -90, EN: 60}
          - {V: -65, EK: -90, EN: 60}
          - {V: -85, EK: -95, EN: 65}
        prompt: |
          A cell rests at $@{V}$ mV. Only K⁺ and Na⁺ cross its membrane, with equilibrium potentials of $@{EK}$ mV and $+@{EN}$ mV. Ignore the small current of the sodium pump.

          How many times as large as its Na⁺ conductance is its K⁺ conductance?
        number:
          answer: (EN - V) / (V - EK)
          decimals: 1
          slips:
            - value: (V - EK) / (EN - V)
              why: That is the inverse. The cell sits nearer the equilibrium potential of the ion with the larger conductance.
            - value: (EN - EK) / (V - EK)
              why: That compares the total conductance with sodium's, rather than potassium's alone.
        verify: near((answer * EK + EN) / (answer + 1), V)
        steps:
          - title: Find how far each ion is from equilibrium
            text: |
              That gap is its driving force. Potassium is pushed out by @{V - EK} mV, and sodium is pulled in by @{EN - V} mV.
          - title: Balance the two currents
            text: |
              Each current is conductance times driving force. The voltage is steady, so they are equal in size.
              $$@{V - EK}\,g_\text{K} = @{EN - V}\,g_\text{Na}$$
          - title: Solve for the ratio of conductances
            text: |
              Potassium makes up for its weak driving force with more open channels.
              $$\frac{g_\text{K}}{g_\text{Na}} = \frac{@{EN - V}}{@{V - EK}} = @{(EN - V) / (V - EK)}$$
        takeaway: At rest the ion currents cancel, although neither ion is at equilibrium.
      - id: chloride-in-young-neuron
        title: Chloride channels in two neurons
        skill: 6
        kind: chain
        variants:
          - {who: An immature, ci: 30, key: outdep}
          - {who: A mature, ci: 6, key: inhyp}
        let:
          E: -61 * log10(120 / ci)
        prompt: |
          @{who} neuron rests at −65 mV, with @{ci} mM Cl⁻ inside and 120 mM outside. A tenfold gradient is balanced by 61 mV. What happens when its Cl⁻ channels open?
        choice:
          pick: key
          options:
            - id: outdep
              text: Cl⁻ leaves, and the cell depolarizes
              why: That needs an interior more negative than chloride's equilibrium potential. Here the inward gradient wins.
            - id: inhyp
              text: Cl⁻ enters, and the cell hyperpolarizes
              why: That looks only at concentration. The negative interior repels chloride more strongly than this gradient draws it in.
            - id: indep
              text: Cl⁻ enters, and the cell depolarizes
              why: Chloride is negative, so its entry would make the inside more negative.
            - id: outhyp
              text: Cl⁻ leaves, and the cell hyperpolarizes
              why: That treats chloride like potassium. Losing a negative ion makes the inside less negative.
        verify: 'answer == (ci > 120 * 10^(-65 / 61) ? "outdep" : "inhyp")'
        steps:
          - title: Find the voltage at which chloride would be at rest
            text: |
              Its charge of −1 reverses the sign in the Nernst equation. In mV,
              $$-61\log_{10}\left(\frac{120}{@{ci}}\right) \approx @{fix(E, 0)}$$
          - title: Compare that with the resting potential
            text: |
              Open channels pull the cell from −65 mV toward $@{fix(E, 0)}$ mV, so it becomes @{E > -65 ? "less" : "more"} negative.
          - title: Choose the flow that has this effect
            text: |
              The cell must @{E > -65 ? "lose" : "gain"} negative charge, so chloride moves @{E > -65 ? "out, against its concentration gradient" : "in, against the electrical force"}.
        takeaway: The direction of an ion's flow depends on the voltage and the gradient together.
