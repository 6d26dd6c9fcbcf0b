agreed:
  - two-tanks.1
  - missing-self.1
  - changing-a-class-default.1
  - paying-between-objects.3
  - shared-list-attribute.1
  - serial-numbers.3
  - methods-for-a-playlist.1
  - equal-points.1
  - inherited-method-calls-override.2
  - forgotten-parent-setup.1
  - chained-custom-operator.1
  - three-levels-of-super.1
  - two-bookmarks.3
  - generator-sequence.3
  - after-the-last-item.1
  - after-the-last-item.2
  - after-the-last-item.3
  - lazy-messages.1
  - next-inside-a-loop.1
disagreed:
  - question: resuming-after-break.3
    finding: Answered 20; the key was 24.
    resolution: The solver's answer was wrong and the key is right, since the loop itself takes 16 before it breaks, so next(g) is 20 and the new generator adds 4.
flagged: []
