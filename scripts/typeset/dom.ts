import { parseHTML } from 'linkedom';

const { document } = parseHTML('<html><body></body></html>');

/** An element that holds the markup, for running DOM code under Node. */
export function parseFragment(html: string): HTMLElement {
  const holder = document.createElement('div');
  holder.innerHTML = html;
  return holder;
}
