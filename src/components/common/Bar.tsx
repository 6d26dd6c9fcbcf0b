import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Pinned } from './AppText';
import { layout } from './layout';

interface BarProps {
  children: ReactNode;
}

/** The row pinned to the top of a screen. */
export function Bar({ children }: BarProps): ReactElement {
  return (
    <Pinned value={true}>
      <View style={[layout.row, styles.bar]}>{children}</View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.sm, gap: space.xs },
});
