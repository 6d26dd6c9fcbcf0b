import type { Receipt, Unsubscribe } from '../../services/types';
import { historyArrived, phaseReached } from '../statusSlice';
import { RECORDS_STORE } from '../storage/format';
import { storageState } from '../storage/reader';
import type { Thunk } from '../store';
import { keepExamTime } from './exams';
import { load, loadForHome, loadHistory } from './load';
import { syncReminder } from './reminder';
import { settleDay } from './rewards';
import { save } from './save';
import { dropWithdrawnQuestions } from './sessions';

/** Long enough for Home to be drawn first. */
const HISTORY_DELAY_MS = 300;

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
    context.history = undefined;
    try {
      const state = await storageState(context.openStorage(RECORDS_STORE));
      if (state === 'newerFormat') {
        dispatch(phaseReached(state));
        return;
      }
      if (state === 'resetting') {
        context.writer.finishReset();
        await dispatch(load(['entitlement']));
        dispatch(historyArrived());
      } else {
        await dispatch(loadForHome());
      }
      dispatch(settleDay());
      dispatch(dropWithdrawnQuestions());
      if (getState().records.session) {
        await dispatch(loadHistory());
      }
      await dispatch(keepExamTime());
      if (getState().status.phase === 'loading') {
        dispatch(phaseReached('ready'));
      }
    } catch {
      dispatch(phaseReached('unreadable'));
    }
  };

/** Loads a launched app's history, and keeps it in step with the clock and the store. */
export const followDevice =
  (): Thunk<Unsubscribe> =>
  (dispatch, _, { clock, purchase }) => {
    purchase.onUnlock(receipt => dispatch(keepUnlock(receipt)));
    dispatch(syncReminder());
    const timer = setTimeout(() => dispatch(loadHistory()), HISTORY_DELAY_MS);
    const unsubscribe = clock.subscribe(cause => {
      dispatch(settleDay());
      dispatch(keepExamTime());
      if (cause === 'foreground') {
        dispatch(syncReminder());
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
