skills:
  - Recognize the major perspectives
  - Identify the variables in a study
  - Read a correlation from a scatterplot
  - Tell what sampling and assignment allow
  - Weigh effect size, significance and replication
  - Spot ethical problems in research
lessons:
  - id: asking-questions
    title: Asking Questions
    cards:
      - title: Several ways to explain
        text: |
          The **biological** perspective looks at brains, genes and hormones. The **behavioral** one looks at rewards and learned associations, and the **cognitive** one at how people interpret and remember.

          The **sociocultural** perspective looks at groups and norms, and the **evolutionary** one at what helped ancestors survive. Several can be right about the same behavior.
      - title: Variables in an experiment
        text: |
          Researchers change the **independent variable** and measure the **dependent variable**. An **operational definition** says exactly how something is measured, such as thirst as milliliters drunk.

          A **confound** is anything else that differs systematically between the conditions and could affect the result. It leaves you unable to say which difference mattered.
    problems:
      - id: stage-fright
        title: Four accounts of stage fright
        skill: 1
        prompt: |
          Match each explanation of a singer's stage fright to its perspective.
        match:
          - left: Her stress hormones surge unusually fast
            right: Biological
            why: It points to a process in the body.
          - left: The stage was once paired with booing
            right: Behavioral
            why: It points to a learned association.
          - left: She reads every silence as disapproval
            right: Cognitive
            why: It points to her interpretation.
          - left: Her community frowns on standing out
            right: Sociocultural
            why: It points to a shared norm.
        steps:
          - title: Sort the causes into inside and outside the person
            text: |
              Hormones and interpretations are inside her. The booing and the community are in her surroundings.
          - title: Split the inner causes
            text: |
              Hormones are bodily, so that account is biological. Reading meaning into silence is cognitive.
          - title: Split the outer causes
            text: |
              The booing is her own learning history, which is behavioral. A group's values are sociocultural.
        takeaway: Identify a perspective by where it places the cause.
      - id: test-between-accounts
        title: Evidence that favors one account
        skill: 1
        kind: chain
        prompt: |
          Before a test, two randomly formed groups have equally raised heart rates. One is told that this arousal sharpens thinking. Its heart rates stay just as high, but it reports less anxiety.

          Which perspective does this result most directly support?
        choice:
          right: Cognitive
          wrong:
            - text: Biological
              why: The bodily measure was the same in both groups.
            - text: Behavioral
              why: Neither group was rewarded or conditioned.
            - text: Evolutionary
              why: The study compares nothing about ancestry or survival.
        steps:
          - title: Find what stayed the same
            text: |
              The groups had equal arousal and faced the same test.
          - title: Find what differed
            text: |
              One group was given a new meaning for its racing heart.
          - title: Name the perspective that studies that
            text: |
              A change of interpretation changed the feeling, which is a cognitive explanation.
        takeaway: A study supports the explanation whose cause it actually varied.
      - id: label-the-variables
        title: The parts of an experiment
        skill: 2
        variants:
          - {story: 'One group takes notes by hand at 9 a.m., and another types notes at 9 p.m. Both hear the same lecture and then take a quiz.', iv: Way of taking notes, dv: Quiz score, cf: Time of day, ct: The lecture, aim: note-taking}
          - {story: 'One group drinks coffee in a quiet room, and another drinks decaf in a noisy one. Both press the same button when a light flashes.', iv: Caffeine, dv: Reaction time, cf: Noise, ct: The button, aim: caffeine}
          - {story: 'One group runs with music on a cool day, and another runs in silence on a hot day. Both are timed on the same track.', iv: Music, dv: Running time, cf: Temperature, ct: The track, aim: music}
        prompt: |
          A study is meant to test the effect of @{aim}. @{story}

          Match each item to its role.
        match:
          - left: '@{iv}'
            right: Independent variable
            why: It is the difference created on purpose.
          - left: '@{dv}'
            right: Dependent variable
            why: It is the outcome that is measured.
          - left: '@{cf}'
            right: Confound
            why: It changes along with the treatment.
          - left: '@{ct}'
            right: Held constant
            why: It is the same for both groups.
        steps:
          - title: State the question as a cause and an effect
            text: |
              "@{iv}" is the intended cause, and "@{dv}" is the effect being measured.
          - title: Look for a second difference between the groups
            text: |
              "@{cf}" differs too, and could explain any result by itself.
          - title: Set aside what cannot explain a difference
            text: |
              @{ct} is shared by both groups.
        takeaway: A confound is a second difference that travels with the one you meant to test.
      - id: measurable-definition
        title: Making an idea measurable
        skill: 2
        prompt: |
          A study asks whether praise affects persistence. Which is an operational definition of its **dependent** variable?
        choice:
          right: Seconds spent on a hard puzzle before quitting
          wrong:
            - text: The number of compliments given beforehand
              why: That defines praise, the independent variable.
            - text: The inner drive to keep going despite setbacks
              why: That describes the idea, but gives no way to measure it.
            - text: The number of pieces in the assigned puzzle
              why: That is a feature of the task, not of the person's behavior.
        steps:
          - title: Decide which variable is the outcome
            text: |
              Praise is the supposed cause, so persistence is the dependent variable.
          - title: Keep the options that are about it
            text: |
              Both the inner drive and the time before quitting concern persistence.
          - title: Ask which one another researcher could repeat
            text: |
              Only the timing says exactly what to record.
        takeaway: An operational definition is a procedure, not a synonym.
      - id: practice-confound
        title: Everyone does both conditions
        skill: 2
        kind: chain
        prompt: |
          Every volunteer plays a new video game in silence, and then again with music. Scores are higher with music. Which change best fixes the main flaw?
        choice:
          right: Give a random half the music first
          wrong:
            - text: Test ten times as many volunteers
              why: Every one of them would still get music on the second try.
            - text: Let volunteers choose their own music
              why: That adds variation without separating music from practice.
            - text: Record the scores more precisely
              why: A more exact difference would still have two possible causes.
        steps:
          - title: List what differs between the two rounds
            text: |
              The second has music, and it also follows a round of practice.
          - title: Decide whether the extra difference matters
            text: |
              People improve quickly at a new game, so practice is a confound.
          - title: Unlink it from the treatment
            text: |
              With the order varied at random, practice helps both conditions equally.
        takeaway: A larger sample reduces chance error, but it does not remove a confound.
  - id: patterns-and-causes
    title: Patterns and Causes
    cards:
      - title: Correlation
        text: |
          The **correlation** $r$ runs from −1 to 1. Its sign tells whether the points rise or fall, and its distance from zero tells how tightly they follow a straight line.

          These points show a strong positive correlation. That does not reveal the cause, since either variable, or a third one, could drive the pattern.
        figures:
          - alt: Seven points rise from left to right, close to a straight line.
            plot: |
              x 0..8 "Practice" bare
              y 0..8 "Skill" bare
              axes height=110
              scatter 1,1.5 2,2 3,3.4 4,3.7 5,5.3 6,5.6 7,7
      - title: Two uses of chance
        text: |
          **Random sampling** decides who is in a study. It lets you generalize to the population that the sample was drawn from.

          **Random assignment** decides who gets which condition. It makes the groups alike on average, so it lets you infer a cause. A study can have either one, both or neither.
    problems:
      - id: estimate-r
        title: Estimating a correlation
        skill: 3
        variants:
          - {y: [9, 7, 8, 6, 4, 5, 2, 2], key: neg, trend: 'They fall from left to right.', fit: 'They stay close to a line, so the correlation is strong.', r: 'near −1'}
          - {y: [2, 3, 2, 5, 6, 5, 8, 9], key: pos, trend: 'They rise from left to right.', fit: 'They stay close to a line, so the correlation is strong.', r: near 1}
          - {y: [5, 8, 2, 6, 3, 9, 2, 6], key: zero, trend: 'They are about equally high on both sides.', fit: 'High and low values turn up everywhere, so no sloping line helps.', r: near 0}
        prompt: |
          Each point is one person's scores on two questionnaires. Which describes the correlation?
        figures:
          - alt: For X from 1 to 8, the Y scores are @{y}.
            plot: |
              x 0..9 "Score X" step=1
              y 0..10 "Score Y" step=2
              scatter 1,@{y[1]} 2,@{y[2]} 3,@{y[3]} 4,@{y[4]} 5,@{y[5]} 6,@{y[6]} 7,@{y[7]} 8,@{y[8]}
        choice:
          pick: key
          options:
            - id: neg
              text: Strong and negative
              why: That needs points that fall steadily.
            - id: pos
              text: Strong and positive
              why: That needs points that rise steadily.
            - id: zero
              text: Close to zero
              why: Here, knowing X tells you a lot about Y.
            - id: perfect
              text: Exactly 1 or −1
              why: That needs every point to lie on one line.
        verify: 'c = corr([1, 2, 3, 4, 5, 6, 7, 8], y); answer == (c > 0.8 ? "pos" : (c < -0.8 ? "neg" : "zero"))'
        steps:
          - title: Compare the points on the left with those on the right
            text: |
              @{trend}
          - title: Judge how well a straight line would predict them
            text: |
              @{fit}
          - title: Put that on the correlation scale
            text: |
              The value of $r$ is @{r}.
        takeaway: Read direction and strength as two separate things.
      - id: rank-by-strength
        title: The best predictor
        skill: 3
        variants:
          - {a: 0.08, b: 0.31, c: 0.52, d: 0.74}
          - {a: 0.12, b: 0.26, c: 0.45, d: 0.61}
        prompt: |
          Four measures have these correlations with well-being. Order them from the weakest linear relationship to the strongest.
        order:
          - text: $r = @{a}$
            why: It is nearest to zero.
          - text: $r = -@{b}$
            why: Its size is the second smallest.
          - text: $r = @{c}$
            why: It is the highest number, but not the furthest from zero.
          - text: $r = -@{d}$
            why: It is furthest from zero.
        steps:
          - title: Decide what the sign tells you
            text: |
              It shows only whether well-being goes up or down with the measure.
          - title: Compare the distances from zero
            text: |
              They are @{a}, @{b}, @{c} and @{d}.
          - title: Name the best predictor
            text: |
              It is the measure with $r = -@{d}$, where high scores go with low well-being.
            figures:
              - alt: An example of a fairly strong negative correlation, with eight points that fall unevenly from left to right.
                plot: |
                  x 0..9 "Measure" bare
                  y 0..10 "Well-being" bare
                  axes height=110
                  scatter 1,7 2,9 3,5 4,7 5,3 6,6 7,2 8,4
        takeaway: A negative correlation is just as informative as a positive one of the same size.
      - id: curved-relationship
        title: A correlation of zero
        skill: 3
        kind: chain
        prompt: |
          For these data, $r = 0$. What is the best conclusion?
        figures:
          - alt: Performance rises from 2 to 9 as arousal goes from 1 to 4, and falls back to 2 at an arousal of 7.
            plot: |
              x 0..8 "Arousal" step=1
              y 0..10 "Performance" step=2
              scatter 1,2 2,6 3,8 4,9 5,8 6,6 7,2
        choice:
          right: The relationship is strong, but not linear
          wrong:
            - text: Arousal tells you nothing about performance
              why: Moderate arousal clearly predicts the best scores.
            - text: The correlation must have been miscalculated
              why: The rising and falling halves really do cancel.
            - text: Changing arousal has been shown to have no effect
              why: A correlation cannot settle that, and these data show a clear pattern.
        steps:
          - title: Describe the plot before using the number
            text: |
              The points form a tight arch.
          - title: Recall what the number measures
            text: |
              It measures only straight-line trend, and the best line through an arch is flat.
          - title: Put the two together
            text: |
              There is a strong relationship that $r$ cannot capture.
        takeaway: Look at the scatterplot before trusting a correlation.
      - id: what-the-design-allows
        title: What a design can show
        skill: 4
        variants:
          - {who: Volunteers answer a poster at a college, how: A coin toss decides who takes a nap, key: cause, gen: 'Volunteers may differ from other students, so the result may not generalize.', cau: 'Chance formed the groups, so the nap is the likely cause.'}
          - {who: 'Students are drawn by lot from a college''s roll, and all take part', how: Each chooses whether to take a nap, key: general, gen: 'A lottery picked them, so they represent the college.', cau: 'Those who chose to nap may differ in other ways, so no cause is shown.'}
          - {who: 'Students are drawn by lot from a college''s roll, and all take part', how: A coin toss decides who takes a nap, key: both, gen: 'A lottery picked them, so they represent the college.', cau: 'Chance formed the groups, so the nap is the likely cause.'}
          - {who: Volunteers answer a poster at a college, how: Each chooses whether to take a nap, key: neither, gen: 'Volunteers may differ from other students, so the result may not generalize.', cau: 'Those who chose to nap may differ in other ways, so no cause is shown.'}
        prompt: |
          @{who}. @{how}. Those who nap then remember significantly more words.

          Does the design justify a causal claim, a generalization to the whole college, or both?
        choice:
          pick: key
          options:
            - id: cause
              text: Only a causal claim
              why: That fits random assignment without random sampling.
            - id: general
              text: Only a generalization
              why: That fits random sampling without random assignment.
            - id: both
              text: Both kinds of claim
              why: That needs chance at both stages.
            - id: neither
              text: Neither kind of claim
              why: That fits a study that uses chance at no stage.
        steps:
          - title: Ask how people entered the study
            text: |
              @{gen}
          - title: Ask how they entered their groups
            text: |
              @{cau}
          - title: Claim only what chance has earned
            text: |
              The design @{key == "cause" or key == "both" ? "supports" : "does not support"} a causal claim, and it @{key == "general" or key == "both" ? "supports" : "does not support"} generalizing to the college.
        takeaway: Sampling governs who a result applies to, and assignment governs whether it shows a cause.
      - id: third-variable-table
        title: Phones and reading scores
        skill: 4
        kind: chain
        variants:
          - {lo: 50, hi: 70, k: 30}
          - {lo: 40, hi: 80, k: 35}
          - {lo: 60, hi: 76, k: 25}
        let:
          u: (k * hi + (40 - k) * lo) / 40
          v: ((40 - k) * hi + k * lo) / 40
        prompt: |
          In a survey, younger children average @{lo} on a reading test and older ones average @{hi}, whether or not they own a phone. The table counts the children.

          | | Younger | Older |
          |---|---|---|
          | Phone | @{40 - k} | @{k} |
          | No phone | @{k} | @{40 - k} |

          By how many points do phone owners outscore the others overall?
        number:
          answer: u - v
          slips:
            - value: 0
              why: That is the gap at each age, but the groups have different mixes of ages.
        verify: near(answer, (hi - lo) * (2 * k - 40) / 40)
        steps:
          - title: Average over the phone owners
            text: |
              Most of them are older.
              $$\frac{@{40 - k}(@{lo}) + @{k}(@{hi})}{40} = @{u}$$
          - title: Average over the others
            text: |
              Most of them are younger.
              $$\frac{@{k}(@{lo}) + @{40 - k}(@{hi})}{40} = @{v}$$
          - title: Explain the gap
            text: |
              All @{u - v} points come from age. Assigning phones at random would have balanced it, on average.
        takeaway: Without random assignment, a third variable can create a gap where there is no effect.
  - id: trustworthy-research
    title: Trustworthy Research
    cards:
      - title: Real, and large enough to matter
        text: |
          A small **p-value** means that data this extreme would be rare if there were no effect. It does not tell you how big the effect is.

          The **effect size** $d$ is the difference of means divided by the standard deviation. Around 0.2 is small and 0.8 is large. Confidence grows when independent teams **replicate** a result.
      - title: Protecting participants
        text: |
          People must give **informed consent**, and be free to withdraw without penalty. Their data must be kept confidential, and a review board must weigh any harm in advance.

          Deception is allowed only when the study needs it and it hides no real risk. It must be explained afterward, in a **debriefing**.
    problems:
      - id: effect-size
        title: The size of an effect
        skill: 5
        variants:
          - {a: 78, b: 72, s: 12}
          - {a: 54, b: 50, s: 20}
          - {a: 31, b: 25, s: 8}
        prompt: |
          A trained group averages @{a} and a control group averages @{b}. Scores within each group have a standard deviation of @{s}. What is the effect size $d$ in favor of training?
        figures:
          - alt: Two overlapping bell curves are centered at @{b} for the control group and @{a} for the trained group.
            plot: |
              x @{b - 2.5 * s}..@{a + 2.5 * s} "Score"
              y 0..1.2 hidden
              axes height=120 legend
              fn exp(-(x - @{b})^2/@{2 * s^2}) "Control"
              fn exp(-(x - @{a})^2/@{2 * s^2}) "Trained" dashed
        number:
          answer: (a - b) / s
          slips:
            - value: a - b
              why: That is the raw gap, which depends on the test's scale.
        verify: near(b + answer * s, a)
        steps:
          - title: Find the gap between the means
            text: |
              It is $@{a} - @{b} = @{a - b}$ points.
          - title: Choose a yardstick
            text: |
              People in the same group typically lie about @{s} points from its mean.
          - title: Measure the gap with it
            text: |
              The effect is $@{a - b}/@{s} = @{(a - b) / s}$ of a standard deviation.
        takeaway: An effect size compares the difference between groups with the spread inside them.
      - id: significant-but-tiny
        title: A result from a huge study
        skill: 5
        prompt: |
          In an experiment with 400,000 people, an app raises mood with $d = 0.02$ and $p < 0.001$. Which summary is best?
        choice:
          right: Probably real, but very small
          wrong:
            - text: Probably real, and very large
              why: A tiny p-value can come from a huge sample.
            - text: Probably chance, and very small
              why: Chance alone would rarely give this result with so many people.
            - text: Helpful to 99.9% of its users
              why: A p-value is not a share of people.
        steps:
          - title: Use the p-value to judge chance
            text: |
              With no true effect, such a result would occur less than once in 1,000 studies.
          - title: Use the effect size to judge importance
            text: |
              It is a tenth of what is usually called small.
          - title: See how both can be true
            text: |
              A very large sample can detect a very slight difference.
        takeaway: Statistically significant does not mean large.
      - id: failed-replications
        title: A finding put to the test
        skill: 5
        kind: chain
        prompt: |
          Three teams repeat an original study closely, each with its analysis fixed in advance. What is the best reading of all the evidence?

          | Study | People | $d$ |
          |---|---|---|
          | Original | 30 | 0.85 |
          | Team 1 | 900 | 0.04 |
          | Team 2 | 1,200 | −0.03 |
          | Team 3 | 800 | 0.02 |
        choice:
          right: Any true effect is close to zero
          wrong:
            - text: The true effect is about 0.22
              why: That gives 30 people as much weight as 1,200.
            - text: The effect is large, as first reported
              why: Being first does not make an estimate more accurate.
            - text: The effect reverses in some places
              why: A value of −0.03 is ordinary chance variation around zero.
        steps:
          - title: Compare the precision of the studies
            text: |
              The replications have 2,900 people between them, against 30.
          - title: See whether the precise studies agree
            text: |
              All three lie within 0.04 of zero.
          - title: Account for the odd one out
            text: |
              Small studies scatter widely, and their striking results are the most likely to be published.
        takeaway: Large, preplanned replications outweigh one small, surprising study.
      - id: name-the-lapse
        title: Four lapses in ethics
        skill: 6
        prompt: |
          Match each practice to the safeguard that it most directly violates.
        match:
          - left: A known risk of nausea is left off the sign-up form
            right: Informed consent
            why: People agree without a fact that could change their minds.
          - left: Anyone who leaves early loses course marks
            right: Freedom to withdraw
            why: A penalty pressures people to stay.
          - left: Scores are posted with names
            right: Confidentiality
            why: Others can link results to individuals.
          - left: A harmless cover story is never explained
            right: Debriefing
            why: People leave with a false belief.
        steps:
          - title: Find the lapse that comes before the study
            text: |
              Hiding a risk spoils the decision to join, which is informed consent.
          - title: Find the one that acts during it
            text: |
              The threat to marks takes away the freedom to stop.
          - title: Separate the two that come afterward
            text: |
              Posting names tells others too much. Skipping the debriefing tells participants too little.
        takeaway: Ethical duties apply before, during and after a study.
      - id: acceptable-deception
        title: When deception can be approved
        skill: 6
        kind: chain
        prompt: |
          Each plan ends with a full debriefing. Which deception is a review board most likely to approve?
        choice:
          right: Not mentioning a surprise memory test
          wrong:
            - text: Calling a painful procedure painless
              why: Consent is not informed if pain is concealed.
            - text: Saying that nobody may leave once it starts
              why: The right to withdraw cannot be hidden.
            - text: Using a false story that the study does not need
              why: Even harmless deception must be necessary.
        steps:
          - title: Ask whether the deception is needed
            text: |
              Unplanned remembering cannot be studied in people who expect a test. The unneeded story fails here.
          - title: Ask whether it hides a risk or a right
            text: |
              Two plans conceal pain or the freedom to leave. A debriefing cannot repair either.
          - title: Keep the plan that passes both tests
            text: |
              The surprise test is necessary and harmless.
        takeaway: Deception must be necessary, low in risk and explained afterward, all three together.
