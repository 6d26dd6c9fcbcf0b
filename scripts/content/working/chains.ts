import { COMMA_GROUPED, has, pattern } from './patterns';

/** One side of a chain. `isApproximate` tells of the relation before it. */
export interface Link {
  tex: string;
  isApproximate: boolean;
}

const ROWS = /(?:align(?:ed)?|gather(?:ed)?|split|equation|[dr]?cases)\*?/;
const COLUMNS = /array|alignedat/;
const BLOCK_EDGE = pattern`\\begin\{${COLUMNS}\}\{[^{}]*\}|\\(?:begin|end)\{(?:${ROWS}|${COLUMNS})\}`;
const NOT_EQUALS = /\\not ?(?:=|\\approx)|[<>:=]=|=>/;
const TOKEN = pattern`${BLOCK_EDGE}|${NOT_EQUALS}|${COMMA_GROUPED}|\\[a-zA-Z]+|\\?.`;
const OPENING = /^(?:[{([]|\\(?:\{|begin|langle|lfloor|lceil|lbrace))$/;
const CLOSING = /^(?:[})\]]|\\(?:\}|end|rangle|rfloor|rceil|rbrace))$/;

const RELATION = /\\approx|=/;
const ARROW =
  /\\(?:[a-zA-Z]*(?:arrow|harpoons)|to|gets|mapsto|implies|iff|therefore|because)/;
const COMPARISON =
  /[<>≤≥≠]|\\(?:n?[lg]eq?(?:slant)?|[lg]t|neq?|ll|gg|equiv|sim|simeq|cong|propto|in|land|lor)/;
const GAP = /&|\\q?quad/;
const OPERATOR = /[-+/]|\\(?:times|cdot|div|pm)(?![a-z])/;

const AT_BLOCK_EDGE = pattern`^${BLOCK_EDGE}$`;
const AT_ROW_END = /^\\cr$/;
const AT_GAP = pattern`^${GAP}$`;
const AT_RELATION = pattern`^${RELATION}$`;
const AT_PUNCTUATION = /^[,;]$/;
const AT_STATEMENT_END = pattern`^(?:${ARROW}|${COMPARISON}|${NOT_EQUALS})$`;

const LEADS_ON = pattern`(?:${RELATION}|${OPERATOR}|${ARROW})(?: |\{\})*$`;
const FOLLOWS_ON = pattern`^(?:${GAP}| )*(?:${RELATION}|${ARROW}|(?![-+])${OPERATOR})`;
const SIGNED = pattern`^(?:${GAP}| )*[-+]`;
const ALIGNED_RELATION = pattern`& ?${RELATION}|${RELATION}(?: |\{\})*&`;

/** Cuts at the matching tokens that are outside every bracket. */
function split(tex: string, separator: RegExp): string[] {
  const parts = [''];
  let depth = 0;
  for (const token of tex.match(TOKEN) ?? []) {
    if (depth === 0 && has(token, separator)) {
      parts.push('');
      continue;
    }
    if (OPENING.test(token)) {
      depth++;
    } else if (CLOSING.test(token)) {
      depth = Math.max(0, depth - 1);
    }
    parts[parts.length - 1] += token;
  }
  return parts;
}

function hasRelation(tex: string): boolean {
  return split(tex, AT_RELATION).length > 1;
}

function rejoin(
  parts: string[],
  glue: string,
  belongTogether: (before: string, after: string) => boolean,
): string[] {
  const joined = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    if (belongTogether(joined[joined.length - 1], part)) {
      joined[joined.length - 1] += glue + part;
    } else {
      joined.push(part);
    }
  }
  return joined;
}

/** A row's main statement, then the remarks and columns beside it. */
function cells(row: string): string[] {
  return rejoin(
    split(row, AT_GAP),
    ' ',
    (before, after) =>
      before.trim() === '' ||
      has(before, LEADS_ON) ||
      has(after, FOLLOWS_ON) ||
      (has(after, SIGNED) && !hasRelation(before) && /\d *$/.test(before)),
  );
}

/** A leading sign may also open a new equation, as in a system of them. */
function continuesRow(above: string, row: string): boolean {
  if (has(above, LEADS_ON) || has(row, FOLLOWS_ON)) {
    return true;
  }
  const isIndented = /^ *&/.test(row) && has(above, ALIGNED_RELATION);
  return (
    has(row, SIGNED) && (isIndented || !hasRelation(row) || !hasRelation(above))
  );
}

function lines(block: string): string[] {
  const rows = split(block, AT_ROW_END);
  const main: string[] = [];
  const beside: string[] = [];
  rows.forEach((row, index) => {
    const others = cells(row);
    if (index > 0 && continuesRow(rows[index - 1], row)) {
      main[main.length - 1] += others.shift();
    } else {
      const afterLabel = Math.max(0, others.findIndex(hasRelation));
      main.push(...others.splice(afterLabel, 1));
    }
    beside.push(...others);
  });
  return [...main, ...beside];
}

/** In "mean of 2, 4, 9 = 5" the 9 ends a list and opens no statement. */
function clauses(statement: string): string[] {
  return rejoin(
    split(statement, AT_PUNCTUATION),
    ';',
    (before, after) =>
      before.trim() !== '' &&
      !hasRelation(before) &&
      /^[-\d. ]+$/.test(split(after, AT_RELATION)[0]),
  );
}

function links(clause: string): Link[] {
  return split(clause, /^=$/).flatMap(run =>
    split(run, /^\\approx$/).map((side, index) => ({
      tex: side.replace(/(?: |\{\})+/g, ' ').replace(/^ |[ .]+$/g, ''),
      isApproximate: index > 0,
    })),
  );
}

/** The runs of sides that `=` and `\approx` join in a tidied formula. */
export function chains(tex: string): Link[][] {
  return split(tex, AT_BLOCK_EDGE)
    .flatMap(lines)
    .flatMap(line => split(line, AT_STATEMENT_END))
    .flatMap(clauses)
    .map(links)
    .filter(chain => chain.length > 1);
}
