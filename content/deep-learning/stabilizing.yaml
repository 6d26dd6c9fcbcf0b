skills:
  - Scale initial weights by the Xavier or He rule
  - Clip a gradient to a maximum norm
  - Apply batch and layer normalization
  - Work out activations under dropout
  - Choose augmentations that keep the label true
  - Pick a checkpoint by early stopping
lessons:
  - id: keeping-scale
    title: Keeping Signals in Scale
    cards:
      - title: Start at the right size
        text: |
          A unit sums $n$ inputs, its **fan-in**. With independent, zero-mean weights of variance $s^2$, its pre-activation has $ns^2$ times the inputs' mean square. A ReLU then halves that mean square.

          **He** initialization cancels both effects with $s^2 = 2/n$, so a fan-in of 8 needs $s = 0.5$. **Xavier** initialization, suited to tanh, uses
          $$s^2 = \frac{2}{n_\text{in} + n_\text{out}}$$
          A uniform draw from $-a$ to $a$ has the variance $a^2/3$.
      - title: Cap the length of a gradient
        text: |
          **Clipping by norm** guards against a rare, huge gradient. If its Euclidean length exceeds a limit $c$, every component is multiplied by $c/\|g\|$. A shorter gradient is left alone.

          With a limit of 1, the gradient $(3, 4)$ has length 5 and becomes $(0.6, 0.8)$. Its direction is unchanged, which would not be so if each component were capped separately. The **global** norm treats all the model's gradients as one long vector.
    problems:
      - id: he-scale
        title: The spread of He weights
        skill: 1
        variants:
          - {n: 200, m: 50}
          - {n: 800, m: 200}
          - {n: 50, m: 800}
        prompt: |
          A dense ReLU layer has @{n} inputs and @{m} outputs. What **standard deviation** does He initialization, based on fan-in, give its weights?
        number:
          answer: sqrt(2 / n)
          slips:
            - value: 2 / n
              why: That is the variance, whose square root is still needed.
            - value: sqrt(2 / m)
              why: That uses the number of outputs, but each unit sums over the inputs.
        verify: near(sumOf(f(k) = answer^2, 1, n) / 2, 1)
        steps:
          - title: Count the terms in one unit's sum
            text: |
              There are @{n}, and their variances add.
          - title: Choose the variance that keeps the signal's size
            text: |
              The factor 2 makes up for the half that ReLU removes.
              $$s^2 = \frac{2}{@{n}} = @{2 / n}$$
          - title: Convert it to a spread
            text: |
              The standard deviation is $\sqrt{@{2 / n}} = @{sqrt(2 / n)}$.
        takeaway: Four times the fan-in calls for weights half as large.
      - id: clip-a-vector
        title: Clipping one gradient
        skill: 2
        variants:
          - {g: [6, -8], c: 5}
          - {g: [-9, 12], c: 3}
          - {g: [16, 12], c: 4}
        let:
          n: norm(g)
        prompt: |
          The gradient $(@{g})$ is clipped to a maximum Euclidean norm of @{c}. What is the result?
        choice:
          show: '$(@{it})$'
          right: {value: g * c / n}
          wrong:
            - value: sign(g) * c
              why: That caps each component separately, which turns the vector and leaves it too long.
            - value: g / n
              why: That shrinks it to length 1, not to the limit.
            - value: round(g * c / sum(abs(g)), 2)
              why: That measures its length by adding the sizes of the components.
        verify: near(hypot(answer[1], answer[2]), c) and near(atan2(answer[2], answer[1]), atan2(g[2], g[1]))
        steps:
          - title: Measure the gradient
            text: |
              Its length is over the limit.
              $$\sqrt{@{g[1]^2} + @{g[2]^2}} = @{n}$$
          - title: Find the factor that brings it to the limit
            text: |
              It is $@{c}/@{n} = @{c / n}$.
          - title: Apply it to both components
            text: |
              One common factor keeps the direction, and gives $(@{g * c / n})$.
        takeaway: Clipping by norm shortens a gradient without turning it.
      - id: xavier-uniform
        title: The range of Xavier weights
        skill: 1
        kind: chain
        variants:
          - {n: 256, m: 128}
          - {n: 100, m: 20}
          - {n: 512, m: 300}
        prompt: |
          A tanh layer has @{n} inputs and @{m} outputs. Its weights are drawn uniformly from $-a$ to $a$, with the Xavier variance that balances fan-in and fan-out. Find $a$.
        number:
          answer: sqrt(6 / (n + m))
          significant: 3
          slips:
            - value: sqrt(2 / (n + m))
              why: That is the standard deviation. A uniform range must reach further to have that spread.
            - value: sqrt(6 / n)
              why: That is the He range, which uses only the fan-in.
        verify: near(integrate(f(w) = w^2 / (2 * answer), -answer, answer) * mean([n, m]), 1)
        steps:
          - title: Find the variance that is wanted
            text: |
              Xavier's rule serves both the forward and backward passes, with $s^2 = 2/@{n + m}$.
          - title: Match the uniform distribution to it
            text: |
              Its variance is $a^2/3$, so $a^2 = 6/@{n + m}$.
          - title: Solve for the limit
            text: |
              This is about 1.73 standard deviations.
              $$a = \sqrt{\frac{6}{@{n + m}}} \approx @{sig(sqrt(6 / (n + m)), 3)}$$
        takeaway: An initialization rule fixes the variance, and the distribution's shape then fixes its range.
      - id: global-clip
        title: One layer's step after global clipping
        skill: 2
        kind: chain
        variants:
          - {g: [4, 4, 2], c: 3, r: 0.1}
          - {g: [6, 2, 3], c: 3.5, r: 0.2}
          - {g: [8, 1, 4], c: 1.8, r: 0.5}
        let:
          n: norm(g)
        prompt: |
          The gradients of a model's three layers have the Euclidean norms @{g[1]}, @{g[2]} and @{g[3]}. They are clipped to a **global** norm of @{c}, and plain SGD steps with a learning rate of @{r}. How long is the step of the first layer's weights?
        number:
          answer: r * g[1] * c / n
          slips:
            - value: r * c
              why: That clips the layer on its own, but the limit is shared by all three.
            - value: r * g[1] * c / sum(g)
              why: That adds the layers' norms. It is their squares that add.
        verify: near(norm(g * answer / (r * g[1])), c)
        steps:
          - title: Join the layers into one vector
            text: |
              They hold different components, so their squared lengths add.
              $$\sqrt{@{g[1]^2} + @{g[2]^2} + @{g[3]^2}} = @{n}$$
          - title: Shrink the first layer by the common factor
            text: |
              Every layer is scaled alike.
              $$@{g[1]} \times \frac{@{c}}{@{n}} = @{g[1] * c / n}$$
          - title: Turn the gradient into a step
            text: |
              SGD moves these weights by $@{r} \times @{g[1] * c / n} = @{r * g[1] * c / n}$.
        takeaway: Under global clipping, a spike in one layer shortens the step of every layer.
      - id: wrong-init-depth
        title: The wrong rule in a deep stack
        skill: 1
        kind: chain
        variants:
          - {n: 256, L: 10}
          - {n: 512, L: 12}
          - {n: 128, L: 8}
        prompt: |
          A stack of @{L} dense ReLU layers, all of width @{n} with zero biases, is given Xavier initialization. By the usual variance analysis, the activations' **root mean square** is divided by what factor across the stack?
        number:
          answer: 2^(L / 2)
          slips:
            - value: 2^L
              why: That is the factor for the mean square, not for its root.
            - value: 1
              why: Xavier weights preserve the size through the linear part, but each ReLU then removes some.
        verify: near(1 / answer, iterate(f(s) = sqrt(n * (2 / (n + n)) * s^2 / 2), 1, L))
        steps:
          - title: Follow the mean square through the weights
            text: |
              With equal fan-in and fan-out, their variance is $1/@{n}$. Summing @{n} terms leaves the mean square unchanged.
          - title: Follow it through the activations
            text: |
              Each ReLU zeroes half of a symmetric signal, so the stack divides the mean square by $2^@{L} = @{2^L}$.
          - title: Return to the size of the activations
            text: |
              Their root mean square is divided by $\sqrt{@{2^L}} = @{2^(L / 2)}$.
        takeaway: A small error in the initial scale compounds with every layer.
  - id: normalizing-and-dropping
    title: Normalization and Dropout
    cards:
      - title: Standardize, then rescale
        text: |
          A normalization layer subtracts a mean $\mu$, divides by a standard deviation $\sigma$, and applies a learned scale and shift.
          $$y = \gamma\,\frac{x - \mu}{\sigma} + \beta$$
          The variance divides by the count, so the values 2 and 8 have $\mu = 5$ and $\sigma = 3$.

          **Batch norm** takes its statistics for one feature across the batch. At inference, it uses stored running averages instead. **Layer norm** takes them for one example across its features, at all times.
      - title: Dropout
        text: |
          In training, **dropout** zeroes each activation independently with probability $p$, so that no unit can be relied on. The usual **inverted** form divides the survivors by $1 - p$, which keeps every expected value the same. At inference it does nothing.

          With $p = 0.5$, an activation of 3 becomes 0 or 6. Its mean is still 3, but its mean square is 18, so it has gained a variance of $18 - 9 = 9$.
    problems:
      - id: dropout-pass
        title: A training pass with dropout
        skill: 4
        variants:
          - {h: [2, 5, 4, 6], p: 0.2}
          - {h: [3, 4, 1, 5], p: 0.25}
          - {h: [1, 7, 2, 3], p: 0.4}
        let:
          s: sum(h) - h[2]
        prompt: |
          The activations $(@{h})$ pass through inverted dropout with a **drop** probability of @{p}, and are then added up. In one training pass, only the second is dropped. What is the sum?
        number:
          answer: s / (1 - p)
          slips:
            - value: s
              why: That drops the unit without scaling up the survivors.
            - value: s / p
              why: That divides by the chance of being dropped, not of being kept.
        verify: near(answer * (1 - p), dot(h, [1, 0, 1, 1]))
        steps:
          - title: Apply the mask
            text: |
              The survivors add up to $@{h[1]} + @{h[3]} + @{h[4]} = @{s}$.
          - title: Find the chance of surviving
            text: |
              It is $1 - @{p} = @{1 - p}$. The scaling uses this, whatever share happened to survive.
          - title: Make up for the expected loss
            text: |
              Each survivor is divided by that chance.
              $$\frac{@{s}}{@{1 - p}} = @{s / (1 - p)}$$
        takeaway: Inverted dropout scales up during training so that inference needs no change.
      - id: batch-norm-output
        title: One feature through batch norm
        skill: 3
        variants:
          - {u: [1, 3, 4, 5, 7], G: 2, b: 1}
          - {u: [4, 8, 10, 12, 16], G: 3, b: -1}
          - {u: [2, 2, 2, 2, 12], G: 0.5, b: 2}
        let:
          m: mean(u)
          v: variance(u, "uncorrected")
          z: (u[5] - m) / sqrt(v)
        prompt: |
          In a training batch, one feature takes the values @{u}. Batch norm has the scale $\gamma = @{G}$ and the shift $\beta = @{b}$. What does it output for the last example? The variance divides by the batch size, and $\epsilon$ is negligible.
        number:
          answer: G * z + b
          slips:
            - value: G * (u[5] - m) / v + b
              why: That divides by the variance, not by the standard deviation.
            - value: G * (z + b)
              why: That shifts before scaling, so the shift is scaled too.
        verify: near((answer - b) / G * sqrt(dot(u, u) / 5 - (sum(u) / 5)^2) + sum(u) / 5, u[5])
        steps:
          - title: Find the batch's center and spread
            text: |
              The mean is @{m}. The squared deviations add up to @{5 * v}, so the variance is @{v} and the standard deviation is @{sqrt(v)}.
          - title: Standardize the example
            text: |
              This counts its distance from the mean in standard deviations.
              $$\frac{@{u[5]} - @{m}}{@{sqrt(v)}} = @{z}$$
          - title: Apply the learned scale and shift
            text: |
              They set the feature's new spread and center.
              $$@{G} \times @{z} @{signed(b)} = @{G * z + b}$$
        takeaway: In training, an example's batch norm output depends on the rest of its batch.
      - id: which-axis
        title: Layer norm on a small batch
        skill: 3
        kind: chain
        variants:
          - {P: [8, 3, 1], Q: [10, 5, 9]}
          - {P: [1, 5, 6], Q: [0, 8, 10]}
          - {P: [6, 1, 8], Q: [9, 12, 6]}
        let:
          m: mean(P)
          v: variance(P, "uncorrected")
          A: concat(P, Q)
        prompt: |
          Layer norm, with scale 1, shift 0 and a negligible $\epsilon$, is applied to this batch of two examples. Variances divide by the count. What does it output for feature 1 of example P?

          | Example | $f_1$ | $f_2$ | $f_3$ |
          |---|---|---|---|
          | P | @{P[1]} | @{P[2]} | @{P[3]} |
          | Q | @{Q[1]} | @{Q[2]} | @{Q[3]} |
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: '(P[1] - m) / sqrt(v)'}
          wrong:
            - value: sign(P[1] - Q[1])
              why: That standardizes down the column, as batch norm would.
            - value: (P[1] - mean(A)) / std(A, "uncorrected")
              why: That pools both examples, but each gets its own statistics.
            - value: (P[1] - m) / v
              why: That uses the right values, but divides by their variance.
        verify: near(answer * sqrt(3 * dot(P, P) - sum(P)^2), 3 * P[1] - sum(P))
        steps:
          - title: Choose the values that share statistics
            text: |
              Layer norm looks across one example's features, so only @{P} matter. Their mean is @{m}.
          - title: Find their variance
            text: |
              Average the three squared deviations.
              $$\frac{@{(P[1] - m)^2} + @{(P[2] - m)^2} + @{(P[3] - m)^2}}{3} \approx @{fix(v, 3)}$$
          - title: Standardize the first feature
            text: |
              Example Q plays no part.
              $$\frac{@{P[1]} - @{m}}{\sqrt{@{fix(v, 3)}}} \approx @{fix((P[1] - m) / sqrt(v), 2)}$$
        takeaway: Layer norm treats each example alone, so it works the same at any batch size.
      - id: fold-batch-norm
        title: Folding batch norm into a layer
        skill: 3
        kind: chain
        variants:
          - {b: 1, m: 5, v: 4, G: 3, B: 2}
          - {b: 2, m: 8, v: 16, G: 2, B: 1}
          - {b: 4, m: 1, v: 25, G: 2, B: 0.5}
        let:
          k: G / sqrt(v)
        prompt: |
          A unit computes $z = wx + @{b}$. Batch norm follows, with the running mean @{m}, running **variance** @{v}, scale @{G} and shift @{B}. At inference, the two can be merged into $y = w'x + b'$. Find $b'$, ignoring $\epsilon$.
        number:
          answer: k * (b - m) + B
          slips:
            - value: G / v * (b - m) + B
              why: That divides by the running variance without taking its root.
            - value: B - k * m
              why: That loses the unit's own bias, which also passes through the normalization.
        verify: near((answer - B) / G * sqrt(v) + m, b)
        steps:
          - title: See why the normalization is linear at inference
            text: |
              Its statistics are now constants. It multiplies by $@{G}/\sqrt{@{v}} = @{k}$.
          - title: Substitute the unit into it
            text: |
              The mean comes off before the scaling.
              $$y = @{k}(wx + @{b} - @{m}) + @{B}$$
          - title: Collect the terms without the input
            text: |
              They make up the merged bias.
              $$@{k} \times @{par(b - m)} + @{B} = @{k * (b - m) + B}$$
        takeaway: At inference, batch norm is a fixed scale and shift that the previous layer can absorb.
      - id: dropout-noise
        title: The noise that dropout adds
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 4, p: 0.2}
          - {a: 3, b: 6, p: 0.25}
          - {a: 6, b: 3, p: 0.4}
        let:
          q: 1 - p
        prompt: |
          The activations @{a} and @{b} pass independently through inverted dropout, with a drop probability of @{p}. Find the **variance** of their sum during training.
        number:
          answer: (a^2 + b^2) * p / q
          slips:
            - value: (a^2 + b^2) * p * q
              why: That leaves out the scaling of the survivors.
            - value: (a + b)^2 * p / q
              why: That drops both together, but each has its own mask.
        verify: k = 1 - p; near(answer, dot([p^2, p * k, p * k, k^2], ([0, a, b, a + b] / k - (a + b)).^2))
        steps:
          - title: Describe what happens to one activation
            text: |
              A value $h$ becomes $h/@{q}$ with probability @{q}, and otherwise 0. Its mean is $h$, and its mean square is $h^2/@{q}$.
          - title: Find each one's variance
            text: |
              Subtract the squared mean from the mean square.
              $$\frac{@{a^2}}{@{q}} - @{a^2} = @{a^2 * p / q}$$
              $$\frac{@{b^2}}{@{q}} - @{b^2} = @{b^2 * p / q}$$
          - title: Combine the two
            text: |
              Independent variances add, giving $@{a^2 * p / q} + @{b^2 * p / q} = @{(a^2 + b^2) * p / q}$.
        takeaway: Inverted dropout preserves an activation's mean, but adds variance that inference lacks.
  - id: augmenting-and-stopping
    title: Augmenting and Stopping
    cards:
      - title: New inputs, true labels
        text: |
          **Data augmentation** trains on randomly altered copies of the inputs, to teach a model which changes do not matter. A mirrored cat is still a cat, but a mirrored letter b is a d. So the task decides what is safe.

          If the label holds positions, it must be transformed along with the input. Split the data first and augment only the training part, so that validation still measures unseen examples.
      - title: Stop when validation stalls
        text: |
          **Early stopping** watches the validation loss and saves a checkpoint at each new best. A counter records the epochs in a row that fail to beat that **best**, and training stops when it reaches the **patience**. The saved checkpoint is then restored.

          With a patience of 2, the losses 0.9, 0.7, 0.8, 0.75 stop the run after epoch 4 and restore epoch 2. A rule may also demand a minimum improvement.
    problems:
      - id: harmful-augmentation
        title: The augmentation to avoid
        skill: 5
        prompt: |
          Match each task to the augmentation that would make its labels wrong.
        match:
          - left: Tell left-turn signs from right-turn signs
            right: Mirroring
            why: It reverses the arrow.
          - left: Grade a tomato's ripeness
            right: Large shifts of hue
            why: Color is the evidence for the grade.
          - left: Count the cars in a parking lot
            right: Tight random crops
            why: They remove some of the things being counted.
          - left: Tell sharp photos from out-of-focus ones
            right: Gaussian smoothing
            why: It makes a sharp photo look like the other class.
        steps:
          - title: Name what each label depends on
            text: |
              The four labels rest on direction, color, number and fine detail.
          - title: Name what each augmentation alters
            text: |
              Mirroring changes direction, and hue changes color. Cropping removes objects, and smoothing removes detail.
          - title: Pair those that touch the same property
            text: |
              There the altered image would show one answer while its label claimed another.
        takeaway: An augmentation is safe only if it changes something that the label does not depend on.
      - id: when-it-stops
        title: When patience runs out
        skill: 6
        variants:
          - {L: [0.9, 0.7, 0.72, 0.65, 0.69, 0.67, 0.66, 0.61, 0.63], best: 4}
          - {L: [0.8, 0.62, 0.55, 0.59, 0.57, 0.56, 0.58, 0.51, 0.53], best: 3}
          - {L: [0.95, 0.8, 0.83, 0.81, 0.74, 0.79, 0.77, 0.75, 0.7], best: 5}
        prompt: |
          Training stops once 3 epochs in a row fail to beat the best validation loss so far. Left to run, epochs 1 to 9 would give these losses.

          @{L}

          After which epoch does training stop?
        number:
          answer: best + 3
          slips:
            - value: best
              why: That is the checkpoint to restore. The run goes on until the patience is used up.
            - value: 9
              why: That resets the count whenever the loss beats the previous epoch, rather than the best one.
        run:
          python: |
            L = @{L}
            print(next(t for t in range(4, 10) if min(L[t - 3:t]) >= min(L[:t - 3])))
        steps:
          - title: Track the best loss so far
            text: |
              Each new best resets the count. Epoch @{best} sets a best of @{L[best]} before the count has ever reached 3.
          - title: Compare the next epochs with that best
            text: |
              They give @{L[best + 1]}, @{L[best + 2]} and @{L[best + 3]}. These are falling, but none is below @{L[best]}.
          - title: Apply the rule
            text: |
              The third miss is epoch @{best + 3}, so the lower loss that would come later is never seen.
        takeaway: Patience counts epochs since the best result, not since the last fall.
      - id: leaky-augmentation
        title: A validation score that is too good
        skill: 5
        kind: chain
        prompt: |
          A team makes ten slightly shifted copies of each photo, and then splits all the copies at random into training and validation sets. Validation accuracy is 99%, but accuracy on new photos from the same source is 80%. Which change makes validation trustworthy?
        choice:
          right: Split the originals before making copies
          wrong:
            - text: Move more of the copies into validation
              why: Those copies would still have near twins in the training set.
            - text: Shuffle the copies better before splitting
              why: Random mixing is what scatters each photo across both sets.
            - text: Stop early on the same validation set
              why: That set rewards memorizing, so it would not signal when to stop.
        steps:
          - title: Follow one photo's copies through the split
            text: |
              Almost every validation image has a nearly identical twin in the training set.
          - title: Ask what the score then measures
            text: |
              A model can do well by remembering photos, without generalizing to new ones.
          - title: Keep each family of copies on one side
            text: |
              Splitting the originals first leaves validation with photos that training never saw.
        takeaway: Split first and augment afterward, or copies will leak across the split.
      - id: move-the-box
        title: A label that must move with its image
        skill: 5
        kind: chain
        variants:
          - {a: 70, b: 120, c: 40, W: 200}
          - {a: 100, b: 160, c: 16, W: 224}
          - {a: 50, b: 90, c: 30, W: 160}
        prompt: |
          An object's box runs from $x = @{a}$ to $x = @{b}$, measured as distances from the image's left edge. An augmentation crops the image to the part from $x = @{c}$ to $x = @{c + W}$, and then mirrors it left to right. How far is the new box's **left** side from the new left edge?
        number:
          answer: W - (b - c)
          slips:
            - value: W - (a - c)
              why: That mirrors the old left side, which becomes the right side.
            - value: a - c
              why: That follows the crop but not the mirroring.
        run:
          python: print([@{a} <= x < @{b} for x in range(400)][@{c}:@{c + W}][::-1].index(True))
        steps:
          - title: Measure the box from the crop's edge
            text: |
              Both sides lose @{c}, so it runs from @{a - c} to @{b - c} in an image of width @{W}.
          - title: See which side ends up on the left
            text: |
              Mirroring sends $x$ to $@{W} - x$, so the two sides trade places.
          - title: Mirror that side
            text: |
              The old right side lands at $@{W} - @{b - c} = @{W - b + c}$.
        takeaway: A geometric augmentation keeps an object's class, but its position labels must move too.
      - id: minimum-improvement
        title: Patience with a minimum improvement
        skill: 6
        kind: chain
        variants:
          - {L: [0.8, 0.7, 0.67, 0.63, 0.61, 0.6, 0.5, 0.49], k: 4}
          - {L: [0.9, 0.87, 0.83, 0.81, 0.79, 0.7, 0.69, 0.68], k: 3}
          - {L: [0.9, 0.8, 0.7, 0.66, 0.62, 0.6, 0.59, 0.5], k: 5}
        prompt: |
          A run saves epoch 1. After that, it saves an epoch only if its validation loss is more than 0.05 below that of the last **saved** one. It stops after 2 epochs in a row with no save. Left to run, epochs 1 to 8 would give these losses.

          @{L}

          Which epoch is the last to be saved?
        number:
          answer: k
          slips:
            - value: k - 2
              why: That compares each epoch with the one before. Small gains add up against the saved one.
            - value: k + 2
              why: That epoch has the lowest loss seen, but it does not improve by enough to be saved.
        run:
          python: |
            L = @{L}
            s = 0
            for t in range(1, 8):
                if L[s] - L[t] > 0.05: s = t
                if t - s == 2: break
            print(s + 1)
        steps:
          - title: Find the first epoch that misses
            text: |
              Epoch @{k - 2} is saved at @{L[k - 2]}. The next gains only @{round(L[k - 2] - L[k - 1], 2)}, so the reference stays where it is.
          - title: Test the following epoch against the same reference
            text: |
              Epoch @{k} gains $@{L[k - 2]} - @{L[k]} = @{round(L[k - 2] - L[k], 2)}$. It is saved, and the count restarts.
          - title: Continue until two misses in a row
            text: |
              The next two are just @{round(L[k] - L[k + 1], 2)} and @{round(L[k] - L[k + 2], 2)} below it. The run stops with epoch @{k} saved.
        takeaway: With a minimum improvement, a run can stop while its loss is still creeping down.
