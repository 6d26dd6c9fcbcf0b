skills:
  - Reshape token probabilities by temperature and top-p
  - Measure an autoencoder's compression and error
  - Sample a latent vector by reparameterization
  - Work out the losses of an adversarial network
  - Noise a sample with a diffusion schedule
  - Follow the steps of guided denoising
lessons:
  - id: sampling-and-compressing
    title: Sampling and Compressing
    cards:
      - title: Temperature and top-p
        text: |
          Sampling at the **temperature** $T$ divides the logits by $T$ before the softmax. That is the same as raising each probability to the power $1/T$ and rescaling. A low temperature favors the leaders, and a high one evens things out.

          **Top-p** sampling keeps the fewest leading tokens whose probabilities total at least $p$, and rescales them to sum to 1. With 0.6, 0.2, 0.15 and 0.05, a $p$ of 0.7 keeps two tokens, at 0.75 and 0.25.
      - title: Through a bottleneck
        text: |
          An **autoencoder** squeezes its input into a short **latent** code, and then rebuilds the input from it. Its **compression ratio** is the input's size over the code's.

          Its error is often the **mean squared error** per component. Rebuilding $(1, 5)$ as $(2, 2)$ gives $(1 + 9)/2 = 5$. It learns to rebuild data like its training set, so a large error can flag an unusual input.
        figures:
          - alt: An encoder narrows toward a small code, and a decoder widens from it again.
            diagram: |
              height 110
              polygon 0,-1.6 3.4,-0.5 3.4,0.5 0,1.6 "encoder" blue fill
              rect 3.7,-0.5 4.7,0.5 "z" orange fill
              polygon 5,-0.5 8.4,-1.6 8.4,1.6 5,0.5 "decoder" blue fill
    problems:
      - id: compression-in-bits
        title: How much a code compresses
        skill: 2
        variants:
          - {n: 32, k: 64}
          - {n: 64, k: 128}
          - {n: 48, k: 96}
        prompt: |
          An autoencoder takes a @{n} by @{n} image with 3 channels, at 8 bits per value. Its code is @{k} floating-point numbers of 32 bits each. How many times as many bits does the image take as the code?
        number:
          answer: 3 * n^2 / (4 * k)
          slips:
            - value: 3 * n^2 / k
              why: That compares counts of numbers, but each number in the code takes four times the bits.
            - value: n^2 / (4 * k)
              why: That counts only one of the image's channels.
        verify: near(answer * k * 32, n * n * 24)
        steps:
          - title: Size the image
            text: |
              Each value is one byte, so it takes $@{n}^2 \times 3 = @{3 * n^2}$ bytes.
          - title: Size the code in the same unit
            text: |
              Each number is four bytes, making $@{k} \times 4 = @{4 * k}$.
          - title: Form the compression ratio
            text: |
              The image is $@{3 * n^2}/@{4 * k} = @{3 * n^2 / (4 * k)}$ times as large.
        takeaway: A code's size depends on the precision of its numbers as well as their count.
      - id: nucleus
        title: A token's chance under top-p
        skill: 1
        variants:
          - {w: [0.4, 0.25, 0.15, 0.12, 0.08], p: 0.7}
          - {w: [0.45, 0.27, 0.18, 0.06, 0.04], p: 0.8}
          - {w: [0.36, 0.21, 0.18, 0.15, 0.1], p: 0.6}
        let:
          S: sum(w[1:3])
        prompt: |
          The chart shows a model's next-token probabilities. With top-p sampling at $p = @{p}$, what is the probability of drawing "tea"?
        figures:
          - alt: The probabilities of water, tea, milk, juice and soup are @{w[1]}, @{w[2]}, @{w[3]}, @{w[4]} and @{w[5]}.
            plot: |
              categories "water" "tea" "milk" "juice" "soup"
              y 0..0.6 "Probability" step=0.2
              axes height=130
              bars @{w[1]} @{w[2]} @{w[3]} @{w[4]} @{w[5]} values
        number:
          answer: w[2] / S
          decimals: 3
          slips:
            - value: w[2] / (w[1] + w[2])
              why: That leaves out the token that carries the total past the threshold.
            - value: w[2] / p
              why: That divides by the threshold, not by the total that was actually kept.
        verify: 'near(answer * sumOf(f(k) = (sum(w[1:k]) - w[k] < p ? w[k] : 0), 2, 5) + answer * w[1], w[2])'
        steps:
          - title: Add up the leaders until the threshold is reached
            text: |
              Two tokens total @{w[1] + w[2]}, which is short of @{p}. Three total @{S}, which is enough.
          - title: Discard the tail
            text: |
              Juice and soup can no longer be drawn, so the three leaders share all the probability.
          - title: Rescale the token's share
            text: |
              The survivors keep their proportions.
              $$\frac{@{w[2]}}{@{S}} \approx @{fix(w[2] / S, 3)}$$
        takeaway: Top-p keeps the token that crosses the threshold, and rescales by the total kept.
      - id: cooled-probability
        title: A lower temperature
        skill: 1
        variants:
          - {w: [0.5, 0.3, 0.2]}
          - {w: [0.6, 0.3, 0.1]}
          - {w: [0.7, 0.2, 0.1]}
        let:
          q: w .^ 2
        prompt: |
          At temperature 1, a model's three tokens have the probabilities @{w[1]}, @{w[2]} and @{w[3]}. What is the first token's probability at temperature 0.5?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 'q[1] / sum(q)'}
          wrong:
            - value: sqrt(w[1]) / sum(w .^ 0.5)
              why: That multiplies the logits by the temperature, instead of dividing.
            - value: w[1]
              why: That divides the probabilities by the temperature, which cancels on rescaling.
            - value: q[1]
              why: That squares the probability, but does not rescale the three to sum to 1.
        verify: near(1 / answer, sum(map(w, f(t) = exp((log(t) - log(w[1])) / 0.5))))
        steps:
          - title: Translate the change from logits to probabilities
            text: |
              Dividing by 0.5 doubles each logit, which squares its exponential.
          - title: Find the new relative weights
            text: |
              The squares are @{q}, and they total @{sum(q)}.
          - title: Rescale them
            text: |
              The leader gains at the others' expense.
              $$\frac{@{q[1]}}{@{sum(q)}} \approx @{fix(q[1] / sum(q), 2)}$$
        takeaway: Halving the temperature squares the odds between any two tokens.
      - id: reconstruction-error
        title: What a one-number code loses
        skill: 2
        kind: chain
        variants:
          - {a: 7, b: 1}
          - {a: 2, b: 6}
          - {a: 9, b: 2}
        let:
          z: 0.6 * a + 0.8 * b
          p: round(a - 0.6 * z, 6)
          q: round(b - 0.8 * z, 6)
        prompt: |
          An autoencoder encodes a point as $z = 0.6x_1 + 0.8x_2$, and decodes it as $(0.6z, 0.8z)$. Find its mean squared error per component on the point $(@{a}, @{b})$.
        figures:
          - alt: The decoder's outputs lie on a line through the origin and (6, 8). The input (@{a}, @{b}) is off that line.
            plot: |
              x 0..10 "x_1" step=2
              y 0..8 "x_2" step=2
              axes equal
              line 0,0 6,8 "outputs"
              point @{a},@{b} "input" above
        number:
          answer: (p^2 + q^2) / 2
          slips:
            - value: p^2 + q^2
              why: That adds the squared errors without averaging them.
        verify: near(2 * answer, (0.8 * a - 0.6 * b)^2)
        steps:
          - title: Encode the point
            text: |
              The code measures how far along the line it lies.
              $$z = 0.6 \times @{a} + 0.8 \times @{b} = @{z}$$
          - title: Decode it and compare
            text: |
              The reconstruction is $(@{0.6 * z}, @{0.8 * z})$, so the errors are $@{p}$ and $@{q}$.
          - title: Average the squared errors
            text: |
              They come entirely from the part of the point that lies across the line.
              $$\frac{@{p^2} + @{q^2}}{2} = @{(p^2 + q^2) / 2}$$
        takeaway: An autoencoder loses whatever lies outside the set of points that its decoder can produce.
      - id: temperature-for-one-token
        title: When sampling turns greedy
        skill: 1
        kind: chain
        variants:
          - {g: 2, n: 3, p: 0.9}
          - {g: 3, n: 10, p: 0.8}
          - {g: 1.5, n: 4, p: 0.95}
        let:
          R: round(n * p / (1 - p), 6)
        prompt: |
          One token has the logit @{g}, and the other @{n} have the logit 0. A sampler applies a temperature, and then top-p with $p = @{p}$. What is the highest temperature at which it always picks the leading token?
        number:
          answer: g / log(R)
          decimals: 2
          slips:
            - value: g / log(R / n)
              why: That weighs the leader against only one of its rivals.
            - value: log(R) / g
              why: That multiplies the logit by the temperature, instead of dividing.
        verify: near(exp(g / answer) / (exp(g / answer) + n), p)
        steps:
          - title: Say when only one token survives
            text: |
              The leader must reach @{p} by itself. With $E = e^{@{g}/T}$, the limit is
              $$\frac{E}{E + @{n}} = @{p}$$
          - title: Solve for the leader's weight
            text: |
              Multiply out, and gather the terms in $E$.
              $$E = \frac{@{p} \times @{n}}{1 - @{p}} = @{R}$$
          - title: Recover the temperature
            text: |
              Any hotter, and a second token is needed to reach the threshold.
              $$T = \frac{@{g}}{\ln(@{R})} \approx @{fix(g / log(R), 2)}$$
        takeaway: A low temperature and top-p together can remove all the randomness from a step.
  - id: latents-and-adversaries
    title: Latents and Adversaries
    cards:
      - title: Randomness that gradients can cross
        text: |
          A **variational autoencoder**, or VAE, encodes an input as a normal distribution. For each latent component, it outputs a mean $\mu$ and a **log-variance** $s = \ln\sigma^2$. It samples by **reparameterization**.
          $$z = \mu + \sigma\epsilon, \quad \sigma = e^{s/2}$$
          The noise $\epsilon$ is standard normal, and is held fixed in the backward pass. So $z$ is an ordinary differentiable function of $\mu$ and $s$. With $\mu = 3$, $s = 0$ and $\epsilon = -1$, the sample is 2.
      - title: A forger and a judge
        text: |
          In a **GAN**, a discriminator outputs the probability $D$ that a sample is real. It pays $-\ln D$ on a real sample, and $-\ln(1 - D)$ on a generated one.

          The generator originally minimized $\ln(1 - D)$ on its samples. The usual **non-saturating** loss is $-\ln D$ instead.

          With real and fake samples equally common, the best discriminator outputs the real data's share of the probability at each point. If the generator is perfect, that is 0.5 everywhere, and each term costs $\ln 2 \approx 0.69$.
    problems:
      - id: sample-a-latent
        title: Drawing a latent value
        skill: 3
        variants:
          - {m: 1.5, s: -2, n: 0.8}
          - {m: -0.5, s: 1, n: 1.2}
          - {m: 2, s: -1, n: -1.5}
        let:
          d: exp(s / 2)
        prompt: |
          For one latent component, a VAE's encoder outputs the mean $@{m}$ and the natural log-variance $@{s}$. The standard normal draw is $\epsilon = @{n}$. Find the sampled value $z$.
        number:
          answer: m + d * n
          decimals: 2
          slips:
            - value: m + exp(s) * n
              why: That scales the noise by the variance, not by the standard deviation.
            - value: m + s * n
              why: That uses the log-variance itself as the spread.
        verify: near(normalCdf(answer, m, sqrt(exp(s))), normalCdf(n), 1e-5)
        steps:
          - title: Recover the standard deviation
            text: |
              Halving the logarithm takes the square root of the variance.
              $$\sigma = e^{@{s / 2}} \approx @{fix(d, 4)}$$
          - title: Stretch the noise
            text: |
              The draw says how many standard deviations to move.
              $$@{fix(d, 4)} \times @{par(n)} \approx @{fix(d * n, 3)}$$
          - title: Center it on the mean
            text: |
              The sample is $@{m} @{signed(fix(d * n, 3))} \approx @{fix(m + d * n, 2)}$.
        takeaway: Halve a log-variance before exponentiating it to get the scale of the noise.
      - id: discriminator-loss
        title: The discriminator's loss on a pair
        skill: 4
        variants:
          - {r: 0.8, f: 0.3}
          - {r: 0.9, f: 0.6}
          - {r: 0.6, f: 0.15}
        prompt: |
          A discriminator gives these probabilities of being real to one real and one generated image. Find the **sum** of its two cross-entropy losses, using natural logarithms.
        figures:
          - alt: The discriminator gives the real image @{r}, and the generated image @{f}.
            plot: |
              categories "Real" "Generated"
              y 0..1 "Output D" step=0.5
              axes height=120
              bars @{r} @{f} values
        number:
          answer: -log(r) - log(1 - f)
          decimals: 2
          slips:
            - value: -log(r) - log(f)
              why: That rewards calling the generated image real, which is the generator's aim.
            - value: -log(1 - r) - log(f)
              why: That swaps the two labels.
        verify: near(exp(-answer), r - r * f)
        steps:
          - title: Find the probability given to each true label
            text: |
              The real image is called real with @{r}. The generated one is called fake with $1 - @{f} = @{1 - f}$.
          - title: Turn each into a loss
            text: |
              Their negative logarithms are about @{fix(-log(r), 3)} and @{fix(-log(1 - f), 3)}.
          - title: Add the two terms
            text: |
              The true label with the lower probability costs more.
              $$@{fix(-log(r), 3)} + @{fix(-log(1 - f), 3)} \approx @{fix(-log(r) - log(1 - f), 2)}$$
        takeaway: A discriminator is a binary classifier, scored on the probability that it gives the true label.
      - id: log-variance-gradient
        title: A gradient through a random sample
        skill: 3
        kind: chain
        variants:
          - {m: 1, d: 0.5, n: 2, t: 5}
          - {m: 2, d: 3, n: -1, t: 1}
          - {m: 0.5, d: 0.4, n: 1.5, t: 0.6}
        let:
          z: m + d * n
          g: 2 * (z - t)
        prompt: |
          A VAE samples $z = \mu + e^{s/2}\epsilon$. On one pass, $\mu = @{m}$, the standard deviation is @{d}, and $\epsilon = @{n}$. For the loss $L = (z - @{t})^2$, find $\partial L/\partial s$.
        number:
          answer: g * d * n / 2
          slips:
            - value: g * n
              why: That is the gradient for the standard deviation, not for the log-variance.
            - value: 0
              why: Once the noise is drawn, the sample is a differentiable function of the log-variance.
        verify: near(answer, slope(f(s) = (m + exp(s / 2) * n - t)^2, 2 * log(d)), 1e-5)
        steps:
          - title: Find the gradient at the sample
            text: |
              The sample is $z = @{z}$, so the loss has the slope $2(@{z} - @{t}) = @{g}$.
          - title: Differentiate the sample with the noise fixed
            text: |
              The exponential brings down a half, leaving $\sigma\epsilon/2$.
              $$\frac{@{d} \times @{par(n)}}{2} = @{d * n / 2}$$
          - title: Chain the two slopes
            text: |
              The encoder receives $@{g} \times @{par(d * n / 2)} = @{g * d * n / 2}$.
        takeaway: Reparameterization turns the noise into an input, so gradients can reach the encoder.
      - id: non-saturating-gain
        title: Two losses for a weak generator
        skill: 4
        kind: chain
        variants:
          - {D: 0.02}
          - {D: 0.05}
          - {D: 0.01}
        prompt: |
          A discriminator's sigmoid outputs $D = @{D}$ for a generated image. The generator could minimize either $-\ln D$ or $\ln(1 - D)$. How many times as large is the first loss's gradient at the discriminator's **logit**?
        number:
          answer: (1 - D) / D
          slips:
            - value: 1 / D
              why: That is the size of the first loss's slope with respect to $D$, with no comparison made.
            - value: 1
              why: The losses push the same way, but not equally hard.
        verify: a = log(D / (1 - D)); near(answer, slope(f(t) = log(1 + exp(-t)), a) / slope(g(t) = -log(1 + exp(t)), a), 1e-4)
        steps:
          - title: Differentiate the first loss through the sigmoid
            text: |
              Its slope $-1/D$ times the sigmoid's $D(1 - D)$ leaves $-(1 - D)$, or $-@{1 - D}$.
          - title: Do the same for the second
            text: |
              Its slope $-1/(1 - D)$ leaves just $-D$, or $-@{D}$.
          - title: Compare their sizes
            text: |
              The second nearly vanishes just when the generator is doing worst.
              $$\frac{@{1 - D}}{@{D}} = @{(1 - D) / D}$$
        takeaway: The non-saturating loss keeps a strong gradient when fakes are easily spotted.
      - id: collapsed-generator
        title: A generator stuck on a few outputs
        skill: 4
        kind: chain
        variants:
          - {K: 10, k: 2}
          - {K: 8, k: 1}
          - {K: 12, k: 4}
        let:
          D: k / (K + k)
        prompt: |
          Real data is spread evenly over @{K} symbols. A generator spreads its output evenly over only @{k} of them. The discriminator is the best possible for equal numbers of real and fake samples. Find the generator's loss $-\ln D$ on its own samples.
        number:
          answer: -log(D)
          decimals: 2
          slips:
            - value: log(2)
              why: Each fake is a valid symbol, but it appears too often, so the discriminator does better than 0.5.
            - value: log(K / k)
              why: That divides the real probability by the fake one, not by their sum.
        verify: near(exp(-answer), argmin(f(d) = -log(d) / K - log(1 - d) / k, 0.001, 0.999), 1e-4)
        steps:
          - title: Compare how often each source gives a generated symbol
            text: |
              The real data gives it with probability $@{frac(1, K)}$, and the generator with probability $@{frac(1, k)}$.
          - title: Find the best verdict on that symbol
            text: |
              It is the real share of the two probabilities.
              $$D = \frac{1/@{K}}{1/@{K} + @{1 / k}} = @{frac(k, K + k)}$$
          - title: Score the generator
            text: |
              Its loss is $\ln(@{1 / D}) \approx @{fix(-log(D), 2)}$, above the 0.69 that covering every symbol would give.
        takeaway: An ideal discriminator punishes outputs that are too frequent, even if each looks real.
  - id: diffusion
    title: Diffusion
    cards:
      - title: Adding noise on a schedule
        text: |
          A **diffusion** step scales a sample by $\sqrt{1 - \beta_t}$ and adds normal noise of variance $\beta_t$. Let $\bar\alpha$ be the product of all the factors $1 - \beta_t$ so far. One standard normal draw $\epsilon$ then jumps straight to that step.
          $$x_t = \sqrt{\bar\alpha}\,x_0 + \sqrt{1 - \bar\alpha}\,\epsilon$$
          For data of variance 1, the **signal-to-noise ratio** is $\bar\alpha/(1 - \bar\alpha)$. At $\bar\alpha = 0.9$, it is 9. A network is trained to predict $\epsilon$ from $x_t$.
      - title: Denoising with guidance
        text: |
          Generation starts from pure noise. At each step, the network predicts the noise, and the sampler uses that to move to a slightly cleaner sample. A latent model decodes the result into pixels at the end.

          **Classifier-free guidance** makes two predictions, $\epsilon_c$ with the prompt and $\epsilon_u$ without it, and combines them.
          $$\epsilon = \epsilon_u + w(\epsilon_c - \epsilon_u)$$
          A scale of $w = 1$ gives the prompted prediction. Larger scales exaggerate the prompt's effect, at some cost in variety.
    problems:
      - id: denoising-order
        title: From noise to a picture
        skill: 6
        prompt: |
          Order these stages of making an image with a latent diffusion model and classifier-free guidance.
        order:
          - text: Draw a latent of pure noise
            why: The network needs a sample to work on.
          - text: Predict its noise with and without the prompt
            why: Both predictions are made from the current latent.
          - text: Combine the predictions using the guidance scale
            why: This needs both of them.
          - text: Step to a cleaner latent, and loop until done
            why: The step uses the guided prediction.
          - text: Decode the latent into pixels
            why: The decoder expects a clean latent.
        steps:
          - title: Find what happens only once
            text: |
              Drawing the starting noise opens the process, and decoding closes it.
          - title: Ask what a denoising step needs
            text: |
              It needs one estimate of the noise, so guidance comes before it.
          - title: Ask what guidance needs
            text: |
              It works on the difference between two predictions, so those come earlier still.
        takeaway: Guidance acts inside every denoising step, and decoding happens once at the end.
      - id: noised-pixel
        title: A pixel partway through the schedule
        skill: 5
        variants:
          - {A: 0.64, u: 0.5, n: -1.5}
          - {A: 0.36, u: -0.5, n: 1.5}
          - {A: 0.64, u: 0.9, n: 0.5}
        let:
          t: round(2000 / pi * acos(sqrt(A)))
          X: round(sqrt(A) * u + sqrt(1 - A) * n, 6)
        prompt: |
          The graph shows $\bar\alpha$, the running product of $1 - \beta_t$, for a standard diffusion process. A clean pixel is $@{u}$, and its standard normal noise is $@{n}$. Find its noised value at the marked step.
        figures:
          - alt: The running product falls from 1 at step 0 to 0 at step 1000. At the marked step, it is @{A}.
            plot: |
              x 0..1000 "Step" step=250
              y 0..1 "Running product" step=0.25
              axes height=140
              fn cos(pi*x/2000)^2 blue
              point @{t},@{A} "@{A}" above-right
        number:
          answer: X
          slips:
            - value: A * u + (1 - A) * n
              why: That mixes with the shares of variance, without taking their square roots.
            - value: u + sqrt(1 - A) * n
              why: That adds the noise without shrinking the signal.
        verify: near(normalCdf(answer, sqrt(A) * u, sqrt(1 - A)), normalCdf(n), 1e-5)
        steps:
          - title: Split the variance between signal and noise
            text: |
              The signal keeps the share @{A}, so the noise has @{1 - A}.
          - title: Turn the shares into multipliers
            text: |
              Variance goes as the square of a multiplier, so they are @{sqrt(A)} and @{sqrt(1 - A)}.
          - title: Mix the pixel with its noise
            text: |
              No earlier step has to be simulated.
              $$@{sqrt(A)} \times @{par(u)} + @{sqrt(1 - A)} \times @{par(n)} = @{X}$$
        takeaway: In diffusion, it is the squares of the two multipliers that add up to 1.
      - id: guidance-scales
        title: Four guidance scales
        skill: 6
        variants:
          - {u: 0.2, c: 0.5}
          - {u: 0.9, c: 0.7}
        prompt: |
          A model predicts the noise @{u} without its prompt, and @{c} with it. In classifier-free guidance, a scale of 0 ignores the prompt, and 1 gives the plain prompted prediction. Match each scale to the noise used.
        match:
          - left: Scale 0.5
            right: '$@{round(u + 0.5 * (c - u), 4)}$'
            why: This lies halfway between the two predictions.
          - left: Scale 2
            right: '$@{round(u + 2 * (c - u), 4)}$'
            why: This goes one whole difference past the prompted prediction.
          - left: Scale 4
            right: '$@{round(u + 4 * (c - u), 4)}$'
            why: This goes three differences past the prompted prediction.
          - left: Scale $-1$
            right: '$@{round(u - (c - u), 4)}$'
            why: A negative scale steers away from the prompt.
        steps:
          - title: Isolate the effect of the prompt
            text: |
              It changes the prediction by $@{c} - @{u} = @{round(c - u, 4)}$.
          - title: Write the guided prediction
            text: |
              Start from the unprompted one, and add $w$ times that effect.
              $$\epsilon = @{u} @{signed(round(c - u, 4))}w$$
          - title: Place each scale on that line
            text: |
              Only 0.5 lands between the two predictions. Scales of 2 and 4 overshoot to @{round(u + 2 * (c - u), 4)} and @{round(u + 4 * (c - u), 4)}.
        takeaway: A guidance scale above 1 extrapolates beyond the prompted prediction.
      - id: steps-until-noise-wins
        title: When noise overtakes the signal
        skill: 5
        kind: chain
        variants:
          - {b: 0.02, k: 4}
          - {b: 0.01, k: 3}
          - {b: 0.05, k: 9}
        let:
          A: 1 / (1 + k)
          t: log(A) / log(1 - b)
        prompt: |
          Each diffusion step multiplies a sample by $\sqrt{@{1 - b}}$ and adds independent noise of variance @{b}. The clean data has variance 1. After how many steps is the noise's variance first more than @{k} times the remaining signal's?
        number:
          answer: ceil(t)
          slips:
            - value: ceil(log(1 / k) / log(1 - b))
              why: That compares the signal with the total variance, not with the noise's part of it.
            - value: ceil(2 * t)
              why: That shrinks the variance by the square root each step, but the root applies to the sample.
        run:
          python: |
            s, n, t = 1, 0, 0
            while n <= @{k} * s:
                s, n, t = s * (1 - @{b}), n * (1 - @{b}) + @{b}, t + 1
            print(t)
        steps:
          - title: Track the two variances
            text: |
              After $t$ steps, the signal's is $@{1 - b}^t$. The total stays at 1, so the noise has the rest.
          - title: Turn the ratio into a share
            text: |
              One part of signal to @{k} of noise means that the signal's variance must fall below @{A}.
          - title: Solve for the step
            text: |
              Take logarithms, and round up to @{ceil(t)}.
              $$\frac{\ln(@{A})}{\ln(@{1 - b})} \approx @{fix(t, 2)}$$
        takeaway: With a constant noise rate, the signal's share of the variance decays geometrically.
      - id: guided-clean-estimate
        title: A guided estimate of the clean sample
        skill: 6
        kind: chain
        variants:
          - {X: 1, u: 0.2, c: 0.4, w: 3}
          - {X: 0.5, u: 0.6, c: 0.7, w: 4}
          - {X: -0.08, u: 0.3, c: 0.1, w: 5}
        let:
          n: round(u + w * (c - u), 6)
          R: round(X - 0.8 * n, 6)
        prompt: |
          At a diffusion step with $\bar\alpha = 0.36$, a latent value is $@{X}$. The predicted noise is @{u} without the prompt, and @{c} with it. The guidance scale is @{w}, where 0 ignores the prompt and 1 gives the plain prompted prediction. What clean value $x_0$ does the guided prediction imply?
        number:
          answer: R / 0.6
          decimals: 2
          slips:
            - value: (X - 0.8 * c) / 0.6
              why: That uses the prompted prediction with no extra guidance.
            - value: R
              why: That removes the noise, but does not undo the shrinking of the signal.
        verify: near(sqrt(0.36) * answer + sqrt(0.64) * (w * c + (1 - w) * u), X)
        steps:
          - title: Form the guided noise
            text: |
              Magnify the change that the prompt makes.
              $$@{u} + @{w}(@{c} - @{u}) = @{n}$$
          - title: Take that noise out of the latent
            text: |
              The roots of 0.36 and 0.64 give $x_t = 0.6x_0 + 0.8\epsilon$.
              $$@{X} - 0.8 \times @{par(n)} = @{R}$$
          - title: Restore the signal's scale
            text: |
              What is left is only 0.6 of the clean value.
              $$x_0 = \frac{@{R}}{0.6} \approx @{fix(R / 0.6, 2)}$$
        takeaway: A prediction of the noise is also a prediction of the clean sample.
