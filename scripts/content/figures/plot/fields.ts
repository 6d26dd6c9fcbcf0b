import type { Item } from '../sketch/captions';
import { positiveOf } from '../sketch/expressions';
import type { RealFunction } from '../sketch/expressions';
import { degreesOf, distance, heading, move, toward } from '../sketch/geometry';
import { readColor, strokes } from '../sketch/ink';
import type { Statement } from '../sketch/statement';
import { multiplesIn, roundStep } from '../sketch/ticks';
import { palette } from '../svg';
import type { Point } from '../svg';
import { readFormulas } from './formulas';
import type { Frame } from './frame';

interface Field {
  vectors: { at: Point; direction: Point; size: number }[];
  /** The px between neighbouring vectors. */
  spacing: number;
}

function sampleField(
  statement: Statement,
  frame: Frame,
  u: RealFunction,
  v: RealFunction,
): Field {
  if (frame.x.kind !== 'linear' || frame.y.kind !== 'linear') {
    statement.missing('linear axes');
  }
  const chosen = statement.option('step', positiveOf);
  const [xs, ys] = [frame.x, frame.y].map(({ range }) => {
    const step = chosen ?? roundStep(Math.abs(range[1] - range[0]) / 10);
    return multiplesIn(range, step).map(k => k * step);
  });
  const vectors = xs
    .flatMap(x =>
      ys.map(y => ({ place: { x, y }, value: { x: u(x, y), y: v(x, y) } })),
    )
    .filter(
      ({ value }) =>
        Number.isFinite(value.x + value.y) && (value.x !== 0 || value.y !== 0),
    )
    .map(({ place, value }) => {
      const [at, tip] = [place, move(place, value)].map(frame.toPage);
      return { at, direction: toward(at, tip), size: distance(at, tip) };
    });
  if (vectors.length === 0 || xs.length < 2 || ys.length < 2) {
    statement.missing('real values on a grid of at least 2 by 2');
  }
  const [first, second] = [0, 1].map(index =>
    frame.toPage({ x: xs[index], y: ys[index] }),
  );
  return {
    vectors,
    spacing: Math.min(
      Math.abs(second.x - first.x),
      Math.abs(second.y - first.y),
    ),
  };
}

function fieldInk(statement: Statement, runs: Point[][]): Item[] {
  return [
    strokes(runs, {
      color: readColor(statement) ?? palette.purple,
      width: 1.3,
    }),
  ];
}

export const fieldReaders = {
  slopes(statement: Statement, frame: Frame): Item[] {
    const [slope] = readFormulas(statement, ['x', 'y'], [1]);
    const { vectors, spacing } = sampleField(statement, frame, () => 1, slope);
    const reach = Math.min(9, spacing * 0.33);
    return fieldInk(
      statement,
      vectors.map(({ at, direction }) => [
        move(at, direction, -reach),
        move(at, direction, reach),
      ]),
    );
  },

  vectors(statement: Statement, frame: Frame): Item[] {
    const [u, v] = readFormulas(statement, ['x', 'y'], [2]);
    const { vectors, spacing } = sampleField(statement, frame, u, v);
    const largest = Math.max(...vectors.map(({ size }) => size));
    return fieldInk(
      statement,
      vectors.flatMap(({ at, direction, size }) => {
        const reach = Math.max(2, (0.48 * spacing * size) / largest);
        const tip = move(at, direction, reach);
        const [left, right] = [152, -152].map(turn =>
          move(
            tip,
            heading(degreesOf(direction) + turn),
            Math.min(5, reach + 1),
          ),
        );
        return [
          [move(at, direction, -reach), tip, left],
          [tip, right],
        ];
      }),
    );
  },
};
