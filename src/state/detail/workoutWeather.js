import { HOUR_MS, roundCoordinate } from '@/domain/measures';
import { createJobSharer } from '@/lib/scheduling';
import { withTimeout } from '@/lib/withTimeout';
import { defineSlice } from '../slice';
import { hoursSpanned } from '../workouts/mergeWorkouts';
import { getWorkoutWriter } from '../workouts/workoutWriter';

/**
 * Why a workout's weather is not asked for, or null if it can be.
 * @param {import('@/sources/contracts').WeatherSource} source
 * @returns {'indoor' | 'noRoute' | 'noService' | 'tooOld' | null}
 */
export function whyNoWeather(entry, source) {
  if (entry.indoor) return 'indoor';
  if (!entry.hasRoute) return 'noRoute';
  if (source.kind === 'none' || (source.kind === 'sample' && !entry.sample)) return 'noService';
  return entry.start < source.historyStart ? 'tooOld' : null;
}

/** The hours of an answer that belong to the workout. Throws unless the first is its start hour. */
function pickOwnHours(answer, { hourStart, count }) {
  const hours = answer
    .filter(
      ({ hour }) => Date.parse(hour) > hourStart - HOUR_MS && Date.parse(hour) < hourStart + count * HOUR_MS,
    )
    .slice(0, count + 1);
  const isUsable = Date.parse(hours[0]?.hour) < hourStart + HOUR_MS && Number.isFinite(hours[0].tempC);
  if (!isUsable) throw new Error('The weather service has nothing for that hour');
  return hours;
}

/** Fetches each workout's weather once, and stores it with the workout. */
export const [getWorkoutWeatherStore] = defineSlice((services) => {
  const shareJob = createJobSharer();
  /** Where storage fails, the hours still show until the app closes. */
  const unsaved = new Map();

  async function fetchAndSave(entry, { lat, lon }) {
    const span = hoursSpanned(entry);
    const call = services.weather.history(
      roundCoordinate(lat),
      roundCoordinate(lon),
      span.hourStart,
      span.count,
    );
    const hours = pickOwnHours(await withTimeout(call), span);
    const { saveWeather } = getWorkoutWriter(services).getState();
    await saveWeather([[entry.id, hours]]).catch(() => unsaved.set(entry.id, hours));
    return hours;
  }

  return {
    fetchFor: async (entry, place) =>
      unsaved.get(entry.id) ?? shareJob(entry.id, () => fetchAndSave(entry, place)),
  };
});
