import { SIDES } from '../labels';
import {
  caption,
  readSide,
  spotsAround,
  spotsBeside,
} from '../sketch/captions';
import type { Item } from '../sketch/captions';
import { numberOf, positiveOf } from '../sketch/expressions';
import {
  between,
  heading,
  leftOf,
  move,
  spacedAlong,
  toward,
} from '../sketch/geometry';
import {
  circlePath,
  discs,
  FINE_PEN,
  headAlong,
  ink,
  outline,
  pair,
  readColor,
  readPen,
  strokes,
  washed,
} from '../sketch/ink';
import { cornersOf, spotsWithin } from '../sketch/shapes';
import type { Space } from '../sketch/space';
import type { Statement } from '../sketch/statement';
import { boundsOf, palette } from '../svg';
import type { Point } from '../svg';

const SPRING_BENDS = 12;
const FIELD_SPACING = 36;

function lattice(corners: Point[]): Point[] {
  const [bottomLeft, bottomRight, , topLeft] = cornersOf(boundsOf(corners));
  return spacedAlong([bottomLeft, topLeft], FIELD_SPACING).flatMap(({ y }) =>
    spacedAlong([bottomLeft, bottomRight], FIELD_SPACING).map(({ x }) => ({
      x,
      y,
    })),
  );
}

/** The objects of mechanics, optics and electromagnetism. */
export const propReaders = {
  block(statement: Statement, space: Space): Item[] {
    const anchor = space.locate(statement.next('a point'));
    const [width, height] = [0, 1].map(() =>
      positiveOf(statement.next('a width and a height')),
    );
    const angle = statement.option('angle', numberOf) ?? 0;
    const [across, up] = [heading(-angle), heading(-angle - 90)];
    const center = move(anchor, up, statement.flag('resting') ? height / 2 : 0);
    statement.option('name', name => space.define(name, center));
    const corners = cornersOf({
      left: -0.5,
      top: -0.5,
      right: 0.5,
      bottom: 0.5,
    }).map(({ x, y }) =>
      space.toPage(move(move(center, across, x * width), up, y * height)),
    );
    const shape = outline(
      corners,
      washed(readPen(statement, { color: palette.blue })),
    );
    return [
      shape,
      ...caption(statement.label(), spotsWithin(shape, readSide(statement))),
    ];
  },

  spring(statement: Statement, space: Space): Item[] {
    const ends = space.segment(statement);
    const pen = readPen(statement);
    const bends = Array.from({ length: SPRING_BENDS }, (_, index) =>
      move(
        between(...ends, 0.12 + (0.76 * (index + 0.5)) / SPRING_BENDS),
        leftOf(toward(...ends)),
        index % 2 ? -7 : 7,
      ),
    );
    const spots = spotsBeside([ends], readSide(statement)).map(
      ({ at, side }) => ({ at, side, gap: 13 }),
    );
    return [
      strokes(
        [
          [
            ends[0],
            between(...ends, 0.12),
            ...bends,
            between(...ends, 0.88),
            ends[1],
          ],
        ],
        pen,
      ),
      ...caption(statement.label(), spots, pen.color),
    ];
  },

  pulley(statement: Statement, space: Space): Item[] {
    const center = space.point(statement);
    const radius = space.length(statement.next('a radius'));
    return [
      ink(circlePath(center, radius), washed({ color: palette.gray })),
      ink(circlePath(center, radius * 0.75), { color: palette.gray, width: 1 }),
      discs([center], 5),
      ...caption(
        statement.label(),
        spotsAround(center, readSide(statement), radius + 6),
      ),
    ];
  },

  lens(statement: Statement, space: Space): Item[] {
    const center = space.point(statement);
    const half = space.length(statement.next('a height')) / 2;
    const [rim, waist] = statement.flag('concave') ? [9, 0] : [0, 12];
    const face = (sign: number): string => {
      const [start, ...controls] = [
        [rim, -1],
        [waist, -0.4],
        [waist, 0.4],
        [rim, 1],
      ].map(([x, y]) => pair(move(center, { x, y: y * half }, sign)));
      return `${start}C${controls}`;
    };
    const shape = ink(
      `M${face(1)}L${face(-1)}Z`,
      washed(readPen(statement, { color: palette.blue })),
    );
    return [
      shape,
      ...caption(
        statement.label(),
        spotsWithin(shape, readSide(statement) ?? SIDES.above),
      ),
    ];
  },

  field(statement: Statement, space: Space): Item[] {
    const isInto =
      statement.choice({ into: true, out: false }) ??
      statement.missing('"into" or "out"');
    const color = readColor(statement) ?? palette.gray;
    const isSingle = statement.valuesLeft < 2;
    const places = isSingle
      ? [space.point(statement)]
      : lattice(space.segment(statement));
    const crosses = places.flatMap(at =>
      [45, 135].map(angle =>
        [5, -5].map(reach => move(at, heading(angle), reach)),
      ),
    );
    return [
      isInto ? strokes(crosses, { color }) : discs(places, 4.5, color),
      ...(isSingle ? [ink(circlePath(places[0], 9), { color })] : []),
      ...caption(
        statement.label(),
        spotsAround(
          places[places.length - 1],
          readSide(statement),
          isSingle ? 14 : 10,
        ),
      ),
    ];
  },

  axes(statement: Statement, space: Space): Item[] {
    const origin = space.point(statement);
    const angle = statement.option('angle', numberOf) ?? 0;
    return ['x', 'y'].flatMap((name, index) => {
      const side = heading(angle + index * 90);
      const axis = [origin, move(origin, side, 30)];
      return [
        strokes([axis], FINE_PEN),
        headAlong([axis], 1, FINE_PEN),
        ...caption(
          statement.label() ?? name,
          [{ at: axis[1], side }],
          palette.muted,
        ),
      ];
    });
  },
};
