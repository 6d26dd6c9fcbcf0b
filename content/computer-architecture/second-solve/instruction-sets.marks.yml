agreed:
  - trace-four-lines.2
  - which-element.3
  - order-an-update.1
  - follow-a-pointer.3
  - build-a-constant.2
  - branch-around.1
  - countdown-loop.3
  - lost-return-address.1
  - unsigned-bounds-check.2
  - recursive-frames.3
  - decode-registers.1
  - offset-to-a-label.1
  - execute-a-word.1
  - split-store-offset.3
  - branch-target.3
disagreed: []
flagged: []
