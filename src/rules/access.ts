import type { AreaOutline, CourseOutline } from '../types/content';
import type { LessonProgress, Table } from '../types/records';
import { areaIdOf } from './ids';

/**
 * The one lock: a free course is open, and so is a paid course's first unit.
 * `ids` are the areas, lessons or questions that the learner wants to enter.
 */
export function isEntitled(
  course: CourseOutline,
  ids: string[],
  unlocked: boolean,
): boolean {
  return (
    unlocked ||
    course.isFree ||
    ids.every(id => areaIdOf(id) === course.areas[0].id)
  );
}

/** `waiting` is behind an unfinished lesson, and `paid` behind the unlock. */
export type LessonState = 'done' | 'available' | 'waiting' | 'paid';

export function lessonStates(
  course: CourseOutline,
  area: AreaOutline,
  progress: Table<LessonProgress>,
  unlocked: boolean,
): LessonState[] {
  const done = area.lessons.map(
    lesson => progress[lesson.id]?.completed === true,
  );
  return done.map((isDone, at) => {
    if (!isEntitled(course, [area.id], unlocked)) {
      return 'paid';
    }
    if (isDone) {
      return 'done';
    }
    return at === done.indexOf(false) ? 'available' : 'waiting';
  });
}
