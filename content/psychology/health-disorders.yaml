skills:
  - Predict stress from appraisal, control and support
  - Weigh distress, dysfunction and context
  - Tell anxiety-related disorders apart
  - Tell mood and psychotic disorders apart
  - Link treatments to their approaches
  - Evaluate a claim about a treatment
lessons:
  - id: stress-and-distress
    title: Stress and Distress
    cards:
      - title: Stress depends on appraisal
        text: |
          We ask two things about an event: does it matter to me, and can I cope? High stakes with enough resources feel like a **challenge**. High stakes without them feel like a **threat**.

          Control, predictability and support all soften stress. **Problem-focused** coping changes the situation, while **emotion-focused** coping manages your reaction to it.
      - title: When is it a disorder?
        text: |
          Being unusual is not a disorder. Clinicians look for lasting **distress** or **dysfunction**, meaning real trouble with work, relationships or self-care. They also ask whether the reaction is expected in that person's culture and circumstances.

          The cases in these lessons are fictional and simplified. A real diagnosis needs a full assessment by a professional.
    problems:
      - id: three-appraisals
        title: Three views of one event
        skill: 1
        variants:
          - {ev: an audition}
          - {ev: a job interview}
        prompt: |
          Three people face @{ev}. Match each thought to the response that appraisal theory predicts.
        match:
          - left: '"This matters, and I am ready."'
            right: Energized focus
            why: High stakes with enough resources make a challenge.
          - left: '"This matters, and I cannot do it."'
            right: Anxious dread
            why: High stakes without resources make a threat.
          - left: '"I am not ready, but I do not want it anyway."'
            right: Little stress
            why: With nothing at stake, coping hardly matters.
        steps:
          - title: Ask whether anything is at stake
            text: |
              For one person, @{ev} does not matter, so there is little to be stressed about.
          - title: Ask whether the others feel able to cope
            text: |
              One feels ready and sees a challenge. The other does not, and sees a threat.
          - title: Predict how each feels
            text: |
              Both are aroused, but challenge brings focus and threat brings dread.
        takeaway: Stress comes from the balance between what an event demands and what you believe you have.
      - id: most-stressful-job
        title: Four equally busy jobs
        skill: 1
        kind: chain
        prompt: |
          Four people have equally heavy workloads. Other things being equal, order their jobs from the least stressful to the most.
        order:
          - text: Own pace, known hours, helpful team
            why: It has control, predictability and support.
          - text: Forced pace, known hours, helpful team
            why: It lacks only control.
          - text: Forced pace, surprise shifts, helpful team
            why: Only support remains.
          - text: Forced pace, surprise shifts, no one to ask
            why: It has none of the three protections.
        steps:
          - title: Name the protective factor in each detail
            text: |
              Setting the pace is control, known hours are predictability, and a helpful team is support.
          - title: Compare jobs that differ in one detail
            text: |
              Each job in the series gives up one more protection, and gains nothing back.
          - title: Rank them by what remains
            text: |
              Stress should rise as the protections fall from three to none.
        takeaway: The same demands are harder to bear without control, warning or support.
      - id: fit-the-coping
        title: Coping that fits
        skill: 1
        variants:
          - {sit: A student is worried about an exam that is three weeks away and covers topics that she has not learned, key: plan, ctl: 'Her own actions can still change the result.', fit: 'Problem-focused coping fits, because working on the cause also removes the worry.'}
          - {sit: A student is worried about an exam that she has already handed in and cannot retake, key: calm, ctl: 'Nothing that she does now can change the result.', fit: 'Emotion-focused coping fits, because her reaction is the only thing left to influence.'}
        prompt: |
          @{sit}. Which main strategy best fits her situation?
        choice:
          pick: key
          options:
            - id: plan
              text: Schedule study for that exam
              why: Studying cannot alter a paper that is already submitted.
            - id: calm
              text: Accept it and seek company
              why: That may soothe her, but leaves a solvable problem unsolved.
            - id: dwell
              text: Keep going over what may go wrong
              why: Dwelling prolongs stress without changing anything.
            - id: hide
              text: Force herself never to think of it
              why: Suppressed thoughts tend to return.
        steps:
          - title: Ask whether the source of stress can be changed
            text: |
              @{ctl}
          - title: Match the kind of coping to that
            text: |
              @{fit}
          - title: Discard the strategies that help in neither case
            text: |
              Dwelling on the exam and suppressing thoughts of it both keep the worry alive, and change nothing about the result.
        takeaway: Work on the problem when you can change it, and on your response when you cannot.
      - id: unusual-or-impaired
        title: Unusual or impaired
        skill: 2
        prompt: |
          Which fictional case gives the strongest reason for a professional assessment?
        choice:
          right: A clerk whose worry has kept her home for months
          wrong:
            - text: A contented teacher who owns 900 rubber ducks
              why: That is rare, but causes no distress or impairment.
            - text: A widower who often cries two weeks after his loss
              why: That is painful, but is an expected part of grief.
            - text: A student who is nervous before talks but does well
              why: The distress is brief and does not get in the way.
        steps:
          - title: Look for distress
            text: |
              The collector has none, so oddness alone can be set aside.
          - title: Ask whether the distress fits the circumstances
            text: |
              Fresh grief and nerves before a talk both do.
          - title: Look for lasting interference with life
            text: |
              Months of being unable to leave home is serious dysfunction.
        takeaway: Impairment and persistence matter more than how strange a behavior looks.
      - id: context-of-a-ritual
        title: An experience in context
        skill: 2
        kind: chain
        prompt: |
          A man says that he sensed his late mother speaking to him during a mourning ceremony. Which further information would most strongly suggest that this is **not** a disorder?
        choice:
          right: His community expects it, and he functions well
          wrong:
            - text: He is certain of it, and describes it very vividly
              why: Certainty and vividness occur both with and without a disorder.
            - text: He enjoys it, though he has stopped eating and working
              why: Serious dysfunction matters even without distress.
            - text: It now happens daily, and it alarms his whole community
              why: That suggests that it goes beyond his culture's norms.
        steps:
          - title: Choose the right standard for comparison
            text: |
              The experience should be judged against his own culture, not the observer's.
          - title: Check its effect on his life
            text: |
              Even an accepted experience would be a concern if he could no longer care for himself.
          - title: Find the option that passes both checks
            text: |
              An expected experience with normal functioning gives no sign of a disorder.
        takeaway: The same experience can be ordinary in one setting and a warning sign in another.
  - id: recognizing-disorders
    title: Recognizing Disorders
    cards:
      - title: What is the fear about?
        text: |
          **Generalized anxiety** is persistent worry about many things. A **specific phobia** centers on one object, and **social anxiety** on being judged. In **panic disorder**, attacks come unexpectedly and the person dreads the next.

          **Obsessive-compulsive disorder** (OCD) pairs intrusive thoughts with rituals. **Post-traumatic stress disorder** (PTSD) involves reliving a trauma, avoiding reminders and staying on guard for over a month.
      - title: Mood and psychosis
        text: |
          **Major depression** involves at least two weeks of low mood or lost interest, with other changes. One episode of **mania**, a week or more of elated or irritable mood with extreme energy and often little need for sleep, points to **bipolar disorder**.

          **Schizophrenia** has **positive** symptoms, which are additions such as **hallucinations** (perceptions with no source) and **delusions** (fixed false beliefs). Its **negative** symptoms are losses, such as reduced expression.
    problems:
      - id: four-kinds-of-fear
        title: Four people who avoid a journey
        skill: 3
        kind: chain
        variants:
          - {place: buses}
          - {place: trains}
        prompt: |
          Four fictional clients have avoided @{place} for a year. Match each reason to the disorder that it most suggests.
        match:
          - left: Other riders might think that I look foolish
            right: Social anxiety
            why: The fear is of being judged.
          - left: One of my out-of-nowhere attacks might strike
            right: Panic disorder
            why: The fear is of the attack itself.
          - left: The noise makes me relive the crash
            right: PTSD
            why: A reminder brings back a trauma.
          - left: I would have to wash in a set way for hours
            right: OCD
            why: An intrusive fear demands a ritual.
        steps:
          - title: Look past the shared behavior
            text: |
              All four avoid @{place}, so only their reasons can separate them.
          - title: Find the reasons with a distinctive feature
            text: |
              Reliving an event points to PTSD, and a rigid ritual points to OCD.
          - title: Ask what the other two fear
            text: |
              Fear of other people's opinions is social anxiety. Fear of sudden bodily alarm is panic disorder.
        takeaway: Disorders that look alike from outside differ in what the person fears.
      - id: checking-cycle
        title: Why a ritual persists
        skill: 3
        kind: chain
        variants:
          - {t: the stove is on, r: checks the stove ten times}
          - {t: the door is unlocked, r: tests the lock ten times}
        prompt: |
          Order one round of a fictional client's obsessive-compulsive cycle, starting with the obsession.
        order:
          - text: The thought intrudes that @{t}
            why: This is the obsession.
          - text: Her anxiety climbs
            why: She treats the thought as a real danger.
          - text: She @{r}
            why: The compulsion is a response to the anxiety.
          - text: She feels brief relief
            why: The ritual lowers the anxiety for a while.
          - text: The habit of checking is strengthened
            why: Relief reinforces whatever came before it.
        steps:
          - title: Separate the thought from the act
            text: |
              The idea that @{t} is the obsession, and checking is the compulsion.
          - title: Link them through the feeling
            text: |
              The thought raises anxiety, and the act lowers it.
          - title: Apply what you know about learning
            text: |
              Removing something unpleasant is negative reinforcement, so the ritual grows.
        takeaway: A compulsion brings relief now at the cost of a stronger urge later.
      - id: pattern-of-anxiety
        title: A pattern of anxiety
        skill: 3
        variants:
          - {case: 'has felt tense on most days for a year, worrying in turn about money, health and chores', key: gad, trig: 'The worry moves from topic to topic.', time: 'It is a steady background, with no sudden attacks.', name: generalized anxiety}
          - {case: 'has for years been terrified of injections and skips needed care, but is otherwise calm', key: phobia, trig: 'One kind of situation sets it off.', time: 'It is absent whenever that situation is.', name: a specific phobia}
          - {case: 'has repeated ten-minute surges of terror with no trigger or medical cause, and has dreaded the next for months', key: panic, trig: 'Nothing in particular sets it off.', time: 'It comes in short, intense attacks, with fear of more in between.', name: panic disorder}
        prompt: |
          A fictional client @{case}. Which disorder does this most resemble?
        choice:
          pick: key
          options:
            - id: gad
              text: Generalized anxiety
              why: That involves continual worry across many topics.
            - id: phobia
              text: Specific phobia
              why: That is tied to one object or situation.
            - id: panic
              text: Panic disorder
              why: That requires attacks that come unexpectedly.
            - id: social
              text: Social anxiety
              why: Nothing here concerns being judged by others.
        steps:
          - title: Look for a trigger
            text: |
              @{trig}
          - title: Look at the pattern over time
            text: |
              @{time}
          - title: Put the two together
            text: |
              That combination is typical of @{name}.
        takeaway: Triggers and timing separate the anxiety disorders better than intensity does.
      - id: history-matters
        title: A case and its history
        skill: 4
        kind: chain
        variants:
          - {now: 'has felt empty, exhausted and worthless for a month, and cannot eat or concentrate', past: 'Last year he was hospitalized after ten nearly sleepless days of elation and reckless spending', key: bip, a: 'The present picture is a depressive episode.', b: 'Last year''s episode was mania, which changes the answer to bipolar disorder.'}
          - {now: 'has felt empty, exhausted and worthless for a month, and cannot eat or concentrate', past: 'Last year he was cheerful for a week after a promotion, while sleeping and working as usual', key: dep, a: 'The present picture is a depressive episode.', b: 'Ordinary happiness is not mania, so major depression fits best.'}
          - {now: 'has heard voices and believed that he is being tracked for eight months, and can no longer work', past: He has had no long spells of high or low mood, key: sch, a: 'Voices and fixed false beliefs are psychotic symptoms.', b: 'They have lasted for months without any mood episode, which fits schizophrenia.'}
        prompt: |
          A fictional client @{now}. @{past}. Drugs and medical causes are ruled out.

          Which disorder fits best?
        choice:
          pick: key
          options:
            - id: bip
              text: Bipolar disorder
              why: Nothing in this history amounts to a manic episode.
            - id: dep
              text: Major depression
              why: Depression alone does not account for the whole history.
            - id: sch
              text: Schizophrenia
              why: No hallucinations or delusions are described.
            - id: gad
              text: Generalized anxiety
              why: Persistent worry is not the main complaint.
        steps:
          - title: Describe the current episode
            text: |
              @{a}
          - title: Check the history of mood
            text: |
              @{b}
          - title: Consider the remaining explanations
            text: |
              Drugs and medical illness can mimic such episodes, but have been excluded. Generalized anxiety would center on worry, which is not described.
        takeaway: A diagnosis rests on the course over time, not only on how someone is today.
      - id: kinds-of-symptom
        title: Four symptoms
        skill: 4
        prompt: |
          Match each fictional observation to the kind of symptom that it shows.
        match:
          - left: Hears a voice in an empty room
            right: Hallucination
            why: It is a perception without a source.
          - left: Is sure that billboards carry coded orders for him
            right: Delusion
            why: He sees real signs, but holds a fixed false belief about them.
          - left: Shows almost no expression and rarely speaks
            right: Negative symptom
            why: Normal behavior is reduced.
          - left: Feels fully rested on two hours of sleep all week
            right: Sign of mania
            why: The need for sleep has dropped, which is different from insomnia.
        steps:
          - title: Separate perceiving from believing
            text: |
              The voice is a false perception. The billboards are seen correctly, but misinterpreted.
          - title: Find what is missing rather than added
            text: |
              Reduced speech and expression are negative symptoms.
          - title: Find the change in energy
            text: |
              Needing almost no sleep is characteristic of mania.
        takeaway: Name each symptom accurately before thinking about a diagnosis.
  - id: treatments
    title: Treatments and Evidence
    cards:
      - title: Each approach has a target
        text: |
          **Behavioral** therapy changes learned responses, for example by gradual **exposure** to something feared. Meeting it repeatedly with no harm makes the fear fade, which is **extinction**. **Cognitive** therapy tests unhelpful beliefs against evidence. The two are often combined.

          **Psychodynamic** therapy explores patterns from past relationships, and **humanistic** therapy offers empathy and acceptance. **Biomedical** treatments act on the body, through medication or brain stimulation.
      - title: Better than what?
        text: |
          People often improve with no treatment. Many problems ease with time, and people tend to seek help at their worst, so the next measurement is usually less extreme. That is **regression to the mean**.

          Expecting help adds a **placebo effect**. A fair trial assigns people at random, and where possible keeps patients and raters **blind** to who got what. It names its main outcome in advance (**preregistration**) and follows up everyone.
    problems:
      - id: technique-to-approach
        title: Four therapists at work
        skill: 5
        variants:
          - {b: Practices riding elevators with a client, c: Asks for the evidence that "I always fail", m: Prescribes a reuptake blocker}
          - {b: Sets up rewards for getting out of the house, c: Helps a client question "everyone hates me", m: Applies magnetic pulses to the cortex}
        prompt: |
          Match each technique to its approach.
        match:
          - left: '@{b}'
            right: Behavioral
            why: It uses new experience to change a learned response.
          - left: '@{c}'
            right: Cognitive
            why: It treats a thought as a claim to be tested.
          - left: '@{m}'
            right: Biomedical
            why: It acts directly on the nervous system.
          - left: Links a conflict at work to one in childhood
            right: Psychodynamic
            why: It looks for an old pattern being repeated.
        steps:
          - title: Find the technique that works on the body
            text: |
              "@{m}" is biomedical.
          - title: Find the one that looks to the past
            text: |
              Tracing a conflict to childhood is psychodynamic.
          - title: Split the two that work on the present
            text: |
              Changing what a client does is behavioral, and examining what a client believes is cognitive.
        takeaway: Identify a therapy by what it is trying to change.
      - id: break-the-ritual
        title: A plan for compulsive washing
        skill: 5
        kind: chain
        prompt: |
          A fictional client washes for an hour after touching any doorknob. With her agreement, which plan applies the behavioral principle of **extinction**?
        choice:
          right: Touch a doorknob, then hold off washing
          wrong:
            - text: Touch a doorknob, then wash right away
              why: She would credit her safety to the washing.
            - text: Wear gloves, so that no washing is needed
              why: Avoidance keeps the fear from ever being tested.
            - text: Explore what doors meant in her childhood
              why: That is a psychodynamic method.
        steps:
          - title: Say what extinction requires
            text: |
              The feared signal must be met repeatedly, with no disaster following.
          - title: See what has prevented it so far
            text: |
              Washing and avoiding both stop her from learning that she would have been fine.
          - title: Remove the obstacle
            text: |
              Exposure without the ritual lets that new learning happen.
        takeaway: Exposure works when the person also gives up the behavior that made it feel safe.
      - id: share-due-to-the-drug
        title: Dividing up an improvement
        skill: 6
        kind: chain
        variants:
          - {w: 4, p: 9, d: 12}
          - {w: 5, p: 9, d: 15}
          - {w: 3, p: 8, d: 10}
        prompt: |
          A large randomized trial finds these average improvements. Assuming that the effects add, what percent of the drug group's improvement comes from the drug's chemistry?

          | Group | Points gained |
          |---|---|
          | No treatment | @{w} |
          | Placebo pill | @{p} |
          | Real drug | @{d} |
        number:
          answer: 100 * (d - p) / d
          unit: '%'
          slips:
            - value: 100 * (d - w) / d
              why: That includes the effect of simply taking a pill.
        verify: near(w + (p - w) + answer / 100 * d, d)
        steps:
          - title: Find the group that differs only in the chemical
            text: |
              The placebo group had the same time, attention and hope, and gained @{p} points.
          - title: Find what the chemical adds
            text: |
              It adds $@{d} - @{p} = @{d - p}$ points.
          - title: Express that as a share
            text: |
              It is $@{d - p}/@{d} = @{100 * (d - p) / d}\%$ of the improvement.
        takeaway: A drug's own effect is its advantage over a placebo, not the whole change that patients see.
      - id: worst-week
        title: A remedy for the most stressed
        skill: 6
        variants:
          - {thing: a special bracelet}
          - {thing: a herbal tea}
        prompt: |
          The 20 most stressed of 500 students are given @{thing}. A month later, their stress is lower, though still above average. What comparison would best show whether the product itself works?
        choice:
          right: A random half of them get a convincing dummy
          wrong:
            - text: The 20 calmest students get a convincing dummy
              why: Their scores would tend to drift up, making the product look better.
            - text: A random half of them are given nothing at all
              why: That allows for time, but not for expecting to improve.
            - text: All of them are measured again a month later
              why: There would still be no untreated comparison.
        steps:
          - title: Predict what would happen with no product
            text: |
              Some were picked during an unusually bad week, so their scores would fall anyway.
          - title: Add the effect of being given something
            text: |
              Receiving @{thing} may raise hopes, and lower reported stress further.
          - title: Find a comparison that shares both effects
            text: |
              Equally stressed students with a dummy differ only in the product itself.
        takeaway: A group chosen for extreme scores will usually look better next time, whatever you do.
      - id: safeguards-in-a-trial
        title: Safeguards in a trial
        skill: 6
        prompt: |
          Match each flaw in a treatment study to the safeguard that addresses it.
        match:
          - left: The most motivated patients choose the new therapy
            right: Random assignment
            why: Chance spreads motivation across the groups.
          - left: Interviewers hope to see the therapy succeed
            right: Blind rating
            why: They cannot favor a group that they cannot identify.
          - left: Only the best of ten outcomes is reported
            right: Preregistration
            why: The main outcome is named before the data exist.
          - left: Patients who get worse leave and are not counted
            right: Following up everyone
            why: The failures stay in the results.
        steps:
          - title: Locate each flaw in the course of the study
            text: |
              They arise when groups form, while people drop out, when outcomes are rated, and when results are reported.
          - title: Keep the groups comparable
            text: |
              Randomizing makes them alike at the start, and following everyone keeps them so.
          - title: Keep hopes out of the results
            text: |
              Blind raters cannot tilt the scores, and a registered plan prevents picking the best one.
        takeaway: Each safeguard in a trial blocks one particular way of being fooled.
