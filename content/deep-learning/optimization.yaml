skills:
  - Put a minibatch training loop in order
  - Count updates from epochs, batches and accumulation
  - Follow successive updates with momentum
  - Work out an Adam update
  - Judge a learning rate from the training loss
  - Read a warmup and decay schedule
lessons:
  - id: training-loop
    title: The Training Loop
    cards:
      - title: One step of training
        text: |
          Stochastic gradient descent, or **SGD**, works on a **minibatch** of examples. The model predicts, a loss scores the predictions, and the backward pass finds the gradient $g$. The optimizer then moves each weight, using the **learning rate** $\eta$.
          $$w \leftarrow w - \eta g$$
          In libraries such as PyTorch, the backward pass **adds** to a stored gradient and changes no weight. The optimizer only reads that store, so it must be cleared between updates.
      - title: Epochs and accumulation
        text: |
          An **epoch** is one pass over the data. With 100 examples in batches of 30, it has 4 batches, or 3 if the short one is dropped.

          **Gradient accumulation** runs several small batches before each update, to imitate one large batch. Several devices can also each run a batch and average their gradients. The **effective batch** is all the examples behind one update. To get their mean gradient, weight each small batch's mean by its share of those examples.
    problems:
      - id: loop-order
        title: One pass through the loop
        skill: 1
        prompt: |
          The stored gradients have just been cleared. Order the rest of one training step.
        order:
          - text: Draw a minibatch
            why: Everything else is computed from these examples.
          - text: Run the model forward
            why: It needs the batch's inputs.
          - text: Evaluate the loss
            why: It compares the predictions with the labels.
          - text: Backpropagate
            why: The backward pass starts from the loss.
          - text: Let the optimizer change the weights
            why: It reads the gradients that were just stored.
        steps:
          - title: Work back from the goal
            text: |
              Changing the weights needs gradients, which come from backpropagation.
          - title: Ask what is being differentiated
            text: |
              It is the loss, and that needs the model's predictions.
          - title: Find where the data comes in
            text: |
              Predictions need inputs, so drawing the batch opens the step.
        takeaway: Each stage of a training step consumes what the one before it produced.
      - id: updates-in-a-run
        title: The updates in a training run
        skill: 2
        variants:
          - {N: 5000, B: 64, E: 10}
          - {N: 1000, B: 48, E: 30}
          - {N: 12000, B: 128, E: 20}
        let:
          f: floor(N / B)
        prompt: |
          You train on @{commas(N)} examples for @{E} epochs, with a batch size of @{B} and one update per batch. Each epoch keeps its last, smaller batch. How many updates are made?
        number:
          answer: (f + 1) * E
          slips:
            - value: f * E
              why: That drops the short batch at the end of each epoch.
            - value: f + 1
              why: That is the count for a single epoch.
        run:
          python: print(sum(1 for e in range(@{E}) for s in range(0, @{N}, @{B})))
        steps:
          - title: Split one epoch into batches
            text: |
              There are @{f} full batches, which use $@{f} \times @{B} = @{f * B}$ examples.
          - title: Deal with the remainder
            text: |
              The other @{N - f * B} examples form one more batch, making @{f + 1} updates.
          - title: Repeat for every epoch
            text: |
              The split starts afresh each time, so the total is $@{f + 1} \times @{E} = @{(f + 1) * E}$.
        takeaway: Round the batches within one epoch before multiplying by the number of epochs.
      - id: misplaced-clear
        title: A line in the wrong place
        skill: 1
        prompt: |
          A loop uses plain SGD, with no momentum or weight decay. For each batch it computes the loss, backpropagates, clears the stored gradients, and then calls the optimizer. What happens to the weights?
        choice:
          right: They never change
          wrong:
            - text: They train normally
              why: Backpropagation only stores gradients, and those are erased before they are used.
            - text: They lag one batch behind
              why: The previous batch's gradients were erased too.
            - text: They are reset to zero
              why: Clearing affects the stored gradients, not the weights.
        steps:
          - title: Follow the stored gradient through one pass
            text: |
              The backward pass fills it, and the next line sets it to zero.
          - title: See what the optimizer reads
            text: |
              It finds $g = 0$, so $w - \eta g$ is just $w$.
          - title: Predict the symptom
            text: |
              No error appears, and the loss varies from batch to batch without improving.
        takeaway: Clear gradients anywhere except between the backward pass and the update.
      - id: never-cleared
        title: Gradients that are never cleared
        skill: 1
        kind: chain
        variants:
          - {w: 5, r: 0.1}
          - {w: 10, r: 0.2}
          - {w: 4, r: 0.05}
        let:
          a: w - 2 * r * w
          G: 2 * w + 2 * a
        prompt: |
          Plain SGD minimizes $L = w^2$ from $w = @{w}$, with a learning rate of @{r}. Each backward pass adds to the stored gradient, which starts at 0. By mistake, it is never cleared. What is $w$ after two steps?
        number:
          answer: a - r * G
          slips:
            - value: a - 2 * r * a
              why: That is the result of a correct loop. Here the first gradient is still in the store.
            - value: a - 4 * r * w
              why: That adds the first gradient twice, but the second is taken at the new weight.
        verify: near(answer, iterate(f(s) = [s[1] - r * (s[2] + 2 * s[1]), s[2] + 2 * s[1]], [w, 0], 2)[1])
        steps:
          - title: Take the first step
            text: |
              The store is empty, so it receives just $2w$, which is @{2 * w}.
              $$w = @{w} - @{r} \times @{2 * w} = @{a}$$
          - title: Find what the store holds next
            text: |
              The new gradient lands on top of the old one, giving $@{2 * w} + @{2 * a} = @{G}$.
          - title: Take the second step
            text: |
              The optimizer uses the whole store.
              $$w = @{a} - @{r} \times @{G} = @{a - r * G}$$
        takeaway: An uncleared gradient keeps pushing in every later step.
      - id: epochs-from-updates
        title: Epochs in a distributed run
        skill: 2
        kind: chain
        variants:
          - {D: 4, B: 16, A: 8, U: 3000, N: 256000}
          - {D: 2, B: 32, A: 4, U: 5000, N: 160000}
          - {D: 8, B: 8, A: 2, U: 10000, N: 64000}
        let:
          S: D * B * A
        prompt: |
          Each of @{D} GPUs runs its own batches of @{B} examples. Every GPU accumulates @{A} batches, and then they all combine their gradients into one update. How many epochs of a @{commas(N)}-example data set do @{commas(U)} updates cover?
        number:
          answer: S * U / N
          slips:
            - value: D * B * U / N
              why: That makes an update after every batch, ignoring the accumulation.
            - value: A * B * U / N
              why: That counts only the examples seen by one GPU.
        verify: near(answer * N / D / B / A, U)
        steps:
          - title: Find the examples behind one update
            text: |
              Both the devices and the accumulation enlarge the effective batch.
              $$@{D} \times @{A} \times @{B} = @{S}$$
          - title: Find the updates in one epoch
            text: |
              The data is used up after $@{N}/@{S} = @{N / S}$ of them.
          - title: Compare that with the run
            text: |
              It lasts $@{U}/@{N / S} = @{S * U / N}$ epochs.
        takeaway: The effective batch is the batch size times the devices times the accumulation steps.
  - id: momentum-and-adam
    title: Momentum and Adam
    cards:
      - title: Momentum remembers
        text: |
          **Momentum** keeps a velocity $v$, a fading sum of past gradients, and steps along that.
          $$v \leftarrow \beta v + g, \quad w \leftarrow w - \eta v$$
          Gradients that agree build up, and ones that alternate partly cancel. With $\beta = 0.5$ and a constant gradient of 1, the velocity goes 1, 1.5, 1.75, and levels off at 2, where an update no longer changes it.
        figures:
          - alt: Over six steps, the velocity climbs from 1 toward a limit of 2.
            plot: |
              x 0..7 "Step" step=1
              y 0..2.5 "v" step=0.5
              axes height=120
              stem 1,1 2,1.5 3,1.75 4,1.875 5,1.94 6,1.97
              hline 2
      - title: Adam scales each weight's step
        text: |
          **Adam** keeps running averages of the gradient and of its square.
          $$m \leftarrow \beta_1m + (1 - \beta_1)g$$
          $$v \leftarrow \beta_2v + (1 - \beta_2)g^2$$
          Both start at 0, so at step $t$ they are **bias-corrected** to $\hat m = m/(1 - \beta_1^t)$ and $\hat v = v/(1 - \beta_2^t)$.
          $$w \leftarrow w - \eta\,\frac{\hat m}{\sqrt{\hat v} + \epsilon}$$
          The tiny $\epsilon$ only prevents division by zero. With $\hat m = 1$ and $\hat v = 16$, the weight falls by a quarter of $\eta$.
    problems:
      - id: two-momentum-steps
        title: Two steps with momentum
        skill: 3
        variants:
          - {w: 2, a: 4, b: -1}
          - {w: 1, a: 2, b: 3}
          - {w: 3, a: -5, b: 2}
        let:
          v: 0.9 * a + b
        prompt: |
          An optimizer sets $v \leftarrow 0.9v + g$ and then $w \leftarrow w - 0.1v$. It starts with $w = @{w}$ and $v = 0$, and meets the gradients $@{a}$ and then $@{b}$. Find the final $w$.
        number:
          answer: w - 0.1 * (a + v)
          slips:
            - value: w - 0.1 * (a + b)
              why: That is plain SGD, with no memory of the first gradient.
            - value: w - 0.1 * v
              why: That applies only the second velocity, but the weight moves at both steps.
        verify: near(w - answer, 0.1 * dot([1.9, 1], [a, b]))
        steps:
          - title: Start from rest
            text: |
              With nothing to remember, the velocity is the first gradient. The weight moves to $@{w - 0.1 * a}$.
          - title: Update the velocity
            text: |
              Most of the old velocity carries over.
              $$v = 0.9 \times @{par(a)} @{signed(b)} = @{v}$$
          - title: Move along the new velocity
            text: |
              The step follows $v$, not the latest gradient.
              $$@{w - 0.1 * a} - 0.1 \times @{par(v)} = @{w - 0.1 * (a + v)}$$
        takeaway: With momentum, each gradient goes on moving the weight in later steps.
      - id: adam-first-step
        title: Adam's first step for two weights
        skill: 4
        variants:
          - {a: 0.02, k: 100}
          - {a: 0.1, k: 25}
          - {a: 0.5, k: 16}
        prompt: |
          On Adam's very first step, weight P has the gradient @{a} and weight Q has the gradient @{a * k}. With bias correction and a negligible $\epsilon$, what is the size of Q's step divided by that of P's?
        choice:
          show: '@{it}'
          right: {value: 1}
          wrong:
            - value: k
              why: That holds for SGD, whose steps are proportional to the gradient.
            - value: sqrt(k)
              why: That divides by the root of the gradient, but Adam takes the root of its square.
            - value: 1 / k
              why: That divides by the second moment without taking its square root.
        verify: S(g) = 0.1 * g / sqrt(0.001 * g^2); near(answer, S(a * k) / S(a))
        steps:
          - title: Find the corrected averages after one gradient
            text: |
              Bias correction exactly undoes the start from zero, so $\hat m = g$ and $\hat v = g^2$.
          - title: Form the step
            text: |
              It is $\eta g/\sqrt{g^2}$, whose size is $\eta$ for any nonzero gradient.
          - title: Compare the two weights
            text: |
              Both move by the learning rate, although one gradient is @{k} times the other.
        takeaway: Adam's step does not depend on the overall scale of a weight's gradients.
      - id: adam-late-step
        title: An Adam step late in training
        skill: 4
        variants:
          - {m: 0.5, v: 1, g: 3}
          - {m: -0.4, v: 0.25, g: 2}
          - {m: 1, v: 4, g: -2}
        let:
          M: 0.9 * m + 0.1 * g
          V: 0.99 * v + 0.01 * g^2
        prompt: |
          Adam has $\beta_1 = 0.9$, $\beta_2 = 0.99$ and a learning rate of 0.01. Its averages of a weight's gradient and squared gradient are $m = @{m}$ and $v = @{v}$ when the gradient $@{g}$ arrives. Find the signed change in the weight, ignoring bias correction and $\epsilon$.
        number:
          answer: -0.01 * M / sqrt(V)
          significant: 3
          slips:
            - value: -0.01 * m / sqrt(v)
              why: That steps with the old averages, before the new gradient has entered them.
            - value: -0.01 * M / V
              why: That divides by the mean square, not by its root.
        verify: near(-100 * answer * sqrt(v + (g^2 - v) / 100), m + (g - m) / 10)
        steps:
          - title: Blend the gradient into its average
            text: |
              The new value gets a tenth of the weight.
              $$0.9 \times @{par(m)} + 0.1 \times @{par(g)} = @{M}$$
          - title: Blend in its square
            text: |
              This average changes more slowly.
              $$0.99 \times @{v} + 0.01 \times @{g^2} = @{V}$$
          - title: Step against the scaled average
            text: |
              The sign comes from $m$, not from the latest gradient.
              $$-0.01 \times \frac{@{M}}{\sqrt{@{V}}} \approx @{sig(-0.01 * M / sqrt(V), 3)}$$
        takeaway: Adam updates both averages first, and then divides the mean by the root mean square.
      - id: momentum-in-a-ravine
        title: Momentum along and across a valley
        skill: 3
        kind: chain
        variants:
          - {b: 0.9}
          - {b: 0.8}
          - {b: 0.95}
        prompt: |
          Momentum uses $v \leftarrow @{b}v + g$. Weight P's gradient is always 1, while weight Q's alternates between 1 and $-1$. After many steps, how many times as large as Q's velocity is P's, in size?
        figures:
          - alt: Over six steps, P's gradient stays at 1, while Q's alternates between 1 and minus 1.
            plot: |
              x 0..7 "Step" step=1
              y -1.5..1.5 "Gradient" step=1
              axes height=130 legend
              line 1,1 6,1 "P"
              line 1,1 2,-1 3,1 4,-1 5,1 6,-1 "Q" dashed
        number:
          answer: round((1 + b) / (1 - b), 6)
          slips:
            - value: round(1 / (1 - b), 6)
              why: That is P's velocity alone. Q's settles at a size below 1.
        verify: near(answer, iterate(f(v) = b * v + 1, 0, 600) / abs(iterate(h(v, k) = b * v + (-1)^k, 0, 600)), 1e-5)
        steps:
          - title: Find where the steady gradient's velocity settles
            text: |
              It stops changing when $v = @{b}v + 1$, so $v = 1/@{1 - b}$.
          - title: Do the same for the alternating one
            text: |
              It swings between $u$ and $-u$, so $u = -@{b}u + 1$. That gives $u = 1/@{1 + b}$.
          - title: Compare the two sizes
            text: |
              Agreement is amplified, and disagreement is damped.
              $$\frac{v}{u} = \frac{@{1 + b}}{@{1 - b}} = @{round((1 + b) / (1 - b), 6)}$$
        takeaway: Momentum favors the directions in which successive gradients agree.
      - id: adam-second-step
        title: Adam after a change of sign
        skill: 4
        kind: chain
        variants:
          - {a: 4, b: 2}
          - {a: 1, b: 3}
          - {a: 5, b: 1}
        let:
          m: 0.09 * a - 0.1 * b
          v: 0.0099 * a^2 + 0.01 * b^2
          s: -0.1 * (m / 0.19) / sqrt(v / 0.0199)
        prompt: |
          Adam starts from zero averages, with $\beta_1 = 0.9$, $\beta_2 = 0.99$ and a learning rate of 0.1. A weight's first two gradients are @{a} and $-@{b}$. Find its signed change at the **second** step. Use bias correction, and ignore $\epsilon$.
        number:
          answer: s
          significant: 3
          slips:
            - value: -0.1 * m / sqrt(v)
              why: That skips the bias correction, which is large this early.
            - value: 0.1
              why: That treats the second gradient as if it were the first, with no history.
        verify: near(answer, -0.1 * ((0.9 * a - b) / 1.9) / sqrt((0.99 * a^2 + b^2) / 1.99))
        steps:
          - title: Run both averages through the two gradients
            text: |
              After one step they are @{0.1 * a} and @{0.01 * a^2}. After two,
              $$m = @{0.09 * a} - @{0.1 * b} = @{m}$$
              $$v = @{0.0099 * a^2} + @{0.01 * b^2} = @{v}$$
          - title: Correct for the start from zero
            text: |
              The divisors are $1 - 0.9^2$ and $1 - 0.99^2$.
              $$\hat m = \frac{@{m}}{0.19} \approx @{sig(m / 0.19, 4)}$$
              $$\hat v = \frac{@{v}}{0.0199} \approx @{sig(v / 0.0199, 4)}$$
          - title: Form the change in the weight
            text: |
              The gradients partly cancel in $\hat m$, but not in $\hat v$.
              $$-0.1 \times \frac{@{sig(m / 0.19, 4)}}{\sqrt{@{sig(v / 0.0199, 4)}}} \approx @{sig(s, 3)}$$
        takeaway: Adam takes smaller steps when a weight's gradients disagree in sign.
  - id: learning-rates
    title: Learning Rates
    cards:
      - title: Reading a loss curve
        text: |
          A learning rate that is too **low** gives a slow, steady fall. One that is somewhat **high** falls quickly, and then hovers at a noisy level, as the steps keep jumping around the minimum. One that is far too high makes the loss grow.

          A bowl shows why. For $L = w^2$, a step multiplies $w$ by $1 - 2\eta$. With $\eta = 1.5$ that factor is $-2$, so each step overshoots and quadruples the loss.
      - title: Warm up, then decay
        text: |
          A schedule often starts with a linear **warmup** from 0 to a peak rate. It then **decays**, so that the weights can settle.

          Let $s$ be the fraction of the decay phase that has passed, counted from the end of warmup. Linear decay keeps $1 - s$ of the gap between the peak and the final rate. **Cosine** decay keeps
          $$\frac{1 + \cos(\pi s)}{2}$$
          Both keep half of it at $s = 0.5$.
    problems:
      - id: three-loss-curves
        title: Three runs, three rates
        skill: 5
        prompt: |
          Three SGD runs differ only in their learning rate. Match each to the rate that it most likely used.
        figures:
          - alt: All three losses start at 2.3. Run P falls slowly and almost straight, to 1.8. Run Q swings and climbs past 4. Run R falls quickly and levels off near 0.3.
            plot: |
              x 0..100 "Step" step=20
              y 0..5 "Training loss" step=1
              axes legend
              fn 2.3 - 0.005*x "P"
              fn 2.3 + 0.0002*x^2 + 0.006*x*sin(x/2) "Q" dashed
              fn 0.3 + 2*exp(-x/15) "R" dotted
        match:
          - left: Run P
            right: '0.001'
            why: Its steps go the right way, but are very short.
          - left: Run Q
            right: '3'
            why: Its steps overshoot by more and more.
          - left: Run R
            right: '0.03'
            why: Its steps are long enough to make progress, and still stable.
        steps:
          - title: Look for a run that gets worse
            text: |
              Q swings and grows, which is the mark of overshooting. It has the largest rate.
          - title: Compare the early slopes of the others
            text: |
              For small steps, the loss falls in proportion to the rate. R starts far more steeply than P.
          - title: Assign the remaining rates
            text: |
              So R used 0.03, and P used 0.001.
        takeaway: Raising the learning rate speeds training up until the steps begin to overshoot.
      - id: drop-after-a-cut
        title: A sudden drop in the loss
        skill: 5
        prompt: |
          At epoch 30, the learning rate of an SGD run was divided by 10, and nothing else changed. What best explains the plateau before that?
        figures:
          - alt: The training loss falls quickly, hovers noisily near 1 from epoch 10 to 30, and then drops to a smooth level near 0.4.
            plot: |
              x 0..50 "Epoch" step=10
              y 0..3 "Training loss" step=1
              axes height=140
              fn 1 + 1.6*exp(-x/3) + 0.07*sin(pi*x) + 0.05*sin(0.7*pi*x) on=0..30 blue
              fn 0.4 + 0.6*exp(-(x - 30)/1.5) on=30..50 blue
              vline 30
        choice:
          right: The steps were too large to settle
          wrong:
            - text: The steps were too small to progress
              why: Smaller steps would then have made things slower still.
            - text: The model was too small for the data
              why: The same model went on to reach a much lower loss.
            - text: The model had begun to overfit
              why: Overfitting harms the validation loss, and does not hold the training loss up.
        steps:
          - title: Ask what the later loss proves
            text: |
              This model can fit the data better, so its size was not the limit.
          - title: Use the direction of the change
            text: |
              Shorter steps helped at once, so the weights were already near a better region.
          - title: Explain the hovering
            text: |
              Long, noisy steps kept throwing the weights around that region.
        takeaway: A noisy plateau that gives way to a lower rate was caused by the step size.
      - id: linear-schedule
        title: A rate during linear decay
        skill: 6
        variants:
          - {P: 0.6, W: 200, T: 1000, t: 400}
          - {P: 0.3, W: 400, T: 2000, t: 1600}
          - {P: 0.4, W: 1000, T: 5000, t: 3500}
        let:
          s: (t - W) / (T - W)
        prompt: |
          A learning rate rises linearly from 0 to @{P} at step @{W}, and then falls linearly to 0 at step @{T}. What is it at step @{t}?
        number:
          answer: P * (1 - s)
          slips:
            - value: P * (1 - t / T)
              why: That starts the decay at step 0, not at the end of warmup.
            - value: P * s
              why: That is how much the rate has fallen, not what is left.
        verify: near(answer / (T - t), P / (T - W))
        steps:
          - title: Locate the step within its phase
            text: |
              Warmup is over. The step is @{t - W} into a decay that lasts @{T - W} steps.
          - title: Find how much of the decay has passed
            text: |
              The fraction is $@{t - W}/@{T - W} = @{s}$.
          - title: Keep the rest of the peak
            text: |
              A straight line loses the same fraction of its height.
              $$@{P}(1 - @{s}) = @{P * (1 - s)}$$
        takeaway: Measure a decay's progress from the end of the warmup.
      - id: cosine-schedule
        title: Cosine decay to a floor
        skill: 6
        kind: chain
        variants:
          - {P: 0.1, F: 0.01, W: 1000, T: 9000, t: 3000}
          - {P: 0.2, F: 0.02, W: 500, T: 4500, t: 3500}
          - {P: 0.5, F: 0.1, W: 2000, T: 12000, t: 6000}
        let:
          s: (t - W) / (T - W)
          c: (1 + cos(pi * s)) / 2
        prompt: |
          A learning rate warms up to @{P} at step @{W}. It then follows half a cosine wave, from crest to trough, down to @{F} at step @{T}. What is it at step @{t}?
        number:
          answer: F + (P - F) * c
          significant: 3
          slips:
            - value: P * c
              why: That decays toward 0, not toward the final rate.
            - value: F + (P - F) * (1 - s)
              why: That follows a straight line between the two rates.
        verify: near(answer, P - integrate(f(k) = (P - F) * pi / (2 * (T - W)) * sin(pi * (k - W) / (T - W)), W, t))
        steps:
          - title: Measure the progress since the peak
            text: |
              The wave spans only the steps after warmup.
              $$s = \frac{@{t} - @{W}}{@{T} - @{W}} = @{s}$$
          - title: Find the share of the gap that remains
            text: |
              The cosine runs from 1 to $-1$, so rescale it to run from 1 to 0.
              $$\frac{1 + \cos(@{s}\pi)}{2} \approx @{fix(c, 4)}$$
          - title: Add that share to the floor
            text: |
              Only the gap of @{P - F} decays.
              $$@{F} + @{P - F} \times @{fix(c, 4)} \approx @{sig(F + (P - F) * c, 3)}$$
        takeaway: Cosine decay stays above a straight line for its first half, and below it for the second.
      - id: rate-from-divergence
        title: The best rate from a failed run
        skill: 5
        kind: chain
        variants:
          - {r: 0.5, k: 1.5}
          - {r: 0.11, k: 1.2}
          - {r: 0.6, k: 3}
        prompt: |
          Gradient descent runs on $L = \tfrac12cw^2$, for an unknown $c > 0$. With a learning rate of @{r}, every step multiplies the **loss** by @{k^2}. What learning rate would reach the minimum in one step?
        number:
          answer: r / (1 + k)
          slips:
            - value: 2 * r / (1 + k)
              why: That is the edge of stability, where the weight flips sign and the loss stays the same.
            - value: r / (1 + k^2)
              why: That applies the loss's factor to the weight, without taking its square root.
        verify: answer < r and near((1 - r * slope(f(w) = w^2 / (2 * answer), 1))^2, k^2, 1e-5)
        steps:
          - title: Find what one step does to the weight
            text: |
              The gradient is $cw$, so $w$ is multiplied by $1 - \eta c$. The loss is multiplied by the square of that.
          - title: Recover the curvature
            text: |
              The factor is below 1, so it must be the negative root, $-@{k}$.
              $$c = \frac{1 + @{k}}{@{r}} \approx @{sig((1 + k) / r, 4)}$$
          - title: Make the factor zero
            text: |
              That takes $\eta = 1/c$.
              $$\eta = \frac{@{r}}{@{1 + k}} = @{r / (1 + k)}$$
        takeaway: On a quadratic, the ideal rate is one over the curvature, and more than twice that diverges.
