import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../slice';
import { useLogbook } from './logbook';
import { useWorkoutWeatherCalls, whyNoWeather } from './workoutWeather';

/**
 * A workout's weather, fetched when it is first viewed. A failed call is made again when the user next comes
 * to the workout, or back to the app.
 * @param {import('./view').Entry} entry
 * @param {import('@/domain/workout/shapes').Page | null} page
 * @returns {{status: 'loading' | 'ready' | 'unavailable' | 'indoor' | 'noRoute' | 'tooOld' | 'noService',
 *   hours: import('@/storage/packedWorkout').SplitHour[] | null}}
 */
export function useWorkoutWeather(entry, page, isViewed) {
  const { weather } = useServices();
  const returns = useLogbook((logbook) => logbook.returns);
  const outcome = useWorkoutWeatherCalls((calls) => calls.outcomes[entry.id]);
  const fetchFor = useWorkoutWeatherCalls((calls) => calls.fetchFor);
  const hours = entry.weather ?? (Array.isArray(outcome) ? outcome : null);
  const reason = whyNoWeather(entry, weather);

  const isDue = isViewed && !hours && !reason && Boolean(page?.place);
  const call = useEffectEvent(() => fetchFor(entry, page.place));
  useEffect(() => {
    if (isDue) call();
  }, [isDue, entry.id, returns]);

  if (hours && !entry.indoor) return { status: 'ready', hours };
  const isUnavailable = outcome === 'failed' || (page && !page.place);
  return { status: reason ?? (isUnavailable ? 'unavailable' : 'loading'), hours: null };
}
