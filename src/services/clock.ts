import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Clock } from './types';

export const deviceClock: Clock = {
  now: () => new Date(),

  subscribe(listener) {
    function awaitNextMinute(): ReturnType<typeof setTimeout> {
      return setTimeout(() => {
        timer = awaitNextMinute();
        listener('minute');
      }, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    let timer = awaitNextMinute();
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        // Timers stall in the background, and the time may have been changed.
        clearTimeout(timer);
        timer = awaitNextMinute();
        listener('foreground');
      }
    });

    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
