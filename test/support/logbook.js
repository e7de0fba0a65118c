import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/fileSports';
import { getLogbookStore } from '@/state/workouts/logbook';
import { yieldToUi } from '@/lib/scheduling';
import { getDetailStore } from '@/state/detail/detailStore';
import { getNoticeStore } from '@/state/notices';
import { getPlanStore } from '@/state/plans/plans';
import { getSettingsStore } from '@/state/settings/settings';
import { memoryBackend } from './memoryBackend';
import { memoryFiles } from './memoryFiles';
import { scriptedHealth } from './scriptedHealth';
import { testServices } from './services';

/** What outlives the app: its storage, its files and the health store. */
export const newPhone = (recordings, options) => ({
  backend: memoryBackend(),
  keptFiles: memoryFiles(),
  keptDetails: memoryFiles(),
  health: scriptedHealth(recordings, options),
});

/** Starts the app's state on a phone, as far as the first page. */
export async function startApp(phone) {
  const services = testServices(phone);
  const setAside = [];
  services.storage.onSetAside((key) => setAside.push(key.name));
  await Promise.all([
    getSettingsStore(services).getState().load(),
    getLogbookStore(services).getState().load(),
  ]);
  const logbook = () => getLogbookStore(services).getState();
  const entry = (id) => logbook().entries.find((each) => each.id === id);
  return {
    services,
    setAside,
    logbook,
    entry,
    ids: () => logbook().entries.map(({ id }) => id),
    detail: async (id) => (await getDetailStore(services).getState().load(entry(id))).detail,
    notice: () => getNoticeStore(services).getState().current?.text ?? null,
  };
}

/** Starts the app, and lets its import and its writes finish. */
export async function openApp(phone) {
  const app = await startApp(phone);
  await app.logbook().refresh();
  await yieldToUi();
  return app;
}

/** Opens the app with its plans. */
export async function openAll(phone) {
  const app = await openApp(phone);
  await getPlanStore(app.services).getState().open();
  return {
    ...app,
    plans: () => getPlanStore(app.services).getState(),
    settings: () => getSettingsStore(app.services).getState(),
  };
}

/** A GPX file, as the logbook takes it, with a 2 km track on each of the days. It names no sport. */
export async function gpxFile(days, { name = 'Morning.gpx', sport = 'run', creator = '' } = {}) {
  const point = (day, step) => {
    const time = new Date(Date.parse(`${day}T07:00:00Z`) + step * 6000).toISOString();
    return `<trkpt lat="${(52 + step * 0.00018).toFixed(5)}" lon="5"><time>${time}</time></trkpt>`;
  };
  const track = (day) =>
    `<trk><trkseg>${Array.from({ length: 101 }, (_, step) => point(day, step)).join('')}</trkseg></trk>`;
  const bytes = new TextEncoder().encode(
    `<gpx version="1.1"${creator && ` creator="${creator}"`}>${days.map(track).join('')}</gpx>`,
  );
  const recordings = (await readWorkoutFile({ name, bytes })).map((each) => withSport(each, sport));
  return { name, bytes, recordings };
}
