import { repeatsOf } from '../sketch/annotations';
import {
  caption,
  readSide,
  spotsAround,
  spotsBeside,
} from '../sketch/captions';
import type { Item } from '../sketch/captions';
import {
  between,
  distance,
  edgesOf,
  leftOf,
  move,
  segmentsOf,
  toward,
} from '../sketch/geometry';
import type { Segment } from '../sketch/geometry';
import {
  headAlong,
  ink,
  pair,
  readHeads,
  readPen,
  strokes,
} from '../sketch/ink';
import { readAreaPen, spotsWithin } from '../sketch/shapes';
import type { Space } from '../sketch/space';
import type { Statement } from '../sketch/statement';
import type { Point } from '../svg';

/** How far in px an endless line runs past the points that define it. */
const OVERRUN = 26;

function equalityTicks(ends: Segment, repeats: number[]): Point[][] {
  const direction = toward(...ends);
  return repeats.map(index => {
    const at = move(
      between(...ends),
      direction,
      (index - (repeats.length - 1) / 2) * 4,
    );
    return [4.5, -4.5].map(reach => move(at, leftOf(direction), reach));
  });
}

function endless(
  statement: Statement,
  [a, b]: Segment,
  isBothWays: boolean,
): Item[] {
  const pen = readPen(statement);
  const direction = toward(a, b);
  const ends = [
    move(a, direction, isBothWays ? -OVERRUN : 0),
    move(b, direction, OVERRUN),
  ];
  const chosen = readSide(statement);
  return [
    strokes([ends], pen),
    ...(isBothWays ? [0, 1] : [1]).map(share => headAlong([ends], share, pen)),
    ...readHeads(statement, [ends], pen),
    ...caption(
      statement.label(),
      [
        { at: ends[1], side: chosen ?? direction, gap: 7 },
        ...spotsAround(ends[1], chosen),
      ],
      pen.color,
    ),
  ];
}

/** At each point, the curve runs parallel to the chord between its neighbours. */
function smoothPath(points: Point[], isClosed: boolean): string {
  const count = points.length;
  const pointAt = (index: number): Point =>
    points[
      isClosed
        ? (index + count) % count
        : Math.max(0, Math.min(count - 1, index))
    ];
  const tangent = (index: number): Point =>
    toward(pointAt(index - 1), pointAt(index + 1));
  const curves = (isClosed ? edgesOf(points) : segmentsOf(points)).map(
    ([a, b], index) => {
      const reach = distance(a, b) * 0.37;
      return `C${[
        move(a, tangent(index), reach),
        move(b, tangent(index + 1), -reach),
        b,
      ].map(pair)}`;
    },
  );
  return `M${pair(points[0])}${curves.join('')}`;
}

export const pathReaders = {
  line(statement: Statement, space: Space): Item[] {
    if (statement.flag('extend')) {
      return endless(statement, space.segment(statement), true);
    }
    const points = space.points(statement, 2);
    const pieces = segmentsOf(points);
    const pen = readPen(statement);
    const repeats = statement.option('ticks', repeatsOf);
    const spots = spotsBeside([points], readSide(statement)).map(spot => ({
      ...spot,
      gap: repeats && 10,
    }));
    return [
      strokes([points], pen),
      ...(repeats
        ? [
            strokes(
              pieces.flatMap(ends => equalityTicks(ends, repeats)),
              { color: pen.color },
            ),
          ]
        : []),
      ...readHeads(statement, [points], pen, pieces),
      ...caption(statement.label(), spots, pen.color),
    ];
  },

  ray(statement: Statement, space: Space): Item[] {
    return endless(statement, space.segment(statement), false);
  },

  curve(statement: Statement, space: Space): Item[] {
    const isClosed = statement.flag('closed');
    const pen = readAreaPen(statement);
    const shape = ink(smoothPath(space.points(statement, 3), isClosed), pen);
    const side = readSide(statement);
    return [
      shape,
      ...readHeads(statement, shape.trace, pen),
      ...caption(
        statement.label(),
        isClosed ? spotsWithin(shape, side) : spotsBeside(shape.trace, side),
        pen.color,
      ),
    ];
  },
};
