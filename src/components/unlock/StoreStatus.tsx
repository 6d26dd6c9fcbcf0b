import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../config/theme';
import type { Purchase } from '../../hooks/usePurchase';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { Remark } from '../common/Remark';
import { SettledButton } from '../common/SettledButton';

interface StoreStatusProps {
  purchase: Purchase;
  errand: 'buy' | 'restore';
}

/** How the last trip to the store went, beside the button that made it. */
export function StoreStatus({
  purchase: { status, stopWaiting },
  errand,
}: StoreStatusProps): ReactElement | null {
  if (status?.errand !== errand || !status.outcome) {
    return null;
  }
  if (status.outcome !== 'waiting') {
    return (
      <Remark tone="notice" text={t(`unlock.outcome.${status.outcome}`)} />
    );
  }
  return (
    <View style={layout.row}>
      <ActivityIndicator
        aria-label={t('unlock.waiting')}
        color={colors.reward}
      />
      <AppText style={layout.fill}>{t('unlock.waiting')}</AppText>
      <SettledButton
        tone="secondary"
        title={t('common.cancel')}
        onPress={stopWaiting}
      />
    </View>
  );
}
