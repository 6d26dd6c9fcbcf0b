import { createHash } from 'node:crypto';
import { MATH_SCALE } from '../../src/components/typeset/page/formula';
import { STUDY_TEXT_SIZE } from '../../src/config/theme';
import type { Formula, GlyphTable } from '../../src/types/content';
import type { Mark } from './marks';
import { typesetSvg } from './mathjax';
import { mapOutline, scaleOutline } from './outline';
import { piecesOf, type Piece } from './pieces';

/** The room for text in a tile on the narrowest phone. */
const WIDEST_RUN_PX = 230;
const PX_PER_UNIT = (STUDY_TEXT_SIZE * MATH_SCALE) / 1000;

function length(units: number): number {
  return Math.round(units * MATH_SCALE) || 0;
}

function heightsOf(mark: Mark): number[] {
  if ('rule' in mark) {
    return [mark.rule[1], mark.rule[3]];
  }
  const heights: number[] = [];
  mapOutline(mark.path, point => {
    heights.push(mark.frame.y + point[1] * mark.frame.scaleY);
    return point;
  });
  return heights;
}

/** A glyph is named by its shape, so that courses built apart agree. */
function register(path: string, glyphs: GlyphTable): string {
  const outline = scaleOutline(path, MATH_SCALE);
  const id = createHash('sha256')
    .update(outline)
    .digest('base64url')
    .slice(0, 6);
  glyphs[id] = outline;
  return id;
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
      const id = register(mark.path, glyphs);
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
