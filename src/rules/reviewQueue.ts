import type { Day, Miss, ReviewItem, Table } from '../types/records';
import { areaIdOf, problemIdOf, questionIdOf, rowOf } from './ids';
import { daysUntilDue } from './review';

export const SESSION_SIZE = 20;
const NEW_PER_SESSION = 5;

interface Entry {
  item: ReviewItem;
  miss?: Miss;
  days: number;
}

function choose(due: Entry[]): ReviewItem[] {
  const missedAt = (entry: Entry): number =>
    Date.parse(entry.miss?.missedAt ?? '');
  const fresh = due
    .filter(entry => entry.miss?.reviewed === false)
    .sort((a, b) => missedAt(b) - missedAt(a))
    .slice(0, NEW_PER_SESSION);
  const rest = due
    .filter(entry => !fresh.includes(entry))
    .sort((a, b) => a.days - b.days);
  return [...fresh, ...rest].slice(0, SESSION_SIZE).map(entry => entry.item);
}

/**
 * Keeps the order, except to part neighbours from one area. An area that holds
 * over half of what is left must go next, or its items would end up together.
 */
function interleave(questionIds: string[]): string[] {
  const left = [...questionIds];
  const queue: string[] = [];
  let lastArea = '';
  const differs = (id: string): boolean => areaIdOf(id) !== lastArea;
  const crowds = (id: string): boolean =>
    left.filter(other => areaIdOf(other) === areaIdOf(id)).length * 2 >
    left.length;
  while (left.length > 0) {
    const others = left.filter(differs);
    const next = others.find(crowds) ?? others[0] ?? left[0];
    queue.push(...left.splice(left.indexOf(next), 1));
    lastArea = areaIdOf(next);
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
  const due = items
    .map(item => ({ item, days: daysUntilDue(item, today) }))
    .filter(entry => entry.days <= 0)
    .map(({ item, days }) => ({
      item,
      days,
      miss: item.reps === 0 ? misses[problemIdOf(item.questionId)] : undefined,
    }));
  return interleave(
    choose(due).map(item =>
      variantToAsk(item, variantsOf(problemIdOf(item.questionId))),
    ),
  );
}
