import { createSelector } from '@reduxjs/toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { forecastReviews } from '../rules/forecast';
import { DAILY_GOALS, emptyDay } from '../rules/rewards';
import type { Day, DayLog, ExamSession } from '../types/records';
import type { RootState } from './store';

export const selectToday = (state: RootState): Day => state.status.today;

export const selectUnlocked = (state: RootState): boolean =>
  state.records.entitlement.unlocked;

export const selectGoal = (state: RootState): number =>
  state.records.profile?.dailyGoalXp ?? DAILY_GOALS[0];

export const selectTodayLog = createSelector(
  [selectToday, (state: RootState) => state.records.dayLog],
  (today, logs): DayLog => logs[today] ?? emptyDay(today),
);

/** Items whose question has left the catalogue are kept, but never counted. */
export const selectReviewItems = createSelector(
  [
    (state: RootState) => state.records.reviewItem,
    (_: RootState, catalogue: Catalogue) => catalogue,
  ],
  (items, catalogue) =>
    Object.values(items).filter(item => catalogue.has(item.questionId)),
);

export const selectForecast = createSelector(
  [(state: RootState) => state.records.reviewCalendar, selectToday],
  forecastReviews,
);

export const selectLearnedCount = createSelector(
  [(state: RootState) => state.records.miss],
  misses => Object.values(misses).filter(miss => miss.learnedOn).length,
);

export const selectRunningExam = (state: RootState): ExamSession | undefined =>
  state.records.runningExam ?? undefined;
