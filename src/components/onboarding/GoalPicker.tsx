import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { DAILY_GOALS } from '../../rules/rewards';
import { Chip } from '../common/Chip';
import { layout } from '../common/layout';

interface GoalPickerProps {
  goal: number;
  onPick(goal: number): void;
}

export function GoalPicker({ goal, onPick }: GoalPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('home.goal')} style={layout.wrap}>
      {DAILY_GOALS.map(count => (
        <Chip
          key={count}
          title={t('common.xp', { count })}
          detail={t(`goals.${count}`)}
          selected={count === goal}
          onPress={() => onPick(count)}
        />
      ))}
    </View>
  );
}
