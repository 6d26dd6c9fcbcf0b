export function span(
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.append(...children);
  return element;
}

/** Puts a new span where the element is, with the element inside it. */
export function wrap(element: Element, className: string): HTMLElement {
  const wrapper = span(className);
  element.replaceWith(wrapper);
  wrapper.append(element);
  return wrapper;
}

export function widthOf(element: Element): number {
  return element.getBoundingClientRect().width;
}
