import * as v from 'valibot';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { decodeJson, encodeJson, WeatherById } from './backupFormat';

// A backup may be restored before the health store has given its workouts, so their weather waits for them.
// It lies with the kept files, since it can outgrow a row.
const WAITING_NAME = 'waiting-weather.json';

/** @returns {Promise<v.InferOutput<typeof WeatherById>>} */
export async function readWaitingWeather({ keptFiles }) {
  const bytes = await keptFiles.read(WAITING_NAME);
  return bytes ? v.parse(WeatherById, decodeJson(bytes)) : {};
}

/** Gives stored workouts their weather, from `restored` and from what was waiting. The rest waits on. */
export const applyRestoredWeather = (services, restored = {}) =>
  services.storage.inTurn('waiting-weather', async () => {
    const waiting = await readWaitingWeather(services);
    const all = Object.entries({ ...restored, ...waiting });
    if (all.length === 0) return;
    const writer = getWorkoutWriter(services).getState();
    const stored = await writer.reload();
    await writer.saveWeather(all.filter(([id]) => stored.get(id)?.weather === null));

    const left = all.filter(([id]) => !stored.has(id));
    if (left.length === 0) await services.keptFiles.remove(WAITING_NAME);
    else if (left.length !== all.length || left.length !== Object.keys(waiting).length) {
      await services.keptFiles.write(WAITING_NAME, encodeJson(Object.fromEntries(left)));
    }
  });
