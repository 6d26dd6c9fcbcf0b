skills:
  - Compute scaled dot-product attention
  - Apply causal and padding masks
  - Predict the effect of positional encoding
  - Count the parameters of a transformer block
  - Scale attention cost and cache memory with context
  - Count the parameters of a low-rank update
lessons:
  - id: attention
    title: Attention and Masks
    cards:
      - title: A weighted lookup
        text: |
          In **attention**, a token's **query** is compared with each token's **key**. For vectors with $d$ components, the score is
          $$s = \frac{q \cdot k}{\sqrt{d}}$$
          The divisor keeps typical scores from growing with $d$. Softmax turns the scores into weights, in proportion to $e^s$. The output is the weighted average of the tokens' **values**.

          Weights of 0.75 and 0.25 on the values 4 and 8 give an output of 5.
        figures:
          - alt: The query and keys give scores, softmax turns these into weights, and the weights and values give the output.
            graph: |
              digraph {
                ranksep=0.2; node [shape=box]
                query -> scores; keys -> scores; scores -> weights [label=" softmax"]; weights -> output; values -> output
              }
      - title: Hiding tokens with a mask
        text: |
          A **mask** sets forbidden scores to $-\infty$ before the softmax. Their weights become exactly 0, and the others still add up to 1.

          A **causal** mask lets each position see itself and earlier positions only, so that a model cannot read the token that it must predict. A **padding** mask hides the filler that makes sequences equally long.

          With four equal scores and one token masked, each of the other three gets a weight of one third.
    problems:
      - id: attention-weight
        title: The weight on one of two keys
        skill: 1
        variants:
          - {q: [1, 2, 0, 1], a: [2, 1, 3, 1], b: [1, 0, 2, 2]}
          - {q: [2, 0, 1, 1], a: [0, 3, 1, 1], b: [2, 1, 0, 1]}
          - {q: [1, 1, 2, 0], a: [3, 1, 1, 2], b: [0, 2, 0, 3]}
        let:
          A: dot(q, a)
          B: dot(q, b)
        prompt: |
          In scaled dot-product attention, the query $(@{q})$ meets just two keys. What weight does the first get?
          $$k_1 = (@{a})$$
          $$k_2 = (@{b})$$
        number:
          answer: exp(A / 2) / (exp(A / 2) + exp(B / 2))
          decimals: 3
          slips:
            - value: 1 / (1 + exp(B - A))
              why: That uses the raw dot products, with no scaling.
            - value: 1 / (1 + exp((B - A) / 4))
              why: That divides by the dimension, not by its square root.
        verify: near(log(answer / (1 - answer)) * sqrt(count(q)), dot(q, a - b))
        steps:
          - title: Compare the query with each key
            text: |
              Multiplying matching components and adding gives @{A} and @{B}.
          - title: Scale for the dimension
            text: |
              There are 4 components, so divide by 2. The scores are @{A / 2} and @{B / 2}.
          - title: Turn the scores into shares
            text: |
              Softmax compares their exponentials.
              $$\frac{@{fix(exp(A / 2), 3)}}{@{fix(exp(A / 2), 3)} + @{fix(exp(B / 2), 3)}} \approx @{fix(1 / (1 + exp((B - A) / 2)), 3)}$$
        takeaway: Attention weights are a softmax of dot products that are divided by the root of the key size.
      - id: loss-too-good
        title: A language model that seems perfect
        skill: 2
        prompt: |
          A transformer is trained so that each position predicts the next token. Its loss quickly nears zero, even on held-out text, but the text that it generates is nonsense. What is the likeliest bug?
        choice:
          right: The causal mask is missing
          wrong:
            - text: It has memorized its training set
              why: That would not lower the loss on held-out text.
            - text: The padding mask is missing
              why: Filler tokens do not reveal which real token comes next.
            - text: The attention scores are not scaled
              why: That can slow learning, but cannot make unseen text perfectly predictable.
        steps:
          - title: Ask whether the loss is believable
            text: |
              Real text is partly unpredictable, so a held-out loss near zero means that the answer is leaking in.
          - title: Find where the answer could be read
            text: |
              When a whole text is scored at once, each position's target is the input just to its right.
          - title: Explain the failure in generation
            text: |
              Without a causal mask, the model learns to copy that input. During generation, it does not exist yet.
        takeaway: A next-token model must be trained with only the context that it will have when generating.
      - id: causal-output
        title: An output under a causal mask
        skill: 2
        kind: chain
        variants:
          - {w: [0.1, 0.3, 0.4, 0.2], v: [8, 4, 10, 2]}
          - {w: [0.3, 0.2, 0.1, 0.4], v: [5, 10, 2, 6]}
          - {w: [0.4, 0.1, 0.3, 0.2], v: [2, 7, 9, 4]}
        let:
          S: w[1] + w[2]
          N: w[1] * v[1] + w[2] * v[2]
        prompt: |
          The chart shows the attention weights of the query at position 2, with no mask. The values at positions 1 to 4 are @{v}. What is its output once a causal mask is applied to the same scores?
        figures:
          - alt: The weights on positions 1 to 4 are @{w[1]}, @{w[2]}, @{w[3]} and @{w[4]}.
            plot: |
              categories "1" "2" "3" "4" title="Position"
              y 0..0.5 "Weight" step=0.1
              axes height=130
              bars @{w[1]} @{w[2]} @{w[3]} @{w[4]} values
        number:
          answer: N / S
          slips:
            - value: N
              why: That zeroes the later weights after the softmax, so the rest no longer add up to 1.
            - value: v[1]
              why: That hides position 2 from itself, but a causal mask hides only later positions.
        verify: E = map(map(w, "log(x)") - [0, 0, 100, 100], "exp(x)"); near(answer, dot(E, v) / sum(E))
        steps:
          - title: Find the positions that stay visible
            text: |
              They are 1 and 2, which held @{S} of the weight.
          - title: Share all the weight between them
            text: |
              Their scores are unchanged, and so is their ratio. Dividing by @{S} gives @{w[1] / S} and @{w[2] / S}.
          - title: Average the visible values
            text: |
              The later values contribute nothing.
              $$@{w[1] / S} \times @{v[1]} + @{w[2] / S} \times @{v[2]} = @{N / S}$$
        takeaway: Masking before the softmax hands the hidden tokens' weight to the visible ones.
      - id: scores-left-unmasked
        title: Two masks at once
        skill: 2
        kind: chain
        variants:
          - {n: 8, r: 5}
          - {n: 10, r: 6}
          - {n: 12, r: 9}
        let:
          T: r * (r + 1) / 2
        prompt: |
          A sequence of @{r} real tokens is padded at its end to length @{n}. One head uses a causal mask, and also masks every padding **key**. Padding queries are still computed. How many of its @{n^2} scores are left unmasked?
        number:
          answer: T + (n - r) * r
          slips:
            - value: T
              why: That removes the padding queries too, but only padding keys are masked.
            - value: n * (n + 1) / 2
              why: That applies the causal mask alone.
        run:
          python: print(sum(k <= q and k < @{r} for q in range(@{n}) for k in range(@{n})))
        steps:
          - title: Count the keys seen by the real queries
            text: |
              The query at position $t$ sees $t$ keys, all of them real. Adding from 1 to @{r} gives @{T}.
          - title: Count those seen by the padding queries
            text: |
              Each of these @{n - r} comes after all the real tokens, so it sees exactly those @{r}.
          - title: Add the two groups of rows
            text: |
              The padding rows' outputs are simply left out of the loss.
              $$@{T} + @{n - r} \times @{r} = @{T + (n - r) * r}$$
        takeaway: A padding mask removes columns of the score matrix, and a causal mask removes a triangle.
      - id: diluted-attention
        title: One good match among many
        skill: 1
        kind: chain
        variants:
          - {d: 64, A: 32, n: 100}
          - {d: 16, A: 20, n: 50}
          - {d: 64, A: 48, n: 2000}
        let:
          s: A / sqrt(d)
          w: exp(s) / (exp(s) + n)
        prompt: |
          A scaled dot-product head has keys of size @{d}. A query's dot product is @{A} with one key, whose value is 10. It is 0 with each of @{n} other keys, whose values are all 2. Find the output.
        number:
          answer: 2 + 8 * w
          decimals: 2
          slips:
            - value: 10
              why: A score of 0 is not a weight of 0. Each such key adds 1 to the softmax total.
            - value: 2 + 8 * exp(s) / (exp(s) + 1)
              why: That counts the other keys only once between them.
        verify: near(exp(A / sqrt(d)) * (10 - answer), sumOf(f(k) = exp(0) * (answer - 2), 1, n))
        steps:
          - title: Score the matching key
            text: |
              Its scaled score is $@{A}/@{sqrt(d)} = @{s}$, whose exponential is about @{fix(exp(s), 2)}.
          - title: Find its share against all the others
            text: |
              Each of them contributes $e^0 = 1$.
              $$\frac{@{fix(exp(s), 2)}}{@{fix(exp(s), 2)} + @{n}} \approx @{fix(w, 4)}$$
          - title: Blend the values
            text: |
              The rest of the weight goes to the value 2.
              $$10 \times @{fix(w, 4)} + 2 \times @{fix(1 - w, 4)} \approx @{fix(2 + 8 * w, 2)}$$
        takeaway: Many weak matches can together take much of the weight from one strong match.
  - id: inside-a-block
    title: Positions and Blocks
    cards:
      - title: Attention cannot see order
        text: |
          Unmasked attention treats its tokens as a set. Shuffle the inputs, and the same outputs come back, shuffled in the same way. Order has to be supplied.

          An **absolute** encoding adds a different vector at each position. A **rotary** encoding instead turns the query and key at position $m$ through the angle $m\theta$. Their dot product then depends on position only through the offset between them, so positions 1 and 3 score just as 11 and 13 do.
      - title: What a block holds
        text: |
          In a block of width $d$, attention has four $d$ by $d$ matrices, for the queries, keys, values and output. With $h$ **heads**, each head works on a slice of size $d/h$.

          A feed-forward network then widens each token to $f$ features and narrows it again. Leaving out biases and normalization, the block's weights number
          $$4d^2 + 2df$$
          For $d = 10$ and $f = 30$, that is $400 + 600 = 1000$.
    problems:
      - id: no-positions
        title: An encoder without positions
        skill: 3
        prompt: |
          A transformer encoder has no positional encoding, mask or dropout. It reads "dogs chase cats" and then "cats chase dogs", with one token per word. How do its output vectors compare?
        choice:
          right: Each word gets the same vector both times
          wrong:
            - text: Each position gets the same vector both times
              why: The first position holds a different word, and so has a different query.
            - text: Only "chase" gets the same vector both times
              why: The other two have moved, but nothing tells the model so.
            - text: All three words get new vectors
              why: That would need some signal of order, and there is none.
        steps:
          - title: Ask what a word's query, key and value depend on
            text: |
              With no positions added, they depend only on the word.
          - title: Ask what its output depends on
            text: |
              It is a weighted sum over the same three words, and a sum ignores order.
          - title: Follow that through the layers
            text: |
              The other parts act on each token alone. So "dogs" gets the same vector as subject or object.
        takeaway: Without positions or a mask, reordering a transformer's inputs only reorders its outputs.
      - id: block-weights
        title: The weights in one block
        skill: 4
        variants:
          - {d: 64, h: 4, f: 256}
          - {d: 100, h: 5, f: 300}
          - {d: 128, h: 8, f: 512}
        prompt: |
          This standard transformer block has width @{d}, divided evenly among its heads. How many weights does it have, including the attention's output projection? Ignore biases and normalization.
        figures:
          - alt: Attention with @{h} heads feeds a dense layer from @{d} to @{f} features, and then one from @{f} back to @{d}.
            graph: |
              digraph {
                ranksep=0.22; node [shape=box]
                a [label="Attention, @{h} heads"]; b [label="Dense, @{d} to @{f}"]; c [label="Dense, @{f} to @{d}"]
                a -> b -> c
              }
        number:
          answer: 4 * d^2 + 2 * d * f
          slips:
            - value: 4 * h * d^2 + 2 * d * f
              why: That gives every head the full width, but the heads divide it.
            - value: 3 * d^2 + 2 * d * f
              why: That misses the projection that mixes the heads' outputs.
        verify: answer == sumOf(g(k) = 3 * d * (d / h) + (d / h) * d, 1, h) + d * f + f * d
        steps:
          - title: Count the attention matrices
            text: |
              Side by side, the heads' slices of @{d / h} make full query, key and value matrices. The output projection is a fourth.
              $$4 \times @{d}^2 = @{4 * d^2}$$
          - title: Count the feed-forward matrices
            text: |
              One widens and one narrows, and they are equally large.
              $$2 \times @{d} \times @{f} = @{2 * d * f}$$
          - title: Add the two parts of the block
            text: |
              The feed-forward part is the larger.
              $$@{4 * d^2} + @{2 * d * f} = @{4 * d^2 + 2 * d * f}$$
        takeaway: At a fixed width, the number of heads does not change the number of weights.
      - id: design-changes
        title: Four changes to a design
        skill: 4
        kind: chain
        prompt: |
          A stack of standard blocks has the width $d$ and the feed-forward width $f = 4d$. Match each change to its effect on the blocks' total weights, ignoring biases and normalization.
        match:
          - left: Twice the heads, same $d$
            right: No change
            why: Each head becomes half as wide.
          - left: Twice the blocks
            right: 2 times as many
            why: Every block has its own weights.
          - left: Twice both $d$ and $f$
            right: 4 times as many
            why: Every matrix doubles in both directions.
          - left: Twice $f$ only
            right: 5/3 times as many
            why: Only the feed-forward two thirds of a block doubles.
        steps:
          - title: Split one block's weights into its parts
            text: |
              Attention has $4d^2$ and the feed-forward network has $8d^2$. The number of heads appears in neither.
          - title: Apply the changes that scale everything
            text: |
              The total is proportional to the depth, and to the square of the width.
          - title: Apply the change that scales one part
            text: |
              Doubling $f$ gives $4d^2 + 16d^2$, which is $20/12$ of the original.
        takeaway: A transformer's size grows linearly with depth and quadratically with width.
      - id: added-positions
        title: A score after adding positions
        skill: 3
        variants:
          - {A: [2, 1], B: [1, 3]}
          - {A: [1, 4], B: [3, 1]}
          - {A: [5, 2], B: [1, 2]}
        let:
          S: dot(A + [1, 0], B + [0, 1])
          T: dot(A + [0, 1], B + [1, 0])
        prompt: |
          "Red" has the embedding $(@{A})$, and "wine" has $(@{B})$. The vector $(1, 0)$ is added at position 1, and $(0, 1)$ at position 2. A toy head scores the pair by the plain dot product of the results.

          Find the score for "red wine" minus that for "wine red".
        number:
          answer: S - T
          slips:
            - value: 0
              why: That holds for the bare embeddings, but each word now changes with its position.
            - value: T - S
              why: That attaches the two position vectors the wrong way around.
        verify: answer == dot(B - A, [1, -1])
        steps:
          - title: Encode the phrase in its first order
            text: |
              Red becomes $(@{A + [1, 0]})$ and wine becomes $(@{B + [0, 1]})$. Their dot product is @{S}.
          - title: Encode it in the other order
            text: |
              Now wine becomes $(@{B + [1, 0]})$ and red becomes $(@{A + [0, 1]})$, which gives @{T}.
          - title: Compare the scores
            text: |
              They differ by $@{S} - @{T} = @{S - T}$, so the head can tell the orders apart.
        takeaway: Added position vectors make a score depend on which word stands where.
      - id: rotary-score
        title: A score with rotary positions
        skill: 3
        kind: chain
        variants:
          - {m: 7, n: 5, t: 15, a: 2, b: 3}
          - {m: 9, n: 4, t: 10, a: 4, b: 2}
          - {m: 6, n: 3, t: 20, a: 3, b: 3}
        let:
          g: 90 + (n - m) * t
        prompt: |
          A rotary encoding turns a vector at position $m$ counterclockwise by $m$ times @{t}°. Before turning, the query at position @{m} is $(@{a}, 0)$, and the key at position @{n} is $(0, @{b})$. Find their dot product after turning.
        figures:
          - alt: Before turning, the query points right with length @{a}, and the key points up with length @{b}.
            diagram: |
              height 120
              arrow 0,0 @{a},0 "query" blue
              arrow 0,0 0,@{b} "key" orange
              rightangle @{a},0 0,0 0,@{b}
        number:
          answer: a * b * cosd(g)
          decimals: 2
          slips:
            - value: a * b * cosd((m - n) * t)
              why: That uses the offset alone, as if the two vectors had started out parallel.
            - value: 0
              why: They would stay at right angles only if both were turned equally.
        verify: near(answer, re(a * exp(1i * m * t * pi / 180) * conj(b * 1i * exp(1i * n * t * pi / 180))))
        steps:
          - title: Find where each vector ends up pointing
            text: |
              The query turns from 0° to @{m * t}°. The key turns from 90° to @{90 + n * t}°.
          - title: Find the angle between them
            text: |
              It is @{g}°. Moving both tokens along by the same amount would leave it unchanged.
          - title: Form the dot product
            text: |
              Turning does not change the lengths.
              $$@{a} \times @{b} \times \cos(@{g}^\circ) \approx @{fix(a * b * cosd(g), 2)}$$
        takeaway: Rotary scores depend on the tokens' contents and their offset, and not on where the pair sits.
  - id: running-and-tuning
    title: Running and Tuning at Scale
    cards:
      - title: The price of a long context
        text: |
          With $n$ tokens, attention scores about $n^2$ pairs. The projections and feed-forward layers treat each token alone, so their work grows only as $n$.

          In generation, a **KV cache** stores one key and one value for every token, in every layer and every key-value head. A new token then needs only its own query's scores. With 2 layers and 3 heads of size 10, each token stores 120 numbers. In **grouped-query** attention, several query heads share one key-value head.
      - title: Low-rank fine-tuning
        text: |
          **LoRA** freezes a weight matrix $W$, with $m$ rows and $n$ columns, and learns a correction that is the product of two thin matrices.
          $$W' = W + BA$$
          For the **rank** $r$, the matrix $B$ is $m$ by $r$, and $A$ is $r$ by $n$. That makes $r(m + n)$ trainable numbers.

          A 100 by 100 matrix has 10,000 entries, but its rank-2 correction needs only 400.
    problems:
      - id: lora-one-matrix
        title: A low-rank update for one matrix
        skill: 6
        variants:
          - {m: 1024, n: 256, r: 8}
          - {m: 768, n: 3072, r: 4}
          - {m: 2000, n: 500, r: 16}
        prompt: |
          LoRA adapts a frozen @{m} by @{n} weight matrix with rank @{r}. How many parameters are trained?
        choice:
          show: '@{commas(it)}'
          right: {value: r * (m + n)}
          wrong:
            - value: r * m
              why: That counts only one of the two thin matrices.
            - value: m * n
              why: That is the size of their product, whose entries are not separate parameters.
            - value: 2 * r * m
              why: That treats the weight matrix as square.
        verify: answer == count(flatten(ones([m, r]))) + count(flatten(ones([r, n])))
        steps:
          - title: Find the shapes of the two factors
            text: |
              Their product must match the frozen matrix, so they are @{m} by @{r} and @{r} by @{n}.
          - title: Count their entries
            text: |
              Both are trained.
              $$@{m * r} + @{r * n} = @{r * (m + n)}$$
          - title: Compare with full fine-tuning
            text: |
              That is only @{pct(r * (m + n) / (m * n), 1)} of the matrix's @{commas(m * n)} entries.
        takeaway: A low-rank update costs the rank times the sum of a matrix's two sides.
      - id: cache-size
        title: The memory of a KV cache
        skill: 5
        variants:
          - {L: 32, H: 32, G: 8, d: 128, n: 4096}
          - {L: 24, H: 16, G: 4, d: 64, n: 8192}
          - {L: 40, H: 32, G: 4, d: 128, n: 2048}
        let:
          N: 2 * L * G * d
          M: 2 * N * n / 2^20
        prompt: |
          A decoder has @{L} layers. In each, @{H} query heads share @{G} key-value heads of size @{d}. At 2 bytes per number, how large is the KV cache for one sequence of @{n} tokens? One MiB is $2^{20}$ bytes.
        number:
          answer: M
          unit: MiB
          slips:
            - value: M * H / G
              why: That stores a key and a value for every query head, but they are shared.
            - value: M / 2
              why: That misses a factor of 2, either for keys and values or for the bytes per number.
        verify: near(answer * 1024 * 1024, sumOf(f(k) = 2 * (n * G * d + n * G * d), 1, L))
        steps:
          - title: Count what one token leaves behind
            text: |
              It stores a key and a value per shared head, per layer. Old queries are never needed again.
              $$2 \times @{G} \times @{d} \times @{L} = @{N}$$
          - title: Convert that to memory
            text: |
              At 2 bytes each, a token takes @{2 * N / 1024} KiB, where a KiB is 1024 bytes.
          - title: Scale up to the sequence
            text: |
              The cache grows in step with the context.
              $$\frac{@{2 * N / 1024} \times @{n}}{1024} = @{M}\ \text{MiB}$$
        takeaway: A KV cache grows with the tokens, layers and key-value heads, but not with the query heads.
      - id: longer-context-cost
        title: The cost of a longer input
        skill: 5
        kind: chain
        variants:
          - {p: 20, k: 4}
          - {p: 10, k: 8}
          - {p: 25, k: 3}
        let:
          s: p / 100
        prompt: |
          On a 2000-token input, @{p}% of an encoder's arithmetic goes to attention between pairs of tokens. The rest goes to layers that treat each token alone. By what factor does the total grow for an input of @{2000 * k} tokens?
        number:
          answer: s * k^2 + (1 - s) * k
          slips:
            - value: k^2
              why: That makes all of the work quadratic, but only the pairwise part is.
            - value: s * k^2 + 1 - s
              why: That holds the other layers' work fixed, although they have more tokens to process.
        verify: C(n) = p * n * n / 2000 + (100 - p) * n; near(answer, C(2000 * k) / C(2000))
        steps:
          - title: Scale the pairwise part
            text: |
              With @{k} times the tokens, there are @{k^2} times the pairs.
              $$@{s} \times @{k^2} = @{s * k^2}$$
          - title: Scale the per-token part
            text: |
              It grows only with the length.
              $$@{1 - s} \times @{k} = @{(1 - s) * k}$$
          - title: Add them in units of the old total
            text: |
              The factor is $@{s * k^2} + @{(1 - s) * k} = @{s * k^2 + (1 - s) * k}$.
        takeaway: Attention's share of the work rises with context, since it alone grows quadratically.
      - id: rank-within-budget
        title: The highest rank within a budget
        skill: 6
        kind: chain
        variants:
          - {L: 24, d: 1024, v: 256, P: 1}
          - {L: 32, d: 4096, v: 1024, P: 10}
          - {L: 16, d: 2048, v: 512, P: 3}
        let:
          u: L * (3 * d + v)
        prompt: |
          In each of @{L} layers, LoRA adapts a @{d} by @{d} query matrix and a @{d} by @{v} value matrix, all with one rank. What is the highest rank that trains at most @{P} million parameters?
        number:
          answer: floor(1e6 * P / u)
          slips:
            - value: floor(1e6 * P / (4 * L * d))
              why: That treats the value matrix as square too.
            - value: floor(1e6 * P / (3 * d + v))
              why: That pays for only one layer, but each has its own factors.
        verify: answer == countOf(f(r) = L * (d * r + r * d + d * r + r * v) <= 1e6 * P, 1, 200)
        steps:
          - title: Find the cost of one unit of rank in one layer
            text: |
              Each matrix costs the sum of its two sides.
              $$@{2 * d} + @{d + v} = @{3 * d + v}$$
          - title: Extend it to the whole model
            text: |
              All the layers together cost $@{L} \times @{3 * d + v} = @{u}$ per unit of rank.
          - title: Fit the rank into the budget
            text: |
              It must be a whole number, so round down to @{floor(1e6 * P / u)}.
              $$\frac{@{commas(1e6 * P)}}{@{commas(u)}} \approx @{fix(1e6 * P / u, 2)}$$
        takeaway: LoRA's size is proportional to its rank, so one unit of rank prices every choice.
      - id: scores-with-a-cache
        title: The work that a cache leaves
        skill: 5
        kind: chain
        variants:
          - {P: 100, G: 20}
          - {P: 50, G: 40}
          - {P: 200, G: 10}
        prompt: |
          A decoder's KV cache already holds @{P} tokens. It now processes @{G} more, one at a time. Each attends to itself and to all the earlier tokens. How many query-key scores does one head compute for these new tokens?
        number:
          answer: P * G + G * (G + 1) / 2
          slips:
            - value: P * G
              why: That keeps the cache at its starting size, but each new token joins it.
            - value: G * (P + G)
              why: That lets each new token see the ones that come after it.
        verify: answer == sumOf("x", P + 1, P + G)
        steps:
          - title: Find the work for a single new token
            text: |
              The cache supplies the old keys, but the new query must still be scored against each of them.
          - title: See how that grows
            text: |
              The first new token needs @{P + 1} scores, and the last needs @{P + G}.
          - title: Add up the series
            text: |
              The counts rise evenly, so use their average.
              $$@{G} \times \frac{@{P + 1} + @{P + G}}{2} = @{P * G + G * (G + 1) / 2}$$
        takeaway: Even with a cache, each new token's attention costs more than the last one's.
