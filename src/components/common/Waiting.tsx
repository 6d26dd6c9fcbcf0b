import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../config/theme';
import type { Loaded } from '../../hooks/useLoaded';
import { Button } from './Button';
import { layout } from './layout';
import { Message } from './Message';

interface WaitingProps {
  on: Loaded<unknown>;
}

/** What shows in place of content that is still loading, or failed to. */
export function Waiting({ on }: WaitingProps): ReactElement {
  const { t } = useTranslation();
  return on.failed ? (
    <Message
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      hint={t('common.loadFailedHint')}
    >
      <Button title={t('common.retry')} onPress={on.retry} />
    </Message>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.muted}
      style={layout.fill}
    />
  );
}
