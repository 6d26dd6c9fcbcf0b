import {
  DEGREE,
  evaluateInDegrees,
  evaluateInRadians,
  type Value,
} from './evaluate';
import { memoize } from './memoize';
import { isArithmetic, spellOut } from './notation';
import { COMMA_GROUPED, NUMBER, has, pattern } from './patterns';
import type { Reading } from './readings';
import { extractUnits, scaleOf, zeroOf, type Unit } from './units';

/** A side of a relation that holds no free symbol. */
export interface Side {
  tex: string;
  /** The TeX with `§` in the place of each unit. */
  body: string;
  units: Unit[];
  /** One number; a finished complex number, vector or matrix; or arithmetic. */
  form: 'number' | 'compound' | 'working';
}

const LONGEST_SIDE = 1000;

const SIGNED = pattern` ?(?:[-+] ?)?${NUMBER} ?`;
const ONE_NUMBER = pattern`^(${SIGNED})(°|\\%)?§?$`;
const COMPOUND = pattern`^\(?(?:${SIGNED}?[-+]? ?(?:[ij]${SIGNED}|${SIGNED}?[ij])|${SIGNED}§? ?\\(?:angle|pm) ?[({]?${SIGNED}°?[)}]?°?|(?:\\langle|\[|\\begin\{[pb]matrix\})?${SIGNED}(?:(?:,|&|\\cr)${SIGNED})+(?:\\rangle|\]|\\end\{[pb]matrix\})?)\)?§?$`;
const THOUSANDS = pattern`${COMMA_GROUPED}`;
const THOUSANDS_OUTSIDE_TUPLES = pattern`(?<!(?:[([,]|\\langle) ?-?(?!\d+,0))${COMMA_GROUPED}`;
const LABEL = /^\\text\{[^{}]*(?:: ?\}|\}[ \d]*:) ?| \(\\text\{[^{}]*\}\)$/g;
const TRIGONOMETRY = /sin|cos|tan|sec|csc|cot/;

function ungrouped(body: string, numbers: RegExp): string {
  return body.replace(numbers, number => number.replaceAll(',', ''));
}

function formOf(body: string): Side['form'] {
  if (has(body, ONE_NUMBER)) {
    return 'number';
  }
  return has(body, COMPOUND) ? 'compound' : 'working';
}

/** Reads a tidied side, unless it is symbolic or in another notation. */
export const readSide = memoize((tex): Side | undefined => {
  if (tex.length > LONGEST_SIDE) {
    return undefined;
  }
  const { body, units } = extractUnits(
    ungrouped(tex.replace(LABEL, ''), THOUSANDS_OUTSIDE_TUPLES),
  );
  return isArithmetic(body)
    ? { tex, body, units, form: formOf(body) }
    : undefined;
});

function degreeIn(reading: Reading): number {
  return reading.isAlternate ? 1 : DEGREE;
}

/** Half of all sides are one number, which needs no engine. */
function numberValue({ body, units }: Side, reading: Reading): Value {
  const [[, digits, mark]] = body.matchAll(ONE_NUMBER);
  const unit = units.flat();
  const number = Number(digits.replace(/\\.*\{/, 'e').replace(/[ }…]/g, ''));
  const markScale = { '°': degreeIn(reading), '\\%': 0.01 }[mark] ?? 1;
  const isAbsolute = reading.units === 'si' && !reading.isAlternate;
  const zero = isAbsolute ? zeroOf(unit) : 0;
  return [number * markScale * scaleOf(unit, reading) + zero, 0];
}

function times(factor: number): string {
  return factor === 1 ? ' ' : `(${factor})`;
}

export function valueOf(side: Side, reading: Reading): Value | undefined {
  if (side.form === 'number') {
    return numberValue(side, reading);
  }
  const scales = side.units.map(unit => scaleOf(unit, reading));
  const body = reading.isAlternate
    ? side.body.replace(/^([^§]*)§$/, '($1)§')
    : ungrouped(side.body, THOUSANDS);
  const tex = spellOut(body)
    .replace(/§/g, () => times(scales.shift() ?? 1))
    .replace(/°/g, times(degreeIn(reading)));
  const evaluate =
    reading.isAlternate && TRIGONOMETRY.test(tex)
      ? evaluateInDegrees
      : evaluateInRadians;
  const branches = ['-', '+'].map(sign => tex.replace('\\pm', sign));
  return evaluate(tex.includes('\\pm') ? `(${branches.join(',')})` : tex);
}
