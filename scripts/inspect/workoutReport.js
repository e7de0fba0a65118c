import { byStart } from '@/domain/records/dateOrder';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { buildStandings } from '@/domain/records/standings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';

const FIGURES = [
  'activeSeconds',
  'distanceM',
  'avgHr',
  'avgCadence',
  'elevationGainM',
  'hasRoute',
  'endsEarly',
];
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
    const detail = buildDetail(analysis);
    byId.set(summary.id, {
      ...summary,
      avgCadence: detail.overviews.cadence?.average,
      endsEarly: recording.endsEarly === true,
      efforts: findRecordEfforts(analysis),
      splits: buildSplits(detail, { unitM, hours }),
    });
  }

  const workouts = [...byId.values()].sort(byStart).reverse();
  const { originalOf, medals, records } = buildStandings(workouts);
  return {
    workouts: workouts.map((workout) => ({
      id: workout.id,
      sport: workout.sport,
      start: new Date(workout.start).toISOString(),
      ...pick(workout, FIGURES),
      bestSeconds: Object.fromEntries(workout.efforts.map(([seconds], k) => [DISTANCE_KEYS[k], seconds])),
      isDuplicate: originalOf.has(workout.id),
      hasMedal: medals.has(workout.id),
      splits: workout.splits.map((split) => pick(split, SPLIT_FIELDS)),
    })),
    records: records.map((record) => pick(record, RECORD_FIELDS)),
  };
}
