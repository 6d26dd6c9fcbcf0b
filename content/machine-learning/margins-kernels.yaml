skills:
  - Find a point's distance from a hyperplane
  - Find support vectors and the margin width
  - Calculate hinge loss
  - Choose a feature map that separates the classes
  - Evaluate polynomial and Gaussian kernels
  - Predict the effects of cost and kernel width
lessons:
  - id: widest-margin
    title: The Widest Margin
    cards:
      - title: From score to distance
        text: |
          A linear classifier scores a point by $f(x) = w \cdot x + b$. Its boundary is where the score is zero. The sign gives the side, and the distance is
          $$d = \frac{|f(x)|}{\|w\|}$$
          Here $\|w\|$ is the square root of the sum of squared weights. A score of 6 with $\|w\| = 2$ is 3 units away.
      - title: The nearest points hold the margin
        text: |
          A hard-margin **support vector machine** (SVM) finds the widest empty band between two classes and puts the boundary in the middle. Scores are scaled to be $+1$ and $-1$ on the band's edges, so its full width is $2/\|w\|$. The **support vectors** lie on those edges. Points farther out have no influence.
        figures:
          - alt: A vertical boundary at 3 lies midway between margin edges at 2 and 4, each touching one point.
            plot: |
              x 0..6 "x_1"
              y 0..4 "x_2"
              line 3,0 3,4 gray
              vline 2
              vline 4
              scatter 2,2 1,3 1,1 "Negative"
              scatter 4,2 5,1 5,3 "Positive"
    problems:
      - id: point-distance
        title: Distance to a boundary
        skill: 1
        variants: [{p: 3, q: 4}, {p: 4, q: 2}, {p: 5, q: 5}]
        let: {s: 3*p + 4*q - 12}
        prompt: How far is P = (@{p}, @{q}) from the boundary $3x_1 + 4x_2 - 12 = 0$?
        figures:
          - alt: The boundary runs through (0, 3) and (4, 0). P lies above it at (@{p}, @{q}).
            plot: |
              x 0..6 "x_1"
              y 0..6 "x_2"
              axes equal
              line 0,3 4,0
              point @{p},@{q} "P"
        number:
          answer: s/5
          slips:
            - {value: s, why: That is the score before dividing by the length of the weights.}
            - {value: s/25, why: That divides by the squared length.}
        verify: near(3*(p - 0.6*answer) + 4*(q - 0.8*answer), 12)
        steps:
          - {title: Score the point, text: 'Substituting P gives $@{3*p} + @{4*q} - 12 = @{s}$.'}
          - {title: Measure the weights, text: 'Per unit moved straight away from the line, the score changes by $\sqrt{3^2 + 4^2} = 5$.'}
          - {title: Convert score to distance, text: 'Reaching a score of zero takes $@{s}/5 = @{s/5}$ units.'}
        takeaway: Distance is the size of the score over the length of the weights.
      - id: margin-width
        title: Width from the weights
        skill: 2
        variants: [{a: 0.6, b: 0.8}, {a: 0.3, b: 0.4}, {a: 2.4, b: 3.2}]
        let: {n: sqrt(a^2+b^2)}
        prompt: An SVM has $w = (@{a}, @{b})$, and its support vectors score $\pm 1$. What is the full width between the margin edges?
        number:
          answer: 2/n
          slips:
            - {value: 1/n, why: That reaches from the boundary to only one edge.}
        verify: t = atan2(b, a); near(a*answer*cos(t) + b*answer*sin(t), 2)
        steps:
          - {title: Find how fast the score changes, text: 'Across the band the rate is $\sqrt{@{a}^2 + @{b}^2} = @{n}$ per unit.'}
          - {title: Find the change needed, text: From $-1$ to $+1$ the score rises by 2.}
          - {title: Divide change by rate, text: 'The width is $2/@{n} = @{2/n}$.'}
        takeaway: Smaller weights mean a wider margin.
      - id: find-support
        title: Spotting a support vector
        skill: 2
        prompt: A hard-margin SVM in standard scaling has $f(x) = x_1 + x_2 - 5$. Which point could be a support vector?
        choice:
          right: (1, 3)
          wrong:
            - {text: '(2, 3)', why: It lies on the boundary itself. A hard margin keeps that empty.}
            - {text: '(5, 4)', why: Its score of 4 puts it well beyond the margin edge.}
            - {text: '(0, 1)', why: It scores 1 only if the bias is dropped.}
        run:
          python: |
            print(*[p for p in [(2, 3), (5, 4), (0, 1), (1, 3)] if abs(sum(p) - 5) == 1])
        steps:
          - {title: Say where support vectors lie, text: 'They touch the margin edges, with scores of $+1$ or $-1$.'}
          - {title: Score the candidates, text: '(1, 3) scores $-1$, (2, 3) scores 0, (5, 4) scores 4 and (0, 1) scores $-4$.'}
          - {title: Pick the one on an edge, text: 'Only (1, 3) qualifies, on the negative side.'}
        takeaway: Hard-margin support vectors sit on the edges of the band.
      - id: rescale-weights
        title: Tripling a classifier
        skill: 1
        prompt: Both $w$ and $b$ are tripled. What happens to the score of a point off the boundary, and to its distance from the boundary?
        choice:
          right: Only the score triples
          wrong:
            - {text: Only the distance triples, why: The boundary has not moved and neither has the point.}
            - {text: Score and distance both triple, why: That forgets that the length of the weights triples too.}
            - {text: Neither of them changes, why: The predicted class is unchanged but the score is not.}
        steps:
          - {title: Factor the new score, text: 'It is $3w \cdot x + 3b = 3f(x)$.'}
          - {title: Measure the new weights, text: 'Their length is $3\|w\|$.'}
          - {title: Form the distance, text: 'The threes cancel in $3|f(x)|/(3\|w\|)$, so distance stays the same.'}
        takeaway: Scores depend on scaling and distances do not.
      - id: fit-line-svm
        title: An SVM by hand
        skill: 2
        kind: chain
        variants: [{a: 2, c: 6}, {a: 3, c: 7}, {a: 4, c: 5}]
        let: {w: 2/(c-a)}
        prompt: Negatives lie at $x = 0$ and @{a}, and positives at @{c} and 12. A hard-margin SVM fits $f(x) = wx + b$ with margin scores $\pm 1$. Find $b$.
        number:
          answer: 1 - w*c
          slips:
            - {value: -(a+c)/2, why: That places the boundary correctly but assumes a weight of 1.}
        verify: near((1-answer)/c*a + answer, -1)
        steps:
          - {title: Find the support vectors, text: 'The closest opposite pair is @{a} and @{c}, so $@{a}w + b = -1$ and $@{c}w + b = 1$.'}
          - {title: Subtract the equations, text: 'The bias cancels, leaving $w = 2/@{c-a} = @{w}$.'}
          - {title: Substitute back, text: 'The positive edge gives $b = 1 - @{c} \times @{w} = @{1-w*c}$.'}
        takeaway: The support vectors alone fix the classifier.
  - id: soft-margins
    title: Soft Margins
    cards:
      - title: Hinge loss
        text: |
          A soft margin lets points intrude, at a price. With label $y = \pm 1$ and score $f$, the **hinge loss** is
          $$\max(0, 1 - yf)$$
          It is zero on or beyond the correct margin edge, 1 on the boundary, and above 1 on the wrong side. A positive example scoring 0.9 loses 0.1.
      - title: The cost of a violation
        text: |
          A soft-margin SVM minimizes
          $$J = \tfrac12\|w\|^2 + C\sum \text{hinge}$$
          The first term favors a wide margin and the second punishes violations. A large $C$ accepts a narrow margin to fit the training points. A small $C$ regularizes more. With $\|w\| = 4$, total hinge loss 3 and $C = 2$, the objective is $8 + 6 = 14$.
    problems:
      - id: one-hinge
        title: Loss on a negative example
        skill: 3
        variants: [{s: 0.4}, {s: 0.7}, {s: 1.5}]
        prompt: An example with label $y = -1$ gets the score @{s}. What is its hinge loss?
        number:
          answer: 1+s
          slips:
            - {value: 'max(0, 1-s)', why: That treats the label as positive.}
            - {value: s, why: That measures to the boundary instead of the correct margin edge.}
        verify: near(s - answer, -1)
        steps:
          - {title: Combine label and score, text: 'Here $yf = -@{s}$, negative because the prediction is wrong.'}
          - {title: Measure the shortfall, text: 'The product should reach 1, and falls short by $1 + @{s} = @{1+s}$.'}
          - {title: Apply the floor, text: 'The shortfall is above zero, so the loss is @{1+s}.'}
        takeaway: A point on the wrong side has hinge loss above 1.
      - id: loss-location
        title: What a loss says about position
        skill: 3
        prompt: Match each hinge loss to the point's position.
        match:
          - {left: '0', right: On or past its own margin edge, why: Here $yf$ is at least 1.}
          - {left: '0.4', right: Correct but inside the margin, why: Here $yf$ is 0.6.}
          - {left: '1', right: On the boundary, why: The score is zero.}
          - {left: '1.8', right: On the wrong side, why: Here $yf$ is negative.}
        steps:
          - {title: Undo the loss, text: 'A positive loss $L$ means $yf = 1 - L$. Zero loss means $yf \ge 1$.'}
          - {title: Find each product, text: 'Losses 0.4, 1 and 1.8 give 0.6, 0 and $-0.8$.'}
          - {title: Read the signs, text: 'Positive is the correct side, zero is the boundary and negative is the wrong side.'}
        takeaway: Even a correct prediction pays if it is inside the margin.
      - id: lower-cost
        title: Turning down the cost
        skill: 6
        prompt: A linear SVM is retrained with a far smaller $C$, and its weights change. What happens to the margin and the total training hinge loss?
        choice:
          right: Wider margin, more loss
          wrong:
            - {text: 'Narrower margin, less loss', why: That follows from raising the cost.}
            - {text: 'Wider margin, less loss', why: A model better on both terms would have won before.}
            - {text: 'Narrower margin, more loss', why: A model worse on both terms never wins.}
        steps:
          - {title: See what the cost multiplies, text: 'It multiplies hinge loss, so violations have become cheaper.'}
          - {title: Follow the trade, text: The optimizer accepts more hinge loss in return for smaller weights.}
          - {title: Translate to geometry, text: 'The width $2/\|w\|$ grows as the weights shrink.'}
        takeaway: A smaller cost means stronger regularization.
      - id: full-objective
        title: The whole objective
        skill: 3
        kind: chain
        variants: [{C: 2}, {C: 4}, {C: 10}]
        prompt: A classifier is $f(x) = 2x - 3$. The data $(x, y)$ are $(3, 1)$, $(1.75, 1)$ and $(2, -1)$. Find $\tfrac12 w^2 + C\sum\text{hinge}$ for $C = @{C}$.
        number:
          answer: 2 + 2.5*C
          slips:
            - {value: 2 + 2*C, why: That skips the correct point inside the margin.}
            - {value: 2 + 0.5*C, why: That lets the safe point earn a negative loss.}
        verify: near(answer, 2 + C*sum(map([1,1,-1] .* (2*[3,1.75,2] - 3), "max(0, 1-x)")))
        steps:
          - {title: Score the examples, text: 'The scores are 3, 0.5 and 1. Multiplying by the labels gives 3, 0.5 and $-1$.'}
          - {title: Add the shortfalls from 1, text: 'The safe point pays nothing, so the total is $0 + 0.5 + 2 = 2.5$.'}
          - {title: Add the weight penalty, text: 'The bias is not penalized, giving $2^2/2 + @{C} \times 2.5 = @{2+2.5*C}$.'}
        takeaway: Safe points earn no credit to offset violations.
      - id: cost-crossover
        title: When the narrow margin wins
        skill: 6
        kind: chain
        variants: [{h: 3}, {h: 5}, {h: 10}]
        prompt: Model P has full margin width 2 and total hinge loss @{h}. Model Q has width 0.5 and no loss. Under $\tfrac12\|w\|^2 + C\sum\text{hinge}$, above what $C$ is Q preferred?
        number:
          answer: 7.5/h
          slips:
            - {value: 15/h, why: That drops the half in the weight penalty.}
            - {value: 1.5/h, why: That forgets to square the lengths.}
        verify: near(2/2^2 + answer*h, 2/0.5^2)
        steps:
          - {title: Turn widths into weights, text: 'Since $\|w\|$ is 2 over the width, it is 1 for P and 4 for Q.'}
          - {title: Write both objectives, text: 'P costs $0.5 + @{h}C$. Q costs $4^2/2 = 8$.'}
          - {title: Find the tie, text: 'They match at $C = 7.5/@{h} = @{7.5/h}$. Above that, P costs more.'}
        takeaway: A high enough cost trades margin for fit.
  - id: kernels
    title: Feature Maps and Kernels
    cards:
      - title: Change the features
        text: |
          Classes that no line separates may separate after a **feature map**. If positives lie at $x = \pm 5$ and a negative at 0, no threshold on $x$ works, but one on $|x|$ does. Look for a quantity that is high for one class and low for the other.
      - title: Kernels skip the map
        text: |
          A **kernel** gives the dot product of two mapped points without building the features. The polynomial and Gaussian kernels are
          $$K = (x \cdot z + c)^d$$
          $$K = \exp(-\gamma\|x - z\|^2)$$
          The Gaussian is 1 for identical points and fades with distance. A large $\gamma$ makes it narrow, so the boundary can bend around single points. A small one smooths the boundary.
    problems:
      - id: polynomial-kernel
        title: A quadratic kernel
        skill: 5
        variants: [{a: 2, b: 1}, {a: 3, b: 2}, {a: 4, b: 3}]
        let: {s: 3*a - b}
        prompt: Evaluate $K = (x \cdot z + 1)^2$ for $x = (@{a}, @{b})$ and $z = (3, -1)$.
        number:
          answer: (s+1)^2
          slips:
            - {value: s^2+1, why: That adds the constant after squaring.}
        verify: near(answer, 9*a^2 + b^2 - 6*a*b + 6*a - 2*b + 1)
        steps:
          - {title: Take the dot product, text: 'Multiply matching coordinates and add, $@{3*a} - @{b} = @{s}$.'}
          - {title: Add the constant, text: 'It brings in the lower-degree features, and gives $@{s} + 1 = @{s+1}$.'}
          - {title: Raise to the degree, text: 'So $K = @{s+1}^2 = @{(s+1)^2}$, a dot product of six features that we never built.'}
        takeaway: A polynomial kernel needs only the original dot product.
      - id: quadrant-map
        title: Classes in opposite corners
        skill: 4
        prompt: Which single feature lets one threshold separate these classes?
        figures:
          - alt: Positives lie at (1, 1) and (−1, −1). Negatives lie at (1, −1) and (−1, 1).
            plot: |
              x -2..2 "x_1" step=1
              y -2..2 "x_2" step=1
              scatter 1,1 -1,-1 "Positive"
              scatter 1,-1 -1,1 "Negative"
        choice:
          right: $x_1 x_2$
          wrong:
            - {text: $x_1^2 + x_2^2$, why: All four points are equally far from the origin.}
            - {text: $x_1 + x_2$, why: The negatives land between the two positives.}
            - {text: $x_1 - x_2$, why: The positives land between the two negatives.}
        steps:
          - {title: Describe each class, text: Positives have coordinates of the same sign. Negatives have opposite signs.}
          - {title: Turn that into a number, text: 'A product detects agreement, so $x_1 x_2$ is 1 for positives and $-1$ for negatives.'}
          - {title: Place the threshold, text: A cut at zero now separates all four points.}
        takeaway: A product feature captures agreement between signs.
      - id: interval-map
        title: A class caught in the middle
        skill: 4
        kind: chain
        prompt: Positives lie at $x = 3$ and 5, and negatives at 1 and 7. Which single feature separates them with one threshold?
        figures:
          - alt: On a line, positives at 3 and 5 lie between negatives at 1 and 7.
            plot: |
              x 0..8 "x" step=1
              y 0..2 hidden
              axes height=80 legend
              scatter 3,1 5,1 "Positive"
              scatter 1,1 7,1 "Negative"
        choice:
          right: $(x - 4)^2$
          wrong:
            - {text: $x^2$, why: Squaring positive inputs keeps their order.}
            - {text: $(x - 4)^3$, why: A cube keeps the order and folds nothing.}
            - {text: $(x + 4)^2$, why: That folds at $-4$ instead of at the middle of the data.}
        steps:
          - {title: See why a threshold fails, text: 'Negatives flank the positives, so any map that keeps the order fails.'}
          - {title: Fold about the center, text: 'Positives are 1 away from 4, and negatives are 3 away.'}
          - {title: Check the new values, text: 'The feature $(x - 4)^2$ gives 1 and 9, so a cut at 5 works.'}
        takeaway: Squared distance from a center separates inside from outside.
      - id: gaussian-farther
        title: Similarity at twice the distance
        skill: 5
        kind: chain
        variants: [{k: 0.5}, {k: 0.8}, {k: 0.6}]
        prompt: A Gaussian kernel $\exp(-\gamma\|x-z\|^2)$ gives @{k} for (0, 0) and (1, 1). What does it give for (1, 2) and (3, 4)?
        number:
          answer: k^4
          slips:
            - {value: k^2, why: That doubles the exponent. Twice the distance makes it four times as large.}
        verify: near(answer, exp(-8*root(f(g) = exp(-2*g) - k, 0, 5)))
        steps:
          - {title: Find both squared distances, text: 'The known pair has $1 + 1 = 2$ and the new pair has $4 + 4 = 8$.'}
          - {title: Relate the exponents, text: 'The exponent is four times as large, and $e^{-8\gamma} = (e^{-2\gamma})^4$.'}
          - {title: Use the known value, text: 'So $K = @{k}^4 = @{k^4}$.'}
        takeaway: Gaussian similarity decays with squared distance.
      - id: islands
        title: Islands around training points
        skill: 6
        kind: chain
        prompt: An SVM with kernel $\exp(-\gamma\|x-z\|^2)$ draws tiny islands around single points. Training accuracy is 100% and validation accuracy 62%. Which change is most promising?
        choice:
          right: Lower both $\gamma$ and $C$
          wrong:
            - {text: Raise both $\gamma$ and $C$, why: Both changes fit single points more tightly.}
            - {text: Raise $\gamma$ and keep $C$ fixed, why: A larger value narrows the kernel and shrinks the islands.}
            - {text: Raise $C$ and keep $\gamma$ fixed, why: A larger cost weakens regularization.}
        steps:
          - {title: Diagnose the gap, text: Perfect training with poor validation is overfitting.}
          - {title: Explain the islands, text: Each point reaches only a short way. Lowering $\gamma$ widens its reach.}
          - {title: Ease the pressure to fit, text: Lowering $C$ lets the smoother boundary give up on noisy points.}
        takeaway: A wider kernel and a lower cost both smooth the boundary.
