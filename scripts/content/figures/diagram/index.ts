import { sourceLines } from '../lines';
import type { SourceLine } from '../lines';
import { annotationReaders } from '../sketch/annotations';
import { arrange, inksOf } from '../sketch/captions';
import type { Bias, Item } from '../sketch/captions';
import { fitted, heightOf } from '../sketch/fit';
import {
  between,
  distance,
  dotProduct,
  flip,
  move,
  ORIGIN,
  segmentsOf,
  toward,
} from '../sketch/geometry';
import { shapeReaders } from '../sketch/shapes';
import { Space } from '../sketch/space';
import { readBody, readSetting } from '../sketch/statement';
import { boundsOf, FIGURE_WIDTH } from '../svg';
import type { Point } from '../svg';
import { numberLineReaders } from './numberLine';
import { pathReaders } from './paths';
import { propReaders } from './props';
import { structureReaders } from './structures';

const USUAL_HEIGHT = 210;

const readers = {
  ...annotationReaders,
  ...shapeReaders,
  ...pathReaders,
  ...numberLineReaders,
  ...propReaders,
  ...structureReaders,
};

function readItems(
  lines: SourceLine[],
  scale: number,
  visit?: (place: Point) => void,
): Item[] {
  const toPage = (place: Point): Point => {
    visit?.(place);
    return move(ORIGIN, flip(place), scale);
  };
  return readBody(lines, ['height'], readers, new Space(toPage, scale));
}

/** The scale at which the points that the source names would about fill the figure. */
function estimateScale(lines: SourceLine[], height: number): number {
  const places: Point[] = [];
  readItems(lines, 1, place => places.push(place));
  const { left, top, right, bottom } = boundsOf(places);
  const unitsPerPx = Math.max(
    (right - left) / FIGURE_WIDTH,
    (bottom - top) / height,
  );
  return unitsPerPx > 0 ? 0.85 / unitsPerPx : 1;
}

/** Where either side would do, a label takes the one away from the drawing's middle. */
function outwardBias(items: Item[]): Bias {
  const segments = inksOf(items).flatMap(({ trace }) =>
    trace.flatMap(segmentsOf),
  );
  const total = segments.reduce((sum, ends) => sum + distance(...ends), 0) || 1;
  const middle = segments.reduce(
    (sum, ends) => move(sum, between(...ends), distance(...ends) / total),
    ORIGIN,
  );
  return ({ at, side, isEitherSide }) =>
    side && isEitherSide ? 0.5 * (1 - dotProduct(side, toward(middle, at))) : 0;
}

export function drawDiagram(source: string): string {
  const lines = sourceLines(source);
  const height =
    readSetting(lines, ['height'], statement =>
      heightOf(statement.next('a number of px')),
    ) ?? USUAL_HEIGHT;
  return fitted(
    scale => {
      const items = readItems(lines, scale);
      return arrange(items, outwardBias(items));
    },
    estimateScale(lines, height),
    height,
  );
}
