skills:
  - Identify states, actions and rewards
  - Calculate a discounted return
  - Make a Bellman update
  - Read a greedy policy from action values
  - Find epsilon-greedy probabilities
  - Make a Q-learning update
lessons:
  - id: rewards-returns
    title: Rewards and Returns
    cards:
      - title: The loop
        text: |
          An agent sees a **state**, chooses an **action**, and receives a numerical **reward** and a new state. Its **policy** is its rule for choosing. A state is **Markov** if, given it and the action, earlier history adds nothing to predicting what follows. The agent maximizes reward, whatever its designer meant.
        figures:
          - alt: The agent sends an action to the world, which returns a state and reward.
            graph: |
              digraph { rankdir=LR; node [shape=box]; Agent -> World [label=action]; World -> Agent [label="state, reward"] }
      - title: Later rewards count less
        text: |
          The **return** adds rewards, multiplying by the discount $\gamma$ once for each step of delay. The first reward is not discounted.
          $$G = r_1 + \gamma r_2 + \gamma^2 r_3 + \cdots$$
          With $\gamma = 0.5$, rewards of 6 and 6 return 9. A reward $r$ repeated forever returns $r/(1-\gamma)$, provided the discount is below 1.
    problems:
      - id: name-parts
        title: The parts of an elevator problem
        skill: 1
        prompt: An agent learns to run an elevator. Match each item to its role.
        match:
          - {left: Current floor and lit buttons, right: State, why: This is what the agent observes.}
          - {left: Move up, right: Action, why: This is one available choice.}
          - {left: Minus 1 per person waiting, right: Reward, why: This scores the outcome.}
          - {left: Always serve the nearest call, right: Policy, why: This gives a choice for every situation.}
        steps:
          - {title: Separate seeing from doing, text: The floor and buttons are observed and form the state. Moving is chosen and is an action.}
          - {title: Find the score, text: 'The waiting penalty is the number to maximize, so it is the reward.'}
          - {title: Find the rule, text: 'Serving the nearest call maps states to actions, so it is a policy.'}
        takeaway: A policy turns states into actions in order to earn reward.
      - id: three-rewards
        title: The return of a short episode
        skill: 2
        variants: [{g: 0.5}, {g: 0.9}, {g: 0.8}]
        let: {G: -2 + 4*g + 10*g^2}
        prompt: The arrows show an episode's rewards. With discount @{g}, what is the return from P? The first reward is undiscounted.
        figures:
          - alt: P to Q pays −2, Q to R pays 4, and R to End pays 10.
            graph: |
              digraph { rankdir=LR; ranksep=0.2; P -> Q [label="−2"]; Q -> R [label=4]; R -> End [label=10] }
        number:
          answer: G
          slips:
            - {value: -2 + 14*g, why: The last reward is two steps late and needs the discount twice.}
        verify: near(((answer + 2)/g - 4)/g, 10)
        steps:
          - {title: Weight each delay, text: 'Delays of 0, 1 and 2 steps have weights 1, @{g} and @{g^2}.'}
          - {title: Discount the later rewards, text: 'They are worth $4 \times @{g} = @{4*g}$ and $10 \times @{g^2} = @{10*g^2}$.'}
          - {title: Add the immediate reward, text: 'The return is $-2 + @{4*g} + @{10*g^2} = @{G}$.'}
        takeaway: Each step of delay costs another factor of the discount.
      - id: markov-state
        title: What a state must hold
        skill: 1
        prompt: An agent pushes a cart of fixed mass along a frictionless track. Which state is enough to predict its next position, given the next push?
        choice:
          right: Position and velocity
          wrong:
            - {text: Position and the last push, why: Velocity depends on all earlier pushes.}
            - {text: Position and elapsed time, why: Carts can pass one place at one time with different velocities.}
            - {text: Velocity and the last push, why: That predicts how far it moves but not from where.}
        steps:
          - {title: Test position alone, text: 'Two carts in one place, moving opposite ways, end up apart after the same push.'}
          - {title: Add what differs, text: Velocity tells them apart and sums up the earlier pushes.}
          - {title: Check nothing else is needed, text: 'Position, velocity and force fix the motion, so this state is Markov.'}
        takeaway: A state must carry whatever from the past affects the future.
      - id: delayed-stream
        title: A stream that starts late
        skill: 2
        kind: chain
        variants: [{g: 0.9, r: 2}, {g: 0.8, r: 5}, {g: 0.5, r: 6}]
        let: {v: r/(1-g)}
        prompt: An agent's rewards are 0, 0 and then @{r} on every step forever. With discount @{g} and the first reward undiscounted, what is the return?
        number:
          answer: g^2*v
          slips:
            - {value: v, why: That ignores the wait.}
            - {value: g^3*v, why: The third reward is discounted only twice.}
        verify: near(answer, sumOf("r*g^x", 2, 300))
        steps:
          - {title: Value the stream at its start, text: 'The geometric series sums to $@{r}/(1 - @{g}) = @{v}$.'}
          - {title: Count the delay, text: 'Two empty steps come before it, giving a factor $@{g}^2 = @{g^2}$.'}
          - {title: Discount the whole stream, text: 'The return is $@{g^2} \times @{v} = @{g^2*v}$.'}
        takeaway: Value a stream where it begins and then discount it back.
      - id: reward-loop
        title: A reward with a loophole
        skill: 1
        kind: chain
        prompt: On any step, a racing agent can finish for 10 and end the episode, or circle a checkpoint for 2 and choose again. There is no time limit and the discount is 0.9. What is optimal?
        choice:
          right: Circle forever
          wrong:
            - {text: Finish immediately, why: That compares only the immediate rewards.}
            - {text: Circle once and finish, why: That returns 11 and each further lap improves it.}
            - {text: Circle five times and finish, why: Past laps do not change the choice. Another still beats finishing.}
        steps:
          - {title: Value finishing, text: It pays 10 and nothing afterward.}
          - {title: Try a delay, text: 'One lap before finishing returns $2 + 0.9 \times 10 = 11$, so delay always helps.'}
          - {title: Value endless delay, text: 'Circling returns $2/(1 - 0.9) = 20$. The reward teaches the agent never to finish.'}
        takeaway: A small repeatable reward can outweigh the intended goal.
  - id: values-policies
    title: Values and Policies
    cards:
      - title: Look one step ahead
        text: |
          An action's value is its reward plus the discounted value of the next state, averaged over outcomes if the move is random.
          $$Q(s,a) = E[r + \gamma V(s')]$$
          A **Bellman update** in value iteration sets $V(s)$ to the largest of these. Terminal states are worth 0. Reward 1, discount 0.5 and next value 4 give 3.
      - title: Acting greedily
        text: |
          A **greedy policy** takes the action with the highest $Q$ in the current state. Compare within a state, never across states. If waiting is worth 2 and moving is worth 7, it moves. Action values already include the future, so greedy does not mean chasing the largest immediate reward.
    problems:
      - id: greedy-table
        title: A policy from a table
        skill: 4
        prompt: |
          Given these action values, what are the greedy actions in P, Q and R?

          | State | Left | Right |
          |---|---|---|
          | P | 2 | 5 |
          | Q | −1 | −4 |
          | R | 7 | 6 |
        choice:
          right: Right, left, left
          wrong:
            - {text: 'Right, right, left', why: That compares sizes in Q and ignores the signs.}
            - {text: 'Left, right, right', why: That minimizes the values as if they were costs.}
            - {text: 'Left, left, left', why: That picks the best column overall. Each state chooses separately.}
        steps:
          - {title: Compare within each row, text: 'In P, 5 beats 2, so go right.'}
          - {title: Mind the negatives, text: 'In Q, $-1$ is greater than $-4$, so go left.'}
          - {title: Finish the policy, text: 'In R, 7 beats 6, so go left.'}
        takeaway: A greedy policy takes the maximum separately in each state.
      - id: corridor-update
        title: An update in a corridor
        skill: 3
        variants: [{a: 4, b: 10}, {a: 8, b: 2}, {a: 3, b: 6}]
        let: {v: '0.9*max(a,b) - 1'}
        prompt: From cell S an agent moves left or right with certainty, for a reward of $-1$. With discount 0.9 and the values shown, what is $V(S)$ after one value-iteration update?
        figures:
          - alt: S has a left neighbor of value @{a} and a right neighbor of value @{b}.
            graph: |
              digraph { layout=neato; node [shape=box]; a [label="V = @{a}", pos="0,0!"]; S [pos="1.2,0!"]; b [label="V = @{b}", pos="2.4,0!"]; S -> a; S -> b }
        number:
          answer: v
          slips:
            - {value: 0.45*(a+b) - 1, why: That averages the actions. Value iteration takes the best.}
            - {value: v + 0.1, why: That discounts the immediate reward too.}
        verify: t = (answer+1)/0.9; (near(t,a) and a > b) or (near(t,b) and b > a)
        steps:
          - {title: Value the move left, text: 'Reward plus discounted next value is $-1 + 0.9 \times @{a} = @{0.9*a-1}$.'}
          - {title: Value the move right, text: 'Likewise, $-1 + 0.9 \times @{b} = @{0.9*b-1}$.'}
          - {title: Keep the better, text: 'The agent gets to choose, so $V(S) = @{v}$.'}
        takeaway: Value iteration maximizes over actions.
      - id: rank-actions
        title: Ranking moves by lookahead
        skill: 4
        kind: chain
        prompt: Each action has a certain reward and next-state value. With discount 0.5, order them from the greedy choice to the worst.
        order:
          - {text: 'Reward 3, next value 8', why: Its action value is 7.}
          - {text: 'Reward 6, next value 0', why: The largest reward totals only 6.}
          - {text: 'Reward −2, next value 14', why: The best destination totals only 5.}
          - {text: 'Reward 1, next value 6', why: It totals 4.}
        steps:
          - {title: Discount the destinations, text: 'Next values 8, 0, 14 and 6 count as 4, 0, 7 and 3.'}
          - {title: Add the rewards, text: 'The totals are $3 + 4 = 7$, $6 + 0 = 6$, $-2 + 7 = 5$ and $1 + 3 = 4$.'}
          - {title: Rank the totals, text: The winner at 7 has neither the best reward nor the best destination.}
        takeaway: A greedy choice weighs reward and destination together.
      - id: slippery-update
        title: A slippery move
        skill: 3
        kind: chain
        variants: [{p: 0.8}, {p: 0.7}, {p: 0.9}]
        let: {v: 9*p - 5*(1-p)}
        prompt: Crossing ice reaches a cell of value 10 with probability @{p}, for no reward. Otherwise it ends the episode with reward $-5$. The only other action ends it with reward 2. With discount 0.9, what value does a value-iteration update give?
        number:
          answer: v
          slips:
            - {value: '9', why: That takes the best outcome. The agent chooses only the action.}
            - {value: 9*p, why: That leaves out the penalty for slipping.}
        verify: near(answer, max(2, dot([p,1-p], [0,-5] + 0.9*[10,0])))
        steps:
          - {title: Value each outcome, text: 'Success is worth $0.9 \times 10 = 9$. A slip pays $-5$ at once, with no future.'}
          - {title: Average over chance, text: 'Crossing is worth $@{p} \times 9 - @{1-p} \times 5 = @{v}$.'}
          - {title: Maximize over actions, text: 'That beats the safe 2, so the value is @{v}.'}
        takeaway: Average over outcomes and then maximize over actions.
      - id: value-spread
        title: How fast value spreads
        skill: 3
        kind: chain
        prompt: A one-way corridor runs P, Q, R, Goal. Entering the terminal Goal pays 8, and other moves pay 0. Values start at 0 and the discount is 0.5. Each sweep uses only the previous sweep's values. What are the values of P, Q and R after two sweeps?
        choice:
          right: 0, 4, 8
          wrong:
            - {text: '2, 4, 8', why: The reward needs a third sweep to reach P.}
            - {text: '0, 2, 4', why: That discounts the immediate reward on entering the goal.}
            - {text: '0, 4, 16', why: An update replaces the old value instead of adding to it.}
        run:
          python: |
            p = q = r = 0
            for _ in range(2):
                p, q, r = q / 2, r / 2, 8
            print("%g, %g, %g" % (p, q, r))
        steps:
          - {title: Run the first sweep, text: 'All next values are zero, so only R changes, to 8.'}
          - {title: Run the second sweep, text: 'Q now gets $0.5 \times 8 = 4$, and R is again 8.'}
          - {title: Check the farthest cell, text: 'P reads the old value of Q, which was 0, and stays there.'}
        takeaway: Each synchronous sweep carries reward back one step.
  - id: q-learning
    title: Exploring and Learning
    cards:
      - title: Epsilon-greedy
        text: |
          An agent that never explores may never find a better action. With probability $\varepsilon$, an **epsilon-greedy** agent picks uniformly among all actions, the greedy one included. Otherwise it acts greedily. With two actions and $\varepsilon = 0.5$, the greedy one has probability $0.5 + 0.25 = 0.75$, and the other has the rest.
      - title: Move toward a target
        text: |
          After a move, **Q-learning** builds a target from the reward and the best next action, whichever is really taken.
          $$T = r + \gamma \max_{a'} Q(s',a')$$
          $$Q \leftarrow Q + \alpha(T - Q)$$
          If the episode ended, the target is just $r$. With old value 1, target 5 and learning rate $\alpha = 0.25$, the new value is 2.
    problems:
      - id: greedy-chance
        title: The chance of the best action
        skill: 5
        variants: [{p: 0.2, n: 4}, {p: 0.1, n: 5}, {p: 0.3, n: 3}]
        prompt: An epsilon-greedy agent with $\varepsilon = @{p}$ explores uniformly over all @{n} actions. What is the probability that it takes the single greedy action?
        number:
          answer: 1 - p + p/n
          slips:
            - {value: 1-p, why: Exploration can also land on the greedy action.}
        verify: near(answer + (n-1)*p/n, 1)
        steps:
          - {title: Count the deliberate choice, text: 'It exploits with probability $1 - @{p} = @{1-p}$.'}
          - {title: Count the lucky choice, text: 'Exploring gives every action $@{p}/@{n} = @{p/n}$.'}
          - {title: Add both routes, text: 'They are exclusive, so $@{1-p} + @{p/n} = @{1-p+p/n}$.'}
        takeaway: The greedy action gets a share of exploration too.
      - id: q-update
        title: Learning from one move
        skill: 6
        variants: [{q: 4, r: 2}, {q: 6, r: 1}, {q: 3, r: 5}]
        let: {T: r+9}
        prompt: An action with $Q = @{q}$ earns @{r} and reaches a state with action values 10 and 5. The agent next explores with the one worth 5. With $\alpha = 0.2$ and $\gamma = 0.9$, what does Q-learning make the original value?
        number:
          answer: q + 0.2*(T-q)
          slips:
            - {value: q + 0.2*(r+4.5-q), why: That uses the action taken next. Q-learning uses the best one.}
            - {value: q + 0.2*T, why: That forgets to subtract the old value from the target.}
        verify: near(answer, 0.8*q + 0.2*r + 0.18*max(10,5))
        steps:
          - {title: Build the target, text: 'Use the best next value despite the exploration, so $T = @{r} + 0.9 \times 10 = @{T}$.'}
          - {title: Find the error, text: 'The estimate is short by $@{T} - @{q} = @{T-q}$.'}
          - {title: Move part of the way, text: 'The new value is $@{q} + 0.2 \times @{T-q} = @{q+0.2*(T-q)}$.'}
        takeaway: Q-learning learns about greedy behavior even while exploring.
      - id: exploration-reward
        title: Reward under mistaken estimates
        skill: 5
        kind: chain
        variants: [{p: 0.2}, {p: 0.4}, {p: 0.1}]
        prompt: An epsilon-greedy agent with $\varepsilon = @{p}$ explores uniformly over both actions. The chart gives its estimates and the true mean rewards. What is its expected next reward?
        figures:
          - alt: Action P has estimate 6 and true mean 3. Action Q has estimate 2 and true mean 8.
            plot: |
              categories "P" "Q" title="Action"
              y 0..10 "Reward"
              bars 6 2 "Estimate" values
              bars 3 8 "True mean" values
        number:
          answer: 3 + 2.5*p
          slips:
            - {value: 8 - 2.5*p, why: The agent is greedy about its estimates and cannot see the true means.}
            - {value: 3 + 5*p, why: That sends all exploration to Q.}
        verify: near(answer, (1-p)*3 + p*mean([3,8]))
        steps:
          - {title: Find the greedy action, text: 'The agent knows only its estimates, which favor P.'}
          - {title: Find both probabilities, text: 'Q gets $@{p}/2 = @{p/2}$, leaving @{1-p/2} for P.'}
          - {title: Average the real rewards, text: 'The world pays the true means, so $@{1-p/2} \times 3 + @{p/2} \times 8 = @{3+2.5*p}$.'}
        takeaway: Estimates set the choices and true values set the payoff.
      - id: terminal-twice
        title: The same ending twice
        skill: 6
        variants: [{q: 2, r: 10}, {q: 4, r: 20}, {q: 1, r: 5}]
        let: {u: (q+r)/2}
        prompt: An action has $Q = @{q}$. In each of two episodes it is taken once, pays @{r} and ends the episode. With $\alpha = 0.5$ and $\gamma = 0.9$, what is its value after both Q-learning updates?
        number:
          answer: (u+r)/2
          slips:
            - {value: r, why: That reuses the first error although the gap has halved.}
            - {value: u, why: That makes only one update.}
        verify: near(r - answer, (r-q)*0.5^2)
        steps:
          - {title: Set the target, text: 'Nothing follows a terminal move, so the target is @{r} both times.'}
          - {title: Update once, text: 'Closing half the gap gives $@{q} + 0.5 \times @{r-q} = @{u}$.'}
          - {title: Update from the new value, text: 'The gap is now @{r-u}, giving $@{u} + 0.5 \times @{r-u} = @{(u+r)/2}$.'}
        takeaway: The gap to a fixed target shrinks geometrically.
      - id: two-episodes
        title: Credit moving backward
        skill: 6
        kind: chain
        variants: [{r: 10}, {r: 20}, {r: 40}]
        prompt: Every episode goes from P to R for reward 0, then from R to the end for @{r}. Each state has one action, with value starting at 0. Q-learning updates after every move, with $\alpha = 0.5$ and $\gamma = 0.8$. What is the value at P after two episodes?
        number:
          answer: 0.2*r
          slips:
            - {value: 0.4*r, why: That updates R before P in each episode.}
            - {value: 0.8*r, why: That is the limit after many episodes.}
        run:
          python: |
            p = q = 0
            for _ in range(2):
                p += 0.5 * (0.8 * q - p)
                q += 0.5 * (@{r} - q)
            print(p)
        steps:
          - {title: Trace the first episode, text: 'P updates while R is still 0, and stays 0. R then becomes $0.5 \times @{r} = @{r/2}$.'}
          - {title: Build the next target, text: 'In episode two, P sees $0 + 0.8 \times @{r/2} = @{0.4*r}$.'}
          - {title: Update the start, text: 'It moves halfway from 0, to $0.5 \times @{0.4*r} = @{0.2*r}$.'}
        takeaway: One-step Q-learning passes a new reward back one move at a time.
