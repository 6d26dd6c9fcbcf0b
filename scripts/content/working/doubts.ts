import type { Claim } from './claim';
import type { Value } from './evaluate';
import { RATIO } from './notation';
import { usualMeaning } from './unitNames';
import { differingWords, haveSameDimensions } from './units';

const IMAGINARY = /(?<![a-z\\])[ij]|\\angle/;
const RATE_OR_CURRENT = /^[^ij]*(?:\(1 ?\+ ?[ij]\)|[ij]\^\{2\})[^ij]*$/;
const PLAIN_E = /(?<![a-z\\]|\\ln[ (]?)e(?!\^(?!\{2\}))/;
const SLASH_BEFORE_PRODUCT = /(?:\/|\\div) ?[\d.]+ ?(?:\(|\\pi|\\sqrt)/;

function ratioOf({ sourceValue, resultValue }: Claim): number {
  return Math.hypot(...sourceValue) / Math.hypot(...resultValue);
}

/** `1 + i = 1.05` is about an interest rate, and `5i^2 = 20` a current. */
function mayUseIAsVariable(claim: Claim): boolean {
  const { source, result, sourceValue, resultValue } = claim;
  const complex = [source, result].filter(({ body }) => IMAGINARY.test(body));
  if (complex.length === 2) {
    return complex.every(
      ({ form, body }) => form === 'compound' && !/\\angle|§/.test(body),
    );
  }
  const isReal = [sourceValue, resultValue].every(
    ([re, im]) => Math.abs(im) <= 1e-9 * Math.abs(re),
  );
  return complex.some(({ body }) => !isReal || RATE_OR_CURRENT.test(body));
}

/** `2e = 30` counts edges; only a near miss shows that Euler's e was meant. */
function mayUseEAsVariable(claim: Claim): boolean {
  const { source, result } = claim;
  const isNearMiss =
    result.body.includes('.') && Math.abs(ratioOf(claim) - 1) < 0.25;
  return !isNearMiss && [source, result].some(({ body }) => PLAIN_E.test(body));
}

/** `2 mol = 36 g` and `1 mol = 6.02e23` state equivalents, not arithmetic. */
function statesEquivalent({ source, result }: Claim): boolean {
  return (
    source.form === 'number' &&
    source.units.length > 0 &&
    (result.form === 'number' || result.units.length <= 1) &&
    !haveSameDimensions(source.units.flat(), result.units.flat())
  );
}

function hasUnknownConversion(claim: Claim): boolean {
  const { source, result } = claim;
  if (differingWords(source.units, result.units).every(usualMeaning)) {
    return false;
  }
  const onlyLabelsResult =
    source.form === 'working' && source.units.length === 0;
  // Even a label may hold a prefix (kSv) or a sign (5 m west).
  const thousands = Math.log10(ratioOf(claim)) / 3;
  return (
    !onlyLabelsResult ||
    (Math.abs(thousands - Math.round(thousands)) < 0.001 &&
      (Math.round(thousands) !== 0 ||
        claim.sourceValue[0] * claim.resultValue[0] < 0))
  );
}

/** `1/2(4)` has two readings, a ratio has no last place, and ± has no order. */
function isLooselyWritten(claim: Claim): boolean {
  const { source, result, isApproximate } = claim;
  const descends = ([first, , second]: Value): boolean => first > second;
  return (
    [source, result].some(({ body }) => SLASH_BEFORE_PRODUCT.test(body)) ||
    (isApproximate && RATIO.test(result.body)) ||
    (source.body.includes('\\pm') &&
      descends(claim.sourceValue) !== descends(claim.resultValue))
  );
}

/** Whether a claim that fails may mean something other than what was read. */
export function isDoubtful(claim: Claim): boolean {
  return (
    mayUseIAsVariable(claim) ||
    mayUseEAsVariable(claim) ||
    statesEquivalent(claim) ||
    hasUnknownConversion(claim) ||
    isLooselyWritten(claim)
  );
}
