import { real } from '../math';
import { curveOf, grid, integers, type Curve, type Fn } from './sampling';

const GRID_STEPS = 400;
const REFINEMENTS = 100;

function bisect(f: Curve, from: number, to: number): number {
  const startSign = Math.sign(f(from));
  let [lo, hi] = [from, to];
  for (let step = 0; step < REFINEMENTS; step++) {
    const middle = (lo + hi) / 2;
    [lo, hi] = Math.sign(f(middle)) === startSign ? [middle, hi] : [lo, middle];
  }
  return hi;
}

/** The lowest point at which the function crosses zero, or NaN. */
export function root(fn: Fn, lo: unknown, hi: unknown): number {
  const f = curveOf(fn);
  let last = { x: NaN, height: NaN };
  for (const x of grid(lo, hi, GRID_STEPS)) {
    const height = f(x);
    if (height === 0) {
      return x;
    }
    if (Math.sign(height) === -Math.sign(last.height)) {
      const crossing = bisect(f, last.x, x);
      const ends = [height, last.height].filter(Number.isFinite).map(Math.abs);
      // The sign also changes across a pole or a jump.
      if (Math.abs(f(crossing)) <= 1e-6 * Math.max(...ends)) {
        return crossing;
      }
    }
    last = { x, height };
  }
  return NaN;
}

function peakWithin(f: Curve, from: number, to: number): number {
  let [lo, hi] = [from, to];
  for (let step = 0; step < REFINEMENTS; step++) {
    const [left, right] = [lo + (hi - lo) / 3, hi - (hi - lo) / 3];
    [lo, hi] = f(left) < f(right) ? [left, hi] : [lo, right];
  }
  // Rounding flattens a peak, so take the simplest number on the flat.
  const flat = f(lo) - 4 * Number.EPSILON * Math.abs(f(lo));
  const simpler = [0, ...integers(1, 12).map(n => Number(lo.toPrecision(n)))];
  return simpler.find(x => x >= from && x <= to && f(x) >= flat) ?? lo;
}

export function argmax(fn: Fn, lo: unknown, hi: unknown): number {
  const f: Curve = x => {
    const height = curveOf(fn)(x);
    return Number.isNaN(height) ? -Infinity : height;
  };
  const points = grid(lo, hi, GRID_STEPS);
  const heights = points.map(f);
  const top = heights.indexOf(Math.max(...heights));
  const [from, to] = [top - 1, top + 1].map(k => points[k] ?? points[top]);
  return heights[top] === -Infinity ? NaN : peakWithin(f, from, to);
}

export function argmin(f: Fn, lo: unknown, hi: unknown): number {
  return argmax(x => -real(f(x)), lo, hi);
}
