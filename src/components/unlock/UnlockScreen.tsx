import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { colors } from '../../config/theme';
import { useOpenCourse } from '../../hooks/useOpenCourse';
import { usePurchase } from '../../hooks/usePurchase';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../common/AppText';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { SettledButton } from '../common/SettledButton';
import { Offer } from './Offer';
import { Restore } from './Restore';

export function UnlockScreen({
  route,
  navigation,
}: ScreenProps<'Unlock'>): ReactElement {
  const open = useOpenCourse();
  const purchase = usePurchase();
  const course = useServices().catalogue.course(route.params.courseId ?? '');
  const { unlocked, orderId } = useAppSelector(
    state => state.records.entitlement,
  );
  return (
    <Screen>
      <Header title={t('unlock.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      >
        {unlocked ? (
          <View style={[layout.sheet, { borderColor: colors.right }]}>
            <View style={[layout.center, layout.list]}>
              <Icon name="lock-open-check" size={56} color={colors.right} />
              <AppText centered role="heading" variant="title">
                {t('unlock.unlocked')}
              </AppText>
              <AppText centered color={colors.muted}>
                {t('unlock.unlockedHint')}
              </AppText>
            </View>
            <View style={[layout.glass, layout.center]}>
              <AppText variant="overline">{t('unlock.code')}</AppText>
              <AppText centered selectable variant="strong">
                {orderId}
              </AppText>
            </View>
            <SettledButton
              title={t('common.continue')}
              onPress={course ? () => open(course.id) : navigation.goBack}
            />
          </View>
        ) : (
          <>
            <Offer purchase={purchase} course={course} />
            <Restore purchase={purchase} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
