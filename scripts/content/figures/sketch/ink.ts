import { boundsOf, element, palette, seriesColors } from '../svg';
import type { Point, Shape } from '../svg';
import {
  along,
  between,
  heading,
  leftOf,
  move,
  ORIGIN,
  shares,
} from './geometry';
import type { Range } from './expressions';
import type { Statement } from './statement';

/** A shape that knows where its lines run, so that labels can avoid them. */
export interface Ink extends Shape {
  trace: Point[][];
  isOnTop?: boolean;
}

export interface Pen {
  color?: string;
  width?: number;
  dash?: string;
  fill?: string;
  fillOpacity?: number;
}

export const DASHES = { dashed: '5 5', dotted: '.1 4.5' };
export const FINE_PEN: Pen = { color: palette.muted, width: 1 };
const HEAD_LENGTH = 9;

export function readColor(statement: Statement): string | undefined {
  return statement.choice<string>({ ...seriesColors, white: palette.text });
}

export function readPen(statement: Statement, usual: Pen = {}): Pen {
  return {
    color: readColor(statement) ?? usual.color,
    width: statement.choice({ thin: 1, thick: 3 }) ?? usual.width,
    dash: statement.choice(DASHES) ?? usual.dash,
  };
}

/** The wash is faint enough for labels on it to keep their contrast. */
export function washed(pen: Pen): Pen {
  return { ...pen, fill: pen.color ?? palette.blue, fillOpacity: 0.2 };
}

export function pair({ x, y }: Point): string {
  return `${x},${y}`;
}

export function pathThrough(points: Point[]): string {
  return `M${points.map(pair).join('L')}`;
}

/** An elliptical arc as cubic curves. Angles are degrees counterclockwise. */
export function arcPath(
  center: Point,
  radius: number,
  [from, to]: Range,
  radiusY = radius,
  tilt = 0,
): string {
  const spoke = (degrees: number): Point => {
    const { x, y } = heading(degrees);
    return move(
      move(ORIGIN, heading(tilt), x * radius),
      heading(tilt - 90),
      y * radiusY,
    );
  };
  const angles = shares(Math.ceil(Math.abs(to - from) / 90)).map(
    share => from + (to - from) * share,
  );
  const reach = (4 / 3) * Math.tan(((angles[1] - from) * Math.PI) / 720);
  const curves = angles.slice(1).map((end, index) => {
    const start = angles[index];
    const finish = move(center, spoke(end));
    return [
      move(move(center, spoke(start)), spoke(start + 90), reach),
      move(finish, spoke(end + 90), -reach),
      finish,
    ];
  });
  return `M${pair(move(center, spoke(from)))}${curves
    .map(points => `C${points.map(pair)}`)
    .join('')}`;
}

function onCurve(controls: Point[], share: number): Point {
  return controls.length === 1
    ? controls[0]
    : onCurve(
        controls
          .slice(1)
          .map((point, index) => between(controls[index], point, share)),
        share,
      );
}

/** Flattens path data made of absolute M, L, C and Z commands. */
function traceOf(path: string): Point[][] {
  const runs: Point[][] = [];
  for (const [, command, list] of path.matchAll(/([MLCZ])([^MLCZ]*)/g)) {
    const points = [...list.matchAll(/([^,]+),([^,]+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }));
    const run = runs[runs.length - 1];
    if (command === 'M') {
      runs.push(points);
    } else if (command === 'C') {
      const controls = [run[run.length - 1], ...points];
      run.push(
        ...shares(24)
          .slice(1)
          .map(share => onCurve(controls, share)),
      );
    } else {
      run.push(command === 'Z' ? run[0] : points[0]);
    }
  }
  return runs;
}

export function ink(path: string, pen: Pen = {}): Ink {
  const trace = traceOf(path);
  return {
    markup: element('path', {
      d: path,
      stroke: pen.color,
      'stroke-width': pen.width,
      'stroke-dasharray': pen.dash,
      fill: pen.fill,
      'fill-opacity': pen.fillOpacity,
    }),
    bounds: boundsOf(trace.flat(), (pen.width ?? 1) / 2),
    trace,
  };
}

export function strokes(runs: Point[][], pen?: Pen): Ink {
  return ink(runs.map(pathThrough).join(''), pen);
}

export function outline(corners: Point[], pen?: Pen): Ink {
  return outlines([corners], pen);
}

export function outlines(list: Point[][], pen?: Pen): Ink {
  return ink(list.map(corners => `${pathThrough(corners)}Z`).join(''), pen);
}

export function circlePath(center: Point, radius: number): string {
  return `${arcPath(center, radius, [0, 360])}Z`;
}

/** Discs drawn as the round caps of very short strokes, which take few bytes. */
export function discs(centers: Point[], diameter: number, color?: string): Ink {
  return {
    ...strokes(
      centers.map(at => [at, move(at, heading(0), 0.1)]),
      { color, width: diameter },
    ),
    isOnTop: true,
  };
}

export function dot(at: Point, isOpen: boolean, color?: string): Ink[] {
  return isOpen
    ? [discs([at], 10, color), discs([at], 6.5, palette.card)]
    : [discs([at], 7.5, color)];
}

export function headPath(tip: Point, direction: Point, length: number): string {
  const base = move(tip, direction, -length);
  const [left, right] = [0.4, -0.4].map(spread =>
    move(base, leftOf(direction), spread * length),
  );
  return `${pathThrough([left, tip, right])}Z`;
}

/** The head reaches just past the tip, to cover the round end of the shaft. */
export function arrowhead(tip: Point, direction: Point, pen: Pen): Ink {
  const width = pen.width ?? 1.5;
  return ink(
    headPath(
      move(tip, direction, width),
      direction,
      HEAD_LENGTH + 3 * (width - 1.5),
    ),
    {
      color: 'none',
      fill: pen.color ?? palette.text,
    },
  );
}

/** A head at a share of the way along a trace. At 0 it points backward. */
export function headAlong(trace: Point[][], share: number, pen: Pen): Ink {
  const { at, direction } = along(trace, share);
  const isEnd = share === 0 || share === 1;
  return arrowhead(
    isEnd ? at : move(at, direction, 3),
    move(ORIGIN, direction, share === 0 ? -1 : 1),
    pen,
  );
}

/** The heads that the flags `arrow`, `both` and `midarrow` ask for. */
export function readHeads(
  statement: Statement,
  trace: Point[][],
  pen: Pen,
  pieces = trace,
): Ink[] {
  const ends = statement.choice({ arrow: [1], both: [0, 1] }) ?? [];
  return [
    ...ends.map(share => headAlong(trace, share, pen)),
    ...(statement.flag('midarrow') ? pieces : []).map(piece =>
      headAlong([piece], 0.5, pen),
    ),
  ];
}
