import { solutionSteps } from '../../../src/rules/solutionSteps';
import type { Question } from '../../../src/types/content';
import { inspectText } from '../../typeset/lint';
import type { CompiledCard, CompiledProblem } from '../compile/types';
import { tileColumns } from '../compile/variant';
import { type Fault, faultsAt } from '../faults';
import { type Causes, checkVariants } from './perVariant';

const BLEMISHES: [RegExp, string][] = [
  [
    /(?<![\w.,^\\/]|[_}]\{|\d\\,|\{,\})1[xyz](?![A-Za-z\d])/,
    'a coefficient of 1',
  ],
  [/(?<![\^_]|[\^_]\{\d?|-)[+−-] ?[−-][\d.]+/, 'two signs in a row'],
  [/\bNaN\b(?!₃)|\[object |@\{/, 'a value that was not filled in'],
  [/\d\.\d*[1-9](0{9}|9{9})\d/, 'floating-point noise'],
];
const BY_POSITION =
  /\b(?:[Oo]ption|[Cc]hoice|[Aa]nswer) \(?[A-E]\b|\b(?:first|second|third|fourth|fifth|last) (?:option|answer choice)\b|\b(?:[Aa]ll|[Nn]one|[Bb]oth) of the above\b/;
const MARKUP = /[\\`]|@\{|\$.*\$/;

function textCauses(text: string): Causes {
  const { formulas, prose, faults } = inspectText(text);
  const parts = [prose, ...formulas.map(formula => formula.tex)];
  return [
    ...faults,
    ...BLEMISHES.flatMap(([pattern, name]) =>
      parts.map(part => {
        const found = pattern.exec(part);
        const from = Math.max(0, (found?.index ?? 0) - 12);
        return found !== null && `${name}: "${part.slice(from, from + 36)}"`;
      }),
    ),
  ];
}

export function explanationsOf(question: Question): string[] {
  switch (question.type) {
    case 'choice':
      return question.whyWrong.filter(Boolean);
    case 'number':
      return question.slips.map(slip => slip.why);
    default:
      return question.reasons;
  }
}

export function checkProblemText(problem: CompiledProblem): Promise<Fault[]> {
  return checkVariants(problem, ({ question }) => {
    const texts = [
      question.prompt,
      question.solution,
      question.takeaway,
      ...tileColumns(question).flat(),
      ...explanationsOf(question),
    ];
    const position = BY_POSITION.exec(texts.join('\n'));
    return [
      ...texts.flatMap(textCauses),
      MARKUP.test(question.title) && 'the title must be plain text',
      question.type === 'number' &&
        /[\\^{]/.test(question.unit ?? '') &&
        'the unit must be plain text, such as m/s² or $',
      question.type === 'choice' &&
        question.shuffle &&
        position !== null &&
        `"${position[0]}" points at an option that is shuffled`,
      solutionSteps(question.solution).length !== problem.source.steps.length &&
        'a line inside a step starts with "### "',
    ];
  });
}

export function checkCardText({ place, card }: CompiledCard): Fault[] {
  return faultsAt(place, [card.title, card.text].flatMap(textCauses));
}
