import { t } from '../../i18n';
import { nextReminder } from '../../rules/profile';
import { reminderChecked } from '../statusSlice';
import type { Thunk } from '../store';
import { changeProfile } from './profile';

/**
 * Makes the phone's reminder agree with the profile. Android's daily repeat
 * drifts at a clock change, so this runs whenever the app comes to the front.
 */
export const syncReminder =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { reminders, clock }) => {
    try {
      const allowed = await reminders.isAllowed();
      const time = getState().records.profile?.reminderTime;
      if (time && allowed) {
        await reminders.schedule(nextReminder(time, clock.now()), {
          channel: t('reminder.channel'),
          title: t('reminder.notificationTitle'),
          body: t('reminder.notificationBody'),
        });
      } else {
        await reminders.cancel();
      }
      dispatch(reminderChecked(time && !allowed ? 'denied' : null));
    } catch {
      dispatch(reminderChecked('failed'));
    }
  };

export const setReminder =
  (reminderTime: string | null): Thunk<Promise<void>> =>
  async (dispatch, _, { reminders }) => {
    if (reminderTime) {
      await reminders.askPermission();
    }
    dispatch(changeProfile({ reminderTime }));
    await dispatch(syncReminder());
  };
