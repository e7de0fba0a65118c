import { useMemo } from 'react';
import { findHeadwindStretches } from '@/domain/workout/charts/headwindStretches';
import { getWindFromDeg } from '../weather/describeWeather';

/**
 * What a route shows of the wind: where it came from at the start, and where it was against the runner.
 * @returns {{fromDeg: number | null, against: import('@/domain/workout/shapes').Selection[]}}
 */
export const useRouteWind = (detail, hours) =>
  useMemo(
    () => ({
      fromDeg: getWindFromDeg(hours?.[0]),
      against: detail ? findHeadwindStretches(detail, hours) : [],
    }),
    [detail, hours],
  );
