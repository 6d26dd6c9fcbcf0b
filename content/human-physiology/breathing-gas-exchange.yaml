skills:
  - Follow the pressures and volumes through a breath
  - Get lung volumes and capacities from spirometry
  - Find alveolar ventilation, allowing for dead space
  - Predict diffusion from partial pressures, area and thickness
  - Use the oxygen-hemoglobin curve and predict its shifts
  - Trace the control of breathing by carbon dioxide
lessons:
  - id: moving-air
    title: Moving Air
    cards:
      - title: Volume changes, and air follows
        text: |
          The lungs recoil inward and the chest wall springs outward, so the **pleural pressure** between them is below atmospheric. Alveolar minus pleural pressure is the **transpulmonary pressure**, which holds the lungs open.

          When the **phrenic nerves** make the diaphragm contract and flatten, pleural pressure falls and the lungs expand. Alveolar pressure dips below atmospheric, and air flows in until the two are equal again. Quiet expiration is passive recoil.

          **Compliance** is the volume gained for each unit of transpulmonary pressure. Gaining 400 mL for a rise of 2 cmH₂O gives 200 mL/cmH₂O.
      - title: Volumes and capacities
        text: |
          A quiet breath is the **tidal volume** (TV). The extra that can be inhaled is the **inspiratory reserve** (IRV), and the extra that can be exhaled is the **expiratory reserve** (ERV). These three make up the **vital capacity**.

          The **residual volume** (RV) can never be exhaled, so a spirometer alone cannot measure it. It is found by diluting a gas such as helium. After a quiet breath out, the lungs hold the **functional residual capacity**, ERV plus RV. Here that is 2.5 L.
        figures:
          - alt: Quiet breaths run between 2.5 and 3 L. A full breath in reaches 6 L and a full breath out leaves 1.2 L. The four volumes are marked.
            plot: |
              x 0..14 "Time" bare
              y 0..6.5 "Lung volume (L)" step=1
              curve 0,2.5 1,3 2,2.5 3,3 4,2.5 5.5,6 7.5,1.2 9,3 10,2.5
              arrow 11,3 11,6 both gray
              arrow 11,1.2 11,2.5 both gray
              arrow 11,0 11,1.2 both gray
              text 12.5,4.5 "IRV"
              text 12.5,2.75 "TV"
              text 12.5,1.8 "ERV"
              text 12.5,0.6 "RV"
    problems:
      - id: one-breath-in
        title: The chain of causes in a breath
        skill: 1
        prompt: |
          Order the events of a quiet breath in, so that each causes the next.
        order:
          - text: The phrenic nerves fire
            why: The diaphragm is skeletal muscle and needs a command.
          - text: The diaphragm flattens
            why: Its contraction enlarges the chest.
          - text: Pleural pressure becomes more negative
            why: The chest is pulling away from the elastic lungs.
          - text: The gas in the alveoli is decompressed
            why: A larger pressure across the lung wall expands the alveoli.
          - text: Air flows down the trachea
            why: Air moves only once alveolar pressure is below atmospheric.
        steps:
          - title: Find what does the work
            text: |
              The lungs cannot expand themselves. The phrenic nerves make the diaphragm contract and enlarge the chest.
          - title: Pass the pull to the lungs
            text: |
              The sealed pleural space drops in pressure, which draws the alveoli open.
          - title: Create a gradient for flow
            text: |
              The same gas in a larger space has a lower pressure, so outside air moves in.
        takeaway: Air enters because the lungs expand, and not the other way around.
      - id: capacity-from-trace
        title: A capacity from a spirometer trace
        skill: 2
        variants:
          - {top: 3, bot: -1.5, rv: 1.2}
          - {top: 2.5, bot: -1, rv: 1.1}
          - {top: 3.5, bot: -1, rv: 1.4}
        prompt: |
          A student breathes quietly, inhales fully and then exhales fully. The trace shows the change in lung volume from the end of a quiet breath. A separate test gives a residual volume of @{rv} L. What is the total lung capacity?
        figures:
          - alt: Quiet breaths run from 0 to 0.5 L. The full breath in reaches @{top} L, and the full breath out reaches @{bot} L.
            plot: |
              x 0..24 "Time (s)" step=4
              y -2..4 "Volume change (L)" step=0.5
              axes height=220
              curve 0,0 2,0.5 4,0 6,0.5 8,0 11,@{top} 16,@{bot} 19,0.5 21,0 23,0.5
        number:
          answer: top - bot + rv
          decimals: 1
          unit: L
          slips:
            - value: top - bot
              why: That is the vital capacity. The lungs still hold the residual volume at the lowest point.
            - value: top + rv
              why: That leaves out the expiratory reserve, the part of the trace below zero.
        verify: near(answer - top + bot, rv)
        steps:
          - title: Read the two extremes
            text: |
              The lungs are fullest at $@{top}$ L on the trace, and emptiest at $@{bot}$ L.
          - title: Find the most air that can be moved
            text: |
              The span between them is the vital capacity.
              $$@{top} - (@{bot}) = @{top - bot}\ \text{L}$$
          - title: Include the air that never leaves
            text: |
              The residual volume lies below the lowest point of the trace.
              $$@{top - bot} + @{rv} = @{fix(top - bot + rv, 1)}\ \text{L}$$
        takeaway: Total lung capacity is the vital capacity plus a residual volume that the spirometer cannot see.
      - id: air-in-pleural-space
        title: A hole in the chest wall
        skill: 1
        prompt: |
          At the end of a quiet breath out, a wound opens one pleural space to the outside air. What happens on that side?
        choice:
          right: The lung shrinks and the chest wall moves out
          wrong:
            - text: The lung shrinks and the chest wall moves in
              why: The lung had been holding the chest wall in. Once released, the wall springs outward.
            - text: The lung expands and the chest wall moves out
              why: The air enters the space around the lung, not the alveoli, and removes the pressure difference that held it open.
            - text: The lung and the chest wall both stay in place
              why: That assumes that pleural pressure is atmospheric between breaths. It is alveolar pressure that is.
        steps:
          - title: Describe the balance before the wound
            text: |
              The lung pulls inward and the chest wall pulls outward. That keeps the pleural pressure about 5 cmH₂O below atmospheric.
          - title: Let air follow its gradient
            text: |
              Air enters until the pleural pressure is atmospheric, like that in the alveoli. The transpulmonary pressure is now zero.
          - title: Let each structure follow its own recoil
            text: |
              Nothing links them any more, so the lung collapses and the wall moves outward.
        takeaway: Negative pleural pressure holds the lung out and the chest wall in.
      - id: lung-compliance
        title: How easily the lungs stretch
        skill: 1
        kind: chain
        variants:
          - {v: 500, p1: -5, pa: 12, p2: -3}
          - {v: 600, p1: -5, pa: 7, p2: -2}
          - {v: 450, p1: -4, pa: 18, p2: -1}
        let:
          d: pa - p2 + p1
        prompt: |
          A ventilator pushes @{v} mL into a relaxed patient's lungs. These pressures, in cmH₂O, are measured with no air flowing.

          | Pressure | Before | After |
          |---|---|---|
          | Alveolar | $0$ | $@{pa}$ |
          | Pleural | $@{p1}$ | $@{p2}$ |

          What is the compliance of the **lungs alone**?
        number:
          answer: v / d
          decimals: 0
          unit: mL/cmH₂O
          slips:
            - value: v / pa
              why: The rise in alveolar pressure stretches the chest wall too, so that is the compliance of both together.
            - value: v / (p2 - p1)
              why: The rise in pleural pressure is what stretches the chest wall, so that is the wall's compliance.
            - value: v / (pa - p2)
              why: That uses the final transpulmonary pressure. Some of it was there before the breath.
        verify: near(1 / answer + (p2 - p1) / v, pa / v)
        steps:
          - title: Find the pressure across the lung at each moment
            text: |
              The lung is stretched by alveolar minus pleural pressure. In cmH₂O, before and after,
              $$0 - (@{p1}) = @{-p1}$$
              $$@{pa} - (@{p2}) = @{pa - p2}$$
          - title: Find how much it rose
            text: |
              Only the increase, $@{pa - p2} - @{-p1} = @{d}$ cmH₂O, produced the new volume.
          - title: Divide the volume gained by that rise
            text: |
              Healthy lungs give roughly 150 to 200 mL/cmH₂O, and stiff lungs much less.
              $$C = \frac{@{v}}{@{d}} = @{v / d}$$
        takeaway: The lung responds to the pressure difference across its wall, whether air is pushed in or drawn in.
      - id: helium-dilution
        title: The air that cannot be exhaled
        skill: 2
        kind: chain
        variants:
          - {V: 4, c1: 10, c2: 6.25, erv: 1.1}
          - {V: 6, c1: 12, c2: 8, erv: 1.2}
          - {V: 5, c1: 9, c2: 6, erv: 1}
        let:
          tot: V * c1 / c2
        prompt: |
          At the end of a quiet breath out, a man is connected to a @{V} L spirometer containing @{c1}% helium. After mixing, at the same point in a breath, the helium is at @{c2}%. None is absorbed, and the spirometer's volume is unchanged.

          His expiratory reserve volume is @{erv} L. What is his residual volume?
        number:
          answer: tot - V - erv
          decimals: 1
          unit: L
          slips:
            - value: tot - V
              why: That is all the air in his lungs after a quiet breath, which still includes the expiratory reserve.
            - value: tot - erv
              why: The helium fills the spirometer as well as the lungs, so the spirometer's volume must be taken off.
        verify: near((answer + erv) * c2, V * (c1 - c2))
        steps:
          - title: Find the volume through which the helium spreads
            text: |
              Its amount, concentration times volume, stays the same.
              $$\frac{@{V} \times @{c1}}{@{c2}} = @{tot}\ \text{L}$$
          - title: Take away the apparatus
            text: |
              What remains is the lung volume after a quiet breath out, the functional residual capacity.
              $$@{tot} - @{V} = @{tot - V}\ \text{L}$$
          - title: Take away what he could still exhale
            text: |
              That capacity is the expiratory reserve plus the residual volume.
              $$@{tot - V} - @{erv} = @{fix(tot - V - erv, 1)}\ \text{L}$$
        takeaway: Gas dilution measures whatever volume the lungs held at the moment of connection.
  - id: ventilation-and-diffusion
    title: Ventilation and Diffusion
    cards:
      - title: Not all of a breath is useful
        text: |
          The last part of each breath stays in the conducting airways, the **dead space**, where no gas is exchanged. **Total ventilation** is tidal volume times breathing rate. **Alveolar ventilation** counts only the fresh air that reaches the alveoli.
          $$\dot V_A = (V_T - V_D) \times f$$
          Ten breaths of 550 mL a minute, with a dead space of 150 mL, give 4.0 L/min.

          At a steady rate of CO₂ production, arterial PCO₂ is **inversely proportional** to alveolar ventilation. Halving one doubles the other.
      - title: Crossing into the blood
        text: |
          A gas diffuses from a higher **partial pressure** to a lower one. The rate rises with the area $A$ and the pressure difference, and falls with the barrier's thickness $T$.
          $$\text{rate} \propto \frac{A \times \Delta P}{T}$$
          Half the area and twice the thickness leave a quarter of the rate.

          At rest, blood spends about 0.75 s in a lung capillary, but it normally matches alveolar PO₂ within 0.25 s. Hard exercise cuts the time available to about 0.25 s.
    problems:
      - id: fresh-air-per-minute
        title: Fresh air reaching the alveoli
        skill: 3
        variants:
          - {tot: 7.2, f: 18, vd: 150}
          - {tot: 6, f: 12, vd: 140}
          - {tot: 8, f: 32, vd: 160}
        let:
          vt: 1000 * tot / f
        prompt: |
          A monitor shows that a patient breathes @{tot} L of air a minute, in @{f} breaths. Her dead space is @{vd} mL. What is her alveolar ventilation?
        number:
          answer: (vt - vd) * f / 1000
          decimals: 2
          unit: L/min
          slips:
            - value: tot - vd / 1000
              why: That subtracts the dead space once a minute, but it is refilled on every breath.
            - value: vd * f / 1000
              why: That is the air wasted in the dead space each minute.
        verify: near(answer + sumOf(g(k) = vd / 1000, 1, f), tot)
        steps:
          - title: Find the size of one breath
            text: |
              Share the minute's air among the breaths.
              $$V_T = \frac{@{1000 * tot}}{@{f}} = @{vt}\ \text{mL}$$
          - title: Remove the part that stays in the airways
            text: |
              Only the rest brings fresh air to the alveoli.
              $$@{vt} - @{vd} = @{vt - vd}\ \text{mL}$$
          - title: Total the useful air for a minute
            text: |
              There are @{f} such portions.
              $$@{f} \times @{(vt - vd) / 1000} = @{fix((vt - vd) * f / 1000, 2)}\ \text{L/min}$$
        takeaway: Dead space is paid for on every breath, so rapid shallow breathing wastes the most.
      - id: what-limits-uptake
        title: Four obstacles to oxygen uptake
        skill: 4
        prompt: |
          Match each situation to the main way in which it makes loading the blood with oxygen harder.
        match:
          - left: Emphysema merges many alveoli into a few
            right: Less surface area
            why: One large sac has less wall than the many small ones that it replaces.
          - left: Scar tissue builds up in alveolar walls
            right: A longer diffusion path
            why: Oxygen must cross the extra tissue to reach the blood.
          - left: A healthy climber rests at 4500 m
            right: A smaller pressure difference
            why: Thin air lowers the alveolar PO₂ that drives diffusion.
          - left: An athlete's cardiac output rises sixfold
            right: Less time in the capillary
            why: Faster flow carries each red cell past the alveolus sooner.
        steps:
          - title: Pick out the cases with a damaged barrier
            text: |
              Emphysema removes alveolar walls, which costs area. Scarring adds to the walls, which costs distance.
          - title: Look at the air side in the healthy lungs
            text: |
              At altitude the air is still 21% oxygen, but its total pressure is lower, and so is its PO₂.
          - title: Look at the blood side
            text: |
              A very high output rushes blood through the lung, leaving less time for it to match the alveolar gas.
        takeaway: Oxygen loading depends on area, thickness, pressure difference and time.
      - id: diffusion-with-oxygen
        title: Making up for a damaged barrier
        skill: 4
        kind: chain
        variants:
          - {a: 75, t: 1.5}
          - {a: 80, t: 2}
          - {a: 60, t: 1.8}
        let:
          k: a / 100 / t
        prompt: |
          In a healthy lung, alveolar PO₂ is 100 mmHg and blood arrives at 40 mmHg. Disease leaves @{a}% of the exchange area and makes the barrier @{t} times as thick.

          Blood still arrives at 40 mmHg. What alveolar PO₂ would restore the healthy rate of diffusion into this arriving blood?
        number:
          answer: 40 + 60 / k
          decimals: 0
          unit: mmHg
          slips:
            - value: 100 / k
              why: That scales the alveolar pressure itself. Diffusion depends on its difference from the blood.
            - value: 60 / k
              why: That is the difference needed. The alveolar pressure must be that far above the blood's 40 mmHg.
        verify: near(a * (answer - 40) / t, 100 * (100 - 40))
        steps:
          - title: Find how much the barrier has worsened
            text: |
              Both less area and more thickness slow diffusion. Together they divide the rate by
              $$\frac{@{t}}{@{a / 100}} = @{round(1 / k, 4)}$$
          - title: Raise the driving pressure to match
            text: |
              The healthy difference is $100 - 40 = 60$ mmHg, and it must grow by the same factor.
              $$60 \times @{round(1 / k, 4)} = @{round(60 / k)}\ \text{mmHg}$$
          - title: Convert the difference to an alveolar value
            text: |
              Breathing extra oxygen can supply this.
              $$40 + @{round(60 / k)} = @{round(40 + 60 / k)}\ \text{mmHg}$$
        takeaway: Extra oxygen offsets a poor barrier by steepening the pressure difference across it.
      - id: transit-time
        title: Two lungs during exercise
        skill: 4
        kind: chain
        prompt: |
          The graph shows the PO₂ of blood as it passes an alveolus in two people. At rest, the passage takes 0.75 s. Suppose that exercise cuts it to 0.25 s and leaves the curves unchanged. What happens to the PO₂ of the blood leaving the capillary?
        figures:
          - alt: Both curves start at 40 mmHg. P reaches about 100 mmHg by 0.25 s. Q is at about 75 mmHg at 0.25 s and about 98 mmHg at 0.75 s.
            plot: |
              x 0..0.75 "Time in capillary (s)" step=0.25
              y 20..120 "Blood PO₂ (mmHg)" step=20
              fn 100-60*exp(-10*x-35*x^2) "P" at=0.15
              fn 100-60*exp(-3*x-2*x^2) "Q" dashed at=0.35
        choice:
          right: It falls markedly in Q only
          wrong:
            - text: It falls markedly in both people
              why: P's blood has already matched the alveolar gas by 0.25 s, so the time lost was spare.
            - text: It falls markedly in P only
              why: A steep curve means fast diffusion, which makes P less dependent on time, not more.
            - text: It stays near 100 mmHg in both
              why: The curves end together only because Q has the whole 0.75 s in which to catch up.
        steps:
          - title: Read both curves at the resting time
            text: |
              At 0.75 s, both are close to 100 mmHg. A resting test would barely tell the two people apart.
          - title: Read them at the shorter time
            text: |
              At 0.25 s, P is still near 100 mmHg, but Q has reached only about 75 mmHg.
          - title: Explain the difference
            text: |
              Q's slow rise suggests a thickened barrier. It uses up the spare time at rest and leaves none for exercise.
        takeaway: A diffusion problem can be hidden at rest and appear when blood moves faster.
      - id: shallow-breathing-co2
        title: Carbon dioxide with shallow breaths
        skill: 3
        kind: chain
        variants:
          - {v1: 500, f1: 12, v2: 300, f2: 20}
          - {v1: 600, f1: 10, v2: 300, f2: 20}
          - {v1: 450, f1: 14, v2: 350, f2: 16}
        let:
          a1: (v1 - 150) * f1
          a2: (v2 - 150) * f2
        prompt: |
          A man takes @{f1} breaths of @{v1} mL a minute, and his arterial PCO₂ is 40 mmHg. After breaking several ribs, he takes @{f2} breaths of @{v2} mL a minute.

          His dead space stays at 150 mL, and his CO₂ production is unchanged. At what value does his arterial PCO₂ settle?
        number:
          answer: 40 * a1 / a2
          decimals: 1
          unit: mmHg
          slips:
            - value: 40 * v1 * f1 / (v2 * f2)
              why: That uses total ventilation. Air that stays in the dead space removes no carbon dioxide.
            - value: 40 * a2 / a1
              why: The ratio is upside down. Less alveolar ventilation lets carbon dioxide build up.
        verify: near(answer * (v2 * f2 - 150 * f2), 40 * (v1 * f1 - 150 * f1))
        steps:
          - title: Find the useful ventilation before the injury
            text: |
              Take the dead space from each breath. In mL/min,
              $$(@{v1} - 150) \times @{f1} = @{a1}$$
          - title: Find it for the new pattern
            text: |
              The dead space now takes a larger share of each breath.
              $$(@{v2} - 150) \times @{f2} = @{a2}$$
          - title: Keep the removal of carbon dioxide the same
            text: |
              Less air must carry away the same amount, so each liter has to hold more.
              $$40 \times \frac{@{a1}}{@{a2}} = @{fix(40 * a1 / a2, 1)}\ \text{mmHg}$$
        takeaway: Someone who is breathing fast can still be underventilating.
  - id: oxygen-and-control
    title: Carrying Oxygen and Controlling Breathing
    cards:
      - title: The oxygen-hemoglobin curve
        text: |
          PO₂ measures dissolved oxygen, and it sets the **saturation** of hemoglobin. The amount carried also depends on how much hemoglobin there is. Each gram holds 1.34 mL when full, so 10 g/dL at 50% carries 6.7 mL/dL.

          Acid, CO₂, heat and 2,3-BPG shift the curve to the **right**, so that hemoglobin gives up oxygen more easily. Their opposites shift it **left**. Fetal hemoglobin also lies to the left. Carbon monoxide both occupies binding sites and shifts the rest left.
        figures:
          - alt: Saturation rises in an S shape with PO₂, passing 50% at 27 mmHg and 75% at 40 mmHg, and flattening above 60 mmHg.
            plot: |
              x 0..100 "PO₂ (mmHg)" step=20
              y 0..100 "Saturation (%)" step=25
              axes height=130
              fn 100*x^2.7/(x^2.7+26.8^2.7)
              point 40,74.7 "resting veins" below-right
      - title: Carbon dioxide sets the pace
        text: |
          CO₂ crosses easily from blood into the fluid of the brain, where it forms acid. **Central chemoreceptors** in the medulla sense that acid and increase breathing, which removes the CO₂. A rise of just a few mmHg has a strong effect, and it gives most of the urge to breathe.

          **Peripheral chemoreceptors** in the carotid bodies also sense blood acid and low PO₂. Their response to oxygen stays weak until arterial PO₂ falls below about 60 mmHg.
    problems:
      - id: co2-reflex
        title: The response to inhaled carbon dioxide
        skill: 6
        prompt: |
          A volunteer starts to breathe air with 5% CO₂ added. Order the events in the response of her **central** chemoreceptors.
        order:
          - text: Arterial PCO₂ rises
            why: The inhaled gas makes it harder to unload carbon dioxide in the lungs.
          - text: CO₂ builds up in the fluid of the brain
            why: It crosses the blood-brain barrier freely, so the brain follows the blood.
          - text: The pH around the medulla falls
            why: Carbon dioxide reacts with water there and releases hydrogen ions.
          - text: Chemoreceptor neurons fire faster
            why: The local acid is their main stimulus.
          - text: The diaphragm contracts more strongly
            why: The chemoreceptors drive the neurons that generate each breath.
        steps:
          - title: Carry the gas to the sensor
            text: |
              Alveolar CO₂ rises, and arterial blood follows. Unlike hydrogen ions, CO₂ passes easily into the brain.
          - title: Convert it to the signal that is sensed
            text: |
              In the brain's fluid it forms carbonic acid, and the lower pH excites the chemoreceptors.
          - title: Complete the feedback loop
            text: |
              Breathing deepens, which limits the rise in arterial PCO₂.
        takeaway: Central chemoreceptors detect carbon dioxide mainly through the acid that it forms in the brain.
      - id: shifted-curve
        title: What moved the curve
        skill: 5
        variants:
          - {p: 36, dir: right, sat: 'less', grip: 'more loosely', ok: Warming the blood to 41 °C and adding acid, w1: Cooling the blood to 30 °C and adding alkali, w2: 'Removing the 2,3-BPG from its red cells', other: left, res: 'Heat and acid both weaken the binding, as they do in a working muscle.'}
          - {p: 19, dir: left, sat: 'more', grip: 'more tightly', ok: Cooling the blood and removing CO₂, w1: Warming the blood and adding lactic acid, w2: 'Raising the 2,3-BPG in its red cells', other: right, res: 'Cold and a low level of carbon dioxide both strengthen the binding.'}
        prompt: |
          A blood sample is treated, and its oxygen-hemoglobin curve moves from the solid line to the dashed one. Which treatment could have done this?
        figures:
          - alt: The solid curve reaches 50% saturation at 27 mmHg. The dashed curve reaches it at @{p} mmHg. Both approach 100%.
            plot: |
              x 0..100 "PO₂ (mmHg)" step=20
              y 0..100 "Saturation (%)" step=25
              axes legend
              fn 100*x^2.7/(x^2.7+27^2.7) "Before"
              fn 100*x^2.7/(x^2.7+@{p}^2.7) "After" dashed
        choice:
          right: '@{ok}'
          wrong:
            - text: '@{w1}'
              why: Both of those changes move the curve to the @{other}.
            - text: '@{w2}'
              why: 2,3-BPG loosens the hold of hemoglobin on oxygen, so this change would move the curve to the @{other}.
            - text: Diluting the red cells with their own plasma
              why: That lowers the oxygen content, but each hemoglobin molecule is as saturated as before at a given PO₂.
        steps:
          - title: Compare the curves at half saturation
            text: |
              The PO₂ needed has gone from 27 to about @{p} mmHg, which is a shift to the @{dir}.
          - title: Translate the shift into affinity
            text: |
              At any middle PO₂, the treated blood holds @{sat} oxygen. Its hemoglobin binds @{grip}.
          - title: Choose the conditions with that effect
            text: |
              @{res}
        takeaway: The conditions in a working muscle shift the curve right, and their opposites shift it left.
      - id: anemia-blood-gases
        title: Arterial oxygen in anemia
        skill: 5
        prompt: |
          A woman with healthy lungs has half the normal concentration of hemoglobin. Which of her arterial PO₂, saturation and oxygen content are well below normal?
        choice:
          right: The content only
          wrong:
            - text: The saturation and the content
              why: Saturation is the share of the available sites that are filled, and her few sites fill normally.
            - text: The PO₂ and the content
              why: PO₂ reflects dissolved oxygen, which matches the alveolar gas however little hemoglobin there is.
            - text: All three of them
              why: That is the pattern when the lungs fail to oxygenate the blood, but hers are healthy.
        steps:
          - title: Ask what sets the arterial partial pressure
            text: |
              Plasma comes into balance with the alveolar gas. Healthy lungs give a normal PO₂.
          - title: Ask what sets the saturation
            text: |
              At a normal PO₂, each hemoglobin molecule is about 98% loaded. A pulse oximeter would read normally.
          - title: Count the oxygen actually carried
            text: |
              Half as many full carriers hold about half as much oxygen.
        takeaway: A normal saturation does not prove that the blood carries enough oxygen.
      - id: extra-oxygen-unloaded
        title: Oxygen released by a shift of the curve
        skill: 5
        kind: chain
        variants:
          - {hb: 15, po: 30, s1: 57, s2: 40, q: 2}
          - {hb: 14, po: 25, s1: 45, s2: 29, q: 3}
          - {hb: 12, po: 20, s1: 31, s2: 18, q: 4}
        let:
          cap: 13.4 * hb
        prompt: |
          Blood flows through working muscles at @{q} L/min and leaves at a PO₂ of @{po} mmHg. Heat and acid there shift its curve as shown. It has @{10 * hb} g of hemoglobin per liter, and each gram can hold 1.34 mL of O₂.

          With the same arterial saturation and venous PO₂, how much **extra** oxygen does the shift release each minute?
        figures:
          - alt: At @{po} mmHg, saturation is @{s1}% on the normal curve and @{s2}% on the shifted curve.
            plot: |
              x 0..60 "PO₂ (mmHg)" step=10
              y 0..100 "Saturation (%)" step=25
              axes legend
              fn 100*x^2.7/(x^2.7+27^2.7) "Normal"
              fn 100*x^2.7/(x^2.7+35^2.7) "Shifted" dashed
              point @{po},@{s1} "@{s1}%" above-left
              point @{po},@{s2} "@{s2}%" below-right
        number:
          answer: cap * (s1 - s2) / 100 * q
          decimals: 0
          unit: mL/min
          slips:
            - value: cap * (s1 - s2) / 100
              why: That is the extra from one liter of blood, and @{q} liters pass each minute.
            - value: cap * s2 / 100 * q
              why: That is the oxygen still bound when the blood leaves the muscle.
        verify: 'used(s) = q * hb * 10 * 1.34 * (97 - s) / 100; near(answer, used(s2) - used(s1))'
        steps:
          - title: Compare what the blood keeps on each curve
            text: |
              It would have left @{s1}% saturated, and now leaves at @{s2}%. A further @{s1 - s2}% of its capacity goes to the muscle.
          - title: Find the capacity of a liter
            text: |
              Full saturation would hold
              $$@{10 * hb} \times 1.34 = @{cap}\ \text{mL}$$
          - title: Scale by the extra share and the flow
            text: |
              Every liter gives up that extra share. In mL/min,
              $$@{(s1 - s2) / 100} \times @{cap} \times @{q} \approx @{fix(cap * (s1 - s2) / 100 * q, 0)}$$
        takeaway: A rightward shift delivers more oxygen without any fall in the tissue's PO₂.
      - id: blackout-underwater
        title: Why overbreathing before a dive is dangerous
        skill: 6
        kind: chain
        prompt: |
          A healthy swimmer breathes hard and fast for a minute before swimming underwater. He stays down much longer than usual, feels little need to breathe, and loses consciousness. What did the overbreathing do?
        choice:
          right: It removed much CO₂ but added little O₂
          wrong:
            - text: It added much O₂ but removed little CO₂
              why: His hemoglobin was already about 98% saturated, so extra breathing could load very little more.
            - text: It built up CO₂ until his brain was sedated
              why: Extra alveolar ventilation lowers carbon dioxide, and a high level would have made him desperate to breathe.
            - text: It made his blood acidic, so O₂ could not bind
              why: Losing carbon dioxide makes the blood more alkaline, not more acidic.
        steps:
          - title: Find the effect on each gas before the dive
            text: |
              Overbreathing can halve arterial PCO₂. It adds little oxygen to the blood, because hemoglobin is on the flat top of its curve.
          - title: Ask which gas ends a breath hold
            text: |
              The urge to breathe comes mainly from CO₂. Starting low, it takes much longer to reach that level.
          - title: Follow the other gas in the meantime
            text: |
              Oxygen is used at the usual rate, and its fall gives only a weak warning. The brain runs short before CO₂ forces him up.
        takeaway: Overbreathing delays the warning to breathe far more than it delays the shortage of oxygen.
