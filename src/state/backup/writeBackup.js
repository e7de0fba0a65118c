import { openKeptIndex } from '@/storage/keptIndex';
import { logbookRows } from '@/storage/logbookRows';
import { SCHEMA_VERSION } from '@/storage/migrations';
import { getSourceIdFromName, isRouteName } from '../files/keptBytes';
import { listWantedIds } from '../files/reconcileImports';
import { getPlanStore } from '../plans/plans';
import { readStoredSettings } from '../settings/settings';
import { getLogbookStore } from '../workouts/logbook';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { encodeJson, KEPT_FOLDER, MANIFEST_NAME, WEATHER_FOLDER } from './backupFormat';
import { readWaitingWeather } from './restoredWeather';

/** Small enough to encode without holding up the screen. */
const WEATHER_A_PART = 250;

async function readPlans(services) {
  const store = getPlanStore(services);
  await store.getState().open();
  const { plans, error } = store.getState();
  if (error) throw error;
  return plans;
}

async function listWeatherParts(services) {
  const workouts = [...(await getWorkoutWriter(services).getState().load()).values()];
  const isReal = ({ kept }) => kept || services.health.kind !== 'sample';
  const weather = [
    ...Object.entries(await readWaitingWeather(services)),
    ...workouts
      .filter((workout) => workout.weather && isReal(workout))
      .map(({ id, weather }) => [id, weather]),
  ];
  return Array.from({ length: Math.ceil(weather.length / WEATHER_A_PART) }, (_, part) => ({
    read: async () => ({
      name: `${WEATHER_FOLDER}${part}.json`,
      bytes: encodeJson(
        Object.fromEntries(weather.slice(part * WEATHER_A_PART, (part + 1) * WEATHER_A_PART)),
      ),
    }),
  }));
}

/**
 * All that a backup holds. A row that cannot be read fails the backup, and is never taken for empty.
 * @returns {Promise<import('../files/exportFiles').PackEntry[]>}
 */
export async function listBackup(services) {
  const kept = await getLogbookStore(services).getState().listKept();
  const files = await openKeptIndex(services.storage).read();
  const manifest = {
    schema: SCHEMA_VERSION,
    files,
    choices: (await logbookRows(services.storage).choices.read()) ?? {},
    settings: await readStoredSettings(services),
    plans: await readPlans(services),
  };

  const describeKept = (name, workouts) => ({
    workouts,
    async read() {
      const bytes = await services.keptFiles.read(name);
      if (!bytes) throw new Error(`${name} has gone`);
      return { name: KEPT_FOLDER + name, bytes };
    },
  });
  const names = await services.keptFiles.list();
  const keptById = new Map(kept.map((workout) => [workout.id, workout]));
  const workoutFiles = names.flatMap((name) => {
    const file = files[getSourceIdFromName(name)];
    const workouts = file ? listWantedIds(file).flatMap((id) => keptById.get(id) ?? []) : [];
    return workouts.length > 0 ? describeKept(name, workouts) : [];
  });

  return [
    { read: async () => ({ name: MANIFEST_NAME, bytes: encodeJson(manifest) }) },
    ...(await listWeatherParts(services)),
    ...names.filter(isRouteName).map((name) => describeKept(name)),
    ...workoutFiles,
  ];
}
