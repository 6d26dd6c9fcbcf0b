agreed:
  - keys-of-a-room.1
  - four-new-employees.1
  - change-that-dangles.1
  - replace-a-department.1
  - count-the-superkeys.3
  - select-then-project.1
  - four-set-results.1
  - project-too-soon.1
  - difference-from-sizes.1
  - project-a-difference.1
  - natural-join-count.1
  - join-along-a-foreign-key.1
  - accidental-shared-column.1
  - bought-only-tea.1
  - passed-every-course.1
disagreed: []
flagged: []
