import type { TFunction } from 'i18next';
import { diagnose, type Diagnosis } from '../../rules/diagnosis';
import { solutionSteps } from '../../rules/solutionSteps';
import type { Answer } from '../../types/answers';
import type { Question } from '../../types/content';
import type { Block } from '../typeset/messages';

function explain(diagnosis: Diagnosis, t: TFunction): string {
  switch (diagnosis.kind) {
    case 'explained':
      return diagnosis.why;
    case 'powerOfTen': {
      const size = Math.abs(diagnosis.power);
      const factor = size > 3 ? `$10^{${size}}$` : 10 ** size;
      return t(
        diagnosis.power > 0 ? 'solution.tooLarge' : 'solution.tooSmall',
        { factor },
      );
    }
    case 'misplaced':
      return t('solution.misplaced', { ...diagnosis });
    case 'mismatched':
      return diagnosis.pairs
        .map(pair => t('solution.mismatched', { ...pair }))
        .join('\n\n');
    default:
      return t(`solution.${diagnosis.kind}`);
  }
}

/** A word joiner keeps an option such as "> 5" or "1." from being read as markup. */
const entry = (subject: string, why: string): string =>
  `- \u2060${subject}  \n  ${why}`;

function closingNote(
  question: Question,
  answer: Answer | null,
  t: TFunction,
): Block[] {
  const note = (title: string, entries: string[]): Block[] => [
    { kind: 'note', title, text: entries.join('\n') },
  ];
  switch (question.type) {
    case 'choice': {
      const told = [
        question.correctIndex,
        answer?.type === 'choice' && answer.option,
      ];
      return note(
        t('solution.otherOptions'),
        question.options
          .map((option, at) => entry(option, question.whyWrong[at]))
          .filter((_, at) => !told.includes(at)),
      );
    }
    case 'order':
      return note(
        t('solution.whyOrder'),
        question.steps.map((step, at) => entry(step, question.reasons[at])),
      );
    case 'match':
      return note(
        t('solution.whyPairs'),
        question.pairs.map(({ left, right }, at) =>
          entry(`${left} → ${right}`, question.reasons[at]),
        ),
      );
    case 'number':
      return [];
  }
}

/** What went wrong, the steps opened so far, and after the last the takeaway. */
export function solutionBlocks(
  question: Question,
  answer: Answer | null,
  opened: number,
  t: TFunction,
): Block[] {
  const diagnosis = diagnose(question, answer);
  const steps = solutionSteps(question.solution);
  const blocks = steps
    .slice(0, opened)
    .map((step): Block => ({ kind: 'step', ...step }));
  if (diagnosis) {
    blocks.unshift({
      kind: 'mistake',
      title: t('solution.whatWentWrong'),
      text: explain(diagnosis, t),
    });
  }
  if (opened >= steps.length) {
    blocks.push(
      {
        kind: 'takeaway',
        title: t('solution.takeaway'),
        text: question.takeaway,
      },
      ...closingNote(question, answer, t),
    );
  }
  return blocks;
}
