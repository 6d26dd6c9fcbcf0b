import { BRACED, BRACKETED, NUMBER, has, pattern } from './patterns';

const FUNCTION = pattern`\\(?:(?:arc)?(?:sin|cos|tan)h?|sec|csc|cot|ln|exp|log(?:_${BRACED})?)(?![a-z_])`;
const COMMAND =
  /\\(?:frac|binom|sqrt|times|cdot|div|pm|pi|angle|parallel|overline|det|gcd|lcm|min|max|bmod|[lr](?:floor|ceil|angle))(?![a-zA-Z])/;
const MATRIX_PART = /\\(?:begin|end)\{[pbv]matrix\}(?:\^T|\^\{T\})?|\\cr|&/;
const ARITHMETIC = pattern`${FUNCTION}|${COMMAND}|${MATRIX_PART}|\\[%|]|(?<![a-zA-Z])[eij](?![a-zA-Z])|[-+*/^!|.,\d(){}[\] °§…]`;
export const RATIO = /^[1-9]\d*(?: ?: ?[1-9]\d*)+$/;

const OTHER_NOTATIONS: Record<string, RegExp> = {
  bitString: /(?<![\d.]|overline\{)0\d/,
  numbersInARow: /[\d§°] \d|[§°]\d/,
  signalAtATime: /(?<![a-z])[ei]\([\d.]+\)|^j\(\d+\)$/,
  unitVectors: /(?<![a-z])i.*j|j.*(?<![a-z])i/,
  uncertainties: /\\pm.*\\(?:pm|%)/,
  booleanNot: /(?<!\.\d*)\\overline\{[^ij]*$/,
  rareInverse: /(?:sec|csc|cot|h)\^\{-1\}/,
  doubledOperator: /\.\.|\/\/|!!|\*\*/,
};

/** Whether a side, with its units lifted out, holds only arithmetic. */
export function isArithmetic(body: string): boolean {
  return (
    RATIO.test(body) ||
    (/\d|\\pi|\\ln/.test(body) &&
      body.replace(ARITHMETIC, '') === '' &&
      !Object.values(OTHER_NOTATIONS).some(other => other.test(body)))
  );
}

const ATOM = pattern`${NUMBER}|\\pi|\\frac${BRACED}${BRACED}|\\sqrt${BRACED}|(?<![a-z])e`;
const TERM = pattern`${ATOM}(?: ?(?:${ATOM}|\^${BRACED}|[°!]|(?<=\\pi ?)/ ?\d+))*`;
const APPLIED = pattern`${FUNCTION}(?:\^${BRACED})?`;
const BARE_ARGUMENT = pattern`(${APPLIED}) ?(-?${TERM})`;
const PHASOR = pattern`(${TERM}|${BRACKETED})(§?) ?\\angle ?([-+]? ?(?:${TERM}|${APPLIED}? ?${BRACKETED}|\{-\}${TERM}|${BRACED})°?)`;
const MIXED_NUMBER = /(?<![\d.])(\d+) ?\\frac\{(\d+)\}\{(\d+)\}/g;
const PARALLEL_BARS = /^[^|,&]*[\d)§] ?(?:\\\||\|\|)[^,&]*$/;

function ratioAsTuple(ratio: string): string {
  const terms = ratio.split(':');
  return `(${terms.map(term => `${term}/${terms[0]}`).join(',')})`;
}

/** Rewrites what the engine would read differently from a person. */
export function spellOut(body: string): string {
  return body
    .replace(RATIO, ratioAsTuple)
    .replace(/\\\||\|\|/g, bars =>
      has(body, PARALLEL_BARS) ? '\\parallel ' : bars,
    )
    .replace(/(?<!\\sqrt)\[|\\langle/g, '(')
    .replace(/(?<!\\sqrt\[\d+)\]|\\rangle/g, ')')
    .replace(MIXED_NUMBER, (all, whole: string, top: string, bottom: string) =>
      Number(top) < Number(bottom) ? `(${whole}+${top}/${bottom})` : all,
    )
    .replace(/\\(sin|cos|tan)\^\{-1\}/g, '\\arc$1')
    .replace(BARE_ARGUMENT, '$1($2)')
    .replace(PHASOR, '($1$2(\\cos($3)+i\\sin($3)))')
    .replace(/(?<![a-z\\])[ij]/g, '(i)')
    .replace(/\\%/g, '(0.01)')
    .replace(/\\lcm/g, '\\operatorname{lcm}')
    .replace(/\\cr/g, '\\\\')
    .replace(/…/g, '');
}
