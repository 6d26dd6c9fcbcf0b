skills:
  - Compute an entry of a convolved or pooled map
  - Find an output size from kernel, stride and padding
  - Count the parameters of a convolutional layer
  - Find the receptive field of a stack
  - Trace values and gradients through a residual block
  - Decide which pretrained layers to freeze, replace or tune
lessons:
  - id: sliding-windows
    title: Sliding Windows
    cards:
      - title: One small kernel, used everywhere
        text: |
          A convolutional layer slides a **kernel** over its input. At each place, it multiplies the entries that line up, adds the products, and adds a bias. In deep learning, the kernel is not flipped.

          Sliding $(1, -1)$ along $(5, 2, 2, 6)$ gives $(3, 0, -4)$, so this kernel responds to changes.

          **Pooling** also slides a window, but has no weights. It keeps the largest value in the window, or the average.
      - title: Counting the positions
        text: |
          The **stride** $s$ is how far a window of width $k$ moves each time. **Padding** adds $p$ zeros to each side of an input of width $n$. The output's width is
          $$\left\lfloor\frac{n + 2p - k}{s}\right\rfloor + 1$$
          That is the number of whole moves, plus the starting position. A window of 3 with stride 2 fits into 7 cells three times.

          A **dilation** of $d$ spaces the kernel's taps $d$ apart, so it spans $d(k - 1) + 1$ cells.
        figures:
          - alt: Three windows of width 3 cover cells 1 to 3, 3 to 5 and 5 to 7 of a row of seven cells.
            diagram: |
              height 110
              rect 0,0 1,1 "1"
              rect 1,0 2,1 "2"
              rect 2,0 3,1 "3"
              rect 3,0 4,1 "4"
              rect 4,0 5,1 "5"
              rect 5,0 6,1 "6"
              rect 6,0 7,1 "7"
              line 0,1.3 3,1.3 blue thick
              line 2,1.7 5,1.7 orange thick
              line 4,1.3 7,1.3 green thick
    problems:
      - id: one-map-entry
        title: One entry of a feature map
        skill: 1
        variants:
          - {a: 3, b: 1, c: 2, d: 5}
          - {a: 4, b: 2, c: 6, d: 1}
          - {a: 1, b: 6, c: 5, d: 4}
        let:
          S: 2 * a - b + 3 * d
        prompt: |
          This kernel slides over the image with stride 1, no padding and no flipping. The bias is 1. Find the **top right** entry of the output.
          $$@{mat([[2, -1], [0, 3]])}$$
        figures:
          - alt: A 3 by 3 image has the rows (2, @{a}, @{b}), (0, @{c}, @{d}) and (1, 4, 2), from top to bottom.
            diagram: |
              height 120
              rect 0,2 1,3 "2"
              rect 1,2 2,3 "@{a}"
              rect 2,2 3,3 "@{b}"
              rect 0,1 1,2 "0"
              rect 1,1 2,2 "@{c}"
              rect 2,1 3,2 "@{d}"
              rect 0,0 1,1 "1"
              rect 1,0 2,1 "4"
              rect 2,0 3,1 "2"
        number:
          answer: S + 1
          slips:
            - value: 3 * a - c + 2 * d + 1
              why: That flips the kernel, as signal processing does.
            - value: S + 4
              why: That adds the bias to each of the four products, but it is added once.
        verify: X = [[2, a, b], [0, c, d], [1, 4, 2]]; answer == sum(X[1:2, 2:3] .* [[2, -1], [0, 3]]) + 1
        steps:
          - title: Find the patch under the kernel
            text: |
              The top right output uses the top two rows and the last two columns.
              $$@{mat([[a, b], [c, d]])}$$
          - title: Multiply the entries that line up
            text: |
              This is done entry by entry, not as a matrix product.
              $$@{2 * a} - @{b} + 0 + @{3 * d} = @{S}$$
          - title: Add the filter's bias
            text: |
              The entry is $@{S} + 1 = @{S + 1}$.
        takeaway: Each entry of a feature map is one neuron applied to one patch.
      - id: output-width
        title: The width of a strided output
        skill: 2
        variants:
          - {n: 64, k: 7, p: 2, s: 2}
          - {n: 50, k: 5, p: 2, s: 3}
          - {n: 128, k: 9, p: 3, s: 4}
        let:
          R: n + 2 * p - k
        prompt: |
          An input is @{n} pixels wide. A convolution has a kernel of width @{k}, a stride of @{s}, and @{p} pixels of padding on each side. Only complete windows are used. How wide is the output?
        number:
          answer: floor(R / s) + 1
          slips:
            - value: floor(R / s)
              why: That counts the moves, but not the starting position.
            - value: ceil(R / s) + 1
              why: That includes a last window that would hang over the padded edge.
        run:
          python: print(sum(x + @{k} <= @{n} + @{p} for x in range(-@{p}, @{n}, @{s})))
        steps:
          - title: Find how far the kernel can travel
            text: |
              Padding widens the input at both ends, and the kernel takes up its own width.
              $$@{n} + @{2 * p} - @{k} = @{R}$$
          - title: Count the whole moves
            text: |
              A stride of @{s} fits @{floor(R / s)} times, with @{mod(R, s)} left over.
          - title: Count the positions
            text: |
              The kernel also gives an output before it moves, which makes @{floor(R / s) + 1}.
        takeaway: An output's width is the number of whole strides plus one.
      - id: four-layers
        title: Four layers on one input
        skill: 2
        variants:
          - {n: 32}
          - {n: 20}
        prompt: |
          A feature map is @{n} cells wide. Match each layer to its output width. Unless stated, the stride is 1 and there is no padding or dilation.
        match:
          - left: Kernel 3
            right: '@{n - 2}'
            why: It loses one cell at each edge.
          - left: Kernel 5, padding 2 per side
            right: '@{n}'
            why: The padding replaces exactly what the kernel loses.
          - left: Kernel 3, dilation 2
            right: '@{n - 4}'
            why: Its three taps span five cells.
          - left: Pooling window 2, stride 2
            right: '@{n / 2}'
            why: Each pair of cells becomes one.
        steps:
          - title: Find the span of each kernel
            text: |
              The spans are 3, 5 and, with the gaps of dilation, 5 again.
          - title: Work out the loss at the edges
            text: |
              At stride 1, a layer loses one less than its span. That is 2, 4 and 4 cells, but the padded layer gets its 4 back.
          - title: Treat the strided layer
            text: |
              Its windows tile the input without overlap, so there are $@{n}/2 = @{n / 2}$.
        takeaway: A kernel's span subtracts from the size, while its stride divides it.
      - id: conv-relu-pool
        title: Convolve, clip and pool
        skill: 1
        kind: chain
        variants:
          - {u: [1, 4, 2, 7, 3]}
          - {u: [6, 2, 5, 1, 8]}
          - {u: [2, 9, 4, 3, 8]}
        let:
          d: u[2:5] - u[1:4]
          r: (d + abs(d)) / 2
        prompt: |
          The kernel $(-1, 1)$ slides along the signal $(@{u})$, with stride 1 and no flipping, padding or bias. A ReLU follows, and then average pooling over the whole map. What is the result?
        number:
          answer: sum(r) / 4
          slips:
            - value: sum(d) / 4
              why: That pools before the ReLU, so the falls cancel the rises.
            - value: sum(r) / 2
              why: That averages only the active entries, but the zeros count too.
        run:
          python: |
            u = @{u}
            print(sum(b - a for a, b in zip(u, u[1:]) if b > a) / 4)
        steps:
          - title: Slide the kernel along the signal
            text: |
              Each output is a value minus the one before it, giving $(@{d})$.
          - title: Apply the activation
            text: |
              Only the rises survive, which leaves $(@{r})$.
          - title: Pool the whole map
            text: |
              All four positions count in the average.
              $$\frac{@{sum(r)}}{4} = @{sum(r) / 4}$$
        takeaway: Global pooling reports how much of a feature is present, and discards where it was.
      - id: flattened-features
        title: The features that reach a classifier
        skill: 2
        kind: chain
        variants:
          - {n: 36, C: 16}
          - {n: 48, C: 8}
          - {n: 28, C: 20}
        let:
          a: (n - 4) / 2
          b: (a - 2) / 2
        prompt: |
          A @{n} by @{n} image passes through this stack. The convolutions have stride 1, the pools have stride 2, and nothing is padded. How many values does the final map hold?
        figures:
          - alt: A 5 by 5 convolution with 6 filters, a 2 by 2 pool, a 3 by 3 convolution with @{C} filters, and another 2 by 2 pool.
            graph: |
              digraph {
                ranksep=0.2; node [shape=box]
                a [label="5×5 conv, 6 filters"]; b [label="2×2 pool"]; c [label="3×3 conv, @{C} filters"]; d [label="2×2 pool"]
                a -> b -> c -> d
              }
        number:
          answer: b^2 * C
          slips:
            - value: (n / 4)^2 * C
              why: That lets the convolutions keep their size, which needs padding.
            - value: b^2 * C * 6
              why: That multiplies the channel counts, but each filter merges all of its input channels.
        run:
          python: |
            n = @{n}
            for k, s in [(5, 1), (2, 2), (3, 1), (2, 2)]: n = len(range(0, n - k + 1, s))
            print(n * n * @{C})
        steps:
          - title: Follow the width through the first two layers
            text: |
              The convolution trims it to @{n - 4}, and the pool halves that to @{a}.
          - title: Follow it through the other two
            text: |
              The smaller kernel trims it to @{a - 2}, and the pool leaves @{b}.
          - title: Include the height and the channels
            text: |
              There is one channel for each filter of the last convolution.
              $$@{b} \times @{b} \times @{C} = @{b^2 * C}$$
        takeaway: Track the spatial size layer by layer, and take the channels from the last convolution.
  - id: size-and-reach
    title: Size and Reach
    cards:
      - title: A filter spans every channel
        text: |
          Each filter has a $k$ by $k$ kernel for **every** input channel, and one bias. It makes one output channel. So a layer's parameter count is
          $$(k^2C_\text{in} + 1)\,C_\text{out}$$
          Ten 3 by 3 filters on a color image have $28 \times 10 = 280$, whatever the image's size.

          A **depthwise separable** layer splits the job. It filters each channel with just one kernel, and then mixes the channels with 1 by 1 filters.
      - title: The receptive field
        text: |
          A unit's **receptive field** is the width of input that can affect it. Start with a field of 1, and a **jump** of 1 pixel between neighboring units.

          A window that spans $k$ units adds $k - 1$ jumps to the field. Its stride then multiplies the jump for all **later** layers. Pooling follows the same rule.

          A kernel of 4 with stride 2, followed by a kernel of 2, sees $1 + 3 + 2 = 6$ pixels.
    problems:
      - id: conv-parameters
        title: The size of a convolutional layer
        skill: 3
        variants:
          - {n: 28, C: 16, F: 32, k: 3}
          - {n: 64, C: 3, F: 20, k: 5}
          - {n: 14, C: 64, F: 10, k: 3}
        prompt: |
          A layer applies @{F} filters of size @{k} by @{k}, each with a bias, to a @{n} by @{n} input with @{C} channels. How many parameters does it have?
        choice:
          show: '@{commas(it)}'
          right: {value: (k^2 * C + 1) * F}
          wrong:
            - value: (k^2 + 1) * F
              why: That gives each filter one flat kernel, but it needs one for every input channel.
            - value: (k^2 + 1) * C * F
              why: That gives a bias to each channel of each filter, rather than one to the filter.
            - value: k^2 * C * F + 1
              why: That shares a single bias among all the filters.
        verify: answer == count(flatten(ones([F, C, k, k]))) + F
        steps:
          - title: Size the patch that one filter reads
            text: |
              It reaches through all the channels, so it has $@{k} \times @{k} \times @{C} = @{k^2 * C}$ weights.
          - title: Decide whether position matters
            text: |
              The same weights and bias are reused everywhere, so the width of @{n} plays no part.
          - title: Count over the filters
            text: |
              Each has its own set.
              $$(@{k^2 * C} + 1) \times @{F} = @{(k^2 * C + 1) * F}$$
        takeaway: A convolution's parameters depend on its kernel and channels, and not on the image's size.
      - id: layers-to-see-it
        title: Enough layers to see an object
        skill: 4
        variants:
          - {k: 3, R: 31}
          - {k: 5, R: 41}
          - {k: 7, R: 49}
        prompt: |
          You stack convolutions with kernels of width @{k}, stride 1 and no dilation. What is the fewest layers that give a receptive field at least @{R} pixels wide?
        number:
          answer: (R - 1) / (k - 1)
          slips:
            - value: ceil(R / k)
              why: That adds the full kernel width each time, but its center covers what was already seen.
            - value: ceil(log(R) / log(k) - 1e-9)
              why: That multiplies the widths, which holds only when windows do not overlap.
        run:
          python: |
            seen, n = {0}, 0
            while len(seen) < @{R}:
                seen = {p + j for p in seen for j in range(@{k})}
                n += 1
            print(n)
        steps:
          - title: Find what one more layer adds
            text: |
              It reaches @{(k - 1) / 2} further on each side, so the field grows by @{k - 1} pixels.
          - title: Write the field of the whole stack
            text: |
              Starting from one pixel, $n$ layers see $1 + @{k - 1}n$.
          - title: Solve for the depth
            text: |
              The field must reach @{R}.
              $$n = \frac{@{R} - 1}{@{k - 1}} = @{(R - 1) / (k - 1)}$$
        takeaway: Without stride or dilation, a receptive field grows only linearly with depth.
      - id: separable-layer
        title: A depthwise separable layer
        skill: 3
        kind: chain
        variants:
          - {C: 32, F: 64, k: 3}
          - {C: 16, F: 40, k: 5}
          - {C: 64, F: 128, k: 3}
        let:
          S: k^2 * C + C * F
        prompt: |
          A standard @{k} by @{k} convolution maps @{C} channels to @{F}. A separable version uses one @{k} by @{k} kernel per input channel, followed by a 1 by 1 convolution to @{F} channels. Ignoring biases, how many times as many weights does the standard layer have?
        number:
          answer: k^2 * C * F / S
          decimals: 1
          slips:
            - value: F
              why: That leaves out the 1 by 1 stage, which holds most of the separable layer's weights.
            - value: k^2
              why: That leaves out the kernels that filter each channel.
        verify: near(1 / answer, 1 / F + 1 / k^2)
        steps:
          - title: Count the standard layer
            text: |
              It has a kernel for every pair of an input and an output channel.
              $$@{k^2} \times @{C} \times @{F} = @{k^2 * C * F}$$
          - title: Count the two separable stages
            text: |
              Filtering takes @{C} kernels, and mixing takes one weight for each pair.
              $$@{k^2 * C} + @{C * F} = @{S}$$
          - title: Take the ratio
            text: |
              It falls short of the kernel's area of @{k^2}.
              $$\frac{@{k^2 * C * F}}{@{S}} \approx @{fix(k^2 * C * F / S, 1)}$$
        takeaway: Separating space from channels makes their costs add rather than multiply.
      - id: field-with-strides
        title: A receptive field with strides
        skill: 4
        kind: chain
        variants:
          - {a: 5, s: 2, c: 3}
          - {a: 7, s: 2, c: 5}
          - {a: 7, s: 3, c: 3}
        prompt: |
          An image passes through these layers from top to bottom. How many pixels wide is the receptive field of one final unit?

          | Layer | Window | Stride |
          |---|---|---|
          | Conv | @{a} | @{s} |
          | Pool | 2 | 2 |
          | Conv | @{c} | 1 |
        number:
          answer: a + s + (c - 1) * 2 * s
          slips:
            - value: a + c
              why: That ignores the strides, which spread the later windows over more pixels.
            - value: a + s + (c - 1) * 2
              why: That uses only the latest stride for the last layer, but strides multiply.
        run:
          python: print(len({(p * 2 + q) * @{s} + r for p in range(@{c}) for q in range(2) for r in range(@{a})}))
        steps:
          - title: Start with the layer that touches the image
            text: |
              Its units see @{a} pixels each, and are @{s} pixels apart.
          - title: Add the pool
            text: |
              It joins two neighbors, so it sees $@{a} + @{s} = @{a + s}$ pixels. Its own units are @{2 * s} apart.
          - title: Add the last convolution
            text: |
              It spans @{c - 1} of those larger jumps.
              $$@{a + s} + @{c - 1} \times @{2 * s} = @{a + s + (c - 1) * 2 * s}$$
        takeaway: An early stride enlarges the reach of every layer after it.
      - id: small-kernels-instead
        title: Small kernels in place of a large one
        skill: 3
        kind: chain
        variants:
          - {k: 7, C: 10}
          - {k: 9, C: 20}
          - {k: 11, C: 8}
        let:
          n: (k - 1) / 2
        prompt: |
          One @{k} by @{k} convolution is replaced by a stack of 3 by 3 convolutions with the same receptive field. Every layer has stride 1, no dilation, no biases, and @{C} channels in and out. How many weights are saved?
        number:
          answer: (k^2 - 9 * n) * C^2
          slips:
            - value: (k^2 - 9) * C^2
              why: That uses a single small layer, which sees only 3 pixels across.
            - value: (k^2 - 9 * n) * C
              why: That counts one kernel per channel, not one per pair of channels.
        verify: near(1 + 2 * ((k * C)^2 - answer) / (3 * C)^2, k)
        steps:
          - title: Find how many small layers are needed
            text: |
              Each widens the field by 2, so growing from 1 to @{k} takes @{n}.
          - title: Compare the cost for one pair of channels
            text: |
              The large kernel has @{k^2} weights, and the stack has $@{n} \times 9 = @{9 * n}$.
          - title: Scale by the channel pairs
            text: |
              Every layer has @{C^2} of them.
              $$(@{k^2} - @{9 * n}) \times @{C^2} = @{(k^2 - 9 * n) * C^2}$$
        takeaway: A stack of small kernels sees as far as one large kernel, with fewer weights.
  - id: shortcuts-and-reuse
    title: Shortcuts and Reuse
    cards:
      - title: Learn a correction
        text: |
          A **residual block** adds its input to the output of a branch $F$.
          $$y = x + F(x)$$
          If the branch outputs zero, the block simply copies its input. The shortcut also gives the gradient a direct route, since the block's slope is $1 + F'(x)$.

          A branch with a slope of 0.02 would pass back 2% of a gradient on its own. With the shortcut, the factor is 1.02.
      - title: Transfer learning
        text: |
          A pretrained network's early layers detect general patterns such as edges. Later ones are more specific to the original task, and the final **head** is tied to its classes.

          Replace the head for new classes. With little data that resembles the original, **freeze** the rest, called the backbone. With more data, or less similar data, **fine-tune** more of it, starting from the late layers. Use a small learning rate, and train the new head first so that its random errors do not damage good features.
    problems:
      - id: residual-forward
        title: Through a residual block
        skill: 5
        variants:
          - {u: [3, 1], F: [-1, -4]}
          - {u: [2, 5], F: [-6, -2]}
          - {u: [6, 2], F: [-2, -3]}
        let:
          s: u + F
        prompt: |
          This block receives $x = (@{u})$, and its branch computes $F(x) = (@{F})$. What does it output?
        figures:
          - alt: The input x goes both through the branch F and around it. The two are added, and a ReLU follows the sum.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3
                x [shape=circle]; F [shape=box]; s [label="+", shape=circle]; ReLU [shape=box]
                x -> F -> s -> ReLU; x -> s
              }
        choice:
          show: '$(@{it})$'
          right: {value: (s + abs(s)) / 2}
          wrong:
            - value: s
              why: That is the sum, before the final activation.
            - value: u
              why: That applies the ReLU to the branch before the addition.
            - value: '[0, 0]'
              why: That is what the block would give without its shortcut.
        verify: answer[1] == max(u[1], -F[1]) + F[1] and answer[2] == max(u[2], -F[2]) + F[2]
        steps:
          - title: Read the order of the operations
            text: |
              The shortcut joins before the ReLU, so the branch is able to reduce the input.
          - title: Add the two routes
            text: |
              Entry by entry, the sum is $(@{s})$.
          - title: Clip the sum
            text: |
              Only its negative entry changes, giving $(@{(s + abs(s)) / 2})$.
        takeaway: A residual branch supplies a change to the input, which can be negative.
      - id: transfer-plans
        title: Plans for three projects
        skill: 6
        prompt: |
          You have a classifier that was pretrained on everyday photos, including many animals. Match each project to the plan that suits it best.
        match:
          - left: 150 photos of three new dog breeds
            right: Train only a new head
            why: The features already fit, and so little data would overfit a whole network.
          - left: 500,000 labeled radar images
            right: Train a new head and all layers
            why: The images need different features, and there is enough data to learn them.
          - left: The original classes, with no new labels
            right: Use the network unchanged
            why: Its head already answers this question.
        steps:
          - title: Ask whether the classes have changed
            text: |
              The breeds and the radar task need new heads. The original classes do not.
          - title: Ask whether the old features suit the images
            text: |
              They suit dog photos well, and radar images poorly.
          - title: Ask how much the data can support
            text: |
              A set of 150 photos can fit a small head. Half a million images can safely adjust every layer.
        takeaway: Unfreeze more of a network as the new data gets larger and less like the old.
      - id: fine-tuning-order
        title: Adapting a network in stages
        skill: 6
        prompt: |
          Order these stages of transfer learning so that an untrained head never disturbs the pretrained features.
        order:
          - text: Load the pretrained network
            why: Its features are the starting point.
          - text: Swap in a head for the new classes
            why: The loaded head predicts the wrong set of classes.
          - text: Train with the backbone frozen
            why: The random head must learn before its errors are worth following.
          - text: Unfreeze layers and train at a low rate
            why: With a sensible head, the gradients now refine the features.
        steps:
          - title: Build a model with the right outputs
            text: |
              Load the network and replace its head, which starts out random.
          - title: Identify the risk in training it all at once
            text: |
              A random head sends large, unhelpful gradients into the backbone.
          - title: Remove that risk before fine-tuning
            text: |
              Fit the head on frozen features, and unfreeze them only afterward.
        takeaway: Let a new head settle before it is allowed to change pretrained layers.
      - id: trainable-after-freezing
        title: What is left to train
        skill: 6
        kind: chain
        variants:
          - {A: 32, C: 64, K: 5}
          - {A: 16, C: 40, K: 10}
          - {A: 50, C: 100, K: 3}
        let:
          V: (9 * A + 1) * C
          H: (C + 1) * K
        prompt: |
          A pretrained network ends with a 3 by 3 convolution from @{A} to @{C} channels, global average pooling of its 7 by 7 maps, and a dense head for 1000 classes.

          You replace the head with one for @{K} classes, and freeze everything before that convolution. Counting biases, how many parameters are trainable?
        number:
          answer: V + H
          slips:
            - value: V + (49 * C + 1) * K
              why: That flattens the maps, but pooling leaves one value per channel.
            - value: H
              why: That freezes the last convolution too.
        verify: answer == count(flatten(ones([C, A, 3, 3]))) + count(flatten(ones([K, C]))) + C + K
        steps:
          - title: Count the unfrozen convolution
            text: |
              Each filter has nine weights per input channel, and a bias.
              $$(9 \times @{A} + 1) \times @{C} = @{V}$$
          - title: Size the new head
            text: |
              Pooling has no parameters, and hands on @{C} values.
              $$(@{C} + 1) \times @{K} = @{H}$$
          - title: Add the parts that receive updates
            text: |
              The old head is gone, so the total is $@{V} + @{H} = @{V + H}$.
        takeaway: Unfreezing even one late convolution can add far more parameters than a new head has.
      - id: residual-gradient
        title: A gradient through many blocks
        skill: 5
        kind: chain
        variants:
          - {a: 0.5, b: 0.2, n: 10, k: 6}
          - {a: 0.4, b: -0.25, n: 12, k: 5}
          - {a: 0.5, b: 0.4, n: 8, k: 3}
        prompt: |
          Each of @{n} stacked blocks maps its input $x$ to
          $$x @{signed(b)}\,\text{ReLU}(@{a}x + c)$$
          with its own bias $c$. On one example, the ReLU is active in @{k} blocks and inactive in the rest. Find the derivative of the stack's output with respect to its input.
        number:
          answer: (1 + a * b)^k
          decimals: 2
          slips:
            - value: 0
              why: An inactive ReLU blocks only its branch. The shortcut still carries the gradient.
            - value: (1 + a * b)^n
              why: That treats every branch as active.
        verify: 'F(s, j) = s + b * max(0, a * s + (j <= k ? 5 : -100)); near(answer, (iterate(F, 1.01, n) - iterate(F, 1, n)) / 0.01, 1e-5)'
        steps:
          - title: Differentiate a block whose branch is active
            text: |
              The shortcut gives 1, and the branch adds the product of its weights.
              $$1 @{signed(b)} \times @{a} = @{1 + a * b}$$
          - title: Differentiate one whose branch is inactive
            text: |
              Only the shortcut is left, so those @{n - k} blocks each have slope 1.
          - title: Chain the blocks together
            text: |
              Their slopes multiply.
              $$@{1 + a * b}^@{k} \approx @{fix((1 + a * b)^k, 2)}$$
        takeaway: A shortcut keeps the gradient alive even where a branch passes none.
