import { useIsFocused } from '@react-navigation/native';
import type { Forecast } from '../rules/forecast';
import { selectForecast } from '../store/selectors';
import { useLatest } from './useLatest';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const UNSEEN: Forecast = { due: 0, waiting: 0, nextInDays: null, byDay: [] };

/** Counted only while the screen is in front, so answers never wait for it. */
export function useForecast(): Forecast {
  const { catalogue } = useServices();
  const focused = useIsFocused();
  const forecast = useAppSelector(state =>
    focused ? selectForecast(state, catalogue) : null,
  );
  return useLatest(forecast) ?? UNSEEN;
}
