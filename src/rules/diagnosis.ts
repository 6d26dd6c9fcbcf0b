import Fraction from 'fraction.js';
import type { Answer } from '../types/answers';
import type { AnswerKey, NumberKey, Slip } from '../types/content';
import { gradeAnswer, withinTolerance } from './answers';
import { readNumber } from './numberInput';
import { lastPlace } from './precision';

/** How near a number must be to another to show that it came from it. */
const CLOSE = 0.005;

/** One matching digit could be a guess. */
const LEAST_TELLING_DIGITS = 2;

export type Diagnosis =
  | { kind: 'explained'; why: string }
  | { kind: 'sign' }
  | { kind: 'powerOfTen'; power: number }
  | { kind: 'rounding' }
  | {
      kind: 'misplaced';
      place: number;
      given: string;
      wanted: string;
      why: string;
    }
  | { kind: 'mismatched'; pairs: WrongPair[] };

interface WrongPair {
  left: string;
  given: string;
  wanted: string;
  why: string;
}

/** Whether `typed` is `value`, give or take the rounding that was asked for. */
function shows(typed: number, value: number, key: NumberKey): boolean {
  const rounding = key.precision
    ? 10 ** lastPlace(value, key.precision) / 2
    : 0;
  const inexact = key.precision || Number(value.toPrecision(8)) !== value;
  const size = Math.abs(value);
  const allowed = Math.max(
    Math.min(rounding, size / 10),
    inexact ? size * CLOSE : 0,
  );
  return Math.abs(typed - value) <= allowed + size * 1e-9;
}

function matchingSlip(typed: number, key: NumberKey): Slip | undefined {
  const gap = (value: number): number => Math.abs(typed - value);
  return key.slips
    .filter(slip => shows(typed, slip.value, key))
    .filter(slip => gap(slip.value) * 2 <= gap(key.answer))
    .sort((a, b) => gap(a.value) - gap(b.value))[0];
}

function isRoundedKey(typed: number, key: NumberKey): boolean {
  const digits = typed.toExponential().replace(/e.*|\D/g, '').length;
  const place = lastPlace(typed, { significant: digits });
  const wanted = key.precision
    ? lastPlace(key.answer, key.precision)
    : -Infinity;
  return (
    digits >= LEAST_TELLING_DIGITS &&
    place > wanted &&
    Math.abs(typed - key.answer) <= 10 ** place * 0.500001
  );
}

function diagnoseNumber(value: Fraction, key: NumberKey): Diagnosis | null {
  const typed = value.valueOf();
  const slip = matchingSlip(typed, key);
  if (slip) {
    return { kind: 'explained', why: slip.why };
  }
  if (typed === 0 || key.answer === 0) {
    return null;
  }
  if (withinTolerance(value.neg(), key)) {
    return { kind: 'sign' };
  }
  const power = Math.round(Math.log10(Math.abs(typed / key.answer)));
  if (withinTolerance(value.div(new Fraction(10).pow(power)), key)) {
    return { kind: 'powerOfTen', power };
  }
  return isRoundedKey(typed, key) ? { kind: 'rounding' } : null;
}

/** What went wrong in a wrong answer, or null when the answer does not show. */
export function diagnose(
  key: AnswerKey,
  answer: Answer | null,
): Diagnosis | null {
  if (gradeAnswer(key, answer) !== 'wrong') {
    return null;
  }
  if (key.type === 'choice' && answer?.type === 'choice') {
    return { kind: 'explained', why: key.whyWrong[answer.option] };
  }
  if (key.type === 'order' && answer?.type === 'order') {
    const at = answer.sequence.findIndex((step, place) => step !== place);
    return {
      kind: 'misplaced',
      place: at + 1,
      given: key.steps[answer.sequence[at]],
      wanted: key.steps[at],
      why: key.reasons[at],
    };
  }
  if (key.type === 'match' && answer?.type === 'match') {
    const pairs = key.pairs.map(({ left, right }, at) => ({
      left,
      given: key.pairs[answer.partners[at] ?? at].right,
      wanted: right,
      why: key.reasons[at],
    }));
    return {
      kind: 'mismatched',
      pairs: pairs.filter(it => it.given !== it.wanted),
    };
  }
  if (key.type === 'number' && answer?.type === 'number') {
    const reading = readNumber(answer.typed, key.unit);
    return 'value' in reading ? diagnoseNumber(reading.value, key) : null;
  }
  return null;
}
