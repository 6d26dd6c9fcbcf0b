import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ink } from '../sketch/ink';
import { Space } from '../sketch/space';
import { boundsOf } from '../svg';
import type { Bounds, Point } from '../svg';
import { drawDiagram } from './index';

function firstPathBounds(svg: string): Bounds {
  return boundsOf(ink(/ d="(.+?)"/.exec(svg)?.[1] ?? '').trace.flat());
}

function placeOf(svg: string, text: string): Point {
  const match = new RegExp(`<text x="([^"]+)" y="([^"]+)"[^>]*>${text}<`).exec(
    svg,
  );
  assert.ok(match, `no label "${text}"`);
  return { x: Number(match[1]), y: Number(match[2]) };
}

test('a drawing of any size keeps its proportions and fits a phone', () => {
  const side = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.integer({ min: -9, max: 9 }),
      (width, height, power) => {
        const svg = drawDiagram(
          `rect 0,0 ${width}e${power},${height}e${power} "12 cm" "7 cm"`,
        );
        const { left, top, right, bottom } = firstPathBounds(svg);
        assert.ok(
          Math.abs((right - left) / (bottom - top) - width / height) < 1e-6,
        );
        assert.ok(Math.max(right - left, bottom - top) > 150);
        assert.ok(Number(/ width="(\d+)"/.exec(svg)?.[1]) <= 300);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a point can be a pair, a bearing, an offset or a formula of names', () => {
  const space = new Space(place => place);
  space.define('A', { x: 2, y: 0 });
  space.define("A'", { x: -2, y: 6 });
  for (const word of [
    '0,3',
    '(0, 6*sin(pi/6))',
    '3<90',
    'A+-2,3',
    "(A+A')/2",
  ]) {
    const { x, y } = space.locate(word);
    assert.ok(Math.hypot(x, y - 3) < 1e-9, word);
  }
});

test('labels land outside a polygon, whichever way it is listed', () => {
  for (const corners of ['A B C', 'B A C']) {
    const svg = drawDiagram(
      `point A 0,0 nodot\npoint B 4,0 nodot\npoint C 2,3 nodot\npolygon ${corners} "base" ""`,
    );
    const { top, bottom } = firstPathBounds(svg);
    assert.ok(placeOf(svg, 'base').y > bottom);
    assert.ok(placeOf(svg, 'C').y < top);
  }
});

test('an arrow is labelled past its tip, or at its tail when it pushes on something', () => {
  const arrow = 'arrow 2,2 2,0 "P"';
  const free = drawDiagram(arrow);
  assert.ok(placeOf(free, 'P').y > firstPathBounds(free).bottom);
  const pushing = drawDiagram(`${arrow}\nbeam 0,0 4,0`);
  assert.ok(placeOf(pushing, 'P').y < firstPathBounds(pushing).top);
});

test('a named side overrides the usual one', () => {
  assert.ok(placeOf(drawDiagram('line 0,0 4,0 "d"'), 'd').y < 0);
  assert.ok(placeOf(drawDiagram('line 0,0 4,0 "d" below'), 'd').y > 0);
});

for (const [source, cause] of [
  ['', /draws nothing/],
  ['point A 0,0\nline A B', /line 2 .*unknown word "B"/],
  ['point A 0,0\npoint A 1,1', /line 2 .*already defined/],
  ['circle 0,0', /line 1 .*needs a radius/],
  ['circle 0,0 2 filled', /line 1 .*cannot use the word "filled"/],
  ['arrow 1,1 1,1', /line 1 .*two different points/],
  ['arrow 0,0 angle=30', /line 1 .*length=/],
  ['line 0,0 1/0,2', /line 1 .*not a finite/],
  ['interval 0..inf', /line 1 .*numberline before it/],
  [`line 0,0 1,0 "${'long '.repeat(12)}"`, /shorten/],
] as const) {
  test(`bad source is refused with ${cause}`, () => {
    assert.throws(() => drawDiagram(source), cause);
  });
}
