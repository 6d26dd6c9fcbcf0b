import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface PillProps {
  text: string;
  icon: IconName;
  color?: string;
}

export function Pill({ text, icon, color }: PillProps): ReactElement {
  return (
    <View style={[layout.row, styles.pill]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.shade,
  },
});
