skills:
  - Work out an employer's matching contribution
  - Compare the results of saving early and saving late
  - Compare pre-tax and after-tax retirement accounts
  - Set a retirement target from a withdrawal rate
  - Fit an asset mix to a time horizon
  - Match wills, beneficiary forms and powers of attorney to needs
lessons:
  - id: match-and-time
    title: Employer Money and Time
    cards:
      - title: How a match works
        text: |
          Many employers add to a workplace retirement plan, such as a 401(k), when you do. A **match** has a rate and a cap. "50% of what you contribute, on contributions up to 4% of pay" adds 50 cents to each dollar, until your own dollars reach 4% of your pay.

          On a salary of \$40,000, the first \$1,600 is matched.
          $$0.50 \times \$1{,}600 = \$800$$
          Contribute less and you get less. Contribute more and the match stays at \$800. Some plans have **tiers**, with a different rate for each slice of pay.
      - title: Vesting
        text: |
          The money that you contribute, and its growth, is always yours. Your employer's money may become yours only gradually, which is called **vesting**. If you leave the job early, you give up the part that has not vested.

          Suppose that your own money has grown to \$5,000 and your employer's to \$2,000, and you leave when 25% vested. You take with you
          $$\begin{aligned} &\$5{,}000 + 0.25 \times \$2{,}000 \\ &= \$5{,}500 \end{aligned}$$
      - title: Early dollars do the most work
        text: |
          Every year invested multiplies your money again. At 7% a year, it roughly doubles each decade, so \$1,000 invested at 25 ends up about twice as large as \$1,000 invested at 35.
          $$\begin{aligned} \$1{,}000 \times 1.07^{40} &\approx \$14{,}974 \\ \$1{,}000 \times 1.07^{30} &\approx \$7{,}612 \end{aligned}$$
          For regular deposits, multiply the deposit by a **savings factor**, the amount that \$1 a year builds up to. A balance keeps compounding even after the deposits stop.
        figures:
          - alt: At 7% a year, 1,000 dollars invested at age 25, 35, 45 or 55 grows by age 65 to about 15,000, 7,600, 3,900 or 2,000 dollars.
            plot: |
              categories "25" "35" "45" "55" title="Age when $1,000 is invested"
              y 0..16000 "Value at 65 ($)" step=4000
              axes height=130
              bars 14974 7612 3870 1967
    problems:
      - id: simple-match
        title: A year of matching money
        skill: 1
        variants:
          - {pay: 60000, c: 10, m: 50, cap: 6}
          - {pay: 48000, c: 4, m: 50, cap: 6}
          - {pay: 72000, c: 8, m: 75, cap: 5}
        let:
          used: min(c, cap)
          base: pay * used / 100
        prompt: |
          Lara earns @{money(pay, 0)} a year and puts @{c}% of it into her retirement plan. Her employer adds @{m} cents for each dollar that she contributes, on contributions up to @{cap}% of her pay. How much does the employer add in a year?
        number:
          answer: base * m / 100
          unit: $
          slips:
            - value: pay * max(c, cap) * m / 10000
              why: '@{c > cap ? "That matches everything she contributes, but her dollars beyond the cap earn no match" : "That is the largest possible match, but she does not contribute enough to earn it all"}.'
            - value: base
              why: That matches dollar for dollar. The employer adds only @{m} cents per dollar.
        verify: 'near(answer, sumOf(f(k) = (k <= cap ? pay / 100 * m / 100 : 0), 1, c))'
        steps:
          - title: Compare her contribution with the cap
            text: |
              She puts in @{c}% of her pay, and the match stops at @{cap}%. So @{c > cap ? "only the first" : "her whole"} @{used}% is matched.
          - title: Put the matched part in dollars
            text: |
              That percent is a share of her salary.
              $$@{used / 100} \times @{money(pay, 0)} = @{money(base, 0)}$$
          - title: Apply the match rate
            text: |
              Each of those dollars draws @{m} cents from the employer.
              $$@{fix(m / 100, 2)} \times @{money(base, 0)} = @{money(base * m / 100, 0)}$$
        takeaway: A match applies to your contribution or to the cap, whichever is smaller.
      - id: cost-of-waiting
        title: The same sum invested later
        skill: 2
        variants:
          - {P: 5000, r: 6, a1: 25, a2: 35}
          - {P: 3000, r: 7, a1: 22, a2: 37}
          - {P: 8000, r: 5, a1: 30, a2: 42}
        let:
          g: 1 + r / 100
          A: P * g^(65 - a1)
          B: P * g^(65 - a2)
        prompt: |
          Ada invests @{money(P, 0)} once, at age @{a1}. Bill invests the same amount once, at age @{a2}. Both earn @{r}% a year, compounded yearly. About how much more does Ada have at 65 than Bill has at 65?
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: A - B}
          wrong:
            - value: P * r / 100 * (a2 - a1)
              why: That is @{a2 - a1} years of simple interest on the deposit, with no compounding at all.
            - value: P * g^(a2 - a1) - P
              why: That is her lead at age @{a2}. The lead itself then compounds for @{65 - a2} more years.
            - value: A
              why: That is Ada's whole balance, before Bill's is subtracted.
        verify: lead = iterate(f(v) = v + v * r / 100, P, a2 - a1) - P; near(answer, iterate(h(v) = v + v * r / 100, lead, 65 - a2))
        steps:
          - title: Count each saver's years of growth
            text: |
              Ada's money has $65 - @{a1} = @{65 - a1}$ years, and Bill's has $65 - @{a2} = @{65 - a2}$.
          - title: Compound each deposit to age 65
            text: |
              The deposit and the rate are the same, so only the number of multiplications differs.
              $$\begin{aligned} @{money(P, 0)} \times @{g}^@{65 - a1} &\approx @{money(A, 0)} \\ @{money(P, 0)} \times @{g}^@{65 - a2} &\approx @{money(B, 0)} \end{aligned}$$
          - title: Measure the gap
            text: |
              In effect, Bill misses the last @{a2 - a1} years of Ada's growth, when the balance is largest.
              $$@{money(A, 0)} - @{money(B, 0)} \approx @{money(round((A - B) / 100) * 100, 0)}$$
        takeaway: Starting late costs you the final and largest years of compounding.
      - id: tiered-match
        title: Matching money left unclaimed
        skill: 1
        kind: chain
        variants:
          - {pay: 50000, c: 2, t1: 3, t2: 2}
          - {pay: 64000, c: 1, t1: 2, t2: 4}
          - {pay: 80000, c: 3, t1: 4, t2: 2}
        let:
          most: t1 + t2 / 2
        prompt: |
          A plan matches 100% of the first @{t1}% of pay that an employee contributes, and 50% of the next @{t2}%. Kenji earns @{money(pay, 0)} a year and contributes @{c}%. How much **more** would his employer add each year if he contributed enough for the full match?
        number:
          answer: pay * (most - c) / 100
          unit: $
          slips:
            - value: pay * (t1 + t2 - c) / 100
              why: That is how much more he must contribute. The dollars in the second tier draw only half as much from the employer.
            - value: pay * most / 100
              why: That is the full match, and he already receives @{money(pay * c / 100, 0)} of it.
            - value: pay * (t1 - c) / 100
              why: That fills the first tier but leaves out the second.
        verify: 'near(answer, sumOf(f(k) = pay / 100 * (k <= t1 ? 1 : 0.5), c + 1, t1 + t2))'
        steps:
          - title: Find the full match as a percent of pay
            text: |
              The first tier is matched in full and the second by half.
              $$@{t1}\% + 0.50 \times @{t2}\% = @{most}\%$$
              To get it, he must contribute @{t1 + t2}% himself.
          - title: Take away the match that he gets now
            text: |
              His @{c}% lies inside the first tier, so it draws an equal @{c}%. That leaves $@{most}\% - @{c}\% = @{most - c}\%$ of pay unclaimed.
          - title: Convert it to dollars
            text: |
              This is pay that he turns down each year.
              $$@{(most - c) / 100} \times @{money(pay, 0)} = @{money(pay * (most - c) / 100, 0)}$$
        takeaway: Work through a tiered match one slice at a time, as you would with tax brackets.
      - id: leave-before-vesting
        title: What you keep when you change jobs
        skill: 1
        kind: chain
        variants:
          - {pay: 50000, c: 8, cap: 6, n: 3}
          - {pay: 70000, c: 5, cap: 4, n: 2}
          - {pay: 60000, c: 10, cap: 6, n: 4}
        let:
          own: n * pay * c / 100
          yearly: pay * cap / 200
          boss: n * yearly
          kept: boss * n / 5
        prompt: |
          Rita earns @{money(pay, 0)} a year and contributes @{c}% to her plan. Her employer adds 50 cents per dollar, on contributions up to @{cap}% of her pay. She becomes vested in 20% of all the employer's money for each full year that she has worked.

          She leaves after exactly @{n} years. Ignoring investment growth, how much of the account is hers to keep?
        number:
          answer: own + kept
          unit: $
          slips:
            - value: own + boss
              why: That keeps all the employer's money, but only @{20 * n}% of it has vested.
            - value: (own + boss) * n / 5
              why: That applies vesting to her own contributions, which are always fully hers.
            - value: own + own / 2 * n / 5
              why: That matches her whole @{c}%, but the match stops at @{cap}% of her pay.
        verify: s = iterate(f(v) = v + [pay * c / 100, 0.5 * pay * min(c, cap) / 100], [0, 0], n); near(answer + s[2] * (1 - 0.2 * n), sum(s))
        steps:
          - title: Total her own contributions
            text: |
              Vesting never touches these, so keep them apart.
              $$\begin{aligned} &@{n} \times @{fix(c / 100, 2)} \times @{money(pay, 0)} \\ &= @{money(own, 0)} \end{aligned}$$
          - title: Total the employer's contributions
            text: |
              Only @{cap}% of her pay, or @{money(2 * yearly, 0)}, is matched each year, and it draws half as much.
              $$@{n} \times @{money(yearly, 0)} = @{money(boss, 0)}$$
          - title: Add the vested share to her own money
            text: |
              After @{n} years she is @{20 * n}% vested, and the rest goes back to the plan.
              $$@{fix(n / 5, 2)} \times @{money(boss, 0)} = @{money(kept, 0)}$$
              $$@{money(own, 0)} + @{money(kept, 0)} = @{money(own + kept, 0)}$$
        takeaway: Vesting applies only to the employer's money, never to your own.
      - id: catch-the-early-saver
        title: Catching up with someone who stopped
        skill: 2
        kind: chain
        variants:
          - {D: 3000, r: 7, S10: 13.816, S30: 94.461}
          - {D: 4000, r: 8, S10: 14.487, S30: 113.283}
          - {D: 2000, r: 9, S10: 15.193, S30: 136.308}
        let:
          g: 1 + r / 100
          mid: D * S10
          final: mid * g^30
        prompt: |
          Eva deposits @{money(D, 0)} at the end of each year for 10 years, then leaves the balance invested for 30 more. Max deposits nothing in those first 10 years, then an equal amount at the end of each of the last 30.

          Both earn @{r}% a year. At that rate, \$1 a year builds up to \$@{S10} in 10 years, or \$@{S30} in 30. What yearly deposit lets Max finish level with Eva, to the nearest dollar?
        number:
          answer: final / S30
          decimals: 0
          unit: $
          slips:
            - value: mid / S30
              why: That matches her balance on the day that she stops. It goes on compounding for 30 years.
            - value: D / 3
              why: That matches the dollars that she deposited, but hers have far longer to grow.
            - value: final / 30
              why: That divides her final balance by 30, as if his deposits earned nothing.
        verify: 'near(iterate(f(v, k) = v * (1 + r / 100) + (k <= 10 ? D : 0), 0, 40), iterate(h(v) = v * (1 + r / 100) + answer, 0, 30), 0.0002)'
        steps:
          - title: Find Eva's balance when her deposits stop
            text: |
              Each \$1 of her yearly deposit has built up to \$@{S10}.
              $$@{money(D, 0)} \times @{S10} = @{money(mid, 0)}$$
          - title: Let that sum grow by itself
            text: |
              With no new deposits, it compounds as a single amount.
              $$\begin{aligned} &@{money(mid, 0)} \times @{g}^{30} \\ &\approx @{money(final, 0)} \end{aligned}$$
          - title: Find the deposit that reaches the same total
            text: |
              Each \$1 that Max deposits yearly ends as \$@{S30}.
              $$\frac{@{money(final, 0)}}{@{S30}} \approx @{money(final / S30, 0)}$$
              He must save more each year than she did, and for three times as long.
        takeaway: At high enough returns, ten early years of saving can outweigh thirty later ones.
  - id: taxes-and-targets
    title: Accounts and Targets
    cards:
      - title: Pay the tax now or later
        text: |
          A **traditional** account takes pre-tax money, and every dollar withdrawn is taxed. A **Roth** account takes money that has already been taxed, and **qualified** withdrawals are tax-free. That usually means that you are at least 59½ and have had the account for five years.

          Start with \$1,000 of pay, a 20% tax rate, and investments that triple. Traditional and Roth give
          $$\begin{aligned} \$1{,}000 \times 3 \times 0.80 &= \$2{,}400 \\ \$1{,}000 \times 0.80 \times 3 &= \$2{,}400 \end{aligned}$$
          The order of multiplying does not matter, so equal tax rates give a tie. Traditional wins if your rate will be lower in retirement, and Roth wins if it will be higher.
      - title: From spending to a target
        text: |
          A **withdrawal rate** is the share of your savings that you spend in the first year of retirement. About 4% is a common guide for 30 years, though it is no guarantee.

          Savings need to supply only what Social Security or a pension does not. If you will spend \$40,000 a year and receive \$24,000, the gap is \$16,000, and the target is
          $$\frac{\$16{,}000}{0.04} = \$400{,}000$$
          A more cautious, lower rate needs a larger target.
      - title: Aim at spendable dollars
        text: |
          Two things can make a target too small. The first is tax. To spend \$9,000 from a traditional account taxed at 10%, you must withdraw
          $$\$9{,}000 \div 0.90 = \$10{,}000$$
          The second is inflation. A budget in today's prices has to be grown to the year that you retire. After 10 years at 2%, \$10,000 of spending costs
          $$\$10{,}000 \times 1.02^{10} \approx \$12{,}190$$
    problems:
      - id: nest-egg
        title: The savings that a budget needs
        skill: 4
        variants:
          - {spend: 4500, ss: 2000, w: 4}
          - {spend: 3800, ss: 1700, w: 3.5}
          - {spend: 5200, ss: 2400, w: 4}
        let:
          gap: 12 * (spend - ss)
        prompt: |
          In retirement, Paul will spend @{money(spend, 0)} a month, taxes included, and receive @{money(ss, 0)} a month from Social Security. He plans to cover the rest by withdrawing @{w}% of his savings in the first year. How much must he have saved?
        number:
          answer: gap * 100 / w
          unit: $
          slips:
            - value: 1200 * spend / w
              why: That makes his savings pay for everything, though Social Security covers part.
            - value: (spend - ss) * 100 / w
              why: That uses one month's gap, but the @{w}% has to last a whole year.
        verify: near(answer * w / 100 / 12 + ss, spend)
        steps:
          - title: Find what his savings must supply each month
            text: |
              Social Security pays the first part of his budget.
              $$@{money(spend, 0)} - @{money(ss, 0)} = @{money(spend - ss, 0)}$$
          - title: Make it a yearly amount
            text: |
              A withdrawal rate is a percent per year, so the gap must cover a year too.
              $$12 \times @{money(spend - ss, 0)} = @{money(gap, 0)}$$
          - title: Work back from the withdrawal to the savings
            text: |
              That amount is to be @{w}% of the whole, so divide by the rate.
              $$\frac{@{money(gap, 0)}}{@{w / 100}} = @{money(gap * 100 / w, 0)}$$
        takeaway: Divide the yearly spending that other income does not cover by your withdrawal rate.
      - id: two-balances
        title: Two balances that are not alike
        skill: 3
        variants:
          - {T: 200000, R: 170000, t: 22}
          - {T: 150000, R: 120000, t: 12}
          - {T: 300000, R: 250000, t: 24}
        let:
          net: T * (100 - t) / 100
        prompt: |
          A retiree has @{money(T, 0)} in a traditional account, where all withdrawals will be taxed at @{t}%. She also has @{money(R, 0)} in a Roth account, and meets the rules for qualified withdrawals. Which account gives her more to spend, and by how much?
        choice:
          show: '@{it > 0 ? "Traditional" : "Roth"}, by @{money(abs(it), 0)}'
          right: {value: net - R}
          wrong:
            - value: T - R
              why: That compares the statements, but tax is still owed on the traditional balance.
            - value: (T - R) * (100 - t) / 100
              why: That taxes both accounts. The Roth money was taxed before it went in, and is not taxed again.
            - value: T - R * (100 - t) / 100
              why: That taxes the wrong account. It is the traditional one that is taxed on the way out.
        verify: near(answer + R + T * t / 100, T)
        steps:
          - title: Ask which balance still owes tax
            text: |
              Traditional money went in untaxed, so part of that balance will go to the government. The Roth's @{money(R, 0)} is all hers.
          - title: Find the spendable part of that balance
            text: |
              She keeps @{100 - t} cents of each dollar that she withdraws.
              $$@{(100 - t) / 100} \times @{money(T, 0)} = @{money(net, 0)}$$
          - title: Compare after-tax dollars
            text: |
              The @{net > R ? "traditional account is still ahead, but by less than the statements suggest" : "Roth account is worth more, though its statement shows less"}.
              $$\begin{aligned} &@{money(max(net, R), 0)} - @{money(min(net, R), 0)} \\ &= @{money(abs(net - R), 0)} \end{aligned}$$
        takeaway: Take the future tax off a traditional balance before comparing it with a Roth balance.
      - id: roth-or-traditional
        title: One bonus and two accounts
        skill: 3
        kind: chain
        variants:
          - {P: 5000, now: 24, later: 12, k: 4}
          - {P: 4000, now: 12, later: 22, k: 6}
          - {P: 6000, now: 32, later: 24, k: 3}
        let:
          T: P * k * (100 - later) / 100
          put: P * (100 - now) / 100
          R: put * k
        prompt: |
          Jon will save @{money(P, 0)} of pre-tax pay. He can put it all in a traditional account, or pay his @{now}% tax on it now and put the rest in a Roth. Either account will grow to @{k} times its deposit, and his tax rate in retirement will be @{later}%. Which leaves more to spend then, and by how much?
        choice:
          show: '@{it > 0 ? "Traditional" : "Roth"}, by @{money(abs(it), 0)}'
          right: {value: T - R}
          wrong:
            - value: T - P * k
              why: That puts the full @{money(P, 0)} in the Roth, but today's tax leaves only @{money(put, 0)}.
            - value: P * k - R
              why: That compares the two balances and forgets the tax on traditional withdrawals.
            - value: P * now / 100 - P * k * later / 100
              why: That compares the two tax bills in dollars. Tax paid today also gives up all the growth that it would have earned.
        verify: near(answer / (P * k), (now - later) / 100)
        steps:
          - title: Follow the money through the traditional account
            text: |
              All @{money(P, 0)} goes in and grows to @{money(P * k, 0)}. Then tax takes @{later}% of everything.
              $$@{(100 - later) / 100} \times @{money(P * k, 0)} = @{money(T, 0)}$$
          - title: Follow it through the Roth
            text: |
              Tax comes first and leaves $@{(100 - now) / 100} \times @{money(P, 0)} = @{money(put, 0)}$. Nothing is taken at the end.
              $$@{k} \times @{money(put, 0)} = @{money(R, 0)}$$
          - title: Compare what he can spend
            text: |
              The growth is the same, so the winner is the account that is taxed at the lower rate of @{min(now, later)}%.
              $$@{money(max(T, R), 0)} - @{money(min(T, R), 0)} = @{money(abs(T - R), 0)}$$
        takeaway: Choose the account that has you pay the tax when your rate is lower.
      - id: break-even-tax-rate
        title: Equal deposits and a side account
        skill: 3
        kind: chain
        variants:
          - {P: 6000, now: 24, k: 4, side: 3}
          - {P: 5000, now: 22, k: 5, side: 4}
          - {P: 7000, now: 32, k: 6, side: 4.5}
        let:
          saved: P * now / 100
          pot: saved * side
        prompt: |
          Mona will deposit @{money(P, 0)} in either a Roth or a traditional account, where it will grow to @{k} times as much. Her tax rate today is @{now}%. If she picks traditional, she invests the tax that it saves in an ordinary account, which grows to @{side} times as much after its own taxes.

          At what tax rate on traditional withdrawals do the two choices leave her the same amount to spend?
        number:
          answer: 100 * pot / (P * k)
          decimals: 1
          unit: '%'
          slips:
            - value: now
              why: Equal rates tie only if the tax saved grows as fast as the retirement account. Here it grows more slowly.
            - value: now / k
              why: That leaves the @{money(saved, 0)} of tax savings uninvested, though it grows to @{money(pot, 0)}.
        verify: near(P * k * (1 - answer / 100) + side * (P - P * (1 - now / 100)), P * k)
        steps:
          - title: Find what both choices have in common
            text: |
              Either retirement account ends at $@{k} \times @{money(P, 0)} = @{money(P * k, 0)}$. With the Roth, that is exactly what she can spend.
          - title: Find the extra that the traditional choice brings
            text: |
              Its deduction lowers this year's tax, and she invests the saving.
              $$\begin{aligned} @{now / 100} \times @{money(P, 0)} &= @{money(saved, 0)} \\ @{side} \times @{money(saved, 0)} &= @{money(pot, 0)} \end{aligned}$$
          - title: Find the tax rate that uses up that extra
            text: |
              The choices tie when the tax on @{money(P * k, 0)} of withdrawals equals the side account.
              $$\frac{@{money(pot, 0)}}{@{money(P * k, 0)}} = @{fix(100 * pot / (P * k), 1)}\%$$
              At any higher rate in retirement, the Roth wins.
        takeaway: Equal deposits are a fair comparison only when you count what becomes of the tax that the traditional one saves.
      - id: target-with-tax-and-prices
        title: A target in future, pre-tax dollars
        skill: 4
        kind: chain
        variants:
          - {spend: 24000, n: 20, f: 3, t: 20}
          - {spend: 17000, n: 25, f: 2, t: 15}
          - {spend: 30000, n: 15, f: 3, t: 25}
        let:
          keep: (100 - t) / 100
          draw: spend / keep
          G: (1 + f / 100)^n
          goal: draw * G * 25
        prompt: |
          Cleo retires in @{n} years. She wants her first year's withdrawal to buy, after tax, what @{money(spend, 0)} buys today. Prices will rise @{f}% a year, and all her withdrawals will be taxed at @{t}%. With a withdrawal rate of 4%, about what balance does she need on the day that she retires?
        choice:
          show: '@{money(round(it / 1000) * 1000, 0)}'
          right: {value: goal}
          wrong:
            - value: draw * 25
              why: That allows for tax but keeps today's prices, which will have risen for @{n} years.
            - value: spend * G * 25
              why: That allows for inflation but lets her spend the whole withdrawal, with nothing for tax.
            - value: draw * (1 + f * n / 100) * 25
              why: That adds up the inflation to @{f * n}%, but prices compound.
        verify: out = 0.04 * answer; near(iterate(back(v) = v / (1 + f / 100), out - out * t / 100, n), spend)
        steps:
          - title: Find the withdrawal that leaves enough after tax
            text: |
              Her spending is the @{100 - t}% that tax leaves, so in today's prices she must take out
              $$\frac{@{money(spend, 0)}}{@{fix(keep, 2)}} = @{money(draw, 0)}$$
          - title: Carry it forward to her first retired year
            text: |
              The same purchases will cost more after @{n} years of rising prices.
              $$\begin{aligned} &@{money(draw, 0)} \times @{1 + f / 100}^@{n} \\ &\approx @{money(draw * G, 0)} \end{aligned}$$
          - title: Size the balance that supports it
            text: |
              That withdrawal is to be 4% of her savings on the day she retires.
              $$\frac{@{money(draw * G, 0)}}{0.04} \approx @{money(round(goal / 1000) * 1000, 0)}$$
        takeaway: Put spending into future, pre-tax dollars before dividing by a withdrawal rate.
  - id: horizons-and-estates
    title: Time Horizons and Estate Plans
    cards:
      - title: Let the date set the risk
        text: |
          Your **time horizon** is how long it will be until you spend the money. With decades to go, you can wait out a crash, and slow growth is the greater danger, so stocks can dominate. Money needed within a few years belongs in cash or short-term bonds. A new retiree has both horizons at once.

          Test a mix by imagining a crash. If 30% of it is in stocks and they fall 40% while the rest holds, you lose
          $$0.30 \times 40\% = 12\%$$
      - title: Papers for while you are alive
        text: |
          If illness leaves you unable to act, someone needs legal authority to act for you.

          - A **durable financial power of attorney** lets a person you choose, your **agent**, manage your money and bills.
          - A **health care power of attorney** lets an agent make medical decisions.

          You must sign them while you can still understand them, and an agent's power over your money ends when you die. Details vary by state.
      - title: Papers for after a death
        text: |
          A **will** says who inherits your property, nominates a guardian for young children, and names an **executor**, who pays your debts and distributes the rest once a court approves.

          Retirement accounts and life insurance pass by their own **beneficiary forms**, outside the will. A spouse normally gets your 401(k) unless they give up that right in writing. A joint account with **right of survivorship** goes to the surviving owner.

          If your will leaves everything to your niece, but your policy's form names your cousin, your cousin gets the insurance. So review the forms whenever your family changes.
    problems:
      - id: which-document
        title: Four wishes and four documents
        skill: 6
        prompt: |
          Monica, a single parent, is putting her affairs in order. Match each wish to the document that carries it out.
        match:
          - left: Her sister should raise her son if she dies
            right: Will
            why: A will is where a parent nominates a guardian for a young child.
          - left: Her 401(k) should go straight to her brother
            right: Beneficiary form
            why: The plan pays whoever is named on its own form, without going through the will.
          - left: Her father should pay her bills if she is in a coma
            right: Financial power of attorney
            why: As long as it is durable, it gives him authority over her money while she is alive but unable to act.
          - left: A friend should approve surgery if she cannot speak
            right: Health care power of attorney
            why: Authority over money does not cover medical decisions, so they need their own document, even if it names the same person.
        steps:
          - title: Sort the wishes by whether she is still alive
            text: |
              The bills and the surgery arise during her life, so they need powers of attorney. The other two take effect at her death.
          - title: Split the lifetime wishes by subject
            text: |
              Paying bills is a matter of money, and approving surgery is a matter of health. Each has its own document.
          - title: Ask which wish bypasses the will
            text: |
              A 401(k) passes by the form kept with the plan. That form cannot name who raises a child, so she nominates a guardian in her will, for a court to approve.
        takeaway: Powers of attorney work during your life, while wills and beneficiary forms work after it.
      - id: mix-for-each-goal
        title: Three savers and three mixes
        skill: 5
        prompt: |
          Three people with a typical tolerance for risk are choosing investments. Match each person's money to the mix that suits it best.
        match:
          - left: Age 26, for a home purchase next spring
            right: All in cash and CDs
            why: The saver is young, but this money has only months, with no time to recover from a fall.
          - left: Age 35, for retiring in 30 years
            right: 90% stocks, 10% bonds
            why: Nothing will be sold for decades, so growth matters more than swings.
          - left: Age 65, to live on for the next 30 years
            right: 50% stocks, 50% bonds and cash
            why: Some of it is needed now, while the rest must outgrow inflation for decades.
        steps:
          - title: Find when each sum will be spent
            text: |
              The horizon belongs to the goal, not to the person's age. One sum is spent within a year, one not for 30 years, and one gradually from now on.
          - title: Place the two extremes
            text: |
              A crash would wreck next spring's purchase, so that money takes no market risk. The money that waits 30 years has time to recover, so it takes the most.
          - title: Serve both horizons for the retiree
            text: |
              Bonds and cash pay for the early years without selling stocks in a slump. Stocks give the later years a chance to keep up with prices.
        takeaway: Choose a mix by when the money will be spent, not by age alone.
      - id: authority-after-death
        title: Who handles the account now
        skill: 6
        prompt: |
          For two years, Nina has paid her father's bills as his agent under a durable financial power of attorney. He has just died. His will names her brother Sal as executor and leaves everything to the two of them equally.

          His checking account is in his name alone and has no beneficiary. Who has the authority to pay his last bills from it?
        choice:
          right: Sal, once confirmed as the executor
          wrong:
            - text: Nina, since her power is a durable one
              why: Durable means that the power survives his incapacity. It still ends at his death.
            - text: Either one, since they inherit equally
              why: Heirs receive what is left at the end. Being an heir gives no authority to run the account.
            - text: Nina, until the bank closes the account
              why: Her authority came from her father, not from the bank, and she knows that he has died.
        steps:
          - title: Check whether the power of attorney still applies
            text: |
              An agent acts on behalf of a living person. Nina's authority ended when her father died, even if her access to the account still works.
          - title: Find where the account goes
            text: |
              With no joint owner and no beneficiary, it becomes part of his estate, which the will governs.
          - title: Find who acts for the estate
            text: |
              The will names Sal. Once a court confirms him, he pays the estate's bills and then divides what remains.
        takeaway: At death, authority over money passes from the agent to the executor.
      - id: safe-years
        title: A mix built from years of spending
        skill: 5
        kind: chain
        variants:
          - {V: 800000, spend: 56000, ss: 24000, n: 10}
          - {V: 600000, spend: 45000, ss: 21000, n: 8}
          - {V: 500000, spend: 48000, ss: 23000, n: 9}
        let:
          gap: spend - ss
          safe: n * gap
        prompt: |
          Ruth retires with @{money(V, 0)}. She spends @{money(spend, 0)} a year, of which a pension pays @{money(ss, 0)}. She wants the next @{n} years of withdrawals held in bonds and cash, and everything else in stocks. Ignoring interest, tax and inflation, what percent of her savings goes in stocks?
        number:
          answer: 100 * (V - safe) / V
          unit: '%'
          slips:
            - value: 100 * safe / V
              why: That is the share for bonds and cash. Stocks get the rest.
            - value: 100 * (V - n * spend) / V
              why: That sets aside all her spending, but the pension pays part of it whatever the market does.
        verify: near(iterate(f(cash) = cash + ss - spend, V, n), V * answer / 100)
        steps:
          - title: Find what she withdraws each year
            text: |
              Her savings pay only for the spending that the pension does not.
              $$@{money(spend, 0)} - @{money(ss, 0)} = @{money(gap, 0)}$$
          - title: Set aside the money with a short horizon
            text: |
              This reserve lets her go @{n} years without selling stocks in a slump.
              $$@{n} \times @{money(gap, 0)} = @{money(safe, 0)}$$
          - title: Express the remainder as a share
            text: |
              The other @{money(V - safe, 0)} will not be needed for over @{n} years, so it can go in stocks.
              $$\frac{@{money(V - safe, 0)}}{@{money(V, 0)}} = @{100 * (V - safe) / V}\%$$
        takeaway: Keep the next several years of withdrawals safe, and let the later years' money seek growth.
      - id: who-inherits
        title: When the will and the forms disagree
        skill: 6
        kind: chain
        variants:
          - {ira: 180000, life: 100000, joint: 20000, home: 260000, debts: 30000}
          - {ira: 240000, life: 50000, joint: 16000, home: 310000, debts: 42000}
          - {ira: 90000, life: 150000, joint: 12000, home: 200000, debts: 24000}
        let:
          half: (home - debts) / 2
        prompt: |
          A widower's will leaves "everything equally to my children, Ann and Ben." The table shows all that he leaves. His debts and final costs of @{money(debts, 0)} are paid from the property that passes under the will. Ignoring taxes, how much does **Ben** receive in all?

          | Asset | Value | Paperwork |
          |---|--:|---|
          | 401(k) | @{money(ira, 0)} | Ann is the beneficiary |
          | Life policy | @{money(life, 0)} | Ben is the beneficiary |
          | Checking | @{money(joint, 0)} | Joint with Ann, with survivorship |
          | House | @{money(home, 0)} | In his name alone |
        number:
          answer: life + half
          unit: $
          slips:
            - value: (ira + life + joint + home - debts) / 2
              why: That splits everything by the will, but beneficiary forms and survivorship take priority over it.
            - value: life + half + joint / 2
              why: That shares the checking account, which goes entirely to Ann as its surviving owner.
            - value: life + home / 2
              why: That divides the house before the debts and final costs have been paid from it.
        verify: ann = ira + joint + home / 2 - debts / 2; near(answer + ann + debts, sum([ira, life, joint, home]))
        steps:
          - title: Set aside what passes outside the will
            text: |
              The 401(k) and the checking account go directly to Ann, and the @{money(life, 0)} policy goes directly to Ben. The will's "everything" reaches only the house.
          - title: Settle the estate and divide it
            text: |
              Debts are paid before heirs, and the two children share what remains.
              $$\frac{@{money(home, 0)} - @{money(debts, 0)}}{2} = @{money(half, 0)}$$
          - title: Add Ben's two inheritances
            text: |
              The will does not even out what the children received in other ways.
              $$\begin{aligned} &@{money(life, 0)} + @{money(half, 0)} \\ &= @{money(life + half, 0)} \end{aligned}$$
        takeaway: A will controls only what no beneficiary form or survivorship right has already given away.
      - id: most-stock-before-retiring
        title: The most risk that a plan can bear
        skill: 5
        kind: chain
        variants:
          - {V: 800000, need: 24000, s: 45, b: 5}
          - {V: 625000, need: 19000, s: 50, b: 10}
          - {V: 1000000, need: 29600, s: 40, b: 5}
        let:
          least: need * 25
          room: 100 * (V - least) / V
        prompt: |
          Hank has @{money(V, 0)} in stocks and bonds and retires next year. Even after a bad year, he wants a 4% withdrawal to give him at least @{money(need, 0)}. For a bad year, he assumes that stocks fall @{s}% and bonds fall @{b}%. With no more deposits, what is the largest percent that he can hold in stocks now?
        number:
          answer: 100 * (room - b) / (s - b)
          unit: '%'
          slips:
            - value: 100 * room / s
              why: That treats the bonds as holding steady, but they lose @{b}% in his bad year.
            - value: room
              why: That is the percent of his savings that he can afford to lose, not the share in stocks.
            - value: 100 * (room - b) / s
              why: That charges stock dollars both losses. Moving a dollar from bonds to stocks adds only @{s - b} cents of loss.
        verify: near(0.04 * (V * answer / 100 * (1 - s / 100) + V * (1 - answer / 100) * (1 - b / 100)), need)
        steps:
          - title: Find the loss that he can afford
            text: |
              The balance must stay large enough for 4% of it to be @{money(need, 0)}.
              $$@{money(need, 0)} \div 0.04 = @{money(least, 0)}$$
              He can lose @{money(V - least, 0)}, which is @{room}% of what he has.
          - title: Start from the safest mix
            text: |
              With everything in bonds he would still lose @{b}%. That leaves $@{room}\% - @{b}\% = @{room - b}\%$ of room for the added risk of stocks.
          - title: See how much stock fills that room
            text: |
              Moving everything into stocks would deepen the loss by $@{s}\% - @{b}\% = @{s - b}\%$. He can go only part of that way.
              $$\frac{@{room - b}}{@{s - b}} = @{100 * (room - b) / (s - b)}\%$$
        takeaway: Near a goal, work back from the loss that you could bear to the share that can be in stocks.
