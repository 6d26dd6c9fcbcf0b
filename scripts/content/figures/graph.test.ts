import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { drawGraph } from './graph';
import { FIGURE_WIDTH, palette } from './svg';

function xOf(svg: string, text: number | string): number {
  return Number(new RegExp(`<text x="([^"]+)"[^>]*>${text}<`).exec(svg)?.[1]);
}

test('every child in a search tree is drawn on its own side of its parent', async () => {
  const keyLists = fc.uniqueArray(fc.nat(99), { minLength: 2, maxLength: 12 });
  const property = fc.asyncProperty(keyLists, async ([root, ...keys]) => {
    const links: { parent: number; key: number; side: string }[] = [];
    const insert = (key: number, parent: number): void => {
      const side = key < parent ? 'left' : 'right';
      const taken = links.find(
        link => link.parent === parent && link.side === side,
      );
      if (taken) {
        insert(key, taken.key);
      } else {
        links.push({ parent, key, side });
      }
    };
    keys.forEach(key => insert(key, root));
    const edges = links.map(
      ({ parent, key, side }) => `${parent} -- ${key} [side=${side}]`,
    );
    const svg = await drawGraph(`graph { tree=binary; ${edges.join(';')} }`);
    for (const { parent, key } of links) {
      assert.equal(
        Math.sign(xOf(svg, key) - xOf(svg, parent)),
        Math.sign(key - parent),
      );
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

test('the first edge is the left child, whichever node was declared first', async () => {
  const svg = await drawGraph('graph { tree=binary; c; b; a -- b; a -- c }');
  assert.ok(xOf(svg, 'b') < xOf(svg, 'c'));
});

test('a full tree of four levels fits a phone', async () => {
  const edges = [1, 2, 3, 4, 5, 6, 7].map(
    n => `${n} -- {${2 * n} ${2 * n + 1}}`,
  );
  const svg = await drawGraph(`graph { tree=binary; ${edges.join(';')} }`);
  assert.ok(Number(/ width="(\d+)"/.exec(svg)?.[1]) <= FIGURE_WIDTH);
});

test('the layout attribute chooses the engine', async () => {
  const svg = await drawGraph(
    'graph { layout=neato; a [pos="2,0!"]; b [pos="0,0!"]; a -- b }',
  );
  assert.equal(Math.round(xOf(svg, 'a') - xOf(svg, 'b')), 144);
});

test('colours come from the palette, and no ids, titles or fonts are left', async () => {
  const svg = await drawGraph(
    'digraph { subgraph cluster_a { a [style=filled] } a -> b [color=red] }',
  );
  const ours: string[] = Object.values(palette);
  assert.ok(svg.includes(palette.red));
  assert.deepEqual(
    svg.match(/#\w+/g)?.filter(color => !ours.includes(color.toUpperCase())),
    [],
  );
  assert.doesNotMatch(svg, / id=|<title|font-family/);
});

test('an underscore makes a subscript except in a snake-case name', async () => {
  const svg = await drawGraph('graph { q_0 -- order_id }');
  assert.match(svg, />q<tspan[^>]*>0</);
  assert.match(svg, />order_id</);
});

const MISTAKES: Record<string, RegExp> = {
  'a -- ;': /syntax error in line 2/,
  'a [colour=red]': /line 2.*unknown attribute "colour"/,
  'a [fontsize=8]': /line 2.*unknown attribute "fontsize"/,
  'a [color=navy]': /line 2.*unknown colour "navy"/,
  'a [shape=blob]': /unknown shape blob/,
  'a -- b [side=left]': /line 2.*tree=binary/,
  'tree=binary; a -- {b c d}': /line 2.*one left and one right/,
  'tree=binary; a -- b -- c -- b': /line 2.*one parent/,
};

for (const [statement, message] of Object.entries(MISTAKES)) {
  test(`"${statement}" is refused`, async () => {
    await assert.rejects(drawGraph(`graph {\n${statement}\n}`), message);
  });
}
