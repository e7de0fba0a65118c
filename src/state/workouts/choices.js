import { sameJson } from '@/lib/sameJson';
import { logbookRows } from '@/storage/logbookRows';
import { defineSlice } from '../slice';

/** @typedef {import('@/domain/records/standings').Choice} Choice */

function applyChanges(stored, changes) {
  const byId = { ...stored };
  for (const [id, change] of Object.entries(changes)) {
    const chosen = Object.entries(change ? { ...byId[id], ...change } : {}).filter(([, value]) => value);
    if (chosen.length > 0) byId[id] = Object.fromEntries(chosen);
    else delete byId[id];
  }
  return sameJson(byId, stored ?? {}) ? stored : byId;
}

/** What the user chose for each workout. */
export const [getChoiceStore] = defineSlice(({ storage }, set) => {
  const row = logbookRows(storage).choices;
  const load = async () => set({ byId: (await row.read()) ?? {} });
  const update = async (change) => set({ byId: (await row.update(change)) ?? {} });
  row.watch(() => load().catch(() => {}));

  return {
    /** @type {Record<string, Choice> | null} Null until they are read */
    byId: null,
    load,
    /** Takes a backup's choices where this device has made none. */
    restore: (backedUp) =>
      update((stored) =>
        applyChanges(
          stored,
          Object.fromEntries(
            Object.entries(backedUp).map(([id, choice]) => [id, { ...choice, ...stored?.[id] }]),
          ),
        ),
      ),
    /** @param {Record<string, Choice | null>} changes By workout id; null forgets all of its choices */
    change: (changes) => update((stored) => applyChanges(stored, changes)),
  };
});

/** The same change for each of some workouts. */
export const forEachId = (ids, change) => Object.fromEntries(ids.map((id) => [id, change]));
