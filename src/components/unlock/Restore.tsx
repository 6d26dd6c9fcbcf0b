import { type ReactElement, useState } from 'react';
import type { Purchase } from '../../hooks/usePurchase';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Section } from '../common/Section';
import { StoreStatus } from './StoreStatus';

interface RestoreProps {
  purchase: Purchase;
}

export function Restore({ purchase }: RestoreProps): ReactElement {
  const [code, setCode] = useState('');
  return (
    <Section title={t('unlock.restoreTitle')} hint={t('unlock.restoreHint')}>
      <Field
        label={t('unlock.code')}
        value={code}
        onChangeText={setCode}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <StoreStatus purchase={purchase} errand="restore" />
      <Button
        tone="secondary"
        title={t('unlock.restore')}
        disabled={!purchase.online || purchase.status?.outcome === 'waiting'}
        onPress={() => purchase.restore(code)}
      />
    </Section>
  );
}
