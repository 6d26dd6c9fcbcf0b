skills:
  - Get precision, recall and F1 from a confusion matrix
  - Pick a threshold from an ROC curve and the costs of errors
  - Tell high bias from high variance on learning curves
  - Tune a hyperparameter by k-fold cross-validation
  - Work out a loss with a ridge or lasso penalty
  - Predict what penalty strength does to weights and test error
lessons:
  - id: counting-mistakes
    title: Counting Mistakes
    cards:
      - title: Precision and recall
        text: |
          A flagged case is a true positive (TP) or a false positive (FP). An unflagged one is a true negative (TN) or a false negative (FN).

          **Precision** is the share of flags that are right, and **recall** is the share of real positives that get flagged.
          $$P = \frac{TP}{TP + FP}$$
          $$R = \frac{TP}{TP + FN}$$
          **F1** is their harmonic mean, $2PR/(P + R)$. With 6 true positives, 2 false positives and 6 misses, $P = 0.75$, $R = 0.5$ and $F_1 = 0.75/1.25 = 0.6$.
      - title: The ROC curve
        text: |
          A classifier flags every case whose score reaches a **threshold**. Lowering it flags more cases of both classes.

          The **ROC curve** has a point for each threshold. Its height is the true positive rate (TPR), which is recall. Across is the false positive rate (FPR), the share of real negatives that get flagged. Random guessing follows the diagonal, and a perfect model reaches the top left corner.
        figures:
          - alt: An ROC curve bows above the diagonal. A high threshold lies toward its lower left, and a low threshold toward its upper right.
            plot: |
              x 0..1 "FPR" step=0.2
              y 0..1 "TPR" step=0.2
              fn 9*x/(1 + 8*x)
              line 0,0 1,1 dashed gray
              point 0.1,0.5 "high" right
              point 0.5,0.9 "low" below
      - title: Put a price on each mistake
        text: |
          The best threshold has the lowest total cost. Rates must first become counts: misses are $1 - \text{TPR}$ of the positives, and false alarms are FPR of the negatives.

          Take 10 positives and 200 negatives, with a TPR of 0.7 and an FPR of 0.1. That makes 3 misses and 20 false alarms. If a miss costs \$50 and a false alarm \$2, the total in dollars is
          $$3 \times 50 + 20 \times 2 = 190$$
    problems:
      - id: four-rates
        title: Four rates from one matrix
        skill: 1
        variants:
          - {tp: 30, fn: 10, fp: 20, tn: 140}
          - {tp: 36, fn: 24, fp: 12, tn: 228}
          - {tp: 45, fn: 5, fp: 30, tn: 170}
        let:
          n: tp + fn + fp + tn
        prompt: |
          A model inspects welds and flags those that it thinks are cracked, the positive class. Match each measure to its value.

          | Truth | Flagged | Passed |
          |---|---|---|
          | Cracked | @{tp} | @{fn} |
          | Sound | @{fp} | @{tn} |
        match:
          - left: Precision
            right: '@{pct(tp / (tp + fp))}'
            why: Of the @{tp + fp} flagged welds, @{tp} are cracked.
          - left: Recall
            right: '@{pct(tp / (tp + fn))}'
            why: Of the @{tp + fn} cracked welds, @{tp} are flagged.
          - left: False positive rate
            right: '@{pct(fp / (fp + tn))}'
            why: Of the @{fp + tn} sound welds, @{fp} are flagged.
          - left: Accuracy
            right: '@{pct((tp + tn) / n)}'
            why: Of all @{n} welds, @{tp + tn} get the right label.
        steps:
          - title: Start from what the model flagged
            text: |
              Precision asks how far a flag can be trusted, so it divides by the flagged column.
              $$\frac{@{tp}}{@{tp} + @{fp}} = @{pct(tp / (tp + fp))}$$
          - title: Start from each true class
            text: |
              Recall is the flagged share of the cracked row, and the false positive rate is the flagged share of the sound row.
              $$\frac{@{tp}}{@{tp} + @{fn}} = @{pct(tp / (tp + fn))}$$
              $$\frac{@{fp}}{@{fp} + @{tn}} = @{pct(fp / (fp + tn))}$$
          - title: Use the whole table
            text: |
              Accuracy counts flagged cracks and passed sound welds alike.
              $$\frac{@{tp} + @{tn}}{@{n}} = @{pct((tp + tn) / n)}$$
        takeaway: Precision divides by what was flagged, and recall by what was really positive.
      - id: f1-from-report
        title: One score for a moderation model
        skill: 1
        kind: chain
        variants:
          - {pos: 80, flag: 40, tp: 32}
          - {pos: 50, flag: 150, tp: 45}
          - {pos: 120, flag: 75, tp: 60}
        let:
          P: tp / flag
          R: tp / pos
        prompt: |
          Among 1,000 comments, @{pos} are abusive. A model flags @{flag} comments, and @{flag - tp} of those turn out to be harmless. What is its F1 score for the abusive class?
        number:
          answer: 2 * P * R / (P + R)
          decimals: 3
          slips:
            - value: (P + R) / 2
              why: That is the ordinary mean of precision and recall. F1 is the harmonic mean, which leans toward the lower one.
            - value: P * R / (P + R)
              why: That drops the factor of 2, so even a perfect model would score only 0.5.
            - value: (1000 - flag - pos + 2 * tp) / 1000
              why: That is the accuracy, which is lifted by the many harmless comments left alone.
        verify: near(answer, tp / (tp + ((flag - tp) + (pos - tp)) / 2))
        steps:
          - title: Count the correct flags
            text: |
              Every flag that is not a false alarm is a true positive: $@{flag} - @{flag - tp} = @{tp}$.
          - title: Find precision and recall
            text: |
              Compare that count with all the flags, and then with all the abusive comments.
              $$P = \frac{@{tp}}{@{flag}} = @{P}$$
              $$R = \frac{@{tp}}{@{pos}} = @{R}$$
          - title: Take their harmonic mean
            text: |
              The result lies nearer the weaker measure, here @{P < R ? "precision" : "recall"}.
              $$F_1 = \frac{2 \times @{P} \times @{R}}{@{P} + @{R}} \approx @{fix(2 * P * R / (P + R), 3)}$$
        takeaway: F1 is high only when precision and recall both are, and it ignores true negatives.
      - id: recall-under-a-cap
        title: Best recall with few false alarms
        skill: 2
        kind: chain
        variants:
          - {ps: [95, 85, 70, 55, 30], ns: [80, 60, 40, 20, 10], cap: 20}
          - {ps: [90, 75, 70, 50, 25], ns: [85, 65, 45, 35, 15], cap: 40}
          - {ps: [80, 74, 58, 52, 44], ns: [84, 66, 48, 30, 12], cap: 20}
        let:
          k: cap / 20
          cut: ns[k + 1]
          hit: sum(ps > cut)
        prompt: |
          A detector flags every part whose score reaches a threshold. Ten validation parts have these scores.

          - Faulty (positive): @{ps}
          - Good (negative): @{ns}

          What is the highest true positive rate that any threshold gives while the false positive rate is at most @{cap}%?
        number:
          answer: 20 * hit
          unit: '%'
          slips:
            - value: 20 * sum(ps > ns[k])
              why: That stops as soon as the false positive rate reaches @{cap}%. The threshold can go lower, catching more faults, until just above @{cut}.
            - value: 10 * hit
              why: That divides the faults caught by all ten parts. The true positive rate divides by the five faulty ones.
        run:
          python: |
            ps, ns = @{ps}, @{ns}
            print(max(20 * sum(p >= t for p in ps) for t in range(101) if 20 * sum(n >= t for n in ns) <= @{cap}))
        steps:
          - title: Turn the limit into a count
            text: |
              The false positive rate is a share of the five good parts, so @{cap}% allows @{plural(k, "false alarm")}.
          - title: Lower the threshold as far as that allows
            text: |
              Lowering it never loses a fault. Flagging the good part that scores @{cut} would be one false alarm too many, so stop just above @{cut}.
          - title: Count the faults above it
            text: |
              Of the five faulty parts, @{hit} score more than @{cut}.
              $$\text{TPR} = \frac{@{hit}}{5} = @{20 * hit}\%$$
        takeaway: Under a cap on false alarms, lower the threshold until the next negative would break it.
      - id: precision-of-rare-class
        title: Trusting a flag for a rare condition
        skill: 1
        kind: chain
        variants:
          - {prev: 1, tpr: 90, fpr: 5}
          - {prev: 2, tpr: 80, fpr: 4}
          - {prev: 5, tpr: 70, fpr: 10}
        let:
          pos: 100 * prev
          tp: prev * tpr
          fp: (100 - prev) * fpr
        prompt: |
          On a test set with equal classes, a screening model has a recall of @{tpr}% and a false positive rate of @{fpr}%. It is then used where only @{prev}% of people have the condition. If both rates stay the same, what is its precision there?
        number:
          answer: 100 * tp / (tp + fp)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * tpr / (tpr + fpr)
              why: That is the precision with equal classes. In use there are far more healthy people to raise false alarms.
            - value: 100 - fpr
              why: That is the share of healthy people who are cleared, not the share of flags that are right.
        verify: near(answer / (100 - answer), (prev / (100 - prev)) * (tpr / fpr))
        steps:
          - title: Imagine a population of a handy size
            text: |
              Precision mixes the two classes, so it needs counts. Of 10,000 people, @{pos} have the condition and @{commas(10000 - pos)} do not.
          - title: Apply each rate to its own class
            text: |
              Recall acts on those with the condition, and the false positive rate on the rest.
              $$\begin{aligned} TP &= @{tpr / 100} \times @{pos} = @{tp} \\ FP &= @{fpr / 100} \times @{10000 - pos} = @{fp} \end{aligned}$$
          - title: Find the share of flags that are right
            text: |
              A small rate on a large class has produced most of the flags.
              $$\frac{@{tp}}{@{tp} + @{fp}} \approx @{pct(tp / (tp + fp), 1)}$$
        takeaway: Precision falls as positives get rarer, even though the ROC curve stays the same.
      - id: cheapest-roc-point
        title: The cheapest point on a curve
        skill: 2
        kind: chain
        variants:
          - {pos: 100, neg: 900, cm: 50, cf: 5, key: Q}
          - {pos: 50, neg: 1000, cm: 40, cf: 6, key: P}
          - {pos: 200, neg: 800, cm: 40, cf: 5, key: R}
          - {pos: 200, neg: 500, cm: 50, cf: 2, key: S}
        let:
          M: pos * [5, 3, 1, 0] / 10
          F: neg * [0, 1, 4, 8] / 10
          C: cm * M + cf * F
        prompt: |
          The ROC curve of a fraud detector is marked at four thresholds. A typical day has @{pos} fraudulent orders (the positives) and @{commas(neg)} honest ones. A missed fraud costs \$@{cm} and a false alarm costs \$@{cf}.

          Which threshold has the lowest expected daily cost?
        figures:
          - alt: An ROC curve with points, as (FPR, TPR), P at (0, 0.5), Q at (0.1, 0.7), R at (0.4, 0.9) and S at (0.8, 1).
            plot: |
              x 0..1 "False positive rate" step=0.1
              y 0..1 "True positive rate" step=0.1
              axes height=210
              line 0,0 0,0.5 0.1,0.7 0.4,0.9 0.8,1 1,1
              point 0,0.5 "P" below-right
              point 0.1,0.7 "Q" below-right
              point 0.4,0.9 "R" below-right
              point 0.8,1 "S" below
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Threshold P
              why: It raises no false alarms, but its @{M[1]} missed frauds cost @{money(C[1], 0)}.
            - id: Q
              text: Threshold Q
              why: It is nearest the top left corner, but that ignores the costs and class sizes. It comes to @{money(C[2], 0)}.
            - id: R
              text: Threshold R
              why: Its high recall looks attractive, but @{M[3]} misses and @{F[3]} false alarms come to @{money(C[3], 0)}.
            - id: S
              text: Threshold S
              why: It misses no fraud, but its @{F[4]} false alarms cost @{money(C[4], 0)}.
        run:
          python: |
            pts = {"P": (0, .5), "Q": (.1, .7), "R": (.4, .9), "S": (.8, 1)}
            m = @{neg} * @{cf} / (@{pos} * @{cm})
            print(max(pts, key=lambda k: pts[k][1] - m * pts[k][0]))
        steps:
          - title: Read both error rates at each point
            text: |
              The miss rate is 1 minus the height: 0.5, 0.3, 0.1 and 0 for P, Q, R and S. Their false positive rates are 0, 0.1, 0.4 and 0.8.
          - title: Turn the rates into daily counts
            text: |
              Misses come from the @{pos} frauds, and false alarms from the @{commas(neg)} honest orders.

              | Point | Misses | False alarms |
              |---|---|---|
              | P | @{M[1]} | @{F[1]} |
              | Q | @{M[2]} | @{F[2]} |
              | R | @{M[3]} | @{F[3]} |
              | S | @{M[4]} | @{F[4]} |
          - title: Price the mistakes and compare
            text: |
              In dollars, the four totals are
              $$\begin{aligned} C_P &= @{cm}(@{M[1]}) + @{cf}(@{F[1]}) = @{C[1]} \\ C_Q &= @{cm}(@{M[2]}) + @{cf}(@{F[2]}) = @{C[2]} \\ C_R &= @{cm}(@{M[3]}) + @{cf}(@{F[3]}) = @{C[3]} \\ C_S &= @{cm}(@{M[4]}) + @{cf}(@{F[4]}) = @{C[4]} \end{aligned}$$
              Threshold @{key} is the cheapest.
        takeaway: The best point on an ROC curve depends on both the costs and the sizes of the classes.
  - id: bias-variance-validation
    title: Bias, Variance and Validation
    cards:
      - title: Two ways to be wrong
        text: |
          A model with **high bias** is too rigid. It misses the pattern, so even its training error is far above the best achievable. Richer features, a more flexible model or a weaker penalty on the weights can help.

          A model with **high variance** fits the noise in its sample, so its validation error is far above its training error. More data, a simpler model or a stronger penalty can help.

          If 1% error is achievable, 3% in training and 12% in validation suggest 2 points of bias and 9 of variance.
      - title: Learning curves
        text: |
          A **learning curve** plots error against the size of the training set. A few examples are easy to memorize, so training error starts low and rises. Validation error starts high and falls toward it.

          More data closes the gap between the curves, but cannot be expected to push validation error below the level at which they meet. That level belongs to the model and its features.
        figures:
          - alt: As the training set grows, validation error falls and training error rises, and the two approach the same level.
            plot: |
              x 0..10 "Training set size" bare
              y 0..10 "Error" bare
              axes height=130 legend
              fn 4 + 6*exp(-0.4*x) on=0.5..10 "Validation"
              fn 4 - 4*exp(-0.4*x) on=0.5..10 "Training" dashed
      - title: Cross-validation
        text: |
          In **k-fold cross-validation**, the data outside the test set is cut into $k$ folds. Each fold takes one turn as the validation set while a fresh model trains on the other $k - 1$. So every row is predicted once, by a model that never saw it.

          Equal folds with errors of 4, 9 and 5 give $(4 + 9 + 5)/3 = 6$. Repeat this for each hyperparameter setting, choose the lowest mean, and refit that setting on all the folds together.
    problems:
      - id: read-learning-curves
        title: What to try next
        skill: 3
        variants:
          - {tr: [10, 16, 18, 19, 19], va: [32, 24, 21, 20, 20], key: flex}
          - {tr: [1, 2, 3, 3, 4], va: [34, 28, 24, 21, 18], key: data}
        prompt: |
          The plot shows a classifier's learning curves. Experts reach about 5% error from the same inputs. What is the main problem, and which remedy suits it?
        figures:
          - alt: At 1 to 5 thousand examples, training error is @{tr} percent, and validation error is @{va} percent.
            plot: |
              x 0..6 "Examples (thousands)" step=1
              y 0..35 "Error (%)" step=5
              axes legend
              line 1,@{va[1]} 2,@{va[2]} 3,@{va[3]} 4,@{va[4]} 5,@{va[5]} "Validation"
              line 1,@{tr[1]} 2,@{tr[2]} 3,@{tr[3]} 4,@{tr[4]} 5,@{tr[5]} "Training" dashed
        choice:
          pick: key
          options:
            - id: flex
              text: High bias, so use a more flexible model
              why: The model already fits its training data as well as the experts do. More flexibility would tend to widen the gap.
            - id: data
              text: High variance, so collect more examples
              why: The curves have already met and flattened, so more examples have almost no gap left to close.
            - id: biasdata
              text: High bias, so collect more examples
              why: More examples do not cure bias. A model too rigid for a small set is still too rigid for a large one.
            - id: varflex
              text: High variance, so use a more flexible model
              why: Flexibility does not cure variance. It gives a model more ways to fit noise.
        verify: 'answer == (tr[5] - 5 > va[5] - tr[5] ? "flex" : "data")'
        steps:
          - title: Compare the training error with what is achievable
            text: |
              With all the data, training error is about @{tr[5]}%, against the experts' 5%. The model @{key == "flex" ? "cannot fit even the examples that it has seen" : "has no trouble fitting the examples that it has seen"}.
          - title: Look at the gap between the curves
            text: |
              Validation error ends about @{plural(va[5] - tr[5], "point")} higher, so @{key == "flex" ? "almost nothing" : "a great deal"} is lost in moving to unseen data.
          - title: Treat the larger shortfall
            text: |
              @{key == "flex" ? "Two curves that level off together, far above the goal, mean high bias. The model needs more flexibility to lower that level." : "A wide gap means high variance. The validation curve is still falling, so more examples should keep narrowing it."}
        takeaway: High training error points to bias, and a wide gap above it points to variance.
      - id: four-diagnoses
        title: Diagnosing four models
        skill: 3
        prompt: |
          The labels in a task are so noisy that no model can get below about 14% error on new data. Four models end their learning curves at these errors. Match each to its diagnosis.
        match:
          - left: Training 14%, validation 15%
            right: Low bias, low variance
            why: Both errors are at about the noise floor, so there is little left to gain.
          - left: Training 27%, validation 28%
            right: High bias, low variance
            why: Training error is 13 points above the floor, with a gap of only 1.
          - left: Training 3%, validation 26%
            right: Low bias, high variance
            why: A training error far below the floor means that noise was memorized, and the gap is 23 points.
          - left: Training 25%, validation 39%
            right: High bias, high variance
            why: It is 11 points above the floor in training, and loses another 14 on unseen data.
        steps:
          - title: Measure training error from the floor
            text: |
              No model can avoid the 14% due to noise, so only error beyond it signals bias. Training errors of 27% and 25% do, while 14% and 3% do not.
          - title: Measure each gap
            text: |
              Variance shows as validation minus training error. The gaps $26 - 3 = 23$ and $39 - 25 = 14$ are wide, and the other two are 1 point each.
          - title: Combine the two readings
            text: |
              The tests are separate, so a model can fail both, like the one at 25% and 39%, or neither, like the one at 14% and 15%.
        takeaway: Judge bias against the best achievable error, not against zero.
      - id: degree-by-folds
        title: Choosing a degree from fold errors
        skill: 4
        variants:
          - {A: [14, 15, 16], B: [9, 11, 10], C: [6, 15, 12], D: [8, 21, 13], key: d2}
          - {A: [20, 21, 19], B: [10, 18, 17], C: [13, 12, 14], D: [16, 9, 23], key: d3}
          - {A: [8, 9, 7], B: [7, 8, 15], C: [5, 14, 14], D: [12, 19, 11], key: d1}
        prompt: |
          Polynomials of four degrees are compared by cross-validation with three equal folds. The table gives the mean squared error on each held-out fold. Which degree does cross-validation select?

          | Degree | Fold 1 | Fold 2 | Fold 3 |
          |---|---|---|---|
          | 1 | @{A[1]} | @{A[2]} | @{A[3]} |
          | 2 | @{B[1]} | @{B[2]} | @{B[3]} |
          | 3 | @{C[1]} | @{C[2]} | @{C[3]} |
          | 4 | @{D[1]} | @{D[2]} | @{D[3]} |
        choice:
          pick: key
          shuffle: false
          options:
            - id: d1
              text: Degree 1
              why: It is simple and steady across folds, but steadily poor, with a mean of @{mean(A)}.
            - id: d2
              text: Degree 2
              why: It wins one fold, but all three count, and its mean is @{mean(B)}.
            - id: d3
              text: Degree 3
              why: It has the lowest single entry, @{min(C)}, but one fold can be lucky. Its mean is @{mean(C)}.
            - id: d4
              text: Degree 4
              why: The highest degree fits training data best, but its held-out errors average @{mean(D)}.
        run:
          python: |
            rows = {"d1": @{A}, "d2": @{B}, "d3": @{C}, "d4": @{D}}
            print(min(rows, key=lambda k: sum(rows[k])))
        steps:
          - title: Decide how to combine the folds
            text: |
              Each fold is a noisy estimate of the same error on new data. They are equal in size, so each degree is scored by the plain mean of its row.
          - title: Score each degree
            text: |
              - Degree 1: $@{sum(A)}/3 = @{mean(A)}$
              - Degree 2: $@{sum(B)}/3 = @{mean(B)}$
              - Degree 3: $@{sum(C)}/3 = @{mean(C)}$
              - Degree 4: $@{sum(D)}/3 = @{mean(D)}$
          - title: Select and refit
            text: |
              The lowest mean is @{min(mean(A), mean(B), mean(C))}, so degree @{key == "d1" ? 1 : (key == "d2" ? 2 : 3)} is chosen and then fitted again on all three folds.
        takeaway: Cross-validation chooses by the mean over folds, not by the best single fold.
      - id: grid-search-fits
        title: The cost of a grid search
        skill: 4
        kind: chain
        variants:
          - {n: 1000, k: 5, a: 4, b: 3}
          - {n: 2000, k: 10, a: 3, b: 2}
          - {n: 4000, k: 4, a: 5, b: 3}
        let:
          s: n / 1000
          t: s * (k - 1) / k
        prompt: |
          A grid search tries every pairing of @{a} tree depths and @{b} leaf sizes, using @{k}-fold cross-validation on @{commas(n)} rows. It then refits the best pairing once on all the rows.

          A fit takes 1 second for every 1,000 rows that it trains on, in proportion, and scoring takes no time. How long do all the fits take, run one after another?
        number:
          answer: a * b * k * t + s
          unit: s
          slips:
            - value: a * b * k * s + s
              why: That trains every cross-validation model on all the rows. Each leaves one fold out.
            - value: a * b * s + s
              why: That trains each cross-validation model on a single fold. One fold is held out, and the other @{k - 1} are trained on.
            - value: a * b * k * t
              why: That leaves out the final refit on all the rows.
        run:
          python: |
            n, k = @{n}, @{k}
            rows = n
            for fold in range(k):
                size = sum(r % k != fold for r in range(n))
                for depth in range(@{a}):
                    for leaf in range(@{b}):
                        rows += size
            print(rows // 1000)
        steps:
          - title: Count the fits in the search
            text: |
              Every pairing needs a fresh model for each held-out fold.
              $$@{a} \times @{b} \times @{k} = @{a * b * k}$$
          - title: Find how long one of them takes
            text: |
              Each trains on all the folds but one.
              $$\frac{@{k - 1}}{@{k}} \times @{n} = @{1000 * t}$$
              That many rows take @{t} s.
          - title: Add the refit
            text: |
              The winner is trained once more on every row, which takes @{s} s.
              $$@{a * b * k} \times @{t} + @{s} = @{a * b * k * t + s}\ \text{s}$$
        takeaway: Each setting costs k fits, and each fit trains on k − 1 of the folds.
      - id: leave-one-out-neighbors
        title: Tuning neighbors by leaving one out
        skill: 4
        kind: chain
        variants:
          - {ys: [2, 8, 4, 10]}
          - {ys: [2, 4, 10, 14]}
          - {ys: [6, 2, 8, 4]}
        let:
          p1: '[ys[2], ys[1], ys[2], ys[3]]'
          p2: '[ys[2] + ys[3], ys[1] + ys[3], ys[1] + ys[2], ys[2] + ys[3]] / 2'
          s1: (ys - p1) .^ 2
          s2: (ys - p2) .^ 2
        prompt: |
          A model predicts $y$ as the mean target of the $m$ training points nearest in $x$. The data are (1, @{ys[1]}), (2, @{ys[2]}), (4, @{ys[3]}) and (8, @{ys[4]}).

          You choose between $m = 1$ and $m = 2$ by 4-fold cross-validation, with one point in each fold. What is the cross-validated mean squared error of the better setting?
        number:
          answer: min(mean(s1), mean(s2))
          slips:
            - value: '0'
              why: That lets each point be its own nearest neighbor. A held-out point is not in the training data.
            - value: max(mean(s1), mean(s2))
              why: 'That is the error of $m = @{mean(s1) > mean(s2) ? 1 : 2}$. The other setting scores lower.'
        run:
          python: |
            data = list(zip([1, 2, 4, 8], @{ys}))
            def cv(m):
                total = 0
                for x, y in data:
                    rest = sorted((abs(u - x), v) for u, v in data if u != x)
                    total += (y - sum(v for _, v in rest[:m]) / m) ** 2
                return total / 4
            print(min(cv(1), cv(2)))
        steps:
          - title: Find each point's neighbors among the other three
            text: |
              A held-out point cannot help to predict itself.

              | Held-out $x$ | Nearest | Next |
              |---|---|---|
              | 1 | 2 | 4 |
              | 2 | 1 | 4 |
              | 4 | 2 | 1 |
              | 8 | 4 | 2 |
          - title: Score one neighbor
            text: |
              Copying the nearest target predicts @{p1}, against the true @{ys}. The squared errors average
              $$\frac{@{s1[1]} + @{s1[2]} + @{s1[3]} + @{s1[4]}}{4} = @{mean(s1)}$$
          - title: Score two neighbors
            text: |
              Averaging the two nearest targets predicts @{p2}.
              $$\frac{@{s2[1]} + @{s2[2]} + @{s2[3]} + @{s2[4]}}{4} = @{mean(s2)}$$
          - title: Keep the lower error
            text: |
              Cross-validation selects $m = @{mean(s1) < mean(s2) ? 1 : 2}$, with an error of @{min(mean(s1), mean(s2))}. Training error could not have made this choice, since one neighbor always scores 0 there.
        takeaway: Cross-validation compares settings fairly because no point helps to predict itself.
  - id: penalizing-weights
    title: Penalizing Large Weights
    cards:
      - title: Ridge and lasso
        text: |
          **Regularization** adds a price for large weights to the training loss. **Ridge** charges for their squares, and **lasso** for their absolute values.
          $$J_\text{ridge} = \text{MSE} + \lambda\sum w_j^2$$
          $$J_\text{lasso} = \text{MSE} + \lambda\sum |w_j|$$
          The intercept is normally left out. With an MSE of 5, weights of 1 and −4, and $\lambda = 2$, ridge gives $5 + 2(1 + 16) = 39$ and lasso gives $5 + 2(1 + 4) = 15$.
      - title: Turning up the penalty
        text: |
          At $\lambda = 0$ the fit is ordinary least squares, which has the lowest training error. As $\lambda$ grows, the weights shrink overall and the training error rises.

          Error on new data often falls at first, as variance drops, and then rises as bias takes over. With an enormous $\lambda$, only the intercept is left and the model predicts the training mean. Choose $\lambda$ by cross-validation.
        figures:
          - alt: As the penalty grows, training error rises steadily, while validation error falls to a minimum and then rises.
            plot: |
              x 0..10 "Penalty strength λ" bare
              y 0..10 "Error" bare
              axes height=130 legend
              curve 0,7 4,4 10,9 "Validation"
              curve 0,1 4,2.5 10,8.3 "Training" dashed
      - title: Why lasso gives exact zeros
        text: |
          Ridge pulls on a weight with the slope $2\lambda w$, which fades near zero. So it shrinks weights but almost never removes one. Lasso pulls with the full $\lambda$ however small the weight, so weak features end at exactly zero.

          To minimize $(w - 3)^2 + \lambda|w|$ with $w > 0$, set the derivative $2(w - 3) + \lambda$ to zero. Then $w = 3 - \lambda/2$, which reaches 0 at $\lambda = 6$ and stays there for any stronger penalty.
    problems:
      - id: ridge-objective
        title: A loss with a ridge penalty
        skill: 5
        variants:
          - {b: 4, ws: [3, -2, 0.5], mse: 6, lam: 0.4}
          - {b: 5, ws: [-4, 1.5, 2], mse: 3, lam: 0.2}
          - {b: 2, ws: [2, -5, 3], mse: 8, lam: 0.1}
        let:
          S: sum(ws .^ 2)
        prompt: |
          This model has a training MSE of @{mse}.
          $$\hat y = @{lincomb([b, ws[1], ws[2], ws[3]], ["", "x_1", "x_2", "x_3"])}$$
          What is its ridge loss, $\text{MSE} + \lambda\sum w_j^2$, with $\lambda = @{lam}$? The intercept is not penalized.
        number:
          answer: mse + lam * S
          slips:
            - value: mse + lam * (S + b^2)
              why: That also charges for the intercept, @{b}.
            - value: mse + lam * sum(abs(ws))
              why: That adds the absolute values of the weights, which is the lasso penalty.
            - value: lam * S
              why: That is the penalty alone. The loss also includes the MSE.
        verify: near(sqrt(abs(answer - mse) / lam), norm(ws))
        steps:
          - title: Pick out the penalized numbers
            text: |
              Only the weights on features count: @{ws}. The intercept @{b} just sets the overall level.
          - title: Add their squares
            text: |
              Squaring makes a negative weight cost as much as a positive one.
              $$@{ws[1]^2} + @{ws[2]^2} + @{ws[3]^2} = @{S}$$
          - title: Scale the penalty and add the error
            text: |
              The strength $\lambda$ multiplies the penalty only.
              $$J = @{mse} + @{lam} \times @{S} = @{mse + lam * S}$$
        takeaway: A ridge loss is the training error plus λ times the sum of the squared weights.
      - id: match-the-fits
        title: Recognizing a penalty by its weights
        skill: 6
        prompt: |
          One regression with three standardized, uncorrelated features is fitted in four ways. Match each set of weights to the fit that produced it.
        match:
          - left: (6, −3, 1)
            right: No penalty
            why: Every weight is at its largest here, so nothing has shrunk them.
          - left: (3, −1.5, 0.5)
            right: Ridge
            why: All three are shrunk in proportion, and even the smallest survives.
          - left: (4.5, −1.5, 0)
            right: The weaker lasso
            why: Each weight moves up to 1.5 toward zero, which removes only the smallest.
          - left: (2, 0, 0)
            right: The stronger lasso
            why: Each weight moves up to 4 toward zero, which only the largest survives.
        steps:
          - title: Find the fit that nothing has shrunk
            text: |
              Both penalties pull weights toward zero, so the largest set, (6, −3, 1), is plain least squares.
          - title: Look for exact zeros
            text: |
              Ridge's pull fades as a weight gets small, so it leaves all three alive, as in (3, −1.5, 0.5). The two sets with zeros come from lasso.
          - title: Rank the two sparse fits
            text: |
              A stronger lasso leaves a smaller total of absolute weights. That total is 2 for (2, 0, 0), against $4.5 + 1.5 = 6$ for the other.
        takeaway: With uncorrelated features, ridge shrinks every weight, while lasso removes more of them as it gets stronger.
      - id: lasso-break-even
        title: When the sparser model wins
        skill: 5
        kind: chain
        variants:
          - {A: [4, -3, 1], B: [3, -1, 0], ea: 2, eb: 5}
          - {A: [5, -2, 2], B: [4, 0, 0], ea: 3, eb: 9}
          - {A: [-6, 3, 2], B: [-2, 1, 0], ea: 4, eb: 16}
        let:
          a: sum(abs(A))
          b: sum(abs(B))
        prompt: |
          Two candidate models are compared by their lasso loss, $\text{MSE} + \lambda\sum |w_j|$.

          | Model | Weights | MSE |
          |---|---|---|
          | P | @{A} | @{ea} |
          | Q | @{B} | @{eb} |

          Above what value of $\lambda$ does Q have the lower loss?
        number:
          answer: (eb - ea) / (a - b)
          decimals: 2
          slips:
            - value: (eb - ea) / (sum(A .^ 2) - sum(B .^ 2))
              why: That squares the weights, which finds the crossover for ridge.
            - value: (a - b) / (eb - ea)
              why: That has the ratio upside down. It is the saving in weights that gets multiplied by $\lambda$.
        verify: near(ea + answer * norm(A, 1), eb + answer * norm(B, 1))
        steps:
          - title: Total each model's absolute weights
            text: |
              Signs are dropped, so that weights cannot cancel. P has $@{abs(A[1])} + @{abs(A[2])} + @{abs(A[3])} = @{a}$ and Q has $@{abs(B[1])} + @{abs(B[2])} + @{abs(B[3])} = @{b}$.
          - title: Write the condition for Q to win
            text: |
              Q starts with more error, but its loss grows more slowly with $\lambda$.
              $$@{eb} + @{b}\lambda < @{ea} + @{a}\lambda$$
          - title: Solve for the strength
            text: |
              Collecting terms gives $@{eb - ea} < @{a - b}\lambda$, so the crossover is at
              $$\lambda = \frac{@{eb - ea}}{@{a - b}} = @{fix((eb - ea) / (a - b), 2)}$$
        takeaway: The penalty strength is the amount of training error worth paying for one unit less of weight.
      - id: features-on-lasso-path
        title: Features left by a tuned lasso
        skill: 6
        kind: chain
        variants:
          - {va: [68, 59, 53, 57, 65]}
          - {va: [52, 44, 49, 58, 66]}
          - {va: [85, 74, 66, 61, 67]}
        let:
          lam: sum((va <= min(va)) .* [0, 2, 4, 6, 8])
          gone: lam / 2
        prompt: |
          A lasso model with five features is fitted at five penalty strengths. The table gives its training and cross-validated MSE, and the plot has a line for each feature's weight.

          | $\lambda$ | Training | Cross-val. |
          |---|---|---|
          | 0 | 20 | @{va[1]} |
          | 2 | 24 | @{va[2]} |
          | 4 | 35 | @{va[3]} |
          | 6 | 47 | @{va[4]} |
          | 8 | 57 | @{va[5]} |

          How many features does the model use at the strength expected to do best on new data?
        figures:
          - alt: Five weights start at 4.5, −3.5, 2.5, −1.5 and 0.5 and move in straight lines to zero, reaching it at λ = 9, 7, 5, 3 and 1 respectively.
            plot: |
              x 0..10 "λ" step=2
              y -4..5 "Weight" step=2
              line 0,4.5 9,0 10,0 blue
              line 0,-3.5 7,0 orange
              line 0,2.5 5,0 green
              line 0,-1.5 3,0 red
              line 0,0.5 1,0 purple
        number:
          answer: 5 - gone
          slips:
            - value: '5'
              why: That chooses by training error, which always favors no penalty at all.
            - value: gone
              why: That counts the features that the lasso has removed, not those that remain.
        run:
          python: |
            lam = min(zip(@{va}, [0, 2, 4, 6, 8]))[1]
            grid = [g / 10 for g in range(-50, 51)]
            fits = [min(grid, key=lambda w: (w - c) ** 2 + lam * abs(w)) for c in [4.5, -3.5, 2.5, -1.5, 0.5]]
            print(sum(w != 0 for w in fits))
        steps:
          - title: Choose the strength from the column that predicts new data
            text: |
              Training error only rises with $\lambda$, so it cannot guide the choice. The cross-validated error is lowest, @{min(va)}, at $\lambda = @{lam}$.
          - title: Read the plot at that strength
            text: |
              The weights reach zero at $\lambda$ values of 1, 3, 5, 7 and 9, and stay there. By $\lambda = @{lam}$, that has happened to @{gone} of them.
          - title: Count what is left
            text: |
              A feature with a weight of zero has no effect on any prediction, so the model uses $5 - @{gone} = @{5 - gone}$ features.
        takeaway: Tuning a lasso's strength also chooses which features stay in the model.
      - id: weaken-the-penalty
        title: Easing a heavy penalty
        skill: 6
        kind: chain
        prompt: |
          A ridge regression with $\lambda = 1000$ has a training MSE of 47 and a validation MSE of 48. Always predicting the mean scores about 50, while another linear model on the same features reaches a validation MSE of 20.

          What most likely happens to the two errors when $\lambda$ is lowered to 100?
        choice:
          right: Training falls and validation falls
          wrong:
            - text: Training falls and validation rises
              why: That happens when a model is already on the overfitting side. This one barely beats the mean and has almost no gap.
            - text: Training rises and validation falls
              why: That is what a stronger penalty does to an overfitted model. A weaker one cannot raise the training error.
            - text: Training rises and validation rises
              why: That treats a lower $\lambda$ as a tighter limit. It multiplies the penalty, so lowering it frees the weights.
        steps:
          - title: Diagnose the current model
            text: |
              Errors of 47 and 48 are close to each other and to the mean's 50, though 20 is achievable. The penalty has pressed the weights almost to zero, which is high bias.
          - title: Follow the training error
            text: |
              With a smaller $\lambda$, weights cost less, so the fit uses larger ones to follow the training data more closely. Training error falls.
          - title: Follow the validation error
            text: |
              The other model shows that the features hold a real pattern. The freed weights pick that up well before noise matters, so validation error should fall too.
        takeaway: A weaker penalty lowers training error, and lowers validation error too while the model underfits.
      - id: ridge-at-lasso-zero
        title: One strength, two penalties
        skill: 6
        kind: chain
        variants:
          - {a: 3, c: 2}
          - {a: 2, c: 4.5}
          - {a: 4, c: 1.5}
        let:
          lam: 2 * a * c
        prompt: |
          A model with one weight has the training error
          $$E = @{a}(w - @{c})^2 + 1$$
          Let $\lambda$ be the smallest strength at which minimizing the lasso loss $E + \lambda|w|$ gives exactly $w = 0$.

          With that same $\lambda$, what weight minimizes the ridge loss $E + \lambda w^2$?
        number:
          answer: a * c / (a + lam)
          decimals: 3
          slips:
            - value: '0'
              why: That is the lasso's weight. Ridge's pull vanishes at zero, so it cannot hold the weight there.
            - value: lam
              why: That is the strength $\lambda$. It still has to be put into the ridge loss.
            - value: c / (1 + c)
              why: That uses $\lambda = @{a * c}$, losing the factor of 2 from the derivative of the squared error.
        verify: L = -slope(f(w) = a * (w - c)^2 + 1, 0); near(answer, argmin(g(w) = a * (w - c)^2 + 1 + L * w^2, -5, 5), 0.0001)
        steps:
          - title: Find where the lasso loss is flat
            text: |
              For a positive weight $|w| = w$, so the derivative is zero when
              $$@{2 * a}(w - @{c}) + \lambda = 0$$
              That gives $w = @{c} - \lambda/@{2 * a}$.
          - title: Raise the strength until the weight vanishes
            text: |
              The weight falls steadily with $\lambda$, and first reaches zero at
              $$\lambda = @{2 * a} \times @{c} = @{lam}$$
          - title: Set the ridge derivative to zero
            text: |
              The penalty $@{lam}w^2$ has the derivative $@{2 * lam}w$.
              $$@{2 * a}(w - @{c}) + @{2 * lam}w = 0$$
          - title: Solve for the weight
            text: |
              Collecting terms gives $@{2 * a + 2 * lam}w = @{lam}$.
              $$w = \frac{@{lam}}{@{2 * a + 2 * lam}} = @{fix(a * c / (a + lam), 3)}$$
              Ridge has shrunk the weight from @{c}, but has not removed it.
        takeaway: Lasso subtracts from a weight until it is zero, while ridge only divides it.
