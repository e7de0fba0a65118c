import { logbookRows } from './logbookRows';

export const DETAIL_BUDGET_BYTES = 1_000_000;

/** Stored details by workout id. Past the budget, those used longest ago are dropped. */
export function openDetailCache(storage) {
  const rows = logbookRows(storage);

  function putFirst(id, stamped) {
    return rows.detailUse.update((stored) => {
      const use = [id, JSON.stringify(stamped).length];
      const others = (stored ?? []).filter(([other]) => other !== id);
      let bytes = 0;
      return [use, ...others].filter(([, size]) => (bytes += size) <= DETAIL_BUDGET_BYTES);
    });
  }

  return {
    async read(id) {
      const stamped = await rows.detail(id).read();
      if (stamped) putFirst(id, stamped).catch(() => {});
      return stamped;
    },

    /** Whatever the list of uses does not name is dropped, so no detail outlives a lost list or a killed app. */
    write: (id, stamped) =>
      storage.inTurn('details', async () => {
        const spared = new Set((await putFirst(id, stamped)).map(([other]) => other));
        await storage.dropDetails(spared);
        if (spared.has(id)) await rows.detail(id).update(() => stamped);
      }),

    remove: (id) => rows.detail(id).update(() => null),
  };
}
