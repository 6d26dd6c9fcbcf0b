import { FUNCTIONS, LARGE_OPERATORS, SUPERSCRIPTS } from './speechWords';

/** Puts a part of the formula into words. A missing part has none. */
export type Read = (node: Element | undefined) => string;

export interface Scripts {
  base: Element;
  below?: Element;
  above?: Element;
}

const CHARGE_OR_ORDINAL = /^(\d (plus|minus)|st|nd|rd|th)$/;
const EVALUATED_AT = /^[^∣]*∣$/;
const EVALUATED_BETWEEN = /[∣\]]$/;
const ROOTS = new Map([
  ['', 'square'],
  ['2', 'square'],
  ['3', 'cube'],
]);

/** A node's characters, without spaces and KaTeX's invisible function mark. */
export function signsOf(node: Element | null | undefined): string {
  return node?.textContent?.replace(/[\s\u2061]/g, '') ?? '';
}

function isShort(words: string): boolean {
  return /^(negative )?\S*$/.test(words);
}

/** A listener cannot see where a long part stops, so its end is spoken. */
function closed(words: string, name: string): string {
  return isShort(words) ? words : `${words}, end ${name},`;
}

export function fractionWords(node: Element, read: Read): string {
  const [top, bottom] = [...node.children].map(read);
  if (node.getAttribute('linethickness') === '0px') {
    return `${top} choose ${bottom}`;
  }
  const isDerivative = [...node.children].every(part =>
    /^[d∂][\p{L}\d∂]{0,3}$/u.test(signsOf(part)),
  );
  return isDerivative || (isShort(top) && isShort(bottom))
    ? `${top} over ${bottom},`
    : `the fraction ${top}, over ${bottom}, end fraction,`;
}

export function rootWords(node: Element, read: Read): string {
  const index = read(node.children[1]);
  const name = ROOTS.get(index) ?? `${index}th`;
  return `the ${name} root of ${closed(read(node.children[0]), 'root')},`;
}

/** Reads a table by the bracket that opens it, if it has one. */
export function tableWords(
  table: Element,
  bracket: string,
  read: Read,
): string {
  const rows = [...table.children];
  const cells = rows.map(row => [...row.children].map(read));
  const listed = (name: string): string =>
    cells.map((row, at) => `${name} ${at + 1}: ${row.join(', ')}`).join('; ');
  if (bracket === '{') {
    return `${rows.length} cases; ${listed('case')}; end cases,`;
  }
  if (bracket) {
    const name = bracket === '∣' ? 'determinant' : 'matrix';
    return `the ${rows.length} by ${cells[0]?.length ?? 0} ${name}; ${listed(
      'row',
    )}; end ${name},`;
  }
  const isWorking = table.getAttribute('columnspacing')?.startsWith('0em');
  return isWorking || rows.length === 1
    ? rows.map(read).join('; ')
    : listed('row');
}

function rangeWords(from: string, to: string, alone: string): string {
  return to ? `from ${from} to ${to}` : `${alone} ${from}`;
}

/** The words that open a sum, integral or limit, if the scripts belong to one. */
export function limitWords(
  { base, below, above }: Scripts,
  read: Read,
): string | undefined {
  const sign = signsOf(base);
  if (sign === 'lim') {
    const approach = read(below)
      .replace('goes to', 'approaches')
      .replace(/plus$/, 'from the right')
      .replace(/minus$/, 'from the left');
    return `the limit as ${approach} of`;
  }
  if (sign === 'log' && below && !above) {
    return `log base ${read(below)} of`;
  }
  if (FUNCTIONS.has(sign) && signsOf(above) === '−1') {
    return `inverse ${FUNCTIONS.get(sign)}`;
  }
  const name = /^(max|min)$/.test(sign)
    ? FUNCTIONS.get(sign)
    : LARGE_OPERATORS.get(sign);
  return name && `${name} ${rangeWords(read(below), read(above), 'over')} of`;
}

function powerWords(exponent: Element, words: string): string {
  if (CHARGE_OR_ORDINAL.test(words)) {
    return words;
  }
  const name = !words.includes('root') && SUPERSCRIPTS.get(signsOf(exponent));
  return name || `to the power ${closed(words, 'power')},`;
}

/** The words that follow a base for its subscript and superscript. */
export function scriptWords(
  { base, below, above }: Scripts,
  read: Read,
): string {
  const [low, high] = [read(below), read(above)];
  // mhchem hangs counts, charges and mass numbers on an invisible letter.
  if (base.firstElementChild?.localName === 'mphantom') {
    return `${high} ${low}`;
  }
  if (low && (high ? EVALUATED_BETWEEN : EVALUATED_AT).test(signsOf(base))) {
    return `, evaluated ${rangeWords(low, high, 'at')},`;
  }
  const subscript = low && `sub ${closed(low, 'sub')}`;
  return `${subscript} ${above && high ? powerWords(above, high) : ''}`.trim();
}
