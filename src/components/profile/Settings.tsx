import { type ReactElement, useState } from 'react';
import { colors } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectGoal } from '../../store/selectors';
import { resetProgress, setDailyGoal } from '../../store/thunks/profile';
import { AppText } from '../common/AppText';
import { Confirm } from '../common/Confirm';
import { Remark } from '../common/Remark';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { GoalPicker } from '../onboarding/GoalPicker';
import { ReminderSetting } from './ReminderSetting';

export function Settings(): ReactElement {
  const dispatch = useAppDispatch();
  const goal = useAppSelector(selectGoal);
  const [reset, setReset] = useState<'asking' | 'failed'>();
  return (
    <Section title={t('profile.settings')}>
      <AppText variant="caption">{t('home.goal')}</AppText>
      <GoalPicker goal={goal} onPick={xp => dispatch(setDailyGoal(xp))} />
      <ReminderSetting />
      <Row
        icon="delete-outline"
        color={colors.wrong}
        title={t('reset.title')}
        onPress={() => setReset('asking')}
      />
      {reset === 'failed' && <Remark text={t('reset.failed')} />}
      {reset === 'asking' && (
        <Confirm
          title={t('reset.confirmTitle')}
          hint={t('reset.confirmHint')}
          confirm={t('reset.confirm')}
          cancel={t('common.cancel')}
          onCancel={() => setReset(undefined)}
          onConfirm={() => {
            setReset(undefined);
            dispatch(resetProgress()).catch(() => setReset('failed'));
          }}
        />
      )}
    </Section>
  );
}
