import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Confirm, type ConfirmProps } from './Confirm';

interface LeaveGuardProps extends Omit<ConfirmProps, 'onConfirm' | 'onCancel'> {
  onLeave?(): void;
}

/** While mounted, asks before any way back from its screen, Android's Back included. */
export function LeaveGuard({
  onLeave,
  ...question
}: LeaveGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setHeld(data.action));
  return (
    held && (
      <Confirm
        {...question}
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          onLeave?.();
          navigation.dispatch(held);
        }}
      />
    )
  );
}
