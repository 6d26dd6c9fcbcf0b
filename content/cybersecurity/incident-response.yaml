skills:
  - Put the phases of a response in order
  - Spot a compromised account in logs
  - Build a timeline across time zones
  - Contain an incident without losing evidence
  - Collect and account for evidence
  - Restore from a clean point and fix the cause
lessons:
  - id: spotting-an-incident
    title: Spotting an Incident
    cards:
      - title: The phases of a response
        text: |
          Teams **prepare** before anything happens. When it does, they **detect** and analyze it, and **contain** it so that it stops spreading.

          They then **eradicate** the intruder's access and its cause, and **recover** normal service. A closing **review** asks what should change. New findings can send the team back to an earlier phase.
      - title: Reading sign-in logs
        text: |
          One failed sign-in means little, so look for patterns. Many failures on one account suggest guessing. One or two failures on each of many accounts suggest **password spraying**.

          Successes matter most. Watch for a new device followed by changes that keep access, such as a new recovery address or a mail forwarding rule.
    problems:
      - id: order-the-response
        title: Responding to an intrusion
        skill: 1
        prompt: |
          Order these actions by the standard phases of incident response.
        order:
          - text: Write an on-call contact list
            why: Preparation is done before any incident.
          - text: Confirm that an alert is real
            why: Analysis tells you that there is something to contain.
          - text: Cut the affected server off from the network
            why: Containment stops the damage while the cleanup is planned.
          - text: Remove the intruder's access and patch the flaw
            why: Eradication makes it safe to return.
          - text: Put the service back online
            why: Recovery any sooner would invite the intruder back.
        steps:
          - title: Find what must exist beforehand
            text: |
              The contact list is preparation. The incident itself starts with confirming the alert.
          - title: Put the urgent before the thorough
            text: |
              Isolation takes minutes and stops the spread, while a full cleanup may take days.
          - title: Reopen only when it is safe
            text: |
              The service returns after the access and the flaw are gone.
        takeaway: Stop the spread first, remove the cause next, and restore service after that.
      - id: phase-of-each-action
        title: Naming the phase
        skill: 1
        variants:
          - {c: Suspend a hijacked mailbox, r: Delete the intruder's hidden accounts, v: Restore deleted mail from a backup, l: Discuss why the alert went unread}
          - {c: Block an infected office's network link, r: Wipe the malware from every laptop, v: Reconnect the office and watch it, l: Update the plan with what was learned}
        prompt: |
          Match each action to its phase of the response.
        match:
          - left: '@{c}'
            right: Containment
            why: It is a quick, temporary barrier.
          - left: '@{r}'
            right: Eradication
            why: It removes the intruder's foothold.
          - left: '@{v}'
            right: Recovery
            why: It brings back normal work.
          - left: '@{l}'
            right: Review
            why: It improves the next response.
        steps:
          - title: Separate blocking from removing
            text: |
              "@{c}" leaves the problem in place but holds it still. "@{r}" takes it away.
          - title: Find the action that serves the users
            text: |
              "@{v}" gives them their service again, which is recovery.
          - title: Find the action that looks ahead
            text: |
              "@{l}" does nothing for this incident, and belongs to the review.
        takeaway: Identify a phase by what the action is meant to achieve.
      - id: pattern-in-failures
        title: A pattern of failures
        skill: 2
        variants:
          - {u: [u14, u15, u16, u17], key: spray, seen: 'The source stays the same, but the account changes every time.', why1: 'One try on each of many accounts is spraying, which slips under per-account lockouts.'}
          - {u: [u14, u14, u14, u14], key: guess, seen: 'Both the source and the account stay the same.', why1: 'A steady stream of tries at one account points to guessing its password.'}
        prompt: |
          This log comes from an unfamiliar address, and goes on in the same way for 500 lines. What does it most suggest?
          ```
          02:10:01 FAIL @{u[1]} 192.0.2.7
          02:10:02 FAIL @{u[2]} 192.0.2.7
          02:10:03 FAIL @{u[3]} 192.0.2.7
          02:10:04 FAIL @{u[4]} 192.0.2.7
          ```
        choice:
          pick: key
          options:
            - id: spray
              text: Password spraying
              why: Spraying moves across many accounts, and this does not.
            - id: guess
              text: Guessing at one account
              why: No account is tried twice.
            - id: typo
              text: A user mistyping a password
              why: Nobody types once a second for 500 tries.
            - id: session
              text: Use of a stolen session
              why: A working session would need no password attempts.
        steps:
          - title: Look at the timing
            text: |
              One attempt each second is the work of a program.
          - title: See which fields vary
            text: |
              @{seen}
          - title: Name the pattern
            text: |
              @{why1}
        takeaway: Group failures by source as well as by account.
      - id: which-account-fell
        title: The account to handle first
        skill: 2
        kind: chain
        prompt: |
          Which account shows the strongest signs of already being compromised?

          | Account | Activity today |
          |---|---|
          | u21 | 300 failures, then locked |
          | u22 | 2 failures, then success on the usual laptop |
          | u23 | Success on a new device, then mail forwarded outside |
          | u24 | Success abroad on the usual phone, during a booked trip |
        choice:
          right: u23
          wrong:
            - text: u21
              why: It was attacked, but nobody got in.
            - text: u22
              why: Two slips on a familiar device are ordinary.
            - text: u24
              why: The trip explains the only unusual detail.
        steps:
          - title: Keep the accounts where someone got in
            text: |
              That sets aside u21, although it is the noisiest.
          - title: Look for innocent explanations
            text: |
              Typing errors explain u22, and travel explains u24.
          - title: Examine what followed the remaining sign-in
            text: |
              On u23, an unknown device arranged to keep receiving mail even after a password change.
        takeaway: What happens after a successful sign-in tells you more than a count of failures.
      - id: implied-speed
        title: Two sign-ins far apart
        skill: 2
        kind: chain
        variants:
          - {d: 6000, a: 9, za: 5, b: 17, zb: 1}
          - {d: 10500, a: 6, za: 8, b: 19, zb: 2}
          - {d: 9000, a: 10, za: 4, b: 21, zb: 3}
        let:
          h: (b - zb) - (a + za)
        prompt: |
          On the same date, one account signs in at @{a}:00 local time in a city at UTC−@{za}, and at @{b}:00 local time in a city at UTC+@{zb}. They are @{commas(d)} km apart. What travel speed would that need?
        number:
          answer: d / h
          unit: km/h
          slips:
            - value: d / (b - a)
              why: That subtracts local times from different zones.
        verify: near(a + d / answer + za + zb, b)
        steps:
          - title: Put both times in UTC
            text: |
              They are @{a + za}:00 and @{b - zb}:00, only @{h} hours apart.
          - title: Find the speed
            text: |
              It is $@{d}/@{h} = @{d / h}$ km/h.
          - title: Interpret it
            text: |
              No airliner is that fast. Unless a VPN explains one location, two people are using the account.
        takeaway: Impossible travel is a reason to investigate, and it shows only on a common clock.
  - id: timelines-and-containment
    title: Timelines and Containment
    cards:
      - title: One clock for everything
        text: |
          Convert every log time to **UTC** before comparing events. Subtract the zone's offset, so 15:00 at UTC+3 is 12:00 UTC, while 15:00 at UTC−3 is 18:00 UTC.

          The date may change too. If a device's clock runs fast, its stamps are too late, and you subtract that error as well.
      - title: Stop the harm, keep the clues
        text: |
          Good containment cuts off the intruder while changing as little as possible. Isolating a computer from the network keeps what is in its memory, and switching it off destroys that.

          Contain everything that the intruder holds, including credentials and open sessions. Coordinate over a channel that they cannot read.
    problems:
      - id: order-across-zones
        title: Events from four systems
        skill: 3
        prompt: |
          These log entries all show the same date, and their clocks are accurate. Order them from earliest to latest.
        order:
          - text: Server K, 18:10 at UTC+9
            why: That is 09:10 UTC.
          - text: Server M, 04:25 at UTC−5
            why: That is 09:25 UTC.
          - text: Server J, 11:40 at UTC+2
            why: That is 09:40 UTC.
          - text: Server L, 09:55 at UTC
            why: It needs no conversion.
        steps:
          - title: Convert the zones that are ahead of UTC
            text: |
              Take 9 hours from K to get 09:10, and 2 hours from J to get 09:40.
          - title: Convert the zone that is behind
            text: |
              Add 5 hours to M to get 09:25.
          - title: Sort on the common clock
            text: |
              The order is K, M, J, L, so the entry that looked latest came first.
        takeaway: Local timestamps from different zones say nothing about order until they are converted.
      - id: time-to-detect
        title: Time until detection
        skill: 3
        variants:
          - {a: 22, za: 7, b: 16, zb: 2}
          - {a: 20, za: 5, b: 15, zb: 8}
          - {a: 23, za: 4, b: 18, zb: 1}
        prompt: |
          An intruder got in on Monday at @{a}:00, UTC−@{za}. An analyst noticed on Tuesday at @{b}:00, UTC+@{zb}. For how long did the intrusion go undetected?
        number:
          answer: (b - zb) - (a + za - 24)
          unit: hours
          slips:
            - value: 24 + b - a
              why: That ignores the difference between the zones.
        verify: a + answer + za + zb == 24 + b
        steps:
          - title: Convert the break-in, watching the date
            text: |
              Adding @{za} hours passes midnight, so it was Tuesday at @{a + za - 24}:00 UTC.
          - title: Convert the detection
            text: |
              It was Tuesday at @{b - zb}:00 UTC.
          - title: Find the gap
            text: |
              It is $@{b - zb} - @{a + za - 24} = @{b - zb - a - za + 24}$ hours.
        takeaway: Carry the date along when you convert a time.
      - id: skewed-clocks
        title: Two clocks that are wrong
        skill: 3
        kind: chain
        variants:
          - {a: 20, f: 7, b: 18, s: 4}
          - {a: 35, f: 12, b: 30, s: 6}
          - {a: 41, f: 5, b: 39, s: 3}
        prompt: |
          A mail server at UTC+2, whose clock is @{f} minutes fast, logs a message at 14:@{a}. A laptop on UTC, whose clock is @{s} minutes slow, logs a download at 12:@{b} that day.

          How long after the message did the download really happen?
        number:
          answer: (b + s) - (a - f)
          unit: min
          slips:
            - value: b - a + f - s
              why: A slow clock shows a time that is too early, so its error is added.
        verify: a - f + answer - s == b
        steps:
          - title: Correct the first stamp
            text: |
              Take off 2 hours for the zone and @{f} minutes for the fast clock, giving 12:@{a - f} UTC.
          - title: Correct the second
            text: |
              Add the @{s} minutes that it lags, giving 12:@{b + s} UTC.
          - title: Compare the true times
            text: |
              The download came $@{b + s} - @{a - f} = @{b + s - a + f}$ minutes later, so the message could have caused it.
        takeaway: A few minutes of clock error can make an effect seem to come before its cause.
      - id: laptop-sending-data
        title: A laptop that is leaking data
        skill: 4
        prompt: |
          Unknown software on a laptop is uploading company files right now. It seems to exist only in memory. What is the best first action?
        choice:
          right: Isolate the laptop and leave it on
          wrong:
            - text: Shut the laptop down at once
              why: That stops the upload, but erases the only copy of the software.
            - text: Reinstall its operating system
              why: That destroys the evidence of what was taken and how.
            - text: Leave it online and run a full scan
              why: Files keep leaving for as long as the scan takes.
        steps:
          - title: Name the harm to be stopped
            text: |
              The upload needs the network, so cutting that connection ends it.
          - title: Name the evidence to be kept
            text: |
              The software is in memory, which needs power.
          - title: Choose the action that does both
            text: |
              Isolate it while it is running, and then capture its memory.
        takeaway: Cut the network rather than the power, whenever that is enough to stop the harm.
      - id: contain-each-foothold
        title: Containing four footholds
        skill: 4
        kind: chain
        prompt: |
          Match each thing that an intruder holds to the narrowest action that takes it away.
        match:
          - left: A stolen session cookie
            right: Sign out all devices
            why: A session can outlive a password change.
          - left: A phished password, not yet used
            right: Reset the password
            why: There is no session yet, only the means to start one.
          - left: A leaked API key
            right: Revoke that credential
            why: It works with no password or browser session.
          - left: A remote-control program on a PC
            right: Isolate the machine
            why: It needs no account, only a connection.
        steps:
          - title: Ask what each foothold needs in order to work
            text: |
              Three need a server to accept a secret. The program needs only a network path.
          - title: Invalidate the exact secret
            text: |
              Sessions, passwords and API keys are checked separately, so each must be canceled in its own way.
          - title: Cut the remaining path
            text: |
              No change of credentials stops a running program, so isolate the PC.
        takeaway: Resetting a password does not remove the other ways in.
  - id: evidence-and-recovery
    title: Evidence and Recovery
    cards:
      - title: Handling evidence
        text: |
          Collect the most **volatile** evidence first, which means whatever will vanish soonest. Work on copies, and record a hash of each at collection so that you can later show it is unchanged.

          A **chain of custody** records who held each item, when and why, with no gaps between one holder and the next.
      - title: Recovering safely
        text: |
          Intruders are often inside long before anyone notices. A backup made in that time may hold their tools, so go back to one from before the **first** compromise.

          That backup still has the weakness that let them in. Fix it, and change any exposed secrets, before the restored system goes back online.
    problems:
      - id: volatility-order
        title: What to collect first
        skill: 5
        prompt: |
          Order these sources of evidence from the most volatile to the least.
        order:
          - text: Open network connections
            why: They can close within seconds.
          - text: A router log that overwrites itself hourly
            why: It lasts for an hour at most.
          - text: Temporary files that are cleared weekly
            why: They survive for days.
          - text: Archive tapes in a safe
            why: They will be unchanged next year.
        steps:
          - title: Ask how long each lasts if you do nothing
            text: |
              The answers are seconds, up to an hour, up to a week, and years.
          - title: Capture the live state at once
            text: |
              The connections come first, and the router log must follow before it wraps around.
          - title: Leave the stable sources for later
            text: |
              The temporary files and then the tapes can wait, however useful they may be.
        takeaway: Order collection by how soon evidence will disappear, not by how important it seems.
      - id: where-the-copy-changed
        title: A trail of hashes
        skill: 5
        variants:
          - {h: [a7f3, a7f3, c91e, c91e], key: two, last: arrival at the lab, next: the start of analysis}
          - {h: [b2d8, b2d8, b2d8, f40c], key: three, last: the start of analysis, next: the return to storage}
          - {h: [d5a1, e86b, e86b, e86b], key: one, last: collection, next: arrival at the lab}
        prompt: |
          A disk image was hashed in the same way at four points. The hashes are shortened here. When did it change?

          | Point | Hash |
          |---|---|
          | Collected | @{h[1]} |
          | Reached the lab | @{h[2]} |
          | Analysis began | @{h[3]} |
          | Back in storage | @{h[4]} |
        choice:
          pick: key
          options:
            - id: one
              text: On the way to the lab
              why: The hash on arrival matches the one at collection.
            - id: two
              text: While waiting at the lab
              why: The hashes on either side of the wait agree.
            - id: three
              text: After the analysis began
              why: The last two hashes are the same.
            - id: zero
              text: Before it was collected
              why: The hashes say nothing about the time before the first one.
        steps:
          - title: Take the first hash as the reference
            text: |
              Any true copy of the collected image must give @{h[1]}.
          - title: Find the last point that agrees
            text: |
              That is @{last}. The image had changed by @{next}.
          - title: Decide what to do about it
            text: |
              Record the mismatch, check who held it then, and start again from a copy that matches.
        takeaway: Hashing at each handover pins any change to one stretch of custody.
      - id: late-hash
        title: A drive left on a desk
        skill: 5
        kind: chain
        prompt: |
          A drive is seized on Friday and left on an open desk. On Monday it is imaged and hashed for the first time, and every later hash matches. What do the hashes establish?
        choice:
          right: The image is unchanged since Monday
          wrong:
            - text: The data is unchanged since Friday
              why: A change over the weekend would be part of Monday's hash.
            - text: Nobody has read the image since Monday
              why: Reading does not alter a hash.
            - text: The drive's owner wrote all its files
              why: A hash identifies contents, not their author.
        steps:
          - title: Say what matching hashes show
            text: |
              The contents were the same at the times when they were hashed.
          - title: Find the earliest such time
            text: |
              It is Monday, so the weekend is not covered.
          - title: Ask what could have covered it
            text: |
              Only sealed storage and a custody record could, and there was neither.
        takeaway: A hash protects evidence only from the moment that it is taken.
      - id: days-of-work-lost
        title: Choosing a restore point
        skill: 6
        kind: chain
        variants:
          - {first: 3, g: 7, entry: 13, seen: 26}
          - {first: 2, g: 5, entry: 19, seen: 28}
          - {first: 1, g: 4, entry: 11, seen: 22}
        let:
          good: first + g * floor((entry - first) / g)
        prompt: |
          A server is imaged on May @{first} and every @{g} days after that. Its files are encrypted by ransomware on May @{seen}. Logs show that the intruder installed a backdoor on May @{entry}, when they first got in.

          On May @{seen}, how many days old is the newest clean image?
        number:
          answer: seen - good
          unit: days
          slips:
            - value: mod(seen - first, g)
              why: That image predates the encryption, but contains the backdoor.
        run:
          python: print(@{seen} - max(range(@{first}, @{entry}, @{g})))
        steps:
          - title: Pick the date that matters
            text: |
              The server could not be trusted from May @{entry}, well before the damage showed.
          - title: Find the last image before it
            text: |
              Images were made on May @{good} and May @{good + g}, and only the earlier is clean.
          - title: Work out its age
            text: |
              It is $@{seen} - @{good} = @{seen - good}$ days old.
        takeaway: Count back from the first intrusion, not from the first symptom.
      - id: reinfected-again
        title: An intruder who comes back
        skill: 6
        kind: chain
        variants:
          - {did: patch the flaw, how: a normal administrator sign-in on the first try, key: keys, note: 'Nothing was exploited this time, so the copied passwords must still work.'}
          - {did: change every password and key, how: the same malformed upload as before, key: patch, note: 'No credential was used, so the restored software must still have the flaw.'}
        prompt: |
          An intruder used a flaw in an upload page, and then copied the administrator passwords. You restore a verified image from before the break-in and @{did}.

          Next day they are back, and the log shows @{how}. Which step was missed?
        choice:
          pick: key
          options:
            - id: keys
              text: Changing the credentials
              why: They were changed, and the new entry did not use them.
            - id: patch
              text: Fixing the upload page
              why: It was fixed, and the new entry did not use it.
            - id: older
              text: Using an even older image
              why: The image was clean, and an older one would be no safer.
            - id: address
              text: Blocking the first address
              why: An intruder can easily come from another.
        steps:
          - title: List the intruder's ways in
            text: |
              They have two, the flaw and the passwords. Restoring an image removes neither.
          - title: Use the log to see which one was left
            text: |
              @{note}
          - title: Plan the next recovery
            text: |
              Restore in isolation, then patch and change the secrets, and only then reconnect.
        takeaway: Recovery must close the original hole and everything that the intruder gained through it.
