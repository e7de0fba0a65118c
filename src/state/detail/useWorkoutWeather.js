import { useMemo } from 'react';
import { useServices } from '../slice';
import { useLoader } from './useLoader';
import { getWorkoutWeatherStore, whyNoWeather } from './workoutWeather';

/**
 * A workout's weather, fetched when it is first viewed.
 * @param {import('../workouts/entries').Entry} entry
 * @param {import('@/domain/workout/shapes').WorkoutDetail | null} detail
 * @returns {{status: 'loading' | 'ready' | 'unavailable' | 'indoor' | 'noRoute' | 'tooOld' | 'noService',
 *   hours: import('@/domain/score/shapes').WeatherHour[] | null, retry: () => void}}
 */
export function useWorkoutWeather(entry, detail, isViewed) {
  const services = useServices();
  const { fetchFor } = getWorkoutWeatherStore(services).getState();
  const reason = whyNoWeather(entry, services.weather);
  const isDue = !entry.weather && !reason && Boolean(detail?.place);
  const key = isDue ? `${entry.id} ${entry.start} ${entry.end}` : null;
  const { status, value, retry } = useLoader(key, () => fetchFor(entry, detail.place), { isViewed });

  const hours = entry.indoor ? null : (entry.weather ?? value ?? null);
  const isUnavailable = status === 'failed' || (detail && !detail.place);
  const shown = hours ? 'ready' : (reason ?? (isUnavailable ? 'unavailable' : 'loading'));
  return useMemo(() => ({ status: shown, hours, retry }), [shown, hours, retry]);
}
