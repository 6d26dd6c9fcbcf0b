import type { Answer } from '../types/answers';
import type { Day, Miss, ReviewItem } from '../types/records';
import { isDue, type Outcome, scheduleReview } from './review';

const LAPSES_BEFORE_HELP = 3;

/** All that is kept about one problem. */
export interface Tracked {
  item: ReviewItem | null;
  miss: Miss | null;
}

export interface Answered extends Outcome {
  answer: Answer | null;
  at: string;
  day: Day;
}

/** A problem's item and history after an answer, or null if neither changes. */
export function trackAnswer(before: Tracked, given: Answered): Tracked | null {
  const { correct, answer, at, day } = given;
  const reviewing = given.context === 'review' && before.item !== null;
  if (correct && !(reviewing && before.item && isDue(before.item, day))) {
    return null;
  }
  const item = scheduleReview(before.item, given, day);
  const open = before.item && before.miss;
  return {
    item,
    miss: {
      missedAt: correct && open ? open.missedAt : at,
      answer: correct ? open?.answer ?? null : answer,
      lapses: (open?.lapses ?? 0) + (reviewing && !correct ? 1 : 0),
      reviewed: reviewing,
      learnedOn: item ? null : day,
    },
  };
}

export function needsReteaching(miss: Miss | undefined): boolean {
  return miss !== undefined && miss.lapses >= LAPSES_BEFORE_HELP;
}
