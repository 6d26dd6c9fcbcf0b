import { useState } from 'react';
import type { Page } from '../components/player/page';
import { t } from '../i18n';
import { problemIdOf } from '../rules/ids';
import { needsReteaching } from '../rules/misses';
import { answerQuestion } from '../store/thunks/sessions';
import type { Answer } from '../types/answers';
import type { Card, Question } from '../types/content';
import type { Session } from '../types/records';
import { useAppDispatch, useAppSelector } from './useStore';

interface SessionPages {
  page: Page;
  /** From 0 to 1. */
  progress: number;
  onCheck(answer: Answer | null): void;
  onContinue(): void;
  onPrevious?(): void;
}

/**
 * Walks through a session: its cards, then each question and its solution.
 * `questions` are those that were still to be asked when the screen opened.
 */
export function useSessionPages(
  session: Session,
  cards: Card[],
  questions: Question[],
  onFinish: () => void,
): SessionPages {
  const dispatch = useAppDispatch();
  const total = session.results.length + session.queue.length;
  const resumedAt = total - questions.length;
  const [cardsRead, setCardsRead] = useState(resumedAt > 0 ? cards.length : 0);
  const [at, setAt] = useState(resumedAt);
  const [retaughtAt, setRetaughtAt] = useState(-1);
  const [answer, setAnswer] = useState<Answer | null>(null);

  const question = questions[at - resumedAt];
  const result = session.results[at];
  const miss = useAppSelector(
    state => state.records.miss[problemIdOf(question.id)],
  );
  const common = {
    progress: (cardsRead + session.results.length) / (cards.length + total),
    onCheck(given: Answer | null): void {
      setAnswer(given);
      dispatch(answerQuestion(question, given));
    },
  };

  if (cardsRead < cards.length) {
    const caption = t('player.card', {
      number: cardsRead + 1,
      total: cards.length,
    });
    return {
      ...common,
      page: {
        id: `card ${cardsRead}`,
        caption,
        question,
        card: cards[cardsRead],
      },
      onContinue: () => setCardsRead(cardsRead + 1),
      onPrevious: cardsRead > 0 ? () => setCardsRead(cardsRead - 1) : undefined,
    };
  }

  if (
    !session.lessonId &&
    !result &&
    retaughtAt < at &&
    needsReteaching(miss)
  ) {
    const card = {
      title: t('review.reteachTitle'),
      text: t('review.reteachText', {
        title: question.title,
        lapses: miss.lapses,
      }),
    };
    return {
      ...common,
      page: {
        id: `reteach ${at}`,
        caption: t('review.reteach'),
        question,
        card,
        offersCards: true,
      },
      onContinue: () => setRetaughtAt(at),
    };
  }

  return {
    ...common,
    page: {
      id: question.id,
      caption: t('player.question', { number: at + 1, total }),
      question,
      seed: session.seed + at,
      given: result && { answer, result },
    },
    onContinue: at + 1 < total ? () => setAt(at + 1) : onFinish,
  };
}
