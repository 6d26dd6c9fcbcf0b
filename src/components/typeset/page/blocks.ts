import type { Figures } from '../../../types/content';
import type { Block, TypesetRequest } from '../messages';
import { span } from './elements';
import { renderInline, renderMarkdown } from './markdown';
import { speechOf } from './speech';

export interface RenderedBlock {
  element: HTMLElement;
  speech: string;
}

/** Renders the block at `index`. The blocks before it give a step its number. */
export function renderBlock(
  blocks: Block[],
  index: number,
  figures?: Figures,
): RenderedBlock {
  const { kind, title, text } = blocks[index];
  const element = document.createElement('section');
  element.className = `block-${kind}`;
  const header =
    title || kind === 'step'
      ? `<header><h2>${renderInline(title ?? '')}</h2></header>`
      : '';
  element.innerHTML = header + renderMarkdown(text, figures);
  const speech = speechOf(element);
  if (kind !== 'step') {
    return { element, speech };
  }
  const number = blocks
    .slice(0, index + 1)
    .filter(block => block.kind === 'step').length;
  element.firstElementChild?.prepend(span('badge', String(number)));
  return { element, speech: `Step ${number}. ${speech}` };
}

function same(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** How many leading blocks of the last request look the same in the next. */
export function countUnchanged(
  last: TypesetRequest,
  next: TypesetRequest,
): number {
  if (!same({ ...last, blocks: [] }, { ...next, blocks: [] })) {
    return 0;
  }
  const changed = next.blocks.findIndex(
    (block, at) => !same(block, last.blocks[at]),
  );
  return changed < 0 ? next.blocks.length : changed;
}
