import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'yaml';
import { drawFigure } from './index';

for (const kind of ['plot', 'diagram'] as const) {
  test(`each ${kind} in the manual is small, fits a phone and can be inlined`, async () => {
    const manual = readFileSync(
      new URL(`../../../docs/figures/${kind}s.md`, import.meta.url),
      'utf8',
    );
    const examples: Record<string, string>[] = parse(
      /```yaml\n([^`]+)```/.exec(manual)?.[1] ?? '',
    );
    assert.ok(examples.length >= 3);
    for (const example of examples) {
      const svg = await drawFigure(kind, example[kind]);
      assert.match(svg, /^<svg[^>]* viewBox=/);
      assert.ok(Number(/ width="(\d+)"/.exec(svg)?.[1]) <= 300);
      assert.ok(svg.length < 4000, `${example.alt}: ${svg.length} bytes`);
      assert.doesNotMatch(svg, /<style|<script| id=|font-family|NaN/);
    }
  });
}

test('a figure too wide to read is refused', async () => {
  const loop = ['R 0,0 20,0', 'wire 20,0 20,1', 'wire 20,1 0,1', 'V 0,1 0,0'];
  await assert.rejects(drawFigure('circuit', loop.join('\n')), /px wide/);
});

test('minifying leaves a circle as curves, which rounding cannot move', async () => {
  const svg = await drawFigure('plot', 'x -7..7\ny -7..7\ncircle 2,-3 3');
  assert.match(svg, / d="[^"]*[cC]/);
  assert.doesNotMatch(svg, / d="[^"]*[aA]/);
});
