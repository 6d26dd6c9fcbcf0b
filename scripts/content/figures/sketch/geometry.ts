import type { Bounds, Point } from '../svg';

export type Segment = [Point, Point];

export const ORIGIN: Point = { x: 0, y: 0 };

export function move(from: Point, direction: Point, amount = 1): Point {
  return { x: from.x + direction.x * amount, y: from.y + direction.y * amount };
}

export function opposite(direction: Point): Point {
  return move(ORIGIN, direction, -1);
}

export function between(a: Point, b: Point, share = 0.5): Point {
  return move(a, move(b, a, -1), share);
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function dotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

/** A unit direction, or zero between equal points. */
export function toward(from: Point, to: Point): Point {
  return move(ORIGIN, move(to, from, -1), 1 / (distance(from, to) || 1));
}

/** A quarter turn counterclockwise on the page. */
export function leftOf(direction: Point): Point {
  return { x: direction.y, y: -direction.x };
}

/** The page direction that is so many degrees counterclockwise from east. */
export function heading(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.cos(radians), y: -Math.sin(radians) };
}

export function degreesOf(direction: Point): number {
  return (Math.atan2(-direction.y, direction.x) * 180) / Math.PI;
}

/** Converts a direction between the page (y down) and the author (y up). */
export function flip({ x, y }: Point): Point {
  return { x, y: -y };
}

/** The shares 0 to 1 that cut a whole into equal parts. */
export function shares(parts: number): number[] {
  const count = Math.max(1, Math.round(parts));
  return Array.from({ length: count + 1 }, (_, index) => index / count);
}

/** Points about `spacing` px apart from end to end, and never more than a figure holds. */
export function spacedAlong(ends: Segment, spacing: number): Point[] {
  return shares(Math.min(60, distance(...ends) / spacing)).map(share =>
    between(...ends, share),
  );
}

export function segmentsOf(points: Point[]): Segment[] {
  return points.slice(1).map((point, index) => [points[index], point]);
}

export function edgesOf(corners: Point[]): Segment[] {
  return segmentsOf([...corners, corners[0]]);
}

/** The place and direction at a share of the way along some runs of points. */
export function along(
  runs: Point[][],
  share: number,
): { at: Point; direction: Point } {
  const segments = runs
    .flatMap(segmentsOf)
    .filter(ends => distance(...ends) > 0);
  let left = share * segments.reduce((sum, ends) => sum + distance(...ends), 0);
  for (const ends of segments) {
    const length = distance(...ends);
    if (left <= length || ends === segments.at(-1)) {
      return {
        at: between(...ends, left / length),
        direction: toward(...ends),
      };
    }
    left -= length;
  }
  throw new Error('the points must differ');
}

/** A point well inside a polygon: half way up it, above its centroid. */
export function middleOf(corners: Point[]): Point {
  const edges = edgesOf(corners);
  const x =
    edges.reduce(
      (sum, [a, b]) => sum + (a.x + b.x) * dotProduct(a, leftOf(b)),
      0,
    ) /
    (6 * signedArea(corners));
  const [top, bottom] = edges
    .filter(([a, b]) => a.x <= x !== b.x <= x)
    .map(([a, b]) => between(a, b, (x - a.x) / (b.x - a.x)).y)
    .sort((a, b) => a - b);
  return bottom === undefined ? corners[0] : { x, y: (top + bottom) / 2 };
}

/** Positive when the corners run clockwise on the page. */
export function signedArea(corners: Point[]): number {
  return edgesOf(corners).reduce(
    (sum, [a, b]) => sum + dotProduct(a, leftOf(b)) / 2,
    0,
  );
}

export function grow(box: Bounds, margin: number): Bounds {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

export function clampTo(box: Bounds, { x, y }: Point): Point {
  return {
    x: Math.min(box.right, Math.max(box.left, x)),
    y: Math.min(box.bottom, Math.max(box.top, y)),
  };
}

/** The part of a segment that is inside a box (Liang–Barsky). */
export function clipSegment([a, b]: Segment, box: Bounds): Segment | undefined {
  let enter = 0;
  let leave = 1;
  for (const [speed, room] of [
    [a.x - b.x, a.x - box.left],
    [b.x - a.x, box.right - a.x],
    [a.y - b.y, a.y - box.top],
    [b.y - a.y, box.bottom - a.y],
  ]) {
    if (speed < 0) {
      enter = Math.max(enter, room / speed);
    } else if (speed > 0) {
      leave = Math.min(leave, room / speed);
    } else if (room < 0) {
      return undefined;
    }
  }
  return enter < leave
    ? [between(a, b, enter), between(a, b, leave)]
    : undefined;
}
