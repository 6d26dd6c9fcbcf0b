import { lessonStates } from '../../rules/access';
import { gradeAnswer } from '../../rules/answers';
import {
  accuracyOf,
  lessonQueue,
  withLessonFinished,
} from '../../rules/lessons';
import { buildQueue } from '../../rules/reviewQueue';
import { answerReward, LESSON_BONUS, STREAK_XP } from '../../rules/rewards';
import { newSeed } from '../../rules/shuffle';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';
import type { SessionResult } from '../../types/records';
import {
  selectReviewItems,
  selectToday,
  selectTodayLog,
  selectUnlocked,
} from '../selectors';
import type { Thunk } from '../store';
import { recordAttempts } from './attempts';
import { loadHistory } from './load';
import { award, countToday, settleDay, unlockAchievements } from './rewards';
import { newId, save } from './save';

const openSession =
  (lessonId: string | null, queue: string[]): Thunk<boolean> =>
  (dispatch, _, { random }) => {
    if (queue.length === 0) {
      return false;
    }
    const session = {
      id: newId(random),
      lessonId,
      seed: newSeed(random),
      queue,
      results: [],
      xp: 0,
      gems: 0,
      streakGained: 0,
      achievementIds: [],
    };
    dispatch(save({ session }));
    return true;
  };

/** Resolves to whether the lesson is open to the learner. */
export const startLesson =
  (lessonId: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { catalogue }) => {
    const course = catalogue.course(lessonId);
    const area = catalogue.area(lessonId);
    if (!course || !area || !(await dispatch(loadHistory()))) {
      return false;
    }
    const { lessonProgress } = getState().records;
    const at = area.lessons.findIndex(lesson => lesson.id === lessonId);
    const state = lessonStates(
      course,
      area,
      lessonProgress,
      selectUnlocked(getState()),
    )[at];
    if (state !== 'available' && state !== 'done') {
      return false;
    }
    const plays = lessonProgress[lessonId]?.plays ?? 0;
    return dispatch(
      openSession(lessonId, lessonQueue(area.lessons[at], plays)),
    );
  };

/** Resolves to whether anything is due. */
export const startReview =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { catalogue }) => {
    if (!(await dispatch(loadHistory()))) {
      return false;
    }
    dispatch(settleDay());
    const state = getState();
    const queue = buildQueue(
      selectReviewItems(state, catalogue),
      state.records.miss,
      selectToday(state),
      catalogue.variants,
    );
    return dispatch(openSession(null, queue));
  };

const finishLesson =
  (lessonId: string, results: SessionResult[]): Thunk =>
  (dispatch, getState) => {
    const before = getState().records.lessonProgress[lessonId];
    const progress = withLessonFinished(before, lessonId, accuracyOf(results));
    dispatch(save({ lessonProgress: { [lessonId]: progress } }));
    dispatch(award(LESSON_BONUS));
    dispatch(countToday());
    const finished = Object.values(getState().records.lessonProgress);
    dispatch(
      unlockAchievements({
        lessons: finished.length,
        perfectLessons: finished.filter(it => it.bestAccuracy === 1).length,
      }),
    );
  };

const finishReview = (): Thunk => (dispatch, getState) => {
  if (selectTodayLog(getState()).xp >= STREAK_XP) {
    dispatch(countToday());
  }
  dispatch(unlockAchievements({ reviews: 1 }));
};

/**
 * Scores the session's next question; null is "I don't know". The last answer
 * also finishes the session, in the same write. A repeat does nothing.
 */
export const answerQuestion =
  (question: Question, answer: Answer | null): Thunk =>
  (dispatch, getState, { clock }) => {
    const { session } = getState().records;
    const grade = answer ? gradeAnswer(question, answer) : 'wrong';
    if (session?.queue[0] !== question.id || grade === 'unreadable') {
      return;
    }
    dispatch(settleDay());
    const before = getState().records;
    const { lessonId } = session;
    const [result] = dispatch(
      recordAttempts(session.id, [
        {
          questionId: question.id,
          correct: grade === 'correct',
          context: lessonId ? 'lesson' : 'review',
          answer,
          at: clock.now().toISOString(),
          day: selectToday(getState()),
        },
      ]),
    );
    dispatch(award(answerReward(result.correct)));
    if (result.next === 'learned') {
      dispatch(unlockAchievements({ learned: 1 }));
    }

    const queue = session.queue.slice(1);
    const results = [...session.results, result];
    if (queue.length === 0) {
      dispatch(lessonId ? finishLesson(lessonId, results) : finishReview());
    }

    const after = getState().records;
    const unlocked = Object.keys(after.achievementUnlock).filter(
      id => !before.achievementUnlock[id],
    );
    dispatch(
      save({
        session: {
          ...session,
          queue,
          results,
          xp: session.xp + after.wallet.xpTotal - before.wallet.xpTotal,
          gems: session.gems + after.wallet.gems - before.wallet.gems,
          streakGained: after.streak.current - before.streak.current,
          achievementIds: [...session.achievementIds, ...unlocked],
        },
      }),
    );
  };

/** Answers already given keep what they earned. */
export const closeSession = (): Thunk => dispatch =>
  dispatch(save({ session: null }));

/** An update may have withdrawn questions that the open session still holds. */
export const dropWithdrawnQuestions =
  (): Thunk =>
  (dispatch, getState, { catalogue }) => {
    const { session } = getState().records;
    const queue = session?.queue.filter(catalogue.has) ?? [];
    if (session && queue.length < session.queue.length) {
      dispatch(
        save({ session: queue.length > 0 ? { ...session, queue } : null }),
      );
    }
  };
