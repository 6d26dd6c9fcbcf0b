skills:
  - Tokenize with byte-pair merges
  - Compare embeddings by cosine similarity
  - Trace a recurrent hidden state
  - Update an LSTM cell from its gates
  - Find and compare perplexities
  - Decode greedily and by beam search
lessons:
  - id: tokens-and-vectors
    title: Tokens and Vectors
    cards:
      - title: Byte-pair encoding
        text: |
          **Byte-pair encoding**, or BPE, starts with single characters. In training, it repeatedly finds the most frequent pair of neighboring tokens and merges it into a new token. A word counts as often as it occurs.

          To tokenize a new word, apply the learned merges in the order in which they were learned. With the merges `a+t` and then `c+at`, the word "cats" goes from `c a t s` to `c at s` to `cat s`.
      - title: Similar meaning, similar direction
        text: |
          An **embedding** gives each token a learned vector. **Cosine similarity** compares the directions of two vectors and ignores their lengths.
          $$\cos\theta = \frac{u \cdot v}{\|u\|\,\|v\|}$$
          It is 1 for the same direction, 0 at right angles, and $-1$ for opposites. The vectors $(2, 0)$ and $(3, 4)$ have a dot product of 6 and lengths of 2 and 5, so their similarity is 0.6.
        figures:
          - alt: The vectors (2, 0) and (3, 4) start at the origin, with the angle theta between them.
            diagram: |
              height 130
              arrow 0,0 2,0 "u" blue
              arrow 0,0 3,4 "v" orange
              angle 2,0 0,0 3,4 "θ"
    problems:
      - id: apply-merges
        title: Tokenizing one word
        skill: 1
        variants:
          - {a: s, b: t, c: e, d: r, f: n}
          - {a: c, b: h, c: a, d: r, f: t}
          - {a: p, b: l, c: a, d: n, f: k}
        prompt: |
          A BPE tokenizer learned only these merges, in this order. How does it split "@{a}@{b}@{c}@{d}@{f}"?

          | Order | Merge |
          |---|---|
          | 1 | `@{c}+@{d}` |
          | 2 | `@{b}+@{c}` |
          | 3 | `@{a}+@{b}` |
          | 4 | `@{c}@{d}+@{f}` |
        choice:
          right: '`@{a}@{b} @{c}@{d}@{f}`'
          wrong:
            - text: '`@{a} @{b}@{c} @{d} @{f}`'
              why: That applies merge 2 ahead of merge 1.
            - text: '`@{a}@{b} @{c}@{d} @{f}`'
              why: That stops early. A merged token can take part in a later merge.
            - text: '`@{a}@{b}@{c}@{d} @{f}`'
              why: No rule joins `@{a}@{b}` to `@{c}@{d}`.
        run:
          python: |
            s = " @{a} @{b} @{c} @{d} @{f} "
            for p in ["@{c} @{d}", "@{b} @{c}", "@{a} @{b}", "@{c}@{d} @{f}"]:
                s = s.replace(" " + p + " ", " " + p.replace(" ", "") + " ")
            print(s.strip())
        steps:
          - title: Apply the earliest merge, wherever it falls
            text: |
              The five letters become `@{a} @{b} @{c}@{d} @{f}`.
          - title: Test the next merge against the current tokens
            text: |
              There is no longer a separate `@{c}`, so merge 2 does nothing.
          - title: Finish the list
            text: |
              Merge 3 makes `@{a}@{b}`, and merge 4 makes `@{c}@{d}@{f}`.
        takeaway: BPE follows the order of its merges, not the order of the letters.
      - id: cosine-of-two
        title: The similarity of two embeddings
        skill: 2
        variants:
          - {u: [1, 2, 2], v: [2, 3, 6]}
          - {u: [2, -1, 2], v: [4, 4, -7]}
          - {u: [6, 2, -3], v: [1, 8, 4]}
        let:
          d: dot(u, v)
          p: u .* v
        prompt: |
          Two words have the embeddings $(@{u})$ and $(@{v})$. Find their cosine similarity.
        number:
          answer: d / (norm(u) * norm(v))
          decimals: 3
          slips:
            - value: d / (dot(u, u) * dot(v, v))
              why: That divides by the squared lengths.
            - value: d / (norm(u) + norm(v))
              why: That adds the two lengths, where they should be multiplied.
        verify: near(norm(u / norm(u) - v / norm(v))^2, 2 - 2 * answer)
        steps:
          - title: Measure how much the components agree
            text: |
              The dot product adds their products.
              $$@{p[1]} @{signed(p[2])} @{signed(p[3])} = @{d}$$
          - title: Find the two lengths
            text: |
              They are $\sqrt{@{dot(u, u)}} = @{norm(u)}$ and $\sqrt{@{dot(v, v)}} = @{norm(v)}$.
          - title: Divide out the lengths
            text: |
              What remains depends only on the angle.
              $$\frac{@{d}}{@{norm(u)} \times @{norm(v)}} \approx @{fix(d / (norm(u) * norm(v)), 3)}$$
        takeaway: Cosine similarity is the dot product of two vectors after each is scaled to length 1.
      - id: rank-neighbors
        title: Ranking a query's neighbors
        skill: 2
        prompt: |
          A query has the embedding $q = (4, 3)$. Order these embeddings from the highest cosine similarity with it to the lowest.
        figures:
          - alt: The query q is an arrow to (4, 3). The points are J at (1, 1), K at (5, 0), M at (0, 8) and N at (−3, 4).
            plot: |
              x -4..6 step=2
              y -1..9 step=2
              axes equal
              arrow 0,0 4,3 "q" orange
              point 1,1 "J" above
              point 5,0 "K" above
              point 0,8 "M" right
              point -3,4 "N" above
        order:
          - text: J at $(1, 1)$
            why: It is short, but its similarity is about 0.99.
          - text: K at $(5, 0)$
            why: It is the nearest point, but its similarity is 0.8.
          - text: M at $(0, 8)$
            why: It has the largest dot product, but its similarity is 0.6.
          - text: N at $(-3, 4)$
            why: It is at right angles to the query.
        steps:
          - title: Take each dot product with the query
            text: |
              For J, K, M and N, they are 7, 20, 24 and 0.
          - title: Remove the effect of length
            text: |
              The query has length 5, and the others have lengths of about 1.41, 5, 8 and 5.
          - title: Rank the quotients
            text: |
              They are about 0.99, 0.8, 0.6 and 0, so the shortest vector is the best match.
        takeaway: Cosine, dot product and distance can each pick a different nearest neighbor.
      - id: learn-two-merges
        title: Learning two merges
        skill: 1
        kind: chain
        variants:
          - {a: 6, b: 4, c: 3}
          - {a: 5, b: 8, c: 4}
          - {a: 9, b: 7, c: 2}
        let:
          T: 3 * (a + b + c)
          m: max(a, b)
        prompt: |
          A corpus holds "pin" @{a} times, "tin" @{b} times and "pit" @{c} times. BPE starts from letters, with no end markers and no merging across words. How many tokens long is the corpus after it learns and applies two merges?
        number:
          answer: T - (a + b) - m
          slips:
            - value: T - (a + b) - (a + c)
              why: That merges `p+i` at its old count, but the first merge has used most of those letters.
            - value: T - (a + b)
              why: That is the length after only one merge.
        run:
          python: |
            from collections import Counter
            W = ["p i n"] * @{a} + ["t i n"] * @{b} + ["p i t"] * @{c}
            for _ in range(2):
                p = Counter(q for w in W for q in zip(w.split(), w.split()[1:])).most_common(1)[0][0]
                W = [w.replace(" ".join(p), "".join(p)) for w in W]
            print(sum(len(w.split()) for w in W))
        steps:
          - title: Count the neighboring pairs
            text: |
              The pair `i+n` occurs @{a + b} times, ahead of `p+i` with @{a + c}. It is merged first.
          - title: Count again with the new token
            text: |
              Now `p+in` occurs @{a} times and `t+in` occurs @{b} times, while `p+i` has fallen to @{c}. The winner occurs @{m} times.
          - title: Take off one token for each use of a merge
            text: |
              The corpus began with @{T} letters.
              $$@{T} - @{a + b} - @{m} = @{T - a - b - m}$$
        takeaway: Each BPE merge changes the pair counts, so recount before choosing the next.
      - id: analogy-score
        title: Scoring an analogy
        skill: 2
        kind: chain
        variants:
          - {A: [3, 1], B: [2, 4], C: [5, 0], D: [5, 12]}
          - {A: [2, 1], B: [1, 5], C: [7, 4], D: [4, 3]}
          - {A: [4, 2], B: [1, 6], C: [8, 8], D: [-3, 4]}
        let:
          q: B - A + C
          w: A - B + C
        prompt: |
          To complete "walk is to walked as swim is to what?", the offset from walk to walked is added to swim. Find the cosine similarity of the result with swam.

          | Word | Embedding |
          |---|---|
          | walk | $(@{A})$ |
          | walked | $(@{B})$ |
          | swim | $(@{C})$ |
          | swam | $(@{D})$ |
        number:
          answer: dot(q, D) / norm(q) / norm(D)
          decimals: 3
          slips:
            - value: dot(w, D) / norm(w) / norm(D)
              why: That takes the offset backward, from walked to walk.
            - value: dot(C, D) / norm(C) / norm(D)
              why: That compares swim itself with swam, with no offset.
        verify: near(answer, cos(atan2(B[2] + C[2] - A[2], B[1] + C[1] - A[1]) - atan2(D[2], D[1])))
        steps:
          - title: Isolate the change of tense
            text: |
              Walked minus walk is $(@{B - A})$.
          - title: Apply it to the other verb
            text: |
              Adding it to swim predicts $(@{q})$, which has length @{norm(q)}.
          - title: Compare the prediction with the real word
            text: |
              Their dot product is @{dot(q, D)}, and swam has length @{norm(D)}.
              $$\frac{@{dot(q, D)}}{@{norm(q)} \times @{norm(D)}} \approx @{fix(dot(q, D) / norm(q) / norm(D), 3)}$$
        takeaway: A relation between words can show up as a roughly constant offset between their vectors.
  - id: recurrent-memory
    title: Recurrent Memory
    cards:
      - title: A state carried through time
        text: |
          A **recurrent** network, or RNN, reads one input at a time. It mixes each with its previous **hidden state**, using the same weights at every step.
          $$h_t = f(wh_{t-1} + ux_t)$$
          With no activation, $w = 0.1$ and $u = 1$, the inputs 5, 0, 0 give the states 5, 0.5, 0.05. An old input is multiplied by $w$ once for each later step, so its trace fades quickly.
      - title: The gates of an LSTM
        text: |
          An **LSTM** keeps a separate **cell state** $c$, controlled by three sigmoid gates between 0 and 1. The forget gate $f$ is the share of the old state that is **kept**. The input gate $i$ admits a candidate value $g$, and the output gate $o$ reveals the result.
          $$c_t = fc_{t-1} + ig$$
          $$h_t = o\tanh(c_t)$$
          With $f = 0.5$ and $i = 1$, a state of 4 and a candidate of 0.3 give a new state of 2.3.
    problems:
      - id: gate-settings
        title: What the gates do
        skill: 4
        prompt: |
          An LSTM has the forget gate $f$ and the input gate $i$. Match each setting to its effect on the cell state.
        match:
          - left: $f$ near 1, $i$ near 0
            right: Holds the old value
            why: Everything is kept, and nothing is admitted.
          - left: $f$ near 0, $i$ near 1
            right: Replaces it with the candidate
            why: The old value goes, and the new one enters.
          - left: $f$ near 1, $i$ near 1
            right: Adds the candidate to it
            why: The gates are independent, so both terms can pass in full.
          - left: $f$ near 0, $i$ near 0
            right: Resets it to about zero
            why: Both terms are shut off.
        steps:
          - title: Write the update as two terms
            text: |
              The new state is $fc + ig$, for the old state $c$ and the candidate $g$.
          - title: See when the old state survives
            text: |
              Despite its name, a forget gate near 1 keeps it. The result is then $c$ or $c + g$.
          - title: See what is left otherwise
            text: |
              With that gate near 0, the result is $g$ or 0, depending on the input gate.
        takeaway: A forget gate's value is the share that is remembered.
      - id: three-rnn-steps
        title: Three steps of an RNN
        skill: 3
        variants:
          - {a: 4, b: -3, c: 2}
          - {a: 2, b: -4, c: 3}
          - {a: 6, b: -5, c: 4}
        let:
          p: 1 + a
          z: p / 2 + b
        prompt: |
          An RNN starts from $h_0 = 2$ and reads the inputs shown. Find the sum $h_1 + h_2 + h_3$.
          $$h_t = \text{ReLU}(0.5h_{t-1} + x_t)$$
        figures:
          - alt: A chain runs from h0 to h3. The inputs to h1, h2 and h3 are @{a}, @{b} and @{c}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                h_0 [pos="0,0.8!"]; h_1 [pos="0.9,0.8!"]; h_2 [pos="1.8,0.8!"]; h_3 [pos="2.7,0.8!"]
                node [shape=box]
                a [label="@{a}", pos="0.9,0!"]; b [label="−@{-b}", pos="1.8,0!"]; c [label="@{c}", pos="2.7,0!"]
                h_0 -> h_1 -> h_2 -> h_3; a -> h_1; b -> h_2; c -> h_3
              }
        number:
          answer: p + c
          slips:
            - value: p + 1.5 * z + c
              why: That carries a negative state forward, but the ReLU acts at every step.
            - value: a + c
              why: That starts from a state of 0, not 2.
        run:
          python: |
            h, s = 2, 0
            for x in [@{a}, @{b}, @{c}]:
                h = max(0, h / 2 + x)
                s += h
            print(s)
        steps:
          - title: Mix the starting state with the first input
            text: |
              Half of the old state carries over, so $h_1 = 1 + @{a} = @{p}$.
          - title: Feed that state into the next step
            text: |
              The pre-activation is $@{p / 2} - @{-b} = @{z}$, so the ReLU makes $h_2 = 0$.
          - title: Finish the sequence
            text: |
              Nothing is left of the past, so $h_3 = @{c}$. The three states add up to @{p + c}.
        takeaway: An RNN knows the past only through its latest state.
      - id: lstm-output
        title: One step of an LSTM
        skill: 4
        kind: chain
        variants:
          - {c: 2, f: 0.6, n: 0.5, g: -0.8, o: 0.7}
          - {c: -1, f: 0.9, n: 0.4, g: 0.5, o: 0.5}
          - {c: 1.5, f: 0.8, n: 0.3, g: 0.6, o: 0.4}
        let:
          C: f * c + n * g
        prompt: |
          An LSTM's cell state is $@{c}$. Its forget, input and output gates are @{f}, @{n} and @{o}, and its candidate value is $@{g}$. All four are given after their activations. Find the new **hidden** state.
        number:
          answer: o * tanh(C)
          decimals: 3
          slips:
            - value: o * C
              why: That leaves out the tanh between the cell and the output gate.
            - value: o * tanh((1 - f) * c + n * g)
              why: That treats the forget gate as the share thrown away.
        verify: abs(answer / o) < 1 and near((atanh(answer / o) - n * g) / c, f)
        steps:
          - title: Update the cell
            text: |
              Keep part of the old state, and admit part of the candidate.
              $$@{f} \times @{par(c)} + @{n} \times @{par(g)} = @{C}$$
          - title: Squeeze the new cell state
            text: |
              The cell can grow without limit, so it is read through tanh, which gives about $@{fix(tanh(C), 4)}$.
          - title: Apply the output gate
            text: |
              It scales what is shown, without changing what is stored.
              $$@{o} \times @{par(fix(tanh(C), 4))} \approx @{fix(o * tanh(C), 3)}$$
        takeaway: An LSTM's hidden state is a gated, bounded view of its cell state.
      - id: swapped-inputs
        title: Swapping two inputs of an RNN
        skill: 3
        kind: chain
        variants:
          - {w: 0.5, a: 6, b: 2, T: 4}
          - {w: 0.8, a: 1, b: 6, T: 4}
          - {w: 0.5, a: 9, b: 1, T: 5}
        let:
          k: w^(T - 1)
        prompt: |
          A linear RNN uses $h_t = @{w}h_{t-1} + 2x_t$. It reads @{T} inputs, of which the first is @{a} and the last is @{b}. If those two are swapped, what is the signed change in the final state?
        number:
          answer: 2 * (a - b) * (1 - k)
          slips:
            - value: 0
              why: The inputs are the same, but the state weighs recent ones more heavily.
            - value: 2 * (a - b) * (1 - k * w)
              why: That fades the first input once too often. It enters its own step at full strength.
        verify: 'F(h, t) = w * h + 2 * (t == 1 ? a : (t == T ? b : 3)); G(h, t) = w * h + 2 * (t == 1 ? b : (t == T ? a : 3)); near(answer, iterate(G, 1, T) - iterate(F, 1, T))'
        steps:
          - title: Find each end's weight in the final state
            text: |
              The last input has the weight 2. The first fades over @{T - 1} more steps.
              $$2 \times @{w}^@{T - 1} = @{2 * k}$$
          - title: Find what the swap changes
            text: |
              The last input changes by $@{a - b}$, and the first by the opposite. The network is linear, so all the other terms cancel.
          - title: Weigh the two changes
            text: |
              The recent position counts for more.
              $$@{a - b} \times (2 - @{2 * k}) = @{2 * (a - b) * (1 - k)}$$
        takeaway: A linear RNN's state is a sum of its inputs, weighted by powers of the recurrent weight.
      - id: forget-bias
        title: A bias for a long memory
        skill: 4
        kind: chain
        variants:
          - {T: 20, p: 50}
          - {T: 100, p: 50}
          - {T: 50, p: 80}
        let:
          f: (p / 100)^(1 / T)
        prompt: |
          An LSTM's input gate is shut, and its forget gate is the constant $1/(1 + e^{-b})$. What bias $b$ leaves @{p}% of the cell state after @{T} steps?
        number:
          answer: log(f / (1 - f))
          decimals: 1
          slips:
            - value: log(p / (100 - p))
              why: That keeps @{p}% at every step, rather than over the whole span.
            - value: f
              why: That is the gate's value, not the bias that produces it.
        verify: near(iterate(F(c) = c / (1 + exp(-answer)), 100, T), p)
        steps:
          - title: Find the share to keep at each step
            text: |
              With nothing admitted, the state is multiplied by the gate @{T} times.
              $$f = @{p / 100}^{1/@{T}} \approx @{fix(f, 5)}$$
          - title: Invert the sigmoid
            text: |
              From $1/f = 1 + e^{-b}$, we get $e^b = f/(1 - f)$.
          - title: Evaluate the bias
            text: |
              A gate so close to 1 needs a clearly positive bias.
              $$b = \ln\left(\frac{@{fix(f, 5)}}{@{fix(1 - f, 5)}}\right) \approx @{fix(log(f / (1 - f)), 1)}$$
        takeaway: A long memory needs a forget gate very near 1, which is why its bias often starts positive.
  - id: scoring-and-decoding
    title: Scoring and Decoding
    cards:
      - title: Perplexity
        text: |
          A language model gives each token a probability, given the tokens before it. The probability $P$ of a whole text is their product. For $N$ tokens, the **perplexity** is $P^{-1/N}$, which also equals $e^L$ for the mean natural-log loss $L$.

          It is the number of equally likely choices that would be just as hard to guess among, so lower is better. Probabilities of 1 and $1/9$ give a perplexity of $\sqrt{9} = 3$.
      - title: Greedy and beam search
        text: |
          **Greedy** decoding takes the most likely token at each step, and never looks back. **Beam search** keeps the $k$ most likely sequences so far. It extends them all, scores each by the product of its probabilities, and keeps the best $k$ overall.

          A start of 0.6 followed by 0.3 scores 0.18, and loses to 0.4 followed by 0.9. Every extra token lowers a product, so finished sequences are often compared by their mean log probability per token.
    problems:
      - id: perplexity-of-three
        title: The perplexity of a short text
        skill: 5
        variants:
          - {p: [0.5, 0.25, 0.125]}
          - {p: [0.8, 0.1, 0.1]}
          - {p: [0.5, 0.2, 0.01]}
        let:
          P: prod(p)
          X: round(P^(-1 / 3), 6)
        prompt: |
          A language model gives the three tokens of a text the probabilities @{p[1]}, @{p[2]} and @{p[3]}, each given the tokens before it. What is its perplexity on this text?
        number:
          answer: X
          slips:
            - value: 1 / P
              why: That is for the whole text. Perplexity is per token, so it needs the cube root.
            - value: 1 / X
              why: That is the typical probability of a token. Perplexity is its reciprocal.
        verify: near(log(answer), -mean(map(p, "log(x)")))
        steps:
          - title: Find the probability of the whole text
            text: |
              Conditional probabilities multiply.
              $$@{p[1]} \times @{p[2]} \times @{p[3]} = @{P}$$
          - title: Express it as a number of equal choices
            text: |
              The text is as likely as one outcome in $1/@{P} = @{1 / P}$.
          - title: Share that among the tokens
            text: |
              Since $@{X}^3 = @{1 / P}$, each token is like a choice among @{X}.
        takeaway: Perplexity is one over the geometric mean of the token probabilities.
      - id: greedy-shortfall
        title: What greedy decoding misses
        skill: 6
        variants:
          - {a: 0.6, b: 0.55, c: 0.9}
          - {a: 0.55, b: 0.6, c: 0.95}
          - {a: 0.52, b: 0.7, c: 0.8}
        prompt: |
          The tree shows each token's probability, given the path above it. By how much does the probability of the best two-token sequence exceed that of the one found by greedy decoding?
        figures:
          - alt: The first token is "we" with @{a} or "it" with @{1 - a}. After "we" come "go" with @{b} and "do" with @{1 - b}. After "it" come "is" with @{c} and "was" with @{round(1 - c, 2)}.
            graph: |
              digraph {
                ranksep=0.3; nodesep=0.25; node [shape=box]
                we [label="we\n@{a}"]; it [label="it\n@{round(1 - a, 2)}"]
                go [label="go\n@{b}"]; do [label="do\n@{round(1 - b, 2)}"]
                is [label="is\n@{c}"]; was [label="was\n@{round(1 - c, 2)}"]
                start -> {we it}; we -> {go do}; it -> {is was}
              }
        number:
          answer: round((1 - a) * c - a * b, 6)
          slips:
            - value: round(c - b, 6)
              why: That compares only the second tokens, not the whole sequences.
            - value: 0
              why: The best first token need not begin the best sequence.
        verify: near(answer + max(a, 1 - a) * max(b, 1 - b), max(a * b, a * (1 - b), (1 - a) * c, (1 - a) * (1 - c)))
        steps:
          - title: Follow the larger branch at each fork
            text: |
              Greedy decoding gives "we go", with the probability $@{a} \times @{b} = @{a * b}$.
          - title: Check the branch that it abandoned
            text: |
              There, "it is" has $@{1 - a} \times @{c} = @{(1 - a) * c}$, the highest of the four.
          - title: Find the gap
            text: |
              The weaker start wins by $@{(1 - a) * c} - @{a * b} = @{round((1 - a) * c - a * b, 6)}$.
        takeaway: The most likely token at each step need not give the most likely sequence.
      - id: beam-of-two
        title: A beam of width two
        skill: 6
        kind: chain
        variants:
          - {s: [0.4, 0.32, 0.28], n: [0.5, 0.7, 0.95], key: Q}
          - {s: [0.5, 0.26, 0.24], n: [0.4, 0.7, 0.9], key: P}
          - {s: [0.42, 0.27, 0.31], n: [0.45, 0.95, 0.75], key: R}
        let:
          j: 's[2] > s[3] ? 2 : 3'
        prompt: |
          Beam search with width 2 generates two tokens. The table gives each possible first token's probability, and that of its likeliest next token. How does the returned sequence start?

          | Token | First | Best next |
          |---|---|---|
          | P | @{s[1]} | @{n[1]} |
          | Q | @{s[2]} | @{n[2]} |
          | R | @{s[3]} | @{n[3]} |
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: With P
              why: It leads after one token, but the other sequence in the beam overtakes it.
            - id: Q
              text: With Q
              why: '@{j == 2 ? "It stays in the beam, but its product is lower than that of P." : "It is pruned after one token, before its strong continuation is seen."}'
            - id: R
              text: With R
              why: It begins the best sequence overall, but it is pruned after one token.
            - id: any
              text: It varies from run to run
              why: Beam search draws no random samples, and there are no ties here.
        run:
          python: |
            beam = sorted(zip(@{s}, @{n}, "PQR"))[-2:]
            print(max(beam, key=lambda b: b[0] * b[1])[2])
        steps:
          - title: Prune after the first token
            text: |
              Only the two likeliest starts are kept, which are P and @{j == 2 ? "Q" : "R"}.
          - title: Extend the survivors
            text: |
              In that order, their best sequences score
              $$@{s[1]} \times @{n[1]} = @{s[1] * n[1]}$$
              $$@{s[j]} \times @{n[j]} = @{s[j] * n[j]}$$
          - title: Return the best that was explored
            text: |
              That starts with @{key}. The pruned start would have scored @{s[5 - j] * n[5 - j]}, but it was never extended.
        takeaway: Beam search can recover from a second-best start, but not from one that it has pruned.
      - id: length-normalized
        title: Comparing outputs of different lengths
        skill: 6
        prompt: |
          Four finished outputs have the total log probabilities shown. Order them from best to worst by **mean** log probability per token.
        order:
          - text: 8 tokens, total $-4.0$
            why: Its mean of $-0.5$ is the closest to zero.
          - text: 5 tokens, total $-3.5$
            why: Its mean is $-0.7$.
          - text: 10 tokens, total $-9.0$
            why: Its mean is $-0.9$.
          - text: 2 tokens, total $-2.4$
            why: It has the best total, but its mean is $-1.2$.
        steps:
          - title: See why the totals mislead
            text: |
              Every token adds a negative term, so the total favors the 2-token output just for being short.
          - title: Put the outputs on a per-token basis
            text: |
              For 2, 5, 8 and 10 tokens, the means are $-1.2$, $-0.7$, $-0.5$ and $-0.9$.
          - title: Rank the negative scores
            text: |
              Closer to zero means more probable, so the lengths run 8, 5, 10, 2.
        takeaway: Without length normalization, a search tends to prefer outputs that end early.
      - id: perplexity-per-word
        title: Perplexity across tokenizers
        skill: 5
        kind: chain
        variants:
          - {X: 16, T: 1500, W: 1000}
          - {X: 27, T: 1200, W: 900}
          - {X: 16, T: 2500, W: 2000}
        let:
          A: round(X^(T / W), 6)
        prompt: |
          A model splits a text of @{W} words into @{T} tokens, and has a perplexity of @{X} per token. To compare it with a word-level model, find its perplexity per **word**.
        number:
          answer: A
          slips:
            - value: X * T / W
              why: It is the log loss that scales with the tokens per word, not the perplexity.
            - value: X
              why: A word takes more than one token on average, so it is harder to predict.
        verify: near(W * log(answer), T * log(X))
        steps:
          - title: Find what does not depend on the unit
            text: |
              The model gives the whole text one probability, $P = @{X}^{-@{T}}$.
          - title: Spread it over the words
            text: |
              The perplexity per word is $P^{-1/@{W}}$, so the exponent becomes $@{frac(T, W)}$.
          - title: Evaluate the power
            text: |
              The choices for a word's tokens multiply.
              $$@{X}^{@{T / gcd(T, W)}/@{W / gcd(T, W)}} = @{A}$$
        takeaway: Perplexities can be compared only when they are measured per the same unit of text.
