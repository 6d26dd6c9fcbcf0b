import { isComplex } from 'mathjs';
import { evaluate, namesIn } from './evaluate';
import { unformatted } from './format/formatted';
import { isLetter } from './format/texNames';
import { CONSTANTS } from './library';
import { isScalar, pairwise, within } from './routes/compare';
import { SAMPLE_POINTS } from './routes/sampling';
import { extend, scopeOf } from './scope';

const TOLERANCE = 1e-9;
// Text that mathjs would misread: "A B" as a product, "3:1" as an empty range.
const NOT_ALGEBRA = /[a-z]\w*\s+[a-z]|[^\w\s.,+\-*/^!()[\]]/i;
const DIGITS = /^\d+$/;

function isFiniteValue(value: unknown): boolean {
  if (Array.isArray(value)) {
    return value.every(isFiniteValue);
  }
  return Number.isFinite(isComplex(value) ? value.re + value.im : value);
}

function sameExpression(a: string, b: string): boolean {
  const names = [...new Set([a, b].flatMap(namesIn))].filter(
    name => !CONSTANTS.has(name),
  );
  if (!names.every(isLetter) || [a, b].some(text => NOT_ALGEBRA.test(text))) {
    return false;
  }
  const results = SAMPLE_POINTS.map((_, trial) => {
    const scope = names.reduce((known, name, index) => {
      const point = SAMPLE_POINTS[(trial + 3 * index) % SAMPLE_POINTS.length];
      return extend(known, name, point);
    }, scopeOf({}));
    return [evaluate(a, scope), evaluate(b, scope)];
  }).filter(pair => pair.some(isFiniteValue));
  return results.length > 0 && results.every(([x, y]) => sameValue(x, y));
}

function sameText(a: string, b: string): boolean {
  // Runs of digits may be bit patterns, where every digit counts.
  const arePatterns = DIGITS.test(a) && DIGITS.test(b);
  return a === b || (!arePatterns && sameExpression(a, b));
}

function samePlainValue(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) || Array.isArray(b)) {
    return pairwise(a, b, sameValue);
  }
  if (isScalar(a) && isScalar(b)) {
    return within(a, b, [a, b].every(Number.isSafeInteger) ? 0 : TOLERANCE);
  }
  return [a, b].every(value => typeof value === 'string' || isScalar(value))
    ? sameText(String(a).trim(), String(b).trim())
    : a === b;
}

/** Whether two options would be the same answer. It never throws. */
export function sameValue(a: unknown, b: unknown): boolean {
  try {
    return samePlainValue(unformatted(a), unformatted(b));
  } catch {
    return false;
  }
}
