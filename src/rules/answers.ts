import type Fraction from 'fraction.js';
import type { Answer, Grade } from '../types/answers';
import type { AnswerKey, NumberKey } from '../types/content';
import { exactly, readNumber } from './numberInput';

type Target = Pick<NumberKey, 'answer' | 'tolerance' | 'unit'>;

export function withinTolerance(value: Fraction, target: Target): boolean {
  return value.sub(exactly(target.answer)).abs().lte(exactly(target.tolerance));
}

function verdict(correct: boolean): Grade {
  return correct ? 'correct' : 'wrong';
}

export function gradeNumber(typed: string, target: Target): Grade {
  const reading = readNumber(typed, target.unit);
  return 'cause' in reading
    ? 'unreadable'
    : verdict(withinTolerance(reading.value, target));
}

function gradePlaces(places: (number | null)[], count: number): Grade {
  return places.length !== count || places.includes(null)
    ? 'unreadable'
    : verdict(places.every((item, place) => item === place));
}

/** An empty, unfinished or unreadable answer is `unreadable`: Check stays off. */
export function gradeAnswer(key: AnswerKey, answer: Answer | null): Grade {
  if (key.type === 'choice' && answer?.type === 'choice') {
    return verdict(answer.option === key.correctIndex);
  }
  if (key.type === 'order' && answer?.type === 'order') {
    return gradePlaces(answer.sequence, key.steps.length);
  }
  if (key.type === 'match' && answer?.type === 'match') {
    return gradePlaces(answer.partners, key.pairs.length);
  }
  if (key.type === 'number' && answer?.type === 'number') {
    return gradeNumber(answer.typed, key);
  }
  return 'unreadable';
}
