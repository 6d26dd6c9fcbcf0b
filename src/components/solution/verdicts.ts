import { colors } from '../../config/theme';
import { gradeAnswer } from '../../rules/answers';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';

export const VERDICT_LOOKS = {
  correct: {
    icon: 'check-circle',
    color: colors.right,
    wash: colors.rightWash,
  },
  wrong: { icon: 'close-circle', color: colors.wrong, wash: colors.wrongWash },
  skipped: { icon: 'school', color: colors.accent, wash: colors.raised },
  blank: { icon: 'minus-circle', color: colors.muted, wash: colors.raised },
} as const;

export function verdictOf(
  question: Question,
  answer: Answer | null,
  fromExam?: boolean,
): keyof typeof VERDICT_LOOKS {
  const grade = gradeAnswer(question, answer);
  if (grade !== 'unreadable') {
    return grade;
  }
  return fromExam ? 'blank' : 'skipped';
}
