import { t } from '../../i18n';
import { nameFault } from '../../rules/profile';
import type { Profile } from '../../types/records';
import { recordsCleared } from '../recordsSlice';
import type { Thunk } from '../store';
import { loadHistory } from './load';
import { award, settleDay } from './rewards';
import { save } from './save';

export const createProfile =
  (dailyGoalXp: number): Thunk =>
  (dispatch, _, { clock }) => {
    const profile = {
      name: t('profile.defaultName'),
      avatarId: 1,
      dailyGoalXp,
      reminderTime: null,
      createdAt: clock.now().toISOString(),
    };
    dispatch(save({ profile }));
  };

export const changeProfile =
  (change: Partial<Profile>): Thunk =>
  (dispatch, getState) => {
    const { profile } = getState().records;
    if (profile) {
      dispatch(save({ profile: { ...profile, ...change } }));
    }
  };

export const saveIdentity =
  (name: string, avatarId: number): Thunk =>
  dispatch => {
    if (!nameFault(name)) {
      dispatch(changeProfile({ name: name.trim(), avatarId }));
    }
  };

/** A lower goal that today's XP already meets pays its gems now. */
export const setDailyGoal =
  (dailyGoalXp: number): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(changeProfile({ dailyGoalXp }));
    if (await dispatch(loadHistory())) {
      dispatch(settleDay());
      dispatch(award({ xp: 0, gems: 0 }));
    }
  };

export const chooseCourse = (courseId: string): Thunk =>
  save({ activeCourse: { courseId } });

/** Clears everything but the unlock. Rejects if it could not begin. */
export const resetProgress =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { writer, reminders }) => {
    await dispatch(loadHistory());
    await writer.beginReset(() => {
      dispatch(recordsCleared());
      // The reset drops pending writes, and the unlock may be one of them.
      dispatch(save({ entitlement: getState().records.entitlement }));
    });
    await reminders.cancel();
  };
