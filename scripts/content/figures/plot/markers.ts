import type { Item } from '../sketch/captions';
import { heading, move } from '../sketch/geometry';
import { discs, outlines, strokes } from '../sketch/ink';
import type { Ink } from '../sketch/ink';
import type { Statement } from '../sketch/statement';
import type { Point } from '../svg';
import type { Chart } from './chart';

/** Series differ in shape as well as colour. A marker's corners are headings. */
const MARKERS = [
  undefined,
  [90, 210, 330],
  [45, 135, 225, 315],
  [0, 90, 180, 270],
  [30, 150, 270],
];

function readMarkers(
  statement: Statement,
  chart: Chart,
): { points: Point[]; color: string; markers: Ink } {
  const points = chart.points(statement, 1).map(at => chart.inside(at));
  const { name, index, color } = chart.series.read(statement);
  const corners = MARKERS[index % MARKERS.length];
  const draw = (centers: Point[]): Ink =>
    corners
      ? outlines(
          centers.map(at => corners.map(angle => move(at, heading(angle), 5))),
          { color: 'none', fill: color },
        )
      : discs(centers, 7, color);
  chart.series.addToLegend(name, at => [draw([at])]);
  return { points, color, markers: draw(points) };
}

export const markerReaders = {
  scatter(statement: Statement, chart: Chart): Item[] {
    return [readMarkers(statement, chart).markers];
  },

  stem(statement: Statement, chart: Chart): Item[] {
    const { points, color, markers } = readMarkers(statement, chart);
    return [
      strokes(
        points.map(at => [{ x: at.x, y: chart.origin.y }, at]),
        { color, width: 2 },
      ),
      markers,
    ];
  },
};
