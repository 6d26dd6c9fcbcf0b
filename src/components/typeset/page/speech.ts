import { mathWords } from './speechMath';

const SENTENCES = 'p, li, h1, h2, h3, h4, h5, h6, .katex-display';

function tableWords(table: Element): string {
  const [headings, ...rows] = [...table.querySelectorAll('tr')].map(row =>
    [...row.children].map(cell => wordsOf(cell).trim()),
  );
  const spoken = rows.map((cells, row) => {
    const values = cells.map((cell, column) =>
      [headings[column], cell || 'blank'].filter(Boolean).join(': '),
    );
    return `Row ${row + 1}. ${values.join('; ')}\n`;
  });
  return `Table with columns ${headings
    .filter(Boolean)
    .join(', ')}\n${spoken.join('')}`;
}

function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

/** A line end in the result marks the end of a sentence. */
function wordsOf(node: Node): string {
  if (!isElement(node)) {
    return node.textContent?.replace(/\n/g, ' ') ?? '';
  }
  const math = node.matches('.katex') && node.querySelector('math');
  if (math) {
    // A digit or letter may touch the formula, as in `5$\times$`.
    const gap = /[\p{L}\d]$/u.test(node.previousSibling?.textContent ?? '')
      ? ' '
      : '';
    const isSuffixed = /^(th\b|s\b|[^\p{L}\d]|$)/u.test(
      node.nextSibling?.textContent ?? '',
    );
    return `${gap}${mathWords(math)}${isSuffixed ? '' : ' '}`;
  }
  if (node.matches('.raw-tex')) {
    return 'a formula that cannot be read aloud';
  }
  if (node.matches('.figure')) {
    return `\nFigure: ${node.getAttribute('aria-label')}\n`;
  }
  if (node.matches('table')) {
    return tableWords(node);
  }
  if (node.matches('pre')) {
    return `Code: ${node.textContent}\n`;
  }
  const words = [...node.childNodes].map(wordsOf).join('');
  return node.matches(SENTENCES) ? `${words}\n` : words;
}

/** Rendered markdown in words, for a screen reader. */
export function speechOf(root: Element): string {
  const sentences = wordsOf(root)
    .replace(/\\/g, ' backslash ')
    .split('\n')
    .map(sentence => sentence.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return sentences
    .map((sentence, at) =>
      at === sentences.length - 1 || /[.,:;?!]$/.test(sentence)
        ? sentence
        : `${sentence}.`,
    )
    .join(' ');
}
