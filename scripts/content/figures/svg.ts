import { colors } from '../../../src/config/theme';

/** The colours an author may name, in the order that series take them. */
export const seriesColors = {
  blue: '#7CB8FF',
  orange: colors.flame,
  green: colors.right,
  red: '#FB7F8F',
  purple: colors.accent,
  gray: '#A3A6C2',
} as const;

export const palette = {
  ...seriesColors,
  text: colors.text,
  muted: colors.muted,
  grid: colors.line,
  raised: colors.raised,
  card: colors.card,
} as const;

/** The width in px that a figure can take on a phone without shrinking. */
export const FIGURE_WIDTH = 290;
export const FIGURE_PADDING = 3;
export const LABEL_SIZE = 15;

/** In px with y down, unless a module says otherwise. */
export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A piece of markup and the box that it covers. */
export interface Shape {
  markup: string;
  bounds: Bounds;
  /** Labels are painted last, over every line. */
  isLabel?: boolean;
}

export type Attributes = Record<string, string | number | undefined>;

export function escapeXml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** Attributes that are undefined are left out. `children` is markup. */
export function element(
  name: string,
  attributes: Attributes,
  children = '',
): string {
  const list = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`)
    .join('');
  return children
    ? `<${name}${list}>${children}</${name}>`
    : `<${name}${list}/>`;
}

export function boundsOf(points: Point[], margin = 0): Bounds {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    left: Math.min(...xs) - margin,
    top: Math.min(...ys) - margin,
    right: Math.max(...xs) + margin,
    bottom: Math.max(...ys) + margin,
  };
}

export function boundsOfShapes(shapes: Shape[], margin = 0): Bounds {
  return boundsOf(
    shapes.flatMap(({ bounds }) => [
      { x: bounds.left, y: bounds.top },
      { x: bounds.right, y: bounds.bottom },
    ]),
    margin,
  );
}

/**
 * The root element, fitted to the shapes. They inherit a round 1.5 px stroke in
 * the text colour and no fill.
 */
export function svgDocument(shapes: Shape[]): string {
  if (shapes.length === 0) {
    throw new Error('the figure draws nothing');
  }
  const bounds = boundsOfShapes(shapes, FIGURE_PADDING);
  const width = Math.round(bounds.right - bounds.left);
  const height = Math.round(bounds.bottom - bounds.top);
  const markupOf = (isLabel: boolean): string =>
    shapes
      .filter(shape => Boolean(shape.isLabel) === isLabel)
      .map(shape => shape.markup)
      .join('');
  const lines = element(
    'g',
    {
      fill: 'none',
      stroke: palette.text,
      'stroke-width': 1.5,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    markupOf(false),
  );
  const labels = element(
    'g',
    { fill: palette.text, 'text-anchor': 'middle' },
    markupOf(true),
  );
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `${Math.round(bounds.left)} ${Math.round(
        bounds.top,
      )} ${width} ${height}`,
      width,
      height,
      'font-size': LABEL_SIZE,
    },
    lines + labels,
  );
}
