title: Cybersecurity
field: computing
order: 57
areas:
  - id: principles
    title: Security Principles and Threats
  - id: cryptography
    title: Cryptography
  - id: authentication
    title: Authentication
  - id: access-control
    title: Access Control
  - id: secure-coding
    title: Secure Coding
  - id: network-defense
    title: Network Defense
    figures: true
  - id: incident-response
    title: Incident Response
  - id: risk
    title: Risk and Resilience
