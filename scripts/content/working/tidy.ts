import { BRACED, NUMERAL, pattern } from './patterns';

const SPACE = /\\[ ,;:>]|~|\\(?:thin|en)space/;
const ARGUMENT = pattern`${BRACED}|\d|\\pi`;
const CONNECTIVE =
  /[,;]|\b(?:and|or|so|then|thus|hence|therefore|if|for|when|where|while|since|because|but|which|with|at|gives?|giving|means)\b/g;

type Rewrite = [from: RegExp, to: string];

/** One spelling for each thing that TeX can write in several ways. */
const SPELLINGS: Rewrite[] = [
  [/\\\\(?:\[[\d.]+[a-z]{2}\])?/g, ' \\cr '],
  [/\s+/g, ' '],
  [/\\left ?\\\{ ?(?=\\begin)/g, ''],
  [/\\(?:left|right|[bB]igg?[lrm]?)(?![a-zA-Z])\.?/g, ''],
  [/\\(?:displaystyle|textstyle|checkmark|hline|notag|!)/g, ''],
  [pattern`\\(?:color|tag|[hv]?phantom|hspace)${BRACED}`, ' '],
  [/\\[dtc](frac|binom)/g, '\\$1'],
  [/\\(?:mathrm|textrm|textit|textbf|mathsf|textsf|text) ?\{/g, '\\text{'],
  [/\\text\{([eij])\}/g, ' $1'],
  [/\\(?:text|operatorname)\{(lcm|gcd)\}/g, '\\$1'],
  [/\\text\{ ?of ?\}/g, '\\times '],
  [/\\text\{ ?\\%/g, '\\%\\text{'],
  [/(?:\{\})?\^(?:\\circ|\{\\circ\})|\\degree/g, '°'],
  [/\\[lr]?vert/g, '|'],
  [/\\[lr]?Vert/g, '\\|'],
  [/\{(=|:|\\cdot|\\times)\}/g, '$1 '],
  [/−/g, '-'],
  [/×/g, '\\times '],
  [/≈/g, '\\approx '],
  [/²/g, '^2'],
  [/³/g, '^3'],
  [/(?<=\d)(?:\{,\}|,?\\,|\\ )(?=\d{3}(?!\d))/g, ''],
  [pattern`(?<!\\|${SPACE} ?): ?${SPACE}`, ';'],
  [pattern`(?:${SPACE}| )+`, ' '],
  [/(\.\d+) ?(?:\\[lc]?dots|\.\.\.)/g, '$1…'],
  [/(\.\d+|\d(?=e[-+]?\d\d|e\d))e([-+]?\d+)/g, '$1\\times10^{$2}'],
  [/(\\\$[\d.,]+ ?)\\text\{ ?K\}/g, '$1\\text{thousand}'],
  [/(\\\$[\d.,]+ ?)\\text\{ ?M\}/g, '$1\\text{million}'],
  [/(\\\$[\d.,]+ ?)\\text\{ ?B\}/g, '$1\\text{billion}'],
  [/\\\$|\\pounds|[€£]/g, ''],
  [pattern`\\text\{ ?(-?${NUMERAL}) ?\}`, '$1'],
  [/ ?([_^]|\\sqrt) ?(\d)/g, '$1{$2}'],
];

const DECORATION = pattern`\\(?:boxed|[bx]?cancel|underline|textcolor${BRACED}|(?:mathbf|boldsymbol|bm)(?=\{[^a-zA-Z]))(${BRACED})|\\(?:under|over)brace(${BRACED})(?: ?[_^](?:\\text${BRACED}|${BRACED}|\w))?`;
const TWO_ARGUMENTS = pattern`(\\frac|\\binom) ?(?!${BRACED}\{)(${ARGUMENT}) ?(${ARGUMENT})`;
const TEXT = /\\text\{([^{}]*)\}/g;

function undecorated(tex: string): string {
  return tex.replace(
    DECORATION,
    (_, marked: string | undefined, labelled: string) => {
      const inner = undecorated((marked ?? labelled).slice(1, -1));
      const isSum = /\d ?[-+]/.test(inner) && !/[=,]|\\approx/.test(inner);
      return isSum ? `{${inner}}` : ` ${inner}`;
    },
  );
}

function braced(argument: string): string {
  return argument.startsWith('{') ? argument : `{${argument}}`;
}

/** Drops asides, and turns words that join statements into semicolons. */
function punctuated(words: string): string {
  const phrases = words.includes('remainder')
    ? [words]
    : words.replace(/(?:^| )\([^()]*\) ?$/, '').split(CONNECTIVE);
  return phrases
    .map(phrase => (/[^ .]/.test(phrase) ? `\\text{${phrase}}` : ' '))
    .join(';');
}

/**
 * Removes what only changes a formula's look. Afterwards rows end in `\cr`,
 * degrees are `°` and a decimal that was cut short ends in `…`.
 */
export function tidy(tex: string): string {
  return undecorated(
    SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), tex),
  )
    .replace(
      TWO_ARGUMENTS,
      (_, command: string, top: string, bottom: string) =>
        command + braced(top) + braced(bottom),
    )
    .replace(TEXT, (_, words: string) => punctuated(words))
    .replace(/ +/g, ' ');
}
