import { label, labelWidth, SIDES } from '../labels';
import { caption, spotsBeside } from '../sketch/captions';
import type { Item } from '../sketch/captions';
import { numberOf, positiveOf, rangeOf } from '../sketch/expressions';
import type { Range } from '../sketch/expressions';
import { move } from '../sketch/geometry';
import { discs, dot, headAlong, readPen, strokes } from '../sketch/ink';
import type { Space } from '../sketch/space';
import type { Statement } from '../sketch/statement';
import {
  evenTicks,
  formatFraction,
  formatNumber,
  roundStep,
} from '../sketch/ticks';
import { FIGURE_WIDTH, palette } from '../svg';
import type { Point } from '../svg';

const OVERRUN = 18;
const NUMBER_SIZE = 14;

/** The line records its ends as named points, for the intervals that run off it. */
const END_NAMES = ['numberline_start', 'numberline_end'];

function tipOf(space: Space, end: number): Point {
  return move(
    space.toPage(space.locate(END_NAMES[end])),
    end ? SIDES.right : SIDES.left,
    OVERRUN,
  );
}

function boundOf(text: string): number {
  return /^-?inf$/.test(text)
    ? Number(text.replace('inf', 'Infinity'))
    : numberOf(text);
}

function readRisingRange(statement: Statement, endOf = numberOf): Range {
  const range = rangeOf(statement.next('a range'), endOf);
  return range[0] < range[1]
    ? range
    : statement.missing('its smaller end first');
}

export const numberLineReaders = {
  numberline(statement: Statement, space: Space): Item[] {
    const range = readRisingRange(statement);
    range.forEach((x, end) => space.define(END_NAMES[end], { x, y: 0 }));
    const stepText = statement.option('step', String);
    const step =
      stepText === undefined
        ? roundStep((range[1] - range[0]) / 16)
        : positiveOf(stepText);
    const format = stepText?.includes('/') ? formatFraction : formatNumber;
    const isWhole =
      stepText === undefined &&
      range.every(Number.isInteger) &&
      range[1] - range[0] > 2;
    const ticks = evenTicks(
      range,
      isWhole ? Math.max(1, step) : step,
      FIGURE_WIDTH - 3 * OVERRUN,
      format,
      text => labelWidth(text, NUMBER_SIZE) + 6,
    ).map(({ value, text }) => ({
      at: space.toPage({ x: value, y: 0 }),
      text,
    }));
    const axis = [tipOf(space, 0), tipOf(space, 1)];
    const pen = { color: palette.muted };
    const isBare = statement.flag('bare');
    return [
      strokes(
        [
          axis,
          ...ticks.map(({ at }) =>
            [4, -4].map(reach => move(at, SIDES.below, reach)),
          ),
        ],
        pen,
      ),
      ...[0, 1].map(share => headAlong([axis], share, pen)),
      ...ticks.flatMap(({ at, text }) =>
        text && !isBare
          ? [label(text, at, { side: SIDES.below, gap: 10, size: NUMBER_SIZE })]
          : [],
      ),
    ];
  },

  interval(statement: Statement, space: Space): Item[] {
    if (!space.has(END_NAMES[0])) {
      statement.missing('a numberline before it');
    }
    const range = readRisingRange(statement, boundOf);
    const pen = readPen(statement, { color: palette.blue, width: 3.5 });
    const openEnds =
      statement.choice({ open: [0, 1], 'open-left': [0], 'open-right': [1] }) ??
      [];
    const ends = range.map((x, end) =>
      Number.isFinite(x) ? space.toPage({ x, y: 0 }) : tipOf(space, end),
    );
    return [
      strokes([ends], pen),
      ...ends.flatMap((at, end) => {
        if (!Number.isFinite(range[end])) {
          return headAlong([ends], end, pen);
        }
        return openEnds.includes(end)
          ? dot(at, true, pen.color)
          : discs([at], 10, pen.color);
      }),
      ...caption(
        statement.label(),
        spotsBeside([ends], SIDES.above).map(spot => ({ ...spot, gap: 10 })),
        pen.color,
      ),
    ];
  },
};
