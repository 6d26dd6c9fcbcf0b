import { atLine } from '../lines';
import { toward } from '../sketch/geometry';
import type { Segment } from '../sketch/geometry';
import type { Point } from '../svg';
import { distinct, isOn, isSame, runTogether } from './geometry';
import type { Part, Wiring } from './types';

export function refuse(part: Part, reason: string): never {
  return atLine(part.line, () => {
    throw new Error(reason);
  });
}

export function wiringOf(part: Part): Wiring {
  return part.kind.wiring?.(part) ?? {};
}

function runsOf({ wires = [], span }: Wiring): Segment[] {
  return span ? [span] : wires;
}

/** The directions in which segments leave a point. */
function exitsOf(segments: Segment[], point: Point): Point[] {
  return segments
    .filter(segment => isOn(point, segment))
    .flat()
    .filter(end => !isSame(end, point))
    .map(end => toward(point, end));
}

function branchesAt(point: Point, { wires, pins = {} }: Wiring): number {
  return (
    wires
      ? exitsOf(wires, point)
      : Object.values(pins).filter(pin => isSame(pin, point))
  ).length;
}

function isOnEdge(point: Point, { edges = [] }: Wiring): boolean {
  return edges.some(edge => isOn(point, edge));
}

function accepts(point: Point, wiring: Wiring): boolean {
  return (
    branchesAt(point, wiring) > 0 ||
    isOnEdge(point, wiring) ||
    (wiring.ending !== undefined && isSame(wiring.ending, point))
  );
}

/** Whether something that is connected at a point lies directly above it. */
export function isFedFromAbove(point: Point, parts: Part[]): boolean {
  return parts
    .map(wiringOf)
    .some(wiring =>
      wiring.wires
        ? exitsOf(wiring.wires, point).some(exit => exit.y < 0)
        : branchesAt(point, wiring) > 0 &&
          Object.values(wiring.pins ?? {}).some(
            pin => pin.x === point.x && pin.y < point.y,
          ),
    );
}

/** The grid points where three or more conductors meet. */
export function junctionsOf(parts: Part[]): Point[] {
  const wirings = parts.map(wiringOf);
  const corners = wirings.flatMap(({ pins = {}, wires = [] }) => [
    ...Object.values(pins),
    ...wires.flat(),
  ]);
  return distinct(corners).filter(
    point =>
      !wirings.some(wiring => isOnEdge(point, wiring)) &&
      wirings.reduce((sum, wiring) => sum + branchesAt(point, wiring), 0) > 2,
  );
}

/** Refuses loose ends, and anything that would look connected when it is not. */
export function checkConnections(parts: Part[]): void {
  const wired = parts.map(part => ({ part, wiring: wiringOf(part) }));
  for (const { part, wiring } of wired) {
    const others = wired.filter(other => other.part !== part);
    const overlapped = others.find(other =>
      runsOf(other.wiring).some(a =>
        runsOf(wiring).some(b => runTogether(a, b)),
      ),
    );
    if (overlapped) {
      refuse(part, `it lies on top of line ${overlapped.part.line.number}`);
    }
    const ends = wiring.ending ? { point: wiring.ending } : wiring.pins ?? {};
    for (const [name, point] of Object.entries(ends)) {
      const where = `its ${name} at ${point.x},${point.y}`;
      const crossed = others.find(
        ({ wiring: other }) =>
          other.span && isOn(point, other.span) && !accepts(point, other),
      );
      if (crossed) {
        refuse(
          part,
          `${where} is inside the part on line ${crossed.part.line.number}`,
        );
      }
      const meets = wiring.isOnBox ? branchesAt : accepts;
      const closesLoop = branchesAt(point, wiring) > 1;
      if (!closesLoop && !others.some(other => meets(point, other.wiring))) {
        refuse(part, `${where} is connected to nothing`);
      }
    }
  }
}
