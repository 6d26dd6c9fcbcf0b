import { readNumber } from '../../rules/numberInput';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function quantity(plain: string, unit = ''): string {
  const number = plain
    .replace(/\^(.*)/, (_, power: string) =>
      [...power].map(it => SUPERSCRIPTS[Number(it)] ?? '⁻').join(''),
    )
    .replace(/-/g, '−');
  if (unit === '$') {
    return number.replace(/^−?/, sign => `${sign}$`);
  }
  return /^[%°]?$/.test(unit) ? number + unit : `${number} ${unit}`;
}

export function rightAnswer(question: Question): Answer {
  switch (question.type) {
    case 'choice':
      return { type: 'choice', option: question.correctIndex };
    case 'order':
      return { type: 'order', sequence: [...question.steps.keys()] };
    case 'match':
      return { type: 'match', partners: [...question.pairs.keys()] };
    case 'number':
      return { type: 'number', typed: question.answerText };
  }
}

/** An answer as lines of tile texts. A matched pair makes a line of two. */
export function answerLines(
  question: Question,
  answer: Answer | null,
): string[][] {
  if (question.type === 'choice' && answer?.type === 'choice') {
    return [[question.options[answer.option]]];
  }
  if (question.type === 'order' && answer?.type === 'order') {
    return answer.sequence.map(step => [question.steps[step]]);
  }
  if (question.type === 'match' && answer?.type === 'match') {
    return answer.partners.flatMap((partner, at) =>
      partner === null
        ? []
        : [[question.pairs[at].left, question.pairs[partner].right]],
    );
  }
  if (question.type === 'number' && answer?.type === 'number') {
    const reading = readNumber(answer.typed, question.unit);
    return 'plain' in reading ? [[quantity(reading.plain, question.unit)]] : [];
  }
  return [];
}
