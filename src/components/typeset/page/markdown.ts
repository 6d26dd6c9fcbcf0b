import { tex } from '@mdit/plugin-tex';
import MarkdownIt from 'markdown-it';
import type { Figures } from '../../../types/content';
import { renderFormula } from './formula';

const FIGURE_SOURCE = /^figure:(.+)$/;

/** The space before a unit, after a number or at the start of a run of text. */
const BEFORE_UNIT =
  /(^|\d) (?=[pnµμmckMG]?(?:[msgLVAWJNCFHTKΩ]|Hz|Pa|VA|eV|mol|°[CF]|ft|lb|rad|min|h)(?![\w']))/g;

/** The one markdown dialect, shared by the page, the checks and the tiles. */
export function createParser(): MarkdownIt {
  const markdown = new MarkdownIt({ html: false, linkify: false });
  const { escapeHtml } = markdown.utils;

  markdown
    .disable(['link', 'autolink', 'reference', 'code', 'lheading'])
    .use(tex, {
      render(source: string, displayMode: boolean): string {
        try {
          return renderFormula(source, { displayMode, strict: 'ignore' });
        } catch {
          const raw = `<code class="raw-tex">${escapeHtml(
            source.trim(),
          )}</code>`;
          return displayMode ? `<p>${raw}</p>` : raw;
        }
      },
    });

  markdown.renderer.rules.text = (tokens, index) =>
    escapeHtml(tokens[index].content).replace(BEFORE_UNIT, '$1\u00a0');
  markdown.renderer.rules.image = (
    tokens,
    index,
    _,
    { figures = {} }: { figures?: Figures },
  ) => {
    const image = tokens[index];
    const alt = escapeHtml(markdown.utils.unescapeAll(image.content));
    const key = FIGURE_SOURCE.exec(image.attrGet('src') ?? '')?.[1];
    const svg = Object.entries(figures).find(([name]) => name === key)?.[1];
    return svg
      ? `<span class="figure" role="img" aria-label="${alt}">${svg}</span>`
      : alt;
  };
  return markdown;
}

const parser = createParser();

export function renderMarkdown(text: string, figures: Figures = {}): string {
  return parser.render(text, { figures });
}

export function renderInline(text: string): string {
  return parser.renderInline(text);
}
