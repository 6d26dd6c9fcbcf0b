import { shallowEqual } from 'react-redux';
import { dayOf } from '../../rules/days';
import { recount } from '../../rules/forecast';
import { recordsChanged } from '../recordsSlice';
import { selectReviewItems } from '../selectors';
import { damageFound, historyArrived, phaseReached } from '../statusSlice';
import { isRowKey, RECORDS_STORE, SINGLE_KEYS } from '../storage/format';
import { readRecords } from '../storage/reader';
import type { Thunk } from '../store';
import { save } from './save';

export const load =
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

/** Reads what Home shows, which does not grow with the years. */
export const loadForHome =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { catalogue, clock }) => {
    await dispatch(load([...SINGLE_KEYS, `dayLog:${dayOf(clock.now())}`]));
    const course = catalogue.course(
      getState().records.activeCourse?.courseId ?? '',
    );
    const lessons = course?.areas.flatMap(area => area.lessons) ?? [];
    await dispatch(load(lessons.map(lesson => `lessonProgress:${lesson.id}`)));
  };

const readTables =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { catalogue, openStorage }) => {
    try {
      const keys = await openStorage(RECORDS_STORE).getAllKeys();
      await dispatch(load(keys.filter(isRowKey)));
    } catch {
      dispatch(phaseReached('unreadable'));
      return false;
    }
    // An update may have withdrawn questions that the calendar still counts.
    const reviewCalendar = recount(
      {},
      [],
      selectReviewItems(getState(), catalogue),
    );
    if (!shallowEqual(reviewCalendar, getState().records.reviewCalendar)) {
      dispatch(save({ reviewCalendar }));
    }
    dispatch(historyArrived());
    return true;
  };

/**
 * Loads every table, once. Whatever changes a table waits for this first, and
 * goes on only if it resolves to true.
 */
export const loadHistory =
  (): Thunk<Promise<boolean>> => async (dispatch, getState, context) =>
    getState().status.hasHistory ||
    (context.history ??= dispatch(readTables()));
