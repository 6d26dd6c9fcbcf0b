import { scale } from '@observablehq/plot';
import type { Scale } from '@observablehq/plot';
import { clampTo, distance } from '../sketch/geometry';
import { Space } from '../sketch/space';
import { formatNumber } from '../sketch/ticks';
import type { Bounds, Point } from '../svg';
import type { Axis } from './axis';

function scaleOf({ kind, range }: Axis, pixels: number[]): Scale {
  return scale({
    x: {
      type: kind === 'log' ? 'log' : 'linear',
      domain: range,
      range: pixels,
    },
  });
}

/** Whether the other axis crosses this one at zero, rather than at its start. */
function meetsAtZero({ kind, range: [from, to] }: Axis): boolean {
  return kind === 'linear' && from <= 0 && to >= 0;
}

/** The rectangle that the data is drawn in, with its top left corner at 0,0. */
export class Frame extends Space {
  readonly box: Bounds;
  /** Where the axes cross, in px. */
  readonly origin: Point;
  readonly xScale: Scale;
  readonly yScale: Scale;

  constructor(
    readonly x: Axis,
    readonly y: Axis,
    width: number,
    height: number,
    isEqual: boolean,
  ) {
    const xScale = scaleOf(x, [0, width]);
    const yScale = scaleOf(y, [height, 0]);
    super(
      place => {
        const at = { x: xScale.apply(place.x), y: yScale.apply(place.y) };
        if (!Number.isFinite(at.x + at.y)) {
          throw new Error('a value on a log axis must be above 0');
        }
        return at;
      },
      isEqual ? width / Math.abs(x.range[1] - x.range[0]) : undefined,
    );
    this.xScale = xScale;
    this.yScale = yScale;
    this.box = { left: 0, top: 0, right: width, bottom: height };
    this.origin = {
      x: meetsAtZero(x) ? xScale.apply(0) : 0,
      // Semilog plots, such as Bode plots, are numbered along the bottom.
      y: meetsAtZero(y) && x.kind !== 'log' ? yScale.apply(0) : height,
    };
  }

  /** Refuses a point that the ranges of the axes leave out. */
  inside(at: Point): Point {
    if (distance(at, clampTo(this.box, at)) > 0.5) {
      const place = [this.xScale.invert?.(at.x), this.yScale.invert?.(at.y)];
      throw new Error(`${place.map(formatNumber)} is outside the axes`);
    }
    return at;
  }

  /** The px of a value that must lie on the x axis. */
  pageX(x: number): number {
    return this.inside(this.toPage({ x, y: this.y.range[0] })).x;
  }

  /** The px of a value that must lie on the y axis. */
  pageY(y: number): number {
    return this.inside(this.toPage({ x: this.x.range[0], y })).y;
  }
}
