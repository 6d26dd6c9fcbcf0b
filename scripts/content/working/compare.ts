import type { Claim } from './claim';
import { isDoubtful } from './doubts';
import { faultMessage } from './faultMessage';
import { READINGS } from './readings';
import { holds } from './rounding';
import { valueOf, type Side } from './side';

export type Verdict =
  | { kind: 'true' | 'skipped' }
  | { kind: 'false'; message: string };

/**
 * Working may count in percentage points and add the sign at the end. Under 1%
 * that is more often a forgotten factor of 100, so the factor must be shown.
 */
function meaningsOf(result: Side, source: Side): Side[] {
  const mayCountPoints =
    result.body.includes('\\%') &&
    (/\b100\b/.test(source.body) ||
      (source.form === 'working' && !/^-? ?0?\./.test(result.body)));
  return mayCountPoints
    ? [result, { ...result, body: result.body.replaceAll('\\%', '') }]
    : [result];
}

function* claims(
  source: Side,
  written: Side,
  isApproximate: boolean,
): Generator<Claim> {
  for (const result of meaningsOf(written, source)) {
    for (const reading of READINGS) {
      const sourceValue = valueOf(source, reading);
      const resultValue = valueOf(result, reading);
      if (sourceValue && sourceValue.length === resultValue?.length) {
        yield {
          source,
          result,
          sourceValue,
          resultValue,
          reading,
          isApproximate,
        };
      }
    }
  }
  const isResultFirst = source.form !== 'working' && written.form === 'working';
  if (isResultFirst) {
    yield* claims(written, source, isApproximate);
  }
}

export function compare(
  left: Side,
  right: Side,
  isApproximate: boolean,
): Verdict {
  let plainest: Claim | undefined;
  for (const claim of claims(left, right, isApproximate)) {
    if (holds(claim)) {
      return { kind: 'true' };
    }
    plainest ??= claim;
  }
  return !plainest || isDoubtful(plainest)
    ? { kind: 'skipped' }
    : { kind: 'false', message: faultMessage(plainest) };
}
