import { line, plot } from '@observablehq/plot';
import type { CurveName } from '@observablehq/plot';
import { parseHTML } from 'linkedom';
import type { Point } from '../svg';

const { document } = parseHTML('<html></html>');

/** The path data of one of Plot's curves through points that are already in px. */
export function curvePath(points: Point[], curve: CurveName): string {
  const asGiven = { type: 'identity', axis: null } as const;
  const figure = plot({
    document,
    x: asGiven,
    y: asGiven,
    marks: [line(points, { x: 'x', y: 'y', curve })],
  });
  return figure.querySelector('path')?.getAttribute('d') ?? '';
}
