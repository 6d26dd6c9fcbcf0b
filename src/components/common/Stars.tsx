import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { t } from '../../i18n';
import { Icon } from './Icon';

interface StarsProps {
  count: number;
  size: number;
}

export function Stars({ count, size }: StarsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count })}
      style={styles.stars}
    >
      {[1, 2, 3].map(star => (
        <Icon
          key={star}
          size={size}
          name={star <= count ? 'star' : 'star-outline'}
          color={star <= count ? colors.reward : colors.muted}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignSelf: 'center' },
});
