import { math, real, whole } from '../math';
import { near } from './compare';
import { curveOf, integers, type Curve, type Fn } from './sampling';

interface Estimate {
  value: number;
  /** Differences smaller than this mean nothing. */
  noise: number;
}

const DEPTH = 4;
const TOLERANCE = 1e-10;
/** How many tolerances out a result may be when no better one comes. */
const SLACK = 1e4;
/** Not round numbers, so that steps do not fall in with a period. */
const FIRST_STEP = Math.SQRT1_2;
const APPROACH = 1.93;
const SIDES: Record<string, number> = { left: -1, right: 1, '-1': -1, '1': 1 };

/**
 * Richardson extrapolation of estimates whose leading error falls by `ratio`
 * from each to the next. NaN if they do not settle.
 */
function settle(estimates: Iterable<Estimate>, ratio: number): number {
  let previous: number[] = [];
  let best = { value: NaN, error: Infinity };
  for (const { value: raw, noise } of estimates) {
    const row = [raw];
    previous.slice(0, DEPTH).forEach((coarser, k) => {
      row.push(row[k] + (row[k] - coarser) / (ratio ** (k + 1) - 1));
    });
    // Two gaps, since an oscillating function can close either one by chance.
    const error = Math.max(
      Math.abs(row[DEPTH] - previous[DEPTH]),
      Math.abs(row[DEPTH] - previous[DEPTH - 1]),
    );
    const size = Math.abs(row[DEPTH]);
    const tolerance = TOLERANCE * size + noise;
    previous = row;
    const improves = error < best.error && error <= SLACK * tolerance;
    if (improves) {
      best = { value: size <= 10 * error + noise ? 0 : row[DEPTH], error };
    }
    // Once the error grows again, rounding has taken over.
    if ((improves && error <= tolerance) || error > 50 * best.error) {
      break;
    }
  }
  return best.value;
}

function* differences(f: Curve, x: number, order: number): Iterable<Estimate> {
  const factors = integers(0, order).map(
    k => (-1) ** k * math.combinations(order, k),
  );
  const smallest = Math.max(1e-10 * Math.abs(x), 1e-24);
  let h = (FIRST_STEP * Math.max(Math.abs(x), 1)) / (order === 1 ? 16 : 1);
  const sizes: number[] = [];
  for (; h > smallest; h /= 2) {
    const terms = factors.map((c, k) => c * f(x + (order / 2 - k) * h));
    sizes.push(Math.max(...terms.map(Math.abs)));
    yield {
      value: terms.reduce((sum, term) => sum + term) / h ** order,
      noise: (2e-15 * Math.max(...sizes.slice(-DEPTH - 2))) / h ** order,
    };
  }
}

/** The derivative by central differences: NaN outside the domain. */
export function slope(f: Fn, x: unknown, order: unknown = 1): number {
  return settle(differences(curveOf(f), real(x), whole(order)), 4);
}

/** Points that close in on `x` from one side. */
function approach(x: number, side: number): number[] {
  if (!Number.isFinite(x)) {
    return integers(4, 200).map(k => Math.sign(x) * FIRST_STEP * APPROACH ** k);
  }
  const gap = side * FIRST_STEP * (Math.abs(x) || 1);
  return integers(0, x === 0 ? 200 : 47).map(k => x + gap / APPROACH ** k);
}

/** Where heights that would not extrapolate are heading. */
function trend(heights: number[]): number {
  const last = heights.filter(Number.isFinite).slice(-6);
  const rises = last.slice(1).map((height, k) => height - last[k]);
  const [end, lastRise] = [last[last.length - 1], rises[rises.length - 1]];
  if (Math.abs(lastRise) <= TOLERANCE * Math.max(...last.map(Math.abs))) {
    return end;
  }
  const keepsGrowing =
    rises.length > 1 &&
    rises.slice(1).every((rise, k) => rise / rises[k] > 0.98);
  if (keepsGrowing) {
    return Math.sign(lastRise) === Math.sign(end) ? end * Infinity : 0;
  }
  return NaN;
}

function oneSided(f: Curve, x: number, side: number): number {
  const heights = approach(x, side).map(f);
  const scale = Math.min(Math.abs(heights.find(Number.isFinite) ?? 0), 1);
  const estimates = heights.map(value => ({ value, noise: TOLERANCE * scale }));
  const settled = settle(estimates, APPROACH);
  return Number.isNaN(settled) ? trend(heights) : settled;
}

/** ±Infinity where the function grows without bound, NaN where it has no limit. */
export function limit(f: Fn, at: unknown, side?: unknown): number {
  const from = (sign: number): number => oneSided(curveOf(f), real(at), sign);
  if (side === undefined) {
    const [left, right] = [from(-1), from(1)];
    return near(left, right, 1e-5) ? (left + right) / 2 : NaN;
  }
  if (!(String(side) in SIDES)) {
    throw new Error('the side of a limit is "left" (or -1) or "right" (or 1)');
  }
  return from(SIDES[String(side)]);
}
