import type {
  Course,
  CourseContent,
  CourseOutline,
  GlyphTable,
} from '../../../src/types/content';
import type { Released } from '../released';
import { problemsIn, questionsOf } from './contents';
import { assembleForms } from './examForms';
import type { CompiledCourse } from './types';

/** What a course adds to the files that all courses share. */
export interface CourseSummary {
  outline: CourseOutline;
  titles: Record<string, string>;
  glyphs: GlyphTable;
}

function courseOf({ id, source }: CompiledCourse): Course {
  return {
    id,
    title: source.title,
    field: source.field,
    isFree: source.free,
    hasMockExams: source.exam !== undefined,
    order: source.order,
  };
}

export function contentOf(course: CompiledCourse): CourseContent {
  const courseId = course.id;
  return {
    course: courseOf(course),
    areas: course.areas.map(({ id, entry }) => ({
      id,
      courseId,
      title: entry.title,
    })),
    lessons: course.areas
      .flatMap(area => area.lessons.map(lesson => ({ area, lesson })))
      .map(({ area, lesson }, at) => ({
        id: lesson.id,
        courseId,
        areaId: area.id,
        order: at + 1,
        title: lesson.title,
        teachingCards: lesson.cards.map(it => it.card),
        questionIds: questionsOf(lesson.problems).map(it => it.id),
      })),
    questions: questionsOf(problemsIn(course.areas)),
    examForms: assembleForms(course),
  };
}

export function idsOf(course: CompiledCourse): Released {
  const { lessons, questions, examForms } = contentOf(course);
  return {
    ids: [...lessons, ...questions].map(it => it.id),
    forms: Object.fromEntries(examForms.map(it => [it.id, it.questionIds])),
  };
}

export function summaryOf(course: CompiledCourse): CourseSummary {
  const problems = problemsIn(course.areas);
  return {
    outline: {
      ...courseOf(course),
      areas: course.areas.map(area => ({
        id: area.id,
        title: area.entry.title,
        lessons: area.lessons.map(lesson => ({
          id: lesson.id,
          title: lesson.title,
          problems: lesson.problems.map(it => [
            it.source.id,
            it.variants.length,
          ]),
        })),
      })),
    },
    titles: Object.fromEntries(problems.map(it => [it.id, it.source.title])),
    glyphs: Object.assign(
      {},
      ...problems.flatMap(it => it.variants).map(it => it.glyphs),
    ),
  };
}
