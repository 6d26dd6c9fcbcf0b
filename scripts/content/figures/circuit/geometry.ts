import { distance, leftOf, opposite } from '../sketch/geometry';
import type { Segment } from '../sketch/geometry';
import type { Bounds, Point } from '../svg';

const EPSILON = 1e-6;

export function stretch(point: Point, factor: Point): Point {
  return { x: point.x * factor.x, y: point.y * factor.y };
}

/** The two directions at right angles to one. */
export function normals(direction: Point): Point[] {
  return [leftOf(direction), opposite(leftOf(direction))];
}

export function isSame(a: Point, b: Point): boolean {
  return distance(a, b) < EPSILON;
}

export function isOn(point: Point, [a, b]: Segment): boolean {
  return distance(a, point) + distance(point, b) - distance(a, b) < EPSILON;
}

export function distinct(points: Point[]): Point[] {
  return points.filter(
    (point, index) => points.findIndex(other => isSame(other, point)) === index,
  );
}

/** Whether two segments share more than a point. */
export function runTogether(a: Segment, b: Segment): boolean {
  return (
    distinct([...a, ...b].filter(end => isOn(end, a) && isOn(end, b))).length >
    1
  );
}

export function isInside({ x, y }: Point, box: Bounds, margin = 0): boolean {
  return (
    x > box.left - margin &&
    x < box.right + margin &&
    y > box.top - margin &&
    y < box.bottom + margin
  );
}
