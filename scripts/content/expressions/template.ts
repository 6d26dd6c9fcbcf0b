import type { Place } from './format/formatted';

interface Slot {
  expression: string;
  place: Place;
  /** The text from here to the next slot. */
  after: string;
}

interface Template {
  start: string;
  slots: Slot[];
}

// A ' straight after an operand is a transpose, not the start of a string.
const STRING_OR_BRACE =
  /"(?:\\.|[^"\\])*"|(?<![\w)\]'])'(?:\\.|[^'\\])*'|[{}]/g;

function closingBrace(text: string, opening: number): number {
  let depth = 0;
  for (const match of text.slice(opening).matchAll(STRING_OR_BRACE)) {
    depth += Number(match[0] === '{') - Number(match[0] === '}');
    if (depth === 0) {
      return opening + match.index;
    }
  }
  throw new Error(`@${text.slice(opening, opening + 30)} has no closing }`);
}

/** The delimiter of the maths or code left open after `text`, if any. */
function openAfter(text: string, openBefore: string): string {
  const marks = /\\|`+|~{3,}|\$\$?/g;
  let open = openBefore;
  for (let match = marks.exec(text); match; match = marks.exec(text)) {
    const [mark] = match;
    if (mark === '\\') {
      marks.lastIndex += placeWithin(open) === 'code' ? 0 : 1;
    } else if (!open || mark === open) {
      open = open ? '' : mark;
    }
  }
  return open;
}

function placeWithin(delimiter: string): Place {
  if (!delimiter) {
    return 'prose';
  }
  return delimiter.startsWith('$') ? 'maths' : 'code';
}

/** Finds each `@{…}` in markdown, and the kind of text that it sits in. */
export function templateOf(text: string): Template {
  const literalFrom = (index: number): string =>
    text.slice(index).split('@{', 1)[0];
  const start = literalFrom(0);
  const slots: Slot[] = [];
  let open = openAfter(start, '');
  let index = start.length;
  while (index < text.length) {
    const end = closingBrace(text, index + 1);
    const expression = text.slice(index + 2, end).trim();
    const after = literalFrom(end + 1);
    slots.push({ expression, place: placeWithin(open), after });
    open = openAfter(after, open);
    index = end + 1 + after.length;
  }
  return { start, slots };
}
