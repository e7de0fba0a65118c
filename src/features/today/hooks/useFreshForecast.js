import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useForecast } from '@/state/forecast/forecast';

/** The forecast's state, refreshed while the screen is focused. Its age is checked whenever `now` changes. */
export function useFreshForecast(now) {
  const state = useForecast((all) => all);
  const { open, refresh } = state;
  const inView = useIsFocused();

  useEffect(() => {
    if (inView && AppState.currentState !== 'background') open();
  }, [inView, now, open]);
  useOnForeground(() => inView && refresh());

  return state;
}
