import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { SettledButton } from './SettledButton';
import { Sheet } from './Sheet';

export interface ConfirmProps {
  title: string;
  hint: string;
  confirm: string;
  cancel: string;
  tone?: 'primary' | 'danger';
  onConfirm(): void;
  onCancel(): void;
}

export function Confirm({
  title,
  hint,
  confirm,
  cancel,
  tone = 'danger',
  onConfirm,
  onCancel,
}: ConfirmProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={
        <>
          <SettledButton tone={tone} title={confirm} onPress={onConfirm} />
          <Button tone="quiet" title={cancel} onPress={onCancel} />
        </>
      }
    >
      <AppText centered color={colors.muted}>
        {hint}
      </AppText>
    </Sheet>
  );
}
