import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/state/slice';

// Not date-fns's roundToNearestMinutes: it sets local minutes, which is an hour off when the clocks go back.
const QUARTER_MS = minutesToMilliseconds(15);

/** The start of the current quarter hour. Every time zone's hours and midnight begin on one. */
export function useQuarterHour() {
  const { now } = useServices();
  const subscribe = useCallback(
    (notify) => {
      let timer;
      function tick() {
        clearTimeout(timer);
        timer = setTimeout(tick, QUARTER_MS - (now() % QUARTER_MS));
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
  return useSyncExternalStore(subscribe, () => Math.floor(now() / QUARTER_MS) * QUARTER_MS);
}
