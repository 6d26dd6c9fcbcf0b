import { createHash } from 'node:crypto';
import { MATH_SCALE } from '../../src/components/typeset/page/formula';
import { STUDY_TEXT_SIZE } from '../../src/config/theme';
import type { Formula, GlyphTable } from '../../src/types/content';
import type { Mark } from './marks';
import { typesetSvg } from './mathjax';
import { mapOutline, scaleOutline } from './outline';
import { piecesOf, type Piece } from './pieces';

interface Glyph {
  id: string;
  outline: string;
  reach: [bottom: number, top: number];
}

/** The room for text in a tile on the narrowest phone. */
const WIDEST_RUN_PX = 230;
const PX_PER_UNIT = (STUDY_TEXT_SIZE * MATH_SCALE) / 1000;

const measured = new Map<string, Glyph>();

function length(units: number): number {
  return Math.round(units * MATH_SCALE) || 0;
}

/** A glyph is named by its shape, so that courses built apart agree. */
function measure(path: string): Glyph {
  const outline = scaleOutline(path, MATH_SCALE);
  const hash = createHash('sha256').update(outline).digest('base64url');
  const heights: number[] = [];
  mapOutline(path, point => {
    heights.push(point[1]);
    return point;
  });
  return {
    id: hash.slice(0, 6),
    outline,
    reach: [Math.min(...heights), Math.max(...heights)],
  };
}

function glyphOf(path: string): Glyph {
  const glyph = measured.get(path) ?? measure(path);
  measured.set(path, glyph);
  return glyph;
}

function heightsOf(mark: Mark): number[] {
  if ('rule' in mark) {
    return [mark.rule[1], mark.rule[3]];
  }
  const { y, scaleY } = mark.frame;
  return glyphOf(mark.path).reach.map(height => y + height * scaleY);
}

function flatten({ left, right, marks }: Piece, glyphs: GlyphTable): Formula {
  const heights = marks.flatMap(heightsOf);
  const formula: Formula = {
    width: length(right - left),
    ascent: length(Math.max(0, ...heights)),
    descent: length(-Math.min(0, ...heights)),
    glyphs: [],
  };
  for (const mark of marks) {
    if ('rule' in mark) {
      const [from, bottom, to, top] = mark.rule;
      formula.rules ??= [];
      formula.rules.push([
        length(from - left),
        length(-top),
        length(to - from),
        length(top - bottom),
      ]);
    } else {
      const { id, outline } = glyphOf(mark.path);
      glyphs[id] = outline;
      const [x, y] = [length(mark.frame.x - left), length(-mark.frame.y)];
      const size = Math.round(mark.frame.scaleX * 1000);
      formula.glyphs.push(size === 1000 ? [id, x, y] : [id, x, y, size]);
    }
  }
  return formula;
}

/** Sets TeX as runs that a line may wrap between, adding their shapes to `glyphs`. */
export function flattenTex(tex: string, glyphs: GlyphTable): Formula[] {
  return piecesOf(typesetSvg(tex), WIDEST_RUN_PX / PX_PER_UNIT).map(piece => {
    const width = Math.round((piece.right - piece.left) * PX_PER_UNIT);
    if (width > WIDEST_RUN_PX) {
      throw new Error(
        `a part that cannot wrap is ${width} px wide, and a tile has ${WIDEST_RUN_PX} px; shorten it or move words outside $…$`,
      );
    }
    return flatten(piece, glyphs);
  });
}
