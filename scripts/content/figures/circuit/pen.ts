import { distance, move, segmentsOf, toward } from '../sketch/geometry';
import { pathThrough } from '../sketch/ink';
import { boundsOf, element, palette } from '../svg';
import type { Attributes, Point } from '../svg';
import type { Drawing, Glyph, Part } from './types';

const INK_STEP = 5;

/** Hides the wire that runs under a symbol. */
export const HOLLOW = { fill: palette.card };

export function solid(part: Part): Attributes {
  return { fill: part.color ?? palette.text };
}

/** Points every few px along a polyline. */
export function inkAlong(points: Point[]): Point[] {
  return segmentsOf(points).flatMap(([a, b]) => {
    const steps = Math.ceil(distance(a, b) / INK_STEP);
    return [
      ...Array.from({ length: steps }, (_, step) =>
        move(a, toward(a, b), step * INK_STEP),
      ),
      b,
    ];
  });
}

/** The closed outline of a rectangle whose length lies along `axis`. */
export function rectangle(
  centre: Point,
  axis: Point,
  halfLength: number,
  halfWidth: number,
): Point[] {
  const across = { x: -axis.y, y: axis.x };
  return [
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
    [1, 1],
  ].map(([u, v]) =>
    move(move(centre, axis, u * halfLength), across, v * halfWidth),
  );
}

export function polyline(points: Point[], style: Attributes = {}): Drawing {
  const d = pathThrough(points);
  return {
    shapes: [
      { markup: element('path', { d, ...style }), bounds: boundsOf(points, 1) },
    ],
    ink: inkAlong(points),
  };
}

/** Path data for a circle. */
export function circle(x: number, r: number, y = 0): string {
  return `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${
    -2 * r
  } 0`;
}

/** Places a glyph with its +x along `axis`. */
export function stamp(
  { d, halfLength, halfWidth }: Glyph,
  centre: Point,
  axis: Point,
  style: Attributes = {},
): Drawing {
  const outline = rectangle(centre, axis, halfLength, halfWidth);
  // Mirroring keeps the top of a glyph, such as a switch's blade, above or on the right.
  const hand = axis.x < 0 || (axis.x === 0 && axis.y < 0) ? -1 : 1;
  const matrix = [
    axis.x,
    axis.y,
    -axis.y * hand,
    axis.x * hand,
    centre.x,
    centre.y,
  ];
  return {
    shapes: [
      {
        markup: element('path', {
          d,
          transform: `matrix(${matrix.join(' ')})`,
          ...style,
        }),
        bounds: boundsOf(outline),
      },
    ],
    ink: [centre, ...inkAlong(outline)],
  };
}

export function disc(r: number): Glyph {
  return { d: circle(0, r), halfLength: r, halfWidth: r };
}

export function combine(...drawings: Drawing[]): Drawing {
  return {
    shapes: drawings.flatMap(drawing => drawing.shapes ?? []),
    ink: drawings.flatMap(drawing => drawing.ink ?? []),
    core: drawings.find(drawing => drawing.core)?.core,
    placements: drawings.flatMap(drawing => drawing.placements ?? []),
  };
}
