import { real } from '../math';
import type { Fn } from './sampling';

type State = number[];
type Rates = (t: number, y: State) => State;

// Relative, since the absolute tolerance of mathjs's solveODE loses tiny values.
const TOLERANCE = 1e-11;
const MAX_STEPS = 100_000;
/** As shares of the whole span. The shortest step may cross a jump. */
const LONGEST_STEP = 1 / 50;
const SHORTEST_STEP = 1e-12;

function rungeKutta(rates: Rates, t: number, y: State, h: number): State {
  const ahead = (slopes: State, share: number): State =>
    rates(
      t + share * h,
      y.map((value, n) => value + share * h * slopes[n]),
    );
  const a = rates(t, y);
  const b = ahead(a, 0.5);
  const c = ahead(b, 0.5);
  const d = ahead(c, 1);
  return y.map(
    (value, n) => value + (h * (a[n] + 2 * (b[n] + c[n]) + d[n])) / 6,
  );
}

/** Goes from t = 0 to 1, taking a step when two half steps agree with it. */
function solve(rates: Rates, start: State): State {
  let [t, y, step] = [0, start, LONGEST_STEP];
  for (let count = 0; count < MAX_STEPS && y.every(Number.isFinite); count++) {
    const h = Math.min(step, 1 - t);
    if (h <= 0) {
      return y;
    }
    const rough = rungeKutta(rates, t, y, h);
    const halfway = rungeKutta(rates, t, y, h / 2);
    const fine = rungeKutta(rates, t + h / 2, halfway, h / 2);
    const error = Math.hypot(...fine.map((value, n) => value - rough[n]));
    if (error <= TOLERANCE * Math.hypot(...y) || h <= SHORTEST_STEP) {
      [t, y, step] = [t + h, fine, Math.min(1.25 * h, LONGEST_STEP)];
    } else {
      step = h / 2;
    }
  }
  return y.map(() => NaN);
}

/** y at `t1`, where y' = f(t, y) and y is `y0` at `t0`. NaN if it blows up. */
export function ode(f: Fn, t0: unknown, y0: unknown, t1: unknown): unknown {
  const span = real(t1) - real(t0);
  const stateOf = (y: unknown): State => [y].flat().map(real);
  const shaped = (y: State): unknown => (Array.isArray(y0) ? y : y[0]);
  const rates: Rates = (share, y) =>
    stateOf(f(real(t0) + share * span, shaped(y))).map(rate => rate * span);
  return shaped(solve(rates, stateOf(y0)));
}
