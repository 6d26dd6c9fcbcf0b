import { span } from './elements';

/** One of KaTeX's top-level boxes, with the strut that holds its line open. */
interface Box {
  node: HTMLElement;
  strut: Element;
  /** How many brackets are open before it. */
  depth: number;
}

type Test = (box: Box, before: Box[]) => boolean;

const IMPLICATION = /^[⇒⟹⇔⟺∴]$/;

function is(box: Box | undefined, selector: string): boolean {
  return box?.node.matches(selector) ?? false;
}

function isWideGap({ node }: Box): boolean {
  return node.matches('.mspace') && parseFloat(node.style.marginRight) >= 1;
}

function lastInk(boxes: Box[]): Box | undefined {
  return boxes.filter(box => !is(box, '.mspace')).pop();
}

const startsSide: Test = (box, before) =>
  box.depth === 0 && is(box, '.mrel') && !is(lastInk(before), '.mrel');

const startsClause: Test = (box, before) => {
  const last = lastInk(before);
  if (!last || box.depth > 0 || is(box, '.mspace') || is(last, '.mrel')) {
    return false;
  }
  return (
    IMPLICATION.test(box.node.textContent ?? '') ||
    before.slice(before.indexOf(last)).some(isWideGap)
  );
};

const startsPiece: Test = (box, before) =>
  is(box, '.mbin') ||
  (!is(box, '.mspace') && is(lastInk(before), '.mpunct')) ||
  (is(box, '.mopen, .minner') && is(lastInk(before), '.mclose, .minner'));

const startsTerm: Test = (box, before) =>
  box.depth === 0 && startsPiece(box, before);

function split(boxes: Box[], starts: Test): Box[][] {
  const groups: Box[][] = [];
  for (const box of boxes) {
    const group = groups[groups.length - 1];
    if (group && !starts(box, group)) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups;
}

/** A whole `\ce{…}` equation is one box, which is opened so that it can wrap. */
function opened(node: Element): Element[] {
  const children = [...node.children];
  const holds = (selector: string): boolean =>
    children.some(child => child.matches(selector));
  return node.className === 'mord' && holds('.mrel') && !holds('.msupsub')
    ? children
    : [node];
}

function boxesOf(bases: Element[]): Box[] {
  let open = 0;
  return bases.flatMap(base => {
    const [strut, ...nodes] = base.children;
    return nodes.flatMap(opened).map(node => {
      const depth = open;
      const closes =
        node.matches('.mclose') && !/^[!?]/.test(node.textContent ?? '');
      open = Math.max(
        0,
        open + Number(node.matches('.mopen')) - Number(closes),
      );
      return { node: node as HTMLElement, strut, depth };
    });
  });
}

function piece(boxes: Box[]): HTMLElement {
  const struts = new Set(
    boxes
      .filter(box => !is(box, '.mspace, .mbin, .mrel'))
      .map(box => box.strut),
  );
  return span(
    'katex-base',
    ...[...struts].map(strut => strut.cloneNode()),
    ...boxes.map(box => box.node),
  );
}

function side(boxes: Box[]): HTMLElement {
  const terms = split(boxes, startsTerm).map(term =>
    span('term', ...split(term, startsPiece).map(piece)),
  );
  return span('side', ...terms);
}

function clause(boxes: Box[]): HTMLElement {
  const last = lastInk(boxes);
  const trimmed = last ? boxes.slice(0, boxes.indexOf(last) + 1) : boxes;
  const [subject, ...rest] = split(trimmed, startsSide).map(side);
  return span('clause', subject, span('chain', ...rest));
}

/**
 * Regroups KaTeX's boxes from the best places to break a line to the worst:
 * clauses (at a quad or an implication), the sides of a relation, terms, and
 * the pieces inside a term's brackets.
 */
export function groupClauses(katexHtml: Element): void {
  const lines: Element[][] = [[]];
  for (const child of katexHtml.children) {
    if (child.matches('.katex-newline')) {
      lines.push([]);
    } else if (child.matches('.katex-tag')) {
      lines.push([child]);
    } else {
      lines[lines.length - 1].push(child);
    }
  }
  katexHtml.replaceChildren(
    ...lines.map(bases =>
      span('clauses', ...split(boxesOf(bases), startsClause).map(clause)),
    ),
  );
}

/** Plain aligned working as ordinary lines, which can wrap. Otherwise undefined. */
export function unalign(tex: string): string | undefined {
  const body = /^\s*\\begin\{(aligned|align\*)\}(.*)\\end\{\1\}\s*$/s.exec(
    tex,
  )?.[2];
  if (!body || /\\(begin|substack)/.test(body)) {
    return undefined;
  }
  const rows = body
    .split(/\\\\(?:\[.*?\])?/)
    .map(row => row.replace('&&', '\\quad ').trim())
    .filter(Boolean);
  if (rows.some(row => /\\&|&.*&/s.test(row))) {
    return undefined;
  }
  return rows
    .map((row, at) => {
      const continues =
        at === 0 || (row.startsWith('&') && !/\\q?quad/.test(rows[at - 1]));
      return `${continues ? '' : '\\\\ '}${row.replace('&', ' ')}`;
    })
    .join(' ');
}
