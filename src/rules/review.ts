import type { Attempt, Day, ReviewItem } from '../types/records';
import { daysBetween, plusDays } from './days';

// Ease is worked in whole tenths, so that 25 × 2.3 rounds to 58.
const START_EASE = 25;
const MOST_EASE = 30;
const LEAST_EASE = 13;
const EASE_GAIN = 1;
const EASE_LOSS = 2;

const RETIRING_REPS = 4;
const RETIRING_INTERVAL = 21;

/** Travel can move the date by up to two days. */
const CLOCK_SLACK_DAYS = 2;

export type Outcome = Pick<Attempt, 'questionId' | 'correct' | 'context'>;

const tenthsOf = (item: ReviewItem): number => Math.round(item.ease * 10);

function restart(questionId: string, tenths: number, today: Day): ReviewItem {
  return {
    questionId,
    intervalDays: 1,
    ease: tenths / 10,
    dueDate: plusDays(today, 1),
    reps: 0,
  };
}

function grow(item: ReviewItem, today: Day): ReviewItem | null {
  const intervalDays = Math.floor(
    (item.intervalDays * tenthsOf(item) + 5) / 10,
  );
  const reps = item.reps + 1;
  if (reps >= RETIRING_REPS && intervalDays >= RETIRING_INTERVAL) {
    return null;
  }
  return {
    questionId: item.questionId,
    intervalDays,
    ease: Math.min(MOST_EASE, tenthsOf(item) + EASE_GAIN) / 10,
    dueDate: plusDays(today, intervalDays),
    reps,
  };
}

/** A problem's next review item, or null when it has none or it retires. */
export function scheduleReview(
  item: ReviewItem | null,
  { questionId, correct, context }: Outcome,
  today: Day,
): ReviewItem | null {
  if (!item || context !== 'review') {
    return correct ? item : restart(questionId, START_EASE, today);
  }
  return correct
    ? grow(item, today)
    : restart(
        questionId,
        Math.max(LEAST_EASE, tenthsOf(item) - EASE_LOSS),
        today,
      );
}

/** Zero or less when due. A date written under a wrong clock is due now. */
export function daysUntilDue(
  item: Pick<ReviewItem, 'dueDate' | 'intervalDays'>,
  today: Day,
): number {
  const days = daysBetween(today, item.dueDate);
  return days > item.intervalDays + CLOCK_SLACK_DAYS ? 0 : days;
}

export function isDue(item: ReviewItem, today: Day): boolean {
  return daysUntilDue(item, today) <= 0;
}

/** Items fall on few dates, so it is the dates that get sorted. */
export function soonestFirst(items: ReviewItem[], today: Day): ReviewItem[] {
  const byDays = new Map<number, ReviewItem[]>();
  for (const item of items) {
    const days = daysUntilDue(item, today);
    const group = byDays.get(days) ?? [];
    byDays.set(days, group);
    group.push(item);
  }
  return [...byDays].sort(([a], [b]) => a - b).flatMap(([, group]) => group);
}

/** How many right reviews in a row would retire the item. */
export function reviewsToRetire(item: ReviewItem): number {
  const next = grow(item, item.dueDate);
  return next ? 1 + reviewsToRetire(next) : 1;
}
