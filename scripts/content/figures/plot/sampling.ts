import type { Range } from '../sketch/expressions';
import {
  clipSegment,
  distance,
  dotProduct,
  grow,
  move,
  segmentsOf,
  shares,
  toward,
} from '../sketch/geometry';
import type { Bounds, Point } from '../svg';

interface Sample {
  t: number;
  /** Absent where the curve is undefined. */
  at?: Point;
}

const SAMPLES = 480;
const HALVINGS = 30;
/** A step of this many px that survives every halving is a pole or a jump. */
const JUMP = 3;
const TOLERANCE = 0.15;

function gapBetween(a: Sample, b: Sample): number {
  if (a.at && b.at) {
    return distance(a.at, b.at);
  }
  return a.at || b.at ? Infinity : 0;
}

/** The unbroken runs of a curve, in px. */
export function sampleCurve(
  pointAt: (t: number) => Point,
  [from, to]: Range,
): Point[][] {
  const sample = (t: number): Sample => {
    const at = pointAt(t);
    return { t, at: Number.isFinite(at.x + at.y) ? at : undefined };
  };
  // Gives the points after a, up to b, with undefined at a break.
  const refine = (
    a: Sample,
    b: Sample,
    halvings: number,
  ): (Point | undefined)[] => {
    if (gapBetween(a, b) < JUMP) {
      return [b.at];
    }
    if (halvings === 0) {
      return [undefined, b.at];
    }
    const middle = sample((a.t + b.t) / 2);
    return gapBetween(a, middle) > gapBetween(middle, b)
      ? [...refine(a, middle, halvings - 1), b.at]
      : [middle.at, ...refine(middle, b, halvings - 1)];
  };
  const samples = shares(SAMPLES).map(share =>
    sample(from + (to - from) * share),
  );
  const runs: Point[][] = [[]];
  for (const at of samples.flatMap((next, index) =>
    refine(samples[index - 1] ?? next, next, HALVINGS),
  )) {
    if (at) {
      runs[runs.length - 1].push(at);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 1);
}

export function clipRuns(runs: Point[][], box: Bounds): Point[][] {
  const clipped: Point[][] = [];
  for (const ends of runs.flatMap(segmentsOf)) {
    const part = clipSegment(ends, grow(box, 0.01));
    const run = clipped.at(-1);
    if (part && run && distance(run[run.length - 1], part[0]) < 0.01) {
      run.push(part[1]);
    } else if (part) {
      clipped.push(part);
    }
  }
  return clipped;
}

/** Drops the points that the eye would not miss (Douglas–Peucker). */
export function simplify(points: Point[]): Point[] {
  const [first, last] = [points[0], points[points.length - 1]];
  const direction = toward(first, last);
  const length = distance(first, last);
  const errors = points.map(at => {
    const reach = dotProduct(move(at, first, -1), direction);
    return distance(
      at,
      move(first, direction, Math.max(0, Math.min(length, reach))),
    );
  });
  const worst = errors.indexOf(Math.max(...errors));
  return errors[worst] <= TOLERANCE
    ? [first, last]
    : [
        ...simplify(points.slice(0, worst + 1)),
        ...simplify(points.slice(worst)).slice(1),
      ];
}
