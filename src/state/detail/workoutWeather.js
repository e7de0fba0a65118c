import { roundCoordinate, HOUR_MS } from '@/domain/measures';
import { defineSlice } from '../slice';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { hoursSpanned } from '../workouts/summarise';
import { inTime } from '@/lib/scheduling';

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
function soundHours(answer, { hourStart, count }) {
  const hours = answer
    .filter(
      ({ hour }) => Date.parse(hour) > hourStart - HOUR_MS && Date.parse(hour) < hourStart + count * HOUR_MS,
    )
    .slice(0, count + 1);
  const isUsable = Date.parse(hours[0]?.hour) < hourStart + HOUR_MS && Number.isFinite(hours[0].tempC);
  if (!isUsable) throw new Error('The weather service has nothing for that hour');
  return hours;
}

/** Fetches each workout's weather once, and logs it with the workout. */
export const [getWorkoutWeatherStore, useWorkoutWeatherCalls] = defineSlice((services, set) => {
  const calling = new Set();
  const settle = (id, outcome) => set(({ outcomes }) => ({ outcomes: { ...outcomes, [id]: outcome } }));

  function save(id, weather) {
    return getWorkoutWriter(services)
      .getState()
      .change((logged) => (logged.has(id) ? { put: [{ ...logged.get(id), weather }] } : null));
  }

  return {
    /** By workout id: 'failed', or hours that could not be saved. */
    outcomes: {},

    async fetchFor({ id, start, end }, { lat, lon }) {
      if (calling.has(id)) return;
      calling.add(id);
      try {
        const span = hoursSpanned({ start, end });
        const answer = await inTime(
          services.weather.history(roundCoordinate(lat), roundCoordinate(lon), span.hourStart, span.count),
        );
        const hours = soundHours(answer, span);
        // Where storage fails, the hours still show until the app closes.
        settle(
          id,
          await save(id, hours).then(
            () => undefined,
            () => hours,
          ),
        );
      } catch {
        settle(id, 'failed');
      }
      calling.delete(id);
    },
  };
});
