skills:
  - Match a risk to the insurance that covers it
  - Find your share of a bill from the deductible, coinsurance and cap
  - Compare insurance plans by expected yearly cost
  - Estimate the life or disability coverage that a household needs
  - Recognize the warning signs of a scam
  - Choose the first steps after identity theft
lessons:
  - id: what-insurance-pays
    title: What Insurance Pays
    cards:
      - title: Each policy has its own job
        text: |
          Insurance trades a small, certain cost, the **premium**, for protection from a large loss.

          - **Health** insurance pays your medical bills.
          - **Disability** insurance replaces income while you cannot work.
          - **Life** insurance pays your survivors.
          - **Renters** insurance covers your belongings. A landlord's policy covers the building, not your things.

          Insure first against the losses that you could never pay from savings.
      - title: Three parts of car insurance
        text: |
          Ask whose property was harmed, and how.

          - **Liability** pays other people for harm that you cause, up to a **limit**. You owe anything beyond it.
          - **Collision** repairs your own car after a crash with a vehicle or an object, or a rollover.
          - **Comprehensive** covers your own car for other losses, such as theft, fire, hail, flood or hitting an animal.

          Collision and comprehensive pay no more than the car was worth. They also subtract a **deductible**, the part of each loss that you bear yourself.
      - title: Sharing a medical bill
        text: |
          A health plan splits each year's covered bills from providers in its **network** into three layers. You pay everything up to the **deductible**. After that you pay a percent, called **coinsurance**. Once your payments, deductible included, reach the **out-of-pocket maximum**, the plan pays the rest. Premiums do not count toward it.

          With a \$1,000 deductible and 25% coinsurance, \$5,000 of bills costs you
          $$\begin{aligned} &\$1{,}000 + 0.25 \times \$4{,}000 \\ &= \$2{,}000 \end{aligned}$$
          If the maximum is \$3,000, no year of those bills can cost you more. Care outside the network can.
        figures:
          - alt: What you pay rises dollar for dollar to 1,000, then more slowly until it reaches 3,000 at 9,000 dollars of bills, then stays flat.
            plot: |
              x 0..12000 "Year's bills ($)" step=3000
              y 0..4000 "You pay ($)" step=1000
              axes height=130
              line 0,0 1000,1000 9000,3000 12000,3000
              text 3000,450 "Deductible"
              text 7600,1600 "Coinsurance"
              text 10200,3450 "Maximum"
    problems:
      - id: which-policy
        title: Four setbacks and four policies
        skill: 1
        prompt: |
          A couple who rent an apartment list the money troubles that worry them most. Match each one to the insurance meant to cover it.
        match:
          - left: A surgeon's bill for a back injury
            right: Health
            why: This is the cost of treatment, which is what a health plan shares.
          - left: A year without pay while that injury heals
            right: Disability
            why: The loss is the income of someone who is alive but cannot work.
          - left: Furniture ruined by a kitchen fire
            right: Renters
            why: The furniture is theirs, so the landlord's policy on the building does not cover it.
          - left: Raising a child after one earner dies
            right: Life
            why: It pays the survivors a sum to replace the income that has ended.
        steps:
          - title: Name what is lost in each case
            text: |
              A policy is chosen by the kind of loss, not by the event. Here there is one medical bill, one loss of belongings and two losses of income.
          - title: Split the two costs of the injury
            text: |
              Health insurance pays the surgeon but nothing toward the missing paychecks. Those need disability insurance.
          - title: Place the remaining two
            text: |
              Income lost through death falls to life insurance. Belongings in a rented home fall to renters insurance.
        takeaway: One event can cause several kinds of loss, and each kind needs its own coverage.
      - id: which-auto-coverage
        title: Which part of a car policy pays
        skill: 1
        variants:
          - {event: Reza slides on ice into a guardrail, bill: the repair of his own bumper, key: collision}
          - {event: A hailstorm hits the street where Reza has parked, bill: the repair of his dented roof, key: comprehensive}
          - {event: Reza backs into a parked van, bill: the repair of the van, key: liability}
        prompt: |
          @{event}. Which part of his car insurance pays for **@{bill}**?
        choice:
          pick: key
          options:
            - id: collision
              text: Collision
              why: Collision pays only for his own car, and only when it has crashed or overturned.
            - id: comprehensive
              text: Comprehensive
              why: Despite its name, it covers only his own car, for losses such as theft or hail, and not for a crash with a vehicle or an object.
            - id: liability
              text: Liability
              why: Liability pays other people for harm that he causes. It never repairs his own car.
            - id: uninsured
              text: Uninsured motorist
              why: That applies when another driver, who has no insurance, is at fault. No other driver caused this.
        unverified: The key follows from what each coverage is for, with nothing to calculate.
        steps:
          - title: Ask whose property the bill is for
            text: |
              @{key == "liability" ? "The van belongs to someone else. That rules out collision and comprehensive, which protect only his own car" : "The damaged car is his own. That rules out liability, which pays only other people"}.
          - title: Ask how the damage happened
            text: |
              @{key == "liability" ? "His driving caused it, so he is legally responsible, and liability coverage pays on his behalf" : (key == "collision" ? "The car struck an object. Ice set off the slide, but the damage came from a crash, so collision coverage pays" : "The car was standing still and crashed into nothing. Damage done directly by weather falls under comprehensive coverage")}.
          - title: See what that coverage leaves for him to pay
            text: |
              @{key == "liability" ? "Liability normally has no deductible, so he pays nothing toward the van unless its repair passes his limit" : "Coverage for his own car comes with a deductible, so he pays that much of the repair and the insurer pays the rest"}.
        takeaway: Liability is for other people, collision for your crashes, and comprehensive for your car's other misfortunes.
      - id: share-of-a-bill
        title: Your share of a hospital bill
        skill: 2
        variants:
          - {bill: 9000, ded: 1500, c: 20, cap: 6000}
          - {bill: 32000, ded: 2000, c: 20, cap: 6500}
          - {bill: 7500, ded: 2500, c: 30, cap: 7000}
        let:
          co: (bill - ded) * c / 100
          raw: ded + co
        prompt: |
          Bo's health plan has a deductible of @{money(ded, 0)}, after which he pays @{c}% coinsurance. Its out-of-pocket maximum, deductible included, is @{money(cap, 0)}. His first covered bill of the year is @{money(bill, 0)}. How much of it does he pay?
        number:
          answer: min(raw, cap)
          unit: $
          slips:
            - value: co
              why: That is @{c}% of the bill past the deductible, but he pays the deductible itself too.
            - value: max(raw, cap)
              why: '@{raw > cap ? "That is his share with no ceiling, but his payments stop at the out-of-pocket maximum" : "That is the most he could pay in a year, and this bill is not large enough to reach it"}.'
            - value: ded + bill * c / 100
              why: That takes coinsurance on the whole bill, including the part that he already paid as the deductible.
        verify: 'near(answer, iterate(f(paid) = min(cap, paid + (paid < ded ? 100 : c)), 0, bill / 100))'
        steps:
          - title: Take the deductible off the bill
            text: |
              He has paid nothing yet this year, so the first @{money(ded, 0)} is all his. Only the rest is shared.
              $$@{money(bill, 0)} - @{money(ded, 0)} = @{money(bill - ded, 0)}$$
          - title: Add his part of the shared layer
            text: |
              Coinsurance comes on top of the deductible.
              $$\begin{aligned} @{fix(c / 100, 2)} \times @{money(bill - ded, 0)} &= @{money(co, 0)} \\ @{money(ded, 0)} + @{money(co, 0)} &= @{money(raw, 0)} \end{aligned}$$
          - title: Hold the total up to the maximum
            text: |
              The total is @{raw > cap ? "above" : "below"} the @{money(cap, 0)} ceiling, so he pays @{raw > cap ? "only" : "the whole"} @{money(min(raw, cap), 0)}. The plan pays the other @{money(bill - min(raw, cap), 0)}.
        takeaway: Pay the deductible, add coinsurance on the rest, and stop at the out-of-pocket maximum.
      - id: second-bill
        title: A second bill in the same year
        skill: 2
        kind: chain
        variants:
          - {b1: 800, b2: 5200, ded: 2000, c: 20, cap: 6000}
          - {b1: 600, b2: 3900, ded: 1500, c: 30, cap: 5000}
          - {b1: 1800, b2: 8200, ded: 3000, c: 25, cap: 7000}
        let:
          left: ded - b1
          co: (b2 - left) * c / 100
        prompt: |
          Celia's health plan has a yearly deductible of @{money(ded, 0)}, after which she pays @{c}% coinsurance, up to an out-of-pocket maximum of @{money(cap, 0)}. Her only covered bills this year are @{money(b1, 0)} in March and @{money(b2, 0)} in August. How much of the **August** bill does she pay?
        choice:
          show: '@{money(it, 0)}'
          right: {value: left + co}
          wrong:
            - value: ded + (b2 - ded) * c / 100
              why: That starts the deductible over. It is yearly, and March already met @{money(b1, 0)} of it.
            - value: b2 * c / 100
              why: That treats the deductible as fully met, but @{money(left, 0)} of it remained after March.
            - value: ded + co
              why: That is her total for the year, with the March bill included.
        verify: 'paid(bills) = iterate(f(p) = min(cap, p + (p < ded ? 100 : c)), 0, bills / 100); near(answer, paid(b1 + b2) - paid(b1))'
        steps:
          - title: Find how much of the deductible is left
            text: |
              The March bill was below the deductible, so she paid all of it, and it counts for the year.
              $$@{money(ded, 0)} - @{money(b1, 0)} = @{money(left, 0)}$$
          - title: Share the rest of the August bill
            text: |
              After she pays that @{money(left, 0)}, coinsurance applies to the other @{money(b2 - left, 0)}.
              $$@{fix(c / 100, 2)} \times @{money(b2 - left, 0)} = @{money(co, 0)}$$
          - title: Add her two parts and test the ceiling
            text: |
              Her total for the year reaches only @{money(ded + co, 0)}, so the maximum does not cut this down.
              $$@{money(left, 0)} + @{money(co, 0)} = @{money(left + co, 0)}$$
        takeaway: A health plan's deductible builds up over the year, so earlier bills lower your share of later ones.
      - id: at-fault-crash
        title: The bill after an at-fault crash
        skill: 1
        kind: chain
        variants:
          - {other: 34000, lim: 25000, own: 6000, ded: 1000, comp: 250}
          - {other: 27500, lim: 20000, own: 4800, ded: 500, comp: 100}
          - {other: 56000, lim: 50000, own: 9000, ded: 750, comp: 500}
        let:
          over: other - lim
        prompt: |
          Drew causes a crash in which nobody is hurt. It does @{money(other, 0)} of damage to another car and @{money(own, 0)} to his own, which is worth \$20,000. Under this policy, how much of the total damage is left for him to pay?

          | Coverage | Terms |
          |---|---|
          | Property liability | @{money(lim, 0)} limit |
          | Collision | @{money(ded, 0)} deductible |
          | Comprehensive | @{money(comp, 0)} deductible |
        number:
          answer: over + ded
          unit: $
          slips:
            - value: ded
              why: That assumes the other car is fully covered, but liability stops at @{money(lim, 0)}.
            - value: over + own
              why: That leaves him his whole repair bill. Collision coverage pays all of it but the deductible.
            - value: over + comp
              why: That uses the comprehensive deductible, but damage from a crash is a collision claim.
        verify: insurer = min(other, lim) + max(0, own - ded); near(answer + insurer, other + own)
        steps:
          - title: Assign each car to a coverage
            text: |
              The other driver's car is a liability claim. His own car was damaged in a crash, so it is a collision claim, and comprehensive plays no part.
          - title: Find what liability leaves unpaid
            text: |
              A limit caps what the **insurer** pays. He caused the damage, so he owes the excess.
              $$@{money(other, 0)} - @{money(lim, 0)} = @{money(over, 0)}$$
          - title: Add his part of his own repair
            text: |
              A deductible works the other way around. He pays the first @{money(ded, 0)}, and the insurer pays the remaining @{money(own - ded, 0)}.
              $$@{money(over, 0)} + @{money(ded, 0)} = @{money(over + ded, 0)}$$
        takeaway: A deductible leaves you the first dollars of a loss, while a limit leaves you all the last ones.
      - id: bills-to-reach-cap
        title: When the plan starts paying everything
        skill: 2
        kind: chain
        variants:
          - {ded: 2000, c: 20, cap: 6000}
          - {ded: 1500, c: 25, cap: 5000}
          - {ded: 3000, c: 30, cap: 7500}
        let:
          layer: (cap - ded) * 100 / c
        prompt: |
          A health plan has a deductible of @{money(ded, 0)}, after which you pay @{c}% coinsurance. Its out-of-pocket maximum, deductible included, is @{money(cap, 0)}. How large must a year's covered bills be, in total, for you to just reach that maximum?
        number:
          answer: ded + layer
          unit: $
          slips:
            - value: layer
              why: That is only the layer of bills under coinsurance. The first @{money(ded, 0)} of bills comes before it.
            - value: ded + cap * 100 / c
              why: That fills the whole maximum with coinsurance, but the deductible already counts toward it.
            - value: cap
              why: That is what you pay. The bills are larger, because the plan pays most of each dollar past the deductible.
        verify: near(answer - (answer - ded) * (1 - c / 100), cap)
        steps:
          - title: Find how much coinsurance fits under the maximum
            text: |
              The deductible uses up the first part of the maximum.
              $$@{money(cap, 0)} - @{money(ded, 0)} = @{money(cap - ded, 0)}$$
          - title: Find the bills behind that coinsurance
            text: |
              In this layer you pay only @{c} cents of each dollar billed, so the bills are much larger than your share.
              $$\frac{@{money(cap - ded, 0)}}{@{fix(c / 100, 2)}} = @{money(layer, 0)}$$
          - title: Put the first layer back
            text: |
              The bills that met the deductible are part of the year's total too.
              $$@{money(ded, 0)} + @{money(layer, 0)} = @{money(ded + layer, 0)}$$
        takeaway: The out-of-pocket maximum limits your payments, and it takes far larger bills to reach it.
  - id: choosing-coverage
    title: Choosing Your Coverage
    cards:
      - title: Expected cost
        text: |
          You cannot know what next year holds, but you can average over the possibilities. Multiply each possible cost by its chance, and add. Then add the premiums, which you pay whatever happens.

          A policy costs \$600 a year, and there is a 10% chance that you will pay its \$500 deductible. Its **expected cost** is
          $$\$600 + 0.10 \times \$500 = \$650$$
          The plan with the lowest expected cost is cheapest in the long run. Choose it only if you could also afford its worst year.
      - title: How much life insurance
        text: |
          Life insurance should fill the gap that a death would leave. Add up what the survivors would need, such as years of support and debts to clear. Then subtract what they would already have, such as savings and existing policies.

          A family needs \$20,000 a year for 10 years and \$50,000 to clear its debts. It has \$30,000 saved.
          $$\begin{aligned} &\$200{,}000 + \$50{,}000 \\ &- \$30{,}000 = \$220{,}000 \end{aligned}$$
          Count each need once. A debt that is cleared has no more payments.
      - title: Reading a disability policy
        text: |
          Disability insurance replaces a percent of your gross pay, often up to a monthly **cap**. It pays nothing during a **waiting period** at the start. If your employer paid the premiums, the benefit is usually taxed.

          A 60% policy on pay of \$4,000 a month gives \$2,400. If tax takes 10%, you keep
          $$0.90 \times \$2{,}400 = \$2{,}160$$
          Compare that with your essential costs. Savings or a second policy must fill any gap.
    problems:
      - id: phone-protection
        title: A protection plan for a phone
        skill: 3
        variants:
          - {m: 9, ded: 50, fixit: 300, p: 20}
          - {m: 12, ded: 100, fixit: 500, p: 15}
          - {m: 8, ded: 40, fixit: 280, p: 25}
        let:
          plan: 12 * m + ded * p / 100
          bare: fixit * p / 100
        prompt: |
          There is a @{p}% chance that Kira's phone will need one repair this year, costing \$@{fixit}. Otherwise it will need none. A protection plan costs \$@{m} a month and cuts her cost for that repair to \$@{ded}. By how much does the plan raise her expected cost for the year?
        number:
          answer: plan - bare
          unit: $
          slips:
            - value: 12 * m - bare
              why: That makes the repair free under the plan, but she would still pay \$@{ded} for it.
            - value: 12 * m + ded - bare
              why: That counts the \$@{ded} as certain. She pays it only if the phone needs the repair.
            - value: plan
              why: That is her expected cost with the plan. Going without it has an expected cost too.
        verify: 'near(100 * answer, sumOf(f(k) = 12 * m + (k <= p ? ded - fixit : 0), 1, 100))'
        steps:
          - title: Average the cost of going without
            text: |
              Out of 100 such years, about @{p} would bring the repair and the rest would cost nothing.
              $$@{fix(p / 100, 2)} \times \$@{fixit} = \$@{bare}$$
          - title: Average the cost with the plan
            text: |
              Twelve premiums, or \$@{12 * m}, are certain. The \$@{ded} has the same chance as the repair.
              $$\$@{12 * m} + @{fix(p / 100, 2)} \times \$@{ded} = \$@{plan}$$
          - title: Compare the two averages
            text: |
              The gap is what she pays, on average, to avoid a surprise bill of \$@{fixit}.
              $$\$@{plan} - \$@{bare} = \$@{plan - bare}$$
        takeaway: Insurance usually costs more than it pays on average, so it is best kept for losses that you could not absorb.
      - id: disability-gap
        title: The gap in a disability benefit
        skill: 4
        kind: chain
        variants:
          - {pay: 7500, cap: 4000, t: 15, need: 4300}
          - {pay: 5000, cap: 4000, t: 10, need: 3400}
          - {pay: 9000, cap: 5000, t: 20, need: 5200}
        let:
          raw: pay * 60 / 100
          ben: min(raw, cap)
          net: ben * (100 - t) / 100
        prompt: |
          Malik's gross pay is @{money(pay, 0)} a month. If he cannot work, his employer's disability plan pays 60% of that, up to @{money(cap, 0)} a month. Tax would take @{t}% of the benefit. His essential costs are @{money(need, 0)} a month. What tax-free monthly benefit must a second policy pay for him to just cover them?
        number:
          answer: need - net
          unit: $
          slips:
            - value: need - ben
              why: That lets him spend the whole @{money(ben, 0)}, but tax takes @{t}% of it.
            - value: need - max(raw, cap) * (100 - t) / 100
              why: That starts from @{money(max(raw, cap), 0)}. The plan pays 60% of his pay or the cap, whichever is less.
        verify: 'paid = (0.6 * pay > cap ? cap : 0.6 * pay); near(answer + paid, need + paid * t / 100)'
        steps:
          - title: Find what the employer's plan would pay
            text: |
              Start with its percent of his pay.
              $$0.60 \times @{money(pay, 0)} = @{money(raw, 0)}$$
              That is @{raw > cap ? "over" : "under"} the cap, so the benefit is @{money(ben, 0)}.
          - title: Take out the tax
            text: |
              Bills are paid with the @{100 - t}% that he keeps.
              $$@{fix(1 - t / 100, 2)} \times @{money(ben, 0)} = @{money(net, 0)}$$
          - title: Measure the shortfall
            text: |
              The second policy is not taxed, so it needs to pay only the gap itself.
              $$@{money(need, 0)} - @{money(net, 0)} = @{money(need - net, 0)}$$
        takeaway: Judge disability coverage by what is left after its cap and tax, not by its headline percent.
      - id: life-coverage
        title: Sizing a life insurance policy
        skill: 4
        kind: chain
        variants:
          - {spend: 78000, house: 18000, earn: 38000, n: 15, loan: 210000, have: 90000}
          - {spend: 66000, house: 15000, earn: 33000, n: 12, loan: 170000, have: 60000}
          - {spend: 92000, house: 24000, earn: 43000, n: 18, loan: 300000, have: 140000}
        let:
          gap: spend - house - earn
        prompt: |
          If Tom died, his family's spending would be @{money(spend, 0)} a year, including @{money(house, 0)} of mortgage principal and interest. His wife takes home @{money(earn, 0)} a year.

          He wants them to be able to pay off the @{money(loan, 0)} mortgage at once and cover their remaining yearly shortfall for @{n} years. They would use their @{money(have, 0)} of savings too. Ignoring interest and inflation, how much life insurance does he need?
        number:
          answer: n * gap + loan - have
          unit: $
          slips:
            - value: n * (gap + house) + loan - have
              why: That pays for the mortgage twice. Once it is paid off, its @{money(house, 0)} a year stops.
            - value: n * (gap + earn) + loan - have
              why: That ignores his wife's pay, which goes on covering part of the spending.
            - value: n * gap + loan
              why: That is the family's whole need, but savings already meet @{money(have, 0)} of it.
        verify: near(iterate(f(cash) = cash + earn + house - spend, answer + have, n), loan)
        steps:
          - title: Find the yearly spending with no mortgage
            text: |
              Paying off the loan ends its payments, so they drop out of the budget.
              $$@{money(spend, 0)} - @{money(house, 0)} = @{money(spend - house, 0)}$$
          - title: Total the shortfall over the years
            text: |
              His wife's @{money(earn, 0)} leaves @{money(gap, 0)} of that uncovered each year.
              $$@{n} \times @{money(gap, 0)} = @{money(n * gap, 0)}$$
          - title: Add the payoff and subtract what they have
            text: |
              The policy has to supply only what their savings cannot.
              $$\begin{aligned} &@{money(n * gap, 0)} + @{money(loan, 0)} \\ &- @{money(have, 0)} = @{money(n * gap + loan - have, 0)} \end{aligned}$$
        takeaway: Life coverage is the survivors' needs, each counted once, minus the resources that they would have.
      - id: deductible-break-even
        title: When a higher deductible stops paying
        skill: 3
        kind: chain
        variants:
          - {lo: 500, hi: 1000, p1: 1320, p2: 1230}
          - {lo: 250, hi: 1000, p1: 1500, p2: 1320}
          - {lo: 500, hi: 2000, p1: 1680, p2: 1455}
        let:
          save: p1 - p2
          risk: hi - lo
        prompt: |
          Car insurance costs @{money(p1, 0)} a year with a deductible of @{money(lo, 0)}, or @{money(p2, 0)} a year with a deductible of @{money(hi, 0)}. Assume at most one claim a year, always larger than either deductible. At what yearly chance of a claim do the two policies have the same expected cost?
        number:
          answer: 100 * save / risk
          unit: '%'
          slips:
            - value: 100 * save / hi
              why: That treats the whole @{money(hi, 0)} as added risk, but a claim costs you @{money(lo, 0)} even on the other policy.
            - value: 100 * save / p1
              why: That is the percent by which the premium falls, which is not a chance of anything.
        verify: near(p1 + answer / 100 * lo, p2 + answer / 100 * hi)
        steps:
          - title: Find what the higher deductible saves for certain
            text: |
              The lower premium is yours every year, claim or no claim.
              $$@{money(p1, 0)} - @{money(p2, 0)} = @{money(save, 0)}$$
          - title: Find what it adds in a year with a claim
            text: |
              You would pay the first @{money(lo, 0)} under either policy, so only the rest is extra.
              $$@{money(hi, 0)} - @{money(lo, 0)} = @{money(risk, 0)}$$
          - title: Find the chance that balances the two
            text: |
              The policies tie when the chance times @{money(risk, 0)} equals @{money(save, 0)}.
              $$\frac{@{money(save, 0)}}{@{money(risk, 0)}} = @{save / risk} = @{100 * save / risk}\%$$
              If claims are rarer than that, the higher deductible is cheaper on average.
        takeaway: Divide the premium saved by the extra deductible to see how likely a claim must be to erase the saving.
      - id: two-health-plans
        title: Two health plans and an uncertain year
        skill: 3
        kind: chain
        variants:
          - {m1: 200, d1: 5000, m2: 350, d2: 1000, small: 600, p: 20}
          - {m1: 240, d1: 6000, m2: 340, d2: 1500, small: 800, p: 40}
          - {m1: 180, d1: 4000, m2: 300, d2: 1000, small: 500, p: 10}
        let:
          q: (100 - p) / 100
          o1: q * small + p * d1 / 100
          o2: q * small + p * d2 / 100
          A: 12 * m1 + o1
          B: 12 * m2 + o2
        prompt: |
          Each of these health plans pays all of a year's bills beyond its deductible.

          | Plan | Monthly premium | Deductible |
          |---|--:|--:|
          | Basic | \$@{m1} | @{money(d1, 0)} |
          | Plus | \$@{m2} | @{money(d2, 0)} |

          Uma has a @{p}% chance of a bad year, with \$20,000 of bills. Otherwise her bills will be \$@{small}. Which plan has the lower expected yearly cost, and by how much?
        choice:
          show: '@{it > 0 ? "Basic" : "Plus"}, by @{money(abs(it), 0)}'
          right: {value: B - A}
          wrong:
            - value: 12 * (m2 - m1)
              why: That compares only the premiums. In a bad year, Basic leaves her @{money(d1 - d2, 0)} more to pay.
            - value: 12 * (m2 - m1) + d2 - d1
              why: That assumes she pays the full deductible, which happens only in a bad year.
            - value: m2 - m1 + o2 - o1
              why: That sets one month of premiums against a whole year of bills.
        verify: 'cost(m, d) = sumOf(f(k) = 12 * m + min(d, (k <= p ? 20000 : small)), 1, 100) / 100; near(answer, cost(m2, d2) - cost(m1, d1))'
        steps:
          - title: Find her share of the bills in each kind of year
            text: |
              A good year's \$@{small} is below both deductibles, so she pays all of it on either plan. In a bad year she pays just the deductible, not the \$20,000.
          - title: Weight the two years by their chances
            text: |
              The good year contributes $@{fix(q, 2)} \times \$@{small} = @{money(q * small, 0)}$ to both plans. Add the bad year for Basic, then for Plus.
              $$\begin{aligned} &@{money(q * small, 0)} + @{fix(p / 100, 2)} \times @{money(d1, 0)} \\ &= @{money(o1, 0)} \end{aligned}$$
              $$\begin{aligned} &@{money(q * small, 0)} + @{fix(p / 100, 2)} \times @{money(d2, 0)} \\ &= @{money(o2, 0)} \end{aligned}$$
          - title: Add a year of premiums to each
            text: |
              Twelve months cost @{money(12 * m1, 0)} on Basic and @{money(12 * m2, 0)} on Plus.
              $$\begin{aligned} @{money(12 * m1, 0)} + @{money(o1, 0)} &= @{money(A, 0)} \\ @{money(12 * m2, 0)} + @{money(o2, 0)} &= @{money(B, 0)} \end{aligned}$$
              On average, @{B > A ? "Basic" : "Plus"} is cheaper by @{money(abs(B - A), 0)}.
        takeaway: Compare plans by a year of premiums plus your own share of the bills, weighted by their chances.
  - id: scams-and-identity-theft
    title: Scams and Identity Theft
    cards:
      - title: The shape of a scam
        text: |
          Scammers pose as someone you trust, rush you, and ask for something that is hard to take back: gift cards, a wire, cryptocurrency or a sign-in code. Logos, caller ID and personal details are easy to fake or buy, so they prove nothing.

          The defense is to break contact and check through a route that **you** choose. If a text says that your power will be cut off tonight, ignore its link and call the number on an old bill.
      - title: Money that is not really there
        text: |
          A bank lets you spend a deposited check within days, but a fake can take weeks to discover. The bank then takes the whole deposit back, and anything that you sent on is your loss.

          Fake investments show profits that exist only on a statement. Honest returns far above an insured account's always carry risk, so "high and guaranteed" is a warning. Compound the promise to see its size. A "safe 10% a quarter" means
          $$1.10^4 \approx 1.46$$
          That is 46% a year.
      - title: After identity theft
        text: |
          First stop the damage, then repair it.

          - If an **existing** account is misused, call that company at once, and change any exposed password wherever you use it. Start with email, which can reset the others.
          - To block **new** accounts, place a free **credit freeze** at each of the three credit bureaus. A **fraud alert** only tells lenders to check identity, and **monitoring** only reports what has happened.
          - Read your credit reports, and list the false accounts at IdentityTheft.gov. Send the report that it produces to the lenders to close those accounts, and to the bureaus to have them removed.
    problems:
      - id: tell-tale-detail
        title: The detail that gives a job offer away
        skill: 5
        prompt: |
          Jess is applying for remote jobs, and four employers each make a request. Which request is the clearest sign of a scam?
        choice:
          right: Send gift card codes today to reserve a work laptop
          wrong:
            - text: Fill in a tax form after signing a verified offer
              why: The form asks for a Social Security number, but a real employer needs that once she is hired.
            - text: Give bank details for direct deposit on her first day
              why: This is how wages are paid. It would be suspect before a real offer, not after starting work.
            - text: Reply by next Friday to accept or decline the offer
              why: A deadline that leaves days to check the company is normal, and it asks for no money.
        steps:
          - title: Follow the direction of the money
            text: |
              In a real job, money flows from the employer to the worker. Only the laptop request has Jess paying.
          - title: Look at how she is asked to pay
            text: |
              Whoever holds a gift card's code can spend it at once, and it is very hard to trace or reverse. No real business collects a deposit that way.
          - title: Look at the time that she is given
            text: |
              "Today" leaves no chance to check. The other requests are ordinary hiring steps, made at the ordinary time.
        takeaway: An urgent demand to pay in a way that cannot be undone is the clearest mark of a scam.
      - id: call-from-the-bank
        title: A call from the fraud department
        skill: 5
        prompt: |
          Amir's phone shows his bank's name. The caller knows his address, says that his account is under attack, and asks him to read out a code that the bank has just texted. What is his safest move?
        choice:
          right: Hang up and call the number on his card
          wrong:
            - text: Give the code, since the caller ID matches
              why: Caller ID can be set to show any name or number, so it is no proof of who is calling.
            - text: Give the code if the caller knows his birthday
              why: Birthdays and addresses leak in data breaches, so a thief can pass this test.
            - text: Hang up and call a number that the caller gives
              why: A number supplied by a scammer leads straight back to the scammer.
        steps:
          - title: Ask what the code would let someone do
            text: |
              A texted code approves a sign-in or a transfer. A thief who is trying to get into his account can make the real bank send one, and then needs only for Amir to read it out.
          - title: Weigh the evidence that the caller is real
            text: |
              The name on the screen can be faked, and his address can be bought. Nothing that the caller says or supplies can settle it.
          - title: Choose a channel that the caller cannot control
            text: |
              The number printed on his card reaches the real bank. If there is a true problem, he loses only a minute by calling it.
        takeaway: Never give a sign-in code to someone who contacted you, and check by a route that you already trust.
      - id: first-response
        title: Fitting the response to the theft
        skill: 6
        variants:
          - {what: 'Lin learns that her Social Security number and birth date were stolen. Her existing accounts are untouched, and she wants to stop anyone from borrowing in her name', key: freeze}
          - {what: 'Lin sees three purchases that she did not make on her debit card this morning. She wants to stop any more money from leaving', key: bank}
          - {what: 'Lin has just typed her email password into a fake sign-in page. She uses the same one at several stores, and wants to keep the thief out', key: password}
        prompt: |
          @{what}. Which step does that most directly?
        choice:
          pick: key
          options:
            - id: freeze
              text: Freeze her credit at all three bureaus
              why: A freeze blocks new credit. It does nothing about an account that she already has.
            - id: bank
              text: Have her bank cancel her debit card
              why: That stops the use of one card number, which is not what the thief took.
            - id: password
              text: Change her email and store passwords
              why: New passwords protect those sign-ins, but this thief can act without them.
            - id: monitor
              text: Sign up for a credit monitoring service
              why: Monitoring reports changes to her credit file after they happen. It blocks nothing.
        unverified: The key follows from what each safeguard blocks, with nothing to calculate.
        steps:
          - title: Work out what the thief is able to do
            text: |
              @{key == "freeze" ? "A Social Security number and a birth date are what a lender asks for, so the thief can apply for new accounts as Lin" : (key == "bank" ? "The thief has her card details and can keep spending from her checking account, with no password and no credit check" : "The thief can sign in wherever that password works, and can use her email to reset her other accounts")}.
          - title: Find the step that takes that ability away
            text: |
              @{key == "freeze" ? "Lenders check a credit report before opening an account, and a freeze stops them from seeing it. A lender may use any of the three bureaus, so she needs all three" : (key == "bank" ? "Only the bank can make the stolen number useless. Reporting quickly also protects her right to get the money back" : "The stolen password is useless once it has been replaced everywhere. She should start with her email, since it unlocks the rest")}.
          - title: Separate blocking from watching
            text: |
              Watching her statements and credit reports is wise afterward, but it would only tell her about harm that has already been done.
        takeaway: Match the first step to what was stolen, whether a card, a password or your identity.
      - id: clearing-the-record
        title: Clearing false accounts from a credit report
        skill: 6
        prompt: |
          A collector calls Evan about a loan that he never took out. He freezes his credit, and suspects that there are more false accounts. He wants to clear them all with one identity theft report. Put his next steps in order.
        order:
          - text: Search his credit reports for accounts that are not his
            why: He cannot report accounts that he does not yet know about.
          - text: List every false account at IdentityTheft.gov
            why: This turns what he found into an official identity theft report.
          - text: Send the bureaus his identity theft report
            why: The bureaus need that report in hand to block the false accounts.
          - text: Confirm that the bureaus removed the accounts
            why: There is nothing to confirm until they have received his request.
        steps:
          - title: Start from what he does not know
            text: |
              The call revealed one loan. His credit reports list the accounts opened in his name, so they show how far the theft goes.
          - title: Work out what the bureaus will ask for
            text: |
              To block an account as identity theft, they need an official report that names it. So he files at IdentityTheft.gov before he writes to them.
          - title: Close the loop
            text: |
              The freeze stops new accounts but erases no old ones. Only a fresh look at his reports, after the bureaus have acted, shows that the record is clean.
        takeaway: After stopping the damage, find it all, document it, ask for its removal and check the result.
      - id: promised-return
        title: Testing a guaranteed return
        skill: 5
        kind: chain
        variants:
          - {w: 2}
          - {w: 3}
          - {w: 1.5}
        let:
          g: 1 + w / 100
          G: g^52
        prompt: |
          An online acquaintance invites you into a fund that earns "a modest, guaranteed @{w}% a week," with all gains reinvested. To test the claim, find the percent gain that it promises over a year of 52 weeks, to the nearest whole percent.
        number:
          answer: 100 * (G - 1)
          decimals: 0
          unit: '%'
          slips:
            - value: 52 * w
              why: That adds the weekly gains, but reinvested gains would compound.
            - value: 100 * G
              why: That is the ending balance as a percent of your deposit. The first 100% is your own money.
        verify: near(iterate(f(bal) = bal + bal * w / 100, 100, 52) - 100, answer)
        steps:
          - title: Compound the promise over a year
            text: |
              With gains reinvested, every week would multiply your money by @{g}.
              $$@{g}^{52} \approx @{fix(G, 2)}$$
          - title: Turn the factor into a gain
            text: |
              Take away the 1 that stands for your own deposit.
              $$@{fix(G, 2)} - 1 = @{fix(G - 1, 2)} = @{fix(100 * (G - 1), 0)}\%$$
          - title: Hold it against real investments
            text: |
              Insured savings pay a few percent a year. US stocks have averaged about 10%, with years of heavy losses. Nobody who could guarantee @{fix(100 * (G - 1), 0)}% would need your money, so treat the offer as a fraud.
        takeaway: Put any promised return on a yearly scale, and distrust one that is both high and guaranteed.
      - id: overpayment-check
        title: A buyer who overpays
        skill: 5
        kind: chain
        variants:
          - {start: 2100, price: 400, check: 1900, fee: 15}
          - {start: 3200, price: 650, check: 2450, fee: 20}
          - {start: 1800, price: 300, check: 1250, fee: 12}
        let:
          sent: check - price
        prompt: |
          Nell has @{money(start, 0)} in the bank and is selling a sofa for \$@{price}. A buyer sends a check for @{money(check, 0)} and asks her to wire the excess to his "movers." The deposit shows in her account, so she does.

          Two weeks later, the bank finds that the check is fake and charges her a fee of \$@{fee}. With no other activity, what is her balance once the bank has corrected her account?
        number:
          answer: start - sent - fee
          unit: $
          slips:
            - value: start - fee
              why: That undoes the wire along with the check. The wire was real money, and it stays gone.
            - value: start + price - fee
              why: That lets her keep the deposit, but a bank takes back a fake check even after making it available.
            - value: start - check - fee
              why: That makes the whole check her loss. She sent away only @{money(sent, 0)} of it.
        verify: near(answer, sum([start, check, price - check, -check, -fee]))
        steps:
          - title: Find the real money that left her account
            text: |
              She wired everything beyond the price of the sofa.
              $$@{money(check, 0)} - \$@{price} = @{money(sent, 0)}$$
          - title: Decide which transfers get reversed
            text: |
              Showing the deposit did not mean that the check was good. The bank removes all @{money(check, 0)}, as if it had never arrived. The wire was her own order, and the scammer has collected it.
          - title: Rebuild her balance without the check
            text: |
              The wire and the fee both end up coming from her own money.
              $$\begin{aligned} &@{money(start, 0)} - @{money(sent, 0)} - \$@{fee} \\ &= @{money(start - sent - fee, 0)} \end{aligned}$$
        takeaway: Anyone who overpays and asks you to send on the difference is trading fake money for your real money.
