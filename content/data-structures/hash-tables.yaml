skills:
  - Compute the bucket that a hash function gives a key
  - Trace insertions and searches with separate chaining
  - Place keys by linear probing, quadratic probing and double hashing
  - Predict lookups after deletions, with and without tombstones
  - Work with load factors and rehashing
  - Say what a Bloom filter's bits do and do not reveal
lessons:
  - id: hashing-and-chaining
    title: Hashing and Chaining
    cards:
      - title: Compute where a key belongs
        text: |
          A **hash table** is an array of $m$ **buckets**. A **hash function** turns a key into a bucket's index, so a search can go straight there.

          For integers, a simple choice is the remainder $k \bmod m$. With 9 buckets, 40 goes to bucket 4. So does 22, which is a **collision**. Two keys collide in this way exactly when they differ by a multiple of $m$.

          A string is hashed by folding its character codes into one number, usually multiplying at each step so that their order matters.
      - title: Colliding keys share a chain
        text: |
          With **separate chaining**, each bucket holds a linked list of its keys. A search hashes the key and compares it with each key in that one chain until it matches. If the chain is 40, 22, 13, then finding 22 takes two comparisons, and ruling out 31 takes three.

          A table holds each key once. So an insertion searches the chain first, and adds a node only if the key is new. Searches are fast as long as the keys are spread out and the chains stay short.
    problems:
      - id: pairs-that-collide
        title: A collision for each hash function
        skill: 1
        prompt: |
          Match each hash function of a two-digit key $k$ to the pair of keys that collide under it.
        match:
          - left: $k \bmod 10$
            right: 23 and 53
            why: Both leave a remainder of 3 when divided by 10.
          - left: $k \bmod 7$
            right: 15 and 43
            why: They differ by 28, a multiple of 7, and both leave a remainder of 1.
          - left: The sum of the digits
            right: 26 and 71
            why: The digits of each add up to 8.
          - left: $\lfloor k / 10 \rfloor$
            right: 62 and 65
            why: Dividing by 10 and rounding down keeps only the tens digit, 6.
        run:
          python: |
            for h in [lambda k: k % 10, lambda k: k % 7, lambda k: k // 10 + k % 10, lambda k: k // 10]:
                for a, b in [(15, 43), (23, 53), (26, 71), (62, 65)]:
                    if h(a) == h(b): print(a, "and", b)
        steps:
          - title: Ask what each function throws away
            text: |
              The remainder by 10 keeps only the last digit, so 23 and 53 collide. The quotient keeps only the first digit, so 62 and 65 collide.
          - title: Compare the digit sums
            text: |
              A sum forgets how it was made up. Both $2 + 6$ and $7 + 1$ are 8.
          - title: Test the remaining pair by its difference
            text: |
              Keys share a remainder by 7 when they differ by a multiple of 7, and $43 - 15 = 4 \times 7$.
        takeaway: Keys collide when they differ only in what the hash function discards.
      - id: hash-a-word
        title: The bucket for a word
        skill: 1
        variants:
          - {w: cat, C: [3, 1, 20], m: 11}
          - {w: dog, C: [4, 15, 7], m: 17}
          - {w: hen, C: [8, 5, 14], m: 13}
        let:
          u: 7 * C[1] + C[2]
          v: 7 * mod(u, m) + C[3]
        prompt: |
          A table with @{m} buckets hashes the word "@{w}" from the positions of its letters in the alphabet. Which bucket number does this code print?

          ```python
          h = 0
          for code in @{C}:
              h = (7 * h + code) % @{m}
          print(h)
          ```
        number:
          answer: mod(v, m)
          slips:
            - value: mod(sum(C), m)
              why: That just adds the codes. The running value is multiplied by 7 before each new code is added.
            - value: 49 * C[1] + 7 * C[2] + C[3]
              why: That never takes the remainder. A bucket number must be less than @{m}.
        run:
          python: prompt
        steps:
          - title: Start from the first letter
            text: |
              `h` is 0, so the multiplication adds nothing and `h` becomes @{C[1]}.
          - title: Fold in the second letter
            text: |
              Scale the old value and add the new code: $7 \times @{C[1]} + @{C[2]} = @{u}$. Its remainder by @{m} is @{mod(u, m)}.
          - title: Fold in the third letter
            text: |
              Only the remainder is carried forward: $7 \times @{mod(u, m)} + @{C[3]} = @{v}$. Dividing by @{m} leaves @{mod(v, m)}, which is the bucket.
        takeaway: Multiplying before each addition weights every letter by its position, so anagrams need not collide.
      - id: one-chain-in-order
        title: The keys in one chain
        skill: 2
        variants:
          - {m: 7, a: 10, b: 24, x: 5, c: 17, d: 38}
          - {m: 5, a: 12, b: 27, x: 9, c: 7, d: 42}
        prompt: |
          An empty table uses separate chaining and the hash function $k \bmod @{m}$. A new key goes at the **front** of its chain. Storing a key that is already present only updates its value.

          The keys @{a}, @{b}, @{x}, @{c}, @{b} and @{d} are stored in that order. What is the chain of bucket @{mod(a, m)}, from front to back?
        choice:
          right: '@{d}, @{c}, @{b}, @{a}'
          wrong:
            - text: '@{a}, @{b}, @{c}, @{d}'
              why: That adds each new key at the back. Adding at the front leaves the newest key first.
            - text: '@{d}, @{b}, @{c}, @{b}, @{a}'
              why: That adds a second node for @{b}. The search finds the existing node and updates it.
            - text: '@{d}, @{b}, @{c}, @{a}'
              why: That moves @{b} to the front when it is stored again. Its node stays where it is.
        run:
          python: |
            table = [[] for _ in range(@{m})]
            for k in [@{a}, @{b}, @{x}, @{c}, @{b}, @{d}]:
                if k not in table[k % @{m}]: table[k % @{m}].insert(0, k)
            print(*table[@{mod(a, m)}], sep=", ")
        steps:
          - title: Pick out the keys that reach this bucket
            text: |
              Dividing by @{m}, the keys @{a}, @{b}, @{c} and @{d} all leave @{mod(a, m)}. The key @{x} goes to bucket @{mod(x, m)}.
          - title: Build the chain up to the repeated key
            text: |
              Each new key goes in front of the earlier ones, which gives @{c}, @{b}, @{a}.
          - title: Search before each remaining insertion
            text: |
              @{b} is found, so no link changes. @{d} is not found, so it goes in front: @{d}, @{c}, @{b}, @{a}.
        takeaway: An insertion must search its chain first, since a key may appear in the table only once.
      - id: average-successful-search
        title: Comparisons in an average search
        skill: 2
        kind: chain
        variants:
          - {K: [12, 7, 20, 33, 42, 18, 27, 9], L: [1, 0, 4, 2, 1]}
          - {K: [11, 25, 16, 8, 30, 41, 23, 14], L: [2, 3, 0, 2, 1]}
          - {K: [4, 19, 10, 34, 29, 22, 44, 15], L: [2, 0, 1, 0, 5]}
        let:
          T: L .* (L + 1) / 2
        prompt: |
          A table with 5 buckets uses separate chaining and the hash function $k \bmod 5$. It holds the keys @{K}.

          Each of the eight keys is looked up once. On average, how many key comparisons does a lookup make, including the one that matches?
        number:
          answer: sum(T) / 8
          slips:
            - value: 8 / 5
              why: That is the average length of a chain. Lookups go more often to the crowded buckets, and each stops at its match.
            - value: sum(L .* L) / 8
              why: That reads the whole chain in every lookup. A search stops as soon as it finds its key.
        run:
          python: |
            keys = @{K}
            table = [[k for k in keys if k % 5 == b] for b in range(5)]
            print(sum(table[k % 5].index(k) + 1 for k in keys) / 8)
        steps:
          - title: Sort the keys into buckets
            text: |
              Their remainders by 5 are @{mod(K, 5)}. So buckets 0 to 4 have chains of length @{L}.
          - title: Cost all the lookups in each chain
            text: |
              Whatever the order, one key of a chain takes 1 comparison, the next takes 2, and so on. The five chains need totals of @{T}.
          - title: Average over the keys
            text: |
              There are eight lookups, so divide by 8 and not by the number of buckets.
              $$\frac{@{T[1]} + @{T[2]} + @{T[3]} + @{T[4]} + @{T[5]}}{8} = @{sum(T) / 8}$$
        takeaway: A long chain hurts twice, because it holds more of the keys and they take longer to reach.
      - id: evenly-spaced-keys
        title: Hashing evenly spaced keys
        skill: 1
        kind: chain
        variants:
          - {s: 12, m: 40, N: 200}
          - {s: 24, m: 64, N: 320}
          - {s: 15, m: 50, N: 300}
        let:
          U: m / gcd(s, m)
        prompt: |
          The keys of @{N} records are their byte offsets in a file: 0, @{s}, @{2 * s}, and so on in steps of @{s}. They are stored in a chained table of @{m} buckets with the hash function $k \bmod @{m}$. The table never resizes. How many keys are in its longest chain?
        number:
          answer: N / U
          slips:
            - value: N / m
              why: That spreads the keys over all @{m} buckets. They reach only those whose index is a multiple of @{gcd(s, m)}.
            - value: U
              why: That is the number of buckets in use, not the number of keys in each.
        run:
          python: |
            buckets = [j * @{s} % @{m} for j in range(@{N})]
            print(max(buckets.count(b) for b in range(@{m})))
        steps:
          - title: Find when the buckets start to repeat
            text: |
              The pattern restarts at the first positive key that is also a multiple of @{m}. The least common multiple of @{s} and @{m} is @{lcm(s, m)}.
          - title: Count the buckets that are ever used
            text: |
              One cycle takes $@{lcm(s, m)} / @{s} = @{U}$ keys, each in a different bucket. The other @{m - U} buckets stay empty.
          - title: Share the keys among those buckets
            text: |
              Each cycle adds one key to each of them, so every used chain has $@{N} / @{U} = @{N / U}$ keys. An even spread would give only @{N / m}.
        takeaway: A factor shared by the key spacing and the table size leaves buckets empty, which is why prime sizes are popular.
  - id: open-addressing
    title: Open Addressing
    cards:
      - title: If the slot is taken, probe another
        text: |
          With **open addressing**, each slot holds one key. A key tries its **home** slot $h$ and then follows a **probe sequence** until it finds a free one, wrapping past the end of the table. For $j = 0, 1, 2, \ldots$, it tries:

          | Method | Slot, before wrapping |
          |---|---|
          | Linear probing | $h + j$ |
          | Quadratic probing | $h + j^2$ |
          | Double hashing | $h + js$ |

          The step $s$ comes from a second hash of the key. From home 5 in a table of 7 slots, quadratic probing tries 5, 6, 2 and 0.
      - title: A deletion must leave a trace
        text: |
          A search follows the same probe sequence as an insertion. It stops at the key, or at an **empty** slot, since the key would have been put there.

          Emptying a slot breaks that reasoning for any key that once probed past it. So a deletion leaves a marker called a **tombstone**, which searches pass over.

          Suppose that 3 and 10 share home slot 3, and 10 was pushed to slot 4. After 3 is deleted, its tombstone tells a search for 10 to keep going. A later insertion may reuse the tombstone's slot.
    problems:
      - id: linear-probing-slot
        title: Five keys and linear probing
        skill: 3
        variants:
          - {m: 10, K: [18, 29, 38, 10, 48], S: [8, 9, 0, 1, 2]}
          - {m: 7, K: [12, 6, 19, 9, 26], S: [5, 6, 0, 2, 1]}
          - {m: 11, K: [21, 11, 32, 13, 43], S: [10, 0, 1, 2, 3]}
        let:
          H: mod(K, m)
        prompt: |
          An empty table has slots 0 to @{m - 1}. It uses the hash function $k \bmod @{m}$ and linear probing, moving up one slot at a time. The keys @{K} are inserted in that order. In which slot is @{K[5]} placed?
        number:
          answer: S[5]
          slips:
            - value: H[5]
              why: That is its home slot, but @{K[1]} is already there and stays there.
            - value: mod(H[5] + 2, m)
              why: That steps past only the two keys with the same home. Keys from other homes block the way too.
        run:
          python: |
            used = []
            for k in @{K}:
                while k % @{m} in used: k += 1
                used.append(k % @{m})
            assert used == @{S}
            print(used[-1])
        steps:
          - title: Compute each key's home slot
            text: |
              The remainders by @{m} are @{H}. Three keys want slot @{H[5]}.
          - title: Place the earlier keys in order
            text: |
              Each takes the first free slot from its home on, and slot 0 follows slot @{m - 1}.

              | Key | Home | Slot |
              |---|---|---|
              | @{K[1]} | @{H[1]} | @{S[1]} |
              | @{K[2]} | @{H[2]} | @{S[2]} |
              | @{K[3]} | @{H[3]} | @{S[3]} |
              | @{K[4]} | @{H[4]} | @{S[4]} |
          - title: Walk the last key through the cluster
            text: |
              From slot @{H[5]}, it passes @{mod(S[5] - H[5], m)} occupied slots and lands in slot @{S[5]}.
        takeaway: With linear probing, keys from different homes merge into one cluster that lengthens the probes of them all.
      - id: three-probe-sequences
        title: One key under three probing rules
        skill: 3
        variants:
          - {k: 25, full: [3, 4, 6, 7]}
          - {k: 30, full: [1, 2, 8, 9]}
        let:
          h: mod(k, 11)
          s: 7 - mod(k, 7)
        prompt: |
          A table has slots 0 to 10, and only slots @{full} are occupied. The key $k = @{k}$ has the home slot $h = k \bmod 11$ and the second hash $s = 7 - (k \bmod 7)$.

          Each rule tries $j = 0, 1, 2, \ldots$ and wraps around the table. Match each rule to the slot in which it would put the key.
        match:
          - left: Linear, $h + j$
            right: Slot @{h + 2}
            why: Slots @{h} and @{h + 1} are taken, and the one after them is free.
          - left: Quadratic, $h + j^2$
            right: Slot @{mod(h + 9, 11)}
            why: Offsets of 0, 1 and 4 from home all hit occupied slots, and an offset of 9 does not.
          - left: Double hashing, $h + js$
            right: Slot @{mod(h + 2 * s, 11)}
            why: One step of @{s} hits slot @{mod(h + s, 11)}, which is taken, so it takes another.
        run:
          python: |
            for offset in [lambda j: j, lambda j: j * j, lambda j: j * (7 - @{k} % 7)]:
                tries = [(@{k} + offset(j)) % 11 for j in range(11)]
                print("Slot", next(t for t in tries if t not in @{full}))
        steps:
          - title: Evaluate both hash functions
            text: |
              Dividing @{k} by 11 leaves $h = @{h}$. Dividing it by 7 leaves @{mod(k, 7)}, so $s = 7 - @{mod(k, 7)} = @{s}$.
          - title: List each rule's offsets from home
            text: |
              Linear probing adds 0, 1, 2. Quadratic probing adds 0, 1, 4, 9, always to the home slot. Double hashing adds 0, @{s}, @{2 * s}.
          - title: Stop each sequence at a free slot
            text: |
              Any sum above 10 wraps by losing 11.

              | Rule | Slots tried |
              |---|---|
              | Linear | @{h}, @{h + 1}, @{h + 2} |
              | Quadratic | @{mod(h + [0, 1, 4, 9], 11)} |
              | Double | @{mod(h + [0, s, 2 * s], 11)} |
        takeaway: Every probing rule starts at the home slot, and they differ only in the offsets that they try from it.
      - id: emptied-slot
        title: Deleting by emptying a slot
        skill: 4
        variants:
          - {K: [42, 52, 34, 62, 25]}
          - {K: [16, 36, 78, 56, 49]}
        let:
          h: mod(K[1], 10)
        prompt: |
          An empty table with slots 0 to 9 uses the hash function $k \bmod 10$ and linear probing. The keys @{K} are inserted in that order. Then @{K[2]} is deleted by marking its slot empty, with no tombstone.

          A search stops at an empty slot. Which of the remaining keys can no longer be found?
        choice:
          right: '@{K[4]} only'
          wrong:
            - text: '@{K[4]} and @{K[5]}'
              why: '@{K[5]} is away from its home too, but its search starts beyond the gap and never meets it.'
            - text: '@{K[3]}, @{K[4]} and @{K[5]}'
              why: That starts every search at the front of the cluster. Each search starts at its own key's home.
            - text: None of them
              why: Every other key is still stored, but a search that meets the gap gives up before reaching its key.
        run:
          python: |
            table = [None] * 10
            def slot(k):
                j = k % 10
                while table[j] not in (None, k): j = (j + 1) % 10
                return j
            for k in @{K}: table[slot(k)] = k
            table[slot(@{K[2]})] = None
            print(*[k for k in table if k and table[slot(k)] != k], "only")
        steps:
          - title: Place the keys and note their homes
            text: |
              They form one cluster of five slots.

              | Key | Home | Slot |
              |---|---|---|
              | @{K[1]} | @{h} | @{h} |
              | @{K[2]} | @{h} | @{h + 1} |
              | @{K[3]} | @{h + 2} | @{h + 2} |
              | @{K[4]} | @{h} | @{h + 3} |
              | @{K[5]} | @{h + 3} | @{mod(h + 4, 10)} |
          - title: Say which searches the gap can stop
            text: |
              The deletion empties slot @{h + 1}. A key is cut off only if that slot lies between its home and its actual slot.
          - title: Test each remaining key
            text: |
              @{K[1]} and @{K[3]} are at home, and @{K[5]} is reached from slot @{h + 3}. The search for @{K[4]} starts at slot @{h} and stops at the gap.
        takeaway: Emptying a slot hides exactly the keys that probed past it when they were inserted.
      - id: reusing-a-tombstone
        title: A table that reuses tombstones at once
        skill: 4
        kind: chain
        variants:
          - {a: 14, b: 34}
          - {a: 27, b: 57}
        let:
          h: mod(a, 10)
        prompt: |
          An empty map has 10 slots, the hash function $k \bmod 10$ and linear probing. `get` and `delete` pass over tombstones and stop at the first matching key or empty slot. `delete` turns its match into a tombstone.

          `put` writes into the first slot that is empty, is a tombstone or holds the same key. What does the last call return?

          ```
          put(@{a}, "red")
          put(@{b}, "green")
          delete(@{a})
          put(@{b}, "blue")
          delete(@{b})
          get(@{b})
          ```
        choice:
          right: '`green`'
          wrong:
            - text: Nothing, as the key is absent
              why: A correct map would say that. Here `put` stops at the tombstone and makes a second entry, and `delete` removes only one.
            - text: '`blue`'
              why: That has `delete` remove the older entry. It stops at the first match, which is the newer entry in the home slot.
            - text: '`red`'
              why: That value belonged to @{a}. Sharing a home slot does not make two keys match.
        run:
          python: |
            table, TOMB = [None] * 10, ("tombstone", None)
            def slot(k, reuse=False):
                j = k % 10
                while table[j] and table[j][0] != k and not (reuse and table[j] is TOMB): j = (j + 1) % 10
                return j
            for k, v in [(@{a}, "red"), (@{b}, "green"), (@{a}, None), (@{b}, "blue"), (@{b}, None)]:
                table[slot(k, bool(v))] = (k, v) if v else TOMB
            print(table[slot(@{b})][1])
        steps:
          - title: Find the state after the first deletion
            text: |
              Both keys have home @{h}, so @{b} went to slot @{h + 1} with the value green. Deleting @{a} leaves a tombstone in slot @{h}.
          - title: See where the next put stops
            text: |
              It takes the tombstone without looking further. Now @{b} is stored twice, as blue in slot @{h} and as green in slot @{h + 1}.
          - title: Run the last two calls
            text: |
              `delete` turns slot @{h} back into a tombstone. `get` passes over it and finds the stale entry, so it returns `green`.
        takeaway: Reuse a tombstone only after searching past it to make sure that the key is not already stored.
      - id: recover-the-insertion-order
        title: Reading history from a table
        skill: 3
        kind: chain
        prompt: |
          A table with slots 0 to 10 uses quadratic probing. A key $k$ tries slot $(k + j^2) \bmod 11$ for $j = 0, 1, 2, \ldots$ until one is free. Six keys were inserted into the empty table, and none was deleted. Put them in the order of their insertion.

          | Slot | Key |
          |---|---|
          | 0 | 32 |
          | 3 | 65 |
          | 6 | 39 |
          | 7 | 17 |
          | 8 | 21 |
          | 10 | 50 |
        order:
          - text: '39'
            why: It is the only key in its home slot, so it is the only one that met no collision.
          - text: '17'
            why: It left its home, slot 6, so 39 was already there.
          - text: '50'
            why: It passed slots 6 and 7, so 17 was already there.
          - text: '32'
            why: It left its home, slot 10, so 50 was already there.
          - text: '65'
            why: It passed slots 10 and 0, so 32 was already there.
          - text: '21'
            why: It passed slots 10, 0 and 3, so 65 was already there.
        run:
          python: |
            from itertools import permutations
            shown = {0: 32, 3: 65, 6: 39, 7: 17, 8: 21, 10: 50}
            for keys in permutations(shown.values()):
                table = {}
                for k in keys:
                    table[next(s for j in range(11) if (s := (k + j * j) % 11) not in table)] = k
                if table == shown: print(*keys, sep="\n")
        steps:
          - title: Compare each key's slot with its home
            text: |
              Dividing by 11, the keys 39, 17 and 50 have home 6, and the keys 32, 65 and 21 have home 10.
          - title: Write out the two probe sequences
            text: |
              Adding 0, 1, 4 and 9 gives slots 6, 7, 10, 4 from home 6, and slots 10, 0, 3, 8 from home 10. Keys with one home fill its sequence in order: 39, 17, 50 and 32, 65, 21.
          - title: Find the slot that links the two groups
            text: |
              The key 32 would have taken slot 10 if it had been free. So 50 came before 32, and the order is 39, 17, 50, 32, 65, 21.
        takeaway: Every slot that a key skipped must have been filled before that key arrived.
  - id: resizing-and-bloom-filters
    title: Resizing and Bloom Filters
    cards:
      - title: Keep the load factor low
        text: |
          A table with $n$ keys and $m$ buckets has the **load factor**
          $$\alpha = \frac{n}{m}$$
          Collisions become more common as it rises, so a table grows when $\alpha$ passes a set limit.

          A key's bucket depends on $m$, so growing means **rehashing**: every key is placed afresh. Going from 4 buckets to 8, the key 13 moves from bucket 1 to bucket 5, while the key 9 stays in bucket 1.
      - title: A Bloom filter stores only bits
        text: |
          A **Bloom filter** is an array of bits, all 0 at first, with $k$ hash functions. Adding a key sets the bit chosen by each function.

          A query checks the same bits. If any is 0, the key was **certainly never added**. If all are 1, the filter answers yes, but other keys may have set them. A wrong yes is a **false positive**, and a wrong no would be a **false negative**.

          If a tenth of the bits are set and $k = 2$, an absent key gets a yes with probability about $0.1^2 = 0.01$.
    problems:
      - id: load-after-growth
        title: The load factor of a growing table
        skill: 5
        variants:
          - {m: 8, n: 50}
          - {m: 12, n: 90}
          - {m: 16, n: 110}
        let:
          M: m * 2^ceil(log2(n / (0.75 * m)))
        prompt: |
          An empty hash table has @{m} buckets. Whenever an insertion takes its load factor above 0.75, it doubles the number of buckets. What is its load factor after @{n} different keys have been inserted?
        number:
          answer: n / M
          decimals: 3
          slips:
            - value: 2 * n / M
              why: That stops at @{M / 2} buckets because the keys fit. The table doubles well before it is full.
            - value: n / m
              why: That divides by the original number of buckets, but the table has grown several times.
        run:
          python: |
            m = @{m}
            for n in range(1, @{n} + 1):
                if n / m > 0.75: m *= 2
            print(n / m)
        steps:
          - title: Find how many keys each size may hold
            text: |
              The limit is three quarters of the buckets. Sizes of @{m * [1, 2, 4, 8, 16]} allow @{0.75 * m * [1, 2, 4, 8, 16]} keys.
          - title: Locate the last doubling
            text: |
              Key number @{0.375 * M + 1} breaks the limit for @{M / 2} buckets. The table grows to @{M}, which is enough for all @{n}.
          - title: Divide keys by buckets
            text: |
              The load factor uses the present size.
              $$\alpha = \frac{@{n}}{@{M}} \approx @{fix(n / M, 3)}$$
        takeaway: Once a table has started doubling, insertions keep its load factor between half the limit and the limit.
      - id: two-bloom-queries
        title: Two queries to a Bloom filter
        skill: 6
        variants:
          - {x: 25, y: 13}
          - {x: 38, y: 44}
        prompt: |
          A small Bloom filter for positive integers has bits 0 to 9 and two hash functions, $k \bmod 10$ and $k \bmod 7$. After some keys are added, exactly the bits 1, 3, 4, 5 and 8 are set. What do the bits tell you about @{x} and @{y}?
        choice:
          right: '@{x} may be present, and @{y} is absent'
          wrong:
            - text: '@{x} must be present, and @{y} is absent'
              why: Both bits for @{x} are set, but the filter does not record which keys set them.
            - text: '@{x} may be present, and so may @{y}'
              why: One set bit is not enough. Adding @{y} would also have set bit @{mod(y, 7)}, which is 0.
            - text: '@{x} must be present, and @{y} may be'
              why: That treats more set bits as more certainty. One 0 proves absence, and no number of set bits proves presence.
        run:
          python: |
            def bits(keys): return {k % m for k in keys for m in (10, 7)}
            others, shown = [18, 33, 71], {1, 3, 4, 5, 8}
            assert bits(others) == shown
            def verdict(k): return f"{k} may be present" if bits(others + [k]) == shown else f"{k} is absent"
            print(verdict(@{x}) + ", and " + verdict(@{y}))
        steps:
          - title: Find the bits that each key would set
            text: |
              The key @{x} hashes to bits @{mod(x, 10)} and @{mod(x, 7)}. The key @{y} hashes to bits @{mod(y, 10)} and @{mod(y, 7)}.
          - title: Look for a bit that is still clear
            text: |
              Bit @{mod(y, 7)} is 0. Adding keys never clears a bit, so @{y} cannot have been added.
          - title: Ask whether other keys could explain the rest
            text: |
              Both bits for @{x} are set. But adding just 18, 33 and 71 gives this very pattern, so @{x} may or may not be there.
        takeaway: A Bloom filter's no is certain, but its yes means only maybe.
      - id: resize-without-rehashing
        title: A resize that only copies the chains
        skill: 5
        kind: chain
        variants:
          - {m: 8, K: [3, 12, 21, 30, 35, 41, 50], kept: [3, 21, 35, 50]}
          - {m: 5, K: [4, 17, 26, 38, 42, 59, 65], kept: [4, 42]}
          - {m: 6, K: [2, 15, 20, 28, 37, 47, 53], kept: [2, 15, 28, 37, 53]}
        prompt: |
          A chained table with $m = @{m}$ buckets and the hash function $k \bmod m$ holds the keys @{K}.

          A faulty resize doubles $m$, but copies each chain to the same index of the new array without rehashing. Lookups use the new $m$. How many of the seven keys can they still find?
        number:
          answer: count(kept)
          slips:
            - value: '7'
              why: Every key is still stored, but a lookup searches only the bucket that the new size gives.
            - value: '0'
              why: That assumes that every key's bucket changes. Some keys have the same remainder by @{m} and by @{2 * m}.
            - value: '1'
              why: That counts only the key below @{m}. A larger key can keep its remainder too, as @{kept[2]} does.
        run:
          python: |
            table = [[k for k in @{K} if k % @{m} == b] for b in range(@{m})]
            table += [[] for _ in range(@{m})]
            print(sum(k in table[k % len(table)] for k in @{K}))
        steps:
          - title: Find where each key is stored
            text: |
              The chains have not moved, so the keys are still at their remainders by @{m}: @{mod(K, m)}.
          - title: Find where each lookup goes
            text: |
              Lookups now use the remainders by @{2 * m}: @{mod(K, 2 * m)}. Buckets @{m} and above are empty.
          - title: Count the keys for which the two agree
            text: |
              They agree for @{kept}, which is @{count(kept)} keys. Each of the others should have moved up by exactly @{m} buckets.
        takeaway: When a table doubles, each key either keeps its bucket or moves up by the old size, so all must be rehashed.
      - id: clearing-bloom-bits
        title: Trying to delete from a Bloom filter
        skill: 6
        kind: chain
        prompt: |
          The table gives the bits to which a Bloom filter hashes five words. Only **ant**, **bee** and **cod** are added to the empty filter. Then someone tries to delete ant by clearing its three bits.

          | Word | Bits |
          |---|---|
          | ant | 1, 4, 9 |
          | bee | 2, 4, 7 |
          | cod | 0, 7, 11 |
          | doe | 1, 2, 11 |
          | eel | 0, 2, 7 |

          Match each word to the filter's answer when it is now asked whether that word is present.
        match:
          - left: bee
            right: No, wrongly
            why: It was added, but it shared bit 4 with ant, and that bit is now clear.
          - left: cod
            right: Yes, correctly
            why: It was added, and it shares no bit with ant.
          - left: doe
            right: No, correctly
            why: It was never added, and its bit 1 is clear.
          - left: eel
            right: Yes, wrongly
            why: It was never added, but bee and cod have set all its bits between them.
        run:
          python: |
            h = dict(ant={1, 4, 9}, bee={2, 4, 7}, cod={0, 7, 11}, doe={1, 2, 11}, eel={0, 2, 7})
            bits = (h["ant"] | h["bee"] | h["cod"]) - h["ant"]
            for w in ["bee", "cod", "doe", "eel"]:
                says = h[w] <= bits
                print("Yes," if says else "No,", "correctly" if says == (w in ("bee", "cod")) else "wrongly")
        steps:
          - title: Work out which bits remain set
            text: |
              The three additions set bits 0, 1, 2, 4, 7, 9 and 11. Clearing 1, 4 and 9 leaves 0, 2, 7 and 11, since a bit does not count how often it was set.
          - title: Answer each query from the bits alone
            text: |
              All three bits are set for cod and for eel, so they get a yes. Bee lacks bit 4 and doe lacks bit 1, so they get a no.
          - title: Compare the answers with the truth
            text: |
              The set should hold just bee and cod. Eel is an ordinary false positive. Bee is a false negative, which only the deletion made possible.
        takeaway: Clearing a key's bits can erase other keys too, so a plain Bloom filter does not support deletion.
      - id: reads-behind-a-filter
        title: Disk reads behind a Bloom filter
        skill: 6
        kind: chain
        variants:
          - {Q: 10000, p: 20, f: 0.5, k: 4}
          - {Q: 50000, p: 10, f: 0.4, k: 3}
          - {Q: 20000, p: 5, f: 0.3, k: 2}
        let:
          Y: Q * p / 100
          N: Q - Y
        prompt: |
          A database keeps a Bloom filter of all its keys, and a lookup reads the disk once if the filter answers yes. The filter has @{k} hash functions, and @{pct(f)} of its bits are set. For an absent key, assume that each function picks a bit independently and uniformly.

          Of @{commas(Q)} lookups, @{p}% are for keys that are present. What is the expected number of disk reads?
        number:
          answer: round(Y + N * f^k, 6)
          slips:
            - value: round(N * f^k, 6)
              why: That counts only the false positives. Every present key gets a yes and causes a read too.
            - value: round(Y + Q * f^k, 6)
              why: That applies the false positive rate to all the lookups. Only absent keys can be false positives.
            - value: Y + N * f
              why: That tests only one bit. An absent key gets through only if all @{k} of its bits are set.
        verify: near(Q - answer, Q * (1 - p / 100) * binomialCdf(k - 1, k, f))
        steps:
          - title: Split the lookups into present and absent keys
            text: |
              The filter never misses a key that was added, so all @{commas(Y)} lookups of present keys read the disk. The other @{commas(N)} are for absent keys.
          - title: Find the chance that an absent key gets a yes
            text: |
              All @{k} of its independently chosen bits must be set.
              $$@{f}^@{k} = @{f^k}$$
          - title: Add the wasted reads to the needed ones
            text: |
              That fraction of the absent keys reaches the disk.
              $$@{commas(Y)} + @{commas(N)} \times @{f^k} = @{commas(Y + N * f^k)}$$
        takeaway: A Bloom filter saves work only on absent keys, so it helps most when most lookups are misses.
