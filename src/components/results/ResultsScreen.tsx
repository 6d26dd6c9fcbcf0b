import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { SESSION_SIZE } from '../../rules/reviewQueue';
import { selectForecast } from '../../store/selectors';
import { closeSession, startReview } from '../../store/thunks/sessions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dock } from '../common/Dock';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { SettledButton } from '../common/SettledButton';
import { Confetti } from './Confetti';
import { ResultCard } from './ResultCard';
import { ReviewChanges } from './ReviewChanges';

function WhatIsLeft(): ReactElement | null {
  const start = useStartSession('replace');
  const { due, nextInDays } = useAppSelector(selectForecast);
  if (due === 0 && nextInDays === null) {
    return null;
  }
  return (
    <>
      <AppText centered variant="caption">
        {due > 0
          ? t('results.stillDue', { due })
          : t('review.next', { count: nextInDays ?? 0 })}
      </AppText>
      {due > 0 && (
        <Button
          tone="reward"
          title={t('results.more', { size: Math.min(due, SESSION_SIZE) })}
          onPress={() => start(startReview())}
        />
      )}
    </>
  );
}

export function ResultsScreen({
  route,
  navigation,
}: ScreenProps<'Results'>): ReactElement {
  const dispatch = useAppDispatch();
  const { session } = route.params;
  const isReview = session.lessonId === null;

  useEffect(() => dispatch(closeSession()), [dispatch]);

  return (
    <Screen motifs>
      <Dock
        controls={
          <>
            {isReview && <WhatIsLeft />}
            <SettledButton
              title={t('common.continue')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </>
        }
      >
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[layout.page, styles.page]}
        >
          <ResultCard session={session} />
          {isReview && <ReviewChanges results={session.results} />}
        </ScrollView>
      </Dock>
      <Confetti />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingTop: space.lg },
});
