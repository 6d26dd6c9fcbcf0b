import { areaIdOf, courseIdOf, problemIdOf, rowOf } from '../rules/ids';
import type {
  AreaContent,
  AreaOutline,
  ContentIndex,
  CourseOutline,
  MockExamForm,
  Question,
} from '../types/content';

export interface ContentSource {
  index: ContentIndex;
  loadArea(areaId: string): Promise<AreaContent>;
  loadExamForms(courseId: string): Promise<MockExamForm[]>;
  /** Every problem's title, by problem id. */
  loadTitles(): Promise<Record<string, string>>;
}

/** `course`, `area` and `content` take their own id or that of anything inside. */
export interface Catalogue extends ContentIndex {
  course(id: string): CourseOutline | undefined;
  area(id: string): AreaOutline | undefined;
  /** Zero for a problem that has left the catalogue. */
  variants(problemId: string): number;
  has(questionId: string): boolean;
  content(id: string): Promise<AreaContent>;
  examForms(courseId: string): Promise<MockExamForm[]>;
  /** Leaves out any that the catalogue no longer has. */
  questions(ids: string[]): Promise<Question[]>;
  titles(): Promise<Record<string, string>>;
}

export function createCatalogue(source: ContentSource): Catalogue {
  const courses = new Map(source.index.courses.map(it => [it.id, it]));
  const areas = new Map(
    source.index.courses.flatMap(it => it.areas).map(it => [it.id, it]),
  );
  const knownQuestions = new Set<string>();

  const course: Catalogue['course'] = id => courses.get(courseIdOf(id));
  const area: Catalogue['area'] = id => areas.get(areaIdOf(id));
  const content: Catalogue['content'] = id => source.loadArea(areaIdOf(id));

  function variants(problemId: string): number {
    const name = problemId.slice(areaIdOf(problemId).length + 1);
    for (const { problems } of area(problemId)?.lessons ?? []) {
      const problem = problems.find(it => it[0] === name);
      if (problem) {
        return problem[1];
      }
    }
    return 0;
  }

  function has(id: string): boolean {
    if (!knownQuestions.has(id) && rowOf(id) <= variants(problemIdOf(id))) {
      knownQuestions.add(id);
    }
    return knownQuestions.has(id);
  }

  async function questions(ids: string[]): Promise<Question[]> {
    const found = await Promise.all(
      ids
        .filter(has)
        .map(async id =>
          (await content(id)).questions.filter(it => it.id === id),
        ),
    );
    return found.flat();
  }

  return {
    ...source.index,
    course,
    area,
    variants,
    has,
    content,
    questions,
    examForms: source.loadExamForms,
    titles: source.loadTitles,
  };
}
