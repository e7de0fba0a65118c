import { METRES_IN } from '@/domain/measures';

/** From here `format.timeSpan` counts in minutes. */
const IN_MINUTES_FROM_S = 100;

/**
 * Words the times of one passage alike, so that "1 min 53 s" never stands beside "78 s".
 * @param {number[]} allS Every time that the passage gives
 * @param {'text' | 'spoken'} form
 * @returns {(seconds: number, most?: number) => string}
 */
export function createSpanWording(allS, form, format, t) {
  if (!allS.some((seconds) => Math.round(seconds) >= IN_MINUTES_FROM_S))
    return (seconds, most) => format.timeSpan(seconds, most)[form];
  function word(seconds) {
    const over = Math.round(seconds) - 60;
    if (over < 0 || over + 60 >= IN_MINUTES_FROM_S) return format.timeSpan(seconds)[form];
    return [format.amount(1, 'min'), ...(over > 0 ? [format.amount(over, 's')] : [])]
      .map((part) => part[form])
      .join('\u00a0');
  }
  return (seconds, most = seconds) => {
    if (most < 60) return format.timeSpan(seconds, most)[form];
    if (most === seconds) return word(seconds);
    return t(form === 'text' ? 'units:range' : 'units:spokenRange', { from: word(seconds), to: word(most) });
  };
}

/** A length that is known to a stretch or so: 400 m, 3.2 km, 0.25 mi. */
export function formatRoughLength(metres, format) {
  const unit = format.conventions.distanceUnit;
  const nearestM = Math.max(50, Math.round(metres / 50) * 50);
  if (unit === 'km' && nearestM < METRES_IN.km) return format.roundDistance(nearestM, 'm');
  return format.roundDistance(metres, unit, metres < format.unitM ? 2 : 1);
}
