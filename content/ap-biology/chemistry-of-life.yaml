skills:
  - Explain what water does for living things in terms of hydrogen bonds
  - Identify a macromolecule from its elements and building blocks
  - Predict the products of dehydration synthesis and hydrolysis
  - Link the structure of a carbohydrate or lipid to its job
  - Compare nucleic acids by sugar, base pairing and strand direction
  - Predict how a change to a protein affects its folding and function
lessons:
  - id: water-and-elements
    title: Water and the Elements of Life
    cards:
      - title: Water sticks to itself
        text: |
          Oxygen pulls shared electrons harder than hydrogen does, so each O–H bond is a **polar covalent bond**. The oxygen carries a partial negative charge and each hydrogen a partial positive one.

          A **hydrogen bond** is the much weaker attraction between a hydrogen that is bonded to O or N and another O or N nearby. Carbon and hydrogen share electrons almost equally, so C–H groups are nonpolar and do not attract water in this way.
        figures:
          - alt: Two water molecules. A dashed hydrogen bond joins a partially positive hydrogen of one to the partially negative oxygen of the other.
            diagram: |
              height 120
              circle 0,0 0.55 "O" red fill
              circle 1.5,0 0.38 "H"
              circle -0.38,1.45 0.38 "H"
              line 0.55,0 1.12,0
              line -0.14,0.53 -0.28,1.08
              line 1.88,0 3.85,0 dashed blue
              circle 4.4,0 0.55 "O" red fill
              circle 5.32,1.19 0.38 "H"
              circle 5.32,-1.19 0.38 "H"
              line 4.74,0.43 5.09,0.89
              line 4.74,-0.43 5.09,-0.89
              text 1.6,0.8 "δ+"
              text 3.8,0.85 "δ−"
      - title: What hydrogen bonds do
        text: |
          **Cohesion** is water clinging to water. It holds a column of sap together and gives a pond its **surface tension**. **Adhesion** is water clinging to another polar surface.

          Heat must loosen hydrogen bonds before molecules can speed up, so water has a high **specific heat** $c$. Warming 2 kg by 5 °C takes
          $$q = mc\,\Delta T = 2(4.2)(5) = 42\ \text{kJ}$$
          Evaporation breaks the bonds altogether, and each gram carries off about 2.4 kJ. So evaporating just $42/2.4 = 17.5$ g removes all that heat again.
      - title: Elements give a molecule away
        text: |
          All four classes contain C, H and O. The other elements tell them apart.

          | Class | Built from | Also has |
          |---|---|---|
          | Starch, glycogen | Glucose | Nothing |
          | Fat | Glycerol, fatty acids | Nothing |
          | Protein | Amino acids | N, usually S |
          | DNA, RNA | Nucleotides | N, P |

          A phospholipid is like a fat with one fatty acid replaced by a phosphate-containing head. A cell that runs short of an element cannot build the molecules that need it.
      - title: Reading error bars
        text: |
          A sample mean is only an estimate. Bars of **±2 standard errors (SE)** mark a range that very likely holds the true mean.

          Use this rule of thumb: if two such ranges do not overlap, the difference is statistically significant. If they overlap, the data have not shown a difference. Means of 20 ± 3 and 22 ± 3 overlap widely, while 20 ± 3 and 30 ± 3 are clearly apart.
    problems:
      - id: four-unknown-samples
        title: Naming four purified samples
        skill: 2
        prompt: |
          Four substances are purified from liver cells and analyzed. Match each result to the substance.
        match:
          - left: C, H, O, N and S
            right: An enzyme
            why: Amino groups supply the nitrogen, and cysteine and methionine supply the sulfur.
          - left: C, H, O, N and P
            right: Transfer RNA
            why: Every nucleotide has a nitrogenous base and a phosphate.
          - left: C, H, O in a ratio of 6 to 10 to 5
            right: Glycogen
            why: Linked sugars keep nearly one oxygen for each carbon.
          - left: C, H, O in a ratio of 55 to 104 to 6
            right: A triglyceride
            why: Long hydrocarbon tails leave a fat with very little oxygen.
        steps:
          - title: Look first for sulfur and phosphorus
            text: |
              Both nitrogen-containing samples have one more element. Sulfur is found in two amino acids, so it marks the enzyme, a protein. Phosphorus is in the backbone of every nucleic acid, so it marks the RNA.
          - title: Compare oxygen with carbon in the other two
            text: |
              Glycogen and fat hold the same three elements, so use proportions. One sample has 5 oxygens for 6 carbons. The other has only 6 for 55.
          - title: Relate the proportions to structure
            text: |
              Sugars carry an oxygen on nearly every carbon, so the oxygen-rich sample is glycogen. A triglyceride's three tails are almost all carbon and hydrogen.
        takeaway: Sulfur points to protein, nitrogen with phosphorus to nucleic acid, and scarce oxygen to fat.
      - id: sap-column
        title: An air bubble in a stem
        skill: 1
        prompt: |
          Evaporation from a maple's leaves pulls water up through narrow xylem tubes. After a freeze, an air bubble spans the width of one tube. Its cellulose walls are undamaged and still wet, but water below the bubble stops rising. Which statement best explains this?
        choice:
          right: Hydrogen bonds between water molecules no longer pass the pull downward
          wrong:
            - text: Covalent bonds between water molecules no longer pass the pull downward
              why: Covalent bonds hold the atoms of one molecule together. Neighboring molecules are linked by hydrogen bonds.
            - text: Hydrogen bonds can no longer form between the water and the cellulose walls
              why: That is adhesion. The walls are still wet, so adhesion is working.
            - text: Gas from the bubble dissolves and makes the water molecules nonpolar
              why: Polarity comes from water's own O–H bonds and bent shape, which a dissolved gas does not change.
        steps:
          - title: Ask how a pull at the leaf reaches the root
            text: |
              Each water molecule is hydrogen-bonded to its neighbors. As one leaves the leaf it tugs the next, so the whole column moves like a rope. This is cohesion.
          - title: Use the wet walls to rule out one cause
            text: |
              Water still clings to the polar cellulose, so adhesion has not failed.
          - title: Find what the bubble interrupts
            text: |
              Hydrogen bonds act only between molecules that almost touch. The gap of air cuts the rope, so the water below no longer feels the pull.
        takeaway: Cohesion can carry a pull only through an unbroken column of water.
      - id: camel-heat-storage
        title: Water saved by warming up
        skill: 1
        kind: chain
        variants:
          - {animal: camel, m: 480, dT: 6}
          - {animal: desert antelope, m: 120, dT: 4}
          - {animal: young camel, m: 240, dT: 5}
        let:
          q: m * 3.5 * dT
        prompt: |
          A @{m} kg @{animal} lets its body warm by @{dT} °C during the day instead of sweating that heat away. Its water-rich tissue has a specific heat of 3.5 kJ per kg per °C. Evaporating 1 kg of sweat removes 2400 kJ. What mass of water does the animal save?
        number:
          answer: q / 2400
          decimals: 2
          unit: kg
          slips:
            - value: m * 3.5 / 2400
              why: That counts the heat stored by a rise of only 1 °C. The body warms by @{dT} °C.
            - value: m * dT / 2400
              why: That leaves out the specific heat. Each kilogram stores 3.5 kJ for each degree.
        verify: near(answer * 2400 / m / 3.5, dT)
        steps:
          - title: Find the heat that the body stores
            text: |
              Much of the heat goes into loosening hydrogen bonds, so watery tissue takes in a lot for each degree.
              $$\begin{aligned} q &= mc\,\Delta T \\ &= (@{m})(3.5)(@{dT}) \\ &= @{commas(q)}\ \text{kJ} \end{aligned}$$
          - title: Ask what staying cool would have required
            text: |
              To hold its temperature steady, the animal would have had to lose those @{commas(q)} kJ by evaporation, which breaks hydrogen bonds completely.
          - title: Turn that heat into a mass of sweat
            text: |
              Each kilogram evaporated removes 2400 kJ.
              $$\frac{@{commas(q)}}{2400} = @{fix(q / 2400, 2)}\ \text{kg}$$
        takeaway: Hydrogen bonds let water both store heat with little warming and carry heat away when it evaporates.
      - id: isotope-labels
        title: Where a tracer ends up
        skill: 2
        variants:
          - {src: sulfate containing ³⁵S, el: sulfur, key: prot, where: 'Sulfur is in the R groups of cysteine and methionine. Glucose and the four DNA nucleotides have none.', res: only the protein}
          - {src: phosphate containing ³²P, el: phosphorus, key: dna, where: 'Phosphorus is in the phosphate of every nucleotide. Glucose and the 20 amino acids have none.', res: only the DNA}
          - {src: ammonium containing ¹⁵N, el: nitrogen, key: both, where: 'Nitrogen is in the amino group of every amino acid and the base of every nucleotide. Glucose has none.', res: the protein and the DNA}
          - {src: glucose containing ¹⁴C, el: carbon, key: all, where: 'Carbon forms the skeleton of glucose, of every amino acid and of every nucleotide, and the yeast builds them all from its sugar.', res: all three polymers}
        prompt: |
          Yeast grows for many generations on glucose and mineral salts. Its only source of @{el} is @{src}. Researchers then purify its DNA, its glycogen and a mixture of its proteins. Ignoring groups added to proteins after they are made, which samples contain the isotope?
        choice:
          pick: key
          options:
            - id: prot
              text: Protein only
              why: That is the pattern for sulfur, which is in two amino acids but no DNA nucleotide.
            - id: dna
              text: DNA only
              why: That is the pattern for phosphorus, which is in nucleotides but no amino acid.
            - id: both
              text: Protein and DNA only
              why: That is the pattern for nitrogen, which is in both amino groups and bases but not in glucose.
            - id: all
              text: Protein, DNA and glycogen
              why: Glycogen is made only of carbon, hydrogen and oxygen, so it cannot take up this element.
        steps:
          - title: Name the monomer of each polymer
            text: |
              Proteins are chains of amino acids, DNA is a chain of nucleotides, and glycogen is a chain of glucose.
          - title: Look for the labeled element in each monomer
            text: |
              @{where}
          - title: Follow the monomers into the polymers
            text: |
              Cells use an isotope just as they use the ordinary element, so the label appears in @{res}.
        takeaway: A tracer labels exactly those polymers whose monomers contain its element.
      - id: strider-detergent
        title: Insects on polluted water
        skill: 1
        kind: chain
        variants:
          - {c: 20, g: 56, sunk: Only P sinks, safe: Only Q and R sink, res: 'Only P needs more than that, so only P sinks'}
          - {c: 40, g: 44, sunk: Only P and Q sink, safe: Only R sinks, res: 'P and Q need more than that, so both sink, while R is still held up'}
          - {c: 80, g: 32, sunk: All three sink, safe: None of them sinks, res: 'Even R needs more than that, so all three sink'}
        prompt: |
          Three insect species stand on water. Species P sinks when the surface tension is below 62 mN/m, Q below 50 mN/m and R below 38 mN/m. The graph shows the effect of a detergent. What is predicted in a pond with @{c} mg/L of it?
        figures:
          - alt: Surface tension is 72 mN/m with no detergent, 56 at 20 mg/L, 44 at 40 mg/L, 36 at 60 mg/L, 32 at 80 mg/L and 31 at 100 mg/L.
            plot: |
              x 0..100 "Detergent (mg/L)" step=20
              y 20..80 "Surface tension (mN/m)" step=10
              curve 0,72 20,56 40,44 60,36 80,32 100,31
        choice:
          right: '@{sunk}, and surface cohesion is reduced'
          wrong:
            - text: '@{sunk}, and surface cohesion is increased'
              why: Stronger attraction among the surface molecules would raise the surface tension. The graph shows it falling.
            - text: '@{safe}, and surface cohesion is reduced'
              why: That reverses the comparison. A species sinks when it needs more than the @{g} mN/m available.
            - text: '@{safe}, and surface cohesion is increased'
              why: A species sinks when it needs more than the @{g} mN/m available, and a lower tension means weaker cohesion.
        steps:
          - title: Read the curve at the pond's concentration
            text: |
              At @{c} mg/L the surface tension is about @{g} mN/m, down from 72 mN/m in clean water.
          - title: Compare it with what each species needs
            text: |
              The limits are 62, 50 and 38 mN/m, and the surface offers @{g} mN/m. @{res}.
          - title: Explain the change at the molecular level
            text: |
              Surface tension comes from hydrogen bonds among water molecules. Detergent molecules crowd into the surface and take the place of some of that water, so the surface is less cohesive.
        takeaway: Anything that comes between the water molecules at a surface weakens cohesion and lowers surface tension.
      - id: starved-algae
        title: Algae short of one nutrient
        skill: 2
        kind: chain
        prompt: |
          Algae are grown in the light for four days, in either complete medium or medium with no nitrogen source. The graph shows their composition (mean ± 2 SE). Which claim is best supported?
        figures:
          - alt: Percent of dry mass in complete medium and without nitrogen. Protein 50 ± 4 and 20 ± 3. RNA 8 ± 1 and 3 ± 1. Starch 16 ± 4 and 19 ± 4. Fat 10 ± 2 and 42 ± 5.
            plot: |
              categories "Protein" "RNA" "Starch" "Fat"
              y 0..60 "Share of dry mass (%)" step=10
              bars 50 8 16 10 "Complete" error=4,1,4,2
              bars 20 3 19 42 "No nitrogen" error=3,1,4,5
        choice:
          right: Carbon that cannot be built into amino acids or nucleotides goes mainly to fat
          wrong:
            - text: Starved cells hold a significantly larger share of both nitrogen-free storage molecules
              why: Fat rises significantly, but the starch ranges (12 to 20 and 15 to 23) overlap widely.
            - text: RNA falls because its sugar-phosphate backbone cannot be built without nitrogen
              why: RNA does fall, but its nitrogen is in the bases. The backbone has only C, H, O and P.
            - text: Starved cells conserve their remaining nitrogen by storing it in fatty acids
              why: Fatty acids contain only carbon, hydrogen and oxygen, so they cannot store nitrogen.
        steps:
          - title: Decide which differences are significant
            text: |
              The error bars are far apart for protein and RNA, which fall, and for fat, which rises. They overlap for starch, so no change in starch has been shown.
          - title: Ask which molecules need nitrogen
            text: |
              Amino groups and nitrogenous bases do. That accounts for the drop in protein and RNA.
          - title: Follow the carbon
            text: |
              Photosynthesis still supplies C, H and O, which are all that a fat needs. Fat climbs from about 10% to 42% of dry mass, so that is where most of the spare carbon goes.
        takeaway: When an element runs out, cells shift to building molecules that do not contain it.
  - id: polymers-sugars-lipids
    title: Polymers, Sugars and Lipids
    cards:
      - title: One water for each bond
        text: |
          In **dehydration synthesis**, one subunit gives up an –OH and the other an –H. A covalent bond joins them and one water molecule leaves. **Hydrolysis** is the reverse: a water molecule is split, and its –OH and –H cap the two new ends.

          A chain of $n$ monomers has $n - 1$ links. Joining four glucose molecules (180 daltons, or Da, each) releases three waters (18 Da each), so the product's mass is
          $$4(180) - 3(18) = 666\ \text{Da}$$
          In a peptide bond, it is the carboxyl group that gave up the –OH, and the amino group the –H.
      - title: Same sugar, different polymers
        text: |
          Starch, glycogen and cellulose are all made of glucose. Starch and glycogen use **α linkages**, which give coiled chains for storage. Cellulose uses **β linkages**, which give straight chains that hydrogen-bond into strong fibers. An enzyme shaped for one linkage does not fit the other.

          Chains may also **branch**. An unbranched chain has one tip where enzymes add or remove glucose, and each branch adds another such tip.
      - title: Tails decide how lipids pack
        text: |
          A fat (triglyceride) is glycerol joined to three fatty acids. A phospholipid has two fatty acid tails and a polar head, so it forms bilayers in water.

          **Saturated** tails have no C=C bonds. They are straight and pack tightly. Each *cis* double bond in an **unsaturated** tail adds a kink that loosens the packing. So longer tails raise the melting point, and more kinks lower it. Cooling stiffens a membrane, and many organisms respond by making more unsaturated tails.
    problems:
      - id: waters-to-digest
        title: Water used to digest a protein
        skill: 3
        variants:
          - {a: 141, b: 146}
          - {a: 214, b: 450}
          - {a: 96, b: 120}
        let:
          n: 2 * a + 2 * b
        prompt: |
          A protein consists of four unbranched polypeptides: two of @{a} amino acids each and two of @{b} each. No peptide bonds join one chain to another. What happens to water when all of the peptide bonds in one molecule are broken by digestion?
        choice:
          show: '@{abs(it)} molecules are @{it > 0 ? "consumed" : "released"}'
          right: {value: n - 4}
          wrong:
            - value: 4 - n
              why: The count is right, but water is released when the bonds form. Breaking them uses it up.
            - value: n - 1
              why: That treats the protein as one long chain. Each of the four chains has one bond fewer than it has amino acids.
            - value: 1 - n
              why: That describes building one long chain by dehydration, not breaking four chains by hydrolysis.
        verify: answer == 2 * countOf("x > 1", 1, a) + 2 * countOf("x > 1", 1, b)
        steps:
          - title: Name the reaction
            text: |
              Digestion is hydrolysis, which splits one water molecule for each peptide bond that it breaks.
          - title: Count the bonds in each chain
            text: |
              Bonds lie between neighbors, so a chain of @{a} has @{a - 1} and a chain of @{b} has @{b - 1}.
          - title: Total the four chains
            text: |
              There are two chains of each length.
              $$2(@{a - 1}) + 2(@{b - 1}) = @{n - 4}$$
              That many water molecules are consumed.
        takeaway: Hydrolysis uses one water per bond, and the bonds number the monomers minus the chains.
      - id: melting-order
        title: Ranking four fatty acids
        skill: 4
        prompt: |
          The table describes four fatty acids. All the double bonds are *cis*. Put them in order of melting point, **lowest** first.

          | Fatty acid | Carbons | C=C bonds |
          |---|---|---|
          | P | 18 | 0 |
          | Q | 18 | 2 |
          | R | 22 | 0 |
          | S | 18 | 1 |
        order:
          - text: Fatty acid Q
            why: Two kinks make it the hardest to pack, so it melts most easily.
          - text: Fatty acid S
            why: One kink disturbs packing less than two.
          - text: Fatty acid P
            why: It is as long as S but straight, so its chains lie closer together.
          - text: Fatty acid R
            why: It is straight like P and longer, so each chain has more contact with its neighbors.
        steps:
          - title: Link melting to packing
            text: |
              The more closely the tails lie against one another, the more heat it takes to separate them.
          - title: Compare the chains of equal length
            text: |
              P, Q and S all have 18 carbons. Each *cis* bond adds a kink, so Q (two) melts below S (one), which melts below P (none).
          - title: Compare the two straight chains
            text: |
              R has four more carbons than P and so more surface in contact. The order is Q, S, P, R.
        takeaway: Kinks lower a fatty acid's melting point, and length raises it.
      - id: triglyceride-mass
        title: The mass of a fat molecule
        skill: 3
        kind: chain
        variants:
          - {acid: palmitic, M: 256}
          - {acid: oleic, M: 282}
          - {acid: lauric, M: 200}
        prompt: |
          A seed makes a triglyceride from glycerol (92 Da) and one kind of fatty acid, @{acid} acid (@{M} Da). Water has a mass of 18 Da. What is the mass of the triglyceride?
        choice:
          show: '@{it} Da'
          right: {value: 92 + 3 * M - 54}
          wrong:
            - value: 92 + 3 * M
              why: That adds the subunits but forgets the water that leaves as each bond forms.
            - value: 92 + 3 * M + 54
              why: That adds three waters. Water is added in hydrolysis and removed in synthesis.
            - value: 92 + 3 * M - 36
              why: That counts two bonds, as if the three fatty acids formed a chain. Each has its own bond to glycerol.
        verify: (answer + 3 * 18 - 92) / 3 == M
        steps:
          - title: Count the subunits and the bonds
            text: |
              Glycerol has three –OH groups, and each bonds to one fatty acid. That makes four subunits and three bonds.
          - title: Add up the starting materials
            text: |
              One glycerol and three @{acid} acids come to
              $$92 + 3(@{M}) = @{92 + 3 * M}\ \text{Da}$$
          - title: Allow for what dehydration removes
            text: |
              One water leaves for each bond.
              $$@{92 + 3 * M} - 3(18) = @{92 + 3 * M - 54}\ \text{Da}$$
        takeaway: A molecule made by dehydration is lighter than its subunits by one water for each bond.
      - id: two-glucose-polymers
        title: Two polymers and one enzyme
        skill: 4
        kind: chain
        prompt: |
          Polymers X and Y are purified from a plant. Samples are treated with hot acid, which hydrolyzes any link between sugars, or with starch-digesting enzymes from a mammal. The table gives the percentage of each polymer's monomers recovered as free glucose.

          | Treatment | X | Y |
          |---|---|---|
          | Water only | 0 | 0 |
          | Hot acid | 99 | 98 |
          | Enzymes | 96 | 0 |

          Which difference between X and Y best explains the data?
        choice:
          right: Their monomers are joined in different orientations
          wrong:
            - text: They are built from different monosaccharides
              why: Acid turns both almost entirely into glucose, so the monomer is the same.
            - text: The monomers of Y are joined only by hydrogen bonds
              why: Monomers in a polysaccharide are joined covalently. Hydrogen bonds only hold neighboring chains together.
            - text: X is made by dehydration, while Y is made by hydrolysis
              why: Hydrolysis takes polymers apart. Both release glucose when hydrolyzed, so both were built by the reverse reaction.
        steps:
          - title: Use the acid to identify the monomers
            text: |
              Acid breaks every link, and both polymers yield nearly all glucose. They do not differ in what they are made of.
          - title: Use the enzymes to compare the links
            text: |
              An enzyme acts only on a bond that fits its active site. These fit the links of X and none of the links of Y.
          - title: Name the structural difference
            text: |
              The same monomer must be linked with a different geometry. X behaves like starch, with α linkages, and Y like cellulose, with β linkages.
        takeaway: How monomers are linked can matter as much as which monomers they are.
      - id: heavy-water-digestion
        title: Digestion in labeled water
        skill: 3
        kind: chain
        prompt: |
          The dipeptide shown was made by joining the carboxyl group of glycine to the amino group of alanine. An enzyme splits it in water whose oxygen is all the heavy isotope ¹⁸O. Assuming that no other reaction occurs, where is ¹⁸O found in the products?
        figures:
          - alt: Glycylalanine. The C=O carbon of glycine is bonded to the nitrogen of alanine, whose own carboxyl group is free.
            molecule: |
              NCC(=O)NC(C)C(=O)O Alanine (left), glycine (right)
        choice:
          right: In the carboxyl group of glycine only
          wrong:
            - text: In the carboxyl group of alanine only
              why: Alanine's carboxyl group was already free. It takes no part in the bond that is broken.
            - text: In the carboxyl groups of both products
              why: One bond is broken by one water molecule, which has only one oxygen to give.
            - text: In neither of the two amino acids
              why: That treats water as only the solvent. In hydrolysis it is a reactant, and its atoms join the products.
        steps:
          - title: Recall what each side lost when the bond formed
            text: |
              In dehydration synthesis, glycine's carboxyl group gave up –OH and alanine's amino group gave up –H.
          - title: Run the reaction backward
            text: |
              Hydrolysis splits one water molecule and returns those pieces: –OH to glycine's carbon and –H to alanine's nitrogen.
          - title: Follow the oxygen atom
            text: |
              The heavy oxygen travels in the –OH, so it ends up in glycine's restored carboxyl group. Alanine gains only a hydrogen.
        takeaway: In hydrolysis, one product gains water's –OH and the other gains its –H.
      - id: glycogen-branching
        title: Glycogen from a mutant mouse
        skill: 4
        kind: chain
        prompt: |
          Equal masses of glycogen from normal and mutant mice, with molecules of the same average mass, are mixed with an excess of an enzyme that removes glucose units one at a time from the tips of chains. Which feature of the mutant glycogen best explains the graph?
        figures:
          - alt: Normal glycogen releases nearly all its glucose within 15 minutes. Mutant glycogen releases it about four times more slowly but also approaches 100 percent by 60 minutes.
            plot: |
              x 0..60 "Time (min)" step=10
              y 0..120 "Glucose released (%)" ticks=0,25,50,75,100
              fn 100*(1 - exp(-x/3.5)) "Normal" at=12
              fn 100*(1 - exp(-x/14)) "Mutant" dashed at=22
        choice:
          right: It has fewer branch points
          wrong:
            - text: It has more branch points
              why: More branches would give the enzyme more tips to work on, so release would be faster.
            - text: It has fewer glucose units
              why: The samples have equal masses of the same monomer, so they hold the same amount of glucose.
            - text: It has links that the enzyme cannot cut
              why: Then release would stall well short of 100%. The mutant curve reaches the same plateau.
        steps:
          - title: Compare where the curves end
            text: |
              Both approach 100%, so the enzyme can break every link in both samples.
          - title: Compare how they start
            text: |
              The mutant curve is far less steep. The enzyme is in excess, so the rate is set by the number of chain tips available to it.
          - title: Relate tips to structure
            text: |
              The samples have the same number of molecules, and each branch adds a tip. Fewer tips must mean fewer branches.
        takeaway: Branching gives a storage polysaccharide many ends, so its glucose can be released quickly.
      - id: cold-bacteria
        title: A mutant that fails in the cold
        skill: 4
        kind: chain
        prompt: |
          A wild-type bacterium grows at both 37 °C and 15 °C. A mutant grows normally at 37 °C but not at 15 °C. The graph shows their membrane lipids after two hours at each temperature (mean ± 2 SE). Both strains can build fatty acids from the medium into their membranes. Which supplement is most likely to let the mutant grow at 15 °C?
        figures:
          - alt: Percent of tails that are unsaturated. At 37 °C, wild type 22 ± 3 and mutant 20 ± 3. At 15 °C, wild type 55 ± 4 and mutant 21 ± 3.
            plot: |
              categories "37 °C" "15 °C"
              y 0..70 "Unsaturated tails (%)" step=10
              bars 22 55 "Wild type" error=3,4
              bars 20 21 "Mutant" error=3,3
        choice:
          right: Unsaturated fatty acids, to loosen the packing of its tails
          wrong:
            - text: Unsaturated fatty acids, to tighten the packing of its tails
              why: The supplement is right, but kinked tails pack more loosely. Cold has already packed the membrane too tightly.
            - text: Saturated fatty acids, to loosen the packing of its tails
              why: Saturated tails are straight, so they pack closely and would stiffen the membrane further.
            - text: Saturated fatty acids, to tighten the packing of its tails
              why: Tighter packing helps in heat, when a membrane is too fluid. Cold causes the opposite problem.
        steps:
          - title: Find where the strains differ
            text: |
              At 37 °C their error bars overlap. At 15 °C the wild type raises its unsaturated tails to about 55%, while the mutant stays near 21%.
          - title: Explain why that matters in the cold
            text: |
              Cooling lets straight tails pack into a stiff layer in which membrane proteins work poorly. Kinked, unsaturated tails hold their neighbors apart and keep the membrane fluid.
          - title: Supply what the mutant cannot make
            text: |
              Ready-made unsaturated fatty acids would loosen its membrane just as the wild type's own do.
        takeaway: Cells keep their membranes fluid in the cold by using more unsaturated tails.
  - id: nucleic-acids-proteins
    title: Nucleic Acids and Proteins
    cards:
      - title: Strands have a direction
        text: |
          A nucleotide is a sugar, a phosphate and a base. DNA uses deoxyribose and thymine (T), while RNA uses ribose and uracil (U). Each strand runs from a **5′** phosphate end to a **3′** hydroxyl end.

          Paired strands are **antiparallel**. The partner of 5′-AAGC-3′ is 3′-TTCG-5′, which is written 5′-GCTT-3′. Either kind of nucleic acid can be single-stranded or double-stranded, as the genomes of viruses show.
      - title: Pairing fixes the proportions
        text: |
          A pairs with T (or U) through **two** hydrogen bonds, and G pairs with C through **three**. So in any double-stranded molecule A equals T (or U) and G equals C. A single strand need not obey this rule.

          If double-stranded DNA is 10% A, it is also 10% T. The other 80% is split equally, 40% G and 40% C. DNA that is richer in G–C pairs needs a higher temperature to separate its strands.
      - title: Four levels of protein structure
        text: |
          **Primary** structure is the amino acid sequence, held by peptide bonds. **Secondary** structure is helices and sheets, held by hydrogen bonds along the backbone. **Tertiary** structure is the overall fold, set by R groups. **Quaternary** structure joins two or more chains.

          In water, nonpolar R groups cluster inside and polar or charged ones face out. Opposite charges attract and like charges repel. Two cysteines can form a covalent **disulfide bridge**, within a chain or between chains. A substitution does most harm when it changes the kind of R group at a place where the fold relies on it.
    problems:
      - id: rna-probe
        title: Designing an RNA probe
        skill: 5
        variants:
          - {dna: ATGGCA, comp: UACCGU, rna: UGCCAU, asdna: TGCCAT, same: AUGGCA}
          - {dna: CATTAG, comp: GUAAUC, rna: CUAAUG, asdna: CTAATG, same: CAUUAG}
          - {dna: GGATAC, comp: CCUAUG, rna: GUAUCC, asdna: GTATCC, same: GGAUAC}
        prompt: |
          A researcher needs a short piece of **RNA** that will base-pair along the whole of the DNA sequence 5′-@{dna}-3′. Which molecule should she make?
        choice:
          right: 5′-@{rna}-3′
          wrong:
            - text: 5′-@{comp}-3′
              why: Those bases pair only if both strands run the same way. Paired strands are antiparallel.
            - text: 5′-@{asdna}-3′
              why: That would pair, but it uses thymine, the DNA base. RNA has uracil.
            - text: 5′-@{same}-3′
              why: That is an RNA copy of the target, not its complement.
        steps:
          - title: Pair each base with its RNA partner
            text: |
              A takes U, T takes A, G takes C and C takes G. Under @{dna} that gives @{comp}.
          - title: Mark the ends of the new strand
            text: |
              The probe runs opposite to its target, so the base under the target's 5′ end is the probe's 3′ end: 3′-@{comp}-5′.
          - title: Rewrite it from its 5′ end
            text: |
              Reading the same molecule from the other end gives 5′-@{rna}-3′.
        takeaway: To write a partner strand from 5′ to 3′, complement the bases and then reverse them.
      - id: viral-genome-type
        title: What kind of genome a virus has
        skill: 5
        variants:
          - {A: 28, G: 22, C: 22, T: 0, U: 28, key: dsrna}
          - {A: 24, G: 24, C: 19, T: 33, U: 0, key: ssdna}
          - {A: 31, G: 19, C: 31, T: 0, U: 19, key: ssrna}
        prompt: |
          The genome of a newly found virus has this base composition.

          | Base | Percent |
          |---|---|
          | Adenine | @{A} |
          | Cytosine | @{C} |
          | Guanine | @{G} |
          | Thymine | @{T} |
          | Uracil | @{U} |

          Which description of the genome is best supported?
        choice:
          pick: key
          options:
            - id: dsrna
              text: Two paired strands containing ribose
              why: Double-stranded RNA would have uracil, with A equal to U and G equal to C.
            - id: ssrna
              text: One unpaired strand containing ribose
              why: Single-stranded RNA would have uracil, with no reason for A to equal U and G to equal C.
            - id: dsdna
              text: Two paired strands containing deoxyribose
              why: Double-stranded DNA would have thymine, with A equal to T and G equal to C.
            - id: ssdna
              text: One unpaired strand containing deoxyribose
              why: A strand built on deoxyribose is DNA, which would have thymine in place of uracil.
        verify: 'paired = (A == T + U and G == C); answer == (U > 0 ? (paired ? "dsrna" : "ssrna") : (paired ? "dsdna" : "ssdna"))'
        steps:
          - title: Use the bases to identify the sugar
            text: |
              The genome has @{U > 0 ? "uracil and no thymine, so it is RNA and its sugar is ribose" : "thymine and no uracil, so it is DNA and its sugar is deoxyribose"}.
          - title: Compare each base with its partner
            text: |
              Adenine is @{A}% against @{T + U}% for @{U > 0 ? "uracil" : "thymine"}. Guanine is @{G}% against @{C}% for cytosine.
          - title: Decide whether the bases are paired
            text: |
              @{G == C ? "Both pairs match exactly, as they must when every base faces a partner on a second strand." : "Two paired strands would force both comparisons to match. They do not, so the genome is a single strand. A match between bases that do not pair is a coincidence."}
        takeaway: Thymine or uracil tells you the kind of nucleic acid, and equal partners tell you that it is double-stranded.
      - id: unfold-and-refold
        title: An enzyme that recovers
        skill: 6
        prompt: |
          A pure enzyme made of one polypeptide is placed in concentrated urea, which disrupts hydrogen bonds and hydrophobic interactions. The urea is then slowly removed. No other cell components are present.

          | Stage | Helix content | Activity |
          |---|---|---|
          | Before urea | 40% | 100% |
          | In urea | 2% | 0% |
          | Urea removed | 39% | 96% |

          Which conclusion do the results best support?
        choice:
          right: The amino acid sequence is enough to determine the fold
          wrong:
            - text: Urea breaks peptide bonds, which re-form when it is removed
              why: Peptide bonds are covalent. Loose amino acids could not rejoin in the right order without a ribosome and mRNA.
            - text: The enzyme's activity depends on its quaternary structure
              why: Quaternary structure needs two or more chains, and this enzyme has one.
            - text: Urea alters the tertiary but not the secondary structure
              why: Helices are secondary structure, and they fall from 40% to 2% in urea.
        steps:
          - title: Work out what urea destroys
            text: |
              The helices vanish and so does the activity. The chain has lost its secondary and tertiary structure.
          - title: Work out what is left
            text: |
              Urea does not break covalent peptide bonds, so the primary structure survives.
          - title: Explain the recovery
            text: |
              The chain regains its helices and 96% of its activity with nothing else in the tube to guide it. The instructions for folding must lie in the sequence itself.
        takeaway: Denaturing leaves the primary structure intact, and the primary structure directs the fold.
      - id: strand-separation-curves
        title: Heating two DNA samples
        skill: 5
        kind: chain
        variants:
          - {lo: 18, hi: 31, ask: Q}
          - {lo: 20, hi: 33, ask: P}
          - {lo: 16, hi: 29, ask: Q}
        let:
          own: 'ask == "Q" ? lo : hi'
          other: 'ask == "Q" ? hi : lo'
        prompt: |
          Two double-stranded DNA samples of equal length are heated in the same buffer. Adenine makes up @{lo}% of the bases in one and @{hi}% in the other, but the labels have been lost. From the graph, what percentage of the bases in sample @{ask} is guanine?
        figures:
          - alt: Two S-shaped curves. Half of sample P has separated into single strands at 84 °C, and half of sample Q at 95 °C.
            plot: |
              x 75..105 "Temperature (°C)" step=5
              y 0..100 "Strands separated (%)" step=25
              fn 100/(1 + exp(-(x - 84)/1.3)) "P" at=84
              fn 100/(1 + exp(-(x - 95)/1.3)) "Q" dashed at=95
        choice:
          show: '@{it}%'
          right: {value: 50 - own}
          wrong:
            - value: 50 - other
              why: That swaps the samples. More adenine means more A–T pairs, which separate at a lower temperature.
            - value: 100 - 2 * own
              why: That is guanine and cytosine together. Guanine is half of it.
            - value: 100 - 2 * other
              why: That is guanine plus cytosine, and for the other sample.
        verify: '2 * answer + 2 * (ask == "Q" ? min(lo, hi) : max(lo, hi)) == 100'
        steps:
          - title: Relate the curves to the kinds of base pair
            text: |
              G–C pairs, with three hydrogen bonds, make a more stable helix than A–T pairs, with two. Q needs the higher temperature, so Q is richer in G–C and P is richer in A–T.
          - title: Give the sample its label back
            text: |
              Sample @{ask} must be the one with @{own}% adenine. Pairing makes it @{own}% thymine too.
          - title: Share out the remaining bases
            text: |
              What is left is split equally between G and C.
              $$\frac{100 - 2(@{own})}{2} = @{50 - own}$$
              Guanine is @{50 - own}% of the bases.
        takeaway: The DNA that separates at the higher temperature has more G and C, and so less A and T.
      - id: counting-subunits
        title: Taking a protein apart
        skill: 6
        kind: chain
        variants:
          - {whole: 120, det: 60, red: 30, key: pairs}
          - {whole: 160, det: 40, red: 40, key: loose}
          - {whole: 100, det: 100, red: 25, key: tied}
        prompt: |
          A protein is built from identical polypeptides. A detergent disrupts all of its noncovalent interactions, and a reducing agent breaks disulfide bridges. Neither breaks peptide bonds. The table gives the mass of the particles found after each treatment.

          | Treatment | Mass (kDa) |
          |---|---|
          | None | @{whole} |
          | Detergent | @{det} |
          | Detergent and reducer | @{red} |

          Which model of the protein fits the data?
        choice:
          pick: key
          options:
            - id: pairs
              text: Four chains, bridged into two pairs
              why: Then detergent alone would give particles of half the original mass.
            - id: loose
              text: Four chains, with no bridges between them
              why: Then detergent alone would free single chains, and the reducer would make no further difference.
            - id: tied
              text: Four chains, all connected by bridges
              why: Then detergent alone would leave the mass unchanged, since it cannot break covalent bonds.
            - id: two
              text: Two chains, connected by a bridge
              why: Two chains would each be half of the whole. The smallest particles are a quarter of it.
        verify: 'whole / red == 4 and answer == (det == red ? "loose" : det == whole ? "tied" : "pairs")'
        steps:
          - title: Count the chains from the harshest treatment
            text: |
              With both reagents, nothing holds one chain to another, so one chain is @{red} kDa. The protein has $@{whole}/@{red} = 4$ of them.
          - title: See what survives the detergent alone
            text: |
              Only covalent bridges can keep chains together in detergent. The number of chains in each particle is then $@{det}/@{red} = @{det / red}$.
          - title: Assemble the model
            text: |
              @{key == "pairs" ? "Bridges tie the chains in twos, and weaker R-group interactions hold the two pairs together." : key == "loose" ? "The chains come apart without any reducer, so only noncovalent R-group interactions hold them together." : "All four chains stay together until the reducer is added, so disulfide bridges connect them all."}
        takeaway: A treatment that separates subunits reveals the kind of bond that held them together.
      - id: second-site-rescue
        title: Two substitutions in one enzyme
        skill: 6
        kind: chain
        prompt: |
          Researchers change the amino acids at positions 42 and 187 of an enzyme. Aspartate (Asp) and glutamate (Glu) have negatively charged R groups. Lysine (Lys) and arginine (Arg) have positively charged ones. Leucine (Leu) is nonpolar.

          | Position 42 | Position 187 | Activity |
          |---|---|---|
          | Asp (normal) | Lys (normal) | 100% |
          | Lys | Lys | 4% |
          | Asp | Asp | 5% |
          | Lys | Asp | 91% |

          Which untested version is likely to be the most active?
        choice:
          right: Arg at 42 and Glu at 187
          wrong:
            - text: Glu at 42 and Asp at 187
              why: Glu resembles the normal Asp, but both positions are now negative and repel, as in the version with 5% activity.
            - text: Arg at 42 and Lys at 187
              why: Keeping the normal Lys does not help when its partner is positive too, as the version with 4% activity shows.
            - text: Asp at 42 and Leu at 187
              why: It changes only one position, but nonpolar Leu has no charge to attract Asp, so the link is lost.
        steps:
          - title: Rewrite the table as charges
            text: |
              The active versions are negative with positive (100%) and positive with negative (91%). The inactive ones have two like charges.
          - title: Explain how two harmful changes can cancel
            text: |
              Neither position needs one particular amino acid. They need opposite charges, so the two R groups must meet in the folded protein and form an ionic bond, although they are far apart in the sequence.
          - title: Look for a version that keeps that bond
            text: |
              Arg is positive and Glu is negative, so that pair can still attract and hold the tertiary structure in place.
        takeaway: A substitution is tolerated when it preserves the R-group interaction that the fold depends on.
