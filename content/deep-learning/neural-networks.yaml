skills:
  - Work out a neuron's output with ReLU or tanh
  - Trace a forward pass through two layers
  - Follow tensor shapes through dense layers
  - Count the parameters of a multilayer perceptron
  - Build XOR from hidden units
  - Turn logits into probabilities and a cross-entropy loss
lessons:
  - id: forward-pass
    title: The Forward Pass
    cards:
      - title: Weigh, add, bend
        text: |
          A neuron multiplies each input by a **weight**, adds a **bias**, and passes this **pre-activation** $z$ through an activation function.
          $$z = w_1x_1 + w_2x_2 + b$$
          **ReLU** returns $\max(0, z)$. The **tanh** function squeezes $z$ into the range from $-1$ to 1.
          $$\tanh z = \frac{e^{2z} - 1}{e^{2z} + 1}$$
          For $z = -2$, ReLU gives 0 and tanh gives about $-0.96$.
      - title: One layer feeds the next
        text: |
          In a **dense** layer, every unit sees every input. Finish the whole hidden layer, activations included, before starting the next.

          Suppose that two hidden ReLU units have pre-activations of 3 and $-2$. They output 3 and 0. A linear output unit with weights 2 and 5 and a bias of 1 then gives
          $$2 \times 3 + 5 \times 0 + 1 = 7$$
          Each ReLU switches on where its pre-activation crosses zero, so such a network's graph is made of straight pieces.
        figures:
          - alt: Two inputs each feed two hidden units, which both feed one output.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.5; ranksep=0.6; node [shape=circle]
                {x_1 x_2} -> {h_1 h_2}; {h_1 h_2} -> y
              }
    problems:
      - id: relu-neuron
        title: One ReLU neuron
        skill: 1
        variants:
          - {w: [0.5, -2, 1.5], u: [4, -1, 2], b: -3}
          - {w: [2, -0.5, -1], u: [3, 4, -2], b: -1}
          - {w: [-1.5, 3, 0.5], u: [-2, 2, -4], b: -4}
        let:
          p: w .* u
        prompt: |
          A ReLU neuron has the weights $(@{w})$ and the bias $@{b}$. What is its output for the input $(@{u})$?
        number:
          answer: sum(p) + b
          slips:
            - value: sum(p)
              why: That leaves out the bias, which is added before the activation.
            - value: sum(p) - b
              why: That subtracts the bias as if it were a threshold. It is added with its own sign.
        run:
          python: print(max(0, sum(a * c for a, c in zip(@{w} + [@{b}], @{u} + [1]))))
        steps:
          - title: Pair each input with its weight
            text: |
              Each weight scales only its own input, and two negatives make a positive. The products are $@{p}$.
          - title: Form the pre-activation
            text: |
              The bias shifts the total.
              $$z = @{p[1]} @{signed(p[2])} @{signed(p[3])} @{signed(b)} = @{sum(p) + b}$$
          - title: Apply the activation
            text: |
              ReLU clips only a negative total. This one is positive, so the output is @{sum(p) + b}.
        takeaway: ReLU acts on the finished sum, not on the separate inputs or products.
      - id: tanh-neuron
        title: One tanh neuron
        skill: 1
        variants:
          - {a: 2, c: 1, b: -0.3}
          - {a: 1, c: 3, b: 0.2}
          - {a: 3, c: 2, b: -0.2}
        let:
          z: 0.8 * a - 0.5 * c + b
        prompt: |
          A tanh neuron has the weights $(0.8, -0.5)$ and the bias $@{b}$. What is its output for the input $(@{a}, @{c})$?
        choice:
          show: '$@{fix(it, 3)}$'
          right: {value: tanh(z)}
          wrong:
            - value: 1 / (1 + exp(-z))
              why: That is the sigmoid, whose range is only 0 to 1.
            - value: tanh(z - b) + b
              why: That adds the bias after the activation, not before it.
            - value: z
              why: That is the pre-activation, which has yet to be squeezed.
        verify: abs(answer) < 1 and near(atanh(answer) - b, dot([0.8, -0.5], [a, c]))
        steps:
          - title: Weigh the inputs
            text: |
              The second input counts against the first.
              $$0.8 \times @{a} - 0.5 \times @{c} = @{z - b}$$
          - title: Include the bias
            text: |
              It belongs inside the activation, so $z = @{z - b} @{signed(b)} = @{z}$.
          - title: Squeeze the result
            text: |
              With $e^{2z} \approx @{fix(exp(2 * z), 4)}$, tanh keeps the sign and shrinks the size.
              $$\frac{@{fix(exp(2 * z), 4)} - 1}{@{fix(exp(2 * z), 4)} + 1} \approx @{fix(tanh(z), 3)}$$
        takeaway: A tanh output has the sign of its pre-activation and a size below 1.
      - id: two-layer-pass
        title: Through a hidden layer
        skill: 2
        variants:
          - {a: 3, c: 1, v: 2}
          - {a: 4, c: 2, v: 3}
          - {a: 5, c: 1, v: 0.5}
        let:
          p: 2 * a - c - 1
          q: c - a + 1
        prompt: |
          Find this network's output $y$ for $x_1 = @{a}$ and $x_2 = @{c}$.
          $$h_1 = \text{ReLU}(2x_1 - x_2 - 1)$$
          $$h_2 = \text{ReLU}(x_2 - x_1 + 1)$$
          The output unit is linear, with the weights shown and a bias of $-2$.
        figures:
          - alt: Both inputs feed both hidden units. The weight from h1 to y is @{v}, and the weight from h2 to y is 4.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.5; ranksep=0.6; node [shape=circle]
                {x_1 x_2} -> {h_1 h_2}; h_1 -> y [label="@{v}"]; h_2 -> y [label="4"]
              }
        number:
          answer: v * p - 2
          slips:
            - value: v * p + 4 * q - 2
              why: That lets the negative pre-activation through, but ReLU turns it into 0.
            - value: v * p
              why: That forgets the output unit's own bias.
        verify: z = [[2, -1], [-1, 1]] * [a, c] + [-1, 1]; near(answer, dot([v, 4], (z + abs(z)) / 2) - 2)
        steps:
          - title: Find both hidden pre-activations
            text: |
              Each unit weighs the same two inputs in its own way.
              $$2 \times @{a} - @{c} - 1 = @{p}$$
              $$@{c} - @{a} + 1 = @{q}$$
          - title: See which units are active
            text: |
              ReLU keeps the positive value and clips the negative one, so $h_1 = @{p}$ and $h_2 = 0$.
          - title: Combine them at the output
            text: |
              An inactive unit adds nothing, however large its outgoing weight.
              $$y = @{v} \times @{p} + 4 \times 0 - 2 = @{v * p - 2}$$
        takeaway: Apply each hidden activation before the next layer uses it.
      - id: slope-of-a-piece
        title: The slope of a ReLU network
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2, c: 5, t: 2}
          - {a: 2, b: 5, c: 4, t: 3}
          - {a: 4, b: 3, c: 6, t: 2.5}
        prompt: |
          A network with one input has three hidden units.
          $$h_1 = \text{ReLU}(2x - 2)$$
          $$h_2 = \text{ReLU}(4 - x)$$
          $$h_3 = \text{ReLU}(x - 5)$$
          Its output is $y = @{a}h_1 + @{b}h_2 + @{c}h_3$. Find the slope of $y$ at $x = @{t}$.
        number:
          answer: 2 * a - b
          slips:
            - value: 2 * a - b + c
              why: That includes the third unit, which stays at 0 until the input passes 5.
            - value: a + b
              why: That adds the output weights without multiplying each by its unit's input weight.
        verify: near(answer, slope(f(x) = a * max(0, 2*x - 2) + b * max(0, 4 - x) + c * max(0, x - 5), t), 1e-4)
        steps:
          - title: Find which units are on at this input
            text: |
              The pre-activations are $@{2 * t - 2}$, $@{4 - t}$ and $@{t - 5}$, so only the first two units are active.
          - title: Write the network as it acts nearby
            text: |
              An active ReLU passes its input unchanged.
              $$y = @{a}(2x - 2) + @{b}(4 - x)$$
          - title: Collect the multiples of the input
            text: |
              Each active path adds the product of its two weights.
              $$@{a} \times 2 - @{b} = @{2 * a - b}$$
        takeaway: Between its kinks, a ReLU network is the linear model formed by its active units.
      - id: weight-from-graph
        title: Reading a weight from a graph
        skill: 2
        kind: chain
        variants:
          - {k: 2, H: 4, F: 0}
          - {k: 2, H: 6, F: 2}
          - {k: 4, H: 6, F: 2}
        let:
          a: H / k
          s: (F - H) / (6 - k)
        prompt: |
          The graph shows the output of this network. Find the weight $c$.
          $$y = a\,\text{ReLU}(x) + c\,\text{ReLU}(x - @{k})$$
        figures:
          - alt: The output rises in a straight line from (0, 0) to (@{k}, @{H}), and then falls in a straight line to (6, @{F}).
            plot: |
              x 0..6 "x" step=1
              y 0..7 "y" step=1
              line 0,0 @{k},@{H} 6,@{F} blue
        number:
          answer: s - a
          slips:
            - value: s
              why: That is the slope of the falling piece, but the first unit is still active there.
            - value: -a
              why: That would only cancel the rise and leave the graph flat.
        verify: near(H / k * max(0, 6) + answer * max(0, 6 - k), F)
        steps:
          - title: Use the stretch where only one unit is on
            text: |
              Before the kink, $y = ax$. So $a = @{H}/@{k} = @{a}$.
          - title: Measure the slope after the kink
            text: |
              Both units are active there, so this slope is $a + c$.
              $$\frac{@{F} - @{H}}{6 - @{k}} = @{s}$$
          - title: Separate the second unit's share
            text: |
              It has to cancel the rise and also supply the fall.
              $$c = @{s} - @{a} = @{s - a}$$
        takeaway: Each ReLU unit sets a change of slope, not the slope itself.
  - id: shapes-and-sizes
    title: Shapes and Sizes
    cards:
      - title: One row for each example
        text: |
          Stack a batch of $B$ examples, each with $n$ features, as the rows of a matrix $X$. A dense layer with $m$ units computes
          $$Z = XW + b$$
          The inner sizes must agree, so $W$ has the shape $(n, m)$ and $Z$ has the shape $(B, m)$. The $m$ biases are **broadcast**, or reused, for every row.

          If the input has more axes, the layer changes only the last. An activation changes no shape at all.
      - title: Counting parameters
        text: |
          Each unit has one weight for every input, and one bias. So a dense layer from $n$ features to $m$ has $(n + 1)m$ **parameters**, whatever the batch size. The inputs and the ReLUs have none.

          A multilayer perceptron, or **MLP**, with 4 inputs, 3 hidden units and 2 outputs has
          $$5 \times 3 + 4 \times 2 = 23$$
          Running it takes one multiplication for each weight, for each example.
    problems:
      - id: four-shapes
        title: The shapes in a small network
        skill: 3
        variants:
          - {B: 32, n: 100, h: 64, k: 10}
          - {B: 8, n: 20, h: 50, k: 3}
        prompt: |
          A batch $X$ has @{B} rows of @{n} features. It passes through @{h} hidden units to @{k} outputs.
          $$H = \text{ReLU}(XW_1 + b_1)$$
          $$Y = HW_2 + b_2$$
          Match each tensor to its shape.
        match:
          - left: $W_1$
            right: (@{n}, @{h})
            why: It has a row for each feature and a column for each hidden unit.
          - left: $H$
            right: (@{B}, @{h})
            why: Every example gets its own row of hidden activations.
          - left: $W_2$
            right: (@{h}, @{k})
            why: It joins the hidden units to the outputs.
          - left: $Y$
            right: (@{B}, @{k})
            why: The batch axis survives to the end.
        steps:
          - title: Separate the weights from the activations
            text: |
              Weights are shared by all examples, so the batch size @{B} appears only in $H$ and $Y$.
          - title: Make the first product fit
            text: |
              The shape (@{B}, @{n}) times (@{n}, @{h}) gives (@{B}, @{h}).
          - title: Make the second product fit
            text: |
              That result times (@{h}, @{k}) gives (@{B}, @{k}).
        takeaway: The batch size belongs to activations, and never to weights.
      - id: mlp-parameters
        title: The size of an MLP
        skill: 4
        variants:
          - {n: 20, a: 16, b: 8, k: 3}
          - {n: 50, a: 30, b: 10, k: 4}
          - {n: 12, a: 40, b: 20, k: 5}
        let:
          W: n * a + a * b + b * k
        prompt: |
          An MLP has @{n} inputs, hidden layers of @{a} and @{b} units, and @{k} outputs. Every hidden and output unit has a bias. How many trainable parameters does it have?
        number:
          answer: W + a + b + k
          slips:
            - value: W
              why: That counts the weights but none of the biases.
            - value: W + n + a + b + k
              why: That gives the inputs biases too, but they are data and not units.
        run:
          python: |
            s = [@{n}, @{a}, @{b}, @{k}]
            print(sum(1 for p, q in zip(s, s[1:]) for u in range(q) for w in range(p + 1)))
        steps:
          - title: Count the connections between neighboring layers
            text: |
              Every pair of units in adjacent layers has one weight.
              $$@{n * a} + @{a * b} + @{b * k} = @{W}$$
          - title: Count the units that compute something
            text: |
              Each has one bias, which makes $@{a} + @{b} + @{k} = @{a + b + k}$.
          - title: Total the two kinds
            text: |
              Training adjusts $@{W} + @{a + b + k} = @{W + a + b + k}$ numbers.
        takeaway: A dense layer has a weight for each connection and a bias for each of its outputs.
      - id: dense-on-a-sequence
        title: A dense layer on three axes
        skill: 3
        kind: chain
        variants:
          - {B: 4, T: 10, n: 16, m: 8}
          - {B: 2, T: 25, n: 12, m: 6}
          - {B: 8, T: 5, n: 30, m: 20}
        prompt: |
          A tensor has the shape (@{B}, @{T}, @{n}), with the batch axis first. It passes through a dense layer of @{m} units on its last axis, and a ReLU. Each example is then flattened into a vector. What is the final shape?
        choice:
          show: '(@{it[1]}, @{it[2]})'
          right: {value: '[B, T * m]'}
          wrong:
            - value: '[B, m]'
              why: That flattens before the dense layer, not after it.
            - value: '[B * T, m]'
              why: That merges the middle axis with the batch, so a row is no longer a whole example.
            - value: '[B, T * n]'
              why: That keeps the old features, which the dense layer has replaced.
        verify: Z = ones([T, n]) * ones([n, m]); answer == [B, count(flatten(Z))]
        steps:
          - title: Find what the dense layer changes
            text: |
              It maps each vector of @{n} features to @{m}, giving (@{B}, @{T}, @{m}).
          - title: Pass through the activation
            text: |
              ReLU works entry by entry, so each example is still a @{T} by @{m} table.
          - title: Flatten within each example
            text: |
              That table holds $@{T} \times @{m} = @{T * m}$ values, and the @{B} examples stay apart.
        takeaway: A dense layer rewrites the last axis and leaves the others alone.
      - id: bottleneck-saving
        title: Adding a layer to save parameters
        skill: 4
        variants:
          - {n: 200, m: 100, r: 10}
          - {n: 300, m: 200, r: 20}
          - {n: 120, m: 80, r: 8}
        let:
          A: (n + 1) * m
          C: (n + 1) * r + (r + 1) * m
        prompt: |
          A dense layer maps @{n} features to @{m}. You replace it with two dense layers that pass through @{r} hidden units. All the layers have biases. How many parameters does this save?
        number:
          answer: A - C
          slips:
            - value: A - C + r
              why: That misses the biases of the new hidden units.
            - value: C
              why: That is the size of the new design, not the saving.
        verify: answer + r * (n + 1 + m) == count(flatten(ones([n, m])))
        steps:
          - title: Size the original layer
            text: |
              Each of its @{m} units has @{n} weights and a bias.
              $$@{n + 1} \times @{m} = @{A}$$
          - title: Size the pair that replaces it
            text: |
              Both products now contain the small width.
              $$@{n + 1} \times @{r} + @{r + 1} \times @{m} = @{C}$$
          - title: Compare the designs
            text: |
              The saving is $@{A} - @{C} = @{A - C}$. The price is that everything must pass through @{r} numbers.
        takeaway: A deeper network can be smaller, if a narrow layer separates two wide ones.
      - id: widest-in-budget
        title: The widest network within a budget
        skill: 4
        kind: chain
        variants:
          - {n: 30, k: 8, P: 10000}
          - {n: 50, k: 8, P: 20000}
          - {n: 14, k: 4, P: 5000}
        let:
          b: n + k + 2
          r: sqrt(P - k + b^2 / 4) - b / 2
          h: floor(r)
        prompt: |
          An MLP has @{n} inputs, **two** hidden layers of equal width, and @{k} outputs, all with biases. What is the greatest width that keeps it within @{commas(P)} parameters?
        number:
          answer: h
          slips:
            - value: floor((P - k) / (b - 1))
              why: That allows for only one hidden layer, and misses the square matrix between the two.
            - value: h + 1
              why: Rounding up takes the network over its budget.
        verify: answer == countOf(f(w) = dot([n + 1, w + 1, w + 1], [w, w, k]) <= P, 1, 600)
        steps:
          - title: Write the count in terms of the width
            text: |
              The layers have $@{n + 1}h$, $(h + 1)h$ and $@{k}(h + 1)$ parameters. So we need
              $$h^2 + @{b}h + @{k} \le @{P}$$
          - title: Solve for the limit
            text: |
              Completing the square gives $(h + @{b / 2})^2 \le @{P - k + b^2 / 4}$.
              $$\sqrt{@{P - k + b^2 / 4}} - @{b / 2} \approx @{fix(r, 2)}$$
          - title: Round in the safe direction
            text: |
              A width of @{h} uses @{commas(h^2 + b * h + k)} parameters, and @{h + 1} would use @{commas((h + 1)^2 + b * (h + 1) + k)}.
        takeaway: With two or more hidden layers, the parameter count grows as the square of the width.
  - id: xor-and-softmax
    title: XOR and Softmax
    cards:
      - title: Why a hidden layer must bend
        text: |
          **XOR** is 1 when exactly one of two bits is 1. No straight line separates its two classes, so one thresholded linear unit cannot compute it. Stacking linear layers is no help, since together they are still one linear layer.

          Nonlinear hidden units can move the four points to where a line does separate them. A **step** unit, for instance, outputs 1 if its pre-activation is positive, and 0 otherwise. With $z = x_1 - x_2 - 0.5$, it detects just the input $(1, 0)$.
      - title: From scores to a loss
        text: |
          A classifier's raw scores are **logits**. **Softmax** turns them into probabilities.
          $$p_i = \frac{e^{z_i}}{\sum_j e^{z_j}}$$
          Only differences between logits matter, so adding one constant to them all changes nothing.

          The **cross-entropy** loss is $-\ln p$, where $p$ is the probability of the true class. Four equal logits give each class 0.25, and a loss of $\ln 4 \approx 1.39$.
    problems:
      - id: what-solves-xor
        title: A model for four points
        skill: 5
        prompt: |
          Each model below takes only $x_1$ and $x_2$, and predicts a class by thresholding its one output. Which can classify all four points correctly?
        figures:
          - alt: Class 0 is at (0, 0) and (1, 1). Class 1 is at (0, 1) and (1, 0).
            plot: |
              x 0..1.5 "x_1" step=1
              y 0..1.5 "x_2" step=1
              axes height=140 legend
              scatter 0,0 1,1 "class 0"
              scatter 0,1 1,0 "class 1"
        choice:
          right: One hidden layer of 2 ReLU units
          wrong:
            - text: One hidden layer of 100 linear units
              why: A weighted sum of linear units is linear, however many there are.
            - text: Ten hidden layers of 2 linear units
              why: Their matrices multiply into a single one, so the boundary is still straight.
            - text: A single sigmoid unit with a bias
              why: The sigmoid only rescales a linear score, and its threshold is still a line.
        steps:
          - title: Ask what boundary the points need
            text: |
              The two classes lie on crossing diagonals, so no single line separates them.
          - title: Find the models that draw only a line
            text: |
              Linear layers collapse into one. Thresholding a sigmoid is the same as thresholding its linear input.
          - title: Confirm that the remaining model works
            text: |
              The sum of $\text{ReLU}(x_1 - x_2)$ and $\text{ReLU}(x_2 - x_1)$ is 1 when the bits differ, and 0 when they agree.
        takeaway: Width and depth add power only when there is a nonlinearity between the layers.
      - id: softmax-probability
        title: A probability from three logits
        skill: 6
        variants:
          - {z: [2, 1, -1]}
          - {z: [1, 3, 2]}
          - {z: [4, 2, 1]}
        let:
          E: map(z, "exp(x)")
        prompt: |
          A classifier outputs the logits $(@{z})$. What probability does softmax give to the first class?
        number:
          answer: E[1] / sum(E)
          decimals: 3
          slips:
            - value: z[1] / sum(z)
              why: That divides the raw logits by their sum, without exponentiating them.
            - value: 1 / (1 + exp(-z[1]))
              why: That is the sigmoid of one logit, which ignores the competing classes.
        verify: near(answer, slope(f(t) = log(exp(t) + exp(z[2]) + exp(z[3])), z[1]), 1e-5)
        steps:
          - title: Make every score positive
            text: |
              Exponentiating keeps their order, and gives @{fix(E[1], 3)}, @{fix(E[2], 3)} and @{fix(E[3], 3)}.
          - title: Find the total that the classes share
            text: |
              The three values add up to about @{fix(sum(E), 3)}.
          - title: Take the first class's share
            text: |
              Dividing by the total makes the probabilities sum to 1.
              $$\frac{@{fix(E[1], 3)}}{@{fix(sum(E), 3)}} \approx @{fix(E[1] / sum(E), 3)}$$
        takeaway: A class's probability depends on how its logit compares with all the others.
      - id: loss-of-large-logits
        title: The loss for very large logits
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 2, b: 1}
          - {a: 3, b: 2}
        let:
          S: 1 + exp(-a) + exp(-b)
        prompt: |
          A network outputs the logits $(1000, @{1000 - a}, @{1000 - b})$, and the **second** class is the true one. Find the softmax cross-entropy loss, using natural logarithms.
        number:
          answer: a + log(S)
          decimals: 2
          slips:
            - value: log(S)
              why: That is the loss for the predicted class, not for the true one.
            - value: log(3)
              why: That treats the logits as nearly equal. Their differences matter, not their ratios.
        verify: near(exp(-answer), exp(5 - a) / (exp(5) + exp(5 - a) + exp(5 - b)))
        steps:
          - title: Shift the logits to avoid overflow
            text: |
              A common factor cancels in softmax, so subtract 1000 to get $(0, -@{a}, -@{b})$.
          - title: Add up the exponentials
            text: |
              None of them now exceeds 1.
              $$1 + e^{-@{a}} + e^{-@{b}} \approx @{fix(S, 4)}$$
          - title: Take the negative log of the true class's share
            text: |
              That share is $e^{-@{a}}$ over the total, and the logarithm splits the quotient.
              $$@{a} + \ln(@{fix(S, 4)}) \approx @{fix(a + log(S), 2)}$$
        takeaway: Subtracting the largest logit leaves softmax unchanged and keeps it from overflowing.
      - id: finish-xor
        title: The weight that completes XOR
        skill: 5
        kind: chain
        variants:
          - {b: 1.2}
          - {b: 1.75}
          - {b: 1.6}
        prompt: |
          For the bits $x_1$ and $x_2$, a network computes
          $$h_1 = \text{ReLU}(x_1 + x_2)$$
          $$h_2 = \text{ReLU}(x_1 + x_2 - @{b})$$
          For what weight $v$ does $y = h_1 + vh_2$ equal their XOR exactly?
        number:
          answer: -2 / (2 - b)
          slips:
            - value: -1 / (2 - b)
              why: That brings the output for two ones down to 1, which computes OR.
            - value: -2
              why: That assumes that the second unit outputs 1 when it is active.
        verify: countOf(f(s) = abs(s + answer * max(0, s - b) - mod(s, 2)) < 1e-9, 0, 2) == 3
        steps:
          - title: Group the inputs by how many bits are on
            text: |
              With no ones or a single one, $h_2 = 0$. The output is then 0 or 1, which is already right.
          - title: Evaluate the hidden units in the remaining case
            text: |
              With two ones, $h_1 = 2$ and $h_2 = 2 - @{b} = @{2 - b}$.
          - title: Make that output what XOR requires
            text: |
              It must be 0, so $2 + @{2 - b}v = 0$.
              $$v = -\frac{2}{@{2 - b}} = @{-2 / (2 - b)}$$
        takeaway: One hidden unit can count the ones while another cancels the case with too many.
      - id: margin-for-a-loss
        title: The lead needed for a small loss
        skill: 6
        kind: chain
        variants:
          - {K: 10, L: 0.1}
          - {K: 100, L: 0.2}
          - {K: 1000, L: 0.5}
        let:
          d: exp(L) - 1
        prompt: |
          A softmax classifier has @{K} classes. All the wrong classes have the logit 0. What logit must the true class have for a cross-entropy loss of @{L}, using natural logarithms?
        number:
          answer: log((K - 1) / d)
          decimals: 2
          slips:
            - value: -log(d)
              why: That beats only one rival, but all @{K - 1} wrong classes take a share.
            - value: log(K - 1) - L
              why: That leaves the true class out of the softmax denominator.
        verify: near(-log(exp(answer) / (exp(answer) + K - 1)), L)
        steps:
          - title: Write the loss in terms of the unknown logit
            text: |
              Each wrong class adds 1 to the denominator, so $p = e^z/(e^z + @{K - 1})$.
              $$-\ln p = \ln(1 + @{K - 1}e^{-z})$$
          - title: Undo the logarithm
            text: |
              Exponentiate the target loss and subtract 1.
              $$@{K - 1}e^{-z} = e^{@{L}} - 1 \approx @{fix(d, 4)}$$
          - title: Solve for the logit
            text: |
              More rivals call for a larger lead.
              $$z = \ln\left(\frac{@{K - 1}}{@{fix(d, 4)}}\right) \approx @{fix(log((K - 1) / d), 2)}$$
        takeaway: For a given loss, the true logit's lead grows with the logarithm of the number of rivals.
