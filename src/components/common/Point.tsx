import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface PointProps {
  icon: IconName;
  text: string;
}

/** One line in a list of what the app offers. */
export function Point({ icon, text }: PointProps): ReactElement {
  return (
    <View style={[layout.row, styles.point]}>
      <View style={[layout.center, styles.badge]}>
        <Icon name={icon} color={useWorld().accent} />
      </View>
      <AppText style={layout.fill}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { gap: space.md },
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.sm,
    backgroundColor: colors.glass,
  },
});
