import {
  fractionWords,
  limitWords,
  rootWords,
  scriptWords,
  signsOf,
  tableWords,
  type Read,
  type Scripts,
} from './speechLayouts';
import { readRow, type Atom } from './speechRow';
import {
  ACCENTS,
  BONDS,
  LARGE_OPERATORS,
  NUMBER_SETS,
  OPERATORS,
} from './speechWords';

const SPACE: Atom = { kind: 'space', text: '' };
const STRUCK_OUT = '\u0338';
const VECTOR_ARROW = /^[\u20d7→]$/;

function phrase(text: string): Atom[] {
  return [{ kind: 'phrase', text }];
}

function lead(text: string): Atom[] {
  return [{ kind: 'lead', text }];
}

function textAtoms(text: string): Atom[] {
  const parts = text.match(/\p{L}[\p{L}’-]*|\d+([.,]\d+)*|\s+|./gu) ?? [];
  return parts.map((part): Atom => {
    if (/^\s/.test(part)) {
      return SPACE;
    }
    if (/^\d/.test(part)) {
      return { kind: 'number', text: part };
    }
    return { kind: /^\p{L}/u.test(part) ? 'upright' : 'sign', text: part };
  });
}

function identifierAtoms(node: Element): Atom[] {
  const text = signsOf(node);
  const variant = node.getAttribute('mathvariant');
  if (variant === 'double-struck') {
    return phrase(NUMBER_SETS.get(text) ?? text);
  }
  if (/^[∣∥]$/.test(text)) {
    return [{ kind: 'bar', text }];
  }
  const isUpright = variant === 'normal' && /^[a-z]+$/i.test(text);
  return [{ kind: isUpright ? 'upright' : 'sign', text }];
}

function operatorAtoms(node: Element): Atom[] {
  const text = signsOf(node);
  if (!text) {
    return [SPACE];
  }
  if (text.endsWith(STRUCK_OUT)) {
    const relation = OPERATORS.get(text[0]) ?? text[0];
    return lead(
      `is not ${relation.replace(/^is /, '').replace('equals', 'equal to')}`,
    );
  }
  if (LARGE_OPERATORS.has(text)) {
    return lead(`${LARGE_OPERATORS.get(text)} of`);
  }
  const bond =
    node.matches('mrow > [lspace="0em"]') &&
    isChemistry(node) &&
    BONDS.get(text);
  if (bond) {
    return lead(bond);
  }
  const isBar = /^[∣∥]$/.test(text) && node.matches('[fence], [stretchy]');
  return [{ kind: isBar ? 'bar' : 'sign', text }];
}

function isChemistry(node: Element): boolean {
  return signsOf(node.closest('math')?.querySelector('annotation')).includes(
    '\\ce{',
  );
}

function scriptAtoms(scripts: Scripts, read: Read): Atom[] {
  const opening = limitWords(scripts, read);
  return opening
    ? lead(opening)
    : [
        ...atomsOf(scripts.base, read),
        { kind: 'script', text: scriptWords(scripts, read) },
      ];
}

/** What stands straight over or under a base: limits, an accent or a label. */
function stackAtoms(scripts: Scripts, read: Read): Atom[] {
  const { base, below, above } = scripts;
  const opening = limitWords(scripts, read);
  if (opening) {
    return lead(opening);
  }
  if (VECTOR_ARROW.test(signsOf(above))) {
    return phrase(`vector ${read(base)}`);
  }
  const accent = ACCENTS.get(signsOf(above));
  if (accent) {
    const words = read(base);
    return phrase(
      words.includes(' ')
        ? `${accent} over ${words}, end ${accent},`
        : `${words} ${accent}`,
    );
  }
  const label = [above, below]
    .filter(part => !part?.matches('mo[stretchy="true"]'))
    .map(read)
    .filter(Boolean)
    .join(' and ');
  return [
    ...atomsOf(base, read),
    ...(label ? phrase(`, labeled ${label},`) : []),
  ];
}

function rowAtoms(node: Element, read: Read): Atom[] {
  const children = [...node.children];
  const [first, second] = children;
  const table = second?.matches('menclose') ? second.firstElementChild : second;
  const isBracketedTable =
    table?.localName === 'mtable' &&
    children.every(child => child === second || child.hasAttribute('fence'));
  return isBracketedTable
    ? phrase(tableWords(table, signsOf(first), read))
    : children.flatMap(child => atomsOf(child, read));
}

function atomsOf(node: Element, read: Read): Atom[] {
  const [base, second, third] = node.children;
  switch (node.localName) {
    case 'annotation':
    case 'mphantom':
    case 'mspace':
      return [SPACE];
    case 'mn':
      return [{ kind: 'number', text: signsOf(node) }];
    case 'mtext':
      return textAtoms(node.textContent ?? '');
    case 'mi':
      return base ? rowAtoms(node, read) : identifierAtoms(node);
    case 'mo':
      return base ? rowAtoms(node, read) : operatorAtoms(node);
    case 'mfrac':
      return phrase(fractionWords(node, read));
    case 'msqrt':
    case 'mroot':
      return phrase(rootWords(node, read));
    case 'mtable':
      return phrase(tableWords(node, '', read));
    case 'msup':
      return scriptAtoms({ base, above: second }, read);
    case 'msub':
    case 'msubsup':
      return scriptAtoms({ base, below: second, above: third }, read);
    case 'mover':
      return stackAtoms({ base, above: second }, read);
    case 'munder':
    case 'munderover':
      return stackAtoms({ base, below: second, above: third }, read);
    default:
      return rowAtoms(node, read);
  }
}

/** KaTeX's `<math>` element in words. */
export function mathWords(math: Element): string {
  const chemistry = isChemistry(math);
  const read: Read = node =>
    node ? readRow(atomsOf(node, read), chemistry).trim() : '';
  return read(math).replace(/[\s,]+([,;]|\.(?!\d)|$)/g, '$1');
}
