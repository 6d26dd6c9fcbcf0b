import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import katex from 'katex';
import { evaluate, extend, fill, scopeOf } from '.';

const { raw } = String;
const scope = scopeOf({
  m: '25.0',
  bits: '0011',
  q: '1.60e-19',
  r: '-3/4',
  a: '-3',
  n: '12',
  one: '1',
  zero: '0',
  xs: ['1.0', '-2'],
  words: ['up', 'None'],
});

function check(cases: Record<string, string>): void {
  for (const [text, expected] of Object.entries(cases)) {
    assert.equal(fill(text, scope), expected);
  }
}

test('a row name prints as written, in the notation of its place', () => {
  check({
    '@{m} @{ bits } @{a} @{r}': '25.0 0011 −3 −3/4',
    '@{q} $@{q}$ `@{q}`':
      '$1.60\\times10^{-19}$ $1.60\\times10^{-19}$ `1.60e-19`',
    '$$@{r}$$': raw`$$-\frac{3}{4}$$`,
    '@{xs} `@{xs} @{words}`': "1.0, −2 `[1.0, -2] ['up', None]`",
  });
});

test('money and code do not open maths', () => {
  check({
    '\\$5 @{a} `$` @{a} $\\$@{a}$ @{a}': '\\$5 −3 `$` −3 $\\$-3$ −3',
    '```\n$ `@{a}\n```\n@{a}': '```\n$ `-3\n```\n−3',
  });
  assert.equal(
    fill('$@{a}^2 @{money(5)} @{1/3}', scope, true),
    '$-3^2 $5.00 0.333333333333',
  );
});

test('an expression may hold braces, quotes and a transpose', () => {
  check({
    '$\\frac{@{at("x*y", {x: 2, y: n})}}{2}$': raw`$\frac{24}{2}$`,
    '@{"}"} @{\'{\'}': '} {',
    "@{([[1, 2]]')[2, 1]}'s": "2's",
  });
  assert.throws(() => fill('@{a', scope), /no closing/);
});

test('computed numbers lose their noise and extremes turn scientific', () => {
  check({
    '@{0.1 + 0.2} @{-zero} @{2^40}': '0.3 0 1099511627776',
    '@{2*q} $@{5e14}$': raw`$3.2\times10^{-19}$ $5\times10^{14}$`,
    '`@{2*q} @{10^9}`': '`3.2e-19 1000000000`',
    '@{e^(i*pi)} $@{sqrt(-4) - 1}$': '$-1$ $-1 + 2i$',
  });
});

test('what cannot be read is refused', () => {
  for (const expression of [
    '1/3',
    '6e23/7',
    '1e14/3',
    'pct(1/3)',
    'par(-pi)',
  ]) {
    assert.throws(() => fill(`@{${expression}}`, scope), /sig\(\) or fix\(\)/);
  }
  for (const expression of ['0/0', '1/0', '', 'f(x) = x', 'fix(0/0, 1)']) {
    assert.throws(() => fill(`@{${expression}}`, scope), /cannot print/);
  }
  assert.throws(() => fill('@{frac(pi)}', scope), /not a simple fraction/);
  assert.throws(() => fill('@{bin(16, 4)}', scope), /does not fit/);
});

test('a power straight after a coefficient and its symbol is refused', () => {
  check({ '$@{coef(a, "x^2")}$': '$-3x^2$' });
  assert.throws(
    () => check({ '$@{coef(a, "x")}^2$': '' }),
    /raise the coefficient too/,
  );
});

test('maths gets the brackets, braces and spaces that it needs', () => {
  check({
    '$@{a}^2 @{n}^2 x^@{a} x_@{n} x^@{one}$': '$(-3)^2 12^2 x^{-3} x_{12} x^1$',
    '$@{r}^2$': raw`$\left(-\frac{3}{4}\right)^2$`,
    '$@{factor(a)}^2 @{par(a)}^2$': '$(x + 3)^2 (-3)^2$',
    '$@{a}^\\circ$': raw`$-3^\circ$`,
    '$\\cdot@{coef(one)}x @{pifrac(1)}r$': raw`$\cdot x \pi r$`,
    '$x @{term(zero)}$ $@{term(zero)} y$': '$x$ $y$',
  });
});

test('rounding is half-up in decimal and never gives minus zero', () => {
  check({
    '@{fix(2.675, 2)} @{fix(-2.5, 0)} @{fix(-0.001, 2)}': '2.68 −3 0.00',
    '@{fix(1.15 * 3, 1)} @{sig(9.996, 3)} @{sig(1250, 2)}': '3.5 10.0 1300',
    '@{money(-0.001)} @{money(12345678901.235)}': raw`\$0.00 \$12,345,678,901.24`,
    '@{eng(999.96, "ohm", 3)} @{eng(4.7e-6, "F")}': '1.00 kΩ 4.7 µF',
  });
});

test('formatters combine, and bring dollar signs to prose when they need them', () => {
  check({
    '@{par(sig(a, 2))} @{signed(a)} @{par(frac(r))}': raw`(−3.0) − 3 $\left(-\frac{3}{4}\right)$`,
    '@{poly([0, -1, 1/3], "t")} @{poly([0])}': raw`$-t + \frac{1}{3}$ $0$`,
    '@{surd(1/2)} @{surd(49)} @{frac(4, 2)}': raw`$\frac{\sqrt{2}}{2}$ 7 2`,
    '@{rect(-i, "j")} @{rect(2, "j")} @{rect(1/3 + i, "j", 2)}':
      '$-j$ $2$ $0.33 + j1.0$',
    '@{plural(one, "coin")} @{ordinal(n)} @{pct(0.07)}': '1 coin 12th 7%',
  });
});

test('tex keeps the written form and tidies what the values leave', () => {
  check({
    '@{tex("one*x^2 + a*x^one + zero*y - a")}': '$x^{2} - 3x + 3$',
    '@{tex("a^2 - 4*n*a")}': raw`$(-3)^{2} - 4 \cdot 12(-3)$`,
    '@{tex("(x + a)/(n*x) <= exp(-one*t)")}': raw`$\frac{x - 3}{12x} \le e^{-t}$`,
    '@{tex("f(x) = pi*x*sin(theta_1)^2")}': raw`$f(x) = \pi x\sin^{2}(\theta_{1})$`,
    '@{tex("y - one*(x + 1)")}': '$y - (x + 1)$',
    '@{texCalc("a/n*x^(n + 1) + sqrt(2)")}': raw`$-\frac{1}{4}x^{13} + \sqrt{2}$`,
  });
});

test('tidying a formula keeps its value and gives valid TeX', () => {
  const { formula } = fc.letrec<{ formula: string }>(tie => ({
    formula: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('x', 'a', 'one', 'zero', 'r', '2', '-x', '-one'),
      fc
        .tuple(tie('formula'), fc.constantFrom('+', '-', '*'), tie('formula'))
        .map(parts => `(${parts.join(' ')})`),
      fc
        .tuple(
          tie('formula'),
          fc.constantFrom('^2', '^one', '/a', '/x', '/(x + 9)'),
        )
        .map(([base, rest]) => `(${base})${rest}`),
    ),
  }));
  fc.assert(
    fc.property(formula, fc.constantFrom('tex', 'texCalc'), (source, name) => {
      const slot = `@{${name}("${source}")}`;
      const tidied = extend(scope, 'tidied', fill(slot, scope, true));
      assert.ok(
        evaluate(`near(at(tidied, 1.7), at("${source}", 1.7))`, tidied),
      );
      katex.renderToString(fill(slot, scope).slice(1, -1), { strict: true });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a fraction is recovered from its decimal', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9999, max: 9999 }),
      fc.integer({ min: 1, max: 99999 }),
      (top, bottom) => {
        assert.equal(
          fill(`@{frac(${top} / ${bottom})}`, scope),
          fill(`@{frac(${top}, ${bottom})}`, scope),
        );
      },
    ),
    { seed: 7 },
  );
});
