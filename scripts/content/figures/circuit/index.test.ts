import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIGURE_WIDTH } from '../svg';
import type { Point } from '../svg';
import { drawCircuit } from './index';

const LOOP = ['V 0,1 0,0', 'R 0,0 1,0', 'C 1,0 1,1', 'wire 0,1 1,1'];

function draw(...lines: string[]): string {
  return drawCircuit(lines.join('\n'));
}

/** A part with a terminal at each of the given points. */
function alone(part: string, pins: string): string {
  return draw(part, ...pins.split(' ').map(pin => `terminal ${pin}`));
}

function textAt(svg: string, text: string): Point {
  const found = [
    ...svg.matchAll(/<text x="(.+?)" y="(.+?)".*?>(.*?)<\/text>/g),
  ].find(match => match[3].replace(/<.*?>/g, '') === text);
  assert.ok(found, `"${text}" is not drawn`);
  return { x: Number(found[1]), y: Number(found[2]) };
}

function dotCount(svg: string): number {
  return svg.split('stroke-width="6"').length - 1;
}

test('the second point of a source or a voltage mark is its + side', () => {
  const isPlusOnTop = (part: string): boolean => {
    const svg = alone(part, '0,0 0,1');
    return textAt(svg, '+').y < textAt(svg, '−').y;
  };
  for (const part of ['V', 'depV', 'R 0,0 0,1\nvoltage']) {
    assert.equal(isPlusOnTop(`${part} 0,1 0,0`), true);
    assert.equal(isPlusOnTop(`${part} 0,0 0,1`), false);
  }
});

test('a dot marks a tee, but not a corner or a crossing', () => {
  assert.equal(dotCount(draw(...LOOP)), 0);
  assert.equal(dotCount(draw(...LOOP, 'ground 0.5,1')), 1);
  assert.equal(
    dotCount(alone('wire 0,1 2,1\nwire 1,0 1,2', '0,1 2,1 1,0 1,2')),
    0,
  );
});

test('a name goes over its value, but an impedance stays on one line', () => {
  const svg = alone('R 0,0 1,0 R1 1,200 Ω', '0,0 1,0');
  assert.ok(textAt(svg, 'R1').y < textAt(svg, '1,200 Ω').y);
  assert.match(alone('Z 0,0 1,0 3 + j4 Ω', '0,0 1,0'), />3 \+ j4 Ω</);
});

test('a label leaves a side that is taken, and obeys a side that is named', () => {
  const heightOf = (source: string, pins = '0,0 1,0'): number =>
    textAt(alone(source, pins), '5 Ω').y;
  assert.ok(heightOf('R 0,0 1,0 5 Ω') < 0);
  assert.ok(heightOf('R 0,0 1,0 5 Ω [below]') > 0);
  assert.ok(heightOf('R 0,0 1,0 5 Ω\ntext 0.5,-0.4 a long note') > 0);
});

test('a labelled ladder of three columns fits a phone', () => {
  const rungs = [1, 2, 3].flatMap(x => [
    `R ${x - 1},0 ${x},0 R${x} 4.7 kΩ`,
    `R ${x},0 ${x},1 R${x + 3} 2.2 kΩ`,
  ]);
  const svg = draw('V 0,1 0,0 12 V', 'wire 0,1 3,1', ...rungs);
  assert.ok(Number(/ width="(\d+)"/.exec(svg)?.[1]) <= FIGURE_WIDTH);
});

const PINS: Record<string, Record<string, string>> = {
  'opamp 0,0': {
    'inverting input': '0,-0.25',
    'non-inverting input': '0,0.25',
    output: '1,0',
  },
  'opamp 0,0 [flip mirror]': {
    'inverting input': '0,0.25',
    'non-inverting input': '0,-0.25',
    output: '-1,0',
  },
  'NPN 0,0': { base: '-0.5,0', collector: '0,-0.5', emitter: '0,0.5' },
  'PNP 0,0': { base: '-0.5,0', emitter: '0,-0.5', collector: '0,0.5' },
  'NMOS 0,0': { gate: '-0.5,0', drain: '0,-0.5', source: '0,0.5' },
  'PMOS 0,0': { gate: '-0.5,0', source: '0,-0.5', drain: '0,0.5' },
  'transformer 0,0': {
    'primary top': '0,0',
    'primary bottom': '0,1',
    'secondary top': '1,0',
    'secondary bottom': '1,1',
  },
  'SPDT 0,0': {
    common: '0,0',
    'closed contact': '1,-0.25',
    'open contact': '1,0.25',
  },
  'XNOR 0,0 [3]': {
    'input 1': '0,-0.25',
    'input 2': '0,0',
    'input 3': '0,0.25',
    output: '1,0',
  },
  'NOT 0,0': { 'input 1': '0,0', output: '1,0' },
  'wire 0,0 1,0 1,1': { start: '0,0', end: '1,1' },
};

for (const [part, pins] of Object.entries(PINS)) {
  test(`${part} connects at its documented pins and names a loose one`, () => {
    const points = Object.values(pins);
    assert.doesNotMatch(alone(part, points.join(' ')), /NaN|undefined/);
    for (const [name, loose] of Object.entries(pins)) {
      assert.throws(
        () => alone(part, points.filter(point => point !== loose).join(' ')),
        {
          message: `line 1 (${part}): its ${name} at ${loose} is connected to nothing`,
        },
      );
    }
  });
}

test('a pin of a box needs a connection unless it is unused', () => {
  assert.throws(
    () => draw('box 0,0 1,2', 'pin 0,1 D'),
    /line 2.*connected to nothing/,
  );
  assert.ok(textAt(draw('box 0,0 1,2', 'pin 0,1 D [unused]'), 'D').x > 0);
});

const MISTAKES: Record<string, RegExp> = {
  'resistor 1,0 2,0': /line 5.*unknown part "resistor"/,
  'R 1,0 2, 0': /line 5.*takes 2/,
  'R 1,0 1,0': /line 5.*same point/,
  'R 1,0 100,0': /line 5.*grid steps/,
  'mesh 0.5,0.5 [backwards]': /line 5.*unknown option/,
  'mesh 0.5,0.5 i ccw': /line 5.*list of options/,
  'ground 0,1 earth': /line 5.*takes no label/,
  'label 0,0': /line 5.*label is missing/,
  'label 3,3 a': /line 5.*connected to nothing/,
  'ground 0.5,0': /line 5.*inside the part on line 2/,
  'wire 0,0 1,0': /line 2.*on top of line 5/,
  'pin 0,0 D': /line 5.*edge of a box/,
  'wire 0,0 0.5,0.5 2,0.5 1,1': /line 3.*line 5 runs into its symbol/,
  'text 0.5,1 on the wire': /line 5.*no room/,
};

for (const [line, message] of Object.entries(MISTAKES)) {
  test(`adding "${line}" to a loop is refused`, () => {
    assert.throws(() => draw(...LOOP, line), message);
  });
}
