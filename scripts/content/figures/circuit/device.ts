import { SIDES } from '../labels';
import { move } from '../sketch/geometry';
import { boundsOf, element } from '../svg';
import type { Point } from '../svg';
import { captions } from './captions';
import { stretch } from './geometry';
import { combine, inkAlong, polyline, solid } from './pen';
import type { Spot } from './captions';
import type { Kind, Part } from './types';

/** A symbol in px about its own centre. */
export interface DeviceSymbol {
  d: string;
  filled?: string;
  /** Where each pin's straight lead meets the symbol. */
  leads: Record<string, Point>;
  /** The corners of the area that it takes. */
  outline: Point[];
  spots: Spot[];
}

/** A part with fixed pins, described with its anchor at 0,0 and its input on the left. */
export interface Device {
  options?: string[];
  /** In grid steps from the anchor, like the pins. */
  centre: Point;
  pins: (options: string[]) => Record<string, Point>;
  minPitch: Kind['minPitch'];
  symbol: (pitch: Point, options: string[]) => DeviceSymbol;
}

export function aboveOrBelow(halfHeight: number): Spot[] {
  return [
    { at: { x: 0, y: -halfHeight }, side: SIDES.above },
    { at: { x: 0, y: halfHeight }, side: SIDES.below },
  ];
}

function reflectionOf({ options }: Part): Point {
  return {
    x: options.includes('mirror') ? -1 : 1,
    y: options.includes('flip') ? -1 : 1,
  };
}

export function deviceKind(device: Device): Kind {
  const pinsOf = (part: Part): [string, Point][] =>
    Object.entries(device.pins(part.options)).map(([name, offset]) => [
      name,
      move(part.points[0], stretch(offset, reflectionOf(part))),
    ]);
  return {
    pointCount: [1, 1],
    options: ['flip', 'mirror', ...(device.options ?? [])],
    wiring: part => ({ pins: Object.fromEntries(pinsOf(part)) }),
    minPitch: device.minPitch,
    draw: (part, [anchor], { pitch }) => {
      const symbol = device.symbol(pitch, part.options);
      const reflection = reflectionOf(part);
      const centre = move(
        anchor,
        stretch(stretch(device.centre, pitch), reflection),
      );
      const place = (point: Point): Point =>
        move(centre, stretch(point, reflection));
      const outline = symbol.outline.map(place);
      const bounds = boundsOf(outline);
      const transform = `matrix(${reflection.x} 0 0 ${reflection.y} ${centre.x} ${centre.y})`;
      const markup =
        element('path', { d: symbol.d, transform }) +
        (symbol.filled
          ? element('path', { d: symbol.filled, transform, ...solid(part) })
          : '');
      const spots = symbol.spots.map(({ at, side }) => ({
        at: place(at),
        side: stretch(side, reflection),
      }));
      return combine(
        ...pinsOf(part).map(([name, pin]) =>
          polyline([stretch(pin, pitch), place(symbol.leads[name])]),
        ),
        {
          shapes: [{ markup, bounds }],
          ink: inkAlong([...outline, outline[0]]),
          core: boundsOf(outline, -2),
          placements: captions(part, spots),
        },
      );
    },
  };
}
