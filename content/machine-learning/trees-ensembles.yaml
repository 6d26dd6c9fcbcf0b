skills:
  - Follow a decision tree to a prediction
  - Measure a node's Gini impurity or entropy
  - Choose a split by its gain
  - Prune with a complexity penalty
  - Combine forest votes and use out-of-bag examples
  - Carry out a round of boosting
lessons:
  - id: reading-trees
    title: Reading a Tree
    cards:
      - title: One path to one leaf
        text: |
          A decision tree asks a question at each node, starting from the root. The answers lead to exactly one **leaf**. A classification leaf predicts its most common training label, and a squared-error regression leaf predicts its mean training target. Here a 5 kg parcel goes by van.
        figures:
          - alt: The root asks whether mass is at most 2 kg. Yes leads to Bike and no to Van.
            graph: |
              digraph { nodesep=0.7; node [shape=box]; a [label="mass ≤ 2 kg?"]; a -> Bike [label=yes]; a -> Van [label=no] }
      - title: How mixed is a node?
        text: |
          With class proportions $p_k$, **Gini impurity** and **entropy** are
          $$G = 1 - \sum p_k^2$$
          $$H = -\sum p_k \log_2 p_k$$
          Both are zero for a pure node, which holds only one class, and greatest for an even mix. A node split evenly between two classes has $G = 1 - 0.25 - 0.25 = 0.5$ and an entropy of 1 bit.
    problems:
      - id: follow-path
        title: Routing a support ticket
        skill: 1
        prompt: A ticket has a wait of 4 hours and affects 30 users. Which priority does this tree predict?
        figures:
          - alt: The root tests wait ≤ 4. If yes, users ≤ 20 gives Low, else Mid. If no, users ≤ 50 gives High, else Top.
            graph: |
              digraph { nodesep=0.5; node [shape=box]; a [label="wait ≤ 4?"]; b [label="users ≤ 20?"]; c [label="users ≤ 50?"]
              a -> b [label=yes]; a -> c [label=no]; b -> Low [label=yes]; b -> Mid [label=no]; c -> High [label=yes]; c -> Top [label=no] }
        choice:
          right: Mid
          wrong:
            - {text: Low, why: That leaf needs at most 20 users.}
            - {text: High, why: That reads the root test as strict. A wait of exactly 4 passes it.}
            - {text: Top, why: That misses the equality at the root and then uses the other branch's threshold.}
        steps:
          - {title: Answer the root question, text: 'The test includes equality, so a wait of 4 takes the yes branch.'}
          - {title: Answer only the question reached, text: 'That branch asks for at most 20 users. With 30, the answer is no.'}
          - {title: Read the leaf, text: 'Yes followed by no ends at Mid. The threshold of 50 is never consulted.'}
        takeaway: Only the tests along one path affect a prediction.
      - id: regression-leaf
        title: What a regression leaf predicts
        skill: 1
        kind: chain
        variants: [{a: 2, b: 4, c: 12}, {a: 3, b: 5, c: 13}, {a: 5, b: 7, c: 18}]
        prompt: A squared-error tree has one split, $x \le 5$. Its training pairs $(x, y)$ are (1, @{a}), (2, @{b}), (4, @{c}) and (8, 40). What does it predict at $x = 4.5$?
        number:
          answer: (a + b + c) / 3
          slips:
            - {value: c, why: That copies the nearest example. A leaf averages all of its examples.}
            - {value: (a + b + c + 40) / 4, why: That includes an example from the other leaf.}
        verify: near(answer, argmin(f(t) = (t-a)^2 + (t-b)^2 + (t-c)^2, 0, 40), 0.001)
        steps:
          - {title: Route the new input, text: 'Since 4.5 is at most 5, it passes the test.'}
          - {title: Find who shares its leaf, text: 'Inputs 1, 2 and 4 also pass, with targets @{a}, @{b} and @{c}.'}
          - {title: Minimize squared error there, text: 'The best constant is the mean, $(@{a} + @{b} + @{c})/3 = @{(a+b+c)/3}$.'}
        takeaway: A regression tree is constant across each leaf.
      - id: gini-three
        title: Gini impurity with three classes
        skill: 2
        variants: [{a: 5, b: 3, c: 2}, {a: 7, b: 2, c: 1}, {a: 4, b: 4, c: 2}]
        let: {s: (a^2 + b^2 + c^2) / 100}
        prompt: A node's three classes have counts @{a}, @{b} and @{c}. What is its Gini impurity?
        number:
          answer: 1 - s
          slips:
            - {value: s, why: That is the chance that two draws agree. Impurity is the chance that they differ.}
        verify: near(answer, 2 * (a*b + a*c + b*c) / (a+b+c)^2)
        steps:
          - {title: Turn counts into proportions, text: 'Out of 10 examples, the shares are @{a/10}, @{b/10} and @{c/10}.'}
          - {title: Add the squares, text: 'Two independent draws share a class with probability $@{a^2/100} + @{b^2/100} + @{c^2/100} = @{s}$.'}
          - {title: Take the complement, text: 'Impurity is the chance that they differ, $1 - @{s} = @{1-s}$.'}
        takeaway: Gini impurity is the chance that two independent draws disagree.
      - id: rank-entropy
        title: Ranking nodes by entropy
        skill: 2
        prompt: Order these nodes by entropy, lowest first.
        order:
          - {text: '50 cats, 0 dogs', why: A pure node has no uncertainty.}
          - {text: '10 cats, 90 dogs', why: A 10% minority adds some uncertainty.}
          - {text: '15 cats, 5 dogs', why: A 25% minority is nearer an even mix than 10%.}
          - {text: '2 cats, 2 dogs', why: An even mix is the maximum.}
        steps:
          - {title: Compare shares instead of counts, text: 'The minority shares are 0 of 50, 10 of 100, 5 of 20 and 2 of 4, or 0, 0.1, 0.25 and 0.5.'}
          - {title: Use the shape of entropy, text: Two-class entropy climbs as the minority share goes from zero to a half.}
          - {title: Confirm with values, text: 'Those shares give 0, 0.47, 0.81 and 1 bit.'}
        takeaway: Entropy depends on proportions and not on a node's size.
      - id: entropy-bits
        title: Entropy with one dominant class
        skill: 2
        variants: [{n: 2}, {n: 4}, {n: 8}]
        let: {L: log2(2*n)}
        prompt: Half of a node's examples are one class. The rest are shared equally among @{n} other classes. What is its entropy in bits?
        number:
          answer: (1 + L) / 2
          slips:
            - {value: L / 2, why: That leaves out the large class's term.}
            - {value: L, why: That is the surprise of one small class instead of the average.}
        verify: near(answer, 1 + 0.5 * log2(n))
        steps:
          - {title: Find each class's share, text: 'The large class has 1/2, leaving 1/@{2*n} for each small one.'}
          - {title: Find each surprise, text: 'The surprise $-\log_2 p$ is 1 bit for the large class and @{L} bits for a small one.'}
          - {title: Average over examples, text: 'Half the examples have each surprise, so $H = 0.5 + 0.5 \times @{L} = @{(1+L)/2}$ bits.'}
        takeaway: Entropy is the average surprise of a label.
  - id: splitting-pruning
    title: Splitting and Pruning
    cards:
      - title: Gain is impurity removed
        text: |
          A split's **gain** is the parent's impurity minus the children's, with each child weighted by its share of the examples. With entropy it is called **information gain**. If a 1-bit parent has equal-sized children of 0.6 bits each, the gain is 0.4 bits. A greedy tree takes the largest immediate gain and never looks ahead.
      - title: Every leaf has a price
        text: |
          Extra leaves can fit noise, so **cost-complexity pruning** charges $\alpha$ for each.
          $$C = \text{errors} + \alpha \times \text{leaves}$$
          Of the candidate trees, the one with the lowest cost wins. With $\alpha = 3$, two leaves making 4 errors cost 10. One leaf making 6 errors costs only 9, so the split is pruned.
    problems:
      - id: best-split
        title: Choosing among four splits
        skill: 3
        prompt: A node has 4 positives and 4 negatives. Each option gives (positive, negative) counts in the two children. Which has the highest information gain? Minority shares of 1/5, 1/4 and 3/7 give entropies of 0.72, 0.81 and 0.99 bits.
        choice:
          right: (3, 0) and (1, 4)
          wrong:
            - {text: '(1, 0) and (3, 4)', why: The pure child holds only one example of eight.}
            - {text: '(3, 1) and (1, 3)', why: Equal sizes earn nothing. This leaves 0.81 bits.}
            - {text: '(2, 2) and (2, 2)', why: That has the highest remaining entropy and so no gain.}
        run:
          python: |
            from math import log2
            def bits(a, b):
                return sum(c * log2((a + b) / c) for c in (a, b) if c)
            a, b = min([(1, 0), (3, 1), (2, 2), (3, 0)], key=lambda s: bits(*s) + bits(4 - s[0], 4 - s[1]))
            print((a, b), "and", (4 - a, 4 - b))
        steps:
          - {title: Decide what to compare, text: 'All start from 1 bit, so the least weighted child entropy wins.'}
          - {title: Score the equal-sized splits, text: 'Children of (2, 2) leave 1 bit. Children of (3, 1) and (1, 3) leave 0.81.'}
          - {title: Weight the uneven splits, text: 'A pure child adds nothing. Isolating one example leaves $\frac78 \times 0.99 \approx 0.87$. Isolating three leaves $\frac58 \times 0.72 = 0.45$, the least.'}
        takeaway: A pure child counts in proportion to its size.
      - id: gini-gain
        title: The gain from a split
        skill: 3
        kind: chain
        variants: [{k: 4}, {k: 3}, {k: 8}]
        let: {G: 2 * k * (20-k) / 400}
        prompt: A split sends @{k} positives and @{k} negatives left, and @{20-2*k} positives alone right. What is the decrease in size-weighted Gini impurity?
        number:
          answer: G - k/20
          slips:
            - {value: G - 0.25, why: That averages the children equally although their sizes differ.}
            - {value: k/20, why: That is the impurity remaining after the split.}
        verify: near(answer, 2 * (k/10) * (1-k/10) * (1-0.5)^2)
        steps:
          - {title: Rebuild the parent, text: 'It has @{k} negatives in 20, so $G = 1 - @{k/20}^2 - @{1-k/20}^2 = @{G}$.'}
          - {title: Weight the children, text: 'The pure child adds 0. The even one holds @{2*k} of 20 and adds $@{k/10} \times 0.5 = @{k/20}$.'}
          - {title: Subtract what remains, text: 'The split removes $@{G} - @{k/20} = @{G-k/20}$.'}
        takeaway: Weight each child's impurity by its share of examples.
      - id: choose-subtree
        title: How far to prune
        skill: 4
        prompt: Nested trees with 1, 3, 5 and 9 leaves make 20, 9, 6 and 1 training errors. Cost is errors plus 2 per leaf. Which is kept?
        choice:
          right: The 3-leaf tree
          wrong:
            - {text: The 1-leaf tree, why: That minimizes the penalty alone.}
            - {text: The 5-leaf tree, why: Its two extra leaves cost 4 and save only 3 errors.}
            - {text: The 9-leaf tree, why: That minimizes training error alone.}
        run:
          python: |
            errors = {1: 20, 3: 9, 5: 6, 9: 1}
            print("The %d-leaf tree" % min(errors, key=lambda n: errors[n] + 2 * n))
        steps:
          - {title: Price the leaves, text: 'At 2 each, the penalties are 2, 6, 10 and 18.'}
          - {title: Add the errors, text: 'The costs are $20 + 2 = 22$, $9 + 6 = 15$, $6 + 10 = 16$ and $1 + 18 = 19$.'}
          - {title: Keep the cheapest, text: 'The lowest is 15, with 3 leaves.'}
        takeaway: A leaf stays only if it saves more than it costs.
      - id: break-even
        title: The penalty that removes a subtree
        skill: 4
        variants: [{n: 4, a: 2, b: 14}, {n: 5, a: 3, b: 13}, {n: 3, a: 5, b: 11}]
        prompt: A subtree has @{n} leaves and @{a} errors. Collapsed, it makes @{b} errors. Cost is errors plus $\alpha$ per leaf. Above what $\alpha$ is collapsing cheaper?
        number:
          answer: (b-a)/(n-1)
          slips:
            - {value: (b-a)/n, why: That forgets that the collapsed node is still a leaf.}
        verify: near(a + n*answer, b + answer)
        steps:
          - {title: Write both costs, text: 'Keeping costs $@{a} + @{n}\alpha$. Collapsing leaves one leaf and costs $@{b} + \alpha$.'}
          - {title: Set them equal, text: 'At the tie, the penalty saved matches the errors added, so $@{n-1}\alpha = @{b-a}$.'}
          - {title: Solve for the penalty, text: 'Collapsing wins above $\alpha = @{b-a}/@{n-1} = @{(b-a)/(n-1)}$.'}
        takeaway: The break-even penalty is errors added per leaf removed.
      - id: xor-stop
        title: A greedy stopping rule
        skill: 3
        kind: chain
        prompt: Four examples cover all combinations of two binary features. The label is 1 exactly when the features differ. A tree splits only when information gain is positive. What does it grow?
        choice:
          right: One leaf, 50% accurate
          wrong:
            - {text: 'Four leaves, 100% accurate', why: That tree exists but its first split has zero gain.}
            - {text: 'Two leaves, 75% accurate', why: Either split leaves both children evenly mixed.}
            - {text: 'Two leaves, 50% accurate', why: The rule refuses a split with zero gain.}
        steps:
          - {title: Measure the root, text: Two labels of each kind give 1 bit.}
          - {title: Try each feature, text: 'Fix either feature and the other still gives one label of each kind. Both children have 1 bit, so the gain is 0.'}
          - {title: Apply the stopping rule, text: The root stays a leaf and gets two of the four right.}
        takeaway: Early stopping can miss interactions that growing and then pruning would find.
  - id: forests-boosting
    title: Forests and Boosting
    cards:
      - title: Many trees vote
        text: |
          A **random forest** trains each tree on a bootstrap sample, $n$ draws with replacement from $n$ examples, and offers each split a random subset of features. The trees then vote. An example that a tree never drew is **out of bag** (OOB) for it. OOB error scores each example by the vote of only those trees.
      - title: Boosting corrects mistakes
        text: |
          Squared-error **gradient boosting** fits the next tree to the residuals $y - F$, then adds its output times a learning rate. With $F = 5$, output 2 and rate 0.5, the prediction becomes 6.

          **AdaBoost** reweights instead. After a learner with weighted error $\varepsilon$, multiply each missed example's weight by $(1-\varepsilon)/\varepsilon$, then rescale all weights to sum to 1.
    problems:
      - id: boosting-order
        title: One round of gradient boosting
        skill: 6
        kind: recall
        prompt: Order one round of squared-error gradient boosting.
        order:
          - {text: Subtract predictions from targets, why: The residuals define what is left to learn.}
          - {text: Fit a small tree, why: Its targets are the residuals.}
          - {text: Scale by the learning rate, why: This shrinks the fitted tree's output.}
          - {text: Add to the ensemble, why: Only the shrunken correction is added.}
        steps:
          - {title: Ask what the new tree learns, text: 'It learns the current mistakes, so residuals must exist before fitting.'}
          - {title: Limit its influence, text: The fitted output is shrunk so that no one tree chases noise too far.}
          - {title: Close the round, text: Adding the shrunken tree gives the next round's predictions.}
        takeaway: Each boosted tree learns what the ensemble still gets wrong.
      - id: new-residual
        title: The residual after a round
        skill: 6
        kind: chain
        variants: [{a: 18, b: 14, r: 0.5}, {a: 20, b: 16, r: 0.1}, {a: 16, b: 12, r: 0.2}]
        let: {h: (a+b)/2 - 10}
        prompt: A squared-error boosting model predicts 10 for two examples with targets @{a} and @{b}. They alone share a leaf of the next tree. With learning rate @{r}, what is the new residual for the target @{a}?
        number:
          answer: a - 10 - r*h
          slips:
            - {value: (a-10)*(1-r), why: That uses the example's own residual. The leaf outputs the mean of both.}
            - {value: a-10-h, why: That omits the learning rate.}
        verify: near(a - answer, (1-r)*10 + r*mean([a,b]))
        steps:
          - {title: Find the leaf's output, text: 'It is the mean residual, $(@{a-10} + @{b-10})/2 = @{h}$.'}
          - {title: Update the prediction, text: 'Only a fraction is added, giving $10 + @{r} \times @{h} = @{10+r*h}$.'}
          - {title: Compare with the target, text: 'What remains is $@{a} - @{10+r*h} = @{a-10-r*h}$.'}
        takeaway: Examples in one leaf receive the same correction.
      - id: oob-error
        title: Scoring a forest out of bag
        skill: 5
        variants: [{b: 0, c: 1}, {b: 1, c: 1}, {b: 1, c: 0}]
        let: {m: 2 + b - c}
        prompt: |
          Each digit is one tree's vote. What is this five-tree forest's out-of-bag error?

          | Label | Trees that drew it | Other trees |
          |---|---|---|
          | 1 | 1, 1 | 0, 0, 1 |
          | @{b} | @{b}, @{b} | 0, 0, 1 |
          | @{c} | @{c}, @{c} | 1, 0, 1 |
          | 0 | 0, 0 | 0, 0, 0 |
        number:
          answer: 25*m
          unit: '%'
          slips:
            - {value: '0', why: That lets trees vote on examples they trained on.}
        verify: near(answer, 100*mean(abs(round([1,1,2,0]/3) - [1,b,c,0])))
        steps:
          - {title: Choose who may vote, text: 'Only the other trees give a fair test, since they never saw the example.'}
          - {title: Take each majority, text: 'Down the table they predict 0, 0, 1 and 0.'}
          - {title: Compare with the labels, text: 'The labels are 1, @{b}, @{c} and 0, so the forest misses @{m} of 4, or @{25*m}%.'}
        takeaway: OOB error counts wrong majorities among trees that never saw the example.
      - id: majority-accuracy
        title: Three independent voters
        skill: 5
        kind: chain
        variants: [{p: 0.7}, {p: 0.8}, {p: 0.6}]
        prompt: On a two-class task, each tree is right with probability @{p}. Assuming independent errors, what is the probability that the majority is right?
        figures:
          - alt: Three trees feed one majority vote.
            graph: |
              digraph { node [shape=box]; {"Tree 1" "Tree 2" "Tree 3"} -> Majority }
        number:
          answer: p^3 + 3*p^2*(1-p)
          slips:
            - {value: p^3, why: That requires all three to be right. Two are enough.}
            - {value: 3*p^2*(1-p), why: That leaves out the case where all three are right.}
        verify: near(answer, 1 - binomialCdf(1, 3, p))
        steps:
          - {title: Count a unanimous success, text: 'Independent chances multiply, so $@{p}^3 = @{p^3}$.'}
          - {title: Allow one mistake, text: 'Any of three trees can be the wrong one, giving $3 \times @{p}^2 \times @{1-p} = @{3*p^2*(1-p)}$.'}
          - {title: Add the cases, text: 'They cannot both happen, so $@{p^3} + @{3*p^2*(1-p)} = @{p^3+3*p^2*(1-p)}$.'}
        takeaway: Voting helps when good trees make different mistakes.
      - id: adaboost-weight
        title: Reweighting after a stump
        skill: 6
        kind: chain
        variants: [{n: 10, m: 2}, {n: 20, m: 4}, {n: 20, m: 5}]
        prompt: AdaBoost starts with @{n} equally weighted examples and fits this stump. Missed examples' weights are multiplied by $(1-\varepsilon)/\varepsilon$, with $\varepsilon$ the weighted error. After normalizing to a sum of 1, what does each missed example weigh?
        figures:
          - alt: One leaf gets 3 right and none wrong. The other gets @{n-m-3} right and @{m} wrong.
            graph: |
              digraph { node [shape=box]; a [label="3 right\n0 wrong"]; b [label="@{n-m-3} right\n@{m} wrong"]; Stump -> {a b} }
        number:
          answer: 1/(2*m)
          slips:
            - {value: (n-m)/(m*n), why: That is the weight before normalizing.}
            - {value: '0.5', why: That is the total for all the missed examples.}
        verify: near(answer / ((1 - m*answer + 1e-12)/(n-m)), (n-m)/m)
        steps:
          - {title: Find the multiplier, text: 'With equal weights $\varepsilon = @{m}/@{n} = @{m/n}$, so it is $@{1-m/n}/@{m/n} = @{(n-m)/m}$.'}
          - {title: Boost the missed examples, text: 'Each grows from @{1/n} to @{(n-m)/(m*n)}. Together they weigh @{1-m/n}, the same as the correct ones.'}
          - {title: Normalize, text: 'Dividing by the new total gives $@{(n-m)/(m*n)}/@{2-2*m/n} = @{1/(2*m)}$.'}
        takeaway: After an AdaBoost round the missed examples hold half of the weight.
