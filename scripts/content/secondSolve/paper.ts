import { dealOrder } from '../../../src/rules/shuffle';
import type { Answer } from '../../../src/types/answers';
import type { NumberKey, Question } from '../../../src/types/content';
import type { CompiledArea } from '../compile/types';
import { tileColumns } from '../compile/variant';
import { seedOf } from '../digest';
import { labelOf, unsolvedQuestions } from './marks';

const LETTERS = 'ABCDEF';

const dealt = (question: Question): number[] =>
  dealOrder(question, seedOf(question.id));

/** The questions that an area's solver is asked, shuffled. */
export function quizQuestions(area: CompiledArea): Question[] {
  return unsolvedQuestions(area).sort((a, b) => seedOf(a.id) - seedOf(b.id));
}

function wanted({ precision, unit }: NumberKey): string {
  const digits = Object.entries(precision ?? {}).map(
    ([how, n]) => `${how}: ${n}`,
  );
  return [digits[0] ?? 'exact', unit && `in ${unit}`]
    .filter(Boolean)
    .join(', ');
}

/** A question as a learner meets it, with nothing of its key. */
export function printQuestion(question: Question): string {
  const items = tileColumns(question).at(-1) ?? [];
  const task = question.type === 'number' ? wanted(question) : question.type;
  return [
    `## ${labelOf(question)} (${task})`,
    question.prompt.replace(/!\[(.*)\]\(figure:\w+\)/g, '[Figure: $1]'),
    ...(question.type === 'match'
      ? question.pairs.map((pair, at) => `${at + 1}. ${pair.left}`)
      : []),
    ...dealt(question).map((item, at) => `${LETTERS[at]}) ${items[item]}`),
  ].join('\n');
}

/** Reads a number, a letter, or the letters in order such as `CAB`. */
export function readAnswer(question: Question, written: string): Answer | null {
  if (question.type === 'number') {
    return { type: 'number', typed: written };
  }
  const order = dealt(question);
  const items = [...written.toUpperCase().replace(/[\s,]/g, '')].map(
    letter => order[LETTERS.indexOf(letter)],
  );
  if (items.some(item => item === undefined)) {
    return null;
  }
  if (question.type === 'choice') {
    return items.length === 1 ? { type: 'choice', option: items[0] } : null;
  }
  return question.type === 'order'
    ? { type: 'order', sequence: items }
    : { type: 'match', partners: items };
}

export function printKey(question: Question): string {
  if (question.type === 'number') {
    return question.answerText;
  }
  const order = dealt(question);
  const items =
    question.type === 'choice' ? [question.correctIndex] : [...order.keys()];
  return items.map(item => LETTERS[order.indexOf(item)]).join('');
}
