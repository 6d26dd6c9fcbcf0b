agreed:
  - house-outline.3
  - leaning-parallelogram.3
  - sail-height.1
  - l-shaped-fence.1
  - area-from-perimeter.1
  - pond-edge.3
  - pizza-area.2
  - area-from-a-tape.1
  - wheel-turns.2
  - dry-corners.3
  - crate-volume.1
  - unfolded-box.2
  - open-planter.2
  - water-depth.1
  - packing-blocks.2
disagreed: []
flagged: []
