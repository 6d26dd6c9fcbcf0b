import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluate, extend, namesIn, sameValue, scopeOf, type Row } from '.';

const run = (expression: string, row: Row = {}) =>
  evaluate(expression, scopeOf(row));

test('a row holds numbers, lists and text', () => {
  const row = { a: '1.6e-19', b: '-3/4', c: [['1', 'x']], d: '1/2 cup' };
  assert.deepEqual(
    Object.keys(row).map(name => run(name, row)),
    [1.6e-19, -0.75, [[1, 'x']], '1/2 cup'],
  );
});

test('neither extending nor evaluating changes a scope', () => {
  const scope = scopeOf({ a: '1', xs: ['3', '1', '2'] });
  assert.equal(evaluate('a', extend(scope, 'a', 2)), 2);
  assert.equal(evaluate('a = 5; f(x) = a*x; f(2) + at(f, 1)', scope), 15);
  assert.deepEqual(evaluate('sort(xs)', scope), [1, 2, 3]);
  assert.equal(evaluate('median(xs) + partitionSelect(xs, 0)', scope), 3);
  assert.deepEqual(evaluate('concat([a], xs)', scope), [1, 3, 1, 2]);
  assert.equal(evaluate('sort(xs) == xs', scope), false);
});

test('an undefined name is never a unit, a rare constant or a function', () => {
  for (const name of ['b', 'm', 'tau', 'phi', 'E', 'gamma', 'gravity']) {
    assert.throws(() => run(`2 * ${name}`), /nothing defines/);
    assert.throws(() => run(`sqrt(${name})`), /nothing defines/);
  }
  assert.equal(run('near(sin(30 deg), 0.5)'), true);
});

test('a row name shadows a constant but leaves a function callable', () => {
  assert.equal(run('e * i', { e: '2', i: '3' }), 6);
  assert.equal(run('mean(xs) - mean', { mean: '1', xs: ['2', '4'] }), 2);
  assert.equal(run('at(v(t) = v - a*t, 2) + v', { v: '9', a: '3' }), 12);
  assert.throws(() => run('a(1 + 2)', { a: '2' }), /to multiply/);
});

test('functions can be kept, passed, nested and recursive', () => {
  const scope = extend(scopeOf({}), 'f', run('g(x) = a*x', { a: '3' }));
  assert.equal(evaluate('f(2) + sumOf(f, 1, 2)', scope), 15);
  assert.equal(run('f(n) = n < 2 ? 1 : n * f(n - 1); f(5)'), 120);
  assert.deepEqual(run('map([4, 9], sqrt)'), [2, 3]);
  assert.equal(
    run('sumOf(f(a) = sumOf(g(b) = sum(map([1], h(x) = x*a*b)), 1, 2), 1, 2)'),
    9,
  );
});

test('comparisons hold for tiny numbers, text and lists', () => {
  const row = { key: 'firm', bits: '0011' };
  for (const claim of [
    '1.6e-19 != 3.2e-19 and\n 1.6e-19 < 3.2e-19',
    '0.1 + 0.2 == 0.3',
    '2^50 != 2^50 + 1',
    'key == "firm" and key != "soft" and key != 3',
    'bin(3, 4) == bits',
    '[1, 2] == [1, 2] and [1, 2] != [1, 3]',
    'sum([1, 2, 2] == 2) == 2',
    '2 * fix(1.26, 1) == 2.6 and sig(1.26, 2) > 1.29',
    'near(fix(1.26, 1) * 2i, 2.6i)',
  ]) {
    assert.equal(run(claim, row), true, claim);
  }
});

test('a check cannot pass by assigning or by being dropped', () => {
  assert.throws(() => run('answer = 3'), /compare with ==/);
  assert.throws(() => run('1 == 2; true'), /defines no name/);
  assert.throws(() => run('everywhere("x + 9", 0, 1)'), /true or false/);
});

test('namesIn lists free names only', () => {
  assert.deepEqual(
    namesIn('k = 2*e; integrate(s(t) = v - g(t), 0, xs[end]) + k').sort(),
    ['e', 'g', 'v', 'xs'],
  );
});

test('sameValue finds equal numbers, lists and expressions', () => {
  for (const [a, b] of [
    [0.1 + 0.2, 0.3],
    [run('[2 + 0i, i]'), run('[2, i]')],
    ['2*(x + y)', '2y + 2x'],
    ['sin(2*theta)', '2*sin(theta)*cos(theta)'],
    ['1/2', 0.5],
    ['a ) b', 'a ) b'],
    [run('frac(1, 2)'), 0.5],
  ]) {
    assert.equal(sameValue(a, b), true, `${a}`);
  }
});

test('sameValue keeps different options apart', () => {
  for (const [a, b] of [
    [1.6e-19, 3.2e-19],
    [0, 1.6e-19],
    [Infinity, 1],
    ['abs(x)', 'x'],
    ['x - y', 'y - x'],
    ['x > 20', 'x > 30'],
    ['dog bites man', 'man bites dog'],
    ['A B C', 'C B A'],
    ['1:2:1', '1:1'],
    ['10101010101010101010', '10101010101010101011'],
    [[1], [1, 2]],
    [undefined, '('],
  ]) {
    assert.equal(sameValue(a, b), false, `${a}`);
  }
});
