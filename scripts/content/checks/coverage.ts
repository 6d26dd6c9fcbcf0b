import { inspectText } from '../../typeset/lint';
import { cardsIn, problemsIn, typeOf } from '../compile/contents';
import { examProblemsNeeded } from '../compile/examForms';
import type {
  CompiledArea,
  CompiledCourse,
  CompiledLesson,
  CompiledProblem,
} from '../compile/types';
import { type Fault, faultsAt, repeated } from '../faults';
import type { CourseSource } from '../schema';
import { isComputed } from './secondRoute';

const ORDINARY = { lessonProblems: 5, problems: 15, questions: 24 };
const EXAM_PREP = { lessonProblems: 6, problems: 18, questions: 32 };
const LEAST_MEAN_STEPS = 3;

function outside(
  count: number,
  noun: string,
  least: number,
  most = Infinity,
): string | false {
  const wanted = most === Infinity ? `${least} or more` : `${least} to ${most}`;
  return (
    (count < least || count > most) &&
    `has ${count} ${noun}; it needs ${wanted}`
  );
}

/** A formula counts as one word. */
function wordsIn(text: string): number {
  const { prose, formulas } = inspectText(text.replace(/^!\[.*$/gm, ''));
  return (
    prose.split(/\s+/).filter(it => /\w/.test(it)).length + formulas.length
  );
}

function checkLesson(
  lesson: CompiledLesson,
  area: CompiledArea,
  leastProblems: number,
): Fault[] {
  return [
    ...faultsAt(lesson.place, [
      outside(lesson.problems.length, 'problems', leastProblems, 8),
      outside(lesson.cards.length, 'cards', 2, 4),
    ]),
    ...lesson.cards.flatMap(({ place, card }) =>
      faultsAt(place, [outside(wordsIn(card.text), 'words', 40, 120)]),
    ),
    ...lesson.problems.flatMap(problem => {
      const { variants, skill } = problem.source;
      const shown = problem.variants.map(({ question, values }) =>
        JSON.stringify([question.prompt, question.solution, values]),
      );
      return faultsAt(problem.place, [
        outside(variants.length, 'variants', isComputed(problem) ? 3 : 1, 4),
        repeated(shown).length > 0 && 'two variants are the same question',
        !area.skills[skill - 1] && `the area has no skill ${skill}`,
      ]);
    }),
  ];
}

function checkArea(area: CompiledArea, course: CourseSource): Fault[] {
  const least = course.examPrep ? EXAM_PREP : ORDINARY;
  const problems = problemsIn([area]);
  const total = problems.length;
  const count = (test: (problem: CompiledProblem) => boolean): number =>
    problems.filter(test).length;
  const kinds = (kind: string): number => count(it => it.source.kind === kind);
  const questions = problems.flatMap(it => it.source.variants).length;
  const drawnCards = cardsIn([area]).filter(it => it.source.figures.length > 0);
  const { exam } = course;
  return [
    ...faultsAt(area.place, [
      outside(area.skills.length, 'skills', 6),
      outside(area.lessons.length, 'lessons', 3),
      outside(total, 'problems', least.problems),
      outside(questions, 'questions', least.questions),
      outside(new Set(problems.map(typeOf)).size, 'question types', 3),
      outside(kinds('chain'), 'chain problems', Math.ceil(total / 3)),
      outside(kinds('recall'), 'recall problems', 0, Math.floor(total / 5)),
      ...area.skills.map((_, at) =>
        outside(
          count(it => it.source.skill === at + 1),
          `problems for skill ${at + 1}`,
          2,
        ),
      ),
      area.entry.figures &&
        outside(
          count(it => it.source.figures.length > 0),
          'problems with a figure',
          3,
        ),
      area.entry.figures &&
        outside(drawnCards.length, 'cards with a figure', 1),
      exam !== undefined &&
        outside(
          count(it => exam.types.includes(typeOf(it))),
          `problems of the exam's types (${exam.types.join(', ')})`,
          examProblemsNeeded(exam, area),
        ),
      ...[problems, area.lessons]
        .flatMap(list => repeated(list.map(it => it.id)))
        .map(id => `the id ${id} is used twice`),
    ]),
    ...area.lessons.flatMap(it => checkLesson(it, area, least.lessonProblems)),
  ];
}

function meanSteps(problems: CompiledProblem[]): number {
  return problems.flatMap(it => it.source.steps).length / problems.length;
}

export function checkCoverage(course: CompiledCourse): Fault[] {
  const steps = meanSteps(problemsIn(course.areas));
  return [
    ...course.areas.flatMap(area => checkArea(area, course.source)),
    ...faultsAt(course.place, [
      steps < LEAST_MEAN_STEPS &&
        `solutions average ${steps.toFixed(
          2,
        )} steps; they need ${LEAST_MEAN_STEPS}`,
    ]),
  ];
}
