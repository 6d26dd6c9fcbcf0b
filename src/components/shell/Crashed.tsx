import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { closeSession } from '../../store/thunks/sessions';
import { Button } from '../common/Button';
import { Message } from '../common/Message';

/** The store outlives a screen that throws, so a retry reopens the lesson. */
export function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const dispatch = useAppDispatch();
  const inSession = useAppSelector(state => state.records.session !== null);
  return (
    <Message
      icon="alert-circle-outline"
      title={t('shell.crashed')}
      hint={t('shell.crashedHint')}
    >
      <Button title={t('common.retry')} onPress={resetErrorBoundary} />
      {inSession && (
        <Button
          tone="quiet"
          title={t('shell.goHome')}
          onPress={() => {
            dispatch(closeSession());
            resetErrorBoundary();
          }}
        />
      )}
    </Message>
  );
}
