import type { Value } from './evaluate';
import type { Reading } from './readings';
import type { Side } from './side';

/** The claim that `source` comes to `result`, under one reading. */
export interface Claim {
  source: Side;
  result: Side;
  sourceValue: Value;
  resultValue: Value;
  reading: Reading;
  isApproximate: boolean;
}

export function sizeOf({ sourceValue, resultValue }: Claim): number {
  return Math.max(...[...sourceValue, ...resultValue].map(Math.abs));
}

/** The distance by part; for a phasor, along its magnitude and its angle. */
export function gap(first: Value, second: Value, claim: Claim): number[] {
  const parts = first.map((part, at) => part - second[at]);
  if (parts.length > 2 || !claim.result.body.includes('\\angle')) {
    return parts.map(Math.abs);
  }
  const [re, im] = parts;
  const angle = Math.atan2(claim.resultValue[1], claim.resultValue[0]);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [re * cos + im * sin, im * cos - re * sin].map(Math.abs);
}
