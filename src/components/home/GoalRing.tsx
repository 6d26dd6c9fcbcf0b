import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectGoal, selectTodayLog } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { percentOf } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

export function GoalRing(): ReactElement {
  const goal = useAppSelector(selectGoal);
  const { xp } = useAppSelector(selectTodayLog);
  const fill = percentOf(Math.min(1, xp / goal));
  const text = t('home.goalXp', { xp, goal });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.goal')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fill}
      aria-valuetext={text}
      style={[layout.row, layout.fill]}
    >
      <View>
        <AnimatedCircularProgress
          size={42}
          width={5}
          fill={fill}
          prefill={fill}
          rotation={0}
          duration={useReducedMotion() ? 0 : 500}
          lineCap="round"
          tintColor={colors.reward}
          backgroundColor={colors.glassLine}
        />
        <View style={[StyleSheet.absoluteFill, layout.center]}>
          <Icon
            name={xp >= goal ? 'check-bold' : 'lightning-bolt'}
            size={18}
            color={colors.reward}
          />
        </View>
      </View>
      <View style={layout.shrink}>
        <AppText variant="label">{text}</AppText>
        <AppText variant="caption">
          {t(xp >= goal ? 'home.goalMet' : 'home.goal')}
        </AppText>
      </View>
    </View>
  );
}
