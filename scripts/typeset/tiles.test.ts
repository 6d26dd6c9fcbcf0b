import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Formula } from '../../src/types/content';
import { buildTile } from './tiles';

function formulas(tex: string): Formula[] {
  const runs = buildTile(`$${tex}$`)?.tile.runs ?? [];
  return runs.flatMap(run => ('math' in run ? [run.math] : []));
}

test('text that can be shown as it is needs no tile', () => {
  for (const text of [
    'It bursts',
    '> 5',
    '- 3',
    '1. Mix',
    'a < b & c',
    '2 * 3',
  ]) {
    assert.equal(buildTile(text), undefined);
  }
});

test('escapes are resolved, and code keeps its spaces', () => {
  assert.deepEqual(buildTile('\\$5 or `a  b`')?.tile.runs, [
    { text: '$5 or ' },
    { code: 'a  b' },
  ]);
});

test('a tile carries its words', () => {
  assert.equal(
    buildTile('So $x^2 = 4$.')?.tile.speech,
    'So x squared equals 4.',
  );
});

test('a fraction has full-size digits on each side of its bar', () => {
  const [{ glyphs, rules = [], ascent, descent }] = formulas('\\frac{1}{2}');
  const [[, , top, size], [, , bottom]] = glyphs;
  const [[, bar]] = rules;
  assert.equal(size, undefined);
  assert.ok(-ascent < top && top < bar && bar < bottom && bottom <= descent);
});

test('placements are whole numbers, inside their run, of glyphs in the table', () => {
  for (const tex of [
    '\\overline{AB} + \\vec v + \\sqrt[3]{x}',
    '\\begin{cases}1\\\\2\\\\3\\end{cases}',
    '3\\ \\text{µΩ at 20 °C}',
    '\\ce{^{238}_{92}U -> ^{234}_{90}Th + ^4_2He}',
  ]) {
    const table = buildTile(`$${tex}$`)?.glyphs ?? {};
    assert.notDeepEqual(table, {});
    for (const { width, glyphs } of formulas(tex)) {
      for (const [id, x, y] of glyphs) {
        assert.match(table[id], /^M[\d\sA-Z-]+$/);
        assert.ok([x, y].every(Number.isInteger) && x >= 0 && x <= width, tex);
      }
    }
  }
});

test('a shape has the same id in every tile', () => {
  const [[x], [y]] = formulas('xy')[0].glyphs;
  assert.deepEqual(
    formulas('yx')[0].glyphs.map(([id]) => id),
    [y, x],
  );
  assert.notEqual(x, y);
});

test('a long formula is cut after operators, but not at signs or inside brackets', () => {
  const counts = formulas('y = -20(x + 1)^2 + |z|').map(
    run => run.glyphs.length,
  );
  assert.deepEqual(
    counts,
    ['y=', '-20(x+1)2+', '|z|'].map(run => run.length),
  );
  assert.equal(formulas('x = 1').length, 1);
});

test('what a tile cannot hold is refused by name', () => {
  const refusals: [string, RegExp][] = [
    ['$\\sqrt{a+b+c+d+e+f+g+h+i}$', /230 px/],
    ['| a |\n|-|\n| 1 |', /a table/],
    ['```\na\n```', /a code block/],
    ['$$x$$', /display maths/],
    ['a\n\nb', /paragraphs/],
    ['![a](figure:a)', /an image/],
    ['$\\text{€}$', /no glyph for "€"/],
    ['$\\nope$', /Undefined control sequence/],
  ];
  for (const [text, reason] of refusals) {
    assert.throws(() => buildTile(text), reason);
  }
});
