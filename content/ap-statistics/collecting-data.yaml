skills:
  - Pick out the question, population, sample and parameter of a study
  - Tell simple random, stratified, cluster and systematic samples apart
  - Find the source and likely direction of a survey's bias
  - Tell experiments from observational studies, and spot confounding
  - Choose a completely randomized, block or matched pairs design
  - Decide whether a study can generalize or show cause
lessons:
  - id: populations-and-samples
    title: Populations and Samples
    cards:
      - title: What a study is about
        text: |
          An **investigative question** names a population and a variable, and it expects data that vary. The **population** is the whole group of interest, and the **sample** is the part that supplies data. A **parameter** describes the population, and a **statistic** describes the sample.

          To ask how heavy the pumpkins in a field are, a farmer weighs 30 chosen at random. Their mean of 6.2 kg is a statistic. The unknown mean of every pumpkin in the field is the parameter. The result speaks only for the field that was sampled.
      - title: Four ways to sample at random
        text: |
          - **Simple random sample (SRS):** every possible group of $n$ individuals is equally likely. Equal chances for individuals are not enough.
          - **Stratified:** split the population into groups and take an SRS from every group.
          - **Cluster:** split it into groups, choose some groups at random, and take everyone in them.
          - **Systematic:** choose a random start, then take individuals at a fixed interval.

          In a theater, five random seats from every row form a stratified sample. Every seat in five random rows forms a cluster sample.
      - title: Good strata and good clusters
        text: |
          Strata work best when individuals are **alike within** each group and the groups differ on the variable measured. Every sample then has the right mix, so estimates vary less from sample to sample than with an SRS.

          Clusters work best when each is **varied within**, like a small copy of the population. Their advantage is cost.

          If sound quality in a theater depends on distance from the stage, rows make good strata but poor clusters. A line of seats from front to back makes a good cluster.
    problems:
      - id: hydrant-study
        title: The parts of a hydrant study
        skill: 1
        variants:
          - {N: 3200, n: 150, k: 12}
          - {N: 4500, n: 200, k: 18}
        prompt: |
          A city wants to know what proportion of its @{commas(N)} fire hydrants leak. Inspectors test @{n} hydrants chosen at random and find that @{k} leak. Match each term to its part in the study.
        match:
          - left: Population
            right: All the city's hydrants
            why: These are the units that the city wants to know about.
          - left: Variable
            right: Whether a hydrant leaks
            why: This is what is recorded for each single hydrant.
          - left: Parameter
            right: Share of the @{commas(N)} that leak
            why: It is a fixed but unknown number that describes the population.
          - left: Statistic
            right: Share of the @{n} that leak
            why: It is calculated from the sample, and another sample would give another value.
        steps:
          - title: Find the group that the question is about
            text: |
              The city cares about all @{commas(N)} hydrants, so they are the population. The @{n} tested are the sample.
          - title: Ask what is written down for one unit
            text: |
              A single hydrant has no proportion. It either leaks or does not, and that is the variable.
          - title: Attach each summary to its group
            text: |
              The sample gives the statistic $@{k}/@{n} = @{k / n}$. It estimates the parameter, the share that testing every hydrant would reveal.
        takeaway: A variable describes one unit, a statistic describes the sample, and a parameter describes the population.
      - id: name-the-sample
        title: Sampling a hotel's rooms
        skill: 2
        variants:
          - {plan: 'draws 3 floor numbers at random and inspects every room on those floors', key: cluster, chance: 'whole floors', can: 'always covers exactly 3 complete floors and leaves the other 12 out', name: 'a cluster sample, with floors as clusters'}
          - {plan: 'draws 4 room numbers at random on each floor and inspects those rooms', key: strat, chance: 'rooms, in a separate drawing for each floor', can: 'always holds exactly 4 rooms from every floor', name: 'a stratified sample, with floors as strata'}
          - {plan: 'lists the rooms floor by floor, draws one of the first 5 at random, and inspects it and every 5th room after it', key: system, chance: 'only the starting room', can: 'is one of just 5 evenly spaced sets of rooms', name: 'a systematic sample'}
          - {plan: 'has a computer shuffle all the room numbers and inspects the first 60 on the shuffled list', key: srs, chance: 'rooms, with no regard to floor', can: 'could be any set of 60 rooms, each as likely as any other', name: 'a simple random sample'}
        prompt: |
          A hotel has 15 floors with 20 rooms on each. To check a sample of 60 rooms, a health inspector @{plan}. What kind of sample is this?
        choice:
          pick: key
          options:
            - id: srs
              text: A simple random sample
              why: Using chance is not enough. An SRS must be able to produce any set of 60 rooms, and this plan cannot.
            - id: strat
              text: A stratified random sample
              why: That needs a separate random drawing within every group, which this plan does not make.
            - id: cluster
              text: A cluster sample of floors
              why: That would choose a few floors at random and inspect all of their rooms.
            - id: system
              text: A systematic random sample
              why: That needs one random start followed by a fixed interval along a list.
        steps:
          - title: Ask what chance actually selects
            text: |
              In this plan, chance selects @{chance}.
          - title: Picture the samples that could result
            text: |
              The sample @{can}.
          - title: Name the method from that pattern
            text: |
              Each room has a 1 in 5 chance under any of the four methods, so only the pattern of possible samples tells them apart. This one is @{name}.
        takeaway: Name a sampling method by what the random step selects and which samples it can produce.
      - id: answerable-question
        title: A question that the data can answer
        skill: 1
        prompt: |
          A transit agency selects 400 of its 26,000 monthly pass holders at random. For each, it records the person's age group and the number of trips taken in March. Which investigative question are these data suited to answer?
        choice:
          right: Among pass holders, does the mean number of March trips differ by age group?
          wrong:
            - text: Among all who ride, does the mean number of March trips differ by age group?
              why: Riders who pay per trip had no chance of selection, and they probably ride less than pass holders.
            - text: Among pass holders, does having a pass lead people to take more March trips?
              why: Everyone sampled has a pass, so there is no comparison group, and nothing was randomly assigned.
            - text: Among pass holders, does the mean length of March trips differ by age group?
              why: The agency counted trips. It did not record how long they were.
        steps:
          - title: Identify who could have been selected
            text: |
              The sample was drawn from pass holders, so the question must be about pass holders and no wider group.
          - title: List what was recorded
            text: |
              There are two variables, age group and number of March trips. A question about any other variable needs new data.
          - title: Decide what kind of claim is possible
            text: |
              The agency only observed. It can compare the age groups' mean trip counts, but it cannot say what causes people to ride.
        takeaway: An investigative question must match the population sampled, the variables recorded and the design used.
      - id: parameter-and-frame
        title: What a sample percent estimates
        skill: 1
        kind: chain
        prompt: |
          A reporter wants to know what proportion of a county's dog owners buy pet insurance. One veterinary clinic gives her its list of 2,400 dog-owning clients. She selects 200 at random, all of them respond, and 31% have insurance. The value 31% comes from an unbiased method of estimating which quantity?
        choice:
          right: The percent insured among the 2,400 listed clients
          wrong:
            - text: The percent insured among the county's dog owners
              why: That is what she wants to know, but owners who use another clinic or none had no chance of selection.
            - text: The percent insured among the 200 selected clients
              why: That is the statistic itself. It is known to be 31% and needs no estimate.
            - text: The percent insured among clients of all county clinics
              why: Only one clinic was used, and it was not chosen at random. Its prices and location may attract unusual clients.
        steps:
          - title: Separate the target from the list
            text: |
              Her target is every dog owner in the county, but the list that she sampled holds only one clinic's clients.
          - title: See what random selection guarantees
            text: |
              Over many random samples of 200, the sample percent would center on the percent for the whole list of 2,400.
          - title: Ask whether the list can stand for the county
            text: |
              Owners who rarely see a vet are missing, and they may be less likely to insure. Chance cannot correct for people who could never be drawn.
        takeaway: A random sample estimates a parameter of the list that it was drawn from.
      - id: equal-chance-not-srs
        title: A coin toss for each table
        skill: 2
        kind: chain
        prompt: |
          A lab class has 24 students seated at 12 tables, two at each. To choose 12 students for a survey, the teacher tosses a fair coin at every table, taking the student on the left for heads and the one on the right for tails. Is this a simple random sample of the class?
        choice:
          right: No, because some groups of 12 can never be chosen
          wrong:
            - text: Yes, because each student has the same chance of selection
              why: Each does have a chance of one half, but an SRS also needs every group of 12 to be equally likely.
            - text: Yes, because the 12 coin tosses are independent
              why: The tosses are independent, but two students at one table are not. Choosing one always excludes the other.
            - text: No, because the sample is over 10% of the class
              why: The 10% condition concerns a standard deviation formula. An SRS can be any fraction of a population.
        steps:
          - title: Recall what must be equally likely
            text: |
              In an SRS of 12, every possible set of 12 students has the same chance of being the sample.
          - title: Look for a set that cannot occur
            text: |
              Each toss takes exactly one student from a table. Any set that contains two tablemates has probability 0.
          - title: Name what the teacher did
            text: |
              A random choice was made within every table, so this is a stratified sample with tables as strata. It is random and fair to individuals, but it is not an SRS.
        takeaway: One impossible group is enough to show that a random sample is not a simple random sample.
      - id: orchard-precision
        title: The most precise plan for an orchard
        skill: 2
        kind: chain
        variants:
          - {side: north, key: rows, same: row, mixed: column}
          - {side: east, key: cols, same: column, mixed: row}
        prompt: |
          An orchard has 400 trees in a square grid of 20 rows, which run east to west, and 20 columns, which run north to south. A river runs along the whole @{side} edge, and yield falls sharply with distance from the river. A grower will estimate the mean yield per tree from 40 trees. Which plan should give estimates that vary least from sample to sample?
        choice:
          pick: key
          options:
            - id: rows
              text: Choose 2 trees at random from each row
              why: Each row runs away from the river and holds high and low yields, so these strata do not control the mix of distances.
            - id: cols
              text: Choose 2 trees at random from each column
              why: Each column runs away from the river and holds high and low yields, so these strata do not control the mix of distances.
            - id: srs
              text: Choose 40 trees at random from all 400
              why: This is unbiased, but by chance some samples will have many trees near the river and others few.
            - id: cluster
              text: Choose 2 @{same}s at random and use all their trees
              why: This varies most. Both @{same}s could be beside the river, or both far from it.
        steps:
          - title: Find which trees have similar yields
            text: |
              The river is on the @{side} edge, so it runs parallel to the @{same}s. Trees in one @{same} are equally far from it and should yield alike.
          - title: Use the similar groups as strata
            text: |
              Taking 2 trees from each @{same} puts every distance from the river into every sample, in the right proportion.
          - title: See what variation is left
            text: |
              Only the small differences within a @{same} can now move the estimate. The other plans leave the mix of near and far trees to chance.
        takeaway: Stratify into groups that are alike within and different from each other on the variable being measured.
  - id: bias-and-confounding
    title: Bias and Confounding
    cards:
      - title: Bias is a lean in the method
        text: |
          A method is **biased** if it tends to miss the parameter in one direction.

          - **Undercoverage:** part of the population has little or no chance of selection.
          - **Nonresponse:** selected people do not answer, and they differ from those who do.
          - **Voluntary response:** people select themselves.
          - **Response bias:** the wording, interviewer or setting leads to untrue answers.

          A larger sample reduces chance variation, but it does nothing to bias.
      - title: Work out the direction
        text: |
          To find the direction of a bias, ask who is overrepresented and how their answers differ from everyone else's.

          A town estimates how many of its adults have jobs by knocking on doors on weekday mornings. People with jobs are more often away, so those who answer are less likely to be employed. The survey will tend to **underestimate** the proportion with jobs. Returning in the evening to the same homes would help. Knocking on more doors in the morning would not.
      - title: Observing and experimenting
        text: |
          In an **experiment**, researchers assign the treatments. In an **observational study** they only record, either looking back (**retrospective**) or following people forward (**prospective**).

          A **confounding variable** is tied to the explanatory variable and also affects the response, so that the two effects cannot be separated. It needs both links.

          Children who take music lessons earn higher grades. Family income may confound this: richer families buy more lessons, and they also pay for tutoring that raises grades.
    problems:
      - id: name-the-bias
        title: The flaw in a recycling survey
        skill: 3
        variants:
          - {plan: 'It mails a form to 900 households drawn at random from a complete list, and 140 send it back', key: non, who: 'Every household could be drawn, and chance did the choosing.', flaw: 'Of the 900 selected, 760 gave no data. Keen recyclers are the likeliest to return a form about recycling.'}
          - {plan: 'It draws 900 households at random from a list of homeowners, and all answer anonymously. Many households rent apartments that have no recycling bins', key: under, who: 'Chance did the choosing, but renters were not on the list.', flaw: 'All 900 answered in private, so the answers are sound. They just come only from owners, for whom recycling is easier.'}
          - {plan: 'It draws 900 households at random from a complete list. A uniformed officer asks each whether it obeys the recycling law, and all answer', key: resp, who: 'Every household could be drawn, and chance did the choosing.', flaw: 'All 900 answered, but few people will tell an officer that they break a law.'}
          - {plan: 'It prints an open invitation to an online poll on the water bill of every household, and 900 households take part', key: vol, who: 'No sample was drawn. Households put themselves into the poll.', flaw: 'Those who care most about recycling are the likeliest to go online and answer.'}
        prompt: |
          A city of 80,000 households wants to estimate the proportion that recycle. @{plan}. Which describes the main source of bias?
        choice:
          pick: key
          options:
            - id: non
              text: Nonresponse within a random sample
              why: That needs randomly selected households that fail to answer, and this survey has none.
            - id: under
              text: Undercoverage of the population
              why: That needs households with no way into the survey. Here every household could have been included.
            - id: resp
              text: Pressure to give an untrue response
              why: Nothing in the setting pushes people to lie. The trouble is which households supply the answers.
            - id: vol
              text: Volunteers in place of a selected sample
              why: In a voluntary response sample anyone can opt in. Here the city selected the households at random.
        steps:
          - title: Check how households got into the sample
            text: |
              @{who}
          - title: Check who answered, and how freely
            text: |
              @{flaw}
          - title: Predict the effect on the estimate
            text: |
              The data will hold too many reports of recycling, so the city will tend to overestimate the proportion.
        takeaway: Trace a survey from the list to the selection to the answers, and name the stage that goes wrong.
      - id: four-kinds-of-study
        title: Four studies of sunscreen
        skill: 4
        prompt: |
          Four teams study sunscreen use and skin damage. Match each plan to its type.
        match:
          - left: Let a coin decide who uses which lotion
            right: Randomized experiment
            why: The researchers impose the lotion, and chance decides who gets which.
          - left: Give one lotion to men, another to women
            right: Experiment with confounding
            why: A treatment is imposed, but its effect cannot be separated from the effect of sex.
          - left: Track users and nonusers for ten years
            right: Prospective observational study
            why: People choose their own habits, and the outcomes are recorded as they occur.
          - left: Look up patients' past habits in records
            right: Retrospective observational study
            why: Both the habits and the outcomes had happened before the study began.
        steps:
          - title: Ask who decides what people use
            text: |
              In two plans the researchers hand out the lotion, so those are experiments. In the other two, people decide for themselves.
          - title: Compare the two assignments
            text: |
              A coin tends to make the groups alike. Assigning by sex makes the groups differ in two ways at once.
          - title: Compare the directions in time
            text: |
              Tracking people for ten years looks forward, and searching records looks back.
        takeaway: Imposing a treatment makes an experiment, and assigning it by chance makes a good one.
      - id: fix-nonresponse
        title: Spending a survey's remaining budget
        skill: 3
        prompt: |
          A college emails a salary survey to a random sample of 1,000 recent graduates, and 220 reply. Staff suspect that graduates with low salaries are less willing to reply. Which use of the remaining budget would do most to reduce the resulting bias?
        choice:
          right: Follow up with the 780 who did not reply, offering a reward
          wrong:
            - text: Email the same survey to another 3,000 random graduates
              why: Low earners would hold back at the same rate. The estimate would vary less but still be too high.
            - text: Replace each of the 780 with a random graduate who does reply
              why: The replacements are again people willing to reply, so the missing kind of graduate stays missing.
            - text: Post the survey online so that any graduate can answer
              why: That gives up random selection and invites those who are proudest of their salaries.
        steps:
          - title: Locate the source of the bias
            text: |
              The 1,000 were chosen properly. The 220 who replied probably earn more than the 780 who did not, so their mean is too high.
          - title: Ask what more of the same would do
            text: |
              New emails, substitutes and open polls all collect more willing repliers. They enlarge the sample without changing its lean.
          - title: Go after the missing group
            text: |
              Only answers from the reluctant graduates bring the data closer to the original random sample.
        takeaway: Nonresponse is reduced by raising the response rate, not by raising the sample size.
      - id: which-confounder
        title: Another explanation for fewer sick days
        skill: 4
        kind: chain
        prompt: |
          A company finds that employees who choose to bike to work take fewer sick days, on average, than those who drive. Which additional fact, if true, would identify a confounding variable?
        choice:
          right: Cyclists tend to be younger, and younger staff are sick less often
          wrong:
            - text: Smokers are sick more often, and equal shares of both groups smoke
              why: Smoking affects the response, but it is balanced between the groups, so it cannot explain their difference.
            - text: Cyclists tend to live closer, and distance is unrelated to sick days
              why: Distance is tied to biking but not to the response, so it lacks one of the two links.
            - text: Cyclists are a smaller group, and small groups have less stable means
              why: That is chance variation. It is not a third variable that differs between cyclists and drivers.
        steps:
          - title: Name the explanatory and response variables
            text: |
              The explanatory variable is the way of commuting, and the response is the number of sick days.
          - title: Demand a link to each
            text: |
              A confounder must differ between cyclists and drivers, and it must also be related to sick days. Smoking has only the second link, and distance only the first.
          - title: Tell the rival story
            text: |
              If cyclists are younger and the young are sick less, cyclists would take fewer sick days even if biking did nothing. The effects of age and biking are mixed together.
        takeaway: A confounding variable must be linked to both the explanatory variable and the response.
      - id: confounded-greenhouse
        title: A fertilizer trial on two benches
        skill: 4
        kind: chain
        prompt: |
          A botanist has 30 seedlings on a bench by a window and 30 on a bench by an inner wall. She tosses a coin once to choose a bench, gives every seedling on it a new fertilizer, and gives the others the usual one. The window bench gets the new fertilizer, and its seedlings grow much taller. Which is the best assessment of the study?
        choice:
          right: It is an experiment, but fertilizer is confounded with bench location
          wrong:
            - text: It is an experiment, and the coin toss rules out an effect of location
              why: One toss moves all 30 seedlings together. Whichever way it lands, one fertilizer gets all the light.
            - text: It is observational, since the seedlings were not selected at random
              why: She imposed the fertilizers, which makes it an experiment. Random selection affects only how far results generalize.
            - text: It is an experiment, but it fails for lack of an unfertilized group
              why: The usual fertilizer is a proper comparison. An untreated third bench would not separate fertilizer from light.
        steps:
          - title: Check whether a treatment was imposed
            text: |
              The botanist decided which fertilizer the plants received, so this is an experiment.
          - title: Find the units that were randomized
            text: |
              The coin assigned benches, not seedlings. With one bench for each fertilizer there is no replication, and chance has no way to balance anything.
          - title: List what differs between the groups
            text: |
              The taller group had both the new fertilizer and the window. Assigning fertilizers at random within each bench would have separated the two.
        takeaway: Random assignment balances other variables only when many units are assigned separately.
      - id: size-biased-sample
        title: Who is likely to be asked
        skill: 3
        kind: chain
        variants:
          - {goal: 'the mean number of school-age children per family, among families with children in its schools', org: 'A school district', how: 'selects 300 students at random and asks how many school-age children are in their family', unit: families, picked: students, big: 'A family with four students has four chances to be reported, and a family with one has only one.', heavy: 'large families', light: 'small families', mini: 'two families, with 1 and 4 students'}
          - {goal: 'the mean number of riders per bus trip, among trips that carry anyone', org: 'A transit agency', how: 'selects 300 fare records at random and looks up how many riders were on that trip', unit: trips, picked: fares, big: 'A trip with 40 riders has 40 chances to be reported, and a trip with one rider has only one.', heavy: 'crowded trips', light: 'quiet trips', mini: 'two trips, with 1 and 4 riders'}
          - {goal: 'the mean number of diners per party', org: 'A restaurant', how: 'selects 300 diners at random during a month and asks how many people are in their party', unit: parties, picked: diners, big: 'A party of eight has eight chances to be reported, and a lone diner has only one.', heavy: 'large parties', light: 'small parties', mini: 'two parties, with 1 and 4 diners'}
        prompt: |
          @{org} wants to estimate @{goal}. It @{how}. All 300 values are accurate, and their mean is used as the estimate. How will this estimate tend to compare with the true mean?
        choice:
          right: Too high, because @{heavy} are overrepresented
          wrong:
            - text: Too low, because @{light} are overrepresented
              why: However common @{light} are, each has fewer chances of being drawn, so they are underrepresented.
            - text: About right, because the @{picked} were chosen at random
              why: The sample is fair to @{picked}, but the parameter is a mean over @{unit}, which do not have equal chances.
            - text: About right, because a sample of 300 is large enough
              why: A large sample makes the estimate steady, but it settles on the wrong value.
        steps:
          - title: Compare the unit sampled with the unit of interest
            text: |
              The parameter counts each of the @{unit} once, but the random selection is of @{picked}.
          - title: Compare the chances of being included
            text: |
              @{big}
          - title: Try a tiny population
            text: |
              Take @{mini}. The true mean is 2.5, but the five @{picked} give a mean of
              $$\frac{1 + 4 + 4 + 4 + 4}{5} = 3.4$$
        takeaway: Sampling the members of groups favors the big groups, so it overstates the mean group size.
  - id: experiments-and-conclusions
    title: Experiments and Their Conclusions
    cards:
      - title: The parts of an experiment
        text: |
          **Experimental units** are the things to which treatments are separately assigned. A **factor** is an explanatory variable that is set at chosen **levels**, and a **treatment** is one combination of levels. Two oven temperatures and two baking times make four treatments.

          A good experiment compares treatments, assigns them at random, gives each to several units (**replication**) and holds other conditions steady. A **placebo** and **blinding** keep the expectations of subjects and of those who measure the response from favoring one treatment.
      - title: Three designs
        text: |
          - **Completely randomized:** all units are assigned to treatments in one drawing.
          - **Randomized block:** units that should respond alike are grouped, and every treatment is assigned at random within each block.
          - **Matched pairs:** blocks of two similar units, or each unit gets both treatments in random order.

          To compare two running shoes, block on runners' usual pace. Differences between fast and slow runners then stay out of the comparison, so an effect of the shoe is easier to detect.
      - title: Two uses of chance
        text: |
          **Random selection** lets you generalize to the population that was sampled. **Random assignment** lets you conclude that the treatment caused a difference, if the difference is **statistically significant**: too large to be plausibly explained by chance.

          Forty volunteers are randomly assigned to study with or without music, and the quiet group recalls significantly more. Music lowered recall, but the finding applies only to people like those volunteers.
    problems:
      - id: run-a-block-design
        title: Carrying out a block design
        skill: 5
        prompt: |
          A veterinarian will compare weight gain on three diets using 18 piglets, in a randomized block design with blocks based on starting weight. Put the stages in order.
        order:
          - text: Rank the 18 piglets by starting weight
            why: The blocking variable must be known before any groups can be formed.
          - text: Split the piglets into six similar trios
            why: Neighbors in the ranking make blocks that are alike, each with one piglet for each diet.
          - text: Draw lots within each trio for the diets
            why: The random assignment takes place inside blocks, so the blocks must already exist.
          - text: Feed the diets for eight weeks
            why: A piglet cannot start its diet until one has been assigned.
          - text: Compare weight gains within each trio
            why: The response exists only after the diets have had time to act.
        steps:
          - title: Deal with the known source of variation
            text: |
              Starting weight is likely to affect gain, so rank the piglets and group them in threes, one for each diet.
          - title: Leave the unknown sources to chance
            text: |
              Drawing lots inside each trio keeps appetite, health and other differences from steadily favoring one diet.
          - title: Treat and compare
            text: |
              After the feeding, piglets in a trio differ in diet but hardly in starting weight, so their gains can be compared fairly.
        takeaway: Block on what you know affects the response, and randomize within the blocks.
      - id: tanks-and-treatments
        title: Units and treatments at a fish farm
        skill: 5
        variants:
          - {a: 3, b: 2, T: 24, f: 15}
          - {a: 4, b: 2, T: 32, f: 10}
          - {a: 4, b: 3, T: 36, f: 20}
        prompt: |
          A fish farm tests every combination of @{a} feeds and @{b} water temperatures. It has @{T} tanks with @{f} fish in each, and it randomly assigns the combinations to equal numbers of tanks. After a month, every fish is weighed. How many treatments and experimental units are there?
        choice:
          show: '@{it[1]} treatments and @{it[2]} units'
          right: {value: '[a * b, T]'}
          wrong:
            - value: '[a * b, T * f]'
              why: The fish are weighed one by one, but all fish in a tank are assigned together, so the tank is the unit.
            - value: '[a + b, T]'
              why: That adds the levels. Each tank gets both a feed and a temperature, so a treatment is a pair.
            - value: '[2, T * f]'
              why: Feed and temperature are the two factors, not the treatments, and the fish were not assigned separately.
        verify: answer[1] == sumOf(g(k) = b, 1, a) and answer[2] == T
        steps:
          - title: Count the combinations of levels
            text: |
              Each of the @{a} feeds is tried at each of the @{b} temperatures, giving $@{a} \times @{b} = @{a * b}$ treatments.
          - title: Find what was assigned at random
            text: |
              Two fish in one tank cannot get different treatments. Chance assigned whole tanks, so there are @{T} experimental units.
          - title: Check the replication
            text: |
              Each treatment is repeated in $@{T}/@{a * b} = @{T / (a * b)}$ tanks. Weighing more fish measures a tank better, but it adds no units.
        takeaway: The experimental unit is what receives its own random assignment, not what gets measured.
      - id: name-the-design
        title: Designs for testing two keyboards
        skill: 5
        variants:
          - {plan: 'Each typist takes a speed test on both keyboards, and a coin decides which comes first', key: pairs, group: 'Each typist uses both keyboards and serves as his or her own comparison.', chance: 'Chance sets the order for each typist, so that practice does not favor one keyboard.', name: 'a matched pairs design'}
          - {plan: 'The 20 experts are split at random between the keyboards, and so, separately, are the 40 beginners', key: block, group: 'The typists are sorted into two large groups by experience, which is not assigned.', chance: 'A separate random assignment is made inside each experience group.', name: 'a randomized block design with experience as the blocking variable'}
          - {plan: 'The names of the 20 experts and 40 beginners are mixed in one hat. The first 30 drawn use one keyboard, and the rest use the other', key: complete, group: 'The typists differ in experience, but the plan does not use that to group them.', chance: 'A single drawing assigns all 60 typists.', name: 'a completely randomized design'}
          - {plan: 'The typists are ranked by speed. A coin decides which of the top two uses which keyboard, and so on down the list', key: pairs, group: 'The ranking forms 30 pairs of typists with similar speeds.', chance: 'A separate toss assigns the keyboards inside each pair.', name: 'a matched pairs design'}
        prompt: |
          A company compares typing speeds on two keyboards, using 60 typists. @{plan}. Which best describes the design?
        choice:
          pick: key
          options:
            - id: complete
              text: Completely randomized
              why: That would assign all 60 typists in one drawing. Here chance works separately within typists or groups.
            - id: block
              text: Two blocks, formed by experience
              why: That would need one drawing among all the experts and another among all the beginners.
            - id: pairs
              text: Matched pairs
              why: No typist uses both keyboards, and none is linked with one particular partner.
            - id: treat
              text: Two blocks, formed by keyboard
              why: The keyboards are the treatments. Blocks are formed from traits that the typists have beforehand.
        steps:
          - title: Look for grouping before the assignment
            text: |
              @{group}
          - title: See where chance is used
            text: |
              @{chance}
          - title: Name the design
            text: |
              The keyboards are the treatments, and this way of assigning them is @{name}.
        takeaway: A design is named for the groups inside which the random assignment takes place.
      - id: choose-the-blocks
        title: Blocks for a sloping field
        skill: 5
        kind: chain
        prompt: |
          An agronomist will compare the yields of four wheat varieties on the 16 plots shown. The soil becomes steadily wetter from the top row to the bottom row, and moisture strongly affects yield. Which design is best for detecting differences among the varieties?
        figures:
          - alt: Sixteen plots in four rows and four columns. The top edge is labeled dry and the bottom edge wet.
            diagram: |
              rect 0,0 6,4
              line 0,1 6,1
              line 0,2 6,2
              line 0,3 6,3
              line 1.5,0 1.5,4
              line 3,0 3,4
              line 4.5,0 4.5,4
              text 3,4.5 "Dry"
              text 3,-0.5 "Wet"
              height 160
        choice:
          right: Within each row, assign the four varieties at random
          wrong:
            - text: Within each column, assign the four varieties at random
              why: A column runs from dry to wet, so its plots are not alike. One variety could draw the wet end of most columns.
            - text: Assign each variety at random to one whole row
              why: Each variety would then have its own moisture level, so variety and moisture would be confounded.
            - text: Assign each variety at random to any four plots
              why: That is valid, but it leaves the large moisture differences in the comparison, where they can hide a real effect.
        steps:
          - title: Find the plots that should yield alike
            text: |
              Moisture changes from top to bottom, so the four plots in a row share one moisture level. Rows are the natural blocks.
          - title: Put every treatment in every block
            text: |
              With all four varieties in each row, each variety is grown once at each moisture level. Chance decides its place within the row.
          - title: See what the blocking gains
            text: |
              Varieties are compared within rows, so the variation due to moisture is taken out and smaller differences in yield can be detected.
        takeaway: Units within a block should be as alike as possible, and every treatment should appear in every block.
      - id: unblinded-rater
        title: A weakness in a trial of a skin cream
        skill: 6
        kind: chain
        prompt: |
          Eighty volunteers with eczema are randomly assigned to a new cream or to an inactive cream that looks and feels the same. The volunteers are not told which they have. The doctor who developed the cream keeps the assignment list and, after a month, rates each person's improvement by eye. The new cream's mean rating is significantly higher. What is the strongest reason to doubt that the cream caused more improvement in these volunteers?
        choice:
          right: The doctor's expectations may have shaped the ratings
          wrong:
            - text: The volunteers may not be typical of people with eczema
              why: That limits whom the result applies to. It does not explain a difference between two randomized groups.
            - text: The placebo effect may have helped the new cream's group
              why: Both groups used a cream that seemed the same, so the placebo effect acts on both.
            - text: Eczema may improve by itself over the course of a month
              why: Natural recovery happens in both groups, and the comparison with the inactive cream allows for it.
        steps:
          - title: List what the design already balances
            text: |
              Random assignment tends to balance the volunteers' traits. The look-alike cream gives both groups the same hopes and the same month to heal.
          - title: Look for anything else that differs by group
            text: |
              The doctor knows who used the new cream, wants it to work, and makes a judgment by eye. That can raise the ratings of one group only.
          - title: Say what significance does not rule out
            text: |
              A significant result makes chance an unlikely explanation, but it cannot tell a real effect from biased measurement. A rater who does not know the assignments is needed.
        takeaway: A causal conclusion needs groups that are treated and measured alike in everything but the treatment.
      - id: scope-of-conclusion
        title: How far a result on naps reaches
        skill: 6
        kind: chain
        variants:
          - {get: 'recruits 120 student volunteers with a poster', act: 'assigns half of them at random to nap daily and the rest not to nap', key: cause, sel: 'The students volunteered, so they may differ from other students. The result applies only to people like them.', asg: 'Chance decided who napped, so other variables should be balanced and the difference can be credited to napping.', fin: 'a causal claim, limited to students like those studied'}
          - {get: 'selects 120 students at random from the enrollment list, and all take part', act: 'sorts them into those who already nap daily and those who do not', key: general, sel: 'The students were a random sample, so the result extends to the whole university.', asg: 'The students chose whether to nap. Nappers may also have lighter schedules, so the cause is uncertain.', fin: 'an association that holds across the university'}
          - {get: 'selects 120 students at random from the enrollment list, and all take part', act: 'draws lots to decide which 60 will nap daily and which 60 will not', key: both, sel: 'The students were a random sample, so the result extends to the whole university.', asg: 'Chance decided who napped, so other variables should be balanced and the difference can be credited to napping.', fin: 'a causal claim that holds across the university'}
          - {get: 'uses the 120 students in her own lecture course', act: 'lets each choose whether to join a daily nap group or a no-nap group', key: neither, sel: 'One course is a convenience sample, so the result applies only to students like these.', asg: 'The students chose whether to nap. Nappers may also have lighter schedules, so the cause is uncertain.', fin: 'only an association, limited to students like those studied'}
        prompt: |
          A researcher at a large university @{get}. She @{act}. A month later, everyone takes a memory test with its items in random order, and the nappers' mean score is significantly higher. What is the strongest conclusion that the design justifies?
        choice:
          pick: key
          options:
            - id: both
              text: Napping raises scores, for the university's students in general
              why: That needs both random selection and random assignment, and this study lacks at least one.
            - id: cause
              text: Napping raises scores, for students like those in the study
              why: '@{key == "both" ? "That is too cautious. The students were a random sample, so the effect extends to the university." : "The students decided for themselves whether to nap. Shuffling the test items is not random assignment."}'
            - id: general
              text: Napping is linked to scores, for the university's students in general
              why: '@{key == "both" ? "That is too cautious. Napping was assigned by lot, so the study shows cause as well." : "The students were not selected at random, so they cannot speak for the whole university."}'
            - id: neither
              text: Napping is linked to scores, for students like those in the study
              why: 'That is too cautious. It ignores the random @{key == "general" ? "selection, which lets the result extend to the university" : "assignment, which supports a claim of cause"}.'
        steps:
          - title: Ask how the students were obtained
            text: |
              @{sel}
          - title: Ask how the groups were formed
            text: |
              @{asg}
          - title: Combine the two answers
            text: |
              The random order of the test items bears on neither question. The design supports @{fin}.
        takeaway: Random selection decides whom a result is about, and random assignment decides whether it shows cause.
