import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawMolecule } from './molecule';
import { FIGURE_WIDTH, palette } from './svg';

function textsOf(source: string): string[] {
  return [...drawMolecule(source).matchAll(/>([^<]+)<\/text>/g)]
    .map(match => match[1])
    .sort();
}

test('enantiomers and the flat form differ only by their wedges', () => {
  const forms = ['C[C@H](Br)CC', 'C[C@@H](Br)CC', 'CC(Br)CC'];
  assert.equal(new Set(forms.map(drawMolecule)).size, forms.length);
  assert.deepEqual(forms.flatMap(textsOf), ['Br', 'Br', 'Br']);
});

test('written hydrogens, R groups, charges and captions are shown', () => {
  assert.deepEqual(textsOf('[H]C([H])=O methanal'), [
    'H',
    'H',
    'O',
    'methanal',
  ]);
  assert.deepEqual(textsOf('*C(=O)[O-]'), ['O', 'O', 'R', '−']);
});

test('atoms take colours from the palette, and no ids or styles are left', () => {
  const colors = {
    N: 'blue',
    O: 'red',
    F: 'green',
    Cl: 'green',
    Br: 'orange',
    I: 'purple',
    P: 'orange',
    S: 'orange',
  } as const;
  for (const [atom, color] of Object.entries(colors)) {
    const svg = drawMolecule(`CC${atom}`);
    assert.ok(svg.includes(palette[color]), atom);
    assert.doesNotMatch(svg, /rgb\(| id=|<style/);
  }
});

test('molecules wrap into rows that fit a phone', () => {
  const svg = drawMolecule('CC(=O)Oc1ccccc1C(=O)O aspirin\n'.repeat(5));
  assert.ok(Number(/ width="(\d+)"/.exec(svg)?.[1]) <= FIGURE_WIDTH);
  assert.equal(svg.match(/aspirin/g)?.length, 5);
});

test('double bonds with only one geometry need no slashes', () => {
  for (const smiles of ['C=CC', 'CC(C)=CC', 'C1=CCCCC1', 'C=CC=C']) {
    assert.doesNotThrow(() => drawMolecule(smiles));
  }
});

const MISTAKES: Record<string, RegExp> = {
  ethanol: /line 2.*bad SMILES/,
  C1CC: /line 2.*dangling ring/,
  'C(C': /line 2.*brackets/,
  'C(C)(C)(C)(C)C': /line 2.*too many bonds/,
  'CC=CC': /line 2.*geometry/,
  'CCO>>CC=O': /line 2.*reactions/,
};

for (const [smiles, message] of Object.entries(MISTAKES)) {
  test(`"${smiles}" is refused`, () => {
    assert.throws(() => drawMolecule(`CCO\n${smiles}`), message);
  });
}
