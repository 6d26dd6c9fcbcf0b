import type { Complex } from 'mathjs';
import { math, real } from '../math';

const RADIANS = Math.PI / 180;

/** Drops the last digit's noise, so that sind(30) is exactly 0.5. */
function tidy(value: number): number {
  return Number(value.toPrecision(15));
}

export function sind(angle: unknown): number {
  const degrees = real(angle) % 360;
  return degrees % 180 === 0 ? 0 : tidy(Math.sin(degrees * RADIANS));
}

export function cosd(angle: unknown): number {
  return sind(90 - real(angle));
}

export function tand(angle: unknown): number {
  return sind(angle) / cosd(angle);
}

export function asind(ratio: unknown): number {
  return tidy(Math.asin(tidy(real(ratio))) / RADIANS);
}

export function acosd(ratio: unknown): number {
  return tidy(Math.acos(tidy(real(ratio))) / RADIANS);
}

export function atan2d(y: unknown, x: unknown): number {
  return tidy(Math.atan2(real(y), real(x)) / RADIANS);
}

export function atand(ratio: unknown): number {
  return atan2d(ratio, 1);
}

export function polar(size: unknown, angle: unknown): Complex {
  return math.complex(real(size) * cosd(angle), real(size) * sind(angle));
}
