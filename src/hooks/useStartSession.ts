import { useAppNavigation } from '../navigation/routes';
import type { Thunk } from '../store/store';
import { useAppDispatch } from './useStore';

/** Starts a lesson or review, and opens the player if that worked. */
export function useStartSession(
  how: 'navigate' | 'replace' = 'navigate',
): (start: Thunk<Promise<boolean>>) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async start => {
    // A second tap finds the player already in front, and must not swap its session.
    if (navigation.isFocused() && (await dispatch(start))) {
      navigation[how]('Session');
    }
  };
}
