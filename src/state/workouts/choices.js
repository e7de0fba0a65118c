import { logbookRows } from '@/storage/logbookRows';
import { defineSlice } from '../slice';

function withChoice(stored, ids, choice, isOn) {
  const byId = { ...stored };
  for (const id of ids) {
    const { [choice]: before, ...others } = byId[id] ?? {};
    byId[id] = isOn ? { ...others, [choice]: true } : others;
    if (Object.keys(byId[id]).length === 0) delete byId[id];
  }
  return byId;
}

/** The user's favourites, and the workouts that they left out of records. */
export const [getChoiceStore] = defineSlice(({ storage }, set) => {
  const row = logbookRows(storage).choices;
  const load = async () => set({ byId: (await row.read()) ?? {} });
  row.watch(() => load().catch(() => {}));

  return {
    /** @type {Record<string, import('@/domain/records/standings').Choice> | null} Null until they are read */
    byId: null,
    load,
    /** @type {(ids: string[], choice: 'favourite' | 'leftOut', isOn: boolean) => Promise<void>} */
    choose: async (ids, choice, isOn) =>
      set({ byId: await row.update((stored) => withChoice(stored, ids, choice, isOn)) }),
  };
});
