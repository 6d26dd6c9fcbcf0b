import {
  frameOf,
  marksOf,
  numbersIn,
  ORIGIN,
  type Frame,
  type Mark,
} from './marks';

/** A stretch of a formula that stays on one line, with the space after it. */
export interface Piece {
  left: number;
  right: number;
  marks: Mark[];
}

interface Atom {
  node: Element;
  frame: Frame;
}

interface Term extends Piece {
  /** How many brackets are open where it ends. */
  depth: number;
}

/** Up to five ems, a formula reads better whole. */
const SHORT = 5000;
const OPERATOR =
  /^[=<>+−±∓×⋅÷,;:∈∉∝∧∨∩∪∖⊕⊗\u2190-\u21ff\u223c-\u228b\u27f5-\u27fc]+$/;
const OPENING = /^[([{⟨⌊⌈]$/;
const CLOSING = /^[)\]}⟩⌋⌉]$/;

function kindOf(node: Element): string {
  return node.getAttribute('data-mml-node') ?? '';
}

/** The characters on the line itself, leaving out scripts and labels. */
function charactersOf(node: Element): string {
  if (/^m(su[bp]|over|under)/.test(kindOf(node))) {
    return charactersOf(node.children[0]);
  }
  const codes = [...node.querySelectorAll('[data-c]')].map(glyph =>
    parseInt(glyph.getAttribute('data-c') ?? '', 16),
  );
  return String.fromCodePoint(...codes);
}

/** What stands side by side on the main line, looking through mere grouping. */
function atomsOf(node: Element, frame: Frame): Atom[] {
  return ['math', 'mrow', 'mstyle', 'TeXAtom'].includes(kindOf(node))
    ? [...node.children].flatMap(child => atomsOf(child, frameOf(node, frame)))
    : [{ node, frame }];
}

function termsOf(svg: Element): Term[] {
  const [, , width] = numbersIn(svg.getAttribute('viewBox'));
  const root = svg.querySelector('[data-mml-node="math"]');
  if (!root || !width || root.querySelector('[data-mjx-linebox]')) {
    throw new Error(
      'a formula in a tile is one line, not empty, with no \\\\ or \\tag',
    );
  }
  const terms: Term[] = [{ left: 0, right: width, marks: [], depth: 0 }];
  let followsOperand = false;
  let mayBreak = false;
  for (const { node, frame } of atomsOf(root, ORIGIN)) {
    const marks = marksOf(node, frame);
    if (marks.length === 0) {
      continue;
    }
    let term = terms[terms.length - 1];
    if (mayBreak) {
      // An isotope's mass number stands to the left of its own box.
      term.right = Math.min(
        frameOf(node, frame).x,
        ...marks.map(mark => ('rule' in mark ? mark.rule[0] : mark.frame.x)),
      );
      term = { left: term.right, right: width, marks: [], depth: term.depth };
      terms.push(term);
    }
    term.marks.push(...marks);
    const characters = charactersOf(node);
    const isText = kindOf(node) === 'mtext';
    // Braces make an operator ordinary, as the comma of 1{,}000 is.
    const isBraced = node.matches('[data-mjx-texclass="ORD"] > :only-child');
    const isOperator = !isText && !isBraced && OPERATOR.test(characters);
    const endsWord = isText && /\s$/.test(characters);
    const opens = OPENING.test(characters);
    term.depth += Number(opens) - Number(CLOSING.test(characters));
    mayBreak = endsWord || (isOperator && followsOperand);
    followsOperand = !isOperator && !opens && !endsWord;
  }
  return terms;
}

function group(terms: Term[], keepWhole: number, widest: number): Piece[] {
  const { left } = terms[0];
  const { right } = terms[terms.length - 1];
  if (terms.length === 1 || right - left <= keepWhole) {
    return [{ left, right, marks: terms.flatMap(term => term.marks) }];
  }
  const outermost = Math.min(...terms.slice(0, -1).map(term => term.depth));
  const parts: Term[][] = [];
  terms.forEach((term, at) => {
    if (at === 0 || terms[at - 1].depth === outermost) {
      parts.push([]);
    }
    parts[parts.length - 1].push(term);
  });
  return parts.flatMap(part => group(part, widest, widest));
}

/**
 * Cuts a typeset formula after its relations and operators. A bracket is cut
 * into only when it is wider than `widest`.
 */
export function piecesOf(svg: Element, widest: number): Piece[] {
  return group(termsOf(svg), SHORT, widest);
}
