import { DEFAULT_OUTING_MIN } from '@/domain/score/shapes';
import { useSettingsSlice } from '@/state/settings/settings';

/** How long the user goes out for, which each activity remembers, and when they are awake. */
export function useOutingSettings(activity) {
  const outingMinutes = useSettingsSlice((settings) => settings.outingMinutes);
  const wakingHours = useSettingsSlice((settings) => settings.wakingHours);
  const change = useSettingsSlice((settings) => settings.change);
  return {
    minutes: outingMinutes[activity] ?? DEFAULT_OUTING_MIN,
    wakingHours,
    setMinutes: (minutes) => change({ outingMinutes: { ...outingMinutes, [activity]: minutes } }),
    changeWakingHours: (patch) => change({ wakingHours: { ...wakingHours, ...patch } }),
  };
}
