import type { SourceLine } from '../lines';
import type { Segment } from '../sketch/geometry';
import type { Bounds, Point, Shape } from '../svg';

/** One line of a circuit. Its points are on the grid. */
export interface Part {
  line: SourceLine;
  kind: Kind;
  points: Point[];
  text: string;
  options: string[];
  /** Where the author put the label. */
  side?: Point;
  color?: string;
}

/** How a part connects, on the grid. */
export interface Wiring {
  /** Points that must each meet something else, by name. */
  pins?: Record<string, Point>;
  /** Conductors, which join whatever ends on them. */
  wires?: Segment[];
  /** Outlines that accept a connection anywhere, without a dot. */
  edges?: Segment[];
  /** The length of a two-terminal part, which joins only at its ends. */
  span?: Segment;
  /** A point where a loose end is intended. */
  ending?: Point;
  /** A box's own pin, which the box's edge does not count as connecting. */
  isOnBox?: boolean;
}

/** Path data about the origin that points along +x, and its size in px. */
export interface Glyph {
  d: string;
  halfLength: number;
  halfWidth: number;
}

export interface Sheet {
  /** Px for one grid step. */
  pitch: Point;
  parts: Part[];
}

/** One way to place a part's label or mark. */
export type Placement = Shape[];

/** A part in px. */
export interface Drawing {
  shapes?: Shape[];
  /** Points all over its lines and body, which labels keep away from. */
  ink?: Point[];
  /** A box that no other part may enter. */
  core?: Bounds;
  /** The places that its label can take, best first. */
  placements?: Placement[];
}

export interface Kind {
  pointCount: [min: number, max: number];
  options?: string[];
  /** A label is optional unless this says otherwise. */
  label?: 'none' | 'required';
  color?: string;
  /** The size of a two-terminal symbol, which marks keep clear of. */
  body?: Glyph;
  wiring?: (part: Part) => Wiring;
  /** The smallest pitch at which the symbol fits. */
  minPitch?: (part: Part) => Point;
  /** `at` holds the part's points in px. */
  draw: (part: Part, at: Point[], sheet: Sheet) => Drawing;
}
