import { SIDES } from '../labels';
import {
  caption,
  readSide,
  spotsAround,
  spotsBeside,
} from '../sketch/captions';
import type { Item } from '../sketch/captions';
import { listOf } from '../sketch/expressions';
import {
  along,
  between,
  distance,
  leftOf,
  move,
  opposite,
  ORIGIN,
  spacedAlong,
} from '../sketch/geometry';
import type { Segment } from '../sketch/geometry';
import {
  arcPath,
  circlePath,
  headAlong,
  headPath,
  ink,
  outline,
  readColor,
  readPen,
  strokes,
  washed,
} from '../sketch/ink';
import type { Ink } from '../sketch/ink';
import type { Space } from '../sketch/space';
import type { Statement } from '../sketch/statement';
import { palette } from '../svg';
import type { Point } from '../svg';

const BEAM_WIDTH = 5;
const LOAD_HEIGHT = 34;
const SUPPORT_DEPTH = 18;
const SUPPORT_PEN = washed({ color: palette.muted });

/** The perpendicular of a segment that faces a side. */
function normalFacing(ends: Segment, facing: Point): Point {
  return spotsBeside([ends], facing)[0].side ?? ORIGIN;
}

function hatched(ends: Segment, solidSide: Point): Ink[] {
  const slant = move(solidSide, leftOf(solidSide), -1);
  return [
    strokes(
      spacedAlong(ends, 8).map(at => [at, move(at, slant, 6)]),
      { color: palette.gray, width: 1 },
    ),
    strokes([ends], { color: palette.muted }),
  ];
}

function across(at: Point, direction: Point, reach: number): Segment {
  return [
    move(at, leftOf(direction), reach),
    move(at, leftOf(direction), -reach),
  ];
}

/** A reader for a support, whose `draw` is told the side that the ground is on. */
function support(
  usualSide: Point,
  draw: (at: Point, side: Point) => Ink[],
): (statement: Statement, space: Space) => Item[] {
  return (statement, space) => {
    const at = space.point(statement);
    const side = readSide(statement) ?? usualSide;
    const spots = [
      ...spotsAround(at, undefined, 9),
      ...spotsAround(at, undefined, 16),
      { at, side, gap: SUPPORT_DEPTH + 11 },
    ];
    return [...draw(at, side), ...caption(statement.label(), spots)];
  };
}

function readLoadHeights(statement: Statement): number[] {
  const sizes = statement.option('ends', listOf) ?? [1, 1];
  if (
    sizes.length !== 2 ||
    Math.min(...sizes) < 0 ||
    Math.max(...sizes) === 0
  ) {
    throw new Error(
      'ends= takes the size of the load at each end, such as 0,6',
    );
  }
  return sizes.map(size => (LOAD_HEIGHT * size) / Math.max(...sizes));
}

/** Ground, beams, and what holds and loads them. */
export const structureReaders = {
  ground(statement: Statement, space: Space): Item[] {
    const ends = space.segment(statement);
    return hatched(
      ends,
      normalFacing(ends, readSide(statement) ?? { x: -0.01, y: 1 }),
    );
  },

  beam(statement: Statement, space: Space): Item[] {
    const points = space.points(statement, 2);
    const spots = spotsBeside([points], readSide(statement)).map(spot => ({
      ...spot,
      gap: 8,
    }));
    return [
      strokes(
        [points],
        readPen(statement, { color: palette.blue, width: BEAM_WIDTH }),
      ),
      ...caption(statement.label(), spots),
    ];
  },

  pin: support(SIDES.below, (at, side) => {
    const foot = move(at, side, SUPPORT_DEPTH);
    return [
      outline([at, ...across(foot, side, 10)], SUPPORT_PEN),
      ...hatched(across(foot, side, 15), side),
      { ...ink(circlePath(at, 3), { fill: palette.card }), isOnTop: true },
    ];
  }),

  roller: support(SIDES.below, (at, side) => {
    const radius = (SUPPORT_DEPTH - BEAM_WIDTH / 2 - 1) / 2;
    return [
      ink(
        circlePath(move(at, side, SUPPORT_DEPTH - radius), radius),
        SUPPORT_PEN,
      ),
      ...hatched(across(move(at, side, SUPPORT_DEPTH), side, 15), side),
    ];
  }),

  fixed: support(SIDES.left, (at, side) => hatched(across(at, side, 22), side)),

  load(statement: Statement, space: Space): Item[] {
    const ends = space.segment(statement);
    const side = normalFacing(ends, readSide(statement) ?? { x: -0.01, y: -1 });
    const color = readColor(statement) ?? palette.orange;
    const heights = readLoadHeights(statement);
    const [start, end] = ends.map(at => move(at, side, BEAM_WIDTH / 2));
    const roof: Segment = [
      move(start, side, heights[0]),
      move(end, side, heights[1]),
    ];
    const shafts = spacedAlong([start, end], 19)
      .map(
        (tip, index, tips): Segment => [
          between(...roof, index / (tips.length - 1)),
          tip,
        ],
      )
      .filter(shaft => distance(...shaft) > 7);
    const texts = [statement.label(), statement.label()];
    const peak = (1 + Math.sign(heights[1] - heights[0])) / 2;
    const places =
      texts[1] === undefined
        ? [peak === 0.5 ? [0.5, 0.25, 0.75] : [peak]]
        : [[0], [1]];
    return [
      strokes([roof, ...shafts], { color, width: 1.2 }),
      ink(shafts.map(([, tip]) => headPath(tip, opposite(side), 7)).join(''), {
        color: 'none',
        fill: color,
      }),
      ...places.flatMap((list, index) =>
        caption(
          texts[index],
          [6, 16].flatMap(gap =>
            list.map(share => ({ at: between(...roof, share), side, gap })),
          ),
          color,
        ),
      ),
    ];
  },

  moment(statement: Statement, space: Space): Item[] {
    const center = space.point(statement);
    const pen = readPen(statement, { color: palette.orange, width: 2 });
    const arc = ink(
      arcPath(center, 18, statement.flag('cw') ? [215, -45] : [-35, 225]),
      pen,
    );

    // On so tight a curve, the head follows the chord that it covers.
    const chord = [0.89, 1].map(share => along(arc.trace, share).at);
    return [
      arc,
      headAlong([chord], 1, pen),
      ...caption(
        statement.label(),
        spotsAround(center, readSide(statement), 25),
        pen.color,
      ),
    ];
  },
};
