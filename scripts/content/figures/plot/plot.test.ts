import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseHTML } from 'linkedom';
import { ink } from '../sketch/ink';
import { boundsOf, palette } from '../svg';
import type { Point } from '../svg';
import { drawPlot } from './index';

const PLANE = 'x -5..5\ny -5..5\n';

function select(source: string, selector: string): Element[] {
  return [...parseHTML(drawPlot(source)).document.querySelectorAll(selector)];
}

function textsOf(source: string): (string | null)[] {
  return select(source, 'text').map(text => text.textContent);
}

function runsOf(source: string, color: string): Point[][] {
  return select(source, `path[stroke="${color}"]`).flatMap(
    path => ink(path.getAttribute('d') ?? '').trace,
  );
}

/** The first series as a learner would read it against the grid. */
function readOff(statement: string): Point[][] {
  const { right, bottom } = boundsOf(
    runsOf(PLANE + statement, palette.grid).flat(),
  );
  return runsOf(PLANE + statement, palette.blue).map(run =>
    run.map(({ x, y }) => ({
      x: (10 * x) / right - 5,
      y: 5 - (10 * y) / bottom,
    })),
  );
}

test('a parabola is drawn where its formula says, and only inside the frame', () => {
  const small = fc.integer({ min: -3, max: 3 });
  fc.assert(
    fc.property(small, small, small, (a, b, c) =>
      readOff(`fn ${a}*x^2 + ${b}*x + ${c}`)
        .flat()
        .every(
          ({ x, y }) =>
            Math.abs(a * x * x + b * x + c - y) < 0.02 && Math.abs(y) < 5.01,
        ),
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('a curve breaks at poles and jumps, but not where it is only steep', () => {
  assert.equal(readOff('fn 1/(x - 0.37)').length, 2);
  assert.equal(readOff('fn floor(x) on=0.5..3.5').length, 4);
  assert.equal(readOff('fn cbrt(x)').length, 1);
});

test('a curve reaches the very ends of its domain', () => {
  const [run] = readOff('fn sqrt(7 - x^2)');
  assert.ok(run[0].y < 0.01 && run[run.length - 1].y < 0.01);
});

test('a smooth curve does not overshoot its highest point', () => {
  const heights = readOff('curve -4,0 -3,4 0,3.9 4,0')[0].map(({ y }) => y);
  assert.ok(Math.abs(Math.max(...heights) - 4) < 0.01);
});

test('axes are numbered in multiples of π, in decades, or not at all', () => {
  assert.deepEqual(textsOf('x 0..2*pi radians\ny 0..1 bare'), [
    '0',
    'π/2',
    'π',
    '3π/2',
    '2π',
  ]);
  assert.deepEqual(textsOf('x 0..1 bare\ny 0.1..100 log'), [
    '0.1',
    '1',
    '10',
    '100',
  ]);
});

test('a stacked bar stands on the one before it', () => {
  const source =
    'categories "A"\ny 0..10\naxes stacked\nbars 2 "a"\nbars 6 "b"';
  const [lower, upper] = [palette.blue, palette.orange].map(color =>
    boundsOf(runsOf(source, color)[0]),
  );
  assert.equal(upper.bottom, lower.top);
  assert.equal(
    Math.round((upper.bottom - upper.top) / (lower.bottom - lower.top)),
    3,
  );
});

test('curves in a legend differ by more than colour', () => {
  const dashes = select(
    `${PLANE}axes legend\nfn x "a"\nfn 2x "b"\nfn 3x "c"`,
    'path[stroke-width="2"]',
  ).map(path => path.getAttribute('stroke-dasharray'));
  assert.equal(new Set(dashes).size, 3);
});

test('a plot without an axis is refused', () => {
  assert.throws(() => drawPlot('x 0..1\nfn x'), /needs a line such as "y/);
});

for (const [statement, cause] of [
  ['graph x', 'unknown statement "graph"'],
  ['fn m*x', 'unknown word "m"'],
  ['fn x dashd', 'unknown word "dashd"'],
  ['fn x from=2', 'cannot use the option from='],
  ['fn x open', 'cannot use the word "open"'],
  ['fn x "$x$"', 'plain text'],
  ['fn x "f', 'quote is not closed'],
  ['fn x + 100', 'no part of it is inside'],
  ['point 5.2,0', '5.2,0 is outside the axes'],
  ['text 0,50 "far"', 'outside the axes'],
  ['bars 1 2', 'needs a categories line'],
  ['x 0..1', 'line 1 has already set this'],
]) {
  test(`"${statement}" is refused with its line and cause`, () => {
    assert.throws(
      () => drawPlot(PLANE + statement),
      ({ message }: Error) =>
        message.startsWith('line 3 ') && message.includes(cause),
    );
  });
}
