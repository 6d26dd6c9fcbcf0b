skills:
  - Evaluate an access control list
  - Read and convert Unix permissions
  - Follow permissions through a role hierarchy
  - Evaluate an attribute-based policy
  - Apply the Bell-LaPadula and Biba rules
  - Review access for excess and conflicts
lessons:
  - id: lists-and-bits
    title: Lists and Bits
    cards:
      - title: Access control lists
        text: |
          An **access control list**, or ACL, is attached to a resource and says which users and groups may do what. Begin by collecting every entry that applies to the user.

          Systems settle conflicts differently. Under **deny overrides**, any matching denial wins. Under **first match**, the earliest matching entry does. With no match, access is refused.
      - title: Unix permissions
        text: |
          A Unix mode has three triples, for the owner, the group and everyone else. Only the first of those classes that fits you is used.

          In each triple, read `r` is worth 4, write `w` is 2 and execute `x` is 1. Adding them gives one octal digit, so `rw-r--r--` is 644.
    problems:
      - id: rights-from-an-acl
        title: Four people and one folder
        skill: 1
        prompt: |
          Deny overrides allow, and anything unlisted is denied. Match each person's groups to their rights.

          | Group | Entry |
          |---|---|
          | Staff | Allow read |
          | Editors | Allow write |
          | Interns | Deny write |
        match:
          - left: Staff and Editors
            right: Read and write
            why: The two allowances add up.
          - left: Staff, Editors and Interns
            right: Read only
            why: The denial removes writing, but not reading.
          - left: Editors alone
            right: Write only
            why: Nothing grants this person reading.
          - left: Editors and Interns
            right: Nothing
            why: Their only allowance is overridden.
        steps:
          - title: Pool the allowances
            text: |
              Being in Staff brings reading, and being in Editors brings writing.
          - title: Strike out what is denied
            text: |
              The two people in Interns lose writing.
          - title: Add nothing that is unlisted
            text: |
              The right to write does not imply the right to read, so the two outside Staff cannot read.
        takeaway: Decide each right separately, using all the groups that a person is in.
      - id: first-match-acl
        title: An entry in the wrong place
        skill: 1
        kind: chain
        prompt: |
          This ACL uses the first matching entry. It should let all Staff read, except those who are also in Suspended.

          | Order | Group | Entry |
          |---|---|---|
          | 1 | Staff | Allow read |
          | 2 | Suspended | Deny read |
          | 3 | Everyone | Deny read |

          Which change makes it do that?
        choice:
          right: Swap entries 1 and 2
          wrong:
            - text: Swap entries 2 and 3
              why: Suspended staff would still stop at entry 1.
            - text: Move entry 3 to the top
              why: Then everyone would match a denial first.
            - text: Add another denial at the end
              why: Nothing after the first match is examined.
        steps:
          - title: Trace a suspended staff member
            text: |
              They match entry 1 and are allowed. Their denial is never reached.
          - title: Put the exception ahead of the general rule
            text: |
              With entries 1 and 2 swapped, they are stopped first.
          - title: Retest everyone else
            text: |
              Other staff skip the denial and are allowed, and outsiders still fall through to entry 3.
        takeaway: In a first-match list, exceptions have to come before the rules that they modify.
      - id: symbols-to-octal
        title: A mode in digits
        skill: 2
        variants:
          - {u: rwx, g: r-x, o: '--x', a: 7, b: 5, c: 1}
          - {u: rw-, g: rw-, o: r--, a: 6, b: 6, c: 4}
          - {u: r-x, g: r--, o: '--x', a: 5, b: 4, c: 1}
        prompt: |
          Write the Unix mode `@{u}@{g}@{o}` as three octal digits.
        number:
          answer: 100 * a + 10 * b + c
          slips:
            - value: 100 * c + 10 * b + a
              why: The owner's digit comes first, as the owner's letters do.
        run:
          python: print(format(int("".join("0" if x == "-" else "1" for x in "@{u}@{g}@{o}"), 2), "o"))
        steps:
          - title: Cut the mode into triples
            text: |
              The owner has `@{u}`, the group has `@{g}`, and others have `@{o}`.
          - title: Add the values within each
            text: |
              Counting 4 for `r`, 2 for `w` and 1 for `x` gives @{a}, @{b} and @{c}.
          - title: Write the digits side by side
            text: |
              The mode is @{a}@{b}@{c}.
        takeaway: Each octal digit is three permission bits read as a binary number.
      - id: tighten-a-mode
        title: Tightening a file's permissions
        skill: 2
        kind: chain
        variants:
          - {u: 7, g: 7, o: 5}
          - {u: 6, g: 6, o: 4}
          - {u: 7, g: 5, o: 6}
        let:
          G: bitAnd(g, 5)
          O: bitAnd(o, 1)
        prompt: |
          A file has the mode @{u}@{g}@{o}. You turn off writing for the group, and turn off reading and writing for others. Every other bit stays as it was. What is the new octal mode?
        number:
          answer: 100 * u + 10 * G + O
          slips:
            - value: 100 * u + 10 * g + o - 26
              why: Subtracting digits goes wrong when a bit is already off.
        run:
          python: print(format(0o@{u}@{g}@{o} & ~0o026, "o"))
        steps:
          - title: Write the affected digits as bits
            text: |
              In the order read, write, execute, the group has `@{bin(g, 3)}` and others have `@{bin(o, 3)}`.
          - title: Clear the named bits
            text: |
              A bit that is off stays off. The results are `@{bin(G, 3)}` and `@{bin(O, 3)}`.
          - title: Convert back
            text: |
              With the owner unchanged, the mode is @{u}@{G}@{O}.
        takeaway: Change permissions bit by bit, not by subtracting whole modes.
      - id: mode-for-a-secret
        title: A mode for a private file
        skill: 2
        variants:
          - {own: read and write, grp: read, u: 6, g: 4}
          - {own: 'read, write and execute', grp: read and execute, u: 7, g: 5}
          - {own: 'read, write and execute', grp: read, u: 7, g: 4}
        prompt: |
          A file holds a secret. Its owner must be able to @{own} it, and its group must only be able to @{grp} it. Nobody else should have access. Which octal mode fits?
        choice:
          show: '`@{it}`'
          right: {value: 100 * u + 10 * g}
          wrong:
            - value: 100 * u + 10 * g + 4
              why: The last 4 lets every local account read the secret.
            - value: 100 * u + 10 * (g + 2)
              why: The middle digit lets the group rewrite the file.
            - value: 100 * u
              why: The group could not read the file.
        run:
          python: print("".join(str(int("".join("01"[w in s] for w in ("read", "write", "execute")), 2)) for s in ("@{own}", "@{grp}", "")))
        steps:
          - title: Build the owner's digit
            text: |
              Reading is worth 4, writing 2 and executing 1. The rights to @{own} add up to @{u}.
          - title: Build the group's digit
            text: |
              Being able to @{grp}, and no more, gives @{g}.
          - title: Close off everyone else
            text: |
              Their digit is 0, which makes the mode @{u}@{g}0.
        takeaway: Build a mode from what each class needs, starting from nothing.
  - id: roles-and-attributes
    title: Roles and Attributes
    cards:
      - title: Role-based access
        text: |
          With **roles**, permissions are given to jobs, and people are given jobs. A senior role may **inherit** everything from a junior one, including whatever that role inherited in turn.

          A person's effective permissions are the union over all the roles that they reach. Nothing flows from a senior role to a junior one.
      - title: Attribute-based access
        text: |
          An **attribute-based** policy is a logical condition on the user, the resource, the action and the circumstances. It can say "managers may approve their own team's claims on weekdays".

          Evaluate it afresh for each request. An AND needs every part to hold, and an OR needs only one.
    problems:
      - id: least-senior-role
        title: The smallest role that is enough
        skill: 3
        variants:
          - {need: view and test, key: Tester, why1: 'Tester has testing and inherits viewing.'}
          - {need: edit and test, key: Lead, why1: 'Editing and testing lie on different branches, which meet only at Lead.'}
          - {need: view and edit, key: Author, why1: 'Author has editing and inherits viewing.'}
        prompt: |
          Each role has the permission in its box, and inherits from the roles that it points to. Which single role grants @{need}, with the fewest extra permissions?
        figures:
          - alt: Lead (release) points to Author (edit) and Tester (test). Both of those point to Reader (view).
            graph: |
              digraph {
                ranksep=0.25; node [shape=box]
                L [label="Lead: release"]; A [label="Author: edit"]; T [label="Tester: test"]; R [label="Reader: view"]
                L -> A; L -> T; A -> R; T -> R
              }
        choice:
          pick: key
          options:
            - id: Reader
              text: Reader
              why: It inherits nothing, so it can only view.
            - id: Author
              text: Author
              why: No arrow leads from it to testing.
            - id: Tester
              text: Tester
              why: No arrow leads from it to editing.
            - id: Lead
              text: Lead
              why: It is enough, but it adds two permissions that are not needed.
        steps:
          - title: Expand the middle roles
            text: |
              Author can edit and view. Tester can test and view.
          - title: Expand the top role
            text: |
              Lead has all of those, and can release too.
          - title: Take the lowest role that covers the need
            text: |
              @{why1}
        takeaway: Roles on different branches do not share each other's permissions.
      - id: count-effective-permissions
        title: Counting inherited permissions
        skill: 3
        variants:
          - {s: 6, a: 4, b: 3, m: 2}
          - {s: 9, a: 5, b: 7, m: 4}
          - {s: 5, a: 8, b: 2, m: 3}
        prompt: |
          Staff has @{s} permissions. Sales and Support each inherit from Staff, and add @{a} and @{b} of their own. Manager inherits from both, and adds @{m}. No permission is assigned directly to two roles.

          How many different permissions does Manager have?
        number:
          answer: s + a + b + m
          slips:
            - value: 2 * s + a + b + m
              why: The Staff permissions arrive by two routes, but count once.
            - value: a + b + m
              why: Inheritance continues through Sales and Support to Staff.
        verify: answer == m + (s + a) + (s + b) - s
        steps:
          - title: List every role that can be reached
            text: |
              They are Manager itself, Sales, Support and Staff.
          - title: Deal with the role that is reached twice
            text: |
              Having a permission twice is the same as having it once.
          - title: Add each role's own permissions
            text: |
              That gives $@{m} + @{a} + @{b} + @{s} = @{s + a + b + m}$.
        takeaway: Effective permissions are a union over the roles reached.
      - id: removal-that-changes-nothing
        title: A permission that will not go away
        skill: 3
        kind: chain
        prompt: |
          Export is assigned only to Analyst. Auditor inherits from Analyst, and Controller inherits from Auditor.

          A user holds both Analyst and Controller. You must stop this user from exporting, without changing anyone else's access. What do you remove?
        choice:
          right: Both roles from the user
          wrong:
            - text: Only Analyst from the user
              why: Controller still reaches Analyst through Auditor.
            - text: Only Controller from the user
              why: The direct Analyst assignment remains.
            - text: Export from the Analyst role
              why: That takes it from every other holder as well.
        steps:
          - title: Find every route to the permission
            text: |
              One is the Analyst role. The other runs from Controller through Auditor to Analyst.
          - title: Decide how many routes must be cut
            text: |
              Either one is enough to export, so both must go.
          - title: Cut them where only this user is affected
            text: |
              Remove the two assignments, and grant narrower roles for any work that remains.
        takeaway: After revoking access, check the effective permissions and not just the direct ones.
      - id: why-each-request-fails
        title: Four requests for a chart
        skill: 4
        prompt: |
          A chart may be opened only by a nurse or doctor, from the patient's ward, who is on shift. The patient is on ward 3. Match each request to its result.
        match:
          - left: Nurse, ward 3, on shift
            right: Allowed
            why: All three conditions hold.
          - left: Doctor, ward 5, on shift
            right: Denied by the ward
            why: The role does not excuse the mismatch.
          - left: Doctor, ward 3, off shift
            right: Denied by the time
            why: The same person would be allowed during a shift.
          - left: Porter, ward 3, on shift
            right: Denied by the role
            why: Being in the right place is not enough.
        steps:
          - title: Break the policy into its tests
            text: |
              It joins three with AND: role, ward and shift. Only the role test has an OR inside it.
          - title: Look for a failed test in each request
            text: |
              The porter fails on role, one doctor on ward, and the other on time.
          - title: Allow only a clean pass
            text: |
              The nurse meets every condition.
        takeaway: Under an attribute policy, the same role can get different answers in different circumstances.
      - id: missing-brackets
        title: A policy that allows too much
        skill: 4
        kind: chain
        variants:
          - {a: 12, b: 5, c: 20, d: 8}
          - {a: 9, b: 7, c: 30, d: 4}
          - {a: 15, b: 3, c: 11, d: 6}
        prompt: |
          A policy should require a managed device for everyone. It is written like this, and `and` binds more tightly than `or`.
          ```
          owner or admin and managed
          ```
          Nobody is both an owner and an admin. How many of these requests does it allow?

          | From | Managed | Unmanaged |
          |---|---|---|
          | Owner | @{a} | @{b} |
          | Admin | @{c} | @{d} |
        number:
          answer: a + b + c
          slips:
            - value: a + c
              why: That is what was intended, not what was written.
        run:
          python: |
            R = [(1, 0, 1, @{a}), (1, 0, 0, @{b}), (0, 1, 1, @{c}), (0, 1, 0, @{d})]
            print(sum(n for owner, admin, managed, n in R if owner or admin and managed))
        steps:
          - title: Put in the brackets that the system assumes
            text: |
              It reads `owner or (admin and managed)`.
          - title: Apply that to each row
            text: |
              Owners pass on any device, and admins only on managed ones: $@{a} + @{b} + @{c} = @{a + b + c}$.
          - title: Compare with the intention
            text: |
              Writing `(owner or admin) and managed` would refuse the @{b} requests from unmanaged owners.
        takeaway: Test a policy with requests that ought to be refused.
  - id: levels-and-reviews
    title: Levels and Reviews
    cards:
      - title: Which way may information flow?
        text: |
          **Bell-LaPadula** protects secrets, so information may only stay level or move up. That means no reading up and no writing down.

          **Biba** protects integrity, so doubtful information must not move up into trusted places. That means no reading down and no writing up. In both, access at your own level is allowed.
      - title: Access reviews
        text: |
          People collect rights as they change jobs, which is called **privilege creep**. A review compares what each person holds with what their current job needs.

          It also checks **separation of duties**. No one person should be able both to start a sensitive action and to approve or hide it, such as filing an expense and signing it off.
    problems:
      - id: secrecy-levels
        title: A session with a middle clearance
        skill: 5
        variants:
          - {model: Bell-LaPadula, kind: secrecy, up: Write only, down: Read only, flow: upward}
          - {model: Biba, kind: integrity, up: Read only, down: Write only, flow: downward}
        prompt: |
          A process runs at Medium @{kind} under the standard @{model} rules, where writing includes appending without reading. Match each file to the access that those rules allow.
        match:
          - left: A High file
            right: '@{up}'
            why: That is the one action on it that moves information @{flow}.
          - left: A Medium file
            right: Read and write
            why: Information stays on one level.
          - left: A Low file
            right: '@{down}'
            why: The other action would move information the forbidden way.
        steps:
          - title: Recall the direction that the model permits
            text: |
              To protect @{kind}, @{model} lets information cross levels only @{flow}.
          - title: Find the direction of each action
            text: |
              Reading Low and writing High both move information up. Reading High and writing Low both move it down.
          - title: Keep the actions that fit
            text: |
              High is "@{up}" and Low is "@{down}". Medium allows both.
        takeaway: Reading moves information from the file to the process, and writing moves it the other way.
      - id: both-models-at-once
        title: Two labels on every file
        skill: 5
        kind: chain
        variants:
          - {act: read, key: lh, s: 'no higher than its own', t: 'no lower than its own', ans: 'low secrecy and high integrity'}
          - {act: append to, key: hl, s: 'no lower than its own', t: 'no higher than its own', ans: 'high secrecy and low integrity'}
        prompt: |
          A system enforces both Bell-LaPadula and Biba. A process has medium secrecy and medium integrity. Which file may it @{act}?
        choice:
          pick: key
          options:
            - id: lh
              text: Low secrecy, high integrity
              why: Writing there could leak secrets and spoil trusted data.
            - id: hl
              text: High secrecy, low integrity
              why: Reading it would break both sets of rules.
            - id: hh
              text: High secrecy, high integrity
              why: Bell-LaPadula forbids reading it, and Biba forbids writing it.
            - id: ll
              text: Low secrecy, low integrity
              why: Biba forbids reading it, and Bell-LaPadula forbids writing it.
        steps:
          - title: Apply the secrecy rule
            text: |
              The process may @{act} a file whose secrecy is @{s}.
          - title: Apply the integrity rule
            text: |
              The file's integrity must be @{t}.
          - title: Satisfy both together
            text: |
              That leaves the file with @{ans}.
        takeaway: When two mandatory policies apply, an action needs permission from each.
      - id: leftover-rights
        title: Rights after a transfer
        skill: 6
        variants:
          - {old: 14, now: 10, both: 4}
          - {old: 22, now: 15, both: 9}
          - {old: 9, now: 12, both: 2}
        prompt: |
          An employee moved from a job that needs @{old} permissions to one that needs @{now}. The new ones were added and none was removed, so they now hold @{old + now - both}. How many should a review remove?
        number:
          answer: old - both
          slips:
            - value: old
              why: Some of the old permissions are needed in the new job too.
        run:
          python: print(len(set(range(@{old})) - set(range(@{old - both}, @{old - both + now}))))
        steps:
          - title: Choose the standard to compare against
            text: |
              Only the current job matters, and it justifies @{now} permissions.
          - title: Find what is held beyond that
            text: |
              The excess is $@{old + now - both} - @{now} = @{old - both}$.
          - title: Account for the rest of the old set
            text: |
              The other @{both} old permissions belong to both jobs, so they stay.
        takeaway: Judge access against today's job, not against how it was acquired.
      - id: conflict-through-roles
        title: A hidden conflict
        skill: 6
        kind: chain
        prompt: |
          Nobody may both add vendors and approve payments. Which pair of roles breaks that rule?

          | Role | Permissions |
          |---|---|
          | Buyer | Add vendors, order |
          | Clerk | Enter invoices |
          | Payer | Approve payments |
          | Deputy | Inherits Payer |
        choice:
          right: Buyer and Deputy
          wrong:
            - text: Buyer and Clerk
              why: Entering an invoice is not approving its payment.
            - text: Payer and Deputy
              why: That gives the same duty twice, and cannot add a vendor.
            - text: Clerk and Deputy
              why: Neither role can add a vendor.
        steps:
          - title: Find who can do the first duty
            text: |
              Only Buyer can add vendors.
          - title: Find who can do the second, counting inheritance
            text: |
              Both Payer and Deputy can approve payments.
          - title: Look for one role from each side
            text: |
              Someone with Buyer and Deputy could invent a vendor and pay it, unchecked.
        takeaway: Check for conflicts among effective permissions, not among role names.
      - id: self-approval
        title: A second signature that is not one
        skill: 6
        prompt: |
          A release needs an author and a different approver. One engineer holds Author, not Approver, and can also create accounts and assign them any role. What should the review conclude?
        choice:
          right: The engineer can defeat the rule alone
          wrong:
            - text: The rule holds, as they lack Approver
              why: They can give that role to an account that they control.
            - text: The rule holds, as two accounts are needed
              why: Two accounts are not necessarily two people.
            - text: The engineer just needs a stronger password
              why: The problem is what they may do, not who might impersonate them.
        steps:
          - title: State what the rule is for
            text: |
              It should make a bad release require two people.
          - title: Include rights that the engineer could obtain
            text: |
              They can create a second account and make it an approver.
          - title: Decide what has to be separated
            text: |
              One person controls both halves, so account administration must go to someone else.
        takeaway: The right to grant permissions is as powerful as the permissions themselves.
