import { real, whole } from '../math';
import {
  clean,
  exponentialDigits,
  fixedDigits,
  minus,
  numeral,
  unrounded,
} from './digits';
import { Formatted, type Place } from './formatted';

const PREFIXES = ['f', 'p', 'n', 'µ', 'm', '', 'k', 'M', 'G', 'T'];
const ORDINAL_RULES = new Intl.PluralRules('en-US', { type: 'ordinal' });
const ORDINAL_ENDINGS: Record<string, string> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

export function fix(x: unknown, decimals?: unknown): Formatted {
  if (decimals === undefined) {
    throw new Error('fix(x, n) needs its decimals; trunc(x) drops a fraction');
  }
  return numeral(fixedDigits(x, decimals));
}

export function sci(x: unknown, figures: unknown = 3): Formatted {
  return numeral(exponentialDigits(x, figures));
}

export function sig(x: unknown, figures: unknown = 3): Formatted {
  const digits = exponentialDigits(x, figures);
  const exponent = Number(digits.split('e')[1]);
  return exponent < -4 || exponent >= 6
    ? numeral(digits)
    : fix(Number(digits), Math.max(0, whole(figures) - 1 - exponent));
}

function grouped(digits: string, symbol: (place: Place) => string): Formatted {
  const value = Number(digits);
  return new Formatted(
    place => {
      const comma = place === 'maths' ? '{,}' : ',';
      const size = digits
        .replace('-', '')
        .replace(/\d+/, units => units.replace(/\B(?=(\d{3})+$)/g, comma));
      return (value < 0 ? minus(place) : '') + symbol(place) + size;
    },
    { value },
  );
}

export function commas(x: unknown, decimals: unknown = 0): Formatted {
  return grouped(fixedDigits(x, decimals), () => '');
}

export function money(x: unknown, decimals: unknown = 2): Formatted {
  return grouped(fixedDigits(x, decimals), place =>
    place === 'code' ? '$' : '\\$',
  );
}

export function pct(x: unknown, decimals?: unknown): Formatted {
  const percent = 100 * real(x);
  const shown =
    decimals === undefined ? unrounded(percent) : fix(percent, decimals);
  return new Formatted(
    place => shown.print(place) + (place === 'maths' ? '\\%' : '%'),
    { value: real(shown) / 100 },
  );
}

function unitTex(unit: string): string {
  return unit
    .replace(/[^µΩ]+/g, '\\text{$&}')
    .replace('µ', '\\mu')
    .replace('Ω', '\\Omega');
}

export function eng(x: unknown, unit = '', figures?: unknown): Formatted {
  // Rounding comes first, as it can carry 999.96 over to the next prefix.
  const [mantissa, exponent] = exponentialDigits(x, figures)
    .split('e')
    .map(Number);
  const none = PREFIXES.indexOf('');
  const index = Math.min(
    Math.max(none + Math.floor(exponent / 3), 0),
    PREFIXES.length - 1,
  );
  const scaled = mantissa * 10 ** (exponent - 3 * (index - none));
  const shown =
    figures === undefined ? unrounded(scaled) : sig(scaled, figures);
  const symbol = PREFIXES[index] + unit.replace(/^(ohm|\\Omega)$/, 'Ω');
  return new Formatted(
    place =>
      shown.print(place) +
      (place === 'maths' ? `\\ ${unitTex(symbol)}` : ` ${symbol}`),
  );
}

function inBase(x: unknown, base: number, width?: unknown): string {
  const value = whole(x);
  if (width === undefined) {
    return value.toString(base).toUpperCase();
  }
  const range = base ** whole(width);
  if (value >= range || value < -range / 2) {
    throw new Error(`${value} does not fit in ${width} digits`);
  }
  const pattern = BigInt(value) + BigInt(value < 0 ? range : 0);
  return pattern.toString(base).toUpperCase().padStart(whole(width), '0');
}

export function bin(x: unknown, width?: unknown): string {
  return inBase(x, 2, width);
}

export function hex(x: unknown, width?: unknown): string {
  return inBase(x, 16, width);
}

function withWords(x: number, words: string): Formatted {
  return new Formatted(
    place =>
      unrounded(x).print(place) +
      (place === 'maths' ? `\\text{${words}}` : words),
  );
}

export function plural(n: unknown, one: string, many = `${one}s`): Formatted {
  return withWords(real(n), ` ${Math.abs(clean(n)) === 1 ? one : many}`);
}

export function ordinal(n: unknown): Formatted {
  const value = whole(n);
  return withWords(value, ORDINAL_ENDINGS[ORDINAL_RULES.select(value)] ?? 'th');
}
