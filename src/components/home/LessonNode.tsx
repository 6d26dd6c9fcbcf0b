import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { usePulse } from '../../hooks/usePulse';
import { t } from '../../i18n';
import type { LessonState } from '../../rules/access';
import { AppText } from '../common/AppText';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Stars } from '../common/Stars';
import { Touchable } from '../common/Touchable';

interface LessonNodeProps {
  title: string;
  state: LessonState;
  stars: number;
  current: boolean;
  onPress(): void;
}

const SIZE = 72;
const ICONS = {
  done: 'check-bold',
  available: 'play',
  waiting: 'lock',
  paid: 'lock',
} as const;

function Halo({ color }: { color: string }): ReactElement {
  const pulse = usePulse(useIsFocused(), 900);
  const breathing = useAnimatedStyle(() => ({
    opacity: 0.32 - pulse.value * 0.2,
    transform: [{ scale: 1.14 + pulse.value * 0.14 }],
  }));
  return (
    <Animated.View
      testID="halo"
      style={[styles.disc, styles.halo, { backgroundColor: color }, breathing]}
    />
  );
}

export function LessonNode({
  title,
  state,
  stars,
  current,
  onPress,
}: LessonNodeProps): ReactElement {
  const { accent } = useWorld();
  const done = state === 'done';
  const [backgroundColor, borderColor, color] = {
    done: [colors.sheet, accent, accent],
    available: [accent, colors.text, colors.ink],
    waiting: [colors.shade, colors.glassLine, colors.faint],
    paid: [colors.shade, colors.glassLine, colors.reward],
  }[state];
  return (
    <Touchable
      label={spoken(
        title,
        t(`home.lesson.${state}`),
        done && t('common.stars', { count: stars }),
      )}
      disabled={state === 'waiting'}
      onPress={onPress}
      style={styles.node}
    >
      {current && <Halo color={accent} />}
      <View
        style={[
          layout.center,
          styles.disc,
          styles.face,
          { backgroundColor, borderColor },
        ]}
      >
        <Icon
          name={ICONS[state]}
          size={state === 'available' ? 38 : 28}
          color={color}
        />
      </View>
      {done && <Stars count={stars} size={20} />}
      <AppText
        centered
        variant="label"
        color={state === 'waiting' ? colors.muted : colors.text}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  node: { alignItems: 'center', maxWidth: '100%' },
  disc: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  face: { borderWidth: 3, marginBottom: space.sm },
  halo: { position: 'absolute' },
});
