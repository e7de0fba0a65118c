import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnReturn } from '@/shared/hooks/useOnReturn';
import { useForecast } from '@/state/forecast';

/** The forecast's state, kept fresh for as long as the screen is in view. `now` moving on checks its age again. */
export function useFreshForecast(now) {
  const state = useForecast((all) => all);
  const { open, refresh } = state;
  const inView = useIsFocused();

  useEffect(() => {
    if (inView && AppState.currentState !== 'background') open();
  }, [inView, now, open]);
  useOnReturn(() => inView && refresh());

  return state;
}
