import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface ButtonProps {
  title: string;
  /** For screen readers, where the title alone would not say enough. */
  label?: string;
  onPress(): void;
  tone?: 'primary' | 'secondary' | 'quiet' | 'reward' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** Ignores taps without looking any different. */
  paused?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  onPress,
  tone = 'primary',
  icon,
  disabled,
  paused,
  style,
}: ButtonProps): ReactElement {
  const { accent } = useWorld();
  const [backgroundColor, color] = {
    primary: [accent, colors.ink],
    reward: [colors.reward, colors.ink],
    danger: [colors.wrong, colors.ink],
    secondary: [colors.glassLine, colors.text],
    quiet: ['transparent', accent],
    disabled: [colors.glass, colors.muted],
  }[disabled ? 'disabled' : tone];
  const small = tone === 'secondary' || tone === 'quiet';
  return (
    <Touchable
      label={label}
      disabled={disabled || paused}
      onPress={() => onPress()}
      style={[
        styles.button,
        !small && styles.large,
        { backgroundColor },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText
        centered
        variant={small ? 'label' : 'heading'}
        color={color}
        style={layout.shrink}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  large: { minHeight: 52 },
});
