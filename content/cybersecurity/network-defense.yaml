skills:
  - Trace packets through firewall rules
  - Place systems in network zones
  - Choose protection for a link
  - Find services to switch off
  - Work out how many alerts are false
  - Counter spoofing and flooding
lessons:
  - id: firewalls-and-zones
    title: Firewalls and Zones
    cards:
      - title: The first match decides
        text: |
          A firewall compares each new connection with its rules from the top, and obeys the first that matches in every field. The list should end by denying everything else.

          A **stateful** firewall then lets the replies through automatically. In an address range, `/24` fixes the first three numbers and `/16` fixes the first two.
      - title: Zones limit the damage
        text: |
          Servers that the public must reach go in a buffer zone, the **DMZ**. Valuable data goes further in, where only named systems may connect.

          Plan as if a DMZ server will be compromised one day. Whatever it is allowed to connect to is what an intruder can try next.
        figures:
          - alt: The internet may connect to the DMZ, and the DMZ may connect to the internal zone on one port.
            graph: |
              digraph {
                ranksep=0.25; node [shape=box]
                Internet -> DMZ [label=" public ports"]; DMZ -> Internal [label=" one port"]
              }
    problems:
      - id: which-rule-fires
        title: Four connections
        skill: 1
        prompt: |
          This firewall uses the first matching rule. Match each new TCP connection to the rule that decides it.

          | Rule | Source | Port | Action |
          |---|---|---|---|
          | 1 | 10.1.5.0/24 | Any | Deny |
          | 2 | 10.1.0.0/16 | 22 | Allow |
          | 3 | Any | 443 | Allow |
          | 4 | Any | Any | Deny |
        match:
          - left: 10.1.5.8 to port 443
            right: Rule 1
            why: Its source is denied before the port is considered.
          - left: 10.1.50.8 to port 22
            right: Rule 2
            why: It is inside the wide range, but outside the narrow one.
          - left: 10.1.7.8 to port 443
            right: Rule 3
            why: Its source fits rule 2, but its port does not.
          - left: 10.2.5.8 to port 22
            right: Rule 4
            why: It is outside both ranges, and not on port 443.
        steps:
          - title: Spell out the address ranges
            text: |
              Rule 1 covers sources starting 10.1.5, and rule 2 covers those starting 10.1.
          - title: Remove the connections caught early
            text: |
              The source 10.1.5.8 stops at rule 1. The source 10.1.50.8 fits rule 2 in both address and port.
          - title: Carry the rest down the list
            text: |
              The one on port 443 is allowed by rule 3, and the last falls through to rule 4.
        takeaway: A rule applies only if all of its fields match and no earlier rule did.
      - id: ports-left-open
        title: Overlapping port ranges
        skill: 1
        kind: chain
        variants:
          - {a: 10, b: 30, c: 20, d: 50}
          - {a: 5, b: 40, c: 12, d: 60}
          - {a: 20, b: 25, c: 22, d: 45}
        prompt: |
          These TCP rules apply to all sources, and the first match wins. How many ports are allowed?

          | Rule | Ports | Action |
          |---|---|---|
          | 1 | @{8000 + c} | Allow |
          | 2 | @{8000 + a} to @{8000 + b} | Deny |
          | 3 | 8000 to @{8000 + d} | Allow |
          | 4 | Any | Deny |
        number:
          answer: d + 1 - (b - a)
          slips:
            - value: d - (b - a)
              why: Port @{8000 + c} is allowed before the denial is reached.
            - value: d + 1
              why: Rule 3 cannot reopen ports that rule 2 has already denied.
        verify: answer == countOf(f(p) = p == c or (not (p >= a and p <= b) and p <= d), 0, 200)
        steps:
          - title: Size the broad allowance
            text: |
              Counting both ends, rule 3 covers @{d + 1} ports.
          - title: Find how many are stopped before it
            text: |
              Rule 2 covers @{b - a + 1} of them, but rule 1 has already let one through. So @{b - a} are denied.
          - title: Count what gets through
            text: |
              That leaves $@{d + 1} - @{b - a} = @{d + 1 - (b - a)}$.
        takeaway: Each rule acts only on the traffic that the rules above it left undecided.
      - id: shadowed-rule
        title: A rule that never fires
        skill: 1
        prompt: |
          The first matching rule wins. Which rule can never decide any connection?

          | Rule | Source | Port | Action |
          |---|---|---|---|
          | P | 10.4.2.0/24 | 22 | Allow |
          | Q | 10.4.0.0/16 | 22 | Deny |
          | R | 10.4.2.9 | 22 | Deny |
          | S | 10.4.2.9 | Any | Deny |
        choice:
          right: Rule R
          wrong:
            - text: Rule P
              why: Nothing comes before it, so it decides all that it matches.
            - text: Rule Q
              why: It still catches sources such as 10.4.3.1.
            - text: Rule S
              why: It still catches that host on every port except 22.
        steps:
          - title: Say when a rule is unreachable
            text: |
              Everything that it matches must already be matched above it.
          - title: Look for a narrow rule below a wide one
            text: |
              The host 10.4.2.9 on port 22 lies wholly inside rule P.
          - title: Work out the consequence
            text: |
              Rule R never fires, and the host that it was meant to block is allowed. Move it above P.
        takeaway: A shadowed denial looks like protection but gives none.
      - id: assign-zones
        title: A zone for each system
        skill: 2
        prompt: |
          The arrows show which zones may start connections to which. Match each system to its zone.
        figures:
          - alt: Zone R may connect to the Internet. The Internet may connect to zone P. Zone P may connect to zone S. Zone Q may connect to both P and S.
            graph: |
              digraph {
                ranksep=0.25; node [shape=box]
                Internet [shape=ellipse]; P [label="Zone P"]; Q [label="Zone Q"]; R [label="Zone R"]; S [label="Zone S"]
                R -> Internet; Internet -> P; P -> S; Q -> P; Q -> S
              }
        match:
          - left: The public web server
            right: Zone P
            why: It is the only zone that the internet can reach.
          - left: The site's customer database
            right: Zone S
            why: The web server can reach it, but the public cannot.
          - left: An administrator's workstation
            right: Zone Q
            why: It reaches both servers, and nothing connects to it.
          - left: A visitor's phone
            right: Zone R
            why: It gets the internet and no special access.
        steps:
          - title: Start with what outsiders must reach
            text: |
              The web server needs the arrow from the internet, so it goes in P.
          - title: Follow the connection that it needs
            text: |
              Its database goes in S, one step further in.
          - title: Place the two systems that only start connections
            text: |
              The administrator needs both servers, which is Q. The visitor needs only the internet, which is R.
        takeaway: Place each system by who must be able to start a connection to it.
      - id: cut-the-path
        title: A route to the payroll server
        skill: 2
        kind: chain
        prompt: |
          Each arrow is an allowed connection. Assume that an intruder could take over any system that they can reach. Removing which single rule leaves no route from the internet to Payroll?
        figures:
          - alt: The Internet connects to Web and Mail. Mail connects to Web. Web connects to Files. Files connects to Backup and Payroll. Backup connects to Mail and Payroll.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                Internet [shape=ellipse, pos="0.8,2.4!"]; Web [pos="0,1.6!"]; Mail [pos="1.6,1.6!"]
                Files [pos="0,0.8!"]; Backup [pos="1.6,0.8!"]; Payroll [pos="0.8,0!"]
                Internet -> Web; Internet -> Mail; Mail -> Web; Web -> Files
                Files -> Backup; Backup -> Mail; Files -> Payroll; Backup -> Payroll
              }
        choice:
          right: Web to Files
          wrong:
            - text: Internet to Web
              why: The intruder can still reach Web by way of Mail.
            - text: Files to Payroll
              why: Files can still reach Payroll by way of Backup.
            - text: Backup to Mail
              why: That rule leads away from Payroll, so no route needs it.
        steps:
          - title: List the routes, following the arrows
            text: |
              The intruder reaches Web directly or through Mail. From Files, they reach Payroll directly or through Backup.
          - title: Look for what the routes share
            text: |
              There are two ways to start and two ways to finish, but every route passes from Web to Files.
          - title: Test the cut
            text: |
              Without that rule, the intruder holds only Web and Mail. Backup may connect to Mail, but Mail may not connect to Backup.
        takeaway: Review chains of allowed connections, not just the direct ones.
  - id: links-and-services
    title: Links and Services
    cards:
      - title: Where the protection ends
        text: |
          Every encrypted link has two ends, and it protects nothing beyond them. **Wi-Fi** encryption covers the hop to the access point. A **VPN** covers traffic as far as its gateway.

          **TLS**, as used by HTTPS, runs from one program to the server that holds the certificate, across all the networks in between.

          On Wi-Fi, **WPA3-Personal** uses one shared passphrase, and **WPA3-Enterprise** gives each person a login.
      - title: Fewer open doors
        text: |
          Each listening service is something to patch and to defend. Compare an inventory with the server's purpose, and switch off whatever is not needed.

          A service bound to `127.0.0.1` can be reached only from the same machine. One bound to `0.0.0.0` listens on every network interface. Telnet and plain FTP send passwords unencrypted.
    problems:
      - id: protection-for-each-link
        title: Four links to protect
        skill: 3
        prompt: |
          Match each need to the protection designed for it.
        match:
          - left: Any customer's browser talks to a store
            right: TLS
            why: It needs no setup between the two beforehand.
          - left: All traffic between two offices crosses the internet
            right: A site-to-site VPN
            why: It wraps every protocol between the two gateways.
          - left: Each employee joins the office Wi-Fi with their own login
            right: WPA3-Enterprise
            why: One person's access can be revoked alone.
          - left: A family joins its home Wi-Fi with one passphrase
            right: WPA3-Personal
            why: It protects the radio link with no login server.
        steps:
          - title: Find the two ends of each link
            text: |
              Two links are radio hops. One joins two programs, and one joins two whole networks.
          - title: Cover the long-distance links
            text: |
              Programs use TLS, and networks use a VPN.
          - title: Choose between the Wi-Fi modes
            text: |
              Individual logins call for Enterprise, and a shared passphrase calls for Personal.
        takeaway: Pick the protection whose ends match the ends of what you need to protect.
      - id: past-the-gateway
        title: How far a VPN reaches
        skill: 3
        kind: chain
        variants:
          - {site: plain HTTP, key: last, note: 'Nothing covers link 3, so the password is readable there.'}
          - {site: HTTPS with a valid certificate, key: none, note: 'TLS runs all the way to the site, so link 3 is covered too.'}
        prompt: |
          A laptop on open Wi-Fi sends all its traffic through a VPN gateway. It signs in to a site that uses @{site}. On which links could an eavesdropper read the password?
        figures:
          - alt: Link 1 joins the laptop to the access point, link 2 joins that to the VPN gateway, and link 3 joins the gateway to the site.
            graph: |
              graph {
                layout=neato; node [shape=box]
                Laptop [pos="0,1.2!"]; "Access point" [pos="2,1.2!"]; "VPN gateway" [pos="2,0!"]; Site [pos="0,0!"]
                Laptop -- "Access point" [label=1]; "Access point" -- "VPN gateway" [label=2]; "VPN gateway" -- Site [label=3]
              }
        choice:
          pick: key
          options:
            - id: last
              text: Link 3 only
              why: HTTPS continues past the gateway to the site.
            - id: none
              text: None of the links
              why: The tunnel ends at the gateway, and the site adds no encryption.
            - id: first
              text: Link 1 only
              why: The tunnel starts inside the laptop, so it covers the open Wi-Fi.
            - id: two
              text: Links 2 and 3
              why: The access point only forwards the tunnel, and cannot open it.
        steps:
          - title: Mark the ends of the tunnel
            text: |
              It runs from the laptop to the gateway, covering links 1 and 2.
          - title: See what comes out of it
            text: |
              The gateway forwards whatever was inside, which is @{site}.
          - title: Judge the remaining link
            text: |
              @{note}
        takeaway: A VPN moves the point where traffic is exposed, while TLS protects it to the server.
      - id: certificate-checks-off
        title: Encryption without checking
        skill: 3
        prompt: |
          To silence an error, a developer turns off certificate checking in an app that uses TLS. What is the effect?
        choice:
          right: An impostor on the path can pose as the server
          wrong:
            - text: Every listener can now read the traffic directly
              why: It is still encrypted. The question is with whom.
            - text: Nothing changes, as the data is still encrypted
              why: Encryption is no help if the key is shared with the wrong party.
            - text: The server's private key is sent to the app
              why: That key never leaves the server.
        steps:
          - title: Separate the two jobs of TLS
            text: |
              It encrypts the connection, and it proves who is at the other end.
          - title: Find the job that was switched off
            text: |
              Without the certificate check, the app accepts any server's key.
          - title: Follow the consequence
            text: |
              Someone who can intercept the connection can answer in the server's place and read everything.
        takeaway: Fix a certificate error at its cause, and never by skipping the check.
      - id: trim-a-web-server
        title: Trimming a web server
        skill: 4
        variants:
          - {x: Telnet, xp: 23, y: Printing, yp: 631}
          - {x: FTP, xp: 21, y: File sharing, yp: 445}
        prompt: |
          A server's only job is to serve an HTTPS site, and it is managed entirely over SSH. Which ports should stop listening?

          | Port | Service | Patched? |
          |---|---|---|
          | 22 | SSH | Yes |
          | @{xp} | @{x} | Yes |
          | 443 | HTTPS | No |
          | @{yp} | @{y} | Yes |
        choice:
          right: '@{xp} and @{yp}'
          wrong:
            - text: '@{xp} only'
              why: Port @{yp} serves no purpose here either.
            - text: 443 only
              why: That is the server's whole job. It needs patching, not closing.
            - text: 22, @{xp} and @{yp}
              why: Closing SSH would lock out the administrators.
        steps:
          - title: Derive the list of needed services
            text: |
              The site needs port 443, and management needs port 22.
          - title: Compare the inventory with that list
            text: |
              Ports @{xp} and @{yp} are extra. Being patched today does not protect them from tomorrow's flaw.
          - title: Treat each finding in the right way
            text: |
              Disable the two extras, and patch the web service.
        takeaway: Remove what is not needed, and patch what is.
      - id: reachable-services
        title: Services that others can reach
        skill: 4
        kind: chain
        variants:
          - {db: 0.0.0.0, cache: 127.0.0.1, key: Database}
          - {db: 127.0.0.1, cache: 0.0.0.0, key: Cache}
        prompt: |
          Only Web should be reachable from other machines. The firewall blocks ports 9000 and above, and allows the rest. Which service is exposed by mistake?

          | Service | Bound to | Port |
          |---|---|---|
          | Web | 0.0.0.0 | 443 |
          | Database | @{db} | 5432 |
          | Cache | @{cache} | 6379 |
          | Debug | 127.0.0.1 | 8000 |
          | Metrics | 0.0.0.0 | 9100 |
        choice:
          pick: key
          options:
            - id: Database
              text: Database
              why: It listens only on the machine's own loopback address.
            - id: Cache
              text: Cache
              why: Its address accepts local connections only.
            - id: Debug
              text: Debug
              why: Its port is allowed, but it is not listening on the network.
            - id: Metrics
              text: Metrics
              why: It listens widely, but the firewall blocks its port.
        steps:
          - title: Find the services that listen on the network
            text: |
              Those bound to 0.0.0.0 are Web, @{key} and Metrics.
          - title: Apply the firewall
            text: |
              It stops Metrics, on port 9100.
          - title: Compare what is left with the intention
            text: |
              @{key} is exposed, and should be bound to 127.0.0.1.
        takeaway: A service is exposed when it listens on the network and the firewall lets traffic reach it.
  - id: alerts-and-floods
    title: Alerts and Floods
    cards:
      - title: Rare attacks, many alerts
        text: |
          A detector's **false positive rate** applies to harmless events, and there are far more of those than attacks. So most alerts can be false even when that rate is small.

          Work with counts. If 5 attacks are caught and 45 harmless events are flagged, then 45 of the 50 alerts are false.
      - title: Find what is being abused
        text: |
          A flood uses up something: bandwidth, connection slots or processing time. The defense must act before that resource. **SYN cookies**, for instance, keep no state until a handshake is complete.

          **Spoofing** abuses trust in an address. Routers can drop sources that are impossible on a link, and switches can check local address claims, called ARP replies.
    problems:
      - id: share-of-false-alerts
        title: A day of alerts
        skill: 5
        variants:
          - {N: 50000, f: 1, A: 20, d: 90}
          - {N: 20000, f: 0.5, A: 50, d: 80}
          - {N: 100000, f: 0.2, A: 40, d: 95}
        let:
          F: N * f / 100
          T: A * d / 100
        prompt: |
          A day has @{commas(N)} harmless events and @{A} attacks. A detector flags @{f}% of harmless events and @{d}% of attacks. What percent of its alerts are false?
        number:
          answer: 100 * F / (F + T)
          decimals: 1
          unit: '%'
          slips:
            - value: f
              why: That is a share of the harmless events, not of the alerts.
            - value: 100 * T / (F + T)
              why: That is the share that are real.
        verify: near(answer / (100 - answer), N / A * f / d)
        steps:
          - title: Count the false alerts
            text: |
              There are $@{N} \times @{f / 100} = @{F}$.
          - title: Count the true alerts
            text: |
              There are $@{A} \times @{d / 100} = @{T}$.
          - title: Take the false share of all alerts
            text: |
              It is $@{F}/@{F + T} \approx @{pct(F / (F + T), 1)}$.
        takeaway: A small error rate on a huge number of harmless events can swamp the real alerts.
      - id: rate-for-a-target
        title: A target for tuning
        skill: 5
        kind: chain
        variants:
          - {N: 200000, A: 25, d: 80, k: 5}
          - {N: 90000, A: 20, d: 90, k: 4}
          - {N: 500000, A: 40, d: 75, k: 3}
        let:
          T: A * d / 100
        prompt: |
          Each week brings @{commas(N)} harmless events and @{A} attacks, of which a rule catches @{d}%. You want at least 1 alert in @{k} to be real. What is the highest false positive rate that allows this?
        number:
          answer: 100 * (k - 1) * T / N
          unit: '%'
          slips:
            - value: 100 * k * T / N
              why: That treats the whole allowance of alerts as false ones.
        verify: near(A * d / (A * d + N * answer), 1 / k)
        steps:
          - title: Count the real alerts
            text: |
              The rule catches @{T} attacks.
          - title: Find how many false ones can go with them
            text: |
              Each real alert may have @{k - 1}, which makes @{(k - 1) * T}.
          - title: Spread those over the harmless events
            text: |
              The rate is $@{(k - 1) * T}/@{N} = @{100 * (k - 1) * T / N}\%$.
        takeaway: The rarer the attacks, the lower the false positive rate has to be.
      - id: symptoms-and-fixes
        title: Four network symptoms
        skill: 6
        prompt: |
          Match each symptom to the mitigation aimed at it.
        match:
          - left: Half-open connections fill the server's table
            right: SYN cookies
            why: Nothing is stored until the client answers.
          - left: Internet packets claim internal source addresses
            right: Filtering at the border
            why: Such sources cannot honestly arrive from outside.
          - left: The gateway's hardware address keeps changing on a LAN
            right: ARP inspection on switches
            why: False local address claims are dropped.
          - left: One account repeats a costly search nonstop
            right: A per-account rate limit
            why: The requests are valid, so only their number can be judged.
        steps:
          - title: Sort the symptoms into floods and lies
            text: |
              The half-open connections and the searches use up resources. The other two involve false addresses.
          - title: Protect the resource in each flood
            text: |
              Cookies spare the connection table, and a rate limit spares the processor.
          - title: Check each address where it enters
            text: |
              The border router sees outside packets, but only a switch sees local ARP replies.
        takeaway: Mitigate at the layer where the abuse takes place.
      - id: link-already-full
        title: A flood bigger than the link
        skill: 6
        variants:
          - {c: 1, f: 20}
          - {c: 10, f: 80}
        prompt: |
          A flood of @{f} Gb/s is aimed at your @{c} Gb/s internet link. Your firewall correctly drops all the junk that reaches it, and your servers are idle, but customers cannot connect. What will help?
        choice:
          right: Filtering in the provider's network
          wrong:
            - text: A faster firewall on your side
              why: The link is full before traffic reaches the firewall.
            - text: More servers behind the firewall
              why: The present ones are already idle.
            - text: Stricter rate limits in the application
              why: The junk never gets as far as the application.
        steps:
          - title: Find the resource that has run out
            text: |
              The flood is @{f / c} times what the link can carry.
          - title: Find where customers' packets are lost
            text: |
              They are dropped at the provider's end, along with most of the junk.
          - title: Act before that point
            text: |
              Only upstream filtering can free the link.
        takeaway: A filter helps only if it sits in front of the bottleneck.
      - id: enough-scrubbing
        title: How much filtering is enough
        skill: 6
        kind: chain
        variants:
          - {c: 10, g: 4, f: 120}
          - {c: 5, g: 3, f: 80}
          - {c: 20, g: 8, f: 150}
        prompt: |
          Your link carries @{c} Gb/s, and customers need @{g} Gb/s of it. A flood adds @{f} Gb/s. What percent of the flood must an upstream filter remove so that the link is not overloaded? It drops no customer traffic.
        number:
          answer: 100 * (1 - (c - g) / f)
          unit: '%'
          slips:
            - value: 100 * (1 - c / f)
              why: That lets the junk fill the link, with no room for customers.
        verify: near(g + f * (1 - answer / 100), c)
        steps:
          - title: Find the spare capacity
            text: |
              It is $@{c} - @{g} = @{c - g}$ Gb/s.
          - title: Find how much junk has to go
            text: |
              All but that amount, which is @{f - c + g} Gb/s.
          - title: Express it as a share of the flood
            text: |
              That is $@{f - c + g}/@{f} = @{100 * (1 - (c - g) / f)}\%$.
        takeaway: What matters is whether the unfiltered remainder fits in your spare capacity.
