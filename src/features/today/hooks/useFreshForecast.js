import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/measures';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useForecast } from '@/state/forecast/forecast';

const CHECK_EVERY_MS = 15 * MINUTE_MS;

/** The forecast's state, refreshed while the screen is focused. Its age is checked each quarter of an hour. */
export function useFreshForecast(now) {
  const state = useForecast((all) => all);
  const { open, refresh } = state;
  const inView = useIsFocused();
  const quarter = Math.floor(now / CHECK_EVERY_MS);

  useEffect(() => {
    if (inView && AppState.currentState !== 'background') open();
  }, [inView, quarter, open]);
  useOnForeground(() => inView && refresh());

  return state;
}
