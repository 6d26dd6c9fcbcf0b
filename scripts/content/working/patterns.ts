/** Builds a global pattern from raw text and the patterns placed in it. */
export function pattern(
  text: TemplateStringsArray,
  ...parts: RegExp[]
): RegExp {
  const sources = parts.map(part => `(?:${part.source})`);
  return new RegExp(String.raw(text, ...sources), 'g');
}

/** Unlike `test`, this keeps no position in a global pattern. */
export function has(text: string, wanted: RegExp): boolean {
  return text.search(wanted) >= 0;
}

const DEEPEST_NESTING = 6;

function balanced(open: string, close: string): RegExp {
  const other = `[^${open}${close}]`;
  let source = `\\${open}${other}*\\${close}`;
  for (let depth = 1; depth < DEEPEST_NESTING; depth++) {
    source = `\\${open}(?:${other}|${source})*\\${close}`;
  }
  return new RegExp(source);
}

export const BRACED = balanced('{', '}');
export const BRACKETED = balanced('(', ')');
export const NUMERAL = /(?<![\d.])(?:\d*\.\d+|\d+)(?!\.?\d)…?/;
const TIMES_TEN = / ?\\(?:times|cdot) ?10\^\{[-+]?\d+\}/;
export const NUMBER = pattern`${NUMERAL}${TIMES_TEN}?`;
export const COMMA_GROUPED = /(?<![\d.]|\d,)[1-9]\d{0,2}(?:,\d{3})+(?!,?\d)/;
