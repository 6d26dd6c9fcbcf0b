skills:
  - Form and judge the converse and contrapositive of a statement
  - Give the reasons and the order of a short angle proof
  - Translate and reflect points on a grid
  - Rotate points about the origin
  - Find the rigid motions that carry one figure onto another
  - Find a figure's lines of symmetry and rotational symmetries
lessons:
  - id: statements-and-proofs
    title: Statements and Proofs
    cards:
      - title: Turning a statement around
        text: |
          A conditional says "if $p$, then $q$." Its **converse** swaps the parts, its **inverse** negates both, and its **contrapositive** swaps and negates. Only the contrapositive is sure to agree with the original.

          Take "If a figure is a square, then it has four sides." The contrapositive, "If it does not have four sides, then it is not a square," is true too. The converse is false. A long rectangle is a **counterexample** to it, because it fits the converse's "if" part but not its "then" part.
      - title: Every line needs a reason
        text: |
          A proof moves from given facts to a conclusion, and each line uses only what came before. Reasons include **definitions** (congruent angles, written with $\cong$, have equal measures), **angle addition** (neighboring angles add to the whole), **substitution** (replace a quantity with an equal one), and the **properties of equality** (do the same thing to both sides).

          Here angles 1 and 2 form a linear pair, and so do angles 2 and 3. Both sums are 180°, so by substitution,
          $$m\angle 1 + m\angle 2 = m\angle 2 + m\angle 3$$
          The subtraction property leaves $m\angle 1 = m\angle 3$. This proves that vertical angles are equal.
        figures:
          - alt: Two lines cross. Angles 1 and 3 are opposite each other, with angle 2 between them.
            diagram: |
              line -4,-1.5 4,1.5
              line -4,1.5 4,-1.5
              text -1.5,0 "1"
              text 0,0.6 "2"
              text 1.5,0 "3"
              height 100
    problems:
      - id: three-related-statements
        title: Relatives of one statement
        skill: 1
        prompt: |
          Start from the statement "If two angles are vertical, then they are equal." Match each shortened statement to its name.
        match:
          - left: If equal, then vertical
            right: Converse
            why: The two parts have traded places, and neither is negated.
          - left: If not vertical, then not equal
            right: Inverse
            why: Both parts are negated but stay in their original places.
          - left: If not equal, then not vertical
            right: Contrapositive
            why: The parts have traded places and are both negated.
        steps:
          - title: Separate the hypothesis from the conclusion
            text: |
              The "if" part is that the angles are vertical. The "then" part is that they are equal.
          - title: Ask what was swapped and what was negated
            text: |
              Starting with "equal" is a swap, which gives the converse. Starting with "not vertical" only negates, which gives the inverse. Starting with "not equal" does both, which gives the contrapositive.
          - title: Check which ones are true
            text: |
              Two corners of a square are equal without being vertical angles, so the converse and inverse are false. The contrapositive is true, like the original.
        takeaway: The converse swaps, the inverse negates, and the contrapositive does both.
      - id: reasons-for-overlapping-angles
        title: The reasons in an angle proof
        skill: 2
        prompt: |
          Given $m\angle AOC = m\angle BOD$, this proof shows that $\angle 1$ is congruent to $\angle 3$. Match each line to its reason.

          **Line 1**
          $$\begin{aligned} m\angle AOC &= m\angle 1 + m\angle 2 \\ m\angle BOD &= m\angle 2 + m\angle 3 \end{aligned}$$
          **Line 2**
          $$m\angle 1 + m\angle 2 = m\angle 2 + m\angle 3$$
          **Line 3**
          $$m\angle 1 = m\angle 3$$
          **Line 4**
          $$\angle 1 \cong \angle 3$$
        figures:
          - alt: Rays OA, OB, OC and OD leave O in that order. Angle 1 is AOB, angle 2 is BOC, and angle 3 is COD.
            diagram: |
              point O 0,0 below
              point A 4<150
              point B 4<115
              point C 4<65
              point D 4<30
              line A O B
              line C O D
              text 2<132.5 "1"
              text 2<90 "2"
              text 2<47.5 "3"
              height 140
        match:
          - left: Line 1
            right: Angle addition
            why: Each large angle is written as the sum of its two parts.
          - left: Line 2
            right: Substitution
            why: The two sums replace the two large angles in the given equation.
          - left: Line 3
            right: Subtraction property
            why: The same measure, $m\angle 2$, is taken from both sides.
          - left: Line 4
            right: Definition of congruence
            why: Angles with equal measures are called congruent.
        steps:
          - title: Find the line that comes from the figure
            text: |
              Ray $OB$ is inside $\angle AOC$, and ray $OC$ is inside $\angle BOD$. Line 1 records this with angle addition.
          - title: See where the given fact enters
            text: |
              The given equation says that the two large angles are equal. Line 2 is that equation with each side replaced by its sum, which is substitution.
          - title: Describe each remaining change
            text: |
              Angle 2 disappears from both sides in line 3, by subtraction. Line 4 restates equal measures as congruent angles, which is what congruent means.
        takeaway: To name a reason, ask exactly what changed between one line and the next.
      - id: counterexample-to-a-converse
        title: Disproving a converse
        skill: 1
        kind: chain
        prompt: |
          Consider the true statement "If two angles form a linear pair, then they are supplementary." Which pair of angles shows that its **converse** is false?
        choice:
          right: 70° and 110°, with different vertices
          wrong:
            - text: 70° and 110°, forming a linear pair
              why: These fit both parts of the converse, so they are an example of it and not a counterexample.
            - text: 40° and 50°, side by side at one vertex
              why: These total 90°. The converse makes a claim only about angles that total 180°.
            - text: 60° and 100°, with different vertices
              why: These are not a linear pair, but they are not supplementary either, so the converse says nothing about them.
        steps:
          - title: Write the converse
            text: |
              Swapping the parts gives "If two angles are supplementary, then they form a linear pair."
          - title: Say what a counterexample must do
            text: |
              It must make the "if" part true and the "then" part false. We need two angles that total 180° but do not sit side by side on a line.
          - title: Test for both conditions
            text: |
              Since $70 + 110 = 180$, angles of 70° and 110° are supplementary. With different vertices, they cannot be a linear pair.
        takeaway: A counterexample satisfies the hypothesis and breaks the conclusion.
      - id: bisectors-of-a-linear-pair
        title: A proof about two bisectors
        skill: 2
        kind: chain
        prompt: |
          Point $O$ is on line $AB$. Ray $OD$ splits $\angle AOC$ into two angles of measure $a$, and ray $OE$ splits $\angle COB$ into two of measure $b$. Order this proof that the two bisectors are perpendicular, so that each line follows from the one before.
        figures:
          - alt: Above line AB, rays OD, OC and OE leave O. The four angles from left to right are a, a, b and b.
            diagram: |
              point O 0,0 below
              point A -4,0 left
              point B 4,0 right
              point C 4<70
              point D 4<125
              point E 4<35
              line A B
              line O C
              line D O E blue
              text 1.6<152 "a"
              text 1.6<97 "a"
              text 1.9<52 "b"
              text 1.9<17 "b"
              height 160
        order:
          - text: $m\angle AOC + m\angle COB = 180^\circ$
            why: The linear pair is the only source of a number, so the proof starts there.
          - text: $2a + 2b = 180^\circ$
            why: This replaces each angle of the linear pair with its two equal halves.
          - text: $a + b = 90^\circ$
            why: This divides both sides of the equation in $2a$ and $2b$ by 2.
          - text: $m\angle DOE = 90^\circ$
            why: This angle is $a + b$, so its measure needs the value of that sum.
          - text: $OD \perp OE$
            why: Rays are perpendicular once the angle between them is known to be 90°.
        steps:
          - title: Start from what the straight line gives
            text: |
              $\angle AOC$ and $\angle COB$ form a linear pair, so their measures total 180°.
          - title: Bring in the bisectors
            text: |
              Those angles measure $2a$ and $2b$. Substitute, and then use the division property of equality.
              $$\begin{aligned} 2a + 2b &= 180^\circ \\ a + b &= 90^\circ \end{aligned}$$
          - title: Connect the sum to the goal
            text: |
              By angle addition, $\angle DOE$ is one $a$ and one $b$, so it measures 90°. That is the definition of perpendicular.
        takeaway: A proof can find the sum of two angles without ever finding either one.
      - id: chain-run-backward
        title: Reasoning from a failed conclusion
        skill: 1
        kind: chain
        prompt: |
          Both of these statements about quadrilaterals are true.

          - If it is a square, then it is a rhombus.
          - If it is a rhombus, then its diagonals are perpendicular.

          Which statement follows from them by logic alone?
        choice:
          right: If its diagonals are not perpendicular, it is not a square
          wrong:
            - text: If it is not a square, its diagonals are not perpendicular
              why: That is the inverse of the combined statement. A rhombus with no right angles still has perpendicular diagonals.
            - text: If its diagonals are perpendicular, it is a rhombus
              why: That is the converse of the statement about diagonals. A kite has perpendicular diagonals too.
            - text: If it is not a rhombus, its diagonals are not perpendicular
              why: That negates both parts without swapping them. The statements say nothing about the diagonals of other shapes.
        steps:
          - title: Link the two statements
            text: |
              The conclusion of one is the hypothesis of the other. Together they say that if a quadrilateral is a square, its diagonals are perpendicular.
          - title: Choose the rewording that keeps the truth
            text: |
              Only the contrapositive is guaranteed. Swap the two parts and negate both.
          - title: Follow it back along the chain
            text: |
              Diagonals that are not perpendicular rule out a rhombus, and ruling out a rhombus rules out a square.
        takeaway: When the end of a chain of conditionals is false, every earlier link's hypothesis is false too.
  - id: moving-points
    title: Slides, Flips and Turns
    cards:
      - title: Translations and reflections
        text: |
          A **translation** adds the same amounts to the coordinates of every point. The result is called the **image**.

          A **reflection** sends a point straight across a mirror line, to the same distance on the other side. The point $(4, 1)$ is 2 below the line $y = 3$, so its image is $(4, 5)$.

          | Mirror | Image of $(x, y)$ |
          |---|---|
          | $x$-axis | $(x, -y)$ |
          | $y$-axis | $(-x, y)$ |
          | $y = x$ | $(y, x)$ |
      - title: Rotations about the origin
        text: |
          A quarter turn swaps the coordinates and changes one sign. A half turn changes both signs.

          | Turn | Image of $(x, y)$ |
          |---|---|
          | 90° counterclockwise | $(-y, x)$ |
          | 180° | $(-x, -y)$ |
          | 90° clockwise | $(y, -x)$ |

          Here $(3, 1)$ turns 90° counterclockwise to $(-1, 3)$. In a sequence of moves, each acts on the result of the one before. To undo a sequence, reverse each move, starting with the last.
        figures:
          - alt: The point P at (3, 1) turns through a right angle about the origin to P prime at (−1, 3).
            plot: |
              x -4..4 "x" step=1
              y 0..4 "y" step=1
              axes equal
              line 3,1 0,0 -1,3 blue
              arc 0,0 3.162 22..104 arrow orange
              point 3,1 "P" right
              point -1,3 "P′" left
    problems:
      - id: same-translation
        title: One slide applied to a second point
        skill: 3
        variants:
          - {a: 2, b: -1, c: -3, d: 3, p: 4, q: 6}
          - {a: -4, b: 5, c: 2, d: 2, p: 1, q: -2}
          - {a: 1, b: 3, c: 5, d: -4, p: -6, q: 2}
        let:
          u: c - a
          v: d - b
        prompt: |
          A translation takes $A(@{a}, @{b})$ to $A'(@{c}, @{d})$. Where does it take $B(@{p}, @{q})$?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[p + u, q + v]'}
          wrong:
            - value: '[p - u, q - v]'
              why: That is the slide from $A'$ back to $A$. The change is the image minus the original.
            - value: '[p + c, q + d]'
              why: That adds the coordinates of $A'$, which would be the slide only if $A$ were the origin.
            - value: '[p + v, q + u]'
              why: That applies the vertical change to $x$ and the horizontal change to $y$.
        verify: answer - [c, d] == [p, q] - [a, b]
        steps:
          - title: Find how far the known point moves each way
            text: |
              Take the image minus the original. The change in $x$ is $@{c} - @{par(a)} = @{u}$, and the change in $y$ is $@{d} - @{par(b)} = @{v}$.
          - title: Write the rule
            text: |
              A translation moves every point by the same amounts.
              $$(x, y) \to (x @{signed(u)}, y @{signed(v)})$$
          - title: Apply it to the second point
            text: |
              The image of $B$ has $x = @{p} @{signed(u)} = @{p + u}$ and $y = @{q} @{signed(v)} = @{q + v}$.
        takeaway: One point and its image are enough to fix a whole translation.
      - id: four-images-of-a-point
        title: Three turns and a flip
        skill: 4
        variants:
          - {a: 5, b: 2}
          - {a: 3, b: 7}
        prompt: |
          Each move is applied separately to the point $(-@{a}, @{b})$. All turns are about the origin. Match each move to the image.
        match:
          - left: Turn 90° counterclockwise
            right: $(-@{b}, -@{a})$
            why: The point moves from the upper left to the lower left, and its distances from the axes swap.
          - left: Turn 180°
            right: $(@{a}, -@{b})$
            why: A half turn sends the point straight through the origin, which changes both signs.
          - left: Turn 90° clockwise
            right: $(@{b}, @{a})$
            why: The point moves from the upper left to the upper right, and its distances from the axes swap.
          - left: Reflect across the $y$-axis
            right: $(@{a}, @{b})$
            why: The point crosses to the right side at the same height.
        verify: 'z = -a + b * i; near(z * i, -b - a * i) and near(z / i, b + a * i)'
        steps:
          - title: Picture where the point starts
            text: |
              It is @{a} left and @{b} up, in the upper left quadrant. Counterclockwise from there is the lower left, and clockwise is the upper right.
          - title: Make the two quarter turns
            text: |
              Turning counterclockwise, "left" becomes "down" and "up" becomes "left," which gives $(-@{b}, -@{a})$. Turning clockwise, they become "up" and "right," which gives $(@{b}, @{a})$.
          - title: Make the two moves that do not swap coordinates
            text: |
              The half turn reverses both directions, giving $(@{a}, -@{b})$. The reflection reverses only left and right, giving $(@{a}, @{b})$.
        takeaway: A quarter turn swaps the sizes of the coordinates, and the new quadrant tells you their signs.
      - id: mirror-off-the-axis
        title: A mirror that is not an axis
        skill: 3
        variants:
          - {a: -3, b: 4, k: 2}
          - {a: -5, b: 2, k: -1}
          - {a: -4, b: 3, k: 1}
        prompt: |
          The point $P(@{a}, @{b})$ is reflected across the line $x = @{k}$. What is the $x$-coordinate of its image?
        figures:
          - alt: The point P at (@{a}, @{b}) lies to the left of the dashed vertical line x = @{k}.
            plot: |
              x -6..8 "x" step=2
              y 0..6 "y" step=2
              axes equal
              vline @{k} orange
              point @{a},@{b} "P" above
        number:
          answer: 2 * k - a
          slips:
            - value: -a
              why: Changing the sign reflects across the $y$-axis, but this mirror is at $x = @{k}$.
            - value: k - a
              why: That is the distance from $P$ to the mirror. The image lies that far beyond $x = @{k}$.
        verify: answer != a and near(hypot(answer - k, b - 10), hypot(a - k, b - 10))
        steps:
          - title: Decide which way the point moves
            text: |
              The line $x = @{k}$ is vertical, so $P$ crosses it horizontally and keeps its height of @{b}.
          - title: Measure the distance to the mirror
            text: |
              The point is $@{k} - (@{a}) = @{k - a}$ units to the left of the line.
          - title: Go the same distance beyond it
            text: |
              The mirror must be halfway between the point and its image.
              $$x = @{k} + @{k - a} = @{2 * k - a}$$
        takeaway: A mirror line passes through the midpoint of every point and its image.
      - id: turn-then-flip
        title: A turn followed by a flip
        skill: 4
        kind: chain
        variants:
          - {a: 4, b: -1}
          - {a: -2, b: 5}
          - {a: -6, b: -3}
        prompt: |
          The point $(@{a}, @{b})$ is rotated 270° counterclockwise about the origin. The result is then reflected across the $x$-axis. Where does the point end up?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[b, a]'}
          wrong:
            - value: '[-b, -a]'
              why: That comes from reflecting before rotating, or from turning the wrong way.
            - value: '[b, -a]'
              why: That is the point after the rotation, with the reflection still to come.
            - value: '[-a, b]'
              why: That turns the point through only 180° before reflecting it.
        verify: near(answer[1] + answer[2] * i, conj((a + b * i) * polar(1, 270)))
        steps:
          - title: Replace the long turn with a short one
            text: |
              Three quarters of a turn counterclockwise ends in the same place as one quarter clockwise, whose rule is $(x, y) \to (y, -x)$.
          - title: Rotate the point
            text: |
              The old $y$ comes first, followed by the opposite of the old $x$.
              $$(@{a}, @{b}) \to (@{b}, @{-a})$$
          - title: Reflect that result
            text: |
              Crossing the $x$-axis changes only the sign of the second coordinate.
              $$(@{b}, @{-a}) \to (@{b}, @{a})$$
        takeaway: Apply transformations one at a time and in the stated order, since another order can give another image.
      - id: find-the-starting-point
        title: Working back to the original point
        skill: 4
        kind: chain
        variants:
          - {p: 1, q: 4, u: 3, v: 2}
          - {p: -2, q: 1, u: 5, v: 3}
          - {p: 7, q: -6, u: 2, v: 4}
        let:
          c: p - u
          d: q + v
        prompt: |
          Point $P$ is rotated 90° counterclockwise about the origin, and then translated @{u} units right and @{v} units down. It ends at $(@{p}, @{q})$. Where did $P$ start?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[d, -c]'}
          wrong:
            - value: '[u - q, p - v]'
              why: That applies both moves to the final point instead of undoing them.
            - value: '[q - u, v - p]'
              why: That undoes the rotation before the translation. The move that was made last must be undone first.
            - value: '[-d, c]'
              why: That undoes the translation but then turns counterclockwise again. Undoing the turn takes a clockwise one.
        verify: near((answer[1] + answer[2] * i) * i + u - v * i, p + q * i)
        steps:
          - title: Undo the most recent move
            text: |
              The translation came last, so go @{u} left and @{v} up.
              $$(@{p}, @{q}) \to (@{c}, @{d})$$
          - title: Undo the rotation
            text: |
              Turn 90° clockwise, with the rule $(x, y) \to (y, -x)$.
              $$(@{c}, @{d}) \to (@{d}, @{-c})$$
          - title: Run the moves forward to check
            text: |
              A counterclockwise quarter turn takes $(@{d}, @{-c})$ to $(@{c}, @{d})$, and the slide takes that to $(@{p}, @{q})$.
        takeaway: To reverse a sequence of moves, undo each one in the opposite order.
  - id: mappings-and-symmetry
    title: Mappings and Symmetry
    cards:
      - title: Which motion was it?
        text: |
          Translations, rotations and reflections are **rigid motions**, which keep all lengths and angles. To tell them apart, trace the vertices in alphabetical order. One reflection changes clockwise to counterclockwise, while translations and rotations keep the direction. Two reflections restore it.

          Then compare coordinates. If $(1, 2)$ goes to $(-1, 2)$ and $(4, 3)$ goes to $(-4, 3)$, suspect a reflection across the $y$-axis. Test your rule on **every** vertex, because different motions can agree on one or two points.
      - title: A symmetry maps a figure onto itself
        text: |
          A **line of symmetry** is a fold that makes the two halves match exactly. A figure has **rotational symmetry** if a turn of less than 360° about its center leaves it looking the same.

          A regular polygon has equal sides and equal angles. With $n$ sides, it has $n$ lines of symmetry, and it matches itself after any multiple of $360^\circ/n$. A square has 4 lines and matches after 90°, 180° and 270°.
        figures:
          - alt: A square with four dashed lines of symmetry, two through opposite corners and two through the midpoints of opposite sides.
            diagram: |
              rect -2,-2 2,2 fill
              line -2.6,0 2.6,0 dashed orange
              line 0,-2.6 0,2.6 dashed orange
              line -2.4,-2.4 2.4,2.4 dashed orange
              line -2.4,2.4 2.4,-2.4 dashed orange
              height 130
    problems:
      - id: rank-by-mirror-lines
        title: Counting lines of symmetry
        skill: 6
        prompt: |
          Order the four shapes shown by their number of lines of symmetry, fewest first.
        figures:
          - alt: A rectangle that is not a square, an equilateral triangle, a slanted parallelogram with unequal neighboring sides, and an isosceles trapezoid with unequal bases.
            diagram: |
              rect 0,3.4 4,5.4 fill
              polygon 6,3.2 9,3.2 7.5,5.798 fill
              polygon -0.2,0 3.2,0 4.4,2 1,2 fill
              polygon 5.5,0 9.5,0 8.5,2 6.5,2 fill
              height 160
        order:
          - text: The slanted parallelogram
            why: No fold makes its halves match, although a half turn does map it onto itself.
          - text: The isosceles trapezoid
            why: Its only line of symmetry joins the midpoints of its parallel sides.
          - text: The rectangle
            why: It has two lines, each through the midpoints of opposite sides. Its diagonals are not lines of symmetry.
          - text: The equilateral triangle
            why: It has three lines, one through each vertex.
        steps:
          - title: Try folding each quadrilateral through the midpoints of opposite sides
            text: |
              Both such folds work for the rectangle, and only the vertical one works for the trapezoid. Neither works for the parallelogram, because a fold reverses its slant.
          - title: Try folding along the diagonals
            text: |
              A diagonal fold lays one side along its neighbor, so the neighboring sides at both ends must be equal. That fails for all three quadrilaterals.
          - title: Count the folds of the triangle
            text: |
              It is regular with 3 sides, so it has 3 lines. The parallelogram, trapezoid, rectangle and triangle have 0, 1, 2 and 3.
        takeaway: A line that cuts a figure into two identical pieces is a line of symmetry only if folding makes them match.
      - id: name-the-motion
        title: One motion between two triangles
        skill: 5
        variants:
          - {a: 0, b: 1, c: -1, d: 0, key: cw, rule: '(y, -x)', name: a quarter turn clockwise}
          - {a: 1, b: 0, c: 0, d: -1, key: flipx, rule: '(x, -y)', name: a reflection across the horizontal axis}
          - {a: 0, b: -1, c: 1, d: 0, key: ccw, rule: '(-y, x)', name: a quarter turn counterclockwise}
        let:
          P: '[2 * a + 2 * b, 2 * c + 2 * d]'
          Q: '[5 * a + 2 * b, 5 * c + 2 * d]'
          R: '[2 * a + 4 * b, 2 * c + 4 * d]'
        prompt: |
          Which motion maps $\triangle ABC$ onto $\triangle A'B'C'$? The rotations are about the origin.
        figures:
          - alt: Triangle ABC has A at (2, 2), B at (5, 2) and C at (2, 4). Their images are at (@{P[1]}, @{P[2]}), (@{Q[1]}, @{Q[2]}) and (@{R[1]}, @{R[2]}).
            plot: |
              x -6..6 "x" step=1
              y -6..6 "y" step=1
              polygon 2,2 5,2 2,4 fill blue
              polygon @{P[1]},@{P[2]} @{Q[1]},@{Q[2]} @{R[1]},@{R[2]} fill orange
              point 2,2 "A" below-left
              point 5,2 "B" below
              point 2,4 "C" above
              point @{P[1]},@{P[2]} "A′"
              point @{Q[1]},@{Q[2]} "B′"
              point @{R[1]},@{R[2]} "C′"
        choice:
          pick: key
          options:
            - id: cw
              text: Rotation 90° clockwise
              why: That would send $B(5, 2)$ to $(2, -5)$, which is not where $B'$ is.
            - id: ccw
              text: Rotation 90° counterclockwise
              why: That would send $B(5, 2)$ to $(-2, 5)$, in the upper left quadrant.
            - id: flipx
              text: Reflection across the $x$-axis
              why: That would keep side $AB$ horizontal and send $B$ to $(5, -2)$.
            - id: flipy
              text: Reflection across the $y$-axis
              why: That would keep $B$ at the same height and send it to $(-5, 2)$.
        verify: 'z = 5 + 2i; w = answer == "cw" ? z / i : answer == "ccw" ? z * i : answer == "flipx" ? conj(z) : -conj(z); near(w, 5 * a + 2 * b + (5 * c + 2 * d) * i)'
        steps:
          - title: Check whether the triangle has been flipped
            text: |
              The path from $A$ to $B$ to $C$ runs counterclockwise. In the image it runs @{a * d - b * c > 0 ? "counterclockwise too, which rules out a reflection" : "clockwise, which rules out a rotation"}.
          - title: Follow a vertex whose coordinates differ
            text: |
              Vertex $A$ would hide a swap of coordinates, so use $B$. It goes from $(5, 2)$ to $(@{Q[1]}, @{Q[2]})$, which suggests
              $$(x, y) \to @{rule}$$
          - title: Test the rule on the other vertices
            text: |
              It sends $A$ to $(@{P[1]}, @{P[2]})$ and $C$ to $(@{R[1]}, @{R[2]})$, as the figure shows. This is the rule for @{name}.
        takeaway: The quadrant of an image does not identify a motion, so follow the individual vertices.
      - id: turn-a-regular-polygon
        title: Turning one vertex onto another
        skill: 6
        variants:
          - {k: 3, V: D}
          - {k: 5, V: F}
          - {k: 2, V: C}
        prompt: |
          This regular octagon is rotated **clockwise** about its center until vertex $A$ first reaches the place where $@{V}$ is now. Through what angle does it turn?
        figures:
          - alt: A regular octagon has its vertices labeled A to H counterclockwise.
            diagram: |
              point A 3<90
              point B 3<135
              point C 3<180
              point D 3<225
              point E 3<270
              point F 3<315
              point G 3<0
              point H 3<45
              polygon A B C D E F G H fill
              point 0,0
              height 180
        number:
          answer: 45 * (8 - k)
          unit: °
          slips:
            - value: 45 * k
              why: That follows the letters in alphabetical order, which is counterclockwise here.
            - value: 45 * (9 - k)
              why: That counts the vertices along the way, including $A$, instead of the gaps between them.
        verify: answer < 360 and near(polar(1, 90 - answer) + 3, polar(1, 90 + 45 * k) + 3)
        steps:
          - title: Find the smallest turn that maps the octagon onto itself
            text: |
              The eight vertices are evenly spaced around the center.
              $$\frac{360^\circ}{8} = 45^\circ$$
          - title: Count the steps in the stated direction
            text: |
              Going clockwise, $A$ moves to $H$, then to $G$, and so on. It reaches $@{V}$ after @{8 - k} steps.
          - title: Total the turn
            text: |
              Every step is the same size.
              $$@{8 - k} \times 45^\circ = @{45 * (8 - k)}^\circ$$
        takeaway: The rotations that map a regular polygon onto itself are the multiples of 360° divided by its number of sides.
      - id: two-step-mapping
        title: A mapping that takes two moves
        skill: 5
        kind: chain
        prompt: |
          Which sequence maps $\triangle ABC$ onto $\triangle A'B'C'$? Any turn is about the origin.
        figures:
          - alt: Triangle ABC has A at (−5, 2), B at (−2, 2) and C at (−5, 4). Their images are at (2, −2), (5, −2) and (2, −4).
            plot: |
              x -6..6 "x" step=1
              y -5..5 "y" step=1
              axes equal
              polygon -5,2 -2,2 -5,4 fill blue
              polygon 2,-2 5,-2 2,-4 fill orange
              point -5,2 "A" below
              point -2,2 "B" below
              point -5,4 "C" left
              point 2,-2 "A′" left
              point 5,-2 "B′" below
              point 2,-4 "C′" left
        choice:
          right: Reflect across the $x$-axis, then slide 7 right
          wrong:
            - text: Reflect across the $x$-axis, then slide 4 right
              why: Four units is the horizontal gap from $B$ to $A'$. A slide is measured between matching vertices.
            - text: Turn 180° about the origin, then slide 3 units left
              why: That puts $A$ on $A'$, but it sends $B$ to $(-1, -2)$. A turn and a slide cannot flip a triangle.
            - text: Reflect across the $y$-axis, then slide 4 down
              why: That puts side $AB$ in the right place with its ends exchanged, and leaves $C$ above it at $(5, 0)$.
        steps:
          - title: Compare the directions in which the vertices run
            text: |
              $A$, $B$, $C$ run counterclockwise, but their images run clockwise. So the sequence includes a reflection.
          - title: Choose the mirror
            text: |
              $B$ stays to the right of $A$, while $C$ changes from above $A$ to below it. That calls for a horizontal mirror. Across the $x$-axis, the vertices go to $(-5, -2)$, $(-2, -2)$ and $(-5, -4)$.
          - title: Find the slide that finishes the job
            text: |
              The heights are now right. $A$ still has to move $2 - (-5) = 7$ units right, and the same slide takes the other two to $(5, -2)$ and $(2, -4)$.
        takeaway: Get the figure facing the right way first, and then slide one vertex onto its own image.
      - id: two-parallel-mirrors
        title: Two reflections as one motion
        skill: 5
        kind: chain
        variants:
          - {a: 1, b: 5}
          - {a: 2, b: 5}
          - {a: 3, b: 8}
        let:
          g: b - a
        prompt: |
          A figure is reflected across the line $x = @{a}$, and its image is then reflected across the line $x = @{b}$. Which single motion has the same effect on every figure?
        choice:
          show: 'Translation @{abs(it)} units @{it > 0 ? "right" : "left"}'
          right: {value: 2 * g}
          wrong:
            - value: g
              why: That is the gap between the mirrors. Each reflection moves a point twice its distance from the mirror.
            - value: -2 * g
              why: That is the result of using the mirror $x = @{b}$ before the mirror $x = @{a}$.
            - value: '0'
              text: 'Reflection across the line $x = @{(a + b) / 2}$'
              why: One reflection leaves a figure flipped, but the second reflection flips it back.
        verify: 'R(s, k) = k + (k - s); R(R(-7, a), b) == -7 + answer and R(R(11, a), b) == 11 + answer'
        steps:
          - title: Follow a general point through one mirror
            text: |
              Both mirrors are vertical, so $y$ never changes. The old and new $x$-coordinates must average to @{a}, so $x$ becomes $@{2 * a} - x$.
          - title: Send the result through the other mirror
            text: |
              In the same way, this mirror subtracts the coordinate from @{2 * b}.
              $$@{2 * b} - (@{2 * a} - x) = x + @{2 * g}$$
          - title: Interpret the combined rule
            text: |
              Every point moves @{2 * g} units right, wherever it started. That is a translation by twice the @{g}-unit gap between the mirrors.
        takeaway: Reflections in two parallel lines make a translation by twice their gap, from the first line toward the second.
