import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useTwoPanes } from '../../hooks/useTwoPanes';
import { Pinned } from './AppText';
import { layout } from './layout';

interface DockProps {
  /** The scrolling page. */
  children: ReactNode;
  controls: ReactNode;
}

/** Pins controls below a page, or beside it in a wide landscape window. */
export function Dock({ children, controls }: DockProps): ReactElement {
  const beside = useTwoPanes();
  return (
    <View style={beside ? styles.panes : layout.fill}>
      <View style={layout.fill}>{children}</View>
      <Pinned value={true}>
        <ScrollView
          scrollEnabled={beside}
          keyboardShouldPersistTaps="always"
          style={[styles.dock, beside ? styles.beside : styles.below]}
          contentContainerStyle={[layout.column, styles.controls]}
        >
          {controls}
        </ScrollView>
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 1000,
    alignSelf: 'center',
  },
  dock: { flexGrow: 0, flexShrink: 0 },
  beside: { width: 300 },
  below: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.glassLine,
  },
  controls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
  },
});
