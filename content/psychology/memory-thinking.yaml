skills:
  - Tell the kinds of memory apart
  - Predict what will be remembered
  - Diagnose errors of memory
  - Identify heuristics and biases
  - Interpret an intelligence score
  - Judge reliability and validity
lessons:
  - id: storing-and-keeping
    title: Storing and Keeping
    cards:
      - title: Kinds of memory
        text: |
          **Working memory** holds a few items for seconds while you use them. Long-term memory has several parts.

          **Episodic** memory is for events that you experienced, and **semantic** memory is for facts. Both can be consciously recalled, and forming new ones depends on the **hippocampus**. **Procedural** memory is for skills, shows itself in performance, and relies on different brain systems.
      - title: What makes memories last
        text: |
          Study that is **spaced** over days outlasts the same amount crammed together. **Retrieving** an answer outlasts rereading it, although rereading feels easier.

          In a list, the first items get extra rehearsal and enter long-term memory, which is the **primacy** effect. The last items are recalled well if you are tested at once, which is **recency**.
    problems:
      - id: sort-the-memories
        title: Four things remembered
        skill: 1
        variants:
          - {w: Holding a code in mind while typing it, ep: Reliving your first day at school, s: Knowing that Lima is in Peru, p: Keeping your balance on a bicycle}
          - {w: Carrying a digit in mental addition, ep: Picturing where you parked today, s: Knowing what a triangle is, p: Tying a shoelace without thinking}
          - {w: Reversing four letters in your head, ep: Recalling last night's dinner, s: Knowing that bats are mammals, p: Touch-typing at speed}
        prompt: |
          Match each example to the kind of memory that it mainly uses.
        match:
          - left: '@{w}'
            right: Working
            why: It is gone as soon as you are distracted.
          - left: '@{ep}'
            right: Episodic
            why: It belongs to a particular time and place.
          - left: '@{s}'
            right: Semantic
            why: You know it without recalling when you learned it.
          - left: '@{p}'
            right: Procedural
            why: You can do it better than you can describe it.
        steps:
          - title: Find the one that lasts only seconds
            text: |
              @{w} uses working memory.
          - title: Separate knowing how from knowing that
            text: |
              @{p} is a skill, so it is procedural.
          - title: Ask whether you were there
            text: |
              @{ep} takes you back to an event. @{s} is a bare fact.
        takeaway: Classify a memory by how long it lasts, and by whether it is a skill, an event or a fact.
      - id: amnesia-and-practice
        title: Practice with amnesia
        skill: 1
        kind: chain
        prompt: |
          A patient with severe damage to the hippocampus on both sides practices tracing shapes in a mirror, daily for a week. What do you expect on the last day?
        choice:
          right: Better tracing, with no memory of practice
          wrong:
            - text: Better tracing, with clear memory of practice
              why: New memories of events need the hippocampus.
            - text: Unchanged tracing, with no memory of practice
              why: Skills are learned by other parts of the brain.
            - text: Unchanged tracing, with clear memory of practice
              why: That reverses which system is damaged.
        steps:
          - title: Name the two kinds of memory involved
            text: |
              Tracing is procedural, and remembering the sessions is episodic.
          - title: Decide which depends on the damaged region
            text: |
              The hippocampus stores new episodes. Motor skills rely on the basal ganglia and cerebellum.
          - title: Predict each separately
            text: |
              The skill improves, while every session feels like the first.
        takeaway: A person can learn a skill without remembering having learned it.
      - id: delayed-list
        title: The two ends of a list
        skill: 2
        kind: chain
        variants:
          - {change: count backward for 30 seconds before recalling, key: last, why1: 'Counting pushes the newest words out of mind, and leaves the well-rehearsed ones alone.', res: 'Recency disappears, while primacy remains.'}
          - {change: 'hear the words much faster, but still recall at once', key: first, why1: 'A fast pace leaves little time to rehearse, but the newest words are still fresh.', res: 'Primacy shrinks, while recency remains.'}
        prompt: |
          People usually recall the start and end of a 20-word list best. A new group must @{change}. Which advantage shrinks most?
        choice:
          pick: key
          options:
            - id: first
              text: That of the first words
              why: They were already rehearsed and stored before the counting began.
            - id: last
              text: That of the last words
              why: They are still fresh when recall begins.
            - id: both
              text: Both, about equally
              why: The two advantages have different causes.
            - id: none
              text: Neither of them
              why: The change removes what one of them depends on.
        steps:
          - title: Recall the source of each advantage
            text: |
              Early words gain from rehearsal, and late words gain from having just been heard.
          - title: See which source the change disturbs
            text: |
              @{why1}
          - title: Predict the new pattern
            text: |
              @{res}
        takeaway: Primacy and recency can be changed separately, so they have different causes.
      - id: best-study-plan
        title: Three hours to study
        skill: 2
        prompt: |
          You have read a chapter once, and have three more hours to spend on it. Which plan should give the best recall a month from now?
        choice:
          right: Self-testing with feedback, over six days
          wrong:
            - text: Self-testing with feedback, in one evening
              why: That uses retrieval, but gives up the benefit of spacing.
            - text: Careful rereading, over six days
              why: That uses spacing, but never practices recalling.
            - text: Careful rereading, in one evening
              why: It feels fluent at the time, but fades fastest.
        steps:
          - title: Compare the two activities
            text: |
              Pulling an answer from memory strengthens it more than seeing it again.
          - title: Compare the two schedules
            text: |
              Returning after some forgetting produces longer-lasting learning than one long sitting.
          - title: Take the better of each
            text: |
              Spaced self-testing gets both benefits from the same three hours.
        takeaway: Study that feels harder at the time often lasts longer.
      - id: forgetting-compared
        title: Rereading against testing
        skill: 2
        kind: chain
        variants:
          - {a: 80, b: 40, c: 70, d: 56}
          - {a: 90, b: 36, c: 80, d: 60}
          - {a: 75, b: 42, c: 60, d: 51}
        let:
          u: 100 * (a - b) / a
          v: 100 * (c - d) / c
        prompt: |
          The table shows the facts recalled after two kinds of study. Find the percent of its **own** early score that each method loses. By how many percentage points do those losses differ?

          | Method | 5 minutes | 1 week |
          |---|---|---|
          | Reread | @{a} | @{b} |
          | Self-test | @{c} | @{d} |
        number:
          answer: u - v
          slips:
            - value: d - b
              why: That compares the final scores, and ignores the different starts.
        verify: near(answer, 100 * (d / c - b / a))
        steps:
          - title: Find the share lost after rereading
            text: |
              It is $@{a - b}/@{a} = @{u}\%$.
          - title: Find the share lost after self-testing
            text: |
              It is $@{c - d}/@{c} = @{v}\%$.
          - title: Compare the rates of forgetting
            text: |
              They differ by @{u - v} points. The method that looked better at first is worse after a week.
        takeaway: Performance straight after studying is a poor guide to what will last.
  - id: errors-of-mind
    title: Errors of Memory and Judgment
    cards:
      - title: How remembering goes wrong
        text: |
          In **proactive interference**, older learning gets in the way of newer. In **retroactive interference**, newer learning gets in the way of older.

          Memories are rebuilt each time, so misleading details heard later can slip in. That is the **misinformation effect**. In a **source error**, you recall the content but mistake where it came from. In an **encoding failure**, it was never stored, often for lack of attention.
      - title: Mental shortcuts
        text: |
          With **availability**, we judge how common something is by how easily examples come to mind. With **representativeness**, we judge by resemblance to a stereotype, and neglect base rates.

          **Anchoring** pulls estimates toward a number just seen. **Confirmation bias** makes us seek only supporting evidence, and **framing** lets wording change a choice.
    problems:
      - id: direction-of-interference
        title: Two memories in conflict
        skill: 3
        variants:
          - {story: 'You changed your door code last week, but keep entering the previous one', key: pro, want: the new code, block: older}
          - {story: 'After a year of Italian, you try your school Spanish and only Italian words come', key: retro, want: the Spanish, block: newer}
          - {story: 'A teacher who has learned this year''s names can no longer recall last year''s', key: retro, want: 'last year''s set of names', block: newer}
        prompt: |
          @{story}. What does this best illustrate?
        choice:
          pick: key
          options:
            - id: pro
              text: Proactive interference
              why: That needs the older memory to be doing the blocking.
            - id: retro
              text: Retroactive interference
              why: That needs the newer memory to be doing the blocking.
            - id: mis
              text: The misinformation effect
              why: Nobody has suggested a false detail.
            - id: enc
              text: A failure to encode it at all
              why: The material was learned, and a rival memory is in its way.
        steps:
          - title: Identify the memory that is wanted
            text: |
              The target is @{want}.
          - title: Date the memory that gets in the way
            text: |
              It is the @{block} of the two.
          - title: Name the direction
            text: |
              Its influence runs @{key == "pro" ? "forward" : "backward"} in time, so the interference is @{key}active.
        takeaway: Interference is named for the direction in which the intruding memory acts.
      - id: four-memory-failures
        title: Three failures of memory
        skill: 3
        prompt: |
          Match each case to the best explanation.
        match:
          - left: Asked about "the van", a witness later recalls one that was never there
            right: Misinformation
            why: A later suggestion was built into the memory.
          - left: A true fact from a podcast is credited to a teacher
            right: Source error
            why: The content is right, but its origin is wrong.
          - left: A distracted guest never takes in a name
            right: Encoding failure
            why: Nothing was stored in the first place.
        steps:
          - title: Ask whether the information ever got in
            text: |
              The guest was not attending, so there is no memory to retrieve.
          - title: Ask whether its content was changed
            text: |
              The van was added by a leading question, which is misinformation.
          - title: See what is wrong in the remaining case
            text: |
              The fact survived intact, and only its source was lost.
        takeaway: Memory can fail when it is formed, while it is stored, or when it is traced to its source.
      - id: effect-of-a-suggestion
        title: Measuring a leading question
        skill: 3
        kind: chain
        variants:
          - {n: 80, a: 28, m: 50, b: 5}
          - {n: 120, a: 42, m: 60, b: 9}
          - {n: 60, a: 27, m: 100, b: 20}
        prompt: |
          Viewers of a film with no dog in it are randomly split. Of @{n} who get a question implying a dog, @{a} later report one. Of @{m} who get a neutral question, @{b} do.

          About how many of the first group's reports are due to the wording?
        number:
          answer: a - n * b / m
          slips:
            - value: a
              why: Some people make this error with no suggestion at all.
            - value: a - b
              why: The groups differ in size, so compare rates.
        verify: near((a - answer) / n, b / m)
        steps:
          - title: Find the error rate without a suggestion
            text: |
              In the neutral group, it is $@{b}/@{m} = @{100 * b / m}\%$.
          - title: Apply it to the misled group
            text: |
              About @{n * b / m} of those @{n} would have reported a dog anyway.
          - title: Credit the excess to the wording
            text: |
              That leaves $@{a} - @{n * b / m} = @{a - n * b / m}$ reports.
        takeaway: The misinformation effect is the rise in errors above a control group's rate.
      - id: name-the-bias
        title: Four quick judgments
        skill: 4
        variants:
          - {av: Fearing sharks more after a vivid news story, an: Bidding high after seeing a huge list price, cb: Reading only reviews that praise your choice, fr: Preferring "90% lean" to "10% fat"}
          - {av: Thinking wins are common as winners are on TV, an: Guessing an age near a number just heard, cb: Asking only questions that fit your hunch, fr: Choosing "95% survive" over "5% die"}
        prompt: |
          Match each judgment to the bias behind it.
        match:
          - left: '@{av}'
            right: Availability
            why: Memorable examples feel frequent.
          - left: '@{an}'
            right: Anchoring
            why: A starting number drags the estimate.
          - left: '@{cb}'
            right: Confirmation bias
            why: Contrary evidence is never sought.
          - left: '@{fr}'
            right: Framing
            why: The two descriptions state the same fact.
        steps:
          - title: Compare the two cases that involve numbers
            text: |
              Equivalent descriptions that get different reactions show framing. An estimate pulled toward a number shows anchoring.
          - title: Find the case where examples simply come to mind
            text: |
              "@{av}" mistakes ease of recall for frequency.
          - title: Find the case where evidence is selected
            text: |
              "@{cb}" protects an existing belief.
        takeaway: Identify a bias by the irrelevant thing that is steering the judgment.
      - id: stereotype-and-base-rate
        title: A student who fits the type
        skill: 4
        kind: chain
        variants:
          - {a: 20, p: 80, b: 640, q: 10}
          - {a: 50, p: 60, b: 600, q: 15}
          - {a: 40, p: 75, b: 900, q: 5}
        let:
          u: a * p / 100
          v: b * q / 100
        prompt: |
          A hall holds @{a} astronomy students, of whom @{p}% own a telescope, and @{b} business students, of whom @{q}% do. A randomly chosen student owns one, and so seems like an astronomer. What is the chance that this is right?
        number:
          answer: 100 * u / (u + v)
          unit: '%'
          slips:
            - value: p
              why: That is how well astronomers fit the description, which ignores how few they are.
        verify: near(answer / (100 - answer), a / b * p / q)
        steps:
          - title: Count the owners who fit the stereotype
            text: |
              There are $@{a} \times @{p / 100} = @{u}$ in astronomy.
          - title: Count the owners who do not
            text: |
              The much larger business group has $@{b} \times @{q / 100} = @{v}$.
          - title: Compare within the owners
            text: |
              Astronomers make up only $@{u}/@{u + v} = @{100 * u / (u + v)}\%$. Representativeness hides the base rate.
        takeaway: Ask how common each group is before asking which one a person resembles.
  - id: measuring-minds
    title: Measuring Minds
    cards:
      - title: What an IQ score says
        text: |
          IQ tests are scaled so that scores in each age group follow a normal curve, with mean 100 and standard deviation 15. A score gives a person's standing, not an amount. Its **percentile** is the percent of people who score lower.

          About 68% of people lie within one standard deviation of the mean, and about 95% lie within two.
      - title: Consistent, and on target
        text: |
          A test is **reliable** if it gives consistent results across occasions, items or raters. It is **valid** for a purpose if its scores really mean what they are taken to mean. Evidence includes covering the right material (**content validity**) and forecasting later results (**predictive validity**).

          A scale that always reads five kilograms too high is reliable but wrong. A test with no reliability cannot be valid.
    problems:
      - id: how-many-above
        title: Scores in a range
        skill: 5
        variants:
          - {lo: 115, hi: 130, N: 2000, a: 34, b: 47.5, sg: -1}
          - {lo: 85, hi: 130, N: 400, a: 34, b: 47.5, sg: 1}
          - {lo: 85, hi: 115, N: 650, a: 34, b: 34, sg: 1}
        let:
          P: b + sg * a
        prompt: |
          IQ is normal, with mean 100 and standard deviation 15. Taking 68% within one standard deviation and 95% within two, how many of @{N} people would score between @{lo} and @{hi}?
        number:
          answer: N * P / 100
          slips:
            - value: P
              why: That is the percentage, not the number of people.
        verify: near(answer, N * (normalCdf(hi, 100, 15) - normalCdf(lo, 100, 15)), 0.01)
        steps:
          - title: Express the limits in standard deviations
            text: |
              They lie at @{(lo - 100) / 15} and @{(hi - 100) / 15} from the mean.
          - title: Use the symmetry of the curve
            text: |
              Each side has 34% within one and 47.5% within two. Here the share is $@{b} @{signed(sg * a)} = @{P}$ percent.
          - title: Apply that share to the group
            text: |
              It comes to $@{N} \times @{P / 100} = @{N * P / 100}$ people.
        takeaway: Work outward from the mean, one side at a time.
      - id: compare-scales
        title: Scores on different scales
        skill: 5
        kind: chain
        prompt: |
          Four normally distributed tests were scaled on the same population. Order these results from the lowest standing to the highest.
        order:
          - text: The 50th percentile
            why: That is exactly the mean.
          - text: 550, with mean 500 and SD 100
            why: It is half a standard deviation up.
          - text: 115, with mean 100 and SD 15
            why: It is one standard deviation up.
          - text: 16, with mean 10 and SD 3
            why: It is two standard deviations up.
        steps:
          - title: Find how far each score is above its mean
            text: |
              The gaps are 50, 15 and 6 points. The 50th percentile has no gap.
          - title: Divide by each test's standard deviation
            text: |
              That gives 0.5, 1 and 2.
          - title: Rank on that common scale
            text: |
              The score of 16 is the highest, above roughly 98% of people.
        takeaway: A score means nothing until you know its scale's mean and spread.
      - id: old-norms
        title: A test with old norms
        skill: 5
        variants:
          - {y: 30, s: 104}
          - {y: 20, s: 118}
          - {y: 40, s: 97}
        prompt: |
          Suppose that average performance on an IQ test has risen by 3 points a decade, with no change in spread. Someone scores @{s} against norms that are @{y} years old. What would they score against today's norms?
        number:
          answer: s - 3 * y / 10
          slips:
            - value: s + 3 * y / 10
              why: A stronger comparison group lowers a person's standing.
        verify: answer - 100 == s - iterate(f(x) = x + 3, 100, y / 10)
        steps:
          - title: Find today's average on the old scale
            text: |
              After @{y / 10} decades, it is $100 + @{3 * y / 10} = @{100 + 3 * y / 10}$.
          - title: Compare the person with that average
            text: |
              The difference is @{s - 100 - 3 * y / 10} points.
          - title: Reset the average to 100
            text: |
              The same performance now scores @{s - 3 * y / 10}.
        takeaway: An IQ score is a comparison with a particular group at a particular time.
      - id: judge-a-hiring-test
        title: Evidence on a hiring test
        skill: 6
        variants:
          - {r: 0.92, v: 0.03, key: rel, one: 'People keep nearly the same rank, so it is reliable.', two: 'It tells almost nothing about the job, so it is not valid for hiring.'}
          - {r: 0.88, v: 0.51, key: both, one: 'People keep nearly the same rank, so it is reliable.', two: 'That is a useful level of prediction, so there is good evidence of validity.'}
          - {r: 0.12, v: 0.02, key: none, one: 'Scores change almost at random, so it is unreliable.', two: 'It tells almost nothing about the job, so it is not valid either.'}
        prompt: |
          In a large study, scores on a hiring test correlate @{r} with a retest two weeks later, and @{v} with later job performance. How should it be described for hiring?
        choice:
          pick: key
          options:
            - id: rel
              text: Reliable, but not valid
              why: That needs a high retest correlation and no link to the job.
            - id: both
              text: Both reliable and valid
              why: Validity needs a real link to job performance.
            - id: none
              text: Neither reliable nor valid
              why: The retest shows that the scores are consistent.
            - id: val
              text: Valid, but not reliable
              why: Scores that are mostly noise could not predict well.
        steps:
          - title: Decide what each correlation compares
            text: |
              The value @{r} compares the test with itself. The value @{v} compares it with the thing that it is meant to predict.
          - title: Use the retest to judge consistency
            text: |
              @{one}
          - title: Use the outcome to judge its purpose
            text: |
              @{two}
        takeaway: Reliability compares a test with itself, and validity compares it with what it claims to measure.
      - id: kinds-of-evidence
        title: Four checks on an exam
        skill: 6
        prompt: |
          Match each finding about an exam to what it supports.
        match:
          - left: Two graders give nearly the same marks
            right: Inter-rater reliability
            why: The result does not depend on who scores it.
          - left: Odd and even items give similar totals
            right: Internal consistency
            why: The parts of the test agree with each other.
          - left: Its questions cover the whole syllabus
            right: Content validity
            why: It samples what it is meant to measure.
          - left: High scorers do well in next year's course
            right: Predictive validity
            why: It forecasts a later outcome.
        steps:
          - title: Find the checks that stay inside the test
            text: |
              Comparing graders and comparing halves both concern consistency, and so reliability.
          - title: Find the checks that look outside it
            text: |
              The syllabus and next year's results are outside standards, so they concern validity.
          - title: Tell those two apart
            text: |
              Coverage is about content, and later success is about prediction.
        takeaway: Each kind of evidence rules out a different way for a test to mislead.
