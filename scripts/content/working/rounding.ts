import { gap, sizeOf, type Claim } from './claim';
import { lastPlaceError, numeralsOf, type Numeral } from './numerals';
import { valueOf, type Side } from './side';
import { usualMeaning } from './unitNames';
import { differingWords } from './units';

/** Limits, as shares of the value that is being compared. */
const FLOAT_NOISE = 1e-9;
const HARMLESS_INPUT = 0.002;
const ROUNDED_CONVERSION = 0.0025;
const ZEROS_AFTER_EQUALS = 0.01;
const ALL_INPUTS = 0.02;
const WHOLE_AFTER_EQUALS = 0.05;
const ESTIMATE = 0.05;
const ZEROS_AFTER_APPROX = 0.1;

/** Limits, as multiples of the result's own rounding. */
const ONE_INPUT_STEPS = 20;
const ALL_INPUT_STEPS = 4;

/** 273 often stands for 273.15. */
const KELVIN_SLACK = 0.15;

const IRRATIONAL = /\\(?:pi|sqrt|ln|log|exp|angle|arc|sin|cos|tan)|e\^/;
const WHOLE_BY_DEFINITION = /^\\l(?:floor|ceil).*\\r(?:floor|ceil)$/;
/** A rate such as the 1.05 of 1.05^{10} is given, not measured. */
const GROWTH_FACTOR = /^1\.[01]\d5?\)?\^(?!\{2\})/;

function isConversion({ source, result, reading }: Claim): boolean {
  return (
    reading.units === 'si' &&
    source.form === 'number' &&
    differingWords(source.units, result.units).length > 0
  );
}

function wholeResultError({ text, value }: Numeral, claim: Claim): number {
  const { source, result, isApproximate } = claim;
  const zeros = /(?<=[1-9])0*$/.exec(text)?.[0].length ?? 0;
  const toZeros = (share: number): number =>
    Math.max(0.5, Math.min(0.5 * 10 ** zeros, share * value));
  if (WHOLE_BY_DEFINITION.test(source.body)) {
    return 0;
  }
  if (isApproximate) {
    return toZeros(ZEROS_AFTER_APPROX);
  }
  const isMeasured = value >= 100 || /[§°]/.test(result.body);
  const mayBeRounded =
    source.body.includes('.') ||
    isConversion(claim) ||
    (isMeasured && IRRATIONAL.test(source.body + result.body));
  return mayBeRounded
    ? Math.min(toZeros(ZEROS_AFTER_EQUALS), WHOLE_AFTER_EQUALS * value)
    : 0;
}

/** How far each part of a side's value moves when one numeral is off. */
function shift(
  side: Side,
  { text, index, value, decimals }: Numeral,
  error: number,
  claim: Claim,
): number[] {
  const body =
    side.body.slice(0, index) +
    (value + error).toFixed(Math.min(decimals + 3, 100)) +
    side.body.slice(index + text.length);
  const before = valueOf(side, claim.reading) ?? [];
  const moves = value + error !== value;
  const after = (moves && valueOf({ ...side, body }, claim.reading)) || before;
  return gap(before, after, claim);
}

function total(shifts: number[][], at: number): number {
  return shifts.reduce((sum, moved) => sum + moved[at], 0);
}

/** The shifts from decimals that may be rounded and are not just copied over. */
function inputShifts(
  side: Side,
  other: Side,
  fewestFigures: number,
  claim: Claim,
): number[][] {
  const copied = other.form === 'working' ? numeralsOf(other) : [];
  return numeralsOf(side)
    .filter(
      ({ text, index, decimals, figures }) =>
        decimals > 0 &&
        (figures >= fewestFigures || text.endsWith('…')) &&
        !GROWTH_FACTOR.test(side.body.slice(index)) &&
        !copied.some(numeral => numeral.text === text),
    )
    .map(numeral => shift(side, numeral, lastPlaceError(numeral), claim));
}

function resultRounding(claim: Claim): number[] {
  const { source, result, resultValue, isApproximate } = claim;
  if (result.form !== 'working') {
    const shifts = numeralsOf(result).map(numeral => {
      const error = numeral.decimals
        ? lastPlaceError(numeral)
        : wholeResultError(numeral, claim);
      return shift(result, numeral, error, claim);
    });
    return resultValue.map((_, at) => total(shifts, at));
  }
  if (isApproximate) {
    return resultValue.map(() => ESTIMATE * sizeOf(claim));
  }
  const shifts = inputShifts(result, source, 2, claim);
  return resultValue.map((_, at) =>
    Math.min(total(shifts, at), ALL_INPUTS * sizeOf(claim)),
  );
}

function conversionSlack(claim: Claim): number {
  const { source, result, reading } = claim;
  if (reading.units !== 'si') {
    return 0;
  }
  const meanings = differingWords(source.units, result.units).flatMap(
    word => usualMeaning(word) ?? [],
  );
  if (meanings.some(({ zero }) => zero !== 0)) {
    return isConversion(claim) ? KELVIN_SLACK : 0;
  }
  const isUsuallyRounded = meanings.some(
    ({ si, prefix }) => !/0{5}e/.test((si / prefix).toExponential(8)),
  );
  return isUsuallyRounded ? ROUNDED_CONVERSION * sizeOf(claim) : 0;
}

function floatNoise(claim: Claim, at: number): number {
  const parts = [claim.sourceValue[at], claim.resultValue[at]];
  if (parts.every(Number.isSafeInteger)) {
    return 4 * Number.EPSILON * sizeOf(claim);
  }
  if (!parts.includes(0)) {
    return FLOAT_NOISE * sizeOf(claim);
  }
  // Terms that cancel leave noise on their own scale, not on that of zero.
  const written = claim.source.body + claim.result.body;
  const exponents = written.match(/(?<=10\^\{)-\d+/g) ?? [];
  const scale = 10 ** Math.min(0, ...exponents.map(Number));
  return FLOAT_NOISE * Math.max(scale, sizeOf(claim));
}

function isWithin(claim: Claim, allowance: (at: number) => number): boolean {
  return gap(claim.sourceValue, claim.resultValue, claim).every(
    (distance, at) => distance <= allowance(at) + floatNoise(claim, at),
  );
}

function holdsExactly(claim: Claim): boolean {
  return isWithin(claim, () => 0);
}

function holdsWithRoundedResult(claim: Claim): boolean {
  const rounding = resultRounding(claim);
  return isWithin(claim, at => rounding[at] + conversionSlack(claim));
}

function holdsWithRoundedInputs(claim: Claim): boolean {
  const { source, result, isApproximate } = claim;
  const rounding = resultRounding(claim);
  const limit = (share: number, steps: number): number =>
    Math.max(share * sizeOf(claim), steps * Math.max(...rounding));
  // A result printed far more finely than an input allows treats it as exact.
  const shifts = inputShifts(
    source,
    result,
    isApproximate ? 2 : 3,
    claim,
  ).filter(
    moved => Math.max(...moved) <= limit(HARMLESS_INPUT, ONE_INPUT_STEPS),
  );
  const most = limit(ALL_INPUTS, ALL_INPUT_STEPS);
  return isWithin(
    claim,
    at => rounding[at] + Math.min(total(shifts, at), most),
  );
}

/** Whether the values agree as far as they are printed. Cheap tests go first. */
export function holds(claim: Claim): boolean {
  return (
    holdsExactly(claim) ||
    holdsWithRoundedResult(claim) ||
    holdsWithRoundedInputs(claim)
  );
}
