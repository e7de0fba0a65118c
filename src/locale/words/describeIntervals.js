import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';

/** @param {import('@/domain/workout/story/repSize').RepSize} size */
function formatSize({ amount, unit }, format) {
  if (unit === 's') return amount % 60 === 0 ? format.amount(amount / 60, 'min') : format.timeSpan(amount);
  if (unit === 'mi') return format.roundDistance(amount * METRES_IN.mi, unit);
  const isWholeKm = unit === 'm' && amount % METRES_IN.km === 0;
  return isWholeKm ? format.amount(amount / METRES_IN.km, 'km') : format.amount(amount, unit);
}

/**
 * An interval workout in a line: "5 × 3 min at 3:54", or "6 efforts at 3:11". With `powerW`, it goes by that.
 * A guided run may have finished only one rep, or none.
 * @param {{sport: string, count: number, size: object | null, speedMs: number | null, powerW?: number}} intervals
 * @param {'text' | 'spoken'} form
 */
export function describeIntervals({ sport, count, size, speedMs, powerW }, form, format, t) {
  if (count === 0) return t('story:intervals.none');
  const { onFoot } = getSportTraits(sport);
  const figure = powerW ? format.amount(powerW, 'w') : speedMs && format.tempo(speedMs, sport);
  const shape = size ? (count === 1 ? 'single' : 'alike') : 'unlike';
  return t(`story:intervals.${shape}.${figure ? 'at' : 'plain'}`, {
    total: count,
    size: size && formatSize(size, format)[form],
    tempo: figure && figure[form === 'text' && onFoot ? 'value' : form],
  });
}
