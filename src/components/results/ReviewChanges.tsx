import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { useQuestions } from '../../hooks/useContent';
import { t } from '../../i18n';
import type { SessionResult } from '../../types/records';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { scheduleText } from '../review/SchedulePill';

interface ReviewChangesProps {
  results: SessionResult[];
}

const GROUPS = [
  { name: 'learned', icon: 'check-decagram', color: colors.reward },
  { name: 'up', icon: 'arrow-up-bold-circle', color: colors.right },
  { name: 'slipped', icon: 'arrow-down-bold-circle', color: colors.wrong },
] as const;

function groupOf({ correct, next }: SessionResult): string {
  if (next === 'learned') {
    return next;
  }
  return correct ? 'up' : 'slipped';
}

/** What a review retired, moved up and let slip. */
export function ReviewChanges({ results }: ReviewChangesProps): ReactElement {
  const questions = useQuestions(results.map(it => it.questionId)).value ?? [];
  return (
    <>
      {GROUPS.map(({ name, ...look }) => {
        const rows = results.flatMap(result => {
          const title = questions.find(
            it => it.id === result.questionId,
          )?.title;
          return title && result.next !== null && groupOf(result) === name ? (
            <Row
              key={result.questionId}
              {...look}
              title={title}
              detail={scheduleText(result.next)}
            />
          ) : (
            []
          );
        });
        return (
          rows.length > 0 && (
            <Section
              key={name}
              title={`${t(`results.${name}`)} (${rows.length})`}
            >
              {rows}
            </Section>
          )
        );
      })}
    </>
  );
}
