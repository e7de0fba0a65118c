import { getSportTraits } from '@/domain/sports';

/**
 * A total as one or two figures: distance for one sport, and time for all, since kilometres of running and riding
 * do not add up.
 * @param {import('@/domain/log/totals').Totals} totals
 * @returns {{size: number, figures: import('@/locale/formatMeasures').Figure[], text: string, spoken: string}}
 */
export function wordTotal({ distanceM, activeSeconds }, sportFilter, format) {
  const { coversDistance, inPool } = getSportTraits(sportFilter);
  const figures = coversDistance
    ? [inPool ? format.distance(distanceM, sportFilter) : roundToTenth(distanceM, format)]
    : splitHours(activeSeconds, format);
  const join = (form) => figures.map((figure) => figure[form]).join(form === 'text' ? '\u00a0' : ' ');
  return {
    size: coversDistance ? distanceM : activeSeconds,
    figures,
    text: join('text'),
    spoken: join('spoken'),
  };
}

const roundToTenth = (metres, format) =>
  format.amount(metres / format.unitM, format.conventions.distanceUnit, metres > 0 ? 1 : 0);

function splitHours(seconds, format) {
  const whole = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  return [
    hours > 0 && format.amount(hours, 'h'),
    (minutes > 0 || hours === 0) && format.amount(minutes, 'min'),
  ].filter(Boolean);
}
