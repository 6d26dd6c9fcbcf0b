skills:
  - Run a round of k-means
  - Choose a cluster count with elbows and silhouettes
  - Trace single and complete linkage
  - Find responsibilities in a Gaussian mixture
  - Project onto a principal component
  - Choose components by explained variance
lessons:
  - id: k-means
    title: Clustering with k-Means
    cards:
      - title: Assign, then average
        text: |
          A round of **k-means** assigns every point to its nearest center, then moves each center to the mean of its points. A center that wins 2 and 6 moves to 4. **Inertia** is the sum of squared distances from points to their centers, here $4 + 4 = 8$. No round increases it.
      - title: How many clusters?
        text: |
          The best inertia keeps falling as clusters are added, so look for the **elbow** where gains become small. Or maximize the mean **silhouette**.
          $$s = \frac{b - a}{\max(a, b)}$$
          Here $a$ is a point's mean distance to the other members of its cluster, and $b$ is its mean distance to the nearest other cluster.
    problems:
      - id: elbow
        title: Reading an inertia curve
        skill: 2
        prompt: How many clusters does the elbow method suggest?
        figures:
          - alt: Inertia for k from 1 to 6 is 100, 58, 20, 16, 13 and 11.
            plot: |
              x 0..7 "Clusters k" step=1
              y 0..120 "Inertia" step=20
              line 1,100 2,58 3,20 4,16 5,13 6,11
        choice:
          right: Three
          wrong:
            - {text: Two, why: The biggest drop ends there but the next is nearly as big.}
            - {text: Four, why: That is one past the bend and gains very little.}
            - {text: Six, why: Lowest inertia always favors the most clusters.}
        steps:
          - {title: Read the early drops, text: The second and third clusters each remove about 40.}
          - {title: Read the later drops, text: Each further cluster removes under 5.}
          - {title: Stop at the bend, text: The last large gain brings us to three clusters.}
        takeaway: The elbow is where the large gains end.
      - id: move-center
        title: Where a center moves
        skill: 1
        variants: [{a: 6, b: 7, c: 14}, {a: 7, b: 8, c: 18}, {a: 6, b: 7, c: 11}]
        prompt: The points are 1, 4, @{a}, @{b} and @{c}. The k-means centers start at 0 and 10. Where is the larger center after one round?
        number:
          answer: (a+b+c)/3
          slips:
            - {value: (a+b+c+10)/4, why: That counts the old center as a data point.}
            - {value: b, why: That is the median instead of the mean.}
        verify: near(answer, argmin(f(t) = (t-a)^2 + (t-b)^2 + (t-c)^2, 0, 20), 0.001)
        steps:
          - {title: Find the dividing point, text: 'The centers are equally near at their midpoint, 5.'}
          - {title: Assign the points, text: 'The larger center wins everything above 5, which is @{a}, @{b} and @{c}.'}
          - {title: Average its points, text: 'It moves to $(@{a} + @{b} + @{c})/3 = @{(a+b+c)/3}$.'}
        takeaway: The old center chooses the points but is not part of their mean.
      - id: inertia-round
        title: Inertia after an update
        skill: 1
        kind: chain
        variants: [{d: 2}, {d: 3}, {d: 4}]
        prompt: The points are 0, 2, 8 and @{8+2*d}, with centers at 0 and 8. What is the sum of squared distances to the centers after one k-means assignment and update?
        number:
          answer: 2 + 2*d^2
          slips:
            - {value: 4 + 4*d^2, why: That uses the centers before they move.}
            - {value: 2 + 2*d, why: That leaves the distances unsquared.}
        verify: near(answer, variance([0,2]) + variance([8,8+2*d]))
        steps:
          - {title: Assign the points, text: 'The centers divide the line at 4, so each takes two points.'}
          - {title: Move the centers, text: 'The pairs have means 1 and @{8+d}.'}
          - {title: Add squared distances, text: 'Two points are 1 away and two are @{d} away, so $2 + 2 \times @{d}^2 = @{2+2*d^2}$.'}
        takeaway: Moving centers to the means lowers inertia.
      - id: silhouette
        title: One point's silhouette
        skill: 2
        kind: chain
        variants: [{p: 4, q: 6}, {p: 7, q: 9}, {p: 8, q: 12}]
        let: {b: (p+q)/2}
        prompt: On a line, one cluster holds 0, 1 and 3. The only other holds @{p} and @{q}. What is the silhouette of the point at 0?
        number:
          answer: (b-2)/b
          slips:
            - {value: (b-4/3)/b, why: That includes the point's distance to itself.}
            - {value: (b-2)/2, why: That divides by the smaller mean distance.}
        verify: near((1-answer)*mean([p,q]), mean([1,3]))
        steps:
          - {title: Measure its own cluster, text: 'Leaving the point itself out, $a = (1 + 3)/2 = 2$.'}
          - {title: Measure the other cluster, text: 'The mean distance is $b = (@{p} + @{q})/2 = @{b}$.'}
          - {title: Scale the gap, text: 'Divide by the larger mean, so $s = (@{b} - 2)/@{b} = @{(b-2)/b}$.'}
        takeaway: A silhouette near 1 marks a point far closer to its own cluster.
      - id: local-optimum
        title: An unlucky start
        skill: 1
        kind: chain
        prompt: The k-means centers start at (4, 1) and (4, 3). Where do they end?
        figures:
          - alt: Data lie at (1, 1), (1, 3), (7, 1) and (7, 3). Centers lie at (4, 1) and (4, 3).
            plot: |
              x 0..8 "x_1" step=1
              y 0..4 "x_2" step=1
              scatter 1,1 1,3 7,1 7,3 "Data"
              scatter 4,1 4,3 "Centers"
        choice:
          right: (4, 1) and (4, 3)
          wrong:
            - {text: '(1, 2) and (7, 2)', why: That is the best clustering but no round leads there from this start.}
            - {text: '(4, 2) and (4, 2)', why: Each center averages only its own points.}
            - {text: '(1, 1) and (7, 3)', why: Centers move to means and need not be data points.}
        steps:
          - {title: Assign each point, text: 'Each is 3 from the center at its own height and $\sqrt{13}$ from the other, so the rows become the clusters.'}
          - {title: Average each cluster, text: 'The means are (4, 1) and (4, 3). Nothing moves, so the algorithm stops.'}
          - {title: Compare with the best, text: 'Inertia is 36, although left and right pairs would give 4.'}
        takeaway: Restart k-means several times because it can stop at a poor solution.
  - id: linkage-mixtures
    title: Hierarchies and Mixtures
    cards:
      - title: Merge the closest clusters
        text: |
          Agglomerative clustering starts with each point alone and keeps merging the two closest clusters. **Single linkage** measures the nearest pair across two clusters, and **complete linkage** the farthest. From a cluster holding 1 and 2 to the point 6, they give 4 and 5. The distance at a merge is its **height**.
      - title: Soft membership
        text: |
          A **Gaussian mixture** shares each point among components. Multiply each component's mixing weight by its density at the point, then divide by the total to get **responsibilities**. Products of 0.01 and 0.09 give 0.1 and 0.9. With mean $\mu$ and standard deviation $\sigma$, the density is
          $$\frac{1}{\sigma\sqrt{2\pi}} e^{-(x-\mu)^2/(2\sigma^2)}$$
    problems:
      - id: single-order
        title: The order of merges
        skill: 3
        prompt: Points P, Q, R, S and T lie at 0, 3, 9, 10 and 14. Under single linkage, order these pairs by when they come to share a cluster.
        order:
          - {text: R and S, why: Their gap of 1 is the smallest.}
          - {text: P and Q, why: Their gap of 3 is next.}
          - {text: R and T, why: T joins through S at height 4.}
          - {text: Q and R, why: The gap of 6 closes last.}
        steps:
          - {title: List neighboring gaps, text: 'On a line, single linkage uses only these, and they are 3, 6, 1 and 4.'}
          - {title: Close the smallest, text: 'R joins S at 1, and P joins Q at 3.'}
          - {title: Continue with clusters, text: T joins R and S at 4. The two groups meet at 6.}
        takeaway: Single linkage on a line closes gaps from smallest to largest.
      - id: responsibility
        title: Sharing a point
        skill: 4
        variants: [{a: 0.4, b: 0.1}, {a: 0.1, b: 0.1}, {a: 0.3, b: 0.05}]
        let: {t: 0.2*a + 0.8*b}
        prompt: Components P and Q have mixing weights 0.2 and 0.8. Their densities at a point are @{a} and @{b}. What is P's responsibility for it?
        number:
          answer: 0.2*a/t
          slips:
            - {value: a/(a+b), why: That ignores the mixing weights.}
            - {value: 0.2*a, why: That has not been divided by the total density.}
        verify: near(answer/(1-answer), a/b/4)
        steps:
          - {title: Weight each density, text: 'P contributes $0.2 \times @{a} = @{0.2*a}$ and Q contributes $0.8 \times @{b} = @{0.8*b}$.'}
          - {title: Find the mixture density, text: 'Either could produce the point, so add them to get @{t}.'}
          - {title: Take the share, text: 'P accounts for $@{0.2*a}/@{t} = @{0.2*a/t}$.'}
        takeaway: Responsibility is Bayes' rule with mixing weights as priors.
      - id: complete-height
        title: A complete-linkage merge
        skill: 3
        kind: chain
        variants: [{a: 2, b: 5, c: 9}, {a: 3, b: 7, c: 13}, {a: 4, b: 9, c: 16}]
        prompt: Points lie at 0, @{a}, @{b} and @{c}. Under complete linkage, at what height is the second merge?
        number:
          answer: c-b
          slips:
            - {value: b-a, why: That uses the nearest pair as single linkage would.}
            - {value: b, why: That grows the existing cluster although another merge is closer.}
        verify: answer == min([max([b,b-a]), max([c,c-a]), abs(b-c)])
        steps:
          - {title: Make the first merge, text: 'The closest points are 0 and @{a}.'}
          - {title: Update the distances, text: 'Measured from its farthest member, the new cluster is @{b} and @{c} from the remaining points.'}
          - {title: Compare every candidate, text: 'Those two points are only $@{c} - @{b} = @{c-b}$ apart, so they merge next.'}
        takeaway: Complete linkage favors compact clusters over chains.
      - id: chain-cut
        title: Cutting a chain
        skill: 3
        prompt: Points lie at 0, 2, 4, 6, 11 and 13. Single linkage makes every merge below height 3. How many clusters remain?
        choice:
          right: Two
          wrong:
            - {text: Three, why: That caps each cluster's diameter as complete linkage would.}
            - {text: One, why: The gap of 5 is above the cut.}
            - {text: Four, why: That counts the merges instead of the clusters left.}
        steps:
          - {title: Measure the gaps, text: 'Neighbors are 2, 2, 2, 5 and 2 apart.'}
          - {title: Close those below the cut, text: 'Four gaps close. That chains 0 to 6, although they are 6 apart.'}
          - {title: Count the pieces, text: One open gap leaves two clusters.}
        takeaway: Single linkage can join distant points through a chain of neighbors.
      - id: unequal-spreads
        title: Same mean, different spreads
        skill: 4
        kind: chain
        variants: [{s: 3}, {s: 4}, {s: 9}]
        prompt: Two equally weighted one-dimensional Gaussians both have mean 0. Their standard deviations are 1 and @{s}. What is the narrow one's responsibility for $x = 0$?
        number:
          answer: s/(s+1)
          slips:
            - {value: '0.5', why: That ignores the lower peak of the wider Gaussian.}
            - {value: s^2/(s^2+1), why: That divides the density by the variance instead of the standard deviation.}
        verify: near(answer/(1-answer), (normalCdf(0.01)-0.5)/(normalCdf(0.01,0,s)-0.5), 0.01)
        steps:
          - {title: Evaluate at the mean, text: 'Both exponentials are 1, leaving densities proportional to $1/\sigma$.'}
          - {title: Compare the components, text: 'The weights cancel, so the narrow one is favored @{s} to 1.'}
          - {title: Turn odds into a share, text: 'Its responsibility is $@{s}/@{s+1} = @{s/(s+1)}$.'}
        takeaway: A wide component pays for its reach with a lower peak.
  - id: pca
    title: Principal Components
    cards:
      - title: Project onto the spread
        text: |
          **Principal component analysis** (PCA) finds perpendicular directions of greatest variance. To get a point's **score**, subtract the data mean $\mu$ and take the dot product with the unit direction $u$.
          $$z = (x - \mu) \cdot u$$
          The reconstruction is $\mu + zu$. What it misses is perpendicular to $u$.
        figures:
          - alt: Points lie close to a rising line, the first principal component.
            plot: |
              x -3..3 "x_1"
              y -3..3 "x_2"
              line -2.5,-2.5 2.5,2.5 "PC1"
              scatter -2,-1.5 -1.5,-2 1.5,2 2,1.5 0.3,-0.3 -0.3,0.3
      - title: Explained variance
        text: |
          Each component's **eigenvalue** is the variance along it. Divide by the sum of all eigenvalues for its share, so eigenvalues 9 and 1 explain 90% and 10%. Keep the largest until their running share meets your target. Variance depends on units, so standardize features whose scales are not comparable.
    problems:
      - id: keep-components
        title: Meeting a variance target
        skill: 6
        prompt: The chart shows all five eigenvalues. What is the fewest components that explain at least 85% of the variance?
        figures:
          - alt: The eigenvalues are 20, 10, 6, 3 and 1.
            plot: |
              categories "1" "2" "3" "4" "5" title="Component"
              y 0..25 "Eigenvalue"
              bars 20 10 6 3 1 values
        choice:
          right: Keep 3
          wrong:
            - {text: Keep 1, why: The largest alone explains only half.}
            - {text: Keep 2, why: That stops at 75% before crossing the target.}
            - {text: Keep 4, why: That meets the target with one to spare.}
        run:
          python: |
            v = [20, 10, 6, 3, 1]
            print("Keep", min(k for k in range(6) if sum(v[k:]) <= 0.15 * sum(v)))
        steps:
          - {title: Total the variance, text: 'The eigenvalues sum to $20 + 10 + 6 + 3 + 1 = 40$.'}
          - {title: Convert the target, text: 'We need $0.85 \times 40 = 34$.'}
          - {title: Accumulate from the largest, text: 'Running totals are 20, 30 and 36, so three are enough.'}
        takeaway: Stop when the running share first meets the target.
      - id: pca-score
        title: A score on a component
        skill: 5
        variants: [{a: 4, b: 5}, {a: 7, b: 3}, {a: 6, b: 8}]
        let: {z: 0.6*(a-2) + 0.8*(b-1)}
        prompt: Data have mean (2, 1) and first principal direction (0.6, 0.8). What is the score of (@{a}, @{b}) on it?
        number:
          answer: z
          slips:
            - {value: z+2, why: That projects without subtracting the mean.}
        verify: near(answer, argmin(f(t) = (2+0.6*t-a)^2 + (1+0.8*t-b)^2, 0, 20), 0.001)
        steps:
          - {title: Center the point, text: 'Components pass through the mean, so subtract it to get (@{a-2}, @{b-1}).'}
          - {title: Check the direction's length, text: 'Since $0.6^2 + 0.8^2 = 1$, no rescaling is needed.'}
          - {title: Take the dot product, text: 'The score is $0.6 \times @{a-2} + 0.8 \times @{b-1} = @{z}$.'}
        takeaway: Center before you project.
      - id: change-units
        title: PCA after a change of units
        skill: 6
        kind: chain
        variants: [{k: 2}, {k: 3}, {k: 7}]
        prompt: Two uncorrelated features each have variance 1. One is multiplied by @{k}. What fraction of the variance does the first principal component now explain?
        number:
          answer: k^2/(k^2+1)
          slips:
            - {value: k/(k+1), why: Variance grows with the square of the scale.}
        verify: near(answer/(1-answer), variance([-k,k])/variance([-1,1]))
        steps:
          - {title: Rescale the variance, text: 'Variance is in squared units, so it becomes $@{k}^2 = @{k^2}$.'}
          - {title: Identify the components, text: 'Uncorrelated features are already principal directions, with eigenvalues @{k^2} and 1.'}
          - {title: Take the larger share, text: 'It explains $@{k^2}/@{k^2+1} = @{k^2/(k^2+1)}$.'}
        takeaway: Units alone can make a feature dominate PCA.
      - id: redundant-feature
        title: A column that is a total
        skill: 6
        kind: chain
        prompt: Three columns hold food spending, rent and their exact sum. Food and rent vary independently. What must be true of the three PCA eigenvalues?
        choice:
          right: Exactly one is zero
          wrong:
            - {text: Exactly two are zero, why: That puts the data on a line but two quantities vary freely.}
            - {text: All three are positive, why: The sum varies but adds no new direction.}
            - {text: Exactly one is negative, why: Each eigenvalue is a variance and cannot be negative.}
        steps:
          - {title: Look for a constant combination, text: Food plus rent minus the sum is zero in every row.}
          - {title: Read it as a direction, text: 'There is no variance along $(1, 1, -1)$, so one eigenvalue is zero.'}
          - {title: Count the free directions, text: 'Food and rent span a plane, so the other two are positive.'}
        takeaway: An exact linear dependence lets PCA drop a dimension without loss.
      - id: reconstruction
        title: What a projection loses
        skill: 5
        kind: chain
        variants: [{a: 3, b: 1}, {a: 5, b: 1}, {a: 5, b: 2}]
        let: {s: (a+b)^2/2}
        prompt: PCA keeps one component, parallel to (1, 1). What is the squared distance between the centered point (@{a}, @{b}) and its reconstruction?
        number:
          answer: a^2 + b^2 - s
          slips:
            - {value: s, why: That is the squared length kept instead of lost.}
        verify: t = mean([a,b]); near(answer, (a-t)^2 + (b-t)^2)
        steps:
          - {title: Use a unit direction, text: 'Divide (1, 1) by its length, so the score is $@{a+b}/\sqrt{2}$.'}
          - {title: Find what is kept, text: 'The squared score is $@{a+b}^2/2 = @{s}$.'}
          - {title: Use Pythagoras, text: 'The error is perpendicular to the component, so its square is $@{a}^2 + @{b}^2 - @{s} = @{a^2+b^2-s}$.'}
        takeaway: Squared length splits into a part kept and a part lost.
