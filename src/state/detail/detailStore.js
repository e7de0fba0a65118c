import { ANALYSIS_VERSION, buildDetail } from '@/domain/workout/detail/buildDetail';
import { createJobSharer } from '@/lib/scheduling';
import { openDetailCache } from '@/storage/detailCache';
import { openKeptDetails } from '@/storage/keptDetails';
import { defineSlice } from '../slice';
import { IncompleteReadError, rereadWorkout } from '../workouts/readRecording';

/** @typedef {{version: number, stamp: string, detail: import('@/domain/workout/shapes').WorkoutDetail}} StampedDetail */

const DETAILS_IN_MEMORY = 12;

const matches = (stamped, { stamp }) => stamped?.version === ANALYSIS_VERSION && stamped.stamp === stamp;
const stampDetail = ({ stamp }, analysis) => ({
  version: ANALYSIS_VERSION,
  stamp,
  detail: buildDetail(analysis),
});
const hasSamples = ({ series, route }) => Boolean(route) || Object.keys(series).length > 0;

/** Workouts' details: from memory, else from storage, else built from the recording. It changes no workout. */
export const [getDetailStore] = defineSlice((services) => {
  const cache = openDetailCache(services.storage);
  const keptDetails = openKeptDetails(services.keptDetails);
  const memory = new Map();
  const shareJob = createJobSharer();

  function hold(id, stamped) {
    memory.delete(id);
    memory.set(id, stamped);
    if (memory.size > DETAILS_IN_MEMORY) memory.delete(memory.keys().next().value);
    return stamped;
  }

  const getShelf = ({ kept }) => (kept ? keptDetails : cache);

  // A detail can always be built again, so failing to store it is no error.
  const save = (workout, stamped) =>
    getShelf(workout)
      .write(workout.id, hold(workout.id, stamped))
      .catch(() => {});

  function add(workout, analysis) {
    const stamped = stampDetail(workout, analysis);
    save(workout, stamped);
    return stamped;
  }

  async function find(entry) {
    const cached = await getShelf(entry)
      .read(entry.id)
      .catch(() => null);
    if (matches(cached, entry)) return hold(entry.id, cached);
    const { recording, workout, analysis, isIncomplete } = await rereadWorkout(services, entry.id);
    if (!isIncomplete) return add(workout, analysis);
    // What is left of a workout shows for now, but is not remembered as the whole.
    if (hasSamples(recording)) return stampDetail(workout, analysis);
    throw new IncompleteReadError();
  }

  const peek = (entry) => (matches(memory.get(entry.id), entry) ? memory.get(entry.id) : null);

  return {
    hold,
    stamp: stampDetail,
    save,
    add,
    peek,

    /** @returns {Promise<StampedDetail>} With another stamp than the entry's, if the source has changed it */
    async load(entry) {
      const held = peek(entry);
      return held ? hold(entry.id, held) : shareJob(`${entry.id} ${entry.stamp}`, () => find(entry));
    },

    forget(id) {
      memory.delete(id);
      return cache.remove(id).catch(() => {});
    },
  };
});
