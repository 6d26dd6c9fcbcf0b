import { real } from '../math';
import { curveOf, grid, integers, type Curve, type Fn } from './sampling';

interface Panel {
  from: number;
  to: number;
  area: number;
  /** The area with every part counted as positive. */
  mass: number;
  error: number;
}

const ORDER = 32;
const MAX_PANELS = 600;
const TOLERANCE = 1e-10;
const LOOSEST_TOLERANCE = 1e-7;
/** How far the substitution of `improper` may go: 5 spans 1e-50 to 1e50. */
const REACHES = grid(1, 5, 32).reverse();

function total<Item>(
  items: Item[],
  amount: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + amount(item, index), 0);
}

// Clenshaw-Curtis samples a panel's ends, so no kink or jump can hide there.
function weights(order: number): number[] {
  return integers(0, order).map(node => {
    const series = total(
      integers(1, order / 2),
      k =>
        ((2 * k === order ? 1 : 2) / (4 * k * k - 1)) *
        Math.cos((2 * k * node * Math.PI) / order),
    );
    return ((node % order === 0 ? 0.5 : 1) * (1 - series)) / order;
  });
}

const NODES = grid(0, Math.PI, ORDER).map(angle => (1 - Math.cos(angle)) / 2);
const FINE = weights(ORDER);
const COARSE = weights(ORDER / 2);

function panelOf(f: Curve, from: number, to: number): Panel {
  const width = to - from;
  const heights = NODES.map(node => {
    const height = f(from + width * node);
    // Steps over a hole, such as that of sin(x) / x.
    return Number.isNaN(height) ? f(from + width * (node + 1e-9)) : height;
  });
  const area = width * total(FINE, (w, k) => w * heights[k]);
  const mass = width * total(FINE, (w, k) => w * Math.abs(heights[k]));
  const rough = width * total(COARSE, (w, k) => w * heights[2 * k]);
  return { from, to, area, mass, error: Math.abs(area - rough) };
}

/** Halves the worst panel until the whole is accurate, bar `leftOut`. */
function refine(f: Curve, edges: number[], leftOut = 0): number {
  const panels = edges.slice(1).map((to, k) => panelOf(f, edges[k], to));
  const overall = (key: keyof Panel): number => total(panels, p => p[key]);
  while (
    panels.length < MAX_PANELS &&
    overall('error') > TOLERANCE * overall('mass')
  ) {
    const [{ from, to }] = panels.sort((a, b) => b.error - a.error);
    const middle = (from + to) / 2;
    panels.splice(0, 1, panelOf(f, from, middle), panelOf(f, middle, to));
  }
  const [area, mass] = [overall('area'), overall('mass')];
  const doubt = overall('error') + leftOut;
  if (!Number.isFinite(area) || !(doubt <= LOOSEST_TOLERANCE * mass)) {
    return NaN;
  }
  return Math.abs(area) <= TOLERANCE * mass ? 0 : area;
}

/** A double-exponential substitution flattens singular and infinite ends. */
function improper(f: Curve, from: number, to: number): number {
  const flattened: Curve = t => {
    const u = Math.exp((Math.PI / 2) * Math.sinh(t));
    const [x, stretch] =
      to === Infinity
        ? [from + u, 1]
        : [from + ((to - from) * u) / (1 + u), (to - from) / (1 + u) ** 2];
    const height = x > from && x < to ? f(x) : 0;
    return height * stretch * u * (Math.PI / 2) * Math.cosh(t);
  };
  // Far out, a vanishing integrand often overflows or divides by zero.
  const [start, end] = [-1, 1].map(
    side =>
      side * (REACHES.find(t => Number.isFinite(flattened(side * t))) ?? 1),
  );
  const tails = Math.abs(flattened(start)) + Math.abs(flattened(end));
  return refine(flattened, grid(start, end, 16), tails);
}

function areaUnder(f: Curve, from: number, to: number): number {
  if (Number.isNaN(from) || Number.isNaN(to)) {
    return NaN;
  }
  if (from >= to) {
    return from === to ? 0 : -areaUnder(f, to, from);
  }
  if (from === -Infinity) {
    const split = Math.min(to, 0);
    return areaUnder(x => f(-x), -split, Infinity) + areaUnder(f, split, to);
  }
  return to < Infinity && Number.isFinite(f(from) + f(to))
    ? refine(f, [from, to])
    : improper(f, from, to);
}

/** NaN where the integral diverges. */
export function integrate(f: Fn, from: unknown, to: unknown): number {
  return areaUnder(curveOf(f), real(from), real(to));
}
