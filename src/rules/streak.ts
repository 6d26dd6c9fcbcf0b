import type { Day, Streak } from '../types/records';
import { daysBetween, plusDays } from './days';

/** Further back than this, the last active date came from a wrong clock. */
const WRONG_CLOCK_DAYS = 7;

/** Spends a freeze on each missed day if there are enough, or ends the streak. */
export function settleStreak(
  streak: Streak,
  freezes: number,
  today: Day,
): { streak: Streak; freezes: number } {
  const missed = daysBetween(streak.lastActiveDate || today, today) - 1;
  if (missed <= 0 || streak.current === 0) {
    return { streak, freezes };
  }
  return missed > freezes
    ? { streak: { ...streak, current: 0 }, freezes }
    : {
        streak: { ...streak, lastActiveDate: plusDays(today, -1) },
        freezes: freezes - missed,
      };
}

/** Counts today on a settled streak. No date adds to it twice. */
export function countDay(streak: Streak, today: Day, counted: boolean): Streak {
  const { lastActiveDate: last } = streak;
  const ahead = last ? daysBetween(last, today) : 1;
  if (ahead > 0) {
    const current = streak.current + (counted ? 0 : 1);
    const longest = Math.max(streak.longest, current);
    return { current, longest, lastActiveDate: today };
  }
  return ahead < -WRONG_CLOCK_DAYS && !counted
    ? { ...streak, lastActiveDate: today }
    : streak;
}
