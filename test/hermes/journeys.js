// What a runner does, from end to end, without Jest or React. Each journey runs on Node and on the Hermes VM.
import '../../scripts/hermes/standIns/streams';
import { calculatePlanTotals } from '@/domain/plan/totals';
import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { buildOutlook } from '@/domain/score/outlook';
import { ACTIVITIES } from '@/domain/score/shapes';
import { writeTcx } from '@/domain/tcx/writeTcx';
import { analyse } from '@/domain/workout/analysis/analyse';
import { detailLine } from '@/domain/workout/charts/chartLines';
import { explainSplits } from '@/domain/workout/splits/explain';
import { buildReadings } from '@/domain/workout/charts/metricReadings';
import { buildSplits } from '@/domain/workout/splits/splits';
import { currentFormat } from '@/locale/i18n';
import { joinBytes } from '@/sources/files/archive/byteSource';
import { createZip } from '@/sources/files/archive/createZip';
import { listContents } from '@/sources/files/archive/listContents';
import { createHealthConnect } from '@/sources/health/healthConnect/healthConnect';
import { createHealthKit } from '@/sources/health/healthKit/healthKit';
import { runImport } from '@/state/files/import/runImport';
import { planWords } from '@/state/plans/planWords';
import { fakeHealthConnect, inHealthConnect } from '../support/fakeHealthConnect';
import { fakeHealthStore, inHealthKit } from '../support/fakeHealthStore';
import { shortRun } from '../support/healthReads';
import { asPicked, NO_SCREEN } from '../support/pickedFiles';
import { speak } from '../support/locales';
import { openAll, openApp } from '../support/logbook';
import { memoryBackend } from '../support/memoryBackend';
import { memoryFiles } from '../support/memoryFiles';
import { weatherHours } from '../support/recordings';

const newPhone = (overrides) => ({ backend: memoryBackend(), keptFiles: memoryFiles(), ...overrides });

/** All that the screens are drawn from. */
async function readLog(app) {
  const hours = weatherHours({ windMs: 4, windFromDeg: 30 });
  const workouts = [];
  for (const entry of app.logbook().entries) {
    const page = await app.detail(entry.id);
    const splits = buildSplits(page, { unitM: 1000, hours });
    const recording = await app.logbook().readRecording(entry.id);
    workouts.push({
      entry,
      page,
      splits,
      explanations: explainSplits(page, splits, { hours }),
      chart: detailLine(buildReadings(analyse(recording), 'speed'), 'distance'),
      tcx: writeTcx(recording, { unitM: 1000 }),
    });
  }
  return { workouts, records: app.logbook().records, notice: app.notice() };
}

async function importFrom(health) {
  await health.requestAccess();
  return readLog(await openApp(newPhone({ health })));
}

const healthRuns = () => [shortRun('newer', 1), shortRun('older', 40, { activeSeconds: 660 })];

const JOURNEYS = {
  /** Opens the files, restarts the app, and reads what it stored. */
  async files({ files }) {
    const phone = newPhone();
    const app = await openApp(phone);
    const { skipped, error } = await runImport(app.services, files.map(asPicked), NO_SCREEN);
    if (error) throw error;
    const refusals = skipped.map(({ code }) => code);
    await app.logbook().setFavourite(app.ids()[0], true);
    return { ...(await readLog(await openApp(phone))), refusals };
  },

  async packing({ files }) {
    const chunks = [];
    const zip = createZip((bytes) => chunks.push(bytes));
    for (const file of files) await zip.add(file);
    zip.finish();
    const sizes = [];
    for (const { name, read } of (await listContents(asPicked({ bytes: joinBytes(chunks) }))).files)
      sizes.push([name, (await read()).length]);
    return sizes;
  },

  healthKit: () => importFrom(createHealthKit(fakeHealthStore(healthRuns().map(inHealthKit)))),

  healthConnect: () => importFrom(createHealthConnect(fakeHealthConnect(healthRuns().map(inHealthConnect)))),

  scores: ({ forecast, now }) => ACTIVITIES.map((activity) => buildOutlook(forecast, activity, now)),

  /** Saves the plans, restarts the app, and words them for the watch. */
  async plans({ plans }) {
    const words = planWords(currentFormat());
    const phone = newPhone({ watch: { kind: 'none' } });
    const app = await openAll(phone);
    const problems = [];
    for (const plan of plans) problems.push(await app.plans().save(plan));
    const saved = (await openAll(phone)).plans().plans;
    return {
      problems,
      totals: saved.map(({ blocks }) => calculatePlanTotals(blocks)),
      messages: saved.map((plan) => buildWatchMessage(plan, words)),
    };
  },

  /** Opens what a release stored. */
  async release({ rows, files }) {
    const backend = memoryBackend(new Map(Object.entries(rows)));
    const keptFiles = memoryFiles(new Map(Object.entries(files)));
    const health = createHealthKit(fakeHealthStore());
    await health.requestAccess();
    const app = await openAll({ backend, keptFiles, health, watch: { kind: 'none' } });
    return { entries: app.logbook().entries, plans: app.plans().plans, setAside: app.setAside };
  },
};

export async function main({ journey, locale, ...input }) {
  // A phone states these two itself.
  await speak(locale, { decimalSeparator: ',' }, { uses24hourClock: true });
  return JOURNEYS[journey](input);
}
