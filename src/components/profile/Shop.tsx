import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import {
  FREEZE_PRICE,
  type FreezeRefusal,
  MOST_FREEZES,
} from '../../rules/rewards';
import { buyFreeze } from '../../store/thunks/rewards';
import { Remark } from '../common/Remark';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SettledButton } from '../common/SettledButton';

export function Shop(): ReactElement {
  const dispatch = useAppDispatch();
  const held = useAppSelector(state => state.records.wallet.streakFreezes);
  const [outcome, setOutcome] = useState<FreezeRefusal | 'bought'>();
  useFocusEffect(useCallback(() => setOutcome(undefined), []));
  return (
    <Section title={t('shop.title')}>
      <Row
        icon="snowflake"
        color={colors.gem}
        title={t('shop.freeze')}
        detail={t('shop.freezeHint', { held, most: MOST_FREEZES })}
      >
        <SettledButton
          subject={`${held}`}
          tone="secondary"
          icon="diamond-stone"
          title={t('shop.price', { price: FREEZE_PRICE })}
          label={t('shop.buy', { price: FREEZE_PRICE })}
          onPress={() => setOutcome(dispatch(buyFreeze()))}
          style={styles.buy}
        />
      </Row>
      {outcome && (
        <Remark
          tone={outcome === 'bought' ? 'success' : 'fault'}
          text={t(`shop.${outcome}`)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buy: { alignSelf: 'flex-start', marginTop: space.sm },
});
