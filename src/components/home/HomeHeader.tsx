import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, space } from '../../config/theme';
import { usePulse } from '../../hooks/usePulse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { selectTodayLog } from '../../store/selectors';
import { AppText, Pinned } from '../common/AppText';
import { grouped } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { GoalRing } from './GoalRing';

interface HomeHeaderProps {
  title: string;
}

/** The flame is lit, and flickers, once today has counted. */
function StreakFlame(): ReactElement {
  const count = useAppSelector(state => state.records.streak.current);
  const lit = useAppSelector(state => selectTodayLog(state).counted);
  const pulse = usePulse(useIsFocused() && lit, 650);
  const flicker = useAnimatedStyle(() => ({
    transform: [
      { scaleY: 1 + pulse.value * 0.14 },
      { rotate: `${pulse.value * 5}deg` },
    ],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.streak', { count })}
      style={styles.count}
    >
      <Animated.View style={flicker}>
        <Icon name="fire" size={26} color={lit ? colors.flame : colors.muted} />
      </Animated.View>
      <AppText variant="heading">{count}</AppText>
    </View>
  );
}

export function HomeHeader({ title }: HomeHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const count = useAppSelector(state => state.records.wallet.gems);
  return (
    <Pinned value={true}>
      <View style={styles.header}>
        <Touchable
          label={t('home.switchCourse', { title })}
          onPress={() => navigation.navigate('Courses')}
          style={[layout.row, styles.course]}
        >
          <AppText variant="title" numberOfLines={2} style={layout.shrink}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={26} />
        </Touchable>
        <View style={[layout.row, styles.today]}>
          <GoalRing />
          <StreakFlame />
          <View
            accessible
            role="img"
            aria-label={t('home.gems', { count })}
            style={styles.count}
          >
            <Icon name="diamond-stone" color={colors.gem} />
            <AppText variant="heading">{grouped(count)}</AppText>
          </View>
        </View>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  course: { flexGrow: 99, flexBasis: 280, gap: 2, paddingHorizontal: space.xs },
  today: {
    flexGrow: 1,
    flexBasis: 290,
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.shade,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
