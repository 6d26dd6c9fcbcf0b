import type { Card, Question } from '../../types/content';
import type { VerdictProps } from '../solution/Verdict';

/** One page of study: a question, asked or solved, or a card that precedes it. */
export interface Page {
  id: string;
  caption: string;
  question: Question;
  seed?: number;
  card?: Card;
  /** Offers the lesson's teaching cards under the card. */
  offersCards?: boolean;
  /** Set once the question has been answered. */
  given?: Omit<VerdictProps, 'question'>;
}
