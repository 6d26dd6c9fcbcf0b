import type { Page } from '../components/player/page';
import { t } from '../i18n';
import { questionsLike } from '../rules/practice';
import { newSeed } from '../rules/shuffle';
import type { Answer } from '../types/answers';
import { useAreaContent } from './useContent';
import { useServices } from './useServices';
import { useStateFor } from './useStateFor';

interface Practice {
  /** The practice question on show, if any. */
  page?: Page;
  /** Absent when there is no question like this one. */
  next?(): void;
  check(answer: Answer | null): void;
}

/** Unscored questions like a page's own. Nothing here reaches the store. */
export function usePractice({ id, question }: Page): Practice {
  const { random } = useServices();
  const [{ round, page }, setState] = useStateFor<{
    round: number;
    page?: Page;
  }>(id, { round: 0 });
  const alike = questionsLike(
    question,
    useAreaContent(question.id).value?.questions ?? [],
  );

  function next(): void {
    setState({
      round: round + 1,
      page: {
        id: `${id} practice ${round}`,
        caption: t('player.practice'),
        question: alike[round % alike.length],
        seed: newSeed(random),
      },
    });
  }

  return {
    page,
    next: alike.length > 0 ? next : undefined,
    check: answer =>
      setState({ round, page: page && { ...page, given: { answer } } }),
  };
}
