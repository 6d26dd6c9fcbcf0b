import { math, real } from '../math';

export type Fn = (...args: unknown[]) => unknown;
export type Curve = (x: number) => number;

/** Of both signs and several sizes, and clear of round numbers. */
export const SAMPLE_POINTS = [
  0.371, -1.233, 2.719, 0.113, -0.417, 1.309, 4.327, -2.843, 0.787, 7.919,
  0.059, -6.131, 11.273,
];

/** A function as a real curve, which is NaN outside its domain. */
export function curveOf(f: Fn): Curve {
  return x => real(f(x));
}

export function holds(test: Fn): (x: unknown) => boolean {
  return x => {
    const result = test(x);
    if (typeof result !== 'boolean') {
      throw new Error(`expected true or false, not ${math.format(result)}`);
    }
    return result;
  };
}

/** Evenly spaced points, with both ends. */
export function grid(lo: unknown, hi: unknown, steps: number): number[] {
  const [from, to] = [real(lo), real(hi)];
  if (!Number.isFinite(to - from) || to < from) {
    throw new Error(`${from} to ${to} is not a finite, rising range`);
  }
  return Array.from({ length: steps + 1 }, (_, step) =>
    step === steps ? to : from + ((to - from) * step) / steps,
  );
}

export function integers(from: number, to: number): number[] {
  if (!(to - from < 2e6)) {
    throw new Error(`${from} to ${to} is too many steps`);
  }
  return Array.from({ length: to - from + 1 }, (_, step) => from + step);
}
