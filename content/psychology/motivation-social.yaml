skills:
  - Apply theories of motivation
  - Compare theories of emotion
  - Infer Big Five traits
  - Recognize attribution errors and dissonance
  - Predict conformity, obedience and helping
  - Choose ways to reduce prejudice
lessons:
  - id: motives-and-emotions
    title: Motives and Emotions
    cards:
      - title: Pushed and pulled
        text: |
          **Drive** theory says that a bodily need pushes you to restore balance. **Incentive** theory says that outside rewards pull you, even with no need. **Arousal** theory says that you seek a comfortable level of stimulation.

          Doing something for its own sake is **intrinsic** motivation. An expected prize for an already enjoyable activity can weaken it.
      - title: Where feelings come from
        text: |
          The **James-Lange** theory says that an emotion is your perception of a bodily reaction. **Cannon-Bard** says that the feeling and the reaction arise separately, at the same time.

          The **two-factor** theory says that you notice general arousal and then label it from the context, though tests of this have had mixed results. **Appraisal** theory says that judging what an event means comes first.
    problems:
      - id: why-they-do-it
        title: Three reasons for acting
        skill: 1
        variants:
          - {d: Gulping plain water after a long run, n: Taking a dull shift for double pay, a: Seeking any thrill after a monotonous week}
          - {d: Finding a blanket when shivering, n: Filling in a survey to get a gift card, a: Leaving a hectic party for a calmer room}
          - {d: Eating stale crackers when starving, n: Cleaning the garage for concert tickets, a: Turning on the radio during a boring task}
        prompt: |
          Match each behavior to the theory of motivation that explains it most directly.
        match:
          - left: '@{d}'
            right: Drive
            why: It meets a bodily need.
          - left: '@{n}'
            right: Incentive
            why: It would stop if the reward were withdrawn.
          - left: '@{a}'
            right: Arousal
            why: It adjusts the amount of stimulation.
        steps:
          - title: Look for a physical need
            text: |
              @{d} restores the body's balance, so a drive explains it.
          - title: Look for an outside reward
            text: |
              @{n} is a response to an incentive.
          - title: Explain the behavior that has neither
            text: |
              @{a} moves stimulation toward a preferred level.
        takeaway: Ask whether a behavior fixes a need, earns a reward or changes stimulation.
      - id: beyond-drives
        title: A problem for one theory
        skill: 1
        prompt: |
          Which observation is hardest to explain if all behavior serves to reduce bodily drives?
        choice:
          right: A well-fed, rested rat explores a new maze
          wrong:
            - text: A hungry rat runs faster than a fed one
              why: A stronger drive should produce more effort.
            - text: A rat stops drinking once it has had enough
              why: The behavior should end when the drive does.
            - text: A cold rat presses a lever to turn on a heater
              why: That restores its body temperature.
        steps:
          - title: State what the theory predicts
            text: |
              An animal should act when it has a need, and rest when it has none.
          - title: Check each observation for a need
            text: |
              Hunger, thirst and cold account for three of them.
          - title: Examine the one that is left
            text: |
              The explorer lacks nothing and is raising its stimulation, which suits arousal theory.
        takeaway: Curiosity shows that animals sometimes seek stimulation rather than relief.
      - id: reward-withdrawn
        title: After the prizes stop
        skill: 1
        kind: chain
        variants:
          - {a: 20, b: 11, c: 19, d: 17}
          - {a: 24, b: 12, c: 25, d: 22}
          - {a: 18, b: 12, c: 17, d: 16}
        prompt: |
          Children who like puzzles are randomly assigned to a week of promised prizes for doing them, or to no prizes. The table shows minutes of free play with puzzles before and after that week.

          | Group | Before | After |
          |---|---|---|
          | Prizes | @{a} | @{b} |
          | None | @{c} | @{d} |

          Comparing the two changes, how much of the drop is due to the prizes?
        number:
          answer: (a - b) - (c - d)
          unit: min
          slips:
            - value: a - b
              why: Some interest faded even without prizes.
        verify: b + answer == d + (a - c)
        steps:
          - title: Find the drop in the rewarded group
            text: |
              It is $@{a} - @{b} = @{a - b}$ minutes.
          - title: Find the drop that happens anyway
            text: |
              The other group fell by $@{c} - @{d} = @{c - d}$.
          - title: Interpret the difference
            text: |
              The extra @{a - b - c + d} minutes suggest that the incentive displaced some intrinsic motivation.
        takeaway: Paying for something that people already enjoy can reduce their interest once the pay ends.
      - id: four-theories
        title: A snake on the path
        skill: 2
        prompt: |
          A hiker meets a snake. Match each account of her fear to its theory.
        match:
          - left: She feels her body's fear pattern, and that is the fear
            right: James-Lange
            why: The bodily reaction is enough by itself.
          - left: Her trembling and her fear begin independently
            right: Cannon-Bard
            why: Neither one causes the other.
          - left: She feels vague arousal, and looks around to name it
            right: Two-factor
            why: The arousal needs a label from the context.
          - left: She judges it dangerous, and only then reacts
            right: Appraisal
            why: An evaluation starts everything else.
        steps:
          - title: Ask what comes first in each account
            text: |
              A judgment comes first in appraisal theory. In Cannon-Bard, body and feeling start together.
          - title: Collect the accounts that start with the body
            text: |
              Those are James-Lange and two-factor theory.
          - title: Ask whether the body's signal is specific
            text: |
              A distinct fear pattern is James-Lange. Arousal that needs interpreting is two-factor.
        takeaway: Theories of emotion differ in how they order body, thought and feeling.
      - id: unexplained-arousal
        title: A prediction about arousal
        skill: 2
        kind: chain
        prompt: |
          Four people meet the same rude clerk. According to **two-factor theory**, who should feel the most anger?
        choice:
          right: One who had caffeine, thinking that it was decaf
          wrong:
            - text: One who had caffeine, and knows that it causes jitters
              why: This person can put the arousal down to the drink.
            - text: One who had decaf, and knows that it was decaf
              why: There is no extra arousal to be mislabeled.
            - text: One who had decaf, thinking that it was caffeine
              why: There is no extra arousal, and any agitation may be blamed on the drink.
        steps:
          - title: Apply the first factor
            text: |
              Stronger emotion needs more arousal, which points to the two who had caffeine.
          - title: Apply the second factor
            text: |
              Arousal feeds an emotion only if it is credited to the situation.
          - title: Find who has no other explanation
            text: |
              The person who expected decaf is predicted to blame a pounding heart on the clerk.
        takeaway: In two-factor theory, unexplained arousal takes its label from whatever is happening.
  - id: judging-people
    title: Judging Ourselves and Others
    cards:
      - title: The Big Five
        text: |
          Personality varies along five broad dimensions. **Openness** is curiosity and imagination, **conscientiousness** is order and persistence, and **extraversion** is sociability and energy.

          **Agreeableness** is kindness and trust, and **neuroticism** is a tendency to worry and be upset. They are scales rather than types, and predict average behavior better than single acts.
      - title: Explaining and justifying
        text: |
          The **fundamental attribution error** is explaining other people's acts by their character while overlooking their situation. The **self-serving bias** is taking credit for success and blaming failure on circumstances.

          **Cognitive dissonance** is the discomfort of acting against your beliefs. People often ease it by changing the belief, so that it fits what they did.
    problems:
      - id: traits-from-habits
        title: Four roommates
        skill: 3
        prompt: |
          Match each long-standing habit to the trait on which it suggests a **high** score.
        match:
          - left: Finishes work early and labels every shelf
            right: Conscientiousness
            why: It shows planning and order.
          - left: Seeks out unfamiliar music and ideas
            right: Openness
            why: It shows a taste for novelty.
          - left: Forgives quickly and avoids quarrels
            right: Agreeableness
            why: It puts getting along first.
          - left: Frets for days over small setbacks
            right: Neuroticism
            why: It shows strong and lasting negative emotion.
        steps:
          - title: Identify the area of life in each habit
            text: |
              They concern tasks, ideas, other people and stress.
          - title: Link tasks and ideas to their traits
            text: |
              Handling tasks carefully is conscientiousness, and exploring ideas is openness.
          - title: Link the other two
            text: |
              Treating people gently is agreeableness, and reacting strongly to stress is neuroticism.
        takeaway: Each Big Five trait shows itself in a different area of life.
      - id: two-trait-profile
        title: A profile from behavior
        skill: 3
        kind: chain
        variants:
          - {desc: 'talks to everyone and loves a crowd, but mocks people and refuses to compromise', key: hl, ex: 'Seeking company and attention shows high extraversion.', ag: 'Mockery and stubbornness show low agreeableness.'}
          - {desc: 'says little and prefers evenings alone, but is trusting and always ready to help', key: lh, ex: 'Preferring quiet and solitude shows low extraversion.', ag: 'Trust and helpfulness show high agreeableness.'}
          - {desc: 'avoids gatherings and rarely speaks up, and is suspicious and unhelpful when approached', key: ll, ex: 'Keeping away from company shows low extraversion.', ag: 'Suspicion and refusing to help show low agreeableness.'}
        prompt: |
          Over many years, a colleague @{desc}. Which profile fits best?
        choice:
          pick: key
          options:
            - id: hl
              text: High extraversion, low agreeableness
              why: That describes someone outgoing but harsh.
            - id: lh
              text: Low extraversion, high agreeableness
              why: That describes someone reserved but kind.
            - id: ll
              text: Low extraversion, low agreeableness
              why: That describes someone both reserved and harsh.
            - id: hh
              text: High extraversion, high agreeableness
              why: That describes someone both outgoing and kind.
        steps:
          - title: Split the description into two kinds of evidence
            text: |
              Extraversion concerns how much someone engages with people. Agreeableness concerns how kindly they do it.
          - title: Judge how much company the person seeks
            text: |
              @{ex}
          - title: Judge separately how the person treats others
            text: |
              @{ag}
        takeaway: Being sociable and being kind are different traits.
      - id: predicting-from-a-trait
        title: What a trait score predicts
        skill: 3
        prompt: |
          Which outcome should correlate most strongly with students' conscientiousness scores?
        choice:
          right: The share of deadlines met over a year
          wrong:
            - text: Whether one essay is on time next Friday
              why: A single occasion is easily swayed by illness or luck.
            - text: The number of parties attended over a year
              why: That is well measured, but belongs mainly to extraversion.
            - text: Whether a new food is tried next Friday
              why: That is one occasion, and is closer to openness.
        steps:
          - title: Keep the behaviors that belong to the trait
            text: |
              Conscientiousness concerns duties, so only the deadlines are relevant.
          - title: Compare one occasion with many
            text: |
              Chance circumstances affect each deadline, but tend to cancel over a year.
          - title: Pick the clearest signal
            text: |
              The yearly share shows the steady tendency best.
        takeaway: Traits predict patterns across many occasions much better than any one act.
      - id: name-the-distortion
        title: Three ways to explain things
        skill: 4
        variants:
          - {f: Calls a stranger lazy for one late arrival, s: 'Credits wins to talent, and losses to the referee', d: Decides that sleep is overrated after staying up}
          - {f: Assumes that a rushed waiter is a rude person, s: 'Credits an A to skill, and a D to unfair questions', d: Decides that recycling is useless after skipping it}
        prompt: |
          Match each reaction to the process that it best illustrates.
        match:
          - left: '@{f}'
            right: Fundamental attribution error
            why: Someone else's situation is overlooked.
          - left: '@{s}'
            right: Self-serving bias
            why: The explanation switches with the outcome.
          - left: '@{d}'
            right: Reducing dissonance
            why: A belief is changed to fit an action.
        steps:
          - title: Find the judgment about another person
            text: |
              "@{f}" jumps from one act to character, which is the fundamental attribution error.
          - title: Find the double standard
            text: |
              Inner causes for success and outer causes for failure are self-serving.
          - title: Find the change of belief
            text: |
              The new opinion arrives just after the behavior that it excuses, which eases dissonance.
        takeaway: Attribution biases distort causes, while dissonance changes attitudes.
      - id: assigned-side
        title: A speech about uniforms
        skill: 4
        kind: chain
        prompt: |
          An audience hears a student argue for school uniforms, and concludes that she personally favors them. Which added fact would most clearly make this an attribution **error**?
        choice:
          right: They saw a coin toss decide her side
          wrong:
            - text: They saw her choose that side freely
              why: A free choice is reasonable evidence of her view.
            - text: They knew that she had campaigned for it
              why: That gives them good grounds for the conclusion.
            - text: They knew that her side was unpopular
              why: Taking an unpopular side tends to suggest real conviction.
        steps:
          - title: State what the error consists of
            text: |
              It is inferring a disposition when the situation already explains the act.
          - title: Look for a fact that fully explains the speech
            text: |
              After a coin toss, she would have argued that side whatever she believed.
          - title: Check that the audience had that fact
            text: |
              They saw the toss, and still failed to allow for it.
        takeaway: Behavior that a situation requires says little about the person.
  - id: groups
    title: The Pull of Groups
    cards:
      - title: Going along and standing by
        text: |
          People **conform** most when a group is unanimous and their own answer is public. They **obey** most when an authority is close and seems legitimate, and nobody else refuses.

          In the **bystander effect**, each witness is less likely to help when others are present. Responsibility is spread out, and everyone's calm suggests that nothing is wrong.
      - title: Contact that works
        text: |
          Contact between groups tends to reduce prejudice, usually by a modest amount. It works best when members have **equal status**, share a **goal**, must **cooperate** to reach it, and have the support of those in charge.

          Competition can make relations worse. To know whether a program helps, compare behavior with a control group, well after it ends.
    problems:
      - id: pressure-to-conform
        title: Judging lines in a group
        skill: 5
        prompt: |
          In an easy judging task, six people give the same wrong answer aloud before the participant speaks. Which change should reduce conformity the most?
        choice:
          right: One of the six gives the right answer
          wrong:
            - text: The group is cut from six people to five
              why: Beyond three or four people, size makes little difference.
            - text: The six are introduced as classmates
              why: People conform more to a group that they belong to.
            - text: The participant must stand up to answer
              why: Being more visible adds to the pressure.
        steps:
          - title: Identify why people go along in an easy task
            text: |
              Most can see the answer, but do not want to stand out alone.
          - title: Find the change that removes that cost
            text: |
              With one ally, the participant is no longer the only dissenter.
          - title: Compare it with simply having fewer opponents
            text: |
              Five wrong answers remain in both cases, but only the ally breaks the unanimity.
        takeaway: A majority gets much of its power from being unanimous.
      - id: remove-each-barrier
        title: Changing a social situation
        skill: 5
        prompt: |
          Match each action to the social pressure that it most directly weakens.
        match:
          - left: Pointing at one witness and asking her to call for help
            right: Shared responsibility
            why: The job now belongs to one person.
          - left: Shouting that the smoke is a real fire
            right: Reading others' calm as safety
            why: The situation is no longer ambiguous.
          - left: Taking a vote by secret ballot
            right: Fear of the group's disapproval
            why: Nobody can see who disagreed.
          - left: Having the boss leave while a doubtful order is considered
            right: Pressure to obey
            why: Authority is weaker at a distance.
        steps:
          - title: Separate the two barriers to helping
            text: |
              A witness must see an emergency, and then feel responsible. The shout does the first, and pointing does the second.
          - title: Find the action aimed at peers
            text: |
              A secret ballot removes the social cost of dissent.
          - title: Find the action aimed at authority
            text: |
              People obey less when the person giving the order is absent.
        takeaway: Small changes to a situation can remove the specific pressure that holds people back.
      - id: anyone-helps
        title: One witness or several
        skill: 5
        kind: chain
        variants:
          - {a: 80, p: 30, n: 3}
          - {a: 70, p: 40, n: 4}
          - {a: 75, p: 20, n: 4}
        let:
          q: (1 - p / 100)^n
        prompt: |
          In a simple model, a lone witness helps @{a}% of the time. In a group of @{n}, each helps only @{p}% of the time, independently. What is the chance that someone in the group helps?
        number:
          answer: 100 * (1 - q)
          decimals: 1
          unit: '%'
          slips:
            - value: p
              why: That is the chance for one particular witness.
        verify: near(answer / 100, sumOf(f(k) = binomialPmf(k, n, p / 100), 1, n))
        steps:
          - title: Find the chance that everyone holds back
            text: |
              It is $@{1 - p / 100}^@{n} = @{q}$.
          - title: Take the opposite event
            text: |
              At least one helps about @{pct(1 - q, 1)} of the time.
          - title: Compare the two levels
            text: |
              Each individual is much less likely to act. The victim's overall chance is @{100 * (1 - q) > a ? "nevertheless higher" : "also lower"} than with one witness.
        takeaway: The bystander effect is about each witness, and need not mean that nobody helps.
      - id: rival-schools
        title: Merging two rival schools
        skill: 6
        variants:
          - {task: build a robot}
          - {task: stage a play}
        prompt: |
          Students from two rival schools now share a campus. Which plan is most likely to reduce their hostility?
        choice:
          right: Mixed teams @{task}, with a vital role for each
          wrong:
            - text: The two schools compete to @{task} for a single prize
              why: Competition sharpens the line between the groups.
            - text: One school's students supervise as the others @{task}
              why: That gives the groups unequal status.
            - text: Everyone sits in one hall to watch experts @{task}
              why: Sharing a room requires no cooperation.
        steps:
          - title: Look for a shared goal
            text: |
              The contest sets the groups against each other, and watching gives them no goal at all.
          - title: Look for equal standing
            text: |
              Making one group the supervisors fails that test.
          - title: Check the remaining plan for dependence on each other
            text: |
              In mixed teams with vital roles, nobody succeeds without the other school's help.
        takeaway: Contact helps most when equals need each other to succeed.
      - id: evidence-for-a-program
        title: Evidence that a program works
        skill: 6
        kind: chain
        prompt: |
          A town wants to reduce discrimination between two communities for the long term. Which result gives the strongest reason to fund a program?
        choice:
          right: People assigned to it by lot act more fairly months later
          wrong:
            - text: People who chose to join it act more fairly months later
              why: Those who volunteer may have been less prejudiced already.
            - text: People assigned to it by lot report warmer views that day
              why: Immediate self-reports may fade, or may just be politeness.
            - text: People who chose to join it rate the sessions very highly
              why: Enjoying a program is not the same as being changed by it.
        steps:
          - title: Keep the results that can show a cause
            text: |
              Only assignment by lot makes participants comparable with nonparticipants.
          - title: Compare what those studies measured with the goal
            text: |
              The town cares about lasting behavior, not about feelings on the day.
          - title: Choose the result that meets both standards
            text: |
              Fairer behavior months after random assignment is the best evidence.
        takeaway: Judge a prejudice program by lasting changes in behavior against a fair comparison group.
