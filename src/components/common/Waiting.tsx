import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../config/theme';
import type { Loaded } from '../../hooks/useLoaded';
import { t } from '../../i18n';
import { Button } from './Button';
import { layout } from './layout';
import { Message } from './Message';

interface WaitingProps {
  on?: Loaded<unknown>;
}

/** What shows in place of content that is still loading, or failed to. */
export function Waiting({ on }: WaitingProps): ReactElement {
  return on?.failed ? (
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
