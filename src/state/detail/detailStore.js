import { ANALYSIS_VERSION, buildDetail } from '@/domain/workout/detail/buildDetail';
import { openDetailCache } from '@/storage/detailCache';
import { defineSlice } from '../slice';
import { reread } from '../workouts/readRecording';

const PAGES_IN_MEMORY = 12;

const fits = (stamped, { stamp }) => stamped?.version === ANALYSIS_VERSION && stamped.stamp === stamp;
const stampedPage = ({ stamp }, analysis) => ({
  version: ANALYSIS_VERSION,
  stamp,
  page: buildDetail(analysis),
});

/** Workouts' pages: from memory, else from the cache, else made anew from the recording. */
export const [getDetailStore] = defineSlice((services) => {
  const cache = openDetailCache(services.storage);
  const memory = new Map();
  const loading = new Map();

  function hold(id, stamped) {
    memory.delete(id);
    memory.set(id, stamped);
    if (memory.size > PAGES_IN_MEMORY) memory.delete(memory.keys().next().value);
    return stamped;
  }

  // A page can always be made again, so a cache that fails is no fault.
  function add(workout, analysis) {
    const stamped = hold(workout.id, stampedPage(workout, analysis));
    cache.write(workout.id, stamped).catch(() => {});
    return stamped;
  }

  async function remake(id) {
    const { workout, analysis, save } = await reread(services, id);
    const stamped = add(workout, analysis);
    await save().catch(() => {});
    return stamped;
  }

  async function find(entry) {
    const cached = await cache.read(entry.id).catch(() => null);
    return fits(cached, entry) ? hold(entry.id, cached) : remake(entry.id);
  }

  const peek = (entry) => (fits(memory.get(entry.id), entry) ? memory.get(entry.id) : null);

  return {
    hold,
    add,
    peek,
    remake,

    async load(entry) {
      const held = peek(entry);
      if (held) return hold(entry.id, held);
      const key = `${entry.id} ${entry.stamp}`;
      if (!loading.has(key))
        loading.set(
          key,
          find(entry).finally(() => loading.delete(key)),
        );
      return loading.get(key);
    },

    forget(id) {
      memory.delete(id);
      return cache.remove(id).catch(() => {});
    },
  };
});
