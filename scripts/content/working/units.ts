import { BRACED, pattern } from './patterns';
import type { Reading } from './readings';
import { alternateMeaning, usualMeaning } from './unitNames';

/** `km/h` is km to the power 1 and h to the power -1. */
export type Unit = { word: string; power: number }[];

const NAME = pattern`(?:\\mu ?|° ?(?=\\text\{ ?[CF]\b))?\\text${BRACED}|(?:\\mu ?|[kMm])?\\Omega|° ?[CF]\b`;
const FACTOR = pattern`${NAME}(?:\^\{-?\d+\})?`;
const JOIN = / ?(?:(?:\\cdot|\/) ?)?/;
const PRODUCT = pattern` ?${FACTOR}(?:${JOIN}${FACTOR})* ?`;
const UNIT_FRACTION = pattern`\\frac\{(${PRODUCT})\}\{(${PRODUCT})\}`;
/** Text is a unit only after a value; anywhere else it names a variable. */
const UNIT = pattern`(?<=[\d)\]}|!…°%ij]|\\r(?:angle|floor|ceil))(?: ?/)? ?${FACTOR}(?:${JOIN}(?:${FACTOR}|\(${PRODUCT}\)))*`;
const PART = /([\p{L}°]+)(?:\^(-?\d+))?|[^ ().·-]/gu;

function parseUnit(tex: string): Unit | undefined {
  const text = tex
    .replace(/\\cdot/g, ' ')
    .replace(/\\text|[{}]/g, '')
    .replace(/(?:\\mu|[µμ]) */g, 'u')
    .replace(/(?:\b([kM]) )?(?:\\Omega|Ω)/g, '$1ohm')
    .replace(/° +/g, '°');
  const unit: Unit = [];
  let sign = 1;
  for (const [part, word, power = '1'] of text.matchAll(PART)) {
    if (part === '/' || part === 'per') {
      sign = -1;
    } else if (word) {
      unit.push({ word, power: sign * Number(power) });
    } else {
      return undefined;
    }
  }
  return unit;
}

/** Lifts the units out of a side, leaving `§` in the place of each. */
export function extractUnits(tex: string): { body: string; units: Unit[] } {
  const units: Unit[] = [];
  const body = tex.replace(UNIT_FRACTION, '$1/$2').replace(UNIT, written => {
    const unit = parseUnit(written);
    if (!unit) {
      return written;
    }
    units.push(unit);
    return '§';
  });
  return { body, units };
}

/** What a reading multiplies by for this unit. Unknown words count as 1. */
export function scaleOf(unit: Unit, { units, isAlternate }: Reading): number {
  if (units === 'bare') {
    return 1;
  }
  const meaning = isAlternate ? alternateMeaning : usualMeaning;
  return unit.reduce(
    (scale, { word, power }) => scale * (meaning(word)?.[units] ?? 1) ** power,
    1,
  );
}

/** Kelvins at 0 °C or 0 °F, and 0 for every other unit. */
export function zeroOf(unit: Unit): number {
  const isSimple = unit.length === 1 && unit[0].power === 1;
  return isSimple ? usualMeaning(unit[0].word)?.zero ?? 0 : 0;
}

export function haveSameDimensions(first: Unit, second: Unit): boolean {
  const inverse = second.map(({ word, power }) => ({ word, power: -power }));
  const totals: number[] = [];
  for (const { word, power } of [...first, ...inverse]) {
    usualMeaning(word)?.dimensions.forEach((exponent, index) => {
      totals[index] = (totals[index] ?? 0) + exponent * power;
    });
  }
  return totals.every(total => total === 0);
}

function wordsMissingFrom(other: Unit, unit: Unit): string[] {
  const singular = (word: string): string => word.replace(/(?<=...)s$/, '');
  const present = new Set(other.map(({ word }) => singular(word)));
  return unit
    .map(({ word }) => word)
    .filter(word => !present.has(singular(word)));
}

/** The words that only one of two sides uses. */
export function differingWords(first: Unit[], second: Unit[]): string[] {
  return [
    ...wordsMissingFrom(first.flat(), second.flat()),
    ...wordsMissingFrom(second.flat(), first.flat()),
  ];
}
