import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { Pill } from '../common/Pill';

interface SchedulePillProps {
  /** Days until the question comes back. */
  next: number | 'learned';
}

export function scheduleText(
  next: SchedulePillProps['next'],
  t: TFunction,
): string {
  if (next === 'learned') {
    return t('review.learned');
  }
  return next > 0 ? t('review.back', { count: next }) : t('review.dueNow');
}

export function SchedulePill({ next }: SchedulePillProps): ReactElement {
  const { t } = useTranslation();
  const learned = next === 'learned';
  return (
    <Pill
      icon={learned ? 'check-decagram' : 'autorenew'}
      color={learned ? colors.right : colors.text}
      text={scheduleText(next, t)}
    />
  );
}
