import { labelWidth, SMALL_SIZE } from '../labels';
import { listOf, positiveOf, rangeOf } from '../sketch/expressions';
import type { Range } from '../sketch/expressions';
import { textOf } from '../sketch/statement';
import type { Statement } from '../sketch/statement';
import {
  evenTicks,
  formatFraction,
  formatNumber,
  multiplesIn,
  roundStep,
} from '../sketch/ticks';
import type { Tick } from '../sketch/ticks';

export interface Axis {
  /** `named` has a category at each of 1, 2, 3, … */
  kind: 'linear' | 'log' | 'named';
  range: Range;
  /** The ticks that suit a length in px. */
  ticks: (length: number) => Tick[];
  title?: string;
  isHidden?: boolean;
}

type RoomFor = (text: string) => number;

const GRID_SPACING = 22;
const UNIT_GRID_SPACING = 11;

/** Whole-number ranges keep a unit grid while it fits, so that points can be read. */
function usualStep(range: Range, length: number): number {
  const span = Math.abs(range[1] - range[0]);
  return span >= 3 && length / span >= UNIT_GRID_SPACING
    ? 1
    : roundStep((span * GRID_SPACING) / Math.max(length, 220));
}

function logTicks(range: Range, length: number, roomFor: RoomFor): Tick[] {
  const [low, high] = range.map(Math.log10).sort((a, b) => a - b);
  const isShort = high - low < 2;
  const format = (power: number): string =>
    isShort || (low >= -3 && high < 4)
      ? formatNumber(10 ** power)
      : `10^{${power}}`;
  const decades = evenTicks([low, high], 1, length, format, roomFor).map(
    ({ value, text }) => ({ value: 10 ** value, text }),
  );
  const decadeLength = length / (high - low);
  const minor = multiplesIn([Math.floor(low), high], 1)
    .flatMap(power =>
      [2, 3, 4, 5, 6, 7, 8, 9].map(digit => {
        const value = digit * 10 ** power;
        const isNumbered = isShort && (digit === 2 || digit === 5);
        return { value, text: isNumbered ? formatNumber(value) : undefined };
      }),
    )
    .filter(({ value }) => isWithin(range, value));
  return decadeLength >= 45 ? [...decades, ...minor] : decades;
}

function isWithin(range: Range, value: number): boolean {
  return value >= Math.min(...range) && value <= Math.max(...range);
}

function readTicks(
  statement: Statement,
  range: Range,
  isLog: boolean,
): Axis['ticks'] {
  const roomFor: RoomFor = text =>
    statement.keyword === 'x'
      ? labelWidth(text, SMALL_SIZE) + 7
      : SMALL_SIZE + 8;
  const isRadians = statement.flag('radians');
  const format = isRadians
    ? (value: number): string => formatFraction(value / Math.PI, 'π')
    : formatNumber;
  const listed = statement.option('ticks', listOf);
  if (listed) {
    return listed.every(value => isWithin(range, value))
      ? () => listed.map(value => ({ value, text: format(value) }))
      : statement.missing('its ticks inside its range');
  }
  if (isLog) {
    return length => logTicks(range, length, roomFor);
  }
  const halfTurns = Math.abs(range[1] - range[0]) / Math.PI;
  const step =
    statement.option('step', positiveOf) ??
    (isRadians
      ? Math.PI * 2 ** Math.ceil(Math.log2(halfTurns / 6))
      : undefined);
  if (step) {
    // Too fine a step is refused now, while the error can name this line.
    multiplesIn(range, step);
  }
  return length =>
    evenTicks(range, step ?? usualStep(range, length), length, format, roomFor);
}

export function namedAxis(names: string[], title?: string): Axis {
  return {
    kind: 'named',
    range: [0.5, names.length + 0.5],
    ticks: () => names.map((text, index) => ({ value: index + 1, text })),
    title,
  };
}

export function readAxis(statement: Statement): Axis {
  if (statement.keyword === 'categories') {
    const names = statement.labels();
    return names.length > 0
      ? namedAxis(names, statement.option('title', textOf))
      : statement.missing('"labels"');
  }
  const range = rangeOf(statement.next('a range such as 0..10'));
  const isLog = statement.flag('log');
  if (isLog && Math.min(...range) <= 0) {
    throw new Error('a log axis needs a range above 0');
  }
  const isHidden = statement.flag('hidden');
  return {
    kind: isLog ? 'log' : 'linear',
    range,
    ticks:
      isHidden || statement.flag('bare')
        ? () => []
        : readTicks(statement, range, isLog),
    title: isHidden ? undefined : statement.label(),
    isHidden,
  };
}
