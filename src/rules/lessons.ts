import type { CourseOutline, LessonOutline } from '../types/content';
import type { LessonProgress, Table } from '../types/records';
import { areaIdOf, questionIdOf } from './ids';

const TWO_STAR_ACCURACY = 0.7;

/** Each problem once. A replay moves on to the next variants. */
export function lessonQueue(lesson: LessonOutline, plays: number): string[] {
  return lesson.problems.map(([name, variants]) =>
    questionIdOf(`${areaIdOf(lesson.id)}.${name}`, (plays % variants) + 1),
  );
}

export function accuracyOf(results: { correct: boolean }[]): number {
  return results.filter(result => result.correct).length / results.length;
}

export function withLessonFinished(
  before: LessonProgress | undefined,
  lessonId: string,
  accuracy: number,
): LessonProgress {
  return {
    lessonId,
    completed: true,
    bestAccuracy: Math.max(before?.bestAccuracy ?? 0, accuracy),
    plays: (before?.plays ?? 0) + 1,
  };
}

export function starsFor(accuracy: number): number {
  if (accuracy === 1) {
    return 3;
  }
  return accuracy >= TWO_STAR_ACCURACY ? 2 : 1;
}

/** Finished lessons over all lessons, from 0 to 1. */
export function courseProgress(
  course: CourseOutline,
  progress: Table<LessonProgress>,
): number {
  const lessons = course.areas.flatMap(area => area.lessons);
  return (
    lessons.filter(it => progress[it.id]?.completed).length / lessons.length
  );
}
