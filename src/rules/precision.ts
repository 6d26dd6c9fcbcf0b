import type { Precision } from '../types/content';

/** The power of ten of a number's first digit: 2 for 480, −2 for 0.05. */
function leadingPlace(value: number): number {
  return Number(value.toExponential().split('e')[1]);
}

/** The power of ten of the last digit that a precision asks for. */
export function lastPlace(value: number, precision: Precision): number {
  return 'decimals' in precision
    ? -precision.decimals
    : leadingPlace(value) - precision.significant + 1;
}
