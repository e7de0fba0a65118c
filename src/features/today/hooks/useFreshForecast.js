import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useForecast } from '@/state/forecast/forecast';

/** The forecast's state, kept fresh for as long as the screen is in view. `now` moving on checks its age again. */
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
