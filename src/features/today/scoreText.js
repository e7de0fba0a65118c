import { TOLERANCES } from '@/domain/score/judgeHour';
import { currentFormat, t } from '@/locale/i18n';

/**
 * @typedef {import('@/domain/score/shapes').HourScore} HourScore
 * @typedef {'text' | 'spoken'} Voice Whether figures are written short, or in words for a screen reader
 */

const NOTABLE_RAIN_MM = 0.2;
const LOWEST_GOOD_SCORE = 8;
const LOWEST_FAIR_SCORE = 5;

function formatFigures(weather, voice) {
  const format = currentFormat();
  return {
    feels: format.temperature(weather.feelsC)[voice],
    wind: format.wind(weather.windMs)[voice],
    gust: format.wind(weather.gustMs)[voice],
    speed: format.windSpeed(weather.windMs)[voice],
    gustSpeed: format.windSpeed(weather.gustMs)[voice],
    from: weather.windFromDeg === null ? null : format.compass(weather.windFromDeg)[voice],
    chance: format.percent(weather.rainChance)[voice],
    amount: format.rain(weather.precipMm)[voice],
    uv: format.number(weather.uvIndex),
  };
}

const isGusty = ({ gustMs, windMs }) => gustMs > windMs;

/**
 * A score's headline. Thunder comes before any reason, and a 10 with a caution names the caution.
 * @param {HourScore} hour
 */
export function describeScore({ score, reason, penalties, cautions }) {
  if (cautions.includes('thunder')) return t('today:caution.thunder');
  if (reason === null) return t('today:noScore');
  if (reason === 'none') return cautions.length > 0 ? t(`today:fineBut.${cautions[0]}`) : t('today:fine');
  if (score >= LOWEST_GOOD_SCORE) return t(`today:headline.good.${reason}`);
  // Several small penalties: "hot" would be too strong a word for 23 °C.
  if (penalties[reason] === 1) return t('today:headline.mixed');
  return score >= LOWEST_FAIR_SCORE ? t(`today:headline.fair.${reason}`) : t(`today:headline.poor.${reason}`);
}

/** The sentence that names the figure behind an hour's score. */
export function describeReason({ reason, weather, cautions }, activity, voice) {
  const format = currentFormat();
  const figures = formatFigures(weather, voice);
  switch (reason) {
    case 'heat': {
      const limit = format.temperature(TOLERANCES[activity].easyFeelsC)[voice];
      return t(`today:reason.heat.${activity}`, { ...figures, limit });
    }
    case 'wind':
      return isGusty(weather) ? t('today:reason.gusts', figures) : t('today:reason.wind', figures);
    case 'rain':
      return t('today:reason.rain', figures);
    case 'sun':
      return t('today:reason.sun', figures);
    case 'none':
      return cautions.includes('thunder') ? t('today:reason.onlyThunder') : t('today:reason.none', figures);
    default:
      return t('today:reason.unknown');
  }
}

/** The figures that one penalty was worked out from. */
export function describeEvidence(penalty, { penalties, weather }, voice) {
  if (penalties[penalty] === null) return t('today:evidence.unknown');
  const figures = formatFigures(weather, voice);
  const windFrom = () =>
    voice === 'spoken' ? t('today:evidence.spokenWindFrom', figures) : t('today:evidence.windFrom', figures);
  const phrases = {
    heat: () => [t('today:evidence.feels', figures)],
    wind: () => [
      figures.from ? windFrom() : t('today:evidence.wind', figures),
      isGusty(weather) && t('today:evidence.gusts', figures),
    ],
    rain: () => [t('today:evidence.chance', figures), weather.precipMm >= NOTABLE_RAIN_MM && figures.amount],
    sun: () => [t('today:evidence.uv', figures)],
  };
  return phrases[penalty]().filter(Boolean).join(', ');
}

/** One hour as a screen reader says it in the row of hours. */
export function describeHourAloud({ start, score, reason, cautions, weather }, isInOuting) {
  const format = currentFormat();
  const time = format.time(start);
  return [
    score === null ? t('today:spokenHour.unknown', { time }) : t('today:spokenHour.scored', { time, score }),
    reason && reason !== 'none' && t(`today:penalty.${reason}`),
    ...cautions.map((caution) => t(`today:caution.${caution}`)),
    weather.feelsC !== null &&
      t('today:spokenHour.feels', { feels: format.temperature(weather.feelsC).spoken }),
    isInOuting && t('today:spokenHour.inOuting'),
  ]
    .filter(Boolean)
    .join('. ');
}
