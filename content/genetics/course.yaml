title: Genetics
field: science
order: 28
areas:
  - id: mendelian-inheritance
    title: Mendelian Inheritance
  - id: beyond-mendel-pedigrees
    title: Beyond Mendel and Pedigrees
    figures: true
  - id: chromosomes-linkage
    title: Chromosomes and Linkage
    figures: true
  - id: dna-replication-expression
    title: DNA Replication and Expression
    figures: true
  - id: mutation-gene-regulation
    title: Mutation and Gene Regulation
  - id: genetic-tools-genomics
    title: Genetic Tools and Genomics
    figures: true
  - id: quantitative-genetics
    title: Quantitative Genetics
  - id: population-genetics
    title: Population Genetics
