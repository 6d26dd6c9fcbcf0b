skills:
  - Separate age effects from cohort effects
  - Interpret conservation and false-belief tasks
  - Follow early language development
  - Classify attachment and parenting
  - Apply psychosocial and moral stage theories
  - Predict how abilities change with age
lessons:
  - id: studying-change
    title: Studying Change
    cards:
      - title: Two designs
        text: |
          A **cross-sectional** study compares different age groups at one time. Those groups were also born in different eras, so a gap may be a **cohort effect** of schooling, health or technology.

          A **longitudinal** study follows the same people. It avoids that problem, but people improve with practice, and some drop out.
      - title: Abilities age differently
        text: |
          **Fluid** abilities, such as speed and reasoning about new problems, decline gradually through adulthood on average. **Crystallized** abilities, such as vocabulary, keep growing into late middle age and then hold up well.

          Recalling without cues declines more than recognizing, and practiced skills change little. Individuals vary widely around these averages.
    problems:
      - id: name-the-design
        title: Three studies of aging
        skill: 1
        prompt: |
          Match each feature of a study to the problem that it most directly creates.
        match:
          - left: People aged 20 and 70 are compared this year
            right: Cohort effects
            why: They grew up fifty years apart.
          - left: The same puzzle is given every year
            right: Practice effects
            why: Familiarity can hide a real decline.
          - left: Less healthy volunteers stop coming back
            right: Selective dropout
            why: The remaining group looks better than the original one.
        steps:
          - title: Find the study that uses different people at each age
            text: |
              Its groups differ in birth era as well as age, which invites cohort effects.
          - title: Ask what repeating a test does to a person
            text: |
              They learn the puzzle, so practice is mixed up with age.
          - title: Ask what time does to the sample
            text: |
              Losing the least healthy people changes who is being averaged.
        takeaway: Every design for studying age mixes it with something else.
      - id: age-or-cohort
        title: Two generations, tested twice
        skill: 1
        kind: chain
        variants:
          - {s: [42, 42, 58, 58], key: cohort, rows: 'Neither cohort changes as it ages.', cols: 'At the same age, the later cohort scores 16 higher.', end: 'The gap belongs to the generations, and not to aging.'}
          - {s: [60, 48, 60, 48], key: age, rows: 'Each cohort loses 12 points as it ages.', cols: 'At the same age, the cohorts are equal.', end: 'The gap reflects aging, with no sign of a cohort effect.'}
          - {s: [50, 44, 59, 53], key: both, rows: 'Each cohort loses 6 points as it ages.', cols: 'At the same age, the later cohort scores 9 higher.', end: 'Aging explains 6 points of the gap, and cohort explains 9.'}
        prompt: |
          The table shows mean scores for two birth cohorts. Ignoring practice, dropout and events at the time of testing, what does it show?

          | Born | At age 40 | At age 60 |
          |---|---|---|
          | 1940 | @{s[1]} | @{s[2]} |
          | 1960 | @{s[3]} | @{s[4]} |
        choice:
          pick: key
          options:
            - id: age
              text: Only an age effect
              why: People of the same age differ by birth year.
            - id: cohort
              text: Only a cohort effect
              why: The same people score differently as they get older.
            - id: both
              text: Age and cohort effects
              why: One of the two comparisons shows no difference.
            - id: none
              text: Neither kind of effect
              why: Then all four scores would be equal.
        steps:
          - title: Read across the rows
            text: |
              @{rows}
          - title: Read down the columns
            text: |
              @{cols}
          - title: Interpret a one-time comparison
            text: |
              A survey in 2000 would have found @{s[3]} at age 40 and @{s[2]} at age 60. @{end}
        takeaway: Following several cohorts lets you compare ages within a generation, and generations at one age.
      - id: dropout-illusion
        title: Scores that seem to rise
        skill: 1
        kind: chain
        variants:
          - {k: 60, hi: 56, lo: 41, later: 52}
          - {k: 80, hi: 63, lo: 38, later: 60}
          - {k: 50, hi: 70, lo: 54, later: 64}
        let:
          m: (k * hi + (100 - k) * lo) / 100
        prompt: |
          At age 70, a group of 100 averages @{m} on a memory test. The @{100 - k} who later drop out had averaged @{lo}. At age 80, the other @{k} average @{later}.

          By how many points did those who stayed actually decline?
        number:
          answer: hi - later
          slips:
            - value: m - later
              why: That compares two different sets of people.
        verify: M = (k * hi + (100 - k) * lo) / 100; near(k * (later + answer - M), (100 - k) * (M - lo))
        steps:
          - title: Remove the dropouts from the first test
            text: |
              A group's total is its size times its average. Taking the dropouts' total from everyone's leaves
              $$100(@{m}) - @{100 - k}(@{lo}) = @{k * hi}$$
          - title: Find their own starting average
            text: |
              It was $@{k * hi}/@{k} = @{hi}$.
          - title: Compare like with like
            text: |
              They fell by $@{hi} - @{later} = @{hi - later}$ points, although the study's average rose.
        takeaway: Measure change only in people who were tested both times.
      - id: task-that-holds-up
        title: Comparing ages 25 and 65
        skill: 6
        variants:
          - {ok: Defining uncommon words, a: Matching symbols at speed, b: Repeating digits backward, c: Solving unfamiliar pattern puzzles}
          - {ok: Answering general knowledge questions, a: Reacting to a sudden light, b: Reordering a list in the head, c: Finding the rule in a new shape game}
        prompt: |
          On which task are healthy 65-year-olds most likely to match or beat equally educated 25-year-olds?
        choice:
          right: '@{ok}'
          wrong:
            - text: '@{a}'
              why: Processing speed is among the first abilities to decline.
            - text: '@{b}'
              why: That leans on working memory, which weakens with age.
            - text: '@{c}'
              why: Experience is little help with a wholly new problem.
        steps:
          - title: Ask whether each task draws on stored knowledge
            text: |
              @{ok} does. The others depend on speed or on juggling new material.
          - title: Recall how each kind of ability changes
            text: |
              Crystallized knowledge builds over the decades, while fluid ability slowly falls.
          - title: Predict the comparison
            text: |
              The older group's advantage should be on the knowledge task.
        takeaway: What you know ages better than how fast you can process something new.
      - id: size-of-the-age-gap
        title: Where age matters most
        skill: 6
        kind: chain
        prompt: |
          Healthy young and older adults study a list of everyday words. Order these tests from the smallest expected disadvantage for the older group to the largest.
        order:
          - text: Say what each word means
            why: This uses long-held knowledge, which is preserved.
          - text: Pick the studied words from a longer list
            why: This needs a new memory, but supplies strong cues.
          - text: Write out the list with no hints
            why: This needs a new memory and an unaided search.
        steps:
          - title: Find the test that needs no new memory
            text: |
              Word meanings are semantic knowledge, so there should be no disadvantage.
          - title: Compare the help that the other two give
            text: |
              Recognition puts the word in front of you. Free recall gives nothing.
          - title: Apply the usual pattern of aging
            text: |
              The less support a task gives, the larger the gap, so free recall comes last.
        takeaway: Good cues shrink age differences in memory.
  - id: growing-minds
    title: Growing Minds
    cards:
      - title: Two classic tasks
        text: |
          A child who understands **conservation** knows that an amount stays the same when only its shape changes. Before about age six or seven, many attend to just one dimension.

          A **false-belief** task asks what someone with outdated information will think. Most children pass spoken versions at four or five, showing a **theory of mind**.
      - title: First steps in language
        text: |
          Babies coo with vowels at about two months, and babble syllables from about six. First words come near the first birthday, and two-word phrases by about the second.

          Understanding runs ahead of speaking. Once children discover a grammatical rule, they may apply it too widely and say "mouses". This is **overregularization**.
    problems:
      - id: flattened-clay
        title: A change of shape
        skill: 2
        variants:
          - {setup: two balls of clay are equal, act: one is rolled into a long, says: 'the sausage has more, because it is longer', dim: length, other: thinner, thing: sausage}
          - {setup: two glasses hold equal juice, act: 'one is poured into a tall, thin', says: 'the tube has more, because it is higher', dim: height, other: narrower, thing: tube}
        prompt: |
          A child agrees that @{setup}. As she watches, @{act} @{thing}. She now says that @{says}. What does her answer suggest?
        choice:
          right: She attends to one dimension at a time
          wrong:
            - text: She thinks that hidden things stop existing
              why: Nothing was hidden from her.
            - text: She cannot imagine another person's belief
              why: She was asked only for her own judgment.
            - text: She did not see that the two began equal
              why: She agreed to that before the change.
        steps:
          - title: Establish what really changed
            text: |
              Nothing was added or removed, so only the shape is different.
          - title: Listen to her reason
            text: |
              She mentions @{dim}, but not that the @{thing} is also @{other}.
          - title: Name the limitation
            text: |
              She does not yet weigh one dimension against another, so she fails to conserve.
        takeaway: A child's explanation shows which feature is driving the judgment.
      - id: where-will-he-look
        title: A toy that was moved
        skill: 2
        kind: chain
        variants:
          - {saw: He sees nothing of this, key: split, bel: 'He last saw it in the box, so he believes that it is there. The older child says the box.', end: 'They disagree, so this version reveals who can track a belief.'}
          - {saw: He watches all of this through a window, key: drawer, bel: 'He saw it being moved, so he believes that it is in the drawer. The older child says the drawer.', end: 'They agree, so this version cannot test for understanding of false belief.'}
        prompt: |
          A puppet puts a toy in a box and goes outside. The toy is moved to a drawer. @{saw}.

          A younger child always answers from where things really are. An older one tracks beliefs. Where will each say that the puppet looks?
        choice:
          pick: key
          options:
            - id: split
              text: Younger says drawer, older says box
              why: The puppet saw the move, so his belief is up to date.
            - id: drawer
              text: Both children say the drawer
              why: The older child knows that the puppet missed the move.
            - id: box
              text: Both children say the box
              why: The younger child goes by the toy's real place.
            - id: rev
              text: Younger says box, older says drawer
              why: The toy is really in the drawer, so that is the younger child's answer.
        steps:
          - title: Answer from reality
            text: |
              The toy is in the drawer, so that is what the younger child says.
          - title: Answer from the puppet's knowledge
            text: |
              @{bel}
          - title: Compare the two children
            text: |
              @{end}
        takeaway: A task tests theory of mind only when belief and reality come apart.
      - id: order-the-utterances
        title: Things that a child says
        skill: 3
        variants:
          - {b: Ba-ba-ba, w: Milk, t: More milk, s: I drinked all my milk}
          - {b: Ga-ga-ga, w: Ball, t: Throw ball, s: I throwed the big ball}
        prompt: |
          Order these utterances as they would typically first appear.
        order:
          - text: '"Oooh, aaah"'
            why: Cooing needs only vowels.
          - text: '"@{b}"'
            why: Babbling adds consonants, but no meaning.
          - text: '"@{w}!"'
            why: One word stands for a whole request.
          - text: '"@{t}"'
            why: Two words are joined, without small grammatical ones.
          - text: '"@{s}"'
            why: This has a full sentence and a rule for the past tense.
        steps:
          - title: Put sounds before words
            text: |
              Vowels come first, and then repeated syllables.
          - title: Order the short messages by length
            text: |
              Single words come before pairs such as "@{t}".
          - title: Place the utterance with the mistake
            text: |
              Its error comes from applying a grammatical rule, so it is the most advanced.
        takeaway: Language grows from sounds to words, to combinations, to rules.
      - id: went-then-goed
        title: A new mistake
        skill: 3
        kind: chain
        prompt: |
          At two, a child said "went". At three, she sometimes says "goed", which nobody around her says. What is the best explanation?
        choice:
          right: She has worked out a general rule
          wrong:
            - text: She is copying a word that she heard
              why: Nobody around her uses that form.
            - text: She is losing her language skills
              why: This is a normal sign of progress.
            - text: She has been rewarded for saying it
              why: Reward would not explain where the new form came from.
        steps:
          - title: Explain the early correct form
            text: |
              She could have memorized "went" as a single word.
          - title: Take the new form apart
            text: |
              It is "go" plus the regular ending, so she must have built it herself.
          - title: Draw the conclusion
            text: |
              She has learned the past-tense rule, and has yet to master its exceptions.
        takeaway: Errors that a child has never heard show that language is more than imitation.
      - id: early-speech-errors
        title: Features of toddler speech
        skill: 3
        prompt: |
          Match each example to the description that fits it.
        match:
          - left: Calls every four-legged animal "dog"
            right: A word's meaning is too wide
            why: The label has spread beyond its category.
          - left: Uses "cup" only for his own cup
            right: A word's meaning is too narrow
            why: The label is being treated as a name.
          - left: Says "two foots"
            right: A rule is applied to an exception
            why: The regular plural is put on an irregular noun.
          - left: Says "Mommy go store"
            right: Grammatical words are left out
            why: Only the words that carry the main meaning remain.
        steps:
          - title: Separate errors of meaning from errors of grammar
            text: |
              "Dog" and "cup" are well formed, but are used for the wrong range of things.
          - title: Compare those ranges with adult use
            text: |
              "Dog" covers too much, and "cup" covers too little.
          - title: Ask whether grammar is added or missing
            text: |
              "Foots" adds a regular ending where it does not belong. "Mommy go store" drops the small words.
        takeaway: Children's errors are systematic, and each reveals what they have worked out so far.
  - id: relationships-and-values
    title: Relationships and Values
    cards:
      - title: Attachment and parenting
        text: |
          After a short separation, a **secure** infant seeks the caregiver and is soothed. An **avoidant** one turns away, and a **resistant** one clings but stays upset. A **disorganized** one has no clear strategy.

          **Authoritative** parents are warm and firm. **Authoritarian** parents are firm without warmth, **permissive** ones are warm without limits, and **uninvolved** ones offer neither.
      - title: Two stage theories
        text: |
          Erikson described a central concern for each period: **identity** in adolescence, **intimacy** in early adulthood, **generativity** or contributing in midlife, and **integrity** when looking back.

          Kohlberg sorted moral reasons into **preconventional** (consequences for me), **conventional** (approval and rules) and **postconventional** (principles behind the rules). Both are useful descriptions, though real development is less tidy and varies across cultures.
    problems:
      - id: reunion-behavior
        title: An infant at a reunion
        skill: 4
        variants:
          - {does: 'reaches for him, calms quickly and goes back to the toys', key: Secure, seek: 'She goes to him directly.', calm: 'The contact works, and she can explore again.'}
          - {does: 'demands to be held, then pushes at him and keeps crying', key: Resistant, seek: 'She seeks him strongly, but with anger.', calm: 'The contact does not settle her.'}
          - {does: 'glances up, turns her back and keeps handling a toy', key: Avoidant, seek: 'She steers her attention away from him.', calm: 'She does not use him for comfort at all.'}
        prompt: |
          In a lab observation, a father leaves his one-year-old for a few minutes. When he returns, she @{does}. Which attachment pattern does this best fit?
        choice:
          pick: key
          options:
            - id: Secure
              text: Secure
              why: A secure infant both seeks comfort and is calmed by it.
            - id: Resistant
              text: Resistant
              why: A resistant infant mixes clinging with lasting protest.
            - id: Avoidant
              text: Avoidant
              why: An avoidant infant does not seek contact.
            - id: Disorganized
              text: Disorganized
              why: There is no freezing, fear or dazed behavior here.
        steps:
          - title: Ask whether she seeks contact
            text: |
              @{seek}
          - title: Ask whether she is comforted
            text: |
              @{calm}
          - title: Match the combination
            text: |
              That is the pattern called "@{key}".
        takeaway: Attachment is judged mainly from the reunion, not from crying at the separation.
      - id: curfew-replies
        title: Four replies about a curfew
        skill: 4
        prompt: |
          A teenager asks to stay out later. Match each typical reply to its parenting style.
        match:
          - left: '"Tell me why. We need a limit, so let''s agree on one."'
            right: Authoritative
            why: It listens and still sets a boundary.
          - left: '"No. My rules are not up for discussion."'
            right: Authoritarian
            why: It demands obedience without listening.
          - left: '"Whatever makes you happy, dear."'
            right: Permissive
            why: It is affectionate, but asks nothing.
          - left: '"Don''t bother me with it."'
            right: Uninvolved
            why: It gives neither guidance nor attention.
        steps:
          - title: Ask which replies set a limit
            text: |
              The negotiated limit and the flat refusal do.
          - title: Ask which respond to the teenager's feelings
            text: |
              The negotiation and "whatever makes you happy" do.
          - title: Cross the two dimensions
            text: |
              Both together is authoritative. Limits alone is authoritarian, warmth alone is permissive, and neither is uninvolved.
        takeaway: Parenting styles combine two separate things, responsiveness and demands.
      - id: concerns-through-life
        title: Questions at different ages
        skill: 5
        prompt: |
          Order these concerns as they become central in Erikson's theory.
        order:
          - text: '"Which values are really my own?"'
            why: Identity is the task of adolescence.
          - text: '"Can I commit myself to another person?"'
            why: Intimacy builds on a sense of who you are.
          - text: '"Am I helping those who come after me?"'
            why: Generativity is the task of midlife.
          - text: '"Was my life well spent?"'
            why: Integrity comes from looking back.
        steps:
          - title: Name the theme of each question
            text: |
              They concern identity, intimacy, generativity and integrity.
          - title: Follow the widening circle of care
            text: |
              In the theory, attention moves from the self to a partner, and then to the next generation.
          - title: Place the question that looks backward
            text: |
              Reviewing a whole life belongs to late adulthood.
        takeaway: Identify an Erikson stage from the question that a person is wrestling with.
      - id: level-of-a-reason
        title: A reason for a choice
        skill: 5
        variants:
          - {says: 'I would report it, because there might be a reward', key: pre, base: a payoff for the speaker, name: preconventional}
          - {says: 'I would keep quiet, because a good employee is loyal and follows company rules', key: con, base: a social role and its rules, name: conventional}
          - {says: 'I would report it, because no rule is just if it lets people be harmed unknowingly', key: post, base: a principle by which rules are judged, name: postconventional}
        prompt: |
          A worker is asked about reporting a hidden safety flaw, and says, "@{says}." How would Kohlberg's scheme classify this?
        choice:
          pick: key
          options:
            - id: pre
              text: Preconventional
              why: That level appeals to the speaker's own gain or punishment.
            - id: con
              text: Conventional
              why: That level appeals to approval, duty or existing rules.
            - id: post
              text: Postconventional
              why: That level appeals to rights or principles above the rules.
            - id: act
              text: It depends on the outcome
              why: The scheme scores the reasoning, not what happens next.
        steps:
          - title: Set the decision aside
            text: |
              Either choice can be defended at any level.
          - title: Examine what follows "because"
            text: |
              The reason rests on @{base}.
          - title: Match that to a level
            text: |
              This is @{name} reasoning.
        takeaway: A moral stage describes why someone chooses, not what they choose.
      - id: same-level-opposite-choice
        title: Two people who disagree
        skill: 5
        kind: chain
        prompt: |
          One student says, "I won't share my answers, because I might get detention." Which reply is at the **same** level of moral reasoning?
        choice:
          right: '"I will, because she''ll give me her dessert."'
          wrong:
            - text: '"I won''t, because a school needs its rules."'
              why: The choice is the same, but the reason concerns social order.
            - text: '"I won''t, because everyone has a right to fair grades."'
              why: That appeals to a general principle.
            - text: '"I will, because that''s what good friends do."'
              why: That appeals to living up to a social role.
        steps:
          - title: Classify the first student's reason
            text: |
              It is about a consequence for the speaker, so it is preconventional.
          - title: Look for another self-interested reason
            text: |
              Rules, rights and friendship all look beyond the speaker. Dessert does not.
          - title: Check that the disagreement is irrelevant
            text: |
              One avoids a penalty and the other seeks a reward, but both ask what is in it for them.
        takeaway: People at one moral level can reach opposite decisions.
