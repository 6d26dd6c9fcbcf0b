import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface MessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** An empty or error state, with what to do next. */
export function Message({
  icon,
  title,
  hint,
  children,
}: MessageProps): ReactElement {
  return (
    <View style={[layout.center, styles.message]}>
      <Icon name={icon} size={48} color={colors.muted} />
      <AppText centered role="heading" variant="heading">
        {title}
      </AppText>
      <AppText centered color={colors.muted}>
        {hint}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: space.sm, padding: space.xl },
  actions: { minWidth: 200, gap: space.sm, marginTop: space.sm },
});
