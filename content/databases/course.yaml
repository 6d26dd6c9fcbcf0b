title: Databases
field: computing
order: 56
areas:
  - id: relational-model
    title: The Relational Model
  - id: sql-basics
    title: SQL Fundamentals
  - id: sql-advanced
    title: Joins, Groups and Subqueries
  - id: er-design
    title: Entity-Relationship Design
    figures: true
  - id: normalization
    title: Normalization
  - id: storage-indexes
    title: Storage and Indexes
    figures: true
  - id: query-processing
    title: Query Processing
    figures: true
  - id: transactions
    title: Transactions and Recovery
    figures: true
