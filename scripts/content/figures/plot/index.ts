import { sourceLines } from '../lines';
import type { SourceLine } from '../lines';
import { annotationReaders } from '../sketch/annotations';
import { arrange, inksOf } from '../sketch/captions';
import type { Bias, Item } from '../sketch/captions';
import { fitted } from '../sketch/fit';
import { clampTo, distance, grow } from '../sketch/geometry';
import { shapeReaders } from '../sketch/shapes';
import { readBody } from '../sketch/statement';
import type { Statement } from '../sketch/statement';
import { boundsOfShapes } from '../svg';
import type { Bounds, Shape } from '../svg';
import { Chart, readLayout, SETTINGS } from './chart';
import { curveReaders } from './curves';
import { dataReaders } from './data';
import { drawAxes, drawGrid } from './drawAxes';
import { fieldReaders } from './fields';
import { guideReaders } from './guides';
import { markerReaders } from './markers';

const FIRST_WIDTH = 244;
/** Limits a plot whose height follows from its width. */
const MAX_EQUAL_HEIGHT = 290;

/** How far in px a shape or note may reach past the frame. */
const OVERHANG = 30;

type Reader = (statement: Statement, chart: Chart) => Item[];

/** Shapes and notes are not clipped, so one far outside the axes is a mistake. */
function confined(read: Reader): Reader {
  return (statement, chart) => {
    const items = read(statement, chart);
    const limits = grow(chart.box, OVERHANG);
    const points = [
      ...inksOf(items).flatMap(({ trace }) => trace.flat()),
      ...items.flatMap(item => ('spots' in item ? item.spots[0].at : [])),
    ];
    if (points.some(at => distance(at, clampTo(limits, at)) > 0)) {
      throw new Error('it reaches outside the axes');
    }
    return items;
  };
}

const readers: Record<string, Reader> = {
  ...Object.fromEntries(
    Object.entries({ ...annotationReaders, ...shapeReaders }).map(
      ([keyword, read]) => [keyword, confined(read)],
    ),
  ),
  ...markerReaders,
  ...curveReaders,
  ...dataReaders,
  ...fieldReaders,
  ...guideReaders,
};

/** Labels stay in the frame, though a short one may follow its curve out on the right. */
function insideBias(frame: Bounds): Bias {
  return ({ endOf }, box) => {
    const overhang = Math.max(
      frame.left - box.left,
      box.bottom - frame.bottom,
      frame.top - box.top - 8,
      box.right - frame.right - (endOf ? 44 : 4),
    );
    return overhang > 0 ? 3 + overhang / 5 : 0;
  };
}

function drawChart(lines: SourceLine[], chart: Chart): Shape[] {
  const items = readBody(lines, SETTINGS, readers, chart);
  const notes = items
    .filter(item => 'markup' in item)
    .filter(shape => shape.isLabel);
  const grid = chart.layout.hasGrid ? drawGrid(chart) : [];
  const shapes = arrange(
    [...grid, ...drawAxes(chart, notes), ...items],
    insideBias(chart.box),
  );
  const { left, bottom } = boundsOfShapes(shapes);
  return [...shapes, ...chart.series.drawLegend({ x: left, y: bottom })];
}

export function drawPlot(source: string): string {
  const lines = sourceLines(source);
  const layout = readLayout(lines);
  return fitted(
    width => drawChart(lines, new Chart(layout, width)),
    FIRST_WIDTH,
    layout.height === undefined ? MAX_EQUAL_HEIGHT : Infinity,
  );
}
