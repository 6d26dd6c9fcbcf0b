import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useSessionPages } from '../../hooks/useSessionPages';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { Card, Question } from '../../types/content';
import type { Session } from '../../types/records';
import { Bar } from '../common/Bar';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Study } from './Study';

interface SessionPlayerProps {
  session: Session;
  cards: Card[];
  questions: Question[];
}

export function SessionPlayer({
  session,
  cards,
  questions,
}: SessionPlayerProps): ReactElement {
  const navigation = useAppNavigation();
  const finish = (): void => navigation.replace('Results', { session });
  const { progress, ...study } = useSessionPages(
    session,
    cards,
    questions,
    finish,
  );
  return (
    <>
      <Bar>
        <IconButton
          icon="close"
          label={t('player.quit')}
          onPress={session.queue.length > 0 ? navigation.goBack : finish}
        />
        <View style={styles.progress}>
          <ProgressBar label={t('player.progress')} value={progress} />
        </View>
        <Pill
          icon="lightning-bolt"
          color={colors.reward}
          text={t('common.xp', { count: session.xp })}
        />
      </Bar>
      <Study {...study} continueTitle={t('common.continue')} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginRight: space.sm },
});
