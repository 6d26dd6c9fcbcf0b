import type { Day, DayLog, Wallet } from '../types/records';

export const DAILY_GOALS = [10, 20, 30, 50] as const;
export const FREEZE_PRICE = 200;
export const MOST_FREEZES = 2;

/** A review counts the day once it has the least XP that a lesson pays. */
export const STREAK_XP = 30;

const GOAL_GEMS = 10;

export interface Reward {
  xp: number;
  gems: number;
}

export const LESSON_BONUS: Reward = { xp: 20, gems: 5 };

export function answerReward(correct: boolean): Reward {
  return { xp: correct ? 10 : 2, gems: 0 };
}

export function emptyDay(date: Day): DayLog {
  return { date, xp: 0, counted: false, goalPaid: false };
}

/** Pays a reward, and the goal's gems the first time that a date meets it. */
export function payReward(
  wallet: Wallet,
  day: DayLog,
  reward: Reward,
  goalXp: number,
): { wallet: Wallet; day: DayLog } {
  const xp = day.xp + reward.xp;
  const meetsGoal = !day.goalPaid && xp >= goalXp;
  return {
    day: { ...day, xp, goalPaid: day.goalPaid || meetsGoal },
    wallet: {
      ...wallet,
      xpTotal: wallet.xpTotal + reward.xp,
      gems: wallet.gems + reward.gems + (meetsGoal ? GOAL_GEMS : 0),
    },
  };
}

export type FreezeRefusal = 'holdsMost' | 'tooFewGems';

export function withFreezeBought(wallet: Wallet): Wallet | FreezeRefusal {
  if (wallet.streakFreezes >= MOST_FREEZES) {
    return 'holdsMost';
  }
  if (wallet.gems < FREEZE_PRICE) {
    return 'tooFewGems';
  }
  return {
    ...wallet,
    gems: wallet.gems - FREEZE_PRICE,
    streakFreezes: wallet.streakFreezes + 1,
  };
}
