import { all, create, isSymbolNode } from 'mathjs';

export type RowValue = string | RowValue[];
export type Row = Record<string, RowValue>;
export type Scope = ReadonlyMap<string, unknown>;

const math = create(all, { matrix: 'Array' });

function valueOf(cell: RowValue): unknown {
  if (Array.isArray(cell)) {
    return cell.map(valueOf);
  }
  return /^-?[\d.]+(e[-+]?\d+|\/\d+)?$/.test(cell) ? math.evaluate(cell) : cell;
}

export function scopeOf(row: Row): Scope {
  return new Map(Object.entries(row).map(([k, v]) => [k, valueOf(v)]));
}

export function extend(scope: Scope, name: string, value: unknown): Scope {
  return new Map(scope).set(name, value);
}

export function evaluate(expression: string, scope: Scope): unknown {
  return math.evaluate(expression, new Map(scope));
}

export function namesIn(expression: string): string[] {
  return math.parse(expression).filter(isSymbolNode).map(String);
}

export function fill(text: string, scope: Scope, _plain = false): string {
  return text.replace(/@\{([^}]*)\}/g, (_, e) => String(evaluate(e, scope)));
}

export function sameValue(a: unknown, b: unknown): boolean {
  return String(a) === String(b);
}
