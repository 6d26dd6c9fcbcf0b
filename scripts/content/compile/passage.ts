import type { Figures } from '../../../src/types/content';
import { digest } from '../digest';
import { fill, type Scope } from '../expressions';
import { drawFigure, FIGURE_KINDS } from '../figures';
import type { FigureSource } from '../schema';

export interface Passage {
  text: string;
  figures: Figures;
}

/** Variants often share a figure, and drawing is the slowest part of a build. */
const drawn = new Map<string, string>();

/** Fills in a text and puts its figures after it, as markdown images. */
export async function compilePassage(
  text: string,
  sources: FigureSource[],
  scope: Scope,
): Promise<Passage> {
  const parts = [fill(text, scope)];
  const figures: Figures = {};
  for (const source of sources) {
    const [kind] = FIGURE_KINDS.filter(it => source[it]);
    const drawing = fill(source[kind] ?? '', scope, true);
    const key = digest(kind, drawing);
    figures[key] = drawn.get(key) ?? (await drawFigure(kind, drawing));
    drawn.set(key, figures[key]);
    const alt = fill(source.alt, scope, true)
      .replace(/\s+/g, ' ')
      .replace(/\\?([[\]$*_`])/g, '\\$1');
    parts.push(`![${alt}](figure:${key})`);
  }
  return { text: parts.join('\n\n'), figures };
}

export function unlessEmpty<T extends object>(table: T): T | undefined {
  return Object.keys(table).length > 0 ? table : undefined;
}
