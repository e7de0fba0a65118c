import { useMemo } from 'react';
import { METRICS } from '@/domain/metrics';
import { useSettingsSlice } from '@/state/settings/settings';

/** Every metric once, in the user's order; any that the stored order lacks come last. */
export function useChartOrder() {
  const stored = useSettingsSlice((settings) => settings.chartOrder);
  return useMemo(() => [...new Set([...stored, ...METRICS])], [stored]);
}
