import { packRoutePoints } from '@/domain/log/routePoints';
import { createSameRouteScan } from '@/domain/log/sameRoute';
import { runScan } from '@/domain/log/scan';
import { byStart } from '@/domain/records/dateOrder';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { buildStandings } from '@/domain/records/standings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { explainSplits } from '@/domain/workout/splits/explain';
import { buildSplits } from '@/domain/workout/splits/splits';
import { sumStops } from '@/domain/workout/story/facts';
import { findIntervals } from '@/domain/workout/story/intervals';

const FIGURES = [
  'activeSeconds',
  'distanceM',
  'avgHr',
  'avgCadence',
  'elevationGainM',
  'hasRoute',
  'endsEarly',
];
const SPLIT_FIELDS = [
  'distanceM',
  'seconds',
  'hrAvg',
  'bearingDeg',
  'windComponentMs',
  'climbM',
  'inVehicle',
];
const CAUSES = ['hill', 'wind', 'walking', 'standing'];
const RECORD_FIELDS = ['sport', 'distanceKey', 'rank', 'seconds', 'workoutId', 'startOffsetM'];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name] ?? null]));

/** The upper end of each cause, with the sign of `lostS`. One that is only named has no seconds. */
function reportCauses({ lostS, causes }) {
  const findSeconds = (name) => {
    const cause = causes.find(({ of }) => of === name);
    return cause ? cause.highS && cause.highS * Math.sign(lostS) : 0;
  };
  return Object.fromEntries(CAUSES.map((name) => [name, findSeconds(name)]));
}

function reportStory(recording, detail, view) {
  const splits = buildSplits(detail, view);
  const explanations = explainSplits(detail, splits, view);
  const intervals = findIntervals(detail);
  return {
    title: recording.title ?? null,
    halvesS: detail.halves?.map((half) => half.seconds) ?? null,
    walkedS: detail.profile && sumStops(detail.stops, 'walking'),
    stoodS: detail.profile && sumStops(detail.stops, 'standing'),
    intervals: intervals && {
      by: intervals.by,
      reps: intervals.reps.map((rep) => pick(rep, ['distanceM', 'seconds'])),
    },
    splits: splits.map((split, k) => ({
      ...pick(split, SPLIT_FIELDS),
      lostS: explanations[k]?.lostS ?? null,
      causesS: explanations[k] && reportCauses(explanations[k]),
    })),
  };
}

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
      routePoints: packRoutePoints(analysis),
      ...summary,
      avgCadence: detail.overviews.cadence?.average,
      endsEarly: recording.endsEarly === true,
      efforts: findRecordEfforts(analysis),
      story: reportStory(recording, detail, { unitM, hours }),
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
      sameRouteAs: runScan(createSameRouteScan(workout), workouts)?.others.map(({ id }) => id) ?? [],
      ...workout.story,
    })),
    records: records.map((record) => pick(record, RECORD_FIELDS)),
  };
}
