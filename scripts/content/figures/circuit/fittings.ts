import { SIDES } from '../labels';
import { move, opposite, segmentsOf, toward } from '../sketch/geometry';
import { boundsOf } from '../svg';
import type { Point } from '../svg';
import { captions, spotsAround } from './captions';
import { isFedFromAbove } from './connections';
import { normals } from './geometry';
import { combine, disc, HOLLOW, polyline, solid, stamp } from './pen';
import type { Kind, Part, Sheet, Wiring } from './types';

const GROUND = {
  d: 'M-13 0H-4M-4-9V9M0-5.5v11M4-2v4',
  halfLength: 4,
  halfWidth: 9,
};
const RAIL = { d: 'M-9 0H0M0-9V9', halfLength: 1, halfWidth: 9 };
const LOAD = { d: 'M-5-4.5 5 0-5 4.5Z', halfLength: 5, halfWidth: 5 };

function onePin({ points: [terminal] }: Part): Wiring {
  return { pins: { terminal } };
}

/** Every side, starting with the one that faces out of the circuit. */
function sidesFor({ points: [point] }: Part, { parts }: Sheet): Point[] {
  const { left, right } = boundsOf(parts.flatMap(part => part.points));
  const outward = point.x > (left + right) / 2 ? SIDES.right : SIDES.left;
  return [outward, opposite(outward), ...Object.values(SIDES)];
}

const wire: Kind = {
  pointCount: [2, Infinity],
  label: 'none',
  wiring: ({ points }) => ({
    pins: { start: points[0], end: points[points.length - 1] },
    wires: segmentsOf(points),
  }),
  draw: (_, at) => polyline(at),
};

const ground: Kind = {
  pointCount: [1, 1],
  label: 'none',
  wiring: onePin,
  draw: (_, [at]) => {
    const centre = move(at, SIDES.below, 13);
    return combine(stamp(GROUND, centre, SIDES.below), {
      core: boundsOf([centre], 5),
    });
  },
};

const rail: Kind = {
  pointCount: [1, 1],
  wiring: onePin,
  draw: (part, [at], { parts }) => {
    const side = isFedFromAbove(part.points[0], parts)
      ? SIDES.below
      : SIDES.above;
    const bar = move(at, side, 9);
    const spots = [
      { at: bar, side },
      ...spotsAround(bar, 9, [SIDES.right, SIDES.left]),
    ];
    return combine(stamp(RAIL, bar, side), {
      placements: captions(part, spots),
    });
  },
};

const nodeLabel: Kind = {
  pointCount: [1, 1],
  label: 'required',
  wiring: ({ points: [ending] }) => ({ ending }),
  draw: (part, [at], sheet) => ({
    placements: captions(part, spotsAround(at, 2, sidesFor(part, sheet))),
  }),
};

const terminal: Kind = {
  pointCount: [1, 1],
  wiring: nodeLabel.wiring,
  draw: (part, at, sheet) =>
    combine(
      stamp(disc(3), at[0], SIDES.right, HOLLOW),
      nodeLabel.draw(part, at, sheet),
    ),
};

const bus: Kind = {
  pointCount: [2, 2],
  wiring: ({ points }) => ({ edges: segmentsOf(points) }),
  draw: (part, [a, b]) =>
    combine(
      polyline([a, b], { 'stroke-width': 4, 'stroke-linecap': 'square' }),
      {
        placements: captions(part, [
          ...spotsAround(a, 2, [toward(b, a)]),
          ...spotsAround(b, 2, [toward(a, b)]),
        ]),
      },
    ),
};

const load: Kind = {
  pointCount: [2, 2],
  wiring: onePin,
  draw: (part, [a, b]) => {
    const axis = toward(a, b);
    const head = move(b, axis, -LOAD.halfLength);
    return combine(polyline([a, head]), stamp(LOAD, head, axis, solid(part)), {
      placements: captions(
        part,
        spotsAround(head, LOAD.halfLength, [axis, ...normals(axis)]),
      ),
    });
  },
};

export const fittings: Record<string, Kind> = {
  wire,
  ground,
  rail,
  label: nodeLabel,
  terminal,
  bus,
  load,
};
