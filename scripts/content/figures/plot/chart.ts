import type { SourceLine } from '../lines';
import { atLine } from '../lines';
import { heightOf } from '../sketch/fit';
import { keywordOf, readSetting, Statement } from '../sketch/statement';
import { namedAxis, readAxis } from './axis';
import type { Axis } from './axis';
import { Frame } from './frame';
import { SeriesList } from './series';

export const SETTINGS = ['x', 'y', 'categories', 'axes'];

const USUAL_HEIGHT = 170;
const BOX_ROW_HEIGHT = 44;

/** What a plot's source says about the plot as a whole. */
export interface Layout {
  x: Axis;
  y: Axis;
  /** In px. Absent when the axes share one scale. */
  height?: number;
  hasGrid: boolean;
  hasLegend: boolean;
  isStacked: boolean;
  barSeries: number;
}

/** Box plots take a row each, from the top down, in place of a y axis. */
function boxRows(lines: SourceLine[]): Axis | undefined {
  const names = lines
    .filter(line => keywordOf(line) === 'box')
    .map(line => atLine(line, () => new Statement(line.text).label() ?? ''));
  const axis = namedAxis(names);
  return names.length > 0
    ? { ...axis, range: [axis.range[1], axis.range[0]], isHidden: true }
    : undefined;
}

function spanOf({ range }: Axis): number {
  return Math.abs(range[1] - range[0]);
}

export function readLayout(lines: SourceLine[]): Layout {
  const rows = boxRows(lines);
  const x = readSetting(lines, ['x', 'categories'], readAxis);
  const y =
    readSetting(lines, ['y'], statement =>
      rows
        ? statement.missing('to be left out of a box plot')
        : readAxis(statement),
    ) ?? rows;
  if (!x || !y) {
    throw new Error(`a plot needs a line such as "${x ? 'y' : 'x'} 0..10"`);
  }
  const options = readSetting(lines, ['axes'], statement => {
    const isEqual =
      [x, y].every(({ kind }) => kind === 'linear') && statement.flag('equal');
    return {
      isEqual,
      height: isEqual ? undefined : statement.option('height', heightOf),
      hasGrid: !statement.flag('nogrid'),
      hasLegend: statement.flag('legend'),
      isStacked: statement.flag('stacked'),
    };
  });
  const isSquarePlane =
    spanOf(x) === spanOf(y) &&
    [x, y].every(({ range }) => range[0] < 0 && range[1] > 0);
  const usualHeight = rows ? spanOf(rows) * BOX_ROW_HEIGHT : USUAL_HEIGHT;
  return {
    x,
    y,
    height:
      options?.height ??
      (options?.isEqual || isSquarePlane ? undefined : usualHeight),
    hasGrid: options?.hasGrid ?? true,
    hasLegend: options?.hasLegend ?? false,
    isStacked: options?.isStacked ?? false,
    barSeries: lines.filter(line => keywordOf(line) === 'bars').length,
  };
}

/** A frame, and what its statements have drawn so far. */
export class Chart extends Frame {
  readonly series = new SeriesList();
  readonly barValues: number[][] = [];
  boxCount = 0;

  constructor(readonly layout: Layout, width: number) {
    const { x, y, height } = layout;
    super(
      x,
      y,
      width,
      height ?? (width * spanOf(y)) / spanOf(x),
      height === undefined,
    );
  }
}
