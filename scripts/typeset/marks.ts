import { mapOutline, type Point } from './outline';

/** A translation and a scale. MathJax's y points up from the baseline. */
export interface Frame {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

type Box = [left: number, bottom: number, right: number, top: number];

/** One piece of ink. */
export type Mark = { path: string; frame: Frame } | { rule: Box };

export const ORIGIN: Frame = { x: 0, y: 0, scaleX: 1, scaleY: 1 };

const HALF_LINE = 30;

export function numbersIn(text: string | null): number[] {
  return (text?.match(/-?[\d.]+/g) ?? []).map(Number);
}

function read(node: Element, ...names: string[]): number[] {
  return names.map(name => Number(node.getAttribute(name)));
}

function locate(frame: Frame, [x, y]: Point): Point {
  return [frame.x + x * frame.scaleX, frame.y + y * frame.scaleY];
}

function shift(frame: Frame, by: Point): Frame {
  const [x, y] = locate(frame, by);
  return { ...frame, x, y };
}

/** The frame inside a node, given the frame around it. */
export function frameOf(node: Element, outer: Frame): Frame {
  const steps = node.getAttribute('transform')?.match(/\w+\(.*?\)/g) ?? [];
  return [...steps].reduce((frame, step) => {
    const [first, second] = numbersIn(step);
    if (step.startsWith('translate')) {
      return shift(frame, [first, second ?? 0]);
    }
    if (step.startsWith('scale')) {
      return {
        ...frame,
        scaleX: frame.scaleX * first,
        scaleY: frame.scaleY * (second ?? first),
      };
    }
    throw new Error(`a tile cannot draw the transform ${step}`);
  }, outer);
}

function rule(frame: Frame, [left, bottom, right, top]: Box, grow = 0): Mark {
  return {
    rule: [
      ...locate(frame, [left - grow, bottom - grow]),
      ...locate(frame, [right + grow, top + grow]),
    ],
  };
}

function rectangleMarks(node: Element, frame: Frame): Mark[] {
  const [left, bottom, width, height] = read(node, 'x', 'y', 'width', 'height');
  const [right, top] = [left + width, bottom + height];
  if (
    node.getAttribute('fill') !== 'none' &&
    !node.hasAttribute('data-frame')
  ) {
    return [rule(frame, [left, bottom, right, top])];
  }
  const sides: Box[] = [
    [left, bottom, right, bottom],
    [left, top, right, top],
    [left, bottom, left, top],
    [right, bottom, right, top],
  ];
  return sides.map(side => rule(frame, side, HALF_LINE));
}

/**
 * The shaft of a long bar, arrow or bracket is a stretched glyph seen through
 * a window. It is straight where it is cut, so clamping its points cuts it.
 */
function shaftMarks(node: Element, frame: Frame): Mark[] {
  const [x, y] = read(node, 'x', 'y');
  const [left, bottom, width, height] = numbersIn(node.getAttribute('viewBox'));
  return [...node.children].map(glyph => {
    const stretch = frameOf(glyph, shift(ORIGIN, [-left, -bottom]));
    const path = mapOutline(glyph.getAttribute('d') ?? '', point => {
      const [across, up] = locate(stretch, point);
      return [
        Math.min(Math.max(across, 0), width),
        Math.min(Math.max(up, 0), height),
      ];
    });
    return { path, frame: shift(frame, [x, y]) };
  });
}

/** All the ink of a node of MathJax's SVG, with its nested transforms applied. */
export function marksOf(node: Element, outer: Frame): Mark[] {
  const frame = frameOf(node, outer);
  switch (node.localName) {
    case 'g':
      return [...node.children].flatMap(child => marksOf(child, frame));
    case 'path': {
      const path = node.getAttribute('d');
      return path ? [{ path, frame }] : [];
    }
    case 'rect':
      return rectangleMarks(node, frame);
    case 'line': {
      const [x1, y1, x2, y2] = read(node, 'x1', 'y1', 'x2', 'y2');
      const box: Box = [
        Math.min(x1, x2),
        Math.min(y1, y2),
        Math.max(x1, x2),
        Math.max(y1, y2),
      ];
      return [rule(frame, box, HALF_LINE)];
    }
    case 'svg':
      return shaftMarks(node, frame);
    case 'text':
      throw new Error(
        `the maths font has no glyph for "${node.textContent}"; use a TeX command or move it outside $…$`,
      );
    default:
      throw new Error(`a tile cannot draw <${node.localName}>`);
  }
}
