skills:
  - Predict how oxygen supply changes red cell production
  - Follow the events that stop bleeding
  - Trace the inflammatory response to bacteria
  - Infer the missing defense from a pattern of infection
  - Compare first and repeat antibody responses
  - Choose compatible blood by ABO and Rh type
lessons:
  - id: red-cells-and-clots
    title: Red Cells and Clots
    cards:
      - title: The kidneys order red cells
        text: |
          When the kidneys receive too little oxygen, they release **erythropoietin** (EPO). It makes the bone marrow produce more red cells, and the extra oxygen that these carry turns EPO down again. The **hematocrit** is the share of blood volume made up of red cells.

          A red cell normally lasts about 120 days. In a steady state,
          $$\text{number} = \text{daily output} \times \text{life span}$$
          So an output of 0.2 trillion cells a day maintains 24 trillion.
      - title: A plug, and then a mesh
        text: |
          A cut vessel constricts. **Platelets** stick to exposed collagen, then release ADP and thromboxane to recruit more. This quick plug is enough to close tiny wounds. Platelets have no nucleus and last about 10 days.

          Meanwhile, **clotting factors** activate one another. The tissue factor route (factor VII) and the contact route (which includes VIII and IX) both activate factor X. That produces **thrombin**, which turns fibrinogen into **fibrin** strands. Factor XIII cross-links them into a firm mesh, and **plasmin** later dissolves it.
    problems:
      - id: making-a-clot
        title: The life of a clot
        skill: 2
        kind: recall
        prompt: |
          A kitchen knife cuts a small vessel. Put these stages in the life of the clot in order.
        order:
          - text: Blood meets tissue factor outside the vessel
            why: The intact lining had kept the two apart.
          - text: Factor X is activated
            why: Tissue factor, with factor VII, is what activates it.
          - text: Prothrombin is cut to form thrombin
            why: Active factor X is the enzyme that does this.
          - text: Fibrin strands bind the platelet plug
            why: Fibrinogen stays dissolved until thrombin acts on it.
          - text: Plasmin digests the mesh
            why: The clot is removed as the wall heals.
        steps:
          - title: Find what the injury changes
            text: |
              The clotting factors are always in the plasma. The cut lets them reach tissue factor on cells outside the vessel.
          - title: Let each enzyme make the next
            text: |
              Tissue factor and factor VII activate factor X. This makes thrombin, and thrombin makes fibrin around the gathered platelets.
          - title: Finish with the repair
            text: |
              Plasmin acts on fibrin, so it has work to do only after a mesh has formed.
        takeaway: Clotting is a chain of enzymes that ends with thrombin making fibrin.
      - id: epo-and-hematocrit
        title: Four patterns of EPO and hematocrit
        skill: 1
        kind: chain
        prompt: |
          Match each person to the expected hematocrit and level of erythropoietin (EPO).
        match:
          - left: Has low arterial oxygen from lung disease
            right: High hematocrit, high EPO
            why: The kidneys sense too little oxygen, and the marrow obeys them.
          - left: Has marrow that grows without a signal
            right: High hematocrit, low EPO
            why: The surplus of red cells suppresses the hormone.
          - left: Has lost most kidney tissue
            right: Low hematocrit, low EPO
            why: The marrow is healthy but receives too little signal.
          - left: Has marrow damaged by a drug
            right: Low hematocrit, high EPO
            why: The kidneys call for red cells that the marrow cannot make.
        steps:
          - title: Write out the feedback loop
            text: |
              Low oxygen delivery raises EPO, EPO raises the hematocrit, and a higher hematocrit lowers EPO.
          - title: Take the cases that begin with the signal
            text: |
              Lung disease raises EPO, and kidney loss lowers it. The healthy marrow follows, so the hematocrit moves the same way.
          - title: Take the cases that begin in the marrow
            text: |
              Here the hematocrit changes on its own. Healthy kidneys push back, so EPO moves the opposite way.
        takeaway: A hormone and its product move together when the signal is the cause, and oppositely when the target is.
      - id: shortened-red-cell-life
        title: Red cells that die early
        skill: 1
        kind: chain
        variants:
          - {hb: 15, life: 20, k: 4}
          - {hb: 14, life: 12, k: 6}
          - {hb: 14, life: 30, k: 3}
        prompt: |
          A patient's hemoglobin is @{hb} g/dL until a disease cuts the life span of her red cells from 120 days to @{life} days. Erythropoietin then drives her marrow to @{k} times its former output.

          Her blood volume and the hemoglobin in each cell do not change. At what level does her hemoglobin settle?
        number:
          answer: hb * k * life / 120
          decimals: 1
          unit: g/dL
          slips:
            - value: hb * life / 120
              why: That is where it would settle if the marrow did not respond.
            - value: hb
              why: A full recovery would need @{120 / life} times the former output, which is more than her marrow gives.
        verify: near(answer, ode(f(t, y) = k * hb / 120 - y / life, 0, hb, 400), 0.001)
        steps:
          - title: Relate the number of cells to their turnover
            text: |
              The cells in the blood are those made within the last life span. Their number is the daily output times that span.
          - title: Combine the two changes
            text: |
              Output is multiplied by @{k}, but each cell lasts only @{life} of the usual 120 days.
              $$@{k} \times \frac{@{life}}{120} \approx @{fix(k * life / 120, 3)}$$
          - title: Scale the hemoglobin
            text: |
              It is proportional to the number of cells. In g/dL,
              $$@{hb} \times @{fix(k * life / 120, 3)} \approx @{fix(hb * k * life / 120, 1)}$$
        takeaway: Anemia develops when red cell life shortens by a larger factor than production can rise.
      - id: platelets-after-aspirin
        title: Platelet recovery after aspirin
        skill: 2
        kind: chain
        variants:
          - {n: 250, d: 3}
          - {n: 200, d: 4}
          - {n: 300, d: 2}
        prompt: |
          Aspirin permanently disables an enzyme that platelets need to make thromboxane. One dose reaches all of a patient's platelets and is cleared within hours. His count stays at @{n} thousand per µL, and each platelet lasts 10 days.

          Assume that platelets released after the dose are normal. How many can make thromboxane @{d} days later?
        choice:
          show: '@{it} thousand per µL'
          right: {value: n * d / 10}
          wrong:
            - value: n
              why: The drug has gone, but a platelet has no nucleus and cannot replace its disabled enzyme.
            - value: n * (10 - d) / 10
              why: That is the number of treated platelets that are still circulating.
            - value: '0'
              text: None of them
              why: The platelets are of all ages, so some are replaced every day rather than all on the tenth.
        verify: near(answer, n * countOf(f(a) = a + 10 * d > 100, 1, 100) / 100)
        steps:
          - title: Ask whether a treated platelet can recover
            text: |
              The block is permanent, and without a nucleus the platelet cannot restock the enzyme. Only new platelets will work.
          - title: Find the daily turnover
            text: |
              A steady count with a 10-day life means that a tenth is replaced each day, or @{n / 10} thousand per µL.
          - title: Add up the new platelets
            text: |
              In thousands per µL, @{d} days supply
              $$@{d} \times @{n / 10} = @{n * d / 10}$$
        takeaway: An irreversible drug acts until its target is replaced, however fast the drug is cleared.
      - id: two-clotting-tests
        title: Locating a bleeding disorder
        skill: 2
        kind: chain
        variants:
          - {sx: 'A boy bleeds into his joints hours after minor knocks.', pt: normal, ptt: prolonged, key: eight, shared: 'One test is normal, so the shared steps from factor X to fibrin work.', res: 'Only the contact route is slow, and factor VIII belongs to it. His platelet plugs form but are poorly reinforced.'}
          - {sx: 'A woman has nosebleeds and pinpoint skin hemorrhages.', pt: normal, ptt: normal, key: plt, shared: 'Both tests are normal, so both routes and their shared steps can make fibrin.', res: 'The fault is in something that these plasma tests leave out. Pinpoint bleeding fits a failure of the platelet plug.'}
          - {sx: 'A girl bleeds for a long time after a tooth is pulled.', pt: prolonged, ptt: prolonged, key: ten, shared: 'Both tests are slow, so a single fault must lie in a step that they share.', res: 'The routes join at factor X, so a shortage of it delays fibrin in both.'}
        prompt: |
          @{sx} A sample of plasma, with the platelets removed, is made to clot in two ways.

          | Route triggered | Clotting time |
          |---|---|
          | Tissue factor | @{pt} |
          | Contact | @{ptt} |

          A shortage of which one of these fits best?
        choice:
          pick: key
          options:
            - id: eight
              text: Factor VIII
              why: That would slow the contact route and leave the tissue factor test normal.
            - id: seven
              text: Factor VII
              why: That would slow the tissue factor route and leave the contact test normal.
            - id: ten
              text: Factor X
              why: Both routes pass through factor X, so both times would be long.
            - id: plt
              text: Platelets
              why: The patient's platelets are not in the sample, so they cannot explain a long clotting time.
        steps:
          - title: Recall what each test needs
            text: |
              The tissue factor test needs factor VII, and the contact test needs VIII and IX. Both need factor X, prothrombin and fibrinogen.
          - title: Judge the steps that the routes share
            text: |
              @{shared}
          - title: Narrow down what is left
            text: |
              @{res}
        takeaway: Two tests that share a final pathway show whether a fault is in one branch, in the shared part or in neither.
  - id: lines-of-defense
    title: Inflammation and Immune Cells
    cards:
      - title: Calling in the neutrophils
        text: |
          Tissue **macrophages** recognize common bacterial molecules and release **cytokines**, while mast cells release histamine. Arterioles widen and venules leak plasma proteins. Prostaglandins make pain endings more sensitive, and cytokines that reach the hypothalamus cause fever.

          Cytokines also make the vessel lining sticky. Passing **neutrophils** roll on its **selectins**, grip firmly with their own **integrins**, squeeze out between the cells, and follow a chemical trail. They engulf bacteria and kill them with oxidants. Dead neutrophils form pus.
      - title: Each defense has its own targets
        text: |
          **Neutrophils** eat bacteria and molds in the tissues. **B cells** become plasma cells, whose antibodies coat microbes outside cells, especially bacteria with slippery capsules. The last proteins of **complement** punch holes in bacteria, above all in *Neisseria*.

          **Cytotoxic T cells** kill the body's own virus-infected cells. **Helper T cells** direct the others. They activate macrophages, support cytotoxic cells, and let B cells switch from making IgM to making IgG. So losing helpers weakens several defenses at once.
    problems:
      - id: signs-of-inflammation
        title: The signs of an infected finger
        skill: 3
        prompt: |
          A splinter wound becomes infected. Match each sign to the change that produces it most directly.
        match:
          - left: The skin is red and warm
            right: Arterioles dilate
            why: More warm blood from the core flows through the area.
          - left: The finger is swollen
            right: Venules leak protein
            why: Water follows the protein into the tissue.
          - left: A light touch hurts
            right: Nerve thresholds fall
            why: Prostaglandins make the pain endings easier to excite.
          - left: The whole body is hot
            right: Cytokines act on the brain
            why: They raise the temperature set point in the hypothalamus.
        steps:
          - title: Separate local signs from body-wide ones
            text: |
              One finger cannot heat the whole body. Fever needs a signal carried in the blood to the hypothalamus.
          - title: Tell extra flow from extra leak
            text: |
              Blood inside widened vessels gives color and warmth. Fluid that has left leaky vessels gives swelling.
          - title: Account for the tenderness
            text: |
              The touch is no stronger than usual, so the pain endings must have become more sensitive.
        takeaway: Each sign of inflammation comes from the body's response rather than from the microbe itself.
      - id: neutrophil-journey
        title: A neutrophil's route to an infection
        skill: 3
        prompt: |
          Bacteria enter a scraped knee. Order the events that bring one circulating neutrophil to them.
        order:
          - text: Macrophages detect bacterial molecules
            why: They already live in the tissue, so they meet the bacteria before any blood cell does.
          - text: Cytokines make the venule lining sticky
            why: The macrophages release these signals once they are alerted.
          - text: The neutrophil rolls along the wall
            why: It catches on the selectins that the lining now displays.
          - text: Its integrins bring it to a halt
            why: Rolling slows it enough for a firm grip to form.
          - text: It squeezes between the lining cells
            why: It cannot crawl out while the blood is still carrying it along.
        steps:
          - title: Ask how the blood learns of the infection
            text: |
              A neutrophil in the bloodstream cannot see into the tissue. Resident macrophages raise the alarm and mark the nearest venules.
          - title: Slow the cell in two stages
            text: |
              Weak selectin bonds make it roll. Strong integrin bonds then stop it.
          - title: Move it into the tissue
            text: |
              Once still, it passes between the lining cells and follows the chemical trail.
        takeaway: The vessel lining tells circulating cells where to leave the blood.
      - id: missing-defender
        title: Four patterns of infection
        skill: 4
        prompt: |
          Each patient lacks one defense. Match the history to what is missing.
        match:
          - left: Mold invades the lung, and wounds form no pus
            right: Neutrophils
            why: They attack molds, and pus is made of their remains.
          - left: Repeated pneumonia, with no plasma cells
            right: B cells
            why: They give rise to the plasma cells whose antibodies coat bacterial capsules.
          - left: Antibodies form, but infected cells survive
            right: Cytotoxic T cells
            why: Antibodies cannot reach a virus that is inside a cell.
          - left: Antibodies bind Neisseria but fail to burst it
            right: Late complement proteins
            why: Antibody only marks the target, and these proteins make the holes.
        steps:
          - title: Ask where each microbe is hiding
            text: |
              A virus inside a cell can be removed only by killing that cell, which is the job of cytotoxic T cells. The other microbes are outside cells.
          - title: Check whether antibody is being made
            text: |
              A lack of plasma cells points to the B cells that form them. If antibody binds but the bacteria stay whole, the missing part is complement.
          - title: Interpret the lack of pus
            text: |
              An infection without pus suggests that no neutrophils are arriving.
        takeaway: The kind of infection that gets through shows which defense is absent.
      - id: neutrophils-that-fail
        title: Infections despite the neutrophils
        skill: 3
        kind: chain
        variants:
          - {obs: 'Her blood neutrophil count is five times normal, but her infected wounds contain almost no neutrophils. In a dish, the cells make oxidants normally.', key: adh, made: 'The high count shows that the marrow is responding strongly.', arrive: 'The cells are plentiful in the blood but absent from the wound, so they cannot get out.', res: 'Leaving a vessel needs a firm grip on its wall, which integrins provide.'}
          - {obs: 'Her blood neutrophil count rises normally, and her wounds are full of neutrophils. Many of these contain living bacteria.', key: kill, made: 'The count rises as it should, so the marrow is working.', arrive: 'The wounds are full of them, so they can stick to vessels and leave.', res: 'Bacteria are being engulfed but survive inside, so the killing step has failed.'}
        prompt: |
          A child has repeated bacterial infections. @{obs}

          Which process is faulty?
        choice:
          pick: key
          options:
            - id: adh
              text: Gripping the vessel wall
              why: Cells that could not grip would never have reached the wounds.
            - id: kill
              text: Killing with oxidants
              why: Her cells make oxidants, and a killing defect would not keep them out of the wounds.
            - id: make
              text: Production in the marrow
              why: A marrow fault would give a low count in the blood.
            - id: eat
              text: Engulfing the bacteria
              why: '@{key == "adh" ? "Cells that only failed to engulf would still gather in the wound." : "The bacteria are inside the neutrophils, so they have been engulfed."}'
        steps:
          - title: Check that the cells are being made
            text: |
              @{made}
          - title: Check that they reach the infection
            text: |
              @{arrive}
          - title: Name the earliest step that fails
            text: |
              @{res}
        takeaway: A neutrophil must be made, arrive, engulf and kill, and a blood count tests only the first.
      - id: mixing-lymphocytes
        title: Mixing cells from two people
        skill: 4
        kind: chain
        variants:
          - {r1: 'yes', r2: 'no', key: t, b: 'They make IgG when given healthy help, so they work.', h: 'They cannot get IgG from healthy B cells, so they are faulty.'}
          - {r1: 'no', r2: 'yes', key: b, b: 'They make no IgG even with healthy help, so they are faulty.', h: 'They get healthy B cells to make IgG, so they work.'}
          - {r1: 'no', r2: 'no', key: both, b: 'Healthy help does not rescue them, so they are faulty.', h: 'They also fail with healthy B cells, so they have a fault of their own.'}
        prompt: |
          A patient makes almost no IgG. His B cells and helper T cells are cultured with those of a healthy, tissue-matched donor, along with an antigen.

          | B cells | Helpers | IgG made |
          |---|---|---|
          | donor | donor | yes |
          | patient | patient | no |
          | patient | donor | @{r1} |
          | donor | patient | @{r2} |

          Which of his cells are faulty?
        choice:
          pick: key
          options:
            - id: t
              text: Only his helper T cells
              why: Then the donor's helpers would have rescued his B cells, and they did not.
            - id: b
              text: Only his B cells
              why: B cells make the antibody, but even the donor's B cells fail when they rely on his helpers.
            - id: both
              text: Both kinds of cell
              why: One of the mixed cultures makes IgG, so the cells that he gave to it must work.
            - id: none
              text: Neither kind of cell
              why: His cells fail under the same conditions in which the donor's succeed.
        steps:
          - title: Recall what making IgG requires
            text: |
              A B cell switches to IgG only on a signal from a helper T cell. A fault in either would explain the patient, so each must be tested with a healthy partner.
          - title: Test his B cells
            text: |
              Look at his B cells with the donor's helpers. @{b}
          - title: Test his helpers
            text: |
              Look at his helpers with the donor's B cells. @{h}
        takeaway: A lack of antibody can come from the cell that makes it or from the cell that gives the order.
  - id: antibodies-and-blood-types
    title: Antibodies and Blood Types
    cards:
      - title: The second response is better
        text: |
          A first meeting with an antigen gives a **primary response**. It takes about a week to appear, and begins with **IgM**. **IgG** follows and persists, while the IgM fades over weeks to months.

          **Memory cells** remain for that antigen alone. A repeat exposure gives a **secondary response** within a few days, with far more IgG that binds more tightly.

          Antibodies received from someone else give **passive immunity**. They decay and leave no memory. IgG crosses the placenta, but IgM does not.
      - title: Antigens on cells, antibodies in plasma
        text: |
          Red cells may carry antigen A, B, both or neither (type O). Plasma has antibodies against whichever of A and B its owner **lacks**. Cells with the D antigen are **Rh positive**. An Rh-negative person makes anti-D, an IgG, only after exposure to such cells, and so is given Rh-negative blood.

          Donated **red cells** must carry none of these antigens that the recipient lacks. An O-positive patient can therefore take O-positive or O-negative cells. Donated **plasma** brings antibodies, which must not match the recipient's cells.
    problems:
      - id: type-and-transfuse
        title: From a typing test to a donor
        skill: 6
        kind: chain
        variants:
          - {a: clumps, b: smooth, d: smooth, type: A negative, ok: O negative, w1: A positive, w2: AB negative, w3: B negative, x1: D, x2: B, x3: B, lacks: B and D}
          - {a: smooth, b: clumps, d: clumps, type: B positive, ok: O positive, w1: A negative, w2: AB positive, w3: AB negative, x1: A, x2: A, x3: A, lacks: A}
          - {a: clumps, b: clumps, d: smooth, type: AB negative, ok: B negative, w1: O positive, w2: AB positive, w3: A positive, x1: D, x2: D, x3: D, lacks: D}
        prompt: |
          A young woman's red cells are mixed with three antibodies.

          | Antibody | Result |
          |---|---|
          | Anti-A | @{a} |
          | Anti-B | @{b} |
          | Anti-D | @{d} |

          Which of these units of red cells suits her?
        choice:
          right: '@{ok}'
          wrong:
            - text: '@{w1}'
              why: These cells carry @{x1}. Her own did not clump with anti-@{x1}, so it is foreign to her.
            - text: '@{w2}'
              why: Sharing some antigens is not enough. These cells also carry @{x2}, which she lacks.
            - text: '@{w3}'
              why: A smooth result with anti-@{x3} means that she lacks @{x3}, not that she can safely receive it.
        steps:
          - title: Read her type from the clumping
            text: |
              An antibody clumps only cells that carry its antigen. She is therefore @{type}.
          - title: List what her immune system would see as foreign
            text: |
              Her cells lack @{lacks}, so the donor's cells must too.
          - title: Screen the units
            text: |
              Of those offered, only @{ok} passes. The donor need not have every antigen that she has.
        takeaway: Donor red cells may lack the recipient's antigens, but they must not add new ones.
      - id: two-antigens-at-once
        title: A booster given with a new vaccine
        skill: 5
        prompt: |
          A student was vaccinated with protein X a year ago. Today she is injected with X and with an unrelated protein, Y, that she has never met. What will her blood show five days from now?
        choice:
          right: Much IgG to X, and at most a little IgM to Y
          wrong:
            - text: Much IgG to X, and just as much IgG to Y
              why: Memory belongs to the cells that recognize X. It does not speed the response to an unrelated antigen.
            - text: A little IgM to X, and a little IgM to Y
              why: That treats both as new, but memory cells for X last for years.
            - text: Much IgM to X, and at most a little IgG to Y
              why: That swaps the classes. A new response begins with IgM, and memory cells have mostly switched to IgG.
        steps:
          - title: Treat each antigen separately
            text: |
              Each B cell recognizes one antigen. She has many memory cells for X, but only a few inexperienced cells for Y.
          - title: Time the response to the familiar protein
            text: |
              Memory cells become plasma cells within a few days, and they mostly make IgG.
          - title: Time the response to the new protein
            text: |
              The rare cells for Y are still multiplying on day five. Their earliest product is IgM.
        takeaway: One person can mount a primary and a secondary response at the same time.
      - id: plasma-donor
        title: Choosing plasma rather than cells
        skill: 6
        prompt: |
          A type A patient needs a large transfusion of **plasma**, and no type A plasma is left. Which other plasma is ABO compatible?
        choice:
          right: Type AB only
          wrong:
            - text: Type O only
              why: Type O is the universal donor of red cells. Its plasma contains anti-A, which would attack his cells.
            - text: Type B only
              why: Type B plasma contains anti-A, which matches the antigen on his cells.
            - text: Type O or type AB
              why: These are opposites. Type O plasma has both antibodies, and type AB plasma has neither.
        steps:
          - title: Ask what the transfusion brings in
            text: |
              Plasma carries the donor's antibodies, with almost no red cells. The danger is to the patient's own cells.
          - title: Name the antibody to avoid
            text: |
              His cells carry antigen A, so the plasma must have no anti-A.
          - title: Find the donors who lack it
            text: |
              Only people with antigen A make no anti-A. Apart from type A, that leaves type AB.
        takeaway: The compatibility rules for plasma are the reverse of those for red cells.
      - id: borrowed-antibody
        title: How long a newborn's antibodies last
        skill: 5
        kind: chain
        variants:
          - {c: 1600, lim: 200, h: 4}
          - {c: 3200, lim: 100, h: 4}
          - {c: 960, lim: 120, h: 5}
        let:
          n: round(log2(c / lim))
        prompt: |
          A baby is born with @{c} units/L of IgG against a virus, all of it from her mother. The level halves every @{h} weeks, and protection needs at least @{lim} units/L. She meets neither the virus nor a vaccine.

          For how long after birth is she protected?
        number:
          answer: n * h
          unit: weeks
          slips:
            - value: c / lim * h
              why: The level must fall by a factor of @{c / lim}, but that takes only @{n} halvings.
            - value: 2 * h * (1 - lim / c)
              why: That removes the same amount each week. Each half-life removes half of what is left.
        verify: near(c * 0.5^(answer / h), lim)
        steps:
          - title: Ask whether the antibody is being replaced
            text: |
              IgG crossed the placenta, but the cells that made it did not. The baby has no plasma cells or memory for this virus, so the level only falls.
          - title: Count the halvings to the limit
            text: |
              The level can fall by this factor before protection ends.
              $$\frac{@{c}}{@{lim}} = @{c / lim} = 2^@{n}$$
          - title: Convert halvings to time
            text: |
              Each takes @{h} weeks, so she is protected for $@{n} \times @{h} = @{n * h}$ weeks. An infection after that would meet only a primary response.
        takeaway: Passive immunity works at once, but it fades and leaves no memory.
      - id: rh-pregnancy
        title: Which pregnancy is at risk
        skill: 6
        kind: chain
        prompt: |
          Four women are each in a second pregnancy. None has had a transfusion or anti-D treatment. Each option gives the Rh types of the mother, her first child and the present fetus. Which fetus is most at risk of having its red cells destroyed?
        choice:
          right: Mother −, first child +, fetus +
          wrong:
            - text: Mother −, first child −, fetus +
              why: Her first child had no D antigen to sensitize her. The main exposure will come only at this delivery.
            - text: Mother −, first child +, fetus −
              why: She may well have anti-D, but this fetus has no D antigen for it to bind.
            - text: Mother +, first child −, fetus −
              why: The types differ, but an Rh-positive mother treats D as her own, and these cells carry nothing to attack.
        steps:
          - title: Decide who can make anti-D
            text: |
              Only someone who lacks the D antigen sees it as foreign, so the mother must be Rh negative.
          - title: Find the exposure that creates memory
            text: |
              Fetal cells enter her blood mainly at delivery. An earlier Rh-positive child can leave her with memory cells and anti-D IgG.
          - title: Check that the antibody has a target
            text: |
              IgG crosses the placenta in the next pregnancy, but it harms the fetus only if that fetus is Rh positive too.
        takeaway: Rh disease needs a negative mother, an earlier exposure and a positive fetus.
