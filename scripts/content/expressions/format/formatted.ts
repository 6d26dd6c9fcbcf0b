export type Notation = 'maths' | 'code';
export type Place = Notation | 'prose';

interface Traits {
  /** The number that is shown, after rounding. */
  value?: number;
  /** It has brackets of its own, so a power needs no more. */
  enclosed?: boolean;
}

/** What a formatting function gives: text that depends on where it lands. */
export class Formatted {
  constructor(
    readonly print: (place: Place) => string,
    readonly traits: Traits = {},
  ) {}

  toString(): string {
    return this.print('code');
  }
}

/** The number that a formatted value shows, or else its plain text. */
export function unformatted(value: unknown): unknown {
  return value instanceof Formatted
    ? value.traits.value ?? String(value)
    : value;
}

/** For what only TeX can show: prose gets it between dollar signs. */
export function typeset(
  write: (notation: Notation) => string,
  traits?: Traits,
): Formatted {
  return new Formatted(place => {
    const text = write(place === 'code' ? 'code' : 'maths');
    return place === 'prose' && text ? `$${text}$` : text;
  }, traits);
}

export function bracket(text: string): string {
  return text.includes('\\frac') ? `\\left(${text}\\right)` : `(${text})`;
}

/** Joins TeX so that a command never swallows the letter after it. */
export function joinTex(left: string, right: string): string {
  const wouldMerge = /^[a-z]/i.test(right) && /(?<!\\)\\[a-z]+$/i.test(left);
  return wouldMerge ? `${left} ${right}` : left + right;
}
