import { SIDES } from '../labels';
import type { Point } from '../svg';
import { aboveOrBelow, deviceKind } from './device';
import { circle, rectangle } from './pen';
import type { Kind } from './types';

interface GateShape {
  /** Path data for a half height in px. */
  d: (y: number) => string;
  /** Where an input meets the back, for a height from −1 to 1. */
  back: (height: number) => number;
  tip: number;
}

const BUBBLE = 3;

const AND: GateShape = {
  d: y => `M-18 ${-y}H0a17 ${y} 0 0 1 0 ${2 * y}H-18Z`,
  back: () => -18,
  tip: 17,
};
const OR: GateShape = {
  d: y => `M-20 ${-y}Q7 ${-y} 18 0Q7 ${y}-20 ${y}Q-8 0-20 ${-y}Z`,
  back: height => -14 - 6 * height ** 2,
  tip: 18,
};
const XOR: GateShape = {
  d: y => `${OR.d(y)}M-25 ${y}Q-13 0-25 ${-y}`,
  back: height => OR.back(height) - 5,
  tip: OR.tip,
};
const BUFFER: GateShape = {
  d: () => 'M-12-11V11L9 0Z',
  back: () => -12,
  tip: 9,
};

function gate(shape: GateShape, inverts: boolean): Kind {
  const rowsOf = (options: string[]): number[] => {
    if (shape === BUFFER) {
      return [0];
    }
    return options.includes('3') ? [-0.25, 0, 0.25] : [-0.25, 0.25];
  };
  const inputs = (
    options: string[],
    at: (row: number) => Point,
  ): Record<string, Point> =>
    Object.fromEntries(
      rowsOf(options).map((row, index) => [`input ${index + 1}`, at(row)]),
    );
  return deviceKind({
    options: shape === BUFFER ? [] : ['3'],
    centre: { x: 0.5, y: 0 },
    pins: options => ({
      ...inputs(options, y => ({ x: 0, y })),
      output: { x: 1, y: 0 },
    }),
    minPitch: ({ options }) => ({ x: 52, y: options.includes('3') ? 56 : 44 }),
    symbol: (pitch, options) => {
      const y = shape === BUFFER ? 11 : pitch.y / 4 + 5;
      return {
        d:
          shape.d(y) +
          (inverts ? circle(shape.tip + BUBBLE + 0.5, BUBBLE) : ''),
        leads: {
          ...inputs(options, row => ({
            x: shape.back((row * pitch.y) / y),
            y: row * pitch.y,
          })),
          output: { x: shape.tip + (inverts ? 2 * BUBBLE + 1 : 0), y: 0 },
        },
        outline: rectangle({ x: 0, y: 0 }, SIDES.right, shape.tip + 2, y),
        spots: aboveOrBelow(y),
      };
    },
  });
}

export const gates: Record<string, Kind> = {
  AND: gate(AND, false),
  NAND: gate(AND, true),
  OR: gate(OR, false),
  NOR: gate(OR, true),
  XOR: gate(XOR, false),
  XNOR: gate(XOR, true),
  buffer: gate(BUFFER, false),
  NOT: gate(BUFFER, true),
};
