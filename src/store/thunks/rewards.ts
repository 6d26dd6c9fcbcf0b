import { ACHIEVEMENTS } from '../../config/achievements';
import { goalsReached, type Measures } from '../../rules/achievements';
import { dayOf } from '../../rules/days';
import {
  type FreezeRefusal,
  payReward,
  type Reward,
  withFreezeBought,
} from '../../rules/rewards';
import { countDay, settleStreak } from '../../rules/streak';
import { selectGoal, selectTodayLog } from '../selectors';
import { achievementUnlocked, dayReached } from '../statusSlice';
import type { Thunk } from '../store';
import { save } from './save';

/** Moves to today's date and settles any days missed. */
export const settleDay =
  (): Thunk =>
  (dispatch, getState, { clock }) => {
    const today = dayOf(clock.now());
    const { streak, wallet } = getState().records;
    const settled = settleStreak(streak, wallet.streakFreezes, today);
    dispatch(dayReached(today));
    if (settled.streak !== streak) {
      dispatch(
        save({
          streak: settled.streak,
          wallet: { ...wallet, streakFreezes: settled.freezes },
        }),
      );
    }
  };

export const award =
  (reward: Reward): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const { wallet, day } = payReward(
      state.records.wallet,
      selectTodayLog(state),
      reward,
      selectGoal(state),
    );
    dispatch(save({ wallet, dayLog: { [day.date]: day } }));
    dispatch(unlockAchievements({ xp: wallet.xpTotal }));
  };

export const countToday = (): Thunk => (dispatch, getState) => {
  const day = selectTodayLog(getState());
  const streak = countDay(getState().records.streak, day.date, day.counted);
  dispatch(save({ streak, dayLog: { [day.date]: { ...day, counted: true } } }));
  dispatch(unlockAchievements({ streak: streak.current }));
};

export const unlockAchievements =
  (measures: Measures): Thunk =>
  (dispatch, getState, { clock }) => {
    for (const achievementId of goalsReached(ACHIEVEMENTS, measures)) {
      if (!getState().records.achievementUnlock[achievementId]) {
        const unlock = { achievementId, at: clock.now().toISOString() };
        dispatch(save({ achievementUnlock: { [achievementId]: unlock } }));
        dispatch(achievementUnlocked(achievementId));
      }
    }
  };

export const buyFreeze =
  (): Thunk<FreezeRefusal | 'bought'> => (dispatch, getState) => {
    dispatch(settleDay());
    const wallet = withFreezeBought(getState().records.wallet);
    if (typeof wallet === 'string') {
      return wallet;
    }
    dispatch(save({ wallet }));
    return 'bought';
  };
