export interface SourceLine {
  /** Counted from 1. */
  number: number;
  text: string;
}

/** The lines of a figure, without blank lines and `#` comment lines. */
export function sourceLines(source: string): SourceLine[] {
  return source
    .split('\n')
    .map((text, index) => ({ number: index + 1, text: text.trim() }))
    .filter(({ text }) => text !== '' && !text.startsWith('#'));
}

/** Runs `work`, and names the line in any error that it throws. */
export function atLine<T>(line: SourceLine, work: () => T): T {
  try {
    return work();
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`line ${line.number} (${line.text}): ${reason}`, { cause });
  }
}

/** Splits at a separator that is outside "quotes" and (brackets), keeping both. */
export function splitOutside(text: string, separator: RegExp): string[] {
  const parts = [''];
  let depth = 0;
  let quoted = false;
  for (const character of text) {
    if (character === '"') {
      quoted = !quoted;
    } else if (!quoted) {
      depth += Number(character === '(') - Number(character === ')');
    }
    if (!quoted && depth === 0 && separator.test(character)) {
      parts.push('');
    } else {
      parts[parts.length - 1] += character;
    }
  }
  if (quoted || depth !== 0) {
    throw new Error(
      quoted ? 'a quote is not closed' : 'the brackets do not match',
    );
  }
  return parts;
}

/** The words of a line. A "quoted label" is one word and keeps its quotes. */
export function wordsOf(text: string): string[] {
  return splitOutside(text, /\s/).filter(word => word !== '');
}
