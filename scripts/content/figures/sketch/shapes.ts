import { boundsOf } from '../svg';
import type { Bounds, Point } from '../svg';
import { caption, readSide, spotsAround, spotsBeside } from './captions';
import type { Item, Spot } from './captions';
import { numberOf, rangeOf } from './expressions';
import type { Range } from './expressions';
import {
  between,
  dotProduct,
  edgesOf,
  heading,
  leftOf,
  middleOf,
  move,
  opposite,
  ORIGIN,
  signedArea,
  toward,
} from './geometry';
import { arcPath, ink, outline, pair, readHeads, readPen, washed } from './ink';
import type { Ink, Pen } from './ink';
import type { Space } from './space';
import type { Statement } from './statement';

export function readAreaPen(statement: Statement): Pen {
  const pen = readPen(statement);
  return statement.flag('fill') ? washed(pen) : pen;
}

/** From the bottom left, counterclockwise. */
export function cornersOf({ left, top, right, bottom }: Bounds): Point[] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}

/** Inside a closed shape if the label fits there, and otherwise just outside. */
export function spotsWithin({ trace: [edge] }: Ink, chosen?: Point): Spot[] {
  const middle = middleOf(edge);
  const outside = spotsAround(middle, chosen).map(({ side = ORIGIN }) => {
    const reach = Math.max(
      ...edge.map(at => dotProduct(move(at, middle, -1), side)),
    );
    return { at: move(middle, side, reach), side };
  });
  return chosen
    ? outside
    : [
        { at: middle },
        ...[4, 20].flatMap(gap => spotsAround(middle, undefined, gap)),
        ...outside,
      ];
}

/** One label names the area. Several name the edges, in order. */
function labelledPolygon(statement: Statement, corners: Point[]): Item[] {
  const pen = readAreaPen(statement);
  const shape = outline(corners, pen);
  const texts = statement.labels();
  if (texts.length === 1) {
    return [
      shape,
      ...caption(texts[0], spotsWithin(shape, readSide(statement))),
    ];
  }
  if (texts.length > corners.length) {
    throw new Error(
      `there are ${texts.length} labels for ${corners.length} sides`,
    );
  }
  return [
    shape,
    ...edgesOf(corners).flatMap((edge, index) => {
      const left = leftOf(toward(...edge));
      const side = signedArea(corners) > 0 ? left : opposite(left);
      return caption(
        texts[index],
        [0.5, 0.35, 0.65].map(share => ({
          at: between(...edge, share),
          side,
          gap: 7,
        })),
        pen.color,
      );
    }),
  ];
}

function oval(
  statement: Statement,
  center: Point,
  radiusX: number,
  radiusY: number,
  tilt?: number,
): Item[] {
  const shape = ink(
    `${arcPath(center, radiusX, [0, 360], radiusY, tilt)}Z`,
    readAreaPen(statement),
  );
  return [
    shape,
    ...caption(statement.label(), spotsWithin(shape, readSide(statement))),
  ];
}

function readArc(statement: Statement, space: Space): [Point, number, Range] {
  const center = space.point(statement);
  const radius = space.length(statement.next('a radius'));
  const angles = rangeOf(statement.next('degrees such as 0..90'));
  if (Math.abs(angles[1] - angles[0]) > 360) {
    throw new Error('an arc turns through 360 degrees at most');
  }
  return [center, radius, angles];
}

/** The closed and round shapes that plots and diagrams share. */
export const shapeReaders = {
  polygon(statement: Statement, space: Space): Item[] {
    return labelledPolygon(statement, space.points(statement, 3));
  },

  rect(statement: Statement, space: Space): Item[] {
    return labelledPolygon(
      statement,
      cornersOf(boundsOf(space.segment(statement))),
    );
  },

  circle(statement: Statement, space: Space): Item[] {
    const center = space.point(statement);
    const radius = space.length(statement.next('a radius'));
    return oval(statement, center, radius, radius);
  },

  ellipse(statement: Statement, space: Space): Item[] {
    const center = space.point(statement);
    const [radiusX, radiusY] = [0, 1].map(() =>
      space.length(statement.next('two radii')),
    );
    return oval(
      statement,
      center,
      radiusX,
      radiusY,
      statement.option('angle', numberOf),
    );
  },

  arc(statement: Statement, space: Space): Item[] {
    const pen = readPen(statement);
    const shape = ink(
      arcPath(
        ...readArc(statement, space),
        statement.option('ry', text => space.length(text)),
      ),
      pen,
    );
    return [
      shape,
      ...readHeads(statement, shape.trace, pen),
      ...caption(
        statement.label(),
        spotsBeside(shape.trace, readSide(statement)),
        pen.color,
      ),
    ];
  },

  sector(statement: Statement, space: Space): Item[] {
    const [center, radius, angles] = readArc(statement, space);
    const side = heading((angles[0] + angles[1]) / 2);
    const inside = [0.6, 0.7].map(share => ({
      at: move(center, side, radius * share),
    }));
    const outside = { at: move(center, side, radius), side };
    return [
      ink(
        `${arcPath(center, radius, angles)}L${pair(center)}Z`,
        readAreaPen(statement),
      ),
      ...caption(
        statement.label(),
        statement.flag('out') ? [outside] : [...inside, outside],
      ),
    ];
  },
};
