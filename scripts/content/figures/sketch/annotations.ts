import { SIDES } from '../labels';
import { LABEL_SIZE, palette } from '../svg';
import type { Point } from '../svg';
import { caption, readSide, spotsAround, spotsBeside } from './captions';
import type { Item, Spot } from './captions';
import { numberOf, positiveOf } from './expressions';
import {
  degreesOf,
  distance,
  heading,
  move,
  opposite,
  ORIGIN,
  shares,
  toward,
} from './geometry';
import type { Segment } from './geometry';
import {
  arcPath,
  dot,
  FINE_PEN,
  headAlong,
  ink,
  readColor,
  readHeads,
  readPen,
  strokes,
} from './ink';
import type { Space } from './space';
import type { Statement } from './statement';

const LINE_HEIGHT = LABEL_SIZE + 2;
const DIMENSION_OFFSET = 16;

/** Reads how many times a mark of equality repeats, as the indexes 0, 1, … */
export function repeatsOf(text: string): number[] {
  if (!/^[1-3]$/.test(text)) {
    throw new Error('a mark is repeated 1, 2 or 3 times');
  }
  return [0, 1, 2].slice(0, Number(text));
}

function readArrowEnds(statement: Statement, space: Space): Segment {
  const angle = statement.option('angle', numberOf);
  if (angle === undefined) {
    return space.segment(statement);
  }
  const length =
    statement.option('length', positiveOf) ??
    statement.missing('length= with angle=');
  const tail = space.locate(statement.next('a point'));
  return [
    space.toPage(tail),
    space.toPage(move(tail, heading(-angle), length)),
  ];
}

function readCorner(
  statement: Statement,
  space: Space,
): { vertex: Point; arms: Point[]; reach: number } {
  const [first, vertex] = space.segment(statement);
  const ends = [first, space.point(statement)];
  return {
    vertex,
    arms: ends.map(end => toward(vertex, end)),
    reach: Math.min(...ends.map(end => distance(vertex, end))),
  };
}

/** The marks and notes that plots and diagrams share. */
export const annotationReaders = {
  point(statement: Statement, space: Space): Item[] {
    const first = statement.next('a point');
    const name =
      statement.valuesLeft > 0 && !/[,<]/.test(first) ? first : undefined;
    const place = space.locate(name ? statement.next('a point') : first);
    if (name) {
      space.define(name, place);
    }
    if (statement.flag('hidden')) {
      return [];
    }
    const at = space.toPage(place);
    const color = readColor(statement);
    return [
      ...(statement.flag('nodot')
        ? []
        : dot(at, statement.flag('open'), color)),
      ...caption(
        statement.label() ?? name?.replaceAll("'", '′'),
        spotsAround(at, readSide(statement)),
        color,
      ),
    ];
  },

  text(statement: Statement, space: Space): Item[] {
    const at = space.point(statement);
    const side = readSide(statement);
    const color = readColor(statement);
    const rows = [
      statement.label() ?? statement.missing('a "label"'),
      ...statement.labels(),
    ];
    const firstRow = ((Math.sign(side?.y ?? 0) - 1) * (rows.length - 1)) / 2;
    return rows.flatMap((text, row) =>
      caption(
        text,
        [{ at: move(at, SIDES.below, (firstRow + row) * LINE_HEIGHT), side }],
        color,
      ),
    );
  },

  arrow(statement: Statement, space: Space): Item[] {
    const ends = readArrowEnds(statement, space);
    const pen = readPen(statement, { width: 2 });
    const inks = [
      strokes([ends], pen),
      ...(statement.flag('both') ? [0, 1] : [1]).map(share =>
        headAlong([ends], share, pen),
      ),
    ];
    const chosen = readSide(statement);
    const past = (at: Point, ahead: Point): Spot[] =>
      (chosen
        ? [chosen]
        : [0, 50, -50].map(turn => heading(degreesOf(ahead) + turn))
      ).map(side => ({ at, side, gap: 8, endOf: inks }));
    const tip = past(ends[1], toward(...ends));
    const tail = past(ends[0], opposite(toward(...ends)));
    const mid = spotsBeside([ends], chosen);
    const spots = statement.choice({ tip, tail, mid }) ?? [
      ...tip,
      ...tail,
      ...mid,
    ];
    return [...inks, ...caption(statement.label(), spots, pen.color)];
  },

  dim(statement: Statement, space: Space): Item[] {
    const measured = space.segment(statement);
    const chosen = readSide(statement);
    const [{ side = ORIGIN }] = spotsBeside([measured], chosen);
    const offset = chosen
      ? statement.option('offset', positiveOf) ?? DIMENSION_OFFSET
      : 0;
    const ends = measured.map(end => move(end, side, offset));
    const stops = ends.map(end => [
      move(end, side, chosen ? -10 : -5),
      move(end, side, 5),
    ]);
    const color = readColor(statement);
    const pen = { ...FINE_PEN, color: color ?? FINE_PEN.color };
    return [
      strokes([ends, ...stops], pen),
      ...[0, 1].map(share => headAlong([ends], share, pen)),
      ...caption(statement.label(), spotsBeside([ends], chosen), color),
    ];
  },

  angle(statement: Statement, space: Space): Item[] {
    const { vertex, arms, reach } = readCorner(statement, space);
    const from = degreesOf(arms[0]);
    const inner = ((degreesOf(arms[1]) - from + 540) % 360) - 180;
    // A straight angle has no smaller side, so it turns counterclockwise.
    const smaller = Math.abs(inner) > 179.99 ? 180 : inner;
    const sweep = statement.flag('reflex')
      ? smaller - Math.sign(smaller) * 360
      : smaller;
    const radius = Math.min(
      Math.abs(sweep) < 40 ? 30 : 19,
      Math.max(12, reach * 0.6),
    );
    const radii = (statement.option('arcs', repeatsOf) ?? [0]).map(
      index => radius + index * 4,
    );
    const pen = readPen(statement, { color: palette.orange });
    const arcs = radii.map(size =>
      ink(arcPath(vertex, size, [from, from + sweep]), pen),
    );
    const bisector = heading(from + sweep / 2);
    const inside = shares(36).map(share => ({
      at: move(vertex, bisector, Math.max(...radii) + 10 + share * 48),
    }));
    const outside = [from, from + sweep].map((arm, index) => ({
      at: move(vertex, heading(arm), radius + 8),
      side: heading(arm + Math.sign(sweep) * (index ? 90 : -90)),
    }));
    return [
      ...arcs,
      ...readHeads(statement, arcs[0].trace, pen),
      ...caption(statement.label(), [...inside, ...outside], pen.color),
    ];
  },

  rightangle(statement: Statement, space: Space): Item[] {
    const { vertex, arms } = readCorner(statement, space);
    const [a, b] = arms.map(arm => move(vertex, arm, 10));
    return [
      strokes([[a, move(a, arms[1], 10), b]], readPen(statement, FINE_PEN)),
    ];
  },
};
