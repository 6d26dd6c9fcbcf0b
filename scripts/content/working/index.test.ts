import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { checkWorking } from './index';

function rows(table: TemplateStringsArray): string[] {
  return table.raw[0].trim().split(/\n\s*/);
}

/** The counts of checked, skipped and false relations, then the formula. */
const LAYOUTS = rows`
  0 0 0 x^2 + 1
  2 1 0 x = 2(3 + 4) = 2 \cdot 7 = 14
  2 1 2 x = 2(3 + 4) = 2 \cdot 8 = 14
  1 1 0 3 + 4 = x = 7
  1 1 1 3 + 4 = x = 8
  2 0 0 1 + 1 = 2, 2 + 2 = 4
  2 0 0 1 + 1 = 2; \quad -2 + 5 = 3
  2 0 0 1 + 1 = 2 \qquad -2 + 5 = 3
  2 0 0 1 + 1 = 2 \Rightarrow 2 + 2 = 4
  2 0 0 1 + 1 = 2 \quad\implies\quad 2 + 2 = 4
  2 0 0 2^3 = 8 < 3^2 = 9
  2 0 0 2^3 = 8 \neq 9 = 3^2
  2 0 0 1 + 1 = 2 \text{ and } 2 + 2 = 4
  2 0 0 1 + 1 = 2\text{ m, so } 2 + 2 = 4
  1 0 1 \text{Total: } 3 + 4 = 8
  1 1 0 x = 2:\ 3(2) + 1 = 7
  1 0 0 3 \cdot 5 = 15 \equiv 1 \pmod{7}
  1 1 0 P(X = 2) = \frac{1}{4} = 0.25 \quad \checkmark
  2 1 0 \begin{aligned} x &= 2(3 + 4) \\ &= 2 \cdot 7 \\[4pt] &= 14 \end{aligned}
  1 2 1 \begin{aligned} x &= 2 + 3 && \text{since } y = 2 \\ &= 6 \end{aligned}
  1 1 0 \begin{aligned} x &= 10 + 5 \\ &\quad - 3 \\ &= 12 \end{aligned}
  1 1 0 \begin{aligned} x &= 10 + 5 \\ &\quad - 3 = 12 \end{aligned}
  1 1 0 \begin{aligned} x ={}& 10 + {} \\ & 3 \\ ={}& 13 \end{aligned}
  2 0 0 \begin{aligned} 1 + 2 &= 3 \\ -2 + 6 &= 4 \end{aligned}
  2 2 0 \begin{aligned} a &= 1 + 1 = 2 & b &= 2 + 2 = 4 \end{aligned}
  2 0 1 \begin{gathered} 1 + 2 = 3 \\ -2 + 6 = 5 \end{gathered}
  2 0 0 \left\{\begin{array}{rcl} 1 + 2 &=& 3 \\ 2 + 2 &=& 4 \end{array}\right.
  1 3 0 f(x) = \begin{cases} 2 + 3 = 5 & x = 0 \\ -1 & \text{if } x = 1 \end{cases}`;

const NOT_ARITHMETIC = rows`
  2x + 3 = 7
  f(2) = 5
  i(0) = 2
  e = 0.8
  i = 3
  j = 2 + 1
  1 + i = 1.05
  (1 + i)^{12} = 1.1268
  12 - 4i = 2i
  5i^2 = 20
  2e = 3.2 \times 10^{-19}
  1 - e^2 = 0.75
  3\mathbf{i} + 4\mathbf{j} = (3, 4)
  1010_2 = 10
  0101 + 0011 = 1000
  \ce{2H2 + O2} = 36
  3 \cdot 5 = 1 \pmod 7
  \lim_{x \to 0} \frac{\sin x}{x} = 1
  \int_0^1 2x\,dx = 1
  \sum_{i=1}^{3} i = 6
  1 + 2 + \cdots + 10 = 55
  17 \div 5 = 3 \text{ R } 2
  17 \div 5 = 3 \text{ with remainder } 2
  2\ \text{h}\ 30\ \text{min} = 150\ \text{min}
  2\ \text{mol} = 36\ \text{g}
  1\ \text{mol} = 6.022 \times 10^{23}
  3\ \text{crates} = 72\ \text{bottles}
  3 - 8 = 5\ \text{m west}
  100 = 20\ \text{dB}
  50 + 2\,\text{SD} = 70
  1 - \text{specificity} = 0.1
  \text{mean of } 2, 4 \text{ and } 9 = 5
  2\mu = 10
  \angle 1 = 40^\circ
  \sqrt{9} = \pm 3
  x : 4 = 3 : 2
  1/2(4)(9) = 18
  \frac{1}{0} = 5
  9^{9^{9^9}} = 1
  100000000! = 1
  3 + = 4`;

describe('checkWorking', () => {
  for (const row of LAYOUTS) {
    const words = row.split(' ');
    const tex = words.slice(3).join(' ');

    it(`finds the relations of ${tex}`, () => {
      const { checked, skipped, faults } = checkWorking(tex);
      assert.deepEqual(
        [checked, skipped, faults.length],
        words.slice(0, 3).map(Number),
      );
    });
  }

  for (const tex of NOT_ARITHMETIC) {
    it(`skips ${tex}`, () => {
      assert.deepEqual(checkWorking(tex), {
        checked: 0,
        skipped: 1,
        faults: [],
      });
    });
  }

  it('quotes both sides and their values in a fault', () => {
    assert.deepEqual(checkWorking('I = 12/4000 = 30\\ \\text{mA}').faults, [
      '"12/4000" is 0.003, but "30 \\text{mA}" is 30 (0.03 in SI units)',
    ]);
  });

  it('accepts a product printed from unrounded values, but not one 3% off', () => {
    const factor = fc.double({ min: 1, max: 9.9, noNaN: true });
    fc.assert(
      fc.property(factor, factor, (a, b) => {
        const faultsFor = (product: number): string[] =>
          checkWorking(
            `${a.toFixed(2)}(${b.toFixed(2)}) = ${product.toPrecision(3)}`,
          ).faults;
        assert.deepEqual(faultsFor(a * b), []);
        assert.equal(faultsFor(a * b * 1.03).length, 1);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('reports on scrambled TeX without throwing', () => {
    const pieces = [...LAYOUTS, ...NOT_ARITHMETIC].flatMap(row =>
      row.split(' '),
    );
    const side = fc.array(fc.constantFrom(...pieces, ...'{}()[]|^_!§…°\\'));
    fc.assert(
      fc.property(side, side, (left, right) => {
        const report = checkWorking([...left, '=', ...right].join(''));
        assert.ok(report.faults.length <= report.checked);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
