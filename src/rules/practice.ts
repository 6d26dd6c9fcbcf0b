import type { Question } from '../types/content';

/**
 * Questions like this one, in the order to offer them: the problem's other
 * variants from the next row on, then the other problems of its skill.
 */
export function questionsLike(
  question: Question,
  area: Question[],
): Question[] {
  const variants = area.filter(it => it.problemId === question.problemId);
  const at = variants.findIndex(it => it.id === question.id);
  return [
    ...variants.slice(at + 1),
    ...variants.slice(0, at),
    ...area.filter(
      it => it.skill === question.skill && it.problemId !== question.problemId,
    ),
  ];
}
