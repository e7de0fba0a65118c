import { getSportTraits } from '@/domain/sports';
import { lastItem } from '@/domain/workout/columns';
import { unpackProfile } from '@/domain/workout/detail/distanceProfile';

/** Less than this is the rounding of a source's totals. */
const SHORTEST_PAUSE_S = 5;

/** Without a track, only the totals say how long the clock stood still. */
function findPausedSeconds({ start, end, activeSeconds }, detail) {
  if (!detail) return 0;
  return detail.profile ? lastItem(unpackProfile(detail).pausedS) : (end - start) / 1000 - activeSeconds;
}

/**
 * A workout's figures in words, for its page and for sharing.
 * @typedef {import('@/locale/formatMeasures').Figure} Figure
 * @returns {{lead: Figure, large: Figure[], quiet: {text: string, spoken: string}[]}} The lead is the distance,
 *   or without one the time
 */
export function describeFigures(entry, detail, format, t) {
  const { sport, distanceM, activeSeconds, avgHr, elevationGainM } = entry;
  const { coversDistance, showsPace } = getSportTraits(sport);
  const name = (key, figure, shown) => ({
    ...figure,
    spoken: t(`summary:figure.spoken.${key}`, { value: figure.spoken }),
    ...shown,
  });
  const withWords = (key, figure) =>
    name(key, figure, { text: t(`summary:figure.shown.${key}`, { value: figure.text }) });

  const duration = format.duration(activeSeconds);
  const [from, to] = [entry.start, entry.end].map((instant) => format.time(instant, entry.utcOffsetMin));
  const pausedS = findPausedSeconds(entry, detail);
  const tempo = format.tempo(distanceM ? distanceM / activeSeconds : null, sport);
  return {
    lead: distanceM ? format.distance(distanceM, sport) : duration,
    large: [
      distanceM && name('time', duration, { unit: t('summary:figure.time') }),
      (distanceM || coversDistance) && name(showsPace ? 'pace' : 'speed', tempo),
    ].filter(Boolean),
    quiet: [
      !distanceM && { text: t('units:range', { from, to }), spoken: t('units:spokenRange', { from, to }) },
      avgHr !== null && name('heartRate', format.heartRate(avgHr)),
      elevationGainM !== null && withWords('climb', format.height(elevationGainM)),
      pausedS >= SHORTEST_PAUSE_S && withWords('paused', format.duration(pausedS)),
    ].filter(Boolean),
  };
}
