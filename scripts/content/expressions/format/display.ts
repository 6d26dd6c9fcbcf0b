import { isComplex } from 'mathjs';
import { list, math } from '../math';
import { quantity } from './algebra';
import { rect } from './complex';
import { unrounded } from './digits';
import { bracket, Formatted, typeset, type Place } from './formatted';

function listItem(item: unknown, place: Place): string {
  if (place !== 'code') {
    const text = display(item, place);
    return Array.isArray(item) ? `(${text})` : text;
  }
  return typeof item === 'string' && !/^(True|False|None)$/.test(item)
    ? `'${item.replace(/['\\]/g, '\\$&')}'`
    : display(item, place);
}

/** The text of any value that an expression can give. */
export function display(value: unknown, place: Place): string {
  if (value instanceof Formatted) {
    return value.print(place);
  }
  if (typeof value === 'number') {
    return unrounded(value).print(place);
  }
  if (typeof value === 'string' || typeof value === 'boolean') {
    return String(value);
  }
  if (isComplex(value)) {
    return rect(value).print(place);
  }
  if (Array.isArray(value)) {
    const items = value.map(item => listItem(item, place)).join(', ');
    return place === 'code' ? `[${items}]` : items;
  }
  throw new Error(`cannot print a value of type ${math.typeOf(value)}`);
}

function entries(row: unknown[], place: Place): string[] {
  return row.map(entry =>
    display(typeof entry === 'number' ? quantity(entry) : entry, place),
  );
}

/** A flat list is a column. */
export function mat(rows: unknown, environment = 'bmatrix'): Formatted {
  return typeset(
    notation => {
      if (notation === 'code') {
        return display(rows, notation);
      }
      const body = list(rows)
        .map(row => entries([row].flat(), notation).join(' & '))
        .join(' \\\\ ');
      return `\\begin{${environment}} ${body} \\end{${environment}}`;
    },
    { enclosed: true },
  );
}

export function vec(components: unknown): Formatted {
  return typeset(
    notation => {
      const body = entries(list(components).flat(), notation).join(', ');
      return notation === 'code'
        ? bracket(body)
        : `\\left\\langle ${body} \\right\\rangle`;
    },
    { enclosed: true },
  );
}
