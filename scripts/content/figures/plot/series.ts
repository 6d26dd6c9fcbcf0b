import { label, labelWidth, SIDES } from '../labels';
import { readColor } from '../sketch/ink';
import type { Statement } from '../sketch/statement';
import { FIGURE_WIDTH, seriesColors } from '../svg';
import type { Point, Shape } from '../svg';

interface Series {
  name?: string;
  index: number;
  color: string;
  isNew: boolean;
}

type Swatch = (center: Point) => Shape[];

const COLORS = Object.values(seriesColors);
const LEGEND = {
  size: 13,
  rowHeight: 19,
  swatchWidth: 24,
  spacing: 16,
  width: FIGURE_WIDTH - 20,
};

/** Statements with the same label, or with none, are one series and look alike. */
export class SeriesList {
  private readonly names: (string | undefined)[] = [];
  private readonly swatches = new Map<string, Swatch>();

  read(statement: Statement): Series {
    const name = statement.label();
    const isNew = !this.names.includes(name);
    if (isNew) {
      this.names.push(name);
    }
    const index = this.names.indexOf(name);
    const color = readColor(statement) ?? COLORS[index % COLORS.length];
    return { name, index, color, isNew };
  }

  addToLegend(name: string | undefined, swatch: Swatch): void {
    if (name) {
      const earlier = this.swatches.get(name);
      this.swatches.set(name, at => [...(earlier?.(at) ?? []), ...swatch(at)]);
    }
  }

  /** Rows of entries, running right and down from a corner. */
  drawLegend(corner: Point): Shape[] {
    let used = 0;
    let y = corner.y + LEGEND.rowHeight * 0.8;
    return [...this.swatches].flatMap(([name, swatch]) => {
      const width = LEGEND.swatchWidth + labelWidth(name, LEGEND.size);
      if (used > 0 && used + width > LEGEND.width) {
        used = 0;
        y += LEGEND.rowHeight;
      }
      const x = corner.x + used;
      used += width + LEGEND.spacing;
      return [
        ...swatch({ x: x + LEGEND.swatchWidth / 2, y }),
        label(
          name,
          { x: x + LEGEND.swatchWidth, y },
          { side: SIDES.right, gap: 3, size: LEGEND.size },
        ),
      ];
    });
  }
}
