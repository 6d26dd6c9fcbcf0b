import { gradeNumber, withinTolerance } from '../../../src/rules/answers';
import { exactly, readNumber } from '../../../src/rules/numberInput';
import type { ChoiceKey, NumberKey } from '../../../src/types/content';
import { problemsIn, questionsOf } from '../compile/contents';
import type { CompiledCourse, CompiledProblem } from '../compile/types';
import { tileColumns } from '../compile/variant';
import { sameValue } from '../expressions';
import { type Fault, faultsAt, repeated } from '../faults';
import { type Causes, checkVariants } from './perVariant';

const SIZES = {
  choice: { least: 4, most: 5, noun: 'options' },
  order: { least: 3, most: 6, noun: 'steps to order' },
  match: { least: 3, most: 4, noun: 'pairs' },
};
const MOST_LONGEST_RIGHT = 0.4;

/** One form for tiles that say the same: `$\frac{1}{2}$`, `0.5` and `0.50`. */
function meaningOf(tile: string): string {
  const text = tile.replace(/\$/g, '').trim();
  const [, number, rest] =
    /^([-−\d.,/]*)(.*)$/s.exec(
      text.replace(/^(-?)\\[dt]?frac\{(\d+)\}\{(\d+)\}/, '$1$2/$3'),
    ) ?? [];
  const reading = readNumber(number);
  const isBitString = /^0\d/.test(number);
  return 'value' in reading && !isBitString
    ? reading.value.toFraction() + rest
    : text;
}

function equalValues(values: unknown[], noun: string): Causes {
  return values.map(
    (value, at) =>
      values.slice(0, at).some(other => sameValue(value, other)) &&
      `two ${noun} have the same value, ${value}`,
  );
}

function numberCauses(key: NumberKey): Causes {
  const slips = key.slips.map(slip => slip.value);
  return [
    gradeNumber(key.answerText, key) !== 'correct' &&
      `the key cannot be typed: ${key.answerText} is not marked right`,
    key.answer !== 0 &&
      key.tolerance > Math.abs(key.answer) / 4 &&
      `the tolerance ${key.tolerance} is too wide for the key ${key.answer}; ask for more digits`,
    ...slips.map(
      slip =>
        withinTolerance(exactly(slip), key) &&
        `the slip ${slip} is inside the tolerance of ${key.answer} ± ${key.tolerance}`,
    ),
    ...equalValues(slips, 'slips'),
  ];
}

export function checkFairness(problem: CompiledProblem): Promise<Fault[]> {
  return checkVariants(problem, ({ question, values }) => {
    if (question.type === 'number') {
      return numberCauses(question);
    }
    const columns = tileColumns(question);
    const { least, most, noun } = SIZES[question.type];
    const count = columns[0].length;
    const { right, options = [] } = problem.source.choice ?? {};
    const computed = [right, ...options].some(option => option?.value);
    return [
      (count < least || count > most) &&
        `has ${count} ${noun}; it needs ${least} to ${most}`,
      ...columns
        .flatMap(column => repeated(column.map(meaningOf)))
        .map(text => `two ${noun} say the same: ${text}`),
      ...(computed ? equalValues(values, noun) : []),
    ];
  });
}

function rightIsLongest({ options, correctIndex }: ChoiceKey): boolean {
  const lengths = options.map(option => option.length);
  const others = lengths.toSpliced(correctIndex, 1);
  return lengths[correctIndex] > Math.max(...others);
}

export function checkOptionLengths(course: CompiledCourse): Fault[] {
  const choices = problemsIn(course.areas).filter(it => it.source.choice);
  const telling = choices.filter(problem => {
    const longest = questionsOf([problem]).filter(
      question => question.type === 'choice' && rightIsLongest(question),
    );
    return longest.length * 2 > problem.variants.length;
  });
  const names = telling.map(problem => problem.source.id).join(', ');
  return faultsAt(course.place, [
    telling.length > choices.length * MOST_LONGEST_RIGHT &&
      `the right option is the longest in ${telling.length} of ${choices.length} choice problems, over 40%: ${names}`,
  ]);
}
