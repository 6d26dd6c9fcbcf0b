import { isComplex, type Complex } from 'mathjs';
import { unformatted } from '../format/formatted';
import { math, real } from '../math';
import { DECIMAL } from '../scope';
import {
  curveOf,
  grid,
  holds,
  integers,
  SAMPLE_POINTS,
  type Fn,
} from './sampling';

export type Scalar = number | Complex;

const NEAR_ZERO = 1e-9;

export function isScalar(value: unknown): value is Scalar {
  return typeof value === 'number' || isComplex(value);
}

export function sizeOf(value: Scalar): number {
  return isComplex(value) ? Math.hypot(value.re, value.im) : Math.abs(value);
}

export function within(a: Scalar, b: Scalar, tolerance: number): boolean {
  const gap = sizeOf(math.subtract(a, b) as Scalar);
  const allowed = tolerance * Math.max(sizeOf(a), sizeOf(b));
  return a === b || (Number.isFinite(gap) && gap <= allowed);
}

export function pairwise(
  a: unknown,
  b: unknown,
  test: (a: unknown, b: unknown) => boolean,
): boolean {
  return (
    Array.isArray(a) &&
    Array.isArray(b) &&
    a.length === b.length &&
    a.every((item, index) => test(item, b[index]))
  );
}

export function near(
  first: unknown,
  second: unknown,
  tolerance: unknown = 1e-6,
): boolean {
  const [a, b] = [first, second].map(unformatted);
  if (Array.isArray(a) && Array.isArray(b)) {
    return pairwise(a, b, (x, y) => near(x, y, tolerance));
  }
  if (!isScalar(a) || !isScalar(b)) {
    throw new Error(
      `near() cannot compare ${math.format(a)} with ${math.format(b)}`,
    );
  }
  return sizeOf(a) === 0 || sizeOf(b) === 0
    ? sizeOf(a) + sizeOf(b) <= NEAR_ZERO
    : within(a, b, real(tolerance));
}

/** `==`. Two lists give one verdict; a list and a value, one for each item. */
export function equal(first: unknown, second: unknown): unknown {
  const [a, b] = [first, second].map(unformatted);
  if (Array.isArray(a)) {
    return Array.isArray(b)
      ? pairwise(a, b, (x, y) => equal(x, y) === true)
      : a.map(item => equal(item, b));
  }
  if (Array.isArray(b) || (typeof b === 'string' && typeof a !== 'string')) {
    return equal(b, a);
  }
  if (typeof a === 'string') {
    // A row's 0011 has become the number 11.
    return a === b || (DECIMAL.test(a) && Number(a) === b);
  }
  return [a, b].every(Number.isSafeInteger)
    ? a === b
    : math.equal(a as Scalar, b as Scalar);
}

export function unequal(a: unknown, b: unknown): unknown {
  const opposite = (verdict: unknown): unknown =>
    Array.isArray(verdict) ? verdict.map(opposite) : !verdict;
  return opposite(equal(a, b));
}

export function everywhere(test: Fn, lo: unknown, hi: unknown): boolean {
  const points = grid(lo, hi, 211);
  const halves = integers(Math.ceil(2 * real(lo)), Math.floor(2 * real(hi)));
  return [...points, ...halves.map(n => n / 2)].every(holds(test));
}

/** Whether two functions agree at the sample points where both are real. */
export function sameFn(f: Fn, g: Fn, lo?: unknown, hi?: unknown): boolean {
  const points = SAMPLE_POINTS.map(x =>
    lo === undefined ? x : real(lo) + (real(hi) - real(lo)) * math.mod(x, 1),
  );
  const samples = points.map(x => [curveOf(f)(x), curveOf(g)(x)]);
  if (samples.filter(pair => pair.some(Number.isFinite)).length < 3) {
    throw new Error('sameFn() found too few real values: give it lo and hi');
  }
  const pairs = samples.filter(pair => pair.every(Number.isFinite));
  if (pairs.length < 3) {
    return false;
  }
  // Where a function has all but died away, a numerical slope is only noise.
  const noise = NEAR_ZERO * math.median(pairs.flat().map(Math.abs));
  return pairs.every(([a, b]) => near(a, b) || Math.abs(a - b) <= noise);
}
