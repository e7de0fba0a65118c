import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/measures';
import { useServices } from '@/state/slice';

/** The start of the current minute. Not date-fns's startOfMinute, which is an hour off when the clocks go back. */
export function useCurrentMinute() {
  const { now } = useServices();
  const subscribe = useCallback(
    (notify) => {
      let timer;
      function tick() {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
        notify();
      }
      tick();
      // Timers are paused while the app is in the background.
      const subscription = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [now],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(now() / MINUTE_MS) * MINUTE_MS);
}
