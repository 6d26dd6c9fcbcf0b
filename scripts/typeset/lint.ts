import type { Token } from 'markdown-it';
import { renderFormula } from '../../src/components/typeset/page/formula';
import { createParser } from '../../src/components/typeset/page/markdown';

interface Inspection {
  formulas: { tex: string; display: boolean }[];
  /** The text outside code and maths. */
  prose: string;
  faults: string[];
}

const OWN_LINES = '$$…$$ must stand on lines of its own, with nothing after it';
const CONTROL = /[^\P{Cc}\n]|[\u2028\u2029]/u;
const TEX_IN_PROSE = /\\[a-zA-Z]+|\\[(,;]|[\^_]\{/;
const ENDS_OPERAND = /[\p{L}\p{N})\]]$/u;
const STARTS_OPERAND = /^[\p{L}\p{N}]/u;

// Unjoined, an escape stays a token of its own, which tells `\$` from `$`.
const parser = createParser().disable('text_join');
const verdicts = new Map<string, string | undefined>();

function quote(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return `"${line.length > 80 ? `${line.slice(0, 80)}…` : line}"`;
}

function judgeFormula(tex: string, displayMode: boolean): string | undefined {
  const unescaped = tex.replace(/\\./gs, '');
  if (unescaped.includes('$$')) {
    return OWN_LINES;
  }
  if (unescaped.includes('%')) {
    return 'a bare % in maths hides the rest of the line; write \\%';
  }
  try {
    renderFormula(tex, { displayMode, strict: 'error', output: 'html' });
    return undefined;
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return message
      .replace(/LaTeX-incompatible .*?'error': /, '')
      .replace(/ at (position \d+|end of input):.*/s, '');
  }
}

function addFormula(token: Token, found: Inspection): void {
  const tex = token.content.trim();
  const display = token.type === 'math_block';
  const key = `${display}:${tex}`;
  if (!verdicts.has(key)) {
    verdicts.set(key, judgeFormula(tex, display));
  }
  const fault = verdicts.get(key);
  found.formulas.push({ tex, display });
  if (fault) {
    found.faults.push(`${fault}: ${quote(tex)}`);
  }
}

function rawMathsFault(text: string, inTable: boolean): string | undefined {
  if (text.includes('$$')) {
    return OWN_LINES;
  }
  if (inTable && /[$`]/.test(text)) {
    return 'a table cell has an unpaired $ or `; a | splits the cell, so write \\lvert, \\rvert or \\mid in maths and \\| in code, and money as \\$';
  }
  return text.includes('$')
    ? 'a $ is left as raw text; money is \\$, and maths has no space just inside its $ signs and no digit just after them'
    : undefined;
}

function touches(token: Token | undefined, operand: RegExp): boolean {
  return token?.type === 'math_inline' || operand.test(token?.content ?? '');
}

function isAccidentalEmphasis(token: Token, at: number, all: Token[]): boolean {
  if (token.tag !== 'em' && token.tag !== 'strong') {
    return false;
  }
  return (
    token.markup === '__' ||
    (token.nesting === 1
      ? touches(all[at - 1], ENDS_OPERAND)
      : touches(all[at + 1], STARTS_OPERAND))
  );
}

function proseOf(token: Token): string {
  if (['text', 'text_special', 'image'].includes(token.type)) {
    return token.content;
  }
  return token.nesting === 0 ? ' ' : '';
}

function addInline(inline: Token, inTable: boolean, found: Inspection): void {
  const tokens = inline.children ?? [];
  for (const token of tokens) {
    if (token.type === 'math_inline') {
      addFormula(token, found);
    }
    const fault =
      token.type === 'text' && rawMathsFault(token.content, inTable);
    if (fault) {
      const from = Math.max(0, token.content.indexOf('$') - 30);
      found.faults.push(`${fault}: ${quote(token.content.slice(from))}`);
    }
  }
  const written = tokens
    .map(token => (token.info === 'escape' ? token.markup : proseOf(token)))
    .join('');
  const command = TEX_IN_PROSE.exec(written);
  if (command) {
    found.faults.push(
      `${command[0]} is TeX outside $…$: ${quote(inline.content)}`,
    );
  }
  if (tokens.some(isAccidentalEmphasis)) {
    found.faults.push(
      `* or _ turns into emphasis by accident; use maths, code or \\*: ${quote(
        inline.content,
      )}`,
    );
  }
  found.prose += `${tokens.map(proseOf).join('')}\n`;
}

function controlFaults(lines: string[], tokens: Token[]): string[] {
  const isCode = (row: number): boolean =>
    tokens.some(
      ({ type, map }) =>
        type === 'fence' && map && row > map[0] && row < map[1],
    );
  return lines
    .filter((line, row) =>
      CONTROL.test(isCode(row) ? line.replaceAll('\t', '') : line),
    )
    .map(
      line =>
        `a control character, as when YAML's double quotes corrupt \\frac or \\text: ${JSON.stringify(
          line,
        )}`,
    );
}

/** Reads markdown as the page will, and lists what would not come out right. */
export function inspectText(markdown: string): Inspection {
  const tokens = parser.parse(markdown, {});
  const lines = markdown.split('\n');
  const faults = controlFaults(lines, tokens);
  const found: Inspection = { formulas: [], prose: '', faults };
  tokens.forEach((token, at) => {
    if (token.type === 'inline') {
      addInline(token, ['td', 'th'].includes(tokens[at - 1].tag), found);
    } else if (token.type === 'math_block') {
      addFormula(token, found);
      const source = lines.slice(...(token.map ?? [])).join('\n');
      if (source.split('$$').length < 3) {
        faults.push(`$$ is never closed: ${quote(source)}`);
      }
    }
  });
  return { ...found, prose: found.prose.trim(), faults: [...new Set(faults)] };
}
