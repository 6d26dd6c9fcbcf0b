skills:
  - Find the local slope of an activation function
  - Run the chain rule backward through a graph
  - Add the gradients from several branches
  - Find the softmax cross-entropy gradient at the logits
  - Carry an error back to a hidden weight
  - Predict vanishing and exploding gradients
lessons:
  - id: local-slopes
    title: Local Slopes and the Chain Rule
    cards:
      - title: Slopes from stored outputs
        text: |
          An activation's derivative can often be found from the output $a$ that the forward pass stored.

          | Activation | Derivative |
          |---|---|
          | Sigmoid | $a(1 - a)$ |
          | Tanh | $1 - a^2$ |
          | ReLU | 1 if active, else 0 |

          The **sigmoid** is $\sigma(z) = 1/(1 + e^{-z})$. Its slope peaks at 0.25, where $z = 0$. When it outputs 0.99, the slope is only 0.0099, and the unit is called **saturated**.
      - title: Multiply on the way back
        text: |
          **Backpropagation** first runs forward, storing every value. It then walks backward from the loss. Each node multiplies the gradient that arrives by its own local derivative.

          An addition passes the gradient on unchanged. A product multiplies it by the **other** factor. A maximum sends it all to the larger input.

          Take $u = 3w$ and $L = u^2$, at $w = 2$. Then $u = 6$, the gradient at $u$ is 12, and the gradient at $w$ is 36.
        figures:
          - alt: The value w feeds u, which feeds L. The local derivatives on the two edges are 3 and 12.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]
                w -> u [label="slope 3"]; u -> L [label="slope 12"]
              }
    problems:
      - id: four-slopes
        title: Four local derivatives
        skill: 1
        variants:
          - {a: 0.8}
          - {a: 0.3}
        prompt: |
          Match each unit to the derivative of its output with respect to its pre-activation.
        match:
          - left: Sigmoid with output @{a}
            right: '@{a * (1 - a)}'
            why: Its slope is the output times one minus the output.
          - left: Tanh with output @{a}
            right: '@{1 - a^2}'
            why: Its slope is one minus the square of the output.
          - left: ReLU with output @{a}
            right: '1'
            why: A positive output means that it is copying its input.
          - left: ReLU with input $-@{a}$
            right: '0'
            why: It is flat for all negative inputs.
        steps:
          - title: Decide which side of the kink each ReLU is on
            text: |
              The one with a positive output has slope 1. The one with a negative input has slope 0.
          - title: Use the sigmoid's stored output
            text: |
              No exponential is needed, as $@{a}(1 - @{a}) = @{a * (1 - a)}$.
          - title: Do the same for tanh
            text: |
              At the same output it is steeper, with $1 - @{a}^2 = @{1 - a^2}$.
        takeaway: The common activations' slopes follow from values that the forward pass already has.
      - id: through-a-sigmoid
        title: A gradient crossing a sigmoid
        skill: 1
        variants:
          - {z: 2, g: 3}
          - {z: -3, g: 4}
          - {z: 1.5, g: -2}
        let:
          a: 1 / (1 + exp(-z))
        prompt: |
          A unit computes $a = 1/(1 + e^{-z})$ at $z = @{z}$. The gradient $\partial L/\partial a$ is $@{g}$. Find $\partial L/\partial z$.
        number:
          answer: g * a * (1 - a)
          decimals: 3
          slips:
            - value: g * z * (1 - z)
              why: That puts the pre-activation into a formula that is written for the output.
            - value: g * a
              why: That multiplies by the sigmoid's value, not by its slope.
        verify: near(answer, slope(f(t) = g / (1 + exp(-t)), z), 1e-5)
        steps:
          - title: Run the unit forward
            text: |
              Its slope is easiest to get from its output.
              $$a = \frac{1}{1 + e^{@{-z}}} \approx @{fix(a, 4)}$$
          - title: Find the local slope
            text: |
              For a sigmoid, it is $a(1 - a)$.
              $$@{fix(a, 4)} \times @{fix(1 - a, 4)} \approx @{fix(a * (1 - a), 4)}$$
          - title: Scale the arriving gradient
            text: |
              Only a small part of it gets through.
              $$@{g} \times @{fix(a * (1 - a), 4)} \approx @{fix(g * a * (1 - a), 3)}$$
        takeaway: A sigmoid passes back at most a quarter of the gradient that reaches it.
      - id: sum-then-product
        title: Backward through three nodes
        skill: 2
        variants:
          - {a: 1, b: 2, c: -2}
          - {a: 5, b: -3, c: 4}
          - {a: -4, b: 2, c: 3}
        let:
          u: a + b
          v: u * c
        prompt: |
          Find $\partial L/\partial a$ in this graph, at $a = @{a}$, $b = @{b}$ and $c = @{c}$.
        figures:
          - alt: The inputs a and b are added to give u. Then u times c gives v, and L is v squared.
            graph: |
              digraph {
                ranksep=0.22; node [shape=circle]; a; b; c
                node [shape=box]; u [label="u = a + b"]; v [label="v = u × c"]; L [label="L = v^2"]
                a -> u; b -> u; u -> v; c -> v; v -> L
              }
        number:
          answer: 2 * v * c
          slips:
            - value: 2 * v * u
              why: That is the gradient at $c$. A product passes each input the other factor.
            - value: c
              why: That stops at $v$, and leaves out the slope of the square.
        verify: near(answer, slope(f(t) = ((t + b) * c)^2, a), 1e-5)
        steps:
          - title: Store the forward values
            text: |
              The local slopes will need them. Here $u = @{u}$ and $v = @{v}$.
          - title: Step back through the square
            text: |
              Its slope is $2v$, so $\partial L/\partial v = @{2 * v}$.
          - title: Step back through the product and the sum
            text: |
              The product multiplies by $c$, and the sum passes the result to $a$ unchanged.
              $$@{2 * v} \times @{par(c)} = @{2 * v * c}$$
        takeaway: Along one path, the gradient is the product of the local slopes.
      - id: max-gate
        title: Gradients through a maximum
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, c: 4, d: 5}
          - {a: 4, b: 2, c: 7, d: 3}
        prompt: |
          Let $L = d \cdot \max(ab, c)$, with $a = @{a}$, $b = @{b}$, $c = @{c}$ and $d = @{d}$. Match each gradient to its value.
        match:
          - left: $\partial L/\partial a$
            right: '@{d * b}'
            why: The gradient $d$ reaches the product, and is multiplied by $b$.
          - left: $\partial L/\partial b$
            right: '@{d * a}'
            why: The same gradient is multiplied by the other factor, $a$.
          - left: $\partial L/\partial c$
            right: '0'
            why: A small change in the losing input does not move the maximum.
          - left: $\partial L/\partial d$
            right: '@{a * b}'
            why: It multiplies the value of the maximum.
        steps:
          - title: Find which input wins the maximum
            text: |
              Since $ab = @{a * b}$ exceeds @{c}, the input $c$ has no local effect.
          - title: Split the gradient at the outer product
            text: |
              The factor $d$ gets @{a * b}, and the maximum gets @{d}.
          - title: Follow the winning branch
            text: |
              The inner product gives $a$ the gradient $@{d} \times @{b} = @{d * b}$, and $b$ the gradient $@{d} \times @{a} = @{d * a}$.
        takeaway: A maximum routes the whole gradient to its winner.
      - id: gradient-check
        title: What a gradient check reveals
        skill: 2
        kind: chain
        variants:
          - {u: 3, a: 0.6, t: 0.2, got: 2.4, key: act}
          - {u: 4, a: 0.5, t: 0.1, got: 0.6, key: input}
          - {u: 5, a: 0.8, t: 0.3, got: 0.9, key: two}
        let:
          G: 2 * (a - t) * (1 - a^2) * u
        prompt: |
          A unit computes $a = \tanh(wx)$, with the loss $L = (a - @{t})^2$. For $x = @{u}$, it outputs $a = @{a}$. Hand-written backward code reports $\partial L/\partial w = @{got}$. Which single bug explains that?
        choice:
          pick: key
          options:
            - id: act
              text: It skips the slope of tanh
              why: That bug would report @{2 * (a - t) * u}.
            - id: input
              text: It omits the factor $x$
              why: Without the input, the result would be @{G / u}.
            - id: two
              text: It drops the square's factor 2
              why: That would give half of the true gradient, or @{G / 2}.
            - id: sig
              text: It uses the sigmoid's slope
              why: Using $a(1 - a)$ would give @{2 * (a - t) * a * (1 - a) * u}.
        verify: 'g = slope(f(w) = (tanh(w * u) - t)^2, atanh(a) / u); near(got / g, answer == "act" ? 1 / (1 - a^2) : (answer == "input" ? 1 / u : (answer == "two" ? 0.5 : a / (1 + a))), 1e-4)'
        steps:
          - title: List the local slopes on the path
            text: |
              The loss gives $2(@{a} - @{t}) = @{2 * (a - t)}$. The tanh gives $1 - @{a}^2 = @{1 - a^2}$, and the product gives @{u}.
          - title: Find the true gradient
            text: |
              It needs all three factors.
              $$@{2 * (a - t)} \times @{1 - a^2} \times @{u} = @{G}$$
          - title: Compare it with the reported one
            text: |
              The missing factor is $@{G}/@{got} = @{G / got}$, which is @{key == "act" ? "the slope of tanh" : (key == "input" ? "the input" : "the 2 from the square")}.
        takeaway: The ratio of a true gradient to a faulty one often names the missing factor.
  - id: branches-and-logits
    title: Branches and Logits
    cards:
      - title: Branches add
        text: |
          When one value is used in several places, changing it affects the loss along every route. Multiply the local slopes **along** each path, and add the results **across** paths.

          In $L = 5x + x^2$ at $x = 3$, the two branches send back 5 and 6, for a gradient of 11. The same holds for a weight that is used twice, and for a bias that is shared by all the examples of a batch.
      - title: Prediction minus target
        text: |
          For softmax followed by the cross-entropy $-\sum_i y_i \ln p_i$, the gradient at each logit is simply
          $$\frac{\partial L}{\partial z_i} = p_i - y_i$$
          A **one-hot** target $y$ is 1 for the true class and 0 elsewhere, but any target that sums to 1 works.

          With $p = (0.9, 0.1)$ and the second class true, the gradient is $(0.9, -0.9)$. Gradient descent moves against it, raising the true logit and lowering the other.
    problems:
      - id: logit-gradient
        title: The gradient at three logits
        skill: 4
        variants:
          - {p: [0.5, 0.2, 0.3]}
          - {p: [0.1, 0.4, 0.5]}
          - {p: [0.6, 0.25, 0.15]}
        prompt: |
          Softmax outputs the probabilities $(@{p})$, and the second class is the true one. What is the gradient of the loss $-\ln p_2$ with respect to the **logits**?
        choice:
          show: '$(@{it})$'
          right: {value: 'p - [0, 1, 0]'}
          wrong:
            - value: '[0, 1, 0] - p'
              why: That is the direction in which to move the logits, which is opposite to the gradient.
            - value: '[0, p[2] - 1, 0]'
              why: The other logits matter too, through the softmax denominator.
            - value: '[0, -1 / p[2], 0]'
              why: That is the gradient at the probabilities, before crossing the softmax.
        verify: near(answer[1], slope(f(t) = log(exp(t) + p[2] + p[3]), log(p[1])), 1e-5) and abs(sum(answer)) < 1e-9
        steps:
          - title: Write the loss in terms of the logits
            text: |
              The logarithm splits the softmax quotient.
              $$L = \ln\left(\sum_j e^{z_j}\right) - z_2$$
          - title: Differentiate the shared term
            text: |
              Its slope for each logit is that class's probability, which gives $(@{p})$.
          - title: Include the true class's own term
            text: |
              It takes 1 from the second entry alone, leaving $@{p[2]} - 1 = @{p[2] - 1}$.
        takeaway: The softmax cross-entropy gradients sum to zero, with only the true class's negative.
      - id: two-branches
        title: One value used twice
        skill: 3
        variants:
          - {t: 2, c: 3}
          - {t: 3, c: 1}
          - {t: 4, c: 2}
        prompt: |
          Find $dL/dx$ in this graph, at $x = @{t}$.
        figures:
          - alt: The input x feeds both u, which is x squared, and v, which is x plus @{c}. The loss L is u times v.
            graph: |
              digraph {
                ranksep=0.25; x [shape=circle]; node [shape=box]
                u [label="u = x^2"]; v [label="v = x + @{c}"]; L [label="L = u × v"]
                x -> u; x -> v; u -> L; v -> L
              }
        number:
          answer: 2 * t * (t + c) + t^2
          slips:
            - value: 2 * t * (t + c)
              why: That follows only the branch through $u$.
            - value: 2 * t * (t + c) * t^2
              why: That multiplies the two branches' gradients, but separate effects add.
        verify: near(answer, slope(f(s) = s^3 + c * s^2, t), 1e-5)
        steps:
          - title: Find the gradient that reaches each branch
            text: |
              Going forward, $u = @{t^2}$ and $v = @{t + c}$. The product sends @{t + c} back to $u$, and @{t^2} back to $v$.
          - title: Carry each one to the input
            text: |
              The square has the slope $2x$, so it delivers $@{t + c} \times @{2 * t} = @{2 * t * (t + c)}$. The addition delivers @{t^2} unchanged.
          - title: Merge the branches
            text: |
              A change in $x$ travels along both at once.
              $$@{2 * t * (t + c)} + @{t^2} = @{2 * t * (t + c) + t^2}$$
        takeaway: A fork in the forward pass becomes a sum in the backward pass.
      - id: tied-weight
        title: One weight in two layers
        skill: 3
        kind: chain
        variants:
          - {w: 2, u: 3, b: 1, g: 0.5}
          - {w: 3, u: 2, b: 4, g: -2}
          - {w: 0.5, u: 4, b: 3, g: 3}
        let:
          h: w * u + b
        prompt: |
          Two layers share the weight $w = @{w}$.
          $$h = \text{ReLU}(wx + @{b}), \quad y = wh$$
          For $x = @{u}$, the gradient $\partial L/\partial y$ is $@{g}$. Find $\partial L/\partial w$.
        number:
          answer: g * (h + w * u)
          slips:
            - value: g * h
              why: That treats $h$ as fixed, but it depends on the same weight.
            - value: g * w * u
              why: That overwrites the output layer's contribution instead of adding to it.
        verify: near(answer, slope(f(t) = g * t * max(0, t * u + b), w), 1e-5)
        steps:
          - title: Treat the later use as its own weight
            text: |
              It multiplies $h = @{h}$, so it receives $@{g} \times @{h} = @{g * h}$.
          - title: Go back to the earlier use
            text: |
              The gradient crosses the output weight and an active ReLU, and is then multiplied by the input.
              $$@{g} \times @{w} \times @{u} = @{g * w * u}$$
          - title: Tie the two uses together
            text: |
              They are one parameter, so it gets $@{g * h} @{signed(g * w * u)} = @{g * (h + w * u)}$.
        takeaway: A shared weight's gradient is the sum over all the places where it is used.
      - id: smoothed-target
        title: A gradient with label smoothing
        skill: 4
        kind: chain
        variants:
          - {K: 5, s: 0.1, p: 0.98}
          - {K: 4, s: 0.2, p: 0.95}
          - {K: 10, s: 0.1, p: 0.7}
        let:
          y: 1 - s + s / K
        prompt: |
          Label smoothing makes the target @{1 - s} times the one-hot vector, plus @{s} spread evenly over **all** @{K} classes. Softmax gives the true class a probability of @{p}. Find the gradient of the cross-entropy (natural log) at that class's logit.
        number:
          answer: round(p - y, 6)
          slips:
            - value: round(p - 1, 6)
              why: That uses the one-hot target, with no smoothing.
            - value: round(p - 1 + s, 6)
              why: That forgets that the true class also gets a share of the spread.
        verify: r = (1 - p) / (K - 1); near(answer, slope(f(t) = -(1 - s + s/K) * log(exp(t) / (exp(t) + 1 - p)) - (K - 1) * s/K * log(r / (exp(t) + 1 - p)), log(p)), 1e-4)
        steps:
          - title: Build the true class's target
            text: |
              It keeps most of the mass, and gets one even share of the rest.
              $$@{1 - s} + \frac{@{s}}{@{K}} = @{y}$$
          - title: Compare the prediction with it
            text: |
              The targets still sum to 1, so the gradient is still $p - y$.
              $$@{p} - @{y} = @{round(p - y, 6)}$$
          - title: Read the sign
            text: |
              @{p > y ? "The model is more confident than its target, so descent lowers the true logit." : "The model is less confident than its target, so descent still raises the true logit."}
        takeaway: With a smoothed target, the true logit stops growing before its probability reaches 1.
      - id: bias-over-a-batch
        title: A bias shared by a batch
        skill: 3
        kind: chain
        variants:
          - {p: [0.6, 0.3, 0.2, 0.5]}
          - {p: [0.9, 0.6, 0.7, 0.4]}
          - {p: [0.4, 0.1, 0.3, 0.2]}
        let:
          g: p - [1, 0, 1, 0]
        prompt: |
          A softmax classifier's loss is the **mean** cross-entropy (natural log) over this batch. Find its gradient with respect to the bias of the "cat" logit.

          | True class | Probability of cat |
          |---|---|
          | Cat | @{p[1]} |
          | Dog | @{p[2]} |
          | Cat | @{p[3]} |
          | Fox | @{p[4]} |
        number:
          answer: sum(g) / 4
          slips:
            - value: sum(g)
              why: That is the gradient of the summed loss, not of the mean.
            - value: (g[1] + g[3]) / 4
              why: That ignores the other animals, which push the cat logit down.
        verify: near(answer, slope(f(t) = log(prod(p * exp(t) + 1 - p)) / 4 - t / 2, 0), 1e-5)
        steps:
          - title: Find each example's gradient at the cat logit
            text: |
              Subtract 1 only where the animal is a cat. This gives $@{g}$.
          - title: Gather them at the shared bias
            text: |
              The bias enters every example's logit with slope 1, so the four add up to $@{sum(g)}$.
          - title: Allow for the averaging
            text: |
              Each example is a quarter of the loss.
              $$\frac{@{sum(g)}}{4} = @{sum(g) / 4}$$
        takeaway: An output bias's gradient is the class's mean predicted probability minus its frequency.
  - id: going-deep
    title: Hidden Weights and Depth
    cards:
      - title: Error times input
        text: |
          A unit's **error** $\delta$ is the gradient of the loss at its pre-activation. A hidden unit collects the errors of the units that it feeds, each times the weight that joins them, and multiplies by its own slope.
          $$\delta = f'(z)\sum_k v_k\delta_k$$
          A weight's gradient is its unit's error times the input that it carries. With $\delta = 0.2$ and an input of 3, that is 0.6. Descent with a learning rate of 0.1 then subtracts 0.06 from the weight.
      - title: A long product
        text: |
          Each layer multiplies a backward gradient by a weight and an activation slope. Over $n$ similar layers, that factor is raised to the power $n$.

          If its size is below 1, the gradient **vanishes**, and early layers barely learn. If it is above 1, the gradient **explodes**. Over 30 layers,
          $$0.8^{30} \approx 0.0012, \quad 1.2^{30} \approx 237$$
          Active ReLUs have slope 1, so with well-scaled weights they keep the factor near 1.
    problems:
      - id: hidden-weight
        title: The gradient of a first-layer weight
        skill: 5
        variants:
          - {u: 2, w: 1.5, v: -2, t: 1}
          - {u: 3, w: 2, v: 0.5, t: 1}
          - {u: 4, w: 0.5, v: 3, t: 4}
        let:
          h: w * u
          d: v * h - t
        prompt: |
          This network has no biases, a ReLU hidden unit $h$ and a linear output $y$. Its loss is $\tfrac12(y - @{t})^2$. Find $\partial L/\partial w$ for $x = @{u}$.
        figures:
          - alt: The input x feeds h through the weight w, which is @{w}. Then h feeds y through the weight v, which is @{v}.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]
                x -> h [label="w = @{w}"]; h -> y [label="v = @{v}"]
              }
        number:
          answer: d * v * u
          slips:
            - value: d * u
              why: That skips the output weight, which the error must cross.
            - value: d * h
              why: That is the gradient of the output weight $v$.
        verify: near(answer, slope(f(s) = (v * max(0, s * u) - t)^2 / 2, w), 1e-5)
        steps:
          - title: Find the error at the output
            text: |
              Going forward, $h = @{h}$ and $y = @{v * h}$. The loss has the slope $y - @{t}$, which is $@{d}$.
          - title: Carry it to the hidden unit
            text: |
              The ReLU is active, so only the weight scales it.
              $$\delta = @{d} \times @{par(v)} = @{d * v}$$
          - title: Multiply by what the weight carries
            text: |
              Its input is $x$, so the gradient is $@{d * v} \times @{u} = @{d * v * u}$.
        takeaway: A weight's gradient is the error at its output end times the value at its input end.
      - id: read-gradient-norms
        title: Gradient sizes by layer
        skill: 6
        prompt: |
          The plot shows the gradient size in each layer of a newly initialized sigmoid MLP. Layer 1 is next to the input. Which change best addresses the cause of this pattern?
        figures:
          - alt: On a log scale, the gradient size rises in a straight line from about 0.00001 at layer 1 to about 1 at layer 9.
            plot: |
              x 1..9 "Layer" step=1
              y 0.00001..1 "Gradient size" log
              line 1,0.000015 9,0.98 blue
        choice:
          right: Use ReLUs with suitably scaled weights
          wrong:
            - text: Clip the gradients to a maximum norm
              why: Clipping only shrinks large gradients, and these are too small.
            - text: Multiply the learning rate by 100,000
              why: That leaves the imbalance, and gives the last layers enormous steps.
            - text: Start all of the weights closer to zero
              why: Smaller weights make each layer's backward factor smaller still.
        steps:
          - title: Read the plot in the direction that gradients travel
            text: |
              From layer 9 back to layer 1, the size falls by almost five powers of ten. The gradient is vanishing.
          - title: Find the factor for one layer
            text: |
              Over eight layers, that is about a quarter each time, which is the sigmoid's greatest slope.
          - title: Change that factor
            text: |
              An active ReLU has slope 1, so suitable weights can keep the gradient's size through the stack.
        takeaway: Cure vanishing gradients by changing the factor per layer, not the overall step size.
      - id: layers-until-tiny
        title: How deep before the gradient fades
        skill: 6
        kind: chain
        variants:
          - {w: 2, k: 4}
          - {w: 1.2, k: 6}
          - {w: 3, k: 2}
        let:
          r: w / 4
          n: k / -log10(r)
        prompt: |
          Each layer of a chain is one sigmoid unit with the weight @{w}. The biases put every pre-activation at 0. What is the fewest layers that shrink a backward gradient to less than $10^{-@{k}}$ of its size?
        number:
          answer: ceil(n)
          slips:
            - value: ceil(k / log10(4))
              why: That uses the sigmoid's slope alone, but the gradient also crosses each weight.
            - value: floor(n)
              why: After that many layers, the gradient is still just above the limit.
        verify: iterate(f(g) = g * w / 4, 1, answer) < 10^(-k) and iterate(f(g) = g * w / 4, 1, answer - 1) >= 10^(-k)
        steps:
          - title: Find what one layer does to the gradient
            text: |
              The sigmoid's slope at 0 is 0.25, so the factor is $@{w} \times 0.25 = @{r}$.
          - title: Turn the repeated product into a count
            text: |
              We need $@{r}^n < 10^{-@{k}}$. Each layer removes @{fix(-log10(r), 4)} of a power of ten.
              $$\frac{@{k}}{@{fix(-log10(r), 4)}} \approx @{fix(n, 2)}$$
          - title: Choose a whole number of layers
            text: |
              The count must exceed that, so it takes @{ceil(n)}.
        takeaway: Any steady factor below 1 shrinks a gradient exponentially with depth.
      - id: update-hidden-weight
        title: Updating a unit that feeds two outputs
        skill: 5
        kind: chain
        variants:
          - {a: 0.5, p: 0.4, q: 0.2, u: 2, w: 0.3}
          - {a: 0.8, p: 0.5, q: -0.5, u: 2, w: 0.6}
          - {a: 0.6, p: -0.5, q: 0.5, u: 5, w: 0.2}
        let:
          s: 3 * p - 2 * q
          d: s * (1 - a^2)
        prompt: |
          A hidden tanh unit outputs @{a}. It feeds two units through the weights 3 and $-2$. The loss gradients at their pre-activations are $@{p}$ and $@{q}$, in that order.

          One of its incoming weights is @{w}, and carries the input @{u}. Find that weight after one step of gradient descent with a learning rate of 0.1.
        number:
          answer: w - 0.1 * d * u
          slips:
            - value: w + 0.1 * d * u
              why: That steps along the gradient, which raises the loss.
            - value: w - 0.1 * s * u
              why: That leaves out the slope of the tanh.
        verify: near((w - answer) / 0.1, slope(f(t) = dot([p, q], [3, -2] * tanh(atanh(a) + (t - w) * u)), w), 1e-4)
        steps:
          - title: Collect the errors from the layer above
            text: |
              Each returns through its own weight.
              $$3 \times @{par(p)} - 2 \times @{par(q)} = @{s}$$
          - title: Cross the activation
            text: |
              The slope of tanh is $1 - @{a}^2 = @{1 - a^2}$, so the unit's error is $@{d}$.
          - title: Find the weight's gradient
            text: |
              It is that error times the input, $@{d} \times @{u} = @{d * u}$.
          - title: Step downhill
            text: |
              Subtract a tenth of the gradient.
              $$@{w} - 0.1 \times @{par(d * u)} = @{w - 0.1 * d * u}$$
        takeaway: Sum the returning errors, cross the activation, and only then multiply by the input.
      - id: large-weights-saturate
        title: Large weights in a tanh chain
        skill: 6
        kind: chain
        variants:
          - {w: 3, a: 0.9, n: 8}
          - {w: 4, a: 0.95, n: 6}
          - {w: 2, a: 0.8, n: 10}
        let:
          r: w * (1 - a^2)
        prompt: |
          A chain has @{n} layers, each one tanh unit with a bias and the weight @{w}. On one example, every unit outputs @{a}. By what factor is a gradient multiplied as it travels from the last output back to the chain's input?
        choice:
          show: '@{sig(it, 2)}'
          right: {value: r^n}
          wrong:
            - value: w^n
              why: That counts only the weights, as if tanh had slope 1 at these outputs.
            - value: (w * a)^n
              why: That multiplies by each unit's output, not by its slope.
            - value: r * n
              why: That adds the layers' factors, but along a chain they multiply.
        verify: b = atanh(a) - w * a; F(s) = tanh(w * s + b); near(answer, (iterate(F, a + 0.0001, n) - iterate(F, a - 0.0001, n)) / 0.0002, 1e-3)
        steps:
          - title: Find how steep each activation is
            text: |
              The units are close to saturation.
              $$1 - @{a}^2 = @{1 - a^2}$$
          - title: Combine it with the weight
            text: |
              One layer multiplies the gradient by $@{w} \times @{1 - a^2} = @{r}$.
          - title: Repeat over the whole chain
            text: |
              The gradient shrinks, although every weight is above 1.
              $$@{r}^@{n} \approx @{sig(r^n, 2)}$$
        takeaway: Large weights need not explode a gradient, since saturated units can more than cancel them.
