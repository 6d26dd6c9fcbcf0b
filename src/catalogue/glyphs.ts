import glyphs from '../../assets/content/glyphs.json';
import type { GlyphTable } from '../types/content';

export function glyphPath(id: string): string {
  return (glyphs as GlyphTable)[id];
}
