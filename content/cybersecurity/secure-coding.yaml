skills:
  - Find and validate untrusted input
  - Prevent buffer and integer overflows
  - Use query parameters
  - Defend against cross-site scripting and forgery
  - Spot missing authorization checks
  - Handle secrets, errors and dependencies
lessons:
  - id: checking-input
    title: Checking Input
    cards:
      - title: Trust boundaries
        text: |
          Anything that arrives from a client is **untrusted**, including hidden fields, cookies and headers. Checks in the browser help honest users, but the server must repeat them.

          Prefer an **allowlist** that says exactly what is valid, such as an integer from 1 to 12. Decode the input first, so that you check the value that will be used.
      - title: Sizes have limits
        text: |
          In C, nothing stops a copy from running past the end of a buffer. A string also needs one extra byte for the zero that ends it.

          Fixed-width unsigned integers **wrap around**. In 8 bits, 255 plus 1 is stored as 0. So check a size before the arithmetic that could overflow, not afterward.
    problems:
      - id: source-of-a-price
        title: Where a price should come from
        skill: 1
        variants:
          - {v: price}
          - {v: discount}
        prompt: |
          At checkout, a store's server needs an item's @{v}. Which source can the customer **not** alter?
        choice:
          right: The server's own catalog
          wrong:
            - text: A hidden field in the form
              why: Hidden only means not displayed. The browser still sends it.
            - text: An unsigned cookie sent over HTTPS
              why: HTTPS keeps out third parties, but not the customer.
            - text: A value checked by the page's script
              why: A request can be sent without running that script.
        steps:
          - title: Draw the trust boundary
            text: |
              The browser, and everything in it, belongs to the customer.
          - title: See which values cross it
            text: |
              The field, the cookie and the script's result all come from the browser.
          - title: Use the value that never left
            text: |
              Accept only an item number, and look up the @{v} in the catalog.
        takeaway: A value that has visited the client must be treated as the client's own.
      - id: gap-in-a-range-check
        title: A check with a gap
        skill: 1
        kind: chain
        variants:
          - {b: 100, t: [30, -50, 200]}
          - {b: 60, t: [-40, 90, 25]}
          - {b: 80, t: [95, -20, 45]}
        let:
          x: 't[1] <= b ? b - t[1] : b'
          y: 't[2] <= x ? x - t[2] : x'
          z: 't[3] <= y ? y - t[3] : y'
        prompt: |
          You are testing the check on a withdrawal. What does this test print?
          ```python
          balance = @{b}
          for amount in @{t}:
              if amount <= balance:
                  balance -= amount
          print(balance)
          ```
        number:
          answer: z
          slips:
            - value: 'iterate(f(v, k) = (t[k] > 0 and t[k] <= v) ? v - t[k] : v, b, 3)'
              why: That refuses the negative amount, but the code does not.
        run:
          python: prompt
        steps:
          - title: Ask what the condition leaves out
            text: |
              It has an upper limit but no lower one. A negative amount passes, and subtracting it adds money.
          - title: Trace the balance
            text: |
              After the three requests, it is @{x}, then @{y}, then @{z}.
          - title: Write the rule that was meant
            text: |
              The test prints @{z}. The condition should be `0 < amount <= balance`.
        takeaway: A range check needs both of its ends.
      - id: safe-file-lookup
        title: Opening a requested file safely
        skill: 1
        prompt: |
          A server receives a file name in a URL, and must serve files from one folder only. Order its steps.
        order:
          - text: Decode the URL escapes
            why: They can hide slashes and dots from later steps.
          - text: Resolve the full path, following links and `..`
            why: Only the resolved path shows where the name leads.
          - text: Check that the path is inside the folder
            why: The check must apply to the final path.
          - text: Open the file
            why: This is the action that the check guards.
        steps:
          - title: Find every step that can change the name's meaning
            text: |
              Decoding can reveal `..`, and resolving that can leave the folder.
          - title: Put those steps ahead of the check
            text: |
              Otherwise a name could pass in one form and be used in another.
          - title: Use exactly what was checked
            text: |
              Open the resolved path, with no further changes.
        takeaway: Bring input to its final form, then validate it, then use it.
      - id: longest-name
        title: The longest name that fits
        skill: 2
        variants:
          - {n: 32, pre: 'user-', suf: .log, p: 5, s: 4}
          - {n: 64, pre: 'tmp/', suf: .json, p: 4, s: 5}
          - {n: 24, pre: 'backup-', suf: .gz, p: 7, s: 3}
        prompt: |
          A C program builds a string in a buffer of @{n} bytes. It writes `@{pre}`, then a name, then `@{suf}`, all in one-byte characters. What is the longest name that its length check may accept?
        number:
          answer: n - p - s - 1
          slips:
            - value: n - p - s
              why: That leaves no room for the terminating zero.
        run:
          python: print(max(k for k in range(99) if len("@{pre}" + "x" * k + "@{suf}" + chr(0)) <= @{n}))
        steps:
          - title: Count the fixed text
            text: |
              The prefix and suffix use $@{p} + @{s} = @{p + s}$ bytes.
          - title: Reserve the byte that you cannot see
            text: |
              A C string ends with a zero byte, which makes @{p + s + 1}.
          - title: Give the rest to the name
            text: |
              It may have up to $@{n} - @{p + s + 1} = @{n - p - s - 1}$ characters.
        takeaway: A buffer must hold everything written into it, including the terminator.
      - id: largest-safe-count
        title: A size that must not wrap
        skill: 2
        kind: chain
        variants:
          - {h: 16, s: 24}
          - {h: 64, s: 32}
          - {h: 136, s: 100}
        let:
          k: floor((65535 - h) / s)
        prompt: |
          A parser stores the size of a message in an unsigned 16-bit integer. The size is a header of @{h} bytes, plus @{s} bytes for each record. What is the largest record count that it can safely accept?
        number:
          answer: k
          slips:
            - value: k + 1
              why: That makes the size exactly 65,536, which is stored as zero.
        verify: mod(h + s * answer, 65536) == h + s * answer and mod(h + s * (answer + 1), 65536) < h + s * answer
        steps:
          - title: Find the largest size that can be stored
            text: |
              It is $2^{16} - 1 = 65535$. Anything more wraps to a small number, and too little memory is reserved.
          - title: Take off the header
            text: |
              That leaves @{commas(65535 - h)} bytes for records.
          - title: Divide and round down
            text: |
              Only @{k} whole records fit, so compare the count with that before multiplying.
        takeaway: Rearrange a size check so that the check itself cannot overflow.
  - id: data-is-not-code
    title: Data Is Not Code
    cards:
      - title: Query parameters
        text: |
          Pasting input into the text of a query lets that input change what the query means. This flaw is **SQL injection**.

          With **parameters**, the query holds a bare placeholder such as `?`, and the value travels separately. A placeholder stands for one whole value. It cannot stand for a table name, a column name or a keyword.
      - title: Two cross-site problems
        text: |
          In **cross-site scripting**, or XSS, a user's text is run as code in someone else's page. Encode output for its context, or insert it as plain text.

          In **request forgery**, or CSRF, another site makes a signed-in browser send a request. Require a secret token that only your own pages can know.

          Two flags protect the session cookie itself. **HttpOnly** hides it from scripts, though the browser still sends it. **Secure** sends it only over HTTPS.
    problems:
      - id: parameterized-call
        title: Repairing a query
        skill: 3
        prompt: |
          A program pastes a user's name into this query. Which repair keeps the name from ever being read as SQL?
          ```
          SELECT id FROM users
          WHERE name = '<name>'
          ```
        choice:
          right: Use a bare `?` and pass the name separately
          wrong:
            - text: Use a `?` and replace it with the name first
              why: The database still receives a single string with the name inside it.
            - text: Remove SQL keywords from the name first
              why: A blocklist misses variations, and damages honest input.
            - text: Send the name in a POST body, not in the URL
              why: How it reaches the server does not change how it enters the query.
        steps:
          - title: Locate the cause
            text: |
              The name is mixed into the SQL before parsing, so a quotation mark in it can end the value early.
          - title: Test each repair against that cause
            text: |
              Replacing text, filtering words and changing the HTTP method all still build one combined string.
          - title: Keep the two apart
            text: |
              With a bound parameter, the structure is fixed first, and the name can only ever be a value.
        takeaway: Parameters are safe because the database receives code and data separately.
      - id: quote-as-data
        title: A name with an apostrophe
        skill: 3
        variants:
          - {q: "O'Neil", n: 2}
          - {q: "O'Neil' OR 'a'='a", n: 0}
          - {q: Neil, n: 1}
        prompt: |
          A table `t` has four rows, and its column `n` holds O'Neil, O'Neil, Neil and Park. What does this regression test print?
          ```python
          name = "@{q}"
          rows = db.execute(
              "SELECT * FROM t WHERE n = ?",
              (name,),
          ).fetchall()
          print(len(rows))
          ```
        number:
          answer: n
          slips:
            - value: 4
              why: A bound value cannot change the condition, so it cannot match every row.
        run:
          python: |
            import sqlite3
            db = sqlite3.connect(":memory:")
            db.execute("CREATE TABLE t (n)")
            db.executemany("INSERT INTO t VALUES (?)", [("O'Neil",), ("O'Neil",), ("Neil",), ("Park",)])
            prompt
        steps:
          - title: See how the value reaches the database
            text: |
              It is bound to a placeholder, so none of it is parsed as SQL.
          - title: State the comparison that is made
            text: |
              Each stored name is compared with the whole string `@{q}`, character for character.
          - title: Count the exact matches
            text: |
              The test prints @{n}.
        takeaway: With parameters, quotation marks are ordinary characters and need no special handling.
      - id: choosing-a-sort-column
        title: Letting users choose the order
        skill: 3
        kind: chain
        prompt: |
          A page lets users sort products by name, price or date. Their choice must end up as the column in `ORDER BY`. What is the safe way to do that?
        choice:
          right: Map the choice to three fixed column names
          wrong:
            - text: Bind the choice to a placeholder
              why: It would be treated as a constant value, and not as a column.
            - text: Paste it in, as the menu has only three items
              why: The request need not come from the menu.
            - text: Paste it in after doubling its apostrophes
              why: It is not inside quotes, so harmful input needs none.
        steps:
          - title: Decide whether this is a value or structure
            text: |
              A column name is part of the query's structure, so a parameter cannot supply it.
          - title: Use the fact that the options are few
            text: |
              Look the choice up in a table of three names, and refuse anything else.
          - title: Check what reaches the query
            text: |
              It is always a string from your own code, never the user's text.
        takeaway: Where a parameter cannot go, let the input select from an allowlist.
      - id: web-defenses
        title: Defenses for a web app
        skill: 4
        prompt: |
          Match each problem to its most direct defense.
        match:
          - left: A comment's markup runs in readers' browsers
            right: Encode the output
            why: The browser then displays the markup as text.
          - left: Another site submits your form for a user
            right: Require a CSRF token
            why: The other site cannot read the token.
          - left: Page scripts can read the session cookie
            right: Mark it HttpOnly
            why: That hides the cookie from scripts.
          - left: The session cookie is sent over plain HTTP
            right: Mark it Secure
            why: That restricts the cookie to HTTPS.
        steps:
          - title: Separate code in your page from requests sent to it
            text: |
              The comment is XSS, which is stopped by encoding. The outside form is CSRF, which is stopped by a token.
          - title: Ask who sees the cookie in the other cases
            text: |
              In one it is a script, and in the other it is anyone on the network.
          - title: Choose the flag for each
            text: |
              HttpOnly shuts out scripts, and Secure keeps the cookie off unencrypted connections.
        takeaway: Each web defense closes one route, so none replaces the others.
      - id: token-with-xss
        title: When one flaw undoes a defense
        skill: 4
        kind: chain
        prompt: |
          Every form on a site has a correct CSRF token, and its cookie is HttpOnly. One page on the same origin inserts profile text as raw HTML.

          Could a malicious profile make a visitor's browser submit a form?
        choice:
          right: Yes, as its script can read the token
          wrong:
            - text: No, as the token is hard to guess
              why: A script on the same origin reads it, and need not guess.
            - text: No, as its script cannot read the cookie
              why: The browser attaches the cookie to the request anyway.
            - text: Yes, as HttpOnly switches off the token
              why: Those two defenses do not interfere with each other.
        steps:
          - title: Recall what the token relies on
            text: |
              Other origins cannot read your pages.
          - title: Ask where the injected script runs
            text: |
              It runs as part of your own site. It can read a form's token, and the cookie goes along automatically.
          - title: Fix the flaw that comes first
            text: |
              Insert the profile as text, so that no script runs at all.
        takeaway: Cross-site scripting defeats request-forgery defenses, so it has to be fixed in its own right.
  - id: reviewing-code
    title: Reviewing Code
    cards:
      - title: Signed in is not allowed in
        text: |
          **Authentication** tells you who is asking. **Authorization** decides whether that person may do this action to this particular object.

          Whenever a request names a record, look for a server-side check that ties it to the session's user. A hidden button, or an identifier that is hard to guess, is not such a check.
      - title: Secrets, errors and libraries
        text: |
          Keep keys out of source code and logs. Once one has been exposed, **revoke** it, because copies cannot be recalled.

          Give users a plain error message, and keep the details in a protected log. Lock your dependencies to known versions, and watch for flaws in them, including the libraries that they bring in themselves.
    problems:
      - id: missing-owner-check
        title: Reviewing an invoice handler
        skill: 5
        variants:
          - {o: invoice}
          - {o: payslip}
        prompt: |
          Each @{o} is private to its owner. The client supplies `n`, and `load` fetches any record safely by number. What is missing?
          ```
          def show_@{o}(session, n):
              if not session.user:
                  return error(401)
              return load(int(n))
          ```
        choice:
          right: A check that the user owns it
          wrong:
            - text: A check that the user is signed in
              why: The first condition already does that.
            - text: A conversion of the number's type
              why: The call to `int` already does that.
            - text: A limit on how many are requested
              why: That would only slow down the reading of other people's records.
        steps:
          - title: List what the code establishes
            text: |
              Someone is signed in, and `n` is an integer.
          - title: Try a request that should fail
            text: |
              A signed-in user who sends another person's number gets that @{o}.
          - title: Add the missing link
            text: |
              Compare the record's owner with `session.user` before returning it.
        takeaway: Check permission for the object, not just for the page.
      - id: check-against-the-request
        title: A check that proves nothing
        skill: 5
        kind: chain
        prompt: |
          Only a post's author may delete it. The user is signed in, and `form` holds the submitted fields. Which change fixes this handler?
          ```
          post = load(form.post_id)
          if post.author == form.user_id:
              delete(post)
          ```
        choice:
          right: Compare with the session's user
          wrong:
            - text: Make `user_id` a hidden field
              why: The client can still put any value in it.
            - text: Check that `user_id` is a real user
              why: The victim is a real user.
            - text: Show Delete only to the author
              why: The request can be sent without the button.
        steps:
          - title: Trace each side of the comparison
            text: |
              The author comes from the database, but `form.user_id` comes from the client.
          - title: Ask what passing it shows
            text: |
              It shows only that the caller knows who wrote the post.
          - title: Use an identity that the caller cannot choose
            text: |
              The session's user was set by the server at sign-in, so compare with that.
        takeaway: An authorization check is only as trustworthy as the identity that it uses.
      - id: key-in-a-repository
        title: A key in a public repository
        skill: 6
        prompt: |
          A live payment key was pushed to a public repository an hour ago. Which action matters most?
        choice:
          right: Revoke it and issue a new one
          wrong:
            - text: Delete it in a follow-up commit
              why: It stays in the history, and it still works.
            - text: Rewrite the repository's history
              why: That does not reach copies already made.
            - text: Make the repository private
              why: That stops new readers, but not those of the past hour.
        steps:
          - title: Decide what to assume about the past hour
            text: |
              Public repositories are scanned constantly, so treat the key as copied.
          - title: Find the action that affects those copies
            text: |
              Only revoking it makes them useless.
          - title: Follow up
            text: |
              Keep the new key in a secrets store, and check the logs for any use of the old one.
        takeaway: An exposed secret has to be replaced, not hidden again.
      - id: reset-message
        title: A message that says too much
        skill: 6
        prompt: |
          A clinic's password reset page replies either "Link sent" or "No such patient". Which change stops it from revealing who is a patient?
        choice:
          right: Give the same reply in both cases
          wrong:
            - text: Replace one reply with an error number
              why: The two cases can still be told apart.
            - text: Send both replies over HTTPS
              why: The person asking still reads the reply.
            - text: Make the reset link expire sooner
              why: The leak happens before any link is opened.
        steps:
          - title: Ask what a stranger can learn
            text: |
              By typing someone's address, they learn whether that person uses the clinic.
          - title: Find what carries the information
            text: |
              It is the difference between the replies, whatever their wording.
          - title: Remove the difference
            text: |
              Always say that a link was sent if the account exists, with the same status and similar timing.
        takeaway: Any visible difference between two responses can leak the fact behind it.
      - id: affected-services
        title: Tracing a flawed library
        skill: 6
        kind: chain
        variants:
          - {lo: 4, fixed: 10, v: [3, 4, 9, 10, 12]}
          - {lo: 2, fixed: 11, v: [1, 2, 8, 10, 11]}
          - {lo: 6, fixed: 14, v: [6, 7, 10, 13, 14]}
        let:
          hit: filter(v, f(x) = x >= lo and x < fixed)
        prompt: |
          A library flaw appeared in version 2.@{lo}.0 and was fixed in 2.@{fixed}.0. How many of these services include an affected version?

          | Service | Version | Brought in |
          |---|---|---|
          | Web | 2.@{v[3]}.0 | Directly |
          | Mail | 2.@{v[1]}.0 | Directly |
          | Jobs | 2.@{v[2]}.0 | By a plugin |
          | Chat | 2.@{v[5]}.0 | By a plugin |
          | Shop | 2.@{v[4]}.0 | Directly |
        number:
          answer: count(hit)
          slips:
            - value: count(hit) - 1
              why: The first flawed version counts, even when a plugin brings it in.
        run:
          python: print(sum((2, @{lo}, 0) <= (2, m, 0) < (2, @{fixed}, 0) for m in @{v}))
        steps:
          - title: Turn the notice into a range
            text: |
              Compare each part of a version as a whole number. The middle number must be from @{lo} to @{fixed - 1}.
          - title: Decide which services to examine
            text: |
              All five count, since indirect dependencies are installed just like direct ones.
          - title: Pick out the versions in range
            text: |
              The middle numbers @{hit} qualify, so @{count(hit)} services need updating.
        takeaway: Search the whole dependency tree, and compare versions part by part.
