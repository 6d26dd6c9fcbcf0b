title: Organic Chemistry
field: science
order: 26
areas:
  - id: structure-bonding-acidity
    title: Structure, Bonding and Acidity
    figures: true
  - id: alkanes-stereochemistry
    title: Alkanes and Stereochemistry
    figures: true
  - id: substitution-elimination
    title: Substitution and Elimination
    figures: true
  - id: alkenes-alkynes-radicals
    title: Alkenes, Alkynes and Radicals
    figures: true
  - id: alcohols-ethers-spectra
    title: Alcohols, Ethers and Spectra
    figures: true
  - id: conjugation-aromatics
    title: Conjugation and Aromatics
    figures: true
  - id: carbonyl-compounds
    title: Carbonyl Compounds
    figures: true
  - id: enolates-amines-biomolecules
    title: Enolates, Amines, Biomolecules
    figures: true
