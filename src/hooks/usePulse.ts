import { useEffect } from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Swings between 0 and 1 while `active`, and otherwise rests at 0. */
export function usePulse(
  active: boolean,
  duration: number,
): SharedValue<number> {
  const pulse = useSharedValue(0);
  const moving = !useReducedMotion() && active;
  useEffect(() => {
    pulse.value = moving
      ? withRepeat(withTiming(1, { duration }), -1, true)
      : 0;
  }, [moving, duration, pulse]);
  return pulse;
}
