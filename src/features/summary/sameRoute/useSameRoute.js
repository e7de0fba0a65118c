import { useMemo } from 'react';
import { createSameRouteScan } from '@/domain/log/sameRoute';
import { useLogScan } from '@/state/workouts/useLogScan';

/**
 * @param {import('@/state/workouts/entries').Entry} entry
 * @returns {import('@/domain/log/sameRoute').RouteHistory | null} Null until another workout is found on its route
 */
export function useSameRoute({ id, sport, start, distanceM, activeSeconds, routePoints }) {
  const createScan = useMemo(
    () =>
      routePoints && (() => createSameRouteScan({ id, sport, start, distanceM, activeSeconds, routePoints })),
    [id, sport, start, distanceM, activeSeconds, routePoints],
  );
  const history = useLogScan(createScan);
  return history?.workoutId === id ? history : null;
}
