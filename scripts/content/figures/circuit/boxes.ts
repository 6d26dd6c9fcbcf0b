import { SIDES } from '../labels';
import { between, move, segmentsOf, toward } from '../sketch/geometry';
import { boundsOf } from '../svg';
import type { Point } from '../svg';
import { caption, captions, CENTRED, spotsAround } from './captions';
import { wiringOf } from './connections';
import { isOn } from './geometry';
import { combine, disc, HOLLOW, polyline, stamp } from './pen';
import type { Kind, Part } from './types';

const CLOCK = { d: 'M-4-5 4 0-4 5', halfLength: 4, halfWidth: 5 };

function outlineOf([a, b]: Point[]): Point[] {
  return [a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }, a];
}

const box: Kind = {
  pointCount: [2, 2],
  wiring: ({ points }) => ({ edges: segmentsOf(outlineOf(points)) }),
  draw: (part, [a, b]) => {
    if (a.x === b.x || a.y === b.y) {
      throw new Error('a box takes two opposite corners');
    }
    const centre = between(a, b);
    return combine(polyline(outlineOf([a, b])), {
      core: boundsOf([a, b], -2 * CLOCK.halfLength - 1),
      placements: captions(part, [
        { at: centre, side: CENTRED },
        ...spotsAround(centre, Math.abs(b.y - a.y) / 2, [
          SIDES.above,
          SIDES.below,
        ]),
        ...spotsAround(centre, Math.abs(b.x - a.x) / 2, [
          SIDES.right,
          SIDES.left,
        ]),
      ]),
    });
  },
};

/** The direction from a pin into its box. */
function inwardFrom(point: Point, parts: Part[]): Point {
  for (const owner of parts.filter(part => part.kind === box)) {
    const edge = wiringOf(owner).edges?.find(side => isOn(point, side));
    if (edge) {
      return toward(
        between(...edge),
        between(owner.points[0], owner.points[1]),
      );
    }
  }
  throw new Error('a pin must be on the edge of a box');
}

const pin: Kind = {
  pointCount: [1, 1],
  options: ['clock', 'invert', 'unused'],
  wiring: ({ points, options }) =>
    options.includes('unused')
      ? {}
      : { pins: { pin: points[0] }, isOnBox: true },
  draw: (part, [at], { parts }) => {
    const inward = inwardFrom(part.points[0], parts);
    const depth = part.options.includes('clock') ? CLOCK.halfLength : 0;
    return combine(
      depth ? stamp(CLOCK, move(at, inward, depth), inward) : {},
      part.options.includes('invert')
        ? stamp(disc(3), move(at, inward, -4), inward, HOLLOW)
        : {},
      {
        placements: [
          caption(part, { at: move(at, inward, 2 * depth), side: inward }),
        ],
      },
    );
  },
};

export const boxes: Record<string, Kind> = { box, pin };
