import { isSymbolNode, parse } from 'mathjs';
import { splitOutside } from '../lines';

export type Range = [from: number, to: number];
export type RealFunction = (...values: number[]) => number;

const CONSTANTS = ['pi', 'e', 'deg'];

/** mathjs reads a stray `m` or `b` as a unit, so every name is checked first. */
export function compileExpression(
  text: string,
  names: string[],
): (...values: unknown[]) => unknown {
  if (text.trim() === '') {
    throw new Error('a number or formula is missing');
  }
  const tree = parse(text);
  tree.traverse((node, path) => {
    if (
      isSymbolNode(node) &&
      path !== 'fn' &&
      ![...CONSTANTS, ...names].includes(node.name)
    ) {
      throw new Error(`unknown word "${node.name}"`);
    }
  });
  const code = tree.compile();
  const scope = new Map<string, unknown>([['ln', Math.log]]);
  return (...values) => {
    names.forEach((name, index) => scope.set(name, values[index]));
    return code.evaluate(scope);
  };
}

/** The function gives NaN wherever its value is not real. */
export function functionOf(text: string, variables: string[]): RealFunction {
  const evaluate = compileExpression(text, variables);
  return (...values) => {
    const result = evaluate(...values);
    return typeof result === 'number' ? result : NaN;
  };
}

export function numberOf(text: string): number {
  const value = /^-?[\d.]+$/.test(text) ? Number(text) : functionOf(text, [])();
  if (!Number.isFinite(value)) {
    throw new Error(`"${text}" is not a finite real number`);
  }
  return value;
}

export function positiveOf(text: string): number {
  const value = numberOf(text);
  if (value <= 0) {
    throw new Error(`"${text}" must be above 0`);
  }
  return value;
}

export function listOf(text: string): number[] {
  return splitOutside(text, /,/).map(numberOf);
}

export function rangeOf(text: string, endOf = numberOf): Range {
  const ends = text.split('..');
  if (ends.length !== 2 || text.includes('...')) {
    throw new Error(`"${text}" is not a range such as 0..5`);
  }
  const [from, to] = ends.map(end => endOf(end));
  if (from === to) {
    throw new Error(`the range "${text}" is empty`);
  }
  return [from, to];
}
