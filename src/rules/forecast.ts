import type { Day, ReviewItem } from '../types/records';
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

export function forecastReviews(items: ReviewItem[], today: Day): Forecast {
  const byDay = new Array<number>(FORECAST_DAYS).fill(0);
  let nextInDays: number | null = null;
  for (const item of items) {
    const days = Math.max(0, daysUntilDue(item, today));
    if (days < FORECAST_DAYS) {
      byDay[days]++;
    }
    if (days > 0 && days < (nextInDays ?? Infinity)) {
      nextInDays = days;
    }
  }
  return { due: byDay[0], waiting: items.length - byDay[0], nextInDays, byDay };
}
