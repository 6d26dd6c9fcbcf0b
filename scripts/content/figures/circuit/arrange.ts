import type { Bounds, Point } from '../svg';
import { isInside } from './geometry';
import type { Placement } from './types';

const INK_CLEARANCE = 2;
/** Labels side by side need more than a word space between them. */
const LABEL_CLEARANCE = 6;
const PASSES = 3;

interface Choice {
  placement: Placement;
  collides: boolean;
}

function areClose(a: Bounds, b: Bounds): boolean {
  return (
    a.left < b.right + LABEL_CLEARANCE &&
    b.left < a.right + LABEL_CLEARANCE &&
    a.top < b.bottom &&
    b.top < a.bottom
  );
}

function clash(a: Placement, b: Placement): boolean {
  return a.some(p => b.some(q => areClose(p.bounds, q.bounds)));
}

/** Chooses for each label its best placement that is clear of the ink and of the other labels. */
export function arrange(labels: Placement[][], ink: Point[]): Choice[] {
  const open = labels.map(placements =>
    placements.filter(
      placement =>
        !placement.some(({ bounds }) =>
          ink.some(point => isInside(point, bounds, INK_CLEARANCE)),
        ),
    ),
  );
  const chosen = labels.map(
    (placements, index) => open[index][0] ?? placements[0],
  );
  const rivalsOf = (
    index: number,
    placement: Placement,
    among = chosen,
  ): number[] =>
    among.flatMap((other, rival) =>
      rival !== index && clash(placement, other) ? [rival] : [],
    );

  /** Takes a placement if every label in its way has somewhere free to go. */
  const claim = (index: number, placement: Placement): boolean => {
    const trial = chosen.with(index, placement);
    for (const rival of rivalsOf(index, placement)) {
      const refuge = open[rival].find(
        other => rivalsOf(rival, other, trial).length === 0,
      );
      if (!refuge) {
        return false;
      }
      trial[rival] = refuge;
    }
    chosen.splice(0, chosen.length, ...trial);
    return true;
  };

  for (let pass = 0; pass < PASSES; pass++) {
    open.forEach((placements, index) => {
      if (rivalsOf(index, chosen[index]).length > 0) {
        placements.some(placement => claim(index, placement));
      }
    });
  }
  return chosen.map((placement, index) => ({
    placement,
    collides: open[index].length === 0 || rivalsOf(index, placement).length > 0,
  }));
}
