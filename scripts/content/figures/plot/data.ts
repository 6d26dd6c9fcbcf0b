import { label, SIDES, SMALL_SIZE } from '../labels';
import type { Item } from '../sketch/captions';
import { listOf, rangeOf } from '../sketch/expressions';
import { move, spacedAlong } from '../sketch/geometry';
import { discs, outlines, readColor, strokes, washed } from '../sketch/ink';
import type { Ink } from '../sketch/ink';
import { cornersOf } from '../sketch/shapes';
import type { Statement } from '../sketch/statement';
import { formatNumber } from '../sketch/ticks';
import { boundsOf, palette } from '../svg';
import type { Bounds, Point, Shape } from '../svg';
import type { Chart } from './chart';

/** Sets of bars differ in texture as well as colour. */
const TEXTURES = [
  { fillOpacity: 0.8 },
  { fillOpacity: 0.1, isStriped: true },
  { fillOpacity: 0.1 },
  { fillOpacity: 0.4 },
];
/** The share of a category's width that its bars take. */
const BAR_SHARE = 0.72;

function readValues(statement: Statement): number[] {
  return statement.rest('numbers').flatMap(listOf);
}

function texturedBars(bars: Bounds[], color: string, texture: number): Ink[] {
  const { fillOpacity, isStriped } = TEXTURES[texture];
  const stripes = bars.flatMap(({ left, top, right, bottom }) =>
    spacedAlong(
      [
        { x: left, y: top },
        { x: left, y: bottom },
      ],
      5,
    )
      .slice(1)
      .map(at => [at, { x: right, y: at.y }]),
  );
  return [
    outlines(bars.map(cornersOf), {
      color,
      width: 1,
      fill: color,
      fillOpacity,
    }),
    ...(isStriped ? [strokes(stripes, { color, width: 1 })] : []),
  ];
}

function valueLabels(values: number[], bars: Bounds[]): Shape[] {
  return bars.map(({ left, top, right, bottom }, index) => {
    const [y, side] =
      values[index] < 0 ? [bottom, SIDES.below] : [top, SIDES.above];
    return label(
      formatNumber(values[index]),
      { x: (left + right) / 2, y },
      { side, gap: 3, size: SMALL_SIZE },
    );
  });
}

/** A line with a cap across each end. */
function whisker(ends: Point[], across: Point): Point[][] {
  return [
    ends,
    ...ends.map(end => [4, -4].map(reach => move(end, across, reach))),
  ];
}

/** A bar that starts at zero stands on the x axis, wherever the range begins. */
function barOf(
  chart: Chart,
  from: number,
  to: number,
  base: number,
  value: number,
): Bounds {
  return boundsOf([
    {
      x: chart.pageX(from),
      y: base === 0 ? chart.origin.y : chart.pageY(base),
    },
    { x: chart.pageX(to), y: chart.pageY(base + value) },
  ]);
}

export const dataReaders = {
  bars(statement: Statement, chart: Chart): Item[] {
    const { isStacked, barSeries } = chart.layout;
    const count =
      chart.x.kind === 'named'
        ? chart.x.range[1] - chart.x.range[0]
        : statement.missing('a categories line');
    const values = readValues(statement);
    const errors = statement.option('error', listOf);
    if ([values, errors ?? values].some(list => list.length !== count)) {
      statement.missing(`a number for each of the ${count} categories`);
    }
    const order = chart.barValues.length;
    if (order === TEXTURES.length) {
      throw new Error(`a plot holds ${TEXTURES.length} sets of bars at most`);
    }
    const bases = values.map((_, index) =>
      isStacked
        ? chart.barValues.reduce((sum, earlier) => sum + earlier[index], 0)
        : 0,
    );
    chart.barValues.push(values);
    const width = BAR_SHARE / (isStacked ? 1 : barSeries);
    const centers = values.map(
      (_, index) =>
        index + 1 + (isStacked ? 0 : (order - (barSeries - 1) / 2) * width),
    );
    const bars = centers.map((x, index) =>
      barOf(
        chart,
        x - width * 0.45,
        x + width * 0.45,
        bases[index],
        values[index],
      ),
    );
    const whiskers = errors?.flatMap((error, index) =>
      whisker(
        [error, -error].map(shift =>
          chart.inside(
            chart.toPage({
              x: centers[index],
              y: bases[index] + values[index] + shift,
            }),
          ),
        ),
        SIDES.right,
      ),
    );
    const { name, color } = chart.series.read(statement);
    chart.series.addToLegend(name, at =>
      texturedBars([boundsOf([at], 6.5)], color, order),
    );
    return [
      ...texturedBars(bars, color, order),
      ...(whiskers ? [strokes(whiskers)] : []),
      ...(!isStacked && !errors && statement.flag('values')
        ? valueLabels(values, bars)
        : []),
    ];
  },

  histogram(statement: Statement, chart: Chart): Item[] {
    const [from, to] = rangeOf(statement.next('a range'));
    const values = readValues(statement);
    const width = (to - from) / values.length;
    const bars = values.map((value, index) =>
      barOf(chart, from + index * width, from + (index + 1) * width, 0, value),
    );
    const color = readColor(statement) ?? palette.blue;
    return [
      outlines(bars.map(cornersOf), {
        color,
        width: 1,
        fill: color,
        fillOpacity: 0.3,
      }),
      ...(statement.flag('values') ? valueLabels(values, bars) : []),
    ];
  },

  box(statement: Statement, chart: Chart): Item[] {
    const values = readValues(statement);
    if (
      values.length !== 5 ||
      values.some((value, index) => value < values[index - 1])
    ) {
      statement.missing(
        'five rising numbers: minimum, Q1, median, Q3, maximum',
      );
    }
    // The label is drawn by the axis, as the name of this row.
    statement.label();
    const y = chart.pageY(++chart.boxCount);
    const onRow = (value: number): Point => ({ x: chart.pageX(value), y });
    const [least, q1, median, q3, most] = values.map(onRow);
    const upright = (at: Point): Point[] =>
      [11, -11].map(reach => move(at, SIDES.above, reach));
    const color = readColor(statement) ?? palette.blue;
    const outliers = statement.option('outliers', listOf);
    return [
      outlines([[...upright(q1), ...upright(q3).reverse()]], washed({ color })),
      strokes(
        [
          [least, q1],
          [q3, most],
        ].flatMap(ends => whisker(ends, SIDES.above)),
        { color },
      ),
      strokes([upright(median)], { width: 2 }),
      ...(outliers ? [discs(outliers.map(onRow), 6, color)] : []),
    ];
  },
};
