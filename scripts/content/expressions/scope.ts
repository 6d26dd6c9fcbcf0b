import { minus, numeral } from './format/digits';
import { Formatted } from './format/formatted';

type RowValue = string | RowValue[];
export type Row = Record<string, RowValue>;

interface Binding {
  value: unknown;
  /** What the bare name prints: for a row's number, its written form. */
  shown: unknown;
}

export type Scope = ReadonlyMap<string, Binding>;

export const DECIMAL = /^[-+]?(\d+|\d*\.\d+)(e[-+]?\d+)?$/;
const FRACTION = /^(-?)(\d+)\/([1-9]\d*)$/;

function bindingOf(cell: RowValue): Binding {
  if (Array.isArray(cell)) {
    const items = cell.map(bindingOf);
    return {
      value: items.map(item => item.value),
      shown: items.map(item => item.shown),
    };
  }
  if (DECIMAL.test(cell)) {
    return { value: Number(cell), shown: numeral(cell) };
  }
  const fraction = FRACTION.exec(cell);
  if (!fraction) {
    return { value: cell, shown: cell };
  }
  const [, sign, top, bottom] = fraction;
  const value = Number(sign + top) / Number(bottom);
  const shown = new Formatted(
    place =>
      place === 'maths'
        ? `${sign}\\frac{${top}}{${bottom}}`
        : cell.replace('-', minus(place)),
    { value },
  );
  return { value, shown };
}

export function scopeOf(row: Row): Scope {
  return new Map(
    Object.entries(row).map(([name, cell]) => [name, bindingOf(cell)]),
  );
}

export function extend(scope: Scope, name: string, value: unknown): Scope {
  return new Map(scope).set(name, { value, shown: value });
}
