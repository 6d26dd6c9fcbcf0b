import type { Day, Miss, ReviewItem, Table } from '../types/records';
import { areaIdOf, problemIdOf, questionIdOf, rowOf } from './ids';
import { isDue, soonestFirst } from './review';

export const SESSION_SIZE = 20;
const NEW_PER_SESSION = 5;

function newestUnreviewed(
  due: ReviewItem[],
  misses: Table<Miss>,
): ReviewItem[] {
  return due
    .filter(item => item.reps === 0)
    .map(item => ({ item, miss: misses[problemIdOf(item.questionId)] }))
    .filter(({ miss }) => miss?.reviewed === false)
    .map(({ item, miss }) => ({ item, at: Date.parse(miss.missedAt) }))
    .sort((a, b) => b.at - a.at)
    .slice(0, NEW_PER_SESSION)
    .map(({ item }) => item);
}

/**
 * Keeps the order, except to part neighbours from one area. An area that holds
 * over half of what is left must go next, or its items would end up together.
 */
function interleave(questionIds: string[]): string[] {
  const left = questionIds.map(id => ({ id, area: areaIdOf(id) }));
  const queue: string[] = [];
  let lastArea = '';
  while (left.length > 0) {
    const counts = new Map<string, number>();
    left.forEach(({ area }) => counts.set(area, (counts.get(area) ?? 0) + 1));
    const others = left.filter(({ area }) => area !== lastArea);
    const crowding = others.find(
      ({ area }) => (counts.get(area) ?? 0) * 2 > left.length,
    );
    const next = crowding ?? others[0] ?? left[0];
    left.splice(left.indexOf(next), 1);
    queue.push(next.id);
    lastArea = next.area;
  }
  return queue;
}

/** The very question missed, then each other variant in turn. */
function variantToAsk(
  { questionId, reps }: ReviewItem,
  variants: number,
): string {
  const row = ((rowOf(questionId) - 1 + reps) % variants) + 1;
  return questionIdOf(problemIdOf(questionId), row);
}

/** The questions of the next review session, in the order they are asked. */
export function buildQueue(
  items: ReviewItem[],
  misses: Table<Miss>,
  today: Day,
  variantsOf: (problemId: string) => number,
): string[] {
  const due = soonestFirst(
    items.filter(item => isDue(item, today)),
    today,
  );
  const chosen = new Set([
    ...newestUnreviewed(due, misses),
    ...due.slice(0, SESSION_SIZE),
  ]);
  return interleave(
    [...chosen]
      .slice(0, SESSION_SIZE)
      .map(item =>
        variantToAsk(item, variantsOf(problemIdOf(item.questionId))),
      ),
  );
}
