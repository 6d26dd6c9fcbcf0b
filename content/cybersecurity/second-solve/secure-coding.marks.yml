agreed:
  - source-of-a-price.2
  - gap-in-a-range-check.2
  - safe-file-lookup.1
  - longest-name.2
  - largest-safe-count.1
  - parameterized-call.1
  - quote-as-data.2
  - choosing-a-sort-column.1
  - web-defenses.1
  - token-with-xss.1
  - missing-owner-check.2
  - check-against-the-request.1
  - key-in-a-repository.1
  - reset-message.1
  - affected-services.1
disagreed: []
flagged: []
