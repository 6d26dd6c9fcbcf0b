import type { CourseOutline } from '../types/content';
import type { LessonProgress, Table } from '../types/records';
import { type LessonState, lessonStates } from './access';
import { starsFor } from './lessons';

interface PathLesson {
  id: string;
  title: string;
  state: LessonState;
  stars: number;
  current: boolean;
}

export interface PathUnit {
  id: string;
  title: string;
  lessons: PathLesson[];
}

/** The current lesson is the next open one after the furthest that is finished. */
export function coursePath(
  course: CourseOutline,
  progress: Table<LessonProgress>,
  unlocked: boolean,
): PathUnit[] {
  const units = course.areas.map(area => {
    const states = lessonStates(course, area, progress, unlocked);
    const lessons = area.lessons.map(({ id, title }, at) => ({
      id,
      title,
      state: states[at],
      stars: progress[id] ? starsFor(progress[id].bestAccuracy) : 0,
      current: false,
    }));
    return { id: area.id, title: area.title, lessons };
  });
  const all = units.flatMap(unit => unit.lessons);
  const furthest = all.map(lesson => lesson.state).lastIndexOf('done');
  const current = [...all.slice(furthest + 1), ...all].find(
    it => it.state === 'available',
  );
  if (current) {
    current.current = true;
  }
  return units;
}
