import type { LineTally } from './checks/falseLines';
import { problemsIn, questionsOf, typeOf } from './compile/contents';
import type { CompiledCourse, CompiledProblem } from './compile/types';
import { QUESTION_TYPES } from './schema';
import { readMarks } from './secondSolve/marks';

/** Counts that add up across courses. */
export type Counts = Record<string, number>;

export function countCourse(course: CompiledCourse, lines: LineTally): Counts {
  const problems = problemsIn(course.areas);
  const count = (test: (problem: CompiledProblem) => unknown): number =>
    problems.filter(test).length;
  const marks = course.areas.map(readMarks);
  return {
    areas: course.areas.length,
    problems: problems.length,
    questions: questionsOf(problems).length,
    ...Object.fromEntries(
      QUESTION_TYPES.map(type => [type, count(it => typeOf(it) === type)]),
    ),
    steps: problems.flatMap(it => it.source.steps).length,
    figures: count(it => it.source.figures.length),
    verified: count(it => it.source.verify ?? it.source.run),
    unverified: count(it => it.source.unverified),
    ...lines,
    agreed: marks.flatMap(it => it.agreed).length,
    disagreed: marks.flatMap(it => it.disagreed).length,
    flagged: marks.flatMap(it => it.flagged).length,
  };
}

/** A table with a row for each course and one for them all. */
export function statsTable(byCourse: [string, Counts][]): string {
  const columns = [...new Set(byCourse.flatMap(([, row]) => Object.keys(row)))];
  const total = Object.fromEntries(
    columns.map(it => [
      it,
      byCourse.reduce((n, [, row]) => n + (row[it] ?? 0), 0),
    ]),
  );
  const cell = (counts: Counts, column: string): string =>
    column === 'steps'
      ? (counts.problems ? counts.steps / counts.problems : 0).toFixed(1)
      : String(counts[column] ?? 0);
  const rows = [
    ['course', ...columns],
    ...[...byCourse, [`all ${byCourse.length}`, total] as const].map(
      ([name, counts]) => [name, ...columns.map(it => cell(counts, it))],
    ),
  ];
  const widths = rows[0].map((_, at) =>
    Math.max(...rows.map(row => row[at].length)),
  );
  return rows
    .map(row =>
      row
        .map((text, at) =>
          at ? text.padStart(widths[at]) : text.padEnd(widths[at]),
        )
        .join(' '),
    )
    .join('\n');
}
