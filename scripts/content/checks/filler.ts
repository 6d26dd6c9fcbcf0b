import type { Question } from '../../../src/types/content';
import { problemsIn } from '../compile/contents';
import type { CompiledCourse, CompiledProblem } from '../compile/types';
import { tileColumns } from '../compile/variant';
import type { Fault } from '../faults';
import { explanationsOf } from './readability';

const MOST_USES_OF_AN_EXPLANATION = 3;

const masked = (text: string): string =>
  text
    .replace(/\(figure:\w+\)/g, '')
    .replace(/[-−]?\d[\d.,]*/g, '#')
    .replace(/\s+/g, ' ')
    .toLowerCase();

function groupBy(
  problems: CompiledProblem[],
  textsOf: (question: Question) => string[],
): [string, CompiledProblem[]][] {
  const groups = new Map<string, CompiledProblem[]>();
  for (const problem of problems) {
    const texts = problem.variants.flatMap(it => textsOf(it.question));
    for (const text of new Set(texts)) {
      groups.set(text, [...(groups.get(text) ?? []), problem]);
    }
  }
  return [...groups];
}

export function checkFiller(course: CompiledCourse): Fault[] {
  const problems = problemsIn(course.areas);
  const twins = groupBy(problems, question => [
    [
      masked(question.prompt),
      ...tileColumns(question).flat().map(masked).sort(),
    ].join('|'),
  ]).filter(([, group]) => group.length > 1);
  const stock = groupBy(problems, question => [
    question.takeaway,
    ...explanationsOf(question),
  ]).filter(([, group]) => group.length > MOST_USES_OF_AN_EXPLANATION);
  return [
    ...twins.flatMap(([, [first, ...copies]]) =>
      copies.map(({ place }) => ({
        ...place,
        cause: `is the same as ${first.id} once numbers are masked`,
      })),
    ),
    ...stock.map(([text, group]) => ({
      ...group[0].place,
      cause: `${group.length} problems share the explanation "${text}"`,
    })),
  ];
}
