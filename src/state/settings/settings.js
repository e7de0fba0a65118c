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

const applyDefaults = (stored) => v.parse(SettingsShape, stored ?? {});

export const [getSettingsStore, useSettingsSlice] = defineSlice((services, set) => {
  const row = services.storage.row(STORAGE_KEYS.settings, (value) => v.is(SettingsShape, value));
  const showError = (error) => getNoticeStore(services).getState().showError(error);
  /** Changes still being saved. They are laid over each read, so that a slow read cannot undo them. */
  const unsaved = new Set();
  const load = () =>
    row.read().then((stored) => set(Object.assign(applyDefaults(stored), ...unsaved)), showError);
  row.watch(load);

  return {
    ...applyDefaults(null),
    load,
    /** Applies the patch at once. Only its fields are stored, so another tab's changes stay. */
    change(patch) {
      set(patch);
      unsaved.add(patch);
      return row
        .update((stored) => ({ ...stored, ...patch }))
        .catch(showError)
        .finally(() => unsaved.delete(patch));
    },
  };
});
