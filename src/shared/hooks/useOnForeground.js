import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time that the user returns to the app. */
export function useOnForeground(callback) {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
    return () => subscription.remove();
  }, []);
}
