title: Computer Networks
field: computing
order: 55
areas:
  - id: layers-performance
    title: Layers, Delay and Throughput
    figures: true
  - id: application-layer
    title: Application Layer
  - id: reliable-transport
    title: Transport and Reliable Delivery
    figures: true
  - id: tcp
    title: TCP and Congestion Control
    figures: true
  - id: ip-addressing
    title: IP Addressing and Forwarding
  - id: routing
    title: Routing
    figures: true
  - id: link-layer
    title: Link Layer and LANs
    figures: true
  - id: wireless-physical
    title: Physical and Wireless Links
    figures: true
