import { cardsIn, problemsIn } from '../compile/contents';
import { compileCourse } from '../compile/course';
import type { Compilation } from '../compile/types';
import type { Target } from '../paths';
import { checkSecondSolve } from '../secondSolve/marks';
import { checkCoverage } from './coverage';
import { checkFairness, checkOptionLengths } from './fairness';
import {
  checkCardLines,
  checkSolutionLines,
  type LineTally,
} from './falseLines';
import { checkFiller } from './filler';
import { checkCardText, checkProblemText } from './readability';
import { checkAllRecorded, checkNothingLost } from './releasedIds';
import { checkSecondRoute } from './secondRoute';

export interface CheckReport extends Compilation {
  lines: LineTally;
}

interface CheckOptions {
  java?: boolean;
  /** Hold a draft to the standard of a published course. */
  releasing?: boolean;
}

export async function checkCourse(
  target: Target,
  { java = false, releasing = false }: CheckOptions = {},
): Promise<CheckReport> {
  const { course, faults } = await compileCourse(target);
  const lines = { checked: 0, skipped: 0, exempted: 0 };
  if (!course) {
    return { faults, lines };
  }
  const isWhole = !target.area && faults.length === 0;
  for (const card of cardsIn(course.areas)) {
    faults.push(...checkCardText(card), ...checkCardLines(card, lines));
  }
  for (const problem of problemsIn(course.areas)) {
    faults.push(
      ...(await checkSecondRoute(problem, java)),
      ...(await checkSolutionLines(problem, lines)),
      ...(await checkProblemText(problem)),
      ...(await checkFairness(problem)),
    );
  }
  faults.push(
    ...checkOptionLengths(course),
    ...checkCoverage(course),
    ...checkFiller(course),
  );
  if (isWhole) {
    const published = !course.source.draft;
    faults.push(
      ...checkNothingLost(course),
      ...(published || releasing ? checkSecondSolve(course) : []),
      ...(published && !releasing ? checkAllRecorded(course) : []),
    );
  }
  return { course, faults, lines };
}
