import katex, { type KatexOptions } from 'katex';
import 'katex/contrib/mhchem';

/** TeX's letters are short, so maths is set this much larger than its text. */
export const MATH_SCALE = 1.1;

const SUPERSCRIPTS = /[⁺⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+/g;
const UNIT_SIGNS: [RegExp, string][] = [
  [/[\u00b5\u03bc]/g, '\\mu'],
  [/[\u2126\u03a9]/g, '\\Omega'],
  [/[\u212b\u00c5]/g, '\\mathring{\\mathrm{A}}'],
  [/\u00b7/g, '\\cdot'],
];

function inEitherMode(tex: string): string {
  return `{\\textrm{\\(${tex}\\)}}`;
}

/** Rewrites the signs in units that TeX's text fonts lack, as in `\text{µm²}`. */
export function withUnitSigns(tex: string): string {
  return UNIT_SIGNS.reduce(
    (result, [sign, command]) => result.replace(sign, inEitherMode(command)),
    tex,
  ).replace(SUPERSCRIPTS, raised =>
    inEitherMode(`{}^{${raised.normalize('NFKC')}}`),
  );
}

/** Throws when KaTeX rejects the formula. */
export function renderFormula(tex: string, options: KatexOptions): string {
  return katex.renderToString(withUnitSigns(tex), options);
}
