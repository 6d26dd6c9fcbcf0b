import { SIDES } from '../labels';
import { aboveOrBelow, deviceKind } from './device';
import type { Device } from './device';
import { circle, rectangle } from './pen';
import type { Kind } from './types';

const opamp: Device = {
  options: ['supply'],
  centre: { x: 0.5, y: 0 },
  pins: options => ({
    'inverting input': { x: 0, y: -0.25 },
    'non-inverting input': { x: 0, y: 0.25 },
    output: { x: 1, y: 0 },
    ...(options.includes('supply') && {
      'first supply': { x: 0.5, y: -0.5 },
      'second supply': { x: 0.5, y: 0.5 },
    }),
  }),
  minPitch: () => ({ x: 58, y: 60 }),
  symbol: pitch => {
    const input = pitch.y / 4;
    const y = input + 13;
    const x = Math.min(y - 3, pitch.x / 2 - 6);
    return {
      d: `M${-x} ${-y}V${y}L${x} 0ZM${5 - x} ${2 - input}h7M${5 - x} ${
        input - 2
      }h7m-3.5-3.5v7`,
      leads: {
        'inverting input': { x: -x, y: -input },
        'non-inverting input': { x: -x, y: input },
        output: { x, y: 0 },
        'first supply': { x: 0, y: -y / 2 },
        'second supply': { x: 0, y: y / 2 },
      },
      outline: [
        { x: -x, y: -y },
        { x: -x, y },
        { x, y: 0 },
      ],
      spots: [
        { at: { x: 3, y: y / 2 }, side: SIDES['below-right'] },
        { at: { x: 3, y: -y / 2 }, side: SIDES['above-right'] },
      ],
    };
  },
};

const BIPOLAR = 'M-18-12V12M-18-5 0-15M-18 5 0 15';
const MOSFET = 'M-18-10V10M-13-14V14M-13-10H0v-5M-13 10H0v5';

function transistor(
  d: string,
  arrow: string,
  [control, top, bottom]: string[],
): Kind {
  return deviceKind({
    centre: { x: 0, y: 0 },
    pins: () => ({
      [control]: { x: -0.5, y: 0 },
      [top]: { x: 0, y: -0.5 },
      [bottom]: { x: 0, y: 0.5 },
    }),
    minPitch: () => ({ x: 52, y: 52 }),
    symbol: () => ({
      d,
      filled: arrow,
      leads: {
        [control]: { x: -18, y: 0 },
        [top]: { x: 0, y: -15 },
        [bottom]: { x: 0, y: 15 },
      },
      outline: rectangle({ x: -9, y: 0 }, SIDES.right, 9, 15),
      spots: [
        { at: { x: 1, y: 0 }, side: SIDES.right },
        { at: { x: -14, y: -15 }, side: SIDES['above-left'] },
        { at: { x: -14, y: 15 }, side: SIDES['below-left'] },
      ],
    }),
  });
}

const transformer: Device = {
  options: ['opposed', 'air'],
  centre: { x: 0.5, y: 0.5 },
  pins: () => ({
    'primary top': { x: 0, y: 0 },
    'primary bottom': { x: 0, y: 1 },
    'secondary top': { x: 1, y: 0 },
    'secondary bottom': { x: 1, y: 1 },
  }),
  minPitch: () => ({ x: 56, y: 72 }),
  symbol: (pitch, options) => {
    const y = pitch.y / 2;
    const coil = (side: number): string =>
      `M${14 * side} ${-y}V-18${`c${-10 * side} 0 ${-10 * side} 9 0 9`.repeat(
        4,
      )}V${y}`;
    return {
      d:
        coil(-1) +
        coil(1) +
        (options.includes('air') ? '' : 'M-2-18v36m4 0v-36'),
      filled:
        circle(-21, 1.5, -21) +
        circle(21, 1.5, options.includes('opposed') ? 21 : -21),
      leads: {
        'primary top': { x: -14, y: -y },
        'primary bottom': { x: -14, y },
        'secondary top': { x: 14, y: -y },
        'secondary bottom': { x: 14, y },
      },
      outline: rectangle({ x: 0, y: 0 }, SIDES.right, 16, y),
      spots: aboveOrBelow(y),
    };
  },
};

const changeover: Device = {
  centre: { x: 0.5, y: 0 },
  pins: () => ({
    common: { x: 0, y: 0 },
    'closed contact': { x: 1, y: -0.25 },
    'open contact': { x: 1, y: 0.25 },
  }),
  minPitch: () => ({ x: 48, y: 48 }),
  symbol: pitch => {
    const y = pitch.y / 4;
    return {
      d: `${circle(-12, 2.5)}${circle(12, 2.5, -y)}${circle(
        12,
        2.5,
        y,
      )}M-10-1.5 14 ${2.5 - y}`,
      leads: {
        common: { x: -14.5, y: 0 },
        'closed contact': { x: 14.5, y: -y },
        'open contact': { x: 14.5, y },
      },
      outline: rectangle({ x: 0, y: 0 }, SIDES.right, 14, y + 3),
      spots: aboveOrBelow(y + 3),
    };
  },
};

export const analogDevices: Record<string, Kind> = {
  opamp: deviceKind(opamp),
  NPN: transistor(BIPOLAR, 'M-1.5 14.2-8.5 13.3-6 8.7Z', [
    'base',
    'collector',
    'emitter',
  ]),
  PNP: transistor(BIPOLAR, 'M-15.5-6.4-8.5-7.3-11-11.9Z', [
    'base',
    'emitter',
    'collector',
  ]),
  NMOS: transistor(MOSFET, 'M-1.5 10-7.5 7.3v5.4Z', [
    'gate',
    'drain',
    'source',
  ]),
  PMOS: transistor(MOSFET, 'M-11-10-5-12.7v5.4Z', ['gate', 'source', 'drain']),
  transformer: deviceKind(transformer),
  SPDT: deviceKind(changeover),
};
