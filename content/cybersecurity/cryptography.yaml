skills:
  - Use a one-time pad
  - Relate key length to security
  - Choose a hash, MAC or authenticated encryption
  - Compute a small Diffie-Hellman secret
  - Pick the right key for each operation
  - Check a small RSA signature
lessons:
  - id: secret-keys
    title: Secret Keys
    cards:
      - title: The one-time pad
        text: |
          The **XOR** of two bits is 1 when they differ and 0 when they agree. A **one-time pad** XORs a message with an equally long random key, so `10` with key `11` gives `01`.

          Applying the key again restores the message. The secrecy is perfect, provided that the key stays secret and is never reused.
      - title: Each bit doubles the work
        text: |
          A random key of $n$ bits has $2^n$ possible values. Trying them in turn finds the right one after about half of them, on average.

          So one more bit doubles the time, and ten more multiply it by 1024. What counts is the number of keys that could really have been chosen.
    problems:
      - id: decrypt-six-bits
        title: Decrypting six bits
        skill: 1
        variants:
          - {c: 45, k: 25}
          - {c: 50, k: 23}
          - {c: 13, k: 41}
        prompt: |
          A one-time pad produced the ciphertext `@{bin(c, 6)}` with the key `@{bin(k, 6)}`. What was the message?
        choice:
          show: '`@{bin(it, 6)}`'
          right: {value: 'bitXor(c, k)'}
          wrong:
            - value: bitOr(c, k)
              why: That is OR. With XOR, two ones give 0.
            - value: bitAnd(c, k)
              why: That is AND, which cannot be undone.
            - value: 63 - bitXor(c, k)
              why: That writes 1 where the bits agree.
        verify: answer == c + k - 2 * bitAnd(c, k)
        steps:
          - title: Decide how to undo the encryption
            text: |
              Each 1 in the key flipped a bit. Flipping the same bits again restores them.
          - title: Line up the bits and XOR each column
            text: |
              Nothing carries between columns.
              ```
              cipher  @{bin(c, 6)}
              key     @{bin(k, 6)}
              message @{bin(bitXor(c, k), 6)}
              ```
          - title: Check by encrypting again
            text: |
              XORing `@{bin(bitXor(c, k), 6)}` with the key gives back `@{bin(c, 6)}`.
        takeaway: With XOR, encrypting and decrypting are the same operation.
      - id: reused-pad
        title: A pad used twice
        skill: 1
        kind: chain
        variants:
          - {m: 12, n: 5, k: 10}
          - {m: 3, n: 14, k: 9}
          - {m: 6, n: 11, k: 15}
        let:
          c: bitXor(m, k)
          d: bitXor(n, k)
        prompt: |
          A design review finds that a device reuses one XOR pad. Its public greeting `@{bin(m, 4)}` is sent as `@{bin(c, 4)}`, and a secret is then sent as `@{bin(d, 4)}`.

          What secret has been exposed?
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: n}
          wrong:
            - value: k
              why: That is the pad, which still has to be applied.
            - value: bitXor(c, d)
              why: That is the XOR of the two messages.
            - value: bitXor(m, d)
              why: That uses the greeting as if it were the pad.
        verify: bitXor(answer, m) == bitXor(bitXor(m, k), bitXor(n, k))
        steps:
          - title: See what the known message gives away
            text: |
              The pad is 1 wherever the greeting and its ciphertext differ, so it is `@{bin(k, 4)}`.
          - title: Apply that to the second ciphertext
            text: |
              XORing it with `@{bin(d, 4)}` gives `@{bin(n, 4)}`.
          - title: State the repair
            text: |
              With a fresh pad for each message, the first would say nothing about the second.
        takeaway: A pad's secrecy ends as soon as it is used a second time.
      - id: pad-and-tampering
        title: A flipped bit in transit
        skill: 1
        prompt: |
          A message is protected only by a correctly used one-time pad. One bit of the ciphertext is flipped on the way. What does the receiver get?
        choice:
          right: The message with that one bit flipped
          wrong:
            - text: An error, as the key no longer fits
              why: Every ciphertext of that length decrypts to something.
            - text: Random bits from that position onward
              why: Each position is decrypted on its own.
            - text: The original message, corrected by the key
              why: The key holds no information about the message.
        steps:
          - title: See which bits each output depends on
            text: |
              A message bit comes from one ciphertext bit and one key bit.
          - title: Follow the change
            text: |
              Flipping one input of an XOR flips its output, and the other positions are untouched.
          - title: Ask whether anything would notice
            text: |
              There is no check, so the altered message is accepted.
        takeaway: Even perfect secrecy gives no protection against tampering.
      - id: a-few-more-bits
        title: A slightly longer key
        skill: 2
        variants:
          - {n: 56, m: 64, h: 3}
          - {n: 48, m: 58, h: 6}
          - {n: 60, m: 66, h: 9}
        prompt: |
          A search of all @{n}-bit keys takes @{h} hours. At the same speed, how many **days** would a search of all @{m}-bit keys take?
        number:
          answer: h * 2^(m - n) / 24
          unit: days
          slips:
            - value: h * (m - n) / 24
              why: Each extra bit doubles the time, rather than adding to it.
            - value: h * 2^(m - n)
              why: That is the time in hours.
        verify: near(2^m / (24 * answer), 2^n / h)
        steps:
          - title: Count the doublings
            text: |
              The new key has $@{m} - @{n} = @{m - n}$ more bits.
          - title: Find how much larger the search is
            text: |
              There are $2^@{m - n} = @{2^(m - n)}$ times as many keys, which take @{h * 2^(m - n)} hours.
          - title: Convert the unit
            text: |
              That is $@{h * 2^(m - n)}/24 = @{h * 2^(m - n) / 24}$ days.
        takeaway: Search time grows exponentially with the length of the key.
      - id: margin-for-the-future
        title: A key that must last
        skill: 2
        kind: chain
        variants:
          - {b: 80, y: 30, d: 2, k: 10}
          - {b: 90, y: 24, d: 3, k: 8}
          - {b: 84, y: 40, d: 2, k: 12}
        prompt: |
          Assume that a random key of @{b} bits is just safe today, and that search speed doubles every @{d} years.

          How many bits are needed so that, in @{y} years, a search still takes @{2^k} times as long as that just-safe search does today?
        number:
          answer: b + y / d + k
          unit: bits
          slips:
            - value: b + y / d
              why: That keeps pace with faster machines, but adds no margin.
        verify: near(2^answer / iterate(f(x) = 2 * x, 1, y / d), 2^k * 2^b)
        steps:
          - title: Turn the years into bits
            text: |
              Speed doubles $@{y}/@{d} = @{y / d}$ times, and one bit cancels each doubling.
          - title: Turn the margin into bits
            text: |
              Since $@{2^k} = 2^@{k}$, it costs @{k} more.
          - title: Add them to today's length
            text: |
              The key needs $@{b} + @{y / d} + @{k} = @{b + y / d + k}$ bits, so a standard 128-bit key would do.
        takeaway: Factors that multiply the work simply add bits to the key.
  - id: the-right-tool
    title: The Right Tool
    cards:
      - title: Hashes, MACs and encryption
        text: |
          A **hash** is a fingerprint that anyone can compute. It reveals a change only if you have a trusted copy of it.

          A **MAC** is a tag that only holders of a shared key can make or check, and it hides nothing. **Authenticated encryption** hides the message and adds such a tag.
      - title: Key pairs
        text: |
          In public-key cryptography, each party publishes one key and keeps the other private. The step that only one party should be able to do uses that party's **private** key.

          So anyone can encrypt to you, but only you can decrypt. Only you can **sign**, but anyone can verify your signature.
    problems:
      - id: tool-for-each-goal
        title: Four goals, four tools
        skill: 3
        prompt: |
          Match each goal to the simplest tool that meets it.
        match:
          - left: Spot duplicate files, with no keys
            right: Hash
            why: Equal files have equal fingerprints.
          - left: With a shared key, detect forged readings that stay readable
            right: MAC
            why: It authenticates without hiding.
          - left: With a shared key, hide a record and detect edits
            right: Authenticated encryption
            why: It provides secrecy and integrity together.
          - left: Let anyone check who published an update
            right: Digital signature
            why: Checking it takes only a public key.
        steps:
          - title: Ask whether anything must be hidden
            text: |
              Only the record must, so it needs authenticated encryption.
          - title: Ask whether anyone might forge the data
            text: |
              Finding duplicates has no forger to worry about, so a hash is enough.
          - title: Ask who has to do the checking
            text: |
              A partner with the same key can check a MAC. The public needs a signature, since a published MAC key would let anyone forge.
        takeaway: Choose a tool by who must be kept from reading, and who must be able to check.
      - id: hash-beside-the-message
        title: A hash sent with its message
        skill: 3
        prompt: |
          A sensor sends each reading with its SHA-256 hash, over a network where others can alter traffic. The server recomputes the hash and compares. What is the main weakness?
        choice:
          right: A forger can replace the hash too
          wrong:
            - text: Small edits leave the hash unchanged
              why: Even a one-bit edit changes it beyond recognition.
            - text: The hash reveals the sensor's key
              why: A plain hash uses no key at all.
            - text: Two readings often share a hash
              why: No SHA-256 collision is known.
        steps:
          - title: Ask what it takes to make a valid pair
            text: |
              It takes only a reading and a public algorithm.
          - title: Consider someone who can alter traffic
            text: |
              They can send a new reading with its own correct hash, and the comparison passes.
          - title: Add the missing ingredient
            text: |
              A MAC brings in a secret key, so only the sensor and server can make a valid tag.
        takeaway: An unkeyed hash that travels with its data catches accidents, but not forgery.
      - id: replayed-command
        title: A command heard twice
        skill: 3
        kind: chain
        prompt: |
          A remote sends a gate the word "open" with a valid MAC. You worry that a recording of this message would open the gate again. Which change prevents that?
        choice:
          right: Require a rising counter, covered by the MAC
          wrong:
            - text: Require a rising counter, sent outside the MAC
              why: Anyone could raise the counter and keep the old tag.
            - text: Encrypt the word as well as tagging it
              why: A recording can be sent again without being understood.
            - text: Double the length of the MAC key
              why: A replay never has to guess the key.
        steps:
          - title: Say what a valid tag proves
            text: |
              A key holder made this message at some time. It does not say when.
          - title: Make each message usable only once
            text: |
              The gate can remember the last counter, and refuse any that is not higher.
          - title: Protect the new field
            text: |
              With the counter inside the MAC, changing it spoils the tag.
        takeaway: Authenticity is not freshness, so include something that never repeats in what you authenticate.
      - id: four-keys
        title: Four operations, four keys
        skill: 5
        variants:
          - {s: lab, r: clinic}
          - {s: store, r: bank}
        prompt: |
          A @{s} sends a signed, encrypted report to a @{r}. Match each operation to its key.
        match:
          - left: Sign
            right: The @{s}'s private key
            why: Only the sender should be able to do this.
          - left: Encrypt
            right: The @{r}'s public key
            why: Anyone may write to the recipient.
          - left: Decrypt
            right: The @{r}'s private key
            why: Only the recipient should be able to do this.
          - left: Verify
            right: The @{s}'s public key
            why: Anyone may check the sender's signature.
        steps:
          - title: Find the operations that must be exclusive
            text: |
              Only the @{s} may sign, and only the @{r} may decrypt. Each uses its own private key.
          - title: Pair each with its partner operation
            text: |
              Verifying goes with signing, so it uses the @{s}'s public key. Encrypting goes with decrypting, so it uses the @{r}'s.
          - title: Check that no secret has to travel
            text: |
              Each side uses only its own private key and the other's public key.
        takeaway: Signatures use the sender's key pair, and encryption uses the recipient's.
      - id: leaked-private-keys
        title: What a leaked key allows
        skill: 5
        kind: chain
        prompt: |
          A branch and a head office sign their messages, and encrypt each one to its recipient only. The **branch's** private keys are stolen. What can the thief now do?
        choice:
          right: Read mail to the branch, and sign as the branch
          wrong:
            - text: Read mail from the branch, and sign as the branch
              why: Outgoing mail is encrypted to the head office's key.
            - text: Read mail to the branch, and sign as the head office
              why: That signature needs the head office's private key.
            - text: Read mail in both directions, but sign nothing
              why: The stolen keys open only one direction, and they do allow signing.
        steps:
          - title: List what the branch does with its private keys
            text: |
              It decrypts what it receives, and signs what it sends.
          - title: Give those powers to the thief
            text: |
              Mail to the branch is exposed, and its signature can no longer be trusted.
          - title: Check the other direction
            text: |
              The head office's private keys are safe, and so are its incoming mail and its signature.
        takeaway: A stolen private key gives exactly the powers that its owner had, so revoke and replace it.
  - id: public-key-arithmetic
    title: Public-Key Arithmetic
    cards:
      - title: Diffie-Hellman
        text: |
          Two sides agree on a public prime $p$ and a base $g$. Each picks a secret exponent, and sends $g$ to that power, modulo $p$. Here "modulo" means keeping only the remainder.

          Each then raises the number **received** to its own secret. With the secrets $a$ and $b$, both reach $g^{ab} \bmod p$, which never crosses the network.
      - title: RSA signatures
        text: |
          An RSA public key is a pair $(n, e)$. In the simplest form, a signature $s$ is valid when $s^e \bmod n$ equals the hash of the message.

          With the key $(15, 3)$, the signature 2 fits a hash of 8. Real systems use numbers with hundreds of digits, and pad the hash first.
    problems:
      - id: shared-secret
        title: Agreeing on a secret
        skill: 4
        variants:
          - {p: 23, g: 5, b: 3}
          - {p: 19, g: 2, b: 7}
          - {p: 29, g: 2, b: 6}
        let:
          B: mod(g^b, p)
          S: mod(B^2, p)
        prompt: |
          A toy Diffie-Hellman exchange uses $p = @{p}$ and $g = @{g}$. Your secret exponent is 4, and the other side sends @{B}. What is the shared secret?
        number:
          answer: mod(S^2, p)
          slips:
            - value: mod(g^4, p)
              why: That is the public value that you send.
        verify: answer == iterate(f(x) = mod(x * g^4, p), 1, b)
        steps:
          - title: Choose the base and the exponent
            text: |
              Raise the number received to your own secret, so you need $@{B}^4 \bmod @{p}$.
          - title: Square once and reduce
            text: |
              The square is @{B^2}, which leaves @{S} on division by @{p}.
          - title: Square again
            text: |
              That gives @{S^2}, which leaves @{mod(S^2, p)}.
        takeaway: The shared secret combines the other side's public value with your private exponent.
      - id: audit-a-small-exchange
        title: Why the numbers must be large
        skill: 4
        kind: chain
        variants:
          - {p: 11, g: 7, a: 3, B: 9}
          - {p: 13, g: 6, a: 3, B: 7}
          - {p: 17, g: 3, a: 4, B: 5}
        let:
          A: mod(g^a, p)
        prompt: |
          A classroom Diffie-Hellman exchange uses $p = @{p}$ and $g = @{g}$. The two public values are @{A} and @{B}. Show that this prime is too small by finding the shared secret.
        number:
          answer: mod(B^a, p)
          slips:
            - value: mod(A * B, p)
              why: Multiplying the public values adds the exponents, but the secret multiplies them.
        run:
          python: print(next(pow(@{g}, @{a} * b, @{p}) for b in range(1, @{p}) if pow(@{g}, b, @{p}) == @{B}))
        steps:
          - title: List powers of the base
            text: |
              Multiplying by @{g} and reducing each time gives @{mod(g.^(1:a), p)}.
          - title: Read off one secret exponent
            text: |
              The value @{A} appeared at power @{a}.
          - title: Do what that side would do
            text: |
              We get $@{B}^@{a} = @{B^a}$, which leaves @{mod(B^a, p)}. With a real prime, the search would be far too long.
        takeaway: Diffie-Hellman is safe only while finding the exponent from a public value is impractical.
      - id: secure-channel-steps
        title: Setting up a secure channel
        skill: 4
        prompt: |
          Order these stages of an authenticated Diffie-Hellman connection.
        order:
          - text: Each side picks a random secret exponent
            why: The public values are computed from these.
          - text: They swap signed public values
            why: The signatures show who each value came from.
          - text: Each derives the session key
            why: This needs the other side's value.
          - text: They exchange encrypted data
            why: This needs the session key.
        steps:
          - title: Work backward from the goal
            text: |
              Encrypting needs a session key, and that comes from the shared secret.
          - title: Find what the shared secret needs
            text: |
              Each side needs the other's public value, which comes from a secret exponent.
          - title: See why the signatures belong in the swap
            text: |
              Without them, someone in the middle could agree on a separate key with each side.
        takeaway: Key exchange gives you a secret, but only authentication tells you who shares it.
      - id: recover-the-hash
        title: What a signature vouches for
        skill: 6
        variants:
          - {n: 33, s: 7}
          - {n: 55, s: 13}
          - {n: 85, s: 12}
        let:
          q: mod(s^2, n)
        prompt: |
          A toy RSA public key has $n = @{n}$ and $e = 3$, with no padding. For which hash value is @{s} a valid signature?
        number:
          answer: mod(q * s, n)
          slips:
            - value: mod(3 * s, n)
              why: The signature is raised to the power 3, not multiplied by 3.
        run:
          python: print(pow(@{s}, 3, @{n}))
        steps:
          - title: Square the signature and reduce
            text: |
              Verifying needs its cube. First, $@{s}^2 = @{s^2}$, which leaves @{q}.
          - title: Multiply by the signature once more
            text: |
              That gives $@{q} \times @{s} = @{q * s}$.
          - title: Take the remainder
            text: |
              Modulo @{n} it is @{mod(q * s, n)}, so only a message with that hash is accepted.
        takeaway: Verifying a signature uses nothing but public values.
      - id: find-the-altered-record
        title: One record has been altered
        skill: 6
        kind: chain
        variants:
          - {h: [31, 26, 20, 17], key: R, bad: 3}
          - {h: [31, 24, 18, 17], key: Q, bad: 2}
          - {h: [31, 26, 18, 19], key: S, bad: 4}
        prompt: |
          These records were signed with toy RSA, using $n = 33$, $e = 3$ and no padding. Which one fails verification?

          | Record | Hash now | Signature |
          |---|---|---|
          | P | @{h[1]} | 4 |
          | Q | @{h[2]} | 5 |
          | R | @{h[3]} | 6 |
          | S | @{h[4]} | 8 |
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Record P
              why: The cube 64 leaves 31, which matches.
            - id: Q
              text: Record Q
              why: The cube 125 leaves 26, which matches.
            - id: R
              text: Record R
              why: The cube 216 leaves 18, which matches.
            - id: S
              text: Record S
              why: The cube 512 leaves 17, which matches.
        run:
          python: print(*[r for r, h, s in zip("PQRS", @{h}, [4, 5, 6, 8]) if pow(h, 7, 33) != s])
        steps:
          - title: Raise each signature to the public exponent
            text: |
              The cubes are 64, 125, 216 and 512.
          - title: Reduce them to get the signed hashes
            text: |
              On division by 33, they leave 31, 26, 18 and 17.
          - title: Compare with the hashes computed now
            text: |
              Only the hash @{h[bad]} disagrees, so record @{key} or its signature has changed.
        takeaway: A signature check compares the hash that was signed with the hash of what you actually hold.
