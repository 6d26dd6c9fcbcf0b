import type { Answer } from '../../types/answers';
import type { AnswerKey, Question } from '../../types/content';

export interface AnswerInputProps<Key extends AnswerKey = AnswerKey> {
  question: Question<Key>;
  /** Decides the shuffle. */
  seed: number;
  answer: Answer | null;
  onAnswer(answer: Answer): void;
}
