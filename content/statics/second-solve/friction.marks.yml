agreed:
  - rank-friction-forces.1
  - crate-on-a-slanted-rope.1
  - hold-a-crate-on-a-chute.2
  - level-push-up-a-ramp.2
  - slab-under-a-tied-block.1
  - highest-safe-push.1
  - tilting-truck-bed.3
  - pulling-on-a-top-corner.2
  - steepest-wedge-that-stays.2
  - driving-a-leveling-wedge.2
  - rope-over-a-fixed-pipe.1
  - screw-jack-torque.3
  - turns-around-a-bollard.2
  - double-threaded-clamp.1
  - torque-of-a-belt-drive.2
disagreed: []
flagged: []
