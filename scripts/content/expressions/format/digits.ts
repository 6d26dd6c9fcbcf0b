import { math, real, whole } from '../math';
import { Formatted, typeset, type Place } from './formatted';

const SMALLEST_PLAIN = 1e-4;
const LARGEST_EXACT = Number.MAX_SAFE_INTEGER;

/** A finite number without float noise. */
export function clean(input: unknown, digits = 12): number {
  const value = real(input);
  if (!Number.isFinite(value)) {
    throw new Error(`cannot print ${input} as a real, finite number`);
  }
  return Number.isSafeInteger(value)
    ? value
    : Number(value.toPrecision(digits));
}

function significantDigits(value: number): number {
  return value.toExponential().replace(/e.*|\D/g, '').length;
}

export function terminates(value: number): boolean {
  const size = Math.abs(value);
  return (
    significantDigits(clean(value)) <= 8 ||
    Number.isSafeInteger(value) ||
    (size < 1e12 && Math.abs(size - Math.round(size)) <= 1e-15 * size)
  );
}

export function minus(place: Place): string {
  return place === 'prose' ? '−' : '-';
}

/** Shows digits such as `-2.50` or `1.6e-19` without changing them. */
export function numeral(digits: string): Formatted {
  const traits = { value: Number(digits) };
  const [mantissa, exponent] = digits.split(/e/i);
  if (exponent === undefined) {
    return new Formatted(place => digits.replace('-', minus(place)), traits);
  }
  const tex = `${mantissa}\\times10^{${Number(exponent)}}`;
  return typeset(notation => (notation === 'code' ? digits : tex), traits);
}

// mathjs rounds the decimal digits half-up, where toFixed rounds the binary value.
export function fixedDigits(input: unknown, decimals: unknown): string {
  const size = Math.abs(clean(input));
  if (size > LARGEST_EXACT) {
    throw new Error(`${input} is too large to print in full: use sci()`);
  }
  const digits = math.format(clean(input, size < 1e8 ? 12 : 15), {
    notation: 'fixed',
    precision: whole(decimals),
  });
  return Number(digits) === 0 ? digits.replace('-', '') : digits;
}

export function exponentialDigits(input: unknown, figures?: unknown): string {
  const precision = figures === undefined ? undefined : whole(figures);
  return math
    .format(clean(input), { notation: 'exponential', precision })
    .replace('+', '');
}

/** A computed number that nobody has rounded. */
export function unrounded(input: number): Formatted {
  const value = clean(input);
  const size = Math.abs(value);
  const isExtreme = size > LARGEST_EXACT || (size > 0 && size < SMALLEST_PLAIN);
  const isMostlyZeros = size >= 1e9 && significantDigits(value) <= 4;
  return new Formatted(
    place => {
      if (place !== 'code' && !terminates(input)) {
        throw new Error(
          `${value} does not terminate: round it with sig() or fix()`,
        );
      }
      // A program would read 1e9 as a float, so code keeps its zeros.
      const isScientific = isExtreme || (isMostlyZeros && place !== 'code');
      const digits = isScientific ? exponentialDigits(value) : String(value);
      return numeral(digits).print(place);
    },
    { value },
  );
}
