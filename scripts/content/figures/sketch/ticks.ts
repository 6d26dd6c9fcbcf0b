import { fraction } from 'mathjs';
import type { Range } from './expressions';

export interface Tick {
  value: number;
  /** A tick without text is only a grid line. */
  text?: string;
}

const MAX_TICKS = 60;
const SLACK = 1e-9;

export function formatNumber(value: number): string {
  const size = Math.abs(value);
  if (size !== 0 && (size >= 1e6 || size < 1e-4)) {
    const [digits, power] = value.toExponential(6).split('e').map(Number);
    return `${digits}×10^{${power}}`;
  }
  return String(Number(value.toPrecision(10)));
}

/** Writes 1.5 as 3/2, or as 3π/2 with the unit π. */
export function formatFraction(value: number, unit = ''): string {
  const { n, d } = fraction(Number(value.toPrecision(14)));
  const top = Number(n) === 1 && unit ? unit : `${n}${value === 0 ? '' : unit}`;
  return `${value < 0 ? '-' : ''}${top}${Number(d) === 1 ? '' : `/${d}`}`;
}

/** The smallest 1, 2 or 5 times a power of ten that is at least this. */
export function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return (
    power *
    ([1, 2, 5].find(factor => factor * power >= least * (1 - SLACK)) ?? 10)
  );
}

/** The whole numbers k for which k times the step is in the range. */
export function multiplesIn(range: Range, step: number): number[] {
  const first = Math.ceil(Math.min(...range) / step - SLACK);
  const length = Math.floor(Math.max(...range) / step + SLACK) - first + 1;
  if (length > MAX_TICKS) {
    throw new Error(
      `the step gives ${length} ticks, and ${MAX_TICKS} is the most`,
    );
  }
  return Array.from({ length }, (_, index) => first + index);
}

/**
 * A tick at each step along `length` px, numbered as often as fits when a
 * number takes `roomFor` px.
 */
export function evenTicks(
  range: Range,
  step: number,
  length: number,
  format: (value: number) => string,
  roomFor: (text: string) => number,
): Tick[] {
  const multiples = multiplesIn(range, step);
  const spacing = (length * step) / Math.abs(range[1] - range[0]);
  const strides =
    /^[0.]*(5|25)0*$/.test(formatNumber(step)) || format !== formatNumber
      ? [1, 2, 4, 10]
      : [1, 2, 5, 10];
  const stride =
    strides.find(every =>
      multiples.every(
        k => k % every !== 0 || roomFor(format(k * step)) <= every * spacing,
      ),
    ) ?? 20;
  return multiples.map(k => ({
    value: k * step,
    text: k % stride === 0 ? format(k * step) : undefined,
  }));
}
