import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../types/records';

export type Phase = 'loading' | 'ready' | 'unreadable' | 'newerFormat';

interface Status {
  phase: Phase;
  hasHistory: boolean;
  today: Day;
  saveFailed: boolean;
  damagedRecords: number;
  reminderFault: 'denied' | 'failed' | null;
  /** The form of an exam that was submitted, until its report is shown. */
  reportDue: string | null;
  /** Unlocked achievements that wait for their toast. */
  announcements: string[];
}

const initialState: Status = {
  phase: 'loading',
  hasHistory: false,
  today: '',
  saveFailed: false,
  damagedRecords: 0,
  reminderFault: null,
  reportDue: null,
  announcements: [],
};

const slice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    phaseReached(state, { payload }: PayloadAction<Phase>) {
      state.phase = payload;
    },
    historyArrived(state) {
      state.hasHistory = true;
    },
    dayReached(state, { payload }: PayloadAction<Day>) {
      state.today = payload;
    },
    writeEnded(state, { payload: saved }: PayloadAction<boolean>) {
      state.saveFailed = !saved;
    },
    damageFound(state, { payload }: PayloadAction<number>) {
      state.damagedRecords += payload;
    },
    damageSeen(state) {
      state.damagedRecords = 0;
    },
    reminderChecked(
      state,
      { payload }: PayloadAction<Status['reminderFault']>,
    ) {
      state.reminderFault = payload;
    },
    reportDueChanged(state, { payload }: PayloadAction<string | null>) {
      state.reportDue = payload;
    },
    achievementUnlocked(state, { payload }: PayloadAction<string>) {
      state.announcements.push(payload);
    },
    announcementShown(state) {
      state.announcements.shift();
    },
  },
});

export const statusReducer = slice.reducer;

export const {
  phaseReached,
  historyArrived,
  dayReached,
  writeEnded,
  damageFound,
  damageSeen,
  reminderChecked,
  reportDueChanged,
  achievementUnlocked,
  announcementShown,
} = slice.actions;
