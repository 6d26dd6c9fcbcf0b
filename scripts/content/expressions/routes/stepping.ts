import type { MathType } from 'mathjs';
import { math, real, whole } from '../math';
import { holds, integers, type Fn } from './sampling';

type State = number[];

// mathjs documents solveODE but leaves it out of its types.
const { solveODE } = math as unknown as {
  solveODE(
    f: (t: number, y: State) => State,
    span: number[],
    start: State,
    options: { tol: number; firstStep: number; maxStep: number },
  ): { y: State[] };
};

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

/** y at `t1`, where y' = f(t, y) and y is `y0` at `t0`. */
export function ode(f: Fn, t0: unknown, y0: unknown, t1: unknown): unknown {
  const span = [real(t0), real(t1)];
  const stateOf = (y: unknown): State => [y].flat().map(real);
  const shaped = (y: State): unknown => (Array.isArray(y0) ? y : y[0]);
  const rates = (t: number, y: State): State => stateOf(f(t, shaped(y)));
  const start = stateOf(y0);
  const step = Math.abs(span[1] - span[0]) / 16;
  if (step === 0) {
    return y0;
  }
  const solve = (tol: number): State[] =>
    solveODE(rates, span, start, { tol, firstStep: step, maxStep: step }).y;
  const sizeOf = (states: State[]): number =>
    Math.max(...states.flat().map(Math.abs)) || 1;
  // The solver's tolerance is absolute, so a rough pass finds the scale.
  const path = solve(1e-11 * sizeOf(solve(1e-4 * sizeOf([start]))));
  return shaped(path[path.length - 1]);
}
