import { math, real } from '../math';
import { clean, unrounded } from './digits';
import { typeset, type Formatted, type Notation } from './formatted';

type Ratio = [top: number, bottom: number];

/** The fraction that a number is, found by continued fractions. */
export function ratioOf(value: number): Ratio | undefined {
  const size = Math.abs(value);
  let [top, bottom, lastTop, lastBottom] = [Math.floor(size), 1, 1, 0];
  let rest = size;
  // Beyond this size some fraction comes close to any irrational number.
  while (bottom === 1 || Math.max(top, 1) * bottom <= 1e10) {
    if (Math.abs(top / bottom - size) <= 1e-13 * size) {
      return [Math.sign(value) * top, bottom];
    }
    rest = 1 / (rest % 1);
    const step = Math.floor(rest);
    [top, lastTop] = [step * top + lastTop, top];
    [bottom, lastBottom] = [step * bottom + lastBottom, bottom];
  }
  return undefined;
}

function reduced(top: unknown, bottom: unknown): Ratio {
  const [n, d] = [clean(top), clean(bottom)];
  if (d === 0) {
    throw new Error(`the fraction ${n}/0 divides by zero`);
  }
  if (Number.isSafeInteger(n) && Number.isSafeInteger(d)) {
    const divisor = math.gcd(n, d) * Math.sign(d);
    return [n / divisor, d / divisor];
  }
  const ratio = ratioOf(real(top) / real(bottom));
  if (!ratio) {
    throw new Error(`${n / d} is not a simple fraction`);
  }
  return ratio;
}

function multiple(
  [top, bottom]: Ratio,
  constant: Record<Notation, string> & { value: number },
): Formatted {
  if (top === 0 || (bottom === 1 && constant.value === 1)) {
    return unrounded(top);
  }
  return typeset(
    notation => {
      const size = Math.abs(top);
      const symbol = constant[notation];
      const above = size === 1 && symbol ? symbol : size + symbol;
      const over =
        notation === 'code'
          ? `${above}/${bottom}`
          : `\\frac{${above}}{${bottom}}`;
      return (top < 0 ? '-' : '') + (bottom === 1 ? above : over);
    },
    { value: (top / bottom) * constant.value },
  );
}

export function frac(top: unknown, bottom: unknown = 1): Formatted {
  return multiple(reduced(top, bottom), { maths: '', code: '', value: 1 });
}

export function pifrac(top: unknown, bottom: unknown = 1): Formatted {
  const pi = { maths: '\\pi', code: 'π', value: Math.PI };
  return multiple(reduced(top, bottom), pi);
}

/** `times` × √`square`, with squares taken out and no root left below. */
export function surd(square: unknown, times: unknown = 1): Formatted {
  const [top, bottom] = reduced(square, 1);
  if (top < 0) {
    throw new Error(`${square} has no real square root`);
  }
  let inside = top * bottom;
  let outside = real(times);
  for (let root = 2; root * root <= inside; root++) {
    while (inside % (root * root) === 0) {
      inside /= root * root;
      outside *= root;
    }
  }
  return inside <= 1
    ? frac(outside * inside, bottom)
    : multiple(reduced(outside, bottom), {
        maths: `\\sqrt{${inside}}`,
        code: `√${inside}`,
        value: Math.sqrt(inside),
      });
}
