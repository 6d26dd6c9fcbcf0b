import { unitWords } from './speechUnits';
import { FUNCTIONS, OPERANDS, OPERATORS, REACTION_SIGNS } from './speechWords';

/** One thing on a line of maths. How it is read depends on its neighbours. */
export interface Atom {
  kind:
    | 'number'
    | 'sign'
    | 'upright'
    | 'bar'
    | 'space'
    /** Words that finish an operand, as a fraction's do. */
    | 'phrase'
    /** Words that belong to the atom before, such as "squared". */
    | 'script'
    /** Words that an operand follows, such as "the sum of". */
    | 'lead';
  text: string;
}

const OPENING = /^[([{⟨]$/;
const CLOSING = /^[)\]}⟩]$/;
const ELEMENTS = /^([A-Z][a-z]?)+$/;
const FUNCTION_LETTER = /^[fghFP]$/;
const SCALES = new Map([
  ['C', 'Celsius'],
  ['F', 'Fahrenheit'],
]);

function isUnitPart({ kind, text }: Atom): boolean {
  return kind === 'upright' || /^[μΩ]$/.test(text);
}

/** Joins upright letters into words, reads money amount first and drops spaces. */
function gather(atoms: Atom[]): Atom[] {
  const row: Atom[] = [];
  for (const atom of atoms) {
    const last = row[row.length - 1];
    if (last && isUnitPart(last) && isUnitPart(atom)) {
      row.splice(-1, 1, { kind: 'upright', text: last.text + atom.text });
    } else if (last?.text === '$' && atom.kind === 'number') {
      row.splice(-1, 0, atom);
    } else {
      row.push(atom);
    }
  }
  return row.filter(atom => atom.kind !== 'space');
}

function nesting({ text }: Atom): number {
  return Number(OPENING.test(text)) - Number(CLOSING.test(text));
}

function endsOperand(atom: Atom | undefined): boolean {
  return (
    atom !== undefined &&
    atom.kind !== 'lead' &&
    !OPERATORS.has(atom.text) &&
    !FUNCTIONS.has(atom.text)
  );
}

function partnerOf(row: Atom[], at: number): number | undefined {
  let depth = 0;
  for (let next = at + 1; next < row.length && depth >= 0; next++) {
    depth += nesting(row[next]);
    if (
      depth === 0 &&
      row[next].kind === 'bar' &&
      row[next].text === row[at].text &&
      endsOperand(row[next - 1])
    ) {
      return next;
    }
  }
  return undefined;
}

function pairBars(atoms: Atom[]): Atom[] {
  const row = [...atoms];
  row.forEach((atom, at) => {
    const partner = atom.kind === 'bar' && partnerOf(row, at);
    if (partner) {
      const name = atom.text === '∥' ? 'norm' : 'absolute value';
      row[at] = { kind: 'lead', text: `the ${name} of` };
      row[partner] = { kind: 'phrase', text: `, end ${name},` };
    }
  });
  return row;
}

/** `f(x)` is "f of x". A longer argument keeps its parentheses. */
function applyFunctions(atoms: Atom[]): Atom[] {
  const row = [...atoms];
  for (let at = 1; at + 2 < row.length; at++) {
    const name = row[row[at - 1].kind === 'script' ? at - 2 : at - 1]?.text;
    if (
      row[at].text === '(' &&
      row[at + 2].text === ')' &&
      (FUNCTION_LETTER.test(name) || FUNCTIONS.has(name))
    ) {
      row.splice(at, 3, { kind: 'lead', text: 'of' }, row[at + 1]);
    }
  }
  return row;
}

/** Upright symbols after a number are its units, as in `9.8 m/s²`. */
function nameUnits(row: Atom[]): Atom[] {
  let measuring = false;
  let plural = true;
  return row.map((atom, at): Atom => {
    const scale =
      row[at - 1]?.text.match(/^(°|degrees)$/) && SCALES.get(atom.text);
    const unit =
      measuring &&
      isUnitPart(atom) &&
      unitWords(atom.text, plural && row[at + 1]?.text !== '⋅');
    const name = scale || unit;
    if (name) {
      return { kind: 'phrase', text: name };
    }
    if (
      measuring &&
      /^[/⋅]$/.test(atom.text) &&
      row[at - 1].kind !== 'number' &&
      row[at + 1] &&
      isUnitPart(row[at + 1])
    ) {
      plural &&= atom.text !== '/';
      return { kind: 'lead', text: atom.text === '/' ? 'per' : '' };
    }
    if (atom.kind !== 'script') {
      measuring = atom.kind === 'number';
      plural = atom.text !== '1';
    }
    return atom;
  });
}

function inChemistry(atom: Atom): Atom {
  const arrow = REACTION_SIGNS.get(atom.text);
  if (arrow) {
    return { kind: 'lead', text: arrow };
  }
  return atom.kind === 'upright' && ELEMENTS.test(atom.text)
    ? { kind: 'phrase', text: [...atom.text.toUpperCase()].join(' ') }
    : atom;
}

function loneBarWords(before: Atom[]): string {
  const open: string[] = [];
  for (const atom of before) {
    if (nesting(atom) > 0) {
      open.push(atom.text);
    } else if (nesting(atom) < 0) {
      open.pop();
    }
  }
  if (open.length === 0) {
    return before.length === 0 ? 'vertical bar' : 'divides';
  }
  return open.pop() === '{' ? 'such that' : 'given';
}

function wordsAt({ text }: Atom, at: number, row: Atom[]): string {
  if (text === '−' && !endsOperand(row[at - 1]) && at + 1 < row.length) {
    return 'negative';
  }
  if (text === '∣') {
    return loneBarWords(row.slice(0, at));
  }
  return (
    OPERATORS.get(text) ?? OPERANDS.get(text) ?? FUNCTIONS.get(text) ?? text
  );
}

export function readRow(atoms: Atom[], chemistry: boolean): string {
  const row = gather(atoms);
  return nameUnits(
    applyFunctions(pairBars(chemistry ? row.map(inChemistry) : row)),
  )
    .map(wordsAt)
    .join(' ');
}
