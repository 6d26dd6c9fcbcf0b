skills:
  - Tell supervised, unsupervised and reinforcement learning apart
  - Pick out the features, target and baseline of a prediction task
  - Standardize a feature or scale it to a fixed range
  - Encode categories and fill in missing values
  - Give training, validation and test data their proper jobs
  - Find the data leak in a workflow
lessons:
  - id: framing-a-task
    title: Framing a Task
    cards:
      - title: Ask what feedback the learner gets
        text: |
          **Supervised** learning gets the right answer for each example. It is **regression** if the answer is a quantity, and **classification** if it is a category.

          **Unsupervised** learning gets no answers and looks for structure, such as groups of similar examples.

          In **reinforcement** learning an agent acts, its actions change what it meets next, and it gets rewards. A reward says how well things went, but not which action would have been best.
      - title: Features and target
        text: |
          The **target** is what you want to predict. The **features** are the inputs, and each must be known at the moment the prediction is made.

          To predict a pizza's delivery time when it is ordered, the distance and the hour are features, and the minutes taken are the target. The tip arrives too late to use. A random order code names the row but says nothing about it.
      - title: Beat a baseline first
        text: |
          A **baseline** ignores the features. For classification, always predict the most common training class. For regression with squared error, always predict the training mean. Score the baseline on the same held-out data as the model.

          Suppose the baseline is right on 70% of emails and a filter on 85%. The error rate falls from 30% to 15%, so the filter removes half of the baseline's errors.
    problems:
      - id: four-farm-projects
        title: Four projects on one farm
        skill: 1
        prompt: |
          A farm starts four machine learning projects. Match each to the kind of learning that it uses.
        match:
          - left: Predict tons of grain from past harvest records
            right: Supervised regression
            why: Past records supply the right answer, and tons are a quantity.
          - left: Name a leaf's disease from expert-tagged photos
            right: Supervised classification
            why: The experts' tags are right answers, and a disease is a category.
          - left: Find groups of similar untagged soil samples
            right: Unsupervised learning
            why: No sample comes with a group, so the groups must come from the measurements alone.
          - left: Learn to steer a weeder by trial and score
            right: Reinforcement learning
            why: The weeder acts and is scored, but is never shown the correct steering.
        steps:
          - title: Look for examples that come with answers
            text: |
              The harvest records hold true yields and the photos hold true diseases, so those two projects are supervised.
          - title: Check what kind of answer each has
            text: |
              A yield can be a little too high or too low, which makes it regression. A disease is one name from a list, which makes it classification.
          - title: Separate the rest by whether the learner acts
            text: |
              The soil project only describes fixed data, so it is unsupervised. The weeder's choices earn a score and move it somewhere new, so it uses reinforcement learning.
        takeaway: The feedback available decides the kind of learning, whatever the subject of the data.
      - id: roles-of-columns
        title: Columns in a flight table
        skill: 2
        prompt: |
          An airline wants to predict, **two hours before departure**, how many minutes late a flight will land. Match each column of its table of past flights to its role.
        match:
          - left: Arrival delay in minutes
            right: The target
            why: It is the quantity that the airline wants to know in advance.
          - left: Scheduled hour of departure
            right: A usable feature
            why: The schedule is known well ahead, and delays build up through the day.
          - left: Minutes spent taxiing to the runway
            right: Informative, but known too late
            why: Taxiing affects the delay, but has not happened two hours before departure.
          - left: Random key given at scheduling
            right: Known in time, but uninformative
            why: A random key has no link to delay, so a model could only memorize it.
        steps:
          - title: Find the column that answers the question
            text: |
              The airline asks how late the landing will be, so the arrival delay is the target and cannot also be an input.
          - title: Stop the clock at prediction time
            text: |
              Two hours before departure, the schedule and the key exist. The taxi time does not, although it sits beside them in the historical table.
          - title: Ask which known column carries over to new flights
            text: |
              New flights leave at the same hours as old ones, so a pattern in the hour can repeat. Each gets a fresh random key, so a pattern in the keys cannot.
        takeaway: A feature must be both known at prediction time and related to the target.
      - id: numbered-departments
        title: Routing support tickets
        skill: 1
        prompt: |
          A help desk has 40,000 old tickets, each marked with the code of the team that should handle it: 1 for billing, 2 for hardware, 3 for accounts and 4 for shipping. A model is to output the code for each new ticket. What kind of task is this?
        choice:
          right: Classification, as the codes name categories
          wrong:
            - text: Regression, as the output is a number
              why: The codes are only names. A ticket torn between billing (1) and accounts (3) does not belong in hardware (2).
            - text: Clustering, as the tickets are put into groups
              why: Clustering discovers groups in unlabeled data. Here the groups are fixed and every old ticket is labeled.
            - text: Reinforcement learning, as routing is an action
              why: The model is given the correct team for each old ticket, rather than a reward for a team that it tried.
        steps:
          - title: Check whether the old tickets carry answers
            text: |
              Each is marked with its correct team, so the model can learn from pairs of input and answer. That is supervised learning.
          - title: Test whether the numbers are quantities
            text: |
              The desk could swap the codes for billing and shipping and lose nothing. Their order and spacing have no meaning.
          - title: Name the task from its target
            text: |
              The target is one of four unordered categories, so this is classification with four classes.
        takeaway: A target written as a number is still a category if arithmetic on it means nothing.
      - id: mean-baseline
        title: Scoring a constant prediction
        skill: 2
        kind: chain
        variants:
          - {tr: [10, 12, 14, 24], te: [13, 21]}
          - {tr: [20, 22, 26, 36], te: [18, 28]}
          - {tr: [5, 7, 9, 19], te: [9, 17]}
        let:
          m: mean(tr)
          S: (te[1] - m)^2 + (te[2] - m)^2
        prompt: |
          The repair times in a training set are @{tr} hours. A baseline always predicts the one constant that has the least squared error on that set.

          Two test repairs take @{te[1]} and @{te[2]} hours. What is the mean of the baseline's squared errors on them?
        number:
          answer: S / 2
          unit: h²
          slips:
            - value: ((te[1] - te[2]) / 2)^2
              why: That predicts the mean of the test times. A baseline, like any model, may learn only from the training set.
            - value: S
              why: That is the sum of the two squared errors. Their mean is half of it.
        verify: c = argmin(f(q) = sum((tr - q) .^ 2), 0, 50); near(answer, mean((te - c) .^ 2), 0.0001)
        steps:
          - title: Fit the constant on the training set
            text: |
              The constant with the least squared error is the mean.
              $$\frac{@{tr[1]} + @{tr[2]} + @{tr[3]} + @{tr[4]}}{4} = @{m}\ \text{h}$$
          - title: Find its error on each test repair
            text: |
              The baseline predicts @{m} hours for both, so it misses by $@{te[1]} - @{m} = @{te[1] - m}$ and $@{te[2]} - @{m} = @{te[2] - m}$ hours.
          - title: Square the errors and average them
            text: |
              A model is useful on this test set only if it scores below
              $$\frac{@{te[1] - m}^2 + @{te[2] - m}^2}{2} = @{S / 2}\ \text{h}^2$$
        takeaway: A baseline is fitted on training data and scored on held-out data, just like a model.
      - id: errors-removed
        title: How much better than guessing
        skill: 2
        kind: chain
        variants:
          - {n: 2000, k: 160, acc: 94}
          - {n: 1500, k: 75, acc: 97}
          - {n: 2500, k: 250, acc: 92}
        let:
          w: n * (100 - acc) / 100
        prompt: |
          Most subscribers in a training set renewed. In a test set of @{commas(n)} subscribers, @{k} canceled, and a model's accuracy is @{acc}%.

          By what percentage does the model cut the **number of errors**, compared with the majority-class baseline?
        number:
          answer: 100 * (k - w) / k
          unit: '%'
          slips:
            - value: acc - 100 * (n - k) / n
              why: That is the gain in accuracy, in percentage points. The cut is measured against the baseline's errors, not against all subscribers.
            - value: 100 * w / k
              why: That is the model's errors as a share of the baseline's, which is the part that remains.
        verify: near(100 * (n - k * (1 - answer / 100)) / n, acc)
        steps:
          - title: Count the baseline's mistakes
            text: |
              The baseline predicts "renews" for everyone, so it is wrong on exactly the @{k} who canceled. Its accuracy is already @{100 * (n - k) / n}%.
          - title: Count the model's mistakes
            text: |
              The model is wrong on @{100 - acc}% of the test set.
              $$@{(100 - acc) / 100} \times @{n} = @{w}$$
          - title: Compare the drop with where it started
            text: |
              The model makes @{k - w} fewer errors than the baseline's @{k}.
              $$\frac{@{k} - @{w}}{@{k}} = @{pct((k - w) / k)}$$
        takeaway: When one class dominates, a high accuracy may be only a small gain on the baseline.
  - id: preparing-features
    title: Preparing Features
    cards:
      - title: Two ways to rescale
        text: |
          A feature with large numbers can swamp the others in a distance. **Min-max scaling** maps the training range onto 0 to 1.
          $$x' = \frac{x - x_{\min}}{x_{\max} - x_{\min}}$$
          **Standardizing** counts standard deviations from the training mean.
          $$z = \frac{x - \mu}{\sigma}$$
          Here $\sigma$ is the square root of the mean squared deviation from $\mu$. With $\mu = 70$ and $\sigma = 8$, a pulse of 58 becomes $(58 - 70)/8 = -1.5$. New data reuses the training statistics, even if it lies outside their range.
      - title: Categories become columns
        text: |
          Coding red, green and blue as 1, 2 and 3 invents an order and a spacing. **One-hot encoding** gives each category its own column of 0s and 1s, so green becomes (0, 1, 0).

          Those columns always add up to 1, so a linear model with an intercept usually **drops one**. The dropped category shows as all zeros, and $k$ categories need $k - 1$ columns.
      - title: Filling the gaps
        text: |
          **Imputation** fills a missing value with a statistic of the observed training values: the mean, the median or the most common category. A blank is not a zero, and is left out of that statistic.

          For 2, 3, blank and 13, the mean is $18/3 = 6$ and the median is 3. The median resists outliers. An extra **indicator** column of 0s and 1s can record which values were missing.
    problems:
      - id: min-max-new-value
        title: Scaling a new reading
        skill: 3
        variants:
          - {tr: [35, 20, 60, 45], v: 70}
          - {tr: [18, 30, 10, 22], v: 6}
          - {tr: [65, 90, 55, 40], v: 95}
        let:
          lo: min(tr)
          hi: max(tr)
        prompt: |
          A min-max scaler is fitted so that the training temperatures @{tr} span 0 to 1. It does not clip its output. What does it return for a new temperature of @{v}?
        number:
          answer: (v - lo) / (hi - lo)
          slips:
            - value: 'v > hi ? 1 : 0'
              why: That clips the result or refits the scaler with the new value. The minimum and maximum stay as they were in training.
            - value: v / (hi - lo)
              why: That divides by the range without first subtracting the minimum, @{lo}.
        verify: near((1 - answer) * min(tr) + answer * max(tr), v)
        steps:
          - title: Find what the scaler stored
            text: |
              It keeps only the training minimum and maximum, which give a range of $@{hi} - @{lo} = @{hi - lo}$.
          - title: Measure the new value from the minimum
            text: |
              Dividing by the range turns that gap into a fraction of the training span.
              $$x' = \frac{@{v} - @{lo}}{@{hi - lo}} = @{(v - lo) / (hi - lo)}$$
          - title: Check that the result makes sense
            text: |
              The reading is @{v > hi ? "above" : "below"} every training value, so it should land @{v > hi ? "above 1" : "below 0"}.
        takeaway: Min-max scaling promises values from 0 to 1 only for the data it was fitted on.
      - id: integer-coded-fuel
        title: Fuel types as whole numbers
        skill: 4
        prompt: |
          A linear model of car prices has one column for fuel type, coded gasoline = 1, diesel = 2, electric = 3. It multiplies that column by a learned weight and adds the result to the price. With the other features fixed, what does this coding force?
        choice:
          right: Diesel is priced midway between the other two
          wrong:
            - text: Electric is priced above both of the other two
              why: That holds only for a positive weight. The model is free to learn a negative one.
            - text: Electric is priced at three times the gasoline car
              why: Only the fuel term is tripled. The intercept and the other features add the same amount to both prices.
            - text: Nothing, as each fuel gets its own price effect
              why: Separate effects need separate columns, as in one-hot encoding. Here all three fuels share one weight.
        steps:
          - title: Write the prediction for each fuel
            text: |
              Let $w$ be the weight and $c$ the rest of the prediction. Gasoline gets $c + w$, diesel $c + 2w$ and electric $c + 3w$.
          - title: Compare neighboring codes
            text: |
              Each step in the code adds the same $w$. Whatever its sign, the average of the outer two is diesel's price.
              $$\frac{(c + w) + (c + 3w)}{2} = c + 2w$$
          - title: Decide whether the data asked for that
            text: |
              The midpoint rule came from an arbitrary numbering. One-hot columns would let each fuel have its own effect.
        takeaway: Integer codes tell a linear model that the categories are ordered and evenly spaced.
      - id: standardize-from-data
        title: Standardizing a parcel's mass
        skill: 3
        variants:
          - {tr: [4, 8, 10, 12, 16], v: 15}
          - {tr: [11, 17, 20, 23, 29], v: 8}
          - {tr: [18, 26, 30, 34, 42], v: 24}
        let:
          m: mean(tr)
          d: tr - m
          S: sum(d .^ 2)
          s: sqrt(S / 5)
        prompt: |
          Five training parcels have masses of @{tr} kg. The feature is standardized with the population standard deviation (divide by $n$). What is the standardized value of a new parcel of @{v} kg?
        number:
          answer: (v - m) / s
          decimals: 2
          slips:
            - value: (v - m) / s^2
              why: That divides by the variance. Its square root, the standard deviation, is what has the same unit as the mass.
            - value: (v - m) / sqrt(S / 4)
              why: That divides the squared deviations by $n - 1$. This scaler divides by $n$.
        verify: near(mean(tr) + answer * std(tr, "uncorrected"), v)
        steps:
          - title: Find the center of the training data
            text: |
              The new parcel plays no part in the scaler's statistics.
              $$\mu = \frac{@{sum(tr)}}{5} = @{m}\ \text{kg}$$
          - title: Find the spread around that center
            text: |
              The deviations are @{d}, and their squares add up to @{S}.
              $$\sigma = \sqrt{\frac{@{S}}{5}} = @{s}\ \text{kg}$$
          - title: Count standard deviations from the mean
            text: |
              The kilograms cancel, and the sign shows that the parcel is @{v > m ? "heavier" : "lighter"} than average.
              $$z = \frac{@{v} - @{m}}{@{s}} = @{fix((v - m) / s, 2)}$$
        takeaway: A standardized value is a signed distance from the training mean, in standard deviations.
      - id: count-encoded-columns
        title: Width of a prepared table
        skill: 4
        kind: chain
        variants:
          - {num: 6, gaps: 2, a: 5, b: 3}
          - {num: 9, gaps: 4, a: 12, b: 4}
          - {num: 5, gaps: 3, a: 8, b: 6}
        prompt: |
          A housing table has @{num} numeric features, a district feature with @{a} categories and a heating feature with @{b}.

          Exactly @{gaps} of the numeric features have gaps. Each of those is filled with its median and gains a missing-value indicator. Each categorical feature is replaced by one-hot columns, with one category dropped. How many feature columns result?
        number:
          answer: num + gaps + a + b - 2
          slips:
            - value: num + gaps + a + b
              why: That keeps a column for every category. One is dropped from each of the two features.
            - value: num + a + b - 2
              why: That leaves out the indicators. They sit beside the filled columns and do not replace them.
            - value: num + gaps + a + b - 1
              why: That drops one category in all. District and heating each lose one.
        run:
          python: |
            cols = [("num", j) for j in range(@{num})]
            cols += [("missing", c) for c in cols[:@{gaps}]]
            for name, k in [("district", @{a}), ("heating", @{b})]:
                cols += [(name, j) for j in range(k)][1:]
            print(len(cols))
        steps:
          - title: Count what the numeric features become
            text: |
              Filling gaps changes values, not the number of columns. Each indicator is new, which makes $@{num} + @{gaps} = @{num + gaps}$.
          - title: Count what the categories become
            text: |
              In each feature the dropped category is shown by all zeros. District needs $@{a} - 1 = @{a - 1}$ columns and heating needs $@{b} - 1 = @{b - 1}$.
          - title: Add the blocks
            text: |
              The two original text columns are gone.
              $$@{num + gaps} + @{a - 1} + @{b - 1} = @{num + gaps + a + b - 2}$$
        takeaway: With one category dropped, a feature with k categories becomes k − 1 columns.
      - id: spread-after-imputing
        title: Spread after filling the gaps
        skill: 4
        kind: chain
        variants:
          - {n: 100, k: 36, s: 15}
          - {n: 200, k: 38, s: 20}
          - {n: 80, k: 35, s: 12}
        let:
          S: (n - k) * s^2
        prompt: |
          An age column has @{n} training rows, and @{k} of them are blank. The observed ages have a standard deviation of @{s} years. Every blank is filled with the mean of the observed ages.

          What standard deviation does a scaler then find for the whole column? Both standard deviations divide by the number of values used.
        number:
          answer: sqrt(S / n)
          decimals: 1
          unit: years
          slips:
            - value: s
              why: Filling with the mean keeps the mean, but not the spread. The new values all sit exactly at the center.
            - value: s * (n - k) / n
              why: That shrinks the standard deviation by the observed fraction. It is the variance that shrinks by that fraction.
        verify: near(answer, std(concat(40 + s * ((1:(n - k)) - mean(1:(n - k))) / std(1:(n - k), "uncorrected"), 40 + 0 * (1:k)), "uncorrected"))
        steps:
          - title: Recover the sum of squared deviations
            text: |
              The variance is that sum divided by the $@{n} - @{k} = @{n - k}$ observed ages, so multiply back.
              $$@{n - k} \times @{s}^2 = @{commas(S)}$$
          - title: See what the filled values add
            text: |
              Values equal to the mean leave the mean where it was, and each deviates from it by zero. The sum stays at @{commas(S)}.
          - title: Share the sum among all the rows
            text: |
              The scaler now sees @{n} values.
              $$\sigma = \sqrt{\frac{@{commas(S)}}{@{n}}} = @{sqrt(S / n)}\ \text{years}$$
        takeaway: Mean imputation keeps a column's mean but shrinks its spread.
  - id: honest-splits
    title: Honest Splits
    cards:
      - title: Three sets, three jobs
        text: |
          The **training set** fits a model's parameters, such as its weights. The **validation set** compares candidates and picks **hyperparameters**, the settings that training does not learn. The **test set** is used once, at the end, to estimate how the chosen model does on new data.

          A score that was used to pick a winner tends to flatter it, since part of winning is luck on those particular rows.
      - title: Leakage flatters a model
        text: |
          **Leakage** is information reaching a model that it would not have in real use. Look for it in four places.

          - A feature is recorded after the outcome.
          - A scaler, imputer or feature selector is fitted on held-out rows too.
          - Rows from one person or object fall on both sides of the split, though the model is meant for new ones.
          - A forecaster is trained on dates later than those it is tested on.
      - title: Make the test look like real use
        text: |
          A voice app must understand new speakers. It has 20 clips from each of 50 people. Shuffling the clips would put nearly every test speaker in the training set too, and reward learning their voices.

          Split by **speaker** instead: 30 people for training, 10 for validation and 10 for testing. Then fit the scaler on the $30 \times 20 = 600$ training clips only, and apply it unchanged to the rest.
    problems:
      - id: workflow-order
        title: From raw table to reported score
        skill: 5
        prompt: |
          A team will standardize its features, try several models and report how well the best should do on new data. Put its steps in the order that keeps the report honest.
        order:
          - text: Divide the rows into three sets
            why: Nothing may be learned from the data until the held-out rows are set aside.
          - text: Compute the scaler's means and spreads
            why: These must come from the training rows alone, so the split has to exist.
          - text: Fit each candidate's weights
            why: The candidates learn from scaled features, so they need the scaler.
          - text: Choose among the candidates
            why: Only fitted candidates have validation scores to compare.
          - text: Compute a score on the test rows
            why: With the choice already made, the test rows cannot influence it.
        steps:
          - title: List the steps that learn from data
            text: |
              The scaler and the models both do. The split must come before either, or held-out rows would shape them.
          - title: Follow the features through the pipeline
            text: |
              The scaler produces the inputs on which the weights are fitted. The fitted models then produce the validation scores that decide the choice.
          - title: Protect the number to be reported
            text: |
              A test score seen before choosing could sway the choice, so it is computed for the winner only, at the end.
        takeaway: Split before anything learns, and open the test set after everything is decided.
      - id: leaky-loan-feature
        title: A default model that looks too good
        skill: 6
        prompt: |
          A bank wants to predict, on the day of application, whether a loan will default. A model trained on closed loans scores 99% on held-out closed loans, but does poorly on new applications. Which feature is the leak?
        choice:
          right: Overdue notices sent on this loan
          wrong:
            - text: Defaults on record before applying
              why: Earlier defaults resemble the target, but they are known on the day of application, so they are a fair predictor.
            - text: Income stated on the application
              why: Stated income may be inaccurate, but it is equally available in training and in use. Noise is not leakage.
            - text: Repayment period requested
              why: The period lies in the future, but the request for it is made on the day of application.
        steps:
          - title: Put a date on each feature
            text: |
              Past defaults, stated income and the requested period all exist on the day of application. Overdue notices come months later.
          - title: Explain the high held-out score
            text: |
              Notices are sent because payments are being missed. In closed loans, held out or not, they nearly spell out the target.
          - title: Explain the failure in use
            text: |
              Every new application has zero notices, so a model that leans on them calls almost everyone safe.
        takeaway: A held-out set cannot expose a feature that leaks the outcome into every historical row.
      - id: which-score-to-report
        title: Choosing a model and its score
        skill: 5
        kind: chain
        variants:
          - {tr: [86, 92, 99], va: [82, 87, 80], te: [85, 84, 78]}
          - {tr: [98, 81, 89], va: [72, 76, 79], te: [70, 78, 77]}
          - {tr: [95, 100, 93], va: [92, 85, 88], te: [89, 83, 90]}
        let:
          j: 'va[1] == max(va) ? 1 : (va[2] == max(va) ? 2 : 3)'
          name: 'j == 1 ? "P" : (j == 2 ? "Q" : "R")'
        prompt: |
          A script printed the accuracy (%) of three models on all three sets.

          | Model | Train | Valid. | Test |
          |---|---|---|---|
          | P | @{tr[1]} | @{va[1]} | @{te[1]} |
          | Q | @{tr[2]} | @{va[2]} | @{te[2]} |
          | R | @{tr[3]} | @{va[3]} | @{te[3]} |

          Using each set only for its proper job, choose a model. What accuracy should you report as its estimate on new data?
        number:
          answer: te[j]
          unit: '%'
          slips:
            - value: max(te)
              why: That picks the model by its test score, which turns the test set into a second validation set.
            - value: max(va)
              why: That is the score that won the comparison, so it tends to be optimistic. Report the winner's test score.
            - value: max(tr)
              why: That is a training score, which rewards memorizing rows that the model has seen.
        run:
          python: |
            print(sorted(zip(@{va}, @{te}))[-1][1])
        steps:
          - title: Decide which column may make the choice
            text: |
              Training scores reward memorizing, and the test set must stay out of every decision. That leaves validation.
          - title: Pick the model
            text: |
              Model @{name} has the best validation accuracy, @{va[j]}%.
          - title: Report a score that played no part
            text: |
              Its test accuracy is @{te[j]}%. Switching to the model that scored @{max(te)}% would be choosing on the test set, and no untouched data would remain.
        takeaway: Choose on validation data and report on test data, even when another test score looks better.
      - id: genes-before-split
        title: Accuracy from shuffled labels
        skill: 6
        kind: chain
        prompt: |
          A lab has 100 patients, half of them ill, with one row of 20,000 gene readings each. It keeps the 30 genes most correlated with illness, splits the patients 70 to 30, trains a classifier and gets about 90% test accuracy.

          Rerunning all of this with randomly shuffled labels keeps giving about 90%. Which change makes the estimate honest?
        choice:
          right: Choose the genes from training patients only
          wrong:
            - text: Keep just the 5 most correlated genes, not 30
              why: Fewer genes would still be chosen with the test patients' labels, so the leak remains.
            - text: Average many splits made after choosing the genes
              why: Averaging reduces noise, but every one of those test sets helped to choose the genes.
            - text: Split the patients 50 to 50 for a larger test set
              why: A larger test set gives a steadier score, but its labels would still have shaped the features.
        steps:
          - title: Work out what shuffled labels should score
            text: |
              Shuffling cuts every real link between genes and illness. With equal classes, an honest test should average about 50%, so 90% signals a leak.
          - title: Find the step that saw the test labels
            text: |
              The correlations used all 100 patients. Among 20,000 genes, some match any labels by chance, and these were kept partly for matching the test patients' labels.
          - title: Move that step behind the split
            text: |
              Genes chosen from the 70 training patients have no reason to match the other 30 by luck, so only a real signal can raise the score.
        takeaway: Feature selection is part of training and must never see the held-out labels.
      - id: duplicated-photos
        title: A test set with copies in it
        skill: 6
        kind: chain
        variants:
          - {n: 500, k: 200, acc: 88}
          - {n: 800, k: 200, acc: 91}
          - {n: 1000, k: 600, acc: 90}
        let:
          c: n * acc / 100
        prompt: |
          A bird classifier scores @{acc}% on @{commas(n)} test photos. An audit finds that @{k} of them are copies of training photos, and that the model got every copy right.

          What is its accuracy on the test photos that can fairly stand for new data?
        number:
          answer: 100 * (c - k) / (n - k)
          unit: '%'
          slips:
            - value: 100 * (c - k) / n
              why: That removes the copies from the correct answers but not from the total, so it counts them as mistakes.
            - value: acc
              why: That score includes the copies, which the model could get right from memory.
        verify: near((k / n) * 100 + (1 - k / n) * answer, acc)
        steps:
          - title: Turn the score into a count
            text: |
              Counts can be split between copies and unseen photos. The number correct is
              $$@{acc / 100} \times @{n} = @{c}$$
          - title: Take out the leaked photos
            text: |
              The copies test memory, so they leave both counts. That gives $@{c} - @{k} = @{c - k}$ correct among $@{n} - @{k} = @{n - k}$ unseen photos.
          - title: Score what remains
            text: |
              All @{n - c} mistakes fall in this smaller set.
              $$\frac{@{c - k}}{@{n - k}} = @{pct((c - k) / (n - k))}$$
        takeaway: Remove duplicates before splitting, or the test score will mix memory with generalization.
