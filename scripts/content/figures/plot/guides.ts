import { label, SIDES } from '../labels';
import { annotationReaders } from '../sketch/annotations';
import { caption, inksOf, readSide, spotsBeside } from '../sketch/captions';
import type { Item } from '../sketch/captions';
import { numberOf } from '../sketch/expressions';
import { move } from '../sketch/geometry';
import { DASHES, FINE_PEN, readPen, strokes } from '../sketch/ink';
import type { Statement } from '../sketch/statement';
import type { Point } from '../svg';
import type { Frame } from './frame';

const GUIDE_PEN = { ...FINE_PEN, dash: DASHES.dashed };

function rule(statement: Statement, ends: Point[]): Item[] {
  const pen = readPen(statement, GUIDE_PEN);
  const spots = spotsBeside(
    [ends],
    readSide(statement),
    [0.94, 0.85, 0.75, 0.6, 0.4, 0.25, 0.1],
  );
  return [
    strokes([ends], pen),
    ...caption(statement.label(), spots, pen.color),
  ];
}

function axisNote(text: string | undefined, at: Point, side: Point): Item[] {
  return text
    ? [
        strokes([[at, move(at, side, 3)]], FINE_PEN),
        label(text, at, { side, gap: 6, size: 14 }),
      ]
    : [];
}

export const guideReaders = {
  point(statement: Statement, frame: Frame): Item[] {
    const items = annotationReaders.point(statement, frame);
    inksOf(items).forEach(({ trace: [[center]] }) => frame.inside(center));
    return items;
  },

  hline(statement: Statement, frame: Frame): Item[] {
    const y = frame.pageY(numberOf(statement.next('a y value')));
    return rule(statement, [
      { x: 0, y },
      { x: frame.box.right, y },
    ]);
  },

  vline(statement: Statement, frame: Frame): Item[] {
    const x = frame.pageX(numberOf(statement.next('an x value')));
    return rule(statement, [
      { x, y: frame.box.bottom },
      { x, y: 0 },
    ]);
  },

  guide(statement: Statement, frame: Frame): Item[] {
    const at = frame.inside(frame.point(statement));
    const onX = { x: at.x, y: frame.origin.y };
    const onY = { x: frame.origin.x, y: at.y };
    return [
      strokes(
        [
          [at, onX],
          [at, onY],
        ],
        readPen(statement, GUIDE_PEN),
      ),
      ...axisNote(
        statement.label(),
        onX,
        at.y > onX.y ? SIDES.above : SIDES.below,
      ),
      ...axisNote(
        statement.label(),
        onY,
        at.x < onY.x ? SIDES.right : SIDES.left,
      ),
    ];
  },

  xtick(statement: Statement, frame: Frame): Item[] {
    const x = frame.pageX(numberOf(statement.next('an x value')));
    return axisNote(
      statement.label() ?? statement.missing('a "label"'),
      { x, y: frame.origin.y },
      SIDES.below,
    );
  },

  ytick(statement: Statement, frame: Frame): Item[] {
    const y = frame.pageY(numberOf(statement.next('a y value')));
    return axisNote(
      statement.label() ?? statement.missing('a "label"'),
      { x: frame.origin.x, y },
      SIDES.left,
    );
  },
};
