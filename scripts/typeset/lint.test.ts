import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspectText } from './lint';

test('formulas and prose are told apart, and code is neither', () => {
  const { formulas, prose } = inspectText(
    'Pay \\$5 for $n$ or `1x`.\n$$n = 2$$',
  );
  assert.deepEqual(formulas, [
    { tex: 'n', display: false },
    { tex: 'n = 2', display: true },
  ]);
  assert.match(prose, /^Pay \$5 for +or +\.$/);
});

const SOUND = [
  '$\\$5 + 3\\%$ is 3% over \\$5',
  'So\n$$x = 1$$\nholds.',
  'the $n$th, 5$\\times$, ($x$), k$\\Omega$',
  '$3\\ \\text{µΩ·m² at 20 °C}$ and $\\ce{H2O}$',
  '*One* **term**, 2 * 3 and `2*3*4 $ \\n`',
  '```\nif a:\n\tprint("$")\n```',
  '| a |\n|-|\n| $\\lvert x\\rvert$ |',
];

for (const text of SOUND) {
  test(`${JSON.stringify(text)} has no fault`, () => {
    assert.deepEqual(inspectText(text).faults, []);
  });
}

const FAULTY: [string, RegExp][] = [
  ['$\\nope$', /Undefined control sequence/],
  ['$\\text{€}$', /€/],
  ['So $$x$$ holds', /lines of its own/],
  ['$$x$$.\nNext', /lines of its own/],
  ['$$x = 1', /never closed/],
  ['$ x $', /raw text/],
  ['It costs $5', /money/],
  ['$\\times$5', /no digit/],
  ['a \\times b', /TeX outside/],
  ['\\(x\\)', /TeX outside/],
  ['x^{2}', /TeX outside/],
  ['| a |\n|-|\n| $|x|$ |', /splits the cell/],
  ['$$5%\n+ 1$$', /bare %/],
  ['$\frac{1}{2}$', /control character/],
  ['$5\text{m}$', /control character/],
  ['2*3*4', /emphasis/],
  ['(a)*(b)*(c)', /emphasis/],
  ['Call __init__ first', /emphasis/],
];

for (const [text, fault] of FAULTY) {
  test(`${JSON.stringify(text)} is reported every time that it is met`, () => {
    assert.match(inspectText(text).faults.join(), fault);
    assert.match(inspectText(text).faults.join(), fault);
  });
}
