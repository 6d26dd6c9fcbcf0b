import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../navigation/routes';

interface LeaveGuard {
  asking: boolean;
  leave(): void;
  stay(): void;
}

/** Holds every way back from a screen, Android's Back included, for a question. */
export function useLeaveGuard(guarded: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));
  return {
    asking: held !== undefined,
    stay: () => setHeld(undefined),
    leave() {
      setHeld(undefined);
      if (held) {
        navigation.dispatch(held);
      }
    },
  };
}
