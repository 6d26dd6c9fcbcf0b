import { DOMParser } from 'linkedom';
import { Molecule } from 'openchemlib';
import { label, SIDES, SMALL_SIZE } from './labels';
import { atLine, sourceLines, wordsOf } from './lines';
import { pathThrough } from './sketch/ink';
import {
  boundsOf,
  boundsOfShapes,
  element,
  FIGURE_PADDING,
  FIGURE_WIDTH,
  palette,
  svgDocument,
} from './svg';
import type { Bounds, Point, Shape } from './svg';

/** Spreads the library's drawing so that its 9 px scripts have room at 12 px. */
const ZOOM = 1.12;
const ATOM_SIZE = 16;
const CAPTION_SIZE = 14;
const GAP = 26;
const MAX_COLUMNS = 3;

/** Our colours for the library's. Other elements take the text colour. */
const ATOM_COLORS: Record<string, string | undefined> = {
  'rgb(48,80,248)': palette.blue, // N
  'rgb(255,13,13)': palette.red, // O
  'rgb(144,224,80)': palette.green, // F
  'rgb(31,240,31)': palette.green, // Cl
  'rgb(166,41,41)': palette.orange, // Br
  'rgb(148,0,148)': palette.purple, // I
  'rgb(255,128,0)': palette.orange, // P
  'rgb(205,205,38)': palette.orange, // S
};

interface Cell {
  marks: Element[];
  bounds: Bounds;
  caption: string;
  width: number;
}

function moleculeOf(smiles: string): Molecule {
  if (smiles.includes('>')) {
    throw new Error('reactions are not drawn: give each molecule a line');
  }
  let molecule: Molecule;
  try {
    molecule = Molecule.fromSmiles(smiles.replace(/\[\*\]|\*/g, '[?]'), {
      noCoordinates: true,
    });
  } catch (cause) {
    const reason = String(cause).replace(/^.*(SmilesParser|Class\S+): /, '');
    throw new Error(`bad SMILES: ${reason}`, { cause });
  }
  molecule.inventCoordinates({ keepHydrogens: true });
  for (let atom = 0; atom < molecule.getAllAtoms(); atom++) {
    if (molecule.getAtomicNo(atom) === 0) {
      molecule.setAtomCustomLabel(atom, 'R');
    } else if (molecule.getFreeValence(atom) < 0) {
      throw new Error(`${molecule.getAtomLabel(atom)} has too many bonds`);
    }
  }
  // A drawing always shows one isomer, so the author has to choose it.
  molecule.setUnknownParitiesToExplicitlyUnknown();
  for (let bond = 0; bond < molecule.getAllBonds(); bond++) {
    if (molecule.getBondType(bond) === Molecule.cBondTypeCross) {
      if (!molecule.isRingBond(bond)) {
        throw new Error('state each double bond’s geometry, as in C/C=C/C');
      }
      molecule.setBondType(bond, Molecule.cBondTypeDouble);
    }
  }
  return molecule;
}

/** The visible elements of the library's drawing. */
function marksOf(molecule: Molecule): Element[] {
  const svg = molecule.toSVG(2000, 2000, 'molecule', {
    // Stereo annotations would give answers away.
    suppressChiralText: true,
    suppressCIPParity: true,
    suppressESR: true,
    noStereoProblem: true,
  });
  return new DOMParser()
    .parseFromString(svg, 'image/svg+xml')
    .querySelectorAll(':is(text, line, polygon, circle):not(.event)');
}

function drawMarks(marks: Element[], offset: Point): Shape[] {
  const place = (x: number, y: number): Point => ({
    x: Number((x * ZOOM + offset.x).toFixed(1)),
    y: Number((y * ZOOM + offset.y).toFixed(1)),
  });
  return marks.map(mark => {
    const read = (name: string): number => Number(mark.getAttribute(name));
    switch (mark.localName) {
      case 'text':
        return atomText(
          mark,
          place(read('x'), read('y') - read('font-size') / 3),
        );
      case 'line':
        return outline([
          place(read('x1'), read('y1')),
          place(read('x2'), read('y2')),
        ]);
      case 'circle': {
        const electron = place(read('cx'), read('cy'));
        return {
          markup: element('circle', {
            cx: electron.x,
            cy: electron.y,
            r: 1,
            fill: palette.text,
          }),
          bounds: boundsOf([electron], 2),
        };
      }
      default: {
        const corners = (mark.getAttribute('points') ?? '').matchAll(
          /(\S+),(\S+)/g,
        );
        return outline(
          [...corners].map(([, x, y]) => place(Number(x), Number(y))),
          palette.text,
        );
      }
    }
  });
}

function atomText(mark: Element, at: Point): Shape {
  const isScript = Number(mark.getAttribute('font-size')) < SMALL_SIZE;
  return label(mark.textContent.replace('-', '−'), at, {
    side: SIDES.right,
    gap: 0,
    size: isScript ? SMALL_SIZE : ATOM_SIZE,
    color: ATOM_COLORS[mark.getAttribute('fill') ?? ''],
  });
}

function outline(points: Point[], fill?: string): Shape {
  const d = pathThrough(points);
  return {
    markup: element('path', { d: fill ? `${d}Z` : d, fill }),
    bounds: boundsOf(points),
  };
}

function drawCaption(text: string, at: Point): Shape[] {
  const style = {
    side: SIDES.below,
    gap: 10,
    size: CAPTION_SIZE,
    color: palette.muted,
  };
  return text ? [label(text, at, style)] : [];
}

function cellOf(text: string): Cell {
  const [smiles, ...words] = wordsOf(text);
  const caption = words.join(' ').replaceAll('"', '');
  const marks = marksOf(moleculeOf(smiles));
  const drawing = drawMarks(marks, { x: 0, y: 0 });
  const bounds = boundsOfShapes(drawing);
  const foot = { x: (bounds.left + bounds.right) / 2, y: bounds.bottom };
  const whole = boundsOfShapes([...drawing, ...drawCaption(caption, foot)]);
  return { marks, bounds, caption, width: whole.right - whole.left };
}

function columnWidths(cells: Cell[], count: number): number[] {
  return Array.from({ length: count }, (_, column) =>
    Math.max(
      ...cells
        .filter((__, index) => index % count === column)
        .map(cell => cell.width + GAP),
    ),
  );
}

/** The column widths of the shortest grid that fits, with its rows evened out. */
function gridOf(cells: Cell[], limit = MAX_COLUMNS): number[] {
  const rows = Math.ceil(cells.length / limit);
  const widths = columnWidths(cells, Math.ceil(cells.length / rows));
  const total = widths.reduce(
    (sum, width) => sum + width,
    2 * FIGURE_PADDING - GAP,
  );
  return total <= FIGURE_WIDTH || limit === 1
    ? widths
    : gridOf(cells, limit - 1);
}

/** Skeletal formulas from lines of `SMILES caption`. */
export function drawMolecule(source: string): string {
  const cells = sourceLines(source).map(line =>
    atLine(line, () => cellOf(line.text)),
  );
  const widths = gridOf(cells);
  const shapes: Shape[] = [];
  for (let start = 0; start < cells.length; start += widths.length) {
    const row = cells.slice(start, start + widths.length);
    const top = start === 0 ? 0 : boundsOfShapes(shapes).bottom + GAP;
    const height = Math.max(
      ...row.map(({ bounds }) => bounds.bottom - bounds.top),
    );
    let left = 0;
    row.forEach(({ marks, bounds, caption }, column) => {
      const x = left + widths[column] / 2;
      shapes.push(
        ...drawMarks(marks, {
          x: x - (bounds.left + bounds.right) / 2,
          y: top + (height - bounds.top - bounds.bottom) / 2,
        }),
        ...drawCaption(caption, { x, y: top + height }),
      );
      left += widths[column];
    });
  }
  return svgDocument(shapes);
}
