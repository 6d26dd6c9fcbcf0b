import type { PageMessage, TypesetRequest } from '../messages';
import { countUnchanged, renderBlock, type RenderedBlock } from './blocks';
import { widthOf } from './elements';
import { fitBlock } from './fit';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

const page = document.body.appendChild(document.createElement('main'));
const shown: RenderedBlock[] = [];
let current: { request: TypesetRequest; size: DOMRect } | undefined;

function post(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function show(request: TypesetRequest): void {
  const { style } = document.documentElement;
  style.setProperty('--font-scale', String(request.fontScale));
  style.setProperty('--accent', request.accent);

  const kept =
    current?.size.width === widthOf(page)
      ? countUnchanged(current.request, request)
      : 0;
  shown.splice(kept).forEach(block => block.element.remove());
  while (shown.length < request.blocks.length) {
    const block = renderBlock(request.blocks, shown.length, request.figures);
    shown.push(block);
    page.append(block.element);
    fitBlock(block.element);
  }

  const size = page.getBoundingClientRect();
  current = { request, size };
  post({
    type: 'laidOut',
    id: request.id,
    height: Math.ceil(size.height),
    blocks: shown.map(({ element, speech }) => {
      const { top, height } = element.getBoundingClientRect();
      return { top: top - size.top, height, speech };
    }),
  });
}

function receive(event: Event): void {
  if ('data' in event && typeof event.data === 'string') {
    // Sent to the document, it must not be handled again at the window.
    event.stopPropagation();
    show(JSON.parse(event.data));
  }
}

function resize(): void {
  const { width, height } = page.getBoundingClientRect();
  if (
    current &&
    (width !== current.size.width || height !== current.size.height)
  ) {
    show(current.request);
  }
}

document.addEventListener('message', receive);
window.addEventListener('message', receive);
new ResizeObserver(resize).observe(page);

// A face otherwise loads on first use, after its text has been measured.
const loading: Promise<FontFace>[] = [];
document.fonts.forEach(face => loading.push(face.load()));
Promise.allSettled(loading).then(() => post({ type: 'ready' }));
