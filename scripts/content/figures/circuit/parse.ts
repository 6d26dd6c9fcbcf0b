import { SIDES } from '../labels';
import type { SourceLine } from '../lines';
import { segmentsOf } from '../sketch/geometry';
import { seriesColors } from '../svg';
import type { Point } from '../svg';
import { analogDevices } from './analog';
import { boxes } from './boxes';
import { fittings } from './fittings';
import { gates } from './gates';
import { isSame } from './geometry';
import { marks } from './marks';
import { twoTerminals } from './twoTerminals';
import type { Kind, Part } from './types';

const KINDS = {
  ...twoTerminals,
  ...analogDevices,
  ...gates,
  ...fittings,
  ...boxes,
  ...marks,
};
const POINT = /^-?\d*\.?\d+,-?\d*\.?\d+$/;
const OPTIONS = /\s\[([^[\]]*)\]$/;
const GRID_LIMIT = 30;

function kindNamed(word: string): Kind {
  const names = Object.keys(KINDS);
  const name = names.find(known => known.toLowerCase() === word.toLowerCase());
  if (!name) {
    throw new Error(`unknown part "${word}": use ${names.join(', ')}`);
  }
  return KINDS[name];
}

function leadingPoints(
  words: string[],
  { pointCount: [min, max] }: Kind,
): Point[] {
  // A value such as 1,200 is not a point.
  const end = words.findIndex(word => !POINT.test(word) || /,\d{3}/.test(word));
  const points = words.slice(0, end < 0 ? undefined : end).map(word => {
    const [x, y] = word.split(',').map(Number);
    return { x, y };
  });
  if (points.length < min || points.length > max) {
    const count = points.length < min ? `at least ${min}` : `at most ${max}`;
    throw new Error(
      `this part takes ${min === max ? min : count} x,y point(s), not ${
        points.length
      }`,
    );
  }
  if (
    points.some(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) > GRID_LIMIT)
  ) {
    throw new Error(`points are grid steps, at most ${GRID_LIMIT} from 0`);
  }
  if (segmentsOf(points).some(([a, b]) => isSame(a, b))) {
    throw new Error('the same point is given twice');
  }
  return points;
}

function pick<T>(table: Record<string, T>, options: string[]): T | undefined {
  return options.map(option => table[option]).find(Boolean);
}

/** Reads `part x,y x,y label [options]`. */
export function parsePart(line: SourceLine): Part {
  const options = OPTIONS.exec(line.text)?.[1].match(/[^\s,]+/g) ?? [];
  const [name, ...words] = line.text.replace(OPTIONS, '').trim().split(/\s+/);
  const kind = kindNamed(name);
  const points = leadingPoints(words, kind);
  const text = words.slice(points.length).join(' ');

  const known = [
    ...(kind.options ?? []),
    ...Object.keys(SIDES),
    ...Object.keys(seriesColors),
  ];
  const unknown = options.find(option => !known.includes(option));
  if (unknown) {
    throw new Error(`unknown option "${unknown}": use ${known.join(', ')}`);
  }
  const stray = words.find(
    word => word.startsWith('[') || kind.options?.includes(word),
  );
  if (stray) {
    throw new Error(`put "${stray}" in one [list of options] at the end`);
  }
  if (kind.label === (text ? 'none' : 'required')) {
    throw new Error(
      text
        ? `unexpected "${text}": this part takes no label`
        : 'the label is missing',
    );
  }
  return {
    line,
    kind,
    points,
    text: text.replaceAll('"', ''),
    options,
    side: pick<Point>(SIDES, options),
    color: pick(seriesColors, options) ?? kind.color,
  };
}
