import { instance } from '@viz-js/viz';
import type { Viz } from '@viz-js/viz';
import { labelMarkup, labelWidth } from './labels';
import { atLine, sourceLines } from './lines';
import {
  between,
  distance,
  dotProduct,
  leftOf,
  move,
  segmentsOf,
  toward,
} from './sketch/geometry';
import {
  boundsOf,
  element,
  escapeXml,
  FIGURE_WIDTH,
  palette,
  svgDocument,
} from './svg';
import type { Attributes, Point, Shape } from './svg';

interface TextOperation {
  op: 'T';
  pt: number[];
  align: string;
  width: number;
  text: string;
}

/** One of Graphviz's xdot drawing operations. Capital shapes are filled. */
type Operation =
  | { op: 'c' | 'C'; color: string }
  | { op: 'S'; style: string }
  | { op: 't'; fontchar: number }
  | TextOperation
  | { op: 'e' | 'E'; rect: number[] }
  | { op: 'p' | 'P' | 'b' | 'B' | 'L'; points: number[][] };

/** A graph, cluster, node or edge in Graphviz's JSON output. */
interface Item {
  [attribute: string]: unknown;
  objects?: Item[];
  edges?: Item[];
  _draw_?: Operation[];
  _ldraw_?: Operation[];
}

/** From the middle of a line of text down to its baseline. */
const BASELINE = 4;
const TREE_STEP = 48;
const UNDERLINE_FLAG = 4;
const INK = { color: palette.text, fontcolor: palette.text };
/** Of the fonts that Graphviz can measure, this one is closest to our labels. */
const PEN = { ...INK, fontname: 'Helvetica', fontsize: 14 };
const DEFAULTS = {
  graphAttributes: { ...PEN, nodesep: 0.2, ranksep: 0.3, overlap: 'scale' },
  nodeAttributes: { ...PEN, width: 0.45, height: 0.45, margin: '0.07,0.02' },
  edgeAttributes: {
    ...PEN,
    color: palette.muted,
    arrowsize: 0.65,
    len: 1.25,
    labeldistance: 1.6,
    labelangle: -45,
  },
};

/** Graphviz reports a named colour by its X11 value. */
const COLORS: Record<string, string> = {
  '#0000ff': palette.blue,
  '#ffa500': palette.orange,
  '#00ff00': palette.green,
  '#ff0000': palette.red,
  '#a020f0': palette.purple,
  '#c0c0c0': palette.gray,
};
const COLOR_NAMES = 'blue, orange, green, red, purple, gray';
const STYLES: Record<string, Attributes> = {
  solid: { 'stroke-dasharray': undefined },
  dashed: { 'stroke-dasharray': '5 5' },
  dotted: { 'stroke-dasharray': '1 4' },
};
const ATTRIBUTES =
  `layout tree side rankdir rank ranksep nodesep splines ordering
  mindist root start compound label xlabel headlabel taillabel labeldistance
  labelangle labelloc labeljust shape width height margin fixedsize peripheries
  pos group style color fillcolor fontcolor penwidth dir arrowsize arrowhead arrowtail
  headport tailport lhead ltail weight len minlen constraint name directed strict
  objects nodes edges subgraphs tail head bb lp xlp head_lp tail_lp lwidth lheight
  rects xdotversion overlap`.split(/\s+/);

let graphviz: Promise<Viz> | undefined;

function refuse(source: string, word: string, reason: string): never {
  const lines = sourceLines(source);
  return atLine(
    lines.find(({ text }) => text.includes(word)) ?? lines[0],
    () => {
      throw new Error(reason);
    },
  );
}

function itemsOf(graph: Item): Item[] {
  return [graph, ...(graph.objects ?? []), ...(graph.edges ?? [])];
}

async function layOut(source: string): Promise<Item> {
  graphviz ??= instance();
  const options = { ...DEFAULTS, format: 'json', yInvert: true };
  // A point would otherwise take the default node size.
  const sized = source.replace(/shape\s*=\s*"?point\b/g, 'height=0.08 $&');
  const { output, errors } = (await graphviz).render(sized, options);
  // Graphviz's guess at the width of a Greek letter is close enough.
  const fault = errors.find(({ message }) => !message.includes('non-ASCII'));
  if (output === undefined || fault) {
    throw new Error(fault?.message ?? 'write graph { } or digraph { }');
  }
  const graph: Item = JSON.parse(output);
  const defaults: Attributes[] = Object.values(DEFAULTS);
  for (const [name, value] of itemsOf(graph).flatMap(Object.entries)) {
    if (
      name.startsWith('_') ||
      defaults.some(set => String(set[name]) === value)
    ) {
      continue;
    }
    if (!ATTRIBUTES.includes(name)) {
      refuse(source, name, `unknown attribute "${name}"`);
    }
    if (name.endsWith('color') && !COLOR_NAMES.split(', ').includes(value)) {
      refuse(source, value, `unknown colour "${value}": use ${COLOR_NAMES}`);
    }
  }
  return graph;
}

/** DOT statements that fix each node of a binary tree in a tidy drawing. */
function treePositions(
  source: string,
  { objects = [], edges = [] }: Item,
): string {
  type Spot = { node: Item; x: number; depth: number };
  const nodes = objects.filter(item => 'pos' in item);
  const spread = (node: Item, depth: number): Spot[] => {
    const links = edges.filter(edge => edge.tail === node._gvid);
    const swapped = links[0]?.side === 'right' || links[1]?.side === 'left';
    const pair = swapped ? [links[1], links[0]] : links;
    const [left, right] = ['left', 'right'].map((side, index) => {
      if (links.length > 2 || (pair[index]?.side ?? side) !== side) {
        refuse(
          source,
          `${node.name} -`,
          `${node.name} can have one left and one right child`,
        );
      }
      return pair[index]
        ? spread(objects[Number(pair[index].head)], depth + 1)
        : [];
    });
    const overlaps = left.flatMap(a =>
      right.map(b => (a.depth === b.depth ? a.x - b.x : 0)),
    );
    const shift = (1 + Math.max(0, ...overlaps)) / 2;
    return [
      { node, x: 0, depth },
      ...left.map(spot => ({ ...spot, x: spot.x - shift })),
      ...right.map(spot => ({ ...spot, x: spot.x + shift })),
    ];
  };
  const heads = new Set(edges.map(edge => edge.head));
  const root = nodes.find(node => !heads.has(node._gvid));
  const spots = root && heads.size === edges.length ? spread(root, 0) : [];
  if (spots.length !== nodes.length) {
    refuse(
      source,
      'tree',
      'a tree has one root, and one parent for each other node',
    );
  }
  const widest = Math.max(...nodes.map(node => Number(node.width) * 72)) + 3;
  const xs = spots.map(({ x }) => x);
  const fitting =
    (FIGURE_WIDTH - widest - 3) / (Math.max(...xs) - Math.min(...xs));
  const step = Math.max(widest, Math.min(TREE_STEP, fitting));
  return spots
    .map(
      ({ node, x, depth }) =>
        `"${node.name}" [pos="${x * step},${-depth * TREE_STEP}"]`,
    )
    .join(';');
}

function pointsOf(step: Operation): Point[] {
  return 'points' in step ? step.points.map(([x, y]) => ({ x, y })) : [];
}

/** Graphviz lets a label touch its edge. This moves the label's centre clear. */
function clearOf(route: Point[], at: Point, halfWidth: number): Point {
  const [nearest] = segmentsOf(route).sort(
    (a, b) => distance(at, between(...a)) - distance(at, between(...b)),
  );
  if (!nearest) {
    return at;
  }
  const normal = leftOf(toward(...nearest));
  const offset = dotProduct(move(at, nearest[0], -1), normal);
  const needed = Math.abs(normal.x) * halfWidth + Math.abs(normal.y) * 6 + 3;
  const push = Math.max(0, needed - Math.abs(offset));
  return move(at, normal, offset < 0 ? -push : push);
}

function drawText(
  { pt, width, align, text }: TextOperation,
  style: Attributes,
  route: Point[],
): Shape {
  const half = labelWidth(text) / 2;
  const middle = pt[0] + (width / 2) * (1 - 'lcr'.indexOf(align));
  const { x, y } = clearOf(route, { x: middle, y: pt[1] - BASELINE }, half);
  // A name such as order_id keeps its underscore.
  const markup = /_[a-z]{2}/.test(text) ? escapeXml(text) : labelMarkup(text);
  return {
    markup: element('text', { x, y: y + BASELINE, ...style }, markup),
    bounds: { left: x - half, top: y - 7, right: x + half, bottom: y + 8 },
    isLabel: true,
  };
}

function drawOperations(operations: Operation[], item: Item): Shape[] {
  const shapes: Shape[] = [];
  const pen: Attributes = {};
  const isEdge = 'tail' in item;
  const route = isEdge ? (item._draw_ ?? []).flatMap(pointsOf) : [];
  // A fill behind text is a wash, so that the text keeps its contrast.
  const isSolid =
    isEdge || item.shape === 'point' || ('pos' in item && !item.label);
  const fill: Attributes = { 'fill-opacity': isSolid ? undefined : 0.3 };
  const font: Attributes = isEdge
    ? { stroke: palette.card, 'stroke-width': 3, 'paint-order': 'stroke' }
    : {};
  for (const step of operations) {
    const paint = /[EPB]/.test(step.op) ? { ...pen, ...fill } : pen;
    if ('color' in step) {
      const color = COLORS[step.color] ?? step.color;
      Object.assign(step.op === 'c' ? pen : fill, {
        [step.op === 'c' ? 'stroke' : 'fill']: color,
      });
    } else if (step.op === 'S') {
      const width = /^setlinewidth\((.+)\)/.exec(step.style)?.[1];
      Object.assign(
        pen,
        width ? { 'stroke-width': 1.5 * Number(width) } : STYLES[step.style],
      );
    } else if (step.op === 't') {
      font['text-decoration'] =
        step.fontchar === UNDERLINE_FLAG ? 'underline' : undefined;
    } else if (step.op === 'T') {
      shapes.push(drawText(step, { fill: pen.stroke, ...font }, route));
    } else if ('rect' in step) {
      const [cx, cy, rx, ry] = step.rect;
      shapes.push({
        markup: element('ellipse', { cx, cy, rx, ry, ...paint }),
        bounds: {
          left: cx - rx,
          top: cy - ry,
          right: cx + rx,
          bottom: cy + ry,
        },
      });
    } else if ('points' in step) {
      const [first, ...rest] = step.points;
      const d = `M${first}${/b/i.test(step.op) ? 'C' : 'L'}${rest.join(' ')}`;
      shapes.push({
        markup: element('path', {
          d: /p/i.test(step.op) ? `${d}Z` : d,
          ...paint,
        }),
        bounds: boundsOf(pointsOf(step)),
      });
    }
  }
  return shapes;
}

/** Starts a branch's label just above its middle, so that it clears outwards. */
function raiseLabel({ _draw_: line = [], _ldraw_: text = [] }: Item): void {
  const route = line.flatMap(pointsOf);
  for (const step of text) {
    if (step.op === 'T') {
      const { x, y } = between(route[0], route[route.length - 1]);
      step.pt = [x, y + BASELINE - 1];
    }
  }
}

/** Draws Graphviz DOT in the app's colours. */
export async function drawGraph(source: string): Promise<string> {
  let graph = await layOut(source);
  if (graph.tree === 'binary') {
    const open = source.slice(0, source.lastIndexOf('}'));
    const positions = treePositions(source, graph);
    graph = await layOut(`${open}\nlayout=nop;overlap=true;${positions}}`);
    graph.edges?.forEach(raiseLabel);
  } else if (graph.tree || graph.edges?.some(edge => edge.side)) {
    refuse(source, graph.tree ? 'tree' : 'side', 'write tree=binary');
  }
  // The graph's own _draw_ is its white background.
  const shapes = itemsOf({ ...graph, _draw_: [] }).flatMap(item =>
    Object.keys(item)
      .filter(name => name.endsWith('draw_'))
      .flatMap(name => drawOperations(item[name] as Operation[], item)),
  );
  return svgDocument(shapes);
}
