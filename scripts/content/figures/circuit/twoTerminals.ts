import { label, SIDES } from '../labels';
import { between, distance, move, toward } from '../sketch/geometry';
import { boundsOf } from '../svg';
import type { Point } from '../svg';
import { captions, flanks, spotsAround, TEXT_SIZE } from './captions';
import { circle, combine, disc, HOLLOW, polyline, solid, stamp } from './pen';
import type { Drawing, Glyph, Kind, Part } from './types';

/** The body of a part, with its second point towards +x. */
interface Body extends Glyph {
  /** Path data that is filled in. */
  filled?: string;
  /** Path data that stays level however the part turns. */
  level?: string;
  /** Upright characters, by their distance along the part. */
  letters?: Record<string, number>;
}

/** The shortest lead in px. Height is cheaper than width on a phone. */
const LEAD = { x: 9, y: 22 };

const ROUND = disc(14);
const DIAMOND = { d: 'M-18 0 0-15 18 0 0 15Z', halfLength: 18, halfWidth: 15 };
const ARROW = 'M-8 0H2M8 0 2-3V3Z';
const SIGNS = { '+': 6, '−': -6 };
const ZIGZAG = 'M-15 0l2.5-6 5 12 5-12 5 12 5-12 5 12 2.5-6';
const DIODE = {
  d: 'M7-8V8',
  filled: 'M-7-7 6 0-7 7Z',
  halfLength: 7,
  halfWidth: 8,
};
const CONTACTS = circle(-12, 2.5) + circle(12, 2.5);

function lettered(letter: string): Body {
  return { ...ROUND, letters: { [letter]: 0 } };
}

const BODIES: Record<string, Body> = {
  R: { d: ZIGZAG, halfLength: 15, halfWidth: 6 },
  rheostat: {
    d: `${ZIGZAG}M-11 12 11-12m-5 1 5-1-1 5`,
    halfLength: 15,
    halfWidth: 12,
  },
  C: { d: 'M-3.5-11v22m7 0v-22', halfLength: 3.5, halfWidth: 11 },
  L: { d: `M-18 0${'c0-10 9-10 9 0'.repeat(4)}`, halfLength: 18, halfWidth: 7 },
  Z: { d: 'M-16-7h32v14h-32Z', halfLength: 16, halfWidth: 7 },
  V: { ...ROUND, letters: SIGNS },
  AC: { ...ROUND, d: `${ROUND.d}M18-14v6m-3-3h6`, level: 'M-8 0q4-10 8 0t8 0' },
  battery: {
    d: 'M-9-6V6M-3-12V12M3-6V6M9-12V12M16-14v6m-3-3h6',
    halfLength: 9,
    halfWidth: 12,
  },
  I: { ...ROUND, filled: ARROW },
  depV: { ...DIAMOND, letters: SIGNS },
  depI: { ...DIAMOND, filled: ARROW },
  D: DIODE,
  zener: { ...DIODE, d: 'M3-10 7-7V7l4 3', halfWidth: 10 },
  LED: {
    ...DIODE,
    d: `${DIODE.d}M-3-11l6-7m-4 1 4-1v4M4-11l6-7m-4 1 4-1v4`,
    halfWidth: 17,
  },
  SCR: { ...DIODE, d: `${DIODE.d}M7-2l7-7v-5`, halfWidth: 13 },
  lamp: { ...disc(12), d: `${circle(0, 12)}M-8.5-8.5l17 17m0-17-17 17` },
  switch: { d: `${CONTACTS}M-10-1.5 10-12`, halfLength: 14.5, halfWidth: 11 },
  'switch-closed': {
    d: `${CONTACTS}M-10-1 14-3.5`,
    halfLength: 14.5,
    halfWidth: 5,
  },
  fuse: { d: 'M-13-5h26v10h-26ZM-13 0h26', halfLength: 13, halfWidth: 5 },
  ammeter: lettered('A'),
  voltmeter: lettered('V'),
  wattmeter: lettered('W'),
  xfmr: { d: circle(-7, 11) + circle(7, 11), halfLength: 18, halfWidth: 11 },
  breaker: { d: 'M-6-6H6V6H-6Z', halfLength: 6, halfWidth: 6 },
};

function drawBody(body: Body, part: Part, centre: Point, axis: Point): Drawing {
  const letters = Object.entries(body.letters ?? {}).map(([letter, along]) =>
    label(letter, move(centre, axis, along), {
      size: TEXT_SIZE,
      color: part.color,
    }),
  );
  return combine(
    stamp(body, centre, axis, part.points.length === 1 ? HOLLOW : {}),
    body.filled
      ? stamp({ ...body, d: body.filled }, centre, axis, solid(part))
      : {},
    body.level ? stamp({ ...body, d: body.level }, centre, SIDES.right) : {},
    { shapes: letters },
  );
}

function twoTerminal(body: Body): Kind {
  return {
    pointCount: [2, 2],
    body,
    wiring: ({ points: [a, b] }) => ({
      pins: { 'first end': a, 'second end': b },
      span: [a, b],
    }),
    minPitch: ({ points: [a, b] }) => {
      const along = (axis: keyof Point): number =>
        a[axis] === b[axis]
          ? 0
          : (2 * (body.halfLength + LEAD[axis] * Math.min(1, distance(a, b)))) /
            distance(a, b);
      return { x: along('x'), y: along('y') };
    },
    draw: (part, [a, b], sheet) => {
      const centre = between(a, b);
      const axis = toward(a, b);
      const sides = flanks(part, sheet);
      const spots = [0, -10, 10, -16, 16].flatMap(slide =>
        spotsAround(move(centre, axis, slide), body.halfWidth, sides),
      );
      return combine(
        polyline([a, move(centre, axis, -body.halfLength)]),
        polyline([move(centre, axis, body.halfLength), b]),
        drawBody(body, part, centre, axis),
        {
          core: boundsOf(
            [centre],
            Math.min(body.halfLength, body.halfWidth) + 2,
          ),
          placements: captions(part, spots),
        },
      );
    },
  };
}

/** Sits between two points in a circuit, and on one point in a one-line diagram. */
function machine(body: Body): Kind {
  const inline = twoTerminal(body);
  const sides = [SIDES.above, SIDES.below, SIDES.right, SIDES.left];
  return {
    pointCount: [1, 2],
    body,
    wiring: part =>
      (part.points.length === 2 && inline.wiring?.(part)) || {
        pins: { terminal: part.points[0] },
      },
    minPitch: part =>
      (part.points.length === 2 && inline.minPitch?.(part)) || { x: 0, y: 0 },
    draw: (part, at, sheet) =>
      at.length === 2
        ? inline.draw(part, at, sheet)
        : combine(drawBody(body, part, at[0], SIDES.right), {
            placements: captions(
              part,
              spotsAround(at[0], body.halfWidth, sides),
            ),
          }),
  };
}

export const twoTerminals: Record<string, Kind> = {
  ...Object.fromEntries(
    Object.entries(BODIES).map(([name, body]) => [name, twoTerminal(body)]),
  ),
  generator: machine(lettered('G')),
  motor: machine(lettered('M')),
};
