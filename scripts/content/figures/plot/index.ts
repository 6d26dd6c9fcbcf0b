import { sourceLines } from '../lines';
import type { SourceLine } from '../lines';
import { annotationReaders } from '../sketch/annotations';
import { arrange } from '../sketch/captions';
import type { Bias, Item } from '../sketch/captions';
import { fitted } from '../sketch/fit';
import { shapeReaders } from '../sketch/shapes';
import { readBody } from '../sketch/statement';
import { boundsOfShapes } from '../svg';
import type { Bounds, Shape } from '../svg';
import { Chart, readLayout, SETTINGS } from './chart';
import { curveReaders } from './curves';
import { dataReaders } from './data';
import { drawAxes, drawGrid } from './drawAxes';
import { fieldReaders } from './fields';
import { guideReaders } from './guides';

const FIRST_WIDTH = 244;
/** Limits a plot whose height follows from its width. */
const MAX_EQUAL_HEIGHT = 290;

const readers = {
  ...annotationReaders,
  ...shapeReaders,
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
  const items = readBody<Chart, Item>(lines, SETTINGS, readers, chart);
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
