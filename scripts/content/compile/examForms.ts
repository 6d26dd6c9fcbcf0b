import { questionIdOf } from '../../../src/rules/ids';
import type { MockExamForm } from '../../../src/types/content';
import { seedOf } from '../digest';
import { readReleased } from '../released';
import type { CourseSource } from '../schema';
import { typeOf } from './contents';
import type { CompiledArea, CompiledCourse, CompiledProblem } from './types';

const FULL_FORMS = 2;
const AREA_FORM_QUESTIONS = 10;

type Exam = NonNullable<CourseSource['exam']>;

interface Candidate {
  problem: CompiledProblem;
  /** Lessons run easiest first, so 0 is a lesson's hardest problem. */
  fromEnd: number;
}

const isChoice = (it: Candidate): boolean => typeOf(it.problem) === 'choice';

/** How many problems of the exam's types an area must hold. */
export function examProblemsNeeded(exam: Exam, area: CompiledArea): number {
  return Math.max(
    FULL_FORMS * area.entry.examQuestions,
    exam.areaForms ? AREA_FORM_QUESTIONS : 0,
  );
}

/** An area's hardest problems in the exam's mix of types, choices first. */
function hardest(area: CompiledArea, exam: Exam, count: number): Candidate[] {
  const ranked = area.lessons
    .flatMap(({ problems }) =>
      problems.toReversed().map((problem, fromEnd) => ({ problem, fromEnd })),
    )
    .filter(({ problem }) => exam.types.includes(typeOf(problem)))
    .sort((a, b) => a.fromEnd - b.fromEnd);
  if (exam.choicePercent === undefined) {
    return ranked.slice(0, count);
  }
  const choices = ranked.filter(isChoice);
  const others = ranked.filter(it => !choices.includes(it));
  const wanted = Math.round((count * exam.choicePercent) / 100);
  const taken = choices.slice(0, Math.max(wanted, count - others.length));
  return [...taken, ...others].slice(0, count);
}

/** Choices are dealt in turn across areas, so every form has the same mix. */
function dealtTo(form: number, areas: CompiledArea[], exam: Exam): Candidate[] {
  const hand: Candidate[] = [];
  let turn = 0;
  for (const area of areas) {
    const pool = hardest(area, exam, FULL_FORMS * area.entry.examQuestions);
    hand.push(...pool.filter((_, at) => (at + turn) % FULL_FORMS === form));
    turn += pool.filter(isChoice).length;
  }
  return hand;
}

/** Easier first, areas mixed. Row 1 is what a lesson's first play shows. */
function questionIds(candidates: Candidate[], row: number): string[] {
  return candidates
    .toSorted(
      (a, b) =>
        b.fromEnd - a.fromEnd || seedOf(a.problem.id) - seedOf(b.problem.id),
    )
    .map(({ problem }) =>
      questionIdOf(problem.id, Math.min(row, problem.source.variants.length)),
    );
}

/** A form that has been released stays as it is. */
export function assembleForms(course: CompiledCourse): MockExamForm[] {
  const { exam } = course.source;
  if (!exam) {
    return [];
  }
  const length = course.areas.reduce((n, it) => n + it.entry.examQuestions, 0);
  const full = Array.from({ length: FULL_FORMS }, (_, form) => ({
    id: `${course.id}.exam-${form + 1}`,
    courseId: course.id,
    timeLimitMin: exam.minutes,
    questionIds: questionIds(dealtTo(form, course.areas, exam), 2),
  }));
  const byArea = (exam.areaForms ? course.areas : []).map(area => ({
    id: `${area.id}.exam`,
    courseId: course.id,
    areaId: area.id,
    timeLimitMin: Math.round((exam.minutes * AREA_FORM_QUESTIONS) / length),
    questionIds: questionIds(hardest(area, exam, AREA_FORM_QUESTIONS), 3),
  }));
  const released = readReleased(course.dir).forms;
  return [...full, ...byArea].map(form => ({
    ...form,
    questionIds: released[form.id] ?? form.questionIds,
  }));
}
