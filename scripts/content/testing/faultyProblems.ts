import {
  type Change,
  computedChoice,
  lastStep,
  type Maker,
  matchProblem as match,
  numberKey,
  numberProblem as number,
  options,
  order,
  orderProblem,
  pairs,
  pickProblem,
  slips,
  writtenChoice as choice,
} from './problems';

/** A sound problem, the change that spoils it, and the cause to be told. */
type Case = [name: string, make: Maker, change: Change, cause: RegExp];

export const TRACE = 'What is printed?\n\n```python\nprint("a" * 2)\n```';

export const run = (program: Change['run']): Change => ({
  verify: undefined,
  run: program,
});

const unverified = (change: Change): Change => ({
  ...change,
  verify: undefined,
  unverified: 'It is read from a table.',
});

const NO_ROUTE = /needs verify or run/;
const SAME_VALUE: Change = {
  choice: {
    right: { value: 'total', text: 'All' },
    wrong: [
      { value: 'a + b', text: 'The sum', why: 'That adds.' },
      { value: 'b + a', text: 'The tally', why: 'That adds too.' },
      { value: 'a', text: 'The crates', why: 'Those are crates.' },
    ],
  },
};

// prettier-ignore
export const FAULTY_PROBLEMS: Record<string, Case[]> = {
  'an unconfirmed key': [
    ['a number with no route', number, { verify: undefined }, NO_ROUTE],
    ['computed options with no route', computedChoice, { verify: undefined }, NO_ROUTE],
    ['written numbers with no route', computedChoice, { verify: undefined, ...options('2 m', '3 m', '4 m', '5 m') }, NO_ROUTE],
    ['a choice about code with no route', choice, { prompt: TRACE }, NO_ROUTE],
    ['verify reading let', number, { verify: 'near(answer - 1, total - 1)' }, /verify reads total from let/],
    ['verify repeating the formula', number, { verify: 'near(answer, a*b)' }, /only repeats the key's own formula/],
    ['a wrong key', number, { let: { total: 'a * b + 1' }, ...lastStep('Count.') }, /verify rejects the key/],
    ['a key wrong in one row', number, { verify: 'near(answer / b, a) and a != 4' }, /^row 2: verify rejects the key 36$/],
    ['verify accepting a slip', number, { verify: 'answer > 12' }, /^row 2, 3: verify accepts the wrong answer 13$/],
    ['verify accepting a wrong option', pickProblem, { verify: 'true' }, /accepts the wrong answer (melts|stays|burns|rusts)/],
    ['verify that is no comparison', number, { verify: 'answer / b' }, /verify rejects the key/],
    ['verify that cannot be worked out', number, { verify: 'near(answer, m)' }, /second route fails: nothing defines "m"/],
    ['Python printing another number', number, run({ python: 'print(@{a} + @{b})' }), /run prints "1[13]", which is not the key/],
    ['Python that raises', number, run({ python: 'print(1 / 0)' }), /run prints "ZeroDivisionError"/],
    ['a prompt printing a wrong option', choice, { prompt: TRACE, ...options('`a2`', '`aa`', '`a a`', '`a`'), ...run({ python: 'prompt' }) }, /run prints ("aa"|a wrong option)/],
    ['a wrong option that is also printed', choice, { ...options('`aa`', 'Just `aa`', '`a`', '`b`'), ...run({ python: 'print("aa")' }) }, /run prints a wrong option/],
    ['Python printing another order', orderProblem, { ...order('b', 'a', 'c'), ...run({ python: 'for it in "abc": print(it)' }) }, /which is not the key/],
    ['SQL giving another number', number, run({ sql: 'SELECT @{a} + @{b}' }), /run prints "1[13]"/],
    ['SQL giving more rows than pairs', match, { ...pairs('1', '2', '3'), ...run({ sql: 'VALUES (1), (2), (3), (4)' }) }, /which is not the key/],
    ['SQL that does not run', number, run({ sql: 'SELECT n FROM jars' }), /second route fails: no such table/],
  ],
  'a false line': [
    ['a wrong product', number, lastStep('$$@{a} \\times @{b} = @{total + 1}$$'), /false line/],
    ['the end of a chain', number, lastStep('So $x = 2 + 3 = 5 = 12 / 2$.'), /false line/],
    ['an aligned row', number, lastStep('$$\\begin{aligned} x &= 2 + 3 \\\\ &= 6 \\end{aligned}$$'), /false line/],
    ['bad rounding', number, lastStep('$10 / 3 \\approx 3.43$'), /false line/],
    ['a step beside an exempted one', number, { steps: [{ title: 'Slip', text: '$1 + 1 = 3$', unchecked: 'deliberate' }, { title: 'Mend', text: '$2 + 2 = 5$' }] }, /false line.*2 \+ 2/],
  ],
  'text that will not read right': [
    ['unknown TeX', number, { prompt: 'Find $\\fraction{@{a}}{2}$.' }, /Undefined control sequence/],
    ['raw maths', choice, { prompt: 'Find $ x $.' }, /left as raw text/],
    ['TeX outside maths', choice, { takeaway: 'Use \\pi here.' }, /TeX outside/],
    ['a bare percent sign', choice, lastStep('It is $5%$ more.'), /a bare %/],
    ['1x', choice, { prompt: 'Solve $1x + 2$.' }, /a coefficient of 1/],
    ['+ -3 in an option', choice, options('$x + -3$', 'two', 'six', 'ten'), /two signs in a row/],
    ['NaN in an explanation', number, numberKey({ slips: [{ value: 'a', why: 'That gives NaN.' }] }), /not filled in/],
    ['floating-point noise', choice, { prompt: 'Take 0.30000000000000004.' }, /floating-point noise/],
    ['an undefined name that is also a unit', number, { let: { total: 'a * m' } }, /^row 1: nothing defines "m"/],
    ['an undefined name in text', choice, { takeaway: 'Mind @{gap}.' }, /nothing defines "gap"/],
    ['an option named by letter', choice, lastStep('So option B is out.'), /"option B" points at an option/],
    ['an option named by place', choice, options('one', 'two', 'six', 'None of the above'), /"None of the above" points/],
    ['maths in a title', choice, { title: 'Finding $x$' }, /title must be plain text/],
    ['TeX in a unit', number, numberKey({ unit: 'm/s^2' }), /unit must be plain text/],
    ['a heading inside a step', choice, lastStep('First.\n\n### Then'), /starts with "### "/],
    ['display maths on a tile', choice, options('$$x$$', 'two', 'six', 'ten'), /not display maths/],
    ['a figure that cannot be drawn', choice, { figures: [{ alt: 'A loop.', circuit: 'kettle 0,0 1,0' }] }, /kettle/],
  ],
  'an unfair question': [
    ['equal options', choice, options('one', 'two', 'six', 'two'), /two options say the same: two/],
    ['one number written two ways', choice, options('$\\frac{1}{2}$', '0.50', 'six', 'ten'), /two options say the same: 1\/2/],
    ['options of equal value', computedChoice, SAME_VALUE, /two options have the same value/],
    ['equal steps', orderProblem, order('Stir', 'Wait', 'Stir'), /two steps to order say the same/],
    ['equal match items', match, pairs('Jam', 'Tea', 'Jam'), /two pairs say the same/],
    ['equal slips', number, numberKey(slips('a + b', 'b + a')), /two slips have the same value/],
    ['a slip at the edge of the tolerance', number, numberKey({ decimals: '1', ...slips('total + 0.1') }), /inside the tolerance/],
    ['a tolerance that swamps the key', number, numberKey({ tolerance: '26%' }), /too wide for the key/],
    ['an exact key that never ends', number, numberKey({ answer: '1 / 3' }), /cannot be typed exactly/],
    ['a rounded key outside its tolerance', number, unverified(numberKey({ answer: '1 / 3', decimals: '1', tolerance: '0.001' })), /cannot be typed: 0.3 is not marked right/],
    ['three options', choice, options('one', 'two', 'six'), /has 3 options; it needs 4 to 5/],
    ['six options', choice, options('a', ...'bcdef'), /has 6 options/],
    ['two steps', orderProblem, order(...'ab'), /has 2 steps to order; it needs 3 to 6/],
    ['seven steps', orderProblem, order(...'abcdefg'), /has 7 steps/],
    ['two pairs', match, pairs(...'ab'), /has 2 pairs; it needs 3 to 4/],
    ['five pairs', match, pairs(...'abcde'), /has 5 pairs/],
    ['a key that is no number', number, numberKey({ answer: '"many"' }), /not a finite number/],
    ['a pick of no option', pickProblem, { variants: [{ heat: 'hot', key: 'boils' }] }, /"boils", which is no option's id/],
    ['a fixed order without pick', choice, { choice: { right: 'one', shuffle: 'false' } }, /a fixed order needs pick/],
    ['an empty option', choice, { choice: { right: 'one', wrong: [{ why: 'No.' }] } }, /needs a text or a value/],
  ],
  filler: [
    ['two variants of a computed key', number, { variants: [...'34'].map(a => ({ a, b: '9' })) }, /has 2 variants; it needs 3 to 4/],
    ['five variants', number, { variants: [...'34567'].map(a => ({ a, b: '9' })) }, /has 5 variants/],
    ['variants that change nothing', choice, { variants: [{ n: '1' }, { n: '2' }] }, /two variants are the same question/],
    ['a skill that the area lacks', choice, { skill: '7' }, /the area has no skill 7/],
  ],
};
