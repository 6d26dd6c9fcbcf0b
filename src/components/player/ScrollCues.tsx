import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { t } from '../../i18n';
import { Pinned } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

interface BackToQuestionProps {
  onPress(): void;
}

/** Sticks to the top of a long solution, to keep the question in reach. */
export function BackToQuestion({ onPress }: BackToQuestionProps): ReactElement {
  return (
    <View style={[layout.column, styles.top]}>
      <Pinned value={true}>
        <Button
          tone="quiet"
          icon="arrow-up"
          title={t('player.toQuestion')}
          onPress={onPress}
          style={styles.strip}
        />
      </Pinned>
    </View>
  );
}

/** Without it, a last option just under the fold could go unseen. */
export function MoreBelow(): ReactElement {
  return (
    <View style={styles.more}>
      <Icon name="chevron-down" size={18} color={colors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, paddingHorizontal: space.md },
  strip: { borderRadius: 0, backgroundColor: colors.raised },
  more: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
});
