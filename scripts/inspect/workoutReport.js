import { byStart } from '@/domain/records/dateOrder';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { buildStandings } from '@/domain/records/standings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';

const TOTALS = ['activeSeconds', 'distanceM', 'avgHr', 'elevationGainM'];
const SPLIT_FIELDS = ['distanceM', 'seconds', 'hrAvg', 'bearingDeg', 'windComponentMs'];
const RECORD_FIELDS = ['sport', 'distanceKey', 'rank', 'seconds', 'workoutId', 'startOffsetM'];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name] ?? null]));

/** Workouts, newest first, and the records among them. As in the app, a file given twice counts once. */
export async function buildWorkoutReport(recordings, { unitM, wind }) {
  const byId = new Map();
  for await (const recording of recordings) {
    const analysis = analyse(recording);
    const { summary } = analysis;
    // Each split takes the nearest hour's weather, so one hour serves for them all.
    const hours = wind && [{ hour: new Date(summary.start).toISOString(), ...wind }];
    const splits = buildSplits(buildDetail(analysis), { unitM, hours });
    byId.set(summary.id, { ...summary, efforts: findRecordEfforts(analysis), splits });
  }

  const workouts = [...byId.values()].sort(byStart).reverse();
  const { originalOf, medals, records } = buildStandings(workouts);
  return {
    workouts: workouts.map((workout) => ({
      id: workout.id,
      sport: workout.sport,
      start: new Date(workout.start).toISOString(),
      ...pick(workout, TOTALS),
      isDuplicate: originalOf.has(workout.id),
      hasMedal: medals.has(workout.id),
      splits: workout.splits.map((split) => pick(split, SPLIT_FIELDS)),
    })),
    records: records.map((record) => pick(record, RECORD_FIELDS)),
  };
}
