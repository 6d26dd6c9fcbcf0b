skills:
  - Calculate the entropy of a random secret
  - Store passwords safely
  - Compare second factors
  - Work with biometric error rates
  - Validate a certificate chain
  - Follow a single sign-on exchange
lessons:
  - id: passwords
    title: Passwords
    cards:
      - title: Entropy measures the choosing
        text: |
          A pick from $N$ equally likely options has $\log_2 N$ bits of **entropy**, and independent picks add. Three random symbols from a set of 16 give $3 \times 4 = 12$ bits.

          Assume that a guesser knows your method. Anything fixed adds nothing, and the formula does not apply to passwords that people think up.
      - title: Salted, slow hashes
        text: |
          A server should keep only a hash of each password, made with a deliberately **slow** function such as Argon2id. That makes each guess costly if the database leaks.

          A random **salt**, different for each account, is hashed with the password and stored beside it. It stops one guess from being tested against every account at once.
    problems:
      - id: entropy-of-a-format
        title: A generated password
        skill: 1
        variants:
          - {w: 4, b: 11, c: 2}
          - {w: 5, b: 12, c: 3}
          - {w: 3, b: 13, c: 4}
        prompt: |
          A generator picks @{w} words from a list of @{2^b}, and then @{c} characters from a set of 32. All picks are uniform and independent. It always joins the parts with hyphens and ends with "!". What is the entropy?
        number:
          answer: w * b + 5 * c
          unit: bits
          slips:
            - value: b + 5
              why: Every pick contributes, not just one of each kind.
        verify: near(2^answer, (2^b)^w * 32^c)
        steps:
          - title: Find the bits in each kind of pick
            text: |
              Since $@{2^b} = 2^@{b}$, a word gives @{b} bits. A character gives 5.
          - title: Discard the fixed parts
            text: |
              The hyphens and the final mark are the same every time, so they give none.
          - title: Add over the picks
            text: |
              The total is $@{w} \times @{b} + @{c} \times 5 = @{w * b + 5 * c}$ bits.
        takeaway: Only random choices add entropy.
      - id: words-to-match
        title: A passphrase of equal strength
        skill: 1
        kind: chain
        variants:
          - {L: 12, A: 62, W: 7776}
          - {L: 16, A: 94, W: 2048}
          - {L: 10, A: 36, W: 4096}
        let:
          H: L * log2(A)
        prompt: |
          How many words, drawn at random from a list of @{W}, are needed to be at least as strong as @{L} random characters from a set of @{A}?
        number:
          answer: ceil(H / log2(W))
          slips:
            - value: floor(H / log2(W))
              why: Rounding down leaves the passphrase weaker.
        verify: W^answer >= A^L and W^(answer - 1) < A^L
        steps:
          - title: Measure the password
            text: |
              It has $@{L}\log_2 @{A} \approx @{fix(H, 1)}$ bits.
          - title: Measure one word
            text: |
              Each adds about @{fix(log2(W), 2)} bits.
          - title: Divide and round up
            text: |
              The ratio is about @{fix(H / log2(W), 1)}, so it takes @{ceil(H / log2(W))} words.
        takeaway: Bits let you compare secrets that are built in different ways.
      - id: rank-storage
        title: Four ways to store passwords
        skill: 2
        prompt: |
          A large password database leaks. Order these storage methods from least to most protective.
        order:
          - text: Base64 encoding
            why: It is reversed at once, with no guessing.
          - text: SHA-256 with no salt
            why: One cheap guess tests every account.
          - text: SHA-256 with a salt for each account
            why: Guesses are cheap, but must be repeated for each account.
          - text: Argon2id with a salt for each account
            why: Every guess at every account is expensive.
        steps:
          - title: Ask whether any guessing is needed
            text: |
              An encoding has no secret and can simply be decoded, so it protects least.
          - title: Ask whether work can be shared
            text: |
              Without salts, equal passwords have equal hashes, and tables can be prepared in advance.
          - title: Ask what one guess costs
            text: |
              SHA-256 is built to be fast. Argon2id is built to use time and memory, so it protects best.
        takeaway: A salt and a slow hash solve different problems, and you need both.
      - id: time-bought
        title: The time that an upgrade buys
        skill: 2
        kind: chain
        variants:
          - {U: 720, G: 100000, r: 500}
          - {U: 1800, G: 50000, r: 250}
          - {U: 360, G: 200000, r: 800}
        prompt: |
          You store @{U} passwords with unique salts and a slow hash. You estimate that a thief could compute @{r} such hashes a second.

          How long would it take to test a whole list of @{commas(G)} common passwords against every account?
        number:
          answer: U * G / r / 3600
          unit: hours
          slips:
            - value: U * G / r / 60
              why: That is the time in minutes.
        verify: near(answer * 3600 * r / U, G)
        steps:
          - title: See what the salts force
            text: |
              A hash made with one account's salt is useless for another. The list must be hashed @{U} times.
          - title: Time one account
            text: |
              It takes $@{G}/@{r} = @{G / r}$ seconds.
          - title: Scale up to all the accounts
            text: |
              That is $@{U} \times @{G / r}/3600 = @{U * G / r / 3600}$ hours, so common passwords should still be refused.
        takeaway: Good storage slows guessing, but it cannot rescue a password that is on a short list.
      - id: where-the-salt-goes
        title: Checking a salted password
        skill: 2
        prompt: |
          A server stores a salted hash of each password. How does it check a password at sign-in?
        choice:
          right: Hash it with the stored salt, and compare
          wrong:
            - text: Hash it with a fresh salt, and compare
              why: A different salt gives a different hash, even for the right password.
            - text: Decrypt the hash with the salt, and compare
              why: A hash cannot be decrypted, and a salt is not a key.
            - text: Remove the salt from the hash, and compare
              why: The salt is mixed in before hashing, and cannot be taken back out.
        steps:
          - title: Recall which way a hash works
            text: |
              It can be recomputed, but not reversed.
          - title: Recreate the original inputs
            text: |
              The user supplies the password, and the account's record supplies the salt.
          - title: Compare the outputs
            text: |
              A match shows that the password is right, though the server never stored it.
        takeaway: A salt has to be unique, but it does not have to be secret.
  - id: more-factors
    title: More Than a Password
    cards:
      - title: Factors and phishing
        text: |
          **Multifactor** sign-in combines different kinds of evidence: something that you know, something that you have, or something that you are.

          A fake site can pass along any code that you type, or trigger a real approval prompt. A **passkey** or security key resists this, because it answers only for the domain where it was registered.
      - title: Two kinds of error
        text: |
          A biometric system accepts a match score above some threshold. Its **false accept rate** is the share of impostor attempts that get in. Its **false reject rate** is the share of genuine attempts that are turned away.

          Raising the threshold lowers the first rate and raises the second.
    problems:
      - id: two-real-factors
        title: Two different factors
        skill: 3
        prompt: |
          Which pair counts as two different authentication factors?
        choice:
          right: A smart card and its PIN
          wrong:
            - text: A password and a PIN
              why: Both are things that you know.
            - text: A fingerprint and a face scan
              why: Both are things that you are.
            - text: A password and a secret question
              why: Both are known facts, and one fake page can collect them.
        steps:
          - title: Sort the items by kind
            text: |
              Passwords, PINs and answers are known. A card is held, and fingerprints and faces are part of you.
          - title: Look for a pair that spans two kinds
            text: |
              Only the card and its PIN do.
          - title: See why that helps
            text: |
              A thief would have to both take an object and learn a secret.
        takeaway: Two steps of the same kind are still one factor.
      - id: live-fake-site
        title: A fake site that relays everything
        skill: 3
        kind: chain
        prompt: |
          Staff are being lured to a look-alike site that instantly forwards whatever they enter to the real one. Which second factor stops this even when the user is fully fooled?
        choice:
          right: A security key tied to the domain
          wrong:
            - text: An app code that lasts 30 seconds
              why: The code is forwarded long before it expires.
            - text: A longer code sent by text message
              why: Its length does not matter when the user types it in.
            - text: A phone prompt to approve the sign-in
              why: The user is expecting a prompt, and approves it.
        steps:
          - title: Identify what the fake site cannot copy
            text: |
              It can copy the pages and pass messages along, but it has a different domain.
          - title: Ask who checks the domain in each method
            text: |
              With codes and prompts, only the user does, and this user has been fooled.
          - title: Find the method that checks automatically
            text: |
              The browser tells a security key the true domain, so its answer is useless to the real site.
        takeaway: Phishing resistance comes from binding the proof to the site, not from short-lived codes.
      - id: rates-from-a-trial
        title: A fingerprint trial
        skill: 4
        variants:
          - {ga: 776, gr: 24, ia: 6, ir: 1194}
          - {ga: 475, gr: 25, ia: 4, ir: 1996}
          - {ga: 1470, gr: 30, ia: 4, ir: 496}
        prompt: |
          Find the false accept rate in this trial.

          | Attempt | Accepted | Rejected |
          |---|---|---|
          | Genuine | @{ga} | @{gr} |
          | Impostor | @{ia} | @{ir} |
        number:
          answer: 100 * ia / (ia + ir)
          unit: '%'
          slips:
            - value: 100 * gr / (ga + gr)
              why: That is the false reject rate.
            - value: 100 * ia / (ga + gr + ia + ir)
              why: Genuine attempts cannot be falsely accepted, so they do not belong in the total.
        verify: near((1 - answer / 100) * (ia + ir), ir)
        steps:
          - title: Find the cell that holds the error
            text: |
              A false accept is an impostor who gets in, and there are @{ia}.
          - title: Count the chances for that error
            text: |
              Impostors made $@{ia} + @{ir} = @{ia + ir}$ attempts.
          - title: Form the rate
            text: |
              It is $@{ia}/@{ia + ir} = @{100 * ia / (ia + ir)}\%$.
        takeaway: Each error rate is measured within its own kind of attempt.
      - id: set-the-threshold
        title: The price of a strict threshold
        skill: 4
        kind: chain
        variants:
          - {g: [58, 64, 71, 75, 80, 86, 90, 94], m: [31, 44, 52, 60, 72]}
          - {g: [55, 68, 73, 77, 82, 85, 91, 96], m: [28, 40, 49, 57, 70]}
          - {g: [66, 77, 78, 80, 82, 84, 88, 93], m: [35, 42, 50, 63, 76]}
        let:
          k: count(filter(g, f(x) = x <= max(m)))
        prompt: |
          Genuine attempts score @{g}. Impostor attempts score @{m}.

          You pick the lowest whole-number passing score that rejects all these impostors. What is the false reject rate on this sample?
        number:
          answer: 100 * k / 8
          unit: '%'
          slips:
            - value: 100 - 100 * k / 8
              why: That is the share of genuine attempts accepted.
        run:
          python: print(min(100 * sum(x < t for x in @{g}) / 8 for t in range(101) if all(x < t for x in @{m})))
        steps:
          - title: Let the best impostor set the bar
            text: |
              That score is @{max(m)}, so passing must take @{max(m) + 1}.
          - title: See which genuine attempts fall short
            text: |
              They are @{g[1:k]}.
          - title: Express them as a rate
            text: |
              That is @{k} of 8, or @{100 * k / 8}%.
        takeaway: When the two sets of scores overlap, no threshold removes both kinds of error.
      - id: three-tries
        title: Allowing retries
        skill: 4
        kind: chain
        variants:
          - {f: 4, n: 5}
          - {f: 5, n: 3}
          - {f: 3, n: 8}
        let:
          q: (1 - f / 100)^n
        prompt: |
          A voice lock has a false accept rate of @{f}% per try, and allows @{n} tries. If the tries are independent, what is the chance that an impostor gets in?
        number:
          answer: 100 * (1 - q)
          decimals: 1
          unit: '%'
          slips:
            - value: n * f
              why: A later try happens only if the earlier ones failed.
        verify: near(answer, sumOf(g(k) = f * (1 - f / 100)^k, 0, n - 1))
        steps:
          - title: Say what keeping the impostor out takes
            text: |
              The lock must reject all @{n} tries.
          - title: Find the chance of that
            text: |
              It is $@{1 - f / 100}^@{n} \approx @{fix(q, 4)}$.
          - title: Take the complement
            text: |
              The impostor gets in about @{pct(1 - q, 1)} of the time.
        takeaway: Retries help genuine users, but they help impostors too.
  - id: borrowed-trust
    title: Borrowed Trust
    cards:
      - title: Certificate chains
        text: |
          A **certificate** ties a name to a public key. A browser checks that the name fits the site, that the dates are current, and that signatures lead up to a root that it already trusts.

          Every issuer in the chain must be marked as a certificate authority, or CA. A wildcard `*` stands for exactly one label.
      - title: Single sign-on
        text: |
          With **single sign-on**, an app sends you to an identity provider and never sees your password. You return with a one-time code, which the app trades for a signed **token**.

          The app must check the token's signature, its issuer, its expiry and its **audience**, which names the app that it was made for.
    problems:
      - id: wildcard-name
        title: A wildcard certificate
        skill: 5
        variants:
          - {d: shop, s: pay}
          - {d: school, s: mail}
        prompt: |
          A certificate lists only the name `*.@{d}.example`. For which host is that name valid?
        choice:
          right: '`@{s}.@{d}.example`'
          wrong:
            - text: '`@{d}.example`'
              why: The wildcard needs a label to stand for.
            - text: '`eu.@{s}.@{d}.example`'
              why: The wildcard cannot cover two labels.
            - text: '`@{s}.my@{d}.example`'
              why: The labels after the wildcard must match exactly.
        steps:
          - title: Split the pattern at its dots
            text: |
              It has three labels, and only the first is free.
          - title: Count the labels of each host
            text: |
              The hosts with two and with four labels cannot fit.
          - title: Compare the fixed labels
            text: |
              `my@{d}` is not `@{d}`, which leaves `@{s}.@{d}.example`.
        takeaway: A wildcard covers one level of names, and not the bare domain.
      - id: chain-lifetime
        title: When a chain stops working
        skill: 5
        variants:
          - {age: 20, life: 90, mid: 45}
          - {age: 65, life: 90, mid: 40}
          - {age: 10, life: 45, mid: 30}
        prompt: |
          A site's certificate began @{age} days ago, with a lifetime of @{life} days. Its only intermediate certificate expires in @{mid} days, and the root in 3000 days. If nothing is replaced, in how many days does the chain stop validating?
        number:
          answer: min(life - age, mid)
          unit: days
          slips:
            - value: max(life - age, mid)
              why: By then, another certificate in the chain has already expired.
        verify: answer == countOf(f(t) = age + t <= life and t <= mid, 1, 3000)
        steps:
          - title: Put every date on the same footing
            text: |
              The site's certificate has $@{life} - @{age} = @{life - age}$ days left.
          - title: Recall which dates are checked
            text: |
              The intermediate must be current, as well as the site's own certificate.
          - title: Take the earliest expiry
            text: |
              Of @{life - age}, @{mid} and 3000 days, the first to run out is @{min(life - age, mid)}.
        takeaway: Monitor the expiry of every certificate in a chain.
      - id: signed-by-a-leaf
        title: A chain with good signatures
        skill: 5
        kind: chain
        prompt: |
          You visit `bank.example` and get this chain. All dates and signatures are good, and your browser trusts Root.

          | Subject | Issuer | CA? |
          |---|---|---|
          | bank.example | blog.example | No |
          | blog.example | Root | No |
          | Root | Root | Yes |

          What should the browser do?
        choice:
          right: Reject it, as one issuer is not a CA
          wrong:
            - text: Accept it, as it ends at a trusted root
              why: Each link also needs the authority to issue certificates.
            - text: Reject it, as the root signed itself
              why: Roots normally do. They are trusted by being installed.
            - text: Reject it, as the bank is not a CA
              why: The site's own certificate issues nothing, so it need not be one.
        steps:
          - title: Check the two ends of the chain
            text: |
              The name fits the site, and the root is trusted.
          - title: Check each certificate that signed another
            text: |
              Root is a CA. But `blog.example` also acted as an issuer, and it is not.
          - title: See why that must be fatal
            text: |
              Otherwise, anyone with a certificate for their own site could issue one for any other.
        takeaway: A valid signature counts only if the signer was allowed to issue certificates.
      - id: sign-on-order
        title: Signing in through a provider
        skill: 6
        prompt: |
          Order these steps of a single sign-on.
        order:
          - text: The app redirects the browser to the provider
            why: The app does not check passwords itself.
          - text: The user proves their identity to the provider
            why: The provider issues nothing until it knows who is there.
          - text: The browser brings a one-time code to the app
            why: The code is the result of a successful sign-in.
          - text: The app trades the code for a token
            why: It needs the code to make this request.
          - text: The app checks the token and starts a session
            why: Access comes only after validation.
        steps:
          - title: Follow the browser out
            text: |
              It is sent to the provider, where the user signs in.
          - title: Follow it back
            text: |
              It carries only a short-lived code, so no token appears in an address or a history.
          - title: Finish between the servers
            text: |
              The app redeems the code, validates the token, and then lets the user in.
        takeaway: The password goes only to the provider, and the app gets a signed statement instead.
      - id: token-for-another-app
        title: Judging a token
        skill: 6
        variants:
          - {aud: wiki, exp: '10:20', iss: id.corp.example, key: aud, note: 'It was made for the wiki, so payroll must reject it.'}
          - {aud: payroll, exp: '10:05', iss: id.corp.example, key: exp, note: 'It expired five minutes ago, so payroll must reject it.'}
          - {aud: payroll, exp: '10:25', iss: id.corp.example, key: ok, note: 'Both are in order, so payroll accepts it.'}
        prompt: |
          The app `payroll` trusts `id.corp.example`. At 10:10 it receives a token with a valid signature and these claims. It allows no clock leeway. What should it do?
          ```
          issuer:   @{iss}
          audience: @{aud}
          expires:  @{exp} today
          ```
        choice:
          pick: key
          options:
            - id: ok
              text: Accept it
              why: A good signature is not enough when one of the claims fails.
            - id: aud
              text: Reject it for its audience
              why: The audience is this very app.
            - id: exp
              text: Reject it for its expiry
              why: The expiry time has not been reached.
            - id: iss
              text: Reject it for its issuer
              why: The issuer is the one that the app trusts.
        steps:
          - title: Check who is speaking
            text: |
              The signature is valid and the issuer is trusted, so the claims are genuine.
          - title: Read who it is for, and until when
            text: |
              It is for `@{aud}`, until @{exp}.
          - title: Compare those with this app and this moment
            text: |
              @{note}
        takeaway: A genuine token is valid only for its own audience and its own lifetime.
