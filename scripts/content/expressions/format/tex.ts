import {
  isConstantNode,
  isFunctionNode,
  isOperatorNode,
  isParenthesisNode,
  isSymbolNode,
  type MathNode,
  type OperatorNode,
} from 'mathjs';
import { parse, real } from '../math';
import type { Scope } from '../scope';
import { quantity } from './algebra';
import { frac, ratioOf } from './exact';
import {
  typeset,
  unformatted,
  type Formatted,
  type Notation,
} from './formatted';
import {
  asAtom,
  enclosedIfSum,
  negated,
  power,
  product,
  quotient,
  sum,
  written,
  type Piece,
} from './pieces';
import { call, symbolTex } from './texNames';

interface Setting {
  scope: Scope;
  notation: Notation;
  /** Whether arithmetic between two numbers is carried out. */
  calculates: boolean;
}

interface Operation {
  write(left: Piece, right: Piece, notation: Notation): Piece;
  calculate(left: number, right: number): number;
}

const OPERATIONS: Record<string, Operation> = {
  '+': { write: sum, calculate: (a, b) => a + b },
  '-': { write: (a, b) => sum(a, negated(b)), calculate: (a, b) => a - b },
  '*': { write: product, calculate: (a, b) => a * b },
  '/': { write: quotient, calculate: (a, b) => a / b },
  '^': { write: power, calculate: (a, b) => a ** b },
};
const RELATION = /([<>=!]=|[<>=])/;
const RELATION_TEX: Record<string, string> = {
  '==': '=',
  '<=': '\\le',
  '>=': '\\ge',
  '!=': '\\ne',
};

function numberPiece(x: unknown, notation: Notation): Piece {
  const value = real(x);
  const text = quantity(x).print(notation).replace(/^[-+]/, '');
  const compound = /frac|\//.test(text) ? 'fraction' : 'product';
  const shape = /^[\d.]+$/.test(text) ? 'atom' : compound;
  return { text: value === 0 ? '0' : text, shape, negative: value < 0, value };
}

function symbolPiece(name: string, { scope, notation }: Setting): Piece {
  const binding = scope.get(name);
  return binding && typeof unformatted(binding.value) === 'number'
    ? numberPiece(binding.shown, notation)
    : { text: notation === 'code' ? name : symbolTex(name), shape: 'atom' };
}

/** The result where it is rational: a fraction, unless a decimal went in. */
function calculated(op: string, left: Piece, right: Piece): unknown {
  if (left.value === undefined || right.value === undefined) {
    return undefined;
  }
  const value = OPERATIONS[op].calculate(left.value, right.value);
  if (!ratioOf(value)) {
    return undefined;
  }
  return (left.text + right.text).includes('.') ? value : frac(value);
}

function operatorPiece(node: OperatorNode, setting: Setting): Piece {
  const op: string = node.op;
  const [left, right] = node.args.map(arg => pieceOf(arg, setting));
  if (op === '!') {
    return { text: `${asAtom(left)}!`, shape: 'product' };
  }
  if (!(op in OPERATIONS)) {
    throw new Error(`tex() cannot typeset the operator ${op}`);
  }
  if (node.isUnary()) {
    return op === '-' ? negated(left) : left;
  }
  const result = setting.calculates ? calculated(op, left, right) : undefined;
  if (result !== undefined) {
    return numberPiece(result, setting.notation);
  }
  const keepsBrackets = '+-'.includes(op) && isParenthesisNode(node.args[0]);
  const first = keepsBrackets ? enclosedIfSum(left) : left;
  return OPERATIONS[op].write(first, right, setting.notation);
}

function pieceOf(node: MathNode, setting: Setting): Piece {
  if (isParenthesisNode(node)) {
    return pieceOf(node.content, setting);
  }
  if (isConstantNode(node)) {
    return numberPiece(node.value, setting.notation);
  }
  if (isSymbolNode(node)) {
    return symbolPiece(node.name, setting);
  }
  if (isOperatorNode(node)) {
    return operatorPiece(node as OperatorNode, setting);
  }
  if (isFunctionNode(node)) {
    const args = node.args.map(arg => pieceOf(arg, setting));
    return call(node.fn.name, args, setting.notation);
  }
  throw new Error(`tex() cannot typeset ${node}`);
}

/** An expression or equation as written, with the scope's numbers put in. */
export function formula(
  expression: unknown,
  setting: Omit<Setting, 'notation'>,
): Formatted {
  const parts = String(expression).split(RELATION);
  return typeset(notation =>
    parts
      .map(part => {
        if (RELATION.test(part)) {
          return notation === 'code' ? part : RELATION_TEX[part] ?? part;
        }
        return written(pieceOf(parse(part), { ...setting, notation }));
      })
      .join(' '),
  );
}
