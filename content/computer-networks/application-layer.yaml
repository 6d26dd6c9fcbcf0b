skills:
  - Read the methods, headers and status codes of HTTP
  - Count the round trips needed to load a page
  - Follow the queries that resolve a domain name
  - Trace an email through DNS records and mail protocols
  - Find the average response time with a web cache
  - Compare client-server and peer-to-peer distribution times
lessons:
  - id: fetching-a-page
    title: Fetching a Page
    cards:
      - title: Requests and status codes
        text: |
          An HTTP request has a **method**. `GET` reads a resource, `PUT` replaces it, and `POST` submits data to be acted on.

          | Status | Meaning |
          |---|---|
          | 200 | Here is the resource |
          | 201 | A resource was created |
          | 301 | It has moved for good |
          | 304 | Your copy is still right |
          | 404 | There is no such resource |
          | 503 | The server cannot cope now |

          Codes in the 400s blame the request, and those in the 500s blame the server.
      - title: Fresh copies and stale ones
        text: |
          A response with `Cache-Control: max-age=60` is **fresh** for 60 seconds. In that time, a browser reuses its copy without asking the server.

          After that the copy is **stale**. The browser sends the copy's version tag, its `ETag`, in an `If-None-Match` header. If the tag still matches, the server answers 304 with no body. Otherwise it answers 200 with the new version.
      - title: Counting round trips
        text: |
          Opening a TCP connection costs one **round-trip time** (RTT). A request and its small response cost another. A browser learns of a page's images only once it has the HTML.

          **Nonpersistent** HTTP opens a connection for every object, though several may run in parallel. **Persistent** HTTP reuses one. With **multiplexing**, as in HTTP/2, many requests can share a round trip.

          A page with two images takes 6 RTT with one nonpersistent connection at a time, 4 RTT on a persistent one, and 3 RTT with multiplexing.
    problems:
      - id: four-responses
        title: What the server should answer
        skill: 1
        prompt: |
          Match each situation at a web server to the status code that fits it best.
        match:
          - left: A `POST` has added a new order
            right: '201'
            why: The request succeeded, and made a resource that did not exist before.
          - left: The page now lives at another URL
            right: '301'
            why: A redirect tells the client where to repeat its request.
          - left: The path in a `GET` is misspelled
            right: '404'
            why: The server is working, but the request names nothing that it has.
          - left: A valid `GET` comes during an overload
            right: '503'
            why: The fault is the server's, and the same request may work later.
        steps:
          - title: Sort the cases into successes and failures
            text: |
              The order was stored, so it gets a code in the 200s. The misspelled path and the overload both fail.
          - title: Decide which side caused each failure
            text: |
              The client wrote the bad path, which calls for the 400s. An overload is on the server's side, in the 500s.
          - title: Place the case that needs another request
            text: |
              The moved page exists, but the client must ask elsewhere. Redirects are in the 300s.
        takeaway: The first digit of a status code tells success, redirection, client error or server error.
      - id: cached-logo
        title: A second look at a logo
        skill: 1
        kind: chain
        variants:
          - {t: 4, tag: v8, key: reuse}
          - {t: 15, tag: v7, key: same}
          - {t: 12, tag: v8, key: changed}
        prompt: |
          A browser stores a logo that comes with these headers.

          ```text
          HTTP/1.1 200 OK
          Cache-Control: max-age=600
          ETag: "v7"
          ```

          After @{t} minutes, the user follows a link to a page with the same logo. The server's version is now `@{tag}`. What happens for the logo?
        choice:
          pick: key
          options:
            - id: reuse
              text: No request, and the copy is shown
              why: The lifetime of 600 is in seconds, so the copy went stale after 10 minutes.
            - id: same
              text: A request, and a 304 with no body
              why: A 304 needs both a request and a matching tag, and the server's tag is no longer `v7`.
            - id: changed
              text: A request, and a 200 with a body
              why: A new body comes only when the copy is both stale and out of date, and here it is only one of those.
            - id: body
              text: A request, and a 304 with a body
              why: A 304 never has a body. Its purpose is to save sending one.
        verify: 'answer == (t * 60 < 600 ? "reuse" : (tag == "v7" ? "same" : "changed"))'
        steps:
          - title: Compare the copy's age with its lifetime
            text: |
              It is $@{t} \times 60 = @{60 * t}$ s old, against a limit of 600 s, so it is @{t < 10 ? "fresh" : "stale"}.
          - title: Decide whether the browser asks
            text: |
              @{t < 10 ? "A fresh copy is used without any contact with the server" : "A stale copy is checked, so the browser sends its tag in a conditional request"}.
          - title: Bring in the server's version
            text: |
              @{t < 10 ? "The logo has changed, but the browser cannot know that, and shows the old one" : (tag == "v7" ? "The tags match, so a 304 tells the browser to keep its copy" : "The tags differ, so the server sends the new logo with a 200")}.
        takeaway: Freshness decides whether a browser asks, and the tag decides what the server answers.
      - id: one-persistent-connection
        title: A page on one connection
        skill: 2
        variants:
          - {n: 6, r: 40, t: 5}
          - {n: 9, r: 30, t: 4}
          - {n: 4, r: 80, t: 10}
        prompt: |
          A page has an HTML file and @{n} images on one server. A browser opens one persistent TCP connection, and asks for each file only when the last has arrived. The RTT is @{r} ms, and each file takes @{t} ms to transmit. Ignoring DNS, TLS and slow start, how long does the page take?
        number:
          answer: r + (n + 1) * (r + t)
          unit: ms
          slips:
            - value: (n + 1) * (2 * r + t)
              why: That opens a new connection for each file, but this one stays open.
            - value: (n + 1) * (r + t)
              why: That leaves out the round trip that opens the connection.
        verify: answer == iterate(f(s) = s + r / 2 + t + r / 2, r, n + 1)
        steps:
          - title: Find the cost that is paid only once
            text: |
              The TCP handshake takes one round trip, or @{r} ms, before any request can go.
          - title: Find the cost of each file
            text: |
              Its first bit comes a round trip after the request, and its last bit @{t} ms later. That is @{r + t} ms.
          - title: Count every file
            text: |
              With the HTML there are @{n + 1}, one after another.
              $$@{r} + @{n + 1} \times @{r + t} = @{r + (n + 1) * (r + t)}\ \text{ms}$$
        takeaway: A persistent connection pays for one handshake, and then a round trip for each request made in turn.
      - id: parallel-connections
        title: Images fetched in batches
        skill: 2
        kind: chain
        variants:
          - {n: 14, k: 6, r: 50}
          - {n: 13, k: 4, r: 30}
          - {n: 11, k: 5, r: 40}
        let:
          b: ceil(n / k)
        prompt: |
          A browser fetches an HTML file and the @{n} small images that it names. Each object needs a new connection, and up to @{k} can be open at once. TCP setup takes one RTT, and TLS setup takes one more before the request can go. The RTT is @{r} ms. Ignoring DNS, transmission and closing, how long does the page take?
        number:
          answer: 3 * r * (1 + b)
          unit: ms
          slips:
            - value: 3 * r * b
              why: That fetches the HTML alongside the images, but their names are not known until it arrives.
            - value: 2 * r * (1 + b)
              why: That allows two round trips for an object, but TCP, TLS and the request each need one.
        run:
          python: |
            free = [3 * @{r}] * @{k}
            for _ in range(@{n}):
                free.sort()
                free[0] += 3 * @{r}
            print(max(free))
        steps:
          - title: Price one object on a new connection
            text: |
              TCP, TLS and the request follow one another, for $3 \times @{r} = @{3 * r}$ ms.
          - title: Group the images
            text: |
              Parallel connections wait out their round trips together. A partly filled batch takes as long as a full one.
              $$\lceil @{n}/@{k} \rceil = @{b}$$
          - title: Put the HTML in front
            text: |
              It must arrive before any batch can start.
              $$(1 + @{b}) \times @{3 * r} = @{3 * r * (1 + b)}\ \text{ms}$$
        takeaway: With parallel connections, count batches of objects and remember that the HTML comes alone.
      - id: rank-four-browsers
        title: Four ways to load one page
        skill: 2
        kind: chain
        prompt: |
          A page has an HTML file and 9 tiny images on one server. Only round trips matter, no connection is open at first, and there is no TLS. Order these ways of loading it from fastest to slowest.
        order:
          - text: Persistent, all images requested at once
            why: The handshake, the HTML and the images take one round trip each, for 3.
          - text: Nonpersistent, 3 connections at a time
            why: The HTML and three batches take two round trips each, for 8.
          - text: Persistent, one request at a time
            why: One handshake and ten requests make 11 round trips.
          - text: Nonpersistent, 2 connections at a time
            why: The HTML and five batches take two round trips each, for 12.
        verify: 3 < 2 + 2 * ceil(9 / 3) and 2 + 2 * ceil(9 / 3) < 2 + 9 and 2 + 9 < 2 + 2 * ceil(9 / 2)
        steps:
          - title: Set aside what all four have in common
            text: |
              Each spends 2 RTT on opening a connection and fetching the HTML, so only the images differ.
          - title: Count the images on a connection that stays open
            text: |
              They take 1 RTT if requested together, and 9 RTT if requested in turn.
          - title: Count them on new connections
            text: |
              A batch costs 2 RTT. Three at a time makes 3 batches, or 6 RTT. Two at a time makes 5 batches, or 10 RTT, which is just worse than 9.
        takeaway: Parallel connections beat a reused one only when they save more round trips than their handshakes cost.
  - id: names-and-mail
    title: Names and Mail
    cards:
      - title: Walking down the name tree
        text: |
          A host sends its DNS question to a **resolver**, which does the searching. A **root** server refers the resolver to the servers for a top-level domain, such as `org`. Those refer it to the domain's **authoritative** server, which has the answer. Each of these queries costs one round trip.

          The resolver **caches** answers and referrals, and starts from the most specific that it holds. A record is kept for its time to live (**TTL**), counted from when it was fetched. Using it does not extend that time.
      - title: Pushed to a mailbox, pulled by a reader
        text: |
          A mail app pushes a message to its own provider by **SMTP**. That server looks up the **MX** records of the recipient's domain, which name its mail servers. It tries the **lowest** preference number first, and moves up the list if a server does not answer. An **A** record turns the chosen name into an IPv4 address.

          SMTP then pushes the message to that server, where it waits. The recipient's app pulls it with **IMAP**. A domain's own A record is used for mail only if it has no MX records.
    problems:
      - id: cold-lookup
        title: A lookup from an empty cache
        skill: 3
        prompt: |
          A laptop needs the address of `www.example.com`. Its resolver knows only the root servers, and makes iterative queries. Order these messages.
        order:
          - text: The laptop queries the resolver
            why: The resolver does nothing until a host asks.
          - text: A referral names the `com` servers
            why: The resolver can ask only a root server, which knows the top-level domains.
          - text: A referral names the `example.com` servers
            why: This comes from a `com` server, which the resolver has only just learned about.
          - text: The address of `www` reaches the resolver
            why: Only the domain's authoritative server holds this record.
          - text: The address of `www` reaches the laptop
            why: The laptop sees none of the referrals, only the finished answer.
        steps:
          - title: Decide who does the searching
            text: |
              The laptop asks once and waits. Its question opens the exchange, and the resolver's reply closes it.
          - title: Read the name from right to left
            text: |
              Each level knows only who runs the next. The root points to `com`, and `com` points to `example.com`.
          - title: Bring the answer back
            text: |
              The authoritative server replies to whoever asked it, which is the resolver.
        takeaway: An iterative resolver follows referrals from the root toward the full name.
      - id: partly-cached-lookup
        title: A second name in the same domain
        skill: 3
        variants:
          - {h: 4, a: 30, b: 45, c: 70}
          - {h: 6, a: 20, b: 35, c: 90}
          - {h: 2, a: 25, b: 60, c: 40}
        prompt: |
          A resolver with an empty cache has just looked up `www.example.org`, and kept every answer and referral. A host now asks it for `shop.example.org`, which is in the same zone. How long does the host wait?

          | Round trip | Time |
          |---|---|
          | Host to resolver | @{h} ms |
          | Resolver to root | @{a} ms |
          | Resolver to `org` | @{b} ms |
          | Resolver to `example.org` | @{c} ms |
        number:
          answer: h + c
          unit: ms
          slips:
            - value: h + a + b + c
              why: That starts again at the root, but the resolver has kept the referrals.
            - value: h
              why: The cached address is for `www`. The name `shop` has a record of its own.
        run:
          python: |
            cache = {"org", "example.org", "www.example.org"}
            cost = {"org": @{a}, "example.org": @{b}, "shop.example.org": @{c}}
            print(@{h} + sum(t for name, t in cost.items() if name not in cache))
        steps:
          - title: List what the first lookup left behind
            text: |
              The resolver knows the servers for `org` and for `example.org`, and the address of `www`.
          - title: Find the query that is still needed
            text: |
              It has no record for `shop`, but can go straight to the authoritative server, in @{c} ms.
          - title: Include the host's own exchange
            text: |
              The question and answer must also pass between host and resolver, for $@{h} + @{c} = @{h + c}$ ms.
        takeaway: Cached referrals speed up lookups even for names that the resolver has never seen.
      - id: journey-of-an-email
        title: From one mailbox to another
        skill: 4
        prompt: |
          Ana writes to Ben, who uses another provider. Nothing is cached, and each DNS reply holds only the record type that was asked for. Order the steps of the delivery.
        order:
          - text: Ana's app sends by SMTP
            why: Her provider learns of the recipient only from this submission.
          - text: Her server asks for MX records
            why: It needs to know which machines accept mail for Ben's domain.
          - text: Her server asks for an A record
            why: The MX record gave a name, and a connection needs an address.
          - text: Her server sends by SMTP
            why: It can now connect to Ben's mail server and push the message.
          - text: Ben's app gets the message by IMAP
            why: A message can be pulled only once it is in his mailbox.
        steps:
          - title: Find the two places where the message is stored on the way
            text: |
              It goes to Ana's provider and then to Ben's. Both of those moves are pushes by SMTP.
          - title: Work out how one server finds the other
            text: |
              The domain in Ben's address leads to a server's name through MX, and that name leads to an address through A.
          - title: Finish at the reader
            text: |
              Ben's device may be offline, so the message waits until his app asks for it.
        takeaway: SMTP pushes mail as far as the recipient's server, and IMAP pulls it from there.
      - id: choose-a-mail-server
        title: Mail when a server is down
        skill: 4
        kind: chain
        variants:
          - {p: [20, 10, 30], down: elm, next: ash, key: a}
          - {p: [5, 40, 15], down: ash, next: oak, key: c}
          - {p: [50, 20, 10], down: oak, next: elm, key: b}
        prompt: |
          A domain has three MX records, shown with each server's address. The domain's own A record is `192.0.2.80`. Server `@{down}` is down. Which address receives mail for the domain?

          | Preference | Server | Address |
          |---|---|---|
          | @{p[1]} | `ash` | `192.0.2.1` |
          | @{p[2]} | `elm` | `192.0.2.2` |
          | @{p[3]} | `oak` | `192.0.2.3` |
        choice:
          pick: key
          options:
            - id: a
              text: '`192.0.2.1`'
              why: '@{down == "ash" ? "That server is tried first, but it cannot accept a connection" : "That server has the highest number, which makes it the last resort"}.'
            - id: b
              text: '`192.0.2.2`'
              why: '@{down == "elm" ? "That is the preferred server, but it is down" : "A larger preference number means a less preferred server"}.'
            - id: c
              text: '`192.0.2.3`'
              why: '@{down == "oak" ? "The sender gets no answer there, and moves on" : "That server would be used only if both of the others failed"}.'
            - id: d
              text: '`192.0.2.80`'
              why: The domain's own address is a fallback only when there are no MX records at all.
        run:
          python: |
            mx = sorted(zip(@{p}, ["ash", "elm", "oak"], "abc"))
            print(next(k for _, name, k in mx if name != "@{down}"))
        steps:
          - title: Rank the mail servers
            text: |
              The lowest number is the most preferred, so the sender starts with `@{down}`, at @{min(p)}.
          - title: Handle the failure
            text: |
              That connection fails, so it tries the next number up, which is @{median(p)}.
          - title: Turn the name into an address
            text: |
              That record names `@{next}`, whose A record is `192.0.2.@{key == "a" ? 1 : (key == "b" ? 2 : 3)}`.
        takeaway: Mail goes to the reachable server with the lowest MX preference number.
      - id: stale-address
        title: How long an old address lingers
        skill: 3
        kind: chain
        variants:
          - {T: 30, a: 20, b: 40, c: 55, m: 45}
          - {T: 60, a: 50, b: 75, c: 110, m: 100}
          - {T: 20, a: 15, b: 32, c: 44, m: 38}
        prompt: |
          A record has a TTL of @{T} minutes. A resolver with an empty cache is asked for it at minutes 0, @{a}, @{b} and @{c}, and fetches it only when it has no valid copy. The owner changes the address at minute @{m}. For how many minutes **after the change** could this resolver still give the old address?
        number:
          answer: b + T - m
          unit: min
          slips:
            - value: T
              why: That starts the TTL at the change, of which the resolver knows nothing.
            - value: c + T - m
              why: That restarts the TTL at minute @{c}, but answering from the cache does not renew a record.
            - value: 2 * T - m
              why: That refetches the record the moment it expires. The resolver waits until it is next asked.
        run:
          python: |
            expires = -1
            for t in [0, @{a}, @{b}, @{c}]:
                if t >= expires:
                    expires = t + @{T}
                    if t < @{m}:
                        old_until = expires
            print(old_until - @{m})
        steps:
          - title: Follow the first copy
            text: |
              It is fetched at minute 0, answers the query at minute @{a}, and expires at minute @{T}.
          - title: Find the last fetch before the change
            text: |
              The query at minute @{b} finds no copy and fetches the old address again. This copy lasts until minute $@{b} + @{T} = @{b + T}$.
          - title: Measure from the change
            text: |
              The query at minute @{c} is a hit and alters nothing. The old address lingers for $@{b + T} - @{m} = @{b + T - m}$ minutes.
        takeaway: A cached record lasts one TTL from its fetch, whatever happens at the source.
  - id: spreading-the-load
    title: Spreading the Load
    cards:
      - title: A cache helps twice
        text: |
          A web cache answers a fraction $h$ of requests itself, its **hit rate**. The average response time is
          $$h\,T_\text{hit} + (1 - h)\,T_\text{miss}$$
          With half of requests taking 10 ms and half taking 210 ms, that is 110 ms.

          Only misses cross the access link. Its **utilization** $\rho$, the bits offered each second over its rate, falls in proportion. Queuing delay soars as $\rho$ nears 1, so a cache makes even the misses faster.
      - title: Peers bring their own capacity
        text: |
          A file of $F$ bits must reach $N$ hosts. The server uploads at $u_s$, and each host downloads at $d$ and uploads at $u$. With a server alone, the least time is
          $$\max\left(\frac{NF}{u_s}, \frac{F}{d}\right)$$
          In a **peer-to-peer** system, the server need send only one copy, and all uploaders share the $N$ copies.
          $$\max\left(\frac{F}{u_s}, \frac{F}{d}, \frac{NF}{u_s + Nu}\right)$$
          Each term is a limit that cannot be beaten, so the largest one decides. Limits of 10 s, 25 s and 40 s mean at least 40 s.
    problems:
      - id: two-levels-of-cache
        title: Two caches in a row
        skill: 5
        variants:
          - {a: 40, b: 50, T: 200}
          - {a: 20, b: 75, T: 300}
          - {a: 30, b: 60, T: 400}
        let:
          m: (100 - a) * (100 - b) / 10000
          g: (100 - a) * b / 10000
        prompt: |
          An office cache answers @{a}% of requests, in 5 ms each. A regional cache answers @{b}% **of the rest**, in 40 ms in all. The others go to the origin, and take @{T} ms in all. What is the average response time?
        number:
          answer: a / 20 + 40 * g + m * T
          unit: ms
          slips:
            - value: (5 * a + 40 * b + T * (100 - a - b)) / 100
              why: That applies the regional hit rate to all requests, but that cache sees only the office cache's misses.
            - value: (45 + T) / 3
              why: That treats the three outcomes as equally common.
        verify: near(answer, 5 + (1 - a / 100) * (35 + (1 - b / 100) * (T - 40)))
        steps:
          - title: Find the share that the regional cache answers
            text: |
              It sees only the @{100 - a}% that miss in the office, so its share is $@{1 - a / 100} \times @{b / 100} = @{g}$.
          - title: Find the share that misses twice
            text: |
              The origin gets what is left, $1 - @{a / 100} - @{g} = @{m}$.
          - title: Weight each time by its share
            text: |
              In milliseconds,
              $$\begin{aligned} @{a / 100} \times 5 &= @{a / 20} \\ @{g} \times 40 &= @{40 * g} \\ @{m} \times @{T} &= @{m * T} \end{aligned}$$
              These add up to @{a / 20 + 40 * g + m * T} ms.
        takeaway: The miss rates of caches in a row multiply.
      - id: server-alone
        title: One server, many downloads
        skill: 6
        variants:
          - {F: 600, N: 40, s: 200, d: 10}
          - {F: 900, N: 20, s: 500, d: 6}
          - {F: 400, N: 50, s: 100, d: 8}
        prompt: |
          A server with an upload rate of @{s} Mb/s must send a separate copy of a @{F} Mb file to each of @{N} clients. The slowest client downloads at @{d} Mb/s, and nothing else limits the flow. What is the least time until all have the file?
        choice:
          show: '@{it} s'
          right: {value: 'max(N * F / s, F / d)'}
          wrong:
            - value: min(N * F / s, F / d)
              why: That meets only the easier limit. The server and the slowest client must both finish.
            - value: N * F / s + F / d
              why: That adds the two limits, but clients download while the server uploads.
            - value: F / s
              why: That is the time for the server to send one copy, and it must send @{N}.
        verify: ok(t) = s * t >= N * F and d * t >= F; ok(answer) and not ok(answer - 0.01)
        steps:
          - title: Find the limit set by the server
            text: |
              Every copy crosses its link.
              $$\frac{@{N} \times @{F}}{@{s}} = @{N * F / s}\ \text{s}$$
          - title: Find the limit set by the slowest client
            text: |
              It needs one copy, which takes at least $@{F}/@{d} = @{F / d}$ s.
          - title: Meet both limits
            text: |
              They run at the same time, so the longer decides. The bottleneck is the @{N * F / s > F / d ? "server" : "slowest client"}, at @{max(N * F / s, F / d)} s.
        takeaway: When several limits apply at once, the least possible time is the largest of them.
      - id: swarm-time
        title: A file shared among peers
        skill: 6
        variants:
          - {F: 800, N: 50, s: 100, u: 2, d: 20}
          - {F: 600, N: 20, s: 5, u: 11, d: 30}
          - {F: 900, N: 30, s: 120, u: 6, d: 6}
        let:
          c: N * F / (s + N * u)
          T: max(F / s, F / d, c)
        prompt: |
          A server that uploads at @{s} Mb/s has the only copy of a file of @{F} Mb. Each of @{N} peers downloads at @{d} Mb/s, and can pass on what it has at @{u} Mb/s. With ideal sharing, what is the least time until all have the file?
        number:
          answer: T
          decimals: 0
          unit: s
          slips:
            - value: N * F / s
              why: That has the server sending every copy, with no help from the peers.
            - value: median([F / s, F / d, c])
              why: That is one of the three limits, but another is longer and must also be met.
        verify: ok(t) = s * t >= F and d * t >= F and s * t + N * u * t >= N * F; ok(answer) and not ok(answer - 0.01)
        steps:
          - title: Find the limits on a single copy
            text: |
              The server must send each bit at least once, which takes $@{F}/@{s} = @{F / s}$ s. A peer needs $@{F}/@{d} = @{F / d}$ s to receive them.
          - title: Find the limit on all of the copies
            text: |
              The server and the peers together must upload @{N} files.
              $$\frac{@{N} \times @{F}}{@{s} + @{N} \times @{u}} \approx @{fix(c, 0)}\ \text{s}$$
          - title: Take the limit that binds
            text: |
              The longest is @{T} s, set by @{T == c ? "the total upload capacity" : (T == F / s ? "getting one copy out of the server" : "the download rate of each peer")}.
        takeaway: Check the server's one copy and each peer's download, as well as the total upload capacity.
      - id: upload-for-a-deadline
        title: How much each peer must give
        skill: 6
        kind: chain
        variants:
          - {F: 300, N: 200, s: 400, T: 5}
          - {F: 450, N: 100, s: 250, T: 10}
          - {F: 150, N: 500, s: 1000, T: 2}
        let:
          R: N * F * 8 / (60 * T)
        prompt: |
          An update of @{F} MB must reach @{N} machines in @{T} minutes. The server uploads at @{s} Mb/s, and download rates are no limit. With ideal peer-to-peer sharing, what is the least upload rate that each machine needs? Take 1 MB as 8 Mb.
        number:
          answer: (R - s) / N
          unit: Mb/s
          slips:
            - value: R / N
              why: That leaves the server idle, but it can upload for the whole time too.
            - value: R - s
              why: That is what all @{N} machines must supply together.
        verify: near(N * 8 * F / (s + N * answer), 60 * T)
        steps:
          - title: Find the total rate that the deadline demands
            text: |
              Every machine must be sent @{8 * F} Mb within @{60 * T} s. In Mb/s,
              $$\frac{@{N} \times @{8 * F}}{@{60 * T}} = @{R}$$
          - title: Take away the server's part
            text: |
              A client-server design would fall short by $@{R} - @{s} = @{R - s}$ Mb/s.
          - title: Share the shortfall among the peers
            text: |
              Each must add $@{R - s}/@{N} = @{(R - s) / N}$ Mb/s. The server gets its first copy out in only @{8 * F / s} s, so that is no obstacle.
        takeaway: In a peer-to-peer system, each new host adds upload capacity as well as demand.
      - id: cache-relieves-a-link
        title: A cache in front of a busy link
        skill: 5
        kind: chain
        variants:
          - {n: 90, h: 0.5, I: 200}
          - {n: 125, h: 0.24, I: 100}
          - {n: 150, h: 0.4, I: 150}
        let:
          u: n * (1 - h) / 100
          q: 10 / (1 - u)
        prompt: |
          A campus requests @{n} objects a second, each of 1 Mb. Its cache has a hit rate of @{h}, and hits take no time. Misses cross a 100 Mb/s link with a delay of $10/(1 - \rho)$ ms, where $\rho$ is that link's utilization. They spend another @{I} ms on the Internet. What is the average response time over **all** requests?
        number:
          answer: (1 - h) * (q + I)
          decimals: 0
          unit: ms
          slips:
            - value: q + I
              why: That is the time for a miss, and @{100 * h}% of requests are hits.
            - value: (1 - h) * (10 + I)
              why: That treats the access link as idle, but the misses still queue for it.
        verify: m = n - n * h; near(answer * n / 1000, m / (100 - m) + m * I / 1000)
        steps:
          - title: Find the load that still reaches the link
            text: |
              Only the misses cross it, each with 1 Mb.
              $$\rho = \frac{@{1 - h} \times @{n}}{100} = @{u}$$
          - title: Time one miss
            text: |
              It pays for both the link and the Internet.
              $$\frac{10}{1 - @{u}} + @{I} \approx @{fix(q + I, 0)}\ \text{ms}$$
          - title: Average in the hits
            text: |
              They add nothing, so the mean is $@{1 - h} \times @{fix(q + I, 0)} \approx @{fix((1 - h) * (q + I), 0)}$ ms.
        takeaway: The miss rate sets both how many requests go out and how long each of them queues.
