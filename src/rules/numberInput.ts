import Fraction from 'fraction.js';

export const MAX_TYPED_LENGTH = 40;
export const MAX_EXPONENT = 99;

export type UnreadableCause =
  | 'empty'
  | 'unfinished'
  | 'tooLong'
  | 'exponentRange'
  | 'zeroDenominator'
  | 'fractionWithPower'
  | 'separators'
  | 'notANumber';

export type NumberReading =
  | { value: Fraction; plain: string }
  | { cause: UnreadableCause };

const POWER = /^(.*?) ?(?:e ?|[x×*·] ?10 ?(?:\^|\*\*) ?)\(?([+-]?\d+)\)?$/i;
const MIXED = /^([+-]?)(\d+) (\d+)\/(\d+)$/;
const UNFINISHED = [
  /^[+-]?[.,]?$/,
  /^[+-]?[\d., ]+(\/[+-]?\.?|e[+-]?)$/i,
  /^(?!0x)[+-]?[\d., ]+[x×*·] ?(10?(\^[+-]?)?)?$/i,
  /^[+-]?\d+ \d{1,2}$/,
];

/** Ways to write a decimal, as whole part and decimals. The first fit wins. */
const DECIMAL_FORMS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
  /^(\d*),(\d*)$/,
];

function tidy(text: string): string {
  return text
    .replace(/[⁺⁻⁰¹²³⁴-⁹]+/g, '^$&')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(/[−‐–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄÷] ?/g, '/')
    .trim()
    .replace(/^([+-]) /, '$1');
}

/** Case is forgiven, except where it tells milli from mega. */
function isUnit(text: string, unit: string): boolean {
  const prefixed = /^[mM][A-ZΩ]/.test(unit);
  return (
    text.toLowerCase() === unit.toLowerCase() &&
    (!prefixed || text[0] === unit[0])
  );
}

function withoutUnit(text: string, unit: string): string {
  if (unit && isUnit(text.slice(-unit.length), unit)) {
    return text.slice(0, -unit.length).trim();
  }
  return unit.startsWith('$')
    ? withoutUnit(text.replace(/^([+-]?)\$ ?/, '$1'), unit.slice(1))
    : text;
}

function plainDecimal(text: string): string | null {
  const digits = text.replace(/^[+-]/, '');
  const parts = DECIMAL_FORMS.map(form => form.exec(digits)).find(Boolean);
  if (!parts || !/\d/.test(digits)) {
    return null;
  }
  const sign = text.startsWith('-') ? '-' : '';
  const whole = parts[1].replace(/\D/g, '') || '0';
  return sign + whole + (parts[2] ? `.${parts[2]}` : '');
}

function scaled(decimal: string, exponent: number): Fraction {
  return new Fraction(decimal).mul(new Fraction(10).pow(exponent));
}

function refusal(text: string): NumberReading {
  return { cause: /^[+-]?[\d., ]+$/.test(text) ? 'separators' : 'notANumber' };
}

function readFraction(text: string): NumberReading {
  const mixed = MIXED.exec(text);
  if (mixed && Number(mixed[3]) < Number(mixed[4])) {
    const plain = text.replace('+', '');
    return { value: new Fraction(plain), plain };
  }
  const sides = text.split('/');
  if (sides.some(side => POWER.test(side))) {
    return { cause: 'fractionWithPower' };
  }
  const [top, bottom] = sides.map(plainDecimal);
  if (sides.length === 2 && bottom && Number(bottom) === 0) {
    return { cause: 'zeroDenominator' };
  }
  if (mixed || sides.length > 2 || !top || !bottom) {
    return refusal(text);
  }
  return { value: new Fraction(top).div(bottom), plain: `${top}/${bottom}` };
}

function readDecimal(text: string): NumberReading {
  const power = POWER.exec(text.replace(/^([+-]?)10\^/, '$11×10^'));
  const decimal = plainDecimal(power ? power[1] : text);
  if (!decimal) {
    return refusal(text);
  }
  const exponent = power ? Number(power[2]) : 0;
  if (Math.abs(exponent) > MAX_EXPONENT) {
    return { cause: 'exponentRange' };
  }
  return {
    value: scaled(decimal, exponent),
    plain: power ? `${decimal}×10^${exponent}` : decimal,
  };
}

/**
 * Reads a number as people type it. `plain` is the same number without
 * grouping or unit, so that the field can show how it was understood.
 */
export function readNumber(typed: string, unit = ''): NumberReading {
  if (typed.trim().length > MAX_TYPED_LENGTH) {
    return { cause: 'tooLong' };
  }
  const text = withoutUnit(tidy(typed), tidy(unit));
  if (text === '') {
    return { cause: 'empty' };
  }
  if (UNFINISHED.some(form => form.test(text))) {
    return { cause: 'unfinished' };
  }
  return text.includes('/') ? readFraction(text) : readDecimal(text);
}

/** The decimal that a number prints as: 0.1 is one tenth exactly. */
export function exactly(value: number): Fraction {
  const [decimal, exponent] = value.toExponential().split('e');
  return scaled(decimal, Number(exponent));
}
