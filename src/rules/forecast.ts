import type { Day, ReviewCalendar, ReviewItem } from '../types/records';
import { daysUntilDue } from './review';

const FORECAST_DAYS = 14;

export interface Forecast {
  due: number;
  waiting: number;
  /** Days until the first waiting item is due. */
  nextInDays: number | null;
  /** How many fall due on each day from today, which includes the overdue. */
  byDay: number[];
}

const slotOf = (item: ReviewItem): string =>
  `${item.dueDate} ${item.intervalDays}`;

export function recount(
  calendar: ReviewCalendar,
  removed: ReviewItem[],
  added: ReviewItem[],
): ReviewCalendar {
  const next = { ...calendar };
  for (const slot of added.map(slotOf)) {
    next[slot] = (next[slot] ?? 0) + 1;
  }
  for (const slot of removed.map(slotOf)) {
    if (next[slot] > 1) {
      next[slot]--;
    } else {
      delete next[slot];
    }
  }
  return next;
}

export function forecastReviews(
  calendar: ReviewCalendar,
  today: Day,
): Forecast {
  const byDay = new Array<number>(FORECAST_DAYS).fill(0);
  let nextInDays: number | null = null;
  let waiting = 0;
  for (const [slot, count] of Object.entries(calendar)) {
    const [dueDate, interval] = slot.split(' ');
    const days = Math.max(
      0,
      daysUntilDue({ dueDate, intervalDays: Number(interval) }, today),
    );
    if (days < FORECAST_DAYS) {
      byDay[days] += count;
    }
    if (days > 0) {
      waiting += count;
      nextInDays = Math.min(days, nextInDays ?? days);
    }
  }
  return { due: byDay[0], waiting, nextInDays, byDay };
}
