import { dayOf } from '../../rules/days';
import type { Receipt, Unsubscribe } from '../../services/types';
import { recordsChanged } from '../recordsSlice';
import { damageFound, phaseReached } from '../statusSlice';
import { nameOf, RECORDS_STORE } from '../storage/format';
import { readRecords, recordKeys } from '../storage/reader';
import type { Thunk } from '../store';
import { keepExamTime } from './exams';
import { syncReminder } from './reminder';
import { settleDay } from './rewards';
import { save } from './save';
import { dropWithdrawnQuestions } from './sessions';

const load =
  (keys: string[]): Thunk<Promise<void>> =>
  async (dispatch, _, { openStorage, writer, clock }) => {
    const storage = openStorage(RECORDS_STORE);
    const { records, damaged } = await readRecords(
      storage,
      writer,
      keys,
      clock.now(),
    );
    dispatch(recordsChanged(records));
    dispatch(damageFound(damaged));
  };

/** Loads what Home shows, and resolves to the keys that are left. */
const loadForHome =
  (keys: string[]): Thunk<Promise<string[]>> =>
  async (dispatch, getState, { clock }) => {
    const today = `dayLog:${dayOf(clock.now())}`;
    const first = keys.filter(
      key =>
        key === today ||
        [key, 'reviewItem', 'examSession'].includes(nameOf(key)),
    );
    await dispatch(load(first));
    const path = `lessonProgress:${getState().records.activeCourse?.courseId}.`;
    const second = keys.filter(key => key.startsWith(path));
    await dispatch(load(second));
    const loaded = new Set([...first, ...second]);
    return keys.filter(key => !loaded.has(key));
  };

/** Resolves once the unlock is on disk, so that the store can then be told. */
const keepUnlock =
  ({ orderId }: Receipt): Thunk<Promise<void>> =>
  (dispatch, getState, { writer, clock }) => {
    if (!getState().records.entitlement.unlocked) {
      const unlockedAt = clock.now().toISOString();
      dispatch(save({ entitlement: { unlocked: true, orderId, unlockedAt } }));
    }
    return writer.saved();
  };

export const launch =
  (): Thunk<Promise<void>> => async (dispatch, getState, context) => {
    dispatch(phaseReached('loading'));
    try {
      const keys = await recordKeys(
        context.openStorage(RECORDS_STORE),
        context.writer,
      );
      if (!keys) {
        dispatch(phaseReached('newerFormat'));
        return;
      }
      const history = dispatch(load(await dispatch(loadForHome(keys))));
      context.historyLoaded = history.then(
        () => true,
        () => false,
      );
      dispatch(settleDay());
      dispatch(dropWithdrawnQuestions());
      if (getState().records.session) {
        await history;
      }
      await dispatch(keepExamTime());
      dispatch(phaseReached('ready'));
      await history;
    } catch {
      dispatch(phaseReached('unreadable'));
    }
  };

/** Keeps a launched app in step with the clock and the store. */
export const followDevice =
  (): Thunk<Unsubscribe> =>
  (dispatch, _, { clock, purchase }) => {
    purchase.onUnlock(receipt => dispatch(keepUnlock(receipt)));
    dispatch(syncReminder());
    return clock.subscribe(cause => {
      dispatch(settleDay());
      dispatch(keepExamTime());
      if (cause === 'foreground') {
        dispatch(syncReminder());
      }
    });
  };
