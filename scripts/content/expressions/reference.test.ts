import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import katex from 'katex';
import { evaluate, fill, scopeOf } from '.';

const reference = readFileSync(
  new URL('../../../docs/expressions.md', import.meta.url),
  'utf8',
);

function examplesUnder(heading: string): string[][] {
  const table = reference.split(`| Example | ${heading} |`)[1].split('\n\n')[0];
  const rows = [...table.matchAll(/^\| `(.+?)` \| `(.+?)` \|/gm)];
  assert.equal(rows.length, table.split('\n').length - 2);
  return rows.map(row => row.slice(1));
}

test('each formatter prints what the reference says, as valid TeX', () => {
  for (const [example, printed] of examplesUnder('Prints')) {
    assert.equal(fill(`$@{${example}}$`, scopeOf({})), `$${printed}$`);
    katex.renderToString(printed, { strict: true });
  }
});

test('each second route gives what the reference says', () => {
  for (const [example, result] of examplesUnder('Gives')) {
    const value = evaluate(example, scopeOf({}));
    const shown =
      typeof value === 'number' ? Number(value.toPrecision(4)) : value;
    assert.equal(String(shown), result, example);
  }
});
