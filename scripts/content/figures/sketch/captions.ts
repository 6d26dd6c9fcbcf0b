import { label, SIDES } from '../labels';
import { boundsOf } from '../svg';
import type { Bounds, Point, Shape } from '../svg';
import {
  along,
  clipSegment,
  dotProduct,
  grow,
  leftOf,
  opposite,
  overlaps,
  segmentsOf,
} from './geometry';
import type { Ink } from './ink';
import type { Statement } from './statement';

/** A place where a label could go. Without a side, it is centred there. */
export interface Spot {
  at: Point;
  side?: Point;
  gap?: number;
  /** Set where the label would read as well on another side. */
  isEitherSide?: boolean;
  /** Marks the end of these inks, a poor place if any other ink meets it. */
  endOf?: Ink[];
}

/** A label that has yet to take one of its spots, which are listed best first. */
interface Caption {
  text: string;
  spots: Spot[];
  color?: string;
}

export type Item = Ink | Caption | Shape;

/** A kind's own dislike of a spot, on the scale of `COST`. */
export type Bias = (spot: Spot, box: Bounds) => number;

const COST = {
  overLabel: 30,
  overInk: 10,
  atJunction: 6,
  nearInk: 0.6,
  laterSpot: 0.1,
};

export function readSide(statement: Statement): Point | undefined {
  return statement.choice<Point>(SIDES);
}

export function caption(
  text: string | undefined,
  spots: Spot[],
  color?: string,
): Item[] {
  return text ? [{ text, spots, color }] : [];
}

/** The chosen side of a point, or else all eight. */
export function spotsAround(at: Point, chosen?: Point, gap = 8.5): Spot[] {
  return (chosen ? [chosen] : Object.values(SIDES)).map(side => ({
    at,
    side,
    gap,
    isEitherSide: true,
  }));
}

/** Spots on both sides of a trace, or on the one that faces the chosen side. */
export function spotsBeside(
  trace: Point[][],
  chosen?: Point,
  places = [0.5, 0.4, 0.6, 0.3, 0.7],
): Spot[] {
  return places.flatMap(share => {
    const { at, direction } = along(trace, share);
    const facing = dotProduct(leftOf(direction), chosen ?? { x: 0.1, y: -1 });
    const side = facing < 0 ? opposite(leftOf(direction)) : leftOf(direction);
    return chosen
      ? [{ at, side }]
      : [side, opposite(side)].map(either => ({
          at,
          side: either,
          isEitherSide: true,
        }));
  });
}

export function inksOf(items: Item[]): Ink[] {
  return items.filter(item => 'trace' in item);
}

function touches({ bounds, trace }: Ink, box: Bounds): boolean {
  return (
    overlaps(bounds, box) &&
    trace.some(run => segmentsOf(run).some(ends => clipSegment(ends, box)))
  );
}

function crowding(
  { at, endOf }: Spot,
  box: Bounds,
  inks: Ink[],
  labels: Shape[],
): number {
  const near = inks.filter(ink => touches(ink, grow(box, 4)));
  const isJunction =
    endOf &&
    inks.some(ink => !endOf.includes(ink) && touches(ink, boundsOf([at], 5)));
  return (
    COST.overLabel *
      labels.filter(other => overlaps(other.bounds, grow(box, 2))).length +
    COST.overInk * near.filter(ink => touches(ink, grow(box, 1))).length +
    (near.length > 0 ? COST.nearInk : 0) +
    (isJunction ? COST.atJunction : 0)
  );
}

/** Gives each caption its clearest spot, and puts everything in painting order. */
export function arrange(items: Item[], bias: Bias): Shape[] {
  const inks = inksOf(items);
  const onTop: Shape[] = inks.filter(ink => ink.isOnTop);
  const shapes = items
    .filter(item => 'markup' in item)
    .filter(shape => !onTop.includes(shape));
  const captions = items
    .filter(item => 'spots' in item)
    .sort((a, b) => a.spots.length - b.spots.length);
  for (const { text, spots, color } of captions) {
    const labels = shapes.filter(shape => shape.isLabel);
    const choices = spots.map((spot, index) => {
      const shape = label(text, spot.at, {
        side: spot.side,
        gap: spot.gap ?? 6,
        color,
      });
      const cost =
        crowding(spot, shape.bounds, inks, labels) +
        bias(spot, shape.bounds) +
        COST.laterSpot * index;
      return { shape, cost };
    });
    shapes.push(
      choices.reduce((best, choice) =>
        choice.cost < best.cost ? choice : best,
      ).shape,
    );
  }
  return [...shapes, ...onTop];
}
