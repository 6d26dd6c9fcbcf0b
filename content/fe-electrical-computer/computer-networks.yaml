skills:
  - Compare network types and topologies by reach, links and fault tolerance
  - Place protocols, devices and overhead in the OSI and TCP/IP layers
  - Find the addresses and sizes of IPv4 subnets
  - Work out how switches and routers forward traffic
  - Apply firewall rules and choose intrusion detection or prevention
  - Choose tests and controls for confidentiality, integrity and availability
lessons:
  - id: topologies-and-layers
    title: Topologies and Layers
    cards:
      - title: Reach and shape
        text: |
          A personal area network (PAN) spans a few meters, a local one (LAN) a building, a metropolitan one (MAN) a city, and a wide one (WAN) a region or more.

          For $n$ nodes, a **tree** or **star** has $n - 1$ links and one path between any pair, so every link is critical. A **ring** has $n$ links and two paths. A **full mesh** has $n(n - 1)/2$ links, which is 10 for five nodes. A link can fail without splitting the network only if it lies on a loop.
      - title: Availability of a path
        text: |
          A link's **availability** is the probability that it is working. With independent failures, a path works only if all its links do, so multiply their availabilities. Separate paths fail together only if each one fails, so multiply their probabilities of being down.

          Two 0.9 links in series give $0.9^2 = 0.81$. The same two in parallel are both down with the probability $0.1^2 = 0.01$, so their availability is 0.99.
      - title: Layers and headers
        text: |
          | OSI layer | Job | Examples |
          |---|---|---|
          | 5 to 7 | Serve programs | HTTP, DNS |
          | 4 Transport | Reach a port | TCP, UDP |
          | 3 Network | Cross networks | IP, router |
          | 2 Data link | Cross one link | MAC, switch |
          | 1 Physical | Send bits | Cable, hub |

          TCP/IP merges layers 5 to 7 into one application layer. Each layer wraps what it gets from the layer above. A link's **MTU** is the largest IP packet that it carries, counting the IP header but not the frame's own fields. With an MTU of 300 bytes and two 20-byte headers, 260 bytes are data.
    problems:
      - id: networks-by-reach
        title: Naming networks by their reach
        skill: 1
        kind: recall
        prompt: |
          An electric utility operates the four networks below. Match each one to its type.
        match:
          - left: A meter paired with a technician's phone
            right: PAN
            why: It joins one person's devices over a few meters.
          - left: Consoles on the control room's switches
            right: LAN
            why: It stays within one building.
          - left: A fiber ring linking one city's depots
            right: MAN
            why: It joins sites that are some kilometers apart in one urban area.
          - left: Leased lines to plants in three states
            right: WAN
            why: It crosses a whole region on a carrier's circuits.
        steps:
          - title: Estimate the span of each network
            text: |
              The names describe distance, not the medium or the topology. These four span roughly a meter, tens of meters, ten kilometers and hundreds of kilometers.
          - title: Name them from smallest to largest
            text: |
              The scale runs personal, local, metropolitan, wide. So the paired meter is a PAN, the control room a LAN, the city ring a MAN and the leased lines a WAN.
          - title: Check against who provides the links
            text: |
              The two short networks need only the utility's own equipment. Crossing a city or a state takes rights of way or a carrier, which is typical of a MAN or WAN.
        takeaway: A network's type is set by the area that it covers.
      - id: fields-on-the-wire
        title: The parts of a frame in order
        skill: 2
        prompt: |
          A short, unencrypted web request fits in one Ethernet frame. Put these parts in the order in which they are transmitted.
        order:
          - text: Destination MAC address
            why: The frame's header is the outermost wrapper, so a switch can read it at once.
          - text: Destination IP address
            why: The IP header begins the frame's payload.
          - text: Destination TCP port
            why: The TCP header begins the IP packet's payload.
          - text: Name of the requested page
            why: The HTTP message is the payload of the TCP segment.
          - text: Frame check sequence
            why: Ethernet's CRC is a trailer, computed from the bytes that precede it.
        steps:
          - title: Assign each part to its layer
            text: |
              The page name is application data. The port belongs to the transport layer, and the IP address to the network layer. The MAC address and the check sequence both belong to the data link layer.
          - title: Wrap the data from the top layer down
            text: |
              Each layer puts its header in front of what it receives. The header added last is therefore sent first: Ethernet, then IP, then TCP, then the request.
          - title: Place the trailer
            text: |
              The check sequence is calculated as the frame goes out, so it follows everything else.
        takeaway: On the wire, lower-layer headers come first and the link's error check comes last.
      - id: layer-at-fault
        title: Finding the layer at fault
        skill: 2
        variants:
          - {key: net, case: 'A workstation exchanges files with hosts on its own subnet, but cannot reach any other subnet, even by numeric address. Its neighbors on the same switch have no such trouble.', works: 'Local file transfers show that the cable, the framing and the transport software all work.', cause: 'Only traffic that needs a router fails, which points to a wrong default gateway. Routing belongs to the network layer.'}
          - {key: app, case: 'A workstation can open a remote web page by its IP address, but not by its name. The name server replies promptly, with an address that is out of date.', works: 'A page loads from a remote address, and the name server replies, so the four lower layers all work.', cause: 'The fault is in the content of a DNS record. DNS deals in IP addresses, but it is an application-layer service.'}
          - {key: link, case: 'Two controllers on one switch have different IP addresses, and each works alone. With both connected, the switch keeps moving one entry of its forwarding table between their two ports.', works: 'Each controller works alone, so its cable and software are sound, and their IP addresses do not clash.', cause: 'A switch indexes its table by MAC address, so the two must share one. MAC addressing belongs to the data link layer.'}
        prompt: |
          @{case} At which OSI layer is the fault most likely to be?
        choice:
          pick: key
          options:
            - id: link
              text: Data link layer
              why: A framing or MAC fault would also upset local traffic, and here frames are being delivered.
            - id: net
              text: Network layer
              why: IP addresses are mentioned, but nothing shows a packet being routed wrongly.
            - id: tr
              text: Transport layer
              why: A transport fault would affect particular ports or connections, and this one does not depend on the port.
            - id: app
              text: Application layer
              why: The trouble affects every program alike, so it lies below them.
        steps:
          - title: Rule out what is shown to work
            text: |
              @{works}
          - title: Find the function that is failing
            text: |
              @{cause}
          - title: Confirm it with one more observation
            text: |
              @{key == "net" ? "Comparing this workstation's gateway setting with a neighbor's should show the difference." : key == "app" ? "Correcting the record should restore the page by name, with no change to any address or route on the workstation." : "Giving one controller a new MAC address should steady the table, with no change to either IP address."}
        takeaway: Use what still works to clear layers, then ask which layer owns the function that fails.
      - id: ring-to-mesh
        title: Upgrading a ring to a full mesh
        skill: 1
        variants:
          - {n: 8, k: 3}
          - {n: 6, k: 4}
          - {n: 10, k: 2}
        let:
          N: n + k
          L: N * (N - 1) / 2
        prompt: |
          A ring of point-to-point, full-duplex links joins @{n} sites. The owner adds @{k} more sites and wants a full mesh among all of them, keeping every existing link. How many new links are needed?
        number:
          answer: L - n
          slips:
            - value: L
              why: That is the size of the whole mesh, but @{n} of its links already exist.
            - value: 2 * L - n
              why: That counts each link from both of its ends. One full-duplex link serves a pair.
            - value: L - n + 1
              why: That credits the ring with @{n - 1} links, as for a chain. One more closes the loop.
        verify: answer + n == sumOf(f(j) = j - 1, 1, n + k)
        steps:
          - title: Count the links in the finished mesh
            text: |
              Each of the @{N} sites connects to @{N - 1} others, and each link has two ends.
              $$\frac{(@{N})(@{N - 1})}{2} = @{L}$$
          - title: Count the links already in place
            text: |
              In a ring, every site has one link to the next, so there are @{n}.
          - title: Build only what is missing
            text: |
              Each ring link joins a pair that the mesh needs anyway.
              $$@{L} - @{n} = @{L - n}$$
        takeaway: A full mesh has one link for every pair of nodes.
      - id: worst-link-failure
        title: The worst single link failure
        skill: 1
        kind: chain
        prompt: |
          Every node in the network shown can relay traffic, and every link works in both directions. One link fails. In the worst case, how many pairs of nodes can no longer communicate?
        figures:
          - alt: The links are AB, AC, BC, CD, DE, DF, EG, FG and GH.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0.5!"]; B [pos="0,-0.5!"]; C [pos="0.6,0!"]; D [pos="1.3,0!"]
                E [pos="1.85,0.5!"]; F [pos="1.85,-0.5!"]; G [pos="2.4,0!"]; H [pos="3.1,0!"]
                A -- B -- C -- A; C -- D -- E -- G -- F -- D; G -- H
              }
        choice:
          right: 15 pairs
          wrong:
            - text: 7 pairs
              why: That cuts off H alone. Another link also lies on no loop, and it separates more pairs.
            - text: 3 pairs
              why: That counts the nodes on the smaller side of the break. Each of them loses five partners.
            - text: 16 pairs
              why: That would need the network to split four and four, and no single link does that.
        run:
          python: |
            links = "AB AC BC CD DE DF EG FG GH".split()
            worst = 0
            for cut in links:
                seen = {"A"}
                for _ in range(8):
                    for l in links:
                        if l != cut and seen & set(l):
                            seen |= set(l)
                worst = max(worst, len(seen) * (8 - len(seen)))
            print(worst, "pairs")
        steps:
          - title: Set aside the links that lie on loops
            text: |
              If a link of the triangle ABC or of the ring DEGF fails, traffic goes around the other way. That leaves only CD and GH.
          - title: See how each remaining link splits the network
            text: |
              Losing GH leaves groups of 7 nodes and 1. Losing CD leaves A, B and C on one side, and 5 nodes on the other.
          - title: Count the pairs that straddle each break
            text: |
              A lost pair has one node on each side. That gives $7 \times 1 = 7$ for GH and $3 \times 5 = 15$ for CD, which is the worst.
        takeaway: A link that lies on no loop is a single point of failure for every pair of nodes that it separates.
      - id: ring-downtime
        title: Downtime between two nodes of a ring
        skill: 1
        kind: chain
        variants:
          - {n: 6, k: 2, p: 0.98}
          - {n: 8, k: 3, p: 0.99}
          - {n: 7, k: 2, p: 0.97}
        let:
          u1: 1 - p^k
          u2: 1 - p^(n - k)
        prompt: |
          A ring of @{n} nodes can route traffic in either direction. Each link has an availability of @{p}, links fail independently, and nodes do not fail. Two nodes are @{k} links apart by the shorter way. In a year of 8,760 hours, the expected time for which they cannot communicate is most nearly:
        choice:
          show: '@{commas(it, 1)} h'
          right: {value: 8760 * u1 * u2}
          wrong:
            - value: 8760 * u1
              why: That is the downtime of the shorter path alone. Traffic can go the other way around.
            - value: 8760 * (1 - p)^2
              why: That treats each path as a single link. Any one of a path's links can break it.
            - value: 8760 * (1 - p^n - n * p^(n - 1) * (1 - p))
              why: That counts every case of two or more failed links. Failures that all lie on one path leave the other working.
        verify: up(s) = sumOf(b(j) = mod(floor(s / 2^j), 2), 0, n - 1); cut(s) = mod(s, 2^k) != 2^k - 1 and floor(s / 2^k) != 2^(n - k) - 1; near(answer / 8760, sum(map(filter(0:(2^n - 1), cut), w(s) = p^up(s) * (1 - p)^(n - up(s)))))
        steps:
          - title: Find the chance that each path is broken
            text: |
              The two ways around have @{k} and @{n - k} links. A path is broken unless all of its links work.
              $$1 - @{p}^@{k} \approx @{fix(u1, 5)}$$
              $$1 - @{p}^@{n - k} \approx @{fix(u2, 5)}$$
          - title: Require both to be broken at once
            text: |
              The paths share no link, so they fail independently.
              $$\begin{aligned} U &= (@{fix(u1, 5)})(@{fix(u2, 5)}) \\ &\approx @{sig(u1 * u2, 4)} \end{aligned}$$
          - title: Turn the probability into hours
            text: |
              The nodes are cut off for that fraction of the year.
              $$(@{sig(u1 * u2, 4)})(8760) \approx @{fix(8760 * u1 * u2, 1)}\ \text{h}$$
        takeaway: A ring offers two series paths in parallel, so multiply their unavailabilities.
      - id: transfer-with-overhead
        title: Transfer time with protocol overhead
        skill: 2
        kind: chain
        variants:
          - {F: 67, R: 10, mtu: 576}
          - {F: 365, R: 100, mtu: 1500}
          - {F: 48, R: 10, mtu: 1000}
        let:
          d: mtu - 40
          N: F * 1e6 / d
          t0: 8 * F / R
        prompt: |
          A @{F} MB file (1 MB = $10^6$ bytes) is sent by TCP over a @{R} Mbit/s Ethernet link whose MTU is set to @{commas(mtu)} bytes. The TCP and IP headers are 20 bytes each. Ethernet's header, trailer, preamble and gap take 38 byte times per frame. With full frames sent back to back and none lost, the transfer time is most nearly:
        choice:
          show: '@{fix(it, 1)} s'
          right: {value: t0 * (mtu + 38) / d}
          wrong:
            - value: t0
              why: That sends only the file's own bytes, with no headers or framing.
            - value: t0 * mtu / d
              why: That stops at the IP packet. Ethernet's 38 byte times lie outside the MTU and must be added.
            - value: t0 * (mtu + 78) / d
              why: That adds the TCP and IP headers on top of the MTU, which already includes them.
        verify: near(answer * R * 1e6 / 8 - F * 1e6, ceil(F * 1e6 / (mtu - 20 - 20)) * (20 + 20 + 38))
        steps:
          - title: Find the file data in each frame
            text: |
              The MTU limits the IP packet, which contains both the IP and TCP headers. That leaves $@{mtu} - 40 = @{d}$ bytes.
          - title: Count the frames
            text: |
              Each one carries that much of the file.
              $$\frac{@{F} \times 10^6}{@{d}} = @{commas(N)}$$
          - title: Find how long they occupy the link
            text: |
              The link layer wraps each packet, so a frame takes $@{mtu} + 38 = @{mtu + 38}$ byte times of 8 bits each.
              $$\frac{(@{commas(N)})(@{mtu + 38})(8)}{@{R} \times 10^6} \approx @{fix(t0 * (mtu + 38) / d, 1)}\ \text{s}$$
        takeaway: Transport and network headers come out of the MTU, while link framing is added outside it.
  - id: subnets-and-forwarding
    title: Subnets and Forwarding
    cards:
      - title: Prefixes and blocks
        text: |
          An IPv4 address has 32 bits, written as four octets. The prefix /$p$ fixes the first $p$, which leaves a block of $2^{32 - p}$ addresses. The first names the network and the last is its broadcast address, so **two fewer** are usable by hosts.

          A block starts at a multiple of its own size. For 10.0.0.77/28, the size is 16, so the block runs from .64 to .79. In a dotted mask, 256 minus the last nonzero octet is the block's step in that octet. When subnets differ in size, round each one up to a power of two.
      - title: Switches learn
        text: |
          A switch records each frame's **source** MAC address against the port where it arrived. It then looks up the **destination**. If that is known on another port, the frame goes only there. If it is known on the arrival port, the frame is dropped. If it is unknown or a broadcast, the frame is flooded to all the other ports.

          Each switch or router port bounds a **collision domain**, whereas a hub and everything on it share one. Only routers, or VLANs, divide **broadcast domains**. So three PCs on one switch make three collision domains and one broadcast domain.
      - title: Routers choose
        text: |
          A router compares a packet's destination with every entry in its table. Among those that match, the **longest prefix** wins, wherever it is listed. The default route, /0, matches everything. So 10.1.2.3 follows 10.1.0.0/16 rather than 10.0.0.0/8.

          A link-state protocol such as OSPF builds the table from the paths of **least total cost**, which need not have the fewest hops. To find them, repeatedly take the cheapest node not yet settled, and see whether going through it lowers the cost to its neighbors.
    problems:
      - id: count-domains
        title: Collision and broadcast domains
        skill: 4
        variants:
          - {a: 6, b: 4, h: 3}
          - {a: 8, b: 5, h: 4}
          - {a: 5, b: 2, h: 6}
        let:
          c: a + b + 3
        prompt: |
          A router has two Ethernet ports, each cabled to its own switch. The first switch also connects to @{a} PCs. The second also connects to @{b} PCs and to a hub, which serves @{h} more PCs. There are no VLANs, and all links are half duplex. How many collision domains and broadcast domains are there?
        choice:
          show: '@{it[1]} collision, @{it[2]} broadcast'
          right: {value: '[c, 2]'}
          wrong:
            - value: '[c + h, 2]'
              why: That gives each PC on the hub its own collision domain. A hub repeats every signal, so they share one with its uplink.
            - value: '[c - 2, 2]'
              why: That misses the two links between the router and the switches, each of which is a collision domain.
            - value: '[c, 3]'
              why: That gives the hub its own broadcast domain, but a switch passes broadcasts to and from it.
        verify: cables = 2 + a + b + 1 + h; answer[1] == cables - h and answer[2] == 2
        steps:
          - title: Count the first switch's ports in use
            text: |
              Each switch port bounds one collision domain. The @{a} PCs and the router link make @{a + 1}.
          - title: Count the second switch's ports in use
            text: |
              The hub and all its PCs hang on a single port. With the @{b} PCs and the router link, that makes @{b + 2}.
              $$@{a + 1} + @{b + 2} = @{c}$$
          - title: Find where broadcasts stop
            text: |
              Switches and hubs pass broadcasts on, and the router does not. Its two ports give two broadcast domains.
        takeaway: Switch ports divide collision domains, and router ports divide broadcast domains.
      - id: equal-subnet-count
        title: How many equal subnets fit
        skill: 3
        variants:
          - {p: 20, H: 127}
          - {p: 19, H: 63}
          - {p: 18, H: 255}
        let:
          h: ceil(log2(H + 2))
        prompt: |
          The block 172.20.64.0/@{p} is to be divided into subnets of equal size. Each must have at least @{H} usable host addresses. What is the greatest possible number of subnets?
        number:
          answer: 2^(32 - p - h)
          slips:
            - value: 2^(33 - p - h)
              why: That uses blocks of @{2^(h - 1)}, which have only @{2^(h - 1) - 2} usable addresses after the network and broadcast addresses.
        verify: each = 2^(32 - p) / answer; each - 2 >= H and each / 2 - 2 < H
        steps:
          - title: Find the host bits that a subnet needs
            text: |
              With its network and broadcast addresses, it needs @{H + 2} addresses. That just exceeds @{2^(h - 1)}, so it takes @{h} host bits.
          - title: Find the bits left for numbering subnets
            text: |
              The prefix and the host bits both come out of 32.
              $$32 - @{p} - @{h} = @{32 - p - h}$$
          - title: Count their combinations
            text: |
              Each pattern of those bits names one subnet.
              $$2^@{32 - p - h} = @{2^(32 - p - h)}$$
        takeaway: Add the two reserved addresses before rounding a subnet up to a power of two.
      - id: last-usable-host
        title: The last host in a subnet
        skill: 3
        variants:
          - {c: 77, d: 130, mk: 248}
          - {c: 149, d: 20, mk: 240}
          - {c: 201, d: 66, mk: 252}
        let:
          w: 256 - mk
          lo: floor(c / w) * w
          hi: lo + w - 1
        prompt: |
          A host has the address 10.40.@{c}.@{d} and the subnet mask 255.255.@{mk}.0. What is the highest address that can be given to a host on the same subnet?
        choice:
          show: '10.40.@{it[1]}.@{it[2]}'
          right: {value: '[hi, 254]'}
          wrong:
            - value: '[hi, 255]'
              why: That has every host bit set, so it is the subnet's broadcast address.
            - value: '[c, 254]'
              why: That treats the mask as 255.255.255.0. This subnet spans @{w} values of the third octet.
            - value: '[c + w - 1, 254]'
              why: That starts the block at the host's own @{c}. A block starts at a multiple of its size.
        verify: 256 * answer[1] + answer[2] + 1 == bitOr(256 * c + d, 65535 - 256 * mk)
        steps:
          - title: Find the block size from the mask
            text: |
              The mask ends inside the third octet, where subnets step by $256 - @{mk} = @{w}$.
          - title: Find the block that holds this host
            text: |
              The multiple of @{w} at or below @{c} is @{lo}. So the subnet runs from 10.40.@{lo}.0 to 10.40.@{hi}.255.
          - title: Step back from the end
            text: |
              The block's final address is reserved for broadcasts, so the highest host is 10.40.@{hi}.254.
        takeaway: Find a subnet's limits in the octet where its mask ends.
      - id: switch-learning-trace
        title: Frames sent by a learning switch
        skill: 4
        kind: chain
        variants:
          - {n: 6}
          - {n: 8}
          - {n: 12}
        prompt: |
          An Ethernet switch has @{n} active ports and an empty address table. Hosts A and B share a hub on port 1, host C is on port 2, and host D is on port 3. These unicast frames are sent, in order, and there is no other traffic.

          1. A to C
          2. C to D
          3. B to A
          4. A to D
          5. D to B

          How many frames does the switch transmit in all, counting each copy on each port?
        choice:
          show: '@{it}'
          right: {value: 3 * (n - 1) + 1}
          wrong:
            - value: 2 * (n - 1) + 2
              why: That has the switch learning D from frame 2. It learns only source addresses, so frame 4 is flooded too.
            - value: 3 * (n - 1) + 2
              why: That forwards frame 3, but A is known to be on the port where that frame arrived, so it is dropped.
            - value: 3 * n + 1
              why: That floods to all @{n} ports. A switch never sends a frame back through its arrival port.
        run:
          python: |
            port = dict(A=1, B=1, C=2, D=3)
            table, sent = {}, 0
            for s, d in ["AC", "CD", "BA", "AD", "DB"]:
                table[s] = port[s]
                outs = {table[d]} if d in table else set(range(1, @{n} + 1))
                sent += len(outs - {port[s]})
            print(sent)
        steps:
          - title: Track which hosts the switch knows
            text: |
              A host enters the table only when it sends. So A is learned from frame 1, C from frame 2 and B from frame 3, but D not until frame 5.
          - title: Decide what happens to each frame
            text: |
              A flood goes to the @{n - 1} other ports. Frame 3 needs no forwarding, because the hub has already delivered it.

              | Frame | Action | Copies |
              |---|---|---|
              | A to C | Flood | @{n - 1} |
              | C to D | Flood | @{n - 1} |
              | B to A | Drop | 0 |
              | A to D | Flood | @{n - 1} |
              | D to B | Port 1 | 1 |
          - title: Total the copies
            text: |
              There are three floods and one directed frame.
              $$3(@{n - 1}) + 1 = @{3 * (n - 1) + 1}$$
        takeaway: A switch keeps flooding frames for a host until that host sends something.
      - id: reroute-after-failure
        title: A new route after a link fails
        skill: 4
        kind: chain
        prompt: |
          The routers shown run a link-state protocol, and each link's cost is the same in both directions. The link between C and E fails. After the network converges, what are A's next hop and total cost to F?
        figures:
          - alt: The link costs are AB 5, AC 2, BC 2, BD 3, CD 7, CE 3, DE 1, DF 6 and EF 2.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="0.9,0.65!"]; C [pos="0.9,-0.65!"]
                D [pos="2.2,0.65!"]; E [pos="2.2,-0.65!"]; F [pos="3.1,0!"]
                A -- B [label=5]; A -- C [label=2]; B -- C [label=2]; B -- D [label=3]; C -- D [label=7]
                C -- E [label=3]; D -- E [label=1]; D -- F [label=6]; E -- F [label=2]
              }
        choice:
          right: Next hop C, cost 10
          wrong:
            - text: Next hop B, cost 11
              why: That takes the direct link to B, at a cost of 5. Reaching B through C costs only 4.
            - text: Next hop C, cost 12
              why: That goes straight from C to D, at a cost of 7. Going through B costs only 5.
            - text: Next hop B, cost 14
              why: That is the best of the paths with the fewest hops, but the protocol minimizes total cost.
        run:
          python: |
            cost = dict(AB=5, AC=2, BC=2, BD=3, CD=7, DE=1, DF=6, EF=2)
            cost.update({k[::-1]: v for k, v in list(cost.items())})
            def paths(p, c):
                if p[-1] == "F":
                    yield c, p
                for k, v in cost.items():
                    if k[0] == p[-1] and k[1] not in p:
                        yield from paths(p + k[1], c + v)
            c, p = min(paths("A", 0))
            print(f"Next hop {p[1]}, cost {c}")
        steps:
          - title: Settle the routers nearest to A
            text: |
              C is the cheapest, at 2. Through C, router B costs $2 + 2 = 4$, which beats the direct link's 5.
          - title: Extend the cheapest paths
            text: |
              D costs $4 + 3 = 7$ through B, against $2 + 7 = 9$ straight from C. With its link to C gone, E is best reached through D, at $7 + 1 = 8$.
          - title: Reach the destination and trace back
            text: |
              F costs $8 + 2 = 10$ through E, against $7 + 6 = 13$ from D. The path is A, C, B, D, E, F, so the next hop is C.
        takeaway: Link-state routing takes the lowest total cost, however many hops that needs.
      - id: longest-prefix-match
        title: Choosing among overlapping routes
        skill: 4
        kind: chain
        variants:
          - {c: 110, d: 9, key: two}
          - {c: 107, d: 200, key: three}
          - {c: 113, d: 40, key: one}
          - {c: 130, d: 104, key: four}
        prompt: |
          A router has this forwarding table.

          | Destination | Port |
          |---|---|
          | 172.16.64.0/18 | 1 |
          | 172.16.96.0/20 | 2 |
          | 172.16.104.0/22 | 3 |
          | 0.0.0.0/0 | 4 |

          Through which port does it send a packet addressed to 172.16.@{c}.@{d}?
        choice:
          pick: key
          shuffle: false
          options:
            - id: one
              text: Port 1
              why: 'The /18 covers third octets from 64 to 127. @{c > 127 ? "This address lies beyond it." : "It matches, but being listed first does not beat a longer prefix."}'
            - id: two
              text: Port 2
              why: 'The /20 covers third octets from 96 to 111. @{c > 111 ? "This address lies beyond it." : "It matches, but so does the more specific /22."}'
            - id: three
              text: Port 3
              why: The /22 is the longest prefix in the table, but it covers only third octets from 104 to 107.
            - id: four
              text: Port 4
              why: The default route is used only when nothing else matches. An entry matches its whole block, not just the address written.
        verify: 'answer == (bitAnd(c, 252) == 104 ? "three" : bitAnd(c, 240) == 96 ? "two" : bitAnd(c, 192) == 64 ? "one" : "four")'
        steps:
          - title: Turn each prefix into a range
            text: |
              These prefixes end in the third octet, where /$p$ spans $2^{24 - p}$ values.

              | Prefix | Span | Third octet |
              |---|---|---|
              | /18 | 64 | 64 to 127 |
              | /20 | 16 | 96 to 111 |
              | /22 | 4 | 104 to 107 |
          - title: Find every entry that matches
            text: |
              The packet's third octet is @{c}, which lies in @{key == "three" ? "all three ranges" : key == "two" ? "the /18 and /20 ranges" : key == "one" ? "only the /18 range" : "none of these ranges"}. The default route always matches.
          - title: Take the most specific match
            text: |
              The longest matching prefix is @{key == "three" ? "/22, on port 3" : key == "two" ? "/20, on port 2" : key == "one" ? "/18, on port 1" : "/0, on port 4"}.
        takeaway: A router uses the longest prefix among the entries that actually contain the address.
      - id: variable-length-subnets
        title: Packing subnets of different sizes
        skill: 3
        kind: chain
        variants:
          - {P: 31, Q: 200, R: 70}
          - {P: 15, Q: 140, R: 50}
          - {P: 63, Q: 300, R: 100}
        let:
          q: 2^ceil(log2(Q + 2))
          r: 2^ceil(log2(R + 2))
          h: ceil(log2(P + 2))
        prompt: |
          Three LANs need @{P}, @{Q} and @{R} usable host addresses. Each is given the smallest subnet that will do. The subnets are assigned from 10.8.0.0 upward with no gaps, starting with the LAN that has the most hosts and ending with the one that has the fewest. Which subnet does the LAN with @{P} hosts get?
        choice:
          show: '10.8.@{floor(it[1] / 256)}.@{mod(it[1], 256)}/@{it[2]}'
          right: {value: '[q + r, 32 - h]'}
          wrong:
            - value: '[q + r, 33 - h]'
              why: That block has @{2^(h - 1)} addresses, and only @{2^(h - 1) - 2} of them are usable.
            - value: '[q, 32 - h]'
              why: That starts right after the largest subnet, where the LAN with @{R} hosts has already been placed.
            - value: '[q, 33 - h]'
              why: That overlaps the second subnet, and also leaves no room for the network and broadcast addresses.
        verify: 'fit(n) = iterate(f(x) = x - 2 < n ? 2 * x : x, 1, 12); answer[1] - fit(R) == fit(Q) and 2^(32 - answer[2]) == fit(P)'
        steps:
          - title: Size each subnet
            text: |
              Add the two reserved addresses, then round up to a power of two.

              | Hosts | Block | Prefix |
              |---|---|---|
              | @{Q} | @{q} | /@{32 - log2(q)} |
              | @{R} | @{r} | /@{32 - log2(r)} |
              | @{P} | @{2^h} | /@{32 - h} |
          - title: Add up the blocks that come first
            text: |
              Each takes its whole block, whether or not its hosts fill it.
              $$@{q} + @{r} = @{q + r}$$
          - title: Write that offset as an address
            text: |
              Every 256 addresses advance the third octet by one, and $@{q + r} = @{floor((q + r) / 256)} \times 256 + @{mod(q + r, 256)}$. The subnet is 10.8.@{floor((q + r) / 256)}.@{mod(q + r, 256)}/@{32 - h}.
        takeaway: Lay out subnets by their block sizes, not by their host counts.
  - id: network-security
    title: Network Security
    cards:
      - title: Three goals and their tools
        text: |
          **Confidentiality** keeps data secret, **integrity** exposes changes, and **availability** keeps a service running.

          Encryption gives confidentiality; with public keys, encrypt with the **recipient's public** key. A signature, made with the **sender's private** key, shows who sent a message and that it is intact. A message authentication code also exposes tampering, using a shared secret. A plain hash or CRC catches only accidents, since anyone can recompute it. None of these shows that a message is fresh, which takes an authenticated counter or time stamp. Availability comes from redundancy.
      - title: Testing and watching
        text: |
          A **port scan** lists listening services. A **vulnerability scan** compares them with known flaws. A **penetration test** exploits flaws, with permission, to show how far they lead. **Fuzzing** looks for unknown flaws with malformed input.

          An intrusion **detection** system (IDS) only alerts, while a **prevention** system (IPS) sits in line and blocks. Signatures recognize known attacks, and anomaly detection flags departures from normal. When attacks are rare, false alarms dominate: 1% of 10,000 harmless events is 100 alerts, which buries 5 real ones.
      - title: Firewall rules
        text: |
          A packet filter reads its rules from the top and obeys the **first** one that matches in every field. A broad rule therefore hides any narrower rule below it. If "deny 10.0.0.0/8" comes before "allow 10.1.1.0/24", the host 10.1.1.5 is denied. This differs from routing, where the longest prefix wins.

          A packet that matches no rule gets the default action, which should be to deny. Common TCP ports are 22 for SSH, 80 for HTTP and 443 for HTTPS.
    problems:
      - id: choose-security-test
        title: Choosing a security test
        skill: 6
        variants:
          - {key: vuln, need: 'a monthly list of the published flaws and missing patches on its 400 servers, without any flaw being exploited', clue: 'The flaws are already published, and nothing may be exploited.', fit: 'A vulnerability scan checks versions and settings against a database of known flaws, and is cheap enough to repeat monthly.'}
          - {key: pen, need: 'evidence of whether several minor weaknesses can really be combined to get from its guest network to its billing records', clue: 'The weaknesses are known one by one. What is wanted is proof of their combined effect.', fit: 'In a penetration test, authorized testers use one weakness to reach the next and report how far they got.'}
          - {key: fuzz, need: 'to find out whether unexpected message contents can crash the protocol parser that it has just written', clue: 'The code is new, so no list of published flaws covers it, and the concern is how it handles bad input.', fit: 'Fuzz testing feeds the parser a great many malformed messages and watches for failures.'}
        prompt: |
          A company wants @{need}. Which activity best meets that need?
        choice:
          pick: key
          options:
            - id: port
              text: A port scan
              why: That shows which services are listening, but not whether they are flawed.
            - id: vuln
              text: A vulnerability scan
              why: That only lists flaws that are already known, one at a time, without trying them.
            - id: pen
              text: A penetration test
              why: That follows a few attack paths in depth. It does not give the broad, repeatable coverage wanted here.
            - id: fuzz
              text: A fuzz test
              why: That hunts for new input-handling faults in one program, and does not assess a network's known weaknesses.
        steps:
          - title: Pin down the evidence that is wanted
            text: |
              @{clue}
          - title: Find the test that produces it
            text: |
              @{fit}
          - title: Contrast it with the nearest alternative
            text: |
              @{key == "vuln" ? "A port scan is also harmless and repeatable, but it stops at naming the open services." : key == "pen" ? "A vulnerability scan would rate each weakness as minor, and never try them in sequence." : "A vulnerability scan would find nothing, because no one has yet published a flaw in this parser."}
        takeaway: Scans list known weaknesses, penetration tests prove their impact, and fuzzing finds new ones.
      - id: sign-and-encrypt-keys
        title: Keys for a signed, secret message
        skill: 6
        prompt: |
          A consultant signs a report and then encrypts it, using public-key cryptography, so that only the client can read it and the client can prove who wrote it. Which keys does the **client** use to decrypt the report and then to verify the signature?
        choice:
          right: Client's private, then consultant's public
          wrong:
            - text: Consultant's public, then client's private
              why: If the consultant's public key could decrypt the report, anyone could read it.
            - text: Client's public, then consultant's private
              why: Those are the keys that the consultant used to encrypt and sign. The client never has the consultant's private key.
            - text: Client's private, then client's public
              why: The client's public key can verify only signatures that the client made.
        steps:
          - title: Work out which key keeps the report secret
            text: |
              Only the client may be able to decrypt, so decryption must need the one key that only the client holds: the client's private key.
          - title: Work out which key made the signature
            text: |
              Only the consultant may be able to sign, so the signature was made with the consultant's private key.
          - title: Take the other half of that pair
            text: |
              A signature is checked with the partner of the key that made it, which is the consultant's public key.
        takeaway: Secrecy uses the recipient's key pair, and a signature uses the sender's.
      - id: choose-intrusion-system
        title: Choosing an intrusion system
        skill: 5
        kind: chain
        variants:
          - {key: aids, case: 'A substation network carries very regular traffic. Its owner is concerned about attacks that have never been seen before, and no security device may ever delay or drop a control message.', how: 'An attack that has never been seen has no signature, but it would stand out from such regular traffic. That calls for anomaly detection.', act: 'Nothing may be delayed or dropped, so the device must watch a copy of the traffic and only raise alerts. That is an IDS.'}
          - {key: sips, case: 'A public server with highly variable traffic cannot be patched for a month. A published exploit, with a fixed byte pattern, must be stopped before it reaches the server, with few false alarms.', how: 'The exploit has a known pattern, and variable traffic would give a poor baseline. That calls for signatures.', act: 'An alert would come after the exploit had arrived, so the device must sit in line and drop it. That is an IPS.'}
          - {key: aips, case: 'An unstaffed site has very regular traffic. Attacks of kinds not yet catalogued must be stopped automatically, and the owner accepts that harmless traffic will sometimes be blocked.', how: 'Attacks that are not catalogued match no signature, while regular traffic gives a good baseline. That calls for anomaly detection.', act: 'No one is there to answer an alert, so the device must block traffic itself. That is an IPS.'}
        prompt: |
          @{case} Which intrusion detection system (IDS) or intrusion prevention system (IPS) fits best?
        choice:
          pick: key
          options:
            - id: sids
              text: Signature-based IDS
              why: That recognizes only known attacks and blocks nothing, and this case needs more in at least one of those respects.
            - id: aids
              text: Anomaly-based IDS
              why: An IDS only reports what it sees, and here the attack has to be stopped.
            - id: sips
              text: Signature-based IPS
              why: A signature can be written only after an attack is known, so new attacks would pass.
            - id: aips
              text: Anomaly-based IPS
              why: That blocks whatever looks unusual, including harmless traffic, which this owner cannot accept.
        steps:
          - title: Decide how the attack can be recognized
            text: |
              @{how}
          - title: Decide whether the device should block
            text: |
              @{act}
          - title: Check that its weakness is acceptable
            text: |
              @{key == "aids" ? "An anomaly-based IDS raises some false alarms, but each costs only an operator's attention, never a control message." : key == "sips" ? "A signature-based IPS misses new attacks, but the threat to be stopped here is a known one." : "An anomaly-based IPS turns each false alarm into blocked traffic, and this owner has accepted that."}
        takeaway: Choose signatures or anomalies by what is known, and detection or prevention by what may be blocked.
      - id: protect-commands
        title: Protecting commands to a breaker
        skill: 6
        kind: chain
        prompt: |
          Commands to a remote circuit breaker cross a network where an intruder could read, alter, record and resend messages. The commands need not be secret, but the breaker must reject both altered commands and copies of earlier ones. What should be sent with each command?
        choice:
          right: A counter, and a keyed hash of command and counter
          wrong:
            - text: A counter, and an unkeyed hash of command and counter
              why: Without a key, the intruder can change the command or counter and compute a matching hash.
            - text: A counter, and a keyed hash of the command alone
              why: The counter is unprotected, so an old command and its valid hash can be resent with a higher count.
            - text: The sender's name, and a signature on command and name
              why: A recorded copy carries a perfectly valid signature, and nothing in it shows that it is old.
        steps:
          - title: Find what exposes an altered command
            text: |
              The check value must be one that the intruder cannot recompute. That takes a secret key, as in a keyed hash or a signature.
          - title: Find what exposes a copy
            text: |
              A copy is a genuine message, so it passes that check. Each command needs something fresh, such as a counter that the breaker requires to increase.
          - title: Tie the two together
            text: |
              The counter helps only if it cannot be changed unnoticed, so the keyed hash must cover the counter as well as the command.
        takeaway: Stopping replay takes a fresh value that is itself covered by the authentication.
      - id: share-of-true-alerts
        title: How many alerts are real
        skill: 5
        kind: chain
        variants:
          - {N: 2000, tp: 95, fp: 1}
          - {N: 500, tp: 90, fp: 2}
          - {N: 1000, tp: 98, fp: 0.5}
        let:
          bad: 1e6 / N
          T: bad * tp / 100
          F: (1e6 - bad) * fp / 100
        prompt: |
          One in every @{commas(N)} connections to a network is malicious. An intrusion detection system alerts on @{tp}% of malicious connections and on @{fp}% of harmless ones. What percentage of its alerts are for malicious connections?
        number:
          answer: 100 * T / (T + F)
          decimals: 1
          unit: '%'
          slips:
            - value: tp
              why: That is the share of attacks that raise an alert, not the share of alerts that are attacks.
            - value: 100 * tp / (tp + fp)
              why: That compares the two rates as if attacks were as common as harmless connections.
        verify: near(answer / (100 - answer), tp / fp / (N - 1))
        steps:
          - title: Split a large sample of connections
            text: |
              Counts are easier to compare than rates. Of a million connections, @{commas(bad)} are malicious and @{commas(1e6 - bad)} are harmless.
          - title: Count the alerts from each group
            text: |
              The small false-alarm rate acts on by far the larger group.
              $$(@{tp / 100})(@{commas(bad)}) = @{commas(T)}$$
              $$(@{fp / 100})(@{commas(1e6 - bad)}) = @{commas(F)}$$
          - title: Take the true alerts as a share of all alerts
            text: |
              An operator sees both kinds mixed together.
              $$\frac{@{commas(T)}}{@{commas(T)} + @{commas(F)}} \approx @{pct(T / (T + F), 1)}$$
        takeaway: When attacks are rare, even a small false-alarm rate makes most alerts false.
      - id: addresses-through-firewall
        title: Who gets through a rule list
        skill: 5
        kind: chain
        variants:
          - {a: 80, pa: 29, b: 64, pb: 27, pc: 25}
          - {a: 48, pa: 28, b: 0, pb: 26, pc: 25}
          - {a: 36, pa: 30, b: 32, pb: 28, pc: 26}
        let:
          A: 2^(32 - pa)
          B: 2^(32 - pb)
          C: 2^(32 - pc)
        prompt: |
          A firewall applies the first of these rules that matches a TCP packet's source address and destination port. It denies packets that match none.

          | Action | Source | Port |
          |---|---|---|
          | Allow | 10.5.0.@{a}/@{pa} | 22 |
          | Deny | 10.5.0.@{b}/@{pb} | Any |
          | Allow | 10.5.0.0/24 | 443 |
          | Allow | 10.5.0.0/@{pc} | Any |

          Of the 256 source addresses from 10.5.0.0 to 10.5.0.255, how many are allowed to reach port 22?
        choice:
          show: '@{it}'
          right: {value: C - B + A}
          wrong:
            - value: C - B
              why: That lets the deny rule override the rule above it. Those @{A} addresses have already been allowed.
            - value: A
              why: That counts only the rule that names port 22. The rule that allows any port admits more.
            - value: C
              why: That lets the bottom rule override the deny rule, but packets that match the deny rule never get that far.
        verify: inside(x, s, p) = floor(x / 2^(32 - p)) == floor(s / 2^(32 - p)); answer == countOf(f(x) = inside(x, a, pa) or (not inside(x, b, pb) and inside(x, 0, pc)), 0, 255)
        steps:
          - title: List the ranges of the rules that apply to this port
            text: |
              The rule for port 443 never matches. The other three cover these last octets.

              | Action | Range | Size |
              |---|---|---|
              | Allow | @{a} to @{a + A - 1} | @{A} |
              | Deny | @{b} to @{b + B - 1} | @{B} |
              | Allow | 0 to @{C - 1} | @{C} |
          - title: Apply them from the top
            text: |
              Each range lies inside the one below it. The top rule admits its @{A} addresses, so the deny rule catches only $@{B} - @{A} = @{B - A}$.
          - title: Count what is admitted
            text: |
              Everything else in the widest range is allowed, and addresses from @{C} upward fall to the default denial.
              $$@{C} - @{B - A} = @{C - B + A}$$
        takeaway: Each firewall rule acts only on the packets that the rules above it did not match.
