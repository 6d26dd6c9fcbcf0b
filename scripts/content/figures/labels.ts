import { element, escapeXml, LABEL_SIZE } from './svg';
import type { Point, Shape } from './svg';

/** Unit directions on the page. */
export const SIDES = {
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  'above-left': { x: -Math.SQRT1_2, y: -Math.SQRT1_2 },
  'above-right': { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
  'below-left': { x: -Math.SQRT1_2, y: Math.SQRT1_2 },
  'below-right': { x: Math.SQRT1_2, y: Math.SQRT1_2 },
} as const satisfies Record<string, Point>;

/** The smallest text in a figure, which scripts also use. */
export const SMALL_SIZE = 12;

const SCRIPT = /([_^](?:\{[^{}]+\}|[^\s{}_^]))/u;
const SCRIPT_SHIFT: Record<string, number> = { _: 3, '^': -5 };

/** Advance widths of Source Sans 3 in em, by class of character. */
const WIDTHS: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ ijlI.,:;'′|!]/, 0.25],
  [/[frt()[\]/°\-²³]/, 0.34],
  [/[mwMW%Ωω∞→←]/, 0.8],
  [/\p{Lu}/u, 0.6],
];
const USUAL_WIDTH = 0.51;

interface Run {
  text: string;
  shift: number;
}

function runsOf(text: string): Run[] {
  // A pair of prices, as in "$5 to $10", is not TeX.
  if (/\$[^$\s](?:[^$]*[^$\s])?\$(?!\d)|\\[a-zA-Z]/.test(text)) {
    throw new Error(
      `labels are plain text, not TeX: write "${text}" with Unicode, _ and ^`,
    );
  }
  return text
    .split(SCRIPT)
    .map((part, index): Run => {
      if (index % 2 === 1) {
        return {
          text: part.slice(1).replace(/[{}]/g, '').replaceAll('-', '−'),
          shift: SCRIPT_SHIFT[part[0]],
        };
      }
      if (/[_^]\{/.test(part)) {
        throw new Error(`"${text}" has an empty, nested or unclosed script`);
      }
      return {
        text: part.replace(/(?<=^|[\s(=,[])-(?=.)/g, '−'),
        shift: 0,
      };
    })
    .filter(run => run.text !== '');
}

/** The inside of a <text> element: `_x`, `_{..}`, `^x` and `^{..}` are scripts. */
export function labelMarkup(text: string): string {
  return runsOf(text)
    .map((run, index, runs) => {
      const dy = run.shift - (runs[index - 1]?.shift ?? 0);
      return dy === 0 && run.shift === 0
        ? escapeXml(run.text)
        : element(
            'tspan',
            {
              dy: dy || undefined,
              'font-size': run.shift ? SMALL_SIZE : undefined,
            },
            escapeXml(run.text),
          );
    })
    .join('');
}

/** An estimate in px. */
export function labelWidth(text: string, size = LABEL_SIZE): number {
  let width = 0;
  for (const run of runsOf(text)) {
    for (const character of run.text) {
      const em = WIDTHS.find(([group]) => group.test(character))?.[1];
      width += (em ?? USUAL_WIDTH) * (run.shift ? SMALL_SIZE : size);
    }
  }
  return width;
}

interface LabelOptions {
  /** A unit direction from the point to the label. Centred on it if absent. */
  side?: Point;
  /** The clear distance in px from the point, along `side`. */
  gap?: number;
  color?: string;
  size?: number;
}

export function label(
  text: string,
  at: Point,
  {
    side = { x: 0, y: 0 },
    gap = 5,
    color,
    size = LABEL_SIZE,
  }: LabelOptions = {},
): Shape {
  const halfWidth = labelWidth(text, size) / 2;
  const halfHeight = size * 0.45;
  // A slanted side puts the label's corner, not its centre, on the direction.
  const lean = (part: number): number => Math.max(-1, Math.min(1, part * 2.5));
  const x = at.x + side.x * gap + lean(side.x) * halfWidth;
  const shifts = runsOf(text).map(run => run.shift);
  const rise = halfHeight - Math.min(0, ...shifts) / 2;
  const drop = halfHeight + Math.max(0, ...shifts);
  const y = at.y + side.y * gap + lean(side.y) * (side.y > 0 ? rise : drop);
  return {
    markup: element(
      'text',
      {
        x: Math.round(x),
        y: Math.round(y + size * 0.3),
        fill: color,
        'font-size': size === LABEL_SIZE ? undefined : size,
      },
      labelMarkup(text),
    ),
    bounds: {
      left: x - halfWidth,
      top: y - rise,
      right: x + halfWidth,
      bottom: y + drop,
    },
    isLabel: true,
  };
}
