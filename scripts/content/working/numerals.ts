import { NUMERAL, pattern } from './patterns';
import type { Side } from './side';

export interface Numeral {
  text: string;
  index: number;
  value: number;
  decimals: number;
  figures: number;
}

/** Whole exponents, powers of ten and repeating decimals are never rounded. */
const WRITTEN_NUMERAL = pattern`(?<!\^\{[-+]?(?=\d+\}))(?!10\^)${NUMERAL}(?!\.?\\overline)`;

export function numeralsOf({ body }: Side): Numeral[] {
  return [...body.matchAll(WRITTEN_NUMERAL)].map(({ 0: text, index }) => ({
    text,
    index,
    value: parseFloat(text),
    decimals: /\.(\d+)/.exec(text)?.[1].length ?? 0,
    figures: text.replace(/\D/g, '').replace(/^0+/, '').length,
  }));
}

export function lastPlaceError({ text, decimals }: Numeral): number {
  return (text.endsWith('…') ? 1 : 0.5) * 10 ** -decimals;
}
