import * as v from 'valibot';
import { roundCoordinate, MINUTE_MS } from '@/domain/measures';
import { hasScores, buildOutlook } from '@/domain/score/outlook';
import { withTimeout } from '@/lib/withTimeout';
import { STORAGE_KEYS } from '@/storage/keys';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';

const FRESH_MS = 30 * MINUTE_MS;
const WEATHER_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} Forecast
 * @property {number} fetchedAt
 * @property {{lat: number, lon: number, foundAt: number} | null} place Rounded; null once location is refused
 * @property {import('@/domain/score/shapes').WeatherHour[]} hours
 *
 * @typedef {'refused' | 'off' | 'timedOut' | 'unreachable'} ForecastProblem
 */
const ForecastShape = v.object({
  fetchedAt: v.number(),
  place: v.nullable(v.object({ lat: v.number(), lon: v.number(), foundAt: v.number() })),
  hours: v.array(v.object({ hour: v.string() })),
});

export const [getForecastStore, useForecast] = defineSlice((services, set, get) => {
  const { now, weather, location } = services;
  const row = services.storage.row(STORAGE_KEYS.forecast, (value) => v.is(ForecastShape, value));
  const showError = (error) => getNoticeStore(services).getState().showError(error);

  // A time in the future means that the clock was set back, and says nothing about age.
  const isFresh = (instant) => now() >= instant && now() - instant <= FRESH_MS;
  const pickNewer = (current, other) =>
    !other || (current?.fetchedAt > other.fetchedAt && current.fetchedAt <= now()) ? current : other;

  async function load() {
    const stored = await row.read().catch(showError);
    set({ forecast: pickNewer(get().forecast, stored) });
  }
  row.watch(load);

  function change(update) {
    set({ forecast: update(get().forecast) });
    return row.update(update).catch(showError);
  }

  /** Resolves with whether it got a forecast. One that gives no scores is dropped, and the old one stays. */
  async function fetchForecast(place) {
    const hours = await withTimeout(weather.forecast(place.lat, place.lon), WEATHER_TIMEOUT_MS).catch(
      () => [],
    );
    const fetched = { fetchedAt: now(), place, hours };
    if (!v.is(ForecastShape, fetched) || !hasScores(buildOutlook(hours, 'run', now()))) return false;
    await change((current) => pickNewer(current, fetched));
    return true;
  }

  /** @returns {Promise<ForecastProblem | null>} */
  async function locateAndFetch(mayAsk) {
    const { status, lat, lon } = await location.locate({ mayAsk });
    if (status === 'found') {
      return (await fetchForecast({ lat: roundCoordinate(lat), lon: roundCoordinate(lon), foundAt: now() }))
        ? null
        : 'unreachable';
    }
    const lastPlace = get().forecast?.place;
    if (lastPlace && status === 'refused') await change((current) => current && { ...current, place: null });
    else if (lastPlace) await fetchForecast(lastPlace);
    return status;
  }

  /** Once location is refused, only a refresh by the user asks for it again. */
  async function refresh({ byUser = false } = {}) {
    if (weather.kind === 'none' || get().refreshing) return;
    set({ refreshing: true });
    const problem = await locateAndFetch(byUser || get().problem !== 'refused');
    const { failedRetries } = get();
    const afterFailure = byUser ? { count: (failedRetries?.count ?? 0) + 1, lastAt: now() } : failedRetries;
    set({ refreshing: false, problem, failedRetries: problem ? afterFailure : null });
  }

  return {
    /** @type {Forecast | null} */
    forecast: null,
    refreshing: false,
    /** @type {ForecastProblem | null} What went wrong with the last refresh */
    problem: null,
    /** @type {{count: number, lastAt: number} | null} The user's own tries since the last success */
    failedRetries: null,
    load,
    refresh,

    /** Shows what is stored, then refreshes it if it is old. Age is that of the location, as the user may have moved. */
    async open() {
      await load();
      if (get().problem || !isFresh(get().forecast?.place?.foundAt)) await refresh();
    },

    /** For the background: never asks where the user is, and does nothing before Today was first opened. */
    async refreshLastPlace() {
      await load();
      const { forecast } = get();
      if (weather.kind !== 'none' && forecast?.place && !isFresh(forecast.fetchedAt))
        await fetchForecast(forecast.place);
    },
  };
});
