import type { ReactElement } from 'react';
import { useSettled } from '../../hooks/useSettled';
import { Button, type ButtonProps } from './Button';

interface SettledButtonProps extends ButtonProps {
  /** What the button now acts on. */
  subject?: string;
}

/** For a button that takes another's place, where a double tap would land. */
export function SettledButton({
  subject = '',
  ...button
}: SettledButtonProps): ReactElement {
  return <Button {...button} paused={!useSettled(subject)} />;
}
