import { HOUR_MS } from '@/domain/measures';
import { currentFormat, t } from '@/locale/i18n';

/**
 * @typedef {import('@/domain/score/shapes').Outing} Outing
 * @typedef {import('@/domain/score/shapes').Outlook} Outlook
 * @typedef {'today' | 'tomorrow'} Day
 */

const HIGHEST_DRY_CHANCE = 0.15;
/** Runners say "90 min", but "2 h". */
const SHORTEST_IN_HOURS_MIN = 120;

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');
const nameDay = (isTomorrow) => (isTomorrow ? 'tomorrow' : 'today');

export const formatRange = ({ start, end }) => currentFormat().timeRange(start, end);

export function describeLength(minutes) {
  const format = currentFormat();
  return (minutes < SHORTEST_IN_HOURS_MIN ? format.amount(minutes, 'min') : format.timeSpan(minutes * 60))
    .text;
}

/** @param {Outing} outing */
export const describeOuting = (outing) =>
  t(`today:go.outing.${nameDay(outing.tomorrow)}`, { range: formatRange(outing), score: outing.score });

/** @param {Outing} outing */
export const describeBetterTomorrow = (outing) =>
  t('today:go.tomorrowIsBetter', { range: formatRange(outing), score: outing.score });

/**
 * What to dress for. A sunrise or sunset says more about the light than the hours' darkness does.
 * @param {Outing} outing
 * @param {import('@/domain/score/shapes').SunEvent[]} sunEvents
 */
export function describeConditions({ feelsC, rainChance, cautions }, sunEvents) {
  const format = currentFormat();
  const figures = { feels: format.temperature(feelsC).text, chance: format.percent(rainChance).text };
  return joinSentences([
    rainChance > HIGHEST_DRY_CHANCE ? t('today:go.mayRain', figures) : t('today:go.dry', figures),
    ...sunEvents.map(({ name, when, at }) =>
      t(`today:go.${name}.${when}`, { time: format.timeInSentence(at) }),
    ),
    cautions.includes('dark') && sunEvents.length === 0 && t('today:advice.dark'),
    cautions.includes('frost') && t('today:advice.frost'),
  ]);
}

/**
 * Why these days have no outing. Empty if they have one.
 * @param {import('@/domain/score/shapes').OutingAdvice} advice
 * @param {Day[]} days
 */
export function describeObstacles(advice, days) {
  const sentences = days.map((day) => {
    const { obstacle } = advice[day];
    if (obstacle === 'thunder') return t(`today:go.obstacle.thunder.${day}`);
    if (obstacle === 'noForecast') return t(`today:go.obstacle.noForecast.${day}`);
    return (
      obstacle && (obstacle === 'tooLong' ? t('today:go.obstacle.tooLong') : t('today:go.obstacle.tooLate'))
    );
  });
  return joinSentences([...new Set(sentences)]) || null;
}

export const describeStorms = (storms, isTomorrow) =>
  t(`today:go.storms.${nameDay(isTomorrow)}`, { ranges: storms.map(formatRange).join(', ') });

export const describeNowAsBest = ({ start, score }) =>
  t('today:go.nowIsBest', { score, time: currentFormat().timeInSentence(start + HOUR_MS) });

/**
 * The day's longest run at its top score, with its cautions, or why there is none.
 * @param {Outlook} outlook
 * @param {Day} day
 */
export function describeDayLine(outlook, day) {
  const { best, hours } = outlook[day];
  if (!best) return t('today:dayLine.none');
  const values = { range: formatRange(best), score: best.score };
  // The current hour can score higher, when too little of it is left to count.
  const span = hours[0].score > best.score ? 'later' : day;
  return joinSentences([
    best.isWholeDay ? t(`today:dayLine.wholeDay.${day}`, values) : t(`today:dayLine.hours.${span}`, values),
    ...best.cautions.map((name) =>
      best.partialCautions.includes(name)
        ? t(`today:dayLine.partly.${name}`)
        : t(`today:dayLine.throughout.${name}`),
    ),
    hours.some((hour) => hour.score === null) && t('today:someHoursMissing'),
  ]);
}
