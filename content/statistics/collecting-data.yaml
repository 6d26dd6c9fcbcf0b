skills:
  - Tell categorical variables from quantitative ones
  - Tell a population's parameter from a sample's statistic
  - Recognize a sampling method and what it implies
  - Predict which way a flawed survey will miss
  - Spot a confounding variable and see what it can do
  - Choose an experiment that can show cause
lessons:
  - id: variables-and-populations
    title: Variables, Samples and Populations
    cards:
      - title: Amounts and labels
        text: |
          A **variable** is something recorded about each individual in a study. It is **quantitative** if its values are counted or measured amounts, and **categorical** if they only sort individuals into groups.

          Digits do not make a variable quantitative. A bus's route number is a label: route 40 is not twice route 20, and the routes could be renumbered without losing anything. Its number of passengers is an amount. Summarize amounts with means, and summarize categories with counts or percents.
      - title: The whole and the part
        text: |
          The **population** is the whole group that a question is about, and a number that describes it is a **parameter**. A **sample** is the part that was examined, and a number that describes it is a **statistic**.

          | | Parameter | Statistic |
          |---|---|---|
          | Mean | $\mu$ | $\bar{x}$ |
          | Proportion | $p$ | $\hat{p}$ |

          The question decides which is which. One team's mean height is a parameter if you care only about that team, but a statistic if the team stands in for its league.
      - title: Statistics vary and parameters do not
        text: |
          A parameter is fixed, but a statistic depends on which individuals were drawn. The gap between them is **sampling error**, and it arises even when nobody makes a mistake.

          Three plants are 10, 14 and 24 cm tall, so $\mu = 16$ cm. The three possible samples of two have means of 12, 17 and 19 cm. None equals 16. If the samples are equally likely, the chance of landing within 1 cm of the parameter is one in three.
    problems:
      - id: numbers-that-measure
        title: Four columns of digits
        skill: 1
        variants:
          - {file: 'A marathon keeps these four numbers for each runner', amount: 'Finishing time in minutes', tag: 'Bib number', place: 'Home ZIP code', code: 'Shoe brand, coded 1 to 6', gap: 'Times of 240 and 210 minutes differ by half an hour of running'}
          - {file: 'A bank keeps these four numbers for each customer', amount: 'Withdrawals made last month', tag: 'Account number', place: 'Telephone area code', code: 'Preferred language, coded 1 to 6', gap: 'Counts of 9 and 4 differ by five withdrawals'}
        prompt: |
          @{file}. Which one is a quantitative variable?
        choice:
          right: '@{amount}'
          wrong:
            - text: '@{tag}'
              why: That takes many values, but each only identifies a person. A larger one is not more of anything.
            - text: '@{place}'
              why: Those digits name a region. Subtracting two of them does not give a distance or any other amount.
            - text: '@{code}'
              why: The codes are short names for six categories, and they could be handed out in any order.
        steps:
          - title: Ask whether letters could replace the digits
            text: |
              An identifier, a region and a coded category would all work just as well as letters. Those three columns are labels.
          - title: Check that a difference has a meaning
            text: |
              @{gap}. That column holds amounts, so it is quantitative and its mean is worth finding.
        takeaway: A variable is quantitative when the differences between its values are amounts of something.
      - id: four-numbers
        title: Four numbers in an age study
        skill: 2
        variants:
          - {N: 12400, n: 80, mu: 22.6, m: 23.1}
          - {N: 8600, n: 50, mu: 24.3, m: 25.2}
        prompt: |
          A reporter asks @{n} randomly chosen students at a university for their ages and gets a mean of @{m} years. The registrar's records of all @{commas(N)} students give a mean of @{mu} years. Match each term to its value.
        match:
          - left: Parameter
            right: '@{mu}'
            why: This mean describes every student at the university.
          - left: Statistic
            right: '@{m}'
            why: This mean describes only those asked, and a new sample would change it.
          - left: Sampling error
            right: '@{fix(m - mu, 1)}'
            why: This is how far the sample's mean landed from the population's.
          - left: Sample size
            right: '@{n}'
            why: This counts the students who supplied the reporter's data.
        steps:
          - title: Separate the whole group from the part
            text: |
              The population is all @{commas(N)} students. The @{n} who were asked are the sample.
          - title: Attach each mean to its group
            text: |
              The records cover everyone, so $\mu = @{mu}$ years is the parameter. The reporter's $\bar{x} = @{m}$ years is the statistic.
          - title: Measure the miss
            text: |
              By chance, the sample was slightly older than the population.
              $$@{m} - @{mu} = @{fix(m - mu, 1)}\ \text{years}$$
        takeaway: A statistic estimates a parameter, and sampling error is the gap that chance leaves between them.
      - id: role-of-a-number
        title: The role that a number plays
        skill: 2
        variants:
          - {story: 'A manager wants the mean mileage of the 14 vans that her company owns. She reads all 14 odometers and gets a mean of 61,000 miles', target: 'the 14 vans that the company owns', seen: 'all 14 of them', key: whole}
          - {story: 'An analyst wants the mean length of hospital stays nationwide last year. He uses all 90,000 stays in one state and gets a mean of 4.8 days', target: 'all hospital stays in the nation', seen: 'the stays in just one state', key: part}
          - {story: 'A researcher wants the mean reading score of third graders in a large city. She tests every third grader in one school and gets a mean of 212', target: 'all third graders in the city', seen: 'the children in just one school', key: part}
        prompt: |
          @{story}. For this purpose, what is that mean, and why?
        choice:
          pick: key
          options:
            - id: whole
              text: A parameter, since it covers the whole population
              why: The data are complete for one group, but the question is about @{target}.
            - id: part
              text: A statistic, since it covers part of the population
              why: A population can be small. The question is only about @{target}, and none was left out.
            - id: exact
              text: A parameter, since its value is known exactly
              why: A sample's mean is known exactly too. What matters is which group the number describes.
            - id: data
              text: A statistic, since every mean found from data is one
              why: A parameter is also calculated from data, whenever the data cover the whole population.
        steps:
          - title: Find the group that the question is about
            text: |
              The purpose sets the population. Here it is @{target}.
          - title: Compare it with the group that was measured
            text: |
              The data cover @{seen}.
          - title: Name the number for the group that it describes
            text: |
              @{key == "whole" ? "Nothing is left to estimate, so the mean is a parameter." : "The measured group is a sample, however complete its records are, so the mean is a statistic."}
        takeaway: Whether a number is a parameter depends on the question asked, not on how many records lie behind it.
      - id: mean-of-codes
        title: The average of a coded column
        skill: 1
        kind: chain
        prompt: |
          A café records how each of 300 customers paid, as 1 for cash, 2 for card or 3 for phone. Its spreadsheet reports that the mean of this column is exactly 2. What must be true?
        choice:
          right: Cash and phone were used equally often
          wrong:
            - text: Card was the most common way to pay
              why: That reads the mean as a typical category. With 150 cash and 150 phone payments, the mean is 2 and nobody used a card.
            - text: All three ways were used equally often
              why: That would give a mean of 2, but so would 10 cash, 280 card and 10 phone payments.
            - text: At least one customer paid with a card
              why: A mean need not be a value that occurs. Equal numbers of 1s and 3s average 2 by themselves.
        steps:
          - title: Decide what kind of variable this is
            text: |
              The way of paying is categorical. A card is not halfway between cash and a phone, so a mean of 2 does not describe a typical customer.
          - title: See what the arithmetic does force
            text: |
              Each cash payment is 1 below the mean, and each phone payment is 1 above it. Distances from a mean must cancel, so those two counts are equal.
          - title: Test the claims about cards
            text: |
              Card payments sit at the mean and do not affect the balance. There could even be none.
              $$\frac{150(1) + 150(3)}{300} = 2$$
        takeaway: A mean of category codes depends on the arbitrary coding, so report a count for each category.
      - id: all-possible-samples
        title: How often a sample lands close
        skill: 2
        kind: chain
        variants:
          - {v: [2, 4, 6, 8, 15], d: 3}
          - {v: [1, 3, 4, 9, 13], d: 1}
          - {v: [3, 5, 10, 12, 20], d: 2}
        let:
          mu: mean(v)
          ms: '[v[1] + v[2], v[1] + v[3], v[1] + v[4], v[1] + v[5], v[2] + v[3], v[2] + v[4], v[2] + v[5], v[3] + v[4], v[3] + v[5], v[4] + v[5]] / 2'
          good: filter(ms, f(u) = abs(u - mu) <= d)
          k: count(good)
        prompt: |
          The five employees of a shop are the population of interest. Their years of service are @{v}. Two different employees are drawn at random, with every pair equally likely. What is the probability that the sample mean differs from the population mean by at most @{plural(d, "year")}?
        number:
          answer: k / 10
          slips:
            - value: 1 - k / 10
              why: That is the share of samples that miss by more than @{plural(d, "year")}.
            - value: k / 20
              why: That counts each close pair once but divides by 20 ordered draws. There are 10 pairs.
        verify: near(20 * answer, countOf(g(j) = floor(j / 5) != mod(j, 5) and abs(5 * (v[floor(j / 5) + 1] + v[mod(j, 5) + 1]) - 2 * sum(v)) <= 10 * d, 0, 24))
        steps:
          - title: Find the parameter
            text: |
              It uses all five employees, and it is the same whichever pair is drawn.
              $$\mu = \frac{@{sum(v)}}{5} = @{mu}\ \text{years}$$
          - title: List every value that the statistic can take
            text: |
              Pairing each employee with each later one gives 10 samples. Their means are @{ms}.
          - title: Count the samples that land close enough
            text: |
              The mean must be from @{mu - d} to @{mu + d}, ends included. Those that qualify are @{good}, so the probability is $@{k}/10 = @{k / 10}$.
        takeaway: A parameter has one value, while a statistic has a whole distribution of possible values.
  - id: sampling-and-bias
    title: Sampling and Bias
    cards:
      - title: Ways to choose a sample
        text: |
          - **Simple random:** every group of the chosen size is equally likely.
          - **Stratified:** divide the population into groups, called strata, and draw at random from each.
          - **Cluster:** draw some groups at random and take everyone in them.
          - **Systematic:** start at random and move along a list in equal steps. Beware of a step that matches a cycle in the list.
          - **Convenience:** take whoever is easy to reach. Chance plays no part, so nothing protects against bias.
      - title: Give each stratum its true weight
        text: |
          A stratified sample often takes extra members from a small group. To estimate an overall mean, weight each group's sample mean by its share of the **population**.

          A farm has 90 young trees and 10 old ones. Five of each are sampled, with mean yields of 20 kg and 60 kg. The estimate for the farm is not 40 kg but
          $$0.9(20) + 0.1(60) = 24\ \text{kg}$$
      - title: Which way will it miss?
        text: |
          **Bias** is a tendency to miss in one direction, and a bigger sample does not cure it. Ask two questions.

          **Who supplies the data?** Some people cannot be reached, and others choose not to reply. If 100 cyclists and 100 drivers are asked about bike lanes, and 60 cyclists but only 20 drivers reply, cyclists grow from 50% of those asked to 75% of the replies.

          **Are the answers true?** People overstate what looks good and understate what looks bad, above all when they can be identified.
    problems:
      - id: four-train-surveys
        title: Four ways to survey a train
        skill: 3
        prompt: |
          A railroad wants to survey the passengers on a train of 12 cars. Match each plan to its sampling method.
        match:
          - left: Ask everyone in 2 cars drawn by lot
            right: Cluster
            why: Chance picks whole groups, and the other 10 cars supply nobody.
          - left: Draw 8 people by lot in each car
            right: Stratified
            why: Every car is represented, through a drawing of its own.
          - left: Ask every 6th person from a random start
            right: Systematic
            why: One random start and a fixed step settle the whole sample.
          - left: Ask people waiting at the snack bar
            right: Convenience
            why: These passengers are simply the easiest to reach.
        steps:
          - title: Look for a plan that makes no use of chance
            text: |
              Passengers put themselves in the snack bar line, so asking them is a convenience sample.
          - title: Compare the two plans that use cars as groups
            text: |
              Some people from all of the cars make a stratified sample. All people from some of the cars make a cluster sample.
          - title: Look for a fixed step
            text: |
              Taking every 6th person uses chance only once, for the start. That is systematic sampling.
        takeaway: Stratified sampling takes some from every group, and cluster sampling takes everyone from some groups.
      - id: direction-of-bias
        title: Which way a survey leans
        skill: 4
        variants:
          - {story: 'To estimate the mean yearly number of flights taken by adults in a city, a firm gives an anonymous form to residents waiting at its airport', who: 'Frequent fliers are the likeliest to be at the airport, and people who never fly are almost all left out.', truth: 'The form is anonymous and the topic is harmless, so there is little reason to shade an answer.', key: highwho}
          - {story: 'To estimate the share of its drivers who text at the wheel, a trucking firm has supervisors ask a random sample face to face, and all of them answer', who: 'The sample is random and everyone answers, so no kind of driver is favored.', truth: 'Admitting to texting could cost a driver the job, so some who text will deny it.', key: lowsay}
          - {story: 'To estimate the share of its residents who have trouble using the internet, a town runs an anonymous poll that is offered only on its website', who: 'Residents who struggle with the internet are the least likely to find and finish an online poll.', truth: 'The poll is anonymous, so those who do take it have little reason to hide anything.', key: lowwho}
          - {story: 'To estimate the share of her patients who floss daily, a dentist asks a random sample of them in person, and all of them answer', who: 'The sample is random and everyone answers, so no kind of patient is favored.', truth: 'Patients know what their dentist hopes to hear, so some who skip flossing will claim to do it.', key: highsay}
        let:
          high: key == "highwho" or key == "highsay"
          reach: key == "highwho" or key == "lowwho"
        prompt: |
          @{story}. How is the estimate most likely to be off, and mainly why?
        choice:
          pick: key
          options:
            - id: highwho
              text: Too high, because of who is included
              why: '@{reach ? "The source is right, but the direction is reversed." : "The selection is not at fault."} @{who}'
            - id: lowwho
              text: Too low, because of who is included
              why: '@{reach ? "Leaving people out does not always lower an estimate." : "Nobody is being left out unfairly."} @{who}'
            - id: highsay
              text: Too high, because of untrue answers
              why: '@{reach ? "Exaggeration is not the main trouble." : "The pressure on the answers runs the other way."} @{truth}'
            - id: lowsay
              text: Too low, because of untrue answers
              why: '@{reach ? "Concealment is not the main trouble." : "People overstate a habit that looks good."} @{truth}'
        steps:
          - title: Ask who ends up supplying the data
            text: |
              @{who}
          - title: Ask whether they will answer truthfully
            text: |
              @{truth}
          - title: Follow the flaw to the estimate
            text: |
              The flaw lies in @{reach ? "who is included" : "the answers given"}, and it pushes the estimate too @{high ? "high" : "low"}. Asking more people in the same way would repeat it.
        takeaway: To predict a bias, ask who is overrepresented and which answer people would rather give.
      - id: weight-the-strata
        title: One estimate from two groups of staff
        skill: 3
        kind: chain
        variants:
          - {A: 800, B: 200, n: 50, a: 20, b: 35}
          - {A: 1400, B: 600, n: 60, a: 24, b: 44}
          - {A: 900, B: 300, n: 40, a: 32, b: 18}
        let:
          w: A / (A + B)
          est: round(w * a + (1 - w) * b, 4)
        prompt: |
          A company has @{commas(A)} factory workers and @{B} office workers. It draws @{n} at random from each group. The sampled factory workers have a mean commute of @{a} minutes, and the sampled office workers have a mean of @{b} minutes. What is the unbiased estimate of the mean commute of all the company's workers?
        number:
          answer: est
          unit: min
          slips:
            - value: (a + b) / 2
              why: That treats the @{2 * n} people as one simple random sample. Office workers are half of the sample but only @{pct(1 - w)} of the company.
            - value: (1 - w) * a + w * b
              why: That gives each group's mean the other group's weight.
        verify: near(A * (a - answer), B * (answer - b))
        steps:
          - title: Identify the sampling method
            text: |
              Each group had its own drawing, so the sample is stratified. Its two halves are equal, although the groups are not.
          - title: Find each group's share of the population
            text: |
              Factory workers make up $@{A}/@{A + B} = @{w}$ of the company, which leaves @{round(1 - w, 2)} for office workers.
          - title: Weight each sample mean by that share
            text: |
              This undoes the extra voice that the design gave to the office.
              $$@{w}(@{a}) + @{round(1 - w, 2)}(@{b}) = @{est}\ \text{min}$$
        takeaway: Combine strata by their shares of the population, not by their shares of the sample.
      - id: step-and-cycle
        title: A step size for sampling days
        skill: 3
        kind: chain
        prompt: |
          A restaurant is open every day and is far busier on weekends. To estimate its mean daily sales over 52 weeks, an auditor picks one of the first 14 days at random and then takes every 14th day. What is the main weakness of this plan?
        choice:
          right: All the sampled days fall on the same day of the week
          wrong:
            - text: Weekend days have a smaller chance of being chosen
              why: Each day of the year is in exactly one of the 14 possible samples, so all have the same chance.
            - text: The sampled days are bunched in one season of the year
              why: A step of two weeks spreads the 26 days evenly through the whole year.
            - text: The estimate will be too high whichever start is drawn
              why: A weekend start gives a high estimate, but a start on a quiet weekday gives a low one.
        steps:
          - title: Write out one possible sample
            text: |
              This is a systematic sample. A start on day 3 gives days 3, 17, 31, 45 and so on.
          - title: Compare the step with the pattern in sales
            text: |
              Sales follow a cycle of 7 days, and $14 = 2 \times 7$. If day 3 is a Saturday, all 26 sampled days are Saturdays.
          - title: See what that does to the estimate
            text: |
              No sample mixes busy and quiet days, so the estimate is likely to be far too high or too low. A step of 13 or 15 would rotate through the whole week.
        takeaway: A systematic sample goes wrong when its step is a multiple of a cycle in the list.
      - id: unequal-reply-rates
        title: Who answers a hotel's survey
        skill: 4
        kind: chain
        variants:
          - {p: 20, a: 30, b: 5}
          - {p: 10, a: 36, b: 6}
          - {p: 40, a: 6, b: 16}
        let:
          U: p * a / 10
          S: (100 - p) * b / 10
        prompt: |
          A hotel chain sends a survey to every guest. In truth, @{p}% of guests are dissatisfied. Of the dissatisfied guests, @{a}% reply, and of the others, @{b}% reply. Everyone who replies is honest. What percent of the replies will report dissatisfaction?
        number:
          answer: 100 * U / (U + S)
          unit: '%'
          slips:
            - value: p
              why: That is the true rate. The replies would match it only if both kinds of guest replied equally often.
            - value: p * a / 100
              why: That is the dissatisfied replies as a percent of all guests. The survey sees only those who reply.
        verify: near(answer / (100 - answer), p / (100 - p) * a / b)
        steps:
          - title: Split a round number of guests by opinion
            text: |
              Of 1,000 guests, @{10 * p} are dissatisfied and @{1000 - 10 * p} are not.
          - title: Count the replies from each group
            text: |
              Each group has its own reply rate.
              $$\begin{aligned} @{a / 100}(@{10 * p}) &= @{U} \\ @{b / 100}(@{1000 - 10 * p}) &= @{S} \end{aligned}$$
          - title: Look only at the replies
            text: |
              These @{U + S} guests are all that the chain hears from.
              $$\frac{@{U}}{@{U} + @{S}} = @{pct(U / (U + S))}$$
              The survey @{a > b ? "overstates" : "understates"} the true @{p}%, because dissatisfied guests are @{a > b ? "more" : "less"} likely to reply.
        takeaway: When the chance of replying depends on the answer, even inviting everyone gives a biased result.
  - id: confounding-and-experiments
    title: Confounding and Experiments
    cards:
      - title: A third variable can fake an effect
        text: |
          A study asks whether an **explanatory** variable affects a **response**. In an **observational study** nobody assigns the groups, so they may differ in other ways. A **confounder** differs between the groups and also affects the response.

          Suppose that crashes occur on 8% of wet days and 2% of dry days at a corner. If it is wet on half of the days when a vendor sells umbrellas there, those days have a crash rate of
          $$0.5(8\%) + 0.5(2\%) = 5\%$$
          If all other days are dry, their rate is 2%. Umbrellas look dangerous, but rain explains the whole gap.
      - title: What makes an experiment convincing
        text: |
          In an **experiment**, the researcher assigns the treatments.

          - A **control group** shows what would have happened anyway.
          - **Random assignment** tends to balance all other traits, even unmeasured ones.
          - **Blinding** hides who got what, often with a dummy treatment called a placebo, so that expectations cannot favor a group.
          - **Replication**, the use of many subjects, shrinks chance differences between the groups.

          With these in place, a difference too large for chance can be credited to the treatment.
      - title: Before and after is not enough
        text: |
          An extreme result is usually partly luck, and luck does not repeat. So individuals chosen for being extreme tend to be closer to average the next time. This is **regression to the mean**.

          The ten students who did worst on one quiz will probably do better on the next, with or without tutoring. To test tutoring, split such students at random, tutor one group, and compare the groups over the same period.
    problems:
      - id: roles-of-variables
        title: Variables in a study of houseplants
        skill: 5
        prompt: |
          A survey asks whether desk plants improve mood, and finds that workers with a plant report better moods. Workers near a window are more likely to keep a plant, and daylight lifts mood. Sleep also lifts mood, but workers with and without plants sleep equally well. Match each variable to its role.
        match:
          - left: Keeping a plant
            right: Explanatory variable
            why: It is the suspected cause, and it defines the two groups.
          - left: Reported mood
            right: Response variable
            why: It is the outcome on which the groups are compared.
          - left: Sitting near a window
            right: Confounder
            why: It is more common among plant keepers, and it affects mood by itself.
          - left: Quality of sleep
            right: Affects the response only
            why: It is the same in both groups, so it cannot explain a gap between them.
        steps:
          - title: Find the suspected cause and its outcome
            text: |
              The question is whether plants change mood, so keeping a plant is explanatory and mood is the response.
          - title: Test each other variable for two links
            text: |
              A window seat is tied to both plants and mood. Sleep is tied to mood alone.
          - title: Tell the rival story
            text: |
              Plant keepers get more daylight, so they would report better moods even if plants did nothing. That makes the window a confounder.
        takeaway: A variable that affects the response confounds a comparison only if it also differs between the groups.
      - id: purpose-of-each-feature
        title: The job of each safeguard
        skill: 6
        prompt: |
          A trial tests whether a lozenge shortens colds. Match each feature of the trial to the problem that it chiefly guards against.
        match:
          - left: One group gets no active lozenge
            right: Colds end by themselves
            why: A control group shows how long colds last without the treatment.
          - left: A lottery forms the groups
            right: Sicker people might opt for treatment
            why: Chance takes the choice away from patients and doctors.
          - left: Nobody knows who got which lozenge
            right: Hope can color reports
            why: With blinding, both groups have the same expectations.
          - left: Each group has 300 people
            right: A few odd colds could sway a mean
            why: In a large group, unusually long and short colds tend to offset each other.
        steps:
          - title: Imagine the trial with a single group
            text: |
              Everyone would recover sooner or later, and there would be no way to tell whether the lozenge had sped that up.
          - title: Imagine that people chose, or knew, their group
            text: |
              Choosing would make the groups differ from the start, which the lottery prevents. Knowing would change how they report symptoms, which blinding prevents.
          - title: Imagine only three people in each group
            text: |
              The comparison would be fair but noisy, since one long cold could decide it. Large groups deal with that.
        takeaway: Control, random assignment, blinding and replication each remove a different rival explanation.
      - id: fair-assignment
        title: Testing a new checkout page
        skill: 6
        prompt: |
          An online store wants to learn whether a new checkout page causes more visitors to finish a purchase. Which plan best supports that conclusion?
        choice:
          right: For two weeks, let a random number pick each visitor's page
          wrong:
            - text: Show the old page for one week and the new page for the next
              why: The page would change along with the week, so a payday or a promotion could explain any difference.
            - text: Let a random sample of visitors choose which page to use
              why: That is random sampling, not random assignment. Visitors who opt for something new may be keener buyers.
            - text: Toss one coin to give phones one page and computers the other
              why: However the coin lands, the page is tied to the device, and phone users may buy at a different rate.
        steps:
          - title: Ask what decides who sees the new page
            text: |
              Across the four plans, it is the calendar, the visitor's own taste, the device, or a separate random number for each visitor.
          - title: Check whether that could affect buying by itself
            text: |
              The week, the visitor's taste and the device could each change the purchase rate, so each would be confounded with the page.
          - title: Keep the plan with no such link
            text: |
              A random number is unrelated to anything about a visitor. The two groups then differ only by the page and by chance.
        takeaway: To show cause, let chance assign each subject separately, and run the treatments side by side.
      - id: gap-without-effect
        title: A gap that age alone creates
        skill: 5
        kind: chain
        variants:
          - {r1: 30, r2: 10, u: 0.75, w: 0.25}
          - {r1: 40, r2: 5, u: 0.8, w: 0.2}
          - {r1: 35, r2: 10, u: 0.7, w: 0.1}
        let:
          A: round(u * r1 + (1 - u) * r2, 4)
          B: round(w * r1 + (1 - w) * r2, 4)
        prompt: |
          In a town, @{r1}% of older adults and @{r2}% of younger adults have hearing loss. Within each age group, the rate is the same whether or not people wear reading glasses. Older adults make up @{pct(u)} of the adults who wear reading glasses and @{pct(w)} of those who do not.

          A study ignores age. By how many percentage points will its rate of hearing loss be higher among wearers than among nonwearers?
        number:
          answer: A - B
          slips:
            - value: '0'
              why: That is the effect of the glasses. The study still finds a gap, because wearers are older.
            - value: r1 - r2
              why: That compares older with younger adults. Wearers and nonwearers each include both ages.
        verify: near(answer, (u - w) * (r1 - r2))
        steps:
          - title: Find the rate among wearers
            text: |
              Wearers are a mix of the two ages, so weight each age's rate by its share of them.
              $$@{u}(@{r1}\%) + @{round(1 - u, 2)}(@{r2}\%) = @{A}\%$$
          - title: Find the rate among nonwearers
            text: |
              The same two rates apply, but this mix is mostly young.
              $$@{w}(@{r1}\%) + @{round(1 - w, 2)}(@{r2}\%) = @{B}\%$$
          - title: Compare the groups
            text: |
              The gap is $@{A} - @{B} = @{A - B}$ points. All of it comes from age, and it would vanish if the study compared people in the same age group.
        takeaway: A confounder can open a large gap between groups when the supposed cause does nothing.
      - id: worst-intersections
        title: New signs at the worst intersections
        skill: 6
        kind: chain
        prompt: |
          A state put warning signs at the 60 intersections that had the most crashes last year. This year, crashes there fell by 25%. A second state wants to find out whether such signs really reduce crashes at its own 60 worst intersections. Which design would show that best?
        choice:
          right: Put signs at a random 30 of the 60, and compare with the other 30
          wrong:
            - text: Put signs at all 60, and compare with their own counts last year
              why: Sites chosen for a bad year tend to improve anyway. This repeats the first state's flaw.
            - text: Put signs at the worst 30, and compare their drop with the other 30
              why: The very worst sites probably had the most bad luck, so they would tend to drop more even without signs.
            - text: Put signs at all 60, and compare their drop with 60 random sites
              why: Ordinary sites had no unusually bad year to recover from, so they do not show what would have happened anyway.
        steps:
          - title: Ask how a site gets onto the list
            text: |
              A high count reflects both real danger and a year of bad luck. The list collects sites with both.
          - title: Predict the next year without any signs
            text: |
              The danger stays but the bad luck does not, so crashes tend to fall. Some or all of the 25% may be regression to the mean.
          - title: Find a control group with the same tendency
            text: |
              Two random halves of the same list should fall back by about the same amount. A clearly larger fall in the half with signs can then be credited to the signs.
        takeaway: When subjects are chosen for being extreme, draw the control group at random from those same subjects.
