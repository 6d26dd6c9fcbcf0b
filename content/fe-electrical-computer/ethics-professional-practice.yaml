skills:
  - Put the public first when duties pull apart
  - Recognize conflicts of interest and duties to clients and colleagues
  - Decide what work a licensee may accept, sign, and seal
  - Choose among patent, copyright, trademark, and trade secret
  - Control an electrical hazard by grounding, lockout, and protective equipment
  - Judge a chemical or radiation exposure from safety data
lessons:
  - id: public-and-clients
    title: Duties to the Public and to Clients
    cards:
      - title: The public comes first
        text: |
          The NCEES Model Rules, on which state licensing rules are patterned, make public health, safety and welfare a licensee's first responsibility.

          If your judgment is overruled **and the public is endangered**, notify your employer or client, and any other appropriate authority. Resigning or filing a private memo does not protect anyone. If the choice is safe and lawful, and merely costs more, it is the client's to make.

          Reports must be truthful and include all relevant facts. A public statement made for an interested party must name that party and reveal your interest.
      - title: Conflicts have different cures
        text: |
          - **Disclose** any interest that could influence your judgment, or appear to.
          - Take pay from two parties on one project only with full disclosure and the **written agreement of all**.
          - **Refuse** gratuities from contractors or suppliers connected with a client's work. Disclosure does not cure these.
          - Do not seek or accept a contract from a **government body** on which a principal or officer of your firm sits.

          So an engineer whose brother sells transformers tells the client before advising on them, but must turn down a commission from him outright.
      - title: Confidences and colleagues
        text: |
          Information gained in a client's service stays confidential, even after the job ends, unless the client consents or a law or rule requires disclosure.

          If another licensee's work seems to hold a material error that may affect the public, make a reasonable effort to tell that licensee. Do not attack a colleague's reputation, and do not exaggerate your own part in past work. An honest error is not fraud, but if you know or have reason to believe that the licensing law or rules were violated, you must report it to the board.
    problems:
      - id: name-the-breach
        title: Four lapses in conduct
        skill: 2
        prompt: |
          Match each act by a licensed engineer to the duty that it most directly breaks.
        match:
          - left: Claims to have led a design that she only checked
            right: State qualifications honestly
            why: It exaggerates her responsibility for past work.
          - left: Shows a past client's load data to its rival
            right: Keep confidences
            why: The data were gained in a professional capacity and released without consent.
          - left: Quietly ranks bids, one from a firm that he part-owns
            right: Disclose conflicts
            why: His stake could sway the ranking, and the client does not know of it.
          - left: Designs a dam with only electronics training
            right: Work within competence
            why: Neither education nor experience qualifies the engineer for that field.
        steps:
          - title: Look for a fact that was hidden
            text: |
              The ownership stake is something that the client should have been told, which makes it an undisclosed conflict.
          - title: Look for a fact that was wrongly shared
            text: |
              The load data are something that the rival should not have been told. That breaks a confidence, even though the job has ended.
          - title: Separate a false claim from unqualified work
            text: |
              Claiming to have led a design misstates a record, whatever her skill. Designing the dam involves no false claim, but it is work that the engineer cannot do competently.
        takeaway: Name the duty by asking who was misled or put at risk, and how.
      - id: paid-testimony
        title: Speaking at a public hearing
        skill: 1
        variants:
          - {site: battery storage site, topic: fire risk}
          - {site: cellular tower, topic: radio-frequency exposure}
        prompt: |
          The developer of a @{site} pays a licensed engineer to speak at a town hearing. She has studied the design and sincerely concludes that its @{topic} is low. The developer asks her to introduce herself only as a local engineer. Under the NCEES Model Rules, she may:
        choice:
          right: Speak only if she says that the developer retained her
          wrong:
            - text: Speak as asked, since the opinion is sincere and well founded
              why: A sound opinion meets one rule, but a paid statement must also identify the party behind it.
            - text: Speak as asked, but admit to the fee if someone questions her
              why: The duty to identify the interested party does not wait for a question.
            - text: Not speak at all, since she has been paid
              why: Paid statements are allowed, as long as the audience is told who is paying.
        steps:
          - title: Check the basis of the opinion
            text: |
              A public opinion must rest on knowledge of the facts and a competent evaluation. She has studied the @{site}, so that test is met.
          - title: Ask who is behind the statement
            text: |
              The developer is an interested party and is paying. Calling herself only a local engineer would be true, but would make her seem independent.
          - title: Find what makes it acceptable
            text: |
              She must name the developer and reveal her interest, so that the town can weigh what she says about @{topic}.
        takeaway: A paid opinion may be honest, but the audience must be told who paid for it.
      - id: error-in-anothers-design
        title: An error in another firm's drawings
        skill: 2
        kind: chain
        prompt: |
          While designing controls for a school that will not be built until next year, a licensed engineer notices that feeder drawings sealed by a competing firm seem to specify undersized conductors. Nothing suggests more than an honest mistake. Under the NCEES Model Rules, what should he do first?
        choice:
          right: Tell the licensee who sealed the drawings
          wrong:
            - text: Correct the sizes on the sealed drawings himself
              why: That alters work under another licensee's seal, without that person's knowledge or the basis of the design.
            - text: File a misconduct complaint with the board
              why: He has only a suspected honest error and no immediate danger. The responsible licensee can confirm and correct it.
            - text: Leave it for the plan reviewer to find
              why: A possible fire hazard cannot be ignored merely because it is outside his contract.
        steps:
          - title: Decide whether the matter can be ignored
            text: |
              Undersized conductors can overheat, so this is a material error that may affect the public.
          - title: Judge the urgency and the evidence
            text: |
              Nothing is built yet, and he has not seen the other firm's calculations. There is time to ask, and no sign of misconduct.
          - title: Go to the person who can fix it
            text: |
              The rules call for a reasonable effort to inform the other licensee. If a real hazard is then left in place, he takes it to the client and the authorities.
        takeaway: Raise a suspected error with the responsible licensee, and escalate if a hazard remains.
      - id: failed-samples-in-report
        title: A request to trim a test report
        skill: 1
        prompt: |
          A licensed engineer tests 20 emergency lighting units for a client, who will send her report to a building official. Three units miss the required run time. The client believes, without evidence, that those three were damaged in shipping, and asks her to report only the other 17. What should her report contain?
        choice:
          right: All 20 results, with any suspected cause marked as unconfirmed
          wrong:
            - text: The 17 passing results, with the sample size stated as 17
              why: Each number would be accurate, but leaving out relevant failures makes the report misleading.
            - text: The 17 passing results, with the failures sent to the client separately
              why: The official relies on the report, and would never see the failures.
            - text: All 20 results, with the failures attributed to shipping damage
              why: That presents the client's guess as an engineering finding.
        steps:
          - title: Ask who will rely on the report
            text: |
              The official will use it to judge whether people can get out in a power failure. Three failures in 20 bear directly on that.
          - title: Test each version for completeness
            text: |
              A professional report must include all relevant information, which rules out any version with only 17 units.
          - title: Test what remains for truthfulness
            text: |
              Shipping damage has not been shown. She may mention it as a possibility and recommend more tests, but may not state it as the cause.
        takeaway: A report can mislead by omission or by an unsupported explanation, even when its numbers are right.
      - id: cure-for-conflict
        title: What a conflict of interest requires
        skill: 2
        kind: chain
        variants:
          - key: never
            story: A licensed engineer is specifying switchgear for a client. One of the competing suppliers offers her a paid resort weekend. She is sure that it would not sway her.
            nature: The weekend is not payment for any service. It is a gratuity from a supplier, connected with her client's work.
            rule: Such gratuities are barred outright, whether or not they change a decision, and no one's consent cures them.
          - key: all
            story: A licensed engineer is paid by the owner of a solar farm to inspect its construction. The project's lender offers to pay her as well, for progress reports on the same project.
            nature: Both payments are for real services, but they come from two parties on one project, whose interests may differ.
            rule: Double compensation is allowed only when it is fully disclosed and every interested party agrees in writing.
          - key: never
            story: A licensed engineer is a principal of a design firm and a sitting member of a city's public utility board. That board offers her firm a design contract, and she is willing to abstain from the vote.
            nature: The contract would come from a government body on which a principal of the firm serves.
            rule: The Model Rules bar soliciting or accepting such a contract, and make no exception for abstaining or for consent.
        prompt: |
          @{story} Under the NCEES Model Rules, the offer may be accepted:
        choice:
          pick: key
          options:
            - id: never
              text: In no case, even with disclosure and consent
              why: Pay from two parties for real services is not banned. It is allowed when all of them know and agree.
            - id: all
              text: If all interested parties are told and agree in writing
              why: That is the cure for being paid by two parties for services on one project. This offer falls under an outright ban.
            - id: board
              text: If she reports it to the state licensing board
              why: Telling the licensing board neither replaces a consent that the rules require nor lifts a ban.
            - id: fair
              text: If she records that her judgment is unaffected
              why: The rules do not let engineers be the judges of their own impartiality.
        steps:
          - title: Identify what is offered and by whom
            text: |
              @{nature}
          - title: Ask whether consent can cure it
            text: |
              @{rule}
          - title: Set aside her own confidence
            text: |
              Others cannot see inside her judgment, so the rule turns on the arrangement itself. A note in her file or to the licensing board would leave that arrangement unchanged.
        takeaway: Some conflicts are cured by informed consent, while gratuities and contracts from your own public body are barred.
      - id: judgment-overruled
        title: When a client rejects advice
        skill: 1
        kind: chain
        variants:
          - key: notify
            finding: the breakers in an occupied apartment tower cannot interrupt the available fault current
            risk: A breaker that cannot clear a fault can explode or start a fire, and the residents do not know it. The public is endangered.
            duty: The duty to the public outranks confidentiality, and the rules themselves call for disclosure here.
            action: The client has been told and has refused, so she goes to an authority that can act, such as the building official.
          - key: accept
            finding: the code-compliant transformers in an occupied apartment tower waste enough energy to justify replacement
            risk: The transformers are safe and lawful. Keeping them costs the owner money, but endangers no one.
            duty: With no danger and no violation, nothing overrides her duty to keep the client's information private.
            action: She has given her advice, and the business decision is the owner's. She records it and carries on.
          - key: notify
            finding: the transfer switch for the fire pump in an occupied hotel does not operate
            risk: In a fire with a power failure, the sprinklers could lose pressure while guests sleep. The public is endangered.
            duty: A private contract cannot waive her first responsibility, which is to the public.
            action: Warning the client has not worked, so she goes to an authority that can act, such as the fire marshal.
        prompt: |
          A licensed consultant finds that @{finding}. She explains this to the owner twice in writing, and the owner refuses to act. Her contract has a confidentiality clause. Under the NCEES Model Rules, she should now:
        choice:
          pick: key
          options:
            - id: notify
              text: Notify the authority that has jurisdiction
              why: Nothing here is unsafe or unlawful, so going outside would breach the client's confidence.
            - id: accept
              text: Record her advice and defer to the owner
              why: A record protects the engineer, but leaves the occupants in danger.
            - id: quit
              text: Withdraw from the job and keep silent
              why: Leaving removes no hazard where there is one, and is not called for over a safe business decision.
            - id: order
              text: Order the work done and bill the owner
              why: A consultant has no authority to spend the client's money against the client's decision.
        steps:
          - title: Ask whether anyone is endangered
            text: |
              @{risk}
          - title: Weigh the confidentiality clause
            text: |
              @{duty}
          - title: Choose the response that fits
            text: |
              @{action}
        takeaway: Being overruled calls for outside notice when the public is endangered, and not when only money is at stake.
  - id: seals-and-ownership
    title: Seals and Intellectual Property
    cards:
      - title: What a seal says
        text: |
          A seal says that the licensee is **competent** in the subject and was in **responsible charge**, meaning direct control and personal supervision of the work as it was done. Unlicensed staff may do the drafting and calculating. Looking over an outsider's finished design is not responsible charge.

          A licensee may coordinate a project that spans several fields, if each technical part is sealed by the licensee responsible for it. An electrical engineer can lead a pump station project while a civil engineer seals its wet well.
      - title: Licenses come from states
        text: |
          Each state or territory licenses practice on projects within its borders. A licensee from elsewhere applies by **comity**, and must be authorized before offering or doing the work. An NCEES Record speeds up that application but is not a license.

          Passing the FE exam leads to certification as an **engineer intern**. An intern works under a licensee, and may neither seal documents nor offer engineering services to the public.
      - title: Four kinds of protection
        text: |
          In the United States:

          - A **utility patent** covers a new, useful, nonobvious invention. It is published, and it stops even independent inventors. It runs from grant until 20 years after filing. The inventor must file within a year of first making it public or offering it for sale.
          - **Copyright** covers expression, such as code, from the moment it is recorded, but not ideas. An employer owns what employees write as part of their jobs.
          - A **trademark** identifies the source of goods.
          - A **trade secret** lasts while it is kept secret, but does not stop reverse engineering or independent discovery.
    problems:
      - id: protect-a-product
        title: Four assets of one product
        skill: 4
        prompt: |
          A company is launching a power meter. Match each asset to the protection that suits it best.
        match:
          - left: A new sensing circuit, plain to anyone who opens the case
            right: Patent
            why: It is a functional invention that cannot be kept secret once it is sold.
          - left: The wording of the published manual
            right: Copyright
            why: It is original expression in a fixed form.
          - left: The product name on the front panel
            right: Trademark
            why: It tells buyers whose meter this is.
          - left: A factory process that must never be disclosed
            right: Trade secret
            why: A patent would publish it, while secrecy can last indefinitely.
        steps:
          - title: Separate what works from what communicates
            text: |
              The circuit and the process do something useful. The manual and the name only tell the buyer something, so neither can be patented.
          - title: Ask what each set of words is for
            text: |
              The manual is an author's expression, so copyright covers it. The name identifies the maker, so it is a trademark.
          - title: Ask which functional asset can stay hidden
            text: |
              Buyers can copy the circuit from the product, so only a patent protects it. The process never leaves the factory, so it can be a trade secret.
        takeaway: Function takes a patent or secrecy, expression takes copyright, and a brand takes a trademark.
      - id: patent-years-left
        title: Life left in a patent
        skill: 4
        variants:
          - {f: 2014, g: 2017, n: 2026}
          - {f: 2019, g: 2023, n: 2027}
          - {f: 2011, g: 2013, n: 2025}
        prompt: |
          A motor drive was invented in June @{f - 1}. The only US utility patent application for it was filed in June @{f} and granted in June @{g}. All fees are paid, and the term is not adjusted. How many years of protection remain in June @{n}?
        number:
          answer: f + 20 - n
          unit: years
          slips:
            - value: g + 20 - n
              why: That counts 20 years from the grant. The term is measured from filing.
            - value: f + 19 - n
              why: That counts from the date of invention, which does not set the term.
        verify: answer == countOf(k(y) = y >= n, f, f + 19)
        steps:
          - title: Pick the date that starts the clock
            text: |
              A utility patent can be enforced once granted, but it ends 20 years after the application was filed.
          - title: Find the expiry
            text: |
              The patent ends in June of $@{f} + 20 = @{f + 20}$. The @{g - f} years of examination came out of that term.
          - title: Count the years left
            text: |
              From June @{n}, that leaves $@{f + 20} - @{n} = @{f + 20 - n}$ years.
        takeaway: A utility patent's 20 years run from filing, not from invention or grant.
      - id: project-across-state-line
        title: A project in another state
        skill: 3
        prompt: |
          An engineer licensed only in State X holds an NCEES Record and has designed many hospital power systems. A client based in State X asks her to design and seal one for a hospital in State Y, which issues no temporary permits. What does she need in order to take the job?
        choice:
          right: A State Y license, obtained before she does the work
          wrong:
            - text: Nothing more, because she and the client are in State X
              why: The location of the project decides which license is needed.
            - text: Nothing more, because her NCEES Record is national
              why: A Record is a verified file of credentials. It supports an application but grants no right to practice.
            - text: A State Y licensee to stamp her finished drawings
              why: That person would be sealing work without having been in responsible charge of it.
        steps:
          - title: Find whose public is affected
            text: |
              The hospital will stand in State Y, so that state's board governs its design, wherever the desk or the client is.
          - title: Check what her credentials allow
            text: |
              Experience shows competence, and the Record documents it. Neither is legal authority to practice in State Y.
          - title: Find the lawful route
            text: |
              She applies to State Y by comity, and takes the job once licensed there. Borrowing a local stamp afterward would put a second engineer in violation.
        takeaway: Competence and licensure are separate tests, and the project's location decides the license.
      - id: rival-copies-function
        title: A rival with a matching product
        skill: 4
        kind: chain
        variants:
          - key: none
            act: A rival buys a charger on the open market, with no license terms, deduces the algorithm from bench tests, and writes its own code to do the same thing.
            copy: The rival wrote its own code. It took only the method, which copyright does not cover.
            secret: Testing a lawfully bought product is proper reverse engineering, so no secret was misappropriated. None of the claims fits.
          - key: secret
            act: A rival pays one of those employees to explain the algorithm aloud, and then writes its own code to do the same thing.
            copy: No code or document was copied. The rival took only the method, which copyright does not cover.
            secret: The firm took reasonable steps to guard the algorithm, and the rival got it by inducing a breach of confidence. That is misappropriation.
        prompt: |
          A US firm sells a charger whose firmware runs a valuable algorithm. The firm has registered the copyright in the code, has filed no patent, and limits the algorithm to a few employees under nondisclosure agreements. @{act} Which claim against the rival is likely to succeed?
        choice:
          pick: key
          options:
            - id: copyright
              text: Copyright infringement only
              why: Copyright covers the code as written, not the method that it carries out.
            - id: secret
              text: Trade secret misappropriation only
              why: Trade secret law bars improper means, and studying a lawfully bought product is not one.
            - id: both
              text: Both copyright and trade secret claims
              why: The copyright claim needs copied expression, and the rival wrote its own code.
            - id: none
              text: Neither a copyright nor a trade secret claim
              why: Paying an employee to break a nondisclosure agreement is an improper way to get a secret, even if no code is copied.
        steps:
          - title: Identify what the rival took
            text: |
              It took a way of doing something. Only a patent would bar every use of that, and the firm has none.
          - title: Test the copyright claim
            text: |
              @{copy}
          - title: Look at how the knowledge was obtained
            text: |
              @{secret}
        takeaway: Without a patent, a method is protected only against being taken by improper means.
      - id: choose-protection
        title: Choosing how to protect an invention
        skill: 4
        kind: chain
        variants:
          - key: patent
            story: A firm first showed its new, nonobvious converter circuit in public 5 months ago. Any buyer can trace the circuit. The firm wants to stop rivals from selling circuits that work the same way in the United States.
            hidden: The circuit has been shown and can be traced, so it is no secret.
            timing: The firm's own disclosure was less than a year ago, so it can still file in the United States. A utility patent is the one right that covers how the circuit works.
          - key: none
            story: A firm has sold its new, nonobvious converter circuit for 3 years and has filed nothing. Any buyer can trace the circuit. The firm now wants to stop rivals from selling circuits that work the same way in the United States.
            hidden: The circuit can be traced from any unit sold, so it is no secret.
            timing: The one-year grace period after the first sale has long passed, so a patent is barred. Rivals are free to use the way the circuit works.
          - key: secret
            story: A US firm has just developed a new, nonobvious way to anneal transformer cores. It cannot be deduced from the cores, and rivals are unlikely to discover it. The firm wants to be its only user for at least 30 years.
            hidden: The process stays inside the factory and cannot be deduced from the product, so secrecy is practical.
            timing: A patent is available, but it would publish the process and end 20 years after filing. Only a trade secret can last the 30 years wanted, though it would not stop a rival who found the process independently.
        prompt: |
          @{story} Which protection can meet this goal?
        choice:
          pick: key
          options:
            - id: patent
              text: A utility patent
              why: A patent must be applied for within a year of the first sale, and ends 20 years after filing. One of those limits defeats it here.
            - id: secret
              text: A trade secret
              why: What any buyer can learn from the product is not a secret.
            - id: copyright
              text: Copyright in the drawings
              why: That stops copying of the drawings, but not use of the ideas in them.
            - id: none
              text: No protection can meet it
              why: The firm has not yet lost its chance. One form of protection still fits these facts.
        steps:
          - title: Decide whether function or expression is at stake
            text: |
              The firm wants to control how something works. Copyright cannot do that, which leaves a patent or secrecy.
          - title: Ask whether it can be kept secret
            text: |
              @{hidden}
          - title: Check the time limits of a patent
            text: |
              @{timing}
        takeaway: A patent needs timely filing and expires, while a trade secret needs an invention that the product does not reveal.
      - id: may-she-seal
        title: Whether a set of drawings may be sealed
        skill: 3
        kind: chain
        variants:
          - key: may
            work: lighting and feeder plans for a store. An unlicensed designer in her office did all the drafting and calculations, while she set the criteria, made the design decisions and checked the work as it progressed
            skilltest: Lighting and feeders are within her education and experience.
            charge: She directed the design and supervised it as it was made. Who did the drafting and arithmetic does not matter.
            result: Both tests are met, so she may seal the plans and is responsible for them.
          - key: charge
            work: lighting and feeder plans for a store. An unlicensed contractor completed them before contacting her. She reads them through and sees no errors
            skilltest: Lighting and feeders are within her education and experience.
            charge: Every design decision was made before she arrived. Reading the result is not direct control and personal supervision.
            result: She is competent but was not in responsible charge, so she may not seal them, even if they are correct.
          - key: skill
            work: structural plans for a generator platform, a subject in which she has no training or experience. An intern drew them under her daily direction, and she made every design decision
            skilltest: A platform is structural work, whatever stands on it, and she has no background in that.
            charge: She did control and supervise the work from the start.
            result: Supervision cannot replace competence. A qualified licensee must take charge of that part and seal it.
          - key: both
            work: foundation plans, a subject in which she has no training or experience. An outside firm prepared them on its own for a substation project whose schedule she coordinates
            skilltest: Foundations are outside her education and experience.
            charge: Coordinating the schedule gave her no control over the other firm's design decisions.
            result: Both tests fail. She may still coordinate the project, with the foundation's own licensee sealing that part.
        prompt: |
          A licensed engineer with long experience in electrical power design is asked to seal @{work}. Under the NCEES Model Rules, may she seal the plans?
        choice:
          pick: key
          options:
            - id: may
              text: Yes, since competence and supervision are both adequate
              why: A seal needs both competence in the subject and direct control of the work, and she does not have both.
            - id: charge
              text: No, only because she did not direct the work
              why: That fits an engineer who knows the subject but had no control over the design, which is not her position.
            - id: skill
              text: No, only because it is outside her competence
              why: That fits an engineer who directed the work in a subject that she does not know, which is not her position.
            - id: both
              text: No, since she lacks both competence and control of the work
              why: She meets at least one of those two tests.
        steps:
          - title: Test her competence in the subject
            text: |
              @{skilltest}
          - title: Test her control of the work
            text: |
              @{charge}
          - title: Require both for a seal
            text: |
              @{result}
        takeaway: Seal only work that you are competent in and that was done under your direct control.
  - id: electrical-and-workplace-safety
    title: Electrical and Workplace Safety
    cards:
      - title: Live until proven dead
        text: |
          To make equipment safe, identify every source, stop the load, open the disconnect, and apply your own lock and tag. Stored energy, as in capacitors and springs, must be released too. Then test for voltage, proving the tester on a live source before and after.

          An **equipment grounding conductor** gives fault current a low-impedance metal path back to the source, so that the breaker trips. The earth alone is too resistive for that. A breaker protects wiring. A **ground-fault circuit interrupter** (GFCI) protects people, by tripping when about 5 mA leaks out of the circuit. An **arc-fault** interrupter detects sparking that could start a fire.
      - title: Distance, shielding, and time
        text: |
          Energy from a small source spreads out, so its intensity falls with the **square** of distance. Modeled that way, an arc that delivers 4 cal/cm² at 40 in delivers $4(40/20)^2 = 16$ cal/cm² at 20 in. Arc energy also grows in proportion to clearing time, and clothing must be rated at or above it.

          For gamma rays, each **half-value layer** of shielding halves the dose rate again. The dose is the rate multiplied by the time.
      - title: Chemical limits
        text: |
          A permissible exposure limit is usually an 8-hour **time-weighted average** (TWA). Multiply each concentration by its hours, add, and divide by 8. Two hours at 60 ppm and six in clean air give $120/8 = 15$ ppm.

          When chemicals have additive effects, divide each TWA by its own limit and add the fractions.
          $$E = \frac{C_1}{L_1} + \frac{C_2}{L_2}$$
          The mixture is over the limit when $E > 1$, even if no single chemical is.
    problems:
      - id: lockout-sequence
        title: Making a motor safe to work on
        skill: 5
        prompt: |
          A running 480 V motor is fed through a disconnect that is not rated to break load current. An electrician has just proved her voltage tester on a live source. Put her remaining lockout steps in order.
        order:
          - text: Stop the motor at its controller
            why: The load current must be gone before this disconnect is moved.
          - text: Open the disconnect
            why: With no load current, it can open without drawing an arc.
          - text: Apply a personal lock and tag
            why: The handle can be locked off only once it is open.
          - text: Test the motor leads for voltage
            why: A zero reading can be relied on only when no one can restore power.
          - text: Recheck the tester on a live source
            why: This shows that the zero reading did not come from a tester that had failed.
        steps:
          - title: Remove the current before isolating
            text: |
              The controller is built to interrupt the motor, and this disconnect is not. So the motor is stopped, and the disconnect opened after it.
          - title: Secure the isolation
            text: |
              Her own lock keeps anyone from closing the disconnect during the test or the work.
          - title: Prove the result and the instrument
            text: |
              A test at the leads finds a stuck blade or a second source. A broken tester also reads zero, so she proves it again afterward.
        takeaway: Stop, isolate, lock, and test, with the tester proved before and after.
      - id: shift-average-exposure
        title: Time allowed at a degreasing tank
        skill: 6
        variants:
          - {L: 50, c: 140, b: 20}
          - {L: 100, c: 240, b: 40}
          - {L: 25, c: 90, b: 10}
        prompt: |
          A solvent's exposure limit is @{L} ppm as an 8-hour time-weighted average. A worker breathes @{c} ppm while at a degreasing tank, and @{b} ppm for the rest of an 8-hour shift. By this limit alone, what is the longest time that the worker may spend at the tank?
        number:
          answer: 8 * (L - b) / (c - b)
          decimals: 1
          unit: h
          slips:
            - value: 8 * L / c
              why: That treats the rest of the shift as clean air, but it adds @{b} ppm.
        verify: near((c * answer + b * (8 - answer)) / 8, L)
        steps:
          - title: Turn the limit into a budget for the shift
            text: |
              An average of @{L} ppm for 8 hours allows $8 \times @{L} = @{8 * L}$ ppm-hours.
          - title: Spend it in the two places
            text: |
              With $t$ hours at the tank, the other $8 - t$ are at the lower level.
              $$@{c}t + @{b}(8 - t) = @{8 * L}$$
          - title: Solve for the time
            text: |
              The background uses @{8 * b} ppm-hours, and each hour at the tank adds @{c - b} more.
              $$t = \frac{@{8 * L} - @{8 * b}}{@{c - b}} = @{fix(8 * (L - b) / (c - b), 1)}\ \text{h}$$
        takeaway: A time-weighted average counts every hour of the shift, including those at low exposure.
      - id: ground-rod-only
        title: A pole grounded only by a rod
        skill: 5
        kind: chain
        variants:
          - {V: 120, a: 25, b: 5, B: 20}
          - {V: 277, a: 20, b: 5, B: 30}
          - {V: 120, a: 18, b: 6, B: 15}
        let:
          I: V / (a + b)
        prompt: |
          A metal light pole is fed at @{V} V to ground through a @{B} A breaker. It has no equipment grounding conductor, only a rod with @{a} Ω to earth. The supply neutral is earthed through @{b} Ω. The hot wire shorts to the pole. Neglecting wire resistance, the voltage from the pole to remote earth a minute later is most nearly:
        choice:
          show: '@{fix(it, 0)} V'
          right: {value: I * a}
          wrong:
            - value: '0'
              why: That assumes the breaker trips, but the earth path carries far less than @{B} A.
            - value: I * b
              why: That is the drop across the supply's electrode, not across the pole's rod.
            - value: V
              why: That ignores the share of the voltage dropped across the supply's own electrode.
        verify: 'c = circuit([["V",1,2,V], ["R",1,0,a], ["R",2,0,b]]); abs(c.i[1]) < B and near(answer, c.v[1])'
        steps:
          - title: Trace the path of the fault current
            text: |
              It must return to the source, and its only way is through both electrodes in series.
              $$I = \frac{@{V}}{@{a} + @{b}} = @{I}\ \text{A}$$
          - title: Compare it with the breaker
            text: |
              That is well under @{B} A, so the breaker treats it as an ordinary load and stays closed.
          - title: Find the voltage left on the pole
            text: |
              The pole stands above remote earth by the drop across its own rod.
              $$@{I} \times @{a} \approx @{fix(I * a, 0)}\ \text{V}$$
              That can be lethal. A metal grounding conductor would have tripped the breaker.
        takeaway: A ground rod cannot replace an equipment grounding conductor, because earth passes too little current to clear a fault.
      - id: solvent-mixture
        title: Exposure to two solvents
        skill: 6
        kind: chain
        variants:
          - {a: 120, s: 4, A: 100, b: 160, t: 6, B: 200}
          - {a: 60, s: 2, A: 50, b: 240, t: 5, B: 300}
          - {a: 200, s: 6, A: 200, b: 80, t: 3, B: 50}
        let:
          X: a * s / 8
          Y: b * t / 8
          E: X / A + Y / B
        prompt: |
          Two solvents have additive health effects. In an 8-hour shift, a technician has only the two exposures below, one to each solvent, and they may overlap. Each limit is an 8-hour time-weighted average.

          | Level (ppm) | Hours | Limit (ppm) |
          |---|---|---|
          | @{a} | @{s} | @{A} |
          | @{b} | @{t} | @{B} |

          The combined exposure, as a percentage of what is allowed for the mixture, is most nearly:
        choice:
          show: '@{pct(it, 0)}'
          right: {value: E}
          wrong:
            - value: a / A + b / B
              why: That treats both levels as lasting the full 8 hours.
            - value: E / 2
              why: That averages the two fractions. Additive effects accumulate, so the fractions are summed.
            - value: (a * s / A + b * t / B) / (s + t)
              why: That averages over the @{s + t} hours in the table. Each limit is defined over the 8-hour shift.
        verify: 'near(answer, sumOf(f(h) = (h <= s ? a / A : 0) + (h > 8 - t ? b / B : 0), 1, 8) / 8)'
        steps:
          - title: Average each solvent over the shift
            text: |
              The hours without that solvent count as zero.
              $$\frac{@{a} \times @{s}}{8} = @{X}\ \text{ppm}$$
              $$\frac{@{b} \times @{t}}{8} = @{Y}\ \text{ppm}$$
          - title: Add the fractions of the limits
            text: |
              The solvents differ in strength, so each is measured against its own limit.
              $$\frac{@{X}}{@{A}} + \frac{@{Y}}{@{B}} = @{E}$$
          - title: Compare the sum with one
            text: |
              The exposure is @{pct(E, 0)} of what is allowed. @{E > 1 ? "The mixture is over the limit, although neither solvent is on its own." : "The mixture is within the limit, although one solvent was above its limiting average for part of the shift."}
        takeaway: For additive chemicals, time-weight each one and then add their fractions of the limits.
      - id: arc-rated-clothing
        title: Clothing for an arc-flash hazard
        skill: 5
        kind: chain
        variants:
          - {E: 3, D: 36, d: 18, T: 0.1, n: 15, key: r40}
          - {E: 3.6, D: 24, d: 18, T: 0.1, n: 18, key: r25}
          - {E: 5, D: 36, d: 18, T: 0.2, n: 6, key: r12}
        let:
          t: n / 60
          X: E * t / T
          Y: X * (D / d)^2
        prompt: |
          A study of a 60 Hz panel gives an incident energy of @{E} cal/cm² at @{D} in, for a fault cleared in @{T} s. The relay is then reset so that faults clear in @{n} cycles. Take the energy as proportional to time and inversely proportional to distance squared. Which is the lowest of these arc ratings that is adequate for work at @{d} in?
        choice:
          pick: key
          shuffle: false
          options:
            - id: r8
              value: '8'
              text: 8 cal/cm²
              why: That covers the study's figure, but not the energy at the closer distance and new clearing time.
            - id: r12
              value: '12'
              text: 12 cal/cm²
              why: That allows for only one of the two changes. The distance and the time both raise the energy.
            - id: r25
              value: '25'
              text: 25 cal/cm²
              why: '@{Y > 25 ? "That scales by the ratio of the distances without squaring it." : "That allows for the distance but not the faster clearing, so it is more than the lowest adequate rating."}'
            - id: r40
              value: '40'
              text: 40 cal/cm²
              why: That would protect the worker, but a lower rating also exceeds the incident energy.
        verify: 'answer == min(filter([8, 12, 25, 40], ok(r) = r * d^2 * 60 * T >= E * D^2 * n))'
        steps:
          - title: Scale for the new clearing time
            text: |
              The arc now lasts $@{n}/60 = @{t}$ s, and releases energy for all of it.
              $$@{E} \times \frac{@{t}}{@{T}} = @{X}\ \text{cal/cm}^2$$
          - title: Scale for the working distance
            text: |
              Closer in, the same energy falls on a smaller area.
              $$@{X}\left(\frac{@{D}}{@{d}}\right)^2 = @{Y}\ \text{cal/cm}^2$$
          - title: Go up to the next rating
            text: |
              Clothing must be rated at or above the exposure, so the lowest that will do is @{Y > 25 ? 40 : Y > 12 ? 25 : 12} cal/cm².
        takeaway: An arc-flash label holds only for the distance and clearing time that it was calculated for.
      - id: gamma-stay-time
        title: Working time near a gamma source
        skill: 6
        kind: chain
        variants:
          - {R: 1800, d: 3, x: 36, h: 12, L: 20}
          - {R: 6400, d: 4, x: 48, h: 12, L: 25}
          - {R: 2000, d: 2.5, x: 18, h: 6, L: 10}
        let:
          n: x / h
          A: R / d^2
          B: A / 2^n
        prompt: |
          A small gamma source gives @{R} mrem/h at 1.0 m, unshielded. A technician works @{d} m from it, behind @{x} mm of lead with a half-value layer of @{h} mm. The dose for the job is limited to @{L} mrem. The longest allowed working time is most nearly:
        choice:
          show: '@{sig(it, 2)} min'
          right: {value: 60 * L / B}
          wrong:
            - value: 60 * L / B / d
              why: That lets the rate fall in proportion to distance. From a small source it falls with the square.
            - value: 60 * L / A * 2 * n
              why: That divides the rate by $2 \times @{n}$. Each layer halves what is left, so the factor is $2^@{n}$.
            - value: 60 * L / A
              why: That allows for the distance but leaves out the lead.
        verify: near(ode(f(s, y) = -log(2) / h * y, 0, R, x) / d^2 * answer / 60, L, 0.0001)
        steps:
          - title: Allow for the distance
            text: |
              Radiation from a small source spreads over an area that grows with distance squared.
              $$\frac{@{R}}{@{d}^2} = @{A}\ \text{mrem/h}$$
          - title: Allow for the shield
            text: |
              The lead is $@{x}/@{h} = @{n}$ half-value layers thick, and each halves the rate.
              $$\frac{@{A}}{2^@{n}} = @{B}\ \text{mrem/h}$$
          - title: Find when the dose reaches the limit
            text: |
              Dose builds up steadily at that rate.
              $$t = \frac{@{L}}{@{B}} \times 60 = @{60 * L / B}\ \text{min}$$
        takeaway: Distance cuts a dose rate by a square, and shielding cuts it by a power of two.
