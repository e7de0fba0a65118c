import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits } from '@/domain/sports';

/** Ground at sea level comes nearer to 0 than this before it reads 0. */
const FAR_FROM_ZERO_M = 3;

/** Whether a series holds any altitude. Devices without an altimeter write zeros. */
function hasAltitude(series) {
  const { low, high } = METRIC_TRAITS.altitude;
  const v = series?.v ?? [];
  for (let i = 0; i < v.length; i++)
    if (v[i] >= low && v[i] <= high && v[i] !== 0 && v[i] !== null) return true;
  return false;
}

/** Some apps write 0 for an altitude that they have lost. */
function blankLostZeros(series) {
  const { t, v } = series;
  let blanked = null;
  for (let from = v.indexOf(0), to; from >= 0; from = v.indexOf(0, to)) {
    let before = from - 1;
    while (before >= 0 && !v[before]) before--;
    for (to = from; to < v.length && !v[to];) to++;
    if (Math.abs(v[before]) > FAR_FROM_ZERO_M || Math.abs(v[to]) > FAR_FROM_ZERO_M)
      (blanked ??= Float64Array.from(v)).fill(NaN, from, to);
  }
  return blanked ? { t, v: blanked } : series;
}

/**
 * The samples' altitude, else the route's, where it means anything for the sport.
 * @returns {import('../../shapes').Series | undefined}
 */
export function pickAltitude(series, route, { sport, indoor }) {
  const { altitude } = getSportTraits(sport);
  if (altitude === 'never' || (indoor && altitude === 'outdoors')) return undefined;
  const picked = [series.altitude, route?.alt && { t: route.t, v: route.alt }].find(hasAltitude);
  return picked && blankLostZeros(picked);
}
