import { label, labelWidth, SIDES, SMALL_SIZE } from '../labels';
import type { Item } from '../sketch/captions';
import { grow, move, overlaps } from '../sketch/geometry';
import { arrowhead, FINE_PEN, strokes } from '../sketch/ink';
import { boundsOfShapes, element, palette } from '../svg';
import type { Point, Shape } from '../svg';
import type { Axis } from './axis';
import type { Frame } from './frame';

interface PlacedTick {
  at: Point;
  text?: string;
}

const OVERRUN = 11;
const TITLE_SIZE = 14;
const NUMBER_STYLE = { size: SMALL_SIZE, color: palette.muted, gap: 6 };

function ticksOf(frame: Frame): Record<'x' | 'y', PlacedTick[]> {
  const { box, origin } = frame;
  return {
    x: frame.x.ticks(box.right).map(({ value, text }) => ({
      at: { x: frame.pageX(value), y: origin.y },
      text,
    })),
    y: frame.y.ticks(box.bottom).map(({ value, text }) => ({
      at: { x: origin.x, y: frame.pageY(value) },
      text,
    })),
  };
}

/** A plain shape and not an ink, since a label may lie over the grid. */
export function drawGrid(frame: Frame): Shape[] {
  const { right, bottom } = frame.box;
  const ticks = ticksOf(frame);
  const rules = [
    ...(frame.x.kind === 'named' ? [] : ticks.x).map(({ at: { x } }) => [
      { x, y: 0 },
      { x, y: bottom },
    ]),
    ...(frame.y.kind === 'named' ? [] : ticks.y).map(({ at: { y } }) => [
      { x: 0, y },
      { x: right, y },
    ]),
  ];
  const { markup, bounds } = strokes(rules, {
    color: palette.grid,
    width: 0.7,
  });
  return rules.length > 0 ? [{ markup, bounds }] : [];
}

function axisLine(
  axis: Axis,
  start: Point,
  end: Point,
  direction: Point,
  ticks: PlacedTick[],
): Item[] {
  if (axis.isHidden) {
    return [];
  }
  if (axis.kind === 'named') {
    return [strokes([[start, end]], FINE_PEN)];
  }
  const tip = move(end, direction, OVERRUN);
  const outward = direction === SIDES.right ? SIDES.below : SIDES.left;
  const marks = ticks
    .filter(({ text }) => text)
    .map(({ at }) => [at, move(at, outward, 3)]);
  return [
    strokes([[start, tip], ...marks], FINE_PEN),
    arrowhead(tip, direction, FINE_PEN),
  ];
}

function wrap(text: string, room: number): string[] {
  return text.split(' ').reduce<string[]>((rows, word) => {
    const longer = `${rows.at(-1)} ${word}`;
    return rows.length > 0 && labelWidth(longer, SMALL_SIZE) <= room
      ? rows.with(-1, longer)
      : [...rows, word];
  }, []);
}

function categoryNames(ticks: PlacedTick[], { box }: Frame): Shape[] {
  const rows = ticks.flatMap(({ at: { x }, text = '' }) =>
    wrap(text, box.right / ticks.length - 6).map((row, index) =>
      label(
        row,
        { x, y: box.bottom + index * (SMALL_SIZE + 2) },
        { ...NUMBER_STYLE, side: SIDES.below },
      ),
    ),
  );
  if (rows.some(a => rows.some(b => a !== b && overlaps(a.bounds, b.bounds)))) {
    throw new Error(
      'the names in the categories line run together: shorten them',
    );
  }
  return rows;
}

function numbersOf(
  ticks: PlacedTick[],
  side: Point,
  crossing?: Point,
): Shape[] {
  return ticks.flatMap(({ at, text }) =>
    text && !(at.x === crossing?.x && at.y === crossing.y)
      ? [label(text, at, { ...NUMBER_STYLE, side })]
      : [],
  );
}

/** An outline in the card's colour keeps numbers readable where a curve crosses them. */
function outlined(numbers: Shape[]): Shape[] {
  const attributes = {
    stroke: palette.card,
    'stroke-width': 2.5,
    'stroke-linejoin': 'round',
    'paint-order': 'stroke',
  };
  const markup = element(
    'g',
    attributes,
    numbers.map(shape => shape.markup).join(''),
  );
  return numbers.map((shape, index) => ({
    ...shape,
    markup: index === 0 ? markup : '',
  }));
}

function titles({ x, y, box, origin }: Frame, numbers: Shape[]): Shape[] {
  const style = { size: TITLE_SIZE };
  const shapes: Shape[] = [];
  if (x.title) {
    const isShort =
      labelWidth(x.title, TITLE_SIZE) < (origin.y < box.bottom ? 42 : 18);
    const floor = Math.max(box.bottom, boundsOfShapes(numbers).bottom);
    shapes.push(
      isShort
        ? label(
            x.title,
            { x: box.right + OVERRUN, y: origin.y },
            { ...style, side: SIDES.right },
          )
        : label(
            x.title,
            { x: box.right / 2, y: floor },
            { ...style, side: SIDES.below, gap: 7 },
          ),
    );
  }
  if (y.title) {
    const leftmost =
      Math.min(-6, boundsOfShapes(numbers).left) +
      labelWidth(y.title, TITLE_SIZE) / 2;
    shapes.push(
      label(
        y.title,
        { x: Math.max(origin.x, leftmost), y: -OVERRUN },
        { ...style, side: SIDES.above, gap: 6 },
      ),
    );
  }
  return shapes;
}

/** Axes, numbers and titles. A number gives way to any of the author's `notes`. */
export function drawAxes(frame: Frame, notes: Shape[]): Item[] {
  const { box, origin } = frame;
  const ticks = ticksOf(frame);
  const numbers = [
    ...(frame.x.kind === 'named'
      ? categoryNames(ticks.x, frame)
      : numbersOf(
          ticks.x,
          SIDES.below,
          origin.y < box.bottom && !frame.y.isHidden ? origin : undefined,
        )),
    ...(frame.y.kind === 'named'
      ? numbersOf(
          ticks.y.map(({ at, text }) => ({ at: { x: 0, y: at.y }, text })),
          SIDES.left,
        )
      : numbersOf(
          ticks.y,
          SIDES.left,
          origin.x > 0 && !frame.x.isHidden ? origin : undefined,
        )),
  ].filter(
    ({ bounds }) => !notes.some(note => overlaps(grow(note.bounds, 1), bounds)),
  );
  return [
    ...axisLine(
      frame.x,
      { x: 0, y: origin.y },
      { x: box.right, y: origin.y },
      SIDES.right,
      ticks.x,
    ),
    ...axisLine(
      frame.y,
      { x: origin.x, y: box.bottom },
      { x: origin.x, y: 0 },
      SIDES.above,
      ticks.y,
    ),
    ...outlined(numbers),
    ...titles(frame, [...numbers, ...notes]),
  ];
}
