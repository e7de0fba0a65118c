import * as v from 'valibot';
import {
  ACTIVITIES,
  DEFAULT_WAKING_HOURS,
  MINUTES_IN_DAY,
  OUTING_LENGTHS_MIN,
  WAKING_STEP_MIN,
} from '@/domain/score/shapes';
import { METRICS } from '@/domain/metrics';
import { SPORTS } from '@/domain/sports';
import { STORAGE_KEYS } from '@/storage/keys';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';

const MinuteOfDay = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MINUTES_IN_DAY),
  v.multipleOf(WAKING_STEP_MIN),
);
const WakingHours = v.pipe(
  v.object({ fromMin: MinuteOfDay, toMin: MinuteOfDay }),
  v.check(({ fromMin, toMin }) => fromMin < toMin),
);

const SettingsShape = v.object({
  chartOrder: v.optional(v.array(v.picklist(METRICS)), METRICS),
  hiddenCharts: v.optional(v.array(v.picklist(METRICS)), []),
  sportFilter: v.optional(v.picklist(['all', ...SPORTS]), 'all'),
  distanceFilter: v.optional(v.object({ minKm: v.nullable(v.number()), maxKm: v.nullable(v.number()) }), {
    minKm: null,
    maxKm: null,
  }),
  favouritesOnly: v.optional(v.boolean(), false),
  groupsSplits: v.optional(v.boolean(), false),
  todayActivity: v.optional(v.picklist(ACTIVITIES), 'run'),
  outingMinutes: v.optional(v.record(v.picklist(ACTIVITIES), v.picklist(OUTING_LENGTHS_MIN)), {}),
  wakingHours: v.optional(WakingHours, DEFAULT_WAKING_HOURS),
  healthAsked: v.optional(v.boolean(), false),
});

const getRow = ({ storage }) => storage.row(STORAGE_KEYS.settings, (value) => v.is(SettingsShape, value));
const applyDefaults = (stored) => v.parse(SettingsShape, stored ?? {});

export const [getSettingsStore, useSettingsSlice] = defineSlice((services, set) => {
  const row = getRow(services);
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

/** What the user has set, for a backup. Whether health access was asked is true of this device alone. */
export async function readStoredSettings(services) {
  const { healthAsked, ...settings } = (await getRow(services).read()) ?? {};
  return settings;
}

/** Takes a backup's settings where this device has set none. One that is not valid is passed over. */
export async function restoreSettings(services, { healthAsked, ...backedUp }) {
  const valid = Object.entries(backedUp).filter(([name, value]) => v.is(SettingsShape, { [name]: value }));
  await getRow(services).update((stored) => ({ ...Object.fromEntries(valid), ...stored }));
  await getSettingsStore(services).getState().load();
}
