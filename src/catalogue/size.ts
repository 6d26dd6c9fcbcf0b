import type { CourseOutline } from '../types/content';

export function catalogueSize(
  courses: CourseOutline[],
): Record<'courses' | 'areas' | 'problems' | 'questions', number> {
  const areas = courses.flatMap(course => course.areas);
  const problems = areas
    .flatMap(area => area.lessons)
    .flatMap(lesson => lesson.problems);
  return {
    courses: courses.length,
    areas: areas.length,
    problems: problems.length,
    questions: problems.reduce((sum, [, variants]) => sum + variants, 0),
  };
}
