import { exactly } from '../../../src/rules/numberInput';
import { lastPlace } from '../../../src/rules/precision';
import type { NumberKey, Precision } from '../../../src/types/content';
import { evaluate, fill, type Scope } from '../expressions';
import type { NumberSource } from '../schema';

const MEASURED_TOLERANCE = 0.005;
const LONGEST_EXACT_DECIMAL = 8;

const withoutNoise = (value: number): number =>
  Number.isSafeInteger(value) ? value + 0 : Number(value.toPrecision(12));

function numberFrom(expression: string, scope: Scope): number {
  const value = evaluate(expression, scope);
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    throw new Error(`"${expression}" gives ${value}, not a finite number`);
  }
  return value;
}

function precisionOf(source: NumberSource): Precision | undefined {
  if (source.decimals !== undefined) {
    return { decimals: source.decimals };
  }
  return source.significant ? { significant: source.significant } : undefined;
}

function toleranceOf(
  source: NumberSource,
  answer: number,
  scope: Scope,
): number {
  const { tolerance, unit, significant } = source;
  if (tolerance) {
    return tolerance.endsWith('%')
      ? Math.abs(answer * numberFrom(tolerance.slice(0, -1), scope)) / 100
      : numberFrom(tolerance, scope);
  }
  const precision = precisionOf(source);
  if (!precision) {
    return 0;
  }
  const measured = significant || (unit && !/^[$%]/.test(unit));
  return Math.max(
    10 ** lastPlace(answer, precision),
    measured ? Math.abs(answer) * MEASURED_TOLERANCE : 0,
  );
}

function answerTextOf(answer: number, precision?: Precision): string {
  const place = precision && lastPlace(answer, precision);
  const size = exactly(answer).abs();
  const rounded =
    place === undefined
      ? Math.abs(answer)
      : withoutNoise(size.roundTo(exactly(Number(`1e${place}`))).valueOf());
  const digits =
    precision && 'significant' in precision && precision.significant;
  const scientific = digits
    ? rounded >= 1e6 || rounded < 1e-3
    : rounded >= 1e12 || rounded < 1e-6;
  const sign = answer < 0 && rounded > 0 ? '-' : '';
  if (scientific && rounded > 0) {
    const text = rounded.toExponential(digits ? digits - 1 : undefined);
    return sign + text.replace(/e\+?/, '×10^');
  }
  return (
    sign +
    (precision
      ? rounded.toFixed(Math.max(0, -lastPlace(rounded, precision)))
      : rounded)
  );
}

export function compileNumber(
  source: NumberSource,
  scope: Scope,
): { key: NumberKey; values: number[] } {
  const values = [source.answer, ...source.slips.map(slip => slip.value)].map(
    expression => numberFrom(expression, scope),
  );
  const [answer, ...slips] = values.map(withoutNoise);
  const precision = precisionOf(source);
  const terminates =
    Number.isSafeInteger(answer) ||
    Number(answer.toPrecision(LONGEST_EXACT_DECIMAL)) === answer;
  if (!precision && !terminates) {
    throw new Error(
      `the key ${answer} cannot be typed exactly; give decimals or significant`,
    );
  }
  const unit = source.unit && fill(source.unit, scope, true);
  return {
    values,
    key: {
      type: 'number',
      answer,
      tolerance: withoutNoise(toleranceOf({ ...source, unit }, answer, scope)),
      answerText: answerTextOf(answer, precision),
      precision,
      unit,
      slips: source.slips.map((slip, at) => ({
        value: slips[at],
        why: fill(slip.why, scope),
      })),
    },
  };
}
