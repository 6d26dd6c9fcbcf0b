import { all, create, isComplex, type MathNode } from 'mathjs';
import { Formatted, unformatted } from './format/formatted';

// Any absolute tolerance would make all tiny numbers equal.
export const math = create(all, { matrix: 'Array', absTol: 0 });

// Lets working carry on from a rounded value, as in `2 * sig(x, 3)`.
const typed = math.typed as typeof math.typed & {
  addType(type: { name: string; test(value: unknown): boolean }): void;
  addConversion(conversion: {
    from: string;
    to: string;
    convert(value: unknown): unknown;
  }): void;
};
typed.addType({ name: 'Formatted', test: value => value instanceof Formatted });
typed.addConversion({ from: 'Formatted', to: 'number', convert: real });
typed.addConversion({
  from: 'Formatted',
  to: 'Complex',
  convert: value => math.complex(real(value), 0),
});

/** A line break is a space, and a backslash in a string is kept for TeX. */
export function parse(expression: string): MathNode {
  return math.parse(
    expression.replace(/\s*\n\s*/g, ' ').replace(/\\{1,2}(?!["'])/g, '\\\\'),
  );
}

/** The real number that a value stands for: NaN for a complex one. */
export function real(input: unknown): number {
  const value = unformatted(input);
  if (typeof value === 'number') {
    return value;
  }
  if (isComplex(value)) {
    return Math.abs(value.im) <= 1e-12 * Math.abs(value.re) ? value.re : NaN;
  }
  const found = typeof value === 'function' ? 'a function' : math.format(value);
  throw new Error(`expected a number, not ${found}`);
}

export function whole(input: unknown): number {
  const value = real(input);
  if (!(Math.abs(value - Math.round(value)) < 1e-9)) {
    throw new Error(`expected a whole number, not ${value}`);
  }
  return Math.round(value);
}

export function list(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new Error(`expected a list, not ${math.format(value)}`);
  }
  return value;
}
