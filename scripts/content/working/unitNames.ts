import { all, create } from 'mathjs';
import { memoize } from './memoize';

export interface Meaning {
  prefix: number;
  si: number;
  /** The SI value at this unit's zero, for temperature scales. */
  zero: number;
  dimensions: number[];
}

const math = create(all);
math.createUnit({
  M: { definition: '1 mol/L', prefixes: 'short' },
  cal: { definition: '4.184 J', prefixes: 'short' },
  bps: { definition: '1 b/s', prefixes: 'short' },
  var: { definition: '1 W', prefixes: 'short' },
  Bq: { definition: '1 Hz', prefixes: 'short' },
  Da: { definition: '1.66053907e-27 kg', prefixes: 'short' },
  rpm: '1 cycle/minute',
  mph: '1 mi/h',
  ksi: '1000 psi',
});

const MULTIPLIERS = new Map([
  ['k', 1e3],
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
  ['trillion', 1e12],
  ['percent', 1e-2],
  ['cents', 1e-2],
  ['bp', 1e-4],
  ['ppm', 1e-6],
  ['ppb', 1e-9],
]);

type Respelling = [from: RegExp, to: string];

const MATHJS_NAMES: Respelling[] = [
  [/^°(?=[CF]$)/, 'deg'],
  [/^yrs?$/, 'year'],
  [/^hrs$/, 'hour'],
  [/^rev$/, 'cycle'],
  [/^(?:u|amu)$/, 'Da'],
  [/^KB$/, 'kB'],
  [/^Å$/, 'angstrom'],
  [/VA[Rr]$/, 'var'],
];

const ALTERNATE_NAMES: Respelling[] = [
  ...MATHJS_NAMES,
  [/^kB$/, 'KiB'],
  [/^([MGTP])B$/, '$1iB'],
  [/^lbs?$/, 'lbf'],
  [/^years?$/, '365 day'],
  [/^months?$/, '30 day'],
];

function lookUp(word: string, names: Respelling[]): Meaning | undefined {
  const multiplier = MULTIPLIERS.get(word);
  if (multiplier !== undefined) {
    return { prefix: multiplier, si: multiplier, zero: 0, dimensions: [] };
  }
  const [name, count = '1'] = names
    .reduce((text, [from, to]) => text.replace(from, to), word)
    .split(' ')
    .reverse();
  try {
    const unit = math.unit(Number(count), name);
    const zero = math.unit(0, name).toSI().toNumber();
    return {
      prefix: math.unit(1, name).toNumber(unit.units[0].unit.name),
      si: unit.toSI().toNumber() - zero,
      zero,
      dimensions: unit.dimensions,
    };
  } catch {
    // mathjs throws on a word that is not one of its units.
    return undefined;
  }
}

export const usualMeaning = memoize(word => lookUp(word, MATHJS_NAMES));
export const alternateMeaning = memoize(word => lookUp(word, ALTERNATE_NAMES));
