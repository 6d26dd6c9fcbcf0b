import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { Navigator } from '../../navigation/Navigator';
import { followDevice, launch } from '../../store/thunks/launch';
import { Button } from '../common/Button';
import { Message } from '../common/Message';
import { AchievementToast } from './AchievementToast';
import { Crashed } from './Crashed';
import { Notices } from './Notices';

/** Opens the learner's records, then the app. */
export function Launcher(): ReactElement | null {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => state.status.phase);

  useEffect(() => {
    dispatch(launch());
  }, [dispatch]);

  useEffect(
    () => (phase === 'ready' ? dispatch(followDevice()) : undefined),
    [dispatch, phase],
  );

  switch (phase) {
    case 'loading':
      return null;
    case 'newerFormat':
      return (
        <Message
          icon="update"
          title={t('shell.newerFormat')}
          hint={t('shell.newerFormatHint')}
        />
      );
    case 'unreadable':
      return (
        <Message
          icon="database-alert"
          title={t('shell.unreadable')}
          hint={t('shell.unreadableHint')}
        >
          <Button
            title={t('common.retry')}
            onPress={() => dispatch(launch())}
          />
        </Message>
      );
    case 'ready':
      return (
        <Notices>
          <ErrorBoundary FallbackComponent={Crashed}>
            <Navigator />
          </ErrorBoundary>
          <AchievementToast />
        </Notices>
      );
  }
}
