import { label } from '../labels';
import { between, distance, move, toward } from '../sketch/geometry';
import { boundsOf } from '../svg';
import type { Point } from '../svg';
import { normals } from './geometry';
import type { Part, Placement, Sheet } from './types';

export const TEXT_SIZE = 14;
/** The side of a label that sits on its point. */
export const CENTRED = { x: 0, y: 0 };
const LINE_HEIGHT = 16;

/** A name, which is not an imaginary number, and then a value. */
const NAME_AND_VALUE = /^(?!j[\d.])(\p{L}\S*) ([-−+]?j?[\d.].*)$/u;
const NUMBERED_NAME = /(?<=^| )(?!j)(\p{L})(\d+)(?=$|[ (])/gu;

/** A point at the edge of a symbol, and the direction from it to the label. */
export interface Spot {
  at: Point;
  side: Point;
}

function linesOf(text: string): string[] {
  const lines = text.includes(' | ')
    ? text.split(' | ')
    : NAME_AND_VALUE.exec(text)?.slice(1) ?? [text];
  return lines
    .filter(line => line !== '')
    .map(line => line.replace(NUMBERED_NAME, '$1_{$2}'));
}

/** A part's label at one spot, with a name over its value. */
export function caption(part: Part, { at, side }: Spot): Placement {
  const lines = linesOf(part.text);
  const rise = ((lines.length - 1) * (1 - Math.round(side.y))) / 2;
  return lines.map((line, index) =>
    label(
      line,
      { x: at.x, y: at.y + (index - rise) * LINE_HEIGHT },
      { side, size: TEXT_SIZE, color: part.color },
    ),
  );
}

/** All the spots, or only the nearest to the side that the author chose. */
export function allowedSpots({ side }: Part, spots: Spot[]): Spot[] {
  return side
    ? spots
        .toSorted((a, b) => distance(a.side, side) - distance(b.side, side))
        .slice(0, 1)
    : spots;
}

export function captions(part: Part, spots: Spot[]): Placement[] {
  return part.text
    ? allowedSpots(part, spots).map(spot => caption(part, spot))
    : [];
}

export function spotsAround(
  centre: Point,
  radius: number,
  sides: Point[],
): Spot[] {
  return sides.map(side => ({ at: move(centre, side, radius), side }));
}

/** The two sides of a part: above or right first, but outwards first on the circuit's edge. */
export function flanks({ points: [a, b] }: Part, sheet: Sheet): Point[] {
  const wired = sheet.parts.filter(part => part.kind.wiring);
  const { left, top, bottom } = boundsOf(wired.flatMap(part => part.points));
  const { x, y } = between(a, b);
  const best = {
    x: x === left ? -1 : 1,
    y: y === bottom && y > top ? 1.1 : -1.1,
  };
  return normals(toward(a, b)).sort(
    (p, q) => distance(p, best) - distance(q, best),
  );
}
