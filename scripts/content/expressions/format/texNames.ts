import { bracket, type Notation } from './formatted';
import { power, written, type Piece } from './pieces';

const GREEK =
  /^(alpha|beta|[gG]amma|[dD]elta|epsilon|zeta|eta|[tT]heta|kappa|[lL]ambda|mu|nu|xi|[pP]i|rho|[sS]igma|tau|[pP]hi|chi|[pP]si|[oO]mega)$/;
const OPERATOR = /^((sin|cos|tan|cot)h?|sec|csc|ln|min|max|det|gcd)$/;
const RENAMED: Record<string, string> = {
  log: '\\ln',
  log10: '\\log_{10}',
  log2: '\\log_{2}',
  asin: '\\arcsin',
  acos: '\\arccos',
  atan: '\\arctan',
};
const DRAWN: Record<string, (...args: string[]) => Piece> = {
  sqrt: x => ({ text: `\\sqrt{${x}}`, shape: 'product' }),
  cbrt: x => ({ text: `\\sqrt[3]{${x}}`, shape: 'product' }),
  nthRoot: (x, n) => ({ text: `\\sqrt[${n}]{${x}}`, shape: 'product' }),
  // A bare | would split a table cell.
  abs: x => ({ text: `\\left\\lvert ${x}\\right\\rvert`, shape: 'atom' }),
  floor: x => ({ text: `\\left\\lfloor ${x}\\right\\rfloor`, shape: 'atom' }),
  ceil: x => ({ text: `\\left\\lceil ${x}\\right\\rceil`, shape: 'atom' }),
  combinations: (n, k) => ({ text: `\\binom{${n}}{${k}}`, shape: 'atom' }),
};

function splitSubscript(name: string): [stem: string, subscript?: string] {
  const match = /^([a-z]+)(?:_|(?=\d))(\w+)$/i.exec(name);
  return match ? [match[1], match[2]] : [name];
}

/** A Latin or Greek letter, perhaps with a subscript, as against a word. */
export function isLetter(name: string): boolean {
  const [stem] = splitSubscript(name);
  return stem.length === 1 || GREEK.test(stem);
}

export function symbolTex(name: string): string {
  const [stem, subscript] = splitSubscript(name);
  const letter = GREEK.test(stem) ? `\\${stem}` : stem;
  const main = isLetter(stem) ? letter : `\\mathrm{${stem}}`;
  return subscript ? `${main}_{${subscript}}` : main;
}

function functionTex(name: string): string {
  if (OPERATOR.test(name)) {
    return `\\${name}`;
  }
  return isLetter(name)
    ? symbolTex(name)
    : RENAMED[name] ?? `\\operatorname{${name}}`;
}

export function call(name: string, args: Piece[], notation: Notation): Piece {
  const texts = args.map(written);
  if (name === 'exp') {
    return power({ text: 'e', shape: 'atom' }, args[0], notation);
  }
  if (notation === 'code') {
    return { text: name + bracket(texts.join(', ')), shape: 'atom' };
  }
  if (name in DRAWN) {
    return DRAWN[name](...texts);
  }
  const text =
    name === 'log' && texts.length === 2
      ? `\\log_{${texts[1]}}${bracket(texts[0])}`
      : functionTex(name) + bracket(texts.join(', '));
  return { text, shape: 'product' };
}
