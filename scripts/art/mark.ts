import { colors, worlds } from '../../src/config/theme';

interface Circle {
  x: number;
  y: number;
  r: number;
}

/** The smallest circle around the mark. The glow reaches beyond it. */
const BOUNDS: Circle = { x: 520, y: 463, r: 414 };
const NUCLEUS: Circle = { x: 735, y: 262, r: 79 };
const GLOW: Circle = { ...NUCLEUS, r: 272 };

/** The stretch of the orbit that the comet has still to travel. */
const ORBIT_DOTS: Circle[] = [
  { x: 828, y: 459, r: 21 },
  { x: 800, y: 553, r: 18 },
  { x: 754, y: 634, r: 15 },
];

/** The head and its three-pronged tail, which together draw a C. */
const COMET = [
  'M150 366C250 208 430 110 612 110C682 110 748 128.5 801 164.2',
  'A118 118 0 0 1 681.4 367.1C590 320.5 474 330 384 404',
  'C412 346 460 302 520 274C368 314 246 440 246 578',
  'C246 700 326 778 440 778C534 778 630 744 704 686',
  'C630 774 526 822 422 822C268 822 166 718 166 572',
  'C166 414 284 262 452 194C336 222 232 284 150 366Z',
].join('');

const [INDIGO, VIOLET] = worlds.maths.gradient;

const PAINTS = `
  <linearGradient id="sky" x1="1" y1="0" x2="0.1" y2="1">
    <stop offset="0.1" stop-color="${VIOLET}"/>
    <stop offset="0.55" stop-color="${INDIGO}"/>
    <stop offset="1" stop-color="${colors.night}"/>
  </linearGradient>
  <linearGradient id="tail" x1="0.85" y1="0.15" x2="0.25" y2="1">
    <stop stop-color="#FDDB5C"/>
    <stop offset="0.3" stop-color="${colors.reward}"/>
    <stop offset="0.72" stop-color="${colors.flame}"/>
    <stop offset="1" stop-color="#F9734A"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0.36" stop-color="${colors.reward}" stop-opacity="0.75"/>
    <stop offset="0.55" stop-color="#FB8A50" stop-opacity="0.3"/>
    <stop offset="0.76" stop-color="#E0508F" stop-opacity="0.1"/>
    <stop offset="1" stop-color="#C026D3" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="nucleus">
    <stop offset="0.5" stop-color="#FFFFFF"/>
    <stop offset="1" stop-color="#FFF7D6"/>
  </radialGradient>`;

function outline({ x, y, r }: Circle): string {
  const halfTurn = `A${r} ${r} 0 0 1`;
  return `M${x - r} ${y}${halfTurn} ${x + r} ${y}${halfTurn} ${x - r} ${y}Z`;
}

const DOTS = ORBIT_DOTS.map(outline).join('');

/** Centres the mark on the canvas, of whose width it takes the share `span`. */
function place(shapes: string, span: number): string {
  const scale = (span * 50) / BOUNDS.r;
  const centre = `translate(${-BOUNDS.x} ${-BOUNDS.y})`;
  return `<g transform="translate(50 50) scale(${scale}) ${centre}">${shapes}</g>`;
}

export function mark(span: number): string {
  return place(
    `<path d="${outline(GLOW)}" fill="url(#glow)"/>
     <path d="${DOTS}" fill="${colors.accent}"/>
     <path d="${COMET}" fill="url(#tail)"/>
     <path d="${outline(NUCLEUS)}" fill="url(#nucleus)"/>`,
    span,
  );
}

/** The mark in one colour, for the icons that Android tints itself. */
export function silhouette(span: number): string {
  const path = COMET + outline(NUCLEUS) + DOTS;
  return place(`<path d="${path}" fill="#FFF" fill-rule="evenodd"/>`, span);
}

export function sky({ inset = 0, corner = 0 } = {}): string {
  const side = 100 - 2 * inset;
  return `<rect x="${inset}" y="${inset}" width="${side}" height="${side}" rx="${corner}" fill="url(#sky)"/>`;
}

/** Stacks layers, the first at the back, on a canvas 100 units wide. */
export function picture(...layers: string[]): string {
  const body = `<defs>${PAINTS}</defs>${layers.join('')}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;
}
