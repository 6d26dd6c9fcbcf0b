skills:
  - Explain a property of water by its hydrogen bonds
  - Use pH to compare how acidic two fluids are
  - Recognize a biomolecule from its subunits and its behavior
  - Count the water that is released as a polymer is built
  - Predict a fat's melting point from the shape of its tails
  - Work out which level of a protein's structure has been disturbed
lessons:
  - id: water-and-ph
    title: Water and pH
    cards:
      - title: A molecule with charged ends
        text: |
          Inside a water molecule, **covalent bonds** join two hydrogens to one oxygen. Oxygen pulls the shared electrons toward itself, so it is slightly negative (δ−) and the hydrogens are slightly positive (δ+). The molecule is **polar**.

          A hydrogen of one molecule is therefore attracted to the oxygen of another. This **hydrogen bond** is far weaker than a covalent bond. Melting and boiling break hydrogen bonds but leave each molecule whole.
        figures:
          - alt: A dashed line joins a slightly positive hydrogen of one water molecule to the slightly negative oxygen of a second.
            diagram: |
              height 120
              circle 0,0 0.5 "O" red fill
              circle 1.4,0 0.36 "H"
              circle -0.35,-1.36 0.36 "H"
              line 0.5,0 1.04,0
              line -0.13,-0.48 -0.26,-1.01
              line 1.76,0 3.7,0 dashed blue
              circle 4.2,0 0.5 "O" red fill
              circle 5.06,1.1 0.36 "H"
              circle 5.06,-1.1 0.36 "H"
              line 4.51,0.39 4.84,0.82
              line 4.51,-0.39 4.84,-0.82
              text 1.5,0.8 "δ+"
              text 3.6,0.8 "δ−"
      - title: Many weak bonds add up
        text: |
          Water clings to itself (**cohesion**), which gives it a strong surface, and to other polar materials (**adhesion**), which lets it creep up narrow spaces.

          Separating its molecules takes a lot of energy. So water warms slowly, boils at a high temperature, and carries heat away when it evaporates.

          In ice, hydrogen bonds lock the molecules into an open lattice with more empty space than the liquid has. Ice floats, and shelters the water below it.
      - title: Each pH unit is a factor of ten
        text: |
          **pH** measures the concentration of hydrogen ions (H⁺). At pH 7, which is neutral, it is $10^{-7}$ mol/L. At pH 3 it is $10^{-3}$ mol/L, which is far more. So a **lower** pH means **more** H⁺ and a more acidic fluid.

          Vinegar at pH 3 and coffee at pH 5 are two units apart, so the vinegar has
          $$10 \times 10 = 100$$
          times the concentration of H⁺.
    problems:
      - id: four-water-effects
        title: Four things that water does
        skill: 1
        prompt: |
          Match each observation to the way in which hydrogen bonds cause it.
        match:
          - left: A spider walks across a pond
            right: They link surface molecules
            why: Cohesion among the molecules at the surface resists being pushed apart.
          - left: Water creeps up a cotton thread
            right: They form with another material
            why: Water adheres to the polar cellulose of the cotton.
          - left: A panting dog cools down
            right: They absorb heat as they break
            why: Each molecule that evaporates takes the energy to break free from the dog's tongue.
          - left: Ice floats on a lake
            right: They hold molecules farther apart
            why: The open lattice makes ice less dense than liquid water.
        steps:
          - title: Pick out the cases in which water changes state
            text: |
              On the dog's tongue water evaporates, which takes heat to break its hydrogen bonds. In the lake it freezes, and the bonds fix the molecules in a roomy lattice.
          - title: In the other two, ask what the water clings to
            text: |
              Under the spider's feet, water holds on to other water. In the thread, it holds on to the cotton fibers.
          - title: Name the two kinds of clinging
            text: |
              Water to water is cohesion, which supports the spider. Water to cotton is adhesion, which draws it up the thread.
        takeaway: To explain what water does, ask whether hydrogen bonds are forming, holding or breaking.
      - id: rank-by-acidity
        title: Ranking four fluids
        skill: 2
        variants:
          - {a: Lemon juice, pa: 2.3, b: Tomato juice, eb: 4, c: Milk, pc: 6.7, d: Pancreatic juice, ed: 8}
          - {a: Stomach fluid, pa: 1.8, b: Lysosome fluid, eb: 5, c: Saliva, pc: 6.8, d: Seawater, ed: 8}
        prompt: |
          A laboratory reports some results as a pH and others as a concentration of H⁺ in mol/L.

          | Fluid | Result |
          |---|---|
          | @{c} | pH @{pc} |
          | @{d} | $10^{-@{ed}}$ mol/L |
          | @{a} | pH @{pa} |
          | @{b} | $10^{-@{eb}}$ mol/L |

          Put the fluids in order, **most acidic** first.
        order:
          - text: '@{a}'
            why: Its pH of @{pa} is the lowest, so it has the most H⁺.
          - text: '@{b}'
            why: Its concentration corresponds to pH @{eb}, which is above @{pa}.
          - text: '@{c}'
            why: At pH @{pc} it is only slightly acidic.
          - text: '@{d}'
            why: Its concentration corresponds to pH @{ed}, which is on the basic side of neutral.
        verify: 10^(-pa) > 10^(-eb) and 10^(-eb) > 10^(-pc) and 10^(-pc) > 10^(-ed)
        steps:
          - title: Put all four results on one scale
            text: |
              The pH is the exponent with its sign changed. So $10^{-@{eb}}$ mol/L is pH @{eb}, and $10^{-@{ed}}$ mol/L is pH @{ed}.
          - title: Decide which end of the scale is acidic
            text: |
              A more negative exponent means less H⁺. The most acidic fluid is therefore the one with the lowest pH.
          - title: Sort the values
            text: |
              From lowest to highest they are @{pa}, @{eb}, @{pc} and @{ed}.
        takeaway: The lower the pH, the higher the concentration of hydrogen ions.
      - id: ph-ratio
        title: How much more acidic
        skill: 2
        variants:
          - {a: stomach fluid, pa: 2, b: urine, pb: 6}
          - {a: sweat, pa: 4.4, b: blood, pb: 7.4}
          - {a: cola, pa: 2.5, b: tear fluid, pb: 7.5}
        let:
          d: round(pb - pa)
        prompt: |
          A sample of @{a} has a pH of @{pa}, and a sample of @{b} has a pH of @{pb}. How many times as concentrated are the hydrogen ions in the @{a}?
        number:
          answer: 10^d
          slips:
            - value: d
              why: That is the difference in pH. Each of those @{d} units stands for a factor of ten.
            - value: 10 * d
              why: That adds ten for each pH unit. The factors of ten multiply.
        verify: near(pb - log10(answer), pa)
        steps:
          - title: Count the pH units between the samples
            text: |
              The @{a} is lower by $@{pb} - @{pa} = @{d}$ units, so it has more H⁺.
          - title: Recall what one unit means
            text: |
              Each step down the scale multiplies the concentration of H⁺ by 10.
          - title: Apply that factor once for each unit
            text: |
              There are @{d} steps, so there are @{d} factors of ten.
              $$10^@{d} = @{commas(10^d)}$$
        takeaway: A small gap in pH is a large ratio in acidity, since every unit is another factor of ten.
      - id: boiling-points
        title: Three small molecules
        skill: 1
        kind: chain
        prompt: |
          The table compares three substances that are made of small molecules.

          | Substance | Relative mass | Boils at (°C) |
          |---|---|---|
          | CH₄ | 16 | −162 |
          | H₂O | 18 | 100 |
          | H₂S | 34 | −60 |

          Why is water the only one that is liquid at the temperature of a living cell?
        choice:
          right: Its partial charges make its molecules attract one another
          wrong:
            - text: Its molecules are too heavy to escape easily into the air
              why: A molecule of H₂S is nearly twice as heavy, yet it boils 160 °C lower.
            - text: Its covalent bonds must be broken before it can boil
              why: Steam is still H₂O. Boiling separates whole molecules and leaves their covalent bonds intact.
            - text: Its molecules have the most hydrogen atoms to bond with
              why: CH₄ has twice as many. A hydrogen forms a strong hydrogen bond only if it carries a partial charge.
        steps:
          - title: Say what happens when a liquid boils
            text: |
              Whole molecules pull away from their neighbors. A high boiling point means a strong attraction between molecules.
          - title: Test mass and hydrogen count against the table
            text: |
              H₂S is heavier than water, and CH₄ has more hydrogens. Both boil far lower, so neither feature is the cause.
          - title: Look at what only water has
            text: |
              Oxygen pulls on shared electrons much harder than carbon or sulfur does. Only water has partial charges large enough to form strong hydrogen bonds.
        takeaway: Water is a liquid at everyday temperatures because hydrogen bonds hold its small molecules together.
      - id: antacid-ph
        title: The pH after an antacid
        skill: 2
        kind: chain
        variants:
          - {p: 1.5, gone: 99, left: 1, k: 2}
          - {p: 2.2, gone: 90, left: 10, k: 1}
          - {p: 1.8, gone: 99.9, left: 0.1, k: 3}
        prompt: |
          A sample of stomach fluid has a pH of @{p}. An antacid lowers its concentration of hydrogen ions by @{gone}%. What is its new pH?
        number:
          answer: p + k
          slips:
            - value: p - k
              why: The size of the change is right, but removing H⁺ raises the pH.
            - value: p * (1 + gone / 100)
              why: That raises the pH itself by @{gone}%. The percentage applies to the concentration, and pH counts its factors of ten.
        verify: near(100 * (1 - 10^(-answer) / 10^(-p)), gone)
        steps:
          - title: Find the share of the ions that remains
            text: |
              Removing @{gone}% leaves @{left}%, which is 1 part in @{10^k}.
          - title: Count the factors of ten
            text: |
              Since $@{10^k} = 10^@{k}$, the pH moves by @{plural(k, "unit")}.
          - title: Move in the right direction
            text: |
              Less H⁺ means a higher pH.
              $$@{p} + @{k} = @{p + k}$$
        takeaway: Removing 90% of the hydrogen ions raises the pH by just one unit.
  - id: building-blocks
    title: Building Large Molecules
    cards:
      - title: Four families of molecule
        text: |
          **Carbohydrates** such as starch are chains of simple sugars, which carry an oxygen on nearly every carbon. **Proteins** are chains of amino acids, each with an amino group (–NH₂) and a carboxyl group (–COOH) on the same carbon. **Nucleic acids** are chains of nucleotides, each made of a sugar, a phosphate and a nitrogen-containing base.

          **Fats** are made of glycerol and three fatty acids. A fatty acid is a long chain of carbon and hydrogen with one –COOH, so fats do not mix with water.
        figures:
          - alt: The amino acid alanine has an amino group, a carboxyl group and a one-carbon side chain on a central carbon.
            molecule: |
              CC(N)C(=O)O Alanine, an amino acid
      - title: Joining releases water
        text: |
          Small subunits (**monomers**) are joined into a **polymer** by **dehydration**: each new bond releases one H₂O. Digestion does the reverse, adding water back to split each bond (**hydrolysis**).

          A chain has one bond fewer than it has monomers. Two glucose molecules, each C₆H₁₂O₆, form one bond and lose one water. The product, maltose, has $24 - 2 = 22$ hydrogens and $12 - 1 = 11$ oxygens, so it is C₁₂H₂₂O₁₁.
      - title: Identifying an unknown
        text: |
          A polymer can be identified by what it breaks into. Starch and cellulose give only glucose, which has just carbon, hydrogen and oxygen. Proteins give up to 20 kinds of amino acid, all with nitrogen and two with sulfur. DNA gives four kinds of nucleotide, all with nitrogen and phosphorus. A fat has the same three elements as a sugar, but far less oxygen.
    problems:
      - id: subunit-to-product
        title: What a small molecule can build
        skill: 3
        variants:
          - {smi: 'NC(CO)C(=O)O', look: 'A central carbon carries an NH2 group, a COOH group and a short side chain that ends in OH.', key: enz, clue: 'One carbon carries both an –NH₂ group and a –COOH group.', name: an amino acid, res: 'Amino acids are joined into proteins, and a digestive enzyme is a protein.'}
          - {smi: 'OCC1OC(O)C(O)C(O)C1O', look: 'A ring of five carbons and one oxygen carries four OH groups and one CH2OH group.', key: cel, clue: 'There is no nitrogen, and each of the six carbons is bonded to an oxygen.', name: a simple sugar, res: 'Sugars are joined into polysaccharides, and cellulose is one of those.'}
          - {smi: 'CCCCCCCCCC(=O)O', look: 'An unbranched chain of ten carbons ends in a COOH group and has no other oxygen.', key: fat, clue: 'A long chain of carbon and hydrogen has oxygen only in the –COOH at one end.', name: a fatty acid, res: 'Three fatty acids are joined to glycerol to make a fat.'}
        prompt: |
          In this drawing, each corner or bare line end is a carbon atom, and hydrogens on carbon are not shown. Which product is built directly from subunits of this kind?
        figures:
          - alt: '@{look}'
            molecule: |
              @{smi}
        choice:
          pick: key
          options:
            - id: enz
              text: A digestive enzyme
              why: That is a protein. Its subunits all have an amino group, and this molecule has no nitrogen.
            - id: cel
              text: A cellulose fiber
              why: Cellulose is built from rings of glucose. This molecule has a –COOH group and no ring.
            - id: fat
              text: A storage fat
              why: A fat is built from glycerol and long hydrocarbon tails, and this molecule is neither.
            - id: dna
              text: A strand of DNA
              why: Each subunit of DNA has a phosphate and a base, and this molecule has neither.
        steps:
          - title: Look at where the oxygen and any nitrogen lie
            text: |
              @{clue}
          - title: Name the kind of subunit
            text: |
              That arrangement is the mark of @{name}.
          - title: Find the product in the same family
            text: |
              @{res}
        takeaway: The groups on a small molecule tell you which family of large molecules it can build.
      - id: waters-from-a-chain
        title: Water made along with a protein
        skill: 4
        variants:
          - {name: glucagon, n: 29, c: 10}
          - {name: lysozyme, n: 129, c: 5}
          - {name: myoglobin, n: 153, c: 4}
        prompt: |
          A molecule of @{name} is a single chain of @{n} amino acids. How many water molecules are released in forming all the bonds between amino acids in @{c} molecules of it?
        number:
          answer: c * (n - 1)
          slips:
            - value: c * n
              why: That counts one water for each amino acid. Water comes from the bonds, and each chain has one bond fewer.
            - value: c * n - 1
              why: That joins all the amino acids into one long chain. They form @{c} separate chains.
        verify: answer == countOf(f(x) = mod(x, n) != 0, 1, c * n)
        steps:
          - title: Count the bonds in one chain
            text: |
              Every amino acid but the last is joined to the next, so there are $@{n} - 1 = @{n - 1}$ bonds.
          - title: Turn bonds into water
            text: |
              Each bond forms by dehydration, so one chain releases @{n - 1} water molecules.
          - title: Scale up to all the chains
            text: |
              The @{c} molecules are not bonded to one another.
              $$@{c} \times @{n - 1} = @{c * (n - 1)}$$
        takeaway: Count the links, not the beads, because each link releases one water.
      - id: digest-an-unknown
        title: Naming a substance from its pieces
        skill: 3
        kind: chain
        variants:
          - {kinds: '4', els: 'C, H, O, N, P', wet: 'Yes', key: na, one: 'It contains nitrogen, so it is not a fat or starch.', two: 'It has phosphorus, and there are just four kinds of subunit. Those are the four nucleotides.', res: a nucleic acid}
          - {kinds: '4', els: 'C, H, O', wet: 'Only one kind', key: fat, one: 'It has no nitrogen, so it is not a protein or a nucleic acid.', two: 'One product dissolves, as glycerol does. The other three are oily, like three different fatty acids.', res: a fat}
          - {kinds: '18', els: 'C, H, O, N, S', wet: 'Most kinds', key: pro, one: 'It contains nitrogen, so it is not a fat or starch.', two: 'Only amino acids come in as many as 18 kinds, and two of them contain sulfur.', res: a protein}
          - {kinds: '1', els: 'C, H, O', wet: 'Yes', key: carb, one: 'It has no nitrogen, so it is not a protein or a nucleic acid.', two: 'A fat would give glycerol and oily fatty acids. One soluble product means a chain of a single sugar.', res: a polysaccharide}
        prompt: |
          A pure substance from a seed is broken into its subunits by hydrolysis.

          | Test | Result |
          |---|---|
          | Elements present | @{els} |
          | Kinds of subunit | @{kinds} |
          | Subunits dissolve well in water | @{wet} |

          What was the substance?
        choice:
          pick: key
          options:
            - id: na
              text: A nucleic acid
              why: Every nucleotide has a phosphate, and this substance has no phosphorus.
            - id: fat
              text: A fat
              why: A fat has only C, H and O, and gives glycerol along with fatty acids that do not dissolve.
            - id: pro
              text: A protein
              why: '@{key == "na" ? "Proteins do contain nitrogen, but they give many kinds of amino acid, and none of the 20 has phosphorus." : "Every amino acid contains nitrogen, and this substance has none."}'
            - id: carb
              text: A polysaccharide
              why: Starch or cellulose would give just one kind of subunit, glucose, and this substance gives @{kinds}.
        steps:
          - title: Use the elements to rule out two families
            text: |
              @{one}
          - title: Use the subunits to choose between the other two
            text: |
              @{two}
          - title: Rebuild the original molecule
            text: |
              Hydrolysis only undoes the bonds between subunits. Joining these again would give @{res}.
        takeaway: Nitrogen separates proteins and nucleic acids from fats and starch, and the subunits settle the rest.
      - id: sugar-chain-formula
        title: The formula of a short sugar chain
        skill: 4
        kind: chain
        variants:
          - {n: 3}
          - {n: 5}
          - {n: 4}
        prompt: |
          Glucose is C₆H₁₂O₆. An enzyme joins @{n} glucose molecules end to end in an open chain. What is the formula of the product?
        choice:
          show: '$\mathrm{C}_{@{it[1]}}\mathrm{H}_{@{it[2]}}\mathrm{O}_{@{it[3]}}$'
          right: {value: '[6 * n, 10 * n + 2, 5 * n + 1]'}
          wrong:
            - value: '[6 * n, 12 * n, 6 * n]'
              why: That keeps every atom of the @{n} sugars, but each bond releases a water molecule.
            - value: '[6 * n, 10 * n, 5 * n]'
              why: That removes @{n} waters, one for each sugar. The chain has only @{n - 1} bonds.
            - value: '[6 * n, 12 * n - 2, 6 * n - 1]'
              why: That removes one water for the whole chain, but each of the @{n - 1} bonds releases its own.
        verify: answer == iterate(f(x) = x + [6, 12, 6] - [0, 2, 1], [6, 12, 6], n - 1)
        steps:
          - title: Total the atoms in the separate sugars
            text: |
              Together, @{n} glucose molecules have @{6 * n} carbons, @{12 * n} hydrogens and @{6 * n} oxygens.
          - title: Count the water that leaves
            text: |
              A chain of @{n} has @{n - 1} bonds. The @{n - 1} waters carry off @{2 * (n - 1)} hydrogens and @{n - 1} oxygens.
          - title: Subtract those atoms
            text: |
              No carbon is lost. The chain keeps $@{12 * n} - @{2 * (n - 1)} = @{10 * n + 2}$ hydrogens and $@{6 * n} - @{n - 1} = @{5 * n + 1}$ oxygens.
        takeaway: A polymer's formula is the sum of its monomers minus one H₂O for each bond.
      - id: chains-from-water
        title: Chain length from a water count
        skill: 4
        kind: chain
        variants:
          - {N: 600, W: 588}
          - {N: 1000, W: 975}
          - {N: 960, W: 952}
        prompt: |
          In a model of starch synthesis, @{N} glucose molecules are all used up in making unbranched, open chains of equal length. The process releases @{W} water molecules. How many glucose units are in each chain?
        number:
          answer: N / (N - W)
          slips:
            - value: N - W
              why: That is the number of chains. The @{N} glucose units are shared among them.
            - value: W / (N - W)
              why: That is the number of bonds in each chain, which is one fewer than its glucose units.
        verify: near((N / answer) * (answer - 1), W)
        steps:
          - title: Compare monomers with bonds in a single chain
            text: |
              However long it is, each chain releases one water fewer than it has glucose units.
          - title: Use the shortfall to count the chains
            text: |
              The waters fall short of the glucose by $@{N} - @{W} = @{N - W}$. Each chain accounts for one of those, so there are @{N - W} chains.
          - title: Share the glucose among them
            text: |
              The chains are equally long.
              $$\frac{@{N}}{@{N - W}} = @{N / (N - W)}$$
          - title: Check the water
            text: |
              Each chain has @{W / (N - W)} bonds, and $@{N - W} \times @{W / (N - W)} = @{W}$.
        takeaway: The number of monomers minus the number of waters released is the number of chains.
  - id: fats-and-proteins
    title: The Shapes of Fats and Proteins
    cards:
      - title: Straight tails pack tightly
        text: |
          A **saturated** fatty acid has no carbon-carbon double bonds (C=C). Its straight tail lies close against its neighbors, so it takes more heat to melt. In an **unsaturated** one, each *cis* double bond makes a bend that spoils the packing and lowers the melting point. That is why butter is solid in a kitchen while olive oil is liquid.

          A saturated fatty acid has twice as many hydrogens as carbons, as in C₁₄H₂₈O₂. Each C=C removes two, so C₁₄H₂₆O₂ has one.
      - title: Four levels of a protein
        text: |
          **Primary** structure is the sequence of amino acids, joined by strong covalent peptide bonds. **Secondary** structure is the local coils (helices) and sheets, held by hydrogen bonds along the backbone. **Tertiary** structure is the overall fold of one chain, held by attractions and bridges between its side chains. **Quaternary** structure is the way that two or more chains fit together.
      - title: Unfolding is not digesting
        text: |
          Heat or a change of pH can break the weak attractions that hold a protein in shape. The protein is then **denatured** and stops working, but its peptide bonds survive. A fried egg white has lost its fold and kept its sequence.

          To find what a treatment did, test each level separately. Are the chains still together? Is each still compact? Are the helices there? Is each chain still its full length?
    problems:
      - id: rank-cooking-fats
        title: Fats in a cooling kitchen
        skill: 5
        variants:
          - {P: [50, 45, 5], Q: [10, 15, 75], R: [85, 13, 2], S: [10, 80, 10], a: R, b: P, c: S, d: Q}
          - {P: [12, 76, 12], Q: [80, 17, 3], R: [12, 20, 68], S: [45, 47, 8], a: Q, b: S, c: P, d: R}
        prompt: |
          Four fats have tails of about the same length. The table gives the percentage of tails with each number of *cis* double bonds.

          | Fat | None | One | Two |
          |---|---|---|---|
          | P | @{P[1]} | @{P[2]} | @{P[3]} |
          | Q | @{Q[1]} | @{Q[2]} | @{Q[3]} |
          | R | @{R[1]} | @{R[2]} | @{R[3]} |
          | S | @{S[1]} | @{S[2]} | @{S[3]} |

          All four are melted, then cooled slowly. Put them in the order in which they turn solid.
        order:
          - text: Fat @{a}
            why: Most of its tails are straight, so it sets while it is still warm.
          - text: Fat @{b}
            why: About half of its tails are bent, so it must be cooler before they pack.
          - text: Fat @{c}
            why: Most of its tails have one bend.
          - text: Fat @{d}
            why: Most of its tails have two bends, so it stays liquid the longest.
        steps:
          - title: Link the order of setting to melting point
            text: |
              As the temperature falls, it reaches the highest melting point soonest. That belongs to the fat whose tails pack best.
          - title: Compare the shares of straight tails
            text: |
              Fat @{a} has the most tails with no double bond, followed by @{b}. The other two are tied.
          - title: Break the tie with the number of bends
            text: |
              Most tails in @{c} have one bend, while most in @{d} have two. So @{d} packs worst and sets last.
        takeaway: The more cis double bonds a fat has, the colder it must be to turn solid.
      - id: four-treatments
        title: Four ways to alter a protein
        skill: 6
        prompt: |
          Match each event to the level of protein structure that it changes most directly.
        match:
          - left: Pepsin cuts peptide bonds
            right: Primary
            why: Peptide bonds hold the amino acids in their sequence.
          - left: Steam lets hair's helices stretch out
            right: Secondary
            why: A helix is a local coil, held by hydrogen bonds along the backbone.
          - left: Two distant side chains of one chain part
            right: Tertiary
            why: Attractions between side chains hold a single chain in its overall fold.
          - left: Hemoglobin's four chains drift apart
            right: Quaternary
            why: This level exists only where separate chains fit together.
        steps:
          - title: Find the event that breaks the chain itself
            text: |
              Only pepsin cuts the backbone, so only pepsin changes the primary structure.
          - title: Find the event that involves several chains
            text: |
              Hemoglobin's chains can separate while each stays folded. That is a loss of quaternary structure.
          - title: Sort the two changes within one chain
            text: |
              A helix is a local pattern of the backbone, so it is secondary. A contact between distant side chains belongs to the overall fold, so it is tertiary.
        takeaway: Each level of protein structure is defined by what is being held to what.
      - id: double-bonds-from-formula
        title: Reading a fatty acid's formula
        skill: 5
        kind: chain
        variants:
          - {c: 18, h: 32, mp: 69}
          - {c: 20, h: 32, mp: 75}
          - {c: 18, h: 30, mp: 69}
        let:
          k: (2 * c - h) / 2
        prompt: |
          The saturated fatty acid $\mathrm{C}_{@{c}}\mathrm{H}_{@{2 * c}}\mathrm{O}_2$ melts at @{mp} °C. Another unbranched fatty acid is $\mathrm{C}_{@{c}}\mathrm{H}_{@{h}}\mathrm{O}_2$, and its C=C bonds are all *cis*. How many C=C bonds does it have, and where should it melt?
        choice:
          show: '@{it[1]} bonds, and @{it[2] == 1 ? "above" : "below"} @{mp} °C'
          right: {value: '[k, 0]'}
          wrong:
            - value: '[k, 1]'
              why: Double bonds are stronger, but melting does not break them. Their bends weaken the contact between molecules.
            - value: '[2 * k, 0]'
              why: That counts one double bond for each missing hydrogen. Each takes a hydrogen from both of its carbons.
            - value: '[2 * k, 1]'
              why: Each double bond removes two hydrogens, not one, and bent tails are easier to melt, not harder.
        verify: 'h + 2 * answer[1] == 2 * c and answer[2] == 0'
        steps:
          - title: Compare the hydrogen counts
            text: |
              The two chains are equally long, but the second has $@{2 * c} - @{h} = @{2 * k}$ fewer hydrogens.
          - title: Turn missing hydrogens into double bonds
            text: |
              To form a C=C, two neighboring carbons each give up one hydrogen. So there are $@{2 * k}/2 = @{k}$ double bonds.
          - title: Predict how the tails pack
            text: |
              With @{k} bends, the tails cannot lie closely side by side. Less heat separates them, so the melting point is far below @{mp} °C.
        takeaway: At a given length, fewer hydrogens mean more double bonds, and cis double bonds lower the melting point.
      - id: what-was-lost
        title: Diagnosing an inactive enzyme
        skill: 6
        kind: chain
        variants:
          - {fold: 'Yes', hel: 45, key: q, two: 'Each chain is still compact, so its tertiary structure survives.', three: 'The helices are unchanged and each chain still has 330 amino acids, so the secondary and primary levels are intact.'}
          - {fold: 'No', hel: 45, key: qt, two: 'The chains are no longer compact, so the tertiary structure is lost too.', three: 'The helices are unchanged and each chain still has 330 amino acids, so the secondary and primary levels are intact.'}
          - {fold: 'No', hel: 0, key: qts, two: 'The chains are no longer compact, so the tertiary structure is lost too.', three: 'The helices have gone, which is a loss of secondary structure. Each chain still has 330 amino acids, so no peptide bond has broken.'}
        prompt: |
          An enzyme made of four identical chains stops working after a treatment.

          | Feature | Before | After |
          |---|---|---|
          | Chains per particle | 4 | 1 |
          | Each chain keeps its compact fold | Yes | @{fold} |
          | Share in helices | 45% | @{hel}% |
          | Amino acids per chain | 330 | 330 |

          Which levels of structure do the data show to be disrupted?
        choice:
          pick: key
          options:
            - id: q
              text: Quaternary only
              why: The chains did separate, but each has also lost its own compact fold.
            - id: qt
              text: Quaternary and tertiary only
              why: '@{key == "q" ? "Each separated chain keeps its compact fold, so the tertiary level is intact." : "The helices have also vanished, and they are secondary structure."}'
            - id: qts
              text: Every level except primary
              why: The share of the chain in helices is still 45%, so the secondary level is intact.
            - id: all
              text: Every level including primary
              why: Smaller particles need not mean cut chains. Each chain still has all 330 of its amino acids.
        steps:
          - title: Check whether the chains are still together
            text: |
              Each particle has gone from four chains to one, so the quaternary structure is lost.
          - title: Check the overall shape of a single chain
            text: |
              @{two}
          - title: Check the local coils and the backbone
            text: |
              @{three}
        takeaway: A protein can lose its higher levels of structure while the lower ones remain.
      - id: trans-fat
        title: Same formula, different melting point
        skill: 5
        kind: chain
        prompt: |
          Three fatty acids each have 18 carbons. Oleic and elaidic acid have the same formula, with the double bond at the same place in the chain.

          | Acid | C=C bonds | Melts at (°C) |
          |---|---|---|
          | Stearic | None | 69 |
          | Elaidic | One *trans* | 44 |
          | Oleic | One *cis* | 13 |

          Which conclusion about elaidic acid do the data best support?
        choice:
          right: Its tail is straighter than that of oleic acid
          wrong:
            - text: Its tail is more sharply bent than that of oleic acid
              why: A sharper bend would spoil the packing further and put its melting point below 13 °C.
            - text: Its tail holds more hydrogen than that of oleic acid
              why: More hydrogen would raise the melting point, but these two acids have the same formula.
            - text: Its double bond takes more heat to break apart
              why: Melting only separates whole molecules. No double bond breaks in either acid.
        steps:
          - title: Find the comparison with only one difference
            text: |
              Elaidic and oleic acid have the same atoms and one double bond each. Only the shape around that bond differs.
          - title: Read the melting points as a measure of packing
            text: |
              Elaidic acid melts $44 - 13 = 31$ °C higher, so its molecules lie closer together.
          - title: Use the saturated acid as a guide to shape
            text: |
              The straight tails of stearic acid pack best of all. Elaidic acid behaves more like it, so a *trans* bond must bend a tail less than a *cis* bond does.
        takeaway: It is the bend in a tail, more than the double bond itself, that keeps an oil liquid.
