import type { MathType } from 'mathjs';
import { math, whole } from '../math';
import { holds, integers, type Fn } from './sampling';

export function sumOf(f: Fn, from: unknown, to: unknown): unknown {
  return integers(whole(from), whole(to)).reduce<MathType>(
    (sum, k) => math.add(sum, f(k) as MathType),
    0,
  );
}

export function countOf(test: Fn, from: unknown, to: unknown): number {
  return integers(whole(from), whole(to)).filter(holds(test)).length;
}

/** Applies `f` n times. Its second parameter, if any, counts from 1. */
export function iterate(f: Fn, start: unknown, times: unknown): unknown {
  // A function defined in an expression is typed, and refuses extra arguments.
  const takesStep = 'signatures' in f && 'any,any' in Object(f.signatures);
  return integers(1, whole(times)).reduce(
    (value, step) => (takesStep ? f(value, step) : f(value)),
    start,
  );
}
