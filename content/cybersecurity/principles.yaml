skills:
  - Name the security goal that an incident harms
  - Tell assets, threats and vulnerabilities apart
  - Recognize phishing and respond safely
  - Identify malware from its behavior
  - Apply core design principles
  - Pair STRIDE threats with defenses
lessons:
  - id: what-we-protect
    title: What We Protect
    cards:
      - title: Three goals
        text: |
          **Confidentiality** means that only the right people can read the data. **Integrity** means that it is not changed improperly. **Availability** means that it is there when it is needed.

          Judge an incident by its effect, not its cause. A flooded server room harms availability, even though nobody attacked it.
      - title: The parts of a risk
        text: |
          An **asset** is something of value. A **threat** is a person or event that could harm it, and a **vulnerability** is a weakness that would let that happen. A **control** reduces the risk.

          For a bicycle, the threat is a thief and the vulnerability is a flimsy lock. You can change the lock, but not the thief.
    problems:
      - id: three-incidents
        title: Three incidents
        skill: 1
        variants:
          - {c: A payroll file is emailed to the wrong company, i1: A bug swaps two patients' blood types, a: An expired domain takes a store offline}
          - {c: A visitor photographs a secret design, i1: A student edits a stored grade, a: A cut cable stops a help line}
          - {c: A backup is left readable on the web, i1: An invoice's account number is replaced, a: A flood of traffic stalls a booking site}
        prompt: |
          Match each incident to the security goal that it most directly harms.
        match:
          - left: '@{c}'
            right: Confidentiality
            why: The information reaches someone who should not have it.
          - left: '@{i1}'
            right: Integrity
            why: The record can still be opened, but it is now wrong.
          - left: '@{a}'
            right: Availability
            why: Nothing is exposed or altered, but people cannot use the service.
        steps:
          - title: Ask who can now read something that they should not
            text: |
              @{c}. The original is intact and usable, so what is lost is confidentiality.
          - title: Ask what can no longer be believed
            text: |
              @{i1}. A wrong record that looks normal is a loss of integrity.
          - title: Ask what can no longer be reached
            text: |
              @{a}. Whatever the cause, that is a loss of availability.
        takeaway: Classify an incident by what happened to the data or service, whether or not anyone meant it.
      - id: stolen-laptop
        title: A stolen laptop
        skill: 1
        kind: chain
        variants:
          - {disk: strongly encrypted with a key that the thief does not have, copy: There is no other copy, key: a, read: 'The thief sees only ciphertext, so confidentiality holds.', use: 'The only copy is gone, so availability is lost.'}
          - {disk: 'not encrypted, though it has a login password', copy: The team still has the same files on a server, key: c, read: 'The disk can be read without logging in, so confidentiality must be treated as lost.', use: 'The server copy keeps the files available.'}
          - {disk: not encrypted, copy: There is no other copy, key: ca, read: 'Anyone holding the disk can read it, so confidentiality must be treated as lost.', use: 'The team has nothing left to work from, so availability is lost too.'}
        prompt: |
          A switched-off laptop holding private research files is stolen. Its disk is @{disk}. @{copy}.

          Which goals should the team treat as lost for those files?
        choice:
          pick: key
          options:
            - id: a
              text: Availability only
              why: Without disk encryption, the thief can read the files.
            - id: c
              text: Confidentiality only
              why: With no other copy, the team cannot use the files.
            - id: ca
              text: Confidentiality and availability
              why: A safeguard in the story preserves one of the two.
            - id: ci
              text: Confidentiality and integrity
              why: Nobody is relying on a copy that has been altered.
        steps:
          - title: Ask what the thief can read
            text: |
              @{read}
          - title: Ask what the team can still use
            text: |
              @{use}
          - title: Ask whether anything was changed
            text: |
              No altered file has come back into use, so integrity is not the issue.
        takeaway: Encryption protects secrecy and backups protect access, and neither does the other's job.
      - id: parts-of-a-scenario
        title: The parts of a risk
        skill: 2
        variants:
          - {place: clinic, asset: Patient records, threat: An extortion gang, weak: A gateway with a missed update, ctl: A nightly offline backup}
          - {place: museum, asset: The scanned archive, threat: A river that floods, weak: Servers kept in the basement, ctl: A copy in another city}
        prompt: |
          A @{place} lists four items in its risk review. Match each to its role.
        match:
          - left: '@{asset}'
            right: Asset
            why: This is what the @{place} stands to lose.
          - left: '@{threat}'
            right: Threat
            why: This is the source of the harm.
          - left: '@{weak}'
            right: Vulnerability
            why: This gives the harm a way in.
          - left: '@{ctl}'
            right: Control
            why: This limits the damage.
        steps:
          - title: Start with what has value
            text: |
              "@{asset}" is the asset. Everything else is described in relation to it.
          - title: Separate the danger from the opening
            text: |
              "@{threat}" exists whatever the @{place} does, so it is the threat. "@{weak}" is its own weakness, so it is the vulnerability.
          - title: Find what pushes the risk down
            text: |
              "@{ctl}" is a deliberate safeguard, which makes it a control.
        takeaway: A threat causes harm, and a vulnerability allows it.
      - id: remove-the-weakness
        title: Fixing the real weakness
        skill: 2
        kind: chain
        prompt: |
          A former contractor signs in with their old password and phone code, and copies a customer list. Accounts are closed only when a manager remembers to ask.

          Which change removes the vulnerability behind this incident?
        choice:
          right: Close accounts when contracts end
          wrong:
            - text: Require longer passwords
              why: The contractor knew the password, so its strength did not matter.
            - text: Block that contractor's home address
              why: That targets one threat, and leaves every stale account open.
            - text: Encrypt the server's disks
              why: The server decrypts data for anyone who is signed in.
        steps:
          - title: Name the threat and the asset
            text: |
              The threat is a former insider, and the asset is the customer list.
          - title: Find the weakness that connected them
            text: |
              Sign-in worked as designed. The fault is that the account outlived the job.
          - title: Pick the change aimed at that weakness
            text: |
              Closing accounts automatically stops this contractor and every future one.
        takeaway: A control helps only if it blocks the path that the threat actually uses.
      - id: complete-risk
        title: A finding that adds up to a risk
        skill: 2
        prompt: |
          Which finding shows a valuable asset, a weakness and a way for a threat to reach it, all together?
        choice:
          right: A public payroll site with its default password
          wrong:
            - text: An unplugged, wiped server with old software
              why: It has a weakness, but no data and no route to it.
            - text: A patched web store that is scanned every day
              why: There are threats and value, but no weakness has been found.
            - text: A severe flaw in a product that you do not use
              why: The weakness is not in any of your assets.
        steps:
          - title: Look for something worth harming
            text: |
              The wiped server and the unused product put none of your data at stake.
          - title: Look for a weakness in what remains
            text: |
              Being scanned shows that threats exist, not that they can get in. A default password is a real opening.
          - title: Check that it can be reached
            text: |
              The payroll site is public, so all three parts are present.
        takeaway: Risk arises where a threat, a vulnerability and an asset meet.
  - id: tricks-and-malware
    title: Tricks and Malware
    cards:
      - title: Check by another route
        text: |
          **Phishing** uses a trusted name and some pressure to make you act. Good spelling, a logo and even a real sender's address prove little. Check the request through a contact that you already had.

          In a link, the host ends at the first single slash, and its **rightmost** labels name the owner.
      - title: Malware by behavior
        text: |
          A **worm** spreads over a network by itself, while a **virus** rides inside other files. A **trojan** poses as something useful, so that you install it.

          Other names describe what it does afterward. **Ransomware** locks data for payment, **spyware** watches you, a **bot** obeys a remote controller, and a **rootkit** makes the system hide it.
    problems:
      - id: who-owns-the-link
        title: Reading a link
        skill: 3
        variants:
          - {n: mybank}
          - {n: campus}
        prompt: |
          An organization's only domain is `@{n}.example`. Which link goes to a host under that domain?
        choice:
          right: '`id.@{n}.example/reset`'
          wrong:
            - text: '`@{n}.example.help.test/id`'
              why: The host ends in `help.test`, whose owner can put anything in front.
            - text: '`id-@{n}.example/reset`'
              why: A hyphen makes a different name, not a subdomain.
            - text: '`help.test/@{n}.example`'
              why: Everything after the slash is just a path on `help.test`.
        steps:
          - title: Cut each link at the first slash
            text: |
              Only the part before it decides where you connect.
          - title: Read the host from the right
            text: |
              Two of the hosts end in `help.test`, and one is `id-@{n}.example`.
          - title: Require an exact match after a dot
            text: |
              Only `id.@{n}.example` is a subdomain of the real name.
        takeaway: A familiar name counts only when it forms the right-hand end of the host.
      - id: new-bank-details
        title: A supplier's new bank account
        skill: 3
        kind: chain
        prompt: |
          An email from a supplier's real address, in an existing thread, asks you to pay today's invoice into a new bank account. It passes all the mail authentication checks. What should you do first?
        choice:
          right: Call the number already in your records
          wrong:
            - text: Reply and ask them to confirm the change
              why: If the mailbox has been taken over, the intruder will answer.
            - text: Call the number in the email's signature
              why: Whoever wrote the message chose that number.
            - text: Send a small test payment to the new account
              why: That shows that the account exists, not who owns it.
        steps:
          - title: Work out what the checks prove
            text: |
              They show that the message came through the supplier's mail system. They cannot show who was using the mailbox.
          - title: List what an intruder would control
            text: |
              That includes the replies, the signature and the new bank account.
          - title: Choose a channel outside that list
            text: |
              A phone number that you stored earlier does not depend on this message.
        takeaway: Never verify a message with details that the message itself supplies.
      - id: already-typed-it
        title: After typing a password
        skill: 3
        prompt: |
          You realize that you typed your work password into a fake page ten minutes ago. Nothing odd has happened yet. What is the best response?
        choice:
          right: Change it, end all sessions and report it
          wrong:
            - text: Clear your cookies and delete the message
              why: The password has already left your computer.
            - text: Run a virus scan and report it if one is found
              why: A stolen password needs no malware, so a clean scan proves nothing.
            - text: Watch the account for a week before acting
              why: That gives an intruder a week to use it quietly.
        steps:
          - title: Assume the worst about what was sent
            text: |
              Someone else has the password, and may already be signed in.
          - title: Make what they hold useless
            text: |
              A new password, set on the real site, stops new sign-ins. Ending sessions closes any that are open.
          - title: Bring in people who can see more
            text: |
              The security team can check the logs and warn others who got the message.
        takeaway: After a phishing mistake, speed and reporting matter more than certainty.
      - id: symptoms-to-malware
        title: Four sets of symptoms
        skill: 4
        prompt: |
          Match each observation to the kind of malware that it best indicates.
        match:
          - left: Idle computers infect one another overnight
            right: Worm
            why: It spreads with no action by any user.
          - left: Files are scrambled, beside a payment note
            right: Ransomware
            why: It denies access in order to extort money.
          - left: Screenshots are quietly uploaded
            right: Spyware
            why: Its purpose is to watch the user.
          - left: Many cameras flood one site on command
            right: Bot
            why: The devices act together for a remote controller.
        steps:
          - title: Pick out the clue about spreading
            text: |
              Nobody was there to open a file, so the overnight infections point to a worm.
          - title: Ask what is being done to the owner
            text: |
              A payment demand marks ransomware, and secret collection marks spyware.
          - title: Notice when the target is someone else
            text: |
              The cameras are only being used as tools, which makes them bots.
        takeaway: Some malware names describe how it spreads, and others describe what it does.
      - id: two-views-disagree
        title: A computer that looks clean
        skill: 4
        kind: chain
        prompt: |
          A user installs a free "video converter". Later, the firewall shows connections from that computer which its own system tools do not list. Starting it from a clean drive reveals files that were invisible before. No other computer is affected.

          Which description fits best?
        choice:
          right: A trojan that installed a rootkit
          wrong:
            - text: A worm that installed a rootkit
              why: The user installed it, and it has not spread by itself.
            - text: A trojan that installed ransomware
              why: Nothing has been locked, and no payment is demanded.
            - text: A worm that installed spyware
              why: It did not spread, and spying alone would not blind the system tools.
        steps:
          - title: Ask how it got in
            text: |
              It posed as a useful program and was installed willingly, so it is a trojan.
          - title: Compare the inside view with the outside view
            text: |
              Outside observers see connections and files that the running system denies.
          - title: Explain the disagreement
            text: |
              The system itself has been altered to hide them, which is the work of a rootkit.
        takeaway: A compromised system cannot be trusted to report on itself.
  - id: designing-defenses
    title: Designing Defenses
    cards:
      - title: Three habits of safe design
        text: |
          **Least privilege** gives each account only the access that its job needs. A **safe default** denies access unless something clearly allows it, including when an error occurs.

          **Defense in depth** stacks controls that fail for different reasons. Two locks opened by the same key are really only one layer.
      - title: Six questions from STRIDE
        text: |
          STRIDE is a checklist of what can go wrong in a design. Each threat has its own kind of defense.

          | Threat | Defense |
          |---|---|
          | Spoofing an identity | Authentication |
          | Tampering with data | Integrity checks |
          | Repudiation, or denying an act | Audit trails |
          | Information disclosure | Encryption |
          | Denial of service | Limits and capacity |
          | Elevation of privilege | Authorization |
    problems:
      - id: dashboard-rights
        title: Rights for a dashboard
        skill: 5
        variants:
          - {t: sales}
          - {t: stock}
        prompt: |
          A dashboard only draws charts from the `@{t}` table. Which database rights should its account have?
        choice:
          right: Read on that table
          wrong:
            - text: Read on all tables
              why: A flaw in the dashboard would expose unrelated data.
            - text: Read and write on that table
              why: Drawing charts never needs to change the data.
            - text: Administrator, with a long password
              why: A password does not limit what a compromised dashboard can do.
        steps:
          - title: List what the job requires
            text: |
              It needs one action, reading, on one object, `@{t}`.
          - title: Imagine the account in the wrong hands
            text: |
              An intruder gains every right that it has, used or not.
          - title: Grant the smallest set that works
            text: |
              Read access to that one table keeps the charts working and the damage small.
        takeaway: Limit both the actions that an account can take and the objects that it can touch.
      - id: checker-times-out
        title: When the permission service is down
        skill: 5
        prompt: |
          This code guards private files. Which principle does it most directly break?
          ```python
          allowed = True
          try:
              allowed = may_read(user, f)
          except TimeoutError:
              log("check timed out")
          ```
        choice:
          right: Safe defaults
          wrong:
            - text: Least privilege
              why: Nothing shows that the user's assigned rights are too broad.
            - text: Keeping an audit trail
              why: The failure is logged. The trouble is the decision that follows.
            - text: Keeping the service available
              why: It stays all too available during a failure.
        unverified: The key names a design principle, and the fragment has no output to run.
        steps:
          - title: Follow the path on which something fails
            text: |
              On a timeout, the assignment inside `try` never happens.
          - title: See what value is left
            text: |
              `allowed` is still `True`, so anyone can read any file during an outage.
          - title: Name the repair
            text: |
              Start from `False`, so that only a successful check grants access. That is a safe default.
        takeaway: A security check that cannot finish should say no.
      - id: layers-that-share-a-gap
        title: Two filters with a shared gap
        skill: 5
        kind: chain
        variants:
          - {N: 2000, s: 5, a: 10, b: 20}
          - {N: 5000, s: 2, a: 20, b: 25}
          - {N: 1000, s: 10, a: 10, b: 30}
        let:
          blind: N * s / 100
          rest: (N - blind) * a * b / 10000
        prompt: |
          Of @{N} malicious attachments, @{s}% are encrypted and pass both of two filters unread. On the others, the filters miss independently, at rates of @{a}% and @{b}%.

          How many attachments do you expect to get past both?
        number:
          answer: blind + rest
          slips:
            - value: N * a * b / 10000
              why: That treats the layers as independent even where they share a blind spot.
        verify: r = N * (1 - s / 100); near(answer + r * (1 - a / 100) + r * a / 100 * (1 - b / 100), N)
        steps:
          - title: Count those that use the shared gap
            text: |
              Both layers fail together on @{blind} encrypted attachments.
          - title: Pass the rest through each layer in turn
            text: |
              Here the miss rates multiply: $@{N - blind} \times @{a / 100} \times @{b / 100} = @{rest}$.
          - title: Add the two routes
            text: |
              The total is $@{blind} + @{rest} = @{blind + rest}$.
        takeaway: Extra layers do nothing about a weakness that they all share.
      - id: pair-the-defenses
        title: Defenses for an ordering app
        skill: 6
        prompt: |
          Match each worry about an ordering app to the control that addresses it most directly.
        match:
          - left: Someone signs in as a customer
            right: Multifactor authentication
            why: Spoofing is met with stronger proof of identity.
          - left: A clerk denies issuing a refund
            right: A tamper-evident log
            why: Repudiation is met with a trustworthy record.
          - left: One client swamps the search page
            right: Rate limits
            why: Denial of service is met by capping each client's use.
          - left: A customer calls a staff-only function
            right: Role checks on the server
            why: Elevation of privilege is met with authorization.
        steps:
          - title: Give each worry its STRIDE name
            text: |
              Posing as a customer is spoofing, and denying a refund is repudiation. Swamping a page is denial of service, and using staff functions is elevation.
          - title: Separate the two that concern identity
            text: |
              The impostor lies about who they are. The overreaching customer does not, so better sign-in would not stop them.
          - title: Supply what each case lacks
            text: |
              They need proof of identity, a record, a limit and a permission check.
        takeaway: Naming the threat tells you which family of controls to look in.
      - id: what-tls-leaves
        title: A threat that is left over
        skill: 6
        kind: chain
        variants:
          - {what: lab results, who: technicians}
          - {what: price changes, who: managers}
        prompt: |
          Five @{who} submit @{what} over an authenticated, encrypted connection with rate limits. They all use one shared account, and each entry is logged under its name.

          Which threat does this design most clearly leave open?
        choice:
          right: Repudiation by one of the five
          wrong:
            - text: Tampering on the network
              why: An authenticated connection detects changes in transit.
            - text: Disclosure on the network
              why: Encryption hides the entries from eavesdroppers.
            - text: Denial of service by one client
              why: The rate limits are aimed at exactly that.
        steps:
          - title: Tick off the threats that have a control
            text: |
              The connection covers tampering and disclosure in transit, and the limits cover flooding.
          - title: Ask what the log can prove
            text: |
              It shows that the shared account made an entry, but not which person did.
          - title: Name the gap and its repair
            text: |
              Any of the five can deny an entry, which is repudiation. Each needs a personal account.
        takeaway: A log gives accountability only when each account belongs to one person.
