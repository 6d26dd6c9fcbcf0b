import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { SESSION_SIZE } from '../../rules/reviewQueue';
import { selectForecast } from '../../store/selectors';
import { startReview } from '../../store/thunks/sessions';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

/** Starts a review in one tap. With nothing due, it says when the next one is. */
export function ReviewButton(): ReactElement {
  const navigation = useAppNavigation();
  const start = useStartSession();
  const { due, nextInDays } = useAppSelector(selectForecast);
  const color = due > 0 ? colors.ink : undefined;
  const note =
    (due > SESSION_SIZE && t('review.backlog', { size: SESSION_SIZE })) ||
    (due === 0 && nextInDays && t('review.next', { count: nextInDays })) ||
    undefined;
  return (
    <Touchable
      label={t('home.review', { due })}
      accessibilityHint={note}
      onPress={() =>
        due > 0 ? start(startReview()) : navigation.navigate('Notebook')
      }
      style={[layout.center, styles.button, due > 0 && styles.due]}
    >
      <AppText centered variant="heading" color={color}>
        {t('home.review', { due })}
      </AppText>
      {note !== undefined && (
        <AppText centered variant="caption" color={color}>
          {note}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 56,
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.glass,
  },
  due: { backgroundColor: colors.reward },
});
