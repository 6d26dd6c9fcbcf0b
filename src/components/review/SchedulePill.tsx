import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { t } from '../../i18n';
import { Pill } from '../common/Pill';

interface SchedulePillProps {
  /** Days until the question comes back. */
  next: number | 'learned';
}

export function scheduleText(next: SchedulePillProps['next']): string {
  if (next === 'learned') {
    return t('review.learned');
  }
  return next > 0 ? t('review.back', { count: next }) : t('review.dueNow');
}

export function SchedulePill({ next }: SchedulePillProps): ReactElement {
  const learned = next === 'learned';
  return (
    <Pill
      icon={learned ? 'check-decagram' : 'autorenew'}
      color={learned ? colors.right : colors.text}
      text={scheduleText(next)}
    />
  );
}
