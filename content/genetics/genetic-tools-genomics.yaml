skills:
  - Choose PCR primers and predict their product
  - Move between a restriction map and the bands on a gel
  - Test parentage with short tandem repeats
  - Plan the coverage of a sequencing experiment
  - Find a Cas9 target and its cut site from a PAM
  - Draw conclusions from knockouts and their rescue
lessons:
  - id: pcr-and-profiles
    title: PCR and DNA Profiles
    cards:
      - title: Primers point at each other
        text: |
          The **polymerase chain reaction** (PCR) copies the DNA between two primers. Each is extended from its 3′ end, so they must bind opposite strands, point toward each other and lie within a few kilobases.

          Given the upper strand from 5′ to 3′, the **forward** primer is the same as its left end. The **reverse** primer is the reverse complement of its right end. For 5′-AACG…CCTA-3′, they begin 5′-AACG and 5′-TAGG.

          Both primers become part of the product, along with any extra bases on their 5′ ends.
        figures:
          - alt: The forward primer lies along the lower strand at the left and points right. The reverse primer lies along the upper strand at the right and points left.
            diagram: |
              height 110
              line 0,2.4 10,2.4 thick
              line 0,0 10,0 thick
              text -0.5,2.4 "5′"
              text 10.5,2.4 "3′"
              text -0.5,0 "3′"
              text 10.5,0 "5′"
              arrow 1,0.4 3.5,0.4 blue
              arrow 9,2 6.5,2 orange
              text 2.2,1.05 "Forward" blue
              text 7.8,1.35 "Reverse" orange
      - title: Subtract the mother's allele
        text: |
          A **short tandem repeat** (STR) is a few bases repeated a variable number of times. PCR reveals both of a person's alleles, each named for its number of repeats.

          To test a possible father, first account for the mother. If she is 7/9 and the child is 9/10, the father gave 10. A man who is 9/12 shares an allele with the child, but not the one that is needed. Ignoring mutation, one such locus excludes him.
      - title: A match is not a proof
        text: |
          An unrelated man may carry the needed allele by chance. If its frequency is 0.2, each of his two copies misses it with probability 0.8. Under random mating, he has at least one with probability
          $$1 - 0.8^2 = 0.36$$
          He escapes exclusion only by matching at every locus. The chances for independent loci multiply, which is why real tests use many.
    problems:
      - id: pick-the-primers
        title: Primers for the two ends of a target
        skill: 1
        variants:
          - {l: GATCCA, r: TTGCAG, rev: CTGCAA, comp: AACGTC, lrc: TGGATC}
          - {l: ACGGTT, r: CATGGA, rev: TCCATG, comp: GTACCT, lrc: AACCGT}
          - {l: TCAGGC, r: GGTACA, rev: TGTACC, comp: CCATGT, lrc: GCCTGA}
        prompt: |
          One strand of a 600 bp target is shown, with its middle left out.

          ```
          5'-@{l}........@{r}-3'
          ```

          Which pair of primers will amplify exactly this target? Each option gives the first six bases of each primer, from its 5′ end.
        choice:
          right: '`@{l}` and `@{rev}`'
          wrong:
            - text: '`@{l}` and `@{r}`'
              why: Both match the strand shown, so both bind the other strand and point the same way.
            - text: '`@{l}` and `@{comp}`'
              why: '@{comp} is the complement written from 3′ to 5′. A primer made in that order from its 5′ end would not pair.'
            - text: '`@{lrc}` and `@{r}`'
              why: These bind opposite strands, but their 3′ ends point outward, away from the target.
        run:
          python: |
            top = "@{l}" + "A" * 588 + "@{r}"
            bottom = top.translate(str.maketrans("ACGT", "TGCA"))[::-1]
            print(top[:6])
            print(bottom[:6])
        steps:
          - title: Decide where each new strand must begin
            text: |
              DNA grows from 5′ to 3′, so each primer is the 5′ end of one strand of the product.
          - title: Read off the forward primer
            text: |
              The strand shown begins with `@{l}`. A primer with that sequence binds the other strand and is extended to the right.
          - title: Build the reverse primer
            text: |
              Opposite `@{r}` lies `3'-@{comp}-5'`. From its 5′ end this reads `@{rev}`, and it is extended to the left.
        takeaway: The two primers are the 5′ ends of the two strands of the product.
      - id: three-possible-fathers
        title: Three men and three loci
        skill: 3
        variants:
          - {P: ['12, 16', '10, 11', '22, 23'], Q: ['13, 15', '11, 12', '21, 22'], R: ['15, 15', '9, 10', '22, 24'], ok: Q, a: P, b: R}
          - {P: ['15, 17', '7, 9', '22, 22'], Q: ['12, 14', '11, 11', '20, 22'], R: ['15, 16', '8, 11', '22, 25'], ok: R, a: Q, b: P}
        prompt: |
          A mother, her child and three men are typed at three autosomal STR loci.

          | Person | STR 1 | STR 2 | STR 3 |
          |---|---|---|---|
          | Mother | 12, 14 | 8, 9 | 20, 22 |
          | Child | 12, 15 | 9, 11 | 22, 22 |
          | P | @{P[1]} | @{P[2]} | @{P[3]} |
          | Q | @{Q[1]} | @{Q[2]} | @{Q[3]} |
          | R | @{R[1]} | @{R[2]} | @{R[3]} |

          Ignoring mutation, which of the men could be the father?
        choice:
          right: Only @{ok}
          wrong:
            - text: Only @{a}
              why: He shares 12 with the child at STR 1, but that allele came from the mother. He has no 15.
            - text: Only @{b}
              why: He shares 9 with the child at STR 2, but the father had to supply 11.
            - text: Any of them
              why: Each shares an allele with the child at every locus, but it must be the allele that the mother did not give.
        steps:
          - title: Remove the mother's contribution
            text: |
              The only alleles that she could have given are 12 at STR 1, 9 at STR 2 and 22 at STR 3.
          - title: List what the father must have
            text: |
              The child's remaining alleles are 15, 11 and a second 22.
          - title: Check each man at every locus
            text: |
              @{a} lacks 15 and @{b} lacks 11, so both are excluded. Only @{ok} has all three.
        takeaway: A possible father must carry the allele that the mother could not have supplied, at every locus.
      - id: tailed-product
        title: The length of a PCR product
        skill: 1
        variants:
          - {a: 220, b: 701, m: 20, t: 9}
          - {a: 145, b: 980, m: 22, t: 12}
          - {a: 1318, b: 1590, m: 18, t: 10}
        let:
          lo: a - m + 1
          hi: b + m - 1
        prompt: |
          Two PCR primers point toward each other. Each has @{m} bases that pair with the template, plus an unpaired 5′ tail of @{t} bases. The **3′ base** of one pairs at position @{a}, and the **3′ base** of the other at position @{b}. How long is the main product after many cycles?
        figures:
          - alt: Two primers with raised tails point inward along a template. Their tips are at positions @{a} and @{b}.
            diagram: |
              height 110
              line 0,0 10,0 thick
              line 0.5,1.2 1.4,0.4 3.4,0.4 blue arrow
              line 9.5,-1.2 8.6,-0.4 6.6,-0.4 orange arrow
              text 3.4,1.1 "@{a}"
              text 6.6,-1.1 "@{b}"
        number:
          answer: hi - lo + 1 + 2 * t
          unit: bp
          slips:
            - value: b - a + 1
              why: That measures between the 3′ ends. The whole of each primer becomes part of the product.
            - value: hi - lo + 1
              why: That leaves out the tails. They do not pair at first, but they are copied in later cycles.
            - value: b - a + 1 + 2 * m + 2 * t
              why: That counts positions @{a} and @{b} twice. Each is already one of its primer's @{m} bases.
        verify: answer == 2 * (m + t) + countOf(f(x) = x > a and x < b, 1, 2000)
        steps:
          - title: Find the outer ends of the paired regions
            text: |
              The 3′ ends point inward, so each primer has @{m - 1} more paired bases on its outer side. They reach $@{a} - @{m - 1} = @{lo}$ and $@{b} + @{m - 1} = @{hi}$.
          - title: Measure the template that is included
            text: |
              Both end positions count.
              $$@{hi} - @{lo} + 1 = @{hi - lo + 1}\ \text{bp}$$
          - title: Allow for the tails
            text: |
              A strand that starts with a tail is later copied to its very end, so both tails become double-stranded.
              $$@{hi - lo + 1} + 2 \times @{t} = @{hi - lo + 1 + 2 * t}\ \text{bp}$$
        takeaway: A PCR product runs from the 5′ end of one primer to the 5′ end of the other.
      - id: detect-a-rearrangement
        title: A test for a rearranged segment
        skill: 1
        kind: chain
        variants:
          - {what: is inverted, key: p13, how: 'Inversion moves site 3 to the left end of the segment and turns it to point left. Site 2 moves to the right end and points right.', res: 'Primers 1 and 3 now face each other across the left boundary. Primers 2 and 4 would work too.'}
          - {what: is deleted, key: p14, how: 'Sites 2 and 3 are lost with the segment, and the DNA on its two sides is joined.', res: 'Primers 1 and 4 still face each other, and are now less than 1 kb apart.'}
          - {what: 'is duplicated, with the two copies head to tail', key: p23, how: 'The right end of one copy now touches the left end of the next, so a site 3 lies just to the left of a site 2.', res: 'Primers 3 and 2 face each other across the new junction.'}
        prompt: |
          The map shows four primers on a normal chromosome, each pointing toward its 3′ end. Each lies within 300 bp of a boundary of the shaded 50 kb segment. This PCR can copy at most 3 kb. Which pair gives a product when the segment **@{what}**, but none from the normal chromosome?
        figures:
          - alt: Primer 1 is just left of the segment and points right. Primer 2 is just inside its left end and points left. Primer 3 is just inside its right end and points right. Primer 4 is just right of the segment and points left.
            diagram: |
              height 90
              line 0,0.4 2,0.4 thick
              line 8,0.4 10,0.4 thick
              rect 2,0 8,0.8 "50 kb" blue fill
              arrow 0.5,1.3 1.7,1.3 orange
              arrow 3.5,1.3 2.3,1.3 orange
              arrow 6.5,1.3 7.7,1.3 orange
              arrow 9.5,1.3 8.3,1.3 orange
              text 1.1,1.9 "1"
              text 2.9,1.9 "2"
              text 7.1,1.9 "3"
              text 8.9,1.9 "4"
        choice:
          pick: key
          options:
            - id: p13
              text: Primers 1 and 3
              why: '@{key == "p14" ? "Site 3 is lost with the segment, so that primer has nowhere to bind." : "Both copies keep their direction, so these two primers still point the same way."}'
            - id: p14
              text: Primers 1 and 4
              why: They face each other, but at least 50 kb still lies between them.
            - id: p23
              text: Primers 2 and 3
              why: '@{key == "p14" ? "Both sites lie inside the deleted segment." : "Both are turned around together, so they still point away from each other."}'
            - id: p12
              text: Primers 1 and 2
              why: They face each other across a normal boundary, so they give a product from the normal chromosome.
        steps:
          - title: Find the pairs that work on the normal chromosome
            text: |
              A product needs two primers that are close and face each other. Only 1 with 2, and 3 with 4, qualify.
          - title: Move the primer sites with the DNA
            text: |
              @{how}
          - title: Look for a pair that spans a new junction
            text: |
              @{res}
        takeaway: To detect a rearrangement, use primers that face each other only across the junction that it creates.
      - id: chance-of-no-exclusion
        title: How often a stranger would match
        skill: 3
        kind: chain
        variants:
          - {p: 0.1, a: 0.2, b: 0.3}
          - {p: 0.2, a: 0.15, b: 0.25}
          - {p: 0.3, a: 0.1, b: 0.2}
        let:
          one: round(1 - (1 - p)^2, 6)
          two: round(1 - (1 - a - b)^2, 6)
        prompt: |
          A mother and her child are typed at two independent autosomal STR loci.

          | Person | STR 1 | STR 2 |
          |---|---|---|
          | Mother | 14, 16 | 7, 9 |
          | Child | 14, 18 | 7, 9 |

          Allele 18 has a frequency of @{p}, allele 7 of @{a} and allele 9 of @{b}. Assume Hardy-Weinberg proportions and no mutation. What percentage of unrelated men would **not** be excluded as the father?
        number:
          answer: 100 * one * two
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * p * (a + b)
              why: That is the chance that one random sperm fits. A man has two alleles at each locus, and either will do.
            - value: 100 * one * 2 * a * b
              why: That requires him to have both 7 and 9. He needs only one of them.
            - value: 400 * p * (1 - p) * (a + b) * (1 - a - b)
              why: That counts men with exactly one suitable allele at each locus. Those with two are not excluded either.
        verify: 'near(answer / 100, (binomialPmf(1, 2, p) + binomialPmf(2, 2, p)) * (a^2 + b^2 + 2 * a * b + 2 * a * (1 - a - b) + 2 * b * (1 - a - b)))'
        steps:
          - title: Decide which alleles the father could have given
            text: |
              At STR 1 he gave 18. At STR 2 the mother could have given either allele, so he gave 7 **or** 9. Together those have a frequency of $@{a} + @{b} = @{round(a + b, 2)}$.
          - title: Find the share of men who pass at each locus
            text: |
              A man is excluded only if both of his alleles are unsuitable. For STR 1, and then STR 2:
              $$\begin{aligned} 1 - @{round(1 - p, 2)}^2 &= @{one} \\ 1 - @{round(1 - a - b, 2)}^2 &= @{two} \end{aligned}$$
          - title: Require a pass at both loci
            text: |
              The loci are independent, so the shares multiply.
              $$@{one} \times @{two} = @{round(one * two, 6)}$$
              That is @{fix(100 * one * two, 1)}%, so two loci are far too few to identify a father.
        takeaway: A locus excludes fewer men when the mother and child are the same heterozygote.
  - id: maps-and-reads
    title: Maps and Reads
    cards:
      - title: Cut, then sort by size
        text: |
          A **restriction enzyme** cuts DNA wherever its short recognition sequence occurs. A linear molecule with $n$ sites gives $n + 1$ fragments, but a circle gives only $n$. On a gel, smaller fragments run farther.

          In a **double digest**, two enzymes cut the same molecules. This 9 kb DNA gives 2 and 7 kb with enzyme E. Adding H splits the 7 into 3 and 4, so the H site lies within that fragment.
        figures:
          - alt: A linear molecule has an E site 2 kilobases from its left end, and an H site 3 kilobases farther on, 4 from the right end.
            diagram: |
              height 90
              line 0,0 9,0 blue thick
              point 2,0 "E" above
              point 5,0 "H" above
              dim 0,0 2,0 "2 kb" below
              dim 2,0 5,0 "3 kb" below
              dim 5,0 9,0 "4 kb" below
      - title: Coverage is bases read per base of genome
        text: |
          A sequencer reads millions of short, random pieces. With $N$ reads of length $L$ from a genome of size $G$, the mean **coverage** is
          $$C = \frac{NL}{G}$$
          One million reads of 100 bases hold 100 megabases (Mb), so they cover a 5 Mb genome $100/5 = 20$ times. A gigabase (Gb) is 1000 Mb.

          In **paired-end** sequencing, each pair is two reads. Count only the reads that remain after filtering.
      - title: Random reads leave gaps
        text: |
          Reads land at random, so some bases are read many times and others never. In the ideal case, the number of reads over a base follows a Poisson distribution, and the share of bases that are missed is $e^{-C}$.

          At a mean coverage of 2, that is $e^{-2} \approx 0.135$. So over an eighth of the genome is unread, although twice its length has been sequenced.
    problems:
      - id: paired-end-coverage
        title: The depth of one sequencing run
        skill: 4
        variants:
          - {who: a yeast, G: 12, N: 2, L: 150}
          - {who: a nematode, G: 100, N: 18, L: 100}
          - {who: a bacterium, G: 4, N: 1.2, L: 250}
        prompt: |
          The @{G} Mb genome of @{who} is sequenced with @{N} million read **pairs**. Each read is @{L} bases long, and the two reads of a pair do not overlap. If all of them map to the genome, what is the mean coverage?
        number:
          answer: 2 * N * L / G
          unit: times
          slips:
            - value: N * L / G
              why: That counts one read for each pair. Both ends of every fragment are read.
        verify: near(answer * G * 10^6 / (L + L), N * 10^6)
        steps:
          - title: Count the individual reads
            text: |
              Each pair has two, so there are $2 \times @{N} = @{2 * N}$ million.
          - title: Total the bases that were read
            text: |
              A million bases is 1 Mb, so the reads hold $@{2 * N} \times @{L} = @{2 * N * L}$ Mb.
          - title: Spread them over the genome
            text: |
              This gives the number of reads over an average base.
              $$\frac{@{2 * N * L}\ \text{Mb}}{@{G}\ \text{Mb}} = @{2 * N * L / G}$$
        takeaway: Mean coverage is the total length of the reads divided by the length of the genome.
      - id: plasmid-double-digest
        title: Cutting a plasmid with two enzymes
        skill: 2
        variants:
          - {L: 12, a: 1, b: 8, c: 10}
          - {L: 9, a: 2, b: 4, c: 8}
          - {L: 11, a: 2, b: 7, c: 9}
        prompt: |
          The map shows every EcoRI and BamHI site in a circular plasmid, in kilobases clockwise from the mark at 0. Which fragments result from a complete digest with **both** enzymes?
        figures:
          - alt: A circular plasmid of @{L} kilobases has EcoRI sites at @{a} and @{b}, and a BamHI site at @{c}.
            diagram: |
              height 170
              circle 0,0 2 blue thick
              text 0,0 "@{L} kb"
              line 0,1.8 0,2.2 gray
              text 0,2.6 "0"
              point 2<@{round(90 - 360 * a / L)} "EcoRI @{a}" right
              point 2<@{round(90 - 360 * b / L)} "EcoRI @{b}" @{b < L / 2 ? "below-right" : "below-left"}
              point 2<@{round(90 - 360 * c / L)} "BamHI @{c}" above-left
        choice:
          show: '@{it} kb'
          right: {value: 'sort([b - a, c - b, L - c + a], "desc")'}
          wrong:
            - value: 'sort([a, b - a, c - b, L - c], "desc")'
              why: That also cuts at 0, as if the DNA were linear. The circle is unbroken there.
            - value: 'sort([c, b, a], "desc")'
              why: Those are the positions of the sites. Fragments are the distances between neighboring sites.
            - value: 'sort([L, b - a, L - b + a], "desc")'
              why: That mixes the products of two separate digests. Here both enzymes cut every molecule.
        verify: 'gap(s) = min(mod(a - s - 1, L), mod(b - s - 1, L), mod(c - s - 1, L)) + 1; count(answer) == 3 and sum(answer) == L and prod(answer) == gap(a) * gap(b) * gap(c)'
        steps:
          - title: Count the pieces to expect
            text: |
              The two enzymes make three cuts in all. A circle has no ends, so that gives three fragments.
          - title: Measure between neighboring sites
            text: |
              Going clockwise, two of them are $@{b} - @{a} = @{b - a}$ kb and $@{c} - @{b} = @{c - b}$ kb.
          - title: Measure the piece that crosses zero
            text: |
              It runs from @{c} to @{L}, which is the same place as 0, and on to @{a}. That is $@{L - c} + @{a} = @{L - c + a}$ kb, and the three pieces add up to @{L} kb.
        takeaway: On a circular map, the two stretches on either side of zero are one fragment.
      - id: genomes-per-run
        title: How many genomes fit in a run
        skill: 4
        kind: chain
        variants:
          - {who: human, G: 3.1, N: 8000, L: 150, u: 80, C: 30}
          - {who: chicken, G: 1.1, N: 2400, L: 150, u: 85, C: 20}
          - {who: mouse, G: 2.7, N: 4000, L: 100, u: 75, C: 15}
        let:
          raw: N * L / 1000
          good: raw * u / 100
          each: round(G * C, 2)
        prompt: |
          A sequencing run gives @{N} million reads of @{L} bases. After duplicates and poor reads are removed, @{u}% remain. The reads are shared equally among @{who} samples, each with a @{G} Gb genome. What is the greatest number of samples that can each reach a mean coverage of at least @{C}?
        number:
          answer: floor(good / each)
          unit: samples
          slips:
            - value: floor(raw / each)
              why: That counts the reads that are filtered out, which add no coverage.
            - value: ceil(good / each)
              why: Rounding up leaves every sample a little short of the coverage that is required.
        verify: 'depth(k) = N * 10^6 * u / 100 / k * L / (G * 10^9); depth(answer) >= C and depth(answer + 1) < C'
        steps:
          - title: Find the usable output
            text: |
              The reads hold $@{N} \times @{L} = @{commas(N * L)}$ Mb, or @{raw} Gb. Only the filtered share counts.
              $$@{raw} \times @{u / 100} = @{good}\ \text{Gb}$$
          - title: Find what one sample needs
            text: |
              Its genome must be read @{C} times over.
              $$@{C} \times @{G} = @{each}\ \text{Gb}$$
          - title: See how many whole samples fit
            text: |
              $$\frac{@{good}}{@{each}} \approx @{fix(good / each, 2)}$$
              One more than @{floor(good / each)} would take the coverage below @{C}, so round down.
        takeaway: Budget a sequencing run in usable bases, with each sample costing its genome size times its coverage.
      - id: map-from-a-gel
        title: Placing a site from three lanes
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 8, d: [1, 4, 7]}
          - {a: 3, b: 5, d: [2, 3, 7]}
          - {a: 2, b: 9, d: [2, 3, 7]}
        prompt: |
          A linear 12 kb DNA is digested completely with EcoRI, with BamHI and with both. The bands are labeled in kilobases. Call the end that is nearer to the EcoRI site the left end. How far is the BamHI site from the **left** end?
        figures:
          - alt: The EcoRI lane has bands of @{12 - a} and @{a} kilobases. The BamHI lane has @{max(b, 12 - b)} and @{min(b, 12 - b)}. The lane with both has @{d[3]}, @{d[2]} and @{d[1]}.
            diagram: |
              height 190
              rect 0,-0.6 9,5.5 gray
              text 1.5,6 "EcoRI"
              text 4.5,6 "BamHI"
              text 7.5,6 "Both"
              line 0.6,2*log(@{a}) 2,2*log(@{a}) orange thick
              line 0.6,2*log(@{12 - a}) 2,2*log(@{12 - a}) orange thick
              line 3.6,2*log(@{b}) 5,2*log(@{b}) orange thick
              line 3.6,2*log(@{12 - b}) 5,2*log(@{12 - b}) orange thick
              line 6.6,2*log(@{d[1]}) 8,2*log(@{d[1]}) orange thick
              line 6.6,2*log(@{d[2]}) 8,2*log(@{d[2]}) orange thick
              line 6.6,2*log(@{d[3]}) 8,2*log(@{d[3]}) orange thick
              text 2.5,2*log(@{a}) "@{a}"
              text 2.5,2*log(@{12 - a}) "@{12 - a}"
              text 5.5,2*log(@{b}) "@{b}"
              text 5.5,2*log(@{12 - b}) "@{12 - b}"
              text 8.5,2*log(@{d[1]}) "@{d[1]}"
              text 8.5,2*log(@{d[2]}) "@{d[2]}"
              text 8.5,2*log(@{d[3]}) "@{d[3]}"
        number:
          answer: b
          unit: kb
          slips:
            - value: 12 - b
              why: That fits the BamHI lane, but the double digest would then have a band of @{12 - b - a} kb and one of @{b} kb.
            - value: b - a
              why: That is the distance between the two sites. The EcoRI site is itself @{a} kb from the left end.
        verify: sort([min(a, answer), abs(answer - a), 12 - max(a, answer)]) == d
        steps:
          - title: Read the single digests
            text: |
              Each gives two fragments, so each enzyme cuts once. EcoRI cuts @{a} kb from the left end. BamHI cuts at either @{min(b, 12 - b)} or @{max(b, 12 - b)} kb, since its lane cannot tell left from right.
          - title: Predict the double digest for each possibility
            text: |
              Cuts at @{a} and @{b} give pieces of @{a}, @{b - a} and @{12 - b} kb. Cuts at @{a} and @{12 - b} give @{a}, @{12 - b - a} and @{b} kb.
          - title: Compare with the third lane
            text: |
              It shows @{d[1]}, @{d[2]} and @{d[3]} kb, with no band at @{b}. So BamHI cuts @{b} kb from the left end.
        takeaway: Single digests give each site's distance from an end, and the double digest shows which end.
      - id: reads-to-close-gaps
        title: Enough reads to miss almost nothing
        skill: 4
        kind: chain
        variants:
          - {G: 120, L: 150, p: 99, miss: 0.01}
          - {G: 40, L: 100, p: 99.9, miss: 0.001}
          - {G: 380, L: 250, p: 95, miss: 0.05}
        let:
          C: -log(miss)
        prompt: |
          Reads of @{L} bases fall independently and at random on a @{G} Mb genome, so the number covering any base follows a Poisson distribution. How many **million** reads are needed for an expected @{p}% of the bases to be read at least once?
        number:
          answer: C * G / L
          significant: 3
          unit: million
          slips:
            - value: p / 100 * G / L
              why: That lays the reads end to end. Random reads overlap, so many more are needed.
            - value: -log10(miss) * G / L
              why: That uses the base-10 logarithm. Undoing a power of e takes the natural logarithm.
        verify: near((1 - L / (G * 10^6))^(answer * 10^6), 1 - p / 100, 0.001)
        steps:
          - title: Link the unread share to the coverage
            text: |
              At a mean coverage $C$, a base gets no reads with probability $e^{-C}$. That must equal @{miss}.
              $$C = -\ln(@{miss}) \approx @{sig(C, 4)}$$
          - title: Find the total sequence needed
            text: |
              The genome must be read that many times over.
              $$@{sig(C, 4)} \times @{G} \approx @{sig(C * G, 4)}\ \text{Mb}$$
          - title: Divide it into reads
            text: |
              Each million reads supplies @{L} Mb, so the number of millions is
              $$\frac{@{sig(C * G, 4)}}{@{L}} \approx @{sig(C * G / L, 3)}$$
        takeaway: Each tenfold cut in the unread share of a genome costs about 2.3 more units of coverage.
  - id: editing-and-function
    title: Editing Genes to Find Their Function
    cards:
      - title: Cas9 needs a PAM
        text: |
          The usual Cas9 cuts where its guide RNA matches 20 bases that lie just **5′ of NGG**, on either strand. N is any base, and this triplet is the **PAM**. The guide has the same sequence as those 20 bases, with U for T, and does not include the PAM.

          Both strands are cut 3 bases from the PAM, inside the target. If the target ends in ACGTAC and the PAM follows, the cut falls between ACG and TAC. A PAM on the lower strand shows on the upper one as CCN, with its target to the right.
        figures:
          - alt: On a strand running from 5′ to 3′, a 20-base target is followed by NGG. The cut divides the target into 17 bases and the 3 next to the PAM.
            diagram: |
              height 90
              rect 0,0 6,1 "17 bases" blue fill
              rect 6,0 7.6,1 "3" blue fill
              rect 7.6,0 9.4,1 "NGG" orange fill
              text -0.5,0.5 "5′"
              text 9.9,0.5 "3′"
              arrow 6,2 6,1.05 red
              text 6,2.4 "Cut"
      - title: Break it, then put it back
        text: |
          Careless repair of a cut often leaves a frameshift, which **knocks out** the gene. But a guide can also damage other, **off-target** sites.

          Two controls tie a phenotype to the intended gene. A second guide, with different off-target sites, should give the same result. Adding the gene back should **rescue** the phenotype, while an empty vector should not.

          Rescue with altered versions then shows which part matters. If a protein without its tail still rescues, the tail is not needed for that job.
      - title: Putting genes in order
        text: |
          In a pathway that **builds** a substance, a knockout is rescued by any compound after its block, and by none before it. The later the block, the fewer compounds help.

          In a pathway of **switches**, combine two knockouts that have opposite effects. The double mutant looks like the knockout of the **downstream** gene, since the upstream gene acts only through it. Opposite effects also show that the upstream gene inhibits the downstream one.
    problems:
      - id: end-of-a-guide
        title: Designing a guide RNA
        skill: 5
        variants:
          - {s: GATCAGTCATGGATTACA, pam: TGG, dna: CAGTCA, ok: CAGUCA, incl: UCAUGG, rc: UGACUG, down: AUUACA}
          - {s: TCATTCGACAGGTCTAAC, pam: AGG, dna: TTCGAC, ok: UUCGAC, incl: GACAGG, rc: GUCGAA, down: UCUAAC}
          - {s: CTAGACTTACGGATGCAT, pam: CGG, dna: GACTTA, ok: GACUUA, incl: UUACGG, rc: UAAGUC, down: AUGCAU}
        prompt: |
          This stretch from the middle of an exon contains one PAM (5′-NGG-3′) for Cas9.

          `5'-@{s}-3'`

          What should be the **last six** bases of the guide RNA's 20-base targeting sequence, written from 5′ to 3′?
        choice:
          right: '`@{ok}`'
          wrong:
            - text: '`@{incl}`'
              why: That includes the PAM, which is recognized by the Cas9 protein and is not part of the guide.
            - text: '`@{rc}`'
              why: That would pair with the strand that carries the PAM. The guide pairs with the opposite strand.
            - text: '`@{down}`'
              why: Those bases lie on the 3′ side of the PAM, and the target is on its 5′ side.
        run:
          python: |
            import re
            print(re.search("(.{6}).GG", "@{s}").group(1).replace("T", "U"))
        steps:
          - title: Find the PAM
            text: |
              There is only one GG. With the base before it, the PAM is `@{pam}`.
          - title: Locate the target beside it
            text: |
              The target ends just before the PAM, so its last six bases are `@{dna}`.
          - title: Write the matching RNA
            text: |
              The guide pairs with the other strand, so it reads the same as this one, with U for T: `@{ok}`.
        takeaway: A guide copies the bases just 5′ of the PAM, and stops short of the PAM itself.
      - id: rescue-with-intermediates
        title: Four knockouts that need a vitamin
        skill: 6
        variants:
          - {W: ['Yes', 'No', 'Yes'], X: ['No', 'No', 'No'], Y: ['Yes', 'Yes', 'Yes'], Z: ['No', 'No', 'Yes'], g: [Y, W, Z, X], c: [Q, P, R]}
          - {W: ['Yes', 'No', 'No'], X: ['Yes', 'Yes', 'No'], Y: ['No', 'No', 'No'], Z: ['Yes', 'Yes', 'Yes'], g: [Z, X, W, Y], c: [R, Q, P]}
        prompt: |
          Four enzymes make a vitamin in an unbranched pathway with intermediates P, Q and R. Each gene is knocked out in yeast, and every knockout grows if given the vitamin. The table shows whether it grows when given one intermediate instead.

          | Gene lost | P | Q | R |
          |---|---|---|---|
          | W | @{W[1]} | @{W[2]} | @{W[3]} |
          | X | @{X[1]} | @{X[2]} | @{X[3]} |
          | Y | @{Y[1]} | @{Y[2]} | @{Y[3]} |
          | Z | @{Z[1]} | @{Z[2]} | @{Z[3]} |

          Put the genes in the order in which their enzymes act.
        order:
          - text: Gene @{g[1]}
            why: All three intermediates bypass its block, so it acts before any of them.
          - text: Gene @{g[2]}
            why: Its knockout cannot use @{c[1]} but can use @{c[2]}, so it converts one into the other.
          - text: Gene @{g[3]}
            why: Only @{c[3]} bypasses it, so it makes @{c[3]} from @{c[2]}.
          - text: Gene @{g[4]}
            why: No intermediate bypasses it, so it turns @{c[3]} into the vitamin.
        steps:
          - title: Decide what growth on an intermediate shows
            text: |
              A compound helps only if every enzyme after it is intact. So it rescues the knockouts that are blocked before it.
          - title: Order the intermediates
            text: |
              @{c[1]} rescues one knockout, @{c[2]} rescues two and @{c[3]} rescues three. They are made in that order.
          - title: Place each gene before its earliest rescuer
            text: |
              @{g[1]} makes @{c[1]}, @{g[2]} makes @{c[2]} and @{g[3]} makes @{c[3]}. That leaves @{g[4]} to make the vitamin itself.
        takeaway: The earlier a gene acts in a pathway, the more intermediates can rescue its loss.
      - id: where-cas9-cuts
        title: Locating a cut on either strand
        skill: 5
        kind: chain
        variants:
          - {s: ATCCA GTACT GATTC AGTCA, lo: 103, low: 1, find: 'This strand has no GG, but it has CC at 103 and 104. The other strand therefore reads 5′-TGG-3′ from 105 down to 103.'}
          - {s: TAGAT CCTGA ATCAG TTACG, lo: 106, low: 1, find: 'This strand has no GG, but it has CC at 106 and 107. The other strand therefore reads 5′-AGG-3′ from 108 down to 106.'}
          - {s: ATCAT GTACT GATTC AGGTA, lo: 116, low: 0, find: 'This strand reads AGG from 116 to 118. It has no CC, so the other strand has no PAM here.'}
        let:
          cut: 'low == 1 ? lo + 5 : lo - 4'
        prompt: |
          Positions 101 to 120 of one strand of a long, double-stranded DNA are shown.

          ```
          5'-@{s}-3'
          ```

          Within this stretch there is one PAM (5′-NGG-3′), which may be on **either** strand. Cas9 makes a blunt cut 3 base pairs from the PAM, on its 5′ side. What is the position of the base just to the **left** of the cut?
        number:
          answer: cut
          slips:
            - value: 'low == 1 ? lo - 4 : lo + 5'
              why: That counts from the wrong side of the PAM. The cut is toward the 5′ end of the strand that reads NGG.
            - value: 'low == 1 ? cut - 1 : cut + 1'
              why: That leaves only two base pairs between the cut and the PAM. The N belongs to the PAM.
        run:
          python: |
            top = "@{s}".replace(" ", "")
            pos = list(range(101, 121))
            low = top.translate(str.maketrans("ACGT", "TGCA"))[::-1]
            for seq, at in ((top, pos), (low, pos[::-1])):
                if "GG" in seq:
                    n = seq.index("GG") - 1
                    print(min(at[n - 4], at[n - 3]))
        steps:
          - title: Search both strands for the PAM
            text: |
              @{find}
          - title: Decide which side the target is on
            text: |
              The target lies toward the 5′ end of the PAM's own strand. That is to the @{low == 1 ? "right" : "left"}, starting at position @{low == 1 ? lo + 3 : lo - 1}.
          - title: Count into the target
            text: |
              The three base pairs next to the PAM are @{low == 1 ? lo + 3 : lo - 3} to @{low == 1 ? lo + 5 : lo - 1}. The cut falls just beyond them, between @{cut} and @{cut + 1}.
        takeaway: CCN on the strand that you are reading is a PAM on the other strand, with its target to the right.
      - id: kinase-rescue
        title: Why edited cells crawl slowly
        skill: 6
        kind: chain
        variants:
          - {r: [Slow, Normal, Slow], key: act, one: 'Two independent guides give the same defect, and the normal gene rescues it. Losing K is the cause.', two: 'The inactive version is present but does not rescue.', res: 'Having the protein is not enough, so crawling needs its kinase activity.'}
          - {r: [Slow, Normal, Normal], key: scaf, one: 'Two independent guides give the same defect, and the normal gene rescues it. Losing K is the cause.', two: 'The inactive version rescues just as well as the normal one.', res: 'The protein has a role that needs no catalysis, such as holding other proteins together.'}
          - {r: [Normal, Slow, Slow], key: offt, one: 'Line 2 has no K and yet crawls normally, and putting K back does not help line 1.', two: 'The inactive version fails too, but that means nothing when the normal one fails.', res: 'Line 1 must be slow because of some other change, such as an off-target cut.'}
        prompt: |
          Gene K codes for a kinase. Two cell lines are made with different guide RNAs, and neither has any K protein. Added genes are expressed at normal levels. "Inactive K" folds normally but cannot catalyze.

          | Cells | Crawling |
          |---|---|
          | Line 1, empty vector | Slow |
          | Line 2, empty vector | @{r[1]} |
          | Line 1, normal K | @{r[2]} |
          | Line 1, inactive K | @{r[3]} |

          What is the best conclusion?
        choice:
          pick: key
          options:
            - id: act
              text: Normal crawling needs K's kinase activity
              why: '@{key == "scaf" ? "Cells whose only K is inactive crawl normally." : "Line 2 has no K activity at all, and it crawls normally."}'
            - id: scaf
              text: Normal crawling needs K, but not its activity
              why: Inactive K would then restore normal crawling to line 1, and it does not.
            - id: offt
              text: Line 1 is slow for a reason other than K
              why: Putting K back could not repair damage to some other gene, yet it restores normal crawling.
            - id: brake
              text: K normally acts as a brake on crawling
              why: Removing a brake would make cells faster. A knockout shows what happens without the gene.
        steps:
          - title: Test whether the defect belongs to the gene
            text: |
              @{one}
          - title: Compare the two added versions
            text: |
              @{two}
          - title: State what the cells need
            text: |
              @{res}
        takeaway: A rescue ties a phenotype to a gene, and rescue with an altered version shows which of its abilities matters.
      - id: double-knockout
        title: Two regulators with opposite effects
        skill: 6
        kind: chain
        variants:
          - {dbl: None, key: xy, down: Y, up: X, role: 'Losing Y abolishes the pigment, so Y switches pigment on.', link: 'Losing X gives extra pigment, but only if Y is present. So X normally holds Y back.'}
          - {dbl: Excess, key: yx, down: X, up: Y, role: 'Losing X gives extra pigment, so X switches pigment off.', link: 'Losing Y abolishes the pigment, but only if X is present. So Y normally holds X back.'}
        prompt: |
          Regulatory proteins X and Y act one after the other in a pathway that controls the pigment genes of a fungus. Neither is an enzyme that makes pigment. Each single knockout is rescued by its own gene.

          | Knockout | Pigment |
          |---|---|
          | Neither | Moderate |
          | X | Excess |
          | Y | None |
          | X and Y | @{dbl} |

          Which pathway fits?
        choice:
          pick: key
          options:
            - id: xy
              text: X inhibits Y, which turns pigment on
              why: Pigment would then be impossible without Y, but the double knockout has an excess.
            - id: yx
              text: Y inhibits X, which turns pigment off
              why: Without X nothing would block the pigment, but the double knockout has none.
            - id: xay
              text: X activates Y, which turns pigment on
              why: Both proteins would then promote pigment, so losing X could not give an excess.
            - id: yax
              text: Y activates X, which turns pigment off
              why: Both proteins would then oppose pigment, so losing Y would give more of it, not none.
        steps:
          - title: See which single knockout the double resembles
            text: |
              It looks like the @{down} knockout. Once @{down} is gone, @{up} makes no difference, so @{up} acts through @{down}.
          - title: Find what the downstream protein does
            text: |
              @{role}
          - title: Find the sign of the link between them
            text: |
              @{link}
        takeaway: In a pathway of switches, a double knockout looks like the knockout of the downstream gene.
