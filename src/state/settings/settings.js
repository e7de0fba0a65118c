import * as v from 'valibot';
import { ACTIVITIES } from '@/domain/score/shapes';
import { METRICS } from '@/domain/metrics';
import { SPORTS } from '@/domain/sports';
import { STORAGE_KEYS } from '@/storage/keys';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';

const SettingsShape = v.object({
  chartOrder: v.optional(v.array(v.picklist(METRICS)), METRICS),
  sportFilter: v.optional(v.picklist(['all', ...SPORTS]), 'all'),
  distanceFilter: v.optional(v.object({ minKm: v.nullable(v.number()), maxKm: v.nullable(v.number()) }), {
    minKm: null,
    maxKm: null,
  }),
  favouritesOnly: v.optional(v.boolean(), false),
  todayActivity: v.optional(v.picklist(ACTIVITIES), 'run'),
  healthAsked: v.optional(v.boolean(), false),
});

const withDefaults = (stored) => v.parse(SettingsShape, stored ?? {});

export const [getSettingsStore, useSettingsSlice] = defineSlice((services, set) => {
  const row = services.storage.row(STORAGE_KEYS.settings, (value) => v.is(SettingsShape, value));
  const showError = (error) => getNoticeStore(services).getState().showError(error);
  /** Changes on their way to storage, which a read that began before them must not undo. */
  const saving = new Set();
  const load = () =>
    row.read().then((stored) => set(Object.assign(withDefaults(stored), ...saving)), showError);
  row.watch(load);

  return {
    ...withDefaults(null),
    load,
    /** Shows the change at once, and stores only it, so that what another tab changed stays. */
    change(patch) {
      set(patch);
      saving.add(patch);
      return row
        .update((stored) => ({ ...stored, ...patch }))
        .catch(showError)
        .finally(() => saving.delete(patch));
    },
  };
});
