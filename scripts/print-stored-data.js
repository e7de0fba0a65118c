// Uses the app on generated data, and prints all that it stored, for test/releases/.
import { generateRecording } from '@/sources/health/sample/generateRecording';
import { SAMPLE_SETS } from '@/sources/health/sample/recipes';
import { createSampleHealth } from '@/sources/health/sample/sampleHealth';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { getWorkoutWeatherStore } from '@/state/detail/workoutWeather';
import { gpxFile, openAll } from '../test/support/logbook';
import { speak } from '../test/support/locales';
import { memoryBackend } from '../test/support/memoryBackend';
import { memoryFiles } from '../test/support/memoryFiles';
import { eightHundreds, roundsPlan, steadyPlan } from '../test/support/plans';
import { TEST_NOW } from '../test/support/services';

/** A run and another app's copy of it, and an older run whose route needs consent. */
function createHealthStore() {
  const older = { ...SAMPLE_SETS.twoRuns(TEST_NOW)[1], everyS: 20 };
  const sample = createSampleHealth({ workouts: () => [...SAMPLE_SETS.duplicate(TEST_NOW), older] });
  return {
    ...sample,
    kind: 'healthConnect',
    getRoute: async (id) => (id === older.id ? { status: 'consent' } : sample.getRoute(id)),
    requestRoute: async () => ({ status: 'ready', route: generateRecording(older).route }),
  };
}

async function main() {
  await speak();
  const phone = {
    backend: memoryBackend(),
    keptFiles: memoryFiles(),
    health: createHealthStore(),
    weather: createSampleWeather({ now: () => TEST_NOW, preset: 'north-wind' }),
    watch: { kind: 'none' },
  };
  const app = await openAll(phone);
  await app.settings().change({
    healthAsked: true,
    chartOrder: [...app.settings().chartOrder].reverse(),
    sportFilter: 'cycle',
    distanceFilter: { minKm: 5, maxKm: null },
    favouritesOnly: true,
    todayActivity: 'walk',
    hiddenCharts: ['gct'],
    groupsSplits: true,
    outingMinutes: { walk: 90 },
    wakingHours: { fromMin: 420, toMin: 1260 },
  });
  await app.plans().save(eightHundreds());
  await app.plans().save(steadyPlan({ name: 'Côte & “tempo” 🏃' }));
  await app.plans().save(roundsPlan());

  const file = await gpxFile(['2026-03-01', '2026-04-01', '2026-05-01'], { sport: 'cycle' });
  const { ids } = await app.logbook().keepFile(file);
  await app.logbook().removeKept(ids[1]);
  await app.logbook().setLeftOut(ids[0], true);
  await app.logbook().setFavourite('sample-0', true);
  await app.logbook().setTitleAndNote('sample-0', { title: 'Canal loop', note: 'Calf tight\nafter 8 km' });
  await app.logbook().requestRoute('sample-1');
  await getWorkoutWeatherStore(app.services).getState().fetchFor(app.entry('sample-0'), { lat: 52, lon: 5 });
  await app.logbook().refresh();

  const files = [...phone.keptFiles.files].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  const stored = { rows: Object.fromEntries(phone.backend.rows), files: Object.fromEntries(files) };
  console.log(JSON.stringify(stored, null, 2));
}

main();
