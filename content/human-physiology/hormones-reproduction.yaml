skills:
  - Predict how a hormone travels and acts from its chemistry
  - Locate a fault in the thyroid or adrenal axis from hormone levels
  - Predict insulin and glucagon responses to meals and fasting
  - Trace the hormonal control of blood calcium
  - Read the menstrual cycle from its hormones
  - Predict how sex hormone feedback alters gamete production
lessons:
  - id: signals-and-axes
    title: Hormones and Their Axes
    cards:
      - title: Solubility shapes a hormone's action
        text: |
          **Peptides** and epinephrine dissolve in water. They are stored in vesicles, bind receptors on the cell surface, and alter existing proteins within seconds or minutes. Most are cleared quickly.

          **Steroids**, made on demand from cholesterol, and **thyroid hormone**, made from tyrosine and iodine, bind receptors inside cells. They change gene transcription, which takes hours. In plasma they mostly ride on carrier proteins. Only the **free** hormone enters cells, acts and gives feedback. If 5% of a total of 400 nmol/L is free, the cells see 20 nmol/L.
      - title: Three glands in a chain
        text: |
          The hypothalamus drives the pituitary, which drives a target gland. TRH releases **TSH**, which releases thyroxine (T₄). CRH releases **ACTH**, which releases cortisol. The final hormone inhibits both levels above it.

          If the target gland is at fault, the pituitary hormone moves the **opposite** way to the final one. If the fault is higher up, both move the **same** way.

          TSH and ACTH also maintain their glands, which grow when overstimulated and shrink when left without a signal.
        figures:
          - alt: The hypothalamus stimulates the pituitary with TRH, and the pituitary stimulates the thyroid with TSH. Thyroxine inhibits both.
            diagram: |
              height 180
              rect 0,4 4.4,5 "Hypothalamus"
              rect 0,2 4.4,3 "Pituitary"
              rect 0,0 4.4,1 "Thyroid"
              line 2.2,4 2.2,3 "TRH" arrow left
              line 2.2,2 2.2,1 "TSH" arrow left
              line 4.4,0.5 6,0.5 6,4.5 4.4,4.5 arrow dashed orange
              line 6,2.5 4.4,2.5 arrow dashed orange
              text 7.4,2.5 "T₄" "inhibits" orange
    problems:
      - id: unknown-hormone
        title: Predicting from a hormone's chemistry
        skill: 1
        variants:
          - {obs: 'A newly found hormone is stored in vesicles, travels dissolved in plasma, and is destroyed by protein-digesting enzymes.', key: sf, kind: 'Storage in vesicles and digestion by proteases mark it as a peptide.', mem: 'A water-soluble peptide cannot cross the lipid membrane, so its receptor faces outward.', act: 'The receptor passes the signal to proteins that are already present, so an effect can appear within minutes.'}
          - {obs: 'A newly found hormone is made from cholesterol as it is needed, and nearly all of it travels bound to a plasma protein.', key: is, kind: 'A hormone made from cholesterol is a steroid, and it needs a carrier because it dissolves poorly in water.', mem: 'A steroid passes through the lipid membrane and binds a receptor inside.', act: 'The receptor alters transcription, and new protein takes hours to build up.'}
        prompt: |
          @{obs} Where is its main receptor likely to be, and how soon should its effects begin?
        choice:
          pick: key
          options:
            - id: sf
              text: On the cell surface, within minutes
              why: That is typical of a water-soluble hormone. A steroid enters the cell and acts mainly on genes.
            - id: is
              text: Inside the cell, after an hour or more
              why: That needs a hormone that can pass through the membrane, which a peptide cannot.
            - id: ss
              text: On the cell surface, after an hour or more
              why: Surface receptors switch on proteins that already exist, so their effects begin quickly.
            - id: inf
              text: Inside the cell, within minutes
              why: Receptors inside the cell act mainly through making new protein, which is slow.
        steps:
          - title: Identify the chemical class
            text: |
              @{kind}
          - title: Ask whether it can enter a cell
            text: |
              @{mem}
          - title: Link the receptor to the speed
            text: |
              @{act}
        takeaway: A hormone's solubility predicts how it travels, where it binds and how fast it acts.
      - id: thyroid-test-map
        title: Four thyroid test results
        skill: 2
        prompt: |
          The plot shows the TSH and free thyroxine (T₄) of four patients. The box is the normal range. Match each patient to the most likely cause.
        figures:
          - alt: P has low T₄ and high TSH. Q has high T₄ and high TSH. R has low T₄ and low TSH. S has high T₄ and low TSH.
            plot: |
              x 0..10 "Free T₄" bare
              y 0..10 "TSH" bare
              axes nogrid
              polygon 3.5,3.5 6.5,3.5 6.5,6.5 3.5,6.5 "normal" fill
              point 1.5,8.7 "P" right
              point 8.3,8 "Q" right
              point 1.5,1.6 "R" right
              point 8.3,1 "S" right
        match:
          - left: Patient P
            right: A destroyed thyroid gland
            why: The pituitary calls loudly, but the thyroid cannot answer.
          - left: Patient Q
            right: A tumor that secretes TSH
            why: TSH stays high although the high T₄ should suppress it.
          - left: Patient R
            right: A damaged pituitary
            why: TSH fails to rise although T₄ is low.
          - left: Patient S
            right: An antibody that activates the thyroid
            why: The gland works without TSH, and its T₄ shuts the pituitary down.
        steps:
          - title: Predict what a healthy pituitary would do
            text: |
              It raises TSH when T₄ is low and cuts TSH when T₄ is high.
          - title: Find the patients whose pituitary does that
            text: |
              P and S show the proper response, so their faults are at the thyroid. P's is underactive and S's is overactive.
          - title: Explain the other two
            text: |
              In Q and R, T₄ is simply following an abnormal TSH. Q makes too much TSH and R too little.
        takeaway: Judge a pituitary hormone by whether it suits the level of the final hormone.
      - id: stopping-steroids
        title: Stopping a steroid suddenly
        skill: 2
        kind: chain
        prompt: |
          For a year, a man takes high doses of a drug that acts like cortisol. He runs out of tablets, and three days later he is weak and has low blood pressure. What are his ACTH, his own cortisol and his adrenal cortex most likely to be like?
        choice:
          right: Low ACTH, low cortisol, shrunken cortex
          wrong:
            - text: High ACTH, low cortisol, shrunken cortex
              why: That fits a disease of the adrenal itself. His hypothalamus and pituitary were suppressed too, and need weeks or months to recover.
            - text: Low ACTH, high cortisol, enlarged cortex
              why: The drug replaced his cortisol. It did not stimulate the gland that makes it.
            - text: High ACTH, high cortisol, enlarged cortex
              why: That expects an instant rebound, but a long-suppressed axis restarts slowly, and his symptoms show a lack of cortisol.
        steps:
          - title: Apply the drug to the feedback loop
            text: |
              The hypothalamus and pituitary read it as excess cortisol, so CRH and ACTH have been low for a year.
          - title: Consider a gland left without its signal
            text: |
              ACTH maintains the cells that make cortisol. Without it, they waste away.
          - title: Remove the drug
            text: |
              The drug is gone in a day or two, but the whole axis stays sluggish for far longer. He is left with too little of either hormone.
        takeaway: Long treatment with a hormone suppresses its own axis, which is why steroids are withdrawn gradually.
      - id: source-of-cortisol
        title: Tracing an excess of cortisol
        skill: 2
        kind: chain
        variants:
          - {acth: very low, co: high, scan: 'One adrenal gland is enlarged, and the other has shrunk.', key: adr, s1: 'ACTH is suppressed, so the pituitary is responding properly and is not the driver.', s2: 'Cortisol itself is high, so some adrenal tissue is making it without ACTH.', s3: 'The large gland holds the tumor. The other has wasted for lack of ACTH.'}
          - {acth: high, co: high, scan: 'Both adrenal glands are enlarged.', key: pit, s1: 'So much cortisol should suppress ACTH. It is high instead, so ACTH is the driver.', s2: 'The high cortisol is the normal response of the adrenals to that signal.', s3: 'ACTH reaches both glands through the blood, so both have grown.'}
          - {acth: very low, co: very low, scan: 'Both adrenal glands have shrunk.', key: drug, s1: 'ACTH is suppressed, as it would be by anything that activates cortisol receptors.', s2: 'She has signs of excess but little cortisol, so another molecule must be acting in its place.', s3: 'Both glands have wasted for lack of ACTH, which fits a steroid from outside.'}
        prompt: |
          A woman has the thin skin, central weight gain and high blood glucose typical of too much cortisol. Her plasma ACTH is @{acth}, and a test specific for cortisol reads @{co}. @{scan}

          What is the most likely cause?
        choice:
          pick: key
          options:
            - id: adr
              text: A tumor that secretes cortisol
              why: That would give high cortisol with suppressed ACTH, and usually one large gland and one small one.
            - id: pit
              text: A tumor that secretes ACTH
              why: Her ACTH would then be high, and both glands would be enlarged.
            - id: drug
              text: A synthetic cortisol-like drug
              why: Such a drug would suppress her own cortisol, but hers is high.
            - id: fail
              text: A pituitary that has failed
              why: That would cause a shortage of cortisol, with weight loss and low glucose rather than signs of excess.
        steps:
          - title: Ask whether ACTH is driving the problem
            text: |
              @{s1}
          - title: Compare the cortisol level with her signs
            text: |
              @{s2}
          - title: Check against the size of the glands
            text: |
              @{s3}
        takeaway: Feedback suppresses every healthy part of an axis that lies above the source of an excess.
      - id: more-binding-protein
        title: Thyroxine when its carrier increases
        skill: 1
        kind: chain
        variants:
          - {T: 100, a: 0.02, b: 0.0125}
          - {T: 90, a: 0.02, b: 0.015}
          - {T: 80, a: 0.021, b: 0.012}
        let:
          fr: T * a * 10
        prompt: |
          A woman with a healthy thyroid axis has a total thyroxine of @{T} nmol/L, of which @{a}% is free. Estrogen treatment raises her level of carrier protein, so that only @{b}% is free.

          Once feedback has fully adjusted, what is her **total** thyroxine?
        number:
          answer: T * a / b
          decimals: 0
          unit: nmol/L
          slips:
            - value: T
              why: The pituitary cannot sense bound hormone, so it is the free level that is restored, not the total.
            - value: T * b / a
              why: That lowers the total. With a smaller share free, more hormone is needed to give the same free level.
        verify: near(answer, ode(f(t, y) = 100 * (T * a - y * b), 0, T, 20), 0.001)
        steps:
          - title: Decide which quantity the pituitary senses
            text: |
              Only free hormone can enter its cells. Her original free level is @{a}% of @{T} nmol/L, or @{fr / 1000} nmol/L.
          - title: Follow the response to extra binding
            text: |
              The free level dips, so TSH rises. The thyroid adds hormone until the free level is back where it was.
          - title: Find the total that gives that free level
            text: |
              It is now only @{b}% of the whole. In nmol/L,
              $$\frac{@{fr / 1000} \times 100}{@{b}} = @{round(T * a / b)}$$
        takeaway: Feedback regulates free hormone, so a high total need not mean an overactive gland.
  - id: glucose-and-calcium
    title: Glucose and Calcium
    cards:
      - title: Storing and releasing fuel
        text: |
          A rise in blood glucose releases **insulin**, which moves glucose into muscle and fat and makes the liver store it. Insulin also restrains fat breakdown and ketone production. A fall in glucose releases **glucagon**, which makes the liver release glucose. Amino acids stimulate both hormones.

          In a fast, liver glycogen lasts about a day. After that, glucose must be newly made, and ketones rise.

          Beta cells cut insulin from a larger molecule and release the offcut, **C-peptide**, with it. Insulin made as a drug has none.
      - title: Defending blood calcium
        text: |
          A fall in plasma Ca²⁺ releases **parathyroid hormone** (PTH), and a rise suppresses it. PTH frees calcium and phosphate from bone. It makes the kidneys keep calcium and **excrete phosphate**.

          PTH also makes the kidneys convert vitamin D to its active form, **calcitriol**. Over a day or so, calcitriol makes the intestine build more calcium transporters.

          So a person whose diet is low in calcium can keep a normal plasma level, at the cost of a high PTH and a slow loss of bone.
    problems:
      - id: calcium-from-the-gut
        title: How the gut learns that calcium is low
        skill: 4
        prompt: |
          A woman changes to a diet low in calcium. Within days, her intestine absorbs a larger share of it. Order the events that bring this about.
        order:
          - text: Plasma Ca²⁺ dips slightly
            why: Losses continue while less is coming in.
          - text: The parathyroid glands secrete more
            why: Their calcium receptors detect the dip.
          - text: The kidneys activate more vitamin D
            why: PTH stimulates the enzyme that makes calcitriol.
          - text: Transcription changes in intestinal cells
            why: Calcitriol binds a receptor inside them, as a steroid does.
          - text: The lining gains calcium transporters
            why: The new proteins are built from the new transcripts.
        steps:
          - title: Find where the shortage is sensed
            text: |
              The parathyroid glands monitor plasma calcium, and they answer a small fall with more PTH.
          - title: Link the first hormone to a second
            text: |
              PTH has little direct effect on the gut. It acts on the kidneys, which make calcitriol.
          - title: Let the second hormone act
            text: |
              Calcitriol switches on genes for calcium transport, which is why this arm of the response is slow.
        takeaway: PTH raises calcium absorption indirectly, through vitamin D activated in the kidneys.
      - id: four-metabolic-states
        title: Insulin and glucagon in four situations
        skill: 3
        prompt: |
          Match each situation to the pattern in the blood, compared with a healthy person before breakfast.
        match:
          - left: Soon after a sugary drink
            right: Insulin up, glucagon down
            why: High glucose stimulates the beta cells and quiets the alpha cells.
          - left: Soon after a meal of pure protein
            right: Insulin up, glucagon up
            why: Amino acids release both, and the glucagon keeps the insulin from lowering glucose too far.
          - left: After two days without food
            right: Insulin down, glucose down
            why: Healthy beta cells cut their output as glucose falls.
          - left: After the beta cells are destroyed
            right: Insulin down, glucose up
            why: With no insulin, the liver keeps releasing glucose however high it is.
        steps:
          - title: Decide what each meal puts into the blood
            text: |
              Glucose raises insulin and suppresses glucagon. Amino acids raise both, so they can be stored while glucose stays steady.
          - title: Find the two states with little insulin
            text: |
              Insulin is low in fasting because it is not needed, and low after beta cell loss because it cannot be made.
          - title: Tell cause from effect
            text: |
              In fasting, low glucose causes the low insulin. In beta cell loss, low insulin causes a high glucose.
        takeaway: Read an insulin level together with the glucose and glucagon that accompany it.
      - id: liver-glycogen-hours
        title: How long the liver's store lasts
        skill: 3
        variants:
          - {liv: 90, mus: 400, use: 8, p: 40}
          - {liv: 80, mus: 350, use: 8, p: 60}
          - {liv: 99, mus: 450, use: 10, p: 45}
        let:
          r: use * (1 - p / 100)
        prompt: |
          As a fast begins, a man's glycogen could yield @{liv} g of glucose in his liver and @{mus} g in his muscles. Muscle has no enzyme for releasing free glucose.

          His tissues take @{use} g of glucose from the blood each hour, and @{p}% of this is newly made from other molecules. At these rates, how long can glycogen supply the rest?
        number:
          answer: liv / r
          decimals: 1
          unit: h
          slips:
            - value: (liv + mus) / r
              why: That includes muscle glycogen, which cannot be released into the blood as glucose.
            - value: liv / use
              why: That has glycogen meet the whole demand, though some glucose is being newly made.
        verify: near(liv + answer * use * p / 100, answer * use)
        steps:
          - title: Decide which store can support the blood
            text: |
              Glucagon acts on the liver, which can export glucose. Muscle keeps its glycogen for its own use, so only @{liv} g counts.
          - title: Find the hourly draw on that store
            text: |
              New glucose covers @{p}% of the demand, and glycogen covers the remainder.
              $$@{use} \times @{1 - p / 100} = @{r}\ \text{g/h}$$
          - title: Find when the store is empty
            text: |
              After this, all his blood glucose must be newly made.
              $$\frac{@{liv}}{@{r}} \approx @{fix(liv / r, 1)}\ \text{h}$$
        takeaway: Only liver glycogen directly supports blood glucose, and it lasts about a day.
      - id: calcium-and-pth
        title: Reading calcium with its hormone
        skill: 4
        kind: chain
        variants:
          - {ca: low, pth: low, ph: high, key: hypo, fit: 'Low calcium should raise PTH. It is low instead, so the glands are at fault.', pho: 'With little PTH, the kidneys retain phosphate, which explains its high level.'}
          - {ca: low, pth: high, ph: low, key: vitd, fit: 'A high PTH is the right response to low calcium, so the glands work and the cause is elsewhere.', pho: 'Phosphate is low, so the kidneys are obeying PTH. The shortage is in absorption from the gut.'}
          - {ca: low, pth: high, ph: high, key: kid, fit: 'PTH has risen as it should when calcium is low, so the glands are not the cause.', pho: 'So much PTH should lower phosphate. It is high, so the kidneys are failing to excrete it.'}
          - {ca: high, pth: high, ph: low, key: tum, fit: 'High calcium should suppress PTH. It is high instead, so a gland is acting on its own.', pho: 'The excess PTH drives phosphate into the urine, which explains its low level.'}
        prompt: |
          A patient's plasma shows this pattern. Which cause fits best?

          | Measure | Level |
          |---|---|
          | Calcium | @{ca} |
          | Parathyroid hormone | @{pth} |
          | Phosphate | @{ph} |
        choice:
          pick: key
          options:
            - id: hypo
              text: Loss of the parathyroid glands
              why: Missing glands could not produce a high level of PTH.
            - id: vitd
              text: Too little vitamin D
              why: That gives low calcium with a high PTH, which drives phosphate down through healthy kidneys.
            - id: kid
              text: Long-term kidney failure
              why: That gives retained phosphate together with a high PTH, and this patient has only one of the two.
            - id: tum
              text: A tumor that secretes PTH
              why: Uncontrolled PTH would push calcium above normal, but this calcium is low.
        steps:
          - title: Recall what the hormone does to each mineral
            text: |
              PTH raises plasma calcium, and it lowers plasma phosphate as long as the kidneys can excrete it.
          - title: Ask whether the hormone level suits the calcium
            text: |
              @{fit}
          - title: Use the phosphate as a check on the kidneys
            text: |
              @{pho}
        takeaway: A high PTH is a cause when calcium is high and a response when calcium is low.
      - id: cause-of-low-glucose
        title: Tracing a low blood glucose
        skill: 3
        kind: chain
        variants:
          - {ins: high, cp: high, ket: low, key: tum, s2: 'Insulin is high and is holding ketones down, so it is the cause of the low glucose.', s3: 'C-peptide is high too, so the insulin comes from the patient''s own beta cells.'}
          - {ins: high, cp: very low, ket: low, key: inj, s2: 'Insulin is high when it should be absent, so it is driving the glucose down.', s3: 'C-peptide is very low, so the beta cells have shut off. The insulin came from outside.'}
          - {ins: very low, cp: very low, ket: high, key: liv, s2: 'Insulin is properly suppressed, and the ketones confirm that it is not acting.', s3: 'The low C-peptide agrees. The beta cells are blameless, so the fault is in the supply of glucose.'}
        prompt: |
          A fasting patient is confused, with a blood glucose of 40 mg/dL (normal is 70 to 100). Insulin is @{ins}, C-peptide is @{cp} and ketones are @{ket}. Which cause fits best?
        choice:
          pick: key
          options:
            - id: tum
              text: A tumor of the beta cells
              why: Beta cells release C-peptide along with insulin, so it would be high.
            - id: inj
              text: An injection of insulin
              why: That would give high insulin with very little C-peptide, but here the two agree.
            - id: liv
              text: Too little glucose from the liver
              why: Healthy beta cells would then switch off, but this patient's insulin is high.
            - id: res
              text: Tissues that resist insulin
              why: A weak response to insulin raises blood glucose rather than lowering it.
        steps:
          - title: Predict the healthy response to low glucose
            text: |
              Beta cells should stop secreting. Insulin and C-peptide should both fall, and ketones should rise.
          - title: Compare the insulin with that prediction
            text: |
              @{s2}
          - title: Use the C-peptide to judge the beta cells
            text: |
              @{s3}
        takeaway: C-peptide shows how much of the insulin in the blood the body made itself.
  - id: reproductive-hormones
    title: Reproductive Hormones
    cards:
      - title: The ovarian cycle
        text: |
          Day 1 is the start of bleeding. In the **follicular phase**, FSH grows a follicle, whose **estrogen** thickens the uterine lining. Moderate estrogen inhibits the pituitary, but a sustained high level triggers a surge of **LH**. Ovulation follows about a day after the surge.

          In the **luteal phase**, the emptied follicle becomes the **corpus luteum**. Its **progesterone** makes the lining secrete, raises body temperature and blocks further surges. It dies after about 14 days, and the lining is shed, unless an embryo's **hCG** keeps it alive.
      - title: Two signals to the testis
        text: |
          Pulses of **GnRH** from the hypothalamus release LH and FSH. LH makes **Leydig cells** secrete testosterone. FSH acts on **Sertoli cells**, which nurse developing sperm.

          Testosterone inhibits GnRH and so both pituitary hormones, above all LH. Sertoli cells in healthy tubules release **inhibin**, which inhibits FSH alone.

          Sperm production needs FSH and a testosterone level inside the testis many times that of the blood. Only local secretion by Leydig cells can supply so much.
    problems:
      - id: days-of-the-cycle
        title: Four days in one cycle
        skill: 5
        prompt: |
          The graph shows two ovarian hormones through a 28-day cycle, each as a percent of its own peak. Match each day to what is happening.
        figures:
          - alt: Estrogen is low on day 2, peaks near day 12 and has a second, lower hump near day 21. Progesterone is low until day 14 and peaks near day 21. Both are falling steeply on day 26.
            plot: |
              x 0..28 "Day" ticks=2,7,12,17,21,26
              y 0..110 "Level (% of peak)" step=25
              axes legend
              fn 12+88*exp(-((x-12.3)/2.7)^2)+48*exp(-((x-21)/4)^2) "Estrogen" on=1..28
              fn 4+96*exp(-((x-21)/4)^2) "Progesterone" dashed on=1..28
        match:
          - left: Day 2
            right: The uterine lining is being shed
            why: Both hormones are at their lowest, so the lining has lost its support.
          - left: Day 12
            right: An LH surge is being triggered
            why: Estrogen is high with no progesterone, so its feedback turns positive.
          - left: Day 21
            right: The lining is ready for an embryo
            why: Peak progesterone has made its glands secrete.
          - left: Day 26
            right: The corpus luteum is regressing
            why: Both of its hormones are falling together.
        steps:
          - title: Use progesterone to divide the cycle
            text: |
              It comes from the corpus luteum, so days 21 and 26 are after ovulation, and days 2 and 12 are before it.
          - title: Separate the early days by their estrogen
            text: |
              On day 2, neither hormone supports the lining. By day 12, a mature follicle makes enough estrogen to set off the LH surge.
          - title: Separate the late days by their trend
            text: |
              On day 21, the corpus luteum is at its peak and the lining is receptive. By day 26, its output is collapsing.
        takeaway: High estrogen alone means that ovulation is near, and high progesterone means that it has happened.
      - id: timing-a-progesterone-test
        title: When to measure progesterone
        skill: 5
        kind: chain
        variants:
          - {n: 36}
          - {n: 24}
          - {n: 32}
        prompt: |
          A woman has regular @{n}-day cycles. Her clinic wants to measure progesterone at its peak, halfway through the life of the corpus luteum. Assume the typical luteal phase, which fills the last 14 days of a cycle. On which cycle day should the sample be taken?
        choice:
          show: 'About day @{it}'
          right: {value: n - 7}
          wrong:
            - value: '21'
              why: 'That suits a 28-day cycle. In hers, ovulation comes @{n > 28 ? "later" : "earlier"}.'
            - value: n / 2 + 7
              why: That puts ovulation halfway through the cycle, but it is the follicular phase that changes in length.
            - value: n - 14
              why: That is about when she ovulates. Progesterone has barely begun to rise.
        verify: near(answer, argmax(f(d) = (d - (n - 14)) * (n - d), 0, n), 0.001)
        steps:
          - title: Decide which end of the cycle to count from
            text: |
              The corpus luteum has a fairly fixed life, so ovulation is tied to the next period rather than to the last one.
          - title: Find the day of ovulation
            text: |
              Count back over the luteal phase.
              $$@{n} - 14 = @{n - 14}$$
          - title: Move to the middle of the luteal phase
            text: |
              Progesterone peaks about a week later.
              $$@{n - 14} + 7 = @{n - 7}$$
        takeaway: Cycles differ in length mainly because the time before ovulation varies.
      - id: progesterone-record
        title: Five weeks of progesterone
        skill: 5
        kind: chain
        variants:
          - {pts: '1,0.6 8,0.6 13,1 17,7 21,14 25,17 30,23 35,27', shape: 'is near 1 until day 13, reaches 14 on day 21 and keeps rising to 27 on day 35', key: preg, s1: 'Progesterone climbs after day 14, so a corpus luteum formed then.', s2: 'It should have failed by about day 28, but its output is still growing on day 35.', s3: 'Something has rescued it, and that is what hCG from an embryo does.'}
          - {pts: '1,0.6 10,0.6 20,1 24,8 28,14 32,7 35,1', shape: 'is near 1 until day 20, peaks at 14 on day 28 and is back to 1 on day 35', key: late, s1: 'Progesterone climbs only after day 21, so a corpus luteum formed then.', s2: 'The level is back to baseline 14 days later, which is the normal life span.', s3: 'This is an ordinary cycle with a long follicular phase.'}
          - {pts: '1,0.7 8,0.6 15,0.9 22,0.8 29,0.9 35,0.7', shape: 'stays below 1 for all 35 days', key: none, s1: 'Progesterone never climbs, so no corpus luteum formed.', s2: 'There is no luteal phase to time in these five weeks.', s3: 'A corpus luteum forms from a follicle that has released its egg, so none was released.'}
        prompt: |
          A woman who takes no hormones has her progesterone measured for 35 days from the start of a period. What does the record suggest?
        figures:
          - alt: Progesterone, in ng/mL, @{shape}.
            plot: |
              x 0..35 "Day" step=7
              y 0..30 "Progesterone (ng/mL)" step=10
              curve @{pts}
        choice:
          pick: key
          options:
            - id: preg
              text: Ovulation near day 14, then pregnancy
              why: That would give a rise from day 14 that is still there on day 35.
            - id: late
              text: Ovulation near day 21, with no pregnancy
              why: That would give a rise that begins near day 21 and is over by day 35.
            - id: peak
              text: Ovulation near day 28, with no pregnancy
              why: Ovulation comes at the start of a rise in progesterone, and no rise starts near day 28.
            - id: none
              text: No ovulation during these five weeks
              why: Without ovulation there would be no corpus luteum to make this much progesterone.
        steps:
          - title: Look for the start of a rise
            text: |
              @{s1}
          - title: Compare with the usual life of a corpus luteum
            text: |
              @{s2}
          - title: Interpret the whole record
            text: |
              @{s3}
        takeaway: Progesterone rises after ovulation and falls two weeks later unless a pregnancy sustains it.
      - id: testicular-feedback
        title: Four men with low sperm counts
        skill: 6
        kind: chain
        prompt: |
          Each man has a low sperm count. Match the cause to the pattern of LH, FSH and testosterone (T) in his blood.
        match:
          - left: He injects large doses of testosterone
            right: LH and FSH low, T high
            why: The drug suppresses the pituitary, so the level inside the testes collapses.
          - left: His hypothalamus makes no GnRH
            right: LH and FSH low, T low
            why: Nothing drives the pituitary, and so nothing drives the testes.
          - left: Both testes have failed entirely
            right: LH and FSH high, T low
            why: Both feedback signals are missing.
          - left: Only his sperm-forming tubules are damaged
            right: FSH high, LH and T normal
            why: Inhibin falls, while the Leydig cells still make testosterone.
        steps:
          - title: Pair each pituitary hormone with its brake
            text: |
              Testosterone from Leydig cells restrains the axis as a whole. Inhibin from the tubules restrains FSH alone.
          - title: Remove the brakes in the two testicular faults
            text: |
              Total failure removes both, so LH and FSH rise. Damage to the tubules removes only inhibin, so only FSH rises.
          - title: Separate the two men with a quiet pituitary
            text: |
              Without GnRH, testosterone is low. With injections, it is high in the blood, but without LH it is too low inside the testes to support sperm.
        takeaway: Testosterone from outside lowers sperm production, because it switches off LH and FSH.
      - id: steady-hormones-no-egg
        title: Why steady hormones stop ovulation
        skill: 6
        kind: chain
        prompt: |
          A woman takes an estrogen and a progesterone-like drug every day. Scans show that her follicles stay small, and she does not ovulate.

          In a study, such ovaries still release an egg if FSH is injected for ten days and followed by an LH-like drug. How does the daily treatment prevent ovulation?
        choice:
          right: It inhibits her own release of FSH and LH
          wrong:
            - text: It makes her ovaries unable to respond to FSH
              why: The injected hormones grow a follicle and release its egg, so the ovaries can respond.
            - text: It causes an LH surge on every day of the month
              why: Positive feedback needs high estrogen without progesterone. The combination inhibits the pituitary.
            - text: It uses up the follicles stored in her ovaries
              why: The scans show small follicles, and the study shows that they can still mature.
        steps:
          - title: Use the injections to test the ovaries
            text: |
              Given FSH and an LH signal, they work. What is missing must be those signals.
          - title: Find the natural state that the drugs copy
            text: |
              Estrogen with progesterone is the pattern of the luteal phase, when feedback on the hypothalamus and pituitary is negative.
          - title: Follow the effect to the follicle
            text: |
              With little FSH, no follicle matures. There is no estrogen peak and no LH surge to release an egg.
        takeaway: Steady estrogen with a progestin prevents ovulation by negative feedback on the brain and pituitary.
