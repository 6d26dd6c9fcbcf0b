import type { Token } from 'markdown-it';
import {
  createParser,
  renderInline,
} from '../../src/components/typeset/page/markdown';
import { speechOf } from '../../src/components/typeset/page/speech';
import type { GlyphTable, Tile, TileRun } from '../../src/types/content';
import { parseFragment } from './dom';
import { flattenTex } from './flatten';

const UNFIT: Record<string, string | undefined> = {
  table_open: 'a table',
  fence: 'a code block',
  math_block: 'display maths',
  image: 'an image',
};

const parser = createParser();

function refuse(what: string): never {
  throw new Error(
    `a tile holds text, inline code and inline maths, not ${what}`,
  );
}

/** One line such as `> 5` or `- 3` is an answer, not a quotation or a list. */
function requireInline(text: string): void {
  const tokens = parser.parse(text, {});
  const unfit = tokens.map(token => UNFIT[token.type]).find(Boolean);
  if (unfit) {
    refuse(unfit);
  }
  if (tokens.filter(token => token.type === 'inline').length > 1) {
    refuse('several paragraphs or a list');
  }
}

function runsOf(token: Token, glyphs: GlyphTable): TileRun[] {
  const unfit = UNFIT[token.type];
  if (unfit) {
    refuse(unfit);
  }
  switch (token.type) {
    case 'math_inline':
      return flattenTex(token.content, glyphs).map(math => ({ math }));
    case 'code_inline':
      return [{ code: token.content }];
    case 'softbreak':
    case 'hardbreak':
      return [{ text: ' ' }];
    default:
      return token.content ? [{ text: token.content }] : [];
  }
}

function joinText(runs: TileRun[]): TileRun[] {
  const joined: TileRun[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last && 'text' in last && 'text' in run) {
      last.text += run.text;
    } else {
      joined.push(run);
    }
  }
  return joined;
}

/** What the tokens show when they are only text and line ends. */
function plainText(tokens: Token[]): string {
  return tokens
    .map(token => (token.type === 'softbreak' ? '\n' : token.content))
    .join('');
}

/**
 * Typesets an answer tile, or gives undefined when its text can be shown as it
 * is. Throws for what a tile cannot hold.
 */
export function buildTile(
  text: string,
): { tile: Tile; glyphs: GlyphTable } | undefined {
  const source = text.trim();
  try {
    requireInline(source);
    const tokens = parser.parseInline(source, {})[0].children ?? [];
    if (plainText(tokens) === text) {
      return undefined;
    }
    const glyphs: GlyphTable = {};
    const runs = joinText(tokens.flatMap(token => runsOf(token, glyphs)));
    const speech = speechOf(parseFragment(renderInline(source)));
    return { tile: { runs, speech }, glyphs };
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`The tile "${source}" cannot be set: ${reason}`, { cause });
  }
}
