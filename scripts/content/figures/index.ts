export const FIGURE_KINDS = [
  'plot',
  'diagram',
  'circuit',
  'graph',
  'molecule',
] as const;

export type FigureKind = (typeof FIGURE_KINDS)[number];

type Draw = (source: string) => string | Promise<string>;

/** Past this width, a phone shrinks the text too far to be read. */
const MAX_WIDTH = 420;

/** Each kind brings a large library, so it loads on first use. */
const loaders: Record<FigureKind, () => Promise<Draw>> = {
  plot: async () => (await import('./plot')).drawPlot,
  diagram: async () => (await import('./diagram')).drawDiagram,
  circuit: async () => (await import('./circuit')).drawCircuit,
  graph: async () => (await import('./graph')).drawGraph,
  molecule: async () => (await import('./molecule')).drawMolecule,
};

/** Builds a figure's source into one minified <svg>. */
export async function drawFigure(
  kind: FigureKind,
  source: string,
): Promise<string> {
  const [draw, { optimize }] = await Promise.all([
    loaders[kind](),
    import('svgo'),
  ]);
  const svg = optimize(await draw(source), {
    floatPrecision: 1,
    // A curve turned into one long arc shifts by pixels once its ends are rounded.
    plugins: [
      {
        name: 'preset-default',
        params: {
          overrides: {
            convertPathData: { makeArcs: { threshold: 0, tolerance: 0 } },
          },
        },
      },
    ],
  }).data;
  const width = Number(/^<svg[^>]* width="([\d.]+)"/.exec(svg)?.[1]);
  if (width > MAX_WIDTH) {
    throw new Error(
      `the ${kind} is ${width} px wide, and over ${MAX_WIDTH} px is unreadable on a phone: shorten its labels or make it taller than wide`,
    );
  }
  return svg;
}
