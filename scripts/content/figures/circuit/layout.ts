import { atLine } from '../lines';
import {
  boundsOf,
  boundsOfShapes,
  element,
  FIGURE_PADDING,
  FIGURE_WIDTH,
} from '../svg';
import type { Point, Shape } from '../svg';
import { arrange } from './arrange';
import { junctionsOf, refuse } from './connections';
import { isInside, stretch } from './geometry';
import type { Drawing, Part, Sheet } from './types';

const MIN_PITCH = { x: 24, y: 44 };
const MAX_COLUMN = 160;
const COLUMN_STEP = 4;
const EXTRA_ROW_HEIGHTS = [0, 12, 28];
/** Width over height of a grid cell when there is room. */
const BEST_ASPECT = 1.5;

interface Fault {
  part: Part;
  reason: string;
}

interface Layout {
  shapes: Shape[];
  width: number;
  faults: Fault[];
}

type DrawnPart = Drawing & { part: Part };

function drawPart(part: Part, sheet: Sheet): DrawnPart {
  const at = part.points.map(point => stretch(point, sheet.pitch));
  const drawing = atLine(part.line, () => part.kind.draw(part, at, sheet));
  const shapes = drawing.shapes?.map(shape =>
    part.color && !shape.isLabel
      ? { ...shape, markup: element('g', { stroke: part.color }, shape.markup) }
      : shape,
  );
  return { ...drawing, shapes, part };
}

function crowding(drawn: DrawnPart[]): Fault[] {
  return drawn.flatMap(({ part, core }) => {
    const intruder =
      core &&
      drawn.find(
        other =>
          other.part !== part &&
          other.part.kind.wiring &&
          other.ink?.some(point => isInside(point, core)),
      );
    return intruder
      ? [
          {
            part,
            reason: `line ${intruder.part.line.number} runs into its symbol`,
          },
        ]
      : [];
  });
}

function dot(at: Point): Shape {
  return {
    markup: element('path', { d: `M${at.x} ${at.y}h.1`, 'stroke-width': 6 }),
    bounds: boundsOf([at], 3),
  };
}

function layOutAt(sheet: Sheet, junctions: Point[]): Layout {
  const drawn = sheet.parts.map(part => drawPart(part, sheet));
  const labelled = drawn.filter(({ placements }) => placements?.length);
  const choices = arrange(
    labelled.map(({ placements = [] }) => placements),
    drawn.flatMap(({ ink = [] }) => ink),
  );
  // Symbols on a single point, and marks, cover the wires and dots beneath them.
  const layer = (isOnTop: boolean): Shape[] =>
    drawn
      .filter(
        ({ part }) =>
          (part.points.length === 1 || !part.kind.wiring) === isOnTop,
      )
      .flatMap(({ shapes = [] }) => shapes);
  const shapes = [
    ...layer(false),
    ...junctions.map(point => dot(stretch(point, sheet.pitch))),
    ...layer(true),
    ...choices.flatMap(choice => choice.placement),
  ];
  const { left, right } = boundsOfShapes(shapes, FIGURE_PADDING);
  const collisions = labelled
    .filter((_, index) => choices[index].collides)
    .map(({ part }) => ({
      part,
      reason:
        'there is no room for its label: shorten it, or move the parts apart',
    }));
  return {
    shapes,
    width: right - left,
    faults: [...crowding(drawn), ...collisions],
  };
}

/** Every pitch at which the symbols fit, the best proportioned first. */
function pitchesFor(parts: Part[]): Point[] {
  const needs = [
    MIN_PITCH,
    ...parts.flatMap(part => part.kind.minPitch?.(part) ?? []),
  ];
  const least = (axis: keyof Point): number =>
    Math.ceil(Math.max(...needs.map(need => need[axis])) / COLUMN_STEP) *
    COLUMN_STEP;
  const best = least('y') * BEST_ASPECT;
  const count = Math.max(0, MAX_COLUMN - least('x')) / COLUMN_STEP + 1;
  const columns = Array.from(
    { length: count },
    (_, step) => least('x') + step * COLUMN_STEP,
  ).sort((a, b) => Math.abs(a - best) - Math.abs(b - best));
  return EXTRA_ROW_HEIGHTS.flatMap(extra =>
    columns.map(x => ({ x, y: least('y') + extra })),
  );
}

/** The circuit at the first pitch that is clean and fits a phone, or else at the narrowest clean one. */
export function layOut(parts: Part[]): Shape[] {
  const junctions = junctionsOf(parts);
  const layouts: Layout[] = [];
  for (const pitch of pitchesFor(parts)) {
    const layout = layOutAt({ parts, pitch }, junctions);
    if (layout.faults.length === 0 && layout.width <= FIGURE_WIDTH) {
      return layout.shapes;
    }
    layouts.push(layout);
  }
  const [{ shapes, faults }] = layouts.sort(
    (a, b) => a.faults.length - b.faults.length || a.width - b.width,
  );
  return faults.length > 0 ? refuse(faults[0].part, faults[0].reason) : shapes;
}
