import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseHTML } from 'linkedom';
import { renderMarkdown } from './markdown';
import { speechOf } from './speech';

function speak(markdown: string): string {
  const html = renderMarkdown(markdown, { a: '<svg><text>5</text></svg>' });
  return speechOf(parseHTML(`<main>${html}</main>`).document.documentElement);
}

const READINGS = String.raw`
  \frac{1}{2} - (-3) :: 1 over 2, minus open paren negative 3 close paren
  \frac{a+1}{b} :: the fraction a plus 1, over b, end fraction
  x_0^2 \le y^{n+1} :: x sub 0 squared is less than or equal to y to the power n plus 1, end power
  2^{\sqrt2} :: 2 to the power the square root of 2, end power
  \sqrt[3]{x} :: the cube root of x
  \sum_{i=1}^n i :: the sum from i equals 1 to n of i
  \int_0^\pi \sin(x)\,dx :: the integral from 0 to pi of sine of x d x
  \lim_{h \to 0^+} h :: the limit as h approaches 0 from the right of h
  f''(x) :: f double prime of x
  \sin^{-1} x = 30^\circ :: inverse sine x equals 30 degrees
  \vec v + \hat n + \bar x :: vector v plus n hat plus x bar
  |x| \not\equiv 1 :: the absolute value of x, end absolute value, is not equivalent to 1
  P(A|B) :: P open paren A given B close paren
  \begin{bmatrix}1&2\\3&4\end{bmatrix} :: the 2 by 2 matrix; row 1: 1, 2; row 2: 3, 4; end matrix
  \begin{cases}1&x>0\\0&\text{otherwise}\end{cases} :: 2 cases; case 1: 1, x is greater than 0; case 2: 0, otherwise; end cases
  \begin{aligned}a&=b\\&=c\end{aligned} :: a equals b; equals c
  9.8\ \text{m/s²} :: 9.8 meters per second squared
  4.7\ \text{k}\Omega :: 4.7 kiloohms
  2m :: 2 m
  \$5 :: 5 dollars
  \ce{2H2 + O2 -> 2H2O} :: 2 H 2 plus O 2 yields 2 H 2 O
  \ce{HF <=> H+ + F-} :: H F is in equilibrium with H plus plus F minus
`;

for (const reading of READINGS.trim().split('\n')) {
  const [tex, words] = reading.trim().split(' :: ');
  test(`${tex} is read as "${words}"`, () => {
    assert.equal(speak(`$${tex}$`), words);
    assert.equal(speak(`$$${tex}$$`), words);
  });
}

test('a table is read row by row, with its headings', () => {
  assert.equal(
    speak('| $t$ | Speed |\n|-|-|\n| 0 | 5 |\n| 1 | |'),
    'Table with columns t, Speed. Row 1. t: 0; Speed: 5. Row 2. t: 1; Speed: blank',
  );
});

test('a figure is read by its alt text alone', () => {
  assert.equal(speak('Look\n\n![A ramp](figure:a)'), 'Look. Figure: A ramp');
});

test('neither broken TeX nor code puts a backslash into speech', () => {
  assert.equal(
    speak('$\\nope$ and `\\n`'),
    'a formula that cannot be read aloud and backslash n',
  );
});
