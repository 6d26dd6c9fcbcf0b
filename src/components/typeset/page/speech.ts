/** The rendered text in words, for a screen reader. */
export function speechOf(root: Element): string {
  const copy = root.cloneNode(true) as Element;
  copy
    .querySelectorAll('annotation, .katex-html')
    .forEach(part => part.remove());
  return copy.textContent ?? '';
}
