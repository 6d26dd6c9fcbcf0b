import { groupClauses, unalign } from './clauses';
import { span, widthOf, wrap } from './elements';
import { renderMarkdown } from './markdown';
import { makeScrollable, showHints } from './scroller';

/** A formula or table may shrink this far to save the reader from scrolling. */
const SMALLEST_SCALE = 0.85;
/** Inline maths up to this share of a line is never split. */
const SHORT_SHARE = 0.45;
/** A longer chain would make too tall a column. */
const LONGEST_COLUMN = 4;
const SHORT_SUBJECT_SHARE = 0.25;

/** Says whether the content fits, after shrinking it if that is enough. */
function squeeze(content: HTMLElement, room: number): boolean {
  const scale = Math.ceil(room) / content.scrollWidth;
  if (scale < 1 && scale >= SMALLEST_SCALE) {
    content.style.fontSize = `${
      parseFloat(getComputedStyle(content).fontSize) * (scale - 0.005)
    }px`;
  }
  return scale >= SMALLEST_SCALE;
}

/**
 * Tries one line, a column of relations beside the subject, that column with
 * its sides wrapped, and last the subject on a line of its own.
 */
function fitClause(clause: HTMLElement, room: number): boolean {
  if (widthOf(clause) <= room) {
    return true;
  }
  const [subject, ...chain] = clause.querySelectorAll('.side');
  const canHang = chain.length <= LONGEST_COLUMN;
  const canWrap = canHang && widthOf(subject) <= room * SHORT_SUBJECT_SHARE;
  return [canHang && 'hanging', canWrap && 'wrapping', 'flowing']
    .filter(Boolean)
    .some(layout => {
      clause.className = `clause ${layout}`;
      return squeeze(clause, room);
    });
}

function fitClauses(track: HTMLElement): boolean {
  track.querySelectorAll('.katex-html').forEach(groupClauses);
  return [...track.querySelectorAll<HTMLElement>('.clause')]
    .map(clause => fitClause(clause, widthOf(track)))
    .every(Boolean);
}

function fitDisplay(display: Element): void {
  const track = makeScrollable(display);
  const lines =
    !fitClauses(track) &&
    unalign(display.querySelector('annotation')?.textContent ?? '');
  if (lines) {
    track.innerHTML = renderMarkdown(`$$${lines}$$`);
    fitClauses(track);
  }
}

/** Cuts the matching end off a neighbouring text node. */
function takeText(node: Node | null, end: RegExp): HTMLElement[] {
  const taken = node instanceof Text && end.exec(node.data)?.[0];
  if (!taken) {
    return [];
  }
  node.data = node.data.replace(end, '');
  return [span('attached', taken)];
}

function fitInline(formula: Element): void {
  const bases = [...formula.querySelectorAll('.katex-base')];
  // A line may break beside any box, which would strand a comma or a bracket.
  bases[0]?.firstElementChild?.after(
    ...takeText(formula.previousSibling, /[^\s—]+$/),
  );
  bases[bases.length - 1]?.append(...takeText(formula.nextSibling, /^[^\s—]+/));

  const line = formula.closest('p, li, h1, h2, h3, h4, h5, h6');
  if (!line || formula.closest('table')) {
    return;
  }
  const widths = bases.map(widthOf);
  if (Math.max(...widths) > widthOf(line)) {
    fitDisplay(wrap(formula, 'katex-display'));
  } else if (
    widths.reduce((sum, width) => sum + width, 0) <
    widthOf(line) * SHORT_SHARE
  ) {
    formula.classList.add('unbroken');
  }
}

function fitFigure(figure: HTMLElement): void {
  const svg = figure.querySelector('svg');
  const width = svg?.hasAttribute('width')
    ? svg.width.baseVal.value
    : svg?.viewBox.baseVal.width;
  figure.style.setProperty('--natural-width', `${width}px`);
  makeScrollable(figure);
}

/** Fits a block, already in the page, to the page's present width. */
export function fitBlock(block: HTMLElement): void {
  const inline = block.querySelectorAll(':not(.katex-display) > .katex');
  block.querySelectorAll('.katex-display').forEach(fitDisplay);
  inline.forEach(fitInline);
  block.querySelectorAll<HTMLElement>('.figure').forEach(fitFigure);
  block
    .querySelectorAll<HTMLElement>('table, pre')
    .forEach(wide => squeeze(wide, widthOf(makeScrollable(wide))));
  block.querySelectorAll('.track').forEach(showHints);
}
