import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { AppText, Pinned } from './AppText';
import { layout } from './layout';

interface SheetProps {
  title: string;
  onClose(): void;
  actions: ReactNode;
  children: ReactNode;
}

/** A card over the screen, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  actions,
  children,
}: SheetProps): ReactElement {
  const { accent } = useWorld();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + space.md, paddingBottom: bottom + space.md },
        ]}
      >
        <View style={[layout.sheet, styles.card, { borderColor: accent }]}>
          <Pinned value={false}>
            <ScrollView tabIndex={0} contentContainerStyle={layout.stack}>
              <AppText centered role="heading" variant="title">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </Pinned>
          <Pinned value={true}>
            <View style={layout.list}>{actions}</View>
          </Pinned>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 480, flexShrink: 1, paddingTop: space.xl },
});
