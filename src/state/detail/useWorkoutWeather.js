import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../slice';
import { useLogbook } from '../workouts/logbook';
import { useWorkoutWeatherCalls, whyNoWeather } from './workoutWeather';

/**
 * A workout's weather, fetched when it is first viewed. A failed call is made again when the user next comes
 * to the workout, or back to the app.
 * @param {import('../workouts/entries').Entry} entry
 * @param {import('@/domain/workout/shapes').WorkoutDetail | null} page
 * @returns {{status: 'loading' | 'ready' | 'unavailable' | 'indoor' | 'noRoute' | 'tooOld' | 'noService',
 *   hours: import('@/storage/packedWorkout').SplitHour[] | null}}
 */
export function useWorkoutWeather(entry, detail, isViewed) {
  const { weather } = useServices();
  const returns = useLogbook((logbook) => logbook.returns);
  const outcome = useWorkoutWeatherCalls((calls) => calls.outcomes[entry.id]);
  const fetchFor = useWorkoutWeatherCalls((calls) => calls.fetchFor);
  const hours = entry.weather ?? (Array.isArray(outcome) ? outcome : null);
  const reason = whyNoWeather(entry, weather);

  const isDue = isViewed && !hours && !reason && Boolean(detail?.place);
  const call = useEffectEvent(() => fetchFor(entry, detail.place));
  useEffect(() => {
    if (isDue) call();
  }, [isDue, entry.id, returns]);

  if (hours && !entry.indoor) return { status: 'ready', hours };
  const isUnavailable = outcome === 'failed' || (detail && !detail.place);
  return { status: reason ?? (isUnavailable ? 'unavailable' : 'loading'), hours: null };
}
