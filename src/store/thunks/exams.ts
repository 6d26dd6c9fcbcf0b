import { isEntitled } from '../../rules/access';
import { gradeAnswer } from '../../rules/answers';
import { dayOf } from '../../rules/days';
import { elapsedMs, remainingMs, scoreByArea } from '../../rules/exams';
import type { Answered } from '../../rules/misses';
import { newSeed } from '../../rules/shuffle';
import type { Answer } from '../../types/answers';
import type { MockExamForm, Question } from '../../types/content';
import type { ExamSession } from '../../types/records';
import { selectRunningExam, selectUnlocked } from '../selectors';
import { reportDueChanged } from '../statusSlice';
import type { Thunk } from '../store';
import { recordAttempts } from './attempts';
import { loadHistory } from './load';
import { unlockAchievements } from './rewards';
import { newId, save } from './save';

const saveExam = (runningExam: ExamSession): Thunk => save({ runningExam });

/** Refused while another exam runs, or when any of its areas is locked. */
export const startExam =
  (form: MockExamForm): Thunk<boolean> =>
  (dispatch, getState, { catalogue, clock, random }) => {
    const course = catalogue.course(form.courseId);
    if (
      selectRunningExam(getState()) ||
      !course ||
      !isEntitled(course, form.questionIds, selectUnlocked(getState()))
    ) {
      return false;
    }
    dispatch(
      saveExam({
        id: newId(random),
        formId: form.id,
        questionIds: form.questionIds,
        timeLimitMin: form.timeLimitMin,
        seed: newSeed(random),
        startedAt: clock.now().toISOString(),
        elapsedMs: 0,
        answers: {},
        flagged: [],
        state: 'in_progress',
        areaScores: [],
      }),
    );
    return true;
  };

/** Saves the time spent, and with it a change if there is still time. */
const changeExam =
  (change: (exam: ExamSession, now: Date) => Partial<ExamSession>): Thunk =>
  (dispatch, getState, { clock }) => {
    const exam = selectRunningExam(getState());
    const now = clock.now();
    if (exam) {
      const changed = remainingMs(exam, now) > 0 ? change(exam, now) : {};
      dispatch(
        saveExam({ ...exam, ...changed, elapsedMs: elapsedMs(exam, now) }),
      );
    }
  };

export const answerExamQuestion = (questionId: string, answer: Answer): Thunk =>
  changeExam(({ answers }, now) => ({
    answers: {
      ...answers,
      [questionId]: { answer, at: now.toISOString(), day: dayOf(now) },
    },
  }));

export const toggleFlag = (questionId: string): Thunk =>
  changeExam(({ flagged }) => ({
    flagged: flagged.includes(questionId)
      ? flagged.filter(id => id !== questionId)
      : [...flagged, questionId],
  }));

/** In the order they were given. An unfinished answer is a blank. */
function answersGiven(exam: ExamSession, questions: Question[]): Answered[] {
  return questions
    .flatMap((question): Answered[] => {
      const given = exam.answers[question.id];
      const grade = gradeAnswer(question, given?.answer ?? null);
      const correct = grade === 'correct';
      return grade === 'unreadable'
        ? []
        : [{ ...given, questionId: question.id, correct, context: 'exam' }];
    })
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export const submitExam =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { catalogue }) => {
    const asked = selectRunningExam(getState());
    if (!asked || !(await dispatch(loadHistory()))) {
      return;
    }
    const questions = await catalogue.questions(asked.questionIds);
    const exam = selectRunningExam(getState());
    if (exam?.id !== asked.id) {
      return;
    }
    const questionIds = questions.map(question => question.id);
    const right = dispatch(
      recordAttempts(exam.id, answersGiven(exam, questions)),
    )
      .filter(result => result.correct)
      .map(result => result.questionId);
    const areaScores = scoreByArea(questionIds, right);
    dispatch(
      save({
        runningExam: null,
        examSession: {
          [exam.formId]: {
            ...exam,
            questionIds,
            areaScores,
            state: 'submitted',
          },
        },
      }),
    );
    dispatch(unlockAchievements({ exams: 1 }));
    dispatch(reportDueChanged(exam.formId));
  };

/** Saves the time spent, and submits the exam once it has run out. */
export const keepExamTime =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    dispatch(changeExam(() => ({})));
    const exam = selectRunningExam(getState());
    if (exam && remainingMs(exam, clock.now()) === 0) {
      await dispatch(submitExam());
    }
  };
