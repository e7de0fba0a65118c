import { openSettings, openURL } from 'expo-linking';
import { SourceBusy } from '../../contracts';
import { readEachSeries } from '../readEachSeries';
import { buildRouteAnswer } from '../readings';
import { PAGE_SIZE, createWorkoutFeed } from '../workoutFeed';
import { QUANTITIES, QUANTITY_TYPES, pickOneSource } from './quantities';
import {
  readHealthKitHeader,
  readHealthKitLaps,
  readHealthKitPauses,
  readHealthKitRemarks,
} from './workoutFields';

/**
 * @typedef {import('./workoutFields').WorkoutFields} WorkoutFields
 *
 * @typedef {object} HealthStoreModule modules/health-store. A read rejects with ERR_HEALTH_LOCKED on a locked phone.
 * @property {() => boolean} isAvailable
 * @property {(types: string[]) => Promise<boolean>} needsPrompt Whether workouts, routes or any of these types
 *   were never asked for
 * @property {(types: string[]) => Promise<void>} prompt Resolves whatever the user chose
 * @property {(type: string) => Promise<boolean>} hasSamples Whether the store gives any sample of a type at all
 * @property {() => Promise<string>} readAnchor
 * @property {(anchor: string, limit: number) => Promise<{workouts: WorkoutFields[], deletedIds: string[], anchor: string}>} readChanges
 * @property {(before: number, limit: number) => Promise<WorkoutFields[]>} readOlder Newest first
 * @property {(id: string) => Promise<import('./workoutFields').WorkoutDetails>} readWorkout
 * @property {(id: string, type: string, unit: string, linked: boolean) => Promise<import('./quantities').QuantityColumns[]>} readQuantity
 *   The samples linked to the workout, or else all in its time span
 * @property {(id: string) => Promise<Record<'time' | 'lat' | 'lon' | 'alt' | 'horizontalAccuracy' | 'verticalAccuracy', number[]>>} readRoute
 *   A negative accuracy marks an invalid value
 */

const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';

const isLocked = (error) => error.code === 'ERR_HEALTH_LOCKED';

const busyWhenLocked = (read) => (argument) =>
  read(argument).catch((cause) => {
    throw isLocked(cause) ? new SourceBusy('The phone is locked', { cause }) : cause;
  });

/**
 * @param {HealthStoreModule} store
 * @returns {import('../../contracts').HealthSource}
 */
export function createHealthKit(store) {
  async function getAccess() {
    if (!store.isAvailable()) return 'unavailable';
    // Only workouts and routes decide: a type added since the first prompt does not reset access.
    return (await store.needsPrompt([])) ? 'unasked' : 'unknown';
  }

  async function requestNewTypes() {
    if (!store.isAvailable() || !(await store.needsPrompt(QUANTITY_TYPES))) return { didPrompt: false };
    const isNew = await Promise.all(QUANTITY_TYPES.map((type) => store.needsPrompt([type])));
    await store.prompt(QUANTITY_TYPES.filter((_, index) => isNew[index]));
    return { didPrompt: true };
  }

  /** By type, for one listing. iOS hides what is allowed, but this app writes nothing, so any sample proves it. */
  const readable = new Map();

  async function canRead(type) {
    if (!readable.has(type)) {
      const hasSamples = await store.hasSamples(type).catch((error) => {
        if (isLocked(error)) throw error;
        return false;
      });
      readable.set(type, hasSamples);
    }
    return readable.get(type);
  }

  const feed = createWorkoutFeed({
    markNow: () => store.readAnchor(),
    async readChanges(mark) {
      const { workouts, deletedIds, anchor } = await store.readChanges(mark, PAGE_SIZE);
      const hasMore = workouts.length + deletedIds.length >= PAGE_SIZE;
      return { workouts: workouts.map(readHealthKitHeader), deletedIds, mark: anchor, hasMore };
    },
    async readOlder(before, limit) {
      const workouts = await store.readOlder(before, limit);
      return { workouts: workouts.map(readHealthKitHeader), hasMore: workouts.length >= limit };
    },
    async withheldFrom({ sport, indoor }) {
      const types = Object.values(QUANTITIES[sport]).map(({ type }) => type);
      if (!indoor) types.push(ROUTE_TYPE);
      const isReadable = await Promise.all(types.map(canRead));
      return types.filter((_, index) => !isReadable[index]);
    },
    canRead,
  });

  function listWorkouts(since) {
    readable.clear();
    return feed(since);
  }

  async function readSeries(workout, { type, unit, toSeries }) {
    let sources = await store.readQuantity(workout.id, type, unit, true);
    // Other apps often leave the watch's samples unlinked.
    if (sources.length === 0) sources = await store.readQuantity(workout.id, type, unit, false);
    return toSeries(pickOneSource(sources, workout.sourceId), workout);
  }

  async function getSamples(id) {
    const workout = await store.readWorkout(id);
    const quantities = Object.entries(QUANTITIES[readHealthKitHeader(workout).sport]);
    const reads = quantities.map(([name, quantity]) => [name, () => readSeries(workout, quantity)]);
    const read = await readEachSeries(reads, isLocked);
    return {
      ...read,
      ...readHealthKitRemarks(workout),
      pauses: readHealthKitPauses(workout),
      breaks: [],
      laps: readHealthKitLaps(workout),
    };
  }

  async function getRoute(id) {
    const [workout, route] = await Promise.all([store.readWorkout(id), store.readRoute(id)]);
    const fixes = route.time
      .map((time, i) => ({
        time,
        lat: route.lat[i],
        lon: route.lon[i],
        alt: route.verticalAccuracy[i] < 0 ? NaN : route.alt[i],
      }))
      .filter((_, i) => route.horizontalAccuracy[i] >= 0);
    return buildRouteAnswer(fixes, workout);
  }

  return {
    kind: 'healthKit',
    getAccess,
    async requestAccess() {
      if (store.isAvailable()) await store.prompt(QUANTITY_TYPES);
      return getAccess();
    },
    requestNewTypes,
    // The switches are in the Health app; the app's own page in Settings lacks them.
    openSettings: () => openURL('x-apple-health://').then(() => {}, openSettings),
    listWorkouts: busyWhenLocked(listWorkouts),
    getSamples: busyWhenLocked(getSamples),
    getRoute: busyWhenLocked(getRoute),
  };
}
