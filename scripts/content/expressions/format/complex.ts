import { isComplex } from 'mathjs';
import { real } from '../math';
import { coef, lincomb } from './algebra';
import { typeset, type Formatted } from './formatted';
import { fix, sig } from './numbers';

/** The real and imaginary parts, with one that is only float noise as 0. */
function partsOf(z: unknown): number[] {
  const parts = isComplex(z) ? [z.re, z.im] : [real(z), 0];
  const noise = 1e-12 * Math.hypot(...parts);
  return parts.map(part => (Math.abs(part) < noise ? 0 : part));
}

export function rect(z: unknown, unit = 'i', figures?: unknown): Formatted {
  if (unit !== 'i' && unit !== 'j') {
    throw new Error('rect(z, unit, n) needs "i" or "j" as its unit');
  }
  const [re, im] = partsOf(z);
  const rounded = (part: number): unknown =>
    figures === undefined ? part : sig(part, figures);
  if (unit === 'i') {
    return lincomb([rounded(re), rounded(im)], ['', unit]);
  }
  // Engineers write j before its number.
  return typeset(notation => {
    const imaginary = unit + coef(rounded(Math.abs(im))).print(notation);
    const sum = lincomb([rounded(re), Math.sign(im)], ['', imaginary]);
    return sum.print(notation);
  });
}

export function phasor(
  z: unknown,
  figures: unknown = 3,
  angleDecimals: unknown = 1,
): Formatted {
  const [re, im] = partsOf(z);
  const size = sig(Math.hypot(re, im), figures);
  const angle = fix((Math.atan2(im, re) * 180) / Math.PI, angleDecimals);
  return typeset(notation =>
    notation === 'code'
      ? `${size}∠${angle}°`
      : `${size.print(notation)}\\angle{${angle}}^\\circ`,
  );
}
