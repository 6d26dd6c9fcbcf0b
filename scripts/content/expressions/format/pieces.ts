import { bracket, joinTex, type Notation } from './formatted';

/** Part of a formula. Its sign is kept apart, so that a sum can absorb it. */
export interface Piece {
  text: string;
  shape: 'atom' | 'product' | 'fraction' | 'sum';
  negative?: boolean;
  /** Set where the piece is one number. */
  value?: number;
}

const ONE: Piece = { text: '1', shape: 'atom', value: 1 };
const TRIG_CALL = /^(\\(?:sin|cos|tan|sec|csc|cot)h?)(\([^()]*\))$/;

export function written({ text, negative }: Piece): string {
  return negative ? `-${text}` : text;
}

function enclosed(piece: Piece): Piece {
  return { text: bracket(written(piece)), shape: 'atom' };
}

export function enclosedIfSum(piece: Piece): Piece {
  return piece.shape === 'sum' ? enclosed(piece) : piece;
}

export function asAtom(piece: Piece): string {
  return piece.shape === 'atom' && !piece.negative
    ? piece.text
    : enclosed(piece).text;
}

export function negated(piece: Piece): Piece {
  return piece.text === '0'
    ? piece
    : {
        ...enclosedIfSum(piece),
        negative: !piece.negative,
        value: piece.value && -piece.value,
      };
}

export function sum(left: Piece, right: Piece): Piece {
  if (left.text === '0' || right.text === '0') {
    return left.text === '0' ? right : left;
  }
  const sign = right.negative ? '-' : '+';
  return {
    text: `${written(left)} ${sign} ${enclosedIfSum(right).text}`,
    shape: 'sum',
  };
}

export function product(left: Piece, right: Piece, notation: Notation): Piece {
  if (left.text === '0' || written(right) === '1') {
    return left;
  }
  if (right.text === '0' || left.text === '1') {
    return left.negative ? negated(right) : right;
  }
  const first = enclosedIfSum(left).text;
  const second = (right.negative ? enclosed(right) : enclosedIfSum(right)).text;
  const dot = /^(\d|\\frac)/.test(second) ? ' \\cdot ' : '';
  return {
    text:
      notation === 'code' &&
      !(/^[\d.]+$/.test(first) && /^[a-z(]/i.test(second))
        ? `${first}*${second}`
        : joinTex(first, dot + second),
    shape: 'product',
    negative: left.negative,
  };
}

export function quotient(top: Piece, bottom: Piece, notation: Notation): Piece {
  if (bottom.text === '1' || (top.text === '0' && bottom.text !== '0')) {
    return bottom.negative ? negated(top) : top;
  }
  const negative = top.negative && !bottom.negative;
  const above = negative ? negated(top) : top;
  return {
    text:
      notation === 'code'
        ? `${written(enclosedIfSum(above))}/${asAtom(bottom)}`
        : `\\frac{${written(above)}}{${written(bottom)}}`,
    shape: 'fraction',
    negative,
  };
}

export function power(base: Piece, exponent: Piece, notation: Notation): Piece {
  const raised = written(exponent);
  if (raised === '0' || raised === '1') {
    return raised === '0' ? ONE : base;
  }
  if (notation === 'code') {
    return { text: `${asAtom(base)}^${asAtom(exponent)}`, shape: 'product' };
  }
  const trig = /^\d+$/.test(raised) && TRIG_CALL.exec(written(base));
  return {
    text: trig
      ? `${trig[1]}^{${raised}}${trig[2]}`
      : `${asAtom(base)}^{${raised}}`,
    shape: 'product',
  };
}
