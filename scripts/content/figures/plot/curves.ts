import { labelWidth, SIDES } from '../labels';
import { caption, readSide, spotsBeside } from '../sketch/captions';
import type { Item, Spot } from '../sketch/captions';
import { numberOf, rangeOf } from '../sketch/expressions';
import type { Range, RealFunction } from '../sketch/expressions';
import {
  along,
  clampTo,
  move,
  segmentsOf,
  shares,
  toward,
} from '../sketch/geometry';
import {
  DASHES,
  ink,
  outline,
  readColor,
  readHeads,
  readPen,
  strokes,
  washed,
} from '../sketch/ink';
import type { Ink } from '../sketch/ink';
import { spotsWithin } from '../sketch/shapes';
import type { Statement } from '../sketch/statement';
import type { Point } from '../svg';
import type { Chart } from './chart';
import { curvePath } from './curvePath';
import { graphOf, readFormulas } from './formulas';
import { clipRuns, sampleCurve, simplify } from './sampling';

/** With a legend, dashes tell curves apart where colour cannot. */
const LEGEND_DASHES = [
  undefined,
  DASHES.dashed,
  DASHES.dotted,
  '9 4 .1 4',
  '13 5',
  '2 4',
];
const LABEL_PLACES = [0.92, 0.85, 0.77, 0.68, 0.58, 0.5, 0.4, 0.3, 0.2, 0.1];
const FULL_TURN: Range = [0, 2 * Math.PI];

function region(edge: Point[], color: string | undefined, { box }: Chart): Ink {
  return outline(simplify(edge.map(at => clampTo(box, at))), {
    ...washed({ color }),
    color: 'none',
  });
}

function downToAxis(edge: Point[], { origin: { y } }: Chart): Point[] {
  return [{ x: edge[0].x, y }, ...edge, { x: edge[edge.length - 1].x, y }];
}

function labelSpots(
  statement: Statement,
  curve: Ink,
  name: string,
  chart: Chart,
): Spot[] {
  const side = readSide(statement);
  const x = statement.option('at', text => chart.pageX(numberOf(text)));
  if (x !== undefined) {
    const misses = shares(100).map(share =>
      Math.abs(along(curve.trace, share).at.x - x),
    );
    return spotsBeside(curve.trace, side, [
      misses.indexOf(Math.min(...misses)) / 100,
    ]);
  }
  const { at, direction } = along(curve.trace, 1);
  const pastEnd = side || labelWidth(name) > 36 ? [] : [SIDES.right, direction];
  return [
    ...pastEnd.map(ahead => ({ at, side: ahead, endOf: [curve] })),
    ...spotsBeside(curve.trace, side, LABEL_PLACES),
  ];
}

/** Draws runs of px as a series. `enclose` gives the edge of what `fill` shades. */
function drawCurve(
  statement: Statement,
  chart: Chart,
  runs: Point[][],
  enclose = downToAxis,
): Item[] {
  const visible = clipRuns(runs, chart.box).map(simplify);
  if (visible.length === 0) {
    throw new Error('no part of it is inside the axes');
  }
  const { hasLegend } = chart.layout;
  const { name, index, color, isNew } = chart.series.read(statement);
  const pen = readPen(statement, {
    color,
    width: 2,
    dash: hasLegend ? LEGEND_DASHES[index % LEGEND_DASHES.length] : undefined,
  });
  const curve = strokes(visible, pen);
  if (hasLegend) {
    chart.series.addToLegend(name, at => [
      strokes([[-10, 10].map(reach => move(at, SIDES.right, reach))], pen),
    ]);
  }
  // Cutting each piece at the frame first keeps its slope when it is clamped.
  const edge = (): Point[] =>
    runs
      .flatMap(segmentsOf)
      .flatMap(ends => [
        ends[0],
        ...clipRuns([ends], chart.box).flat(),
        ends[1],
      ]);
  return [
    ...(statement.flag('fill')
      ? [region(enclose(edge(), chart), pen.color, chart)]
      : []),
    curve,
    ...readHeads(
      statement,
      visible,
      pen,
      statement.keyword === 'line' ? visible.flatMap(segmentsOf) : visible,
    ),
    ...(name && isNew && !hasLegend
      ? caption(name, labelSpots(statement, curve, name, chart), pen.color)
      : []),
  ];
}

function traced(
  statement: Statement,
  chart: Chart,
  x: RealFunction,
  y: RealFunction,
): Point[][] {
  return sampleCurve(
    t => ({ x: chart.xScale.apply(x(t)), y: chart.yScale.apply(y(t)) }),
    statement.option('on', rangeOf) ?? FULL_TURN,
  );
}

export const curveReaders = {
  fn(statement: Statement, chart: Chart): Item[] {
    const [f] = readFormulas(statement, ['x'], [1]);
    return drawCurve(
      statement,
      chart,
      graphOf(f, statement.option('on', rangeOf), chart),
    );
  },

  param(statement: Statement, chart: Chart): Item[] {
    const [x, y] = readFormulas(statement, ['t'], [2]);
    return drawCurve(
      statement,
      chart,
      traced(statement, chart, x, y),
      edge => edge,
    );
  },

  polar(statement: Statement, chart: Chart): Item[] {
    const [r] = readFormulas(statement, ['t'], [1]);
    const runs = traced(
      statement,
      chart,
      t => r(t) * Math.cos(t),
      t => r(t) * Math.sin(t),
    );
    return drawCurve(statement, chart, runs, edge => [chart.origin, ...edge]);
  },

  line(statement: Statement, chart: Chart): Item[] {
    if (statement.flag('extend')) {
      const ends = chart.segment(statement);
      return drawCurve(statement, chart, [
        [-1e4, 1e4].map(reach => move(ends[0], toward(...ends), reach)),
      ]);
    }
    const points = chart.points(statement, 2);
    return drawCurve(
      statement,
      chart,
      statement.flag('steps')
        ? ink(curvePath(points, 'step-after')).trace
        : [points],
    );
  },

  /** Where x only rises or only falls, peaks and troughs are exactly the given points. */
  curve(statement: Statement, chart: Chart): Item[] {
    const points = chart.points(statement, 3);
    const isGraph =
      new Set(segmentsOf(points).map(([a, b]) => Math.sign(b.x - a.x))).size ===
      1;
    const openCurve = isGraph ? 'monotone-x' : 'catmull-rom';
    const isClosed = statement.flag('closed');
    const { trace } = ink(
      curvePath(points, isClosed ? 'catmull-rom-closed' : openCurve),
    );
    return drawCurve(
      statement,
      chart,
      trace,
      isClosed ? edge => edge : downToAxis,
    );
  },

  shade(statement: Statement, chart: Chart): Item[] {
    const domain = statement.option('on', rangeOf);
    const edges = readFormulas(statement, ['x'], [1, 2]).map(f =>
      graphOf(f, domain, chart).flat(),
    );
    if (edges.some(edge => edge.length === 0)) {
      throw new Error('the formula has no real values there');
    }
    const [upper, lower] = edges;
    const area = region(
      lower ? [...upper, ...lower.reverse()] : downToAxis(upper, chart),
      readColor(statement),
      chart,
    );
    return [
      area,
      ...caption(statement.label(), spotsWithin(area, readSide(statement))),
    ];
  },
};
