import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { DAY_MS, MINUTE_MS, wallClock } from '@/domain/measures';
import { useServices } from '../slice';

const getDayStart = (instant) => Math.floor(wallClock(instant) / DAY_MS) * DAY_MS;

/** The device's date as a `wallClock` at midnight, for "this week" and "this year". It changes once a day. */
export function useToday() {
  const { now } = useServices();
  const [dayStart, setDayStart] = useState(() => getDayStart(now()));
  useEffect(() => {
    const update = () => setDayStart(getDayStart(now()));
    const timer = setInterval(update, MINUTE_MS);
    const subscription = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [now]);
  return useMemo(() => new Date(dayStart), [dayStart]);
}
