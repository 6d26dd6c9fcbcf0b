import {
  boundsOfShapes,
  FIGURE_PADDING,
  FIGURE_WIDTH,
  svgDocument,
} from '../svg';
import type { Shape } from '../svg';
import { numberOf } from './expressions';

const ATTEMPTS = 10;
const HEIGHTS = { least: 40, most: 400 };

export function heightOf(text: string): number {
  const height = numberOf(text);
  if (height < HEIGHTS.least || height > HEIGHTS.most) {
    throw new Error(`a height is ${HEIGHTS.least} to ${HEIGHTS.most} px`);
  }
  return height;
}

/**
 * Draws at about the largest scale that fits. Labels keep their size while the
 * drawing scales, so the scale is found by trying.
 */
export function fitted(
  draw: (scale: number) => Shape[],
  firstScale: number,
  maxHeight: number,
): string {
  let scale = firstScale;
  let best: Shape[] | undefined;
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const shapes = draw(scale);
    const box = boundsOfShapes(shapes, FIGURE_PADDING);
    const room = Math.min(
      FIGURE_WIDTH / (box.right - box.left),
      maxHeight / (box.bottom - box.top),
    );
    const drawing = boundsOfShapes(shapes.filter(shape => !shape.isLabel));
    const size = Math.max(
      drawing.right - drawing.left,
      drawing.bottom - drawing.top,
    );
    const fits = room >= 1 && size >= Math.min(FIGURE_WIDTH, maxHeight) / 3;
    if (shapes.length === 0 || (fits && room < 1.04)) {
      return svgDocument(shapes);
    }
    best = fits ? shapes : best;
    scale *= room < 1 ? room ** 1.3 * 0.99 : room;
  }
  if (!best) {
    throw new Error('the labels leave no room for the drawing: shorten them');
  }
  return svgDocument(best);
}
