import { label, SIDES } from '../labels';
import { between, distance, move, toward } from '../sketch/geometry';
import { palette } from '../svg';
import type { Point } from '../svg';
import {
  allowedSpots,
  caption,
  captions,
  CENTRED,
  flanks,
  spotsAround,
  TEXT_SIZE,
} from './captions';
import { wiringOf } from './connections';
import { isSame, runTogether } from './geometry';
import { stamp } from './pen';
import type { Kind, Part, Placement, Sheet } from './types';

const ARROWHEAD = { d: 'M-4-3.5 4 0-4 3.5Z', halfLength: 4, halfWidth: 4 };
const ARROW = { d: 'M-13 0H6M6-3 13 0 6 3Z', halfLength: 13, halfWidth: 4 };
const LOOP = {
  d: 'M-10 10A14 14 0 1 1 10 10m1.5-6L10 10l6-1',
  halfLength: 14,
  halfWidth: 16,
};

/** The two-terminal part that a mark is centred on. */
function partUnder(
  { points: [a, b] }: Part,
  { parts }: Sheet,
): Part | undefined {
  return parts.find(part => {
    const { span } = wiringOf(part);
    return span && isSame(between(...span), between(a, b));
  });
}

const current: Kind = {
  pointCount: [2, 2],
  color: palette.orange,
  draw: (part, [a, b], sheet) => {
    const axis = toward(a, b);
    const body = partUnder(part, sheet)?.kind.body;
    const isOnWire = sheet.parts
      .flatMap(other => wiringOf(other).wires ?? [])
      .some(wire => runTogether(wire, [part.points[0], part.points[1]]));
    // On a part, the arrow takes the middle of the lead where the current enters.
    const at = between(
      a,
      body ? move(between(a, b), axis, -body.halfLength) : b,
    );
    const sides = flanks(part, sheet);
    const spots = [0, -5, 5, -10].flatMap(slide =>
      spotsAround(move(at, axis, slide), 3, sides),
    );
    const { shapes, ink } = stamp(
      body || isOnWire ? ARROWHEAD : ARROW,
      at,
      axis,
      { fill: part.color },
    );
    return { shapes, ink, placements: captions(part, spots) };
  },
};

const voltage: Kind = {
  pointCount: [2, 2],
  color: palette.blue,
  draw: (part, [a, b], sheet) => {
    const centre = between(a, b);
    const body = partUnder(part, sheet)?.kind.body;
    const reach = body
      ? Math.min(24, distance(a, b) / 2 - 9)
      : distance(a, b) / 2 - 14;
    const signs = (middle: Point): Placement =>
      Object.entries({ '+': reach, '−': -reach }).map(([sign, along]) =>
        label(sign, move(middle, toward(a, b), along), {
          color: part.color,
          size: TEXT_SIZE,
        }),
      );
    const spots = spotsAround(centre, body?.halfWidth ?? 3, [
      ...(body ? [] : [CENTRED]),
      ...flanks(part, sheet),
    ]);
    return {
      placements: allowedSpots(part, spots).map(spot => [
        ...signs(move(centre, spot.side, 14)),
        ...caption(part, spot),
      ]),
    };
  },
};

const mesh: Kind = {
  pointCount: [1, 1],
  options: ['ccw'],
  color: palette.orange,
  draw: (part, [centre]) => {
    const axis = part.options.includes('ccw') ? SIDES.left : SIDES.right;
    const centres = [0, 8, -8, 19].flatMap(y =>
      [0, -8, 8, -16, 16].map(x => move(centre, { x, y })),
    );
    return {
      placements: centres.map(at => [
        ...(stamp(LOOP, at, axis, { stroke: part.color }).shapes ?? []),
        ...caption(part, { at: move(at, SIDES.above), side: CENTRED }),
      ]),
    };
  },
};

const text: Kind = {
  pointCount: [1, 1],
  label: 'required',
  draw: (part, [at]) => ({
    placements: [caption(part, { at, side: part.side ?? CENTRED })],
  }),
};

export const marks: Record<string, Kind> = { current, voltage, mesh, text };
