import { greatest } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';
import { getSportTraits } from '@/domain/sports';

/** A later hour counts for the heat only if the workout went this far into it. */
const LEAST_OF_HOUR_MIN = 15;

const getHeat = (hour) => Math.round(hour.feelsC ?? hour.tempC ?? -Infinity);

/**
 * The one note for a hot day. The weather card shows the start hour's temperature, so the note has to say
 * when its own figure is what it felt like, or came later.
 * @returns {{peakC: number, isFelt: boolean, isLater: boolean} | null}
 */
export function findHeatNote({ sport, end }, hours) {
  const during = (hours ?? []).filter((hour, k) => k === 0 || addMinutes(hour.hour, LEAST_OF_HOUR_MIN) < end);
  const peak = greatest(during, getHeat);
  if (!peak || getHeat(peak) < getSportTraits(sport).hotFromC) return null;
  return {
    peakC: peak.feelsC ?? peak.tempC,
    isFelt: Number.isFinite(peak.feelsC),
    isLater: peak !== hours[0],
  };
}
