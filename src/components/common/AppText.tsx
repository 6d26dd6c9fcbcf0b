import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, PINNED_TEXT_SCALE } from '../../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
  centered?: boolean;
}

/** True inside a bar that cannot scroll. */
export const Pinned = createContext(false);

const QUIET = ['caption', 'overline'];

export function AppText({
  variant = 'body',
  color = QUIET.includes(variant) ? colors.muted : colors.text,
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={useContext(Pinned) ? PINNED_TEXT_SCALE : 2}
      style={[variants[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 34 },
  title: { fontFamily: fonts.display, fontSize: 23 },
  heading: { fontFamily: fonts.display, fontSize: 18 },
  label: { fontFamily: fonts.displayMedium, fontSize: 15 },
  overline: {
    fontFamily: fonts.displayMedium,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  strong: { fontFamily: fonts.bodyBold, fontSize: 17 },
  body: { fontFamily: fonts.body, fontSize: 16 },
  caption: { fontFamily: fonts.body, fontSize: 14 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
});
