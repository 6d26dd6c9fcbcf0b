import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Changes, Records, Table } from '../types/records';
import { isTable } from './storage/format';

const NEW_LEARNER: Records = {
  profile: null,
  wallet: { xpTotal: 0, gems: 0, streakFreezes: 0 },
  streak: { current: 0, longest: 0, lastActiveDate: null },
  entitlement: { unlocked: false, orderId: null, unlockedAt: null },
  activeCourse: null,
  session: null,
  runningExam: null,
  reviewCalendar: {},
  dayLog: {},
  lessonProgress: {},
  areaMastery: {},
  reviewItem: {},
  miss: {},
  examSession: {},
  achievementUnlock: {},
};

export const recordsChanged = createAction<Changes>('records/changed');
export const recordsCleared = createAction('records/cleared');

function withRows(table: Table<unknown>, rows: object): Table<unknown> {
  const entries = Object.entries(rows);
  const next = entries.length > 0 ? { ...table } : table;
  for (const [id, row] of entries) {
    if (row === null) {
      delete next[id];
    } else {
      next[id] = row;
    }
  }
  return next;
}

/** A plain reducer: Immer would walk thousands of rows on every answer. */
export function recordsReducer(
  state = NEW_LEARNER,
  action: UnknownAction,
): Records {
  if (recordsChanged.match(action)) {
    const changed = Object.entries(action.payload).map(([name, value]) => [
      name,
      isTable(name) ? withRows(state[name], value ?? {}) : value,
    ]);
    return { ...state, ...Object.fromEntries(changed) };
  }
  return recordsCleared.match(action)
    ? { ...NEW_LEARNER, entitlement: state.entitlement }
    : state;
}
